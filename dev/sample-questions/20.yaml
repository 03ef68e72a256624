4605:
  - text: "Per guidare l’auto di tuo fratello devi prima farla intestare a te"
    answer: false
    explanation: "Puoi guidare un’auto intestata a un familiare. Servono la patente giusta e un veicolo in regola."
4606:
  - text: "Il triangolo fa parte di ciò che devi avere a bordo di un’auto"
    answer: true
4607:
  - text: "Se il fango rende illeggibile la targa, devi pulirla prima di circolare"
    answer: true
4608:
  - text: "Uno scooter di 125 cm³ si può guidare con la AM"
    answer: false
    explanation: "Uno scooter di 125 cm³ è un motociclo e richiede almeno la A1. La AM si ferma a 50 cm³."
4609:
  - text: "Una moto di 125 cm³ e 20 kW rientra nei limiti della A1"
    answer: false
    explanation: "Con la A1 una moto non può superare 11 kW, anche se la cilindrata è di 125 cm³."
4610:
  - text: "Una moto da 50 kW è troppo potente per chi ha solo la A2"
    answer: true
4611:
  - text: "A 22 anni puoi prendere la A come prima patente"
    answer: false
    explanation: "Come prima patente la A richiede 24 anni. Puoi prenderla prima solo dopo due anni di A2."
4612:
  - text: "A 16 anni, con la B1, puoi guidare da solo una piccola autovettura"
    answer: false
    explanation: "La B1 vale per i quadricicli. Per guidare da solo un’autovettura servono 18 anni e la B."
4613:
  - text: "Per un pulmino da 3 tonnellate con nove posti in tutto basta la patente B"
    answer: true
4614:
  - text: "Con il codice 96 sulla B puoi guidare un’auto da 2.500 kg con un rimorchio da 1.500 kg"
    answer: true
4615:
  - text: "Con la BE puoi agganciare all’auto un rimorchio di qualsiasi massa"
    answer: false
    explanation: "Con la BE il rimorchio non può superare 3.500 kg di massa massima."
4616:
  - text: "Se a un controllo la tua patente risulta scaduta, l’agente te la ritira sul posto"
    answer: true
4617:
  - text: "La revisione della patente è un controllo di freni e luci che si fa in officina"
    answer: false
    explanation: "In officina si controlla il veicolo. La revisione della patente controlla te, con una visita o un esame."
4618:
  - text: "Chi si mette al volante nel periodo di sospensione va incontro alla revoca"
    answer: true
4619:
  - text: "In una via con il limite di 50 km/h basta andare a 58 per avere la patente sospesa"
    answer: false
    explanation: "Per un eccesso così piccolo c’è solo la multa. La sospensione scatta subito se superi il limite di oltre 40 km/h."
4620:
  - text: "Un neopatentato parte con 10 punti, la metà degli altri"
    answer: false
    explanation: "Tutti partono con 20 punti. Nei primi tre anni, però, ogni infrazione ne toglie il doppio."
4621:
  - text: "Se guidi con il telefono in mano ti vengono tolti dei punti"
    answer: true
4622:
  - text: "Chi rinnova la B a 60 anni la ottiene di regola per altri 5 anni"
    answer: true
