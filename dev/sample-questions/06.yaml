4210:
  - text: "Se non crei pericolo, puoi attraversare questo tratteggio per entrare in una via sulla sinistra"
    answer: true
    figure: dashed-center-line
    explanation: "La striscia tratteggiata si può attraversare per una manovra, compresa la svolta a sinistra."
  - text: "Puoi viaggiare a lungo con due ruote da una parte e due dall’altra di questa linea"
    answer: false
    figure: dashed-center-line
    explanation: "Sul tratteggio passi solo durante una manovra. Per il resto devi stare dentro una sola corsia."
    keyPhrase: "viaggiare a lungo"
4211:
  - text: "Quando di fronte non arriva nessuno, puoi oltrepassare questa linea centrale"
    answer: false
    figure: solid-center-line
    explanation: "La linea è continua: resti dalla tua parte anche se la strada è vuota."
    keyPhrase: "puoi oltrepassare"
  - text: "Se la corsia è molto larga, puoi superare uno scooter restando a destra di questa linea"
    answer: true
    figure: solid-center-line
    explanation: "La linea continua non è un divieto di sorpasso: ti obbliga solo a restare dalla tua parte."
4212:
  - text: "Per entrare in un cortile sulla sinistra puoi tagliare queste due linee"
    answer: false
    figure: double-solid-center-line
    explanation: "Le due linee continue non si attraversano, nemmeno per entrare in un cortile."
    keyPhrase: "puoi tagliare"
  - text: "Oltre queste due linee viaggiano i veicoli diretti in senso opposto al tuo"
    answer: true
    figure: double-solid-center-line
    explanation: "La doppia striscia continua separa i due sensi di marcia: per questo non puoi attraversarla."
4213:
  - text: "I tratteggi curvi al centro di questo incrocio mostrano il percorso a chi gira a sinistra"
    answer: true
    figure: left-turn-guide-lines
    explanation: "Ogni arco collega il centro di una strada con quello della strada a sinistra, così non finisci contromano."
  - text: "Mentre giri a sinistra in questo incrocio devi tenere l’arco tratteggiato alla tua destra"
    answer: false
    figure: left-turn-guide-lines
    explanation: "L’arco fa da linea di mezzo: deve restare alla tua sinistra, altrimenti entri contromano nella nuova strada."
    keyPhrase: "alla tua destra"
4214:
  - text: "Se ti accorgi di aver sbagliato corsia quando le linee sono già continue, devi comunque seguire la tua freccia"
    answer: true
    figure: lane-direction-arrows
    explanation: "Le linee continue non si attraversano: la corsia andava scelta prima, nel tratto tratteggiato."
  - text: "Dalla corsia con la sola freccia diritta puoi anche girare a sinistra"
    answer: false
    figure: lane-direction-arrows
    explanation: "La freccia della corsia centrale ha una sola punta, in avanti. Per girare a sinistra devi spostarti prima."
    keyPhrase: "girare a sinistra"
4215:
  - text: "Puoi lasciare l’auto sulla zona zebrata, se accendi le quattro frecce"
    answer: false
    figure: painted-traffic-island
    explanation: "L’isola di traffico deve restare libera: le luci di emergenza non rendono lecita la sosta."
    keyPhrase: "Puoi lasciare l’auto"
  - text: "Devi girare intorno al triangolo a righe come se fosse un’aiuola"
    answer: true
    figure: painted-traffic-island
    explanation: "L’isola di traffico è solo dipinta, ma non ci si può né passare sopra né sostare."
4216:
  - text: "L’auto disegnata deve restare a destra delle due linee centrali"
    answer: true
    figure: solid-line-beside-vehicle
    explanation: "La linea più vicina all’auto è continua, ed è quella che conta."
  - text: "Il tratteggio permette anche all’auto disegnata di spostarsi nell’altra corsia"
    answer: false
    figure: solid-line-beside-vehicle
    explanation: "Il tratteggio vale solo per chi lo ha accanto, cioè per chi arriva di fronte. L’auto ha vicino la linea continua."
    keyPhrase: "permette anche all’auto disegnata"
4217:
  - text: "Una delle due linee è continua, perciò l’auto disegnata non può attraversarle"
    answer: false
    figure: dashed-line-beside-vehicle
    explanation: "Conta la linea più vicina all’auto. È tratteggiata, quindi può attraversarle entrambe."
    keyPhrase: "non può attraversarle"
  - text: "L’auto disegnata può attraversare le due linee, chi arriva in senso opposto no"
    answer: true
    figure: dashed-line-beside-vehicle
    explanation: "Ognuno guarda la linea che ha più vicina: tratteggiata per l’auto disegnata, continua per chi arriva di fronte."
4218:
  - text: "Accanto a questo marciapiede puoi accostare un attimo per far scendere un amico"
    answer: true
    figure: yellow-black-curb
    explanation: "Far scendere qualcuno è una fermata, e il bordo giallo e nero vieta soltanto la sosta."
  - text: "Questi colori servono a non far inciampare chi scende dal marciapiede"
    answer: false
    figure: yellow-black-curb
    explanation: "Il giallo e nero è un messaggio per chi guida: lungo quel bordo la sosta è vietata."
    keyPhrase: "a non far inciampare"
4219:
  - text: "Sullo zig zag giallo puoi parcheggiare, purché lasci libera la parte centrale"
    answer: false
    figure: bus-stop-marking
    explanation: "La sosta è vietata anche sullo zig zag, che serve all’autobus per accostare e ripartire."
    keyPhrase: "puoi parcheggiare"
  - text: "Se l’autobus non c’è, con l’auto puoi passare sopra queste strisce gialle"
    answer: true
    figure: bus-stop-marking
    explanation: "Le strisce gialle della fermata vietano la sosta, non il passaggio degli altri veicoli."
4220:
  - text: "In questo incrocio il veicolo C è libero di proseguire diritto"
    answer: false
    figure: painted-traffic-island
    explanation: "Davanti al veicolo C c’è l’isola di traffico: può solo girare a destra."
    keyPhrase: "proseguire diritto"
  - text: "In questo incrocio il veicolo A non può entrare nella strada laterale"
    answer: true
    figure: painted-traffic-island
    explanation: "Per entrare nella strada laterale il veicolo A dovrebbe attraversare la linea continua e l’isola."
4221:
  - text: "In questo incrocio il veicolo C può scegliere se continuare sulla sua strada o girare a destra"
    answer: true
    figure: junction-guide-lines
    explanation: "Le strisce di guida sono tratteggiate: mostrano il percorso della svolta, ma non lo impongono."
  - text: "Le linee di questo incrocio impediscono al veicolo B di girare a sinistra"
    answer: false
    figure: junction-guide-lines
    explanation: "Le linee tratteggiate si possono attraversare: il veicolo B può girare a sinistra dopo aver lasciato passare il veicolo A."
    keyPhrase: "impediscono"
4222:
  - text: "Poiché mancano le frecce, dalla corsia centrale puoi girare a destra"
    answer: false
    figure: approach-lanes-without-arrows
    explanation: "Dalla corsia centrale vai solo diritto: girando taglieresti la strada a chi ti sta accanto."
    keyPhrase: "dalla corsia centrale"
  - text: "L’auto disegnata può proseguire diritto all’incrocio senza cambiare corsia"
    answer: true
    figure: approach-lanes-without-arrows
    explanation: "Nessuna freccia riserva una corsia alla svolta, quindi anche da quella di sinistra si può proseguire."
4223:
  - text: "Chi arriva a questo incrocio nella corsia B può girare sia a destra sia a sinistra"
    answer: true
    figure: turn-only-lanes
    explanation: "La freccia della corsia B ha due punte, una per ogni lato."
  - text: "Chi arriva a questo incrocio nella corsia C può continuare diritto"
    answer: false
    figure: turn-only-lanes
    explanation: "Nella corsia C le frecce piegano solo a destra. In questo incrocio nessuna corsia ha la punta in avanti."
    keyPhrase: "continuare diritto"
4224:
  - text: "Per andare diritto a questo incrocio vanno bene sia la corsia B sia la C"
    answer: true
    figure: combined-arrow-lanes
    explanation: "In tutte e due le corsie le frecce hanno una punta rivolta in avanti."
  - text: "A questo incrocio puoi girare a destra anche dalla corsia B"
    answer: false
    figure: combined-arrow-lanes
    explanation: "Le frecce della corsia B puntano diritto e a sinistra. A destra si gira solo dalla corsia C."
    keyPhrase: "girare a destra"
4225:
  - text: "Lungo un marciapiede con questi colori le moto possono parcheggiare"
    answer: false
    figure: yellow-black-curb
    explanation: "Il bordo giallo e nero vieta la sosta a tutti i veicoli, moto comprese."
    keyPhrase: "le moto possono parcheggiare"
  - text: "Per parcheggiare devi cercare un tratto di marciapiede senza questi colori"
    answer: true
    figure: yellow-black-curb
    explanation: "Il bordo giallo e nero vieta la sosta per tutta la sua lunghezza."
4226:
  - text: "Le parole BUS e TAXI si dipingono sull’asfalto in giallo"
    answer: true
    explanation: "Il giallo distingue gli spazi destinati a una categoria di veicoli, come autobus e taxi."
  - text: "Un ristorante può far dipingere il proprio nome sulla corsia per attirare clienti"
    answer: false
    explanation: "Sulla strada sono ammesse solo scritte utili al traffico. La pubblicità distrarrebbe chi guida."
    keyPhrase: "il proprio nome"
4227:
  - text: "Se questa strada è a senso unico, una curva basta a rendere vietato il sorpasso"
    answer: false
    figure: dashed-center-line
    explanation: "Con due corsie a senso unico nessuno arriva di fronte: puoi sorpassare anche in curva."
    keyPhrase: "vietato il sorpasso"
  - text: "Se questa strada è a senso unico e c’è poco traffico, viaggi nella corsia di destra"
    answer: true
    figure: dashed-center-line
    explanation: "Anche nel senso unico si tiene la destra. La corsia di sinistra serve di regola per sorpassare."
4228:
  - text: "Fuori città, su queste strisce i veicoli passano prima dei pedoni"
    answer: false
    figure: zebra-crossing-marking
    explanation: "Sulle strisce i pedoni hanno la precedenza ovunque, anche fuori città."
    keyPhrase: "i veicoli passano prima"
  - text: "Queste fasce bianche mostrano a chi cammina dove passare da un lato all’altro"
    answer: true
    figure: zebra-crossing-marking
    explanation: "Le fasce bianche larghe e parallele formano un attraversamento pedonale, dove i veicoli devono dare la precedenza."
4229:
  - text: "Con il rosso devi aspettare prima della linea larga che taglia la corsia"
    answer: true
    figure: stop-line
    explanation: "La linea continua di traverso è il limite da non superare finché il semaforo ti ordina di aspettare."
  - text: "Davanti alla linea larga che taglia la corsia devi fermarti anche con il verde"
    answer: false
    figure: stop-line
    explanation: "La linea dice dove fermarti solo quando devi farlo. Con il verde la superi, se l’incrocio è libero."
    keyPhrase: "anche con il verde"
4230:
  - text: "Se questa strada è a doppio senso, prepari la svolta a sinistra portandoti sul bordo sinistro"
    answer: false
    figure: dashed-center-line
    explanation: "Sul bordo sinistro saresti contromano. Avvicinati al centro, restando nella tua corsia."
    keyPhrase: "sul bordo sinistro"
  - text: "Se questa strada è a doppio senso, dopo un sorpasso devi tornare a destra del tratteggio"
    answer: true
    figure: dashed-center-line
    explanation: "Nel doppio senso la corsia di sinistra è di chi arriva di fronte: puoi usarla solo per il tempo del sorpasso."
4231:
  - text: "Per separare le due direzioni di una strada si possono usare anche due linee continue vicine"
    answer: true
    explanation: "La doppia striscia continua rende più evidente il confine tra i due sensi, per esempio sulle strade con più corsie."
  - text: "La linea che separa due direzioni opposte è sempre continua"
    answer: false
    explanation: "La linea centrale è continua nei tratti pericolosi. Dove si vede bene può essere tratteggiata."
    keyPhrase: "è sempre continua"
4232:
  - text: "Qui devi lasciar passare anche la persona che sta per scendere dal marciapiede sulle strisce"
    answer: true
    figure: zebra-crossing-marking
    explanation: "Sulle strisce ha la precedenza sia chi attraversa già, sia chi sta per cominciare."
  - text: "Lo zig zag giallo prima delle strisce segna dei posti per parcheggiare"
    answer: false
    figure: zigzag-before-crossing
    explanation: "Lo zig zag vieta la sosta, perché un veicolo fermo lì nasconderebbe i pedoni."
    keyPhrase: "posti per parcheggiare"
4233:
  - text: "Se vedi questo tratteggio, la strada è di sicuro a doppio senso"
    answer: false
    figure: dashed-center-line
    explanation: "Il tratteggio si usa anche nei sensi unici, per separare le corsie."
    keyPhrase: "di sicuro"
  - text: "Ai due lati di questo tratteggio i veicoli possono anche viaggiare nello stesso verso"
    answer: true
    figure: dashed-center-line
    explanation: "Nelle strade a senso unico il tratteggio divide due corsie con la stessa direzione."
4234:
  - text: "Puoi andare oltre questa linea se davanti hai un trattore molto lento"
    answer: false
    figure: solid-center-line
    explanation: "La linea continua non si oltrepassa, anche se chi ti precede va piano."
    keyPhrase: "Puoi andare oltre"
  - text: "Trovi spesso questa linea centrale dove non si vede chi arriva di fronte"
    answer: true
    figure: solid-center-line
    explanation: "La linea continua si usa dove la visibilità è ridotta, per tenere ognuno nella propria corsia."
4235:
  - text: "Questo rialzo giallo e nero serve a far andare più piano i veicoli"
    answer: true
    figure: speed-bump-marking
    explanation: "È un dosso artificiale: per superarlo senza colpi devi ridurre la velocità."
  - text: "Sulla fascia a righe gialle puoi parcheggiare uno scooter"
    answer: false
    figure: accessible-parking-bay
    explanation: "La fascia a righe deve restare libera: serve alla persona con disabilità per salire in auto e scendere."
    keyPhrase: "puoi parcheggiare uno scooter"
4236:
  - text: "Puoi attraversare il tratteggio sul bordo per entrare nella piazzola"
    answer: true
    figure: lay-by-edge-line
    explanation: "La striscia di margine diventa tratteggiata proprio dove i veicoli possono uscire dalla carreggiata."
  - text: "La corsia laterale oltre il tratteggio è un posto dove fermarsi per riposare"
    answer: false
    figure: acceleration-lane-marking
    explanation: "Quella è una corsia di accelerazione: serve a prendere velocità prima di entrare nel traffico, e non ci si ferma."
    keyPhrase: "per riposare"
4237:
  - text: "Le lettere dipinte accanto alla croce vogliono dire «parcheggio libero»"
    answer: false
    figure: level-crossing-marking
    explanation: "PL vuol dire «passaggio a livello»: stai arrivando ai binari."
    keyPhrase: "parcheggio libero"
  - text: "Quando vedi questo disegno sulla corsia stai per incontrare i binari del treno"
    answer: true
    figure: level-crossing-marking
    explanation: "La croce con le lettere PL annuncia un passaggio a livello, con o senza barriere."
4238:
  - text: "Un’auto guasta può restare nella corsia A per un giorno intero"
    answer: false
    figure: emergency-lane-marking
    explanation: "La sosta di emergenza dura solo il tempo necessario, al massimo tre ore."
    keyPhrase: "per un giorno intero"
  - text: "Se ti senti male mentre guidi, puoi fermarti nella corsia A"
    answer: true
    figure: emergency-lane-marking
    explanation: "La corsia oltre la linea continua è per le emergenze, cioè un guasto o un malore."
4239:
  - text: "A questa linea devi fermarti anche quando l’incrocio è vuoto"
    answer: true
    figure: stop-line-with-inscription
    explanation: "La scritta STOP impone sempre di arrestarsi prima della linea, con o senza traffico."
  - text: "All’alt del vigile ti fermi subito dopo aver superato la linea larga"
    answer: false
    figure: two-lane-stop-line
    explanation: "La linea è il limite da non oltrepassare: all’alt del vigile ti fermi prima, per lasciare libero l’incrocio."
    keyPhrase: "dopo aver superato"
