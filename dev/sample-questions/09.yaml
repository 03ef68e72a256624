4330:
  - text: "Questo pannello avvisa che resta un solo tornante da percorrere"
    answer: false
    figure: hairpin-bend-number
    explanation: "Il numero è l’ordine nella serie: sei al primo tornante, e altri seguiranno."
4331:
  - text: "Un camionista che vede questo cartello è libero di non seguire la freccia"
    answer: true
    figure: temporary-truck-detour
4332:
  - text: "Dopo questo cartello puoi trovare operai e macchine sulla strada"
    answer: true
    figure: road-works
4333:
  - text: "Di notte questa barriera è segnalata da una luce verde"
    answer: false
    figure: road-works-barrier
    explanation: "Di notte e con poca visibilità la barriera ha una luce rossa fissa."
4334:
  - text: "Questo oggetto è adatto a delimitare un cantiere che dura un mese"
    answer: false
    figure: traffic-cone
    explanation: "Il cono si usa per lavori di due giorni al massimo."
4335:
  - text: "Se un mezzo di lavoro porta questo pannello, lo superi passando alla sua destra"
    answer: true
    figure: works-vehicle-keep-right
4336:
  - text: "Secondo questo cartello, più avanti resterà aperta una sola corsia"
    answer: false
    figure: mobile-road-works
    explanation: "Si chiude solo la corsia di sinistra: da tre ne restano due."
4337:
  - text: "Con una normale automobile, dopo questo cartello puoi andare diritto verso Lucca"
    answer: true
    figure: detour-for-heavy-vehicles
4338:
  - text: "Se viaggi a destra e vedi questo cartello, dovrai spostarti nella corsia accanto"
    answer: true
    figure: right-lane-closed
4339:
  - text: "Con questo cartello le automobili devono stare tutte a sinistra"
    answer: false
    figure: temporary-lane-use
    explanation: "L’auto è disegnata sotto le due frecce: può usare entrambe le corsie."
4340:
  - text: "Tra questi paletti devi aspettarti traffico in senso contrario"
    answer: false
    figure: one-way-edge-delineators
    explanation: "Gli elementi gialli indicano una carreggiata a senso unico."
4341:
  - text: "Su una strada con questi paletti, vedi il rosso alla tua destra"
    answer: true
    figure: two-way-edge-delineators
4342:
  - text: "Questo pannello segna i lati di un tunnel percorso nei due sensi"
    answer: false
    figure: tunnel-delineator
    explanation: "Il giallo si usa nelle gallerie a senso unico. Nel doppio senso i pannelli sono rossi e bianchi."
4343:
  - text: "Questo palo è alto per restare visibile sopra la neve"
    answer: true
    figure: mountain-road-delineator
4344:
  - text: "Le punte di questo pannello mostrano da che parte gira la strada"
    answer: true
    figure: sharp-curve-delineator
4345:
  - text: "Davanti a questo pannello puoi scegliere tra destra, sinistra e diritto"
    answer: false
    figure: t-junction-delineator
    explanation: "È un incrocio a T: puoi andare solo a destra o a sinistra."
4346:
  - text: "Lungo una curva trovi più pannelli come questo, uno dopo l’altro"
    answer: true
    figure: modular-curve-delineator
4347:
  - text: "Il fondo giallo di questo cartello significa che il semaforo è guasto"
    answer: false
    figure: temporary-traffic-lights
    explanation: "Il fondo giallo indica un segnale temporaneo: il semaforo regola un cantiere."
4348:
  - text: "Di notte questo elemento giallo si vede perché riflette i tuoi fari"
    answer: true
    figure: obstacle-delineator
