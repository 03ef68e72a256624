21830:
  explanation: "Un tornante è una curva strettissima, non una rotatoria. La rotatoria ha tre frecce in cerchio."
21831:
  explanation: "«1°» si legge «primo» e non vuol dire un chilometro: il primo tornante è proprio qui."
21832:
  explanation: "«Tornante» non significa tornare indietro: è una curva molto stretta, e questa è la prima della serie."
21833:
  explanation: "Il pannello conta i tornanti della strada, non gli incroci che hai passato."
21834:
  explanation: "Il numero non è una distanza. Dice a quale tornante della serie sei arrivato."
21835:
  explanation: "Come dice la scritta, a essere numerato è un tornante, non un cavalcavia."
21841:
  explanation: "La freccia suggerisce agli autocarri di andare a destra, ma non vieta le altre direzioni."
21842:
  explanation: "Il segnale mostra un percorso per evitare un cantiere. Un parcheggio per autocarri avrebbe la P su fondo blu."
21843:
  explanation: "Il camion indica a chi è rivolto il consiglio di deviare. Il segnale non porta a una discarica."
21844:
  explanation: "La strada a destra non è riservata, e il segnale non dice che è a senso unico: è solo consigliata agli autocarri."
21845:
  explanation: "La svolta è soltanto consigliata. Per renderla obbligatoria la freccia dovrebbe stare in un disco blu."
21851:
  explanation: "Il segnale avvisa dei lavori, ma non cambia le precedenze. Chi esce dal cantiere deve lasciar passare chi è sulla strada."
21852:
  explanation: "Il triangolo annuncia solo il cantiere. Se devi aspettare chi arriva di fronte, trovi il disco con le due frecce."
21853:
  explanation: "Puoi proseguire anche mentre gli operai lavorano: devi rallentare, non tornare indietro."
21854:
  explanation: "Devi fare molta attenzione agli operai, ma il segnale è un avviso di pericolo e non assegna loro la precedenza."
21855:
  explanation: "Non tutti i cantieri fanno passare a turno. Il senso unico alternato ha segnali propri; questo indica solo i lavori."
21861:
  explanation: "Non è la sbarra di un garage: è un cavalletto che chiude una zona di lavori stradali."
21862:
  explanation: "Dietro la barriera c’è l’area dove si lavora, non un parcheggio per i mezzi del cantiere."
21863:
  explanation: "Questa barriera delimita i cantieri o sostituisce le sbarre guaste della ferrovia. Non separa le corsie dei caselli."
21864:
  explanation: "Le curve si segnalano con pannelli a punte di freccia. Le strisce oblique bianche e rosse indicano il limite di un cantiere."
21865:
  explanation: "Un percorso per le bici ha il disco blu con la bicicletta. Questa barriera circonda dei lavori in corso."
21870:
  explanation: "Il cono segnala lavori brevi, incidenti o deviazioni. I parcheggi riservati hanno cartelli e strisce gialle."
21871:
  explanation: "I coni si usano per lavori di due giorni al massimo. Per quelli più lunghi servono i delineatori flessibili, fissati a terra."
21872:
  explanation: "La neve coprirebbe un cono. Dove nevica molto si usano pali alti, gialli e neri."
21873:
  explanation: "Una pista ciclabile ha una separazione fissa, come un cordolo. Il cono è solo provvisorio."
21874:
  explanation: "Il cono si appoggia sulla carreggiata, per guidare il traffico intorno a lavori o incidenti. Non segnala ostacoli esterni."
21880:
  explanation: "La freccia punta in basso a destra: l’ostacolo va superato da quel lato."
21881:
  explanation: "Non devi imboccare un’altra strada. Passi a destra del mezzo di lavoro e poi prosegui."
21882:
  explanation: "La destra è proprio il lato libero, quello dove la freccia ti fa passare."
21883:
  explanation: "La freccia indica dove passare, non dove parcheggiare: supera il veicolo sulla destra."
21889:
  explanation: "Le frecce rappresentano le corsie, non il numero dei veicoli: da tre ne restano due."
21890:
  explanation: "La linea rossa a sinistra mostra una corsia che si chiude per lavori, non una piazzola."
21897:
  explanation: "La strada diritta è chiusa solo ai veicoli oltre 7 tonnellate. Gli altri arrivano a Lucca senza deviare."
21898:
  explanation: "La deviazione a destra serve a chi supera 7 tonnellate. Con un’auto puoi continuare diritto."
21899:
  explanation: "Il disco con il peso vieta il transito su quel tratto, non il sorpasso."
21900:
  explanation: "La «t» accanto al numero significa tonnellate: il limite riguarda la massa, non la lunghezza."
21906:
  explanation: "La freccia piegata non è un sorpasso: mostra che chi è a destra deve spostarsi, perché la corsia finisce."
21907:
  explanation: "Tutte e due le frecce vanno in avanti. Il segnale annuncia una corsia chiusa, non un punto per tornare indietro."
21908:
  explanation: "Il fondo giallo ti dice che sei vicino a un cantiere. Nel disegno non c’è nessun incrocio."
21909:
  explanation: "La linea rossa è il bordo del cantiere che occupa la corsia destra, non una fermata degli autobus."
21910:
  explanation: "A chiudersi per lavori è la normale corsia di destra, usata da tutti, non una corsia speciale per i veicoli lenti."
21911:
  explanation: "Il segnale non impone precedenze. È chi lascia la corsia di destra a dover far passare i veicoli già a sinistra."
21917:
  explanation: "Le frecce non sono le porte di un casello: sono le corsie aperte in un tratto con lavori."
21918:
  explanation: "Gli autocarri pesanti hanno una sola corsia, quella di destra, quindi viaggiano in fila unica."
21919:
  explanation: "Il segnale dice agli autocarri di viaggiare sulla corsia di destra. Non li autorizza a sorpassare da quel lato."
21920:
  explanation: "Le moto possono usare tutte e due le corsie. Quella di sinistra è esclusa agli autocarri oltre 3,5 tonnellate."
21925:
  explanation: "Il giallo sui due lati indica il senso unico. Nel doppio senso i paletti hanno il rosso a destra e il bianco a sinistra."
21926:
  explanation: "Questi paletti accompagnano i bordi della strada per lunghi tratti. Non annunciano le strisce pedonali."
21927:
  explanation: "Si chiamano delineatori di margine perché stanno ai lati della strada, non al centro."
21928:
  explanation: "Le corsie sono divise dalle strisce sull’asfalto. I paletti segnano solo i due bordi della strada."
21929:
  explanation: "Non delimitano parcheggi: servono a mostrare il percorso di una strada a senso unico."
21930:
  explanation: "Si vedono anche di giorno. Di notte, in più, riflettono la luce dei fari."
21935:
  explanation: "Servono anche di giorno, specialmente con nebbia o pioggia forte."
21936:
  explanation: "Sono molto più vicini tra loro: al massimo 50 metri in rettilineo, e ancora meno in curva."
21937:
  explanation: "Stanno fuori dalla carreggiata, sui due bordi: il rosso alla tua destra e il bianco alla tua sinistra."
21938:
  explanation: "Questi paletti mostrano dove finisce la strada ai lati. A separare le corsie è la segnaletica orizzontale."
21939:
  explanation: "Rosso e bianco sono i colori del doppio senso. A senso unico gli elementi riflettenti sono gialli."
21944:
  explanation: "Il pannello giallo segna i bordi di una galleria a senso unico. Non si usa per indicare incroci."
21945:
  explanation: "La strada è aperta: il pannello ti aiuta a seguirne il margine in galleria o in una strettoia."
21946:
  explanation: "Questo pannello sta ai lati. Per un ostacolo in mezzo alla carreggiata si usa il delineatore speciale di ostacolo."
21947:
  explanation: "Il delineatore è montato lungo i lati della galleria, non tra una corsia e l’altra."
21948:
  explanation: "I pannelli dei passaggi a livello sono bianchi con barre rosse. Questo, tutto giallo, è un delineatore per gallerie."
21949:
  explanation: "Non contiene lampade: è rifrangente, cioè rimanda la luce dei tuoi fari."
21954:
  explanation: "Non è il palo di una fermata: segna il bordo di una strada di montagna quando c’è la neve."
21955:
  explanation: "Questi pali stanno ai due lati della strada, e tu devi passare in mezzo."
21956:
  explanation: "Le fasce gialle e nere servono a farlo notare sulla neve. Non annunciano un passaggio per i pedoni."
21957:
  explanation: "È un segnale stradale che mostra il margine della strada innevata, non un sostegno per legare le bici."
21958:
  explanation: "Il suo uso dipende dalla neve, non dalla mancanza del guardrail: si mette dove la neve può nascondere i bordi."
21959:
  explanation: "Il palo non vieta la sosta. Indica soltanto dove passa la strada sotto la neve."
21965:
  explanation: "Bianco e nero indica una curva stretta permanente. Nei cantieri i pannelli sono bianchi e rossi."
21966:
  explanation: "Le punte non rappresentano salite e discese: mostrano che la strada gira stretta a sinistra."
21967:
  explanation: "Gli ostacoli sporgenti si segnalano con strisce oblique bianche e nere. Qui invece vedi punte di freccia, che indicano una curva stretta."
21968:
  explanation: "Le punte sono rivolte a sinistra, quindi la curva gira a sinistra."
21969:
  explanation: "Vicino a un passaggio a livello trovi pannelli verticali con barre rosse. Questo segnala una curva o un tornante."
21970:
  explanation: "Si usa su ogni tipo di strada che abbia una curva stretta, non solo sulle extraurbane principali."
21975:
  explanation: "Le sbarre della ferrovia sono bianche e rosse. Questo pannello bianco e nero indica un incrocio a T."
21976:
  explanation: "Il ponte mobile ha un triangolo di pericolo. Le punte verso i due lati dicono che la strada finisce in un’altra."
21977:
  explanation: "Non ci sono lavori: il pannello è permanente, e puoi continuare girando a destra o a sinistra."
21978:
  explanation: "Le punte verso l’esterno non indicano una strada che si allarga, ma le due svolte possibili."
21979:
  explanation: "In una curva le punte vanno tutte dalla stessa parte. Qui vanno in due direzioni, perché è un incrocio a T."
21980:
  explanation: "Dietro questo pannello non c’è una galleria: diritto non si passa e devi svoltare."
21985:
  explanation: "La punta bianca guarda a destra: è da quella parte che gira la curva."
21986:
  explanation: "I pannelli stanno lungo la curva stessa. A 150 metri trovi invece il triangolo di pericolo."
21987:
  explanation: "Il quadrato con la punta di freccia accompagna una curva. Le gallerie hanno delineatori stretti e verticali."
21988:
  explanation: "Le barriere guaste si sostituiscono con cavalletti bianchi e rossi. Questo pannello serve a evidenziare una curva."
21989:
  explanation: "Si usa sia nelle curve a senso unico sia in quelle a doppio senso."
21994:
  explanation: "Il fondo giallo indica che il semaforo è quello di un cantiere. Ai ponti mobili si usano luci rosse lampeggianti."
21995:
  explanation: "Più avanti c’è un semaforo provvisorio. Lo STOP è annunciato da un triangolo capovolto con un pannello."
21996:
  explanation: "Il segnale riguarda un semaforo per lavori stradali, non l’imbarco su un traghetto."
21997:
  explanation: "Per la ferrovia senza barriere c’è il triangolo con la locomotiva. Questo avvisa del semaforo di un cantiere."
22002:
  explanation: "Sembra luminoso solo perché riflette i fari. Non ha una luce sua."
22003:
  explanation: "Ai lati ci sono i delineatori di margine. Questo sta in mezzo alla carreggiata, davanti a un ostacolo."
22004:
  explanation: "Segnala un punto preciso, come la testa di un’isola di traffico. Non fa da separazione a una pista ciclabile."
22005:
  explanation: "Il giallo serve a far notare un ostacolo. Non indica una corsia per autobus o taxi."
22006:
  explanation: "Si trova dentro la carreggiata, proprio dove c’è l’ostacolo da evitare."
