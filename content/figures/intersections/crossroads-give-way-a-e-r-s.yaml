arms:
  north: { angle: 0 }
  east: { angle: 90, line: give-way, sign: give-way }
  south: { angle: 180 }
  west: { angle: 270, line: give-way, sign: give-way }
vehicles:
  - { letter: S, kind: truck-with-trailer, color: white, from: south, to: north, cabColor: black }
  - { letter: A, color: vehicle-blue, from: north, to: east, turnDepth: 0.4, lane: inner, arrowLength: 0.92 }
  - { letter: E, color: vehicle-green, from: west, to: east, letterSide: left, arrowLength: 1.15 }
  - { letter: R, kind: truck-with-trailer, color: red, from: east, to: south, letterSide: left, turnDepth: 0.6 }
steps:
  - letters: [S]
    movement: clear
    caption: "L’autotreno S non ha il segnale di dare precedenza e va diritto, quindi parte per primo."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A non ha il segnale e di fronte non arriva più nessuno, quindi gira a sinistra."
  - letters: [E]
    movement: clear
    caption: "Restano i due veicoli con il segnale: passa il veicolo E, perché va diritto."
  - letters: [R]
    movement: clear
    caption: "L’autotreno R gira a sinistra per ultimo, perché doveva far passare il veicolo E, che veniva di fronte."
