22527:
  explanation: "Se chi hai davanti frena di colpo, tu freni circa un secondo dopo: lo spazio libero assorbe quel ritardo."
22528:
  explanation: "Più vai forte, più metri fai prima di toccare il freno: circa 14 a 50 km/h, il doppio a 100."
22529:
  explanation: "Chi ha riflessi lenti comincia a frenare più tardi, e intanto si avvicina al veicolo davanti. «Commisurare» significa adattare."
22530:
  explanation: "Nel traffico intenso le frenate improvvise sono più frequenti e si trasmettono da un veicolo all’altro."
22531:
  explanation: "«Andamento planoaltimetrico» significa curve, salite e discese: in curva vedi meno lontano, in discesa la frenata si allunga."
  keyPhrase: "andamento planoaltimetrico"
22532:
  explanation: "Pioggia e neve rendono l’asfalto scivoloso, e con la nebbia ti accorgi più tardi che l’altro frena."
22533:
  explanation: "Un camion, un’auto e una moto non frenano allo stesso modo: alla stessa velocità si fermano in spazi diversi."
22534:
  explanation: "Con freni, gomme o ammortizzatori in cattivo stato ti fermi più lontano, quindi ti serve più margine."
22535:
  explanation: "Più peso porti, più lavoro devono fare i freni: a pieno carico ti servono più metri per fermarti."
22536:
  explanation: "La legge fissa questo minimo perché lo sgombraneve solleva neve, copre la vista e può fermarsi all’improvviso."
22537:
  explanation: "Lo spargisale lancia granelli dietro di sé e lavora su un fondo scivoloso: la legge impone lo stesso minimo dello sgombraneve."
22538:
  explanation: "Se chi hai davanti va più piano di te, lo spazio tra voi si accorcia a ogni secondo."
22539:
  explanation: "Se i tuoi freni sono consumati, l’auto davanti può fermarsi in meno metri della tua: devi lasciare spazio in più."
22540:
  explanation: "Sono le gomme a trasmettere la frenata all’asfalto: se sono lisce o sgonfie, ti fermi più lontano."
22541:
  explanation: "I camion che non possono superarsi formerebbero una fila compatta. Quello spazio permette alle auto di sorpassarli uno alla volta e rientrare."
  keyPhrase: "almeno 100 metri"
22542:
  explanation: "Benzina, gasolio o gas non cambiano lo spazio che ti serve per fermarti. Contano freni, gomme e carico."
  keyPhrase: "tipo di alimentazione"
22543:
  explanation: "La cilindrata dice quanto è grande il motore, non come frena il veicolo. Guarda piuttosto a che velocità stai andando."
  keyPhrase: "cilindrata"
22544:
  explanation: "La potenza serve ad accelerare. Per la distanza conta la capacità di fermarsi, cioè lo stato di freni e gomme."
  keyPhrase: "potenza del motore"
22545:
  explanation: "Su una strada larga o stretta ti fermi negli stessi metri. Della strada contano il fondo, le curve e la pendenza."
  keyPhrase: "ampiezza della carreggiata"
22546:
  explanation: "La larghezza del tuo veicolo non allunga la frenata. La allungano il carico e le gomme consumate."
  keyPhrase: "larghezza del veicolo"
22547:
  explanation: "Ognuno risponde della distanza da chi ha davanti. A quella dietro di te deve pensare chi ti segue."
  keyPhrase: "veicolo che lo segue"
22548:
  explanation: "Dieci metri sono pochi: da uno sgombraneve al lavoro devi restare ad almeno 20 metri."
  keyPhrase: "10 metri"
22549:
  explanation: "Dietro uno spargisale in funzione il minimo è 20 metri, non 15."
  keyPhrase: "15 metri"
22550:
  explanation: "I metri sono almeno 100, non 10: così chi supera gli autotreni ha posto per rientrare. La regola vale fuori città, con una sola corsia per senso."
  keyPhrase: "10 metri"
22551:
  explanation: "Non c’è una misura fissa per le strade extraurbane: la distanza cambia con la velocità e le condizioni."
  keyPhrase: "sempre pari a 70 metri"
22552:
  explanation: "Il minimo è lo spazio che percorri nel tempo di reazione, non quello di frenatura: anche chi hai davanti ha bisogno di metri per frenare."
  keyPhrase: "distanza di frenatura"
22553:
  explanation: "Quanto lontano vedi serve a scegliere la velocità. La distanza minima da chi precede è lo spazio che percorri mentre reagisci."
  keyPhrase: "distanza di visibilità"
22554:
  explanation: "Si può tamponare anche andando piano. La distanza va tenuta a ogni velocità, anche sotto i 50 km/h."
  keyPhrase: "non deve essere rispettata"
22555:
  explanation: "Conta la velocità a cui viaggi, non la marcia che hai inserito."
  keyPhrase: "marcia innestata"
22556:
  explanation: "Sonno, malessere e agitazione allungano il tempo di reazione: percorri più metri prima di frenare."
22557:
  explanation: "Chi hai davanti può frenare senza preavviso. Se gli stai attaccato, lo urti prima ancora di arrivare al pedale."
22558:
  explanation: "Che il veicolo davanti sia largo o stretto, ti servono gli stessi metri per reagire e frenare."
  keyPhrase: "larghezza"
22559:
  explanation: "Il numero di corsie non cambia lo spazio per fermarti. Lo cambiano la velocità e le condizioni del fondo."
  keyPhrase: "numero di corsie"
22560:
  explanation: "Il servosterzo rende più leggero il volante, ma non ha effetto sulla frenata."
  keyPhrase: "servosterzo"
22561:
  explanation: "La distanza si misura da chi hai davanti. Il tipo di veicolo che hai dietro non la modifica."
  keyPhrase: "veicolo che segue"
22562:
  explanation: "Il disco sul retro indica solo il massimo permesso a quel mezzo. Conta la velocità a cui state andando davvero."
  keyPhrase: "riportato sul retro"
22563:
  explanation: "La distanza giusta cambia di continuo: cresce con la velocità, con la pioggia, con il carico e con la stanchezza."
  keyPhrase: "fissa"
22564:
  explanation: "Non c’è una soglia sotto la quale puoi stare attaccato a chi precede. La distanza serve anche a passo d’uomo."
  keyPhrase: "sopra di una certa velocità"
22565:
  explanation: "L’aderenza è la presa delle gomme sull’asfalto: quando è scarsa le ruote scivolano e la frenata si allunga."
22566:
  explanation: "Mentre reagisci, il veicolo davanti sta già frenando e tu no: i metri che fai in quel secondo devono essere liberi."
22567:
  explanation: "In una discesa ripida la distanza va aumentata, ma non esiste un minimo di 100 metri."
  keyPhrase: "almeno 100 metri"
22568:
  explanation: "Quando nevica devi stare più lontano, in base a velocità e aderenza. Nessuna regola fissa 100 metri."
  keyPhrase: "almeno 100 metri"
22569:
  explanation: "Il freno di stazionamento tiene ferma l’auto parcheggiata. In marcia conta il freno a pedale."
  keyPhrase: "freno di stazionamento"
22570:
  explanation: "Sulla corsia di emergenza di regola non puoi viaggiare, e non è prevista una distanza speciale. La distanza dipende da velocità, riflessi e aderenza."
  keyPhrase: "corsia d'emergenza"
22571:
  explanation: "Questa formula non esiste. Il minimo è lo spazio di reazione; i 20 metri riguardano sgombraneve e spargisale."
  keyPhrase: "aumentato di 20 metri"
22572:
  explanation: "Il cervello deve capire e il piede deve raggiungere il pedale: passa circa un secondo, e intanto il veicolo non rallenta."
22573:
  explanation: "Tamponare significa urtare da dietro chi ti precede: succede proprio quando manca lo spazio per reagire alla sua frenata."
22574:
  explanation: "Lo spazio di reazione è solo il minimo. Con pioggia, carico o stanchezza devi aggiungere altri metri."
  keyPhrase: "può essere maggiore"
22575:
  explanation: "Lo scontro frontale avviene con chi arriva in senso opposto. La distanza di sicurezza evita di tamponare chi hai davanti."
  keyPhrase: "scontro frontale"
22576:
  explanation: "Gli urti di fianco si evitano con lo spazio laterale e rispettando le precedenze. Questa distanza protegge dal tamponamento."
  keyPhrase: "scontro laterale"
22577:
  explanation: "Lo spazio di reazione è il minimo. Se stai più vicino, inizi a frenare troppo tardi per evitare l’urto."
  keyPhrase: "inferiore"
22578:
  explanation: "Il minimo è la strada che fai nel secondo di reazione. Dividi la velocità per 10 e moltiplica per 3: 3 × 3 = 9."
22579:
  explanation: "Per reagire ti serve un secondo, e i metri che fai intanto devono essere liberi: 50 diviso 3,6 dà circa 14."
22580:
  explanation: "Devi lasciare almeno lo spazio che percorri prima di toccare il freno, cioè in un secondo: 100 diviso 3,6 dà circa 28."
22581:
  explanation: "Lo spazio di reazione cresce con la velocità: a 150 km/h è il triplo dei 14 metri che servono a 50."
22582:
  explanation: "Il minimo corrisponde a un secondo di viaggio, il tempo per reagire: 130 diviso 3,6 dà circa 36."
22583:
  explanation: "Due metri non ti danno il tempo di reagire. A 30 km/h ne servono circa 9."
  keyPhrase: "2 metri"
22584:
  explanation: "A 50 km/h devi lasciare circa 14 metri: 5 sono poco più della lunghezza di un’auto."
  keyPhrase: "5 metri"
22585:
  explanation: "Quindici metri bastano appena a 50 km/h. A 100 km/h ne servono circa 28."
  keyPhrase: "15 metri"
22586:
  explanation: "A 130 km/h fai 20 metri in poco più di mezzo secondo. Il minimo è circa 36 metri."
  keyPhrase: "20 metri"
22587:
  explanation: "A 150 km/h lo spazio di reazione è di circa 42 metri, molto più di 25."
  keyPhrase: "25 metri"
22588:
  explanation: "Mentre guardi altrove il veicolo continua ad avanzare: noti il pericolo tardi e non hai più spazio per frenare."
22589:
  explanation: "Anche solo per accendere il telefono togli gli occhi dalla strada e una mano dal volante."
22590:
  explanation: "Cerchi l’accendino e fissi la fiamma: per qualche secondo mani e occhi non sono impegnati nella guida."
22591:
  explanation: "Per trovare un tasto abbassi lo sguardo: a 50 km/h, in due secondi percorri 28 metri senza vedere la strada."
22592:
  explanation: "Il telefono è tra le prime cause di distrazione: ti occupa occhi, mani e testa."
  keyPhrase: "non è determinata"
22593:
  explanation: "Pochi secondi sono tanti: a 50 km/h, in tre secondi fai più di 40 metri senza guardare."
  keyPhrase: "non rappresenta un pericolo"
22594:
  explanation: "Per passare dai km/h ai metri al secondo dividi per 3,6: da 50 ottieni 13,9, la lunghezza di circa tre auto."
22595:
  explanation: "Cento chilometri sono 100.000 metri e un’ora ha 3.600 secondi: la divisione dà 27,8."
22596:
  explanation: "Dividi la velocità per 3,6 e hai i metri al secondo: 130 diviso 3,6 fa poco più di 36."
22597:
  explanation: "A 50 km/h fai circa 14 metri al secondo. A velocità tripla ne fai il triplo: 14 × 3 = 42."
22598:
  explanation: "A 150 km/h ogni secondo avanzi di circa 42 metri, più del doppio di 20."
  keyPhrase: "m 20"
22599:
  explanation: "A 50 km/h i metri percorsi in un secondo sono circa 14, non 4."
  keyPhrase: "m 4"
22600:
  explanation: "Dividi 100 per 3,6: a quella velocità fai circa 28 metri al secondo."
  keyPhrase: "m 10"
22601:
  explanation: "A 130 km/h in un secondo fai circa 36 metri. Ne fai 15 già a poco più di 50 km/h."
  keyPhrase: "m 15"
22602:
  explanation: "Si contano solo i metri in cui i freni lavorano. Quelli che fai prima di premere il pedale sono lo spazio di reazione."
22603:
  explanation: "L’energia che i freni devono smaltire cresce con il quadrato della velocità: 2 × 2 = 4."
  keyPhrase: "si quadruplica"
22604:
  explanation: "La frenata non cresce come la velocità, ma come il suo quadrato: 3 × 3 = 9."
22605:
  explanation: "Per sapere quanto si allunga la frenata, moltiplica per sé stesso l’aumento di velocità: 4 × 4 = 16."
22606:
  explanation: "La velocità è il fattore che pesa di più: più vai forte, più metri servono per frenare."
  keyPhrase: "indipendente"
22607:
  explanation: "A velocità doppia la frenata diventa quattro volte più lunga. A raddoppiare è solo lo spazio di reazione."
  keyPhrase: "frenatura si raddoppia"
22608:
  explanation: "I freni rallentano le ruote, ma è la presa delle gomme a fermare il veicolo: se è poca, scivoli più avanti."
22609:
  explanation: "La neve si schiaccia sotto le gomme e forma uno strato liscio, su cui le ruote slittano."
22610:
  explanation: "L’acqua forma un velo tra gomma e asfalto e riduce l’attrito che ti fa rallentare."
22611:
  explanation: "In discesa il peso del veicolo lo tira in avanti e lavora contro i freni."
22612:
  explanation: "In salita il peso del veicolo lo trattiene, e questo aiuto si somma all’azione dei freni."
  keyPhrase: "diminuisce"
22613:
  explanation: "I buoni riflessi accorciano lo spazio di reazione. La frenatura viene dopo e dipende da velocità, gomme, freni e strada."
  keyPhrase: "riflessi pronti"
22614:
  explanation: "Le ruote bloccate scivolano sull’asfalto: la frenata si allunga e non puoi più sterzare."
  keyPhrase: "le ruote si bloccano"
22615:
  explanation: "Dopo la cima del dosso la strada scende e il peso ti spinge avanti, quindi la frenata si allunga."
  keyPhrase: "diminuisce"
22616:
  explanation: "La salita aiuta a rallentare: ti fermi in meno metri che in pianura."
  keyPhrase: "aumenta"
22617:
  explanation: "In discesa i freni devono vincere anche la spinta del peso, perciò servono più metri."
  keyPhrase: "diminuisce"
22618:
  explanation: "Ti fermi in due tempi: prima avanzi per circa un secondo senza frenare, poi i freni lavorano. Il totale comprende entrambi i tratti."
22619:
  explanation: "Andando più forte fai più metri sia mentre reagisci sia mentre freni."
22620:
  explanation: "«Usura» significa consumo: un battistrada liscio fa meno presa, soprattutto sul bagnato, e la frenata si allunga."
22621:
  explanation: "Su un fondo asciutto e ruvido le gomme fanno presa; su uno bagnato, liscio o sporco scivolano più a lungo."
22622:
  explanation: "Le gomme consumate fanno meno presa, soprattutto sul bagnato, e allungano lo spazio per fermarti."
  keyPhrase: "indipendente"
22623:
  explanation: "L’asfalto conta molto: se è bagnato, liscio o sporco ti fermi più lontano."
  keyPhrase: "indipendente"
22624:
  explanation: "Lo spazio di reazione è solo il primo tratto. Devi aggiungere i metri che percorri mentre freni."
  keyPhrase: "nel tempo di reazione"
22625:
  explanation: "Manca lo spazio di reazione, cioè i metri che fai prima di premere il freno."
  keyPhrase: "durante la frenata"
22626:
  explanation: "Con la velocità crescono tutte e due le sue parti: lo spazio di reazione e quello di frenatura."
  keyPhrase: "non dipende"
22627:
  explanation: "A velocità doppia lo spazio di reazione raddoppia e quello di frenatura diventa quattro volte più lungo."
22628:
  explanation: "Sulla neve le ruote slittano anche con una frenata leggera, quindi puoi rallentare solo poco alla volta."
22629:
  explanation: "Il fango riempie le scanalature delle gomme e le separa dall’asfalto: in frenata scivolano."
22630:
  explanation: "Una gomma consumata non scarica bene l’acqua e perde presa: la frenata, che è una parte del totale, si allunga."
22631:
  explanation: "Le gomme in buono stato fanno più presa e ti fermano prima. Sono quelle consumate ad allungare l’arresto."
  keyPhrase: "non sono usurati"
22632:
  explanation: "Più vai piano, meno metri percorri sia mentre reagisci sia mentre freni: lo spazio per fermarti si accorcia."
  keyPhrase: "diminuisce"
22633:
  explanation: "Sull’asfalto ruvido le gomme aderiscono meglio, quindi ti fermi in meno spazio."
  keyPhrase: "ruvido"
22634:
  explanation: "Se pensi ad altro, noti più tardi le luci dei freni davanti a te e consumi metri senza rallentare."
  keyPhrase: "concentrazione"
22635:
  explanation: "Il tempo di reazione resta di circa un secondo, ma andando più forte in quel secondo percorri più strada."
22636:
  explanation: "Un veicolo pesante è più difficile da fermare: con bagagli e passeggeri la frenata si allunga."
22637:
  explanation: "Le gomme sono l’unico contatto con la strada: se fanno poca presa, anche i freni migliori ti fermano tardi."
22639:
  explanation: "Con una corsia o con tre, il tempo di reazione e la frenata restano uguali."
  keyPhrase: "numero di corsie"
22640:
  explanation: "La grandezza di chi hai davanti non cambia i metri che ti servono per fermarti. Contano velocità, riflessi e aderenza."
  keyPhrase: "dimensione del veicolo"
22641:
  explanation: "Avere cinque o sei marce non cambia la frenata. Del veicolo contano freni, gomme e carico."
  keyPhrase: "numero di marce"
22642:
  explanation: "Non importa quante sono le ruote, ma in che stato sono le gomme e quanta presa hanno."
  keyPhrase: "numero di ruote"
22643:
  explanation: "Elettrico o idraulico, il servosterzo aiuta solo a girare il volante: non ti fa fermare prima."
  keyPhrase: "tipo di servosterzo"
22644:
  explanation: "Il carburante serve a far muovere il veicolo, non a fermarlo: riflessi, freni e gomme restano gli stessi."
  keyPhrase: "non dipende"
22645:
  explanation: "Febbre, dolore e alcuni farmaci rallentano i riflessi, quindi cominci a frenare più tardi."
22646:
  explanation: "Il secondo di reazione vale per chi è attento. Da distratto ne impieghi di più, e lo spazio minimo non basta."
22647:
  explanation: "In una fila ognuno frena un po’ più tardi e più forte di chi lo precede: lo spazio in più assorbe questi ritardi."
22648:
  explanation: "Del veicolo davanti ti interessa la velocità, non quanto è potente il suo motore."
  keyPhrase: "potenza"
22649:
  explanation: "Il freno a mano si usa in sosta. Per la distanza conta l’efficienza dei freni che comandi con il pedale."
  keyPhrase: "freno a mano"
22650:
  explanation: "Chi ti segue non cambia i tuoi riflessi né la tua frenata. La distanza si misura dal veicolo che hai davanti."
  keyPhrase: "veicoli che seguono"
22651:
  explanation: "Qualsiasi veicolo può tamponare chi ha davanti: per questo l’obbligo vale per tutti, dalla bicicletta al camion."
  keyPhrase: "solo dai quadricicli"
22652:
  explanation: "Finché sei dietro, l’altro può frenare proprio mentre guardi lo specchietto. Da lontano, inoltre, vedi meglio se la strada è libera."
  keyPhrase: "prima di iniziare un sorpasso"
22653:
  explanation: "Chi guida in modo incerto può frenare o svoltare senza avvisare: ti serve più tempo per capire e reagire."
22654:
  explanation: "Non sai quando l’altro frenerà. Se lo spazio basta solo finché tutto va bene, al primo imprevisto lo tamponi."
22655:
  explanation: "Se lasci quei metri, cominci a frenare nello stesso punto in cui ha cominciato l’altro, e puoi fermarti dietro di lui."
  keyPhrase: "tempo di reazione"
22656:
  explanation: "La misura di partenza è lo spazio di reazione, non quello di frenatura. Poi la aumenti secondo le condizioni."
  keyPhrase: "spazio di frenatura"
22657:
  explanation: "Un oggetto che cade si ferma quasi subito sull’asfalto, molto prima di un veicolo che frena: ti serve più spazio per evitarlo."
22658:
  explanation: "Con la pioggia forte devi stare più lontano, ma la misura dipende da velocità e aderenza: non è fissata a 100 metri."
  keyPhrase: "almeno 100 metri"
22659:
  explanation: "In galleria non hai vie di fuga e un tamponamento è ancora più grave. La distanza non va ridotta."
  keyPhrase: "può essere diminuita"
22660:
  explanation: "Anche in autostrada capitano frenate improvvise. Vai più forte, quindi ti serve più distanza."
  keyPhrase: "è possibile diminuire"
22661:
  explanation: "Dietro un camion non devi avvicinarti: ti copre la vista e può frenare per un ostacolo che tu non vedi."
  keyPhrase: "si deve diminuire"
