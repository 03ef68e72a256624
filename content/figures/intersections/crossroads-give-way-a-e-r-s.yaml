arms:
  north: { angle: 0 }
  east: { angle: 90, line: give-way, sign: give-way }
  south: { angle: 180 }
  west: { angle: 270, line: give-way, sign: give-way }
vehicles:
  - { letter: S, kind: truck-with-trailer, color: white, from: south, to: north, cabColor: black }
  - { letter: A, color: vehicle-blue, from: north, to: east, turnDepth: 0.4, lane: inner }
  - { letter: E, color: vehicle-green, from: west, to: east, letterSide: left }
  - letter: R
    kind: truck-with-trailer
    color: red
    from: east
    to: south
    letterSide: left
    turnDepth: 0.6
