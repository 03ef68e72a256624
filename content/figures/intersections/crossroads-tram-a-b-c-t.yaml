arms:
  north: { angle: 0, width: 220 }
  east: { angle: 90, width: 330 }
  south: { angle: 180, width: 220 }
  west: { angle: 270, width: 330 }
tracks:
  - { from: east, to: west }
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: west, caption: TRAM, letterSide: left }
  - { letter: B, color: yellow, from: west, to: east, lane: outer, arrowLength: 0.44 }
  - { letter: A, color: black, from: north, to: south }
  - { letter: C, kind: truck-with-trailer, color: red, from: east, to: west, lane: outer }
steps:
  - letters: [B, T]
    movement: clear
    caption: "Il tram T ha la precedenza, e il veicolo B passa insieme al tram perché ha la destra libera e non lo incontra."
  - letters: [A]
    movement: clear
    caption: "Il tram e il veicolo B sono passati, e ora il veicolo A ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "L’autotreno C è l’ultimo, perché aveva il veicolo A alla sua destra."
