arms:
  north: { angle: 0, width: 276 }
  east: { angle: 90, width: 276 }
  south: { angle: 180, width: 276 }
  west: { angle: 270, width: 276 }
vehicles:
  - { letter: R, color: red, from: east, to: west, lane: outer }
  - { letter: A, color: vehicle-blue, from: south, to: north, lane: outer }
  - { letter: N, color: black, from: north, to: east, turnDepth: 0.8, advanceDistance: 256 }
steps:
  - letters: [N]
    movement: advance
    caption: "Tutti devono aspettare qualcuno: il veicolo N, che per ora ha la destra libera, avanza fino al centro e si ferma."
  - letters: [R]
    movement: clear
    caption: "Il veicolo N si è fermato al centro, e ora il veicolo R ha la destra libera."
  - letters: [A]
    movement: clear
    caption: "Il veicolo A ora ha la destra libera e va diritto, quindi passa prima del veicolo N."
  - letters: [N]
    movement: clear
    caption: "Di fronte non arriva più nessuno, quindi il veicolo N completa la svolta a sinistra."
