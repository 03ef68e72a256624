18850:
  explanation: "Le due gobbe sono l’asfalto visto di lato, tutto ondulato. Non confonderle con il dosso, che ha una gobba sola."
18851:
  explanation: "Sulle buche la velocità fa perdere il controllo. Il triangolo non fissa un numero, perciò si può aggiungere un disco con il limite."
18852:
  explanation: "Le due frecce ai lati del numero indicano per quanto dura il pericolo. Senza frecce, il numero direbbe tra quanto comincia."
  keyPhrase: "lungo 380 metri"
18853:
  explanation: "La «pavimentazione» è la superficie della strada: nel disegno non è piatta, ma fa due gobbe."
18854:
  explanation: "Le due gobbe non sono dossi: rappresentano un asfalto rovinato, con buche e rigonfiamenti."
18855:
  explanation: "Il triangolo con le due gobbe non vieta e non ordina nulla: ti avvisa di un rischio, il fondo rovinato."
18856:
  explanation: "Le buche si vedono tardi. Per darti il tempo di rallentare, l’avviso sta alla distanza normale dei segnali di pericolo."
18857:
  explanation: "«Dissestata» significa rovinata, piena di buche: è ciò che mostra il profilo a due gobbe."
18858:
  explanation: "Il giallo distingue i segnali temporanei: qui l’asfalto è irregolare a causa dei lavori."
18859:
  explanation: "È un segnale di pericolo: ti avvisa del fondo rovinato. I segnali di prescrizione sono quelli di precedenza, di divieto e di obbligo."
  keyPhrase: "prescrizione"
18860:
  explanation: "Le due gobbe rappresentano un fondo irregolare. La discesa pericolosa ha un piano inclinato con la pendenza in percentuale."
  keyPhrase: "discesa pericolosa"
18861:
  explanation: "Il disegno è l’asfalto visto di lato, con le sue gobbe: indica una strada deformata, che può anche essere tutta diritta."
  keyPhrase: "più curve consecutive"
18862:
  explanation: "Le due gobbe ingannano: indicano una pavimentazione rovinata e irregolare, non più dossi uno dopo l’altro."
  keyPhrase: "serie di dossi"
18863:
  explanation: "La pendenza cambia su un dosso o in una cunetta. Qui il pericolo è il fondo stradale in cattivo stato."
  keyPhrase: "variazione di pendenza"
18864:
  explanation: "La doppia curva è disegnata con una linea a zig-zag. Queste due gobbe avvisano invece di una strada deformata."
  keyPhrase: "doppia curva"
18865:
  explanation: "Il segnale del dosso ha una gobba sola. Con due gobbe il significato è strada deformata."
  keyPhrase: "un dosso"
18866:
  explanation: "Cunetta e dosso hanno ognuno il proprio segnale: una conca e una gobba singola. Questo avvisa di un fondo dissestato."
  keyPhrase: "una cunetta o un dosso"
18867:
  explanation: "Qui il problema è l’asfalto irregolare. A nasconderti la strada sono invece i dossi e le curve."
  keyPhrase: "visibilità limitata"
18868:
  explanation: "Il pannello senza frecce indica una distanza: la strada deformata comincia tra 320 metri. La lunghezza del tratto si scrive tra due frecce."
  keyPhrase: "lungo"
18869:
  explanation: "Le buche ci sono anche nell’altra corsia: chi arriva di fronte può sobbalzare o sterzare verso di te per evitarle."
18870:
  explanation: "Su buche e gobbe le ruote saltano e perdono contatto con l’asfalto: più il fondo è rovinato, più devi andare piano."
18871:
  explanation: "Sul fondo deformato il rimorchio salta e oscilla, e può far sbandare anche il veicolo che lo tira."
18872:
  explanation: "Le sospensioni assorbono i colpi, cioè le «sollecitazioni». Più veloce entri in una buca, più il colpo è violento."
18873:
  explanation: "Una buca può girare di colpo le ruote anteriori: con una presa debole il volante ti sfugge."
18874:
  explanation: "Anche sul fondo rovinato devi tenere la destra. Al centro rischi di urtare chi arriva di fronte."
  keyPhrase: "al centro della carreggiata"
18875:
  explanation: "Se vedi poco, ti accorgi delle buche all’ultimo momento: devi rallentare ancora di più."
  keyPhrase: "non è necessario rallentare"
18876:
  explanation: "Il segnale parla dello stato del fondo, non della larghezza della strada. Un restringimento è annunciato dal segnale di strettoia."
  keyPhrase: "restringimento"
18877:
  explanation: "Il triangolo avvisa solo di un fondo rovinato, che non ti nasconde chi arriva. Per vietare il sorpasso servirebbe il disco con le due auto."
  keyPhrase: "vietato il sorpasso"
18878:
  explanation: "Devi rallentare anche con la strada vuota: le buche possono farti sbandare e rovinare le sospensioni."
  keyPhrase: "solo se"
18879:
  explanation: "Conta le gobbe: una sola è il dosso. Con due gobbe sarebbe una strada deformata."
18880:
  explanation: "La gobba indica un dosso: mentre sali, la cima ti nasconde i veicoli e gli ostacoli dall’altra parte."
  keyPhrase: "limitata visibilità"
18881:
  explanation: "È la distanza abituale dei segnali di pericolo: ti permette di rallentare prima che la salita ti nasconda la strada."
18882:
  explanation: "Su un dosso la strada stessa fa da schermo: scopri che cosa c’è oltre solo quando arrivi in cima."
18883:
  explanation: "Segui il profilo nero: prima si alza, poi si abbassa. È un dosso; nella cunetta l’ordine è opposto."
18884:
  explanation: "Sul dosso la pendenza cambia perché la salita diventa discesa, e la cima copre quello che viene dopo."
18885:
  explanation: "È un dosso: prima si sale, poi si scende. Nella cunetta succede il contrario e il disegno è una conca."
  keyPhrase: "cunetta"
18886:
  explanation: "La strada deformata ha due gobbe nel disegno. Qui la gobba è una sola e indica un dosso."
  keyPhrase: "deformata"
18887:
  explanation: "Su un dosso l’asfalto può essere perfetto: il pericolo è che non vedi oltre la cima."
  keyPhrase: "in cattivo stato"
18888:
  explanation: "La gobba rappresenta una salita seguita da una discesa. Per la pavimentazione irregolare si usa il segnale di strada deformata."
  keyPhrase: "pavimentazione irregolare"
18889:
  explanation: "Il disegno può sembrare l’arco di un ponte, ma è il profilo di un dosso."
  keyPhrase: "un ponte"
18890:
  explanation: "I lavori si annunciano con un triangolo giallo e un operaio con la pala. Questa gobba su fondo bianco è un dosso."
  keyPhrase: "lavori in corso"
18891:
  explanation: "La forma nera non è l’entrata di un tunnel: è la strada che sale e poi scende, cioè un dosso."
  keyPhrase: "galleria"
18892:
  explanation: "Dietro la cima del dosso può esserci un ostacolo: devi riuscire a fermarti nel tratto di strada che vedi."
18893:
  explanation: "Per girarti resteresti di traverso sulla strada, e chi supera la cima del dosso ti vedrebbe troppo tardi."
18894:
  explanation: "Un veicolo fermo dopo la cima è nascosto a chi arriva. In salita, invece, costringe gli altri ad allargarsi senza vedere."
  keyPhrase: "su quello in discesa"
18895:
  explanation: "Per superare dovresti andare nella corsia opposta, proprio dove la cima del dosso nasconde chi ti viene incontro."
18896:
  explanation: "Il triangolo con la gobba avvisa di un rischio: sul dosso non vedi la strada oltre la cima."
18897:
  explanation: "Anche i rallentatori messi sulle vie di città sono una piccola salita seguita da una discesa, perciò hanno lo stesso simbolo."
  keyPhrase: "dossi artificiali"
18898:
  explanation: "Il triangolo avvisa di un dosso e non esclude nessun veicolo: passano anche gli autobus."
  keyPhrase: "vieta il transito"
18899:
  explanation: "Dopo la cima torni a vedere la strada, quindi il dosso non impedisce più di sorpassare. Il divieto riguarda la salita, con due sole corsie a doppio senso."
  keyPhrase: "in discesa"
18900:
  explanation: "I segnali di obbligo sono rotondi e di solito blu. Questo triangolo con il bordo rosso è un segnale di pericolo."
  keyPhrase: "obbligo"
18901:
  explanation: "L’inversione è vietata su tutto il dosso, discesa compresa: chi supera la cima ti vedrebbe troppo tardi."
  keyPhrase: "è possibile"
18902:
  explanation: "Il dosso è un segnale di pericolo: avvisa che vedrai poco, senza stabilire chi passa per primo."
  keyPhrase: "precedenza"
18903:
  explanation: "Il profilo nero è scavato al centro: questa conca si chiama cunetta. Il dosso sporge invece verso l’alto."
18904:
  explanation: "Il disegno mostra una conca: se ci entri veloce, il colpo sul fondo può farti perdere il controllo."
18905:
  explanation: "Il triangolo con la conca è un avviso: più avanti c’è una cunetta, dove puoi sobbalzare o trovare acqua."
18906:
  explanation: "Segui il profilo nero: prima si abbassa, poi risale. È una cunetta, il contrario del dosso."
18907:
  explanation: "La cunetta è una conca: l’acqua scende dalle due parti e si raccoglie nel punto più basso."
  keyPhrase: "potrebbe allagarsi"
18908:
  explanation: "La banchina cedevole ha un’auto inclinata sul bordo che frana. Questa conca indica una cunetta."
  keyPhrase: "banchina cedevole"
18909:
  explanation: "Qui c’è una sola conca, cioè una cunetta. La strada deformata si riconosce dalle due gobbe."
  keyPhrase: "strada deformata"
18910:
  explanation: "Il segnale descrive la forma della strada, che scende e risale. Non dice che l’asfalto è rovinato."
  keyPhrase: "in cattivo stato"
18911:
  explanation: "L’incavo nel disegno non è una buca della pavimentazione: è una cunetta, cioè una discesa seguita da una salita."
  keyPhrase: "pavimentazione irregolare"
18912:
  explanation: "L’ordine è al contrario: nella cunetta prima scendi e poi sali. Salita e poi discesa formano un dosso."
  keyPhrase: "salita seguito da una discesa"
18913:
  explanation: "Nella cunetta la strada si abbassa, ma non si stringe. Per i restringimenti ci sono i segnali di strettoia."
  keyPhrase: "restringimento"
18914:
  explanation: "Il dosso è una gobba verso l’alto. Questo disegno è scavato verso il basso: è una cunetta."
  keyPhrase: "un dosso"
18915:
  explanation: "In fondo alla cunetta il veicolo viene schiacciato verso il basso: più sei veloce, più forte è il colpo."
18916:
  explanation: "In una cunetta presa veloce il veicolo affonda e poi rimbalza: le gomme perdono presa e puoi sbandare."
18917:
  explanation: "Il sobbalzo o l’acqua sul fondo della cunetta possono deviare le ruote: devi essere pronto a tenerle diritte."
18918:
  explanation: "La pioggia scorre verso il punto più basso: lì puoi trovare una pozza profonda anche se il resto della strada è solo bagnato."
18919:
  explanation: "L’acqua trascina terra e sassi sul fondo della conca, e li lascia lì anche dopo la pioggia."
18920:
  explanation: "Rallenta anche se non arriva nessuno: il colpo sul fondo della cunetta e l’acqua raccolta sono pericolosi in ogni caso."
  keyPhrase: "solo se"
18921:
  explanation: "Vedere bene non basta: una cunetta presa veloce può farti perdere il controllo. Devi rallentare comunque."
  keyPhrase: "non è necessario rallentare"
18922:
  explanation: "Il triangolo avvisa soltanto della cunetta. A senso unico nessuno arriva di fronte, quindi puoi sorpassare, con prudenza."
  keyPhrase: "vietato il sorpasso"
18923:
  explanation: "Il pericolo annunciato è una cunetta, dove si abbassa tutta la strada. Il bordo che cede ha un altro segnale: banchina pericolosa."
  keyPhrase: "banchina cedevole"
18924:
  explanation: "La linea nera è la strada vista dall’alto: partendo dal basso, piega una sola volta verso destra."
18925:
  explanation: "Bisogna frenare prima della curva, non dentro. La distanza abituale dei segnali di pericolo ti dà lo spazio per farlo."
18926:
  explanation: "Il tornante è una curva strettissima, a forma di U. Il simbolo non dice quanto si gira, perciò un pannello può precisarlo."
18927:
  explanation: "Dove la strada gira, muri, alberi o rocce a lato ti nascondono quello che c’è più avanti."
  keyPhrase: "ridotta visibilità"
18928:
  explanation: "In curva la velocità spinge il veicolo verso l’esterno: se entri troppo forte, puoi finire nell’altra corsia."
18929:
  explanation: "Il triangolo non si mette prima di ogni curva, ma dove la curva è stretta o fa vedere poco."
18930:
  explanation: "Il disegno piega una volta sola, quindi la curva è una. Per più curve si usa il segnale di doppia curva, a zig-zag."
  keyPhrase: "una serie di curve"
18931:
  explanation: "È la strada che gira a destra, non un ordine di svoltare. L’obbligo di svolta è un disco blu con la freccia bianca."
  keyPhrase: "obbligo di svolta"
18932:
  explanation: "Questo triangolo avvisa di una curva: è un segnale di pericolo. Le prescrizioni sono precedenze, divieti e obblighi."
  keyPhrase: "prescrizione"
18933:
  explanation: "La linea mostra la strada dall’alto mentre curva a destra. La salita ripida ha un piano inclinato con una percentuale."
  keyPhrase: "in salita"
18934:
  explanation: "Il simbolo indica una curva a destra: la percorri restando nella tua corsia."
  keyPhrase: "cambio di corsia"
18935:
  explanation: "Segui il disegno dal basso verso l’alto: piega a destra, quindi la curva è a destra."
  keyPhrase: "a sinistra"
18936:
  explanation: "A sinistra saresti contromano, proprio dove non vedi chi arriva. In curva resta vicino al margine destro."
  keyPhrase: "sulla parte sinistra"
18937:
  explanation: "In 5 metri non avresti il tempo di rallentare. Di solito il segnale sta 150 metri prima della curva."
  keyPhrase: "5 metri"
18938:
  explanation: "Chi arriva di fronte ti appare all’ultimo momento e potrebbe tagliare la curva: stando a destra eviti lo scontro."
18939:
  explanation: "Il «raggio» dice quanto la curva è larga. Più è stretta, più è facile sbandare; meno vedi, meno tempo hai per frenare."
18940:
  explanation: "Sono le gomme a tenere il veicolo in curva. Sull’acqua fanno meno presa e puoi scivolare verso l’esterno."
18941:
  explanation: "Per superare dovresti usare la corsia di chi arriva di fronte, e la curva ti impedisce di vedere se è libera."
18942:
  explanation: "Il ruotino è più stretto di una ruota normale: ha meno presa sull’asfalto, proprio dove la curva ne richiede di più."
18943:
  explanation: "Con due sole corsie a doppio senso, in curva ogni sorpasso è vietato: se la moto si allarga, ti spinge verso chi arriva di fronte."
  keyPhrase: "è consentito sorpassare"
18944:
  explanation: "Vicino alla striscia centrale sfiori chi arriva di fronte. Devi stare dalla parte opposta, accanto al margine destro."
  keyPhrase: "vicino alla striscia bianca"
18945:
  explanation: "In curva è vietata anche la fermata, oltre alla sosta: chi arriva ti vedrebbe troppo tardi."
  keyPhrase: "è consentita la fermata"
18946:
  explanation: "Invadere la corsia opposta in curva significa rischiare uno scontro frontale. È vietato anche per superare un motociclo."
  keyPhrase: "è consentito sorpassare"
18947:
  explanation: "L’inversione è vietata in curva e nelle sue vicinanze, perché occuperesti la strada dove gli altri non ti vedono."
  keyPhrase: "è consentito"
18948:
  explanation: "In una curva pericolosa non puoi fare retromarcia: chi arriva da dietro ti troverebbe davanti all’improvviso."
  keyPhrase: "è consentito"
18949:
  explanation: "La striscia continua non si supera nemmeno di poco, e in curva è ancora più rischioso. Resta dietro al motociclo."
  keyPhrase: "è consentito sorpassare"
18950:
  explanation: "La linea piegata dentro un triangolo avvisa di una curva. Un ordine di svoltare starebbe invece in un disco blu."
18951:
  explanation: "Segui la linea dal basso, come se la percorressi: gira una sola volta, verso sinistra."
18952:
  explanation: "«Non rettilineo» vuol dire non diritto: la strada fa una curva, e tu non ne vedi l’uscita."
18953:
  explanation: "La linea nera mostra da che parte gira la strada. Ciò che sta all’interno della curva ti copre il tratto successivo."
18954:
  explanation: "Come gli altri segnali di pericolo, sta molto prima del punto critico: così rallenti quando la strada è ancora diritta."
18955:
  explanation: "Dietro una curva un ciclista o un veicolo fermo restano nascosti fino all’ultimo momento."
  keyPhrase: "ridotta visibilità"
18956:
  explanation: "Non sai che cosa c’è dietro la curva: lo spazio che ti serve per fermarti non deve superare quello che vedi."
18957:
  explanation: "Il triangolo con la curva è un segnale di pericolo. Un obbligo si riconosce dalla forma rotonda, di solito con il fondo blu."
  keyPhrase: "obbligo"
18958:
  explanation: "A girare a sinistra è tutta la strada. Il lato da cui aggirare un ostacolo è indicato da un disco blu con la freccia obliqua."
  keyPhrase: "ostacolo da aggirare"
18959:
  explanation: "Il segnale avvisa di una curva pericolosa a sinistra. I divieti hanno forma rotonda, non triangolare."
  keyPhrase: "divieto di svolta"
18960:
  explanation: "La linea mostra dove gira la strada, non dove devi stare. A sinistra saresti contromano: continua a tenere la destra."
  keyPhrase: "mantenere la sinistra"
18961:
  explanation: "Avvicinarti al centro per tagliare la curva ti porta verso chi arriva di fronte. Rimani sulla destra."
  keyPhrase: "al centro della strada"
18962:
  explanation: "La rotatoria è rappresentata da tre frecce in cerchio. Una sola linea piegata indica una curva."
  keyPhrase: "circolazione rotatoria"
18963:
  explanation: "Il segnale di curva a sinistra dà un avviso, non un ordine: appartiene ai segnali di pericolo."
  keyPhrase: "prescrizione"
18964:
  explanation: "Le deviazioni per lavori hanno segnali a fondo giallo. Questo è bianco e annuncia una curva pericolosa a sinistra."
  keyPhrase: "deviazione per cantiere"
18965:
  explanation: "Anche se la curva va a sinistra non devi tagliarla: ti avvicineresti ai veicoli opposti, che ancora non vedi."
  keyPhrase: "margine destro"
18966:
  explanation: "Non esiste una velocità giusta per tutte le curve: una curva cieca o stretta, cioè di raggio piccolo, lascia meno margine."
18967:
  explanation: "L’acqua riduce l’aderenza: alla velocità che sull’asciutto è sicura, sul bagnato puoi uscire di strada."
18968:
  explanation: "La curva nasconde chi arriva di fronte: con una sola corsia per senso, superare significa rischiare uno scontro frontale."
18969:
  explanation: "Il ruotino serve solo per le emergenze: è sottile e in curva tiene meno delle altre tre ruote."
18970:
  explanation: "L’obbligo di stringere al massimo a destra in curva vale con due sole corsie a doppio senso. A senso unico basta tenere normalmente la destra."
  keyPhrase: "a senso unico"
18971:
  explanation: "Un veicolo fermo in curva è un ostacolo nascosto, anche per pochi secondi. Sono vietate sia la sosta sia la fermata."
  keyPhrase: "è consentita la fermata"
18972:
  explanation: "In curva non vedi chi arriva, e con una corsia per senso manca lo spazio per rimediare: è vietato superare anche una moto."
  keyPhrase: "è consentito"
18973:
  explanation: "Per girarti bloccheresti la strada in un punto nascosto dalla curva. Prosegui fino a un tratto con buona visibilità."
  keyPhrase: "è consentito"
18974:
  explanation: "La curva ti nasconde a chi arriva, quindi andare in retromarcia è pericoloso e non è permesso."
  keyPhrase: "è consentito"
18975:
  explanation: "Con il ruotino puoi passare. Devi però andare molto piano, perché in curva tiene meno di una ruota normale."
  keyPhrase: "non è consentito il transito"
18976:
  explanation: "Leggi lo zig-zag dal basso, come se lo percorressi: piega prima verso destra, poi verso sinistra."
18977:
  explanation: "Lo zig-zag indica una strada non diritta: ognuna delle due curve ti nasconde il tratto che segue."
18978:
  explanation: "I tornanti sono curve strettissime, tipiche della montagna. Lo zig-zag dice che le curve sono più di una, il pannello di che tipo sono."
18979:
  explanation: "Tra una curva e l’altra vedi solo pochi metri: andando forte, non riusciresti a fermarti davanti a un veicolo guasto."
18980:
  explanation: "Il numero tra due frecce indica una lunghezza. Si aggiunge quando le curve sono molte: qui continuano per 2,8 chilometri."
18981:
  explanation: "Lo zig-zag nel triangolo non è una direzione da seguire per obbligo: avvisa che stanno arrivando due curve rischiose."
18982:
  explanation: "Lo zig-zag indica due curve di seguito. Il triangolo le anticipa della distanza abituale, per lasciarti il tempo di frenare."
18983:
  explanation: "Dovrai sterzare da un lato e subito dall’altro: se vai forte, il cambio di direzione può farti sbandare."
18984:
  explanation: "Lo zig-zag mostra due curve della strada normale. Una deviazione per lavori avrebbe segnali a fondo giallo."
  keyPhrase: "deviazione per lavori"
18985:
  explanation: "Le uscite dell’autostrada sono annunciate da cartelli di indicazione. Questo triangolo avvisa di una doppia curva."
  keyPhrase: "uscita autostradale"
18986:
  explanation: "Il simbolo è una strada che gira prima a destra e poi a sinistra. Per la discesa c’è il piano inclinato con la percentuale."
  keyPhrase: "discesa pericolosa"
18987:
  explanation: "La strada sdrucciolevole ha un’auto che sbanda. La linea a zig-zag indica due curve pericolose."
  keyPhrase: "superficie sdrucciolevole"
18988:
  explanation: "Nel disegno non ci sono strade che si incrociano: ce n’è una sola, che curva due volte."
  keyPhrase: "un incrocio"
18989:
  explanation: "Il segnale riguarda il percorso, con due curve di seguito. La pavimentazione irregolare è indicata da due gobbe."
  keyPhrase: "pavimentazione irregolare"
18990:
  explanation: "Il pannello non ha le frecce ai lati, quindi indica una distanza: le curve cominciano tra 3,8 chilometri."
  keyPhrase: "lungo"
18991:
  explanation: "Nelle doppie curve molti tendono a tagliare verso il centro. Stando a destra resti lontano da chi sbuca di fronte."
18992:
  explanation: "Le due curve possono essere diverse: dove il raggio è più piccolo, cioè la curva è più stretta, si sbanda prima e si vede meno."
18993:
  explanation: "La pioggia toglie presa alle gomme, proprio dove devi cambiare direzione due volte di seguito."
18994:
  explanation: "Un veicolo molto carico si inclina di più in curva e frena peggio. Il carico può anche spostarsi da un lato all’altro."
  keyPhrase: "condizioni di carico"
18995:
  explanation: "Per sorpassare devi vedere libero un lungo tratto della corsia opposta, e tra due curve questo è impossibile."
18996:
  explanation: "Chi arriva di fronte compare all’improvviso e, se ha preso male la curva, può invadere la tua corsia."
18997:
  explanation: "Tra una curva e l’altra nessuno ti vedrebbe in tempo: l’inversione di marcia è vietata in tutto il tratto."
  keyPhrase: "è consentita"
18998:
  explanation: "La curva nasconde chi arriva anche in pieno giorno. Con due corsie a doppio senso il sorpasso è vietato a ogni ora."
  keyPhrase: "è consentito sorpassare"
18999:
  explanation: "In una doppia curva la visibilità è scarsa, perciò non puoi fare retromarcia: metteresti in pericolo chi ti segue."
  keyPhrase: "è consentita"
19000:
  explanation: "Sono pericolose tutte e due le curve: mantieni la velocità moderata fino all’uscita dalla seconda."
  keyPhrase: "esclusivamente"
19001:
  explanation: "Anche per pochi secondi, un veicolo fermo in curva è un ostacolo nascosto. Per accostare aspetta un tratto diritto."
  keyPhrase: "è consentito"
19002:
  explanation: "Anche per superare un due ruote devi allargarti verso la corsia opposta, e tra le curve non vedi chi arriva."
  keyPhrase: "è consentito sorpassare"
19003:
  explanation: "Parti dalla base del disegno, dove ti trovi tu: la linea gira prima a sinistra e poi a destra."
19004:
  explanation: "Un «rettilineo» è un tratto diritto. Qui invece la strada gira due volte, e lo sguardo si ferma a ogni curva."
19005:
  explanation: "Non esiste un triangolo apposta per le curve a U: si usa quello della doppia curva, con un pannello sotto."
19006:
  explanation: "Il triangolo con lo zig-zag serve ad avvisarti: nelle due curve vedi poco e puoi sbandare."
19007:
  explanation: "Le due pieghe della linea sono due curve. La distanza è quella normale dei segnali di pericolo, utile per rallentare prima."
19008:
  explanation: "In due curve di seguito vedi poca strada, e un errore nella prima ti fa entrare male nella seconda."
19009:
  explanation: "Nella confluenza una strada sottile si unisce a una più larga. Qui c’è una sola strada, con due curve."
  keyPhrase: "confluenza"
19010:
  explanation: "La strettoia è disegnata con due linee che si avvicinano. Questa linea a zig-zag annuncia una doppia curva."
  keyPhrase: "strettoia"
19011:
  explanation: "Lo zig-zag non è la traccia di un’auto che scivola: rappresenta due curve, la prima a sinistra."
  keyPhrase: "sdrucciolevole"
19012:
  explanation: "Il disegno mostra la strada dall’alto: gira a sinistra e poi a destra. Sono curve, non dossi."
  keyPhrase: "serie di dossi"
19013:
  explanation: "Il fondo bianco indica un pericolo permanente, qui una doppia curva. Lavori e deviazioni si segnalano in giallo."
  keyPhrase: "deviazione per lavori"
19014:
  explanation: "La strada deformata ha come simbolo due gobbe. Questo segnale avvisa di due curve pericolose di seguito."
  keyPhrase: "deformata"
19015:
  explanation: "Nelle curve non vedi in anticipo chi ti viene incontro: tenerti sul bordo lascia il massimo spazio tra i due veicoli."
19016:
  explanation: "Devi poterti fermare nel tratto che vedi. Inoltre, più una curva è stretta, più ti spinge verso l’esterno."
19017:
  explanation: "Sull’asfalto bagnato basta una sterzata decisa per slittare, e qui ne servono due in versi opposti."
19018:
  explanation: "Il peso cambia l’equilibrio del veicolo: con molti passeggeri o bagagli sul tetto è più facile sbandare tra le due curve."
  keyPhrase: "condizioni di carico"
19019:
  explanation: "Ti troveresti contromano in un tratto di curve, senza poter sapere se sta arrivando qualcuno."
19020:
  explanation: "In curva un veicolo troppo veloce o molto lungo può allargarsi e occupare una parte della tua corsia."
19021:
  explanation: "Tra le curve chi arriva ti troverebbe di traverso all’ultimo momento: per questo l’inversione è vietata."
  keyPhrase: "è consentita"
19022:
  explanation: "Anche se il veicolo davanti è lentissimo, non vedi chi arriva di fronte. Per sorpassare aspetta la fine delle curve."
  keyPhrase: "è consentito sorpassare"
19023:
  explanation: "Chi esce da una curva non può aspettarsi un’auto che va all’indietro: in questo tratto la retromarcia non è ammessa."
  keyPhrase: "è consentita"
19024:
  explanation: "Dopo la curva a sinistra ne arriva subito una a destra: devi andare piano in entrambe."
  keyPhrase: "esclusivamente"
19025:
  explanation: "Nelle curve non puoi né fermarti né sostare, perché il tuo veicolo resterebbe nascosto a chi arriva."
  keyPhrase: "è consentito"
19026:
  explanation: "Moto e ciclomotori sono stretti, ma in curva si inclinano e occupano più spazio. Con una corsia per senso non puoi superarli."
  keyPhrase: "è consentito sorpassare"
19027:
  explanation: "Il cancelletto rappresenta una chiusura davanti ai binari, intera o a metà. Dove le sbarre mancano, il simbolo è una locomotiva."
19028:
  explanation: "Le semibarriere chiudono solo metà strada. Sono sempre accompagnate da due luci rosse, che si accendono a turno all’arrivo del treno."
19029:
  explanation: "Il cancelletto dice solo che ci sono le sbarre. Il numero dei binari viene indicato, con la croce, dove le sbarre mancano."
  keyPhrase: "qualunque sia il numero"
19030:
  explanation: "«Attraversamento ferroviario» è un altro nome del passaggio a livello. La staccionata nel disegno indica che ha le sbarre."
19031:
  explanation: "Le sbarre non scendono senza preavviso: una suoneria ti avverte prima, così non resti chiuso sui binari."
19032:
  explanation: "È la distanza abituale dei segnali di pericolo. Sotto trovi il pannello con tre barre rosse, che valgono 50 metri l’una."
19033:
  explanation: "Le sbarre del passaggio a livello possono abbassarsi proprio mentre arrivi: devi riuscire a fermarti senza inchiodare."
19034:
  explanation: "Il tipo di luce dipende dalle sbarre: una sola e fissa con quelle intere, due lampeggianti con le semibarriere."
  keyPhrase: "luce rossa fissa"
19035:
  explanation: "Il triangolo con il cancelletto non chiude la strada: avvisa che più avanti attraverserai i binari del treno."
19036:
  explanation: "Il cancelletto indica una ferrovia protetta da barriere. Per la linea del tram c’è un triangolo con il tram disegnato."
  keyPhrase: "linea tranviaria"
19037:
  explanation: "La strada continua oltre i binari: il cancelletto rappresenta le barriere di un passaggio a livello."
  keyPhrase: "strada senza uscita"
19038:
  explanation: "Devi fermarti quando le luci rosse sono accese. Con luci spente, nessun suono e barriere alzate passi con prudenza."
  keyPhrase: "sono spente"
19039:
  explanation: "Non devi cambiare strada: il segnale ti avvisa soltanto di un passaggio a livello con barriere."
  keyPhrase: "deviazione obbligatoria"
19040:
  explanation: "Le semibarriere chiuse indicano che un treno sta arrivando, anche se ancora non lo vedi. Aspetta che siano del tutto alzate."
  keyPhrase: "permette di transitare"
19041:
  explanation: "Il simbolo non è il recinto di un parcheggio: annuncia le barriere di un attraversamento ferroviario."
  keyPhrase: "area di sosta custodita"
19042:
  explanation: "Le croci di Sant’Andrea si usano dove le barriere mancano. Le trovi dopo il triangolo con la locomotiva."
  keyPhrase: "DOPPIA CROCE"
19043:
  explanation: "Le barriere annunciate sono quelle della ferrovia. Un cantiere è preceduto dal triangolo giallo dei lavori."
  keyPhrase: "cantiere stradale"
19044:
  explanation: "Il disegno non ha a che fare con un carcere: avvisa che più avanti la strada attraversa una ferrovia con barriere."
  keyPhrase: "polizia penitenziaria"
19045:
  explanation: "Da lontano puoi non vedere le sbarre abbassate o la coda in attesa: arrivando veloce, non ti fermeresti in tempo."
19046:
  explanation: "«Impegnare» significa entrare. Se la coda ti blocca sui binari e le sbarre scendono, resti sul percorso del treno."
19047:
  explanation: "Le due luci avvisano che arriva un treno. Valgono come un semaforo rosso, anche se le sbarre sono ancora alzate."
19048:
  explanation: "La suoneria parte poco prima che le sbarre scendano: se provi a passare, rischi di restare chiuso sui binari."
19049:
  explanation: "«Avaria» significa guasto. Il treno non può evitarti: prova a spostare il veicolo, fai scendere tutti e dai subito l’allarme."
19050:
  explanation: "Un veicolo parcheggiato vicino ai binari può nascondere i segnali o bloccare chi deve uscire dal passaggio a livello."
  keyPhrase: "è consentito sostare"
19051:
  explanation: "Devi rallentare sempre, anche con ottima visibilità: le barriere possono chiudersi mentre arrivi."
  keyPhrase: "solo"
19052:
  explanation: "I cavalletti bianchi e rossi sostituiscono le barriere guaste. Valgono come una barriera chiusa, quindi ti fermi."
  keyPhrase: "è possibile attraversare"
19053:
  explanation: "Vicino ai binari anche una breve fermata è vietata: potresti bloccare chi sta uscendo dal passaggio a livello."
  keyPhrase: "consentite la fermata"
19054:
  explanation: "Nel disegno vedi il treno senza nulla davanti: non ci sono sbarre. Se ci fossero, il simbolo sarebbe un cancelletto."
19055:
  explanation: "Il triangolo sta sullo stesso palo del pannello a tre barre rosse: ogni barra vale 50 metri."
19056:
  explanation: "Nessuna sbarra ti impedisce di entrare sui binari mentre arriva il treno: il controllo tocca a te."
19057:
  explanation: "La locomotiva nel triangolo non indica una stazione: avvisa del rischio di incontrare un treno, senza sbarre a proteggerti."
19058:
  explanation: "Il triangolo avvisa da lontano. Poiché mancano le sbarre, serve poi la croce per mostrarti dove passano i binari."
19059:
  explanation: "La locomotiva sta a 150 metri dalla ferrovia, e tre barre da 50 metri indicano proprio quella distanza."
19060:
  explanation: "Senza sbarre devi sapere che, passato un treno, può arrivarne un altro: la croce raddoppiata te lo ricorda."
19061:
  explanation: "La locomotiva a vapore rappresenta il treno, a un passaggio a livello senza barriere. Il tram ha un segnale diverso."
  keyPhrase: "linea tranviaria"
19062:
  explanation: "Le semibarriere si annunciano con il cancelletto. La locomotiva avvisa che non c’è nessuna sbarra."
  keyPhrase: "munito di semibarriere"
19063:
  explanation: "Il triangolo sta sopra il primo pannello che incontri, quello con tre barre rosse."
  keyPhrase: "secondo"
19064:
  explanation: "È il contrario: la locomotiva indica che le barriere mancano. Dove ci sono, il simbolo è un cancelletto."
  keyPhrase: "con barriere"
19065:
  explanation: "A circa 150 metri non c’è una stazione, ma un punto in cui i binari attraversano la strada senza barriere."
  keyPhrase: "stazione ferroviaria"
19066:
  explanation: "Questo segnale vale solo per la ferrovia. Per il tram si usa il triangolo dell’attraversamento tranviario."
  keyPhrase: "TRAM"
19067:
  explanation: "Il treno passa sempre per primo, ma il triangolo con la locomotiva fa parte dei segnali di pericolo."
  keyPhrase: "precedenza"
19068:
  explanation: "Se case o alberi nascondono i binari, vedrai il treno solo da vicino: ti servirà poterti fermare in pochi metri."
19069:
  explanation: "Qui mancano le sbarre e un treno frena in centinaia di metri: solo tu puoi evitare lo scontro."
19070:
  explanation: "Potresti accorgerti del treno solo vicino ai binari. Se arrivi veloce, la frenata finisce proprio sulle rotaie."
19071:
  explanation: "Anche su un solo binario i treni viaggiano nelle due direzioni, e qui nessuna sbarra ti ferma."
19072:
  explanation: "Sui binari saresti travolto. Lì vicino, il tuo veicolo nasconderebbe il treno agli altri o bloccherebbe la loro uscita."
19073:
  explanation: "Un treno può arrivare con qualsiasi tempo: rallenta sempre, non solo quando c’è nebbia."
  keyPhrase: "esclusivamente"
19074:
  explanation: "L’obbligo di fermarti scatta quando luci o suoneria sono in funzione, se arriva un treno o se c’è lo STOP. Altrimenti controlli e passi."
  keyPhrase: "non sono in funzione"
19075:
  explanation: "Se i cavalletti bianchi e rossi sbarrano la strada, il passaggio è chiuso: aspetta che vengano tolti."
  keyPhrase: "è possibile attraversare"
19076:
  explanation: "Suonare non serve, perché il treno non può fermarsi per te. Devi guardare e ascoltare prima di attraversare."
  keyPhrase: "segnalatore acustico"
19077:
  explanation: "Vicino a un passaggio a livello senza barriere il sorpasso è vietato, tranne dove c’è un semaforo a regolare il traffico. Resta nella tua corsia."
  keyPhrase: "è consentito il sorpasso"
19078:
  explanation: "La croce è semplice. Se i binari fossero due o più, vedresti due croci una sopra l’altra."
19079:
  explanation: "Dove nessuna sbarra mostra l’inizio della ferrovia, è la croce di Sant’Andrea a segnare il punto pericoloso."
19080:
  explanation: "La croce non è un preavviso: segna il punto in cui passa il treno. A 150 metri hai già trovato il triangolo."
  keyPhrase: "nelle immediate vicinanze"
19081:
  explanation: "Prima incontri l’avviso con la locomotiva, a 150 metri. La croce viene per ultima, perché sta accanto al binario."
19082:
  explanation: "Non tutti i segnali di pericolo sono triangoli: la croce di Sant’Andrea è un’eccezione e avvisa di un binario senza sbarre."
  keyPhrase: "pericolo"
19083:
  explanation: "Dove c’è poco spazio la croce viene girata in piedi. Il significato non cambia."
  keyPhrase: "in senso verticale"
19084:
  explanation: "La croce semplice indica un binario solo. Con due o più binari la croce è doppia."
  keyPhrase: "più binari"
19085:
  explanation: "I quattro bracci non sono strade: questa è la croce di Sant’Andrea, che segnala un binario ferroviario senza barriere."
  keyPhrase: "incrocio di quattro strade"
19086:
  explanation: "Il binario è uno, ma è quello del treno. Il tram è annunciato dal triangolo dell’attraversamento tranviario."
  keyPhrase: "tranviaria"
19087:
  explanation: "Le semibarriere mostrano già dove fermarsi. La croce si mette solo dove manca qualsiasi sbarra."
  keyPhrase: "con semibarriere"
19088:
  explanation: "L’ordine è inverso: prima incontri il triangolo con la locomotiva, poi la croce accanto al binario."
  keyPhrase: "prima"
19089:
  explanation: "Con la croce puoi trovare due luci rosse che lampeggiano a turno e una suoneria. Una luce verde non è prevista."
  keyPhrase: "luce verde"
19090:
  explanation: "La croce sta proprio accanto al binario. A 150 metri trovi invece il triangolo con la locomotiva."
  keyPhrase: "a 150 metri"
19091:
  explanation: "Mancano le sbarre, quindi è la striscia sull’asfalto a mostrarti dove aspettare, a distanza sicura dai binari."
19092:
  explanation: "Le croci di Sant’Andrea segnano il punto esatto dei binari, dove non ci sono sbarre a mostrarlo."
19093:
  explanation: "Guarda quante sono le croci: una per il binario unico, due quando i binari sono almeno due."
19094:
  explanation: "La croce doppia indica più binari: il treno appena passato può nasconderne un altro, che arriva nel verso opposto."
19095:
  explanation: "I pannelli contano i metri che mancano: 150, 100, 50. La croce chiude la serie, accanto ai binari."
19096:
  explanation: "Anche senza la forma a triangolo, la doppia croce avvisa di un rischio: più binari non protetti da sbarre."
  keyPhrase: "pericolo"
19097:
  explanation: "Dove la ferrovia si vede male, rallentare non basta: lo STOP ti obbliga a fermarti e guardare prima dei binari."
19098:
  explanation: "La doppia croce si trova subito prima dei binari. È il triangolo di preavviso a stare 150 metri prima."
  keyPhrase: "a 150 metri"
19099:
  explanation: "Il segnale B annuncia le barriere, mentre la doppia croce si usa dove mancano. La trovi quindi dopo il triangolo con la locomotiva."
  keyPhrase: "si trova dopo"
19100:
  explanation: "Le due croci non sono incroci tra strade: segnalano una ferrovia con più binari e senza barriere."
  keyPhrase: "incrocio stradale"
19101:
  explanation: "La croce è doppia proprio perché i binari sono almeno due. Per un binario solo si usa la croce semplice."
  keyPhrase: "solo un binario"
19102:
  explanation: "Dove ci sono le semibarriere trovi il triangolo con il cancelletto. La doppia croce è per i passaggi senza alcuna sbarra."
  keyPhrase: "con semibarriere"
19103:
  explanation: "Il passaggio a livello è uno solo: la croce è doppia perché lo attraversano due o più binari."
  keyPhrase: "due passaggi a livello"
19104:
  explanation: "La doppia croce resta bianca e rossa anche durante i lavori. Non ne esiste una versione gialla."
  keyPhrase: "fondo giallo"
19105:
  explanation: "Sapere quanto manca ai binari serve sempre, con o senza sbarre. A cambiare è solo il triangolo sopra il primo pannello."
  keyPhrase: "qualsiasi tipo"
19106:
  explanation: "Ogni barra rossa vale circa 50 metri: moltiplica per tre, per due e per uno."
19107:
  explanation: "Funzionano come un conto alla rovescia: le barre passano da tre a una mentre i binari si avvicinano."
19108:
  explanation: "Il triangolo con il cancelletto sta a 150 metri dai binari, la stessa distanza indicata dalle tre barre: per questo condividono il palo."
19109:
  explanation: "L’ultimo pannello sta a circa 50 metri dalla ferrovia, mentre la croce è proprio accanto al binario."
19110:
  explanation: "Più barre significano più distanza: tre indicano 150 metri, cioè il punto più lontano dai binari."
19111:
  explanation: "I pannelli precedono tutti i passaggi a livello: con barriere, con semibarriere e senza."
  keyPhrase: "solo se"
19112:
  explanation: "Fanno parte dei segnali di pericolo: mostrano quanto manca ai binari, senza imporre obblighi o divieti."
  keyPhrase: "prescrizione"
19113:
  explanation: "Anche le barriere dei cantieri sono bianche e rosse, ma questi tre pannelli segnano la distanza da un passaggio a livello."
  keyPhrase: "lavori in corso"
19114:
  explanation: "Le barre contano la distanza, non i binari: ognuna vale circa 50 metri."
  keyPhrase: "quanti sono i binari"
19115:
  explanation: "Due barre significano che mancano circa 100 metri alla ferrovia, qualunque sia il numero dei binari."
  keyPhrase: "due soli binari"
19116:
  explanation: "Questi pannelli stanno a lato della strada e indicano una distanza. I cavalletti sono un’altra cosa: sostituiscono le barriere guaste."
  keyPhrase: "su cavalletti"
19117:
  explanation: "Il tram non può sterzare e frena lentamente: devi essere tu a poterti fermare in tempo."
19118:
  explanation: "Alcune linee del tram escono dalla città. Anche lì, se manca il semaforo, serve un avviso prima dei binari."
  keyPhrase: "fuori dei centri abitati"
19119:
  explanation: "Il veicolo con l’asta sul tetto è un tram. L’avviso serve proprio dove nessun semaforo ti ferma al suo passaggio."
19120:
  explanation: "Il rischio è lo stesso in città e in campagna: senza semaforo, un tram può tagliarti la strada."
  keyPhrase: "fuori e dentro"
19121:
  explanation: "Il segnale si chiama «attraversamento tranviario»: il tram è disegnato di lato, come quando ti passa davanti."
19122:
  explanation: "Il segnale non vale solo per i binari che attraversano: si usa anche dove corrono lungo la strada e ne occupano una parte."
  keyPhrase: "riduce lo spazio"
19123:
  explanation: "Il tram è legato ai binari e non può girarti intorno: se li occupi, lo blocchi."
19124:
  explanation: "Il triangolo avvisa di binari senza semaforo: nessuna luce ti dirà quando il tram sta arrivando."
19125:
  explanation: "Il veicolo disegnato è un tram, che viaggia su rotaie. Il filobus ha le gomme e questo segnale non lo riguarda."
  keyPhrase: "filobus"
19126:
  explanation: "Le due luci rosse alternate si usano ai passaggi a livello. Questo segnale annuncia una linea del tram senza semafori."
  keyPhrase: "due luci rosse"
19127:
  explanation: "La precedenza spetta al tram, perché va su rotaie. Il filobus segue le stesse regole degli altri veicoli."
  keyPhrase: "filobus"
19128:
  explanation: "Il triangolo è un avviso, non un divieto. Restano le normali regole: se c’è spazio puoi superare il tram, di solito a destra."
  keyPhrase: "vieta il sorpasso"
19129:
  explanation: "Il passaggio a livello senza barriere ha una locomotiva a vapore. Qui è disegnato un tram."
  keyPhrase: "passaggio a livello ferroviario"
19130:
  explanation: "La strada resta aperta a tutti i veicoli: il segnale ti dice solo che puoi incontrare un tram."
  keyPhrase: "solo i veicoli"
19131:
  explanation: "Il tram è un’eccezione al sorpasso a sinistra: è legato ai binari, spesso al centro della strada, e non può accostare per farti passare."
  keyPhrase: "a destra"
19132:
  explanation: "Il triangolo avvisa, non vieta. I binari posati nell’asfalto fanno parte della carreggiata: se nessun segnale li riserva al tram, possono usarli anche gli altri veicoli."
  keyPhrase: "si può circolare sui binari"
19133:
  explanation: "Il salvagente è la piattaforma che protegge i passeggeri. Senza, scenderebbero proprio nella corsia in cui stai passando."
  keyPhrase: "solo se esiste l'apposito salvagente"
19134:
  explanation: "Per salire sul tram o dopo essere scese, le persone attraversano spesso la tua corsia di fretta."
19135:
  explanation: "Le rotaie sono di acciaio liscio: le gomme ci fanno meno presa che sull’asfalto, soprattutto quando piove."
19136:
  explanation: "Il tram pesa molto e ha ruote di acciaio, che sulle rotaie fanno poca presa. Non tagliargli mai la strada."
19137:
  explanation: "Il segnale riguarda i tram. I filobus non viaggiano su rotaie e non hanno una precedenza speciale."
  keyPhrase: "filobus"
19138:
  explanation: "Non c’è un divieto speciale per le moto: possono sorpassare il tram con le stesse regole delle auto."
  keyPhrase: "vietato esclusivamente ai motocicli"
19139:
  explanation: "I binari nell’asfalto fanno parte della carreggiata, che il tram divide con gli altri veicoli. Puoi passarci sopra, se non lo intralci."
  keyPhrase: "è vietata"
19140:
  explanation: "Di regola il tram si sorpassa a destra, se lo spazio basta. Sulle strade a senso unico puoi farlo dai due lati."
  keyPhrase: "solo a sinistra"
19141:
  explanation: "La destra non è l’unico lato possibile: in una strada a senso unico puoi superare il tram anche a sinistra."
  keyPhrase: "solo a destra"
19142:
  explanation: "Senza salvagente i passeggeri scendono direttamente sulla strada: proprio in questo caso il sorpasso a destra è vietato."
  keyPhrase: "non esiste il salvagente"
19143:
  explanation: "Il triangolo avvisa di un pericolo, cioè di una linea del tram. Le aree di sosta hanno il cartello blu con la P."
  keyPhrase: "area di sosta"
19144:
  explanation: "Il segnale non riserva nessuna corsia: annuncia binari del tram che attraversano o restringono la carreggiata."
  keyPhrase: "corsia riservata"
19145:
  explanation: "La persona disegnata cammina sulle strisce. Il triangolo avvisa in anticipo; sul punto esatto trovi il quadrato blu."
19146:
  explanation: "Il triangolo annuncia le strisce, il punto creato per attraversare al sicuro: lì i veicoli passano dopo i pedoni."
19147:
  explanation: "Fuori città si va veloci e non ci si aspetta un pedone: serve un buon anticipo per poter rallentare."
19148:
  explanation: "Il preavviso serve anche in città: sui viali dove si può andare più veloci, o dove il traffico rende pericolose le strisce."
  keyPhrase: "anche nei centri abitati"
19149:
  explanation: "Il veicolo fermo ti nasconde chi sta attraversando: superandolo, ti troveresti il pedone davanti all’improvviso."
19150:
  explanation: "Il segnale «bambini» mostra due ragazzini che corrono. Una persona sulle strisce annuncia un attraversamento pedonale."
  keyPhrase: "frequentato da bambini"
19151:
  explanation: "Un viale per soli pedoni ha un segnale rotondo e blu. Questo triangolo avvisa di strisce che attraversano la tua strada."
  keyPhrase: "viale pedonale"
19152:
  explanation: "Sulle strisce i pedoni hanno la precedenza: devi rallentare e fermarti, non suonare per mandarli via."
  keyPhrase: "segnalazione acustica"
19153:
  explanation: "Anche se lascia spazio, un veicolo fermo sulle strisce nasconde i pedoni a chi arriva: la fermata è vietata."
  keyPhrase: "consente la fermata"
19154:
  explanation: "Il segnale annuncia proprio il punto in cui i pedoni attraversano. Il divieto ai pedoni è un disco con il bordo rosso."
  keyPhrase: "vieta il transito"
19155:
  explanation: "Più avanti trovi delle strisce su una strada aperta ai veicoli, non un’area riservata ai pedoni."
  keyPhrase: "isola pedonale"
19156:
  explanation: "Chi frena davanti alle strisce ha probabilmente visto un pedone che a te è nascosto. Superandolo rischi di investirlo."
  keyPhrase: "che rallentano"
19157:
  explanation: "Sulle strisce i pedoni passano per primi: se arrivi veloce, non hai lo spazio per lasciarli attraversare."
19158:
  explanation: "Chi ti precede vede il pedone prima di te e può frenare di colpo: ti serve più distanza."
19159:
  explanation: "Un veicolo fermo sull’attraversamento, anche per poco, obbliga i pedoni a passare nel traffico e li nasconde agli altri."
19160:
  explanation: "Chi non lascia passare i pedoni sulle strisce mette in pericolo la loro vita: per questo paga una multa e perde anche punti."
19161:
  explanation: "Chi attraversa sulle strisce ha diritto di farlo con calma. Fermati e aspetta, senza usare il clacson."
  keyPhrase: "suonare il clacson"
19162:
  explanation: "Il triangolo annuncia le strisce, dove ha la precedenza ogni pedone, anche adulto. Devi quindi arrivarci sempre piano, pronto a fermarti."
  keyPhrase: "solo se"
19163:
  explanation: "Le strisce servono a dare un passaggio sicuro a chi non ha protezioni. Perciò lì sono i veicoli a dover aspettare."
  keyPhrase: "pedoni devono dare la precedenza"
19164:
  explanation: "Lasciar passare chi è sulle strisce è un obbligo. Se non lo fai, paghi una multa e perdi punti."
  keyPhrase: "non è obbligatorio"
19165:
  explanation: "Destra e sinistra contano per la precedenza tra veicoli. Le strisce, invece, proteggono il pedone da qualunque lato arrivi."
  keyPhrase: "solo"
19166:
  explanation: "Il pedone disegnato cammina sulle strisce: attraversa sulla carreggiata, non su un ponte sopra la strada."
  keyPhrase: "sovrappasso"
19167:
  explanation: "In un sottopasso i pedoni non incontrano le auto. Qui invece attraversano davanti a te, sulle strisce."
  keyPhrase: "sottopasso"
19168:
  explanation: "Il triangolo sta prima delle strisce, per avvisarti in tempo. Sul punto esatto trovi il segnale quadrato blu."
  keyPhrase: "in corrispondenza"
19169:
  explanation: "Nel triangolo la bici avvisa di un punto in cui i ciclisti ti tagliano la strada. La pista ciclabile ha un disco blu."
19170:
  explanation: "Conta la forma: la bici in un triangolo è un avviso. In un disco sarebbe un divieto o un obbligo."
19171:
  explanation: "Come i pedoni hanno le strisce, le bici hanno un passaggio dipinto sull’asfalto, tra due file di quadrati bianchi."
19172:
  explanation: "«Approssimarsi» significa avvicinarsi. Più avanti c’è un attraversamento ciclabile, quindi una bici può sbucare da un lato."
19173:
  explanation: "Il triangolo è un preavviso e sta alla distanza abituale dei segnali di pericolo. Sul posto trovi il quadrato blu."
19174:
  explanation: "Una bici arriva più in fretta di un pedone: se vai forte, non riesci a fermarti quando compare."
19175:
  explanation: "Il triangolo si trova di solito 150 metri prima. Proprio sull’attraversamento c’è un segnale quadrato blu."
  keyPhrase: "in corrispondenza"
19176:
  explanation: "La bicicletta dentro il triangolo è un segnale di pericolo. È una prescrizione quando sta dentro un disco."
  keyPhrase: "prescrizione"
19177:
  explanation: "Il divieto per le biciclette è rotondo. Questo triangolo avvisa che i ciclisti possono attraversare la strada."
  keyPhrase: "vieta il transito"
19178:
  explanation: "La pista ciclabile comincia con un disco blu. Qui si annuncia un punto in cui le bici attraversano la carreggiata."
  keyPhrase: "pista ciclabile"
19179:
  explanation: "Il segnale non riguarda le gare: è fisso e avvisa di un attraversamento per le biciclette."
  keyPhrase: "gara ciclistica"
19180:
  explanation: "Il disegno è una bicicletta, e il segnale non riserva alcuna area: annuncia un attraversamento ciclabile."
  keyPhrase: "area riservata"
19181:
  explanation: "Sull’attraversamento ciclabile le bici hanno la precedenza. Un ciclista costretto a frenare o a scartare di colpo può cadere."
19182:
  explanation: "Sul loro attraversamento i ciclisti sono protetti come i pedoni sulle strisce: tocca a te aspettare."
19183:
  explanation: "Dietro il veicolo fermo c’è una bici che non vedi: sbucherebbe proprio davanti a te."
19184:
  explanation: "Il clacson può spaventare un ciclista e farlo cadere. Devi fermarti e lasciarlo attraversare."
  keyPhrase: "suonare il clacson"
19185:
  explanation: "L’attraversamento ciclabile protegge le bici come le strisce proteggono i pedoni: lì sei tu a dover dare la precedenza."
  keyPhrase: "ciclisti devono dare la precedenza"
19186:
  explanation: "Qui non conta la regola della destra: lasci passare anche i ciclisti che attraversano da sinistra."
  keyPhrase: "solo"
19187:
  explanation: "Il disegno si legge da sinistra a destra, come una frase: il piano nero si abbassa, quindi scendi."
19188:
  explanation: "Il piano nero cala verso destra. Il triangolo si mette dove la pendenza è così forte da rendere difficile frenare."
19189:
  explanation: "In discesa il peso continua a spingere il veicolo in avanti: i freni hanno bisogno di più metri per fermarlo."
  keyPhrase: "aumenta"
19190:
  explanation: "Il piano si abbassa verso destra e il numero dice di quanto: 10% significa 10 metri in meno ogni 100."
19191:
  explanation: "In una discesa ripida il veicolo accelera da solo e la frenata si allunga: conviene iniziarla già piano."
19192:
  explanation: "Con una marcia bassa il motore trattiene il veicolo in discesa, e i freni non si surriscaldano."
19193:
  explanation: "La marcia bassa serve davvero, ma per una discesa: da sinistra a destra il piano disegnato si abbassa."
  keyPhrase: "salita"
19194:
  explanation: "Il pericolo è la forte pendenza in discesa. Il fondo dissestato ha il segnale con due gobbe."
  keyPhrase: "fondo dissestato"
19195:
  explanation: "Quel 10% è la pendenza di una discesa. Nel segnale di salita il piano nero si alza verso destra."
  keyPhrase: "salita"
19196:
  explanation: "Con la frizione premuta il motore non frena più e l’auto prende velocità. Scendi con la marcia bassa e il pedale rilasciato."
  keyPhrase: "frizione abbassato"
19197:
  explanation: "Il piano nero è alto a sinistra e basso a destra: indica una discesa, non una salita."
  keyPhrase: "salita"
19198:
  explanation: "Il 10% è la pendenza, non un limite di velocità: la strada scende di 10 metri ogni 100."
  keyPhrase: "10 km/h"
19199:
  explanation: "Con la pioggia il pericolo cresce: sul bagnato la frenata, già lunga in discesa, si allunga ancora."
  keyPhrase: "minore"
19200:
  explanation: "Quando lasci l’acceleratore il motore fa resistenza alle ruote. Più la marcia è bassa, più questa resistenza è forte."
19201:
  explanation: "Nelle discese ripide i camion vanno molto piano, mentre a te serve più spazio del solito per frenare."
19202:
  explanation: "I freni lavorano per attrito e si scaldano. Quando sono troppo caldi frenano poco, proprio mentre la discesa ti spinge."
19203:
  explanation: "Il motore può trattenere il veicolo per tutta la discesa. I freni invece, usati di continuo, si scaldano e perdono forza."
19204:
  explanation: "Si sommano due problemi: la discesa ti spinge in avanti e l’acqua toglie presa alle gomme."
19205:
  explanation: "Frenare di continuo surriscalda i freni. Usa una marcia bassa: il freno motore non rovina il cambio."
  keyPhrase: "usando continuamente i freni"
19206:
  explanation: "Con la marcia più alta il motore frena pochissimo e i freni si scaldano troppo. Serve una marcia bassa."
  keyPhrase: "la marcia più alta"
19207:
  explanation: "La frizione abbassata separa il motore dalle ruote e ti toglie il freno motore, proprio quando ne hai bisogno."
  keyPhrase: "frizione abbassata"
19208:
  explanation: "In discesa ti fermi in uno spazio più lungo, quindi la distanza di sicurezza va aumentata."
  keyPhrase: "diminuire"
19209:
  explanation: "Leggi il disegno da sinistra a destra: il piano nero si alza. Nel segnale di discesa si abbassa."
19210:
  explanation: "Il piano si alza verso destra. Su una forte pendenza puoi trovare veicoli lentissimi, e ripartire è più difficile."
19211:
  explanation: "In una salita ripida serve forza, non velocità: con una marcia alta il motore fatica e può spegnersi."
19212:
  explanation: "Il numero con il simbolo % dice quanto è ripida la strada: al 10% sali di 10 metri ogni 100."
19213:
  explanation: "Con la frizione premuta il motore non spinge le ruote: in salita ti fermeresti e torneresti indietro. Usa una marcia bassa."
  keyPhrase: "frizione abbassato"
19214:
  explanation: "In salita il peso del veicolo ti aiuta a fermarti, quindi la frenata si accorcia. Si allunga in discesa."
  keyPhrase: "aumenta"
19215:
  explanation: "Il segnale avvisa solo di una forte pendenza in salita. Le curve pericolose hanno segnali propri."
  keyPhrase: "curve strette"
19216:
  explanation: "Il piano nero cresce verso destra: la pendenza indicata è quella di una salita."
  keyPhrase: "discesa"
19217:
  explanation: "Le due linee nere sono i bordi della strada: in alto si avvicinano, quindi lo spazio diminuisce."
19218:
  explanation: "Qui «incrocio» significa passare accanto a chi arriva di fronte: dove la strada si stringe, due veicoli possono non starci."
19219:
  explanation: "Nel disegno piegano verso l’interno tutte e due le linee. Se si stringesse un lato solo, l’altra resterebbe diritta."
19220:
  explanation: "Il triangolo avvisa soltanto che la strada diventa più stretta: non stabilisce divieti né precedenze."
19221:
  explanation: "Il triangolo annuncia la strettoia, ma non dice chi va per primo. Il quadrato blu può aggiungere che la precedenza è tua."
19222:
  explanation: "Se nella strettoia passa un solo veicolo alla volta, serve un turno: il disco ti dice di aspettare chi arriva di fronte."
19223:
  explanation: "Il giallo indica una situazione temporanea: a togliere spazio sui due lati sono i lavori."
19224:
  explanation: "Nella strettoia passi vicino ai bordi e agli altri veicoli: andando piano puoi valutare se lo spazio basta."
19225:
  explanation: "Il triangolo avvisa solo della strettoia. L’obbligo di aspettare chi arriva di fronte è dato dal disco con le frecce rossa e nera."
  keyPhrase: "obbligo di dare la precedenza"
19226:
  explanation: "Questo segnale non ti dà la precedenza. Nella strettoia ce l’hai se trovi il quadrato blu con le due frecce."
  keyPhrase: "devono darci la precedenza"
19227:
  explanation: "La strada diventa più stretta, ma il segnale non la vieta a nessuno, nemmeno agli autobus."
  keyPhrase: "divieto di transito"
19228:
  explanation: "Le due linee non sono una strada vista in lontananza: sono i bordi che si avvicinano in una strettoia."
  keyPhrase: "lungo rettilineo"
19229:
  explanation: "Il disegno mostra la carreggiata che si stringe dai due lati. La galleria ha un suo segnale di indicazione."
  keyPhrase: "galleria"
19230:
  explanation: "La strettoia è un segnale di pericolo: ti avvisa del restringimento e non stabilisce precedenze, obblighi o divieti."
  keyPhrase: "prescrizione"
19231:
  explanation: "Cambia la larghezza della strada, non il senso di marcia: puoi ancora incontrare veicoli di fronte."
  keyPhrase: "senso unico"
19232:
  explanation: "Una corsia di accelerazione è annunciata dal segnale di confluenza. Questo indica che lo spazio si riduce sui due lati."
  keyPhrase: "corsia di accelerazione"
19233:
  explanation: "Le linee nere sono i margini della strada. Basta che uno rientri, come qui il sinistro, per avere meno spazio."
19234:
  explanation: "Guarda quale linea piega: quella di destra resta diritta, quella di sinistra rientra."
19235:
  explanation: "Nel disegno rientra il bordo sinistro: chi viaggia da quel lato è costretto a spostarsi verso di te."
19236:
  explanation: "La strada perde spazio dal lato di chi arriva di fronte: per passare, quel veicolo può dover entrare nella tua corsia."
19237:
  explanation: "Nella strettoia può non esserci posto per due veicoli: se ne arriva uno di fronte, qualcuno deve aspettare."
  keyPhrase: "arrestarsi"
19238:
  explanation: "Il triangolo con il bordo che rientra avvisa di un rischio, la strettoia. Non decide chi passa per primo."
19239:
  explanation: "Nei triangoli il fondo giallo indica un pericolo provvisorio: il lato sinistro è occupato solo finché durano i lavori. Per una strettoia permanente il fondo è bianco."
19240:
  explanation: "Questo triangolo appartiene ai segnali di pericolo: serve ad avvisarti che la strada si stringe a sinistra."
  keyPhrase: "prescrizione"
19241:
  explanation: "Da sinistra non entra nessuna strada: la linea piegata è il bordo della carreggiata che rientra."
  keyPhrase: "confluenza"
19242:
  explanation: "Una linea resta diritta e l’altra le si avvicina: è una strettoia. Le curve in serie hanno un’unica linea a zig-zag."
  keyPhrase: "serie di curve"
19243:
  explanation: "Il segnale non parla di ponti sopra la strada. Avvisa che la carreggiata perde spazio sul lato sinistro."
  keyPhrase: "cavalcavia"
19244:
  explanation: "Le due linee sono i margini della strada in una strettoia. Il sottopassaggio per i pedoni ha un cartello blu."
  keyPhrase: "sottopassaggio pedonale"
19245:
  explanation: "Il bordo destro nel disegno è diritto. A rientrare è quello sinistro, quindi la strettoia è a sinistra."
  keyPhrase: "sulla destra"
19246:
  explanation: "Le linee nere non rappresentano un cordolo tra le corsie, ma i due lati di una carreggiata che si stringe."
  keyPhrase: "cordolo alto"
19247:
  explanation: "Il fondo scivoloso è indicato da un’auto che sbanda. Qui il pericolo è un restringimento a sinistra."
  keyPhrase: "sdrucciolevole"
19248:
  explanation: "Il lato che si stringe è quello della linea piegata: qui la sinistra è diritta e rientra la destra."
19249:
  explanation: "Il fondo bianco indica un pericolo permanente, come un muro che sporge. La linea piegata mostra che si trova a destra."
  keyPhrase: "ostacolo fisso"
19250:
  explanation: "Nel disegno rientra il bordo destro, proprio quello lungo cui viaggi: dovrai spostarti verso il centro."
19251:
  explanation: "Il simbolo non dice quale sia l’ostacolo: la linea destra che rientra vale per un muro, una casa o un parapetto."
19252:
  explanation: "Le due linee sono i bordi della strada, non corsie nella stessa direzione: una strettoia può esserci con qualsiasi senso di marcia."
19253:
  explanation: "Il colore dice la causa: bianco per un ostacolo permanente, giallo quando il lato destro è occupato da lavori."
19254:
  explanation: "La strada si stringe a destra, ma se era a doppio senso resta a doppio senso."
  keyPhrase: "fine del doppio senso"
19255:
  explanation: "Il triangolo avvisa della strettoia, ma non decide chi passa prima. L’obbligo di aspettare è dato dal disco con una freccia rossa e una nera."
  keyPhrase: "obbliga a dare la precedenza"
19256:
  explanation: "Il segnale non autorizza a viaggiare affiancati: avvisa anzi che lo spazio sta per diminuire."
  keyPhrase: "file parallele"
19257:
  explanation: "Le due linee sono i bordi della carreggiata, non due file di veicoli. Indicano una strettoia a destra."
  keyPhrase: "su due file"
19258:
  explanation: "Nella confluenza un’altra strada si unisce alla tua. Qui invece è il margine destro che rientra."
  keyPhrase: "confluenza"
19259:
  explanation: "Il senso unico si indica con una freccia bianca su fondo blu. Questo triangolo annuncia solo un restringimento."
  keyPhrase: "senso unico"
19260:
  explanation: "Nel disegno una parte della strada è sollevata sopra l’acqua: è un ponte che si apre per le barche."
19261:
  explanation: "Il triangolo avvisa di un rischio serio: quando il ponte si apre, la strada si interrompe sopra l’acqua."
19262:
  explanation: "Alcuni ponti si aprono a ore fisse: saperlo prima ti prepara a trovare la strada chiusa."
19263:
  explanation: "Queste luci non si usano solo ai passaggi a livello: fermano il traffico anche quando un ponte mobile sta per aprirsi."
  keyPhrase: "luci rosse lampeggianti"
19264:
  explanation: "Le luci avvisano che il ponte si sta muovendo o è aperto: proseguendo rischieresti di cadere in acqua."
19265:
  explanation: "Il ponte mobile interrompe la strada come un passaggio a livello. Perciò sotto il triangolo può esserci lo stesso pannello, che indica quanto manca."
  keyPhrase: "pannello distanziometrico"
19266:
  explanation: "Le onde sono l’acqua sotto un ponte mobile, che può trovarsi anche lontano da un porto."
  keyPhrase: "area portuale"
19267:
  explanation: "Non devi fermarti ogni volta, ma solo quando lampeggiano le luci rosse o il passaggio è chiuso."
  keyPhrase: "obbliga ad arrestarsi"
19268:
  explanation: "La parte inclinata è il ponte che si alza per le barche, non una rampa ripida da percorrere."
  keyPhrase: "forte pendenza"
19269:
  explanation: "Il segnale avvisa di un ponte che può aprirsi. Non regola la precedenza tra i due sensi di marcia."
  keyPhrase: "dare la precedenza"
19270:
  explanation: "Ovunque si trovi, questo triangolo annuncia un ponte mobile. Per vietare il sorpasso serve un segnale di divieto."
  keyPhrase: "vieta il sorpasso"
19271:
  explanation: "Quella sollevata sopra l’acqua è una parte del ponte, non una sbarra. Il passaggio a livello con barriere ha il cancelletto."
  keyPhrase: "passaggio a livello"
19272:
  explanation: "Il triangolo dice che si può scivolare, il pannello sotto dice quando: con la pioggia oppure con il ghiaccio."
19273:
  explanation: "«Sdrucciolevole» significa scivolosa: le tracce ondulate nel disegno sono quelle di un’auto che sbanda."
19274:
  explanation: "Leggi i due cartelli insieme: l’auto che sbanda indica il fondo scivoloso, la nuvola precisa che succede quando piove."
19275:
  explanation: "I cristalli sul pannello sono il simbolo del gelo: spiegano perché, con il freddo, lì l’auto può sbandare."
19276:
  explanation: "L’aderenza è la presa delle gomme sull’asfalto. L’auto del disegno sbanda proprio perché l’ha persa."
19277:
  explanation: "Sul fondo scivoloso le gomme tengono poco: una frenata o una sterzata improvvisa basta a farle slittare."
19278:
  explanation: "Le linee ondulate sono le tracce di un’auto che scivola, non i bordi di una strada che si stringe."
  keyPhrase: "strettoia"
19279:
  explanation: "L’auto disegnata sbanda per il fondo scivoloso. Il vento laterale ha come simbolo una manica a vento."
  keyPhrase: "vento laterale"
19280:
  explanation: "L’aderenza è la presa delle gomme sull’asfalto. L’auto del disegno sbanda proprio perché su quel tratto la presa diminuisce."
  keyPhrase: "aumenta"
19281:
  explanation: "Con poca aderenza l’auto impiega più metri a fermarsi: lo spazio di frenatura aumenta."
  keyPhrase: "diminuisce"
19282:
  explanation: "Sul fondo scivoloso la frenata si allunga, quindi devi stare più lontano dal veicolo davanti."
  keyPhrase: "diminuire"
19283:
  explanation: "Le tracce a onda mostrano uno sbandamento, non delle curve. La strada può essere scivolosa anche in rettilineo."
  keyPhrase: "molte curve"
19284:
  explanation: "È un avviso di pericolo su una strada normale, che può diventare scivolosa. Non indica una pista di prova."
  keyPhrase: "pista per la prova"
19285:
  explanation: "Con la pioggia questo tratto diventa molto scivoloso: frenando di colpo le ruote slittano e puoi perdere la direzione."
19286:
  explanation: "Sul ghiaccio un colpo di acceleratore fa girare le ruote a vuoto, e il veicolo scivola di lato."
19287:
  explanation: "Sul bagnato le gomme non riescono a seguire un colpo di volante: il veicolo va diritto oppure si gira."
19288:
  explanation: "Sul ghiaccio la frenata è molto più lunga: con lo spazio abituale tamponeresti chi ti precede."
  keyPhrase: "aumenta"
19289:
  explanation: "Sul bagnato le gomme fanno meno presa e la frenata diventa più lunga, non più corta."
  keyPhrase: "diminuisce"
19290:
  explanation: "Quando piove lascia più spazio davanti a te: se l’altro frena, ti servono più metri per fermarti."
  keyPhrase: "diminuire"
19291:
  explanation: "Un colpo di acceleratore sul bagnato fa slittare le ruote. Accelera poco alla volta."
  keyPhrase: "accelerare bruscamente"
19292:
  explanation: "Il triangolo avvisa soltanto che puoi scivolare, quindi chiede prudenza. Per vietare il sorpasso servirebbe il disco con le due auto."
  keyPhrase: "sempre vietato"
19293:
  explanation: "Sul ghiaccio una frenata brusca ti fa perdere il controllo. Rallenta in anticipo e con dolcezza."
  keyPhrase: "frenare bruscamente"
19294:
  explanation: "Le scie nel disegno non sono fango: mostrano un’auto che sbanda. Il segnale avvisa e non vieta il passaggio."
  keyPhrase: "vieta il transito"
19295:
  explanation: "Le catene sono richieste da un segnale rotondo e blu. Questo triangolo avvisa soltanto che il fondo può essere scivoloso."
  keyPhrase: "montare le catene"
19296:
  explanation: "Le due piccole figure corrono con la cartella in mano: all’entrata e all’uscita gli alunni possono finire in strada."
19297:
  explanation: "Il segnale non vale solo per le scuole: anche dove si gioca un bambino può rincorrere il pallone in strada."
  keyPhrase: "campo da gioco"
19298:
  explanation: "«Fanciulli» è un altro modo di dire bambini: sono le due figure che corrono nel triangolo."
19299:
  explanation: "Il triangolo non indica un percorso per bambini: avvisa te che uno di loro può attraversare all’improvviso."
19300:
  explanation: "Le cartelle nel disegno sono solo un simbolo: l’avviso serve dovunque si ritrovino molti bambini, anche in un parco."
  keyPhrase: "giardini pubblici"
19301:
  explanation: "Un bambino può correre in strada a pochi metri da te: solo andando piano riesci a fermarti."
19302:
  explanation: "I bambini non sanno ancora valutare il traffico: possono attraversare di corsa, senza guardare."
19303:
  explanation: "Il segnale parla a chi guida e non vieta nulla ai bambini: ti avvisa che puoi incontrarli, anche da soli."
  keyPhrase: "vieta il transito"
19304:
  explanation: "L’attraversamento pedonale ha una persona sulle strisce. I due bambini che corrono indicano un luogo frequentato da loro."
  keyPhrase: "attraversamento pedonale"
19305:
  explanation: "Il triangolo non segna la fine di un viale: avvisa che sei vicino a una scuola, a un giardino o a un campo da gioco."
  keyPhrase: "fine di un viale"
19306:
  explanation: "Il percorso pedonale ha un disco blu. Questo è un avviso di pericolo per la presenza di bambini."
  keyPhrase: "percorso pedonale"
19307:
  explanation: "Anche all’uscita da scuola puoi passare, piano e con molta attenzione. Il segnale non chiude la strada."
  keyPhrase: "vieta il transito"
19308:
  explanation: "La fermata dello scuolabus ha un cartello quadrato. Il triangolo avvisa in generale di un luogo con molti bambini."
  keyPhrase: "fermata di uno scuolabus"
19309:
  explanation: "Questo triangolo si installa lungo la strada. Sullo scuolabus c’è un segnale diverso, di forma quadrata."
  keyPhrase: "parte posteriore dello scuolabus"
19310:
  explanation: "Sei vicino a una scuola o a un parco, e un bambino è abbastanza basso da sparire dietro un’auto parcheggiata."
19311:
  explanation: "Dal marciapiede alla tua corsia c’è un solo passo, e un bambino che gioca può farlo senza guardare."
  keyPhrase: "sui marciapiedi"
19312:
  explanation: "I bambini agiscono d’impulso: possono partire di corsa, bloccarsi o tornare indietro anche se ti hanno visto."
19313:
  explanation: "Un’auto ferma copre del tutto un bambino che le passa davanti: lo vedresti solo quando è troppo tardi."
19314:
  explanation: "Guarda anche i bambini sul marciapiede: in un attimo possono correre in strada, per esempio dietro a un pallone."
  keyPhrase: "non a quelli sul marciapiede"
19315:
  explanation: "Il triangolo avvisa che puoi incontrare bambini, ma non chiude la strada: servirebbe un disco di divieto. All’uscita da scuola passi, molto piano."
  keyPhrase: "è vietato transitare"
19316:
  explanation: "Il segnale chiede di moderare la velocità, ma non fissa un numero. Un limite di 30 km/h ha il suo cartello."
  keyPhrase: "30 km/h"
19317:
  explanation: "La mucca rappresenta gli animali allevati dall’uomo, come pecore e cavalli. Per quelli selvatici il simbolo è un capriolo."
19318:
  explanation: "Un animale impaurito può scattare verso il veicolo. Se ti fermi, si calma e può allontanarsi."
19319:
  explanation: "Una mucca non si scansa come una persona: provare a passare comunque può causare un urto grave."
19320:
  explanation: "«Vaganti» significa che girano liberi. La mucca nel triangolo avvisa che il bestiame può uscire dai pascoli vicini."
19321:
  explanation: "Il segnale con la mucca sta vicino a pascoli e allevamenti: dietro una curva puoi trovare un gregge in mezzo alla strada."
19322:
  explanation: "Il clacson spaventa gli animali e li rende imprevedibili. Rallenta e, se serve, fermati finché passano."
  keyPhrase: "usare ripetutamente l'avvisatore acustico"
19323:
  explanation: "I veicoli a motore possono transitare: il segnale avvisa soltanto che puoi trovare bestiame sulla strada."
  keyPhrase: "divieto di transito"
19324:
  explanation: "La strada resta aperta ai veicoli. Il segnale avvisa soltanto che degli animali domestici possono attraversarla."
  keyPhrase: "strada riservata"
19325:
  explanation: "La mucca indica animali che girano liberi, non carri trainati da animali."
  keyPhrase: "veicoli a trazione animale"
19326:
  explanation: "Il segnale non indica un edificio: avvisa che mucche, pecore o altri animali domestici possono attraversare."
  keyPhrase: "una fattoria"
19327:
  explanation: "Il capriolo che salta rappresenta gli animali del bosco, come cervi e cinghiali. Per quelli domestici il simbolo è una mucca."
19328:
  explanation: "Un animale spaventato può bloccarsi o correre proprio verso di te. «All’occorrenza» significa se serve."
19329:
  explanation: "Scansare un animale con una sterzata può portarti fuori strada: è più sicuro andare piano e poter frenare."
19330:
  explanation: "Gli animali selvatici girano liberi e restano nascosti tra gli alberi fino al momento in cui saltano sulla strada."
19331:
  explanation: "Il capriolo è disegnato mentre salta: gli animali del bosco arrivano di corsa, senza badare ai veicoli."
19332:
  explanation: "Un cervo o un cinghiale compare all’ultimo momento e pesa molto: ad alta velocità lo scontro è grave anche per te."
19333:
  explanation: "Non c’è alcun obbligo di suonare, e un animale impaurito può scappare verso di te. La cosa giusta è rallentare."
  keyPhrase: "usare ripetutamente l'avvisatore acustico"
19334:
  explanation: "È una normale strada per i veicoli, che gli animali selvatici possono attraversare. Non è un’area riservata a loro."
  keyPhrase: "area riservata"
19335:
  explanation: "Gli animali possono sbucare da entrambi i lati. Resta sulla destra e riduci la velocità."
  keyPhrase: "al centro della strada"
19336:
  explanation: "Possono passare tutti i veicoli, non solo i 4x4. Il segnale avvisa del rischio di incontrare animali selvatici."
  keyPhrase: "soli veicoli"
19337:
  explanation: "Il segnale riguarda animali liberi che possono attraversare la strada, non l’entrata di uno zoo."
  keyPhrase: "zoo safari"
19338:
  explanation: "Il triangolo non segna il confine di un parco: si mette ovunque sia probabile il passaggio di animali selvatici."
  keyPhrase: "Parco Nazionale"
19339:
  explanation: "La freccia in su sei tu, quella in giù è il traffico opposto. Il triangolo avvisa di questa novità chi finora non incontrava nessuno."
19340:
  explanation: "La freccia di sinistra punta verso di te: rappresenta chi ti verrà incontro sulla stessa carreggiata."
19341:
  explanation: "Le due frecce opposte indicano che comincia il doppio senso: la strada non sarà più tutta per la tua direzione."
  keyPhrase: "termina il senso unico"
19342:
  explanation: "Le frecce nel triangolo avvisano del rischio di uno scontro frontale. Quelle che regolano la precedenza stanno in un disco o in un quadrato."
19343:
  explanation: "Dopo un senso unico sei abituato a usare tutta la strada, ma ora a sinistra arriveranno veicoli di fronte."
19344:
  explanation: "Il giallo indica un cambiamento temporaneo: per esempio un cantiere chiude una carreggiata e sposta tutto il traffico sull’altra."
19345:
  explanation: "Con il doppio senso la corsia di sinistra appartiene a chi arriva di fronte: superando rischi uno scontro frontale."
19346:
  explanation: "I due sensi di marcia useranno la stessa carreggiata, senza separazione: il pericolo è proprio questo."
  keyPhrase: "due carreggiate separate"
19347:
  explanation: "Le due frecce puntano in versi opposti: da qui arriveranno veicoli anche di fronte. Il senso unico quindi finisce, non comincia."
  keyPhrase: "a senso unico"
19348:
  explanation: "Nel doppio senso ognuno procede sul proprio lato. La precedenza a chi arriva di fronte è imposta dal disco con una freccia rossa."
  keyPhrase: "dare la precedenza"
19349:
  explanation: "Il diritto di passare per primo in una strettoia è dato da un quadrato blu. Questo triangolo annuncia il doppio senso."
  keyPhrase: "diritto di precedenza"
19350:
  explanation: "La freccia verso il basso rappresenta i veicoli che ti vengono incontro. Tu puoi proseguire."
  keyPhrase: "ritornare indietro"
19351:
  explanation: "Nel senso unico alternato si passa a turno. Qui invece si viaggia nei due sensi nello stesso momento."
  keyPhrase: "senso unico alternato"
19352:
  explanation: "Le direzioni obbligatorie hanno frecce bianche su un disco blu. Queste frecce nere avvisano che inizia il doppio senso."
  keyPhrase: "direzione obbligatoria"
19353:
  explanation: "La «banchina portuale» è il bordo del porto, dove attraccano le navi: nel disegno è il muro da cui cade l’auto."
19354:
  explanation: "L’auto del disegno precipita tra le onde: la strada arriva sul bordo del mare, dove può mancare un parapetto."
19355:
  explanation: "Le onde del disegno non sono solo il mare: lo stesso rischio di caduta c’è sull’argine, cioè la sponda, di un fiume."
19356:
  explanation: "Il simbolo vale per qualsiasi sponda: anche in un canale un veicolo può cadere e affondare."
19357:
  explanation: "Al buio l’acqua è nera come l’asfalto: è difficile capire dove finisce il molo o l’argine."
19358:
  explanation: "Il disegno va preso alla lettera: un’auto supera il bordo di un molo e precipita sulle onde."
19359:
  explanation: "Andando all’indietro vedi male dove sono le ruote: su un molo o un argine basta poco per superare il bordo."
  keyPhrase: "retromarcia"
19360:
  explanation: "Il triangolo non indica un porto né vieta l’accesso: avvisa che il veicolo può finire in acqua."
19361:
  explanation: "L’auto disegnata cade da un molo o da un argine, non da un viadotto incompleto. I lavori hanno segnali gialli."
  keyPhrase: "viadotto in costruzione"
19362:
  explanation: "Davanti a un ponte mobile ti fermano le luci rosse. Questo segnale avvisa invece del rischio di cadere da un molo o da un argine."
  keyPhrase: "ponte mobile"
19363:
  explanation: "L’acqua del disegno è quella del mare, di un fiume o di un canale dove sbocca la strada. Non indica un’alluvione."
  keyPhrase: "alluvione"
19364:
  explanation: "La strada sbocca su un molo o su un argine. Il ponte mobile ha un altro simbolo, con il ponte sollevato."
  keyPhrase: "ponte mobile"
19365:
  explanation: "L’auto è inclinata perché sta cadendo in acqua, non perché è in discesa. La prudenza serve per il molo o l’argine."
  keyPhrase: "discesa ripida"
19366:
  explanation: "Il pericolo non sono le onde che invadono la strada, ma il veicolo che può finire in acqua."
  keyPhrase: "mareggiate"
19367:
  explanation: "Il segnale non indica un autolavaggio: avvisa che la strada arriva sul bordo dell’acqua e puoi caderci."
  keyPhrase: "lavaggio dei veicoli"
19368:
  explanation: "L’auto è solo un simbolo: il rischio di cadere in acqua riguarda tutti i veicoli."
  keyPhrase: "soltanto alle autovetture"
19369:
  explanation: "Un molo o un argine è pericoloso in ogni stagione, e il segnale vale tutto l’anno."
  keyPhrase: "non ha validità"
19370:
  explanation: "Il disegno mostra ghiaia sull’asfalto: i sassolini rotolano sotto le gomme e tolgono presa."
  keyPhrase: "aderenza"
19371:
  explanation: "Le ruote lanciano i sassolini a diversi metri: possono ferire anche chi cammina sul marciapiede."
  keyPhrase: "fuori dalla carreggiata"
19372:
  explanation: "Il «pietrisco» è fatto di piccoli sassi: nel disegno sono i puntini che schizzano via dalla ruota."
19373:
  explanation: "Più vai forte, più violenti sono i sassi lanciati dalle ruote: possono rompere il parabrezza di chi ti passa accanto."
19374:
  explanation: "Le ruote di chi è davanti lanciano sassi verso di te, e sulla ghiaia la tua frenata è più lunga."
19375:
  explanation: "I puntini accanto alla ruota sono sassolini sparsi sull’asfalto. Non cadono da una parete, come nel segnale di caduta massi."
19376:
  explanation: "Sulla ghiaia le gomme poggiano su sassi che si muovono: in curva o in frenata il veicolo può scivolare."
19377:
  explanation: "Durante i lavori resta spesso ghiaia sull’asfalto. Il giallo è il colore di questi pericoli temporanei."
19378:
  explanation: "Se acceleri sulla ghiaia, le ruote slittano e lanciano più sassi. Devi rallentare."
  keyPhrase: "accelerare"
19379:
  explanation: "È un segnale di pericolo: ti informa del pietrisco sulla strada, senza dare un ordine o un divieto."
  keyPhrase: "prescrizione"
19380:
  explanation: "I sassolini del disegno sono sollevati dalle ruote, non portati da una frana. Indicano ghiaia sull’asfalto."
  keyPhrase: "frana"
19381:
  explanation: "Il fondo giallo dice che il pietrisco dipende da un cantiere. La strada resta percorribile, a velocità ridotta."
  keyPhrase: "non percorribile"
19382:
  explanation: "Qui il pericolo è la ghiaia sulla carreggiata. La banchina cedevole mostra un’auto che si inclina sul bordo."
  keyPhrase: "banchine cedevoli"
19383:
  explanation: "La caduta massi ha pietre che scendono da una parete. Questo disegno mostra pietrisco scagliato da una ruota."
  keyPhrase: "caduta di massi"
19384:
  explanation: "Quelli disegnati sono sassolini, non neve. L’obbligo di catene è indicato da un disco blu."
  keyPhrase: "catene da neve"
19385:
  explanation: "I blocchi neri del disegno sono rocce che si staccano da una parete sopra la strada."
19386:
  explanation: "I massi caduti dalla parete restano a terra: puoi trovarli davanti a te anche molto tempo dopo."
19387:
  explanation: "La parete è disegnata a sinistra: le rocce si staccano da quel lato e rotolano fino all’asfalto."
19388:
  explanation: "Una pietra a terra si nota tardi, magari dopo una curva: solo andando piano puoi fermarti o scansarla."
19389:
  explanation: "Più tempo resti sotto la parete, più è probabile che una pietra colpisca te o il veicolo."
19390:
  explanation: "Le pietre cadono da una parete di roccia, non da un cantiere. I lavori sono annunciati da un triangolo giallo."
  keyPhrase: "cantieri stradali"
19391:
  explanation: "Il clacson non ti protegge dai massi. Serve invece rallentare e guardare se ci sono pietre sulla strada."
  keyPhrase: "suonare con insistenza"
19392:
  explanation: "L’asfalto può essere in ottimo stato: il pericolo arriva dall’alto, con i massi che si staccano a sinistra."
  keyPhrase: "in cattivo stato"
19393:
  explanation: "Una parete con pietre che rotolano indica la caduta massi. Per la strada deformata il simbolo ha due gobbe."
  keyPhrase: "deformata"
19394:
  explanation: "Il triangolo avvisa soltanto che possono cadere massi. Il divieto di sorpasso è un disco con due auto affiancate."
  keyPhrase: "vietato il sorpasso"
19395:
  explanation: "Guarda da che parte è la parete nera: sta a destra, e i blocchi si staccano da lì."
19396:
  explanation: "Il rischio non è solo essere colpiti: le rocce già cadute diventano ostacoli in mezzo alla strada."
19397:
  explanation: "La forma nera è il fianco di una montagna, e i blocchi a mezz’aria sono i pezzi che se ne staccano."
19398:
  explanation: "Anche un masso piccolo può rompere una ruota e farti sbandare. A bassa velocità hai il tempo di vederlo."
19399:
  explanation: "Chi è davanti può trovarsi un masso nella corsia e inchiodare, prima che tu veda l’ostacolo."
  keyPhrase: "brusche frenate"
19400:
  explanation: "Il rischio segnalato è la caduta di massi da destra. Il fondo scivoloso ha il simbolo dell’auto che sbanda."
  keyPhrase: "sdrucciolevole"
19401:
  explanation: "La forma nera a destra è una parete da cui cadono pietre, non un restringimento della strada."
  keyPhrase: "strettoia"
19402:
  explanation: "Il segnale non dice se la strada è asfaltata: avvisa che possono finirci sopra dei massi."
  keyPhrase: "non asfaltato"
19403:
  explanation: "A cedere è la roccia sopra la strada, non la banchina. Il segnale indica caduta massi."
  keyPhrase: "banchine cedevoli"
19404:
  explanation: "Nel triangolo della caduta massi non c’è nessun numero: devi solo moderare la velocità. Un limite preciso starebbe in un disco con il bordo rosso."
  keyPhrase: "30 km/h"
19405:
  explanation: "I punti neri sono pietre che si staccano dalla montagna, non chicchi di grandine."
  keyPhrase: "grandinate"
19406:
  explanation: "I tre dischi, rosso, giallo e verde, riproducono le luci che troverai più avanti."
19407:
  explanation: "Il triangolo non regola il traffico come un vero semaforo: avvisa che potresti trovare il rosso e veicoli fermi."
19408:
  explanation: "Il giallo che lampeggia significa «attenzione»: rende il cartello più visibile senza farlo scambiare per il vero semaforo."
  keyPhrase: "gialla lampeggiante"
19409:
  explanation: "Il semaforo annunciato può essere rosso o avere una coda davanti: arrivando veloce dovresti inchiodare."
19410:
  explanation: "Anche i cantieri usano semafori, per esempio per far passare a turno. Essendo provvisorio, il loro preavviso è giallo."
19411:
  explanation: "Il disegno copia il semaforo vero: qui i dischi sono uno sopra l’altro. Per quello orizzontale sono affiancati."
19412:
  explanation: "Fuori città si viaggia veloci e un semaforo è inatteso: senza preavviso molti non riuscirebbero a fermarsi."
  keyPhrase: "obbligatorio"
19413:
  explanation: "Qui «sempre» non è un tranello: fuori città la velocità è alta, quindi ogni semaforo va annunciato in anticipo."
  keyPhrase: "sempre obbligatorio"
19414:
  explanation: "Una luce rossa lampeggiante ordinerebbe di fermarsi, mentre questo è solo un avviso. Può lampeggiare soltanto il disco giallo."
  keyPhrase: "luce rossa lampeggiante"
19415:
  explanation: "I tre dischi colorati annunciano un semaforo. La ferrovia senza barriere è annunciata dalla locomotiva."
  keyPhrase: "attraversamento ferroviario"
19416:
  explanation: "Prima delle semibarriere trovi il triangolo con il cancelletto. Questo avvisa di un normale semaforo a tre luci."
  keyPhrase: "passaggio a livello"
19417:
  explanation: "Il segnale dice solo che più avanti c’è un semaforo. Il senso unico alternato ha i segnali con due frecce opposte."
  keyPhrase: "senso unico alternato"
19418:
  explanation: "Il ponte mobile ha un suo triangolo e luci rosse lampeggianti. Qui è annunciato un semaforo con rosso, giallo e verde."
  keyPhrase: "ponte mobile"
19419:
  explanation: "Il giallo fisso è quello del vero semaforo, che ti fa fermare. Sul triangolo la luce serve solo ad attirare l’attenzione, perciò lampeggia."
  keyPhrase: "fissa"
19420:
  explanation: "In decollo e in atterraggio gli aerei usano fari molto potenti, che da vicino possono toglierti la vista per un attimo."
  keyPhrase: "abbagliamento"
19421:
  explanation: "Un aereo che passa basso fa un boato: se non te lo aspetti, lo spavento può farti sbandare."
19422:
  explanation: "Gli aerei volano bassi sopra le strade proprio dove partono e arrivano: è lì che possono sorprenderti."
19423:
  explanation: "Subito prima e subito dopo la pista un aereo è a poca distanza da terra, con luci e rumore molto forti."
19424:
  explanation: "«Bassa quota» significa poca altezza. L’aereo nel triangolo avvisa di questo pericolo, non indica la strada per l’aeroporto."
19425:
  explanation: "Il segnale non indica un luogo per alianti: avvisa del rumore e delle luci di aerei che volano bassi."
  keyPhrase: "volo a vela"
19426:
  explanation: "La strada non è riservata ai militari. Tutti possono percorrerla, sapendo che passano aerei a bassa quota."
  keyPhrase: "zona riservata"
19427:
  explanation: "La via per l’aeroporto è mostrata dai segnali di direzione. Questo triangolo avvisa di un pericolo: gli aerei bassi."
  keyPhrase: "bivio"
19428:
  explanation: "È un segnale di pericolo e non vieta alcun accesso. Ti prepara a rumori e abbagliamenti improvvisi."
  keyPhrase: "vieta l'accesso"
19429:
  explanation: "Il segnale non assegna corsie: dice che sopra la strada possono passare aerei in decollo o in atterraggio."
  keyPhrase: "corsia riservata"
19430:
  explanation: "Il cono di stoffa è una manica a vento: è disegnato teso perché l’aria soffia forte di traverso."
19431:
  explanation: "In galleria sei al riparo. Appena fuori il vento ti colpisce tutto insieme e può spostare il veicolo."
  keyPhrase: "all'uscita"
19432:
  explanation: "Un viadotto è un ponte alto, senza case né alberi a fare da riparo: è un luogo tipico per questo segnale."
19433:
  explanation: "Le «raffiche» sono colpi di vento. La manica gonfia nel triangolo avvisa di questo, non di un aeroporto."
19434:
  explanation: "Teloni e furgoni hanno fianchi alti e piatti, che prendono il vento come una vela."
19435:
  explanation: "Una raffica spinge il veicolo di lato senza preavviso: con una presa debole puoi uscire dalla corsia."
19436:
  explanation: "Per gli aerei a bassa quota il simbolo è un aeroplano. La manica a vento avvisa di forti raffiche laterali."
  keyPhrase: "aeroplani a bassa quota"
19437:
  explanation: "La manica a vento si vede anche negli aeroporti, ma su questo segnale significa solo forte vento di lato."
  keyPhrase: "aeroporto"
19438:
  explanation: "Il segnale non indica una pista per aerei: lo trovi dove la strada è esposta al vento, come sui viadotti."
  keyPhrase: "campo d'aviazione"
19439:
  explanation: "Il disegno è fisso e non mostra da dove soffia il vento. Le raffiche possono arrivare da destra o da sinistra."
  keyPhrase: "da quale direzione"
19440:
  explanation: "Quello disegnato non è un aquilone o un gioco: è una manica a vento, simbolo delle raffiche laterali."
  keyPhrase: "parco giochi"
19441:
  explanation: "Il segnale non ha a che fare con le fabbriche. Annuncia un tratto dove il vento può spostare il veicolo."
  keyPhrase: "capannoni industriali"
19442:
  explanation: "Il rimorchio aggiunge un altro fianco esposto al vento: se comincia a oscillare, trascina con sé anche il veicolo."
19443:
  explanation: "Moto e bici sono leggere e stanno in equilibrio: una raffica può inclinarle o farle cadere."
  keyPhrase: "a due ruote"
19444:
  explanation: "La roulotte è alta, larga di fianco e piuttosto leggera: il vento la fa ondeggiare facilmente."
19445:
  explanation: "Il vento arriva a colpi e sposta il veicolo: devi poter correggere subito la direzione."
19446:
  explanation: "Il telone si comporta come una vela: con raffiche molto forti il veicolo può perfino ribaltarsi."
  keyPhrase: "di fermarsi"
19447:
  explanation: "Il vento spinge anche gli altri: un furgone che arriva di fronte può finire nella tua corsia."
19448:
  explanation: "Più grande è il fianco, più aria lo colpisce: per questo un camion viene spinto più di un’auto bassa."
19449:
  explanation: "Il momento più pericoloso è l’uscita dalla galleria, quando lasci il riparo e la raffica ti colpisce all’improvviso."
  keyPhrase: "all'entrata"
19450:
  explanation: "Il rimorchio offre più superficie al vento e può ondeggiare: la tenuta di strada peggiora."
  keyPhrase: "maggiore tenuta"
19451:
  explanation: "Un veicolo leggero o scarico viene spostato dal vento più facilmente, quindi tiene meno la strada."
  keyPhrase: "maggiore tenuta"
19452:
  explanation: "Un carico ingombrante sul tetto fa da vela: il pericolo aumenta."
  keyPhrase: "minore"
19453:
  explanation: "Con il vento i veicoli possono sbandare di lato. Se sorpassi, devi lasciare più spazio laterale, non meno."
  keyPhrase: "riducendo la distanza laterale"
19454:
  explanation: "Il simbolo è una manica a vento, non un tunnel. Avvisa di raffiche laterali, frequenti all’uscita delle gallerie."
  keyPhrase: "ingresso in galleria"
19455:
  explanation: "Il ghiaccio si segnala con il pannello dei cristalli di neve. Questo triangolo riguarda il vento forte."
  keyPhrase: "ghiaccio"
19456:
  explanation: "Il fiammifero e l’albero in fiamme indicano che la strada passa tra piante che bruciano facilmente."
19457:
  explanation: "Il fuoco nel disegno non è un incendio in corso: avvisa che lì intorno basta una scintilla per accenderne uno."
19458:
  explanation: "L’albero rappresenta il bosco, il fiammifero mostra quanto poco serve per dargli fuoco."
19459:
  explanation: "A bruciare non è l’asfalto ma la vegetazione ai lati, proprio dove cadrebbe un mozzicone gettato dal finestrino."
19460:
  explanation: "Il rischio non sta in un solo punto: un bosco può seguire la strada per chilometri, e devi sapere fin dove."
19461:
  explanation: "La brace di una sigaretta resta viva a lungo: su erba e foglie secche basta a far partire le fiamme."
19462:
  explanation: "Il fiammifero e l’albero indicano il rischio di incendio, non di esplosioni."
  keyPhrase: "esplosioni"
19463:
  explanation: "Ai lati della strada ci sono boschi o luoghi che bruciano facilmente. Le cave di pietra non c’entrano."
  keyPhrase: "cave di pietra"
19464:
  explanation: "Il divieto per chi trasporta esplosivi è un segnale rotondo. Questo triangolo avvisa solo del rischio di incendio."
  keyPhrase: "vieta il transito"
19465:
  explanation: "A essere infiammabile è la zona intorno alla strada. Il segnale non ferma i veicoli, qualunque sia il carico."
  keyPhrase: "vieta il transito"
19466:
  explanation: "Anche un’autocisterna di carburante può passare: è un segnale di pericolo, non di divieto."
  keyPhrase: "vieta il transito"
19467:
  explanation: "Sotto l’albero ci sono fiamme: il pericolo è un incendio. Il vento laterale è indicato dalla manica a vento."
  keyPhrase: "vento laterale"
19468:
  explanation: "Le tre frecce in cerchio indicano una rotatoria. Fuori città si arriva veloci, perciò un triangolo la annuncia in anticipo."
19469:
  explanation: "Nella rotatoria tutti girano nello stesso verso, quello antiorario del disegno: così nessuno si trova un veicolo di fronte."
19470:
  explanation: "Il triangolo è tipico delle strade extraurbane, ma anche in città una rotatoria poco visibile può richiedere un preavviso."
  keyPhrase: "anche nei centri abitati"
19471:
  explanation: "Il segnale annuncia una rotatoria, dove puoi prendere anche la prima uscita a destra."
  keyPhrase: "vieta la svolta"
19472:
  explanation: "Le frecce in cerchio non ti mandano indietro: mostrano come si gira nella rotatoria, da cui partono altre strade."
  keyPhrase: "strada senza uscita"
19473:
  explanation: "Non sei obbligato ad andare a sinistra. Giri intorno all’isola centrale e scegli l’uscita che ti serve."
  keyPhrase: "svolta a sinistra obbligatoria"
19474:
  explanation: "Non può esistere un disegno per ogni rischio: il punto esclamativo copre tutti quelli rimasti senza simbolo."
19475:
  explanation: "Il punto esclamativo significa «attenzione»: anche se non sai ancora che cosa troverai, devi essere pronto a reagire."
19476:
  explanation: "Il punto esclamativo avvisa di un rischio e il pannello dice quale: i cristalli sono il simbolo del gelo."
19477:
  explanation: "Di regola un pannello spiega il rischio. In un’emergenza, però, conta avvisare subito, anche con il solo triangolo."
  keyPhrase: "senza pannelli integrativi"
19478:
  explanation: "Le due locomotive sul pannello indicano binari dove si spostano i vagoni, come vicino a fabbriche, scali merci e porti."
19479:
  explanation: "Sul pannello vedi un fiocco di neve e un camion con la lama: è il mezzo lento che potresti trovarti davanti."
19480:
  explanation: "Il fondo rovinato ha già il suo segnale, la strada deformata. Il punto esclamativo serve per i pericoli che non ne hanno uno."
  keyPhrase: "in cattivo stato"
19481:
  explanation: "Il simbolo è un punto esclamativo, non una freccia: avvisa di un pericolo e non impone una direzione."
  keyPhrase: "proseguire diritto"
19482:
  explanation: "La salita ripida ha un segnale apposito, con la pendenza. Questo indica un pericolo di altro tipo."
  keyPhrase: "salita ripida"
19483:
  explanation: "Il pannello con due locomotive indica binari di manovra. Il passaggio a livello senza barriere ha la locomotiva dentro il triangolo."
  keyPhrase: "passaggio a livello"
19484:
  explanation: "Sul pannello c’è una pala meccanica, non un carro armato: indica mezzi di lavoro in azione."
  keyPhrase: "veicoli militari"
19485:
  explanation: "La banchina è la fascia a lato della strada. Nel disegno si sbriciola sotto la ruota e l’auto si inclina."
19486:
  explanation: "«Non praticabile» significa che non ci si può passare: il bordo disegnato a puntini non regge il peso di un veicolo."
19487:
  explanation: "Qui «cunetta» è il fosso accanto alla strada: se il bordo cede sotto le ruote, il veicolo ci scivola dentro."
  keyPhrase: "cunetta laterale"
19488:
  explanation: "Una ruota dell’auto disegnata è sull’asfalto, l’altra affonda: il rischio sta nella fascia oltre il margine."
19489:
  explanation: "Il triangolo con l’auto inclinata non vieta la strada: avvisa che il bordo può franare."
19490:
  explanation: "Di solito si tiene bene la destra, ma qui il bordo può cedere sotto le ruote: serve un po’ di distanza."
  keyPhrase: "non avvicinarsi troppo"
19491:
  explanation: "Il triangolo basta da solo ad avvisarti che il bordo può cedere. Un limite di velocità si aggiunge solo dove chi gestisce la strada lo ritiene utile."
  keyPhrase: "deve essere integrato"
19492:
  explanation: "È un segnale di pericolo, come mostra il triangolo con il bordo rosso. Quelli di indicazione danno informazioni utili al viaggio."
  keyPhrase: "indicazione"
19493:
  explanation: "Puoi proseguire su quella strada. Devi solo stare lontano dal bordo, che può cedere."
  keyPhrase: "divieto"
19494:
  explanation: "Il problema è la banchina, a lato della carreggiata. Il fondo dissestato è indicato dal segnale di strada deformata."
  keyPhrase: "strada dissestata"
19495:
  explanation: "I sassi sotto la ruota sono il bordo che frana. Il pietrisco sull’asfalto ha il segnale di materiale instabile."
  keyPhrase: "pietrisco"
19496:
  explanation: "Nel disegno non c’è acqua: l’auto si inclina perché la banchina cede sotto il suo peso."
  keyPhrase: "allagamento"
19497:
  explanation: "Nel segnale del molo l’auto cade tra le onde. Qui sprofonda con un lato in una banchina cedevole."
  keyPhrase: "molo"
19498:
  explanation: "I tre dischi sono uno accanto all’altro, proprio come le luci del semaforo che troverai."
19499:
  explanation: "Il triangolo con i tre dischi è solo un avviso: più avanti un semaforo può costringerti a fermarti."
19500:
  explanation: "Una luce che lampeggia attira lo sguardo da lontano. È ammessa solo gialla, perché il rosso sarebbe un ordine di fermarsi."
  keyPhrase: "gialla lampeggiante"
19501:
  explanation: "Non sai di che colore troverai il semaforo: devi arrivarci abbastanza piano da rispettare anche il rosso."
19502:
  explanation: "È la distanza abituale dei segnali di pericolo: basta per rallentare senza frenate brusche prima del rosso."
19503:
  explanation: "Al posto di blocco trovi il segnale rotondo «alt polizia». Questo triangolo avvisa di un semaforo."
  keyPhrase: "posto di blocco"
19504:
  explanation: "Il ponte mobile è disegnato sollevato sopra l’acqua. Tre dischi colorati in fila indicano un semaforo orizzontale."
  keyPhrase: "ponte mobile"
19505:
  explanation: "Il segnale non riguarda l’imbarco sui traghetti: annuncia un semaforo stradale con le luci affiancate."
  keyPhrase: "pontile d'imbarco"
19506:
  explanation: "Il rosso lampeggiante ferma il traffico, come ai passaggi a livello. Su un preavviso può lampeggiare solo il giallo, che significa «attenzione»."
  keyPhrase: "luce rossa lampeggiante"
19507:
  explanation: "Una ferrovia senza barriere si annuncia con la locomotiva. I tre dischi colorati avvisano invece di un semaforo."
  keyPhrase: "attraversamento ferroviario"
19508:
  explanation: "Le semibarriere hanno due luci rosse e sono annunciate dal cancelletto. Rosso, giallo e verde indicano un semaforo."
  keyPhrase: "passaggio a livello"
19509:
  explanation: "Le corsie reversibili hanno semafori con una X rossa e delle frecce. Questo segnale annuncia un semaforo a tre luci tonde."
  keyPhrase: "corsie reversibili"
19510:
  explanation: "Gli sgombraneve sono indicati da un pannello sotto il punto esclamativo. Questi tre dischi sono le luci di un semaforo."
  keyPhrase: "macchine sgombraneve"
19511:
  explanation: "L’attraversamento ciclabile ha una bicicletta nel triangolo. Qui il simbolo è un semaforo orizzontale."
  keyPhrase: "attraversamento ciclabile"
