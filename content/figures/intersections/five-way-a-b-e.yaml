arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: A, color: vehicle-blue, from: west, to: north, letterSide: left, turnDepth: 0.4 }
  - { letter: E, color: red, from: north, to: south-west, arrowLength: 1.1 }
  - { letter: B, color: yellow, from: east, to: south-west, turnDepth: 0.4, arrowLength: 0.74 }
steps:
  - letters: [A]
    movement: clear
    caption: "Il veicolo A ha la destra libera e, girando a sinistra, non incontra il veicolo B."
  - letters: [E]
    movement: clear
    caption: "Il veicolo A è passato, e ora il veicolo E ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B è l’ultimo, perché aveva il veicolo E alla sua destra."
