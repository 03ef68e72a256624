4267:
  title: "Conferma autostradale"
  explanation: "È un segnale di conferma: elenca le città che raggiungi proseguendo e i chilometri che mancano, per esempio 180 per Firenze. Il fondo verde dice che sei in autostrada. Sulle strade extraurbane lo stesso cartello è blu."
  law: [Reg 132, Reg 78]
  corrections:
    21229: "Le tre città si incontrano una dopo l’altra restando in autostrada: ognuna ha la sua uscita."
    21230: "472 sono i chilometri che mancano per Milano, non il numero dell’autostrada."
    21231: "I 180 chilometri sono la distanza dalla città di Firenze, non da un’area di servizio."
    21232: "I numeri accanto ai nomi sono distanze in chilometri. Quelli delle strade hanno una sigla, come A o SS."
    21233: "Le città sono davanti a te: i numeri dicono quanta strada manca, non quanta ne hai fatta."
    21234: "Il verde è il colore dell’autostrada. Su una strada extraurbana il cartello sarebbe blu."
4268:
  title: "Itinerario internazionale"
  explanation: "La E su fondo verde identifica un itinerario europeo, cioè una strada importante che collega più Paesi. Qui il suo numero è 55. La sigla può comparire anche dentro i cartelli che annunciano un bivio."
  law: [Reg 129]
  corrections:
    21240: "La E non vuol dire «extraurbana»: indica un itinerario europeo."
    21241: "55 è il numero dell’itinerario internazionale, non quello di un’uscita."
    21242: "La E non sta per «estero» e 55 non è una distanza: insieme sono il nome di un itinerario europeo."
    21243: "Un limite massimo sta in un cerchio con il bordo rosso. Questo è il numero di una strada internazionale."
    21244: "La sigla E 55 dà il nome a un intero percorso europeo, non a un cavalcavia."
    21245: "Il numero non conta i chilometri: resta 55 lungo tutto l’itinerario internazionale."
4269:
  title: "Strada statale"
  explanation: "La sigla dice il tipo di strada e il suo numero: SS 2 vuol dire che sei sulla statale numero 2. Puoi vederla da sola oppure dentro i cartelli di direzione e di bivio."
  law: [Reg 129]
  corrections:
    21250: "Il 2 è il numero della strada statale: non conta le piazzole."
    21251: "SS vuol dire «strada statale». Il fondo scivoloso è annunciato da un triangolo di pericolo."
    21252: "La sigla non parla della larghezza della strada: sei sulla statale numero 2."
    21253: "È il nome della statale numero 2. La strada senza uscita ha un cartello con una T bianca e rossa."
    21254: "Le due S stanno per «strada statale», non per «senza segnaletica», e il 2 non è una distanza."
    21255: "Il cartello non descrive il fondo: SS indica una strada statale, non una sterrata."
4270:
  title: "Strada comunale"
  explanation: "SC 19 vuol dire strada comunale numero 19. Trovi la sigla dove la strada comincia, lungo il percorso o insieme ai cartelli di direzione."
  law: [Reg 129]
  corrections:
    21260: "SC significa «strada comunale», non «Stazione Carabinieri», e 19 è il suo numero."
    21261: "La C sta per «comunale», non per «campagna»: la strada appartiene al Comune."
    21262: "La sigla dà solo il nome a una strada comunale. L’obbligo di catene ha un cartello tondo blu."
    21263: "Il 19 non è un orario per la sosta: è il numero della strada comunale."
    21264: "Il numero identifica tutta la strada comunale, non un cavalcavia."
4271:
  title: "Campeggio"
  explanation: "La tenda e la roulotte indicano un campeggio qui vicino. Lì puoi montare la tenda e sostare con un caravan (roulotte) o un’autocaravan (camper)."
  law: [Reg 136]
  corrections:
    21269: "È il contrario: il cartello segnala un’area dove roulotte e camper possono sostare."
    21270: "Tenda e roulotte sono il simbolo del campeggio, non di un punto panoramico."
    21271: "Qui puoi campeggiare, non far riparare il veicolo. L’officina ha il simbolo della chiave inglese."
    21272: "Il veicolo disegnato è una roulotte da campeggio, non un mezzo della polizia."
    21273: "La tenda indica un campeggio. Il pronto soccorso si riconosce dalla croce rossa."
4272:
  title: "Comando di polizia stradale"
  explanation: "Il cartello ti dice dove ha sede la polizia stradale più vicina e come chiamarla. Ci leggi la località, l’indirizzo e i numeri di telefono."
  law: [Reg 136]
  corrections:
    21278: "Qui leggi solo i recapiti di un comando. Il posto di blocco ha un cartello tondo con la scritta ALT POLIZIA."
    21279: "Il cartello non annuncia incidenti o chiusure: dà indirizzo e telefono della polizia stradale."
    21280: "Non riserva posti auto: ti informa su dove trovare il comando più vicino."
    21281: "Indica la sede di un ufficio di polizia, non dei veicoli in viaggio."
    21282: "La strada resta aperta a tutti. Il cartello spiega solo come contattare la polizia stradale."
4273:
  title: "Senso unico frontale"
  explanation: "Il quadrato blu con la freccia verso l’alto è il «senso unico frontale». Da qui in poi tutti i veicoli vanno nella tua stessa direzione, quindi non puoi fare inversione."
  law: [Reg 135]
  corrections:
    21287: "L’obbligo di andare diritto ha il cartello tondo. Questo è quadrato e segnala un senso unico."
    21288: "In un senso unico puoi girare nelle strade laterali. È vietato tornare indietro."
    21289: "Senso unico vuol dire una sola direzione: le corsie possono essere più di una."
    21290: "La freccia mostra il senso di marcia, non una strada che si stringe."
    21291: "Il cartello dice solo che tutti vanno nella stessa direzione, non che devi viaggiare su più file."
4274:
  title: "Senso unico parallelo"
  explanation: "Il cartello sta all’incrocio e dice che la strada che incontri si percorre solo nel verso della freccia: a sinistra con A, a destra con B. Se giri da quella parte, nessuno ti viene incontro e non puoi fare inversione."
  law: [Reg 135]
  corrections:
    21296: "La freccia mostra il senso di marcia. Anche in un senso unico, di regola, sorpassi a sinistra."
    21297: "Il cartello A dice che l’altra strada è a senso unico verso sinistra, ma non ti obbliga a prenderla."
    21298: "Puoi anche andare diritto. Non puoi invece girare nel verso opposto alla freccia."
    21299: "Segnala una strada a senso unico, senza imporre di viaggiare su file affiancate."
    21300: "Il cartello non dà regole di sosta: mostra solo in che verso si percorre la strada."
    21301: "Il parcheggio ha la lettera P. Questa freccia indica un senso unico."
4275:
  title: "Progressiva autostradale"
  explanation: "È un segnale di indicazione che trovi in autostrada. Il numero a sinistra è la distanza progressiva: sei a 54 chilometri dall’inizio dell’autostrada. A destra leggi che l’uscita per Piacenza è tra 4 chilometri."
  law: [Reg 129]
  corrections:
    21308: "Per l’uscita di Piacenza mancano 4 chilometri. I 54 si contano dall’inizio dell’autostrada."
    21309: "54 è il chilometro a cui ti trovi. Il numero di un’autostrada è preceduto dalla lettera A."
    21310: "Il numero a sinistra non è una velocità: è la distanza dall’inizio dell’autostrada."
    21311: "L’uscita di Piacenza è ancora davanti a te: i 4 chilometri sono quelli che mancano."
    21312: "Sei in autostrada, a 4 chilometri da un’uscita. All’inizio di un centro abitato trovi il suo nome in nero su fondo bianco."
4276:
  title: "Sosta dei taxi"
  explanation: "Il cartello arancione segna un parcheggio che possono usare solo i taxi in servizio. A terra lo riconosci dalle strisce gialle e dalla scritta TAXI."
  law: [Reg 136]
  corrections:
    21317: "Il cartello non riguarda il sorpasso: segna il posto dove i taxi aspettano i clienti."
    21318: "Non vieta nulla ai taxi. Anzi, riserva loro un’area di sosta."
    21319: "Indica il parcheggio dei taxi, non un telefono per chiamarli."
    21320: "Qui sostano i taxi in servizio: il cartello non segnala una centrale radio."
    21321: "È un normale cartello, senza luce interna. Non confonderlo con l’insegna luminosa sul tetto dei taxi."
    21322: "Lo spazio riservato è sulla strada, tra strisce gialle: non è un garage."
4277:
  title: "Telefono pubblico"
  explanation: "La cornetta avvisa che poco lontano puoi chiamare da un telefono pubblico. Il cartello si usa lungo le strade extraurbane."
  law: [Reg 136]
  corrections:
    21327: "La cornetta segnala un telefono pubblico, non un negozio di cellulari."
    21328: "È un normale telefono per qualsiasi chiamata. Il simbolo del pronto soccorso è la croce rossa."
    21329: "Qui trovi un apparecchio per telefonare, non una presa per ricaricare il cellulare."
    21330: "Non è un divieto: ti informa che c’è un telefono pubblico vicino."
    21331: "Il cartello non dice se il cellulare prende: indica un telefono fisso a uso di tutti."
    21332: "Non dà regole sul viva voce o sui cellulari. Segnala solo un telefono pubblico."
4278:
  title: "Rifornimento"
  explanation: "Il simbolo è una pompa di carburante. Ti avvisa che poco più avanti, lungo la strada, c’è un distributore dove fare rifornimento."
  law: [Reg 136]
  corrections:
    21338: "La pompa indica un distributore. Per l’officina il simbolo è una chiave inglese."
    21339: "Il disegno è una pompa di carburante, non una cabina: il telefono ha la cornetta."
    21340: "Segnala un posto dove fare il pieno. I parcheggi sono indicati con la P."
    21341: "Il simbolo indica un distributore in generale, non uno solo per il GPL."
    21342: "Indica dove puoi comprare il carburante, non la fabbrica che lo produce."
    21343: "Non vieta il passaggio a nessuno: annuncia una stazione di rifornimento."
4279:
  title: "Preavviso di deviazione"
  explanation: "Il fondo giallo indica un segnale temporaneo, messo per dei lavori. Più avanti la strada è interrotta e per Novara devi seguire la deviazione disegnata. Il pannello in basso, con le due frecce, dice che la deviazione è lunga 2 chilometri."
  law: [Reg 43, Reg 78, Reg 83]
  corrections:
    21348: "A Novara puoi arrivare: basta seguire la deviazione intorno al cantiere."
    21349: "Il cartello giallo annuncia una deviazione per lavori. La linea nera gira intorno al cantiere e continua in avanti: seguila, senza tornare indietro."
    21350: "La linea che si allarga a destra è la deviazione per evitare i lavori, non una piazzola."
    21351: "I 2 chilometri sono la lunghezza della deviazione. Non si parla di aree di servizio."
    21352: "A essere lungo 2 chilometri è il percorso alternativo, non il cantiere."
    21353: "Il pannello non dice quanto manca al cartello dei lavori, ma quanto dura la deviazione."
    21354: "Con le due frecce ai lati, il numero è una lunghezza e non una distanza: la deviazione misura 2 chilometri."
4280:
  title: "Incrocio urbano: centro e stazione"
  explanation: "Il cartello a fondo bianco annuncia un incrocio in città e mostra dove porta ogni strada. Per Sora e Napoli vai diritto. Per il centro e la stazione dei treni giri a destra."
  law: [Reg 127, Reg 78]
  corrections:
    21361: "Il fondo è bianco, quindi sei in città. Il riquadro blu indica solo le mete fuori città."
    21362: "A destra vai verso il centro e la stazione. Per uscire dalla città prosegui diritto."
    21363: "Per il centro basta girare a destra al prossimo incrocio."
    21364: "A destra sono indicati il centro e la stazione. La P del parcheggio non c’è."
    21365: "Il piccolo treno è il simbolo della stazione. Un passaggio a livello sarebbe disegnato in un triangolo."
4281:
  title: "Due incroci urbani vicini"
  explanation: "Il cartello bianco annuncia due incroci di città, uno subito dopo l’altro: leggilo dal basso. Al primo puoi girare a destra per via Gemona, ma non a sinistra, dove c’è il senso vietato. Al secondo vai a sinistra per l’ospedale e l’Austria, a destra per il centro e Trieste."
  law: [Reg 127, Reg 78]
  corrections:
    21374: "Conta il colore del fondo, non quello dei riquadri: è bianco, quindi la strada è urbana."
    21375: "Le frecce sono le strade di due incroci, non lo schema di un parcheggio."
    21376: "Per l’Austria vai avanti e giri a sinistra al secondo incrocio."
    21377: "Sulla prima strada a sinistra c’è il simbolo del senso vietato: non puoi entrarci."
    21378: "Lo schema mostra due incroci della città, e «centro» è il centro cittadino."
    21379: "Le direzioni per l’autostrada sono su fondo verde, e qui non ce ne sono."
4282:
  title: "Preavviso di rotatoria urbana"
  explanation: "Il cartello bianco annuncia una rotatoria in città: ne disegna le uscite e dice dove portano. Tu entri dal basso. La prima uscita, a destra, va a Forlì; la seconda alla tangenziale; la terza al centro di Bologna."
  law: [Reg 127, Reg 78]
  corrections:
    21385: "L’anello aperto mostra il giro da fare nella rotatoria, non un’interruzione."
    21386: "Il cerchio è una rotatoria e il riquadro verde porta a tangenziale e autostrade, non a un giardino."
    21387: "Il cerchio nero non è un divieto: disegna la rotatoria che stai per incontrare."
    21388: "Il fondo bianco si usa in città. Fuori città lo stesso preavviso è blu."
    21389: "Le direzioni indicate valgono sempre, di giorno e di notte."
4283:
  title: "Incrocio con divieto per gli autocarri"
  explanation: "Il cartello bianco annuncia un incrocio in città. A sinistra vai all’autostrada Roma-L’Aquila; diritto vai verso il centro, Avezzano e Pescara. Il divieto sulla freccia ferma solo gli autocarri oltre 3,5 tonnellate a pieno carico: auto e autobus possono proseguire."
  law: [Reg 127, Reg 117]
  corrections:
    21395: "Il divieto disegnato riguarda i mezzi pesanti per le merci. Gli autobus portano persone e possono passare."
    21396: "Le frecce mostrano le direzioni all’incrocio: il cartello può stare anche su una strada a doppio senso."
    21397: "Sta prima di un incrocio in città. Il riquadro verde mostra solo da che parte è l’autostrada."
    21398: "Le frecce sono strade, non corsie. Quella diritta è aperta, tranne che agli autocarri oltre 3,5 tonnellate."
    21399: "È un segnale di indicazione: dice dove portano le strade, non chi passa per primo."
4284:
  title: "Preavviso di incrocio extraurbano"
  explanation: "Il cartello blu annuncia un incrocio fuori città. Diritto vai a Porto Torres, a sinistra a una meta turistica, scritta su marrone. A destra vai a S. Giovanni: il triangolo avvisa che su quella strada c’è un passaggio a livello, dove può arrivare un treno."
  law: [Reg 127, Reg 78]
  corrections:
    21406: "È un preavviso, quindi sta prima dell’incrocio: così scegli in tempo la strada."
    21407: "A sinistra c’è un nuraghe, cioè un monumento antico. Il marrone indica una meta turistica, non per forza il mare."
    21408: "È un segnale di indicazione: mostra tre direzioni e non ne impone nessuna."
    21409: "A S. Giovanni arrivi girando a destra. Il triangolo avvisa solo di un passaggio a livello."
    21410: "Il fondo blu indica un incrocio extraurbano, e il riquadro marrone un luogo turistico."
4285:
  title: "Preselezione extraurbana"
  explanation: "Il cartello blu sta su una strada extraurbana con due corsie, ognuna con la sua destinazione. Annuncia la zona di preselezione, dove puoi ancora cambiare corsia. Per Bari mettiti a sinistra, per Pescara a destra."
  law: [Reg 127, Reg 126]
  corrections:
    21416: "Il cartello non parla di sorpasso: ti fa scegliere la corsia in base a dove devi andare."
    21417: "La strada per Bari è aperta: mettiti nella corsia di sinistra e poi svolta."
    21418: "La freccia di destra dice che da quella corsia si va diritto per Pescara. Non descrive la forma della strada."
    21419: "La freccia piegata indica la svolta per Bari. Una curva pericolosa ha un cartello triangolare."
    21420: "Nessuna freccia torna indietro: una corsia gira a sinistra, l’altra va diritto."
    21421: "A sinistra è disegnata la corsia per svoltare verso Bari, non un cavalcavia."
4286:
  title: "Preselezione urbana"
  explanation: "Il cartello bianco sta su una strada di città a più corsie e ti fa scegliere quella giusta prima dell’incrocio. Per Terni usa la corsia di sinistra, per il centro quella di destra. Quella di mezzo porta al Terminillo, la meta turistica scritta su marrone."
  law: [Reg 127, Reg 78]
  corrections:
    21427: "Il fondo bianco indica un incrocio in città. In autostrada i cartelli sono verdi."
    21428: "Il cartello assegna una corsia a ogni destinazione, e tra queste non c’è un parcheggio."
    21429: "Sul cartello non ci sono distanze: dice solo quale corsia prendere per Terni."
    21430: "Le frecce laterali indicano una svolta a sinistra e una a destra, non un’inversione."
    21431: "Il tratteggio rappresenta le strisce tra le corsie. Terni si raggiunge da quella di sinistra."
    21432: "È proprio il momento di cambiare corsia: il cartello sta dove le strisce sono ancora tratteggiate."
4287:
  title: "Ospedale"
  explanation: "Il letto con la croce rossa indica un ospedale. Il cartello sta proprio lì davanti e la freccia punta verso l’ingresso. Nei dintorni evita i rumori, per non disturbare i malati."
  law: [Reg 131, Reg 135]
  corrections:
    21437: "Accanto al letto c’è la croce rossa: è un ospedale, non un albergo."
    21438: "Il letto disegnato è quello di un ospedale. Treni e vagoni letto non c’entrano."
    21439: "La freccia mostra l’entrata dell’ospedale, non dei posti auto per i medici."
    21440: "La croce rossa dice che lì si curano i malati: non è un dormitorio."
4288:
  title: "Preavviso di svincolo autostradale"
  explanation: "Il cartello verde annuncia uno svincolo in autostrada, con due destinazioni. Per Bologna continui diritto. Per l’aeroporto di Linate vai a sinistra."
  law: [Reg 127, Reg 78]
  corrections:
    21446: "Il fondo verde dice che sei in autostrada. Sulle strade extraurbane i preavvisi sono blu."
    21447: "Puoi andare a sinistra: è la direzione per l’aeroporto di Linate."
    21448: "A1 è il nome dell’autostrada, non la distanza da Bologna."
    21449: "Per Bologna basta continuare diritto: il cartello non ti chiede di cambiare corsia."
    21450: "Sta in autostrada, prima di uno svincolo. L’aereo mostra solo la direzione per l’aeroporto."
    21451: "Il piccolo aereo è il simbolo dell’aeroporto, non di un parco giochi."
4289:
  title: "Incrocio urbano: Milano e centro"
  explanation: "Il fondo bianco dice che sei su una strada di città. Il cartello annuncia un incrocio con due destinazioni: diritto per Milano, a destra per il centro."
  law: [Reg 127, Reg 78]
  corrections:
    21457: "Un preavviso di incrocio può stare sia su strade a senso unico sia su strade a doppio senso."
    21458: "I cerchi uno dentro l’altro non sono un bersaglio: sono il simbolo del centro città."
    21459: "Il cartello dice che la strada a destra porta in centro, non che è secondaria."
    21460: "Le frecce disegnano le strade dell’incrocio. Non annunciano un senso unico."
    21461: "La scritta «centro» con i cerchi indica il centro della città, non un centro commerciale."
4290:
  title: "Uscita da una extraurbana principale"
  explanation: "Il cartello sta su una strada extraurbana principale e annuncia l’uscita di Frosinone. In basso leggi quanto manca allo svincolo: 500 metri. Al centro ci sono i luoghi che raggiungi uscendo lì; quelli su fondo marrone sono mete turistiche."
  law: [Reg 130, Reg 78]
  corrections:
    21467: "«Uscita Frosinone» è il nome dello svincolo: lasci la strada principale, non il comune."
    21468: "Tra 500 metri trovi lo svincolo. La città di Frosinone è più lontana."
    21469: "I 500 metri sono la distanza dall’uscita. Per le località elencate c’è altra strada da fare."
    21470: "La strada continua normalmente: esci solo se vai in uno dei luoghi indicati."
    21471: "Annuncia uno svincolo. All’ingresso di un centro abitato trovi solo il suo nome su fondo bianco."
4291:
  title: "Fine del centro abitato"
  explanation: "Il nome barrato di rosso dice che il centro abitato finisce. Sul fondo blu leggi le prossime località, a partire dalla più vicina, con i chilometri che mancano: 7 per S. Cesareo, 63 per Frosinone, 190 per Napoli."
  law: [Reg 131]
  corrections:
    21478: "La barra rossa obliqua non è una salita: dice che stai lasciando Montecompatri."
    21479: "A Montecompatri ci sei già: il nome è barrato perché il paese finisce qui."
    21480: "190 sono i chilometri da qui a Napoli, non il numero di una statale."
    21481: "La strada resta aperta. La barra rossa segna solo la fine del centro abitato."
    21482: "Il cartello sta all’uscita di un paese, e le strade extraurbane principali non attraversano i centri abitati."
    21483: "Il nome è barrato, quindi il centro abitato finisce. All’inizio la barra non c’è."
4292:
  title: "Area pedonale"
  explanation: "Da qui comincia una zona per i pedoni, chiusa al normale traffico. Il pannello sotto elenca i veicoli che possono entrare lo stesso. Tra questi ci sono quelli per le persone con disabilità, quelli in emergenza e, negli orari scritti, quelli che caricano e scaricano merci."
  law: [Reg 135]
  corrections:
    21488: "È l’inizio di un’area pedonale. L’agente nel pannello indica che i mezzi di polizia in emergenza possono entrare."
    21489: "L’area è per tutti i pedoni. Il simbolo della carrozzina indica solo una categoria di veicoli ammessi."
    21490: "Il pannello elenca i veicoli che possono entrare, come quelli della polizia. Non annuncia agenti a piedi."
    21491: "L’uomo con il carrello è il simbolo del carico e scarico merci, non di un venditore."
4293:
  title: "Zona a traffico limitato"
  explanation: "Da qui comincia una zona a traffico limitato, o ZTL, dove circolano solo alcuni veicoli. Le categorie che possono entrare sono elencate nel pannello sotto."
  law: [Reg 135]
  corrections:
    21496: "Il cartello dice chi può entrare nella zona, non in quale senso si viaggia."
    21497: "Il divieto ha delle eccezioni: i veicoli elencati nel pannello possono passare."
    21498: "È una zona della città con accesso limitato per i veicoli, non un’area militare."
    21499: "«Traffico limitato» vuol dire che entrano solo i veicoli ammessi. Non dipende dalle code del momento."
    21500: "Il cartello non riserva la zona a chi ci abita. Entrano le categorie scritte nel pannello, come i mezzi di soccorso e quelli per persone con disabilità."
    21501: "Questa è una zona a traffico limitato. L’area pedonale ha un pedone bianco in un cerchio blu."
4294:
  title: "Transitabilità: passo aperto"
  explanation: "Sulle strade di montagna questo cartello ti dice se e come puoi passare. Il pannello verde significa che il passo dello Stelvio è aperto. Il simbolo nel cerchio blu è un obbligo: prosegui solo con catene o pneumatici invernali."
  law: [Reg 135]
  corrections:
    21507: "Non servono gomme nuove, ma gomme invernali oppure catene."
    21508: "Il cerchio blu è un obbligo, non un consiglio: devi avere catene o pneumatici invernali."
    21509: "Le catene bastano sulle ruote motrici, e al loro posto puoi usare gli pneumatici invernali."
    21510: "È il contrario: per proseguire servono le catene o gli pneumatici invernali."
    21511: "«Aperto» si riferisce alla strada del passo, non alle piste da sci."
4295:
  title: "Transitabilità: passo chiuso"
  explanation: "Il pannello rosso significa che il passo dello Stelvio è chiuso: puoi arrivare solo fino a Trafoi. Le due ruote senza cerchio blu consigliano catene o pneumatici invernali per quel tratto. La strada può essere difficile, quindi guida con molta prudenza."
  law: [Reg 135]
  corrections:
    21516: "A essere chiuso è il passo di montagna, non i distributori."
    21517: "Le ruote non sono in un cerchio blu: gli pneumatici invernali qui sono solo raccomandati."
    21518: "Fino a Trafoi puoi passare anche senza catene, perché sono soltanto consigliate."
    21519: "Il cartello raccomanda catene o gomme invernali, ma non impone di averle con te."
4296:
  title: "Inizio di strada extraurbana principale"
  explanation: "Il cartello blu sta dove comincia una strada extraurbana principale, che ha una carreggiata separata per ogni senso di marcia. Lo stesso cartello con una barra rossa ne segna la fine."
  law: [Reg 135, CdS 2]
  corrections:
    21524: "Il cartello del cavalcavia per tornare indietro ha una freccia curva. Questo segna l’inizio di una extraurbana principale."
    21525: "Le due fasce bianche sono carreggiate viste in prospettiva, non una salita."
    21526: "Il ponte fa parte del simbolo della strada extraurbana principale: non annuncia un sottopassaggio."
    21527: "La linea di traverso è un ponte, non uno sbarramento: qui comincia una strada extraurbana principale."
    21528: "Il disegno mostra due carreggiate separate e non impone le file parallele."
    21529: "Indica il tipo di strada, un’extraurbana principale, che può avere anche delle curve."
4297:
  title: "Limiti generali di velocità"
  explanation: "Il cartello sta vicino alla frontiera e mostra a chi entra in Italia i limiti massimi generali. Dall’alto: 50 km/h nei centri abitati, 90 sulle extraurbane secondarie, 110 sulle extraurbane principali, 130 in autostrada."
  law: [Reg 135, CdS 142]
  corrections:
    21536: "Nei centri abitati il limite è 50 km/h. Il 90, accanto alla città barrata, vale fuori."
    21537: "I numeri sono velocità massime in km/h. Il cartello non parla di pedaggi."
    21538: "Sulle extraurbane principali il limite è 110 km/h. I 130 valgono in autostrada."
    21539: "Lo trovi vicino alla frontiera, quando entri in Italia, non in ogni città."
    21540: "I cerchi con il bordo rosso sono limiti massimi. Quelli minimi hanno il fondo blu."
4298:
  title: "Numero dell’autostrada"
  explanation: "La A su fondo verde, seguita da un numero, è il nome di un’autostrada: qui la numero 25. Può comparire dentro i cartelli che annunciano uno svincolo. Con una freccia ti guida verso il casello."
  law: [Reg 129]
  corrections:
    21545: "Qui la A vuol dire «autostrada», non «Austria»."
    21546: "Il 25 è il numero dell’autostrada, non di un ponte che le passa sopra."
    21547: "Non sono 25 metri da tenere da chi ti precede: A 25 è il nome dell’autostrada."
    21548: "La A non sta per «assistenza»: la sigla identifica l’autostrada numero 25."
    21549: "La sigla dice qual è l’autostrada, non quanto manca al prossimo svincolo."
    21550: "Il numero non è una velocità, né minima né consigliata: identifica l’autostrada."
4299:
  title: "Inizio del centro abitato"
  explanation: "Il nome nero su fondo bianco ti dice in quale centro abitato stai entrando. Il cartello sta su ogni strada di accesso. Con una barra rossa segna invece la fine dell’abitato."
  law: [Reg 131]
  corrections:
    21555: "Le mete turistiche hanno il fondo marrone. Questo cartello bianco segna l’inizio di un centro abitato."
    21556: "Qui comincia la città di Taranto. Dove finisce una provincia, il suo nome è barrato di rosso."
    21557: "Non c’è nessuna freccia: a Taranto sei già arrivato."
    21558: "Il nome è quello della città in cui entri, non di un viadotto."
4300:
  title: "Pronto soccorso"
  explanation: "La croce rossa su fondo bianco indica un pronto soccorso. Il cartello sta proprio lì davanti e la freccia ti mostra da che parte si entra."
  law: [Reg 131, Reg 136]
  corrections:
    21562: "Non è la bandiera svizzera: la croce rossa su bianco è il simbolo del pronto soccorso."
    21563: "Questa croce rossa indica un pronto soccorso. Quella delle farmacie è verde."
    21564: "La freccia porta all’ingresso del pronto soccorso, non a un cimitero."
    21565: "La croce non disegna delle strade: segnala un posto per le cure urgenti."
    21566: "Il cartello mostra dove entrare per il pronto soccorso e non riserva parcheggi."
4301:
  title: "Nome del fiume"
  explanation: "È un segnale di indicazione che trovi vicino a un ponte. Ti dice il nome del fiume che stai per attraversare: qui è l’Arno."
  law: [Reg 134]
  corrections:
    21570: "Le onde sono solo il simbolo del fiume: non avvisano di allagamenti."
    21571: "Non è un segnale di pericolo e non parla del mare: dà il nome di un fiume."
    21572: "Il cartello dice quale fiume passa sotto il ponte, non quali sport puoi farci."
    21573: "Le linee ondulate rappresentano l’acqua, non le curve della strada."
4302:
  title: "Informazioni sugli alberghi"
  explanation: "La «i» vuol dire informazioni e il letto indica alberghi e motel. Il cartello annuncia, tra 150 metri, un ufficio turistico dove puoi chiedere dove dormire."
  law: [Reg 134]
  corrections:
    21577: "150 sono i metri che mancano al punto informazioni, non gli alberghi della zona."
    21578: "Il letto dell’ospedale ha accanto una croce rossa. Qui, tra 150 metri, trovi informazioni sugli alberghi."
    21579: "L’ufficio indicato aiuta i turisti a trovare un albergo, non accoglie pazienti."
    21580: "La «i» sta per «informazioni», non per «interprete»: trovi un ufficio, non un albergo."
4303:
  title: "Attraversamento pedonale"
  explanation: "Il quadrato blu sta proprio accanto alle strisce di un attraversamento non regolato, cioè senza semaforo. Devi fermarti per far passare i pedoni che attraversano o stanno per farlo. Fuori dai centri abitati, prima di questo cartello incontri il triangolo di pericolo."
  law: [Reg 135, CdS 191, CdS 148]
  corrections:
    21585: "Il pedone disegnato cammina sulle strisce: si attraversa sulla strada, non sotto."
    21586: "Il quadrato blu sta all’altezza delle strisce. È il triangolo di pericolo che le annuncia in anticipo."
    21587: "In autostrada non ci sono attraversamenti pedonali, quindi questo cartello in verde non esiste."
    21588: "Indica delle strisce pedonali qualsiasi. Una scuola è annunciata dal triangolo con i bambini."
    21589: "Sorpassare chi si è fermato alle strisce è vietato: potresti investire un pedone che non vedi."
4304:
  title: "Scuolabus"
  explanation: "Sul marciapiede, il cartello arancione segna la fermata dello scuolabus. Su un autobus, avvisa che a bordo ci sono scolari. Fai attenzione: i bambini appena scesi possono attraversare all’improvviso."
  law: [Reg 135]
  corrections:
    21595: "Non vieta nulla ai bambini: segnala lo scuolabus o la sua fermata."
    21596: "I bambini su fondo arancione indicano lo scuolabus, non un parco."
    21597: "Il cartello indica lo scuolabus e ti invita alla prudenza, ma non stabilisce una regola di precedenza."
4305:
  title: "SOS"
  explanation: "La scritta SOS su fondo rosso sta sopra un apparecchio per chiedere aiuto. Lo usi per chiamare il soccorso stradale, per esempio dopo un guasto."
  law: [Reg 135]
  corrections:
    21601: "Indica un punto da cui chiamare aiuto. L’ospedale ha il simbolo del letto con la croce rossa."
    21602: "Da qui chiami solo i soccorsi. Il telefono pubblico è indicato da una cornetta."
    21603: "Segnala un dispositivo di chiamata, non un parcheggio per le ambulanze."
    21604: "SOS è la richiesta di soccorso, non la sigla di una scuola."
4306:
  title: "Strada senza uscita"
  explanation: "Il cartello sta all’imbocco di una strada che per i veicoli non ha sbocco, nemmeno per le moto. Puoi entrare, ma per uscire dovrai tornare indietro."
  law: [Reg 135]
  corrections:
    21608: "Avvisa solo che la strada è chiusa in fondo. Non dà regole sulla sosta."
    21609: "La barra rossa non è un’altra strada: è il punto dove la tua finisce."
    21610: "Sembra la T dei tabaccai, ma è il disegno di una strada senza uscita."
    21611: "La barra rossa indica che la strada non ha sbocco. I cartelli dei lavori hanno il fondo giallo."
    21612: "Il cartello non vieta l’inversione: per uscire da quella strada dovrai proprio tornare indietro."
    21613: "Non vieta l’ingresso a nessuno: informa che per i veicoli non c’è un’altra uscita."
4307:
  title: "Preavviso di strada senza uscita"
  explanation: "Al prossimo incrocio la strada a destra non ha sbocco per i veicoli, moto comprese. È un segnale di indicazione, non un divieto: puoi andare diritto oppure girare a destra."
  law: [Reg 135]
  corrections:
    21619: "Il cartello non parla di inversione: avvisa che la traversa a destra è senza uscita."
    21620: "Puoi girare a destra, sapendo però che quella strada è chiusa in fondo."
    21621: "Il ramo con la barra rossa è una strada senza sbocco, non una piazzola."
    21622: "A destra c’è una via senza uscita. Un parcheggio sarebbe indicato dalla P."
    21623: "L’avviso riguarda solo i veicoli: per chi va a piedi un passaggio può esserci."
4308:
  title: "Velocità consigliata"
  explanation: "Il quadrato blu ti consiglia di non superare i 60 km/h, anche con traffico e tempo ideali. Non è un obbligo: puoi andare a 50 oppure a 70, se il limite lo permette, come di solito sulle strade extraurbane. Un pannello può dire quanto è lungo il tratto. Lo stesso cartello con la barra rossa segna la fine del consiglio."
  law: [Reg 135]
  corrections:
    21629: "Il 60 è una velocità consigliata in km/h, non un peso in tonnellate."
    21630: "Il limite minimo è blu ma tondo. Il cartello quadrato dà solo un consiglio."
    21631: "È un consiglio, non un divieto. Il limite massimo è tondo con il bordo rosso."
    21632: "Il numero suggerisce a quanti km/h andare, non quanti metri lasciare dal veicolo davanti."
    21633: "Puoi andare anche più piano: 60 km/h è la velocità che conviene non superare."
    21634: "Il cartello non conta i chilometri della strada: consiglia una velocità."
4309:
  title: "Strada riservata ai veicoli a motore"
  explanation: "Il cartello sta dove comincia una strada per i soli veicoli a motore, con le stesse regole dell’autostrada. Passano le auto, ma anche autobus e autocarri. Non possono entrare le biciclette e gli altri veicoli senza motore. Con una barra rossa indica che la strada riservata finisce."
  law: [Reg 135, CdS 175]
  corrections:
    21641: "La strada è riservata ai veicoli a motore, non ai soli taxi: passano anche auto private, autobus e autocarri."
    21642: "Indica una strada riservata ai veicoli a motore, non un posto dove parcheggiare."
    21643: "La bicicletta non è un veicolo a motore, quindi qui non può entrare."
    21644: "L’autocarro è un veicolo a motore e può passare."
4310:
  title: "Galleria"
  explanation: "Il cartello sta all’imbocco di una galleria; il fondo verde dice che sei in autostrada. Dentro sono vietate fermata e sosta, se non ci sono segnali diversi. Se resti bloccato a lungo, spegni il motore. All’uscita tieni bene il volante, perché può arrivare un colpo di vento."
  law: [Reg 135, CdS 158]
  corrections:
    21650: "L’arco nero è l’ingresso di una galleria: la strada continua."
    21651: "Il disegno è un tunnel. Un cantiere avrebbe cartelli a fondo giallo."
    21652: "Il simbolo è lo stesso per tutte le gallerie, illuminate o no."
    21653: "Il cartello non riporta misure. Un limite di altezza ha un segnale tondo con il bordo rosso."
    21654: "Qui comincia una galleria. Il simbolo del ponte è un’arcata bianca vista di lato."
    21655: "Il cartello segnala la galleria, ma da solo non vieta di sorpassare. Valgono le normali regole del sorpasso."
4311:
  title: "Ponte"
  explanation: "Il cartello sta dove comincia un ponte, un viadotto o un cavalcavia. Un pannello può dirne la lunghezza. Lassù il vento può spingerti di lato: se soffia forte, fai attenzione e tieni bene il volante."
  law: [Reg 135]
  corrections:
    21660: "Ti informa che inizia un ponte, senza vietare il sorpasso."
    21661: "L’arcata bianca è un ponte. La galleria è disegnata come un’apertura nera."
    21662: "Stai per passare sopra il ponte, non sotto."
4312:
  title: "Attraversamento ciclabile"
  explanation: "Il quadrato blu con il ciclista sta accanto alle strisce dove una pista ciclabile attraversa la strada. Avvicinati con prudenza e dai la precedenza a chi attraversa in bici."
  law: [Reg 135, CdS 40]
  corrections:
    21668: "Non è un divieto: mostra il punto in cui le biciclette attraversano la strada."
    21669: "Qui i ciclisti possono attraversare. Il divieto per le bici è tondo con il bordo rosso."
    21670: "La pista ciclabile ha il cartello tondo. Quello quadrato segna l’attraversamento."
    21671: "Il ciclista disegnato non indica una direzione: segnala un attraversamento ciclabile."
    21672: "È il contrario: sono gli altri veicoli a dover far passare i ciclisti sulle strisce."
4313:
  title: "Svolta a sinistra indiretta"
  explanation: "Al prossimo incrocio non puoi girare subito a sinistra. Se vuoi prendere quella strada, segui il percorso disegnato: vai avanti e fai il giro dell’isolato verso destra. Resti libero di andare diritto o di girare a destra."
  law: [Reg 135]
  corrections:
    21678: "Al prossimo incrocio la svolta a sinistra è vietata: il cartello mostra il giro da fare al suo posto."
    21679: "I rettangoli grigi sono isolati di case, non posti auto. La freccia mostra come raggiungere la strada a sinistra."
    21680: "Il percorso vale per tutti i veicoli, anche per bici e ciclomotori."
    21681: "A destra puoi girare. È vietata solo la svolta diretta a sinistra."
    21682: "La freccia non è una linea di autobus: è il percorso per chiunque voglia andare a sinistra."
4314:
  title: "Struttura per l’inversione di marcia"
  explanation: "Su una strada a carreggiate separate, il cartello annuncia un cavalcavia o un sottopassaggio che ti permette di tornare indietro. È blu sulle strade extraurbane e verde in autostrada."
  law: [Reg 135]
  corrections:
    21688: "La strada prosegue e non ci sono lavori: la freccia mostra solo dove puoi tornare indietro."
    21689: "Il cartello non descrive un rettilineo: annuncia un passaggio verso la carreggiata opposta."
    21690: "Il cartello somiglia a quello dell’extraurbana principale, ma ha una freccia curva: annuncia un cavalcavia o un sottopassaggio per tornare indietro."
    21691: "Si passa sopra o sotto la strada, con un cavalcavia o un sottopassaggio, non allo stesso livello."
    21692: "Tornare indietro è una possibilità, non un obbligo: puoi continuare diritto."
4315:
  title: "Piazzola"
  explanation: "Il cartello sta poco prima di una piazzola, cioè uno spazio accanto alla carreggiata dove puoi fare una fermata. Il fondo blu dice che la strada è extraurbana. Un pannello può indicare quanti metri mancano."
  law: [Reg 135]
  corrections:
    21697: "La carreggiata resta uguale: lo spazio disegnato a lato è una piazzola per fermarsi."
    21698: "Il cartello indica uno spazio per la fermata e non fissa ore di sosta."
    21699: "La piazzola serve per una fermata, non per campeggiare."
    21700: "La piazzola è per tutti i veicoli. Sul cartello della fermata di linea è disegnato un autobus."
    21701: "È uno spazio per fermarsi poco tempo, non un parcheggio per roulotte."
    21702: "Con il fondo blu sta sulle strade extraurbane. In autostrada è verde."
4316:
  title: "Uso corsie: divieto per gli autocarri"
  explanation: "Il cartello spiega chi può usare ogni corsia; il fondo blu indica una strada extraurbana. A sinistra non possono viaggiare gli autocarri oltre 3,5 tonnellate a pieno carico. Auto e moto possono usare entrambe le corsie."
  law: [Reg 135, Reg 117]
  corrections:
    21708: "Il cartello tiene a destra gli autocarri pesanti, ma non permette di sorpassare da quel lato."
    21709: "È il contrario: per loro la corsia di sinistra è vietata e devono stare a destra."
    21710: "Il divieto vale solo oltre 3,5 tonnellate. Gli autocarri più leggeri possono usare anche la corsia di sinistra."
    21711: "Il simbolo riguarda i mezzi pesanti per le merci, non gli autobus."
    21712: "Le due frecce sono corsie nella stessa direzione: il cartello può stare anche su una strada a senso unico."
4317:
  title: "Uso corsie: velocità minime"
  explanation: "Il cartello verde sta in autostrada e i cerchi blu sono velocità minime obbligatorie. Servono almeno 90 km/h nella corsia di sinistra e almeno 60 in quella centrale. A 100 km/h puoi quindi usare la centrale; a 50 devi restare a destra."
  law: [Reg 135]
  corrections:
    21717: "Il cartello fissa dei minimi, ma il limite massimo resta: in autostrada, di regola, 130 km/h."
    21718: "I numeri nei cerchi blu sono minimi: in quelle corsie non devi andare più piano."
    21719: "Nella corsia di sinistra servono almeno 90 km/h. A 80 devi usare una delle altre due."
    21720: "Le tre frecce puntano tutte in avanti: sono corsie con lo stesso senso di marcia."
    21721: "Il cerchio blu è un obbligo di velocità minima. La velocità consigliata sta in un quadrato."
4318:
  title: "Uso corsie: corsia degli autobus"
  explanation: "Il cartello bianco sta in città e spiega chi può usare ogni corsia. Quella di destra, oltre la striscia gialla, è solo per gli autobus del servizio pubblico. Le due a sinistra sono aperte a tutti i veicoli."
  law: [Reg 135, CdS 40]
  corrections:
    21726: "Sulla corsia di destra è disegnato solo l’autobus. Per ammettere i taxi servirebbe un’indicazione in più."
    21727: "Nel cerchio blu c’è un autobus, non una bici: la corsia è dei mezzi pubblici."
    21728: "Il fondo bianco e la corsia degli autobus urbani indicano una strada di città."
    21729: "Il cartello riserva una corsia agli autobus. Non dà permessi di sorpasso."
4319:
  title: "Aumento delle corsie"
  explanation: "Il numero delle corsie cambia: da una diventano due. Il fondo blu dice che sei su una strada extraurbana. Un pannello può indicare tra quanti metri comincia la nuova corsia."
  law: [Reg 135]
  corrections:
    21734: "Le due frecce vanno in avanti: annunciano una corsia in più, non un cavalcavia per tornare indietro."
    21735: "La freccia di destra è una nuova corsia che si aggiunge. Non devi svoltare."
    21736: "Non c’è un ostacolo da evitare: la strada passa da una corsia a due."
    21737: "Avrai una corsia in più, ma il sorpasso si fa ancora a sinistra."
    21738: "Un cartello di preselezione mostra le destinazioni di ogni corsia. Qui aumenta solo il loro numero."
    21739: "La corsia che si aggiunge è di marcia: non serve per rallentare e uscire."
4320:
  title: "Riduzione delle corsie"
  explanation: "Le corsie diminuiscono: da tre diventano due. La carreggiata si stringe, quindi conviene rallentare. Il fondo verde dice che sei in autostrada, e un pannello può indicare quanto manca al restringimento."
  law: [Reg 135]
  corrections:
    21745: "Se la corsia fosse chiusa per lavori, il cartello sarebbe giallo. Questo indica una riduzione permanente."
    21746: "La freccia piegata dice che la corsia di destra finisce: devi spostarti, non svoltare."
    21747: "Il cartello annuncia che le corsie passano da tre a due, non un punto per tornare indietro."
    21748: "La freccia a destra è una corsia che termina, non un ingresso. E in autostrada è chi entra a dare la precedenza."
4321:
  title: "Deviazione consigliata ai mezzi pesanti"
  explanation: "Il cartello suggerisce ai veicoli disegnati, autotreni e autoarticolati, di girare a destra più avanti. Così evitano di attraversare il centro abitato. È un consiglio, non un obbligo."
  law: [Reg 135]
  corrections:
    21754: "La svolta a destra non è vietata: è proprio quella consigliata a questi mezzi."
    21755: "La freccia suggerisce una strada da prendere, non il lato su cui sorpassare."
    21756: "È il contrario: il percorso consigliato tiene i mezzi pesanti lontani dal centro."
    21757: "La freccia nera su bianco è un consiglio. Un obbligo avrebbe la freccia in un cerchio blu."
    21758: "È un preavviso: la deviazione è più avanti, e seguirla non è obbligatorio."
    21759: "Non c’è un ostacolo in corsia: il cartello propone un altro percorso per evitare l’abitato."
4322:
  title: "Fermata degli autobus extraurbani"
  explanation: "Il cartello segna la fermata degli autobus pubblici extraurbani, cioè il punto in cui li aspetti. Può avere un pannello con gli orari."
  law: [Reg 136]
  corrections:
    21763: "Qui gli autobus passano e si fermano. Il divieto sarebbe un cartello tondo con il bordo rosso."
    21764: "Indica il punto in cui i passeggeri salgono e scendono, non una corsia riservata."
    21765: "È una fermata di linea, non un parcheggio per autobus o filobus."
    21766: "La strada è aperta anche agli altri veicoli: il cartello segna solo una fermata."
4323:
  title: "Parcheggio di scambio"
  explanation: "La P, il segno più e l’autobus indicano un parcheggio vicino a una fermata. Puoi lasciare lì l’auto e continuare con i mezzi pubblici. I numeri 8 e 45 sono le linee che passano."
  law: [Reg 136]
  corrections:
    21772: "Il parcheggio è per chi lascia il proprio veicolo e prende l’autobus, non per gli autobus."
    21773: "La croce nera è un segno più: «parcheggio più autobus». Non indica un pronto soccorso."
    21774: "8 e 45 sono le linee che fermano lì vicino, non i posti disponibili."
    21775: "I numeri non sono minuti: dicono quali autobus puoi prendere."
    21776: "Non è un orario: sono due linee di autobus, la 8 e la 45."
4324:
  title: "Auto al seguito sul treno"
  explanation: "Il cartello sta vicino a una grande stazione ferroviaria che offre il servizio «auto al seguito»: l’auto viaggia sul tuo stesso treno e tu stai in carrozza. Ti guida all’ingresso dove si caricano le auto."
  law: [Reg 136]
  corrections:
    21780: "Auto e letto sono disegnati su un vagone: è un servizio ferroviario, non un albergo."
    21781: "L’auto viaggia su un vagone apposito e tu in carrozza: non resti a bordo dell’auto."
    21782: "Il simbolo non riguarda gli antifurti: indica il trasporto dell’auto in treno."
    21783: "Quello disegnato è un vagone, non un camper: qui si caricano le auto sul treno."
4325:
  title: "Area con impianti di scarico"
  explanation: "Il cartello indica un’area attrezzata dove svuotare le acque usate e i residui del bagno di bordo. Serve ai camper e a ogni altro veicolo che ha servizi igienici."
  law: [Reg 136]
  corrections:
    21788: "Non sono bagni pubblici: è un impianto per svuotare i serbatoi dei camper."
    21789: "Indica un’area di scarico per i camper, non una strada tutta per loro."
    21790: "La freccia verso il basso rappresenta lo scarico delle acque, non una bilancia."
    21791: "L’incavo sotto il camper è un pozzetto di scarico, non una buca."
    21792: "La cunetta ha un triangolo di pericolo. Questo cartello segnala un servizio di scarico per i camper."
4326:
  title: "Assistenza meccanica"
  explanation: "Il simbolo è una chiave inglese. Ti avvisa che poco lontano c’è un’officina dove far riparare il veicolo."
  law: [Reg 136]
  corrections:
    21797: "L’attrezzo indica un’officina per veicoli, non l’uscita di una fabbrica."
    21798: "Il distributore ha il simbolo della pompa. La chiave inglese indica un meccanico."
    21799: "Qui vicino puoi far riparare il veicolo: il cartello non segnala un parcheggio."
    21800: "Gli operai sulla strada sono annunciati dal triangolo dei lavori. Questo cartello indica un’officina."
4327:
  title: "Confine tra Paesi dell’Unione Europea"
  explanation: "Il cerchio di stelle con il nome dello Stato segna il confine tra l’Italia e un altro Paese dell’Unione Europea. Ti dice solo in quale Stato entri: non devi fermarti."
  law: [Reg 123]
  corrections:
    21805: "Segna solo il confine. Un posto di blocco ha il cartello ALT POLIZIA."
    21806: "È un cartello stradale che sta al confine, non un adesivo con la nazione del veicolo."
    21807: "Non va sui veicoli e non limita i loro viaggi: indica che stai entrando in Italia."
    21808: "Il cartello ti informa del confine, ma puoi proseguire senza fermarti."
    21809: "Tra Paesi dell’Unione Europea non ci si ferma alla dogana: il cartello indica solo il confine."
4328:
  title: "Preavviso di confine europeo"
  explanation: "Il cartello sta su una strada che porta a un altro Paese dell’Unione Europea. Il pannello dice quanto manca al confine: qui un chilometro. Non ti chiede di fermarti per la dogana."
  law: [Reg 123]
  corrections:
    21814: "Annuncia che il confine è vicino, non che c’è un controllo di polizia."
    21815: "Sta lungo la strada, non sui veicoli: avvisa che la Francia è a un chilometro."
    21816: "Non dice nulla sul proprietario di un veicolo: è un cartello che annuncia il confine."
    21817: "È solo un’informazione: avvisa della frontiera senza obbligarti a fermarti."
    21818: "L’obbligo di fermarsi è dato dal cartello tondo DOGANA, che tra Paesi dell’Unione Europea non si usa."
4329:
  title: "Direzione obbligatoria per mezzi pesanti"
  explanation: "Il fondo giallo indica un cartello messo vicino a un cantiere, che resta finché durano i lavori. La freccia nel cerchio blu annuncia un obbligo: autotreni e autoarticolati dovranno andare diritto."
  law: [Reg 43, Reg 78]
  corrections:
    21822: "La freccia impone un percorso ai mezzi pesanti a causa di lavori. Non porta a un’area di servizio."
    21823: "L’obbligo vale solo per i veicoli disegnati: autotreni e autoarticolati."
    21824: "La freccia è in un cerchio blu, quindi la direzione è obbligatoria."
    21825: "È un obbligo, non un consiglio, e riguarda soltanto autotreni e autoarticolati."
