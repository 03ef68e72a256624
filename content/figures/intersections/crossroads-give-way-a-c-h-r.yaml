arms:
  north: { angle: 0, width: 260 }
  east: { angle: 90, width: 260, line: give-way, sign: give-way }
  south: { angle: 180, offset: 15, line: give-way, sign: give-way }
  west: { angle: 270, width: 260 }
edgeLine: { from: west, to: north }
vehicles:
  - { letter: C, kind: truck-with-trailer, color: white, from: west, to: north, cabColor: black }
  - { letter: R, color: vehicle-green, from: north, to: east, turnDepth: 0.42, lane: inner }
  - { letter: A, color: red, from: east, to: west, letterSide: left, arrowLength: 1.12 }
  - { letter: H, color: vehicle-blue, from: south, to: west, letterSide: left, turnDepth: 0.42, arrowLength: 0.92 }
steps:
  - letters: [C]
    movement: clear
    caption: "L’autotreno C parte per primo, perché è sulla strada con precedenza e si trova alla destra del veicolo R."
  - letters: [R]
    movement: clear
    caption: "Anche il veicolo R è sulla strada con precedenza, quindi passa prima di chi ha il segnale di dare precedenza."
  - letters: [A]
    movement: clear
    caption: "Restano i due veicoli con il segnale: passa il veicolo A, che ora ha la destra libera."
  - letters: [H]
    movement: clear
    caption: "Il veicolo H è l’ultimo, perché ha il segnale di dare precedenza e aveva il veicolo A a destra."
