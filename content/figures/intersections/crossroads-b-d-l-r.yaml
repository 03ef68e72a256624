arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: R, color: vehicle-green, from: east, to: west }
  - { letter: D, color: vehicle-blue, from: south, to: north }
  - { letter: B, kind: truck, color: red, from: west, to: east }
  - { letter: L, color: black, from: west, to: east, stage: departing }
steps:
  - letters: [L, R]
    movement: clear
    caption: "Il veicolo L ha già superato l’incrocio, e il veicolo R parte perché ha la destra libera."
  - letters: [D]
    movement: clear
    caption: "Il veicolo R è passato, e ora il veicolo D ha la destra libera."
  - letters: [B]
    movement: clear
    caption: "L’autocarro B è l’ultimo, perché aveva il veicolo D alla sua destra."
