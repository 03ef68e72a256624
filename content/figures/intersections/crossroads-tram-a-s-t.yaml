arms:
  north: { angle: 0, width: 280 }
  east: { angle: 90 }
  south: { angle: 180, width: 280 }
  west: { angle: 270 }
tracks:
  - { from: north, to: south }
  - { from: south, to: north }
vehicles:
  - { letter: T, kind: tram, color: green, from: north, to: south, caption: TRAM }
  - { letter: A, color: yellow, from: west, to: east }
  - { letter: S, kind: truck-with-trailer, color: red, from: east, to: south }
