18315:
  explanation: "Hai due corsie nella tua direzione: sorpassi restando nella tua metà della strada, senza incontrare chi arriva di fronte."
  keyPhrase: "anche in curva"
18316:
  explanation: "La doppia striscia continua al centro serve a separare due direzioni opposte: due corsie vanno, due vengono."
18317:
  explanation: "Devi viaggiare nella corsia libera più a destra. Così quelle interne, vicine al centro, restano libere per chi supera."
18318:
  explanation: "Per tornare indietro dovresti attraversare la doppia striscia continua al centro, che non si può oltrepassare."
18319:
  explanation: "Non puoi scegliere il lato: di regola il sorpasso si fa a sinistra, usando la corsia interna."
  keyPhrase: "indifferentemente"
18320:
  explanation: "Le file parallele sono ammesse solo in certi casi, per esempio con traffico intenso. Se la strada è libera, resta nella corsia di destra."
  keyPhrase: "sempre"
18321:
  explanation: "Chi è dietro di te e ha già cominciato a sorpassare passa per primo. Aspetta che abbia finito, altrimenti gli tagli la strada."
  keyPhrase: "ha già iniziato"
18322:
  explanation: "Anche con tre corsie vale l’obbligo di occupare quella libera più a destra: così non ostacoli chi è più veloce."
18323:
  explanation: "Guarda una metà della strada, dalla doppia striscia al margine: le due linee tratteggiate la dividono in tre fasce."
18324:
  explanation: "Per la marcia normale devi tenere la corsia libera più a destra. Tutte le altre, anche quella di mezzo, restano per chi supera."
  keyPhrase: "di centro e di sinistra"
18325:
  explanation: "Al centro ci sono solo strisce dipinte. Per avere due carreggiate servirebbe una separazione fisica, cioè uno spartitraffico."
  keyPhrase: "una carreggiata"
18326:
  explanation: "La corsia centrale serve per sorpassare. Per la marcia normale devi usare quella di destra, quando è libera."
  keyPhrase: "corsia di centro"
18327:
  explanation: "A destra si viaggia normalmente. Per sorpassare ti sposti nella corsia centrale o in quella di sinistra."
  keyPhrase: "al sorpasso"
18328:
  explanation: "La doppia striscia separa i sensi di marcia, ma la carreggiata resta una. Per averne due servirebbe uno spartitraffico."
  keyPhrase: "due carreggiate"
18329:
  explanation: "La corsia più a sinistra si usa per i sorpassi. Finita la manovra, torna nella corsia libera più a destra."
  keyPhrase: "corsia di sinistra"
18330:
  explanation: "Conta gli spartitraffico: sono due e tagliano la strada in tre parti separate, una centrale e due laterali."
18331:
  explanation: "Somma le corsie di tutte le carreggiate: quattro in quella centrale e due in ognuna delle laterali."
18332:
  explanation: "Le parti laterali hanno solo una linea tratteggiata tra le corsie. Ognuna serve la direzione del proprio lato, come le due metà di un’autostrada."
18333:
  explanation: "In mezzo alla parte centrale vedi la doppia striscia continua, che separa i veicoli diretti in versi opposti."
18334:
  explanation: "In ogni carreggiata hai due corsie nella tua direzione: puoi superare senza invadere lo spazio di chi arriva di fronte."
  keyPhrase: "anche in curva"
18335:
  explanation: "Le carreggiate sono tre: la doppia striscia non divide in due quella centrale, che è a doppio senso."
  keyPhrase: "quattro carreggiate"
18336:
  explanation: "Otto è il numero delle corsie. Le carreggiate, separate dai due spartitraffico, sono tre."
  keyPhrase: "otto carreggiate"
18337:
  explanation: "A doppio senso c’è solo la carreggiata centrale. Le due ai lati sono di regola a senso unico."
  keyPhrase: "due carreggiate"
18338:
  explanation: "Tre è il numero delle carreggiate. Le corsie sono otto: quattro al centro e due per lato."
  keyPhrase: "tre corsie"
18339:
  explanation: "A doppio senso è la carreggiata centrale. Una corsia, invece, ospita una sola fila di veicoli, in una sola direzione."
  keyPhrase: "la corsia centrale"
18340:
  explanation: "Le carreggiate laterali sono a senso unico: dopo un’inversione ti troveresti contromano."
  keyPhrase: "è consentita"
18341:
  explanation: "Sono le comuni «strisce pedonali». Larghe e bianche, risaltano sull’asfalto: chi guida vede da lontano dove passano le persone."
18342:
  explanation: "Anche per pochi secondi, un veicolo sulle strisce sbarra il passo ai pedoni e li nasconde a chi arriva."
  keyPhrase: "vietata la fermata"
18343:
  explanation: "Le strisce esistono per dare a chi è a piedi un punto sicuro: funzionano solo se sono i veicoli a cedere il passo."
18344:
  explanation: "Per raggiungere l’altro lato, chi cammina deve passare dove scorrono i veicoli. Le strisce sono dipinte proprio lì, sopra le corsie."
18345:
  explanation: "Un’auto parcheggiata sulle strisce costringe i pedoni a girarle intorno, in mezzo al traffico e poco visibili."
18346:
  explanation: "Nessuna striscia gialla lo separa: l’attraversamento è dipinto proprio sulla carreggiata, con strisce bianche parallele."
  keyPhrase: "separata dalla carreggiata"
18347:
  explanation: "I veicoli possono passare sulle strisce, dopo aver dato la precedenza ai pedoni. Sono vietate la fermata e la sosta."
  keyPhrase: "vietata al transito"
18348:
  explanation: "Le strisce pedonali sono dipinte dove scorrono i veicoli, quindi appartengono alla carreggiata."
  keyPhrase: "non fa parte"
18349:
  explanation: "Fuori dalla carreggiata c’è il marciapiede. L’attraversamento sta sulla carreggiata e serve per passare da un lato all’altro."
  keyPhrase: "al di fuori della carreggiata"
18350:
  explanation: "Anche la fermata è vietata: per quanto breve, blocca il passaggio dei pedoni e li nasconde agli altri conducenti."
  keyPhrase: "è consentita la fermata"
18351:
  explanation: "Su queste strade si arriva a 110 km/h: uno spartitraffico divide le due direzioni per evitare gli scontri frontali."
18352:
  explanation: "Tra veicoli così veloci non puoi parcheggiare a bordo strada. Per le pause servono quindi spazi dedicati, fuori dalla carreggiata."
18353:
  explanation: "«A raso» vuol dire alla stessa altezza. A 110 km/h un veicolo che taglia la strada sarebbe troppo pericoloso: le altre vie passano sopra o sotto."
18354:
  explanation: "Su queste strade valgono divieti e limiti speciali. Un cartello blu ti avvisa quando cominciano, lo stesso cartello barrato quando finiscono."
18355:
  explanation: "I mezzi lenti, come ciclomotori e macchine agricole, sarebbero un ostacolo pericoloso per chi viaggia a 110 km/h. Per questo sono esclusi."
  keyPhrase: "solo alcune categorie"
18356:
  explanation: "Sono esclusi solo gli incroci a raso. Con ponti e rampe le altre strade si collegano senza tagliare il percorso dei veicoli veloci."
18357:
  explanation: "Entrare piano in un traffico veloce causerebbe tamponamenti. Serve un tratto a parte dove raggiungere prima l’andatura degli altri."
18358:
  explanation: "Qui il limite è 110 km/h. I 130 km/h valgono in autostrada."
  keyPhrase: "130 km/h"
18359:
  explanation: "Su queste strade i cartelli hanno il fondo blu. Il verde è il colore delle autostrade."
  keyPhrase: "verde"
18360:
  explanation: "Hanno sempre carreggiate separate, una per direzione. È l’extraurbana secondaria ad avere una carreggiata sola."
  keyPhrase: "un'unica carreggiata"
18361:
  explanation: "I due limiti sono diversi: 110 km/h sulle extraurbane principali, 130 km/h in autostrada."
  keyPhrase: "stessa velocità massima"
18362:
  explanation: "I quadricicli leggeri seguono le regole dei ciclomotori: sono troppo lenti e su queste strade non possono entrare."
  keyPhrase: "quadricicli leggeri"
18363:
  explanation: "Le corsie sono almeno due per direzione: le carreggiate sono separate, e con una corsia sola non si potrebbe sorpassare."
  keyPhrase: "una sola corsia"
18364:
  explanation: "Un ciclomotore arriva solo a 45 km/h: è escluso dalle extraurbane principali, come dalle autostrade."
  keyPhrase: "ciclomotori"
18365:
  explanation: "Curve e dossi possono esserci anche qui. Quello che manca sono gli incroci a raso."
  keyPhrase: "non vi sono"
18366:
  explanation: "A definire questa strada sono le carreggiate separate e l’assenza di incroci a raso. I pannelli luminosi con i messaggi sono solo un aiuto in più."
  keyPhrase: "devono"
18367:
  explanation: "Poiché nessuno può passarci sopra, l’isola obbliga i veicoli a dividersi in file ordinate, ognuna verso la propria uscita."
18368:
  explanation: "Una linea continua non si può oltrepassare: per questo circonda lo spazio in cui i veicoli non devono entrare."
18369:
  explanation: "Per guidare i veicoli non serve sempre un cordolo: basta anche un disegno sull’asfalto. «A raso» significa proprio al livello della strada."
  keyPhrase: "a raso"
18370:
  explanation: "Le zebrature sono strisce oblique: risaltano sull’asfalto e ti mostrano da lontano lo spazio su cui non puoi passare."
18371:
  explanation: "L’isola deve restare vuota per tenere separati i flussi di traffico. Le moto sono veicoli come gli altri e non fanno eccezione."
18372:
  explanation: "«A raso» vuol dire senza gradino. In mancanza di un cordolo, l’isola è fatta solo di strisce oblique dipinte sull’asfalto."
18373:
  explanation: "Un cordolo in mezzo alla strada è un ostacolo. Le strisce oblique dipinte prima ti fanno spostare in tempo, senza urtarlo."
18374:
  explanation: "Il compito dell’isola è tenere divisi i flussi di traffico: chi ci passasse sopra taglierebbe la strada agli altri."
18375:
  explanation: "Tra carreggiata e banchina c’è la striscia di margine. L’isola di traffico guida i veicoli nelle diverse direzioni."
  keyPhrase: "la carreggiata dalla banchina"
18376:
  explanation: "I pedoni camminano su marciapiedi e attraversamenti. L’isola di traffico serve a incanalare i veicoli."
  keyPhrase: "transito dei pedoni"
18377:
  explanation: "La piazzola di sosta è uno spazio a lato della strada. Sull’isola di traffico non puoi né entrare né sostare."
  keyPhrase: "piazzola di sosta"
18378:
  explanation: "Non è una corsia riservata: sull’isola non passa nessun veicolo, nemmeno un taxi o un autobus."
  keyPhrase: "può essere percorsa"
18379:
  explanation: "Il nome non indica un quartiere trafficato. È un piccolo spazio della strada che divide e guida i flussi di veicoli."
  keyPhrase: "parte della città"
18380:
  explanation: "Nel centro storico trovi spesso una zona a traffico limitato. L’isola di traffico è invece uno spazio che incanala i veicoli, di solito a un incrocio."
  keyPhrase: "centro storico"
18381:
  explanation: "Sull’isola non puoi salire per nessuna manovra, neppure per tornare indietro: devi passarle accanto."
  keyPhrase: "inversione di marcia"
18382:
  explanation: "L’isola di traffico si trova dentro la strada, proprio in mezzo ai flussi di veicoli che deve separare."
  keyPhrase: "al di fuori"
18383:
  explanation: "Sull’isola di traffico non puoi entrare, quindi nemmeno fermarti. Il suo compito è indirizzare i veicoli."
  keyPhrase: "fermata dei veicoli"
18384:
  explanation: "Ad aiutare chi sale e scende dai mezzi pubblici è il salvagente. L’isola di traffico incanala i veicoli."
  keyPhrase: "salita e la discesa"
18385:
  explanation: "Anche se sembra uno spazio libero, lì non si parcheggia: l’isola deve restare sgombra per guidare il traffico."
  keyPhrase: "parcheggio"
18386:
  explanation: "L’area pedonale è una zona della città dedicata a chi cammina. L’isola di traffico è un punto della strada che separa i flussi di veicoli."
  keyPhrase: "area pedonale"
18387:
  explanation: "L’isola tiene separati i flussi di traffico solo se resta vuota: il divieto vale anche per i veicoli più piccoli."
  keyPhrase: "è consentito"
18388:
  explanation: "«Sfalsati» significa che i livelli non coincidono: una strada passa sopra e l’altra sotto, come in uno svincolo autostradale."
18389:
  explanation: "Se una strada passa sopra l’altra, nessuno taglia il percorso agli altri: non serve fermarsi per attraversare."
18390:
  explanation: "Le strade sono ad altezze diverse: ponti e tunnel le fanno scavalcare, le rampe ti portano dall’una all’altra."
18391:
  explanation: "Tra una strada in alto e una in basso non puoi svoltare direttamente: servono opere che ti facciano salire o scendere."
18392:
  explanation: "Strada e binari si incrociano a raso nel passaggio a livello. «Livelli sfalsati» vuol dire che le strade sono ad altezze diverse."
  keyPhrase: "incrocio a raso"
18393:
  explanation: "Anche rampe, sovrappassi e sottopassi sono strada, quindi hanno i loro limiti. Anzi, nelle curve strette delle rampe i segnali spesso li abbassano."
  keyPhrase: "non valgono"
18394:
  explanation: "Di regola i semafori non servono: le strade passano ad altezze diverse e i veicoli non si incrociano direttamente."
  keyPhrase: "regolata da semafori"
18395:
  explanation: "«A raso» significa senza dislivello: non ci sono ponti né sottopassi, come nel comune incrocio di città."
18396:
  explanation: "Sullo stesso piano i percorsi dei veicoli si tagliano. Il semaforo è uno dei modi per farli passare a turno."
18397:
  explanation: "«A raso» indica che tutto avviene su un unico piano. Se una strada passasse sopra l’altra, l’incrocio sarebbe a livelli sfalsati."
18398:
  explanation: "Senza ponti né sottopassi, tutti usano lo stesso spazio: qualcuno può tagliarti la strada da destra o da sinistra."
18399:
  explanation: "Il nome indica l’incontro di due o più strade sullo stesso piano. Non servono né una strada statale né i binari del tram."
  keyPhrase: "binari del tram"
18400:
  explanation: "Un passo carrabile è solo l’accesso a un garage o a un cortile. Per avere un incrocio a raso devono incontrarsi almeno due strade."
  keyPhrase: "passo carrabile"
18401:
  explanation: "Barriere e semibarriere stanno dove la strada attraversa la ferrovia. L’incrocio a raso è il comune incrocio tra strade."
  keyPhrase: "passaggio a livello"
18402:
  explanation: "Sono due tipi opposti: a raso le strade sono alla stessa altezza, a livelli sfalsati una passa sopra l’altra."
  keyPhrase: "a livelli sfalsati"
18403:
  explanation: "Rampe, sovrappassi e sottopassi formano l’incrocio a livelli sfalsati. In quello a raso tutto avviene sullo stesso piano."
  keyPhrase: "sovrappassi, sottopassi e rampe"
18404:
  explanation: "Il Comune può chiudere la zona quando il traffico dà più problemi e riaprirla dopo. Gli orari sono scritti sotto il cartello."
  keyPhrase: "solo in alcune ore"
18405:
  explanation: "«Limitato» non significa vietato a tutti: il Comune può escludere, per esempio, i camion e lasciar entrare le auto."
18406:
  explanation: "La zona serve a ridurre il traffico: quando è attiva occorre un permesso, come quello dei residenti o dei mezzi pubblici."
  keyPhrase: "solo i veicoli autorizzati"
18407:
  explanation: "Il permesso può dipendere da chi sei, oltre che dal veicolo: per esempio entrano i residenti o le persone con disabilità."
18408:
  explanation: "Le vie della zona sembrano uguali alle altre: senza cartelli non sapresti dove cominciano e dove finiscono i divieti."
18409:
  explanation: "Non si contano i veicoli che entrano. Il limite riguarda gli orari e le categorie di veicoli o di utenti."
  keyPhrase: "un certo numero"
18410:
  explanation: "Non è riservata alle due ruote: entrano tutti i veicoli autorizzati, per esempio gli autobus o le auto dei residenti."
  keyPhrase: "solo il transito di ciclomotori"
18411:
  explanation: "Il traffico è limitato, non eliminato. I veicoli a motore autorizzati entrano, e spesso il divieto vale solo in certe ore."
  keyPhrase: "sempre vietata"
18412:
  explanation: "I limiti della ZTL riguardano i veicoli. A piedi puoi passare sempre, anche di notte."
  keyPhrase: "transito dei pedoni"
18413:
  explanation: "Il treno non riesce a fermarsi in poco spazio. Per questo delle sbarre possono chiudere tutta la strada mentre passa."
18414:
  explanation: "Non tutti i passaggi a livello hanno sbarre intere: alcuni hanno mezze sbarre, che chiudono solo la corsia di chi arriva."
18415:
  explanation: "Come al semaforo, il rosso ordina di fermarsi: si accende per avvisarti che sta arrivando un treno."
18416:
  explanation: "Sono i pannelli con tre, due e una barra rossa: ti mostrano quanto manca ai binari, così rallenti in tempo."
18417:
  explanation: "Dove mancano le sbarre serve un segnale che mostri il punto esatto dei binari: è la croce bianca e rossa."
18418:
  explanation: "È la suoneria che annuncia il treno: avverte anche chi in quel momento non sta guardando le luci."
18419:
  explanation: "Un cavalcavia è un ponte. Al passaggio a livello, invece, strada e binari si incrociano alla stessa altezza."
  keyPhrase: "cavalcavia"
18420:
  explanation: "Il giallo lampeggiante chiede solo prudenza, ma davanti a un treno devi fermarti. Per questo le luci sono rosse, fisse o lampeggianti."
  keyPhrase: "gialle"
18421:
  explanation: "Ad attraversare la strada sono i binari del treno o del tram. Le autostrade non hanno incroci a raso."
  keyPhrase: "attraversamento autostradale"
18422:
  explanation: "Le corsie di accelerazione stanno agli ingressi di autostrade ed extraurbane principali. Vicino ai binari devi invece rallentare."
  keyPhrase: "corsie di accelerazione"
18423:
  explanation: "Il passo carrabile è l’ingresso di un garage o di un cortile. Il passaggio a livello è l’incrocio tra strada e binari."
  keyPhrase: "passo carrabile"
18424:
  explanation: "Con un sottopassaggio la strada passerebbe sotto la ferrovia. «A livello» significa che passi proprio sui binari."
  keyPhrase: "sottopassaggio"
18425:
  explanation: "I piccoli veicoli elettrici non producono gas di scarico, perciò il Comune può ammetterli. Senza questo permesso restano fuori."
  keyPhrase: "se espressamente consentito"
18426:
  explanation: "L’area è chiusa al normale traffico proprio per lasciare lo spazio a chi cammina."
18427:
  explanation: "Le bici sono piccole e lente, quindi sono tra le eccezioni al divieto. Restano fuori solo se un segnale lo indica."
  keyPhrase: "le biciclette"
18428:
  explanation: "Chi ha difficoltà a camminare non potrebbe raggiungere la zona a piedi: per questo il suo veicolo è tra le eccezioni."
18429:
  explanation: "Sirena e lampeggiante indicano un servizio urgente, e un’emergenza può capitare anche in una zona chiusa al traffico."
18430:
  explanation: "I soccorsi devono poter arrivare ovunque: il divieto dell’area pedonale non vale per i veicoli in servizio di emergenza."
18431:
  explanation: "L’area pedonale serve a camminare lontano dal traffico. Le moto non sono tra i veicoli ammessi, nemmeno se danno la precedenza."
  keyPhrase: "tutti i motocicli"
18432:
  explanation: "I trattori stradali, cioè le motrici dei camion, non sono ammessi nelle aree pedonali, a nessuna velocità."
  keyPhrase: "trattori stradali"
18433:
  explanation: "I ciclomotori sono veicoli a motore e non godono dell’eccezione prevista per le bici: restano fuori a ogni ora."
  keyPhrase: "i ciclomotori"
18434:
  explanation: "La prudenza non dà il diritto di entrare. Sono ammessi solo pochi autoveicoli, come quelli in emergenza o al servizio di persone con disabilità."
  keyPhrase: "tutti gli autoveicoli"
18435:
  explanation: "Restare sotto i 50 km/h non dà il diritto di entrare: di regola l’area pedonale è chiusa anche ai quadricicli."
  keyPhrase: "quadricicli a motore"
18436:
  explanation: "Uno spartitraffico può separare più parti destinate ai veicoli: in autostrada, per esempio, ce n’è una per direzione."
18437:
  explanation: "«Strada» è tutta l’area pubblica dove si circola, anche in bicicletta. La pista resta fuori soltanto dalla carreggiata."
18438:
  explanation: "Non occorrono due direzioni per avere una strada: molte vie di città si percorrono in un solo verso."
18439:
  explanation: "Non serve una strada per ogni direzione, né uno spartitraffico: se ognuno tiene la propria destra, chi va e chi viene passano senza scontrarsi."
18440:
  explanation: "La strada è un’area a uso pubblico, non riservata ai motori: può usarla anche chi cammina, va a cavallo o guida un gregge."
  keyPhrase: "degli animali"
18441:
  explanation: "La strada è tutta l’area pubblica, bordi compresi. A finire alla striscia di margine, prima della banchina, è solo la carreggiata."
  keyPhrase: "non comprende"
18442:
  explanation: "La strada non è solo di auto e moto: la usano anche gli altri veicoli, i pedoni e gli animali."
  keyPhrase: "soli autoveicoli e motocicli"
18443:
  explanation: "Mancano i pedoni: anche loro circolano sulla strada, insieme a veicoli e animali."
  keyPhrase: "soli veicoli e animali"
18444:
  explanation: "La strada serve anche ai pedoni, quindi contiene il loro spazio. Il marciapiede resta fuori soltanto dalla carreggiata, dove scorrono i veicoli."
  keyPhrase: "non comprende"
18445:
  explanation: "Conta l’uso pubblico, non l’asfalto: una strada può essere sterrata. Le strisce pedonali, poi, la attraversano e non ne segnano i bordi."
  keyPhrase: "qualsiasi area asfaltata"
18446:
  explanation: "A 130 km/h non faresti in tempo a evitare chi ti taglia la strada. Per questo le altre vie passano sopra o sotto."
18447:
  explanation: "Sono le corsie di accelerazione e di decelerazione: permettono di cambiare velocità senza ostacolare chi viaggia forte."
18448:
  explanation: "Ad alta velocità uno scontro frontale sarebbe gravissimo: per questo tra le due direzioni non basta una striscia dipinta."
18449:
  explanation: "Da 150 cm³ una moto tiene il passo del traffico veloce. È la soglia dei quiz; oggi la legge ammette anche 120 cm³, se guida un maggiorenne."
  keyPhrase: "almeno 150 cm3"
18450:
  explanation: "Un trattore arriva al massimo a 40 km/h: sarebbe un ostacolo pericoloso per chi viaggia a 130."
18451:
  explanation: "I mezzi troppo lenti rischierebbero di essere travolti: restano fuori, per esempio, biciclette, ciclomotori e trattori agricoli."
18452:
  explanation: "Se frenassi sulla corsia di marcia rischieresti un tamponamento. Per questo prima ti sposti su una corsia a parte, poi rallenti."
18453:
  explanation: "La recinzione tiene fuori persone e animali, che ad alta velocità non riusciresti a evitare."
18454:
  explanation: "Oltre alle auto sono ammessi autobus, autocarri, camper e moto di cilindrata sufficiente."
  keyPhrase: "solo le autovetture"
18455:
  explanation: "Le moto più piccole sono escluse. Servono almeno 150 cm³; con la legge di oggi ne bastano 120 se guida un maggiorenne."
  keyPhrase: "tutti i tipi"
18456:
  explanation: "Le biciclette non possono entrare in autostrada, quindi lì non esistono piste per loro."
  keyPhrase: "piste ciclabili"
18457:
  explanation: "I ciclomotori sono troppo lenti per l’autostrada. Per i quiz le moto entrano da 150 cm³; oggi la legge le ammette da 120 cm³, se guida un maggiorenne."
  keyPhrase: "i ciclomotori"
18458:
  explanation: "Entrano anche veicoli di altre categorie, per esempio i motocicli da 150 cm³ in su."
  keyPhrase: "solo gli autoveicoli"
18459:
  explanation: "Ciclomotori e moto di piccola cilindrata sono troppo lenti per il traffico dell’autostrada, perciò sono esclusi."
  keyPhrase: "tutti i motocicli"
18460:
  explanation: "Tutte le sue corsie possono andare nella stessa direzione: succede, per esempio, in ognuna delle due metà di un’autostrada."
18461:
  explanation: "Una carreggiata può contenere più corsie, anche dirette in versi opposti. È la singola corsia ad avere una sola direzione."
18462:
  explanation: "Se c’è spazio per più file di veicoli, le strisce assegnano a ogni fila la sua fascia: la corsia."
18463:
  explanation: "La carreggiata non è tutta la strada, ma solo la parte dove scorre il traffico. Piste ciclabili e marciapiedi sono altre parti della strada."
  keyPhrase: "non comprende"
18464:
  explanation: "La carreggiata è lo spazio dei veicoli. Il marciapiede serve proprio a tenere i pedoni fuori da quello spazio."
18465:
  explanation: "Ogni parte della strada ha il suo compito: i pedoni stanno sul marciapiede, i veicoli nelle corsie, che insieme formano la carreggiata."
18466:
  explanation: "Il nome ricorda i carri, ma sulla carreggiata viaggiano veicoli di ogni tipo: auto, moto, camion, biciclette."
  keyPhrase: "soltanto"
18467:
  explanation: "Per guasti e malori ci sono la corsia di emergenza e le piazzole, che stanno fuori dalla carreggiata. Questa serve alla marcia."
  keyPhrase: "sosta di emergenza"
18468:
  explanation: "La carreggiata non è un parcheggio per i camion: è lo spazio dove tutti i veicoli si muovono."
  keyPhrase: "sosta degli autocarri"
18469:
  explanation: "Non è un segno lasciato nella neve. Nel Codice la parola indica la parte di strada su cui viaggiano i veicoli."
  keyPhrase: "traccia lasciata dalle ruote"
18470:
  explanation: "Le piazzole di sosta stanno a lato, oltre la banchina: appartengono alla strada ma non alla carreggiata."
  keyPhrase: "piazzole di sosta"
18471:
  explanation: "La carreggiata è lo spazio dove scorrono i veicoli. Le strisce la dividono in fasce, una per ogni fila: sono le corsie di marcia."
18472:
  explanation: "L’attraversamento è dipinto sopra le corsie, dove passano anche le auto. È la pista ciclabile a restare fuori."
  keyPhrase: "attraversamenti ciclabili"
18473:
  explanation: "Le strisce servono ai pedoni, ma sono dipinte sulle corsie e i veicoli ci passano sopra. A restare fuori è il marciapiede."
  keyPhrase: "attraversamenti pedonali"
18474:
  explanation: "È carreggiata ogni corsia dove i veicoli scorrono normalmente, anche per superare. Resta esclusa quella di emergenza."
18475:
  explanation: "La corsia di emergenza sta accanto alla carreggiata, ma ne è esclusa: non serve alla marcia normale."
  keyPhrase: "corsie di emergenza"
18476:
  explanation: "La carreggiata finisce alla striscia di margine. La banchina comincia subito dopo, quindi è fuori."
  keyPhrase: "le banchine"
18477:
  explanation: "Il marciapiede è lo spazio dei pedoni: appartiene alla strada, ma è esterno alla carreggiata."
  keyPhrase: "i marciapiedi"
18478:
  explanation: "Non pensare solo alle corsie speciali, come quella di emergenza. Anche la fascia di asfalto in cui viaggi ogni giorno è una corsia."
18479:
  explanation: "Le strisce mostrano a ogni fila il suo spazio: tratteggiate dove puoi cambiare corsia, continue dove non puoi."
18480:
  explanation: "Esistono corsie con un compito speciale: agli ingressi dell’autostrada ne trovi una per prendere velocità prima di inserirti."
18481:
  explanation: "Non tutte le corsie servono alla marcia: alle uscite dell’autostrada ne trovi una per rallentare senza ostacolare chi prosegue."
18482:
  explanation: "Così i mezzi lenti non bloccano gli altri: nelle autostrade a tre corsie, per esempio, i camion pesanti non usano quella di sinistra."
18483:
  explanation: "Sono le corsie con la striscia gialla: tengono i mezzi pubblici fuori dalle code."
18484:
  explanation: "Dove ci sono più corsie per direzione si viaggia a destra, e quelle a sinistra restano per superare i veicoli più lenti."
18485:
  explanation: "Anche un veicolo troppo lento crea pericolo. Un disco blu con un numero può quindi riservare una corsia a chi tiene almeno quella velocità."
  keyPhrase: "velocità minima"
18486:
  explanation: "La corsia è larga quanto un veicolo, più un margine di sicurezza: non c’è posto per viaggiare affiancati."
  keyPhrase: "una sola fila"
18487:
  explanation: "È la corsia di emergenza, a destra in autostrada: chi non può proseguire si ferma lì, fuori dal traffico veloce."
18488:
  explanation: "Prima di un incrocio, le frecce sull’asfalto possono separare chi gira: così la sua attesa non blocca chi va dritto."
18489:
  explanation: "È la corsia di decelerazione: frenando lì, non rischi di essere tamponato da chi prosegue."
18490:
  explanation: "La corsia è fatta per una fila di veicoli. Ai pedoni è destinato il marciapiede."
  keyPhrase: "transito dei pedoni"
18491:
  explanation: "In una corsia c’è posto per una sola fila, quindi per una sola direzione. A doppio senso può essere la carreggiata."
  keyPhrase: "a doppio senso"
18492:
  explanation: "«Corsia» non ha a che fare con le gare: è la fascia di strada in cui viaggia una fila di normali veicoli."
  keyPhrase: "vetture da corsa"
18493:
  explanation: "Per andare da un lato all’altro della strada i pedoni attraversano proprio le corsie, usando le strisce dove ci sono."
  keyPhrase: "mai"
18494:
  explanation: "La corsia è la parte più piccola, larga quanto una fila di veicoli. Più corsie formano una carreggiata, e non il contrario."
  keyPhrase: "due carreggiate"
18495:
  explanation: "La corsia non è un tipo di strada, ma solo una sua parte, larga abbastanza per una fila di veicoli."
  keyPhrase: "una strada"
18496:
  explanation: "Ogni corsia ospita una sola fila, anche in città: le due moto devono stare una dietro l’altra."
  keyPhrase: "affiancati"
18497:
  explanation: "Anche se sono stretti, due ciclomotori non possono viaggiare fianco a fianco nella stessa corsia. Devono mettersi in fila."
  keyPhrase: "affiancati"
18498:
  explanation: "Su questa corsia raggiungi l’andatura degli altri veicoli: così ti inserisci senza costringere nessuno a frenare."
18499:
  explanation: "Dalla rampa esci piano, mentre gli altri corrono. Questo tratto ti dà lo spazio per prendere velocità e scegliere il momento giusto."
18500:
  explanation: "«Accelerare» significa andare più forte: lo fai qui, per non entrare troppo lento in mezzo al traffico veloce."
18501:
  explanation: "Da un’area di servizio riparti piano, come da un casello: devi riprendere velocità prima di tornare nel traffico."
  keyPhrase: "area di servizio"
18502:
  explanation: "La corsia di accelerazione è corta e serve solo a entrare nel traffico: sorpassando taglieresti la strada a chi si sta inserendo."
  keyPhrase: "per il sorpasso"
18503:
  explanation: "Le piazzole sono semplici slarghi, senza corsia di accelerazione. La trovi invece all’uscita delle aree di servizio."
  keyPhrase: "piazzola di sosta"
18504:
  explanation: "Per lasciare la carreggiata devi rallentare, quindi usi la corsia di decelerazione."
  keyPhrase: "abbandonare la carreggiata"
18505:
  explanation: "Ti dà lo spazio per rallentare prima della rampa, senza avere dietro i veicoli che proseguono veloci."
18506:
  explanation: "Non esiste solo in autostrada: anche dove si viaggia a 110 km/h serve uno spazio a parte per frenare prima dell’uscita."
  keyPhrase: "strada extraurbana principale"
18507:
  explanation: "Tra distributori e parcheggi si va molto piano: devi perdere velocità prima, fuori dalle corsie di marcia."
18508:
  explanation: "Nella corsia di decelerazione arrivano veicoli ancora veloci, che tamponerebbero un’auto in sosta. Serve solo a rallentare prima dell’uscita."
  keyPhrase: "per la sosta"
18509:
  explanation: "Le piazzole di sosta non hanno una corsia di decelerazione. Questa porta alle uscite e alle aree di servizio."
  keyPhrase: "piazzola di sosta"
18510:
  explanation: "Con la corsia di decelerazione si esce. Per entrare si usa quella di accelerazione."
  keyPhrase: "entrare in autostrada"
18511:
  explanation: "I veicoli devono restare sulla carreggiata. La banchina è solo un margine di sicurezza, oltre la striscia laterale."
18512:
  explanation: "La carreggiata finisce alla striscia di margine, ma la strada è più larga: comprende anche la fascia libera accanto."
18513:
  explanation: "La linea di margine segna dove finisce lo spazio dei veicoli, non dove finisce la strada. La fascia subito dopo è la banchina."
18514:
  explanation: "Per i veicoli lenti in salita può esserci una corsia apposita. Sulla banchina, di regola, non viaggia nessun veicolo."
  keyPhrase: "riservata ai veicoli lenti"
18515:
  explanation: "Non esiste un permesso di 5 ore: sulla banchina la sosta è vietata, a meno che un segnale la consenta."
  keyPhrase: "è consentita"
18516:
  explanation: "Le corsie sono divise da strisce. La banchina sta di lato, oltre il margine della carreggiata."
  keyPhrase: "divide la carreggiata"
18517:
  explanation: "La banchina è esterna alla carreggiata e non è un parcheggio: puoi sostarci solo se lo dice un segnale."
  keyPhrase: "parte della carreggiata"
18518:
  explanation: "Conta che i pedoni siano separati dai veicoli: può bastare un gradino, ma anche una fila di paletti o una ringhiera."
  keyPhrase: "o delimitata in altro modo"
18519:
  explanation: "Chi cammina ha bisogno di uno spazio al riparo dal traffico. I veicoli ci salgono solo per eccezione, per esempio nei posti segnati."
18520:
  explanation: "Le strisce di parcheggio sono l’eccezione: vengono dipinte dove resta abbastanza spazio per i pedoni. Se mancano, la sosta è vietata."
  keyPhrase: "apposite strisce di parcheggio"
18521:
  explanation: "La strada comprende gli spazi di tutti, la carreggiata solo quello dei veicoli. Il marciapiede le sta accanto, per proteggere chi cammina."
18522:
  explanation: "Il marciapiede appartiene alla strada, ma sta fuori dalla carreggiata, che è lo spazio dei veicoli."
  keyPhrase: "della carreggiata"
18523:
  explanation: "Il marciapiede è dei pedoni. Le biciclette sono veicoli e vanno sulla pista ciclabile o sulla carreggiata."
  keyPhrase: "anche alle biciclette"
18524:
  explanation: "Rialzato o no, resta riservato ai pedoni. La sosta è ammessa solo dove sono segnati i posti."
  keyPhrase: "ai veicoli in sosta"
18525:
  explanation: "Anche un ciclomotore toglie spazio ai pedoni: può sostare sul marciapiede solo nei posti segnati."
  keyPhrase: "è consentita la sosta"
18526:
  explanation: "Su una strada larga il pedone può attraversare in due tempi: a metà aspetta sulla piattaforma, protetto dai veicoli."
  keyPhrase: "sosta dei pedoni"
18527:
  explanation: "Se il mezzo pubblico ferma lontano dal marciapiede, senza questa piattaforma i passeggeri scenderebbero in mezzo al traffico."
18528:
  explanation: "Una piattaforma in mezzo alla strada è un ostacolo: la luce gialla, sempre accesa, la rende visibile anche al buio."
  keyPhrase: "luce gialla fissa"
18529:
  explanation: "I sensi di marcia sono divisi dalle strisce o dallo spartitraffico. Il salvagente protegge i pedoni."
  keyPhrase: "dividere i sensi di marcia"
18530:
  explanation: "A incanalare i veicoli pensa l’isola di traffico. Il salvagente è un riparo per chi è a piedi."
  keyPhrase: "incanalare i veicoli"
18531:
  explanation: "Non è un soccorritore, ma una parte della strada: la piattaforma dove i pedoni aspettano al sicuro."
  keyPhrase: "una persona"
18532:
  explanation: "L’itinerario ciclopedonale è un percorso per bici e pedoni. Il salvagente è solo un piccolo riparo, vicino alle strisce o a una fermata."
  keyPhrase: "itinerario ciclopedonale"
18533:
  explanation: "«Carrabile» significa che ci passano i veicoli: è il varco, spesso con il marciapiede abbassato, davanti a un cancello o a un garage."
18534:
  explanation: "L’area «adibita alla sosta» è, per esempio, un garage o un cortile. Il passo carrabile è il varco che la collega alla strada."
18535:
  explanation: "Nessuno può vietare la sosta di propria iniziativa: nome dell’ente e numero dimostrano che l’accesso è stato davvero autorizzato."
18536:
  explanation: "Il nome significa «passaggio per i veicoli»: non indica un tipo di strada, ma l’ingresso di un garage o di un cortile."
18537:
  explanation: "Nella fermata resti al volante per poco tempo e puoi spostarti subito. È vietata la sosta, che bloccherebbe l’ingresso."
  keyPhrase: "la fermata"
18538:
  explanation: "Nel parcheggio scambiatore lasci l’auto per prendere un mezzo pubblico. Il passo carrabile è l’ingresso di un garage o di un cortile."
  keyPhrase: "parcheggio scambiatore"
18539:
  explanation: "«Carrabile» significa che ci passano i veicoli. Non è una strada per carri, ma l’accesso a un’area laterale."
  keyPhrase: "strada riservata ai carri"
18540:
  explanation: "Non è una strada per i camion: è il varco da cui un veicolo entra in una proprietà a lato della strada."
  keyPhrase: "strada riservata agli autocarri"
18541:
  explanation: "Il salvagente ripara i pedoni. Il passo carrabile serve ai veicoli, per entrare e uscire da garage e cortili."
  keyPhrase: "salvagente"
18542:
  explanation: "A farti girare intorno a una piazza è il segnale di rotatoria. Quello di passo carrabile indica un accesso da lasciare libero."
  keyPhrase: "circolazione rotatoria"
18543:
  explanation: "Un’auto parcheggiata bloccherebbe l’ingresso, perciò la sosta è vietata. È ammessa solo una breve fermata."
  keyPhrase: "la sosta"
18544:
  explanation: "Questi due limiti segnano il confine con le moto: chi li rispetta entrambi è un ciclomotore, chi ne supera uno è un motociclo."
18545:
  explanation: "La categoria dipende soprattutto da cilindrata e velocità. Anche un piccolo tre ruote con il cassone vi rientra, entro 50 cm³ e 45 km/h."
  keyPhrase: "o tre ruote"
18546:
  explanation: "Hanno due ruote e un motore anche i motocicli, che superano i 50 cm³ o i 45 km/h."
18547:
  explanation: "Oltre i 50 cm³ un due ruote cambia categoria: diventa un motociclo e richiede un’altra patente."
18548:
  explanation: "Anche in un mezzo piccolo freni, luci e gomme si consumano. Per questo i controlli hanno le stesse scadenze delle auto."
18549:
  explanation: "Esistono anche ciclomotori a tre ruote, per esempio quelli con un piccolo cassone per le merci."
  keyPhrase: "non hanno più di due"
18550:
  explanation: "Con un motore di aiuto fino a 0,25 kW, la bici a pedalata assistita resta una bicicletta (velocipede)."
  keyPhrase: "definite ciclomotori"
18551:
  explanation: "È il contrario: il ciclomotore arriva fino a 50 cm³. Oltre questa cilindrata, un due ruote è un motociclo."
  keyPhrase: "superiore a 50 cm3"
18552:
  explanation: "Il cambio può essere manuale o automatico. A definire un ciclomotore sono la cilindrata e la velocità massima."
  keyPhrase: "cambio manuale"
18553:
  explanation: "I 45 km/h sono un limite del veicolo, non della strada: il ciclomotore non può superarli nemmeno fuori città."
  keyPhrase: "60 km/h"
18554:
  explanation: "Freni, luci e gomme si consumano anche su un mezzo piccolo: il ciclomotore va revisionato dopo quattro anni, poi ogni due."
  keyPhrase: "non sono soggetti"
18555:
  explanation: "«Simmetriche» vuol dire una ruota al centro e due ai lati. È questo a distinguere il triciclo dalla moto con sidecar."
  keyPhrase: "simmetriche"
18556:
  explanation: "Entro 50 cm³ e 45 km/h un tre ruote è ancora un ciclomotore. Il triciclo è la categoria che viene dopo."
18557:
  explanation: "I 45 km/h sono il tetto dei ciclomotori, anche a tre ruote. Un tre ruote simmetrico costruito per andare più forte passa tra i tricicli."
18558:
  explanation: "I tricicli non hanno un calendario a parte: i controlli di sicurezza seguono le stesse scadenze di moto e auto."
18559:
  explanation: "La patente serve già per un ciclomotore. A maggior ragione serve per il triciclo, che è più potente e veloce."
  keyPhrase: "senza patente"
18560:
  explanation: "La moto con il sidecar ha tre ruote asimmetriche ed è un’altra categoria. Nel triciclo le ruote sono simmetriche."
  keyPhrase: "un sidecar"
18561:
  explanation: "Un tre ruote che resta entro 50 cm³ e 45 km/h è un ciclomotore. Il triciclo a motore supera questi limiti."
  keyPhrase: "inferiore a 50 cm3"
18562:
  explanation: "Un triciclo con freni o gomme consumati è pericoloso come ogni altro veicolo a motore: va revisionato dopo quattro anni, poi ogni due."
  keyPhrase: "non sono soggetti"
18563:
  explanation: "I quadricicli leggeri sono trattati come i ciclomotori, quindi per il motore a benzina hanno lo stesso limite di cilindrata."
18566:
  explanation: "«Quadri» significa quattro. Nei quiz sulle categorie la parola indica minicar e quad, che hanno un motore."
18567:
  explanation: "«Assimilati» significa trattati allo stesso modo. Sembrano piccole auto, ma arrivano solo a 45 km/h come i ciclomotori: per questo, per esempio, non entrano in autostrada."
  keyPhrase: "assimilati ai ciclomotori"
18568:
  explanation: "Anche i «non leggeri» sono mezzi piccoli, che proteggono meno di un’auto: perciò hanno un limite di potenza. Con più di 15 kW il veicolo cambia categoria."
  keyPhrase: "sempre"
18569:
  explanation: "Freni, luci e gomme si consumano anche su minicar e quad: vanno controllati a scadenze fisse, come sulle auto."
18570:
  explanation: "Nessun quadriciclo si guida senza patente. Per quelli non leggeri serve almeno la B1."
  keyPhrase: "senza patente"
18571:
  explanation: "A seguire le regole dei ciclomotori sono solo i quadricicli leggeri. Gli altri sono motoveicoli."
  keyPhrase: "non leggeri"
18573:
  explanation: "Freni e telaio del quadriciclo leggero sono approvati per 45 km/h: non puoi renderlo più veloce, nemmeno cambiando solo la marmitta."
  keyPhrase: "aumentare la velocità massima"
18574:
  explanation: "A 14 anni puoi guidare solo i quadricicli leggeri. Per gli altri servono 16 anni e la patente B1."
  keyPhrase: "quattordicesimo"
18575:
  explanation: "Con la carrozzeria aperta, come su un quad, il casco è obbligatorio. Puoi farne a meno se la carrozzeria è chiusa."
  keyPhrase: "senza casco"
18576:
  explanation: "Il motore deve restare come è stato approvato: aumentare la cilindrata è vietato, anche se la velocità non cambia."
  keyPhrase: "aumentare la cilindrata"
18577:
  explanation: "Il quadriciclo leggero è costruito e approvato per non superare i 45 km/h. Con un motore più veloce non sarebbe più sicuro né in regola."
  keyPhrase: "oltre i 45 km/h"
18578:
  explanation: "Anche su minicar e quad freni e gomme si consumano: la revisione è obbligatoria per tutti i quadricicli."
  keyPhrase: "non sono soggetti"
18579:
  explanation: "Un trattore deve potersi spostare da un campo all’altro. L’immatricolazione gli dà targa e documenti per usare la strada."
18580:
  explanation: "La categoria dipende dal lavoro svolto, non dalle ruote. I cingoli servono a non affondare nei terreni morbidi."
18581:
  explanation: "Anche portare il raccolto dal campo al magazzino è lavoro agricolo, e spesso per farlo occorre usare la strada."
18582:
  explanation: "«Semovente» è la macchina con un motore proprio, come il trattore. Ma sono macchine agricole anche i rimorchi che il trattore tira."
18583:
  explanation: "Sono macchine costruite per un lavoro preciso: una mietitrebbia, per esempio, ha bisogno di lame per tagliare il grano."
18584:
  explanation: "Nei cantieri ci sono mezzi che si muovono da soli («semoventi»), come le ruspe, e altri da rimorchiare, come i compressori."
18585:
  explanation: "Le macchine operatrici servono a costruire le strade e a tenerle percorribili: togliere la neve è uno di questi lavori."
18586:
  explanation: "Sono mezzi lenti: anche con gli pneumatici non possono superare i 40 km/h."
  keyPhrase: "superiore a 50 km/h"
18587:
  explanation: "Con i cingoli la velocità massima è di appena 15 km/h."
  keyPhrase: "superiore a 45 km/h"
18588:
  explanation: "I posti sono al massimo tre, compreso il conducente: possono salire solo altri due addetti al lavoro."
  keyPhrase: "quattro passeggeri"
18589:
  explanation: "La patente A è quella delle moto. Per le macchine operatrici serve la B, oppure la C1 se sono eccezionali."
  keyPhrase: "categoria A"
18590:
  explanation: "Su un trattore agricolo i posti sono al massimo tre in tutto: il conducente e due addetti al lavoro."
  keyPhrase: "quattro passeggeri"
18591:
  explanation: "In piedi si rischia di cadere, ed è vietato. Gli addetti viaggiano seduti nei posti previsti."
  keyPhrase: "persone in piedi"
18592:
  explanation: "Con le patenti da moto guidi solo le macchine agricole più piccole. Per le altre serve la B."
  keyPhrase: "tutte"
18593:
  explanation: "La B basta per le macchine operatrici normali. Per quelle eccezionali ci vuole almeno la C1."
  keyPhrase: "eccezionali"
18594:
  explanation: "La roulotte non ha motore, quindi va trainata. Dentro ha letti e cucina: «adibito ad alloggio» significa fatto per abitarci."
18595:
  explanation: "In marcia la roulotte oscilla e non ha posti con le cinture: chi restasse dentro non avrebbe protezione."
  keyPhrase: "solo con veicolo fermo"
18596:
  explanation: "La roulotte è un rimorchio: per circolare deve essere immatricolata e riconoscibile, anche se non ha il motore."
18597:
  explanation: "La roulotte non ha posti con le cinture e in marcia oscilla. Perciò si abita solo da ferma: in viaggio tutti stanno nel veicolo che traina."
  keyPhrase: "durante la circolazione"
18598:
  explanation: "Nei campi si usano i rimorchi agricoli. La roulotte è un rimorchio fatto per dormire e soggiornare."
  keyPhrase: "lavori agricoli"
18599:
  explanation: "Per barche e alianti esistono rimorchi appositi. Il caravan serve invece come alloggio."
  keyPhrase: "attrezzature turistiche e sportive"
18600:
  explanation: "Il camper unisce due funzioni: ha motore e sedili per viaggiare, letti e cucina per abitarci."
18601:
  explanation: "Lo spazio interno non conta: ogni persona deve avere un posto approvato, e i posti sono scritti sul documento del veicolo."
18602:
  explanation: "Nel camper letti e cucina sono montati in modo fisso. Un furgone con un materasso appoggiato dentro non è un’autocaravan."
  keyPhrase: "permanentemente"
18603:
  explanation: "Il camper è un autoveicolo: anche se lo usi solo in vacanza, freni, luci e gomme vanno controllati a scadenze fisse."
18604:
  explanation: "Il camper ha un motore proprio, quindi è un autoveicolo. Il rimorchio è il caravan, cioè la roulotte."
  keyPhrase: "rimorchi"
18605:
  explanation: "Per lavorare la terra ci sono le macchine agricole. Il camper trasporta e ospita persone."
  keyPhrase: "lavori agricoli"
18606:
  explanation: "A costruire e riparare le strade sono le macchine operatrici. Il camper è fatto per viaggiare e abitarci."
  keyPhrase: "opere stradali"
18607:
  explanation: "In una frenata chi è in piedi viene scagliato in avanti, anche in un tragitto breve. Nel camper in marcia stai seduto, con la cintura."
  keyPhrase: "viaggiare in piedi"
18608:
  explanation: "Cinque anni sono troppi: un camper fino a 3,5 tonnellate fa la prima revisione dopo quattro anni, poi ogni due."
  keyPhrase: "ogni cinque anni"
18609:
  explanation: "Un camion pesante è lento e rischia di essere tamponato. Le strisce gialle e rosse riflettono i fari e lo distinguono dai rimorchi, che hanno un pannello bordato di rosso."
18610:
  explanation: "Il pannello giallo con il bordo rosso avvisa chi segue che davanti c’è un rimorchio pesante: il sorpasso sarà più lungo."
18611:
  explanation: "Queste strisce rimandano la luce dei fari e disegnano la sagoma del mezzo: al buio capisci quanto è largo e lungo."
18613:
  explanation: "Lo riconosci dal colore arancione. I numeri dicono ai soccorritori il tipo di pericolo e la sostanza a bordo."
18614:
  explanation: "Il quadrato a strisce bianche e rosse si fissa in fondo al carico: mostra a chi segue dove finisce davvero l’ingombro."
18615:
  explanation: "Il rosso è riservato al retro. Sui fianchi si usano colori chiari, così al buio capisci da che lato vedi il veicolo."
  keyPhrase: "bianco o giallo"
18616:
  explanation: "Il rosso indica il retro di un veicolo, come per le luci. Il giallo è ammesso sia dietro sia sui fianchi."
  keyPhrase: "rosso o giallo"
18617:
  explanation: "Le strisce oblique gialle e rosse distinguono il camion pesante. Un rimorchio avrebbe invece un pannello giallo con il bordo rosso."
18618:
  explanation: "Il fondo giallo con il bordo rosso distingue i mezzi pesanti trainati. Un autocarro avrebbe invece le strisce oblique."
18619:
  explanation: "Le strisce sui lati servono a mostrare al buio la sagoma dei mezzi grandi: sono obbligatorie sopra le 3,5 tonnellate, non sotto."
  keyPhrase: "inferiore"
18620:
  explanation: "I pannelli gialli e rossi servono solo agli autocarri che superano le 3,5 tonnellate. Quelli più leggeri non li portano."
  keyPhrase: "inferiore o uguale"
18621:
  explanation: "I dischi sul retro di alcuni autobus mostrano la velocità massima, non la minima."
  keyPhrase: "velocità minima"
18622:
  explanation: "Le auto non portano dischi di velocità. Li hanno i mezzi con limiti propri, come camion pesanti e grandi autobus."
  keyPhrase: "autovetture"
18623:
  explanation: "Queste strisce sono obbligatorie sui mezzi per le merci oltre le 3,5 tonnellate, non sulle roulotte."
  keyPhrase: "caravan"
18624:
  explanation: "Gli autobus portano persone e non hanno questo obbligo. Riguarda i mezzi pesanti per le merci, che dietro hanno strisce rosse o gialle."
  keyPhrase: "autobus"
18625:
  explanation: "Il pannello a strisce oblique va sugli autocarri. Rimorchi e semirimorchi portano quello giallo con il bordo rosso."
  keyPhrase: "rimorchi o semirimorchi"
18626:
  explanation: "«Motociclo» è il nome ufficiale della moto. Con tre ruote simmetriche si parla di triciclo, con quattro di quadriciclo."
18627:
  explanation: "Fino a 50 cm³ e 45 km/h un due ruote è un ciclomotore. Il motociclo comincia dove finisce quella categoria."
18628:
  explanation: "Si somigliano, ma sono categorie distinte: il ciclomotore resta entro 50 cm³ e 45 km/h, il motociclo va oltre."
18629:
  explanation: "La categoria dipende da cilindrata e velocità, non dal cambio: anche uno scooter di 125 cm³ senza marce è un motociclo."
18630:
  explanation: "Freni, luci e gomme di una moto si consumano come quelli di un’auto, e i controlli seguono lo stesso calendario."
18631:
  explanation: "Il motociclo ha due ruote. Con tre ruote si parla, per esempio, di triciclo a motore o di ciclomotore."
  keyPhrase: "con tre ruote"
18632:
  explanation: "Le ruote di un motociclo sono proprio due. Ne hanno di più i tricicli e i quadricicli."
  keyPhrase: "più di due ruote"
18633:
  explanation: "Hanno due ruote anche biciclette e ciclomotori. È motociclo solo il mezzo a motore che supera i 50 cm³ o i 45 km/h."
  keyPhrase: "qualunque"
18634:
  explanation: "Non c’è una cilindrata massima: anche una moto da 600 o da 1000 cm³ è un motociclo."
  keyPhrase: "fino a 125 cm3"
18635:
  explanation: "Questi sono i limiti del ciclomotore. Il motociclo va oltre i 50 cm³ o i 45 km/h."
  keyPhrase: "fino a 50 cm3"
18636:
  explanation: "I quadricicli leggeri arrivano a 45 km/h e seguono le regole dei ciclomotori, non quelle delle moto."
  keyPhrase: "ai motocicli"
18637:
  explanation: "Auto, autobus e camion hanno tutti un motore e quattro o più ruote. Minicar e quad, più leggeri e meno potenti, formano una categoria a parte."
18638:
  explanation: "«Non meno di quattro» significa quattro o più, come in auto e camion. I quadricicli, piccoli e poco potenti, stanno con ciclomotori e motoveicoli."
18639:
  explanation: "Non confondere «autoveicolo» con «autovettura», che è solo l’automobile. Gli autoveicoli sono una famiglia più ampia: comprende anche camion, camper e mezzi per molti passeggeri."
18640:
  explanation: "L’autocarro, cioè il camion, ha un motore e almeno quattro ruote. Non confondere «autoveicolo» con «autovettura», che è solo l’automobile."
18641:
  explanation: "Le quattro ruote non bastano: minicar e quad hanno massa e potenza ridotte, perciò sono classificati con ciclomotori e motoveicoli."
  keyPhrase: "non sono"
18642:
  explanation: "I quadricicli sono proprio l’eccezione: hanno motore e quattro ruote, ma formano una categoria a parte."
  keyPhrase: "compresi i quadricicli"
18643:
  explanation: "Due ruote non bastano: ne servono almeno quattro, insieme al motore."
  keyPhrase: "almeno due ruote"
18644:
  explanation: "Il motore è indispensabile. Un rimorchio, per esempio, può avere quattro ruote ma non è un autoveicolo."
  keyPhrase: "compresi quelli senza motore"
18645:
  explanation: "Il triciclo ha solo tre ruote ed è un motoveicolo. Gli autoveicoli ne hanno almeno quattro."
  keyPhrase: "triciclo"
18646:
  explanation: "Hanno un motore anche moto e ciclomotori, che sono altre categorie. Un autoveicolo ha almeno quattro ruote."
  keyPhrase: "qualunque"
18647:
  explanation: "Non conta che cosa trasporta, ma che abbia il motore e almeno quattro ruote. Un rimorchio porta merci, eppure non è un autoveicolo."
  keyPhrase: "qualunque"
18648:
  explanation: "«Autovettura» è il nome ufficiale dell’automobile. Comprende anche i modelli grandi, con otto passeggeri più chi guida; oltre, si parla di autobus."
  keyPhrase: "massimo nove persone"
18649:
  explanation: "Le due parole non indicano categorie separate: «autoveicoli» è il nome della famiglia, che riunisce le automobili, gli autobus, i camion e i camper."
18650:
  explanation: "Da dieci posti in su il veicolo cambia categoria: diventa un autobus e richiede un’altra patente."
18651:
  explanation: "Portano entrambi persone, ma li distingue il numero dei posti: l’autovettura arriva a nove, l’autobus ne ha di più."
18652:
  explanation: "La categoria dipende dall’uso e dal numero dei posti. Il tipo di motore non conta."
18653:
  explanation: "Con l’uso freni, sterzo e gomme si consumano. Per questo l’auto va controllata: di regola la prima volta dopo quattro anni, poi ogni due."
18654:
  explanation: "La trazione può essere anteriore, posteriore o integrale. Un’autovettura si riconosce perché porta persone e ha al massimo nove posti."
  keyPhrase: "trazione posteriore"
18655:
  explanation: "Con un gancio approvato, un’auto può tirare un carrello o un rimorchio, entro i limiti di massa previsti."
  keyPhrase: "non possono"
18656:
  explanation: "La posizione del motore non conta: lo hanno davanti anche molti camion. Conta che il veicolo porti persone, fino a nove."
  keyPhrase: "motore anteriore"
18657:
  explanation: "Il massimo è nove posti, compreso chi guida. Con dieci è già un autobus."
  keyPhrase: "dieci posti"
18658:
  explanation: "Il furgone blindato portavalori è un veicolo attrezzato per un compito speciale. L’autovettura trasporta persone."
  keyPhrase: "trasporto di valori"
18659:
  explanation: "Sono due tipi diversi di autoveicolo: l’autocarro porta cose, l’autovettura persone."
  keyPhrase: "autovettura"
18660:
  explanation: "Cinque posti sono i più comuni, ma un’auto può averne fino a nove, conducente compreso."
  keyPhrase: "cinque posti"
18661:
  explanation: "La prima revisione si fa dopo quattro anni e le successive ogni due, non ogni cinque."
  keyPhrase: "ogni cinque anni"
18662:
  explanation: "«Rimorchiare» significa tirare: questi veicoli si muovono solo agganciati a una motrice, come la roulotte dietro l’auto."
18663:
  explanation: "«Leggero» è una categoria ufficiale, anche se 750 kg sembrano tanti: la cifra comprende sia il rimorchio vuoto sia tutto il carico che può portare."
  keyPhrase: "750 kg"
18664:
  explanation: "L’autosnodato è l’autobus lungo che si piega al centro. Le sue due parti formano un solo veicolo, con un motore proprio."
18665:
  explanation: "L’autocaravan è il camper e ha un motore proprio. A essere trainato è il caravan, cioè la roulotte."
18666:
  explanation: "La roulotte non ha motore e viene trainata, quindi è proprio un rimorchio. Non confonderla con il camper."
  keyPhrase: "non è"
18667:
  explanation: "La soglia dei rimorchi leggeri è 750 kg a pieno carico, non 500."
  keyPhrase: "500 kg"
18668:
  explanation: "I semirimorchi hanno i freni. Si chiamano così perché appoggiano una parte del peso sulla motrice."
  keyPhrase: "privi di impianto frenante"
18669:
  explanation: "Il silenziatore riduce il rumore dello scarico del motore. Un rimorchio non ha motore, quindi non ne ha bisogno."
  keyPhrase: "silenziatore"
18670:
  explanation: "Se resti fermo in mezzo all’incrocio, blocchi anche chi arriva dalle altre strade e la coda diventa un ingorgo."
18671:
  explanation: "Treni e tram non possono sterzare e frenano in molto spazio. Se resti in coda sui binari, non hai modo di scappare."
18672:
  explanation: "Un veicolo fermo sulle strisce costringe pedoni e ciclisti a infilarsi tra le auto, dove gli altri li vedono male."
18673:
  explanation: "Fermarti davanti a uno sbocco non ti fa guadagnare tempo e blocca chi deve entrare o uscire."
18674:
  explanation: "Un veicolo fermo in mezzo blocca le altre strade anche dove il semaforo non c’è: devi lasciare liberi tutti gli incroci."
  keyPhrase: "solo"
18675:
  explanation: "Su un cavalcavia puoi restare in coda, perché nessuno deve attraversare. Da tenere liberi sono incroci, strisce e binari."
  keyPhrase: "cavalcavia"
18676:
  explanation: "La coda può continuare anche in galleria: lì non blocchi chi arriva da altre direzioni, come faresti a un incrocio."
  keyPhrase: "gallerie"
18677:
  explanation: "In coda non hai l’obbligo di lasciare un vuoto davanti a ogni casa. Devi farlo agli incroci, sugli attraversamenti e sui binari."
  keyPhrase: "ingressi delle abitazioni private"
18678:
  explanation: "In un sottovia puoi aspettare in fila: è un arresto dovuto al traffico e non tagli la strada a nessuno."
  keyPhrase: "sottovia"
18679:
  explanation: "Un rallentamento comincia molti veicoli più avanti. Se lo vedi subito, freni con calma invece che all’ultimo momento."
18680:
  explanation: "Un piccolo varco permette agli altri di entrare o di svoltare. Senza, la coda si allarga anche alle vie vicine."
18681:
  explanation: "In fila le frenate sono frequenti e improvvise: senza spazio davanti rischi un tamponamento a catena."
18682:
  explanation: "Da troppo vicino vedi poco della strada e, se chi è davanti frena, non hai il tempo di reagire."
18683:
  explanation: "Le quattro frecce servono per un pericolo, come un rallentamento improvviso o un guasto. Non vanno tenute accese per tutta la marcia in fila."
  keyPhrase: "sempre accese"
18684:
  explanation: "Anche a passo d’uomo basta un attimo di distrazione per tamponare o urtare un pedone. Resta sempre attento."
  keyPhrase: "è consentito distrarsi"
18685:
  explanation: "Anche in fila tieni la destra. Spostandoti a sinistra ti avvicini al traffico opposto e inviti gli altri a passarti dal lato sbagliato."
  keyPhrase: "a sinistra"
18686:
  explanation: "Al centro rischi di urtare chi arriva di fronte. Per vedere meglio, resta a destra e aumenta la distanza."
  keyPhrase: "al centro della carreggiata"
18687:
  explanation: "Nella polvere non vedi se la strada è libera, quindi il sorpasso è vietato. Rallenta e resta più lontano."
  keyPhrase: "sorpassarlo subito"
18688:
  explanation: "In città gli incroci sono vicini e regolati in modi diversi: uno ha il semaforo, il successivo lo STOP, un altro nessun segnale."
18689:
  explanation: "In città ci sono parcheggi, negozi, fermate e molte traverse: chi ti precede ha continui motivi per rallentare o fare manovra."
18690:
  explanation: "Tra case, scuole e negozi molta gente si sposta a piedi o in bici, e usa gli stessi spazi delle auto."
18691:
  explanation: "Più persone dividono lo stesso spazio, più è facile che qualcuno sbagli. Calma e attenzione ti danno il tempo di rimediare."
18692:
  explanation: "Vetrine, insegne e passanti attirano lo sguardo proprio dove un pedone può scendere in strada da un momento all’altro."
18693:
  explanation: "Sugli incroci, regolati o no, la sosta è vietata. In città devi lasciare liberi anche i 5 metri vicini, salvo segnali diversi."
  keyPhrase: "è possibile sostare"
18694:
  explanation: "Essere in città non basta. Servono almeno due corsie per direzione e condizioni precise, come il traffico intenso."
  keyPhrase: "sempre"
18695:
  explanation: "Sei tu a dover dare la precedenza ai pedoni sulle strisce, e a fermarti quando attraversa una persona con disabilità."
  keyPhrase: "devono sempre dare la precedenza"
18696:
  explanation: "«Imbrattare» significa sporcare. Un segnale illeggibile o fuori posto inganna chi guida e può causare un incidente."
18697:
  explanation: "Se togli un cartello, il pericolo resta ma nessuno viene più avvisato. Sui segnali decide solo chi gestisce la strada."
18698:
  explanation: "Chi guida si fida dei cartelli: con uno STOP fuori posto, per esempio, può entrare in un incrocio senza fermarsi."
18699:
  explanation: "Anche un divieto o uno STOP fuori posto può causare un incidente: per questo non si sposta nessun segnale."
  keyPhrase: "consentito spostare"
18700:
  explanation: "Un segnale fuori posto inganna chi guida, anche se hai avvisato la polizia. Può spostarlo solo chi gestisce la strada o ne ha l’incarico."
  keyPhrase: "consentito spostare"
18701:
  explanation: "Anche coni e barriere sono segnaletica: proteggono un cantiere o un punto pericoloso e devi lasciarli dove sono."
  keyPhrase: "consentito spostare"
18702:
  explanation: "Chi gareggia pensa a vincere e mette in pericolo persone che non c’entrano. Le corse richiedono un’autorizzazione e un percorso protetto."
18703:
  explanation: "Una corsa abusiva mette a rischio la vita degli altri, perciò è un reato: non basta una multa, è previsto il carcere."
  keyPhrase: "reclusione"
18704:
  explanation: "Sfidarsi con veicoli a motore è un reato anche senza una gara organizzata. «Reclusione» significa carcere."
  keyPhrase: "reclusione"
18705:
  explanation: "Le scommesse alimentano le corse abusive. Per questo è un reato anche puntare denaro, senza essere al volante."
  keyPhrase: "chi scommette"
18706:
  explanation: "Una gara richiede un percorso controllato e misure per proteggere gli altri: per questo serve sempre un’autorizzazione."
  keyPhrase: "senza autorizzazione"
18707:
  explanation: "Anche di notte sulla strada passano persone che una corsa metterebbe in pericolo. Senza autorizzazione le gare sono vietate a ogni ora."
  keyPhrase: "anche se non autorizzate"
18708:
  explanation: "Bastano due auto che si sfidano per fare una gara abusiva, punita con il carcere."
  keyPhrase: "anche se non autorizzate"
18709:
  explanation: "Una corsa tra moto è pericolosa quanto una tra auto: senza autorizzazione sono vietate entrambe."
  keyPhrase: "anche se non autorizzate"
18710:
  explanation: "Dal veicolo non si getta nulla. Un mozzicone, in più, può colpire chi ti segue o accendere un incendio."
18711:
  explanation: "Chi va in bici o in moto non ha un abitacolo: se viene colpito dalla brace può perdere l’equilibrio e cadere."
18712:
  explanation: "La brace resta calda a lungo: su erba o foglie secche basta un po’ di vento per far partire le fiamme."
18713:
  explanation: "Fango e detriti rendono l’asfalto scivoloso: chi passa dopo di te può sbandare, soprattutto su due ruote."
18714:
  explanation: "Sull’olio le gomme perdono aderenza e la macchia si vede poco. Chi crea il pericolo deve anche segnalarlo e rimediare."
18715:
  explanation: "Una lunga scia scivolosa non si pulisce da soli: serve chi può deviare il traffico e mettere in sicurezza l’asfalto."
18716:
  explanation: "Chiuso in una gabbia, l’animale non può farti perdere l’equilibrio. Il limite di 50 centimetri è lo stesso degli oggetti trasportati su due ruote."
  keyPhrase: "può circolare"
18717:
  explanation: "Nell’acqua le gomme possono perdere aderenza, e gli schizzi bagnano i pedoni o tolgono la visuale agli altri."
18718:
  explanation: "Portare fango sull’asfalto è vietato, perché lo rende scivoloso. «Sanzione amministrativa» è il nome ufficiale della multa."
18719:
  explanation: "Il fango resta nelle scanalature delle gomme e si stacca sull’asfalto, dove può far scivolare gli altri."
18720:
  explanation: "Sei responsabile di ciò che il tuo veicolo perde: la terra sull’asfalto riduce l’aderenza di chi passa dopo."
18721:
  explanation: "I cartelli temporanei valgono come quelli fissi: non puoi spostarli per farti posto."
  keyPhrase: "consentito spostare"
18722:
  explanation: "Anche un pezzo di carta sporca la strada e può finire in faccia a un motociclista. Dal veicolo non si getta niente."
  keyPhrase: "consentito lanciare"
18723:
  explanation: "Anche la banchina è strada: buttarci oggetti è vietato, come sulla carreggiata."
  keyPhrase: "può lanciare oggetti"
18724:
  explanation: "Sul brecciolino, cioè la ghiaia fine, le ruote slittano e lanciano sassi. Devi rallentare."
  keyPhrase: "velocità sostenuta"
18725:
  explanation: "Fare lo slalom nella coda è vietato e pericoloso. Resta nella tua corsia e procedi senza scatti."
  keyPhrase: "cambiando ripetutamente corsia"
18726:
  explanation: "Le norme non possono prevedere ogni situazione. La calma evita che l’errore di qualcuno diventi un litigio o un incidente."
18727:
  explanation: "L’altro conducente può non vederti o non notare il segnale. Avere ragione non ti protegge dall’urto."
  keyPhrase: "sempre"
18728:
  explanation: "«Tutelare» significa proteggere. Un tuo errore può ferire te, i passeggeri e chi ti sta intorno."
18729:
  explanation: "Gli agenti lavorano per la sicurezza di tutti: se qualcuno ignora le loro indicazioni, il traffico diventa imprevedibile."
18730:
  explanation: "Se intuisci che un pedone sta per attraversare o un’auto per svoltare, guadagni secondi preziosi per frenare."
18731:
  explanation: "Innervosirsi non accorcia la coda: porta a scatti e sorpassi azzardati, che possono causare un incidente."
18732:
  explanation: "Chiunque può distrarsi o sbagliare, per esempio svoltando senza freccia. Ti serve sempre un margine per rimediare."
18733:
  explanation: "Evitare l’incidente conta più del tuo diritto: se l’altro non rallenta e tu insisti, l’urto è quasi certo."
  keyPhrase: "non può pretendere"
18734:
  explanation: "La precedenza stabilisce chi passa prima, ma non garantisce che gli altri si fermino davvero."
18735:
  explanation: "La precedenza dipende dalle regole e dai segnali. Un camion non ha più diritti di una piccola auto."
  keyPhrase: "di grandi dimensioni"
18736:
  explanation: "La precedenza funziona solo se tutti seguono lo stesso ordine. Chi scatta per passare prima sorprende gli altri e rischia uno scontro."
  keyPhrase: "può approfittare"
18737:
  explanation: "Chi si innervosisce dietro a un camion può tentare un sorpasso azzardato. Anche con un mezzo pesante devi quindi evitare di ostacolare gli altri."
  keyPhrase: "può tenere"
18738:
  explanation: "Gli agenti vanno rispettati anche senza divisa, quando si fanno riconoscere, per esempio con la paletta."
  keyPhrase: "solo se sono in divisa"
18739:
  explanation: "La massima prudenza è obbligatoria a ogni incrocio. Anche se tocca a te, un altro potrebbe non fermarsi."
  keyPhrase: "può fare a meno"
18740:
  explanation: "Gesti e colpi di clacson mettono ansia e creano pericolo. Tieni la distanza e aspetta di poter sorpassare in sicurezza."
  keyPhrase: "segni di impazienza"
18741:
  explanation: "Questi utenti non hanno carrozzeria, cinture né airbag: ricevono l’urto sul corpo e poi cadono sull’asfalto."
  keyPhrase: "anche a bassa velocità"
18742:
  explanation: "Bici e moto sono strette e ti affiancano in pochi istanti: se guardi di rado, puoi non accorgerti del loro arrivo."
18743:
  explanation: "Bici e moto passano vicino alle auto parcheggiate. Una portiera che si apre di colpo è un ostacolo impossibile da evitare."
18744:
  explanation: "I montanti sono i sostegni del tetto, tra un vetro e l’altro. Non sono trasparenti, quindi coprono una parte della strada."
18745:
  explanation: "Una bici o una moto è così stretta che può restare tutta nascosta dietro un sostegno del tetto."
18746:
  explanation: "Anche un urto lento può ferire in modo grave, soprattutto chi guida una bici o una moto."
  keyPhrase: "non crea problemi"
18747:
  explanation: "Devi guardare sempre prima di scendere: una portiera aperta all’improvviso può far cadere un ciclista."
  keyPhrase: "non deve controllare"
18748:
  explanation: "Negli specchietti devi cercare tutti i veicoli, soprattutto bici e moto, che sono le più difficili da vedere."
  keyPhrase: "solo"
18749:
  explanation: "Anche in moto devi aspettare in fila. Passare a zigzag tra i veicoli fermi è vietato e pericoloso."
  keyPhrase: "fare lo slalom"
18750:
  explanation: "Una moto può sostare sul marciapiede solo se ci sono posti segnati. Altrimenti lo spazio è dei pedoni."
  keyPhrase: "non vi sono appositi spazi"
18751:
  explanation: "Il marciapiede non è una scorciatoia: resta riservato ai pedoni anche quando il traffico è fermo."
  keyPhrase: "circolare sul marciapiede"
18752:
  explanation: "Chi ha una disabilità può muoversi più lentamente, oppure non vedere o non sentire il tuo veicolo."
18753:
  explanation: "Con l’età calano vista, udito e riflessi: un anziano può accorgersi tardi di te e non riuscire a scansarsi."
18754:
  explanation: "I bambini agiscono d’impulso e valutano male velocità e distanze. Essendo bassi, sono anche più difficili da vedere."
18755:
  explanation: "Chi esita può essere inesperto o cercare la strada: potrebbe frenare o svoltare senza avvisare."
18756:
  explanation: "Chi guida con comandi speciali può aver bisogno di più tempo per una manovra e di più spazio per scendere."
  keyPhrase: "veicoli adattati"
18757:
  explanation: "Un ciclista può sbandare all’improvviso, e chi cammina a fatica non riesce a scansarsi. Nessuno dei due ha protezioni."
18758:
  explanation: "Una patente presa all’estero non rende un conducente più fragile o pericoloso. Basta la normale prudenza."
  keyPhrase: "Stato estero"
18759:
  explanation: "Il tipo di motore non conta: chi guida un’auto elettrica è un conducente come gli altri."
  keyPhrase: "autoveicoli elettrici"
18760:
  explanation: "I tassisti non sono utenti deboli. L’attenzione in più va a bambini, anziani, ciclisti e persone con disabilità."
  keyPhrase: "conducenti di taxi"
18761:
  explanation: "Guidare un triciclo a motore non è un segno di difficoltà. Usa la stessa prudenza che hai con gli altri veicoli."
  keyPhrase: "tricicli a motore"
18762:
  explanation: "La prudenza in più serve con entrambi: il bastone bianco indica una persona cieca, quello bianco e rosso una persona sordocieca."
  keyPhrase: "ma non di quelli"
18763:
  explanation: "Chi cammina a fatica è concentrato su dove mette i piedi, e può non vedere o non sentire che arrivi."
18764:
  explanation: "Stanchezza o paura possono bloccare un anziano a metà percorso: non contare sul fatto che continui a camminare."
18765:
  explanation: "Con l’età girare la testa è più faticoso e l’attenzione cala. Non dare per scontato di essere stato visto."
18766:
  explanation: "Con gli anni riflessi e movimenti di solito rallentano: un anziano può non riuscire a scansarsi, quindi tocca a te evitare l’urto."
18767:
  explanation: "Il pedone non sa se ti fermerai: per lo spavento può arretrare di scatto o cadere. La distanza lo rassicura."
18768:
  explanation: "Per attraversare in sicurezza bisogna vedere e sentire i veicoli. Chi li nota tardi ha meno tempo per mettersi al riparo."
18769:
  explanation: "Con la vista più debole un’auto può sembrare lenta o lontana: l’anziano parte quando il tempo non basta più."
18770:
  explanation: "Con gli anni i riflessi rallentano. Un anziano può accorgersi tardi di te e reagire in ritardo."
  keyPhrase: "riflessi più rapidi"
18771:
  explanation: "Di solito gli anziani camminano piano e possono dimenticare di guardare. Dai loro tutto il tempo che serve."
  keyPhrase: "rapidamente e con prudenza"
18772:
  explanation: "Con l’età il campo visivo si restringe. L’esperienza non basta a far notare in tempo un pericolo."
  keyPhrase: "campo visivo maggiore"
18773:
  explanation: "Luci e clacson spaventano e possono far cadere una persona anziana. Fermati e aspetta senza mettere fretta."
  keyPhrase: "lampeggiare e suonare il clacson"
18774:
  explanation: "Un anziano fatica a scansare un veicolo, da qualunque lato sia partito. Devi lasciarlo passare anche se arriva da destra."
  keyPhrase: "solo"
18775:
  explanation: "Una persona cieca non vede né le strisce né te. Devi fermarti già quando «si accinge», cioè sta per attraversare."
  keyPhrase: "fuori dalle strisce pedonali"
18776:
  explanation: "Chi non vede non può trovare facilmente le strisce né schivare un veicolo: la sua sicurezza dipende da te."
18777:
  explanation: "Il bastone bianco basta da solo a farti capire che la persona non vede. Il cane guida non è necessario."
  keyPhrase: "anche se non è accompagnato"
18778:
  explanation: "Il bastone bianco e rosso indica chi non vede e non sente: non può accorgersi di te nemmeno se suoni."
18779:
  explanation: "Tutti e due i bastoni indicano una persona che non ti vede arrivare. Per questo è protetta in ogni punto della strada."
18780:
  explanation: "Una persona cieca si orienta con l’udito: il rumore di una frenata improvvisa può farle perdere la direzione."
18781:
  explanation: "Accelerare mette in pericolo chi non può vederti. Devi fermarti, che ci sia il cane guida oppure no."
  keyPhrase: "deve accelerare"
18782:
  explanation: "Una persona cieca non ti vede arrivare e non può evitarti. Per questo tocca a te fermarti, anche lontano dalle strisce."
  keyPhrase: "deve passare per primo"
18783:
  explanation: "Chi non vede può non sapere dove sono le strisce. Perciò la distanza non conta: davanti al bastone bianco ti fermi sempre."
  keyPhrase: "solo se"
18784:
  explanation: "Devi fermarti anche se ha il bastone tutto bianco o il cane guida. Quello bianco e rosso distingue le persone sordocieche."
  keyPhrase: "solo se"
18785:
  explanation: "Chi non vede può camminare piano, esitare o cambiare direzione. Aspetta che abbia finito di attraversare."
  keyPhrase: "rapidamente e senza incertezza"
18786:
  explanation: "Il clacson spaventa e confonde una persona cieca, che si orienta con l’udito. Fermati e attendi in silenzio."
  keyPhrase: "suonare il clacson"
18787:
  explanation: "Vedendo arrivare un veicolo, una persona può spaventarsi e cambiare idea. Se passi subito dietro di lei, rischi di investirla."
18788:
  explanation: "Con l’età il passo si accorcia e l’equilibrio peggiora: le strisce restano occupate più a lungo di quanto pensi."
18789:
  explanation: "I bambini non sanno ancora valutare i rischi del traffico: seguono d’impulso un pallone o un amico."
18790:
  explanation: "A un bambino basta un gioco caduto o una voce che lo chiama per voltarsi di colpo. Aspetta che arrivi sul marciapiede."
18791:
  explanation: "Una persona può inciampare, esitare o raccogliere qualcosa. Non regolare la velocità pensando che al tuo arrivo sarà già passata."
18792:
  explanation: "Un bambino è più basso di un’auto: resta nascosto fino a quando è già davanti a te."
18793:
  explanation: "Un veicolo in sosta fa da schermo: tu non vedi chi sta per attraversare, e quella persona non vede te."
18794:
  explanation: "I bambini non valutano bene il pericolo. Aspettati che corrano, si fermino o tornino indietro senza motivo."
  keyPhrase: "comportamento corretto"
18795:
  explanation: "Il pedone non deve fare alcun gesto: sulle strisce ha già la precedenza."
  keyPhrase: "devono fare un cenno"
18796:
  explanation: "Il bastone bianco non è un segno di esperienza. Indica una persona cieca, davanti alla quale devi fermarti."
  keyPhrase: "ha più esperienza"
18797:
  explanation: "Rallentare non basta: devi fermarti sia per il bastone bianco sia per quello bianco e rosso."
  keyPhrase: "deve solo rallentare"
18798:
  explanation: "Sulle strisce la precedenza è del pedone. Se acceleri e lui allunga il passo, non hai più lo spazio per fermarti."
  keyPhrase: "deve accelerare"
18799:
  explanation: "Chi si blocca sulle strisce può essere solo incerto o spaventato. Ha ancora la precedenza e può ripartire in ogni momento."
  keyPhrase: "ha rinunciato"
18800:
  explanation: "Nessuna regola impone ai pedoni di attraversare fianco a fianco. Possono passare uno dopo l’altro, e tu devi aspettarli."
  keyPhrase: "affiancati"
18801:
  explanation: "Un bambino può credere che con il giallo tutte le auto si fermino subito, e partire prima del proprio verde."
18802:
  explanation: "I bambini si stancano presto di aspettare e pensano che basti correre: non sanno valutare la velocità dei veicoli."
18803:
  explanation: "Mentre aspettano, i bambini giocano e dimenticano il traffico. Sul bordo del marciapiede basta poco per perdere l’equilibrio."
18804:
  explanation: "Un bambino distratto o impaziente non bada al semaforo: il tuo verde non garantisce che la strada resti libera."
18805:
  explanation: "Chi è partito con il proprio verde può essere ancora sulle strisce: ha il diritto di arrivare al marciapiede."
  keyPhrase: "deve attendere"
18806:
  explanation: "I bambini possono attraversare anche da soli. Non pensare che restino fermi perché non c’è un adulto."
  keyPhrase: "solo se accompagnati"
18807:
  explanation: "A dare il via libera è il verde del semaforo pedonale, non un gesto di chi guida."
  keyPhrase: "un gesto di consenso"
18808:
  explanation: "Con i bambini non hai certezze: possono partire di corsa anche con il rosso. Tieniti pronto a frenare."
  keyPhrase: "si può essere certi"
18809:
  explanation: "Il giallo lampeggiante non ferma i pedoni. Un bambino può attraversare in qualsiasi momento, quindi rallenta."
  keyPhrase: "si può essere certi"
18810:
  explanation: "L’autobus è grande e copre la vista: un bambino che gli passa davanti ti appare solo all’ultimo momento."
18811:
  explanation: "Un bambino che ha paura di perdere lo scuolabus guarda solo il bus, non i veicoli in arrivo."
18812:
  explanation: "Se hai già il piede pronto sul freno reagisci prima: pochi metri in meno possono evitare un investimento."
18813:
  explanation: "In gruppo i bambini giocano, si rincorrono e dimenticano il traffico: non puoi contare sul loro rispetto delle regole."
18814:
  explanation: "Appena scesi, i bambini pensano agli amici o al genitore che li aspetta, spesso dall’altra parte della strada."
18815:
  explanation: "Quando il bus è alla fermata, intorno ci sono bambini che salgono o scendono, e la sua sagoma te li nasconde."
18816:
  explanation: "La sicurezza dei bambini viene prima del traffico: vicino alla fermata devi rallentare."
  keyPhrase: "non si deve rallentare"
18817:
  explanation: "Un bambino che attraversa può non averti visto e non saprebbe evitarti: sei tu a doverti fermare."
  keyPhrase: "passare per primi"
18818:
  explanation: "Sulle strisce la precedenza è dei bambini, e il clacson potrebbe spaventarli. Fermati e aspetta."
  keyPhrase: "occorre suonare"
18819:
  explanation: "Rallenta anche se non vedi nessuno attraversare: un bambino può sbucare all’improvviso."
  keyPhrase: "solo se"
18820:
  explanation: "Dopo la fermata lo scuolabus di solito riparte in avanti. Il vero pericolo sono i bambini che gli stanno intorno."
  keyPhrase: "farà sicuramente retromarcia"
18821:
  explanation: "Le porte aperte non ti obbligano a restare fermo. Puoi proseguire, ma piano e pronto a frenare."
  keyPhrase: "non si può proseguire"
18822:
  explanation: "Proprio quando lo scuolabus è fermo i bambini salgono, scendono e attraversano: è il momento di rallentare di più."
  keyPhrase: "non è necessario rallentare"
18823:
  explanation: "Chi corre verso un taxi spesso non bada al traffico. Anche se il pedone sbaglia, tu devi evitare di investirlo."
18824:
  explanation: "I clienti aprono le portiere e spostano i bagagli anche dal lato della strada, a poca distanza dai veicoli."
18825:
  explanation: "Quei posti servono a un servizio pubblico: devono restare liberi perché i taxi possano aspettare lì i clienti."
18826:
  explanation: "Chi ha fretta di prendere un taxi guarda l’auto libera e può dimenticare di controllare la strada."
18827:
  explanation: "Il taxi che lascia il posteggio si immette nel traffico, quindi è lui a dover dare la precedenza a te."
  keyPhrase: "deve dare la precedenza"
18828:
  explanation: "Chi lascia un posteggio entra nel traffico e deve far passare i veicoli già in marcia. Vale anche per il taxi, da qualunque lato parta."
  keyPhrase: "deve dare la precedenza"
18829:
  explanation: "I taxi lavorano anche di notte e devono trovare liberi i loro posti. Perciò gli altri veicoli non possono sostarvi nemmeno in quelle ore."
  keyPhrase: "può sostare"
18830:
  explanation: "Un pedone può fare un passo di lato e una bici può sbandare: lo spazio evita che un piccolo scarto diventi un urto."
18831:
  explanation: "Da troppo vicino bastano lo specchietto o lo spostamento d’aria per far cadere una persona. Meglio aspettare un tratto più largo."
18832:
  explanation: "Chi ti dà le spalle può non sentirti arrivare. Fuori città un breve colpo di clacson è ammesso, ed evita spostamenti improvvisi."
  keyPhrase: "suonare il clacson"
18833:
  explanation: "Ciclisti e pedoni possono spostarsi all’improvviso e non hanno protezioni: anche un contatto leggero può ferirli."
18834:
  explanation: "Una bici sta in equilibrio con piccole correzioni, e basta una buca per farla scartare. Per questo serve più spazio di lato."
18835:
  explanation: "Non c’è un obbligo di 2 metri. La distanza deve essere adeguata; per le bici oggi è di almeno 1,5 metri, dove la strada lo permette."
  keyPhrase: "almeno 2 metri"
18836:
  explanation: "Puoi superarli, purché tu lo faccia con prudenza e lasciando abbastanza spazio di lato."
  keyPhrase: "vietato"
18837:
  explanation: "Sulle strisce i pedoni hanno la precedenza a ogni ora. Di notte li vedi peggio, quindi stai ancora più attento."
  keyPhrase: "non deve"
18838:
  explanation: "Per questo sorpasso non esiste un limite di 30 km/h. Scegli una velocità adatta alla situazione e passa a distanza."
  keyPhrase: "30 km/h"
18839:
  explanation: "In gravidanza si cammina più piano e l’equilibrio è meno sicuro: affrettarsi può causare una caduta."
18840:
  explanation: "Una donna incinta fatica a correre o a scansarsi, e un urto metterebbe in pericolo anche il bambino."
18841:
  explanation: "La carrozzina entra in strada prima di chi la spinge, e non si può spostare in fretta."
18842:
  explanation: "Con una carrozzina il gradino è un ostacolo. Se lo scivolo è bloccato, chi la spinge deve restare in mezzo al traffico."
18843:
  explanation: "Chi vede un’auto arrivare vicino non sa se si fermerà: un movimento brusco può causare una caduta, pericolosa in gravidanza."
18844:
  explanation: "In gravidanza di solito si cammina più piano. Lascia alla donna tutto il tempo di attraversare."
  keyPhrase: "passo più rapido"
18845:
  explanation: "Spingere una carrozzina rallenta il passo, soprattutto per scendere e salire dal marciapiede."
  keyPhrase: "rapidamente"
18846:
  explanation: "Gli scivoli devono restare liberi giorno e notte: passeggini e sedie a rotelle passano a ogni ora."
  keyPhrase: "consentito posteggiare"
18847:
  explanation: "Una donna incinta si muove piano e fatica a scansarsi, da qualunque lato parta. Lasciala passare anche se arriva da destra."
  keyPhrase: "solo se"
18848:
  explanation: "Una carrozzina non si sposta in fretta, in nessuna direzione. Chi la spinge va fatto passare anche se viene da destra."
  keyPhrase: "solo se"
18849:
  explanation: "Sul marciapiede di regola non si parcheggia. Se lo blocchi, costringi chi ha un passeggino a scendere tra le auto."
  keyPhrase: "senza lasciare spazio"
