arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: black, from: east, to: west }
  - { letter: A, color: vehicle-green, from: south, to: west, lane: left, letterSide: left, turnDepth: 0.75 }
  - { letter: C, color: red, from: south, to: north }
  - { letter: D, color: vehicle-blue, from: west, to: east, letterSide: rear }
steps:
  - letters: [L]
    movement: clear
    caption: "Il veicolo L non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [A, C]
    movement: clear
    caption: "Il veicolo A e il veicolo C ora hanno la destra libera e passano insieme, perché non si incontrano."
  - letters: [D]
    movement: clear
    caption: "Il veicolo D è l’ultimo, perché aveva due veicoli alla sua destra."
