arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: E, color: red, from: north, to: south-west, arrowLength: 1.1 }
  - { letter: C, color: yellow, from: east, to: south-west, arrowLength: 0.86 }
  - { letter: L, color: vehicle-blue, from: south-east, to: north }
steps:
  - letters: [E]
    movement: clear
    caption: "Il veicolo E non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [C]
    movement: clear
    caption: "Il veicolo E è passato, e ora il veicolo C ha la destra libera."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L è l’ultimo, perché aveva il veicolo C alla sua destra."
