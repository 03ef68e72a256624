4330:
  - text: "Questo pannello avvisa che resta un solo tornante da percorrere"
    answer: false
    figure: hairpin-bend-number
    explanation: "Il numero è l’ordine nella serie: sei al primo tornante, e altri seguiranno."
    keyPhrase: "resta un solo tornante"
  - text: "Dopo la curva con questo pannello devi aspettarti altre curve molto strette"
    answer: true
    figure: hairpin-bend-number
    explanation: "I tornanti si numerano quando formano una serie, e questo è soltanto il primo."
4331:
  - text: "Un camionista che vede questo cartello è libero di non seguire la freccia"
    answer: true
    figure: temporary-truck-detour
    explanation: "La freccia nera su giallo consiglia una deviazione. Per imporla servirebbe un disco blu."
  - text: "Questo cartello suggerisce la deviazione anche alle autovetture"
    answer: false
    figure: temporary-truck-detour
    explanation: "Sotto la freccia è disegnato un camion: il consiglio è per gli autocarri oltre 3,5 tonnellate."
    keyPhrase: "alle autovetture"
4332:
  - text: "Dopo questo cartello puoi trovare operai e macchine sulla strada"
    answer: true
    figure: road-works
    explanation: "Il triangolo giallo con l’operaio annuncia un cantiere sulla carreggiata o lì accanto."
  - text: "Questo cartello dice che la strada è chiusa fino al termine dei lavori"
    answer: false
    figure: road-works
    explanation: "Il triangolo avvisa di un cantiere, ma non vieta il passaggio: prosegui rallentando."
    keyPhrase: "è chiusa"
4333:
  - text: "Di notte questa barriera è segnalata da una luce verde"
    answer: false
    figure: road-works-barrier
    explanation: "Il verde farebbe pensare a un via libera. La barriera chiude il passaggio, perciò di notte ha una luce rossa fissa."
    keyPhrase: "una luce verde"
  - text: "Dietro questa barriera possono esserci scavi e operai al lavoro"
    answer: true
    figure: road-works-barrier
    explanation: "Le strisce oblique bianche e rosse segnano il limite di un cantiere."
4334:
  - text: "Questo oggetto è adatto a delimitare un cantiere che dura un mese"
    answer: false
    figure: traffic-cone
    explanation: "Il cono è solo appoggiato e può spostarsi: si usa fino a due giorni. Per lavori più lunghi servono delineatori fissati a terra."
    keyPhrase: "dura un mese"
  - text: "Puoi trovare più oggetti come questo intorno a due auto che si sono scontrate"
    answer: true
    figure: traffic-cone
    explanation: "I coni servono per le situazioni brevi, come un incidente, perché si posano e si tolgono in fretta."
4335:
  - text: "Se un mezzo di lavoro porta questo pannello, lo superi passando alla sua destra"
    answer: true
    figure: works-vehicle-keep-right
    explanation: "La freccia nel disco blu mostra il lato da cui è obbligatorio passare."
  - text: "Davanti a questo pannello puoi scegliere da quale lato superare il mezzo di lavoro"
    answer: false
    figure: works-vehicle-keep-right
    explanation: "Il disco blu è un obbligo: devi passare dal lato della freccia, qui a destra."
    keyPhrase: "puoi scegliere"
4336:
  - text: "Secondo questo cartello, più avanti resterà aperta una sola corsia"
    answer: false
    figure: mobile-road-works
    explanation: "Si chiude solo la corsia di sinistra: da tre ne restano due."
    keyPhrase: "una sola corsia"
  - text: "Chi viaggia nella corsia di sinistra e vede questo cartello deve prepararsi a lasciarla"
    answer: true
    figure: mobile-road-works
    explanation: "La fascia rossa chiude la corsia di sinistra, e la sua freccia piega verso quella centrale."
4337:
  - text: "Con una normale automobile, dopo questo cartello puoi andare diritto verso Lucca"
    answer: true
    figure: detour-for-heavy-vehicles
    explanation: "Il divieto sul tratto diritto vale oltre le 7 tonnellate, e un’automobile pesa molto meno."
  - text: "Per il limite di 7 tonnellate di questo cartello conta il peso a vuoto del veicolo"
    answer: false
    figure: detour-for-heavy-vehicles
    explanation: "Conta la massa effettiva, cioè quanto pesa il veicolo in quel momento, carico compreso."
    keyPhrase: "il peso a vuoto"
4338:
  - text: "Se viaggi a destra e vedi questo cartello, dovrai spostarti nella corsia accanto"
    answer: true
    figure: right-lane-closed
    explanation: "La fascia rossa chiude la corsia di destra: resta aperta solo quella di sinistra."
  - text: "Questo cartello annuncia una corsia eliminata in modo definitivo"
    answer: false
    figure: right-lane-closed
    explanation: "Il fondo giallo indica un segnale temporaneo: finiti i lavori, la corsia riapre."
    keyPhrase: "in modo definitivo"
4339:
  - text: "Con questo cartello le automobili devono stare tutte a sinistra"
    answer: false
    figure: temporary-lane-use
    explanation: "L’auto è disegnata sotto le due frecce: può usare entrambe le corsie."
    keyPhrase: "tutte a sinistra"
  - text: "Con questo cartello, nella corsia di destra viaggiano sia auto sia autocarri"
    answer: true
    figure: temporary-lane-use
    explanation: "Sotto la freccia di destra sono disegnati sia l’auto sia il camion."
4340:
  - text: "Tra questi paletti devi aspettarti traffico in senso contrario"
    answer: false
    figure: one-way-edge-delineators
    explanation: "Gli elementi gialli indicano una carreggiata a senso unico."
    keyPhrase: "in senso contrario"
  - text: "Il paletto con due elementi gialli segna il bordo sinistro della strada"
    answer: true
    figure: one-way-edge-delineators
    explanation: "Nel senso unico il paletto di sinistra ha due elementi gialli, quello di destra uno solo."
4341:
  - text: "Su una strada con questi paletti, vedi il rosso alla tua destra"
    answer: true
    figure: two-way-edge-delineators
    explanation: "Nel doppio senso il rosso segna il bordo del tuo lato, il bianco quello opposto."
  - text: "Tra questi paletti tutti i veicoli viaggiano nella tua direzione"
    answer: false
    figure: two-way-edge-delineators
    explanation: "Rosso e bianco indicano una strada a doppio senso. Nel senso unico i paletti hanno elementi gialli."
    keyPhrase: "nella tua direzione"
4342:
  - text: "Questo pannello segna i lati di un tunnel percorso nei due sensi"
    answer: false
    figure: tunnel-delineator
    explanation: "Il giallo si usa nelle gallerie a senso unico. Nel doppio senso i pannelli sono rossi e bianchi."
    keyPhrase: "nei due sensi"
  - text: "In galleria questo pannello brilla quando lo illumini con i fari"
    answer: true
    figure: tunnel-delineator
    explanation: "Il pannello giallo è rifrangente: rimanda la luce dei fari e mostra il lato del tunnel."
4343:
  - text: "Questo palo è alto per restare visibile sopra la neve"
    answer: true
    figure: mountain-road-delineator
    explanation: "Si usa in montagna, dove un paletto basso finirebbe sepolto e il bordo della strada non si vedrebbe più."
  - text: "Questo palo avvisa che sta per cominciare un cantiere"
    answer: false
    figure: mountain-road-delineator
    explanation: "Il palo giallo e nero segna il bordo di una strada di montagna. Le barriere dei cantieri sono bianche e rosse."
    keyPhrase: "un cantiere"
4344:
  - text: "Le punte di questo pannello mostrano da che parte gira la strada"
    answer: true
    figure: sharp-curve-delineator
    explanation: "Il pannello sta all’esterno di una curva stretta, con le punte rivolte nella direzione da seguire."
  - text: "Questo pannello è montato sul lato interno della curva"
    answer: false
    figure: sharp-curve-delineator
    explanation: "Il pannello sta sul lato esterno della curva: così lo hai di fronte mentre arrivi."
    keyPhrase: "sul lato interno"
4345:
  - text: "Davanti a questo pannello puoi scegliere tra destra, sinistra e diritto"
    answer: false
    figure: t-junction-delineator
    explanation: "È un incrocio a T: puoi andare solo a destra o a sinistra."
    keyPhrase: "e diritto"
  - text: "Quando hai di fronte questo pannello, la tua strada finisce in un’altra"
    answer: true
    figure: t-junction-delineator
    explanation: "Le punte verso i due lati indicano un incrocio a T, dove puoi solo svoltare."
4346:
  - text: "Lungo una curva trovi più pannelli come questo, uno dopo l’altro"
    answer: true
    figure: modular-curve-delineator
    explanation: "Il pannello è «modulare»: si ripete sul lato esterno per mostrare tutto il percorso della curva."
  - text: "Questo pannello ti fa svoltare a destra al prossimo incrocio"
    answer: false
    figure: modular-curve-delineator
    explanation: "La punta mostra come gira la strada in una curva. Una svolta obbligatoria ha un disco blu."
    keyPhrase: "al prossimo incrocio"
4347:
  - text: "Il fondo giallo di questo cartello significa che il semaforo è guasto"
    answer: false
    figure: temporary-traffic-lights
    explanation: "Il fondo giallo indica un segnale temporaneo: il semaforo regola un cantiere."
    keyPhrase: "il semaforo è guasto"
  - text: "Dopo questo cartello potresti doverti fermare al rosso, vicino a dei lavori"
    answer: true
    figure: temporary-traffic-lights
    explanation: "Il triangolo giallo annuncia un semaforo di cantiere, da rispettare come ogni altro."
4348:
  - text: "Di notte questo elemento giallo si vede perché riflette i tuoi fari"
    answer: true
    figure: obstacle-delineator
    explanation: "Il delineatore di ostacolo è rifrangente: non contiene lampade."
  - text: "Devi passare a sinistra dell’ostacolo segnalato in figura"
    answer: false
    figure: obstacle-delineator
    explanation: "La freccia del disco blu punta in basso a destra: l’ostacolo va superato da quel lato."
    keyPhrase: "a sinistra"
