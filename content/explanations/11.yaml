22270:
  explanation: "Non tutti i veicoli frenano e tengono la strada allo stesso modo: in curva un furgone alto è meno stabile di un’auto bassa."
22271:
  explanation: "Con freni poco efficienti o gomme consumate ti servono più metri per fermarti, quindi devi andare più piano."
22272:
  explanation: "Il peso di bagagli e passeggeri allunga la frenata e rende il veicolo meno stabile in curva."
22273:
  explanation: "Una velocità sicura su un rettilineo largo diventa pericolosa su una strada stretta, ripida o piena di curve."
22274:
  explanation: "Se l’asfalto è bagnato, sporco o rovinato, le gomme fanno meno presa e ti fermi più lontano."
22275:
  explanation: "Più veicoli hai intorno, più sono probabili frenate e cambi di corsia improvvisi: ti serve tempo per reagire."
22276:
  explanation: "La prudenza non protegge solo le persone: correndo puoi urtare auto in sosta, muri e cartelli, e devi rispondere dei danni."
22277:
  explanation: "Più vai forte, meno tempo hai per evitare un pedone o un ciclista e più gravi sono le ferite in un urto."
22278:
  explanation: "Chi va a scatti, troppo forte o troppo piano costringe gli altri a frenate e sorpassi, da cui nascono gli incidenti."
22279:
  explanation: "Il limite è un tetto fissato dalla legge: anche con strada libera e bel tempo puoi stare sotto, mai sopra."
22280:
  explanation: "Un cartello che abbassa il limite è un ordine, non un consiglio: spesso ti protegge da un pericolo che ancora non vedi."
22281:
  explanation: "Pioggia, neve e nebbia riducono la visibilità e la presa delle gomme: vedi l’ostacolo più tardi e freni peggio."
22282:
  explanation: "Il limite è solo il massimo. Con traffico, pioggia o una strada difficile devi andare più piano."
  keyPhrase: "esclusivamente"
22283:
  explanation: "Sentirti bravo non ti autorizza a correre. La velocità si sceglie guardando veicolo, strada, traffico e meteo."
  keyPhrase: "propria abilità"
22284:
  explanation: "La marca delle gomme non conta. Conta il loro stato, cioè quanto sono consumate e gonfie."
  keyPhrase: "marca"
22285:
  explanation: "Un viaggio lungo non è un motivo per andare più forte: decidono le condizioni della strada e del traffico."
  keyPhrase: "distanza del luogo"
22286:
  explanation: "Un imprevisto può capitare in ogni momento, e lo eviti solo se il veicolo risponde ancora a sterzo e freni."
  keyPhrase: "sempre"
22287:
  explanation: "Un pedone o una coda possono comparire ovunque. Se per fermarti rischi di sbandare o di urtare qualcosa, stai andando troppo forte."
  keyPhrase: "sempre"
22288:
  explanation: "Subito oltre il tratto che vedi può esserci un ostacolo. Se ti servono più metri per fermarti, lo scopri troppo tardi."
  keyPhrase: "nel campo di visibilità"
22289:
  explanation: "In curva il veicolo tende ad allargare verso l’esterno, tanto più quanto vai forte. Spesso, inoltre, non vedi l’uscita."
22290:
  explanation: "Dove vedi poco scopri gli ostacoli quando sono già vicini: solo andando piano ti fermi in tempo."
22291:
  explanation: "Le intersezioni sono gli incroci: lì altri veicoli possono tagliarti la strada, anche quando la precedenza è tua."
22292:
  explanation: "All’entrata e all’uscita gli alunni attraversano in gruppo, spesso di corsa e nascosti dalle auto ferme."
22293:
  explanation: "Un bambino che gioca non valuta il pericolo e può correre in strada senza guardare."
22294:
  explanation: "In discesa il peso spinge avanti il veicolo: la velocità cresce da sola e la frenata si allunga."
22295:
  explanation: "Con poco spazio ai lati basta un piccolo errore per urtare un muro o un altro veicolo."
22296:
  explanation: "Materiali e veicoli fermi tolgono spazio e coprono la vista: dietro un ingombro può spuntare qualcuno."
22297:
  explanation: "Al buio vedi solo il tratto illuminato, e devi riuscire a fermarti entro quei metri."
22298:
  explanation: "In un paese pedoni, biciclette e incroci si susseguono a pochi metri: gli imprevisti sono più frequenti."
22299:
  explanation: "Da portoni e cortili possono uscire all’improvviso persone e veicoli, che i muri ti nascondono fino all’ultimo."
22300:
  explanation: "Quando due veicoli passano a fatica uno accanto all’altro, solo a bassa velocità si valuta bene lo spazio."
22301:
  explanation: "Anche una nebbia leggera nasconde gli ostacoli lontani e fa sbagliare nel valutare le distanze."
22302:
  explanation: "Sulla neve le gomme slittano facilmente: la frenata è molto più lunga e in curva rischi di sbandare."
22303:
  explanation: "Sul ghiaccio l’aderenza è quasi nulla: se arrivi veloce, freni e sterzo non bastano a correggere la direzione."
22304:
  explanation: "Il senso unico, da solo, non obbliga a rallentare. Valgono i limiti e la normale prudenza."
  keyPhrase: "a senso unico"
22305:
  explanation: "Fuori città i limiti sono di solito più alti. È quando attraversi un centro abitato che devi rallentare."
  keyPhrase: "fuori dai centri abitati"
22306:
  explanation: "«Provinciale» dice solo di chi è la strada. Rallenti se lo richiedono i segnali o le condizioni."
  keyPhrase: "strade provinciali"
22307:
  explanation: "La velocità va regolata sempre, e di notte ancora di più, perché vedi meno lontano."
  keyPhrase: "non in quelle notturne"
22308:
  explanation: "Proprio in curva devi regolare la velocità: vedi poco e il veicolo tende ad allargare."
  keyPhrase: "non in curva"
22309:
  explanation: "La salita, da sola, non impone di rallentare. L’obbligo riguarda le discese ripide, dove la frenata si allunga."
  keyPhrase: "in salita"
22310:
  explanation: "Non tutti i cartelli chiedono di rallentare: molti danno solo un’informazione. Lo fai, per esempio, dopo un segnale di pericolo."
  keyPhrase: "qualunque"
22311:
  explanation: "Si rallenta ogni volta che lo richiede la sicurezza, anche se nessun agente ti vede."
  keyPhrase: "solo"
22313:
  explanation: "L’obbligo di adattare la velocità vale su ogni strada, comprese le extraurbane principali."
  keyPhrase: "non in quelle principali"
22314:
  explanation: "L’obbligo vale con l’auto vuota o piena. Anzi, da carica frena peggio e richiede più prudenza."
  keyPhrase: "solo"
22315:
  explanation: "L’autovelox controlla un limite che devi già rispettare. Se sei entro il limite, non devi rallentare."
  keyPhrase: "autovelox"
22316:
  explanation: "«Malagevole» significa difficile: se lo spazio basta appena per due veicoli, a volte uno deve aspettare che passi l’altro."
22317:
  explanation: "Sulle strisce la precedenza è dei pedoni, e puoi dargliela solo se arrivi piano. «All’occorrenza» significa «se serve»."
22318:
  explanation: "Un anziano o una persona distratta può non spostarsi in tempo. Evitare l’urto tocca a te, anche se il pedone ha torto."
22319:
  explanation: "Un pedone che esita può ripartire o tornare indietro di colpo: non puoi prevedere dove sarà quando arrivi."
22320:
  explanation: "Un animale impaurito scatta in direzioni imprevedibili, e un veicolo che arriva veloce lo agita ancora di più."
22321:
  explanation: "Una luce forte ti toglie la vista per qualche secondo: proseguire come prima significa guidare alla cieca."
22322:
  explanation: "Davanti a un passo carrabile non hai questo obbligo. È chi ne esce a doversi fermare e dare la precedenza."
  keyPhrase: "passi carrabili"
22323:
  explanation: "Una fermata dell’autobus, da sola, non impone di rallentare o fermarti. Lo fai se ci sono pedoni sulla strada o altri pericoli."
  keyPhrase: "fermate degli autobus"
22324:
  explanation: "Un cavalcavia si percorre come il resto della strada. Rallenti solo se c’è un motivo, come ghiaccio, vento o poca visibilità."
  keyPhrase: "ogni volta"
22325:
  explanation: "Frenare o fermarsi davanti a un autovelox è inutile e pericoloso. Basta rispettare il limite, lì come ovunque."
  keyPhrase: "autovelox"
22326:
  explanation: "Solo alcuni segnali impongono di rallentare o di fermarsi, come lo STOP. Un cartello di direzione, per esempio, informa e basta."
  keyPhrase: "qualunque"
22327:
  explanation: "All’uscita dal centro abitato il limite di solito sale. È all’ingresso che devi rallentare."
  keyPhrase: "all'uscita"
22328:
  explanation: "Con carreggiate separate e senza incroci, l’autostrada ha il limite più alto. «Ordinariamente» significa di regola: pioggia e segnali possono cambiarlo."
22329:
  explanation: "Le principali hanno carreggiate separate: il loro limite sta a metà tra i 90 delle secondarie e i 130 dell’autostrada."
22330:
  explanation: "Sulle secondarie i due sensi di marcia condividono la carreggiata: per questo si va 20 km/h più piano che sulle principali."
22331:
  explanation: "Tra pedoni e incroci vale il più basso dei quattro limiti generali (50, 90, 110, 130). Solo un segnale può cambiarlo."
22332:
  explanation: "I limiti ridotti per il peso cominciano solo sopra le 3,5 tonnellate. Sotto, furgoni e camper viaggiano come le auto."
22333:
  explanation: "Conta la massa, non il nome «autocarro»: un furgone così leggero segue gli stessi limiti di un’auto."
  keyPhrase: "fino a 3,5 tonnellate"
22334:
  explanation: "Entro le 3,5 tonnellate il peso non abbassa il limite: resta quello generale delle strade di campagna a carreggiata unica."
22335:
  explanation: "Le moto non hanno limiti propri: in città seguono quello generale, che protegge pedoni e ciclisti."
22336:
  explanation: "La legge permette di superare i normali 130 sui tratti con tre corsie più quella di emergenza e controllo della velocità media."
  keyPhrase: "apposito segnale"
22337:
  explanation: "I 50 km/h non sono fissi: sui grandi viali costruiti per il traffico veloce, un cartello può aggiungere fino a 20 km/h."
  keyPhrase: "in presenza di segnali"
22338:
  explanation: "Pioggia, neve e grandine allungano la frenata, perciò la legge toglie 20 km/h ai normali 130."
  keyPhrase: "precipitazioni atmosferiche"
22339:
  explanation: "Quando piove o nevica le gomme tengono meno: i normali 110 scendono di 20 km/h, anche senza cartelli."
  keyPhrase: "precipitazioni atmosferiche"
22340:
  explanation: "Il ciclomotore ha un motore piccolo ed è costruito per andare piano. A differenza di una moto ha un limite proprio, uguale in città e fuori."
22341:
  explanation: "I quadricicli sono meno robusti di un’auto e hanno un limite proprio. I 45 km/h riguardano solo quelli leggeri."
  keyPhrase: "non leggeri"
22342:
  explanation: "Il limite normale è 130 km/h. I 150 sono possibili solo su tratti speciali, con un segnale apposito."
  keyPhrase: "qualsiasi"
22343:
  explanation: "Sulle extraurbane principali un’auto può arrivare a 110 km/h. Si scende a 90 con la pioggia o per i neopatentati."
  keyPhrase: "90 km/h"
22344:
  explanation: "Sulle extraurbane secondarie un’auto può andare a 90 km/h. I 70 valgono se traina un rimorchio."
  keyPhrase: "70 km/h"
22345:
  explanation: "In città la regola è 50 km/h. I 70 sono un’eccezione, su alcune strade e con un segnale."
  keyPhrase: "sempre"
22346:
  explanation: "L’errore è «sempre»: i segnali possono abbassare il limite, per esempio a 30, o alzarlo fino a 70 km/h."
  keyPhrase: "sempre"
22347:
  explanation: "Fuori città il limite dei quadricicli è 80 km/h, non 70. Quelli leggeri, come i ciclomotori, non superano i 45."
  keyPhrase: "70 km/h"
22348:
  explanation: "In città gli autocarri hanno di regola il limite generale di 50 km/h. I 40 valgono per i mezzi d’opera, cioè i camion da cantiere, a pieno carico."
  keyPhrase: "40 km/h"
22349:
  explanation: "Un autocarro fino a 3,5 tonnellate ha i limiti di un’auto: in autostrada 130 km/h."
  keyPhrase: "120 km/h"
22350:
  explanation: "Fino a 3,5 tonnellate, sulle extraurbane principali si può andare a 110 km/h. Gli 80 riguardano mezzi più pesanti."
  keyPhrase: "80 km/h"
22351:
  explanation: "Per auto e furgoni il limite generale in città è 50 km/h, non 40."
  keyPhrase: "40 km/h"
22352:
  explanation: "Nei centri abitati il limite generale è 50 km/h, e alcuni veicoli, come i ciclomotori, devono andare ancora più piano."
  keyPhrase: "60 km/h"
22353:
  explanation: "Un trattore è fatto per lavorare, non per viaggiare: con le gomme non può superare i 40 km/h."
  keyPhrase: "50 km/h"
22354:
  explanation: "Per le macchine operatrici su gomma il massimo è 40 km/h, lo stesso di quelle agricole."
  keyPhrase: "50 km/h"
22355:
  explanation: "Un trattore è fatto per lavorare, non per viaggiare, e ha un limite proprio. Senza pneumatici scenderebbe a 15 km/h."
22356:
  explanation: "Ruspe e altri mezzi da lavoro con pneumatici sono pesanti e poco stabili: la legge dà loro lo stesso limite dei trattori."
22357:
  explanation: "Un neopatentato ha poca esperienza delle alte velocità: per questo la legge gli toglie 30 km/h rispetto ai normali 130."
  keyPhrase: "meno di 3 anni"
22358:
  explanation: "I normali 110 km/h richiedono esperienza. Nei primi tre anni, sulle principali tieni lo stesso limite delle secondarie."
  keyPhrase: "meno di 3 anni"
22359:
  explanation: "Più corri, più l’aria fa resistenza: per vincerla il motore brucia più carburante e produce più gas di scarico."
22360:
  explanation: "Ogni frenata butta via l’energia già spesa per accelerare, e per riprendere velocità il motore deve bruciare altro carburante."
22361:
  explanation: "Più vai forte, più cresce la spinta verso l’esterno della curva. Quando supera la presa delle gomme, il veicolo sbanda."
22362:
  explanation: "La forza centrifuga inclina il veicolo verso l’esterno e può sollevare le ruote interne, soprattutto se il mezzo è alto."
22363:
  explanation: "Con la frizione premuta il motore non trattiene più l’auto, che controlli peggio. Rallenta prima e percorri la curva senza premere quel pedale."
  keyPhrase: "frizione abbassato"
22364:
  explanation: "Nei primi tre anni di patente, in autostrada il tuo massimo è 100 km/h."
  keyPhrase: "110 km/h"
22365:
  explanation: "I 110 km/h valgono per chi ha più esperienza. Un neopatentato, sulle extraurbane principali, non supera i 90."
  keyPhrase: "110 km/h"
22366:
  explanation: "Il piccolo carrello per i bagagli conta come parte dell’auto, non come rimorchio: il limite non si abbassa."
  keyPhrase: "carrello appendice"
22367:
  explanation: "Un rimorchio allunga la frenata e ad alta velocità può oscillare: l’auto che lo traina ha lo stesso limite degli autotreni."
22368:
  explanation: "Avere due ruote non abbassa il limite: le moto ammesse in autostrada seguono quello delle auto."
22369:
  explanation: "L’autocaravan è il camper, un veicolo unico senza rimorchio. Finché non supera questa massa ha i limiti di un’auto."
  keyPhrase: "fino a 3,5 tonnellate"
22370:
  explanation: "Il caravan è la roulotte, cioè un rimorchio: insieme all’auto forma un autotreno, che ha un limite ridotto."
22371:
  explanation: "Per le moto la legge non fissa limiti speciali: sulle principali vale quello generale, lo stesso delle auto."
22372:
  explanation: "Solo un vero rimorchio fa scendere il limite a 70. Il carrello appendice è considerato un pezzo dell’auto."
  keyPhrase: "carrello appendice"
22373:
  explanation: "Un portabarche è un vero rimorchio, non un carrello appendice. Chi lo traina ha lo stesso limite ridotto su principali e secondarie."
22374:
  explanation: "Un motociclo segue il limite generale della strada, come un’auto. È il ciclomotore ad avere un limite proprio, di 45 km/h."
22375:
  explanation: "I 900 chilogrammi non contano: qualsiasi roulotte è un rimorchio e fa scendere il limite a quello degli autotreni."
  keyPhrase: "traina un caravan"
22376:
  explanation: "Con un rimorchio, in autostrada non puoi superare gli 80 km/h. I 130 restano solo con il carrello appendice."
  keyPhrase: "con rimorchio"
22377:
  explanation: "Le moto ammesse in autostrada hanno lo stesso limite delle auto: 130 km/h."
  keyPhrase: "90 km/h"
22378:
  explanation: "In autostrada un camper fino a 3,5 tonnellate può andare a 130 km/h. Se pesa di più, fino a 12 tonnellate, il limite è 100."
  keyPhrase: "90 km/h"
22379:
  explanation: "Con la roulotte, in autostrada il limite è 80 km/h. I 70 valgono sulle altre strade extraurbane."
  keyPhrase: "70 km/h"
22380:
  explanation: "Quando piove il limite in autostrada è 110 km/h, con o senza carrello appendice."
  keyPhrase: "120 km/h"
22381:
  explanation: "Sulle extraurbane principali una moto può arrivare a 110 km/h, come un’auto."
  keyPhrase: "100 km/h"
22382:
  explanation: "Se traini una barca, sulle extraurbane principali il massimo è 70 km/h. Gli 80 valgono solo in autostrada."
  keyPhrase: "80 km/h"
22383:
  explanation: "Le moto non hanno un limite ridotto: sulle extraurbane secondarie possono andare a 90 km/h."
  keyPhrase: "70 km/h"
22384:
  explanation: "Anche la lentezza senza motivo è un rischio: crea code e spinge gli altri a sorpassi azzardati."
22385:
  explanation: "Dare la precedenza significa non costringere l’altro a frenare o a sterzare. Se arrivi veloce non fai in tempo."
22386:
  explanation: "Non c’è una fascia oraria in cui devi rallentare fino a fermarti. Con il buio adatti la velocità a quanto riesci a vedere."
  keyPhrase: "mezz'ora prima del tramonto"
22387:
  explanation: "Benzina, gasolio o elettrico non cambiano la velocità da tenere. Contano strada, traffico, visibilità e stato del veicolo."
  keyPhrase: "tipo di alimentazione"
22388:
  explanation: "Non è chi ti segue a decidere la tua velocità. Sceglila in base ai limiti e a quello che hai davanti."
  keyPhrase: "veicoli che seguono"
22389:
  explanation: "Con il cambio manuale o con quello automatico le regole sulla velocità sono identiche."
  keyPhrase: "tipo di cambio"
22390:
  explanation: "Una curva, un dosso o una siepe possono nascondere un ostacolo: quando lo scopri restano pochi metri per frenare."
22391:
  explanation: "Rispettare il limite non basta: con traffico o asfalto bagnato anche una velocità permessa può causare un incidente."
22392:
  explanation: "Prima di frenare passa circa un secondo. Più vai forte, più metri perdi e meno spazio ti resta per evitare l’ostacolo."
22393:
  explanation: "Stanchezza, malessere e agitazione rallentano i riflessi: andando più piano recuperi il tempo che ti serve per reagire."
22394:
  explanation: "Un veicolo pieno ha più massa da fermare: alla stessa velocità frena in più metri di uno vuoto."
22395:
  explanation: "Essere in ritardo non giustifica una velocità più alta. Decidono la sicurezza e i limiti, non l’orologio."
  keyPhrase: "tempo che abbiamo a disposizione"
22396:
  explanation: "Trovarsi fuori città non è di per sé un motivo per andare piano. La velocità va moderata nei centri abitati e nei punti pericolosi."
  keyPhrase: "fuori dai centri abitati"
22397:
  explanation: "Chi gestisce l’autostrada può alzare i normali 130 dove ci sono tre corsie, corsia di emergenza e controllo della velocità media."
  keyPhrase: "apposito segnale"
22398:
  explanation: "I limiti generali sono 50, 90, 110 e 130: il più alto spetta alla strada più protetta. Per arrivare a 150 serve un apposito segnale."
22399:
  explanation: "Basta il cartello con il nome del paese: da lì vale il limite urbano, pensato per strade con pedoni e incroci."
22400:
  explanation: "Un ciclomotore è costruito per non superare questa velocità: se va più forte, per la legge non è più un ciclomotore."
22401:
  explanation: "Trattori e ruspe sono mezzi da lavoro, pesanti e poco stabili: hanno un limite proprio, che senza gomme scende a 15 km/h."
22402:
  explanation: "Sul bagnato la frenata si allunga e le gomme possono galleggiare sull’acqua: per questo i 130 scendono di 20 km/h."
  keyPhrase: "in caso di pioggia"
22403:
  explanation: "La grandine è una precipitazione, come pioggia e neve: tutte fanno scendere di 20 km/h i normali 110."
  keyPhrase: "grandine"
22404:
  explanation: "Su viali larghi e protetti la legge permette di superare i normali 50, ma solo dove un cartello lo indica."
  keyPhrase: "appositi segnali"
22405:
  explanation: "Le carreggiate separate evitano gli scontri frontali: per questo sono concessi 20 km/h in più rispetto ai 90 delle secondarie."
22406:
  explanation: "Sulle strade urbane, senza segnali, il limite è 50 km/h. Nemmeno un cartello può portarlo oltre i 70."
  keyPhrase: "80 km/h"
22407:
  explanation: "I quadricicli non leggeri hanno un limite di 80 km/h fuori città. In città vale quello generale di 50."
  keyPhrase: "70 km/h"
22408:
  explanation: "In autostrada di regola non si superano i 130 km/h. Per i 150 servono un tratto con caratteristiche speciali e il segnale."
  keyPhrase: "qualsiasi"
22409:
  explanation: "I limiti generali salgono con la sicurezza della strada: 50, 90, 110, 130. Le principali vengono subito prima dell’autostrada."
22410:
  explanation: "Una roulotte può oscillare e allunga la frenata: qualunque sia il suo peso, l’auto prende il limite degli autotreni."
  keyPhrase: "traina caravan"
22411:
  explanation: "I limiti ridotti per il peso cominciano sopra le 3,5 tonnellate. Furgoni e camper più leggeri seguono quindi lo stesso limite delle auto."
22412:
  explanation: "Un autotreno è un veicolo con rimorchio, più difficile da fermare: ha un limite proprio, che sale a 80 solo in autostrada."
22413:
  explanation: "Un autocarro che non supera le 3,5 tonnellate segue i limiti delle auto: qui 110 km/h."
  keyPhrase: "100 km/h"
22414:
  explanation: "Per un camper entro le 3,5 tonnellate il limite su queste strade è 110 km/h, non 100."
  keyPhrase: "100 km/h"
22415:
  explanation: "Anche un rimorchio leggero fa scendere il limite a 70 km/h. Puoi arrivare a 80 solo in autostrada."
  keyPhrase: "80 km/h"
22416:
  explanation: "Moto e auto hanno lo stesso limite, che sulle extraurbane principali è 110 km/h."
  keyPhrase: "100 km/h"
22417:
  explanation: "Il carrello appendice è considerato parte dell’auto, quindi il limite resta 110 km/h."
  keyPhrase: "100 km/h"
22418:
  explanation: "Le moto non sono tra i veicoli con un limite ridotto: vale quello della strada, uguale per le auto."
22419:
  explanation: "Per la legge il carrellino dei bagagli fa parte dell’auto: non scatta il limite di 70 previsto per i rimorchi."
  keyPhrase: "carrello appendice"
22420:
  explanation: "Auto e portabarche insieme formano un autotreno, che frena peggio: si perdono 20 km/h rispetto ai normali 90."
22421:
  explanation: "L’autocaravan è il camper, da non confondere con il caravan, la roulotte. Entro le 3,5 tonnellate viaggia come un’auto."
  keyPhrase: "autocaravan"
22422:
  explanation: "I limiti ridotti dei camion partono sopra le 3,5 tonnellate. Un autocarro più leggero segue quello generale."
  keyPhrase: "fino a 3,5t"
22423:
  explanation: "Il rimorchio rende il veicolo più lungo e più difficile da fermare: per questo i 90 delle auto non valgono."
22424:
  explanation: "Per un ciclomotore il massimo è 45 km/h, anche fuori città."
  keyPhrase: "70 km/h"
22425:
  explanation: "I quadricicli non leggeri hanno un limite proprio: fuori città non superano gli 80 km/h."
  keyPhrase: "90 km/h"
22426:
  explanation: "Su queste strade le moto possono raggiungere i 90 km/h. Gli 80 sono il limite dei quadricicli non leggeri."
  keyPhrase: "80 km/h"
22427:
  explanation: "Sulle secondarie i due sensi di marcia non sono separati: un’auto non può superare i 90 km/h."
  keyPhrase: "100 km/h"
22428:
  explanation: "Una roulotte è un rimorchio anche se pesa poco: il limite su queste strade è 70 km/h."
  keyPhrase: "80 km/h"
22429:
  explanation: "Per auto e furgoni fino a 3,5 tonnellate il massimo sulle secondarie è 90 km/h, non 100."
  keyPhrase: "100 km/h"
22430:
  explanation: "Il carrello appendice non conta come rimorchio: sulle secondarie puoi ancora andare a 90 km/h."
  keyPhrase: "80 km/h"
22431:
  explanation: "I dischi devono essere letti da chi segue: avvisano che quel mezzo, per esempio un camion, ha limiti più bassi."
22432:
  explanation: "Numero nero e bordo rosso indicano un massimo, come sui cartelli. Il disco però viaggia con il mezzo: mostra il suo limite, non quello della strada."
22433:
  explanation: "Gli autobus oltre le 8 tonnellate hanno limiti propri, 80 km/h fuori città e 100 in autostrada, e devono mostrarli sul retro."
  keyPhrase: "alcuni autobus"
22434:
  explanation: "Dove ognuno si muove a un’andatura diversa, raggiungi in un attimo chi è più lento e hai poco tempo per evitarlo."
22435:
  explanation: "Su buche e foglie bagnate le ruote saltano o scivolano: più vai forte, più è facile perdere il controllo."
22436:
  explanation: "Gli autocarri portano questi dischi solo se superano le 3,5 tonnellate. Quelli più leggeri hanno i limiti delle auto."
  keyPhrase: "fino a 3,5 tonnellate"
22437:
  explanation: "Un camper fino a 3,5 tonnellate non ha limiti speciali, quindi non espone i dischi."
  keyPhrase: "fino a 3,5 tonnellate"
22438:
  explanation: "Le moto seguono i limiti generali e non portano dischi di velocità, qualunque sia la cilindrata."
  keyPhrase: "motocicli"
22439:
  explanation: "Ti serve tempo per guardare ai lati, capire a chi tocca passare e, se occorre, fermarti."
22440:
  explanation: "Dove la strada si restringe non hai spazio per scansarti, e chi arriva di fronte può costringerti a fermarti."
22441:
  explanation: "Se passi a pochi centimetri da chi arriva di fronte, un piccolo sbandamento basta a causare un urto."
22442:
  explanation: "Dietro una curva o oltre la cima di un dosso può esserci un veicolo fermo, che vedi solo all’ultimo."
22443:
  explanation: "Chi cammina sull’asfalto non ha protezioni: basta un passo di lato per trovartelo davanti."
22444:
  explanation: "Un fondo viscido toglie presa alle gomme: la frenata si allunga e in curva il veicolo può scivolare."
22445:
  explanation: "Il tramonto, da solo, non impone di andare molto piano. Adatta la velocità alla visibilità che hai davvero."
  keyPhrase: "subito dopo il tramonto"
22446:
  explanation: "Si rallenta prima dell’incrocio. Dopo averlo superato puoi riprendere la velocità normale."
  keyPhrase: "subito dopo"
22447:
  explanation: "La fretta non è un criterio: scegli la velocità guardando strada, traffico e visibilità."
  keyPhrase: "fretta"
22448:
  explanation: "La salute è solo uno dei fattori. Contano anche il veicolo, la strada, il traffico e il meteo."
  keyPhrase: "solo"
22449:
  explanation: "Non esiste un minimo generale di 30 km/h. Quando serve devi andare a passo d’uomo o fermarti."
  keyPhrase: "sempre superiore"
22450:
  explanation: "Avere un autobus dietro non è un motivo per rallentare. Continua a velocità regolare."
  keyPhrase: "seguiti da un autobus"
22451:
  explanation: "Sabbia, ghiaia, olio e asfalto rovinato riducono la presa delle gomme, proprio come la pioggia."
22452:
  explanation: "Una raffica può spingere il veicolo fuori dalla corsia: andando piano sbandi meno e correggi in tempo."
22453:
  explanation: "Con il sole basso negli occhi puoi non vedere un pedone, un semaforo o un’auto che frena."
22454:
  explanation: "Nella nebbia fitta scopri una coda solo all’ultimo: un limite così basso permette di fermarsi ed evita i tamponamenti a catena."
  keyPhrase: "possono essere imposti"
22455:
  explanation: "Senza altri segnali, sulle extraurbane principali si può arrivare a 110 km/h."
  keyPhrase: "100 km/h"
22456:
  explanation: "In città il limite è 50 km/h, e termina al cartello di fine del centro abitato."
  keyPhrase: "60 km/h"
22457:
  explanation: "Di solito un segnale di indicazione ti informa soltanto su luoghi, direzioni e servizi: non devi rallentare ogni volta che ne vedi uno."
  keyPhrase: "ogni qualvolta"
22458:
  explanation: "Non importa che cosa trasporti: con qualsiasi rimorchio l’auto diventa un autotreno e ne prende il limite."
22459:
  explanation: "Il carrello per le moto è un vero rimorchio, non un carrello appendice: per questo i normali 90 non valgono."
22460:
  explanation: "In un cantiere le corsie si stringono, e operai e macchine possono muoversi a pochi passi da te."
22461:
  explanation: "Il triangolo avvisa che poco più avanti la carreggiata è ingombra: potresti doverti fermare o trovare persone a piedi."
22462:
  explanation: "Nel traffico intenso ogni fila avanza per conto suo: se quella di destra scorre meglio, non è un sorpasso vietato."
  keyPhrase: "file parallele"
22463:
  explanation: "Prima di un incrocio ogni corsia porta in una direzione diversa: chi gira a destra può avanzare mentre gli altri aspettano."
  keyPhrase: "corsie di canalizzazione"
22464:
  explanation: "«Canalizzato» significa diviso in corsie secondo la direzione. Ogni fila avanza per conto suo: se quella di destra scorre meglio, non è un sorpasso vietato."
22465:
  explanation: "Anche con quattro corsie il limite è 130 km/h. Un segnale può alzarlo al massimo a 150."
  keyPhrase: "170 km/h"
22466:
  explanation: "Gli abbaglianti non alzano il limite: anche di notte resta 130 km/h."
  keyPhrase: "è consentito superare"
22467:
  explanation: "Nella corsia di sorpasso vale il normale limite dell’autostrada, cioè 130 km/h."
  keyPhrase: "110 km/h"
22468:
  explanation: "Il limite non cambia con l’ora: è 130 km/h sia di giorno sia di notte."
  keyPhrase: "150 km/h nelle ore diurne"
22469:
  explanation: "Sulle extraurbane principali non si va mai oltre i 110 km/h. Il limite si può alzare solo in città e in autostrada."
  keyPhrase: "130 km/h"
22470:
  explanation: "I 110 km/h valgono anche in discesa, dove anzi ti serve più spazio per frenare."
  keyPhrase: "è consentito superare"
22471:
  explanation: "Con un rimorchio, anche per un gommone o un aliante, sulle secondarie il limite è 70 km/h."
  keyPhrase: "90 km/h"
22472:
  explanation: "Il lampeggiante giallo non cambia il limite di queste macchine: 40 km/h con le gomme, 15 negli altri casi."
  keyPhrase: "70 km/h"
22473:
  explanation: "Anche chi ha la precedenza deve rallentare agli incroci. Se correvi hai violato una regola, e la colpa può essere divisa."
  keyPhrase: "concorso di colpa"
22474:
  explanation: "Ogni Stato ha il proprio codice della strada e decide i propri limiti: non esiste un valore unico europeo."
22475:
  explanation: "La precedenza non cancella l’obbligo di prudenza. Se andavi troppo forte, puoi avere una parte della colpa."
  keyPhrase: "completamente privi di responsabilità"
22476:
  explanation: "La colpa può essere divisa: l’altro non ha dato la precedenza, ma tu andavi troppo forte."
  keyPhrase: "solo"
22477:
  explanation: "Vicino a ogni incrocio devi moderare la velocità, anche quando tocca a te passare."
  keyPhrase: "alcun obbligo"
22478:
  explanation: "Non conta chi è entrato per primo. Risponde chi ha violato le regole, correndo o non dando la precedenza."
  keyPhrase: "per primo"
22479:
  explanation: "Un treno può arrivare in ogni momento, non può sterzare e frena in centinaia di metri: solo i binari liberi evitano lo scontro."
22480:
  explanation: "Chi resta a bordo rischia di essere travolto, e dalla stazione si possono fermare i treni prima che arrivino."
22481:
  explanation: "Un treno ha bisogno di centinaia di metri per fermarsi: quando il macchinista vede l’ostacolo, è già troppo tardi."
22482:
  explanation: "Il servosterzo alleggerisce il volante solo a motore acceso. Senza il suo aiuto devi girare le ruote con la sola forza delle braccia."
22483:
  explanation: "Il servofreno usa il motore per moltiplicare la spinta del piede: se lo spegni, il pedale diventa durissimo."
22484:
  explanation: "Perdi insieme il freno motore e l’aiuto del servofreno, proprio mentre la pendenza ti fa prendere velocità."
22485:
  explanation: "Senza motore il servosterzo non lavora e il volante diventa pesante: una sterzata d’emergenza riesce troppo lenta."
22486:
  explanation: "A motore spento il servofreno smette di aiutarti: con la stessa spinta sul pedale i freni stringono molto meno."
22487:
  explanation: "A motore spento il servofreno conserva una piccola riserva, che si esaurisce dopo poche frenate. Intanto la discesa continua a spingerti."
22488:
  explanation: "A motore spento non si produce corrente, quindi non c’è sovraccarico. Il pericolo è che freno e sterzo diventano duri."
  keyPhrase: "sovraccarico di corrente elettrica"
22489:
  explanation: "Il differenziale non ne soffre. A smettere di funzionare sono il servofreno e il servosterzo."
  keyPhrase: "anomalia al differenziale"
22490:
  explanation: "In folle e a motore spento perdi il freno motore e l’aiuto a freni e sterzo. Scendi con il motore acceso e una marcia bassa."
  keyPhrase: "maggiore sicurezza"
22491:
  explanation: "Se togli la chiave può scattare il bloccasterzo, e non riesci più a girare il volante."
  keyPhrase: "estrarre la chiave"
22492:
  explanation: "Questo servofreno funziona grazie al motore. Se lo spegni, il pedale diventa duro e freni molto meno."
  keyPhrase: "stessa forza frenante"
22493:
  explanation: "Le barriere che scendono annunciano un treno che non può fermarsi in tempo: hai pochi secondi, e il panico li fa perdere."
  keyPhrase: "in qualunque modo"
22494:
  explanation: "Una sbarra rotta è un danno piccolo rispetto allo scontro con un treno: per questo la legge permette di abbatterla."
  keyPhrase: "anche sfondando le barriere"
22495:
  explanation: "Non c’è tempo per aspettare il carro attrezzi: il treno può arrivare prima, quindi va bene l’aiuto di chiunque sia lì."
22496:
  explanation: "In più persone un’auto si sposta a mano in pochi secondi, e bastano pochi metri per evitare un disastro."
22497:
  explanation: "Se rompi barriere o segnali, il passaggio resta senza protezione anche per chi arriva dopo di te."
22498:
  explanation: "Le barriere possono cominciare a scendere mentre arrivi: solo andando piano riesci a fermarti prima di toccarle."
22499:
  explanation: "L’urto con un veicolo può far deragliare il treno, che porta anche centinaia di passeggeri."
22500:
  explanation: "Per risparmiare un minuto rischi uno scontro che coinvolge i tuoi passeggeri, chi aspetta lì vicino e chi è sul treno."
22501:
  explanation: "Il macchinista deve cominciare a frenare molto prima di vedere il veicolo: può farlo solo se qualcuno dà l’allarme."
22502:
  explanation: "Un veicolo lasciato sui binari può causare un disastro. Prosegui e portalo fuori, anche rompendo le barriere."
  keyPhrase: "abbandonare rapidamente il veicolo"
22503:
  explanation: "Sganciare il rimorchio fa perdere tempo e lascia un ostacolo davanti al treno. Porta via subito tutto il veicolo."
  keyPhrase: "abbandonarlo sui binari"
22504:
  explanation: "Non pensare al carico: usa ogni secondo per togliere il veicolo dai binari e dare l’allarme."
  keyPhrase: "scaricare rapidamente il veicolo"
22505:
  explanation: "Svuotare il serbatoio è lento e non evita lo scontro. Devi spingere o far trainare l’auto fuori dai binari."
  keyPhrase: "svuotare rapidamente il serbatoio"
22506:
  explanation: "Correndo puoi perdere il controllo sui binari. Avvicinati piano e attraversa solo se dall’altra parte c’è spazio."
  keyPhrase: "velocità molto elevata"
22507:
  explanation: "Devi arrivare abbastanza piano da fermarti davanti alle barriere. Si sfondano solo per uscire, se resti chiuso dentro."
  keyPhrase: "velocità molto elevata"
22508:
  explanation: "Il pericolo è enorme, anche per chi è sul treno. La multa è alta e, alla seconda infrazione in due anni, la patente è sospesa da uno a tre mesi."
  keyPhrase: "non comporta reali pericoli"
22509:
  explanation: "Un treno non riesce a fermarsi in poco spazio, nemmeno di giorno. Una manovra azzardata è pericolosa a ogni ora."
  keyPhrase: "solo nelle ore notturne"
22510:
  explanation: "Far scendere i passeggeri non basta. Devi provare a liberare i binari e, se non riesci, far avvisare i treni."
  keyPhrase: "unico obbligo"
22511:
  explanation: "Non puoi limitarti a scappare: devi cercare di spostare il veicolo e segnalare il pericolo ai treni."
  keyPhrase: "allontanarsi"
22512:
  explanation: "I binari vanno liberati subito, anche se ci sono feriti: l’arrivo di un treno farebbe danni molto più gravi."
  keyPhrase: "non si devono spostare"
22513:
  explanation: "Un pallone significa bambini che giocano lì vicino. Se aspetti di vederne uno in strada, può essere tardi per frenare."
  keyPhrase: "subito"
22514:
  explanation: "Chi rincorre il pallone può sbucare tra le auto a pochi metri da te: lo eviti solo se stai già andando piano."
22515:
  explanation: "Un bambino che gioca guarda solo la palla e la insegue d’istinto, senza controllare se arrivano veicoli."
22516:
  explanation: "Chi ti segue può non aver visto il pallone: una frenata graduale gli dà il tempo di reagire."
  keyPhrase: "progressivamente"
22517:
  explanation: "Con una sterzata brusca puoi sbandare o colpire qualcuno. Tieni la direzione e rallenta."
  keyPhrase: "sterzare bruscamente"
22518:
  explanation: "Nella corsia opposta rischi uno scontro frontale. Resta nella tua, rallenta e preparati a fermarti."
  keyPhrase: "invadendo la corsia opposta"
22519:
  explanation: "Devi rallentare, perché può arrivare un bambino. Per non essere tamponato, frena in modo graduale."
  keyPhrase: "non occorre rallentare"
22520:
  explanation: "La prima cosa da fare è rallentare. Le quattro frecce non proteggono il bambino che insegue il pallone."
  keyPhrase: "segnalazione luminosa di pericolo"
22521:
  explanation: "Chi sta per scendere spesso non guarda indietro, e una portiera aperta occupa circa un metro di strada."
22522:
  explanation: "Carrozzelle e passeggini sono più bassi delle auto in sosta. Se passi rasente, li vedi solo quando sono già davanti a te."
22523:
  explanation: "Anche andando piano puoi ferire gravemente chi scende. Oltre a rallentare, passa a distanza."
  keyPhrase: "non rappresenta un grave pericolo"
22524:
  explanation: "La portiera più pericolosa è quella ancora chiusa, perché può aprirsi quando non puoi più evitarla."
  keyPhrase: "solo"
22525:
  explanation: "Il rischio viene proprio da chi è ancora a bordo e può aprire la portiera senza guardare."
  keyPhrase: "solo"
22526:
  explanation: "Il pericolo c’è a qualsiasi velocità: se passi troppo vicino, non hai spazio per evitare una portiera che si apre."
  keyPhrase: "solo"
