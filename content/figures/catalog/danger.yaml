uneven-road:
  picture: "b36277fdfc44"
  name: "Strada deformata"
  aliases: ["strada dissestata", "buche", "fondo irregolare"]
  description: "Triangolo bianco con bordo rosso e punta in alto. In basso c’è una fascia nera orizzontale con due gobbe."
  meaning: "Avvisa che più avanti il fondo della strada è rovinato o irregolare. Rallenta e tieni bene il volante, perché il veicolo può sbandare."
road-hump:
  picture: "cec38ee4ebad"
  name: "Dosso"
  aliases: ["gobba"]
  description: "Triangolo bianco con bordo rosso e punta in alto. In basso c’è una fascia nera orizzontale con una sola gobba al centro."
  meaning: "La strada sale e poi scende, e non vedi che cosa c’è oltre la cima. Rallenta, non fermarti e non fare inversione. Se la strada è a doppio senso con due sole corsie, non sorpassare in salita."
road-dip:
  picture: "ce02f59d9686"
  name: "Cunetta"
  aliases: ["avvallamento"]
  description: "Triangolo bianco con bordo rosso e punta in alto. In basso c’è una fascia nera orizzontale, alta ai lati e incavata al centro."
  meaning: "La strada scende e poi risale. Nel punto più basso puoi trovare acqua, fango o detriti: rallenta e tieni bene il volante."
right-curve:
  picture: "bc12b1040dbe"
  name: "Curva pericolosa a destra"
  aliases: ["curva a destra", "curva pericolosa"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Una linea nera spessa parte dal basso, piega verso destra e finisce a punta."
  meaning: "Più avanti la strada gira a destra e la visibilità è ridotta: rallenta. Se la strada è a doppio senso con due sole corsie, resta ben a destra e non sorpassare."
left-curve:
  picture: "eb65fd04cde4"
  name: "Curva pericolosa a sinistra"
  aliases: ["curva a sinistra"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Una linea nera spessa parte dal basso, piega verso sinistra e finisce a punta."
  meaning: "Più avanti la strada gira a sinistra e la visibilità è ridotta: rallenta. Se la strada è a doppio senso con due sole corsie, resta ben a destra e non sorpassare."
double-curve-first-right:
  picture: "a42c15f67e56"
  name: "Doppia curva, la prima a destra"
  aliases: ["doppia curva", "curva a esse"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Una linea nera spessa parte dal basso, piega prima a destra e poi a sinistra, e finisce a punta verso l’alto."
  meaning: "Stai per trovare due curve pericolose di seguito: la prima gira a destra. Rallenta, soprattutto se piove. Se la strada è a doppio senso con due sole corsie, resta ben a destra e non sorpassare."
double-curve-first-left:
  picture: "61a25bd952d3"
  name: "Doppia curva, la prima a sinistra"
  description: "Triangolo bianco con bordo rosso e punta in alto. Una linea nera spessa parte dal basso, piega prima a sinistra e poi a destra, e finisce a punta verso l’alto."
  meaning: "Stai per trovare due curve pericolose di seguito: la prima gira a sinistra. Rallenta, soprattutto se piove. Se la strada è a doppio senso con due sole corsie, resta ben a destra e non sorpassare."
level-crossing-with-barriers:
  picture: "46c2c023f081"
  name: "Passaggio a livello con barriere"
  aliases: ["passaggio a livello", "passaggio a livello con sbarre", "passaggio a livello custodito", "staccionata"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è una staccionata nera con tre pali a punta e due assi orizzontali."
  meaning: "Più avanti la strada attraversa una ferrovia protetta da barriere o semibarriere. Rallenta, e fermati se si accende il rosso o senti la campana. Passa solo se puoi liberare subito i binari."
level-crossing-without-barriers:
  picture: "801d1a29f342"
  name: "Passaggio a livello senza barriere"
  aliases: ["passaggio a livello senza sbarre", "passaggio a livello incustodito", "treno", "locomotiva"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è una locomotiva a vapore nera, con il fumo che esce dal camino."
  meaning: "Più avanti la strada attraversa una ferrovia che non ha barriere. Rallenta e preparati a fermarti. Prima di passare, guarda a destra e a sinistra se arriva un treno."
saint-andrews-cross:
  picture: "2122590dd290"
  name: "Croce di Sant’Andrea"
  description: "Due assi bianche con bordo rosso ed estremità a punta, incrociate a forma di X."
  meaning: "Sei subito prima di un passaggio a livello senza barriere, con un binario solo. Se arriva un treno, devi fermarti."
double-saint-andrews-cross:
  picture: "44ab327da948"
  name: "Doppia croce di Sant’Andrea"
  description: "Due X bianche con bordo rosso ed estremità a punta, unite una sopra l’altra. Quella in alto è più piccola."
  meaning: "Sei subito prima di un passaggio a livello senza barriere, con due o più binari. Se arriva un treno, fermati alla linea. Prima di ripartire, controlla che non ne arrivi un altro."
level-crossing-countdown-markers:
  picture: "5323223abdd1"
  name: "Pannelli distanziometrici"
  aliases: ["pannelli con barre rosse"]
  description: "Tre pannelli bianchi, alti e stretti, con barre rosse oblique: tre barre su quello a sinistra, due su quello al centro, una su quello a destra."
  meaning: "Ti dicono quanto manca a un passaggio a livello, con o senza barriere. Incontri prima tre barre (circa 150 metri), poi due (100 metri) e infine una (50 metri)."
tram-crossing-ahead:
  picture: "eab5585baeeb"
  name: "Attraversamento tranviario"
  aliases: ["tram"]
  description: "Triangolo bianco con bordo rosso e punta in alto. In basso c’è una lunga vettura nera vista di lato, con una fila di finestrini e un’asta sul tetto."
  meaning: "Più avanti i binari del tram attraversano o restringono la strada, senza un semaforo. Rallenta e non ostacolare il tram, che ha bisogno di molto spazio per fermarsi."
pedestrian-crossing-ahead:
  picture: "89cb7bba91c8"
  name: "Pericolo: attraversamento pedonale"
  aliases: ["attenzione pedoni"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è la sagoma nera di una persona che cammina su cinque strisce."
  meaning: "Avvisa che più avanti ci sono le strisce pedonali. Rallenta e lascia passare chi attraversa. Non sorpassare un veicolo che rallenta o si ferma per i pedoni."
cycle-crossing-ahead:
  picture: "c4e3a3c6d8e5"
  name: "Pericolo: attraversamento ciclabile"
  aliases: ["attenzione ciclisti", "attraversamento biciclette"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è la sagoma nera di una persona in bicicletta, diretta verso sinistra."
  meaning: "Avvisa che più avanti i ciclisti attraversano la strada. Rallenta e dai loro la precedenza. Non sorpassare un veicolo fermo per farli passare."
steep-descent:
  picture: "b77673330099"
  name: "Discesa pericolosa"
  aliases: ["discesa ripida", "pendenza"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Dentro c’è un cuneo nero, alto a sinistra e basso a destra. Sul lato inclinato c’è la scritta 10%."
  meaning: "Avvisa di una forte discesa: il numero è la pendenza. Ti serve più spazio per frenare. Rallenta e usa una marcia bassa, così i freni non si scaldano troppo."
steep-ascent:
  picture: "2b9ecb0ae190"
  name: "Salita ripida"
  aliases: ["salita pericolosa"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Dentro c’è un cuneo nero, basso a sinistra e alto a destra. Sul lato inclinato c’è la scritta 10%."
  meaning: "Avvisa di una forte salita: il numero è la pendenza. Guida con prudenza e usa una marcia bassa."
road-narrows-on-both-sides:
  picture: "77d1e1ca5b5b"
  name: "Strettoia simmetrica"
  aliases: ["strettoia", "strada stretta", "restringimento della carreggiata"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono due linee nere verticali. In alto tutte e due si spostano verso il centro."
  meaning: "Più avanti la strada diventa più stretta da tutti e due i lati. Rallenta: può essere difficile passare insieme a chi arriva di fronte."
road-narrows-on-left:
  picture: "6108888df306"
  name: "Strettoia asimmetrica a sinistra"
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono due linee nere verticali. Quella di destra è dritta, quella di sinistra in alto si sposta verso il centro."
  meaning: "Più avanti la strada diventa più stretta dal lato sinistro. Rallenta e, se non c’è spazio per chi arriva di fronte, fermati."
road-narrows-on-right:
  picture: "c14ec5036207"
  name: "Strettoia asimmetrica a destra"
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono due linee nere verticali. Quella di sinistra è dritta, quella di destra in alto si sposta verso il centro."
  meaning: "Più avanti la strada diventa più stretta dal lato destro, per esempio per un muretto. Rallenta e fai attenzione a chi arriva di fronte."
movable-bridge:
  picture: "af41e2866bb7"
  name: "Ponte mobile"
  aliases: ["ponte levatoio"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono due sponde nere con le onde in mezzo. Dalla sponda sinistra si alza una passerella inclinata."
  meaning: "Più avanti c’è un ponte che si può aprire. Se le luci rosse lampeggiano, devi fermarti. Un pannello può indicare gli orari in cui si muove."
slippery-road:
  picture: "da293f4cda95"
  name: "Strada sdrucciolevole"
  aliases: ["strada scivolosa", "auto che sbanda"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è un’auto nera inclinata, con due tracce ondulate sotto le ruote."
  meaning: "Più avanti la strada può diventare scivolosa, per esempio con pioggia o ghiaccio. Rallenta e stai più lontano da chi hai davanti. Frena, accelera e sterza con dolcezza."
children:
  picture: "e5adbcd81bec"
  name: "Bambini"
  aliases: ["attenzione bambini", "scuola"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro ci sono due piccole sagome nere che corrono verso sinistra, ognuna con una cartella in mano."
  meaning: "Sei vicino a un luogo con molti bambini, come una scuola o un parco giochi. Rallenta, perché possono correre in strada all’improvviso. Non sorpassare chi si è fermato per farli attraversare."
domestic-animals:
  picture: "e3de2973f84c"
  name: "Animali domestici vaganti"
  aliases: ["mucca", "bestiame", "attraversamento animali domestici"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è la sagoma nera di una mucca vista di lato."
  meaning: "Sulla strada puoi trovare animali domestici, come mucche o pecore. Rallenta, e fermati se si spaventano o non si spostano."
wild-animals:
  picture: "0883d5eddb79"
  name: "Animali selvatici vaganti"
  aliases: ["cervo", "capriolo", "attraversamento animali", "attenzione animali"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è la sagoma nera di un capriolo che salta verso sinistra."
  meaning: "Un animale selvatico può attraversare la strada all’improvviso. Rallenta e, se serve, fermati per non urtarlo e non spaventarlo."
two-way-traffic:
  picture: "80f391667564"
  name: "Doppio senso di circolazione"
  aliases: ["doppio senso", "doppio senso di marcia"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono due frecce nere verticali: quella a sinistra punta in basso, quella a destra punta in alto."
  meaning: "Il senso unico sta per finire: più avanti incontri anche veicoli che arrivano di fronte. Se il sorpasso è permesso, fallo con molta prudenza."
quayside-or-riverbank:
  picture: "ef77f860cab6"
  name: "Sbocco su molo o su argine"
  aliases: ["auto che cade in acqua"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Un’auto nera, vista di lato, si inclina oltre il bordo di un muro, sopra due linee ondulate."
  meaning: "La strada arriva a un molo o alla riva di un fiume o di un canale, e rischi di finire in acqua. Fai molta attenzione, soprattutto di notte e in retromarcia."
loose-gravel:
  picture: "1c089419f5ff"
  name: "Materiale instabile sulla strada"
  aliases: ["ghiaia", "pietrisco", "brecciolino"]
  description: "Triangolo bianco con bordo rosso e punta in alto. A sinistra c’è metà di un’auto nera. Dalla ruota partono linee a ventaglio e piccoli punti neri."
  meaning: "Sulla strada c’è ghiaia: puoi slittare e le ruote possono lanciare i sassi lontano. Rallenta, stai più distante da chi hai davanti e fai attenzione ai pedoni."
falling-rocks-from-left:
  picture: "54ea30f4044b"
  name: "Caduta massi da sinistra"
  aliases: ["frana da sinistra"]
  description: "Triangolo bianco con bordo rosso e punta in alto. A sinistra c’è una parete nera frastagliata. Alla sua destra ci sono sei blocchi neri a mezz’aria."
  meaning: "Dalla parete a sinistra possono cadere pietre, e puoi trovarle sulla strada. Rallenta e non restare fermo a lungo in questo tratto."
falling-rocks-from-right:
  picture: "dff6ae87ca5a"
  name: "Caduta massi da destra"
  aliases: ["frana", "caduta sassi"]
  description: "Triangolo bianco con bordo rosso e punta in alto. A destra c’è una parete nera frastagliata. Alla sua sinistra ci sono sei blocchi neri a mezz’aria."
  meaning: "Dalla parete a destra possono cadere pietre, e puoi trovarle sulla strada. Rallenta: chi è davanti a te potrebbe frenare di colpo."
vertical-traffic-light-ahead:
  picture: "103f954019d4"
  name: "Preavviso di semaforo verticale"
  aliases: ["attenzione semaforo"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono tre dischi uno sopra l’altro: rosso in alto, giallo al centro, verde in basso."
  meaning: "Più avanti c’è un semaforo con le luci una sopra l’altra. Rallenta e preparati a fermarti. Al posto del disco giallo, il segnale può avere una luce gialla che lampeggia."
low-flying-aircraft:
  picture: "505b33589036"
  name: "Aeromobili a bassa quota"
  aliases: ["aereo", "aeroporto"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è la sagoma nera di un aereo, diretto in alto a sinistra."
  meaning: "Sei vicino a un aeroporto o a una pista, dove gli aerei volano bassi. Un rumore forte o una luce abbagliante possono sorprenderti."
crosswind:
  picture: "654edd31a86f"
  name: "Forte vento laterale"
  aliases: ["vento forte", "manica a vento"]
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è un palo nero con un cono di stoffa a fasce bianche e nere, teso verso destra."
  meaning: "Più avanti puoi trovare forti colpi di vento di lato, per esempio su un viadotto o dopo una galleria. Rallenta e tieni bene il volante. Rischiano di più i veicoli a due ruote, quelli con fiancate ampie e chi traina un rimorchio."
fire-hazard:
  picture: "ffbf7bded6b3"
  name: "Pericolo di incendio"
  aliases: ["fuoco"]
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è un albero nero. Alla base del tronco ci sono fiamme rosse e un fiammifero."
  meaning: "La strada passa vicino a boschi o ad altre zone che prendono fuoco facilmente. Tu e i passeggeri non dovete mai buttare fuori sigarette accese."
roundabout-ahead:
  picture: "7806a5848839"
  name: "Preavviso di circolazione rotatoria"
  aliases: ["preavviso di rotonda"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Tre frecce nere curve formano un cerchio e girano in senso antiorario."
  meaning: "Più avanti c’è una rotatoria, dove si gira nel verso delle frecce. Avvicinati con prudenza. Trovi questo segnale fuori città e a volte anche in città."
other-dangers:
  picture: "2fece91e9e82"
  name: "Altri pericoli"
  aliases: ["pericolo generico", "punto esclamativo"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è un punto esclamativo nero."
  meaning: "Avvisa di un pericolo che non ha un segnale suo: guida con prudenza. Di solito un pannello sotto spiega qual è, ma in un’emergenza il pannello può mancare."
soft-shoulder:
  picture: "17db5bc04ab0"
  name: "Banchina pericolosa"
  aliases: ["banchina cedevole"]
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è un’auto nera inclinata verso destra. La ruota a sinistra poggia su una fascia piena, quella a destra su tanti piccoli punti sparsi."
  meaning: "Il terreno al bordo della strada può cedere o non essere percorribile. Non andare troppo vicino al margine destro: rischi di finire nel fosso."
horizontal-traffic-light-ahead:
  picture: "1c364183c133"
  name: "Preavviso di semaforo orizzontale"
  description: "Triangolo bianco con bordo rosso e punta in alto. Ci sono tre dischi uno accanto all’altro: rosso a sinistra, giallo al centro, verde a destra."
  meaning: "Più avanti, di solito a 150 metri, c’è un semaforo con le luci una accanto all’altra. Rallenta e preparati a fermarti."
