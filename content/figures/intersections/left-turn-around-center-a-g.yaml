arms:
  north: { angle: 0, width: 250 }
  east: { angle: 90, width: 250 }
  south: { angle: 180, width: 250 }
  west: { angle: 270, width: 250 }
centerMark: true
vehicles:
  - { letter: A, color: black, from: south, to: west, stage: completed, turnDepth: 0.92 }
  - { letter: G, color: red, from: north, to: east, stage: completed, turnDepth: 0.92 }
