arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: P, color: red, from: south, to: east }
  - { letter: D, color: yellow, from: west, to: east }
  - { letter: B, color: vehicle-green, from: north, to: east, lane: inner }
  - { letter: L, color: vehicle-blue, from: east, to: west }
