4051:
  - text: "Con questo pannello, l’asfalto rovinato comincia tra 380 metri"
    answer: false
    figure: uneven-road-extent
    explanation: "Le due frecce indicano una lunghezza: il tratto deformato dura 380 metri."
4052:
  - text: "Dopo questo cartello, andare forte può rovinare le sospensioni"
    answer: true
    figure: uneven-road
4053:
  - text: "Questo triangolo avverte che la strada sta per scendere e poi risalire"
    answer: false
    figure: road-hump
    explanation: "È un dosso: prima si sale, poi si scende."
4054:
  - text: "Appena superata la cima annunciata da questo cartello puoi parcheggiare"
    answer: false
    figure: road-hump
    explanation: "La sosta è vietata su tutto il dosso, anche nella parte in discesa."
4055:
  - text: "Dopo un temporale, oltre questo cartello puoi trovare acqua nel punto più basso della strada"
    answer: true
    figure: road-dip
4056:
  - text: "Conviene rallentare prima di entrare nella conca annunciata da questo cartello"
    answer: true
    figure: road-dip
4057:
  - text: "Questo cartello ti ordina di girare a destra al primo incrocio"
    answer: false
    figure: right-curve
    explanation: "È un avviso di pericolo: più avanti la strada fa una curva a destra."
4058:
  - text: "Più è stretta la curva dopo questo cartello, più bassa deve essere la tua velocità"
    answer: true
    figure: right-curve
4059:
  - text: "Di solito questo cartello si incontra quando la curva è già cominciata"
    answer: false
    figure: left-curve
    explanation: "Di solito sta 150 metri prima della curva, per darti il tempo di rallentare."
4060:
  - text: "Nella curva annunciata puoi accostare un attimo per far scendere un amico"
    answer: false
    figure: left-curve
    explanation: "In curva è vietata anche la fermata più breve."
4061:
  - text: "Delle due curve annunciate da questo cartello, incontri per prima quella a sinistra"
    answer: false
    figure: double-curve-first-right
    explanation: "Leggi il disegno dal basso: la prima piega è verso destra."
4062:
  - text: "Se l’auto è molto carica, devi tenerne conto nello scegliere la velocità per queste curve"
    answer: true
    figure: double-curve-first-right
4063:
  - text: "Dopo questo cartello la strada gira due volte, cominciando verso sinistra"
    answer: true
    figure: double-curve-first-left
4064:
  - text: "Con una corsia per senso, in queste curve puoi superare un trattore"
    answer: false
    figure: double-curve-first-left
    explanation: "Con due sole corsie a doppio senso, in curva non si sorpassa nemmeno un veicolo lento."
4065:
  - text: "Questo cartello si usa anche quando la ferrovia è protetta solo da semibarriere"
    answer: true
    figure: level-crossing-with-barriers
4066:
  - text: "Se c’è coda e le sbarre sono alzate, puoi aspettare il tuo turno sopra i binari"
    answer: false
    figure: level-crossing-with-barriers
    explanation: "Entra sui binari solo quando hai lo spazio per uscire subito dall’altra parte."
4067:
  - text: "Dopo questo cartello attraverserai una ferrovia che non ha sbarre"
    answer: true
    figure: level-crossing-without-barriers
4068:
  - text: "A questo passaggio a livello basta controllare i binari verso destra"
    answer: false
    figure: level-crossing-without-barriers
    explanation: "Il treno può arrivare da tutte e due le parti: guarda a destra e a sinistra."
4069:
  - text: "Dove vedi questa croce, una sbarra si abbassa all’arrivo del treno"
    answer: false
    figure: saint-andrews-cross
    explanation: "La croce di Sant’Andrea si usa proprio dove le barriere mancano."
4070:
  - text: "Davanti a questa croce, passato un treno devi controllare che non ne arrivi un altro"
    answer: true
    figure: double-saint-andrews-cross
4071:
  - text: "Al pannello con una sola barra mancano circa 50 metri ai binari"
    answer: true
    figure: level-crossing-countdown-markers
4072:
  - text: "Dopo questo cartello le rotaie del tram possono occupare una parte della strada"
    answer: true
    figure: tram-crossing-ahead
4073:
  - text: "Il veicolo disegnato su questo cartello si ferma in meno spazio di un’auto"
    answer: false
    figure: tram-crossing-ahead
    explanation: "Il tram è pesante e ha ruote di acciaio: per fermarsi gli serve più spazio."
4074:
  - text: "Questo triangolo ti avvisa in anticipo delle strisce pedonali"
    answer: true
    figure: pedestrian-crossing-ahead
4075:
  - text: "Se l’auto davanti frena alle strisce per un pedone, puoi superarla a bassa velocità"
    answer: false
    figure: pedestrian-crossing-ahead
    explanation: "È vietato sorpassare chi rallenta o si ferma per far attraversare i pedoni."
4076:
  - text: "Da questo cartello in poi possono circolare solo le biciclette"
    answer: false
    figure: cycle-crossing-ahead
    explanation: "La strada resta aperta a tutti: il triangolo annuncia un attraversamento ciclabile."
4077:
  - text: "All’attraversamento annunciato da questo cartello, le bici passano prima di te"
    answer: true
    figure: cycle-crossing-ahead
4078:
  - text: "Il numero su questo cartello è la velocità consigliata"
    answer: false
    figure: steep-descent
    explanation: "Il numero è la pendenza della discesa, in percentuale."
4079:
  - text: "Nel tratto annunciato conviene mettere in folle e usare solo i freni"
    answer: false
    figure: steep-descent
    explanation: "In folle perdi il freno motore e surriscaldi i freni. Scendi con una marcia bassa."
4080:
  - text: "Dopo questo cartello la strada sale molto e conviene scalare marcia"
    answer: true
    figure: steep-ascent
4081:
  - text: "Questo cartello ti garantisce di passare per primo nel punto stretto"
    answer: false
    figure: road-narrows-on-both-sides
    explanation: "Il triangolo avvisa solo della strettoia. La precedenza è regolata da altri segnali."
4082:
  - text: "Dopo questo cartello la strada perde spazio dal lato sinistro"
    answer: true
    figure: road-narrows-on-left
4083:
  - text: "Puoi trovare questo cartello dove un muretto sporge da destra sulla strada"
    answer: true
    figure: road-narrows-on-right
4084:
  - text: "Al ponte annunciato puoi passare con le luci rosse accese, se vai piano"
    answer: false
    figure: movable-bridge
    explanation: "Con le luci rosse accese devi fermarti: il ponte sta per aprirsi o è già aperto."
4085:
  - text: "Nel tratto dopo questo cartello le gomme possono fare meno presa del solito"
    answer: true
    figure: slippery-road
4086:
  - text: "Se piove, dopo questo cartello conviene sterzare con colpi rapidi e decisi"
    answer: false
    figure: slippery-road
    explanation: "Sul fondo scivoloso un gesto brusco ti fa sbandare: muovi il volante con dolcezza."
4087:
  - text: "Questo cartello indica una pista per le gare di corsa dei ragazzi"
    answer: false
    figure: children
    explanation: "È un segnale di pericolo: avvisa di un luogo frequentato da bambini, come una scuola."
4088:
  - text: "Dopo questo cartello devi aspettarti che un bambino scenda di colpo dal marciapiede"
    answer: true
    figure: children
4089:
  - text: "Se dopo questo cartello un gregge resta in mezzo alla strada, ti fermi e aspetti"
    answer: true
    figure: domestic-animals
4090:
  - text: "Questo cartello vale soltanto di notte"
    answer: false
    figure: wild-animals
    explanation: "Gli animali selvatici possono attraversare a ogni ora, e il segnale vale sempre."
4091:
  - text: "Dopo questo cartello puoi trovarti un veicolo di fronte sulla stessa carreggiata"
    answer: true
    figure: two-way-traffic
4092:
  - text: "Questo cartello indica un punto in cui puoi attraversare un torrente con l’auto"
    answer: false
    figure: quayside-or-riverbank
    explanation: "Avvisa che la strada arriva su un molo o su un argine, dove rischi di cadere in acqua."
4093:
  - text: "Dopo questo cartello le tue ruote possono lanciare sassolini contro i passanti"
    answer: true
    figure: loose-gravel
4094:
  - text: "Il tratto dopo questo cartello è un buon posto per una lunga sosta"
    answer: false
    figure: falling-rocks-from-left
    explanation: "Dalla parete possono cadere massi: è meglio non sostare in quel tratto."
4095:
  - text: "Secondo questo cartello, la parete pericolosa è alla tua sinistra"
    answer: false
    figure: falling-rocks-from-right
    explanation: "La parete è disegnata a destra: i massi cadono da quel lato."
4096:
  - text: "Fuori città un semaforo deve essere annunciato da un cartello come questo"
    answer: true
    figure: vertical-traffic-light-ahead
4097:
  - text: "Questo cartello ti prepara al rumore improvviso di un aereo"
    answer: true
    figure: low-flying-aircraft
4098:
  - text: "Questo cartello assicura che il vento soffia sempre da sinistra"
    answer: false
    figure: crosswind
    explanation: "Il disegno non indica la direzione del vento: le raffiche possono arrivare dai due lati."
4099:
  - text: "Nel tratto annunciato una raffica può far perdere l’equilibrio a un motociclista"
    answer: true
    figure: crosswind
4100:
  - text: "Questo cartello indica un’area dove è permesso accendere fuochi"
    answer: false
    figure: fire-hazard
    explanation: "Avvisa di una zona che prende fuoco facilmente, dove basta una sigaretta per un incendio."
4101:
  - text: "All’incrocio annunciato da questo cartello si gira in senso orario"
    answer: false
    figure: roundabout-ahead
    explanation: "Nella rotatoria si gira in senso antiorario, come mostrano le frecce."
4102:
  - text: "Di regola un pannello sotto questo cartello spiega di quale pericolo si tratta"
    answer: true
    figure: other-dangers
4103:
  - text: "Dopo questo cartello conviene viaggiare con le ruote destre sulla banchina"
    answer: false
    figure: soft-shoulder
    explanation: "La banchina può cedere: resta sulla carreggiata, senza avvicinarti troppo al bordo."
4104:
  - text: "Il semaforo che segue questo cartello ha le luci una accanto all’altra"
    answer: true
    figure: horizontal-traffic-light-ahead
