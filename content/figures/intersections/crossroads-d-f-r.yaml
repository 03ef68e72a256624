arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: R, color: yellow, from: west, to: east, arrowLength: 0.21 }
  - { letter: D, kind: truck, color: red, from: north, to: south, caption: AUTOCARRO, arrowLength: 0.5 }
  - letter: F
    kind: trolleybus
    color: vehicle-blue
    from: east
    to: south
    caption: FILOBUS
    turnDepth: 0.3
    arrowLength: 0.9
steps:
  - letters: [R]
    movement: clear
    caption: "Il veicolo R non ha nessuno alla sua destra, quindi parte per primo."
  - letters: [D]
    movement: clear
    caption: "Il veicolo R è passato, e ora l’autocarro D ha la destra libera."
  - letters: [F]
    movement: clear
    caption: "Il filobus F non ha la precedenza del tram: è l’ultimo, perché aveva l’autocarro D a destra."
