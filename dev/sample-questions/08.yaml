4267:
  - text: "Da questo punto, per arrivare a Bologna devi fare ancora 285 chilometri"
    answer: true
    figure: motorway-confirmation
    explanation: "Il numero accanto a ogni città è la strada che manca: Bologna è nella seconda riga."
  - text: "Tra le tre città del cartello, Milano è la più vicina"
    answer: false
    figure: motorway-confirmation
    explanation: "Milano ha il numero più alto, 472 chilometri: è la più lontana. La prima che incontri è Firenze."
    keyPhrase: "la più vicina"
4268:
  - text: "Questo cartello ti suggerisce di viaggiare a 55 km/h"
    answer: false
    figure: international-route-number
    explanation: "E 55 è il nome di un itinerario europeo, non una velocità."
    keyPhrase: "viaggiare a 55 km/h"
  - text: "Questa sigla appartiene a un percorso che collega più Paesi"
    answer: true
    figure: international-route-number
    explanation: "La E su fondo verde è la sigla degli itinerari europei."
4269:
  - text: "Le due S di questa sigla vogliono dire «strada secondaria»"
    answer: false
    figure: state-road-number
    explanation: "Le lettere di una sigla sono le iniziali del tipo di strada: SS per la statale, SP per la provinciale, SC per la comunale."
    keyPhrase: "strada secondaria"
  - text: "Il 2 di questo cartello resta uguale lungo tutta la strada"
    answer: true
    figure: state-road-number
    explanation: "Le cifre dopo la sigla SS fanno parte del nome della statale: non contano i chilometri."
4270:
  - text: "Le lettere di questa sigla stanno per «strada comunale»"
    answer: true
    figure: municipal-road-number
    explanation: "Le sigle usano le iniziali del tipo di strada: SC per le comunali, SP per le provinciali, SS per le statali."
  - text: "La strada con questa sigla è lunga 19 chilometri"
    answer: false
    figure: municipal-road-number
    explanation: "Il 19 distingue questa strada dalle altre dello stesso Comune: non ne dà la lunghezza."
    keyPhrase: "è lunga 19 chilometri"
4271:
  - text: "Vicino a questo cartello c’è un posto dove montare la tenda o sostare con il camper"
    answer: true
    figure: campsite
    explanation: "Tenda e roulotte sono il simbolo del campeggio, che accoglie anche i camper."
  - text: "Chi traina una roulotte non può proseguire oltre questo cartello"
    answer: false
    figure: campsite
    explanation: "Il cartello annuncia un campeggio e non vieta nulla. I divieti sono tondi, con il bordo rosso."
    keyPhrase: "non può proseguire"
4272:
  - text: "Davanti a questo cartello devi fermarti e mostrare i documenti"
    answer: false
    figure: traffic-police-station
    explanation: "Il cartello dà solo indirizzo e telefono del comando più vicino: non impone l’alt."
    keyPhrase: "devi fermarti"
  - text: "Su questo cartello trovi un numero per chiamare la polizia stradale"
    answer: true
    figure: traffic-police-station
    explanation: "Sotto la scritta sono riportati i recapiti del comando più vicino, compresi i telefoni."
4273:
  - text: "Dopo questo cartello devi aspettarti veicoli che arrivano di fronte"
    answer: false
    figure: one-way-ahead
    explanation: "Qui comincia un senso unico: tutti vanno nella tua direzione."
    keyPhrase: "arrivano di fronte"
  - text: "La via che comincia con questo cartello può avere più corsie, tutte nello stesso verso"
    answer: true
    figure: one-way-ahead
    explanation: "Il quadrato blu impone a tutti la stessa direzione, ma non dice nulla sul numero delle corsie."
4274:
  - text: "Con il cartello B, la via che incroci si percorre soltanto verso destra"
    answer: true
    figure: one-way-parallel
    explanation: "È un senso unico parallelo: la freccia mostra il verso di marcia della strada trasversale."
  - text: "Con il cartello A puoi girare a destra nella via che incroci"
    answer: false
    figure: one-way-parallel
    explanation: "Il cartello A indica un senso unico verso sinistra: girando a destra andresti contro gli altri veicoli."
    keyPhrase: "puoi girare a destra"
4275:
  - text: "Qui ti trovi al chilometro 54 dell’autostrada"
    answer: true
    figure: motorway-distance-marker
    explanation: "Il numero nella parte bianca è la distanza progressiva, contata dall’inizio dell’autostrada."
  - text: "Per Piacenza devi prendere la quarta uscita dopo questo cartello"
    answer: false
    figure: motorway-distance-marker
    explanation: "Il 4 non conta le uscite: sono i chilometri che mancano a quella di Piacenza."
    keyPhrase: "la quarta uscita"
4276:
  - text: "Se non ci sono taxi, puoi parcheggiare la tua auto in quest’area"
    answer: false
    figure: taxi-stand
    explanation: "L’area è riservata ai taxi in servizio, anche quando è vuota."
    keyPhrase: "puoi parcheggiare"
  - text: "Accanto a questo cartello i tassisti possono sostare in attesa dei clienti"
    answer: true
    figure: taxi-stand
    explanation: "Il cartello arancione segna l’area di sosta riservata ai taxi in servizio."
4277:
  - text: "Dopo questo cartello puoi guidare con il cellulare in mano"
    answer: false
    figure: public-telephone
    explanation: "Il cartello segnala solo un telefono pubblico. Il cellulare in mano resta vietato."
    keyPhrase: "con il cellulare in mano"
  - text: "Vicino a questo cartello puoi fare una chiamata anche se non hai il cellulare"
    answer: true
    figure: public-telephone
    explanation: "La cornetta segnala un telefono pubblico, che chiunque può usare."
4278:
  - text: "Poco dopo questo cartello puoi fare il pieno"
    answer: true
    figure: fuel-station
    explanation: "La pompa nel quadrato bianco è il simbolo del distributore di carburante."
  - text: "Davanti a questo cartello sei obbligato a fermarti per fare rifornimento"
    answer: false
    figure: fuel-station
    explanation: "Il cartello informa soltanto che c’è un distributore: decidi tu se usarlo."
    keyPhrase: "sei obbligato"
4279:
  - text: "Per aggirare i lavori e arrivare a Novara percorri una deviazione di 2 chilometri"
    answer: true
    figure: roadworks-detour-with-length
    explanation: "La misura scritta tra due frecce è una lunghezza: quella del percorso alternativo."
  - text: "Questo percorso per Novara vale anche dopo la fine dei lavori"
    answer: false
    figure: roadworks-detour-with-length
    explanation: "Il fondo giallo indica un segnale temporaneo: finiti i lavori, la deviazione viene tolta."
    keyPhrase: "anche dopo la fine"
4280:
  - text: "Per andare a prendere il treno, al prossimo incrocio vai diritto"
    answer: false
    figure: urban-junction-advance-with-station
    explanation: "La stazione è a destra. Diritto si va a Sora e Napoli."
    keyPhrase: "vai diritto"
  - text: "Al prossimo incrocio, per il centro e per la stazione prendi la stessa strada"
    answer: true
    figure: urban-junction-advance-with-station
    explanation: "Le due scritte sono in punta allo stesso ramo dello schema, quello di destra."
4281:
  - text: "Per l’ospedale devi prendere la prima strada a sinistra"
    answer: false
    figure: consecutive-urban-junctions-advance
    explanation: "La prima a sinistra è in senso vietato. Per l’ospedale prendi la seconda."
    keyPhrase: "la prima strada"
  - text: "La svolta per via Gemona viene prima di quella per Trieste"
    answer: true
    figure: consecutive-urban-junctions-advance
    explanation: "Lo schema si legge dal basso: via Gemona è sul primo ramo a destra, Trieste sul secondo."
4282:
  - text: "Chi va a Forlì lascia questa rotatoria alla prima uscita"
    answer: true
    figure: urban-roundabout-advance
    explanation: "Si entra dal basso e si gira in senso antiorario: la freccia di Forlì, a destra, è la prima."
  - text: "Per il centro di Bologna devi prendere la seconda uscita"
    answer: false
    figure: urban-roundabout-advance
    explanation: "La seconda uscita porta alla tangenziale. Il centro di Bologna è alla terza, a sinistra nello schema."
    keyPhrase: "la seconda uscita"
4283:
  - text: "Con un’auto, a questo incrocio sei costretto a girare a sinistra"
    answer: false
    figure: urban-junction-advance-with-truck-ban
    explanation: "Il divieto riguarda gli autocarri oltre 3,5 tonnellate. In auto puoi andare diritto."
    keyPhrase: "sei costretto"
  - text: "Un autocarro da 10 tonnellate può girare a sinistra verso l’autostrada"
    answer: true
    figure: urban-junction-advance-with-truck-ban
    explanation: "Il divieto è disegnato solo sulla freccia diritta: il ramo di sinistra è aperto anche ai mezzi pesanti."
4284:
  - text: "Sulla strada per S. Giovanni incontrerai dei binari"
    answer: true
    figure: rural-junction-advance
    explanation: "Sul ramo di destra c’è il triangolo con la locomotiva, che annuncia un passaggio a livello."
  - text: "Il passaggio a livello segnalato è sulla strada per Porto Torres"
    answer: false
    figure: rural-junction-advance
    explanation: "Il triangolo con la locomotiva è solo sul ramo di destra: non riguarda chi va diritto."
    keyPhrase: "Porto Torres"
4285:
  - text: "Se vai a Bari ti conviene restare nella corsia di destra"
    answer: false
    figure: rural-lane-preselection
    explanation: "La corsia di destra porta a Pescara. Per Bari mettiti a sinistra."
    keyPhrase: "corsia di destra"
  - text: "Chi va a Pescara attraversa il prossimo incrocio senza svoltare"
    answer: true
    figure: rural-lane-preselection
    explanation: "Nella metà destra del cartello la freccia punta verso l’alto: quella corsia non svolta."
4286:
  - text: "Per salire al Terminillo scegli la corsia centrale"
    answer: true
    figure: urban-lane-preselection
    explanation: "Ogni colonna è una corsia, e il Terminillo è scritto in quella di mezzo."
  - text: "Per via Cintia devi metterti nella corsia di sinistra"
    answer: false
    figure: urban-lane-preselection
    explanation: "Via Cintia è nella colonna di destra, insieme al centro. Da sinistra si va a Terni."
    keyPhrase: "corsia di sinistra"
4287:
  - text: "Vicino a questo cartello devi evitare i rumori, perché ci sono dei malati"
    answer: true
    figure: hospital
    explanation: "Il letto con la croce rossa segnala un ospedale, dove i pazienti hanno bisogno di silenzio."
  - text: "La freccia di questo cartello obbliga tutti a girare a sinistra"
    answer: false
    figure: hospital
    explanation: "La freccia mostra solo dov’è l’ingresso dell’ospedale. Una svolta obbligatoria ha un segnale tondo e blu."
    keyPhrase: "obbliga tutti"
4288:
  - text: "Chi deve prendere un aereo a Linate continua diritto"
    answer: false
    figure: motorway-junction-advance
    explanation: "Diritto si va a Bologna. Per Linate devi andare a sinistra."
    keyPhrase: "continua diritto"
  - text: "Se al prossimo svincolo vai diritto, percorri l’autostrada A1"
    answer: true
    figure: motorway-junction-advance
    explanation: "La freccia verticale è il percorso che continua, e sopra ha la sigla A1 con Bologna."
4289:
  - text: "Il colore di questo cartello ti dice che sei in autostrada"
    answer: false
    figure: urban-junction-advance
    explanation: "Il fondo bianco si usa in città. In autostrada è verde."
    keyPhrase: "in autostrada"
  - text: "I cerchi disegnati su questo cartello rappresentano il centro della città"
    answer: true
    figure: urban-junction-advance
    explanation: "Cerchi uno dentro l’altro, accanto a una freccia, indicano la direzione per il centro."
4290:
  - text: "Per andare a Fiuggi devi uscire tra mezzo chilometro"
    answer: true
    figure: expressway-exit-advance
    explanation: "Fiuggi è tra le località servite dall’uscita di Frosinone, che si trova a 500 metri."
  - text: "Le località scritte su marrone sono chiuse al traffico"
    answer: false
    figure: expressway-exit-advance
    explanation: "Il marrone distingue le mete turistiche: non indica chiusure né divieti."
    keyPhrase: "sono chiuse al traffico"
4291:
  - text: "Con questo cartello stai entrando a Montecompatri"
    answer: false
    figure: built-up-area-end
    explanation: "Il nome è barrato di rosso: stai uscendo dal centro abitato."
    keyPhrase: "stai entrando"
  - text: "Da questo cartello Frosinone è più vicina di Napoli"
    answer: true
    figure: built-up-area-end
    explanation: "I numeri sono i chilometri che mancano: 63 per Frosinone, 190 per Napoli."
4292:
  - text: "In quest’area non può entrare nemmeno un’ambulanza in emergenza"
    answer: false
    figure: pedestrian-zone
    explanation: "I mezzi in emergenza sono tra le eccezioni scritte nel pannello."
    keyPhrase: "nemmeno un’ambulanza"
  - text: "Se la tua auto non è tra le eccezioni del pannello, non puoi superare questo cartello"
    answer: true
    figure: pedestrian-zone
    explanation: "Qui comincia un’area pedonale: entrano soltanto i veicoli elencati nel pannello."
4293:
  - text: "Per sapere se puoi entrare in questa zona con il tuo veicolo devi leggere il pannello in basso"
    answer: true
    figure: limited-traffic-zone
    explanation: "Nella zona a traffico limitato le eccezioni al divieto sono scritte nel pannello sotto il cartello."
  - text: "In questa zona possono entrare tutti, purché vadano piano"
    answer: false
    figure: limited-traffic-zone
    explanation: "«Limitato» riguarda chi può entrare, non la velocità: passano solo i veicoli ammessi dal pannello."
    keyPhrase: "possono entrare tutti"
4294:
  - text: "Con gli pneumatici invernali montati puoi salire fino al passo"
    answer: true
    figure: mountain-pass-open
    explanation: "Il passo è aperto, e l’obbligo del cerchio blu si rispetta sia con le catene sia con gli pneumatici invernali."
  - text: "Il riquadro verde ti permette di salire con gomme estive e senza catene"
    answer: false
    figure: mountain-pass-open
    explanation: "Il passo è aperto, ma il cerchio blu impone catene o pneumatici invernali."
    keyPhrase: "gomme estive e senza catene"
4295:
  - text: "Se monti le catene puoi proseguire oltre Trafoi"
    answer: false
    figure: mountain-pass-closed
    explanation: "Oltre Trafoi la strada è chiusa, anche per chi ha le catene."
    keyPhrase: "proseguire oltre Trafoi"
  - text: "Questo cartello ti lascia arrivare a Trafoi anche senza catene"
    answer: true
    figure: mountain-pass-closed
    explanation: "Le ruote non sono nel cerchio blu dell’obbligo: catene e gomme invernali sono solo raccomandate."
4296:
  - text: "Con questo cartello blu comincia un’autostrada"
    answer: false
    figure: expressway-start
    explanation: "Su fondo blu comincia una strada extraurbana principale. L’autostrada ha il fondo verde."
    keyPhrase: "un’autostrada"
  - text: "Dopo questo cartello chi viaggia in senso opposto usa un’altra carreggiata"
    answer: true
    figure: expressway-start
    explanation: "Comincia un’extraurbana principale, dove uno spartitraffico divide i due sensi di marcia."
4297:
  - text: "Questo cartello ricorda le velocità massime italiane a chi arriva dall’estero"
    answer: true
    figure: national-speed-limits
    explanation: "I limiti cambiano da un Paese all’altro: per questo il cartello sta vicino alla frontiera."
  - text: "Le quattro velocità di questo cartello sono soltanto consigliate"
    answer: false
    figure: national-speed-limits
    explanation: "I cerchi con il bordo rosso sono limiti massimi: superarli è vietato."
    keyPhrase: "soltanto consigliate"
4298:
  - text: "Questa sigla è il nome di un’autostrada"
    answer: true
    figure: motorway-number
    explanation: "La lettera A su fondo verde, seguita da un numero, distingue ogni autostrada dalle altre."
  - text: "Questa sigla dice che ti trovi al chilometro 25"
    answer: false
    figure: motorway-number
    explanation: "Il 25 è il numero dell’autostrada: resta uguale dall’inizio alla fine del percorso."
    keyPhrase: "al chilometro 25"
4299:
  - text: "Quando superi questo cartello sei dentro un centro abitato"
    answer: true
    figure: built-up-area-start
    explanation: "Il nome nero su bianco, senza barra rossa, segna il punto in cui comincia la città."
  - text: "Trovi questo cartello soltanto sulla strada più importante che entra a Taranto"
    answer: false
    figure: built-up-area-start
    explanation: "Il cartello sta su ogni strada di accesso, perché le regole della città valgono per chiunque entri."
    keyPhrase: "soltanto sulla strada più importante"
4300:
  - text: "Seguendo questa freccia trovi un meccanico per le riparazioni urgenti"
    answer: false
    figure: emergency-department
    explanation: "La croce rossa indica il pronto soccorso medico, non un’officina."
    keyPhrase: "un meccanico"
  - text: "Chi ha bisogno di cure urgenti può seguire la freccia di questo cartello"
    answer: true
    figure: emergency-department
    explanation: "La croce rossa indica un pronto soccorso e la freccia ne mostra l’ingresso."
4301:
  - text: "Questo cartello ti avvisa che dovrai attraversare l’acqua con un traghetto"
    answer: false
    figure: river-name
    explanation: "Il cartello sta vicino a un ponte e dice solo il nome del fiume."
    keyPhrase: "con un traghetto"
  - text: "Poco dopo questo cartello la strada passa sopra l’Arno"
    answer: true
    figure: river-name
    explanation: "Il nome di un fiume viene indicato vicino al ponte che lo attraversa."
4302:
  - text: "Tra 150 metri puoi chiedere dove trovare una camera per la notte"
    answer: true
    figure: hotel-information-advance
    explanation: "La «i» con il letto annuncia un ufficio di informazioni sugli alberghi. Il pannello dice quanto manca."
  - text: "Questo cartello annuncia un albergo con 150 posti letto"
    answer: false
    figure: hotel-information-advance
    explanation: "Il pannello indica una distanza: tra 150 metri c’è un ufficio di informazioni sugli alberghi."
    keyPhrase: "150 posti letto"
4303:
  - text: "Dove vedi questo cartello, le strisce pedonali sono proprio lì accanto"
    answer: true
    figure: pedestrian-crossing-location
    explanation: "Il quadrato blu segna il punto dell’attraversamento. Il preavviso è invece un triangolo."
  - text: "Sulle strisce accanto a questo cartello il pedone deve aspettare che passino le auto"
    answer: false
    figure: pedestrian-crossing-location
    explanation: "Sulle strisce la precedenza è del pedone: sei tu a doverti fermare."
    keyPhrase: "il pedone deve aspettare"
4304:
  - text: "Su un autobus, questo simbolo avvisa che a bordo c’è una squadra sportiva"
    answer: false
    figure: school-bus
    explanation: "Il simbolo avvisa che l’autobus trasporta scolari."
    keyPhrase: "una squadra sportiva"
  - text: "Quando un autobus con questo simbolo è fermo, devi passargli accanto con molta prudenza"
    answer: true
    figure: school-bus
    explanation: "Il simbolo indica uno scuolabus: i bambini appena scesi possono attraversare senza guardare."
4305:
  - text: "Se l’auto si guasta, qui trovi un apparecchio per chiedere aiuto"
    answer: true
    figure: emergency-call-point
    explanation: "La scritta SOS segna un dispositivo per chiamare il soccorso stradale."
  - text: "Dall’apparecchio con questa scritta puoi telefonare a casa"
    answer: false
    figure: emergency-call-point
    explanation: "L’apparecchio SOS è collegato solo con i soccorsi: non è un telefono pubblico."
    keyPhrase: "telefonare a casa"
4306:
  - text: "In questa strada è proibito entrare con l’auto"
    answer: false
    figure: dead-end
    explanation: "Puoi entrare, ma la strada non ha sbocco: per uscire dovrai tornare indietro."
    keyPhrase: "è proibito entrare"
  - text: "Se imbocchi questa via in auto, per uscirne dovrai tornare indietro"
    answer: true
    figure: dead-end
    explanation: "La barra rossa indica che la via è chiusa in fondo: l’unica uscita è il punto da cui entri."
4307:
  - text: "Al prossimo incrocio è la strada diritta a non avere sbocco"
    answer: false
    figure: dead-end-advance
    explanation: "La barra rossa chiude il ramo di destra. Diritto la strada continua."
    keyPhrase: "la strada diritta"
  - text: "Puoi entrare nella traversa a destra, anche se è chiusa in fondo"
    answer: true
    figure: dead-end-advance
    explanation: "Il cartello avvisa che la traversa è senza uscita, ma non vieta di entrarci."
4308:
  - text: "Chi passa qui a 45 km/h viola questo cartello"
    answer: false
    figure: advisory-speed-60
    explanation: "I 60 km/h sono solo un consiglio, non un minimo: puoi andare più piano."
    keyPhrase: "viola questo cartello"
  - text: "I 60 km/h di questo cartello sono un suggerimento e non un limite"
    answer: true
    figure: advisory-speed-60
    explanation: "Un numero nel quadrato blu è una velocità consigliata. I limiti sono sempre in un cerchio."
4309:
  - text: "Se sei in bicicletta, davanti a questo cartello devi scegliere un’altra strada"
    answer: true
    figure: motor-vehicles-only
    explanation: "Il quadrato blu con l’auto riserva la strada ai veicoli a motore."
  - text: "Oltre questo cartello possono proseguire soltanto le autovetture"
    answer: false
    figure: motor-vehicles-only
    explanation: "L’auto disegnata rappresenta i veicoli a motore: passano anche autobus e autocarri."
    keyPhrase: "soltanto le autovetture"
4310:
  - text: "Se resti a lungo fermo in coda nel tratto indicato, devi spegnere il motore"
    answer: true
    figure: tunnel
    explanation: "Il cartello indica una galleria, dove i gas di scarico non si disperdono."
  - text: "Nel tratto indicato puoi accostare per far scendere un passeggero"
    answer: false
    figure: tunnel
    explanation: "In galleria sono vietate la fermata e la sosta: un veicolo fermo rischia di essere tamponato."
    keyPhrase: "puoi accostare"
4311:
  - text: "Questo cartello annuncia un passaggio basso, sotto un arco"
    answer: false
    figure: bridge
    explanation: "L’arco sostiene la strada su cui viaggi: il cartello indica l’inizio di un ponte, e tu ci passi sopra."
    keyPhrase: "sotto un arco"
  - text: "Nel tratto che comincia con questo cartello il vento può spostare il veicolo"
    answer: true
    figure: bridge
    explanation: "Comincia un ponte o un viadotto, dove nulla ripara dalle raffiche."
4312:
  - text: "Qui devi lasciar passare chi attraversa la strada in bici"
    answer: true
    figure: cycle-crossing-location
    explanation: "Il quadrato blu segna un attraversamento ciclabile, dove i ciclisti hanno la precedenza."
  - text: "Questo cartello avvisa che le bici attraversano tra 150 metri"
    answer: false
    figure: cycle-crossing-location
    explanation: "Il quadrato blu sta proprio accanto all’attraversamento. È il triangolo di pericolo ad annunciarlo in anticipo."
    keyPhrase: "tra 150 metri"
4313:
  - text: "Per andare a sinistra, qui devi prima fare il giro dell’isolato"
    answer: true
    figure: indirect-left-turn
    explanation: "La svolta diretta a sinistra è vietata, e la freccia mostra il percorso che la sostituisce."
  - text: "La freccia di questo cartello annuncia una rotatoria"
    answer: false
    figure: indirect-left-turn
    explanation: "La freccia gira intorno a un isolato di case: mostra come andare a sinistra dove la svolta diretta è vietata."
    keyPhrase: "una rotatoria"
4314:
  - text: "Dopo questo cartello puoi tornare indietro tagliando lo spartitraffico"
    answer: false
    figure: u-turn-facility
    explanation: "Puoi tornare indietro solo con il cavalcavia o il sottopassaggio annunciato."
    keyPhrase: "tagliando lo spartitraffico"
  - text: "Se hai sbagliato direzione, poco dopo questo cartello trovi un passaggio per tornare indietro"
    answer: true
    figure: u-turn-facility
    explanation: "La freccia curva annuncia un cavalcavia o un sottopassaggio che porta sulla carreggiata opposta."
4315:
  - text: "Lo spazio disegnato a destra è una corsia per sorpassare"
    answer: false
    figure: lay-by
    explanation: "È una piazzola: serve per fare una fermata fuori dalla carreggiata."
    keyPhrase: "una corsia per sorpassare"
  - text: "Vicino a questo cartello puoi fermarti un momento senza occupare la corsia"
    answer: true
    figure: lay-by
    explanation: "La rientranza disegnata è una piazzola, fatta per la fermata fuori dalla carreggiata."
4316:
  - text: "Con questo cartello un autocarro da 12 tonnellate deve viaggiare nella corsia di destra"
    answer: true
    figure: lane-use-truck-ban
    explanation: "Il divieto sulla freccia di sinistra chiude quella corsia agli autocarri oltre 3,5 tonnellate."
  - text: "Gli autocarri pesanti devono lasciare questa strada"
    answer: false
    figure: lane-use-truck-ban
    explanation: "Il divieto è solo sulla freccia di sinistra: gli autocarri pesanti proseguono nella corsia di destra."
    keyPhrase: "devono lasciare questa strada"
4317:
  - text: "Nella corsia centrale non puoi superare i 60 km/h"
    answer: false
    figure: lane-use-minimum-speeds
    explanation: "Il cerchio blu indica un minimo: lì devi andare almeno a 60 km/h."
    keyPhrase: "non puoi superare"
  - text: "Chi viaggia a 75 km/h è troppo lento per la corsia di sinistra"
    answer: true
    figure: lane-use-minimum-speeds
    explanation: "Sulla freccia di sinistra il cerchio blu impone almeno 90 km/h."
4318:
  - text: "Se c’è coda, con l’auto puoi usare la corsia oltre la striscia gialla"
    answer: false
    figure: lane-use-bus-lane
    explanation: "Quella corsia è riservata agli autobus, anche quando le altre sono piene."
    keyPhrase: "oltre la striscia gialla"
  - text: "In moto puoi usare due delle tre corsie disegnate"
    answer: true
    figure: lane-use-bus-lane
    explanation: "Le due frecce senza simbolo sono corsie aperte a tutti. Solo quella di destra è riservata."
4319:
  - text: "Più avanti avrai una corsia in più nel tuo senso di marcia"
    answer: true
    figure: lane-count-increase
    explanation: "Ogni freccia è una corsia, e accanto alla prima ne nasce una seconda nello stesso verso."
  - text: "La freccia di destra rappresenta un’uscita dalla strada"
    answer: false
    figure: lane-count-increase
    explanation: "La freccia di destra torna parallela all’altra: è una corsia di marcia in più."
    keyPhrase: "un’uscita"
4320:
  - text: "Più avanti l’autostrada si allarga e le corsie diventano tre"
    answer: false
    figure: lane-count-decrease
    explanation: "Leggi il cartello dal basso: partono tre frecce, ma solo due arrivano in cima. Le corsie diminuiscono."
    keyPhrase: "si allarga"
  - text: "Chi viaggia nella corsia più a destra dovrà spostarsi in quella accanto"
    answer: true
    figure: lane-count-decrease
    explanation: "La freccia di destra piega verso quella centrale: quella corsia finisce."
4321:
  - text: "Chi guida un autotreno è libero di non seguire questa freccia"
    answer: true
    figure: advisory-truck-detour-advance
    explanation: "La freccia non è in un cerchio blu: la deviazione è solo consigliata."
  - text: "Il consiglio di questo cartello è rivolto anche alle autovetture"
    answer: false
    figure: advisory-truck-detour-advance
    explanation: "Il consiglio riguarda solo i veicoli disegnati: autotreni e autoarticolati."
    keyPhrase: "anche alle autovetture"
4322:
  - text: "Accanto a questo cartello puoi aspettare l’autobus di linea per un altro paese"
    answer: true
    figure: intercity-bus-stop
    explanation: "Il rettangolo blu con l’autobus segna la fermata delle linee extraurbane."
  - text: "Oltre questo cartello possono circolare solo gli autobus"
    answer: false
    figure: intercity-bus-stop
    explanation: "Il cartello segna una fermata e non chiude la strada agli altri veicoli."
    keyPhrase: "solo gli autobus"
4323:
  - text: "In questo parcheggio puoi restare da 8 a 45 minuti"
    answer: false
    figure: park-and-ride
    explanation: "8 e 45 sono le linee di autobus che fermano vicino al parcheggio."
    keyPhrase: "da 8 a 45 minuti"
  - text: "Qui puoi lasciare l’auto e continuare il viaggio con i mezzi pubblici"
    answer: true
    figure: park-and-ride
    explanation: "La P con il segno più e l’autobus indica un parcheggio di scambio, accanto a una fermata."
4324:
  - text: "Qui vicino puoi caricare l’auto sul treno con cui viaggi"
    answer: true
    figure: motorail-terminal
    explanation: "Il vagone con l’auto e il letto indica il servizio ferroviario «auto al seguito»."
  - text: "Questo cartello annuncia un passaggio a livello"
    answer: false
    figure: motorail-terminal
    explanation: "Il vagone con l’auto indica una stazione dove si caricano i veicoli sul treno. I passaggi a livello sono annunciati da un triangolo."
    keyPhrase: "un passaggio a livello"
4325:
  - text: "In quest’area un camper può svuotare i serbatoi delle acque usate"
    answer: true
    figure: motorhome-waste-disposal
    explanation: "La freccia sotto il camper punta a un pozzetto di scarico."
  - text: "Questo cartello vieta il passaggio ai camper troppo pesanti"
    answer: false
    figure: motorhome-waste-disposal
    explanation: "Il cartello offre un servizio ai camper: un’area dove scaricare le acque usate."
    keyPhrase: "vieta il passaggio"
4326:
  - text: "Questo cartello segnala un negozio di ferramenta"
    answer: false
    figure: repair-workshop
    explanation: "La chiave inglese indica un’officina che ripara i veicoli."
    keyPhrase: "un negozio di ferramenta"
  - text: "Se il motore ha un problema, vicino a questo cartello puoi farlo controllare"
    answer: true
    figure: repair-workshop
    explanation: "La chiave inglese è il simbolo di un’officina di riparazione."
4327:
  - text: "Puoi superare questo cartello di confine senza fermarti"
    answer: true
    figure: eu-border
    explanation: "Le stelle indicano un confine interno all’Unione Europea, dove non c’è dogana."
  - text: "Questo cartello ti dice che stai uscendo dall’Italia"
    answer: false
    figure: eu-border
    explanation: "Il nome tra le stelle è quello dello Stato in cui entri."
    keyPhrase: "stai uscendo"
4328:
  - text: "Questo cartello dice che sei entrato in Francia da un chilometro"
    answer: false
    figure: eu-border-advance
    explanation: "È un preavviso: al confine manca ancora un chilometro."
    keyPhrase: "sei entrato"
  - text: "Quando passi accanto a questo cartello non sei ancora in Francia"
    answer: true
    figure: eu-border-advance
    explanation: "È un preavviso: il pannello dice che al confine con la Francia manca un chilometro."
4329:
  - text: "Anche chi guida una moto deve seguire questa freccia"
    answer: false
    figure: mandatory-truck-direction-advance
    explanation: "L’obbligo riguarda solo i veicoli disegnati: autotreni e autoarticolati."
    keyPhrase: "chi guida una moto"
  - text: "Finché c’è questo cartello, un autoarticolato non può svoltare al prossimo incrocio"
    answer: true
    figure: mandatory-truck-direction-advance
    explanation: "Il cerchio blu impone di andare diritto ai veicoli disegnati, tra cui l’autoarticolato."
