4349:
  title: "Distanza"
  explanation: "Un pannello completa il significato del segnale che ha sopra. Questo, con una misura e senza frecce, dice quanta strada manca: 320 metri oppure 3,8 chilometri. Dopo quella distanza comincia il pericolo, inizia l’obbligo o il divieto, oppure arrivi al luogo indicato."
  law: [Reg 83]
4350:
  title: "Estesa"
  explanation: "La misura tra due frecce è l’estesa, cioè la lunghezza del tratto in cui vale il segnale. Può essere in metri (380 m) o in chilometri (2,8 km). Trovi il pannello sotto i segnali di pericolo, di obbligo e di divieto. Sotto la doppia curva, per esempio, dice che le curve pericolose continuano per 380 metri."
  law: [Reg 83]
4351:
  title: "Orario valido tutti i giorni"
  explanation: "Un orario senza simboli dice in quali ore vale il segnale, tutti i giorni della settimana. Con «7.30-19.00» il divieto, che sia di sosta, di transito o per i pedoni, vale solo dalle 7.30 alle 19. Con «0-24» vale sempre."
  law: [Reg 83, Reg 120]
4352:
  title: "Giorni festivi"
  explanation: "La croce significa giorni festivi, cioè domeniche e feste. Il segnale sopra vale solo in quei giorni e nelle ore scritte, qui dalle 8 alle 20. Se è un divieto di sosta o di transito, in quelle ore non puoi sostare o passare. Se è un disco blu con il pedone o la bicicletta, in quelle ore passano solo i pedoni o solo i ciclisti."
  law: [Reg 83]
4353:
  title: "Giorni lavorativi"
  explanation: "I due martelli incrociati significano giorni lavorativi: dal lunedì al sabato, feste escluse. L’obbligo o il divieto che sta sopra vale solo in quei giorni e nelle ore scritte, qui dalle 8 alle 20. È così per il divieto di sosta, per quello di transito e per quello con il camion, che ferma gli autocarri oltre 3,5 tonnellate."
  law: [Reg 83, Reg 117]
4354:
  title: "Limitazione a una categoria"
  explanation: "Un veicolo disegnato senza la parola «eccetto» limita il segnale a quella sola categoria: qui gli autoarticolati. Il pannello può stare sotto un obbligo o un divieto. Sotto il divieto di transito solo loro non passano, e sotto il divieto di sosta solo loro non sostano. Anche il disco con la X rossa, cioè il divieto di fermata, vieta loro la sosta."
  law: [Reg 83, Reg 104]
4355:
  title: "Inizio"
  explanation: "La freccia verso l’alto significa «inizio»: quello che dice il segnale vale da questo punto in poi. Così cominciano un divieto di sosta (una barra rossa), un divieto di fermata (una X rossa), un parcheggio (la P) o un viale pedonale (il disco blu con il pedone). Nel pannello orizzontale l’inizio è la freccia verso sinistra."
  law: [Reg 83]
4356:
  title: "Continuazione"
  explanation: "Due frecce opposte, verticali oppure orizzontali, significano «continua»: il segnale vale sia prima sia dopo il cartello. Può continuare un divieto di sosta, di fermata o di sorpasso, oppure un limite di velocità. Può continuare anche un pericolo, come la strada sdrucciolevole."
  law: [Reg 83, Reg 104]
4357:
  title: "Fine"
  explanation: "La freccia verso il basso significa «fine»; nel pannello orizzontale la freccia punta a destra. Quello che dice il segnale vale fino a questo punto, non oltre. Così terminano un divieto di sosta o di fermata, un parcheggio, un cantiere o un tratto di strada deformata o sdrucciolevole."
  law: [Reg 83, Reg 104]
4358:
  title: "Segni orizzontali in rifacimento"
  explanation: "Il pennello che dipinge una striscia avvisa che stanno rifacendo la segnaletica orizzontale. Per un po’ di tempo, in quel tratto, mancano le strisce sull’asfalto. Il pannello sta sotto il triangolo con il punto esclamativo, «altri pericoli»."
  law: [Reg 83]
4359:
  title: "Incidente"
  explanation: "Le due auto che si scontrano su fondo rosso avvisano che più avanti c’è stato un incidente. I veicoli coinvolti occupano la carreggiata. Rallenta e preparati a fermarti."
  law: [Reg 83]
4360:
  title: "Binari di manovra"
  explanation: "Le due locomotive avvisano che la strada attraversa binari di manovra o di raccordo, per esempio vicino a uno scalo merci. Il pannello sta sotto il triangolo «altri pericoli». Rallenta e controlla che non arrivino vagoni."
  law: [Reg 83]
4361:
  title: "Sgombraneve in azione"
  explanation: "Il pannello si usa sulle strade innevate, sotto il triangolo «altri pericoli», e avvisa che ci sono sgombraneve al lavoro. Rallenta e fai molta attenzione. Resta ad almeno 20 metri da queste macchine."
  law: [Reg 83, CdS 149]
4362:
  title: "Zona soggetta ad allagamento"
  explanation: "Le onde azzurre avvisano che in quel tratto la carreggiata può coprirsi d’acqua. Succede con una pioggia forte o con una mareggiata. Puoi trovare il pannello sotto il segnale di cunetta, perché l’acqua si raccoglie nei punti bassi."
  law: [Reg 83]
4363:
  title: "Coda"
  explanation: "Le file di auto avvisano che il traffico è intenso e puoi trovare veicoli lenti o fermi in colonna. Guida con prudenza, per non tamponarli. Puoi vedere il pannello anche all’ingresso dell’autostrada o lungo il percorso, dove può consigliarti di uscire per evitare la coda."
  law: [Reg 83]
4364:
  title: "Mezzi di lavoro in azione"
  explanation: "Il pannello avvisa che c’è un cantiere con macchine operatrici al lavoro, come pale meccaniche ed escavatori. Possono muoversi anche sulla tua corsia. Rallenta e usa molta prudenza."
  law: [Reg 83]
4365:
  title: "Strada sdrucciolevole per ghiaccio"
  explanation: "I due cristalli su fondo blu avvisano che puoi trovare tratti ghiacciati, quando fa molto freddo o la strada è coperta di neve. Sotto il triangolo con l’auto che sbanda, spiegano perché la strada è sdrucciolevole, cioè scivolosa. Guida con molta prudenza."
  law: [Reg 83]
4366:
  title: "Strada sdrucciolevole per pioggia"
  explanation: "La nuvola con le gocce avvisa che quel tratto è pericoloso quando piove: diventa sdrucciolevole, cioè scivoloso, e può esserci fango. Con la pioggia rallenta e aumenta la distanza di sicurezza."
  law: [Reg 83]
4367:
  title: "Autocarri in rallentamento"
  explanation: "Su una salita ripida i veicoli pesanti sono costretti ad andare molto piano. Il pannello ti avvisa che potresti trovarne uno davanti all’improvviso. Modera la velocità e fai attenzione, per non tamponarlo."
  law: [Reg 83]
4368:
  title: "Zona rimozione coatta"
  explanation: "Il carro attrezzi indica una zona dove la sosta è vietata e il veicolo può essere portato via, in un deposito del Comune. In alternativa le ruote possono essere bloccate con le ganasce. I veicoli al servizio di persone con disabilità, con il contrassegno, non possono essere né portati al deposito né bloccati."
  law: [CdS 159, Reg 354, Reg 355]
4369:
  title: "Segnale di corsia"
  explanation: "Questa freccia larga sta in alto, sopra la carreggiata, e punta verso una corsia. Il segnale abbinato vale solo per quella corsia. Se il segnale indica una località, quella è la corsia da prendere per arrivarci."
  law: [Reg 83]
4370:
  title: "Tornanti"
  explanation: "Un tornante è una curva molto stretta e pericolosa, a forma di U, tipica della montagna. I due pannelli avvisano che stai per incontrarne uno o più. Se c’è un numero, dice quanti sono."
  law: [Reg 83]
4371:
  title: "Pulizia della strada"
  explanation: "Il pannello si trova nelle strade che vengono pulite con la macchina spazzatrice, e dice in quali giorni e ore passa. Sotto il divieto di sosta, limita il divieto solo a quei giorni e a quelle ore."
  law: [Reg 83, Reg 120]
4372:
  title: "Andamento della strada principale"
  explanation: "Il pannello è una piccola mappa dell’incrocio vicino. La linea larga mostra come prosegue la strada principale, che ha la precedenza; le linee sottili sono le strade secondarie. Lo trovi sotto i segnali di precedenza, come il diritto di precedenza e l’intersezione con diritto di precedenza."
  law: [Reg 83, Reg 113]
4373:
  title: "Eccezione per una categoria"
  explanation: "La parola «eccetto» significa che il segnale sopra vale per tutti, tranne che per il veicolo disegnato: qui gli autobus. Il pannello può stare sotto un divieto o un obbligo. Sotto il senso vietato, solo gli autobus possono entrare. Sotto la P, possono parcheggiare tutti ma non gli autobus."
  law: [Reg 83, Reg 104]
