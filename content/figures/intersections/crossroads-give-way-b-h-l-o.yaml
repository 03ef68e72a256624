arms:
  north: { angle: 0, line: give-way, sign: give-way }
  east: { angle: 90 }
  south: { angle: 160, line: give-way, sign: give-way }
  west: { angle: 270 }
vehicles:
  - { letter: L, color: vehicle-blue, from: east, to: west }
  - { letter: H, color: yellow, from: west, to: east }
  - { letter: B, color: red, from: north, to: west, letterSide: left }
  - { letter: O, color: vehicle-green, from: south, to: west, letterSide: left }
