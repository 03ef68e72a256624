4497:
  - text: "Se l’auto dietro di te è già uscita per superarti, devi rimandare il tuo sorpasso"
    answer: true
4498:
  - text: "Su una strada deserta puoi superare un trattore senza mettere la freccia"
    answer: false
    explanation: "La freccia va messa prima di ogni sorpasso, anche se non vedi altri veicoli."
4499:
  - text: "Se l’auto davanti ha messo la freccia e sta girando a sinistra, le passi a destra"
    answer: true
4500:
  - text: "Puoi superare un’auto ferma per far attraversare un pedone, purché tu vada piano"
    answer: false
    explanation: "Quel sorpasso è vietato a qualsiasi velocità: l’auto ferma ti nasconde il pedone."
4501:
  - text: "Per finire prima un sorpasso hai diritto a 20 km/h oltre il limite"
    answer: false
    explanation: "Il limite di velocità vale anche durante il sorpasso, senza eccezioni."
4502:
  - text: "Dove hai due corsie nella tua direzione, un dosso non ti impedisce di sorpassare"
    answer: true
4503:
  - text: "Tornando a destra troppo presto rischi di urtare il veicolo che hai appena superato"
    answer: true
4504:
  - text: "Mentre un’auto ti supera puoi accelerare, purché resti entro il limite"
    answer: false
    explanation: "Chi viene sorpassato non deve accelerare: renderebbe la manovra più lunga e pericolosa."
4505:
  - text: "Se chi ti supera si trova un camion di fronte, fai bene a rallentare per farlo rientrare"
    answer: true
4506:
  - text: "In autostrada, finito il sorpasso, puoi restare a sinistra anche se a destra è libero"
    answer: false
    explanation: "Finita la manovra devi rientrare: restando a sinistra ostacoli gli altri."
