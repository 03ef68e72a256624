4571:
  title: "Luci di giorno, fari regolati e lampade"
  explanation: "In autostrada e sulle strade extraurbane tieni accesi gli anabbaglianti anche di giorno, oppure le luci di marcia diurna. I fari devono essere ben orientati: troppo bassi illuminano poco, troppo alti abbagliano gli altri. Anche una lampada montata male o non omologata può abbagliare. Sono ammesse solo lampade omologate, cioè di tipo approvato."
  law: [CdS 152, CdS 72]
4572:
  title: "Luci di notte, con il maltempo e in sosta"
  explanation: "Anche in città, luci di posizione e anabbaglianti sono obbligatori da mezz’ora dopo il tramonto a mezz’ora prima dell’alba. Lo sono anche quando neve, pioggia o nebbia riducono la visibilità. Se nella nebbia la visibilità scende sotto i 50 metri, accendi pure la luce posteriore per nebbia, se ce l’hai. Di notte, in città, puoi segnalare con le luci di sosta un’auto parcheggiata al bordo della carreggiata."
  law: [CdS 153]
4573:
  title: "Luci in galleria e con poca visibilità"
  explanation: "In ogni galleria devi accendere gli anabbaglianti, anche di giorno e anche se è illuminata. Le luci sono obbligatorie pure quando nebbia, neve o pioggia riducono la visibilità: servono a vedere e a farti vedere."
  law: [CdS 153]
4574:
  title: "Anabbaglianti e luce posteriore per nebbia"
  explanation: "Fuori dai centri abitati gli anabbaglianti si usano di notte e di giorno (con buona visibilità, di giorno possono sostituirli le luci diurne). Di notte sono obbligatori anche dove i lampioni illuminano bene. Falli regolare: orientati male, abbagliano gli altri. Con pioggia intensa o neve fitta aggiungi la luce posteriore per nebbia, se il veicolo ce l’ha."
  law: [CdS 152, CdS 153]
4575:
  title: "Catadiottri: forme e colori"
  explanation: "I catadiottri non hanno lampade: riflettono la luce dei fari degli altri. Sul retro dei veicoli sono rossi. Li hanno anche i rimorchi e i carrelli appendice: bianchi davanti, rossi e a forma di triangolo dietro."
  law: [CdS 151]
4576:
  title: "A che cosa servono i catadiottri"
  explanation: "Quando un faro li illumina, i catadiottri mostrano che c’è un veicolo e quanto spazio occupa. Funzionano senza corrente, quindi di notte rendono visibile anche un veicolo o un rimorchio in sosta, oppure con le luci posteriori guaste. Quelli bianchi segnano la parte anteriore di rimorchi e semirimorchi."
  law: [CdS 151]
4577:
  title: "Luce della targa"
  explanation: "La targa posteriore è illuminata da una luce bianca, così lettere e numeri si leggono bene anche al buio. Questa luce si accende insieme alle luci di posizione."
  law: [CdS 151, CdS 153]
4578:
  title: "Le spie rosse"
  explanation: "Sul cruscotto il rosso segnala un pericolo o qualcosa da controllare subito. Sono rosse le spie della temperatura del liquido di raffreddamento, della pressione dell’olio, delle cinture e del freno a mano. È rossa anche quella della segnalazione luminosa di pericolo, cioè le quattro frecce."
  law: []
4579:
  title: "Simbolo degli abbaglianti"
  explanation: "Il faro con i raggi diritti e orizzontali indica gli abbaglianti, chiamati anche proiettori di profondità. Trovi il simbolo sul comando che li accende e sulla loro spia, che è blu."
  law: []
4580:
  title: "Simbolo degli anabbaglianti"
  explanation: "Il faro con i raggi inclinati verso il basso indica gli anabbaglianti, che illuminano la strada senza dare fastidio agli altri. Il simbolo sta sul loro comando e su una spia verde."
  law: []
4581:
  title: "Simbolo degli indicatori di direzione"
  explanation: "Le due frecce opposte sono il simbolo degli indicatori di direzione. Lo trovi sulla leva che li comanda e su una spia verde, che lampeggia finché la freccia è inserita."
  law: []
4582:
  title: "Segnalazione luminosa di pericolo"
  explanation: "Il doppio triangolo indica il pulsante della segnalazione luminosa di pericolo, che fa lampeggiare tutte le frecce insieme. La sua spia è rossa. Usala nelle emergenze, per esempio per un guasto o una coda improvvisa."
  law: [CdS 151, CdS 153]
4583:
  title: "Quando mettere la freccia"
  explanation: "Metti la freccia in anticipo ogni volta che svolti o cambi corsia, anche su una strada a senso unico. Serve anche quando parti dal bordo della strada e quando esci dalla carreggiata per fermarti. In autostrada usala per entrare dalla corsia di accelerazione e per passare in quella di decelerazione."
  law: [CdS 154]
4584:
  title: "La freccia nelle manovre"
  explanation: "La freccia avvisa gli altri di quello che stai per fare. Usala per svoltare, cambiare corsia, sorpassare e parcheggiare, anche sul lato sinistro di un senso unico. Va segnalata anche la retromarcia. Tieni accesa la freccia per tutta la manovra e spegnila appena hai finito."
  law: [CdS 154]
4585:
  title: "Quando usare gli abbaglianti"
  explanation: "Gli abbaglianti servono fuori dai centri abitati, dove i lampioni mancano o non bastano. Quando incroci un altro veicolo devi passare agli anabbaglianti, per non accecare chi guida. Nei centri abitati, di regola, non puoi viaggiare con gli abbaglianti accesi."
  law: [CdS 153]
4586:
  title: "Il lampeggio con gli abbaglianti"
  explanation: "Puoi dare brevi colpi di abbaglianti per due motivi: avvertire gli altri per evitare un incidente, oppure dire a chi ti precede che vuoi sorpassare. Questo uso intermittente è permesso di giorno e di notte, anche nei centri abitati."
  law: [CdS 153]
4587:
  title: "Quando spegnere gli abbaglianti"
  explanation: "Passa agli anabbaglianti ogni volta che rischi di abbagliare qualcuno. Succede quando stai per incrociare un veicolo o ne segui uno da vicino. La regola protegge tutti: anche i pedoni e chi guida su un’altra strada accanto alla tua."
  law: [CdS 153]
4588:
  title: "Spia della temperatura del motore"
  explanation: "Il termometro tra le onde è la spia rossa del liquido di raffreddamento, e può affiancare l’indicatore della temperatura. Si accende quando il liquido supera il limite previsto dal costruttore: il motore è troppo caldo. Fermati in un punto sicuro e spegnilo."
  law: []
4589:
  title: "Spia di ricarica della batteria"
  explanation: "Mentre il motore gira, l’alternatore (il generatore di corrente) ricarica la batteria e questa spia rossa resta spenta. Se si accende durante la marcia, la ricarica non funziona come dovrebbe. Fai controllare presto l’impianto, prima che la batteria si esaurisca."
  law: []
4590:
  title: "Spia della pressione dell’olio"
  explanation: "L’oliatore con la goccia è la spia rossa della pressione dell’olio che lubrifica il motore. Se in marcia resta spenta, la pressione è regolare. Se si accende, la pressione è troppo bassa: accosta e spegni subito il motore, altrimenti puoi danneggiarlo gravemente."
  law: []
4591:
  title: "Spia dell’impianto frenante"
  explanation: "Il punto esclamativo in un cerchio tra due parentesi è la spia rossa dei freni. Accesa in marcia, avvisa che una parte dell’impianto funziona male: può esserci poco liquido, oppure le guarnizioni (le pastiglie) sono troppo consumate. Fai controllare e riparare i freni al più presto."
  law: []
4592:
  title: "Spia delle cinture di sicurezza"
  explanation: "La persona con la fascia sul petto è la spia rossa delle cinture. Si accende se tu o un passeggero non le avete allacciate. Durante la marcia, di solito, senti anche un segnale acustico."
  law: []
