4530:
  title: "Se perdi il carico"
  explanation: "Un oggetto caduto sulla strada è un pericolo per chi arriva. Se puoi, toglilo subito e libera il passaggio. Fuori città, finché l’ostacolo resta lì, avvisa gli altri con il triangolo."
  law: [CdS 161, Reg 357]
  corrections:
    23808: "Lo STOP è un segnale di precedenza. Per avvisare di un carico caduto usi il triangolo che hai a bordo."
    23809: "Non puoi restare seduto ad aspettare: devi segnalare il carico caduto e, se riesci, toglierlo dalla strada."
4531:
  title: "Liberare la carreggiata"
  explanation: "Se il veicolo è in avaria, cioè guasto, e blocca la strada, devi liberare il passaggio al più presto. Spingilo fuori dalla carreggiata; se non riesci, mettilo lungo il bordo destro. Allo stesso modo togli, per quanto puoi, il carico caduto e ogni altro ingombro."
  law: [CdS 161]
  corrections:
    23813: "Un veicolo guasto è pericoloso anche con poco traffico. Se puoi, spostalo senza aspettare il carro attrezzi."
    23814: "La cosa più urgente è evitare altri incidenti: il carico caduto va tolto dalla strada appena possibile."
4532:
  title: "Un ingombro che non puoi spostare"
  explanation: "Dopo un incidente i veicoli danneggiati possono restare bloccati sulla carreggiata. Fuori città devi avvisare subito chi arriva con il triangolo: il compito spetta ai conducenti o ai passeggeri. Poi va informata la polizia al più presto."
  law: [CdS 161, Reg 356]
  corrections:
    23817: "Chiamare la polizia non basta: nell’attesa qualcuno può finire contro il veicolo. Devi anche segnalarlo."
    23818: "I gesti avvertono solo chi sta passando. Se il carico non si può togliere, devi anche avvisare la polizia."
4533:
  title: "Olio e sostanze pericolose sulla strada"
  explanation: "Se perdi olio, carburante o altre sostanze pericolose, devi intervenire subito. Metti il triangolo prima della zona, se serve anche al centro della carreggiata. Dal lato senza triangolo fai segnali con le braccia, perché nessuno ci passi sopra. Poi togli la sostanza oppure coprila con sabbia, terra o segatura, così le gomme non scivolano."
  law: [CdS 161, Reg 356]
  corrections:
    23823: "Da un lato avvisa già il triangolo. I gesti servono dall’altro, dove chi arriva non trova nessun segnale."
    23824: "Il clacson non fa capire dov’è la sostanza pericolosa e non sostituisce il triangolo, che devi mettere comunque."
    23825: "Il tuo compito non è deviare il traffico e aspettare. Devi segnalare la zona e pulirla, o coprirla con sabbia o terra."
4534:
  title: "Quando serve il triangolo"
  explanation: "Ogni autoveicolo deve avere il triangolo, che è obbligatorio usare fuori dai centri abitati. Di giorno serve se il veicolo fermo o il carico caduto non si vedono bene da 100 metri. Di notte serve sempre per il carico, e per il veicolo se le luci posteriori di posizione o di emergenza mancano o non bastano. Mettilo almeno 50 metri dietro, visibile da 100. Se c’è un incrocio a meno di 50 metri, scegli il punto dove si nota meglio."
  law: [CdS 162, Reg 357, CdS 72]
  corrections:
    23834: "Di notte, fuori città e senza luci posteriori efficienti, il triangolo è un obbligo e non un semplice consiglio."
    23835: "La distanza di visibilità fissata dalle norme è 100 metri, non 150. Di notte, fuori città, il triangolo è obbligatorio quando le luci posteriori mancano o non bastano."
    23836: "Se il carico caduto non si vede bene da 100 metri, segnalarlo è obbligatorio anche con la luce del giorno."
    23837: "L’obbligo di mettere il triangolo dietro un veicolo fermo vale solo fuori dai centri abitati."
    23838: "Biciclette, ciclomotori a due ruote e moto non hanno l’obbligo del triangolo, né in città né fuori."
    23839: "Sopra il carico il triangolo avviserebbe troppo tardi. Va appoggiato sull’asfalto, almeno 50 metri prima."
    23840: "Il triangolo deve vedersi da almeno 100 metri. I 50 metri sono la distanza minima tra il triangolo e l’ostacolo."
4535:
  title: "Dove mettere il triangolo"
  explanation: "Appoggia il triangolo nella stessa corsia in cui si trova il veicolo fermo o il carico caduto, con la faccia che riflette verso chi arriva. Lascia almeno un metro tra il triangolo e il bordo esterno della carreggiata, così si vede bene."
  law: [Reg 357]
  corrections:
    23843: "Il triangolo va nella stessa corsia dell’ostacolo. Quella accanto deve restare libera per chi lo evita."
    23844: "Il metro di distanza si misura dal bordo esterno della carreggiata, non dalla linea di mezzo."
4536:
  title: "Quando indossare il giubbotto"
  explanation: "Fuori città, prima di scendere per mettere il triangolo, indossa il giubbotto o le bretelle ad alta visibilità, che riflettono la luce dei fari. Se non li indossi, non puoi uscire dal veicolo né camminare sulla strada. L’obbligo vale anche sulla corsia di emergenza e nelle piazzole. Il modello deve essere di tipo approvato."
  law: [CdS 162]
  corrections:
    23849: "Quando vai a mettere il triangolo puoi scegliere tra giubbotto e bretelle, ma uno dei due è obbligatorio."
    23850: "Anche sulla corsia di emergenza e nelle piazzole i veicoli ti passano vicino: il giubbotto è obbligatorio pure lì."
    23851: "L’obbligo del giubbotto vale fuori dai centri abitati. In città indossarlo è prudente, ma non è imposto."
4537:
  title: "Veicoli esclusi dall’autostrada"
  explanation: "Autostrade ed extraurbane principali sono vietate ai veicoli troppo lenti o pericolosi. Restano fuori le macchine agricole e le auto che, per come sono costruite, non raggiungono gli 80 km/h in piano. Non entra nemmeno chi ha un carico disordinato, fissato male o troppo sporgente, o può perdere materiale da un cassone scoperto e non sigillato. Lo stesso vale se gomme, dotazioni o condizioni del veicolo sono un pericolo."
  law: [CdS 175, Reg 372]
  corrections:
    23858: "Gli autobus possono usare autostrade ed extraurbane principali, anche quando portano studenti."
    23859: "Per chi può perdere materiale da un carico scoperto c’è un vero divieto, non un consiglio."
    23860: "Gli animali possono viaggiare in autostrada a bordo di un veicolo adatto. Il divieto riguarda quelli che camminano sulla strada."
    23861: "Nessun ciclomotore può entrare in autostrada o su un’extraurbana principale, qualunque velocità raggiunga."
    23862: "Le macchine agricole sono troppo lente per queste strade: sono escluse con o senza rimorchio."
    23863: "L’assicurazione non cambia nulla: un veicolo senza pneumatici non è ammesso su queste strade."
4538:
  title: "Pedoni, animali e traino in autostrada"
  explanation: "Su autostrade ed extraurbane principali pedoni e animali sono ammessi solo nelle aree di servizio e di sosta, e gli animali vanno tenuti sotto controllo. Sulla corsia di emergenza puoi camminare soltanto per arrivare a un punto dove chiedere soccorso. Un veicolo guasto può essere trainato solo dai mezzi autorizzati, in ogni parte dell’autostrada."
  law: [CdS 175]
  corrections:
    23868: "Le aree di servizio e di sosta sono proprio l’eccezione: lì puoi camminare e portare un animale, se lo custodisci."
    23869: "In queste aree un animale custodito può scendere e camminare, per esempio un cane al guinzaglio."
4539:
  title: "Aree di servizio: che cosa è permesso"
  explanation: "In tutta l’autostrada, aree di servizio comprese, non puoi fare l’autostop né dare passaggi. Per vendere qualcosa serve il permesso dell’ente proprietario. Il campeggio è ammesso solo negli spazi previsti e per il tempo stabilito. In un’area di servizio puoi lasciare il veicolo al massimo 24 ore."
  law: [CdS 175]
  corrections:
    23874: "Il divieto di dare passaggi in autostrada vale verso chiunque, anche verso una persona con disabilità."
    23875: "Anche aree di servizio e parcheggi fanno parte dell’autostrada: l’autostop è vietato pure lì."
    23876: "In una normale area di servizio o di parcheggio il campeggio è vietato. Puoi farlo solo negli spazi destinati a questo."
    23877: "Nelle aree di servizio e di parcheggio puoi restare fino a 24 ore. Tre ore è il limite della sosta di emergenza."
4540:
  title: "Luci accese in autostrada"
  explanation: "Su autostrade ed extraurbane principali tieni accesi gli anabbaglianti anche in pieno giorno, per farti vedere da lontano. Questa è la regola che chiede il quiz. Di giorno e con buona visibilità il Codice permette di usare al loro posto le luci diurne, se il veicolo le ha."
  law: [CdS 152]
  corrections:
    23879: "Su queste strade le luci sono obbligatorie anche con il sole: servono a farti vedere dagli altri."
4541:
  title: "Manovre vietate in autostrada"
  explanation: "Su autostrade ed extraurbane principali si va solo avanti, anche su rampe e svincoli. Non puoi fare inversione, andare contromano o attraversare lo spartitraffico, nemmeno dove c’è un’apertura. La retromarcia è vietata anche sulla corsia di emergenza. Se sbagli uscita, prosegui fino alla successiva."
  law: [CdS 176]
  corrections:
    23885: "Nessuna precauzione rende lecita l’inversione su queste strade. Per tornare indietro esci e rientra nell’altro senso."
    23886: "L’inversione è vietata anche in emergenza. Fermati sulla corsia di emergenza o in una piazzola e chiedi aiuto."
    23887: "Non puoi andare contromano neanche per pochi metri: a queste velocità uno scontro frontale è gravissimo."
    23888: "La corsia di emergenza non serve a evitare il traffico. Deve restare libera per soccorsi, guasti e malori."
4542:
  title: "Entrata, uscita e code in autostrada"
  explanation: "Entri dalla corsia di accelerazione, lasciando passare chi è già in marcia. Per uscire ti porti a destra per tempo e prendi la corsia di decelerazione dall’inizio. Ogni cambio di corsia va segnalato in anticipo con la freccia. In coda, se la corsia di emergenza manca o non basta, chi è nella prima corsia di destra si avvicina alla striscia di sinistra, così i soccorsi passano alla sua destra. In un ingorgo puoi percorrere la corsia di emergenza solo per uscire, dal cartello che annuncia l’uscita a 500 metri."
  law: [CdS 176, CdS 144]
  corrections:
    23894: "La corsia di decelerazione va presa dove comincia. Entrando più avanti tagli la strada a chi la sta già percorrendo."
    23895: "La freccia è obbligatoria a ogni cambio di corsia, anche con l’autostrada quasi vuota."
    23896: "Senza traffico devi viaggiare nella corsia libera più a destra. Le file parallele sono ammesse quando il traffico è intenso."
4543:
  title: "La sosta di emergenza"
  explanation: "Sulle carreggiate, sulle rampe e sugli svincoli ti fermi solo per un’emergenza: un guasto oppure un malore, tuo o di un passeggero. Portati sulla corsia di emergenza o nella prima piazzola. Riparti appena il problema è risolto, e comunque entro tre ore."
  law: [CdS 176]
  corrections:
    23901: "Il malore di un passeggero è un’emergenza: puoi fermarti, usando la corsia di emergenza o una piazzola."
    23903: "La sosta di emergenza dura al massimo tre ore. Le 24 ore valgono per le aree di servizio e di parcheggio."
4544:
  title: "Un altro veicolo è guasto in autostrada"
  explanation: "In autostrada non puoi far salire nessuno, neanche chi è rimasto fermo per un guasto. Accostare e ripartire tra veicoli veloci creerebbe un altro pericolo. Prosegui: l’aiuto spetta al soccorso stradale autorizzato, che puoi avvisare."
  law: [CdS 175, CdS 176]
  corrections:
    23905: "In autostrada è vietato dare passaggi, anche solo fino all’area di servizio. Puoi avvisare il soccorso stradale."
    23906: "Per il semplice guasto di un altro veicolo non devi fermarti. Se ne occupa il soccorso stradale autorizzato."
    23907: "In autostrada la retromarcia è vietata, anche se la fai piano e per aiutare qualcuno."
    23908: "Solo i mezzi di soccorso autorizzati possono trainare un veicolo in autostrada, anche per un tratto breve."
4545:
  title: "Passeggeri e animali a bordo"
  explanation: "Il numero massimo di posti è scritto sulla carta di circolazione. I passeggeri non devono ostacolare i tuoi movimenti né coprirti la vista. Puoi portare un animale domestico, se non disturba la guida. Se sono più di uno, vanno in una gabbia oppure nella parte posteriore, separata da una rete."
  law: [CdS 169, CdS 54]
  corrections:
    23913: "Nel numero scritto sulla carta di circolazione è compreso chi guida: cinque posti significa tu e quattro passeggeri."
    23914: "Un’autovettura ha al massimo nove posti, conducente compreso. Con dieci è già un autobus."
    23915: "Con due o più cani il guinzaglio non basta. Servono gabbie, trasportini o un vano posteriore separato da una rete."
4546:
  title: "Passeggeri e oggetti in moto"
  explanation: "In moto l’equilibrio è delicato. Non puoi portare bambini sotto i 5 anni, tirare un altro veicolo o farti tirare. Gli oggetti devono essere fissati bene, non coprirti la vista e non sporgere più di 50 cm."
  law: [CdS 170]
  corrections:
    23921: "Il passeggero di una moto può essere minorenne: deve avere almeno 5 anni."
    23922: "Una moto non può farsi tirare da nessun veicolo, nemmeno da un’auto: basterebbe uno strappo per cadere."
    23923: "In moto un oggetto ben fissato può sporgere in lunghezza fino a 50 cm. Il divieto scatta oltre questa misura."
4547:
  title: "Come sistemare il carico"
  explanation: "Fissa il carico perché non cada e non si sparga, e distribuiscilo in modo che il veicolo resti stabile. Devi poter vedere bene e muoverti liberamente. Luci, frecce e targhe restano scoperte, e gli altri devono vedere anche i segnali che fai con il braccio."
  law: [CdS 164]
  corrections:
    23928: "Il carico va fissato su ogni strada. Anche in città, se cade, può colpire persone o veicoli."
    23929: "Le luci devono restare scoperte a ogni ora: frecce e stop servono anche di giorno."
4548:
  title: "Quanto può sporgere il carico"
  explanation: "Il carico resta entro i limiti di sagoma, cioè le misure massime permesse al veicolo. Davanti non sporge mai. Dietro può sporgere fino a 3/10 della lunghezza del veicolo, se non si può dividere; di lato fino a 30 cm oltre le luci di posizione. Quando sporge, devi fare di tutto perché non sia un pericolo. Niente può strisciare a terra, neanche se in parte poggia su ruote."
  law: [CdS 164]
  corrections:
    23936: "Questo pannello giallo e rosso indica un autocarro pesante. Per il carico che sporge serve quello quadrato, bianco e rosso."
    23937: "Di lato il limite è 30 cm oltre le luci di posizione. I 3/10 si calcolano sulla lunghezza e valgono per ciò che sporge dietro."
    23938: "Nessuna parte del carico può strisciare sulla strada, anche se il resto è appoggiato su ruote."
4549:
  title: "Uno o due pannelli per il carico"
  explanation: "Un carico che non si può dividere può sporgere dietro fino a 3/10 della lunghezza del veicolo. Devi sempre segnalarlo con il pannello quadrato a strisce bianche e rosse, anche se sporge poco. Se la parte che sporge è larga quanto il veicolo, i pannelli sono due: uno per ogni estremità, messi di traverso."
  law: [CdS 164, Reg 361]
  corrections:
    23943: "Le strisce gialle e rosse distinguono gli autocarri pesanti. I pannelli per la sporgenza sono quadrati, a strisce bianche e rosse."
    23944: "Questo pannello sta sui veicoli dei lavori stradali: la freccia indica da che lato devi passare, non dove sporge un carico."
    23945: "Servono due pannelli, ma quadrati e a strisce bianche e rosse. Quello giallo con il bordo rosso indica un rimorchio pesante."
4550:
  title: "I pannelli dei mezzi pesanti"
  explanation: "I pannelli ti fanno capire da lontano che veicolo hai davanti. Quello arancione indica un trasporto di merci pericolose. Quello a strisce gialle e rosse sta dietro agli autocarri oltre le 3,5 tonnellate. Quello giallo con il bordo rosso sta dietro al rimorchio di un autotreno o di un autoarticolato."
  law: [CdS 168]
  corrections:
    23949: "Il pannello arancione indica merci pericolose, come la benzina. Un carico che sporge si segnala con quello bianco e rosso."
    23950: "Questi pannelli sono fissati dietro agli autocarri pesanti. Sulla strada, per avvisare di un ostacolo, si mette il triangolo."
    23951: "Il pannello giallo con il bordo rosso va su rimorchi e semirimorchi pesanti per le merci, non sugli autobus."
4551:
  title: "Trainare un veicolo guasto"
  explanation: "Puoi trainare un solo veicolo alla volta, e un veicolo può essere tirato da uno solo; fanno eccezione i trasporti eccezionali. Se non è un rimorchio, puoi trainarlo quando è guasto o gli manca una parte essenziale. Usa un collegamento robusto, come una fune, una catena, un cavo o una barra, e segnalalo perché tutti lo vedano. Se il collegamento non è sicuro perdi 2 punti."
  law: [CdS 63, CdS 165, CdS 126-bis]
  corrections:
    23957: "In autostrada puoi trainare solo un rimorchio. Per un veicolo guasto devi chiamare il soccorso autorizzato."
    23958: "Il collegamento deve essere robusto e anche ben segnalato: altrimenti qualcuno può infilarsi tra i due veicoli."
    23959: "Le luci posteriori non bastano. Il veicolo trainato usa le quattro frecce oppure mostra dietro il triangolo o il pannello bianco e rosso."
    23960: "Per un traino con un collegamento non sicuro i punti tolti sono 2, non 4."
4552:
  title: "Attenzione ai ciclisti"
  explanation: "I velocipedi, cioè le biciclette, sono leggeri, lenti e possono ondeggiare: in auto o in moto devi adattare la guida. Un ciclista fatica a capire a che velocità arrivi, per esempio quando vuole girare a sinistra. Sii ancora più prudente con i giovanissimi, che hanno poca esperienza, e con gli anziani, che si voltano con fatica per guardare dietro."
  law: [CdS 141, CdS 148]
  corrections:
    23967: "I bambini in bici possono sbandare all’improvviso, e fuori città li raggiungi in un attimo. Proprio la loro lentezza aumenta il rischio."
    23968: "Nessuno riesce a prevedere ogni caduta o sbandata causata da una buca. Per questo devi rallentare e lasciare spazio ai ciclisti."
    23969: "Da lontano un ciclista capisce male quanto è veloce un’auto. Può credere di avere tempo e spostarsi davanti a te."
4553:
  title: "Attenzione ai ciclomotori"
  explanation: "Molti ciclomotori sono guidati da ragazzi con poca esperienza: aspettati zig zag e manovre improvvise. Per loro è rischioso soprattutto girare a sinistra, perché attraversano file di veicoli più veloci. Se uno sta per svoltare, valuta la distanza in base alla tua velocità. Accanto a bici e ciclomotori lascia spazio e non spostarti di lato, nemmeno di poco: potresti farli cadere."
  law: [CdS 141, CdS 148]
  corrections:
    23976: "Rispettare le regole non basta: devi anche aspettarti gli errori di chi ti viaggia accanto ed essere pronto a evitarlo."
    23977: "Se un ciclomotore frena dove non te lo aspetti, la distanza cala in fretta ed è difficile da valutare. Tieni più margine."
    23978: "Se lo spazio di lato è poco devi rinunciare al sorpasso. Anche entro i limiti, lo spostamento d’aria può far cadere il ciclomotore."
4554:
  title: "Veicoli lenti fuori città"
  explanation: "Fuori città puoi trovare mezzi molto lenti, come trattori e ciclomotori a tre ruote. Da lontano è difficile capire quanto vanno piano, e li raggiungi prima del previsto anche se rispetti i limiti. Su una strada a due corsie una loro manovra improvvisa ti lascia poco spazio: rallenta per tempo."
  law: [CdS 141]
  corrections:
    23982: "Le grandi differenze di velocità provocano frenate, sorpassi e tamponamenti: sono un pericolo."
    23983: "Quando vai veloce è difficile capire tra quanto raggiungerai un mezzo lento. Spesso succede prima di quanto pensi."
4555:
  title: "Urti tra veicoli di peso diverso"
  explanation: "In uno scontro il veicolo più leggero subisce il colpo più violento. Più le masse, cioè i pesi, sono diverse, più l’urto è pericoloso. Se guidi un’auto piccola, tienine conto e lascia più spazio a quelle grandi."
  law: []
  corrections:
    23986: "Per i veicoli più piccoli un’auto pesante è un pericolo in più: in un urto causa loro danni maggiori."
    23987: "È il contrario: più i pesi sono diversi, più gravi sono le conseguenze per chi viaggia sul veicolo leggero."
    23988: "Auto molto diverse per potenza e peso rendono il traffico meno regolare e gli scontri più gravi."
4556:
  title: "Guidare un SUV o un fuoristrada"
  explanation: "Un SUV è alto e pesante, quindi in un urto è più pericoloso per pedoni, ciclisti e auto piccole. I paraurti sporgenti e rinforzati aumentano i danni. In città è ingombrante, e in una frenata o sterzata di emergenza è più difficile da controllare: guidalo con molta prudenza."
  law: []
  corrections:
    23992: "Peso e altezza non garantiscono la sicurezza: un SUV si ribalta più facilmente e fa più danni agli altri."
    23993: "I paraurti rinforzati sono rigidi e assorbono poco il colpo: per gli altri veicoli i danni aumentano."
    23994: "Tra strade strette, pedoni e biciclette un SUV è ingombrante: in città guidarlo è più impegnativo."
4557:
  title: "Accanto a camion e autobus"
  explanation: "Camion e autobus pesano molto più di un’auto o di una moto: frenano in più spazio e in un urto fanno danni gravi. Il rischio cresce ancora se superano i limiti di velocità. Tienili sempre d’occhio e resta a distanza."
  law: []
  corrections:
    23997: "È proprio il grande peso a rendere i camion più pericolosi: in uno scontro auto e moto hanno la peggio."
4558:
  title: "Che cosa non vedi dal posto di guida"
  explanation: "Anche se l’auto offre una buona visuale, controlla con cura lo spazio davanti e intorno. Poggiatesta e parti della carrozzeria possono nascondere una persona o un veicolo. Da un SUV, alto e grande, rischi di non vedere i pedoni vicini, soprattutto i bambini. Per non ridurre la visuale, le pellicole adesive sono vietate sul parabrezza e sui finestrini anteriori."
  law: []
  corrections:
    24002: "Ogni veicolo ha zone nascoste, quindi un’occhiata di fretta non basta. Guarda con attenzione davanti e ai lati."
    24003: "Su parabrezza e finestrini anteriori le pellicole sono vietate, anche quelle che si possono staccare."
    24004: "Da un fuoristrada vedi più lontano, ma il cofano alto nasconde ciò che è basso e vicino, come un bambino."
4559:
  title: "Le zone cieche degli autocarri"
  explanation: "Dalla cabina di un autocarro non si vede lo spazio subito davanti e accanto al mezzo. Al semaforo o in coda, un pedone, una bici o una moto possono trovarsi proprio lì. Chi guida deve aspettarselo e controllare con molta attenzione prima di ripartire."
  law: []
  corrections:
    24008: "La cabina alta lascia zone cieche proprio davanti al muso e lungo i fianchi dell’autocarro."
    24009: "Un pedone vicino al muso resta sotto il parabrezza: l’autista può non vederlo e ripartire."
    24010: "Chi sfiora la parte anteriore di un autocarro è in una zona cieca. Dalla cabina è molto difficile vederlo."
4560:
  title: "A che cosa serve il giubbotto"
  explanation: "Giubbotto e bretelle riflettenti hanno un solo scopo: farti vedere quando scendi dal veicolo fermo per un’emergenza fuori città. Puoi usare l’uno o le altre, di tipo approvato, in giallo, arancione o rosso. Non sostituiscono il triangolo e non ne serve uno per ogni posto."
  law: [CdS 162]
  corrections:
    24011: "Il giubbotto rende visibile te, il triangolo avvisa del veicolo fermo. Uno non sostituisce l’altro."
    24012: "Oltre al giallo sono ammessi altri colori ben visibili, come l’arancione e il rosso."
    24013: "Il giubbotto riflette la luce e ti fa vedere. Non ripara da fuoco, calore, scosse o sostanze chimiche."
    24014: "Non è richiesto un giubbotto per ogni sedile. L’obbligo è indossarlo quando scendi sulla strada in un’emergenza."
    24015: "Giubbotto e bretelle si equivalgono. Fuori città, in emergenza, scegli uno dei due; in città non sono obbligatori."
    24016: "Il giubbotto non è una richiesta di aiuto: serve a farti vedere per non essere investito."
    24017: "Il giubbotto è utile ogni volta che scendi per un’emergenza: anche per un guasto, un incidente o un carico caduto."
4561:
  title: "Dietro a un carico instabile"
  explanation: "Se il carico del veicolo davanti può cadere, aumenta la distanza per riuscire a fermarti. Il rischio cresce in salita, in frenata e nelle svolte. La merce che pende può anche nascondere le frecce. Prova ad avvisare il conducente e sorpassalo appena puoi farlo in sicurezza."
  law: [CdS 149]
  corrections:
    24024: "Stringerti a sinistra ti porta verso chi arriva di fronte. Resta a destra e allontanati dal carico."
    24025: "Un oggetto che cade può rimbalzare ovunque, anche a sinistra. Ti protegge una distanza maggiore, non il cambio di lato."
    24026: "In curva non vedi chi arriva. Resta lontano dal carico e sorpassa solo dove è permesso e sicuro."
    24027: "Con una frenata brusca rischi un tamponamento. Rallenta poco a poco e lascia che il veicolo si allontani."
    24028: "La distanza va aumentata: da vicino non avresti lo spazio per evitare la merce che cade."
4562:
  title: "Viaggiare con un rimorchio"
  explanation: "Il rimorchio ha una sua targa e di solito un freno a inerzia; da staccato va assicurato anche per il rischio statico, cioè i danni che può fare da fermo. Prima di partire controlla luci, frecce e visuale negli specchi, e metti i pesi vicino all’asse delle sue ruote. Con il rimorchio freni in più spazio, il vento può farti ribaltare più facilmente e in salita lo sforzo scalda il motore e il liquido di raffreddamento. Girando a destra le ruote dietro stringono la curva e possono salire sul marciapiede. Su un’auto guasta, trainata a motore spento, il servosterzo non aiuta e il volante è duro."
  law: [CdS 100, CdS 165]
  corrections:
    24040: "Troppo peso sul gancio abbassa la coda dell’auto e alleggerisce lo sterzo. Gli oggetti pesanti vanno vicino all’asse del rimorchio."
    24041: "Il cavo elettrico va sempre collegato: fa funzionare luci, frecce e stop del rimorchio."
    24042: "Un veicolo guasto non è un rimorchio: per tirarlo con un’auto basta la patente B."
    24043: "Chi sta al volante del veicolo trainato deve sterzare e frenare, quindi deve avere la patente."
    24044: "Sul veicolo trainato il cambio va in folle. Con una marcia inserita le ruote trascinerebbero il motore."
    24045: "Le parti mobili degli organi di traino si consumano: vanno pulite e lubrificate con regolarità."
    24046: "Il gancio deve essere omologato con qualsiasi rimorchio, anche sotto i 750 kg."
    24047: "A motore spento manca l’aiuto del servosterzo: il volante diventa duro, ma gira ancora."
    24048: "In una forte discesa il rimorchio spinge l’auto in avanti. Devi tenerne conto: vai piano, con una marcia bassa."
    24049: "Anche un rimorchio leggero ha luci e frecce, che senza il collegamento elettrico restano spente."
    24050: "Non è fissata una distanza minima di 3 metri. Conta che il collegamento sia robusto e ben visibile."
    24051: "In una curva stretta il rimorchio passa più all’interno dell’auto, quindi lo spazio occupato aumenta."
4563:
  title: "Quante persone puoi trasportare"
  explanation: "Per sapere quanti posti ha un veicolo, e quindi quante persone può portare, leggi la carta di circolazione. Il numero comprende sempre chi guida. Un’autovettura arriva al massimo a nove posti: tu e otto passeggeri."
  law: [CdS 169, CdS 54]
  corrections:
    24057: "In moto si viaggia al massimo in due: chi guida e un passeggero, se la carta di circolazione lo prevede."
    24058: "Dipende dal modello: un’autovettura può avere fino a nove posti, compreso quello di guida."
    24059: "I posti di un autocarro cambiano da un modello all’altro. Il numero giusto è sulla carta di circolazione."
    24060: "Il numero sulla carta di circolazione conta tutte le persone a bordo, anche chi è al volante."
4564:
  title: "Il pannello bianco e rosso"
  explanation: "Questo pannello avvisa che un carico sporge dietro e invita chi segue alla prudenza. Va messo in fondo al carico, sempre ben visibile, anche se la sporgenza è piccola. Deve riflettere la luce dei fari. Puoi usarlo anche dietro a un veicolo guasto trainato, se le quattro frecce non funzionano."
  law: [CdS 164, CdS 165, Reg 361]
  corrections:
    24068: "Il pannello serve per qualsiasi sporgenza posteriore. I tre decimi sono il massimo permesso, che non puoi superare."
    24069: "Questo pannello si mette solo dietro, per ciò che sporge in lunghezza. Non si usa per le sporgenze laterali."
    24070: "Il pannello non dice che merce c’è a bordo: avvisa che il carico sporge dietro, su qualunque veicolo."
    24071: "Non è il contrassegno dei camion dei rifiuti. Indica un carico che esce dalla parte posteriore del veicolo."
    24072: "Non c’è una misura minima: il pannello è obbligatorio anche se il carico sporge dietro di pochi centimetri."
    24073: "Un autocarro porta questo pannello solo quando il carico sporge dietro, come ogni altro veicolo."
    24074: "Una bandiera rossa non riflette la luce e non è ammessa, di nessuna misura. Serve il pannello approvato."
4565:
  title: "Caricare un caravan"
  explanation: "Il caravan, o roulotte, è un rimorchio alto che in curva può ribaltarsi. Metti gli oggetti pesanti in basso, così si abbassa il baricentro, cioè il centro del peso. Dividi il carico in modo uguale tra destra e sinistra."
  law: [CdS 56, CdS 164]
  corrections:
    24077: "Il caravan non ha motore e viene trainato: è un rimorchio, anche se da fermo ci puoi abitare."
    24078: "Durante il viaggio nel caravan non può stare nessuno. Si usa come alloggio solo da fermo."
4566:
  title: "I freni del rimorchio"
  explanation: "Quando l’auto frena, il rimorchio le si avvicina e spinge sul gancio: è questa spinta ad azionare il freno a inerzia, che quindi agisce un attimo dopo. Dopo una lunga sosta la ruggine può renderlo meno efficace. Se il rimorchio si sgancia, un cavo di sicurezza tira da solo il freno di stazionamento. Quando lo parcheggi tira tu la leva e, in pendenza, blocca le ruote con i cunei."
  law: []
  corrections:
    24084: "Quando freni il carico tende a continuare la sua corsa, quindi scivola in avanti."
    24085: "Quando acceleri di colpo il carico resta indietro e scivola verso il fondo del rimorchio."
    24086: "L’ABS non impedisce di trainare un rimorchio senza freni. Basta rispettare i limiti di massa dell’auto."
    24087: "Il freno a inerzia agisce con un piccolo ritardo: prima rallenta l’auto, poi il rimorchio la spinge e frena."
    24088: "Il rimorchio frena dopo l’auto, mai prima: il suo freno si attiva solo quando spinge sul gancio."
4567:
  title: "Le norme sui rimorchi"
  explanation: "In viaggio il rimorchio è coperto dalla polizza della motrice, cioè dell’auto; staccato, in città sosta solo se un segnale lo permette. Il rapporto di traino (peso del rimorchio diviso peso dell’auto) è al massimo 0,5 senza freni e 1 per i rimorchi con i freni fino a 3,5 tonnellate, sempre nei limiti ammessi per l’auto. Gli specchi sporgono al massimo 20 cm dal veicolo più largo; il gancio che sporge, quando non lo usi, va tolto o ripiegato. Se a pieno carico l’insieme supera le 3,5 tonnellate, il tuo tasso alcolemico deve essere zero; se supera i 7 metri, nelle autostrade con almeno tre corsie usi solo le due di destra. I rimorchi T.A.T.S. portano attrezzature turistiche e sportive per il tempo libero, non da vendere."
  law: [CdS 158, CdS 176, CdS 186-bis]
  corrections:
    24098: "Le strisce riflettenti dietro e sui lati sono obbligatorie per i rimorchi oltre le 3,5 tonnellate, non per quelli più leggeri."
    24099: "Anche un rimorchio sotto i 750 kg deve essere immatricolato, con targa e carta di circolazione."
    24100: "Il rimorchio è un veicolo a sé, con i suoi documenti. Solo il piccolo carrello appendice conta come parte dell’auto."
    24101: "Entro i limiti previsti il rimorchio può essere più largo dell’auto, come succede con molte roulotte."
    24102: "Puoi agganciare lo stesso rimorchio a qualsiasi veicolo adatto a trainarlo. È il carrello appendice a essere legato a un’auto precisa."
    24103: "Un caravan o un rimorchio per attrezzature sportive copre la visuale dietro: servono gli specchi su tutti e due i lati."
    24104: "Gli specchi possono sporgere al massimo 20 cm dal più largo dei due veicoli. Montarli in basso non permette di arrivare a 50."
    24105: "Anche per una barca il limite di lato è 30 cm oltre le luci di posizione, non 50."
    24106: "Le patenti BE e C non si sommano. Per un camion con rimorchio pesante devi ottenere la CE, con il suo esame."
    24107: "I dischi con i limiti di velocità vanno messi dietro al rimorchio anche se pesa meno di 3,5 tonnellate."
    24108: "Trasportare animali non è un’emergenza. Le quattro frecce restano spente, altrimenti non puoi segnalare le svolte."
    24109: "La targa dell’auto resta al suo posto. Il rimorchio ne ha una tutta sua."
    24110: "Se sulla carta di circolazione manca la massa rimorchiabile, quel veicolo non può trainare rimorchi."
    24111: "Il rimorchio ha la sua revisione, con scadenze proprie. Con l’auto si revisiona solo il carrello appendice."
    24112: "Nemmeno su un rimorchio il carico può sporgere davanti. La sporgenza in lunghezza è ammessa solo dietro."
    24113: "Se il carico sporge dietro serve il pannello bianco e rosso, anche su un rimorchio leggero."
    24114: "I rimorchi per i cavalli sono ammessi in autostrada come gli altri, con i limiti di velocità previsti per il traino."
4568:
  title: "Come cambia la guida con il rimorchio"
  explanation: "In curva il rimorchio passa più all’interno dell’auto e occupi più spazio: girando a destra fai attenzione ai pedoni vicino al marciapiede. Prima di ogni manovra controlla che intorno non ci siano persone o cose. Con il suo peso acceleri meno e in discesa vieni spinto; un liquido che ondeggia in un serbatoio rende tutto molto instabile. Verifica anche che il peso sul gancio non abbassi la coda dell’auto, alzando la luce dei fari."
  law: []
  corrections:
    24123: "Anche se vai piano, in curva il rimorchio fa un percorso più stretto di quello dell’auto."
    24124: "Il ruotino serve a sostenere e spostare il rimorchio staccato. Prima di partire va sollevato e bloccato."
    24125: "Puoi trainare anche con i sensori di parcheggio. Al massimo vanno disattivati, perché scambiano il rimorchio per un ostacolo."
    24126: "Il rimorchio aggiunge peso e resistenza all’aria: consumi di più anche quando vai piano."
4569:
  title: "Il gancio e gli organi di traino"
  explanation: "Gli organi di traino sono le parti che uniscono auto e rimorchio. Tieni pulite e lubrificate quelle mobili e controlla che non siano allentate, piegate o crepate. L’aggancio deve poter oscillare in su e in giù, per seguire dossi e pendenze. Il peso che preme sul gancio non deve superare il limite del costruttore, scritto su una targhetta sul gancio stesso."
  law: [CdS 72]
  corrections:
    24132: "Sgrassare non basta: senza lubrificante le parti mobili si consumano. Dopo la pulizia vanno ingrassate."
    24133: "L’omologazione garantisce che il gancio regga lo sforzo. È obbligatoria anche se traini solo rimorchi leggeri."
    24134: "Il peso del rimorchio non conta: devi collegare la spina, perché chi ti segue veda stop e frecce."
    24135: "Un organo di traino rotto va sostituito con uno omologato. Una saldatura, anche fatta in officina, può cedere."
    24136: "Il gancio regge solo un peso limitato. Sistema il grosso del carico sopra l’asse delle ruote del rimorchio."
4570:
  title: "Carico e gomme del rimorchio"
  explanation: "Fissa la merce in modo che in viaggio non scivoli, non si rovesci, non cada e non sfreghi. Se il rimorchio resta fermo a lungo, il peso può deformare le gomme: conviene sollevarlo con dei sostegni sotto il telaio. Se non puoi, gonfiale un po’ di più e ogni tanto fai girare le ruote, per cambiare il punto di appoggio."
  law: [CdS 164]
  corrections:
    24140: "Auto e rimorchio hanno gomme e pesi diversi. Per ciascuno usa la pressione indicata dal suo costruttore."
