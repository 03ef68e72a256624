arms:
  east: { angle: 90, width: 200 }
  south-east: { angle: 135, width: 180, offset: 20 }
  west: { angle: 270, width: 200 }
  north-west: { angle: 315, width: 180, offset: -20 }
vehicles:
  - { letter: R, color: vehicle-blue, from: west, to: east }
  - { letter: A, color: yellow, from: north-west, to: south-east, letterSide: left }
  - { letter: T, color: red, from: east, to: south-east, turnDepth: 0.44 }
