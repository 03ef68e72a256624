4623:
  title: "Quando la strada favorisce gli incidenti"
  explanation: "Anche i difetti della strada possono causare incidenti. Una strada stretta lascia poco spazio; un fondo deformato o scivoloso fa perdere il controllo. Se mancano le strisce, o se incroci e strettoie non sono segnalati, ti accorgi tardi del pericolo. In questi casi rallenta."
  law: []
  corrections:
    24703: "Le carreggiate separate tengono lontani i due sensi di marcia ed evitano gli scontri frontali."
    24704: "Le corsie mettono in ordine il traffico e riducono gli incidenti. Il pericolo nasce quando le strisce mancano."
    24705: "In un senso unico nessuno ti viene incontro, quindi il rischio diminuisce."
    24706: "Una strada in piano è più facile: non ha dossi che nascondono la vista né discese che allungano la frenata."
    24707: "I guardrail sono una protezione: trattengono i veicoli sulla strada e attutiscono l’urto."
    24708: "Il semaforo fa passare i veicoli a turno e rende l’incrocio più sicuro."
    24709: "Il rischio aumenta quando le curve pericolose ci sono. Se mancano, la strada è più sicura."
4624:
  title: "Guidare con la pioggia"
  explanation: "Sul bagnato le gomme tengono meno e la frenata si allunga. Perciò rallenta, stai più lontano da chi è davanti e muovi il volante con dolcezza. Anche la vista peggiora: usa i tergicristalli e manda aria sui vetri perché non si appannino."
  law: [CdS 141, CdS 149]
  corrections:
    24715: "Nelle pozzanghere si entra piano. Se corri, le gomme possono galleggiare sull’acqua e perdi il controllo."
    24716: "La pioggia non danneggia il radiatore. Lascialo scoperto: ha bisogno d’aria per raffreddare il motore."
    24717: "Sul bagnato una frenata forte può farti slittare. Frena prima e con dolcezza."
    24718: "Le quattro frecce segnalano un’emergenza o una coda improvvisa. La sola pioggia non è un motivo per accenderle."
    24719: "Con la frizione premuta perdi il freno motore e controlli peggio l’auto. Viaggia con la marcia inserita e il pedale rilasciato."
4625:
  title: "Aquaplaning"
  explanation: "Nell’aquaplaning la gomma non riesce a spostare l’acqua e ci scivola sopra, senza toccare l’asfalto. Il rischio cresce con la velocità. Se il battistrada è consumato scarica meno acqua, e quindi basta una velocità minore. Un veicolo leggero preme meno sulla strada e galleggia più facilmente."
  law: []
  corrections:
    24723: "L’aquaplaning arriva quando vai forte. Se vai piano, la gomma ha il tempo di scaricare l’acqua."
    24724: "Quando le ruote galleggiano lo sterzo non risponde, e sbandare diventa molto più facile."
    24725: "Su una strada inclinata di lato l’acqua scorre via, quindi il rischio cala. Cresce dove l’acqua ristagna."
    24726: "Con l’aquaplaning l’aderenza quasi sparisce, perché le gomme poggiano sull’acqua."
    24727: "Il contatto si perde: tra la gomma e l’asfalto si infila un velo d’acqua."
    24728: "Il battistrada conta molto: sono i suoi solchi a portare via l’acqua. Più è consumato, più rischi."
4626:
  title: "Guidare sulla neve"
  explanation: "Sulla neve le ruote slittano facilmente. Servono gomme invernali su tutte le ruote, oppure le catene sulle ruote motrici, quelle spinte dal motore. Vai piano e lascia molto più spazio davanti a te. Usa con dolcezza acceleratore, freno e volante."
  law: [CdS 141, CdS 149, Reg 122]
  corrections:
    24734: "Sulla neve una frenata forte fa slittare le ruote. Premi il pedale piano e in anticipo."
    24735: "Con tanto gas le ruote girano a vuoto e scavano nella neve. Parti accelerando appena."
    24736: "Una sterzata brusca sulla neve ti fa sbandare. Eviti i veicoli fermi andando piano e tenendo la distanza."
    24737: "Frenare a fondo peggiora la sbandata. Togli il gas poco alla volta e correggi con il volante."
4627:
  title: "Guidare sul ghiaccio"
  explanation: "Sul ghiaccio le gomme non tengono quasi per niente. Vai piano, accelera con dolcezza e stai lontano sia da chi ti precede sia da chi arriva di fronte, che potrebbe sbandare. In discesa usa le marce basse, così è il motore a frenare. Se hai la doppia trazione, cioè quella sulle quattro ruote, inseriscila. Attento ai tratti in ombra: lì il ghiaccio resta più a lungo."
  law: [CdS 141, CdS 149]
  corrections:
    24745: "Se stai attaccato al guardrail, basta una piccola scivolata per urtarlo. Lascia spazio anche di lato."
    24746: "Sul ghiaccio le catene sono utili. Le gomme chiodate, se le usi, vanno su tutte le ruote e non solo davanti."
    24747: "Una frenata forte sul ghiaccio può mandarti proprio contro l’altro veicolo. Rallenta prima, con dolcezza."
    24748: "In folle il motore non ti aiuta a rallentare. Sul ghiaccio tieni sempre una marcia inserita."
4628:
  title: "Guidare nella nebbia"
  explanation: "Nella nebbia fitta resta concentrato e vai così piano da poterti fermare nello spazio che vedi. Per orientarti segui le strisce sull’asfalto. Davanti accendi i fendinebbia o gli anabbaglianti, dietro la luce rossa per nebbia. Se devi fermarti esci dalla carreggiata, perché lì ti vedrebbero troppo tardi. Se proprio non puoi, accendi le quattro frecce."
  law: [CdS 141, CdS 153]
  corrections:
    24757: "Le luci di posizione sono troppo deboli nella nebbia. Aggiungi anabbaglianti o fendinebbia e la luce posteriore per nebbia."
    24758: "La freccia sinistra farebbe credere che vuoi svoltare o sorpassare. Per farti vedere usa le luci per la nebbia."
    24759: "A zig zag rischi di invadere l’altra corsia o di uscire di strada. Resta nella tua e fatti notare con le luci."
    24760: "Se stai attaccato a chi è davanti, lo tamponi alla prima frenata. Nella nebbia la distanza va aumentata."
    24761: "Suonare di continuo confonde gli altri. Il clacson si usa con colpi brevi, solo per evitare un pericolo."
    24762: "Nella nebbia gli urti sono più probabili, quindi la cintura serve ancora di più. Tienila allacciata."
4629:
  title: "Che cosa fare dopo un incidente"
  explanation: "Se sei coinvolto in un incidente devi fermarti e aiutare i feriti. Quando serve capire come è andata, fai in modo che nessuno cancelli le tracce. Dai a chi ha subito danni i tuoi dati e quelli di patente, targa e assicurazione. Per avvisare la tua compagnia puoi usare il modulo già stampato che ti ha dato: la constatazione amichevole."
  law: [CdS 189, CdS 162, Reg 357]
  corrections:
    24767: "Il triangolo non va sul vetro posteriore. Quando serve, si mette sulla strada, ad almeno 50 metri dietro il veicolo."
    24768: "Nessuna regola chiede di coprire il veicolo. Un telo nasconderebbe anche le luci, che servono a farlo vedere."
    24769: "Fuori città il triangolo serve anche di giorno, se il veicolo non si vede da lontano. E va messo ad almeno 50 metri, non accanto."
    24770: "Il marciapiede è dei pedoni. Con soli danni alle cose sposti il veicolo dove non intralcia; con feriti eviti di cambiare la scena."
    24771: "L’obbligo di mettere il triangolo per un veicolo fermo vale solo fuori dai centri abitati."
    24772: "La pompa di iniezione è un pezzo di precisione. La sua manutenzione va lasciata a un’officina."
    24773: "Mentre reagisci, l’auto continua a correre: più vai veloce, più metri fai prima di toccare il freno."
    24774: "La spia rossa dell’olio accesa indica poca pressione, cioè un guasto. Fermati e spegni il motore."
    24775: "La cilindrata è fissata dall’omologazione del veicolo. Non puoi aumentarla per andare più forte."
    24776: "I freni squilibrati vanno fatti riparare subito. In una frenata d’emergenza il volante non basta a evitare la sbandata."
    24777: "Su un fondo scivoloso il pedale a fondo non migliora l’aderenza e, senza ABS, può bloccare le ruote. Frena in anticipo e in modo graduale."
    24778: "Cambiare i valori della centralina per avere più potenza è vietato: il veicolo non sarebbe più quello omologato."
4630:
  title: "Far salire e scendere i passeggeri"
  explanation: "Si sale e si scende solo quando il veicolo è del tutto fermo. Usa il lato del marciapiede o comunque quello lontano dal traffico. Prima di aprire la portiera controlla di non mettere in pericolo nessuno. I bambini devono essere seguiti da un adulto."
  law: [CdS 157]
  corrections:
    24783: "Anche a destra la portiera può colpire un pedone, una bici o uno scooter. Guarda sempre prima di aprirla."
4631:
  title: "Ruote bloccate in neve o sabbia"
  explanation: "Se una ruota gira a vuoto nella neve o nella sabbia, mettici sotto qualcosa su cui possa fare presa: un tappetino o dei pezzi di legno. Se in prima non parti, prova con una marcia più alta. Le ruote ricevono una spinta più dolce e slittano meno."
  law: []
  corrections:
    24786: "Il ghiaccio è più scivoloso della neve: è lì che le gomme hanno meno aderenza."
4632:
  title: "Tamponamenti"
  explanation: "Tamponi quando non riesci a fermarti prima del veicolo che hai davanti. Le cause principali sono tre: vai troppo forte, stai troppo vicino o sei distratto. Dipendono tutte da chi guida."
  law: [CdS 149, CdS 141]
  corrections:
    24790: "Il freno di stazionamento serve per la sosta, non per frenare in marcia. Si tampona per velocità, poca distanza e distrazione."
    24791: "Il servosterzo rende solo più leggero il volante. Non cambia la frenata e non causa tamponamenti."
4633:
  title: "Code e incendi in galleria"
  explanation: "In coda dentro una lunga galleria lascia più spazio davanti a te: così un incendio non passa subito da un veicolo all’altro. Se scoppia un incendio, il fumo riempie in fretta la galleria: abbandona subito l’auto e segui i cartelli verso le uscite o i rifugi con porte tagliafuoco. Obbedisci ai vigili del fuoco e agli addetti: sanno qual è la direzione sicura."
  law: []
  corrections:
    24798: "Se i cartelli dicono una cosa e i vigili del fuoco un’altra, ascolta i vigili: loro sanno dove sono fumo e fiamme."
4634:
  title: "Attenzione a moto e ciclomotori"
  explanation: "Le due ruote sono strette e da lontano si vedono poco: per questo tengono gli anabbaglianti accesi anche di giorno. Se guidi un’auto, cercale con lo sguardo agli incroci e prima di aprire la portiera. Possono spuntare accanto a una fila ferma, anche da destra. Quando le sorpassi lascia molto spazio di lato, ancora di più se vai veloce."
  law: [CdS 152, CdS 157, CdS 148]
  corrections:
    24806: "In città il clacson è ammesso solo per un pericolo immediato, anche in moto. Avvicinarsi a un incrocio non basta."
    24808: "Le due ruote non hanno un permesso speciale: dove servono le catene, quando nevica non possono circolare."
    24809: "Dentro un’auto il rumore di una moto si sente poco. I motociclisti restano più difficili da notare."
    24810: "Proprio perché la sagoma è stretta, da lontano si vedono di meno."
    24811: "Anche su due ruote gli abbaglianti vanno spenti quando incroci o segui qualcuno. Per farti vedere bastano gli anabbaglianti."
    24812: "I vestiti contano: con colori chiari e inserti che riflettono la luce un motociclista si vede molto prima."
4635:
  title: "Rotaie, tombini e strisce su due ruote"
  explanation: "Il metallo di rotaie e tombini e la vernice delle strisce pedonali sono più lisci dell’asfalto. Quando sono bagnati diventano molto scivolosi. Su due ruote, se ci passi veloce o ci freni sopra, puoi sbandare e cadere. Rallenta prima e attraversali con la moto dritta."
  law: []
  corrections:
    24821: "Rotaie e tombini sono di metallo liscio: una moto può scivolarci sopra e cadere."
    24822: "Prendere velocità sul metallo bagnato fa slittare la ruota. Rallenta prima e passa con il gas costante."
    24823: "Alzarti in piedi non dà più aderenza. Resta seduto, tieni saldo il manubrio e passa piano."
    24824: "Impennare è vietato e ti toglie il controllo della direzione. Passa piano, con tutte e due le ruote a terra."
    24825: "Il tipo di cambio non c’entra: sul metallo scivolano le gomme di qualsiasi moto o scooter."
    24826: "Nel solco della rotaia le ruote si incastrano e cadi. Stanne lontano e, se devi attraversarlo, taglialo il più possibile ad angolo retto."
