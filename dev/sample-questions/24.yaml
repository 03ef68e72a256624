4671:
  - text: "Con le gomme sgonfie fai meno chilometri con un pieno"
    answer: true
    explanation: "Una gomma sgonfia si schiaccia e rotola con più fatica, quindi il motore brucia più carburante."
  - text: "Il lunotto termico è elettrico, quindi non pesa sui consumi"
    answer: false
    explanation: "La corrente è prodotta dall’alternatore, mosso dal motore: ogni apparecchio elettrico fa bruciare un po’ più di carburante."
    keyPhrase: "non pesa sui consumi"
4672:
  - text: "Puoi suonare il clacson per salutare un amico, purché sia giorno"
    answer: false
    explanation: "Il clacson disturba e mette in allarme chi è intorno: si usa solo per la sicurezza, a qualsiasi ora."
    keyPhrase: "per salutare un amico"
  - text: "Dare colpi di gas al semaforo è una forma di inquinamento acustico"
    answer: true
    explanation: "Il motore su di giri fa molto rumore, e a veicolo fermo non serve a nulla."
4673:
  - text: "Lo stile di guida non ha effetto sul rumore che fa un’auto"
    answer: false
    explanation: "Scatti e frenate brusche fanno molto rumore. Una guida dolce lo riduce."
    keyPhrase: "non ha effetto"
  - text: "Un buco nella marmitta rende l’auto più rumorosa"
    answer: true
    explanation: "Dal foro i gas escono senza passare per le parti che attutiscono gli scoppi del motore."
4674:
  - text: "Far riparare i freni che fischiano rende l’auto più silenziosa e più sicura"
    answer: true
    explanation: "Il fischio indica spesso pastiglie consumate, che oltre a fare rumore frenano peggio."
  - text: "Al posto di una marmitta rotta puoi montarne una qualsiasi"
    answer: false
    explanation: "Ogni marmitta è progettata per un certo motore: il ricambio deve essere approvato per il tuo veicolo."
    keyPhrase: "una qualsiasi"
4675:
  - text: "Se rallenti prima di una curva, le gomme fanno meno rumore"
    answer: true
    explanation: "A velocità moderata le gomme rotolano senza strisciare di lato, quindi non fischiano."
  - text: "Un rimorchio senza carico non può fare rumore"
    answer: false
    explanation: "Proprio perché è leggero, un rimorchio vuoto salta sulle buche e le sue parti sbattono."
    keyPhrase: "non può fare rumore"
4676:
  - text: "Restare a lungo in seconda su una strada libera fa inquinare meno"
    answer: false
    explanation: "Con una marcia bassa il motore gira forte e brucia più carburante. Passa presto a una più alta."
    keyPhrase: "fa inquinare meno"
  - text: "Un catalizzatore esaurito lascia uscire gas più velenosi"
    answer: true
    explanation: "Senza un catalizzatore efficiente i gas del motore arrivano nell’aria senza essere trasformati."
4677:
  - text: "Un filtro dell’aria intasato fa inquinare di più il motore"
    answer: true
    explanation: "Con poca aria il carburante brucia male e produce più sostanze nocive."
  - text: "Un’auto Euro 0 non emette gas inquinanti"
    answer: false
    explanation: "Lo zero non indica le emissioni, ma la classe più vecchia: sono i veicoli che inquinano di più."
    keyPhrase: "non emette gas inquinanti"
4678:
  - text: "Il fumo nero allo scarico indica che il carburante brucia bene"
    answer: false
    explanation: "Il nero è fuliggine, cioè carburante bruciato solo in parte. Un motore in ordine produce gas quasi invisibili."
    keyPhrase: "brucia bene"
  - text: "Respirare a lungo i gas del traffico fa male ai polmoni"
    answer: true
    explanation: "I gas di scarico contengono polveri sottili e sostanze che irritano le vie respiratorie."
4679:
  - text: "Durante una lunga attesa a un passaggio a livello inquini meno se lasci il motore acceso"
    answer: false
    explanation: "Un motore acceso produce gas anche da fermo. Nelle lunghe attese spegnilo."
    keyPhrase: "lasci il motore acceso"
  - text: "Fare a piedi un tragitto di poche centinaia di metri aiuta a tenere pulita l’aria"
    answer: true
    explanation: "Nei tragitti brevi motore e catalizzatore restano freddi, ed è allora che l’auto inquina di più."
4680:
  - text: "In un diesel il controllo degli iniettori aiuta a tenere più pulita l’aria"
    answer: true
    explanation: "Iniettori in ordine dosano bene il gasolio, che brucia del tutto e fa meno fumo."
  - text: "Un filtro dell’abitacolo nuovo riduce i gas di scarico"
    answer: false
    explanation: "Il filtro dell’abitacolo pulisce solo l’aria che respiri a bordo. Sui gas di scarico incide il filtro dell’aria del motore."
    keyPhrase: "filtro dell’abitacolo"
4681:
  - text: "Il climatizzatore non pesa sui consumi, quindi puoi lasciarlo sempre acceso"
    answer: false
    explanation: "Il climatizzatore prende energia dal motore e fa consumare di più. Usalo solo quando serve."
    keyPhrase: "non pesa sui consumi"
  - text: "Mentre cambi marcia conviene togliere il piede dall’acceleratore"
    answer: true
    explanation: "Con la frizione premuta il motore non spinge le ruote: dare gas produce solo fumo e rumore."
4682:
  - text: "Le stesse valigie ti fanno consumare meno nel bagagliaio che sul tetto"
    answer: true
    explanation: "Il peso è lo stesso, ma sul tetto le valigie fanno anche resistenza all’aria."
  - text: "In autostrada tenere i finestrini abbassati fa risparmiare carburante"
    answer: false
    explanation: "In velocità l’aria che entra dai finestrini crea vortici e frena l’auto: il consumo sale."
    keyPhrase: "fa risparmiare carburante"
4683:
  - text: "Chi circola con uno scarico modificato senza approvazione rischia una multa alta"
    answer: true
    explanation: "Lo scarico fa parte dell’omologazione: se lo cambi, i limiti di rumore e di emissioni non sono più garantiti."
  - text: "Se l’auto è tua, puoi potenziarne il motore senza chiedere nulla a nessuno"
    answer: false
    explanation: "Il motore deve restare come è stato omologato, anche se il veicolo è tuo. Le modifiche vanno approvate dalla Motorizzazione."
    keyPhrase: "senza chiedere nulla a nessuno"
4684:
  - text: "Puoi versare l’antigelo usato in un tombino, se prima lo allunghi con acqua"
    answer: false
    explanation: "L’antigelo inquina anche se è diluito. Portalo a un centro di raccolta."
    keyPhrase: "in un tombino"
  - text: "Quando compri una batteria nuova puoi lasciare quella vecchia al negozio"
    answer: true
    explanation: "Il negozio ritira gratis la batteria usata e la avvia al riciclo, così piombo e acido non finiscono nell’ambiente."
4685:
  - text: "Se esci da un campo fangoso, devi pulire le ruote prima di entrare in strada"
    answer: true
    explanation: "Il fango portato sull’asfalto lo rende scivoloso per gli altri veicoli."
  - text: "Puoi buttare dal finestrino un torsolo di mela, perché è biodegradabile"
    answer: false
    explanation: "Il divieto vale per qualsiasi cosa: anche un piccolo oggetto può colpire o far sbandare chi ti segue."
    keyPhrase: "Puoi buttare"
