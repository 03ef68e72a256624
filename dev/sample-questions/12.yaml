4394:
  - text: "Puoi seguire uno spargisale al lavoro restando a cinque metri, se vai piano"
    answer: false
    explanation: "Da spargisale e sgombraneve al lavoro devi stare ad almeno 20 metri, a qualsiasi velocità."
4395:
  - text: "Dopo una notte in cui hai dormito poco devi stare più lontano dall’auto davanti"
    answer: true
4396:
  - text: "Quando le gomme fanno poca presa devi lasciare più spazio davanti a te"
    answer: true
4397:
  - text: "Nel tempo di reazione il veicolo sta già frenando"
    answer: false
    explanation: "Il tempo di reazione finisce quando inizi a frenare. Fino ad allora avanzi alla stessa velocità."
4398:
  - text: "A 100 km/h bastano dieci metri tra te e l’auto davanti"
    answer: false
    explanation: "A 100 km/h il minimo è circa 28 metri, lo spazio che percorri in un secondo."
4399:
  - text: "Anche cercare una stazione alla radio può farti frenare troppo tardi"
    answer: true
4400:
  - text: "A 50 km/h ti servono circa cinque secondi per fare 14 metri"
    answer: false
    explanation: "A 50 km/h fai circa 14 metri in un solo secondo."
4401:
  - text: "Passando da 40 a 80 km/h, la frenata diventa circa quattro volte più lunga"
    answer: true
4402:
  - text: "Alla stessa velocità, per frenare servono più metri in discesa che in salita"
    answer: true
4403:
  - text: "I metri che fai prima di toccare il freno sono compresi nello spazio totale di arresto"
    answer: true
4404:
  - text: "Uno strato di fango sull’asfalto ti aiuta a fermarti prima"
    answer: false
    explanation: "Il fango fa scivolare le gomme, quindi per fermarti servono più metri."
4405:
  - text: "Con l’auto piena di bagagli puoi stare più vicino a chi ti precede"
    answer: false
    explanation: "Il carico allunga la frenata: devi restare più lontano."
4406:
  - text: "In una lunga fila di veicoli, più spazio davanti a te riduce il rischio di tamponamenti in serie"
    answer: true
4407:
  - text: "Per preparare un sorpasso è corretto portarsi a ridosso del paraurti dell’altro"
    answer: false
    explanation: "La distanza di sicurezza vale anche prima di un sorpasso: l’altro potrebbe frenare."
4408:
  - text: "Dietro un furgone con una scala che sporge e oscilla devi restare più lontano del solito"
    answer: true
