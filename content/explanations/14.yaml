23042:
  explanation: "Chi viaggia su rotaie non può sterzare e frena lentamente. Per questo passa prima, se nessun segnale dice il contrario."
23043:
  explanation: "Avere la precedenza non elimina il pericolo: un altro conducente può sbagliare. Anche il tram deve quindi avvicinarsi con cautela."
  keyPhrase: "tutti i veicoli"
23044:
  explanation: "Il tram ha la precedenza perché è su rotaie. Il veicolo A arriva dalla destra del veicolo O, e la libera solo avanzando."
  keyPhrase: "si porti al centro"
23045:
  explanation: "Non ci sono segnali, quindi chi è su rotaie non aspetta nessuno: nemmeno il veicolo O, che gli arriva da destra."
23046:
  explanation: "La bicicletta M ha il veicolo O sulla destra. Viaggia accanto al tram, ma non ne condivide la precedenza."
23047:
  explanation: "Stare accanto al tram non dà la precedenza. La bicicletta M ha il veicolo O sulla destra e deve aspettarlo."
  keyPhrase: "insieme al tram"
23048:
  explanation: "Mentre gira a sinistra, il veicolo A si ritrova la bicicletta M sulla destra. Per questo si ferma al centro e la lascia passare."
  keyPhrase: "ha la destra libera"
23049:
  explanation: "Il veicolo O aspetta che passi il tram e che il veicolo A arrivi al centro. La bicicletta M gli viene da sinistra e passa dopo."
  keyPhrase: "ed il veicolo M"
23050:
  explanation: "Solo il tram attraversa prima del veicolo O. Il veicolo A si ferma al centro, e la bicicletta M deve dare la precedenza a destra."
  keyPhrase: "tutti gli altri veicoli"
23051:
  explanation: "Il veicolo A deve lasciar passare anche la bicicletta M, che arriva di fronte: girando a sinistra le taglierebbe la strada."
  keyPhrase: "ma non al veicolo M"
23052:
  explanation: "Il veicolo O arriva dalla destra della bicicletta M: tra i due è la bicicletta a dover aspettare."
  keyPhrase: "ed al veicolo M"
23053:
  explanation: "Alla destra del veicolo B non c’è nessuna strada. Il veicolo H gli arriva da sinistra e il veicolo C non lo incrocia."
23054:
  explanation: "Il veicolo H aspetta il veicolo B, che ha sulla destra. Precede invece il veicolo C, che gli arriva da sinistra."
23055:
  explanation: "«Disimpegnare» vuol dire uscire dall’incrocio. Il veicolo C ha sulla destra il veicolo H, che a sua volta aspetta il veicolo B."
23056:
  explanation: "Il veicolo B è l’unico con la destra libera: da quel lato l’incrocio non ha strade."
23057:
  explanation: "Il veicolo H arriva dalla destra del veicolo C. Senza segnali conta questo, anche se il veicolo C va diritto."
23058:
  explanation: "Il veicolo H ha l’autobus B alla sua destra e deve lasciarlo passare: è il secondo."
  keyPhrase: "per primo"
23059:
  explanation: "Per primo parte soltanto il veicolo B. Il veicolo C resta fermo, perché ha sulla destra il veicolo H."
  keyPhrase: "contemporaneamente"
23060:
  explanation: "Il veicolo H aspetta solo il veicolo B, che ha sulla destra. Il veicolo C gli arriva da sinistra e passa dopo."
  keyPhrase: "e C"
23061:
  explanation: "Il motivo è sbagliato: H passa prima perché arriva dalla destra di C. Essere un autobus non dà la precedenza agli incroci."
  keyPhrase: "in quanto è un autobus"
23062:
  explanation: "C va diritto, ma ha H sulla destra. Passa per ultimo, dopo i due autobus."
  keyPhrase: "per primo"
23063:
  explanation: "La strada subito a destra del veicolo R è vuota, e il veicolo C non tocca il suo percorso."
23064:
  explanation: "Il veicolo C ha sulla destra il veicolo A, che a sua volta deve aspettare il veicolo R."
23065:
  explanation: "I due percorsi si incrociano, e il veicolo R arriva dalla destra del veicolo A."
23066:
  explanation: "Mettiti al volante del veicolo C: il veicolo A ti arriva da destra e ti passa davanti, quindi devi aspettarlo."
23067:
  explanation: "Il veicolo C resta fermo finché ha il veicolo A sulla destra. Quest’ultimo può partire solo dopo il veicolo R."
23068:
  explanation: "Con sirena e lampeggiante blu accesi, la regola della destra non conta più: tutti devono lasciar passare il mezzo in emergenza."
  keyPhrase: "dispositivi di allarme in funzione"
23069:
  explanation: "Il veicolo A ha sulla destra il veicolo R: deve lasciarlo passare, e parte per secondo."
  keyPhrase: "per primo"
23070:
  explanation: "Il veicolo A aspetta soltanto il veicolo R. L’ultimo è il veicolo C, che ha il veicolo A sulla destra."
  keyPhrase: "per ultimo"
23071:
  explanation: "Il veicolo R arriva dalla destra del veicolo A, perciò attraversa prima."
  keyPhrase: "dopo"
23072:
  explanation: "Il veicolo R ha la destra libera, quindi è il primo. Il secondo è il veicolo A."
  keyPhrase: "per secondo"
23073:
  explanation: "Dopo il veicolo R tocca al veicolo A. Il veicolo C lo ha sulla destra e passa per terzo."
  keyPhrase: "per secondo"
23074:
  explanation: "Il veicolo C non incrocia il veicolo R, ma deve aspettare il veicolo A, che ha sulla destra. All’inizio si muove solo il veicolo R."
  keyPhrase: "contemporaneamente"
23075:
  explanation: "Alla destra del veicolo L c’è la strada in basso, che è vuota. Gli altri due hanno la destra occupata."
23076:
  explanation: "Il veicolo H ha sulla destra il veicolo C e, girando a sinistra, taglia la strada al veicolo L: deve aspettarli entrambi."
23077:
  explanation: "Comincia il veicolo L, che ha la destra libera. Passando libera quella del veicolo C, che a sua volta sblocca il veicolo H."
23078:
  explanation: "Il veicolo C vede arrivare il veicolo L da destra e il veicolo H da sinistra: deve la precedenza solo al primo."
23079:
  explanation: "I veicoli L e C finiscono nella stessa corsia e non possono muoversi insieme. Il veicolo C ha l’altro sulla destra e deve aspettare."
  keyPhrase: "contemporaneamente"
23080:
  explanation: "L’ordine è al contrario: comincia L, che ha la destra libera, poi C e infine H."
  keyPhrase: "il veicolo H"
23081:
  explanation: "H non può cominciare, perché ha C alla sua destra. Passa dopo L e dopo C."
  keyPhrase: "il veicolo H"
23082:
  explanation: "Il veicolo L è davvero il primo. Poi però tocca al veicolo C, che arriva dalla destra del veicolo H."
  keyPhrase: "veicolo H, il veicolo C"
23083:
  explanation: "C ha L sulla destra e deve aspettarlo. La sequenza giusta è L, C, H."
  keyPhrase: "il veicolo L"
23084:
  explanation: "Ognuno aspetta chi ha sulla destra: per il veicolo E è il veicolo A, per il veicolo B è il veicolo E."
23085:
  explanation: "Le strade alla destra del veicolo A sono vuote. Il veicolo B gli sta di fronte, ma i loro percorsi non si toccano."
  keyPhrase: "ad alcun veicolo"
23086:
  explanation: "I due sono diretti nella stessa strada, e il veicolo E arriva dalla destra del veicolo B."
23087:
  explanation: "Il veicolo E scende dall’alto: ha il veicolo A alla sua destra e il veicolo B alla sua sinistra."
23088:
  explanation: "Il veicolo B ha sulla destra il veicolo E, che non può partire finché non è passato il veicolo A."
23089:
  explanation: "Il veicolo B ha il veicolo E sulla destra e deve aspettarlo. Può partire subito solo il veicolo A."
  keyPhrase: "ad alcun veicolo"
23090:
  explanation: "I veicoli A e B girano entrambi a sinistra senza incrociarsi. Il veicolo A ha la destra libera e parte per primo."
  keyPhrase: "deve dare la precedenza"
23091:
  explanation: "Il veicolo E arriva dalla destra del veicolo B ed entra nella stessa strada: ha quindi la precedenza."
  keyPhrase: "non deve"
23092:
  explanation: "Solo il veicolo B passa dopo il veicolo E. Il veicolo A ha la destra libera e parte per primo."
  keyPhrase: "contemporaneamente dopo"
23093:
  explanation: "Prima del veicolo E si muove soltanto il veicolo A. Il veicolo B ha la destra occupata e passa per ultimo."
  keyPhrase: "contemporaneamente"
23094:
  explanation: "Segui la regola della destra: il veicolo C ha da quel lato il veicolo A, che a sua volta ha il veicolo R."
23095:
  explanation: "Il veicolo A sta in mezzo agli altri due: ha il veicolo R a destra e il veicolo C a sinistra."
23096:
  explanation: "La strada in alto, alla destra del veicolo R, è vuota. Gli altri due gli arrivano da sinistra."
23097:
  explanation: "Solo il veicolo R ha la destra libera. Quando passa si libera quella del veicolo A, e poi quella del veicolo C."
23098:
  explanation: "Nella strada subito a destra del veicolo C c’è il veicolo A. I percorsi si incrociano, quindi il veicolo C deve aspettare."
  keyPhrase: "ad alcun veicolo"
23099:
  explanation: "È il contrario: il veicolo A aspetta il veicolo R, che ha sulla destra, e poi passa prima del veicolo C."
  keyPhrase: "prima del veicolo R"
23100:
  explanation: "Dopo il veicolo R tocca al veicolo A, perché arriva dalla destra del veicolo C."
  keyPhrase: "C, A"
23101:
  explanation: "R gira a sinistra, ma non ha nessuno a destra né di fronte: è il primo a passare."
  keyPhrase: "per ultimo"
23102:
  explanation: "Il veicolo R arriva dalla destra del veicolo D, che può «impegnare» l’incrocio, cioè entrarci, solo dopo averlo lasciato passare."
23103:
  explanation: "Il veicolo L è già passato. L’autocarro B ha sulla destra il veicolo D, che a sua volta aspetta il veicolo R."
23104:
  explanation: "Alla destra del veicolo R c’è la strada in alto, da cui non arriva nessuno."
23105:
  explanation: "La destra dell’autocarro B è occupata dal veicolo D, e quella del veicolo D dal veicolo R: devono passare prima tutti e due."
23106:
  explanation: "B non può partire con R: ha D alla sua destra e attraversa solo dopo di lui."
  keyPhrase: "contemporaneamente"
23107:
  explanation: "D vede arrivare R da destra, quindi lo aspetta. Poi passa prima di B."
  keyPhrase: "prima degli altri"
23108:
  explanation: "Alla destra di R la strada è vuota: R attraversa prima sia di D sia di B."
  keyPhrase: "dopo l'attraversamento"
23109:
  explanation: "L’autocarro B ha sulla destra il veicolo D, che a sua volta aspetta il veicolo R: attraversa quindi per ultimo."
  keyPhrase: "prima degli altri"
23110:
  explanation: "Il veicolo D gira a destra senza incrociare il veicolo N. Così libera la destra del veicolo P; seguono allo stesso modo i veicoli B e N."
23111:
  explanation: "Il veicolo N va diritto, ma ha sulla destra il veicolo B, che parte solo dopo i veicoli D e P."
23112:
  explanation: "Il veicolo P è nella strada subito a destra del veicolo B, e i loro percorsi si incrociano."
23113:
  explanation: "Il veicolo D ha sulla destra il veicolo N, ma non ne tocca il percorso: è l’unico che non deve aspettare."
23114:
  explanation: "Il veicolo B arriva dalla destra del veicolo N e gli passa davanti: ha quindi la precedenza."
23115:
  explanation: "Mettiti al volante del veicolo N: la strada obliqua in alto è alla tua destra, e da lì arriva il veicolo B."
23116:
  explanation: "Il veicolo B arriva dalla sinistra del veicolo P, che deve aspettare soltanto il veicolo D."
23117:
  explanation: "Dopo D tocca a P, perché arriva dalla destra di B. La sequenza è D, P, B, N."
  keyPhrase: "B, N, P"
23118:
  explanation: "D è il primo, non l’ultimo: viene dalla destra di P. Dopo di lui passano P, B e N."
  keyPhrase: "P, B, N, D"
23119:
  explanation: "Mentre D svolta, N deve restare fermo: ha B sulla destra e passa per ultimo."
  keyPhrase: "contemporaneamente"
23120:
  explanation: "B non parte con D, perché prima deve lasciar passare P, che ha sulla destra."
  keyPhrase: "contemporaneamente"
23121:
  explanation: "P aspetta soltanto D, che ha sulla destra. N è l’ultimo: ha a destra B, che a sua volta aspetta P."
  keyPhrase: "dopo quello N"
23122:
  explanation: "Il primo può essere solo D. B ha la destra occupata da P ed è il terzo."
  keyPhrase: "indifferentemente"
23123:
  explanation: "Il veicolo D gira a destra senza incrociare il veicolo H. Libera così la destra dell’autocarro C, che sblocca il veicolo A; chiude il veicolo H."
23124:
  explanation: "Il veicolo A viaggia verso la sinistra della figura: la sua destra è la strada in alto, da cui arriva l’autocarro C."
23125:
  explanation: "I due finiscono nella stessa corsia, e il veicolo D arriva dalla destra dell’autocarro C. Lo spartitraffico non cambia la regola."
23126:
  explanation: "Tutti hanno qualcuno sulla destra, ma il veicolo D svolta stretto e non tocca il percorso del veicolo H: può entrare subito."
23127:
  explanation: "Il veicolo H ha sulla destra il veicolo A, che può muoversi solo dopo i veicoli D e C."
23128:
  explanation: "C arriva dalla sinistra di D. È quindi l’autocarro C a dover aspettare."
  keyPhrase: "deve dare la precedenza"
23129:
  explanation: "La strada con lo spartitraffico non dà la precedenza. C ha D sulla destra e passa per secondo."
  keyPhrase: "per primo"
23130:
  explanation: "L’autocarro C viene dalla destra del veicolo A, che perciò attraversa dopo."
  keyPhrase: "prima"
23131:
  explanation: "Il veicolo D va messo all’inizio: arriva dalla destra dell’autocarro C. L’ordine dei veicoli è D, C, A, H."
  keyPhrase: "C, A, H, D"
23132:
  explanation: "Questa sequenza è rovesciata. Ognuno aspetta chi ha a destra, quindi l’ordine dei veicoli è D, C, A, H."
  keyPhrase: "H, A, C, D"
23133:
  explanation: "L’autocarro C deve aspettare il veicolo D, e il veicolo H deve aspettare il veicolo A. Comincia il veicolo D, che svolta a destra."
  keyPhrase: "per primi"
23134:
  explanation: "La strada in alto, alla destra del veicolo L, è vuota. Tutti gli altri hanno la destra occupata."
23135:
  explanation: "Il veicolo D ha sulla destra i veicoli A e C, che a loro volta aspettano il veicolo L."
23136:
  explanation: "Le due auto affiancate hanno sulla destra lo stesso veicolo L. Passato quello, possono partire insieme, perché i loro percorsi non si toccano."
  keyPhrase: "contemporaneamente"
23137:
  explanation: "Il veicolo A arriva dalla destra del veicolo D. La svolta a sinistra non gli toglie questo diritto."
23138:
  explanation: "La velocità non dà la precedenza. Comincia L, perché ha la destra libera."
  keyPhrase: "il veicolo più veloce"
23139:
  explanation: "Il veicolo A parte insieme al veicolo C, subito dopo il veicolo L. L’ultimo è il veicolo D, che ha le due auto affiancate sulla destra."
  keyPhrase: "per ultimo"
23140:
  explanation: "Il veicolo L è il primo, perché arriva dalla destra dei veicoli A e C. Poi passano loro due e infine il veicolo D."
  keyPhrase: "C, A, D, L"
23141:
  explanation: "Il veicolo C non può precedere il veicolo L, che ha sulla destra. Parte dopo, insieme al veicolo A."
  keyPhrase: "C, L"
23142:
  explanation: "Prima del veicolo A passa solo il veicolo L. Il veicolo D ha sulla destra le due auto affiancate e deve aspettarle."
  keyPhrase: "contemporaneamente"
23143:
  explanation: "Il veicolo H gira a destra senza incrociare il veicolo L. Poi la destra si libera a catena per i veicoli D, B e L."
23144:
  explanation: "Il veicolo H ha sulla destra il veicolo L, ma con la sua svolta stretta non ne tocca il percorso."
23145:
  explanation: "Il veicolo B arriva dalla destra del veicolo L: lo precede anche se gira a sinistra."
23146:
  explanation: "I due finiscono nella stessa corsia, e il veicolo H ci arriva dalla destra del veicolo D."
23147:
  explanation: "Mettiti al volante del veicolo L: la strada in basso è alla tua destra, e da lì il veicolo B ti passa davanti."
23148:
  explanation: "Il veicolo L ha sulla destra il veicolo B, che può svoltare solo dopo i veicoli H e D."
23149:
  explanation: "Il veicolo B vuole entrare nella corsia del veicolo D, che gli arriva da destra: deve aspettarlo."
23150:
  explanation: "Il veicolo B aspetta solo i veicoli H e D. Il veicolo L passa dopo, perché ha il veicolo B sulla destra."
  keyPhrase: "degli altri tre veicoli"
23151:
  explanation: "Il veicolo H ha sulla destra solo il veicolo L e non lo incrocia: parte per primo. I veicoli D e B entrano dopo nella stessa strada."
  keyPhrase: "deve attendere"
23152:
  explanation: "D passa per secondo, ma L non può muoversi con lui: deve ancora aspettare B, che ha a destra."
  keyPhrase: "contemporaneamente"
23153:
  explanation: "Gli ultimi due sono scambiati: B arriva dalla destra di L e lo precede."
  keyPhrase: "L, B"
23154:
  explanation: "Anche se gira a sinistra, B ha la precedenza su un veicolo: viene dalla destra di L, che deve aspettarlo."
  keyPhrase: "su alcun veicolo"
23155:
  explanation: "Andare diritto non basta per passare prima. D deve aspettare H e L deve aspettare B, che arrivano da destra."
  keyPhrase: "perché non effettuano svolte"
23156:
  explanation: "Il veicolo R arriva dalla destra del veicolo N e ne incrocia il percorso."
23157:
  explanation: "Il veicolo B gira a sinistra e taglierebbe la strada al veicolo N, che arriva di fronte: finisce la svolta solo dopo."
23158:
  explanation: "Il veicolo D svolta nella corsia del veicolo R, che gli arriva da destra e ha quindi la precedenza."
23159:
  explanation: "All’inizio il veicolo R ha sulla destra il veicolo B. Quando questo avanza fino al centro, quella destra diventa libera."
  keyPhrase: "spostato al centro"
23160:
  explanation: "Le due auto affiancate aspettano soltanto il veicolo R, che hanno sulla destra. Poi non si ostacolano: una svolta, l’altra va diritto."
  keyPhrase: "contemporaneamente"
23161:
  explanation: "Il veicolo B può entrare perché ha la destra libera, ma non può finire la svolta prima del veicolo N, che arriva di fronte."
  keyPhrase: "deve fermarsi al centro"
23162:
  explanation: "Al centro si ferma il veicolo B, che gira a sinistra. Il veicolo R, quando parte, ha la destra libera e attraversa tutto l’incrocio."
  keyPhrase: "si ferma al centro"
23163:
  explanation: "N ha R alla sua destra. Parte solo dopo di lui, insieme a D."
  keyPhrase: "per primo"
23164:
  explanation: "D deve lasciar passare R, che viene da destra. Il primo a muoversi è B, il primo ad attraversare è R."
  keyPhrase: "per primo"
23165:
  explanation: "I veicoli D e B girano entrambi a sinistra e non si incrociano. Il veicolo D aspetta soltanto il veicolo R, che ha sulla destra."
  keyPhrase: "al veicolo B"
23166:
  explanation: "B aspetta N, che arriva di fronte e va diritto. Il percorso di D, invece, non taglia il suo."
  keyPhrase: "al veicolo D"
23167:
  explanation: "Appena B arriva al centro, R ha la destra libera e attraversa prima di D e N. L’ultimo a uscire è B."
  keyPhrase: "per ultimo"
23168:
  explanation: "Il veicolo C ha la destra libera. Passando libera quella del veicolo A, che a sua volta arriva dalla destra del veicolo P."
23169:
  explanation: "Il veicolo C è nella strada subito a destra del veicolo A, e i loro percorsi si incrociano."
23170:
  explanation: "Il veicolo P va nella stessa strada del veicolo A, che gli arriva da destra e deve prima aspettare il veicolo C."
23171:
  explanation: "Comincia il veicolo C, che ha la destra libera. Il veicolo P è l’ultimo, perché il veicolo A gli arriva da destra."
  keyPhrase: "P, C, A"
23172:
  explanation: "Ognuno lascia passare chi ha sulla destra: il veicolo P aspetta il veicolo A, che a sua volta aspetta il veicolo C."
  keyPhrase: "prima"
23173:
  explanation: "La prima strada a destra del veicolo P è vuota, ma dalla successiva arriva il veicolo A. Ad avere la destra libera è il veicolo C."
  keyPhrase: "ha la destra libera"
23174:
  explanation: "Le strade alla destra del veicolo S sono vuote. Passato il veicolo S, si libera la destra del veicolo N, e poi quella del veicolo C."
23175:
  explanation: "Il veicolo C scende dall’alto: i veicoli N e S gli arrivano entrambi da destra e incontrano il suo percorso."
23176:
  explanation: "Il veicolo N ha il veicolo S nella strada subito a destra, mentre il veicolo C gli arriva da sinistra."
23177:
  explanation: "Va letto al contrario: parte S, che non ha nessuno a destra, poi N e infine C."
  keyPhrase: "C, N, S"
23178:
  explanation: "Il veicolo N aspetta soltanto il veicolo S. Il veicolo C passa dopo, perché ha il veicolo N sulla destra."
  keyPhrase: "dopo il veicolo C"
23179:
  explanation: "C ha sulla destra sia N sia S, quindi attraversa dopo tutti e due."
  keyPhrase: "per primo"
23180:
  explanation: "Il veicolo T è un tram: senza segnali, chi è su rotaie precede anche le auto che gli arrivano da destra."
23181:
  explanation: "Il tram è su rotaie e comincia. Poi partono i veicoli L e A, che non si incrociano. Il veicolo C deve aspettare il veicolo L, che ha a destra."
23182:
  explanation: "Solo il veicolo C non incrocia nessuno che venga da destra. Poi si procede in senso orario: ognuno libera la destra del successivo."
23183:
  explanation: "Il veicolo C ha sulla destra il veicolo E, ma i loro percorsi non si toccano: non deve aspettarlo."
23184:
  explanation: "L’unico che incrocia il veicolo A arrivando da destra è il veicolo C: passato quello, la via è libera."
23185:
  explanation: "Il veicolo E va diritto: l’autocarro R entra nella sua corsia e il veicolo L gli passa davanti. Arrivano entrambi dalla sua destra."
  keyPhrase: "R e L"
23186:
  explanation: "I due sono diretti nella stessa strada, e il veicolo A arriva dalla destra del veicolo L."
23187:
  explanation: "Il veicolo L è nella strada subito a destra dell’autocarro R, e i loro percorsi si incrociano."
23188:
  explanation: "La prima strada a destra del veicolo L è vuota, ma dalla successiva arriva il veicolo A, che entra nella sua stessa corsia."
23189:
  explanation: "Il veicolo E passa dopo il veicolo A, ma non gli deve la precedenza: i percorsi non si toccano. Deve darla ai veicoli R e L."
  keyPhrase: "al veicolo A"
23190:
  explanation: "Il veicolo E non può cominciare, perché ha sulla destra i veicoli R e L. Passa per ultimo; il primo è il veicolo C."
  keyPhrase: "E, C, A, L, R"
23191:
  explanation: "Il veicolo A non incrocia il percorso del veicolo E. Aspetta solo il veicolo C e passa per secondo."
  keyPhrase: "del veicolo E"
23192:
  explanation: "Qui nessuno deve fermarsi al centro, dove bloccherebbe gli altri. Ognuno entra al suo turno, a partire da C."
  keyPhrase: "qualunque veicolo"
23193:
  explanation: "Il veicolo C arriva dalla destra del veicolo A, quindi lo precede. L’autocarro R è soltanto il quarto, dopo il veicolo L."
  keyPhrase: "contemporaneamente dopo"
23194:
  explanation: "Il veicolo A non incrocia nessuno che venga da destra. Poi si procede in senso orario, perché ognuno libera la destra del successivo."
23195:
  explanation: "I due sono diretti nella stessa strada, e il veicolo V si trova subito a destra del veicolo H."
23196:
  explanation: "Il veicolo H è nella strada subito a destra del veicolo C e gli passa davanti."
23197:
  explanation: "Il veicolo H ha sulla destra il veicolo V, che a sua volta deve aspettare il veicolo E."
23198:
  explanation: "Risali la catena delle destre: il veicolo H aspetta il veicolo V, che aspetta il veicolo E, che aspetta il veicolo A."
23199:
  explanation: "Il veicolo A ha sulla destra i veicoli C e H, ma svolta verso l’alto senza toccare i loro percorsi."
  keyPhrase: "per primo"
23200:
  explanation: "Partito il veicolo A, si libera la destra del veicolo E, non quella del veicolo H. L’ordine dei veicoli è A, E, V, H, C."
  keyPhrase: "H, C, E, V"
23201:
  explanation: "Il veicolo C non può essere terzo: ha sulla destra il veicolo H, che a sua volta aspetta il veicolo V."
  keyPhrase: "C, V, H"
23202:
  explanation: "Il veicolo V parte dopo il veicolo A e il veicolo E, ma prima del veicolo H, che gli arriva da sinistra."
  keyPhrase: "H"
23203:
  explanation: "All’inizio si muove solo il veicolo A. Il veicolo V ha sulla destra il veicolo E, e il veicolo C ha il veicolo H."
  keyPhrase: "contemporaneamente"
23204:
  explanation: "Il veicolo V è il terzo: aspetta il veicolo E, ma precede i veicoli H e C, che ha sulla sinistra."
  keyPhrase: "dopo"
23205:
  explanation: "I veicoli L e H non hanno il «dare precedenza» e vanno diritto su corsie opposte: non si ostacolano."
  keyPhrase: "contemporaneamente"
23206:
  explanation: "Cominciano i due veicoli senza segnale. Tra gli altri, il veicolo O gira a sinistra e deve lasciar passare il veicolo B, che ha di fronte."
23207:
  explanation: "Il veicolo B ha davanti il «dare precedenza»: aspetta chi percorre l’altra strada, anche se deve solo girare a destra."
23208:
  explanation: "Il veicolo O ha il «dare precedenza», quindi aspetta i veicoli L e H. Poiché gira a sinistra, lascia passare anche il veicolo B."
23209:
  explanation: "Il veicolo B ha il «dare precedenza» e aspetta i veicoli L e H. Il veicolo O ha lo stesso segnale e in più gira a sinistra."
23210:
  explanation: "Il veicolo O aspetta i veicoli L e H per il segnale. Girando a sinistra incontra anche il veicolo B, diretto nella stessa strada."
  keyPhrase: "a tutti gli altri"
23211:
  explanation: "Il segnale obbliga il veicolo O ad aspettare chi viene da tutti e due i lati: sia il veicolo L sia il veicolo H."
  keyPhrase: "prima del veicolo H"
23212:
  explanation: "Il veicolo O passa dopo il veicolo B, ma anche dopo il veicolo H, che viaggia sulla strada con precedenza."
  keyPhrase: "prima del veicolo H"
23213:
  explanation: "B ha il segnale «dare precedenza», che vale anche per chi gira a destra. I primi sono L e H."
  keyPhrase: "per primo"
23214:
  explanation: "Il veicolo O arriva dalla destra del veicolo H, ma ha il «dare precedenza»: deve aspettare."
  keyPhrase: "dopo"
23215:
  explanation: "I veicoli B e O hanno il segnale e devono aspettare. Passano prima i veicoli L e H, poi il veicolo B, infine il veicolo O."
  keyPhrase: "B, L, O, H"
23216:
  explanation: "Al centro il veicolo O bloccherebbe il veicolo H, che ha la precedenza. Deve aspettare ai triangoli bianchi ed entrare per ultimo."
  keyPhrase: "per primo"
23217:
  explanation: "Il veicolo R arriva dalla destra del veicolo S, ma ha il «dare precedenza»: il segnale conta più della regola della destra."
23218:
  explanation: "Il veicolo S va diritto sulla strada con precedenza. Il veicolo A gira a sinistra e deve aspettarlo; gli altri due hanno il segnale."
23219:
  explanation: "Prima passano i due veicoli senza segnale, poi i due con il «dare precedenza». In ogni coppia chi va diritto precede chi gira a sinistra."
23220:
  explanation: "Il veicolo A gira a sinistra e taglia il percorso del veicolo S, che gli arriva di fronte e va diritto."
23221:
  explanation: "Il veicolo R ha il «dare precedenza» e in più gira a sinistra: deve aspettare anche il veicolo E, che arriva di fronte."
23222:
  explanation: "I due hanno lo stesso segnale, ma il veicolo R gira a sinistra: deve lasciar passare il veicolo E, che va diritto."
  keyPhrase: "del veicolo R"
23223:
  explanation: "Il veicolo R ha il «dare precedenza» e attende fuori dall’incrocio. Poiché gira a sinistra, entra per ultimo."
  keyPhrase: "per primo"
23224:
  explanation: "Il veicolo E viene dalla destra del veicolo A, ma il segnale lo obbliga ad aspettare."
  keyPhrase: "dopo"
23225:
  explanation: "Il veicolo A è sulla strada con precedenza e passa per secondo, dopo il veicolo S. L’ultimo è il veicolo R."
  keyPhrase: "per ultimo"
23226:
  explanation: "Il triangolo rovesciato fa aspettare i veicoli E e R, non li fa passare. L’ordine dei veicoli è S, A, E, R."
  keyPhrase: "E, R"
23227:
  explanation: "Il veicolo A lascia passare soltanto il veicolo S, che arriva di fronte. Il veicolo E ha il «dare precedenza» e viene dopo."
  keyPhrase: "ed E"
23228:
  explanation: "Il veicolo A va diritto, ma ha il «dare precedenza». I veicoli C e R non hanno segnali: sono sulla strada principale."
23229:
  explanation: "Prima passano i veicoli C e R, senza segnale, poi i due con il «dare precedenza». In ogni coppia comincia chi arriva da destra."
23230:
  explanation: "Il veicolo H aspetta i veicoli C e R per il segnale. Poi aspetta anche il veicolo A, che ha lo stesso segnale ma è alla sua destra."
23231:
  explanation: "Dei due veicoli con il «dare precedenza», il veicolo H è quello che ha l’altro sulla destra."
23232:
  explanation: "Nessuno dei due ha il segnale, quindi tra loro vale la regola generale: il veicolo C arriva dalla destra del veicolo R."
23233:
  explanation: "I veicoli A e H hanno il «dare precedenza», e il veicolo R arriva da sinistra: il veicolo C non deve aspettare nessuno."
23234:
  explanation: "Dopo i veicoli C e R tocca al veicolo A, che arriva dalla destra del veicolo H."
  keyPhrase: "H, A"
23235:
  explanation: "H è alla destra di C, ma ha il «dare precedenza». C passa per primo e H per ultimo."
  keyPhrase: "deve attendere"
23236:
  explanation: "I veicoli A e H hanno lo stesso segnale, quindi tra loro conta la destra: il veicolo H ha il veicolo A da quel lato e deve aspettarlo."
  keyPhrase: "del veicolo H"
23237:
  explanation: "Sono i veicoli H e A ad avere il «dare precedenza». Il veicolo R aspetta soltanto il veicolo C."
  keyPhrase: "H ed A"
23238:
  explanation: "Il veicolo C non aspetta nessuno: i veicoli A e H hanno il «dare precedenza», e il veicolo R gli arriva da sinistra."
  keyPhrase: "deve attendere"
23239:
  explanation: "R gira a sinistra, ma è sulla strada con precedenza. H ha il segnale e deve lasciarlo passare."
  keyPhrase: "del veicolo H"
23240:
  explanation: "Il veicolo T è un tram, e nessun segnale toglie la precedenza a chi viaggia su rotaie."
23241:
  explanation: "L’autotreno A ha il veicolo O sulla destra. Stare accanto al tram non gli dà nessun diritto."
23242:
  explanation: "Il veicolo O ha la destra libera, ma un tram va lasciato passare anche quando arriva da sinistra."
23243:
  explanation: "Comincia il tram, perché è su rotaie. Poi vale la regola della destra: il veicolo O arriva dalla destra dell’autotreno A."
23244:
  explanation: "Passato il tram, il veicolo O ha la via libera: l’autotreno A gli arriva da sinistra e deve aspettarlo."
23245:
  explanation: "Il veicolo T è un tram: senza segnali contrari passa prima del veicolo O, anche se lo ha sulla destra."
  keyPhrase: "deve attendere"
23246:
  explanation: "L’autotreno A arriva dalla sinistra del veicolo O e deve aspettarlo. Il veicolo O lascia passare solo il tram."
  keyPhrase: "del veicolo A"
23247:
  explanation: "Il tram e l’autotreno A viaggiano paralleli e non si incrociano. Il tram parte per primo, l’autotreno per ultimo."
  keyPhrase: "deve attendere"
23248:
  explanation: "Dopo il tram tocca al veicolo O, che viene dalla destra dell’autotreno A."
  keyPhrase: "A, O"
23249:
  explanation: "La precedenza del tram non vale per chi gli sta accanto. L’autotreno A deve aspettare il veicolo O, che ha sulla destra."
  keyPhrase: "contemporaneamente"
23250:
  explanation: "Il segnale mette il veicolo B dopo il tram e il veicolo G. Girando a sinistra, deve aspettare anche il veicolo P."
  keyPhrase: "a tutti gli altri"
23251:
  explanation: "Il veicolo T è un tram e non ha il «dare precedenza»: precede tutti, anche se gira a sinistra."
23252:
  explanation: "Dei due veicoli con il «dare precedenza», il veicolo B è quello che gira a sinistra e taglia la strada all’altro."
23253:
  explanation: "Il veicolo P ha davanti il triangolo rovesciato: deve lasciar passare sia chi viene da destra sia chi viene da sinistra."
23254:
  explanation: "Tra i veicoli senza segnale comincia il tram. Tra quelli con il segnale, il veicolo P va diritto e precede il veicolo B, che svolta."
23255:
  explanation: "Di solito chi gira a sinistra aspetta, ma il veicolo T è un tram: conserva la precedenza anche mentre svolta."
23256:
  explanation: "Il tram conserva la precedenza anche quando gira a sinistra, perché è su rotaie. È il veicolo G a doverlo aspettare."
  keyPhrase: "deve attendere"
23258:
  explanation: "B ha il «dare precedenza»: attende ai triangoli bianchi ed entra solo dopo T, G e P."
  keyPhrase: "per primo"
23259:
  explanation: "Il tram entra per primo e completa la svolta senza fermarsi, perché G deve lasciarlo passare."
  keyPhrase: "deve fermarsi al centro"
23260:
  explanation: "Il veicolo P ha il «dare precedenza» e deve aspettare anche il veicolo G. L’ordine dei veicoli è T, G, P, B."
  keyPhrase: "P, G"
23261:
  explanation: "Subito dopo il tram passa G, che è sulla strada con precedenza. P è il terzo."
  keyPhrase: "subito dopo"
23262:
  explanation: "L’autocarro N scende dall’alto: la sua destra è la strada da cui arriva il veicolo E."
23263:
  explanation: "Il veicolo L arriva dalla destra del veicolo E e svolta proprio nella sua corsia."
23264:
  explanation: "Il filobus R ha sulla destra l’autocarro N. Girando a sinistra taglia anche la strada al veicolo E, che ha di fronte."
23265:
  explanation: "Il veicolo L gira a destra senza incrociare il filobus. Poi si libera la destra del veicolo E, dell’autocarro N e infine del filobus R."
23266:
  explanation: "Il filobus non viaggia su rotaie e segue le regole di tutti. Qui ha l’autocarro sulla destra ed è l’ultimo."
  keyPhrase: "ha la precedenza"
23267:
  explanation: "Il veicolo E va diritto, mentre il filobus R gli arriva di fronte e gira a sinistra. È quindi il filobus a dover aspettare."
  keyPhrase: "del veicolo R"
23268:
  explanation: "Il veicolo L gira subito a destra e non tocca il percorso del filobus: può partire per primo."
  keyPhrase: "deve attendere"
23269:
  explanation: "Prima del veicolo E passa soltanto il veicolo L, che è alla sua destra. L’autocarro e il filobus vengono dopo."
  keyPhrase: "N e R"
23270:
  explanation: "È l’autocarro N ad aspettare, perché il veicolo E arriva dalla sua destra."
  keyPhrase: "del veicolo N"
23271:
  explanation: "Il veicolo R è un filobus, non un tram, e ha l’autocarro sulla destra. L’ordine dei veicoli è L, E, N, R."
  keyPhrase: "R, L, E, N"
23272:
  explanation: "L’autocarro A arriva dalla destra dell’autobus F. Agli incroci un autobus non ha diritti speciali."
23273:
  explanation: "Il veicolo L ha sulla destra l’autobus F. Girando a sinistra taglia anche la strada all’autocarro A, che ha di fronte."
23274:
  explanation: "Il veicolo H arriva dalla destra dell’autocarro A ed entra nella sua stessa corsia."
23275:
  explanation: "Il veicolo L ha sulla destra l’autobus F, che può partire solo dopo il veicolo H e l’autocarro A."
23276:
  explanation: "Tutti hanno qualcuno sulla destra, ma il veicolo H svolta stretto e non tocca il percorso del veicolo L."
23277:
  explanation: "Il veicolo H gira a destra senza incrociare il veicolo L. Così libera la destra dell’autocarro, che sblocca l’autobus; chiude il veicolo L."
23278:
  explanation: "Comincia il veicolo H, perché arriva dalla destra dell’autocarro A. L’ordine dei veicoli è H, A, F, L."
  keyPhrase: "A, F, L, H"
23279:
  explanation: "L’autobus F ha l’autocarro A sulla destra e non ha diritti speciali: passa per terzo."
  keyPhrase: "per primo"
23280:
  explanation: "Il veicolo H ha sulla destra il veicolo L, ma i loro percorsi non si toccano: può svoltare per primo."
  keyPhrase: "deve attendere"
23281:
  explanation: "Il veicolo H non incrocia l’autobus F e parte subito. L’autobus passa solo dopo l’autocarro A."
  keyPhrase: "deve attendere"
23282:
  explanation: "L’autocarro A arriva dalla destra dell’autobus F, quindi lo precede. Deve aspettare solo il veicolo H."
  keyPhrase: "del veicolo F"
23283:
  explanation: "Il veicolo N entra per primo, ma per finire la svolta deve aspettare il veicolo A, che parte solo dopo il veicolo R."
  keyPhrase: "conclude per ultimo"
23284:
  explanation: "Il veicolo N gira a sinistra e taglia il percorso del veicolo A, che gli arriva di fronte e va diritto."
23285:
  explanation: "Il veicolo N arriva dalla destra del veicolo R: entra per primo nell’incrocio, anche se poi si ferma al centro."
  keyPhrase: "ha la precedenza"
23286:
  explanation: "Chi svolta a sinistra lascia passare chi ha di fronte, qui il veicolo A. Quest’ultimo deve prima aspettare il veicolo R, che ha a destra."
23287:
  explanation: "Avanzando, il veicolo N libera la destra del veicolo R, che passa e sblocca il veicolo A. Solo dopo, la svolta è libera."
23288:
  explanation: "Il veicolo N entra per primo, ma si ferma al centro per aspettare il veicolo A. Il primo ad attraversare tutto l’incrocio è il veicolo R."
  keyPhrase: "attraversa per primo"
23289:
  explanation: "È R a dare la precedenza a N, che arriva dalla sua destra. R parte solo quando N è al centro."
  keyPhrase: "al veicolo R"
23290:
  explanation: "Il veicolo N gira a sinistra e taglia il percorso del veicolo A, che va diritto e ha quindi la precedenza."
  keyPhrase: "al veicolo A"
23291:
  explanation: "Il veicolo N gira a sinistra e deve lasciar passare anche il veicolo A, che viene di fronte. Resta al centro fino alla fine."
  keyPhrase: "ma prima"
23292:
  explanation: "Impegnare l’incrocio significa entrarci, e N ci entra per primo. È l’ultimo soltanto a uscirne."
  keyPhrase: "impegna"
23293:
  explanation: "Il veicolo B arriva dalla destra del veicolo A. Il tram arriva da sinistra, ma passa prima perché è su rotaie."
23294:
  explanation: "Il veicolo A arriva dalla destra dell’autotreno C, che non può approfittare della precedenza del tram."
23295:
  explanation: "Il tram e il veicolo B, che ha la destra libera, non si incrociano. Dopo di loro parte il veicolo A, che sblocca l’autotreno C."
23296:
  explanation: "I due vanno diritto su percorsi paralleli e non devono aspettare nessuno: il tram è su rotaie, il veicolo B ha la destra libera."
  keyPhrase: "contemporaneamente"
23297:
  explanation: "L’autotreno C ha sulla destra il veicolo A, che a sua volta aspetta il tram e il veicolo B."
23298:
  explanation: "Con il tram può passare il veicolo B. L’autotreno C ha il veicolo A sulla destra e deve aspettarlo."
  keyPhrase: "T e C"
23299:
  explanation: "Il veicolo A viene dalla destra dell’autotreno C e lo precede, dopo il tram e il veicolo B."
  keyPhrase: "C, A"
23300:
  explanation: "Il veicolo A aspetta solo il tram e il veicolo B. L’ultimo è l’autotreno C, che ha il veicolo A sulla destra."
  keyPhrase: "per ultimo"
23301:
  explanation: "Insieme si muovono solo il tram e il veicolo B. L’autotreno C ha la destra occupata dal veicolo A e passa per ultimo."
  keyPhrase: "C"
23302:
  explanation: "Il veicolo A arriva dalla sinistra del veicolo B, che ha la destra libera e parte subito."
  keyPhrase: "deve dare la precedenza"
23303:
  explanation: "Alla destra del veicolo D c’è la strada in basso, che è vuota. Tutti gli altri hanno la destra occupata."
23304:
  explanation: "I veicoli E e S arrivano dalla sinistra del veicolo D. Il veicolo A gli sta di fronte, ma non ne incrocia il percorso."
23305:
  explanation: "I due stanno uno di fronte all’altro e girano entrambi a sinistra: i loro percorsi non si toccano."
  keyPhrase: "non ha l'obbligo"
23306:
  explanation: "D ha la destra libera ed è il primo. I veicoli E e S partono dopo di lui."
  keyPhrase: "per terzo"
23307:
  explanation: "Il veicolo D non aspetta nessuno: i veicoli E e S gli arrivano da sinistra, e il veicolo A non incrocia il suo percorso."
  keyPhrase: "a tutti i veicoli"
23308:
  explanation: "Anche se va diritto, il veicolo E ha il veicolo D sulla destra e deve aspettarlo."
  keyPhrase: "ha l'obbligo"
23309:
  explanation: "Il veicolo N arriva dalla destra del veicolo R, che deve lasciarlo avanzare fino al centro prima di partire."
  keyPhrase: "deve dare la precedenza"
23310:
  explanation: "I due vanno diritto e si incrociano: il veicolo R arriva dalla destra del veicolo A."
23311:
  explanation: "Una volta al centro, il veicolo N non occupa più la destra del veicolo R, che può quindi partire."
23312:
  explanation: "Il veicolo A arriva dalla sinistra del veicolo R: resta fermo finché non lo ha lasciato attraversare."
23313:
  explanation: "Il veicolo N entra prima, ma resta al centro ad aspettare. Il veicolo R, con la destra ormai libera, va fino in fondo."
  keyPhrase: "conclude per primo"
23314:
  explanation: "Il veicolo A arriva dalla sinistra del veicolo R e deve aspettarlo. Il veicolo R dà la precedenza soltanto al veicolo N."
  keyPhrase: "al veicolo A"
23315:
  explanation: "Quando N si ferma al centro, R ha la destra libera ed esce per primo dall’incrocio. L’ultimo è N."
  keyPhrase: "per ultimo"
23316:
  explanation: "È il veicolo A che aspetta: ha il veicolo R sulla destra e deve lasciarlo attraversare."
  keyPhrase: "dopo"
23317:
  explanation: "R va diritto e, una volta partito, non si ferma. Al centro aspetta N, che gira a sinistra."
  keyPhrase: "si ferma al centro"
23318:
  explanation: "Qui il veicolo T è un’auto, non un tram. Ha sulla destra il veicolo A, che a sua volta aspetta il veicolo R."
23319:
  explanation: "Il veicolo R ha la destra libera e va diritto. Il veicolo T, che ha di fronte, gira a sinistra e deve aspettarlo."
23320:
  explanation: "Il veicolo R è nella strada subito a destra del veicolo A, e i loro percorsi si incrociano."
23321:
  explanation: "Il veicolo T ha sulla destra il veicolo A. Girando a sinistra taglia anche la strada al veicolo R, che ha di fronte."
23322:
  explanation: "Solo il veicolo R ha la destra libera. Passando sblocca il veicolo A, che arriva dalla destra dell’auto T."
23323:
  explanation: "T gira a sinistra e deve lasciar passare R, che arriva di fronte e va diritto."
  keyPhrase: "prima"
23324:
  explanation: "Dopo il veicolo R tocca al veicolo A, che viene dalla destra del veicolo T."
  keyPhrase: "T, A"
23325:
  explanation: "L’ordine è rovesciato: comincia il veicolo R, che ha la destra libera, poi il veicolo A e infine il veicolo T."
  keyPhrase: "T, A, R"
23326:
  explanation: "Qui la lettera T indica un’auto, non un tram. Ha il veicolo A sulla destra e, girando a sinistra, deve aspettare anche il veicolo R."
  keyPhrase: "prima degli altri"
23327:
  explanation: "Il veicolo A ha sulla destra le due auto affiancate, che a loro volta aspettano il veicolo D."
23328:
  explanation: "Le due auto affiancate arrivano dalla strada in alto, cioè dalla destra del veicolo A, e incontrano entrambe il suo percorso."
23329:
  explanation: "Comincia il veicolo D, che ha la destra libera e sblocca i veicoli E e S. Solo quando questi passano si libera la destra del veicolo A."
23330:
  explanation: "Alla destra del veicolo A ci sono i veicoli E e S. Ad avere la destra libera è il veicolo D."
  keyPhrase: "libera"
23331:
  explanation: "Il veicolo A non incrocia il veicolo D, ma non può ancora partire: ha sulla destra i veicoli E e S."
  keyPhrase: "contemporaneamente"
23332:
  explanation: "Il veicolo D ha la destra libera e passa prima di tutti. Il veicolo A è l’ultimo."
  keyPhrase: "prima del veicolo D"
23333:
  explanation: "Il veicolo A deve aspettare sia il veicolo E, che va diritto, sia il veicolo S, che svolta: arrivano entrambi dalla sua destra."
  keyPhrase: "solo"
23334:
  explanation: "Il veicolo A svolta nella corsia del veicolo L, che gli arriva da destra."
23335:
  explanation: "Passato il veicolo L, le due auto affiancate hanno la destra libera. Una gira a sinistra e l’altra va diritto, senza toccarsi."
  keyPhrase: "insieme al veicolo C"
23336:
  explanation: "Il veicolo D va diritto, ma arriva dalla sinistra del veicolo A: senza segnali deve lasciarlo passare."
23337:
  explanation: "Il veicolo A deve lasciar passare solo il veicolo L. Non incrocia il veicolo C e arriva dalla destra del veicolo D."
  keyPhrase: "a tutti i veicoli"
23338:
  explanation: "Anche se gira a sinistra, il veicolo A arriva dalla destra del veicolo D e lo precede."
  keyPhrase: "per ultimo"
23339:
  explanation: "Girando a sinistra, il veicolo B taglia il percorso del veicolo N, che gli arriva di fronte e va diritto."
23340:
  explanation: "«Impegnare» vuol dire entrare. Il veicolo B arriva dalla destra del veicolo R, quindi entra prima, anche se poi si ferma al centro."
  keyPhrase: "impegna"
23341:
  explanation: "L’ultima parte della svolta attraversa la corsia del veicolo N, che va diritto: il veicolo B deve prima lasciarlo passare."
23342:
  explanation: "Durante la svolta, il veicolo B si ritrova sulla destra il veicolo N, che prima aveva di fronte."
23343:
  explanation: "B ha la destra libera solo all’inizio. Mentre gira si ritrova N sulla destra e deve fermarsi."
  keyPhrase: "durante tutta la manovra"
23344:
  explanation: "B entra per primo e attende al centro. La svolta a sinistra lo fa uscire per ultimo, non entrare per ultimo."
  keyPhrase: "impegnare per ultimo"
23345:
  explanation: "R va diritto, ma ha B sulla destra: deve lasciarlo arrivare al centro prima di partire."
  keyPhrase: "al veicolo R"
23346:
  explanation: "Davanti al veicolo P ci sono il triangolo rovesciato e i triangoli bianchi: deve aspettare chi percorre l’altra strada, da entrambi i lati."
23347:
  explanation: "I due hanno lo stesso segnale, quindi conta la manovra: il veicolo P va diritto, mentre il veicolo B gira a sinistra."
23348:
  explanation: "Il segnale mette il veicolo P dopo chi percorre la strada principale. Il veicolo B ha lo stesso segnale e in più gira a sinistra."
23349:
  explanation: "I percorsi di P e B si incrociano, quindi non passano insieme. Dopo il tram e G va prima P, poi B."
  keyPhrase: "contemporaneamente"
23350:
  explanation: "P ha la precedenza soltanto su B. Il segnale lo obbliga ad aspettare il tram e G."
  keyPhrase: "su tutti i veicoli"
23351:
  explanation: "Con il «dare precedenza» P lascia passare sia il tram, che viene da destra, sia G, che viene da sinistra."
  keyPhrase: "solo"
23352:
  explanation: "Anche se svolta, il veicolo L arriva dalla destra del veicolo E, e i due finiscono nella stessa corsia."
23353:
  explanation: "Non ci sono segnali, quindi andare diritto non basta: il veicolo E aspetta il veicolo L, che entra nella sua corsia dalla strada in basso."
23354:
  explanation: "Il filobus non è su rotaie e non ha diritti speciali. Gira a sinistra, quindi deve aspettare il veicolo E, che arriva di fronte."
  keyPhrase: "non ha l'obbligo"
23355:
  explanation: "Il veicolo E ha il veicolo L sulla destra e l’autocarro sulla sinistra: deve la precedenza solo al primo."
23356:
  explanation: "Il veicolo E precede anche il filobus, che gira a sinistra e non ha i diritti di un tram. Aspetta solo il veicolo L."
  keyPhrase: "dopo il filobus"
23357:
  explanation: "L’autocarro va diritto, ma arriva dalla sinistra del veicolo E: deve quindi aspettare."
  keyPhrase: "all'autocarro"
23358:
  explanation: "Il veicolo E ha la precedenza sull’autocarro, che viene da sinistra, ma deve darla al veicolo L, che viene da destra."
  keyPhrase: "da destra"
23359:
  explanation: "Il veicolo E ha la destra occupata dal veicolo L, che entra nella sua stessa corsia. Passa quindi per secondo."
  keyPhrase: "per primo"
23360:
  explanation: "Il veicolo S arriva dalla strada in alto, cioè dalla destra del veicolo B, ed è diretto nella stessa strada."
23361:
  explanation: "Il veicolo S non incrocia nessuno che venga da destra. Poi si procede in senso orario: ognuno libera la destra del successivo."
23362:
  explanation: "D e L vanno nella stessa strada e non possono entrarci insieme. Prima passa L, che è alla destra di D."
  keyPhrase: "contemporaneamente"
23363:
  explanation: "D non parte con S: deve aspettare L e B, che arrivano dalla sua destra. È l’ultimo."
  keyPhrase: "S e D contemporaneamente"
23364:
  explanation: "L’autocarro D arriva dalla destra del filobus F, che agli incroci segue le regole di tutti."
23365:
  explanation: "Solo il veicolo R ha la destra libera. Passando sblocca l’autocarro D, che a sua volta libera la destra del filobus F."
23366:
  explanation: "La precedenza speciale dipende dalle rotaie, non dai fili elettrici. Il filobus aspetta R e D."
  keyPhrase: "passa per primo"
23367:
  explanation: "Il filobus F ha D sulla destra e non può cominciare. La sequenza è R, D, F."
  keyPhrase: "F, R, D"
23368:
  explanation: "Il veicolo T è un’auto, non un tram. Ha sulla destra il veicolo D, che parte solo dopo i veicoli R e B."
23369:
  explanation: "Comincia il veicolo R, che non incrocia nessuno da destra. Poi la destra si libera a catena per i veicoli B, D e T."
23370:
  explanation: "B arriva dalla destra di D e va nella stessa strada: D deve lasciarlo passare."
  keyPhrase: "prima"
23371:
  explanation: "Il veicolo N è l’unico senza «dare precedenza». Tra gli altri due, il veicolo A va diritto e precede il veicolo R, che gira a sinistra."
23372:
  explanation: "I due hanno il «dare precedenza», che impone di rallentare e, quando arriva qualcuno come il veicolo N, anche di fermarsi."
  keyPhrase: "se necessario"
23373:
  explanation: "Il segnale mette il veicolo A dopo il veicolo N. Il veicolo R ha lo stesso segnale e, girando a sinistra, deve aspettare chi ha di fronte."
23374:
  explanation: "Il veicolo A viene dalla destra del veicolo N, ma ha il «dare precedenza». L’ordine dei veicoli è N, A, R."
  keyPhrase: "A, N"
23375:
  explanation: "Dopo il veicolo N tocca al veicolo A, che va diritto. Il veicolo R gira a sinistra e deve aspettarlo."
  keyPhrase: "R, A"
23376:
  explanation: "Il veicolo T è un tram: senza segnali precede tutti, anche l’autobus che gli arriva da destra."
23377:
  explanation: "Comincia il tram, perché è su rotaie. Poi tocca al veicolo P, che arriva dalla destra dell’autobus M."
23378:
  explanation: "Un autobus non ha diritti speciali agli incroci: aspetta il tram, che è su rotaie, e il veicolo P, che ha sulla destra."
23379:
  explanation: "Agli incroci un autobus segue le regole di tutti. M aspetta il tram e poi P, che ha sulla destra."
  keyPhrase: "perché è in servizio pubblico"
23380:
  explanation: "Dopo il tram passa P, perché arriva dalla destra dell’autobus M."
  keyPhrase: "M, P"
23381:
  explanation: "Il tram ha la precedenza perché è su rotaie. Il servizio di linea non dà all’autobus M nessun diritto agli incroci."
  keyPhrase: "purché"
23382:
  explanation: "Alla destra del veicolo R non ci sono strade. Il veicolo eccezionale gli arriva da sinistra, e le sue dimensioni non contano."
23383:
  explanation: "Il veicolo R ha la destra libera. Passando sblocca il veicolo eccezionale D, che arriva dalla destra del veicolo A."
23384:
  explanation: "Anche un veicolo eccezionale rispetta la regola della destra: D deve lasciar passare R."
  keyPhrase: "prima"
23385:
  explanation: "Il veicolo R ha la destra libera, quindi è il primo e non l’ultimo. Seguono il veicolo D e il veicolo A."
  keyPhrase: "D, A, R"
23386:
  explanation: "Mentre passa il veicolo R, il veicolo A resta fermo: ha sulla destra il veicolo D e deve aspettarlo."
  keyPhrase: "contemporaneamente"
23387:
  explanation: "Il veicolo T viaggia su rotaie e non ci sono segnali: precede anche il veicolo A, che ha sulla destra."
23388:
  explanation: "Passato il tram, il veicolo A ha la destra libera e va diritto. L’autotreno S gira a sinistra e deve aspettarlo."
23389:
  explanation: "L’autotreno S lascia passare il tram, che è su rotaie. Girando a sinistra taglia anche la strada al veicolo A, che ha di fronte."
23390:
  explanation: "Senza segnali comincia il tram, perché è su rotaie. Gli altri due sono uno di fronte all’altro: il veicolo A va diritto e precede l’autotreno, che gira a sinistra."
23391:
  explanation: "Il veicolo A ha la destra libera, ma deve lasciar passare il tram, anche se questo arriva da sinistra."
  keyPhrase: "per primo"
23392:
  explanation: "Il tram passa prima del veicolo A, perché è su rotaie. L’ordine dei veicoli è T, A, S."
  keyPhrase: "A, T"
23393:
  explanation: "L’autotreno S gira a sinistra, quindi dopo il tram deve aspettare anche il veicolo A, che gli arriva di fronte."
  keyPhrase: "prima del veicolo A"
23394:
  explanation: "I percorsi dei veicoli A e S si incrociano. Dopo il tram passa il veicolo A, che va diritto, e solo poi l’autotreno."
  keyPhrase: "contemporaneamente"
23395:
  explanation: "Il veicolo P arriva dalla destra del veicolo B. Andare diritto su una strada con lo spartitraffico non dà la precedenza."
23396:
  explanation: "La strada alla destra del veicolo P è vuota. Il veicolo C, di fronte, gira a sinistra senza toccarne il percorso."
23397:
  explanation: "Solo il veicolo P ha la destra libera. Svoltando sblocca il veicolo B, che arriva dalla destra del veicolo C."
23398:
  explanation: "Mettiti al volante del veicolo C: la tua destra è la strada in alto, da cui arriva il veicolo B."
23399:
  explanation: "B aspetta solo P ed è il secondo. Chiude C, che ha B sulla destra."
  keyPhrase: "per ultimo"
23400:
  explanation: "Dopo P tocca a B, che viene dalla destra di C. La sequenza è P, B, C."
  keyPhrase: "C, B"
23401:
  explanation: "P e C non si incrociano, ma C non può ancora partire: deve lasciar passare B."
  keyPhrase: "contemporaneamente"
23402:
  explanation: "P completa la svolta senza fermarsi: C, di fronte a lui, gira a sinistra e non taglia il suo percorso."
  keyPhrase: "si deve fermare al centro"
23403:
  explanation: "La strada alla destra del veicolo B è vuota. Il veicolo T è un’auto, non un tram, e gli arriva da sinistra."
23404:
  explanation: "Comincia il veicolo B, che ha la destra libera. Passando sblocca l’auto T, che arriva dalla destra del veicolo S."
23405:
  explanation: "Il veicolo S va diritto, ma ha sulla destra il veicolo T, che a sua volta aspetta il veicolo B."
23406:
  explanation: "S non può cominciare, perché T arriva dalla sua destra. La sequenza è B, T, S."
  keyPhrase: "S, B, T"
23407:
  explanation: "Il veicolo T è un’auto, non un tram. Ha il veicolo B sulla destra, quindi deve lasciarlo passare."
  keyPhrase: "deve dare la precedenza"
23408:
  explanation: "Vicino a un incrocio tutti devono moderare la velocità, anche chi ha la precedenza."
  keyPhrase: "nessuno"
23409:
  explanation: "B parte da solo. S non lo incrocia, ma deve restare fermo finché non è passato T."
  keyPhrase: "contemporaneamente"
23410:
  explanation: "I due sono diretti nella stessa strada, e il veicolo R arriva dalla destra del veicolo A."
23411:
  explanation: "Il veicolo R piega a sinistra, ma non ha nessuno né a destra né di fronte."
23412:
  explanation: "Il veicolo A è nella strada subito a destra del veicolo C e, svoltando, gli passa davanti."
23413:
  explanation: "Parti da chi ha la destra libera, il veicolo R. Tolto quello, tocca al veicolo A, che sta alla destra del veicolo C."
23414:
  explanation: "Il veicolo C taglia il percorso del veicolo A, che viene dalla sua destra, e deve aspettarlo. Solo il veicolo R parte subito."
  keyPhrase: "ad alcun veicolo"
23415:
  explanation: "Il veicolo R passa da solo. Il veicolo C ha la destra occupata dal veicolo A e si muove per ultimo."
  keyPhrase: "contemporaneamente"
23416:
  explanation: "Gli ultimi due vanno scambiati: il veicolo A è alla destra del veicolo C e passa subito dopo il veicolo R."
  keyPhrase: "C, A"
23417:
  explanation: "I veicoli C e A arrivano dalla sinistra del veicolo R, che ha la destra libera e li precede entrambi."
  keyPhrase: "deve attendere"
23418:
  explanation: "Il veicolo H arriva dalla destra del veicolo D e lo precede. Il veicolo B gira a sinistra e deve aspettare il veicolo D."
23419:
  explanation: "Il veicolo B gira a sinistra e taglia la strada al veicolo D, che a sua volta aspetta il veicolo H."
23420:
  explanation: "Il veicolo H ha sulla destra il veicolo B, ma svolta stretto senza toccarne il percorso. Il veicolo D gli arriva da sinistra."
  keyPhrase: "ad alcun veicolo"
23421:
  explanation: "Il veicolo H arriva dalla destra del veicolo D e svolta proprio nella sua corsia."
23422:
  explanation: "Il veicolo D va diritto e precede il veicolo B, che gira a sinistra. Aspetta soltanto il veicolo H."
  keyPhrase: "il veicolo B"
23423:
  explanation: "Dopo H esce D, che va diritto. B conclude per ultimo la sua svolta a sinistra."
  keyPhrase: "B, D"
23424:
  explanation: "Girando a sinistra, B si ritrova D sulla destra e deve lasciarlo passare."
  keyPhrase: "ha la precedenza"
23425:
  explanation: "B gira a sinistra e deve aspettare D, che viene di fronte. D parte solo dopo H, che ha sulla destra: quindi B e H non passano insieme."
  keyPhrase: "contemporaneamente"
23426:
  explanation: "Il veicolo P ha sulla destra il veicolo L, ma con la sua svolta stretta non ne tocca il percorso."
23427:
  explanation: "I due finiscono nella stessa corsia, e il veicolo P ci arriva dalla destra del veicolo D."
23428:
  explanation: "Il veicolo B ha sulla destra il veicolo D, che a sua volta deve lasciar passare il veicolo P."
23429:
  explanation: "Il veicolo B arriva dalla destra del veicolo L e gli passa davanti. Andare diritto non dà la precedenza al veicolo L."
23430:
  explanation: "Il veicolo P gira a destra senza incrociare il veicolo L. Poi la destra si libera a catena per i veicoli D, B e L."
23431:
  explanation: "B arriva dalla destra di L e lo precede, anche se gira a sinistra."
  keyPhrase: "al veicolo L"
23432:
  explanation: "P parte per primo: girando a destra non tocca il percorso di L, l’unico che ha sulla destra."
  keyPhrase: "deve attendere"
23433:
  explanation: "Dopo i veicoli P e D tocca al veicolo B. Il veicolo L lo ha sulla destra e passa per ultimo."
  keyPhrase: "L, B"
23434:
  explanation: "I veicoli D e L vanno diritto, ma hanno entrambi la destra occupata. Comincia il veicolo P, che non deve aspettare nessuno."
  keyPhrase: "contemporaneamente per primi"
23435:
  explanation: "Il veicolo E ha sulla destra il veicolo M, ma non lo incrocia. Il veicolo C gira a sinistra e deve aspettare."
23436:
  explanation: "I due entrano nella stessa strada. Il veicolo C gira a sinistra, quindi lascia passare il veicolo E, che gli arriva di fronte."
23437:
  explanation: "Il veicolo E gira a destra senza incrociare il veicolo M. Poi svolta il veicolo C, che arriva dalla destra del veicolo M."
23438:
  explanation: "Il veicolo M vede arrivare il veicolo C da destra e passa per ultimo. Comincia il veicolo E."
  keyPhrase: "per primo"
23439:
  explanation: "Il veicolo C gira a sinistra e deve lasciar passare il veicolo E, che arriva di fronte. L’ordine dei veicoli è E, C, M."
  keyPhrase: "C, M ed E"
23440:
  explanation: "Il veicolo M non incrocia il veicolo E, ma non può ancora partire: ha la destra occupata dal veicolo C."
  keyPhrase: "contemporaneamente"
23441:
  explanation: "Il veicolo A ha sulla destra il veicolo L, ma svolta stretto e non ne tocca il percorso."
23442:
  explanation: "Il veicolo A arriva dalla destra dell’autocarro C ed entra nella sua stessa corsia."
23443:
  explanation: "Il veicolo L gira a sinistra e taglia la strada all’autocarro C, che a sua volta aspetta il veicolo A."
23444:
  explanation: "Il veicolo A svolta senza incrociare il veicolo L e libera la destra dell’autocarro. Il veicolo L, che gira a sinistra, aspetta l’autocarro."
23445:
  explanation: "Il veicolo A non aspetta nessuno dei due: non incrocia il veicolo L, e l’autocarro C gli arriva da sinistra."
  keyPhrase: "deve attendere"
23446:
  explanation: "Per girare a sinistra il veicolo L deve lasciar passare l’autocarro C. È l’ultimo, mentre il primo è il veicolo A."
  keyPhrase: "per primo"
23447:
  explanation: "La sequenza va rovesciata: il veicolo L gira a sinistra e aspetta l’autocarro C, che ha sulla destra il veicolo A."
  keyPhrase: "L, C, A"
23448:
  explanation: "L’autocarro C va diritto e precede il veicolo L, che gira a sinistra. Deve aspettare solo il veicolo A."
  keyPhrase: "del veicolo L"
23449:
  explanation: "Il veicolo E scende dall’alto e le strade alla sua destra sono vuote. Gli altri due gli arrivano da sinistra."
23450:
  explanation: "I due sono diretti nella stessa strada, e il veicolo E arriva dalla destra del veicolo C."
23451:
  explanation: "Il veicolo L ha sulla destra il veicolo C, che non può partire finché non è passato il veicolo E."
23452:
  explanation: "Solo il veicolo E ha la destra libera. Passando sblocca il veicolo C, che a sua volta libera la destra del veicolo L."
23453:
  explanation: "Il veicolo L arriva dalla sinistra del veicolo C e deve aspettarlo. Il veicolo C lascia passare soltanto il veicolo E."
  keyPhrase: "del veicolo L"
23454:
  explanation: "Il veicolo E ha la destra libera, perciò è il primo. Per ultimo passa il veicolo L."
  keyPhrase: "per ultimo"
23455:
  explanation: "Dopo il veicolo E tocca al veicolo C, che viene dalla destra del veicolo L."
  keyPhrase: "L, C"
23456:
  explanation: "I due sono diretti nella stessa strada. Entra prima il veicolo E, che è alla destra del veicolo C."
  keyPhrase: "contemporaneamente"
