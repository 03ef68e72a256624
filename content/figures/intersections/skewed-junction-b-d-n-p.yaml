arms:
  east: { angle: 90, width: 244 }
  south-west: { angle: 225, width: 210, offset: 115 }
  west: { angle: 270, width: 200, offset: -22 }
  north-west: { angle: 315, width: 210, offset: -110 }
vehicles:
  - { letter: D, color: vehicle-blue, from: south-west, to: east }
  - { letter: P, color: yellow, from: west, to: east }
  - { letter: B, color: black, from: north-west, to: south-west, letterSide: left }
  - { letter: N, color: red, from: east, to: west }
