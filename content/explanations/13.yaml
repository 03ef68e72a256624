22662:
  explanation: "La precedenza a destra vale tra veicoli già in marcia a un incrocio. Chi lascia un parcheggio, invece, passa per ultimo."
  keyPhrase: "da destra che da sinistra"
22663:
  explanation: "Un’auto tra quelle parcheggiate sembra ferma: la freccia avvisa chi arriva che sta per entrare in strada."
22664:
  explanation: "Da dentro l’auto si vede poco ciò che è dietro, e un pedone non si aspetta che un veicolo parcheggiato arretri."
22665:
  explanation: "Uscendo, l’auto si mette di traverso davanti a chi sta già viaggiando: per questo chi fa la manovra deve aspettare."
22666:
  explanation: "Le auto parcheggiate accanto coprono la visuale: la coda entra in strada prima che il conducente veda bene chi arriva."
22667:
  explanation: "Le quattro frecce segnalano un’emergenza. Per uscire dal parcheggio il veicolo S usa la normale freccia."
  keyPhrase: "segnalazione luminosa di pericolo"
22668:
  explanation: "Il retronebbia serve con nebbia fitta, pioggia forte o neve fitta. Il veicolo S annuncia la manovra con la freccia."
  keyPhrase: "luce posteriore per nebbia"
22669:
  explanation: "Chi esce in retromarcia lascia passare i veicoli di tutti e due i sensi, e anche i pedoni."
  keyPhrase: "solo"
22670:
  explanation: "In retromarcia la visuale è scarsa: il veicolo S deve uscire piano, anche se qualcuno aspetta il suo posto."
  keyPhrase: "velocemente"
22671:
  explanation: "Suonare non dà il diritto di uscire. Il veicolo S deve mettere la freccia e aspettare che la strada sia libera."
  keyPhrase: "suonare ripetutamente il clacson"
22672:
  explanation: "Partendo da sinistra dovresti attraversare tutta la carreggiata, tagliando la strada a chi viaggia alla tua destra."
22673:
  explanation: "Il tram non può sterzare per evitare un’auto: ne basta una sulle rotaie per bloccare tutta la linea."
22674:
  explanation: "Una freccia accesa all’ultimo momento non lascia a chi ti segue il tempo di rallentare."
22675:
  explanation: "Chi fa una gara pensa all’avversario e prende rischi che ricadono su pedoni e conducenti del tutto estranei."
22676:
  explanation: "Un veicolo lentissimo sorprende chi arriva da dietro, crea code e spinge a sorpassi azzardati."
  keyPhrase: "senza giustificato motivo"
22677:
  explanation: "Entrare nel traffico da una via laterale è una manovra permessa: basta segnalarla e rispettare le precedenze."
  keyPhrase: "provenendo da strade laterali"
22678:
  explanation: "Adattare la velocità alla strada è un obbligo: serve proprio a evitare i pericoli."
  keyPhrase: "regolare la velocità"
22679:
  explanation: "In un senso unico puoi fare una breve fermata sul lato destro, se non c’è un divieto e non ostacoli nessuno."
  keyPhrase: "fermare momentaneamente"
22680:
  explanation: "Un’auto potente non accorcia il tuo tempo di reazione e non rende meno grave un urto: i limiti restano gli stessi."
22681:
  explanation: "«Crocevia» significa incrocio. Senza segnali, il turno dipende dal lato da cui si arriva, non da chi ha il motore più scattante."
22682:
  explanation: "Freni e gomme migliori non proteggono pedoni e ciclisti dalle tue manovre: la prudenza è il primo dovere di ogni conducente."
22683:
  explanation: "Qualcuno può già essere in sorpasso: una freccia accesa senza guardare lo spingerebbe a frenare o a sterzare di colpo."
  keyPhrase: "prima di segnalare"
22684:
  explanation: "Se ti allarghi lasci un varco in cui può infilarsi una bici o una moto, che poi urteresti girando."
22685:
  explanation: "Il tuo posto è vicino al bordo destro, anche quando la strada è vuota. Al centro passi troppo vicino a chi arriva di fronte."
  keyPhrase: "al centro della strada"
22686:
  explanation: "In città non si viaggia con gli abbaglianti. Servono fuori dai centri abitati, quando è buio e la strada è poco illuminata."
  keyPhrase: "abbaglianti"
22687:
  explanation: "Anche senza un cartello di divieto, sorpassi solo se hai spazio, visibilità e un traffico che lo permette."
  keyPhrase: "in ogni condizione di traffico"
22688:
  explanation: "Vicino a un attraversamento ciclabile rallenti e lasci passare le bici. In città suoni solo per un pericolo immediato."
  keyPhrase: "usare il clacson"
22689:
  explanation: "Gli avvisatori a due toni sono riservati ad alcuni veicoli di servizio. Su un normale veicolo non puoi montarli, nemmeno per usarli fuori città."
  keyPhrase: "trombe bitonali"
22690:
  explanation: "Chiuso in un contenitore ben fissato, l’animale non può saltare giù né farti perdere l’equilibrio: per questo è ammesso."
  keyPhrase: "in apposita gabbia"
22691:
  explanation: "Un oggetto più largo sbilancia la moto e può urtare veicoli e persone. La misura si prende dal centro del veicolo."
22692:
  explanation: "Un pacco davanti a un vetro o a uno specchio può nasconderti proprio il pedone o il veicolo da evitare."
22693:
  explanation: "In un’emergenza devi raggiungere subito volante, cambio e pedali: una borsa che ti blocca un braccio ritarda la manovra."
22694:
  explanation: "Un oggetto perso in marcia diventa un ostacolo improvviso per chi segue, e può far cadere un motociclista."
22695:
  explanation: "Una sporgenza maggiore sbilancia il veicolo e in curva si allarga troppo. Su un’auto di 4 metri il massimo è 1,20 metri."
22696:
  explanation: "Freni, gomme e sospensioni sono progettati per un peso massimo: oltre quello, la frenata si allunga e il veicolo perde stabilità."
22697:
  explanation: "I tre decimi valgono per ciò che sporge dietro. Di lato il limite è 30 cm oltre le luci di posizione."
  keyPhrase: "sporgenza laterale"
22698:
  explanation: "Per l’altezza non esiste un margine del 10%. Veicolo e carico insieme devono restare nel limite di sagoma, che è di 4 metri."
  keyPhrase: "oltre il 10%"
22699:
  explanation: "La portata scritta sulla carta di circolazione è già il massimo: non puoi aggiungere un altro 10%."
  keyPhrase: "oltre il 10%"
22700:
  explanation: "Davanti il carico non può sporgere per niente. Può farlo dietro, fino a tre decimi della lunghezza del veicolo."
  keyPhrase: "parte anteriore"
22701:
  explanation: "Un panno rosso non basta, neanche di giorno. Serve il pannello quadrato a strisce bianche e rosse."
  keyPhrase: "panno rosso"
22702:
  explanation: "Il pannello del carico sporgente è bianco e rosso. Quello giallo e rosso indica un autocarro pesante."
  keyPhrase: "gialle e rosse"
22703:
  explanation: "In moto puoi portare oggetti, se sono ben fissati, non ti coprono la vista e non sporgono più di 50 cm."
  keyPhrase: "in nessun caso"
22704:
  explanation: "Anche la spesa va fissata bene, per esempio nel bauletto. Un sacchetto che dondola può farti cadere."
  keyPhrase: "non saldamente assicurati"
22705:
  explanation: "Il limite non tiene conto di code, buche o pioggia: tocca a te scegliere un’andatura che ti permetta di fermarti."
22706:
  explanation: "Nessun codice può prevedere ogni situazione: dove manca una regola scritta, devi comunque evitare il pericolo."
22707:
  explanation: "Frenando di colpo rischi un tamponamento o di restare in mezzo all’incrocio, proprio quando partono gli altri."
  keyPhrase: "sgombrare l'incrocio"
22708:
  explanation: "Le strisce sono lo spazio protetto di chi va a piedi: lì il pedone conta sul fatto che tu ti fermi."
22709:
  explanation: "Il fascio basso degli anabbaglianti illumina la strada e ti rende visibile senza accecare gli altri. I lampioni non bastano."
22710:
  explanation: "La freccia annuncia una manovra già possibile. Se la corsia accanto è occupata, accenderla serve solo ad allarmare chi sta passando."
  keyPhrase: "prima di azionare"
22711:
  explanation: "Quando entri in una carreggiata conta la sicurezza, non la rapidità: prima guarda e dai le precedenze."
  keyPhrase: "il più rapidamente possibile"
22712:
  explanation: "Alle strisce rallenti, e ti fermi se un pedone attraversa o sta per farlo. Se non c’è nessuno puoi proseguire."
  keyPhrase: "sempre"
22713:
  explanation: "Puoi tenere accesi gli abbaglianti solo sulle strade buie fuori città. Devi spegnerli quando incroci un altro veicolo o lo segui da vicino."
  keyPhrase: "in ogni caso"
22714:
  explanation: "Questo è il «dare precedenza»: rallenti e ti fermi solo se serve. È lo STOP che obbliga a fermarsi sempre."
  keyPhrase: "in ogni caso"
22715:
  explanation: "Per non intralciare basta evitare una lentezza senza motivo. La velocità giusta è quella adatta alla strada e al traffico."
  keyPhrase: "velocità elevata"
22716:
  explanation: "Le frecce sull’asfalto sono un obbligo, e gli altri contano che tu le segua. Potrai correggere il percorso dopo l’incrocio."
22717:
  explanation: "Vicino all’incrocio le file sono già formate: per infilarti in un’altra bloccheresti la tua e taglieresti la strada a qualcuno."
22718:
  explanation: "Chi ti segue non sa del tuo errore e guarda l’incrocio: una frenata senza motivo visibile lo coglie di sorpresa."
22719:
  explanation: "Dietro di te c’è una fila che non può cambiare corsia per superarti: finché parli, restano tutti bloccati."
22720:
  explanation: "Un errore di percorso non sospende le regole: allungare un po’ la strada è meno rischioso di una manovra che nessuno si aspetta."
22721:
  explanation: "Anche l’altro conducente può credere che tocchi a lui. Avanzando piano hai il tempo di capirlo e di fermarti."
22722:
  explanation: "Andare diritto non ti dà la precedenza. Se hai un dubbio, rallenta e osserva che cosa fanno gli altri."
  keyPhrase: "senza rallentare"
22723:
  explanation: "Dalla corsia sbagliata non puoi svoltare, nemmeno lasciando passare tutti. Segui la direzione della corsia in cui sei."
  keyPhrase: "effettuare la manovra di svolta"
22724:
  explanation: "Se ti fermi a parlare con un agente blocchi la fila. Prosegui dove porta la corsia e ritrova la strada dopo."
  keyPhrase: "chiedere consiglio agli agenti"
22725:
  explanation: "Sbagliare corsia non è un’emergenza da quattro frecce: continua nella direzione indicata sull’asfalto."
  keyPhrase: "accensione simultanea"
22726:
  explanation: "Fermarti a destra vicino all’incrocio ostacola gli altri. Resta nella tua corsia e vai dove ti porta."
  keyPhrase: "fermarci"
22727:
  explanation: "Fare retromarcia tra i veicoli che arrivano all’incrocio è pericoloso, anche se vai piano. Devi andare avanti nella corsia scelta."
  keyPhrase: "retrocedere"
22728:
  explanation: "Il verde ti permette di ripartire, non di cambiare corsia. Mantieni la direzione di quella in cui ti trovi."
  keyPhrase: "effettuare il cambio di corsia"
22729:
  explanation: "Il pedone sbaglia, ma in un urto rischia la vita. Avere la precedenza non ti libera dal dovere di evitare l’incidente."
22730:
  explanation: "In città il clacson è vietato, tranne quando serve a evitare un incidente imminente: quel pedone potrebbe non averti visto."
  keyPhrase: "pericolo immediato"
22731:
  explanation: "Chi continua a camminare forse non si è accorto di te: sei l’unico che può ancora evitare l’urto."
22732:
  explanation: "Gli abbaglianti fissi accecano il pedone e in città sono vietati. Rallenta e preparati a fermarti."
  keyPhrase: "abbaglianti accesi"
22733:
  explanation: "Lo scopo è non investirlo, non ottenere la precedenza a ogni costo. Rallenta e suona brevemente solo se il pericolo è immediato."
  keyPhrase: "con qualsiasi mezzo"
22734:
  explanation: "Anche se la precedenza è tua, devi fare di tutto per evitare il pedone: rallenta e, se serve, fermati."
  keyPhrase: "senza curarci di lui"
22735:
  explanation: "È vietato passare in mezzo a un corteo. Aspettando accostato lasci spazio alle persone e agli eventuali mezzi di soccorso."
22736:
  explanation: "In città, di regola, si suona solo per un pericolo immediato. Un corteo è soltanto un’attesa, e il rumore non lo fa passare prima."
22737:
  explanation: "Non sei obbligato ad aspettare: cambiando percorso non disturbi il corteo e non allunghi la coda."
22738:
  explanation: "Un vuoto tra due gruppi può sembrare la fine del corteo: se riparti, ti ritrovi in mezzo alle persone."
22739:
  explanation: "Dietro di te si sta formando una coda: arretrando rischi di urtare chi arriva e blocchi ancora di più la strada."
22740:
  explanation: "Per girarti occupi di traverso entrambe le corsie: con altri veicoli in arrivo, una breve attesa diventa un ingorgo."
22741:
  explanation: "Il clacson non serve a mettere fretta a un corteo, nemmeno se suoni piano. Aspetta che la strada si liberi."
  keyPhrase: "suonare discretamente"
22742:
  explanation: "Passare in mezzo a un corteo è vietato, anche con la massima prudenza. Fermati a destra e attendi."
  keyPhrase: "interrompendo il corteo"
22743:
  explanation: "Le luci di profondità sono gli abbaglianti: accecherebbero le persone del corteo e in città non si tengono accesi."
  keyPhrase: "luci di profondità"
22744:
  explanation: "La fretta non ti autorizza a suonare né a passare tra le persone. Aspetta oppure prendi una via laterale."
  keyPhrase: "passi rapidamente"
22745:
  explanation: "Un corteo non si attraversa neanche dove le persone sono poche o distanti: lascialo passare tutto."
  keyPhrase: "oltrepassandolo o interrompendolo"
22746:
  explanation: "Una retromarcia veloce mette in pericolo chi è dietro di te. Accosta a destra e aspetta la fine del corteo."
  keyPhrase: "retrocedere rapidamente"
22747:
  explanation: "Il motore può essersi spento, o può esserci un pedone che tu non vedi. Mettere fretta porta solo a manovre sbagliate."
22748:
  explanation: "Un clacson ne chiama altri: chi è in difficoltà si agita e impiega ancora più tempo a ripartire."
22749:
  explanation: "Un’auto guasta al semaforo blocca tutti: dare una mano a spostarla è senso civico e libera prima l’incrocio."
22750:
  explanation: "Il «segnalatore acustico» è il clacson. In città, di regola, è ammesso solo per un pericolo immediato: perdere qualche secondo di verde non lo è."
  keyPhrase: "è vietato"
22751:
  explanation: "Quel veicolo può ripartire mentre lo affianchi, oppure essere fermo per un pedone che tu non vedi."
22752:
  explanation: "In città il clacson è permesso solo per un pericolo immediato, non per far partire chi è davanti. Aspetta con calma."
  keyPhrase: "suonare insistentemente"
22753:
  explanation: "Suonare per avvisare chi è in coda crea solo rumore e nervosismo. Attendi che il veicolo davanti riparta."
  keyPhrase: "con il clacson"
22754:
  explanation: "Se scendi e lasci lì l’auto, blocchi ancora di più l’incrocio. Un ritardo al verde richiede pazienza, non un agente."
  keyPhrase: "scendere per cercare un agente"
22755:
  explanation: "Vicino a un incrocio l’inversione è vietata. Resta in fila finché puoi ripartire in sicurezza."
  keyPhrase: "invertendo il senso di marcia"
22756:
  explanation: "Se rispondi con gli abbaglianti accechi anche l’altro, e vi incrociate senza che nessuno dei due veda la strada."
22757:
  explanation: "Dopo aver fissato una luce forte, gli occhi impiegano secondi a riabituarsi al buio. Guarda il bordo destro, che ti fa da guida."
22758:
  explanation: "Controluce non distingui un pedone o un ostacolo davanti a te: meno vedi, meno strada devi percorrere."
22759:
  explanation: "I fari di fronte non ti aiutano a vedere: al contrario, fanno sparire nel buio ciò che è sul tuo lato."
22760:
  explanation: "Da abbagliato non distingui bene i bordi né i veicoli vicini: una sterzata può portarti fuori strada o contro qualcuno."
22761:
  explanation: "La posizione antiabbagliante dello specchietto ti protegge dai fari di chi ti segue. Con chi arriva di fronte devi spostare lo sguardo."
  keyPhrase: "retrovisore interno"
22762:
  explanation: "Se rispondi con gli abbaglianti, siete in due a non vedere. Tieni gli anabbaglianti e rallenta."
  keyPhrase: "a nostra volta"
22763:
  explanation: "Fermandoti di colpo rischi di essere tamponato. Rallenta poco a poco e fermati solo se è necessario."
  keyPhrase: "immediatamente"
22764:
  explanation: "Le trombe a due toni non sono ammesse su un normale veicolo, e suonare non ti fa vedere meglio. Rallenta e non fissare i fari."
  keyPhrase: "trombe bitonali"
22765:
  explanation: "Le mani restano sul volante. Per proteggere gli occhi guarda verso il bordo destro della strada."
  keyPhrase: "con le mani"
22766:
  explanation: "Non esiste un modo di guidare buono ovunque: ciò che è sicuro con un’auto su strada libera può non esserlo con un furgone nel traffico."
22767:
  explanation: "Le norme non descrivono ogni caso: anche una manovra permessa può essere rischiosa in quel momento."
22768:
  explanation: "Senso civico significa rispetto per gli altri. La strada è di tutti, e spesso è la pazienza a rimediare a un errore altrui."
22769:
  explanation: "Stare sotto il limite non basta: con pioggia, traffico o pedoni vicini può servire andare molto più piano."
  keyPhrase: "limitarsi"
22770:
  explanation: "La velocità deve cambiare con la situazione: curve, incroci e code ti chiedono di rallentare."
  keyPhrase: "sempre a velocità costante"
22771:
  explanation: "Dai la precedenza a chi ne ha diritto. Se ti fermi sempre, anche quando tocca a te, confondi gli altri e rallenti il traffico."
  keyPhrase: "a tutti i veicoli"
22772:
  explanation: "Il limite minimo è solo una regola fra tante. Devi rispettare anche le altre e guidare con prudenza."
  keyPhrase: "limitarsi"
22773:
  explanation: "Se tutti vanno alla stessa andatura, le distanze restano costanti. Chi è più lento o più veloce provoca frenate e cambi di corsia."
22774:
  explanation: "In fila le frenate sono improvvise e frequenti: proprio lì è più facile tamponare."
  keyPhrase: "sempre"
22775:
  explanation: "Chi hai davanti è bloccato dalla fila come te. Suonare crea solo nervosismo: il clacson serve ad avvisare di un pericolo."
22776:
  explanation: "Saltare da una corsia all’altra costringe gli altri a frenare. Nel traffico intenso resta nella tua fila."
  keyPhrase: "cambiare ripetutamente corsia"
22777:
  explanation: "Le corsie di autobus e taxi restano riservate anche quando sono vuote e tu sei in coda."
  keyPhrase: "occupare le corsie riservate"
22778:
  explanation: "Le quattro frecce avvisano di un pericolo, come una coda improvvisa. Non si tengono accese solo perché c’è molto traffico."
  keyPhrase: "lampeggio simultaneo"
22779:
  explanation: "Restando accostato non lasci a una moto lo spazio per infilarsi alla tua destra, e chi va diritto può passarti a sinistra."
22780:
  explanation: "Per girare devi rallentare: la freccia fa capire il motivo a chi ti segue e avvisa i pedoni che stanno per attraversare."
22781:
  explanation: "Se giri da una corsia destinata a chi va diritto, tagli la strada ai veicoli che hai accanto."
22782:
  explanation: "La curva è stretta e dietro l’angolo può esserci un pedone: entrando veloce ti allargheresti verso l’altro senso."
22783:
  explanation: "La freccia non dà la precedenza: mentre giri puoi incontrare ciclisti che vanno diritto e pedoni che attraversano."
22784:
  explanation: "Per girare a destra ti avvicini al bordo destro. Partendo da quello sinistro taglieresti la strada agli altri."
  keyPhrase: "margine sinistro"
22785:
  explanation: "La svolta a destra si prepara nella corsia di destra; quella di sinistra serve per sorpassare o girare a sinistra."
  keyPhrase: "corsia di sinistra"
22786:
  explanation: "Anche i pedoni della strada in cui entri possono avere il verde: mentre svolti devi lasciarli passare."
  keyPhrase: "senza mai"
22787:
  explanation: "La svolta a destra è stretta, lungo il bordo destro. Non arrivi fino alla colonnina in mezzo all’incrocio."
  keyPhrase: "girando attorno alla colonnina"
22788:
  explanation: "Verso il centro dell’incrocio va chi gira a sinistra. Per girare a destra resti accanto al bordo destro."
  keyPhrase: "centro dell'incrocio"
22789:
  explanation: "La corsia B è condivisa dai due sensi: chi ci resta senza motivo rischia uno scontro frontale con chi sorpassa dall’altra parte."
  keyPhrase: "solo per il sorpasso"
22790:
  explanation: "La corsia di sinistra è di chi arriva di fronte. La linea tratteggiata ti permette di usarla per poco, quando è libera."
22791:
  explanation: "Su queste strade si viaggia fino a 110 km/h: un veicolo parcheggiato sul bordo sarebbe un ostacolo difficile da evitare."
22792:
  explanation: "La carreggiata oltre lo spartitraffico è del senso opposto. Per sorpassare usi le corsie di sinistra della tua carreggiata."
  keyPhrase: "di sinistra per il sorpasso"
22793:
  explanation: "Qui c’è una sola corsia per senso. Per viaggiare in file affiancate ne servono almeno due nella stessa direzione."
  keyPhrase: "per file parallele"
22794:
  explanation: "Al sorpasso sono destinate le corsie di sinistra, mai intere carreggiate. Quelle centrali servono alla marcia normale."
  keyPhrase: "riservate al sorpasso"
22795:
  explanation: "Nella nuova corsia può esserci un veicolo lento o fermo: senza spazio dovresti frenare di colpo appena entrato."
22796:
  explanation: "Chi arriva alle tue spalle può essere molto più veloce di te: se gli entri davanti, non fa in tempo a frenare."
22797:
  explanation: "Se uscite insieme, l’altro ti chiude la strada proprio mentre acceleri. Chi è davanti e ha già segnalato va per primo."
22798:
  explanation: "Gli altri non possono indovinare le tue intenzioni: qualche secondo di preavviso permette loro di regolare velocità e distanza."
22799:
  explanation: "Chi è già in una corsia ha diritto di proseguire: sei tu che ti sposti, quindi tocca a te aspettare il momento giusto."
22800:
  explanation: "La freccia va messa a ogni cambio di corsia, anche se la strada sembra vuota: può esserci qualcuno che non hai visto."
  keyPhrase: "non deve azionare"
22801:
  explanation: "Il cambio di corsia si annuncia con la freccia. Il clacson non dice agli altri dove vuoi andare."
  keyPhrase: "avvisatore acustico"
22802:
  explanation: "La striscia continua vieta di passare nell’altra corsia. Devi controllare che sia tratteggiata."
  keyPhrase: "striscia continua"
22803:
  explanation: "Accanto alla linea di mezzo aspetti senza andare contromano, e chi prosegue diritto ha spazio per passarti a destra."
22804:
  explanation: "Le due auto girano prima del punto centrale: così i loro percorsi non si incrociano e possono svoltare insieme."
  keyPhrase: "area sinistra"
22805:
  explanation: "Il disco blu con tre frecce impone di girare in senso antiorario. L’auto H lo rispetta; l’auto S, che taglia prima del centro, sbaglia."
  keyPhrase: "segnale di rotatoria"
22806:
  explanation: "Svoltare non cambia la regola generale degli incroci. Mentre giri, anche chi arrivava di fronte viene a trovarsi alla tua destra."
22807:
  explanation: "Nel doppio senso sul bordo sinistro saresti contromano: avvicinati solo alla linea di mezzo. Vai tutto a sinistra nei sensi unici."
  keyPhrase: "margine sinistro"
22808:
  explanation: "Non devi battere gli altri sul tempo. Rallenta, dai le precedenze e gira quando la strada è libera."
  keyPhrase: "velocemente"
22809:
  explanation: "I veicoli in figura girano intorno al centro: si fa solo se lo impone un segnale. Di regola passi a sinistra del centro."
  keyPhrase: "sempre il lato destro"
22810:
  explanation: "Senza segnali la precedenza spetta a chi arriva da destra, anche quando tu giri a sinistra."
  keyPhrase: "arrivano da sinistra"
22811:
  explanation: "La svolta è sicura se metti la freccia, rallenti e dai le precedenze. Il clacson serve solo in caso di pericolo."
  keyPhrase: "suonare il clacson"
22812:
  explanation: "Tenendo la destra resti lontano da chi arriva di fronte e lasci spazio a chi deve sorpassare."
22813:
  explanation: "L’aiuola verde separa i due sensi di marcia: nella carreggiata di sinistra ti troveresti contromano."
22814:
  explanation: "La carreggiata di mezzo è a doppio senso, come mostra la doppia striscia. Le laterali sono a senso unico: quella di sinistra è del senso opposto."
  keyPhrase: "centrale"
22815:
  explanation: "Oltre la linea di mezzo viaggia il senso opposto: puoi andarci per superare, perché è tratteggiata, ma poi devi rientrare."
22816:
  explanation: "Le corsie di sinistra servono a sorpassare: chi le occupa senza motivo blocca i veicoli più veloci."
22817:
  explanation: "Quando semaforo o vigile danno il via libera, più file partono insieme: nello stesso tempo passano più veicoli e la coda si accorcia."
22818:
  explanation: "Con tre corsie e doppio senso, quella in mezzo serve solo a sorpassare. Per la marcia normale stai a destra."
  keyPhrase: "per la marcia normale"
22819:
  explanation: "Qui ogni senso ha una sola corsia di marcia, e quella centrale è per il sorpasso. Le file parallele ne richiedono almeno due per senso."
  keyPhrase: "per file parallele"
22820:
  explanation: "Per girare a sinistra ti porti verso la linea di mezzo, oppure sul bordo sinistro se la strada è a senso unico."
  keyPhrase: "margine destro"
22821:
  explanation: "Devi tenere la destra anche quando non c’è nessuno: un veicolo può comparire di fronte all’improvviso."
  keyPhrase: "al centro della carreggiata"
22822:
  explanation: "Su questa strada una seconda fila finirebbe contromano. Con una corsia per senso si procede uno dietro l’altro."
  keyPhrase: "per file parallele"
22823:
  explanation: "Le file parallele si formano nelle corsie aperte a tutti. Quelle dei mezzi pubblici ti sono vietate anche con molto traffico."
  keyPhrase: "utilizzando le corsie riservate"
22825:
  explanation: "Gli animali sono lenti e possono spaventarsi: stando sul bordo lasciano ai veicoli lo spazio per superarli a distanza."
22826:
  explanation: "Tra i due sensi c’è solo una linea dipinta: stringendo a destra aumenti lo spazio tra le fiancate."
22827:
  explanation: "Le due corsie sono una per senso: finché resti a sinistra sei sul percorso di chi arriva di fronte."
22828:
  explanation: "La cima del dosso nasconde chi arriva: se quel veicolo è troppo al centro, ti salva lo spazio che hai lasciato."
22829:
  explanation: "Una curva non è una svolta: anche nel senso unico continui a viaggiare sulla destra."
  keyPhrase: "margine sinistro"
22830:
  explanation: "Sul dosso resti nella corsia di destra anche se le carreggiate sono separate. A sinistra vai solo per sorpassare."
  keyPhrase: "margine sinistro"
22831:
  explanation: "Se la strada è libera resti nella corsia di destra, senza tagliare la curva. La striscia tratteggiata la superi per una manovra, come il sorpasso."
  keyPhrase: "oltrepassando la striscia discontinua"
22832:
  explanation: "Al bordo destro si accosta chi gira a destra. Chi va a sinistra si avvicina al centro della carreggiata, o al bordo sinistro nel senso unico."
  keyPhrase: "margine destro"
22833:
  explanation: "Il filobus segue la stessa regola degli altri veicoli: viaggia sulla parte destra della carreggiata."
  keyPhrase: "margine sinistro"
22834:
  explanation: "Anche se ha solo due ruote e occupa poco spazio, nel traffico il ciclomotore deve restare nella corsia di destra."
  keyPhrase: "corsia di sinistra"
22835:
  explanation: "Quando si formano file parallele, i ciclomotori usano soltanto la corsia di destra, vicino al bordo."
  keyPhrase: "corsia di sinistra"
22836:
  explanation: "La pista ciclabile è vietata a moto e ciclomotori a qualsiasi velocità, anche quando c’è coda."
  keyPhrase: "sulla pista ciclabile"
22837:
  explanation: "La corsia di emergenza serve per guasti, malori e soccorsi. Nemmeno le moto possono usarla per saltare la coda."
  keyPhrase: "corsie di emergenza"
22838:
  explanation: "La freccia non ti dà il diritto di entrare: se l’altro deve frenare o sterzare per te, gli hai tagliato la strada."
22839:
  explanation: "Un avviso dato mentre ti stai già spostando arriva tardi: agli altri serve circa un secondo solo per reagire."
22840:
  explanation: "Anche nella nuova corsia ti serve la distanza di sicurezza: se lì la fila rallenta, rischi di tamponare."
22841:
  explanation: "Solo la linea a tratti si può attraversare. Quella continua vieta lo spostamento anche se la corsia accanto è vuota."
22842:
  explanation: "Solo la freccia mostra da quale lato ti sposterai, anche a chi si trova dove i tuoi specchi non arrivano."
22843:
  explanation: "Un veicolo che sembra lontano può raggiungerti in pochi secondi, proprio mentre sei a metà dello spostamento."
22844:
  explanation: "Anche per svoltare in città devi stare dentro una sola corsia. A cavallo della striscia ne occupi due."
  keyPhrase: "a cavallo delle strisce"
22845:
  explanation: "La striscia tratteggiata ti permette di cambiare corsia, ma la freccia resta obbligatoria."
  keyPhrase: "facoltativo"
22846:
  explanation: "Anche verso destra servono specchietti e freccia: su quel lato può esserci una moto o una bici."
  keyPhrase: "non occorre"
22847:
  explanation: "Nell’ultimo tratto prima dell’incrocio le strisce diventano continue. Devi scegliere la corsia prima, dove sono tratteggiate."
  keyPhrase: "sempre"
22848:
  explanation: "Per sorpassare devi essere più veloce dell’altro veicolo, entro i limiti. Gli obblighi sono controllare la corsia e segnalare, non rallentare."
  keyPhrase: "ridurre la velocità"
22849:
  explanation: "Chi ti segue deve sapere che rallenterai e da che parte andrai, altrimenti può tamponarti o iniziare un sorpasso."
22850:
  explanation: "Guarda il punto al centro dell’incrocio: ogni auto gira prima di raggiungerlo. In questo modo due veicoli opposti svoltano senza tagliarsi la strada."
  keyPhrase: "alla nostra destra"
22851:
  explanation: "Nel senso unico nessuno arriva di fronte: puoi portarti tutto a sinistra e lasciare libero il resto della carreggiata."
  keyPhrase: "senso unico"
22852:
  explanation: "L’inversione è lenta, e intanto possono arrivare altri veicoli: anche loro devono capire che cosa stai facendo."
22853:
  explanation: "L’auto è nella corsia centrale, tra strisce continue: può solo andare diritto. Per girare a destra doveva scegliere la corsia di destra."
  keyPhrase: "svoltare a destra"
22854:
  explanation: "Intorno al centro giri solo se un segnale lo impone, come nelle rotatorie. Di regola svolti prima, lasciandolo alla tua destra."
  keyPhrase: "girare intorno al centro"
22855:
  explanation: "Per cambiare direzione è obbligatoria la freccia. Il clacson si usa soltanto per evitare un incidente."
  keyPhrase: "segnalazioni acustiche"
22856:
  explanation: "La corsia centrale è per chi prosegue diritto. Per girare a sinistra devi metterti in quella più a sinistra del tuo senso."
  keyPhrase: "corsia centrale"
22857:
  explanation: "Se tagli la curva finisci nella corsia di chi sta arrivando all’incrocio, e rischi uno scontro frontale."
22858:
  explanation: "I percorsi delle due auto non si toccano, perché entrambe girano prima del punto centrale. Passandogli intorno si incrocerebbero due volte."
  keyPhrase: "alla nostra destra"
22859:
  explanation: "Le corsie dividono i veicoli secondo la destinazione: girando da quella sbagliata attraverseresti il percorso di chi va diritto."
22860:
  explanation: "Ti avvicini alla linea di mezzo senza superarla: dall’altra parte saresti contromano."
  keyPhrase: "a sinistra della linea continua"
22861:
  explanation: "Dal bordo destro taglieresti la strada a chi ti segue. Prima di girare a sinistra avvicinati alla linea di mezzo."
  keyPhrase: "margine destro"
22862:
  explanation: "Ti fermi solo se devi lasciar passare qualcuno. Se la strada è libera completi la svolta senza arrestarti."
  keyPhrase: "è necessario arrestarsi"
22863:
  explanation: "Anche se nessuno arriva di fronte, qualcuno dietro di te potrebbe volerti superare a sinistra: la freccia lo avvisa in tempo."
22864:
  explanation: "Di regola resti nella tua fila, ma la svolta è un’eccezione: per girare devi raggiungere la corsia esterna di quel lato."
  keyPhrase: "per effettuare manovre di svolta"
22865:
  explanation: "Gli ordini di un agente prevalgono sulle regole generali: può far usare tutte le corsie per smaltire il traffico."
22866:
  explanation: "Il verde dura poco: con due file affiancate passano più veicoli e la coda resta più corta."
22867:
  explanation: "Di solito devi stare nella corsia più libera a destra. Con molto traffico, però, una fila sola raddoppierebbe la coda, mentre la corsia accanto resterebbe vuota."
22868:
  explanation: "L’agente fa il lavoro di un semaforo: ferma e fa partire i veicoli a gruppi, che possono quindi occupare tutte le corsie del loro senso."
22869:
  explanation: "Qui le tre corsie vanno nella stessa direzione: nessuno arriva di fronte, quindi con molto traffico si possono occupare tutte."
  keyPhrase: "senso unico"
22870:
  explanation: "Anche con le file parallele, per girare a sinistra devi prima raggiungere la corsia più a sinistra."
  keyPhrase: "una corsia qualsiasi"
22871:
  explanation: "Avvicinarsi a un incrocio permette le file parallele solo se c’è un semaforo o un agente che regola il traffico."
  keyPhrase: "non regolato"
22872:
  explanation: "Le due corsie in figura sono una per ogni senso: nella tua direzione c’è posto per una sola fila."
  keyPhrase: "doppio senso di marcia"
22873:
  explanation: "Due corsie per senso non bastano. Serve anche il traffico intenso, il permesso di un agente o un incrocio regolato da semaforo o vigile."
  keyPhrase: "sempre"
22874:
  explanation: "Essere in città non basta: servono almeno due corsie per senso e un motivo, come il traffico intenso o un semaforo vicino."
  keyPhrase: "in qualunque condizione di traffico"
22875:
  explanation: "Le file parallele sono permesse in certi casi, non imposte dal numero di corsie. Di regola usi la corsia libera più a destra."
  keyPhrase: "obbligatorio"
22876:
  explanation: "La freccia annuncia uno spostamento. Finché rimani nella tua corsia va tenuta spenta."
  keyPhrase: "mantenere in funzione"
22877:
  explanation: "Per le file parallele basta una sola carreggiata, purché abbia almeno due corsie nella stessa direzione."
  keyPhrase: "non è ammessa"
22878:
  explanation: "Anche le moto devono stare nella propria fila. Infilarsi tra due colonne di veicoli è vietato e pericoloso."
  keyPhrase: "passando tra i veicoli affiancati"
22879:
  explanation: "Tram e treni non possono sterzare e frenano in spazi molto lunghi: per questo passano per primi, anche se arrivano da sinistra."
22880:
  explanation: "Chi parte è lento e compare all’improvviso davanti a veicoli già in marcia: tocca a lui aspettare che la strada sia libera."
  keyPhrase: "a destra e a sinistra"
22881:
  explanation: "Per tornare indietro ti metti di traverso e tagli entrambi i sensi di marcia: puoi farlo solo quando non ostacoli nessuno."
22882:
  explanation: "All’indietro vedi poco e ti muovi contro il flusso normale, in un modo che gli altri non si aspettano."
22883:
  explanation: "L’uscita di un garage o di un cortile non è un incrocio: non vale la precedenza a destra, e passa prima chi è sulla strada."
22884:
  explanation: "L’ottagono rosso è lo STOP: la strada che incroci è favorita in entrambi i sensi, e tu devi anche fermarti."
22885:
  explanation: "La croce nera annuncia un incrocio dove dai la precedenza solo a chi arriva da destra."
  keyPhrase: "e a sinistra"
22886:
  explanation: "Il segnale di rotatoria indica solo il verso in cui girare. Senza altri segnali vale la normale precedenza a destra."
  keyPhrase: "ROTATORIA"
22887:
  explanation: "Con il giallo lampeggiante rallenti e segui i cartelli. Se non ce ne sono, lasci passare chi viene da destra, non tutti."
  keyPhrase: "a tutti i veicoli"
22888:
  explanation: "Girando a sinistra lasci passare chi viene da destra e chi, arrivando di fronte, incrocia il tuo percorso. Senza segnali, di regola chi arriva da sinistra aspetta te."
  keyPhrase: "a tutti i veicoli"
22889:
  explanation: "Questo segnale annuncia un incrocio dove la precedenza è tua: sono i veicoli delle strade laterali a dover aspettare."
  keyPhrase: "dare la precedenza"
22890:
  explanation: "Segnali e veicoli vanno osservati prima di arrivare: una volta dentro l’incrocio è tardi per capire a chi tocca."
22891:
  explanation: "Negli ultimi metri le strisce di solito diventano continue e le file sono già formate: non potresti più spostarti."
22892:
  explanation: "L’ordine di passaggio dipende anche da dove va ciascuno: gli altri lo capiscono solo dalla tua freccia."
22893:
  explanation: "Le due ruote non danno il diritto di saltare la fila: chi si infila tra le auto rischia di non essere visto quando ripartono."
  keyPhrase: "incolonnarsi"
22894:
  explanation: "«Impegnare» significa entrare. Se resti fermo in mezzo blocchi la strada trasversale: perciò aspetti fuori, anche con il verde."
  keyPhrase: "solo se"
22895:
  explanation: "All’incrocio i percorsi di veicoli e pedoni si tagliano: basta l’errore di uno solo per provocare un urto."
22896:
  explanation: "Di regola è il contrario: chi arriva dalla tua destra passa prima di te."
  keyPhrase: "sempre prima"
22897:
  explanation: "Se sorpassi e subito giri a destra, tagli la strada all’altro veicolo. Resta dietro, rallenta e tieni la destra."
  keyPhrase: "sorpassare velocemente"
22898:
  explanation: "Prima di un incrocio in città rallenti e guardi bene. Puoi suonare soltanto se c’è un pericolo immediato."
  keyPhrase: "suonare il clacson"
22899:
  explanation: "La linea tratteggiata serve a raggiungere la corsia giusta, non a guadagnare posti: chi cambia fila di continuo è imprevedibile."
  keyPhrase: "sono segnate da strisce discontinue"
22900:
  explanation: "Gli altri decidono se passare guardando la tua corsia e la tua freccia: se cambi idea di colpo, non possono evitarti."
22901:
  explanation: "Resteresti di traverso proprio dove arrivano veicoli da più lati, e la tua freccia farebbe pensare a una semplice svolta."
22902:
  explanation: "Un veicolo parcheggiato nell’incrocio toglie spazio a chi svolta e nasconde chi arriva, su strade dove si va veloci."
22903:
  explanation: "Fuori città i veicoli arrivano veloci: bastano pochi secondi perché un’auto ferma nell’incrocio copra la visuale o venga urtata."
  keyPhrase: "la fermata"
22904:
  explanation: "Chi sbuca dalla strada laterale non si aspetta un veicolo contromano. All’incrocio superi una bici solo restando nella tua metà."
  keyPhrase: "occupare la corsia opposta"
22905:
  explanation: "Agli incroci gli anabbaglianti si usano come sul resto della strada: ti aiutano a vedere e a farti vedere."
  keyPhrase: "fari anabbaglianti"
22906:
  explanation: "Agli incroci fuori città non esiste un limite fisso di 60 km/h. Devi moderare la velocità secondo la situazione e i cartelli."
  keyPhrase: "60 km/h"
22907:
  explanation: "La freccia avvisa chi ti segue che rallenterai, e avvisa pedoni e ciclisti che passerai davanti a loro: è obbligatoria in ogni svolta."
  keyPhrase: "non azionare"
22908:
  explanation: "L’incrocio con semaforo è proprio uno dei casi in cui il sorpasso è permesso, se puoi farlo in sicurezza."
  keyPhrase: "regolati da semaforo"
22909:
  explanation: "Il giallo lampeggiante chiede particolare prudenza: devi rallentare e controllare chi ha la precedenza."
  keyPhrase: "non si deve rallentare"
22910:
  explanation: "Fuori città puoi suonare brevemente quando serve a evitare un incidente, anche vicino a un incrocio."
  keyPhrase: "non è consentito"
22911:
  explanation: "Chi arriva da sinistra ha l’altro veicolo alla propria destra, quindi deve aspettare. Attento: qui «spetta» l’obbligo, non il diritto di passare."
  keyPhrase: "arriva da sinistra"
22912:
  explanation: "Anche chi ha la precedenza non può essere certo che l’altro lo abbia visto: deve potersi fermare."
  keyPhrase: "entrambi"
22913:
  explanation: "Insistere per far valere il tuo diritto porta allo scontro. Lasciar passare chi sbaglia ti costa solo pochi secondi."
22914:
  explanation: "Muri, siepi e cancelli ti nascondono la strada, e chi passa non si aspetta di vederti uscire."
22915:
  explanation: "Per raggiungere la strada attraversi il marciapiede, che è lo spazio di chi cammina."
22916:
  explanation: "Il veicolo sporge sul marciapiede prima che tu possa guardare ai lati, e all’indietro la parte che sporge è più lunga."
22917:
  explanation: "La larghezza della strada non conta. Senza segnali, chi ha l’altro veicolo alla propria destra deve lasciarlo passare."
  keyPhrase: "la strada più stretta"
22918:
  explanation: "Uscendo da un’area privata devi fermarti, guardare e dare la precedenza. Suonare non è un obbligo."
  keyPhrase: "suonare il clacson"
22919:
  explanation: "I pedoni che camminano davanti al cancello o al garage passano per primi: sei tu a doverti fermare."
  keyPhrase: "si ha la precedenza"
22920:
  explanation: "Un camion con rimorchio entra in una via stretta solo a passo d’uomo: chi lo segue senza aspettarselo rischia di tamponarlo."
22921:
  explanation: "Le ruote del rimorchio fanno una curva più stretta di quelle davanti: per non salire sul marciapiede, l’autotreno deve partire largo."
  keyPhrase: "si sposti a sinistra"
22922:
  explanation: "La svolta può non riuscire al primo tentativo, e l’autista non vede chi è subito dietro il rimorchio."
22923:
  explanation: "Di fianco a un mezzo così lungo e alto non vedi chi sbuca dall’incrocio, e nemmeno quel conducente vede te."
22924:
  explanation: "Per girare a destra l’autotreno può allargarsi proprio a sinistra, dove passeresti tu. Aspetta dietro."
  keyPhrase: "sorpassarlo subito"
22925:
  explanation: "La freccia dell’autotreno ti avvisa di rallentare: per girare può allargarsi a sinistra. Resta dietro finché ha finito la svolta."
  keyPhrase: "devono sorpassarlo"
22926:
  explanation: "La svolta di un autotreno è una manovra normale e non richiede le quattro frecce. Basta rallentare e tenere la distanza."
  keyPhrase: "segnalazione luminosa di pericolo"
22927:
  explanation: "La manovra taglia la strada sia a chi ti segue sia a chi arriva di fronte: nessuno deve essere costretto a frenare per te."
22928:
  explanation: "Per girarti servono diversi secondi di strada libera nei due sensi. Senza una pausa nel traffico resteresti bloccato di traverso."
22929:
  explanation: "Se si vede poco, tu non sai chi sta arrivando e gli altri scoprono troppo tardi la tua auto di traverso."
22930:
  explanation: "Chi ti segue, vedendoti rallentare, potrebbe superarti proprio mentre giri: la freccia lo avvisa."
22931:
  explanation: "Tornare indietro è una tua esigenza e gli altri non se lo aspettano: tocca a te scegliere un punto e un momento sicuri."
22932:
  explanation: "L’inversione si segnala con la freccia del lato verso cui giri. Le quattro frecce non fanno capire dove vai."
  keyPhrase: "segnalazione luminosa di pericolo"
22933:
  explanation: "In curva l’inversione è sempre vietata: non puoi dare la precedenza a veicoli che non vedi arrivare."
  keyPhrase: "anche in curva"
22934:
  explanation: "Per fare inversione la linea di mezzo deve essere tratteggiata. Quella continua non si può attraversare."
  keyPhrase: "è continua"
22935:
  explanation: "La linea tratteggiata non basta: se la visibilità è scarsa devi rinunciare all’inversione."
  keyPhrase: "anche con scarsa visibilità"
22936:
  explanation: "Puoi invertire la marcia anche in più tempi, con una breve retromarcia, se non crei pericolo né intralcio."
  keyPhrase: "solo sulle strade larghe"
22937:
  explanation: "Chi esce dalla curva si troverebbe davanti la tua auto di traverso, senza lo spazio per frenare."
22938:
  explanation: "A un incrocio arrivano veicoli da più direzioni: non puoi controllarli tutti mentre giri, e loro si aspettano una normale svolta."
22939:
  explanation: "Per alcuni secondi occupi tutta la strada: gli altri devono vederti da lontano, e con nebbia o pioggia fitta non possono."
  keyPhrase: "in tutti i casi"
22940:
  explanation: "La cima del dosso ti nasconde a chi sale dall’altra parte: ti vedrebbe di traverso solo all’ultimo momento."
22941:
  explanation: "Anche su una strada senza strisce puoi fare inversione, se è a doppio senso, vedi bene e sei lontano da curve, dossi e incroci."
  keyPhrase: "manca la segnaletica orizzontale"
22942:
  explanation: "La linea di margine segna solo il bordo della carreggiata. A impedire l’inversione è la linea continua di mezzo."
  keyPhrase: "linea di margine"
22943:
  explanation: "Sulle normali strade fuori città l’inversione è permessa dove è sicura. Il divieto totale vale su autostrade ed extraurbane principali."
  keyPhrase: "Fuori dai centri abitati"
22944:
  explanation: "In autostrada l’inversione è sempre vietata, con qualsiasi numero di corsie. Per tornare indietro devi prendere un’uscita."
  keyPhrase: "è consentito"
22945:
  explanation: "Chi è nell’anello ti arriva da sinistra. Il disco blu della rotatoria indica solo il verso: per farti aspettare serve un segnale di precedenza."
  keyPhrase: "solo se"
22946:
  explanation: "Per il Codice la rotatoria è un incrocio come gli altri. Chi è nell’anello passa per primo solo grazie ai segnali agli ingressi."
  keyPhrase: "in assenza di specifico segnale"
22947:
  explanation: "Basta un segnale di precedenza a ogni ingresso. È la soluzione più comune, perché l’anello si svuota e non si blocca."
  keyPhrase: "può essere disciplinata"
22948:
  explanation: "I segnali prevalgono sulla regola della destra: se all’ingresso c’è il triangolo capovolto, chi entra deve aspettare."
22949:
  explanation: "Nell’anello i veicoli entrano, cambiano corsia ed escono in pochi metri: ti serve tempo per capire dove vanno."
22950:
  explanation: "Ripartire su una salita ripida è difficile e l’auto può scivolare indietro: per questo si lascia proseguire chi sale."
  keyPhrase: "in discesa"
22951:
  explanation: "La fila di triangoli ripete sull’asfalto la forma del cartello e segna l’inizio dell’incrocio: oltre, ostacoleresti chi ha la precedenza."
22952:
  explanation: "Chi viene da sinistra passa prima solo se all’ingresso c’è un segnale che lo impone. Altrimenti vale la precedenza a destra."
  keyPhrase: "è obbligatorio"
22953:
  explanation: "Succede spesso, ma non sempre: chi è nell’anello passa per primo solo dove un segnale obbliga chi entra ad aspettare."
  keyPhrase: "sempre"
22954:
  explanation: "Nell’anello si va solo avanti. Se perdi l’uscita, fai un altro giro."
  keyPhrase: "retromarcia"
22956:
  explanation: "La rotatoria non ti autorizza a sorpassare dal lato che preferisci: di regola il sorpasso si fa a sinistra."
  keyPhrase: "sia a destra"
22957:
  explanation: "Chi scende riparte senza sforzo, mentre chi si ferma in salita fatica a rimettersi in moto: perciò è favorito chi sale."
  keyPhrase: "in discesa"
22958:
  explanation: "Entrare nello slargo vicino evita all’altro una retromarcia rischiosa: per questo lo fa anche chi sta salendo."
  keyPhrase: "piazzola di scambio"
22959:
  explanation: "Il triangolo capovolto chiede solo di non ostacolare gli altri: se non arriva nessuno, prosegui. È lo STOP che obbliga a fermarsi sempre."
  keyPhrase: "solo in caso di necessità"
22960:
  explanation: "Allo STOP ti fermi sempre, anche se la striscia manca e la strada sembra vuota."
  keyPhrase: "non occorre arrestarsi"
22961:
  explanation: "Di solito si ferma chi scende, perché ripartire in salita è più difficile."
  keyPhrase: "in salita"
22962:
  explanation: "Le strisce pedonali devono restare libere anche quando i pedoni hanno il rosso. Fermati prima, alla linea di arresto."
  keyPhrase: "sulle strisce pedonali"
22963:
  explanation: "Il display è un modo con cui gli agenti comunicano in marcia: vale come un ordine dato con la paletta."
22964:
  explanation: "«Accostare» significa portarsi sul bordo e fermarsi. La pattuglia ti si mette davanti per farti capire che l’ordine è rivolto a te."
22965:
  explanation: "Mettendosi proprio davanti a te, la pattuglia indica quale veicolo vuole controllare. Gli altri possono proseguire."
  keyPhrase: "solo voi"
22966:
  explanation: "La scritta avvisa che poco più avanti puoi trovare veicoli fermi, rottami e soccorritori sulla strada."
22967:
  explanation: "La scritta avvisa di un incidente già avvenuto poco più avanti, non di una zona a rischio. Devi rallentare."
  keyPhrase: "alto rischio di incidenti"
22968:
  explanation: "«ACCOSTARE» ti ordina di portarti sul bordo della strada e fermarti, non di girare in un’altra via."
  keyPhrase: "svoltare"
22969:
  explanation: "La scritta avvisa di un pericolo che riguarda chiunque stia passando: devono rallentare tutti, comprese auto e moto."
  keyPhrase: "ai soli veicoli pesanti"
22970:
  explanation: "Parti da fermo, mentre gli altri sono già veloci: se esci nel momento sbagliato li costringi a frenare o a scansarti."
22971:
  explanation: "Solo sapendo dove sono gli altri e dove vanno capisci se hai il tempo di prendere velocità prima che ti raggiungano."
22972:
  explanation: "Senza freccia la tua auto sembra parcheggiata, e chi arriva non ha motivo di rallentare o di allargarsi."
22973:
  explanation: "Per te, che sei fermo, aspettare non comporta rischi. Chi è già in marcia, invece, dovrebbe frenare all’improvviso."
22974:
  explanation: "Quando parti la freccia è sempre obbligatoria: avvisa anche i pedoni e chi non hai visto arrivare."
  keyPhrase: "può evitare"
22975:
  explanation: "Chi entra nel traffico lascia sempre passare i veicoli già in marcia. Non serve un cartello che lo dica."
  keyPhrase: "solo in presenza"
22976:
  explanation: "Anche le biciclette sono veicoli: prima di entrare nel traffico devi lasciarle passare."
  keyPhrase: "ad eccezione delle biciclette"
22977:
  explanation: "Si può cadere già nei primi metri, e un casco slacciato vola via al primo urto."
22978:
  explanation: "Un urto può capitare proprio mentre entri nel traffico. Fanno eccezione solo i casi previsti dalla legge, come certi motivi di salute."
22979:
  explanation: "Una moto è stretta e si nota poco: per questo viaggia con il faro acceso anche di giorno e in città."
  keyPhrase: "proiettore anabbagliante"
22980:
  explanation: "Quando sei accostato, i veicoli della tua corsia ti arrivano alle spalle: guardando solo avanti non li vedi."
22981:
  explanation: "La cintura si allaccia prima di muoversi: un urto può capitare proprio mentre entri nel traffico."
  keyPhrase: "dopo avere concluso"
22982:
  explanation: "Il casco serve dal primo metro. Va indossato e allacciato quando la moto è ancora ferma."
  keyPhrase: "dopo avere concluso"
22983:
  explanation: "Il muso è verso il marciapiede, quindi il traffico è alle spalle del conducente e in parte coperto dall’auto accanto."
22984:
  explanation: "Uscire da un parcheggio è una manovra come una svolta: le sole luci bianche della retromarcia non bastano ad annunciarla."
22985:
  explanation: "Arretrando, l’auto può occupare entrambe le corsie. Chi entra nel traffico non ha la precedenza da nessun lato."
  keyPhrase: "a tutti i veicoli"
22986:
  explanation: "Tra le auto parcheggiate passano spesso persone a piedi, e un bambino può restare nascosto sotto il vetro posteriore."
22987:
  explanation: "Lasciare un parcheggio non è un’emergenza: il veicolo S accende la freccia di un solo lato."
  keyPhrase: "segnalazione luminosa di pericolo"
22988:
  explanation: "Il clacson si usa brevemente e solo per un pericolo. Durante la manovra il conducente tiene accesa la freccia e guarda dietro."
  keyPhrase: "suonare il clacson"
22989:
  explanation: "Chi esce in retromarcia lascia passare tutti i veicoli, in entrambi i sensi di marcia. Anche le biciclette sono veicoli."
  keyPhrase: "ad eccezione delle biciclette"
22990:
  explanation: "Per accostare rallenti e ti sposti dove gli altri si aspettano che tu prosegua: è una manovra vera, come una svolta."
22991:
  explanation: "Se qualcuno ti segue da vicino o ti sta affiancando, rallentare e spostarti in quel momento può causare un urto."
22992:
  explanation: "Bici e scooter viaggiano proprio lungo il bordo destro, spesso fuori dalla vista degli specchi: accostando puoi chiuderli contro il marciapiede."
22993:
  explanation: "Chi ti segue non vede alcun motivo per cui dovresti rallentare: la freccia destra gli dà il tempo di prepararsi."
22994:
  explanation: "Chi è dietro impiega circa un secondo a reagire: se freni di colpo su strada libera, rischia di tamponarti."
22995:
  explanation: "Lampeggiare con i fari non avvisa chi ti segue. Per accostare usa la freccia destra."
  keyPhrase: "lampeggiando ripetutamente"
22996:
  explanation: "Per una normale fermata basta la freccia destra. Le quattro frecce sono per le situazioni di pericolo."
  keyPhrase: "segnalazione luminosa di pericolo"
22997:
  explanation: "Devi segnalare che accosti anche con poco traffico: basta un solo veicolo dietro di te per un tamponamento."
  keyPhrase: "può evitare di segnalare"
22998:
  explanation: "Partire senza freccia o senza dare la precedenza può causare un incidente: per questo la legge non si limita alla multa."
22999:
  explanation: "Se entri nel traffico in modo scorretto le conseguenze sono due: la multa e la perdita di punti."
  keyPhrase: "non comporta"
23000:
  explanation: "Se accosti senza segnalarlo per tempo perdi 2 punti, non 4."
  keyPhrase: "4 punti"
23001:
  explanation: "Gli occhi coprono solo ciò che hai davanti. Gli specchi aggiungono i lati e il retro senza che tu debba voltarti."
23002:
  explanation: "Lo specchio interno serve a controllare chi ti segue: se è storto, freni o ti sposti senza sapere chi hai dietro."
23003:
  explanation: "Spostando il sedile cambia la posizione dei tuoi occhi: gli specchi sistemati prima non inquadrerebbero più la strada."
  keyPhrase: "dopo"
23004:
  explanation: "Il lunotto è il vetro dietro: se ne inquadri solo una parte, un veicolo che ti segue può restare nascosto."
23005:
  explanation: "Lo specchio va controllato con una rapida occhiata: se devi spostare testa e busto, perdi di vista la strada davanti."
23006:
  explanation: "Lo specchio interno di solito è piano. Sono quelli esterni, curvi, a far sembrare i veicoli più piccoli e lontani."
23007:
  explanation: "Una moto o una bici può affiancarti proprio dal lato in cui giri: senza guardare le taglieresti la strada."
23008:
  explanation: "Di notte i fari di chi segue ti rimbalzano negli occhi. Una levetta inclina lo specchio e ne attenua la luce."
23009:
  explanation: "Inclinato, lo specchio riflette solo una parte della luce: vedi ancora i fari dietro di te, ma non ne resti abbagliato."
23010:
  explanation: "Mentre arretri ti muovi verso chi sta arrivando: devi sapere se ci sono veicoli, pedoni od ostacoli."
23011:
  explanation: "Qualcuno più veloce può aver già cominciato a superarti: uscendo senza guardare gli finiresti davanti."
23012:
  explanation: "Gli specchi servono anche per rientrare: ti mostrano quando il veicolo superato è abbastanza lontano da non tagliargli la strada."
23013:
  explanation: "La posizione antiriflesso è fatta proprio per la notte: attenua i fari dei veicoli dietro di te."
  keyPhrase: "non deve essere utilizzata"
23014:
  explanation: "Puoi usare l’antiriflesso su qualsiasi strada, autostrada compresa, quando i fari di chi ti segue danno fastidio."
  keyPhrase: "non può essere utilizzata"
23015:
  explanation: "Il controllo dietro è necessario quando svolti o cambi corsia. Se all’incrocio vai diritto, guardi soprattutto davanti e ai lati."
  keyPhrase: "proseguire diritto"
23016:
  explanation: "Lo specchio retrovisore non ha una luce interna collegata ai fari: riflette soltanto ciò che c’è dietro."
  keyPhrase: "illuminazione interna"
23017:
  explanation: "La grandezza degli specchi dipende da quanta strada devono mostrare, non dalla cilindrata del motore."
  keyPhrase: "proporzionali alla cilindrata"
23018:
  explanation: "Lo specchio sinistro mostra il fianco, quello centrale la strada dietro. Uno non sostituisce l’altro e non puoi toglierlo."
  keyPhrase: "può essere rimosso"
23019:
  explanation: "I sensori aiutano, ma non rilevano ogni ostacolo. In retromarcia devi guardare comunque gli specchi."
  keyPhrase: "non è necessario"
23020:
  explanation: "Anche con tutti gli specchi ben regolati restano zone nascoste, gli angoli ciechi. Per vederle devi girare la testa."
  keyPhrase: "intera area"
23021:
  explanation: "Gli specchi sono obbligatori anche sui camper. Più il veicolo è largo, più servono."
  keyPhrase: "possono non essere dotati"
23022:
  explanation: "Gli specchi si regolano da fermo, prima di partire. Farlo in marcia ti distrae dalla strada."
  keyPhrase: "in marcia"
23023:
  explanation: "Non basta che il nuovo specchio sia più grande: deve essere di un tipo omologato per il tuo veicolo."
  keyPhrase: "di tipo differente"
23024:
  explanation: "Senza gli specchi obbligatori non puoi circolare, neanche andando piano con le quattro frecce accese."
  keyPhrase: "Si può circolare"
23025:
  explanation: "Un pezzetto della tua auto ti fa da riferimento per capire dove sono gli altri. Gli altri due terzi restano per la strada."
  keyPhrase: "terzo di destra"
23026:
  explanation: "Ciò che hai alle spalle lo mostra già lo specchio centrale. Quello sinistro serve a vedere chi ti sta affiancando."
23027:
  explanation: "Per mostrare più strada lo specchio è curvo: rimpicciolisce i veicoli, che sembrano più lontani di quanto sono."
  keyPhrase: "falsa la percezione"
23028:
  explanation: "Nella corsia di sinistra viaggiano i veicoli più veloci, e ti arrivano alle spalle: guardando avanti non li vedi."
23029:
  explanation: "Se un altro ti sta già superando, si trova proprio nello spazio in cui vuoi uscire."
23030:
  explanation: "Mentre rallenti per girare, una moto può tentare di superarti a sinistra: svoltando la urteresti."
23031:
  explanation: "Lo specchio inquadra solo una fascia di strada: accanto alla parte posteriore dell’auto può restare nascosto un intero veicolo."
  keyPhrase: "angolo cieco molto ampio"
23032:
  explanation: "Chi ti ha quasi affiancato è nell’angolo cieco e non compare più nello specchio: lo vedi solo girando un attimo la testa."
23033:
  explanation: "Lo specchio mostra chi arriva da lontano, ma non una bici già accanto a te: servono tutti e due i controlli."
23034:
  explanation: "Lo specchio sinistro è fuori dall’auto e serve a vedere la strada di fianco e dietro, non i bambini sui sedili."
  keyPhrase: "eventuali bambini"
23035:
  explanation: "Mentre guidi lo specchio resta aperto, anche sulle strade strette di montagna: chiuso non ti mostra chi arriva."
  keyPhrase: "deve essere chiuso"
23036:
  explanation: "In città gli specchi servono di continuo, perché bici e scooter possono affiancarti da entrambi i lati."
  keyPhrase: "non è necessario"
23037:
  explanation: "Lo specchio non mostra l’angolo cieco. Prima di entrare nel traffico serve anche uno sguardo diretto."
  keyPhrase: "è bene non controllare"
23038:
  explanation: "Anche gli specchi di moto e ciclomotori si possono regolare, e vanno adattati a chi guida."
  keyPhrase: "sono fissi"
23039:
  explanation: "I chilometri non contano: regoli gli specchi ogni volta che serve, per esempio se ha guidato un’altra persona."
  keyPhrase: "ogni mille chilometri"
23040:
  explanation: "I poggiatesta posteriori coprono solo una parte della visuale: lo specchio centrale c’è e si usa anche in queste auto."
  keyPhrase: "non sono muniti"
23041:
  explanation: "Lo specchio centrale deve mostrarti sempre la strada dietro. Il navigatore va messo altrove, dove non copre la visuale."
  keyPhrase: "schermo per il navigatore"
