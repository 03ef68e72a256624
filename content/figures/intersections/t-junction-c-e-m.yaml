arms:
  east: { angle: 90 }
  south: { angle: 199 }
  west: { angle: 270 }
vehicles:
  - { letter: E, color: yellow, from: west, to: south }
  - { letter: C, color: red, from: east, to: south }
  - { letter: M, color: vehicle-blue, from: south, to: west }
