4105:
  title: "Divieto di transito"
  explanation: "Il disco bianco con il bordo rosso è il divieto di transito: chiude la strada nei due sensi, perciò lo trovi a tutti e due gli ingressi. Nessun veicolo può passare: autocarri, auto, quadricicli, ciclomotori e perfino biciclette restano fuori. A piedi, invece, puoi entrare. Un pannello sotto il disco può limitare il divieto a certi giorni o a certe ore."
  law: [Reg 116, Reg 83]
  corrections:
    19521: "Anche la bicicletta è un veicolo, quindi resta fuori. Qui si passa solo a piedi."
    19522: "Il motore non conta: il divieto ferma anche le biciclette e i carri tirati da animali."
    19523: "Non puoi entrare nemmeno per parcheggiare o scaricare merci. Un’eccezione vale solo se è scritta su un pannello."
    19524: "La strada è chiusa ai veicoli in tutte e due le direzioni. Il segnale che blocca solo l’ingresso è il senso vietato."
    19525: "In un senso unico si viaggia in una direzione. Qui i veicoli non possono viaggiare in nessuna delle due."
    19526: "Le auto elettriche non hanno un permesso speciale: la strada è chiusa a ogni veicolo, con qualsiasi motore."
    19527: "I segnali di pericolo sono triangoli. Questo disco con il bordo rosso è un divieto."
    19528: "Questo disco non esiste con una barra rossa. I segnali di fine divieto sono bianchi con una barra nera."
4106:
  title: "Senso vietato"
  explanation: "Il disco rosso con la fascia bianca è il senso vietato. Sta all’uscita di una strada a senso unico: da qui non entri, ma puoi entrare dal lato opposto. Vale giorno e notte per ogni veicolo, compresi i taxi, i quadricicli e quelli senza motore."
  law: [Reg 116]
  corrections:
    19536: "Anche una moto, entrando da qui, andrebbe contromano. Deve usare l’ingresso dall’altra parte."
    19537: "Essere piccoli non dà il diritto di entrare: da questo lato la strada è chiusa anche ai ciclomotori."
    19538: "In quella strada i veicoli circolano, ma nella direzione opposta alla tua. È vietato solo entrare da qui."
    19539: "Lo trovi sulle carreggiate a senso unico, dal lato dell’uscita. Con il doppio senso potresti entrare da tutte e due le parti."
    19540: "Questo disco ti vieta di entrare. Il divieto di sosta è diverso: ha il fondo blu e una barra rossa."
    19541: "La fascia bianca su fondo rosso vieta l’ingresso. Nel divieto di sorpasso vedi due auto affiancate."
    19542: "La strada è a senso unico per tutti: nemmeno chi abita lì può entrare da questo lato."
    19543: "Il senso vietato vale 24 ore su 24, anche in città. L’orario dalle 8 alle 20 è quello del divieto di sosta."
    19544: "È il senso vietato, che chiude una sola direzione. Il divieto di transito è bianco con il bordo rosso e le chiude tutte e due."
4107:
  title: "Divieto di sorpasso: dove vale"
  explanation: "Con le due auto affiancate non puoi sorpassare auto, autocarri e altri autoveicoli, nemmeno se resti nella tua metà della carreggiata. Puoi ancora sorpassare moto, ciclomotori e veicoli senza motore. Trovi il segnale sia in città sia fuori. Se il divieto continua dopo un incrocio viene ripetuto, anche con il pannello a due frecce."
  law: [Reg 116, Reg 104]
  corrections:
    19551: "Il divieto vale anche per chi guida una moto. Un’auto può sorpassare una moto, ma non il contrario."
    19552: "Le due auto affiancate mostrano un sorpasso vietato. Il segnale non riserva nessuna corsia a chi va piano."
    19553: "Rispettare la striscia non basta: qui un’auto non si sorpassa, anche se nella tua metà della strada c’è spazio."
    19554: "La bicicletta è senza motore, quindi una moto può sorpassarla anche dopo questo segnale."
    19555: "Il divieto viene dal segnale, non dalla striscia. Un’auto non può sorpassarne un’altra, anche se la linea è tratteggiata o manca."
4108:
  title: "Divieto di sorpasso: che cosa vieta"
  explanation: "Qui non puoi sorpassare i veicoli a motore, nemmeno quelli sotto le 3,5 tonnellate. Fanno eccezione moto e ciclomotori: può sorpassarli sia un’auto sia un autocarro. Puoi sorpassare anche i veicoli senza motore, come un carro tirato da animali. Il segnale non chiude la strada a nessuno: passano anche autotreni, autoarticolati e autosnodati."
  law: [Reg 116]
  corrections:
    19562: "Con l’auto devi restare dietro l’autocarro. Tra i veicoli a motore puoi sorpassare solo moto e ciclomotori."
    19563: "Puoi trovarlo su ogni tipo di strada, anche in città: si mette dove sorpassare è pericoloso."
    19564: "Ci sono delle eccezioni: moto, ciclomotori e veicoli senza motore si possono sorpassare."
    19565: "Le auto possono passare, ma senza sorpassarsi. Il disco che chiude la strada alle auto ne mostra una sola, vista di fronte."
    19566: "La precedenza nei sensi unici alternati si indica con due frecce opposte. Le due auto indicano un divieto di sorpasso."
    19567: "Conta il veicolo che hai davanti: un autobus non si può sorpassare, neppure in moto."
4109:
  title: "Divieto di sorpasso: le eccezioni"
  explanation: "Anche con il divieto di sorpasso puoi superare le moto e i ciclomotori. Puoi superare anche tutti i veicoli senza motore: biciclette, veicoli a braccia (i carretti spinti a mano), carrozze con i cavalli. Dietro agli altri veicoli a motore devi aspettare, anche se vanno piano."
  law: [Reg 116]
  corrections:
    19574: "Un’auto elettrica è un autoveicolo come gli altri: qui devi restarle dietro."
    19575: "La strettoia è annunciata da un triangolo di pericolo. Questo disco con due auto vieta il sorpasso."
    19576: "Un trattore è un veicolo a motore e non è tra le eccezioni. Anche se è lento, non puoi sorpassarlo."
    19577: "Ruspe e altri mezzi da cantiere hanno un motore, quindi non puoi sorpassarli. L’eccezione è solo per moto e ciclomotori."
    19578: "La lentezza non cancella il divieto. Conta il tipo di veicolo: tra quelli a motore superi solo moto e ciclomotori."
    19579: "La freccia a destra non ti dà il permesso di sorpassare. Se davanti hai un’auto, aspetta che abbia svoltato."
4110:
  title: "Distanziamento minimo"
  explanation: "Tra te e il veicolo davanti devono esserci almeno 70 metri. È un minimo: 80 metri vanno bene, 60 no. La regola vale per tutti i veicoli, moto comprese, e anche quando si va piano."
  law: [Reg 116]
  corrections:
    19586: "È il contrario: tra un veicolo e l’altro devono esserci 70 metri o più."
    19587: "La distanza la tiene chi sta dietro. Chi è davanti non deve accelerare per allontanarsi."
    19588: "I 70 metri sono una distanza minima, non massima. Valgono anche dove il sorpasso è permesso."
    19589: "Le auto possono continuare a passare. I 70 metri sono lo spazio da lasciare dal veicolo davanti."
    19590: "Accanto al 70 c’è la «m» di metri: è una distanza tra veicoli, non una velocità."
    19591: "Le due auto del disegno non sono legate da un cavo. Il numero dice quanto devono stare lontane, come minimo."
4111:
  title: "Limite massimo di 80 km/h"
  explanation: "Il numero nel disco con il bordo rosso è la velocità più alta permessa: qui puoi andare a 80 km/h o più piano. È un divieto, quindi fa parte dei segnali di prescrizione. Vale subito, appena superi il cartello. Puoi trovarlo anche in autostrada."
  law: [Reg 116, Reg 104, Reg 81]
  corrections:
    19598: "Il numero è la velocità massima: 80 chilometri all’ora. Il segnale della distanza minima mostra due auto e la lettera «m»."
    19599: "Il limite vale per ogni veicolo: anche in moto non puoi andare oltre gli 80 km/h."
    19600: "Il bordo rosso dà un ordine, non un consiglio. La velocità consigliata è scritta in un quadrato blu."
    19601: "Il limite resta anche mentre sorpassi. Se 80 km/h non bastano per farlo, rinuncia al sorpasso."
    19602: "Il numero è una velocità, non un peso. Nei limiti di massa trovi la «t» di tonnellate."
    19603: "Questo è un limite massimo. Quello minimo ha il numero bianco su un disco blu."
    19604: "I veicoli più lenti possono passare: è vietato superare gli 80 km/h, non restare sotto."
4112:
  title: "Limite massimo: per chi e quando"
  explanation: "Il numero è il limite massimo di velocità, in chilometri all’ora. Nessun veicolo può superare gli 80 km/h, ma andare più piano è permesso. Il limite parte dal cartello e vale a ogni ora."
  law: [Reg 116, Reg 81, CdS 142]
  corrections:
    19611: "Devono rispettarlo tutti i veicoli, non solo gli autoveicoli: per esempio anche le moto."
    19612: "Non sei obbligato ad arrivare a 80 km/h. Il bordo rosso indica la velocità da non superare."
    19613: "Il segnale non assegna corsie ai veicoli lenti. Dice solo che nessuno può andare oltre gli 80 km/h."
    19614: "Il limite comincia proprio al cartello. Sono i segnali di pericolo che di solito stanno 150 metri prima."
    19615: "La massa non c’entra: senza la «t», il numero nel disco è la velocità massima in km/h."
    19616: "Senza un pannello con gli orari, il limite vale tutto il giorno e tutta la notte."
4113:
  title: "Divieto di segnalazioni acustiche"
  explanation: "La tromba barrata segna l’inizio di una zona dove non puoi usare il clacson o altri segnali acustici. Puoi suonare solo se c’è un pericolo immediato, oppure se ne hai bisogno perché trasporti una persona ferita o molto malata."
  law: [Reg 116, CdS 156]
  corrections:
    19622: "Non puoi suonare ogni volta che vuoi farti notare. Serve un pericolo immediato, oppure un ferito o un malato grave a bordo."
    19623: "Il clacson è vietato anche di giorno: senza un pannello con gli orari, il segnale vale sempre."
    19624: "La tromba rappresenta il clacson, non la sirena dei pompieri. Il segnale ti vieta di suonare."
    19625: "Il segnale non parla della larghezza della strada: apre una zona dove il clacson è vietato."
    19626: "Un ingorgo non è un pericolo immediato. In coda devi aspettare senza suonare."
    19627: "Qui la barra rossa sulla tromba significa «non suonare»: il divieto comincia, non finisce."
4114:
  title: "Divieto di sorpasso per gli autocarri"
  explanation: "Il divieto riguarda solo i veicoli non destinati alle persone che superano le 3,5 tonnellate a pieno carico, secondo la carta di circolazione. Questi non possono sorpassare nessun veicolo a motore, nemmeno una moto. Gli autocarri fino a 3,5 tonnellate possono sorpassare. Possono farlo anche autobus, autocaravan (i camper) e auto, pure con il carrello appendice: trasportano persone, quindi il peso non conta."
  law: [Reg 117]
  corrections:
    19636: "Il rimorchio leggero non cambia nulla: l’autocarro supera le 3,5 tonnellate e deve restare dietro anche a una moto."
    19637: "L’autocaravan trasporta persone, quindi può sorpassare anche se pesa più di 3,5 tonnellate."
    19638: "Per gli autocarri oltre 3,5 tonnellate qui non ci sono eccezioni tra i veicoli a motore: neanche la moto si può sorpassare."
    19639: "Il disegno mostra un camion che non deve sorpassare. Per le auto non cambia nulla: gli autocarri si sorpassano a sinistra."
    19640: "L’autosnodato è un autobus lungo, piegabile al centro. Porta persone, quindi questo divieto non lo riguarda."
    19641: "Anche con 6 tonnellate un camper resta un veicolo per persone: può sorpassare."
    19642: "Il divieto scatta sopra le 3,5 tonnellate. Un autocarro da 3 tonnellate è libero di sorpassare."
    19643: "I veicoli per persone, come gli autobus, sono esclusi a qualsiasi peso. Il divieto è per gli altri mezzi oltre 3,5 tonnellate."
4115:
  title: "Divieto ai veicoli a trazione animale"
  explanation: "La strada è chiusa ai veicoli a trazione animale, cioè carri e carrozze tirati da cavalli, asini o buoi. Il divieto riguarda solo loro. Auto, moto e tutti gli altri veicoli possono passare."
  law: [Reg 117]
  corrections:
    19650: "I veicoli a motore passano. Restano fuori solo quelli tirati da animali, come il carro del disegno."
    19651: "Carri e carrozze non possono passare a nessuna ora, né in città né fuori."
    19652: "Il tipo di ruote non conta: se lo tira un animale, il veicolo non passa nemmeno con le gomme."
    19653: "Il bordo rosso vieta, non riserva: i carri tirati da animali sono proprio quelli che non possono entrare."
    19654: "Un carretto spinto a mano può passare. Nel disegno il carro è tirato da un cavallo, non da una persona."
    19655: "Biciclette e carretti a mano sono senza motore, ma passano. Il divieto è solo per i veicoli tirati da animali."
4116:
  title: "Transito vietato ai pedoni"
  explanation: "La persona nel disco con il bordo rosso significa che qui non si può andare a piedi. Il divieto è solo per i pedoni. Autoveicoli, moto, quadricicli e biciclette possono passare."
  law: [Reg 117]
  corrections:
    19661: "I ciclomotori passano: il disegno mostra una persona che cammina, e il divieto è solo per lei."
    19662: "I pedoni non possono passare neanche di notte: senza pannelli, il divieto dura 24 ore."
    19663: "Il segnale non indica un parco giochi: chiude la strada a chi va a piedi."
    19664: "I pedoni qui non possono camminare su nessun lato, né a sinistra né a destra."
    19665: "Il percorso pedonale ha il disco blu. Con il fondo bianco e il bordo rosso, i pedoni restano fuori."
4117:
  title: "Transito vietato alle biciclette"
  explanation: "È un divieto per tutti i veicoli a pedali: biciclette, tandem e anche quadricicli a pedali. Non riguarda i pedoni né i veicoli a motore. Ciclomotori e quadricicli a motore, quindi, possono passare."
  law: [Reg 117, CdS 50]
  corrections:
    19673: "Sul segnale non c’è un orario, quindi le biciclette restano fuori 24 ore su 24."
    19674: "Di notte il divieto non si interrompe: in bici non passi a nessuna ora."
    19675: "Il disegno è una bicicletta, quindi le moto passano. Nel divieto per le moto vedi anche il motociclista."
    19676: "Il ciclomotore va a motore e può passare. Il segnale ferma solo i veicoli a pedali."
    19677: "Il bordo rosso esclude le biciclette. La pista riservata ha il disco blu, e non è aperta ai ciclomotori."
    19678: "Un parcheggio si riconosce dalla P bianca su fondo blu. Questo disco vieta di passare in bicicletta."
4118:
  title: "Transito vietato ai motocicli"
  explanation: "Qui non passa nessuna moto, piccola o grande: la cilindrata non conta. Il divieto è solo per i motocicli. Auto, biciclette, ciclomotori, tricicli e quadricicli a motore possono passare."
  law: [Reg 117]
  corrections:
    19684: "Il veicolo disegnato dentro il bordo rosso è quello vietato: le moto non passano."
    19685: "Anche biciclette e ciclomotori hanno due ruote, ma possono passare. Sono esclusi solo i motocicli."
    19686: "Non c’è una soglia di cilindrata: resta fuori anche una moto di 125 cm³ o meno."
    19687: "Una moto con il tetto e la struttura di protezione resta un motociclo, quindi non può passare."
    19688: "Il ciclomotore è una categoria diversa dal motociclo: con questo segnale può passare."
    19689: "I quadricicli hanno quattro ruote e non sono motocicli. Per loro la strada è aperta."
    19690: "La forma rotonda con il bordo rosso indica un divieto, qui per le moto. Un pericolo si segnala con un triangolo."
    19691: "Il segnale non indica una pista per le moto. Dice soltanto che su questa strada non possono entrare."
4119:
  title: "Transito vietato ai veicoli a braccia"
  explanation: "I veicoli a braccia sono quelli spinti o tirati da una persona a piedi, come i carretti a mano: qui non possono passare. Tutti gli altri sì, comprese le biciclette, i ciclomotori e le auto con il carrello appendice."
  law: [Reg 117, CdS 48]
  corrections:
    19697: "Il carretto non indica un mercato o una strada per venditori. È il tipo di veicolo che qui non può passare."
    19698: "I veicoli a motore passano a ogni ora. Il divieto è per i carretti a mano e non dipende dal mercato."
    19699: "Non è un triangolo che avvisa di un pericolo: è un disco che vieta la strada ai carretti a mano."
    19700: "Vale solo per i veicoli a braccia, e vale sempre: gli orari del mercato non c’entrano."
    19701: "Nel disegno il carretto è spinto da una persona. Per i carri tirati da animali c’è un altro segnale, con il cavallo."
    19702: "Una moto spinta a mano non diventa un veicolo a braccia. Questo divieto non la riguarda."
4120:
  title: "Transito vietato agli autoveicoli"
  explanation: "L’auto vista di fronte rappresenta tutti gli autoveicoli: auto, autobus, autocarri. Il divieto ferma anche tricicli e quadricicli a motore. Possono passare le moto, i ciclomotori a due ruote e i veicoli senza motore."
  law: [Reg 117, CdS 54]
  corrections:
    19709: "Per questo segnale i quadricicli a motore, come le minicar, sono trattati come le auto: restano fuori."
    19710: "Il divieto non dipende da quanto inquina il motore: riguarda ogni autoveicolo, con o senza catalizzatore."
    19711: "Il taxi è un’autovettura e non può passare. Servirebbe un pannello con un’eccezione per i taxi."
    19712: "Il divieto comprende anche i motoveicoli a tre ruote. Passano invece moto e ciclomotori a due ruote."
    19713: "Il disegno è un’auto, ma indica tutti gli autoveicoli. Anche l’autobus lo è, quindi non passa."
    19714: "Gli autocarri sono autoveicoli: la strada è chiusa anche a loro, leggeri o pesanti."
4121:
  title: "Transito vietato agli autobus"
  explanation: "La strada è chiusa a tutti gli autobus, anche a quelli piccoli sotto le 3,5 tonnellate. Gli altri veicoli passano: auto, moto, autocarri e autocaravan (i camper)."
  law: [Reg 117, CdS 54]
  corrections:
    19721: "Di linea o turistico, è sempre un autobus: qui non può passare."
    19722: "Il bordo rosso tiene fuori gli autobus, non riserva loro una corsia."
    19723: "Un’area di sosta avrebbe la P su fondo blu. Questo disco chiude la strada agli autobus, anche turistici."
    19724: "Anche lo scuolabus è un autobus. Senza un pannello di eccezione deve restare fuori."
    19725: "L’autocaravan è un camper, non un autobus: può passare."
    19726: "Vale anche la domenica e nei festivi. Per limitarlo ai feriali servirebbe il pannello con i due martelli."
4122:
  title: "Divieto agli autocarri oltre 3,5 t"
  explanation: "Il disco con il camion, senza numeri, chiude la strada ai veicoli per le merci che superano le 3,5 tonnellate a pieno carico. Un pannello può indicare una massa diversa. Autobus e autocaravan (i camper) trasportano persone, quindi passano anche se sono più pesanti."
  law: [Reg 117]
  corrections:
    19731: "Con 3 tonnellate a pieno carico l’autocarro è sotto la soglia di 3,5: può passare."
    19732: "Conta la massa, non la carrozzeria. Un furgone chiuso fino a 3,5 tonnellate passa."
    19733: "Il cassone aperto non è un’eccezione: oltre le 3,5 tonnellate a pieno carico l’autocarro resta fuori."
    19734: "I veicoli per persone, come autobus e camper, sono esclusi da questo divieto e passano anche oltre le 3,5 tonnellate."
    19735: "Un autotreno per le merci sopra le 3,5 tonnellate è proprio uno dei veicoli che il segnale ferma."
4123:
  title: "Divieto agli autocarri oltre 6,5 t"
  explanation: "Il numero scritto sul camion fissa la soglia: i veicoli per le merci passano fino a 6,5 tonnellate comprese, non oltre. Conta la massa a pieno carico scritta sulla carta di circolazione, anche se il veicolo è vuoto. Autobus e autocaravan (i camper) passano, perché trasportano persone."
  law: [Reg 117]
  corrections:
    19741: "Un autocarro da 7,5 tonnellate supera le 6,5 scritte nel disegno, quindi non può passare."
    19742: "Il simbolo del camion esclude dal divieto i veicoli per persone: passano anche sopra le 6,5 tonnellate."
    19743: "Un veicolo a uso speciale, come un’autogru, non serve a trasportare persone. Sopra le 6,5 tonnellate resta fuori."
    19744: "Il numero non annuncia una bilancia per camion: è la massa a pieno carico oltre la quale gli autocarri non passano."
    19745: "Un autobus passa anche se supera le 10 tonnellate: questo divieto non riguarda chi trasporta persone."
4124:
  title: "Divieto ai veicoli con rimorchio"
  explanation: "Non può passare nessun veicolo a motore con un rimorchio: né un autotreno né un’auto con la roulotte. Un pannello può ammettere i rimorchi fino a una certa massa. Il carrello appendice passa, perché conta come parte del veicolo. Passa anche l’autosnodato, che è un unico autobus piegabile al centro."
  law: [Reg 117, CdS 56, CdS 54]
  corrections:
    19751: "Il caravan, cioè la roulotte, è un rimorchio: l’auto che lo traina non può passare."
    19752: "Conta il rimorchio, non quello che trasporti. Il divieto vale anche per un’auto con la roulotte."
    19753: "Gli autocarri lenti sono segnalati da un pannello con un camion in salita. Questo disco vieta di passare con un rimorchio."
    19754: "Il segnale non fissa una distanza: gli autotreni hanno un rimorchio, quindi non possono proprio entrare."
    19755: "Anche quello per la barca è un rimorchio, quindi l’auto resta fuori. Passerebbe con un carrello appendice."
4125:
  title: "Transito vietato alle macchine agricole"
  explanation: "Trattori e altre macchine agricole non possono passare, né con le gomme né con i cingoli, di giorno come di notte. Gli altri veicoli, come le moto, passano. Passano anche gli sgombraneve e i mezzi per i lavori stradali: sono macchine operatrici, non agricole."
  law: [Reg 117, CdS 57, CdS 58]
  corrections:
    19763: "Il trattore è dentro un bordo rosso: le macchine agricole sono proprio i veicoli vietati."
    19764: "Anche i rimorchi agricoli sono macchine agricole. Il segnale non fa eccezioni per quelli leggeri."
    19765: "Il trattore stradale è il camion che tira un semirimorchio, non un mezzo agricolo. Può passare."
    19767: "Davanti agli accessi privati trovi il passo carrabile. Questo disco si mette dove le macchine agricole non devono entrare."
    19768: "Puoi incontrarlo sulle normali strade pubbliche, ovunque si vogliano tenere fuori i trattori."
    19769: "Una fiera non sospende il divieto: le macchine agricole restano fuori tutti i giorni."
4126:
  title: "Divieto per le merci pericolose"
  explanation: "Il camion con il retro arancione chiude la strada a chi trasporta merci pericolose, per esempio sostanze infiammabili, esplosive o tossiche. La benzina è una di queste: un’autocisterna che la trasporta non può passare."
  law: [Reg 117]
  corrections:
    19772: "La carne è un alimento, non una merce pericolosa: chi la trasporta può passare."
    19773: "Il GPL che fa andare il motore non è un carico. Il divieto riguarda le merci pericolose trasportate."
    19774: "Il riquadro arancione indica un carico pericoloso, non un telone. Un autocarro telonato con merci normali passa."
    19775: "«Deperibili» vuol dire che si rovinano presto, come latte e frutta. Non sono merci pericolose e possono passare."
    19776: "Avere il frigorifero non rende pericoloso un furgone. Resta fuori solo chi ha un carico pericoloso."
4127:
  title: "Divieto per esplosivi e infiammabili"
  explanation: "L’auto con la fiammata chiude la strada a chi trasporta esplosivi o prodotti che prendono fuoco facilmente. Conta il carico, non il carburante nel serbatoio. Per questo una normale auto a benzina o a metano può passare."
  law: [Reg 117]
  corrections:
    19781: "Il segnale non parla di sorpasso: chi trasporta esplosivi non può nemmeno entrare in questa strada."
    19782: "Non è un invito a fare attenzione: è un divieto. I veicoli carichi di esplosivo qui non devono passare."
    19783: "Il divieto riguarda tutti e due i carichi: basta che il prodotto prenda fuoco facilmente, anche se non esplode."
    19784: "Il carico infiammabile è vietato anche se viaggia su un veicolo trainato: il rischio è lo stesso."
4128:
  title: "Divieto per carichi che inquinano l’acqua"
  explanation: "La cisterna sopra le onde chiude la strada a chi trasporta sostanze che possono inquinare l’acqua. Conta il carico, non il tipo di veicolo. Chi porta prodotti che non inquinano passa: per esempio una cisterna piena d’acqua o il mezzo che bagna le strade."
  law: [Reg 117]
  corrections:
    19789: "Le sostanze che inquinano l’acqua non possono passare su nessun veicolo, rimorchi compresi."
    19790: "Le onde rappresentano l’acqua da proteggere dai carichi inquinanti. L’allagamento si segnala con un pannello rettangolare."
    19791: "Il segnale non dice che la strada è bagnata: vieta i carichi che potrebbero inquinare l’acqua."
    19792: "È un divieto di transito, non di sosta, e riguarda solo chi porta sostanze che inquinano l’acqua."
    19793: "Una cisterna vuota non trasporta sostanze inquinanti, quindi può passare."
4129:
  title: "Larghezza massima"
  explanation: "Le punte ai lati del numero indicano la larghezza massima dei veicoli. Fino a 2,30 metri esatti passa chiunque, anche un autotreno; oltre non passa nessuno, nemmeno un veicolo senza motore. Trovi il segnale in città e fuori, per esempio prima di una strettoia."
  law: [Reg 118]
  corrections:
    19800: "I 2,30 metri non sono lo spazio tra due veicoli: sono la larghezza massima di quello che guidi."
    19801: "Il limite vale anche senza motore: un carro più largo di 2,30 metri non passa."
    19802: "Gli autobus non fanno eccezione: se sono più larghi di 2,30 metri devono cambiare strada."
    19803: "La misura si riferisce al veicolo. La strettoia, se c’è, è un po’ più larga del numero scritto."
    19804: "Sia la motrice sia il rimorchio devono stare entro 2,30 metri di larghezza."
    19805: "Il numero dice quanto può essere largo il veicolo, non quanto è larga la strada."
4130:
  title: "Altezza massima"
  explanation: "Le punte sopra e sotto il numero indicano l’altezza massima dei veicoli. Si misura da terra, carico compreso. Fino a 3,50 metri esatti passa ogni veicolo, anche una macchina agricola; oltre no. Trovi il segnale in città e fuori, per esempio dove la strada passa sotto un ponte."
  law: [Reg 118]
  corrections:
    19812: "Le punte stanno sopra e sotto il numero: il limite riguarda l’altezza, non la lunghezza."
    19813: "I 3,50 metri sono l’altezza massima del veicolo. Il passaggio è più alto, per lasciare un margine."
    19814: "Un ponte è basso a qualsiasi ora: il limite di altezza vale sempre, anche in città."
    19815: "L’altezza si misura dalla strada, non dal cassone. Autocarro e carico insieme non devono superare 3,50 metri."
    19816: "Il numero non riguarda lo spazio dal veicolo davanti: dice quanto può essere alto il tuo."
4131:
  title: "Lunghezza massima"
  explanation: "Non passa nessun veicolo più lungo di 10 metri, né di giorno né di notte. Il disegno è un camion, ma il limite vale per tutti, autobus compresi. Nei complessi di veicoli, cioè motrice più rimorchio, misuri tutto l’insieme. Un autotreno di 10 metri esatti può passare."
  law: [Reg 118]
  corrections:
    19823: "Il camion è solo un esempio: il limite di 10 metri vale anche per chi trasporta persone."
    19824: "Le frecce misurano il veicolo da un capo all’altro. Non indicano lo spazio da chi ti segue."
    19825: "Non c’è nessun parcheggio: il disco chiude la strada ai veicoli più lunghi di 10 metri."
    19826: "I 10 metri sono la lunghezza massima di un veicolo, non uno spazio da lasciare libero per i sorpassi."
    19827: "Auto e caravan si misurano insieme: se il totale supera i 10 metri, non passano."
    19828: "Trasportare persone non è un’eccezione: un autosnodato più lungo di 10 metri resta fuori."
    19829: "Il segnale della distanza mostra due veicoli. Qui ce n’è uno solo, perché il limite è sulla sua lunghezza."
4132:
  title: "Massa massima"
  explanation: "Conta la massa effettiva: non passa nessun veicolo che in quel momento pesa più di 7 tonnellate. Un autocarro che le supera già da vuoto (la tara) resta sempre fuori; una macchina agricola che a pieno carico arriva a 7 passa. Trovi spesso il segnale prima di un ponte. Un pannello può limitare anche il numero di veicoli che passano insieme."
  law: [Reg 118]
  corrections:
    19835: "Se un solo asse porta più di 7 tonnellate, il veicolo intero pesa ancora di più: non può passare."
    19836: "Il limite di peso protegge ponti e strade a ogni ora: vale anche di notte, in città e fuori."
    19837: "Qui conta solo il peso: anche un autobus resta fuori, se supera le 7 tonnellate."
    19838: "Nel disco non c’è un camion: il limite di 7 tonnellate vale per tutti, anche per chi trasporta persone."
    19839: "La «t» significa tonnellate: il limite è sul peso, non sui metri di lunghezza."
4133:
  title: "Massa massima per asse"
  explanation: "L’asse unisce le ruote di destra e di sinistra e regge una parte del peso. Qui conta la massa effettiva sull’asse più carico, cioè il peso reale nel momento in cui passi. Fino a 2,5 tonnellate esatte per asse puoi passare, oltre no. Puoi trovare il segnale prima di un ponte."
  law: [Reg 118]
  corrections:
    19845: "Andare piano non basta: con più di 2,5 tonnellate su un asse il veicolo non può passare."
    19846: "Il limite riguarda il singolo asse, non tutto l’autocarro. Con 2 tonnellate per asse si passa, anche se il totale è 4."
    19847: "Le ruote doppie sono solo nel disegno: il limite vale per ogni veicolo, anche con ruote singole."
    19848: "Il limite per asse non ha orari: anche in città devi rispettarlo giorno e notte."
    19849: "Non conta la massa a pieno carico scritta sui documenti. Conta il peso reale sull’asse più carico."
4134:
  title: "Via libera"
  explanation: "Il disco bianco con la barra nera si chiama «via libera» ed è un segnale di fine prescrizione. Da questo punto non valgono più i divieti e gli obblighi dati dai segnali precedenti. Restano le regole generali della strada."
  law: [Reg 119]
  corrections:
    19855: "Il via libera chiude divieti e obblighi. La fine di un cantiere si indica con il segnale dei lavori e il pannello di fine."
    19856: "Le prescrizioni finiscono per tutti i veicoli, non solo per autobus e taxi."
    19857: "Fa parte dei segnali di prescrizione: non dà un’informazione sui luoghi, ma chiude i divieti precedenti."
    19858: "All’uscita di un centro abitato trovi il suo nome barrato in rosso. Questo disco segna la fine delle prescrizioni."
    19859: "Qui finiscono divieti e obblighi, non un pericolo. Per quello si usa il triangolo con il pannello di fine."
4135:
  title: "Fine del limite massimo di velocità"
  explanation: "La barra nera chiude una prescrizione: qui finisce il divieto di superare i 50 km/h. Tornano i limiti normali di quel tipo di strada. Entro quei limiti puoi andare a più di 50 km/h, ma puoi anche andare più piano."
  law: [Reg 119, CdS 142]
  corrections:
    19866: "Il 50 è barrato: il segnale toglie un limite, non lo mette. Un limite in vigore ha il bordo rosso."
    19867: "Quel divieto finisce proprio qui. Puoi superare i 50 km/h, entro il limite generale della strada."
    19868: "Qui finisce un limite massimo. La fine del minimo è un disco blu con la barra rossa."
    19869: "Il 50 barrato è una velocità, non una distanza in metri: finisce il limite di 50 km/h."
    19870: "Il segnale non dice quale corsia usare. Toglie soltanto il limite massimo di 50 km/h."
    19871: "La velocità consigliata sta in un quadrato blu. Il disco bianco barrato di nero chiude un limite massimo."
4136:
  title: "Fine del divieto di sorpasso"
  explanation: "Le due auto grigie con la barra nera sono un segnale di fine prescrizione: qui termina il divieto di sorpasso. Le altre regole restano, quindi per sorpassare non puoi superare la striscia continua. Il segnale non dice nulla sulla velocità. Lo trovi in città e fuori, e vale 24 ore su 24."
  law: [Reg 119]
  corrections:
    19879: "Il disegno mostra due auto, ma il divieto di sorpasso finisce per tutti i veicoli."
    19880: "Due auto affiancate rappresentano il sorpasso: è quel divieto a finire, non un divieto di transito."
    19881: "La barra nera toglie un divieto, quello di sorpasso. Non vieta di viaggiare in file parallele."
    19882: "Nella fine del limite di velocità è barrato un numero. Qui sono barrate due auto: torna possibile il sorpasso."
    19883: "Le due auto non sono parcheggiate ai lati della strada: una supera l’altra. Finisce il divieto di sorpasso."
    19884: "La distanza di sicurezza va tenuta sempre. Qui termina solo il divieto di sorpasso."
    19885: "Per le auto la sosta in seconda fila resta vietata. Il segnale riguarda il sorpasso, che da qui torna permesso."
4137:
  title: "Fine del divieto di sorpasso per autocarri"
  explanation: "È un segnale di fine prescrizione: termina il divieto di sorpasso per i veicoli merci oltre 3,5 tonnellate a pieno carico. Da qui autocarri e autotreni, anche molto pesanti, possono di nuovo sorpassare auto, autobus e altri veicoli."
  law: [Reg 119]
  corrections:
    19891: "Il segnale non chiude la strada a nessuno: permette di nuovo il sorpasso ai mezzi pesanti per le merci."
    19892: "La posizione dei veicoli nel disegno non cambia le regole: con l’auto sorpassi un autocarro a sinistra."
    19893: "Per gli autobus quel divieto non è mai iniziato, perché trasportano persone. Finisce per i veicoli merci oltre 3,5 tonnellate."
    19894: "Un disco bianco con la barra nera segna la fine di un divieto. Non annuncia un pericolo."
    19895: "Un autocarro da 7 tonnellate supera le 3,5, quindi il segnale lo riguarda: da qui può tornare a sorpassare."
4138:
  title: "Divieto di sosta: dove e quando"
  explanation: "Dove trovi il disco blu con una barra rossa non puoi sostare, ma puoi fare una breve fermata. Il divieto parte dal cartello, non prima, e finisce al primo incrocio se non è ripetuto. I pannelli con le frecce possono mostrare dove inizia, continua o termina. In città vale dalle 8 alle 20, ma un pannello può cambiare l’orario: con «0-24» vale sempre."
  law: [Reg 120, Reg 104, CdS 157]
  corrections:
    19903: "Anche in un senso unico il divieto vale solo dalla parte del cartello: se è a sinistra, non riguarda il lato destro."
    19904: "La freccia verso l’alto significa «inizio»: la sosta è vietata dopo il cartello, non prima."
    19905: "Con una sola barra è vietata la sosta, e la fermata resta permessa. Il divieto di fermata ha una X rossa."
    19906: "Il divieto di sosta riguarda ogni veicolo: qui non puoi lasciare nemmeno la moto o il ciclomotore."
    19907: "La rimozione non è automatica. Scatta, per esempio, se c’è il pannello con il carro attrezzi o se crei un grave intralcio."
    19908: "Qui la sosta è vietata, non a pagamento. Dove si paga trovi la P su fondo blu con le tariffe."
    19909: "Abitare nella via non dà il diritto di sostare. Un’eccezione per i residenti deve essere scritta su un pannello."
    19910: "Il biglietto del parchimetro vale nei parcheggi a pagamento. Dove c’è il divieto, pagare non ti permette di sostare."
4139:
  title: "Divieto di sosta e pannelli"
  explanation: "Il segnale vieta di lasciare il veicolo in sosta sul lato della strada dove si trova; la fermata è permessa. Fuori città, senza pannelli, vale giorno e notte. Con i due martelli vale solo nei giorni lavorativi, nelle ore scritte. Con il carro attrezzi la zona è a rimozione coatta: la sosta è vietata e il veicolo può essere portato via."
  law: [Reg 120, CdS 159]
  corrections:
    19920: "Fuori città il divieto continua tutta la notte. Solo sulle strade urbane, senza pannelli, finisce alle 20."
    19921: "Avere due ruote non è un’eccezione: la sosta è vietata anche a moto, ciclomotori e biciclette."
    19922: "Anche se occupa poco spazio, un quadriciclo deve rispettare il divieto di sosta come un’auto."
    19923: "Gli orari sono scambiati: in città, senza pannelli, la sosta è vietata di giorno, dalle 8 alle 20."
    19924: "Il disco orario si usa dove puoi sostare per un tempo limitato. Questo segnale, invece, vieta la sosta."
    19925: "Le due frecce dicono che il divieto vale prima e dopo il cartello. Per dire che vale a ogni ora si scrive «0-24»."
    19926: "Lasciare l’auto in doppia fila è già vietato ovunque. Non servono né un segnale né un pannello."
4140:
  title: "Divieto di sosta: regole ed eccezioni"
  explanation: "È un segnale di prescrizione: vieta la sosta, cioè lasciare il veicolo fermo a lungo, ma permette una breve fermata. In città di solito vale dalle 8 alle 20. Non si mette dove la sosta è già vietata dalle regole generali, per esempio in curva. Con il pannello «eccetto» e l’autobus, gli autobus possono sostare. Con la croce il divieto vale solo nei giorni festivi."
  law: [Reg 120, CdS 157, CdS 158]
  corrections:
    19934: "Far salire o scendere qualcuno è una fermata, non una sosta: con questo segnale puoi farlo."
    19935: "Sulle strade extraurbane, se non ci sono pannelli, non puoi sostare né di giorno né di notte."
    19936: "Il divieto copre solo il lato dove sta il cartello. Per l’altro lato serve un secondo segnale."
    19937: "Gli autobus potrebbero sostare solo con il pannello «eccetto». Da solo, il segnale vale anche per loro."
    19938: "Il ciclomotore è un veicolo come gli altri: qui puoi fermarlo un momento, ma non parcheggiarlo."
4141:
  title: "Divieto di fermata"
  explanation: "La X rossa su fondo blu vieta la fermata: non puoi interrompere la marcia per tua scelta, nemmeno per un momento. Vale per tutti i veicoli, 24 ore su 24, in città e fuori. Puoi arrestarti solo quando è necessario, per esempio in coda o al semaforo rosso."
  law: [Reg 120, CdS 157]
  corrections:
    19942: "Con la X sono vietate sia la sosta sia la fermata. La fermata è permessa quando la barra è una sola."
    19943: "Il divieto di fermata vale giorno e notte anche in città. È il divieto di sosta che lì va dalle 8 alle 20."
    19944: "Accostare per far salire o scendere qualcuno è proprio una fermata: qui non puoi farlo."
    19945: "La fermata è vietata anche se la strada è libera e non dai fastidio a nessuno."
4142:
  title: "Divieto di fermata: rimozione e fine"
  explanation: "Il segnale vieta a tutti i veicoli ogni fermata volontaria, e quindi anche la sosta. Senza pannelli vale giorno e notte, anche in città. Per il veicolo lasciato lì è sempre prevista la rimozione: non serve il pannello con il carro attrezzi. Con la freccia verso il basso i due divieti finiscono: valgono nel tratto prima del cartello, non dopo."
  law: [Reg 120, CdS 159]
  corrections:
    19953: "Dove non puoi fermarti un momento, non puoi nemmeno parcheggiare: è vietata anche la sosta."
    19954: "Il divieto di fermata riguarda tutti i veicoli, quindi anche gli autobus."
    19955: "Nemmeno un taxi può fermarsi qui per prendere o lasciare un cliente."
    19956: "Non annuncia un divieto più avanti: vieta fermata e sosta già dal punto in cui si trova."
    19957: "Senza pannelli vale sette giorni su sette, comprese le domeniche e le feste."
    19958: "Anche i pochi secondi per far scendere un passeggero sono vietati. Prosegui fino a dove il divieto finisce."
    19959: "La X non cancella il divieto di sosta: aggiunge anche quello di fermata. La fine si indica con un pannello."
4144:
  title: "Preavviso di parcheggio"
  explanation: "La P bianca su fondo blu annuncia un parcheggio, e la freccia mostra da che parte andare per trovarlo. Il pannello sotto dice quanto manca: 300 metri."
  law: [Reg 120]
  corrections:
    19978: "La P sta per «parcheggio», non per «pronto soccorso»: seguendo la freccia trovi dove lasciare il veicolo."
    19979: "La freccia ti porta a un parcheggio che puoi usare. Nel cartello non c’è nessun simbolo di divieto."
    19980: "In quella direzione la sosta è permessa: tra 300 metri c’è un’area fatta apposta."
    19981: "Un parcheggio riservato avrebbe un pannello con i veicoli ammessi. Qui il pannello dà solo la distanza."
4145:
  title: "Passo carrabile"
  explanation: "Il passo carrabile è il punto dove i veicoli entrano ed escono da una proprietà accanto alla strada, come un garage. Lì davanti la sosta è sempre vietata; puoi fare una breve fermata, se non blocchi nessuno. Il cartello è valido solo se riporta l’ente che ha dato l’autorizzazione, il numero e l’anno."
  law: [Reg 120, CdS 158]
  corrections:
    19987: "Garage e cancelli esistono anche fuori città: puoi trovare il passo carrabile pure sulle strade extraurbane."
    19988: "L’ingresso deve restare libero anche di notte: davanti a un passo carrabile non sosti mai."
    19989: "Il divieto vale anche di giorno, perché i veicoli devono poter entrare e uscire a ogni ora."
    19990: "Il cartello non riserva il posto a qualcuno: serve a tenere libero l’ingresso da ogni veicolo."
    19991: "Un’ambulanza fuori servizio segue le regole di tutti: non può sostare davanti al passo carrabile."
4146:
  title: "Sosta riservata a persone con disabilità"
  explanation: "È un segnale di prescrizione: un divieto di sosta con una sola eccezione. Possono sostare i veicoli al servizio di persone con disabilità (nei quiz «persone invalide») che hanno il contrassegno. Per tutti gli altri la sosta è vietata."
  law: [Reg 120, CdS 188, CdS 158]
  corrections:
    19996: "Il simbolo accanto alla P è una sedia a rotelle: il posto è per chi ha il contrassegno di disabilità, non per gli scuolabus."
    19997: "A essere riservato è un posto per parcheggiare, non una corsia per viaggiare."
    19998: "È il contrario: i veicoli delle persone con disabilità sono gli unici che possono sostare proprio lì."
    19999: "La zona resta aperta al traffico. Il segnale riserva soltanto uno spazio di sosta."
    20000: "In quella strada possono passare tutti. È la sosta in quel punto a essere riservata alle persone con disabilità."
    20001: "Moto e ciclomotori non fanno eccezione: lo spazio va lasciato a chi ha il contrassegno di disabilità."
    20002: "Pagare il parchimetro non serve: per sostare qui ci vuole il contrassegno per le persone con disabilità."
4147:
  title: "Sosta regolata a orari"
  explanation: "Il cartello regola la sosta in base all’ora. Accanto al disco leggi quando è vietata: dalle 7 alle 9 e dalle 17 alle 20. Accanto alla P leggi quando è permessa: dalle 9 alle 17 e dalle 20 alle 7."
  law: [Reg 120]
  corrections:
    20009: "La sosta notturna finisce alle 7, non alle 8: dalle 7 alle 9 c’è il divieto."
    20010: "Nel cartello non c’è il simbolo del disco orario. Ci sono solo le ore in cui puoi o non puoi sostare."
    20011: "Il disco ha una sola barra: dalle 17 alle 20 è vietata la sosta, ma puoi fare una breve fermata."
    20012: "La fascia dalle 7 alle 9 è scritta accanto al divieto. Al mattino puoi parcheggiare di nuovo dalle 9."
    20013: "Manca il simbolo del carro attrezzi: il cartello vieta la sosta in certe ore, ma da solo non prevede la rimozione."
4148:
  title: "Divieto di sosta temporaneo"
  explanation: "È il divieto di sosta temporaneo, usato in città nelle strade che vengono pulite con la macchina spazzatrice. Non puoi sostare nei giorni e nelle ore della pulizia, scritti sul cartello: il veicolo verrebbe portato via. Negli altri momenti questo divieto non vale."
  law: [Reg 120, CdS 159]
  corrections:
    20018: "Il mezzo disegnato ha una spazzola: pulisce la strada, non toglie la neve. Quando passa, la sosta è vietata."
    20019: "La spazzatrice mostra il motivo del divieto. A non poter sostare sono gli altri veicoli, compreso il tuo."
    20020: "In quegli orari i mezzi di pulizia lavorano. Sono gli altri veicoli che devono lasciare libera la strada."
    20021: "Il cartello non segnala un deposito: dice in quali giorni e ore non puoi sostare perché puliscono la strada."
4149:
  title: "Divieto ad autotreni e autoarticolati"
  explanation: "Il disco bianco con il bordo rosso vieta il transito, e i disegni sotto dicono a chi: autotreni e autoarticolati. Solo queste due categorie restano fuori. Tutti gli altri veicoli possono passare."
  law: [Reg 104, Reg 83]
  corrections:
    20027: "Per i veicoli disegnati questa strada è vietata, non obbligatoria. Un obbligo di direzione avrebbe il disco blu."
    20028: "In alto non c’è la P del parcheggio, ma il divieto di transito: i mezzi disegnati non possono entrare."
    20029: "Manca la parola «eccetto»: il divieto vale proprio per i veicoli disegnati, e gli altri passano."
    20030: "Il disco è bianco al centro, quindi vieta il transito: autotreni e autoarticolati non possono nemmeno entrare."
    20031: "Il divieto di sosta ha il fondo blu e una barra. Questo è un divieto di transito per i due mezzi disegnati."
    20032: "La strada non è riservata ad autotreni e autoarticolati: è aperta a tutti tranne che a loro."
