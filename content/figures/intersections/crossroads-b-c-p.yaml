arms:
  north: { angle: 0, width: 320, median: true }
  east: { angle: 90, width: 270 }
  south: { angle: 180, width: 320, median: true }
  west: { angle: 270, width: 270 }
vehicles:
  - { letter: P, color: vehicle-blue, from: west, to: north, lane: inner, turnDepth: 0.45 }
  - { letter: B, color: red, from: north, to: south, lane: outer }
  - { letter: C, color: yellow, from: east, to: south, lane: inner, turnDepth: 0.45 }
