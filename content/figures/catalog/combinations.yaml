uneven-road-distance:
  picture: "2c3a7197b8b8"
  name: "Strada deformata tra 320 m"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un profilo nero a due gobbe. Sotto, un pannello rettangolare bianco con la scritta «320 m»."
  meaning: "Il fondo rovinato comincia tra 320 metri. Il pannello senza frecce dà la distanza, non la lunghezza del tratto."
uneven-road-extent:
  picture: "db51004a2e4b"
  name: "Strada deformata per 380 m"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un profilo nero a due gobbe. Sotto, un pannello rettangolare bianco con la scritta «380 m» tra due frecce nere verso l’alto."
  meaning: "Il fondo è rovinato per 380 metri: rallenta. Le due frecce indicano la lunghezza del tratto, non la distanza."
double-curve-distance:
  picture: "614137731113"
  name: "Doppia curva tra 3,8 km"
  description: "Triangolo bianco con bordo rosso e punta in alto, con una freccia nera che piega prima a destra e poi a sinistra. Sotto, un pannello rettangolare bianco con la scritta «3,8 km»."
  meaning: "Le curve pericolose cominciano tra 3,8 chilometri e la prima è a destra. Il pannello senza frecce dà la distanza, non la lunghezza del tratto."
double-curve-extent-kilometres:
  picture: "ec175b8f4823"
  name: "Serie di curve per 2,8 km"
  description: "Triangolo bianco con bordo rosso e punta in alto, con una freccia nera che piega prima a destra e poi a sinistra. Sotto, un pannello rettangolare bianco con la scritta «2,8 km» tra due frecce nere verso l’alto."
  meaning: "Per 2,8 chilometri trovi una curva pericolosa dopo l’altra; la prima è a destra. Modera la velocità per tutto il tratto."
double-saint-andrews-cross-and-stop:
  picture: "068a6a50e9a9"
  name: "Doppia croce di Sant’Andrea e stop"
  description: "In alto, con la lettera A: due croci a X bianche con bordo rosso, una sopra l’altra. In basso, con la lettera B: ottagono rosso con la scritta bianca «STOP»."
  meaning: "La doppia croce (A) sta a un passaggio a livello senza barriere con più binari. Può avere anche lo stop (B): in quel caso fermati sempre prima di attraversare."
double-saint-andrews-cross-and-barrier-crossing:
  picture: "433acf7cd47d"
  name: "Doppia croce e passaggio con barriere"
  description: "In alto, con la lettera A: due croci a X bianche con bordo rosso, una sopra l’altra. In basso, con la lettera B: triangolo bianco con bordo rosso e punta in alto, con una staccionata nera."
  meaning: "Questi segnali non vanno insieme. La doppia croce (A) si usa dove le barriere mancano; il triangolo (B) annuncia un passaggio a livello che le ha."
countdown-markers-and-saint-andrews-cross:
  picture: "75fee3d0fe37"
  name: "Pannelli distanziometrici e croce"
  description: "In alto, con la lettera A: tre pannelli bianchi verticali, con tre, due e una barra rossa obliqua. In basso, con la lettera B: una croce a X bianca con bordo rosso."
  meaning: "Verso un passaggio a livello senza barriere incontri prima i pannelli con tre, due e una barra (A). La croce (B) arriva per ultima, vicino al binario."
countdown-markers-and-barrier-crossing:
  picture: "c124395031ff"
  name: "Pannelli e passaggio con barriere"
  description: "In alto, con la lettera A: tre pannelli bianchi verticali, con tre, due e una barra rossa obliqua. In basso, con la lettera B: triangolo bianco con bordo rosso e punta in alto, con una staccionata nera."
  meaning: "Il primo dei pannelli (A), quello con tre barre, sta sullo stesso palo del triangolo (B). Gli altri due seguono mentre ti avvicini ai binari."
narrow-road-and-give-way-to-oncoming:
  picture: "0720c0612bbf"
  name: "Strettoia con obbligo di precedenza"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con due linee nere che si avvicinano tra loro verso l’alto. In basso, con la lettera B: disco bianco con bordo rosso, con una freccia nera verso il basso a sinistra e una rossa verso l’alto a destra."
  meaning: "Il triangolo (A) annuncia una strettoia. Se poi trovi il disco (B), si passa uno alla volta e devi lasciar passare chi arriva di fronte."
narrow-road-and-priority-over-oncoming:
  picture: "1962f00f9d4f"
  name: "Strettoia con diritto di precedenza"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con due linee nere che si avvicinano tra loro verso l’alto. In basso, con la lettera B: quadrato blu con una freccia rossa verso il basso a sinistra e una bianca verso l’alto a destra."
  meaning: "Il triangolo (A) annuncia una strettoia. Se poi trovi il quadrato blu (B), si passa uno alla volta e la precedenza è tua."
slippery-road-and-rain:
  picture: "0730500576b0"
  name: "Strada sdrucciolevole per pioggia"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un’auto nera inclinata sopra due tracce ondulate. In basso, con la lettera B: pannello rettangolare bianco con una nuvola grigia da cui scendono molti trattini neri obliqui."
  meaning: "Con il pannello (B), il segnale (A) ti avvisa che la strada diventa molto scivolosa quando piove. Rallenta e frena con dolcezza."
slippery-road-and-ice:
  picture: "ea0291bfdfe9"
  name: "Strada sdrucciolevole e pannello ghiaccio"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un’auto nera inclinata sopra due tracce ondulate. In basso, con la lettera B: pannello rettangolare blu con due cristalli bianchi a sei punte."
  meaning: "Con il pannello (B), il segnale (A) ti avvisa che con il freddo la strada può gelare. Rallenta ed evita manovre brusche."
other-dangers-and-construction-machinery:
  picture: "224e653ea47f"
  name: "Altri pericoli: mezzi di lavoro"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un punto esclamativo nero. In basso, con la lettera B: pannello rettangolare bianco con un mezzo cingolato nero con la benna alzata e una persona alla guida."
  meaning: "Il pannello (B) spiega il pericolo (A): ruspe e altre macchine di cantiere in movimento. Passa con prudenza."
other-dangers-and-shunting-tracks:
  picture: "358d850f1c8b"
  name: "Altri pericoli e pannello dei binari"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un punto esclamativo nero. In basso, con la lettera B: pannello rettangolare bianco con due locomotive a vapore nere."
  meaning: "Il pannello (B) spiega il pericolo (A): binari per le manovre dei treni, per esempio vicino a una fabbrica. Non è un passaggio a livello."
other-dangers-and-ice:
  picture: "389e0fa0e884"
  name: "Altri pericoli: ghiaccio"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un punto esclamativo nero. In basso, con la lettera B: pannello rettangolare blu con due cristalli bianchi a sei punte."
  meaning: "Il pannello (B) spiega il pericolo (A): la strada può gelare. Quando fa freddo vai piano."
other-dangers-and-snow-plough:
  picture: "4a1f681f6c64"
  name: "Altri pericoli: sgombraneve"
  description: "In alto, con la lettera A: triangolo bianco con bordo rosso e punta in alto, con un punto esclamativo nero. In basso, con la lettera B: pannello rettangolare bianco con un fiocco di neve nero e un autocarro con lampeggiante e una lama davanti."
  meaning: "Il pannello (B) spiega il pericolo (A): puoi incontrare mezzi che tolgono la neve. Rallenta e resta ad almeno 20 metri da loro."
no-overtaking-and-continuation:
  picture: "fd0594ffc6cf"
  name: "Divieto di sorpasso ripetuto"
  description: "In alto, con la lettera A: disco bianco con bordo rosso, con due auto affiancate, rossa a sinistra e nera a destra. In basso, con la lettera B: pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso."
  meaning: "Dopo un incrocio puoi ritrovare il divieto di sorpasso (A) insieme al pannello (B). Significa che il divieto vale ancora."
no-parking-start:
  picture: "d09b91110d99"
  name: "Inizio del divieto di sosta"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello bianco stretto e verticale con una freccia nera verso l’alto."
  meaning: "Da questo punto in avanti non puoi parcheggiare. Il divieto non riguarda il tratto prima del segnale."
no-parking-and-continuation:
  picture: "bcf7dfef4347"
  name: "Divieto di sosta e pannello «continua»"
  description: "In alto, con la lettera A: disco blu con bordo rosso e una barra rossa obliqua. In basso, con la lettera B: pannello bianco orizzontale con due frecce nere, una verso sinistra e una verso destra."
  meaning: "Con il pannello (B), il divieto di sosta (A) vale sia prima sia dopo il segnale. Le frecce parlano del tratto di strada, non degli orari."
no-parking-and-working-days:
  picture: "c6da05b02ee2"
  name: "Divieto di sosta e pannello dei feriali"
  description: "In alto, con la lettera A: disco blu con bordo rosso e una barra rossa obliqua. In basso, con la lettera B: pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "I martelli del pannello (B) limitano il divieto di sosta (A) ai giorni lavorativi, dalle 8.00 alle 20.00. Nei festivi puoi parcheggiare."
no-parking-and-tow-away:
  picture: "d262fbf8efc3"
  name: "Divieto di sosta e pannello di rimozione"
  description: "In alto, con la lettera A: disco blu con bordo rosso e una barra rossa obliqua. In basso, con la lettera B: pannello rettangolare bianco con il retro di un autocarro con una gru che solleva la parte anteriore di un’auto."
  meaning: "Il pannello (B) aggiunge al divieto di sosta (A) la rimozione forzata. Se parcheggi qui, il carro attrezzi può portare via il veicolo."
no-parking-and-except-buses:
  picture: "a46883eb2592"
  name: "Divieto di sosta eccetto autobus"
  description: "In alto, con la lettera A: disco blu con bordo rosso e una barra rossa obliqua. In basso, con la lettera B: pannello rettangolare bianco con la scritta «eccetto» sopra un autobus nero visto di lato."
  meaning: "Il pannello (B) esclude gli autobus dal divieto di sosta (A). Solo loro possono parcheggiare qui."
no-parking-and-holidays:
  picture: "f5fb5d48ceed"
  name: "Divieto di sosta e pannello dei festivi"
  description: "In alto, con la lettera A: disco blu con bordo rosso e una barra rossa obliqua. In basso, con la lettera B: pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "La croce del pannello (B) limita il divieto di sosta (A) ai giorni festivi, dalle 8.00 alle 20.00. Negli altri giorni puoi parcheggiare."
no-stopping-and-end:
  picture: "7803eb0fbea6"
  name: "Divieto di fermata e pannello di fine"
  description: "In alto, con la lettera A: disco blu con bordo rosso e due barre rosse incrociate a X. In basso, con la lettera B: pannello bianco stretto e verticale con una freccia nera verso il basso."
  meaning: "Con il pannello (B), il divieto (A) termina qui. Prima del segnale non puoi né fermarti né parcheggiare."
roundabout-and-warning:
  picture: "11167fa6e730"
  name: "Rotatoria e suo preavviso"
  description: "In alto, con la lettera A: disco blu con tre frecce bianche in cerchio, in senso antiorario. In basso, con la lettera B: triangolo bianco con bordo rosso e punta in alto, con tre frecce nere in cerchio, in senso antiorario."
  meaning: "Fuori città incontri prima il triangolo (B), che annuncia la rotatoria. Il disco blu (A) sta all’ingresso e ti obbliga a girare nel verso delle frecce."
give-way-advance-warning:
  picture: "7c85bbacffbf"
  name: "Preavviso di dare precedenza"
  description: "Pannello rettangolare bianco con la scritta «320 m». Sotto, un triangolo bianco con bordo rosso e punta in basso, vuoto all’interno."
  meaning: "Tra 320 metri c’è un incrocio dove devi dare la precedenza a chi arriva da destra e da sinistra. Rallenta: dovrai fermarti solo se serve."
stop-advance-warning:
  picture: "9b4afa2f9aa8"
  name: "Preavviso di fermarsi e dare precedenza"
  aliases: ["preavviso di stop"]
  description: "Pannello rettangolare bianco con la scritta «STOP 320 m». Sotto, un triangolo bianco con bordo rosso e punta in basso, vuoto all’interno."
  meaning: "Tra 320 metri c’è un incrocio con lo stop. Rallenta: lì dovrai fermarti sempre e lasciar passare chi arriva da destra e da sinistra."
priority-road-and-main-road-course:
  picture: "16db2ff5c7f9"
  name: "Diritto di precedenza con andamento"
  description: "In alto, con la lettera A: rombo bianco con al centro un rombo giallo ambra bordato di nero. In basso, con la lettera B: pannello quadrato bianco con una linea nera larga verticale e due linee sottili ai lati, a diversa altezza."
  meaning: "Lungo la strada con precedenza puoi ritrovare il segnale (A), più piccolo, insieme al pannello (B). La linea larga mostra dove continua la strada principale."
double-curve-extent-metres:
  picture: "058c9b90bdda"
  name: "Serie di curve per 380 m"
  description: "Triangolo bianco con bordo rosso e punta in alto, con una freccia nera che piega prima a destra e poi a sinistra. Sotto, un pannello rettangolare bianco con la scritta «380 m» tra due frecce nere verso l’alto."
  meaning: "Per 380 metri trovi una curva pericolosa dopo l’altra; la prima è a destra. Modera la velocità per tutto il tratto."
no-motorcycles-daily-hours:
  picture: "10b9c708347b"
  name: "Divieto ai motocicli a orario"
  description: "Disco bianco con bordo rosso, con la sagoma nera di una moto con il conducente. Sotto, un pannello rettangolare bianco con la scritta «7,30-19,00»."
  meaning: "Ogni giorno, dalle 7.30 alle 19.00, i motocicli non possono passare. Nelle altre ore il divieto non vale."
daily-hours-and-no-pedestrians:
  picture: "2e8f214f5e87"
  name: "Divieto ai pedoni a orario"
  description: "In alto, con la lettera A: pannello rettangolare bianco con la scritta «7,30-19,00». In basso, con la lettera B: disco bianco con bordo rosso, con la sagoma nera di una persona che cammina."
  meaning: "Se il pannello (A) sta sotto il segnale (B), non puoi passare a piedi dalle 7.30 alle 19.00. Nelle altre ore il divieto non vale."
no-vehicles-daily-hours:
  picture: "884c2f11dc4d"
  name: "Divieto di transito a orario"
  description: "Disco bianco con bordo rosso, vuoto all’interno. Sotto, un pannello rettangolare bianco con la scritta «7,30-19,00»."
  meaning: "Ogni giorno, tra le 7.30 e le 19.00, la strada è chiusa a tutti i veicoli. Nelle altre ore puoi passare."
no-horn-daily-hours:
  picture: "9b67e5819b6b"
  name: "Divieto di suonare a orario"
  description: "Disco bianco con bordo rosso, con una tromba nera attraversata da una barra rossa. Sotto, un pannello rettangolare bianco con la scritta «7,30-19,00»."
  meaning: "Ogni giorno, tra le 7.30 e le 19.00, non puoi suonare il clacson, salvo in caso di pericolo immediato."
pedestrian-path-holidays:
  picture: "cdd449069dec"
  name: "Percorso pedonale nei giorni festivi"
  description: "Disco blu con la sagoma bianca di una persona che cammina. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "Nei giorni festivi, dalle 8.00 alle 20.00, qui puoi passare solo a piedi."
no-parking-daily-hours:
  picture: "f19abc97f9e8"
  name: "Divieto di sosta dalle 7.30 alle 19.00"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello rettangolare bianco con la scritta «7,30-19,00»."
  meaning: "Ogni giorno, tra le 7.30 e le 19.00, qui non puoi parcheggiare. Nelle altre ore il divieto non vale."
no-vehicles-holidays:
  picture: "2f82d7bf7647"
  name: "Divieto di transito nei giorni festivi"
  description: "Disco bianco con bordo rosso, vuoto all’interno. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "La domenica e negli altri giorni festivi la strada è chiusa ai veicoli tra le 8.00 e le 20.00."
parking-holidays:
  picture: "391454a3d150"
  name: "Parcheggio nei giorni festivi"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "Il segnale di parcheggio vale solo la domenica e negli altri giorni festivi, dalle 8.00 alle 20.00."
cycle-path-holidays:
  picture: "a0ee269fe430"
  name: "Pista ciclabile nei giorni festivi"
  description: "Disco blu con una bicicletta bianca. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "Nei giorni festivi, dalle 8.00 alle 20.00, qui puoi passare solo in bicicletta."
no-parking-holidays:
  picture: "ecd42e273b8a"
  name: "Divieto di sosta nei giorni festivi"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "La domenica e negli altri giorni festivi non puoi parcheggiare tra le 8.00 e le 20.00."
no-motorcycles-holidays:
  picture: "f4977ba2b295"
  name: "Divieto ai motocicli nei giorni festivi"
  description: "Disco bianco con bordo rosso, con la sagoma nera di una moto con il conducente. Sotto, un pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "La domenica e negli altri giorni festivi i motocicli non possono passare tra le 8.00 e le 20.00."
no-vehicles-working-days:
  picture: "2c1693a070e3"
  name: "Divieto di transito nei giorni feriali"
  description: "Disco bianco con bordo rosso, vuoto all’interno. Sotto, un pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "Nei giorni lavorativi la strada è chiusa ai veicoli tra le 8.00 e le 20.00. Nei festivi puoi passare."
parking-working-days:
  picture: "73aea91b9889"
  name: "Parcheggio nei giorni feriali"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "Il segnale di parcheggio vale nei giorni lavorativi, dalle 8.00 alle 20.00. I martelli indicano i giorni, non un tipo di veicolo."
no-trucks-working-days:
  picture: "85c159a6abe9"
  name: "Divieto agli autocarri nei feriali"
  description: "Disco bianco con bordo rosso, con un autocarro nero visto di lato. Sotto, un pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "Nei giorni lavorativi, tra le 8.00 e le 20.00, gli autocarri oltre 3,5 t a pieno carico non possono passare."
no-parking-working-days:
  picture: "8a250139f7f2"
  name: "Divieto di sosta nei giorni feriali"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "Nei giorni lavorativi non puoi parcheggiare tra le 8.00 e le 20.00. Nei festivi il divieto non vale."
no-vehicles-articulated-trucks:
  picture: "1c0e3fa223f4"
  name: "Divieto di transito agli autoarticolati"
  description: "Disco bianco con bordo rosso, vuoto all’interno. Sotto, un pannello rettangolare bianco con la sagoma nera di una motrice con semirimorchio, vista di lato."
  meaning: "La strada è chiusa soltanto agli autoarticolati. Gli altri veicoli possono passare."
no-parking-articulated-trucks:
  picture: "a1ad82cba959"
  name: "Divieto di sosta agli autoarticolati"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello rettangolare bianco con la sagoma nera di una motrice con semirimorchio, vista di lato."
  meaning: "Gli autoarticolati non possono parcheggiare qui. Il divieto non riguarda gli altri veicoli."
no-stopping-articulated-trucks:
  picture: "c7115e391f0d"
  name: "Divieto di fermata agli autoarticolati"
  description: "Disco blu con bordo rosso e due barre rosse incrociate a X. Sotto, un pannello rettangolare bianco con la sagoma nera di una motrice con semirimorchio, vista di lato."
  meaning: "Gli autoarticolati qui non possono né fermarsi né parcheggiare. Il divieto non riguarda gli altri veicoli."
pedestrian-path-start:
  picture: "125a50930ebb"
  name: "Inizio del percorso pedonale"
  description: "Disco blu con la sagoma bianca di una persona che cammina. Sotto, un pannello bianco stretto e verticale con una freccia nera verso l’alto."
  meaning: "Da qui comincia un percorso dove puoi passare solo a piedi."
no-stopping-start:
  picture: "3a2a3da0d4ae"
  name: "Inizio del divieto di fermata"
  description: "Disco blu con bordo rosso e due barre rosse incrociate a X. Sotto, un pannello bianco stretto e verticale con una freccia nera verso l’alto."
  meaning: "Da questo punto in avanti non puoi né fermarti né parcheggiare."
parking-start-horizontal:
  picture: "3c915753ca3b"
  name: "Inizio parcheggio, pannello orizzontale"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello bianco orizzontale con una freccia nera verso sinistra."
  meaning: "La freccia verso sinistra significa inizio: da qui comincia la zona dove puoi parcheggiare."
parking-start-vertical:
  picture: "4b07c8ac19fe"
  name: "Inizio parcheggio, pannello verticale"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello bianco stretto e verticale con una freccia nera verso l’alto."
  meaning: "La freccia verso l’alto significa inizio: da qui comincia la zona dove puoi parcheggiare."
speed-limit-80-continuation:
  picture: "066d5487d528"
  name: "Continuazione del limite di 80 km/h"
  description: "Disco bianco con bordo rosso, con il numero 80 in nero. Sotto, un pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso."
  meaning: "Il limite valeva già prima e vale ancora: non superare gli 80 km/h."
parking-continuation:
  picture: "2ef99e425e6a"
  name: "Continuazione del parcheggio"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello bianco orizzontale con due frecce nere, una verso sinistra e una verso destra."
  meaning: "La zona di parcheggio continua: puoi lasciare il veicolo sia prima sia dopo il segnale."
no-overtaking-continuation:
  picture: "606e5f1318f8"
  name: "Continuazione del divieto di sorpasso"
  description: "Disco bianco con bordo rosso, con due auto affiancate, rossa a sinistra e nera a destra. Sotto, un pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso."
  meaning: "Il divieto valeva già prima e vale ancora: anche dopo il segnale non puoi sorpassare."
no-stopping-continuation:
  picture: "61dadc728ddf"
  name: "Continuazione del divieto di fermata"
  description: "Disco blu con bordo rosso e due barre rosse incrociate a X. Sotto, un pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso."
  meaning: "Il divieto continua: non puoi fermarti né prima né dopo il segnale."
no-parking-continuation:
  picture: "e56a9f11abe2"
  name: "Continuazione del divieto di sosta"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso."
  meaning: "Il divieto valeva già e vale ancora: non puoi parcheggiare né prima né dopo il segnale."
slippery-road-continuation:
  picture: "ea9e5a09c553"
  name: "Strada ancora sdrucciolevole"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un’auto nera inclinata sopra due tracce ondulate. Sotto, un pannello bianco orizzontale con due frecce nere, una verso sinistra e una verso destra."
  meaning: "Il tratto scivoloso non è finito. Continua ad andare piano e a evitare manovre brusche."
no-stopping-end:
  picture: "2d5d9d0f5085"
  name: "Fine del divieto di fermata"
  description: "Disco blu con bordo rosso e due barre rosse incrociate a X. Sotto, un pannello bianco orizzontale con una freccia nera verso destra."
  meaning: "La freccia verso destra significa fine: il divieto di fermarti vale fino a questo segnale."
slippery-road-end:
  picture: "44660e0ec560"
  name: "Fine della strada sdrucciolevole"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un’auto nera inclinata sopra due tracce ondulate. Sotto, un pannello bianco orizzontale con una freccia nera verso destra."
  meaning: "La freccia verso destra significa fine: il tratto scivoloso termina qui."
parking-end:
  picture: "67db0f23af0f"
  name: "Fine del parcheggio"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello bianco orizzontale con una freccia nera verso destra."
  meaning: "La freccia verso destra significa fine: la zona dove puoi parcheggiare termina qui."
uneven-road-end:
  picture: "728b6eadf450"
  name: "Fine della strada deformata"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un profilo nero a due gobbe. Sotto, un pannello bianco stretto e verticale con una freccia nera verso il basso."
  meaning: "La freccia verso il basso significa fine: il tratto con il fondo rovinato termina qui."
road-works-end:
  picture: "ac8b17b29735"
  name: "Fine del cantiere"
  description: "Triangolo giallo con bordo rosso e punta in alto, con la sagoma nera di un uomo che affonda una pala in un mucchio di terra. Sotto, un pannello bianco stretto e verticale con una freccia nera verso il basso."
  meaning: "La freccia verso il basso significa fine: qui esci dalla zona dei lavori."
no-parking-end:
  picture: "d09c62447415"
  name: "Fine del divieto di sosta"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello bianco stretto e verticale con una freccia nera verso il basso."
  meaning: "La freccia verso il basso significa fine: il divieto di parcheggiare vale fino a questo segnale."
other-dangers-shunting-tracks:
  picture: "1a8fc9fdfbeb"
  name: "Altri pericoli: binari di manovra"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un punto esclamativo nero. Sotto, un pannello rettangolare bianco con due locomotive a vapore nere."
  meaning: "La strada sta per incrociare binari usati per le manovre dei treni. Rallenta e guarda bene."
dip-flooding:
  picture: "ce46965d837f"
  name: "Cunetta soggetta ad allagamento"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un profilo nero incavato al centro. Sotto, un pannello rettangolare bianco con tre linee blu ondulate orizzontali."
  meaning: "Più avanti la strada si abbassa e, quando piove molto, può riempirsi d’acqua. Rallenta."
slippery-road-ice:
  picture: "bec9f374b2c7"
  name: "Strada sdrucciolevole per ghiaccio"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un’auto nera inclinata sopra due tracce ondulate. Sotto, un pannello rettangolare blu con due cristalli bianchi a sei punte."
  meaning: "Quando fa freddo, la strada può gelare e diventare scivolosa. Rallenta ed evita frenate e sterzate brusche."
steep-ascent-slow-trucks:
  picture: "2e434f851df4"
  name: "Salita ripida con autocarri lenti"
  description: "Triangolo bianco con bordo rosso e punta in alto, con un cuneo nero che sale verso destra e la scritta «10%». Sotto, un pannello quadrato bianco con un autocarro che sale lungo una linea inclinata e un’auto subito dietro; tra i due ci sono tre trattini a ventaglio."
  meaning: "Sulla salita del 10% i mezzi pesanti vanno molto piano. Rallenta: potresti trovartene uno davanti."
no-parking-tow-away:
  picture: "0c76aea227af"
  name: "Divieto di sosta con rimozione"
  description: "Disco blu con bordo rosso e una barra rossa obliqua. Sotto, un pannello rettangolare bianco con il retro di un autocarro con una gru che solleva la parte anteriore di un’auto."
  meaning: "Se parcheggi qui, il veicolo può finire al deposito comunale o essere bloccato con le ganasce. Queste due misure non si applicano ai veicoli con il contrassegno per disabili."
no-entry-except-buses:
  picture: "039ccc2e87ae"
  name: "Senso vietato eccetto autobus"
  description: "Disco rosso con una fascia bianca orizzontale. Sotto, un pannello rettangolare bianco con la scritta «eccetto» sopra un autobus nero visto di lato."
  meaning: "Da questo lato non puoi entrare nella strada. Il divieto non vale per gli autobus."
parking-except-buses:
  picture: "6cd7f5ff535e"
  name: "Parcheggio eccetto autobus"
  description: "Quadrato blu con una grande P bianca. Sotto, un pannello rettangolare bianco con la scritta «eccetto» sopra un autobus nero visto di lato."
  meaning: "Qui puoi parcheggiare con qualsiasi veicolo, ma non con un autobus."
bus-only-entry:
  picture: "eefe7b7d0417"
  name: "Accesso consentito solo agli autobus"
  description: "Disco rosso con una fascia bianca orizzontale. Sotto, un pannello rettangolare bianco con la scritta «eccetto» sopra un autobus nero visto di lato."
  meaning: "Da questo lato entrano soltanto gli autobus. Per tutti gli altri veicoli il senso è vietato."
