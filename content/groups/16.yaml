4507:
  title: "Disco orario e parchimetro"
  explanation: "Con il disco orario devi mostrare l’ora in cui sei arrivato; con il parchimetro devi lasciare la ricevuta bene in vista. Se ti fermi solo per far salire o scendere qualcuno non paghi, perché è una fermata e non una sosta. I veicoli autorizzati al servizio di persone con disabilità possono restare oltre il limite di tempo."
  law: [CdS 157, CdS 188]
4508:
  title: "Scendere dal veicolo in città"
  explanation: "Una portiera aperta all’improvviso può colpire chi passa. Prima di aprirla guarda se arrivano veicoli; in una strada stretta controlla in tutte e due le direzioni. Ricordalo anche al passeggero. Se parcheggi a destra, lui scende verso il marciapiede e deve badare ai pedoni. Se parcheggi a sinistra in un senso unico, scende dal lato del traffico e deve badare ai veicoli."
  law: [CdS 157]
4509:
  title: "Prima di partire"
  explanation: |-
    Prima di metterti in marcia:

    - regola sedile, poggiatesta e specchi per la tua altezza (gli specchi anche in moto);
    - impara dove sono i comandi e come funzionano;
    - assicurati che il veicolo sia efficiente;
    - controlla di avere la patente giusta e tutti i documenti validi;
    - sistema il carico perché non cada;
    - verifica che bagagli e passeggeri non ti coprano la vista;
    - controlla che tutti abbiano la cintura.
  law: [CdS 79, CdS 164, CdS 180]
4510:
  title: "Arresto e fermata"
  explanation: "L’arresto te lo impone il traffico: un semaforo rosso, una coda, una precedenza. La fermata, invece, la scegli tu e dura pochissimo. Serve per esempio a far salire o scendere qualcuno, oppure a chiedere un’informazione."
  law: [CdS 157]
4511:
  title: "Come comportarsi nella fermata"
  explanation: "In una fermata resti sul posto, pronto a ripartire subito. Il tuo veicolo non deve ostacolare il traffico né mettere in pericolo qualcuno, e tocca a te prendere le precauzioni contro gli incidenti. Se rallenti gli altri non puoi fermarti, nemmeno per fare una domanda a un agente."
  law: [CdS 157, CdS 158, Reg 353]
4512:
  title: "Dove mettersi per la fermata"
  explanation: "Dove manca il marciapiede rialzato, lascia ai pedoni un passaggio di almeno un metro. Fuori città fermati all’esterno della carreggiata, ma mai su una pista ciclabile. Solo se non puoi uscire dalla carreggiata, accosta più che puoi al bordo destro."
  law: [CdS 157]
4513:
  title: "Fermata: binari, gallerie, curve e dossi"
  explanation: "Non puoi fermarti dove gli altri ti vedono tardi o non possono evitarti. Il divieto vale sui passaggi a livello e lì vicino, sui binari e dove ostacoli treni o tram. Salvo segnali diversi, vale in gallerie e sottovia e sotto ponti, archi («fornici») e portici. Vale anche su dossi e curve; fuori città e sulle strade urbane di scorrimento, pure nelle loro vicinanze."
  law: [CdS 158]
4514:
  title: "Fermata: segnali e incroci"
  explanation: "Non fermarti dove il tuo veicolo nasconde («occulta») un cartello o un semaforo. È vietato anche sulle frecce dipinte prima di un incrocio («preselezione») e lungo le corsie che dividono il traffico per direzione («canalizzazione»). Fuori città non puoi fermarti né sugli incroci né lì vicino. In città fermata e sosta sono vietate sull’incrocio e a meno di 5 metri, salvo segnali diversi."
  law: [CdS 158, CdS 176]
4515:
  title: "Fermata: strisce, piste e marciapiedi"
  explanation: "Gli spazi di pedoni e ciclisti devono restare liberi. Non puoi mai fermarti né sostare sulle strisce pedonali, sulle piste ciclabili e ai loro sbocchi; sui marciapiedi puoi solo se un segnale lo permette. Davanti a passi carrabili e cassonetti, invece, è vietata solo la sosta: una fermata è ammessa, perché sei pronto a spostarti."
  law: [CdS 158]
4516:
  title: "Che cos’è la sosta"
  explanation: "Sostare vuol dire parcheggiare: il veicolo resta fermo a lungo e tu puoi andare via. Prima di lasciarlo devi fare in modo che non causi incidenti e che nessuno possa usarlo senza il tuo permesso. Quindi frenalo, togli la chiave e chiudilo."
  law: [CdS 157, CdS 158, CdS 153]
4517:
  title: "Lasciare il veicolo ben fermo"
  explanation: "Un veicolo parcheggiato non deve potersi muovere, che la strada sia piana o in pendenza. Spegni il motore, tira il freno a mano («di stazionamento») e inserisci la marcia più bassa, quella che trattiene di più. Se la pendenza è forte, gira anche le ruote verso il marciapiede."
  law: [Reg 353, CdS 157]
4518:
  title: "Dove mettersi per la sosta"
  explanation: "In città parcheggia accostato al bordo destro, in parallelo e nel senso di marcia, salvo segnali diversi. Se manca il marciapiede rialzato, lascia almeno un metro ai pedoni. Fuori città metti il veicolo all’esterno della carreggiata, ma non sulle piste ciclabili e, se un segnale non lo permette, nemmeno sulla banchina. Quando non è possibile, accosta più che puoi a destra."
  law: [CdS 157]
4519:
  title: "Sosta a sinistra e negli spazi segnati"
  explanation: "In città, in un senso unico, puoi parcheggiare anche a sinistra. Deve però restare il posto per almeno una fila di veicoli, e mai meno di tre metri. Dove la sosta è organizzata, metti il veicolo come indicano i segnali. Resta dentro un solo spazio («stallo»), senza occupare quelli accanto."
  law: [CdS 157, Reg 351]
4520:
  title: "Sosta: binari, gallerie e dossi"
  explanation: "Dove è vietato fermarsi, è vietato anche parcheggiare. Non sostare sui passaggi a livello o lì vicino, sui binari o dove ostacoli treni e tram. Salvo segnali diversi, non farlo in gallerie e sottovia né sotto ponti, archi («fornici») e portici. Sui dossi il divieto vale ovunque; fuori città e sulle strade urbane di scorrimento vale anche nelle vicinanze."
  law: [CdS 158]
4521:
  title: "Sosta: curve, segnali e incroci"
  explanation: "In curva non puoi né fermarti né parcheggiare; fuori città e sulle strade urbane di scorrimento, nemmeno lì vicino. Lo stesso doppio divieto vale dove nascondi un cartello o un semaforo. Vale sulle frecce dipinte prima di un incrocio («preselezione») e nelle corsie che dividono il traffico per direzione («canalizzazione»). Vale infine sugli incroci e nelle loro vicinanze: sempre fuori città, entro 5 metri in città, salvo segnali diversi."
  law: [CdS 158]
4522:
  title: "Sosta: passi carrabili e spazi dei pedoni"
  explanation: "Davanti a un passo carrabile non puoi parcheggiare, perché impediresti ai veicoli di entrare e uscire. Lì è ammessa solo una breve fermata. Su strisce pedonali, piste ciclabili e, salvo segnali, marciapiedi è vietato anche fermarsi."
  law: [CdS 158]
4523:
  title: "Seconda fila e fermate dei mezzi pubblici"
  explanation: "Non parcheggiare dove impedisci a qualcuno di raggiungere o di spostare il suo veicolo. La seconda fila è vietata, con un’eccezione per i veicoli a due ruote. Lascia liberi gli spazi di autobus, filobus e tram. Se non sono disegnati a terra, resta ad almeno 15 metri dal cartello della fermata."
  law: [CdS 158]
4524:
  title: "Spazi riservati e banchine"
  explanation: "Non parcheggiare nei posti dei taxi («servizio di piazza») né, nelle ore stabilite, nelle aree del mercato e del carico e scarico. Lascia liberi i posti per le persone con disabilità e gli scivoli che collegano marciapiede e carreggiata. Sulla banchina puoi sostare solo se un segnale lo permette."
  law: [CdS 158]
4525:
  title: "Corsie riservate, aree pedonali e cassonetti"
  explanation: "Non puoi parcheggiare nelle corsie e nelle carreggiate dei mezzi pubblici, nelle aree pedonali e, senza permesso, nelle zone a traffico limitato. Lascia liberi anche gli spazi segnalati per i servizi di emergenza o di pulizia. Lo stesso vale davanti ai cassonetti, che devono poter essere svuotati."
  law: [CdS 158]
4526:
  title: "Rimorchi staccati e divieti senza cartello"
  explanation: "In città non puoi lasciare parcheggiato un rimorchio sganciato dal veicolo che lo traina, a meno che un segnale lo permetta. I divieti di sosta scritti nel Codice valgono da soli: devi rispettarli anche dove non c’è nessun cartello."
  law: [CdS 158, Reg 120]
4527:
  title: "Soste che costano punti"
  explanation: "Alcune soste vietate, oltre alla multa, ti fanno perdere punti della patente. Succede nelle corsie dei mezzi pubblici e negli spazi di fermata di bus, filobus e tram, oppure a meno di 15 metri dal loro cartello se lo spazio non è disegnato. Succede anche nei posti per le persone con disabilità e davanti agli scivoli del marciapiede."
  law: [CdS 158, CdS 126-bis]
4528:
  title: "Sosta di emergenza"
  explanation: "Si chiama così quando ti fermi perché non puoi proseguire. I casi sono due: un guasto («avaria») che rende inutilizzabile il veicolo, oppure un malore tuo o di un passeggero."
  law: [CdS 157]
4529:
  title: "Aprire le portiere"
  explanation: "Prima di aprire una portiera e di scendere, assicurati di non mettere in pericolo né ostacolare nessuno. Dal lato della strada controlla, anche nello specchietto, che non arrivino veicoli. Dal lato del marciapiede fai attenzione ai pedoni. Se lasci il veicolo in sosta, prima spegni il motore."
  law: [CdS 157, Reg 353]
