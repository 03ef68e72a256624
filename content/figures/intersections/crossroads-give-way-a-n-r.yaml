arms:
  north: { angle: 0 }
  east: { angle: 90, line: give-way, sign: give-way }
  south: { angle: 180 }
  west: { angle: 270, line: give-way, sign: give-way }
vehicles:
  - { letter: N, color: vehicle-green, from: south, to: west }
  - { letter: A, color: red, from: east, to: west, letterSide: left, arrowLength: 0.5 }
  - { letter: R, color: black, from: west, to: north, letterSide: rear }
steps:
  - letters: [N]
    movement: clear
    caption: "Il veicolo N parte per primo, perché gli altri due hanno il segnale di dare precedenza."
  - letters: [A]
    movement: clear
    caption: "Restano i due veicoli con il segnale: passa il veicolo A, perché va diritto."
  - letters: [R]
    movement: clear
    caption: "Il veicolo R gira a sinistra per ultimo, perché doveva far passare il veicolo A, che veniva di fronte."
