arms:
  north: { angle: 15, width: 190, offset: -25 }
  south-east: { angle: 135, width: 190, offset: 75, chamfer: [110, 110] }
  south-west: { angle: 225, width: 190, offset: -25 }
  north-west: { angle: 315, width: 190, offset: 45 }
vehicles:
  - { letter: A, color: yellow, from: south-west, to: south-east }
  - { letter: C, kind: truck, color: red, from: north-west, to: south-east, turnDepth: 0.35 }
  - { letter: L, color: vehicle-blue, from: south-east, to: south-west, turnDepth: 0.45 }
steps:
  - letters: [A]
    movement: clear
    caption: "Il veicolo A gira a destra e non incontra il veicolo L, quindi parte per primo."
  - letters: [C]
    movement: clear
    caption: "Il veicolo A è passato, e ora l’autocarro C ha la destra libera."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L gira a sinistra per ultimo, perché doveva far passare l’autocarro C, che veniva di fronte."
