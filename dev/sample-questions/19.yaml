4593:
  - text: "Puoi tenere lenta la cintura con una molletta senza rischiare multe, purché resti allacciata"
    answer: false
    explanation: "La cintura deve aderire al corpo. Chi la tiene lenta con una molletta viene multato anche se è allacciato."
4594:
  - text: "Un airbag acceso è pericoloso per un neonato che viaggia davanti in un seggiolino girato all’indietro"
    answer: true
4595:
  - text: "In un tamponamento un poggiatesta ben regolato protegge il collo"
    answer: true
4596:
  - text: "Ogni donna incinta può viaggiare senza cintura, anche se non ha un certificato medico"
    answer: false
    explanation: "La gravidanza da sola non basta: serve un certificato che indichi un rischio particolare."
4597:
  - text: "Su un normale scooter il passeggero adulto può scegliere se mettere il casco"
    answer: false
    explanation: "Il casco è obbligatorio anche per il passeggero, a qualsiasi età."
4598:
  - text: "Chi siede dietro in auto deve allacciarsi anche per un breve giro in città"
    answer: true
4599:
  - text: "Un bambino alto 1,20 m deve ancora usare in auto un seggiolino o un rialzo omologato"
    answer: true
4600:
  - text: "È chi guida a decidere il momento in cui far aprire l’airbag"
    answer: false
    explanation: "L’airbag si apre da solo, quando un sensore sente un urto violento."
4601:
  - text: "Dopo una brutta caduta puoi continuare a usare il casco che ha battuto a terra, se non vedi crepe"
    answer: false
    explanation: "Un colpo forte può rovinare il casco all’interno. Cambialo anche se fuori sembra intatto."
4602:
  - text: "In moto i lacci liberi delle scarpe sono un rischio, perché possono impigliarsi nei pedali"
    answer: true
4603:
  - text: "In moto i guanti sono utili solo nei mesi invernali"
    answer: false
    explanation: "I guanti proteggono le mani se cadi, quindi servono in ogni stagione."
4604:
  - text: "Le protezioni rigide di una giacca da moto riparano spalle e gomiti dai colpi"
    answer: true
