arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: P, color: red, from: south, to: east }
  - { letter: D, color: yellow, from: west, to: east, arrowLength: 0.26 }
  - { letter: B, color: vehicle-green, from: north, to: east, lane: inner }
  - { letter: L, color: vehicle-blue, from: east, to: west }
steps:
  - letters: [P]
    movement: clear
    caption: "Il veicolo P gira a destra e non incontra il veicolo L, quindi parte per primo."
  - letters: [D]
    movement: clear
    caption: "Il veicolo P è passato, e ora il veicolo D ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B aspettava il veicolo D, che veniva da destra: ora può passare."
  - letters: [L]
    movement: clear
    caption: "Il veicolo L è l’ultimo, perché aveva il veicolo B alla sua destra."
