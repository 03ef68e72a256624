arms:
  north: { angle: 15, width: 190, offset: -25 }
  south-east: { angle: 135, width: 190, offset: 75, chamfer: [110, 110] }
  south-west: { angle: 225, width: 190, offset: -25 }
  north-west: { angle: 315, width: 190, offset: 45 }
vehicles:
  - { letter: H, color: yellow, from: south-west, to: south-east }
  - { letter: A, kind: truck, color: red, from: north-west, to: south-east, turnDepth: 0.35 }
  - letter: F
    kind: bus
    color: vehicle-blue
    from: north
    to: south-west
    caption: AUTOBUS
    letterSide: left
    turnDepth: 0.75
  - { letter: L, color: vehicle-blue, from: south-east, to: south-west, turnDepth: 0.55 }
steps:
  - letters: [H]
    movement: clear
    caption: "Il veicolo H gira a destra e non incontra il veicolo L, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo H è passato, e ora il veicolo A ha la destra libera."
  - letters: [F]
    movement: clear
    caption: "L’autobus F aspettava il veicolo A, che veniva da destra: ora può passare."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L è l’ultimo, perché aveva l’autobus F alla sua destra."
