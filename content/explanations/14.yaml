23047:
  explanation: "Stare accanto al tram non dà a M lo stesso diritto. M ha O alla sua destra e deve aspettarlo."
23048:
  explanation: "Mentre gira a sinistra, A si ritrova M sulla destra. Per questo si ferma al centro e lo lascia passare."
23049:
  explanation: "O aspetta il tram e che A arrivi al centro. Poi attraversa prima di M, che viene dalla sua sinistra."
23050:
  explanation: "Solo il tram attraversa prima di O. A si ferma al centro, O passa, poi tocca a M e infine A conclude la svolta."
23051:
  explanation: "A deve lasciar passare anche M: arriva di fronte, va diritto e A, girando a sinistra, gli taglierebbe la strada."
23052:
  explanation: "È vero solo per il tram. Tra O e M è M a dover aspettare, perché O arriva dalla sua destra."
23058:
  explanation: "H ha l’autobus B alla sua destra e deve lasciarlo passare: è il secondo."
23059:
  explanation: "Per primo parte soltanto B. C resta fermo perché ha H a destra, e passa per ultimo."
23060:
  explanation: "H aspetta solo B. Poi passa prima di C, che arriva dalla sua sinistra."
23061:
  explanation: "Il motivo è sbagliato: H passa prima perché arriva dalla destra di C. Essere un autobus non dà la precedenza agli incroci."
23062:
  explanation: "C va diritto, ma ha H sulla destra. Passa per ultimo, dopo i due autobus."
23069:
  explanation: "Alla destra di A c’è R. Parte quindi R, e A lo segue per secondo."
23070:
  explanation: "A aspetta soltanto R e passa per secondo. L’ultimo è C, che ha A sulla destra."
23071:
  explanation: "R arriva dalla destra di A, perciò attraversa prima di lui."
23072:
  explanation: "R non ha nessuno a destra, quindi è il primo. Il secondo è A."
23073:
  explanation: "Dopo R tocca ad A. C lo ha sulla destra e passa per terzo."
23074:
  explanation: "C non incrocia R, ma deve aspettare A, che viene dalla sua destra. All’inizio si muove solo R."
23079:
  explanation: "L e C finiscono nella stessa corsia e non possono muoversi insieme. Prima va L, che arriva dalla destra di C."
23080:
  explanation: "L’ordine è al contrario: comincia L, che ha la destra libera, poi C e infine H."
23081:
  explanation: "H non può cominciare, perché ha C alla sua destra. Passa dopo L e dopo C."
23082:
  explanation: "L è davvero il primo, ma poi tocca a C: arriva dalla destra di H, che resta ultimo."
23083:
  explanation: "C ha L sulla destra e deve aspettarlo. La sequenza giusta è L, C, H."
23089:
  explanation: "B ha E sulla destra e deve aspettarlo. L’unico libero di partire subito è A."
23090:
  explanation: "A e B girano entrambi a sinistra senza incrociarsi. A parte per primo, B per ultimo."
23091:
  explanation: "E arriva dalla destra di B ed entra nella stessa strada: B deve lasciarlo passare."
23092:
  explanation: "Solo B passa dopo E. A passa prima, perché arriva dalla destra di E."
23093:
  explanation: "Prima di E si muove soltanto A. B ha E sulla destra, quindi resta fermo fino alla fine."
23098:
  explanation: "Nella strada subito a destra di C c’è A, e i loro percorsi si incrociano: C deve lasciarlo passare."
23099:
  explanation: "È il contrario: A aspetta R, che ha sulla destra, e poi passa prima di C."
23100:
  explanation: "Dopo R tocca ad A, perché arriva dalla destra di C. La sequenza è R, A, C."
23101:
  explanation: "R gira a sinistra, ma non ha nessuno a destra né di fronte: è il primo a passare."
23106:
  explanation: "B non può partire con R: ha D alla sua destra e attraversa solo dopo di lui."
23107:
  explanation: "D vede arrivare R da destra, quindi lo aspetta. Poi passa prima di B."
23108:
  explanation: "Alla destra di R la strada è vuota: R attraversa prima sia di D sia di B."
23109:
  explanation: "B non può accodarsi a L, che è già passato. Ha D sulla destra e attraversa per ultimo."
23117:
  explanation: "Dopo D tocca a P, perché arriva dalla destra di B. La sequenza è D, P, B, N."
23118:
  explanation: "D è il primo, non l’ultimo: viene dalla destra di P. Dopo di lui passano P, B e N."
23119:
  explanation: "Mentre D svolta, N deve restare fermo: ha B sulla destra e passa per ultimo."
23120:
  explanation: "B non parte con D, perché prima deve lasciar passare P, che ha sulla destra."
23121:
  explanation: "P aspetta soltanto D, che ha sulla destra. N è l’ultimo: ha a destra B, che a sua volta aspetta P."
23122:
  explanation: "Il primo può essere solo D. B ha la destra occupata da P ed è il terzo."
23128:
  explanation: "C arriva dalla sinistra di D. È quindi l’autocarro C a dover aspettare."
23129:
  explanation: "La strada con lo spartitraffico non dà la precedenza. C ha D sulla destra e passa per secondo."
23130:
  explanation: "L’autocarro C viene dalla destra di A, perciò A attraversa dopo di lui."
23131:
  explanation: "D va messo all’inizio: gira a destra e ha la precedenza su C. Seguono C, A e H."
23132:
  explanation: "Questa sequenza è rovesciata. Ognuno aspetta chi ha a destra, quindi passano D, C, A e H."
23133:
  explanation: "C deve aspettare D, e H deve aspettare A. Il primo è D, che svolta a destra."
23138:
  explanation: "La velocità non dà la precedenza. Comincia L, perché ha la destra libera."
23139:
  explanation: "A parte insieme a C, subito dopo L. L’ultimo è D, che li ha sulla destra."
23140:
  explanation: "L è il primo, perché arriva dalla destra di C e di A. Poi passano loro due e infine D."
23141:
  explanation: "C non può precedere L, che viene dalla sua destra. Parte dopo di lui, insieme ad A."
23142:
  explanation: "Prima di A passa solo L. D ha A e C alla sua destra e deve aspettarli."
23150:
  explanation: "B ne aspetta solo due, H e D. Poi passa prima di L, che ha B sulla destra."
23151:
  explanation: "H svolta a destra per primo. D e B, diretti nella sua stessa strada, entrano dopo di lui."
23152:
  explanation: "D passa per secondo, ma L non può muoversi con lui: deve ancora aspettare B, che ha a destra."
23153:
  explanation: "Gli ultimi due sono scambiati: B arriva dalla destra di L e lo precede."
23154:
  explanation: "Anche se gira a sinistra, B ha la precedenza su un veicolo: viene dalla destra di L, che deve aspettarlo."
23155:
  explanation: "Andare diritto non basta per passare prima. D deve aspettare H e L deve aspettare B, che arrivano da destra."
23162:
  explanation: "Al centro si ferma B, che gira a sinistra. R, quando parte, attraversa tutto l’incrocio."
23163:
  explanation: "N ha R alla sua destra. Parte solo dopo di lui, insieme a D."
23164:
  explanation: "D deve lasciar passare R, che viene da destra. Il primo a muoversi è B, il primo ad attraversare è R."
23165:
  explanation: "D e B girano tutti e due a sinistra e non si incrociano. D deve aspettare soltanto R."
23166:
  explanation: "B aspetta N, che arriva di fronte e va diritto. Il percorso di D, invece, non taglia il suo."
23167:
  explanation: "Appena B arriva al centro, R ha la destra libera e attraversa prima di D e N. L’ultimo a uscire è B."
23171:
  explanation: "Comincia C, che ha la destra libera, poi passa A. P è l’ultimo, perché A arriva dalla sua destra."
23172:
  explanation: "Ognuno lascia passare chi arriva dalla sua destra: P aspetta A, e A aspetta C. Perciò C è il primo e P l’ultimo."
23173:
  explanation: "La prima strada a destra di P è vuota, ma più in là, sempre da destra, arriva A. La destra libera ce l’ha C."
23177:
  explanation: "Va letto al contrario: parte S, che non ha nessuno a destra, poi N e infine C."
23178:
  explanation: "N aspetta soltanto S. Poi passa prima di C, che ha N sulla destra."
23179:
  explanation: "C ha sulla destra sia N sia S, quindi attraversa dopo tutti e due."
23189:
  explanation: "Il veicolo E passa più tardi di A, ma non gli deve la precedenza: i loro percorsi non si toccano. Deve darla a R e a L."
23190:
  explanation: "E non può cominciare, perché ha R e L sulla destra. Va in fondo, dopo C, A, L e R."
23191:
  explanation: "A non incrocia il percorso di E. Aspetta solo C e passa per secondo."
23192:
  explanation: "Qui nessuno deve fermarsi al centro, dove bloccherebbe gli altri. Ognuno entra al suo turno, a partire da C."
23193:
  explanation: "C arriva dalla destra di A, quindi passa prima di lui. R è soltanto il quarto, dopo L."
23200:
  explanation: "Partito A, si libera la destra di E, non quella di H. La sequenza è A, E, V, H, C."
23201:
  explanation: "C non può essere terzo: ha sulla destra H, che a sua volta ha sulla destra V. C è l’ultimo."
23202:
  explanation: "V parte dopo A ed E, ma prima di H: è H ad avere V sulla destra."
23203:
  explanation: "All’inizio si muove solo A. V ha la destra occupata da E, e C da H."
23204:
  explanation: "V è il terzo, subito dopo E. H lo aspetta perché lo ha a destra, e C viene ancora dopo."
23211:
  explanation: "Il segnale obbliga O a lasciar passare chi viene da tutti e due i lati: sia L sia H."
23212:
  explanation: "O passa dopo B, ma anche dopo H, che viaggia sulla strada con precedenza."
23213:
  explanation: "B ha il segnale «dare precedenza», che vale anche per chi gira a destra. I primi sono L e H."
23214:
  explanation: "O arriva dalla destra di H, ma ha il «dare precedenza». Perciò H attraversa prima di lui."
23215:
  explanation: "B e O hanno il segnale e devono aspettare. Prima passano L e H insieme, poi B, infine O."
23216:
  explanation: "Al centro O bloccherebbe H, che ha la precedenza. Deve aspettare ai triangoli bianchi ed entrare per ultimo."
23222:
  explanation: "Hanno lo stesso segnale, ma E va diritto mentre R gira a sinistra: è R ad aspettare."
23223:
  explanation: "R ha il «dare precedenza» e attende fuori dall’incrocio. Entra per ultimo, dopo S, A ed E."
23224:
  explanation: "E viene dalla destra di A, ma il segnale lo obbliga ad aspettare. A passa prima."
23225:
  explanation: "A è sulla strada con precedenza e passa per secondo, dopo S. L’ultimo è R."
23226:
  explanation: "Il triangolo rovesciato fa aspettare E e R, non li fa passare. La sequenza è S, A, E, R."
23227:
  explanation: "A lascia passare soltanto S, che arriva di fronte. E ha il «dare precedenza» e viene dopo."
23234:
  explanation: "C e R sono al posto giusto, ma poi tocca ad A, che arriva dalla destra di H."
23235:
  explanation: "H è alla destra di C, ma ha il «dare precedenza». C passa per primo e H per ultimo."
23236:
  explanation: "A e H hanno lo stesso segnale, quindi tra loro conta la destra: A passa prima di H."
23237:
  explanation: "Sono H e A ad avere il «dare precedenza». R aspetta soltanto C."
23238:
  explanation: "C non aspetta nessuno: A e H hanno il «dare precedenza», e R deve lasciarlo passare perché C arriva dalla sua destra."
23239:
  explanation: "R gira a sinistra, ma è sulla strada con precedenza. H ha il segnale e deve lasciarlo passare."
23245:
  explanation: "T è un tram: senza segnali contrari passa prima di O, anche se lo ha sulla destra."
23246:
  explanation: "L’autotreno A arriva dalla sinistra di O e deve aspettarlo. O lascia passare solo il tram."
23247:
  explanation: "Il tram e A viaggiano paralleli e non si incrociano. T parte per primo, A per ultimo."
23248:
  explanation: "Dopo il tram tocca a O, che viene dalla destra di A. La sequenza è T, O, A."
23249:
  explanation: "La precedenza del tram non vale per chi gli sta accanto. A deve aspettare O, che ha sulla destra."
23256:
  explanation: "Il tram conserva la precedenza anche quando gira a sinistra. È G a doverlo aspettare."
23258:
  explanation: "B ha il «dare precedenza»: attende ai triangoli bianchi ed entra solo dopo T, G e P."
23259:
  explanation: "Il tram entra per primo e completa la svolta senza fermarsi, perché G deve lasciarlo passare."
23260:
  explanation: "G precede P, che è fermato dal segnale. La sequenza giusta è T, G, P, B."
23261:
  explanation: "Subito dopo il tram passa G, che è sulla strada con precedenza. P è il terzo."
23266:
  explanation: "Il filobus non viaggia su rotaie e segue le regole di tutti. Qui è l’ultimo, dopo L, E e N."
23267:
  explanation: "E va diritto, mentre R gli arriva di fronte e gira a sinistra. È quindi il filobus R a dover aspettare."
23268:
  explanation: "L gira subito a destra e non tocca il percorso del filobus: può partire per primo."
23269:
  explanation: "Prima di E passa soltanto L, che è alla sua destra. N e R vengono dopo."
23270:
  explanation: "È l’autocarro N ad aspettare, perché E arriva dalla sua destra."
23271:
  explanation: "R è un filobus, non un tram, e ha N sulla destra. Va in fondo: L, E, N, R."
23278:
  explanation: "H apre la sequenza, perché arriva dalla destra di A. Dopo di lui passano A, F e L."
23279:
  explanation: "L’autobus F ha A sulla destra e non ha diritti speciali. È il terzo, dopo H e A."
23280:
  explanation: "L è alla destra di H, ma i loro percorsi non si toccano. H svolta per primo."
23281:
  explanation: "H non incrocia l’autobus F e parte subito. F passa solo dopo H e A."
23282:
  explanation: "A arriva dalla destra dell’autobus F, quindi lo precede. Deve aspettare solo H."
23288:
  explanation: "N entra per primo, ma si ferma al centro: per girare a sinistra deve aspettare A. Il primo ad attraversare tutto l’incrocio è R."
23289:
  explanation: "È R a dare la precedenza a N, che arriva dalla sua destra. R parte solo quando N è al centro."
23290:
  explanation: "N gira a sinistra e taglia il percorso di A, che va diritto: la precedenza è di A."
23291:
  explanation: "N gira a sinistra e deve lasciar passare anche A, che viene di fronte. Resta al centro finché non sono passati sia R sia A."
23292:
  explanation: "Impegnare l’incrocio significa entrarci, e N ci entra per primo. È l’ultimo soltanto a uscirne."
23298:
  explanation: "Con il tram può passare B, non C. C ha A sulla destra e deve aspettarlo."
23299:
  explanation: "A viene dalla destra di C e lo precede. Prima passano T e B, poi A, infine C."
23300:
  explanation: "A parte dopo il tram e B, ma prima di C. L’ultimo è l’autotreno C."
23301:
  explanation: "Insieme si muovono solo T e B. C ha la destra occupata da A e passa per ultimo."
23302:
  explanation: "A arriva dalla sinistra di B. È quindi A ad aspettare, mentre B parte subito."
23306:
  explanation: "D ha la destra libera ed è il primo. I veicoli E e S partono dopo di lui."
23307:
  explanation: "D non deve lasciar passare nessuno: E e S arrivano dalla sua sinistra e A non incrocia il suo percorso."
23308:
  explanation: "Anche se va diritto, E ha D sulla destra e deve aspettarlo."
23314:
  explanation: "A arriva dalla sinistra di R e deve aspettarlo. R dà la precedenza soltanto a N."
23315:
  explanation: "Quando N si ferma al centro, R ha la destra libera ed esce per primo dall’incrocio. L’ultimo è N."
23316:
  explanation: "È A ad aspettare: ha R sulla destra e deve lasciarlo attraversare."
23317:
  explanation: "R va diritto e, una volta partito, non si ferma. Al centro aspetta N, che gira a sinistra."
23323:
  explanation: "T gira a sinistra e deve lasciar passare R, che arriva di fronte e va diritto."
23324:
  explanation: "Dopo R tocca ad A, che viene dalla destra di T. La sequenza è R, A, T."
23325:
  explanation: "L’ordine è rovesciato: comincia R, che ha la destra libera, poi A e infine T."
23326:
  explanation: "Qui la lettera T indica un’auto, non un tram. Deve aspettare sia R sia A."
23330:
  explanation: "Alla destra di A ci sono due veicoli, E e S. La destra libera ce l’ha D."
23331:
  explanation: "A non incrocia D, ma non può partire con lui: prima deve lasciar passare E e S, che ha a destra."
23332:
  explanation: "D ha la destra libera e passa prima di tutti, quindi anche prima di A, che è l’ultimo."
23333:
  explanation: "A deve aspettare sia E, che va diritto, sia S, che svolta: arrivano tutti e due dalla sua destra."
23337:
  explanation: "A deve lasciar passare solo L. Con C non si incrocia e su D ha la precedenza."
23338:
  explanation: "Anche se gira a sinistra, A arriva dalla destra di D e lo precede. L’ultimo a passare è D."
23343:
  explanation: "B ha la destra libera solo all’inizio. Mentre gira si ritrova N sulla destra e deve fermarsi."
23344:
  explanation: "B entra per primo e attende al centro. La svolta a sinistra lo fa uscire per ultimo, non entrare per ultimo."
23345:
  explanation: "R va diritto, ma ha B sulla destra: deve lasciarlo arrivare al centro prima di partire."
23349:
  explanation: "I percorsi di P e B si incrociano, quindi non passano insieme. Dopo il tram e G va prima P, poi B."
23350:
  explanation: "P ha la precedenza soltanto su B. Il segnale lo obbliga ad aspettare il tram e G."
23351:
  explanation: "Con il «dare precedenza» P lascia passare sia il tram, che viene da destra, sia G, che viene da sinistra."
23356:
  explanation: "E precede anche il filobus, che gira a sinistra e non ha i diritti di un tram. Aspetta solo L, che arriva dalla sua destra."
23357:
  explanation: "L’autocarro va diritto, ma arriva dalla sinistra di E: è lui a dover aspettare."
23358:
  explanation: "E ha la precedenza su N, che viene da sinistra, ma deve darla a L, che viene da destra."
23359:
  explanation: "E ha la destra occupata da L, che entra nella sua stessa corsia. Passa quindi per secondo."
23362:
  explanation: "D e L vanno nella stessa strada e non possono entrarci insieme. Prima passa L, che è alla destra di D."
23363:
  explanation: "D non parte con S: deve aspettare L e B, che arrivano dalla sua destra. È l’ultimo."
23366:
  explanation: "La precedenza speciale dipende dalle rotaie, non dai fili elettrici. Il filobus aspetta R e D."
23367:
  explanation: "Il filobus F ha D sulla destra e non può cominciare. La sequenza è R, D, F."
23370:
  explanation: "B arriva dalla destra di D e va nella stessa strada: D deve lasciarlo passare."
23374:
  explanation: "A viene dalla destra di N, ma ha il «dare precedenza». Comincia N, poi passano A e R."
23375:
  explanation: "Dopo N tocca ad A, che va diritto. R gira a sinistra e deve aspettarlo."
23379:
  explanation: "Agli incroci un autobus segue le regole di tutti. M aspetta il tram e poi P, che ha sulla destra."
23380:
  explanation: "Dopo il tram passa P, perché arriva dalla destra dell’autobus M."
23381:
  explanation: "Il tram è il primo in ogni caso, anche se l’autobus M sta facendo servizio di linea."
23384:
  explanation: "Anche un veicolo eccezionale rispetta la regola della destra: D deve lasciar passare R."
23385:
  explanation: "R ha la destra libera, quindi è il primo e non l’ultimo. Seguono D e A."
23386:
  explanation: "Mentre R passa, A resta fermo: ha D sulla destra e può partire solo dopo di lui."
23391:
  explanation: "A ha la destra libera, ma deve lasciar passare il tram, anche se arriva da sinistra."
23392:
  explanation: "Il tram viene prima di A, perché è su rotaie. La sequenza è T, A, S."
23393:
  explanation: "S gira a sinistra, quindi dopo il tram deve aspettare anche A, che gli arriva di fronte."
23394:
  explanation: "I percorsi di A e S si incrociano. Dopo il tram passa A, che va diritto, e solo poi S."
23399:
  explanation: "B aspetta solo P ed è il secondo. Chiude C, che ha B sulla destra."
23400:
  explanation: "Dopo P tocca a B, che viene dalla destra di C. La sequenza è P, B, C."
23401:
  explanation: "P e C non si incrociano, ma C non può ancora partire: deve lasciar passare B."
23402:
  explanation: "P completa la svolta senza fermarsi: C, di fronte a lui, gira a sinistra e non taglia il suo percorso."
23406:
  explanation: "S non può cominciare, perché T arriva dalla sua destra. La sequenza è B, T, S."
23407:
  explanation: "T è un’auto, non un tram, e viene dalla sinistra di B: deve lasciarlo passare."
23408:
  explanation: "Vicino a un incrocio tutti devono moderare la velocità, anche chi ha la precedenza."
23409:
  explanation: "B parte da solo. S non lo incrocia, ma deve restare fermo finché non è passato T."
23414:
  explanation: "C taglia il percorso di A, che viene dalla sua destra, e deve aspettarlo. Solo R parte senza dare precedenze."
23415:
  explanation: "R passa da solo. C ha la destra occupata da A e si muove per ultimo."
23416:
  explanation: "C e A vanno scambiati: A è alla destra di C e passa subito dopo R."
23417:
  explanation: "C e A arrivano dalla sinistra di R. R ha la destra libera e li precede entrambi."
23422:
  explanation: "D va diritto e precede B, che gira a sinistra. D aspetta soltanto H."
23423:
  explanation: "Dopo H esce D, che va diritto. B conclude per ultimo la sua svolta a sinistra."
23424:
  explanation: "Girando a sinistra, B si ritrova D sulla destra e deve lasciarlo passare."
23425:
  explanation: "B gira a sinistra e deve aspettare D, che viene di fronte. D parte solo dopo H, che ha sulla destra: quindi B e H non passano insieme."
23431:
  explanation: "B arriva dalla destra di L e lo precede, anche se gira a sinistra."
23432:
  explanation: "P parte per primo: girando a destra non tocca il percorso di L, l’unico che ha sulla destra."
23433:
  explanation: "Dopo P e D tocca a B. L lo ha sulla destra e deve restare ultimo."
23434:
  explanation: "D e L vanno diritto, ma hanno entrambi la destra occupata: D da P, L da B. Il primo è P."
23438:
  explanation: "M vede arrivare C da destra e deve aspettarlo. Comincia E, e M passa per ultimo."
23439:
  explanation: "C gira a sinistra e deve lasciar passare E, che arriva di fronte. La sequenza è E, C, M."
23440:
  explanation: "M non incrocia E, ma non può partire con lui, perché ha la destra occupata da C."
23445:
  explanation: "A non aspetta nessuno dei due: non incrocia L, e C arriva dalla sua sinistra."
23446:
  explanation: "Per girare a sinistra L deve lasciar passare C. È l’ultimo, mentre il primo è A."
23447:
  explanation: "La sequenza va rovesciata: prima A, che gira a destra, poi C e infine L."
23448:
  explanation: "C va diritto e precede L, che gira a sinistra. Deve aspettare solo A."
23453:
  explanation: "L arriva dalla sinistra di C e deve aspettarlo. C lascia passare soltanto E."
23454:
  explanation: "E ha la destra libera, perciò è il primo. Per ultimo passa L."
23455:
  explanation: "Dopo E tocca a C, che viene dalla destra di L. La sequenza è E, C, L."
23456:
  explanation: "C ed E sono diretti nella stessa strada. Entra prima E, che è alla destra di C."
