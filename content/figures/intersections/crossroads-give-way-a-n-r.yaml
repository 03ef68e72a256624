arms:
  north: { angle: 0 }
  east: { angle: 90, line: give-way, sign: give-way }
  south: { angle: 180 }
  west: { angle: 270, line: give-way, sign: give-way }
vehicles:
  - { letter: N, color: vehicle-green, from: south, to: west }
  - { letter: A, color: red, from: east, to: west, letterSide: left }
  - { letter: R, color: black, from: west, to: north, letterSide: rear }
