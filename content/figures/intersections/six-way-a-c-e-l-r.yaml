arms:
  north-east: { angle: 52, width: 180, offset: 55 }
  east: { angle: 90 }
  south-east: { angle: 138, width: 185 }
  south-west: { angle: 198, width: 190, offset: -105 }
  west: { angle: 270 }
  north-west: { angle: 325, width: 180, offset: 30 }
vehicles:
  - { letter: C, color: vehicle-blue, from: south-east, to: south-west, letterSide: left, turnDepth: 0.52 }
  - { letter: A, color: red, from: south-west, to: east, turnDepth: 0.55 }
  - { letter: L, color: black, from: north-west, to: east, letterSide: left, turnDepth: 0.35 }
  - { letter: R, kind: truck, color: yellow, from: north-east, to: west, letterSide: left, turnDepth: 0.25 }
  - { letter: E, color: vehicle-green, from: east, to: west }
