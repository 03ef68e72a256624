4409:
  - text: "Appena l’auto S inserisce la retromarcia, chi passa sulla strada deve fermarsi per farla uscire"
    answer: false
    figure: angled-parking-bays
    explanation: "È S che deve aspettare: chi esce in retromarcia lascia passare veicoli e pedoni."
4410:
  - text: "Se ostacoli il traffico andando lentissimo senza una ragione, commetti un’infrazione"
    answer: true
4411:
  - text: "Con un’auto sportiva dai freni molto potenti puoi andare un po’ oltre il limite di velocità"
    answer: false
    explanation: "I limiti non dipendono dalle prestazioni: un’auto sportiva li rispetta come tutte le altre."
4412:
  - text: "Puoi portare un gatto in moto, se viaggia chiuso in un contenitore adatto e ben fissato"
    answer: true
4413:
  - text: "Quando scatta il giallo devi frenare a fondo, anche se ormai sei a un passo dalla linea di arresto"
    answer: false
    explanation: "Se non puoi più fermarti in sicurezza, prosegui e libera presto l’incrocio."
4414:
  - text: "Se al semaforo ti ritrovi per errore nella corsia di chi gira a destra, devi girare a destra anche tu"
    answer: true
4415:
  - text: "Se una persona attraversa lontano dalle strisce e non si ferma, tocca a te frenare per evitarla"
    answer: true
4416:
  - text: "Puoi attraversare una processione a passo d’uomo, se tra le persone si apre un varco"
    answer: false
    explanation: "Una processione non si interrompe: aspetta che siano passati tutti."
4417:
  - text: "In città, dopo qualche secondo di verde, puoi suonare a chi non è ancora partito"
    answer: false
    explanation: "In città suoni solo per un pericolo immediato. Se chi è davanti non parte, aspetta."
4418:
  - text: "Se i fari di chi arriva di fronte ti accecano, conviene rallentare e guardare verso il bordo destro"
    answer: true
4419:
  - text: "Per guidare in sicurezza conoscere le norme non basta: serve anche rispetto per gli altri"
    answer: true
4420:
  - text: "Quando la fila avanza lenta, la distanza di sicurezza non è più richiesta"
    answer: false
    explanation: "La distanza di sicurezza vale sempre. In fila le frenate sono ancora più frequenti."
4421:
  - text: "Prima di girare a destra con l’auto conviene allargarsi verso la linea di mezzo"
    answer: false
    explanation: "La svolta a destra si prepara restando accanto al bordo destro."
4422:
  - text: "Se questa strada è a doppio senso, dopo un sorpasso devi lasciare la corsia B e rientrare a destra"
    answer: true
    figure: three-lane-road
4423:
  - text: "Se l’auto davanti ha già messo la freccia per sorpassare, devi rimandare il tuo sorpasso"
    answer: true
4424:
  - text: "Visti i cartelli, H fa bene a passare oltre il punto centrale prima di girare a sinistra"
    answer: true
    figure: roundabout-h-s
4425:
  - text: "Su questa strada, fuori città, puoi restare nella corsia di mezzo del tuo senso anche se quella di destra è vuota"
    answer: false
    figure: six-lane-two-way-road
    explanation: "Devi usare la corsia libera più a destra. Le altre servono per sorpassare."
4426:
  - text: "Salendo su questo dosso devi stringerti a destra, anche se non vedi arrivare nessuno"
    answer: true
    figure: hill-crest-center-lines
4427:
  - text: "Dove le strisce diventano continue, l’auto può ancora cambiare corsia se mette la freccia"
    answer: false
    figure: solid-lane-lines-before-junction
    explanation: "La striscia continua non si supera nemmeno con la freccia: la corsia va scelta prima."
4428:
  - text: "Dalla sua corsia l’auto nera può scegliere una qualsiasi delle tre direzioni"
    answer: false
    figure: middle-lane-at-junction
    explanation: "È nella corsia centrale, tra strisce continue: deve proseguire diritto."
4429:
  - text: "Le auto A e N hanno girato a sinistra seguendo il percorso corretto"
    answer: true
    figure: left-turn-before-center-a-n
4430:
  - text: "Su questa strada, quando c’è coda, le auto dello stesso senso possono avanzare su due file"
    answer: true
    figure: four-lane-two-way-road
4431:
  - text: "Davanti a questo cartello lasci passare soltanto chi arriva dalla tua destra"
    answer: false
    figure: stop
    explanation: "Allo STOP ti fermi e lasci passare sia chi viene da destra sia chi viene da sinistra."
4432:
  - text: "Se oltre l’incrocio la coda è ferma e non c’è posto per te, devi aspettare prima di entrare"
    answer: true
4433:
  - text: "Un incrocio molto largo è un buon posto per girare l’auto e tornare indietro"
    answer: false
    explanation: "L’inversione è vietata negli incroci e nelle loro vicinanze, anche se c’è molto spazio."
4434:
  - text: "Quando esci dal garage di casa, chi cammina sul marciapiede passa prima di te"
    answer: true
4435:
  - text: "Un camion con rimorchio può spostarsi a sinistra anche se ha acceso la freccia destra"
    answer: true
4436:
  - text: "Mentre fai inversione devi lasciar passare solo chi arriva alle tue spalle"
    answer: false
    explanation: "Nell’inversione dai la precedenza ai veicoli di entrambi i sensi."
4437:
  - text: "Poco prima della cima di un dosso è vietato girare l’auto per tornare indietro"
    answer: true
4438:
  - text: "Questo cartello, da solo, dà la precedenza a chi sta già girando nell’anello"
    answer: false
    figure: mandatory-roundabout
    explanation: "Il cartello indica solo il verso in cui girare. Senza un segnale di precedenza passa chi viene da destra."
4439:
  - text: "Su una stretta strada di montagna, se stai salendo e hai accanto una piazzola, ci entri per far passare chi scende"
    answer: true
4440:
  - text: "Le scritte luminose sul tetto di una pattuglia sono semplici consigli"
    answer: false
    explanation: "Sono avvisi e ordini della polizia: devi rispettarli."
4441:
  - text: "Una volta accesa la freccia, hai il diritto di entrare nel traffico prima di chi sta arrivando"
    answer: false
    explanation: "La freccia avvisa gli altri, ma non dà la precedenza: passa prima chi è già in marcia."
4442:
  - text: "In moto il casco va allacciato quando sei ancora fermo"
    answer: true
4443:
  - text: "Per uscire dal parcheggio l’auto E deve aspettare anche una bicicletta in arrivo"
    answer: true
    figure: angled-parking-bays
4444:
  - text: "Se vedi all’ultimo un posto libero sulla destra, puoi frenare di colpo per accostare"
    answer: false
    explanation: "Per accostare devi segnalare per tempo e rallentare poco a poco, altrimenti rischi un tamponamento."
4445:
  - text: "Partire dal bordo della strada senza freccia può costarti punti, oltre alla multa"
    answer: true
4446:
  - text: "Quando sali in auto sistemi prima gli specchi e poi il sedile"
    answer: false
    explanation: "Prima il sedile, poi gli specchi: se ti sposti dopo, la visuale cambia."
4447:
  - text: "Una moto che ti sta affiancando può non comparire nello specchio sinistro"
    answer: true
