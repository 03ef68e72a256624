4593:
  - text: "Puoi tenere lenta la cintura con una molletta senza rischiare multe, purché resti allacciata"
    answer: false
    explanation: "La cintura deve aderire al corpo. Chi la tiene lenta con una molletta viene multato anche se è allacciato."
    keyPhrase: "senza rischiare multe"
  - text: "Chi viaggia slacciato può farsi male anche per una semplice frenata brusca"
    answer: true
    explanation: "Quando l’auto rallenta di colpo, il corpo prosegue alla velocità di prima: solo la cintura lo trattiene."
4594:
  - text: "Un airbag acceso è pericoloso per un neonato che viaggia davanti in un seggiolino girato all’indietro"
    answer: true
    explanation: "L’airbag si apre con grande violenza e colpirebbe lo schienale del seggiolino, dove il neonato appoggia la testa."
  - text: "Per montare davanti un seggiolino girato all’indietro, con l’airbag attivo, basta arretrare il sedile"
    answer: false
    explanation: "Anche con il sedile arretrato l’airbag può colpire il seggiolino. Devi spegnerlo, oppure mettere il bambino dietro."
    keyPhrase: "basta arretrare il sedile"
4595:
  - text: "In un tamponamento un poggiatesta ben regolato protegge il collo"
    answer: true
    explanation: "L’urto da dietro fa scattare indietro la testa: il poggiatesta la ferma ed evita il colpo di frusta."
  - text: "Il poggiatesta protegge meglio se lo abbassi all’altezza delle spalle"
    answer: false
    explanation: "Così basso, il poggiatesta lascia piegare il collo all’indietro. Deve arrivare all’altezza della testa."
    keyPhrase: "all’altezza delle spalle"
4596:
  - text: "Ogni donna incinta può viaggiare senza cintura, anche se non ha un certificato medico"
    answer: false
    explanation: "La gravidanza da sola non basta: serve un certificato che indichi un rischio particolare."
    keyPhrase: "Ogni donna incinta"
  - text: "Durante una lezione di guida l’allievo deve allacciarsi, anche se l’istruttore è esente"
    answer: true
    explanation: "L’esenzione vale solo per l’istruttore, che deve poter intervenire sui comandi. Chi impara si allaccia come tutti."
4597:
  - text: "Su un normale scooter il passeggero adulto può scegliere se mettere il casco"
    answer: false
    explanation: "In una caduta il passeggero rischia quanto chi guida: il casco è obbligatorio anche per lui, a qualsiasi età."
    keyPhrase: "può scegliere"
  - text: "Sul motorino deve portare il casco anche un adulto con la patente B"
    answer: true
    explanation: "L’obbligo dipende dal veicolo, che non ti ripara in una caduta, e non dall’età o dalla patente."
4598:
  - text: "Chi siede dietro in auto deve allacciarsi anche per un breve giro in città"
    answer: true
    explanation: "Un urto può capitare anche in pochi metri, e chi è slacciato dietro vola contro i sedili davanti."
  - text: "Una cintura con il nastro sfilacciato protegge come una nuova"
    answer: false
    explanation: "Un nastro consumato può strapparsi nell’urto. Le cinture vanno controllate e, se rovinate, sostituite."
    keyPhrase: "protegge come una nuova"
4599:
  - text: "Un bambino alto 1,20 m deve ancora usare in auto un seggiolino o un rialzo omologato"
    answer: true
    explanation: "Sotto 1,50 m di altezza la cintura da sola passa su collo e pancia, e in un urto può ferire."
  - text: "Nella tua auto, per un tragitto breve, un neonato può stare sulle ginocchia di un adulto"
    answer: false
    explanation: "In un urto nessuno riesce a trattenere un bambino con le braccia: serve il seggiolino, anche per pochi metri."
    keyPhrase: "sulle ginocchia di un adulto"
4600:
  - text: "È chi guida a decidere il momento in cui far aprire l’airbag"
    answer: false
    explanation: "Un urto dura meno del tuo tempo di reazione. Per questo ad aprire l’airbag è un sensore."
    keyPhrase: "chi guida a decidere"
  - text: "L’airbag ti protegge bene solo se hai anche la cintura allacciata"
    answer: true
    explanation: "La cintura ti trattiene finché il cuscino è gonfio. Da slacciato lo colpiresti mentre si sta ancora aprendo."
4601:
  - text: "Dopo una brutta caduta puoi continuare a usare il casco che ha battuto a terra, se non vedi crepe"
    answer: false
    explanation: "Un colpo forte può rovinare il casco all’interno. Cambialo anche se fuori sembra intatto."
    keyPhrase: "puoi continuare a usare"
  - text: "Acqua e sapone neutro sono la scelta giusta per lavare il casco"
    answer: true
    explanation: "Benzina e solventi indeboliscono la calotta; un sapone delicato pulisce senza rovinarla."
4602:
  - text: "In moto i lacci liberi delle scarpe sono un rischio, perché possono impigliarsi nei pedali"
    answer: true
    explanation: "Un laccio agganciato blocca il piede quando devi appoggiarlo a terra. Per questo gli stivali da moto non ne hanno."
  - text: "Gli stivali da moto riparano soltanto dalla pioggia"
    answer: false
    explanation: "Gli stivali riparano piedi e caviglie soprattutto da storte, colpi e sfregamento sull’asfalto."
    keyPhrase: "soltanto dalla pioggia"
4603:
  - text: "In moto i guanti sono utili solo nei mesi invernali"
    answer: false
    explanation: "I guanti proteggono le mani se cadi, quindi servono in ogni stagione."
    keyPhrase: "solo nei mesi invernali"
  - text: "Prima di partire in moto conviene chiudere bene i guanti al polso"
    answer: true
    explanation: "La chiusura al polso impedisce al guanto di sfilarsi mentre la mano striscia sull’asfalto."
4604:
  - text: "Le protezioni rigide di una giacca da moto riparano spalle e gomiti dai colpi"
    answer: true
    explanation: "Le articolazioni battono per prime in una caduta: gli inserti rigidi distribuiscono la forza del colpo."
  - text: "In una scivolata una felpa pesante protegge quanto una giacca da moto omologata"
    answer: false
    explanation: "Il cotone si strappa subito sull’asfalto. Una giacca omologata ha superato prove contro tagli e abrasioni."
    keyPhrase: "protegge quanto"
