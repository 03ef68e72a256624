four-lane-two-way-road:
  picture: "f9996c87e3d1"
  name: "Carreggiata con due corsie per senso"
  description: "Strada vista dall’alto con due strisce bianche continue affiancate al centro. Ogni metà è divisa da una striscia tratteggiata; ai margini ci sono strisce continue."
  meaning: "È una sola carreggiata a doppio senso, con due corsie per senso. Viaggia a destra e usa la corsia interna per sorpassare, anche in curva. Non puoi fare inversione."

six-lane-two-way-road:
  picture: "8ca3669e888b"
  name: "Carreggiata con tre corsie per senso"
  description: "Strada vista dall’alto con due strisce bianche continue affiancate al centro. Ogni metà è divisa da due strisce tratteggiate; ai margini ci sono strisce continue."
  meaning: "È una sola carreggiata, con tre corsie per ogni senso. Di norma viaggi nella corsia libera più a destra e usi le altre due per sorpassare."

three-carriageway-road:
  picture: "8bbb268fde0f"
  name: "Strada con tre carreggiate"
  description: "Strada vista dall’alto, divisa per il lungo da due aiuole verdi. La parte centrale ha una doppia striscia continua in mezzo e una tratteggiata per lato; ognuna delle parti esterne ha una striscia tratteggiata."
  meaning: "La strada ha tre carreggiate e otto corsie in tutto. Di norma quella centrale è a doppio senso e le due laterali sono a senso unico: usa la centrale o quella alla tua destra."

dashed-center-line:
  picture: "28f6bab02d39"
  name: "Striscia discontinua di mezzo"
  aliases: ["linea tratteggiata", "striscia tratteggiata", "linea discontinua"]
  description: "Strada vista dall’alto con una striscia bianca tratteggiata al centro e una striscia bianca continua lungo ogni margine."
  meaning: "Separa due corsie, su strade a senso unico o a doppio senso. Puoi superarla per sorpassare o svoltare e, se la strada è a doppio senso, per fare inversione. Non puoi viaggiarci sopra a cavallo."

double-solid-center-line:
  picture: "43f23610b7ec"
  name: "Doppia striscia continua"
  aliases: ["doppia linea continua"]
  description: "Strada vista dall’alto con due strisce bianche continue affiancate al centro e una striscia bianca continua lungo ogni margine."
  meaning: "Separa i due sensi di marcia. Non puoi superarla, nemmeno per svoltare a sinistra o fare inversione. Puoi sorpassare solo se resti dalla tua parte."

left-turn-guide-lines:
  picture: "8fd2a762fc26"
  name: "Strisce di guida per la svolta a sinistra"
  description: "Incrocio di quattro strade visto dall’alto, con strisce pedonali su ogni lato. Al centro quattro linee bianche, curve e tratteggiate, uniscono la mezzeria di ogni strada a quella delle strade vicine."
  meaning: "Ti aiutano a svoltare a sinistra senza finire contromano: tienile alla tua sinistra e lascia a destra il centro dell’incrocio. Se vai diritto puoi passarci sopra."

lane-direction-arrows:
  picture: "d5a127b4e696"
  name: "Frecce direzionali"
  description: "Strada vista dall’alto che arriva a un incrocio. In tre corsie sono dipinte frecce bianche: a sinistra nella prima, diritto nella seconda, diritto e a destra nella terza. Le strisce tra le corsie sono prima tratteggiate, poi continue."
  meaning: "Mostrano dove puoi andare da ogni corsia all’incrocio. Scegli la corsia finché le strisce sono tratteggiate: dove diventano continue devi seguire la tua freccia."

painted-traffic-island:
  picture: "91670f20b814"
  name: "Isola di traffico"
  aliases: ["zebratura"]
  description: "Incrocio a T visto dall’alto, con strisce di mezzo continue che si uniscono in un triangolo a righe bianche oblique. Il veicolo A arriva da destra, oltre la striscia; C arriva da sinistra e ha la strada laterale alla sua destra; B arriva dal basso, dalla strada laterale."
  meaning: "Sulla zona a righe oblique non puoi passare né sostare. Qui le strisce continue obbligano A ad andare diritto, B e C a girare a destra."

solid-line-beside-vehicle:
  picture: "80687a43c934"
  name: "Striscia continua dal lato del veicolo"
  description: "Strada vista dall’alto con due strisce affiancate al centro, una continua e una tratteggiata. Un’auto procede verso destra, come indica una freccia: la striscia più vicina all’auto è quella continua."
  meaning: "Conta la striscia più vicina a te: se è continua, non puoi superarla. La trovi prima di curve e incroci e nella salita di un dosso."

dashed-line-beside-vehicle:
  picture: "418c9b992487"
  name: "Striscia discontinua dal lato del veicolo"
  description: "Strada vista dall’alto con due strisce affiancate al centro, una continua e una tratteggiata. Un’auto procede verso destra, come indica una freccia: la striscia più vicina all’auto è quella tratteggiata."
  meaning: "Se la striscia più vicina a te è tratteggiata, per sorpassare puoi superarle tutte e due; chi arriva di fronte non può. La trovi dopo una curva, dopo un passaggio a livello o nella discesa di un dosso."

yellow-black-curb:
  picture: "1003b8841508"
  name: "Bordo del marciapiede giallo e nero"
  description: "Marciapiede visto dalla strada, con il fianco del bordo dipinto a tratti alternati neri e gialli."
  meaning: "Lungo questo tratto di marciapiede la sosta è vietata a tutti i veicoli. Puoi fare solo una breve fermata."

bus-stop-marking:
  picture: "bab4021ab394"
  name: "Strisce gialle della fermata dell’autobus"
  description: "Strada vista dall’alto. Lungo il marciapiede c’è uno spazio con una striscia gialla tratteggiata e la scritta gialla BUS; prima e dopo c’è una striscia gialla a zig zag."
  meaning: "Segnano dove si fermano autobus e filobus di linea; lo zig zag lascia loro lo spazio per accostare e ripartire. Puoi passarci sopra e fare una breve fermata, ma non puoi sostare."

junction-guide-lines:
  picture: "9fca8f297048"
  name: "Incrocio a T con strisce di guida"
  description: "Incrocio a T visto dall’alto, con strisce di mezzo tratteggiate unite da due curve tratteggiate. Il veicolo A arriva da destra e C da sinistra, sulla strada diritta; B arriva dal basso, dalla strada laterale."
  meaning: "Le strisce tratteggiate accompagnano le svolte e si possono superare: ogni veicolo sceglie la sua direzione. Per girare a sinistra, B deve lasciar passare A, che arriva dalla sua destra."

approach-lanes-without-arrows:
  picture: "8f89691e4a40"
  name: "Tre corsie senza frecce all’incrocio"
  description: "Incrocio visto dall’alto. Vi arrivano tre corsie senza frecce, divise da strisce prima tratteggiate e poi continue. Un’auto blu è nella corsia di sinistra, nel tratto tratteggiato."
  meaning: "Senza frecce puoi andare diritto da ogni corsia; giri a sinistra solo da quella di sinistra e a destra solo da quella di destra. Cambia corsia prima che le strisce diventino continue."

turn-only-lanes:
  picture: "1e0a2d1b265f"
  name: "Corsie con sole frecce di svolta"
  description: "Incrocio visto dall’alto. Vi arrivano tre corsie che occupano tutta la strada: nella A le frecce piegano a sinistra, nella B sia a sinistra sia a destra, nella C a destra. Le strisce tra le corsie sono prima tratteggiate, poi continue."
  meaning: "Da nessuna corsia puoi andare diritto: dalla A giri a sinistra, dalla C a destra, dalla B a destra o a sinistra. Cambia corsia solo dove le strisce sono tratteggiate."

combined-arrow-lanes:
  picture: "78267705faea"
  name: "Corsie con frecce combinate"
  description: "Incrocio visto dall’alto. Vi arrivano tre corsie: nella A le frecce piegano a sinistra, nella B puntano diritto e a sinistra, nella C diritto e a destra. Le strisce tra le corsie sono prima tratteggiate, poi continue."
  meaning: "Dalla corsia A puoi solo girare a sinistra, dalla B vai diritto o a sinistra, dalla C diritto o a destra. Cambia corsia solo dove le strisce sono tratteggiate."

optical-speed-bars:
  picture: "0532dcc9eabb"
  name: "Rallentatori ottici"
  description: "Corsia vista dall’alto, attraversata da cinque strisce bianche sempre più larghe e più vicine tra loro nel senso di marcia, indicato da due frecce."
  meaning: "Queste strisce, sempre più larghe e vicine, ti fanno notare quanto vai veloce. Quando le incontri, rallenta."

zebra-crossing-marking:
  picture: "265a9790d9db"
  name: "Strisce pedonali"
  aliases: ["zebre", "passaggio pedonale"]
  description: "Asfalto visto dall’alto con una fila di sei larghe strisce bianche rettangolari, uguali e parallele."
  meaning: "Segnano il punto in cui i pedoni attraversano, in città e fuori. Fermati e lascia passare chi attraversa o sta per farlo."

stop-line:
  picture: "4b1eeeebf1a3"
  name: "Striscia trasversale di arresto"
  aliases: ["linea di arresto"]
  description: "Strada vista dall’alto che arriva a un incrocio. La striscia di mezzo, prima tratteggiata e poi continua, finisce in una larga striscia bianca continua che attraversa la corsia di destra."
  meaning: "Segna dove devi fermarti con il semaforo rosso o con il segnale di stop. Non si usa con il segnale di dare precedenza."

zigzag-before-crossing:
  picture: "3e2d79637c79"
  name: "Zig zag prima delle strisce pedonali"
  description: "Strada vista dall’alto, attraversata da una fila di larghe strisce bianche. In ogni senso di marcia, sul lato destro e prima delle strisce, gli spazi di sosta lasciano il posto a una linea gialla a zig zag."
  meaning: "La linea gialla a zig zag tiene libero il lato destro prima di un attraversamento, così vedi meglio i pedoni. Lì non puoi sostare."

solid-center-line:
  picture: "3eee2c2c1e3d"
  name: "Striscia continua di mezzo"
  aliases: ["linea continua", "striscia continua"]
  description: "Strada vista dall’alto con una sola striscia bianca continua al centro e una striscia bianca continua lungo ogni margine."
  meaning: "Separa le due corsie e non puoi superarla, nemmeno con due ruote. Puoi sorpassare solo se resti dalla tua parte e non ci sono altri divieti."

accessible-parking-bay:
  picture: "2e4e9cab6815"
  name: "Posto auto per persone con disabilità"
  aliases: ["posto per disabili"]
  description: "Due posti auto visti dall’alto. Quello di sinistra ha strisce gialle e, di fianco, una fascia a righe gialle diagonali che porta a una rampa del marciapiede; quello di destra ha strisce bianche."
  meaning: "Il posto con le strisce gialle è riservato alle persone con disabilità. Lascia libera anche la fascia a righe: serve per salire e scendere dal veicolo."

advisory-speed-marking:
  picture: "b077bd066646"
  name: "Velocità consigliata sull’asfalto"
  description: "Numero 50 dipinto in bianco sull’asfalto, con cifre alte e strette."
  meaning: "Il numero dipinto sulla strada ti consiglia la velocità da tenere, in chilometri all’ora."

speed-bump-marking:
  picture: "bdfaf4275d68"
  name: "Dosso artificiale"
  aliases: ["dosso rallentatore"]
  description: "Strada vista dall’alto, occupata per tutta la larghezza da un elemento in rilievo a fasce alternate nere e gialle, parallele al senso di marcia."
  meaning: "È un rialzo della strada che serve a far rallentare i veicoli. Riduci la velocità prima di passarci sopra."

driveway-edge-line:
  picture: "1dd338292d2c"
  name: "Striscia di margine al passo carrabile"
  description: "Strada a due corsie vista dall’alto. La striscia bianca di margine diventa tratteggiata davanti a un breve accesso laterale, perpendicolare alla strada."
  meaning: "La striscia di margine è tratteggiata davanti a un passo carrabile. Puoi superarla per entrare o uscire."

side-road-edge-line:
  picture: "2cc45ff4f475"
  name: "Margine della strada principale"
  description: "Vista dall’alto di una strada che curva, con due frecce in direzioni opposte, mentre un’altra, senza striscia di mezzo, se ne stacca diritta. Tra le due, la striscia bianca di margine segue la curva a piccoli tratti."
  meaning: "La striscia a piccoli tratti mostra dove continua il margine della strada principale e dove comincia la strada secondaria."

lay-by-edge-line:
  picture: "5f96f6971e1b"
  name: "Striscia di margine alla piazzola"
  description: "Strada a due corsie vista dall’alto, con un breve slargo a forma di trapezio su un lato. Davanti allo slargo la striscia bianca di margine è tratteggiata."
  meaning: "La striscia di margine è tratteggiata davanti a una piazzola di sosta. Puoi superarla per entrare e sostare, anche senza un’emergenza."

acceleration-lane-marking:
  picture: "b14c3d0efdbc"
  name: "Corsia di accelerazione"
  aliases: ["corsia di immissione"]
  description: "Carreggiata a due corsie vista dall’alto. Una rampa curva le si affianca e prosegue parallela, separata da una striscia bianca tratteggiata, fino a una zona a righe oblique."
  meaning: "La striscia tratteggiata separa la corsia di accelerazione dalle corsie di marcia. Prendi velocità e superala per entrare, dopo aver dato la precedenza."

lane-guide-lines:
  picture: "fe8b7b10a6ff"
  name: "Strisce di guida attraverso l’incrocio"
  description: "Incrocio visto dall’alto. I due tratti di una strada a quattro corsie sono un po’ sfalsati; dentro l’incrocio tre linee bianche a piccoli tratti ne collegano le strisce."
  meaning: "Le strisce di guida ti aiutano a seguire la tua corsia dentro l’incrocio. Puoi superarle per svoltare."

level-crossing-marking:
  picture: "b73e06cf0bdb"
  name: "Croce e lettere PL sull’asfalto"
  description: "Strada vista dall’alto. Nella corsia di destra è dipinta una grande X bianca tra le lettere P e L; più avanti c’è una striscia trasversale. Al centro, dal lato di questa corsia, la striscia è continua; dall’altro è tratteggiata."
  meaning: "Sei vicino a un passaggio a livello, con o senza barriere. Resta nella tua corsia e controlla se arriva un treno."

emergency-lane-marking:
  picture: "8c134a5c13e6"
  name: "Corsia di emergenza"
  description: "Strada vista dall’alto con tre corsie indicate da lettere. Tra la C e la B c’è una striscia tratteggiata; la A, più stretta e sul bordo, è separata dalla B da una striscia bianca continua."
  meaning: "La corsia A serve solo per le emergenze, come un guasto o un malore, e puoi restarci al massimo tre ore. Non usarla per viaggiare o sorpassare, nemmeno quando c’è coda."

two-lane-stop-line:
  picture: "a652491f9e5a"
  name: "Striscia di arresto su due corsie"
  description: "Incrocio visto dall’alto. Due corsie finiscono in una larga striscia bianca trasversale continua; un’auto nera si avvicina nella corsia di destra."
  meaning: "Quando il vigile o il semaforo ti ordinano di fermarti, fallo prima della striscia trasversale."

stop-line-with-inscription:
  picture: "f4d30af6a6af"
  name: "Striscia di arresto con scritta STOP"
  description: "Strada vista dall’alto che sbocca in un’altra. Nella corsia di destra c’è la scritta bianca STOP, seguita da una larga striscia bianca trasversale continua."
  meaning: "Fermati sempre prima della striscia trasversale. Riparti solo dopo aver dato la precedenza a destra e a sinistra."

angled-parking-bays:
  picture: "cc0088f1a195"
  name: "Uscita da un parcheggio a spina"
  description: "Strada vista dall’alto con posti auto obliqui lungo un lato. Le auto E, rossa, e S, verde, sono nei posti con il muso verso il marciapiede; l’auto B, blu, è parallela al marciapiede, sopra più posti."
  meaning: "Le auto E e S escono dal parcheggio in retromarcia. In questa manovra metti la freccia, vai piano e lascia passare tutti i veicoli e i pedoni."

six-lane-dual-carriageway:
  picture: "ec5b0264188a"
  name: "Due carreggiate a tre corsie"
  description: "Strada vista dall’alto, divisa al centro da un’aiuola verde. Ogni metà ha tre corsie, separate da strisce bianche tratteggiate."
  meaning: "Lo spartitraffico divide la strada in due carreggiate, una per senso. Resta sempre in quella di destra, anche quando sorpassi."

three-lane-road:
  picture: "31babb85c54e"
  name: "Carreggiata a tre corsie"
  description: "Strada vista dall’alto con tre corsie, A, B e C, separate da due strisce bianche tratteggiate. La B è quella centrale."
  meaning: "Se la strada è a doppio senso, la corsia centrale serve solo per sorpassare. Se è a senso unico e c’è molto traffico, puoi viaggiare per file parallele."

four-lane-dual-carriageway:
  picture: "b550f4a13da3"
  name: "Due carreggiate a due corsie"
  description: "Strada vista dall’alto, divisa al centro da un’aiuola verde. Ogni metà ha due corsie separate da una striscia tratteggiata: la A all’esterno e la B accanto all’aiuola."
  meaning: "Lo spartitraffico divide la strada in due carreggiate: usa quella alla tua destra. Di norma viaggi nella corsia A e sorpassi nella B."

hill-crest-center-lines:
  picture: "783ee6e19e1d"
  name: "Strisce di mezzo su un dosso"
  description: "Strada a due corsie vista dall’alto. La striscia di mezzo è tratteggiata alle estremità e continua nella parte centrale; per ogni senso di marcia, nell’ultimo tratto le si affianca una striscia tratteggiata."
  meaning: "Nella salita di un dosso non vedi chi arriva: stai ben a destra e non superare la striscia continua. In discesa la striscia dal tuo lato torna tratteggiata."

road-with-cycle-lanes:
  picture: "8c529f324af0"
  name: "Carreggiata con piste ciclabili"
  description: "Strada a quattro corsie vista dall’alto, con doppia striscia continua al centro. Su ogni lato, oltre una striscia bianca e una gialla più larga, c’è una corsia stretta con una bicicletta dipinta."
  meaning: "Le corsie oltre la striscia gialla sono riservate alle biciclette. Non puoi usarle con un ciclomotore o una moto, nemmeno se c’è molto traffico."

solid-lane-lines-before-junction:
  picture: "785610987231"
  name: "Strisce continue prima dell’incrocio"
  description: "Incrocio visto dall’alto. Vi arrivano tre corsie, divise da strisce prima tratteggiate e poi continue fino alla striscia trasversale. Un’auto blu è nella corsia centrale, dove iniziano le strisce continue."
  meaning: "Vicino all’incrocio le strisce tra le corsie diventano continue. Da quel punto non puoi più cambiare corsia: sceglila prima."

middle-lane-at-junction:
  picture: "784adb648f33"
  name: "Corsia centrale all’incrocio"
  description: "Incrocio visto dall’alto. Vi arrivano tre corsie senza frecce. Un’auto nera è in quella centrale, tra due strisce continue, poco prima della striscia trasversale."
  meaning: "Dalla corsia centrale puoi solo andare diritto. Per girare devi spostarti in tempo nella corsia di destra o in quella di sinistra."
