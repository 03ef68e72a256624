20474:
  explanation: "Il rombo giallo dice che la precedenza è tua, cioè l’opposto. Prima di questo triangolo trovi semmai il preavviso di dare precedenza."
20475:
  explanation: "Si mette sulla strada secondaria: chi lo incontra deve lasciar passare gli altri."
20476:
  explanation: "Sta proprio all’ingresso dell’incrocio: al massimo a 10 metri in città e a 25 fuori. I 150 metri valgono per i segnali di pericolo."
20477:
  explanation: "Anche in autostrada sta vicino al punto in cui ti immetti, sulla rampa o sulla corsia di accelerazione, non a oltre 150 metri."
20478:
  explanation: "Ti fermi solo se serve per far passare qualcuno. È lo STOP che obbliga a fermarsi in ogni caso."
20479:
  explanation: "Lo trovi anche fuori città, per esempio agli incroci extraurbani e agli ingressi in autostrada."
20480:
  explanation: "Il triangolo con la punta in basso è un segnale di precedenza. Il pericolo generico ha la punta in alto e un punto esclamativo."
20481:
  explanation: "Devi lasciar passare tutti i veicoli che arrivano da sinistra, oltre a quelli da destra, non solo tram e mezzi di soccorso."
20487:
  explanation: "Quel preavviso annuncia lo STOP. Prima di questo triangolo c’è il preavviso di dare precedenza, con la sola distanza sul pannello."
20488:
  explanation: "Il segnale non annuncia le aree di servizio. In autostrada lo trovi dove ti immetti nel traffico."
20489:
  explanation: "Il triangolo chiede di rallentare e dare la precedenza. Se l’incrocio è libero, entri senza arrestarti."
20490:
  explanation: "Si usa su ogni tipo di strada, ed è molto comune anche agli incroci di città."
20500:
  explanation: "Lo STOP ti fa fermare prima di un incrocio o di certi passaggi a livello. Nei sensi unici alternati si usa il disco con una freccia rossa e una nera."
20501:
  explanation: "Alla dogana c’è un segnale rotondo con la scritta «dogana». Lo STOP ti fa fermare per dare la precedenza."
20502:
  explanation: "Allo STOP devi fermarti ogni volta, anche se l’incrocio è deserto."
20503:
  explanation: "Dopo esserti fermato lasci passare anche chi arriva da sinistra, non solo da destra."
20504:
  explanation: "Lo STOP sta proprio all’ingresso dell’incrocio. Più indietro può esserci il suo preavviso."
20505:
  explanation: "La strada non è vietata: ti fermi, dai la precedenza e poi riparti."
20506:
  explanation: "Il semaforo in funzione conta più del cartello: con il verde passi senza fermarti."
20507:
  explanation: "Il posto di blocco ha il segnale rotondo «alt polizia». Questo ottagono regola la precedenza a un incrocio."
20508:
  explanation: "Fermarsi solo quando arriva qualcuno è la regola del «dare precedenza». Con lo STOP l’arresto è sempre obbligatorio."
20516:
  explanation: "Sul pannello manca la parola STOP: è il preavviso del semplice «dare precedenza»."
20517:
  explanation: "Tra 320 metri trovi il triangolo «dare precedenza». Se ci fosse uno STOP, lo leggeresti sul pannello."
20518:
  explanation: "La distanza è quella dall’incrocio, ma lì ti fermerai solo se c’è qualcuno da far passare."
20519:
  explanation: "Al prossimo incrocio l’obbligo è dare la precedenza. Con la strada libera basta rallentare."
20520:
  explanation: "All’incrocio annunciato passano prima di te i veicoli di entrambi i lati, anche quelli da sinistra."
20521:
  explanation: "A 320 metri c’è un incrocio dove devi dare la precedenza. Il semaforo si annuncia con tre dischi colorati."
20528:
  explanation: "Rallentare non basterà: tra 320 metri c’è uno STOP, dove devi fermarti anche se non arriva nessuno."
20529:
  explanation: "Leggi il pannello: il segnale che trovi dopo 320 metri è lo STOP, non il «dare precedenza»."
20530:
  explanation: "Si usa soprattutto fuori città, dove si va più veloci e serve sapere in anticipo dello STOP."
20531:
  explanation: "Il segnale annuncia un incrocio con lo STOP. La dogana ha un suo segnale rotondo."
20532:
  explanation: "Al casello trovi il segnale «alt stazione». Questo preavviso riguarda uno STOP a un incrocio."
20533:
  explanation: "Dopo questo preavviso viene l’ottagono dello STOP, non un posto di blocco della polizia."
20534:
  explanation: "Ti fermi una volta sola, allo STOP tra 320 metri. Davanti al preavviso basta rallentare."
20535:
  explanation: "Il triangolo ha la punta in basso: è un segnale di precedenza, quindi di prescrizione."
20541:
  explanation: "La X rappresenta due strade che si incrociano. Il passaggio a livello con barriere ha un cancelletto."
20542:
  explanation: "Con il «dare precedenza» aspetteresti anche chi viene da sinistra. La X annuncia un incrocio dove lasci passare solo chi viene da destra."
20543:
  explanation: "Lo STOP ha il suo preavviso, con il triangolo capovolto. Dopo la X vale la normale precedenza a destra."
20544:
  explanation: "Di solito sta a 150 metri dall’incrocio, la stessa distanza dei segnali di pericolo."
20545:
  explanation: "In autostrada non esistono incroci, quindi questo segnale non si usa a nessuna distanza."
20546:
  explanation: "La X somiglia alla croce di Sant’Andrea, ma non riguarda la ferrovia: annuncia un incrocio con precedenza a destra."
20554:
  explanation: "«Alternato» non si riferisce ai giorni: i veicoli dei due sensi passano a turno, e tu aspetti chi arriva di fronte."
20555:
  explanation: "La freccia nel tuo verso è rossa, quindi sei tu a dover aspettare. Hai la precedenza quando trovi il segnale quadrato blu."
20556:
  explanation: "L’inizio del doppio senso è un triangolo con due frecce nere. Questo disco regola il passaggio a turno in una strettoia."
20557:
  explanation: "La strada su cui viaggi è già a doppio senso. Il disco annuncia un tratto stretto dove devi cedere il passo."
20558:
  explanation: "Il segnale non chiude una regola precedente: ti ordina di dare la precedenza nella strettoia che comincia."
20559:
  explanation: "A senso unico nessuno arriva di fronte, quindi non servirebbe. Si usa sulle strade a doppio senso."
20566:
  explanation: "Si mette solo dove due veicoli non riescono a passare insieme. Per gli altri restringimenti basta il triangolo di strettoia."
20567:
  explanation: "È rotondo con il bordo rosso come i divieti, ma fa parte dei segnali di precedenza."
20568:
  explanation: "Le due frecce opposte mostrano che la strada è a doppio senso. Solo nella strettoia si passa un senso alla volta."
20569:
  explanation: "Il disco vale nelle strettoie, verso chi arriva di fronte. Agli incroci si usano il «dare precedenza» e lo STOP."
20570:
  explanation: "Questo disco dà un ordine: è un segnale di prescrizione, del gruppo delle precedenze. I pericoli si annunciano con i triangoli."
20571:
  explanation: "Con questo disco sei tu ad aspettare. Il diritto di passare è di chi arriva dall’altra parte e vede il quadrato blu."
20576:
  explanation: "Il semaforo in funzione prevale sul cartello: con il verde tocca a te passare."
20577:
  explanation: "Con il giallo lampeggiante vale il cartello, e questo disco ti ordina di aspettare chi arriva di fronte."
20578:
  explanation: "L’ordine dell’agente vince anche sul verde: devi fermarti."
20579:
  explanation: "Se l’agente ti dice di passare, passi. Il suo ordine prevale sul cartello."
20586:
  explanation: "Non dà una semplice informazione: cambia chi passa per primo. È un segnale di precedenza."
20587:
  explanation: "La barra nera cancella il rombo: il diritto di precedenza finisce qui."
20588:
  explanation: "Il segnale ti toglie la precedenza, ma non impone di fermarti. L’arresto obbligatorio è quello dello STOP."
20589:
  explanation: "La barra nera significa «fine». Il percorso della strada principale è mostrato da un pannello con una linea più spessa."
20590:
  explanation: "Non sempre: al prossimo incrocio puoi trovare anche uno STOP o un «dare precedenza»."
20591:
  explanation: "A finire è un tuo diritto, quello di passare per primo, e non un obbligo."
20592:
  explanation: "La strada continua, solo che non ha più la precedenza. La strada senza uscita ha un cartello blu con una T."
20597:
  explanation: "La fine dell’autostrada è un cartello verde con una barra rossa. Questo rombo chiude il diritto di precedenza."
20598:
  explanation: "Il senso unico finisce con il triangolo del doppio senso. Il rombo barrato riguarda solo la precedenza."
20599:
  explanation: "I sensi di marcia restano come prima. Cambia soltanto la precedenza agli incroci, che non è più tua."
20600:
  explanation: "La fine di un limite è un disco con il numero barrato. Dopo questo rombo il limite resta, mentre perdi la precedenza."
20601:
  explanation: "I divieti finiscono con il «via libera», un disco bianco con la barra nera. Il rombo barrato termina il diritto di precedenza."
20610:
  explanation: "La strada sottile taglia la tua ad angolo retto: è un incrocio. Nella confluenza entra obliqua, da un lato solo."
20611:
  explanation: "Il segnale dice solo che hai la precedenza. Non vieta nessuna svolta."
20612:
  explanation: "Hai la precedenza su tutti e due i lati: deve aspettare anche chi arriva da destra."
20613:
  explanation: "Le autostrade non hanno incroci. Lì puoi trovare il segnale di confluenza, non questo."
20614:
  explanation: "Di solito sta 150 metri prima dell’incrocio. Entro 25 metri si mettono lo STOP e il «dare precedenza»."
20615:
  explanation: "Tu sei sulla linea grossa, la strada principale: la precedenza la ricevi."
20616:
  explanation: "I due tratti sottili sono una strada secondaria che incrocia la tua, non corsie di accelerazione."
20623:
  explanation: "Il tratto corto a destra è una strada secondaria che deve darti la precedenza. Il segnale non dice che è chiusa."
20624:
  explanation: "Puoi svoltare nella strada a destra: il segnale regola la precedenza e non vieta manovre."
20625:
  explanation: "Sulle corsie di accelerazione trovi il «dare precedenza». Questo segnale sta su una strada principale, prima di un incrocio a T."
20626:
  explanation: "La corsia di accelerazione si disegna obliqua, nel segnale di confluenza. Il tratto ad angolo retto indica un incrocio a T."
20627:
  explanation: "È chi arriva da destra a doverti lasciar passare, perché viene dalla strada secondaria."
20628:
  explanation: "La sporgenza a destra rappresenta una strada laterale, non una piazzola dove fermarsi."
20635:
  explanation: "La linea a sinistra è sottile perché quella strada è secondaria, non perché è senza uscita."
20636:
  explanation: "Il triangolo ti informa che hai la precedenza sulla strada a sinistra. Non ti vieta di imboccarla."
20637:
  explanation: "È un incrocio a T, che in autostrada non esiste. La confluenza ha il ramo laterale obliquo."
20638:
  explanation: "Il ramo è a sinistra e ad angolo retto: indica un incrocio a T su quel lato, non una confluenza da destra."
20639:
  explanation: "Sulle rampe di accesso devi dare la precedenza, e trovi il triangolo capovolto. Questo segnale invece la dà a te."
20640:
  explanation: "Il tratto sottile è una strada secondaria. Il segnale non ha nulla a che fare con i binari."
20647:
  explanation: "Il segnale avvisa con anticipo, di solito 150 metri prima. In 25 metri non faresti in tempo a prepararti."
20648:
  explanation: "Qui la regola della destra non vale: chi entra dalla corsia di accelerazione deve lasciar passare te."
20649:
  explanation: "Sta sulla strada principale, disegnata con la linea grossa. Sulla secondaria c’è il «dare precedenza»."
20650:
  explanation: "Il «dare precedenza» è sulla rampa laterale, per chi si immette. Sulla tua strada non lo trovi dopo questo segnale."
20651:
  explanation: "Anche in autostrada devi moderare la velocità vicino a una confluenza, perché possono entrare veicoli più lenti."
20652:
  explanation: "Il ramo a destra serve solo a chi entra nella tua strada. Svoltando lì andresti contromano."
20659:
  explanation: "La confluenza è annunciata di solito a 150 metri. Il massimo di 25 metri riguarda STOP e «dare precedenza»."
20660:
  explanation: "Sono i veicoli che entrano da sinistra a dover aspettare: tu sei sulla strada principale."
20661:
  explanation: "La linea grossa è la tua strada, quindi nella confluenza la precedenza spetta a te."
20662:
  explanation: "Il triangolo capovolto lo incontra chi arriva dalla rampa a sinistra. Tu prosegui con il diritto di precedenza."
20663:
  explanation: "Dopo questo segnale continui diritto: avvisa di veicoli che entrano da sinistra, non di una svolta obbligatoria."
20664:
  explanation: "Il ramo a sinistra è un ingresso a senso unico verso la tua strada. Non puoi svoltarci."
20671:
  explanation: "Con il rombo giallo agli incroci passi per primo. A fermarsi o a rallentare sono i veicoli delle strade laterali."
20672:
  explanation: "Il rombo regola la precedenza tra veicoli. Gli attraversamenti hanno i segnali con il pedone sulle strisce."
20673:
  explanation: "Può stare su qualsiasi strada con precedenza, anche in città e anche con poco traffico."
20674:
  explanation: "La precedenza è tua rispetto a entrambi i lati, sinistra compresa."
20675:
  explanation: "Anche le strisce delle corsie degli autobus sono gialle, ma questo rombo indica una strada con diritto di precedenza."
20676:
  explanation: "Il giallo del rombo non indica lavori: è un segnale permanente di precedenza. Il cantiere ha il triangolo con l’operaio."
20682:
  explanation: "È l’opposto: il rombo senza barra apre una strada che ha la precedenza sulle altre."
20683:
  explanation: "L’autostrada comincia con un cartello verde. Il rombo giallo si usa sulle strade che hanno incroci."
20684:
  explanation: "Non è riservato alle statali: può avere la precedenza anche una strada provinciale o comunale."
20685:
  explanation: "Avere la precedenza non ti protegge dagli errori degli altri. A ogni incrocio devi usare la massima prudenza."
20686:
  explanation: "Questo rombo segna l’inizio. Alla fine trovi lo stesso rombo attraversato da una barra nera."
20687:
  explanation: "Il segnale non dice dove finisce una statale: indica che la strada che percorri ha la precedenza."
20688:
  explanation: "Il diritto non dipende dai confini del centro abitato. Dura fino al segnale di fine, il rombo barrato."
20693:
  explanation: "La freccia rossa è quella dei veicoli che arrivano di fronte: sono loro a doverti lasciar passare."
20694:
  explanation: "La cautela serve anche con la precedenza: un altro veicolo può essere già nella strettoia o non fermarsi."
20695:
  explanation: "La strada è a doppio senso e solo nella strettoia si passa a turno. Devi controllare che di fronte si fermino."
20696:
  explanation: "Il doppio senso è annunciato da un triangolo con frecce nere. Il quadrato blu ti dà la precedenza in una strettoia."
20697:
  explanation: "La prudenza serve, ma il motivo è sbagliato: dentro la strettoia si circola a senso unico alternato, non nei due sensi insieme."
20698:
  explanation: "La freccia rossa non vieta di tornare indietro: rappresenta i veicoli che arrivano di fronte e devono darti la precedenza."
20699:
  explanation: "Il segnale non parla di svolte. Stabilisce che nel tratto stretto passi tu per primo."
20705:
  explanation: "Con il rosso ti fermi: il semaforo conta più del cartello che ti dava la precedenza."
20706:
  explanation: "Il giallo lampeggiante lascia decidere al cartello, e il quadrato blu fa passare prima te."
20707:
  explanation: "Quando l’agente ordina l’alt ti fermi, anche con il verde e con il cartello a tuo favore."
20708:
  explanation: "A semaforo spento varrebbe il cartello, ma l’agente prevale su tutto: se ti ferma, devi aspettare."
