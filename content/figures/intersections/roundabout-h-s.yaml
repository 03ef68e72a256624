arms:
  north: { angle: 0, width: 250, chamfer: [50, 100], line: stop }
  east: { angle: 90, width: 270, chamfer: [100, 50], line: stop, sign: mandatory-roundabout }
  south: { angle: 180, width: 250, chamfer: [50, 100], line: stop, sign: mandatory-roundabout }
  west: { angle: 270, width: 270, chamfer: [100, 50], line: stop }
centerMark: true
# H passes around the centre mark; S turns before it.
vehicles:
  - { letter: S, color: red, from: south, to: west, letterSide: left, turnDepth: 0.42, arrowLength: 0.8 }
  - { letter: H, color: black, from: east, to: south, letterSide: left, turnDepth: 1.08, arrowLength: 0.78 }
