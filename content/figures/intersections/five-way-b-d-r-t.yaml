arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: R, color: red, from: north, to: south-west }
  - { letter: B, color: yellow, from: east, to: south-west }
  - { letter: D, color: black, from: south-east, to: south-west }
  - { letter: T, color: vehicle-blue, from: south-west, to: east }
