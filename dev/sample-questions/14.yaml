4448:
  - text: "L’auto A può finire la sua svolta solo quando M è passato"
    answer: true
    figure: crossroads-tram-a-m-o-t
4449:
  - text: "L’auto C va diritto, quindi l’autobus H deve aspettarla"
    answer: false
    figure: t-junction-b-c-h
    explanation: "H arriva dalla destra di C e passa prima. L’ordine è B, H, C."
4450:
  - text: "Appena R è passato, tocca all’auto A"
    answer: true
    figure: skewed-junction-a-c-r
4451:
  - text: "Tra le due auto che girano a sinistra, H si muove prima di C"
    answer: false
    figure: crossroads-c-h-l
    explanation: "H ha C sulla destra e deve aspettare. L’ordine è L, C, H."
4452:
  - text: "L’auto E resta ferma finché A non ha svoltato"
    answer: true
    figure: five-way-a-b-e
4453:
  - text: "L’auto A può partire subito, perché da destra non le arriva nessuno"
    answer: false
    figure: five-way-a-c-r
    explanation: "Dalla destra di A arriva R, che passa per primo."
4454:
  - text: "L’autocarro B deve lasciar attraversare l’auto D"
    answer: true
    figure: crossroads-b-d-l-r
4455:
  - text: "L’auto N, che non svolta, può partire senza aspettare nessuno"
    answer: false
    figure: skewed-junction-b-d-n-p
    explanation: "N ha B sulla destra e chiude la sequenza: D, P, B, N."
4456:
  - text: "Lo spartitraffico dà a C e a H il diritto di passare prima degli altri"
    answer: false
    figure: crossroads-a-c-d-h
    explanation: "Lo spartitraffico non dà la precedenza. Vale la regola della destra: D, C, A, H."
4457:
  - text: "Le due auto affiancate possono partire insieme, una volta passata L"
    answer: true
    figure: crossroads-a-c-d-l
4458:
  - text: "A sbloccare l’incrocio è l’auto che gira a destra"
    answer: true
    figure: crossroads-b-d-h-l
4459:
  - text: "Le due auto affiancate attraversano prima di R"
    answer: false
    figure: crossroads-b-d-n-r
    explanation: "D e N hanno R sulla destra: partono insieme solo dopo il suo passaggio."
4460:
  - text: "A e P vanno nella stessa strada, e ci entra prima A"
    answer: true
    figure: six-way-a-c-p
4461:
  - text: "L’auto S deve aspettare che N le passi davanti"
    answer: false
    figure: six-way-c-n-s
    explanation: "S ha la destra libera e parte per prima. È N a doverla aspettare."
4462:
  - text: "Passato il tram, l’auto C svolta prima di L"
    answer: false
    figure: t-junction-tram-a-c-l-t
    explanation: "L arriva dalla destra di C. Dopo il tram passano L e A, e solo alla fine C."
4463:
  - text: "Dei cinque veicoli, quello che aspetta più a lungo è E"
    answer: true
    figure: six-way-a-c-e-l-r
4464:
  - text: "L’auto A non può muoversi finché C è alla sua destra"
    answer: false
    figure: five-way-a-c-e-h-v
    explanation: "I percorsi di A e C non si toccano, quindi A parte per prima."
4465:
  - text: "L’auto H deve fermarsi per O, che le arriva da destra"
    answer: false
    figure: crossroads-give-way-b-h-l-o
    explanation: "O ha il «dare precedenza». H passa per prima, insieme a L."
4466:
  - text: "Tra i due veicoli che hanno il cartello, parte prima quello che va diritto"
    answer: true
    figure: crossroads-give-way-a-e-r-s
4467:
  - text: "Tra A e H, che hanno lo stesso cartello, decide la regola della destra"
    answer: true
    figure: crossroads-give-way-a-c-h-r
4468:
  - text: "L’autotreno può approfittare del passaggio del tram e attraversare al suo fianco"
    answer: false
    figure: crossroads-tram-a-o-t
    explanation: "L’autotreno A ha O sulla destra e deve aspettarlo. L’ordine è T, O, A."
4469:
  - text: "Il tram gira a sinistra senza dover aspettare l’auto G"
    answer: true
    figure: crossroads-tram-b-g-p-t
4470:
  - text: "Il filobus si muove solo dopo gli altri tre veicoli"
    answer: true
    figure: crossroads-e-l-n-r
4471:
  - text: "L’autocarro A deve far passare l’autobus, che trasporta persone"
    answer: false
    figure: skewed-junction-a-f-h-l
    explanation: "L’autobus non ha diritti speciali e ha A sulla destra. L’ordine è H, A, F, L."
4472:
  - text: "L’auto N è la prima a entrare nell’incrocio e l’ultima a uscirne"
    answer: true
    figure: crossroads-a-n-r
4473:
  - text: "L’auto B deve restare ferma finché il tram non è uscito dall’incrocio"
    answer: false
    figure: crossroads-tram-a-b-c-t
    explanation: "B ha la destra libera e non incrocia il tram: possono passare insieme."
4474:
  - text: "Per girare a sinistra, D si ferma al centro e aspetta A"
    answer: false
    figure: crossroads-a-d-e-s
    explanation: "Anche A gira a sinistra e i due percorsi non si toccano. D svolta subito, senza fermarsi."
4475:
  - text: "L’auto R può partire non appena N ha raggiunto il centro"
    answer: true
    figure: crossroads-a-n-r
4476:
  - text: "A e T vanno nella stessa strada, e ci entra prima T"
    answer: false
    figure: skewed-junction-a-r-t
    explanation: "A arriva dalla destra di T e la precede. L’ordine è R, A, T."
4477:
  - text: "L’auto A resta ferma finché non sono passate le due auto affiancate"
    answer: true
    figure: crossroads-a-d-e-s
4478:
  - text: "Siccome gira a sinistra, A deve far passare prima D"
    answer: false
    figure: crossroads-a-c-d-l
    explanation: "D arriva dalla sinistra di A e deve aspettare. A lascia passare solo L."
4479:
  - text: "L’auto B può fare tutta la svolta senza mai fermarsi"
    answer: false
    figure: crossroads-b-d-n-r
    explanation: "B deve fermarsi al centro e aspettare N, che arriva di fronte e va diritto."
4480:
  - text: "Il cartello obbliga P ad aspettare anche G, che arriva da sinistra"
    answer: true
    figure: crossroads-tram-b-g-p-t
4481:
  - text: "L’unico veicolo che E deve aspettare è L"
    answer: true
    figure: crossroads-e-l-n-r
4482:
  - text: "D e L vanno nella stessa strada, e ci entra prima D"
    answer: false
    figure: five-way-b-d-l-s
    explanation: "L arriva dalla destra di D e passa prima. L’ordine è S, B, L, D."
4483:
  - text: "L’auto R attraversa prima dei due mezzi più grandi"
    answer: true
    figure: crossroads-d-f-r
4484:
  - text: "Subito dopo R tocca all’auto T"
    answer: false
    figure: five-way-b-d-r-t
    explanation: "Dopo R passano B e D. T ha D sulla destra e chiude la sequenza."
4485:
  - text: "L’auto N può girare a sinistra prima che passino le altre due"
    answer: true
    figure: crossroads-give-way-a-n-r
4486:
  - text: "L’auto P deve lasciar passare tutti e due i mezzi pubblici"
    answer: false
    figure: t-junction-tram-m-p-t
    explanation: "P aspetta solo il tram. L’autobus M ha P sulla destra e passa per ultimo."
4487:
  - text: "Per le sue dimensioni, il veicolo eccezionale ha diritto a passare prima di tutti"
    answer: false
    figure: y-junction-a-d-r
    explanation: "Le dimensioni non danno la precedenza: D aspetta R, che ha sulla destra."
4488:
  - text: "L’auto A aspetta il tram, anche se le arriva da sinistra"
    answer: true
    figure: crossroads-tram-a-s-t
4489:
  - text: "L’auto B è l’unica che va diritto, perciò parte per prima"
    answer: false
    figure: crossroads-b-c-p
    explanation: "B ha P sulla destra e deve aspettare. L’ordine è P, B, C."
4490:
  - text: "L’auto S deve far passare T, che le arriva da destra"
    answer: true
    figure: skewed-junction-b-s-t
4491:
  - text: "Quando R è passata, C deve ancora aspettare A"
    answer: true
    figure: five-way-a-c-r-variant
4492:
  - text: "Le strade alla destra di B sono vuote, quindi B svolta prima di tutti"
    answer: false
    figure: five-way-b-d-h
    explanation: "Girando a sinistra B taglia il percorso di D e deve aspettare. L’ordine è H, D, B."
4493:
  - text: "L’auto L va diritto, eppure è l’ultima ad attraversare"
    answer: true
    figure: crossroads-b-d-l-p
4494:
  - text: "L’auto E deve aspettare M prima di girare a destra"
    answer: false
    figure: t-junction-c-e-m
    explanation: "Il percorso di E non tocca quello di M. E parte per prima, poi passano C e M."
4495:
  - text: "L’autocarro attraversa dopo una delle due auto e prima dell’altra"
    answer: true
    figure: skewed-junction-a-c-l
4496:
  - text: "L’auto L ha la destra libera e può partire subito"
    answer: false
    figure: five-way-c-e-l
    explanation: "Dalla destra di L arriva C. L’ordine è E, C, L."
