arms:
  east: { angle: 90, width: 220 }
  west: { angle: 258, width: 210, offset: 5 }
  north-west: { angle: 311, width: 225, offset: -56 }
vehicles:
  - { letter: R, color: vehicle-blue, from: west, to: east, arrowLength: 0.45 }
  - letter: D
    kind: truck-with-trailer
    color: red
    from: north-west
    to: east
    caption: VEICOLO ECCEZIONALE
    arrowLength: 1.15
  - { letter: A, color: yellow, from: east, to: west, arrowLength: 0.95 }
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [D]
    movement: clear
    caption: "Il veicolo eccezionale D segue le regole di tutti: passa ora che ha la destra libera."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A è l’ultimo, perché aveva il veicolo D alla sua destra."
