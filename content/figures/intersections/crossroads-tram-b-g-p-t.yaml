arms:
  north: { angle: 0, width: 310, line: give-way, sign: give-way }
  east: { angle: 90, width: 290 }
  south: { angle: 180, width: 310, line: give-way, sign: give-way }
  west: { angle: 270, width: 290 }
tracks:
  - { from: east, to: south }
  - { from: south, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: south, caption: TRAM }
  - { letter: G, color: red, from: west, to: east, lane: outer }
  - { letter: P, color: black, from: south, to: north, lane: outer, letterSide: left }
  - { letter: B, color: vehicle-blue, from: north, to: east, lane: inner, turnDepth: 0.33 }
