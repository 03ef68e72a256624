4349:
  title: "Distanza"
  explanation: "Un pannello completa il significato del segnale che ha sopra. Questo, con una misura e senza frecce, dice quanta strada manca: 320 metri oppure 3,8 chilometri. Dopo quella distanza comincia il pericolo, inizia l’obbligo o il divieto, oppure arrivi al luogo indicato."
  law: [Reg 83]
  corrections:
    22011: "I 320 metri sono la strada che manca al punto segnalato, non quella che hai già percorso."
    22012: "La pendenza si scrive in percentuale. Metri e chilometri dicono quanto è lontano il punto segnalato."
    22013: "I 320 metri si contano dal cartello al punto segnalato. Non riguardano lo spazio tra te e un altro veicolo."
    22014: "La misura si prende lungo la strada, non da un lato all’altro: è la distanza da ciò che il segnale annuncia."
    22015: "Senza frecce il pannello dice tra quanto inizia il pericolo. Per dire quanto è lungo servono due frecce ai lati."
4350:
  title: "Estesa"
  explanation: "La misura tra due frecce è l’estesa, cioè la lunghezza del tratto in cui vale il segnale. Può essere in metri (380 m) o in chilometri (2,8 km). Trovi il pannello sotto i segnali di pericolo, di obbligo e di divieto. Sotto la doppia curva, per esempio, dice che le curve pericolose continuano per 380 metri."
  law: [Reg 83]
  corrections:
    22021: "Le frecce non ti ordinano di andare diritto: dicono che il segnale sopra vale per 380 metri."
    22022: "La pioggia e la distanza di sicurezza non c’entrano. I 380 metri sono la lunghezza del tratto segnalato."
    22023: "Con le due frecce il pannello dice quanto dura il pericolo. Quanto manca al suo inizio lo dice quello senza frecce."
    22024: "Ci sono le frecce ai lati del numero: la strada è rovinata per 380 metri, non tra 380 metri."
    22025: "Le frecce verso l’alto non misurano un’altezza. Indicano un tratto di strada lungo 380 metri."
4351:
  title: "Orario valido tutti i giorni"
  explanation: "Un orario senza simboli dice in quali ore vale il segnale, tutti i giorni della settimana. Con «7.30-19.00» il divieto, che sia di sosta, di transito o per i pedoni, vale solo dalle 7.30 alle 19. Con «0-24» vale sempre."
  law: [Reg 83, Reg 120]
  corrections:
    22030: "Il pannello dice quando vale il divieto: dalle 7.30 alle 19 le moto non passano. Possono farlo nelle altre ore."
    22031: "Dalle 7.30 alle 19 il clacson è vietato: l’orario si riferisce al divieto che sta sopra."
    22032: "Il disco blu è un percorso pedonale, non una zona a traffico limitato. Il pannello lo fa valere nei festivi dalle 8 alle 20."
    22033: "L’orario non riguarda i fari: dice quando è in vigore il segnale montato sopra il pannello."
    22034: "Il pannello non parla di targhe. Indica solo le ore in cui, ogni giorno, devi rispettare il segnale sopra."
4352:
  title: "Giorni festivi"
  explanation: "La croce significa giorni festivi, cioè domeniche e feste. Il segnale sopra vale solo in quei giorni e nelle ore scritte, qui dalle 8 alle 20. Se è un divieto di sosta o di transito, in quelle ore non puoi sostare o passare. Se è un disco blu con il pedone o la bicicletta, in quelle ore passano solo i pedoni o solo i ciclisti."
  law: [Reg 83]
  corrections:
    22041: "La croce non indica un cimitero: è il simbolo dei giorni festivi, nei quali vale il segnale sopra."
    22042: "Le chiese non c’entrano. Dalle 8 alle 20 delle domeniche e delle feste devi rispettare il segnale abbinato."
    22043: "Non è l’orario delle messe: è la fascia dei giorni festivi in cui il segnale è in vigore."
    22044: "C’è la croce, quindi il segnale di parcheggio vale solo nei festivi. Per tutti i giorni ci sarebbe l’orario da solo."
    22045: "La croce indica i giorni festivi. Quelli lavorativi hanno due martelli incrociati."
    22046: "La domenica è un giorno festivo: dalle 8 alle 20 è proprio il momento in cui le moto non possono passare."
4353:
  title: "Giorni lavorativi"
  explanation: "I due martelli incrociati significano giorni lavorativi: dal lunedì al sabato, feste escluse. L’obbligo o il divieto che sta sopra vale solo in quei giorni e nelle ore scritte, qui dalle 8 alle 20. È così per il divieto di sosta, per quello di transito e per quello con il camion, che ferma gli autocarri oltre 3,5 tonnellate."
  law: [Reg 83, Reg 117]
  corrections:
    22053: "I martelli escludono domeniche e feste. Il pannello valido ogni giorno ha solo l’orario, senza simboli."
    22054: "I martelli non indicano un museo: sono il simbolo dei giorni lavorativi, nei quali vale il segnale sopra."
    22055: "Non è l’orario di un’officina. Dalle 8 alle 20 dei giorni lavorativi devi rispettare il segnale abbinato."
    22056: "Il parcheggio è per tutti. I martelli dicono quando vale, cioè nei giorni lavorativi, non chi può usarlo."
    22057: "Per i festivi il simbolo è la croce. Con i martelli il segnale vale nei giorni lavorativi."
    22058: "Sotto la P, i martelli indicano che il parcheggio vale dalle 8 alle 20 dei giorni lavorativi, non dei festivi."
4354:
  title: "Limitazione a una categoria"
  explanation: "Un veicolo disegnato senza la parola «eccetto» limita il segnale a quella sola categoria: qui gli autoarticolati. Il pannello può stare sotto un obbligo o un divieto. Sotto il divieto di transito solo loro non passano, e sotto il divieto di sosta solo loro non sostano. Anche il disco con la X rossa, cioè il divieto di fermata, vieta loro la sosta."
  law: [Reg 83, Reg 104]
  corrections:
    22065: "Il disegno non segnala un’officina: dice che il segnale sopra riguarda solo gli autoarticolati."
    22066: "Un distributore si indica con la pompa di carburante. Questo pannello limita un segnale al veicolo disegnato."
    22067: "Manca la parola «eccetto»: la sosta è vietata proprio agli autoarticolati."
    22068: "Il pannello dice a chi si applica il divieto di transito: gli autoarticolati restano fuori, gli altri passano."
    22069: "Sotto la P, il parcheggio sarebbe solo per gli autoarticolati, non per tutti i mezzi pesanti."
4355:
  title: "Inizio"
  explanation: "La freccia verso l’alto significa «inizio»: quello che dice il segnale vale da questo punto in poi. Così cominciano un divieto di sosta (una barra rossa), un divieto di fermata (una X rossa), un parcheggio (la P) o un viale pedonale (il disco blu con il pedone). Nel pannello orizzontale l’inizio è la freccia verso sinistra."
  law: [Reg 83]
  corrections:
    22075: "La freccia in su non indica una salita: segna il punto da cui comincia a valere il segnale."
    22076: "L’obbligo di andare diritto è un disco blu. La freccia nera sul pannello bianco significa «inizio»."
    22077: "Il pannello non parla di sensi unici e non indica una fine: dice che il segnale sopra vale da qui."
    22078: "Nel pannello B non c’è nessun autobus. La freccia verso sinistra è la forma orizzontale del pannello di inizio."
    22079: "Con la freccia verso sinistra il parcheggio comincia. Dove finisce, la freccia punta a destra."
    22080: "Con la freccia in su il pericolo comincia. La sua fine si indica con la freccia in giù."
4356:
  title: "Continuazione"
  explanation: "Due frecce opposte, verticali oppure orizzontali, significano «continua»: il segnale vale sia prima sia dopo il cartello. Può continuare un divieto di sosta, di fermata o di sorpasso, oppure un limite di velocità. Può continuare anche un pericolo, come la strada sdrucciolevole."
  law: [Reg 83, Reg 104]
  corrections:
    22087: "La freccia in giù non ti manda indietro: ricorda che il segnale valeva già prima, e quella in su che vale ancora."
    22088: "Le frecce sono due, quindi il parcheggio continua: c’è sia prima sia dopo il cartello."
    22089: "Le frecce non sono veicoli che passano a turno. Dicono che il segnale sopra resta valido."
    22090: "Con due frecce il pericolo prosegue. Alla fine ne trovi una sola, verso il basso."
    22091: "Le direzioni consentite sono frecce bianche su un disco blu. Questo pannello significa «continua»."
    22092: "Il doppio senso ha due frecce affiancate dentro un triangolo. Qui, una sopra l’altra, indicano che un segnale continua."
4357:
  title: "Fine"
  explanation: "La freccia verso il basso significa «fine»; nel pannello orizzontale la freccia punta a destra. Quello che dice il segnale vale fino a questo punto, non oltre. Così terminano un divieto di sosta o di fermata, un parcheggio, un cantiere o un tratto di strada deformata o sdrucciolevole."
  law: [Reg 83, Reg 104]
  corrections:
    22099: "La freccia in giù non indica una discesa: segna il punto dove il segnale smette di valere."
    22100: "La freccia verso destra chiude la zona di parcheggio. All’inizio trovi quella verso sinistra."
    22101: "Con la freccia verso il basso il divieto termina. Quando inizia, la freccia punta in alto."
    22102: "La strada resta aperta. A finire è solo ciò che dice il segnale sopra il pannello."
    22103: "La barra nera sulle due auto grigie indica che il divieto di sorpasso è finito, non che continua."
    22104: "L’unica direzione permessa si indica con un disco blu. Questa freccia nera significa soltanto «fine»."
4358:
  title: "Segni orizzontali in rifacimento"
  explanation: "Il pennello che dipinge una striscia avvisa che stanno rifacendo la segnaletica orizzontale. Per un po’ di tempo, in quel tratto, mancano le strisce sull’asfalto. Il pannello sta sotto il triangolo con il punto esclamativo, «altri pericoli»."
  law: [Reg 83]
  corrections:
    22109: "Puoi passare, con prudenza: la strada è aperta, mancano solo le strisce."
    22110: "La fascia bianca è vernice stesa da un pennello, non neve: stanno rifacendo le strisce."
    22111: "Il disegno non mostra strisce pedonali. Avvisa che i segni sull’asfalto mancano perché li stanno ridipingendo."
    22112: "I sensi di marcia non cambiano: il pannello segnala soltanto lavori alla segnaletica orizzontale."
    22113: "Il pannello non dà un divieto sulla linea continua. Dice che le linee, per ora, non ci sono."
4359:
  title: "Incidente"
  explanation: "Le due auto che si scontrano su fondo rosso avvisano che più avanti c’è stato un incidente. I veicoli coinvolti occupano la carreggiata. Rallenta e preparati a fermarti."
  law: [Reg 83]
  corrections:
    22118: "Le auto del disegno si sono scontrate: c’è un incidente. La strada sdrucciolevole ha un triangolo con un’auto che sbanda."
    22119: "Il pannello non regola la precedenza. Ti chiede di rallentare perché ci sono veicoli incidentati."
    22120: "Si usa su qualsiasi strada dove c’è stato un incidente, anche in città."
    22121: "Il fondo rosso non è un divieto di sosta: attira l’attenzione su un incidente più avanti."
    22122: "I veicoli incidentati sono sulla strada davanti a te, non in un garage."
    22123: "I trattini del disegno rappresentano l’urto, non i fari. L’incidente è già avvenuto e devi rallentare."
4360:
  title: "Binari di manovra"
  explanation: "Le due locomotive avvisano che la strada attraversa binari di manovra o di raccordo, per esempio vicino a uno scalo merci. Il pannello sta sotto il triangolo «altri pericoli». Rallenta e controlla che non arrivino vagoni."
  law: [Reg 83]
  corrections:
    22129: "Le locomotive non sono giocattoli: avvisano che treni veri possono fare manovra attraverso la strada."
    22130: "Il tram ha un suo segnale triangolare. Qui ad attraversare sono treni in manovra."
    22131: "È un cartello stradale: parla a te che guidi sulla strada, non a chi conduce il treno."
    22132: "Due locomotive non vogliono dire due binari: indicano binari di manovra. Il passaggio a livello ha altri segnali."
4361:
  title: "Sgombraneve in azione"
  explanation: "Il pannello si usa sulle strade innevate, sotto il triangolo «altri pericoli», e avvisa che ci sono sgombraneve al lavoro. Rallenta e fai molta attenzione. Resta ad almeno 20 metri da queste macchine."
  law: [Reg 83, CdS 149]
  corrections:
    22139: "Il mezzo con la lama e il fiocco non costruisce nulla: sta togliendo la neve dalla strada."
    22140: "Gli sgombraneve non sono vietati: il pannello avvisa che stanno lavorando proprio lì."
    22141: "L’obbligo di catene è un disco blu con una ruota. Questo pannello segnala solo gli sgombraneve in azione."
    22142: "La distanza minima da uno sgombraneve al lavoro è di 20 metri, non di 100."
    22143: "Puoi percorrere la strada anche mentre lo sgombraneve lavora, piano e ad almeno 20 metri."
    22144: "Il fiocco e la lama indicano uno sgombraneve, non il camion dei rifiuti."
4362:
  title: "Zona soggetta ad allagamento"
  explanation: "Le onde azzurre avvisano che in quel tratto la carreggiata può coprirsi d’acqua. Succede con una pioggia forte o con una mareggiata. Puoi trovare il pannello sotto il segnale di cunetta, perché l’acqua si raccoglie nei punti bassi."
  law: [Reg 83]
  corrections:
    22149: "L’acqua del disegno non è una piscina: è quella che può invadere la strada."
    22150: "Le onde rappresentano acqua, non neve: il rischio è un allagamento."
    22151: "La banchina che può cedere ha un suo triangolo. Le onde avvisano che la strada può allagarsi."
    22152: "Quel divieto è un disco con una cisterna sopra le onde. Le onde da sole segnalano possibili allagamenti."
    22153: "Le linee ondulate non sono banchi di nebbia: indicano acqua che può coprire la carreggiata."
    22154: "Le tre linee azzurre sono onde, non dossi per rallentare. In quel tratto puoi trovare la strada allagata."
4363:
  title: "Coda"
  explanation: "Le file di auto avvisano che il traffico è intenso e puoi trovare veicoli lenti o fermi in colonna. Guida con prudenza, per non tamponarli. Puoi vedere il pannello anche all’ingresso dell’autostrada o lungo il percorso, dove può consigliarti di uscire per evitare la coda."
  law: [Reg 83]
  corrections:
    22160: "Le auto del disegno sono in coda, non parcheggiate: più avanti il traffico può essere bloccato."
    22161: "Le due file non sono corsie del casello e non riguardano il pagamento. Avvisano di possibili code."
    22162: "Le auto sono tutte di spalle perché formano una colonna davanti a te. Il pannello non indica un senso unico."
    22163: "Il pannello non dà ordini sul sorpasso: avvisa che potresti trovare veicoli incolonnati."
    22164: "Avvicinarti aumenterebbe il rischio di tamponare. Con una coda in arrivo rallenta e lascia spazio."
    22165: "È un avviso, non un obbligo di andare a passo d’uomo. Adatta la velocità al traffico che trovi."
4364:
  title: "Mezzi di lavoro in azione"
  explanation: "Il pannello avvisa che c’è un cantiere con macchine operatrici al lavoro, come pale meccaniche ed escavatori. Possono muoversi anche sulla tua corsia. Rallenta e usa molta prudenza."
  law: [Reg 83]
  corrections:
    22171: "Il mezzo con i cingoli è una pala meccanica da cantiere, non un carro armato."
    22172: "La pala non indica una discarica: avvisa che sulla strada si muovono macchine da cantiere."
    22173: "Il pannello non vieta nulla e non è legato ai ponti. Si mette dove le macchine operatrici stanno lavorando."
    22174: "La strada resta aperta a tutti: devi solo fare attenzione ai mezzi al lavoro."
    22175: "I mezzi con i cingoli non sono vietati. Il pannello dice anzi che potresti incontrarli."
    22176: "Le macchine operatrici segnalate sono in movimento, non ferme in un parcheggio."
4365:
  title: "Strada sdrucciolevole per ghiaccio"
  explanation: "I due cristalli su fondo blu avvisano che puoi trovare tratti ghiacciati, quando fa molto freddo o la strada è coperta di neve. Sotto il triangolo con l’auto che sbanda, spiegano perché la strada è sdrucciolevole, cioè scivolosa. Guida con molta prudenza."
  law: [Reg 83]
  corrections:
    22183: "I cristalli non indicano seggiovie o funivie: avvisano che l’asfalto può essere ghiacciato."
    22184: "Il pannello non dà una direzione verso le montagne. Segnala il rischio di ghiaccio, anche in pianura."
    22185: "Non è un’informazione per chi va a sciare: è un avviso di possibile ghiaccio sulla strada."
    22186: "I due simboli sono cristalli di ghiaccio, non luci che lampeggiano. La sosta non c’entra."
    22187: "Il disegno non rappresenta due fari accesi, ma il ghiaccio che può rendere scivolosa la strada."
    22188: "Il pannello non dice quanto nevica: avvisa del ghiaccio, che può formarsi anche senza neve."
4366:
  title: "Strada sdrucciolevole per pioggia"
  explanation: "La nuvola con le gocce avvisa che quel tratto è pericoloso quando piove: diventa sdrucciolevole, cioè scivoloso, e può esserci fango. Con la pioggia rallenta e aumenta la distanza di sicurezza."
  law: [Reg 83]
  corrections:
    22195: "Le gocce cadono da una nuvola: è pioggia che rende scivolosa la strada, non un autolavaggio."
    22196: "Il pannello non segnala un luogo dove si studia il tempo. Avvisa che con la pioggia lì si scivola."
    22197: "Quella che cade nel disegno è pioggia, non il carico di un camion. Il rischio è l’asfalto bagnato."
    22198: "È una nuvola di pioggia, non di polvere: quando piove le gomme fanno meno presa."
    22199: "Non dice che lì piove spesso. Dice che, quando piove, la strada diventa scivolosa."
    22200: "I trattini sono gocce d’acqua. La caduta di pietre ha un suo segnale triangolare."
4367:
  title: "Autocarri in rallentamento"
  explanation: "Su una salita ripida i veicoli pesanti sono costretti ad andare molto piano. Il pannello ti avvisa che potresti trovarne uno davanti all’improvviso. Modera la velocità e fai attenzione, per non tamponarlo."
  law: [Reg 83]
  corrections:
    22206: "L’urto disegnato è il rischio da evitare, non un incidente già avvenuto. La strada è aperta."
    22207: "Il pannello avvisa che ci sono autocarri lenti, ma non vieta di sorpassarli."
    22208: "La linea inclinata è una strada in salita, non la rampa di un traghetto."
    22209: "Dietro a un camion che rallenta serve più spazio, non meno: rischi di tamponarlo."
    22210: "I trattini davanti all’auto indicano un urto, non i fari. Il pannello ti mette in guardia dai camion lenti."
    22211: "Non c’è nessun obbligo di suonare. Devi solo moderare la velocità per i mezzi pesanti in salita."
    22212: "Il camion non sta trainando l’auto: è lento, e l’auto rischia di finirgli addosso."
4368:
  title: "Zona rimozione coatta"
  explanation: "Il carro attrezzi indica una zona dove la sosta è vietata e il veicolo può essere portato via, in un deposito del Comune. In alternativa le ruote possono essere bloccate con le ganasce. I veicoli al servizio di persone con disabilità, con il contrassegno, non possono essere né portati al deposito né bloccati."
  law: [CdS 159, Reg 354, Reg 355]
  corrections:
    22218: "Questo carro attrezzi non viene ad aiutarti: porta via i veicoli lasciati in divieto di sosta."
    22219: "L’auto del disegno non sale su un treno: viene sollevata da un carro attrezzi perché è in sosta vietata."
    22220: "L’auto è alzata per essere rimossa, non per cambiare l’olio. Il pannello indica una zona rimozione."
    22221: "Non è un posto riservato ai carri attrezzi: è una zona dove chi sosta rischia la rimozione."
    22222: "Non ci sono tre ore di tolleranza: il veicolo può essere rimosso o bloccato subito."
    22223: "La strada è aperta e non c’è un incidente. Il pannello avvisa che le auto in sosta vengono portate via."
4369:
  title: "Segnale di corsia"
  explanation: "Questa freccia larga sta in alto, sopra la carreggiata, e punta verso una corsia. Il segnale abbinato vale solo per quella corsia. Se il segnale indica una località, quella è la corsia da prendere per arrivarci."
  law: [Reg 83]
  corrections:
    22227: "La freccia non mostra dove si ferma l’autobus: indica la corsia a cui si riferisce il segnale sopra."
    22228: "La punta verso il basso non rappresenta chi arriva di fronte. Indica una corsia e non cambia la precedenza."
    22229: "Questo pannello largo indica la corsia in cui vale il segnale. La freccia in giù significa «fine» quando è sottile e sta su un pannello stretto e alto."
    22230: "Sotto un limite di velocità, questa freccia dice in quale corsia devi rispettarlo. Non lo fa finire."
4370:
  title: "Tornanti"
  explanation: "Un tornante è una curva molto stretta e pericolosa, a forma di U, tipica della montagna. I due pannelli avvisano che stai per incontrarne uno o più. Se c’è un numero, dice quanti sono."
  law: [Reg 83]
  corrections:
    22238: "Il 3 conta i tornanti che stai per incontrare, non le corsie."
    22239: "Il numero non riguarda i veicoli: annuncia tre curve molto strette, una dopo l’altra."
    22240: "Il 3 non indica chilometri, e un tornante non è un punto per tornare indietro. Sono tre curve strette."
    22241: "I tornanti sono curve a U delle strade di montagna, non uscite dell’autostrada."
    22242: "«Tornante» non indica camion che tornano da una discarica: è il nome di una curva molto stretta."
4371:
  title: "Pulizia della strada"
  explanation: "Il pannello si trova nelle strade che vengono pulite con la macchina spazzatrice, e dice in quali giorni e ore passa. Sotto il divieto di sosta, limita il divieto solo a quei giorni e a quelle ore."
  law: [Reg 83, Reg 120]
  corrections:
    22247: "L’orario dice quando viene pulita la strada, non quando puoi portare fuori i rifiuti."
    22248: "Il mezzo con la spazzola lava la strada, non le auto. I giorni scritti sono quelli della pulizia."
    22249: "Il pannello non riguarda la precedenza: informa sui giorni e sulle ore in cui passa la spazzatrice."
    22250: "La spazzatrice è il motivo del divieto: sono gli altri veicoli a non poter sostare mentre lavora."
4372:
  title: "Andamento della strada principale"
  explanation: "Il pannello è una piccola mappa dell’incrocio vicino. La linea larga mostra come prosegue la strada principale, che ha la precedenza; le linee sottili sono le strade secondarie. Lo trovi sotto i segnali di precedenza, come il diritto di precedenza e l’intersezione con diritto di precedenza."
  law: [Reg 83, Reg 113]
  corrections:
    22255: "La linea larga che piega non è una curva pericolosa: mostra dove prosegue, all’incrocio, la strada con la precedenza."
    22256: "Le linee non sono posti di parcheggio: sono le strade di un incrocio, e la più larga è la principale."
    22257: "In autostrada non ci sono incroci come questi, quindi lì i pannelli non si usano."
    22258: "Le linee sottili sono strade secondarie, che devono dare la precedenza. Non sono strade chiuse."
    22259: "Le strade disegnate si incontrano allo stesso livello: nessuna passa sotto l’altra. Lo spessore dice qual è la principale."
    22260: "Lo spazio bianco tra le linee non è un’interruzione: aiuta a distinguere le strade secondarie dalla principale."
4373:
  title: "Eccezione per una categoria"
  explanation: "La parola «eccetto» significa che il segnale sopra vale per tutti, tranne che per il veicolo disegnato: qui gli autobus. Il pannello può stare sotto un divieto o un obbligo. Sotto il senso vietato, solo gli autobus possono entrare. Sotto la P, possono parcheggiare tutti ma non gli autobus."
  law: [Reg 83, Reg 104]
  corrections:
    22266: "«Eccetto» toglie gli autobus dal divieto: sono gli unici che possono entrare."
    22267: "Gli autobus passano, grazie al pannello di eccezione. Il senso vietato ferma tutti gli altri veicoli."
    22268: "Un’eccezione ha senso solo insieme a una regola: il pannello sta sempre sotto un segnale."
    22269: "Il simbolo indica tutti gli autobus, anche quelli extraurbani e turistici."
