arms:
  east: { angle: 90, width: 244 }
  south-west: { angle: 225, width: 210, offset: 115 }
  west: { angle: 270, width: 200, offset: -22 }
  north-west: { angle: 315, width: 210, offset: -110 }
vehicles:
  - { letter: B, color: vehicle-blue, from: west, to: east }
  - { letter: T, color: yellow, from: north-west, to: south-west, letterSide: left }
  - { letter: S, color: red, from: east, to: west, arrowLength: 0.54 }
steps:
  - letters: [B]
    movement: clear
    caption: "Il veicolo B non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [T]
    movement: clear
    caption: "Il veicolo B è passato, e ora il veicolo T ha la destra libera."
  - letters: [S]
    movement: clear
    caption: "Il veicolo S è l’ultimo, perché aveva il veicolo T alla sua destra."
