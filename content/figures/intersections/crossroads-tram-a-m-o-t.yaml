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
  - letter: M
    kind: bicycle
    color: orange
    from: east
    to: west
    lane: outer
    letterSide: rear
    callout: pictograms/two-wheeler-rider
  - { letter: A, color: yellow, from: west, to: north, lane: outer, turnDepth: 0.7, advanceDistance: 288 }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e qui non ci sono segnali, quindi ha la precedenza."
  - letters: [A]
    movement: advance
    caption: "Tutti devono aspettare qualcuno: il veicolo A, che per ora ha la destra libera, avanza fino al centro e si ferma."
  - letters: [O]
    movement: clear
    caption: "Il veicolo A si è fermato al centro, e ora il veicolo O ha la destra libera."
  - letters: [M]
    movement: clear
    caption: "Il veicolo M ora ha la destra libera e va diritto, quindi passa prima del veicolo A."
  - letters: [A]
    movement: clear
    caption: "Di fronte non arriva più nessuno, quindi il veicolo A completa la svolta a sinistra."
