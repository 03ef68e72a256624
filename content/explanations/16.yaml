23618:
  explanation: "Sul disco si indica l’ora di arrivo, non quella in cui pensi di ripartire."
23619:
  explanation: "Non puoi girare il disco per guadagnare tempo. Entro la scadenza devi portare via il veicolo."
23620:
  explanation: "Anche una sosta breve si paga. Puoi fare a meno del parchimetro soltanto in una fermata, per esempio per far scendere un passeggero."
23621:
  explanation: "L’arrivo si indica con il disco orario. Se lo scrivi su un foglio, l’orario deve essere completo, con i minuti."
23626:
  explanation: "In sosta il motore va spento sempre, anche se resti solo pochi minuti."
23627:
  explanation: "In una strada stretta ti passa vicino anche chi arriva di fronte. Guarda sia avanti sia indietro."
23638:
  explanation: "Il contachilometri parziale misura solo la lunghezza di un viaggio. Da regolare sono sedile, poggiatesta e specchi."
23639:
  explanation: "L’airbag del conducente deve restare attivo: ti protegge in caso di urto."
23640:
  explanation: "Non devi verificare se c’è il pretensionatore, che tende la cintura in un urto. Controlla che le cinture siano allacciate."
23641:
  explanation: "Il veicolo deve essere efficiente ogni volta che lo usi, anche per pochi chilometri."
23646:
  explanation: "Se ti fermi un attimo per un bisogno tuo o dei passeggeri, è una fermata. L’arresto dipende dal traffico."
23647:
  explanation: "Quando è il traffico a bloccarti si parla di arresto. La fermata è una tua scelta, di durata brevissima."
23648:
  explanation: "La legge non concede dieci minuti: la fermata deve essere brevissima. Se si prolunga diventa una sosta."
23649:
  explanation: "Il numero dei passeggeri non conta. Possono scendere in tanti, se fanno presto e non ostacoli il traffico."
23656:
  explanation: "Se ti allontani, anche per un attimo, non è più una fermata ma una sosta."
23657:
  explanation: "Puoi fermarti a chiedere informazioni a un agente solo se non ostacoli né rallenti il traffico."
23658:
  explanation: "Nella fermata non puoi allontanarti. Se lo fai sei in sosta, e il motore va spento."
23663:
  explanation: "Senza marciapiede rialzato non devi stringerti al bordo: lascia almeno un metro per chi va a piedi."
23664:
  explanation: "La pista ciclabile deve restare libera. Se non c’è altro spazio esterno, fermati sul bordo destro della carreggiata."
23672:
  explanation: "Il bordo destro è proprio il posto dove di regola ci si ferma."
23673:
  explanation: "In un senso unico puoi fermarti anche a sinistra, se lasci abbastanza spazio per passare."
23674:
  explanation: "In curva chi arriva ti vede all’ultimo momento: non puoi fermarti nemmeno per pochi secondi."
23675:
  explanation: "Davanti a un passo carrabile è vietata solo la sosta. Puoi fermarti un attimo, pronto a spostarti."
23676:
  explanation: "Nelle aree del mercato e del carico e scarico il divieto riguarda la sosta, nelle ore stabilite. Una fermata è permessa."
23682:
  explanation: "Davanti a un distributore aperto è vietata la sosta. Una breve fermata è permessa."
23683:
  explanation: "Questo segnale, con una sola barra, vieta di parcheggiare ma permette la fermata. Il divieto di fermata ha due barre a X."
23684:
  explanation: "Vicino a un cartello puoi fermarti, purché il tuo veicolo non lo nasconda agli altri."
23685:
  explanation: "L’emergenza è proprio l’eccezione: per un guasto o un malore puoi fermarti sulla corsia di emergenza o in una piazzola."
23686:
  explanation: "In città il divieto vale a meno di 5 metri dall’incrocio. Più lontano puoi fermarti."
23687:
  explanation: "Sulla corsia di accelerazione gli altri stanno prendendo velocità: la fermata è vietata, anche se dura un attimo."
23693:
  explanation: "Sulle strisce non puoi fermarti nemmeno per un passeggero. Fallo scendere più avanti."
23694:
  explanation: "Il divieto comprende anche gli sbocchi della pista: lì bloccheresti i ciclisti che entrano ed escono."
23695:
  explanation: "Al passo carrabile non puoi parcheggiare, ma una breve fermata è ammessa se resti al volante."
23696:
  explanation: "In seconda fila è vietata la sosta. Una fermata brevissima è possibile, se non ostacola il traffico."
23697:
  explanation: "Di notte puoi fermarti negli stessi posti in cui puoi di giorno, rendendo visibile il veicolo."
23702:
  explanation: "Le luci di posizione non servono se il veicolo è ben illuminato dai lampioni o è parcheggiato fuori dalla carreggiata."
23703:
  explanation: "La sosta normale non ha un limite generale di tempo. Le tre ore riguardano la sosta di emergenza in autostrada."
23708:
  explanation: "La quarta trattiene poco il veicolo. In salita lascia inserita la prima, insieme al freno a mano."
23709:
  explanation: "In folle le ruote sono libere di girare. Inserisci la marcia più bassa, che aiuta il freno a mano."
23716:
  explanation: "Ti accosti al bordo solo se c’è il marciapiede rialzato. Dove manca, ai pedoni deve restare almeno un metro."
23717:
  explanation: "Uscire dalla carreggiata è giusto, ma sulle piste ciclabili non si parcheggia mai."
23718:
  explanation: "Se fuori non c’è posto puoi sostare sul bordo destro della carreggiata, a meno che sia una strada con diritto di precedenza."
23723:
  explanation: "Non sempre: a sinistra puoi parcheggiare solo se restano almeno tre metri per far passare i veicoli."
23724:
  explanation: "Le strisce di parcheggio non sono indispensabili. Dove non c’è un divieto, puoi sostare lungo il bordo destro."
23725:
  explanation: "Se gli spazi sono disegnati devi stare dentro le strisce, anche per una sosta di un minuto."
23726:
  explanation: "Dove c’è il parchimetro la sosta si paga fin dall’inizio, anche se dura poco."
23733:
  explanation: "Il divieto vale anche vicino al passaggio a livello: un’auto lì toglie visibilità e può bloccare qualcuno sui binari."
23734:
  explanation: "Nemmeno il tram può girare intorno a un ostacolo. Sui suoi binari non si parcheggia, come su quelli del treno."
23735:
  explanation: "La luce non cambia la regola: in galleria puoi sostare solo dove un segnale lo permette."
23736:
  explanation: "In sottovia e sotto ponti, archi e portici è vietata anche la fermata, salvo segnali diversi."
23737:
  explanation: "Proprio su queste strade, dove si va più forte, il divieto si estende alle vicinanze del dosso."
23743:
  explanation: "Fuori città e sulle strade di scorrimento non puoi parcheggiare neppure vicino alla curva: chi arriva veloce ti vedrebbe tardi."
23744:
  explanation: "Un semaforo non va nascosto nemmeno per un attimo: lì è vietata anche la fermata."
23745:
  explanation: "Il divieto vale sia sulle frecce di preselezione sia lungo le corsie di canalizzazione, che devono restare libere."
23746:
  explanation: "Fuori città non puoi parcheggiare né sull’incrocio né nelle sue vicinanze, perché copriresti la visuale."
23748:
  explanation: "Sulle strisce pedonali sono vietate tutte e due: anche una fermata ostacola e nasconde chi attraversa."
23749:
  explanation: "Gli sbocchi delle piste ciclabili devono restare sempre liberi, anche se la sosta dura poco."
23750:
  explanation: "La durata non conta. Sul marciapiede puoi parcheggiare solo dove la segnaletica lo permette."
23756:
  explanation: "Le quattro frecce non danno alcun permesso: un’auto non può sostare in doppia fila, nemmeno per pochi minuti."
23757:
  explanation: "Anche se la strada è larga, in doppia fila blocchi chi è parcheggiato. L’eccezione vale solo per le due ruote."
23758:
  explanation: "Il mezzo pubblico può arrivare in ogni momento: nel suo spazio è vietata anche una sosta breve."
23764:
  explanation: "Nei posti dei taxi gli altri veicoli non possono parcheggiare, nemmeno per poco."
23765:
  explanation: "Nelle ore indicate l’area serve a chi carica e scarica merci: per gli altri anche una sosta breve è vietata."
23766:
  explanation: "Quei posti sono solo per chi ha il contrassegno per disabili. Senza, non puoi occuparli neanche per un minuto."
23772:
  explanation: "L’area pedonale è per chi cammina: non puoi parcheggiarci, nemmeno per poco tempo."
23773:
  explanation: "In questi spazi è vietata soltanto la sosta. Una fermata è ammessa, perché resti pronto a ripartire."
23774:
  explanation: "Davanti ai cassonetti non puoi parcheggiare, ma puoi fermarti un attimo."
23778:
  explanation: "Il divieto entro 5 metri dalle pompe vale solo nelle ore in cui il distributore è in servizio."
23779:
  explanation: "Se il divieto è scritto nel Codice, il cartello non serve. In curva o sulle strisce, per esempio, non parcheggi comunque."
23785:
  explanation: "Il disco orario vale nei parcheggi a tempo. Negli spazi dei mezzi pubblici la sosta resta vietata e costa punti."
23786:
  explanation: "Accendere le quattro frecce non cancella il divieto: devi parcheggiare ad almeno 15 metri dal cartello della fermata."
23787:
  explanation: "Chi occupa senza diritto un posto per disabili paga la multa e perde anche punti."
23788:
  explanation: "Parcheggiare davanti a uno scivolo costa una multa e dei punti, ma la patente non viene sospesa."
23789:
  explanation: "Non c’è un permesso notturno: nelle corsie dei mezzi pubblici la sosta è vietata a ogni ora."
23792:
  explanation: "Fermarsi a causa del traffico è un arresto. L’emergenza nasce da un guasto o da un malore."
23793:
  explanation: "Far scendere una persona, anche con disabilità, è una normale fermata e non un’emergenza."
23794:
  explanation: "Se accosti per far salire una persona con disabilità fai una fermata. Si parla di emergenza solo per guasti e malori."
23801:
  explanation: "La freccia segnala gli spostamenti del veicolo, non l’apertura di una portiera. Devi solo controllare che non passino pedoni."
23802:
  explanation: "Puoi aprire anche dal lato del traffico, dopo aver controllato che non arrivi nessuno."
23803:
  explanation: "Tenere il motore acceso in sosta per usare il condizionatore è vietato e costa una multa."
23804:
  explanation: "Il freno a mano va tirato a ogni sosta: in discesa, in salita e anche in piano."
