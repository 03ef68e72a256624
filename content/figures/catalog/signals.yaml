vehicle-traffic-light:
  picture: "d603ba63c215"
  name: "Semaforo per veicoli"
  aliases: ["semaforo"]
  description: "Semaforo con tre luci rotonde in verticale: rossa in alto, gialla al centro, verde in basso."
  meaning: "Con il rosso fermati; con il verde passa, se puoi liberare l’incrocio. Con il giallo fisso fermati, se puoi farlo in sicurezza. Se il giallo lampeggia o il semaforo è spento, passa con molta prudenza."

flashing-red-lights:
  picture: "88e2b21073ca"
  name: "Luci rosse lampeggianti"
  aliases: ["semaforo del passaggio a livello"]
  description: "Due luci rosse su dischi neri, affiancate ai lati di un palo: quella di sinistra è accesa, quella di destra è spenta."
  meaning: "Quando lampeggiano devi fermarti. Le trovi ai passaggi a livello senza barriere o con semibarriere, ai ponti mobili e agli imbarchi dei traghetti."

reversible-lane-signals:
  picture: "0555e0847c4a"
  name: "Semafori per corsie reversibili"
  description: "In A, tre luci affiancate: una X rossa, una freccia verde verso il basso e una freccia gialla inclinata in basso a destra. In B, un portale sopra quattro corsie mostra, da sinistra, la X rossa, la freccia gialla e due frecce verdi."
  meaning: "Puoi usare la corsia sotto la freccia verde, non quella sotto la X rossa. Se la freccia gialla lampeggia, lascia la tua corsia e spostati dove indica."

lane-traffic-lights:
  picture: "609416244744"
  name: "Semafori di corsia"
  aliases: ["semaforo con le frecce"]
  description: "Tre semafori, ognuno con una freccia rossa, una gialla e una verde su fondo nero. Nel primo le frecce puntano in alto, nel secondo a destra, nel terzo in alto e a sinistra."
  meaning: "Valgono per tutti i veicoli che vanno nella direzione della freccia. I colori hanno lo stesso significato del semaforo normale: con il verde puoi andare solo dove indica la freccia."

public-transport-traffic-light:
  picture: "044828d56f96"
  name: "Semaforo per il trasporto pubblico"
  aliases: ["semaforo del tram", "semaforo degli autobus"]
  description: "Semaforo con tre luci su fondo nero: una barra bianca orizzontale in alto, un triangolo giallo al centro, una barra bianca verticale in basso."
  meaning: "Vale solo per i mezzi pubblici di linea, come autobus, filobus e tram. La barra orizzontale li ferma, quella verticale li fa passare e il triangolo equivale al giallo."

pedestrian-traffic-light:
  picture: "eb17dc5a1144"
  name: "Semaforo pedonale"
  aliases: ["semaforo per pedoni"]
  description: "Semaforo con tre sagome di persona su fondo nero: rossa e ferma in alto, gialla e ferma al centro, verde e in cammino in basso."
  meaning: "Regola l’attraversamento dei pedoni. A piedi, con il rosso aspetti e con il verde attraversi; con il giallo, se sei già sulla strada, finisci in fretta di attraversare."

bicycle-traffic-light:
  picture: "6236c8137f5d"
  name: "Semaforo per biciclette"
  description: "Semaforo con tre sagome di bicicletta su fondo nero: rossa in alto, gialla al centro, verde in basso."
  meaning: "Vale solo per chi va in bicicletta e si trova dove una pista ciclabile attraversa la strada. Con il rosso ti fermi, con il verde passi, con il giallo liberi subito l’incrocio."

flashing-yellow-lights:
  picture: "95e50c5f48b6"
  name: "Luci gialle lampeggianti"
  aliases: ["semaforo giallo lampeggiante"]
  description: "Tre luci rotonde: la A è tutta gialla, la B ha la sagoma gialla di una persona che cammina su fondo nero, la C una bicicletta gialla su fondo nero."
  meaning: "La luce A segnala un pericolo: rallenta e fai attenzione. Le luci B e C stanno accanto al semaforo: quando giri a destra, lascia passare i pedoni (B) o le biciclette (C)."

green-wave-signal:
  picture: "04a66f4cbf24"
  name: "Semaforo di onda verde"
  description: "Tre luci rotonde nere in verticale, con i numeri bianchi 50, 40 e 30 dall’alto in basso."
  meaning: "Si accende un solo numero: è la velocità che ti conviene tenere per trovare verde il prossimo semaforo. È un consiglio, non un obbligo né un limite."

officer-facing-arms-extended:
  picture: "2245ef64aa98"
  name: "Vigile di fronte a braccia aperte"
  description: "Vigile al centro di un incrocio, visto di fronte, con le due braccia tese in orizzontale verso i lati."
  meaning: "Vale come il semaforo rosso. Fermati prima della striscia di arresto: non puoi andare diritto né girare."

officer-in-profile-arms-extended:
  picture: "b2282a2d11a3"
  name: "Vigile di profilo a braccia aperte"
  description: "Vigile al centro di un incrocio, visto di fianco, con le due braccia tese in orizzontale lungo la strada da cui lo guardi."
  meaning: "Se arrivi dalla sua destra o dalla sua sinistra, vale come il semaforo verde. Puoi attraversare l’incrocio o girare, con prudenza."

officer-arm-raised:
  picture: "eda25216a407"
  name: "Vigile con un braccio alzato"
  description: "Vigile al centro di un incrocio, visto di fronte, con il braccio destro alzato in verticale e il sinistro lungo il fianco."
  meaning: "Vale come il giallo fisso del semaforo. Fermati, se puoi farlo in sicurezza; se sei già nell’incrocio, liberalo subito."

officer-arms-at-right-angle:
  picture: "ec74eb14e0a2"
  name: "Vigile con le braccia ad angolo retto"
  description: "Vigile al centro di un incrocio, con il braccio destro teso davanti a sé e il sinistro teso di lato, tutti e due in orizzontale."
  meaning: "Se arrivi dalla sua sinistra puoi andare diritto, a destra o a sinistra. Se arrivi dalla sua destra, di fronte o da dietro, devi fermarti."
