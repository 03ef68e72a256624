25073:
  explanation: "Il tettuccio aperto crea vortici d’aria che frenano l’auto, quindi consumi di più."
25074:
  explanation: "Il climatizzatore prende energia dal motore: quando è acceso il consumo sale."
25075:
  explanation: "Negli ibridi il motore elettrico aiuta quello a scoppio. Così bruciano meno carburante e inquinano meno."
25076:
  explanation: "Sul tetto i bagagli fanno resistenza all’aria. Per risparmiare mettili nel bagagliaio."
25077:
  explanation: "Scatti e frenate forti sprecano carburante. Consumi meno con una guida dolce e regolare."
25083:
  explanation: "Dare gas da fermo crea proprio il rumore da evitare. Lascia il motore al minimo o spegnilo, se l’attesa è lunga."
25084:
  explanation: "Una portiera sbattuta disturba chi è vicino. Accompagnala e chiudila con delicatezza."
25085:
  explanation: "Puoi lampeggiare con i fari al posto del clacson anche di giorno, non soltanto di notte."
25088:
  explanation: "Fanno rumore anche le gomme, i freni, il clacson e un carico fissato male."
25095:
  explanation: "Una marmitta bucata fa molto più rumore, e alterarla è vietato."
25096:
  explanation: "Un tubo più stretto fa lavorare male il motore e non è ammesso. Lo scarico deve essere del tipo approvato per quel veicolo."
25097:
  explanation: "La parte finale della marmitta serve proprio ad attutire il rumore. Toglierla lo aumenta ed è vietato."
25103:
  explanation: "Frizione e differenziale portano il movimento alle ruote e non cambiano i gas di scarico. Vanno controllati motore, filtro dell’aria e marmitta."
25104:
  explanation: "Gli ammortizzatori contano per la tenuta di strada, non per i gas che escono dallo scarico."
25105:
  explanation: "Con le gomme sgonfie il motore fatica di più, quindi consuma e inquina di più."
25106:
  explanation: "Le accelerate da fermo bruciano carburante per niente e riempiono l’aria di gas."
25107:
  explanation: "Il catalizzatore lavora bene solo quando è caldo. Appena acceso, il motore inquina di più."
25112:
  explanation: "A tutto gas bruci più carburante, e dallo scarico escono più sostanze inquinanti."
25113:
  explanation: "Con il climatizzatore acceso il motore lavora di più e produce più gas di scarico."
25114:
  explanation: "Gli Euro 0 sono i veicoli più vecchi e più inquinanti. Più alto è il numero Euro, più basse sono le emissioni."
25121:
  explanation: "La causa principale sono i gas di scarico del motore, con l’aria umida come con l’aria secca."
25127:
  explanation: "Con i bagagli sul tetto l’aria frena l’auto: il motore consuma e inquina di più."
25128:
  explanation: "Le marce basse tengono il motore su di giri e aumentano i gas. Appena puoi, passa a una marcia alta."
25129:
  explanation: "Con la frizione premuta la forza del motore non arriva alle ruote. Accelerando produci solo più gas."
25130:
  explanation: "Dare gas in folle brucia carburante senza spingere l’auto, quindi inquina di più."
25135:
  explanation: "Il colpo di gas prima di cambiare spreca carburante. Quando premi la frizione, lascia l’acceleratore."
25136:
  explanation: "Al massimo dei giri il motore consuma e inquina molto. Tienilo a giri medi o bassi."
25137:
  explanation: "Il filtro antipolline pulisce l’aria che respiri dentro l’auto. Sui gas di scarico incide il filtro dell’aria del motore."
25138:
  explanation: "Il filtro dell’olio si cambia alle scadenze indicate dal costruttore. Le stagioni non c’entrano."
25140:
  explanation: "A freddo il motore inquina già di più, e i colpi di gas peggiorano le cose. Avvialo e parti con calma."
25141:
  explanation: "Le accelerate a fondo inquinano e rovinano il motore freddo. Lo scaldi meglio guidando piano nei primi chilometri."
25142:
  explanation: "Mentre cambi marcia devi lasciare l’acceleratore. Se lo premi a fondo, fai solo più rumore e più fumo."
25147:
  explanation: "In coda in galleria il ricircolo ti protegge, perché tiene fuori i gas di scarico degli altri veicoli."
25148:
  explanation: "Un Euro 4 rispetta limiti più severi e inquina molto meno di un Euro 0."
25149:
  explanation: "Un rimorchio aggiunge peso e resistenza all’aria, quindi fa consumare di più."
25151:
  explanation: "Nemmeno per inquinare meno puoi fare modifiche di tua iniziativa. Devono seguire le procedure della Motorizzazione."
25158:
  explanation: "Lasciare a terra olio, liquidi o pezzi usati è vietato e punito duramente. Vanno portati a un centro di raccolta."
25159:
  explanation: "Il concessionario non è l’unica possibilità: puoi portare il veicolo direttamente a un demolitore autorizzato."
25164:
  explanation: "Con il foglio rosa puoi esercitarti su strada, rispettando le regole previste per chi impara."
25165:
  explanation: "Il clacson non è vietato ovunque. Fuori città puoi usarlo per evitare incidenti, in città se c’è un pericolo immediato."
25166:
  explanation: "Autobus e camion più lunghi di 10 metri circolano normalmente. Il divieto c’è solo dove lo indica un segnale."
25167:
  explanation: "Nelle zone residenziali non c’è un divieto generale di sosta. Puoi parcheggiare seguendo i segnali del posto."
