4571:
  - text: "A mezzogiorno, con il cielo sereno, in autostrada puoi viaggiare a luci spente"
    answer: false
    explanation: "Di giorno le luci servono a farti notare da lontano da chi va veloce: in autostrada accendi sempre anabbaglianti o luci diurne."
    keyPhrase: "a luci spente"
  - text: "Una lampadina inserita storta nel faro può dare fastidio a chi ti viene incontro"
    answer: true
    explanation: "Una lampada fuori posizione manda parte della luce verso l’alto, negli occhi degli altri conducenti."
4572:
  - text: "Se nella nebbia vedi solo fino a 30 metri, devi accendere la luce posteriore per nebbia della tua auto"
    answer: true
    explanation: "L’obbligo scatta quando la visibilità scende sotto i 50 metri: chi ti segue non vedrebbe in tempo le normali luci posteriori."
  - text: "Quando nevica, in città accendi i fari solo dopo il tramonto"
    answer: false
    explanation: "La neve riduce la visibilità a qualsiasi ora: gli anabbaglianti servono anche in pieno giorno."
    keyPhrase: "solo dopo il tramonto"
4573:
  - text: "In un tunnel corto e ben illuminato puoi lasciare i fari spenti"
    answer: false
    explanation: "Gli anabbaglianti sono obbligatori in ogni galleria: anche dove ci vedi bene, servono a farti vedere."
    keyPhrase: "lasciare i fari spenti"
  - text: "Sotto un forte temporale devi accendere i fari anche a mezzogiorno"
    answer: true
    explanation: "La pioggia forte nasconde i veicoli a ogni ora: con i fari accesi gli altri ti vedono prima."
4574:
  - text: "Di notte, in un viale pieno di lampioni, bastano le luci di posizione"
    answer: false
    explanation: "Le luci di posizione sono deboli e si confondono con quelle della città. Per farti notare servono gli anabbaglianti."
    keyPhrase: "bastano le luci di posizione"
  - text: "La luce rossa per la nebbia serve anche sotto un violento acquazzone"
    answer: true
    explanation: "L’acqua sollevata dalle ruote ti nasconde a chi segue: la luce per nebbia, più forte, resta visibile."
4575:
  - text: "Due triangoli rossi riflettenti ti fanno riconoscere il retro di un rimorchio"
    answer: true
    explanation: "I catadiottri rossi triangolari sono riservati al retro di rimorchi e carrelli appendice: le auto li hanno di altra forma."
  - text: "Sul lato anteriore di un rimorchio trovi catadiottri rossi"
    answer: false
    explanation: "Il rosso indica sempre il retro. Davanti, un rimorchio ha catadiottri bianchi."
    keyPhrase: "rossi"
4576:
  - text: "Con la batteria scarica i catadiottri smettono di funzionare"
    answer: false
    explanation: "I catadiottri non usano corrente: riflettono la luce dei fari degli altri."
    keyPhrase: "smettono di funzionare"
  - text: "Al buio i catadiottri ti aiutano a capire quanto è largo un rimorchio parcheggiato"
    answer: true
    explanation: "I catadiottri stanno vicino ai bordi del veicolo e riflettono i tuoi fari, quindi ne mostrano l’ingombro."
4577:
  - text: "Quando accendi le luci di posizione si illumina anche la targa dietro"
    answer: true
    explanation: "Le due luci hanno lo stesso comando: così la targa è leggibile ogni volta che viaggi al buio."
  - text: "La lampadina della targa è rossa, come le luci di posizione dietro"
    answer: false
    explanation: "La targa è illuminata di bianco, il colore che fa leggere meglio lettere e numeri."
    keyPhrase: "rossa"
4578:
  - text: "Quando tiri il freno a mano, sul cruscotto compare una luce verde"
    answer: false
    explanation: "Il verde indica un normale dispositivo in funzione. Partire con il freno a mano tirato è un pericolo, quindi la spia è rossa."
    keyPhrase: "verde"
  - text: "Una spia rossa sul cruscotto richiede subito la tua attenzione"
    answer: true
    explanation: "Il rosso è il colore degli avvisi urgenti, come olio, freni e temperatura. Il verde indica solo un dispositivo in funzione."
4579:
  - text: "Se vedi questo simbolo illuminato in blu, hai gli abbaglianti accesi"
    answer: true
    figure: high-beam-symbol
    explanation: "Raggi orizzontali e colore blu distinguono gli abbaglianti. Gli anabbaglianti hanno raggi inclinati e spia verde."
  - text: "Con il comando che porta questo simbolo accendi i fendinebbia"
    answer: false
    figure: high-beam-symbol
    explanation: "Nel simbolo dei fendinebbia una linea ondulata taglia i raggi. Qui i raggi sono diritti e liberi: sono gli abbaglianti."
    keyPhrase: "fendinebbia"
4580:
  - text: "I raggi inclinati di questo simbolo fanno riconoscere gli anabbaglianti"
    answer: true
    figure: low-beam-symbol
    explanation: "Il disegno imita il fascio di luce, che punta in basso per non accecare chi arriva."
  - text: "Quando accendi i fari, questo simbolo compare su una spia rossa"
    answer: false
    figure: low-beam-symbol
    explanation: "Il rosso è per i pericoli. Gli anabbaglianti accesi sono una condizione normale, quindi la spia è verde."
    keyPhrase: "rossa"
4581:
  - text: "Questa spia avvisa di un guasto allo sterzo"
    answer: false
    figure: turn-signal-symbol
    explanation: "È la spia verde delle frecce: lampeggia quando ne inserisci una."
    keyPhrase: "guasto allo sterzo"
  - text: "Questa spia lampeggia mentre segnali una svolta"
    answer: true
    figure: turn-signal-symbol
    explanation: "Le due punte opposte rappresentano gli indicatori di direzione: la spia verde segue il ritmo della freccia inserita."
4582:
  - text: "Se trovi una coda improvvisa, premi il pulsante con questo simbolo"
    answer: true
    figure: hazard-lights-symbol
    explanation: "Il doppio triangolo accende le quattro frecce: chi arriva da dietro capisce il pericolo e rallenta in tempo."
  - text: "Il pulsante con questo simbolo fa lampeggiare solo le frecce posteriori"
    answer: false
    figure: hazard-lights-symbol
    explanation: "Il pericolo va segnalato in ogni direzione: lampeggiano insieme tutte le frecce, davanti e dietro."
    keyPhrase: "solo le frecce posteriori"
4583:
  - text: "Quando riparti dal bordo della strada, guardare nello specchietto rende inutile la freccia"
    answer: false
    explanation: "Lo specchietto informa solo te. Chi arriva capisce che stai per partire soltanto se vede la freccia."
    keyPhrase: "rende inutile la freccia"
  - text: "Devi mettere la freccia anche per girare nel cortile di casa"
    answer: true
    explanation: "Entrare in un cortile è una svolta: chi ti segue deve capire in anticipo perché rallenti."
4584:
  - text: "La freccia deve restare accesa finché la manovra non è finita"
    answer: true
    explanation: "Finché ti stai spostando, gli altri devono poterlo capire: una freccia spenta troppo presto fa credere che tu abbia rinunciato."
  - text: "Alla fine di un sorpasso non serve segnalare il ritorno a destra"
    answer: false
    explanation: "Il rientro è un secondo cambio di corsia: chi hai superato deve saperlo dalla freccia destra."
    keyPhrase: "non serve segnalare"
4585:
  - text: "Di notte puoi attraversare un paese con gli abbaglianti fissi, se le vie sono vuote"
    answer: false
    explanation: "Nei centri abitati un pedone o un veicolo può comparire in ogni momento: si viaggia con gli anabbaglianti anche se le vie sembrano vuote."
    keyPhrase: "con gli abbaglianti fissi"
  - text: "Su una strada di campagna buia e deserta usi gli abbaglianti per vedere lontano"
    answer: true
    explanation: "Senza lampioni e senza nessuno da accecare, gli abbaglianti ti mostrano gli ostacoli molto prima."
4586:
  - text: "Anche in città puoi dare un colpo di abbaglianti per evitare un incidente"
    answer: true
    explanation: "Nei centri abitati sono vietati gli abbaglianti fissi. Un breve lampo avvisa del pericolo senza accecare."
  - text: "Dopo il tramonto è vietato lampeggiare per annunciare un sorpasso"
    answer: false
    explanation: "Annunciare un sorpasso è uno dei due usi ammessi del lampeggio, di giorno come di notte."
    keyPhrase: "è vietato"
4587:
  - text: "Se ti viene incontro solo un pedone, puoi lasciare accesi gli abbaglianti"
    answer: false
    explanation: "Gli abbaglianti accecano anche chi cammina, che non vede più il bordo della strada. Passa agli anabbaglianti."
    keyPhrase: "puoi lasciare accesi gli abbaglianti"
  - text: "Quando di notte raggiungi un’altra auto, devi spegnere gli abbaglianti"
    answer: true
    explanation: "Gli abbaglianti si riflettono negli specchietti dell’altra auto e accecano chi la guida."
4588:
  - text: "Questa spia rossa avvisa che fuori fa molto freddo"
    answer: false
    figure: coolant-temperature-symbol
    explanation: "Il termometro è immerso nelle onde, cioè nel liquido di raffreddamento: avvisa che il motore è troppo caldo."
    keyPhrase: "fuori fa molto freddo"
  - text: "Se compare questa spia, conviene fermarsi e lasciare raffreddare il motore"
    answer: true
    figure: coolant-temperature-symbol
    explanation: "Il termometro tra le onde segnala un surriscaldamento: proseguendo rischi di rompere il motore."
4589:
  - text: "Se questa spia si illumina mentre guidi, devi far controllare l’impianto di ricarica"
    answer: true
    figure: battery-charge-symbol
    explanation: "La batteria non riceve più corrente dall’alternatore: quando si esaurisce, l’auto si ferma."
  - text: "Quando l’alternatore lavora bene, questa spia resta accesa per tutto il viaggio"
    answer: false
    figure: battery-charge-symbol
    explanation: "La spia rossa segnala un guasto: con la ricarica regolare si spegne appena parte il motore."
    keyPhrase: "resta accesa"
4590:
  - text: "Con questa spia rossa accesa puoi finire il viaggio, purché tu vada piano"
    answer: false
    figure: oil-pressure-symbol
    explanation: "La pressione dell’olio è troppo bassa: accosta e spegni subito il motore."
    keyPhrase: "puoi finire il viaggio"
  - text: "Questa spia accesa in marcia avvisa che il motore non è lubrificato bene"
    answer: true
    figure: oil-pressure-symbol
    explanation: "L’oliatore si accende quando la pressione è troppo bassa per portare l’olio a tutte le parti in movimento."
4591:
  - text: "Questa spia può accendersi quando nei freni c’è poco liquido"
    answer: true
    figure: brake-warning-symbol
    explanation: "Il simbolo segnala un difetto dell’impianto frenante: con poco liquido la forza del pedale può non arrivare alle ruote."
  - text: "Questa spia rossa ti avvisa che una gomma è sgonfia"
    answer: false
    figure: brake-warning-symbol
    explanation: "Il cerchio tra due archi rappresenta un freno, non una gomma: la spia segnala un difetto dell’impianto frenante."
    keyPhrase: "una gomma è sgonfia"
4592:
  - text: "Questa spia può accendersi anche se a essere slacciato è un passeggero"
    answer: true
    figure: seat-belt-symbol
    explanation: "La cintura è obbligatoria per tutti, e i sensori possono controllare anche i posti dei passeggeri."
  - text: "Questa spia segnala un guasto all’airbag"
    answer: false
    figure: seat-belt-symbol
    explanation: "La fascia obliqua sul petto è la cintura: la spia avvisa che qualcuno non l’ha allacciata."
    keyPhrase: "guasto all’airbag"
