4150:
  - text: "Questo cartello ti avvisa che la strada sta per fare una curva stretta"
    answer: false
    figure: turn-left-ahead
    explanation: "Il disco blu annuncia una svolta obbligatoria a sinistra. Le curve pericolose hanno un triangolo."
4151:
  - text: "Con questo cartello devi attraversare l’incrocio senza girare"
    answer: true
    figure: ahead-only
4152:
  - text: "Dopo aver seguito questa freccia sei sicuro di non incontrare veicoli di fronte"
    answer: false
    figure: left-only
    explanation: "Il disco obbliga a girare a sinistra, ma la nuova strada può essere a doppio senso."
4153:
  - text: "Davanti a questo cartello sbaglia sia chi va diritto sia chi gira a destra"
    answer: true
    figure: left-only
4154:
  - text: "Con questo cartello giri a destra anche se la tua destinazione è diritto davanti a te"
    answer: true
    figure: right-only
4155:
  - text: "Questa freccia ti invita ad accostare sul lato destro della strada"
    answer: false
    figure: right-only
    explanation: "La freccia ordina di girare a destra all’incrocio, non di accostare."
4156:
  - text: "Sotto questo cartello puoi trovare scritto quanti metri mancano alla svolta"
    answer: true
    figure: turn-right-ahead
4157:
  - text: "Dopo questo cartello, all’incrocio potrai ancora decidere di andare diritto"
    answer: false
    figure: turn-right-ahead
    explanation: "Il preavviso annuncia un obbligo: all’incrocio potrai solo girare a destra."
4158:
  - text: "Questo cartello suggerisce una scorciatoia a sinistra, che sei libero di ignorare"
    answer: false
    figure: turn-left-ahead
    explanation: "Non è un suggerimento: al prossimo incrocio la svolta a sinistra è obbligatoria."
4159:
  - text: "All’incrocio con questo cartello devi per forza girare, da una parte o dall’altra"
    answer: true
    figure: left-or-right-only
4160:
  - text: "Con questo cartello hai tre scelte: destra, sinistra e diritto"
    answer: false
    figure: left-or-right-only
    explanation: "Le scelte sono due, destra e sinistra. Diritto non puoi andare."
4161:
  - text: "Chi gira a sinistra all’incrocio non rispetta questo cartello"
    answer: true
    figure: ahead-or-right-only
4162:
  - text: "Con questo cartello decidi tu se continuare diritto o girare a destra"
    answer: true
    figure: ahead-or-right-only
4163:
  - text: "Con questo cartello puoi girare a destra quando l’incrocio è libero"
    answer: false
    figure: ahead-or-left-only
    explanation: "La destra non è disegnata, quindi è sempre vietata. Puoi andare diritto o a sinistra."
4164:
  - text: "Rispetta questo cartello sia chi va diritto sia chi gira a sinistra"
    answer: true
    figure: ahead-or-left-only
4165:
  - text: "Questa freccia ti ordina di prendere la prima strada a sinistra"
    answer: false
    figure: keep-left
    explanation: "La freccia inclinata in basso ti fa passare a sinistra di un ostacolo, senza cambiare strada."
4166:
  - text: "Mentre segui questa freccia, l’ostacolo ti rimane sul fianco sinistro"
    answer: false
    figure: keep-left
    explanation: "Tu passi a sinistra, quindi l’ostacolo rimane alla tua destra."
4167:
  - text: "Se non arriva nessuno, puoi aggirare dal lato che preferisci l’isola con questo cartello"
    answer: false
    figure: keep-right
    explanation: "Il lato non si sceglie: devi sempre passare a destra dell’isola."
4168:
  - text: "Quando rispetti questo cartello, vedi l’ostacolo scorrere alla tua sinistra"
    answer: true
    figure: keep-right
4169:
  - text: "Davanti a questo cartello scegli tu da quale lato aggirare l’ostacolo"
    answer: true
    figure: pass-either-side
4170:
  - text: "Dopo questo cartello devi girare intorno al centro in senso orario"
    answer: false
    figure: mandatory-roundabout
    explanation: "In rotatoria si gira in senso antiorario, come mostrano le frecce."
4171:
  - text: "Fuori città, prima di questo disco incontri un triangolo con le stesse frecce"
    answer: true
    figure: mandatory-roundabout
4172:
  - text: "Chi viaggia a 45 km/h va troppo veloce per questo cartello"
    answer: false
    figure: minimum-speed-30
    explanation: "Il disco blu fissa un minimo di 30 km/h: a 45 km/h lo rispetti."
4173:
  - text: "Un mezzo che arriva al massimo a 25 km/h non può proseguire oltre questo cartello"
    answer: true
    figure: minimum-speed-30
4174:
  - text: "Dopo questo cartello sei obbligato a scendere sotto i 30 km/h"
    answer: false
    figure: end-of-minimum-speed-30
    explanation: "Finisce il limite minimo: puoi andare più piano di 30 km/h, ma non sei obbligato."
4175:
  - text: "Con questo cartello devi montare le catene anche se hai le gomme invernali"
    answer: false
    figure: snow-chains-required
    explanation: "Basta una delle due cose: catene oppure pneumatici invernali."
4176:
  - text: "Oltre questo cartello si va a piedi e i veicoli restano fuori"
    answer: true
    figure: pedestrian-path
4177:
  - text: "Chi cammina deve tornare indietro quando incontra questo cartello"
    answer: false
    figure: end-of-pedestrian-path
    explanation: "Finisce solo il percorso riservato: i pedoni possono proseguire."
4178:
  - text: "Con un ciclomotore non puoi entrare nella pista che ha questo cartello"
    answer: true
    figure: cycle-path
4179:
  - text: "Dopo questo cartello i ciclisti non hanno più una pista tutta per loro"
    answer: true
    figure: end-of-cycle-path
4180:
  - text: "Con questo cartello chi cammina e chi pedala hanno ognuno il proprio spazio"
    answer: true
    figure: segregated-pedestrian-cycle-path
4181:
  - text: "Sul percorso con questo cartello può entrare anche uno scooter, se va piano"
    answer: false
    figure: shared-pedestrian-cycle-path
    explanation: "Il percorso è solo per pedoni e ciclisti: uno scooter non può entrare."
4182:
  - text: "Da questo cartello partono un marciapiede e una pista ciclabile affiancati"
    answer: false
    figure: end-of-segregated-pedestrian-cycle-path
    explanation: "La barra rossa indica che i due spazi affiancati finiscono."
4183:
  - text: "A questo cartello termina lo spazio che pedoni e ciclisti usavano insieme"
    answer: true
    figure: end-of-shared-pedestrian-cycle-path
4184:
  - text: "In mountain bike puoi usare il sentiero che ha questo cartello"
    answer: false
    figure: bridle-path
    explanation: "Il percorso è solo per gli animali da sella e da soma: nessun veicolo può entrare, nemmeno una bici."
4185:
  - text: "Dopo questo cartello chi va a cavallo non è più su un percorso riservato"
    answer: true
    figure: end-of-bridle-path
4186:
  - text: "Con il bagagliaio vuoto puoi superare questo cartello senza fermarti"
    answer: false
    figure: customs-stop
    explanation: "Al varco doganale devi fermarti sempre, anche se non hai nulla da dichiarare."
4187:
  - text: "Incontri questo cartello due volte: prima del posto di blocco e dove devi fermarti"
    answer: true
    figure: police-stop
4188:
  - text: "Questo cartello ti fa fermare perché sta arrivando un treno"
    answer: false
    figure: toll-stop
    explanation: "La «stazione» è il casello dell’autostrada: ti fermi per il pedaggio."
4189:
  - text: "Se guidi un’auto, questo cartello non ti obbliga a girare a destra"
    answer: true
    figure: trucks-turn-right-ahead
