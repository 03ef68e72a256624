4686:
  - text: "In curva è la presa delle gomme a impedire che l’auto scivoli fuori"
    answer: true
    explanation: "L’auto tocca la strada solo con le gomme: se perdono aderenza, niente la trattiene più nella curva."
  - text: "L’aderenza ti serve soltanto quando freni"
    answer: false
    explanation: "Anche per partire e per sterzare le gomme devono fare presa: senza aderenza girerebbero a vuoto o scivolerebbero."
    keyPhrase: "soltanto quando freni"
4687:
  - text: "Le gomme tengono meglio su un asfalto liscio che su uno ruvido"
    answer: false
    explanation: "Sull’asfalto ruvido la gomma trova più punti a cui aggrapparsi e tiene meglio."
    keyPhrase: "meglio su un asfalto liscio"
  - text: "In autunno le foglie cadute possono rendere scivolosa la strada"
    answer: true
    explanation: "Le foglie si mettono tra gomma e asfalto e scivolano via sotto la ruota."
4688:
  - text: "Quando le gomme fanno meno presa ti servono più metri per fermarti"
    answer: true
    explanation: "È l’attrito tra gomme e asfalto a fermare l’auto: se cala, la frenata si allunga."
  - text: "Su un fondo scivoloso le ruote motrici non possono girare a vuoto"
    answer: false
    explanation: "Con poca aderenza la spinta del motore supera facilmente la presa delle gomme, e le ruote pattinano."
    keyPhrase: "non possono girare a vuoto"
4689:
  - text: "Su un fondo scivoloso il modo più sicuro di rallentare è frenare di colpo"
    answer: false
    explanation: "Con poca aderenza una frenata brusca può farti sbandare. Frena presto e con dolcezza."
    keyPhrase: "frenare di colpo"
  - text: "La stessa curva va presa più piano sul bagnato che sull’asciutto"
    answer: true
    explanation: "Sul bagnato le gomme reggono una spinta laterale minore, e quella spinta cala solo se rallenti."
4690:
  - text: "Una moto tiene sulle rotaie bagnate quanto sull’asfalto asciutto"
    answer: false
    explanation: "Il metallo bagnato è molto più scivoloso dell’asfalto. Passa piano e con la moto dritta."
    keyPhrase: "quanto sull’asfalto asciutto"
  - text: "Quando piove conviene passare sulle frecce dipinte con la moto ben dritta"
    answer: true
    explanation: "La vernice bagnata offre poca presa: una moto inclinata può scivolare di lato."
4691:
  - text: "Una macchia d’olio sull’asfalto può far perdere presa alle gomme"
    answer: true
    explanation: "L’olio forma un velo scivoloso che impedisce alla gomma di aggrapparsi all’asfalto."
  - text: "Sull’asfalto una gomma sgonfia tiene come una ben gonfia"
    answer: false
    explanation: "Una gomma sgonfia si deforma e appoggia male sulla strada, quindi ha meno presa."
    keyPhrase: "tiene come una ben gonfia"
4692:
  - text: "Se entri in curva troppo forte, rischi di sbandare verso l’esterno"
    answer: true
    explanation: "Con la velocità cresce la forza centrifuga, che può superare la presa delle gomme."
  - text: "Per non uscire di strada in una curva stretta conviene dare più gas"
    answer: false
    explanation: "Più velocità significa più spinta verso l’esterno. Per restare in strada devi rallentare prima della curva."
    keyPhrase: "dare più gas"
4693:
  - text: "Per rendere l’auto più stabile in curva conviene mettere sul tetto i bagagli pesanti"
    answer: false
    explanation: "Il peso in alto rende più facile il ribaltamento. Metti i bagagli pesanti in basso e fissali bene."
    keyPhrase: "sul tetto"
  - text: "Un furgone è più stabile in curva con il carico in basso e ben legato"
    answer: true
    explanation: "Un peso in basso e ben fermo non fa da leva e non scivola verso l’esterno."
4694:
  - text: "Nella stessa curva, più vai veloce e più rischi di ribaltarti"
    answer: true
    explanation: "La forza centrifuga, che spinge il veicolo di lato, cresce con il quadrato della velocità."
  - text: "Se in curva raddoppi la velocità, la spinta verso l’esterno resta uguale"
    answer: false
    explanation: "Al doppio della velocità la spinta verso l’esterno diventa quattro volte più grande."
    keyPhrase: "resta uguale"
4695:
  - text: "L’ABS funziona soltanto su strada asciutta"
    answer: false
    explanation: "L’ABS interviene anche sul bagnato, dove le ruote si bloccano più facilmente."
    keyPhrase: "soltanto su strada asciutta"
  - text: "Con l’ABS puoi frenare a fondo e intanto sterzare per evitare un ostacolo"
    answer: true
    explanation: "L’ABS lascia girare le ruote, che così continuano a rispondere al volante."
4696:
  - text: "Il momento migliore per misurare la pressione delle gomme è dopo un’ora di autostrada"
    answer: false
    explanation: "Dopo un viaggio le gomme sono calde e la pressione risulta più alta. Misurala a freddo."
    keyPhrase: "dopo un’ora di autostrada"
  - text: "Con cinque persone e i bagagli a bordo può servire più aria nelle gomme"
    answer: true
    explanation: "Più peso schiaccia le gomme: per il pieno carico il costruttore indica di solito una pressione più alta."
4697:
  - text: "Un’auto con solchi del battistrada profondi 1 mm non è in regola"
    answer: true
    explanation: "Per le auto il minimo è 1,6 mm. Il limite di 1 mm vale per i motocicli."
  - text: "Una gomma poco usata resta sicura per sempre"
    answer: false
    explanation: "La gomma indurisce e si screpola anche da ferma: dopo alcuni anni conviene cambiarla."
    keyPhrase: "per sempre"
4698:
  - text: "Le gomme chiodate si possono tenere montate tutto l’anno"
    answer: false
    explanation: "I chiodi rovinano l’asfalto senza ghiaccio, perciò sono ammessi solo in un periodo fisso, nei mesi freddi."
    keyPhrase: "tutto l’anno"
  - text: "Sulla neve un’auto è più stabile con quattro gomme invernali che con due"
    answer: true
    explanation: "Con la stessa presa davanti e dietro, nessun asse scivola prima dell’altro."
4699:
  - text: "Quando cambi una ruota, dai l’ultima stretta ai bulloni con l’auto di nuovo a terra"
    answer: true
    explanation: "A terra la ruota non gira e puoi fare forza senza far cadere l’auto dal cric."
  - text: "Prima di alzare l’auto con il cric devi mettere il cambio in folle"
    answer: false
    explanation: "In folle l’auto può muoversi e cadere dal cric. Inserisci la prima o la retromarcia, oltre al freno di stazionamento."
    keyPhrase: "in folle"
4700:
  - text: "Scendendo da un passo di montagna, una marcia bassa aiuta a non scaldare troppo i freni"
    answer: true
    explanation: "Con una marcia bassa il motore trattiene l’auto, quindi premi il freno meno spesso."
  - text: "I freni surriscaldati diventano più efficaci"
    answer: false
    explanation: "Quando sono troppo calde le pastiglie fanno meno attrito, e la frenata si allunga."
    keyPhrase: "più efficaci"
4701:
  - text: "Se dopo un urto senti odore di benzina, conviene lasciare acceso il quadro"
    answer: false
    explanation: "La corrente può far partire una scintilla. Gira la chiave e spegni il quadro."
    keyPhrase: "lasciare acceso il quadro"
  - text: "Senza estintore puoi soffocare un piccolo fuoco con della terra"
    answer: true
    explanation: "La terra copre ciò che brucia e toglie al fuoco l’ossigeno."
4702:
  - text: "Puoi tenere senza rischi una bottiglia sotto il sedile di guida"
    answer: false
    explanation: "In frenata la bottiglia può rotolare tra i pedali e bloccarli."
    keyPhrase: "senza rischi"
  - text: "La sicura delle portiere posteriori evita che un bambino le apra in viaggio"
    answer: true
    explanation: "La sicura disattiva la maniglia interna: la portiera si apre solo da fuori, quando lo decide un adulto."
4703:
  - text: "Un ciondolo appeso davanti al parabrezza può nasconderti un pedone"
    answer: true
    explanation: "Essendo vicino ai tuoi occhi, anche un oggetto piccolo copre una grande parte della strada."
  - text: "Le spazzole dei tergicristalli consumate puliscono come quelle nuove"
    answer: false
    explanation: "La gomma consumata non aderisce al vetro e lascia strisce d’acqua che disturbano la vista."
    keyPhrase: "puliscono come quelle nuove"
4704:
  - text: "Le due ruote davanti possono montare gomme di misura diversa tra loro"
    answer: false
    explanation: "Gomme diverse sullo stesso asse fanno tirare l’auto da un lato. Devono essere uguali e di una misura omologata."
    keyPhrase: "di misura diversa"
  - text: "Una bolla sul fianco di una gomma è un segnale di pericolo"
    answer: true
    explanation: "La bolla indica che la struttura interna è rotta: la gomma può scoppiare in marcia."
4705:
  - text: "Se in discesa spegni il motore, il pedale del freno può diventare molto più duro"
    answer: true
    explanation: "A motore spento il servofreno a depressione smette di aiutarti: tutta la forza deve venire dal tuo piede."
  - text: "Per rallentare prima di un semaforo si usa il freno di stazionamento"
    answer: false
    explanation: "Le frenate normali si fanno con il pedale, che agisce su tutte le ruote. Il freno di stazionamento serve per la sosta."
    keyPhrase: "freno di stazionamento"
4706:
  - text: "Se una sola gomma anteriore è sgonfia, l’auto può frenare in modo squilibrato"
    answer: true
    explanation: "Le due gomme appoggiano in modo diverso, quindi un lato frena più dell’altro."
  - text: "Per frenare meglio conviene ungere i dischi"
    answer: false
    explanation: "I freni funzionano grazie all’attrito: olio o grasso sui dischi lo toglierebbero."
    keyPhrase: "ungere i dischi"
4707:
  - text: "Le sospensioni servono solo alla comodità e non contano per la sicurezza"
    answer: false
    explanation: "Le sospensioni tengono le gomme appoggiate alla strada, quindi contano molto per la sicurezza."
    keyPhrase: "solo alla comodità"
  - text: "Su una strada sconnessa le sospensioni aiutano le gomme a restare a terra"
    answer: true
    explanation: "Le molle spingono le ruote verso il basso e le fanno seguire buche e gobbe."
4708:
  - text: "Viaggiare spesso con troppo carico consuma in fretta le sospensioni"
    answer: true
    explanation: "Tutto il peso poggia su molle e snodi, che così lavorano oltre il limite previsto."
  - text: "Una buca presa a forte velocità non può danneggiare le sospensioni"
    answer: false
    explanation: "Anche i pezzi elastici hanno un limite: un colpo violento può piegarli o spezzarli."
    keyPhrase: "non può danneggiare"
4709:
  - text: "Dopo una buca sono gli ammortizzatori a fermare i rimbalzi dell’auto"
    answer: true
    explanation: "Le molle assorbono il colpo, ma da sole continuerebbero a oscillare: gli ammortizzatori le frenano."
  - text: "Gli ammortizzatori durano di più se l’auto viaggia sempre sovraccarica"
    answer: false
    explanation: "Il peso in eccesso sforza gli ammortizzatori a ogni oscillazione, quindi si consumano prima."
    keyPhrase: "durano di più"
4710:
  - text: "Un’auto con gli ammortizzatori scarichi tiene la strada come prima"
    answer: false
    explanation: "Con gli ammortizzatori scarichi le ruote saltellano e l’auto tiene peggio in curva e in frenata."
    keyPhrase: "come prima"
  - text: "Un’auto che dondola a lungo dopo un dosso può avere gli ammortizzatori scarichi"
    answer: true
    explanation: "Un ammortizzatore sano ferma subito le oscillazioni delle molle. Uno consumato le lascia continuare."
4711:
  - text: "Se buchi la gomma anteriore destra, l’auto tende ad andare a sinistra"
    answer: false
    explanation: "La gomma bucata rotola con fatica e frena il suo lato: l’auto tira quindi verso destra."
    keyPhrase: "a sinistra"
  - text: "Se il volante diventa duro, conviene controllare anche la pressione delle gomme"
    answer: true
    explanation: "Una gomma sgonfia appoggia su una superficie più larga e fa più attrito quando sterzi."
4712:
  - text: "Uno scarico in buono stato limita sia il rumore sia i gas velenosi"
    answer: true
    explanation: "L’impianto contiene il silenziatore, che attutisce gli scoppi, e il catalizzatore, che rende i gas meno nocivi."
  - text: "Una marmitta bucata si ripara bene con del nastro adesivo"
    answer: false
    explanation: "Il nastro non resiste al calore dei gas. Una marmitta bucata va cambiata in officina."
    keyPhrase: "con del nastro adesivo"
4713:
  - text: "La moto si avvia anche con l’interruttore di emergenza su OFF"
    answer: false
    explanation: "Su OFF l’interruttore toglie corrente all’accensione. Per avviare il motore deve essere su ON."
    keyPhrase: "su OFF"
  - text: "In moto puoi spegnere il motore tenendo entrambe le mani sul manubrio"
    answer: true
    explanation: "L’interruttore di emergenza è accanto alla manopola e si raggiunge con il pollice."
4714:
  - text: "Una catena lasciata senza grasso può spezzarsi e far cadere il motociclista"
    answer: true
    explanation: "Le maglie secche si consumano in fretta, e una catena rotta può bloccare la ruota posteriore."
  - text: "Dopo la prima regolazione, la tensione della catena non va più controllata"
    answer: false
    explanation: "Con l’uso la catena si allunga e si allenta: la tensione va controllata regolarmente."
    keyPhrase: "non va più controllata"
4715:
  - text: "Puoi misurare bene l’olio anche con la moto inclinata sul cavalletto laterale"
    answer: false
    explanation: "Con la moto inclinata leggi un livello sbagliato. Tienila dritta e in piano, sulle sue ruote."
    keyPhrase: "inclinata sul cavalletto laterale"
  - text: "Dopo aver spento la moto conviene aspettare un po’ prima di guardare il livello dell’olio"
    answer: true
    explanation: "L’olio deve avere il tempo di scendere sul fondo del motore, altrimenti il livello sembra più basso."
