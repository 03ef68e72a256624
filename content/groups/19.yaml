4593:
  title: "Usare bene la cintura"
  explanation: "Quando l’auto frena di colpo, il tuo corpo continua ad andare avanti: senza cintura puoi finire contro il parabrezza. Allacciarla non basta: deve anche poter lavorare bene. Se la allenti con una molletta, la blocchi o la modifichi, prendi una multa."
  law: [CdS 172]
  corrections:
    24320: "Gli airbag non ti tengono sul sedile, nemmeno se sono sia davanti sia di lato. La cintura resta obbligatoria."
    24321: "La cintura va allacciata a qualunque velocità. Puoi farti male anche in un urto sotto i 30 km/h."
4594:
  title: "Seggiolino e airbag"
  explanation: "Un airbag che si apre colpisce con violenza il seggiolino girato all’indietro, cioè con lo schienale verso il parabrezza e la strada. Per questo puoi montarlo così sul sedile davanti solo dopo aver spento l’airbag del passeggero. Se la tua auto non permette di spegnerlo, metti il seggiolino dietro."
  law: [CdS 172]
  corrections:
    24325: "L’airbag si aggiunge alla cintura, non la sostituisce. Devi allacciarla anche nelle auto che ce l’hanno."
4595:
  title: "Poggiatesta"
  explanation: "Se ti tamponano, la testa scatta all’indietro e il collo può farsi male: è il «colpo di frusta». Il poggiatesta ferma questo movimento. Funziona solo se lo regoli bene: alto quanto la tua testa e inclinato in modo da starle vicino."
  law: []
  corrections:
    24328: "Il poggiatesta non è un cuscino per riposare i muscoli. Serve a proteggere il collo in un urto."
    24329: "Il poggiatesta è un vero dispositivo di sicurezza: in un tamponamento ti protegge dal colpo di frusta."
4596:
  title: "Chi è esente dalla cintura"
  explanation: "Solo poche persone possono viaggiare senza cintura. Con un certificato medico sono esenti le persone che hanno certe malattie e le donne incinte per cui la cintura è un rischio particolare. Sono esenti anche gli istruttori mentre fanno lezione di guida, ma non i loro allievi."
  law: [CdS 172]
  corrections:
    24333: "Chi consegna la posta non è tra le persone esenti. Deve allacciarsi anche se sale e scende spesso."
    24334: "L’età non dà diritto all’esenzione: la cintura si allaccia anche dopo i 65 anni."
    24335: "Con il foglio rosa devi allacciarti come tutti. Durante la lezione è esente l’istruttore, non l’allievo."
4597:
  title: "Chi deve mettere il casco"
  explanation: "Su ciclomotori a due ruote e motocicli devono portare il casco sia chi guida sia il passeggero, a qualsiasi età. Fanno eccezione solo i modelli con cinture e cellula di sicurezza, cioè una struttura che protegge il corpo negli urti."
  law: [CdS 171]
  corrections:
    24340: "Sul ciclomotore l’obbligo del casco non finisce a 18 anni: vale anche per i maggiorenni."
    24341: "Il tipo di patente non conta. Anche con la B, sul ciclomotore a due ruote devi portare il casco."
    24342: "Chi guida un ciclomotore a due ruote deve portare il casco, proprio come chi guida una moto."
4598:
  title: "A che cosa servono le cinture"
  explanation: "In un urto forte la cintura ti tiene fermo sul sedile. Così non sbatti contro l’interno dell’auto, non vieni lanciato fuori e ti fai meno male. Devono allacciarla conducente e passeggeri, davanti e dietro, su ogni strada e a ogni velocità. Le cinture devono essere omologate, cioè di un modello approvato, e funzionare bene: controlla regolarmente che non siano consumate."
  law: [CdS 172]
  corrections:
    24353: "Andare piano non ti libera dall’obbligo: ti devi allacciare anche sotto i 30 km/h."
    24354: "Sui sedili dietro la cintura è un obbligo, non un semplice consiglio."
    24355: "Anche chi ha più di 70 anni deve allacciarsi. Per un’esenzione di salute serve un certificato medico: l’età non basta."
    24356: "L’obbligo della cintura vale anche con l’airbag. Anzi, se non sei allacciato l’airbag può ferirti."
    24357: "Sul cruscotto non c’è un comando per escludere quella spia. La spegni allacciando la cintura."
    24358: "La cintura protegge solo se aderisce al corpo. Gli accessori che la tengono lenta sono vietati, qualunque sia il peso della persona."
    24359: "L’arrotolatore tiene tesa la cintura e la blocca nell’urto. È vietato modificarlo, anche se dà fastidio."
    24360: "In città gli urti sono frequenti e la cintura è molto efficace proprio alle velocità cittadine."
    24361: "La lunghezza del percorso non conta. Ti allacci anche per fare pochi metri in città."
    24362: "In un urto un adulto non riesce a trattenere un bambino in braccio e può schiacciarlo. Il bambino deve stare nel suo seggiolino."
4599:
  title: "Bambini in auto"
  explanation: "I bambini più bassi di 1,50 m devono usare un sistema di ritenuta (seggiolino o rialzo) omologato, adatto al loro peso e in buono stato. Se l’auto non ne ha, i piccoli sotto i 3 anni non possono viaggiarci. Un airbag che si apre può ferire il bambino: per i quiz, il seggiolino può stare davanti solo se quell’airbag si può spegnere. Il Codice impone di spegnerlo quando il seggiolino è girato all’indietro."
  law: [CdS 172]
  corrections:
    24369: "Esistono più tipi di seggiolini e rialzi. Devi scegliere quello adatto al bambino e cambiarlo quando cresce."
    24370: "Il seggiolino è obbligatorio anche in città, non solo sulle strade extraurbane."
    24371: "Non c’è una velocità sotto la quale il bambino può viaggiare slegato. Anche a 40 km/h un urto può ferirlo gravemente."
    24372: "Con un braccio non puoi fermare un bambino durante un urto. Averlo vicino non basta: va legato nel seggiolino."
    24373: "Le braccia di un adulto non sostituiscono il seggiolino. Portare un bambino in braccio sul sedile davanti è vietato e molto pericoloso."
    24374: "La sola cintura basta da 1,50 m di altezza, non da 1,30 m. Prima serve il seggiolino o il rialzo."
    24375: "Il seggiolino deve essere di un modello omologato. Uno fatto in casa non è ammesso, e la ASL non può approvarlo."
4600:
  title: "Airbag"
  explanation: "L’airbag è un sacco di tessuto sintetico, come il nylon. In un urto forte un sensore lo fa gonfiare da solo in pochi millesimi di secondo, così non sbatti contro le parti dure dell’auto. Lavora insieme alla cintura: se non sei allacciato, può ferirti. In alcune auto puoi spegnere quello del passeggero, per montare un seggiolino."
  law: []
  corrections:
    24383: "Dopo qualche secondo l’urto è già finito. L’airbag si apre in pochi millisecondi, cioè millesimi di secondo."
    24384: "Non avresti il tempo di premere un pulsante. È un sensore a sentire l’urto e ad aprire l’airbag."
    24385: "L’airbag non si gonfia per prova: si apre una volta sola e poi va sostituito. Se è guasto, te lo dice una spia."
    24386: "Un urto violento può capitare anche in città: l’airbag ti protegge su ogni strada."
    24387: "Airbag e cintura sono fatti per lavorare insieme: la cintura ti trattiene, il cuscino attutisce il colpo."
    24388: "Il numero di porte non c’entra: hanno l’airbag anche le auto a due o tre porte."
    24389: "La soglia che fa aprire l’airbag è decisa dal costruttore. Chi guida non può regolarla."
4601:
  title: "Uso e cura del casco"
  explanation: "Il casco attutisce i colpi alla testa; quello integrale ripara anche il viso. Portalo anche per pochi metri, a bassa velocità e sui quad: chi guida senza perde punti. Deve essere della tua taglia e ben allacciato, altrimenti in una caduta si sfila e rischi ferite gravi. Invecchia con luce e calore; benzina, solventi, colle e vernici lo indeboliscono, quindi lavalo con sapone delicato. Dopo un colpo forte cambialo, anche se sembra intatto. Meglio averlo con la visiera, che ripara occhi e viso dagli insetti. La visiera deve farti vedere bene con ogni luce: le prese d’aria la fanno appannare meno e, se è rigata o rotta, va cambiata."
  law: [CdS 171, CdS 126-bis]
  corrections:
    24409: "Non tutti gli adesivi vanno bene: certe colle contengono solventi che indeboliscono la calotta."
    24410: "Benzina e acquaragia rovinano il materiale del casco. Per togliere grasso e insetti usa acqua e sapone delicato."
    24412: "Il casco va allacciato bene anche in città. Se è slacciato, in una caduta vola via."
    24413: "L’obbligo del casco vale anche dove il limite è molto basso: puoi battere la testa pure andando piano."
    24414: "Sui quadricicli con carrozzeria chiusa, come le minicar, il casco non serve. È obbligatorio su quelli aperti, come i quad."
    24415: "Sole e calore fanno invecchiare i materiali del casco. Va cambiato molto prima di vent’anni."
    24416: "Puoi usare il casco integrale ovunque, anche nel traffico di città. È il tipo che protegge di più."
    24417: "Anche cadendo da un ciclomotore puoi battere il mento e il viso: il casco integrale li protegge."
    24418: "Età ed esperienza non cambiano la regola: il casco è obbligatorio anche per chi guida da molti anni."
    24419: "Il caldo non è una scusa: devi tenere il casco allacciato con qualsiasi temperatura."
    24420: "Una visiera pulita e senza graffi ti fa vedere bene e ripara gli occhi. Conviene tenerla abbassata."
    24421: "Una calotta rotta non protegge più, anche se la crepa è piccola. Nessun nastro la ripara: serve un casco nuovo."
    24422: "Anche il nastro più trasparente disturba la vista. Una visiera rovinata si cambia."
    24423: "Il casco deve essere omologato anche per il ciclomotore, non solo per la moto."
4602:
  title: "Stivali da moto"
  explanation: "Gli stivali da moto riparano piedi e caviglie dal freddo, dalle storte quando appoggi male il piede e dallo sfregamento sull’asfalto. Non hanno lacci liberi, che potrebbero impigliarsi nei pedali. Quelli omologati rispettano norme internazionali e sono fatti per restare al piede anche se cadi."
  law: []
  corrections:
    24430: "Le scarpe da montagna sono fatte per camminare: hanno i lacci e non le protezioni di uno stivale da moto."
    24431: "Gli stivali da moto non hanno stringhe, perché potrebbero impigliarsi nei pedali. Si chiudono con cerniere, fibbie o strappi."
    24432: "La suola è di gomma antiscivolo. Una suola d’acciaio slitterebbe sulle pedane e sull’asfalto."
    24433: "Lo stivale copre piede e caviglia e si ferma sotto il ginocchio, che deve potersi piegare."
    24434: "Non devono essere tutti di gomma contro il fuoco. Di solito sono di pelle o di tessuti che resistono allo sfregamento."
    24435: "Gli stivali fatti apposta per la moto esistono e sono omologati. Quelli da caccia, pesca o montagna non proteggono allo stesso modo."
4603:
  title: "Guanti da moto"
  explanation: "Su moto e ciclomotori conviene portare i guanti tutto l’anno: ce ne sono di leggeri per l’estate e di imbottiti per l’inverno. Riparano il dorso della mano dai colpi e il palmo dallo sfregamento sull’asfalto. Una chiusura al polso li tiene al loro posto se cadi. Ti fanno sentire bene i comandi e migliorano la presa."
  law: []
  corrections:
    24443: "I guanti da moto omologati esistono: hanno superato prove di resistenza e sono quelli da scegliere."
    24444: "I guanti da sci tengono caldo, ma sull’asfalto si strappano. Per il freddo ci sono guanti da moto invernali."
    24445: "A mani nude non sei più veloce. I guanti da moto lasciano la giusta sensibilità e danno una presa più sicura."
    24446: "Possono essere di qualsiasi colore. Li riconosci dalle protezioni e dall’etichetta di omologazione."
    24447: "I guanti coprono mano e polso. Il gomito è riparato dalle protezioni della giacca."
    24448: "Gli stessi guanti vanno benissimo sul ciclomotore: anche lì, se cadi, le mani toccano l’asfalto."
    24449: "Il loro primo compito è salvare le mani in una caduta. Per questo servono anche d’estate."
4604:
  title: "Giacche e tute da moto"
  explanation: "Se scivoli sull’asfalto, la giacca da moto protegge la pelle dall’abrasione, cioè dallo sfregamento. Su articolazioni come spalle e gomiti ha protezioni rigide contro i colpi. Per essere omologato, un capo da moto deve superare test contro tagli e abrasioni."
  law: []
  corrections:
    24453: "Le prove che contano per la sicurezza sono quelle contro tagli e abrasioni in una caduta, non quelle di lavaggio."
    24454: "Esistono giacche da moto estive: fanno passare l’aria e hanno comunque le protezioni."
    24455: "L’omologazione dipende da quanto la giacca protegge, non dal colore. Anzi, i colori vivaci ti rendono più visibile."
