24459:
  explanation: "La tassa di possesso (il bollo) va pagata, ma non devi portare con te la ricevuta."
24460:
  explanation: "La targa prova serve proprio a far circolare su strada un veicolo, per esempio per un collaudo. Basta avere l’autorizzazione."
24461:
  explanation: "Puoi guidare un’auto intestata a un’altra persona, per esempio a un genitore o a un amico."
24462:
  explanation: "La garanzia riguarda solo chi paga certe riparazioni. Quando scade puoi circolare come prima."
24463:
  explanation: "Il certificato di proprietà non serve a bordo. Devi avere patente, carta di circolazione e certificato di assicurazione."
24468:
  explanation: "La kasko, che paga i danni alla tua auto, è facoltativa. L’assicurazione obbligatoria è la RCA, per i danni agli altri."
24474:
  explanation: "Una targa piegata si legge male. Va montata così com’è, senza cambiarne la forma."
24482:
  explanation: "Il Codice ti fa guidare a 14 anni solo in Italia. Negli altri Paesi dell’Unione Europea la AM vale di regola dai 16 anni."
24483:
  explanation: "La AM vale solo per i quadricicli leggeri. Per quelli non leggeri, anche poco potenti, serve almeno la B1."
24484:
  explanation: "Una moto elettrica resta un motociclo e richiede almeno la A1. La AM si ferma ai ciclomotori e alle minicar."
24485:
  explanation: "Per avere la AM devi superare teoria e pratica, anche se hai già 18 anni."
24486:
  explanation: "La AM non cresce con gli anni. Per le moto fino a 11 kW devi prendere la A1."
24494:
  explanation: "La A1 può essere la tua prima patente: bastano 16 anni e gli esami, senza passare dalla AM."
24495:
  explanation: "La cilindrata non è l’unico limite. Una 125 che supera 11 kW o 0,1 kW/kg non si guida con la A1."
24496:
  explanation: "Con la A1 i tricicli si fermano a 15 kW, anche dopo i 18 anni. Oltre servono 21 anni e la A o, in Italia, la B."
24497:
  explanation: "Per le macchine operatrici, come le ruspe, serve almeno la B. La A1 vale solo per le piccole macchine agricole."
24498:
  explanation: "Con la A1 puoi portare un passeggero già a 16 anni. Non deve essere maggiorenne: basta che abbia almeno 5 anni."
24499:
  explanation: "Il passaggio alla A2 e alla A non avviene da solo con il tempo: ogni categoria va richiesta e conseguita."
24506:
  explanation: "L’età minima per la A2 è 18 anni. I 20 anni servono per passare dalla A2 alla A."
24507:
  explanation: "Due dati sono sbagliati: il limite è 35 kW, non 25, e il modello di partenza può avere al massimo il doppio della potenza, non il triplo."
24508:
  explanation: "Dopo due anni di A2 puoi prendere la A già a 20 anni. Non serve aver preso prima la AM."
24509:
  explanation: "La A2 non ha limiti di cilindrata, e la potenza può arrivare a 35 kW."
24510:
  explanation: "A 18 anni puoi prendere direttamente la A2, anche se non hai mai avuto la A1."
24511:
  explanation: "Quelli sono i limiti della AM. Con la A2 guidi anche le moto fino a 35 kW."
24512:
  explanation: "La A2 comprende la A1, quindi vale anche per i tricicli fino a 15 kW."
24520:
  explanation: "Con la A guidi subito moto di qualsiasi potenza. Il limite di 35 kW appartiene alla A2."
24521:
  explanation: "Per i quadricicli non leggeri serve la B1 o la B. La A copre moto, tricicli e veicoli della AM."
24522:
  explanation: "L’accesso graduale alla A richiede 20 anni e due anni di A2. A 18 anni puoi arrivare solo alla A2."
24523:
  explanation: "Qui l’età conta: per un triciclo oltre 15 kW devi avere 21 anni, anche se hai già la A."
24524:
  explanation: "Senza due anni di A2 devi aspettare i 24 anni. I 21 anni riguardano i tricicli più potenti."
24525:
  explanation: "La A è una patente europea: vale anche fuori dall’Italia, senza altri esami."
24526:
  explanation: "I 24 anni servono solo per l’accesso diretto. Se hai la A2 da due anni, ne bastano 20."
24532:
  explanation: "Queste sono le moto della patente A1. La B1 è per i quadricicli e non vale per nessun motociclo."
24533:
  explanation: "La B1 non si estende a tutti i tricicli quando compi 18 anni. Per quelli oltre 15 kW servono 21 anni e la A o, in Italia, la B."
24534:
  explanation: "Per qualsiasi autovettura serve la B, anche se ha un solo posto o se viaggi da solo."
24535:
  explanation: "La B1 comprende solo la AM. È la B che, in Italia, vale anche per i veicoli della A1."
24536:
  explanation: "Per passare dalla B1 alla B devi superare l’esame pratico su un’auto. Un esame di sola teoria non basta."
24547:
  explanation: "Con la B guidi solo le moto della A1, e solo in Italia. Per quelle più potenti devi prendere la A2 o la A."
24548:
  explanation: "La B arriva a 8 passeggeri oltre al conducente. Per un autobus fino a 16 passeggeri serve la D1."
24549:
  explanation: "Gli autocarri tra 3,5 e 7,5 t sono quelli della patente C1. La B, di regola, si ferma a 3,5 t."
24551:
  explanation: "Per le macchine operatrici eccezionali serve la C1. Con la B guidi quelle non eccezionali e tutte le macchine agricole."
24552:
  explanation: "L’errore è «solo»: oltre alle auto, la B vale per autocarri e camper fino a 3,5 t, ciclomotori, quadricicli e altri veicoli."
24553:
  explanation: "Un rimorchio oltre 3.500 kg è troppo per la B e perfino per la BE: serve la C1E."
24554:
  explanation: "Per un complesso di 4.500 kg serve la BE. La B, anche con il codice 96, non va oltre 4.250 kg."
24555:
  explanation: "L’età in cui prendi la B non cambia nulla: in Italia guidi solo le moto della A1. Per tutte le moto serve la A."
24556:
  explanation: "Con la B guidi i camper fino a 3,5 t. Per quelli più pesanti serve almeno la C1."
24562:
  explanation: "Gli autosnodati sono autobus e richiedono la D. Il codice 96 riguarda un autoveicolo con rimorchio, fino a 4.250 kg in tutto."
24563:
  explanation: "Il codice 96 riguarda i rimorchi, non le moto. Per le moto fino a 35 kW serve la A2."
24564:
  explanation: "La patente A non c’entra. Per il codice 96 servono la B e una prova di guida con il rimorchio."
24565:
  explanation: "Con il codice 96, 4.250 kg è il massimo per auto e rimorchio insieme. Oltre serve la BE."
24566:
  explanation: "«Armonizzato» vuol dire uguale in tutta l’Unione Europea: il codice 96 vale anche negli altri Paesi membri."
24572:
  explanation: "Con la BE il veicolo che traina non può superare 3.500 kg. Con 4.000 kg e quel rimorchio serve la C1E."
24573:
  explanation: "Un minibus ha più di 9 posti e non rientra nella B. Con un rimorchio da 1.500 kg richiede la D1E."
24574:
  explanation: "La BE comprende la B, ma non le moto della A né gli autocarri della C1."
24575:
  explanation: "Con la BE anche il rimorchio deve restare entro 3.500 kg. Se pesa di più serve la C1E."
24576:
  explanation: "Per la BE bastano 18 anni, non 21. Inoltre devi avere già la patente B."
24583:
  explanation: "I limiti sull’alcol valgono per chi guida. Portare a casa un passeggero che ha bevuto è permesso."
24584:
  explanation: "Chi vive all’estero può guidare in Italia con la patente valida del suo Paese: non è un motivo di ritiro."
24585:
  explanation: "Con gomme di misura non prevista viene ritirata la carta di circolazione, non la patente."
24586:
  explanation: "Molte infrazioni tolgono punti ma ti lasciano la patente. Perdita di punti e ritiro sono due cose diverse."
24587:
  explanation: "Se hai dimenticato la carta di circolazione prendi una multa, ma la patente resta a te."
24588:
  explanation: "Non sei obbligato a portare con te il certificato di proprietà, quindi non rischi nulla."
24597:
  explanation: "A chi perde i requisiti morali il Prefetto revoca la patente. La revisione controlla solo salute e capacità di guida."
24598:
  explanation: "Due non bastano: la revisione scatta con tre infrazioni da almeno 5 punti, commesse in momenti diversi entro dodici mesi."
24599:
  explanation: "Se i requisiti fisici sono persi per sempre c’è la revoca. La revisione si fa quando c’è solo un dubbio."
24600:
  explanation: "La revisione del veicolo è un controllo sull’auto. Se è scaduta prendi una multa, ma non devi rifare visite o esami."
24601:
  explanation: "I documenti di un’auto storica riguardano il veicolo. Se mancano, nessuno mette in dubbio la tua idoneità alla guida."
24602:
  explanation: "Per guidare un’auto in prestito non serve un permesso scritto, e la patente non va in revisione per questo."
24603:
  explanation: "Se hai lasciato la patente a casa paghi una multa. Non devi rifare né la visita né gli esami."
24604:
  explanation: "Chi non passa l’esame di revisione ha la patente revocata. Non ci sono altri due tentativi né permessi per guidare."
24611:
  explanation: "Con la patente scaduta ci sono la multa e il ritiro del documento, non la revoca. Torni a guidare dopo il rinnovo."
24612:
  explanation: "Dimenticare la patente costa una multa, ma il documento resta valido."
24613:
  explanation: "Se il problema di salute è temporaneo, la patente è sospesa finché guarisci. È revocata solo se è permanente."
24614:
  explanation: "Senza le lenti obbligatorie prendi una multa e perdi punti, ma la patente non viene cancellata."
24615:
  explanation: "La polizia può ritirare il documento su strada. La revoca la decide la Motorizzazione o il Prefetto."
24616:
  explanation: "Usare l’auto che ti ha prestato un’altra persona è permesso, senza dichiarazioni scritte. Non rischi la patente."
24628:
  explanation: "Chi guida durante la sospensione non ne riceve un’altra: subisce la revoca."
24629:
  explanation: "Una perdita definitiva dei requisiti fisici porta alla revoca. La sospensione è per i problemi temporanei."
24630:
  explanation: "Quando c’è solo un dubbio sui requisiti si ordina la revisione, cioè una visita o un esame."
24631:
  explanation: "Con zero punti ti viene ordinata la revisione. La patente è sospesa solo se non ti presenti agli esami in tempo."
24633:
  explanation: "Per la patente dimenticata a casa c’è una multa, senza sospensione."
24634:
  explanation: "Una patente rovinata va sostituita con un duplicato. Non è un motivo di sospensione."
24635:
  explanation: "Se non hai il triangolo a bordo prendi una multa, ma la patente non viene sospesa."
24636:
  explanation: "La perdita dei requisiti morali ha un effetto più grave della sospensione: la revoca."
24637:
  explanation: "Chi occupa un posto per disabili paga una multa, perde punti e rischia la rimozione dell’auto. La sospensione non è prevista."
24638:
  explanation: "Il bollo è una tassa: se sei in ritardo paghi di più, ma la patente non viene toccata."
24647:
  explanation: "Si parte da 20 punti. 30 è il massimo, che raggiungi dopo anni di guida corretta."
24648:
  explanation: "Tolgono punti solo le infrazioni indicate dalla legge. Per molte altre c’è soltanto la multa."
24649:
  explanation: "Puoi perdere punti anche senza ritiro o sospensione: per esempio se usi male le luci."
24650:
  explanation: "Nei primi tre anni i punti persi sono il doppio, non il triplo."
24651:
  explanation: "Con la A o la B il corso ti ridà 6 punti, non 9, e non ti porta oltre 20."
24652:
  explanation: "Per più infrazioni commesse insieme il massimo è 15 punti, non 10. Il limite salta con la sospensione o la revoca."
24653:
  explanation: "Se eri sotto i 20 punti, dopo due anni senza perderne torni a 20, non a 30."
24654:
  explanation: "A zero punti scatta la revisione: rifai gli esami. La revoca arriva solo se non li superi."
24665:
  explanation: "Una pista privata non è una strada pubblica: lì non perdi punti, qualunque sia la tua età. Le gare sono vietate su strada."
24666:
  explanation: "Davanti a un passo carrabile rischi la multa e la rimozione dell’auto, ma i punti restano."
24668:
  explanation: "La carta di circolazione dimenticata costa una multa, senza perdita di punti."
24669:
  explanation: "Il certificato di proprietà non è tra i documenti da tenere a bordo: niente multa e niente punti persi."
24670:
  explanation: "Per usare un’auto in prestito non serve il permesso della Motorizzazione, quindi non perdi punti."
24671:
  explanation: "La potenza della moto non cambia i punti persi. Il raddoppio riguarda i primi tre anni di patente."
24672:
  explanation: "I punti tolti raddoppiano per i neopatentati, non per chi guida un’auto potente."
24673:
  explanation: "Chi ha la C ha anche la B, quindi può guidare un’auto da otto posti. Non c’è alcuna infrazione."
24674:
  explanation: "Puoi usare queste strade dal primo giorno di patente. Per tre anni devi solo restare entro 100 km/h in autostrada e 90 sulle extraurbane principali."
24675:
  explanation: "I divieti dei giorni festivi riguardano i mezzi pesanti. Un autocarro sotto le 3,5 t può circolare."
24676:
  explanation: "Con la revisione scaduta prendi una multa e il veicolo è sospeso dalla circolazione, ma non perdi punti."
24687:
  explanation: "Il rinnovo spetta al Ministero dei trasporti, non al Prefetto. La visita controlla i requisiti fisici e psichici."
24688:
  explanation: "Dopo la scadenza non hai giorni di tolleranza. Se guidi, rischi la multa e il ritiro della patente."
24689:
  explanation: "Per il normale rinnovo basta la visita medica. Non devi rifare l’esame di guida a ogni scadenza."
24690:
  explanation: "La patente è una sola, anche con più categorie: una visita rinnova sia la A sia la B."
24691:
  explanation: "Tra i 50 e i 70 anni di età la B dura 5 anni, non 8."
24692:
  explanation: "La BE ha le stesse scadenze della B: fino ai 50 anni di età dura 10 anni."
24693:
  explanation: "Per la B non c’è un’età massima. Dopo gli 80 anni la rinnovi ogni 2 anni, se superi la visita."
24694:
  explanation: "Fino ai 50 anni di età la B dura 10 anni. Scende a 5 solo per chi li ha superati."
24695:
  explanation: "I 10 anni valgono solo fino ai 50 anni di età. Poi la durata scende a 5, a 3 e infine a 2 anni."
24696:
  explanation: "La patente scade anche per i giovani: prima dei 50 anni va rinnovata ogni 10 anni."
