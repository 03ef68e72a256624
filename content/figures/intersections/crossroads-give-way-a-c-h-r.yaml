arms:
  north: { angle: 0, width: 260 }
  east: { angle: 90, width: 260, line: give-way, sign: give-way }
  south: { angle: 180, offset: 15, line: give-way, sign: give-way }
  west: { angle: 270, width: 260 }
edgeLine: { from: west, to: north }
vehicles:
  - { letter: C, kind: truck-with-trailer, color: white, from: west, to: north, cabColor: black }
  - { letter: R, color: vehicle-green, from: north, to: east, turnDepth: 0.42, lane: inner }
  - { letter: A, color: red, from: east, to: west, letterSide: left }
  - { letter: H, color: vehicle-blue, from: south, to: west, letterSide: left, turnDepth: 0.42 }
