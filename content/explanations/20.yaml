24457:
  explanation: "Ogni categoria ha il suo esame: saper guidare un’auto non dimostra che sai guidare un camion o un autobus."
24458:
  explanation: "Con l’immatricolazione il veicolo viene registrato e riceve la targa: senza, nessuno potrebbe identificarlo. «Di norma» lascia spazio a eccezioni come la targa prova."
24459:
  explanation: "La tassa di possesso (il bollo) va pagata, ma non devi portare con te la ricevuta."
  keyPhrase: "la ricevuta di avvenuto pagamento"
24460:
  explanation: "La targa prova serve proprio a far circolare su strada un veicolo, per esempio per un collaudo. Basta avere l’autorizzazione."
  keyPhrase: "E' vietato"
24461:
  explanation: "La carta di circolazione dice di chi è il veicolo, non chi può guidarlo. Puoi usare l’auto di un genitore o di un amico."
  keyPhrase: "intestata a persona diversa"
24462:
  explanation: "La garanzia riguarda solo chi paga certe riparazioni. Quando scade puoi circolare come prima."
  keyPhrase: "la garanzia"
24463:
  explanation: "Il certificato di proprietà non serve a bordo. Devi avere patente, carta di circolazione e certificato di assicurazione."
  keyPhrase: "certificato di proprietà"
24464:
  explanation: "Ogni targa è unica ed è registrata con il nome dell’intestatario: dopo un incidente o un’infrazione si sa a chi rivolgersi."
24465:
  explanation: "La carta di circolazione è il documento d’identità del veicolo: a un controllo prova che è immatricolato e mostra i suoi dati tecnici."
24467:
  explanation: "Un guasto può fermarti ovunque, anche dietro una curva e a luci spente. Solo con il triangolo a bordo puoi avvisare in anticipo chi arriva."
24468:
  explanation: "La kasko, che paga i danni alla tua auto, è facoltativa. L’assicurazione obbligatoria è la RCA, per i danni agli altri."
  keyPhrase: "kasko"
24469:
  explanation: "Una targa fissata male può cadere; una storta o spostata non si legge. In entrambi i casi il veicolo non è più identificabile."
24470:
  explanation: "Agenti, telecamere e testimoni riconoscono un veicolo in movimento solo dalla targa: anche un solo carattere nascosto lo impedisce."
24471:
  explanation: "Fango o neve possono coprire lettere e numeri. Non è una questione estetica: per una targa illeggibile prendi una multa."
24472:
  explanation: "Con un solo carattere cambiato il veicolo non è più rintracciabile, e può essere accusata un’altra persona. Per questo è un reato."
24473:
  explanation: "La P avvisa chi ti incrocia e chi ti segue che stai imparando, così ti lascia più spazio. Il fondo riflettente la rende visibile di notte."
24474:
  explanation: "Una targa piegata si legge male. Va montata così com’è, senza cambiarne la forma."
  keyPhrase: "possono essere piegate"
24475:
  explanation: "I quadricicli leggeri sono le minicar: non superano i 45 km/h, come i ciclomotori, e per questo richiedono la stessa patente."
  keyPhrase: "leggeri"
24476:
  explanation: "Il ciclomotore è il comune motorino, che non supera i 45 km/h: per questo basta la patente più bassa. Per i motocicli, invece, serve almeno la A1."
24477:
  explanation: "Un ciclomotore si riconosce dal motore piccolo e dal limite di 45 km/h. La terza ruota non cambia la categoria né la patente."
  keyPhrase: "a tre ruote"
24478:
  explanation: "La AM ha l’età minima più bassa perché vale solo per veicoli lenti. Fino ai 16 anni, però, guidi senza passeggero."
24479:
  explanation: "I 50 cm³ sono il confine della categoria: con un motore a benzina più grande il veicolo diventa un motociclo e richiede almeno la A1."
24482:
  explanation: "Il Codice ti fa guidare a 14 anni solo in Italia. Negli altri Paesi dell’Unione Europea la AM vale di regola dai 16 anni."
  keyPhrase: "in tutti i paesi"
24483:
  explanation: "La AM vale solo per i quadricicli leggeri. Per quelli non leggeri, anche poco potenti, serve almeno la B1."
  keyPhrase: "non leggeri"
24484:
  explanation: "Una moto elettrica resta un motociclo e richiede almeno la A1. La AM si ferma ai ciclomotori e alle minicar."
  keyPhrase: "motocicli"
24485:
  explanation: "Essere maggiorenne non dimostra che conosci le regole e sai guidare: per la AM servono teoria e pratica a ogni età."
  keyPhrase: "senza dover sostenere gli esami"
24486:
  explanation: "La AM non cresce con gli anni. Per le moto fino a 11 kW devi prendere la A1."
  keyPhrase: "motocicli"
24488:
  explanation: "La A1 si prende già a 16 anni, perciò limita insieme cilindrata, potenza e potenza per chilo. La carrozzetta, cioè il sidecar, non cambia la categoria."
24489:
  explanation: "La A1 ha due limiti di potenza diversi: gli 11 kW valgono per le moto, mentre per i tricicli la soglia è più alta."
  keyPhrase: "15 kW"
24490:
  explanation: "Per i trattori non esiste una patente apposita. A quelli piccoli come un motoveicolo e non oltre i 40 km/h basta la A1; per gli altri serve la B."
  keyPhrase: "macchine agricole"
24491:
  explanation: "L’età minima cresce con la potenza: 14 anni per i ciclomotori, 16 per le moto leggere della A1, 18 per quelle della A2."
24493:
  explanation: "Ogni patente comprende la AM: chi ha superato l’esame per una moto 125 sa guidare anche un ciclomotore, che è più lento e meno potente."
24494:
  explanation: "La A1 può essere la tua prima patente: bastano 16 anni e gli esami, senza passare dalla AM."
  keyPhrase: "solo da chi"
24495:
  explanation: "La cilindrata non è l’unico limite. Una 125 che supera 11 kW o 0,1 kW/kg non si guida con la A1."
  keyPhrase: "tutti i motocicli"
24496:
  explanation: "Con la A1 i tricicli si fermano a 15 kW, anche dopo i 18 anni. Oltre servono 21 anni e la A o, in Italia, la B."
  keyPhrase: "superiore a 15 kW"
24497:
  explanation: "Per le macchine operatrici, come le ruspe, serve almeno la B. La A1 vale solo per le piccole macchine agricole."
  keyPhrase: "macchine operatrici"
24498:
  explanation: "Chi guida con la A1 può portare un passeggero anche minorenne: basta che il passeggero abbia almeno 5 anni."
  keyPhrase: "se lo stesso è maggiorenne"
24499:
  explanation: "Il tempo che passa non dimostra che sai guidare una moto più potente: la A2 e la A vanno richieste e conseguite."
  keyPhrase: "diventa automaticamente"
24500:
  explanation: "La A2 è il gradino intermedio tra gli 11 kW della A1 e la A. La condizione del «doppio» esclude le moto molto potenti soltanto depotenziate."
24501:
  explanation: "Le patenti per moto formano una scala: AM, A1, A2, A. Ognuna comprende quelle più basse, che riguardano veicoli meno potenti."
24502:
  explanation: "Nelle patenti per moto l’età minima sale di due anni a ogni gradino: 14 per la AM, 16 per la A1, 18 per la A2."
24503:
  explanation: "Il numero di posti dipende dal veicolo, non dalla patente: una moto omologata per una persona non è attrezzata per portarne due."
  keyPhrase: "solo se"
24504:
  explanation: "È l’accesso graduale: l’esperienza con la A2 abbassa a 20 anni l’età minima per la A. I 24 anni valgono per chi non ha questa esperienza."
  keyPhrase: "meno di 24 anni"
24505:
  explanation: "La A2 comprende tutto ciò che si guida con la A1, e la A1 vale anche per i piccoli trattori."
  keyPhrase: "macchine agricole"
24506:
  explanation: "L’età minima per la A2 è 18 anni. I 20 anni servono per passare dalla A2 alla A."
  keyPhrase: "20 anni"
24507:
  explanation: "Due dati sono sbagliati: il limite è 35 kW, non 25, e il modello di partenza può avere al massimo il doppio della potenza, non il triplo."
  keyPhrase: "25 kW"
24508:
  explanation: "Dopo due anni di A2 puoi prendere la A già a 20 anni. Non serve aver preso prima la AM."
  keyPhrase: "più di 24 anni"
24509:
  explanation: "La A2 non ha limiti di cilindrata, e la potenza può arrivare a 35 kW."
  keyPhrase: "non può condurre"
24510:
  explanation: "A 18 anni puoi prendere direttamente la A2, anche se non hai mai avuto la A1."
  keyPhrase: "solo se"
24511:
  explanation: "Ciclomotori e quadricicli leggeri sono i veicoli della AM. Con la A2 guidi anche le moto fino a 35 kW."
  keyPhrase: "solo"
24512:
  explanation: "La A2 comprende la A1, quindi vale anche per i tricicli fino a 15 kW."
  keyPhrase: "non consente"
24513:
  explanation: "La A è il gradino più alto per le moto: non ha i limiti di potenza di A1 e A2. La carrozzetta, cioè il sidecar, non cambia la categoria."
  keyPhrase: "tutti"
24514:
  explanation: "«Tutti» comprende anche i tricicli oltre 15 kW, che hanno un’età minima propria. Chi prende la A a 20 anni deve aspettare un anno."
  keyPhrase: "almeno 21 anni"
24515:
  explanation: "Oltre 50 cm³ o 45 km/h un due ruote non è più un ciclomotore ma un motociclo, e la A vale per tutti i motocicli."
24516:
  explanation: "La A permette subito le moto più potenti. A 20 anni può prenderla solo chi ha fatto esperienza con la A2; agli altri la legge chiede più maturità."
24517:
  explanation: "Fai il conto: la A2 si prende a 18 anni e servono due anni di esperienza. I 24 anni valgono solo per l’accesso diretto."
24518:
  explanation: "Chi ha superato l’esame per le moto più potenti può guidare anche quelle meno potenti: ogni gradino comprende quelli più bassi."
24519:
  explanation: "La A si può avere già a 20 anni, ma a quell’età vale per le moto e i tricicli fino a 15 kW. Quelli più potenti hanno un’età minima propria."
  keyPhrase: "almeno 21 anni"
24520:
  explanation: "Con la A guidi subito moto di qualsiasi potenza. Il limite di 35 kW appartiene alla A2."
  keyPhrase: "inferiore a 35 kW"
24521:
  explanation: "Per i quadricicli non leggeri serve la B1 o la B. La A copre moto, tricicli e veicoli della AM."
  keyPhrase: "quadricicli non leggeri"
24522:
  explanation: "L’accesso graduale alla A richiede 20 anni e due anni di A2. A 18 anni puoi arrivare solo alla A2."
  keyPhrase: "a 18 anni"
24523:
  explanation: "Qui l’età conta: per un triciclo oltre 15 kW devi avere 21 anni, anche se hai già la A."
  keyPhrase: "qualunque sia l'età"
24524:
  explanation: "Senza due anni di A2 devi aspettare i 24 anni. I 21 anni riguardano i tricicli più potenti."
  keyPhrase: "21 anni"
24525:
  explanation: "La A è una patente europea: vale anche fuori dall’Italia, senza altri esami."
  keyPhrase: "solo in Italia"
24526:
  explanation: "I 24 anni servono solo per l’accesso diretto. Se hai la A2 da due anni, ne bastano 20."
  keyPhrase: "in ogni caso"
24527:
  explanation: "Non confonderla con la B, che richiede 18 anni: la B1 serve per i quadricicli, non per le auto, e ha la stessa età minima della A1."
24530:
  explanation: "La B1 sta tra la AM e la B: copre i quadricicli più veloci delle minicar, ma solo entro certi limiti di massa e potenza."
  keyPhrase: "alcuni tipi"
24531:
  explanation: "Il quad ha il manubrio come una moto, ma per la patente contano le quattro ruote: è un quadriciclo, quindi rientra nella B1."
  keyPhrase: "con manubrio"
24532:
  explanation: "Questi limiti descrivono le moto della patente A1. La B1 è per i quadricicli e non vale per nessun motociclo."
  keyPhrase: "motocicli"
24533:
  explanation: "La B1 non si estende a tutti i tricicli quando compi 18 anni. Per quelli oltre 15 kW servono 21 anni e la A o, in Italia, la B."
  keyPhrase: "tutti i tricicli"
24534:
  explanation: "Per qualsiasi autovettura serve la B, anche se ha un solo posto o se viaggi da solo."
  keyPhrase: "le autovetture"
24535:
  explanation: "La B1 comprende solo la AM. È la B che, in Italia, vale anche per i veicoli della A1."
  keyPhrase: "patente A1"
24536:
  explanation: "Per passare dalla B1 alla B devi superare l’esame pratico su un’auto. Un esame di sola teoria non basta."
  keyPhrase: "solo un esame teorico"
24537:
  explanation: "La B ha due limiti, peso e posti. Oltre 3,5 tonnellate servono di regola le patenti dei camion; oltre nove posti in tutto, quelle degli autobus."
24538:
  explanation: "Un rimorchio così piccolo cambia poco la guida, quindi non richiede altri esami. Codice 96 e BE riguardano solo i rimorchi più pesanti."
24539:
  explanation: "«Autocaravan» è il nome tecnico del camper. È un autoveicolo come gli altri, quindi conta solo che resti nei limiti della B."
24540:
  explanation: "Per le macchine agricole la B non ha limiti di dimensioni. Sono le macchine operatrici eccezionali, da cantiere, a richiedere la C1."
  keyPhrase: "comprese quelle definite eccezionali"
24541:
  explanation: "Con un rimorchio oltre 750 kg conta la somma delle due masse. Finché resta nel normale limite della B, non serve il codice 96."
  keyPhrase: "non superi 3,5 tonnellate"
24542:
  explanation: "Guidare una moto 125 con la B è una concessione della legge italiana. Gli altri Paesi non sono tenuti a riconoscerla."
  keyPhrase: "solo sul territorio nazionale"
24543:
  explanation: "Ciclomotori e quadricicli sono più leggeri e meno potenti di un’auto: la B, che è la categoria superiore, li comprende."
24544:
  explanation: "Per i tricicli più potenti di regola serve la A. La legge italiana accetta anche la B, con la stessa età minima, ma non vale all’estero."
24547:
  explanation: "Con la B guidi solo le moto della A1, e solo in Italia. Per quelle più potenti devi prendere la A2 o la A."
  keyPhrase: "patenti A2 e A"
24548:
  explanation: "La B arriva a 8 passeggeri oltre al conducente. Per un autobus fino a 16 passeggeri serve la D1."
  keyPhrase: "gli autobus"
24549:
  explanation: "Gli autocarri tra 3,5 e 7,5 t sono quelli della patente C1. La B, di regola, si ferma a 3,5 t."
  keyPhrase: "superiore a 3,5 tonnellate"
24551:
  explanation: "Per le macchine operatrici eccezionali serve la C1. Con la B guidi quelle non eccezionali e tutte le macchine agricole."
  keyPhrase: "eccezionali"
24552:
  explanation: "L’errore è «solo»: oltre alle auto, la B vale per autocarri e camper fino a 3,5 t, ciclomotori, quadricicli e altri veicoli."
  keyPhrase: "solo autovetture"
24553:
  explanation: "Un rimorchio oltre 3.500 kg è troppo per la B e perfino per la BE: serve la C1E."
  keyPhrase: "superiore a 3.500 chilogrammi"
24554:
  explanation: "Per un complesso di 4.500 kg serve la BE. La B, anche con il codice 96, non va oltre 4.250 kg."
  keyPhrase: "4.500 chilogrammi"
24555:
  explanation: "L’età in cui prendi la B non cambia nulla: in Italia guidi solo le moto della A1. Per tutte le moto serve la A."
  keyPhrase: "tutti i motocicli"
24556:
  explanation: "Con la B guidi i camper fino a 3,5 t. Per quelli più pesanti serve almeno la C1."
  keyPhrase: "tutti"
24557:
  explanation: "Il codice 96 aggiunge 750 kg al normale limite di 3.500 kg per auto e rimorchio insieme. Oltre quella somma serve la BE."
24558:
  explanation: "Il codice 96 è un’estensione della B, che puoi aggiungere quando ti serve: devi solo dimostrare di saper guidare con il rimorchio."
  keyPhrase: "anche successivamente"
24559:
  explanation: "«Contestualmente» significa «nello stesso momento». Il codice 96 non richiede anni di esperienza: basta fare la prova anche con un rimorchio adatto."
  keyPhrase: "contestualmente"
24560:
  explanation: "Il «complesso» è l’insieme di veicolo e rimorchio. Con un rimorchio pesante la sola B si ferma a 3.500 kg; il codice 96 alza il limite di 750 kg."
24561:
  explanation: "In questa fascia di peso la sola B non basta più, ma la BE diventa necessaria soltanto oltre i 4.250 kg."
  keyPhrase: "è sufficiente"
24562:
  explanation: "Gli autosnodati sono autobus e richiedono la D. Il codice 96 riguarda un autoveicolo con rimorchio, fino a 4.250 kg in tutto."
  keyPhrase: "autosnodati"
24563:
  explanation: "Il codice 96 riguarda i rimorchi, non le moto. Per le moto fino a 35 kW serve la A2."
  keyPhrase: "motocicli"
24564:
  explanation: "La patente A non c’entra. Per il codice 96 servono la B e una prova di guida con il rimorchio."
  keyPhrase: "in possesso della patente A"
24565:
  explanation: "Con il codice 96, 4.250 kg è il massimo per auto e rimorchio insieme. Oltre serve la BE."
  keyPhrase: "superiore a 4.250 chilogrammi"
24566:
  explanation: "«Armonizzato» vuol dire uguale in tutta l’Unione Europea: il codice 96 vale anche negli altri Paesi membri."
  keyPhrase: "solo in Italia"
24567:
  explanation: "I 4.250 kg sono il limite del codice 96. Per la BE non conta la somma: veicolo e rimorchio hanno ciascuno il proprio limite."
  keyPhrase: "superiore a 4.250 chilogrammi"
24568:
  explanation: "Guarda il totale: 4.500 kg superano sia i 3.500 della sola B sia i 4.250 del codice 96."
24569:
  explanation: "«Autotreno» non indica solo un grosso camion, ma un veicolo con il suo rimorchio. Se nessuno dei due supera 3.500 kg, basta la BE."
  keyPhrase: "autotreni"
24570:
  explanation: "Per prendere la BE devi già avere la B, che comprende AM e B1. I limiti della BE, inoltre, sono più ampi di quelli del codice 96."
24571:
  explanation: "Il rimorchio supera i 750 kg, quindi somma le masse: 3.500 più 1.000 fa 4.500 kg, oltre i 4.250 permessi dal codice 96."
24572:
  explanation: "Con la BE il veicolo che traina non può superare 3.500 kg. Con 4.000 kg e quel rimorchio serve la C1E."
  keyPhrase: "4.000 chilogrammi"
24573:
  explanation: "Un minibus ha più di 9 posti e non rientra nella B. Con un rimorchio da 1.500 kg richiede la D1E."
  keyPhrase: "un minibus"
24574:
  explanation: "La BE comprende la B, ma non le moto della A né gli autocarri della C1."
  keyPhrase: "A, B e C1"
24575:
  explanation: "Con la BE anche il rimorchio deve restare entro 3.500 kg. Se pesa di più serve la C1E."
  keyPhrase: "superiore a 3.500 chilogrammi"
24576:
  explanation: "Per la BE bastano 18 anni, non 21. Inoltre devi avere già la patente B."
  keyPhrase: "almeno 21 anni"
24577:
  explanation: "Il ritiro è il primo passo della sospensione: l’agente prende il documento e lo manda al Prefetto, che decide per quanto tempo non guiderai."
24578:
  explanation: "Dopo la scadenza niente prova che sei ancora idoneo alla guida. Per tornare al volante devi fare la visita di rinnovo."
24579:
  explanation: "Chi ha bevuto troppo è un pericolo immediato. L’ebbrezza è punita con la sospensione, che comincia con il ritiro del documento sul posto."
24580:
  explanation: "Un carico messo male può cadere sulla strada. Gli agenti trattengono i documenti per impedirti di ripartire, e li restituiscono quando lo hai sistemato."
  keyPhrase: "carico mal disposto"
24581:
  explanation: "Chi ferisce qualcuno violando il Codice va incontro alla sospensione. Perciò gli agenti prendono subito la patente e la inviano al Prefetto."
  keyPhrase: "lesioni a persone"
24582:
  explanation: "La revisione si ordina quando c’è un dubbio sulla tua idoneità. Se lasci passare il termine, il dubbio resta e non puoi più guidare."
24583:
  explanation: "I limiti sull’alcol valgono per chi guida. Portare a casa un passeggero che ha bevuto è permesso."
  keyPhrase: "trasporta un passeggero"
24584:
  explanation: "Chi vive all’estero può guidare in Italia con la patente valida del suo Paese: non è un motivo di ritiro."
  keyPhrase: "rilasciata da uno stato estero"
24585:
  explanation: "Con gomme di misura non prevista viene ritirata la carta di circolazione, non la patente."
  keyPhrase: "La patente di guida"
24586:
  explanation: "Molte infrazioni tolgono punti ma ti lasciano la patente. Perdita di punti e ritiro sono due cose diverse."
  keyPhrase: "tutte le volte"
24587:
  explanation: "Se hai dimenticato la carta di circolazione prendi una multa, ma la patente resta a te."
  keyPhrase: "senza avere con sé"
24588:
  explanation: "Non sei obbligato a portare con te il certificato di proprietà, quindi non rischi nulla."
  keyPhrase: "certificato di proprietà"
24589:
  explanation: "La salute può peggiorare anche tra un rinnovo e l’altro. Un sospetto non basta per togliere la patente, ma basta per ordinare una visita."
24590:
  explanation: "La Motorizzazione rilascia le patenti e può quindi ricontrollarle. Il Prefetto interviene soprattutto dopo la guida sotto l’effetto di alcol o droghe."
24591:
  explanation: "Un incidente così serio fa nascere un dubbio sulla capacità o sulla salute di chi lo ha causato. La revisione serve a chiarirlo."
24592:
  explanation: "«Idoneità tecnica» significa conoscere le regole e saper guidare. Se i tuoi errori la mettono in dubbio, si controlla con un nuovo esame."
24593:
  explanation: "Il controllo dipende dal dubbio: la visita verifica la salute, l’esame verifica la capacità di guida. Con entrambi i dubbi servono tutti e due."
24595:
  explanation: "Perdere tutti i punti non cancella la patente. Tante infrazioni, però, fanno dubitare che tu conosca le regole: devi dimostrarlo rifacendo gli esami."
  keyPhrase: "azzeramento"
24596:
  explanation: "La bocciatura trasforma il dubbio in certezza: non sei più idoneo. La patente viene cancellata e per guidare devi prenderne una nuova."
  keyPhrase: "la revoca"
24597:
  explanation: "A chi perde i requisiti morali il Prefetto revoca la patente. La revisione controlla solo salute e capacità di guida."
  keyPhrase: "requisiti morali"
24598:
  explanation: "Due non bastano: la revisione scatta con tre infrazioni da almeno 5 punti, commesse in momenti diversi entro dodici mesi."
  keyPhrase: "per due volte"
24599:
  explanation: "Se i requisiti fisici sono persi per sempre c’è la revoca. La revisione si fa quando c’è solo un dubbio."
  keyPhrase: "permanentemente"
24600:
  explanation: "La revisione del veicolo è un controllo sull’auto. Se è scaduta prendi una multa, ma non devi rifare visite o esami."
  keyPhrase: "revisione del veicolo scaduta"
24601:
  explanation: "I documenti di un’auto storica riguardano il veicolo. Se mancano, nessuno mette in dubbio la tua idoneità alla guida."
  keyPhrase: "senza la prescritta documentazione"
24602:
  explanation: "Per guidare un’auto in prestito non serve un permesso scritto, e la patente non va in revisione per questo."
  keyPhrase: "non ha un'autorizzazione scritta"
24603:
  explanation: "Se hai lasciato la patente a casa paghi una multa. Non devi rifare né la visita né gli esami."
  keyPhrase: "senza aver con sé"
24604:
  explanation: "Chi non passa l’esame di revisione ha la patente revocata. Non ci sono altri due tentativi né permessi per guidare."
  keyPhrase: "può ripeterlo altre due volte"
24605:
  explanation: "Chi guida durante la sospensione dimostra che un divieto temporaneo non basta. Si passa quindi alla misura più grave, che cancella la patente."
24606:
  explanation: "Alle velocità dell’autostrada queste manovre possono causare scontri frontali mortali. Per questo ricevono la sanzione più dura."
24607:
  explanation: "La sospensione ha senso solo se puoi guarire. Quando il problema è definitivo, per esempio la perdita della vista, la patente viene cancellata."
24608:
  explanation: "Per guidare servono lucidità e capacità di giudizio. Se non possono più tornare, una sospensione a tempo sarebbe inutile."
24609:
  explanation: "Qui la revoca non è una punizione: non puoi avere due patenti insieme, quindi quella italiana viene annullata quando ricevi quella estera."
  keyPhrase: "sostituita con altra"
24610:
  explanation: "La patente attesta che sai guidare. Se il nuovo esame dimostra il contrario, il documento perde la sua base e viene cancellato."
24611:
  explanation: "Con la patente scaduta ci sono la multa e il ritiro del documento, non la revoca. Torni a guidare dopo il rinnovo."
  keyPhrase: "patente scaduta di validità"
24612:
  explanation: "La revoca è per chi non è più idoneo o commette infrazioni gravissime. Una patente dimenticata a casa resta valida: paghi una multa."
  keyPhrase: "senza averla con sè"
24613:
  explanation: "Se il problema di salute è temporaneo, la patente è sospesa finché guarisci. È revocata solo se è permanente."
  keyPhrase: "temporaneamente"
24614:
  explanation: "Senza le lenti obbligatorie prendi una multa e perdi punti, ma la patente non viene cancellata."
  keyPhrase: "senza lenti correttive"
24615:
  explanation: "La polizia può ritirare il documento su strada. La revoca la decide la Motorizzazione o il Prefetto."
  keyPhrase: "dagli organi di polizia"
24616:
  explanation: "Usare l’auto che ti ha prestato un’altra persona è permesso, senza dichiarazioni scritte. Non rischi la patente."
  keyPhrase: "intestato ad altra persona"
24617:
  explanation: "«Accessoria» non vuol dire poco importante: significa che si aggiunge alla sanzione principale, di solito la multa. Succede per le infrazioni gravi."
  keyPhrase: "sanzione accessoria"
24618:
  explanation: "I limiti dei primi tre anni compensano la poca esperienza. Per chi li viola, alla multa si aggiunge una sospensione da due a otto mesi."
24620:
  explanation: "Le sanzioni crescono con l’eccesso: oltre 10 km/h perdi punti; oltre 40 il pericolo è tale che devi anche smettere di guidare per un periodo."
24621:
  explanation: "Chi usa la corsia di emergenza per saltare la coda blocca i soccorsi e può travolgere chi è fermo: per questo la multa non basta."
24623:
  explanation: "L’alcol rallenta i riflessi e mette in pericolo tutti. Già oltre 0,5 grammi per litro la patente è sospesa per almeno tre mesi."
24624:
  explanation: "Se bastasse dire di no all’alcoltest, chi ha bevuto eviterebbe ogni sanzione. Per questo il rifiuto è punito come l’ebbrezza grave."
  keyPhrase: "rifiuta"
24625:
  explanation: "Un ferito abbandonato può morire. Scappare è un reato, e alla pena si aggiunge un lungo periodo senza patente."
24626:
  explanation: "Un veicolo sequestrato è bloccato dall’autorità, e usarlo viola quell’ordine. Il quiz indica la sospensione; oggi per il custode del veicolo è prevista la revoca."
24627:
  explanation: "Con una polizza falsa nessuna compagnia copre i danni alle vittime. È un inganno grave, punito anche con un anno senza patente."
24628:
  explanation: "Chi guida durante la sospensione non ne riceve un’altra: subisce la revoca."
  keyPhrase: "con patente sospesa"
24629:
  explanation: "Una perdita definitiva dei requisiti fisici porta alla revoca. La sospensione è per i problemi temporanei."
  keyPhrase: "definitivamente"
24630:
  explanation: "Quando c’è solo un dubbio sui requisiti si ordina la revisione, cioè una visita o un esame."
  keyPhrase: "sorgono dubbi"
24631:
  explanation: "Con zero punti ti viene ordinata la revisione. La patente è sospesa solo se non ti presenti agli esami in tempo."
  keyPhrase: "azzeramento dei punti"
24633:
  explanation: "Dimenticare il documento non ti rende un conducente pericoloso: c’è una multa, senza sospensione."
  keyPhrase: "senza avere con sè"
24634:
  explanation: "Una patente rovinata va sostituita con un duplicato. Non è un motivo di sospensione."
  keyPhrase: "illeggibile o deteriorata"
24635:
  explanation: "La sospensione punisce i comportamenti di guida più pericolosi. Il triangolo è una dotazione del veicolo: se manca, prendi una multa."
  keyPhrase: "segnale mobile di pericolo"
24636:
  explanation: "La perdita dei requisiti morali ha un effetto più grave della sospensione: la revoca."
  keyPhrase: "requisiti morali"
24637:
  explanation: "Chi occupa un posto per disabili paga una multa, perde punti e rischia la rimozione dell’auto. La sospensione non è prevista."
  keyPhrase: "negli spazi destinati ai disabili"
24638:
  explanation: "Il bollo è una tassa: se sei in ritardo paghi di più, ma la patente non viene toccata."
  keyPhrase: "il bollo dell'auto"
24639:
  explanation: "La dotazione di partenza è uguale per tutti, neopatentati compresi. I 30 punti sono il massimo, che si raggiunge dopo anni di guida corretta."
24640:
  explanation: "Non ogni multa toglie punti: succede per i comportamenti elencati in una tabella del Codice. Passare con il rosso ne toglie, un disco orario scaduto no."
  keyPhrase: "particolari infrazioni"
24641:
  explanation: "Chi arriva a zero ha commesso infrazioni gravi o ripetute. La patente non viene cancellata subito, ma bisogna dimostrare con nuovi esami di saper ancora guidare."
24643:
  explanation: "Nei primi anni di guida il rischio di incidenti è più alto, e la legge è più severa: un’infrazione da 5 punti te ne costa 10."
  keyPhrase: "il doppio"
24644:
  explanation: "Il limite evita che un solo controllo azzeri tutti i 20 punti. Non protegge però chi commette le infrazioni più gravi."
24645:
  explanation: "Il sistema premia chi si corregge: basta avere ancora almeno un punto, e la dotazione iniziale torna da sola, senza corsi."
  keyPhrase: "tutti i 20 punti"
24647:
  explanation: "Si parte da 20 punti. 30 è il massimo, che raggiungi dopo anni di guida corretta."
  keyPhrase: "30 punti"
24648:
  explanation: "I punti colpiscono soprattutto i comportamenti pericolosi. Per un normale divieto di sosta o un documento dimenticato c’è soltanto la multa."
  keyPhrase: "una qualunque infrazione"
24649:
  explanation: "Puoi perdere punti anche senza ritiro o sospensione: per esempio se usi male le luci."
  keyPhrase: "esclusivamente"
24650:
  explanation: "Per i neopatentati i punti persi raddoppiano, non triplicano: un’infrazione da 5 punti ne costa 10, non 15."
  keyPhrase: "il triplo"
24651:
  explanation: "Con la A o la B, corso ed esame ti ridanno 6 punti, non 9, e non ti portano oltre 20."
  keyPhrase: "9 punti"
24652:
  explanation: "Per più infrazioni commesse insieme il massimo è 15 punti, non 10. Il limite salta con la sospensione o la revoca."
  keyPhrase: "10 punti"
24653:
  explanation: "Se eri sotto i 20 punti, dopo due anni senza perderne torni a 20, non a 30."
  keyPhrase: "30 punti"
24654:
  explanation: "A zero punti scatta la revisione: rifai gli esami. La revoca arriva solo se non li superi."
  keyPhrase: "viene revocata"
24655:
  explanation: "Fino a 10 km/h oltre il limite prendi la multa, ma conservi i punti. Con un eccesso maggiore la frenata si allunga molto, e ne perdi almeno 3."
24656:
  explanation: "Un sorpasso sbagliato, per esempio in curva, può finire in uno scontro frontale. I punti colpiscono proprio le infrazioni così pericolose."
24657:
  explanation: "Il telefono in mano ti toglie insieme una mano dal volante e gli occhi dalla strada. Oggi, oltre ai punti, costa anche la sospensione."
24658:
  explanation: "Un casco slacciato vola via nella caduta, quindi la legge lo considera come un casco non indossato: la sanzione è la stessa."
  keyPhrase: "mal allacciato"
24659:
  explanation: "Il tamponamento dimostra che eri troppo vicino per fermarti. Più gravi sono i danni, più punti perdi."
24660:
  explanation: "Le luci sono una questione di sicurezza: spente ti rendono invisibile, usate male accecano gli altri. Per questo non c’è solo la multa."
  keyPhrase: "uso improprio"
24661:
  explanation: "Troppo peso allunga la frenata, e i passeggeri in più restano senza cintura. Ne risponde chi guida, anche con i punti."
24662:
  explanation: "Senza le lenti che ti servono vedi tardi segnali e pedoni. Non portarle («omesso uso») è un pericolo, non una semplice dimenticanza."
24663:
  explanation: "La corsia di emergenza deve restare libera per soccorsi e veicoli guasti. Occuparla crea un pericolo grave, punito anche con i punti."
24665:
  explanation: "Una pista privata non è una strada pubblica: lì non perdi punti, qualunque sia la tua età. Le gare sono vietate su strada."
  keyPhrase: "su piste private"
24666:
  explanation: "Bloccare un passo carrabile crea un disagio, ma non è tra le infrazioni pericolose punite con i punti. Rischi la multa e la rimozione."
  keyPhrase: "davanti a un passo carrabile"
24668:
  explanation: "Dimenticare la carta di circolazione non crea un pericolo: costa una multa, ma nessun punto."
  keyPhrase: "senza avere con sé"
24669:
  explanation: "Il certificato di proprietà non è tra i documenti da tenere a bordo: niente multa e niente punti persi."
  keyPhrase: "certificato di proprietà"
24670:
  explanation: "Per usare un’auto in prestito non serve il permesso della Motorizzazione, quindi non perdi punti."
  keyPhrase: "veicolo di altro proprietario"
24671:
  explanation: "La potenza della moto non cambia i punti persi. Il raddoppio riguarda i primi tre anni di patente."
  keyPhrase: "potenza superiore a 35 kW"
24672:
  explanation: "I punti tolti raddoppiano per i neopatentati, non per chi guida un’auto potente."
  keyPhrase: "potenza superiore a 115 kW"
24673:
  explanation: "Chi ha la C ha anche la B, quindi può guidare un’auto da otto posti. Non c’è alcuna infrazione."
  keyPhrase: "con patente di categoria C"
24674:
  explanation: "Puoi usare queste strade dal primo giorno di patente. Per tre anni devi solo restare entro 100 km/h in autostrada e 90 sulle extraurbane principali."
  keyPhrase: "da meno di sei mesi"
24675:
  explanation: "I divieti dei giorni festivi riguardano i mezzi pesanti. Un autocarro sotto le 3,5 t può circolare."
  keyPhrase: "inferiore a 3,5 tonnellate"
24676:
  explanation: "Con la revisione scaduta prendi una multa e il veicolo è sospeso dalla circolazione, ma non perdi punti."
  keyPhrase: "revisione periodica"
24677:
  explanation: "«Confermata» significa rinnovata. La patente scade proprio perché vista, udito e riflessi cambiano con gli anni e vanno ricontrollati."
24678:
  explanation: "«Confermata» significa rinnovata, e l’«accertamento sanitario» è la visita medica. Con gli anni può cambiare la salute: si controlla quella, di regola senza nuove prove di guida."
24679:
  explanation: "I compiti sono divisi: il medico certifica che stai bene, il Ministero emette il documento con la nuova scadenza. Il Prefetto non interviene."
  keyPhrase: "dal Ministero"
24680:
  explanation: "Da giovani la salute cambia lentamente, quindi la durata è la più lunga. Poi i controlli si avvicinano: ogni 5, 3 e infine 2 anni."
24681:
  explanation: "Dopo i 50 anni vista e riflessi possono peggiorare più in fretta: per questo la durata di dieci anni si dimezza."
24682:
  explanation: "Più sale l’età, più spesso va controllata la salute. La scala è 10, 5, 3, 2 anni, e a 70 anni comincia il terzo gradino."
24683:
  explanation: "Per la B non esiste un’età massima. Dopo gli 80 anni, però, la salute può cambiare in fretta e la durata è la più breve."
24684:
  explanation: "La BE aggiunge alla B un rimorchio più pesante e ne segue le scadenze. Non confonderla con le patenti di camion e autobus, che durano meno."
  keyPhrase: "BE"
24685:
  explanation: "Le patenti per moto hanno le stesse scadenze della B: la durata dipende dall’età del titolare, non dalla potenza del veicolo."
24686:
  explanation: "La patente speciale è per chi ha una disabilità, che va controllata più spesso. Per questo non dura dieci anni nemmeno per i giovani."
  keyPhrase: "cinque anni"
24687:
  explanation: "Il rinnovo spetta al Ministero dei trasporti, non al Prefetto. La visita controlla i requisiti fisici e psichici."
  keyPhrase: "dal Prefetto"
24688:
  explanation: "Dal giorno dopo la scadenza niente prova che sei ancora idoneo. Se guidi, rischi subito la multa e il ritiro della patente."
  keyPhrase: "continuare a guidare"
24689:
  explanation: "Per il normale rinnovo basta la visita medica. Non devi rifare l’esame di guida a ogni scadenza."
  keyPhrase: "prova tecnica di guida"
24690:
  explanation: "La patente è una sola, anche con più categorie: una visita rinnova sia la A sia la B."
  keyPhrase: "due specifiche visite mediche"
24691:
  explanation: "Le durate della B sono 10, 5, 3 e 2 anni. Tra i 50 e i 70 anni di età vale la seconda: 5 anni."
  keyPhrase: "otto anni"
24692:
  explanation: "La BE ha le stesse scadenze della B: fino ai 50 anni di età dura 10 anni."
  keyPhrase: "cinque anni"
24693:
  explanation: "Per la B non c’è un’età massima. Dopo gli 80 anni la rinnovi ogni 2 anni, se superi la visita."
  keyPhrase: "non può essere rinnovata"
24694:
  explanation: "Fino ai 50 anni di età la B dura 10 anni. Scende a 5 solo per chi li ha superati."
  keyPhrase: "cinque anni"
24695:
  explanation: "I 10 anni valgono solo fino ai 50 anni di età. Poi la durata scende a 5, a 3 e infine a 2 anni."
  keyPhrase: "in ogni caso"
24696:
  explanation: "La patente scade anche per i giovani: prima dei 50 anni va rinnovata ogni 10 anni."
  keyPhrase: "non ha scadenza"
