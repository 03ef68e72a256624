4409:
  title: "Uscire dal parcheggio in retromarcia"
  explanation: "Il veicolo S lascia il parcheggio andando all’indietro, quindi vede poco ed entra in una strada dove altri stanno già passando. Al suo posto controlla che non arrivi nessuno, metti la freccia e muoviti con molta prudenza. Lascia passare tutti: i veicoli che vengono da destra, quelli da sinistra e i pedoni dietro di te."
  law: [CdS 154]
  corrections:
    22667: "Le quattro frecce segnalano un’emergenza. Per uscire dal parcheggio S usa la normale freccia."
    22668: "Il retronebbia serve con nebbia fitta, pioggia forte o neve fitta. S annuncia la manovra con la freccia."
    22669: "Chi esce in retromarcia lascia passare i veicoli di tutti e due i sensi, e anche i pedoni."
    22670: "In retromarcia la visuale è scarsa: S deve uscire piano, anche se qualcuno aspetta il suo posto."
    22671: "Suonare non dà a S il diritto di uscire. Deve mettere la freccia e aspettare che la strada sia libera."
4410:
  title: "Comportamenti che creano pericolo"
  explanation: "È vietato tutto ciò che mette in pericolo gli altri o ostacola il traffico. Non fare gare di velocità, ma non andare nemmeno lentissimo senza una ragione. Non parcheggiare sulle rotaie del tram. Prima di svoltare metti la freccia per tempo e scegli il lato giusto: se giri a destra partendo da sinistra, tagli la strada a chi ti segue."
  law: [CdS 141, CdS 154, CdS 158]
  corrections:
    22677: "Entrare nel traffico da una via laterale è una manovra permessa: basta segnalarla e rispettare le precedenze."
    22678: "Adattare la velocità alla strada è un obbligo: serve proprio a evitare i pericoli."
    22679: "In un senso unico puoi fare una breve fermata sul lato destro, se non c’è un divieto e non ostacoli nessuno."
4411:
  title: "Le regole valgono per ogni veicolo"
  explanation: "Un’auto potente non ti dà diritti in più. Come tutti, rispetti i limiti di velocità, non metti in pericolo gli altri e agli incroci, di regola, lasci passare chi viene da destra. Per cambiare corsia guardi prima lo specchietto e poi metti la freccia. Per girare a destra ti avvicini al bordo destro."
  law: [CdS 140, CdS 145, CdS 154]
  corrections:
    22685: "Il tuo posto è vicino al bordo destro, anche quando la strada è vuota. Al centro passi troppo vicino a chi arriva di fronte."
    22686: "In città non si viaggia con gli abbaglianti. Servono fuori dai centri abitati, quando è buio e la strada è poco illuminata."
    22687: "Anche senza un cartello di divieto, sorpassi solo se hai spazio, visibilità e un traffico che lo permette."
    22688: "Vicino a un attraversamento ciclabile rallenti e lasci passare le bici. In città suoni solo per un pericolo immediato."
    22689: "Gli avvisatori a due toni sono riservati ad alcuni veicoli di servizio. Su un normale veicolo non puoi montarli, nemmeno per usarli fuori città."
4412:
  title: "Il carico su auto e moto"
  explanation: "Fissa il carico perché non cada e sistemalo in modo da vedere bene e muoverti liberamente. Il peso deve restare entro la portata scritta sulla carta di circolazione. Su un autoveicolo il carico può sporgere dietro al massimo per 3/10 della lunghezza del veicolo. In moto può sporgere di lato al massimo 50 cm, misurati dal centro del veicolo, e un animale viaggia solo in una gabbia o in un contenitore adatto."
  law: [CdS 164, CdS 167, CdS 170]
  corrections:
    22697: "I tre decimi valgono per ciò che sporge dietro. Di lato il limite è 30 cm oltre le luci di posizione."
    22698: "Per l’altezza non esiste un margine del 10%. Veicolo e carico insieme devono restare nel limite di sagoma, che è di 4 metri."
    22699: "La portata scritta sulla carta di circolazione è già il massimo: non puoi aggiungere un altro 10%."
    22700: "Davanti il carico non può sporgere per niente. Può farlo dietro, fino a tre decimi della lunghezza del veicolo."
    22701: "Un panno rosso non basta, neanche di giorno. Serve il pannello quadrato a strisce bianche e rosse."
    22702: "Il pannello del carico sporgente è bianco e rosso. Quello giallo e rosso indica un autocarro pesante."
    22703: "In moto puoi portare oggetti, se sono ben fissati, non ti coprono la vista e non sporgono più di 50 cm."
    22704: "Anche la spesa va fissata bene, per esempio nel bauletto. Un sacchetto che dondola può farti cadere."
4413:
  title: "Usare bene la strada"
  explanation: "Usare bene la strada significa unire le regole alla prudenza. Adatta la velocità alla strada e al traffico, lascia passare i pedoni sulle strisce e di notte, in città, usa gli anabbaglianti. Per cambiare corsia guarda gli specchi prima di mettere la freccia. Se scatta il giallo e non puoi più fermarti in sicurezza, prosegui e libera presto l’incrocio."
  law: [CdS 140, CdS 141, CdS 41]
  corrections:
    22711: "Quando entri in una carreggiata conta la sicurezza, non la rapidità: prima guarda e dai le precedenze."
    22712: "Alle strisce rallenti, e ti fermi se un pedone attraversa o sta per farlo. Se non c’è nessuno puoi proseguire."
    22713: "Puoi tenere accesi gli abbaglianti solo sulle strade buie fuori città. Devi spegnerli quando incroci un altro veicolo o lo segui da vicino."
    22714: "Questo è il «dare precedenza»: rallenti e ti fermi solo se serve. È lo STOP che obbliga a fermarsi sempre."
    22715: "Per non intralciare basta evitare una lentezza senza motivo. La velocità giusta è quella adatta alla strada e al traffico."
4414:
  title: "Corsia sbagliata prima dell’incrocio"
  explanation: "Le corsie di preselezione dividono i veicoli secondo la direzione che prenderanno. Se sei in quella sbagliata, segui comunque le sue frecce e dai le precedenze: correggerai il percorso più avanti. Non cambiare corsia, non frenare di colpo e non fermarti a chiedere la strada, perché chi ti segue non se lo aspetta. Se poi non capisci a chi tocca passare, avanza con molta prudenza."
  law: [Reg 346, CdS 145, CdS 154]
  corrections:
    22722: "Andare diritto non ti dà la precedenza. Se hai un dubbio, rallenta e osserva che cosa fanno gli altri."
    22723: "Dalla corsia sbagliata non puoi svoltare, nemmeno lasciando passare tutti. Segui la direzione della corsia in cui sei."
    22724: "Se ti fermi a parlare con un agente blocchi la fila. Prosegui dove porta la corsia e ritrova la strada dopo."
    22725: "Sbagliare corsia non è un’emergenza da quattro frecce: continua nella direzione indicata sull’asfalto."
    22726: "Fermarti a destra vicino all’incrocio ostacola gli altri. Resta nella tua corsia e vai dove ti porta."
    22727: "Fare retromarcia tra i veicoli che arrivano all’incrocio è pericoloso, anche se vai piano. Devi andare avanti nella corsia scelta."
    22728: "Il verde ti permette di ripartire, non di cambiare corsia. Mantieni la direzione di quella in cui ti trovi."
4415:
  title: "Pedone fuori dalle strisce"
  explanation: "Chi attraversa fuori dalle strisce dovrebbe lasciarti passare, ma la sua sicurezza conta più della tua precedenza. Se vedi che continua a camminare, rallenta e, se serve, fermati in tempo. Quando il pericolo è immediato puoi avvertirlo con un breve colpo di clacson, anche in città."
  law: [CdS 141, CdS 156, CdS 191]
  corrections:
    22732: "Gli abbaglianti fissi accecano il pedone e in città sono vietati. Rallenta e preparati a fermarti."
    22733: "Lo scopo è non investirlo, non ottenere la precedenza a ogni costo. Rallenta e suona brevemente solo se il pericolo è immediato."
    22734: "Anche se la precedenza è tua, devi fare di tutto per evitare il pedone: rallenta e, se serve, fermati."
4416:
  title: "Quando incontri un corteo"
  explanation: "Cortei e processioni non si interrompono. Fermati a destra, non suonare e riparti solo quando sono passati tutti. Se puoi farlo rispettando le regole, prendi una via laterale. Evita invece la retromarcia e l’inversione quando ostacolano il traffico."
  law: [CdS 163, CdS 156]
  corrections:
    22741: "Il clacson non serve a mettere fretta a un corteo, nemmeno se suoni piano. Aspetta che la strada si liberi."
    22742: "Passare in mezzo a un corteo è vietato, anche con la massima prudenza. Fermati a destra e attendi."
    22743: "Le luci di profondità sono gli abbaglianti: accecherebbero le persone del corteo e in città non si tengono accesi."
    22744: "La fretta non ti autorizza a suonare né a passare tra le persone. Aspetta oppure prendi una via laterale."
    22745: "Un corteo non si attraversa neanche dove le persone sono poche o distanti: lascialo passare tutto."
    22746: "Una retromarcia veloce mette in pericolo chi è dietro di te. Accosta a destra e aspetta la fine del corteo."
4417:
  title: "Al verde l’auto davanti non parte"
  explanation: "Se al verde chi è davanti a te resta fermo, abbi pazienza: può avere un problema. In città è vietato suonare per mettergli fretta, e il rumore innervosisce anche gli altri. Non superarlo con manovre rischiose. Se ha bisogno e puoi farlo in sicurezza, aiutalo."
  law: [CdS 156, CdS 140]
  corrections:
    22752: "In città il clacson è permesso solo per un pericolo immediato, non per far partire chi è davanti. Aspetta con calma."
    22753: "Suonare per avvisare chi è in coda crea solo rumore e nervosismo. Attendi che il veicolo davanti riparta."
    22754: "Se scendi e lasci lì l’auto, blocchi ancora di più l’incrocio. Un ritardo al verde richiede pazienza, non un agente."
    22755: "Vicino a un incrocio l’inversione è vietata. Resta in fila finché puoi ripartire in sicurezza."
4418:
  title: "Se un altro veicolo ti abbaglia"
  explanation: "Quando i fari di un altro veicolo ti abbagliano, per qualche secondo vedi pochissimo. Non fissare la luce: guarda verso il bordo destro. Tieni gli anabbaglianti, rallenta e, se serve, fermati. Resta nella tua corsia ed evita sterzate o frenate improvvise."
  law: [CdS 141, CdS 153]
  corrections:
    22761: "La posizione antiabbagliante dello specchietto ti protegge dai fari di chi ti segue. Con chi arriva di fronte devi spostare lo sguardo."
    22762: "Se rispondi con gli abbaglianti, siete in due a non vedere. Tieni gli anabbaglianti e rallenta."
    22763: "Fermandoti di colpo rischi di essere tamponato. Rallenta poco a poco e fermati solo se è necessario."
    22764: "Le trombe a due toni non sono ammesse su un normale veicolo, e suonare non ti fa vedere meglio. Rallenta e non fissare i fari."
    22765: "Le mani restano sul volante. Per proteggere gli occhi guarda verso il bordo destro della strada."
4419:
  title: "Regole, buon senso e senso civico"
  explanation: "La prima regola della strada è non creare pericolo né intralcio. Conoscere le norme non basta: servono anche buon senso e senso civico, cioè rispetto per gli altri. Adatta sempre la guida al tuo veicolo, alla strada e al traffico."
  law: [CdS 140, CdS 141]
  corrections:
    22769: "Stare sotto il limite non basta: con pioggia, traffico o pedoni vicini può servire andare molto più piano."
    22770: "La velocità deve cambiare con la situazione: curve, incroci e code ti chiedono di rallentare."
    22771: "Dai la precedenza a chi ne ha diritto. Se ti fermi sempre, anche quando tocca a te, confondi gli altri e rallenti il traffico."
    22772: "Il limite minimo è solo una regola fra tante. Devi rispettare anche le altre e guidare con prudenza."
4420:
  title: "Guidare nel traffico intenso"
  explanation: "Quando c’è molto traffico resta nella tua corsia e vai alla stessa velocità della fila. Mantieni sempre la distanza di sicurezza, perché le frenate sono frequenti. Non suonare per far accelerare chi è davanti: il clacson serve solo a evitare un pericolo."
  law: [CdS 144, CdS 149, CdS 156]
  corrections:
    22776: "Saltare da una corsia all’altra costringe gli altri a frenare. Nel traffico intenso resta nella tua fila."
    22777: "Le corsie di autobus e taxi restano riservate anche quando sono vuote e tu sei in coda."
    22778: "Le quattro frecce avvisano di un pericolo, come una coda improvvisa. Non si tengono accese solo perché c’è molto traffico."
4421:
  title: "Svoltare a destra"
  explanation: "Per girare a destra metti la freccia in anticipo ed entra nella corsia che permette la svolta. Rallenta poco a poco mentre ti avvicini e resta accanto al bordo destro. Prima di sterzare controlla di non tagliare la strada a nessuno, soprattutto a pedoni e ciclisti."
  law: [CdS 154, CdS 191]
  corrections:
    22784: "Per girare a destra ti avvicini al bordo destro. Partendo da quello sinistro taglieresti la strada agli altri."
    22785: "La svolta a destra si prepara nella corsia di destra; quella di sinistra serve per sorpassare o girare a sinistra."
    22786: "Anche i pedoni della strada in cui entri possono avere il verde: mentre svolti devi lasciarli passare."
    22787: "La svolta a destra è stretta, lungo il bordo destro. Non arrivi fino alla colonnina in mezzo all’incrocio."
    22788: "Verso il centro dell’incrocio va chi gira a sinistra. Per girare a destra resti accanto al bordo destro."
4422:
  title: "Corsie di marcia e di sorpasso"
  explanation: "Su una strada a doppio senso viaggi nella corsia di destra. Se le corsie sono due in tutto, quella di sinistra è di chi arriva di fronte: ci entri solo per sorpassare. Se sono tre, quella centrale serve soltanto al sorpasso, poi rientri. Sulle strade extraurbane principali il traffico è veloce, quindi parcheggi soltanto nelle aree previste."
  law: [CdS 143, CdS 176]
  corrections:
    22792: "La carreggiata oltre lo spartitraffico è del senso opposto. Per sorpassare usi le corsie di sinistra della tua carreggiata."
    22793: "Qui c’è una sola corsia per senso. Per viaggiare in file affiancate ne servono almeno due nella stessa direzione."
    22794: "Al sorpasso sono destinate le corsie di sinistra, mai intere carreggiate. Quelle centrali servono alla marcia normale."
4423:
  title: "I controlli prima di cambiare corsia"
  explanation: "Prima di spostarti controlla che nella nuova corsia ci sia abbastanza spazio libero, sia davanti sia dietro. Se vuoi sorpassare, guarda anche che chi ti precede non abbia già messo la freccia. Poi segnala per tempo e spostati senza ostacolare chi si trova già in quella corsia."
  law: [CdS 154, Reg 346]
  corrections:
    22800: "La freccia va messa a ogni cambio di corsia, anche se la strada sembra vuota: può esserci qualcuno che non hai visto."
    22801: "Il cambio di corsia si annuncia con la freccia. Il clacson non dice agli altri dove vuoi andare."
    22802: "La striscia continua vieta di passare nell’altra corsia. Devi controllare che sia tratteggiata."
4424:
  title: "Svoltare a sinistra nel doppio senso"
  explanation: "Su una strada a doppio senso prepari la svolta a sinistra avvicinandoti alla linea di mezzo. Di regola giri nella parte sinistra dell’incrocio, lasciando il centro alla tua destra. Con il segnale di rotatoria, invece, devi girare intorno al centro. Se i segnali non dicono altro, lasci passare chi viene da destra, compreso chi arriva di fronte e incrocia il tuo percorso."
  law: [CdS 154, CdS 145, Reg 122]
  corrections:
    22807: "Nel doppio senso sul bordo sinistro saresti contromano: avvicinati solo alla linea di mezzo. Vai tutto a sinistra nei sensi unici."
    22808: "Non devi battere gli altri sul tempo. Rallenta, dai le precedenze e gira quando la strada è libera."
    22809: "I veicoli in figura girano intorno al centro: si fa solo se lo impone un segnale. Di regola passi a sinistra del centro."
    22810: "Senza segnali la precedenza spetta a chi arriva da destra, anche quando tu giri a sinistra."
    22811: "La svolta è sicura se metti la freccia, rallenti e dai le precedenze. Il clacson serve solo in caso di pericolo."
4425:
  title: "Dove stare sulla carreggiata"
  explanation: "Di regola viaggi a destra, vicino al bordo. Con una corsia per senso vai a sinistra solo per sorpassare; con più corsie scegli quella libera più a destra. Se le carreggiate sono due usi quella di destra; se sono tre, quella di destra o quella centrale. Prima di un incrocio con semaforo o vigile i veicoli a motore possono disporsi in file parallele."
  law: [CdS 143, CdS 144]
  corrections:
    22818: "Con tre corsie e doppio senso, quella in mezzo serve solo a sorpassare. Per la marcia normale stai a destra."
    22819: "Qui ogni senso ha una sola corsia di marcia, e quella centrale è per il sorpasso. Le file parallele ne richiedono almeno due per senso."
    22820: "Per girare a sinistra ti porti verso la linea di mezzo, oppure sul bordo sinistro se la strada è a senso unico."
    22821: "Devi tenere la destra anche quando non c’è nessuno: un veicolo può comparire di fronte all’improvviso."
    22822: "Su questa strada una seconda fila finirebbe contromano. Con una corsia per senso si procede uno dietro l’altro."
    22823: "Le file parallele si formano nelle corsie aperte a tutti. Quelle dei mezzi pubblici ti sono vietate anche con molto traffico."
4426:
  title: "Quando stringersi a destra"
  explanation: "Chi conduce animali o veicoli senza motore sta il più possibile vicino al bordo destro. Su una strada a doppio senso con due corsie viaggi in quella di destra e usi l’altra soltanto per sorpassare. Devi stringerti al bordo anche tu quando incroci un altro veicolo, in curva e sulla salita di un dosso. Così lasci spazio a chi arriva di fronte, anche se non lo vedi ancora."
  law: [CdS 143, Reg 346]
  corrections:
    22829: "Una curva non è una svolta: anche nel senso unico continui a viaggiare sulla destra."
    22830: "Sul dosso resti nella corsia di destra anche se le carreggiate sono separate. A sinistra vai solo per sorpassare."
    22831: "Se la strada è libera resti nella corsia di destra, senza tagliare la curva. La striscia tratteggiata la superi per una manovra, come il sorpasso."
    22832: "Al bordo destro si accosta chi gira a destra. Chi va a sinistra si avvicina al centro della carreggiata, o al bordo sinistro nel senso unico."
    22833: "Il filobus segue la stessa regola degli altri veicoli: viaggia sulla parte destra della carreggiata."
    22834: "Anche se ha solo due ruote e occupa poco spazio, nel traffico il ciclomotore deve restare nella corsia di destra."
    22835: "Quando si formano file parallele, i ciclomotori usano soltanto la corsia di destra, vicino al bordo."
    22836: "La pista ciclabile è vietata a moto e ciclomotori a qualsiasi velocità, anche quando c’è coda."
    22837: "La corsia di emergenza serve per guasti, malori e soccorsi. Nemmeno le moto possono usarla per saltare la coda."
4427:
  title: "Cambio di corsia e strisce"
  explanation: "Puoi passare in un’altra corsia solo dove la striscia è tratteggiata. Controlla che davanti ci sia spazio e che da dietro non arrivi nessuno. Metti la freccia in anticipo e spostati senza costringere gli altri a frenare o a sterzare."
  law: [CdS 154, Reg 346, CdS 40]
  corrections:
    22844: "Anche per svoltare in città devi stare dentro una sola corsia. A cavallo della striscia ne occupi due."
    22845: "La striscia tratteggiata ti permette di cambiare corsia, ma la freccia resta obbligatoria."
    22846: "Anche verso destra servono specchietti e freccia: su quel lato può esserci una moto o una bici."
    22847: "Nell’ultimo tratto prima dell’incrocio le strisce diventano continue. Devi scegliere la corsia prima, dove sono tratteggiate."
    22848: "Per sorpassare devi essere più veloce dell’altro veicolo, entro i limiti. Gli obblighi sono controllare la corsia e segnalare, non rallentare."
4428:
  title: "Cambiare direzione"
  explanation: "Accendi la freccia in anticipo e tienila in funzione fino alla fine della manovra, anche nell’inversione di marcia. Quando giri a sinistra, di regola il centro dell’incrocio resta alla tua destra. Se la strada è a senso unico, prepari questa svolta portandoti sul bordo sinistro."
  law: [CdS 154]
  corrections:
    22853: "L’auto è nella corsia centrale, tra strisce continue: può solo andare diritto. Per girare a destra doveva scegliere la corsia di destra."
    22854: "Intorno al centro giri solo se un segnale lo impone, come nelle rotatorie. Di regola svolti prima, lasciandolo alla tua destra."
    22855: "Per cambiare direzione è obbligatoria la freccia. Il clacson si usa soltanto per evitare un incidente."
    22856: "La corsia centrale è per chi prosegue diritto. Per girare a sinistra devi metterti in quella più a sinistra del tuo senso."
4429:
  title: "A sinistra senza andare contromano"
  explanation: "Per girare a sinistra scegli per tempo la corsia destinata a quella direzione. Nell’incrocio, di regola, passa in modo che il centro rimanga alla tua destra. Non stringere troppo la curva: devi entrare nella metà destra della nuova strada, mai contromano."
  law: [CdS 154, Reg 346]
  corrections:
    22860: "Ti avvicini alla linea di mezzo senza superarla: dall’altra parte saresti contromano."
    22861: "Dal bordo destro taglieresti la strada a chi ti segue. Prima di girare a sinistra avvicinati alla linea di mezzo."
    22862: "Ti fermi solo se devi lasciar passare qualcuno. Se la strada è libera completi la svolta senza arrestarti."
4430:
  title: "La marcia per file parallele"
  explanation: "Per viaggiare in file affiancate servono almeno due corsie nella tua direzione, anche in un senso unico. Puoi farlo quando il traffico è intenso, quando lo autorizza un agente e nel tratto che porta a un incrocio con semaforo o vigile. Resti nella tua fila, ma puoi cambiarla per preparare una svolta. Ogni svolta, anche nel senso unico, va segnalata per tempo con la freccia."
  law: [CdS 144, Reg 346, CdS 154]
  corrections:
    22870: "Anche con le file parallele, per girare a sinistra devi prima raggiungere la corsia più a sinistra."
    22871: "Avvicinarsi a un incrocio permette le file parallele solo se c’è un semaforo o un agente che regola il traffico."
    22872: "Le due corsie in figura sono una per ogni senso: nella tua direzione c’è posto per una sola fila."
    22873: "Due corsie per senso non bastano. Serve anche il traffico intenso, il permesso di un agente o un incrocio regolato da semaforo o vigile."
    22874: "Essere in città non basta: servono almeno due corsie per senso e un motivo, come il traffico intenso o un semaforo vicino."
    22875: "Le file parallele sono permesse in certi casi, non imposte dal numero di corsie. Di regola usi la corsia libera più a destra."
    22876: "La freccia annuncia uno spostamento. Finché rimani nella tua corsia va tenuta spenta."
    22877: "Per le file parallele basta una sola carreggiata, purché abbia almeno due corsie nella stessa direzione."
    22878: "Anche le moto devono stare nella propria fila. Infilarsi tra due colonne di veicoli è vietato e pericoloso."
4431:
  title: "Quando dai la precedenza a tutti"
  explanation: "In alcuni casi lasci passare sia chi viene da destra sia chi viene da sinistra. Succede allo STOP, quando parti ed entri nel traffico, quando esci da un passo carrabile, in retromarcia e nell’inversione. Anche tram e treni passano prima di te, da qualunque lato arrivino, se i segnali non dicono altro."
  law: [CdS 145, CdS 154]
  corrections:
    22885: "La croce nera annuncia un incrocio dove dai la precedenza solo a chi arriva da destra."
    22886: "Il segnale di rotatoria indica solo il verso in cui girare. Senza altri segnali vale la normale precedenza a destra."
    22887: "Con il giallo lampeggiante rallenti e segui i cartelli. Se non ce ne sono, lasci passare chi viene da destra, non tutti."
    22888: "Girando a sinistra lasci passare chi viene da destra e chi, arrivando di fronte, incrocia il tuo percorso. Senza segnali, di regola chi arriva da sinistra aspetta te."
    22889: "Questo segnale annuncia un incrocio dove la precedenza è tua: sono i veicoli delle strade laterali a dover aspettare."
4432:
  title: "Avvicinarsi a un incrocio"
  explanation: "Vicino a un incrocio serve la massima prudenza: preparati a dare le precedenze, scegli presto la corsia e metti in anticipo la freccia se devi svoltare. Entra solo se hai spazio per uscire dall’altra parte, altrimenti blocchi tutti. Anche su due ruote ti metti in fila dietro a chi aspetta: è la regola generale, quella che chiede il quiz. Solo dove c’è un semaforo o un agente il Regolamento ti permette di affiancarti agli altri, senza zig zag."
  law: [CdS 145, Reg 346]
  corrections:
    22896: "Di regola è il contrario: chi arriva dalla tua destra passa prima di te."
    22897: "Se sorpassi e subito giri a destra, tagli la strada all’altro veicolo. Resta dietro, rallenta e tieni la destra."
    22898: "Prima di un incrocio in città rallenti e guardi bene. Puoi suonare soltanto se c’è un pericolo immediato."
4433:
  title: "Che cosa è vietato agli incroci"
  explanation: "Agli incroci gli altri devono capire subito dove vai. Per questo sono vietati i cambi di direzione improvvisi, l’inversione e lo zig zag, anche con le strisce tratteggiate. Non puoi superare una bici se devi invadere il senso opposto. Fuori città fermata e sosta sono vietate sia nell’incrocio sia nelle sue vicinanze."
  law: [Reg 346, CdS 148, CdS 158]
  corrections:
    22905: "Agli incroci gli anabbaglianti si usano come sul resto della strada: ti aiutano a vedere e a farti vedere."
    22906: "Agli incroci fuori città non esiste un limite fisso di 60 km/h. Devi moderare la velocità secondo la situazione e i cartelli."
    22907: "Ogni svolta va segnalata con la freccia, anche in città e anche verso destra."
    22908: "L’incrocio con semaforo è proprio uno dei casi in cui il sorpasso è permesso, se puoi farlo in sicurezza."
    22909: "Il giallo lampeggiante chiede particolare prudenza: devi rallentare e controllare chi ha la precedenza."
    22910: "Fuori città puoi suonare brevemente quando serve a evitare un incidente, anche vicino a un incrocio."
4434:
  title: "Precedenza a destra e uscite private"
  explanation: "Se due veicoli arrivano insieme a un incrocio, rallentano entrambi e, di regola, aspetta quello che viene da sinistra. Se qualcuno passa senza averne diritto, lascialo andare: evitare l’urto conta più che avere ragione. Quando esci da un cortile o da un garage vai piano, soprattutto in retromarcia, e fai passare pedoni e veicoli."
  law: [CdS 145, CdS 141]
  corrections:
    22917: "La larghezza della strada non conta. Senza segnali aspetta chi ha l’altro veicolo alla propria destra."
    22918: "Uscendo da un’area privata devi fermarti, guardare e dare la precedenza. Suonare non è un obbligo."
    22919: "I pedoni che camminano davanti al cancello o al garage passano per primi: sei tu a doverti fermare."
4435:
  title: "Un autotreno svolta a destra"
  explanation: "Un autotreno, cioè un camion con rimorchio, ha bisogno di molto spazio. Per entrare in una via stretta a destra può rallentare molto, allargarsi a sinistra e perfino fare retromarcia. Resta dietro, a buona distanza. Non sorpassarlo all’incrocio, perché ti nasconde i segnali e i veicoli che arrivano dai lati."
  law: [CdS 148]
  corrections:
    22924: "Per girare a destra l’autotreno può allargarsi proprio a sinistra, dove passeresti tu. Aspetta dietro."
    22925: "La sua freccia ti avvisa di rallentare e lasciargli spazio. Riprendi la marcia normale quando ha finito la svolta."
    22926: "La svolta di un autotreno è una manovra normale e non richiede le quattro frecce. Basta rallentare e tenere la distanza."
4436:
  title: "Come fare inversione di marcia"
  explanation: "Con l’inversione attraversi tutta la strada per tornare indietro. Metti la freccia, lascia passare i veicoli dei due sensi e muoviti solo se non crei pericolo né intralcio. Se vedi poco o il traffico non si interrompe, rinuncia e cerca un punto migliore."
  law: [CdS 154, Reg 349]
  corrections:
    22932: "L’inversione si segnala con la freccia del lato verso cui giri. Le quattro frecce non fanno capire dove vai."
    22933: "In curva l’inversione è sempre vietata: non puoi dare la precedenza a veicoli che non vedi arrivare."
    22934: "Per fare inversione la linea di mezzo deve essere tratteggiata. Quella continua non si può attraversare."
    22935: "La linea tratteggiata non basta: se la visibilità è scarsa devi rinunciare all’inversione."
    22936: "Puoi invertire la marcia anche in più tempi, con una breve retromarcia, se non crei pericolo né intralcio."
4437:
  title: "Dove l’inversione è vietata"
  explanation: "Durante l’inversione resti di traverso sulla strada, quindi gli altri devono vederti da lontano. Per questo è vietata su curve, dossi e incroci, e anche nelle loro vicinanze. Non puoi farla nemmeno negli altri casi in cui si vede poco, come con la nebbia."
  law: [CdS 154, CdS 176]
  corrections:
    22941: "Anche su una strada senza strisce puoi fare inversione, se è a doppio senso, vedi bene e sei lontano da curve, dossi e incroci."
    22942: "La linea di margine segna solo il bordo della carreggiata. A impedire l’inversione è la linea continua di mezzo."
    22943: "Sulle normali strade fuori città l’inversione è permessa dove è sicura. Il divieto totale vale su autostrade ed extraurbane principali."
    22944: "In autostrada l’inversione è sempre vietata, con qualsiasi numero di corsie. Per tornare indietro devi prendere un’uscita."
4438:
  title: "La precedenza nelle rotatorie"
  explanation: "Prima di una rotatoria rallenta e osserva gli altri. Se all’ingresso c’è il «dare precedenza», passa prima chi è già nell’anello e arriva dalla tua sinistra; se devi fermarti, fallo alla fila di triangoli bianchi. Senza quel segnale vale la precedenza a destra. Su una strada ripida e stretta, invece, di solito è chi scende a fermarsi e, se serve, a tornare indietro."
  law: [CdS 145, CdS 150, Reg 144]
  corrections:
    22952: "Chi viene da sinistra passa prima solo se all’ingresso c’è un segnale che lo impone. Altrimenti vale la precedenza a destra."
    22953: "Succede spesso, ma non sempre: chi è nell’anello passa per primo solo dove un segnale obbliga chi entra ad aspettare."
    22954: "Nell’anello si va solo avanti. Se perdi l’uscita, fai un altro giro."
    22956: "La rotatoria non ti autorizza a sorpassare dal lato che preferisci: di regola il sorpasso si fa a sinistra."
4439:
  title: "Strade ripide e obblighi di arresto"
  explanation: "Su una strada ripida dove in due non si passa, di solito si ferma chi scende e, se serve, fa retromarcia. Chi ha vicino una piazzola, però, ci entra e lascia passare l’altro, anche se sta salendo. Al segnale «dare precedenza» rallenti e ti fermi solo quando è necessario; allo STOP ti fermi sempre."
  law: [CdS 150, CdS 145]
  corrections:
    22960: "Allo STOP ti fermi sempre, anche se la striscia manca e la strada sembra vuota."
    22961: "Di solito si ferma chi scende, perché ripartire in salita è più difficile."
    22962: "Le strisce pedonali devono restare libere anche quando i pedoni hanno il rosso. Fermati prima, alla linea di arresto."
4440:
  title: "Le scritte sulle auto della polizia"
  explanation: "Le scritte luminose sulle auto della polizia sono avvisi e ordini da rispettare. Se la pattuglia ti supera, si mette davanti e mostra «ACCOSTARE» o «ALT POLIZIA», devi fermarti. Si è messa proprio davanti a te, quindi l’ordine riguarda te e non gli altri conducenti. Se leggi «INCIDENTE», rallenta perché più avanti c’è un pericolo."
  law: [CdS 43, CdS 192]
  corrections:
    22967: "La scritta avvisa di un incidente già avvenuto poco più avanti, non di una zona a rischio. Devi rallentare."
    22968: "«ACCOSTARE» ti ordina di portarti sul bordo della strada e fermarti, non di girare in un’altra via."
    22969: "L’ordine di rallentare vale per tutti i veicoli, comprese auto e moto."
4441:
  title: "Entrare nel traffico"
  explanation: "Quando entri nel traffico, chi sta già viaggiando ha la precedenza. Guarda dove sono gli altri, quanto sono lontani e dove stanno andando. Metti la freccia in anticipo e parti solo se non crei pericolo né intralcio."
  law: [CdS 154]
  corrections:
    22974: "Quando parti la freccia è sempre obbligatoria: avvisa anche i pedoni e chi non hai visto arrivare."
    22975: "Chi entra nel traffico lascia sempre passare i veicoli già in marcia. Non serve un cartello che lo dica."
    22976: "Anche le biciclette sono veicoli: prima di entrare nel traffico devi lasciarle passare."
4442:
  title: "Partire dal bordo della strada"
  explanation: "Preparati finché sei fermo. In auto allaccia la cintura, a meno che tu abbia un’esenzione. In moto metti il casco, allaccialo e accendi l’anabbagliante, anche di giorno. Poi controlla, pure con gli specchietti, che non arrivi nessuno."
  law: [CdS 171, CdS 172, CdS 152]
  corrections:
    22981: "La cintura si allaccia prima di muoversi: un urto può capitare proprio mentre entri nel traffico."
    22982: "Il casco serve dal primo metro. Va indossato e allacciato quando la moto è ancora ferma."
4443:
  title: "Lasciare un parcheggio a spina"
  explanation: "I veicoli E e S devono fare retromarcia per lasciare il parcheggio. Chi li guida mette la freccia, controlla che la strada sia libera e arretra con prudenza. Deve stare attento ai pedoni dietro l’auto e lasciar passare ogni veicolo, da qualunque lato arrivi."
  law: [CdS 154]
  corrections:
    22987: "Lasciare un parcheggio non è un’emergenza: S accende una sola freccia, non tutte e quattro."
    22988: "Il clacson si usa brevemente e solo per un pericolo. Durante la manovra S tiene accesa la freccia e guarda dietro."
    22989: "S deve lasciar passare anche le biciclette, e i veicoli di entrambi i sensi di marcia."
4444:
  title: "Accostare e fermarsi a destra"
  explanation: "Anche accostare è una manovra, da fare senza pericolo né intralcio. Guarda dove sono gli altri, a che distanza e dove vanno: bici e moto possono arrivare sulla tua destra. Metti la freccia destra per tempo e rallenta poco a poco, senza frenare di colpo."
  law: [CdS 154]
  corrections:
    22995: "Lampeggiare con i fari non avvisa chi ti segue. Per accostare usa la freccia destra."
    22996: "Per una normale fermata basta la freccia destra. Le quattro frecce sono per le situazioni di pericolo."
    22997: "Devi segnalare che accosti anche con poco traffico: basta un solo veicolo dietro di te per un tamponamento."
4445:
  title: "Manovre scorrette e punti"
  explanation: "Entrare nel traffico senza rispettare le regole, per esempio senza freccia o senza dare la precedenza, è un’infrazione. Oltre a pagare la multa, perdi punti della patente."
  law: [CdS 154, CdS 126-bis]
  corrections:
    22999: "Se entri nel traffico in modo scorretto le conseguenze sono due: la multa e la perdita di punti."
    23000: "Se accosti senza segnalarlo per tempo perdi 2 punti, non 4."
4446:
  title: "Gli specchi retrovisori"
  explanation: "Gli specchi allargano la tua visuale: guardali prima di svoltare, di parcheggiare in retromarcia, di sorpassare e di rientrare. Regolali da fermo, dopo il sedile. Quello centrale deve stare dove lo vedi senza spostarti e mostrare tutto il lunotto, cioè il vetro dietro; di solito è piano e altera poco le distanze. Di notte usa la sua posizione antiriflesso, così i fari di chi ti segue non ti abbagliano."
  law: [CdS 72, Reg 346]
  corrections:
    23013: "La posizione antiriflesso è fatta proprio per la notte: attenua i fari dei veicoli dietro di te."
    23014: "Puoi usare l’antiriflesso su qualsiasi strada, autostrada compresa, quando i fari di chi ti segue danno fastidio."
    23015: "Il controllo dietro è necessario quando svolti o cambi corsia. Se all’incrocio vai diritto, guardi soprattutto davanti e ai lati."
    23016: "Lo specchio retrovisore non ha una luce interna collegata ai fari: riflette soltanto ciò che c’è dietro."
    23017: "La grandezza degli specchi dipende da quanta strada devono mostrare, non dalla cilindrata del motore."
    23018: "Lo specchio sinistro mostra il fianco, quello centrale la strada dietro. Uno non sostituisce l’altro e non puoi toglierlo."
    23019: "I sensori aiutano, ma non rilevano ogni ostacolo. In retromarcia devi guardare comunque gli specchi."
    23020: "Anche con tutti gli specchi ben regolati restano zone nascoste, gli angoli ciechi. Per vederle devi girare la testa."
    23021: "Gli specchi sono obbligatori anche sui camper. Più il veicolo è largo, più servono."
    23022: "Gli specchi si regolano da fermo, prima di partire. Farlo in marcia ti distrae dalla strada."
    23023: "Non basta che il nuovo specchio sia più grande: deve essere di un tipo omologato per il tuo veicolo."
    23024: "Senza gli specchi obbligatori non puoi circolare, neanche andando piano con le quattro frecce accese."
4447:
  title: "Specchio sinistro e angolo cieco"
  explanation: "Regola lo specchio sinistro in modo che mostri soprattutto la strada accanto, con la coda della tua auto nel terzo di destra. Guardalo prima di partire, sorpassare, spostarti o girare a sinistra. È curvo, quindi ti inganna su distanza e velocità di chi arriva. Inoltre lascia un grande angolo cieco, cioè una zona che nello specchio non vedi: aggiungi sempre un’occhiata rapida di lato, girando la testa."
  law: [CdS 154, Reg 346]
  corrections:
    23034: "Lo specchio sinistro è fuori dall’auto e serve a vedere la strada di fianco e dietro, non i bambini sui sedili."
    23035: "Mentre guidi lo specchio resta aperto, anche sulle strade strette di montagna: chiuso non ti mostra chi arriva."
    23036: "In città gli specchi servono di continuo, perché bici e scooter possono affiancarti da entrambi i lati."
    23037: "Lo specchio non mostra l’angolo cieco. Prima di entrare nel traffico serve anche uno sguardo diretto."
    23038: "Anche gli specchi di moto e ciclomotori si possono regolare, e vanno adattati a chi guida."
    23039: "I chilometri non contano: regoli gli specchi ogni volta che serve, per esempio se ha guidato un’altra persona."
    23040: "I poggiatesta posteriori coprono solo una parte della visuale: lo specchio centrale c’è e si usa anche in queste auto."
    23041: "Lo specchio centrale deve mostrarti sempre la strada dietro. Il navigatore va messo altrove, dove non copre la visuale."
