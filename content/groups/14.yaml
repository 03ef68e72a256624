4448:
  title: "Tram e svolta a sinistra: A, M, O, T"
  explanation: "Per primo passa il tram T, che viaggia su rotaie. Poi A, che all’inizio non ha nessuno a destra, avanza fino al centro e si ferma: per girare a sinistra deve aspettare M. Ora O ha la destra libera e attraversa; dopo di lui passa M, che lo aveva a destra. Infine A completa la svolta. Come a ogni incrocio, la prudenza è un dovere di tutti, anche di chi ha la precedenza."
  law: [CdS 145]
  corrections:
    23047: "Stare accanto al tram non dà a M lo stesso diritto. M ha O alla sua destra e deve aspettarlo."
    23048: "Mentre gira a sinistra, A si ritrova M sulla destra. Per questo si ferma al centro e lo lascia passare."
    23049: "O aspetta il tram e che A arrivi al centro. Poi attraversa prima di M, che viene dalla sua sinistra."
    23050: "Solo il tram attraversa prima di O. A si ferma al centro, O passa, poi tocca a M e infine A conclude la svolta."
    23051: "A deve lasciar passare anche M: arriva di fronte, va diritto e A, girando a sinistra, gli taglierebbe la strada."
    23052: "È vero solo per il tram. Tra O e M è M a dover aspettare, perché O arriva dalla sua destra."
4449:
  title: "Incrocio a T con autobus: B, C, H"
  explanation: "L’ordine è B, H, C. B non ha nessuno alla sua destra e parte subito. H lo aspetta, perché B viene dalla sua destra, e passa per secondo. C ha H sulla destra, quindi libera l’incrocio per ultimo."
  law: [CdS 145]
  corrections:
    23058: "H ha l’autobus B alla sua destra e deve lasciarlo passare: è il secondo."
    23059: "Per primo parte soltanto B. C resta fermo perché ha H a destra, e passa per ultimo."
    23060: "H aspetta solo B. Poi passa prima di C, che arriva dalla sua sinistra."
    23061: "Il motivo è sbagliato: H passa prima perché arriva dalla destra di C. Essere un autobus non dà la precedenza agli incroci."
    23062: "C va diritto, ma ha H sulla destra. Passa per ultimo, dopo i due autobus."
4450:
  title: "Incrocio obliquo: A, C, R"
  explanation: "L’ordine è R, A, C. R ha la destra libera; A aspetta R, che arriva dalla sua destra; C ha A sulla destra e passa per ultimo. Se però A fosse un’auto della polizia con sirena e lampeggiante blu accesi, gli altri dovrebbero lasciarla passare per prima."
  law: [CdS 145, CdS 177]
  corrections:
    23069: "Alla destra di A c’è R. Parte quindi R, e A lo segue per secondo."
    23070: "A aspetta soltanto R e passa per secondo. L’ultimo è C, che ha A sulla destra."
    23071: "R arriva dalla destra di A, perciò attraversa prima di lui."
    23072: "R non ha nessuno a destra, quindi è il primo. Il secondo è A."
    23073: "Dopo R tocca ad A. C lo ha sulla destra e passa per terzo."
    23074: "C non incrocia R, ma deve aspettare A, che viene dalla sua destra. All’inizio si muove solo R."
4451:
  title: "Incrocio: C, H, L"
  explanation: "L’ordine è L, C, H. L va diritto e non ha nessuno a destra, quindi è il primo. C lo aspetta perché L arriva dalla sua destra. H ha C sulla destra e gira a sinistra per ultimo."
  law: [CdS 145]
  corrections:
    23079: "L e C finiscono nella stessa corsia e non possono muoversi insieme. Prima va L, che arriva dalla destra di C."
    23080: "L’ordine è al contrario: comincia L, che ha la destra libera, poi C e infine H."
    23081: "H non può cominciare, perché ha C alla sua destra. Passa dopo L e dopo C."
    23082: "L è davvero il primo, ma poi tocca a C: arriva dalla destra di H, che resta ultimo."
    23083: "C ha L sulla destra e deve aspettarlo. La sequenza giusta è L, C, H."
4452:
  title: "Cinque strade: A, B, E"
  explanation: "L’ordine è A, E, B. Le strade alla destra di A sono vuote e il suo percorso non incrocia quello di B: non deve aspettare nessuno. Poi passa E, che aveva A sulla destra. B è l’ultimo, perché E arriva dalla sua destra."
  law: [CdS 145]
  corrections:
    23089: "B ha E sulla destra e deve aspettarlo. L’unico libero di partire subito è A."
    23090: "A e B girano entrambi a sinistra senza incrociarsi. A parte per primo, B per ultimo."
    23091: "E arriva dalla destra di B ed entra nella stessa strada: B deve lasciarlo passare."
    23092: "Solo B passa dopo E. A passa prima, perché arriva dalla destra di E."
    23093: "Prima di E si muove soltanto A. B ha E sulla destra, quindi resta fermo fino alla fine."
4453:
  title: "Cinque strade: A, C, R"
  explanation: "L’ordine è R, A, C. Dalla destra di R non arriva nessuno, quindi R parte senza aspettare. A ha R sulla destra e va per secondo. C ha A sulla destra e chiude."
  law: [CdS 145]
  corrections:
    23098: "Nella strada subito a destra di C c’è A, e i loro percorsi si incrociano: C deve lasciarlo passare."
    23099: "È il contrario: A aspetta R, che ha sulla destra, e poi passa prima di C."
    23100: "Dopo R tocca ad A, perché arriva dalla destra di C. La sequenza è R, A, C."
    23101: "R gira a sinistra, ma non ha nessuno a destra né di fronte: è il primo a passare."
4454:
  title: "Tutti diritto: B, D, L, R"
  explanation: "L ha già superato l’incrocio e si allontana. Per gli altri l’ordine è R, D, B. R ha la destra libera e non aspetta nessuno; D lascia passare R, che viene dalla sua destra. L’autocarro B ha D sulla destra ed è l’ultimo."
  law: [CdS 145]
  corrections:
    23106: "B non può partire con R: ha D alla sua destra e attraversa solo dopo di lui."
    23107: "D vede arrivare R da destra, quindi lo aspetta. Poi passa prima di B."
    23108: "Alla destra di R la strada è vuota: R attraversa prima sia di D sia di B."
    23109: "B non può accodarsi a L, che è già passato. Ha D sulla destra e attraversa per ultimo."
4455:
  title: "Incrocio obliquo: B, D, N, P"
  explanation: "L’ordine è D, P, B, N. D gira subito a destra senza incrociare N, quindi parte per primo. P va nella stessa corsia e aspetta D, che ha sulla destra. Poi passa B, che aveva P a destra, e infine N, che aveva a destra B."
  law: [CdS 145]
  corrections:
    23117: "Dopo D tocca a P, perché arriva dalla destra di B. La sequenza è D, P, B, N."
    23118: "D è il primo, non l’ultimo: viene dalla destra di P. Dopo di lui passano P, B e N."
    23119: "Mentre D svolta, N deve restare fermo: ha B sulla destra e passa per ultimo."
    23120: "B non parte con D, perché prima deve lasciar passare P, che ha sulla destra."
    23121: "P aspetta soltanto D, che ha sulla destra. N è l’ultimo: ha a destra B, che a sua volta aspetta P."
    23122: "Il primo può essere solo D. B ha la destra occupata da P ed è il terzo."
4456:
  title: "Con spartitraffico: A, C, D, H"
  explanation: "L’ordine è D, C, A, H. D gira a destra e non incrocia H, quindi entra per primo. C aspetta D, che arriva dalla sua destra; A ha la destra occupata da C; H ha A sulla destra ed è l’ultimo. Lo spartitraffico non cambia le precedenze."
  law: [CdS 145]
  corrections:
    23128: "C arriva dalla sinistra di D. È quindi l’autocarro C a dover aspettare."
    23129: "La strada con lo spartitraffico non dà la precedenza. C ha D sulla destra e passa per secondo."
    23130: "L’autocarro C viene dalla destra di A, perciò A attraversa dopo di lui."
    23131: "D va messo all’inizio: gira a destra e ha la precedenza su C. Seguono C, A e H."
    23132: "Questa sequenza è rovesciata. Ognuno aspetta chi ha a destra, quindi passano D, C, A e H."
    23133: "C deve aspettare D, e H deve aspettare A. Il primo è D, che svolta a destra."
4457:
  title: "Due auto affiancate: A, C, D, L"
  explanation: "Passa prima L, poi A e C insieme, infine D. L non ha nessuno a destra. A e C lo aspettano perché arriva dalla loro destra, poi partono insieme: i loro percorsi non si toccano. D li ha entrambi sulla destra e resta ultimo."
  law: [CdS 145]
  corrections:
    23138: "La velocità non dà la precedenza. Comincia L, perché ha la destra libera."
    23139: "A parte insieme a C, subito dopo L. L’ultimo è D, che li ha sulla destra."
    23140: "L è il primo, perché arriva dalla destra di C e di A. Poi passano loro due e infine D."
    23141: "C non può precedere L, che viene dalla sua destra. Parte dopo di lui, insieme ad A."
    23142: "Prima di A passa solo L. D ha A e C alla sua destra e deve aspettarli."
4458:
  title: "Incrocio: B, D, H, L"
  explanation: "L’ordine è H, D, B, L. H gira a destra e non incrocia L, quindi può partire subito. D aspetta H, che arriva dalla sua destra. Poi passa B, che aveva D a destra; L ha B sulla destra ed è l’ultimo."
  law: [CdS 145]
  corrections:
    23150: "B ne aspetta solo due, H e D. Poi passa prima di L, che ha B sulla destra."
    23151: "H svolta a destra per primo. D e B, diretti nella sua stessa strada, entrano dopo di lui."
    23152: "D passa per secondo, ma L non può muoversi con lui: deve ancora aspettare B, che ha a destra."
    23153: "Gli ultimi due sono scambiati: B arriva dalla destra di L e lo precede."
    23154: "Anche se gira a sinistra, B ha la precedenza su un veicolo: viene dalla destra di L, che deve aspettarlo."
    23155: "Andare diritto non basta per passare prima. D deve aspettare H e L deve aspettare B, che arrivano da destra."
4459:
  title: "Attesa al centro: B, D, N, R"
  explanation: "B ha la destra libera ed entra per primo, ma si ferma al centro: per girare a sinistra deve aspettare N. Così si libera la destra di R, che attraversa. Poi partono insieme D e N, che avevano R a destra. Dopo N, B completa la svolta."
  law: [CdS 145]
  corrections:
    23162: "Al centro si ferma B, che gira a sinistra. R, quando parte, attraversa tutto l’incrocio."
    23163: "N ha R alla sua destra. Parte solo dopo di lui, insieme a D."
    23164: "D deve lasciar passare R, che viene da destra. Il primo a muoversi è B, il primo ad attraversare è R."
    23165: "D e B girano tutti e due a sinistra e non si incrociano. D deve aspettare soltanto R."
    23166: "B aspetta N, che arriva di fronte e va diritto. Il percorso di D, invece, non taglia il suo."
    23167: "Appena B arriva al centro, R ha la destra libera e attraversa prima di D e N. L’ultimo a uscire è B."
4460:
  title: "Sei strade: A, C, P"
  explanation: "L’ordine è C, A, P. C ha la destra libera e parte per primo. A lo aspetta, perché C arriva dalla sua destra. P va nella stessa strada di A, che gli arriva da destra, quindi passa per ultimo."
  law: [CdS 145]
  corrections:
    23171: "Comincia C, che ha la destra libera, poi passa A. P è l’ultimo, perché A arriva dalla sua destra."
    23172: "Ognuno lascia passare chi arriva dalla sua destra: P aspetta A, e A aspetta C. Perciò C è il primo e P l’ultimo."
    23173: "La prima strada a destra di P è vuota, ma più in là, sempre da destra, arriva A. La destra libera ce l’ha C."
4461:
  title: "Sei strade: C, N, S"
  explanation: "L’ordine è S, N, C. Le strade alla destra di S sono vuote, quindi comincia lui. N ha S sulla destra e passa per secondo. C li vede arrivare entrambi da destra ed è l’ultimo."
  law: [CdS 145]
  corrections:
    23177: "Va letto al contrario: parte S, che non ha nessuno a destra, poi N e infine C."
    23178: "N aspetta soltanto S. Poi passa prima di C, che ha N sulla destra."
    23179: "C ha sulla destra sia N sia S, quindi attraversa dopo tutti e due."
4462:
  title: "Incrocio a T con tram: A, C, L, T"
  explanation: "Passa prima il tram T, perché viaggia su rotaie e nessun segnale gli toglie la precedenza. Poi si muovono insieme L, che ha la destra libera, e A, che gira a destra senza incrociarlo. C è l’ultimo: il suo percorso taglia quello di L, che arriva dalla sua destra."
  law: [CdS 145]
  corrections: {}
4463:
  title: "Sei strade: A, C, E, L, R"
  explanation: "L’ordine è C, A, L, R, E. Il veicolo C ha E sulla destra, ma i loro percorsi non si toccano, quindi parte per primo. Seguono A, che aveva C a destra, L, che aveva a destra A, e R, che aveva a destra L. Il veicolo E passa per ultimo: deve la precedenza a R e a L, che arrivano dalla sua destra e incontrano il suo percorso."
  law: [CdS 145]
  corrections:
    23189: "Il veicolo E passa più tardi di A, ma non gli deve la precedenza: i loro percorsi non si toccano. Deve darla a R e a L."
    23190: "E non può cominciare, perché ha R e L sulla destra. Va in fondo, dopo C, A, L e R."
    23191: "A non incrocia il percorso di E. Aspetta solo C e passa per secondo."
    23192: "Qui nessuno deve fermarsi al centro, dove bloccherebbe gli altri. Ognuno entra al suo turno, a partire da C."
    23193: "C arriva dalla destra di A, quindi passa prima di lui. R è soltanto il quarto, dopo L."
4464:
  title: "Cinque strade: A, C, E, H, V"
  explanation: "L’ordine è A, E, V, H, C. Il veicolo A ha C e H sulla destra, ma non incrocia i loro percorsi, quindi parte per primo. Ognuno degli altri dà la precedenza a chi ha sulla destra: E aspetta A, V aspetta E, H aspetta V e infine C aspetta H."
  law: [CdS 145]
  corrections:
    23200: "Partito A, si libera la destra di E, non quella di H. La sequenza è A, E, V, H, C."
    23201: "C non può essere terzo: ha sulla destra H, che a sua volta ha sulla destra V. C è l’ultimo."
    23202: "V parte dopo A ed E, ma prima di H: è H ad avere V sulla destra."
    23203: "All’inizio si muove solo A. V ha la destra occupata da E, e C da H."
    23204: "V è il terzo, subito dopo E. H lo aspetta perché lo ha a destra, e C viene ancora dopo."
4465:
  title: "Con segnali di precedenza: B, H, L, O"
  explanation: "B e O hanno il segnale «dare precedenza». Passano quindi per primi L e H, insieme, perché vanno diritto senza incrociarsi. Poi tocca a B, che gira a destra. O gira a sinistra verso la stessa strada e deve aspettare anche B: è l’ultimo."
  law: [CdS 145, Reg 106]
  corrections:
    23211: "Il segnale obbliga O a lasciar passare chi viene da tutti e due i lati: sia L sia H."
    23212: "O passa dopo B, ma anche dopo H, che viaggia sulla strada con precedenza."
    23213: "B ha il segnale «dare precedenza», che vale anche per chi gira a destra. I primi sono L e H."
    23214: "O arriva dalla destra di H, ma ha il «dare precedenza». Perciò H attraversa prima di lui."
    23215: "B e O hanno il segnale e devono aspettare. Prima passano L e H insieme, poi B, infine O."
    23216: "Al centro O bloccherebbe H, che ha la precedenza. Deve aspettare ai triangoli bianchi ed entrare per ultimo."
4466:
  title: "Con segnali di precedenza: A, E, R, S"
  explanation: "L’ordine è S, A, E, R. I veicoli E e R hanno il «dare precedenza», quindi cominciano gli altri due. S va diritto e precede A, che gira a sinistra e gli taglierebbe la strada. Per lo stesso motivo E, che va diritto, passa prima di R."
  law: [CdS 145, Reg 106]
  corrections:
    23222: "Hanno lo stesso segnale, ma E va diritto mentre R gira a sinistra: è R ad aspettare."
    23223: "R ha il «dare precedenza» e attende fuori dall’incrocio. Entra per ultimo, dopo S, A ed E."
    23224: "E viene dalla destra di A, ma il segnale lo obbliga ad aspettare. A passa prima."
    23225: "A è sulla strada con precedenza e passa per secondo, dopo S. L’ultimo è R."
    23226: "Il triangolo rovesciato fa aspettare E e R, non li fa passare. La sequenza è S, A, E, R."
    23227: "A lascia passare soltanto S, che arriva di fronte. E ha il «dare precedenza» e viene dopo."
4467:
  title: "Strada principale in curva: A, C, H, R"
  explanation: "L’ordine è C, R, A, H. A e H hanno il «dare precedenza», quindi aspettano C e R. Tra questi due comincia C, che arriva dalla destra di R. Anche tra A e H vale la regola della destra: passa A e per ultimo H."
  law: [CdS 145, Reg 106]
  corrections:
    23234: "C e R sono al posto giusto, ma poi tocca ad A, che arriva dalla destra di H."
    23235: "H è alla destra di C, ma ha il «dare precedenza». C passa per primo e H per ultimo."
    23236: "A e H hanno lo stesso segnale, quindi tra loro conta la destra: A passa prima di H."
    23237: "Sono H e A ad avere il «dare precedenza». R aspetta soltanto C."
    23238: "C non aspetta nessuno: A e H hanno il «dare precedenza», e R deve lasciarlo passare perché C arriva dalla sua destra."
    23239: "R gira a sinistra, ma è sulla strada con precedenza. H ha il segnale e deve lasciarlo passare."
4468:
  title: "Tram e autotreno: A, O, T"
  explanation: "L’ordine è T, O, A. Il tram T passa per primo anche se arriva dalla sinistra di O, perché viaggia su rotaie. Tra gli altri due vale la regola della destra: O viene dalla destra dell’autotreno A e lo precede."
  law: [CdS 145]
  corrections:
    23245: "T è un tram: senza segnali contrari passa prima di O, anche se lo ha sulla destra."
    23246: "L’autotreno A arriva dalla sinistra di O e deve aspettarlo. O lascia passare solo il tram."
    23247: "Il tram e A viaggiano paralleli e non si incrociano. T parte per primo, A per ultimo."
    23248: "Dopo il tram tocca a O, che viene dalla destra di A. La sequenza è T, O, A."
    23249: "La precedenza del tram non vale per chi gli sta accanto. A deve aspettare O, che ha sulla destra."
4469:
  title: "Tram e segnali: B, G, P, T"
  explanation: "L’ordine è T, G, P, B. P e B hanno il «dare precedenza» e aspettano T e G. Tra questi passa prima T, che è un tram, anche se gira a sinistra. Dopo G tocca a P, che va diritto; B gira a sinistra, deve lasciar passare anche P ed è l’ultimo."
  law: [CdS 145, Reg 106]
  corrections:
    23256: "Il tram conserva la precedenza anche quando gira a sinistra. È G a doverlo aspettare."
    23258: "B ha il «dare precedenza»: attende ai triangoli bianchi ed entra solo dopo T, G e P."
    23259: "Il tram entra per primo e completa la svolta senza fermarsi, perché G deve lasciarlo passare."
    23260: "G precede P, che è fermato dal segnale. La sequenza giusta è T, G, P, B."
    23261: "Subito dopo il tram passa G, che è sulla strada con precedenza. P è il terzo."
4470:
  title: "Filobus e autocarro: E, L, N, R"
  explanation: "L’ordine è L, E, N, R. L gira a destra senza incrociare R e parte per primo. E aspetta L, che ha sulla destra, e l’autocarro N aspetta E per lo stesso motivo. Il filobus R non ha diritti speciali: ha N a destra e, girando a sinistra, deve lasciar passare anche E."
  law: [CdS 145]
  corrections:
    23266: "Il filobus non viaggia su rotaie e segue le regole di tutti. Qui è l’ultimo, dopo L, E e N."
    23267: "E va diritto, mentre R gli arriva di fronte e gira a sinistra. È quindi il filobus R a dover aspettare."
    23268: "L gira subito a destra e non tocca il percorso del filobus: può partire per primo."
    23269: "Prima di E passa soltanto L, che è alla sua destra. N e R vengono dopo."
    23270: "È l’autocarro N ad aspettare, perché E arriva dalla sua destra."
    23271: "R è un filobus, non un tram, e ha N sulla destra. Va in fondo: L, E, N, R."
4471:
  title: "Incrocio obliquo: A, F, H, L"
  explanation: "L’ordine è H, A, F, L. H gira subito a destra senza incrociare L e parte per primo. A aspetta H, che ha sulla destra; l’autobus F aspetta A per lo stesso motivo. L gira a sinistra per ultimo, dopo A che gli arriva di fronte e F che viene da destra."
  law: [CdS 145]
  corrections:
    23278: "H apre la sequenza, perché arriva dalla destra di A. Dopo di lui passano A, F e L."
    23279: "L’autobus F ha A sulla destra e non ha diritti speciali. È il terzo, dopo H e A."
    23280: "L è alla destra di H, ma i loro percorsi non si toccano. H svolta per primo."
    23281: "H non incrocia l’autobus F e parte subito. F passa solo dopo H e A."
    23282: "A arriva dalla destra dell’autobus F, quindi lo precede. Deve aspettare solo H."
4472:
  title: "Incrocio A, N, R: che cosa fa N"
  explanation: "N arriva dalla destra di R e ha la precedenza su di lui, quindi entra per primo. Per girare a sinistra, però, deve lasciar passare A, che viene di fronte: si ferma al centro. A quel punto attraversa R, poi A, che lo aveva a destra. N finisce la svolta per ultimo."
  law: [CdS 145]
  corrections:
    23288: "N entra per primo, ma si ferma al centro: per girare a sinistra deve aspettare A. Il primo ad attraversare tutto l’incrocio è R."
    23289: "È R a dare la precedenza a N, che arriva dalla sua destra. R parte solo quando N è al centro."
    23290: "N gira a sinistra e taglia il percorso di A, che va diritto: la precedenza è di A."
    23291: "N gira a sinistra e deve lasciar passare anche A, che viene di fronte. Resta al centro finché non sono passati sia R sia A."
    23292: "Impegnare l’incrocio significa entrarci, e N ci entra per primo. È l’ultimo soltanto a uscirne."
4473:
  title: "Insieme al tram: A, B, C, T"
  explanation: "Partono insieme il tram T, che ha la precedenza, e B, che ha la destra libera e non lo incrocia. A li aspetta entrambi: il tram perché è su rotaie, B perché arriva dalla sua destra. Poi passa A e per ultimo C, che ha A sulla destra."
  law: [CdS 145]
  corrections:
    23298: "Con il tram può passare B, non C. C ha A sulla destra e deve aspettarlo."
    23299: "A viene dalla destra di C e lo precede. Prima passano T e B, poi A, infine C."
    23300: "A parte dopo il tram e B, ma prima di C. L’ultimo è l’autotreno C."
    23301: "Insieme si muovono solo T e B. C ha la destra occupata da A e passa per ultimo."
    23302: "A arriva dalla sinistra di B. È quindi A ad aspettare, mentre B parte subito."
4474:
  title: "Incrocio A, D, E, S: che cosa fa D"
  explanation: "D passa per primo e non deve aspettare nessuno. Alla sua destra la strada è vuota; A gli sta di fronte, ma gira anche lui a sinistra e i due percorsi non si toccano. Dopo D passano E e S, e per ultimo A."
  law: [CdS 145]
  corrections:
    23306: "D ha la destra libera ed è il primo. I veicoli E e S partono dopo di lui."
    23307: "D non deve lasciar passare nessuno: E e S arrivano dalla sua sinistra e A non incrocia il suo percorso."
    23308: "Anche se va diritto, E ha D sulla destra e deve aspettarlo."
4475:
  title: "Incrocio A, N, R: che cosa fa R"
  explanation: "R ha N sulla destra e deve lasciarlo entrare. N, però, si ferma al centro per aspettare A. Ora R ha la destra libera ed è il primo ad attraversare tutto l’incrocio. Poi passa A, che doveva la precedenza a R perché lo ha a destra, e infine N completa la svolta."
  law: [CdS 145]
  corrections:
    23314: "A arriva dalla sinistra di R e deve aspettarlo. R dà la precedenza soltanto a N."
    23315: "Quando N si ferma al centro, R ha la destra libera ed esce per primo dall’incrocio. L’ultimo è N."
    23316: "È A ad aspettare: ha R sulla destra e deve lasciarlo attraversare."
    23317: "R va diritto e, una volta partito, non si ferma. Al centro aspetta N, che gira a sinistra."
4476:
  title: "Incrocio obliquo: A, R, T"
  explanation: "L’ordine è R, A, T. R va diritto e ha la destra libera. A lo aspetta, perché R arriva dalla sua destra. T, che qui è un’auto, passa per ultima: ha A sulla destra e, girando a sinistra, deve lasciar passare anche R, che viene di fronte."
  law: [CdS 145]
  corrections:
    23323: "T gira a sinistra e deve lasciar passare R, che arriva di fronte e va diritto."
    23324: "Dopo R tocca ad A, che viene dalla destra di T. La sequenza è R, A, T."
    23325: "L’ordine è rovesciato: comincia R, che ha la destra libera, poi A e infine T."
    23326: "Qui la lettera T indica un’auto, non un tram. Deve aspettare sia R sia A."
4477:
  title: "Incrocio A, D, E, S: che cosa fa A"
  explanation: "A ha sulla destra E e S e deve lasciarli passare entrambi. Questi, a loro volta, aspettano D, che ha la destra libera. Quindi passa prima D, poi E e S; A entra nell’incrocio per ultimo."
  law: [CdS 145]
  corrections:
    23330: "Alla destra di A ci sono due veicoli, E e S. La destra libera ce l’ha D."
    23331: "A non incrocia D, ma non può partire con lui: prima deve lasciar passare E e S, che ha a destra."
    23332: "D ha la destra libera e passa prima di tutti, quindi anche prima di A, che è l’ultimo."
    23333: "A deve aspettare sia E, che va diritto, sia S, che svolta: arrivano tutti e due dalla sua destra."
4478:
  title: "Incrocio A, C, D, L: che cosa fa A"
  explanation: "A aspetta L, che arriva dalla sua destra. Poi può partire insieme a C, perché i loro percorsi non si toccano. D ha A e C sulla destra, quindi passa dopo di loro."
  law: [CdS 145]
  corrections:
    23337: "A deve lasciar passare solo L. Con C non si incrocia e su D ha la precedenza."
    23338: "Anche se gira a sinistra, A arriva dalla destra di D e lo precede. L’ultimo a passare è D."
4479:
  title: "Incrocio B, D, N, R: che cosa fa B"
  explanation: "B arriva dalla destra di R, quindi entra nell’incrocio prima di lui. Girando a sinistra, però, taglia il percorso di N, che viene di fronte e va diritto. Perciò B si ferma al centro. Passano R, poi D e N, e solo allora B finisce la svolta."
  law: [CdS 145]
  corrections:
    23343: "B ha la destra libera solo all’inizio. Mentre gira si ritrova N sulla destra e deve fermarsi."
    23344: "B entra per primo e attende al centro. La svolta a sinistra lo fa uscire per ultimo, non entrare per ultimo."
    23345: "R va diritto, ma ha B sulla destra: deve lasciarlo arrivare al centro prima di partire."
4480:
  title: "Incrocio B, G, P, T: che cosa fa P"
  explanation: "P ha il «dare precedenza», quindi aspetta il tram T e poi G, che viaggiano sulla strada principale. B ha lo stesso segnale, ma gira a sinistra e deve lasciar passare P, che va diritto. L’ordine è T, G, P, B."
  law: [CdS 145, Reg 106]
  corrections:
    23349: "I percorsi di P e B si incrociano, quindi non passano insieme. Dopo il tram e G va prima P, poi B."
    23350: "P ha la precedenza soltanto su B. Il segnale lo obbliga ad aspettare il tram e G."
    23351: "Con il «dare precedenza» P lascia passare sia il tram, che viene da destra, sia G, che viene da sinistra."
4481:
  title: "Incrocio E, L, N, R: che cosa fa E"
  explanation: "E deve aspettare solo L, che arriva dalla sua destra. Poi passa prima dell’autocarro N, che viene da sinistra. Precede anche il filobus R, che gira a sinistra e non ha i diritti di un tram. L’ordine è L, E, N, R."
  law: [CdS 145]
  corrections:
    23356: "E precede anche il filobus, che gira a sinistra e non ha i diritti di un tram. Aspetta solo L, che arriva dalla sua destra."
    23357: "L’autocarro va diritto, ma arriva dalla sinistra di E: è lui a dover aspettare."
    23358: "E ha la precedenza su N, che viene da sinistra, ma deve darla a L, che viene da destra."
    23359: "E ha la destra occupata da L, che entra nella sua stessa corsia. Passa quindi per secondo."
4482:
  title: "Cinque strade: B, D, L, S"
  explanation: "L’ordine è S, B, L, D. S non incrocia nessuno che venga dalla sua destra e parte per primo. B ha S sulla destra e lo aspetta. Poi passa L, che aveva B a destra, e infine D, che aveva a destra L."
  law: [CdS 145]
  corrections:
    23362: "D e L vanno nella stessa strada e non possono entrarci insieme. Prima passa L, che è alla destra di D."
    23363: "D non parte con S: deve aspettare L e B, che arrivano dalla sua destra. È l’ultimo."
4483:
  title: "Filobus e autocarro: D, F, R"
  explanation: "L’ordine è R, D, F. R va diritto e non ha nessuno a destra. L’autocarro D lo aspetta, perché R viene dalla sua destra. Il filobus F segue le regole di tutti: ha D sulla destra e gira a sinistra per ultimo."
  law: [CdS 145]
  corrections:
    23366: "La precedenza speciale dipende dalle rotaie, non dai fili elettrici. Il filobus aspetta R e D."
    23367: "Il filobus F ha D sulla destra e non può cominciare. La sequenza è R, D, F."
4484:
  title: "Cinque strade: B, D, R, T"
  explanation: "L’ordine è R, B, D, T. R non incrocia nessuno che venga dalla sua destra, quindi comincia. B aspetta R e D aspetta B, sempre per la regola della destra. T, che è un’auto e non un tram, ha D sulla destra e chiude."
  law: [CdS 145]
  corrections:
    23370: "B arriva dalla destra di D e va nella stessa strada: D deve lasciarlo passare."
4485:
  title: "Con segnali di precedenza: A, N, R"
  explanation: "L’ordine è N, A, R. A e R hanno il «dare precedenza»: rallentano e, se serve, si fermano per far passare N. Poi tocca ad A, che va diritto. R gira a sinistra e gli taglierebbe la strada, quindi è l’ultimo."
  law: [CdS 145, Reg 106]
  corrections:
    23374: "A viene dalla destra di N, ma ha il «dare precedenza». Comincia N, poi passano A e R."
    23375: "Dopo N tocca ad A, che va diritto. R gira a sinistra e deve aspettarlo."
4486:
  title: "Tram e autobus: M, P, T"
  explanation: "L’ordine è T, P, M. Il tram T passa per primo perché viaggia su rotaie. Poi tocca a P, che ha la destra libera. L’autobus M ha P sulla destra ed è l’ultimo: il servizio pubblico non gli dà la precedenza."
  law: [CdS 145]
  corrections:
    23379: "Agli incroci un autobus segue le regole di tutti. M aspetta il tram e poi P, che ha sulla destra."
    23380: "Dopo il tram passa P, perché arriva dalla destra dell’autobus M."
    23381: "Il tram è il primo in ogni caso, anche se l’autobus M sta facendo servizio di linea."
4487:
  title: "Veicolo eccezionale: A, D, R"
  explanation: "L’ordine è R, D, A. R non ha nessuno a destra e parte per primo. D è un veicolo eccezionale, ma le dimensioni non contano: aspetta R, che viene dalla sua destra. A ha D sulla destra e passa per ultimo."
  law: [CdS 145]
  corrections:
    23384: "Anche un veicolo eccezionale rispetta la regola della destra: D deve lasciar passare R."
    23385: "R ha la destra libera, quindi è il primo e non l’ultimo. Seguono D e A."
    23386: "Mentre R passa, A resta fermo: ha D sulla destra e può partire solo dopo di lui."
4488:
  title: "Tram e autotreno in svolta: A, S, T"
  explanation: "L’ordine è T, A, S. Il tram T ha la precedenza perché viaggia su rotaie. Subito dopo passa A, che va diritto e ha la destra libera. L’autotreno S gira a sinistra e taglia il percorso di A, quindi aspetta tutti e due."
  law: [CdS 145]
  corrections:
    23391: "A ha la destra libera, ma deve lasciar passare il tram, anche se arriva da sinistra."
    23392: "Il tram viene prima di A, perché è su rotaie. La sequenza è T, A, S."
    23393: "S gira a sinistra, quindi dopo il tram deve aspettare anche A, che gli arriva di fronte."
    23394: "I percorsi di A e S si incrociano. Dopo il tram passa A, che va diritto, e solo poi S."
4489:
  title: "Con spartitraffico: B, C, P"
  explanation: "L’ordine è P, B, C. P ha la destra libera e non incrocia C, perché girano entrambi a sinistra. B aspetta P, che arriva dalla sua destra. C ha la destra occupata da B e passa per ultimo."
  law: [CdS 145]
  corrections:
    23399: "B aspetta solo P ed è il secondo. Chiude C, che ha B sulla destra."
    23400: "Dopo P tocca a B, che viene dalla destra di C. La sequenza è P, B, C."
    23401: "P e C non si incrociano, ma C non può ancora partire: deve lasciar passare B."
    23402: "P completa la svolta senza fermarsi: C, di fronte a lui, gira a sinistra e non taglia il suo percorso."
4490:
  title: "Incrocio obliquo: B, S, T"
  explanation: "L’ordine è B, T, S. La strada alla destra di B è vuota, quindi B parte per primo. T, che qui è un’auto, ha B sulla destra e lo aspetta. S ha T sulla destra e passa per ultimo. Tutti devono comunque moderare la velocità."
  law: [CdS 145, CdS 141]
  corrections:
    23406: "S non può cominciare, perché T arriva dalla sua destra. La sequenza è B, T, S."
    23407: "T è un’auto, non un tram, e viene dalla sinistra di B: deve lasciarlo passare."
    23408: "Vicino a un incrocio tutti devono moderare la velocità, anche chi ha la precedenza."
    23409: "B parte da solo. S non lo incrocia, ma deve restare fermo finché non è passato T."
4491:
  title: "Cinque strade: ancora A, C, R"
  explanation: "Non ci sono segnali, quindi cerca chi ha la destra libera: è R, che non deve aspettare nessuno. Poi passa A, che aveva R a destra. C lascia passare A, che arriva dalla sua destra. L’ordine è R, A, C."
  law: [CdS 145]
  corrections:
    23414: "C taglia il percorso di A, che viene dalla sua destra, e deve aspettarlo. Solo R parte senza dare precedenze."
    23415: "R passa da solo. C ha la destra occupata da A e si muove per ultimo."
    23416: "C e A vanno scambiati: A è alla destra di C e passa subito dopo R."
    23417: "C e A arrivano dalla sinistra di R. R ha la destra libera e li precede entrambi."
4492:
  title: "Cinque strade: B, D, H"
  explanation: "L’ordine è H, D, B. H gira subito a destra senza incrociare B, quindi non aspetta nessuno. D lo lascia passare, perché H viene dalla sua destra. B gira a sinistra e taglia il percorso di D, che arriva di fronte: è l’ultimo."
  law: [CdS 145]
  corrections:
    23422: "D va diritto e precede B, che gira a sinistra. D aspetta soltanto H."
    23423: "Dopo H esce D, che va diritto. B conclude per ultimo la sua svolta a sinistra."
    23424: "Girando a sinistra, B si ritrova D sulla destra e deve lasciarlo passare."
    23425: "B gira a sinistra e deve aspettare D, che viene di fronte. D parte solo dopo H, che ha sulla destra: quindi B e H non passano insieme."
4493:
  title: "Incrocio: B, D, L, P"
  explanation: "L’ordine è P, D, B, L. P gira a destra senza incrociare L e può partire subito. D aspetta P, che arriva dalla sua destra. Poi B, che aveva D a destra, gira a sinistra; L ha B sulla destra e passa per ultimo."
  law: [CdS 145]
  corrections:
    23431: "B arriva dalla destra di L e lo precede, anche se gira a sinistra."
    23432: "P parte per primo: girando a destra non tocca il percorso di L, l’unico che ha sulla destra."
    23433: "Dopo P e D tocca a B. L lo ha sulla destra e deve restare ultimo."
    23434: "D e L vanno diritto, ma hanno entrambi la destra occupata: D da P, L da B. Il primo è P."
4494:
  title: "Incrocio a T: C, E, M"
  explanation: "L’ordine è E, C, M. Il veicolo E gira a destra senza incrociare M e parte per primo. C gira a sinistra verso la stessa strada, quindi deve lasciar passare E, che gli arriva di fronte. M ha C sulla destra ed è l’ultimo."
  law: [CdS 145]
  corrections:
    23438: "M vede arrivare C da destra e deve aspettarlo. Comincia E, e M passa per ultimo."
    23439: "C gira a sinistra e deve lasciar passare E, che arriva di fronte. La sequenza è E, C, M."
    23440: "M non incrocia E, ma non può partire con lui, perché ha la destra occupata da C."
4495:
  title: "Incrocio obliquo: A, C, L"
  explanation: "L’ordine è A, C, L. A gira subito a destra e non incrocia L, quindi comincia. L’autocarro C lo aspetta, perché A viene dalla sua destra. L gira a sinistra e taglia il percorso di C, che arriva di fronte: passa per ultimo."
  law: [CdS 145]
  corrections:
    23445: "A non aspetta nessuno dei due: non incrocia L, e C arriva dalla sua sinistra."
    23446: "Per girare a sinistra L deve lasciar passare C. È l’ultimo, mentre il primo è A."
    23447: "La sequenza va rovesciata: prima A, che gira a destra, poi C e infine L."
    23448: "C va diritto e precede L, che gira a sinistra. Deve aspettare solo A."
4496:
  title: "Cinque strade: C, E, L"
  explanation: "L’ordine è E, C, L. Dalla destra di E non arriva nessuno che ne incroci il percorso, quindi E parte subito. C ha E sulla destra e passa per secondo. L ha C sulla destra e si muove dopo tutti e due."
  law: [CdS 145]
  corrections:
    23453: "L arriva dalla sinistra di C e deve aspettarlo. C lascia passare soltanto E."
    23454: "E ha la destra libera, perciò è il primo. Per ultimo passa L."
    23455: "Dopo E tocca a C, che viene dalla destra di L. La sequenza è E, C, L."
    23456: "C ed E sono diretti nella stessa strada. Entra prima E, che è alla destra di C."
