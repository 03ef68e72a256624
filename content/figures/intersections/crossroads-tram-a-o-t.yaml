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
  - { letter: O, color: black, from: north, to: south }
  - { letter: A, kind: truck-with-trailer, color: red, from: east, to: west, lane: outer }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e qui non ci sono segnali, quindi ha la precedenza."
  - letters: [O]
    movement: clear
    caption: "Il tram è passato, e il veicolo O non ha nessuno alla sua destra."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A non poteva passare insieme al tram, perché aveva il veicolo O alla sua destra."
