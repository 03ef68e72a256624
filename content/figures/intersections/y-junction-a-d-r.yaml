arms:
  east: { angle: 90, width: 220 }
  west: { angle: 258, width: 210, offset: 5 }
  north-west: { angle: 311, width: 225, offset: -56 }
vehicles:
  - { letter: R, color: vehicle-blue, from: west, to: east }
  - letter: D
    kind: truck-with-trailer
    color: red
    from: north-west
    to: east
    caption: VEICOLO ECCEZIONALE
  - { letter: A, color: yellow, from: east, to: west }
