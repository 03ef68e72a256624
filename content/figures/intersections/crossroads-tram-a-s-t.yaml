arms:
  north: { angle: 0, width: 280 }
  east: { angle: 90 }
  south: { angle: 180, width: 280 }
  west: { angle: 270 }
tracks:
  - { from: north, to: south }
  - { from: south, to: north }
vehicles:
  - { letter: T, kind: tram, color: green, from: north, to: south, caption: TRAM, arrowLength: 0.3 }
  - { letter: A, color: yellow, from: west, to: east, arrowLength: 0.1 }
  - { letter: S, kind: truck-with-trailer, color: red, from: east, to: south, turnDepth: 0.7 }
steps:
  - letters: [T]
    movement: clear
    caption: "Il tram T viaggia su rotaie e qui non ci sono segnali, quindi ha la precedenza."
  - letters: [A]
    movement: clear
    caption: "Il tram è passato, e il veicolo A va diritto con la destra libera."
  - letters: [S]
    movement: clear
    caption: "L’autotreno S gira a sinistra per ultimo, perché doveva far passare il veicolo A, che veniva di fronte."
