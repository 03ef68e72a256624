arms:
  north: { angle: 0, width: 210 }
  east: { angle: 90, width: 190 }
  south-east: { angle: 152, width: 185, offset: 15 }
  south-west: { angle: 222, width: 190, offset: 35 }
  west: { angle: 270, width: 190 }
vehicles:
  - { letter: H, color: red, from: north, to: west }
  - { letter: D, color: yellow, from: east, to: west }
  - { letter: B, color: vehicle-blue, from: west, to: north }
