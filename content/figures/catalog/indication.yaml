motorway-confirmation:
  picture: "5ae4dba37592"
  name: "Conferma autostradale"
  description: "Rettangolo verde con tre righe bianche: FIRENZE 180, BOLOGNA 285, MILANO 472."
  meaning: "In autostrada ti dice quanti chilometri mancano a ogni città. Sulle strade extraurbane lo stesso segnale è blu."
international-route-number:
  picture: "3c6cc15bd48f"
  name: "Itinerario internazionale"
  description: "Rettangolo verde con la scritta bianca E 55."
  meaning: "La lettera E e il numero identificano un itinerario europeo, qui il 55. Puoi vedere questa sigla anche dentro i segnali che annunciano un bivio."
state-road-number:
  picture: "0cc1eba02617"
  name: "Numero di strada statale"
  description: "Rettangolo blu con la scritta bianca SS 2."
  meaning: "SS vuol dire strada statale: sei sulla numero 2. La stessa sigla può comparire dentro i segnali di direzione."
municipal-road-number:
  picture: "380e53753f4d"
  name: "Numero di strada comunale"
  description: "Rettangolo bianco con bordo nero e la scritta nera SC 19."
  meaning: "SC vuol dire strada comunale: sei sulla numero 19. Trovi la sigla all’inizio della strada, lungo il percorso o insieme ai segnali di direzione."
campsite:
  picture: "d8a541554a3c"
  name: "Campeggio"
  description: "Rettangolo verticale marrone. In alto, in un quadrato bianco, una tenda nera sopra una roulotte nera."
  meaning: "Qui vicino puoi campeggiare con la tenda e sostare con caravan o autocaravan."
traffic-police-station:
  picture: "710bbc6277f8"
  name: "Comando di polizia stradale"
  aliases: ["polizia stradale", "polstrada"]
  description: "Rettangolo bianco con la scritta nera POLIZIA STRADALE. Sotto, le voci località, indirizzo e telefoni, seguite da caselle grigie."
  meaning: "Ti dice dove si trova il comando di polizia stradale più vicino e a quali numeri puoi chiamarlo. Non annuncia un posto di blocco."
one-way-ahead:
  picture: "5186f21a480a"
  name: "Senso unico frontale"
  aliases: ["senso unico"]
  description: "Quadrato blu con una freccia bianca rivolta verso l’alto."
  meaning: "La strada davanti a te è a senso unico, quindi lì non puoi fare inversione. Non ti obbliga ad andare diritto."
one-way-parallel:
  picture: "fc8972f30490"
  name: "Senso unico parallelo"
  description: "Due rettangoli blu, lunghi e bassi. Quello in alto, A, ha una freccia bianca verso sinistra; quello in basso, B, una freccia bianca verso destra."
  meaning: "La strada è a senso unico nel verso della freccia: se la prendi, nessuno ti viene incontro e non puoi fare inversione. Non sei obbligato a svoltare."
motorway-distance-marker:
  picture: "c889bff94ef1"
  name: "Progressiva autostradale"
  description: "Segnale lungo diviso in due: a sinistra il numero nero 54 su bianco, a destra la scritta bianca PIACENZA 4 su verde."
  meaning: "A sinistra leggi i chilometri dall’inizio dell’autostrada: 54. A destra leggi quanti ne mancano all’uscita per Piacenza: 4."
taxi-stand:
  picture: "767b7f0678a4"
  name: "Area di sosta dei taxi"
  description: "Rettangolo arancione con la scritta nera TAXI."
  meaning: "Qui possono sostare soltanto i taxi in servizio. A terra lo spazio è segnato in giallo."
public-telephone:
  picture: "f3bb8d223b65"
  name: "Telefono pubblico"
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, una cornetta nera."
  meaning: "Sulle strade extraurbane ti avvisa che poco lontano c’è un telefono pubblico. Non riguarda i cellulari."
fuel-station:
  picture: "5d520b731a62"
  name: "Rifornimento di carburante"
  aliases: ["benzinaio", "distributore di benzina", "stazione di servizio"]
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, una colonnina nera con una finestrella e un tubo flessibile sul lato."
  meaning: "Poco più avanti trovi un distributore dove fare rifornimento."
roadworks-detour-with-length:
  picture: "110e47fff115"
  name: "Preavviso di deviazione per lavori"
  description: "Pannello giallo con la scritta NOVARA e una freccia nera verso l’alto, che gira a destra intorno a un triangolo con un uomo con la pala. Sotto, un pannello bianco con 2 km tra due frecce verso l’alto."
  meaning: "La strada è interrotta per lavori, ma puoi arrivare a Novara con una deviazione temporanea. I 2 chilometri sono la lunghezza della deviazione."
urban-junction-advance-with-station:
  picture: "b71af80fb2df"
  name: "Preavviso di incrocio urbano (stazione)"
  description: "Rettangolo bianco. Una freccia nera verso l’alto punta a un riquadro blu con SORA e NAPOLI; un ramo a destra punta alle scritte centro, con dei cerchi concentrici, e stazione, con un treno."
  meaning: "In città ti anticipa le direzioni del prossimo incrocio. Vai diritto per Sora e Napoli, gira a destra per il centro e per la stazione dei treni."
consecutive-urban-junctions-advance:
  picture: "49cd27d3152a"
  name: "Preavviso di due incroci urbani vicini"
  description: "Rettangolo bianco con una linea nera che si divide due volte. In basso: a sinistra un disco rosso con barra bianca, a destra una freccia per via Gemona. Più in alto: freccia a sinistra per ospedale, AUSTRIA, TARVISIO e TOLMEZZO; freccia a destra per centro, TRIESTE, GRADO e CIVIDALE. I nomi in maiuscolo sono su riquadri blu."
  meaning: "In città annuncia due incroci uno dopo l’altro. Al primo non puoi girare a sinistra e a destra trovi via Gemona. Al secondo vai a sinistra per ospedale e Austria, a destra per centro e Trieste."
urban-roundabout-advance:
  picture: "e7806f99436a"
  name: "Preavviso di rotatoria urbana"
  description: "Rettangolo bianco con un anello nero da cui partono tre frecce: a destra S. LAZZARO e FORLÌ su blu; in alto tangenziale e autostrade su verde; a sinistra quartiere Mazzini e BOLOGNA centro."
  meaning: "In città ti mostra le uscite della prossima rotatoria. Prendi la prima per Forlì, la seconda per la tangenziale, la terza per il centro di Bologna."
urban-junction-advance-with-truck-ban:
  picture: "35b968e61981"
  name: "Preavviso di incrocio con divieto"
  description: "Rettangolo bianco. La freccia verso l’alto, per PESCARA su blu, AVEZZANO e centro, porta un disco con bordo rosso e un autocarro nero. Un ramo a sinistra punta a un riquadro verde con A24 ROMA - L’AQUILA."
  meaning: "Al prossimo incrocio urbano gli autocarri oltre 3,5 tonnellate non possono andare diritto; auto e autobus sì. Per l’autostrada gira a sinistra."
rural-junction-advance:
  picture: "34a875b7bc54"
  name: "Preavviso di incrocio extraurbano"
  description: "Rettangolo blu con tre frecce bianche: in alto PORTO TORRES; a sinistra nuraghe Speranza su marrone; a destra S. GIOVANNI. Sulla freccia di destra c’è un triangolo con bordo rosso e una locomotiva."
  meaning: "Fuori città ti anticipa le direzioni dell’incrocio: diritto per Porto Torres, a sinistra per un luogo turistico. Se giri a destra per S. Giovanni incontri un passaggio a livello."
rural-lane-preselection:
  picture: "a270dc36df85"
  name: "Preselezione extraurbana"
  description: "Rettangolo blu diviso in due da una linea bianca tratteggiata. A sinistra BARI con una freccia curva a sinistra; a destra PESCARA con una freccia verso l’alto."
  meaning: "Fuori città ti aiuta a scegliere la corsia finché puoi ancora cambiarla: sinistra per Bari, destra per Pescara."
urban-lane-preselection:
  picture: "afaff6fe7b8b"
  name: "Preselezione urbana"
  description: "Rettangolo bianco diviso in tre da linee nere tratteggiate. A sinistra TERNI e viale Maraini con freccia a sinistra; in mezzo Salaria su blu e Terminillo su marrone con freccia verso l’alto; a destra centro e via Cintia con freccia a destra."
  meaning: "In città ti aiuta a scegliere la corsia prima dell’incrocio. Stai a sinistra per Terni, in mezzo per la località turistica del Terminillo, a destra per il centro."
hospital:
  picture: "6159b3f7624a"
  name: "Ospedale"
  description: "Rettangolo verticale bianco. In alto un quadrato blu con un letto bianco e una croce rossa; sotto, una freccia nera verso sinistra."
  meaning: "La freccia ti mostra da dove si entra in ospedale. Qui intorno evita i rumori che possono disturbare."
motorway-junction-advance:
  picture: "68bc4333462e"
  name: "Preavviso di svincolo autostradale"
  description: "Rettangolo verde. Una freccia bianca verso l’alto punta a A1 BOLOGNA; un ramo a sinistra punta a un riquadro bianco con un aereo e la scritta Linate."
  meaning: "In autostrada annuncia uno svincolo. Continua diritto per Bologna oppure vai a sinistra per l’aeroporto di Linate."
urban-junction-advance:
  picture: "9f2f34fdd93c"
  name: "Preavviso di incrocio urbano"
  description: "Rettangolo bianco. Una freccia nera verso l’alto punta a MILANO; un ramo a destra punta alla scritta centro, seguita da cerchi concentrici."
  meaning: "In città ti anticipa le due direzioni del prossimo incrocio: diritto per Milano, a destra per il centro."
expressway-exit-advance:
  picture: "4cad80c962d2"
  name: "Uscita da strada extraurbana principale"
  description: "In alto la scritta uscita FROSINONE su bianco. Al centro, su blu: CECCANO, PRIVERNO, TERRACINA, FERENTINO, ALATRI e FIUGGI, con Circeo e Campocatino su marrone. In basso un pannello bianco con 500 m."
  meaning: "Sei su una strada extraurbana principale e tra 500 metri c’è l’uscita per Frosinone. Da lì raggiungi i luoghi elencati; quelli su marrone sono turistici."
built-up-area-end:
  picture: "5f7480c92fdd"
  name: "Fine del centro abitato"
  description: "In alto MONTECOMPATRI su bianco, con una barra rossa diagonale. Sotto, su blu: S. CESAREO 7, FROSINONE 63, NAPOLI 190."
  meaning: "Stai uscendo dal centro abitato. Il pannello blu elenca le prossime località, dalla più vicina, con i chilometri che mancano."
pedestrian-zone:
  picture: "5a6c8f524af6"
  name: "Area pedonale"
  aliases: ["zona pedonale", "isola pedonale"]
  description: "Quadrato bianco con la scritta area pedonale e un disco blu con una persona che cammina. Sotto, un pannello con la parola eccetto e tre simboli: una sedia a rotelle per i veicoli di persone invalide, un agente per polizia, ambulanze e vigili del fuoco in emergenza, un uomo con un carrello per i veicoli merci in certi orari. In fondo sono citati i residenti autorizzati."
  meaning: "Qui comincia una zona per chi va a piedi. Entrano solo i veicoli elencati nel pannello, come quelli delle persone con disabilità e quelli che consegnano merci."
limited-traffic-zone:
  picture: "a273fa449009"
  name: "Zona a traffico limitato"
  aliases: ["ZTL"]
  description: "Quadrato bianco con la scritta zona traffico limitato e un disco bianco con bordo rosso. Sotto, un pannello: divieto di transito ad autoveicoli e motoveicoli non autorizzati, eccetto veicoli di persone invalide, polizia, ambulanze e vigili del fuoco in emergenza, veicoli merci in certi orari."
  meaning: "Qui comincia una zona aperta solo ad alcuni veicoli. Prima di entrare controlla nel pannello se il tuo è ammesso."
mountain-pass-open:
  picture: "01751a132f3f"
  name: "Transitabilità: passo aperto"
  description: "Rettangolo blu con la scritta STELVIO e tre riquadri. Il primo, verde, dice aperto in quattro lingue; il secondo ha un disco blu con uno pneumatico con catene; il terzo è bianco e vuoto."
  meaning: "La strada di montagna è aperta fino al passo. Per percorrerla devi avere catene o pneumatici invernali."
mountain-pass-closed:
  picture: "427392fe21ea"
  name: "Transitabilità: passo chiuso"
  description: "Rettangolo blu con la scritta STELVIO e tre riquadri. Il primo, rosso, dice chiuso in quattro lingue; il secondo ha due pneumatici neri su bianco, uno con catene; il terzo dice fino a TRAFOI."
  meaning: "Il passo è chiuso e puoi arrivare solo a Trafoi, con molta prudenza. Catene o pneumatici invernali sono consigliati, non obbligatori."
expressway-start:
  picture: "064a0ae2edaf"
  name: "Inizio di strada extraurbana principale"
  aliases: ["superstrada"]
  description: "Rettangolo verticale blu con due fasce bianche affiancate che si stringono verso l’alto, attraversate da un ponte bianco."
  meaning: "Entri in una strada extraurbana principale, con una carreggiata per ogni senso di marcia. Con una barra rossa lo stesso segnale ne indica la fine."
national-speed-limits:
  picture: "4f835b7d1b79"
  name: "Limiti generali di velocità"
  description: "Rettangolo blu con la scritta ITALIA, la sigla I e il tricolore. Quattro righe con un disco dal bordo rosso: 50 con il profilo di una città; 90 con la città barrata; 110 con due carreggiate e un ponte su blu; 130 con lo stesso simbolo su verde."
  meaning: "Lo vedi alla frontiera quando entri in Italia. Non superare 50 km/h nei centri abitati, 90 sulle extraurbane secondarie, 110 sulle extraurbane principali e 130 in autostrada."
motorway-number:
  picture: "0ea7d0e713bd"
  name: "Numero di autostrada"
  description: "Segnale verde con la scritta bianca A 25 dentro un contorno bianco a otto lati."
  meaning: "La lettera A e il numero identificano un’autostrada, qui la 25. Trovi la sigla anche prima degli svincoli o con una freccia che porta al casello."
built-up-area-start:
  picture: "9cb59a2ae97f"
  name: "Inizio del centro abitato"
  aliases: ["centro abitato", "inizio della città"]
  description: "Rettangolo bianco, lungo e basso, con bordo nero e la scritta nera TARANTO."
  meaning: "Stai entrando nel centro abitato che porta questo nome. All’uscita trovi lo stesso segnale con una barra rossa."
emergency-department:
  picture: "4493acb0c8b7"
  name: "Pronto soccorso"
  description: "Rettangolo verticale bianco. In alto una croce rossa in un riquadro bianco; sotto, una freccia nera verso destra."
  meaning: "Sei davanti a un pronto soccorso: segui la freccia per trovare l’ingresso."
river-name:
  picture: "273fe628a817"
  name: "Nome del fiume"
  description: "Rettangolo marrone con tre fasce azzurre ondulate. Sotto, un rettangolo bianco con la scritta fiume Arno."
  meaning: "Vicino a un ponte ti dice quale fiume stai per attraversare. Non segnala un pericolo."
hotel-information-advance:
  picture: "8dacfc03cdcf"
  name: "Preavviso di informazioni alberghiere"
  description: "Rettangolo marrone con due quadrati bianchi: in uno una i minuscola nera, nell’altro un letto nero. Sotto, un pannello bianco con 150 m."
  meaning: "Tra 150 metri c’è un ufficio turistico dove puoi informarti su alberghi e motel."
pedestrian-crossing-location:
  picture: "59e546aa3666"
  name: "Attraversamento pedonale (indicazione)"
  description: "Quadrato blu con un triangolo bianco. Dentro, la sagoma nera di una persona che cammina su cinque strisce."
  meaning: "Si trova proprio sulle strisce pedonali non regolate. Fermati per far passare chi attraversa e non sorpassare chi si è già fermato."
school-bus:
  picture: "42cd8816f512"
  name: "Scuolabus"
  description: "Quadrato arancione con le sagome nere di due bambini che corrono con la cartella."
  meaning: "Sul marciapiede segna la fermata dello scuolabus; su un autobus dice che a bordo ci sono scolari. Fai attenzione: un bambino può attraversare di colpo."
emergency-call-point:
  picture: "3505121bd006"
  name: "SOS"
  aliases: ["colonnina di soccorso"]
  description: "Quadrato rosso con la scritta bianca SOS."
  meaning: "Qui c’è un apparecchio con cui puoi chiedere il soccorso stradale. Non è un telefono pubblico."
dead-end:
  picture: "e66d1abd98a8"
  name: "Strada senza uscita"
  aliases: ["vicolo cieco", "strada chiusa"]
  description: "Quadrato blu con una fascia bianca verticale, chiusa in alto da un rettangolo rosso orizzontale."
  meaning: "La strada che comincia qui non ha uscita per nessun veicolo, moto comprese. Puoi entrare, ma poi dovrai tornare indietro."
dead-end-advance:
  picture: "cb76b7e194f7"
  name: "Preavviso di strada senza uscita"
  description: "Quadrato blu con una fascia bianca verticale. Da questa parte un ramo verso destra, chiuso da un rettangolo rosso."
  meaning: "La prossima strada a destra non ha uscita per i veicoli. Puoi comunque prenderla, oppure continuare diritto."
advisory-speed-60:
  picture: "4309eb2e1635"
  name: "Velocità consigliata"
  description: "Quadrato blu con il numero bianco 60."
  meaning: "Ti consiglia di restare entro i 60 km/h anche quando le condizioni sono buone. Non è un limite, né massimo né minimo."
motor-vehicles-only:
  picture: "89bea52338c0"
  name: "Strada riservata ai veicoli a motore"
  description: "Quadrato blu con un’automobile bianca vista di fronte."
  meaning: "Inizia una strada per soli veicoli a motore, con le stesse regole dell’autostrada. Possono entrare anche autobus e autocarri, ma non i ciclomotori né i veicoli senza motore, come le biciclette."
tunnel:
  picture: "71ede7e25746"
  name: "Galleria"
  aliases: ["tunnel", "traforo"]
  description: "Quadrato verde con un grande arco nero bordato di bianco. Dentro, una strada bianca porta a una piccola apertura bianca."
  meaning: "Stai per entrare in una galleria, qui in autostrada: dentro non fermarti e, se resti bloccato a lungo, spegni il motore. All’uscita tieni forte il volante, perché può esserci vento."
bridge:
  picture: "217835e48c07"
  name: "Ponte"
  aliases: ["viadotto", "cavalcavia"]
  description: "Quadrato verde con una struttura bianca, piatta sopra e ad arco sotto."
  meaning: "Stai per passare sopra un ponte, un viadotto o un cavalcavia. Tieni forte il volante: il vento può spingerti di lato."
cycle-crossing-location:
  picture: "91f2a16cb472"
  name: "Attraversamento ciclabile (indicazione)"
  description: "Quadrato blu con la sagoma bianca di una persona in bicicletta, rivolta a sinistra."
  meaning: "Si trova proprio sulle strisce dove attraversano le biciclette. Avvicinati con prudenza e lascia passare i ciclisti."
indirect-left-turn:
  picture: "1e19c68473f9"
  name: "Svolta a sinistra indiretta"
  description: "Rettangolo bianco con isolati grigi. Una freccia nera sale, gira tre volte a destra intorno all’isolato centrale, incrocia sé stessa e punta a sinistra."
  meaning: "Non puoi girare subito a sinistra: per prendere quella strada fai il giro disegnato. Puoi comunque andare diritto o a destra."
u-turn-facility:
  picture: "198b6fb278ba"
  name: "Struttura per l’inversione di marcia"
  aliases: ["inversione a U"]
  description: "Quadrato blu con due fasce bianche che si stringono verso l’alto. Una freccia bianca le scavalca da destra a sinistra e punta in basso."
  meaning: "Su una strada a carreggiate separate annuncia un cavalcavia o un sottopassaggio con cui puoi tornare indietro. In autostrada il fondo è verde."
lay-by:
  picture: "c79778be9998"
  name: "Piazzola"
  aliases: ["piazzola di sosta"]
  description: "Rettangolo verticale blu con una linea bianca tratteggiata. Accanto, una linea bianca continua forma una rientranza verso destra."
  meaning: "Fuori città segnala uno spazio accanto alla carreggiata dove puoi fare una fermata. Un pannello può dirti quanto è lontano."
lane-use-truck-ban:
  picture: "490ad40b3c2c"
  name: "Uso corsie: divieto per gli autocarri"
  description: "Quadrato blu con due frecce bianche verso l’alto. Su quella di sinistra c’è un disco bianco con bordo rosso e un autocarro nero."
  meaning: "Su questa strada extraurbana gli autocarri oltre 3,5 tonnellate non possono usare la corsia di sinistra. In auto o in moto puoi usarle entrambe."
lane-use-minimum-speeds:
  picture: "b0ec4f286a0c"
  name: "Uso corsie: velocità minime"
  description: "Rettangolo verde con tre frecce bianche verso l’alto. Quella di sinistra porta un disco blu con 90, quella centrale un disco blu con 60, quella di destra nessun disco."
  meaning: "In autostrada devi andare almeno a 90 km/h nella corsia di sinistra e almeno a 60 in quella centrale. Se sei più lento, resta a destra."
lane-use-bus-lane:
  picture: "b5a6c92cfcbe"
  name: "Uso corsie: corsia degli autobus"
  description: "Rettangolo bianco con tre frecce nere verso l’alto. Quella di destra, separata da una striscia gialla, porta un disco blu con un autobus bianco."
  meaning: "In questa strada urbana la corsia di destra è solo per gli autobus pubblici. Le altre due sono aperte a tutti i veicoli."
lane-count-increase:
  picture: "7705570556bc"
  name: "Aumento delle corsie"
  description: "Quadrato blu con due frecce bianche verso l’alto. Quella di sinistra è diritta; l’altra nasce accanto alla sua base, si sposta a destra e poi sale parallela."
  meaning: "Su questa strada extraurbana le corsie passano da una a due. Un pannello può dirti quanto manca alla nuova corsia."
lane-count-decrease:
  picture: "cfbbce5b573e"
  name: "Riduzione delle corsie"
  description: "Rettangolo verde con due frecce bianche verso l’alto. A destra una terza freccia, più corta, piega a sinistra verso quella centrale."
  meaning: "In autostrada le corsie passano da tre a due: finisce quella di destra. Rallenta, perché la carreggiata si stringe."
advisory-truck-detour-advance:
  picture: "25f5e9404c8f"
  name: "Preavviso di deviazione consigliata"
  description: "Rettangolo verticale bianco con una freccia nera che sale e curva a destra. Sotto, le sagome nere di un autocarro con rimorchio e di una motrice con semirimorchio."
  meaning: "Suggerisce ad autotreni e autoarticolati di girare a destra più avanti, per evitare il centro abitato. È un consiglio, non un obbligo."
intercity-bus-stop:
  picture: "4edcc3593762"
  name: "Fermata di autobus extraurbani"
  aliases: ["fermata del pullman"]
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, un autobus nero visto di lato."
  meaning: "Qui si fermano gli autobus di linea extraurbani. Un pannello può mostrarti gli orari."
park-and-ride:
  picture: "7810a777e323"
  name: "Parcheggio di scambio con autobus"
  aliases: ["parcheggio scambiatore"]
  description: "Rettangolo verticale bianco. In alto una P bianca su blu e un segno più nero; in basso un autobus in un riquadro e due dischi rossi con i numeri 8 e 45."
  meaning: "Puoi lasciare l’auto nel parcheggio e continuare in autobus. Qui vicino fermano le linee 8 e 45."
motorail-terminal:
  picture: "37e12148da96"
  name: "Auto al seguito sul treno"
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, un vagone nero con dentro un’automobile e un letto bianchi."
  meaning: "Nella stazione vicina puoi caricare l’auto sul treno con cui parti. Durante il viaggio non puoi restare nell’auto."
motorhome-waste-disposal:
  picture: "37334c8fd013"
  name: "Area con impianti di scarico"
  aliases: ["scarico per camper"]
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, un’autocaravan nera e sotto una freccia che punta a un incavo nel suolo."
  meaning: "Qui puoi svuotare i serbatoi delle acque usate di un’autocaravan o di un altro veicolo con il bagno a bordo."
repair-workshop:
  picture: "1e98b6cf084b"
  name: "Assistenza meccanica"
  aliases: ["officina", "meccanico", "chiave inglese"]
  description: "Rettangolo verticale blu. In alto, in un quadrato bianco, una chiave inglese nera."
  meaning: "Poco lontano trovi un’officina dove far riparare il veicolo."
eu-border:
  picture: "69cdb6aed1a8"
  name: "Confine tra Paesi dell’Unione Europea"
  aliases: ["frontiera"]
  description: "Quadrato blu con dodici stelle gialle in cerchio e al centro la scritta bianca ITALIA."
  meaning: "Stai entrando in Italia da un altro Paese dell’Unione Europea. Non devi fermarti al confine."
eu-border-advance:
  picture: "e90fb0585f52"
  name: "Preavviso di confine con un Paese UE"
  description: "Quadrato blu con dodici stelle gialle in cerchio e al centro la scritta bianca FRANCE. Sotto, un pannello bianco con 1 km."
  meaning: "Tra un chilometro entri in un altro Paese dell’Unione Europea, qui la Francia. Non devi fermarti per la dogana."
mandatory-truck-direction-advance:
  picture: "5618b78c412d"
  name: "Preavviso di obbligo per mezzi pesanti"
  description: "Rettangolo verticale giallo. In alto un disco blu con una freccia bianca verso l’alto; sotto, le sagome nere di un autocarro con rimorchio e di una motrice con semirimorchio."
  meaning: "Vicino a un cantiere avvisa che autotreni e autoarticolati dovranno andare diritto. Vale solo per loro e finché durano i lavori."
