21229:
  explanation: "Le tre città si incontrano una dopo l’altra restando in autostrada: ognuna ha la sua uscita."
21230:
  explanation: "472 sono i chilometri che mancano per Milano, non il numero dell’autostrada."
21231:
  explanation: "I 180 chilometri sono la distanza dalla città di Firenze, non da un’area di servizio."
21232:
  explanation: "I numeri accanto ai nomi sono distanze in chilometri. Quelli delle strade hanno una sigla, come A o SS."
21233:
  explanation: "Le città sono davanti a te: i numeri dicono quanta strada manca, non quanta ne hai fatta."
21234:
  explanation: "Il verde è il colore dell’autostrada. Su una strada extraurbana il cartello sarebbe blu."
21240:
  explanation: "La E non vuol dire «extraurbana»: indica un itinerario europeo."
21241:
  explanation: "55 è il numero dell’itinerario internazionale, non quello di un’uscita."
21242:
  explanation: "La E non sta per «estero» e 55 non è una distanza: insieme sono il nome di un itinerario europeo."
21243:
  explanation: "Un limite massimo sta in un cerchio con il bordo rosso. Questo è il numero di una strada internazionale."
21244:
  explanation: "La sigla E 55 dà il nome a un intero percorso europeo, non a un cavalcavia."
21245:
  explanation: "Il numero non conta i chilometri: resta 55 lungo tutto l’itinerario internazionale."
21250:
  explanation: "Il 2 è il numero della strada statale: non conta le piazzole."
21251:
  explanation: "SS vuol dire «strada statale». Il fondo scivoloso è annunciato da un triangolo di pericolo."
21252:
  explanation: "La sigla non parla della larghezza della strada: sei sulla statale numero 2."
21253:
  explanation: "È il nome della statale numero 2. La strada senza uscita ha un cartello con una T bianca e rossa."
21254:
  explanation: "Le due S stanno per «strada statale», non per «senza segnaletica», e il 2 non è una distanza."
21255:
  explanation: "Il cartello non descrive il fondo: SS indica una strada statale, non una sterrata."
21260:
  explanation: "SC significa «strada comunale», non «Stazione Carabinieri», e 19 è il suo numero."
21261:
  explanation: "La C sta per «comunale», non per «campagna»: la strada appartiene al Comune."
21262:
  explanation: "La sigla dà solo il nome a una strada comunale. L’obbligo di catene ha un cartello tondo blu."
21263:
  explanation: "Il 19 non è un orario per la sosta: è il numero della strada comunale."
21264:
  explanation: "Il numero identifica tutta la strada comunale, non un cavalcavia."
21269:
  explanation: "È il contrario: il cartello segnala un’area dove roulotte e camper possono sostare."
21270:
  explanation: "Tenda e roulotte sono il simbolo del campeggio, non di un punto panoramico."
21271:
  explanation: "Qui puoi campeggiare, non far riparare il veicolo. L’officina ha il simbolo della chiave inglese."
21272:
  explanation: "Il veicolo disegnato è una roulotte da campeggio, non un mezzo della polizia."
21273:
  explanation: "La tenda indica un campeggio. Il pronto soccorso si riconosce dalla croce rossa."
21278:
  explanation: "Qui leggi solo i recapiti di un comando. Il posto di blocco ha un cartello tondo con la scritta ALT POLIZIA."
21279:
  explanation: "Il cartello non annuncia incidenti o chiusure: dà indirizzo e telefono della polizia stradale."
21280:
  explanation: "Non riserva posti auto: ti informa su dove trovare il comando più vicino."
21281:
  explanation: "Indica la sede di un ufficio di polizia, non dei veicoli in viaggio."
21282:
  explanation: "La strada resta aperta a tutti. Il cartello spiega solo come contattare la polizia stradale."
21287:
  explanation: "L’obbligo di andare diritto ha il cartello tondo. Questo è quadrato e segnala un senso unico."
21288:
  explanation: "In un senso unico puoi girare nelle strade laterali. È vietato tornare indietro."
21289:
  explanation: "Senso unico vuol dire una sola direzione: le corsie possono essere più di una."
21290:
  explanation: "La freccia mostra il senso di marcia, non una strada che si stringe."
21291:
  explanation: "Il cartello dice solo che tutti vanno nella stessa direzione, non che devi viaggiare su più file."
21296:
  explanation: "La freccia mostra il senso di marcia. Anche in un senso unico, di regola, sorpassi a sinistra."
21297:
  explanation: "Il cartello A dice che l’altra strada è a senso unico verso sinistra, ma non ti obbliga a prenderla."
21298:
  explanation: "Puoi anche andare diritto. Non puoi invece girare nel verso opposto alla freccia."
21299:
  explanation: "Segnala una strada a senso unico, senza imporre di viaggiare su file affiancate."
21300:
  explanation: "Il cartello non dà regole di sosta: mostra solo in che verso si percorre la strada."
21301:
  explanation: "Il parcheggio ha la lettera P. Questa freccia indica un senso unico."
21308:
  explanation: "Per l’uscita di Piacenza mancano 4 chilometri. I 54 si contano dall’inizio dell’autostrada."
21309:
  explanation: "54 è il chilometro a cui ti trovi. Il numero di un’autostrada è preceduto dalla lettera A."
21310:
  explanation: "Il numero a sinistra non è una velocità: è la distanza dall’inizio dell’autostrada."
21311:
  explanation: "L’uscita di Piacenza è ancora davanti a te: i 4 chilometri sono quelli che mancano."
21312:
  explanation: "Sei in autostrada, a 4 chilometri da un’uscita. All’inizio di un centro abitato trovi il suo nome in nero su fondo bianco."
21317:
  explanation: "Il cartello non riguarda il sorpasso: segna il posto dove i taxi aspettano i clienti."
21318:
  explanation: "Non vieta nulla ai taxi. Anzi, riserva loro un’area di sosta."
21319:
  explanation: "Indica il parcheggio dei taxi, non un telefono per chiamarli."
21320:
  explanation: "Qui sostano i taxi in servizio: il cartello non segnala una centrale radio."
21321:
  explanation: "È un normale cartello, senza luce interna. Non confonderlo con l’insegna luminosa sul tetto dei taxi."
21322:
  explanation: "Lo spazio riservato è sulla strada, tra strisce gialle: non è un garage."
21327:
  explanation: "La cornetta segnala un telefono pubblico, non un negozio di cellulari."
21328:
  explanation: "È un normale telefono per qualsiasi chiamata. Il simbolo del pronto soccorso è la croce rossa."
21329:
  explanation: "Qui trovi un apparecchio per telefonare, non una presa per ricaricare il cellulare."
21330:
  explanation: "Non è un divieto: ti informa che c’è un telefono pubblico vicino."
21331:
  explanation: "Il cartello non dice se il cellulare prende: indica un telefono fisso a uso di tutti."
21332:
  explanation: "Non dà regole sul viva voce o sui cellulari. Segnala solo un telefono pubblico."
21338:
  explanation: "La pompa indica un distributore. Per l’officina il simbolo è una chiave inglese."
21339:
  explanation: "Il disegno è una pompa di carburante, non una cabina: il telefono ha la cornetta."
21340:
  explanation: "Segnala un posto dove fare il pieno. I parcheggi sono indicati con la P."
21341:
  explanation: "Il simbolo indica un distributore in generale, non uno solo per il GPL."
21342:
  explanation: "Indica dove puoi comprare il carburante, non la fabbrica che lo produce."
21343:
  explanation: "Non vieta il passaggio a nessuno: annuncia una stazione di rifornimento."
21348:
  explanation: "A Novara puoi arrivare: basta seguire la deviazione intorno al cantiere."
21349:
  explanation: "Il cartello giallo annuncia una deviazione per lavori. La linea nera gira intorno al cantiere e continua in avanti: seguila, senza tornare indietro."
21350:
  explanation: "La linea che si allarga a destra è la deviazione per evitare i lavori, non una piazzola."
21351:
  explanation: "I 2 chilometri sono la lunghezza della deviazione. Non si parla di aree di servizio."
21352:
  explanation: "A essere lungo 2 chilometri è il percorso alternativo, non il cantiere."
21353:
  explanation: "Il pannello non dice quanto manca al cartello dei lavori, ma quanto dura la deviazione."
21354:
  explanation: "Con le due frecce ai lati, il numero è una lunghezza e non una distanza: la deviazione misura 2 chilometri."
21361:
  explanation: "Il fondo è bianco, quindi sei in città. Il riquadro blu indica solo le mete fuori città."
21362:
  explanation: "A destra vai verso il centro e la stazione. Per uscire dalla città prosegui diritto."
21363:
  explanation: "Per il centro basta girare a destra al prossimo incrocio."
21364:
  explanation: "A destra sono indicati il centro e la stazione. La P del parcheggio non c’è."
21365:
  explanation: "Il piccolo treno è il simbolo della stazione. Un passaggio a livello sarebbe disegnato in un triangolo."
21374:
  explanation: "Conta il colore del fondo, non quello dei riquadri: è bianco, quindi la strada è urbana."
21375:
  explanation: "Le frecce sono le strade di due incroci, non lo schema di un parcheggio."
21376:
  explanation: "Per l’Austria vai avanti e giri a sinistra al secondo incrocio."
21377:
  explanation: "Sulla prima strada a sinistra c’è il simbolo del senso vietato: non puoi entrarci."
21378:
  explanation: "Lo schema mostra due incroci della città, e «centro» è il centro cittadino."
21379:
  explanation: "Le direzioni per l’autostrada sono su fondo verde, e qui non ce ne sono."
21385:
  explanation: "L’anello aperto mostra il giro da fare nella rotatoria, non un’interruzione."
21386:
  explanation: "Il cerchio è una rotatoria e il riquadro verde porta a tangenziale e autostrade, non a un giardino."
21387:
  explanation: "Il cerchio nero non è un divieto: disegna la rotatoria che stai per incontrare."
21388:
  explanation: "Il fondo bianco si usa in città. Fuori città lo stesso preavviso è blu."
21389:
  explanation: "Le direzioni indicate valgono sempre, di giorno e di notte."
21395:
  explanation: "Il divieto disegnato riguarda i mezzi pesanti per le merci. Gli autobus portano persone e possono passare."
21396:
  explanation: "Le frecce mostrano le direzioni all’incrocio: il cartello può stare anche su una strada a doppio senso."
21397:
  explanation: "Sta prima di un incrocio in città. Il riquadro verde mostra solo da che parte è l’autostrada."
21398:
  explanation: "Le frecce sono strade, non corsie. Quella diritta è aperta, tranne che agli autocarri oltre 3,5 tonnellate."
21399:
  explanation: "È un segnale di indicazione: dice dove portano le strade, non chi passa per primo."
21406:
  explanation: "È un preavviso, quindi sta prima dell’incrocio: così scegli in tempo la strada."
21407:
  explanation: "A sinistra c’è un nuraghe, cioè un monumento antico. Il marrone indica una meta turistica, non per forza il mare."
21408:
  explanation: "È un segnale di indicazione: mostra tre direzioni e non ne impone nessuna."
21409:
  explanation: "A S. Giovanni arrivi girando a destra. Il triangolo avvisa solo di un passaggio a livello."
21410:
  explanation: "Il fondo blu indica un incrocio extraurbano, e il riquadro marrone un luogo turistico."
21416:
  explanation: "Il cartello non parla di sorpasso: ti fa scegliere la corsia in base a dove devi andare."
21417:
  explanation: "La strada per Bari è aperta: mettiti nella corsia di sinistra e poi svolta."
21418:
  explanation: "La freccia di destra dice che da quella corsia si va diritto per Pescara. Non descrive la forma della strada."
21419:
  explanation: "La freccia piegata indica la svolta per Bari. Una curva pericolosa ha un cartello triangolare."
21420:
  explanation: "Nessuna freccia torna indietro: una corsia gira a sinistra, l’altra va diritto."
21421:
  explanation: "A sinistra è disegnata la corsia per svoltare verso Bari, non un cavalcavia."
21427:
  explanation: "Il fondo bianco indica un incrocio in città. In autostrada i cartelli sono verdi."
21428:
  explanation: "Il cartello assegna una corsia a ogni destinazione, e tra queste non c’è un parcheggio."
21429:
  explanation: "Sul cartello non ci sono distanze: dice solo quale corsia prendere per Terni."
21430:
  explanation: "Le frecce laterali indicano una svolta a sinistra e una a destra, non un’inversione."
21431:
  explanation: "Il tratteggio rappresenta le strisce tra le corsie. Terni si raggiunge da quella di sinistra."
21432:
  explanation: "È proprio il momento di cambiare corsia: il cartello sta dove le strisce sono ancora tratteggiate."
21437:
  explanation: "Accanto al letto c’è la croce rossa: è un ospedale, non un albergo."
21438:
  explanation: "Il letto disegnato è quello di un ospedale. Treni e vagoni letto non c’entrano."
21439:
  explanation: "La freccia mostra l’entrata dell’ospedale, non dei posti auto per i medici."
21440:
  explanation: "La croce rossa dice che lì si curano i malati: non è un dormitorio."
21446:
  explanation: "Il fondo verde dice che sei in autostrada. Sulle strade extraurbane i preavvisi sono blu."
21447:
  explanation: "Puoi andare a sinistra: è la direzione per l’aeroporto di Linate."
21448:
  explanation: "A1 è il nome dell’autostrada, non la distanza da Bologna."
21449:
  explanation: "Per Bologna basta continuare diritto: il cartello non ti chiede di cambiare corsia."
21450:
  explanation: "Sta in autostrada, prima di uno svincolo. L’aereo mostra solo la direzione per l’aeroporto."
21451:
  explanation: "Il piccolo aereo è il simbolo dell’aeroporto, non di un parco giochi."
21457:
  explanation: "Un preavviso di incrocio può stare sia su strade a senso unico sia su strade a doppio senso."
21458:
  explanation: "I cerchi uno dentro l’altro non sono un bersaglio: sono il simbolo del centro città."
21459:
  explanation: "Il cartello dice che la strada a destra porta in centro, non che è secondaria."
21460:
  explanation: "Le frecce disegnano le strade dell’incrocio. Non annunciano un senso unico."
21461:
  explanation: "La scritta «centro» con i cerchi indica il centro della città, non un centro commerciale."
21467:
  explanation: "«Uscita Frosinone» è il nome dello svincolo: lasci la strada principale, non il comune."
21468:
  explanation: "Tra 500 metri trovi lo svincolo. La città di Frosinone è più lontana."
21469:
  explanation: "I 500 metri sono la distanza dall’uscita. Per le località elencate c’è altra strada da fare."
21470:
  explanation: "La strada continua normalmente: esci solo se vai in uno dei luoghi indicati."
21471:
  explanation: "Annuncia uno svincolo. All’ingresso di un centro abitato trovi solo il suo nome su fondo bianco."
21478:
  explanation: "La barra rossa obliqua non è una salita: dice che stai lasciando Montecompatri."
21479:
  explanation: "A Montecompatri ci sei già: il nome è barrato perché il paese finisce qui."
21480:
  explanation: "190 sono i chilometri da qui a Napoli, non il numero di una statale."
21481:
  explanation: "La strada resta aperta. La barra rossa segna solo la fine del centro abitato."
21482:
  explanation: "Il cartello sta all’uscita di un paese, e le strade extraurbane principali non attraversano i centri abitati."
21483:
  explanation: "Il nome è barrato, quindi il centro abitato finisce. All’inizio la barra non c’è."
21488:
  explanation: "È l’inizio di un’area pedonale. L’agente nel pannello indica che i mezzi di polizia in emergenza possono entrare."
21489:
  explanation: "L’area è per tutti i pedoni. Il simbolo della carrozzina indica solo una categoria di veicoli ammessi."
21490:
  explanation: "Il pannello elenca i veicoli che possono entrare, come quelli della polizia. Non annuncia agenti a piedi."
21491:
  explanation: "L’uomo con il carrello è il simbolo del carico e scarico merci, non di un venditore."
21496:
  explanation: "Il cartello dice chi può entrare nella zona, non in quale senso si viaggia."
21497:
  explanation: "Il divieto ha delle eccezioni: i veicoli elencati nel pannello possono passare."
21498:
  explanation: "È una zona della città con accesso limitato per i veicoli, non un’area militare."
21499:
  explanation: "«Traffico limitato» vuol dire che entrano solo i veicoli ammessi. Non dipende dalle code del momento."
21500:
  explanation: "Il cartello non riserva la zona a chi ci abita. Entrano le categorie scritte nel pannello, come i mezzi di soccorso e quelli per persone con disabilità."
21501:
  explanation: "Questa è una zona a traffico limitato. L’area pedonale ha un pedone bianco in un cerchio blu."
21507:
  explanation: "Non servono gomme nuove, ma gomme invernali oppure catene."
21508:
  explanation: "Il cerchio blu è un obbligo, non un consiglio: devi avere catene o pneumatici invernali."
21509:
  explanation: "Le catene bastano sulle ruote motrici, e al loro posto puoi usare gli pneumatici invernali."
21510:
  explanation: "È il contrario: per proseguire servono le catene o gli pneumatici invernali."
21511:
  explanation: "«Aperto» si riferisce alla strada del passo, non alle piste da sci."
21516:
  explanation: "A essere chiuso è il passo di montagna, non i distributori."
21517:
  explanation: "Le ruote non sono in un cerchio blu: gli pneumatici invernali qui sono solo raccomandati."
21518:
  explanation: "Fino a Trafoi puoi passare anche senza catene, perché sono soltanto consigliate."
21519:
  explanation: "Il cartello raccomanda catene o gomme invernali, ma non impone di averle con te."
21524:
  explanation: "Il cartello del cavalcavia per tornare indietro ha una freccia curva. Questo segna l’inizio di una extraurbana principale."
21525:
  explanation: "Le due fasce bianche sono carreggiate viste in prospettiva, non una salita."
21526:
  explanation: "Il ponte fa parte del simbolo della strada extraurbana principale: non annuncia un sottopassaggio."
21527:
  explanation: "La linea di traverso è un ponte, non uno sbarramento: qui comincia una strada extraurbana principale."
21528:
  explanation: "Il disegno mostra due carreggiate separate e non impone le file parallele."
21529:
  explanation: "Indica il tipo di strada, un’extraurbana principale, che può avere anche delle curve."
21536:
  explanation: "Nei centri abitati il limite è 50 km/h. Il 90, accanto alla città barrata, vale fuori."
21537:
  explanation: "I numeri sono velocità massime in km/h. Il cartello non parla di pedaggi."
21538:
  explanation: "Sulle extraurbane principali il limite è 110 km/h. I 130 valgono in autostrada."
21539:
  explanation: "Lo trovi vicino alla frontiera, quando entri in Italia, non in ogni città."
21540:
  explanation: "I cerchi con il bordo rosso sono limiti massimi. Quelli minimi hanno il fondo blu."
21545:
  explanation: "Qui la A vuol dire «autostrada», non «Austria»."
21546:
  explanation: "Il 25 è il numero dell’autostrada, non di un ponte che le passa sopra."
21547:
  explanation: "Non sono 25 metri da tenere da chi ti precede: A 25 è il nome dell’autostrada."
21548:
  explanation: "La A non sta per «assistenza»: la sigla identifica l’autostrada numero 25."
21549:
  explanation: "La sigla dice qual è l’autostrada, non quanto manca al prossimo svincolo."
21550:
  explanation: "Il numero non è una velocità, né minima né consigliata: identifica l’autostrada."
21555:
  explanation: "Le mete turistiche hanno il fondo marrone. Questo cartello bianco segna l’inizio di un centro abitato."
21556:
  explanation: "Qui comincia la città di Taranto. Dove finisce una provincia, il suo nome è barrato di rosso."
21557:
  explanation: "Non c’è nessuna freccia: a Taranto sei già arrivato."
21558:
  explanation: "Il nome è quello della città in cui entri, non di un viadotto."
21562:
  explanation: "Non è la bandiera svizzera: la croce rossa su bianco è il simbolo del pronto soccorso."
21563:
  explanation: "Questa croce rossa indica un pronto soccorso. Quella delle farmacie è verde."
21564:
  explanation: "La freccia porta all’ingresso del pronto soccorso, non a un cimitero."
21565:
  explanation: "La croce non disegna delle strade: segnala un posto per le cure urgenti."
21566:
  explanation: "Il cartello mostra dove entrare per il pronto soccorso e non riserva parcheggi."
21570:
  explanation: "Le onde sono solo il simbolo del fiume: non avvisano di allagamenti."
21571:
  explanation: "Non è un segnale di pericolo e non parla del mare: dà il nome di un fiume."
21572:
  explanation: "Il cartello dice quale fiume passa sotto il ponte, non quali sport puoi farci."
21573:
  explanation: "Le linee ondulate rappresentano l’acqua, non le curve della strada."
21577:
  explanation: "150 sono i metri che mancano al punto informazioni, non gli alberghi della zona."
21578:
  explanation: "Il letto dell’ospedale ha accanto una croce rossa. Qui, tra 150 metri, trovi informazioni sugli alberghi."
21579:
  explanation: "L’ufficio indicato aiuta i turisti a trovare un albergo, non accoglie pazienti."
21580:
  explanation: "La «i» sta per «informazioni», non per «interprete»: trovi un ufficio, non un albergo."
21585:
  explanation: "Il pedone disegnato cammina sulle strisce: si attraversa sulla strada, non sotto."
21586:
  explanation: "Il quadrato blu sta all’altezza delle strisce. È il triangolo di pericolo che le annuncia in anticipo."
21587:
  explanation: "In autostrada non ci sono attraversamenti pedonali, quindi questo cartello in verde non esiste."
21588:
  explanation: "Indica delle strisce pedonali qualsiasi. Una scuola è annunciata dal triangolo con i bambini."
21589:
  explanation: "Sorpassare chi si è fermato alle strisce è vietato: potresti investire un pedone che non vedi."
21595:
  explanation: "Non vieta nulla ai bambini: segnala lo scuolabus o la sua fermata."
21596:
  explanation: "I bambini su fondo arancione indicano lo scuolabus, non un parco."
21597:
  explanation: "Il cartello indica lo scuolabus e ti invita alla prudenza, ma non stabilisce una regola di precedenza."
21601:
  explanation: "Indica un punto da cui chiamare aiuto. L’ospedale ha il simbolo del letto con la croce rossa."
21602:
  explanation: "Da qui chiami solo i soccorsi. Il telefono pubblico è indicato da una cornetta."
21603:
  explanation: "Segnala un dispositivo di chiamata, non un parcheggio per le ambulanze."
21604:
  explanation: "SOS è la richiesta di soccorso, non la sigla di una scuola."
21608:
  explanation: "Avvisa solo che la strada è chiusa in fondo. Non dà regole sulla sosta."
21609:
  explanation: "La barra rossa non è un’altra strada: è il punto dove la tua finisce."
21610:
  explanation: "Sembra la T dei tabaccai, ma è il disegno di una strada senza uscita."
21611:
  explanation: "La barra rossa indica che la strada non ha sbocco. I cartelli dei lavori hanno il fondo giallo."
21612:
  explanation: "Il cartello non vieta l’inversione: per uscire da quella strada dovrai proprio tornare indietro."
21613:
  explanation: "Non vieta l’ingresso a nessuno: informa che per i veicoli non c’è un’altra uscita."
21619:
  explanation: "Il cartello non parla di inversione: avvisa che la traversa a destra è senza uscita."
21620:
  explanation: "Puoi girare a destra, sapendo però che quella strada è chiusa in fondo."
21621:
  explanation: "Il ramo con la barra rossa è una strada senza sbocco, non una piazzola."
21622:
  explanation: "A destra c’è una via senza uscita. Un parcheggio sarebbe indicato dalla P."
21623:
  explanation: "L’avviso riguarda solo i veicoli: per chi va a piedi un passaggio può esserci."
21629:
  explanation: "Il 60 è una velocità consigliata in km/h, non un peso in tonnellate."
21630:
  explanation: "Il limite minimo è blu ma tondo. Il cartello quadrato dà solo un consiglio."
21631:
  explanation: "È un consiglio, non un divieto. Il limite massimo è tondo con il bordo rosso."
21632:
  explanation: "Il numero suggerisce a quanti km/h andare, non quanti metri lasciare dal veicolo davanti."
21633:
  explanation: "Puoi andare anche più piano: 60 km/h è la velocità che conviene non superare."
21634:
  explanation: "Il cartello non conta i chilometri della strada: consiglia una velocità."
21641:
  explanation: "La strada è riservata ai veicoli a motore, non ai soli taxi: passano anche auto private, autobus e autocarri."
21642:
  explanation: "Indica una strada riservata ai veicoli a motore, non un posto dove parcheggiare."
21643:
  explanation: "La bicicletta non è un veicolo a motore, quindi qui non può entrare."
21644:
  explanation: "L’autocarro è un veicolo a motore e può passare."
21650:
  explanation: "L’arco nero è l’ingresso di una galleria: la strada continua."
21651:
  explanation: "Il disegno è un tunnel. Un cantiere avrebbe cartelli a fondo giallo."
21652:
  explanation: "Il simbolo è lo stesso per tutte le gallerie, illuminate o no."
21653:
  explanation: "Il cartello non riporta misure. Un limite di altezza ha un segnale tondo con il bordo rosso."
21654:
  explanation: "Qui comincia una galleria. Il simbolo del ponte è un’arcata bianca vista di lato."
21655:
  explanation: "Il cartello segnala la galleria, ma da solo non vieta di sorpassare. Valgono le normali regole del sorpasso."
21660:
  explanation: "Ti informa che inizia un ponte, senza vietare il sorpasso."
21661:
  explanation: "L’arcata bianca è un ponte. La galleria è disegnata come un’apertura nera."
21662:
  explanation: "Stai per passare sopra il ponte, non sotto."
21668:
  explanation: "Non è un divieto: mostra il punto in cui le biciclette attraversano la strada."
21669:
  explanation: "Qui i ciclisti possono attraversare. Il divieto per le bici è tondo con il bordo rosso."
21670:
  explanation: "La pista ciclabile ha il cartello tondo. Quello quadrato segna l’attraversamento."
21671:
  explanation: "Il ciclista disegnato non indica una direzione: segnala un attraversamento ciclabile."
21672:
  explanation: "È il contrario: sono gli altri veicoli a dover far passare i ciclisti sulle strisce."
21678:
  explanation: "Al prossimo incrocio la svolta a sinistra è vietata: il cartello mostra il giro da fare al suo posto."
21679:
  explanation: "I rettangoli grigi sono isolati di case, non posti auto. La freccia mostra come raggiungere la strada a sinistra."
21680:
  explanation: "Il percorso vale per tutti i veicoli, anche per bici e ciclomotori."
21681:
  explanation: "A destra puoi girare. È vietata solo la svolta diretta a sinistra."
21682:
  explanation: "La freccia non è una linea di autobus: è il percorso per chiunque voglia andare a sinistra."
21688:
  explanation: "La strada prosegue e non ci sono lavori: la freccia mostra solo dove puoi tornare indietro."
21689:
  explanation: "Il cartello non descrive un rettilineo: annuncia un passaggio verso la carreggiata opposta."
21690:
  explanation: "Il cartello somiglia a quello dell’extraurbana principale, ma ha una freccia curva: annuncia un cavalcavia o un sottopassaggio per tornare indietro."
21691:
  explanation: "Si passa sopra o sotto la strada, con un cavalcavia o un sottopassaggio, non allo stesso livello."
21692:
  explanation: "Tornare indietro è una possibilità, non un obbligo: puoi continuare diritto."
21697:
  explanation: "La carreggiata resta uguale: lo spazio disegnato a lato è una piazzola per fermarsi."
21698:
  explanation: "Il cartello indica uno spazio per la fermata e non fissa ore di sosta."
21699:
  explanation: "La piazzola serve per una fermata, non per campeggiare."
21700:
  explanation: "La piazzola è per tutti i veicoli. Sul cartello della fermata di linea è disegnato un autobus."
21701:
  explanation: "È uno spazio per fermarsi poco tempo, non un parcheggio per roulotte."
21702:
  explanation: "Con il fondo blu sta sulle strade extraurbane. In autostrada è verde."
21708:
  explanation: "Il cartello tiene a destra gli autocarri pesanti, ma non permette di sorpassare da quel lato."
21709:
  explanation: "È il contrario: per loro la corsia di sinistra è vietata e devono stare a destra."
21710:
  explanation: "Il divieto vale solo oltre 3,5 tonnellate. Gli autocarri più leggeri possono usare anche la corsia di sinistra."
21711:
  explanation: "Il simbolo riguarda i mezzi pesanti per le merci, non gli autobus."
21712:
  explanation: "Le due frecce sono corsie nella stessa direzione: il cartello può stare anche su una strada a senso unico."
21717:
  explanation: "Il cartello fissa dei minimi, ma il limite massimo resta: in autostrada, di regola, 130 km/h."
21718:
  explanation: "I numeri nei cerchi blu sono minimi: in quelle corsie non devi andare più piano."
21719:
  explanation: "Nella corsia di sinistra servono almeno 90 km/h. A 80 devi usare una delle altre due."
21720:
  explanation: "Le tre frecce puntano tutte in avanti: sono corsie con lo stesso senso di marcia."
21721:
  explanation: "Il cerchio blu è un obbligo di velocità minima. La velocità consigliata sta in un quadrato."
21726:
  explanation: "Sulla corsia di destra è disegnato solo l’autobus. Per ammettere i taxi servirebbe un’indicazione in più."
21727:
  explanation: "Nel cerchio blu c’è un autobus, non una bici: la corsia è dei mezzi pubblici."
21728:
  explanation: "Il fondo bianco e la corsia degli autobus urbani indicano una strada di città."
21729:
  explanation: "Il cartello riserva una corsia agli autobus. Non dà permessi di sorpasso."
21734:
  explanation: "Le due frecce vanno in avanti: annunciano una corsia in più, non un cavalcavia per tornare indietro."
21735:
  explanation: "La freccia di destra è una nuova corsia che si aggiunge. Non devi svoltare."
21736:
  explanation: "Non c’è un ostacolo da evitare: la strada passa da una corsia a due."
21737:
  explanation: "Avrai una corsia in più, ma il sorpasso si fa ancora a sinistra."
21738:
  explanation: "Un cartello di preselezione mostra le destinazioni di ogni corsia. Qui aumenta solo il loro numero."
21739:
  explanation: "La corsia che si aggiunge è di marcia: non serve per rallentare e uscire."
21745:
  explanation: "Se la corsia fosse chiusa per lavori, il cartello sarebbe giallo. Questo indica una riduzione permanente."
21746:
  explanation: "La freccia piegata dice che la corsia di destra finisce: devi spostarti, non svoltare."
21747:
  explanation: "Il cartello annuncia che le corsie passano da tre a due, non un punto per tornare indietro."
21748:
  explanation: "La freccia a destra è una corsia che termina, non un ingresso. E in autostrada è chi entra a dare la precedenza."
21754:
  explanation: "La svolta a destra non è vietata: è proprio quella consigliata a questi mezzi."
21755:
  explanation: "La freccia suggerisce una strada da prendere, non il lato su cui sorpassare."
21756:
  explanation: "È il contrario: il percorso consigliato tiene i mezzi pesanti lontani dal centro."
21757:
  explanation: "La freccia nera su bianco è un consiglio. Un obbligo avrebbe la freccia in un cerchio blu."
21758:
  explanation: "È un preavviso: la deviazione è più avanti, e seguirla non è obbligatorio."
21759:
  explanation: "Non c’è un ostacolo in corsia: il cartello propone un altro percorso per evitare l’abitato."
21763:
  explanation: "Qui gli autobus passano e si fermano. Il divieto sarebbe un cartello tondo con il bordo rosso."
21764:
  explanation: "Indica il punto in cui i passeggeri salgono e scendono, non una corsia riservata."
21765:
  explanation: "È una fermata di linea, non un parcheggio per autobus o filobus."
21766:
  explanation: "La strada è aperta anche agli altri veicoli: il cartello segna solo una fermata."
21772:
  explanation: "Il parcheggio è per chi lascia il proprio veicolo e prende l’autobus, non per gli autobus."
21773:
  explanation: "La croce nera è un segno più: «parcheggio più autobus». Non indica un pronto soccorso."
21774:
  explanation: "8 e 45 sono le linee che fermano lì vicino, non i posti disponibili."
21775:
  explanation: "I numeri non sono minuti: dicono quali autobus puoi prendere."
21776:
  explanation: "Non è un orario: sono due linee di autobus, la 8 e la 45."
21780:
  explanation: "Auto e letto sono disegnati su un vagone: è un servizio ferroviario, non un albergo."
21781:
  explanation: "L’auto viaggia su un vagone apposito e tu in carrozza: non resti a bordo dell’auto."
21782:
  explanation: "Il simbolo non riguarda gli antifurti: indica il trasporto dell’auto in treno."
21783:
  explanation: "Quello disegnato è un vagone, non un camper: qui si caricano le auto sul treno."
21788:
  explanation: "Non sono bagni pubblici: è un impianto per svuotare i serbatoi dei camper."
21789:
  explanation: "Indica un’area di scarico per i camper, non una strada tutta per loro."
21790:
  explanation: "La freccia verso il basso rappresenta lo scarico delle acque, non una bilancia."
21791:
  explanation: "L’incavo sotto il camper è un pozzetto di scarico, non una buca."
21792:
  explanation: "La cunetta ha un triangolo di pericolo. Questo cartello segnala un servizio di scarico per i camper."
21797:
  explanation: "L’attrezzo indica un’officina per veicoli, non l’uscita di una fabbrica."
21798:
  explanation: "Il distributore ha il simbolo della pompa. La chiave inglese indica un meccanico."
21799:
  explanation: "Qui vicino puoi far riparare il veicolo: il cartello non segnala un parcheggio."
21800:
  explanation: "Gli operai sulla strada sono annunciati dal triangolo dei lavori. Questo cartello indica un’officina."
21805:
  explanation: "Segna solo il confine. Un posto di blocco ha il cartello ALT POLIZIA."
21806:
  explanation: "È un cartello stradale che sta al confine, non un adesivo con la nazione del veicolo."
21807:
  explanation: "Non va sui veicoli e non limita i loro viaggi: indica che stai entrando in Italia."
21808:
  explanation: "Il cartello ti informa del confine, ma puoi proseguire senza fermarti."
21809:
  explanation: "Tra Paesi dell’Unione Europea non ci si ferma alla dogana: il cartello indica solo il confine."
21814:
  explanation: "Annuncia che il confine è vicino, non che c’è un controllo di polizia."
21815:
  explanation: "Sta lungo la strada, non sui veicoli: avvisa che la Francia è a un chilometro."
21816:
  explanation: "Non dice nulla sul proprietario di un veicolo: è un cartello che annuncia il confine."
21817:
  explanation: "È solo un’informazione: avvisa della frontiera senza obbligarti a fermarti."
21818:
  explanation: "L’obbligo di fermarsi è dato dal cartello tondo DOGANA, che tra Paesi dell’Unione Europea non si usa."
21822:
  explanation: "La freccia impone un percorso ai mezzi pesanti a causa di lavori. Non porta a un’area di servizio."
21823:
  explanation: "L’obbligo vale solo per i veicoli disegnati: autotreni e autoarticolati."
21824:
  explanation: "La freccia è in un cerchio blu, quindi la direzione è obbligatoria."
21825:
  explanation: "È un obbligo, non un consiglio, e riguarda soltanto autotreni e autoarticolati."
