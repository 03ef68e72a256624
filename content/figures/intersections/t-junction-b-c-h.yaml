arms:
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: B, kind: bus, color: red, from: east, to: west, caption: AUTOBUS, arrowLength: 0.42 }
  - { letter: H, kind: bus, color: vehicle-blue, from: south, to: west, caption: AUTOBUS }
  - { letter: C, color: yellow, from: west, to: east, arrowLength: 0.36 }
steps:
  - letters: [B]
    movement: clear
    caption: "L’autobus B parte per primo perché ha la destra libera, non perché è un autobus."
  - letters: [H]
    movement: clear
    caption: "L’autobus B è passato, e ora l’autobus H ha la destra libera."
  - letters: [C]
    movement: clear
    caption: "Il veicolo C è l’ultimo, perché aveva l’autobus H alla sua destra."
