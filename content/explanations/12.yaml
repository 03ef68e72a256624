22542:
  explanation: "Benzina, gasolio o gas non cambiano lo spazio che ti serve per fermarti. Contano freni, gomme e carico."
22543:
  explanation: "La cilindrata dice quanto è grande il motore, non come frena il veicolo. Guarda piuttosto a che velocità stai andando."
22544:
  explanation: "La potenza serve ad accelerare. Per la distanza conta la capacità di fermarsi, cioè lo stato di freni e gomme."
22545:
  explanation: "Su una strada larga o stretta ti fermi negli stessi metri. Della strada contano il fondo, le curve e la pendenza."
22546:
  explanation: "La larghezza del tuo veicolo non allunga la frenata. La allungano il carico e le gomme consumate."
22547:
  explanation: "Ognuno risponde della distanza da chi ha davanti. A quella dietro di te deve pensare chi ti segue."
22548:
  explanation: "Dieci metri sono pochi: da uno sgombraneve al lavoro devi restare ad almeno 20 metri."
22549:
  explanation: "Dietro uno spargisale in funzione il minimo è 20 metri, non 15."
22550:
  explanation: "I metri sono almeno 100, non 10: così chi supera gli autotreni ha posto per rientrare. La regola vale fuori città, con una sola corsia per senso."
22551:
  explanation: "Non c’è una misura fissa per le strade extraurbane: la distanza cambia con la velocità e le condizioni."
22552:
  explanation: "Il minimo è lo spazio che percorri nel tempo di reazione, non quello di frenatura: anche chi hai davanti ha bisogno di metri per frenare."
22553:
  explanation: "Quanto lontano vedi serve a scegliere la velocità. La distanza minima da chi precede è lo spazio che percorri mentre reagisci."
22554:
  explanation: "Si può tamponare anche andando piano. La distanza va tenuta a ogni velocità, anche sotto i 50 km/h."
22555:
  explanation: "Conta la velocità a cui viaggi, non la marcia che hai inserito."
22558:
  explanation: "Che il veicolo davanti sia largo o stretto, ti servono gli stessi metri per reagire e frenare."
22559:
  explanation: "Il numero di corsie non cambia lo spazio per fermarti. Lo cambiano la velocità e le condizioni del fondo."
22560:
  explanation: "Il servosterzo rende più leggero il volante, ma non ha effetto sulla frenata."
22561:
  explanation: "La distanza si misura da chi hai davanti. Il tipo di veicolo che hai dietro non la modifica."
22562:
  explanation: "Il disco sul retro indica solo il massimo permesso a quel mezzo. Conta la velocità a cui state andando davvero."
22563:
  explanation: "Cambia di continuo: cresce con la velocità, con la pioggia, con il carico e con la stanchezza."
22564:
  explanation: "Non c’è una soglia sotto la quale puoi stare attaccato a chi precede. La distanza serve anche a passo d’uomo."
22567:
  explanation: "In una discesa ripida la distanza va aumentata, ma non esiste un minimo di 100 metri."
22568:
  explanation: "Quando nevica devi stare più lontano, in base a velocità e aderenza. Nessuna regola fissa 100 metri."
22569:
  explanation: "Il freno di stazionamento tiene ferma l’auto parcheggiata. In marcia conta il freno a pedale."
22570:
  explanation: "Sulla corsia di emergenza di regola non puoi viaggiare, e non è prevista una distanza speciale. La distanza dipende da velocità, riflessi e aderenza."
22571:
  explanation: "Questa formula non esiste. Il minimo è lo spazio di reazione; i 20 metri riguardano sgombraneve e spargisale."
22575:
  explanation: "Lo scontro frontale avviene con chi arriva in senso opposto. La distanza di sicurezza evita di tamponare chi hai davanti."
22576:
  explanation: "Gli urti di fianco si evitano con lo spazio laterale e rispettando le precedenze. Questa distanza protegge dal tamponamento."
22577:
  explanation: "Lo spazio di reazione è il minimo. Se stai più vicino, inizi a frenare troppo tardi per evitare l’urto."
22583:
  explanation: "Due metri non ti danno il tempo di reagire. A 30 km/h ne servono circa 9."
22584:
  explanation: "A 50 km/h devi lasciare circa 14 metri: 5 sono poco più della lunghezza di un’auto."
22585:
  explanation: "Quindici metri bastano appena a 50 km/h. A 100 km/h ne servono circa 28."
22586:
  explanation: "A 130 km/h fai 20 metri in poco più di mezzo secondo. Il minimo è circa 36 metri."
22587:
  explanation: "A 150 km/h lo spazio di reazione è di circa 42 metri, molto più di 25."
22592:
  explanation: "Il telefono è tra le prime cause di distrazione: ti occupa occhi, mani e testa."
22593:
  explanation: "Pochi secondi sono tanti: a 50 km/h, in tre secondi fai più di 40 metri senza guardare."
22598:
  explanation: "A 150 km/h ogni secondo avanzi di circa 42 metri, più del doppio di 20."
22599:
  explanation: "A 50 km/h i metri percorsi in un secondo sono circa 14, non 4."
22600:
  explanation: "Dividi 100 per 3,6: a quella velocità fai circa 28 metri al secondo."
22601:
  explanation: "A 130 km/h in un secondo fai circa 36 metri. Ne fai 15 già a poco più di 50 km/h."
22606:
  explanation: "La velocità è il fattore che pesa di più: più vai forte, più metri servono per frenare."
22607:
  explanation: "A velocità doppia la frenata diventa quattro volte più lunga. A raddoppiare è solo lo spazio di reazione."
22613:
  explanation: "I buoni riflessi accorciano lo spazio di reazione. La frenatura viene dopo e dipende da velocità, gomme, freni e strada."
22614:
  explanation: "Le ruote bloccate scivolano sull’asfalto: la frenata si allunga e non puoi più sterzare."
22615:
  explanation: "Dopo la cima del dosso la strada scende e il peso ti spinge avanti, quindi la frenata si allunga."
22616:
  explanation: "La salita aiuta a rallentare: ti fermi in meno metri che in pianura."
22617:
  explanation: "In discesa i freni devono vincere anche la spinta del peso, perciò servono più metri."
22622:
  explanation: "Le gomme consumate fanno meno presa, soprattutto sul bagnato, e allungano lo spazio per fermarti."
22623:
  explanation: "L’asfalto conta molto: se è bagnato, liscio o sporco ti fermi più lontano."
22624:
  explanation: "Quello è solo il primo tratto. Devi aggiungere i metri che percorri mentre freni."
22625:
  explanation: "Manca lo spazio di reazione, cioè i metri che fai prima di premere il freno."
22626:
  explanation: "Con la velocità crescono tutte e due le sue parti: lo spazio di reazione e quello di frenatura."
22631:
  explanation: "Le gomme in buono stato fanno più presa e ti fermano prima. Sono quelle consumate ad allungare l’arresto."
22632:
  explanation: "È il contrario: più vai piano, meno metri ti servono per fermarti."
22633:
  explanation: "Sull’asfalto ruvido le gomme aderiscono meglio, quindi ti fermi in meno spazio."
22639:
  explanation: "Con una corsia o con tre, il tempo di reazione e la frenata restano uguali."
22640:
  explanation: "La grandezza di chi hai davanti non cambia i metri che ti servono per fermarti. Contano velocità, riflessi e aderenza."
22641:
  explanation: "Avere cinque o sei marce non cambia la frenata. Del veicolo contano freni, gomme e carico."
22642:
  explanation: "Non importa quante sono le ruote, ma in che stato sono le gomme e quanta presa hanno."
22643:
  explanation: "Elettrico o idraulico, il servosterzo aiuta solo a girare il volante: non ti fa fermare prima."
22648:
  explanation: "Del veicolo davanti ti interessa la velocità, non quanto è potente il suo motore."
22649:
  explanation: "Il freno a mano si usa in sosta. Per la distanza conta l’efficienza dei freni che comandi con il pedale."
22650:
  explanation: "Lo spazio da lasciare davanti è lo stesso, che tu abbia qualcuno dietro oppure no."
22651:
  explanation: "L’obbligo vale per tutti i veicoli, dalla bicicletta al camion."
22656:
  explanation: "La misura di partenza è lo spazio di reazione, non quello di frenatura. Poi la aumenti secondo le condizioni."
22658:
  explanation: "Con la pioggia forte devi stare più lontano, ma la misura dipende da velocità e aderenza: non è fissata a 100 metri."
22659:
  explanation: "In galleria non hai vie di fuga e un tamponamento è ancora più grave. La distanza non va ridotta."
22660:
  explanation: "Anche in autostrada capitano frenate improvvise. Vai più forte, quindi ti serve più distanza."
22661:
  explanation: "Dietro un camion non devi avvicinarti: ti copre la vista e può frenare per un ostacolo che tu non vedi."
