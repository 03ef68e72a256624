arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: A, color: yellow, from: west, to: north, letterSide: left, turnDepth: 0.4 }
  - { letter: E, color: red, from: north, to: south-west }
  - { letter: V, color: vehicle-blue, from: east, to: south-west, turnDepth: 0.4 }
  - { letter: H, color: vehicle-green, from: south-east, to: south-west, turnDepth: 0.48 }
  - { letter: C, color: black, from: south-west, to: east }
