arms:
  north: { angle: 0, width: 250 }
  east: { angle: 90, width: 250 }
  south: { angle: 180, width: 250 }
  west: { angle: 270, width: 250 }
centerMark: true
vehicles:
  - { letter: N, color: black, from: south, to: west, lane: inner, stage: completed, turnDepth: 0.38 }
  - { letter: A, color: red, from: north, to: east, lane: inner, stage: completed, turnDepth: 0.38 }
