arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: H, color: red, from: north, to: west }
  - { letter: D, color: vehicle-blue, from: east, to: west, arrowLength: 0.27 }
  - { letter: B, color: vehicle-green, from: south, to: west }
  - { letter: L, color: yellow, from: west, to: east }
steps:
  - letters: [H]
    movement: clear
    caption: "Il veicolo H gira a destra e non incontra il veicolo L, quindi parte per primo."
  - letters: [D]
    movement: clear
    caption: "Il veicolo H è passato, e ora il veicolo D ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B aspettava il veicolo D, che veniva da destra: ora può passare."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L è l’ultimo, perché aveva il veicolo B alla sua destra."
