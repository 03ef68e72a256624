4671:
  title: "Che cosa fa consumare carburante"
  explanation: "Più il motore fatica, più consuma. Lo fanno faticare il peso, le gomme sgonfie e gli apparecchi elettrici accesi, perché la corrente la produce lui. Conta anche l’aria, che frena di più con i bagagli sul tetto o con i finestrini aperti quando vai forte. Risparmi con una velocità moderata e costante, su strade in piano e con poco traffico."
  law: []
  corrections:
    25073: "Il tettuccio aperto crea vortici d’aria che frenano l’auto, quindi consumi di più."
    25074: "Il climatizzatore prende energia dal motore: quando è acceso il consumo sale."
    25075: "Negli ibridi il motore elettrico aiuta quello a scoppio. Così bruciano meno carburante e inquinano meno."
    25076: "Sul tetto i bagagli fanno resistenza all’aria. Per risparmiare mettili nel bagagliaio."
    25077: "Scatti e frenate forti sprecano carburante. Consumi meno con una guida dolce e regolare."
4672:
  title: "Evitare i rumori fastidiosi"
  explanation: "Anche il rumore è inquinamento («acustico»), e molto dipende da te. Non frenare di colpo senza motivo e non dare gas da fermo. Fai controllare che la marmitta sia in buono stato. Il clacson disturba: usalo poco e solo per la sicurezza, per esempio davanti a un pericolo immediato o se trasporti un ferito o un malato grave."
  law: [CdS 155, CdS 156]
  corrections:
    25083: "Dare gas da fermo crea proprio il rumore da evitare. Lascia il motore al minimo o spegnilo, se l’attesa è lunga."
    25084: "Una portiera sbattuta disturba chi è vicino. Accompagnala e chiudila con delicatezza."
    25085: "Puoi lampeggiare con i fari al posto del clacson anche di giorno, non soltanto di notte."
4673:
  title: "Da dove viene il rumore"
  explanation: "La marmitta, o silenziatore, attutisce il rumore del motore: più si rovina, più il veicolo si sente. Conta anche come guidi. Se eviti scatti e frenate brusche, motore, freni e gomme fanno meno rumore."
  law: [CdS 155]
  corrections:
    25088: "Fanno rumore anche le gomme, i freni, il clacson e un carico fissato male."
4674:
  title: "Marmitta, freni e clacson"
  explanation: "Per fare meno rumore tieni la marmitta in buono stato; se è rovinata, falla cambiare con un modello approvato per il tuo veicolo. Se i freni fischiano, falli controllare o sostituire: ci guadagni in silenzio e in sicurezza. Non dare gas da fermo e suona solo quando è necessario."
  law: [CdS 155, CdS 156, CdS 79]
  corrections:
    25095: "Una marmitta bucata fa molto più rumore, e alterarla è vietato."
    25096: "Un tubo più stretto fa lavorare male il motore e non è ammesso. Lo scarico deve essere del tipo approvato per quel veicolo."
    25097: "La parte finale della marmitta serve proprio ad attutire il rumore. Toglierla lo aumenta ed è vietato."
4675:
  title: "Rumore di gomme e rimorchi"
  explanation: "Il rumore non viene solo dal motore. Se prendi una curva troppo veloce, le gomme strisciano sull’asfalto e fischiano. Un rimorchio vuoto è leggero, quindi salta e sbatte sulle buche. In tutti e due i casi il rimedio è rallentare."
  law: [CdS 155]
  corrections: {}
4676:
  title: "Marce, partenze e catalizzatore"
  explanation: "Un motore che gira forte brucia più carburante e inquina di più. Parti con dolcezza e passa presto a una marcia più alta. La marmitta catalitica rende i gas di scarico meno velenosi: quando è rovinata o esaurita non lavora più e va cambiata."
  law: [CdS 79]
  corrections:
    25103: "Frizione e differenziale portano il movimento alle ruote e non cambiano i gas di scarico. Vanno controllati motore, filtro dell’aria e marmitta."
    25104: "Gli ammortizzatori contano per la tenuta di strada, non per i gas che escono dallo scarico."
    25105: "Con le gomme sgonfie il motore fatica di più, quindi consuma e inquina di più."
    25106: "Le accelerate da fermo bruciano carburante per niente e riempiono l’aria di gas."
    25107: "Il catalizzatore lavora bene solo quando è caldo. Appena acceso, il motore inquina di più."
4677:
  title: "Motore in ordine, aria più pulita"
  explanation: "Un motore che funziona male brucia male il carburante e inquina di più. Tieni il veicolo in ordine e controlla che il filtro dell’aria sia pulito. Aiuta anche una guida tranquilla: meno carburante consumi, meno gas produci."
  law: [CdS 79]
  corrections:
    25112: "A tutto gas bruci più carburante, e dallo scarico escono più sostanze inquinanti."
    25113: "Con il climatizzatore acceso il motore lavora di più e produce più gas di scarico."
    25114: "Gli Euro 0 sono i veicoli più vecchi e più inquinanti. Più alto è il numero Euro, più basse sono le emissioni."
4678:
  title: "Gas di scarico e loro effetti"
  explanation: "Un veicolo inquina l’aria soprattutto con i gas che nascono quando il carburante brucia nel motore. Se il fumo è tanto o è scuro, il motore brucia male e inquina di più, per esempio per gli iniettori difettosi. Questi gas irritano gli occhi e fanno male ai polmoni. Inoltre aumentano smog, piogge acide ed effetto serra."
  law: []
  corrections:
    25121: "La causa principale sono i gas di scarico del motore, con l’aria umida come con l’aria secca."
4679:
  title: "Scelte che riducono l’inquinamento"
  explanation: "Inquini meno se togli dall’auto i pesi inutili, spegni il motore nelle lunghe attese e fai i tragitti brevi a piedi o in bici. Aiuta anche scegliere un veicolo elettrico, a metano o a GPL. Le emissioni hanno limiti di legge. Se il tuo veicolo li supera rischi una multa; possono anche ritirarti la carta di circolazione, per esempio se motore o scarico sono stati modificati."
  law: [CdS 79, CdS 78]
  corrections:
    25127: "Con i bagagli sul tetto l’aria frena l’auto: il motore consuma e inquina di più."
    25128: "Le marce basse tengono il motore su di giri e aumentano i gas. Appena puoi, passa a una marcia alta."
    25129: "Con la frizione premuta la forza del motore non arriva alle ruote. Accelerando produci solo più gas."
    25130: "Dare gas in folle brucia carburante senza spingere l’auto, quindi inquina di più."
4680:
  title: "Manutenzione contro l’inquinamento"
  explanation: "Per bruciare bene, il motore ha bisogno di aria pulita e della giusta dose di carburante. Perciò fai cambiare regolarmente il filtro dell’aria e, nei diesel, fai controllare pompa e iniettori. Se il fumo è molto scuro, vai in officina. In marcia tieni un’andatura regolare, senza accelerare e frenare di continuo."
  law: [CdS 79]
  corrections:
    25135: "Il colpo di gas prima di cambiare spreca carburante. Quando premi la frizione, lascia l’acceleratore."
    25136: "Al massimo dei giri il motore consuma e inquina molto. Tienilo a giri medi o bassi."
    25137: "Il filtro antipolline pulisce l’aria che respiri dentro l’auto. Sui gas di scarico incide il filtro dell’aria del motore."
    25138: "Il filtro dell’olio si cambia alle scadenze indicate dal costruttore. Le stagioni non c’entrano."
4681:
  title: "Climatizzatore e colpi di gas"
  explanation: "Il climatizzatore prende energia dal motore, quindi fa aumentare consumi e gas di scarico. Accendilo solo quando ne hai davvero bisogno. Evita anche i colpi di acceleratore inutili, a motore freddo o mentre cambi marcia."
  law: []
  corrections:
    25140: "A freddo il motore inquina già di più, e i colpi di gas peggiorano le cose. Avvialo e parti con calma."
    25141: "Le accelerate a fondo inquinano e rovinano il motore freddo. Lo scaldi meglio guidando piano nei primi chilometri."
    25142: "Mentre cambi marcia devi lasciare l’acceleratore. Se lo premi a fondo, fai solo più rumore e più fumo."
4682:
  title: "Resistenza dell’aria e consumi"
  explanation: "L’aria frena il veicolo, soprattutto quando vai veloce. Finestrini e tettuccio aperti creano vortici che fanno consumare di più. Lo stesso vale per il portapacchi e per uno strato di neve sul tetto, che aggiunge anche peso. Metti i bagagli dentro l’auto e togli la neve prima di partire."
  law: []
  corrections:
    25147: "In coda in galleria il ricircolo ti protegge, perché tiene fuori i gas di scarico degli altri veicoli."
    25148: "Un Euro 4 rispetta limiti più severi e inquina molto meno di un Euro 0."
    25149: "Un rimorchio aggiunge peso e resistenza all’aria, quindi fa consumare di più."
4683:
  title: "Modifiche a motore e marmitta"
  explanation: "Motore e marmitta devono restare come sono stati omologati. Se circoli con modifiche non approvate, prendi una multa alta e ti ritirano la carta di circolazione."
  law: [CdS 78, CdS 155]
  corrections:
    25151: "Nemmeno per inquinare meno puoi fare modifiche di tua iniziativa. Devono seguire le procedure della Motorizzazione."
4684:
  title: "Smaltire olio, batterie e veicoli"
  explanation: "Batterie, olio e antigelo contengono sostanze che la natura non riesce a eliminare e che avvelenano il terreno e l’acqua sotterranea: non abbandonarli e non versarli nelle fogne. Quando compri una batteria, il negozio ritira gratis quella vecchia. L’olio usato fa male anche alla pelle, quindi evita di toccarlo a lungo. Un veicolo da rottamare va a un demolitore autorizzato. I camper svuotano le acque sporche e il serbatoio del WC solo negli impianti fatti apposta."
  law: [CdS 185]
  corrections:
    25158: "Lasciare a terra olio, liquidi o pezzi usati è vietato e punito duramente. Vanno portati a un centro di raccolta."
    25159: "Il concessionario non è l’unica possibilità: puoi portare il veicolo direttamente a un demolitore autorizzato."
4685:
  title: "Rispettare la strada"
  explanation: "Una strada sporca o rovinata diventa pericolosa per tutti. Per questo non puoi danneggiare segnali, barriere e altri impianti, lasciare rifiuti o lanciare oggetti dal veicolo. Se esci da un campo o da un cantiere, pulisci prima le ruote: il fango rende l’asfalto scivoloso."
  law: [CdS 15]
  corrections:
    25164: "Con il foglio rosa puoi esercitarti su strada, rispettando le regole previste per chi impara."
    25165: "Il clacson non è vietato ovunque. Fuori città puoi usarlo per evitare incidenti, in città se c’è un pericolo immediato."
    25166: "Autobus e camion più lunghi di 10 metri circolano normalmente. Il divieto c’è solo dove lo indica un segnale."
    25167: "Nelle zone residenziali non c’è un divieto generale di sosta. Puoi parcheggiare seguendo i segnali del posto."
