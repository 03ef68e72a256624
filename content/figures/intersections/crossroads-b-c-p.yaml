arms:
  north: { angle: 0, width: 320, median: true }
  east: { angle: 90, width: 270 }
  south: { angle: 180, width: 320, median: true }
  west: { angle: 270, width: 270 }
vehicles:
  - { letter: P, color: vehicle-blue, from: west, to: north, lane: inner, turnDepth: 0.45 }
  - { letter: B, color: red, from: north, to: south, lane: outer, arrowLength: 0.42 }
  - { letter: C, color: yellow, from: east, to: south, lane: inner, turnDepth: 0.45 }
steps:
  - letters: [P]
    movement: clear
    caption: "Il veicolo P ha la destra libera e, girando a sinistra, non incontra il veicolo C."
  - letters: [B]
    movement: clear
    caption: "Il veicolo P è passato, e ora il veicolo B ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo B alla sua destra."
