22667:
  explanation: "Le quattro frecce segnalano un’emergenza. Per uscire dal parcheggio S usa la normale freccia."
22668:
  explanation: "Il retronebbia serve con nebbia fitta, pioggia forte o neve fitta. S annuncia la manovra con la freccia."
22669:
  explanation: "Chi esce in retromarcia lascia passare i veicoli di tutti e due i sensi, e anche i pedoni."
22670:
  explanation: "In retromarcia la visuale è scarsa: S deve uscire piano, anche se qualcuno aspetta il suo posto."
22671:
  explanation: "Suonare non dà a S il diritto di uscire. Deve mettere la freccia e aspettare che la strada sia libera."
22677:
  explanation: "Entrare nel traffico da una via laterale è una manovra permessa: basta segnalarla e rispettare le precedenze."
22678:
  explanation: "Adattare la velocità alla strada è un obbligo: serve proprio a evitare i pericoli."
22679:
  explanation: "In un senso unico puoi fare una breve fermata sul lato destro, se non c’è un divieto e non ostacoli nessuno."
22685:
  explanation: "Il tuo posto è vicino al bordo destro, anche quando la strada è vuota. Al centro passi troppo vicino a chi arriva di fronte."
22686:
  explanation: "In città non si viaggia con gli abbaglianti. Servono fuori dai centri abitati, quando è buio e la strada è poco illuminata."
22687:
  explanation: "Anche senza un cartello di divieto, sorpassi solo se hai spazio, visibilità e un traffico che lo permette."
22688:
  explanation: "Vicino a un attraversamento ciclabile rallenti e lasci passare le bici. In città suoni solo per un pericolo immediato."
22689:
  explanation: "Gli avvisatori a due toni sono riservati ad alcuni veicoli di servizio. Su un normale veicolo non puoi montarli, nemmeno per usarli fuori città."
22697:
  explanation: "I tre decimi valgono per ciò che sporge dietro. Di lato il limite è 30 cm oltre le luci di posizione."
22698:
  explanation: "Per l’altezza non esiste un margine del 10%. Veicolo e carico insieme devono restare nel limite di sagoma, che è di 4 metri."
22699:
  explanation: "La portata scritta sulla carta di circolazione è già il massimo: non puoi aggiungere un altro 10%."
22700:
  explanation: "Davanti il carico non può sporgere per niente. Può farlo dietro, fino a tre decimi della lunghezza del veicolo."
22701:
  explanation: "Un panno rosso non basta, neanche di giorno. Serve il pannello quadrato a strisce bianche e rosse."
22702:
  explanation: "Il pannello del carico sporgente è bianco e rosso. Quello giallo e rosso indica un autocarro pesante."
22703:
  explanation: "In moto puoi portare oggetti, se sono ben fissati, non ti coprono la vista e non sporgono più di 50 cm."
22704:
  explanation: "Anche la spesa va fissata bene, per esempio nel bauletto. Un sacchetto che dondola può farti cadere."
22711:
  explanation: "Quando entri in una carreggiata conta la sicurezza, non la rapidità: prima guarda e dai le precedenze."
22712:
  explanation: "Alle strisce rallenti, e ti fermi se un pedone attraversa o sta per farlo. Se non c’è nessuno puoi proseguire."
22713:
  explanation: "Puoi tenere accesi gli abbaglianti solo sulle strade buie fuori città. Devi spegnerli quando incroci un altro veicolo o lo segui da vicino."
22714:
  explanation: "Questo è il «dare precedenza»: rallenti e ti fermi solo se serve. È lo STOP che obbliga a fermarsi sempre."
22715:
  explanation: "Per non intralciare basta evitare una lentezza senza motivo. La velocità giusta è quella adatta alla strada e al traffico."
22722:
  explanation: "Andare diritto non ti dà la precedenza. Se hai un dubbio, rallenta e osserva che cosa fanno gli altri."
22723:
  explanation: "Dalla corsia sbagliata non puoi svoltare, nemmeno lasciando passare tutti. Segui la direzione della corsia in cui sei."
22724:
  explanation: "Se ti fermi a parlare con un agente blocchi la fila. Prosegui dove porta la corsia e ritrova la strada dopo."
22725:
  explanation: "Sbagliare corsia non è un’emergenza da quattro frecce: continua nella direzione indicata sull’asfalto."
22726:
  explanation: "Fermarti a destra vicino all’incrocio ostacola gli altri. Resta nella tua corsia e vai dove ti porta."
22727:
  explanation: "Fare retromarcia tra i veicoli che arrivano all’incrocio è pericoloso, anche se vai piano. Devi andare avanti nella corsia scelta."
22728:
  explanation: "Il verde ti permette di ripartire, non di cambiare corsia. Mantieni la direzione di quella in cui ti trovi."
22732:
  explanation: "Gli abbaglianti fissi accecano il pedone e in città sono vietati. Rallenta e preparati a fermarti."
22733:
  explanation: "Lo scopo è non investirlo, non ottenere la precedenza a ogni costo. Rallenta e suona brevemente solo se il pericolo è immediato."
22734:
  explanation: "Anche se la precedenza è tua, devi fare di tutto per evitare il pedone: rallenta e, se serve, fermati."
22741:
  explanation: "Il clacson non serve a mettere fretta a un corteo, nemmeno se suoni piano. Aspetta che la strada si liberi."
22742:
  explanation: "Passare in mezzo a un corteo è vietato, anche con la massima prudenza. Fermati a destra e attendi."
22743:
  explanation: "Le luci di profondità sono gli abbaglianti: accecherebbero le persone del corteo e in città non si tengono accesi."
22744:
  explanation: "La fretta non ti autorizza a suonare né a passare tra le persone. Aspetta oppure prendi una via laterale."
22745:
  explanation: "Un corteo non si attraversa neanche dove le persone sono poche o distanti: lascialo passare tutto."
22746:
  explanation: "Una retromarcia veloce mette in pericolo chi è dietro di te. Accosta a destra e aspetta la fine del corteo."
22752:
  explanation: "In città il clacson è permesso solo per un pericolo immediato, non per far partire chi è davanti. Aspetta con calma."
22753:
  explanation: "Suonare per avvisare chi è in coda crea solo rumore e nervosismo. Attendi che il veicolo davanti riparta."
22754:
  explanation: "Se scendi e lasci lì l’auto, blocchi ancora di più l’incrocio. Un ritardo al verde richiede pazienza, non un agente."
22755:
  explanation: "Vicino a un incrocio l’inversione è vietata. Resta in fila finché puoi ripartire in sicurezza."
22761:
  explanation: "La posizione antiabbagliante dello specchietto ti protegge dai fari di chi ti segue. Con chi arriva di fronte devi spostare lo sguardo."
22762:
  explanation: "Se rispondi con gli abbaglianti, siete in due a non vedere. Tieni gli anabbaglianti e rallenta."
22763:
  explanation: "Fermandoti di colpo rischi di essere tamponato. Rallenta poco a poco e fermati solo se è necessario."
22764:
  explanation: "Le trombe a due toni non sono ammesse su un normale veicolo, e suonare non ti fa vedere meglio. Rallenta e non fissare i fari."
22765:
  explanation: "Le mani restano sul volante. Per proteggere gli occhi guarda verso il bordo destro della strada."
22769:
  explanation: "Stare sotto il limite non basta: con pioggia, traffico o pedoni vicini può servire andare molto più piano."
22770:
  explanation: "La velocità deve cambiare con la situazione: curve, incroci e code ti chiedono di rallentare."
22771:
  explanation: "Dai la precedenza a chi ne ha diritto. Se ti fermi sempre, anche quando tocca a te, confondi gli altri e rallenti il traffico."
22772:
  explanation: "Il limite minimo è solo una regola fra tante. Devi rispettare anche le altre e guidare con prudenza."
22776:
  explanation: "Saltare da una corsia all’altra costringe gli altri a frenare. Nel traffico intenso resta nella tua fila."
22777:
  explanation: "Le corsie di autobus e taxi restano riservate anche quando sono vuote e tu sei in coda."
22778:
  explanation: "Le quattro frecce avvisano di un pericolo, come una coda improvvisa. Non si tengono accese solo perché c’è molto traffico."
22784:
  explanation: "Per girare a destra ti avvicini al bordo destro. Partendo da quello sinistro taglieresti la strada agli altri."
22785:
  explanation: "La svolta a destra si prepara nella corsia di destra; quella di sinistra serve per sorpassare o girare a sinistra."
22786:
  explanation: "Anche i pedoni della strada in cui entri possono avere il verde: mentre svolti devi lasciarli passare."
22787:
  explanation: "La svolta a destra è stretta, lungo il bordo destro. Non arrivi fino alla colonnina in mezzo all’incrocio."
22788:
  explanation: "Verso il centro dell’incrocio va chi gira a sinistra. Per girare a destra resti accanto al bordo destro."
22792:
  explanation: "La carreggiata oltre lo spartitraffico è del senso opposto. Per sorpassare usi le corsie di sinistra della tua carreggiata."
22793:
  explanation: "Qui c’è una sola corsia per senso. Per viaggiare in file affiancate ne servono almeno due nella stessa direzione."
22794:
  explanation: "Al sorpasso sono destinate le corsie di sinistra, mai intere carreggiate. Quelle centrali servono alla marcia normale."
22800:
  explanation: "La freccia va messa a ogni cambio di corsia, anche se la strada sembra vuota: può esserci qualcuno che non hai visto."
22801:
  explanation: "Il cambio di corsia si annuncia con la freccia. Il clacson non dice agli altri dove vuoi andare."
22802:
  explanation: "La striscia continua vieta di passare nell’altra corsia. Devi controllare che sia tratteggiata."
22807:
  explanation: "Nel doppio senso sul bordo sinistro saresti contromano: avvicinati solo alla linea di mezzo. Vai tutto a sinistra nei sensi unici."
22808:
  explanation: "Non devi battere gli altri sul tempo. Rallenta, dai le precedenze e gira quando la strada è libera."
22809:
  explanation: "I veicoli in figura girano intorno al centro: si fa solo se lo impone un segnale. Di regola passi a sinistra del centro."
22810:
  explanation: "Senza segnali la precedenza spetta a chi arriva da destra, anche quando tu giri a sinistra."
22811:
  explanation: "La svolta è sicura se metti la freccia, rallenti e dai le precedenze. Il clacson serve solo in caso di pericolo."
22818:
  explanation: "Con tre corsie e doppio senso, quella in mezzo serve solo a sorpassare. Per la marcia normale stai a destra."
22819:
  explanation: "Qui ogni senso ha una sola corsia di marcia, e quella centrale è per il sorpasso. Le file parallele ne richiedono almeno due per senso."
22820:
  explanation: "Per girare a sinistra ti porti verso la linea di mezzo, oppure sul bordo sinistro se la strada è a senso unico."
22821:
  explanation: "Devi tenere la destra anche quando non c’è nessuno: un veicolo può comparire di fronte all’improvviso."
22822:
  explanation: "Su questa strada una seconda fila finirebbe contromano. Con una corsia per senso si procede uno dietro l’altro."
22823:
  explanation: "Le file parallele si formano nelle corsie aperte a tutti. Quelle dei mezzi pubblici ti sono vietate anche con molto traffico."
22829:
  explanation: "Una curva non è una svolta: anche nel senso unico continui a viaggiare sulla destra."
22830:
  explanation: "Sul dosso resti nella corsia di destra anche se le carreggiate sono separate. A sinistra vai solo per sorpassare."
22831:
  explanation: "Se la strada è libera resti nella corsia di destra, senza tagliare la curva. La striscia tratteggiata la superi per una manovra, come il sorpasso."
22832:
  explanation: "Al bordo destro si accosta chi gira a destra. Chi va a sinistra si avvicina al centro della carreggiata, o al bordo sinistro nel senso unico."
22833:
  explanation: "Il filobus segue la stessa regola degli altri veicoli: viaggia sulla parte destra della carreggiata."
22834:
  explanation: "Anche se ha solo due ruote e occupa poco spazio, nel traffico il ciclomotore deve restare nella corsia di destra."
22835:
  explanation: "Quando si formano file parallele, i ciclomotori usano soltanto la corsia di destra, vicino al bordo."
22836:
  explanation: "La pista ciclabile è vietata a moto e ciclomotori a qualsiasi velocità, anche quando c’è coda."
22837:
  explanation: "La corsia di emergenza serve per guasti, malori e soccorsi. Nemmeno le moto possono usarla per saltare la coda."
22844:
  explanation: "Anche per svoltare in città devi stare dentro una sola corsia. A cavallo della striscia ne occupi due."
22845:
  explanation: "La striscia tratteggiata ti permette di cambiare corsia, ma la freccia resta obbligatoria."
22846:
  explanation: "Anche verso destra servono specchietti e freccia: su quel lato può esserci una moto o una bici."
22847:
  explanation: "Nell’ultimo tratto prima dell’incrocio le strisce diventano continue. Devi scegliere la corsia prima, dove sono tratteggiate."
22848:
  explanation: "Per sorpassare devi essere più veloce dell’altro veicolo, entro i limiti. Gli obblighi sono controllare la corsia e segnalare, non rallentare."
22853:
  explanation: "L’auto è nella corsia centrale, tra strisce continue: può solo andare diritto. Per girare a destra doveva scegliere la corsia di destra."
22854:
  explanation: "Intorno al centro giri solo se un segnale lo impone, come nelle rotatorie. Di regola svolti prima, lasciandolo alla tua destra."
22855:
  explanation: "Per cambiare direzione è obbligatoria la freccia. Il clacson si usa soltanto per evitare un incidente."
22856:
  explanation: "La corsia centrale è per chi prosegue diritto. Per girare a sinistra devi metterti in quella più a sinistra del tuo senso."
22860:
  explanation: "Ti avvicini alla linea di mezzo senza superarla: dall’altra parte saresti contromano."
22861:
  explanation: "Dal bordo destro taglieresti la strada a chi ti segue. Prima di girare a sinistra avvicinati alla linea di mezzo."
22862:
  explanation: "Ti fermi solo se devi lasciar passare qualcuno. Se la strada è libera completi la svolta senza arrestarti."
22870:
  explanation: "Anche con le file parallele, per girare a sinistra devi prima raggiungere la corsia più a sinistra."
22871:
  explanation: "Avvicinarsi a un incrocio permette le file parallele solo se c’è un semaforo o un agente che regola il traffico."
22872:
  explanation: "Le due corsie in figura sono una per ogni senso: nella tua direzione c’è posto per una sola fila."
22873:
  explanation: "Due corsie per senso non bastano. Serve anche il traffico intenso, il permesso di un agente o un incrocio regolato da semaforo o vigile."
22874:
  explanation: "Essere in città non basta: servono almeno due corsie per senso e un motivo, come il traffico intenso o un semaforo vicino."
22875:
  explanation: "Le file parallele sono permesse in certi casi, non imposte dal numero di corsie. Di regola usi la corsia libera più a destra."
22876:
  explanation: "La freccia annuncia uno spostamento. Finché rimani nella tua corsia va tenuta spenta."
22877:
  explanation: "Per le file parallele basta una sola carreggiata, purché abbia almeno due corsie nella stessa direzione."
22878:
  explanation: "Anche le moto devono stare nella propria fila. Infilarsi tra due colonne di veicoli è vietato e pericoloso."
22885:
  explanation: "La croce nera annuncia un incrocio dove dai la precedenza solo a chi arriva da destra."
22886:
  explanation: "Il segnale di rotatoria indica solo il verso in cui girare. Senza altri segnali vale la normale precedenza a destra."
22887:
  explanation: "Con il giallo lampeggiante rallenti e segui i cartelli. Se non ce ne sono, lasci passare chi viene da destra, non tutti."
22888:
  explanation: "Girando a sinistra lasci passare chi viene da destra e chi, arrivando di fronte, incrocia il tuo percorso. Senza segnali, di regola chi arriva da sinistra aspetta te."
22889:
  explanation: "Questo segnale annuncia un incrocio dove la precedenza è tua: sono i veicoli delle strade laterali a dover aspettare."
22896:
  explanation: "Di regola è il contrario: chi arriva dalla tua destra passa prima di te."
22897:
  explanation: "Se sorpassi e subito giri a destra, tagli la strada all’altro veicolo. Resta dietro, rallenta e tieni la destra."
22898:
  explanation: "Prima di un incrocio in città rallenti e guardi bene. Puoi suonare soltanto se c’è un pericolo immediato."
22905:
  explanation: "Agli incroci gli anabbaglianti si usano come sul resto della strada: ti aiutano a vedere e a farti vedere."
22906:
  explanation: "Agli incroci fuori città non esiste un limite fisso di 60 km/h. Devi moderare la velocità secondo la situazione e i cartelli."
22907:
  explanation: "Ogni svolta va segnalata con la freccia, anche in città e anche verso destra."
22908:
  explanation: "L’incrocio con semaforo è proprio uno dei casi in cui il sorpasso è permesso, se puoi farlo in sicurezza."
22909:
  explanation: "Il giallo lampeggiante chiede particolare prudenza: devi rallentare e controllare chi ha la precedenza."
22910:
  explanation: "Fuori città puoi suonare brevemente quando serve a evitare un incidente, anche vicino a un incrocio."
22917:
  explanation: "La larghezza della strada non conta. Senza segnali aspetta chi ha l’altro veicolo alla propria destra."
22918:
  explanation: "Uscendo da un’area privata devi fermarti, guardare e dare la precedenza. Suonare non è un obbligo."
22919:
  explanation: "I pedoni che camminano davanti al cancello o al garage passano per primi: sei tu a doverti fermare."
22924:
  explanation: "Per girare a destra l’autotreno può allargarsi proprio a sinistra, dove passeresti tu. Aspetta dietro."
22925:
  explanation: "La sua freccia ti avvisa di rallentare e lasciargli spazio. Riprendi la marcia normale quando ha finito la svolta."
22926:
  explanation: "La svolta di un autotreno è una manovra normale e non richiede le quattro frecce. Basta rallentare e tenere la distanza."
22932:
  explanation: "L’inversione si segnala con la freccia del lato verso cui giri. Le quattro frecce non fanno capire dove vai."
22933:
  explanation: "In curva l’inversione è sempre vietata: non puoi dare la precedenza a veicoli che non vedi arrivare."
22934:
  explanation: "Per fare inversione la linea di mezzo deve essere tratteggiata. Quella continua non si può attraversare."
22935:
  explanation: "La linea tratteggiata non basta: se la visibilità è scarsa devi rinunciare all’inversione."
22936:
  explanation: "Puoi invertire la marcia anche in più tempi, con una breve retromarcia, se non crei pericolo né intralcio."
22941:
  explanation: "Anche su una strada senza strisce puoi fare inversione, se è a doppio senso, vedi bene e sei lontano da curve, dossi e incroci."
22942:
  explanation: "La linea di margine segna solo il bordo della carreggiata. A impedire l’inversione è la linea continua di mezzo."
22943:
  explanation: "Sulle normali strade fuori città l’inversione è permessa dove è sicura. Il divieto totale vale su autostrade ed extraurbane principali."
22944:
  explanation: "In autostrada l’inversione è sempre vietata, con qualsiasi numero di corsie. Per tornare indietro devi prendere un’uscita."
22952:
  explanation: "Chi viene da sinistra passa prima solo se all’ingresso c’è un segnale che lo impone. Altrimenti vale la precedenza a destra."
22953:
  explanation: "Succede spesso, ma non sempre: chi è nell’anello passa per primo solo dove un segnale obbliga chi entra ad aspettare."
22954:
  explanation: "Nell’anello si va solo avanti. Se perdi l’uscita, fai un altro giro."
22956:
  explanation: "La rotatoria non ti autorizza a sorpassare dal lato che preferisci: di regola il sorpasso si fa a sinistra."
22960:
  explanation: "Allo STOP ti fermi sempre, anche se la striscia manca e la strada sembra vuota."
22961:
  explanation: "Di solito si ferma chi scende, perché ripartire in salita è più difficile."
22962:
  explanation: "Le strisce pedonali devono restare libere anche quando i pedoni hanno il rosso. Fermati prima, alla linea di arresto."
22967:
  explanation: "La scritta avvisa di un incidente già avvenuto poco più avanti, non di una zona a rischio. Devi rallentare."
22968:
  explanation: "«ACCOSTARE» ti ordina di portarti sul bordo della strada e fermarti, non di girare in un’altra via."
22969:
  explanation: "L’ordine di rallentare vale per tutti i veicoli, comprese auto e moto."
22974:
  explanation: "Quando parti la freccia è sempre obbligatoria: avvisa anche i pedoni e chi non hai visto arrivare."
22975:
  explanation: "Chi entra nel traffico lascia sempre passare i veicoli già in marcia. Non serve un cartello che lo dica."
22976:
  explanation: "Anche le biciclette sono veicoli: prima di entrare nel traffico devi lasciarle passare."
22981:
  explanation: "La cintura si allaccia prima di muoversi: un urto può capitare proprio mentre entri nel traffico."
22982:
  explanation: "Il casco serve dal primo metro. Va indossato e allacciato quando la moto è ancora ferma."
22987:
  explanation: "Lasciare un parcheggio non è un’emergenza: S accende una sola freccia, non tutte e quattro."
22988:
  explanation: "Il clacson si usa brevemente e solo per un pericolo. Durante la manovra S tiene accesa la freccia e guarda dietro."
22989:
  explanation: "S deve lasciar passare anche le biciclette, e i veicoli di entrambi i sensi di marcia."
22995:
  explanation: "Lampeggiare con i fari non avvisa chi ti segue. Per accostare usa la freccia destra."
22996:
  explanation: "Per una normale fermata basta la freccia destra. Le quattro frecce sono per le situazioni di pericolo."
22997:
  explanation: "Devi segnalare che accosti anche con poco traffico: basta un solo veicolo dietro di te per un tamponamento."
22999:
  explanation: "Se entri nel traffico in modo scorretto le conseguenze sono due: la multa e la perdita di punti."
23000:
  explanation: "Se accosti senza segnalarlo per tempo perdi 2 punti, non 4."
23013:
  explanation: "La posizione antiriflesso è fatta proprio per la notte: attenua i fari dei veicoli dietro di te."
23014:
  explanation: "Puoi usare l’antiriflesso su qualsiasi strada, autostrada compresa, quando i fari di chi ti segue danno fastidio."
23015:
  explanation: "Il controllo dietro è necessario quando svolti o cambi corsia. Se all’incrocio vai diritto, guardi soprattutto davanti e ai lati."
23016:
  explanation: "Lo specchio retrovisore non ha una luce interna collegata ai fari: riflette soltanto ciò che c’è dietro."
23017:
  explanation: "La grandezza degli specchi dipende da quanta strada devono mostrare, non dalla cilindrata del motore."
23018:
  explanation: "Lo specchio sinistro mostra il fianco, quello centrale la strada dietro. Uno non sostituisce l’altro e non puoi toglierlo."
23019:
  explanation: "I sensori aiutano, ma non rilevano ogni ostacolo. In retromarcia devi guardare comunque gli specchi."
23020:
  explanation: "Anche con tutti gli specchi ben regolati restano zone nascoste, gli angoli ciechi. Per vederle devi girare la testa."
23021:
  explanation: "Gli specchi sono obbligatori anche sui camper. Più il veicolo è largo, più servono."
23022:
  explanation: "Gli specchi si regolano da fermo, prima di partire. Farlo in marcia ti distrae dalla strada."
23023:
  explanation: "Non basta che il nuovo specchio sia più grande: deve essere di un tipo omologato per il tuo veicolo."
23024:
  explanation: "Senza gli specchi obbligatori non puoi circolare, neanche andando piano con le quattro frecce accese."
23034:
  explanation: "Lo specchio sinistro è fuori dall’auto e serve a vedere la strada di fianco e dietro, non i bambini sui sedili."
23035:
  explanation: "Mentre guidi lo specchio resta aperto, anche sulle strade strette di montagna: chiuso non ti mostra chi arriva."
23036:
  explanation: "In città gli specchi servono di continuo, perché bici e scooter possono affiancarti da entrambi i lati."
23037:
  explanation: "Lo specchio non mostra l’angolo cieco. Prima di entrare nel traffico serve anche uno sguardo diretto."
23038:
  explanation: "Anche gli specchi di moto e ciclomotori si possono regolare, e vanno adattati a chi guida."
23039:
  explanation: "I chilometri non contano: regoli gli specchi ogni volta che serve, per esempio se ha guidato un’altra persona."
23040:
  explanation: "I poggiatesta posteriori coprono solo una parte della visuale: lo specchio centrale c’è e si usa anche in queste auto."
23041:
  explanation: "Lo specchio centrale deve mostrarti sempre la strada dietro. Il navigatore va messo altrove, dove non copre la visuale."
