arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: H, color: red, from: north, to: west }
  - { letter: D, color: yellow, from: east, to: west, arrowLength: 0.21 }
  - { letter: B, color: vehicle-blue, from: west, to: north }
steps:
  - letters: [H]
    movement: clear
    caption: "Il veicolo H gira a destra e non incontra il veicolo B, quindi parte per primo."
  - letters: [D]
    movement: clear
    caption: "Il veicolo H è passato, e ora il veicolo D ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B gira a sinistra per ultimo, perché doveva far passare il veicolo D, che veniva di fronte."
