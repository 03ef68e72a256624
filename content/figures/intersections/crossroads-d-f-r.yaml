arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: R, color: yellow, from: west, to: east }
  - { letter: D, kind: truck, color: red, from: north, to: south, caption: AUTOCARRO }
  - { letter: F, kind: trolleybus, color: vehicle-blue, from: east, to: south, caption: FILOBUS, turnDepth: 0.3 }
