4507:
  title: "Disco orario e parchimetro"
  explanation: "Con il disco orario devi mostrare l’ora in cui sei arrivato; con il parchimetro devi lasciare la ricevuta bene in vista. Se ti fermi solo per far salire o scendere qualcuno non paghi, perché è una fermata e non una sosta. I veicoli autorizzati al servizio di persone con disabilità possono restare oltre il limite di tempo."
  law: [CdS 157, CdS 188]
  corrections:
    23618: "Sul disco si indica l’ora di arrivo, non quella in cui pensi di ripartire."
    23619: "Non puoi girare il disco per guadagnare tempo. Entro la scadenza devi portare via il veicolo."
    23620: "Anche una sosta breve si paga. Puoi fare a meno del parchimetro soltanto in una fermata, per esempio per far scendere un passeggero."
    23621: "L’arrivo si indica con il disco orario. Se lo scrivi su un foglio, l’orario deve essere completo, con i minuti."
4508:
  title: "Scendere dal veicolo in città"
  explanation: "Una portiera aperta all’improvviso può colpire chi passa. Prima di aprirla guarda se arrivano veicoli; in una strada stretta controlla in tutte e due le direzioni. Ricordalo anche al passeggero. Se parcheggi a destra, lui scende verso il marciapiede e deve badare ai pedoni. Se parcheggi a sinistra in un senso unico, scende dal lato del traffico e deve badare ai veicoli."
  law: [CdS 157]
  corrections:
    23626: "In sosta il motore va spento sempre, anche se resti solo pochi minuti."
    23627: "In una strada stretta ti passa vicino anche chi arriva di fronte. Guarda sia avanti sia indietro."
4509:
  title: "Prima di partire"
  explanation: "Regola sedile, poggiatesta e specchi per la tua altezza (gli specchi anche in moto) e impara dove sono i comandi e come funzionano. Assicurati che il veicolo sia efficiente, che la tua patente valga per quel mezzo e di avere con te tutti i documenti validi. Sistema il carico in modo che non cada; né i bagagli né i passeggeri devono coprirti la vista dietro e ai lati. Infine controlla che tutti abbiano la cintura."
  law: [CdS 79, CdS 164, CdS 180]
  corrections:
    23638: "Il contachilometri parziale misura solo la lunghezza di un viaggio. Da regolare sono sedile, poggiatesta e specchi."
    23639: "L’airbag del conducente deve restare attivo: ti protegge in caso di urto."
    23640: "Non devi verificare se c’è il pretensionatore, che tende la cintura in un urto. Controlla che le cinture siano allacciate."
    23641: "Il veicolo deve essere efficiente ogni volta che lo usi, anche per pochi chilometri."
4510:
  title: "Arresto e fermata"
  explanation: "L’arresto te lo impone il traffico: un semaforo rosso, una coda, una precedenza. La fermata, invece, la scegli tu e dura pochissimo. Serve per esempio a far salire o scendere qualcuno, oppure a chiedere un’informazione."
  law: [CdS 157]
  corrections:
    23646: "Se ti fermi un attimo per un bisogno tuo o dei passeggeri, è una fermata. L’arresto dipende dal traffico."
    23647: "Quando è il traffico a bloccarti si parla di arresto. La fermata è una tua scelta, di durata brevissima."
    23648: "La legge non concede dieci minuti: la fermata deve essere brevissima. Se si prolunga diventa una sosta."
    23649: "Il numero dei passeggeri non conta. Possono scendere in tanti, se fanno presto e non ostacoli il traffico."
4511:
  title: "Come comportarsi nella fermata"
  explanation: "In una fermata resti sul posto, pronto a ripartire subito. Il tuo veicolo non deve ostacolare il traffico né mettere in pericolo qualcuno, e tocca a te prendere le precauzioni contro gli incidenti. Se rallenti gli altri non puoi fermarti, nemmeno per fare una domanda a un agente."
  law: [CdS 157, CdS 158, Reg 353]
  corrections:
    23656: "Se ti allontani, anche per un attimo, non è più una fermata ma una sosta."
    23657: "Puoi fermarti a chiedere informazioni a un agente solo se non ostacoli né rallenti il traffico."
    23658: "Nella fermata non puoi allontanarti. Se lo fai sei in sosta, e il motore va spento."
4512:
  title: "Dove mettersi per la fermata"
  explanation: "Dove manca il marciapiede rialzato, lascia ai pedoni un passaggio di almeno un metro. Fuori città fermati all’esterno della carreggiata, ma mai su una pista ciclabile. Solo se non puoi uscire dalla carreggiata, accosta più che puoi al bordo destro."
  law: [CdS 157]
  corrections:
    23663: "Senza marciapiede rialzato non devi stringerti al bordo: lascia almeno un metro per chi va a piedi."
    23664: "La pista ciclabile deve restare libera. Se non c’è altro spazio esterno, fermati sul bordo destro della carreggiata."
4513:
  title: "Fermata: binari, gallerie, curve e dossi"
  explanation: "Non puoi fermarti dove gli altri ti vedono tardi o non possono evitarti. Il divieto vale sui passaggi a livello e lì vicino, sui binari e dove ostacoli treni o tram. Salvo segnali diversi, vale in gallerie e sottovia e sotto ponti, archi («fornici») e portici. Vale anche su dossi e curve; fuori città e sulle strade urbane di scorrimento, pure nelle loro vicinanze."
  law: [CdS 158]
  corrections:
    23672: "Il bordo destro è proprio il posto dove di regola ci si ferma."
    23673: "In un senso unico puoi fermarti anche a sinistra, se lasci abbastanza spazio per passare."
    23674: "In curva chi arriva ti vede all’ultimo momento: non puoi fermarti nemmeno per pochi secondi."
    23675: "Davanti a un passo carrabile è vietata solo la sosta. Puoi fermarti un attimo, pronto a spostarti."
    23676: "Nelle aree del mercato e del carico e scarico il divieto riguarda la sosta, nelle ore stabilite. Una fermata è permessa."
4514:
  title: "Fermata: segnali e incroci"
  explanation: "Non fermarti dove il tuo veicolo nasconde («occulta») un cartello o un semaforo. È vietato anche sulle frecce dipinte prima di un incrocio («preselezione») e lungo le corsie che dividono il traffico per direzione («canalizzazione»). Fuori città non puoi fermarti né sugli incroci né lì vicino. In città fermata e sosta sono vietate sull’incrocio e a meno di 5 metri, salvo segnali diversi."
  law: [CdS 158, CdS 176]
  corrections:
    23682: "Davanti a un distributore aperto è vietata la sosta. Una breve fermata è permessa."
    23683: "Questo segnale, con una sola barra, vieta di parcheggiare ma permette la fermata. Il divieto di fermata ha due barre a X."
    23684: "Vicino a un cartello puoi fermarti, purché il tuo veicolo non lo nasconda agli altri."
    23685: "L’emergenza è proprio l’eccezione: per un guasto o un malore puoi fermarti sulla corsia di emergenza o in una piazzola."
    23686: "In città il divieto vale a meno di 5 metri dall’incrocio. Più lontano puoi fermarti."
    23687: "Sulla corsia di accelerazione gli altri stanno prendendo velocità: la fermata è vietata, anche se dura un attimo."
4515:
  title: "Fermata: strisce, piste e marciapiedi"
  explanation: "Gli spazi di pedoni e ciclisti devono restare liberi. Non puoi mai fermarti né sostare sulle strisce pedonali, sulle piste ciclabili e ai loro sbocchi; sui marciapiedi puoi solo se un segnale lo permette. Davanti a passi carrabili e cassonetti, invece, è vietata solo la sosta: una fermata è ammessa, perché sei pronto a spostarti."
  law: [CdS 158]
  corrections:
    23693: "Sulle strisce non puoi fermarti nemmeno per un passeggero. Fallo scendere più avanti."
    23694: "Il divieto comprende anche gli sbocchi della pista: lì bloccheresti i ciclisti che entrano ed escono."
    23695: "Al passo carrabile non puoi parcheggiare, ma una breve fermata è ammessa se resti al volante."
    23696: "In seconda fila è vietata la sosta. Una fermata brevissima è possibile, se non ostacola il traffico."
    23697: "Di notte puoi fermarti negli stessi posti in cui puoi di giorno, rendendo visibile il veicolo."
4516:
  title: "Che cos’è la sosta"
  explanation: "Sostare vuol dire parcheggiare: il veicolo resta fermo a lungo e tu puoi andare via. Prima di lasciarlo devi fare in modo che non causi incidenti e che nessuno possa usarlo senza il tuo permesso. Quindi frenalo, togli la chiave e chiudilo."
  law: [CdS 157, CdS 158, CdS 153]
  corrections:
    23702: "Le luci di posizione non servono se il veicolo è ben illuminato dai lampioni o è parcheggiato fuori dalla carreggiata."
    23703: "La sosta normale non ha un limite generale di tempo. Le tre ore riguardano la sosta di emergenza in autostrada."
4517:
  title: "Lasciare il veicolo ben fermo"
  explanation: "Un veicolo parcheggiato non deve potersi muovere, che la strada sia piana o in pendenza. Spegni il motore, tira il freno a mano («di stazionamento») e inserisci la marcia più bassa, quella che trattiene di più. Se la pendenza è forte, gira anche le ruote verso il marciapiede."
  law: [Reg 353, CdS 157]
  corrections:
    23708: "La quarta trattiene poco il veicolo. In salita lascia inserita la prima, insieme al freno a mano."
    23709: "In folle le ruote sono libere di girare. Inserisci la marcia più bassa, che aiuta il freno a mano."
4518:
  title: "Dove mettersi per la sosta"
  explanation: "In città parcheggia accostato al bordo destro, in parallelo e nel senso di marcia, salvo segnali diversi. Se manca il marciapiede rialzato, lascia almeno un metro ai pedoni. Fuori città metti il veicolo all’esterno della carreggiata, ma non sulle piste ciclabili e, se un segnale non lo permette, nemmeno sulla banchina. Quando non è possibile, accosta più che puoi a destra."
  law: [CdS 157]
  corrections:
    23716: "Ti accosti al bordo solo se c’è il marciapiede rialzato. Dove manca, ai pedoni deve restare almeno un metro."
    23717: "Uscire dalla carreggiata è giusto, ma sulle piste ciclabili non si parcheggia mai."
    23718: "Se fuori non c’è posto puoi sostare sul bordo destro della carreggiata, a meno che sia una strada con diritto di precedenza."
4519:
  title: "Sosta a sinistra e negli spazi segnati"
  explanation: "In città, in un senso unico, puoi parcheggiare anche a sinistra. Deve però restare il posto per almeno una fila di veicoli, e mai meno di tre metri. Dove la sosta è organizzata, metti il veicolo come indicano i segnali. Resta dentro un solo spazio («stallo»), senza occupare quelli accanto."
  law: [CdS 157, Reg 351]
  corrections:
    23723: "Non sempre: a sinistra puoi parcheggiare solo se restano almeno tre metri per far passare i veicoli."
    23724: "Le strisce di parcheggio non sono indispensabili. Dove non c’è un divieto, puoi sostare lungo il bordo destro."
    23725: "Se gli spazi sono disegnati devi stare dentro le strisce, anche per una sosta di un minuto."
    23726: "Dove c’è il parchimetro la sosta si paga fin dall’inizio, anche se dura poco."
4520:
  title: "Sosta: binari, gallerie e dossi"
  explanation: "Dove è vietato fermarsi, è vietato anche parcheggiare. Non sostare sui passaggi a livello o lì vicino, sui binari o dove ostacoli treni e tram. Salvo segnali diversi, non farlo in gallerie e sottovia né sotto ponti, archi («fornici») e portici. Sui dossi il divieto vale ovunque; fuori città e sulle strade urbane di scorrimento vale anche nelle vicinanze."
  law: [CdS 158]
  corrections:
    23733: "Il divieto vale anche vicino al passaggio a livello: un’auto lì toglie visibilità e può bloccare qualcuno sui binari."
    23734: "Nemmeno il tram può girare intorno a un ostacolo. Sui suoi binari non si parcheggia, come su quelli del treno."
    23735: "La luce non cambia la regola: in galleria puoi sostare solo dove un segnale lo permette."
    23736: "In sottovia e sotto ponti, archi e portici è vietata anche la fermata, salvo segnali diversi."
    23737: "Proprio su queste strade, dove si va più forte, il divieto si estende alle vicinanze del dosso."
4521:
  title: "Sosta: curve, segnali e incroci"
  explanation: "In curva non puoi né fermarti né parcheggiare; fuori città e sulle strade urbane di scorrimento, nemmeno lì vicino. Lo stesso doppio divieto vale dove nascondi un cartello o un semaforo. Vale sulle frecce dipinte prima di un incrocio («preselezione») e nelle corsie che dividono il traffico per direzione («canalizzazione»). Vale infine sugli incroci e nelle loro vicinanze: sempre fuori città, entro 5 metri in città, salvo segnali diversi."
  law: [CdS 158]
  corrections:
    23743: "Fuori città e sulle strade di scorrimento non puoi parcheggiare neppure vicino alla curva: chi arriva veloce ti vedrebbe tardi."
    23744: "Un semaforo non va nascosto nemmeno per un attimo: lì è vietata anche la fermata."
    23745: "Il divieto vale sia sulle frecce di preselezione sia lungo le corsie di canalizzazione, che devono restare libere."
    23746: "Fuori città non puoi parcheggiare né sull’incrocio né nelle sue vicinanze, perché copriresti la visuale."
4522:
  title: "Sosta: passi carrabili e spazi dei pedoni"
  explanation: "Davanti a un passo carrabile non puoi parcheggiare, perché impediresti ai veicoli di entrare e uscire. Lì è ammessa solo una breve fermata. Su strisce pedonali, piste ciclabili e, salvo segnali, marciapiedi è vietato anche fermarsi."
  law: [CdS 158]
  corrections:
    23748: "Sulle strisce pedonali sono vietate tutte e due: anche una fermata ostacola e nasconde chi attraversa."
    23749: "Gli sbocchi delle piste ciclabili devono restare sempre liberi, anche se la sosta dura poco."
    23750: "La durata non conta. Sul marciapiede puoi parcheggiare solo dove la segnaletica lo permette."
4523:
  title: "Seconda fila e fermate dei mezzi pubblici"
  explanation: "Non parcheggiare dove impedisci a qualcuno di raggiungere o di spostare il suo veicolo. La seconda fila è vietata, con un’eccezione per i veicoli a due ruote. Lascia liberi gli spazi di autobus, filobus e tram. Se non sono disegnati a terra, resta ad almeno 15 metri dal cartello della fermata."
  law: [CdS 158]
  corrections:
    23756: "Le quattro frecce non danno alcun permesso: un’auto non può sostare in doppia fila, nemmeno per pochi minuti."
    23757: "Anche se la strada è larga, in doppia fila blocchi chi è parcheggiato. L’eccezione vale solo per le due ruote."
    23758: "Il mezzo pubblico può arrivare in ogni momento: nel suo spazio è vietata anche una sosta breve."
4524:
  title: "Spazi riservati e banchine"
  explanation: "Non parcheggiare nei posti dei taxi («servizio di piazza») né, nelle ore stabilite, nelle aree del mercato e del carico e scarico. Lascia liberi i posti per le persone con disabilità e gli scivoli che collegano marciapiede e carreggiata. Sulla banchina puoi sostare solo se un segnale lo permette."
  law: [CdS 158]
  corrections:
    23764: "Nei posti dei taxi gli altri veicoli non possono parcheggiare, nemmeno per poco."
    23765: "Nelle ore indicate l’area serve a chi carica e scarica merci: per gli altri anche una sosta breve è vietata."
    23766: "Quei posti sono solo per chi ha il contrassegno per disabili. Senza, non puoi occuparli neanche per un minuto."
4525:
  title: "Corsie riservate, aree pedonali e cassonetti"
  explanation: "Non puoi parcheggiare nelle corsie e nelle carreggiate dei mezzi pubblici, nelle aree pedonali e, senza permesso, nelle zone a traffico limitato. Lascia liberi anche gli spazi segnalati per i servizi di emergenza o di pulizia. Lo stesso vale davanti ai cassonetti, che devono poter essere svuotati."
  law: [CdS 158]
  corrections:
    23772: "L’area pedonale è per chi cammina: non puoi parcheggiarci, nemmeno per poco tempo."
    23773: "In questi spazi è vietata soltanto la sosta. Una fermata è ammessa, perché resti pronto a ripartire."
    23774: "Davanti ai cassonetti non puoi parcheggiare, ma puoi fermarti un attimo."
4526:
  title: "Rimorchi staccati e divieti senza cartello"
  explanation: "In città non puoi lasciare parcheggiato un rimorchio sganciato dal veicolo che lo traina, a meno che un segnale lo permetta. I divieti di sosta scritti nel Codice valgono da soli: devi rispettarli anche dove non c’è nessun cartello."
  law: [CdS 158, Reg 120]
  corrections:
    23778: "Il divieto entro 5 metri dalle pompe vale solo nelle ore in cui il distributore è in servizio."
    23779: "Se il divieto è scritto nel Codice, il cartello non serve. In curva o sulle strisce, per esempio, non parcheggi comunque."
4527:
  title: "Soste che costano punti"
  explanation: "Alcune soste vietate, oltre alla multa, ti fanno perdere punti della patente. Succede nelle corsie dei mezzi pubblici e negli spazi di fermata di bus, filobus e tram, oppure a meno di 15 metri dal loro cartello se lo spazio non è disegnato. Succede anche nei posti per le persone con disabilità e davanti agli scivoli del marciapiede."
  law: [CdS 158, CdS 126-bis]
  corrections:
    23785: "Il disco orario vale nei parcheggi a tempo. Negli spazi dei mezzi pubblici la sosta resta vietata e costa punti."
    23786: "Accendere le quattro frecce non cancella il divieto: devi parcheggiare ad almeno 15 metri dal cartello della fermata."
    23787: "Chi occupa senza diritto un posto per disabili paga la multa e perde anche punti."
    23788: "Parcheggiare davanti a uno scivolo costa una multa e dei punti, ma la patente non viene sospesa."
    23789: "Non c’è un permesso notturno: nelle corsie dei mezzi pubblici la sosta è vietata a ogni ora."
4528:
  title: "Sosta di emergenza"
  explanation: "Si chiama così quando ti fermi perché non puoi proseguire. I casi sono due: un guasto («avaria») che rende inutilizzabile il veicolo, oppure un malore tuo o di un passeggero."
  law: [CdS 157]
  corrections:
    23792: "Fermarsi a causa del traffico è un arresto. L’emergenza nasce da un guasto o da un malore."
    23793: "Far scendere una persona, anche con disabilità, è una normale fermata e non un’emergenza."
    23794: "Se accosti per far salire una persona con disabilità fai una fermata. Si parla di emergenza solo per guasti e malori."
4529:
  title: "Aprire le portiere"
  explanation: "Prima di aprire una portiera e di scendere, assicurati di non mettere in pericolo né ostacolare nessuno. Dal lato della strada controlla, anche nello specchietto, che non arrivino veicoli. Dal lato del marciapiede fai attenzione ai pedoni. Se lasci il veicolo in sosta, prima spegni il motore."
  law: [CdS 157, Reg 353]
  corrections:
    23801: "La freccia segnala gli spostamenti del veicolo, non l’apertura di una portiera. Devi solo controllare che non passino pedoni."
    23802: "Puoi aprire anche dal lato del traffico, dopo aver controllato che non arrivi nessuno."
    23803: "Tenere il motore acceso in sosta per usare il condizionatore è vietato e costa una multa."
    23804: "Il freno a mano va tirato a ogni sosta: in discesa, in salita e anche in piano."
