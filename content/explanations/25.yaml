25172:
  explanation: "L’aderenza trattiene le gomme in ogni direzione, quindi anche quando il vento spinge di lato."
25173:
  explanation: "Tanta aderenza è un vantaggio. I freni si surriscaldano se li usi troppo a lungo, per esempio in discesa."
25176:
  explanation: "L’acqua rende la strada più scivolosa: sul bagnato le gomme tengono meno."
25177:
  explanation: "Le foglie scivolano sotto le ruote, soprattutto se sono umide, e riducono la presa."
25178:
  explanation: "Il ghiaccio è il fondo più scivoloso di tutti: l’aderenza scende quasi a zero."
25179:
  explanation: "Il fango riempie i solchi del battistrada e fa perdere presa alle gomme."
25183:
  explanation: "Con meno presa le gomme frenano peggio, quindi lo spazio per fermarti si allunga."
25184:
  explanation: "Devi rallentare anche in rettilineo, perché pure lì la frenata diventa più lunga."
25189:
  explanation: "La velocità va adattata all’aderenza: più la strada è scivolosa, più devi andare piano."
25190:
  explanation: "Su un fondo scivoloso ti fermi in più metri, non in meno."
25191:
  explanation: "Una strada scivolosa non fa risparmiare. Anzi, le ruote che slittano sprecano la spinta del motore."
25192:
  explanation: "Con poca aderenza le gomme trattengono meno il veicolo, e in curva si slitta di più."
25195:
  explanation: "Il fondo conta molto: su pietre lisce o ghiaia la moto tiene meno che sull’asfalto ruvido."
25196:
  explanation: "Il peso del passeggero schiaccia di più le gomme a terra, quindi l’aderenza non cala. Cambiano però equilibrio e frenata."
25199:
  explanation: "Sul ghiaccio la gomma non tocca l’asfalto e scivola. La presa migliore è su strada asciutta e pulita."
25200:
  explanation: "Uno strato di fango è viscido come il sapone: l’aderenza diminuisce."
25201:
  explanation: "La pressione conta: una gomma troppo gonfia o troppo sgonfia appoggia male e tiene meno."
25205:
  explanation: "La forza centrifuga ti spinge verso l’esterno della curva, non verso l’interno."
25206:
  explanation: "Più vai veloce, più sei spinto fuori dalla curva. Per non slittare devi rallentare prima."
25207:
  explanation: "La velocità è proprio ciò che fa ribaltare un veicolo in curva. Il rischio cala se vai più piano."
25212:
  explanation: "Ruote ben distanti danno una base larga, e il veicolo è più stabile. Si ribalta prima quello stretto."
25213:
  explanation: "Il peso in basso rende il veicolo più stabile. È il carico in alto a farlo ribaltare."
25214:
  explanation: "In una curva larga la spinta verso l’esterno è minore. Il rischio cresce nelle curve strette."
25216:
  explanation: "Più corri, più questa forza cresce. Per ridurla devi rallentare."
25224:
  explanation: "L’ABS è il sistema antibloccaggio: serve a far continuare a girare le ruote mentre freni."
25225:
  explanation: "Con l’ABS le ruote non si bloccano, quindi puoi sterzare anche mentre freni forte."
25226:
  explanation: "L’ABS tiene le ruote al limite del bloccaggio, proprio dove l’aderenza si sfrutta di più."
25227:
  explanation: "L’ABS lavora su tutte le ruote, comprese quelle spinte dal motore."
25228:
  explanation: "L’ABS interviene anche con le gomme consumate, ma non può ridare loro la presa che hanno perso."
25235:
  explanation: "Il calore fa salire la pressione e ti dà un valore più alto del vero. Misurala a freddo."
25236:
  explanation: "Il controllo si fa prima di viaggiare, con le gomme ancora fredde. Dopo, la misura è falsata dal calore."
25237:
  explanation: "Il materiale dei cerchi non conta. La pressione dipende dalle indicazioni del costruttore e dal carico."
25238:
  explanation: "Prima di un viaggio la pressione va controllata. Si alza solo se aumenta il carico, non per i chilometri da fare."
25239:
  explanation: "Auto e rimorchio hanno gomme e pesi diversi: ognuno ha la sua pressione."
25244:
  explanation: "La bomboletta è solo un rimedio d’emergenza. Una tubeless si può riparare bene dal gommista."
25246:
  explanation: "Una camera d’aria bucata si svuota in fretta. A perdere aria piano sono le tubeless."
25247:
  explanation: "Il chiodo fa da tappo: se lo togli, la gomma si sgonfia. Lascialo e vai piano dal gommista."
25248:
  explanation: "Con l’azoto la pressione resta quella indicata dal costruttore, la stessa che useresti con l’aria."
25252:
  explanation: "Le gomme chiodate vanno su tutte le ruote. Con due sole, l’altro asse scivola e l’auto sbanda."
25253:
  explanation: "Sui 4x4 non c’è l’obbligo di metterle dietro. Segui il manuale: possono andare davanti o su tutte le ruote."
25254:
  explanation: "Sull’asfalto pulito le catene danno forti vibrazioni, che rovinano sospensioni e gomme. Toglile quando la neve finisce."
25255:
  explanation: "Con le normali gomme invernali valgono i soliti limiti della strada. I limiti ridotti riguardano quelle chiodate."
25262:
  explanation: "Con l’auto a terra i bulloni si allentano soltanto. Se li togli prima di alzarla, la ruota può staccarsi."
25263:
  explanation: "Il cric va nei punti rinforzati indicati dal costruttore. Altrove può scivolare o piegare la lamiera."
25264:
  explanation: "Il cric si mette nel punto previsto vicino alla ruota da cambiare, perché è quella che devi sollevare."
25265:
  explanation: "Il ruotino è solo per le emergenze: di solito non puoi superare gli 80 km/h."
25266:
  explanation: "Con il ruotino i passeggeri possono restare a bordo. Devi solo andare piano e far riparare presto la gomma."
25272:
  explanation: "La vibrazione del pedale è normale: è l’ABS che lavora. Se alleggerisci il piede, ti fermi più tardi."
25273:
  explanation: "Non è sempre una leva a mano: in alcuni veicoli il freno di stazionamento è a pedale o automatico."
25274:
  explanation: "In marcia si usa il freno a pedale. Quello di stazionamento tiene fermo il veicolo in sosta."
25275:
  explanation: "In folle perdi l’aiuto del motore e i freni si surriscaldano. In discesa tieni una marcia bassa."
25279:
  explanation: "Far uscire carburante vicino al fuoco allarga l’incendio. Lascia chiuso il serbatoio e soffoca le fiamme."
25280:
  explanation: "L’interruttore inerziale ferma il carburante dopo l’urto, quindi rende l’incendio meno probabile."
25281:
  explanation: "Toccare il serbatoio del gas vicino alle fiamme è pericolosissimo. Allontana tutti e chiama i vigili del fuoco."
25286:
  explanation: "Scrivere messaggi alla guida è vietato: rischi un incidente, la multa e la sospensione della patente."
25287:
  explanation: "Il navigatore si imposta a veicolo fermo. In movimento ti toglie gli occhi dalla strada."
25288:
  explanation: "I pannelli luminosi possono mostrare anche obblighi e divieti, come un limite di velocità, e devi rispettarli."
25289:
  explanation: "Sorpassare tra gli spruzzi, senza vedere bene, è pericoloso. Aumenta la distanza e usa i tergicristalli."
25294:
  explanation: "Il nastro non rende solido il vetro e disturba la vista. Fai riparare o cambiare il parabrezza in officina."
25295:
  explanation: "Il disappannamento toglie l’umidità all’interno. Per la polvere servono lavavetri e tergicristalli."
25301:
  explanation: "Scambiare ogni tanto le gomme davanti con quelle dietro è utile: si consumano in modo più uniforme."
25302:
  explanation: "La stabilità dipende da tutte le ruote. Controlla la pressione di ognuna, anche di quella di scorta."
25303:
  explanation: "Una gomma sgonfia si piega di più a ogni giro e si scalda di più, fino a poter scoppiare."
25304:
  explanation: "Con poca pressione si consumano i bordi, non il centro. Il centro si consuma se la gomma è troppo gonfia."
25313:
  explanation: "Il liquido dei freni può calare per l’usura o per una perdita. Il livello va controllato regolarmente."
25314:
  explanation: "In discesa per risparmiare i freni si usa una marcia bassa. Il freno di stazionamento è fatto per la sosta."
25315:
  explanation: "La chiave inserita non basta: la depressione che aziona il servofreno si crea solo con il motore acceso."
25316:
  explanation: "La retromarcia in corsa non ti ferma e può rompere il cambio. In emergenza premi con forza il freno."
25328:
  explanation: "Il freno di stazionamento ha un comando separato e serve in sosta. La sua usura non cambia la frenata con il pedale."
25329:
  explanation: "Dischi e tamburi non vanno mai lubrificati: frenano grazie all’attrito, e l’olio lo toglierebbe."
25330:
  explanation: "Il gioco del pedale della frizione crea problemi quando cambi marcia, non quando freni."
25331:
  explanation: "Il servosterzo aiuta a girare il volante. Non agisce sui freni, qualunque sia la cilindrata."
25332:
  explanation: "I freni a disco sulle ruote dietro sono normali e funzionano bene: non creano squilibri."
25333:
  explanation: "Quattro gomme invernali sono il montaggio corretto: la presa è uguale su tutte le ruote e la frenata è equilibrata."
25334:
  explanation: "Le gomme invernali sono fatte anche per l’asfalto senza neve, asciutto o bagnato. Non sono un difetto dei freni."
25335:
  explanation: "Il tipo di carburante non cambia i freni. Un’auto a metano frena come le altre, anche in montagna."
25336:
  explanation: "Il raffreddamento del motore è un impianto separato. I freni squilibrati si notano perché l’auto tira da un lato."
25337:
  explanation: "Il freno a mano tirato a metà surriscalda e consuma i freni. In discesa scala a una marcia bassa."
25338:
  explanation: "Un errore sui freni può causare un incidente. Le pastiglie le cambia un meccanico."
25345:
  explanation: "Le sospensioni ci sono su tutte le ruote, sia davanti sia dietro."
25346:
  explanation: "Le sospensioni sono elastiche: servono ad assorbire i sobbalzi, non a farteli sentire di più."
25347:
  explanation: "Lavorano sempre, anche in rettilineo: a ogni buca, frenata o accelerazione."
25356:
  explanation: "Tutto il peso poggia sulle sospensioni: se è troppo, le consuma e può romperle."
25357:
  explanation: "Gonfiare di più le gomme non toglie peso dalle sospensioni. L’unico rimedio è ridurre il carico."
25358:
  explanation: "Non hanno una scadenza fissa in chilometri. Si fanno controllare e si cambiano quando sono consumate o rotte."
25359:
  explanation: "Troppo carico fa tutti e due i danni: rende difficile la guida e rovina le sospensioni."
25360:
  explanation: "Anche un pezzo elastico ha un limite. Un colpo forte su una buca o un marciapiede può piegarlo o spezzarlo."
25361:
  explanation: "La garanzia non le protegge da usura e colpi: vanno controllate anche su un veicolo nuovo."
25362:
  explanation: "Lo sterzo guida il veicolo solo se le ruote toccano bene la strada, e a questo pensano le sospensioni."
25363:
  explanation: "Basta una sospensione rotta per sbilanciare l’auto e farla sbandare in curva o in frenata."
25369:
  explanation: "Un ammortizzatore può scaricarsi anche durante la garanzia. I controlli servono fin dai primi anni."
25370:
  explanation: "Anche se guidi con prudenza, il peso in più resta sugli ammortizzatori e li rovina."
25371:
  explanation: "Mezzo bar in più nelle gomme non alleggerisce gli ammortizzatori. Devi togliere il carico di troppo."
25372:
  explanation: "Solo alcuni veicoli hanno ammortizzatori regolabili. Negli altri la rigidità è fissata in fabbrica."
25373:
  explanation: "Per questo controllo servono strumenti appositi: devi andare in officina."
25380:
  explanation: "Gli ammortizzatori non agiscono sul motore. Se sono scarichi peggiorano tenuta di strada e frenata."
25381:
  explanation: "Il consumo di olio dipende dal motore. Gli ammortizzatori scarichi consumano invece le gomme."
25382:
  explanation: "Con gli ammortizzatori scarichi le ruote rimbalzano e la tenuta peggiora, proprio in curva più che altrove."
25383:
  explanation: "Una molla più robusta rimbalza lo stesso. Per frenare le oscillazioni gli ammortizzatori servono sempre."
25384:
  explanation: "Un veicolo ha tutti e due: le molle delle sospensioni assorbono i colpi e gli ammortizzatori fermano i rimbalzi."
25385:
  explanation: "Anche quelli sigillati si consumano e possono perdere olio. Vanno controllati e, se serve, cambiati."
25395:
  explanation: "Il servosterzo aiuta a sterzare. Ad aiutare la frenata è il servofreno."
25396:
  explanation: "La gomma bucata fa più resistenza, quindi l’auto tira proprio dalla sua parte."
25397:
  explanation: "Il volante è collegato alle ruote anteriori: se vibra, sono quelle da far bilanciare."
25398:
  explanation: "Quando il servosterzo si rompe perdi il suo aiuto, e il volante diventa molto duro."
25399:
  explanation: "Con le mani in basso sterzi male. Tienile ai due lati del volante, come le lancette alle 9 e 15."
25400:
  explanation: "In quasi tutte le auto puoi alzare o abbassare il volante. Fallo da fermo, prima di partire."
25401:
  explanation: "Con sospensioni e ammortizzatori rovinati le ruote appoggiano male, e lo sterzo diventa impreciso."
25402:
  explanation: "L’olio lubrificante protegge il motore e non agisce sullo sterzo. La pressione che conta qui è quella delle gomme."
25403:
  explanation: "Un liquido di raffreddamento troppo caldo è un pericolo per il motore, ma non cambia il modo di sterzare."
25411:
  explanation: "Lo scarico si cambia solo quando è rovinato. Non ha nulla a che fare con il cambio dell’olio."
25412:
  explanation: "Un veicolo elettrico non brucia carburante, quindi non ha proprio l’impianto di scarico."
25413:
  explanation: "Con un motore termico il silenziatore è obbligatorio su tutte le strade, anche fuori città."
25414:
  explanation: "Il nastro non resiste al calore e i gas velenosi continuano a uscire. Il tubo bucato va cambiato in officina."
25415:
  explanation: "Uno scarico montato male può far entrare gas velenosi nell’auto. È un lavoro per un’officina autorizzata."
25416:
  explanation: "Una tua dichiarazione non vale come approvazione. Lo scarico deve restare del tipo omologato."
25417:
  explanation: "Chi altera lo scarico viene punito su qualsiasi strada, in città come fuori."
25425:
  explanation: "L’interruttore si aggiunge alla chiave e serve per le emergenze. Di solito accendi e spegni con la chiave."
25426:
  explanation: "L’interruttore di emergenza è sul manubrio, non sul pedale del cambio."
25427:
  explanation: "Questo interruttore spegne solo il motore. Per fermare le ruote devi usare i freni."
25428:
  explanation: "Il comando che usi per spegnere il motore in pendenza si trova sul manubrio, non sul cavalletto."
25429:
  explanation: "Si aziona con un dito, senza lasciare il manubrio. Con il piede destro di solito comandi il freno posteriore."
25430:
  explanation: "Spegnere il motore non blocca la moto in sosta: l’interruttore non agisce sui freni."
25431:
  explanation: "L’interruttore non fa parte dell’antifurto. Serve solo a fermare in fretta il motore."
25439:
  explanation: "La catena non si lubrifica da sola. Senza grasso si consuma e può spezzarsi."
25440:
  explanation: "Una catena che si spezza è un pericolo serio: può bloccare la ruota dietro e farti cadere."
25441:
  explanation: "Il filo di ferro non regge lo sforzo e può incastrarsi. Una catena consumata si cambia."
25442:
  explanation: "Pignone e corona si consumano insieme alla catena, e spesso vanno cambiati tutti e tre."
25443:
  explanation: "La catena si allenta con l’uso e non si tende da sola. Devi controllarla e regolarla."
25444:
  explanation: "Dopo la pulizia la catena va sempre lubrificata. Il grasso non fa slittare il cambio."
25445:
  explanation: "Il rapporto di trasmissione fa parte dell’omologazione. Pignone e corona nuovi devono avere le misure di quelli originali."
25451:
  explanation: "Anche sulle due ruote i liquidi possono calare. Vanno controllati almeno l’olio e il liquido dei freni."
25452:
  explanation: "L’olio si controlla a motore spento da qualche minuto, con la moto dritta sulle sue ruote."
25453:
  explanation: "Quasi tutte le moto hanno freni idraulici, con una vaschetta del liquido da controllare."
25454:
  explanation: "Un motore raffreddato ad aria non ha liquido di raffreddamento, quindi non c’è un livello da guardare."
