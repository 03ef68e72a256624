arms:
  east: { angle: 90 }
  south: { angle: 180 }
  west: { angle: 270 }
tracks:
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: west, to: east, caption: TRAM }
  - { letter: P, color: red, from: east, to: south }
  - { letter: M, kind: bus, color: vehicle-blue, from: south, to: west, caption: AUTOBUS }
