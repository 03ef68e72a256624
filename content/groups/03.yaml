4105:
  title: "Divieto di transito"
  explanation: "Il disco bianco con il bordo rosso è il divieto di transito: chiude la strada nei due sensi, perciò lo trovi a tutti e due gli ingressi. Nessun veicolo può passare: autocarri, auto, quadricicli, ciclomotori e perfino biciclette restano fuori. A piedi, invece, puoi entrare. Un pannello sotto il disco può limitare il divieto a certi giorni o a certe ore."
  law: [Reg 116, Reg 83]
4106:
  title: "Senso vietato"
  explanation: "Il disco rosso con la fascia bianca è il senso vietato. Sta all’uscita di una strada a senso unico: da qui non entri, ma puoi entrare dal lato opposto. Vale giorno e notte per ogni veicolo, compresi i taxi, i quadricicli e quelli senza motore."
  law: [Reg 116]
4107:
  title: "Divieto di sorpasso: dove vale"
  explanation: "Con le due auto affiancate non puoi sorpassare auto, autocarri e altri autoveicoli, nemmeno se resti nella tua metà della carreggiata. Puoi ancora sorpassare moto, ciclomotori e veicoli senza motore. Trovi il segnale sia in città sia fuori. Se il divieto continua dopo un incrocio viene ripetuto, anche con il pannello a due frecce."
  law: [Reg 116, Reg 104]
4108:
  title: "Divieto di sorpasso: che cosa vieta"
  explanation: "Qui non puoi sorpassare i veicoli a motore, nemmeno quelli sotto le 3,5 tonnellate. Fanno eccezione moto e ciclomotori: può sorpassarli sia un’auto sia un autocarro. Puoi sorpassare anche i veicoli senza motore, come un carro tirato da animali. Il segnale non chiude la strada a nessuno: passano anche autotreni, autoarticolati e autosnodati."
  law: [Reg 116]
4109:
  title: "Divieto di sorpasso: le eccezioni"
  explanation: "Anche con il divieto di sorpasso puoi superare le moto e i ciclomotori. Puoi superare anche tutti i veicoli senza motore: biciclette, veicoli a braccia (i carretti spinti a mano), carrozze con i cavalli. Dietro agli altri veicoli a motore devi aspettare, anche se vanno piano."
  law: [Reg 116]
4110:
  title: "Distanziamento minimo"
  explanation: "Tra te e il veicolo davanti devono esserci almeno 70 metri. È un minimo: 80 metri vanno bene, 60 no. La regola vale per tutti i veicoli, moto comprese, e anche quando si va piano."
  law: [Reg 116]
4111:
  title: "Limite massimo di 80 km/h"
  explanation: "Il numero nel disco con il bordo rosso è la velocità più alta permessa: qui puoi andare a 80 km/h o più piano. È un divieto, quindi fa parte dei segnali di prescrizione. Vale subito, appena superi il cartello. Puoi trovarlo anche in autostrada."
  law: [Reg 116, Reg 104, Reg 81]
4112:
  title: "Limite massimo: per chi e quando"
  explanation: "Il numero è il limite massimo di velocità, in chilometri all’ora. Nessun veicolo può superare gli 80 km/h, ma andare più piano è permesso. Il limite parte dal cartello e vale a ogni ora."
  law: [Reg 116, Reg 81, CdS 142]
4113:
  title: "Divieto di segnalazioni acustiche"
  explanation: "La tromba barrata segna l’inizio di una zona dove non puoi usare il clacson o altri segnali acustici. Puoi suonare solo se c’è un pericolo immediato, oppure se ne hai bisogno perché trasporti una persona ferita o molto malata."
  law: [Reg 116, CdS 156]
4114:
  title: "Divieto di sorpasso per gli autocarri"
  explanation: "Il divieto riguarda solo i veicoli non destinati alle persone che superano le 3,5 tonnellate a pieno carico, secondo la carta di circolazione. Questi non possono sorpassare nessun veicolo a motore, nemmeno una moto. Gli autocarri fino a 3,5 tonnellate possono sorpassare. Possono farlo anche autobus, autocaravan (i camper) e auto, pure con il carrello appendice: trasportano persone, quindi il peso non conta."
  law: [Reg 117]
4115:
  title: "Divieto ai veicoli a trazione animale"
  explanation: "La strada è chiusa ai veicoli a trazione animale, cioè carri e carrozze tirati da cavalli, asini o buoi. Il divieto riguarda solo loro. Auto, moto e tutti gli altri veicoli possono passare."
  law: [Reg 117]
4116:
  title: "Transito vietato ai pedoni"
  explanation: "La persona nel disco con il bordo rosso significa che qui non si può andare a piedi. Il divieto è solo per i pedoni. Autoveicoli, moto, quadricicli e biciclette possono passare."
  law: [Reg 117]
4117:
  title: "Transito vietato alle biciclette"
  explanation: "È un divieto per tutti i veicoli a pedali: biciclette, tandem e anche quadricicli a pedali. Non riguarda i pedoni né i veicoli a motore. Ciclomotori e quadricicli a motore, quindi, possono passare."
  law: [Reg 117, CdS 50]
4118:
  title: "Transito vietato ai motocicli"
  explanation: "Qui non passa nessuna moto, piccola o grande: la cilindrata non conta. Il divieto è solo per i motocicli. Auto, biciclette, ciclomotori, tricicli e quadricicli a motore possono passare."
  law: [Reg 117]
4119:
  title: "Transito vietato ai veicoli a braccia"
  explanation: "I veicoli a braccia sono quelli spinti o tirati da una persona a piedi, come i carretti a mano: qui non possono passare. Tutti gli altri sì, comprese le biciclette, i ciclomotori e le auto con il carrello appendice."
  law: [Reg 117, CdS 48]
4120:
  title: "Transito vietato agli autoveicoli"
  explanation: "L’auto vista di fronte rappresenta tutti gli autoveicoli: auto, autobus, autocarri. Il divieto ferma anche tricicli e quadricicli a motore. Possono passare le moto, i ciclomotori a due ruote e i veicoli senza motore."
  law: [Reg 117, CdS 54]
4121:
  title: "Transito vietato agli autobus"
  explanation: "La strada è chiusa a tutti gli autobus, anche a quelli piccoli sotto le 3,5 tonnellate. Gli altri veicoli passano: auto, moto, autocarri e autocaravan (i camper)."
  law: [Reg 117, CdS 54]
4122:
  title: "Divieto agli autocarri oltre 3,5 t"
  explanation: "Il disco con il camion, senza numeri, chiude la strada ai veicoli per le merci che superano le 3,5 tonnellate a pieno carico. Un pannello può indicare una massa diversa. Autobus e autocaravan (i camper) trasportano persone, quindi passano anche se sono più pesanti."
  law: [Reg 117]
4123:
  title: "Divieto agli autocarri oltre 6,5 t"
  explanation: "Il numero scritto sul camion fissa la soglia: i veicoli per le merci passano fino a 6,5 tonnellate comprese, non oltre. Conta la massa a pieno carico scritta sulla carta di circolazione, anche se il veicolo è vuoto. Autobus e autocaravan (i camper) passano, perché trasportano persone."
  law: [Reg 117]
4124:
  title: "Divieto ai veicoli con rimorchio"
  explanation: "Non può passare nessun veicolo a motore con un rimorchio: né un autotreno né un’auto con la roulotte. Un pannello può ammettere i rimorchi fino a una certa massa. Il carrello appendice passa, perché conta come parte del veicolo. Passa anche l’autosnodato, che è un unico autobus piegabile al centro."
  law: [Reg 117, CdS 56, CdS 54]
4125:
  title: "Transito vietato alle macchine agricole"
  explanation: "Trattori e altre macchine agricole non possono passare, né con le gomme né con i cingoli, di giorno come di notte. Gli altri veicoli, come le moto, passano. Passano anche gli sgombraneve e i mezzi per i lavori stradali: sono macchine operatrici, non agricole."
  law: [Reg 117, CdS 57, CdS 58]
4126:
  title: "Divieto per le merci pericolose"
  explanation: "Il camion con il retro arancione chiude la strada a chi trasporta merci pericolose, per esempio sostanze infiammabili, esplosive o tossiche. La benzina è una di queste: un’autocisterna che la trasporta non può passare."
  law: [Reg 117]
4127:
  title: "Divieto per esplosivi e infiammabili"
  explanation: "L’auto con la fiammata chiude la strada a chi trasporta esplosivi o prodotti che prendono fuoco facilmente. Conta il carico, non il carburante nel serbatoio. Per questo una normale auto a benzina o a metano può passare."
  law: [Reg 117]
4128:
  title: "Divieto per carichi che inquinano l’acqua"
  explanation: "La cisterna sopra le onde chiude la strada a chi trasporta sostanze che possono inquinare l’acqua. Conta il carico, non il tipo di veicolo. Chi porta prodotti che non inquinano passa: per esempio una cisterna piena d’acqua o il mezzo che bagna le strade."
  law: [Reg 117]
4129:
  title: "Larghezza massima"
  explanation: "Le punte ai lati del numero indicano la larghezza massima dei veicoli. Fino a 2,30 metri esatti passa chiunque, anche un autotreno; oltre non passa nessuno, nemmeno un veicolo senza motore. Trovi il segnale in città e fuori, per esempio prima di una strettoia."
  law: [Reg 118]
4130:
  title: "Altezza massima"
  explanation: "Le punte sopra e sotto il numero indicano l’altezza massima dei veicoli. Si misura da terra, carico compreso. Fino a 3,50 metri esatti passa ogni veicolo, anche una macchina agricola; oltre no. Trovi il segnale in città e fuori, per esempio dove la strada passa sotto un ponte."
  law: [Reg 118]
4131:
  title: "Lunghezza massima"
  explanation: "Non passa nessun veicolo più lungo di 10 metri, né di giorno né di notte. Il disegno è un camion, ma il limite vale per tutti, autobus compresi. Nei complessi di veicoli, cioè motrice più rimorchio, misuri tutto l’insieme. Un autotreno di 10 metri esatti può passare."
  law: [Reg 118]
4132:
  title: "Massa massima"
  explanation: "Conta la massa effettiva: non passa nessun veicolo che in quel momento pesa più di 7 tonnellate. Un autocarro che le supera già da vuoto (la tara) resta sempre fuori; una macchina agricola che a pieno carico arriva a 7 passa. Trovi spesso il segnale prima di un ponte. Un pannello può limitare anche il numero di veicoli che passano insieme."
  law: [Reg 118]
4133:
  title: "Massa massima per asse"
  explanation: "L’asse unisce le ruote di destra e di sinistra e regge una parte del peso. Qui conta la massa effettiva sull’asse più carico, cioè il peso reale nel momento in cui passi. Fino a 2,5 tonnellate esatte per asse puoi passare, oltre no. Puoi trovare il segnale prima di un ponte."
  law: [Reg 118]
4134:
  title: "Via libera"
  explanation: "Il disco bianco con la barra nera si chiama «via libera» ed è un segnale di fine prescrizione. Da questo punto non valgono più i divieti e gli obblighi dati dai segnali precedenti. Restano le regole generali della strada."
  law: [Reg 119]
4135:
  title: "Fine del limite massimo di velocità"
  explanation: "La barra nera chiude una prescrizione: qui finisce il divieto di superare i 50 km/h. Tornano i limiti normali di quel tipo di strada. Entro quei limiti puoi andare a più di 50 km/h, ma puoi anche andare più piano."
  law: [Reg 119, CdS 142]
4136:
  title: "Fine del divieto di sorpasso"
  explanation: "Le due auto grigie con la barra nera sono un segnale di fine prescrizione: qui termina il divieto di sorpasso. Le altre regole restano, quindi per sorpassare non puoi superare la striscia continua. Il segnale non dice nulla sulla velocità. Lo trovi in città e fuori, e vale 24 ore su 24."
  law: [Reg 119]
4137:
  title: "Fine del divieto di sorpasso per autocarri"
  explanation: "È un segnale di fine prescrizione: termina il divieto di sorpasso per i veicoli merci oltre 3,5 tonnellate a pieno carico. Da qui autocarri e autotreni, anche molto pesanti, possono di nuovo sorpassare auto, autobus e altri veicoli."
  law: [Reg 119]
4138:
  title: "Divieto di sosta: dove e quando"
  explanation: "Dove trovi il disco blu con una barra rossa non puoi sostare, ma puoi fare una breve fermata. Il divieto parte dal cartello, non prima, e finisce al primo incrocio se non è ripetuto. I pannelli con le frecce possono mostrare dove inizia, continua o termina. In città vale dalle 8 alle 20, ma un pannello può cambiare l’orario: con «0-24» vale sempre."
  law: [Reg 120, Reg 104, CdS 157]
4139:
  title: "Divieto di sosta e pannelli"
  explanation: "Il segnale vieta di lasciare il veicolo in sosta sul lato della strada dove si trova; la fermata è permessa. Fuori città, senza pannelli, vale giorno e notte. Con i due martelli vale solo nei giorni lavorativi, nelle ore scritte. Con il carro attrezzi la zona è a rimozione coatta: la sosta è vietata e il veicolo può essere portato via."
  law: [Reg 120, CdS 159]
4140:
  title: "Divieto di sosta: regole ed eccezioni"
  explanation: "È un segnale di prescrizione: vieta la sosta, cioè lasciare il veicolo fermo a lungo, ma permette una breve fermata. In città di solito vale dalle 8 alle 20. Non si mette dove la sosta è già vietata dalle regole generali, per esempio in curva. Con il pannello «eccetto» e l’autobus, gli autobus possono sostare. Con la croce il divieto vale solo nei giorni festivi."
  law: [Reg 120, CdS 157, CdS 158]
4141:
  title: "Divieto di fermata"
  explanation: "La X rossa su fondo blu vieta la fermata: non puoi interrompere la marcia per tua scelta, nemmeno per un momento. Vale per tutti i veicoli, 24 ore su 24, in città e fuori. Puoi arrestarti solo quando è necessario, per esempio in coda o al semaforo rosso."
  law: [Reg 120, CdS 157]
4142:
  title: "Divieto di fermata: rimozione e fine"
  explanation: "Il segnale vieta a tutti i veicoli ogni fermata volontaria, e quindi anche la sosta. Senza pannelli vale giorno e notte, anche in città. Per il veicolo lasciato lì è sempre prevista la rimozione: non serve il pannello con il carro attrezzi. Con la freccia verso il basso i due divieti finiscono: valgono nel tratto prima del cartello, non dopo."
  law: [Reg 120, CdS 159]
4144:
  title: "Preavviso di parcheggio"
  explanation: "La P bianca su fondo blu annuncia un parcheggio, e la freccia mostra da che parte andare per trovarlo. Il pannello sotto dice quanto manca: 300 metri."
  law: [Reg 120]
4145:
  title: "Passo carrabile"
  explanation: "Il passo carrabile è il punto dove i veicoli entrano ed escono da una proprietà accanto alla strada, come un garage. Lì davanti la sosta è sempre vietata; puoi fare una breve fermata, se non blocchi nessuno. Il cartello è valido solo se riporta l’ente che ha dato l’autorizzazione, il numero e l’anno."
  law: [Reg 120, CdS 158]
4146:
  title: "Sosta riservata a persone con disabilità"
  explanation: "È un segnale di prescrizione: un divieto di sosta con una sola eccezione. Possono sostare i veicoli al servizio di persone con disabilità (nei quiz «persone invalide») che hanno il contrassegno. Per tutti gli altri la sosta è vietata."
  law: [Reg 120, CdS 188, CdS 158]
4147:
  title: "Sosta regolata a orari"
  explanation: "Il cartello regola la sosta in base all’ora. Accanto al disco leggi quando è vietata: dalle 7 alle 9 e dalle 17 alle 20. Accanto alla P leggi quando è permessa: dalle 9 alle 17 e dalle 20 alle 7."
  law: [Reg 120]
4148:
  title: "Divieto di sosta temporaneo"
  explanation: "È il divieto di sosta temporaneo, usato in città nelle strade che vengono pulite con la macchina spazzatrice. Non puoi sostare nei giorni e nelle ore della pulizia, scritti sul cartello: il veicolo verrebbe portato via. Negli altri momenti questo divieto non vale."
  law: [Reg 120, CdS 159]
4149:
  title: "Divieto ad autotreni e autoarticolati"
  explanation: "Il disco bianco con il bordo rosso vieta il transito, e i disegni sotto dicono a chi: autotreni e autoarticolati. Solo queste due categorie restano fuori. Tutti gli altri veicoli possono passare."
  law: [Reg 104, Reg 83]
