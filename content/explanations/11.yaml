22282:
  explanation: "Il limite è solo il massimo. Con traffico, pioggia o una strada difficile devi andare più piano."
22283:
  explanation: "Sentirti bravo non ti autorizza a correre. La velocità si sceglie guardando veicolo, strada, traffico e meteo."
22284:
  explanation: "La marca delle gomme non conta. Conta il loro stato, cioè quanto sono consumate e gonfie."
22285:
  explanation: "Un viaggio lungo non è un motivo per andare più forte: decidono le condizioni della strada e del traffico."
22304:
  explanation: "Il senso unico, da solo, non obbliga a rallentare. Valgono i limiti e la normale prudenza."
22305:
  explanation: "Fuori città i limiti sono di solito più alti. È quando attraversi un centro abitato che devi rallentare."
22306:
  explanation: "«Provinciale» dice solo di chi è la strada. Rallenti se lo richiedono i segnali o le condizioni."
22307:
  explanation: "La velocità va regolata sempre, e di notte ancora di più, perché vedi meno lontano."
22308:
  explanation: "Proprio in curva devi regolare la velocità: vedi poco e il veicolo tende ad allargare."
22309:
  explanation: "La salita, da sola, non impone di rallentare. L’obbligo riguarda le discese ripide, dove la frenata si allunga."
22310:
  explanation: "Non tutti i cartelli chiedono di rallentare: molti danno solo un’informazione. Lo fai, per esempio, dopo un segnale di pericolo."
22311:
  explanation: "Si rallenta ogni volta che lo richiede la sicurezza, anche se nessun agente ti vede."
22313:
  explanation: "L’obbligo di adattare la velocità vale su ogni strada, comprese le extraurbane principali."
22314:
  explanation: "L’obbligo vale con l’auto vuota o piena. Anzi, da carica frena peggio e richiede più prudenza."
22315:
  explanation: "L’autovelox controlla un limite che devi già rispettare. Se sei entro il limite, non devi rallentare."
22322:
  explanation: "Davanti a un passo carrabile non hai questo obbligo. È chi ne esce a doversi fermare e dare la precedenza."
22323:
  explanation: "Una fermata dell’autobus, da sola, non impone di rallentare o fermarti. Lo fai se ci sono pedoni sulla strada o altri pericoli."
22324:
  explanation: "Un cavalcavia si percorre come il resto della strada. Rallenti solo se c’è un motivo, come ghiaccio, vento o poca visibilità."
22325:
  explanation: "Frenare o fermarsi davanti a un autovelox è inutile e pericoloso. Basta rispettare il limite, lì come ovunque."
22326:
  explanation: "Solo alcuni segnali impongono di rallentare o di fermarsi, come lo STOP. Un cartello di direzione, per esempio, informa e basta."
22327:
  explanation: "All’uscita dal centro abitato il limite di solito sale. È all’ingresso che devi rallentare."
22342:
  explanation: "Il limite normale è 130 km/h. I 150 sono possibili solo su tratti speciali, con un segnale apposito."
22343:
  explanation: "Sulle extraurbane principali un’auto può arrivare a 110 km/h. Si scende a 90 con la pioggia o per i neopatentati."
22344:
  explanation: "Sulle extraurbane secondarie un’auto può andare a 90 km/h. I 70 valgono se traina un rimorchio."
22345:
  explanation: "In città la regola è 50 km/h. I 70 sono un’eccezione, su alcune strade e con un segnale."
22346:
  explanation: "L’errore è «sempre»: i segnali possono abbassare il limite, per esempio a 30, o alzarlo fino a 70 km/h."
22347:
  explanation: "Fuori città il limite dei quadricicli è 80 km/h, non 70. Quelli leggeri, come i ciclomotori, non superano i 45."
22348:
  explanation: "In città gli autocarri hanno di regola il limite generale di 50 km/h. I 40 valgono per i mezzi d’opera, cioè i camion da cantiere, a pieno carico."
22349:
  explanation: "Un autocarro fino a 3,5 tonnellate ha i limiti di un’auto: in autostrada 130 km/h."
22350:
  explanation: "Fino a 3,5 tonnellate, sulle extraurbane principali si può andare a 110 km/h. Gli 80 riguardano mezzi più pesanti."
22351:
  explanation: "Per auto e furgoni il limite generale in città è 50 km/h, non 40."
22352:
  explanation: "Nei centri abitati il limite generale è 50 km/h, e alcuni veicoli, come i ciclomotori, devono andare ancora più piano."
22353:
  explanation: "Una macchina agricola con le gomme non può superare i 40 km/h."
22354:
  explanation: "Per le macchine operatrici su gomma il massimo è 40 km/h, lo stesso di quelle agricole."
22363:
  explanation: "Con la frizione premuta le ruote si staccano dal motore e controlli peggio l’auto. Rallenta prima e fai la curva con la marcia inserita."
22364:
  explanation: "Nei primi tre anni di patente, in autostrada il tuo massimo è 100 km/h."
22365:
  explanation: "I 110 km/h valgono per chi ha più esperienza. Un neopatentato, sulle extraurbane principali, non supera i 90."
22376:
  explanation: "Con un rimorchio, in autostrada non puoi superare gli 80 km/h. I 130 restano solo con il carrello appendice."
22377:
  explanation: "Le moto ammesse in autostrada hanno lo stesso limite delle auto: 130 km/h."
22378:
  explanation: "In autostrada un camper fino a 3,5 tonnellate può andare a 130 km/h. Se pesa di più, fino a 12 tonnellate, il limite è 100."
22379:
  explanation: "Con la roulotte, in autostrada il limite è 80 km/h. I 70 valgono sulle altre strade extraurbane."
22380:
  explanation: "Quando piove il limite in autostrada è 110 km/h, con o senza carrello appendice."
22381:
  explanation: "Sulle extraurbane principali una moto può arrivare a 110 km/h, come un’auto."
22382:
  explanation: "Se traini una barca, sulle extraurbane principali il massimo è 70 km/h. Gli 80 valgono solo in autostrada."
22383:
  explanation: "Le moto non hanno un limite ridotto: sulle extraurbane secondarie possono andare a 90 km/h."
22386:
  explanation: "Non c’è una fascia oraria in cui devi rallentare fino a fermarti. Con il buio adatti la velocità a quanto riesci a vedere."
22387:
  explanation: "Benzina, gasolio o elettrico non cambiano la velocità da tenere. Contano strada, traffico, visibilità e stato del veicolo."
22388:
  explanation: "Non è chi ti segue a decidere la tua velocità. Sceglila in base ai limiti e a quello che hai davanti."
22389:
  explanation: "Con il cambio manuale o con quello automatico le regole sulla velocità sono identiche."
22395:
  explanation: "Essere in ritardo non giustifica una velocità più alta. Decidono la sicurezza e i limiti, non l’orologio."
22396:
  explanation: "Trovarsi fuori città non è di per sé un motivo per andare piano. La velocità va moderata nei centri abitati e nei punti pericolosi."
22406:
  explanation: "Sulle strade urbane, senza segnali, il limite è 50 km/h. Nemmeno un cartello può portarlo oltre i 70."
22407:
  explanation: "I quadricicli non leggeri hanno un limite di 80 km/h fuori città. In città vale quello generale di 50."
22408:
  explanation: "In autostrada di regola non si superano i 130 km/h. Per i 150 servono un tratto con caratteristiche speciali e il segnale."
22413:
  explanation: "Un autocarro che non supera le 3,5 tonnellate segue i limiti delle auto: qui 110 km/h."
22414:
  explanation: "Per un camper entro le 3,5 tonnellate il limite su queste strade è 110 km/h, non 100."
22415:
  explanation: "Anche un rimorchio leggero fa scendere il limite a 70 km/h. Puoi arrivare a 80 solo in autostrada."
22416:
  explanation: "Moto e auto hanno lo stesso limite, che sulle extraurbane principali è 110 km/h."
22417:
  explanation: "Il carrello appendice è considerato parte dell’auto, quindi il limite resta 110 km/h."
22424:
  explanation: "Per un ciclomotore il massimo è 45 km/h, anche fuori città."
22425:
  explanation: "I quadricicli non leggeri hanno un limite proprio: fuori città non superano gli 80 km/h."
22426:
  explanation: "Su queste strade le moto possono raggiungere i 90 km/h. Gli 80 sono il limite dei quadricicli non leggeri."
22427:
  explanation: "Su un’extraurbana secondaria un’auto non può superare i 90 km/h."
22428:
  explanation: "Una roulotte è un rimorchio anche se pesa poco: il limite su queste strade è 70 km/h."
22429:
  explanation: "Per auto e furgoni fino a 3,5 tonnellate il massimo sulle secondarie è 90 km/h, non 100."
22430:
  explanation: "Il carrello appendice non conta come rimorchio: sulle secondarie puoi ancora andare a 90 km/h."
22436:
  explanation: "Gli autocarri portano questi dischi solo se superano le 3,5 tonnellate. Quelli più leggeri hanno i limiti delle auto."
22437:
  explanation: "Un camper fino a 3,5 tonnellate non ha limiti speciali, quindi non espone i dischi."
22438:
  explanation: "Le moto seguono i limiti generali e non portano dischi di velocità, qualunque sia la cilindrata."
22445:
  explanation: "Il tramonto, da solo, non impone di andare molto piano. Adatta la velocità alla visibilità che hai davvero."
22446:
  explanation: "Si rallenta prima dell’incrocio. Dopo averlo superato puoi riprendere la velocità normale."
22447:
  explanation: "La fretta non è un criterio: scegli la velocità guardando strada, traffico e visibilità."
22448:
  explanation: "La salute è solo uno dei fattori. Contano anche il veicolo, la strada, il traffico e il meteo."
22449:
  explanation: "Non esiste un minimo generale di 30 km/h. Quando serve devi andare a passo d’uomo o fermarti."
22450:
  explanation: "Avere un autobus dietro non è un motivo per rallentare. Continua a velocità regolare."
22455:
  explanation: "Senza altri segnali, sulle extraurbane principali si può arrivare a 110 km/h."
22456:
  explanation: "In città il limite è 50 km/h, e termina al cartello di fine del centro abitato."
22457:
  explanation: "Di solito un segnale di indicazione ti informa soltanto su luoghi, direzioni e servizi: non devi rallentare ogni volta che ne vedi uno."
22465:
  explanation: "Anche con quattro corsie il limite è 130 km/h. Un segnale può alzarlo al massimo a 150."
22466:
  explanation: "Gli abbaglianti non alzano il limite: anche di notte resta 130 km/h."
22467:
  explanation: "Nella corsia di sorpasso vale il normale limite dell’autostrada, cioè 130 km/h."
22468:
  explanation: "Il limite non cambia con l’ora: è 130 km/h sia di giorno sia di notte."
22469:
  explanation: "Sulle extraurbane principali non si va mai oltre i 110 km/h. Il limite si può alzare solo in città e in autostrada."
22470:
  explanation: "I 110 km/h valgono anche in discesa, dove anzi ti serve più spazio per frenare."
22471:
  explanation: "Con un rimorchio, anche per un gommone o un aliante, sulle secondarie il limite è 70 km/h."
22472:
  explanation: "Il lampeggiante giallo non cambia il limite di queste macchine: 40 km/h con le gomme, 15 negli altri casi."
22475:
  explanation: "La precedenza non cancella l’obbligo di prudenza. Se andavi troppo forte, puoi avere una parte della colpa."
22476:
  explanation: "La colpa può essere divisa: l’altro non ha dato la precedenza, ma tu andavi troppo forte."
22477:
  explanation: "Vicino a ogni incrocio devi moderare la velocità, anche quando tocca a te passare."
22478:
  explanation: "Non conta chi è entrato per primo. Risponde chi ha violato le regole, correndo o non dando la precedenza."
22488:
  explanation: "A motore spento non si produce corrente, quindi non c’è sovraccarico. Il pericolo è che freno e sterzo diventano duri."
22489:
  explanation: "Il differenziale non ne soffre. A smettere di funzionare sono il servofreno e il servosterzo."
22490:
  explanation: "È molto pericoloso: perdi il freno motore e l’aiuto a freni e sterzo. Scendi con il motore acceso e una marcia bassa."
22491:
  explanation: "Se togli la chiave può scattare il bloccasterzo, e non riesci più a girare il volante."
22492:
  explanation: "Questo servofreno funziona grazie al motore. Se lo spegni, il pedale diventa duro e freni molto meno."
22502:
  explanation: "Un veicolo lasciato sui binari può causare un disastro. Prosegui e portalo fuori, anche rompendo le barriere."
22503:
  explanation: "Sganciarlo fa perdere tempo e lascia un ostacolo davanti al treno. Porta via subito motrice e rimorchio insieme."
22504:
  explanation: "Non pensare al carico: usa ogni secondo per togliere il veicolo dai binari e dare l’allarme."
22505:
  explanation: "Svuotare il serbatoio è lento e non evita lo scontro. Devi spingere o far trainare l’auto fuori dai binari."
22506:
  explanation: "Correndo puoi perdere il controllo sui binari. Avvicinati piano e attraversa solo se dall’altra parte c’è spazio."
22507:
  explanation: "Devi arrivare abbastanza piano da fermarti davanti alle barriere. Si sfondano solo per uscire, se resti chiuso dentro."
22508:
  explanation: "Il pericolo è enorme, anche per chi è sul treno. La multa è alta e, se ripeti l’infrazione, la patente può essere sospesa."
22509:
  explanation: "Un treno non riesce a fermarsi in poco spazio, nemmeno di giorno. Una manovra azzardata è pericolosa a ogni ora."
22510:
  explanation: "Far scendere i passeggeri non basta. Devi provare a liberare i binari e, se non riesci, far avvisare i treni."
22511:
  explanation: "Non puoi limitarti a scappare: devi cercare di spostare il veicolo e segnalare il pericolo ai treni."
22512:
  explanation: "I binari vanno liberati subito, anche se ci sono feriti: l’arrivo di un treno farebbe danni molto più gravi."
22517:
  explanation: "Con una sterzata brusca puoi sbandare o colpire qualcuno. Tieni la direzione e rallenta."
22518:
  explanation: "Nella corsia opposta rischi uno scontro frontale. Resta nella tua, rallenta e preparati a fermarti."
22519:
  explanation: "Devi rallentare, perché può arrivare un bambino. Per non essere tamponato, frena in modo graduale."
22520:
  explanation: "La prima cosa da fare è rallentare. Le quattro frecce non proteggono il bambino che insegue il pallone."
22523:
  explanation: "Anche andando piano puoi ferire gravemente chi scende. Oltre a rallentare, passa a distanza."
22524:
  explanation: "La portiera più pericolosa è quella ancora chiusa, perché può aprirsi quando non puoi più evitarla."
22525:
  explanation: "Il rischio viene proprio da chi è ancora a bordo e può aprire la portiera senza guardare."
22526:
  explanation: "Il pericolo c’è a qualsiasi velocità: se passi troppo vicino, non hai spazio per evitare una portiera che si apre."
