4001:
  title: "Carreggiata a quattro corsie"
  explanation: "Vedi una sola carreggiata a doppio senso, con due corsie per ogni direzione. Di regola viaggi a destra e usi la corsia interna, quella vicina al centro, solo per sorpassare. Puoi farlo anche in curva, perché resti nella tua metà della strada. La doppia striscia continua non si attraversa: per questo l’inversione di marcia è vietata."
  law: [CdS 143, CdS 148, Reg 139]
4002:
  title: "Carreggiata a sei corsie"
  explanation: "Al centro ci sono solo strisce dipinte, senza spartitraffico: la carreggiata è quindi una sola. Ha sei corsie, tre per direzione. Di regola viaggi in quella di destra e lasci le altre due, la centrale e la sinistra, a chi sorpassa."
  law: [CdS 3, CdS 143]
4003:
  title: "Strada a tre carreggiate"
  explanation: "I due spartitraffico dividono questa strada in tre carreggiate. Quella centrale è di regola a doppio senso e ha quattro corsie; le due laterali sono a senso unico e ne hanno due ciascuna. In tutto le corsie sono otto. Hai sempre due corsie nella tua direzione, quindi puoi sorpassare anche in curva."
  law: [CdS 3, CdS 143, CdS 148]
4004:
  title: "Attraversamento pedonale"
  explanation: "L’attraversamento pedonale è fatto di strisce bianche parallele, dipinte dove i pedoni passano da un lato all’altro della strada. Appartiene alla carreggiata, quindi i veicoli ci passano sopra, ma devono dare la precedenza a chi attraversa. Sulle strisce non puoi fare né una sosta né una fermata."
  law: [CdS 3, CdS 158, CdS 191]
4005:
  title: "Strada extraurbana principale"
  explanation: "L’extraurbana principale somiglia a un’autostrada: ha carreggiate separate, almeno due corsie per direzione e un cartello all’inizio e alla fine. Non ha incroci a raso: le altre strade passano sopra o sotto, a livelli sfalsati. Ci entri da una corsia di accelerazione e per sostare usi le aree apposite. È aperta soltanto ad alcuni tipi di veicoli a motore."
  law: [CdS 2, CdS 175, CdS 142]
4006:
  title: "Isola di traffico"
  explanation: "L’isola di traffico è una parte della strada che divide i flussi di veicoli e li guida nelle diverse direzioni. Può essere solo dipinta («a raso»), con strisce bianche oblique, le zebrature, chiuse da linee bianche continue. Può anche essere rialzata: in quel caso le zebrature la annunciano. Nessun veicolo può passarci sopra, nemmeno una moto."
  law: [CdS 3, Reg 150, Reg 177]
4007:
  title: "Incrocio a livelli sfalsati"
  explanation: "«A livelli sfalsati» vuol dire che le strade si trovano ad altezze diverse: una passa sopra, l’altra sotto. Sono collegate con rampe, sovrappassi e sottopassi. I veicoli non si tagliano la strada, e così il traffico scorre meglio."
  law: [CdS 3]
4008:
  title: "Incrocio a raso"
  explanation: "«A raso» vuol dire alla stessa altezza: è il normale incrocio, dove due o più strade si incontrano sullo stesso piano. I percorsi dei veicoli si tagliano, quindi devi stare attento a chi arriva dalle altre strade. A regolare il passaggio può esserci un semaforo."
  law: [CdS 3, CdS 145]
4009:
  title: "Zona a traffico limitato"
  explanation: "Nella ZTL, quando è attiva, entra soltanto chi è autorizzato. Il limite può valere in certe ore, per certi tipi di veicoli o per certe categorie di persone: per esempio possono passare solo i residenti. Un cartello ti dice dove la zona comincia e un altro dove finisce."
  law: [CdS 3]
4010:
  title: "Passaggio a livello"
  explanation: "Al passaggio a livello la strada attraversa i binari, alla stessa altezza. Prima di arrivarci incontri i pannelli distanziometrici, con tre, due e una barra rossa. Può essere protetto da barriere o semibarriere, luci rosse e un segnale acustico. Dove le sbarre mancano trovi la croce di Sant’Andrea."
  law: [CdS 3, CdS 44]
4011:
  title: "Area pedonale"
  explanation: "L’area pedonale è una zona per chi va a piedi, chiusa ai veicoli. Fanno eccezione le biciclette, i veicoli al servizio di persone con disabilità e i mezzi in emergenza, come polizia e vigili del fuoco con sirena e lampeggiante blu accesi. I piccoli veicoli elettrici, a emissioni zero, entrano solo dove è permesso in modo esplicito."
  law: [CdS 3]
4012:
  title: "Strada"
  explanation: "Si chiama strada tutta l’area a uso pubblico dove si muovono pedoni, veicoli e animali. Contiene una o più carreggiate e, dove ci sono, anche marciapiedi, banchine e piste ciclabili. Il traffico può andare in una sola direzione (senso unico) o in entrambe (doppio senso)."
  law: [CdS 2, CdS 3]
4013:
  title: "Autostrada"
  explanation: "L’autostrada ha carreggiate separate, recinzioni ai lati e nessun incrocio a raso. Si entra dalle corsie di accelerazione e si esce da quelle di decelerazione. Alcuni veicoli sono esclusi, come biciclette, ciclomotori e macchine agricole. Le moto sono ammesse da 150 cm³ in su; la legge è cambiata e oggi ammette anche quelle da almeno 120 cm³, se guida un maggiorenne."
  law: [CdS 2, CdS 175, CdS 176]
4014:
  title: "Carreggiata"
  explanation: "Si chiama carreggiata la fascia della strada dove normalmente scorrono i veicoli. Può avere una o più corsie ed essere a senso unico oppure a doppio senso. Marciapiedi e piste ciclabili appartengono alla strada, ma restano fuori dalla carreggiata."
  law: [CdS 3]
4015:
  title: "Che cosa comprende la carreggiata"
  explanation: "È carreggiata tutto lo spazio su cui i veicoli passano normalmente. Ci sono quindi le corsie, sia di marcia sia di sorpasso, e gli attraversamenti per pedoni e ciclisti, che sono dipinti sopra le corsie. Restano fuori banchine, marciapiedi e corsie di emergenza."
  law: [CdS 3]
4016:
  title: "Corsia"
  explanation: |-
    La corsia è una fascia per una sola fila di veicoli, segnata da strisce continue o tratteggiate. Può:

    - servire alla marcia normale, al sorpasso o alla svolta;
    - essere di accelerazione, per entrare in autostrada, o di decelerazione, per uscire;
    - essere di emergenza, per guasti e malori;
    - essere riservata ad alcuni veicoli, come bus e taxi, o vietata ad altri;
    - avere una velocità minima, fissata dal proprietario della strada.
  law: [CdS 3, CdS 142]
4017:
  title: "Corsia di accelerazione"
  explanation: "Nella corsia di accelerazione prendi velocità prima di inserirti nel traffico di un’autostrada o di un’extraurbana principale. La trovi agli ingressi e quando riparti da un’area di servizio. Chi è già sulla carreggiata ha la precedenza."
  law: [CdS 3, CdS 176]
4018:
  title: "Corsia di decelerazione"
  explanation: "La corsia di decelerazione ti permette di rallentare senza ostacolare chi prosegue. La usi per lasciare un’autostrada o un’extraurbana principale, e anche per entrare in un’area di servizio. Prendila fin dal suo inizio e frena quando sei dentro."
  law: [CdS 3, CdS 176]
4019:
  title: "Banchina"
  explanation: "La banchina è la fascia che comincia oltre la striscia bianca continua di margine. Appartiene alla strada, ma è esterna alla carreggiata. Per questo, di regola, i veicoli non possono viaggiarci."
  law: [CdS 3, CdS 158]
4020:
  title: "Marciapiede"
  explanation: "Il marciapiede è lo spazio della strada riservato a chi cammina. Sta fuori dalla carreggiata ed è rialzato, oppure separato e protetto in un altro modo. Puoi parcheggiarci solo dove sono disegnati gli appositi posti."
  law: [CdS 3, CdS 158]
4021:
  title: "Salvagente"
  explanation: "Il salvagente è una piattaforma rialzata o protetta, dove i pedoni possono aspettare al sicuro. Lo trovi a metà di un attraversamento oppure alle fermate di tram, filobus e autobus, dove aiuta a salire e scendere. Per farlo vedere meglio possono esserci colonnine con una luce gialla fissa."
  law: [CdS 3, Reg 170]
4022:
  title: "Passo carrabile"
  explanation: "Il passo carrabile è l’accesso che porta i veicoli dalla strada a un’area laterale dove possono sostare, come un garage o un cortile privato. Deve avere il suo cartello, con il nome dell’ente e il numero dell’autorizzazione. Lì davanti puoi fare una breve fermata, restando pronto a ripartire, ma non puoi parcheggiare."
  law: [CdS 3, CdS 158, Reg 120]
4023:
  title: "Ciclomotori"
  explanation: "Il ciclomotore ha due o tre ruote e non supera i 45 km/h. Se il motore è termico, cioè a carburante, la cilindrata arriva al massimo a 50 cm³. Un due ruote che supera uno di questi limiti è un motociclo. La prima revisione si fa a quattro anni dall’immatricolazione, le altre ogni due."
  law: [CdS 52, CdS 50]
4024:
  title: "Tricicli a motore"
  explanation: "Il triciclo a motore ha tre ruote simmetriche: una al centro e due ai lati. Va oltre i limiti del ciclomotore, cioè ha più di 50 cm³ o è costruito per superare i 45 km/h. Per guidarlo serve la patente. Fa la prima revisione a quattro anni dall’immatricolazione, poi una ogni due anni."
  law: [CdS 47]
4025:
  title: "Quadricicli"
  explanation: "I quadricicli sono piccoli mezzi a motore con quattro ruote, come le minicar e i quad. Quelli leggeri arrivano a 45 km/h, hanno al massimo 50 cm³ se vanno a benzina e seguono le regole dei ciclomotori. Quelli non leggeri sono più veloci, ma la loro potenza non supera i 15 kW. Tutti devono fare la revisione."
  law: [CdS 47, CdS 171]
4026:
  title: "Macchine agricole e operatrici"
  explanation: "Le macchine agricole hanno ruote o cingoli e possono montare attrezzi speciali per il lavoro nei campi. Se sono immatricolate vanno anche su strada, per spostarsi o per portare i prodotti di aziende agricole e forestali. Le macchine operatrici lavorano invece su strade e cantieri, come ruspe e sgombraneve. Le une e le altre possono essere semoventi, cioè muoversi con il proprio motore, oppure trainate."
  law: [CdS 57, CdS 58, CdS 124]
4027:
  title: "Caravan"
  explanation: "Il caravan, o roulotte, è un rimorchio arredato come una piccola casa. Puoi abitarci soltanto quando è fermo: in viaggio, dentro non deve esserci nessuno. Come gli altri rimorchi, ha la targa."
  law: [CdS 56]
4028:
  title: "Autocaravan"
  explanation: "L’autocaravan è il camper: un autoveicolo con una carrozzeria speciale e un arredo fisso, fatto per viaggiare e per abitarci. Può portare e ospitare solo il numero di persone scritto sulla carta di circolazione. Come gli altri autoveicoli, deve fare la revisione a scadenze regolari."
  law: [CdS 54]
4029:
  title: "Pannelli e strisce sui veicoli"
  explanation: "I mezzi per le merci oltre le 3,5 tonnellate portano dietro dei pannelli che riflettono la luce: a strisce oblique gialle e rosse sugli autocarri, gialli con il bordo rosso su rimorchi e semirimorchi. Devono avere anche strisce riflettenti, bianche o gialle sui lati, rosse o gialle dietro. Il pannello arancione con i numeri indica merci pericolose. Quello quadrato a strisce bianche e rosse indica un carico che sporge."
  law: [CdS 72, CdS 164]
4030:
  title: "Motocicli"
  explanation: "Il motociclo ha due ruote e supera i 50 cm³ di cilindrata o i 45 km/h. Un mezzo che resta entro tutti e due i limiti appartiene a un’altra categoria: è un ciclomotore. Il cambio può essere manuale oppure automatico, come negli scooter. La revisione si fa a quattro anni dalla prima immatricolazione e poi ogni due."
  law: [CdS 53, CdS 47]
4031:
  title: "Autoveicoli"
  explanation: "Per essere un autoveicolo servono un motore e almeno quattro ruote. La famiglia è grande: comprende autovetture, autobus, autocarri e camper. I quadricicli ne restano fuori, anche se hanno quattro ruote."
  law: [CdS 54]
4032:
  title: "Autovetture"
  explanation: "L’autovettura è la comune automobile: un autoveicolo a quattro ruote per il trasporto di persone. Ha al massimo nove posti, contando anche chi guida; con più posti si tratta di un autobus. Il motore può essere di qualsiasi tipo, anche elettrico. La revisione è obbligatoria: dopo quattro anni, poi ogni due."
  law: [CdS 54, CdS 80]
4033:
  title: "Rimorchi"
  explanation: "Rimorchi e semirimorchi non hanno motore: si muovono solo se un altro veicolo li traina. Si chiamano leggeri quando a pieno carico non superano i 750 kg. Il camper e l’autosnodato, cioè l’autobus lungo che si piega al centro, hanno invece un motore: sono autoveicoli."
  law: [CdS 56, CdS 54, CdS 47]
4034:
  title: "In coda: che cosa lasciare libero"
  explanation: "Anche nel traffico più intenso, non restare fermo dove altri devono passare. Tieni sgombri incroci, sbocchi di altre strade e ingressi dei parcheggi, attraversamenti per pedoni e ciclisti, passaggi a livello e binari del tram. Avanza solo se dall’altra parte c’è posto per te."
  law: [CdS 145, CdS 147, Reg 351]
4035:
  title: "Viaggiare in fila"
  explanation: "Anche in fila tieni la distanza di sicurezza e non stare attaccato a chi hai davanti. Guarda anche lontano, oltre il primo veicolo, per capire in anticipo che cosa fa il traffico. Se la fila rallenta, non chiudere gli sbocchi delle strade laterali."
  law: [CdS 149, Reg 351]
4036:
  title: "Entrare in un centro abitato"
  explanation: "In città la precedenza può cambiare a ogni incrocio, e il traffico si interrompe spesso per veicoli che si fermano, partono o svoltano. Gli utenti sono tanti: pedoni e ciclisti si muovono in mezzo alle auto. Aumentano anche le distrazioni, perciò ti servono più concentrazione, prudenza e tolleranza."
  law: [CdS 140, CdS 141]
4037:
  title: "Non toccare i segnali"
  explanation: "Non puoi spostare, togliere, sporcare o danneggiare un segnale stradale. Chi passa dopo di te si fida di quello che vede: un cartello fuori posto può causare un incidente grave."
  law: [CdS 15]
4038:
  title: "Gare di velocità"
  explanation: "Sfidarsi a chi va più forte su una strada pubblica è vietato: le competizioni si possono fare solo con un’autorizzazione. La gara abusiva tra veicoli a motore è un reato. La pena è la reclusione, cioè il carcere, sia per chi corre sia per chi fa scommesse."
  law: [CdS 9, CdS 9-bis, CdS 9-ter, CdS 141]
4039:
  title: "Non sporcare la strada"
  explanation: |-
    Non creare pericoli per chi passa dopo di te:

    - non gettare nulla: un mozzicone acceso può colpire un motociclista o incendiare un bosco;
    - uscendo da un cantiere o da un sentiero pulisci le ruote: spargere fango costa una multa;
    - se perdi olio o carburante, elimina il pericolo e avvisa la polizia o il proprietario della strada;
    - vai piano su pozzanghere e ghiaia;
    - su due ruote porta un animale solo in una gabbia che non sporga più di 50 cm.
  law: [CdS 15, CdS 161, CdS 170]
4040:
  title: "Prudenza e rispetto degli altri"
  explanation: "Seguire le regole non basta: devi proteggere te stesso e gli altri. Sii corretto e paziente anche nel traffico lento, rispetta gli agenti e collabora con loro. Gli altri possono sbagliare, quindi prova a prevedere le loro mosse. A un incrocio usa la massima prudenza anche se hai la precedenza; se dubiti che te la diano, rinuncia a passare per primo."
  law: [CdS 140, CdS 145]
4041:
  title: "Attenzione a ciclisti e motociclisti"
  explanation: "Pedoni, ciclisti e motociclisti non hanno una carrozzeria che li protegge: possono farsi molto male anche in un urto lento. Bici e moto sono strette e spariscono facilmente dietro i montanti, i sostegni del tetto che ti coprono una parte della vista. Cercale spesso negli specchietti, anche prima di aprire la portiera."
  law: [CdS 140, CdS 157]
4042:
  title: "Con chi serve più prudenza"
  explanation: "Alcuni utenti sono più fragili, più lenti o meno prevedibili. Sono i bambini, gli anziani, i ciclisti e le persone con disabilità o che si muovono a fatica. Lascia più tempo e più spazio anche a chi guida in modo incerto e a chi usa un veicolo adattato a una disabilità."
  law: [CdS 3, CdS 191]
4043:
  title: "Anziani che attraversano"
  explanation: "Con l’età vista e udito calano e le reazioni diventano più lente. Una persona anziana può attraversare senza guardare, sbagliare a valutare la tua velocità o bloccarsi in mezzo alla strada. Rallenta presto e resta a distanza: se si spaventa può fare un movimento pericoloso."
  law: [CdS 191]
4044:
  title: "Pedoni ciechi e sordociechi"
  explanation: "Il bastone bianco indica una persona cieca, quello bianco e rosso una persona sordocieca. Se attraversa o sta per farlo, devi fermarti e lasciarla passare. Vale anche fuori dalle strisce e anche se non ha il cane guida. Frena con dolcezza, per non spaventarla."
  law: [CdS 191]
4045:
  title: "Vicino alle strisce pedonali"
  explanation: "Avvicinati alle strisce pronto a fermarti. Un pedone può bloccarsi o tornare indietro all’improvviso: gli anziani sono lenti e i bambini imprevedibili. I veicoli parcheggiati lì vicino coprono la vista, e qualcuno, soprattutto un bambino, può spuntare fuori all’ultimo momento."
  law: [CdS 191, CdS 141]
4046:
  title: "Bambini al semaforo"
  explanation: "I bambini non sempre aspettano il loro verde. Possono partire appena per le auto scatta il giallo, passare con il rosso perché sono stanchi di attendere, oppure spingersi e finire giù dal marciapiede. Passa quindi con prudenza. Anche quando hai il verde, prima di partire lascia che i pedoni finiscano di attraversare."
  law: [CdS 191, CdS 41]
4047:
  title: "Fermata dello scuolabus"
  explanation: "Vicino alla fermata dello scuolabus i bambini sono imprevedibili. Possono attraversare di corsa per salire, scendere senza guardare o spuntare da dietro il bus, che li nasconde. Rallenta, soprattutto se lo scuolabus è lì, e tieniti pronto a frenare."
  law: [CdS 141, CdS 191]
4048:
  title: "Posteggio dei taxi"
  explanation: "Intorno ai taxi ci sono persone che salgono, scendono o attraversano di fretta senza guardare. Fai attenzione, rallenta e se serve fermati. I posti segnati sono solo per i taxi: con un altro veicolo non puoi parcheggiarci."
  law: [CdS 158, CdS 141, CdS 154]
4049:
  title: "Sorpassare ciclisti e pedoni"
  explanation: "Puoi superare ciclisti e pedoni, ma con molta prudenza e lasciando abbastanza spazio di lato: una bici può sbandare all’improvviso. Se lo spazio manca, aspetta. Fuori città è utile avvisare prima con un breve colpo di clacson. Oggi la legge chiede almeno 1,5 metri dalle biciclette, dove la strada lo permette."
  law: [CdS 148, CdS 156]
4050:
  title: "Donne incinte e passeggini"
  explanation: "Una donna incinta o chi spinge una carrozzina si muove più piano e fatica a scansarsi. Usa più prudenza, fermati a distanza per non spaventare e non mettere fretta. Quando parcheggi lascia liberi gli scivoli del marciapiede, che servono anche ai passeggini."
  law: [CdS 191, CdS 158]
