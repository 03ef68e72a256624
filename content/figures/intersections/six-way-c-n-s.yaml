arms:
  north: { angle: 0, width: 180, offset: 45 }
  north-east: { angle: 43, width: 175, offset: -20 }
  south-east: { angle: 118, width: 165, offset: 18 }
  south: { angle: 180, width: 180, offset: 30 }
  south-west: { angle: 225, width: 190, offset: -30 }
  west: { angle: 270, width: 170, offset: -70 }
vehicles:
  - letter: S
    color: vehicle-blue
    from: south-west
    to: north
    letterSide: left
    turnDepth: 0.35
    arrowLength: 0.95
  - { letter: N, color: red, from: west, to: south, letterSide: left, turnDepth: 0.38 }
  - { letter: C, color: white, from: north, to: south }
steps:
  - letters: [S]
    movement: clear
    caption: "Il veicolo S non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [N]
    movement: clear
    caption: "Il veicolo S è passato, e ora il veicolo N ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo N alla sua destra."
