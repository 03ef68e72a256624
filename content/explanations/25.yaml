25168:
  explanation: "Il motore fa solo girare le ruote. Per avanzare, le gomme devono fare presa sulla strada: senza, girano a vuoto come sul ghiaccio."
  keyPhrase: "consente il movimento"
25169:
  explanation: "In curva il veicolo tende ad andare dritto. L’unica cosa che lo trattiene è la presa delle gomme sull’asfalto."
25170:
  explanation: "Girare il volante non basta: il veicolo cambia direzione solo se le ruote sterzate fanno presa sulla strada."
25171:
  explanation: "«Forza aderente» è il nome dell’attrito tra gomma e asfalto: le due superfici si aggrappano, e la ruota rotola invece di scivolare."
25172:
  explanation: "L’aderenza trattiene le gomme in ogni direzione, quindi anche quando il vento spinge di lato."
  keyPhrase: "non si oppone"
25173:
  explanation: "Tanta aderenza è un vantaggio. I freni si surriscaldano se li usi troppo a lungo, per esempio in discesa."
  keyPhrase: "surriscaldamento dei freni"
25174:
  explanation: "«Rugoso» significa ruvido: la gomma, che è morbida, si incastra tra i granelli dell’asfalto e trova più punti di presa."
  keyPhrase: "rugoso"
25175:
  explanation: "L’acqua forma un velo tra gomma e strada e agisce come un lubrificante: le due superfici si toccano meno."
25176:
  explanation: "L’acqua forma un velo che separa la gomma dai granelli dell’asfalto: la presa diminuisce."
  keyPhrase: "aumenta"
25177:
  explanation: "Le foglie scivolano sotto le ruote, soprattutto se sono umide, e riducono la presa."
  keyPhrase: "aumenta"
25178:
  explanation: "Il ghiaccio copre la ruvidità dell’asfalto con uno strato liscio, su cui la gomma non trova quasi nessuna presa."
  keyPhrase: "aumenta"
25179:
  explanation: "Il fango riempie i solchi del battistrada e fa perdere presa alle gomme."
  keyPhrase: "aumenta"
25180:
  explanation: "«Pattinare» significa girare a vuoto. Succede quando la spinta del motore supera la presa che le gomme hanno sulla strada."
25181:
  explanation: "I freni rallentano le ruote, ma a fermare il veicolo è la presa sull’asfalto. Se ce n’è meno, servono più metri."
25182:
  explanation: "Un coefficiente basso indica una strada scivolosa, dove frenate e sterzate hanno meno effetto. Solo andando piano ti resta spazio per controllare il veicolo."
25183:
  explanation: "Con meno presa le gomme frenano peggio, quindi lo spazio per fermarti si allunga."
  keyPhrase: "si riduce"
25184:
  explanation: "Devi rallentare anche in rettilineo, perché pure lì la frenata diventa più lunga."
  keyPhrase: "solo in curva"
25185:
  explanation: "Più vai veloce, più la curva ti spinge verso l’esterno. Su un fondo scivoloso le gomme reggono solo una spinta piccola."
25186:
  explanation: "In curva solo la presa delle gomme contrasta la forza centrifuga. Se la presa è poca, vince la spinta verso l’esterno."
25187:
  explanation: "«Coefficiente basso» vuol dire fondo scivoloso: le gomme trasmettono alla strada poca forza frenante e il veicolo rallenta più lentamente."
25188:
  explanation: "Su un fondo scivoloso un colpo di freno supera subito la presa delle gomme: le ruote slittano e il veicolo può sbandare."
25189:
  explanation: "La velocità va adattata all’aderenza: più la strada è scivolosa, più devi andare piano."
  keyPhrase: "non condiziona"
25190:
  explanation: "Coefficiente basso significa fondo scivoloso: le gomme frenano meno e ti servono più metri per fermarti."
  keyPhrase: "riduce"
25191:
  explanation: "Una strada scivolosa non fa risparmiare. Anzi, le ruote che slittano sprecano la spinta del motore."
  keyPhrase: "diminuisce i consumi"
25192:
  explanation: "Con poca aderenza le gomme trattengono meno il veicolo, e in curva si slitta di più."
  keyPhrase: "riduce"
25193:
  explanation: "L’acciaio delle rotaie è liscio e non offre appigli alla gomma. Con un velo d’acqua sopra, la ruota scivola ancora più facilmente."
25194:
  explanation: "La vernice copre i granelli dell’asfalto e l’acqua ci resta sopra: lì la gomma trova meno presa che pochi centimetri più in là."
  keyPhrase: "sulle strisce"
25195:
  explanation: "Il fondo conta molto: su pietre lisce o ghiaia la moto tiene meno che sull’asfalto ruvido."
  keyPhrase: "non dipende"
25196:
  explanation: "Il peso del passeggero schiaccia di più le gomme a terra, quindi l’aderenza non cala. Cambiano però equilibrio e frenata."
  keyPhrase: "diminuisce"
25197:
  explanation: "L’olio è un lubrificante, fatto per ridurre l’attrito: sull’asfalto fa scivolare le gomme anche quando non piove."
25198:
  explanation: "Senza acqua, sabbia o fango in mezzo, la gomma tocca direttamente i granelli dell’asfalto e vi si aggrappa."
25199:
  explanation: "Sul ghiaccio la gomma non tocca l’asfalto e scivola. La presa migliore è su strada asciutta e pulita."
  keyPhrase: "aumenta"
25200:
  explanation: "Uno strato di fango è viscido come il sapone: l’aderenza diminuisce."
  keyPhrase: "aumenta"
25201:
  explanation: "La pressione conta: una gomma troppo gonfia o troppo sgonfia appoggia male e tiene meno."
  keyPhrase: "non dipende"
25202:
  explanation: "Ogni corpo in movimento tende a proseguire dritto. In curva lo senti come una spinta verso fuori: è la forza centrifuga."
  keyPhrase: "verso l'esterno"
25203:
  explanation: "La forza centrifuga cresce con la velocità, mentre la presa delle gomme ha un limite. Superato quello, il veicolo scivola di lato."
25204:
  explanation: "Le gomme trattengono la base del veicolo, mentre la forza centrifuga ne spinge di lato la parte alta: se è troppa, le ruote interne si sollevano."
25205:
  explanation: "Sei tu a sterzare verso l’interno, mentre il veicolo tende a proseguire dritto. Per questo la forza centrifuga lo spinge verso l’esterno."
  keyPhrase: "verso l'interno"
25206:
  explanation: "Più vai veloce, più sei spinto fuori dalla curva. Per non slittare devi rallentare prima."
  keyPhrase: "aumentare la velocità"
25207:
  explanation: "Accelerando fai crescere la forza centrifuga, che spinge di lato il veicolo fino a sollevare le ruote interne. Devi invece rallentare."
  keyPhrase: "aumentare la velocità"
25208:
  explanation: "Il peso in alto fa da leva: come per un mobile alto, basta una spinta laterale più piccola per rovesciare tutto."
25209:
  explanation: "In curva un carico libero scivola verso l’esterno e sposta il peso proprio dal lato verso cui il veicolo tende a cadere."
25210:
  explanation: "Qui «carreggiata» non è la strada, ma la base del veicolo. Su una base stretta basta una spinta minore per cadere, come quando stai a piedi uniti."
  keyPhrase: "carreggiata stretta"
25211:
  explanation: "Più la curva è stretta, più bruscamente cambi direzione: alla stessa velocità, la forza centrifuga è maggiore."
25212:
  explanation: "Ruote ben distanti danno una base larga, e il veicolo è più stabile. Si ribalta prima quello stretto."
  keyPhrase: "ampia distanza"
25213:
  explanation: "Il peso vicino a terra fa poca leva, come la base pesante di una lampada. A favorire il ribaltamento è il carico in alto."
  keyPhrase: "in basso"
25214:
  explanation: "In una curva larga la spinta verso l’esterno è minore. Il rischio cresce nelle curve strette."
  keyPhrase: "ampio"
25215:
  explanation: "A ribaltare il veicolo è la forza centrifuga: al doppio della velocità diventa quattro volte più grande."
25216:
  explanation: "Più corri, più cresce la forza centrifuga che può ribaltarti. Per ridurla devi rallentare."
  keyPhrase: "diminuisce"
25217:
  explanation: "ABS significa «sistema antibloccaggio»: quando un sensore sente che una ruota sta per fermarsi, il suo freno viene allentato per un attimo."
25218:
  explanation: "Una ruota bloccata scivola dritta, comunque giri il volante. Con l’ABS continua a rotolare, quindi risponde ancora allo sterzo."
25219:
  explanation: "Una gomma ha la presa migliore un attimo prima di bloccarsi. L’ABS dosa il freno per tenerla proprio a quel limite."
  keyPhrase: "la massima forza aderente"
25220:
  explanation: "Ogni ruota ha il suo sensore, perché una può trovarsi sul ghiaccio mentre le altre sono sull’asciutto."
25221:
  explanation: "L’ABS misura solo come girano le ruote, non lo stato del battistrada. Con le gomme consumate interviene, ma sul bagnato la frenata resta più lunga."
  keyPhrase: "usurati"
25222:
  explanation: "Sul bagnato le ruote si bloccano più facilmente: è proprio lì che l’ABS interviene più spesso."
25223:
  explanation: "Con le ruote bloccate il veicolo scivola come una slitta e può girarsi. Finché rotolano, resta stabile e puoi evitare un ostacolo."
25224:
  explanation: "L’ABS è il sistema antibloccaggio: serve a far continuare a girare le ruote mentre freni."
  keyPhrase: "favorisce"
25225:
  explanation: "Con l’ABS le ruote non si bloccano, quindi puoi sterzare anche mentre freni forte."
  keyPhrase: "impedisce"
25226:
  explanation: "L’ABS tiene le ruote al limite del bloccaggio, proprio dove l’aderenza si sfrutta di più."
  keyPhrase: "impedisce"
25227:
  explanation: "In frenata può bloccarsi qualsiasi ruota, anche una di quelle spinte dal motore. Per questo l’ABS le controlla tutte."
  keyPhrase: "non agisce"
25228:
  explanation: "L’ABS si accorge che una ruota sta per bloccarsi da come gira, non dallo stato del battistrada: interviene anche con le gomme consumate."
  keyPhrase: "non si attiva"
25229:
  explanation: "Ogni gomma perde un po’ d’aria con il tempo, anche se non viaggia. Una ruota di scorta sgonfia è inutile proprio quando fori."
  keyPhrase: "ruota di scorta"
25230:
  explanation: "È l’aria dentro le gomme a sostenere il veicolo. Con più peso ne serve di più, altrimenti si schiacciano e si scaldano."
25231:
  explanation: "Passeggeri e bagagli possono aggiungere centinaia di chili sulle gomme. Per questo il costruttore indica un valore normale e uno a pieno carico."
  keyPhrase: "numero dei passeggeri"
25232:
  explanation: "Una gomma sgonfia si deforma a ogni giro e frena il veicolo, come succede in bicicletta: il motore deve spingere di più."
25233:
  explanation: "Viaggiando, l’aria nelle gomme si scalda e la pressione sale. I valori del costruttore si riferiscono alla gomma a riposo."
  keyPhrase: "fredda"
25234:
  explanation: "Una gomma che perde aria lentamente non si nota a occhio. Il sensore ti avvisa prima che faccia sbandare l’auto o scoppi."
25235:
  explanation: "Il calore fa salire la pressione e ti dà un valore più alto del vero. Misurala a freddo."
  keyPhrase: "calda"
25236:
  explanation: "Il controllo si fa prima di viaggiare, con le gomme ancora fredde. Dopo, la misura è falsata dal calore."
  keyPhrase: "si è surriscaldata"
25237:
  explanation: "Il materiale dei cerchi non conta. La pressione dipende dalle indicazioni del costruttore e dal carico."
  keyPhrase: "in base al materiale"
25238:
  explanation: "Prima di un viaggio la pressione va controllata. Si alza solo se aumenta il carico, non per i chilometri da fare."
  keyPhrase: "aumentare"
25239:
  explanation: "Auto e rimorchio hanno gomme e pesi diversi: ognuno ha la sua pressione."
  keyPhrase: "deve essere uguale"
25240:
  explanation: "Solchi troppo bassi non scaricano più l’acqua. Per questo la legge fissa un minimo, più alto per le auto che per le moto, dove basta 1 millimetro."
  keyPhrase: "1,6 millimetri"
25241:
  explanation: "Con il tempo, il sole e il caldo la gomma indurisce e si screpola: tiene meno anche se i solchi sono ancora profondi."
  keyPhrase: "anche se non sono consumati"
25242:
  explanation: "Il minimo di legge cambia con il veicolo: gli 1,6 millimetri valgono per gli autoveicoli, mentre per le moto il limite è più basso."
  keyPhrase: "1,0 millimetri"
25243:
  explanation: "In una gomma senza camera d’aria il chiodo fa da tappo e l’aria esce piano: hai il tempo di arrivare dal gommista."
  keyPhrase: "continuare a guidare"
25244:
  explanation: "La bomboletta è solo un rimedio d’emergenza. Una tubeless si può riparare bene dal gommista."
  keyPhrase: "solo con apposite bombolette"
25245:
  explanation: "«Tubeless» significa senza camera d’aria: la gomma, spessa ed elastica, si stringe intorno al foro e lascia passare poca aria."
  keyPhrase: "lentamente"
25246:
  explanation: "La camera d’aria è sottile e tesa come un palloncino: una volta bucata si svuota in fretta. A perdere aria piano sono le tubeless."
  keyPhrase: "lentamente"
25247:
  explanation: "Il chiodo fa da tappo: se lo togli, la gomma si sgonfia. Lascialo e vai piano dal gommista."
  keyPhrase: "estrarlo subito"
25248:
  explanation: "A sostenere il veicolo è la pressione, non il tipo di gas: con azoto o aria il valore è quello indicato dal costruttore."
  keyPhrase: "a minore pressione"
25249:
  explanation: "I chiodi aiutano sul ghiaccio, ma rovinano l’asfalto pulito. Per questo sono ammessi solo nei mesi freddi."
25250:
  explanation: "Con due sole gomme invernali un asse tiene e l’altro scivola: in curva o in frenata l’auto può girarsi."
  keyPhrase: "su tutte le ruote"
25251:
  explanation: "Catene non approvate possono rompersi o non fare presa. Non danno garanzie, quindi per la legge non contano."
  keyPhrase: "come se ne fosse sprovvisto"
25252:
  explanation: "Le gomme chiodate vanno su tutte le ruote. Con due sole, l’altro asse scivola e l’auto sbanda."
  keyPhrase: "solo su due ruote"
25253:
  explanation: "Sui 4x4 non c’è l’obbligo di mettere le catene dietro. Segui il manuale: possono andare davanti o su tutte le ruote."
  keyPhrase: "sulle ruote posteriori"
25254:
  explanation: "Sull’asfalto pulito le catene danno forti vibrazioni, che rovinano sospensioni e gomme. Toglile quando la neve finisce."
  keyPhrase: "non si danneggiano"
25255:
  explanation: "Le gomme invernali migliorano la presa con il freddo e la neve, quindi non c’è motivo di imporre limiti più bassi: valgono quelli della strada."
  keyPhrase: "inferiori a quelli ordinari"
25256:
  explanation: "Il cric ha una base piccola: in pendenza o sulla terra morbida si inclina, e l’auto può cadere."
25257:
  explanation: "Un’auto sollevata cade dal cric anche se si sposta di pochi centimetri. Freno e marcia tengono ferme le ruote rimaste a terra."
25258:
  explanation: "I bulloni sono molto stretti. Con la ruota in aria, il tuo sforzo la farebbe girare e potrebbe far cadere l’auto dal cric."
  keyPhrase: "Prima di sollevare"
25259:
  explanation: "Il cric regge l’auto in un solo punto e può scivolare o cedere all’improvviso: chi è sotto resterebbe schiacciato."
25260:
  explanation: "La prima stretta serve solo a tenere la ruota in posizione. Quella finale richiede forza, e farebbe oscillare l’auto sul cric."
25261:
  explanation: "Chi resta a bordo aggiunge peso e, muovendosi, può far cadere l’auto dal cric. Chi aspetta sulla carreggiata rischia di essere investito."
25262:
  explanation: "Con l’auto a terra i bulloni si allentano soltanto. Se li togli prima di alzarla, la ruota può staccarsi."
  keyPhrase: "togliere i bulloni"
25263:
  explanation: "Il cric va nei punti rinforzati indicati dal costruttore. Altrove può scivolare o piegare la lamiera."
  keyPhrase: "in un punto qualsiasi"
25264:
  explanation: "Il cric si mette nel punto previsto vicino alla ruota da cambiare, perché è quella che devi sollevare."
  keyPhrase: "il più lontano possibile"
25265:
  explanation: "Il ruotino è più stretto di una ruota normale e tiene meno la strada: di solito il suo limite è 80 km/h."
  keyPhrase: "120 km/h"
25266:
  explanation: "Il ruotino è costruito per reggere l’auto con le persone a bordo. Tiene meno la strada, perciò limita la velocità, non i passeggeri."
  keyPhrase: "non è consentito"
25267:
  explanation: "È già l’ABS ad allentare il freno quanto basta, e per questo il pedale vibra. Se alleggerisci anche tu, ti fermi più tardi."
  keyPhrase: "senza allentare la pressione"
25268:
  explanation: "Più la marcia è bassa, più le ruote devono far girare veloce il motore, che senza gas oppone resistenza."
  keyPhrase: "la prima marcia"
25269:
  explanation: "I freni lavorano per attrito e si scaldano. Oltre una certa temperatura le pastiglie scivolano sul disco e il liquido può bollire."
25270:
  explanation: "Con una marcia bassa è il motore a trattenere il veicolo: usi meno il pedale e i freni hanno il tempo di raffreddarsi."
25271:
  explanation: "L’acqua su dischi e pastiglie riduce l’attrito. Qualche frenata leggera li asciuga prima che ti servano davvero."
25272:
  explanation: "La vibrazione del pedale è normale: è l’ABS che lavora. Se alleggerisci il piede, ti fermi più tardi."
  keyPhrase: "diminuire la pressione"
25273:
  explanation: "Il freno di stazionamento non ha sempre una leva a mano: in alcuni veicoli è a pedale o automatico."
  keyPhrase: "Tutti i veicoli"
25274:
  explanation: "In marcia si usa il freno a pedale. Quello di stazionamento tiene fermo il veicolo in sosta."
  keyPhrase: "durante la marcia"
25275:
  explanation: "In folle perdi l’aiuto del motore e i freni si surriscaldano. In discesa tieni una marcia bassa."
  keyPhrase: "in folle"
25276:
  explanation: "Dopo un urto i cavi rovinati possono fare scintille vicino al carburante. Togliendo la corrente riduci questo rischio e fermi la pompa della benzina."
25277:
  explanation: "Senza ossigeno il fuoco si spegne. Sabbia e terra non bruciano e, gettate alla base, coprono il materiale che sta bruciando."
  keyPhrase: "sabbia o terra"
25278:
  explanation: "La coperta toglie l’aria alle fiamme ancora piccole; l’acqua le raffredda e impedisce alla stoffa di prendere fuoco."
25279:
  explanation: "Far uscire carburante vicino al fuoco allarga l’incendio. Lascia chiuso il serbatoio e soffoca le fiamme."
  keyPhrase: "svuotarne immediatamente il serbatoio"
25280:
  explanation: "L’interruttore inerziale ferma il carburante dopo l’urto, quindi rende l’incendio meno probabile."
  keyPhrase: "è maggiore"
25281:
  explanation: "Toccare il serbatoio del gas vicino alle fiamme è pericolosissimo. Allontana tutti e chiama i vigili del fuoco."
  keyPhrase: "smontare subito il serbatoio"
25282:
  explanation: "In frenata gli oggetti scivolano in avanti: una bottiglia incastrata sotto il pedale può impedirti di frenare."
25283:
  explanation: "Se reggi il telefono, ti resta una sola mano per volante e cambio, e in un’emergenza non riesci a manovrare."
25284:
  explanation: "Un bambino può tirare la maniglia per gioco mentre l’auto viaggia, oppure scendere di colpo dal lato del traffico."
25285:
  explanation: "Il climatizzatore non serve solo a raffreddare: asciuga l’aria. Insieme al riscaldamento toglie in fretta brina e condensa."
  keyPhrase: "anche nel periodo invernale"
25286:
  explanation: "Per scrivere togli gli occhi dalla strada e una mano dal volante per parecchi secondi. È vietato, e costa multa e sospensione della patente."
  keyPhrase: "è consentito"
25287:
  explanation: "Il navigatore si imposta a veicolo fermo. In movimento ti toglie gli occhi dalla strada."
  keyPhrase: "in movimento"
25288:
  explanation: "I pannelli luminosi possono mostrare anche obblighi e divieti, come un limite di velocità, e devi rispettarli."
  keyPhrase: "non possono avere valore prescrittivo"
25289:
  explanation: "Sorpassare tra gli spruzzi, senza vedere bene, è pericoloso. Aumenta la distanza e usa i tergicristalli."
  keyPhrase: "sorpassarlo immediatamente"
25290:
  explanation: "Un oggetto piccolo ma vicino agli occhi copre un’ampia parte della strada: dietro un ciondolo può sparire un pedone."
25291:
  explanation: "Lo sporco sparge la luce del sole e dei fari. Dai finestrini laterali, inoltre, devi controllare specchietti e incroci."
25292:
  explanation: "Una spazzola indurita lascia strisce d’acqua sul vetro. Se non la controlli prima, lo scopri sotto la pioggia."
25293:
  explanation: "Fango o insetti possono sporcare il parabrezza in un attimo. Senza liquido, i tergicristalli spalmano lo sporco invece di toglierlo."
25294:
  explanation: "Il nastro non rende solido il vetro e disturba la vista. Fai riparare o cambiare il parabrezza in officina."
  keyPhrase: "nastro adesivo trasparente"
25295:
  explanation: "Il disappannamento toglie l’umidità all’interno. Per la polvere servono lavavetri e tergicristalli."
  keyPhrase: "dispositivo di disappannamento"
25296:
  explanation: "Freni, sterzo e tachimetro sono progettati per certe misure, scritte sulla carta di circolazione. Con altre gomme il veicolo si comporta diversamente."
  keyPhrase: "esclusivamente"
25297:
  explanation: "Se la gomma destra e la sinistra hanno una presa diversa, in frenata il veicolo tira da un lato."
25298:
  explanation: "Il fianco è la parte più sottile della gomma e urta i marciapiedi: un taglio o una bolla possono cedere in marcia."
  keyPhrase: "anche sui lati"
25299:
  explanation: "Solo con la pressione giusta il battistrada appoggia tutto: una gomma troppo gonfia lavora al centro, una sgonfia sui bordi."
25300:
  explanation: "Con poca aria il centro del battistrada cede verso l’interno, e il peso del veicolo poggia sui due lati."
  keyPhrase: "ai bordi"
25301:
  explanation: "Scambiare ogni tanto le gomme davanti con quelle dietro è utile: si consumano in modo più uniforme."
  keyPhrase: "Non bisogna mai invertire"
25302:
  explanation: "La stabilità dipende da tutte le ruote. Controlla la pressione di ognuna, anche di quella di scorta."
  keyPhrase: "solo"
25303:
  explanation: "Una gomma sgonfia si piega di più a ogni giro e si scalda di più, fino a poter scoppiare."
  keyPhrase: "diminuire la pressione"
25304:
  explanation: "Con poca pressione si consumano i bordi, non il centro. Il centro si consuma se la gomma è troppo gonfia."
  keyPhrase: "della parte centrale"
25305:
  explanation: "Anche per fermare un’auto piccola serve molta forza. Il servofreno moltiplica quella del piede, così il pedale resta leggero."
25306:
  explanation: "L’«energia cinetica» è quella del movimento e non può sparire: le pastiglie sfregano sui dischi e si scaldano, come le mani strofinate."
25307:
  explanation: "Le «guarnizioni» sono le pastiglie e i rivestimenti delle ganasce. Il calore nasce proprio dove queste sfregano su dischi e tamburi."
25308:
  explanation: "Il freno di stazionamento resta inserito senza che tu lo tenga. Ha un comando separato, quindi può aiutarti anche se il pedale si guasta."
  keyPhrase: "situazioni di emergenza"
25309:
  explanation: "È il liquido a portare alle ruote la forza del pedale. Se cala troppo, nel circuito entra aria e i freni rispondono male."
25310:
  explanation: "In discesa un’auto parcheggiata si muoverebbe per il suo peso, senza nessuno a bordo che possa fermarla."
25311:
  explanation: "La «depressione» è il vuoto d’aria che il motore crea mentre gira. Senza, perdi l’aiuto del servofreno e il pedale diventa durissimo."
  keyPhrase: "a motore spento"
25312:
  explanation: "La «frenatura di servizio» è quella normale, con il pedale. Il freno di stazionamento agisce di solito su due ruote e può farti sbandare."
25313:
  explanation: "Il liquido dei freni può calare per l’usura o per una perdita. Il livello va controllato regolarmente."
  keyPhrase: "non è necessario"
25314:
  explanation: "In discesa per risparmiare i freni si usa una marcia bassa. Il freno di stazionamento è fatto per la sosta."
  keyPhrase: "per la frenatura di servizio"
25315:
  explanation: "La chiave inserita non basta: la depressione che aziona il servofreno si crea solo con il motore acceso."
  keyPhrase: "anche a motore spento"
25316:
  explanation: "La retromarcia in corsa non ti ferma e può rompere il cambio. In emergenza premi con forza il freno."
  keyPhrase: "la retromarcia"
25318:
  explanation: "Il liquido trasmette la spinta del pedale perché non si comprime. Le bolle invece si schiacciano, e ai freni arriva meno forza."
25319:
  explanation: "Le guarnizioni, cioè le pastiglie, creano l’attrito che ti ferma. Quando il loro materiale finisce, quella ruota frena meno delle altre."
25320:
  explanation: "Su un disco ondulato o rigato la pastiglia appoggia solo in parte, e le ruote non frenano più tutte allo stesso modo."
25321:
  explanation: "La frenata arriva alla strada attraverso le gomme. Se la destra e la sinistra appoggiano in modo diverso, il veicolo tira da un lato."
  keyPhrase: "differente pressione di gonfiaggio"
25322:
  explanation: "Oltre una certa temperatura il materiale delle pastiglie perde attrito e scivola sul disco, anche se premi forte."
25323:
  explanation: "I freni sono progettati per un peso massimo. Se il carico sta da una parte, inoltre, le ruote più leggere si bloccano prima."
25324:
  explanation: "Tra una frenata e l’altra i freni devono raffreddarsi. Senza pause il calore si accumula e l’attrito cala."
25325:
  explanation: "«Squilibrati» significa che stringono con forza diversa a destra e a sinistra: dove stringono di più, le gomme perdono presa per prime."
25326:
  explanation: "Il lato che frena di più resta indietro e fa da perno: il veicolo gli gira intorno, come una barca con un remo fermo."
  keyPhrase: "che si blocca per prima"
25327:
  explanation: "La ruota che frena di più sfrega più delle altre sull’asfalto, quindi la sua gomma si consuma prima."
25328:
  explanation: "Il freno di stazionamento ha un comando separato e serve in sosta. La sua usura non cambia la frenata con il pedale."
  keyPhrase: "freno di stazionamento"
25329:
  explanation: "Dischi e tamburi non vanno mai lubrificati: frenano grazie all’attrito, e l’olio lo toglierebbe."
  keyPhrase: "insufficiente lubrificazione"
25330:
  explanation: "Il gioco del pedale della frizione crea problemi quando cambi marcia, non quando freni."
  keyPhrase: "pedale della frizione"
25331:
  explanation: "Il servosterzo aiuta a girare il volante. Non agisce sui freni, qualunque sia la cilindrata."
  keyPhrase: "servosterzo"
25332:
  explanation: "I freni a disco sulle ruote dietro sono normali e funzionano bene: non creano squilibri."
  keyPhrase: "freni a disco"
25333:
  explanation: "Quattro gomme invernali sono il montaggio corretto: la presa è uguale su tutte le ruote e la frenata è equilibrata."
  keyPhrase: "pneumatici invernali"
25334:
  explanation: "Le gomme invernali sono fatte anche per l’asfalto senza neve, asciutto o bagnato. Non sono un difetto dei freni."
  keyPhrase: "pneumatici invernali"
25335:
  explanation: "Il tipo di carburante non cambia i freni. Un’auto a metano frena come le altre, anche in montagna."
  keyPhrase: "alimentazione a metano"
25336:
  explanation: "Il raffreddamento del motore è un impianto separato. I freni squilibrati si notano perché l’auto tira da un lato."
  keyPhrase: "liquido refrigerante del motore"
25337:
  explanation: "Il freno a mano tirato a metà surriscalda e consuma i freni. In discesa scala a una marcia bassa."
  keyPhrase: "freno a mano inserito parzialmente"
25338:
  explanation: "Un errore sui freni può causare un incidente. Le pastiglie le cambia un meccanico."
  keyPhrase: "da qualunque conducente"
25339:
  explanation: "Il telaio è la struttura che porta la carrozzeria. Le sospensioni stanno in mezzo per assorbire i colpi delle ruote prima che lo raggiungano."
25340:
  explanation: "Le molle lasciano salire e scendere le ruote mentre l’abitacolo resta quasi fermo. Senza, sentiresti ogni sasso nella schiena."
25341:
  explanation: "Le molle spingono sempre la ruota verso terra, anche dentro un avvallamento. Una ruota che salta non può frenare né sterzare."
  keyPhrase: "rimangano aderenti"
25342:
  explanation: "Le «asperità» sono buche e gobbe. Quando la ruota ne incontra una, la molla si schiaccia e assorbe il colpo."
25343:
  explanation: "Le sospensioni fanno due lavori: ti risparmiano i sobbalzi e tengono le gomme a terra, dove possono frenare e sterzare."
  keyPhrase: "e sicura"
25345:
  explanation: "Anche le ruote dietro incontrano le buche e devono restare a terra: le sospensioni ci sono su tutte."
  keyPhrase: "ma non su quelle posteriori"
25346:
  explanation: "Le sospensioni sono elastiche: servono ad assorbire i sobbalzi, non a farteli sentire di più."
  keyPhrase: "irrigidire il veicolo"
25347:
  explanation: "Le sospensioni lavorano sempre, anche in rettilineo: a ogni buca, frenata o accelerazione."
  keyPhrase: "non entrano in funzione"
25348:
  explanation: "Molle e snodi si muovono a ogni metro e con gli anni cedono. Una buca presa in velocità può piegarli in un colpo solo."
25349:
  explanation: "Se le sospensioni non premono bene le ruote a terra, le gomme perdono contatto con l’asfalto, soprattutto in curva e in frenata."
25350:
  explanation: "Le molle sono calcolate per un peso massimo. Se sono già del tutto schiacciate, la prima buca può spezzarle."
25351:
  explanation: "Con troppo peso le molle restano schiacciate e non hanno più spazio per assorbire i colpi. Tolto il carico, possono tornare a lavorare."
  keyPhrase: "temporanea"
25352:
  explanation: "Ogni viaggio con troppo peso sforza molle e snodi oltre il previsto. Anche se niente si rompe subito, i danni si sommano."
25353:
  explanation: "Se le sospensioni non assorbono più i colpi, buche e vibrazioni arrivano dirette ai sedili."
25354:
  explanation: "Tra scosse continue e correzioni con il volante, muscoli e attenzione lavorano di più per tutto il viaggio."
25355:
  explanation: "I fari sono fissati alla carrozzeria. Se le sospensioni dietro cedono, il muso si alza e la luce punta negli occhi degli altri."
  keyPhrase: "orientamento dei proiettori"
25356:
  explanation: "Tutto il peso poggia sulle sospensioni: se è troppo, le consuma e può romperle."
  keyPhrase: "non comporta problemi"
25357:
  explanation: "Gonfiare di più le gomme non toglie peso dalle sospensioni. L’unico rimedio è ridurre il carico."
  keyPhrase: "è sufficiente aumentare la pressione"
25358:
  explanation: "Le sospensioni non hanno una scadenza fissa in chilometri. Si fanno controllare e si cambiano quando sono consumate o rotte."
  keyPhrase: "ogni trentamila chilometri"
25359:
  explanation: "Il peso del carico poggia tutto sulle sospensioni: se è troppo, oltre a rendere difficile la guida le rovina."
  keyPhrase: "non comporta problemi"
25360:
  explanation: "Anche un pezzo elastico ha un limite. Un colpo forte su una buca o un marciapiede può piegarlo o spezzarlo."
  keyPhrase: "non subiscono danni"
25361:
  explanation: "La garanzia non protegge le sospensioni da usura e colpi: vanno controllate anche su un veicolo nuovo."
  keyPhrase: "non necessitare di verifiche"
25362:
  explanation: "Lo sterzo guida il veicolo solo se le ruote toccano bene la strada, e a questo pensano le sospensioni."
  keyPhrase: "non collaborano"
25363:
  explanation: "Basta una sospensione rotta per sbilanciare l’auto e farla sbandare in curva o in frenata."
  keyPhrase: "non comporta problemi"
25364:
  explanation: "Una molla, dopo un colpo, continuerebbe a rimbalzare a lungo. L’ammortizzatore la frena con un pistone che scorre nell’olio."
25365:
  explanation: "Una ruota che rimbalza tocca l’asfalto solo a tratti. Fermando i rimbalzi, gli ammortizzatori mantengono costante la presa delle gomme."
25366:
  explanation: "Gli ammortizzatori non danno solo comodità: limitano l’ondeggiare della carrozzeria, che in curva e in frenata toglierebbe peso e presa alle ruote."
25367:
  explanation: "Gli ammortizzatori sono calcolati per una certa massa. Con troppo peso restano quasi del tutto schiacciati e non frenano più le oscillazioni."
25368:
  explanation: "Più pesa il veicolo, più forte è ogni oscillazione da frenare: le parti interne si sforzano e si consumano prima del tempo."
25369:
  explanation: "Un ammortizzatore può scaricarsi anche durante la garanzia. I controlli servono fin dai primi anni."
  keyPhrase: "non necessitano di verifiche"
25370:
  explanation: "Anche se guidi con prudenza, il peso in più resta sugli ammortizzatori e li rovina."
  keyPhrase: "non causa problemi"
25371:
  explanation: "Mezzo bar in più nelle gomme non alleggerisce gli ammortizzatori. Devi togliere il carico di troppo."
  keyPhrase: "è sufficiente aumentare la pressione"
25372:
  explanation: "Solo alcuni veicoli hanno ammortizzatori regolabili. Negli altri la rigidità è fissata in fabbrica."
  keyPhrase: "in ogni caso"
25373:
  explanation: "Per misurare come lavorano gli ammortizzatori servono strumenti appositi: devi andare in officina."
  keyPhrase: "dal proprietario del veicolo"
25374:
  explanation: "«Scarichi» significa consumati: in frenata il muso si abbassa di colpo e le ruote saltellano, così ti fermi in più spazio."
25375:
  explanation: "In curva le gomme devono restare ben premute a terra. Se niente frena le molle, la carrozzeria ondeggia e il veicolo allarga la traiettoria."
25376:
  explanation: "Una ruota che saltella batte sull’asfalto più forte in certi punti, e la gomma si consuma a chiazze."
  keyPhrase: "l'usura non uniforme"
25377:
  explanation: "Senza il freno degli ammortizzatori, le molle si allungano e si schiacciano di più e più spesso, finché il metallo può cedere."
25378:
  explanation: "Dopo ogni buca l’auto continua a dondolare, perché niente ferma più le molle: i passeggeri si stancano e possono avere nausea."
25379:
  explanation: "Le gomme tengono solo mentre toccano l’asfalto. Con gli ammortizzatori consumati rimbalzano, e a ogni salto perdono la presa."
25380:
  explanation: "Gli ammortizzatori non agiscono sul motore. Se sono scarichi peggiorano tenuta di strada e frenata."
  keyPhrase: "funzionamento del motore"
25381:
  explanation: "Il consumo di olio dipende dal motore. Gli ammortizzatori scarichi consumano invece le gomme."
  keyPhrase: "consumo di lubrificante"
25382:
  explanation: "Con gli ammortizzatori scarichi le ruote rimbalzano e la tenuta peggiora, proprio in curva più che altrove."
  keyPhrase: "migliorano"
25383:
  explanation: "Una molla più robusta rimbalza lo stesso. Per frenare le oscillazioni gli ammortizzatori servono sempre."
  keyPhrase: "possono essere sostituiti"
25384:
  explanation: "Sospensioni e ammortizzatori lavorano insieme: le molle assorbono i colpi, gli ammortizzatori fermano i rimbalzi."
  keyPhrase: "difficilmente di tutti e due"
25385:
  explanation: "Anche quelli sigillati si consumano e possono perdere olio. Vanno controllati e, se serve, cambiati."
  keyPhrase: "non necessitano di manutenzione"
25386:
  explanation: "Il servosterzo fa gran parte dello sforzo per girare le ruote. Se si guasta, quello sforzo passa tutto alle tue braccia."
25387:
  explanation: "La gomma sgonfia rotola con fatica e frena il suo lato del veicolo, che quindi gira da quella parte."
  keyPhrase: "della ruota forata"
25388:
  explanation: "Il «gioco» è il movimento a vuoto del volante. Cresce poco alla volta quando gli snodi si consumano, e guidando puoi non accorgertene."
25389:
  explanation: "Una gomma sgonfia si allarga sull’asfalto e fa più attrito quando la giri: lo senti come un volante più duro."
  keyPhrase: "insufficiente pressione"
25390:
  explanation: "L’aiuto viene da olio messo in pressione da una pompa, che è mossa dal motore. Se il motore si ferma, si ferma anche la pompa."
25391:
  explanation: "Con troppo «gioco» il volante gira un po’ a vuoto prima di muovere le ruote: ogni tua correzione arriva in ritardo."
25392:
  explanation: "La «convergenza» è l’allineamento delle ruote di uno stesso asse. Se è sbagliata, ognuna tira in una direzione diversa."
25393:
  explanation: "Una ruota con il peso distribuito male trema girando. Il volante è collegato alle ruote davanti, quindi trasmette le loro vibrazioni."
  keyPhrase: "anteriori"
25394:
  explanation: "Una gomma forata tira con forza il veicolo di lato. Il servosterzo moltiplica la forza delle tue braccia, così riesci a contrastarla."
25395:
  explanation: "Il servosterzo aiuta a sterzare. Ad aiutare la frenata è il servofreno."
  keyPhrase: "l'azione frenante"
25396:
  explanation: "La gomma bucata fa più resistenza, quindi l’auto tira proprio dalla sua parte."
  keyPhrase: "direzione opposta"
25397:
  explanation: "Il volante è collegato alle ruote anteriori: se vibra, sono quelle da far bilanciare."
  keyPhrase: "posteriori"
25398:
  explanation: "Quando il servosterzo si rompe perdi il suo aiuto, e il volante diventa molto duro."
  keyPhrase: "eccessiva facilità di manovra"
25399:
  explanation: "Con le mani in basso sterzi male. Tienile ai due lati del volante, come le lancette alle 9 e 15."
  keyPhrase: "nella sua parte bassa"
25400:
  explanation: "I conducenti hanno stature diverse, perciò in quasi tutte le auto il volante si alza e si abbassa. Regolalo prima di partire."
  keyPhrase: "non può essere regolato"
25401:
  explanation: "Con sospensioni e ammortizzatori rovinati le ruote appoggiano male, e lo sterzo diventa impreciso."
  keyPhrase: "non è influenzata"
25402:
  explanation: "L’olio lubrificante protegge il motore e non agisce sullo sterzo. La pressione che conta qui è quella delle gomme."
  keyPhrase: "dell'olio di lubrificazione"
25403:
  explanation: "Un liquido di raffreddamento troppo caldo è un pericolo per il motore, ma non cambia il modo di sterzare."
  keyPhrase: "liquido di raffreddamento"
25404:
  explanation: "L’«inquinamento acustico» è il rumore. Da una marmitta bucata gli scoppi del motore escono senza essere attutiti."
25405:
  explanation: "Ogni marmitta è progettata per un certo motore: solo quella approvata mantiene rumore ed emissioni entro i limiti di legge."
25406:
  explanation: "Lo scarico non è un semplice tubo: contiene il catalizzatore, che trasforma i gas più velenosi in sostanze meno dannose."
25407:
  explanation: "I gas lasciano il motore a colpi violenti. Nel silenziatore trovano spazio per espandersi, e così escono senza fare scoppi."
  keyPhrase: "la pressione"
25408:
  explanation: "I gas escono dal motore a centinaia di gradi. Lungo tubi e marmitte cedono calore, e arrivano fuori meno pericolosi."
  keyPhrase: "la temperatura"
25409:
  explanation: "L’impianto di scarico comprende il silenziatore, che con le sue camere interne attutisce gli scoppi del motore."
25410:
  explanation: "Prima di uscire, i gas attraversano il catalizzatore e spesso un filtro, che eliminano gran parte delle sostanze nocive e delle polveri."
25411:
  explanation: "Lo scarico si cambia solo quando è rovinato. Non ha nulla a che fare con il cambio dell’olio."
  keyPhrase: "a ogni cambio di lubrificante"
25412:
  explanation: "Un veicolo elettrico non brucia carburante, quindi non ha proprio l’impianto di scarico."
  keyPhrase: "dei veicoli elettrici"
25413:
  explanation: "Il rumore disturba anche in campagna: con un motore termico il silenziatore è obbligatorio su tutte le strade."
  keyPhrase: "anche senza silenziatore"
25414:
  explanation: "Il nastro non resiste al calore e i gas velenosi continuano a uscire. Il tubo bucato va cambiato in officina."
  keyPhrase: "lo si può riparare avvolgendolo"
25415:
  explanation: "Uno scarico montato male può far entrare gas velenosi nell’auto. È un lavoro per un’officina autorizzata."
  keyPhrase: "anche personalmente"
25416:
  explanation: "Una tua dichiarazione non vale come approvazione. Lo scarico deve restare del tipo omologato."
  keyPhrase: "purché si autocertifichi"
25417:
  explanation: "Uno scarico alterato fa più rumore e inquina di più, e in città disturba ancora più persone. La sanzione vale su ogni strada."
  keyPhrase: "non comporta alcuna sanzione"
25419:
  explanation: "Dopo una caduta o con l’acceleratore bloccato può mancare il tempo di cercare la chiave. Per questo c’è un secondo comando vicino alla mano."
25420:
  explanation: "Su OFF l’interruttore toglie corrente all’accensione: finché resta così il motore non parte, nemmeno con la chiave girata."
25421:
  explanation: "Il comando è accanto alla manopola e si preme con il pollice: così non perdi l’equilibrio proprio in un momento difficile."
25422:
  explanation: "Fermo in pendenza tieni tirati freno e frizione: se ne lasci uno per girare la chiave, la moto si muove. Per l’interruttore basta il pollice."
25423:
  explanation: "Un’emergenza non si può prevedere: con l’interruttore guasto non potresti fermare subito il motore, per esempio se si blocca l’acceleratore."
25424:
  explanation: "L’interruttore ferma solo il motore e lascia acceso il quadro, che scarica la batteria. La chiave spegne tutto."
  keyPhrase: "la chiave di accensione"
25425:
  explanation: "L’interruttore si aggiunge alla chiave e serve per le emergenze. Di solito accendi e spegni con la chiave."
  keyPhrase: "sostituisce"
25426:
  explanation: "Da fermo i piedi ti servono per reggere la moto: l’interruttore di emergenza è sul manubrio, a portata di pollice."
  keyPhrase: "sulla pedivella del cambio"
25427:
  explanation: "Questo interruttore spegne solo il motore. Per fermare le ruote devi usare i freni."
  keyPhrase: "blocco istantaneo delle ruote"
25428:
  explanation: "Fermo in pendenza hai le mani sulle leve e i piedi che reggono la moto: per questo l’interruttore è sul manubrio, vicino al pollice."
  keyPhrase: "sul cavalletto laterale"
25429:
  explanation: "L’interruttore si aziona con un dito, senza lasciare il manubrio. Con il piede destro di solito comandi il freno posteriore."
  keyPhrase: "piede destro"
25430:
  explanation: "Spegnere il motore non blocca la moto in sosta: l’interruttore non agisce sui freni."
  keyPhrase: "freno di stazionamento"
25431:
  explanation: "L’interruttore non fa parte dell’antifurto. Serve solo a fermare in fretta il motore."
  keyPhrase: "collegato con l'antifurto"
25432:
  explanation: "Con l’uso la catena si allunga e si indebolisce. Se non te ne accorgi in tempo, può uscire dagli ingranaggi mentre viaggi."
25433:
  explanation: "Senza grasso le maglie sfregano metallo contro metallo: si scaldano, arrugginiscono e si assottigliano fino a cedere."
25434:
  explanation: "Funziona come in bicicletta: pignone e corona sono due ruote dentate, e la catena porta la spinta dall’una all’altra."
25435:
  explanation: "Pioggia, polvere e velocità portano via il grasso poco alla volta. Una catena rimasta secca si consuma e può spezzarsi."
25436:
  explanation: "La catena si allunga con i chilometri. Troppo lenta può saltare dagli ingranaggi; troppo tesa può rompersi."
25437:
  explanation: "La catena spezzata può avvolgersi intorno agli ingranaggi e incastrarsi. Con una ruota ferma di colpo, la moto sbanda."
25438:
  explanation: "Il metallo consumato non si può rinforzare, e basta una sola maglia debole perché la catena si spezzi in marcia."
25439:
  explanation: "La catena non si lubrifica da sola. Senza grasso si consuma e può spezzarsi."
  keyPhrase: "non necessita di lubrificazione"
25440:
  explanation: "Una catena che si spezza è un pericolo serio: può bloccare la ruota dietro e farti cadere."
  keyPhrase: "ma non la sicurezza"
25441:
  explanation: "Il filo di ferro non regge lo sforzo e può incastrarsi. Una catena consumata si cambia."
  keyPhrase: "rinforzarla con filo di ferro"
25442:
  explanation: "Pignone e corona si consumano insieme alla catena, e spesso vanno cambiati tutti e tre."
  keyPhrase: "non è mai necessario"
25443:
  explanation: "La catena si allenta con l’uso e non si tende da sola. Devi controllarla e regolarla."
  keyPhrase: "non è necessario"
25444:
  explanation: "Dopo la pulizia la catena va sempre lubrificata. Il grasso non fa slittare il cambio."
  keyPhrase: "assolutamente non lubrificata"
25445:
  explanation: "Il rapporto di trasmissione fa parte dell’omologazione. Pignone e corona nuovi devono avere le misure di quelli originali."
  keyPhrase: "modificare il rapporto di trasmissione"
25446:
  explanation: "Il cavalletto può inclinare la moto: l’olio si raccoglie da una parte e leggi un livello più alto o più basso del vero."
  keyPhrase: "non sul cavalletto"
25447:
  explanation: "Entrambi i liquidi possono calare senza che tu lo noti. Con poco olio il motore può bloccarsi; con poco liquido i freni non rispondono."
25448:
  explanation: "La vaschetta lascia vedere il liquido e la tacca del minimo: così non devi aprirla, e non entrano sporco e umidità."
25449:
  explanation: "La «coppa» è la parte bassa del motore, dove si raccoglie l’olio: un piccolo vetro in quel punto sostituisce l’asticella."
25450:
  explanation: "Mentre il motore gira, l’olio è sparso tra i suoi pezzi. Gli serve un po’ di tempo per scendere sul fondo, dove lo misuri."
  keyPhrase: "da alcuni minuti"
25451:
  explanation: "Anche sulle due ruote i liquidi possono calare. Vanno controllati almeno l’olio e il liquido dei freni."
  keyPhrase: "non vi sono liquidi"
25452:
  explanation: "A motore acceso l’olio è in circolo e il livello risulta sbagliato. Si controlla a motore spento, con la moto dritta sulle ruote."
  keyPhrase: "motore in funzione"
25453:
  explanation: "Quasi tutte le moto hanno freni idraulici, con una vaschetta del liquido da controllare."
  keyPhrase: "non sono dotati"
25454:
  explanation: "Un motore raffreddato ad aria non ha liquido di raffreddamento, quindi non c’è un livello da guardare."
  keyPhrase: "raffreddati ad aria"
