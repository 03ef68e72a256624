arms:
  north: { angle: 0, width: 180, offset: 35 }
  north-east: { angle: 45, width: 190, offset: -45 }
  east: { angle: 90, width: 190, offset: -80 }
  south: { angle: 180, width: 170, offset: 50 }
  south-west: { angle: 225, width: 190, offset: -20 }
  north-west: { angle: 298, width: 170, offset: 30 }
vehicles:
  - { letter: C, color: red, from: north-east, to: east, letterSide: left, turnDepth: 0.42, arrowLength: 0.95 }
  - { letter: A, color: yellow, from: east, to: north, turnDepth: 0.7 }
  - letter: P
    color: vehicle-blue
    from: south-west
    to: north
    letterSide: left
    turnDepth: 0.35
    arrowLength: 0.68
steps:
  - letters: [C]
    movement: clear
    caption: "Il veicolo C ha la destra libera e, girando a sinistra, non incontra il veicolo P."
  - letters: [A]
    movement: clear
    caption: "Il veicolo C è passato, e ora il veicolo A ha la destra libera."
  - letters: [P]
    movement: clear
    caption: "Il veicolo P è l’ultimo, perché aveva il veicolo A alla sua destra."
