24703:
  explanation: "Le carreggiate separate tengono lontani i due sensi di marcia ed evitano gli scontri frontali."
24704:
  explanation: "Le corsie mettono in ordine il traffico e riducono gli incidenti. Il pericolo nasce quando le strisce mancano."
24705:
  explanation: "In un senso unico nessuno ti viene incontro, quindi il rischio diminuisce."
24706:
  explanation: "Una strada in piano è più facile: non ha dossi che nascondono la vista né discese che allungano la frenata."
24707:
  explanation: "I guardrail sono una protezione: trattengono i veicoli sulla strada e attutiscono l’urto."
24708:
  explanation: "Il semaforo fa passare i veicoli a turno e rende l’incrocio più sicuro."
24709:
  explanation: "Il rischio aumenta quando le curve pericolose ci sono. Se mancano, la strada è più sicura."
24715:
  explanation: "Nelle pozzanghere si entra piano. Se corri, le gomme possono galleggiare sull’acqua e perdi il controllo."
24716:
  explanation: "La pioggia non danneggia il radiatore. Lascialo scoperto: ha bisogno d’aria per raffreddare il motore."
24717:
  explanation: "Sul bagnato una frenata forte può farti slittare. Frena prima e con dolcezza."
24718:
  explanation: "Le quattro frecce segnalano un’emergenza o una coda improvvisa. La sola pioggia non è un motivo per accenderle."
24719:
  explanation: "Con la frizione premuta perdi il freno motore e controlli peggio l’auto. Viaggia con la marcia inserita e il pedale rilasciato."
24723:
  explanation: "L’aquaplaning arriva quando vai forte. Se vai piano, la gomma ha il tempo di scaricare l’acqua."
24724:
  explanation: "Quando le ruote galleggiano lo sterzo non risponde, e sbandare diventa molto più facile."
24725:
  explanation: "Su una strada inclinata di lato l’acqua scorre via, quindi il rischio cala. Cresce dove l’acqua ristagna."
24726:
  explanation: "Con l’aquaplaning l’aderenza quasi sparisce, perché le gomme poggiano sull’acqua."
24727:
  explanation: "Il contatto si perde: tra la gomma e l’asfalto si infila un velo d’acqua."
24728:
  explanation: "Il battistrada conta molto: sono i suoi solchi a portare via l’acqua. Più è consumato, più rischi."
24734:
  explanation: "Sulla neve una frenata forte fa slittare le ruote. Premi il pedale piano e in anticipo."
24735:
  explanation: "Con tanto gas le ruote girano a vuoto e scavano nella neve. Parti accelerando appena."
24736:
  explanation: "Una sterzata brusca sulla neve ti fa sbandare. Eviti i veicoli fermi andando piano e tenendo la distanza."
24737:
  explanation: "Frenare a fondo peggiora la sbandata. Togli il gas poco alla volta e correggi con il volante."
24745:
  explanation: "Se stai attaccato al guardrail, basta una piccola scivolata per urtarlo. Lascia spazio anche di lato."
24746:
  explanation: "Sul ghiaccio le catene sono utili. Le gomme chiodate, se le usi, vanno su tutte le ruote e non solo davanti."
24747:
  explanation: "Una frenata forte sul ghiaccio può mandarti proprio contro l’altro veicolo. Rallenta prima, con dolcezza."
24748:
  explanation: "In folle il motore non ti aiuta a rallentare. Sul ghiaccio tieni sempre una marcia inserita."
24757:
  explanation: "Le luci di posizione sono troppo deboli nella nebbia. Aggiungi anabbaglianti o fendinebbia e la luce posteriore per nebbia."
24758:
  explanation: "La freccia sinistra farebbe credere che vuoi svoltare o sorpassare. Per farti vedere usa le luci per la nebbia."
24759:
  explanation: "A zig zag rischi di invadere l’altra corsia o di uscire di strada. Resta nella tua e fatti notare con le luci."
24760:
  explanation: "Se stai attaccato a chi è davanti, lo tamponi alla prima frenata. Nella nebbia la distanza va aumentata."
24761:
  explanation: "Suonare di continuo confonde gli altri. Il clacson si usa con colpi brevi, solo per evitare un pericolo."
24762:
  explanation: "Nella nebbia gli urti sono più probabili, quindi la cintura serve ancora di più. Tienila allacciata."
24767:
  explanation: "Il triangolo non va sul vetro posteriore. Quando serve, si mette sulla strada, ad almeno 50 metri dietro il veicolo."
24768:
  explanation: "Nessuna regola chiede di coprire il veicolo. Un telo nasconderebbe anche le luci, che servono a farlo vedere."
24769:
  explanation: "Fuori città il triangolo serve anche di giorno, se il veicolo non si vede da lontano. E va messo ad almeno 50 metri, non accanto."
24770:
  explanation: "Il marciapiede è dei pedoni. Con soli danni alle cose sposti il veicolo dove non intralcia; con feriti eviti di cambiare la scena."
24771:
  explanation: "L’obbligo di mettere il triangolo per un veicolo fermo vale solo fuori dai centri abitati."
24772:
  explanation: "La pompa di iniezione è un pezzo di precisione. La sua manutenzione va lasciata a un’officina."
24773:
  explanation: "Mentre reagisci, l’auto continua a correre: più vai veloce, più metri fai prima di toccare il freno."
24774:
  explanation: "La spia rossa dell’olio accesa indica poca pressione, cioè un guasto. Fermati e spegni il motore."
24775:
  explanation: "La cilindrata è fissata dall’omologazione del veicolo. Non puoi aumentarla per andare più forte."
24776:
  explanation: "I freni squilibrati vanno fatti riparare subito. In una frenata d’emergenza il volante non basta a evitare la sbandata."
24777:
  explanation: "Su un fondo scivoloso il pedale a fondo non migliora l’aderenza e, senza ABS, può bloccare le ruote. Frena in anticipo e in modo graduale."
24778:
  explanation: "Cambiare i valori della centralina per avere più potenza è vietato: il veicolo non sarebbe più quello omologato."
24783:
  explanation: "Anche a destra la portiera può colpire un pedone, una bici o uno scooter. Guarda sempre prima di aprirla."
24786:
  explanation: "Il ghiaccio è più scivoloso della neve: è lì che le gomme hanno meno aderenza."
24790:
  explanation: "Il freno di stazionamento serve per la sosta, non per frenare in marcia. Si tampona per velocità, poca distanza e distrazione."
24791:
  explanation: "Il servosterzo rende solo più leggero il volante. Non cambia la frenata e non causa tamponamenti."
24798:
  explanation: "Se i cartelli dicono una cosa e i vigili del fuoco un’altra, ascolta i vigili: loro sanno dove sono fumo e fiamme."
24806:
  explanation: "In città il clacson è ammesso solo per un pericolo immediato, anche in moto. Avvicinarsi a un incrocio non basta."
24808:
  explanation: "Le due ruote non hanno un permesso speciale: dove servono le catene, quando nevica non possono circolare."
24809:
  explanation: "Dentro un’auto il rumore di una moto si sente poco. I motociclisti restano più difficili da notare."
24810:
  explanation: "Proprio perché la sagoma è stretta, da lontano si vedono di meno."
24811:
  explanation: "Anche su due ruote gli abbaglianti vanno spenti quando incroci o segui qualcuno. Per farti vedere bastano gli anabbaglianti."
24812:
  explanation: "I vestiti contano: con colori chiari e inserti che riflettono la luce un motociclista si vede molto prima."
24821:
  explanation: "Rotaie e tombini sono di metallo liscio: una moto può scivolarci sopra e cadere."
24822:
  explanation: "Prendere velocità sul metallo bagnato fa slittare la ruota. Rallenta prima e passa con il gas costante."
24823:
  explanation: "Alzarti in piedi non dà più aderenza. Resta seduto, tieni saldo il manubrio e passa piano."
24824:
  explanation: "Impennare è vietato e ti toglie il controllo della direzione. Passa piano, con tutte e due le ruote a terra."
24825:
  explanation: "Il tipo di cambio non c’entra: sul metallo scivolano le gomme di qualsiasi moto o scooter."
24826:
  explanation: "Nel solco della rotaia le ruote si incastrano e cadi. Stanne lontano e, se devi attraversarlo, taglialo il più possibile ad angolo retto."
