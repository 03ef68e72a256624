23457:
  explanation: "Durante il sorpasso puoi trovarti nella corsia opposta: un veicolo nascosto da una curva o dalla nebbia comparirebbe troppo tardi."
23458:
  explanation: "«Intralcio» significa costringere gli altri a frenare o a scansarsi, e può causare un incidente. Il sorpasso è una tua scelta: tocca a te aspettare il momento giusto."
23459:
  explanation: "Se chi è davanti esce mentre lo stai affiancando, ti chiude la strada. «Analoga manovra» significa che vuole sorpassare anche lui."
23460:
  explanation: "Chi è già uscito dietro di te arriva più veloce: spostandoti gli taglieresti la strada."
23461:
  explanation: "A metà sorpasso è difficile rinunciare: lo spazio deve bastare per uscire, superare e anche rientrare."
23462:
  explanation: "Se sei appena più veloce dell’altro guadagni pochi metri al secondo, e resti a sinistra per un tratto molto lungo."
23463:
  explanation: "Tu e chi arriva di fronte vi avvicinate con la somma delle due velocità: lo spazio libero finisce molto in fretta."
23464:
  explanation: "Puoi rientrare solo quando la tua coda è oltre il muso dell’altro: devi quindi guadagnare la lunghezza di tutti e due."
  keyPhrase: "lunghezza del proprio veicolo"
23465:
  explanation: "Devono starci due veicoli affiancati più lo spazio tra loro: su una strada stretta basta un piccolo sbandamento per toccarsi."
23466:
  explanation: "Un cartello di divieto vale anche se la strada sembra libera: spesso protegge da un pericolo che non vedi ancora."
23467:
  explanation: "Guardare chi arriva di fronte non basta. Controlla anche chi ti segue, chi ti precede, i segnali e la visibilità."
  keyPhrase: "semplicemente"
23468:
  explanation: "La freccia avvisa gli altri, ma non rende sicura la manovra. Prima devi verificare spazio, visibilità e traffico."
  keyPhrase: "unico obbligo"
23469:
  explanation: "Anche senza un cartello di divieto il sorpasso può essere vietato o pericoloso. Servono visibilità e strada libera, davanti e dietro."
  keyPhrase: "unicamente"
23470:
  explanation: "Chi ti segue potrebbe uscire nello stesso momento: la freccia gli dice che stai per occupare la corsia di sinistra."
23471:
  explanation: "I veicoli tengono la destra, quindi lo spazio libero è dall’altro lato, ed è lì che gli altri si aspettano di vederti passare."
23472:
  explanation: "L’altro può spostarsi per una buca o una raffica di vento, soprattutto se è su due ruote: quello spazio evita il contatto."
23473:
  explanation: "Finché resti a sinistra rischi di incontrare chi arriva di fronte, oppure blocchi chi è più veloce di te."
23474:
  explanation: "Se acceleri, l’altro resta più a lungo nella corsia opposta e lo spazio che aveva calcolato non gli basta più."
23475:
  explanation: "Più spazio lasci, meno l’altro deve invadere il senso opposto e meglio vede la strada davanti."
23476:
  explanation: "Nel tratto che non vedi può esserci un veicolo in arrivo: lo scopriresti quando sei affiancato e non puoi più rientrare."
23477:
  explanation: "Su una strada stretta passeresti sfiorando l’altro veicolo, o con le ruote fuori dall’asfalto."
23478:
  explanation: "È obbligatoria la freccia, non il clacson. Fuori città puoi dare un breve colpo, se serve alla sicurezza."
  keyPhrase: "segnale acustico"
23479:
  explanation: "Devi sempre mettere la freccia prima di spostarti, così gli altri capiscono che vuoi sorpassare."
  keyPhrase: "non ha l'obbligo"
23480:
  explanation: "Tagliare la strada è vietato. Rientra solo quando sei abbastanza lontano dal veicolo superato."
  keyPhrase: "taglia la strada"
23481:
  explanation: "Chi viene sorpassato non deve accelerare, e le gare di velocità su strada sono vietate."
  keyPhrase: "può gareggiare"
23482:
  explanation: "Nel tratto che non vedi può arrivare un veicolo mentre sei ancora contromano. Se lo spazio visibile non basta, resta dietro."
  keyPhrase: "anche se"
23483:
  explanation: "Con due corsie nel tuo senso non sei contromano, e uscire e rientrare di continuo sarebbe più rischioso che restare a sinistra."
  keyPhrase: "senza rientrare a destra"
23484:
  explanation: "Chi gira a sinistra si porta verso il centro e sta per attraversare proprio quel lato: superandolo lì lo urteresti."
  keyPhrase: "a destra"
23485:
  explanation: "Nel senso unico ci si può fermare anche sul bordo sinistro: chi lo fa chiude quel lato e lascia libero l’altro."
  keyPhrase: "a destra"
23486:
  explanation: "Il tram non può uscire dai binari, e nel senso unico nessuno ti arriva di fronte: basta che ci sia spazio."
  keyPhrase: "su ambo i lati"
23487:
  explanation: "Il salvagente è la piattaforma su cui scendono i passeggeri: lì sono protetti, e la corsia di destra resta libera."
  keyPhrase: "se esiste il salvagente"
23488:
  explanation: "Senza una piattaforma, i passeggeri scendono sull’asfalto e attraversano verso il marciapiede, proprio dove passeresti tu."
23489:
  explanation: "Puoi passare a destra solo se c’è il salvagente. Senza, i passeggeri scendono proprio davanti a te."
  keyPhrase: "sempre"
23490:
  explanation: "Ci sono eccezioni: per esempio passi a destra di chi sta svoltando a sinistra, o del tram quando c’è spazio."
  keyPhrase: "sempre"
23491:
  explanation: "Anche in autostrada si sorpassa a sinistra: chi rientra verso destra non si aspetta un veicolo più veloce su quel lato."
  keyPhrase: "a destra"
23492:
  explanation: "Il lato sinistro è quello normale per ogni sorpasso, perché i veicoli tengono la destra. Lo usi anche quando l’altro va diritto."
  keyPhrase: "soltanto"
23493:
  explanation: "Con almeno due corsie per senso puoi restare a sinistra e superare un altro veicolo, se non intralci chi arriva da dietro."
  keyPhrase: "vietato"
23494:
  explanation: "Con una corsia per senso devi andare contromano, e la curva ti nasconde chi arriva di fronte."
23495:
  explanation: "Saresti nella corsia opposta proprio dove la cima copre la vista: un veicolo in arrivo comparirebbe a pochi metri."
23496:
  explanation: "Per sorpassare possono servire centinaia di metri liberi: se non riesci a vederli, non sai se sta arrivando qualcuno."
23497:
  explanation: "Il divieto in curva serve a evitare gli scontri frontali. Con lo spartitraffico nessuno può venirti incontro."
  keyPhrase: "due carreggiate separate"
23498:
  explanation: "Oltre la cima non può comparire nessuno di fronte, perché il senso opposto viaggia dall’altra parte dello spartitraffico."
  keyPhrase: "due carreggiate separate"
23499:
  explanation: "Sareste tre veicoli affiancati, con te contromano e senza spazio per rientrare se arriva qualcuno."
23500:
  explanation: "Resteresti contromano davanti ai binari: alla riapertura bloccheresti chi arriva di fronte, forse proprio sulle rotaie."
23501:
  explanation: "In una fila lenta non trovi posto per rientrare: se arriva qualcuno di fronte, rischiate di restare bloccati sui binari."
23502:
  explanation: "La corsia opposta serve a chi esce dall’incrocio, e con la fila ferma non avresti un varco per rientrare."
23503:
  explanation: "«Congestione» significa coda: i veicoli sono così vicini che, una volta contromano, non hai dove rientrare."
23504:
  explanation: "Agli incroci il pericolo è chi sbuca dai lati. Il semaforo tiene fermi quei veicoli, quindi il divieto non si applica."
  keyPhrase: "regolate dai semafori"
23505:
  explanation: "Chi gira a sinistra aspetta verso il centro dell’incrocio: passandogli a destra non incroci il suo percorso e il traffico scorre."
  keyPhrase: "sorpasso a destra"
23506:
  explanation: "Chi arriva dai lati deve aspettare, nessuno viene di fronte e hai una corsia tutta tua: mancano i rischi che giustificano il divieto."
23507:
  explanation: "Una bicicletta è stretta e lenta: la superi in pochi metri restando nella tua metà, e non ti copre la vista dell’incrocio."
  keyPhrase: "non a motore"
23508:
  explanation: "L’agente fa passare una direzione alla volta, come un semaforo: nessuno può sbucare di lato mentre sorpassi."
  keyPhrase: "regolate da agenti"
23509:
  explanation: "Senza barriere, il veicolo che superi potrebbe nasconderti il treno. Dove c’è un semaforo è la luce a dirti se puoi passare."
  keyPhrase: "regolata da semafori"
23510:
  explanation: "Il veicolo fermo copre il pedone, che ti sbucherebbe davanti convinto di poter attraversare."
23511:
  explanation: "Chi rallenta davanti alle strisce ha visto qualcuno che a te è ancora nascosto: il pericolo c’è già prima che si fermi."
23512:
  explanation: "Queste corsie servono a entrare e uscire in fila: chi le percorre sta cambiando velocità e può spostarsi da un momento all’altro."
23513:
  explanation: "«Valicare» significa oltrepassare. La linea continua è tracciata proprio dove uscire dalla corsia è pericoloso, e ne basta una sola."
23514:
  explanation: "La differenza tra le due velocità si riduce: impieghi più secondi a passare davanti, e intanto percorri più strada."
23515:
  explanation: "Per superare un autotreno devi guadagnare molti più metri che per un’auto, quindi resti affiancato più a lungo."
23516:
  explanation: "Prima di rientrare deve passare anche la tua coda: con un rimorchio, per esempio, hai diversi metri in più da guadagnare."
  keyPhrase: "veicolo che sorpassa"
23517:
  explanation: "Con 10 km/h in più guadagni meno di 3 metri al secondo: il sorpasso dura a lungo e consuma molta strada."
  keyPhrase: "poca differenza"
23518:
  explanation: "Finché sei dietro, l’altro può frenare proprio mentre tu acceleri e guardi lo specchietto."
23519:
  explanation: "Superata la cima torni a vedere la strada e chi arriva. È la salita a nasconderti il senso opposto."
  keyPhrase: "tratto discendente"
23520:
  explanation: "Vedere la strada libera non basta: un cartello di divieto può proteggerti da un incrocio o da una curva che ancora non vedi."
23521:
  explanation: "La stessa occasione per sorpassare la vedono anche gli altri: se uscite insieme, vi trovate nello stesso spazio."
23522:
  explanation: "Con o senza strisce, il veicolo fermo ti nasconde la persona che sta attraversando: la vedresti solo quando è davanti a te."
  keyPhrase: "anche fuori dagli attraversamenti pedonali"
23523:
  explanation: "Rientrando troppo presto togli all’altro la distanza di sicurezza: la sua frenata può farlo sbandare o causare un tamponamento."
23524:
  explanation: "Il veicolo superato è ormai dietro di te: solo negli specchi vedi se è abbastanza lontano da non tagliargli la strada."
23525:
  explanation: "Lampeggiare non ti fa vedere chi arriva. Quando la visibilità è scarsa devi rinunciare al sorpasso."
  keyPhrase: "purché si lampeggi"
23526:
  explanation: "Con le carreggiate separate nessuno ti viene incontro, quindi puoi sorpassare anche in curva."
  keyPhrase: "due carreggiate separate"
23527:
  explanation: "Con due corsie segnate nella tua direzione puoi sorpassare in curva, perché non invadi il senso opposto."
  keyPhrase: "due corsie per senso"
23528:
  explanation: "Non conta quanto è lontano il treno. Dove mancano le barriere resti dietro ai veicoli fermi; il sorpasso è ammesso solo se un semaforo regola il traffico."
  keyPhrase: "se il treno è distante"
23529:
  explanation: "Anche se l’altro va piano e il treno è lontano, a un passaggio a livello senza barriere e senza semaforo non si sorpassa."
  keyPhrase: "se il treno è distante"
23530:
  explanation: "La destra libera non basta. Agli incroci il sorpasso è vietato, tranne in pochi casi, come con un semaforo o un agente."
  keyPhrase: "purché non provenga nessuno"
23531:
  explanation: "Nella corsia di accelerazione chi è davanti può spostarsi a sinistra in ogni momento. Il sorpasso è vietato anche se stai attento."
  keyPhrase: "consentito"
23532:
  explanation: "I divieti valgono anche con bici e moto. Per esempio, non puoi superarle se si sono fermate per far passare un pedone."
  keyPhrase: "sempre"
23533:
  explanation: "Nel senso unico nessuno ti arriva di fronte, quindi il rischio è minore. Puoi sorpassare, se c’è spazio e nessun segnale lo vieta."
  keyPhrase: "vietato"
23534:
  explanation: "Un veicolo della polizia si può superare come gli altri, quando non è in servizio di emergenza."
  keyPhrase: "vietato"
23535:
  explanation: "In autostrada non scegli il lato: per sorpassare usi la corsia a sinistra dell’altro veicolo."
  keyPhrase: "indifferentemente"
23536:
  explanation: "Le moto seguono la regola di tutti: anche tra loro si sorpassano a sinistra."
  keyPhrase: "sia a destra"
23537:
  explanation: "Se l’altro rallenta lo superi prima, quindi ti serve meno spazio."
  keyPhrase: "rallenta"
23538:
  explanation: "La lunghezza conta: per superare un autotreno serve molta più strada che per un’auto."
  keyPhrase: "indipendente"
23539:
  explanation: "Di regola un autobus alla fermata si può superare a sinistra, se hai spazio e visibilità. Vai piano, perché qualcuno potrebbe attraversargli davanti."
  keyPhrase: "vietato"
23540:
  explanation: "In un senso unico non arriva nessuno di fronte, perciò puoi sorpassare anche in curva e sui dossi."
  keyPhrase: "a senso unico"
23541:
  explanation: "La linea tratteggiata si può attraversare per sorpassare. È quella continua che non devi superare."
  keyPhrase: "tratteggiata"
23542:
  explanation: "Lo spazio libero a destra non ti autorizza: anche una moto va superata a sinistra."
  keyPhrase: "a destra"
23543:
  explanation: "Le corsie riservate sono solo per i veicoli autorizzati. Il traffico intenso non le apre alle moto."
  keyPhrase: "corsie riservate"
23544:
  explanation: "Un lampo breve non acceca come gli abbaglianti fissi: avvisa l’altro che stai arrivando, così non si sposta a sinistra."
  keyPhrase: "lampeggiando"
23545:
  explanation: "È la differenza tra le due velocità a decidere quanto dura il sorpasso: se è troppo piccola, resti affiancato a lungo."
23546:
  explanation: "Il limite vale anche mentre sorpassi. Se per passare dovresti superarlo, resta dietro."
  keyPhrase: "superare i limiti di velocità"
23547:
  explanation: "Chi sorpassa si sposta a sinistra e lascia spazio di lato. A stringere a destra è chi viene sorpassato."
  keyPhrase: "strettamente la destra"
23548:
  explanation: "Puoi accelerare, entro i limiti, per finire presto. È il veicolo sorpassato che non deve farlo."
  keyPhrase: "non bisogna accelerare"
23549:
  explanation: "Se rientri subito e rallenti, tagli la strada all’altro. Mantieni la velocità e torna a destra quando c’è spazio."
  keyPhrase: "immediatamente a destra, rallentando"
23550:
  explanation: "Gli autobus di linea si possono sorpassare, con le stesse regole degli altri veicoli."
  keyPhrase: "vietato"
23551:
  explanation: "La freccia destra indica che l’altro svolta o accosta a destra: puoi passargli a sinistra."
  keyPhrase: "vietato"
23552:
  explanation: "La neve, da sola, non vieta il sorpasso, ma chiede molta prudenza. Il divieto scatta se la visibilità è scarsa."
  keyPhrase: "se nevica"
23553:
  explanation: "Davanti a un passo carrabile è vietata la sosta. Il sorpasso resta permesso, perché non è un incrocio."
  keyPhrase: "passi carrabili"
23554:
  explanation: "Vicino a un ospedale devi evitare i rumori, ma puoi sorpassare con le normali regole."
  keyPhrase: "ospedali"
23555:
  explanation: "Un distributore non crea un divieto di sorpasso. Fai solo attenzione a chi entra ed esce."
  keyPhrase: "stazioni di servizio"
23556:
  explanation: "Il dosso è pericoloso perché nasconde chi arriva di fronte. Dove tutti vanno nella stessa direzione, questo rischio non c’è."
  keyPhrase: "a senso unico"
23557:
  explanation: "Su questa carreggiata anche il lato sinistro è del tuo senso di marcia: oltre la cima non trovi veicoli che ti vengono incontro."
  keyPhrase: "a senso unico"
23558:
  explanation: "Usi la seconda corsia della tua direzione, senza invadere quella opposta: non importa se il dosso nasconde chi arriva."
  keyPhrase: "due corsie per senso"
23559:
  explanation: "Lo spartitraffico tiene il senso opposto su un’altra carreggiata: anche senza vedere oltre la cima, non rischi uno scontro frontale."
  keyPhrase: "due carreggiate separate"
23560:
  explanation: "Gli altri si spostano per l’ambulanza e subito dopo rientrano: non si aspettano che la segua un secondo veicolo."
23562:
  explanation: "Anche se il carro è lentissimo, oltre il dosso non vedi chi arriva. Aspetta di aver passato la cima."
  keyPhrase: "è consentito"
23563:
  explanation: "Seguire un altro che sorpassa ti toglie ancora più vista. Vicino a un dosso, con una corsia per senso, il sorpasso è vietato."
  keyPhrase: "nella scia"
23564:
  explanation: "Vicino a un dosso non puoi andare contromano, nemmeno per superare un autobus alla fermata. Aspetta che riparta."
  keyPhrase: "invadere l'opposta semicarreggiata"
23565:
  explanation: "Con due corsie a senso unico nessuno ti viene incontro: il sorpasso è permesso anche sul dosso."
  keyPhrase: "Non si può"
23566:
  explanation: "Chi accosta a destra ti lascia spazio, e puoi superarlo normalmente a sinistra."
  keyPhrase: "Non si può"
23567:
  explanation: "L’uscita di un parcheggio non è tra i punti vietati. Puoi sorpassare, facendo attenzione a chi si immette."
  keyPhrase: "Non si può"
23568:
  explanation: "Conta la linea più vicina a te. Se è quella tratteggiata, puoi oltrepassarle entrambe per sorpassare."
  keyPhrase: "vietato"
23569:
  explanation: "Il tram in marcia al centro si supera proprio a destra, quando accanto ai binari c’è abbastanza spazio."
  keyPhrase: "Non si può"
23570:
  explanation: "Se gli passi troppo vicino o rientri presto, l’altro deve frenare o sterzare di colpo e può finire fuori strada."
23571:
  explanation: "Chi è davanti o dietro può uscire nel tuo stesso momento, senza vederti perché sei nel suo angolo cieco."
23572:
  explanation: "Prima di uscire acceleri verso l’altro e guardi lo specchietto: se lui frena in quell’istante, lo tamponi."
23573:
  explanation: "Quando torni a destra l’altro è in una zona che vedi male: se ti sposti troppo presto, lo tocchi con la coda."
23574:
  explanation: "Su una strada a doppio senso passi alcuni secondi contromano, e le due velocità si sommano: un errore di calcolo lascia pochissimo tempo."
23575:
  explanation: "Su una strada stretta i veicoli passano a pochi centimetri: non resta margine per uno sbandamento."
23576:
  explanation: "Il sorpasso deve durare poco: torna a destra appena puoi farlo in sicurezza."
  keyPhrase: "il più a lungo possibile"
23577:
  explanation: "Non devi suonare per tutta la manovra. Il sorpasso si segnala con la freccia; il clacson si usa poco e solo se serve."
  keyPhrase: "continuamente con l'avvisatore acustico"
23578:
  explanation: "Non serve andare al doppio. Basta essere abbastanza più veloce da finire presto, restando nei limiti."
  keyPhrase: "almeno doppia"
23579:
  explanation: "I delineatori sono i paletti che mostrano il bordo della strada: aiutano a guidare e non rendono rischioso il sorpasso."
  keyPhrase: "delineatori normali di margine"
23580:
  explanation: "Né la notte né i pochi lampioni vietano da soli il sorpasso. Puoi farlo se con i fari vedi abbastanza strada libera."
  keyPhrase: "vietato di notte"
23581:
  explanation: "La linea tratteggiata al centro si può oltrepassare, quindi permette il sorpasso."
  keyPhrase: "linea tratteggiata"
23582:
  explanation: "Anche in montagna puoi superare un autobus di linea, dove hai spazio e visibilità."
  keyPhrase: "vietato"
23583:
  explanation: "Non c’è una misura di 100 metri. Rientri quando lasci all’altro la sua distanza di sicurezza."
  keyPhrase: "almeno 100 m"
23584:
  explanation: "Il rientro si segnala con la freccia destra, non con il clacson."
  keyPhrase: "acusticamente"
23585:
  explanation: "Senza salvagente i passeggeri scendono sulla carreggiata: passare a destra del filobus è vietato."
  keyPhrase: "anche se non esiste salvagente"
23586:
  explanation: "Il senso unico non basta per passare a destra. Anche lì, di regola, sorpassi a sinistra."
  keyPhrase: "a destra"
23587:
  explanation: "Non devi confrontare i motori. Contano la differenza di velocità e lo spazio libero."
  keyPhrase: "potenza del motore"
23588:
  explanation: "Una sfida vi terrebbe affiancati ad alta velocità, con l’altro contromano e senza modo di rientrare."
23589:
  explanation: "Chi ti supera ha calcolato lo spazio sulla tua velocità attuale: se la aumenti, può non bastargli più."
23590:
  explanation: "Dietro un mezzo lentissimo si forma una coda, e prima o poi qualcuno tenta un sorpasso azzardato. Facendoti da parte lo eviti."
  keyPhrase: "fermarsi appena possibile"
23591:
  explanation: "Con una sola corsia l’altro deve usare il senso opposto: ogni centimetro che gli lasci lo allontana da chi arriva di fronte."
23592:
  explanation: "Spostarti al centro ostacola chi sorpassa ed è pericoloso. Devi restare a destra."
  keyPhrase: "al centro della carreggiata"
23593:
  explanation: "Le quattro frecce avvisano di un pericolo, non danno il via libera. A controllare la strada deve essere chi sorpassa."
  keyPhrase: "segnalazione luminosa di pericolo"
23594:
  explanation: "L’obbligo è non accelerare. Devi rallentare solo quando serve per far finire il sorpasso in sicurezza."
  keyPhrase: "sempre"
23595:
  explanation: "Nessuna regola ti chiede di scalare marcia. Basta tenere la destra e non accelerare."
  keyPhrase: "marce più basse"
23596:
  explanation: "Non esiste un divieto speciale per le roulotte in discesa. Puoi superarle se hai spazio e visibilità."
  keyPhrase: "non può mai"
23597:
  explanation: "Senza sirena e lampeggiante, l’auto della polizia circola come ogni altro veicolo: valgono le normali regole del sorpasso."
  keyPhrase: "consentito"
23598:
  explanation: "Se rallenti, chi ti supera ti passa davanti prima e libera in tempo la corsia opposta."
23599:
  explanation: "Lo spazio che liberi può essere l’unica via di fuga per evitare uno scontro frontale, che coinvolgerebbe anche te."
23600:
  explanation: "Anche chi viene sorpassato ha dei doveri: tenere la destra e non accelerare. Se li viola, contribuisce all’incidente."
  keyPhrase: "una parte di responsabilità"
23601:
  explanation: "Se non è in emergenza, l’auto della polizia circola come le altre e puoi superarla rispettando le regole."
  keyPhrase: "vietato"
23602:
  explanation: "A un’auto della polizia in emergenza devi lasciare strada libera. Non la sorpassi, nemmeno con tre corsie."
  keyPhrase: "anche se in servizio"
23603:
  explanation: "Con gli abbaglianti accechi chi arriva di fronte. Per aiutare, rallenta e spostati a destra."
  keyPhrase: "proiettori abbaglianti"
23604:
  explanation: "Non sei obbligato a tenere la stessa velocità. In questo caso conviene rallentare, così l’altro rientra prima."
  keyPhrase: "mantenere la stessa velocità"
23605:
  explanation: "La freccia destra annuncia una svolta o un accostamento, non un pericolo. Quello che serve è rallentare e fare spazio."
  keyPhrase: "indicatore di direzione destro"
23606:
  explanation: "Sulla corsia di sinistra si viaggia anche a 130 km/h: un’auto che sembrava lontana ti raggiunge in pochi secondi."
23607:
  explanation: "A 130 km/h percorri 36 metri prima di toccare il freno: se stai troppo vicino, basta un rallentamento per tamponare."
23608:
  explanation: "Chi è davanti può non vederti e uscire mentre arrivi molto più veloce: ti resta poco spazio per frenare."
23609:
  explanation: "Chi è più veloce non può superarti a destra: finché non rientri, dietro di te si forma una fila."
23610:
  explanation: "Il veicolo che segui ti copre la vista: se frena per un ostacolo, te ne accorgi troppo tardi."
23611:
  explanation: "Accanto a un camion sei riparato dal vento, ma appena lo superi la raffica ti colpisce di colpo e può farti sbandare."
23612:
  explanation: "La piazzola è fuori dalla carreggiata, sul lato destro: non rende pericoloso un sorpasso fatto a sinistra."
  keyPhrase: "piazzola di sosta"
23613:
  explanation: "Gli anabbaglianti accesi ti rendono più visibile, quindi riducono il rischio di incidenti."
  keyPhrase: "luci anabbaglianti"
