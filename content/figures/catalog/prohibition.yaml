speed-limit-80:
  picture: "419ee8bb4965"
  name: "Limite massimo di 80 km/h"
  description: "Disco bianco con bordo rosso. Al centro c’è il numero 80 in nero."
  meaning: "Da questo punto non puoi superare gli 80 km/h. Puoi andare più piano, se non intralci il traffico."
