arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: S, color: red, from: north, to: south-west, arrowLength: 1.1 }
  - { letter: B, color: yellow, from: east, to: south-west, arrowLength: 0.86 }
  - { letter: L, color: vehicle-blue, from: south-east, to: north }
  - { letter: D, color: vehicle-green, from: south-west, to: north }
steps:
  - letters: [S]
    movement: clear
    caption: "Il veicolo S non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [B]
    movement: clear
    caption: "Il veicolo S è passato, e ora il veicolo B ha la destra libera."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L aspettava il veicolo B, che veniva da destra: ora può passare."
  - letters: [D]
    movement: clear
    caption: "Il veicolo D è l’ultimo, perché aveva il veicolo L alla sua destra."
