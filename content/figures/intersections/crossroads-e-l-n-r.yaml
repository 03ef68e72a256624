arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: yellow, from: south, to: east }
  - { letter: E, color: white, from: west, to: east }
  - { letter: N, kind: truck, color: red, from: north, to: south, caption: AUTOCARRO }
  - { letter: R, kind: trolleybus, color: vehicle-blue, from: east, to: south, caption: FILOBUS, turnDepth: 0.3 }
