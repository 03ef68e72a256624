21223:
  explanation: "Elenca le città che hai davanti, così sai di aver preso la strada giusta: per questo si dice «di conferma». Il verde è il colore dell’autostrada."
21224:
  explanation: "Un numero scritto dopo il nome di una città dice quanta strada manca. Cresce a ogni riga, perché ogni città è più lontana della precedente."
21225:
  explanation: "Il colore del fondo dipende dal tipo di strada: verde in autostrada, blu sulle altre strade fuori città."
  keyPhrase: "se di colore blu"
21226:
  explanation: "Lo capisci dal fondo verde. Sulle strade extraurbane il cartello sarebbe blu, in città bianco."
21227:
  explanation: "Leggi la prima riga: il numero accanto a Firenze è la strada ancora da fare, non quella già fatta."
21228:
  explanation: "Il verde è il colore autostradale. I numeri non hanno sigle davanti, quindi non sono nomi di strade: sono i chilometri che mancano."
21229:
  explanation: "Le tre città si incontrano una dopo l’altra restando in autostrada: ognuna ha la sua uscita."
  keyPhrase: "uscendo dal primo casello"
21230:
  explanation: "472 sono i chilometri che mancano per Milano, non il numero dell’autostrada."
  keyPhrase: "l'autostrada n. 472"
21231:
  explanation: "Sul cartello non c’è nessun simbolo di servizi, come la pompa del carburante: il 180 è la distanza dalla città di Firenze."
  keyPhrase: "l'area di servizio"
21232:
  explanation: "I numeri accanto ai nomi sono distanze in chilometri. Quelli delle strade hanno una sigla, come A o SS."
  keyPhrase: "il numero della strada"
21233:
  explanation: "Le città sono davanti a te: i numeri dicono quanta strada manca, non quanta ne hai fatta."
  keyPhrase: "già fatti"
21234:
  explanation: "Il verde è il colore dell’autostrada. Su una strada extraurbana il cartello sarebbe blu."
  keyPhrase: "strade extraurbane"
21235:
  explanation: "La lettera E sta per «europeo»: è un percorso che continua oltre i confini di un solo Paese."
21236:
  explanation: "I grandi percorsi europei hanno una E e un numero, uguali in tutti i Paesi attraversati. Il 55 è quindi un nome, non una distanza."
21237:
  explanation: "La sigla con la E è data solo ai grandi percorsi della rete europea, che collega Paesi diversi."
21238:
  explanation: "La E vuol dire percorso europeo. Le cifre che seguono una sigla sono il nome della strada, non chilometri né km/h."
21239:
  explanation: "La sigla è una piccola etichetta: messa accanto alle destinazioni, ti dice quale ramo del bivio segue il percorso europeo."
  keyPhrase: "all'interno di un segnale"
21240:
  explanation: "La E non vuol dire «extraurbana»: indica un itinerario europeo."
  keyPhrase: "strade extraurbane"
21241:
  explanation: "Sul cartello non c’è la parola «uscita». La E sta per «europeo», e il 55 è il numero dell’itinerario."
  keyPhrase: "l'uscita autostradale"
21242:
  explanation: "La E non sta per «estero» e 55 non è una distanza: insieme sono il nome di un itinerario europeo."
  keyPhrase: "mancano 55 chilometri"
21243:
  explanation: "Un limite massimo sta in un cerchio con il bordo rosso. Questo è il numero di una strada internazionale."
  keyPhrase: "la velocità massima"
21244:
  explanation: "La sigla E 55 dà il nome a un intero percorso europeo, non a un cavalcavia."
  keyPhrase: "del cavalcavia"
21245:
  explanation: "Il numero non conta i chilometri: resta 55 lungo tutto l’itinerario internazionale."
  keyPhrase: "percorsi 55 chilometri"
21246:
  explanation: "La sigla ha due parti: le lettere SS vogliono dire «strada statale», il 2 dice di quale statale si tratta."
21247:
  explanation: "La sigla può stare anche accanto al nome di una località: così sai quale strada ti porta lì."
  keyPhrase: "all'interno di un segnale"
21248:
  explanation: "Le due S sono le iniziali del tipo di strada. Su una provinciale leggeresti SP, su una comunale SC."
21249:
  explanation: "Dopo la sigla SS, la cifra distingue questa statale dalle altre. Non è una distanza: resta uguale lungo tutto il percorso."
21250:
  explanation: "SS non significa «sosta», ma «strada statale». Il 2 dice quale statale percorri e non conta le piazzole."
  keyPhrase: "piazzole di sosta"
21251:
  explanation: "SS vuol dire «strada statale». Il fondo scivoloso è annunciato da un triangolo di pericolo."
  keyPhrase: "strada sdrucciolevole"
21252:
  explanation: "La sigla non parla della larghezza della strada: sei sulla statale numero 2."
  keyPhrase: "strada stretta"
21253:
  explanation: "È il nome della statale numero 2. La strada senza uscita ha un cartello con una T bianca e rossa."
  keyPhrase: "senza uscita"
21254:
  explanation: "Le due S stanno per «strada statale», non per «senza segnaletica», e il 2 non è una distanza."
  keyPhrase: "senza segnaletica"
21255:
  explanation: "Il cartello non descrive il fondo: SS indica una strada statale, non una sterrata."
  keyPhrase: "sterrata"
21256:
  explanation: "SC è la sigla delle strade del Comune. Messa all’imbocco, ti dice subito in quale stai entrando."
21257:
  explanation: "La freccia di direzione dice dove arrivi. La sigla SC 19 aggiunge per quale strada ci arrivi."
  keyPhrase: "a completamento"
21258:
  explanation: "Guarda le iniziali: S come strada, C come Comune. Una statale avrebbe SS, una provinciale SP."
21259:
  explanation: "SC 19 è il nome di quella strada. La sigla si ripete sul percorso per confermarti dove ti trovi."
21260:
  explanation: "SC significa «strada comunale», non «Stazione Carabinieri», e 19 è il suo numero."
  keyPhrase: "Stazione dei Carabinieri"
21261:
  explanation: "La C sta per «comunale», non per «campagna»: la strada appartiene al Comune."
  keyPhrase: "di campagna"
21262:
  explanation: "La sigla dà solo il tipo e il numero della strada: la comunale 19. L’obbligo di catene ha un cartello tondo blu."
  keyPhrase: "solo con catene da neve"
21263:
  explanation: "Il 19 non è un orario per la sosta: è il numero della strada comunale."
  keyPhrase: "dopo le ore 19.00"
21264:
  explanation: "Il numero segue la sigla SC, cioè «strada comunale»: identifica quindi tutta la strada, non un cavalcavia."
  keyPhrase: "del cavalcavia"
21265:
  explanation: "Il simbolo nel quadrato bianco mostra il servizio che trovi lì vicino: qui sono disegnate una tenda e una roulotte."
21266:
  explanation: "I disegni sono due, una tenda e una roulotte: l’area accoglie anche chi dorme in roulotte (caravan) o in camper (autocaravan)."
21267:
  explanation: "Caravan vuol dire roulotte, autocaravan vuol dire camper. La roulotte disegnata sotto la tenda rappresenta tutti e due."
21268:
  explanation: "Non ci sono cerchi rossi né barre di divieto: la tenda e la roulotte mostrano un servizio offerto a chi viaggia."
21269:
  explanation: "Un divieto di sosta sarebbe tondo, con bordo e barra rossi. Tenda e roulotte annunciano un campeggio, dove questi veicoli possono sostare."
  keyPhrase: "un divieto di sosta"
21270:
  explanation: "Tenda e roulotte sono il simbolo del campeggio, non di un punto panoramico."
  keyPhrase: "zona panoramica"
21271:
  explanation: "Qui puoi campeggiare, non far riparare il veicolo. L’officina ha il simbolo della chiave inglese."
  keyPhrase: "un'officina di riparazione"
21272:
  explanation: "Il veicolo disegnato è una roulotte da campeggio, non un mezzo della polizia."
  keyPhrase: "postazione mobile di Polizia"
21273:
  explanation: "La tenda indica un campeggio. Il pronto soccorso si riconosce dalla croce rossa."
  keyPhrase: "pronto soccorso"
21274:
  explanation: "Le righe sotto la scritta sono i recapiti di un ufficio: servono per raggiungerlo o chiamarlo se hai bisogno di aiuto."
21275:
  explanation: "È un cartello informativo, non un ordine di fermarsi: in caso di bisogno sai in quale paese cercare gli agenti e come chiamarli."
21276:
  explanation: "«Comando» è l’ufficio degli agenti e «sede» è il luogo in cui si trova: lo leggi nelle righe sotto la scritta, insieme ai telefoni."
21277:
  explanation: "Guarda le voci sotto la scritta grande: sul cartello vero, al posto delle caselle, ci sono i recapiti da usare in caso di bisogno."
21278:
  explanation: "Qui leggi solo i recapiti di un comando. Il posto di blocco ha un cartello tondo con la scritta ALT POLIZIA."
  keyPhrase: "un posto di blocco"
21279:
  explanation: "Il cartello non annuncia incidenti o chiusure: dà indirizzo e telefono della polizia stradale."
  keyPhrase: "una strada interrotta"
21280:
  explanation: "Non riserva posti auto: ti informa su dove trovare il comando più vicino."
  keyPhrase: "riservata al parcheggio"
21281:
  explanation: "Indica la sede di un ufficio di polizia, non dei veicoli in viaggio."
  keyPhrase: "una colonna di veicoli"
21282:
  explanation: "La strada resta aperta a tutti. Il cartello spiega solo come contattare la polizia stradale."
  keyPhrase: "riservato alla polizia"
21283:
  explanation: "Conta la forma: il quadrato è il senso unico, il cerchio obbliga ad andare diritto. Si dice «frontale» perché lo vedi di fronte quando entri."
21284:
  explanation: "La freccia nel quadrato blu mostra la sola direzione in cui tutti viaggiano. Non confonderla con quella nel cerchio, che obbliga ad andare diritto."
21285:
  explanation: "Il cartello segna un senso unico: se tornassi indietro, viaggeresti contro tutti gli altri veicoli."
  keyPhrase: "è vietata l'inversione"
21286:
  explanation: "Il quadrato blu con la freccia sta all’imbocco della via: così sai subito che da lì nessuno ti verrà incontro."
21287:
  explanation: "L’obbligo di andare diritto ha il cartello tondo. Questo è quadrato e segnala un senso unico."
  keyPhrase: "l'obbligo di proseguire diritto"
21288:
  explanation: "In un senso unico puoi girare nelle strade laterali. È vietato tornare indietro."
  keyPhrase: "il divieto di svoltare"
21289:
  explanation: "Senso unico vuol dire una sola direzione: le corsie possono essere più di una."
  keyPhrase: "su una sola corsia"
21290:
  explanation: "La freccia mostra il senso di marcia, non una strada che si stringe."
  keyPhrase: "un restringimento"
21291:
  explanation: "Il cartello dice solo che tutti vanno nella stessa direzione, non che devi viaggiare su più file."
  keyPhrase: "per file parallele"
21292:
  explanation: "Il rettangolo blu è montato parallelo alla via, e la sua freccia mostra il solo verso in cui puoi percorrerla."
21293:
  explanation: "La freccia del cartello A punta a sinistra: nella via che incroci tutti viaggiano in quel verso."
21294:
  explanation: "Il rettangolo blu segnala un senso unico: in quella via tutti vanno dove punta la freccia, come te."
21295:
  explanation: "Dopo la svolta sei in un senso unico: tornando indietro andresti contro gli altri veicoli."
  keyPhrase: "è vietata l'inversione"
21296:
  explanation: "La freccia mostra il senso di marcia. Anche in un senso unico, di regola, sorpassi a sinistra."
  keyPhrase: "sorpassare a destra"
21297:
  explanation: "Una svolta obbligatoria ha il cartello tondo. Questo rettangolo dice solo che l’altra strada è a senso unico verso sinistra: puoi anche non prenderla."
  keyPhrase: "è obbligatorio"
21298:
  explanation: "Il rettangolo mostra solo il verso della strada che incroci. A escludere le altre direzioni sarebbe una freccia nel cerchio blu."
  keyPhrase: "vietato proseguire diritto"
21299:
  explanation: "Segnala una strada a senso unico, senza imporre di viaggiare su file affiancate."
  keyPhrase: "per file parallele"
21300:
  explanation: "Il cartello non dà regole di sosta: mostra solo in che verso si percorre la strada."
  keyPhrase: "consentita solo a sinistra"
21301:
  explanation: "Il parcheggio ha la lettera P. Questa freccia indica un senso unico."
  keyPhrase: "un parcheggio libero"
21302:
  explanation: "Il 4 accanto a Piacenza conta i chilometri fino al punto in cui lasci l’autostrada, non fino al centro della città."
21303:
  explanation: "La parte con il nome è verde, il colore autostradale. Su una strada extraurbana sarebbe blu."
21304:
  explanation: "«Progressiva» vuol dire contata dall’inizio dell’autostrada: è il 54 su bianco. Il 4 su verde è invece la strada che manca all’uscita."
21305:
  explanation: "Il 54 su bianco è il chilometro a cui ti trovi. Serve a dire con precisione dove sei, per esempio ai soccorsi."
21306:
  explanation: "Il numero da leggere è quello accanto al nome, sul verde. Il 54 dice invece a quale chilometro dell’autostrada sei."
21307:
  explanation: "È rettangolare e dà solo informazioni sulle distanze: non avvisa di un pericolo e non impone nulla."
21308:
  explanation: "Per l’uscita di Piacenza mancano 4 chilometri. I 54 si contano dall’inizio dell’autostrada."
  keyPhrase: "54 chilometri"
21309:
  explanation: "54 è il chilometro a cui ti trovi. Il numero di un’autostrada è preceduto dalla lettera A."
  keyPhrase: "l'autostrada n. 54"
21310:
  explanation: "Il numero a sinistra non è una velocità: è la distanza dall’inizio dell’autostrada."
  keyPhrase: "la velocità consigliata"
21311:
  explanation: "L’uscita di Piacenza è ancora davanti a te: i 4 chilometri sono quelli che mancano."
  keyPhrase: "già percorsi"
21312:
  explanation: "Sei in autostrada, a 4 chilometri da un’uscita. All’inizio di un centro abitato trovi il suo nome in nero su fondo bianco."
  keyPhrase: "l'inizio di un centro abitato"
21313:
  explanation: "I taxi aspettano i clienti in punti fissi, che il cartello arancione fa trovare da lontano. Anche da fermi sono «in servizio», perché pronti a partire per una corsa."
21314:
  explanation: "Il posteggio deve restare libero per i taxi che aspettano i clienti: gli altri veicoli non possono usarlo, neppure quando è vuoto."
  keyPhrase: "ad uso esclusivo"
21315:
  explanation: "Il parcheggio aperto a tutti ha la P su fondo blu. Qui leggi solo TAXI: se altri occupassero quei posti, i tassisti non saprebbero dove aspettare i clienti."
21316:
  explanation: "Il cartello è arancione, ma sull’asfalto i posti riservati si disegnano in giallo. La scritta a terra dice chi può usarli."
  keyPhrase: "strisce gialle"
21317:
  explanation: "Il cartello non riguarda il sorpasso: segna il posto dove i taxi aspettano i clienti."
  keyPhrase: "un divieto di sorpasso"
21318:
  explanation: "Non vieta nulla ai taxi. Anzi, riserva loro un’area di sosta."
  keyPhrase: "vietata ai taxi"
21319:
  explanation: "Indica il parcheggio dei taxi, non un telefono per chiamarli."
  keyPhrase: "un apparecchio per chiamare"
21320:
  explanation: "Qui sostano i taxi in servizio: il cartello non segnala una centrale radio."
  keyPhrase: "una stazione radio"
21321:
  explanation: "È un normale cartello, senza luce interna. Non confonderlo con l’insegna luminosa sul tetto dei taxi."
  keyPhrase: "luce propria"
21322:
  explanation: "Lo spazio riservato è sulla strada, tra strisce gialle: non è un garage."
  keyPhrase: "un garage"
21323:
  explanation: "La cornetta nel quadrato bianco annuncia un servizio: un apparecchio fisso che chiunque può usare."
21324:
  explanation: "Il simbolo è la cornetta di un telefono fisso, a disposizione di tutti. Non riguarda i cellulari."
21325:
  explanation: "I cartelli dei servizi stanno poco prima del servizio disegnato. Qui il disegno è una cornetta."
21326:
  explanation: "La cornetta dice qual è il servizio. Il fondo blu dice dove sei: fuori città."
  keyPhrase: "su strade extraurbane"
21327:
  explanation: "La cornetta segnala un telefono pubblico, non un negozio di cellulari."
  keyPhrase: "un negozio di telefonia mobile"
21328:
  explanation: "È un normale telefono per qualsiasi chiamata. Il simbolo del pronto soccorso è la croce rossa."
  keyPhrase: "pronto soccorso"
21329:
  explanation: "Qui trovi un apparecchio per telefonare, non una presa per ricaricare il cellulare."
  keyPhrase: "ricaricare i telefoni cellulari"
21330:
  explanation: "Un divieto sarebbe tondo, con il bordo rosso. La cornetta nel rettangolo blu annuncia un servizio: un telefono pubblico."
  keyPhrase: "è vietato"
21331:
  explanation: "Il cartello non dice se il cellulare prende: indica un telefono fisso a uso di tutti."
  keyPhrase: "telefonia mobile"
21332:
  explanation: "Non dà regole sul viva voce o sui cellulari. Segnala solo un telefono pubblico."
  keyPhrase: "cellulari a viva voce"
21333:
  explanation: "La colonnina nera con il tubo di lato è una pompa di benzina: lì puoi fare il pieno."
21334:
  explanation: "«Posto di distribuzione» è un altro nome del distributore. Lo riconosci dalla pompa disegnata nel quadrato bianco."
21335:
  explanation: "Il cartello con la pompa sta poco prima del distributore, così hai il tempo di rallentare ed entrare."
21336:
  explanation: "«Stazione di rifornimento» vuol dire distributore: il simbolo è la sua colonnina, con il tubo per il serbatoio."
21337:
  explanation: "I rettangoli con un simbolo nel quadrato bianco annunciano un servizio vicino. Qui il simbolo è una pompa, non una cabina telefonica."
21338:
  explanation: "La pompa indica un distributore. Per l’officina il simbolo è una chiave inglese."
  keyPhrase: "un'officina di assistenza meccanica"
21339:
  explanation: "Il disegno è una pompa di carburante, non una cabina: il telefono ha la cornetta."
  keyPhrase: "un posto telefonico pubblico"
21340:
  explanation: "Segnala un posto dove fare il pieno. I parcheggi sono indicati con la P."
  keyPhrase: "un'area di sosta"
21341:
  explanation: "Il simbolo indica un distributore in generale, non uno solo per il GPL."
  keyPhrase: "riservato solo"
21342:
  explanation: "Indica dove puoi comprare il carburante, non la fabbrica che lo produce."
  keyPhrase: "una raffineria"
21343:
  explanation: "I divieti di transito sono tondi, con il bordo rosso. La pompa nel rettangolo blu annuncia solo un distributore."
  keyPhrase: "vieta il transito"
21344:
  explanation: "La freccia gira intorno a un cantiere, e il giallo si usa solo finché durano i lavori: poi si torna al percorso normale."
21345:
  explanation: "Il triangolo con l’operaio sta dove la strada andrebbe diritta. Lì non si passa: per questo la freccia gli gira intorno."
21346:
  explanation: "Lo riconosci dal fondo giallo, il colore dei cartelli di cantiere, che vengono tolti a lavori finiti."
21347:
  explanation: "Una misura tra due frecce dice «per quanto», non «tra quanto»: il percorso alternativo dura 2 chilometri."
  keyPhrase: "la lunghezza della deviazione"
21348:
  explanation: "A Novara puoi arrivare: basta seguire la deviazione intorno al cantiere."
  keyPhrase: "non è assolutamente possibile"
21349:
  explanation: "Il cartello giallo annuncia una deviazione per lavori. La linea nera gira intorno al cantiere e continua in avanti: seguila, senza tornare indietro."
  keyPhrase: "tornare indietro"
21350:
  explanation: "La linea che si allarga a destra è la deviazione per evitare i lavori, non una piazzola."
  keyPhrase: "una piazzola di sosta"
21351:
  explanation: "I 2 chilometri sono la lunghezza della deviazione. Non si parla di aree di servizio."
  keyPhrase: "un'area di servizio"
21352:
  explanation: "La misura completa il cartello che ha sopra, cioè un preavviso di deviazione. I 2 chilometri sono quindi del percorso alternativo, non del cantiere."
  keyPhrase: "un cantiere di lavoro"
21353:
  explanation: "Una distanza si scrive senza frecce. Qui la misura è tra due frecce, quindi dice quanto è lunga la deviazione."
  keyPhrase: "posto a 2 chilometri"
21354:
  explanation: "Con le due frecce ai lati, il numero è una lunghezza e non una distanza: la deviazione misura 2 chilometri."
  keyPhrase: "2 chilometri di distanza"
21355:
  explanation: "Le frecce disegnano le strade che stai per incontrare. Il fondo bianco dice che sei in città, anche se un riquadro è blu."
21356:
  explanation: "In punta a ogni freccia leggi dove porta quella strada: Sora e Napoli diritto, centro e stazione a destra."
21357:
  explanation: "Il piccolo treno è il simbolo della stazione, non di un passaggio a livello, e sta in punta al ramo di destra."
21358:
  explanation: "I cerchi uno dentro l’altro sono il simbolo del centro: li trovi in punta al ramo di destra."
21359:
  explanation: "La freccia verso l’alto è la strada che continua davanti a te, e punta al riquadro con Sora."
21360:
  explanation: "Napoli è nel riquadro blu in cima allo schema. Ci porta la freccia verticale, cioè la strada che non svolta."
21361:
  explanation: "Il fondo è bianco, quindi sei in città. Il riquadro blu indica solo le mete fuori città."
  keyPhrase: "strade extraurbane"
21362:
  explanation: "A destra vai verso il centro e la stazione. Per uscire dalla città prosegui diritto."
  keyPhrase: "uscire dal centro abitato"
21363:
  explanation: "Nessuna freccia torna indietro. La scritta «centro» è in punta al ramo di destra: basta girare al prossimo incrocio."
  keyPhrase: "tornare indietro"
21364:
  explanation: "A destra sono indicati il centro e la stazione. La P del parcheggio non c’è."
  keyPhrase: "un'area di sosta"
21365:
  explanation: "Il piccolo treno è il simbolo della stazione. Un passaggio a livello sarebbe disegnato in un triangolo."
  keyPhrase: "un passaggio a livello"
21366:
  explanation: "La linea nera si divide due volte. Gli incroci stanno su un solo cartello perché tra l’uno e l’altro c’è poco spazio."
21367:
  explanation: "Lo schema si legge dal basso. Sul primo ramo a sinistra c’è il disco rosso con la barra bianca: senso vietato."
21368:
  explanation: "La scritta «ospedale» è accanto al ramo sinistro più in alto. Nello schema, più in alto vuol dire più lontano."
21369:
  explanation: "Via Gemona è sul ramo destro più in basso, e i rami in basso sono le strade che incontri per prime."
21370:
  explanation: "Leggi dal basso: la prima strada a destra è via Gemona. La scritta «centro» è su quella successiva."
21371:
  explanation: "Il riquadro blu di Trieste è sul ramo destro in alto: ci arrivi dopo aver superato via Gemona."
21372:
  explanation: "La prima strada a sinistra è in senso vietato. Il riquadro dell’Austria sta sul ramo successivo, più in alto."
21373:
  explanation: "Lo schema si dirama in due punti. Conta il fondo bianco, colore della città: i riquadri blu sono solo mete lontane."
21374:
  explanation: "Conta il colore del fondo, non quello dei riquadri: è bianco, quindi la strada è urbana."
  keyPhrase: "strade extraurbane"
21375:
  explanation: "Le frecce sono le strade di due incroci, non lo schema di un parcheggio."
  keyPhrase: "lasciare in sosta"
21376:
  explanation: "Nello schema nessuna freccia torna indietro. Il riquadro dell’Austria è sul ramo sinistro più in alto: giri al secondo incrocio."
  keyPhrase: "tornare indietro"
21377:
  explanation: "Sulla prima strada a sinistra c’è il simbolo del senso vietato: non puoi entrarci."
  keyPhrase: "al primo incrocio"
21378:
  explanation: "Lo schema mostra due incroci della città, e «centro» è il centro cittadino."
  keyPhrase: "un centro commerciale"
21379:
  explanation: "Le direzioni per l’autostrada sono su fondo verde, e qui non ce ne sono."
  keyPhrase: "l'ingresso in autostrada"
21380:
  explanation: "L’anello nero è una rotonda vista dall’alto, e il fondo bianco si usa in città."
21381:
  explanation: "Entri nell’anello dal basso e giri in senso antiorario: la prima uscita che incontri è quella con il riquadro di Forlì."
21382:
  explanation: "Conta le uscite partendo dal basso, in senso antiorario: prima viene quella per Forlì, poi quella in alto per la tangenziale."
  keyPhrase: "alla seconda traversa"
21383:
  explanation: "L’anello è la rotonda vista dall’alto, e ogni freccia che ne parte è un’uscita."
21384:
  explanation: "In punta a ogni freccia leggi dove porta quell’uscita, per esempio Forlì o Bologna: così la scegli prima di entrare."
21385:
  explanation: "L’anello è una rotatoria vista dall’alto. Il pezzo che manca non è un’interruzione: fa capire che il giro comincia verso destra."
  keyPhrase: "una strada interrotta"
21386:
  explanation: "Il cerchio è una rotatoria e il riquadro verde porta a tangenziale e autostrade, non a un giardino."
  keyPhrase: "un'area pedonale"
21387:
  explanation: "Il cerchio nero non è un divieto: disegna la rotatoria che stai per incontrare."
  keyPhrase: "un divieto di transito"
21388:
  explanation: "Il fondo bianco si usa in città. Fuori città lo stesso preavviso è blu."
  keyPhrase: "strade extraurbane"
21389:
  explanation: "Nessun pannello limita il cartello a un orario: le uscite della rotatoria portano negli stessi luoghi di giorno e di notte."
  keyPhrase: "solo nelle ore notturne"
21390:
  explanation: "Le frecce disegnano strade che si dividono più avanti. Il fondo è bianco, quindi sei in città, qualunque colore abbiano i riquadri."
21391:
  explanation: "Il disco rosso con il camion sta sulla freccia per Avezzano. Quel simbolo ferma i veicoli per le merci oltre 3,5 tonnellate."
21392:
  explanation: "Il divieto sulla freccia mostra un camion: riguarda solo i mezzi pesanti per le merci, non le auto."
  keyPhrase: "consente alle autovetture"
21393:
  explanation: "Il riquadro verde, colore dell’autostrada, è in punta al ramo di sinistra."
21394:
  explanation: "Il centro è in punta alla freccia con il divieto per i camion pesanti. Quel divieto vale per tutta la strada, qualunque sia la meta."
21395:
  explanation: "Il divieto disegnato riguarda i mezzi pesanti per le merci. Gli autobus portano persone e possono passare."
  keyPhrase: "anche agli autobus"
21396:
  explanation: "Le frecce mostrano le direzioni all’incrocio: il cartello può stare anche su una strada a doppio senso."
  keyPhrase: "solo su strade"
21397:
  explanation: "Sta prima di un incrocio in città. Il riquadro verde mostra solo da che parte è l’autostrada."
  keyPhrase: "all'ingresso di un'autostrada"
21398:
  explanation: "Le frecce sono strade, non corsie. Quella diritta è aperta, tranne che agli autocarri oltre 3,5 tonnellate."
  keyPhrase: "la corsia centrale è chiusa"
21399:
  explanation: "È un segnale di indicazione: dice dove portano le strade, non chi passa per primo."
  keyPhrase: "segnali di precedenza"
21400:
  explanation: "Le tre frecce sono le strade che stai per incontrare. Il fondo blu si usa fuori città; in città sarebbe bianco."
21401:
  explanation: "Sul ramo di destra c’è il triangolo con la locomotiva. Un segnale disegnato su una freccia vale per quella strada."
21402:
  explanation: "Porto Torres è in punta alla freccia verso l’alto, che rappresenta la strada davanti a te."
21403:
  explanation: "Il nome a sinistra è su fondo marrone, il colore dei luoghi da visitare."
  keyPhrase: "una località turistica"
21404:
  explanation: "Il nome è in punta al ramo di destra. Il triangolo su quel ramo avvisa dei binari, ma non vieta di passare."
21405:
  explanation: "La locomotiva nel triangolo rosso indica un passaggio a livello senza barriere, ed è disegnata proprio sul ramo di destra."
21406:
  explanation: "È un preavviso, quindi sta prima dell’incrocio: così scegli in tempo la strada."
  keyPhrase: "dopo un incrocio"
21407:
  explanation: "A sinistra c’è un nuraghe, cioè un monumento antico. Il marrone indica una meta turistica, non per forza il mare."
  keyPhrase: "una stazione balneare"
21408:
  explanation: "È un segnale di indicazione: mostra tre direzioni e non ne impone nessuna."
  keyPhrase: "segnali di obbligo"
21409:
  explanation: "A S. Giovanni arrivi girando a destra. Il triangolo avvisa solo di un passaggio a livello."
  keyPhrase: "non è possibile"
21410:
  explanation: "Il fondo blu indica un incrocio extraurbano, e il riquadro marrone un luogo turistico."
  keyPhrase: "urbano con zona residenziale"
21411:
  explanation: "Il fondo blu si usa fuori città. La linea tratteggiata divide il cartello in due parti, una per corsia."
21412:
  explanation: "«Preselezione» vuol dire scegliere la corsia prima dell’incrocio. Qui le scelte sono Bari e Pescara."
21413:
  explanation: "Ogni metà del cartello è una corsia. Bari è nella metà sinistra, con la freccia che svolta."
21414:
  explanation: "Pescara è scritta a destra del tratteggio. La freccia è diritta, ma la corsia da usare è quella: dall’altra si svolta per Bari."
21415:
  explanation: "La linea disegnata è tratteggiata, quindi si può superare. Il cartello arriva in anticipo proprio per farti scegliere la corsia."
  keyPhrase: "ancora possibile cambiare"
21416:
  explanation: "Il cartello non parla di sorpasso: ti fa scegliere la corsia in base a dove devi andare."
  keyPhrase: "sorpassare a destra"
21417:
  explanation: "La freccia di Bari piega perché indica una svolta, e il tratteggio separa le corsie. Nulla segnala un’interruzione."
  keyPhrase: "è interrotta"
21418:
  explanation: "La freccia di destra dice che da quella corsia si va diritto per Pescara. Non descrive la forma della strada."
  keyPhrase: "un lungo rettilineo"
21419:
  explanation: "La freccia piegata indica la svolta per Bari. Una curva pericolosa ha un cartello triangolare."
  keyPhrase: "una curva pericolosa"
21420:
  explanation: "Nessuna freccia torna indietro: una corsia gira a sinistra, l’altra va diritto."
  keyPhrase: "invertire il senso di marcia"
21421:
  explanation: "A sinistra è disegnata la corsia per svoltare verso Bari, non un cavalcavia."
  keyPhrase: "un cavalcavia"
21422:
  explanation: "Il fondo bianco è il colore della città. I riquadri blu e marrone riguardano solo le destinazioni."
21423:
  explanation: "Le corsie di canalizzazione dividono i veicoli secondo la direzione. Il cartello le mostra in anticipo, mentre puoi ancora spostarti in quella giusta."
21424:
  explanation: "Le mete turistiche sono su fondo marrone: qui è il Terminillo, scritto nella colonna centrale."
  keyPhrase: "nella corsia di mezzo"
21425:
  explanation: "Ogni colonna del cartello è una corsia. Terni è nella prima da sinistra, con la freccia che svolta da quel lato."
21426:
  explanation: "Non confondere il centro della città con la corsia centrale: la scritta «centro» è nella colonna di destra."
  keyPhrase: "corsia di destra"
21427:
  explanation: "Il fondo bianco indica un incrocio in città. In autostrada i cartelli sono verdi."
  keyPhrase: "autostradale"
21428:
  explanation: "Il cartello assegna una corsia a ogni destinazione, e tra queste non c’è un parcheggio."
  keyPhrase: "un parcheggio"
21429:
  explanation: "Sul cartello non ci sono distanze: dice solo quale corsia prendere per Terni."
  keyPhrase: "500 metri dopo"
21430:
  explanation: "Le frecce laterali indicano una svolta a sinistra e una a destra, non un’inversione."
  keyPhrase: "invertire il senso di marcia"
21431:
  explanation: "Il tratteggio rappresenta le strisce tra le corsie. Terni si raggiunge da quella di sinistra."
  keyPhrase: "è interrotta"
21432:
  explanation: "È proprio il momento di cambiare corsia: il cartello sta dove le strisce sono ancora tratteggiate."
  keyPhrase: "non è più possibile"
21433:
  explanation: "Il letto con la croce rossa è il simbolo del luogo in cui si ricoverano i malati. La freccia punta all’entrata."
21434:
  explanation: "Lì vicino ci sono malati che devono riposare: clacson e accelerate inutili li disturbano."
  keyPhrase: "non fare rumori molesti"
21435:
  explanation: "Il letto con la croce rossa dice che cosa trovi. La freccia nera sotto dice da che parte girare."
21436:
  explanation: "«In corrispondenza» vuol dire proprio lì davanti. Il letto non è quello di un albergo, perché ha accanto la croce rossa."
21437:
  explanation: "Accanto al letto c’è la croce rossa: è un ospedale, non un albergo."
  keyPhrase: "un hotel"
21438:
  explanation: "Il letto disegnato è quello di un ospedale. Treni e vagoni letto non c’entrano."
  keyPhrase: "una stazione ferroviaria"
21439:
  explanation: "La freccia mostra l’entrata dell’ospedale, non dei posti auto per i medici."
  keyPhrase: "un parcheggio riservato ai medici"
21440:
  explanation: "La croce rossa dice che lì si curano i malati: non è un dormitorio."
  keyPhrase: "un dormitorio pubblico"
21441:
  explanation: "Bologna è in punta alla freccia verticale, che rappresenta l’autostrada su cui stai già viaggiando."
21442:
  explanation: "Le frecce sono due e ognuna ha la sua meta: Bologna in alto, l’aeroporto di Linate a sinistra."
21443:
  explanation: "Dalla freccia principale si stacca un ramo verso sinistra, che punta al riquadro con l’aereo."
21444:
  explanation: "Il verde dice che sei in autostrada. Lì il punto in cui un ramo si stacca dal percorso si chiama svincolo."
21445:
  explanation: "Il ramo che si stacca porta a Linate. Per Bologna resti sull’A1, disegnata con la freccia verso l’alto."
21446:
  explanation: "Il fondo verde dice che sei in autostrada. Sulle strade extraurbane i preavvisi sono blu."
  keyPhrase: "strade extraurbane"
21447:
  explanation: "Sul ramo di sinistra non c’è nessun disco di divieto: la freccia mostra la strada per l’aeroporto di Linate."
  keyPhrase: "vieta"
21448:
  explanation: "A1 è il nome dell’autostrada, non la distanza da Bologna."
  keyPhrase: "manca un chilometro"
21449:
  explanation: "Per Bologna basta continuare diritto: il cartello non ti chiede di cambiare corsia."
  keyPhrase: "obbliga a cambiare corsia"
21450:
  explanation: "Sta in autostrada, prima di uno svincolo. L’aereo mostra solo la direzione per l’aeroporto."
  keyPhrase: "all'ingresso di un aeroporto"
21451:
  explanation: "Il piccolo aereo è il simbolo dell’aeroporto, non di un parco giochi."
  keyPhrase: "un parco giochi"
21452:
  explanation: "Nello schema tu arrivi dal basso: la freccia che sale verso Milano è la strada davanti a te."
21453:
  explanation: "Conta le punte delle frecce: una porta a Milano, l’altra al centro della città."
21454:
  explanation: "Il ramo di destra punta ai cerchi uno dentro l’altro, che sono il simbolo del centro."
21455:
  explanation: "Il fondo bianco si usa dentro i centri abitati. Fuori città sarebbe blu, in autostrada verde."
21456:
  explanation: "Il punto in cui la linea si divide è l’incrocio. Milano è in cima alla freccia che non cambia direzione."
21457:
  explanation: "Le frecce disegnano le strade dell’incrocio, non il loro senso di marcia. Il cartello può stare anche su una strada a doppio senso."
  keyPhrase: "solo su strade"
21458:
  explanation: "I cerchi uno dentro l’altro non sono un bersaglio: sono il simbolo del centro città."
  keyPhrase: "poligono di tiro a segno"
21459:
  explanation: "Il cartello dice che la strada a destra porta in centro, non che è secondaria."
  keyPhrase: "una strada secondaria"
21460:
  explanation: "Le frecce disegnano le strade dell’incrocio. Non annunciano un senso unico."
  keyPhrase: "l'inizio del senso unico"
21461:
  explanation: "La scritta «centro» con i cerchi indica il centro della città, non un centro commerciale."
  keyPhrase: "un centro commerciale"
21462:
  explanation: "Le uscite a svincolo sono tipiche delle grandi strade senza incroci. Il fondo è blu e non verde, quindi non sei in autostrada."
  keyPhrase: "extraurbane principali"
21463:
  explanation: "La misura in basso si riferisce all’uscita scritta in alto: è la strada che manca alla rampa, non alla città."
21464:
  explanation: "L’elenco sotto la scritta «uscita» ti aiuta a decidere: se la tua meta è lì, prendi questo svincolo."
21465:
  explanation: "Il marrone è il colore dei luoghi da visitare, come Circeo e Campocatino. Gli altri paesi sono scritti su blu."
21466:
  explanation: "Il pannello in basso dice 500 metri: è lo spazio che ti resta per prepararti a lasciare la strada."
21467:
  explanation: "«Uscita Frosinone» è il nome dello svincolo: lasci la strada principale, non il comune."
  keyPhrase: "uscendo dal comune"
21468:
  explanation: "Tra 500 metri trovi lo svincolo. La città di Frosinone è più lontana."
  keyPhrase: "al comune di Frosinone"
21469:
  explanation: "I 500 metri sono la distanza dall’uscita. Per le località elencate c’è altra strada da fare."
  keyPhrase: "tutte le località"
21470:
  explanation: "La strada continua normalmente: esci solo se vai in uno dei luoghi indicati."
  keyPhrase: "non è più percorribile"
21471:
  explanation: "Annuncia uno svincolo. All’ingresso di un centro abitato trovi solo il suo nome su fondo bianco."
  keyPhrase: "l'inizio di un centro abitato"
21472:
  explanation: "All’ingresso di un paese trovi il suo nome su fondo bianco. Qui lo stesso nome è cancellato da una barra rossa, perché ne stai uscendo."
21473:
  explanation: "Le località su blu sono in ordine di distanza: S. Cesareo, a 7 chilometri, è la prima che incontri."
21474:
  explanation: "Il cartello ha due parti: il nome barrato è il paese che lasci, quelli su blu sono davanti a te."
21475:
  explanation: "I numeri non hanno una sigla davanti, quindi non sono nomi di strade: dicono quanti chilometri mancano."
21476:
  explanation: "Nell’ultima riga, il 190 dopo il nome è la strada ancora da fare. Una statale avrebbe davanti la sigla SS."
21477:
  explanation: "Leggi la prima riga su blu: il numero dopo il nome è la distanza da qui a quel paese."
21478:
  explanation: "La barra rossa obliqua non è una salita: dice che stai lasciando Montecompatri."
  keyPhrase: "strada in salita"
21479:
  explanation: "A Montecompatri ci sei già: il nome è barrato perché il paese finisce qui."
  keyPhrase: "non è possibile raggiungere"
21480:
  explanation: "190 sono i chilometri da qui a Napoli, non il numero di una statale."
  keyPhrase: "la strada statale n. 190"
21481:
  explanation: "La strada resta aperta. La barra rossa segna solo la fine del centro abitato."
  keyPhrase: "chiusa al traffico"
21482:
  explanation: "Il cartello sta all’uscita di un paese, e le strade extraurbane principali non attraversano i centri abitati."
  keyPhrase: "extraurbane principali"
21483:
  explanation: "Il nome è barrato, quindi il centro abitato finisce. All’inizio la barra non c’è."
  keyPhrase: "l'inizio"
21484:
  explanation: "Il pedone nel cerchio blu indica uno spazio per chi va a piedi. Il cartello non è barrato, quindi la zona comincia qui."
21485:
  explanation: "Il pannello si apre con la parola «eccetto»: i simboli che seguono sono le eccezioni al divieto di entrare."
21486:
  explanation: "Tra le eccezioni del pannello c’è l’uomo con il carrello: i negozi vanno riforniti, e negli orari scritti questi veicoli entrano."
  keyPhrase: "carico e lo scarico merci"
21487:
  explanation: "Nel pannello, dopo «eccetto», c’è la sedia a rotelle: i veicoli al servizio di queste persone sono esclusi dal divieto."
  keyPhrase: "persone diversamente abili"
21488:
  explanation: "È l’inizio di un’area pedonale. L’agente nel pannello indica che i mezzi di polizia in emergenza possono entrare."
  keyPhrase: "una stazione di polizia"
21489:
  explanation: "L’area è per tutti i pedoni. Il simbolo della carrozzina indica solo una categoria di veicoli ammessi."
  keyPhrase: "riservata solo"
21490:
  explanation: "Il pannello elenca i veicoli che possono entrare, come quelli della polizia. Non annuncia agenti a piedi."
  keyPhrase: "polizia a piedi"
21491:
  explanation: "L’uomo con il carrello è il simbolo del carico e scarico merci, non di un venditore."
  keyPhrase: "venditori ambulanti"
21492:
  explanation: "Il cerchio rosso del divieto, con la scritta «zona», segna l’ingresso della ZTL. All’uscita il cartello è barrato."
21493:
  explanation: "Il cerchio rosso vieta il transito, ma il pannello aggiunge delle eccezioni: per questo il traffico si dice «limitato»."
  keyPhrase: "solo ad alcune categorie"
21494:
  explanation: "Guarda il pannello sotto: dopo la parola «eccetto» ci sono i simboli di chi è escluso dal divieto."
21495:
  explanation: "Ogni simbolo del pannello è un gruppo che può passare: veicoli per persone con disabilità, mezzi in emergenza, veicoli per le merci."
21496:
  explanation: "Il cartello dice chi può entrare nella zona, non in quale senso si viaggia."
  keyPhrase: "a senso unico"
21497:
  explanation: "Il divieto ha delle eccezioni: i veicoli elencati nel pannello possono passare."
  keyPhrase: "tutti i veicoli"
21498:
  explanation: "È una zona della città con accesso limitato per i veicoli, non un’area militare."
  keyPhrase: "zona militare"
21499:
  explanation: "«Traffico limitato» vuol dire che entrano solo i veicoli ammessi. Non dipende dalle code del momento."
  keyPhrase: "chiusa per l'intenso traffico"
21500:
  explanation: "Il cartello non riserva la zona a chi ci abita. Entrano le categorie scritte nel pannello, come i mezzi di soccorso e quelli per persone con disabilità."
  keyPhrase: "solo ai residenti"
21501:
  explanation: "Questa è una zona a traffico limitato. L’area pedonale ha un pedone bianco in un cerchio blu."
  keyPhrase: "un'area pedonale"
21502:
  explanation: "«Transitabilità» vuol dire se e come si passa. Il primo riquadro dice che il passo è aperto, il secondo che cosa serve alle ruote."
21503:
  explanation: "La ruota con le catene è dentro un cerchio blu, che indica un obbligo. Le gomme invernali valgono quanto le catene."
  keyPhrase: "è necessario"
21504:
  explanation: "Leggi insieme i due riquadri: il verde dà il via libera, il cerchio blu con la ruota pone una condizione obbligatoria."
  keyPhrase: "ma solo ai veicoli"
21505:
  explanation: "Lo Stelvio è un passo alpino. In quota la neve può chiudere la strada, e il cartello ti informa prima della salita."
21506:
  explanation: "Il primo riquadro è verde e dice «aperto». Con il passo chiuso sarebbe rosso."
21507:
  explanation: "Non servono gomme nuove, ma gomme invernali oppure catene."
  keyPhrase: "pneumatici nuovi"
21508:
  explanation: "Il cerchio blu è un obbligo, non un consiglio: devi avere catene o pneumatici invernali."
  keyPhrase: "consiglia"
21509:
  explanation: "Le catene bastano sulle ruote motrici, e al loro posto puoi usare gli pneumatici invernali."
  keyPhrase: "tutte le quattro ruote"
21510:
  explanation: "Il cerchio blu impone ciò che mostra, cioè una ruota con le catene. Puoi farne a meno solo con gli pneumatici invernali."
  keyPhrase: "togliere le catene"
21511:
  explanation: "«Aperto» si riferisce alla strada del passo, non alle piste da sci."
  keyPhrase: "un impianto sciistico"
21512:
  explanation: "Se il passo è chiuso e sono raccomandate le catene, puoi trovare neve o ghiaccio anche nel tratto aperto."
21513:
  explanation: "Il primo riquadro è rosso e dice «chiuso»: la strada è percorribile solo fino al paese scritto in basso."
21514:
  explanation: "Le due ruote sono nere su bianco, senza il cerchio blu dell’obbligo: sono un consiglio per il tratto ancora aperto."
  keyPhrase: "raccomanda"
21515:
  explanation: "La scritta «chiuso» riguarda il passo. L’ultimo riquadro dice fin dove la strada resta aperta."
  keyPhrase: "fino a Trafoi"
21516:
  explanation: "A essere chiuso è il passo di montagna, non i distributori."
  keyPhrase: "le stazioni di servizio"
21517:
  explanation: "Le ruote non sono in un cerchio blu: gli pneumatici invernali qui sono solo raccomandati."
  keyPhrase: "è obbligatorio"
21518:
  explanation: "Fino a Trafoi puoi passare anche senza catene, perché sono soltanto consigliate."
  keyPhrase: "vieta il transito"
21519:
  explanation: "Per un obbligo servirebbe il cerchio blu. Le due ruote nere su bianco sono solo un consiglio: puoi passare anche senza catene."
  keyPhrase: "debbono avere a bordo"
21520:
  explanation: "Il disegno è uguale a quello dell’autostrada, ma cambia il colore: verde per l’autostrada, blu per l’extraurbana principale."
21521:
  explanation: "Nei segnali di indicazione la barra rossa obliqua cancella il simbolo: da quel punto la strada è di un altro tipo."
21522:
  explanation: "Sta all’ingresso perché da lì cambiano limiti e regole. Il fondo blu lo distingue dal cartello verde dell’autostrada."
21523:
  explanation: "Le due fasce bianche del disegno sono le carreggiate, una per senso di marcia. Sulle extraurbane principali le divide uno spartitraffico."
  keyPhrase: "carreggiate separate"
21524:
  explanation: "Il cartello del cavalcavia per tornare indietro ha una freccia curva. Questo segna l’inizio di una extraurbana principale."
  keyPhrase: "consente l'inversione di marcia"
21525:
  explanation: "Le due fasce bianche sono carreggiate viste in prospettiva, non una salita."
  keyPhrase: "in salita"
21526:
  explanation: "Il ponte fa parte del simbolo della strada extraurbana principale: non annuncia un sottopassaggio."
  keyPhrase: "un sottopassaggio"
21527:
  explanation: "La linea di traverso è un ponte, non uno sbarramento: qui comincia una strada extraurbana principale."
  keyPhrase: "è interrotta"
21528:
  explanation: "Il disegno mostra due carreggiate separate e non impone le file parallele."
  keyPhrase: "per file parallele"
21529:
  explanation: "Indica il tipo di strada, un’extraurbana principale, che può avere anche delle curve."
  keyPhrase: "un lungo rettilineo"
21530:
  explanation: "Ogni Paese ha i suoi limiti di velocità: chi arriva dall’estero deve conoscere subito quelli italiani."
21531:
  explanation: "I numeri sono in cerchi con il bordo rosso, quindi sono velocità da non superare. Ogni riga riguarda un tipo di strada."
21532:
  explanation: "Nella prima riga il 50 è accanto al profilo di una città, il simbolo del centro abitato."
21533:
  explanation: "Il 90 è accanto alla città barrata: vale fuori dall’abitato, sulle strade che non sono autostrade né extraurbane principali."
21534:
  explanation: "Il 110 è accanto al simbolo delle due carreggiate su fondo blu. Quello su fondo verde è l’autostrada."
21535:
  explanation: "Nell’ultima riga il 130 è accanto al simbolo su fondo verde, il colore dell’autostrada."
21536:
  explanation: "Nei centri abitati il limite è 50 km/h. Il 90, accanto alla città barrata, vale fuori."
  keyPhrase: "90 km /h"
21537:
  explanation: "I numeri sono velocità massime in km/h. Il cartello non parla di pedaggi."
  keyPhrase: "il numero di autostrade"
21538:
  explanation: "Sulle extraurbane principali il limite è 110 km/h. I 130 valgono in autostrada."
  keyPhrase: "130 km /h"
21539:
  explanation: "In alto c’è scritto ITALIA: il cartello sta vicino alla frontiera e spiega i nostri limiti a chi arriva dall’estero."
  keyPhrase: "di ogni città"
21540:
  explanation: "I cerchi con il bordo rosso sono limiti massimi. Quelli minimi hanno il fondo blu."
  keyPhrase: "limiti minimi"
21541:
  explanation: "Ogni autostrada ha una sigla che comincia con la lettera A. Il 25 la distingue dalle altre: non misura chilometri né velocità."
21542:
  explanation: "Prima di uno svincolo la sigla compare accanto alle destinazioni: così sai su quale autostrada porta ogni ramo."
  keyPhrase: "all'interno di un segnale"
21543:
  explanation: "La sigla dice qual è l’autostrada, la freccia da che parte si trova. Seguendola arrivi al suo ingresso, cioè al casello."
  keyPhrase: "abbinato ad una freccia"
21544:
  explanation: "La lettera A e il fondo verde dicono il tipo di strada. Le cifre dopo una sigla sono il suo nome, non una distanza."
21545:
  explanation: "Qui la A vuol dire «autostrada», non «Austria»."
  keyPhrase: "al confine con l'Austria"
21546:
  explanation: "La lettera A su fondo verde è la sigla delle autostrade: il 25 identifica tutto il percorso, non un ponte che lo attraversa."
  keyPhrase: "del cavalcavia"
21547:
  explanation: "Non sono 25 metri da tenere da chi ti precede: A 25 è il nome dell’autostrada."
  keyPhrase: "la distanza di sicurezza"
21548:
  explanation: "La A non sta per «assistenza»: la sigla identifica l’autostrada numero 25."
  keyPhrase: "un centro di assistenza"
21549:
  explanation: "La sigla dice qual è l’autostrada, non quanto manca al prossimo svincolo."
  keyPhrase: "a 25 chilometri"
21550:
  explanation: "Il numero non è una velocità, né minima né consigliata: identifica l’autostrada."
  keyPhrase: "limite minimo di velocità"
21551:
  explanation: "Un nome nero su bianco, senza frecce né barre, segna l’ingresso in una città: da qui valgono le regole urbane."
21552:
  explanation: "Non ci sono frecce né chilometri: il nome non è una meta lontana, ma il luogo in cui stai entrando."
21553:
  explanation: "In città cambiano le regole, come il limite di velocità. Deve saperlo chiunque entri, da qualsiasi parte arrivi."
  keyPhrase: "su tutte le strade"
21554:
  explanation: "La barra rossa obliqua cancella il nome: vuol dire che stai lasciando quella città."
21555:
  explanation: "Le mete turistiche hanno il fondo marrone. Questo cartello bianco segna l’inizio di un centro abitato."
  keyPhrase: "località turistica"
21556:
  explanation: "Qui comincia la città di Taranto. Dove finisce una provincia, il suo nome è barrato di rosso."
  keyPhrase: "la fine di una provincia"
21557:
  explanation: "Non c’è nessuna freccia: a Taranto sei già arrivato."
  keyPhrase: "la direzione da seguire"
21558:
  explanation: "Un viadotto ha il simbolo di un’arcata. Un nome da solo, nero su bianco, è quello del centro abitato in cui entri."
  keyPhrase: "un viadotto"
21559:
  explanation: "La croce rossa su bianco è il simbolo delle cure urgenti, e la freccia punta all’entrata."
21560:
  explanation: "In un’emergenza non c’è tempo per cercare l’ingresso: la freccia sotto la croce rossa mostra subito dove girare."
21561:
  explanation: "Il cartello non riporta distanze: la croce rossa con la freccia sta proprio davanti al luogo delle cure urgenti."
21562:
  explanation: "Non è la bandiera svizzera: la croce rossa su bianco è il simbolo del pronto soccorso."
  keyPhrase: "confine con la Svizzera"
21563:
  explanation: "Questa croce rossa indica un pronto soccorso. Quella delle farmacie è verde."
  keyPhrase: "una farmacia"
21564:
  explanation: "La croce rossa non è un simbolo religioso: indica le cure mediche urgenti. La freccia porta al pronto soccorso."
  keyPhrase: "il cimitero"
21565:
  explanation: "La croce non disegna delle strade: segnala un posto per le cure urgenti."
  keyPhrase: "un incrocio a quattro strade"
21566:
  explanation: "Il cartello mostra dove entrare per il pronto soccorso e non riserva parcheggi."
  keyPhrase: "un parcheggio riservato ai medici"
21567:
  explanation: "Le onde azzurre indicano un corso d’acqua. Il cartello si mette dove la strada sta per passarci sopra."
  keyPhrase: "un ponte"
21568:
  explanation: "Le onde sono il simbolo di un corso d’acqua, e la scritta sotto dice qual è: stai per passare sopra l’Arno."
21569:
  explanation: "È rettangolare e dà solo un’informazione geografica. Se avvisasse di un pericolo sarebbe un triangolo."
21570:
  explanation: "Le onde sono solo il simbolo del fiume: non avvisano di allagamenti."
  keyPhrase: "si può allagare"
21571:
  explanation: "Non è un segnale di pericolo e non parla del mare: dà il nome di un fiume."
  keyPhrase: "pericolo di mareggiate"
21572:
  explanation: "Il cartello dice quale fiume passa sotto il ponte, non quali sport puoi farci."
  keyPhrase: "sci nautico"
21573:
  explanation: "Le linee ondulate rappresentano l’acqua, non le curve della strada."
  keyPhrase: "curve in successione"
21574:
  explanation: "La «i» vuol dire informazioni e il letto indica dove dormire. Il marrone è il colore del turismo."
21575:
  explanation: "Leggi insieme i due simboli: la «i» è un punto informazioni, il letto dice che riguarda i posti dove passare la notte."
21576:
  explanation: "Il letto ha accanto la «i»: tra 150 metri non trovi un albergo, ma un ufficio che ti aiuta a cercarlo."
21577:
  explanation: "150 sono i metri che mancano al punto informazioni, non gli alberghi della zona."
  keyPhrase: "il numero di alberghi"
21578:
  explanation: "Il letto dell’ospedale ha accanto una croce rossa. Qui, tra 150 metri, trovi informazioni sugli alberghi."
  keyPhrase: "l'ingresso di un ospedale"
21579:
  explanation: "L’ufficio indicato aiuta i turisti a trovare un albergo, non accoglie pazienti."
  keyPhrase: "accettazione dell'ospedale"
21580:
  explanation: "La «i» sta per «informazioni», non per «interprete»: trovi un ufficio, non un albergo."
  keyPhrase: "un albergo con personale interprete"
21581:
  explanation: "«Non regolato» vuol dire senza semaforo. Proprio lì il quadrato blu serve a farti notare le strisce."
  keyPhrase: "non regolato"
21582:
  explanation: "Fuori città si va più veloci e serve un avviso in anticipo: prima incontri il triangolo, poi il quadrato blu sulle strisce."
  keyPhrase: "si trova dopo"
21583:
  explanation: "Il quadrato blu segna il punto esatto in cui si attraversa. Ad avvisarti in anticipo è invece il triangolo con il bordo rosso."
21584:
  explanation: "Il cartello segna le strisce, e sulle strisce i pedoni hanno la precedenza: devi lasciarli finire di attraversare."
  keyPhrase: "obbliga i conducenti a fermarsi"
21585:
  explanation: "Il pedone disegnato cammina sulle strisce: si attraversa sulla strada, non sotto."
  keyPhrase: "un sottopassaggio"
21586:
  explanation: "Il quadrato blu sta all’altezza delle strisce. È il triangolo di pericolo che le annuncia in anticipo."
  keyPhrase: "150 metri prima"
21587:
  explanation: "In autostrada non ci sono attraversamenti pedonali, quindi questo cartello in verde non esiste."
  keyPhrase: "in autostrada"
21588:
  explanation: "Indica delle strisce pedonali qualsiasi. Una scuola è annunciata dal triangolo con i bambini."
  keyPhrase: "una scuola elementare"
21589:
  explanation: "Sorpassare chi si è fermato alle strisce è vietato: potresti investire un pedone che non vedi."
  keyPhrase: "consente di sorpassare"
21590:
  explanation: "Il significato dipende da dove sta il cartello arancione: a lato della strada segna il punto in cui gli scolari salgono e scendono."
21591:
  explanation: "Il simbolo arancione si mette anche sul veicolo: così chi lo segue sa che a ogni fermata possono scendere dei bambini."
  keyPhrase: "all'esterno di un autobus"
21592:
  explanation: "I bambini con la cartella nel quadrato arancione sono il simbolo dello scuolabus. Non confonderlo con il triangolo di pericolo."
21593:
  explanation: "Il cartello segnala lo scuolabus: lì vicino gli scolari possono correre per raggiungerlo senza guardare le auto."
21594:
  explanation: "L’autobus fermo nasconde chi è appena sceso: un bambino può sbucare davanti a te all’ultimo momento."
21595:
  explanation: "Non vieta nulla ai bambini: segnala lo scuolabus o la sua fermata."
  keyPhrase: "vieta il transito"
21596:
  explanation: "I bambini su fondo arancione indicano lo scuolabus, non un parco."
  keyPhrase: "giardini pubblici"
21597:
  explanation: "Il cartello indica lo scuolabus e ti invita alla prudenza, ma non stabilisce una regola di precedenza."
  keyPhrase: "obbligatoriamente dare precedenza"
21598:
  explanation: "SOS è la sigla internazionale della richiesta di aiuto: lì trovi una colonnina da usare dopo un guasto o un incidente."
21599:
  explanation: "La scritta sta proprio sulla colonnina di emergenza: il rosso la fa riconoscere da lontano a chi ha un guasto."
21600:
  explanation: "La scritta SOS segna un punto collegato con i soccorsi. Un normale telefono pubblico avrebbe il simbolo della cornetta."
21601:
  explanation: "Indica un punto da cui chiamare aiuto. L’ospedale ha il simbolo del letto con la croce rossa."
  keyPhrase: "una zona ospedaliera"
21602:
  explanation: "Da qui chiami solo i soccorsi. Il telefono pubblico è indicato da una cornetta."
  keyPhrase: "un telefono pubblico"
21603:
  explanation: "Segnala un dispositivo di chiamata, non un parcheggio per le ambulanze."
  keyPhrase: "sosta per ambulanze"
21604:
  explanation: "SOS è la richiesta di soccorso, non la sigla di una scuola."
  keyPhrase: "una scuola secondaria statale"
21605:
  explanation: "Sta all’imbocco per avvisarti prima che tu entri: la fascia bianca è la strada, la barra rossa il punto in cui finisce."
21606:
  explanation: "Il cartello non è un divieto per alcune categorie: descrive com’è fatta la strada. In fondo nessun veicolo può proseguire, al massimo passa chi è a piedi."
  keyPhrase: "anche per i motocicli"
21607:
  explanation: "La fascia bianca è la tua strada e la barra rossa la chiude in fondo. Non è il disegno di un incrocio."
21608:
  explanation: "Avvisa solo che la strada è chiusa in fondo. Non dà regole sulla sosta."
  keyPhrase: "vieta la sosta"
21609:
  explanation: "La barra rossa non è un’altra strada: è il punto dove la tua finisce."
  keyPhrase: "un incrocio"
21610:
  explanation: "Sembra la T dei tabaccai, ma è il disegno di una strada senza uscita."
  keyPhrase: "una tabaccheria"
21611:
  explanation: "La barra rossa indica che la strada non ha sbocco. I cartelli dei lavori hanno il fondo giallo."
  keyPhrase: "lavori in corso"
21612:
  explanation: "Il cartello non vieta l’inversione: per uscire da quella strada dovrai proprio tornare indietro."
  keyPhrase: "vieta l'inversione"
21613:
  explanation: "Non vieta l’ingresso a nessuno: informa che per i veicoli non c’è un’altra uscita."
  keyPhrase: "vieta di entrare"
21614:
  explanation: "Nello schema la barra rossa chiude il ramo di destra: chi lo prende dovrà tornare indietro."
21615:
  explanation: "La barra rossa avvisa che la via è chiusa in fondo, ma non è un divieto: puoi entrarci, per esempio per raggiungere una casa."
  keyPhrase: "consente"
21616:
  explanation: "La fascia verticale è la tua strada e non ha barre: a essere chiusa in fondo è solo la traversa."
21617:
  explanation: "Nello schema non è disegnata nessuna categoria: la barra rossa mostra che la traversa è chiusa in fondo. Un eventuale passaggio pedonale non si può usare in moto."
  keyPhrase: "anche per i motocicli"
21618:
  explanation: "È un quadrato blu che descrive le strade davanti a te. Nonostante la barra rossa, non vieta e non impone nulla."
21619:
  explanation: "Il cartello non parla di inversione: avvisa che la traversa a destra è senza uscita."
  keyPhrase: "vieta la manovra"
21620:
  explanation: "La barra rossa sta in fondo alla traversa, non al suo ingresso. Puoi entrarci, ma per uscire dovrai tornare indietro."
  keyPhrase: "vieta"
21621:
  explanation: "Il ramo con la barra rossa è una strada senza sbocco, non una piazzola."
  keyPhrase: "una piazzola di sosta"
21622:
  explanation: "A destra c’è una via senza uscita. Un parcheggio sarebbe indicato dalla P."
  keyPhrase: "un'area di parcheggio"
21623:
  explanation: "L’avviso riguarda solo i veicoli: per chi va a piedi un passaggio può esserci."
  keyPhrase: "anche per i pedoni"
21624:
  explanation: "Il numero in un quadrato blu è un suggerimento, pensato per traffico e tempo ideali. Con pioggia o code conviene andare ancora più piano."
  keyPhrase: "si consiglia"
21625:
  explanation: "Il cartello è quadrato, quindi dà solo un consiglio. Per imporre almeno 60 km/h dovrebbe essere tondo e blu."
  keyPhrase: "a 50 km/h"
21626:
  explanation: "Il consiglio può valere solo per una parte della strada: una misura tra due frecce, sotto il cartello, dice per quanto."
21627:
  explanation: "La barra nera chiude i divieti, come il limite massimo. La velocità consigliata è invece un’indicazione: per cancellarla si usa la barra rossa, che qui non vieta nulla."
21628:
  explanation: "I 60 nel quadrato blu sono un consiglio, non un limite. Fuori città il massimo è di regola 90 km/h, o 110 sulle principali."
  keyPhrase: "a 70 km/h"
21629:
  explanation: "Un limite di massa è tondo, con il bordo rosso e la lettera «t». Il 60 nel quadrato blu è una velocità consigliata."
  keyPhrase: "60 tonnellate"
21630:
  explanation: "Il limite minimo è blu ma tondo. Il cartello quadrato dà solo un consiglio."
  keyPhrase: "un limite minimo"
21631:
  explanation: "È un consiglio, non un divieto. Il limite massimo è tondo con il bordo rosso."
  keyPhrase: "vieta"
21632:
  explanation: "Il numero suggerisce a quanti km/h andare, non quanti metri lasciare dal veicolo davanti."
  keyPhrase: "la distanza di sicurezza"
21633:
  explanation: "Una velocità minima starebbe in un cerchio blu. Il quadrato consiglia soltanto di non superare i 60 km/h: puoi andare più piano."
  keyPhrase: "non è possibile"
21634:
  explanation: "Il cartello non conta i chilometri della strada: consiglia una velocità."
  keyPhrase: "i chilometri già fatti"
21635:
  explanation: "L’auto nel quadrato blu annuncia una strada con le regole dell’autostrada: biciclette e carri sarebbero in pericolo. Restano fuori anche alcuni mezzi a motore lenti, come i ciclomotori."
  keyPhrase: "soli veicoli a motore"
21636:
  explanation: "Anche senza bordo rosso, il cartello riserva la strada ai veicoli a motore: la bicicletta non ne fa parte."
  keyPhrase: "vieta il transito"
21637:
  explanation: "Il quadrato blu con l’auto sta all’imbocco: così chi non è ammesso, come un ciclista, può ancora scegliere un’altra strada."
21638:
  explanation: "Riservare una strada ad alcuni veicoli significa escludere gli altri: qui restano fuori biciclette, carri e carretti."
21639:
  explanation: "L’auto disegnata non indica solo le autovetture: rappresenta i veicoli a motore ammessi in autostrada, compresi autobus e autocarri."
  keyPhrase: "agli autobus"
21640:
  explanation: "Sul quadrato blu la barra rossa non vieta il passaggio alle auto: cancella il simbolo, come alla fine dell’autostrada. Da lì la strada non è più riservata."
21641:
  explanation: "La strada è riservata ai veicoli a motore, non ai soli taxi: passano anche auto private, autobus e autocarri."
  keyPhrase: "solo ai taxi"
21642:
  explanation: "Indica una strada riservata ai veicoli a motore, non un posto dove parcheggiare."
  keyPhrase: "un parcheggio"
21643:
  explanation: "La bicicletta non è un veicolo a motore, quindi qui non può entrare."
  keyPhrase: "ad una bicicletta"
21644:
  explanation: "L’autocarro è un veicolo a motore e può passare."
  keyPhrase: "vieta il transito"
21645:
  explanation: "L’arco nero con la strada che entra è un tunnel. Il cartello sta all’imbocco, dove cominciano le sue regole."
21646:
  explanation: "L’arco nero è il simbolo del tunnel, e il fondo verde dice su quale tipo di strada sei."
  keyPhrase: "autostradale"
21647:
  explanation: "In uno spazio chiuso i gas di scarico si accumulano e possono intossicare chi è in coda."
  keyPhrase: "spegnere il motore"
21648:
  explanation: "In un tunnel c’è poca luce e poco spazio: un veicolo fermo si vede tardi e rischia di essere tamponato."
21649:
  explanation: "Dentro il tunnel sei al riparo. Appena fuori, una raffica improvvisa può spingere il veicolo di lato."
  keyPhrase: "colpi di vento"
21650:
  explanation: "L’arco nero è l’ingresso di una galleria: la strada continua."
  keyPhrase: "una strada chiusa"
21651:
  explanation: "Il disegno è un tunnel. Un cantiere avrebbe cartelli a fondo giallo."
  keyPhrase: "lavori in corso"
21652:
  explanation: "Il simbolo è lo stesso per tutte le gallerie, illuminate o no."
  keyPhrase: "non illuminata"
21653:
  explanation: "Il cartello non riporta misure. Un limite di altezza ha un segnale tondo con il bordo rosso."
  keyPhrase: "3,5 metri di altezza"
21654:
  explanation: "Qui comincia una galleria. Il simbolo del ponte è un’arcata bianca vista di lato."
  keyPhrase: "un ponte"
21655:
  explanation: "Il cartello segnala la galleria, ma da solo non vieta di sorpassare. Valgono le normali regole del sorpasso."
  keyPhrase: "vieta il sorpasso"
21656:
  explanation: "Il disegno è una strada sostenuta da un arco. Vale per ogni tratto sospeso: sopra un fiume, una valle o un’altra strada."
21657:
  explanation: "Il simbolo dice solo che comincia un tratto sospeso. Per sapere quanto dura serve una misura scritta sotto."
21658:
  explanation: "Il cartello segna un ponte: lassù non ci sono case né alberi a riparare il veicolo dalle raffiche."
  keyPhrase: "forte vento"
21659:
  explanation: "Su un ponte una raffica può spingerti fuori dalla corsia. Con le mani ferme sul volante correggi subito la direzione."
21660:
  explanation: "Il divieto di sorpasso è tondo, con due auto affiancate. Questo quadrato ti informa soltanto che comincia un ponte."
  keyPhrase: "divieto di sorpasso"
21661:
  explanation: "L’arcata bianca è un ponte. La galleria è disegnata come un’apertura nera."
  keyPhrase: "una galleria"
21662:
  explanation: "Il ponte è disegnato di lato e la tua strada è la parte piatta in alto: ci passi sopra, non sotto l’arco."
  keyPhrase: "sotto un ponte"
21663:
  explanation: "Guarda la forma: nel quadrato blu la bici segna il punto in cui i ciclisti attraversano. Nel cerchio blu indica una pista ciclabile."
21664:
  explanation: "Il quadrato blu segna il punto esatto in cui passano le bici. Ad avvisarti in anticipo è il triangolo con il bordo rosso."
21665:
  explanation: "Sull’attraversamento ciclabile chi è in bici è protetto come un pedone sulle strisce: gli altri veicoli devono lasciarlo passare."
  keyPhrase: "dare la precedenza"
21666:
  explanation: "I segni sull’asfalto si vedono male da lontano: il quadrato blu, messo accanto, te li fa notare in tempo."
21667:
  explanation: "In quel punto una pista ciclabile taglia la strada, e una bici arriva molto più in fretta di un pedone."
21668:
  explanation: "Non è un divieto: mostra il punto in cui le biciclette attraversano la strada."
  keyPhrase: "vieta il transito"
21669:
  explanation: "Qui i ciclisti possono attraversare. Il divieto per le bici è tondo con il bordo rosso."
  keyPhrase: "vieta il transito"
21670:
  explanation: "La pista ciclabile ha il cartello tondo. Quello quadrato segna l’attraversamento."
  keyPhrase: "una pista ciclabile"
21671:
  explanation: "Il ciclista disegnato non indica una direzione: segnala un attraversamento ciclabile."
  keyPhrase: "svoltare a sinistra"
21672:
  explanation: "Sulle strisce dell’attraversamento ciclabile chi pedala è protetto come un pedone: sono gli altri veicoli a dover aspettare."
  keyPhrase: "obbliga i ciclisti"
21673:
  explanation: "Segui la freccia: gira tre volte a destra intorno all’isolato e alla fine punta a sinistra."
21674:
  explanation: "Se potessi girare subito a sinistra, il giro dell’isolato non servirebbe: è disegnato proprio perché quella svolta è vietata."
21675:
  explanation: "Il giro disegnato serve solo a chi vuole andare a sinistra. Gli altri non sono obbligati a seguirlo."
  keyPhrase: "proseguire diritto"
21676:
  explanation: "L’unica manovra esclusa è la svolta diretta a sinistra. Lo stesso percorso disegnato è fatto di svolte a destra."
21677:
  explanation: "La freccia termina verso sinistra: mostra come arrivare in quella via quando non puoi svoltarci direttamente."
21678:
  explanation: "Al prossimo incrocio la svolta a sinistra è vietata: il cartello mostra il giro da fare al suo posto."
  keyPhrase: "obbliga a svoltare a sinistra"
21679:
  explanation: "I rettangoli grigi sono isolati di case, non posti auto. La freccia mostra come raggiungere la strada a sinistra."
  keyPhrase: "un parcheggio"
21680:
  explanation: "Anche bici e ciclomotori sono veicoli, e nessun pannello li esclude: per andare a sinistra devono fare il giro disegnato."
  keyPhrase: "non vale"
21681:
  explanation: "A destra puoi girare. È vietata solo la svolta diretta a sinistra."
  keyPhrase: "vieta"
21682:
  explanation: "La freccia non è una linea di autobus: è il percorso per chiunque voglia andare a sinistra."
  keyPhrase: "il percorso degli autobus"
21683:
  explanation: "La freccia scavalca le due fasce bianche e punta in basso: un ponte ti porta sull’altra carreggiata, per tornare indietro."
21684:
  explanation: "Il simbolo è lo stesso sia che tu passi sopra la strada sia che tu passi sotto: conta poter tornare indietro senza tagliare il traffico."
  keyPhrase: "un sottopassaggio"
21685:
  explanation: "Le due fasce bianche sono carreggiate divise da uno spartitraffico. Proprio per questo serve un passaggio apposito per tornare indietro."
21686:
  explanation: "La freccia parte dalla tua carreggiata e finisce su quella opposta. Il passaggio è a un altro livello, così non incroci nessuno."
21687:
  explanation: "In autostrada è vietato invertire la marcia sulla carreggiata, non usare un ponte costruito apposta. Lì il cartello prende il colore verde."
  keyPhrase: "su un'autostrada"
21688:
  explanation: "La strada prosegue e non ci sono lavori: la freccia mostra solo dove puoi tornare indietro."
  keyPhrase: "la strada è interrotta"
21689:
  explanation: "Il cartello non descrive un rettilineo: annuncia un passaggio verso la carreggiata opposta."
  keyPhrase: "un lungo rettilineo"
21690:
  explanation: "Il cartello somiglia a quello dell’extraurbana principale, ma ha una freccia curva: annuncia un cavalcavia o un sottopassaggio per tornare indietro."
  keyPhrase: "strada extraurbana principale"
21691:
  explanation: "Si passa sopra o sotto la strada, con un cavalcavia o un sottopassaggio, non allo stesso livello."
  keyPhrase: "un incrocio a raso"
21692:
  explanation: "Un obbligo sarebbe in un cerchio blu. Il quadrato informa solo che c’è un passaggio per tornare indietro: puoi continuare diritto."
  keyPhrase: "obbliga"
21693:
  explanation: "La linea continua è il bordo della strada. La sua rientranza è uno spazio dove fermarti senza intralciare chi passa."
21694:
  explanation: "Il cartello con la rientranza sta poco prima dello spazio laterale, così hai il tempo di segnalare e accostare."
21695:
  explanation: "Lo dice il fondo blu, il colore delle strade fuori città. In autostrada lo stesso cartello è verde."
21696:
  explanation: "Una piazzola è corta ed è facile superarla: i metri scritti sotto il cartello ti aiutano a rallentare in tempo."
21697:
  explanation: "La carreggiata resta uguale: lo spazio disegnato a lato è una piazzola per fermarsi."
  keyPhrase: "un allargamento della carreggiata"
21698:
  explanation: "Il cartello indica uno spazio per la fermata e non fissa ore di sosta."
  keyPhrase: "solo per 3 ore"
21699:
  explanation: "La piazzola serve per una fermata, non per campeggiare."
  keyPhrase: "un'area di campeggio"
21700:
  explanation: "La piazzola è per tutti i veicoli. Sul cartello della fermata di linea è disegnato un autobus."
  keyPhrase: "di un autobus"
21701:
  explanation: "È uno spazio per fermarsi poco tempo, non un parcheggio per roulotte."
  keyPhrase: "parcheggio per caravan"
21702:
  explanation: "Con il fondo blu sta sulle strade extraurbane. In autostrada è verde."
  keyPhrase: "solo sulle autostrade"
21703:
  explanation: "Ogni freccia è una corsia. Il simbolo disegnato su una freccia dà la regola che vale solo lì."
21704:
  explanation: "L’unico divieto disegnato mostra un camion: riguarda i mezzi pesanti per le merci, non le moto."
21705:
  explanation: "Il disco rosso con il camion ferma i veicoli per le merci oltre 3,5 tonnellate, ed è disegnato sulla freccia di sinistra."
21706:
  explanation: "Il cartello delle corsie prende il colore della strada: questo è blu, quindi sei fuori città ma non in autostrada."
21707:
  explanation: "A destra non ci sono simboli, e a sinistra il divieto è solo per i camion pesanti: nulla limita le auto."
21708:
  explanation: "Il cartello tiene a destra gli autocarri pesanti, ma non permette di sorpassare da quel lato."
  keyPhrase: "sorpassare a destra"
21709:
  explanation: "Il camion sulla freccia di sinistra è in un cerchio rosso: quella corsia è vietata agli autocarri pesanti, non riservata a loro."
  keyPhrase: "corsia di sinistra"
21710:
  explanation: "Il divieto vale solo oltre 3,5 tonnellate. Gli autocarri più leggeri possono usare anche la corsia di sinistra."
  keyPhrase: "a tutti gli autocarri"
21711:
  explanation: "Il simbolo riguarda i mezzi pesanti per le merci, non gli autobus."
  keyPhrase: "anche agli autobus"
21712:
  explanation: "Le due frecce sono corsie nella stessa direzione: il cartello può stare anche su una strada a senso unico."
  keyPhrase: "solo su strade"
21713:
  explanation: "Un numero nel cerchio blu impone di andare almeno a quella velocità. Ogni cerchio vale per la corsia della sua freccia."
  keyPhrase: "minime obbligatorie"
21714:
  explanation: "Guarda il fondo del cartello, non i cerchi: è verde, il colore autostradale."
21715:
  explanation: "Il 60 nel cerchio blu è un minimo, non un massimo: chi va a 100 km/h lo rispetta."
  keyPhrase: "a 100 km/h"
21716:
  explanation: "Al centro servono almeno 60 km/h e a sinistra almeno 90. Chi va più piano può usare solo la corsia senza cerchio."
21717:
  explanation: "Il cartello fissa dei minimi, ma il limite massimo resta: in autostrada, di regola, 130 km/h."
  keyPhrase: "a 160 km/h"
21718:
  explanation: "I numeri nei cerchi blu sono minimi: in quelle corsie non devi andare più piano."
  keyPhrase: "si consiglia di non superare"
21719:
  explanation: "Nella corsia di sinistra servono almeno 90 km/h. A 80 devi usare una delle altre due."
  keyPhrase: "80 km/h"
21720:
  explanation: "Le tre frecce puntano tutte in avanti: sono corsie con lo stesso senso di marcia."
  keyPhrase: "a doppio senso"
21721:
  explanation: "Il cerchio blu è un obbligo di velocità minima. La velocità consigliata sta in un quadrato."
  keyPhrase: "consigliate"
21722:
  explanation: "Le tre frecce sono tre corsie: quelle senza simbolo sono per tutti, quella con l’autobus è riservata."
21723:
  explanation: "La freccia di destra ha un autobus nel cerchio blu ed è separata da una striscia gialla, il colore delle corsie riservate."
21724:
  explanation: "Sulle due frecce a sinistra non c’è nessun simbolo, quindi nessuna limitazione. Riservata è solo la corsia oltre la striscia gialla."
  keyPhrase: "tutti i veicoli"
21725:
  explanation: "Il fondo bianco è quello dei cartelli di città. Fuori dall’abitato sarebbe blu, in autostrada verde."
21726:
  explanation: "Sulla corsia di destra è disegnato solo l’autobus. Per ammettere i taxi servirebbe un’indicazione in più."
  keyPhrase: "ai taxi"
21727:
  explanation: "Nel cerchio blu c’è un autobus, non una bici: la corsia è dei mezzi pubblici."
  keyPhrase: "una pista ciclabile"
21728:
  explanation: "Il fondo bianco e la corsia degli autobus urbani indicano una strada di città."
  keyPhrase: "sulle autostrade"
21729:
  explanation: "Il cartello riserva una corsia agli autobus. Non dà permessi di sorpasso."
  keyPhrase: "sorpassare a destra"
21730:
  explanation: "Ogni freccia è una corsia. Leggi dal basso: all’inizio ce n’è una, poi diventano due."
21731:
  explanation: "La seconda freccia nasce accanto alla prima e prosegue parallela: è una corsia che si aggiunge, non una svolta."
21732:
  explanation: "Le frecce mostrano che nasce una corsia, ma non dove. Sapere quanti metri mancano ti aiuta, per esempio, a rimandare il sorpasso di un veicolo lento."
21733:
  explanation: "Il fondo blu indica una strada fuori città. In autostrada lo stesso disegno è su verde."
21734:
  explanation: "Le due frecce vanno in avanti: annunciano una corsia in più, non un cavalcavia per tornare indietro."
  keyPhrase: "un cavalcavia"
21735:
  explanation: "La freccia di destra è una nuova corsia che si aggiunge. Non devi svoltare."
  keyPhrase: "l'obbligo di svolta"
21736:
  explanation: "Non c’è un ostacolo da evitare: la strada passa da una corsia a due."
  keyPhrase: "di un ostacolo"
21737:
  explanation: "Avrai una corsia in più, ma il sorpasso si fa ancora a sinistra."
  keyPhrase: "sorpassare a destra"
21738:
  explanation: "Un cartello di preselezione mostra le destinazioni di ogni corsia. Qui aumenta solo il loro numero."
  keyPhrase: "zona di preselezione"
21739:
  explanation: "La corsia che si aggiunge è di marcia: non serve per rallentare e uscire."
  keyPhrase: "di decelerazione"
21740:
  explanation: "La freccia di destra è più corta e piega verso le altre: quella corsia sta per finire."
21741:
  explanation: "Conta le frecce dal basso: ne partono tre, ma solo due arrivano in cima."
21742:
  explanation: "Una corsia finisce e chi la percorre deve inserirsi in quella accanto: andando più piano eviti urti e frenate brusche."
  keyPhrase: "consiglia di rallentare"
21743:
  explanation: "Per lasciare in tempo la corsia che finisce devi sapere quanto manca: lo dicono i metri scritti sotto il cartello."
21744:
  explanation: "Lo riconosci dal fondo verde. Sulle strade extraurbane è blu, nei cantieri giallo."
21745:
  explanation: "Se la corsia fosse chiusa per lavori, il cartello sarebbe giallo. Questo indica una riduzione permanente."
  keyPhrase: "lavori in corso"
21746:
  explanation: "La freccia piegata dice che la corsia di destra finisce: devi spostarti, non svoltare."
  keyPhrase: "l'obbligo di svoltare"
21747:
  explanation: "Il cartello annuncia che le corsie passano da tre a due, non un punto per tornare indietro."
  keyPhrase: "un cavalcavia"
21748:
  explanation: "La freccia a destra è una corsia che termina, non un ingresso. E in autostrada è chi entra a dare la precedenza."
  keyPhrase: "dare la precedenza"
21749:
  explanation: "La freccia è nera su bianco, senza cerchio blu: è un suggerimento, rivolto solo ai mezzi disegnati sotto."
  keyPhrase: "consiglia"
21750:
  explanation: "Le sagome sono un camion con rimorchio (autotreno) e uno con semirimorchio (autoarticolato). La freccia nera propone loro un percorso più adatto."
21751:
  explanation: "La freccia curva a destra e le sagome dicono a chi si rivolge. Per imporre la svolta servirebbe un cerchio blu."
21752:
  explanation: "Per imporre una direzione si usa una freccia bianca in un cerchio blu. Qui la freccia è nera su bianco: dà solo un consiglio."
  keyPhrase: "non è"
21753:
  explanation: "I mezzi lunghi manovrano male nelle vie di città e bloccano il traffico: la freccia propone un percorso esterno."
21754:
  explanation: "Nel cartello non c’è nessun cerchio rosso di divieto. La freccia nera mostra proprio la svolta consigliata a questi mezzi."
  keyPhrase: "vieta"
21755:
  explanation: "La freccia suggerisce una strada da prendere, non il lato su cui sorpassare."
  keyPhrase: "sorpassare a destra"
21756:
  explanation: "È il contrario: il percorso consigliato tiene i mezzi pesanti lontani dal centro."
  keyPhrase: "per il centro cittadino"
21757:
  explanation: "La freccia nera su bianco è un consiglio. Un obbligo avrebbe la freccia in un cerchio blu."
  keyPhrase: "l'obbligo di svoltare subito"
21758:
  explanation: "È un preavviso: la deviazione è più avanti, e seguirla non è obbligatorio."
  keyPhrase: "devono immediatamente"
21759:
  explanation: "Non c’è un ostacolo in corsia: il cartello propone un altro percorso per evitare l’abitato."
  keyPhrase: "per superare un ostacolo"
21760:
  explanation: "L’autobus nel quadrato bianco segna dove salgono i passeggeri. Il fondo blu è quello delle strade fuori città."
21761:
  explanation: "Il cartello segna una fermata: chi aspetta lì ha bisogno di sapere quando passa il prossimo autobus."
  keyPhrase: "gli orari di partenza"
21762:
  explanation: "Il rettangolo blu con l’autobus annuncia un servizio, la fermata delle linee fuori città. Non riserva strade né corsie."
21763:
  explanation: "Qui gli autobus passano e si fermano. Il divieto sarebbe un cartello tondo con il bordo rosso."
  keyPhrase: "un divieto di transito"
21764:
  explanation: "Indica il punto in cui i passeggeri salgono e scendono, non una corsia riservata."
  keyPhrase: "una corsia riservata"
21765:
  explanation: "Un’area di sosta avrebbe la lettera P. L’autobus da solo segna una fermata di linea, dove i passeggeri salgono e scendono."
  keyPhrase: "un'area di sosta"
21766:
  explanation: "La strada è aperta anche agli altri veicoli: il cartello segna solo una fermata."
  keyPhrase: "una strada riservata"
21767:
  explanation: "Leggi i simboli come una somma: P più autobus. I due servizi stanno uno accanto all’altro."
21768:
  explanation: "Segnala un parcheggio di scambio, che è utile solo se da lì raggiungi l’autobus con pochi passi."
21769:
  explanation: "I numeri nei dischi accanto all’autobus sono le linee che fermano vicino al parcheggio, non orari o minuti."
21770:
  explanation: "Le cifre stanno in due dischi separati, accanto al simbolo dell’autobus: sono due linee, non le ore 8.45."
21771:
  explanation: "La P unita all’autobus dal segno più è il parcheggio di scambio: serve a portare meno auto in centro."
21772:
  explanation: "Il parcheggio è per chi lascia il proprio veicolo e prende l’autobus, non per gli autobus."
  keyPhrase: "sosta per autobus"
21773:
  explanation: "La croce nera è un segno più: «parcheggio più autobus». Non indica un pronto soccorso."
  keyPhrase: "un pronto soccorso"
21774:
  explanation: "8 e 45 sono le linee che fermano lì vicino, non i posti disponibili."
  keyPhrase: "il numero massimo di autobus"
21775:
  explanation: "I numeri non sono minuti: dicono quali autobus puoi prendere."
  keyPhrase: "per quanti minuti"
21776:
  explanation: "Non è un orario: sono due linee di autobus, la 8 e la 45."
  keyPhrase: "dalle ore 8.45"
21777:
  explanation: "La sagoma nera è un vagone, con dentro un’auto e un letto: il servizio annunciato si fa in treno."
  keyPhrase: "stazione ferroviaria"
21778:
  explanation: "L’auto e il letto sono sullo stesso vagone: tu e il tuo veicolo viaggiate con lo stesso treno. Questo vuol dire «al seguito»."
21779:
  explanation: "L’auto disegnata sul vagone guida chi deve imbarcare il veicolo: il suo ingresso non è quello dei normali passeggeri."
21780:
  explanation: "Auto e letto sono disegnati su un vagone: è un servizio ferroviario, non un albergo."
  keyPhrase: "un hotel con parcheggio custodito"
21781:
  explanation: "L’auto viaggia su un vagone apposito e tu in carrozza: non resti a bordo dell’auto."
  keyPhrase: "restare in auto"
21782:
  explanation: "Il simbolo non riguarda gli antifurti: indica il trasporto dell’auto in treno."
  keyPhrase: "antifurti satellitari"
21783:
  explanation: "Quello disegnato è un vagone, non un camper: qui si caricano le auto sul treno."
  keyPhrase: "sosta delle autocaravan"
21784:
  explanation: "La freccia va dal camper a un pozzetto nel terreno: lì si svuotano i serbatoi del bagno di bordo."
21785:
  explanation: "L’autocaravan è il camper del disegno. L’incavo sotto la freccia è il pozzetto che riceve le sue acque usate."
21786:
  explanation: "Il camper disegnato è solo un esempio: anche una roulotte o un pullman con il bagno devono svuotare i serbatoi."
  keyPhrase: "tutti i veicoli"
21787:
  explanation: "Svuotare il bagno di bordo sulla strada è vietato, perché inquina. La freccia sotto il camper mostra il posto in cui si può fare."
21788:
  explanation: "Non sono bagni pubblici: è un impianto per svuotare i serbatoi dei camper."
  keyPhrase: "per i viaggiatori"
21789:
  explanation: "Indica un’area di scarico per i camper, non una strada tutta per loro."
  keyPhrase: "una strada riservata"
21790:
  explanation: "La freccia verso il basso rappresenta lo scarico delle acque, non una bilancia."
  keyPhrase: "la pesatura"
21791:
  explanation: "L’incavo sotto il camper è un pozzetto di scarico, non una buca."
  keyPhrase: "buche sulla carreggiata"
21792:
  explanation: "La cunetta ha un triangolo di pericolo. Questo cartello segnala un servizio di scarico per i camper."
  keyPhrase: "una cunetta pericolosa"
21793:
  explanation: "Il simbolo è una chiave inglese, l’attrezzo del meccanico."
21794:
  explanation: "Il rettangolo con il quadrato bianco annuncia un servizio vicino. La chiave inglese dice che lì si fanno riparazioni."
21795:
  explanation: "La chiave inglese indica dove trovare aiuto per un guasto. Non c’entra con i lavori stradali, che hanno un triangolo giallo."
21796:
  explanation: "Il cartello con la chiave inglese sta poco prima del meccanico: se il veicolo ha un problema, sai dove portarlo."
21797:
  explanation: "L’attrezzo indica un’officina per veicoli, non l’uscita di una fabbrica."
  keyPhrase: "operai che escono"
21798:
  explanation: "Il distributore ha il simbolo della pompa. La chiave inglese indica un meccanico."
  keyPhrase: "un distributore di carburante"
21799:
  explanation: "Qui vicino puoi far riparare il veicolo: il cartello non segnala un parcheggio."
  keyPhrase: "un'area di sosta"
21800:
  explanation: "Gli operai sulla strada sono annunciati dal triangolo dei lavori. Questo cartello indica un’officina."
  keyPhrase: "cantonieri al lavoro"
21801:
  explanation: "Le dodici stelle gialle su blu sono la bandiera europea. Al centro leggi lo Stato in cui stai entrando."
21802:
  explanation: "Sotto le stelle europee non c’è un pannello con la distanza: sei proprio nel punto in cui cambia lo Stato."
21803:
  explanation: "La scritta dice che entri in Italia. Il cerchio di stelle si usa solo se anche il Paese che lasci appartiene all’Unione."
21804:
  explanation: "Tra i Paesi dell’Unione Europea non c’è dogana: il cartello ti informa soltanto che cambi Stato."
  keyPhrase: "non obbliga"
21805:
  explanation: "Segna solo il confine. Un posto di blocco ha il cartello ALT POLIZIA."
  keyPhrase: "un posto di blocco"
21806:
  explanation: "È un cartello stradale che sta al confine, non un adesivo con la nazione del veicolo."
  keyPhrase: "dietro al veicolo"
21807:
  explanation: "Non va sui veicoli e non limita i loro viaggi: indica che stai entrando in Italia."
  keyPhrase: "dietro al veicolo"
21808:
  explanation: "Tra i Paesi dell’Unione Europea non c’è dogana. Il quadrato con le stelle informa soltanto: l’ordine di fermarsi avrebbe un cartello tondo."
  keyPhrase: "obbliga ad arrestarsi"
21809:
  explanation: "Tra Paesi dell’Unione Europea non ci si ferma alla dogana: il cartello indica solo il confine."
  keyPhrase: "l'obbligo di arrestarsi"
21810:
  explanation: "Le stelle sono quelle della bandiera europea, con il nome della Francia. Il pannello «1 km» dice che il confine è più avanti."
21811:
  explanation: "È un preavviso: lo incontri ancora in Italia, mentre ti avvicini al Paese scritto tra le stelle europee."
21812:
  explanation: "La misura nel pannello non ha frecce ai lati, quindi dice quanto manca: tra un chilometro entri in Francia."
21813:
  explanation: "Le stelle indicano un Paese dell’Unione Europea, e tra questi Paesi le merci passano senza dogana."
  keyPhrase: "non obbliga"
21814:
  explanation: "Annuncia che il confine è vicino, non che c’è un controllo di polizia."
  keyPhrase: "un posto di blocco"
21815:
  explanation: "Sta lungo la strada, non sui veicoli: avvisa che la Francia è a un chilometro."
  keyPhrase: "dietro ai veicoli"
21816:
  explanation: "Non dice nulla sul proprietario di un veicolo: è un cartello che annuncia il confine."
  keyPhrase: "dietro al veicolo"
21817:
  explanation: "Le stelle annunciano un confine interno all’Unione Europea, dove non c’è dogana: potrai passare senza fermarti."
  keyPhrase: "l'obbligo di arresto"
21818:
  explanation: "L’obbligo di fermarsi è dato dal cartello tondo DOGANA, che tra Paesi dell’Unione Europea non si usa."
  keyPhrase: "obbliga ad arrestarsi"
21819:
  explanation: "Anche senza il disegno dell’operaio, lo dice il fondo giallo: è il colore dei segnali dei lavori."
  keyPhrase: "un cantiere stradale"
21820:
  explanation: "La freccia è nel cerchio blu, quindi è un ordine e non un consiglio. Le due sagome dicono chi deve rispettarlo."
21821:
  explanation: "I cartelli a fondo giallo sono temporanei: quando il cantiere chiude vengono tolti."
21822:
  explanation: "La freccia impone un percorso ai mezzi pesanti a causa di lavori. Non porta a un’area di servizio."
  keyPhrase: "un'area di rifornimento e sosta"
21823:
  explanation: "L’obbligo vale solo per i veicoli disegnati: autotreni e autoarticolati."
  keyPhrase: "tutti i veicoli"
21824:
  explanation: "La freccia è in un cerchio blu, quindi la direzione è obbligatoria."
  keyPhrase: "consigliata"
21825:
  explanation: "La freccia nel cerchio blu è un obbligo, non un consiglio. Le sagome lo limitano ad autotreni e autoarticolati."
  keyPhrase: "consiglia a tutti i veicoli"
