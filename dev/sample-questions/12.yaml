4394:
  - text: "Puoi seguire uno spargisale al lavoro restando a cinque metri, se vai piano"
    answer: false
    explanation: "Da spargisale e sgombraneve al lavoro devi stare ad almeno 20 metri, a qualsiasi velocità."
    keyPhrase: "cinque metri"
  - text: "Con il battistrada quasi consumato devi lasciare più spazio dall’auto che hai davanti"
    answer: true
    explanation: "Le gomme consumate fanno meno presa e allungano la frenata: i metri in più ti evitano di tamponare."
4395:
  - text: "Dopo una notte in cui hai dormito poco devi stare più lontano dall’auto davanti"
    answer: true
    explanation: "Il sonno rallenta i riflessi: cominci a frenare più tardi e ti servono più metri."
  - text: "Su una certa strada, la distanza da tenere è sempre la stessa"
    answer: false
    explanation: "La misura non è fissa: cresce quando vai più forte, quando sei stanco e quando l’asfalto è scivoloso."
    keyPhrase: "sempre la stessa"
4396:
  - text: "Quando le gomme fanno poca presa devi lasciare più spazio davanti a te"
    answer: true
    explanation: "Con poca aderenza le ruote slittano prima, e per fermarti servono più metri."
  - text: "Un freno a mano ben regolato ti permette di stare più vicino a chi precede"
    answer: false
    explanation: "Il freno a mano serve in sosta. In marcia contano il freno a pedale, l’aderenza e il tempo di reazione."
    keyPhrase: "freno a mano"
4397:
  - text: "Nel tempo di reazione il veicolo sta già frenando"
    answer: false
    explanation: "Il tempo di reazione finisce quando inizi a frenare. Fino ad allora avanzi alla stessa velocità."
    keyPhrase: "sta già frenando"
  - text: "Da quando vedi un ostacolo a quando premi il freno passa circa un secondo"
    answer: true
    explanation: "Il cervello deve riconoscere il pericolo e il piede deve spostarsi sul pedale: nessuno frena all’istante."
4398:
  - text: "A 100 km/h bastano dieci metri tra te e l’auto davanti"
    answer: false
    explanation: "A 100 km/h il minimo è circa 28 metri, lo spazio che percorri in un secondo."
    keyPhrase: "dieci metri"
  - text: "Passando da 50 a 100 km/h, la distanza minima da tenere raddoppia"
    answer: true
    explanation: "Il minimo è lo spazio che percorri in un secondo: circa 14 metri a 50 km/h e 28 a 100."
4399:
  - text: "Anche cercare una stazione alla radio può farti frenare troppo tardi"
    answer: true
    explanation: "Mentre guardi la radio non vedi chi rallenta davanti a te, e intanto continui ad avvicinarti."
  - text: "Su un rettilineo puoi leggere un breve messaggio senza rischi"
    answer: false
    explanation: "Anche su un rettilineo può comparire un ostacolo, e mentre leggi percorri decine di metri alla cieca."
    keyPhrase: "senza rischi"
4400:
  - text: "A 50 km/h ti servono circa cinque secondi per fare 14 metri"
    answer: false
    explanation: "A 50 km/h fai circa 14 metri in un solo secondo."
    keyPhrase: "cinque secondi"
  - text: "A 100 km/h, in due secondi percorri più di 50 metri"
    answer: true
    explanation: "A 100 km/h fai circa 28 metri ogni secondo, quindi in due secondi ne fai circa 56."
4401:
  - text: "Passando da 40 a 80 km/h, la frenata diventa circa quattro volte più lunga"
    answer: true
    explanation: "La velocità raddoppia, e la frenata cresce con il suo quadrato: 2 × 2 = 4."
  - text: "I metri di frenatura si contano da quando vedi l’ostacolo"
    answer: false
    explanation: "La frenatura comincia quando i freni agiscono. I metri che fai prima sono lo spazio di reazione."
    keyPhrase: "quando vedi l’ostacolo"
4402:
  - text: "Alla stessa velocità, per frenare servono più metri in discesa che in salita"
    answer: true
    explanation: "In discesa il peso spinge avanti il veicolo, mentre in salita aiuta i freni."
  - text: "Con freni nuovi, sul bagnato ti fermi negli stessi metri che sull’asciutto"
    answer: false
    explanation: "L’acqua riduce la presa delle gomme: sul bagnato la frenata è più lunga anche con freni perfetti."
    keyPhrase: "negli stessi metri"
4403:
  - text: "I metri che fai prima di toccare il freno sono compresi nello spazio totale di arresto"
    answer: true
    explanation: "Il totale parte da quando vedi il pericolo: somma lo spazio di reazione e quello di frenatura."
  - text: "I metri che ti servono per fermarti dipendono soltanto dai freni"
    answer: false
    explanation: "Contano anche velocità, gomme, asfalto e i metri che percorri prima di cominciare a frenare."
    keyPhrase: "soltanto dai freni"
4404:
  - text: "Uno strato di fango sull’asfalto ti aiuta a fermarti prima"
    answer: false
    explanation: "Il fango fa scivolare le gomme, quindi per fermarti servono più metri."
    keyPhrase: "fermarti prima"
  - text: "Su una strada coperta di neve devi cominciare a frenare molto prima del solito"
    answer: true
    explanation: "La neve toglie presa alle gomme: per frenare servono molti più metri che sull’asciutto."
4405:
  - text: "Con l’auto piena di bagagli puoi stare più vicino a chi ti precede"
    answer: false
    explanation: "Il carico allunga la frenata: devi restare più lontano."
    keyPhrase: "più vicino"
  - text: "Se fai fatica a concentrarti, ti serve più spazio davanti"
    answer: true
    explanation: "Con la testa altrove noti più tardi la frenata di chi precede, e intanto percorri altri metri."
4406:
  - text: "In una lunga fila di veicoli, più spazio davanti a te riduce il rischio di tamponamenti in serie"
    answer: true
    explanation: "Con più spazio puoi frenare dolcemente, e anche chi ti segue ha il tempo di reagire."
  - text: "Con un’auto a gasolio devi stare più lontano da chi precede che con una a benzina"
    answer: false
    explanation: "Il carburante non cambia né i riflessi né la frenata. Contano velocità, attenzione, freni e gomme."
    keyPhrase: "a gasolio"
4407:
  - text: "Per preparare un sorpasso è corretto portarsi a ridosso del paraurti dell’altro"
    answer: false
    explanation: "La distanza di sicurezza vale anche prima di un sorpasso: l’altro potrebbe frenare."
    keyPhrase: "a ridosso del paraurti"
  - text: "Dietro un’auto che rallenta e accelera senza motivo conviene restare più indietro"
    answer: true
    explanation: "Un conducente incerto può frenare o svoltare all’improvviso: lo spazio in più ti dà il tempo di reagire."
4408:
  - text: "Dietro un furgone con una scala che sporge e oscilla devi restare più lontano del solito"
    answer: true
    explanation: "La scala potrebbe cadere sulla strada: ti serve spazio per fermarti o per evitarla."
  - text: "In galleria puoi avvicinarti di più a chi precede, perché l’asfalto è asciutto"
    answer: false
    explanation: "In galleria non hai spazio per scansarti e un tamponamento è più grave: la distanza non va ridotta."
    keyPhrase: "puoi avvicinarti di più"
