4394:
  title: "Da che cosa dipende la distanza"
  explanation: "La distanza di sicurezza ti evita di urtare chi hai davanti. Dipende dalla tua velocità e dalla sua, dai tuoi riflessi, dal traffico, dal meteo, da curve e pendenze («andamento planoaltimetrico»). Contano anche il tipo di veicolo, il carico e l’efficienza, soprattutto di freni e gomme. Da sgombraneve e spargisale al lavoro tieni almeno 20 metri. Fuori città, con una corsia per senso, i camion oltre le 3,5 tonnellate che hanno il divieto di sorpasso stanno ad almeno 100 metri tra loro."
  law: [CdS 149, Reg 348]
  corrections:
    22542: "Benzina, gasolio o gas non cambiano lo spazio che ti serve per fermarti. Contano freni, gomme e carico."
    22543: "La cilindrata dice quanto è grande il motore, non come frena il veicolo. Guarda piuttosto a che velocità stai andando."
    22544: "La potenza serve ad accelerare. Per la distanza conta la capacità di fermarsi, cioè lo stato di freni e gomme."
    22545: "Su una strada larga o stretta ti fermi negli stessi metri. Della strada contano il fondo, le curve e la pendenza."
    22546: "La larghezza del tuo veicolo non allunga la frenata. La allungano il carico e le gomme consumate."
    22547: "Ognuno risponde della distanza da chi ha davanti. A quella dietro di te deve pensare chi ti segue."
    22548: "Dieci metri sono pochi: da uno sgombraneve al lavoro devi restare ad almeno 20 metri."
    22549: "Dietro uno spargisale in funzione il minimo è 20 metri, non 15."
    22550: "I metri sono almeno 100, non 10: così chi supera gli autotreni ha posto per rientrare. La regola vale fuori città, con una sola corsia per senso."
    22551: "Non c’è una misura fissa per le strade extraurbane: la distanza cambia con la velocità e le condizioni."
    22552: "Il minimo è lo spazio che percorri nel tempo di reazione, non quello di frenatura: anche chi hai davanti ha bisogno di metri per frenare."
    22553: "Quanto lontano vedi serve a scegliere la velocità. La distanza minima da chi precede è lo spazio che percorri mentre reagisci."
    22554: "Si può tamponare anche andando piano. La distanza va tenuta a ogni velocità, anche sotto i 50 km/h."
    22555: "Conta la velocità a cui viaggi, non la marcia che hai inserito."
4395:
  title: "Una distanza che cambia"
  explanation: "Lo spazio che lasci davanti a te serve a non tamponare se l’altro frena. Non è una misura fissa e dipende anche da come stai, nel corpo e nella mente. Se sei stanco, agitato o malato reagisci più tardi, quindi devi restare più lontano."
  law: [CdS 149, Reg 348]
  corrections:
    22558: "Che il veicolo davanti sia largo o stretto, ti servono gli stessi metri per reagire e frenare."
    22559: "Il numero di corsie non cambia lo spazio per fermarti. Lo cambiano la velocità e le condizioni del fondo."
    22560: "Il servosterzo rende più leggero il volante, ma non ha effetto sulla frenata."
    22561: "La distanza si misura da chi hai davanti. Il tipo di veicolo che hai dietro non la modifica."
    22562: "Il disco sul retro indica solo il massimo permesso a quel mezzo. Conta la velocità a cui state andando davvero."
    22563: "Cambia di continuo: cresce con la velocità, con la pioggia, con il carico e con la stanchezza."
    22564: "Non c’è una soglia sotto la quale puoi stare attaccato a chi precede. La distanza serve anche a passo d’uomo."
4396:
  title: "Aderenza e tempo di reazione"
  explanation: "Prima che tu riesca a premere il freno, il veicolo percorre diversi metri: è lo spazio di reazione, la base della distanza di sicurezza. Conta anche l’aderenza, cioè la presa delle gomme sull’asfalto. Quando è scarsa la frenata si allunga e devi stare più lontano."
  law: [Reg 348]
  corrections:
    22567: "In una discesa ripida la distanza va aumentata, ma non esiste un minimo di 100 metri."
    22568: "Quando nevica devi stare più lontano, in base a velocità e aderenza. Nessuna regola fissa 100 metri."
    22569: "Il freno di stazionamento tiene ferma l’auto parcheggiata. In marcia conta il freno a pedale."
    22570: "Sulla corsia di emergenza di regola non puoi viaggiare, e non è prevista una distanza speciale. La distanza dipende da velocità, riflessi e aderenza."
    22571: "Questa formula non esiste. Il minimo è lo spazio di reazione; i 20 metri riguardano sgombraneve e spargisale."
4397:
  title: "Spazio di reazione"
  explanation: "Tra il momento in cui noti un pericolo e quello in cui cominci a frenare passa circa un secondo. I metri che fai intanto sono lo spazio di reazione. Per non tamponare devi lasciare davanti a te almeno questo spazio: di più va bene, di meno mai."
  law: [Reg 348, CdS 149]
  corrections:
    22575: "Lo scontro frontale avviene con chi arriva in senso opposto. La distanza di sicurezza evita di tamponare chi hai davanti."
    22576: "Gli urti di fianco si evitano con lo spazio laterale e rispettando le precedenze. Questa distanza protegge dal tamponamento."
    22577: "Lo spazio di reazione è il minimo. Se stai più vicino, inizi a frenare troppo tardi per evitare l’urto."
4398:
  title: "La distanza minima in metri"
  explanation: "Il minimo è lo spazio che percorri in un secondo, il tempo medio di reazione. Sono circa 9 metri a 30 km/h, 14 a 50, 28 a 100, 36 a 130 e 42 a 150. Per una stima rapida dividi la velocità per 10 e moltiplica per 3."
  law: [Reg 348]
  corrections:
    22583: "Due metri non ti danno il tempo di reagire. A 30 km/h ne servono circa 9."
    22584: "A 50 km/h devi lasciare circa 14 metri: 5 sono poco più della lunghezza di un’auto."
    22585: "Quindici metri bastano appena a 50 km/h. A 100 km/h ne servono circa 28."
    22586: "A 130 km/h fai 20 metri in poco più di mezzo secondo. Il minimo è circa 36 metri."
    22587: "A 150 km/h lo spazio di reazione è di circa 42 metri, molto più di 25."
4399:
  title: "Distrazione"
  explanation: "Se ti distrai noti il pericolo in ritardo, freni tardi e puoi causare un incidente. Basta poco: accendere il telefono o una sigaretta, cercare un tasto della radio o di un altro apparecchio. Intanto il veicolo continua ad avanzare senza che tu guardi la strada."
  law: [CdS 141, CdS 173]
  corrections:
    22592: "Il telefono è tra le prime cause di distrazione: ti occupa occhi, mani e testa."
    22593: "Pochi secondi sono tanti: a 50 km/h, in tre secondi fai più di 40 metri senza guardare."
4400:
  title: "Quanti metri in un secondo"
  explanation: "Per sapere quanti metri fai ogni secondo, dividi la velocità per 3,6. Ottieni circa 14 metri a 50 km/h, 28 a 100, 36 a 130 e 42 a 150. È la strada che percorri prima ancora di toccare il freno."
  law: []
  corrections:
    22598: "A 150 km/h ogni secondo avanzi di circa 42 metri, più del doppio di 20."
    22599: "A 50 km/h i metri percorsi in un secondo sono circa 14, non 4."
    22600: "Dividi 100 per 3,6: a quella velocità fai circa 28 metri al secondo."
    22601: "A 130 km/h in un secondo fai circa 36 metri. Ne fai 15 già a poco più di 50 km/h."
4401:
  title: "Spazio di frenatura e velocità"
  explanation: "Lo spazio di frenatura va da quando i freni cominciano ad agire a quando sei fermo. Cresce con il quadrato della velocità, cioè molto più in fretta. A velocità doppia diventa quattro volte più lungo (2 × 2), a velocità tripla nove volte (3 × 3), a velocità quadrupla sedici (4 × 4)."
  law: []
  corrections:
    22606: "La velocità è il fattore che pesa di più: più vai forte, più metri servono per frenare."
    22607: "A velocità doppia la frenata diventa quattro volte più lunga. A raddoppiare è solo lo spazio di reazione."
4402:
  title: "Spazio di frenatura e strada"
  explanation: "Meno le gomme fanno presa, più la frenata si allunga: succede sul bagnato e sulla neve. Conta anche la pendenza. In discesa il peso spinge avanti il veicolo e servono più metri; in salita lo trattiene e ne servono meno."
  law: []
  corrections:
    22613: "I buoni riflessi accorciano lo spazio di reazione. La frenatura viene dopo e dipende da velocità, gomme, freni e strada."
    22614: "Le ruote bloccate scivolano sull’asfalto: la frenata si allunga e non puoi più sterzare."
    22615: "Dopo la cima del dosso la strada scende e il peso ti spinge avanti, quindi la frenata si allunga."
    22616: "La salita aiuta a rallentare: ti fermi in meno metri che in pianura."
    22617: "In discesa i freni devono vincere anche la spinta del peso, perciò servono più metri."
4403:
  title: "Spazio totale di arresto"
  explanation: "Lo spazio totale di arresto è tutta la strada che fai da quando vedi il pericolo a quando sei fermo. Si ottiene sommando lo spazio di reazione e quello di frenatura. Cambia quindi con la velocità, con il consumo delle gomme e con lo stato dell’asfalto."
  law: []
  corrections:
    22622: "Le gomme consumate fanno meno presa, soprattutto sul bagnato, e allungano lo spazio per fermarti."
    22623: "L’asfalto conta molto: se è bagnato, liscio o sporco ti fermi più lontano."
    22624: "Quello è solo il primo tratto. Devi aggiungere i metri che percorri mentre freni."
    22625: "Manca lo spazio di reazione, cioè i metri che fai prima di premere il freno."
    22626: "Con la velocità crescono tutte e due le sue parti: lo spazio di reazione e quello di frenatura."
4404:
  title: "Che cosa allunga l’arresto"
  explanation: "Per fermarti servono più metri quando vai più forte e quando le ruote fanno meno presa. Neve, fango e gomme consumate riducono l’aderenza, quindi allungano lo spazio totale di arresto."
  law: []
  corrections:
    22631: "Le gomme in buono stato fanno più presa e ti fermano prima. Sono quelle consumate ad allungare l’arresto."
    22632: "È il contrario: più vai piano, meno metri ti servono per fermarti."
    22633: "Sull’asfalto ruvido le gomme aderiscono meglio, quindi ti fermi in meno spazio."
4405:
  title: "Che cosa conta e che cosa no"
  explanation: "Sulla distanza da tenere pesa tutto ciò che ritarda la tua reazione o allunga la frenata. Se sei poco concentrato reagisci tardi. Se vai forte, sei carico, hai gomme consumate o poca aderenza, ti servono più metri per frenare."
  law: [Reg 348]
  corrections:
    22639: "Con una corsia o con tre, il tempo di reazione e la frenata restano uguali."
    22640: "La grandezza di chi hai davanti non cambia i metri che ti servono per fermarti. Contano velocità, riflessi e aderenza."
    22641: "Avere cinque o sei marce non cambia la frenata. Del veicolo contano freni, gomme e carico."
    22642: "Non importa quante sono le ruote, ma in che stato sono le gomme e quanta presa hanno."
    22643: "Elettrico o idraulico, il servosterzo aiuta solo a girare il volante: non ti fa fermare prima."
4406:
  title: "Il conducente e la marcia in colonna"
  explanation: "Se non stai bene o sei poco attento reagisci più tardi, quindi ti serve più distanza. Il carburante che usi, invece, non cambia nulla. In colonna lascia più spazio del solito: una sola frenata brusca può provocare una serie di tamponamenti."
  law: [Reg 348, CdS 149]
  corrections:
    22648: "Del veicolo davanti ti interessa la velocità, non quanto è potente il suo motore."
    22649: "Il freno a mano si usa in sosta. Per la distanza conta l’efficienza dei freni che comandi con il pedale."
    22650: "Lo spazio da lasciare davanti è lo stesso, che tu abbia qualcuno dietro oppure no."
    22651: "L’obbligo vale per tutti i veicoli, dalla bicicletta al camion."
4407:
  title: "Sempre abbastanza spazio per fermarsi"
  explanation: "Devi poterti fermare in tempo se chi hai davanti frena di colpo. Lascia almeno i metri che percorri nel tempo di reazione, e aggiungine altri se non capisci che cosa vuole fare quel conducente. La regola vale sempre, anche mentre ti prepari a sorpassare."
  law: [CdS 149, Reg 348]
  corrections:
    22656: "La misura di partenza è lo spazio di reazione, non quello di frenatura. Poi la aumenti secondo le condizioni."
4408:
  title: "Quando aumentare la distanza"
  explanation: "Se il veicolo davanti porta un carico che sporge o sembra poco stabile, resta più lontano. Qualcosa potrebbe cadere, e ti serve spazio per fermarti o per evitarlo."
  law: [CdS 149, Reg 348]
  corrections:
    22658: "Con la pioggia forte devi stare più lontano, ma la misura dipende da velocità e aderenza: non è fissata a 100 metri."
    22659: "In galleria non hai vie di fuga e un tamponamento è ancora più grave. La distanza non va ridotta."
    22660: "Anche in autostrada capitano frenate improvvise. Vai più forte, quindi ti serve più distanza."
    22661: "Dietro un camion non devi avvicinarti: ti copre la vista e può frenare per un ostacolo che tu non vedi."
