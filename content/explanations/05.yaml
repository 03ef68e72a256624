20466:
  explanation: "Guarda la punta: è in basso. I triangoli di pericolo l’hanno in alto; quello capovolto ti ordina di far passare gli altri."
20467:
  explanation: "Il triangolo capovolto sostituisce la regola della destra: la precedenza è di tutta l’altra strada, in entrambe le direzioni."
  keyPhrase: "da destra che da sinistra"
20468:
  explanation: "Il segnale parla a chi lo vede: la tua strada è la meno importante delle due, quindi tocca a te aspettare."
20469:
  explanation: "Il triangolo capovolto si mette davanti a chi deve aspettare. Così il traffico della strada principale scorre senza interruzioni."
20470:
  explanation: "Chi è già in autostrada viaggia veloce e non deve essere costretto a frenare: è chi entra a cercare il momento giusto."
  keyPhrase: "corsie di accelerazione"
20471:
  explanation: "Il segnale sta proprio all’incrocio. Fuori città si arriva veloci: senza un avviso prima, non ci sarebbe lo spazio per rallentare."
20472:
  explanation: "Solo arrivando piano hai il tempo di guardare dai due lati. «All’occorrenza» significa se serve, cioè se arriva qualcuno."
20473:
  explanation: "Il triangolo capovolto ti chiede di rallentare e lasciar passare chi arriva. A imporre di fermarsi anche con la strada vuota è lo STOP."
  keyPhrase: "non occorre fermarsi"
20474:
  explanation: "Il rombo giallo dice che la precedenza è tua, cioè l’opposto. Prima di questo triangolo trovi semmai il preavviso di dare precedenza."
  keyPhrase: "DIRITTO DI PRECEDENZA"
20475:
  explanation: "Il triangolo capovolto parla a chi deve aspettare, quindi sta sulla strada secondaria. Quella con diritto di precedenza ha il rombo giallo."
  keyPhrase: "godono del diritto"
20476:
  explanation: "Sta proprio all’ingresso dell’incrocio: al massimo a 10 metri in città e a 25 fuori. I 150 metri valgono per i segnali di pericolo."
  keyPhrase: "150 metri prima"
20477:
  explanation: "Anche in autostrada sta vicino al punto in cui ti immetti, sulla rampa o sulla corsia di accelerazione, non a oltre 150 metri."
  keyPhrase: "maggiore di 150 m"
20478:
  explanation: "Ti fermi solo se serve per far passare qualcuno. È lo STOP che obbliga a fermarsi in ogni caso."
  keyPhrase: "obbliga a fermarsi"
20479:
  explanation: "Lo trovi anche fuori città, per esempio agli incroci extraurbani e agli ingressi in autostrada."
  keyPhrase: "solo"
20480:
  explanation: "Il triangolo con la punta in basso è un segnale di precedenza. Il pericolo generico ha la punta in alto e un punto esclamativo."
  keyPhrase: "generico di pericolo"
20481:
  explanation: "Il triangolo capovolto dà la precedenza a tutta l’altra strada. Da sinistra passa quindi prima di te qualsiasi veicolo, non solo tram e soccorsi."
  keyPhrase: "solo ai tram"
20482:
  explanation: "«Prescrizione» significa ordine. Questo triangolo non si limita ad avvisare: ti impone di far passare gli altri."
  keyPhrase: "prescrizione"
20483:
  explanation: "Il triangolo con la punta in basso dice che la tua strada è quella secondaria. Prima di entrare nell’altra, lascia passare chi arriva."
20484:
  explanation: "Il giallo lampeggiante chiede solo prudenza e non stabilisce i turni: a decidere chi passa resta quindi il cartello."
20485:
  explanation: "La rampa porta in mezzo a veicoli molto più veloci di te: devi lasciarli passare prima di inserirti."
20486:
  explanation: "Stai per entrare in una strada dove gli altri hanno la precedenza e non si aspettano di doversi fermare."
20487:
  explanation: "Quel preavviso annuncia lo STOP. Prima di questo triangolo c’è il preavviso di dare precedenza, con la sola distanza sul pannello."
  keyPhrase: "FERMARSI E DARE PRECEDENZA"
20488:
  explanation: "Il segnale non annuncia le aree di servizio. In autostrada lo trovi dove ti immetti nel traffico."
  keyPhrase: "150 metri dall'area di servizio"
20489:
  explanation: "Il triangolo chiede di rallentare e dare la precedenza. Se l’incrocio è libero, entri senza arrestarti."
  keyPhrase: "arrestarsi"
20490:
  explanation: "Si usa su ogni tipo di strada, ed è molto comune anche agli incroci di città."
  keyPhrase: "solo"
20491:
  explanation: "La striscia bianca di traverso segna il punto da cui puoi guardare l’altra strada senza occuparla: allo STOP aspetti lì."
20492:
  explanation: "«Impegnare» l’incrocio significa entrarci. Lo STOP si mette dove rallentare non basta per vedere bene chi arriva."
20493:
  explanation: "Lo STOP indica che sei sulla strada secondaria: passa prima tutto il traffico dell’altra, da qualunque lato arrivi."
20494:
  explanation: "Quando lampeggia in giallo, il semaforo non assegna i turni. Torna quindi a valere lo STOP, con tutti i suoi obblighi."
  keyPhrase: "luce lampeggiante gialla"
20495:
  explanation: "Non è la tua strada ad avere la precedenza, ma quella che incroci: proprio per questo tu devi fermarti."
20496:
  explanation: "Se muri o siepi nascondono l’altra strada, non puoi controllarla mentre ti avvicini: devi farlo da fermo."
20497:
  explanation: "Lo STOP sta proprio all’incrocio. Alle velocità di fuori città lo vedresti troppo tardi per fermarti senza un avviso prima."
20498:
  explanation: "Negli incroci normali basta il «dare precedenza». Dove il rischio è alto si obbliga tutti a fermarsi, per guardare con calma."
20499:
  explanation: "Lo STOP non serve solo tra strade: dove mancano le sbarre può obbligarti a controllare da fermo che non arrivi il treno."
  keyPhrase: "passaggio a livello"
20500:
  explanation: "Lo STOP si usa agli incroci e a certi passaggi a livello. Nei sensi unici alternati trovi il disco con una freccia rossa e una nera."
  keyPhrase: "sensi unici alternati"
20501:
  explanation: "Alla dogana c’è un segnale rotondo con la scritta «dogana». Lo STOP ti fa fermare per dare la precedenza."
  keyPhrase: "varco doganale"
20502:
  explanation: "Lo STOP sta dove si vede male o il rischio è alto: solo da fermo capisci se arriva qualcuno. Perciò ti fermi ogni volta."
  keyPhrase: "soltanto"
20503:
  explanation: "La regola della destra vale tra strade di pari importanza. Con lo STOP sei sulla secondaria: passa prima anche chi arriva da sinistra."
  keyPhrase: "solo"
20504:
  explanation: "Lo STOP sta proprio all’ingresso dell’incrocio. Più indietro può esserci il suo preavviso."
  keyPhrase: "150 metri prima"
20505:
  explanation: "La strada non è vietata: ti fermi, dai la precedenza e poi riparti."
  keyPhrase: "il transito è vietato"
20506:
  explanation: "Il semaforo in funzione conta più del cartello: con il verde passi senza fermarti."
  keyPhrase: "luce verde"
20507:
  explanation: "Il posto di blocco ha il segnale rotondo «alt polizia». Questo ottagono regola la precedenza a un incrocio."
  keyPhrase: "posto di blocco"
20508:
  explanation: "Fermarsi solo quando arriva qualcuno è la regola del «dare precedenza». Con lo STOP l’arresto è sempre obbligatorio."
  keyPhrase: "solo se"
20509:
  explanation: "Anche se è un preavviso, appartiene ai segnali di precedenza. Questi sono tutti di prescrizione, come divieti e obblighi."
  keyPhrase: "prescrizione"
20510:
  explanation: "Il pannello con la distanza ne fa un preavviso. Il triangolo capovolto, come sempre, dà la precedenza a tutta l’altra strada."
20511:
  explanation: "Sul pannello ci sono solo i metri, senza la parola STOP: all’incrocio ritroverai lo stesso triangolo capovolto."
20512:
  explanation: "Un numero senza frecce dice quanto manca: qui l’obbligo del triangolo capovolto scatta tra 320 metri."
20513:
  explanation: "Da qui non sai se l’incrocio sarà libero. Il preavviso serve a farti arrivare piano, senza dover inchiodare."
20514:
  explanation: "Il segnale non descrive la forma dell’incrocio: vale anche quando la tua strada finisce contro quella principale."
  keyPhrase: "incrocio a T"
20515:
  explanation: "Il triangolo capovolto si rivolge a chi dovrà aspettare. Sulla strada con precedenza troveresti invece il rombo giallo."
20516:
  explanation: "Sul pannello manca la parola STOP: è il preavviso del semplice «dare precedenza»."
  keyPhrase: "fermarsi"
20517:
  explanation: "Tra 320 metri trovi il triangolo «dare precedenza». Se ci fosse uno STOP, lo leggeresti sul pannello."
  keyPhrase: "STOP"
20518:
  explanation: "La distanza è quella dall’incrocio, ma lì ti fermerai solo se c’è qualcuno da far passare."
  keyPhrase: "obbligatoriamente fermarci"
20519:
  explanation: "Al prossimo incrocio l’obbligo è dare la precedenza. Con la strada libera basta rallentare."
  keyPhrase: "obbligatorio fermarsi"
20520:
  explanation: "La precedenza solo a destra è annunciata dalla X nera. Con il triangolo capovolto fai passare anche chi arriva da sinistra."
  keyPhrase: "solo a destra"
20521:
  explanation: "A 320 metri c’è un incrocio dove devi dare la precedenza. Il semaforo si annuncia con tre dischi colorati."
  keyPhrase: "semaforo"
20522:
  explanation: "«Fermarsi e dare precedenza» è il nome ufficiale dello STOP, la parola che leggi sul pannello insieme alla distanza."
20523:
  explanation: "Anche se il cartello è un triangolo, conta il pannello: dice quale segnale troverai e quanta strada manca."
20524:
  explanation: "La scritta sul pannello annuncia uno STOP: lì ci si ferma sempre, e passa prima tutto il traffico dell’altra strada."
20525:
  explanation: "L’obbligo non vale accanto al cartello: il numero sul pannello è la distanza che ti separa dallo STOP."
20526:
  explanation: "Tra 320 metri c’è uno STOP: cominciando subito a perdere velocità, eviti una frenata brusca all’ultimo momento."
20527:
  explanation: "Il triangolo ha la punta in basso, quindi non è di pericolo. È un segnale di precedenza, e le precedenze sono prescrizioni."
  keyPhrase: "prescrizione"
20528:
  explanation: "Rallentare non basterà: tra 320 metri c’è uno STOP, dove devi fermarti anche se non arriva nessuno."
  keyPhrase: "solo a rallentare"
20529:
  explanation: "Leggi il pannello: il segnale che trovi dopo 320 metri è lo STOP, non il «dare precedenza»."
  keyPhrase: "DARE PRECEDENZA"
20530:
  explanation: "Si usa soprattutto fuori città, dove si va più veloci e serve sapere in anticipo dello STOP."
  keyPhrase: "solo"
20531:
  explanation: "Il segnale annuncia un incrocio con lo STOP. La dogana ha un suo segnale rotondo."
  keyPhrase: "barriera doganale"
20532:
  explanation: "Al casello trovi il segnale «alt stazione». Questo preavviso riguarda uno STOP a un incrocio."
  keyPhrase: "casello autostradale"
20533:
  explanation: "Dopo questo preavviso viene l’ottagono dello STOP, non un posto di blocco della polizia."
  keyPhrase: "ALT-POLIZIA"
20534:
  explanation: "Ti fermi una volta sola, allo STOP tra 320 metri. Davanti al preavviso basta rallentare."
  keyPhrase: "fermarsi e poi arrestarsi nuovamente"
20535:
  explanation: "Il triangolo ha la punta in basso: è un segnale di precedenza, quindi di prescrizione."
  keyPhrase: "pericolo"
20536:
  explanation: "I bracci della X hanno lo stesso spessore: nessuna strada è più importante, quindi si segue la regola di base."
20537:
  explanation: "A quell’incrocio chi sbuca da destra passa prima di te: devi arrivarci così piano da poterti fermare subito."
20538:
  explanation: "La X nera rappresenta due strade di pari importanza. Tra strade pari, passa per primo chi viene da destra."
20539:
  explanation: "Ha la forma di un segnale di pericolo, ma il suo compito è dirti chi passa per primo all’incrocio."
  keyPhrase: "di precedenza"
20540:
  explanation: "I due messaggi sarebbero in contrasto: sulla strada con precedenza passi tu, mentre la X ti fa aspettare chi viene da destra."
20541:
  explanation: "La X rappresenta due strade che si incrociano. Il passaggio a livello con barriere ha un cancelletto."
  keyPhrase: "passaggio a livello"
20542:
  explanation: "Con il «dare precedenza» aspetteresti anche chi viene da sinistra. La X annuncia un incrocio dove lasci passare solo chi viene da destra."
  keyPhrase: "DARE PRECEDENZA"
20543:
  explanation: "Lo STOP ha il suo preavviso, con il triangolo capovolto. Dopo la X vale la normale precedenza a destra."
  keyPhrase: "STOP"
20544:
  explanation: "Di solito sta a 150 metri dall’incrocio, la stessa distanza dei segnali di pericolo."
  keyPhrase: "non più di 50 metri"
20545:
  explanation: "In autostrada le altre strade passano sopra o sotto, senza incroci a raso. Questo segnale, quindi, non si usa a nessuna distanza."
  keyPhrase: "in autostrada"
20546:
  explanation: "La X somiglia alla croce di Sant’Andrea, ma non riguarda la ferrovia: annuncia un incrocio con precedenza a destra."
  keyPhrase: "CROCE DI S. ANDREA"
20547:
  explanation: "La tua freccia è quella che punta in alto, e qui è rossa: nel tratto stretto aspetta chi ha il rosso."
20548:
  explanation: "Anche un cantiere può lasciare libera una sola corsia per i due sensi: il disco stabilisce che ad aspettare sei tu."
  keyPhrase: "in presenza di lavori"
20549:
  explanation: "La freccia nera, che scende verso di te, rappresenta chi passa per primo. Quella rossa, nel tuo verso, chi aspetta."
20550:
  explanation: "Più avanti non c’è posto per due veicoli: se entrassi anche tu, vi blocchereste. La freccia rossa indica che devi cedere."
20551:
  explanation: "«Senso unico alternato» significa che si passa a turno. Con il disco il tuo turno viene dopo; con il quadrato blu verrebbe prima."
20552:
  explanation: "Le frecce opposte mostrano che si viaggia nei due sensi. Una regola su chi passa serve solo dove lo spazio non basta per entrambi."
20553:
  explanation: "Il disco si mette prima di un tratto largo quanto un solo veicolo: mentre una direzione passa, l’altra aspetta."
20554:
  explanation: "«Alternato» non si riferisce ai giorni: i veicoli dei due sensi passano a turno, e tu aspetti chi arriva di fronte."
  keyPhrase: "nei giorni pari"
20555:
  explanation: "La freccia nel tuo verso è rossa, quindi sei tu a dover aspettare. Hai la precedenza quando trovi il segnale quadrato blu."
  keyPhrase: "diritto di precedenza"
20556:
  explanation: "L’inizio del doppio senso è un triangolo con due frecce nere. Questo disco regola il passaggio a turno in una strettoia."
  keyPhrase: "l'inizio del doppio senso"
20557:
  explanation: "La strada su cui viaggi è già a doppio senso. Il disco annuncia un tratto stretto dove devi cedere il passo."
  keyPhrase: "fine del senso unico"
20558:
  explanation: "Il segnale non chiude una regola precedente: ti ordina di dare la precedenza nella strettoia che comincia."
  keyPhrase: "fine del diritto"
20559:
  explanation: "A senso unico nessuno arriva di fronte, quindi non servirebbe. Si usa sulle strade a doppio senso."
  keyPhrase: "a senso unico"
20560:
  explanation: "Il disco dà un ordine: aspettare chi arriva di fronte. I segnali che danno ordini si chiamano di prescrizione."
20561:
  explanation: "Se metà strada è chiusa, i due sensi devono dividersi la corsia rimasta: serve un segnale che dica chi aspetta."
20562:
  explanation: "Dove la strada si stringe tanto da non far passare due veicoli, questo disco evita che entrino insieme e si blocchino."
20563:
  explanation: "Ricorda che la freccia rossa aspetta. Qui è rossa quella diretta in avanti, cioè la tua."
20564:
  explanation: "Dove si passa a turno, i due ingressi hanno segnali diversi: il disco per chi aspetta, il quadrato blu per chi va."
20565:
  explanation: "Se ci fosse posto per due file, ognuno passerebbe dal proprio lato e non servirebbe stabilire una precedenza."
20566:
  explanation: "Si mette solo dove due veicoli non riescono a passare insieme. Per gli altri restringimenti basta il triangolo di strettoia."
  keyPhrase: "qualsiasi"
20567:
  explanation: "È rotondo con il bordo rosso come i divieti, ma fa parte dei segnali di precedenza."
  keyPhrase: "divieto"
20568:
  explanation: "Le due frecce opposte mostrano che la strada è a doppio senso. Solo nella strettoia si passa un senso alla volta."
  keyPhrase: "a senso unico"
20569:
  explanation: "Il disco vale nelle strettoie, verso chi arriva di fronte. Agli incroci si usano il «dare precedenza» e lo STOP."
  keyPhrase: "negli incroci"
20570:
  explanation: "Questo disco dà un ordine: è un segnale di prescrizione, del gruppo delle precedenze. I pericoli si annunciano con i triangoli."
  keyPhrase: "pericolo"
20571:
  explanation: "Con questo disco sei tu ad aspettare. Il diritto di passare è di chi arriva dall’altra parte e vede il quadrato blu."
  keyPhrase: "diritto di precedenza"
20572:
  explanation: "Il semaforo in funzione conta più del disco: mentre tu hai il verde, chi arriva di fronte è fermo al rosso."
  keyPhrase: "a luce verde"
20573:
  explanation: "Un semaforo spento non dà ordini. Resta il disco, dove la freccia rossa ti dice di aspettare."
20574:
  explanation: "L’agente vede la situazione reale, perciò il suo ordine prevale su tutto: sia sul rosso sia sul disco."
  keyPhrase: "ci ordina di passare"
20575:
  explanation: "Il giallo lampeggiante non è un via libera: lascia decidere al cartello, e questo disco fa aspettare te."
20576:
  explanation: "Il semaforo in funzione prevale sul cartello: con il verde tocca a te passare."
  keyPhrase: "a luce verde"
20577:
  explanation: "Con il giallo lampeggiante vale il cartello, e questo disco ti ordina di aspettare chi arriva di fronte."
  keyPhrase: "abbiamo la precedenza"
20578:
  explanation: "L’ordine dell’agente vince anche sul verde: devi fermarti."
  keyPhrase: "abbiamo la precedenza"
20579:
  explanation: "Se l’agente ti dice di passare, passi. Il suo ordine prevale sul cartello."
  keyPhrase: "dobbiamo dare la precedenza"
20580:
  explanation: "La barra nera cancella il rombo giallo. Finora gli altri ti lasciavano passare: continuare per abitudine può causare uno scontro."
20581:
  explanation: "Finito il tuo diritto, torna la regola che vale in ogni incrocio senza cartelli. «Salvo» significa «a meno che ci sia»."
20582:
  explanation: "Il rombo barrato cambia chi passa per primo agli incroci: per questo è della stessa famiglia dello STOP."
20583:
  explanation: "Il rombo giallo indica una strada dove passi tu per primo. Qui è cancellato da una barra nera, la stessa che trovi nei segnali di fine divieto."
20584:
  explanation: "La tua strada spesso perde la precedenza perché ne incontra una più importante: a quell’incrocio può esserci lo STOP."
20585:
  explanation: "Fino al rombo barrato passavi tu per primo. Da qui in poi può toccare a te aspettare."
20586:
  explanation: "Non dà una semplice informazione: cambia chi passa per primo. È un segnale di precedenza."
  keyPhrase: "indicazione"
20587:
  explanation: "La barra nera cancella il rombo: il diritto di precedenza finisce qui."
  keyPhrase: "con diritto di precedenza"
20588:
  explanation: "Il segnale ti toglie la precedenza, ma non impone di fermarti. L’arresto obbligatorio è quello dello STOP."
  keyPhrase: "obbliga ad arrestarsi"
20589:
  explanation: "La barra nera significa «fine». Il percorso della strada principale è mostrato da un pannello con una linea più spessa."
  keyPhrase: "l'andamento della strada principale"
20590:
  explanation: "Non sempre: al prossimo incrocio puoi trovare anche uno STOP o un «dare precedenza»."
  keyPhrase: "sempre"
20591:
  explanation: "A finire è un tuo diritto, quello di passare per primo, e non un obbligo."
  keyPhrase: "dell'obbligo"
20592:
  explanation: "La strada continua, solo che non ha più la precedenza. La strada senza uscita ha un cartello blu con una T."
  keyPhrase: "strada senza uscita"
20593:
  explanation: "«Ripristino» significa ritorno. Il rombo giallo era un’eccezione a tuo favore: quando finisce, vale di nuovo la precedenza a destra."
20594:
  explanation: "È lo stesso rombo che apriva la strada con precedenza, ma qui la barra nera lo annulla."
20595:
  explanation: "La barra nera cancella il rombo giallo: la tua strada non è più la principale. Torna quindi la regola di base degli incroci senza segnali."
20596:
  explanation: "Anche un viale di città può avere il rombo giallo, quindi anche lì serve segnalare dove quel diritto finisce."
  keyPhrase: "anche sulle strade urbane"
20597:
  explanation: "La fine dell’autostrada è un cartello verde con una barra rossa. Questo rombo chiude il diritto di precedenza."
  keyPhrase: "un'autostrada"
20598:
  explanation: "Il senso unico finisce con il triangolo del doppio senso. Il rombo barrato riguarda solo la precedenza."
  keyPhrase: "a senso unico"
20599:
  explanation: "I sensi di marcia restano come prima. Cambia soltanto la precedenza agli incroci, che non è più tua."
  keyPhrase: "a doppio senso"
20600:
  explanation: "La fine di un limite è un disco con il numero barrato. Dopo questo rombo il limite resta, mentre perdi la precedenza."
  keyPhrase: "limite di velocità"
20601:
  explanation: "I divieti finiscono con il «via libera», un disco bianco con la barra nera. Il rombo barrato termina il diritto di precedenza."
  keyPhrase: "tutti i divieti"
20602:
  explanation: "Lo spessore delle linee mostra l’importanza: quella grossa è la tua strada, quelle sottili ai lati sono secondarie."
20603:
  explanation: "Tu percorri la linea grossa. Chi arriva dalle linee sottili trova lo STOP o il «dare precedenza»."
20604:
  explanation: "A non avere la precedenza è l’altra strada, disegnata sottile. La tua è la fascia larga con la punta."
20605:
  explanation: "La linea sottile sporge da tutti e due i lati: sono entrambi secondari, quindi qui la regola della destra non vale."
  keyPhrase: "da destra che da sinistra"
20606:
  explanation: "Gli ordini dell’agente prevalgono su ogni cartello: se ti ferma, aspetti anche sulla strada principale."
20607:
  explanation: "I due segnali vanno d’accordo: il rombo giallo dà la precedenza a tutta la strada, il triangolo la conferma per il prossimo incrocio."
20608:
  explanation: "Passare per primo è un tuo diritto, ma chi arriva di lato può distrarsi: devi avere il tempo di reagire."
  keyPhrase: "bisogna rallentare"
20609:
  explanation: "Non confonderlo con la X dai bracci uguali: qui la tua strada è disegnata più grossa, quindi è la principale."
20610:
  explanation: "La strada sottile taglia la tua ad angolo retto: è un incrocio. Nella confluenza entra obliqua, da un lato solo."
  keyPhrase: "confluenza"
20611:
  explanation: "Il triangolo dice solo chi passa per primo all’incrocio. Per impedirti una svolta servirebbe un altro segnale, come un disco blu di direzione obbligatoria."
  keyPhrase: "vieta la svolta"
20612:
  explanation: "La linea sottile, cioè la strada secondaria, sporge da tutti e due i lati. Deve quindi aspettare anche chi arriva da destra."
  keyPhrase: "quelli provenienti da destra"
20613:
  explanation: "Le autostrade non hanno incroci a raso come quello disegnato. Lì puoi trovare il segnale di confluenza, con il ramo obliquo."
  keyPhrase: "sulle autostrade"
20614:
  explanation: "Di solito sta 150 metri prima dell’incrocio. Entro 25 metri si mettono lo STOP e il «dare precedenza»."
  keyPhrase: "non più di 25 metri"
20615:
  explanation: "Tu sei sulla linea grossa, la strada principale: la precedenza la ricevi."
  keyPhrase: "dare la precedenza"
20616:
  explanation: "I due tratti sottili sono una strada secondaria che incrocia la tua, non corsie di accelerazione."
  keyPhrase: "corsie di accelerazione"
20617:
  explanation: "Il ramo disegnato a destra è più sottile della tua strada: lo spessore indica quale delle due conta meno."
20618:
  explanation: "Il trattino è una strada laterale che finisce nella tua. Sporge solo a destra, perché da quel lato arrivano i veicoli."
20619:
  explanation: "Anche se la precedenza è tua, qualcuno può uscire dalla strada laterale senza vederti, o rallentare davanti a te per svoltare."
20620:
  explanation: "Sembra un triangolo di pericolo, ma stabilisce chi passa per primo: tu, che sei sulla linea grossa."
  keyPhrase: "di precedenza"
20621:
  explanation: "La strada che incontri è il ramo sottile a destra: chi la percorre trova lo STOP o il «dare precedenza»."
20622:
  explanation: "La regola della destra vale tra strade di pari importanza. Qui la tua è la principale, disegnata più grossa."
  keyPhrase: "provenienti da destra"
20623:
  explanation: "Il tratto corto a destra è una strada secondaria che deve darti la precedenza. Il segnale non dice che è chiusa."
  keyPhrase: "strada senza uscita"
20624:
  explanation: "Puoi svoltare nella strada a destra: il segnale regola la precedenza e non vieta manovre."
  keyPhrase: "vieta la svolta"
20625:
  explanation: "Sulle corsie di accelerazione trovi il «dare precedenza». Questo segnale sta su una strada principale, prima di un incrocio a T."
  keyPhrase: "corsie di accelerazione"
20626:
  explanation: "La corsia di accelerazione si disegna obliqua, nel segnale di confluenza. Il tratto ad angolo retto indica un incrocio a T."
  keyPhrase: "corsia di accelerazione"
20627:
  explanation: "È chi arriva da destra a doverti lasciar passare, perché viene dalla strada secondaria."
  keyPhrase: "l'obbligo di fermarsi"
20628:
  explanation: "La sporgenza a destra rappresenta una strada laterale, non una piazzola dove fermarsi."
  keyPhrase: "piazzola di sosta"
20629:
  explanation: "Nel disegno la fascia larga è la tua strada. Il trattino sottile a sinistra è una via secondaria che vi sbocca."
20630:
  explanation: "In questi triangoli passa prima chi percorre la linea più grossa, e la linea grossa è sempre la tua."
20631:
  explanation: "La prudenza è obbligatoria a ogni incrocio, anche con la precedenza: chi esce da sinistra può valutare male la tua velocità."
20632:
  explanation: "Non basta la forma per riconoscere la famiglia: questo triangolo dice chi passa prima all’incrocio, quindi non è di pericolo."
  keyPhrase: "di precedenza"
20633:
  explanation: "La via laterale è disegnata sottile perché è secondaria: chi arriva da lì deve aspettare che tu sia passato."
20634:
  explanation: "Chi viene da sinistra percorre il ramo sottile, cioè la strada secondaria, e trova lo STOP o il «dare precedenza»."
20635:
  explanation: "La linea a sinistra è sottile perché quella strada è secondaria, non perché è senza uscita."
  keyPhrase: "strada senza uscita"
20636:
  explanation: "Il triangolo ti informa che hai la precedenza sulla strada a sinistra. Non ti vieta di imboccarla."
  keyPhrase: "vieta la svolta"
20637:
  explanation: "È un incrocio a T, che in autostrada non esiste. La confluenza ha il ramo laterale obliquo."
  keyPhrase: "confluenza in autostrada"
20638:
  explanation: "Il ramo è a sinistra e ad angolo retto: indica un incrocio a T su quel lato, non una confluenza da destra."
  keyPhrase: "confluenza a destra"
20639:
  explanation: "Sulle rampe di accesso devi dare la precedenza, e trovi il triangolo capovolto. Questo segnale invece la dà a te."
  keyPhrase: "rampe di accesso"
20640:
  explanation: "Il tratto sottile è una strada secondaria. Il segnale non ha nulla a che fare con i binari."
  keyPhrase: "binario morto"
20641:
  explanation: "Il ramo a destra è obliquo: rappresenta una corsia che si affianca alla tua. In un incrocio sarebbe ad angolo retto."
20642:
  explanation: "«Confluenza» è il punto in cui due strade diventano una, come due fiumi. Nel disegno il ramo sottile arriva da destra."
20643:
  explanation: "L’autostrada non ha incroci a raso, ma ha gli ingressi con corsia di accelerazione: sono proprio le confluenze del disegno."
  keyPhrase: "sulle autostrade"
20644:
  explanation: "Chi entra dalla rampa è spesso più lento di te e potrebbe non vederti nello specchietto."
20645:
  explanation: "La linea grossa è la tua strada, la principale. Chi entra dal ramo sottile deve aspettare, anche se viene da destra."
  keyPhrase: "abbiamo la precedenza"
20646:
  explanation: "I segnali delle due strade devono andare d’accordo: se tu passi per primo, chi entra deve trovare l’ordine di aspettare."
20647:
  explanation: "Il segnale avvisa con anticipo, di solito 150 metri prima. In 25 metri non faresti in tempo a prepararti."
  keyPhrase: "non più di 25 metri"
20648:
  explanation: "Qui la regola della destra non vale: chi entra dalla corsia di accelerazione deve lasciar passare te."
  keyPhrase: "dare precedenza"
20649:
  explanation: "Sta sulla strada principale, disegnata con la linea grossa. Sulla secondaria c’è il «dare precedenza»."
  keyPhrase: "strada secondaria"
20650:
  explanation: "Il «dare precedenza» è sulla rampa laterale, per chi si immette. Sulla tua strada non lo trovi dopo questo segnale."
  keyPhrase: "DARE PRECEDENZA"
20651:
  explanation: "Anche in autostrada devi moderare la velocità vicino a una confluenza, perché possono entrare veicoli più lenti."
  keyPhrase: "non comporta"
20652:
  explanation: "Il ramo a destra serve solo a chi entra nella tua strada. Svoltando lì andresti contromano."
  keyPhrase: "consente la svolta"
20653:
  explanation: "Il ramo sottile raggiunge la tua strada in obliquo, da sinistra: è la corsia dove gli altri prendono velocità per entrare."
20654:
  explanation: "Le due linee non si attraversano ma si uniscono: questa è una confluenza. Il lato è quello del ramo sottile."
20655:
  explanation: "Con il doppio senso, alla tua sinistra ci sarebbe il traffico opposto: chi entra da quel lato si troverebbe contromano."
  keyPhrase: "a senso unico"
20656:
  explanation: "Il ramo obliquo è un ingresso: un veicolo ancora lento può comparire a sinistra, proprio dove di solito si sorpassa."
20657:
  explanation: "Il segnale è rivolto a chi percorre la linea grossa, cioè la strada principale. Sulla rampa c’è il triangolo capovolto."
20658:
  explanation: "La tua precedenza funziona solo se chi entra sa di dover aspettare: per questo sulla sua rampa c’è il triangolo capovolto."
20659:
  explanation: "La confluenza è annunciata di solito a 150 metri. Il massimo di 25 metri riguarda STOP e «dare precedenza»."
  keyPhrase: "non più di 25 metri"
20660:
  explanation: "Sono i veicoli che entrano da sinistra a dover aspettare: tu sei sulla strada principale."
  keyPhrase: "dare la precedenza"
20661:
  explanation: "La linea grossa è la tua strada, quindi nella confluenza la precedenza spetta a te."
  keyPhrase: "non si ha diritto"
20662:
  explanation: "Il triangolo capovolto lo incontra chi arriva dalla rampa a sinistra. Tu prosegui con il diritto di precedenza."
  keyPhrase: "DARE PRECEDENZA"
20663:
  explanation: "Dopo questo segnale continui diritto: avvisa di veicoli che entrano da sinistra, non di una svolta obbligatoria."
  keyPhrase: "svolta a sinistra"
20664:
  explanation: "Il ramo a sinistra è un ingresso a senso unico verso la tua strada. Non puoi svoltarci."
  keyPhrase: "consente la svolta"
20665:
  explanation: "Il rombo giallo non vale per un solo incrocio, ma per tutta la strada, finché lo ritrovi con la barra nera."
20666:
  explanation: "Le statali sono strade importanti e trafficate: spesso hanno la precedenza sulle vie minori che incontrano."
20667:
  explanation: "Sirena e lampeggiante blu indicano un’emergenza, che viene prima di ogni cartello: anche del rombo che ti dà la precedenza."
20668:
  explanation: "Il giallo qui non indica un cantiere: il rombo stabilisce che agli incroci di questa strada passi tu per primo."
20669:
  explanation: "Il rombo ti dà un diritto, non una garanzia: un altro conducente può non vedere il suo STOP."
20670:
  explanation: "Anche se a te dà un diritto, il rombo fissa una regola. Tutti i segnali di precedenza appartengono alle prescrizioni."
  keyPhrase: "prescrizione"
20671:
  explanation: "Con il rombo giallo agli incroci passi per primo. A fermarsi o a rallentare sono i veicoli delle strade laterali."
  keyPhrase: "obbliga ad arrestarsi"
20672:
  explanation: "Il rombo regola la precedenza tra veicoli. Gli attraversamenti hanno i segnali con il pedone sulle strisce."
  keyPhrase: "attraversamenti pedonali"
20673:
  explanation: "Può stare su qualsiasi strada con precedenza, anche in città e anche con poco traffico."
  keyPhrase: "esclusivamente"
20674:
  explanation: "Il rombo giallo rende principale la tua strada rispetto a tutte quelle laterali. Passi quindi prima anche di chi arriva da sinistra."
  keyPhrase: "soli"
20675:
  explanation: "Anche le strisce delle corsie degli autobus sono gialle, ma questo rombo indica una strada con diritto di precedenza."
  keyPhrase: "corsie riservate"
20676:
  explanation: "Il giallo del rombo non indica lavori: è un segnale permanente di precedenza. Il cantiere ha il triangolo con l’operaio."
  keyPhrase: "cantiere stradale"
20677:
  explanation: "Le strade principali esistono sia in città sia fuori, e il rombo giallo le apre tutte allo stesso modo."
20678:
  explanation: "Prima dell’incrocio il rombo ti ricorda che passi tu. Dopo, informa chi è appena entrato in quella strada."
20679:
  explanation: "Il pannello è una piccola mappa dell’incrocio: la linea grossa mostra quale strada ha la precedenza indicata dal rombo."
20680:
  explanation: "Chi arriva dai lati non vede il tuo rombo: senza un proprio segnale, applicherebbe la precedenza a destra."
20681:
  explanation: "Agli incroci qualcuno può sbagliare o svoltare all’improvviso: avere la precedenza non accorcia la tua frenata."
20682:
  explanation: "È l’opposto: il rombo senza barra apre una strada che ha la precedenza sulle altre."
  keyPhrase: "senza diritto"
20683:
  explanation: "L’autostrada comincia con un cartello verde. Il rombo giallo si usa sulle strade che hanno incroci."
  keyPhrase: "un'autostrada"
20684:
  explanation: "Non è riservato alle statali: può avere la precedenza anche una strada provinciale o comunale."
  keyPhrase: "esclusivamente"
20685:
  explanation: "Avere la precedenza non ti protegge dagli errori degli altri. A ogni incrocio devi usare la massima prudenza."
  keyPhrase: "non occorrono particolari cautele"
20686:
  explanation: "Questo rombo segna l’inizio. Alla fine trovi lo stesso rombo attraversato da una barra nera."
  keyPhrase: "alla fine"
20687:
  explanation: "Il segnale non dice dove finisce una statale: indica che la strada che percorri ha la precedenza."
  keyPhrase: "alla fine"
20688:
  explanation: "Il diritto non dipende dai confini del centro abitato. Dura fino al segnale di fine, il rombo barrato."
  keyPhrase: "fino all'uscita del centro abitato"
20689:
  explanation: "Il quadrato blu fa passare prima te, ma nella strettoia non c’è spazio per scansarsi se l’altro non si ferma."
20690:
  explanation: "La tua freccia, verso l’alto, è bianca: tocca a te. Il controllo serve perché qualcuno potrebbe essere già nel tratto stretto."
20691:
  explanation: "Chi arriva di fronte può non aver visto il proprio segnale, e nella strettoia c’è posto per un solo veicolo."
20692:
  explanation: "La freccia rossa, che indica chi aspetta, è quella degli altri. Se però non si fermano, rischi uno scontro frontale."
20693:
  explanation: "La freccia rossa è quella dei veicoli che arrivano di fronte: sono loro a doverti lasciar passare."
  keyPhrase: "si deve dare la precedenza"
20694:
  explanation: "La cautela serve anche con la precedenza: un altro veicolo può essere già nella strettoia o non fermarsi."
  keyPhrase: "senza cautela"
20695:
  explanation: "La strada è a doppio senso e solo nella strettoia si passa a turno. Devi controllare che di fronte si fermino."
  keyPhrase: "strada a senso unico"
20696:
  explanation: "Il doppio senso è annunciato da un triangolo con frecce nere. Il quadrato blu ti dà la precedenza in una strettoia."
  keyPhrase: "inizia il doppio senso"
20697:
  explanation: "La prudenza serve, ma il motivo è sbagliato: dentro la strettoia si circola a senso unico alternato, non nei due sensi insieme."
  keyPhrase: "a doppio senso"
20698:
  explanation: "La freccia rossa non vieta di tornare indietro: rappresenta i veicoli che arrivano di fronte e devono darti la precedenza."
  keyPhrase: "divieto d'inversione"
20699:
  explanation: "Le due frecce sono diritte: rappresentano i sensi di marcia, non delle svolte. Quella bianca dice che nel tratto stretto passi prima tu."
  keyPhrase: "divieto di svolta"
20700:
  explanation: "Il semaforo in funzione decide i turni nella strettoia: quando dà il verde a te, tiene fermo chi arriva di fronte."
20701:
  explanation: "Senza luci accese conta il cartello, e nel quadrato blu la freccia bianca fa passare prima te."
20702:
  explanation: "L’ordine di importanza è agente, semaforo, cartello: il gesto dell’agente annulla anche il rosso."
  keyPhrase: "ci ordina di passare"
20703:
  explanation: "Il quadrato blu ti farebbe passare, ma l’agente conta più di qualsiasi cartello."
20704:
  explanation: "Il giallo lampeggiante chiede prudenza, ma non assegna i turni: vale il quadrato blu, che è a tuo favore."
20705:
  explanation: "Con il rosso ti fermi: il semaforo conta più del cartello che ti dava la precedenza."
  keyPhrase: "a luce rossa"
20706:
  explanation: "Il giallo lampeggiante lascia decidere al cartello, e il quadrato blu fa passare prima te."
  keyPhrase: "dobbiamo dare la precedenza"
20707:
  explanation: "Quando l’agente ordina l’alt ti fermi, anche con il verde e con il cartello a tuo favore."
  keyPhrase: "abbiamo la precedenza"
20708:
  explanation: "A semaforo spento varrebbe il cartello, ma l’agente prevale su tutto: se ti ferma, devi aspettare."
  keyPhrase: "abbiamo la precedenza"
