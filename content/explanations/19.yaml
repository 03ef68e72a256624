24318:
  explanation: "Una cintura allentata con una molletta o bloccata non ti trattiene nell’urto. Per la legge non basta allacciarla: deve poter funzionare."
  keyPhrase: "ne alteri o ostacoli"
24319:
  explanation: "I freni fermano l’auto, non il tuo corpo: se niente ti trattiene, continui ad andare avanti alla velocità di prima."
24320:
  explanation: "Gli airbag non ti tengono sul sedile, nemmeno se sono sia davanti sia di lato. La cintura resta obbligatoria."
  keyPhrase: "si può fare a meno"
24321:
  explanation: "La cintura va allacciata a qualunque velocità. Puoi farti male anche in un urto sotto i 30 km/h."
  keyPhrase: "solo se"
24322:
  explanation: "In quella posizione la testa del bambino è vicinissima al cruscotto: l’airbag, aprendosi, colpirebbe il seggiolino con una forza che può uccidere."
24323:
  explanation: "Con lo «schienale verso la strada» il bambino guarda all’indietro e ha la testa vicino al cruscotto: un airbag che non puoi spegnere la colpirebbe aprendosi."
24325:
  explanation: "L’airbag attutisce il colpo, ma non ti tiene sul sedile: senza cintura puoi finirgli contro con violenza o essere lanciato fuori."
  keyPhrase: "non vi è l'obbligo"
24326:
  explanation: "Se ti tamponano, il sedile spinge avanti il busto e la testa scatta all’indietro. Il poggiatesta la ferma prima che il collo si pieghi troppo."
24327:
  explanation: "Un poggiatesta troppo basso o lontano dalla nuca non ferma la testa in tempo, e il collo si piega lo stesso."
24328:
  explanation: "Il poggiatesta non è un cuscino per riposare i muscoli. Serve a proteggere il collo in un urto."
  keyPhrase: "rilassare la muscolatura"
24329:
  explanation: "Il poggiatesta è un vero dispositivo di sicurezza: in un tamponamento ti protegge dal colpo di frusta."
  keyPhrase: "non di sicurezza, ma estetica"
24330:
  explanation: "In alcune gravidanze la pressione della cintura può essere pericolosa. Deve dichiararlo il ginecologo: senza il suo certificato l’obbligo resta."
  keyPhrase: "condizioni di rischio certificate"
24331:
  explanation: "Con certe malattie la cintura può fare danno. La legge prevede quindi un’esenzione, da dimostrare con il certificato dell’azienda sanitaria."
  keyPhrase: "particolari malattie certificate"
24332:
  explanation: "Durante la lezione l’istruttore deve potersi muovere subito per raggiungere il volante. Per questo la legge esenta lui, ma non l’allievo."
  keyPhrase: "istruttori di guida"
24333:
  explanation: "Chi consegna la posta non è tra le persone esenti. Deve allacciarsi anche se sale e scende spesso."
  keyPhrase: "Il postino"
24334:
  explanation: "In un urto una persona anziana rischia ferite ancora più gravi. L’età da sola non dà diritto all’esenzione."
  keyPhrase: "oltre 65 anni"
24335:
  explanation: "Con il foglio rosa devi allacciarti come tutti. Durante la lezione è esente l’istruttore, non l’allievo."
  keyPhrase: "non è obbligato"
24336:
  explanation: "Il ciclomotore va piano, ma non ha carrozzeria: anche a 45 km/h battere la testa sull’asfalto può essere mortale."
24337:
  explanation: "Su una moto normale niente ti trattiene e niente ti ripara la testa. Sono esenti solo i modelli con struttura protettiva e cinture."
24338:
  explanation: "In una caduta il passeggero finisce sull’asfalto proprio come chi guida, quindi ha bisogno della stessa protezione."
24339:
  explanation: "La testa di un adulto è fragile quanto quella di un ragazzo: per il casco la legge non fa differenze di età né di posto."
  keyPhrase: "anche se maggiorenne"
24340:
  explanation: "In una caduta un adulto rischia quanto un ragazzo: l’obbligo del casco non finisce a 18 anni."
  keyPhrase: "solo se minorenni"
24341:
  explanation: "Avere la patente B non ti protegge la testa. L’obbligo del casco dipende dal veicolo, non dalla patente."
  keyPhrase: "non è obbligatorio"
24342:
  explanation: "Anche cadendo da un ciclomotore puoi battere la testa: il casco è obbligatorio proprio come in moto."
  keyPhrase: "non è obbligatorio"
24343:
  explanation: "La cintura non evita l’incidente, ma scarica la forza dell’urto sulle ossa più robuste, bacino e torace: così le ferite sono meno gravi."
24344:
  explanation: "In un urto tutti i corpi a bordo vengono lanciati in avanti, in qualsiasi posto. Chi è slacciato può ferire anche gli altri."
24345:
  explanation: "Con l’uso il nastro può sfilacciarsi e la fibbia può tenere male. Senza controlli lo scopriresti solo durante un incidente."
24346:
  explanation: "Nell’urto la cintura deve reggere molte volte il tuo peso: lo garantisce solo un modello approvato con prove ufficiali e in buono stato."
24347:
  explanation: "Quando l’auto si ferma di colpo, il corpo tende a proseguire. In quell’istante l’arrotolatore blocca il nastro, che ti trattiene."
24348:
  explanation: "Volante, cruscotto e parabrezza sono a pochi centimetri da te. Senza cintura li colpiresti alla velocità che l’auto aveva prima dell’urto."
24349:
  explanation: "Chi viene lanciato fuori finisce sull’asfalto o sotto altri veicoli. Dentro l’abitacolo, invece, la carrozzeria continua a proteggerti."
24350:
  explanation: "Non puoi sapere quando avrai un incidente: succede anche sotto casa, in coda o a bassa velocità."
  keyPhrase: "qualsiasi situazione di marcia"
24351:
  explanation: "In un urto chi siede dietro slacciato vola in avanti: ferisce se stesso e schiaccia chi è seduto davanti."
  keyPhrase: "sedili posteriori"
24352:
  explanation: "L’omologazione prova che il modello resiste a un urto. Un nastro tagliato o una fibbia difettosa, però, possono cedere lo stesso: per questo serve anche la manutenzione."
24353:
  explanation: "Anche un urto sotto i 30 km/h può mandarti contro il volante: la cintura è obbligatoria a ogni velocità."
  keyPhrase: "Non è obbligatorio"
24354:
  explanation: "In un urto chi siede dietro vola contro chi sta davanti. Per questo la cintura è un obbligo, non un consiglio."
  keyPhrase: "Non è obbligatorio"
24355:
  explanation: "Anche chi ha più di 70 anni deve allacciarsi. Per un’esenzione di salute serve un certificato medico: l’età non basta."
  keyPhrase: "Non è obbligatorio"
24356:
  explanation: "L’obbligo della cintura vale anche con l’airbag. Anzi, se non sei allacciato l’airbag può ferirti."
  keyPhrase: "Non è obbligatorio"
24357:
  explanation: "Un avviso di sicurezza che si può escludere a piacere non proteggerebbe nessuno. La spia si spegne quando allacci la cintura."
  keyPhrase: "può essere disabilitata"
24358:
  explanation: "La cintura protegge solo se aderisce al corpo. Gli accessori che la tengono lenta sono vietati, qualunque sia il peso della persona."
  keyPhrase: "possono utilizzare appositi strumenti"
24359:
  explanation: "L’arrotolatore tiene tesa la cintura e la blocca nell’urto. È vietato modificarlo, anche se dà fastidio."
  keyPhrase: "può essere disattivato o modificato"
24360:
  explanation: "In città gli urti sono frequenti e la cintura è molto efficace proprio alle velocità cittadine."
  keyPhrase: "utilità trascurabile"
24361:
  explanation: "Un incidente può capitare anche a pochi metri da casa: la cintura è obbligatoria su qualsiasi percorso."
  keyPhrase: "Non è obbligatorio"
24362:
  explanation: "In un urto un adulto non riesce a trattenere un bambino in braccio e può schiacciarlo. Il bambino deve stare nel suo seggiolino."
  keyPhrase: "in braccio a un adulto"
24364:
  explanation: "Un bambino così piccolo è protetto solo dal seggiolino: in un urto nessun adulto riesce a trattenerlo con le braccia."
  keyPhrase: "non possono viaggiare"
24366:
  explanation: "L’airbag è pensato per un adulto e può ferire un bambino. Il quiz chiede di poterlo spegnere per ogni seggiolino; il Codice lo impone per quelli girati all’indietro."
  keyPhrase: "solo se"
24368:
  explanation: "Solo un seggiolino approvato ha superato le prove d’urto. Se ha crepe o cinghie consumate, può cedere proprio quando serve."
24369:
  explanation: "Esistono più tipi di seggiolini e rialzi. Devi scegliere quello adatto al bambino e cambiarlo quando cresce."
  keyPhrase: "di un unico tipo"
24370:
  explanation: "In città frenate brusche e urti sono frequenti: il seggiolino è obbligatorio su ogni strada."
  keyPhrase: "purché su percorsi urbani"
24371:
  explanation: "Non c’è una velocità sotto la quale il bambino può viaggiare slegato. Anche a 40 km/h un urto può ferirlo gravemente."
  keyPhrase: "senza che siano assicurati"
24372:
  explanation: "Con un braccio non puoi fermare un bambino durante un urto. Averlo vicino non basta: va legato nel seggiolino."
  keyPhrase: "a portata di braccio"
24373:
  explanation: "Le braccia di un adulto non sostituiscono il seggiolino. Portare un bambino in braccio sul sedile davanti è vietato e molto pericoloso."
  keyPhrase: "in braccio a persona maggiorenne"
24374:
  explanation: "La sola cintura basta da 1,50 m di altezza, non da 1,30 m. Prima serve il seggiolino o il rialzo."
  keyPhrase: "1,30 metri"
24375:
  explanation: "Il seggiolino deve essere di un modello omologato. Uno fatto in casa non è ammesso, e la ASL non può approvarlo."
  keyPhrase: "di costruzione artigianale"
24376:
  explanation: "«Airbag» significa «sacco d’aria». Il tessuto sintetico è sottile, per stare piegato nel volante, e robusto, per gonfiarsi di colpo senza strapparsi."
24377:
  explanation: "Un sensore apre l’airbag solo quando l’auto rallenta di colpo oltre una certa soglia. Nei piccoli urti basta la cintura."
24378:
  explanation: "L’airbag esce a velocità altissima. Senza cintura gli vai incontro mentre si sta ancora aprendo, e ricevi un forte colpo."
  keyPhrase: "può essere pericoloso"
24379:
  explanation: "Il cuscino si gonfia tra te e le parti dure, come volante e cruscotto, e rallenta testa e torace in modo più graduale."
24380:
  explanation: "In molte auto l’airbag del passeggero si può spegnere, per montare davanti un seggiolino girato all’indietro."
  keyPhrase: "talvolta"
24381:
  explanation: "Un urto dura meno del tuo tempo di reazione: solo un dispositivo elettronico può accorgersene e aprire il cuscino in tempo."
24382:
  explanation: "Un urto dura circa un decimo di secondo. Il cuscino deve essere già pieno prima che la testa arrivi al volante."
  keyPhrase: "millisecondi"
24383:
  explanation: "Dopo qualche secondo l’urto è già finito. L’airbag si apre in pochi millisecondi, cioè millesimi di secondo."
  keyPhrase: "pochi secondi"
24384:
  explanation: "Non avresti il tempo di premere un pulsante. È un sensore a sentire l’urto e ad aprire l’airbag."
  keyPhrase: "premendo un pulsante"
24385:
  explanation: "L’airbag non si gonfia per prova: si apre una volta sola e poi va sostituito. Se è guasto, te lo dice una spia."
  keyPhrase: "gonfiato periodicamente"
24386:
  explanation: "Un urto violento può capitare anche in città: l’airbag ti protegge su ogni strada."
  keyPhrase: "soltanto nei percorsi extraurbani"
24387:
  explanation: "Airbag e cintura sono fatti per lavorare insieme: la cintura ti trattiene, il cuscino attutisce il colpo."
  keyPhrase: "non va usato insieme"
24388:
  explanation: "Gli airbag frontali stanno nel volante e nel cruscotto, che ogni auto possiede: il numero di porte non c’entra."
  keyPhrase: "meno di 4 porte"
24389:
  explanation: "La soglia che fa aprire l’airbag è decisa dal costruttore. Chi guida non può regolarla."
  keyPhrase: "Il conducente può tarare"
24390:
  explanation: "Il casco è fatto di materie plastiche, che al sole e al caldo diventano pian piano fragili e assorbono meno i colpi."
  keyPhrase: "invecchiamento"
24391:
  explanation: "I prodotti aggressivi attaccano la plastica della calotta e la indeboliscono. Per lo sporco bastano acqua e sapone delicato."
24392:
  explanation: "I solventi sciolgono le materie plastiche: il casco sembra uguale, ma in un urto può spaccarsi."
24393:
  explanation: "La benzina toglie il grasso, ma è un solvente: rovina la calotta e l’imbottitura che deve assorbire i colpi."
24394:
  explanation: "La calotta distribuisce il colpo e lo strato interno lo assorbe schiacciandosi: così al cranio arriva molta meno forza."
24395:
  explanation: "A differenza del casco aperto, quello integrale ha una parte rigida davanti a mento e bocca, che spesso toccano terra in una caduta."
24396:
  explanation: "Senza visiera, aria, polvere e pioggia ti fanno lacrimare o chiudere gli occhi mentre guidi."
24397:
  explanation: "In velocità anche un insetto colpisce come un sassolino: in un occhio può farti perdere il controllo della moto."
24398:
  explanation: "Un casco largo si sposta o si sfila nella caduta. Uno stretto fa male e ti distrae dalla guida."
24399:
  explanation: "Lo strato interno assorbe il colpo schiacciandosi e non torna più come prima. Da fuori non si vede, ma al prossimo urto non ti proteggerebbe."
  keyPhrase: "anche se non mostra deformazioni"
24400:
  explanation: "I solventi attaccano la plastica e la rendono fragile. Per questo è rischioso ridipingere il casco o coprirlo di adesivi qualsiasi."
  keyPhrase: "vernici o colle"
24401:
  explanation: "Solo il cinturino tiene il casco sulla testa: se è aperto o lento, il casco vola via prima che tu tocchi terra."
24402:
  explanation: "Un casco alzato sulla fronte o slacciato si sfila al primo colpo, e la testa batte sull’asfalto senza protezione."
24403:
  explanation: "Per una grave ferita alla testa basta cadere quasi da fermi contro un marciapiede, anche sotto casa."
24404:
  explanation: "Il quad ha quattro ruote, ma può ribaltarsi e non ha un abitacolo che ti ripari: la testa è esposta come in moto."
  keyPhrase: "privi di carrozzeria"
24405:
  explanation: "I graffi spargono la luce del sole e dei fari: vedi aloni e riflessi al posto della strada."
24406:
  explanation: "In uno stesso viaggio passi dal sole alle gallerie o al buio. Una visiera troppo scura o opaca ti nasconderebbe gli ostacoli."
24407:
  explanation: "La visiera si appanna per l’umidità del respiro. Le prese d’aria la portano fuori dal casco."
24408:
  explanation: "«Decurtazione» significa perdita. I punti non riguardano solo le auto: guidare senza casco mette in pericolo la vita, quindi la multa non basta."
  keyPhrase: "decurtazione di punti"
24409:
  explanation: "Non tutti gli adesivi vanno bene: certe colle contengono solventi che indeboliscono la calotta."
  keyPhrase: "di qualunque tipo"
24410:
  explanation: "Benzina e acquaragia rovinano il materiale del casco. Per togliere grasso e insetti usa acqua e sapone delicato."
  keyPhrase: "con benzina o acquaragia"
24412:
  explanation: "Il casco va allacciato bene anche in città. Se è slacciato, in una caduta vola via."
  keyPhrase: "solo sui percorsi extraurbani"
24413:
  explanation: "L’obbligo del casco vale anche dove il limite è molto basso: puoi battere la testa pure andando piano."
  keyPhrase: "non è obbligatorio"
24414:
  explanation: "Sui quadricicli con carrozzeria chiusa, come le minicar, il casco non serve. È obbligatorio su quelli aperti, come i quad."
  keyPhrase: "qualunque"
24415:
  explanation: "Sole e calore fanno invecchiare i materiali del casco. Va cambiato molto prima di vent’anni."
  keyPhrase: "oltre venti anni"
24416:
  explanation: "Puoi usare il casco integrale ovunque, anche nel traffico di città. È il tipo che protegge di più."
  keyPhrase: "non può essere utilizzato"
24417:
  explanation: "Anche cadendo da un ciclomotore puoi battere il mento e il viso: il casco integrale li protegge."
  keyPhrase: "è inutile"
24418:
  explanation: "Anche un conducente esperto può cadere, magari per colpa di altri. Il casco è obbligatorio a ogni età."
  keyPhrase: "non riguarda i maggiorenni"
24419:
  explanation: "Con il caldo una caduta non è meno pericolosa: devi tenere il casco allacciato con qualsiasi temperatura."
  keyPhrase: "diventa facoltativo"
24420:
  explanation: "Una visiera pulita e senza graffi ti fa vedere bene e ripara gli occhi. Conviene tenerla abbassata."
  keyPhrase: "peggiora notevolmente la visibilità"
24421:
  explanation: "Una calotta rotta non protegge più, anche se la crepa è piccola. Nessun nastro la ripara: serve un casco nuovo."
  keyPhrase: "può essere riparata"
24422:
  explanation: "Anche il nastro più trasparente disturba la vista. Una visiera rovinata si cambia."
  keyPhrase: "può essere riparata"
24423:
  explanation: "Solo l’omologazione garantisce che un casco resista agli urti: è obbligatoria per il ciclomotore come per la moto."
  keyPhrase: "non necessitano di omologazione"
24424:
  explanation: "In una caduta il piede resta spesso sotto la moto. Gli stivali hanno rinforzi che le scarpe normali non hanno."
24425:
  explanation: "Lo stivale è alto e rigido: impedisce alla caviglia di piegarsi male (distorsione) e la ripara dall’aria durante la marcia."
24426:
  explanation: "Un laccio impigliato in un pedale ti impedisce di mettere il piede a terra quando ti fermi. Per questo si usano cerniere e fibbie."
  keyPhrase: "privi di nastri liberi"
24427:
  explanation: "Scivolando, l’asfalto consuma in un attimo una scarpa di tela. La pelle spessa e i rinforzi dello stivale resistono allo sfregamento."
24428:
  explanation: "Gli stivali da moto sono dispositivi di protezione: devono superare prove di resistenza uguali in molti Paesi, indicate sull’etichetta."
  keyPhrase: "omologati"
24429:
  explanation: "«Scalzarsi» significa sfilarsi dal piede. Una scarpa che vola via non protegge più, perciò quelle da moto si chiudono strette sopra la caviglia."
24430:
  explanation: "Le scarpe da montagna sono fatte per camminare: hanno i lacci e non le protezioni di uno stivale da moto."
  keyPhrase: "di analoga concezione"
24431:
  explanation: "Gli stivali da moto non hanno stringhe, perché potrebbero impigliarsi nei pedali. Si chiudono con cerniere, fibbie o strappi."
  keyPhrase: "doppie stringhe"
24432:
  explanation: "La suola è di gomma antiscivolo. Una suola d’acciaio slitterebbe sulle pedane e sull’asfalto."
  keyPhrase: "in acciaio"
24433:
  explanation: "Lo stivale copre piede e caviglia e si ferma sotto il ginocchio, che deve potersi piegare."
  keyPhrase: "fin sopra il ginocchio"
24434:
  explanation: "Non devono essere tutti di gomma contro il fuoco. Di solito sono di pelle o di tessuti che resistono allo sfregamento."
  keyPhrase: "gomma ignifuga"
24435:
  explanation: "Gli stivali fatti apposta per la moto esistono e sono omologati. Quelli da caccia, pesca o montagna non proteggono allo stesso modo."
  keyPhrase: "Non esistono"
24436:
  explanation: "Quando cadi metti avanti le mani per istinto: sono le prime a toccare l’asfalto, anche a bassa velocità."
24437:
  explanation: "Sul manubrio le nocche sono esposte a sassi e urti. Per questo i guanti da moto hanno lì rinforzi rigidi o imbottiti."
  keyPhrase: "il dorso della mano"
24438:
  explanation: "Cadendo ti appoggi sulle mani aperte. Il palmo del guanto è rinforzato e si consuma al posto della tua pelle."
24439:
  explanation: "I guanti da moto sono sottili sotto le dita e antiscivolo: senti bene le leve, e la mano non slitta per sudore o pioggia."
  keyPhrase: "la giusta sensibilità"
24440:
  explanation: "Mani gelate o sudate usano male i comandi. Per questo esistono modelli caldi per l’inverno e modelli leggeri per l’estate."
24441:
  explanation: "I guanti servono prima di tutto in caso di caduta, e l’asfalto ferisce le mani in ogni stagione."
  keyPhrase: "anche d'estate"
24442:
  explanation: "Strisciando sull’asfalto, un guanto aperto verrebbe strappato via. Un cinturino stretto al polso lo tiene sulla mano."
24443:
  explanation: "I guanti da moto sono dispositivi di protezione: vengono provati contro urti e sfregamento, e l’etichetta ne indica l’omologazione."
  keyPhrase: "Non esistono"
24444:
  explanation: "I guanti da sci tengono caldo, ma sull’asfalto si strappano. Per il freddo ci sono guanti da moto invernali."
  keyPhrase: "guanti da sci"
24445:
  explanation: "A mani nude non sei più veloce. I guanti da moto lasciano la giusta sensibilità e danno una presa più sicura."
  keyPhrase: "più rapidamente"
24446:
  explanation: "I guanti da moto possono essere di qualsiasi colore. Li riconosci dalle protezioni e dall’etichetta di omologazione."
  keyPhrase: "di colore nero"
24447:
  explanation: "I guanti coprono mano e polso. Il gomito è riparato dalle protezioni della giacca."
  keyPhrase: "coprono anche il gomito"
24448:
  explanation: "I guanti da moto servono anche sul ciclomotore: pure lì, se cadi, le mani toccano l’asfalto."
  keyPhrase: "non sono idonei"
24449:
  explanation: "Il primo compito dei guanti è salvare le mani in una caduta. Per questo servono anche d’estate."
  keyPhrase: "è inutile usarli l'estate"
24450:
  explanation: "Una giacca normale si strappa subito sull’asfalto. Quella da moto è di pelle o di tessuti speciali, che resistono allo sfregamento."
24451:
  explanation: "Spalle e gomiti sporgono e battono per primi in una caduta: le protezioni rigide distribuiscono il colpo e riducono le fratture."
24452:
  explanation: "Le prove di omologazione imitano una caduta, in cui il vestito batte e striscia sull’asfalto o incontra bordi taglienti."
24453:
  explanation: "Le prove che contano per la sicurezza sono quelle contro tagli e abrasioni in una caduta, non quelle di lavaggio."
  keyPhrase: "al lavaggio"
24454:
  explanation: "Esistono giacche da moto estive: fanno passare l’aria e hanno comunque le protezioni."
  keyPhrase: "non sono previste"
24455:
  explanation: "L’omologazione dipende da quanto la giacca protegge, non dal colore. Anzi, i colori vivaci ti rendono più visibile."
  keyPhrase: "unicamente di colore nero"
