4686:
  title: "Che cos’è l’aderenza"
  explanation: "La forza aderente è la presa delle gomme sulla strada, che impedisce loro di slittare. Grazie a questa presa il veicolo parte, frena e va nella direzione che scegli. In curva è lei a trattenerlo, perché non scivoli verso l’esterno."
  law: []
4687:
  title: "Aderenza e tipo di asfalto"
  explanation: "Su un asfalto ruvido la gomma trova molti punti a cui aggrapparsi, e l’aderenza cresce. Acqua, foglie, fango e ghiaccio si mettono invece tra gomma e strada e la fanno calare."
  law: []
4688:
  title: "Quando l’aderenza diminuisce"
  explanation: "Il coefficiente di aderenza misura quanto le gomme fanno presa. Se cala, le ruote spinte dal motore possono girare a vuoto e ti servono più metri per fermarti. Per questo, su un fondo scivoloso, devi rallentare."
  law: []
4689:
  title: "Guidare con poca aderenza"
  explanation: "Un coefficiente di aderenza basso vuol dire strada scivolosa. In curva slitti più facilmente, quindi puoi farla in sicurezza solo a velocità ridotta. La frenata si allunga, e se freni di colpo rischi di sbandare."
  law: []
4690:
  title: "Aderenza in moto"
  explanation: "Il metallo delle rotaie e la vernice delle strisce sono più lisci dell’asfalto. Con la pioggia diventano molto scivolosi, e in moto basta poco per cadere. Passaci sopra piano, senza frenare né piegare."
  law: []
4691:
  title: "Strada pulita e strada sporca"
  explanation: "Le gomme tengono al meglio quando toccano direttamente un asfalto asciutto e pulito. Olio, fango e ghiaccio formano uno strato scivoloso che toglie aderenza. Conta anche avere le gomme gonfiate alla pressione giusta."
  law: []
4692:
  title: "Le forze in curva"
  explanation: "In curva la forza centrifuga spinge il veicolo verso l’esterno, e cresce molto con la velocità. Se vai troppo forte, le gomme perdono presa e sbandi, oppure il veicolo si ribalta. Rallenta prima di entrare in curva."
  law: [CdS 141]
4693:
  title: "Ribaltamento in curva"
  explanation: "Un veicolo si ribalta più facilmente se ha il carico in alto o se le ruote destre e sinistre sono vicine tra loro («carreggiata stretta»). Un carico fissato male peggiora le cose, perché si sposta verso l’esterno. Conta anche la strada: più la curva è stretta, cioè di raggio piccolo, più la spinta verso l’esterno è forte."
  law: []
4694:
  title: "Velocità e forza ribaltante"
  explanation: "La forza che può ribaltarti in curva cresce molto in fretta con la velocità. Se vai al doppio, diventa quattro volte più grande."
  law: []
4695:
  title: "ABS"
  explanation: "L’ABS controlla tutte le ruote e allenta per un attimo il freno su quella che sta per bloccarsi. Le ruote continuano a girare: così sfrutti tutta l’aderenza e puoi sterzare anche in una frenata d’emergenza. Per questo freni con più sicurezza. Interviene anche sul bagnato e con le gomme consumate."
  law: []
4696:
  title: "Pressione delle gomme"
  explanation: "Controlla regolarmente la pressione a gomme fredde, senza dimenticare la ruota di scorta. Il valore giusto lo indica il costruttore e cambia con il peso di passeggeri e bagagli. Una gomma sgonfia fa più attrito e ti fa consumare di più. I sensori di pressione aumentano la sicurezza, perché ti avvisano se una gomma si sgonfia."
  law: []
4697:
  title: "Battistrada e gomme tubeless"
  explanation: "I solchi del battistrada devono essere profondi almeno 1,6 mm negli autoveicoli e 1 mm nei motocicli. La gomma indurisce con il tempo: dopo alcuni anni conviene cambiarla anche se è poco consumata. Una tubeless, cioè senza camera d’aria, se si fora perde aria piano. Con un chiodo dentro puoi proseguire con prudenza, per farla riparare al più presto."
  law: [CdS 79, Reg 237]
4698:
  title: "Gomme invernali, chiodate e catene"
  explanation: "Conviene montare le gomme invernali su tutte le ruote, così l’auto tiene allo stesso modo davanti e dietro. Quelle chiodate rovinano l’asfalto e sono ammesse solo in un periodo fisso, nei mesi freddi. Dove le catene sono obbligatorie valgono solo quelle omologate: con le altre prendi la stessa multa di chi non le ha."
  law: [CdS 6, Reg 122]
4699:
  title: "Cambiare una ruota"
  explanation: "Fermati su un terreno piano e solido, tira il freno a mano e inserisci la prima o la retromarcia. Fai scendere tutti e falli aspettare fuori dalla carreggiata. Allenta un po’ i bulloni, poi alza l’auto con il cric, senza mai infilarti sotto. Monta la ruota di scorta e avvita appena i bulloni. Stringili a fondo solo quando l’auto è di nuovo a terra."
  law: []
4700:
  title: "Usare bene i freni"
  explanation: "In un’emergenza con l’ABS tieni il pedale premuto a fondo, anche se vibra. I freni usati a lungo si scaldano e frenano meno: nelle lunghe discese metti una marcia bassa e fatti aiutare dal motore. Più la marcia è bassa, più il motore frena, e il massimo è in prima. Dopo un lavaggio prova i freni, perché da bagnati rendono meno."
  law: []
4701:
  title: "Incendio del veicolo"
  explanation: "Dopo un incidente gira la chiave e spegni il quadro: senza corrente è più difficile che parta una scintilla. Un piccolo fuoco si spegne togliendogli l’aria. Se non hai un estintore, usa una coperta bagnata oppure butta terra o sabbia alla base delle fiamme. Se il fuoco cresce, allontana tutti e chiama il 112."
  law: []
4702:
  title: "Sicurezza dentro l’auto"
  explanation: "Non mettere oggetti sotto il tuo sedile: possono scivolare tra i piedi e i pedali. Puoi telefonare solo con il vivavoce o l’auricolare, senza usare le mani. Con i bambini inserisci la sicura, così non aprono le portiere da dentro. Il climatizzatore è utile anche d’inverno: la sua aria calda e asciutta toglie in fretta brina e condensa dal parabrezza."
  law: [CdS 173, CdS 169]
4703:
  title: "Vetri e tergicristalli"
  explanation: "Per vedere bene servono vetri puliti, trasparenti e liberi: adesivi e ciondoli possono nasconderti un pedone. Controlla le spazzole dei tergicristalli e cambiale quando sono consumate. Tieni sempre del liquido nella vaschetta del lavavetri."
  law: []
4704:
  title: "Scegliere e controllare le gomme"
  explanation: "Usa solo gomme delle misure omologate, scritte sulla carta di circolazione, e uguali tra loro sullo stesso asse. Guarda anche i fianchi: tagli e bolle possono farle scoppiare. Per avere aderenza e stabilità tieni la pressione indicata dal costruttore. Una gomma sgonfia appoggia sui bordi e si consuma lì."
  law: [CdS 78, CdS 79]
4705:
  title: "Come funzionano i freni"
  explanation: "Con l’attrito i freni trasformano l’energia del movimento in calore, che colpisce soprattutto le guarnizioni (le pastiglie). Controlla regolarmente il livello del loro liquido. Molte auto hanno il servofreno, che alleggerisce il pedale: quello a depressione lavora solo a motore acceso. Il freno di stazionamento tiene fermo il veicolo in sosta, anche in pendenza. In marcia si usa solo in emergenza, mai per le frenate normali, dette «di servizio»."
  law: []
4706:
  title: "Freni deboli o squilibrati"
  explanation: |-
    Con i freni squilibrati possono bloccarsi le ruote di un solo lato: il veicolo sbanda da quella parte e le gomme si consumano male. La frenata diventa debole o squilibrata con:

    - aria o vapore nel circuito;
    - pastiglie, dischi o tamburi consumati;
    - freni surriscaldati dalle troppe frenate;
    - carico eccessivo o mal distribuito;
    - pressione diversa nelle gomme dello stesso asse.
  law: [CdS 79]
4707:
  title: "A che cosa servono le sospensioni"
  explanation: "Le sospensioni collegano ogni ruota al telaio, cioè alla struttura del veicolo. Assorbono i colpi di buche e dossi, così viaggi più comodo. Inoltre tengono le gomme sempre appoggiate alla strada, e questo rende la guida più sicura."
  law: []
4708:
  title: "Sospensioni rovinate"
  explanation: "Le sospensioni si rovinano con l’uso e con i colpi forti. Troppo carico le schiaccia e non le lascia lavorare; può anche romperle e, se si ripete, le consuma in fretta. Quando funzionano male il veicolo tiene meno la strada, è scomodo e ti stanca di più. Può anche inclinarsi, e allora i fari puntano nella direzione sbagliata."
  law: []
4709:
  title: "A che cosa servono gli ammortizzatori"
  explanation: "Dopo una buca le molle delle sospensioni continuerebbero a rimbalzare. Gli ammortizzatori frenano queste oscillazioni, così le ruote restano a terra e il veicolo tiene la strada. Con troppo carico lavorano male e si consumano prima."
  law: []
4710:
  title: "Ammortizzatori scarichi"
  explanation: "Un ammortizzatore «scarico» è consumato e non frena più i rimbalzi. Il veicolo ondeggia, è scomodo e tiene male la strada, soprattutto in curva e in frenata. Le ruote saltellano e il battistrada si consuma a chiazze. Anche le molle si sforzano di più e possono rompersi."
  law: []
4711:
  title: "Sterzo e servosterzo"
  explanation: |-
    Il servosterzo rende leggero il volante; quello idraulico lavora solo a motore acceso. Impara a riconoscere i problemi.

    - Volante duro: servosterzo guasto oppure gomme sgonfie.
    - Volante che vibra: ruote anteriori da bilanciare.
    - Gomma forata: l’auto tira da quel lato e il servosterzo ti aiuta a tenerla dritta.
    - Sterzata imprecisa: ruote non allineate (convergenza) o troppo movimento a vuoto del volante (gioco).
  law: []
4712:
  title: "Impianto di scarico"
  explanation: "L’impianto di scarico porta fuori i gas del motore. Prima li raffredda, ne abbassa la pressione e li rende meno velenosi: così riduce sia il rumore sia l’inquinamento dell’aria. Una marmitta rovinata fa più rumore e va cambiata con un modello approvato per il tuo veicolo."
  law: [CdS 72, CdS 155, CdS 78]
4713:
  title: "Interruttore di emergenza della moto"
  explanation: "Sul manubrio c’è un interruttore che spegne subito il motore senza farti staccare le mani. È utile, per esempio, se sei fermo su una forte pendenza e stai tirando le leve. Per avviare la moto deve essere su ON. Nelle situazioni normali spegni con la chiave. È un comando di sicurezza: se si guasta, fallo riparare subito."
  law: []
4714:
  title: "Catena della moto"
  explanation: "La catena porta il movimento dal pignone, l’ingranaggio del motore, alla corona, quello della ruota dietro. Controlla regolarmente che sia lubrificata, tesa al punto giusto e non consumata; se è consumata, cambiala. Una catena secca può spezzarsi, bloccare la ruota posteriore e farti cadere."
  law: []
4715:
  title: "Olio e liquidi della moto"
  explanation: "In moto controlla regolarmente l’olio del motore e il liquido dei freni. Per l’olio aspetta qualche minuto a motore spento e tieni la moto dritta, in piano, sulle ruote e non sul cavalletto. In alcuni modelli vedi il livello da una finestrella in basso sul motore. Il liquido dei freni si guarda nella sua vaschetta trasparente."
  law: []
