arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: R, color: yellow, from: east, to: south-west }
  - { letter: A, color: vehicle-blue, from: south-east, to: south-west }
  - { letter: C, color: red, from: south-west, to: east }
