arms:
  north: { angle: 0, width: 300 }
  east: { angle: 90, width: 250 }
  south: { angle: 180, width: 300 }
  west: { angle: 270, width: 250 }
vehicles:
  - { letter: R, color: yellow, from: east, to: west }
  - { letter: D, color: vehicle-blue, from: south, to: west, lane: inner, letterSide: left }
  - { letter: N, color: red, from: south, to: north, lane: outer }
  - { letter: B, color: black, from: north, to: east, lane: inner }
