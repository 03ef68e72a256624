arms:
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
vehicles:
  - { letter: B, kind: bus, color: red, from: east, to: west, caption: AUTOBUS }
  - { letter: H, kind: bus, color: vehicle-blue, from: south, to: west, caption: AUTOBUS }
  - { letter: C, color: yellow, from: west, to: east }
