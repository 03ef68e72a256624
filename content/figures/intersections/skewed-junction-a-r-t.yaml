arms:
  east: { angle: 90, width: 200 }
  south-east: { angle: 135, width: 180, offset: 20 }
  west: { angle: 270, width: 200 }
  north-west: { angle: 315, width: 180, offset: -20 }
vehicles:
  - { letter: R, color: vehicle-blue, from: west, to: east, arrowLength: 0.22 }
  - { letter: A, color: yellow, from: north-west, to: south-east, letterSide: left, arrowLength: 0.24 }
  - { letter: T, color: red, from: east, to: south-east, turnDepth: 0.44, arrowLength: 0.88 }
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo R è passato, e ora il veicolo A ha la destra libera."
  - letters: [T]
    movement: clear
    caption: "Il veicolo T è l’ultimo, perché aveva il veicolo A alla sua destra."
