arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: yellow, from: south, to: east, arrowLength: 1.1 }
  - { letter: E, color: white, from: west, to: east, arrowLength: 0.2 }
  - { letter: N, kind: truck, color: red, from: north, to: south, caption: AUTOCARRO, arrowLength: 0.44 }
  - { letter: R, kind: trolleybus, color: vehicle-blue, from: east, to: south, caption: FILOBUS, turnDepth: 0.3 }
steps:
  - letters: [L]
    movement: clear
    caption: "Il veicolo L gira a destra e non incontra il filobus R, quindi parte per primo."
  - letters: [E]
    movement: clear
    caption: "Il veicolo L è passato, e ora il veicolo E ha la destra libera."
  - letters: [N]
    movement: clear
    caption: "L’autocarro N aspettava il veicolo E, che veniva da destra: ora può passare."
  - letters: [R]
    movement: clear
    caption: "Il filobus R non ha la precedenza del tram: è l’ultimo, perché aveva l’autocarro N a destra."
