arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: R, color: red, from: north, to: south-west }
  - { letter: B, color: yellow, from: east, to: south-west }
  - { letter: D, color: black, from: south-east, to: south-west }
  - { letter: T, color: vehicle-blue, from: south-west, to: east }
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [B]
    movement: clear
    caption: "Il veicolo R è passato, e ora il veicolo B ha la destra libera."
  - letters: [D]
    movement: clear
    caption: "Il veicolo D aspettava il veicolo B, che veniva da destra: ora può passare."
  - letters: [T]
    movement: clear
    caption: "Il veicolo T è l’ultimo, perché aveva il veicolo D alla sua destra."
