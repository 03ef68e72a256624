arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: R, color: yellow, from: east, to: south-west }
  - { letter: A, color: vehicle-blue, from: south-east, to: south-west }
  - { letter: C, color: red, from: south-west, to: east, arrowLength: 0.95 }
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R gira a sinistra, ma ha la destra libera per tutta la svolta, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo R è passato, e ora il veicolo A ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo A alla sua destra."
