23614:
  explanation: "Il tagliando prova che hai pagato e fino a che ora: chi controlla deve poterlo leggere da fuori, mentre tu non ci sei."
23615:
  explanation: "La durata massima è già scritta sul cartello: per sapere se l’hai superata, chi controlla deve conoscere l’ora di inizio."
  keyPhrase: "orario di arrivo"
23616:
  explanation: "Il parchimetro fa pagare la sosta. Accostare un attimo per un passeggero, restando pronto a ripartire, è solo una fermata."
  keyPhrase: "non occorre utilizzarlo"
23617:
  explanation: "Chi ha difficoltà a muoversi impiega più tempo negli spostamenti: per questo la legge esenta i veicoli con l’apposito contrassegno."
  keyPhrase: "non sono obbligati"
23618:
  explanation: "Sul disco si indica l’ora di arrivo, non quella in cui pensi di ripartire."
  keyPhrase: "orario di fine"
23619:
  explanation: "Non puoi girare il disco per guadagnare tempo. Entro la scadenza devi portare via il veicolo."
  keyPhrase: "aggiornare l'orario"
23620:
  explanation: "Anche una sosta breve si paga. Puoi fare a meno del parchimetro soltanto in una fermata, per esempio per far scendere un passeggero."
  keyPhrase: "breve sosta"
23621:
  explanation: "L’arrivo si indica con il disco orario. Se lo scrivi su un foglio, l’orario deve essere completo, con i minuti."
  keyPhrase: "senza indicare i minuti"
23622:
  explanation: "Parcheggiando a destra, la portiera di chi guida si apre verso il traffico: un ciclista che passa non può evitarla."
23623:
  explanation: "In una strada stretta i veicoli dei due sensi ti passano accanto e non hanno spazio per scansare te o la portiera."
23624:
  explanation: "Con l’auto parcheggiata a sinistra è il passeggero a scendere dal lato del traffico, mentre è abituato a trovare il marciapiede."
  keyPhrase: "lato sinistro"
23625:
  explanation: "La portiera si apre sul marciapiede e può colpire chi cammina, soprattutto se arriva da dietro."
23626:
  explanation: "Un motore acceso da fermo inquina e permette a chiunque di partire. In sosta va spento, anche se resti solo pochi minuti."
  keyPhrase: "motore acceso"
23627:
  explanation: "In una strada stretta ti passa vicino anche chi arriva di fronte. Guarda sia avanti sia indietro."
  keyPhrase: "non di quelli di fronte"
23628:
  explanation: "Dal sedile devi arrivare bene a pedali e volante, e il poggiatesta protegge il collo solo se è all’altezza della testa."
23629:
  explanation: "Specchi sistemati per un’altra persona ti nascondono chi arriva, e correggerli in marcia ti distrae dalla strada."
23630:
  explanation: "Ciò che vedi nello specchio dipende dall’altezza dei tuoi occhi, e in marcia le mani devono restare sul manubrio."
23631:
  explanation: "A un controllo devi poter dimostrare subito che sei abilitato alla guida e che il veicolo è in regola e assicurato."
23632:
  explanation: "Ogni categoria vale solo per certi veicoli: con la patente B, per esempio, non puoi guidare un autobus o una moto potente."
23633:
  explanation: "Un difetto a freni, gomme o luci scoperto in marcia può già causare un incidente, e ne risponde chi guida."
23634:
  explanation: "Curve, frenate e vento spostano ciò che non è fissato: un oggetto perso diventa un ostacolo per chi ti segue."
23635:
  explanation: "Una valigia o una persona davanti ai vetri può nasconderti un veicolo proprio mentre cambi corsia o fai retromarcia."
23636:
  explanation: "I comandi cambiano da un modello all’altro: cercare luci o tergicristalli in marcia ti fa togliere gli occhi dalla strada."
23637:
  explanation: "In un urto chi non è allacciato viene lanciato contro gli altri occupanti. Per i minorenni, inoltre, può risponderne il conducente."
23638:
  explanation: "Il contachilometri parziale misura solo la lunghezza di un viaggio. Da regolare sono sedile, poggiatesta e specchi."
  keyPhrase: "contachilometri parziale"
23639:
  explanation: "L’airbag del conducente deve restare attivo: ti protegge in caso di urto."
  keyPhrase: "disinserire l'airbag"
23640:
  explanation: "Non devi verificare se c’è il pretensionatore, che tende la cintura in un urto. Controlla che le cinture siano allacciate."
  keyPhrase: "pretensionatore"
23641:
  explanation: "Il veicolo deve essere efficiente ogni volta che lo usi, anche per pochi chilometri."
  keyPhrase: "solo"
23642:
  explanation: "Conta il motivo per cui sei fermo: se te lo impone il traffico è un arresto, se lo scegli tu è fermata o sosta."
  keyPhrase: "esigenze della circolazione"
23643:
  explanation: "Per un passeggero bastano pochi secondi e tu resti pronto a ripartire: è questo che distingue la fermata dalla sosta."
23644:
  explanation: "La fermata non serve solo ai passeggeri: vale per ogni bisogno che si risolve in pochi istanti, senza lasciare il veicolo."
23645:
  explanation: "Se resti fermo a lungo o ti allontani si parla di sosta; se è il traffico a bloccarti, di arresto."
23646:
  explanation: "Se ti fermi un attimo per un bisogno tuo o dei passeggeri, è una fermata. L’arresto dipende dal traffico."
  keyPhrase: "esigenze del conducente"
23647:
  explanation: "Quando è il traffico a bloccarti si parla di arresto. La fermata è una tua scelta, di durata brevissima."
  keyPhrase: "esigenze della circolazione"
23648:
  explanation: "La legge non concede dieci minuti: la fermata deve essere brevissima. Se si prolunga diventa una sosta."
  keyPhrase: "dieci minuti"
23649:
  explanation: "Il numero dei passeggeri non conta. Possono scendere in tanti, se fanno presto e non ostacoli il traffico."
  keyPhrase: "più di uno"
23650:
  explanation: "Anche pochi secondi nel punto sbagliato costringono gli altri a frenare o a spostarsi nell’altra corsia."
23651:
  explanation: "La fermata è una tua comodità, non un diritto sugli altri: se dietro si forma una coda, devi cercare un altro punto."
23652:
  explanation: "Un’auto ferma può nascondere un pedone o sorprendere chi arriva: sei responsabile del veicolo anche quando non si muove."
23653:
  explanation: "La fermata è ammessa in molti posti vietati alla sosta proprio perché puoi spostarti subito. Se ti allontani, diventa una sosta."
  keyPhrase: "sempre presente"
23654:
  explanation: "Bastano pochi secondi perché l’auto si muova da sola o una portiera colpisca qualcuno: la brevità non elimina i rischi."
  keyPhrase: "sempre"
23655:
  explanation: "Parlare con un agente non dà permessi speciali: mentre fai la domanda, chi è dietro di te resta bloccato."
23656:
  explanation: "Se ti allontani, anche per un attimo, non è più una fermata ma una sosta."
  keyPhrase: "può allontanarsi"
23657:
  explanation: "Puoi fermarti a chiedere informazioni a un agente solo se non ostacoli né rallenti il traffico."
  keyPhrase: "sempre"
23658:
  explanation: "Nella fermata non puoi allontanarti. Se lo fai sei in sosta, e il motore va spento."
  keyPhrase: "motore acceso"
23659:
  explanation: "Senza quel passaggio, chi cammina dovrebbe girare intorno alla tua auto, in mezzo al traffico."
23660:
  explanation: "Fuori città si viaggia veloci e nessuno si aspetta un’auto ferma in corsia: il rischio è un tamponamento violento."
23661:
  explanation: "La pista è la strada dei ciclisti: se la occupi, anche per poco, li costringi a uscire tra i veicoli veloci."
23662:
  explanation: "Più stai sul bordo, meno corsia occupi: gli altri possono superarti senza invadere troppo il senso opposto."
23663:
  explanation: "Senza marciapiede rialzato non devi stringerti al bordo: lascia almeno un metro per chi va a piedi."
  keyPhrase: "il più vicino possibile"
23664:
  explanation: "La pista ciclabile deve restare libera. Se non c’è altro spazio esterno, fermati sul bordo destro della carreggiata."
  keyPhrase: "su una pista ciclabile"
23665:
  explanation: "Anche poco lontano dai binari, un’auto ferma può coprire i segnali o creare una coda che blocca qualcuno sulle rotaie."
  keyPhrase: "o in prossimità"
23666:
  explanation: "Treni e tram non possono sterzare e sono più larghi dei binari: urtano anche un veicolo fermo lì accanto."
23667:
  explanation: "In galleria c’è poca luce e manca lo spazio per scansarsi: un veicolo fermo viene visto tardi."
23668:
  explanation: "Sotto ponti, archi («fornici») e portici il passaggio è stretto e in ombra: un’auto ferma si nota poco e lo ostruisce."
23669:
  explanation: "La cima nasconde la tua auto a chi arriva, che per superarti dovrebbe anche spostarsi a sinistra senza visuale."
23670:
  explanation: "Su queste strade si va più forte: chi supera la cima ha bisogno di molti metri per evitare un veicolo fermo."
  keyPhrase: "in prossimità"
23671:
  explanation: "Dietro una curva un’auto ferma compare all’ultimo. Dove si viaggia più veloci serve più spazio per frenare, quindi il divieto si allarga."
23672:
  explanation: "Il bordo destro è proprio il posto dove di regola ci si ferma."
  keyPhrase: "margine destro"
23673:
  explanation: "In un senso unico puoi fermarti anche a sinistra, se lasci abbastanza spazio per passare."
  keyPhrase: "è vietata"
23674:
  explanation: "In curva chi arriva ti vede all’ultimo momento: non puoi fermarti nemmeno per pochi secondi."
  keyPhrase: "anche in curva"
23675:
  explanation: "Davanti a un passo carrabile è vietata solo la sosta. Puoi fermarti un attimo, pronto a spostarti."
  keyPhrase: "La fermata"
23676:
  explanation: "Nelle aree del mercato e del carico e scarico il divieto riguarda la sosta, nelle ore stabilite. Una fermata è permessa."
  keyPhrase: "La fermata"
23677:
  explanation: "«Occultare» significa nascondere: chi passa in quei secondi potrebbe non vedere uno STOP o un divieto."
23678:
  explanation: "Se il tuo veicolo copre il semaforo anche per un attimo, chi arriva può passare con il rosso senza saperlo."
23679:
  explanation: "In queste corsie, prima di un incrocio, ognuno deve seguire la propria fila: chi è dietro di te non potrebbe aggirarti."
23680:
  explanation: "Un veicolo fermo vicino all’incrocio copre la visuale a chi deve attraversarlo, proprio dove gli altri arrivano veloci."
23681:
  explanation: "Gli angoli dell’incrocio devono restare liberi: servono per svoltare e per vedere in tempo veicoli e pedoni."
23682:
  explanation: "Davanti a un distributore aperto è vietata la sosta. Una breve fermata è permessa."
  keyPhrase: "La fermata"
23683:
  explanation: "Questo segnale, con una sola barra, vieta di parcheggiare ma permette la fermata. Il divieto di fermata ha due barre a X."
  keyPhrase: "La fermata"
23684:
  explanation: "Vicino a un cartello puoi fermarti, purché il tuo veicolo non lo nasconda agli altri."
  keyPhrase: "non ne occulta la vista"
23685:
  explanation: "L’emergenza è proprio l’eccezione: per un guasto o un malore puoi fermarti sulla corsia di emergenza o in una piazzola."
  keyPhrase: "anche in caso di emergenza"
23686:
  explanation: "In città il divieto vale a meno di 5 metri dall’incrocio. Più lontano puoi fermarti."
  keyPhrase: "a più di 5 metri"
23687:
  explanation: "Sulla corsia di accelerazione gli altri stanno prendendo velocità: la fermata è vietata, anche se dura un attimo."
  keyPhrase: "è consentita"
23688:
  explanation: "Un veicolo sulle strisce obbliga i pedoni a uscirne e li nasconde agli altri conducenti, anche se resta lì pochi secondi."
  keyPhrase: "sempre"
23689:
  explanation: "Un ciclista che trova chiusa la pista, o il suo ingresso, deve spostarsi all’improvviso in mezzo alle auto."
  keyPhrase: "in ogni caso"
23690:
  explanation: "Un veicolo sul marciapiede costringe pedoni, passeggini e carrozzelle a scendere sulla carreggiata."
23691:
  explanation: "Al passo carrabile è vietata solo la sosta: nella fermata resti al volante e ti sposti appena qualcuno deve passare."
  keyPhrase: "La fermata"
23692:
  explanation: "Il camion dei rifiuti è ostacolato solo da un’auto lasciata lì. In una fermata sei presente e puoi ripartire subito."
  keyPhrase: "La fermata"
23693:
  explanation: "Sulle strisce non puoi fermarti nemmeno per un passeggero. Fallo scendere più avanti."
  keyPhrase: "è consentita"
23694:
  explanation: "Il divieto comprende anche gli sbocchi della pista: lì bloccheresti i ciclisti che entrano ed escono."
  keyPhrase: "ma non agli sbocchi"
23695:
  explanation: "Al passo carrabile non puoi parcheggiare, ma una breve fermata è ammessa se resti al volante."
  keyPhrase: "La fermata"
23696:
  explanation: "In seconda fila è vietata la sosta. Una fermata brevissima è possibile, se non ostacola il traffico."
  keyPhrase: "sempre"
23697:
  explanation: "Di notte puoi fermarti negli stessi posti in cui puoi di giorno, rendendo visibile il veicolo."
  keyPhrase: "in ogni caso"
23698:
  explanation: "«Protratta nel tempo» significa che dura: la sosta è il parcheggio. La fermata, invece, è brevissima e richiede la tua presenza."
23699:
  explanation: "Sostare significa parcheggiare. È nella fermata che devi restare presente e pronto a ripartire."
  keyPhrase: "può allontanarsi"
23700:
  explanation: "Mentre sei lontano non puoi intervenire: un’auto frenata male o messa di traverso può causare danni di cui rispondi tu."
23701:
  explanation: "Con le chiavi a bordo potrebbe partire chiunque, anche un bambino: chiudere il veicolo protegge gli altri, non solo te."
23702:
  explanation: "Le luci di posizione non servono se il veicolo è ben illuminato dai lampioni o è parcheggiato fuori dalla carreggiata."
  keyPhrase: "in ogni caso"
23703:
  explanation: "La sosta normale non ha un limite generale di tempo. Le tre ore riguardano la sosta di emergenza in autostrada."
  keyPhrase: "più di tre ore"
23704:
  explanation: "A motore spento la prima marcia è quella che trattiene di più le ruote: fa da riserva se il freno a mano cede."
23705:
  explanation: "Anche su una strada che sembra piana, una lieve inclinazione o un piccolo urto bastano a far muovere un’auto non frenata."
  keyPhrase: "indipendentemente dal grado di pendenza"
23706:
  explanation: "Se freno e marcia non tengono, la ruota si appoggia al bordo del marciapiede e l’auto non scende lungo la strada."
23707:
  explanation: "Un motore acceso da fermo inquina e fa rumore senza motivo, e permette a chiunque di partire con il veicolo."
23708:
  explanation: "La quarta trattiene poco il veicolo. In salita lascia inserita la prima, insieme al freno a mano."
  keyPhrase: "quarta marcia"
23709:
  explanation: "In folle le ruote sono libere di girare. Inserisci la marcia più bassa, che aiuta il freno a mano."
  keyPhrase: "in folle"
23710:
  explanation: "In questa posizione occupi meno carreggiata e riparti senza andare contromano. Non devi lasciare spazio ai pedoni, perché hanno già il marciapiede."
23711:
  explanation: "Quel corridoio sostituisce il marciapiede: permette di passare, anche con un passeggino, senza finire tra i veicoli."
23712:
  explanation: "Sulle strade extraurbane si arriva veloci e spesso al buio: un’auto parcheggiata in corsia è un ostacolo inatteso."
23713:
  explanation: "Liberare la corsia non deve spostare il pericolo sui ciclisti, che per aggirarti finirebbero in mezzo al traffico."
23714:
  explanation: "La banchina, la fascia accanto alla carreggiata, deve restare libera per i pedoni e per chi ha un’emergenza."
  keyPhrase: "non sulle banchine"
23715:
  explanation: "Stando sul bordo lasci agli altri il massimo spazio per passare. Fanno eccezione le strade con precedenza, dove sulla carreggiata non si sosta."
23716:
  explanation: "Ti accosti al bordo solo se c’è il marciapiede rialzato. Dove manca, ai pedoni deve restare almeno un metro."
  keyPhrase: "anche dove non esiste"
23717:
  explanation: "Uscire dalla carreggiata è giusto, ma sulle piste ciclabili non si parcheggia mai."
  keyPhrase: "anche sulle piste ciclabili"
23718:
  explanation: "Se fuori non c’è posto puoi sostare sul bordo destro della carreggiata, a meno che sia una strada con diritto di precedenza."
  keyPhrase: "non deve effettuare la sosta"
23719:
  explanation: "Nel doppio senso, per parcheggiare a sinistra andresti contromano. Nel senso unico questo pericolo non c’è, ma devi lasciare almeno tre metri a chi passa."
  keyPhrase: "margine sinistro"
23720:
  explanation: "Tre metri sono circa la larghezza di una corsia: bastano a far passare anche un camion o un mezzo di soccorso."
23721:
  explanation: "I posti in fila, a spina o a pettine sono disegnati secondo lo spazio disponibile: mettendoti diversamente ostacoli passaggio e manovre."
23722:
  explanation: "Un’auto a cavallo delle strisce toglie un posto agli altri, o impedisce al vicino di aprire la portiera e uscire."
23723:
  explanation: "Non sempre: a sinistra puoi parcheggiare solo se restano almeno tre metri per far passare i veicoli."
  keyPhrase: "sempre"
23724:
  explanation: "Le strisce di parcheggio non sono indispensabili. Dove non c’è un divieto, puoi sostare lungo il bordo destro."
  keyPhrase: "vietato"
23725:
  explanation: "Se gli spazi sono disegnati devi stare dentro le strisce, anche per una sosta di un minuto."
  keyPhrase: "anche fuori"
23726:
  explanation: "Dove c’è il parchimetro la sosta si paga fin dall’inizio, anche se dura poco."
  keyPhrase: "non occorre utilizzarlo"
23727:
  explanation: "Un’auto parcheggiata vicino ai binari nasconde segnali e treno, e stringe la strada dove nessuno deve restare bloccato."
23728:
  explanation: "Un tram non può aggirare l’ostacolo: anche uno specchietto che sporge troppo ferma la linea finché non torni."
23729:
  explanation: "Chi entra dalla luce del giorno vede male per qualche secondo, e tra le pareti non ha spazio per evitare un’auto parcheggiata."
23730:
  explanation: "I passaggi coperti sono di solito stretti e poco illuminati: un veicolo lasciato lì toglie spazio e si vede tardi."
23731:
  explanation: "Per aggirare la tua auto gli altri dovrebbero andare contromano, proprio dove non vedono chi sale dall’altra parte."
23732:
  explanation: "Dove le velocità sono alte, un’auto parcheggiata poco oltre la cima viene scoperta quando non c’è più spazio per frenare."
  keyPhrase: "in prossimità"
23733:
  explanation: "Il divieto vale anche vicino al passaggio a livello: un’auto lì toglie visibilità e può bloccare qualcuno sui binari."
  keyPhrase: "non in loro prossimità"
23734:
  explanation: "Nemmeno il tram può girare intorno a un ostacolo. Sui suoi binari non si parcheggia, come su quelli del treno."
  keyPhrase: "non di quelle tranviarie"
23735:
  explanation: "La luce non cambia la regola: in galleria puoi sostare solo dove un segnale lo permette."
  keyPhrase: "è consentita"
23736:
  explanation: "In sottovia e sotto ponti, archi e portici un veicolo fermo si vede tardi: per questo è vietata anche la fermata, salvo segnali diversi."
  keyPhrase: "ma non la fermata"
23737:
  explanation: "Proprio su queste strade, dove si va più forte, il divieto si estende alle vicinanze del dosso."
  keyPhrase: "è consentita"
23738:
  explanation: "La curva nasconde il veicolo fermo a chi arriva. Sulle strade più veloci la frenata è più lunga, quindi va liberato anche il tratto vicino."
23739:
  explanation: "Un cartello coperto non avvisa più nessuno, che il veicolo resti lì un’ora o pochi secondi."
23740:
  explanation: "Il semaforo cambia in pochi secondi: basta coprirlo un attimo perché qualcuno non veda il rosso."
23741:
  explanation: "Prima di un incrocio ogni corsia con le frecce serve una direzione: un solo veicolo fermo blocca tutti quelli diretti da quella parte."
23742:
  explanation: "Chi entra in una strada extraurbana deve vedere lontano per valutare veicoli veloci: un’auto ferma lì vicino glielo impedisce."
23743:
  explanation: "Fuori città e sulle strade di scorrimento non puoi parcheggiare neppure vicino alla curva: chi arriva veloce ti vedrebbe tardi."
  keyPhrase: "non è vietata"
23744:
  explanation: "Un semaforo non va nascosto nemmeno per un attimo: lì è vietata anche la fermata."
  keyPhrase: "ma non la fermata"
23745:
  explanation: "Il divieto vale sia sulle frecce di preselezione sia lungo le corsie di canalizzazione, che devono restare libere."
  keyPhrase: "ma non lungo le corsie"
23746:
  explanation: "Fuori città non puoi parcheggiare né sull’incrocio né nelle sue vicinanze, perché copriresti la visuale."
  keyPhrase: "non in loro prossimità"
23747:
  explanation: "Il passo carrabile è l’accesso a un garage o a un cortile: un’auto lasciata lì impedisce di entrare e di uscire."
23748:
  explanation: "Sulle strisce pedonali sono vietate tutte e due: anche una fermata ostacola e nasconde chi attraversa."
  keyPhrase: "ma non la fermata"
23749:
  explanation: "Gli sbocchi delle piste ciclabili devono restare sempre liberi, anche se la sosta dura poco."
  keyPhrase: "ma non agli sbocchi"
23750:
  explanation: "La durata non conta. Sul marciapiede puoi parcheggiare solo dove la segnaletica lo permette."
  keyPhrase: "se di breve durata"
23751:
  explanation: "Chi ha parcheggiato in regola deve poter aprire la portiera e salire, senza aspettare il tuo ritorno."
23752:
  explanation: "Un’auto chiusa dalla tua non può ripartire nemmeno per un’urgenza: per questo il divieto vale anche senza cartello."
23753:
  explanation: "Un’auto in doppia fila blocca chi è parcheggiato e stringe la corsia. Per le due ruote, molto meno ingombranti, la legge fa un’eccezione."
  keyPhrase: "veicoli a due ruote"
23754:
  explanation: "Se lo spazio è occupato, il mezzo pubblico si ferma in mezzo alla strada e i passeggeri scendono tra le auto."
23755:
  explanation: "Un autobus è lungo circa 12 metri e ha bisogno di spazio per accostare e ripartire, anche dove mancano le strisce."
23756:
  explanation: "Le quattro frecce non danno alcun permesso: un’auto non può sostare in doppia fila, nemmeno per pochi minuti."
  keyPhrase: "è consentita"
23757:
  explanation: "Anche se la strada è larga, in doppia fila blocchi chi è parcheggiato. L’eccezione vale solo per le due ruote."
  keyPhrase: "è consentita"
23758:
  explanation: "Il mezzo pubblico può arrivare in ogni momento: nel suo spazio è vietata anche una sosta breve."
  keyPhrase: "è consentita"
23759:
  explanation: "I veicoli «in servizio di piazza» sono i taxi: quei posti servono loro per aspettare i clienti."
23760:
  explanation: "In quegli orari lo spazio serve a banchi e furgoni, che altrimenti dovrebbero fermarsi in mezzo alla strada."
23761:
  explanation: "La banchina non è un parcheggio: è la fascia laterale dove camminano i pedoni e dove ci si sposta in un’emergenza."
23762:
  explanation: "Chi ha una disabilità ha bisogno proprio di quel posto, più largo e vicino agli ingressi: non può usarne uno qualsiasi."
23763:
  explanation: "Per chi è in carrozzella lo scivolo è l’unico modo di salire sul marciapiede: se lo chiudi, resta sulla strada."
23764:
  explanation: "Nei posti dei taxi gli altri veicoli non possono parcheggiare, nemmeno per poco."
  keyPhrase: "è consentita"
23765:
  explanation: "Nelle ore indicate l’area serve a chi carica e scarica merci: per gli altri anche una sosta breve è vietata."
  keyPhrase: "è consentita"
23766:
  explanation: "Quei posti sono solo per chi ha il contrassegno per disabili. Senza, non puoi occuparli neanche per un minuto."
  keyPhrase: "è consentita"
23767:
  explanation: "Una sola auto parcheggiata costringe ogni autobus a uscire nel traffico, e la corsia riservata perde il suo scopo."
23768:
  explanation: "Nelle aree pedonali lo spazio è lasciato a chi cammina: di regola auto e moto non possono nemmeno entrare."
23769:
  explanation: "In una ZTL lo spazio è riservato a chi ha il permesso: se non puoi circolarci, non puoi nemmeno parcheggiarci."
23770:
  explanation: "Vigili del fuoco, ambulanze e mezzi di pulizia devono trovare libero quello spazio, senza dover cercare il proprietario di un’auto."
23771:
  explanation: "Il camion della raccolta deve accostarsi ai cassonetti per sollevarli: con un’auto davanti non può svuotarli."
23772:
  explanation: "L’area pedonale è per chi cammina: non puoi parcheggiarci, nemmeno per poco tempo."
  keyPhrase: "sono consentite"
23773:
  explanation: "In questi spazi è vietata soltanto la sosta. Una fermata è ammessa, perché resti pronto a ripartire."
  keyPhrase: "ed anche la fermata"
23774:
  explanation: "Ai cassonetti è vietata solo la sosta. In una fermata resti al volante e ti sposti subito se arriva il camion dei rifiuti."
  keyPhrase: "così come la fermata"
23776:
  explanation: "Senza il veicolo che lo traina («motrice»), un rimorchio non si può spostare subito e occupa a lungo lo spazio di tutti."
23777:
  explanation: "Chi ha la patente deve conoscere il Codice: in curva o sulle strisce non si parcheggia, anche se nessun cartello lo ricorda."
  keyPhrase: "non è condizionata"
23778:
  explanation: "Il divieto entro 5 metri dalle pompe vale solo nelle ore in cui il distributore è in servizio."
  keyPhrase: "sono chiusi"
23779:
  explanation: "Se il divieto è scritto nel Codice, il cartello non serve. In curva o sulle strisce, per esempio, non parcheggi comunque."
  keyPhrase: "comunque condizionata"
23780:
  explanation: "Occupare la fermata costringe i passeggeri a salire e scendere in mezzo al traffico: per questo la multa da sola non basta."
23781:
  explanation: "Senza strisce, i 15 metri intorno al cartello valgono come spazio di fermata: la sanzione è la stessa."
23782:
  explanation: "Togliere il posto a chi non può usarne un altro è tra le soste più gravi: la legge non si limita alla multa."
23783:
  explanation: "Chiudere uno scivolo blocca chi è in carrozzella: la legge lo punisce come l’occupazione di un posto per disabili."
23784:
  explanation: "Un’auto lasciata lì rallenta un servizio usato da molte persone: è una delle poche soste vietate che pesano anche sulla patente."
23785:
  explanation: "Il disco orario vale nei parcheggi a tempo. Negli spazi dei mezzi pubblici la sosta resta vietata e costa punti."
  keyPhrase: "è consentita"
23786:
  explanation: "Accendere le quattro frecce non cancella il divieto: devi parcheggiare ad almeno 15 metri dal cartello della fermata."
  keyPhrase: "è consentita"
23787:
  explanation: "Chi occupa senza diritto un posto per disabili paga la multa e perde anche punti."
  keyPhrase: "ma non la sottrazione"
23788:
  explanation: "Parcheggiare davanti a uno scivolo costa una multa e dei punti, ma la patente non viene sospesa."
  keyPhrase: "sospensione della patente"
23789:
  explanation: "Non c’è un permesso notturno: nelle corsie dei mezzi pubblici la sosta è vietata a ogni ora."
  keyPhrase: "è consentita"
23790:
  explanation: "«Avaria» significa guasto: non ti fermi per scelta né per il traffico, ma perché il veicolo non può proseguire."
23791:
  explanation: "L’emergenza non riguarda solo i guasti: anche un malore, di chiunque sia a bordo, non permette di aspettare un parcheggio."
  keyPhrase: "o di un passeggero"
23792:
  explanation: "Fermarsi a causa del traffico è un arresto. L’emergenza nasce da un guasto o da un malore."
  keyPhrase: "esigenze della circolazione"
23793:
  explanation: "Far scendere una persona, anche con disabilità, è una normale fermata e non un’emergenza."
  keyPhrase: "discesa di persona invalida"
23794:
  explanation: "Se accosti per far salire una persona con disabilità fai una fermata. Si parla di emergenza solo per guasti e malori."
  keyPhrase: "salire sul veicolo"
23795:
  explanation: "Una portiera aperta allarga il veicolo di quasi un metro in un istante: chi sta passando non fa in tempo a evitarla."
23796:
  explanation: "Bici e moto passano vicinissime alle auto in sosta: urtando lo sportello possono cadere in mezzo al traffico."
23797:
  explanation: "Chi cammina non si aspetta un ostacolo improvviso, e lo spigolo dello sportello è all’altezza del viso di un bambino."
23798:
  explanation: "Appena scendi sei un pedone comparso all’improvviso sulla strada: chi arriva potrebbe dover frenare o sterzare di colpo."
23799:
  explanation: "I veicoli che passano accanto alla tua portiera arrivano da dietro, dove non li vedi guardando avanti."
23800:
  explanation: "Un veicolo lasciato acceso inquina, può muoversi e può essere portato via da chiunque."
23801:
  explanation: "La freccia segnala gli spostamenti del veicolo, non l’apertura di una portiera. Devi solo controllare che non passino pedoni."
  keyPhrase: "attivare l'indicatore di direzione"
23802:
  explanation: "Puoi aprire anche dal lato del traffico, dopo aver controllato che non arrivi nessuno."
  keyPhrase: "è vietato"
23803:
  explanation: "Tenere il motore acceso in sosta per usare il condizionatore è vietato e costa una multa."
  keyPhrase: "motore acceso"
23804:
  explanation: "Il freno a mano va tirato a ogni sosta: in discesa, in salita e anche in piano."
  keyPhrase: "non in quelle in salita"
