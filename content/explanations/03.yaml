19512:
  explanation: "Il disco bianco vuoto chiude tutta la strada. Quello che blocca una sola direzione è il senso vietato, rosso con la fascia bianca."
  keyPhrase: "nei due sensi"
19513:
  explanation: "Dentro il bordo rosso non c’è nessun disegno che limiti il divieto a una categoria. Per questo restano fuori perfino le biciclette."
19514:
  explanation: "Il disco vuoto non distingue tra veicoli grandi e piccoli: una minicar resta fuori come un camion."
19515:
  explanation: "La strada è chiusa nei due sensi, quindi il divieto deve vederlo sia chi arriva da una parte sia chi arriva dall’altra."
19516:
  explanation: "Non serve il disegno del camion: il disco vuoto ferma ogni veicolo, anche chi deve consegnare merci."
19517:
  explanation: "Alcune strade vanno chiuse solo in certi momenti, per esempio durante il mercato. In quei casi giorni e orari sono scritti sotto il disco."
19518:
  explanation: "Il disco vuoto ferma solo i veicoli. Per escludere chi va a piedi serve un altro segnale, con una persona disegnata."
  keyPhrase: "ai pedoni"
19519:
  explanation: "Avere un motore piccolo non è un’eccezione: il disco vuoto ferma ogni veicolo e lascia entrare solo chi va a piedi."
19520:
  explanation: "Il bordo rosso significa «vietato» e il centro vuoto «per ogni veicolo». Il senso vietato, invece, è rosso con una fascia bianca."
19521:
  explanation: "Anche la bicicletta è un veicolo, quindi resta fuori. Qui si passa solo a piedi."
  keyPhrase: "consente"
19522:
  explanation: "Il motore non conta: il divieto ferma anche le biciclette e i carri tirati da animali."
  keyPhrase: "unicamente"
19523:
  explanation: "Non puoi entrare nemmeno per parcheggiare o scaricare merci. Un’eccezione vale solo se è scritta su un pannello."
  keyPhrase: "consente"
19524:
  explanation: "La strada è chiusa ai veicoli in tutte e due le direzioni. Il segnale che blocca solo l’ingresso è il senso vietato."
  keyPhrase: "ma solo l'uscita"
19525:
  explanation: "In un senso unico si viaggia in una direzione. Qui i veicoli non possono viaggiare in nessuna delle due."
  keyPhrase: "a senso unico"
19526:
  explanation: "Le auto elettriche non hanno un permesso speciale: la strada è chiusa a ogni veicolo, con qualsiasi motore."
  keyPhrase: "consente"
19527:
  explanation: "I segnali di pericolo sono triangoli. Questo disco con il bordo rosso è un divieto."
  keyPhrase: "di pericolo"
19528:
  explanation: "Questo disco non esiste con una barra rossa. I segnali di fine divieto sono bianchi con una barra nera."
  keyPhrase: "barrato in rosso"
19529:
  explanation: "Il disco rosso con la fascia bianca sta all’uscita di un senso unico. Entrando da qui andresti contro chi arriva dal lato giusto."
19530:
  explanation: "Andare contromano è pericoloso con qualsiasi mezzo: anche in bicicletta ti troveresti di fronte veicoli che non ti aspettano."
  keyPhrase: "senza motore"
19531:
  explanation: "Fare servizio pubblico non dà il diritto di andare contromano. Un’eccezione per i taxi dovrebbe essere scritta su un pannello."
19532:
  explanation: "Le dimensioni non contano: anche una minicar, entrando da questo lato, viaggerebbe contro il senso di marcia."
19533:
  explanation: "Il senso unico non cambia con l’orario: anche di notte può arrivarti di fronte un veicolo."
19534:
  explanation: "Una strada con una sola direzione ha un ingresso e un’uscita. Questo disco sta all’uscita, perché nessuno entri contromano."
19535:
  explanation: "La fascia bianca su fondo rosso ricorda una sbarra che chiude il tuo lato. Il divieto di transito, invece, è bianco al centro."
19536:
  explanation: "Anche una moto, entrando da qui, andrebbe contromano. Deve usare l’ingresso dall’altra parte."
  keyPhrase: "consente"
19537:
  explanation: "Essere piccoli non dà il diritto di entrare: da questo lato la strada è chiusa anche ai ciclomotori."
  keyPhrase: "consente"
19538:
  explanation: "In quella strada i veicoli circolano, ma nella direzione opposta alla tua. È vietato solo entrare da qui."
  keyPhrase: "non consente la circolazione"
19539:
  explanation: "Lo trovi sulle carreggiate a senso unico, dal lato dell’uscita. Con il doppio senso potresti entrare da tutte e due le parti."
  keyPhrase: "a doppio senso"
19540:
  explanation: "Questo disco ti vieta di entrare. Il divieto di sosta è diverso: ha il fondo blu e una barra rossa."
  keyPhrase: "la sosta"
19541:
  explanation: "La fascia bianca su fondo rosso vieta l’ingresso. Nel divieto di sorpasso vedi due auto affiancate."
  keyPhrase: "il sorpasso"
19542:
  explanation: "La strada è a senso unico per tutti: nemmeno chi abita lì può entrare da questo lato."
  keyPhrase: "in entrambi i sensi"
19543:
  explanation: "Il senso vietato vale 24 ore su 24, anche in città. L’orario dalle 8 alle 20 è quello del divieto di sosta."
  keyPhrase: "8.00 alle ore 20.00"
19544:
  explanation: "È il senso vietato, che chiude una sola direzione. Il divieto di transito è bianco con il bordo rosso e le chiude tutte e due."
  keyPhrase: "DIVIETO DI TRANSITO"
19545:
  explanation: "Questo disco non vieta ogni sorpasso: tra i veicoli a motore fanno eccezione moto e ciclomotori, che sono stretti e si superano con poco spazio."
  keyPhrase: "un motociclo"
19546:
  explanation: "Il segnale si mette dove sorpassare è pericoloso, e tratti stretti o con poca visibilità esistono sia in città sia fuori."
19547:
  explanation: "Chi entra da una via laterale non ha visto il primo cartello. Le due frecce dicono che il divieto era già iniziato e continua."
19548:
  explanation: "L’auto nera del disegno non rappresenta solo le autovetture: tra i veicoli a motore puoi superare soltanto moto e ciclomotori."
19549:
  explanation: "Il ciclomotore ha un motore, ma occupa poco spazio: insieme alla moto è un’eccezione prevista da questo divieto."
  keyPhrase: "i ciclomotori"
19550:
  explanation: "La striscia continua vieta solo di invadere l’altra metà della strada. Questo disco è più severo: vieta il sorpasso stesso, anche se c’è spazio."
  keyPhrase: "entro la semicarreggiata"
19551:
  explanation: "Il divieto vale anche per chi guida una moto. Un’auto può sorpassare una moto, ma non il contrario."
  keyPhrase: "sorpassare un'autovettura"
19552:
  explanation: "Le due auto affiancate mostrano un sorpasso vietato. Il segnale non riserva nessuna corsia a chi va piano."
  keyPhrase: "riservata ai veicoli lenti"
19553:
  explanation: "Rispettare la striscia non basta: qui un’auto non si sorpassa, anche se nella tua metà della strada c’è spazio."
  keyPhrase: "consente"
19554:
  explanation: "La bicicletta è senza motore, quindi una moto può sorpassarla anche dopo questo segnale."
  keyPhrase: "una bicicletta"
19555:
  explanation: "Il divieto viene dal segnale, non dalla striscia. Un’auto non può sorpassarne un’altra, anche se la linea è tratteggiata o manca."
  keyPhrase: "consente"
19556:
  explanation: "Con il disco delle due auto conta chi hai davanti, e una moto si può superare. Solo il disco con il camion rosso lo impedisce agli autocarri pesanti."
  keyPhrase: "un motociclo"
19557:
  explanation: "Il divieto ha due eccezioni tra i veicoli a motore: ciclomotori e motocicli. Sono stretti, quindi superarli richiede meno spazio."
  keyPhrase: "un ciclomotore"
19558:
  explanation: "Le due auto affiancate vietano una manovra, il sorpasso, e non l’ingresso nella strada. Per tenere fuori i mezzi lunghi servirebbe un altro segnale."
  keyPhrase: "il transito"
19559:
  explanation: "Qui il peso non conta. La soglia delle 3,5 tonnellate appartiene a un altro segnale, quello con il camion rosso."
19560:
  explanation: "Per superare un’auto, un autobus o un trattore serve molto spazio. Moto e ciclomotori sono stretti, perciò si possono ancora sorpassare."
19561:
  explanation: "Un carro tirato da cavalli è molto lento e non ha motore. Questo divieto lascia superare i veicoli senza motore, oltre a moto e ciclomotori."
  keyPhrase: "a trazione animale"
19562:
  explanation: "Il disco vieta di superare ogni autoveicolo, e l’autocarro lo è. Tra i veicoli a motore puoi sorpassare solo moto e ciclomotori."
  keyPhrase: "un autocarro"
19563:
  explanation: "Puoi trovarlo su ogni tipo di strada, anche in città: si mette dove sorpassare è pericoloso."
  keyPhrase: "solo"
19564:
  explanation: "Ci sono delle eccezioni: moto, ciclomotori e veicoli senza motore si possono sorpassare."
  keyPhrase: "qualsiasi veicolo"
19565:
  explanation: "Le auto possono passare, ma senza sorpassarsi. Il disco che chiude la strada alle auto ne mostra una sola, vista di fronte."
  keyPhrase: "il transito"
19566:
  explanation: "La precedenza nei sensi unici alternati si indica con due frecce opposte. Le due auto indicano un divieto di sorpasso."
  keyPhrase: "dare la precedenza"
19567:
  explanation: "Conta il veicolo che hai davanti: un autobus non si può sorpassare, neppure in moto."
  keyPhrase: "superare un autobus"
19568:
  explanation: "Un ciclomotore è stretto e lascia spazio per passare. Insieme alla moto, è l’unico veicolo a motore che qui puoi ancora superare."
  keyPhrase: "ciclomotori a due ruote"
19569:
  explanation: "Anche se è potente, una moto occupa solo una piccola parte della corsia. Per questo è tra le eccezioni al divieto."
  keyPhrase: "dei motocicli"
19570:
  explanation: "Il divieto non riguarda il sorpasso dei veicoli senza motore, e la bicicletta va a pedali. Devi comunque lasciarle molto spazio di lato."
19571:
  explanation: "Il disco non vieta ogni sorpasso. Puoi ancora superare biciclette e carri, che sono lenti, e anche moto e ciclomotori, che occupano poco spazio."
  keyPhrase: "sprovvisti di motore"
19572:
  explanation: "Un veicolo a braccia è un carretto spinto o tirato da una persona. Non ha motore, quindi non rientra nel divieto."
19573:
  explanation: "Una carrozza è larga quasi come un’auto, ma è molto più lenta e non ha motore. Questo disco non vieta di superare i veicoli senza motore."
19574:
  explanation: "Un’auto elettrica è un autoveicolo come gli altri: qui devi restarle dietro."
  keyPhrase: "è consentito"
19575:
  explanation: "La strettoia è annunciata da un triangolo di pericolo. Questo disco con due auto vieta il sorpasso."
  keyPhrase: "una strettoia"
19576:
  explanation: "Un trattore è un veicolo a motore e non è tra le eccezioni. Anche se è lento, non puoi sorpassarlo."
  keyPhrase: "macchine agricole"
19577:
  explanation: "Ruspe e altri mezzi da cantiere hanno un motore, quindi non puoi sorpassarli. L’eccezione è solo per moto e ciclomotori."
  keyPhrase: "macchine operatrici"
19578:
  explanation: "La lentezza non cancella il divieto. Conta il tipo di veicolo: tra quelli a motore superi solo moto e ciclomotori."
  keyPhrase: "è consentito"
19579:
  explanation: "La freccia a destra non ti dà il permesso di sorpassare. Se davanti hai un’auto, aspetta che abbia svoltato."
  keyPhrase: "è consentito"
19580:
  explanation: "Il disegno mostra due auto in fila e lo spazio tra loro. Il bordo rosso vieta di ridurlo sotto la misura scritta."
19581:
  explanation: "I 70 metri sono un minimo, non una misura esatta. Stando più lontano hai ancora più spazio per frenare."
  keyPhrase: "80 metri"
19582:
  explanation: "La «m» accanto al 70 indica metri, non una velocità. È lo spazio libero che deve restare tra le due auto disegnate."
19583:
  explanation: "Le auto del disegno sono solo un esempio. Anche una moto può tamponare, quindi deve tenere gli stessi 70 metri."
19584:
  explanation: "La normale distanza di sicurezza cambia con la velocità. Questa invece è fissata dal cartello: restano 70 metri anche se vai piano."
  keyPhrase: "a bassa velocità"
19585:
  explanation: "Il bordo rosso dà un ordine, non un consiglio: avvicinarsi a meno di 70 metri da chi hai davanti è vietato."
19586:
  explanation: "I 70 metri sono un minimo, che serve a lasciare spazio per frenare: puoi stare più lontano, non più vicino."
  keyPhrase: "a meno di"
19587:
  explanation: "La distanza la tiene chi sta dietro. Chi è davanti non deve accelerare per allontanarsi."
  keyPhrase: "il veicolo che precede"
19588:
  explanation: "I 70 metri sono una distanza minima, non massima. Valgono anche dove il sorpasso è permesso."
  keyPhrase: "distanza massima"
19589:
  explanation: "Le auto possono continuare a passare. I 70 metri sono lo spazio da lasciare dal veicolo davanti."
  keyPhrase: "divieto di transito"
19590:
  explanation: "Accanto al 70 c’è la «m» di metri: è una distanza tra veicoli, non una velocità."
  keyPhrase: "la velocità"
19591:
  explanation: "Le due auto del disegno non sono legate da un cavo. Il numero dice quanto devono stare lontane, come minimo."
  keyPhrase: "cavo di traino"
19592:
  explanation: "La forma rotonda e il bordo rosso indicano qualcosa che non puoi fare: qui, andare oltre gli 80 km/h."
19593:
  explanation: "Un numero da solo dentro un bordo rosso è una velocità massima. Se fosse una velocità minima, il disco sarebbe blu."
19594:
  explanation: "Anche in autostrada ci sono tratti dove 130 km/h sono troppi, come cantieri o curve. Lì un segnale abbassa il limite."
19595:
  explanation: "Senza un pannello con la distanza, il limite parte dal cartello: devi rallentare prima di raggiungerlo. Sono i segnali di pericolo che di solito stanno 150 metri prima."
  keyPhrase: "immediatamente dopo"
19596:
  explanation: "È vietato solo superare il numero scritto. A 80 km/h esatti sei ancora in regola, e lo sei anche andando più piano."
  keyPhrase: "inferiore o uguale"
19597:
  explanation: "«Prescrizione» significa ordine da rispettare. La famiglia comprende precedenze, obblighi e divieti, e il limite massimo è un divieto."
19598:
  explanation: "Il numero è la velocità massima: 80 chilometri all’ora. Il segnale della distanza minima mostra due auto e la lettera «m»."
  keyPhrase: "distanza di sicurezza"
19599:
  explanation: "Nel disco c’è solo un numero, senza disegni o pannelli che scelgano una categoria. Perciò gli 80 km/h valgono anche in moto."
  keyPhrase: "non si riferisce"
19600:
  explanation: "Il bordo rosso dà un ordine, non un consiglio. La velocità consigliata è scritta in un quadrato blu."
  keyPhrase: "consigliata"
19601:
  explanation: "Il limite resta anche mentre sorpassi. Se 80 km/h non bastano per farlo, rinuncia al sorpasso."
  keyPhrase: "a velocità superiore"
19602:
  explanation: "Il numero è una velocità, non un peso. Nei limiti di massa trovi la «t» di tonnellate."
  keyPhrase: "massa totale"
19603:
  explanation: "Questo è un limite massimo. Quello minimo ha il numero bianco su un disco blu."
  keyPhrase: "minimo"
19604:
  explanation: "I veicoli più lenti possono passare: è vietato superare gli 80 km/h, non restare sotto."
  keyPhrase: "vieta il transito"
19605:
  explanation: "Il bordo rosso rende il numero un limite da rispettare. Una velocità solo consigliata sarebbe scritta in un quadrato blu."
19606:
  explanation: "Massimo e minimo si distinguono dal colore: il massimo ha il fondo bianco e il bordo rosso, il minimo è tutto blu."
19607:
  explanation: "Accanto al numero non c’è né la «m» dei metri né la «t» delle tonnellate: sono chilometri all’ora, e il bordo rosso vieta di superarli."
19608:
  explanation: "«Non superiore» significa 80 km/h o meno. Un divieto di andare più forte è anche un obbligo di restare entro quel valore."
  keyPhrase: "non superiore"
19609:
  explanation: "Il disco con il bordo rosso è un divieto. Quando contiene solo un numero, vieta di andare oltre quei chilometri all’ora."
19610:
  explanation: "Il bordo rosso fissa solo un massimo. A vietare di andare più piano sarebbe il limite minimo, che ha il disco blu."
19611:
  explanation: "Per limitarlo agli autoveicoli servirebbe un pannello sotto il disco. Da solo, il numero vale per ogni veicolo, moto comprese."
  keyPhrase: "solo per autoveicoli"
19612:
  explanation: "Non sei obbligato ad arrivare a 80 km/h. Il bordo rosso indica la velocità da non superare."
  keyPhrase: "minimo"
19613:
  explanation: "Il segnale non assegna corsie ai veicoli lenti. Dice solo che nessuno può andare oltre gli 80 km/h."
  keyPhrase: "sulla corsia di destra"
19614:
  explanation: "Il limite comincia proprio al cartello. Sono i segnali di pericolo che di solito stanno 150 metri prima."
  keyPhrase: "150 metri dopo"
19615:
  explanation: "La massa non c’entra: senza la «t», il numero nel disco è la velocità massima in km/h."
  keyPhrase: "massa complessiva"
19616:
  explanation: "Senza un pannello con gli orari, il limite vale tutto il giorno e tutta la notte."
  keyPhrase: "8.00 alle ore 20.00"
19617:
  explanation: "La tromba è il simbolo del clacson, e la barra rossa che la attraversa significa «non suonare»."
19618:
  explanation: "«Acustico» vuol dire che si sente: sono i suoni del clacson, rappresentato dalla tromba barrata di rosso."
19620:
  explanation: "Qui la barra rossa cancella la tromba, non il divieto. I segnali di fine divieto hanno la barra nera e non hanno il bordo rosso."
  keyPhrase: "l'inizio"
19621:
  explanation: "Chi porta d’urgenza una persona in ospedale deve potersi far sentire. Salvare una vita conta più del silenzio."
  keyPhrase: "feriti o ammalati gravi"
19622:
  explanation: "Non puoi suonare ogni volta che vuoi farti notare. Serve un pericolo immediato, oppure un ferito o un malato grave a bordo."
  keyPhrase: "in qualsiasi circostanza"
19623:
  explanation: "Il clacson è vietato anche di giorno: senza un pannello con gli orari, il segnale vale sempre."
  keyPhrase: "soltanto"
19624:
  explanation: "La tromba rappresenta il clacson, non la sirena dei pompieri. Il segnale ti vieta di suonare."
  keyPhrase: "caserma dei vigili del fuoco"
19625:
  explanation: "La strettoia si annuncia con un triangolo. Questo disco con la tromba barrata apre una zona dove il clacson è vietato."
  keyPhrase: "una strettoia"
19626:
  explanation: "Un ingorgo non è un pericolo immediato. In coda devi aspettare senza suonare."
  keyPhrase: "ingorgo stradale"
19627:
  explanation: "Qui la barra rossa sulla tromba significa «non suonare»: il divieto comincia, non finisce."
  keyPhrase: "la fine"
19628:
  explanation: "Il veicolo rosso è quello che non deve sorpassare, e qui è un camion. I mezzi pesanti per le merci impiegano troppo tempo a superare."
19629:
  explanation: "Per questo segnale conta il peso massimo scritto sul documento, non quello del momento. Un camion pesante resta dietro anche quando viaggia vuoto."
  keyPhrase: "carta di circolazione"
19630:
  explanation: "Conta la massa di chi sorpassa, non quella di chi sta davanti. Un autocarro leggero è sotto la soglia del divieto."
  keyPhrase: "inferiore a 3,5 tonnellate"
19631:
  explanation: "Il camion rosso rappresenta i mezzi pesanti non destinati alle persone. L’autobus porta passeggeri, quindi il divieto non lo riguarda, qualunque sia il peso."
  keyPhrase: "un autobus"
19632:
  explanation: "Il divieto è per i mezzi pesanti non destinati alle persone. Un’auto trasporta persone, e il carrello appendice non cambia la sua categoria."
  keyPhrase: "un'autovettura"
19633:
  explanation: "Il divieto è per il veicolo disegnato in rosso, cioè il camion. Chi guida un’auto segue le normali regole del sorpasso."
19634:
  explanation: "L’autocaravan è il camper: supera le 3,5 tonnellate, ma è destinato alle persone. Perciò il divieto non lo riguarda."
  keyPhrase: "un autocaravan"
19635:
  explanation: "L’eccezione per le moto esiste solo nel disco con due auto. Con il camion rosso, i mezzi pesanti non superano nessun veicolo a motore."
  keyPhrase: "un motociclo"
19636:
  explanation: "Il rimorchio leggero non cambia nulla: l’autocarro supera le 3,5 tonnellate e deve restare dietro anche a una moto."
  keyPhrase: "può sorpassare"
19637:
  explanation: "L’autocaravan trasporta persone, quindi può sorpassare anche se pesa più di 3,5 tonnellate."
  keyPhrase: "autocaravan"
19638:
  explanation: "La moto si può superare con il disco delle due auto. Il camion rosso è più severo: i mezzi merci pesanti restano dietro a ogni veicolo a motore."
  keyPhrase: "consente"
19639:
  explanation: "Il disegno mostra un camion che non deve sorpassare. Per le auto non cambia nulla: gli autocarri si sorpassano a sinistra."
  keyPhrase: "sulla corsia di destra"
19640:
  explanation: "L’autosnodato è un autobus lungo, piegabile al centro. Porta persone, quindi questo divieto non lo riguarda."
  keyPhrase: "agli autosnodati"
19641:
  explanation: "Anche con 6 tonnellate un camper resta un veicolo per persone: può sorpassare."
  keyPhrase: "un'autocaravan"
19642:
  explanation: "Il divieto scatta sopra le 3,5 tonnellate. Un autocarro da 3 tonnellate è libero di sorpassare."
  keyPhrase: "pari a 3 tonnellate"
19643:
  explanation: "Il camion rosso rappresenta solo i mezzi pesanti che non portano persone. Autobus e camper possono sorpassare, qualunque sia il loro peso."
  keyPhrase: "trasporto di persone"
19644:
  explanation: "«A trazione animale» significa tirato da animali, come il carro del disegno. Il bordo rosso esclude dalla strada la categoria disegnata."
19645:
  explanation: "Il cavallo con il carro è dentro un bordo rosso, quindi resta fuori. Un percorso riservato avrebbe il disco blu."
19646:
  explanation: "Non conta se il veicolo porta merci o passeggeri: una carrozza è tirata da animali proprio come il carro del disegno."
19647:
  explanation: "Il cavallo del disegno è solo un esempio. Il divieto vale qualunque sia l’animale che tira il veicolo."
  keyPhrase: "da asini"
19648:
  explanation: "Il disco esclude solo la categoria disegnata, cioè carri e carrozze. Una moto si muove con il suo motore."
19649:
  explanation: "Auto, autobus e camion non sono tirati da animali, quindi non appartengono all’unica categoria che questo disco tiene fuori."
19650:
  explanation: "I veicoli a motore passano. Restano fuori solo quelli tirati da animali, come il carro del disegno."
  keyPhrase: "a motore"
19651:
  explanation: "Senza pannelli il disco ferma carri e carrozze a ogni ora. La fascia dalle 8 alle 20 riguarda il divieto di sosta in città."
  keyPhrase: "8.00 alle ore 20.00"
19652:
  explanation: "Il tipo di ruote non conta: se lo tira un animale, il veicolo non passa nemmeno con le gomme."
  keyPhrase: "consente"
19653:
  explanation: "Il bordo rosso vieta, non riserva: i carri tirati da animali sono proprio quelli che non possono entrare."
  keyPhrase: "riservata"
19654:
  explanation: "Un carretto spinto a mano può passare. Nel disegno il carro è tirato da un cavallo, non da una persona."
  keyPhrase: "a braccia"
19655:
  explanation: "Biciclette e carretti a mano sono senza motore, ma passano. Il divieto è solo per i veicoli tirati da animali."
  keyPhrase: "tutti"
19656:
  explanation: "La persona è dentro un bordo rosso, che esclude chi è disegnato. Il percorso riservato ai pedoni ha invece il disco blu."
19657:
  explanation: "Il segnale non indica una zona pedonale: tiene fuori chi cammina e lascia la strada ai veicoli."
19658:
  explanation: "Resta fuori solo chi va a piedi, come la persona disegnata. Chi guida una moto non è un pedone."
19659:
  explanation: "Nel disco non è disegnato nessun veicolo, ma una persona che cammina. Il divieto quindi non tocca le minicar."
19660:
  explanation: "Chi pedala guida un veicolo e non è un pedone. Per fermarlo servirebbe il disco con la bicicletta."
  keyPhrase: "alle biciclette"
19661:
  explanation: "I ciclomotori passano: il disegno mostra una persona che cammina, e il divieto è solo per lei."
  keyPhrase: "ai ciclomotori"
19662:
  explanation: "I pedoni non possono passare neanche di notte: senza pannelli, il divieto dura 24 ore."
  keyPhrase: "8.00 alle ore 20.00"
19663:
  explanation: "La persona disegnata è un pedone, e il bordo rosso lo tiene fuori: qui non si può né giocare né camminare."
  keyPhrase: "parco giochi"
19664:
  explanation: "Il bordo rosso chiude tutta la strada a chi è disegnato: i pedoni non possono camminare su nessun lato."
  keyPhrase: "sul margine sinistro"
19665:
  explanation: "Il percorso pedonale ha il disco blu. Con il fondo bianco e il bordo rosso, i pedoni restano fuori."
  keyPhrase: "percorso pedonale"
19666:
  explanation: "Il bordo rosso tiene fuori il veicolo disegnato. La stessa bicicletta su un disco blu indicherebbe invece una pista ciclabile."
19667:
  explanation: "Non serve una barra sul disegno: la forma rotonda e il bordo rosso bastano a dire che le biciclette non passano."
19668:
  explanation: "La bicicletta del disegno rappresenta solo i veicoli a pedali. Una minicar appartiene a un’altra categoria."
  keyPhrase: "a motore"
19669:
  explanation: "Il disco esclude i veicoli a pedali. Per fermare chi cammina ci vorrebbe quello con la persona disegnata."
19670:
  explanation: "Non conta il numero di ruote, ma come si muove il veicolo: restano fuori quelli a pedali, e il ciclomotore va a motore."
19671:
  explanation: "La bicicletta del disegno rappresenta tutti i velocipedi, cioè i veicoli mossi pedalando, anche quando hanno quattro ruote."
  keyPhrase: "a pedale"
19672:
  explanation: "Il tandem è una bicicletta a due posti. Va a pedali, quindi appartiene alla categoria disegnata."
19673:
  explanation: "Sul segnale non c’è un orario, quindi le biciclette restano fuori 24 ore su 24."
  keyPhrase: "8.00 alle ore 20.00"
19674:
  explanation: "Sotto il disco non c’è un pannello con gli orari. Il divieto quindi dura 24 ore: in bici non passi nemmeno di notte."
  keyPhrase: "consente"
19675:
  explanation: "Il disegno è una bicicletta, quindi le moto passano. Nel divieto per le moto vedi anche il motociclista."
  keyPhrase: "ai motocicli"
19676:
  explanation: "Il ciclomotore va a motore e può passare. Il segnale ferma solo i veicoli a pedali."
  keyPhrase: "ai ciclomotori"
19677:
  explanation: "Il bordo rosso esclude le biciclette. La pista riservata ha il disco blu, e non è aperta ai ciclomotori."
  keyPhrase: "corsia riservata"
19678:
  explanation: "Un parcheggio si riconosce dalla P bianca su fondo blu. Questo disco vieta di passare in bicicletta."
  keyPhrase: "un parcheggio"
19679:
  explanation: "«Motociclo» è il nome tecnico della moto. È disegnata dentro un bordo rosso, quindi è la categoria che resta fuori."
19680:
  explanation: "Un motociclo ha due ruote. Con tre o quattro ruote il veicolo appartiene a un’altra categoria, che questo disco non ferma."
19681:
  explanation: "Vietare la strada alle moto non la chiude ai veicoli più grandi: resta fuori solo la categoria disegnata."
19682:
  explanation: "Il disegno mostra una moto con il suo conducente. La bicicletta ha due ruote, ma non è un motociclo."
19683:
  explanation: "Sul disco non c’è nessun numero che distingua motori piccoli e grandi: basta che il veicolo sia un motociclo."
  keyPhrase: "di qualsiasi cilindrata"
19684:
  explanation: "Il veicolo disegnato dentro il bordo rosso è quello vietato: le moto non passano."
  keyPhrase: "consente"
19685:
  explanation: "Anche biciclette e ciclomotori hanno due ruote, ma possono passare. Sono esclusi solo i motocicli."
  keyPhrase: "tutti"
19686:
  explanation: "Non c’è una soglia di cilindrata: resta fuori anche una moto di 125 cm³ o meno."
  keyPhrase: "superiore ai 125 cm3"
19687:
  explanation: "Una moto con il tetto e la struttura di protezione resta un motociclo, quindi non può passare."
  keyPhrase: "consente"
19688:
  explanation: "Il ciclomotore è una categoria diversa dal motociclo: con questo segnale può passare."
  keyPhrase: "ai ciclomotori"
19689:
  explanation: "I quadricicli hanno quattro ruote e non sono motocicli. Per loro la strada è aperta."
  keyPhrase: "ai quadricicli"
19690:
  explanation: "La forma rotonda con il bordo rosso indica un divieto, qui per le moto. Un pericolo si segnala con un triangolo."
  keyPhrase: "di pericolo"
19691:
  explanation: "Il segnale non indica una pista per le moto. Dice soltanto che su questa strada non possono entrare."
  keyPhrase: "pista loro riservata"
19692:
  explanation: "«A braccia» significa spinto o tirato da una persona, come il carretto disegnato dentro il bordo rosso."
19693:
  explanation: "La bicicletta si muove con i pedali ed è un velocipede. Il disco ferma solo i carretti spinti o tirati a mano."
19694:
  explanation: "Resta fuori solo la categoria disegnata, cioè i carretti a mano. Il ciclomotore è un veicolo a motore."
19695:
  explanation: "Il carrello appendice somiglia a un carretto, ma lo tira l’auto e conta come una sua parte. Non è un veicolo a braccia."
  keyPhrase: "carrello-appendice"
19696:
  explanation: "Anche un carretto senza motore è un veicolo. Qui è disegnato dentro un bordo rosso, quindi non può entrare."
19697:
  explanation: "Il carretto non indica un mercato o una strada per venditori. È il tipo di veicolo che qui non può passare."
  keyPhrase: "riservata ai venditori ambulanti"
19698:
  explanation: "I veicoli a motore passano a ogni ora. Il divieto è per i carretti a mano e non dipende dal mercato."
  keyPhrase: "veicoli a motore"
19699:
  explanation: "Non è un triangolo che avvisa di un pericolo: è un disco che vieta la strada ai carretti a mano."
  keyPhrase: "di pericolo"
19700:
  explanation: "Il disco ferma solo la categoria disegnata, cioè i carretti a mano. Senza un pannello con gli orari vale sempre."
  keyPhrase: "per tutti i veicoli"
19701:
  explanation: "Nel disegno il carretto è spinto da una persona. Per i carri tirati da animali c’è un altro segnale, con il cavallo."
  keyPhrase: "a trazione animale"
19702:
  explanation: "La categoria di un veicolo dipende da come è costruito. Una moto resta un motociclo anche se la spingi, e questo disco ferma solo i carretti a mano."
  keyPhrase: "un motociclo"
19703:
  explanation: "L’auto vista di fronte è il simbolo dell’intera categoria: non solo autovetture, ma anche autobus, autocarri e camper."
  keyPhrase: "tutti gli autoveicoli"
19704:
  explanation: "Per questo segnale i motoveicoli a tre ruote sono trattati come le auto. Moto e ciclomotori a due ruote, invece, passano."
  keyPhrase: "tricicli a motore"
19705:
  explanation: "Il disco ferma gli autoveicoli, oltre a tricicli e quadricicli a motore. La moto ha due ruote e non è tra questi."
  keyPhrase: "ai motocicli"
19706:
  explanation: "Il disco non ferma tutti i veicoli a motore, ma gli autoveicoli, i motoveicoli a tre ruote e i quadricicli. Un mezzo a due ruote non è tra questi."
19707:
  explanation: "Una minicar ha quattro ruote e ingombra quasi come un’auto: per questo segnale è trattata come un autoveicolo."
  keyPhrase: "quadricicli a motore"
19708:
  explanation: "Biciclette e carri non sono autoveicoli. A fermare anche loro sarebbe il divieto di transito, il disco senza disegni."
19709:
  explanation: "Per questo segnale i quadricicli a motore, come le minicar, sono trattati come le auto: restano fuori."
  keyPhrase: "è permesso"
19710:
  explanation: "Il divieto non dipende da quanto inquina il motore: riguarda ogni autoveicolo, con o senza catalizzatore."
  keyPhrase: "sole autovetture non catalizzate"
19711:
  explanation: "Il taxi è un’autovettura e non può passare. Servirebbe un pannello con un’eccezione per i taxi."
  keyPhrase: "è consentito"
19712:
  explanation: "Il divieto comprende anche i motoveicoli a tre ruote. Passano invece moto e ciclomotori a due ruote."
  keyPhrase: "è permesso"
19713:
  explanation: "Il disegno è un’auto, ma indica tutti gli autoveicoli. Anche l’autobus lo è, quindi non passa."
  keyPhrase: "è consentito"
19714:
  explanation: "Gli autocarri sono autoveicoli: la strada è chiusa anche a loro, leggeri o pesanti."
  keyPhrase: "è consentito"
19715:
  explanation: "Il veicolo lungo con tanti finestrini è un autobus. Il bordo rosso lo tiene fuori: non indica una corsia o una fermata."
19716:
  explanation: "Anche le auto trasportano persone, ma il disco ferma solo gli autobus, cioè i veicoli con più di nove posti."
19717:
  explanation: "Qui conta la categoria, non la grandezza: un camion porta merci e non è un autobus."
  keyPhrase: "agli autocarri"
19718:
  explanation: "Il disco chiude la strada solo al veicolo disegnato, l’autobus. Per fermare le moto esiste un segnale apposito."
19719:
  explanation: "L’autocaravan è il camper: può somigliare a un piccolo autobus, ma appartiene a un’altra categoria."
  keyPhrase: "autocaravan"
19720:
  explanation: "La soglia delle 3,5 tonnellate vale nel disco con il camion. Qui il peso non conta: basta essere un autobus."
  keyPhrase: "inferiore a 3,5 tonnellate"
19721:
  explanation: "Di linea o turistico, è sempre un autobus: qui non può passare."
  keyPhrase: "è consentito"
19722:
  explanation: "Il bordo rosso tiene fuori gli autobus, non riserva loro una corsia."
  keyPhrase: "corsia riservata"
19723:
  explanation: "Un’area di sosta avrebbe la P su fondo blu. Questo disco chiude la strada agli autobus, anche turistici."
  keyPhrase: "un'area di sosta"
19724:
  explanation: "Anche lo scuolabus è un autobus. Senza un pannello di eccezione deve restare fuori."
  keyPhrase: "è consentito"
19725:
  explanation: "L’autocaravan è un camper, non un autobus: può passare."
  keyPhrase: "alle autocaravan"
19726:
  explanation: "Vale anche la domenica e nei festivi. Per limitarlo ai feriali servirebbe il pannello con i due martelli."
  keyPhrase: "solo nei giorni feriali"
19727:
  explanation: "Il camion rappresenta i mezzi per le merci. Quando sul disegno non c’è un numero, la soglia è quella normale di 3,5 tonnellate."
19728:
  explanation: "Questo divieto non riguarda i veicoli destinati alle persone, anche se pesano quanto un camion. Per fermare gli autobus esiste un disco apposito, con il loro disegno."
  keyPhrase: "autobus"
19729:
  explanation: "Il camper può pesare come un camion, ma serve a trasportare e alloggiare persone. Per questo non rientra nel divieto."
  keyPhrase: "un'autocaravan"
19730:
  explanation: "Le 3,5 tonnellate sono solo la soglia normale. Se per quella strada ne serve un’altra, viene scritta sotto il disco."
19731:
  explanation: "Con 3 tonnellate a pieno carico l’autocarro è sotto la soglia di 3,5: può passare."
  keyPhrase: "pari a 3 tonnellate"
19732:
  explanation: "Conta la massa, non la carrozzeria. Un furgone chiuso fino a 3,5 tonnellate passa."
  keyPhrase: "tutti"
19733:
  explanation: "Il cassone aperto non è un’eccezione: oltre le 3,5 tonnellate a pieno carico l’autocarro resta fuori."
  keyPhrase: "tutti"
19734:
  explanation: "I veicoli per persone, come autobus e camper, sono esclusi da questo divieto e passano anche oltre le 3,5 tonnellate."
  keyPhrase: "trasporto di persone"
19735:
  explanation: "Un autotreno per le merci sopra le 3,5 tonnellate è proprio uno dei veicoli che il segnale ferma."
  keyPhrase: "è consentito"
19736:
  explanation: "L’autocaravan è il camper, un veicolo destinato alle persone. Il camion del disegno rappresenta invece i mezzi per le merci: perciò qui il peso del camper non conta."
  keyPhrase: "autocaravan"
19737:
  explanation: "Il numero è scritto sopra un camion, quindi non vale per chi trasporta persone. A fermare anche gli autobus è il disco con le sole tonnellate."
  keyPhrase: "agli autobus"
19738:
  explanation: "Il camion dice quali veicoli restano fuori. Il numero sul cassone sostituisce la soglia normale di 3,5 tonnellate."
19739:
  explanation: "Il divieto scatta solo oltre il numero scritto: con 6,5 tonnellate esatte un camion è ancora in regola."
  keyPhrase: "pari o inferiore"
19740:
  explanation: "Per questo segnale non si pesa il camion: si legge la massa massima sul documento. Perciò resta fuori anche se viaggia vuoto."
  keyPhrase: "carta di circolazione"
19741:
  explanation: "Un autocarro da 7,5 tonnellate supera le 6,5 scritte nel disegno, quindi non può passare."
  keyPhrase: "7,5 tonnellate"
19742:
  explanation: "Il simbolo del camion esclude dal divieto i veicoli per persone: passano anche sopra le 6,5 tonnellate."
  keyPhrase: "trasporto di persone"
19743:
  explanation: "Un veicolo a uso speciale, come un’autogru, non serve a trasportare persone. Sopra le 6,5 tonnellate resta fuori."
  keyPhrase: "è consentito"
19744:
  explanation: "Il numero non annuncia una bilancia per camion: è la massa a pieno carico oltre la quale gli autocarri non passano."
  keyPhrase: "una pesa pubblica"
19745:
  explanation: "Un autobus passa anche se supera le 10 tonnellate: questo divieto non riguarda chi trasporta persone."
  keyPhrase: "autobus"
19746:
  explanation: "Un rimorchio piccolo crea meno problemi di uno grande. Per questo sotto il disco si può scrivere un’eccezione per quelli più leggeri."
19747:
  explanation: "Un autotreno è formato da una motrice e da un rimorchio: proprio l’insieme disegnato dentro il bordo rosso."
19748:
  explanation: "Il carrello appendice, quello piccolo per i bagagli, conta come parte del veicolo che lo tira e non come rimorchio."
  keyPhrase: "carrello-appendice"
19749:
  explanation: "Il disegno mette al centro la barra di traino: conta avere un rimorchio attaccato, non importa se a un camion o a un’auto."
19750:
  explanation: "L’autosnodato è un unico autobus che si piega al centro. La parte posteriore non è un rimorchio."
  keyPhrase: "autosnodati"
19751:
  explanation: "Il caravan, cioè la roulotte, è un rimorchio: l’auto che lo traina non può passare."
  keyPhrase: "un caravan"
19752:
  explanation: "Conta il rimorchio, non quello che trasporti. Il divieto vale anche per un’auto con la roulotte."
  keyPhrase: "soltanto"
19753:
  explanation: "Gli autocarri lenti sono segnalati da un pannello con un camion in salita. Questo disco vieta di passare con un rimorchio."
  keyPhrase: "in rallentamento"
19754:
  explanation: "Il segnale non fissa una distanza: gli autotreni hanno un rimorchio, quindi non possono proprio entrare."
  keyPhrase: "distanza di almeno 100 metri"
19755:
  explanation: "Anche quello per la barca è un rimorchio, quindi l’auto resta fuori. Passerebbe con un carrello appendice."
  keyPhrase: "è consentito"
19756:
  explanation: "«Trattrice agricola» è il nome tecnico del trattore, cioè il veicolo disegnato dentro il bordo rosso."
19757:
  explanation: "Lo sgombraneve può somigliare a un trattore, ma è una macchina operatrice. Il disco ferma solo le macchine agricole."
  keyPhrase: "sgombraneve"
19758:
  explanation: "Sotto il disco non c’è un pannello con gli orari, quindi i trattori restano fuori 24 ore su 24."
19759:
  explanation: "Ruspe e rulli lavorano nei cantieri, non nei campi: sono una categoria diversa dalle macchine agricole del disegno."
  keyPhrase: "macchine operatrici"
19760:
  explanation: "Il trattore disegnato ha le ruote, ma rappresenta tutta la categoria. Conta l’uso agricolo del mezzo, non come poggia a terra."
19761:
  explanation: "La persona del disegno guida un trattore, non una moto. Restano fuori soltanto le macchine agricole."
19763:
  explanation: "Il trattore è dentro un bordo rosso: le macchine agricole sono proprio i veicoli vietati."
  keyPhrase: "è consentito"
19764:
  explanation: "Anche i rimorchi agricoli sono macchine agricole. Il segnale non fa eccezioni per quelli leggeri."
  keyPhrase: "è consentito"
19765:
  explanation: "Il trattore stradale è il camion che tira un semirimorchio, non un mezzo agricolo. Può passare."
  keyPhrase: "trattori stradali"
19767:
  explanation: "Davanti agli accessi privati trovi il passo carrabile. Questo disco si mette dove le macchine agricole non devono entrare."
  keyPhrase: "accessi privati"
19768:
  explanation: "Puoi incontrarlo sulle normali strade pubbliche, ovunque si vogliano tenere fuori i trattori."
  keyPhrase: "soltanto"
19769:
  explanation: "Un’eccezione per le fiere dovrebbe essere scritta su un pannello. Da solo, il disco ferma le macchine agricole tutti i giorni."
  keyPhrase: "è consentito"
19770:
  explanation: "L’arancione è il colore che distingue i carichi pericolosi. Qui è sul retro di un camion, dentro il bordo rosso del divieto."
19771:
  explanation: "La benzina prende fuoco facilmente. Quando viaggia come carico in una cisterna è una merce pericolosa."
19772:
  explanation: "La carne è un alimento, non una merce pericolosa: chi la trasporta può passare."
  keyPhrase: "carni macellate"
19773:
  explanation: "Il GPL che fa andare il motore non è un carico. Il divieto riguarda le merci pericolose trasportate."
  keyPhrase: "motore alimentato a gas liquido"
19774:
  explanation: "Il riquadro arancione indica un carico pericoloso, non un telone. Un autocarro telonato con merci normali passa."
  keyPhrase: "autocarri telonati"
19775:
  explanation: "«Deperibili» vuol dire che si rovinano presto, come latte e frutta. Non sono merci pericolose e possono passare."
  keyPhrase: "deperibili"
19776:
  explanation: "Avere il frigorifero non rende pericoloso un furgone. Resta fuori solo chi ha un carico pericoloso."
  keyPhrase: "furgone frigorifero"
19777:
  explanation: "La fiammata sopra il veicolo rappresenta un carico che può scoppiare o incendiarsi. Il bordo rosso lo tiene fuori dalla strada."
19778:
  explanation: "Il carburante serve a far muovere il veicolo e non è un carico. Altrimenti quasi nessuna auto potrebbe passare."
  keyPhrase: "nel serbatoio"
19779:
  explanation: "Il metano nelle bombole dell’auto fa funzionare il motore. Il divieto riguarda solo i prodotti trasportati come carico."
  keyPhrase: "alimentate a metano"
19780:
  explanation: "La fiammata non indica solo gli esplosivi: anche un carico che prende fuoco subito, come la benzina, sarebbe pericoloso in un incidente."
19781:
  explanation: "Il segnale non parla di sorpasso: chi trasporta esplosivi non può nemmeno entrare in questa strada."
  keyPhrase: "possono effettuare manovre di sorpasso"
19782:
  explanation: "Per chiedere attenzione si usa un triangolo. Il disco con il bordo rosso vieta: i veicoli carichi di esplosivo non possono entrare."
  keyPhrase: "fare attenzione"
19783:
  explanation: "Il divieto riguarda tutti e due i carichi: basta che il prodotto prenda fuoco facilmente, anche se non esplode."
  keyPhrase: "è consentito"
19784:
  explanation: "Il carico infiammabile è vietato anche se viaggia su un veicolo trainato: il rischio è lo stesso."
  keyPhrase: "è consentito"
19785:
  explanation: "Le onde blu sono l’acqua da proteggere. In un incidente un carico inquinante potrebbe finire in un fiume o in una sorgente."
19786:
  explanation: "Il disco serve a proteggere l’acqua, quindi guarda il carico e non il tipo di veicolo. Una merce innocua non crea quel rischio."
  keyPhrase: "non contaminano"
19787:
  explanation: "Le onde del disegno sono l’acqua da proteggere, non il carico vietato. Se una cisterna perde acqua, non inquina nulla."
  keyPhrase: "trasportano acqua"
19788:
  explanation: "L’innaffiatrice è il mezzo che bagna le strade. Ha una cisterna, ma dentro c’è solo acqua, che non inquina."
19789:
  explanation: "Il disco guarda il carico, non il veicolo: anche da un rimorchio una sostanza inquinante può finire nell’acqua."
  keyPhrase: "è consentito"
19790:
  explanation: "Le onde rappresentano l’acqua da proteggere dai carichi inquinanti. L’allagamento si segnala con un pannello rettangolare."
  keyPhrase: "allagamento"
19791:
  explanation: "Il segnale non dice che la strada è bagnata: vieta i carichi che potrebbero inquinare l’acqua."
  keyPhrase: "acqua sulla carreggiata"
19792:
  explanation: "È un divieto di transito, non di sosta, e riguarda solo chi porta sostanze che inquinano l’acqua."
  keyPhrase: "la sosta"
19793:
  explanation: "Una cisterna vuota non trasporta sostanze inquinanti, quindi può passare."
  keyPhrase: "vuote"
19794:
  explanation: "In un passaggio stretto conta solo l’ingombro: un carro troppo largo resterebbe bloccato come un camion."
  keyPhrase: "sprovvisti di motore"
19795:
  explanation: "Dove la strada si restringe un veicolo largo può incastrarsi. Il disco lo ferma quando può ancora cambiare percorso."
19796:
  explanation: "I passaggi stretti esistono ovunque: un vicolo in città, un piccolo ponte in campagna."
19797:
  explanation: "Le due punte stanno a destra e a sinistra del numero, come i fianchi del veicolo. Sopra e sotto indicherebbero l’altezza."
19798:
  explanation: "Resta fuori solo chi supera la misura scritta. Chi è esattamente al limite passa, anche se è lungo o ha un rimorchio."
  keyPhrase: "larghi 2,30 metri"
19799:
  explanation: "Nel disco non è disegnata nessuna categoria: conta solo la misura, perché lo spazio è lo stesso per chiunque."
  keyPhrase: "tutti i veicoli"
19800:
  explanation: "I 2,30 metri non sono lo spazio tra due veicoli: sono la larghezza massima di quello che guidi."
  keyPhrase: "distanza minima di sicurezza"
19801:
  explanation: "Il limite vale anche senza motore: un carro più largo di 2,30 metri non passa."
  keyPhrase: "possono transitare"
19802:
  explanation: "In un passaggio stretto conta l’ingombro, non chi è a bordo. Un autobus più largo di 2,30 metri deve cambiare strada, come un camion."
  keyPhrase: "non riguarda gli autobus"
19803:
  explanation: "La misura si riferisce al veicolo. La strettoia, se c’è, è un po’ più larga del numero scritto."
  keyPhrase: "di una strettoia"
19804:
  explanation: "Nel punto stretto devono passare sia la motrice sia il rimorchio: nessuno dei due può superare i 2,30 metri."
  keyPhrase: "ma non alla motrice"
19805:
  explanation: "Il numero dice quanto può essere largo il veicolo, non quanto è larga la strada."
  keyPhrase: "una strada larga"
19806:
  explanation: "Sotto un ponte deve passare tutto il veicolo, ruote comprese. Per questo si misura da terra fino al punto più alto."
  keyPhrase: "dal piano stradale"
19807:
  explanation: "Anche ciò che sporge sopra il tetto può urtare un ponte. Perciò veicolo e carico si misurano insieme."
  keyPhrase: "comprensiva del carico"
19808:
  explanation: "Le due punte stanno sopra e sotto il numero, come il tetto e le ruote. Ai lati indicherebbero la larghezza."
19809:
  explanation: "Il divieto scatta solo oltre la misura scritta. Un veicolo esattamente al limite passa, di qualunque tipo sia."
  keyPhrase: "alta 3,50 metri"
19810:
  explanation: "Archi, sottopassi e gallerie basse esistono in città come in campagna, e ovunque i veicoli troppo alti vanno fermati prima."
19811:
  explanation: "Un ponte basso lascia poco spazio sopra la strada. Il disco ferma i veicoli che lo urterebbero con il tetto o con il carico."
19812:
  explanation: "Le punte stanno sopra e sotto il numero: il limite riguarda l’altezza, non la lunghezza."
  keyPhrase: "lunghezza"
19813:
  explanation: "I 3,50 metri sono l’altezza massima del veicolo. Il passaggio è più alto, per lasciare un margine."
  keyPhrase: "un passaggio alto"
19814:
  explanation: "Un ponte è basso a qualsiasi ora: il limite di altezza vale sempre, anche in città."
  keyPhrase: "soltanto"
19815:
  explanation: "L’altezza si misura dalla strada, non dal cassone. Autocarro e carico insieme non devono superare 3,50 metri."
  keyPhrase: "dal piano del cassone"
19816:
  explanation: "Il numero non riguarda lo spazio dal veicolo davanti: dice quanto può essere alto il tuo."
  keyPhrase: "distanza di sicurezza"
19817:
  explanation: "Le frecce misurano il veicolo da un capo all’altro. Il camion è solo un esempio: conta la misura, non la categoria."
  keyPhrase: "tutti i veicoli"
19818:
  explanation: "Resta fuori solo chi supera il numero scritto. Se motrice e rimorchio insieme arrivano giusto al limite, sono in regola."
  keyPhrase: "lungo 10 metri"
19819:
  explanation: "Le due frecce vanno dal muso alla coda del camion: i 10 metri misurano il veicolo, non la distanza dagli altri."
19820:
  explanation: "In una curva stretta un autobus lungo ha gli stessi problemi di un camion. Nei limiti di misura, trasportare persone non è un’eccezione."
  keyPhrase: "autobus"
19821:
  explanation: "«Vige» significa «è valido». Lo spazio per girare non aumenta con il buio, quindi il limite di lunghezza non ha orari."
19822:
  explanation: "Un complesso di veicoli è una motrice con il rimorchio. Viaggiano uniti, quindi le loro lunghezze si sommano."
19823:
  explanation: "Il camion è solo un esempio: il limite di 10 metri vale anche per chi trasporta persone."
  keyPhrase: "solo"
19824:
  explanation: "Le frecce misurano il veicolo da un capo all’altro. Non indicano lo spazio da chi ti segue."
  keyPhrase: "distanziare"
19825:
  explanation: "Non c’è nessun parcheggio: il disco chiude la strada ai veicoli più lunghi di 10 metri."
  keyPhrase: "un'area di parcheggio"
19826:
  explanation: "I 10 metri sono la lunghezza massima di un veicolo, non uno spazio da lasciare libero per i sorpassi."
  keyPhrase: "distanziamento minimo"
19827:
  explanation: "Auto e caravan si misurano insieme: se il totale supera i 10 metri, non passano."
  keyPhrase: "anche se insieme superano"
19828:
  explanation: "Trasportare persone non è un’eccezione: un autosnodato più lungo di 10 metri resta fuori."
  keyPhrase: "tutti gli autosnodati"
19829:
  explanation: "Il segnale della distanza mostra due veicoli. Qui ce n’è uno solo, perché il limite è sulla sua lunghezza."
  keyPhrase: "distanza di sicurezza"
19830:
  explanation: "Un ponte deve reggere il peso reale di chi passa. Per questo conta quanto pesa il veicolo in quel momento, non il massimo scritto sui documenti."
  keyPhrase: "massa effettiva"
19831:
  explanation: "Su un ponte i pesi dei veicoli si sommano. Un pannello può quindi dire quanti ne possono passare insieme."
19832:
  explanation: "La tara è il peso del veicolo vuoto. Se è già oltre il limite, lo sarà con qualsiasi carico."
  keyPhrase: "tara"
19833:
  explanation: "Anche caricata al massimo, quella macchina arriva al limite senza superarlo. Il divieto scatta solo oltre le 7 tonnellate."
  keyPhrase: "pari a 7 tonnellate"
19834:
  explanation: "Ogni ponte regge solo un certo peso. Il disco ferma prima i veicoli che potrebbero danneggiarlo."
19835:
  explanation: "Se un solo asse porta più di 7 tonnellate, il veicolo intero pesa ancora di più: non può passare."
  keyPhrase: "è consentito"
19836:
  explanation: "Il limite di peso protegge ponti e strade a ogni ora: vale anche di notte, in città e fuori."
  keyPhrase: "8.00 alle ore 20.00"
19837:
  explanation: "Qui conta solo il peso: anche un autobus resta fuori, se supera le 7 tonnellate."
  keyPhrase: "è consentito"
19838:
  explanation: "Nel disco non c’è un camion: il limite di 7 tonnellate vale per tutti, anche per chi trasporta persone."
  keyPhrase: "soli veicoli per trasporto merci"
19839:
  explanation: "La «t» significa tonnellate: il limite è sul peso, non sui metri di lunghezza."
  keyPhrase: "lunghezza"
19840:
  explanation: "La freccia preme su un solo asse, cioè una fila di ruote. Ne basta uno troppo carico per rovinare la strada."
  keyPhrase: "sull'asse più caricato"
19841:
  explanation: "Il divieto scatta solo oltre il numero scritto. Con ogni asse esattamente al limite si passa, anche se il peso totale è maggiore."
  keyPhrase: "di 2,5 tonnellate"
19842:
  explanation: "Il disegno mostra un asse con le sue ruote, non un veicolo intero: il numero limita il peso che ogni asse scarica a terra."
19843:
  explanation: "La strada deve reggere il peso reale, che cambia con il carico. Il valore massimo scritto sui documenti qui non conta."
  keyPhrase: "al momento del transito"
19844:
  explanation: "Troppo peso concentrato in un solo punto può danneggiare un ponte. Per questo si limita il carico di ogni asse."
19845:
  explanation: "Un asse troppo carico rovina la strada anche a bassa velocità. Il bordo rosso non chiede di rallentare: vieta di passare."
  keyPhrase: "a passo d'uomo"
19846:
  explanation: "Il limite riguarda il singolo asse, non tutto l’autocarro. Con 2 tonnellate per asse si passa, anche se il totale è 4."
  keyPhrase: "massa complessiva"
19847:
  explanation: "Le ruote doppie sono solo nel disegno: il limite vale per ogni veicolo, anche con ruote singole."
  keyPhrase: "solo"
19848:
  explanation: "Un asse troppo carico danneggia strade e ponti anche di notte. L’orario dalle 8 alle 20 riguarda solo il divieto di sosta in città."
  keyPhrase: "8.00 alle ore 20.00"
19849:
  explanation: "Non conta la massa a pieno carico scritta sui documenti. Conta il peso reale sull’asse più carico."
  keyPhrase: "complessiva a pieno carico"
19850:
  explanation: "La barra nera significa «fine». Sotto la barra non c’è nessun disegno, quindi terminano insieme tutti gli ordini dati dai cartelli precedenti."
19851:
  explanation: "Il disco non ha il bordo rosso, quindi non vieta nulla. La barra nera cancella quello che i cartelli prima avevano vietato."
19852:
  explanation: "Il disco bianco con la sola barra nera si chiama così perché ti libera dai divieti precedenti. Non significa che hai la precedenza."
19853:
  explanation: "Una prescrizione è un ordine dato da un segnale. Fondo bianco e barra nera obliqua dicono che quell’ordine termina."
19854:
  explanation: "Il via libera non è un preavviso: la barra nera ha effetto proprio dove si trova il cartello. Dopo restano le regole generali."
19855:
  explanation: "Il via libera chiude divieti e obblighi. La fine di un cantiere si indica con il segnale dei lavori e il pannello di fine."
  keyPhrase: "un cantiere di lavoro"
19856:
  explanation: "Nel disco non c’è nessun disegno che indichi una categoria: le prescrizioni finiscono per tutti, non solo per autobus e taxi."
  keyPhrase: "soltanto"
19857:
  explanation: "Fa parte dei segnali di prescrizione: non dà un’informazione sui luoghi, ma chiude i divieti precedenti."
  keyPhrase: "di indicazione"
19858:
  explanation: "All’uscita di un centro abitato trovi il suo nome barrato in rosso. Questo disco segna la fine delle prescrizioni."
  keyPhrase: "centro abitato"
19859:
  explanation: "Qui finiscono divieti e obblighi, non un pericolo. Per quello si usa il triangolo con il pannello di fine."
  keyPhrase: "del pericolo"
19860:
  explanation: "Il limite di velocità è un ordine, cioè una prescrizione. La barra nera sul 50 grigio dice che da qui non vale più."
19861:
  explanation: "Il fondo bianco con la barra nera chiude un divieto, qui quello di superare i 50 km/h. La fine del minimo è blu con la barra rossa."
19862:
  explanation: "Il 50 è barrato, quindi quel limite è finito. Da qui vale quello generale della strada, che può essere più alto."
  keyPhrase: "superiore a 50 km/h"
19863:
  explanation: "La barra nera toglie solo il limite di 50 km/h. I limiti generali non hanno bisogno di cartelli e tornano a valere da soli."
19864:
  explanation: "Togliere un limite massimo non crea un limite minimo: puoi accelerare, ma non sei obbligato."
  keyPhrase: "inferiore"
19865:
  explanation: "Il simbolo grigio sotto la barra nera mostra quale divieto termina: qui, quello di andare oltre i 50 km/h."
19866:
  explanation: "Il 50 è barrato: il segnale toglie un limite, non lo mette. Un limite in vigore ha il bordo rosso."
  keyPhrase: "il limite di velocità"
19867:
  explanation: "Quel divieto finisce proprio qui. Puoi superare i 50 km/h, entro il limite generale della strada."
  keyPhrase: "vieta"
19868:
  explanation: "Qui finisce un limite massimo. La fine del minimo è un disco blu con la barra rossa."
  keyPhrase: "minimo"
19869:
  explanation: "Il 50 barrato è una velocità, non una distanza in metri: finisce il limite di 50 km/h."
  keyPhrase: "distanza di sicurezza"
19870:
  explanation: "Il segnale non dice quale corsia usare. Toglie soltanto il limite massimo di 50 km/h."
  keyPhrase: "sulla corsia di destra"
19871:
  explanation: "La velocità consigliata sta in un quadrato blu. Il disco bianco barrato di nero chiude un limite massimo."
  keyPhrase: "consigliata"
19872:
  explanation: "Le due auto affiancate sono il simbolo del sorpasso. Qui sono grigie e barrate di nero, come in ogni segnale che chiude un divieto."
19873:
  explanation: "Il cartello toglie solo il divieto dato dal segnale precedente. La striscia continua è una regola a parte e non si può attraversare."
  keyPhrase: "la striscia continua"
19874:
  explanation: "La barra nera non vieta, ma cancella. Dove il divieto comincia vedi invece il bordo rosso e un’auto rossa."
19875:
  explanation: "Nel disco non c’è nessun numero: parla solo del sorpasso. Per la velocità resta il limite che valeva già."
19876:
  explanation: "Il sorpasso può essere vietato su ogni tipo di strada. Ovunque serve quindi anche il cartello che dice dove il divieto finisce."
19877:
  explanation: "Il divieto di sorpasso è un ordine, cioè una prescrizione. Il fondo bianco con la barra nera dice che termina qui."
19878:
  explanation: "Sotto il disco non c’è un pannello con gli orari: il divieto di sorpasso finisce in questo punto, di giorno come di notte."
19879:
  explanation: "Il disegno mostra due auto, ma il divieto di sorpasso finisce per tutti i veicoli."
  keyPhrase: "le sole autovetture"
19880:
  explanation: "Due auto affiancate rappresentano il sorpasso: è quel divieto a finire, non un divieto di transito."
  keyPhrase: "di transito"
19881:
  explanation: "La barra nera toglie un divieto, quello di sorpasso. Non vieta di viaggiare in file parallele."
  keyPhrase: "marcia per file parallele"
19882:
  explanation: "Nella fine del limite di velocità è barrato un numero. Qui sono barrate due auto: torna possibile il sorpasso."
  keyPhrase: "limite massimo di velocità"
19883:
  explanation: "Le due auto non sono parcheggiate ai lati della strada: una supera l’altra. Finisce il divieto di sorpasso."
  keyPhrase: "di sosta"
19884:
  explanation: "La distanza di sicurezza va tenuta sempre. Qui termina solo il divieto di sorpasso."
  keyPhrase: "distanza di sicurezza"
19885:
  explanation: "Per le auto la sosta in seconda fila resta vietata. Il segnale riguarda il sorpasso, che da qui torna permesso."
  keyPhrase: "sosta in seconda fila"
19886:
  explanation: "Il camion è grigio e barrato di nero: il divieto per i mezzi pesanti è finito, qualunque sia la loro massa."
  keyPhrase: "può sorpassare"
19887:
  explanation: "Il disegno è quello del divieto di sorpasso per i camion, ma senza rosso. La barra nera dice che da qui non vale più."
19888:
  explanation: "La barra nera toglie il divieto che teneva i camion dietro agli altri veicoli a motore, autobus compresi."
19889:
  explanation: "A sinistra c’è un camion al posto dell’auto: rappresenta i mezzi pesanti per le merci. La barra nera chiude il loro divieto."
19890:
  explanation: "I dischi bianchi con simboli grigi e barra nera chiudono un ordine dato prima: qui, il divieto di sorpasso per i camion."
19891:
  explanation: "Il segnale non chiude la strada a nessuno: permette di nuovo il sorpasso ai mezzi pesanti per le merci."
  keyPhrase: "è vietato il transito"
19892:
  explanation: "La posizione dei veicoli nel disegno non cambia le regole: con l’auto sorpassi un autocarro a sinistra."
  keyPhrase: "sulla corsia di destra"
19893:
  explanation: "Per gli autobus quel divieto non è mai iniziato, perché trasportano persone. Finisce per i veicoli merci oltre 3,5 tonnellate."
  keyPhrase: "per autobus"
19894:
  explanation: "Un disco bianco con la barra nera segna la fine di un divieto. Non annuncia un pericolo."
  keyPhrase: "di pericolo"
19895:
  explanation: "Un autocarro da 7 tonnellate supera le 3,5, quindi il segnale lo riguarda: da qui può tornare a sorpassare."
  keyPhrase: "non vale"
19896:
  explanation: "Il fondo blu non indica un parcheggio: bordo rosso e barra rossa dicono che qui non puoi lasciare il veicolo."
19897:
  explanation: "In città il traffico è intenso soprattutto di giorno, perciò il disco senza pannelli ha questo orario. Fuori città vale anche di notte."
  keyPhrase: "sulle strade urbane"
19898:
  explanation: "Il disco da solo non mostra quanto è lungo il tratto. Lo dicono le frecce: in su inizia, doppia continua, in giù finisce."
19899:
  explanation: "Chi arriva da una strada laterale non ha visto il cartello. Per questo, dopo un incrocio, il divieto continua solo con un nuovo segnale."
  keyPhrase: "se non ripetuto"
19900:
  explanation: "Una sola barra vieta soltanto la sosta, quindi puoi accostare un momento. Per vietare anche la fermata servono due barre a X."
  keyPhrase: "la fermata"
19901:
  explanation: "Senza pannelli questo divieto parte dal cartello e vale in avanti. Per riguardare anche lo spazio prima, dovrebbe avere sotto una freccia doppia o rivolta in basso."
  keyPhrase: "nel tratto precedente"
19902:
  explanation: "In città l’orario dalle 8 alle 20 vale solo se manca un pannello. Con la scritta «0-24» il divieto copre anche la notte."
  keyPhrase: "opportunamente integrato"
19903:
  explanation: "Anche in un senso unico il divieto vale solo dalla parte del cartello: se è a sinistra, non riguarda il lato destro."
  keyPhrase: "anche sul lato destro"
19904:
  explanation: "La freccia verso l’alto significa «inizio»: la sosta è vietata dopo il cartello, non prima."
  keyPhrase: "precedente"
19905:
  explanation: "Con una sola barra è vietata la sosta, e la fermata resta permessa. Il divieto di fermata ha una X rossa."
  keyPhrase: "di fermata"
19906:
  explanation: "Anche un mezzo a due ruote parcheggiato occupa la strada. Senza un pannello con la parola «eccetto», il divieto di sosta vale per ogni veicolo."
  keyPhrase: "non vale"
19907:
  explanation: "La rimozione non è automatica. Scatta, per esempio, se c’è il pannello con il carro attrezzi o se crei un grave intralcio."
  keyPhrase: "sempre"
19908:
  explanation: "Qui la sosta è vietata, non a pagamento. Dove si paga trovi la P su fondo blu con le tariffe."
  keyPhrase: "parchimetri a pagamento"
19909:
  explanation: "Abitare nella via non dà il diritto di sostare. Un’eccezione per i residenti deve essere scritta su un pannello."
  keyPhrase: "consente"
19910:
  explanation: "Il biglietto del parchimetro vale nei parcheggi a pagamento. Dove c’è il divieto, pagare non ti permette di sostare."
  keyPhrase: "consente"
19911:
  explanation: "Conta le barre rosse: con una non puoi parcheggiare, ma puoi accostare per far scendere qualcuno. Il disco che vieta anche questo ne ha due, a X."
19912:
  explanation: "«Contraddistingue» significa «fa riconoscere». Il disco blu con una barra rossa è il divieto di sosta; dove puoi parcheggiare trovi invece la P."
19913:
  explanation: "Fuori città si va più veloci e un veicolo parcheggiato è pericoloso anche al buio. L’orario dalle 8 alle 20 vale solo sulle strade urbane."
  keyPhrase: "strade extraurbane"
19914:
  explanation: "Il pannello con il carro attrezzi non cambia il significato del disco: al divieto di parcheggiare aggiunge la rimozione del veicolo."
19915:
  explanation: "Il pannello mostra un carro attrezzi che solleva un’auto: chi parcheggia lì crea intralcio o pericolo, quindi il veicolo viene portato via."
19916:
  explanation: "Ogni lato della strada ha i suoi cartelli di sosta. Per vietarla anche di fronte serve un secondo disco."
  keyPhrase: "sul lato"
19917:
  explanation: "I due martelli incrociati sono attrezzi da lavoro e indicano i giorni feriali. Per i festivi si usa una croce."
  keyPhrase: "giorni lavorativi"
19918:
  explanation: "«Coatta» significa forzata: il carro attrezzi disegnato nel pannello porta via i veicoli lasciati in sosta."
19920:
  explanation: "Fuori città il divieto continua tutta la notte. Solo sulle strade urbane, senza pannelli, finisce alle 20."
  keyPhrase: "extraurbane"
19921:
  explanation: "Avere due ruote non è un’eccezione: la sosta è vietata anche a moto, ciclomotori e biciclette."
  keyPhrase: "consente"
19922:
  explanation: "Anche se occupa poco spazio, un quadriciclo deve rispettare il divieto di sosta come un’auto."
  keyPhrase: "consente"
19923:
  explanation: "Gli orari sono scambiati: in città, senza pannelli, la sosta è vietata di giorno, dalle 8 alle 20."
  keyPhrase: "20.00 alle ore 8.00"
19924:
  explanation: "Il disco orario si usa dove puoi sostare per un tempo limitato. Questo segnale, invece, vieta la sosta."
  keyPhrase: "disco orario"
19925:
  explanation: "Le due frecce dicono che il divieto vale prima e dopo il cartello. Per dire che vale a ogni ora si scrive «0-24»."
  keyPhrase: "permanente"
19926:
  explanation: "Lasciare l’auto in doppia fila è già vietato ovunque. Non servono né un segnale né un pannello."
  keyPhrase: "in doppia fila"
19927:
  explanation: "«Prescrizione» significa ordine da rispettare. Tutti i divieti lo sono, e il bordo rosso mostra che questo è un divieto."
19928:
  explanation: "In galleria o sulle strisce pedonali la sosta è già vietata dal Codice. Il cartello serve solo dove altrimenti potresti parcheggiare."
  keyPhrase: "non è posto"
19929:
  explanation: "Lasciare il veicolo fermo a lungo e allontanarsi è proprio la sosta, cioè quello che il disco con una barra vieta."
19930:
  explanation: "L’orario non è scritto perché è sottinteso: in città il disco senza pannelli copre le ore di maggior traffico. È fuori città che vale anche di notte."
  keyPhrase: "nei centri abitati"
19931:
  explanation: "La parola «eccetto» toglie dal divieto il veicolo disegnato. Senza quella parola, il divieto varrebbe proprio per gli autobus."
19932:
  explanation: "La croce nel pannello indica le domeniche e le feste. Per i giorni lavorativi si usano due martelli incrociati."
  keyPhrase: "giorni festivi"
19933:
  explanation: "La fermata dura pochi istanti e resti pronto a ripartire, perciò è permessa. Il disco che la vieta ha due barre incrociate."
19934:
  explanation: "Far salire o scendere qualcuno è una fermata, non una sosta: con questo segnale puoi farlo."
  keyPhrase: "sospensione temporanea"
19935:
  explanation: "Fuori città un veicolo in sosta è pericoloso soprattutto al buio, perciò il divieto vale sempre. L’orario dalle 8 alle 20 riguarda solo le strade urbane."
  keyPhrase: "soltanto nelle ore diurne"
19936:
  explanation: "Il divieto copre solo il lato dove sta il cartello. Per l’altro lato serve un secondo segnale."
  keyPhrase: "su ambo i lati"
19937:
  explanation: "Gli autobus potrebbero sostare solo con il pannello «eccetto». Da solo, il segnale vale anche per loro."
  keyPhrase: "permette"
19938:
  explanation: "Il ciclomotore è un veicolo come gli altri: qui puoi fermarlo un momento, ma non parcheggiarlo."
  keyPhrase: "permette"
19939:
  explanation: "Interrompere la marcia per poco tempo è proprio la fermata. Le due barre a X la vietano, insieme alla sosta."
  keyPhrase: "temporanea sospensione"
19940:
  explanation: "La X rossa vieta a chiunque di accostare per scelta. Resta possibile arrestarsi quando lo impone il traffico, per esempio in coda."
  keyPhrase: "volontaria"
19941:
  explanation: "Il divieto di fermata senza pannelli è permanente. L’orario dalle 8 alle 20 riguarda solo il divieto di sosta in città."
  keyPhrase: "24 ore su 24"
19942:
  explanation: "Con la X sono vietate sia la sosta sia la fermata. La fermata è permessa quando la barra è una sola."
  keyPhrase: "consente la fermata"
19943:
  explanation: "Il divieto di fermata vale giorno e notte anche in città. È il divieto di sosta che lì va dalle 8 alle 20."
  keyPhrase: "dalle ore 8.00 alle 20.00"
19944:
  explanation: "Accostare per far salire o scendere qualcuno è proprio una fermata: qui non puoi farlo."
  keyPhrase: "consente"
19945:
  explanation: "La X rossa vieta la fermata senza condizioni: non sta a te decidere se il veicolo dà fastidio."
  keyPhrase: "consente"
19946:
  explanation: "Con la X non puoi fermarti nemmeno un momento, quindi neppure parcheggiare. A differenza del disco con una barra, questo non ha orari in città."
  keyPhrase: "anche nei centri abitati"
19947:
  explanation: "La X si usa dove anche pochi secondi bloccano il traffico, chiunque sia a fermarsi. Per questo vale pure per taxi e autobus."
19948:
  explanation: "Solo un pannello può dare un orario al divieto di fermata. La fascia dalle 8 alle 20 è sottintesa soltanto per il divieto di sosta in città."
19949:
  explanation: "Con le due barre a X non contano né il motivo né la durata. Puoi arrestarti solo se sei costretto, per esempio in coda."
  keyPhrase: "qualsiasi volontaria fermata"
19950:
  explanation: "Dove disturba perfino una breve fermata, un veicolo parcheggiato è un grave intralcio. Perciò viene portato via anche senza il pannello del carro attrezzi."
  keyPhrase: "sempre"
19951:
  explanation: "La freccia verso il basso significa «fine»: se il divieto termina al cartello, vuol dire che vale nello spazio prima."
  keyPhrase: "nel tratto precedente"
19952:
  explanation: "Il disco con la X contiene due divieti, fermata e sosta. La freccia verso il basso li chiude tutti e due."
19953:
  explanation: "Dove non puoi fermarti un momento, non puoi nemmeno parcheggiare: è vietata anche la sosta."
  keyPhrase: "consente la sosta"
19954:
  explanation: "Sotto il disco non c’è un pannello con la parola «eccetto», quindi il divieto di fermata vale anche per gli autobus."
  keyPhrase: "non vale"
19955:
  explanation: "La X vale per ogni veicolo, anche in servizio pubblico: il taxi deve prendere o lasciare il cliente altrove."
  keyPhrase: "non vale"
19956:
  explanation: "Non annuncia un divieto più avanti: vieta fermata e sosta già dal punto in cui si trova."
  keyPhrase: "un preavviso"
19957:
  explanation: "Per limitarlo ai giorni feriali servirebbe il pannello con i due martelli. Da solo, il disco vale anche la domenica e nelle feste."
  keyPhrase: "solo nei giorni feriali"
19958:
  explanation: "Anche i pochi secondi per far scendere un passeggero sono vietati. Prosegui fino a dove il divieto finisce."
  keyPhrase: "consente"
19959:
  explanation: "La X non cancella il divieto di sosta: aggiunge anche quello di fermata. La fine si indica con un pannello."
  keyPhrase: "la fine"
19975:
  explanation: "La P bianca su fondo blu significa parcheggio. La freccia dice che non è qui: per trovarlo devi svoltare da quella parte."
19976:
  explanation: "Nel cartello non c’è nessun bordo o barra rossa: la P indica un posto dove puoi sostare, e la freccia ti guida fin lì."
19977:
  explanation: "Un pannello con i soli metri indica una distanza: è la strada che manca per arrivare al parcheggio, non la sua lunghezza."
19978:
  explanation: "La P sta per «parcheggio», non per «pronto soccorso»: seguendo la freccia trovi dove lasciare il veicolo."
  keyPhrase: "pronto soccorso"
19979:
  explanation: "La freccia ti porta a un parcheggio che puoi usare. Nel cartello non c’è nessun simbolo di divieto."
  keyPhrase: "vietato"
19980:
  explanation: "La P bianca su fondo blu indica dove puoi sostare: tra 300 metri c’è un parcheggio. Un divieto avrebbe il bordo e la barra rossi."
  keyPhrase: "sono vietati"
19981:
  explanation: "Un parcheggio riservato avrebbe un pannello con i veicoli ammessi. Qui il pannello dà solo la distanza."
  keyPhrase: "è riservato"
19982:
  explanation: "Il cartello contiene il disco del divieto di sosta: un veicolo parcheggiato lì davanti impedirebbe agli altri di entrare e uscire."
19983:
  explanation: "«Carrabile» significa che ci passano i veicoli: è l’ingresso di un garage o di un cortile accanto alla strada."
19984:
  explanation: "Da solo il disco sarebbe un normale divieto di sosta. Scritta e numero di autorizzazione dicono che lì escono veicoli da un garage o da un cortile: è lo «sbocco»."
19985:
  explanation: "Il disco ha una sola barra, quindi vieta solo la sosta. Durante una fermata resti al volante e puoi liberare subito l’ingresso."
  keyPhrase: "non sia di intralcio"
19986:
  explanation: "Un privato non può vietare la sosta sulla strada senza un permesso. I dati scritti sul cartello provano che quel permesso esiste."
19987:
  explanation: "Garage e cancelli esistono anche fuori città: puoi trovare il passo carrabile pure sulle strade extraurbane."
  keyPhrase: "soltanto"
19988:
  explanation: "L’ingresso deve restare libero anche di notte: davanti a un passo carrabile non sosti mai."
  keyPhrase: "solo nelle ore diurne"
19989:
  explanation: "Il divieto vale anche di giorno, perché i veicoli devono poter entrare e uscire a ogni ora."
  keyPhrase: "solo nelle ore notturne"
19990:
  explanation: "Il cartello non riserva il posto a qualcuno: serve a tenere libero l’ingresso da ogni veicolo."
  keyPhrase: "consente la sosta"
19991:
  explanation: "Un’ambulanza fuori servizio segue le regole di tutti: non può sostare davanti al passo carrabile."
  keyPhrase: "consente la sosta"
19992:
  explanation: "Sotto il divieto c’è una P accanto alla sedia a rotelle: mostra chi può parcheggiare. Il contrassegno esposto prova che ne ha diritto."
19993:
  explanation: "Il cartello non dà solo un’informazione: contiene il disco del divieto di sosta, e ogni divieto è una prescrizione, cioè un ordine."
19994:
  explanation: "Il cartello si legge dall’alto: il disco vieta a tutti di parcheggiare, poi la P con la sedia a rotelle mostra chi può farlo lo stesso."
19995:
  explanation: "Il posto deve restare libero per chi ha difficoltà a muoversi. Per tutti gli altri vale il disco di divieto disegnato in alto."
19996:
  explanation: "Il simbolo accanto alla P è una sedia a rotelle: il posto è per chi ha il contrassegno di disabilità, non per gli scuolabus."
  keyPhrase: "agli scuolabus"
19997:
  explanation: "A essere riservato è un posto per parcheggiare, non una corsia per viaggiare."
  keyPhrase: "una corsia"
19998:
  explanation: "La sedia a rotelle è accanto alla P, quindi mostra chi può parcheggiare proprio lì. Il disco di divieto vale per tutti gli altri."
  keyPhrase: "veicoli al servizio di invalidi"
19999:
  explanation: "La zona resta aperta al traffico. Il segnale riserva soltanto uno spazio di sosta."
  keyPhrase: "vietata al traffico"
20000:
  explanation: "In quella strada possono passare tutti. È la sosta in quel punto a essere riservata alle persone con disabilità."
  keyPhrase: "il transito ai soli veicoli"
20001:
  explanation: "Moto e ciclomotori non fanno eccezione: lo spazio va lasciato a chi ha il contrassegno di disabilità."
  keyPhrase: "ai ciclomotori e ai motocicli"
20002:
  explanation: "Pagare il parchimetro non serve: per sostare qui ci vuole il contrassegno per le persone con disabilità."
  keyPhrase: "tagliando emesso da un parchimetro"
20003:
  explanation: "Il cartello unisce il divieto di sosta e la P del parcheggio, ognuno con i suoi orari: stabilisce quando puoi lasciare il veicolo."
20004:
  explanation: "La fascia 9-17 è scritta accanto alla P, che significa parcheggio. Le ore vietate sono quelle accanto al disco."
20005:
  explanation: "La fascia 17-20 è scritta in alto, accanto al disco con la barra rossa. Le ore permesse sono quelle accanto alla P."
20006:
  explanation: "I due simboli non si contraddicono, perché hanno orari diversi: il disco vale nelle ore di punta, la P nel resto della giornata."
20007:
  explanation: "Accanto alla P del parcheggio trovi anche la fascia 20-7: comincia la sera e finisce il mattino dopo."
20008:
  explanation: "La fascia 7-9 sta accanto al disco del divieto: al mattino il traffico è intenso e la strada deve restare libera."
20009:
  explanation: "La sosta notturna finisce alle 7, non alle 8: dalle 7 alle 9 c’è il divieto."
  keyPhrase: "alle 8.00"
20010:
  explanation: "Nel cartello non c’è il simbolo del disco orario. Ci sono solo le ore in cui puoi o non puoi sostare."
  keyPhrase: "disco orario"
20011:
  explanation: "Il disco ha una sola barra: dalle 17 alle 20 è vietata la sosta, ma puoi fare una breve fermata."
  keyPhrase: "la fermata"
20012:
  explanation: "La fascia dalle 7 alle 9 è scritta accanto al divieto. Al mattino puoi parcheggiare di nuovo dalle 9."
  keyPhrase: "consente"
20013:
  explanation: "Manca il simbolo del carro attrezzi: il cartello vieta la sosta in certe ore, ma da solo non prevede la rimozione."
  keyPhrase: "la rimozione"
20014:
  explanation: "Sotto il disco sono scritti giorni e orari: il divieto dura solo il tempo che serve a pulire la strada."
20015:
  explanation: "Il veicolo con la spazzola è una spazzatrice. È disegnato sul cartello per spiegare il motivo del divieto di sosta."
20016:
  explanation: "La spazzatrice lavora lungo il bordo della strada: con le auto parcheggiate non riuscirebbe a passare."
20017:
  explanation: "Le scritte sotto il disco sostituiscono l’orario normale del divieto. Quando la spazzatrice non deve passare, non serve lasciare la strada libera."
20018:
  explanation: "Il mezzo disegnato ha una spazzola: pulisce la strada, non toglie la neve. Quando passa, la sosta è vietata."
  keyPhrase: "macchine sgombraneve"
20019:
  explanation: "La spazzatrice mostra il motivo del divieto. A non poter sostare sono gli altri veicoli, compreso il tuo."
  keyPhrase: "per i veicoli rappresentati"
20020:
  explanation: "In quegli orari i mezzi di pulizia lavorano. Sono gli altri veicoli che devono lasciare libera la strada."
  keyPhrase: "ai mezzi di pulizia"
20021:
  explanation: "Il cartello non segnala un deposito: dice in quali giorni e ore non puoi sostare perché puliscono la strada."
  keyPhrase: "un deposito"
20022:
  explanation: "Sotto il disco di divieto vedi un camion con rimorchio, cioè un autotreno, e una motrice con semirimorchio, cioè un autoarticolato."
20023:
  explanation: "Accanto ai disegni manca la parola «eccetto»: quindi non mostrano chi può passare, ma chi deve restare fuori."
20024:
  explanation: "Il disco vuoto da solo fermerebbe tutti. I due disegni sotto restringono il divieto ad autotreni e autoarticolati."
20025:
  explanation: "Il cartello si legge dall’alto: il disco con il bordo rosso dice «non si passa», e le sagome sotto dicono a chi si rivolge."
20026:
  explanation: "Le sagome limitano il divieto ad autotreni e autoarticolati. Per auto, moto e autobus, che non sono disegnati, la strada resta aperta."
  keyPhrase: "esclusi"
20027:
  explanation: "Per i veicoli disegnati questa strada è vietata, non obbligatoria. Un obbligo di direzione avrebbe il disco blu."
  keyPhrase: "itinerario obbligatorio"
20028:
  explanation: "In alto non c’è la P del parcheggio, ma il divieto di transito: i mezzi disegnati non possono entrare."
  keyPhrase: "un parcheggio"
20029:
  explanation: "Manca la parola «eccetto»: il divieto vale proprio per i veicoli disegnati, e gli altri passano."
  keyPhrase: "con esclusione"
20030:
  explanation: "Il disco è bianco al centro, quindi vieta il transito: autotreni e autoarticolati non possono nemmeno entrare."
  keyPhrase: "la sosta"
20031:
  explanation: "Il divieto di sosta ha il fondo blu e una barra. Questo è un divieto di transito per i due mezzi disegnati."
  keyPhrase: "di sosta"
20032:
  explanation: "Il bordo rosso tiene fuori i veicoli disegnati, non riserva loro la strada. Qui passano tutti tranne autotreni e autoarticolati."
  keyPhrase: "riservata"
