arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: H, color: red, from: north, to: west }
  - { letter: D, color: vehicle-blue, from: east, to: west }
  - { letter: B, color: vehicle-green, from: south, to: west }
  - { letter: L, color: yellow, from: west, to: east }
