arms:
  north-east: { angle: 52, width: 180, offset: 55 }
  east: { angle: 90 }
  south-east: { angle: 138, width: 185, chamfer: [30, 30] }
  south-west: { angle: 198, width: 190, offset: -105 }
  west: { angle: 270 }
  north-west: { angle: 325, width: 180, offset: 30 }
vehicles:
  - letter: C
    color: vehicle-blue
    from: south-east
    to: south-west
    letterSide: left
    turnDepth: 0.52
    arrowLength: 0.94
  - { letter: A, color: red, from: south-west, to: east, turnDepth: 0.75 }
  - { letter: L, color: black, from: north-west, to: east, letterSide: left, turnDepth: 0.35 }
  - { letter: R, kind: truck, color: yellow, from: north-east, to: west, letterSide: left, turnDepth: 0.6 }
  - { letter: E, color: vehicle-green, from: east, to: west }
steps:
  - letters: [C]
    movement: clear
    caption: "Il veicolo C ha il veicolo E a destra, ma non lo incontra, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo C è passato, e ora il veicolo A ha la destra libera."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L aspettava il veicolo A, che veniva da destra: ora può passare."
  - letters: [R]
    movement: clear
    caption: "Il veicolo L è passato, e ora l’autocarro R ha la destra libera."
  - letters: [E]
    movement: clear
    caption: "Il veicolo E è l’ultimo, perché aveva l’autocarro R alla sua destra."
