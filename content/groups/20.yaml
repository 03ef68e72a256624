4605:
  title: "Quando non puoi circolare"
  explanation: "Per andare su una strada pubblica dovete essere in regola sia tu sia il veicolo. Tu devi avere la patente della categoria giusta. Il veicolo, di regola, deve essere immatricolato, cioè registrato, con targa e carta di circolazione. Un’eccezione è la circolazione autorizzata con la targa prova."
  law: [CdS 116, CdS 93, CdS 180]
4606:
  title: "Che cosa deve avere un autoveicolo"
  explanation: "Ogni autoveicolo ha una targa davanti e una dietro: così si può sapere a chi è intestato. A bordo deve esserci la carta di circolazione, il documento con i dati del veicolo. È obbligatorio anche il triangolo, per avvisare gli altri se resti fermo sulla strada."
  law: [CdS 100, CdS 93, CdS 72]
4607:
  title: "Targhe e lettera P"
  explanation: "La targa serve a riconoscere il veicolo: tienila ben fissata al suo posto, pulita e facile da leggere. Alterarla o falsificarla è un reato. Quando ti eserciti con il foglio rosa, metti davanti e dietro all’auto una P di «principiante», nera su un fondo bianco che riflette la luce."
  law: [CdS 100, CdS 102, Reg 334]
4608:
  title: "Patente AM"
  explanation: "In Italia puoi prendere la AM a 14 anni, superando gli esami. Ti permette di guidare ciclomotori a due o a tre ruote e quadricicli leggeri (le minicar). Un ciclomotore arriva al massimo a 45 km/h e, se ha un motore termico a benzina, non supera i 50 cm³."
  law: [CdS 116, CdS 115]
4609:
  title: "Patente A1"
  explanation: |-
    La A1 si prende dai 16 anni di età. Vale per:

    - le moto, anche con carrozzetta, entro tre limiti: 125 cm³, 11 kW e 0,1 kW per kg;
    - i tricicli fino a 15 kW;
    - i veicoli della AM;
    - le macchine agricole fino a 40 km/h, entro i limiti di dimensioni («sagoma») e di massa dei motoveicoli.
  law: [CdS 116, CdS 115, CdS 124]
4610:
  title: "Patente A2"
  explanation: |-
    La A2 si prende dai 18 anni di età.

    - Vale per le moto, anche con carrozzetta, fino a 35 kW e 0,2 kW/kg.
    - La moto non deve derivare da un modello con più del doppio della potenza.
    - Comprende i veicoli della A1 e della AM, quindi anche le piccole macchine agricole.
    - Porti un passeggero solo se la carta di circolazione prevede il suo posto.
    - Dopo due anni di A2 puoi prendere la A senza aspettare i 24 anni di età.
  law: [CdS 116, CdS 115, CdS 125]
4611:
  title: "Patente A"
  explanation: "La A vale per tutti i motocicli, cioè le due ruote oltre 50 cm³ o oltre 45 km/h, anche con carrozzetta. Comprende A2, A1 e AM. Puoi prenderla a 20 anni di età se hai la A2 da almeno due anni (accesso graduale), altrimenti a 24 (accesso diretto). Vale anche per tutti i tricicli, ma per quelli oltre 15 kW devi avere 21 anni."
  law: [CdS 116, CdS 115, CdS 125]
4612:
  title: "Patente B1"
  explanation: "La B1 si prende dai 16 anni di età. Vale per i quadricicli non leggeri, compresi i quad con il manubrio, entro certi limiti: 15 kW di potenza e 400 kg a vuoto (550 kg se portano merci). Comprende i veicoli della AM, ma non le moto né le auto."
  law: [CdS 116, CdS 115]
4613:
  title: "Patente B"
  explanation: |-
    Con la B puoi guidare:

    - autoveicoli, camper compresi, fino a 3,5 t e con al massimo 8 passeggeri oltre a te;
    - gli stessi veicoli con un rimorchio leggero, fino a 750 kg;
    - auto con un rimorchio più pesante, se insieme restano entro 3,5 t;
    - i veicoli della AM e della B1;
    - tutte le macchine agricole, anche eccezionali;
    - solo in Italia, i veicoli della A1 e, dai 21 anni di età, i tricicli oltre 15 kW.
  law: [CdS 116, CdS 125, CdS 124]
4614:
  title: "Patente B con codice 96"
  explanation: "Il codice 96 sulla patente B ti permette di trainare un rimorchio oltre 750 kg quando auto e rimorchio insieme superano 3.500 kg, fino a un massimo di 4.250 kg. Lo ottieni con una prova di guida su un veicolo con rimorchio adatto. Puoi farla quando prendi la B oppure più tardi."
  law: [CdS 116]
4615:
  title: "Patente BE"
  explanation: "Con la BE guidi un autoveicolo fino a 3.500 kg che traina un rimorchio fino a 3.500 kg. Ti serve quando le due masse, sommate, superano 4.250 kg: per esempio 3.500 + 1.000 o 2.500 + 2.000 fanno 4.500 kg. Comprende anche tutto ciò che guidi con AM, B1, B e B con codice 96."
  law: [CdS 116, CdS 125]
4616:
  title: "Ritiro della patente"
  explanation: "Il ritiro avviene subito, su strada: l’agente ti prende il documento. Succede se la patente è scaduta, se non ti sei presentato all’esame di revisione entro il termine o se non sistemi un carico messo male quando te lo chiede la polizia. Succede anche ogni volta che l’infrazione porta alla sospensione, per esempio se guidi ubriaco o causi un incidente con feriti."
  law: [CdS 216, CdS 218, CdS 223]
4617:
  title: "Revisione della patente"
  explanation: "La revisione controlla se sei ancora adatto a guidare, con una visita medica, un nuovo esame o tutti e due. La ordina la Motorizzazione o il Prefetto quando ci sono dubbi sulla tua salute fisica o mentale o sulla tua capacità di guida. Scatta anche se finisci i punti e può seguire un incidente con feriti gravi. Se non la superi, la patente viene revocata."
  law: [CdS 128, CdS 130, CdS 126-bis]
4618:
  title: "Revoca della patente"
  explanation: "La revoca cancella la patente. Arriva se perdi per sempre i requisiti fisici o psichici, se alla revisione risulti non idoneo o se cambi la tua patente con una estera. Punisce anche le infrazioni più gravi: guidare con la patente sospesa, oppure fare inversione o andare contromano in autostrada."
  law: [CdS 130, CdS 218, CdS 176]
4619:
  title: "Sospensione della patente"
  explanation: |-
    La sospensione ti vieta di guidare per un periodo. È una sanzione accessoria, cioè si aggiunge alla multa. Scatta se:

    - superi il limite di oltre 40 km/h;
    - da neopatentato non rispetti i limiti di velocità e di potenza;
    - usi la corsia di emergenza quando non è permesso;
    - guidi ubriaco o rifiuti l’alcoltest;
    - scappi dopo aver investito qualcuno;
    - falsifichi i documenti dell’assicurazione;
    - usi un veicolo sequestrato: così dicono i quiz, ma oggi per il custode c’è la revoca.
  law: [CdS 129, CdS 218, CdS 213]
4620:
  title: "Come funzionano i punti"
  explanation: "Parti con 20 punti e ne perdi solo per certe infrazioni; nei primi tre anni di patente ne perdi il doppio. Per più infrazioni commesse insieme te ne tolgono al massimo 15, ma questo limite non vale se è prevista la sospensione o la revoca. Se ne hai meno di 20, dopo due anni senza perderne altri torni a 20. A zero punti devi fare la revisione, cioè ripetere gli esami."
  law: [CdS 126-bis]
4621:
  title: "Infrazioni che tolgono punti"
  explanation: "Perdi punti soprattutto quando crei un pericolo. Succede se superi il limite di oltre 10 km/h, sorpassi contro le regole, causi un incidente perché stavi troppo vicino o viaggi senza motivo sulla corsia di emergenza. Succede anche con il telefono in mano, senza casco o con il casco slacciato, senza le lenti obbligatorie, con le luci spente o usate male, con troppo carico o troppi passeggeri."
  law: [CdS 126-bis]
4622:
  title: "Durata e rinnovo della patente"
  explanation: |-
    Se superi la visita di un medico autorizzato, il Ministero dei trasporti rinnova («conferma») la patente. La durata di A, B e BE dipende dall’età al rilascio o al rinnovo.

    - Fino ai 50 anni di età durano 10 anni.
    - Tra i 50 e i 70 durano 5 anni.
    - Tra i 70 e gli 80 durano 3 anni.
    - Dopo gli 80 durano 2 anni.
    - La B speciale dura 5 anni, fino ai 70 di età.
    - La scadenza può essere spostata al compleanno, o anticipata per motivi di salute.
  law: [CdS 126]
