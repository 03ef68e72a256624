other-dangers:
  picture: "2fece91e9e82"
  name: "Altri pericoli"
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è un punto esclamativo nero."
  meaning: "Avvisa di un pericolo che non ha un segnale suo. Di solito un pannello sotto spiega di quale pericolo si tratta."
