arms:
  north: { angle: 0, width: 220, chamfer: [50, 100], line: stop }
  east: { angle: 90, width: 260, chamfer: [100, 50], line: stop, sign: mandatory-roundabout }
  south: { angle: 180, width: 220, chamfer: [50, 100], line: stop, sign: mandatory-roundabout }
  west: { angle: 270, width: 260, chamfer: [100, 50], line: stop }
centerMark: true
vehicles:
  - { letter: H, color: black, from: east, to: south, letterSide: left, turnDepth: 0.9 }
  - { letter: S, color: red, from: south, to: west, letterSide: left, turnDepth: 0.9 }
