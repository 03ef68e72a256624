4001:
  title: "Carreggiata a quattro corsie"
  explanation: "Vedi una sola carreggiata a doppio senso, con due corsie per ogni direzione. Di regola viaggi a destra e usi la corsia interna, quella vicina al centro, solo per sorpassare. Puoi farlo anche in curva, perché resti nella tua metà della strada. La doppia striscia continua non si attraversa: per questo l’inversione di marcia è vietata."
  law: [CdS 143, CdS 148, Reg 139]
  corrections:
    18319: "Non puoi scegliere il lato: di regola il sorpasso si fa a sinistra, usando la corsia interna."
    18320: "Le file parallele sono ammesse solo in certi casi, per esempio con traffico intenso. Se la strada è libera, resta nella corsia di destra."
    18321: "Chi è dietro di te e ha già cominciato a sorpassare passa per primo. Aspetta che abbia finito, altrimenti gli tagli la strada."
4002:
  title: "Carreggiata a sei corsie"
  explanation: "Al centro ci sono solo strisce dipinte, senza spartitraffico: la carreggiata è quindi una sola. Ha sei corsie, tre per direzione. Di regola viaggi in quella di destra e lasci le altre due, la centrale e la sinistra, a chi sorpassa."
  law: [CdS 3, CdS 143]
  corrections:
    18326: "La corsia centrale serve per sorpassare. Per la marcia normale devi usare quella di destra, quando è libera."
    18327: "A destra si viaggia normalmente. Per sorpassare ti sposti nella corsia centrale o in quella di sinistra."
    18328: "La doppia striscia separa i sensi di marcia, ma la carreggiata resta una. Per averne due servirebbe uno spartitraffico."
    18329: "La corsia più a sinistra si usa per i sorpassi. Finita la manovra, torna nella corsia libera più a destra."
4003:
  title: "Strada a tre carreggiate"
  explanation: "I due spartitraffico dividono questa strada in tre carreggiate. Quella centrale è di regola a doppio senso e ha quattro corsie; le due laterali sono a senso unico e ne hanno due ciascuna. In tutto le corsie sono otto. Hai sempre due corsie nella tua direzione, quindi puoi sorpassare anche in curva."
  law: [CdS 3, CdS 143, CdS 148]
  corrections:
    18335: "Le carreggiate sono tre: la doppia striscia non divide in due quella centrale, che è a doppio senso."
    18336: "Otto è il numero delle corsie. Le carreggiate, separate dai due spartitraffico, sono tre."
    18337: "A doppio senso c’è solo la carreggiata centrale. Le due ai lati sono di regola a senso unico."
    18338: "Tre è il numero delle carreggiate. Le corsie sono otto: quattro al centro e due per lato."
    18339: "A doppio senso è la carreggiata centrale. Una corsia, invece, ospita una sola fila di veicoli, in una sola direzione."
    18340: "Le carreggiate laterali sono a senso unico: dopo un’inversione ti troveresti contromano."
4004:
  title: "Attraversamento pedonale"
  explanation: "L’attraversamento pedonale è fatto di strisce bianche parallele, dipinte dove i pedoni passano da un lato all’altro della strada. Appartiene alla carreggiata, quindi i veicoli ci passano sopra, ma devono dare la precedenza a chi attraversa. Sulle strisce non puoi fare né una sosta né una fermata."
  law: [CdS 3, CdS 158, CdS 191]
  corrections:
    18346: "Nessuna striscia gialla lo separa: l’attraversamento è dipinto proprio sulla carreggiata, con strisce bianche parallele."
    18347: "I veicoli possono passare sulle strisce, dopo aver dato la precedenza ai pedoni. Sono vietate la fermata e la sosta."
    18348: "Le strisce pedonali sono dipinte dove scorrono i veicoli, quindi appartengono alla carreggiata."
    18349: "Fuori dalla carreggiata c’è il marciapiede. L’attraversamento sta sulla carreggiata e serve per passare da un lato all’altro."
    18350: "Sulle strisce è vietata anche la fermata: non puoi usarle nemmeno per far scendere qualcuno."
4005:
  title: "Strada extraurbana principale"
  explanation: "L’extraurbana principale somiglia a un’autostrada: ha carreggiate separate, almeno due corsie per direzione e un cartello all’inizio e alla fine. Non ha incroci a raso: le altre strade passano sopra o sotto, a livelli sfalsati. Ci entri da una corsia di accelerazione e per sostare usi le aree apposite. È aperta soltanto ad alcuni tipi di veicoli a motore."
  law: [CdS 2, CdS 175, CdS 142]
  corrections:
    18358: "Qui il limite è 110 km/h. I 130 km/h valgono in autostrada."
    18359: "Su queste strade i cartelli hanno il fondo blu. Il verde è il colore delle autostrade."
    18360: "Hanno sempre carreggiate separate, una per direzione. È l’extraurbana secondaria ad avere una carreggiata sola."
    18361: "I due limiti sono diversi: 110 km/h sulle extraurbane principali, 130 km/h in autostrada."
    18362: "I quadricicli leggeri seguono le regole dei ciclomotori: sono troppo lenti e su queste strade non possono entrare."
    18363: "Le corsie sono almeno due per ogni direzione, su carreggiate separate."
    18364: "Un ciclomotore arriva solo a 45 km/h: è escluso dalle extraurbane principali, come dalle autostrade."
    18365: "Curve e dossi possono esserci anche qui. Quello che manca sono gli incroci a raso."
    18366: "I pannelli luminosi con i messaggi sul traffico possono esserci, ma non sono obbligatori."
4006:
  title: "Isola di traffico"
  explanation: "L’isola di traffico è una parte della strada che divide i flussi di veicoli e li guida nelle diverse direzioni. Può essere solo dipinta («a raso»), con strisce bianche oblique, le zebrature, chiuse da linee bianche continue. Può anche essere rialzata: in quel caso le zebrature la annunciano. Nessun veicolo può passarci sopra, nemmeno una moto."
  law: [CdS 3, Reg 150, Reg 177]
  corrections:
    18375: "Tra carreggiata e banchina c’è la striscia di margine. L’isola di traffico guida i veicoli nelle diverse direzioni."
    18376: "I pedoni camminano su marciapiedi e attraversamenti. L’isola di traffico serve a incanalare i veicoli."
    18377: "La piazzola di sosta è uno spazio a lato della strada. Sull’isola di traffico non puoi né entrare né sostare."
    18378: "Non è una corsia riservata: sull’isola non passa nessun veicolo, nemmeno un taxi o un autobus."
    18379: "Il nome non indica un quartiere trafficato. È un piccolo spazio della strada che divide e guida i flussi di veicoli."
    18380: "Nel centro storico trovi spesso una zona a traffico limitato. L’isola di traffico è invece uno spazio che incanala i veicoli, di solito a un incrocio."
    18381: "Sull’isola non puoi salire per nessuna manovra, neppure per tornare indietro: devi passarle accanto."
    18382: "Si trova dentro la strada, proprio in mezzo ai flussi di veicoli che deve separare."
    18383: "Non puoi entrarci, quindi non puoi nemmeno fermarti lì. Il suo compito è indirizzare i veicoli."
    18384: "Ad aiutare chi sale e scende dai mezzi pubblici è il salvagente. L’isola di traffico incanala i veicoli."
    18385: "Anche se sembra uno spazio libero, lì non si parcheggia: l’isola deve restare sgombra per guidare il traffico."
    18386: "L’area pedonale è una zona della città dedicata a chi cammina. L’isola di traffico è un punto della strada che separa i flussi di veicoli."
    18387: "Il divieto di passare sull’isola vale per tutti i veicoli, compresi i ciclomotori."
4007:
  title: "Incrocio a livelli sfalsati"
  explanation: "«A livelli sfalsati» vuol dire che le strade si trovano ad altezze diverse: una passa sopra, l’altra sotto. Sono collegate con rampe, sovrappassi e sottopassi. I veicoli non si tagliano la strada, e così il traffico scorre meglio."
  law: [CdS 3]
  corrections:
    18392: "Strada e binari si incrociano a raso nel passaggio a livello. «Livelli sfalsati» vuol dire che le strade sono ad altezze diverse."
    18393: "I limiti di velocità valgono anche su rampe, sovrappassi e sottopassi. Anzi, spesso i segnali li abbassano."
    18394: "Di regola i semafori non servono: le strade passano ad altezze diverse e i veicoli non si incrociano direttamente."
4008:
  title: "Incrocio a raso"
  explanation: "«A raso» vuol dire alla stessa altezza: è il normale incrocio, dove due o più strade si incontrano sullo stesso piano. I percorsi dei veicoli si tagliano, quindi devi stare attento a chi arriva dalle altre strade. A regolare il passaggio può esserci un semaforo."
  law: [CdS 3, CdS 145]
  corrections:
    18399: "Il nome indica l’incontro di due o più strade sullo stesso piano. Non servono né una strada statale né i binari del tram."
    18400: "Un passo carrabile è solo l’accesso a un garage o a un cortile. Per avere un incrocio a raso devono incontrarsi almeno due strade."
    18401: "Barriere e semibarriere stanno dove la strada attraversa la ferrovia. L’incrocio a raso è il comune incrocio tra strade."
    18402: "Sono due tipi opposti: a raso le strade sono alla stessa altezza, a livelli sfalsati una passa sopra l’altra."
    18403: "Rampe, sovrappassi e sottopassi formano l’incrocio a livelli sfalsati. In quello a raso tutto avviene sullo stesso piano."
4009:
  title: "Zona a traffico limitato"
  explanation: "Nella ZTL, quando è attiva, entra soltanto chi è autorizzato. Il limite può valere in certe ore, per certi tipi di veicoli o per certe categorie di persone: per esempio possono passare solo i residenti. Un cartello ti dice dove la zona comincia e un altro dove finisce."
  law: [CdS 3]
  corrections:
    18409: "Non si contano i veicoli che entrano. Il limite riguarda gli orari e le categorie di veicoli o di utenti."
    18410: "Non è riservata alle due ruote: entrano tutti i veicoli autorizzati, per esempio gli autobus o le auto dei residenti."
    18411: "Il traffico è limitato, non eliminato. I veicoli a motore autorizzati entrano, e spesso il divieto vale solo in certe ore."
    18412: "I limiti della ZTL riguardano i veicoli. A piedi puoi passare sempre, anche di notte."
4010:
  title: "Passaggio a livello"
  explanation: "Al passaggio a livello la strada attraversa i binari, alla stessa altezza. Prima di arrivarci incontri i pannelli distanziometrici, con tre, due e una barra rossa. Può essere protetto da barriere o semibarriere, luci rosse e un segnale acustico. Dove le sbarre mancano trovi la croce di Sant’Andrea."
  law: [CdS 3, CdS 44]
  corrections:
    18419: "Un cavalcavia è un ponte. Al passaggio a livello, invece, strada e binari si incrociano alla stessa altezza."
    18420: "Le luci che annunciano il treno sono rosse, fisse o lampeggianti, e non gialle."
    18421: "Ad attraversare la strada sono i binari del treno o del tram. Le autostrade non hanno incroci a raso."
    18422: "Le corsie di accelerazione stanno agli ingressi di autostrade ed extraurbane principali. Vicino ai binari devi invece rallentare."
    18423: "Il passo carrabile è l’ingresso di un garage o di un cortile. Il passaggio a livello è l’incrocio tra strada e binari."
    18424: "Con un sottopassaggio la strada passerebbe sotto la ferrovia. «A livello» significa che passi proprio sui binari."
4011:
  title: "Area pedonale"
  explanation: "L’area pedonale è una zona per chi va a piedi, chiusa ai veicoli. Fanno eccezione le biciclette, i veicoli al servizio di persone con disabilità e i mezzi in emergenza, come polizia e vigili del fuoco con sirena e lampeggiante blu accesi. I piccoli veicoli elettrici, a emissioni zero, entrano solo dove è permesso in modo esplicito."
  law: [CdS 3]
  corrections:
    18431: "Dare la precedenza ai pedoni non basta: le moto devono restare fuori dall’area pedonale."
    18432: "I trattori stradali, cioè le motrici dei camion, non sono ammessi nelle aree pedonali, a nessuna velocità."
    18433: "Per i ciclomotori l’area pedonale è chiusa sia di giorno sia di notte."
    18434: "La prudenza non dà il diritto di entrare. Sono ammessi solo pochi autoveicoli, come quelli in emergenza o al servizio di persone con disabilità."
    18435: "Restare sotto i 50 km/h non dà il diritto di entrare: di regola l’area pedonale è chiusa anche ai quadricicli."
4012:
  title: "Strada"
  explanation: "Si chiama strada tutta l’area a uso pubblico dove si muovono pedoni, veicoli e animali. Contiene una o più carreggiate e, dove ci sono, anche marciapiedi, banchine e piste ciclabili. Il traffico può andare in una sola direzione (senso unico) o in entrambe (doppio senso)."
  law: [CdS 2, CdS 3]
  corrections:
    18441: "Le banchine sono fuori dalla carreggiata, ma appartengono comunque alla strada."
    18442: "La strada non è solo di auto e moto: la usano anche gli altri veicoli, i pedoni e gli animali."
    18443: "Mancano i pedoni: anche loro circolano sulla strada, insieme a veicoli e animali."
    18444: "Anche il marciapiede è strada. È dalla carreggiata che resta escluso."
    18445: "Conta l’uso pubblico, non l’asfalto: una strada può essere sterrata. Le strisce pedonali, poi, la attraversano e non ne segnano i bordi."
4013:
  title: "Autostrada"
  explanation: "L’autostrada ha carreggiate separate, recinzioni ai lati e nessun incrocio a raso. Si entra dalle corsie di accelerazione e si esce da quelle di decelerazione. Alcuni veicoli sono esclusi, come biciclette, ciclomotori e macchine agricole. Le moto sono ammesse da 150 cm³ in su; la legge è cambiata e oggi ammette anche quelle da almeno 120 cm³, se guida un maggiorenne."
  law: [CdS 2, CdS 175, CdS 176]
  corrections:
    18454: "Oltre alle auto sono ammessi autobus, autocarri, camper e moto di cilindrata sufficiente."
    18455: "Le moto più piccole sono escluse. Servono almeno 150 cm³; con la legge di oggi ne bastano 120 se guida un maggiorenne."
    18456: "Le biciclette non possono entrare in autostrada, quindi lì non esistono piste per loro."
    18457: "I ciclomotori non possono mai entrare in autostrada. Per i quiz le moto sono ammesse da 150 cm³; la legge di oggi le ammette da 120 cm³, se guida un maggiorenne."
    18458: "Entrano anche veicoli di altre categorie, per esempio i motocicli da 150 cm³ in su."
    18459: "Nessun ciclomotore può entrare in autostrada, e restano fuori anche le moto di piccola cilindrata."
4014:
  title: "Carreggiata"
  explanation: "Si chiama carreggiata la fascia della strada dove normalmente scorrono i veicoli. Può avere una o più corsie ed essere a senso unico oppure a doppio senso. Marciapiedi e piste ciclabili appartengono alla strada, ma restano fuori dalla carreggiata."
  law: [CdS 3]
  corrections:
    18466: "Il nome ricorda i carri, ma sulla carreggiata viaggiano veicoli di ogni tipo: auto, moto, camion, biciclette."
    18467: "Per guasti e malori ci sono la corsia di emergenza e le piazzole, che stanno fuori dalla carreggiata. Questa serve alla marcia."
    18468: "Non è un parcheggio per i camion: è lo spazio dove i veicoli si muovono."
    18469: "Non è un segno lasciato nella neve. Nel Codice la parola indica la parte di strada su cui viaggiano i veicoli."
    18470: "Le piazzole di sosta stanno a lato, oltre la banchina: appartengono alla strada ma non alla carreggiata."
4015:
  title: "Che cosa comprende la carreggiata"
  explanation: "È carreggiata tutto lo spazio su cui i veicoli passano normalmente. Ci sono quindi le corsie, sia di marcia sia di sorpasso, e gli attraversamenti per pedoni e ciclisti, che sono dipinti sopra le corsie. Restano fuori banchine, marciapiedi e corsie di emergenza."
  law: [CdS 3]
  corrections:
    18475: "La corsia di emergenza sta accanto alla carreggiata, ma ne è esclusa: non serve alla marcia normale."
    18476: "La carreggiata finisce alla striscia di margine. La banchina comincia subito dopo, quindi è fuori."
    18477: "Il marciapiede è lo spazio dei pedoni: appartiene alla strada, ma è esterno alla carreggiata."
4016:
  title: "Corsia"
  explanation: "La carreggiata si divide in corsie: fasce larghe quanto basta per una sola fila di veicoli, segnate da strisce continue o tratteggiate. Servono per la marcia normale, il sorpasso o la svolta; a lato può esserci quella di emergenza, per guasti e malori. Quella di accelerazione fa entrare in autostrada, quella di decelerazione fa rallentare per uscire. Una corsia può anche essere riservata ad alcuni veicoli, come bus e taxi, vietata ad altri, o avere una velocità minima fissata dal proprietario della strada."
  law: [CdS 3, CdS 142]
  corrections:
    18490: "La corsia è fatta per una fila di veicoli. Ai pedoni è destinato il marciapiede."
    18491: "In una corsia c’è posto per una sola fila, quindi per una sola direzione. A doppio senso può essere la carreggiata."
    18492: "«Corsia» non ha a che fare con le gare: è la fascia di strada in cui viaggia una fila di normali veicoli."
    18493: "Per andare da un lato all’altro della strada i pedoni attraversano proprio le corsie, usando le strisce dove ci sono."
    18494: "È la carreggiata a contenere le corsie, e non il contrario."
    18495: "Non è un tipo di strada, ma solo una sua parte, larga abbastanza per una fila di veicoli."
    18496: "Ogni corsia ospita una sola fila, anche in città: le due moto devono stare una dietro l’altra."
    18497: "Anche se sono stretti, due ciclomotori non possono viaggiare fianco a fianco nella stessa corsia. Devono mettersi in fila."
4017:
  title: "Corsia di accelerazione"
  explanation: "Nella corsia di accelerazione prendi velocità prima di inserirti nel traffico di un’autostrada o di un’extraurbana principale. La trovi agli ingressi e quando riparti da un’area di servizio. Chi è già sulla carreggiata ha la precedenza."
  law: [CdS 3, CdS 176]
  corrections:
    18502: "Su questa corsia è vietato sorpassare: la usi solo per prendere velocità ed entrare nel traffico."
    18503: "Le piazzole sono semplici slarghi, senza corsia di accelerazione. La trovi invece all’uscita delle aree di servizio."
    18504: "Per lasciare la carreggiata devi rallentare, quindi usi la corsia di decelerazione."
4018:
  title: "Corsia di decelerazione"
  explanation: "La corsia di decelerazione ti permette di rallentare senza ostacolare chi prosegue. La usi per lasciare un’autostrada o un’extraurbana principale, e anche per entrare in un’area di servizio. Prendila fin dal suo inizio e frena quando sei dentro."
  law: [CdS 3, CdS 176]
  corrections:
    18508: "Lì arrivano veicoli ancora veloci e sostare è vietato. La corsia serve solo a rallentare prima dell’uscita."
    18509: "Le piazzole di sosta non hanno una corsia di decelerazione. Questa porta alle uscite e alle aree di servizio."
    18510: "Con la corsia di decelerazione si esce. Per entrare si usa quella di accelerazione."
4019:
  title: "Banchina"
  explanation: "La banchina è la fascia che comincia oltre la striscia bianca continua di margine. Appartiene alla strada, ma è esterna alla carreggiata. Per questo, di regola, i veicoli non possono viaggiarci."
  law: [CdS 3, CdS 158]
  corrections:
    18514: "Per i veicoli lenti in salita può esserci una corsia apposita. Sulla banchina, di regola, non viaggia nessun veicolo."
    18515: "Non esiste un permesso di 5 ore: sulla banchina la sosta è vietata, a meno che un segnale la consenta."
    18516: "Le corsie sono divise da strisce. La banchina sta di lato, oltre il margine della carreggiata."
    18517: "È esterna alla carreggiata e non è un parcheggio: puoi sostarci solo se lo dice un segnale."
4020:
  title: "Marciapiede"
  explanation: "Il marciapiede è lo spazio della strada riservato a chi cammina. Sta fuori dalla carreggiata ed è rialzato, oppure separato e protetto in un altro modo. Puoi parcheggiarci solo dove sono disegnati gli appositi posti."
  law: [CdS 3, CdS 158]
  corrections:
    18522: "Appartiene alla strada, ma sta fuori dalla carreggiata, che è lo spazio dei veicoli."
    18523: "Il marciapiede è dei pedoni. Le biciclette sono veicoli e vanno sulla pista ciclabile o sulla carreggiata."
    18524: "Rialzato o no, resta riservato ai pedoni. La sosta è ammessa solo dove sono segnati i posti."
    18525: "Anche per i ciclomotori parcheggiare sul marciapiede è vietato, tranne negli spazi segnati."
4021:
  title: "Salvagente"
  explanation: "Il salvagente è una piattaforma rialzata o protetta, dove i pedoni possono aspettare al sicuro. Lo trovi a metà di un attraversamento oppure alle fermate di tram, filobus e autobus, dove aiuta a salire e scendere. Per farlo vedere meglio possono esserci colonnine con una luce gialla fissa."
  law: [CdS 3, Reg 170]
  corrections:
    18529: "I sensi di marcia sono divisi dalle strisce o dallo spartitraffico. Il salvagente protegge i pedoni."
    18530: "A incanalare i veicoli pensa l’isola di traffico. Il salvagente è un riparo per chi è a piedi."
    18531: "Non è un soccorritore, ma una parte della strada: la piattaforma dove i pedoni aspettano al sicuro."
    18532: "L’itinerario ciclopedonale è un percorso per bici e pedoni. Il salvagente è solo un piccolo riparo, vicino alle strisce o a una fermata."
4022:
  title: "Passo carrabile"
  explanation: "Il passo carrabile è l’accesso che porta i veicoli dalla strada a un’area laterale dove possono sostare, come un garage o un cortile privato. Deve avere il suo cartello, con il nome dell’ente e il numero dell’autorizzazione. Lì davanti puoi fare una breve fermata, restando pronto a ripartire, ma non puoi parcheggiare."
  law: [CdS 3, CdS 158, Reg 120]
  corrections:
    18538: "Nel parcheggio scambiatore lasci l’auto per prendere un mezzo pubblico. Il passo carrabile è l’ingresso di un garage o di un cortile."
    18539: "«Carrabile» significa che ci passano i veicoli. Non è una strada per carri, ma l’accesso a un’area laterale."
    18540: "Non è una strada per i camion: è il varco da cui un veicolo entra in una proprietà a lato della strada."
    18541: "Il salvagente ripara i pedoni. Il passo carrabile serve ai veicoli, per entrare e uscire da garage e cortili."
    18542: "A farti girare intorno a una piazza è il segnale di rotatoria. Quello di passo carrabile indica un accesso da lasciare libero."
    18543: "Un’auto parcheggiata bloccherebbe l’ingresso, perciò la sosta è vietata. È ammessa solo una breve fermata."
4023:
  title: "Ciclomotori"
  explanation: "Il ciclomotore ha due o tre ruote e non supera i 45 km/h. Se il motore è termico, cioè a carburante, la cilindrata arriva al massimo a 50 cm³. Un due ruote che supera uno di questi limiti è un motociclo. La prima revisione si fa a quattro anni dall’immatricolazione, le altre ogni due."
  law: [CdS 52, CdS 50]
  corrections:
    18549: "Esistono anche ciclomotori a tre ruote, per esempio quelli con un piccolo cassone per le merci."
    18550: "Con un motore di aiuto fino a 0,25 kW, la bici a pedalata assistita resta una bicicletta (velocipede)."
    18551: "È il contrario: il ciclomotore arriva fino a 50 cm³. Oltre questa cilindrata, un due ruote è un motociclo."
    18552: "Il cambio può essere manuale o automatico. A definire un ciclomotore sono la cilindrata e la velocità massima."
    18553: "Un ciclomotore non può mai superare i 45 km/h, nemmeno fuori città."
    18554: "La revisione è obbligatoria anche per i ciclomotori: la prima dopo quattro anni, poi ogni due."
4024:
  title: "Tricicli a motore"
  explanation: "Il triciclo a motore ha tre ruote simmetriche: una al centro e due ai lati. Va oltre i limiti del ciclomotore, cioè ha più di 50 cm³ o è costruito per superare i 45 km/h. Per guidarlo serve la patente. Fa la prima revisione a quattro anni dall’immatricolazione, poi una ogni due anni."
  law: [CdS 47]
  corrections:
    18559: "Per guidare un triciclo a motore serve la patente, come per una moto."
    18560: "La moto con il sidecar ha tre ruote asimmetriche ed è un’altra categoria. Nel triciclo le ruote sono simmetriche."
    18561: "Un tre ruote che resta entro 50 cm³ e 45 km/h è un ciclomotore. Il triciclo a motore supera questi limiti."
    18562: "Anche i tricicli vanno revisionati: dopo quattro anni la prima volta, poi ogni due."
4025:
  title: "Quadricicli"
  explanation: "I quadricicli sono piccoli mezzi a motore con quattro ruote, come le minicar e i quad. Quelli leggeri arrivano a 45 km/h, hanno al massimo 50 cm³ se vanno a benzina e seguono le regole dei ciclomotori. Quelli non leggeri sono più veloci, ma la loro potenza non supera i 15 kW. Tutti devono fare la revisione."
  law: [CdS 47, CdS 171]
  corrections:
    18570: "Nessun quadriciclo si guida senza patente. Per quelli non leggeri serve almeno la B1."
    18571: "A seguire le regole dei ciclomotori sono solo i quadricicli leggeri. Gli altri sono motoveicoli."
    18573: "È vietata ogni modifica che rende il quadriciclo leggero più veloce, anche se cambi solo la marmitta."
    18574: "A 14 anni puoi guidare solo i quadricicli leggeri. Per gli altri servono 16 anni e la patente B1."
    18575: "Con la carrozzeria aperta, come su un quad, il casco è obbligatorio. Puoi farne a meno se la carrozzeria è chiusa."
    18576: "Il motore deve restare come è stato approvato: aumentare la cilindrata è vietato, anche se la velocità non cambia."
    18577: "Un quadriciclo leggero deve restare entro i 45 km/h. Montare un motore per andare più forte è vietato."
    18578: "La revisione è obbligatoria per tutti i quadricicli, leggeri e non leggeri."
4026:
  title: "Macchine agricole e operatrici"
  explanation: "Le macchine agricole hanno ruote o cingoli e possono montare attrezzi speciali per il lavoro nei campi. Se sono immatricolate vanno anche su strada, per spostarsi o per portare i prodotti di aziende agricole e forestali. Le macchine operatrici lavorano invece su strade e cantieri, come ruspe e sgombraneve. Le une e le altre possono essere semoventi, cioè muoversi con il proprio motore, oppure trainate."
  law: [CdS 57, CdS 58, CdS 124]
  corrections:
    18586: "Sono mezzi lenti: anche con gli pneumatici non possono superare i 40 km/h."
    18587: "Con i cingoli la velocità massima è di appena 15 km/h."
    18588: "I posti sono al massimo tre, compreso il conducente: possono salire solo altri due addetti al lavoro."
    18589: "La patente A è quella delle moto. Per le macchine operatrici serve la B, oppure la C1 se sono eccezionali."
    18590: "Su una macchina agricola ci sono al massimo tre posti in tutto: il conducente e due addetti."
    18591: "In piedi si rischia di cadere, ed è vietato. Gli addetti viaggiano seduti nei posti previsti."
    18592: "Con le patenti da moto guidi solo le macchine agricole più piccole. Per le altre serve la B."
    18593: "La B basta per le macchine operatrici normali. Per quelle eccezionali ci vuole almeno la C1."
4027:
  title: "Caravan"
  explanation: "Il caravan, o roulotte, è un rimorchio arredato come una piccola casa. Puoi abitarci soltanto quando è fermo: in viaggio, dentro non deve esserci nessuno. Come gli altri rimorchi, ha la targa."
  law: [CdS 56]
  corrections:
    18597: "In viaggio tutti devono stare nel veicolo che traina. La roulotte si abita solo da ferma."
    18598: "Nei campi si usano i rimorchi agricoli. La roulotte è un rimorchio fatto per dormire e soggiornare."
    18599: "Per barche e alianti esistono rimorchi appositi. Il caravan serve invece come alloggio."
4028:
  title: "Autocaravan"
  explanation: "L’autocaravan è il camper: un autoveicolo con una carrozzeria speciale e un arredo fisso, fatto per viaggiare e per abitarci. Può portare e ospitare solo il numero di persone scritto sulla carta di circolazione. Come gli altri autoveicoli, deve fare la revisione a scadenze regolari."
  law: [CdS 54]
  corrections:
    18604: "Il camper ha un motore proprio, quindi è un autoveicolo. Il rimorchio è il caravan, cioè la roulotte."
    18605: "Per lavorare la terra ci sono le macchine agricole. Il camper trasporta e ospita persone."
    18606: "A costruire e riparare le strade sono le macchine operatrici. Il camper è fatto per viaggiare e abitarci."
    18607: "Quando il camper si muove devi stare seduto e con la cintura, anche per un tragitto breve."
    18608: "Cinque anni sono troppi: un camper fino a 3,5 tonnellate fa la prima revisione dopo quattro anni, poi ogni due."
4029:
  title: "Pannelli e strisce sui veicoli"
  explanation: "I mezzi per le merci oltre le 3,5 tonnellate portano dietro dei pannelli che riflettono la luce: a strisce oblique gialle e rosse sugli autocarri, gialli con il bordo rosso su rimorchi e semirimorchi. Devono avere anche strisce riflettenti, bianche o gialle sui lati, rosse o gialle dietro. Il pannello arancione con i numeri indica merci pericolose. Quello quadrato a strisce bianche e rosse indica un carico che sporge."
  law: [CdS 72, CdS 164]
  corrections:
    18619: "Le strisce sui lati sono obbligatorie sopra le 3,5 tonnellate, non sotto."
    18620: "I pannelli gialli e rossi servono solo agli autocarri che superano le 3,5 tonnellate. Quelli più leggeri non li portano."
    18621: "I dischi sul retro di alcuni autobus mostrano la velocità massima, non la minima."
    18622: "Le auto non portano dischi di velocità. Li hanno i mezzi con limiti propri, come camion pesanti e grandi autobus."
    18623: "Queste strisce sono obbligatorie sui mezzi per le merci oltre le 3,5 tonnellate, non sulle roulotte."
    18624: "Gli autobus portano persone e non hanno questo obbligo. Riguarda i mezzi pesanti per le merci, che dietro hanno strisce rosse o gialle."
    18625: "Il pannello a strisce oblique va sugli autocarri. Rimorchi e semirimorchi portano quello giallo con il bordo rosso."
4030:
  title: "Motocicli"
  explanation: "Il motociclo ha due ruote e supera i 50 cm³ di cilindrata o i 45 km/h. Un mezzo che resta entro tutti e due i limiti appartiene a un’altra categoria: è un ciclomotore. Il cambio può essere manuale oppure automatico, come negli scooter. La revisione si fa a quattro anni dalla prima immatricolazione e poi ogni due."
  law: [CdS 53, CdS 47]
  corrections:
    18631: "Il motociclo ha due ruote. Con tre ruote si parla, per esempio, di triciclo a motore o di ciclomotore."
    18632: "Le ruote di un motociclo sono proprio due. Ne hanno di più i tricicli e i quadricicli."
    18633: "Hanno due ruote anche biciclette e ciclomotori. È motociclo solo il mezzo a motore che supera i 50 cm³ o i 45 km/h."
    18634: "Non c’è una cilindrata massima: anche una moto da 600 o da 1000 cm³ è un motociclo."
    18635: "Questi sono i limiti del ciclomotore. Il motociclo va oltre i 50 cm³ o i 45 km/h."
    18636: "I quadricicli leggeri arrivano a 45 km/h e seguono le regole dei ciclomotori, non quelle delle moto."
4031:
  title: "Autoveicoli"
  explanation: "Per essere un autoveicolo servono un motore e almeno quattro ruote. La famiglia è grande: comprende autovetture, autobus, autocarri e camper. I quadricicli ne restano fuori, anche se hanno quattro ruote."
  law: [CdS 54]
  corrections:
    18642: "I quadricicli sono proprio l’eccezione: hanno motore e quattro ruote, ma formano una categoria a parte."
    18643: "Due ruote non bastano: ne servono almeno quattro, insieme al motore."
    18644: "Il motore è indispensabile. Un rimorchio, per esempio, può avere quattro ruote ma non è un autoveicolo."
    18645: "Il triciclo ha solo tre ruote ed è un motoveicolo. Gli autoveicoli ne hanno almeno quattro."
    18646: "Hanno un motore anche moto e ciclomotori, che sono altre categorie. Un autoveicolo ha almeno quattro ruote."
    18647: "Non conta che cosa trasporta, ma che abbia il motore e almeno quattro ruote. Un rimorchio porta merci, eppure non è un autoveicolo."
4032:
  title: "Autovetture"
  explanation: "L’autovettura è la comune automobile: un autoveicolo a quattro ruote per il trasporto di persone. Ha al massimo nove posti, contando anche chi guida; con più posti si tratta di un autobus. Il motore può essere di qualsiasi tipo, anche elettrico. La revisione è obbligatoria: dopo quattro anni, poi ogni due."
  law: [CdS 54, CdS 80]
  corrections:
    18654: "La trazione può essere anteriore, posteriore o integrale. Un’autovettura si riconosce perché porta persone e ha al massimo nove posti."
    18655: "Con un gancio approvato, un’auto può tirare un carrello o un rimorchio, entro i limiti di massa previsti."
    18656: "La posizione del motore non conta: lo hanno davanti anche molti camion. Conta che il veicolo porti persone, fino a nove."
    18657: "Il massimo è nove posti, compreso chi guida. Con dieci è già un autobus."
    18658: "Il furgone blindato portavalori è un veicolo attrezzato per un compito speciale. L’autovettura trasporta persone."
    18659: "Sono due tipi diversi di autoveicolo: l’autocarro porta cose, l’autovettura persone."
    18660: "Cinque posti sono i più comuni, ma un’auto può averne fino a nove, conducente compreso."
    18661: "La prima revisione si fa dopo quattro anni e le successive ogni due, non ogni cinque."
4033:
  title: "Rimorchi"
  explanation: "Rimorchi e semirimorchi non hanno motore: si muovono solo se un altro veicolo li traina. Si chiamano leggeri quando a pieno carico non superano i 750 kg. Il camper e l’autosnodato, cioè l’autobus lungo che si piega al centro, hanno invece un motore: sono autoveicoli."
  law: [CdS 56, CdS 54, CdS 47]
  corrections:
    18666: "La roulotte non ha motore e viene trainata, quindi è proprio un rimorchio. Non confonderla con il camper."
    18667: "La soglia dei rimorchi leggeri è 750 kg a pieno carico, non 500."
    18668: "I semirimorchi hanno i freni. Si chiamano così perché appoggiano una parte del peso sulla motrice."
    18669: "Il silenziatore riduce il rumore dello scarico del motore. Un rimorchio non ha motore, quindi non ne ha bisogno."
4034:
  title: "In coda: che cosa lasciare libero"
  explanation: "Anche nel traffico più intenso, non restare fermo dove altri devono passare. Tieni sgombri incroci, sbocchi di altre strade e ingressi dei parcheggi, attraversamenti per pedoni e ciclisti, passaggi a livello e binari del tram. Avanza solo se dall’altra parte c’è posto per te."
  law: [CdS 145, CdS 147, Reg 351]
  corrections:
    18674: "In coda devi tenere sgombri tutti gli incroci, con o senza semaforo."
    18675: "Su un cavalcavia puoi restare in coda, perché nessuno deve attraversare. Da tenere liberi sono incroci, strisce e binari."
    18676: "La coda può continuare anche in galleria: lì non blocchi chi arriva da altre direzioni, come faresti a un incrocio."
    18677: "In coda non hai l’obbligo di lasciare un vuoto davanti a ogni casa. Devi farlo agli incroci, sugli attraversamenti e sui binari."
    18678: "In un sottovia puoi aspettare in fila: è un arresto dovuto al traffico e non tagli la strada a nessuno."
4035:
  title: "Viaggiare in fila"
  explanation: "Anche in fila tieni la distanza di sicurezza e non stare attaccato a chi hai davanti. Guarda anche lontano, oltre il primo veicolo, per capire in anticipo che cosa fa il traffico. Se la fila rallenta, non chiudere gli sbocchi delle strade laterali."
  law: [CdS 149, Reg 351]
  corrections:
    18683: "Le quattro frecce servono per un pericolo, come un rallentamento improvviso o un guasto. Non vanno tenute accese per tutta la marcia in fila."
    18684: "Anche a passo d’uomo basta un attimo di distrazione per tamponare o urtare un pedone. Resta sempre attento."
    18685: "Anche in fila tieni la destra. Spostandoti a sinistra ti avvicini al traffico opposto e inviti gli altri a passarti dal lato sbagliato."
    18686: "Al centro rischi di urtare chi arriva di fronte. Per vedere meglio, resta a destra e aumenta la distanza."
    18687: "Nella polvere non vedi se la strada è libera, quindi il sorpasso è vietato. Rallenta e resta più lontano."
4036:
  title: "Entrare in un centro abitato"
  explanation: "In città la precedenza può cambiare a ogni incrocio, e il traffico si interrompe spesso per veicoli che si fermano, partono o svoltano. Gli utenti sono tanti: pedoni e ciclisti si muovono in mezzo alle auto. Aumentano anche le distrazioni, perciò ti servono più concentrazione, prudenza e tolleranza."
  law: [CdS 140, CdS 141]
  corrections:
    18693: "Sugli incroci, regolati o no, la sosta è vietata. In città devi lasciare liberi anche i 5 metri vicini, salvo segnali diversi."
    18694: "Essere in città non basta. Servono almeno due corsie per direzione e condizioni precise, come il traffico intenso."
    18695: "Sei tu a dover dare la precedenza ai pedoni sulle strisce, e a fermarti quando attraversa una persona con disabilità."
4037:
  title: "Non toccare i segnali"
  explanation: "Non puoi spostare, togliere, sporcare o danneggiare un segnale stradale. Chi passa dopo di te si fida di quello che vede: un cartello fuori posto può causare un incidente grave."
  law: [CdS 15]
  corrections:
    18699: "Il divieto di spostarli vale per tutti i segnali, non solo per quelli di pericolo."
    18700: "Avvisare la polizia non ti autorizza. I segnali li sposta solo chi gestisce la strada o ne ha l’incarico."
    18701: "Anche coni e barriere sono segnaletica: proteggono un cantiere o un punto pericoloso e devi lasciarli dove sono."
4038:
  title: "Gare di velocità"
  explanation: "Sfidarsi a chi va più forte su una strada pubblica è vietato: le competizioni si possono fare solo con un’autorizzazione. La gara abusiva tra veicoli a motore è un reato. La pena è la reclusione, cioè il carcere, sia per chi corre sia per chi fa scommesse."
  law: [CdS 9, CdS 141]
  corrections:
    18706: "Ogni gara sportiva su strade o aree pubbliche deve essere prima autorizzata."
    18707: "Non esiste un orario libero: una gara non autorizzata è vietata anche in piena notte."
    18708: "Bastano due auto che si sfidano per fare una gara abusiva, punita con il carcere."
    18709: "Il divieto è uguale per moto e auto: senza autorizzazione non si gareggia."
4039:
  title: "Non sporcare la strada"
  explanation: "Non gettare nulla dal finestrino: un mozzicone acceso può colpire chi è su due ruote o incendiare un bosco. Uscendo da un cantiere o da un sentiero pulisci le ruote, perché spargere fango o terra è vietato e costa una multa. Se perdi olio o carburante, elimina il pericolo e avvisa subito la polizia o il proprietario della strada. Sulle pozzanghere vai piano, per non sbandare e non bagnare i passanti. Su due ruote puoi portare un animale in una gabbia che non sporga più di 50 cm."
  law: [CdS 15, CdS 161, CdS 170]
  corrections:
    18721: "I cartelli temporanei valgono come quelli fissi: non puoi spostarli per farti posto."
    18722: "Dal veicolo non si getta niente, nemmeno un pezzo di carta. Tienilo con te fino a un cestino."
    18723: "Anche la banchina è strada: buttarci oggetti è vietato, come sulla carreggiata."
    18724: "Sul brecciolino, cioè la ghiaia fine, le ruote slittano e lanciano sassi. Devi rallentare."
    18725: "Fare lo slalom nella coda è vietato e pericoloso. Resta nella tua corsia e procedi senza scatti."
4040:
  title: "Prudenza e rispetto degli altri"
  explanation: "Seguire le regole non basta: devi proteggere te stesso e gli altri. Sii corretto e paziente anche nel traffico lento, rispetta gli agenti e collabora con loro. Gli altri possono sbagliare, quindi prova a prevedere le loro mosse. A un incrocio usa la massima prudenza anche se hai la precedenza; se dubiti che te la diano, rinuncia a passare per primo."
  law: [CdS 140, CdS 145]
  corrections:
    18735: "La precedenza dipende dalle regole e dai segnali. Un camion non ha più diritti di una piccola auto."
    18736: "Un motore potente non ti autorizza a passare prima: lascia la precedenza a chi ne ha diritto."
    18737: "Anche chi guida un mezzo pesante deve essere corretto ed evitare di ostacolare o innervosire gli altri."
    18738: "Gli agenti vanno rispettati anche senza divisa, quando si fanno riconoscere, per esempio con la paletta."
    18739: "La massima prudenza è obbligatoria a ogni incrocio. Anche se tocca a te, un altro potrebbe non fermarsi."
    18740: "Gesti e colpi di clacson mettono ansia e creano pericolo. Tieni la distanza e aspetta di poter sorpassare in sicurezza."
4041:
  title: "Attenzione a ciclisti e motociclisti"
  explanation: "Pedoni, ciclisti e motociclisti non hanno una carrozzeria che li protegge: possono farsi molto male anche in un urto lento. Bici e moto sono strette e spariscono facilmente dietro i montanti, i sostegni del tetto che ti coprono una parte della vista. Cercale spesso negli specchietti, anche prima di aprire la portiera."
  law: [CdS 140, CdS 157]
  corrections:
    18746: "Anche un urto lento può ferire in modo grave, soprattutto chi guida una bici o una moto."
    18747: "Devi guardare sempre prima di scendere: una portiera aperta all’improvviso può far cadere un ciclista."
    18748: "Negli specchietti devi cercare tutti i veicoli, soprattutto bici e moto, che sono le più difficili da vedere."
    18749: "Anche in moto devi aspettare in fila. Passare a zigzag tra i veicoli fermi è vietato e pericoloso."
    18750: "Una moto può sostare sul marciapiede solo se ci sono posti segnati. Altrimenti lo spazio è dei pedoni."
    18751: "Il marciapiede non è una scorciatoia: resta riservato ai pedoni anche quando il traffico è fermo."
4042:
  title: "Con chi serve più prudenza"
  explanation: "Alcuni utenti sono più fragili, più lenti o meno prevedibili. Sono i bambini, gli anziani, i ciclisti e le persone con disabilità o che si muovono a fatica. Lascia più tempo e più spazio anche a chi guida in modo incerto e a chi usa un veicolo adattato a una disabilità."
  law: [CdS 3, CdS 191]
  corrections:
    18758: "Una patente presa all’estero non rende un conducente più fragile o pericoloso. Basta la normale prudenza."
    18759: "Il tipo di motore non conta: chi guida un’auto elettrica è un conducente come gli altri."
    18760: "I tassisti non sono utenti deboli. L’attenzione in più va a bambini, anziani, ciclisti e persone con disabilità."
    18761: "Guidare un triciclo a motore non è un segno di difficoltà. Usa la stessa prudenza che hai con gli altri veicoli."
    18762: "La prudenza in più serve con entrambi: il bastone bianco indica una persona cieca, quello bianco e rosso una persona sordocieca."
4043:
  title: "Anziani che attraversano"
  explanation: "Con l’età vista e udito calano e le reazioni diventano più lente. Una persona anziana può attraversare senza guardare, sbagliare a valutare la tua velocità o bloccarsi in mezzo alla strada. Rallenta presto e resta a distanza: se si spaventa può fare un movimento pericoloso."
  law: [CdS 191]
  corrections:
    18770: "Con gli anni i riflessi rallentano. Un anziano può accorgersi tardi di te e reagire in ritardo."
    18771: "Di solito gli anziani camminano piano e possono dimenticare di guardare. Dai loro tutto il tempo che serve."
    18772: "Con l’età il campo visivo si restringe. L’esperienza non basta a far notare in tempo un pericolo."
    18773: "Luci e clacson spaventano e possono far cadere una persona anziana. Fermati e aspetta senza mettere fretta."
    18774: "Il lato da cui parte l’anziano non conta: lascialo passare sia da destra sia da sinistra."
4044:
  title: "Pedoni ciechi e sordociechi"
  explanation: "Il bastone bianco indica una persona cieca, quello bianco e rosso una persona sordocieca. Se attraversa o sta per farlo, devi fermarti e lasciarla passare. Vale anche fuori dalle strisce e anche se non ha il cane guida. Frena con dolcezza, per non spaventarla."
  law: [CdS 191]
  corrections:
    18781: "Accelerare mette in pericolo chi non può vederti. Devi fermarti, che ci sia il cane guida oppure no."
    18782: "La precedenza è della persona cieca, anche lontano dalle strisce. Tocca a te fermarti."
    18783: "La distanza dalle strisce non conta: davanti a chi attraversa con il bastone bianco ti fermi sempre."
    18784: "Devi fermarti anche se ha il bastone tutto bianco o il cane guida. Quello bianco e rosso distingue le persone sordocieche."
    18785: "Chi non vede può camminare piano, esitare o cambiare direzione. Aspetta che abbia finito di attraversare."
    18786: "Il clacson spaventa e confonde una persona cieca, che si orienta con l’udito. Fermati e attendi in silenzio."
4045:
  title: "Vicino alle strisce pedonali"
  explanation: "Avvicinati alle strisce pronto a fermarti. Un pedone può bloccarsi o tornare indietro all’improvviso: gli anziani sono lenti e i bambini imprevedibili. I veicoli parcheggiati lì vicino coprono la vista, e qualcuno, soprattutto un bambino, può spuntare fuori all’ultimo momento."
  law: [CdS 191, CdS 141]
  corrections:
    18794: "I bambini non valutano bene il pericolo. Aspettati che corrano, si fermino o tornino indietro senza motivo."
    18795: "Il pedone non deve fare alcun gesto: sulle strisce ha già la precedenza."
    18796: "Il bastone bianco non è un segno di esperienza. Indica una persona cieca, davanti alla quale devi fermarti."
    18797: "Rallentare non basta: devi fermarti sia per il bastone bianco sia per quello bianco e rosso."
    18798: "Non cercare mai di passare prima del pedone. Rallenta, fermati e lascialo attraversare."
    18799: "Chi si blocca sulle strisce può essere solo incerto o spaventato. Ha ancora la precedenza e può ripartire in ogni momento."
    18800: "Nessuna regola impone ai pedoni di attraversare fianco a fianco. Possono passare uno dopo l’altro, e tu devi aspettarli."
4046:
  title: "Bambini al semaforo"
  explanation: "I bambini non sempre aspettano il loro verde. Possono partire appena per le auto scatta il giallo, passare con il rosso perché sono stanchi di attendere, oppure spingersi e finire giù dal marciapiede. Passa quindi con prudenza. Anche quando hai il verde, prima di partire lascia che i pedoni finiscano di attraversare."
  law: [CdS 191, CdS 41]
  corrections:
    18806: "I bambini possono attraversare anche da soli. Non pensare che restino fermi perché non c’è un adulto."
    18807: "A dare il via libera è il verde del semaforo pedonale, non un gesto di chi guida."
    18808: "Con i bambini non hai certezze: possono partire di corsa anche con il rosso. Tieniti pronto a frenare."
    18809: "Il giallo lampeggiante non ferma i pedoni. Un bambino può attraversare in qualsiasi momento, quindi rallenta."
4047:
  title: "Fermata dello scuolabus"
  explanation: "Vicino alla fermata dello scuolabus i bambini sono imprevedibili. Possono attraversare di corsa per salire, scendere senza guardare o spuntare da dietro il bus, che li nasconde. Rallenta, soprattutto se lo scuolabus è lì, e tieniti pronto a frenare."
  law: [CdS 141, CdS 191]
  corrections:
    18816: "La sicurezza dei bambini viene prima del traffico: vicino alla fermata devi rallentare."
    18817: "Se dei bambini attraversano, sei tu a doverti fermare per lasciarli passare."
    18818: "Sulle strisce la precedenza è dei bambini. Fermati senza suonare."
    18819: "Rallenta anche se non vedi nessuno attraversare: un bambino può sbucare all’improvviso."
    18820: "Dopo la fermata lo scuolabus di solito riparte in avanti. Il vero pericolo sono i bambini che gli stanno intorno."
    18821: "Le porte aperte non ti obbligano a restare fermo. Puoi proseguire, ma piano e pronto a frenare."
    18822: "Proprio quando lo scuolabus è fermo i bambini salgono, scendono e attraversano: è il momento di rallentare di più."
4048:
  title: "Posteggio dei taxi"
  explanation: "Intorno ai taxi ci sono persone che salgono, scendono o attraversano di fretta senza guardare. Fai attenzione, rallenta e se serve fermati. I posti segnati sono solo per i taxi: con un altro veicolo non puoi parcheggiarci."
  law: [CdS 158, CdS 141, CdS 154]
  corrections:
    18827: "Il taxi che lascia il posteggio si immette nel traffico, quindi è lui a dover dare la precedenza a te."
    18828: "Che parta da destra o da sinistra, il taxi deve lasciar passare chi è già in marcia."
    18829: "I posti dei taxi restano riservati anche di notte: gli altri veicoli non possono sostarvi."
4049:
  title: "Sorpassare ciclisti e pedoni"
  explanation: "Puoi superare ciclisti e pedoni, ma con molta prudenza e lasciando abbastanza spazio di lato: una bici può sbandare all’improvviso. Se lo spazio manca, aspetta. Fuori città è utile avvisare prima con un breve colpo di clacson. Oggi la legge chiede almeno 1,5 metri dalle biciclette, dove la strada lo permette."
  law: [CdS 148, CdS 156]
  corrections:
    18835: "Non c’è un obbligo di 2 metri. La distanza deve essere adeguata; per le bici oggi è di almeno 1,5 metri, dove la strada lo permette."
    18836: "Puoi superarli, purché tu lo faccia con prudenza e lasciando abbastanza spazio di lato."
    18837: "Sulle strisce i pedoni hanno la precedenza a ogni ora. Di notte li vedi peggio, quindi stai ancora più attento."
    18838: "Per questo sorpasso non esiste un limite di 30 km/h. Scegli una velocità adatta alla situazione e passa a distanza."
4050:
  title: "Donne incinte e passeggini"
  explanation: "Una donna incinta o chi spinge una carrozzina si muove più piano e fatica a scansarsi. Usa più prudenza, fermati a distanza per non spaventare e non mettere fretta. Quando parcheggi lascia liberi gli scivoli del marciapiede, che servono anche ai passeggini."
  law: [CdS 191, CdS 158]
  corrections:
    18844: "In gravidanza di solito si cammina più piano. Lascia alla donna tutto il tempo di attraversare."
    18845: "Spingere una carrozzina rallenta il passo, soprattutto per scendere e salire dal marciapiede."
    18846: "Gli scivoli devono restare liberi giorno e notte: passeggini e sedie a rotelle passano a ogni ora."
    18847: "Devi lasciar passare una donna incinta da qualunque lato arrivi, non solo da sinistra."
    18848: "La direzione non cambia nulla: chi attraversa con una carrozzina va fatto passare anche se viene da destra."
    18849: "Sul marciapiede di regola non si parcheggia. Se lo blocchi, costringi chi ha un passeggino a scendere tra le auto."
