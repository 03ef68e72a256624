arms:
  north: { angle: 0, width: 360 }
  east: { angle: 90, width: 330 }
  south: { angle: 180, width: 360 }
  west: { angle: 270, width: 330 }
vehicles:
  - { letter: R, color: yellow, from: east, to: west, lane: outer }
  - { letter: D, color: vehicle-blue, from: south, to: west, lane: inner, letterSide: left, turnDepth: 0.32 }
  - { letter: N, color: red, from: south, to: north, lane: outer }
  - { letter: B, color: black, from: north, to: east, lane: inner, advanceDistance: 256, turnDepth: 0.52 }
steps:
  - letters: [B]
    movement: advance
    caption: "Tutti devono aspettare qualcuno: il veicolo B, che per ora ha la destra libera, avanza fino al centro e si ferma."
  - letters: [R]
    movement: clear
    caption: "Il veicolo B si è fermato al centro, e ora il veicolo R ha la destra libera."
  - letters: [D, N]
    movement: clear
    caption: "Il veicolo D e il veicolo N ora hanno la destra libera e passano insieme, perché non si incontrano."
  - letters: [B]
    movement: clear
    caption: "Di fronte non arriva più nessuno, quindi il veicolo B completa la svolta a sinistra."
