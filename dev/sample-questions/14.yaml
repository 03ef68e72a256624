4448:
  - text: "L’auto A può finire la sua svolta solo quando M è passato"
    answer: true
    figure: crossroads-tram-a-m-o-t
    explanation: "Il veicolo A gira a sinistra e taglia il percorso della bicicletta M, che arriva di fronte."
  - text: "Il tram deve fermarsi per far passare l’auto O"
    answer: false
    figure: crossroads-tram-a-m-o-t
    explanation: "Senza segnali il tram ha la precedenza anche su chi gli arriva da destra."
    keyPhrase: "deve fermarsi"
4449:
  - text: "L’auto C va diritto, quindi l’autobus H deve aspettarla"
    answer: false
    figure: t-junction-b-c-h
    explanation: "H arriva dalla destra di C e passa prima. L’ordine è B, H, C."
    keyPhrase: "deve aspettarla"
  - text: "Tra i due autobus si muove prima quello che va diritto"
    answer: true
    figure: t-junction-b-c-h
    explanation: "L’autobus B arriva dalla destra dell’autobus H, che deve lasciarlo passare."
4450:
  - text: "Appena R è passato, tocca all’auto A"
    answer: true
    figure: skewed-junction-a-c-r
    explanation: "Passato il veicolo R, il veicolo A ha la destra libera."
  - text: "L’auto A deve far passare l’auto C"
    answer: false
    figure: skewed-junction-a-c-r
    explanation: "Il veicolo C arriva dalla sinistra del veicolo A, quindi passa dopo."
    keyPhrase: "deve far passare"
4451:
  - text: "Tra le due auto che girano a sinistra, H si muove prima di C"
    answer: false
    figure: crossroads-c-h-l
    explanation: "Il veicolo H ha sulla destra il veicolo C e deve aspettarlo."
    keyPhrase: "prima di C"
  - text: "Le auto L e C vanno nella stessa strada, e ci entra prima l’auto L"
    answer: true
    figure: crossroads-c-h-l
    explanation: "Il veicolo L arriva dalla destra del veicolo C, che deve lasciarlo passare."
4452:
  - text: "L’auto E resta ferma finché l’auto A non ha svoltato"
    answer: true
    figure: five-way-a-b-e
    explanation: "Il veicolo A arriva dalla destra del veicolo E e ne incrocia il percorso."
  - text: "L’auto B può partire subito, perché non incrocia l’auto A"
    answer: false
    figure: five-way-a-b-e
    explanation: "Il veicolo B ha sulla destra il veicolo E, diretto nella stessa strada: deve aspettarlo."
    keyPhrase: "può partire subito"
4453:
  - text: "L’auto A può partire subito, perché da destra non le arriva nessuno"
    answer: false
    figure: five-way-a-c-r
    explanation: "Dalla destra del veicolo A arriva il veicolo R, che passa per primo."
    keyPhrase: "può partire subito"
  - text: "L’auto C piega a destra, eppure è l’ultima a muoversi"
    answer: true
    figure: five-way-a-c-r
    explanation: "Il veicolo C ha sulla destra il veicolo A, che a sua volta aspetta il veicolo R."
4454:
  - text: "L’autocarro B deve lasciar attraversare l’auto D"
    answer: true
    figure: crossroads-b-d-l-r
    explanation: "Il veicolo D arriva dalla destra dell’autocarro, e i loro percorsi si incrociano."
  - text: "L’auto R deve fermarsi per far passare l’auto D"
    answer: false
    figure: crossroads-b-d-l-r
    explanation: "Il veicolo D arriva dalla sinistra del veicolo R, che ha la destra libera e passa subito."
    keyPhrase: "deve fermarsi"
4455:
  - text: "L’auto N, che non svolta, può partire senza aspettare nessuno"
    answer: false
    figure: skewed-junction-b-d-n-p
    explanation: "N ha B sulla destra e chiude la sequenza: D, P, B, N."
    keyPhrase: "senza aspettare nessuno"
  - text: "Le auto D e P vanno nella stessa strada, e ci entra prima l’auto D"
    answer: true
    figure: skewed-junction-b-d-n-p
    explanation: "Il veicolo D arriva dalla destra del veicolo P, che deve aspettarlo."
4456:
  - text: "Lo spartitraffico dà a C e a H il diritto di passare prima degli altri"
    answer: false
    figure: crossroads-a-c-d-h
    explanation: "Lo spartitraffico non dà la precedenza. Vale la regola della destra, e comincia il veicolo D."
    keyPhrase: "prima degli altri"
  - text: "L’auto H deve lasciar attraversare l’auto A"
    answer: true
    figure: crossroads-a-c-d-h
    explanation: "Il veicolo A arriva dalla destra del veicolo H, e lo spartitraffico non dà la precedenza."
4457:
  - text: "Le due auto affiancate possono partire insieme, una volta passata L"
    answer: true
    figure: crossroads-a-c-d-l
    explanation: "Passato il veicolo L hanno entrambe la destra libera, e i loro percorsi non si toccano."
  - text: "L’auto D attraversa prima dell’auto C"
    answer: false
    figure: crossroads-a-c-d-l
    explanation: "Il veicolo C arriva dalla destra del veicolo D, che passa per ultimo."
    keyPhrase: "prima dell’auto C"
4458:
  - text: "L’auto che gira a destra è quella che sblocca l’incrocio"
    answer: true
    figure: crossroads-b-d-h-l
    explanation: "Il veicolo H non tocca il percorso del veicolo L, che ha sulla destra: può partire per primo."
  - text: "Delle tre auto dirette nella stessa strada, entra prima l’auto B"
    answer: false
    figure: crossroads-b-d-h-l
    explanation: "Il veicolo B ha sulla destra il veicolo D, che a sua volta aspetta il veicolo H: dei tre è l’ultimo."
    keyPhrase: "entra prima l’auto B"
4459:
  - text: "Le due auto affiancate attraversano prima di R"
    answer: false
    figure: crossroads-b-d-n-r
    explanation: "D e N hanno R sulla destra: partono insieme solo dopo il suo passaggio."
    keyPhrase: "prima di R"
  - text: "L’auto B è l’ultima a uscire dall’incrocio"
    answer: true
    figure: crossroads-b-d-n-r
    explanation: "Il veicolo B entra per primo, ma attende al centro finché non è passato il veicolo N."
4460:
  - text: "Le auto A e P vanno nella stessa strada, e ci entra prima l’auto A"
    answer: true
    figure: six-way-a-c-p
    explanation: "Il veicolo A arriva dalla destra del veicolo P, anche se tra loro c’è una strada vuota."
  - text: "Siccome gira a destra, l’auto A non deve aspettare nessuno"
    answer: false
    figure: six-way-a-c-p
    explanation: "Il veicolo A incrocia il percorso del veicolo C, che ha sulla destra: deve lasciarlo passare."
    keyPhrase: "non deve aspettare nessuno"
4461:
  - text: "L’auto S deve aspettare che N le passi davanti"
    answer: false
    figure: six-way-c-n-s
    explanation: "S ha la destra libera e parte per prima. È N a doverla aspettare."
    keyPhrase: "deve aspettare"
  - text: "Le auto N e C vanno nella stessa strada, e ci entra prima l’auto N"
    answer: true
    figure: six-way-c-n-s
    explanation: "Il veicolo N arriva dalla destra del veicolo C, che deve aspettarlo anche se va diritto."
4462:
  - text: "Passato il tram, l’auto C svolta prima di L"
    answer: false
    figure: t-junction-tram-a-c-l-t
    explanation: "Il veicolo L arriva dalla destra del veicolo C. Dopo il tram passano i veicoli L e A, e solo alla fine il veicolo C."
    keyPhrase: "prima di L"
  - text: "Dopo il tram, le auto A e L possono muoversi insieme"
    answer: true
    figure: t-junction-tram-a-c-l-t
    explanation: "Il veicolo A gira stretto a destra e non tocca il percorso del veicolo L."
4463:
  - text: "Dei cinque veicoli, quello che aspetta più a lungo è l’auto E"
    answer: true
    figure: six-way-a-c-e-l-r
    explanation: "Il veicolo E ha sulla destra l’autocarro R, che parte solo dopo gli altri tre."
  - text: "L’auto E va diritto, quindi si muove prima dell’autocarro"
    answer: false
    figure: six-way-a-c-e-l-r
    explanation: "L’autocarro R arriva dalla destra del veicolo E, che deve lasciarlo passare."
    keyPhrase: "prima dell’autocarro"
4464:
  - text: "L’auto A non può muoversi finché C è alla sua destra"
    answer: false
    figure: five-way-a-c-e-h-v
    explanation: "I percorsi dei veicoli A e C non si toccano, quindi il veicolo A parte per primo."
    keyPhrase: "non può muoversi"
  - text: "L’auto V resta ferma finché non è passata l’auto E"
    answer: true
    figure: five-way-a-c-e-h-v
    explanation: "Il veicolo E arriva dalla destra del veicolo V ed entra nella stessa strada."
4465:
  - text: "L’auto H deve fermarsi per l’auto O, che le arriva da destra"
    answer: false
    figure: crossroads-give-way-b-h-l-o
    explanation: "Il veicolo O ha il «dare precedenza». Il veicolo H passa per primo, insieme al veicolo L."
    keyPhrase: "deve fermarsi"
  - text: "L’auto L non deve aspettare l’auto B, anche se le arriva da destra"
    answer: true
    figure: crossroads-give-way-b-h-l-o
    explanation: "Il veicolo B ha il «dare precedenza», e il segnale conta più della regola della destra."
4466:
  - text: "Tra i due veicoli che hanno il cartello, parte prima quello che va diritto"
    answer: true
    figure: crossroads-give-way-a-e-r-s
    explanation: "I due hanno lo stesso segnale, ma il veicolo R gira a sinistra: deve lasciar passare il veicolo E, che arriva di fronte."
  - text: "L’auto E può attraversare subito, dato che non svolta"
    answer: false
    figure: crossroads-give-way-a-e-r-s
    explanation: "Il veicolo E ha il «dare precedenza»: deve aspettare i veicoli S e A."
    keyPhrase: "può attraversare subito"
4467:
  - text: "Tra le auto A e H, che hanno lo stesso cartello, decide la regola della destra"
    answer: true
    figure: crossroads-give-way-a-c-h-r
    explanation: "Tra veicoli con lo stesso segnale valgono le regole generali: il veicolo A arriva dalla destra del veicolo H e lo precede."
  - text: "L’auto A è l’unica che va diritto, quindi passa prima di tutti"
    answer: false
    figure: crossroads-give-way-a-c-h-r
    explanation: "Il veicolo A ha il «dare precedenza»: anche se va diritto, aspetta i veicoli C e R."
    keyPhrase: "passa prima di tutti"
4468:
  - text: "L’autotreno può approfittare del passaggio del tram e attraversare al suo fianco"
    answer: false
    figure: crossroads-tram-a-o-t
    explanation: "L’autotreno A ha il veicolo O sulla destra e deve aspettarlo: passa per ultimo."
    keyPhrase: "attraversare al suo fianco"
  - text: "L’auto attraversa dopo il tram e prima dell’autotreno"
    answer: true
    figure: crossroads-tram-a-o-t
    explanation: "Il veicolo O lascia passare il tram, che è su rotaie, ma arriva dalla destra dell’autotreno."
4469:
  - text: "Il tram gira a sinistra senza dover aspettare l’auto G"
    answer: true
    figure: crossroads-tram-b-g-p-t
    explanation: "Chi è su rotaie ha la precedenza anche quando svolta, se nessun segnale gliela toglie."
  - text: "L’auto G deve far passare l’auto P, che le arriva da destra"
    answer: false
    figure: crossroads-tram-b-g-p-t
    explanation: "Il veicolo P ha il «dare precedenza», e il segnale conta più della regola della destra."
    keyPhrase: "deve far passare"
4470:
  - text: "Il filobus si muove solo dopo gli altri tre veicoli"
    answer: true
    figure: crossroads-e-l-n-r
    explanation: "Il filobus non ha i diritti del tram. Ha sulla destra l’autocarro, che parte solo dopo le due auto."
  - text: "L’autocarro attraversa prima delle due auto"
    answer: false
    figure: crossroads-e-l-n-r
    explanation: "L’autocarro ha sulla destra il veicolo E, che a sua volta aspetta il veicolo L: è il terzo."
    keyPhrase: "prima delle due auto"
4471:
  - text: "L’autocarro A deve far passare l’autobus, che trasporta persone"
    answer: false
    figure: skewed-junction-a-f-h-l
    explanation: "L’autobus non ha diritti speciali: ha l’autocarro A sulla destra e deve aspettarlo."
    keyPhrase: "deve far passare l’autobus"
  - text: "L’autobus e l’auto L vanno nella stessa strada, e ci entra prima l’autobus"
    answer: true
    figure: skewed-junction-a-f-h-l
    explanation: "L’autobus F arriva dalla destra del veicolo L, che deve lasciarlo passare."
4472:
  - text: "L’auto N è la prima a entrare nell’incrocio e l’ultima a uscirne"
    answer: true
    figure: crossroads-a-n-r
    explanation: "Il veicolo N ha la destra libera e avanza, ma deve attendere al centro il passaggio del veicolo A."
  - text: "Quando l’auto N è al centro, l’auto A parte prima dell’auto R"
    answer: false
    figure: crossroads-a-n-r
    explanation: "Il veicolo A ha sulla destra il veicolo R e deve lasciarlo attraversare."
    keyPhrase: "prima dell’auto R"
4473:
  - text: "L’auto B deve restare ferma finché il tram non è uscito dall’incrocio"
    answer: false
    figure: crossroads-tram-a-b-c-t
    explanation: "B ha la destra libera e non incrocia il tram: possono passare insieme."
    keyPhrase: "deve restare ferma"
  - text: "Mentre il tram attraversa, l’autotreno deve restare fermo"
    answer: true
    figure: crossroads-tram-a-b-c-t
    explanation: "L’autotreno C ha sulla destra il veicolo A, e la precedenza del tram non vale per chi gli sta accanto."
4474:
  - text: "Per girare a sinistra, l’auto D si ferma al centro e aspetta l’auto A"
    answer: false
    figure: crossroads-a-d-e-s
    explanation: "Anche il veicolo A gira a sinistra e i due percorsi non si toccano. Il veicolo D svolta subito, senza fermarsi."
    keyPhrase: "si ferma al centro"
  - text: "L’auto D svolta prima che partano le due auto affiancate"
    answer: true
    figure: crossroads-a-d-e-s
    explanation: "Il veicolo D arriva dalla destra dei veicoli E e S, e lo spartitraffico non dà la precedenza."
4475:
  - text: "L’auto R può partire non appena N ha raggiunto il centro"
    answer: true
    figure: crossroads-a-n-r
    explanation: "Quando il veicolo N è al centro, la destra del veicolo R è libera."
  - text: "L’auto R resta ferma finché l’auto N non ha finito la svolta"
    answer: false
    figure: crossroads-a-n-r
    explanation: "Basta che il veicolo N arrivi al centro: finirà la svolta per ultimo, dopo gli altri due."
    keyPhrase: "finito la svolta"
4476:
  - text: "Le auto A e T vanno nella stessa strada, e ci entra prima l’auto T"
    answer: false
    figure: skewed-junction-a-r-t
    explanation: "Il veicolo A arriva dalla destra del veicolo T e lo precede."
    keyPhrase: "prima l’auto T"
  - text: "L’auto A è la seconda ad attraversare"
    answer: true
    figure: skewed-junction-a-r-t
    explanation: "Il veicolo A aspetta il veicolo R, che ha sulla destra, e precede il veicolo T, che gli arriva da sinistra."
4477:
  - text: "L’auto A resta ferma finché non sono passate le due auto affiancate"
    answer: true
    figure: crossroads-a-d-e-s
    explanation: "I veicoli E e S arrivano dalla destra del veicolo A e ne incontrano il percorso."
  - text: "L’auto A può svoltare prima dell’auto S"
    answer: false
    figure: crossroads-a-d-e-s
    explanation: "Il veicolo S arriva dalla destra del veicolo A: ha la precedenza anche se svolta."
    keyPhrase: "prima dell’auto S"
4478:
  - text: "Siccome gira a sinistra, l’auto A deve far passare prima l’auto D"
    answer: false
    figure: crossroads-a-c-d-l
    explanation: "Il veicolo D arriva dalla sinistra del veicolo A e deve aspettare. Il veicolo A lascia passare solo il veicolo L."
    keyPhrase: "deve far passare"
  - text: "L’auto A deve aspettare un solo veicolo"
    answer: true
    figure: crossroads-a-c-d-l
    explanation: "Il veicolo L è il solo che arriva dalla destra del veicolo A e ne incontra il percorso."
4479:
  - text: "L’auto B può fare tutta la svolta senza mai fermarsi"
    answer: false
    figure: crossroads-b-d-n-r
    explanation: "B deve fermarsi al centro e aspettare N, che arriva di fronte e va diritto."
    keyPhrase: "senza mai fermarsi"
  - text: "Delle quattro auto, si muove per prima l’auto B"
    answer: true
    figure: crossroads-b-d-n-r
    explanation: "Il veicolo B ha la destra libera e può avanzare fino al centro, dove aspetta il veicolo N."
4480:
  - text: "Il cartello obbliga P ad aspettare anche G, che arriva da sinistra"
    answer: true
    figure: crossroads-tram-b-g-p-t
    explanation: "Il «dare precedenza» vale verso tutti e due i lati, non solo verso destra."
  - text: "L’auto P attraversa l’incrocio per ultima"
    answer: false
    figure: crossroads-tram-b-g-p-t
    explanation: "Il veicolo P va diritto e precede il veicolo B, che ha lo stesso segnale e gira a sinistra."
    keyPhrase: "per ultima"
4481:
  - text: "L’unico veicolo che l’auto E deve aspettare è l’auto L"
    answer: true
    figure: crossroads-e-l-n-r
    explanation: "Il veicolo L arriva dalla destra del veicolo E. L’autocarro viene da sinistra, e il filobus deve aspettare perché gira a sinistra."
  - text: "L’auto E deve far passare il filobus, che è un mezzo pubblico"
    answer: false
    figure: crossroads-e-l-n-r
    explanation: "Il servizio pubblico non dà la precedenza: il filobus gira a sinistra e aspetta il veicolo E."
    keyPhrase: "deve far passare"
4482:
  - text: "D e L vanno nella stessa strada, e ci entra prima D"
    answer: false
    figure: five-way-b-d-l-s
    explanation: "Il veicolo L arriva dalla destra del veicolo D, che deve lasciarlo passare."
    keyPhrase: "prima D"
  - text: "L’auto L resta ferma finché non è passata l’auto B"
    answer: true
    figure: five-way-b-d-l-s
    explanation: "Il veicolo B è nella strada subito a destra del veicolo L, e i loro percorsi si incrociano."
4483:
  - text: "L’auto R attraversa prima dei due mezzi più grandi"
    answer: true
    figure: crossroads-d-f-r
    explanation: "Il veicolo R ha la destra libera e va diritto. Le dimensioni degli altri non contano."
  - text: "Il filobus entra nella strada in basso prima dell’autocarro"
    answer: false
    figure: crossroads-d-f-r
    explanation: "Il filobus non ha i diritti del tram: l’autocarro gli arriva da destra e passa prima."
    keyPhrase: "prima dell’autocarro"
4484:
  - text: "Subito dopo R tocca all’auto T"
    answer: false
    figure: five-way-b-d-r-t
    explanation: "Dopo R passano B e D. T ha D sulla destra e chiude la sequenza."
    keyPhrase: "Subito dopo R"
  - text: "Delle tre auto dirette nella stessa strada, entra prima l’auto R"
    answer: true
    figure: five-way-b-d-r-t
    explanation: "Il veicolo R arriva dalla destra del veicolo B, che a sua volta precede il veicolo D."
4485:
  - text: "L’auto N può girare a sinistra prima che passino le altre due"
    answer: true
    figure: crossroads-give-way-a-n-r
    explanation: "Il veicolo N è sulla strada con precedenza, mentre gli altri due hanno il triangolo rovesciato."
  - text: "Tra le due auto che hanno il cartello, parte prima quella che svolta"
    answer: false
    figure: crossroads-give-way-a-n-r
    explanation: "Il segnale è lo stesso, ma il veicolo R gira a sinistra: deve lasciar passare il veicolo A, che va diritto."
    keyPhrase: "parte prima quella che svolta"
4486:
  - text: "L’auto P deve lasciar passare tutti e due i mezzi pubblici"
    answer: false
    figure: t-junction-tram-m-p-t
    explanation: "P aspetta solo il tram. L’autobus M ha P sulla destra e passa per ultimo."
    keyPhrase: "tutti e due"
  - text: "L’auto svolta prima dell’autobus"
    answer: true
    figure: t-junction-tram-m-p-t
    explanation: "Il veicolo P arriva dalla destra dell’autobus, che agli incroci segue le regole di tutti."
4487:
  - text: "Per le sue dimensioni, il veicolo eccezionale ha diritto a passare prima di tutti"
    answer: false
    figure: y-junction-a-d-r
    explanation: "Le dimensioni non danno la precedenza: D aspetta R, che ha sulla destra."
    keyPhrase: "prima di tutti"
  - text: "L’auto A deve lasciar passare il veicolo eccezionale"
    answer: true
    figure: y-junction-a-d-r
    explanation: "Il veicolo eccezionale D arriva dalla destra del veicolo A e ne incrocia il percorso."
4488:
  - text: "L’auto A aspetta il tram, anche se le arriva da sinistra"
    answer: true
    figure: crossroads-tram-a-s-t
    explanation: "Senza segnali, chi viaggia su rotaie ha la precedenza da qualunque lato arrivi."
  - text: "L’autotreno lascia l’incrocio per secondo"
    answer: false
    figure: crossroads-tram-a-s-t
    explanation: "L’autotreno gira a sinistra: dopo il tram deve lasciar passare anche il veicolo A, che ha di fronte."
    keyPhrase: "per secondo"
4489:
  - text: "L’auto B è l’unica che va diritto, perciò parte per prima"
    answer: false
    figure: crossroads-b-c-p
    explanation: "B ha P sulla destra e deve aspettare. L’ordine è P, B, C."
    keyPhrase: "parte per prima"
  - text: "Le auto B e C vanno nella stessa strada, e ci entra prima l’auto B"
    answer: true
    figure: crossroads-b-c-p
    explanation: "Il veicolo B arriva dalla destra del veicolo C, che deve lasciarlo passare."
4490:
  - text: "L’auto S deve far passare T, che le arriva da destra"
    answer: true
    figure: skewed-junction-b-s-t
    explanation: "Non ci sono segnali e i due percorsi si incrociano: vale la regola della destra, anche se la strada è obliqua."
  - text: "L’auto T può partire subito, perché gira a destra"
    answer: false
    figure: skewed-junction-b-s-t
    explanation: "Per svoltare, il veicolo T incrocia il percorso del veicolo B, che ha sulla destra: deve aspettarlo."
    keyPhrase: "può partire subito"
4491:
  - text: "Quando l’auto R è passata, l’auto C deve ancora aspettare l’auto A"
    answer: true
    figure: five-way-a-c-r-variant
    explanation: "Il veicolo A arriva dalla destra del veicolo C, e i loro percorsi si incrociano."
  - text: "Le auto A e R vanno nella stessa strada, e ci entra prima l’auto A"
    answer: false
    figure: five-way-a-c-r-variant
    explanation: "Il veicolo R arriva dalla destra del veicolo A, che deve lasciarlo passare."
    keyPhrase: "prima l’auto A"
4492:
  - text: "Le strade alla destra di B sono vuote, quindi B svolta prima di tutti"
    answer: false
    figure: five-way-b-d-h
    explanation: "Girando a sinistra B taglia il percorso di D e deve aspettare. L’ordine è H, D, B."
    keyPhrase: "prima di tutti"
  - text: "L’auto D è la seconda a uscire dall’incrocio"
    answer: true
    figure: five-way-b-d-h
    explanation: "Il veicolo D aspetta il veicolo H, che ha sulla destra, e precede il veicolo B, che gira a sinistra."
4493:
  - text: "L’auto L va diritto, eppure è l’ultima ad attraversare"
    answer: true
    figure: crossroads-b-d-l-p
    explanation: "Il veicolo L ha sulla destra il veicolo B, che parte solo dopo gli altri due."
  - text: "L’auto B si muove prima dell’auto D"
    answer: false
    figure: crossroads-b-d-l-p
    explanation: "Il veicolo D arriva dalla destra del veicolo B, che deve lasciarlo passare."
    keyPhrase: "prima dell’auto D"
4494:
  - text: "L’auto E deve aspettare M prima di girare a destra"
    answer: false
    figure: t-junction-c-e-m
    explanation: "Il percorso del veicolo E non tocca quello del veicolo M. Il veicolo E parte quindi per primo."
    keyPhrase: "deve aspettare"
  - text: "Tra le due auto che girano a sinistra, parte prima l’auto C"
    answer: true
    figure: t-junction-c-e-m
    explanation: "Il veicolo C arriva dalla destra del veicolo M, e i loro percorsi si incrociano."
4495:
  - text: "L’autocarro attraversa dopo una delle due auto e prima dell’altra"
    answer: true
    figure: skewed-junction-a-c-l
    explanation: "L’autocarro aspetta il veicolo A, che ha sulla destra, e precede il veicolo L, che gira a sinistra."
  - text: "La strada alla destra dell’auto L è vuota, quindi l’auto L può svoltare subito"
    answer: false
    figure: skewed-junction-a-c-l
    explanation: "Girando a sinistra, il veicolo L taglia la strada all’autocarro che ha di fronte: deve aspettarlo."
    keyPhrase: "può svoltare subito"
4496:
  - text: "L’auto L ha la destra libera e può partire subito"
    answer: false
    figure: five-way-c-e-l
    explanation: "Dalla destra del veicolo L arriva il veicolo C, che ne incrocia il percorso e passa prima."
    keyPhrase: "ha la destra libera"
  - text: "L’auto C è la seconda a muoversi"
    answer: true
    figure: five-way-c-e-l
    explanation: "Il veicolo C aspetta il veicolo E, che ha sulla destra, e precede il veicolo L, che gli arriva da sinistra."
