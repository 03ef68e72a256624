arms:
  north: { angle: 0, width: 320, median: true }
  east: { angle: 90 }
  south: { angle: 180, width: 320, median: true }
  west: { angle: 270 }
vehicles:
  - { letter: D, color: vehicle-blue, from: west, to: south, arrowLength: 1.1 }
  - { letter: C, kind: truck, color: red, from: north, to: south, lane: outer, arrowLength: 0.36 }
  - { letter: A, color: yellow, from: east, to: west, arrowLength: 0.26 }
  - { letter: H, color: white, from: south, to: north, lane: outer, arrowLength: 0.54 }
steps:
  - letters: [D]
    movement: clear
    caption: "Il veicolo D gira a destra e non incontra il veicolo H, quindi parte per primo."
  - letters: [C]
    movement: clear
    caption: "Il veicolo D è passato, e ora l’autocarro C ha la destra libera."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A aspettava l’autocarro C, che veniva da destra: ora può passare."
  - letters: [H]
    movement: clear
    caption: "Il veicolo H è l’ultimo, perché aveva il veicolo A alla sua destra."
