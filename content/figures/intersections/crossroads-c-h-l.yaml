arms:
  north: { angle: 349, width: 210 }
  east: { angle: 90, width: 260 }
  south: { angle: 171, width: 210 }
  west: { angle: 270, width: 260 }
vehicles:
  - { letter: L, color: vehicle-blue, from: west, to: east }
  - { letter: C, color: yellow, from: north, to: east }
  - { letter: H, color: red, from: east, to: south, lane: inner }
