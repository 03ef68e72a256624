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
