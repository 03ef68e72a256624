23467:
  explanation: "Guardare chi arriva di fronte non basta. Controlla anche chi ti segue, chi ti precede, i segnali e la visibilità."
23468:
  explanation: "La freccia avvisa gli altri, ma non rende sicura la manovra. Prima devi verificare spazio, visibilità e traffico."
23469:
  explanation: "Anche senza un cartello di divieto il sorpasso può essere vietato o pericoloso. Servono visibilità e strada libera, davanti e dietro."
23478:
  explanation: "È obbligatoria la freccia, non il clacson. Fuori città puoi dare un breve colpo, se serve alla sicurezza."
23479:
  explanation: "Devi sempre mettere la freccia prima di spostarti, così gli altri capiscono che vuoi sorpassare."
23480:
  explanation: "Tagliare la strada è vietato. Rientra solo quando sei abbastanza lontano dal veicolo superato."
23481:
  explanation: "Chi viene sorpassato non deve accelerare, e le gare di velocità su strada sono vietate."
23482:
  explanation: "Se non vedi strada libera per tutta la manovra, devi rinunciare e restare dietro."
23489:
  explanation: "Puoi passare a destra solo se c’è il salvagente. Senza, i passeggeri scendono proprio davanti a te."
23490:
  explanation: "Ci sono eccezioni: per esempio passi a destra di chi sta svoltando a sinistra, o del tram quando c’è spazio."
23491:
  explanation: "Anche in autostrada la regola è sorpassare a sinistra."
23492:
  explanation: "A sinistra si sorpassa normalmente, anche quando l’altro veicolo va dritto."
23493:
  explanation: "Con almeno due corsie per senso puoi restare a sinistra e superare un altro veicolo, se non intralci chi arriva da dietro."
23525:
  explanation: "Lampeggiare non ti fa vedere chi arriva. Quando la visibilità è scarsa devi rinunciare al sorpasso."
23526:
  explanation: "Con le carreggiate separate nessuno ti viene incontro, quindi puoi sorpassare anche in curva."
23527:
  explanation: "Con due corsie segnate nella tua direzione puoi sorpassare in curva, perché non invadi il senso opposto."
23528:
  explanation: "Non conta quanto è lontano il treno. Dove mancano le barriere resti dietro ai veicoli fermi; il sorpasso è ammesso solo se un semaforo regola il traffico."
23529:
  explanation: "Anche se l’altro va piano e il treno è lontano, a un passaggio a livello senza barriere e senza semaforo non si sorpassa."
23530:
  explanation: "La destra libera non basta. Agli incroci il sorpasso è vietato, tranne in pochi casi, come con un semaforo o un agente."
23531:
  explanation: "Nella corsia di accelerazione il sorpasso è vietato, anche se stai attento. Si entra uno dopo l’altro."
23532:
  explanation: "I divieti valgono anche con bici e moto. Per esempio, non puoi superarle se si sono fermate per far passare un pedone."
23533:
  explanation: "In un senso unico puoi sorpassare, se c’è spazio e nessun segnale lo vieta."
23534:
  explanation: "Un veicolo della polizia si può superare come gli altri, quando non è in servizio di emergenza."
23535:
  explanation: "In autostrada non scegli il lato: per sorpassare usi la corsia a sinistra dell’altro veicolo."
23536:
  explanation: "Le moto seguono la regola di tutti: anche tra loro si sorpassano a sinistra."
23537:
  explanation: "Se l’altro rallenta lo superi prima, quindi ti serve meno spazio."
23538:
  explanation: "La lunghezza conta: per superare un autotreno serve molta più strada che per un’auto."
23539:
  explanation: "Di regola un autobus alla fermata si può superare a sinistra, se hai spazio e visibilità. Vai piano, perché qualcuno potrebbe attraversargli davanti."
23540:
  explanation: "In un senso unico non arriva nessuno di fronte, perciò puoi sorpassare anche in curva e sui dossi."
23541:
  explanation: "La linea tratteggiata si può attraversare per sorpassare. È quella continua che non devi superare."
23542:
  explanation: "Lo spazio libero a destra non ti autorizza: anche una moto va superata a sinistra."
23543:
  explanation: "Le corsie riservate sono solo per i veicoli autorizzati. Il traffico intenso non le apre alle moto."
23546:
  explanation: "Il limite vale anche mentre sorpassi. Se per passare dovresti superarlo, resta dietro."
23547:
  explanation: "Chi sorpassa si sposta a sinistra e lascia spazio di lato. A stringere a destra è chi viene sorpassato."
23548:
  explanation: "Puoi accelerare, entro i limiti, per finire presto. È il veicolo sorpassato che non deve farlo."
23549:
  explanation: "Se rientri subito e rallenti, tagli la strada all’altro. Mantieni la velocità e torna a destra quando c’è spazio."
23550:
  explanation: "Gli autobus di linea si possono sorpassare, con le stesse regole degli altri veicoli."
23551:
  explanation: "La freccia destra indica che l’altro svolta o accosta a destra: puoi passargli a sinistra."
23552:
  explanation: "La neve, da sola, non vieta il sorpasso, ma chiede molta prudenza. Il divieto scatta se la visibilità è scarsa."
23553:
  explanation: "Davanti a un passo carrabile è vietata la sosta. Il sorpasso resta permesso, perché non è un incrocio."
23554:
  explanation: "Vicino a un ospedale devi evitare i rumori, ma puoi sorpassare con le normali regole."
23555:
  explanation: "Un distributore non crea un divieto di sorpasso. Fai solo attenzione a chi entra ed esce."
23562:
  explanation: "Anche se il carro è lentissimo, oltre il dosso non vedi chi arriva. Aspetta di aver passato la cima."
23563:
  explanation: "Seguire un altro che sorpassa ti toglie ancora più vista. Vicino a un dosso, con una corsia per senso, il sorpasso è vietato."
23564:
  explanation: "Vicino a un dosso non puoi andare contromano, nemmeno per superare un autobus alla fermata. Aspetta che riparta."
23565:
  explanation: "Con due corsie a senso unico nessuno ti viene incontro: il sorpasso è permesso anche sul dosso."
23566:
  explanation: "Chi accosta a destra ti lascia spazio, e puoi superarlo normalmente a sinistra."
23567:
  explanation: "L’uscita di un parcheggio non è tra i punti vietati. Puoi sorpassare, facendo attenzione a chi si immette."
23568:
  explanation: "Conta la linea più vicina a te. Se è quella tratteggiata, puoi oltrepassarle entrambe per sorpassare."
23569:
  explanation: "Il tram in marcia al centro si supera proprio a destra, quando accanto ai binari c’è abbastanza spazio."
23576:
  explanation: "Il sorpasso deve durare poco: torna a destra appena puoi farlo in sicurezza."
23577:
  explanation: "Non devi suonare per tutta la manovra. Il sorpasso si segnala con la freccia; il clacson si usa poco e solo se serve."
23578:
  explanation: "Non serve andare al doppio. Basta essere abbastanza più veloce da finire presto, restando nei limiti."
23579:
  explanation: "I delineatori sono i paletti che mostrano il bordo della strada: aiutano a guidare e non rendono rischioso il sorpasso."
23580:
  explanation: "Né la notte né i pochi lampioni vietano da soli il sorpasso. Puoi farlo se con i fari vedi abbastanza strada libera."
23581:
  explanation: "La linea tratteggiata al centro si può oltrepassare, quindi permette il sorpasso."
23582:
  explanation: "Anche in montagna puoi superare un autobus di linea, dove hai spazio e visibilità."
23583:
  explanation: "Non c’è una misura di 100 metri. Rientri quando lasci all’altro la sua distanza di sicurezza."
23584:
  explanation: "Il rientro si segnala con la freccia destra, non con il clacson."
23585:
  explanation: "Senza salvagente i passeggeri scendono sulla carreggiata: passare a destra del filobus è vietato."
23586:
  explanation: "Il senso unico non basta per passare a destra. Anche lì, di regola, sorpassi a sinistra."
23587:
  explanation: "Non devi confrontare i motori. Contano la differenza di velocità e lo spazio libero."
23592:
  explanation: "Spostarti al centro ostacola chi sorpassa ed è pericoloso. Devi restare a destra."
23593:
  explanation: "Le quattro frecce avvisano di un pericolo, non danno il via libera. A controllare la strada deve essere chi sorpassa."
23594:
  explanation: "L’obbligo è non accelerare. Devi rallentare solo quando serve per far finire il sorpasso in sicurezza."
23595:
  explanation: "Nessuna regola ti chiede di scalare marcia. Basta tenere la destra e non accelerare."
23596:
  explanation: "Non esiste un divieto speciale per le roulotte in discesa. Puoi superarle se hai spazio e visibilità."
23601:
  explanation: "Se non è in emergenza, l’auto della polizia circola come le altre e puoi superarla rispettando le regole."
23602:
  explanation: "A un’auto della polizia in emergenza devi lasciare strada libera. Non la sorpassi, nemmeno con tre corsie."
23603:
  explanation: "Con gli abbaglianti accechi chi arriva di fronte. Per aiutare, rallenta e spostati a destra."
23604:
  explanation: "Non sei obbligato a tenere la stessa velocità. In questo caso conviene rallentare, così l’altro rientra prima."
23605:
  explanation: "La freccia destra annuncia una svolta o un accostamento, non un pericolo. Quello che serve è rallentare e fare spazio."
23612:
  explanation: "La piazzola è fuori dalla carreggiata, sul lato destro: non rende pericoloso un sorpasso fatto a sinistra."
23613:
  explanation: "Gli anabbaglianti accesi ti rendono più visibile, quindi riducono il rischio di incidenti."
