diagram-road-parts:
  name: 'Le parti della strada'
  description: 'Strada vista dall’alto. Da sinistra: marciapiede, pista ciclabile, due corsie percorse in senso opposto e banchina. La scritta «carreggiata» comprende solo le due corsie; la scritta «strada» comprende tutto.'
  meaning: 'La carreggiata è la parte della strada dove scorrono i veicoli: marciapiede e banchina ne restano fuori.'
diagram-motorway-parts:
  name: 'Le parti dell’autostrada'
  description: 'Autostrada vista dall’alto, con due carreggiate separate dallo spartitraffico. Su ogni lato, dal centro verso l’esterno: corsia di sorpasso, corsia di marcia e, oltre la striscia continua, corsia di emergenza.'
  meaning: 'Ogni senso di marcia ha la sua carreggiata: viaggi a destra e sorpassi a sinistra.'
diagram-traffic-islands:
  name: 'Salvagente e isola di traffico'
  description: 'A sinistra il salvagente, che ripara i pedoni: una piattaforma a metà delle strisce, con un pedone e due colonnine gialle. A destra l’isola di traffico, che incanala i veicoli: una zona zebrata tra due corsie che si separano.'
  meaning: 'Il salvagente protegge i pedoni, mentre l’isola di traffico guida i veicoli nelle varie direzioni.'
diagram-junction-levels:
  name: 'Intersezione a raso e a livelli sfalsati'
  description: 'A sinistra un’intersezione a raso: due strade si incrociano allo stesso livello. A destra un’intersezione a livelli sfalsati: una strada passa sopra l’altra su un ponte, e una rampa le collega.'
  meaning: 'Se le strade sono ad altezze diverse, i veicoli non si incrociano direttamente.'
diagram-danger-sign-distance:
  name: 'Distanza del segnale di pericolo'
  description: 'Un’auto si avvicina a una curva a destra, colorata di rosso. Il segnale triangolare è sul lato destro della strada. Tra il segnale e il pericolo ci sono 150 metri.'
  meaning: 'Di norma il segnale di pericolo si trova 150 metri prima del punto pericoloso.'
diagram-level-crossing-approach:
  name: 'Pannelli prima del passaggio a livello'
  description: 'Un’auto si avvicina ai binari. Sulla destra incontra il pannello con tre barre rosse a 150 metri, sotto il segnale triangolare, poi quello con due barre a 100 metri e quello con una barra a 50 metri.'
  meaning: 'Ogni barra rossa vale circa 50 metri di distanza dai binari.'
diagram-stopping-distance:
  name: 'Spazio totale di arresto'
  description: 'La stessa auto in tre momenti: vedi, freni, sei fermo. Tra i primi due c’è lo spazio di reazione, tra gli ultimi due quello di frenatura. Insieme formano lo spazio totale di arresto.'
  meaning: 'Per fermarti ti serve lo spazio di reazione più lo spazio di frenatura.'
diagram-braking-by-speed:
  name: 'Velocità e spazio di frenatura'
  description: 'Tre auto, ognuna con una fila di blocchi rossi che misura la frenatura. Velocità per 1: un blocco. Velocità per 2: quattro blocchi. Velocità per 3: nove blocchi.'
  meaning: 'A velocità doppia lo spazio di frenatura è quattro volte tanto, a velocità tripla nove volte.'
diagram-turn-positions:
  name: 'La posizione prima della svolta'
  description: 'Tre incroci visti dall’alto. Per svoltare a destra l’auto sta sul margine destro. Per svoltare a sinistra sta vicino al centro se la strada è a doppio senso, sul margine sinistro se è a senso unico.'
  meaning: 'Prima di svoltare ti sposti dal lato della svolta, senza invadere il senso opposto.'
diagram-lane-position:
  name: 'Quale corsia usare'
  description: 'Carreggiata con tre corsie nello stesso senso. L’auto blu è nella corsia di destra, per la marcia. Le due corsie di sinistra sono per sorpassare: in quella centrale un’auto rossa supera un autocarro.'
  meaning: 'Di norma viaggi nella corsia libera più a destra e usi le altre per sorpassare.'
diagram-roundabout-lanes:
  name: 'Corsie e frecce in rotatoria'
  description: 'Due rotatorie a due corsie. Per la prima uscita l’auto usa la corsia di destra, con la freccia a destra. Per l’uscita a sinistra usa la corsia di sinistra, con la freccia a sinistra, poi mette la freccia a destra per uscire.'
  meaning: 'Scegli la corsia in base all’uscita e segnala a destra prima di lasciare l’anello.'
diagram-give-way-to-right:
  name: 'La precedenza a destra'
  description: 'Incrocio senza segnali con tre veicoli. Il verde arriva dall’alto, ha la destra libera e passa per primo. Il rosso arriva da destra e passa per secondo. Il blu arriva dal basso e passa per ultimo.'
  meaning: 'In un incrocio senza segnali passa per primo chi ha la destra libera.'
diagram-overtaking-phases:
  name: 'Le fasi del sorpasso'
  description: 'Un’auto blu sorpassa un’auto rossa in quattro fasi. 1: guarda avanti e dietro e segnala a sinistra. 2: esci dalla corsia. 3: supera a distanza. 4: rientra, con la freccia a destra.'
  meaning: 'Controlli e segnali, ti sposti, superi lasciando spazio di lato e rientri senza tagliare la strada.'
diagram-overtaking-bans:
  name: 'Dove non si sorpassa'
  description: 'Quattro scene con una croce rossa: una curva coperta dagli alberi, un dosso che nasconde un’auto in arrivo, un incrocio e un veicolo fermo alle strisce mentre un pedone attraversa.'
  meaning: 'Di norma non sorpassi in curva, sui dossi e agli incroci, e non superi mai chi si è fermato per far attraversare i pedoni.'
diagram-blind-spots:
  name: 'Gli angoli morti'
  description: 'Auto blu vista dall’alto. Dietro di lei una zona gialla, visibile negli specchi, contiene un’auto verde. Ai due lati, poco più indietro dell’auto blu, due zone rosse con la scritta «angolo morto» contengono un’auto ciascuna.'
  meaning: 'Gli specchi non mostrano tutto: in un angolo morto può nascondersi un intero veicolo.'
diagram-no-parking-distances:
  name: 'Dove non si sosta'
  description: 'Quattro scene con la zona vietata in rosso. Incrocio in città: sosta ad almeno 5 metri. Fermata del bus: sosta ad almeno 15 metri dal segnale, prima e dopo. Strisce pedonali: né sosta né fermata. Passo carrabile: niente sosta.'
  meaning: 'Lascia liberi le strisce, i passi carrabili, 5 metri dagli incroci in città e 15 metri dal segnale di una fermata non delimitata.'
diagram-parking-clearances:
  name: 'Lo spazio da lasciare quando sosti'
  description: 'A sinistra, senza marciapiede, tra l’auto in sosta e le case resta almeno 1 metro per i pedoni. A destra, in un senso unico in città, tra due file di auto in sosta restano almeno 3 metri per i veicoli.'
  meaning: 'Senza marciapiede lasci almeno 1 metro ai pedoni; in un senso unico urbano sosti anche a sinistra se restano almeno 3 metri.'
diagram-load-overhang:
  name: 'Carico che sporge dietro'
  description: 'Auto vista di lato, con due travi sul tetto. Davanti il carico non sporge. Dietro sporge al massimo di 3 decimi della lunghezza del veicolo, con un pannello a strisce bianche e rosse all’estremità.'
  meaning: 'Un carico indivisibile può sporgere dietro fino a 3/10 della lunghezza del veicolo, segnalato dal pannello, ma non davanti.'
diagram-load-side-overhang:
  name: 'Carico che sporge di lato'
  description: 'Auto vista da dietro, con uno scatolone largo sul tetto. Su ogni lato il carico supera le luci di posizione al massimo di 30 centimetri.'
  meaning: 'Di lato il carico può sporgere al massimo 30 centimetri per parte, misurati dalle luci di posizione.'
diagram-warning-triangle:
  name: 'Dove mettere il triangolo'
  description: 'Un’auto è ferma con le quattro frecce accese. Il triangolo è almeno 50 metri dietro di lei, ad almeno 1 metro dal bordo, ed è visibile da 100 metri per chi arriva. In autostrada va ad almeno 100 metri dal veicolo.'
  meaning: 'Metti il triangolo almeno 50 metri dietro il veicolo, 100 in autostrada, dove chi arriva lo vede da 100 metri.'
diagram-motorway-ramps:
  name: 'Corsie di accelerazione e di decelerazione'
  description: 'In alto, per entrare, un’auto percorre la corsia di accelerazione con la freccia a sinistra. In basso, per uscire, un’auto con la freccia a destra si sposta nella corsia di decelerazione.'
  meaning: 'Prendi velocità nella corsia di accelerazione per entrare e rallenti in quella di decelerazione per uscire.'
diagram-light-beams:
  name: 'Fin dove arrivano le luci'
  description: 'La stessa auto di notte, vista di lato, tre volte. Le luci di posizione ti rendono visibile e non illuminano la strada. Gli anabbaglianti hanno un fascio basso e corto. Gli abbaglianti hanno un fascio alto e lungo.'
  meaning: 'Le luci di posizione ti rendono visibile, gli anabbaglianti illuminano vicino e gli abbaglianti lontano.'
diagram-rear-lights:
  name: 'Le luci posteriori'
  description: 'Auto vista da dietro. Sono rosse le luci di posizione, quelle di arresto e il retronebbia. Gli indicatori di direzione sono color ambra. Sono bianche la luce della targa e quella di retromarcia.'
  meaning: 'Ogni luce posteriore ha un colore e un compito preciso.'
diagram-seat-belt:
  name: 'Cintura e posizione di guida'
  description: 'Un conducente visto di fronte e di lato. La cintura passa sulla spalla e sul bacino. Il poggiatesta è all’altezza della testa. Le mani tengono il volante con le braccia un po’ piegate.'
  meaning: 'Cintura e poggiatesta ti proteggono bene solo se li regoli, insieme al sedile, sulla tua statura.'
diagram-child-seat-airbag:
  name: 'Seggiolino e airbag'
  description: 'Un bambino sul sedile anteriore, in un seggiolino rivolto all’indietro. A sinistra l’airbag attivo si gonfia e colpisce il seggiolino: vietato. A destra l’airbag è disattivato, con la scritta OFF: consentito.'
  meaning: 'Un seggiolino rivolto all’indietro può stare davanti solo se l’airbag del passeggero è disattivato.'
diagram-recovery-position:
  name: 'Posizione laterale di sicurezza'
  description: 'Persona vista dall’alto, distesa sul fianco. Ha la testa all’indietro, una mano sotto la guancia e il ginocchio della gamba di sopra piegato in avanti.'
  meaning: 'Un ferito incosciente che respira va girato sul fianco, ma solo se sei certo che non ha traumi alla colonna vertebrale.'
diagram-shock-position:
  name: 'Posizione per lo stato di shock'
  description: 'Persona distesa sulla schiena, sotto una coperta. Le gambe sono sollevate e appoggiate su una valigia.'
  meaning: 'Un ferito in stato di shock va disteso e coperto, se possibile con le gambe sollevate.'
diagram-tyre-tread:
  name: 'Il battistrada'
  description: 'Uno pneumatico con le scritte «battistrada», sulla fascia scolpita, e «fianco», sul lato. Accanto, un ingrandimento mostra la profondità degli intagli: almeno 1,6 millimetri per le auto.'
  meaning: 'Sulle auto gli intagli del battistrada devono essere profondi almeno 1,6 millimetri.'
diagram-tyre-pressure:
  name: 'Pressione e usura degli pneumatici'
  description: 'Tre pneumatici in sezione, ognuno con il suo battistrada. Pressione bassa: gomma schiacciata e usura ai bordi. Pressione giusta: usura uniforme. Pressione alta: gomma arrotondata e usura al centro.'
  meaning: 'Con la pressione giusta tutto il battistrada tocca la strada e si consuma in modo uniforme.'
diagram-brakes:
  name: 'Freno di servizio e di stazionamento'
  description: 'Due auto viste dall’alto. Il freno di servizio si comanda con il pedale centrale e agisce su tutte le ruote. Il freno di stazionamento si comanda con una leva o un pulsante e di solito agisce su due ruote, qui quelle posteriori.'
  meaning: 'Il freno di servizio rallenta e ferma l’auto; quello di stazionamento la tiene bloccata in sosta.'
diagram-aquaplaning:
  name: 'Aquaplaning'
  description: 'Due ruote su una strada bagnata. A sinistra c’è aderenza: la gomma spinge via l’acqua e tocca l’asfalto. A destra, a velocità più alta, c’è aquaplaning: la gomma galleggia sull’acqua.'
  meaning: 'Se il battistrada non riesce a scaricare l’acqua, la ruota galleggia e perde aderenza.'
