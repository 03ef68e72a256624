arms:
  north: { angle: 0, width: 310 }
  east: { angle: 90, width: 370 }
  west: { angle: 270, width: 370 }
tracks:
  - { from: east, to: west }
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: west, caption: TRAM }
  - { letter: L, color: vehicle-blue, from: west, to: north, arrowLength: 0.94 }
  - { letter: A, color: yellow, from: north, to: west, lane: outer }
  - { letter: C, color: red, from: north, to: east, lane: inner, letterSide: left }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e qui non ci sono segnali, quindi ha la precedenza."
  - letters: [A, L]
    movement: clear
    caption: "Dopo il tram, il veicolo A e il veicolo L passano insieme, perché non si incontrano."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva il veicolo L alla sua destra."
