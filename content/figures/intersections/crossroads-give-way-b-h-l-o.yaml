arms:
  north: { angle: 0, line: give-way, sign: give-way }
  east: { angle: 90 }
  south: { angle: 160, line: give-way, sign: give-way }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: vehicle-blue, from: east, to: west, arrowLength: 0.42 }
  - { letter: H, color: yellow, from: west, to: east }
  - { letter: B, color: red, from: north, to: west, letterSide: left }
  - { letter: O, color: vehicle-green, from: south, to: west, letterSide: left }
steps:
  - letters: [H, L]
    movement: clear
    caption: "Il veicolo H e il veicolo L non hanno il segnale di dare precedenza e non si incontrano, quindi passano insieme."
  - letters: [B]
    movement: clear
    caption: "Restano i due veicoli con il segnale: passa il veicolo B, perché gira a destra."
  - letters: [O]
    movement: clear
    caption: "Il veicolo O gira a sinistra per ultimo, perché doveva far passare il veicolo B, che veniva di fronte."
