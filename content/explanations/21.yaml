24697:
  explanation: "Su una strada stretta i veicoli si incrociano a pochi centimetri: basta un piccolo errore e manca lo spazio per rimediare."
24698:
  explanation: "Se niente annuncia l’incrocio, ci arrivi senza rallentare e senza aspettarti veicoli dai lati."
24699:
  explanation: "La segnaletica orizzontale è fatta dalle strisce sull’asfalto. Senza, soprattutto al buio, non capisci dove finisce la tua corsia."
24700:
  explanation: "Buche e avvallamenti fanno saltare le ruote: per un attimo le gomme non toccano bene terra e il veicolo può sbandare."
24701:
  explanation: "Freni e sterzo funzionano solo se le gomme fanno presa. Su un asfalto liscio o sporco ti fermi più tardi e in curva slitti."
24702:
  explanation: "Se la strada si stringe senza preavviso, devi frenare o spostarti di colpo, magari verso chi arriva di fronte."
24703:
  explanation: "Le carreggiate separate tengono lontani i due sensi di marcia ed evitano gli scontri frontali."
  keyPhrase: "suddivisa in carreggiate"
24704:
  explanation: "Le corsie mettono in ordine il traffico e riducono gli incidenti. Il pericolo nasce quando le strisce mancano."
  keyPhrase: "suddivisa in corsie"
24705:
  explanation: "In un senso unico nessuno ti viene incontro, quindi il rischio diminuisce."
  keyPhrase: "a senso unico"
24706:
  explanation: "Una strada in piano è più facile: non ha dossi che nascondono la vista né discese che allungano la frenata."
  keyPhrase: "percorso pianeggiante"
24707:
  explanation: "I guardrail sono una protezione: trattengono i veicoli sulla strada e attutiscono l’urto."
  keyPhrase: "presenza di barriere laterali"
24708:
  explanation: "Il semaforo fa passare i veicoli a turno e rende l’incrocio più sicuro."
  keyPhrase: "regolamentazione semaforica"
24709:
  explanation: "Qui a mancare è il pericolo, non una protezione: su un percorso senza curve difficili vedi più lontano e sbandi meno."
  keyPhrase: "mancanza di curve pericolose"
24710:
  explanation: "L’acqua toglie aderenza alle gomme. Andando più piano freni in meno spazio e dai al battistrada il tempo di scaricarla."
24711:
  explanation: "Le gocce sul parabrezza deformano le immagini e riflettono le luci: in pochi secondi non distingueresti più pedoni e ostacoli."
24712:
  explanation: "Sul bagnato la frenata si allunga: lo spazio che bastava sull’asciutto non ti evita più un tamponamento."
24713:
  explanation: "Quando piove, l’umidità dell’abitacolo si deposita sui vetri freddi e ti toglie la visuale. Ventilazione e climatizzatore la eliminano."
24714:
  explanation: "Sul bagnato le gomme tengono meno anche di lato: un colpo di volante può farle slittare e mandarti fuori corsia."
24715:
  explanation: "Nelle pozzanghere si entra piano. Se corri, le gomme possono galleggiare sull’acqua e perdi il controllo."
  keyPhrase: "passare velocemente"
24716:
  explanation: "La pioggia non danneggia il radiatore. Lascialo scoperto: ha bisogno d’aria per raffreddare il motore."
  keyPhrase: "coprire il radiatore"
24717:
  explanation: "Sul bagnato una frenata forte può farti slittare. Frena prima e con dolcezza."
  keyPhrase: "energicamente"
24718:
  explanation: "Le quattro frecce segnalano un’emergenza o una coda improvvisa. La sola pioggia non è un motivo per accenderle."
  keyPhrase: "segnalazione luminosa di pericolo"
24719:
  explanation: "Con la frizione premuta perdi il freno motore e controlli peggio l’auto. Viaggia con la marcia inserita e il pedale rilasciato."
  keyPhrase: "pedale della frizione abbassato"
24720:
  explanation: "Quando i solchi della gomma non riescono più a scaricare l’acqua, questa si infila sotto la ruota e la solleva dall’asfalto."
24721:
  explanation: "Una gomma consumata ha solchi poco profondi, che si riempiono subito d’acqua. Per galleggiare le basta quindi una velocità minore."
  keyPhrase: "a velocità più bassa"
24722:
  explanation: "È il peso a spingere le gomme attraverso l’acqua fino all’asfalto. Un veicolo che preme poco viene sollevato prima."
  keyPhrase: "più leggeri"
24723:
  explanation: "L’aquaplaning arriva quando vai forte. Se vai piano, la gomma ha il tempo di scaricare l’acqua."
  keyPhrase: "a bassa velocità"
24724:
  explanation: "Quando le ruote galleggiano lo sterzo non risponde, e sbandare diventa molto più facile."
  keyPhrase: "riduce"
24725:
  explanation: "Su una strada inclinata di lato l’acqua scorre via, quindi il rischio cala. Cresce dove l’acqua ristagna."
  keyPhrase: "aumenta"
24726:
  explanation: "Con l’aquaplaning l’aderenza quasi sparisce, perché le gomme poggiano sull’acqua."
  keyPhrase: "aumenta l'aderenza"
24727:
  explanation: "Il contatto si perde: tra la gomma e l’asfalto si infila un velo d’acqua."
  keyPhrase: "rafforza il contatto"
24728:
  explanation: "Il battistrada conta molto: sono i suoi solchi a portare via l’acqua. Più è consumato, più rischi."
  keyPhrase: "non dipende"
24729:
  explanation: "Le gomme normali non fanno presa sulla neve. Le catene vanno dove arriva la spinta del motore. Con due sole gomme invernali, invece, le altre due scivolano e l’auto sbanda."
24730:
  explanation: "Sulla neve le gomme hanno pochissima aderenza: alla velocità normale non riusciresti a fermarti né a seguire una curva."
24731:
  explanation: "Sulla neve la frenata può essere parecchie volte più lunga che sull’asciutto, e chi ti precede può sbandare all’improvviso."
24732:
  explanation: "Con poca aderenza basta una sterzata o una frenata secca per far slittare le gomme, e riprendere il controllo è difficile."
24733:
  explanation: "Con troppo gas le ruote motrici girano a vuoto: invece di avanzare, il veicolo scivola di lato."
24734:
  explanation: "Sulla neve una frenata forte fa slittare le ruote. Premi il pedale piano e in anticipo."
  keyPhrase: "con maggiore energia"
24735:
  explanation: "Con tanto gas le ruote girano a vuoto e scavano nella neve. Parti accelerando appena."
  keyPhrase: "accelerare al massimo"
24736:
  explanation: "Una sterzata brusca sulla neve ti fa sbandare. Eviti i veicoli fermi andando piano e tenendo la distanza."
  keyPhrase: "sterzare bruscamente"
24737:
  explanation: "Frenare a fondo peggiora la sbandata. Togli il gas poco alla volta e correggi con il volante."
  keyPhrase: "frenare a fondo"
24738:
  explanation: "Sul ghiaccio freni e sterzo hanno pochissimo effetto. Puoi correggere un errore solo se stai già andando piano."
24739:
  explanation: "Il ghiaccio è il fondo con meno aderenza: anche frenando, il veicolo continua a scivolare per molti metri."
24740:
  explanation: "Sul ghiaccio tu o chi arriva di fronte potete scivolare di lato. Un po’ di spazio in più evita che una sbandata diventi uno scontro."
  keyPhrase: "distanziarsi dalla traiettoria"
24741:
  explanation: "Con una marcia bassa è il motore a trattenere il veicolo: usi meno i freni, che sul ghiaccio bloccano facilmente le ruote."
  keyPhrase: "marce basse"
24742:
  explanation: "Un colpo di gas dà alle ruote più spinta di quanta il ghiaccio ne possa reggere: slittano e il veicolo può girarsi."
24743:
  explanation: "Dove il sole non arriva il ghiaccio si scioglie più tardi: puoi trovarlo anche quando il resto della strada è asciutto."
  keyPhrase: "zone in ombra"
24744:
  explanation: "La doppia trazione divide la spinta del motore su quattro ruote: ognuna ne riceve meno e slitta più difficilmente."
24745:
  explanation: "Se stai attaccato al guardrail, basta una piccola scivolata per urtarlo. Lascia spazio anche di lato."
  keyPhrase: "molto vicino"
24746:
  explanation: "Sul ghiaccio le catene sono utili. Le gomme chiodate, se le usi, vanno su tutte le ruote e non solo davanti."
  keyPhrase: "non usare le catene"
24747:
  explanation: "Una frenata forte sul ghiaccio può mandarti proprio contro l’altro veicolo. Rallenta prima, con dolcezza."
  keyPhrase: "frenare energicamente"
24748:
  explanation: "In folle il motore non ti aiuta a rallentare. Sul ghiaccio tieni sempre una marcia inserita."
  keyPhrase: "in folle"
24749:
  explanation: "Le strisce sull’asfalto sono vicine a te e restano visibili quando il resto sparisce: ti mostrano la corsia e le curve."
  keyPhrase: "segnaletica orizzontale"
24750:
  explanation: "Un ostacolo può uscire dalla nebbia a pochi metri da te. Lo eviti solo se riesci a fermarti nel tratto che vedi."
24751:
  explanation: "In una piazzola o in un parcheggio sei fuori dal percorso degli altri, che nella nebbia ti vedrebbero solo all’ultimo istante."
24752:
  explanation: "Le luci fisse possono far credere che tu stia viaggiando. Quelle lampeggianti si notano prima e avvisano che c’è un ostacolo."
24753:
  explanation: "Chi arriva da dietro vede un veicolo fermo quando è tardi per frenare: così nascono i tamponamenti a catena."
24754:
  explanation: "Fendinebbia e anabbaglianti puntano in basso e illuminano l’asfalto. La luce degli abbaglianti, invece, rimbalza sulla nebbia e crea un muro bianco."
24755:
  explanation: "Il rischio maggiore nella nebbia è essere tamponati. Questa luce rossa, molto più forte delle altre, ti fa vedere prima da chi segue."
24756:
  explanation: "La nebbia nasconde i pericoli e inganna su distanze e velocità: ti resta pochissimo tempo per reagire."
24757:
  explanation: "Le luci di posizione sono troppo deboli nella nebbia. Aggiungi anabbaglianti o fendinebbia e la luce posteriore per nebbia."
  keyPhrase: "sole luci di posizioni"
24758:
  explanation: "La freccia sinistra farebbe credere che vuoi svoltare o sorpassare. Per farti vedere usa le luci per la nebbia."
  keyPhrase: "l'indicatore di direzione sinistro"
24759:
  explanation: "A zig zag rischi di invadere l’altra corsia o di uscire di strada. Resta nella tua e fatti notare con le luci."
  keyPhrase: "a zig zag"
24760:
  explanation: "Se stai attaccato a chi è davanti, lo tamponi alla prima frenata. Nella nebbia la distanza va aumentata."
  keyPhrase: "quanto più vicino possibile"
24761:
  explanation: "Suonare di continuo confonde gli altri. Il clacson si usa con colpi brevi, solo per evitare un pericolo."
  keyPhrase: "continuativamente"
24762:
  explanation: "Nella nebbia gli urti sono più probabili, quindi la cintura serve ancora di più. Tienila allacciata."
  keyPhrase: "sganciata"
24763:
  explanation: "Chi è coinvolto è il primo a poter aiutare, e pochi minuti possono salvare una vita. L’obbligo vale anche senza colpa, e scappare è un reato."
24764:
  explanation: "«Generalità» ed «estremi» sono i tuoi dati e quelli dei documenti. Senza, chi ha subito il danno non saprebbe a chi chiedere il risarcimento."
24765:
  explanation: "Segni di frenata, frammenti e posizione dei veicoli sono prove: se vengono spostati, diventa difficile capire chi ha sbagliato."
24766:
  explanation: "Il modulo è la constatazione amichevole: chiede già tutti i dati che servono alla compagnia, così non dimentichi nulla."
24767:
  explanation: "Il triangolo non va sul vetro posteriore. Quando serve, si mette sulla strada, ad almeno 50 metri dietro il veicolo."
  keyPhrase: "sul lunotto posteriore"
24768:
  explanation: "Nessuna regola chiede di coprire il veicolo. Un telo nasconderebbe anche le luci, che servono a farlo vedere."
  keyPhrase: "coprire il veicolo"
24769:
  explanation: "Fuori città il triangolo serve anche di giorno, se il veicolo non si vede da lontano. E va messo ad almeno 50 metri, non accanto."
  keyPhrase: "solo di notte"
24770:
  explanation: "Il marciapiede è dei pedoni. Con soli danni alle cose sposti il veicolo dove non intralcia; con feriti eviti di cambiare la scena."
  keyPhrase: "sul marciapiede"
24771:
  explanation: "Il triangolo avvisa da lontano chi arriva veloce, perciò è obbligatorio solo fuori dai centri abitati. In città segnali il veicolo con le quattro frecce."
  keyPhrase: "anche nei centri abitati"
24772:
  explanation: "La pompa di iniezione è un pezzo di precisione. La sua manutenzione va lasciata a un’officina."
  keyPhrase: "personalmente"
24773:
  explanation: "Mentre reagisci, l’auto continua a correre: più vai veloce, più metri fai prima di toccare il freno."
  keyPhrase: "non varia"
24774:
  explanation: "La spia rossa dell’olio accesa indica poca pressione, cioè un guasto. Fermati e spegni il motore."
  keyPhrase: "rimane costantemente accesa"
24775:
  explanation: "La cilindrata è fissata dall’omologazione del veicolo. Non puoi aumentarla per andare più forte."
  keyPhrase: "È consentito"
24776:
  explanation: "I freni squilibrati vanno fatti riparare subito. In una frenata d’emergenza il volante non basta a evitare la sbandata."
  keyPhrase: "Non è necessario"
24777:
  explanation: "Su un fondo scivoloso il pedale a fondo non migliora l’aderenza e, senza ABS, può bloccare le ruote. Frena in anticipo e in modo graduale."
  keyPhrase: "premere a fondo"
24778:
  explanation: "Cambiare i valori della centralina per avere più potenza è vietato: il veicolo non sarebbe più quello omologato."
  keyPhrase: "È consentito"
24779:
  explanation: "Dal lato della strada il passeggero si troverebbe a pochi centimetri dai veicoli in arrivo, con la portiera aperta sul loro percorso."
24780:
  explanation: "Una portiera aperta di colpo è un ostacolo improvviso: un ciclista o uno scooter non ha il tempo di evitarla."
24781:
  explanation: "Chi mette un piede a terra mentre l’auto si muove ancora, anche piano, perde l’equilibrio e può finire sotto le ruote."
24782:
  explanation: "Un bambino non valuta il traffico e può correre in strada. Essendo basso, inoltre, resta nascosto agli altri conducenti."
24783:
  explanation: "Anche a destra la portiera può colpire un pedone, una bici o uno scooter. Guarda sempre prima di aprirla."
  keyPhrase: "priva di qualsiasi rischio"
24784:
  explanation: "La ruota gira a vuoto perché neve e sabbia cedono. Un oggetto ruvido le dà un appoggio su cui fare presa."
24785:
  explanation: "La prima dà alle ruote una spinta molto forte, che le fa slittare e scavare. In seconda la spinta è più dolce."
  keyPhrase: "una marcia superiore"
24786:
  explanation: "Nella neve i solchi della gomma trovano ancora un po’ di presa. Il ghiaccio è duro e liscio, quindi l’aderenza è ancora più bassa."
  keyPhrase: "minore"
24787:
  explanation: "Al doppio della velocità la frenata è circa quattro volte più lunga: se chi è davanti rallenta, lo spazio non basta più."
24788:
  explanation: "Prima di toccare il freno passa circa un secondo. Se sei troppo vicino, in quel secondo consumi tutto lo spazio che avevi."
24789:
  explanation: "Chi è distratto vede tardi le luci di arresto davanti a sé. A 50 km/h, un secondo perso vale circa 14 metri."
24790:
  explanation: "Il freno di stazionamento serve per la sosta, non per frenare in marcia. Si tampona per velocità, poca distanza e distrazione."
  keyPhrase: "freno di stazionamento"
24791:
  explanation: "Il servosterzo rende solo più leggero il volante. Non cambia la frenata e non causa tamponamenti."
  keyPhrase: "dotati di servosterzo"
24792:
  explanation: "In galleria il calore non si disperde, e tra veicoli vicini il fuoco passa subito dall’uno all’altro. Lo spazio libero lo rallenta."
24793:
  explanation: "Il fumo tossico riempie la galleria in pochi minuti ed entra anche nell’auto chiusa. Sei al sicuro solo fuori o dietro le porte tagliafuoco."
  keyPhrase: "abbandonare velocemente il veicolo"
24794:
  explanation: "Nel fumo perdi l’orientamento e potresti andare verso le fiamme. Addetti e vigili del fuoco sanno dov’è l’incendio e quale uscita è libera."
24798:
  explanation: "Se i cartelli dicono una cosa e i vigili del fuoco un’altra, ascolta i vigili: loro sanno dove sono fumo e fiamme."
  keyPhrase: "anche se in netto contrasto"
24799:
  explanation: "Vista di fronte, una moto è larga meno della metà di un’auto: da lontano si confonde con lo sfondo o sparisce dietro un palo."
24800:
  explanation: "Una moto è così stretta che può sparire del tutto in un angolo morto o dietro un altro veicolo. Devi cercarla con lo sguardo."
24801:
  explanation: "Moto e scooter passano vicino alle auto in sosta e nello specchietto appaiono piccoli. Contro una portiera aperta di colpo cadono."
24802:
  explanation: "Le due ruote riescono a passare accanto a una fila ferma, che le nasconde: le vedi solo quando sono già nell’incrocio."
24803:
  explanation: "Anche se non dovrebbero, molti scooter si infilano tra la coda e le auto parcheggiate: proprio dove si apre la tua portiera."
  keyPhrase: "sorpassando a destra"
24804:
  explanation: "Lo spostamento d’aria della tua auto può sbilanciare la moto, che può anche scartare di lato per evitare una buca."
24805:
  explanation: "Una moto è stretta e si confonde nel traffico. Il faro acceso attira lo sguardo degli altri anche con il sole."
  keyPhrase: "anche di giorno"
24806:
  explanation: "In città il clacson è ammesso solo per un pericolo immediato, anche in moto. Avvicinarsi a un incrocio non basta."
  keyPhrase: "in ogni caso"
24808:
  explanation: "Sulla neve un veicolo a due ruote cade alla prima scivolata. Dove perfino le auto devono montare le catene, quando nevica non può circolare."
  keyPhrase: "è comunque concesso"
24809:
  explanation: "Dentro un’auto il rumore di una moto si sente poco. I motociclisti restano più difficili da notare."
  keyPhrase: "più facilmente percepibili"
24810:
  explanation: "«Ridotta sagoma frontale» significa che, visti da davanti, moto e ciclomotori sono stretti: da lontano si confondono con lo sfondo."
  keyPhrase: "più visibili"
24811:
  explanation: "Anche su due ruote gli abbaglianti vanno spenti quando incroci o segui qualcuno. Per farti vedere bastano gli anabbaglianti."
  keyPhrase: "abbaglianti"
24812:
  explanation: "I vestiti contano: con colori chiari e inserti che riflettono la luce un motociclista si vede molto prima."
  keyPhrase: "non incide"
24813:
  explanation: "Una gomma stretta può scivolare sul metallo o infilarsi nel solco della rotaia. Con due sole ruote, questo basta per cadere."
24814:
  explanation: "La vernice copre la ruvidità dell’asfalto e offre meno presa. Un’auto quasi non se ne accorge, una moto può scivolare."
  keyPhrase: "Le strisce pedonali"
24815:
  explanation: "I tombini sono di metallo liscio, spesso più alti o più bassi dell’asfalto: la ruota può slittare o sobbalzare."
24816:
  explanation: "Sull’acciaio levigato l’acqua forma un velo che toglie quasi tutta l’aderenza: la ruota scappa di lato."
24817:
  explanation: "Sull’asfalto ruvido l’acqua scende tra i granelli. Sulla vernice liscia resta in superficie, e la gomma ci scivola sopra."
24818:
  explanation: "Passando dall’asfalto al metallo bagnato l’aderenza cala di colpo: se la moto è inclinata, la ruota scivola via."
24819:
  explanation: "Per frenare serve aderenza, e su metallo o vernice bagnati ce n’è pochissima: la ruota si blocca e la moto perde l’equilibrio."
24820:
  explanation: "Più vai veloce, più la ruota sobbalza e slitta sul metallo. In quell’istante il manubrio non guida più la moto."
24821:
  explanation: "Rotaie e tombini sono di metallo liscio: una moto può scivolarci sopra e cadere."
  keyPhrase: "non costituiscono un pericolo"
24822:
  explanation: "Prendere velocità sul metallo bagnato fa slittare la ruota. Rallenta prima e passa con il gas costante."
  keyPhrase: "accelerare decisamente"
24823:
  explanation: "Alzarti in piedi non dà più aderenza. Resta seduto, tieni saldo il manubrio e passa piano."
  keyPhrase: "alzarsi in piedi"
24824:
  explanation: "Impennare è vietato e ti toglie il controllo della direzione. Passa piano, con tutte e due le ruote a terra."
  keyPhrase: "in impennata"
24825:
  explanation: "Il tipo di cambio non c’entra: sul metallo scivolano le gomme di qualsiasi moto o scooter."
  keyPhrase: "nella sola eventualità"
24826:
  explanation: "Nel solco della rotaia le ruote si incastrano e cadi. Stanne lontano e, se devi attraversarlo, taglialo il più possibile ad angolo retto."
  keyPhrase: "nel solco della rotaia"
