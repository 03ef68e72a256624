arms:
  north: { angle: 0, width: 200, chamfer: [150, 150] }
  east: { angle: 90, width: 200, offset: -85 }
  south-west: { angle: 225, width: 200, offset: 70 }
  west: { angle: 270, width: 200, offset: -80 }
vehicles:
  - { letter: R, color: red, from: north, to: south-west, turnDepth: 0.45 }
  - { letter: A, color: yellow, from: east, to: west }
  - { letter: C, color: vehicle-blue, from: south-west, to: north, arrowLength: 0.94 }
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo R è passato, e ora il veicolo A ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo A alla sua destra."
