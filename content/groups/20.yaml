4605:
  title: "Quando non puoi circolare"
  explanation: "Per andare su una strada pubblica dovete essere in regola sia tu sia il veicolo. Tu devi avere la patente della categoria giusta. Il veicolo, di regola, deve essere immatricolato, cioè registrato, con targa e carta di circolazione. Un’eccezione è la circolazione autorizzata con la targa prova."
  law: [CdS 116, CdS 93, CdS 180]
  corrections:
    24459: "La tassa di possesso (il bollo) va pagata, ma non devi portare con te la ricevuta."
    24460: "La targa prova serve proprio a far circolare su strada un veicolo, per esempio per un collaudo. Basta avere l’autorizzazione."
    24461: "Puoi guidare un’auto intestata a un’altra persona, per esempio a un genitore o a un amico."
    24462: "La garanzia riguarda solo chi paga certe riparazioni. Quando scade puoi circolare come prima."
    24463: "Il certificato di proprietà non serve a bordo. Devi avere patente, carta di circolazione e certificato di assicurazione."
4606:
  title: "Che cosa deve avere un autoveicolo"
  explanation: "Ogni autoveicolo ha una targa davanti e una dietro: così si può sapere a chi è intestato. A bordo deve esserci la carta di circolazione, il documento con i dati del veicolo. È obbligatorio anche il triangolo, per avvisare gli altri se resti fermo sulla strada."
  law: [CdS 100, CdS 93, CdS 72]
  corrections:
    24468: "La kasko, che paga i danni alla tua auto, è facoltativa. L’assicurazione obbligatoria è la RCA, per i danni agli altri."
4607:
  title: "Targhe e lettera P"
  explanation: "La targa serve a riconoscere il veicolo: tienila ben fissata al suo posto, pulita e facile da leggere. Alterarla o falsificarla è un reato. Quando ti eserciti con il foglio rosa, metti davanti e dietro all’auto una P di «principiante», nera su un fondo bianco che riflette la luce."
  law: [CdS 100, CdS 102, Reg 334]
  corrections:
    24474: "Una targa piegata si legge male. Va montata così com’è, senza cambiarne la forma."
4608:
  title: "Patente AM"
  explanation: "In Italia puoi prendere la AM a 14 anni, superando gli esami. Ti permette di guidare ciclomotori a due o a tre ruote e quadricicli leggeri (le minicar). Un ciclomotore arriva al massimo a 45 km/h e, se ha un motore termico a benzina, non supera i 50 cm³."
  law: [CdS 116, CdS 115]
  corrections:
    24482: "Il Codice ti fa guidare a 14 anni solo in Italia. Negli altri Paesi dell’Unione Europea la AM vale di regola dai 16 anni."
    24483: "La AM vale solo per i quadricicli leggeri. Per quelli non leggeri, anche poco potenti, serve almeno la B1."
    24484: "Una moto elettrica resta un motociclo e richiede almeno la A1. La AM si ferma ai ciclomotori e alle minicar."
    24485: "Per avere la AM devi superare teoria e pratica, anche se hai già 18 anni."
    24486: "La AM non cresce con gli anni. Per le moto fino a 11 kW devi prendere la A1."
4609:
  title: "Patente A1"
  explanation: "La A1 si prende da 16 anni. Vale per le moto, anche con carrozzetta, che non superano nessuno di questi tre limiti: 125 cm³, 11 kW e 0,1 kW per ogni kg di peso. Vale anche per i tricicli fino a 15 kW e per i veicoli della AM. Puoi guidare pure le macchine agricole che non superano 40 km/h e restano nei limiti di dimensioni («sagoma») e di massa dei motoveicoli."
  law: [CdS 116, CdS 115, CdS 124]
  corrections:
    24494: "La A1 può essere la tua prima patente: bastano 16 anni e gli esami, senza passare dalla AM."
    24495: "La cilindrata non è l’unico limite. Una 125 che supera 11 kW o 0,1 kW/kg non si guida con la A1."
    24496: "Con la A1 i tricicli si fermano a 15 kW, anche dopo i 18 anni. Oltre servono 21 anni e la A o, in Italia, la B."
    24497: "Per le macchine operatrici, come le ruspe, serve almeno la B. La A1 vale solo per le piccole macchine agricole."
    24498: "Con la A1 puoi portare un passeggero già a 16 anni. Non deve essere maggiorenne: basta che abbia almeno 5 anni."
    24499: "Il passaggio alla A2 e alla A non avviene da solo con il tempo: ogni categoria va richiesta e conseguita."
4610:
  title: "Patente A2"
  explanation: "La A2 si prende da 18 anni. Vale per le moto, anche con carrozzetta, fino a 35 kW e 0,2 kW/kg, se non derivano da un modello con più del doppio della potenza. Comprende i veicoli della A1 e della AM, quindi anche le macchine agricole entro i limiti di dimensioni e di massa dei motoveicoli. Porti un passeggero solo se la carta di circolazione prevede il suo posto. Dopo due anni di A2 puoi prendere la A senza aspettare i 24 anni."
  law: [CdS 116, CdS 115, CdS 125]
  corrections:
    24506: "L’età minima per la A2 è 18 anni. I 20 anni servono per passare dalla A2 alla A."
    24507: "Due dati sono sbagliati: il limite è 35 kW, non 25, e il modello di partenza può avere al massimo il doppio della potenza, non il triplo."
    24508: "Dopo due anni di A2 puoi prendere la A già a 20 anni. Non serve aver preso prima la AM."
    24509: "La A2 non ha limiti di cilindrata, e la potenza può arrivare a 35 kW."
    24510: "A 18 anni puoi prendere direttamente la A2, anche se non hai mai avuto la A1."
    24511: "Quelli sono i limiti della AM. Con la A2 guidi anche le moto fino a 35 kW."
    24512: "La A2 comprende la A1, quindi vale anche per i tricicli fino a 15 kW."
4611:
  title: "Patente A"
  explanation: "La A vale per tutti i motocicli, cioè le due ruote oltre 50 cm³ o oltre 45 km/h, anche con carrozzetta. Comprende A2, A1 e AM. Puoi prenderla a 20 anni se hai la A2 da almeno due anni (accesso graduale), altrimenti a 24 (accesso diretto). Vale anche per tutti i tricicli, ma per quelli oltre 15 kW devi avere 21 anni."
  law: [CdS 116, CdS 115, CdS 125]
  corrections:
    24520: "Con la A guidi subito moto di qualsiasi potenza. Il limite di 35 kW appartiene alla A2."
    24521: "Per i quadricicli non leggeri serve la B1 o la B. La A copre moto, tricicli e veicoli della AM."
    24522: "L’accesso graduale alla A richiede 20 anni e due anni di A2. A 18 anni puoi arrivare solo alla A2."
    24523: "Qui l’età conta: per un triciclo oltre 15 kW devi avere 21 anni, anche se hai già la A."
    24524: "Senza due anni di A2 devi aspettare i 24 anni. I 21 anni riguardano i tricicli più potenti."
    24525: "La A è una patente europea: vale anche fuori dall’Italia, senza altri esami."
    24526: "I 24 anni servono solo per l’accesso diretto. Se hai la A2 da due anni, ne bastano 20."
4612:
  title: "Patente B1"
  explanation: "La B1 si prende da 16 anni. Vale per i quadricicli non leggeri, compresi i quad con il manubrio, entro certi limiti: 15 kW di potenza e 400 kg a vuoto (550 kg se portano merci). Comprende i veicoli della AM, ma non le moto né le auto."
  law: [CdS 116, CdS 115]
  corrections:
    24532: "Queste sono le moto della patente A1. La B1 è per i quadricicli e non vale per nessun motociclo."
    24533: "La B1 non si estende a tutti i tricicli quando compi 18 anni. Per quelli oltre 15 kW servono 21 anni e la A o, in Italia, la B."
    24534: "Per qualsiasi autovettura serve la B, anche se ha un solo posto o se viaggi da solo."
    24535: "La B1 comprende solo la AM. È la B che, in Italia, vale anche per i veicoli della A1."
    24536: "Per passare dalla B1 alla B devi superare l’esame pratico su un’auto. Un esame di sola teoria non basta."
4613:
  title: "Patente B"
  explanation: "Con la B guidi autoveicoli, camper compresi, fino a 3,5 t e con al massimo 8 passeggeri oltre a te. Puoi trainare un rimorchio leggero (fino a 750 kg), o uno più pesante se auto e rimorchio insieme restano entro 3,5 t. Vale anche per i veicoli di AM e B1 e per tutte le macchine agricole, pure eccezionali. Solo in Italia vale per i veicoli della A1 e, dai 21 anni, per i tricicli oltre 15 kW."
  law: [CdS 116, CdS 125, CdS 124]
  corrections:
    24547: "Con la B guidi solo le moto della A1, e solo in Italia. Per quelle più potenti devi prendere la A2 o la A."
    24548: "La B arriva a 8 passeggeri oltre al conducente. Per un autobus fino a 16 passeggeri serve la D1."
    24549: "Gli autocarri tra 3,5 e 7,5 t sono quelli della patente C1. La B, di regola, si ferma a 3,5 t."
    24551: "Per le macchine operatrici eccezionali serve la C1. Con la B guidi quelle non eccezionali e tutte le macchine agricole."
    24552: "L’errore è «solo»: oltre alle auto, la B vale per autocarri e camper fino a 3,5 t, ciclomotori, quadricicli e altri veicoli."
    24553: "Un rimorchio oltre 3.500 kg è troppo per la B e perfino per la BE: serve la C1E."
    24554: "Per un complesso di 4.500 kg serve la BE. La B, anche con il codice 96, non va oltre 4.250 kg."
    24555: "L’età in cui prendi la B non cambia nulla: in Italia guidi solo le moto della A1. Per tutte le moto serve la A."
    24556: "Con la B guidi i camper fino a 3,5 t. Per quelli più pesanti serve almeno la C1."
4614:
  title: "Patente B con codice 96"
  explanation: "Il codice 96 sulla patente B ti permette di trainare un rimorchio oltre 750 kg quando auto e rimorchio insieme superano 3.500 kg, fino a un massimo di 4.250 kg. Lo ottieni con una prova di guida su un veicolo con rimorchio adatto. Puoi farla quando prendi la B oppure più tardi."
  law: [CdS 116]
  corrections:
    24562: "Gli autosnodati sono autobus e richiedono la D. Il codice 96 riguarda un autoveicolo con rimorchio, fino a 4.250 kg in tutto."
    24563: "Il codice 96 riguarda i rimorchi, non le moto. Per le moto fino a 35 kW serve la A2."
    24564: "La patente A non c’entra. Per il codice 96 servono la B e una prova di guida con il rimorchio."
    24565: "Con il codice 96, 4.250 kg è il massimo per auto e rimorchio insieme. Oltre serve la BE."
    24566: "«Armonizzato» vuol dire uguale in tutta l’Unione Europea: il codice 96 vale anche negli altri Paesi membri."
4615:
  title: "Patente BE"
  explanation: "Con la BE guidi un autoveicolo fino a 3.500 kg che traina un rimorchio fino a 3.500 kg. Ti serve quando le due masse, sommate, superano 4.250 kg: per esempio 3.500 + 1.000 o 2.500 + 2.000 fanno 4.500 kg. Comprende anche tutto ciò che guidi con AM, B1, B e B con codice 96."
  law: [CdS 116, CdS 125]
  corrections:
    24572: "Con la BE il veicolo che traina non può superare 3.500 kg. Con 4.000 kg e quel rimorchio serve la C1E."
    24573: "Un minibus ha più di 9 posti e non rientra nella B. Con un rimorchio da 1.500 kg richiede la D1E."
    24574: "La BE comprende la B, ma non le moto della A né gli autocarri della C1."
    24575: "Con la BE anche il rimorchio deve restare entro 3.500 kg. Se pesa di più serve la C1E."
    24576: "Per la BE bastano 18 anni, non 21. Inoltre devi avere già la patente B."
4616:
  title: "Ritiro della patente"
  explanation: "Il ritiro avviene subito, su strada: l’agente ti prende il documento. Succede se la patente è scaduta, se non ti sei presentato all’esame di revisione entro il termine o se non sistemi un carico messo male quando te lo chiede la polizia. Succede anche ogni volta che l’infrazione porta alla sospensione, per esempio se guidi ubriaco o causi un incidente con feriti."
  law: [CdS 216, CdS 218, CdS 223]
  corrections:
    24583: "I limiti sull’alcol valgono per chi guida. Portare a casa un passeggero che ha bevuto è permesso."
    24584: "Chi vive all’estero può guidare in Italia con la patente valida del suo Paese: non è un motivo di ritiro."
    24585: "Con gomme di misura non prevista viene ritirata la carta di circolazione, non la patente."
    24586: "Molte infrazioni tolgono punti ma ti lasciano la patente. Perdita di punti e ritiro sono due cose diverse."
    24587: "Se hai dimenticato la carta di circolazione prendi una multa, ma la patente resta a te."
    24588: "Non sei obbligato a portare con te il certificato di proprietà, quindi non rischi nulla."
4617:
  title: "Revisione della patente"
  explanation: "La revisione controlla se sei ancora adatto a guidare, con una visita medica, un nuovo esame o tutti e due. La ordina la Motorizzazione o il Prefetto quando ci sono dubbi sulla tua salute fisica o mentale o sulla tua capacità di guida. Scatta anche se finisci i punti e può seguire un incidente con feriti gravi. Se non la superi, la patente viene revocata."
  law: [CdS 128, CdS 130, CdS 126-bis]
  corrections:
    24597: "A chi perde i requisiti morali il Prefetto revoca la patente. La revisione controlla solo salute e capacità di guida."
    24598: "Due non bastano: la revisione scatta con tre infrazioni da almeno 5 punti, commesse in momenti diversi entro dodici mesi."
    24599: "Se i requisiti fisici sono persi per sempre c’è la revoca. La revisione si fa quando c’è solo un dubbio."
    24600: "La revisione del veicolo è un controllo sull’auto. Se è scaduta prendi una multa, ma non devi rifare visite o esami."
    24601: "I documenti di un’auto storica riguardano il veicolo. Se mancano, nessuno mette in dubbio la tua idoneità alla guida."
    24602: "Per guidare un’auto in prestito non serve un permesso scritto, e la patente non va in revisione per questo."
    24603: "Se hai lasciato la patente a casa paghi una multa. Non devi rifare né la visita né gli esami."
    24604: "Chi non passa l’esame di revisione ha la patente revocata. Non ci sono altri due tentativi né permessi per guidare."
4618:
  title: "Revoca della patente"
  explanation: "La revoca cancella la patente. Arriva se perdi per sempre i requisiti fisici o psichici, se alla revisione risulti non idoneo o se cambi la tua patente con una estera. Punisce anche le infrazioni più gravi: guidare con la patente sospesa, oppure fare inversione o andare contromano in autostrada."
  law: [CdS 130, CdS 218, CdS 176]
  corrections:
    24611: "Con la patente scaduta ci sono la multa e il ritiro del documento, non la revoca. Torni a guidare dopo il rinnovo."
    24612: "Dimenticare la patente costa una multa, ma il documento resta valido."
    24613: "Se il problema di salute è temporaneo, la patente è sospesa finché guarisci. È revocata solo se è permanente."
    24614: "Senza le lenti obbligatorie prendi una multa e perdi punti, ma la patente non viene cancellata."
    24615: "La polizia può ritirare il documento su strada. La revoca la decide la Motorizzazione o il Prefetto."
    24616: "Usare l’auto che ti ha prestato un’altra persona è permesso, senza dichiarazioni scritte. Non rischi la patente."
4619:
  title: "Sospensione della patente"
  explanation: "La sospensione ti vieta di guidare per un periodo: è una sanzione accessoria, cioè per certe infrazioni si aggiunge alla multa. Scatta se superi il limite di oltre 40 km/h, se da neopatentato non rispetti i limiti di velocità e di potenza o se viaggi sulla corsia di emergenza quando non è permesso. Scatta anche se guidi ubriaco, rifiuti l’alcoltest, scappi dopo aver investito qualcuno o falsifichi i documenti dell’assicurazione. Per i quiz c’è la sospensione pure se usi un veicolo sequestrato; oggi però la legge prevede la revoca per chi lo ha in custodia."
  law: [CdS 129, CdS 218, CdS 213]
  corrections:
    24628: "Chi guida durante la sospensione non ne riceve un’altra: subisce la revoca."
    24629: "Una perdita definitiva dei requisiti fisici porta alla revoca. La sospensione è per i problemi temporanei."
    24630: "Quando c’è solo un dubbio sui requisiti si ordina la revisione, cioè una visita o un esame."
    24631: "Con zero punti ti viene ordinata la revisione. La patente è sospesa solo se non ti presenti agli esami in tempo."
    24633: "Per la patente dimenticata a casa c’è una multa, senza sospensione."
    24634: "Una patente rovinata va sostituita con un duplicato. Non è un motivo di sospensione."
    24635: "Se non hai il triangolo a bordo prendi una multa, ma la patente non viene sospesa."
    24636: "La perdita dei requisiti morali ha un effetto più grave della sospensione: la revoca."
    24637: "Chi occupa un posto per disabili paga una multa, perde punti e rischia la rimozione dell’auto. La sospensione non è prevista."
    24638: "Il bollo è una tassa: se sei in ritardo paghi di più, ma la patente non viene toccata."
4620:
  title: "Come funzionano i punti"
  explanation: "Parti con 20 punti e ne perdi solo per certe infrazioni; nei primi tre anni di patente ne perdi il doppio. Per più infrazioni commesse insieme te ne tolgono al massimo 15, ma questo limite non vale se è prevista la sospensione o la revoca. Se sei sotto i 20, dopo due anni senza perderne altri torni a 20. A zero punti devi fare la revisione, cioè ripetere gli esami."
  law: [CdS 126-bis]
  corrections:
    24647: "Si parte da 20 punti. 30 è il massimo, che raggiungi dopo anni di guida corretta."
    24648: "Tolgono punti solo le infrazioni indicate dalla legge. Per molte altre c’è soltanto la multa."
    24649: "Puoi perdere punti anche senza ritiro o sospensione: per esempio se usi male le luci."
    24650: "Nei primi tre anni i punti persi sono il doppio, non il triplo."
    24651: "Con la A o la B il corso ti ridà 6 punti, non 9, e non ti porta oltre 20."
    24652: "Per più infrazioni commesse insieme il massimo è 15 punti, non 10. Il limite salta con la sospensione o la revoca."
    24653: "Se eri sotto i 20 punti, dopo due anni senza perderne torni a 20, non a 30."
    24654: "A zero punti scatta la revisione: rifai gli esami. La revoca arriva solo se non li superi."
4621:
  title: "Infrazioni che tolgono punti"
  explanation: "Perdi punti soprattutto quando crei un pericolo. Succede se superi il limite di oltre 10 km/h, sorpassi contro le regole, causi un incidente perché stavi troppo vicino o viaggi senza motivo sulla corsia di emergenza. Succede anche con il telefono in mano, senza casco o con il casco slacciato, senza le lenti obbligatorie, con le luci spente o usate male, con troppo carico o troppi passeggeri."
  law: [CdS 126-bis]
  corrections:
    24665: "Una pista privata non è una strada pubblica: lì non perdi punti, qualunque sia la tua età. Le gare sono vietate su strada."
    24666: "Davanti a un passo carrabile rischi la multa e la rimozione dell’auto, ma i punti restano."
    24668: "La carta di circolazione dimenticata costa una multa, senza perdita di punti."
    24669: "Il certificato di proprietà non è tra i documenti da tenere a bordo: niente multa e niente punti persi."
    24670: "Per usare un’auto in prestito non serve il permesso della Motorizzazione, quindi non perdi punti."
    24671: "La potenza della moto non cambia i punti persi. Il raddoppio riguarda i primi tre anni di patente."
    24672: "I punti tolti raddoppiano per i neopatentati, non per chi guida un’auto potente."
    24673: "Chi ha la C ha anche la B, quindi può guidare un’auto da otto posti. Non c’è alcuna infrazione."
    24674: "Puoi usare queste strade dal primo giorno di patente. Per tre anni devi solo restare entro 100 km/h in autostrada e 90 sulle extraurbane principali."
    24675: "I divieti dei giorni festivi riguardano i mezzi pesanti. Un autocarro sotto le 3,5 t può circolare."
    24676: "Con la revisione scaduta prendi una multa e il veicolo è sospeso dalla circolazione, ma non perdi punti."
4622:
  title: "Durata e rinnovo della patente"
  explanation: "Per rinnovare la patente fai una visita da un medico autorizzato: se hai ancora i requisiti fisici e psichici, il Ministero dei trasporti la conferma. La durata dipende dall’età che hai al rilascio o al rinnovo. Le patenti A, B e BE durano 10 anni fino ai 50 anni di età, 5 anni tra i 50 e i 70, 3 anni tra i 70 e gli 80, poi 2 anni. La B speciale dura 5 anni fino ai 70. La scadenza può essere spostata al giorno del compleanno, o anticipata per motivi di salute."
  law: [CdS 126]
  corrections:
    24687: "Il rinnovo spetta al Ministero dei trasporti, non al Prefetto. La visita controlla i requisiti fisici e psichici."
    24688: "Dopo la scadenza non hai giorni di tolleranza. Se guidi, rischi la multa e il ritiro della patente."
    24689: "Per il normale rinnovo basta la visita medica. Non devi rifare l’esame di guida a ogni scadenza."
    24690: "La patente è una sola, anche con più categorie: una visita rinnova sia la A sia la B."
    24691: "Tra i 50 e i 70 anni di età la B dura 5 anni, non 8."
    24692: "La BE ha le stesse scadenze della B: fino ai 50 anni di età dura 10 anni."
    24693: "Per la B non c’è un’età massima. Dopo gli 80 anni la rinnovi ogni 2 anni, se superi la visita."
    24694: "Fino ai 50 anni di età la B dura 10 anni. Scende a 5 solo per chi li ha superati."
    24695: "I 10 anni valgono solo fino ai 50 anni di età. Poi la durata scende a 5, a 3 e infine a 2 anni."
    24696: "La patente scade anche per i giovani: prima dei 50 anni va rinnovata ogni 10 anni."
