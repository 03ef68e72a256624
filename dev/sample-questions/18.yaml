4571:
  - text: "A mezzogiorno, con il cielo sereno, in autostrada puoi viaggiare a luci spente"
    answer: false
    explanation: "In autostrada servono anche di giorno gli anabbaglianti o le luci di marcia diurna."
4572:
  - text: "Se nella nebbia vedi solo fino a 30 metri, devi accendere la luce posteriore per nebbia della tua auto"
    answer: true
4573:
  - text: "In un tunnel corto e ben illuminato puoi lasciare i fari spenti"
    answer: false
    explanation: "Gli anabbaglianti sono obbligatori in ogni galleria."
4574:
  - text: "Di notte, in un viale pieno di lampioni, bastano le luci di posizione"
    answer: false
    explanation: "Di notte gli anabbaglianti sono obbligatori anche dove la strada è ben illuminata."
4575:
  - text: "Due triangoli rossi riflettenti ti fanno riconoscere il retro di un rimorchio"
    answer: true
4576:
  - text: "Con la batteria scarica i catadiottri smettono di funzionare"
    answer: false
    explanation: "I catadiottri non usano corrente: riflettono la luce dei fari degli altri."
4577:
  - text: "Quando accendi le luci di posizione si illumina anche la targa dietro"
    answer: true
4578:
  - text: "Quando tiri il freno a mano, sul cruscotto compare una luce verde"
    answer: false
    explanation: "Il freno a mano inserito è segnalato da una spia rossa."
4579:
  - text: "Se vedi questo simbolo illuminato in blu, hai gli abbaglianti accesi"
    answer: true
    figure: high-beam-symbol
4580:
  - text: "I raggi inclinati di questo simbolo fanno riconoscere gli anabbaglianti"
    answer: true
    figure: low-beam-symbol
4581:
  - text: "Questa spia avvisa di un guasto allo sterzo"
    answer: false
    figure: turn-signal-symbol
    explanation: "È la spia verde delle frecce: lampeggia quando ne inserisci una."
4582:
  - text: "Se trovi una coda improvvisa, premi il pulsante con questo simbolo"
    answer: true
    figure: hazard-lights-symbol
4583:
  - text: "Quando riparti dal bordo della strada, guardare nello specchietto rende inutile la freccia"
    answer: false
    explanation: "Devi fare tutte e due le cose: controllare e segnalare la partenza con la freccia."
4584:
  - text: "La freccia deve restare accesa finché la manovra non è finita"
    answer: true
4585:
  - text: "Di notte puoi attraversare un paese con gli abbaglianti fissi, se le vie sono vuote"
    answer: false
    explanation: "Nei centri abitati si viaggia con gli anabbaglianti, anche se non c’è nessuno."
4586:
  - text: "Anche in città puoi dare un colpo di abbaglianti per evitare un incidente"
    answer: true
4587:
  - text: "Se ti viene incontro solo un pedone, puoi lasciare accesi gli abbaglianti"
    answer: false
    explanation: "Devi passare agli anabbaglianti ogni volta che rischi di abbagliare qualcuno, pedoni compresi."
4588:
  - text: "Questa spia rossa avvisa che fuori fa molto freddo"
    answer: false
    figure: coolant-temperature-symbol
    explanation: "Avvisa che il liquido di raffreddamento del motore è troppo caldo."
4589:
  - text: "Se questa spia si illumina mentre guidi, devi far controllare l’impianto di ricarica"
    answer: true
    figure: battery-charge-symbol
4590:
  - text: "Con questa spia rossa accesa puoi finire il viaggio, purché tu vada piano"
    answer: false
    figure: oil-pressure-symbol
    explanation: "La pressione dell’olio è troppo bassa: accosta e spegni subito il motore."
4591:
  - text: "Questa spia può accendersi quando nei freni c’è poco liquido"
    answer: true
    figure: brake-warning-symbol
4592:
  - text: "Questa spia può accendersi anche se a essere slacciato è un passeggero"
    answer: true
    figure: seat-belt-symbol
