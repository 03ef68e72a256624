4349:
  - text: "Con il pannello A sotto un triangolo, mancano 320 metri al pericolo"
    answer: true
    figure: distance-panels
4350:
  - text: "Con il pannello B sotto un divieto, hai ancora 2,8 chilometri prima di doverlo rispettare"
    answer: false
    figure: extent-panels
    explanation: "Le frecce indicano l’estesa: il divieto vale da subito, per 2,8 chilometri."
4351:
  - text: "La domenica a mezzogiorno puoi superare in auto questo cartello"
    answer: false
    figure: no-vehicles-daily-hours
    explanation: "Un orario senza simboli vale tutti i giorni: dalle 7.30 alle 19 non passi nemmeno la domenica."
4352:
  - text: "Con questo cartello non puoi parcheggiare la domenica alle dieci del mattino"
    answer: true
    figure: no-parking-holidays
4353:
  - text: "Questo divieto è in vigore anche il giorno di Natale"
    answer: false
    figure: no-parking-working-days
    explanation: "I martelli indicano i giorni lavorativi. Natale è festivo, quindi il divieto non vale."
4354:
  - text: "Con un’auto puoi proseguire oltre questo cartello"
    answer: true
    figure: no-vehicles-articulated-trucks
4355:
  - text: "Questo divieto riguarda il tratto che viene dopo il cartello"
    answer: true
    figure: no-stopping-start
4356:
  - text: "Dopo questo cartello puoi accelerare oltre gli 80 km/h"
    answer: false
    figure: speed-limit-80-continuation
    explanation: "Le due frecce dicono che il limite continua anche dopo il cartello."
4357:
  - text: "Questo divieto vale fino al cartello, non oltre"
    answer: true
    figure: no-parking-end
4358:
  - text: "Dopo questo pannello puoi trovare l’asfalto senza strisce"
    answer: true
    figure: markings-repainting-panel
4359:
  - text: "Questo pannello ricorda che in passato lì ci sono stati molti incidenti"
    answer: false
    figure: accident-panel
    explanation: "L’incidente c’è adesso: i veicoli coinvolti occupano la carreggiata e devi rallentare."
4360:
  - text: "Questo pannello ti guida verso la stazione dei treni più vicina"
    answer: false
    figure: shunting-tracks-panel
    explanation: "Non dà una direzione: avvisa che la strada attraversa binari di manovra."
4361:
  - text: "Puoi seguire a 10 metri il mezzo al lavoro annunciato da questo pannello"
    answer: false
    figure: snow-plough-panel
    explanation: "Da uno sgombraneve in azione devi restare ad almeno 20 metri."
4362:
  - text: "Dopo un forte temporale, dove c’è questo pannello la strada può essere sott’acqua"
    answer: true
    figure: flooding-panel
4363:
  - text: "Questo pannello ti ordina di viaggiare su due file"
    answer: false
    figure: queue-panel
    explanation: "Non dà ordini: avvisa che più avanti puoi trovare una coda."
4364:
  - text: "Dopo questo pannello una ruspa potrebbe spostarsi davanti a te"
    answer: true
    figure: construction-machinery-panel
4365:
  - text: "In una mattina molto fredda, dove c’è questo pannello rischi di scivolare sul ghiaccio"
    answer: true
    figure: ice-panel
4366:
  - text: "Dove c’è questo pannello la strada viene chiusa quando piove"
    answer: false
    figure: rain-panel
    explanation: "La strada resta aperta, ma con la pioggia diventa scivolosa: rallenta e aumenta la distanza."
4367:
  - text: "Questo pannello ti mette in guardia dal rischio di tamponare un camion lento"
    answer: true
    figure: slow-trucks-panel
4368:
  - text: "Se parcheggi dopo questo cartello rischi soltanto una multa"
    answer: false
    figure: no-parking-tow-away
    explanation: "Oltre alla multa, il veicolo può essere portato via o bloccato con le ganasce."
4369:
  - text: "Un limite di velocità montato sopra questa freccia vale per tutte le corsie"
    answer: false
    figure: lane-arrow-panel
    explanation: "Il segnale vale solo per la corsia indicata dalla freccia."
4370:
  - text: "Dopo il pannello B ti aspettano tre curve a U"
    answer: true
    figure: hairpin-bend-panels
4371:
  - text: "Un divieto di sosta con questo pannello vale a qualsiasi ora"
    answer: false
    figure: street-cleaning-panel
    explanation: "Vale solo nei giorni e nelle ore scritti, quando passa la spazzatrice."
4372:
  - text: "In questi disegni la linea più spessa è la strada che ha la precedenza"
    answer: true
    figure: main-road-course-panels
4373:
  - text: "Il parcheggio con questo cartello è riservato ai pullman"
    answer: false
    figure: parking-except-buses
    explanation: "«Eccetto» esclude gli autobus: possono parcheggiare tutti gli altri veicoli."
