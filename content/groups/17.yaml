4530:
  title: "Se perdi il carico"
  explanation: "Un oggetto caduto sulla strada è un pericolo per chi arriva. Se puoi, toglilo subito e libera il passaggio. Fuori città, finché l’ostacolo resta lì, avvisa gli altri con il triangolo."
  law: [CdS 161, Reg 357]
4531:
  title: "Liberare la carreggiata"
  explanation: "Se il veicolo è in avaria, cioè guasto, e blocca la strada, devi liberare il passaggio al più presto. Spingilo fuori dalla carreggiata; se non riesci, mettilo lungo il bordo destro. Allo stesso modo togli, per quanto puoi, il carico caduto e ogni altro ingombro."
  law: [CdS 161]
4532:
  title: "Un ingombro che non puoi spostare"
  explanation: "Dopo un incidente i veicoli danneggiati possono restare bloccati sulla carreggiata. Fuori città devi avvisare subito chi arriva con il triangolo: il compito spetta ai conducenti o ai passeggeri. Poi va informata la polizia al più presto."
  law: [CdS 161, Reg 356]
4533:
  title: "Olio e sostanze pericolose sulla strada"
  explanation: "Se perdi olio, carburante o altre sostanze pericolose, devi intervenire subito. Metti il triangolo prima della zona, se serve anche al centro della carreggiata. Dal lato senza triangolo fai segnali con le braccia, perché nessuno ci passi sopra. Poi togli la sostanza oppure coprila con sabbia, terra o segatura, così le gomme non scivolano."
  law: [CdS 161, Reg 356]
4534:
  title: "Quando serve il triangolo"
  explanation: |-
    Ogni autoveicolo deve avere il triangolo. Usarlo è obbligatorio fuori dai centri abitati.

    - Di giorno serve se il veicolo fermo o il carico caduto non si vedono bene da 100 metri.
    - Di notte serve se le luci posteriori di posizione o di emergenza mancano o non bastano.
    - Di notte serve sempre per un carico caduto.
    - Mettilo almeno 50 metri dietro l’ostacolo, visibile da 100.
    - Se c’è un incrocio a meno di 50 metri, scegli il punto dove si nota meglio.
  law: [CdS 162, Reg 357, CdS 72]
4535:
  title: "Dove mettere il triangolo"
  explanation: "Appoggia il triangolo nella stessa corsia in cui si trova il veicolo fermo o il carico caduto, con la faccia che riflette verso chi arriva. Lascia almeno un metro tra il triangolo e il bordo esterno della carreggiata, così si vede bene."
  law: [Reg 357]
4536:
  title: "Quando indossare il giubbotto"
  explanation: "Fuori città, prima di scendere per mettere il triangolo, indossa il giubbotto o le bretelle ad alta visibilità, che riflettono la luce dei fari. Se non li indossi, non puoi uscire dal veicolo né camminare sulla strada. L’obbligo vale anche sulla corsia di emergenza e nelle piazzole. Il modello deve essere di tipo approvato."
  law: [CdS 162]
4537:
  title: "Veicoli esclusi dall’autostrada"
  explanation: "Autostrade ed extraurbane principali sono vietate ai veicoli troppo lenti o pericolosi. Restano fuori le macchine agricole e le auto che, per come sono costruite, non raggiungono gli 80 km/h in piano. Non entra nemmeno chi ha un carico disordinato, fissato male o troppo sporgente, o può perdere materiale da un cassone scoperto e non sigillato. Lo stesso vale se gomme, dotazioni o condizioni del veicolo sono un pericolo."
  law: [CdS 175, Reg 372]
4538:
  title: "Pedoni, animali e traino in autostrada"
  explanation: "Su autostrade ed extraurbane principali pedoni e animali sono ammessi solo nelle aree di servizio e di sosta, e gli animali vanno tenuti sotto controllo. Sulla corsia di emergenza puoi camminare soltanto per arrivare a un punto dove chiedere soccorso. Un veicolo guasto può essere trainato solo dai mezzi autorizzati, in ogni parte dell’autostrada."
  law: [CdS 175]
4539:
  title: "Aree di servizio: che cosa è permesso"
  explanation: "In tutta l’autostrada, aree di servizio comprese, non puoi fare l’autostop né dare passaggi. Per vendere qualcosa serve il permesso dell’ente proprietario. Il campeggio è ammesso solo negli spazi previsti e per il tempo stabilito. In un’area di servizio puoi lasciare il veicolo al massimo 24 ore."
  law: [CdS 175]
4540:
  title: "Luci accese in autostrada"
  explanation: "Su autostrade ed extraurbane principali tieni accesi gli anabbaglianti anche in pieno giorno, per farti vedere da lontano. Questa è la regola che chiede il quiz. Di giorno e con buona visibilità il Codice permette di usare al loro posto le luci diurne, se il veicolo le ha."
  law: [CdS 152]
4541:
  title: "Manovre vietate in autostrada"
  explanation: "Su autostrade ed extraurbane principali si va solo avanti, anche su rampe e svincoli. Non puoi fare inversione, andare contromano o attraversare lo spartitraffico, nemmeno dove c’è un’apertura. La retromarcia è vietata anche sulla corsia di emergenza. Se sbagli uscita, prosegui fino alla successiva."
  law: [CdS 176]
4542:
  title: "Entrata, uscita e code in autostrada"
  explanation: |-
    Su autostrade ed extraurbane principali:

    - entri dalla corsia di accelerazione, lasciando passare chi è già in marcia;
    - segnali in anticipo ogni cambio di corsia;
    - per uscire ti porti a destra per tempo e prendi la corsia di decelerazione dall’inizio;
    - in coda, se la corsia di emergenza manca o non basta, la fila di destra si stringe a sinistra per i soccorsi;
    - in un ingorgo usi la corsia di emergenza solo per uscire, dal cartello posto a 500 metri.
  law: [CdS 176, CdS 144]
4543:
  title: "La sosta di emergenza"
  explanation: "Sulle carreggiate, sulle rampe e sugli svincoli ti fermi solo per un’emergenza: un guasto oppure un malore, tuo o di un passeggero. Portati sulla corsia di emergenza o nella prima piazzola. Riparti appena il problema è risolto, e comunque entro tre ore."
  law: [CdS 176]
4544:
  title: "Un altro veicolo è guasto in autostrada"
  explanation: "In autostrada non puoi far salire nessuno, neanche chi è rimasto fermo per un guasto. Accostare e ripartire tra veicoli veloci creerebbe un altro pericolo. Prosegui: l’aiuto spetta al soccorso stradale autorizzato, che puoi avvisare."
  law: [CdS 175, CdS 176]
4545:
  title: "Passeggeri e animali a bordo"
  explanation: "Il numero massimo di posti è scritto sulla carta di circolazione. I passeggeri non devono ostacolare i tuoi movimenti né coprirti la vista. Puoi portare un animale domestico, se non disturba la guida. Se sono più di uno, vanno in una gabbia oppure nella parte posteriore, separata da una rete."
  law: [CdS 169, CdS 54]
4546:
  title: "Passeggeri e oggetti in moto"
  explanation: "In moto l’equilibrio è delicato. Non puoi portare bambini sotto i 5 anni, tirare un altro veicolo o farti tirare. Gli oggetti devono essere fissati bene, non coprirti la vista e non sporgere più di 50 cm."
  law: [CdS 170]
4547:
  title: "Come sistemare il carico"
  explanation: "Fissa il carico perché non cada e non si sparga, e distribuiscilo in modo che il veicolo resti stabile. Devi poter vedere bene e muoverti liberamente. Luci, frecce e targhe restano scoperte, e gli altri devono vedere anche i segnali che fai con il braccio."
  law: [CdS 164]
4548:
  title: "Quanto può sporgere il carico"
  explanation: "Il carico resta entro i limiti di sagoma, cioè le misure massime permesse al veicolo. Davanti non sporge mai. Dietro può sporgere fino a 3/10 della lunghezza del veicolo, se non si può dividere; di lato fino a 30 cm oltre le luci di posizione. Quando sporge, devi fare di tutto perché non sia un pericolo. Niente può strisciare a terra, neanche se in parte poggia su ruote."
  law: [CdS 164]
4549:
  title: "Uno o due pannelli per il carico"
  explanation: "Un carico che non si può dividere può sporgere dietro fino a 3/10 della lunghezza del veicolo. Devi sempre segnalarlo con il pannello quadrato a strisce bianche e rosse, anche se sporge poco. Se la parte che sporge è larga quanto il veicolo, i pannelli sono due: uno per ogni estremità, messi di traverso."
  law: [CdS 164, Reg 361]
4550:
  title: "I pannelli dei mezzi pesanti"
  explanation: "I pannelli ti fanno capire da lontano che veicolo hai davanti. Quello arancione indica un trasporto di merci pericolose. Quello a strisce gialle e rosse sta dietro agli autocarri oltre le 3,5 tonnellate. Quello giallo con il bordo rosso sta dietro al rimorchio di un autotreno o di un autoarticolato."
  law: [CdS 168]
4551:
  title: "Trainare un veicolo guasto"
  explanation: "Puoi trainare un solo veicolo alla volta, e un veicolo può essere tirato da uno solo; fanno eccezione i trasporti eccezionali. Se non è un rimorchio, puoi trainarlo quando è guasto o gli manca una parte essenziale. Usa un collegamento robusto, come una fune, una catena, un cavo o una barra, e segnalalo perché tutti lo vedano. Se il collegamento non è sicuro perdi 2 punti."
  law: [CdS 63, CdS 165, CdS 126-bis]
4552:
  title: "Attenzione ai ciclisti"
  explanation: "I velocipedi, cioè le biciclette, sono leggeri, lenti e possono ondeggiare: in auto o in moto devi adattare la guida. Un ciclista fatica a capire a che velocità arrivi, per esempio quando vuole girare a sinistra. Sii ancora più prudente con i giovanissimi, che hanno poca esperienza, e con gli anziani, che si voltano con fatica per guardare dietro."
  law: [CdS 141, CdS 148]
4553:
  title: "Attenzione ai ciclomotori"
  explanation: "Molti ciclomotori sono guidati da ragazzi con poca esperienza: aspettati zig zag e manovre improvvise. Per loro è rischioso soprattutto girare a sinistra, perché attraversano file di veicoli più veloci. Se uno sta per svoltare, valuta la distanza in base alla tua velocità. Accanto a bici e ciclomotori lascia spazio e non spostarti di lato, nemmeno di poco: potresti farli cadere."
  law: [CdS 141, CdS 148]
4554:
  title: "Veicoli lenti fuori città"
  explanation: "Fuori città puoi trovare mezzi molto lenti, come trattori e ciclomotori a tre ruote. Da lontano è difficile capire quanto vanno piano, e li raggiungi prima del previsto anche se rispetti i limiti. Su una strada a due corsie una loro manovra improvvisa ti lascia poco spazio: rallenta per tempo."
  law: [CdS 141]
4555:
  title: "Urti tra veicoli di peso diverso"
  explanation: "In uno scontro il veicolo più leggero subisce il colpo più violento. Più le masse, cioè i pesi, sono diverse, più l’urto è pericoloso. Se guidi un’auto piccola, tienine conto e lascia più spazio a quelle grandi."
  law: []
4556:
  title: "Guidare un SUV o un fuoristrada"
  explanation: "Un SUV è alto e pesante, quindi in un urto è più pericoloso per pedoni, ciclisti e auto piccole. I paraurti sporgenti e rinforzati aumentano i danni. In città è ingombrante, e in una frenata o sterzata di emergenza è più difficile da controllare: guidalo con molta prudenza."
  law: []
4557:
  title: "Accanto a camion e autobus"
  explanation: "Camion e autobus pesano molto più di un’auto o di una moto: frenano in più spazio e in un urto fanno danni gravi. Il rischio cresce ancora se superano i limiti di velocità. Tienili sempre d’occhio e resta a distanza."
  law: []
4558:
  title: "Che cosa non vedi dal posto di guida"
  explanation: "Anche se l’auto offre una buona visuale, controlla con cura lo spazio davanti e intorno. Poggiatesta e parti della carrozzeria possono nascondere una persona o un veicolo. Da un SUV, alto e grande, rischi di non vedere i pedoni vicini, soprattutto i bambini. Per non ridurre la visuale, le pellicole adesive sono vietate sul parabrezza e sui finestrini anteriori."
  law: []
4559:
  title: "Le zone cieche degli autocarri"
  explanation: "Dalla cabina di un autocarro non si vede lo spazio subito davanti e accanto al mezzo. Al semaforo o in coda, un pedone, una bici o una moto possono trovarsi proprio lì. Chi guida deve aspettarselo e controllare con molta attenzione prima di ripartire."
  law: []
4560:
  title: "A che cosa serve il giubbotto"
  explanation: "Giubbotto e bretelle riflettenti hanno un solo scopo: farti vedere quando scendi dal veicolo fermo per un’emergenza fuori città. Puoi usare l’uno o le altre, di tipo approvato, in giallo, arancione o rosso. Non sostituiscono il triangolo e non ne serve uno per ogni posto."
  law: [CdS 162]
4561:
  title: "Dietro a un carico instabile"
  explanation: "Se il carico del veicolo davanti può cadere, aumenta la distanza per riuscire a fermarti. Il rischio cresce in salita, in frenata e nelle svolte. La merce che pende può anche nascondere le frecce. Prova ad avvisare il conducente e sorpassalo appena puoi farlo in sicurezza."
  law: [CdS 149]
4562:
  title: "Viaggiare con un rimorchio"
  explanation: |-
    Il traino cambia i controlli e la guida.

    - Il rimorchio ha una sua targa e di solito un freno a inerzia.
    - Da staccato va assicurato per il rischio statico, cioè i danni che può fare da fermo.
    - Prima di partire controlla luci, frecce e specchi, e metti i pesi vicino all’asse delle ruote.
    - Freni in più spazio e il vento può farti ribaltare più facilmente.
    - In salita lo sforzo scalda il motore e il liquido di raffreddamento.
    - Girando a destra, le ruote dietro possono salire sul marciapiede.
    - Su un’auto guasta, trainata a motore spento, il volante è duro.
  law: [CdS 100, CdS 165]
4563:
  title: "Quante persone puoi trasportare"
  explanation: "Per sapere quanti posti ha un veicolo, e quindi quante persone può portare, leggi la carta di circolazione. Il numero comprende sempre chi guida. Un’autovettura arriva al massimo a nove posti: tu e otto passeggeri."
  law: [CdS 169, CdS 54]
4564:
  title: "Il pannello bianco e rosso"
  explanation: "Questo pannello avvisa che un carico sporge dietro e invita chi segue alla prudenza. Va messo in fondo al carico, sempre ben visibile, anche se la sporgenza è piccola. Deve riflettere la luce dei fari. Puoi usarlo anche dietro a un veicolo guasto trainato, se le quattro frecce non funzionano."
  law: [CdS 164, CdS 165, Reg 361]
4565:
  title: "Caricare un caravan"
  explanation: "Il caravan, o roulotte, è un rimorchio alto che in curva può ribaltarsi. Metti gli oggetti pesanti in basso, così si abbassa il baricentro, cioè il centro del peso. Dividi il carico in modo uguale tra destra e sinistra."
  law: [CdS 56, CdS 164]
4566:
  title: "I freni del rimorchio"
  explanation: "Quando l’auto frena, il rimorchio le si avvicina e spinge sul gancio: è questa spinta ad azionare il freno a inerzia, che quindi agisce un attimo dopo. Dopo una lunga sosta la ruggine può renderlo meno efficace. Se il rimorchio si sgancia, un cavo di sicurezza tira da solo il freno di stazionamento. Quando lo parcheggi tira tu la leva e, in pendenza, blocca le ruote con i cunei."
  law: []
4567:
  title: "Le norme sui rimorchi"
  explanation: |-
    Il rimorchio è un veicolo a sé, con targa e revisione proprie. Il veicolo che lo tira si chiama motrice.

    - In viaggio è coperto dalla polizza della motrice. Staccato, in città sosta solo dove un segnale lo permette.
    - Senza freni pesa al massimo la metà della motrice: il «rapporto di traino» è 0,5.
    - Con i freni e fino a 3,5 tonnellate può pesare quanto la motrice (rapporto 1), se questa lo ammette.
    - Gli specchi sporgono al massimo 20 cm dal veicolo più largo.
    - Il gancio che sporge, quando non lo usi, va tolto o ripiegato.
    - Se l’insieme supera le 3,5 tonnellate a pieno carico, il tasso alcolemico deve essere zero.
    - Se l’insieme supera i 7 metri, nelle autostrade con almeno tre corsie usi solo le due di destra.
    - I rimorchi T.A.T.S. portano attrezzature turistiche e sportive per il tempo libero, non da vendere.
  law: [CdS 56, CdS 63, CdS 80, CdS 100, CdS 158, CdS 176, CdS 186-bis, CdS 193, Reg 219]
4568:
  title: "Come cambia la guida con il rimorchio"
  explanation: |-
    Con un rimorchio agganciato:

    - in curva occupi più spazio, perché il rimorchio passa all’interno: attento ai pedoni vicino al marciapiede;
    - prima di ogni manovra controlli che intorno non ci siano persone o cose;
    - acceleri meno, e in discesa vieni spinto;
    - un liquido che ondeggia in un serbatoio rende tutto molto instabile;
    - troppo peso sul gancio abbassa la coda dell’auto e alza la luce dei fari.
  law: []
4569:
  title: "Il gancio e gli organi di traino"
  explanation: "Gli organi di traino sono le parti che uniscono auto e rimorchio. Tieni pulite e lubrificate quelle mobili e controlla che non siano allentate, piegate o crepate. L’aggancio deve poter oscillare in su e in giù, per seguire dossi e pendenze. Il peso che preme sul gancio non deve superare il limite del costruttore, scritto su una targhetta sul gancio stesso."
  law: [CdS 72]
4570:
  title: "Carico e gomme del rimorchio"
  explanation: "Fissa la merce in modo che in viaggio non scivoli, non si rovesci, non cada e non sfreghi. Se il rimorchio resta fermo a lungo, il peso può deformare le gomme: conviene sollevarlo con dei sostegni sotto il telaio. Se non puoi, gonfiale un po’ di più e ogni tanto fai girare le ruote, per cambiare il punto di appoggio."
  law: [CdS 164]
