arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: R, color: red, from: east, to: west }
  - { letter: A, color: vehicle-blue, from: south, to: north }
  - { letter: N, color: black, from: north, to: east }
