19521:
  explanation: "Anche la bicicletta è un veicolo, quindi resta fuori. Qui si passa solo a piedi."
19522:
  explanation: "Il motore non conta: il divieto ferma anche le biciclette e i carri tirati da animali."
19523:
  explanation: "Non puoi entrare nemmeno per parcheggiare o scaricare merci. Un’eccezione vale solo se è scritta su un pannello."
19524:
  explanation: "La strada è chiusa ai veicoli in tutte e due le direzioni. Il segnale che blocca solo l’ingresso è il senso vietato."
19525:
  explanation: "In un senso unico si viaggia in una direzione. Qui i veicoli non possono viaggiare in nessuna delle due."
19526:
  explanation: "Le auto elettriche non hanno un permesso speciale: la strada è chiusa a ogni veicolo, con qualsiasi motore."
19527:
  explanation: "I segnali di pericolo sono triangoli. Questo disco con il bordo rosso è un divieto."
19528:
  explanation: "Questo disco non esiste con una barra rossa. I segnali di fine divieto sono bianchi con una barra nera."
19536:
  explanation: "Anche una moto, entrando da qui, andrebbe contromano. Deve usare l’ingresso dall’altra parte."
19537:
  explanation: "Essere piccoli non dà il diritto di entrare: da questo lato la strada è chiusa anche ai ciclomotori."
19538:
  explanation: "In quella strada i veicoli circolano, ma nella direzione opposta alla tua. È vietato solo entrare da qui."
19539:
  explanation: "Lo trovi sulle carreggiate a senso unico, dal lato dell’uscita. Con il doppio senso potresti entrare da tutte e due le parti."
19540:
  explanation: "Questo disco ti vieta di entrare. Il divieto di sosta è diverso: ha il fondo blu e una barra rossa."
19541:
  explanation: "La fascia bianca su fondo rosso vieta l’ingresso. Nel divieto di sorpasso vedi due auto affiancate."
19542:
  explanation: "La strada è a senso unico per tutti: nemmeno chi abita lì può entrare da questo lato."
19543:
  explanation: "Il senso vietato vale 24 ore su 24, anche in città. L’orario dalle 8 alle 20 è quello del divieto di sosta."
19544:
  explanation: "È il senso vietato, che chiude una sola direzione. Il divieto di transito è bianco con il bordo rosso e le chiude tutte e due."
19551:
  explanation: "Il divieto vale anche per chi guida una moto. Un’auto può sorpassare una moto, ma non il contrario."
19552:
  explanation: "Le due auto affiancate mostrano un sorpasso vietato. Il segnale non riserva nessuna corsia a chi va piano."
19553:
  explanation: "Rispettare la striscia non basta: qui un’auto non si sorpassa, anche se nella tua metà della strada c’è spazio."
19554:
  explanation: "La bicicletta è senza motore, quindi una moto può sorpassarla anche dopo questo segnale."
19555:
  explanation: "Il divieto viene dal segnale, non dalla striscia. Un’auto non può sorpassarne un’altra, anche se la linea è tratteggiata o manca."
19562:
  explanation: "Con l’auto devi restare dietro l’autocarro. Tra i veicoli a motore puoi sorpassare solo moto e ciclomotori."
19563:
  explanation: "Puoi trovarlo su ogni tipo di strada, anche in città: si mette dove sorpassare è pericoloso."
19564:
  explanation: "Ci sono delle eccezioni: moto, ciclomotori e veicoli senza motore si possono sorpassare."
19565:
  explanation: "Le auto possono passare, ma senza sorpassarsi. Il disco che chiude la strada alle auto ne mostra una sola, vista di fronte."
19566:
  explanation: "La precedenza nei sensi unici alternati si indica con due frecce opposte. Le due auto indicano un divieto di sorpasso."
19567:
  explanation: "Conta il veicolo che hai davanti: un autobus non si può sorpassare, neppure in moto."
19574:
  explanation: "Un’auto elettrica è un autoveicolo come gli altri: qui devi restarle dietro."
19575:
  explanation: "La strettoia è annunciata da un triangolo di pericolo. Questo disco con due auto vieta il sorpasso."
19576:
  explanation: "Un trattore è un veicolo a motore e non è tra le eccezioni. Anche se è lento, non puoi sorpassarlo."
19577:
  explanation: "Ruspe e altri mezzi da cantiere hanno un motore, quindi non puoi sorpassarli. L’eccezione è solo per moto e ciclomotori."
19578:
  explanation: "La lentezza non cancella il divieto. Conta il tipo di veicolo: tra quelli a motore superi solo moto e ciclomotori."
19579:
  explanation: "La freccia a destra non ti dà il permesso di sorpassare. Se davanti hai un’auto, aspetta che abbia svoltato."
19586:
  explanation: "È il contrario: tra un veicolo e l’altro devono esserci 70 metri o più."
19587:
  explanation: "La distanza la tiene chi sta dietro. Chi è davanti non deve accelerare per allontanarsi."
19588:
  explanation: "I 70 metri sono una distanza minima, non massima. Valgono anche dove il sorpasso è permesso."
19589:
  explanation: "Le auto possono continuare a passare. I 70 metri sono lo spazio da lasciare dal veicolo davanti."
19590:
  explanation: "Accanto al 70 c’è la «m» di metri: è una distanza tra veicoli, non una velocità."
19591:
  explanation: "Le due auto del disegno non sono legate da un cavo. Il numero dice quanto devono stare lontane, come minimo."
19598:
  explanation: "Il numero è la velocità massima: 80 chilometri all’ora. Il segnale della distanza minima mostra due auto e la lettera «m»."
19599:
  explanation: "Il limite vale per ogni veicolo: anche in moto non puoi andare oltre gli 80 km/h."
19600:
  explanation: "Il bordo rosso dà un ordine, non un consiglio. La velocità consigliata è scritta in un quadrato blu."
19601:
  explanation: "Il limite resta anche mentre sorpassi. Se 80 km/h non bastano per farlo, rinuncia al sorpasso."
19602:
  explanation: "Il numero è una velocità, non un peso. Nei limiti di massa trovi la «t» di tonnellate."
19603:
  explanation: "Questo è un limite massimo. Quello minimo ha il numero bianco su un disco blu."
19604:
  explanation: "I veicoli più lenti possono passare: è vietato superare gli 80 km/h, non restare sotto."
19611:
  explanation: "Devono rispettarlo tutti i veicoli, non solo gli autoveicoli: per esempio anche le moto."
19612:
  explanation: "Non sei obbligato ad arrivare a 80 km/h. Il bordo rosso indica la velocità da non superare."
19613:
  explanation: "Il segnale non assegna corsie ai veicoli lenti. Dice solo che nessuno può andare oltre gli 80 km/h."
19614:
  explanation: "Il limite comincia proprio al cartello. Sono i segnali di pericolo che di solito stanno 150 metri prima."
19615:
  explanation: "La massa non c’entra: senza la «t», il numero nel disco è la velocità massima in km/h."
19616:
  explanation: "Senza un pannello con gli orari, il limite vale tutto il giorno e tutta la notte."
19622:
  explanation: "Non puoi suonare ogni volta che vuoi farti notare. Serve un pericolo immediato, oppure un ferito o un malato grave a bordo."
19623:
  explanation: "Il clacson è vietato anche di giorno: senza un pannello con gli orari, il segnale vale sempre."
19624:
  explanation: "La tromba rappresenta il clacson, non la sirena dei pompieri. Il segnale ti vieta di suonare."
19625:
  explanation: "Il segnale non parla della larghezza della strada: apre una zona dove il clacson è vietato."
19626:
  explanation: "Un ingorgo non è un pericolo immediato. In coda devi aspettare senza suonare."
19627:
  explanation: "Qui la barra rossa sulla tromba significa «non suonare»: il divieto comincia, non finisce."
19636:
  explanation: "Il rimorchio leggero non cambia nulla: l’autocarro supera le 3,5 tonnellate e deve restare dietro anche a una moto."
19637:
  explanation: "L’autocaravan trasporta persone, quindi può sorpassare anche se pesa più di 3,5 tonnellate."
19638:
  explanation: "Per gli autocarri oltre 3,5 tonnellate qui non ci sono eccezioni tra i veicoli a motore: neanche la moto si può sorpassare."
19639:
  explanation: "Il disegno mostra un camion che non deve sorpassare. Per le auto non cambia nulla: gli autocarri si sorpassano a sinistra."
19640:
  explanation: "L’autosnodato è un autobus lungo, piegabile al centro. Porta persone, quindi questo divieto non lo riguarda."
19641:
  explanation: "Anche con 6 tonnellate un camper resta un veicolo per persone: può sorpassare."
19642:
  explanation: "Il divieto scatta sopra le 3,5 tonnellate. Un autocarro da 3 tonnellate è libero di sorpassare."
19643:
  explanation: "I veicoli per persone, come gli autobus, sono esclusi a qualsiasi peso. Il divieto è per gli altri mezzi oltre 3,5 tonnellate."
19650:
  explanation: "I veicoli a motore passano. Restano fuori solo quelli tirati da animali, come il carro del disegno."
19651:
  explanation: "Carri e carrozze non possono passare a nessuna ora, né in città né fuori."
19652:
  explanation: "Il tipo di ruote non conta: se lo tira un animale, il veicolo non passa nemmeno con le gomme."
19653:
  explanation: "Il bordo rosso vieta, non riserva: i carri tirati da animali sono proprio quelli che non possono entrare."
19654:
  explanation: "Un carretto spinto a mano può passare. Nel disegno il carro è tirato da un cavallo, non da una persona."
19655:
  explanation: "Biciclette e carretti a mano sono senza motore, ma passano. Il divieto è solo per i veicoli tirati da animali."
19661:
  explanation: "I ciclomotori passano: il disegno mostra una persona che cammina, e il divieto è solo per lei."
19662:
  explanation: "I pedoni non possono passare neanche di notte: senza pannelli, il divieto dura 24 ore."
19663:
  explanation: "Il segnale non indica un parco giochi: chiude la strada a chi va a piedi."
19664:
  explanation: "I pedoni qui non possono camminare su nessun lato, né a sinistra né a destra."
19665:
  explanation: "Il percorso pedonale ha il disco blu. Con il fondo bianco e il bordo rosso, i pedoni restano fuori."
19673:
  explanation: "Sul segnale non c’è un orario, quindi le biciclette restano fuori 24 ore su 24."
19674:
  explanation: "Di notte il divieto non si interrompe: in bici non passi a nessuna ora."
19675:
  explanation: "Il disegno è una bicicletta, quindi le moto passano. Nel divieto per le moto vedi anche il motociclista."
19676:
  explanation: "Il ciclomotore va a motore e può passare. Il segnale ferma solo i veicoli a pedali."
19677:
  explanation: "Il bordo rosso esclude le biciclette. La pista riservata ha il disco blu, e non è aperta ai ciclomotori."
19678:
  explanation: "Un parcheggio si riconosce dalla P bianca su fondo blu. Questo disco vieta di passare in bicicletta."
19684:
  explanation: "Il veicolo disegnato dentro il bordo rosso è quello vietato: le moto non passano."
19685:
  explanation: "Anche biciclette e ciclomotori hanno due ruote, ma possono passare. Sono esclusi solo i motocicli."
19686:
  explanation: "Non c’è una soglia di cilindrata: resta fuori anche una moto di 125 cm³ o meno."
19687:
  explanation: "Una moto con il tetto e la struttura di protezione resta un motociclo, quindi non può passare."
19688:
  explanation: "Il ciclomotore è una categoria diversa dal motociclo: con questo segnale può passare."
19689:
  explanation: "I quadricicli hanno quattro ruote e non sono motocicli. Per loro la strada è aperta."
19690:
  explanation: "La forma rotonda con il bordo rosso indica un divieto, qui per le moto. Un pericolo si segnala con un triangolo."
19691:
  explanation: "Il segnale non indica una pista per le moto. Dice soltanto che su questa strada non possono entrare."
19697:
  explanation: "Il carretto non indica un mercato o una strada per venditori. È il tipo di veicolo che qui non può passare."
19698:
  explanation: "I veicoli a motore passano a ogni ora. Il divieto è per i carretti a mano e non dipende dal mercato."
19699:
  explanation: "Non è un triangolo che avvisa di un pericolo: è un disco che vieta la strada ai carretti a mano."
19700:
  explanation: "Vale solo per i veicoli a braccia, e vale sempre: gli orari del mercato non c’entrano."
19701:
  explanation: "Nel disegno il carretto è spinto da una persona. Per i carri tirati da animali c’è un altro segnale, con il cavallo."
19702:
  explanation: "Una moto spinta a mano non diventa un veicolo a braccia. Questo divieto non la riguarda."
19709:
  explanation: "Per questo segnale i quadricicli a motore, come le minicar, sono trattati come le auto: restano fuori."
19710:
  explanation: "Il divieto non dipende da quanto inquina il motore: riguarda ogni autoveicolo, con o senza catalizzatore."
19711:
  explanation: "Il taxi è un’autovettura e non può passare. Servirebbe un pannello con un’eccezione per i taxi."
19712:
  explanation: "Il divieto comprende anche i motoveicoli a tre ruote. Passano invece moto e ciclomotori a due ruote."
19713:
  explanation: "Il disegno è un’auto, ma indica tutti gli autoveicoli. Anche l’autobus lo è, quindi non passa."
19714:
  explanation: "Gli autocarri sono autoveicoli: la strada è chiusa anche a loro, leggeri o pesanti."
19721:
  explanation: "Di linea o turistico, è sempre un autobus: qui non può passare."
19722:
  explanation: "Il bordo rosso tiene fuori gli autobus, non riserva loro una corsia."
19723:
  explanation: "Un’area di sosta avrebbe la P su fondo blu. Questo disco chiude la strada agli autobus, anche turistici."
19724:
  explanation: "Anche lo scuolabus è un autobus. Senza un pannello di eccezione deve restare fuori."
19725:
  explanation: "L’autocaravan è un camper, non un autobus: può passare."
19726:
  explanation: "Vale anche la domenica e nei festivi. Per limitarlo ai feriali servirebbe il pannello con i due martelli."
19731:
  explanation: "Con 3 tonnellate a pieno carico l’autocarro è sotto la soglia di 3,5: può passare."
19732:
  explanation: "Conta la massa, non la carrozzeria. Un furgone chiuso fino a 3,5 tonnellate passa."
19733:
  explanation: "Il cassone aperto non è un’eccezione: oltre le 3,5 tonnellate a pieno carico l’autocarro resta fuori."
19734:
  explanation: "I veicoli per persone, come autobus e camper, sono esclusi da questo divieto e passano anche oltre le 3,5 tonnellate."
19735:
  explanation: "Un autotreno per le merci sopra le 3,5 tonnellate è proprio uno dei veicoli che il segnale ferma."
19741:
  explanation: "Un autocarro da 7,5 tonnellate supera le 6,5 scritte nel disegno, quindi non può passare."
19742:
  explanation: "Il simbolo del camion esclude dal divieto i veicoli per persone: passano anche sopra le 6,5 tonnellate."
19743:
  explanation: "Un veicolo a uso speciale, come un’autogru, non serve a trasportare persone. Sopra le 6,5 tonnellate resta fuori."
19744:
  explanation: "Il numero non annuncia una bilancia per camion: è la massa a pieno carico oltre la quale gli autocarri non passano."
19745:
  explanation: "Un autobus passa anche se supera le 10 tonnellate: questo divieto non riguarda chi trasporta persone."
19751:
  explanation: "Il caravan, cioè la roulotte, è un rimorchio: l’auto che lo traina non può passare."
19752:
  explanation: "Conta il rimorchio, non quello che trasporti. Il divieto vale anche per un’auto con la roulotte."
19753:
  explanation: "Gli autocarri lenti sono segnalati da un pannello con un camion in salita. Questo disco vieta di passare con un rimorchio."
19754:
  explanation: "Il segnale non fissa una distanza: gli autotreni hanno un rimorchio, quindi non possono proprio entrare."
19755:
  explanation: "Anche quello per la barca è un rimorchio, quindi l’auto resta fuori. Passerebbe con un carrello appendice."
19763:
  explanation: "Il trattore è dentro un bordo rosso: le macchine agricole sono proprio i veicoli vietati."
19764:
  explanation: "Anche i rimorchi agricoli sono macchine agricole. Il segnale non fa eccezioni per quelli leggeri."
19765:
  explanation: "Il trattore stradale è il camion che tira un semirimorchio, non un mezzo agricolo. Può passare."
19767:
  explanation: "Davanti agli accessi privati trovi il passo carrabile. Questo disco si mette dove le macchine agricole non devono entrare."
19768:
  explanation: "Puoi incontrarlo sulle normali strade pubbliche, ovunque si vogliano tenere fuori i trattori."
19769:
  explanation: "Una fiera non sospende il divieto: le macchine agricole restano fuori tutti i giorni."
19772:
  explanation: "La carne è un alimento, non una merce pericolosa: chi la trasporta può passare."
19773:
  explanation: "Il GPL che fa andare il motore non è un carico. Il divieto riguarda le merci pericolose trasportate."
19774:
  explanation: "Il riquadro arancione indica un carico pericoloso, non un telone. Un autocarro telonato con merci normali passa."
19775:
  explanation: "«Deperibili» vuol dire che si rovinano presto, come latte e frutta. Non sono merci pericolose e possono passare."
19776:
  explanation: "Avere il frigorifero non rende pericoloso un furgone. Resta fuori solo chi ha un carico pericoloso."
19781:
  explanation: "Il segnale non parla di sorpasso: chi trasporta esplosivi non può nemmeno entrare in questa strada."
19782:
  explanation: "Non è un invito a fare attenzione: è un divieto. I veicoli carichi di esplosivo qui non devono passare."
19783:
  explanation: "Il divieto riguarda tutti e due i carichi: basta che il prodotto prenda fuoco facilmente, anche se non esplode."
19784:
  explanation: "Il carico infiammabile è vietato anche se viaggia su un veicolo trainato: il rischio è lo stesso."
19789:
  explanation: "Le sostanze che inquinano l’acqua non possono passare su nessun veicolo, rimorchi compresi."
19790:
  explanation: "Le onde rappresentano l’acqua da proteggere dai carichi inquinanti. L’allagamento si segnala con un pannello rettangolare."
19791:
  explanation: "Il segnale non dice che la strada è bagnata: vieta i carichi che potrebbero inquinare l’acqua."
19792:
  explanation: "È un divieto di transito, non di sosta, e riguarda solo chi porta sostanze che inquinano l’acqua."
19793:
  explanation: "Una cisterna vuota non trasporta sostanze inquinanti, quindi può passare."
19800:
  explanation: "I 2,30 metri non sono lo spazio tra due veicoli: sono la larghezza massima di quello che guidi."
19801:
  explanation: "Il limite vale anche senza motore: un carro più largo di 2,30 metri non passa."
19802:
  explanation: "Gli autobus non fanno eccezione: se sono più larghi di 2,30 metri devono cambiare strada."
19803:
  explanation: "La misura si riferisce al veicolo. La strettoia, se c’è, è un po’ più larga del numero scritto."
19804:
  explanation: "Sia la motrice sia il rimorchio devono stare entro 2,30 metri di larghezza."
19805:
  explanation: "Il numero dice quanto può essere largo il veicolo, non quanto è larga la strada."
19812:
  explanation: "Le punte stanno sopra e sotto il numero: il limite riguarda l’altezza, non la lunghezza."
19813:
  explanation: "I 3,50 metri sono l’altezza massima del veicolo. Il passaggio è più alto, per lasciare un margine."
19814:
  explanation: "Un ponte è basso a qualsiasi ora: il limite di altezza vale sempre, anche in città."
19815:
  explanation: "L’altezza si misura dalla strada, non dal cassone. Autocarro e carico insieme non devono superare 3,50 metri."
19816:
  explanation: "Il numero non riguarda lo spazio dal veicolo davanti: dice quanto può essere alto il tuo."
19823:
  explanation: "Il camion è solo un esempio: il limite di 10 metri vale anche per chi trasporta persone."
19824:
  explanation: "Le frecce misurano il veicolo da un capo all’altro. Non indicano lo spazio da chi ti segue."
19825:
  explanation: "Non c’è nessun parcheggio: il disco chiude la strada ai veicoli più lunghi di 10 metri."
19826:
  explanation: "I 10 metri sono la lunghezza massima di un veicolo, non uno spazio da lasciare libero per i sorpassi."
19827:
  explanation: "Auto e caravan si misurano insieme: se il totale supera i 10 metri, non passano."
19828:
  explanation: "Trasportare persone non è un’eccezione: un autosnodato più lungo di 10 metri resta fuori."
19829:
  explanation: "Il segnale della distanza mostra due veicoli. Qui ce n’è uno solo, perché il limite è sulla sua lunghezza."
19835:
  explanation: "Se un solo asse porta più di 7 tonnellate, il veicolo intero pesa ancora di più: non può passare."
19836:
  explanation: "Il limite di peso protegge ponti e strade a ogni ora: vale anche di notte, in città e fuori."
19837:
  explanation: "Qui conta solo il peso: anche un autobus resta fuori, se supera le 7 tonnellate."
19838:
  explanation: "Nel disco non c’è un camion: il limite di 7 tonnellate vale per tutti, anche per chi trasporta persone."
19839:
  explanation: "La «t» significa tonnellate: il limite è sul peso, non sui metri di lunghezza."
19845:
  explanation: "Andare piano non basta: con più di 2,5 tonnellate su un asse il veicolo non può passare."
19846:
  explanation: "Il limite riguarda il singolo asse, non tutto l’autocarro. Con 2 tonnellate per asse si passa, anche se il totale è 4."
19847:
  explanation: "Le ruote doppie sono solo nel disegno: il limite vale per ogni veicolo, anche con ruote singole."
19848:
  explanation: "Il limite per asse non ha orari: anche in città devi rispettarlo giorno e notte."
19849:
  explanation: "Non conta la massa a pieno carico scritta sui documenti. Conta il peso reale sull’asse più carico."
19855:
  explanation: "Il via libera chiude divieti e obblighi. La fine di un cantiere si indica con il segnale dei lavori e il pannello di fine."
19856:
  explanation: "Le prescrizioni finiscono per tutti i veicoli, non solo per autobus e taxi."
19857:
  explanation: "Fa parte dei segnali di prescrizione: non dà un’informazione sui luoghi, ma chiude i divieti precedenti."
19858:
  explanation: "All’uscita di un centro abitato trovi il suo nome barrato in rosso. Questo disco segna la fine delle prescrizioni."
19859:
  explanation: "Qui finiscono divieti e obblighi, non un pericolo. Per quello si usa il triangolo con il pannello di fine."
19866:
  explanation: "Il 50 è barrato: il segnale toglie un limite, non lo mette. Un limite in vigore ha il bordo rosso."
19867:
  explanation: "Quel divieto finisce proprio qui. Puoi superare i 50 km/h, entro il limite generale della strada."
19868:
  explanation: "Qui finisce un limite massimo. La fine del minimo è un disco blu con la barra rossa."
19869:
  explanation: "Il 50 barrato è una velocità, non una distanza in metri: finisce il limite di 50 km/h."
19870:
  explanation: "Il segnale non dice quale corsia usare. Toglie soltanto il limite massimo di 50 km/h."
19871:
  explanation: "La velocità consigliata sta in un quadrato blu. Il disco bianco barrato di nero chiude un limite massimo."
19879:
  explanation: "Il disegno mostra due auto, ma il divieto di sorpasso finisce per tutti i veicoli."
19880:
  explanation: "Due auto affiancate rappresentano il sorpasso: è quel divieto a finire, non un divieto di transito."
19881:
  explanation: "La barra nera toglie un divieto, quello di sorpasso. Non vieta di viaggiare in file parallele."
19882:
  explanation: "Nella fine del limite di velocità è barrato un numero. Qui sono barrate due auto: torna possibile il sorpasso."
19883:
  explanation: "Le due auto non sono parcheggiate ai lati della strada: una supera l’altra. Finisce il divieto di sorpasso."
19884:
  explanation: "La distanza di sicurezza va tenuta sempre. Qui termina solo il divieto di sorpasso."
19885:
  explanation: "Per le auto la sosta in seconda fila resta vietata. Il segnale riguarda il sorpasso, che da qui torna permesso."
19891:
  explanation: "Il segnale non chiude la strada a nessuno: permette di nuovo il sorpasso ai mezzi pesanti per le merci."
19892:
  explanation: "La posizione dei veicoli nel disegno non cambia le regole: con l’auto sorpassi un autocarro a sinistra."
19893:
  explanation: "Per gli autobus quel divieto non è mai iniziato, perché trasportano persone. Finisce per i veicoli merci oltre 3,5 tonnellate."
19894:
  explanation: "Un disco bianco con la barra nera segna la fine di un divieto. Non annuncia un pericolo."
19895:
  explanation: "Un autocarro da 7 tonnellate supera le 3,5, quindi il segnale lo riguarda: da qui può tornare a sorpassare."
19903:
  explanation: "Anche in un senso unico il divieto vale solo dalla parte del cartello: se è a sinistra, non riguarda il lato destro."
19904:
  explanation: "La freccia verso l’alto significa «inizio»: la sosta è vietata dopo il cartello, non prima."
19905:
  explanation: "Con una sola barra è vietata la sosta, e la fermata resta permessa. Il divieto di fermata ha una X rossa."
19906:
  explanation: "Il divieto di sosta riguarda ogni veicolo: qui non puoi lasciare nemmeno la moto o il ciclomotore."
19907:
  explanation: "La rimozione non è automatica. Scatta, per esempio, se c’è il pannello con il carro attrezzi o se crei un grave intralcio."
19908:
  explanation: "Qui la sosta è vietata, non a pagamento. Dove si paga trovi la P su fondo blu con le tariffe."
19909:
  explanation: "Abitare nella via non dà il diritto di sostare. Un’eccezione per i residenti deve essere scritta su un pannello."
19910:
  explanation: "Il biglietto del parchimetro vale nei parcheggi a pagamento. Dove c’è il divieto, pagare non ti permette di sostare."
19920:
  explanation: "Fuori città il divieto continua tutta la notte. Solo sulle strade urbane, senza pannelli, finisce alle 20."
19921:
  explanation: "Avere due ruote non è un’eccezione: la sosta è vietata anche a moto, ciclomotori e biciclette."
19922:
  explanation: "Anche se occupa poco spazio, un quadriciclo deve rispettare il divieto di sosta come un’auto."
19923:
  explanation: "Gli orari sono scambiati: in città, senza pannelli, la sosta è vietata di giorno, dalle 8 alle 20."
19924:
  explanation: "Il disco orario si usa dove puoi sostare per un tempo limitato. Questo segnale, invece, vieta la sosta."
19925:
  explanation: "Le due frecce dicono che il divieto vale prima e dopo il cartello. Per dire che vale a ogni ora si scrive «0-24»."
19926:
  explanation: "Lasciare l’auto in doppia fila è già vietato ovunque. Non servono né un segnale né un pannello."
19934:
  explanation: "Far salire o scendere qualcuno è una fermata, non una sosta: con questo segnale puoi farlo."
19935:
  explanation: "Sulle strade extraurbane, se non ci sono pannelli, non puoi sostare né di giorno né di notte."
19936:
  explanation: "Il divieto copre solo il lato dove sta il cartello. Per l’altro lato serve un secondo segnale."
19937:
  explanation: "Gli autobus potrebbero sostare solo con il pannello «eccetto». Da solo, il segnale vale anche per loro."
19938:
  explanation: "Il ciclomotore è un veicolo come gli altri: qui puoi fermarlo un momento, ma non parcheggiarlo."
19942:
  explanation: "Con la X sono vietate sia la sosta sia la fermata. La fermata è permessa quando la barra è una sola."
19943:
  explanation: "Il divieto di fermata vale giorno e notte anche in città. È il divieto di sosta che lì va dalle 8 alle 20."
19944:
  explanation: "Accostare per far salire o scendere qualcuno è proprio una fermata: qui non puoi farlo."
19945:
  explanation: "La fermata è vietata anche se la strada è libera e non dai fastidio a nessuno."
19953:
  explanation: "Dove non puoi fermarti un momento, non puoi nemmeno parcheggiare: è vietata anche la sosta."
19954:
  explanation: "Il divieto di fermata riguarda tutti i veicoli, quindi anche gli autobus."
19955:
  explanation: "Nemmeno un taxi può fermarsi qui per prendere o lasciare un cliente."
19956:
  explanation: "Non annuncia un divieto più avanti: vieta fermata e sosta già dal punto in cui si trova."
19957:
  explanation: "Senza pannelli vale sette giorni su sette, comprese le domeniche e le feste."
19958:
  explanation: "Anche i pochi secondi per far scendere un passeggero sono vietati. Prosegui fino a dove il divieto finisce."
19959:
  explanation: "La X non cancella il divieto di sosta: aggiunge anche quello di fermata. La fine si indica con un pannello."
19978:
  explanation: "La P sta per «parcheggio», non per «pronto soccorso»: seguendo la freccia trovi dove lasciare il veicolo."
19979:
  explanation: "La freccia ti porta a un parcheggio che puoi usare. Nel cartello non c’è nessun simbolo di divieto."
19980:
  explanation: "In quella direzione la sosta è permessa: tra 300 metri c’è un’area fatta apposta."
19981:
  explanation: "Un parcheggio riservato avrebbe un pannello con i veicoli ammessi. Qui il pannello dà solo la distanza."
19987:
  explanation: "Garage e cancelli esistono anche fuori città: puoi trovare il passo carrabile pure sulle strade extraurbane."
19988:
  explanation: "L’ingresso deve restare libero anche di notte: davanti a un passo carrabile non sosti mai."
19989:
  explanation: "Il divieto vale anche di giorno, perché i veicoli devono poter entrare e uscire a ogni ora."
19990:
  explanation: "Il cartello non riserva il posto a qualcuno: serve a tenere libero l’ingresso da ogni veicolo."
19991:
  explanation: "Un’ambulanza fuori servizio segue le regole di tutti: non può sostare davanti al passo carrabile."
19996:
  explanation: "Il simbolo accanto alla P è una sedia a rotelle: il posto è per chi ha il contrassegno di disabilità, non per gli scuolabus."
19997:
  explanation: "A essere riservato è un posto per parcheggiare, non una corsia per viaggiare."
19998:
  explanation: "È il contrario: i veicoli delle persone con disabilità sono gli unici che possono sostare proprio lì."
19999:
  explanation: "La zona resta aperta al traffico. Il segnale riserva soltanto uno spazio di sosta."
20000:
  explanation: "In quella strada possono passare tutti. È la sosta in quel punto a essere riservata alle persone con disabilità."
20001:
  explanation: "Moto e ciclomotori non fanno eccezione: lo spazio va lasciato a chi ha il contrassegno di disabilità."
20002:
  explanation: "Pagare il parchimetro non serve: per sostare qui ci vuole il contrassegno per le persone con disabilità."
20009:
  explanation: "La sosta notturna finisce alle 7, non alle 8: dalle 7 alle 9 c’è il divieto."
20010:
  explanation: "Nel cartello non c’è il simbolo del disco orario. Ci sono solo le ore in cui puoi o non puoi sostare."
20011:
  explanation: "Il disco ha una sola barra: dalle 17 alle 20 è vietata la sosta, ma puoi fare una breve fermata."
20012:
  explanation: "La fascia dalle 7 alle 9 è scritta accanto al divieto. Al mattino puoi parcheggiare di nuovo dalle 9."
20013:
  explanation: "Manca il simbolo del carro attrezzi: il cartello vieta la sosta in certe ore, ma da solo non prevede la rimozione."
20018:
  explanation: "Il mezzo disegnato ha una spazzola: pulisce la strada, non toglie la neve. Quando passa, la sosta è vietata."
20019:
  explanation: "La spazzatrice mostra il motivo del divieto. A non poter sostare sono gli altri veicoli, compreso il tuo."
20020:
  explanation: "In quegli orari i mezzi di pulizia lavorano. Sono gli altri veicoli che devono lasciare libera la strada."
20021:
  explanation: "Il cartello non segnala un deposito: dice in quali giorni e ore non puoi sostare perché puliscono la strada."
20027:
  explanation: "Per i veicoli disegnati questa strada è vietata, non obbligatoria. Un obbligo di direzione avrebbe il disco blu."
20028:
  explanation: "In alto non c’è la P del parcheggio, ma il divieto di transito: i mezzi disegnati non possono entrare."
20029:
  explanation: "Manca la parola «eccetto»: il divieto vale proprio per i veicoli disegnati, e gli altri passano."
20030:
  explanation: "Il disco è bianco al centro, quindi vieta il transito: autotreni e autoarticolati non possono nemmeno entrare."
20031:
  explanation: "Il divieto di sosta ha il fondo blu e una barra. Questo è un divieto di transito per i due mezzi disegnati."
20032:
  explanation: "La strada non è riservata ad autotreni e autoarticolati: è aperta a tutti tranne che a loro."
