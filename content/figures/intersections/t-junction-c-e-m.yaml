arms:
  east: { angle: 90 }
  south: { angle: 199 }
  west: { angle: 270 }
vehicles:
  - { letter: E, color: yellow, from: west, to: south, arrowLength: 1.1 }
  - { letter: C, color: red, from: east, to: south, arrowLength: 0.66 }
  - { letter: M, color: vehicle-blue, from: south, to: west, arrowLength: 0.94 }
steps:
  - letters: [E]
    movement: clear
    caption: "Il veicolo E gira a destra e non incontra il veicolo M, quindi parte per primo."
  - letters: [C]
    movement: clear
    caption: "Il veicolo E, che veniva di fronte, è passato, e ora il veicolo C può girare a sinistra."
  - letters: [M]
    movement: clear
    caption: "Il veicolo M è l’ultimo, perché aveva il veicolo C alla sua destra."
