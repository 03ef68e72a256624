4686:
  title: "Che cos’è l’aderenza"
  explanation: "La forza aderente è la presa delle gomme sulla strada, che impedisce loro di slittare. Grazie a questa presa il veicolo parte, frena e va nella direzione che scegli. In curva è lei a trattenerlo, perché non scivoli verso l’esterno."
  law: []
  corrections:
    25172: "L’aderenza trattiene le gomme in ogni direzione, quindi anche quando il vento spinge di lato."
    25173: "Tanta aderenza è un vantaggio. I freni si surriscaldano se li usi troppo a lungo, per esempio in discesa."
4687:
  title: "Aderenza e tipo di asfalto"
  explanation: "Su un asfalto ruvido la gomma trova molti punti a cui aggrapparsi, e l’aderenza cresce. Acqua, foglie, fango e ghiaccio si mettono invece tra gomma e strada e la fanno calare."
  law: []
  corrections:
    25176: "L’acqua rende la strada più scivolosa: sul bagnato le gomme tengono meno."
    25177: "Le foglie scivolano sotto le ruote, soprattutto se sono umide, e riducono la presa."
    25178: "Il ghiaccio è il fondo più scivoloso di tutti: l’aderenza scende quasi a zero."
    25179: "Il fango riempie i solchi del battistrada e fa perdere presa alle gomme."
4688:
  title: "Quando l’aderenza diminuisce"
  explanation: "Il coefficiente di aderenza misura quanto le gomme fanno presa. Se cala, le ruote spinte dal motore possono girare a vuoto e ti servono più metri per fermarti. Per questo, su un fondo scivoloso, devi rallentare."
  law: []
  corrections:
    25183: "Con meno presa le gomme frenano peggio, quindi lo spazio per fermarti si allunga."
    25184: "Devi rallentare anche in rettilineo, perché pure lì la frenata diventa più lunga."
4689:
  title: "Guidare con poca aderenza"
  explanation: "Un coefficiente di aderenza basso vuol dire strada scivolosa. In curva slitti più facilmente, quindi puoi farla in sicurezza solo a velocità ridotta. La frenata si allunga, e se freni di colpo rischi di sbandare."
  law: []
  corrections:
    25189: "La velocità va adattata all’aderenza: più la strada è scivolosa, più devi andare piano."
    25190: "Su un fondo scivoloso ti fermi in più metri, non in meno."
    25191: "Una strada scivolosa non fa risparmiare. Anzi, le ruote che slittano sprecano la spinta del motore."
    25192: "Con poca aderenza le gomme trattengono meno il veicolo, e in curva si slitta di più."
4690:
  title: "Aderenza in moto"
  explanation: "Il metallo delle rotaie e la vernice delle strisce sono più lisci dell’asfalto. Con la pioggia diventano molto scivolosi, e in moto basta poco per cadere. Passaci sopra piano, senza frenare né piegare."
  law: []
  corrections:
    25195: "Il fondo conta molto: su pietre lisce o ghiaia la moto tiene meno che sull’asfalto ruvido."
    25196: "Il peso del passeggero schiaccia di più le gomme a terra, quindi l’aderenza non cala. Cambiano però equilibrio e frenata."
4691:
  title: "Strada pulita e strada sporca"
  explanation: "Le gomme tengono al meglio quando toccano direttamente un asfalto asciutto e pulito. Olio, fango e ghiaccio formano uno strato scivoloso che toglie aderenza. Conta anche avere le gomme gonfiate alla pressione giusta."
  law: []
  corrections:
    25199: "Sul ghiaccio la gomma non tocca l’asfalto e scivola. La presa migliore è su strada asciutta e pulita."
    25200: "Uno strato di fango è viscido come il sapone: l’aderenza diminuisce."
    25201: "La pressione conta: una gomma troppo gonfia o troppo sgonfia appoggia male e tiene meno."
4692:
  title: "Le forze in curva"
  explanation: "In curva la forza centrifuga spinge il veicolo verso l’esterno, e cresce molto con la velocità. Se vai troppo forte, le gomme perdono presa e sbandi, oppure il veicolo si ribalta. Rallenta prima di entrare in curva."
  law: [CdS 141]
  corrections:
    25205: "La forza centrifuga ti spinge verso l’esterno della curva, non verso l’interno."
    25206: "Più vai veloce, più sei spinto fuori dalla curva. Per non slittare devi rallentare prima."
    25207: "La velocità è proprio ciò che fa ribaltare un veicolo in curva. Il rischio cala se vai più piano."
4693:
  title: "Ribaltamento in curva"
  explanation: "Un veicolo si ribalta più facilmente se ha il carico in alto o se le ruote destre e sinistre sono vicine tra loro («carreggiata stretta»). Un carico fissato male peggiora le cose, perché si sposta verso l’esterno. Conta anche la strada: più la curva è stretta, cioè di raggio piccolo, più la spinta verso l’esterno è forte."
  law: []
  corrections:
    25212: "Ruote ben distanti danno una base larga, e il veicolo è più stabile. Si ribalta prima quello stretto."
    25213: "Il peso in basso rende il veicolo più stabile. È il carico in alto a farlo ribaltare."
    25214: "In una curva larga la spinta verso l’esterno è minore. Il rischio cresce nelle curve strette."
4694:
  title: "Velocità e forza ribaltante"
  explanation: "La forza che può ribaltarti in curva cresce molto in fretta con la velocità. Se vai al doppio, diventa quattro volte più grande."
  law: []
  corrections:
    25216: "Più corri, più questa forza cresce. Per ridurla devi rallentare."
4695:
  title: "ABS"
  explanation: "L’ABS controlla tutte le ruote e allenta per un attimo il freno su quella che sta per bloccarsi. Le ruote continuano a girare: così sfrutti tutta l’aderenza e puoi sterzare anche in una frenata d’emergenza. Per questo freni con più sicurezza. Interviene anche sul bagnato e con le gomme consumate."
  law: []
  corrections:
    25224: "L’ABS è il sistema antibloccaggio: serve a far continuare a girare le ruote mentre freni."
    25225: "Con l’ABS le ruote non si bloccano, quindi puoi sterzare anche mentre freni forte."
    25226: "L’ABS tiene le ruote al limite del bloccaggio, proprio dove l’aderenza si sfrutta di più."
    25227: "L’ABS lavora su tutte le ruote, comprese quelle spinte dal motore."
    25228: "L’ABS interviene anche con le gomme consumate, ma non può ridare loro la presa che hanno perso."
4696:
  title: "Pressione delle gomme"
  explanation: "Controlla regolarmente la pressione a gomme fredde, senza dimenticare la ruota di scorta. Il valore giusto lo indica il costruttore e cambia con il peso di passeggeri e bagagli. Una gomma sgonfia fa più attrito e ti fa consumare di più. I sensori di pressione aumentano la sicurezza, perché ti avvisano se una gomma si sgonfia."
  law: []
  corrections:
    25235: "Il calore fa salire la pressione e ti dà un valore più alto del vero. Misurala a freddo."
    25236: "Il controllo si fa prima di viaggiare, con le gomme ancora fredde. Dopo, la misura è falsata dal calore."
    25237: "Il materiale dei cerchi non conta. La pressione dipende dalle indicazioni del costruttore e dal carico."
    25238: "Prima di un viaggio la pressione va controllata. Si alza solo se aumenta il carico, non per i chilometri da fare."
    25239: "Auto e rimorchio hanno gomme e pesi diversi: ognuno ha la sua pressione."
4697:
  title: "Battistrada e gomme tubeless"
  explanation: "I solchi del battistrada devono essere profondi almeno 1,6 mm negli autoveicoli e 1 mm nei motocicli. La gomma indurisce con il tempo: dopo alcuni anni conviene cambiarla anche se è poco consumata. Una tubeless, cioè senza camera d’aria, se si fora perde aria piano. Con un chiodo dentro puoi proseguire con prudenza, per farla riparare al più presto."
  law: [CdS 79, Reg 237]
  corrections:
    25244: "La bomboletta è solo un rimedio d’emergenza. Una tubeless si può riparare bene dal gommista."
    25246: "Una camera d’aria bucata si svuota in fretta. A perdere aria piano sono le tubeless."
    25247: "Il chiodo fa da tappo: se lo togli, la gomma si sgonfia. Lascialo e vai piano dal gommista."
    25248: "Con l’azoto la pressione resta quella indicata dal costruttore, la stessa che useresti con l’aria."
4698:
  title: "Gomme invernali, chiodate e catene"
  explanation: "Conviene montare le gomme invernali su tutte le ruote, così l’auto tiene allo stesso modo davanti e dietro. Quelle chiodate rovinano l’asfalto e sono ammesse solo in un periodo fisso, nei mesi freddi. Dove le catene sono obbligatorie valgono solo quelle omologate: con le altre prendi la stessa multa di chi non le ha."
  law: [CdS 6, Reg 122]
  corrections:
    25252: "Le gomme chiodate vanno su tutte le ruote. Con due sole, l’altro asse scivola e l’auto sbanda."
    25253: "Sui 4x4 non c’è l’obbligo di metterle dietro. Segui il manuale: possono andare davanti o su tutte le ruote."
    25254: "Sull’asfalto pulito le catene danno forti vibrazioni, che rovinano sospensioni e gomme. Toglile quando la neve finisce."
    25255: "Con le normali gomme invernali valgono i soliti limiti della strada. I limiti ridotti riguardano quelle chiodate."
4699:
  title: "Cambiare una ruota"
  explanation: "Fermati su un terreno piano e solido, tira il freno a mano e inserisci la prima o la retromarcia. Fai scendere tutti e falli aspettare fuori dalla carreggiata. Allenta un po’ i bulloni, poi alza l’auto con il cric, senza mai infilarti sotto. Monta la ruota di scorta e avvita appena i bulloni. Stringili a fondo solo quando l’auto è di nuovo a terra."
  law: []
  corrections:
    25262: "Con l’auto a terra i bulloni si allentano soltanto. Se li togli prima di alzarla, la ruota può staccarsi."
    25263: "Il cric va nei punti rinforzati indicati dal costruttore. Altrove può scivolare o piegare la lamiera."
    25264: "Il cric si mette nel punto previsto vicino alla ruota da cambiare, perché è quella che devi sollevare."
    25265: "Il ruotino è solo per le emergenze: di solito non puoi superare gli 80 km/h."
    25266: "Con il ruotino i passeggeri possono restare a bordo. Devi solo andare piano e far riparare presto la gomma."
4700:
  title: "Usare bene i freni"
  explanation: "In un’emergenza con l’ABS tieni il pedale premuto a fondo, anche se vibra. I freni usati a lungo si scaldano e frenano meno: nelle lunghe discese metti una marcia bassa e fatti aiutare dal motore. Più la marcia è bassa, più il motore frena, e il massimo è in prima. Dopo un lavaggio prova i freni, perché da bagnati rendono meno."
  law: []
  corrections:
    25272: "La vibrazione del pedale è normale: è l’ABS che lavora. Se alleggerisci il piede, ti fermi più tardi."
    25273: "Non è sempre una leva a mano: in alcuni veicoli il freno di stazionamento è a pedale o automatico."
    25274: "In marcia si usa il freno a pedale. Quello di stazionamento tiene fermo il veicolo in sosta."
    25275: "In folle perdi l’aiuto del motore e i freni si surriscaldano. In discesa tieni una marcia bassa."
4701:
  title: "Incendio del veicolo"
  explanation: "Dopo un incidente gira la chiave e spegni il quadro: senza corrente è più difficile che parta una scintilla. Un piccolo fuoco si spegne togliendogli l’aria. Se non hai un estintore, usa una coperta bagnata oppure butta terra o sabbia alla base delle fiamme."
  law: []
  corrections:
    25279: "Far uscire carburante vicino al fuoco allarga l’incendio. Lascia chiuso il serbatoio e soffoca le fiamme."
    25280: "L’interruttore inerziale ferma il carburante dopo l’urto, quindi rende l’incendio meno probabile."
    25281: "Toccare il serbatoio del gas vicino alle fiamme è pericolosissimo. Allontana tutti e chiama i vigili del fuoco."
4702:
  title: "Sicurezza dentro l’auto"
  explanation: "Non mettere oggetti sotto il tuo sedile: possono scivolare tra i piedi e i pedali. Puoi telefonare solo con il vivavoce o l’auricolare, senza usare le mani. Con i bambini inserisci la sicura, così non aprono le portiere da dentro. Il climatizzatore è utile anche d’inverno: la sua aria calda e asciutta toglie in fretta brina e condensa dal parabrezza."
  law: [CdS 173, CdS 169]
  corrections:
    25286: "Scrivere messaggi alla guida è vietato: rischi un incidente, la multa e la sospensione della patente."
    25287: "Il navigatore si imposta a veicolo fermo. In movimento ti toglie gli occhi dalla strada."
    25288: "I pannelli luminosi possono mostrare anche obblighi e divieti, come un limite di velocità, e devi rispettarli."
    25289: "Sorpassare tra gli spruzzi, senza vedere bene, è pericoloso. Aumenta la distanza e usa i tergicristalli."
4703:
  title: "Vetri e tergicristalli"
  explanation: "Per vedere bene servono vetri puliti, trasparenti e liberi: adesivi e ciondoli possono nasconderti un pedone. Controlla le spazzole dei tergicristalli e cambiale quando sono consumate. Tieni sempre del liquido nella vaschetta del lavavetri."
  law: []
  corrections:
    25294: "Il nastro non rende solido il vetro e disturba la vista. Fai riparare o cambiare il parabrezza in officina."
    25295: "Il disappannamento toglie l’umidità all’interno. Per la polvere servono lavavetri e tergicristalli."
4704:
  title: "Scegliere e controllare le gomme"
  explanation: "Usa solo gomme delle misure omologate, scritte sulla carta di circolazione, e uguali tra loro sullo stesso asse. Guarda anche i fianchi: tagli e bolle possono farle scoppiare. Per avere aderenza e stabilità tieni la pressione indicata dal costruttore. Una gomma sgonfia appoggia sui bordi e si consuma lì."
  law: [CdS 78, CdS 79]
  corrections:
    25301: "Scambiare ogni tanto le gomme davanti con quelle dietro è utile: si consumano in modo più uniforme."
    25302: "La stabilità dipende da tutte le ruote. Controlla la pressione di ognuna, anche di quella di scorta."
    25303: "Una gomma sgonfia si piega di più a ogni giro e si scalda di più, fino a poter scoppiare."
    25304: "Con poca pressione si consumano i bordi, non il centro. Il centro si consuma se la gomma è troppo gonfia."
4705:
  title: "Come funzionano i freni"
  explanation: "Con l’attrito i freni trasformano l’energia del movimento in calore, che colpisce soprattutto le guarnizioni (le pastiglie). Controlla regolarmente il livello del loro liquido. Molte auto hanno il servofreno, che alleggerisce il pedale: quello a depressione lavora solo a motore acceso. Il freno di stazionamento tiene fermo il veicolo in sosta, anche in pendenza. In marcia si usa solo in emergenza, mai per le frenate normali, dette «di servizio»."
  law: []
  corrections:
    25313: "Il liquido dei freni può calare per l’usura o per una perdita. Il livello va controllato regolarmente."
    25314: "In discesa per risparmiare i freni si usa una marcia bassa. Il freno di stazionamento è fatto per la sosta."
    25315: "La chiave inserita non basta: la depressione che aziona il servofreno si crea solo con il motore acceso."
    25316: "La retromarcia in corsa non ti ferma e può rompere il cambio. In emergenza premi con forza il freno."
4706:
  title: "Freni deboli o squilibrati"
  explanation: "I freni rendono meno se nel circuito c’è aria o vapore, se pastiglie, dischi o tamburi sono consumati, o se si scaldano per le troppe frenate. Fanno frenare male anche un carico eccessivo o mal distribuito e una pressione diversa nelle gomme dello stesso asse. Con i freni squilibrati possono bloccarsi le ruote di un solo lato. Il veicolo sbanda verso la ruota che si blocca prima e le gomme si consumano in modo irregolare."
  law: [CdS 79]
  corrections:
    25328: "Il freno di stazionamento ha un comando separato e serve in sosta. La sua usura non cambia la frenata con il pedale."
    25329: "Dischi e tamburi non vanno mai lubrificati: frenano grazie all’attrito, e l’olio lo toglierebbe."
    25330: "Il gioco del pedale della frizione crea problemi quando cambi marcia, non quando freni."
    25331: "Il servosterzo aiuta a girare il volante. Non agisce sui freni, qualunque sia la cilindrata."
    25332: "I freni a disco sulle ruote dietro sono normali e funzionano bene: non creano squilibri."
    25333: "Quattro gomme invernali sono il montaggio corretto: la presa è uguale su tutte le ruote e la frenata è equilibrata."
    25334: "Le gomme invernali sono fatte anche per l’asfalto senza neve, asciutto o bagnato. Non sono un difetto dei freni."
    25335: "Il tipo di carburante non cambia i freni. Un’auto a metano frena come le altre, anche in montagna."
    25336: "Il raffreddamento del motore è un impianto separato. I freni squilibrati si notano perché l’auto tira da un lato."
    25337: "Il freno a mano tirato a metà surriscalda e consuma i freni. In discesa scala a una marcia bassa."
    25338: "Un errore sui freni può causare un incidente. Le pastiglie le cambia un meccanico."
4707:
  title: "A che cosa servono le sospensioni"
  explanation: "Le sospensioni collegano ogni ruota al telaio, cioè alla struttura del veicolo. Assorbono i colpi di buche e dossi, così viaggi più comodo. Inoltre tengono le gomme sempre appoggiate alla strada, e questo rende la guida più sicura."
  law: []
  corrections:
    25345: "Le sospensioni ci sono su tutte le ruote, sia davanti sia dietro."
    25346: "Le sospensioni sono elastiche: servono ad assorbire i sobbalzi, non a farteli sentire di più."
    25347: "Lavorano sempre, anche in rettilineo: a ogni buca, frenata o accelerazione."
4708:
  title: "Sospensioni rovinate"
  explanation: "Le sospensioni si rovinano con l’uso e con i colpi forti. Troppo carico le schiaccia e non le lascia lavorare; può anche romperle e, se si ripete, le consuma in fretta. Quando funzionano male il veicolo tiene meno la strada, è scomodo e ti stanca di più. Può anche inclinarsi, e allora i fari puntano nella direzione sbagliata."
  law: []
  corrections:
    25356: "Tutto il peso poggia sulle sospensioni: se è troppo, le consuma e può romperle."
    25357: "Gonfiare di più le gomme non toglie peso dalle sospensioni. L’unico rimedio è ridurre il carico."
    25358: "Non hanno una scadenza fissa in chilometri. Si fanno controllare e si cambiano quando sono consumate o rotte."
    25359: "Troppo carico fa tutti e due i danni: rende difficile la guida e rovina le sospensioni."
    25360: "Anche un pezzo elastico ha un limite. Un colpo forte su una buca o un marciapiede può piegarlo o spezzarlo."
    25361: "La garanzia non le protegge da usura e colpi: vanno controllate anche su un veicolo nuovo."
    25362: "Lo sterzo guida il veicolo solo se le ruote toccano bene la strada, e a questo pensano le sospensioni."
    25363: "Basta una sospensione rotta per sbilanciare l’auto e farla sbandare in curva o in frenata."
4709:
  title: "A che cosa servono gli ammortizzatori"
  explanation: "Dopo una buca le molle delle sospensioni continuerebbero a rimbalzare. Gli ammortizzatori frenano queste oscillazioni, così le ruote restano a terra e il veicolo tiene la strada. Con troppo carico lavorano male e si consumano prima."
  law: []
  corrections:
    25369: "Un ammortizzatore può scaricarsi anche durante la garanzia. I controlli servono fin dai primi anni."
    25370: "Anche se guidi con prudenza, il peso in più resta sugli ammortizzatori e li rovina."
    25371: "Mezzo bar in più nelle gomme non alleggerisce gli ammortizzatori. Devi togliere il carico di troppo."
    25372: "Solo alcuni veicoli hanno ammortizzatori regolabili. Negli altri la rigidità è fissata in fabbrica."
    25373: "Per questo controllo servono strumenti appositi: devi andare in officina."
4710:
  title: "Ammortizzatori scarichi"
  explanation: "Un ammortizzatore «scarico» è consumato e non frena più i rimbalzi. Il veicolo ondeggia, è scomodo e tiene male la strada, soprattutto in curva e in frenata. Le ruote saltellano e il battistrada si consuma a chiazze. Anche le molle si sforzano di più e possono rompersi."
  law: []
  corrections:
    25380: "Gli ammortizzatori non agiscono sul motore. Se sono scarichi peggiorano tenuta di strada e frenata."
    25381: "Il consumo di olio dipende dal motore. Gli ammortizzatori scarichi consumano invece le gomme."
    25382: "Con gli ammortizzatori scarichi le ruote rimbalzano e la tenuta peggiora, proprio in curva più che altrove."
    25383: "Una molla più robusta rimbalza lo stesso. Per frenare le oscillazioni gli ammortizzatori servono sempre."
    25384: "Un veicolo ha tutti e due: le molle delle sospensioni assorbono i colpi e gli ammortizzatori fermano i rimbalzi."
    25385: "Anche quelli sigillati si consumano e possono perdere olio. Vanno controllati e, se serve, cambiati."
4711:
  title: "Sterzo e servosterzo"
  explanation: "Il servosterzo rende leggero il volante; quello idraulico lavora solo a motore acceso. Un volante duro può indicare un suo guasto oppure gomme sgonfie. Se fori, l’auto tira verso la ruota bucata e il servosterzo ti aiuta a tenerla dritta. Se il volante vibra, fai bilanciare le ruote davanti. Fai controllare anche la convergenza (l’allineamento delle ruote) e il gioco (il movimento a vuoto del volante): se non sono a posto, sterzi con poca precisione."
  law: []
  corrections:
    25395: "Il servosterzo aiuta a sterzare. Ad aiutare la frenata è il servofreno."
    25396: "La gomma bucata fa più resistenza, quindi l’auto tira proprio dalla sua parte."
    25397: "Il volante è collegato alle ruote anteriori: se vibra, sono quelle da far bilanciare."
    25398: "Quando il servosterzo si rompe perdi il suo aiuto, e il volante diventa molto duro."
    25399: "Con le mani in basso sterzi male. Tienile ai due lati del volante, come le lancette alle 9 e 15."
    25400: "In quasi tutte le auto puoi alzare o abbassare il volante. Fallo da fermo, prima di partire."
    25401: "Con sospensioni e ammortizzatori rovinati le ruote appoggiano male, e lo sterzo diventa impreciso."
    25402: "L’olio lubrificante protegge il motore e non agisce sullo sterzo. La pressione che conta qui è quella delle gomme."
    25403: "Un liquido di raffreddamento troppo caldo è un pericolo per il motore, ma non cambia il modo di sterzare."
4712:
  title: "Impianto di scarico"
  explanation: "L’impianto di scarico porta fuori i gas del motore. Prima li raffredda, ne abbassa la pressione e li rende meno velenosi: così riduce sia il rumore sia l’inquinamento dell’aria. Una marmitta rovinata fa più rumore e va cambiata con un modello approvato per il tuo veicolo."
  law: [CdS 72, CdS 155, CdS 78]
  corrections:
    25411: "Lo scarico si cambia solo quando è rovinato. Non ha nulla a che fare con il cambio dell’olio."
    25412: "Un veicolo elettrico non brucia carburante, quindi non ha proprio l’impianto di scarico."
    25413: "Con un motore termico il silenziatore è obbligatorio su tutte le strade, anche fuori città."
    25414: "Il nastro non resiste al calore e i gas velenosi continuano a uscire. Il tubo bucato va cambiato in officina."
    25415: "Uno scarico montato male può far entrare gas velenosi nell’auto. È un lavoro per un’officina autorizzata."
    25416: "Una tua dichiarazione non vale come approvazione. Lo scarico deve restare del tipo omologato."
    25417: "Chi altera lo scarico viene punito su qualsiasi strada, in città come fuori."
4713:
  title: "Interruttore di emergenza della moto"
  explanation: "Sul manubrio c’è un interruttore che spegne subito il motore senza farti staccare le mani. È utile, per esempio, se sei fermo su una forte pendenza e stai tirando le leve. Per avviare la moto deve essere su ON. Nelle situazioni normali spegni con la chiave. È un comando di sicurezza: se si guasta, fallo riparare subito."
  law: []
  corrections:
    25425: "L’interruttore si aggiunge alla chiave e serve per le emergenze. Di solito accendi e spegni con la chiave."
    25426: "L’interruttore di emergenza è sul manubrio, non sul pedale del cambio."
    25427: "Questo interruttore spegne solo il motore. Per fermare le ruote devi usare i freni."
    25428: "Il comando che usi per spegnere il motore in pendenza si trova sul manubrio, non sul cavalletto."
    25429: "Si aziona con un dito, senza lasciare il manubrio. Con il piede destro di solito comandi il freno posteriore."
    25430: "Spegnere il motore non blocca la moto in sosta: l’interruttore non agisce sui freni."
    25431: "L’interruttore non fa parte dell’antifurto. Serve solo a fermare in fretta il motore."
4714:
  title: "Catena della moto"
  explanation: "La catena porta il movimento dal pignone, l’ingranaggio del motore, alla corona, quello della ruota dietro. Controlla regolarmente che sia lubrificata, tesa al punto giusto e non consumata; se è consumata, cambiala. Una catena secca può spezzarsi, bloccare la ruota posteriore e farti cadere."
  law: []
  corrections:
    25439: "La catena non si lubrifica da sola. Senza grasso si consuma e può spezzarsi."
    25440: "Una catena che si spezza è un pericolo serio: può bloccare la ruota dietro e farti cadere."
    25441: "Il filo di ferro non regge lo sforzo e può incastrarsi. Una catena consumata si cambia."
    25442: "Pignone e corona si consumano insieme alla catena, e spesso vanno cambiati tutti e tre."
    25443: "La catena si allenta con l’uso e non si tende da sola. Devi controllarla e regolarla."
    25444: "Dopo la pulizia la catena va sempre lubrificata. Il grasso non fa slittare il cambio."
    25445: "Il rapporto di trasmissione fa parte dell’omologazione. Pignone e corona nuovi devono avere le misure di quelli originali."
4715:
  title: "Olio e liquidi della moto"
  explanation: "In moto controlla regolarmente l’olio del motore e il liquido dei freni. Per l’olio aspetta qualche minuto a motore spento e tieni la moto dritta, in piano, sulle ruote e non sul cavalletto. In alcuni modelli vedi il livello da una finestrella in basso sul motore. Il liquido dei freni si guarda nella sua vaschetta trasparente."
  law: []
  corrections:
    25451: "Anche sulle due ruote i liquidi possono calare. Vanno controllati almeno l’olio e il liquido dei freni."
    25452: "L’olio si controlla a motore spento da qualche minuto, con la moto dritta sulle sue ruote."
    25453: "Quasi tutte le moto hanno freni idraulici, con una vaschetta del liquido da controllare."
    25454: "Un motore raffreddato ad aria non ha liquido di raffreddamento, quindi non c’è un livello da guardare."
