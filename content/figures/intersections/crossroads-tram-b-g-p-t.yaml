arms:
  north: { angle: 0, width: 310, line: give-way, sign: give-way }
  east: { angle: 90, width: 290 }
  south: { angle: 180, width: 310, line: give-way, sign: give-way }
  west: { angle: 270, width: 290 }
tracks:
  - { from: east, to: south }
  - { from: south, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: south, caption: TRAM, arrowLength: 0.62 }
  - { letter: G, color: red, from: west, to: east, lane: outer }
  - { letter: P, color: black, from: south, to: north, lane: outer, letterSide: left }
  - { letter: B, color: vehicle-blue, from: north, to: east, lane: inner, turnDepth: 0.33, arrowLength: 0.82 }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e non ha il segnale di dare precedenza, quindi parte per primo."
  - letters: [G]
    movement: clear
    caption: "Il veicolo G aspettava solo il tram, perché gli altri due hanno il segnale di dare precedenza."
  - letters: [P]
    movement: clear
    caption: "Restano i due veicoli con il segnale: passa il veicolo P, perché va diritto."
  - letters: [B]
    movement: clear
    caption: "Il veicolo B gira a sinistra per ultimo, perché doveva far passare il veicolo P, che veniva di fronte."
