arms:
  north: { angle: 0 }
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: black, from: east, to: west }
  - { letter: A, color: vehicle-green, from: south, to: west, lane: left, letterSide: left, turnDepth: 0.75 }
  - { letter: C, color: red, from: south, to: north }
  - { letter: D, color: vehicle-blue, from: west, to: east, letterSide: rear }
