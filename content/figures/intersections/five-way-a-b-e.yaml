arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: A, color: vehicle-blue, from: west, to: north, letterSide: left, turnDepth: 0.4 }
  - { letter: E, color: red, from: north, to: south-west }
  - { letter: B, color: yellow, from: east, to: south-west, turnDepth: 0.4 }
