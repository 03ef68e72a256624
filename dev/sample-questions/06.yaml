4210:
  - text: "Se non crei pericolo, puoi attraversare questo tratteggio per entrare in una via sulla sinistra"
    answer: true
    figure: dashed-center-line
4211:
  - text: "Quando di fronte non arriva nessuno, puoi oltrepassare questa linea centrale"
    answer: false
    figure: solid-center-line
    explanation: "La linea è continua: resti dalla tua parte anche se la strada è vuota."
4212:
  - text: "Per entrare in un cortile sulla sinistra puoi tagliare queste due linee"
    answer: false
    figure: double-solid-center-line
    explanation: "Le due linee continue non si attraversano, nemmeno per entrare in un cortile."
4213:
  - text: "I tratteggi curvi al centro di questo incrocio mostrano il percorso a chi gira a sinistra"
    answer: true
    figure: left-turn-guide-lines
4214:
  - text: "Se ti accorgi di aver sbagliato corsia quando le linee sono già continue, devi comunque seguire la tua freccia"
    answer: true
    figure: lane-direction-arrows
4215:
  - text: "Puoi lasciare l’auto sulla zona zebrata, se accendi le quattro frecce"
    answer: false
    figure: painted-traffic-island
    explanation: "L’isola di traffico deve restare libera: le luci di emergenza non rendono lecita la sosta."
4216:
  - text: "L’auto disegnata deve restare a destra delle due linee centrali"
    answer: true
    figure: solid-line-beside-vehicle
4217:
  - text: "Una delle due linee è continua, perciò l’auto disegnata non può attraversarle"
    answer: false
    figure: dashed-line-beside-vehicle
    explanation: "Conta la linea più vicina all’auto. È tratteggiata, quindi può attraversarle entrambe."
4218:
  - text: "Accanto a questo marciapiede puoi accostare un attimo per far scendere un amico"
    answer: true
    figure: yellow-black-curb
4219:
  - text: "Sullo zig zag giallo puoi parcheggiare, purché lasci libera la parte centrale"
    answer: false
    figure: bus-stop-marking
    explanation: "La sosta è vietata anche sullo zig zag, che serve all’autobus per accostare e ripartire."
4220:
  - text: "In questo incrocio l’auto C è libera di tirare diritto"
    answer: false
    figure: painted-traffic-island
    explanation: "Davanti a C c’è l’isola di traffico: può solo girare a destra."
4221:
  - text: "In questo incrocio l’auto C può scegliere se continuare sulla sua strada o girare a destra"
    answer: true
    figure: junction-guide-lines
4222:
  - text: "Poiché mancano le frecce, dalla corsia centrale puoi girare a destra"
    answer: false
    figure: approach-lanes-without-arrows
    explanation: "Dalla corsia centrale vai solo diritto. Per girare a destra usa quella di destra."
4223:
  - text: "Chi arriva a questo incrocio nella corsia B può girare sia a destra sia a sinistra"
    answer: true
    figure: turn-only-lanes
4224:
  - text: "Per andare diritto a questo incrocio vanno bene sia la corsia B sia la C"
    answer: true
    figure: combined-arrow-lanes
4225:
  - text: "Lungo un marciapiede con questi colori le moto possono parcheggiare"
    answer: false
    figure: yellow-black-curb
    explanation: "Il bordo giallo e nero vieta la sosta a tutti i veicoli, moto comprese."
4226:
  - text: "Le parole BUS e TAXI si dipingono sull’asfalto in giallo"
    answer: true
4227:
  - text: "Se questa strada è a senso unico, una curva basta a rendere vietato il sorpasso"
    answer: false
    figure: dashed-center-line
    explanation: "Con due corsie a senso unico nessuno arriva di fronte: puoi sorpassare anche in curva."
4228:
  - text: "Fuori città, su queste strisce i veicoli passano prima dei pedoni"
    answer: false
    figure: zebra-crossing-marking
    explanation: "Sulle strisce i pedoni hanno la precedenza ovunque, anche fuori città."
4229:
  - text: "Con il rosso devi aspettare prima della linea larga che taglia la corsia"
    answer: true
    figure: stop-line
4230:
  - text: "Se questa strada è a doppio senso, prepari la svolta a sinistra portandoti sul bordo sinistro"
    answer: false
    figure: dashed-center-line
    explanation: "Sul bordo sinistro saresti contromano. Avvicinati al centro, restando nella tua corsia."
4231:
  - text: "Per separare le due direzioni di una strada si possono usare anche due linee continue vicine"
    answer: true
4232:
  - text: "Qui devi lasciar passare anche la persona che sta per scendere dal marciapiede sulle strisce"
    answer: true
    figure: zebra-crossing-marking
4233:
  - text: "Se vedi questo tratteggio, la strada è di sicuro a doppio senso"
    answer: false
    figure: dashed-center-line
    explanation: "Il tratteggio si usa anche nei sensi unici, per separare le corsie."
4234:
  - text: "Puoi andare oltre questa linea se davanti hai un trattore molto lento"
    answer: false
    figure: solid-center-line
    explanation: "La linea continua non si oltrepassa, anche se chi ti precede va piano."
4235:
  - text: "Questo rialzo giallo e nero serve a far andare più piano i veicoli"
    answer: true
    figure: speed-bump-marking
4236:
  - text: "Puoi attraversare il tratteggio sul bordo per entrare nella piazzola"
    answer: true
    figure: lay-by-edge-line
4237:
  - text: "Le lettere dipinte accanto alla croce vogliono dire «parcheggio libero»"
    answer: false
    figure: level-crossing-marking
    explanation: "PL vuol dire «passaggio a livello»: stai arrivando ai binari."
4238:
  - text: "Un’auto guasta può restare nella corsia A per un giorno intero"
    answer: false
    figure: emergency-lane-marking
    explanation: "La sosta di emergenza dura solo il tempo necessario, al massimo tre ore."
4239:
  - text: "A questa linea devi fermarti anche quando l’incrocio è vuoto"
    answer: true
    figure: stop-line-with-inscription
