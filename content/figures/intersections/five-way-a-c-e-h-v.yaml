arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: A, color: yellow, from: west, to: north, letterSide: left, turnDepth: 0.4 }
  - { letter: E, color: red, from: north, to: south-west }
  - { letter: V, color: vehicle-blue, from: east, to: south-west, turnDepth: 0.4 }
  - { letter: H, color: vehicle-green, from: south-east, to: south-west, turnDepth: 0.48 }
  - { letter: C, color: black, from: south-west, to: east }
steps:
  - letters: [A]
    movement: clear
    caption: "Il veicolo A ha i veicoli C e H a destra, ma gira a sinistra e non li incontra, quindi parte per primo."
  - letters: [E]
    movement: clear
    caption: "Il veicolo A è passato, e ora il veicolo E ha la destra libera."
  - letters: [V]
    movement: clear
    caption: "Il veicolo V aspettava il veicolo E, che veniva da destra: ora può passare."
  - letters: [H]
    movement: clear
    caption: "Il veicolo V è passato, e ora il veicolo H ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo H alla sua destra."
