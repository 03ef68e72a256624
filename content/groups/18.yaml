4571:
  title: "Luci di giorno, fari regolati e lampade"
  explanation: "In autostrada e sulle strade extraurbane tieni accesi gli anabbaglianti anche di giorno, oppure le luci di marcia diurna. I fari devono essere ben orientati: troppo bassi illuminano poco, troppo alti abbagliano gli altri. Anche una lampada montata male o non omologata può abbagliare. Sono ammesse solo lampade omologate, cioè di tipo approvato."
  law: [CdS 152, CdS 72]
  corrections:
    24146: "Fuori città le luci di posizione non bastano nemmeno con il sole: servono gli anabbaglianti o le luci di marcia diurna."
    24147: "Di giorno fuori città sono obbligatori gli anabbaglianti o le luci diurne. Gli abbaglianti servono sulle strade buie."
    24148: "Se il veicolo è parcheggiato fuori dalla carreggiata, puoi lasciare le luci spente anche di notte."
    24149: "Il colore non si sceglie: le luci di posizione sono bianche davanti e rosse dietro, con lampade omologate."
4572:
  title: "Luci di notte, con il maltempo e in sosta"
  explanation: "Anche in città, luci di posizione e anabbaglianti sono obbligatori da mezz’ora dopo il tramonto a mezz’ora prima dell’alba. Lo sono anche quando neve, pioggia o nebbia riducono la visibilità. Se nella nebbia la visibilità scende sotto i 50 metri, accendi pure la luce posteriore per nebbia, se ce l’hai. Di notte, in città, puoi segnalare con le luci di sosta un’auto parcheggiata al bordo della carreggiata."
  law: [CdS 153]
  corrections:
    24154: "Di notte sono obbligatori gli anabbaglianti, da mezz’ora dopo il tramonto a mezz’ora prima dell’alba. Gli abbaglianti puoi tenerli accesi solo fuori città, dove è buio."
    24155: "Gli anabbaglianti servono durante la marcia. In sosta fuori dalla carreggiata non devi tenere accesa nessuna luce."
    24156: "In un parcheggio spegni tutto. Le luci di sosta servono a segnalare un veicolo lasciato al margine della carreggiata."
4573:
  title: "Luci in galleria e con poca visibilità"
  explanation: "In ogni galleria devi accendere gli anabbaglianti, anche di giorno e anche se è illuminata. Le luci sono obbligatorie pure quando nebbia, neve o pioggia riducono la visibilità: servono a vedere e a farti vedere."
  law: [CdS 153]
  corrections:
    24159: "Gli anabbaglianti vanno accesi in tutte le gallerie, comprese quelle illuminate bene."
4574:
  title: "Anabbaglianti e luce posteriore per nebbia"
  explanation: "Fuori dai centri abitati gli anabbaglianti si usano di notte e di giorno (con buona visibilità, di giorno possono sostituirli le luci diurne). Di notte sono obbligatori anche dove i lampioni illuminano bene. Falli regolare: orientati male, abbagliano gli altri. Con pioggia intensa o neve fitta aggiungi la luce posteriore per nebbia, se il veicolo ce l’ha."
  law: [CdS 152, CdS 153]
  corrections:
    24165: "Nelle gallerie illuminate gli anabbaglianti non sono solo permessi: sono obbligatori."
    24166: "Le luci di posizione non illuminano la strada. Dove servono gli anabbaglianti, non possono prenderne il posto."
    24167: "L’obbligo degli anabbaglianti dipende da strada, ora e visibilità, non dal tipo di veicolo che sorpassi."
4575:
  title: "Catadiottri: forme e colori"
  explanation: "I catadiottri non hanno lampade: riflettono la luce dei fari degli altri. Sul retro dei veicoli sono rossi. Li hanno anche i rimorchi e i carrelli appendice: bianchi davanti, rossi e a forma di triangolo dietro."
  law: [CdS 151]
  corrections:
    24173: "I catadiottri non si accendono a nessuna ora: brillano soltanto quando li colpisce la luce di un faro."
    24174: "Non sono collegati all’impianto elettrico. Riflettono la luce anche quando le luci di posizione sono spente."
    24175: "I catadiottri si aggiungono alle luci di posizione, ma non le sostituiscono, nemmeno in città."
4576:
  title: "A che cosa servono i catadiottri"
  explanation: "Quando un faro li illumina, i catadiottri mostrano che c’è un veicolo e quanto spazio occupa. Funzionano senza corrente, quindi di notte rendono visibile anche un veicolo o un rimorchio in sosta, oppure con le luci posteriori guaste. Quelli bianchi segnano la parte anteriore di rimorchi e semirimorchi."
  law: [CdS 151]
  corrections:
    24180: "La svolta si segnala solo con le frecce. I catadiottri mostrano la presenza e l’ingombro del veicolo."
    24181: "Il bianco non dipende dal carico: indica la parte anteriore di un rimorchio. Le merci pericolose hanno pannelli arancioni."
    24182: "Un catadiottro non lampeggia e non si comanda, quindi non può fare il lavoro delle frecce."
4577:
  title: "Luce della targa"
  explanation: "La targa posteriore è illuminata da una luce bianca, così lettere e numeri si leggono bene anche al buio. Questa luce si accende insieme alle luci di posizione."
  law: [CdS 151, CdS 153]
  corrections:
    24185: "La luce della targa serve anche di giorno, per esempio in galleria, con la nebbia o con la pioggia forte."
    24186: "Quando parcheggi fuori dalla strada puoi spegnere tutte le luci, compresa quella della targa."
4578:
  title: "Le spie rosse"
  explanation: "Sul cruscotto il rosso segnala un pericolo o qualcosa da controllare subito. Sono rosse le spie della temperatura del liquido di raffreddamento, della pressione dell’olio, delle cinture e del freno a mano. È rossa anche quella della segnalazione luminosa di pericolo, cioè le quattro frecce."
  law: []
  corrections:
    24192: "La spia delle frecce è verde e lampeggia. È rossa quella delle quattro frecce di emergenza."
    24193: "Gli anabbaglianti accesi non sono un pericolo: la loro spia è verde."
    24194: "Gli abbaglianti hanno una spia blu, diversa da quella di tutte le altre luci."
    24195: "La spia dei fendinebbia anteriori è verde, mentre quella della luce posteriore per nebbia è gialla."
    24196: "Lo sbrinatore del parabrezza ha una spia giallo ambra. Il rosso è per gli avvisi urgenti."
4579:
  title: "Simbolo degli abbaglianti"
  explanation: "Il faro con i raggi diritti e orizzontali indica gli abbaglianti, chiamati anche proiettori di profondità. Trovi il simbolo sul comando che li accende e sulla loro spia, che è blu."
  law: []
  corrections:
    24199: "I raggi orizzontali indicano gli abbaglianti, che hanno la spia blu. Verde è quella degli anabbaglianti."
    24200: "Negli anabbaglianti i raggi puntano in basso. Qui sono diritti: è il comando degli abbaglianti."
    24201: "Nel simbolo della luce per nebbia i raggi sono tagliati da una linea ondulata. Questo indica gli abbaglianti."
    24202: "Il simbolo ti dice che sono accesi gli abbaglianti. Le luci di posizione restano accese insieme a loro."
4580:
  title: "Simbolo degli anabbaglianti"
  explanation: "Il faro con i raggi inclinati verso il basso indica gli anabbaglianti, che illuminano la strada senza dare fastidio agli altri. Il simbolo sta sul loro comando e su una spia verde."
  law: []
  corrections:
    24205: "Il blu è per gli abbaglianti. Questo simbolo, con i raggi verso il basso, sta su una spia verde."
    24206: "Qui manca la linea ondulata che rappresenta la nebbia: il simbolo è quello degli anabbaglianti."
    24207: "Gli abbaglianti hanno i raggi orizzontali. Questi scendono verso la strada, quindi sono gli anabbaglianti."
    24208: "Le luci di posizione hanno due piccole lampade opposte. Un faro solo con i raggi in basso indica gli anabbaglianti."
    24209: "Gli indicatori di direzione hanno come simbolo delle frecce. Questo è un faro anabbagliante."
4581:
  title: "Simbolo degli indicatori di direzione"
  explanation: "Le due frecce opposte sono il simbolo degli indicatori di direzione. Lo trovi sulla leva che li comanda e su una spia verde, che lampeggia finché la freccia è inserita."
  law: []
  corrections:
    24213: "La spia con le due frecce è verde: segnala un dispositivo in funzione, non un pericolo."
    24214: "Questa spia lampeggia quando metti la freccia. Le luci di posizione ne hanno un’altra, fissa."
    24215: "Le due frecce indicano la leva degli indicatori di direzione, non l’interruttore delle luci di posizione."
4582:
  title: "Segnalazione luminosa di pericolo"
  explanation: "Il doppio triangolo indica il pulsante della segnalazione luminosa di pericolo, che fa lampeggiare tutte le frecce insieme. La sua spia è rossa. Usala nelle emergenze, per esempio per un guasto o una coda improvvisa."
  law: [CdS 151, CdS 153]
  corrections:
    24220: "Il segnale mobile di pericolo è il triangolo che appoggi a mano sulla strada. Questo pulsante accende le quattro frecce."
    24221: "La spia del freno a mano mostra di solito una P in un cerchio tra due parentesi. Il doppio triangolo indica le luci di emergenza."
    24222: "Le quattro frecce non partono da sole a ogni incidente: devi accenderle tu con il pulsante."
4583:
  title: "Quando mettere la freccia"
  explanation: "Metti la freccia in anticipo ogni volta che svolti o cambi corsia, anche su una strada a senso unico. Serve anche quando parti dal bordo della strada e quando esci dalla carreggiata per fermarti. In autostrada usala per entrare dalla corsia di accelerazione e per passare in quella di decelerazione."
  law: [CdS 154]
  corrections:
    24230: "Anche a senso unico hai veicoli dietro e di fianco: ogni cambio di corsia va segnalato."
    24231: "Lo spartitraffico non cambia la regola: la freccia serve per cambiare corsia, sorpassare e uscire."
    24232: "Se ti sposti verso il margine sinistro per fermarti, devi avvisare gli altri con la freccia sinistra."
    24233: "La frenata è segnalata dalle luci di stop. Per un rallentamento improvviso usi le quattro frecce, non quella destra."
    24234: "Entrare in un passo carrabile è una svolta come le altre: metti la freccia destra in anticipo."
    24235: "La freccia è obbligatoria per tutte le svolte, a destra come a sinistra."
    24236: "In un tornante segui la tua strada e resti nella tua corsia, quindi la freccia non serve."
4584:
  title: "La freccia nelle manovre"
  explanation: "La freccia avvisa gli altri di quello che stai per fare. Usala per svoltare, cambiare corsia, sorpassare e parcheggiare, anche sul lato sinistro di un senso unico. Va segnalata anche la retromarcia. Tieni accesa la freccia per tutta la manovra e spegnila appena hai finito."
  law: [CdS 154]
  corrections:
    24242: "Finché resti nella tua fila non hai niente da segnalare. La freccia serve solo se cambi corsia."
    24243: "La freccia si spegne appena sei rientrato. Lasciarla accesa per 500 metri confonderebbe gli altri."
    24244: "Anche il rientro è un cambio di corsia: freccia sinistra per uscire, freccia destra per tornare."
    24245: "Prima di accostare a destra per parcheggiare devi mettere la freccia, così chi ti segue capisce perché rallenti."
    24246: "Al rosso bastano le luci di stop. Metti la freccia solo se a quell’incrocio vuoi svoltare."
    24247: "Se ti fermi perché il traffico è bloccato non stai accostando: la freccia destra darebbe un messaggio sbagliato."
4585:
  title: "Quando usare gli abbaglianti"
  explanation: "Gli abbaglianti servono fuori dai centri abitati, dove i lampioni mancano o non bastano. Quando incroci un altro veicolo devi passare agli anabbaglianti, per non accecare chi guida. Nei centri abitati, di regola, non puoi viaggiare con gli abbaglianti accesi."
  law: [CdS 153]
  corrections:
    24252: "In città gli abbaglianti restano vietati, e nella nebbia creano un muro bianco. Usa anabbaglianti e fendinebbia."
    24253: "In una galleria di città si usano gli anabbaglianti, anche se è a senso unico."
    24254: "Chi trasporta un ferito o un malato grave accende gli anabbaglianti. Per gli abbaglianti valgono i limiti di sempre."
    24255: "Con il sole negli occhi gli abbaglianti non aiutano. Di giorno in autostrada servono anabbaglianti o luci diurne."
4586:
  title: "Il lampeggio con gli abbaglianti"
  explanation: "Puoi dare brevi colpi di abbaglianti per due motivi: avvertire gli altri per evitare un incidente, oppure dire a chi ti precede che vuoi sorpassare. Questo uso intermittente è permesso di giorno e di notte, anche nei centri abitati."
  law: [CdS 153]
  corrections:
    24260: "I brevi lampeggi sono permessi anche in città, per evitare un incidente o per annunciare un sorpasso."
    24261: "Nei centri abitati puoi lampeggiare a qualsiasi ora, anche di notte."
    24262: "Non serve avere un ferito a bordo: ogni conducente può lampeggiare per evitare un incidente o annunciare un sorpasso."
    24263: "La strada buia è la condizione per gli abbaglianti fissi. Il lampeggio è ammesso anche con i lampioni o in pieno giorno."
    24264: "Il pericolo non è l’unico caso: puoi lampeggiare anche per avvisare che vuoi sorpassare."
4587:
  title: "Quando spegnere gli abbaglianti"
  explanation: "Passa agli anabbaglianti ogni volta che rischi di abbagliare qualcuno. Succede quando stai per incrociare un veicolo o ne segui uno da vicino. La regola protegge tutti: anche i pedoni e chi guida su un’altra strada accanto alla tua."
  law: [CdS 153]
  corrections:
    24270: "Con il motore acceso l’alternatore ricarica la batteria. Gli abbaglianti si spengono per non accecare gli altri."
    24271: "Devi spegnerli dietro a qualsiasi veicolo vicino: anche una moto o un camion, non solo un’auto."
4588:
  title: "Spia della temperatura del motore"
  explanation: "Il termometro tra le onde è la spia rossa del liquido di raffreddamento, e può affiancare l’indicatore della temperatura. Si accende quando il liquido supera il limite previsto dal costruttore: il motore è troppo caldo. Fermati in un punto sicuro e spegnilo."
  law: []
  corrections:
    24278: "Il serbatoio del lavavetri ha un parabrezza con uno spruzzo. Il termometro indica la temperatura del liquido di raffreddamento."
    24279: "Il simbolo è un termometro: dice che il liquido è troppo caldo, non quanto ce n’è nel radiatore."
    24280: "Le onde sotto il termometro rappresentano il liquido di raffreddamento, non l’olio del motore."
    24281: "Questa spia accompagna l’indicatore della temperatura del liquido che raffredda il motore. Per l’olio il simbolo è un oliatore."
    24282: "La spia non riguarda il cambio: avvisa che si sta surriscaldando il liquido di raffreddamento del motore."
4589:
  title: "Spia di ricarica della batteria"
  explanation: "Mentre il motore gira, l’alternatore (il generatore di corrente) ricarica la batteria e questa spia rossa resta spenta. Se si accende durante la marcia, la ricarica non funziona come dovrebbe. Fai controllare presto l’impianto, prima che la batteria si esaurisca."
  law: []
  corrections:
    24287: "La batteria può essere ancora carica: la spia dice che non sta più ricevendo corrente dall’alternatore."
    24288: "Il guasto di solito è nell’alternatore o nella sua cinghia. Va controllata la ricarica, non cambiata subito la batteria."
    24289: "Non scambiare mai i cavi della batteria: danneggeresti l’impianto elettrico. La spia segnala che manca la ricarica."
    24290: "Il problema è l’opposto: alla batteria non arriva abbastanza corrente per ricaricarsi."
4590:
  title: "Spia della pressione dell’olio"
  explanation: "L’oliatore con la goccia è la spia rossa della pressione dell’olio che lubrifica il motore. Se in marcia resta spenta, la pressione è regolare. Se si accende, la pressione è troppo bassa: accosta e spegni subito il motore, altrimenti puoi danneggiarlo gravemente."
  law: []
  corrections:
    24296: "La spia della pressione dell’olio è rossa, perché segnala un guasto per cui devi fermarti subito."
    24297: "A essere troppo bassa è la pressione dell’olio, non la sua temperatura."
    24298: "La spia non misura il consumo di olio: avvisa che la pressione non basta a lubrificare il motore."
    24299: "L’oliatore riguarda l’olio del motore e la sua pressione. Non dice nulla sull’olio del cambio."
    24300: "Non è un promemoria per il cambio dell’olio: la pressione è insufficiente e devi spegnere subito il motore."
4591:
  title: "Spia dell’impianto frenante"
  explanation: "Il punto esclamativo in un cerchio tra due parentesi è la spia rossa dei freni. Accesa in marcia, avvisa che una parte dell’impianto funziona male: può esserci poco liquido, oppure le guarnizioni (le pastiglie) sono troppo consumate. Fai controllare e riparare i freni al più presto."
  law: []
  corrections:
    24306: "Il cerchio tra due parentesi rappresenta un freno: il guasto è nell’impianto frenante, non nella centralina."
    24307: "Non è l’avviso del tagliando e non puoi aspettare 500 chilometri: i freni vanno controllati subito."
    24308: "La revisione ha scadenze fissate dalla legge, che questa spia non ricorda. Qui c’è un problema ai freni."
    24309: "Il simbolo sta sul cruscotto e segnala un difetto dei freni. Non indica dove si trova l’estintore."
    24310: "L’alta tensione si indica con un fulmine. Questo punto esclamativo nel cerchio riguarda l’impianto frenante."
    24311: "La spia delle portiere mostra un’auto con le porte aperte. Questa avvisa che i freni hanno un difetto."
4592:
  title: "Spia delle cinture di sicurezza"
  explanation: "La persona con la fascia sul petto è la spia rossa delle cinture. Si accende se tu o un passeggero non le avete allacciate. Durante la marcia, di solito, senti anche un segnale acustico."
  law: []
  corrections:
    24315: "Non c’è un pulsante per escluderla: la spia si spegne quando allacci la cintura."
    24316: "La spia delle cinture è rossa, perché viaggiare slacciati è un pericolo serio."
    24317: "Il pretensionatore scatta da solo in un urto e non si regola. Il simbolo avvisa di una cintura non allacciata."
