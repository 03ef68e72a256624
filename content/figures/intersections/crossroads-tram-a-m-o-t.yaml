arms:
  north: { angle: 0, width: 220 }
  east: { angle: 90, width: 330 }
  south: { angle: 180, width: 220 }
  west: { angle: 270, width: 330 }
tracks:
  - { from: east, to: west }
  - { from: west, to: east }
vehicles:
  - { letter: T, kind: tram, color: green, from: east, to: west, caption: TRAM, letterSide: left }
  - { letter: O, color: black, from: north, to: south }
  - letter: M
    kind: bicycle
    color: black
    from: east
    to: west
    lane: outer
    letterSide: rear
    callout: pictograms/two-wheeler-rider
  - { letter: A, color: yellow, from: west, to: north, lane: outer }
