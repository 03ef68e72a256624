arms:
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
tracks:
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: west, to: east, caption: TRAM, arrowLength: 0.24 }
  - { letter: P, color: red, from: east, to: south }
  - { letter: M, kind: bus, color: vehicle-blue, from: south, to: west, caption: AUTOBUS }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e qui non ci sono segnali, quindi ha la precedenza."
  - letters: [P]
    movement: clear
    caption: "Il tram è passato, e il veicolo P gira a sinistra con la destra libera."
  - letters: [M]
    movement: clear
    caption: "L’autobus M non ha una precedenza speciale: è l’ultimo, perché aveva il veicolo P a destra."
