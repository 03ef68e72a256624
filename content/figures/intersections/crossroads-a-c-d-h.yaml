arms:
  north: { angle: 0, width: 320, median: true }
  east: { angle: 90 }
  south: { angle: 180, width: 320, median: true }
  west: { angle: 270 }
vehicles:
  - { letter: D, color: vehicle-blue, from: west, to: south }
  - { letter: C, kind: truck, color: red, from: north, to: south, lane: outer }
  - { letter: A, color: yellow, from: east, to: west }
  - { letter: H, color: white, from: south, to: north, lane: outer }
