arms:
  north: { angle: 0, width: 310 }
  east: { angle: 90, width: 370 }
  west: { angle: 270, width: 370 }
tracks:
  - { from: east, to: west }
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: west, caption: TRAM }
  - { letter: L, color: vehicle-blue, from: west, to: north }
  - { letter: A, color: yellow, from: north, to: west, lane: outer }
  - { letter: C, color: red, from: north, to: east, lane: inner, letterSide: left }
