4409:
  - text: "Appena l’auto S inserisce la retromarcia, chi passa sulla strada deve fermarsi per farla uscire"
    answer: false
    figure: angled-parking-bays
    explanation: "È l’auto S che deve aspettare: chi esce in retromarcia lascia passare veicoli e pedoni."
    keyPhrase: "deve fermarsi"
  - text: "Se una persona cammina dietro l’auto S, il conducente deve aspettare prima di arretrare"
    answer: true
    figure: angled-parking-bays
    explanation: "In retromarcia vedi poco e sei tu a fare la manovra: tocca a te evitare ogni rischio per chi passa."
4410:
  - text: "Se ostacoli il traffico andando lentissimo senza una ragione, commetti un’infrazione"
    answer: true
    explanation: "Una lentezza inutile crea code e provoca sorpassi rischiosi: per questo il Codice la vieta."
  - text: "È sufficiente accendere la freccia mentre stai già girando il volante"
    answer: false
    explanation: "La freccia serve ad avvisare prima: chi ti segue deve avere il tempo di rallentare."
    keyPhrase: "mentre stai già girando"
4411:
  - text: "Con un’auto sportiva dai freni molto potenti puoi andare un po’ oltre il limite di velocità"
    answer: false
    explanation: "I limiti non dipendono dalle prestazioni: un’auto sportiva li rispetta come tutte le altre."
    keyPhrase: "oltre il limite"
  - text: "A un incrocio senza segnali, anche un’auto sportiva lascia passare lo scooter che arriva da destra"
    answer: true
    explanation: "La precedenza dipende dai segnali e dal lato da cui si arriva, non dalla potenza del motore."
4412:
  - text: "Puoi portare un gatto in moto, se viaggia chiuso in un contenitore adatto e ben fissato"
    answer: true
    explanation: "Dentro un contenitore l’animale non può muoversi, cadere o disturbare la guida."
  - text: "Una scala ben legata sul tetto può sporgere oltre il paraurti anteriore"
    answer: false
    explanation: "Davanti il carico non può sporgere, nemmeno se è legato bene. Può farlo dietro, entro 3/10 della lunghezza del veicolo."
    keyPhrase: "oltre il paraurti anteriore"
4413:
  - text: "Quando scatta il giallo devi frenare a fondo, anche se ormai sei a un passo dalla linea di arresto"
    answer: false
    explanation: "Se non puoi più fermarti in sicurezza, prosegui e libera presto l’incrocio."
    keyPhrase: "frenare a fondo"
  - text: "Di notte tieni accesi gli anabbaglianti anche in una via di città ben illuminata"
    answer: true
    explanation: "I lampioni non bastano a farti notare dagli altri, e gli abbaglianti li accecherebbero."
4414:
  - text: "Se al semaforo ti ritrovi per errore nella corsia di chi gira a destra, devi girare a destra anche tu"
    answer: true
    explanation: "Gli altri si aspettano che tu segua le frecce della corsia. Correggi il percorso dopo l’incrocio."
  - text: "Se all’incrocio hai preso la corsia sbagliata, rimedi con una breve retromarcia"
    answer: false
    explanation: "Dietro di te arrivano altri veicoli, che non si aspettano di vederti arretrare. Prosegui dove porta la corsia."
    keyPhrase: "una breve retromarcia"
4415:
  - text: "Se una persona attraversa lontano dalle strisce e non si ferma, tocca a te frenare per evitarla"
    answer: true
    explanation: "La vita di un pedone conta più della tua precedenza: devi evitare l’urto anche quando l’errore è suo."
  - text: "Se un pedone attraversa dove non ci sono strisce, puoi passargli davanti senza rallentare"
    answer: false
    explanation: "Un pedone può sbagliare o non averti visto. Devi rallentare e, se serve, fermarti, anche lontano dalle strisce."
    keyPhrase: "senza rallentare"
4416:
  - text: "Puoi attraversare una processione a passo d’uomo, se tra le persone si apre un varco"
    answer: false
    explanation: "Una processione non si interrompe: aspetta che siano passati tutti."
    keyPhrase: "Puoi attraversare"
  - text: "Se una sfilata occupa la strada, puoi evitarla svoltando regolarmente in una traversa"
    answer: true
    explanation: "Cambiare percorso è permesso: così non interrompi il corteo e non allunghi la coda."
4417:
  - text: "In città, dopo qualche secondo di verde, puoi suonare a chi non è ancora partito"
    answer: false
    explanation: "In città suoni solo per un pericolo immediato. Se chi è davanti non parte, aspetta."
    keyPhrase: "puoi suonare"
  - text: "Se al verde l’auto davanti si spegne, lasci al conducente il tempo di riavviarla"
    answer: true
    explanation: "Suonare o superare di scatto non risolve il problema e aggiunge un pericolo all’incrocio."
4418:
  - text: "Se i fari di chi arriva di fronte ti accecano, conviene rallentare e guardare verso il bordo destro"
    answer: true
    explanation: "Il bordo destro ti indica la direzione senza che tu fissi i fari, e andando piano puoi fermarti in tempo."
  - text: "Se un’auto ti abbaglia, fai bene a tenere accesi i tuoi abbaglianti finché è passata"
    answer: false
    explanation: "Rispondendo con gli abbaglianti sareste in due a non vedere la strada. Usa gli anabbaglianti e rallenta."
    keyPhrase: "tenere accesi i tuoi abbaglianti"
4419:
  - text: "Per guidare in sicurezza conoscere le norme non basta: serve anche rispetto per gli altri"
    answer: true
    explanation: "Le norme non prevedono ogni situazione: attenzione e pazienza evitano l’incidente anche quando un altro sbaglia."
  - text: "Chi rispetta i limiti di velocità non può mai creare un pericolo"
    answer: false
    explanation: "Si crea pericolo anche andando piano, per esempio senza freccia o senza distanza di sicurezza."
    keyPhrase: "non può mai"
4420:
  - text: "Quando la fila avanza lenta, la distanza di sicurezza non è più richiesta"
    answer: false
    explanation: "La distanza di sicurezza vale sempre. In fila le frenate sono ancora più frequenti."
    keyPhrase: "non è più richiesta"
  - text: "Nel traffico fitto resti nella tua corsia anche se quella accanto sembra più veloce"
    answer: true
    explanation: "Ogni cambio di corsia costringe qualcuno a frenare, rallenta la fila e aumenta il rischio di urti."
4421:
  - text: "Prima di girare a destra con l’auto conviene allargarsi verso la linea di mezzo"
    answer: false
    explanation: "Allargandoti lasci a destra un varco per bici e moto, che poi urteresti. Resta accanto al bordo destro."
    keyPhrase: "allargarsi"
  - text: "Prima di girare a destra controlli che non ci sia una bicicletta al tuo fianco"
    answer: true
    explanation: "Un ciclista che va diritto si troverebbe proprio sulla tua traiettoria, spesso in un punto che vedi male."
4422:
  - text: "Se questa strada è a doppio senso, dopo un sorpasso devi lasciare la corsia B e rientrare a destra"
    answer: true
    figure: three-lane-road
    explanation: "La corsia centrale serve al sorpasso di entrambi i sensi: restandoci rischi uno scontro frontale."
  - text: "Su questa strada puoi sorpassare passando nella carreggiata oltre l’aiuola"
    answer: false
    figure: six-lane-dual-carriageway
    explanation: "La carreggiata oltre lo spartitraffico è del senso opposto: lì saresti contromano. Sorpassi nelle corsie di sinistra della tua."
    keyPhrase: "oltre l’aiuola"
4423:
  - text: "Se l’auto davanti ha già messo la freccia per sorpassare, devi rimandare il tuo sorpasso"
    answer: true
    explanation: "Uscendo insieme vi trovereste nello stesso spazio, con il rischio di urtarvi di fianco."
  - text: "Quando metti la freccia, chi è nella corsia accanto deve frenare per farti entrare"
    answer: false
    explanation: "La freccia avvisa, ma non dà la precedenza. Sei tu a dover aspettare che ci sia spazio."
    keyPhrase: "deve frenare"
4424:
  - text: "Visti i cartelli, l’auto H fa bene a passare oltre il punto centrale prima di girare a sinistra"
    answer: true
    figure: roundabout-h-s
    explanation: "Il segnale di rotatoria obbliga a girare intorno al centro, tenendolo alla propria sinistra."
  - text: "Quando giri a sinistra passi prima di chi arriva di fronte e va diritto"
    answer: false
    explanation: "Mentre giri, quel veicolo viene a trovarsi alla tua destra: devi lasciarlo passare."
    keyPhrase: "passi prima"
4425:
  - text: "Su questa strada, fuori città, puoi restare nella corsia di mezzo del tuo senso anche se quella di destra è vuota"
    answer: false
    figure: six-lane-two-way-road
    explanation: "Devi usare la corsia libera più a destra. Le altre servono per sorpassare."
    keyPhrase: "puoi restare"
  - text: "Su questa strada viaggi tenendo l’aiuola alla tua sinistra"
    answer: true
    figure: four-lane-dual-carriageway
    explanation: "Lo spartitraffico divide i due sensi di marcia: l’altra carreggiata è di chi viaggia in direzione opposta."
4426:
  - text: "Salendo su questo dosso devi stringerti a destra, anche se non vedi arrivare nessuno"
    answer: true
    figure: hill-crest-center-lines
    explanation: "Oltre la cima può esserci un veicolo che ancora non vedi: stando a destra gli lasci spazio."
  - text: "Per evitare la coda, un ciclomotore può usare la corsia con la bicicletta dipinta"
    answer: false
    figure: road-with-cycle-lanes
    explanation: "La corsia con la bicicletta dipinta è riservata ai ciclisti: un ciclomotore non ci entra nemmeno quando c’è coda."
    keyPhrase: "può usare"
4427:
  - text: "Dove le strisce diventano continue, l’auto può ancora cambiare corsia se mette la freccia"
    answer: false
    figure: solid-lane-lines-before-junction
    explanation: "La striscia continua non si supera nemmeno con la freccia: la corsia va scelta prima."
    keyPhrase: "può ancora cambiare corsia"
  - text: "Prima di questo incrocio devi scegliere la corsia finché le strisce sono tratteggiate"
    answer: true
    figure: solid-lane-lines-before-junction
    explanation: "Nell’ultimo tratto le strisce diventano continue e non si possono più attraversare."
4428:
  - text: "Dalla sua corsia l’auto nera può scegliere una qualsiasi delle tre direzioni"
    answer: false
    figure: middle-lane-at-junction
    explanation: "L’auto è nella corsia centrale, tra strisce continue: deve proseguire diritto."
    keyPhrase: "una qualsiasi"
  - text: "In una via a senso unico prepari la svolta a sinistra accostandoti a quel lato"
    answer: true
    explanation: "Di fronte non arriva nessuno, e così non tagli la strada a chi prosegue diritto."
4429:
  - text: "Le auto A e N hanno girato a sinistra seguendo il percorso corretto"
    answer: true
    figure: left-turn-before-center-a-n
    explanation: "Entrambe lasciano il centro dell’incrocio alla propria destra ed entrano nella metà giusta della nuova strada."
  - text: "Girando a sinistra in una via a doppio senso, puoi entrare nella metà sinistra e poi spostarti"
    answer: false
    explanation: "Nella metà sinistra saresti contromano, davanti a chi arriva all’incrocio. Devi entrare subito in quella destra."
    keyPhrase: "nella metà sinistra"
4430:
  - text: "Su questa strada, quando c’è coda, le auto dello stesso senso possono avanzare su due file"
    answer: true
    figure: four-lane-two-way-road
    explanation: "Ci sono entrambe le condizioni per le file parallele: due corsie nella stessa direzione e traffico intenso."
  - text: "Quando le auto avanzano su due file, una moto può infilarsi in mezzo"
    answer: false
    explanation: "Anche le moto devono restare nella propria fila: tra due colonne basta un piccolo spostamento di un’auto per farle cadere."
    keyPhrase: "può infilarsi"
4431:
  - text: "Davanti a questo cartello lasci passare soltanto chi arriva dalla tua destra"
    answer: false
    figure: stop
    explanation: "Allo STOP ti fermi e lasci passare sia chi viene da destra sia chi viene da sinistra."
    keyPhrase: "soltanto"
  - text: "A un incrocio senza segnali lasci passare il tram anche se arriva da sinistra"
    answer: true
    explanation: "Il tram non può sterzare e frena in molti metri: senza segnali diversi ha la precedenza da ogni lato."
4432:
  - text: "Se oltre l’incrocio la coda è ferma e non c’è posto per te, devi aspettare prima di entrare"
    answer: true
    explanation: "Fermo in mezzo all’incrocio bloccheresti anche i veicoli dell’altra strada."
  - text: "La corsia per svoltare va scelta all’ultimo momento, davanti alla linea di arresto"
    answer: false
    explanation: "Negli ultimi metri le file sono formate e spostarti taglia la strada agli altri. Scegli la corsia in anticipo."
    keyPhrase: "all’ultimo momento"
4433:
  - text: "Un incrocio molto largo è un buon posto per girare l’auto e tornare indietro"
    answer: false
    explanation: "L’inversione è vietata negli incroci e nelle loro vicinanze, anche se c’è molto spazio."
    keyPhrase: "un buon posto"
  - text: "A un incrocio fuori città non puoi accostare nemmeno per far scendere un amico"
    answer: true
    explanation: "Anche una fermata brevissima copre la visuale e crea un ostacolo dove i veicoli arrivano veloci."
4434:
  - text: "Quando esci dal garage di casa, chi cammina sul marciapiede passa prima di te"
    answer: true
    explanation: "Il marciapiede è lo spazio dei pedoni: tu lo stai solo attraversando, quindi aspetti."
  - text: "A un incrocio senza segnali passa per primo chi percorre la via più larga"
    answer: false
    explanation: "La larghezza della strada non dà diritti. Senza segnali passa per primo chi viene da destra."
    keyPhrase: "via più larga"
4435:
  - text: "Un camion con rimorchio può spostarsi a sinistra anche se ha acceso la freccia destra"
    answer: true
    explanation: "Il rimorchio stringe la curva più della motrice: per entrare in una via stretta il camion deve prima allargarsi."
  - text: "Se un autotreno si allarga per girare a destra, puoi infilarti alla sua destra"
    answer: false
    explanation: "Quello spazio serve al rimorchio, che girando lo chiude: resteresti schiacciato. Aspetta dietro, a distanza."
    keyPhrase: "infilarti alla sua destra"
4436:
  - text: "Mentre fai inversione devi lasciar passare solo chi arriva alle tue spalle"
    answer: false
    explanation: "Nell’inversione dai la precedenza ai veicoli di entrambi i sensi."
    keyPhrase: "solo"
  - text: "Se le auto passano senza interruzione, cerchi un altro punto per tornare indietro"
    answer: true
    explanation: "Senza una pausa nei due sensi resteresti di traverso, bloccando la strada."
4437:
  - text: "Poco prima della cima di un dosso è vietato girare l’auto per tornare indietro"
    answer: true
    explanation: "Chi arriva dall’altro versante non può vederti in tempo mentre sei di traverso sulla strada."
  - text: "In curva puoi girare l’auto per tornare indietro, se suoni prima il clacson"
    answer: false
    explanation: "Il clacson non ti rende visibile a chi arriva. Nelle curve e vicino a esse l’inversione è vietata."
    keyPhrase: "se suoni prima"
4438:
  - text: "Questo cartello, da solo, dà la precedenza a chi sta già girando nell’anello"
    answer: false
    figure: mandatory-roundabout
    explanation: "Il cartello indica solo il verso in cui girare. Senza un segnale di precedenza passa chi viene da destra."
    keyPhrase: "da solo"
  - text: "Se trovi questo cartello all’ingresso di una rotatoria, lasci passare chi è già nell’anello"
    answer: true
    figure: give-way
    explanation: "Il triangolo capovolto prevale sulla regola della destra: chi entra aspetta chi sta già girando."
4439:
  - text: "Su una stretta strada di montagna, se stai salendo e hai accanto una piazzola, ci entri per far passare chi scende"
    answer: true
    explanation: "Usare la piazzola vicina evita all’altro una retromarcia lunga e pericolosa."
  - text: "Allo STOP, se la strada è deserta, basta rallentare"
    answer: false
    explanation: "Lo STOP obbliga a fermarsi in ogni caso. È con il «dare precedenza» che può bastare rallentare."
    keyPhrase: "basta rallentare"
4440:
  - text: "Le scritte luminose sul tetto di una pattuglia sono semplici consigli"
    answer: false
    explanation: "Le scritte luminose valgono come gli ordini dati di persona da un agente: devi rispettarle."
    keyPhrase: "semplici consigli"
  - text: "Se una pattuglia davanti a te mostra la scritta «RALLENTARE», devi obbedire anche in moto"
    answer: true
    explanation: "La scritta luminosa è un ordine degli agenti e vale per tutti i veicoli che seguono."
4441:
  - text: "Una volta accesa la freccia, hai il diritto di entrare nel traffico prima di chi sta arrivando"
    answer: false
    explanation: "La freccia avvisa gli altri, ma non dà la precedenza: passa prima chi è già in marcia."
    keyPhrase: "hai il diritto"
  - text: "Prima di partire dal bordo della strada lasci passare anche un ciclista in arrivo"
    answer: true
    explanation: "Anche la bicicletta è un veicolo già in marcia, quindi ha la precedenza su chi parte."
4442:
  - text: "In moto il casco va allacciato quando sei ancora fermo"
    answer: true
    explanation: "Puoi cadere già alla partenza, e in marcia le mani devono restare sul manubrio."
  - text: "In auto è corretto allacciare la cintura dopo i primi metri"
    answer: false
    explanation: "Un urto può avvenire proprio alla partenza, e allacciarsi in marcia distrae. La cintura si mette da fermi."
    keyPhrase: "dopo i primi metri"
4443:
  - text: "Per uscire dal parcheggio l’auto E deve aspettare anche una bicicletta in arrivo"
    answer: true
    figure: angled-parking-bays
    explanation: "Chi esce in retromarcia dà la precedenza a tutti i veicoli, e la bicicletta è un veicolo."
  - text: "L’auto S deve annunciare l’uscita dal parcheggio con le quattro frecce"
    answer: false
    figure: angled-parking-bays
    explanation: "Le quattro frecce indicano un pericolo, non una manovra. Per uscire dal parcheggio serve la normale freccia."
    keyPhrase: "quattro frecce"
4444:
  - text: "Se vedi all’ultimo un posto libero sulla destra, puoi frenare di colpo per accostare"
    answer: false
    explanation: "Per accostare devi segnalare per tempo e rallentare poco a poco, altrimenti rischi un tamponamento."
    keyPhrase: "frenare di colpo"
  - text: "Prima di accostare controlli nello specchio destro che non arrivi uno scooter"
    answer: true
    explanation: "Bici e scooter viaggiano lungo il bordo: spostandoti senza guardare potresti tagliare loro la strada."
4445:
  - text: "Partire dal bordo della strada senza freccia può costarti punti, oltre alla multa"
    answer: true
    explanation: "Una partenza non segnalata sorprende chi arriva: è tra le infrazioni che fanno perdere punti."
  - text: "Chi entra nel traffico tagliando la strada a un’auto rischia soltanto una multa"
    answer: false
    explanation: "Le manovre scorrette mettono in pericolo gli altri: oltre a pagare la multa perdi punti della patente."
    keyPhrase: "soltanto una multa"
4446:
  - text: "Quando sali in auto sistemi prima gli specchi e poi il sedile"
    answer: false
    explanation: "Prima il sedile, poi gli specchi: se ti sposti dopo, la visuale cambia."
    keyPhrase: "prima gli specchi"
  - text: "Quando parcheggi all’indietro guardi gli specchi anche se l’auto ha i sensori"
    answer: true
    explanation: "I sensori non rilevano ogni ostacolo e non mostrano chi sta arrivando da lontano."
4447:
  - text: "Una moto che ti sta affiancando può non comparire nello specchio sinistro"
    answer: true
    explanation: "Accanto all’auto c’è un angolo cieco che lo specchio non inquadra: per questo devi girare un attimo la testa."
  - text: "Nello specchio esterno sinistro vedi gli altri veicoli alla loro distanza esatta"
    answer: false
    explanation: "Lo specchio esterno è curvo e rimpicciolisce le immagini: i veicoli sono più vicini di quanto sembrano."
    keyPhrase: "distanza esatta"
