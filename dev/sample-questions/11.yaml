4374:
  - text: "Con l’auto carica e il maltempo può essere necessario restare ben sotto il limite"
    answer: true
4375:
  - text: "Se nella nebbia vedi solo per 40 metri, devi poterti fermare entro quei 40 metri"
    answer: true
4376:
  - text: "Se un cavallo sulla strada si spaventa, conviene accelerare per superarlo in fretta"
    answer: false
    explanation: "Davanti a un animale spaventato devi rallentare e, se serve, fermarti."
4377:
  - text: "Sotto la pioggia un’auto può continuare a viaggiare a 130 km/h in autostrada"
    answer: false
    explanation: "Con pioggia, neve o grandine il limite in autostrada scende a 110 km/h."
4378:
  - text: "Dopo un anno di patente puoi già guidare a 130 km/h in autostrada"
    answer: false
    explanation: "Per i primi tre anni di patente, in autostrada non puoi superare i 100 km/h."
4379:
  - text: "Se agganci una roulotte all’auto, in autostrada devi restare entro gli 80 km/h"
    answer: true
4380:
  - text: "Andare lentissimi su una strada libera è sempre un comportamento corretto"
    answer: false
    explanation: "Anche andare troppo piano senza motivo è vietato, se ostacoli gli altri."
4381:
  - text: "Quando sei stanco devi andare più piano, perché reagisci più tardi"
    answer: true
4382:
  - text: "In un paese, se nessun cartello indica un altro limite, non puoi superare i 50 km/h"
    answer: true
4383:
  - text: "Con un rimorchio agganciato puoi percorrere un’extraurbana principale a 90 km/h"
    answer: false
    explanation: "Con un rimorchio il limite è 70 km/h, anche sulle extraurbane principali."
4384:
  - text: "Su un’extraurbana secondaria una moto può andare più forte di un’auto"
    answer: false
    explanation: "Il limite è lo stesso per moto e auto: 90 km/h."
4385:
  - text: "Sul retro di un camion, questi dischi mostrano le velocità minime che deve tenere"
    answer: false
    figure: vehicle-speed-limit-stickers
    explanation: "I dischi mostrano le velocità massime permesse a quel veicolo, non le minime."
4386:
  - text: "Su un tratto coperto di foglie bagnate devi rallentare, perché il fondo è scivoloso"
    answer: true
4387:
  - text: "Con forti raffiche di lato, accelerare rende il veicolo più stabile"
    answer: false
    explanation: "Più vai forte, più è difficile correggere una sbandata. Con il vento laterale rallenta."
4388:
  - text: "Nel traffico a file parallele può capitare che la fila di destra avanzi più in fretta"
    answer: true
4389:
  - text: "Chi corre in un incrocio può dover rispondere di un incidente anche se toccava a lui passare"
    answer: true
4390:
  - text: "Spegnere il motore in discesa non cambia lo sforzo sul volante e sul freno"
    answer: false
    explanation: "A motore spento servosterzo e servofreno non ti aiutano più: volante e pedale diventano duri."
4391:
  - text: "Se resti chiuso tra le sbarre di un passaggio a livello, puoi romperle per portare via l’auto"
    answer: true
4392:
  - text: "Una palla che finisce in strada ti avverte che può arrivare un bambino di corsa"
    answer: true
4393:
  - text: "Se le portiere delle auto in sosta sono chiuse, puoi sfiorarle senza rischi"
    answer: false
    explanation: "Una portiera può aprirsi all’improvviso, e tra le auto può spuntare un pedone. Passa a distanza."
