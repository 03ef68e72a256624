24320:
  explanation: "Gli airbag non ti tengono sul sedile, nemmeno se sono sia davanti sia di lato. La cintura resta obbligatoria."
24321:
  explanation: "La cintura va allacciata a qualunque velocità. Puoi farti male anche in un urto sotto i 30 km/h."
24325:
  explanation: "L’airbag si aggiunge alla cintura, non la sostituisce. Devi allacciarla anche nelle auto che ce l’hanno."
24328:
  explanation: "Il poggiatesta non è un cuscino per riposare i muscoli. Serve a proteggere il collo in un urto."
24329:
  explanation: "Il poggiatesta è un vero dispositivo di sicurezza: in un tamponamento ti protegge dal colpo di frusta."
24333:
  explanation: "Chi consegna la posta non è tra le persone esenti. Deve allacciarsi anche se sale e scende spesso."
24334:
  explanation: "L’età non dà diritto all’esenzione: la cintura si allaccia anche dopo i 65 anni."
24335:
  explanation: "Con il foglio rosa devi allacciarti come tutti. Durante la lezione è esente l’istruttore, non l’allievo."
24340:
  explanation: "Sul ciclomotore l’obbligo del casco non finisce a 18 anni: vale anche per i maggiorenni."
24341:
  explanation: "Il tipo di patente non conta. Anche con la B, sul ciclomotore a due ruote devi portare il casco."
24342:
  explanation: "Chi guida un ciclomotore a due ruote deve portare il casco, proprio come chi guida una moto."
24353:
  explanation: "Andare piano non ti libera dall’obbligo: ti devi allacciare anche sotto i 30 km/h."
24354:
  explanation: "Sui sedili dietro la cintura è un obbligo, non un semplice consiglio."
24355:
  explanation: "Anche chi ha più di 70 anni deve allacciarsi. Per un’esenzione di salute serve un certificato medico: l’età non basta."
24356:
  explanation: "L’obbligo della cintura vale anche con l’airbag. Anzi, se non sei allacciato l’airbag può ferirti."
24357:
  explanation: "Sul cruscotto non c’è un comando per escludere quella spia. La spegni allacciando la cintura."
24358:
  explanation: "La cintura protegge solo se aderisce al corpo. Gli accessori che la tengono lenta sono vietati, qualunque sia il peso della persona."
24359:
  explanation: "L’arrotolatore tiene tesa la cintura e la blocca nell’urto. È vietato modificarlo, anche se dà fastidio."
24360:
  explanation: "In città gli urti sono frequenti e la cintura è molto efficace proprio alle velocità cittadine."
24361:
  explanation: "La lunghezza del percorso non conta. Ti allacci anche per fare pochi metri in città."
24362:
  explanation: "In un urto un adulto non riesce a trattenere un bambino in braccio e può schiacciarlo. Il bambino deve stare nel suo seggiolino."
24369:
  explanation: "Esistono più tipi di seggiolini e rialzi. Devi scegliere quello adatto al bambino e cambiarlo quando cresce."
24370:
  explanation: "Il seggiolino è obbligatorio anche in città, non solo sulle strade extraurbane."
24371:
  explanation: "Non c’è una velocità sotto la quale il bambino può viaggiare slegato. Anche a 40 km/h un urto può ferirlo gravemente."
24372:
  explanation: "Con un braccio non puoi fermare un bambino durante un urto. Averlo vicino non basta: va legato nel seggiolino."
24373:
  explanation: "Le braccia di un adulto non sostituiscono il seggiolino. Portare un bambino in braccio sul sedile davanti è vietato e molto pericoloso."
24374:
  explanation: "La sola cintura basta da 1,50 m di altezza, non da 1,30 m. Prima serve il seggiolino o il rialzo."
24375:
  explanation: "Il seggiolino deve essere di un modello omologato. Uno fatto in casa non è ammesso, e la ASL non può approvarlo."
24383:
  explanation: "Dopo qualche secondo l’urto è già finito. L’airbag si apre in pochi millisecondi, cioè millesimi di secondo."
24384:
  explanation: "Non avresti il tempo di premere un pulsante. È un sensore a sentire l’urto e ad aprire l’airbag."
24385:
  explanation: "L’airbag non si gonfia per prova: si apre una volta sola e poi va sostituito. Se è guasto, te lo dice una spia."
24386:
  explanation: "Un urto violento può capitare anche in città: l’airbag ti protegge su ogni strada."
24387:
  explanation: "Airbag e cintura sono fatti per lavorare insieme: la cintura ti trattiene, il cuscino attutisce il colpo."
24388:
  explanation: "Il numero di porte non c’entra: hanno l’airbag anche le auto a due o tre porte."
24389:
  explanation: "La soglia che fa aprire l’airbag è decisa dal costruttore. Chi guida non può regolarla."
24409:
  explanation: "Non tutti gli adesivi vanno bene: certe colle contengono solventi che indeboliscono la calotta."
24410:
  explanation: "Benzina e acquaragia rovinano il materiale del casco. Per togliere grasso e insetti usa acqua e sapone delicato."
24412:
  explanation: "Il casco va allacciato bene anche in città. Se è slacciato, in una caduta vola via."
24413:
  explanation: "L’obbligo del casco vale anche dove il limite è molto basso: puoi battere la testa pure andando piano."
24414:
  explanation: "Sui quadricicli con carrozzeria chiusa, come le minicar, il casco non serve. È obbligatorio su quelli aperti, come i quad."
24415:
  explanation: "Sole e calore fanno invecchiare i materiali del casco. Va cambiato molto prima di vent’anni."
24416:
  explanation: "Puoi usare il casco integrale ovunque, anche nel traffico di città. È il tipo che protegge di più."
24417:
  explanation: "Anche cadendo da un ciclomotore puoi battere il mento e il viso: il casco integrale li protegge."
24418:
  explanation: "Età ed esperienza non cambiano la regola: il casco è obbligatorio anche per chi guida da molti anni."
24419:
  explanation: "Il caldo non è una scusa: devi tenere il casco allacciato con qualsiasi temperatura."
24420:
  explanation: "Una visiera pulita e senza graffi ti fa vedere bene e ripara gli occhi. Conviene tenerla abbassata."
24421:
  explanation: "Una calotta rotta non protegge più, anche se la crepa è piccola. Nessun nastro la ripara: serve un casco nuovo."
24422:
  explanation: "Anche il nastro più trasparente disturba la vista. Una visiera rovinata si cambia."
24423:
  explanation: "Il casco deve essere omologato anche per il ciclomotore, non solo per la moto."
24430:
  explanation: "Le scarpe da montagna sono fatte per camminare: hanno i lacci e non le protezioni di uno stivale da moto."
24431:
  explanation: "Gli stivali da moto non hanno stringhe, perché potrebbero impigliarsi nei pedali. Si chiudono con cerniere, fibbie o strappi."
24432:
  explanation: "La suola è di gomma antiscivolo. Una suola d’acciaio slitterebbe sulle pedane e sull’asfalto."
24433:
  explanation: "Lo stivale copre piede e caviglia e si ferma sotto il ginocchio, che deve potersi piegare."
24434:
  explanation: "Non devono essere tutti di gomma contro il fuoco. Di solito sono di pelle o di tessuti che resistono allo sfregamento."
24435:
  explanation: "Gli stivali fatti apposta per la moto esistono e sono omologati. Quelli da caccia, pesca o montagna non proteggono allo stesso modo."
24443:
  explanation: "I guanti da moto omologati esistono: hanno superato prove di resistenza e sono quelli da scegliere."
24444:
  explanation: "I guanti da sci tengono caldo, ma sull’asfalto si strappano. Per il freddo ci sono guanti da moto invernali."
24445:
  explanation: "A mani nude non sei più veloce. I guanti da moto lasciano la giusta sensibilità e danno una presa più sicura."
24446:
  explanation: "Possono essere di qualsiasi colore. Li riconosci dalle protezioni e dall’etichetta di omologazione."
24447:
  explanation: "I guanti coprono mano e polso. Il gomito è riparato dalle protezioni della giacca."
24448:
  explanation: "Gli stessi guanti vanno benissimo sul ciclomotore: anche lì, se cadi, le mani toccano l’asfalto."
24449:
  explanation: "Il loro primo compito è salvare le mani in una caduta. Per questo servono anche d’estate."
24453:
  explanation: "Le prove che contano per la sicurezza sono quelle contro tagli e abrasioni in una caduta, non quelle di lavaggio."
24454:
  explanation: "Esistono giacche da moto estive: fanno passare l’aria e hanno comunque le protezioni."
24455:
  explanation: "L’omologazione dipende da quanto la giacca protegge, non dal colore. Anzi, i colori vivaci ti rendono più visibile."
