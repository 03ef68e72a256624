4349:
  - text: "Con il pannello A sotto un triangolo, mancano 320 metri al pericolo"
    answer: true
    figure: distance-panels
    explanation: "Una misura senza frecce è la distanza tra il cartello e il punto segnalato."
  - text: "Un divieto con il pannello B comincia subito e dura 3,8 chilometri"
    answer: false
    figure: distance-panels
    explanation: "Senza frecce il pannello indica una distanza: il divieto comincia tra 3,8 chilometri."
    keyPhrase: "dura 3,8 chilometri"
4350:
  - text: "Con il pannello B sotto un divieto, hai ancora 2,8 chilometri prima di doverlo rispettare"
    answer: false
    figure: extent-panels
    explanation: "Le frecce indicano l’estesa: il divieto vale da subito, per 2,8 chilometri."
    keyPhrase: "prima di doverlo rispettare"
  - text: "Con questo cartello l’asfalto è rovinato per un tratto di 380 metri"
    answer: true
    figure: uneven-road-extent
    explanation: "La misura tra due frecce è l’estesa: dice quanto è lungo il tratto segnalato."
4351:
  - text: "La domenica a mezzogiorno puoi superare in auto questo cartello"
    answer: false
    figure: no-vehicles-daily-hours
    explanation: "Un orario senza simboli vale tutti i giorni: dalle 7.30 alle 19 non passi nemmeno la domenica."
    keyPhrase: "puoi superare"
  - text: "Alle nove di sera questo cartello non ti vieta di parcheggiare"
    answer: true
    figure: no-parking-daily-hours
    explanation: "Il divieto di sosta vale solo dalle 7.30 alle 19: alle 21 è già finito."
4352:
  - text: "Con questo cartello non puoi parcheggiare la domenica alle dieci del mattino"
    answer: true
    figure: no-parking-holidays
    explanation: "La croce indica i giorni festivi, e le dieci rientrano nella fascia dalle 8 alle 20."
  - text: "Questo cartello ti impedisce di passare in auto un normale martedì a mezzogiorno"
    answer: false
    figure: no-vehicles-holidays
    explanation: "La croce limita il divieto di transito alle domeniche e alle feste."
    keyPhrase: "un normale martedì"
4353:
  - text: "Questo divieto è in vigore anche il giorno di Natale"
    answer: false
    figure: no-parking-working-days
    explanation: "I martelli indicano i giorni lavorativi. Natale è festivo, quindi il divieto non vale."
    keyPhrase: "il giorno di Natale"
  - text: "Questo divieto è in vigore anche un normale sabato a mezzogiorno"
    answer: true
    figure: no-parking-working-days
    explanation: "I martelli indicano i giorni lavorativi, che vanno dal lunedì al sabato compreso."
4354:
  - text: "Con un’auto puoi proseguire oltre questo cartello"
    answer: true
    figure: no-vehicles-articulated-trucks
    explanation: "Il pannello limita il divieto di transito al veicolo disegnato, cioè agli autoarticolati."
  - text: "Questo cartello proibisce di parcheggiare anche alle autovetture"
    answer: false
    figure: no-parking-articulated-trucks
    explanation: "Il pannello limita il divieto di sosta agli autoarticolati: le auto possono parcheggiare."
    keyPhrase: "anche alle autovetture"
4355:
  - text: "Questo divieto riguarda il tratto che viene dopo il cartello"
    answer: true
    figure: no-stopping-start
    explanation: "La freccia in su è il pannello di inizio: il divieto di fermata parte da qui."
  - text: "Davanti a questo cartello sei obbligato a svoltare a sinistra"
    answer: false
    figure: parking-start-horizontal
    explanation: "La freccia nera verso sinistra non impone una direzione: segna l’inizio del parcheggio."
    keyPhrase: "sei obbligato a svoltare"
4356:
  - text: "Dopo questo cartello puoi accelerare oltre gli 80 km/h"
    answer: false
    figure: speed-limit-80-continuation
    explanation: "Le due frecce dicono che il limite continua anche dopo il cartello."
    keyPhrase: "puoi accelerare"
  - text: "Il sorpasso era vietato già prima di questo cartello"
    answer: true
    figure: no-overtaking-continuation
    explanation: "Le due frecce opposte indicano la continuazione: il divieto vale prima e dopo il cartello."
4357:
  - text: "Questo divieto vale fino al cartello, non oltre"
    answer: true
    figure: no-parking-end
    explanation: "La freccia verso il basso è il pannello di fine."
  - text: "Questo cartello avvisa che i lavori stanno per cominciare"
    answer: false
    figure: road-works-end
    explanation: "La freccia in giù significa «fine»: il cantiere termina qui."
    keyPhrase: "stanno per cominciare"
4358:
  - text: "Dopo questo pannello puoi trovare l’asfalto senza strisce"
    answer: true
    figure: markings-repainting-panel
    explanation: "Il pennello avvisa che la segnaletica orizzontale è in rifacimento."
  - text: "Questo pannello dice che le strisce sono state tolte per sempre"
    answer: false
    figure: markings-repainting-panel
    explanation: "La mancanza è temporanea: il pennello indica che le strisce vengono ridipinte."
    keyPhrase: "per sempre"
4359:
  - text: "Questo pannello ricorda che in passato lì ci sono stati molti incidenti"
    answer: false
    figure: accident-panel
    explanation: "L’incidente c’è adesso: i veicoli coinvolti occupano la carreggiata e devi rallentare."
    keyPhrase: "in passato"
  - text: "Quando vedi questo pannello devi essere pronto a fermarti"
    answer: true
    figure: accident-panel
    explanation: "Il pannello avvisa di un incidente: i veicoli coinvolti possono bloccare la tua corsia."
4360:
  - text: "Questo pannello ti guida verso la stazione dei treni più vicina"
    answer: false
    figure: shunting-tracks-panel
    explanation: "Non dà una direzione: avvisa che la strada attraversa binari di manovra."
    keyPhrase: "verso la stazione"
  - text: "Dopo questo cartello un vagone merci potrebbe attraversare la strada"
    answer: true
    figure: other-dangers-shunting-tracks
    explanation: "Le due locomotive segnalano binari di manovra che tagliano la strada."
4361:
  - text: "Puoi seguire a 10 metri il mezzo al lavoro annunciato da questo pannello"
    answer: false
    figure: snow-plough-panel
    explanation: "Da uno sgombraneve in azione devi restare ad almeno 20 metri."
    keyPhrase: "a 10 metri"
  - text: "Con questo pannello puoi proseguire anche mentre viene tolta la neve"
    answer: true
    figure: snow-plough-panel
    explanation: "Il pannello avvisa degli sgombraneve ma non chiude la strada: prosegui piano, ad almeno 20 metri dal mezzo."
4362:
  - text: "Dopo un forte temporale, dove c’è questo pannello la strada può essere sott’acqua"
    answer: true
    figure: flooding-panel
    explanation: "Le onde blu segnalano un tratto che si può allagare."
  - text: "Questo pannello ti informa che sei vicino a una spiaggia"
    answer: false
    figure: flooding-panel
    explanation: "Le onde non indicano un luogo per fare il bagno: avvisano che la strada può allagarsi."
    keyPhrase: "una spiaggia"
4363:
  - text: "Questo pannello ti ordina di viaggiare su due file"
    answer: false
    figure: queue-panel
    explanation: "Non dà ordini: avvisa che più avanti puoi trovare una coda."
    keyPhrase: "ti ordina"
  - text: "Dopo questo pannello il traffico davanti a te potrebbe essere bloccato"
    answer: true
    figure: queue-panel
    explanation: "Le file di auto avvisano di una possibile coda, con veicoli lenti o fermi."
4364:
  - text: "Dopo questo pannello una ruspa potrebbe spostarsi davanti a te"
    answer: true
    figure: construction-machinery-panel
    explanation: "Il pannello avvisa di mezzi di lavoro in azione, che possono entrare nella tua corsia."
  - text: "Oltre questo pannello possono circolare soltanto i mezzi del cantiere"
    answer: false
    figure: construction-machinery-panel
    explanation: "Il pannello è un avviso: la strada resta aperta a tutti, con prudenza."
    keyPhrase: "soltanto i mezzi del cantiere"
4365:
  - text: "In una mattina molto fredda, dove c’è questo pannello rischi di scivolare sul ghiaccio"
    answer: true
    figure: ice-panel
    explanation: "I due cristalli segnalano un tratto che gela quando la temperatura è bassa."
  - text: "Il pericolo indicato da questo pannello esiste soltanto mentre nevica"
    answer: false
    figure: ice-panel
    explanation: "Il ghiaccio si forma anche con il cielo sereno: bastano freddo e umidità."
    keyPhrase: "soltanto mentre nevica"
4366:
  - text: "Dove c’è questo pannello la strada viene chiusa quando piove"
    answer: false
    figure: rain-panel
    explanation: "La strada resta aperta, ma con la pioggia diventa scivolosa: rallenta e aumenta la distanza."
    keyPhrase: "viene chiusa"
  - text: "Se piove, dove c’è questo pannello ti serve più spazio per frenare"
    answer: true
    figure: rain-panel
    explanation: "La nuvola segnala un tratto che bagnato diventa scivoloso, quindi la frenata si allunga."
4367:
  - text: "Questo pannello ti mette in guardia dal rischio di tamponare un camion lento"
    answer: true
    figure: slow-trucks-panel
    explanation: "In salita gli autocarri perdono velocità, e chi arriva da dietro li raggiunge in fretta."
  - text: "Gli autocarri non possono percorrere la salita con questo pannello"
    answer: false
    figure: slow-trucks-panel
    explanation: "Il pannello non vieta nulla: avvisa che in quella salita puoi trovare autocarri lenti."
    keyPhrase: "non possono percorrere"
4368:
  - text: "Se parcheggi dopo questo cartello rischi soltanto una multa"
    answer: false
    figure: no-parking-tow-away
    explanation: "Oltre alla multa, il veicolo può essere portato via o bloccato con le ganasce."
    keyPhrase: "soltanto una multa"
  - text: "Se lasci l’auto dopo questo cartello, al ritorno potresti non trovarla più"
    answer: true
    figure: no-parking-tow-away
    explanation: "Il carro attrezzi indica la zona rimozione, dove il veicolo in sosta può essere portato via subito."
4369:
  - text: "Un limite di velocità montato sopra questa freccia vale per tutte le corsie"
    answer: false
    figure: lane-arrow-panel
    explanation: "Il segnale vale solo per la corsia indicata dalla freccia."
    keyPhrase: "per tutte le corsie"
  - text: "Trovi questo pannello sospeso sopra una corsia, insieme a un altro segnale"
    answer: true
    figure: lane-arrow-panel
    explanation: "La freccia deve puntare alla corsia per cui vale il segnale, quindi è montata in alto."
4370:
  - text: "Dopo il pannello B ti aspettano tre curve a U"
    answer: true
    figure: hairpin-bend-panels
    explanation: "I tornanti sono curve a U, e il numero sul pannello dice quanti sono."
  - text: "Il pannello A segnala un punto in cui puoi fare inversione"
    answer: false
    figure: hairpin-bend-panels
    explanation: "«Tornante» è il nome di una curva molto stretta, dove l’inversione è vietata."
    keyPhrase: "fare inversione"
4371:
  - text: "Un divieto di sosta con questo pannello vale a qualsiasi ora"
    answer: false
    figure: street-cleaning-panel
    explanation: "Vale solo nei giorni e nelle ore scritti, quando passa la spazzatrice."
    keyPhrase: "a qualsiasi ora"
  - text: "La strada con questo pannello viene pulita tra la sera e la notte"
    answer: true
    figure: street-cleaning-panel
    explanation: "Il mezzo con la spazzola passa nelle ore scritte: dalle 21 alle 4."
4372:
  - text: "In questi disegni la linea più spessa è la strada che ha la precedenza"
    answer: true
    figure: main-road-course-panels
    explanation: "Lo spessore distingue la strada principale dalle secondarie, disegnate con linee sottili."
  - text: "Nel pannello B la strada principale continua diritta"
    answer: false
    figure: main-road-course-panels
    explanation: "Nel pannello B la linea larga piega a destra: quella che va diritta è una strada secondaria."
    keyPhrase: "continua diritta"
4373:
  - text: "Il parcheggio con questo cartello è riservato ai pullman"
    answer: false
    figure: parking-except-buses
    explanation: "«Eccetto» esclude gli autobus: possono parcheggiare tutti gli altri veicoli."
    keyPhrase: "riservato ai pullman"
  - text: "Un pullman turistico può entrare nella strada con questo cartello"
    answer: true
    figure: no-entry-except-buses
    explanation: "«Eccetto» esclude dal senso vietato tutti gli autobus, anche quelli turistici."
