arms:
  north: { angle: 0, width: 340, median: true }
  east: { angle: 90, width: 270 }
  south: { angle: 180, width: 340, median: true }
  west: { angle: 270, width: 270 }
vehicles:
  - { letter: D, color: red, from: west, to: north, lane: inner, turnDepth: 0.45 }
  - { letter: E, color: vehicle-green, from: north, to: south, lane: outer }
  - { letter: S, color: yellow, from: north, to: east, lane: inner, letterSide: left }
  - { letter: A, color: vehicle-blue, from: east, to: south, lane: inner, turnDepth: 0.45 }
