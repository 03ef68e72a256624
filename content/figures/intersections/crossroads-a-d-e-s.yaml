arms:
  north: { angle: 0, width: 340, median: true }
  east: { angle: 90, width: 270 }
  south: { angle: 180, width: 340, median: true }
  west: { angle: 270, width: 270 }
vehicles:
  - { letter: D, color: red, from: west, to: north, lane: inner, turnDepth: 0.45 }
  - { letter: E, color: vehicle-green, from: north, to: south, lane: outer, arrowLength: 0.44 }
  - { letter: S, color: yellow, from: north, to: east, lane: inner, letterSide: left }
  - { letter: A, color: vehicle-blue, from: east, to: south, lane: inner, turnDepth: 0.45 }
steps:
  - letters: [D]
    movement: clear
    caption: "Il veicolo D ha la destra libera e, girando a sinistra, non incontra il veicolo A."
  - letters: [E, S]
    movement: clear
    caption: "Il veicolo E e il veicolo S ora hanno la destra libera e passano insieme, perché non si incontrano."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A è l’ultimo, perché aveva due veicoli alla sua destra."
