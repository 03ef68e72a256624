arms:
  north: { angle: 349, width: 210 }
  east: { angle: 90, width: 260 }
  south: { angle: 171, width: 210 }
  west: { angle: 270, width: 260 }
vehicles:
  - { letter: L, color: vehicle-blue, from: west, to: east, arrowLength: 0.22 }
  - { letter: C, color: yellow, from: north, to: east }
  - { letter: H, color: red, from: east, to: south, lane: inner }
steps:
  - letters: [L]
    movement: clear
    caption: "Il veicolo L non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [C]
    movement: clear
    caption: "Il veicolo L è passato, e ora il veicolo C ha la destra libera."
  - letters: [H]
    movement: clear
    caption: "Il veicolo H è l’ultimo, perché aveva il veicolo C alla sua destra."
