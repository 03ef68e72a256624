arms:
  east: { angle: 90, width: 244 }
  south-west: { angle: 225, width: 210, offset: 115 }
  west: { angle: 270, width: 200, offset: -22 }
  north-west: { angle: 315, width: 210, offset: -110 }
vehicles:
  - { letter: D, color: vehicle-blue, from: south-west, to: east }
  - { letter: P, color: yellow, from: west, to: east }
  - { letter: B, color: black, from: north-west, to: south-west, letterSide: left, arrowLength: 0.92 }
  - { letter: N, color: red, from: east, to: west, arrowLength: 0.54 }
steps:
  - letters: [D]
    movement: clear
    caption: "Il veicolo D gira a destra e non incontra il veicolo N, quindi parte per primo."
  - letters: [P]
    movement: clear
    caption: "Il veicolo D è passato, e ora il veicolo P ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B aspettava il veicolo P, che veniva da destra: ora può passare."
  - letters: [N]
    movement: clear
    caption: "Il veicolo N è l’ultimo, perché aveva il veicolo B alla sua destra."
