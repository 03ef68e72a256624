4330:
  title: "Numero del tornante"
  explanation: "Un tornante è una curva molto stretta e pericolosa, tipica della montagna. Quando ce ne sono tanti di seguito, ognuno può avere un pannello con il suo numero d’ordine. Questo ti dice che sei al primo della serie."
  law: [Reg 86]
  corrections:
    21830: "Un tornante è una curva strettissima, non una rotatoria. La rotatoria ha tre frecce in cerchio."
    21831: "«1°» si legge «primo» e non vuol dire un chilometro: il primo tornante è proprio qui."
    21832: "«Tornante» non significa tornare indietro: è una curva molto stretta, e questa è la prima della serie."
    21833: "Il pannello conta i tornanti della strada, non gli incroci che hai passato."
    21834: "Il numero non è una distanza. Dice a quale tornante della serie sei arrivato."
    21835: "Come dice la scritta, a essere numerato è un tornante, non un cavalcavia."
4331:
  title: "Deviazione consigliata agli autocarri"
  explanation: "Il fondo giallo indica un cantiere più avanti. Il segnale sta all’incrocio che lo precede, proprio dove comincia la deviazione, e consiglia di svoltare ai veicoli disegnati: gli autocarri oltre 3,5 tonnellate a pieno carico. È un consiglio e non un obbligo, e può essere annunciato da un preavviso."
  law: [Reg 43]
  corrections:
    21841: "La freccia suggerisce agli autocarri di andare a destra, ma non vieta le altre direzioni."
    21842: "Il segnale mostra un percorso per evitare un cantiere. Un parcheggio per autocarri avrebbe la P su fondo blu."
    21843: "Il camion indica a chi è rivolto il consiglio di deviare. Il segnale non porta a una discarica."
    21844: "La strada a destra non è riservata, e il segnale non dice che è a senso unico: è solo consigliata agli autocarri."
    21845: "La svolta è soltanto consigliata. Per renderla obbligatoria la freccia dovrebbe stare in un disco blu."
4332:
  title: "Lavori"
  explanation: "Il triangolo giallo con l’operaio annuncia un cantiere con lavori in corso. Rallenta: sulla carreggiata o lì accanto puoi trovare persone al lavoro, macchine e depositi di materiali. Se il cantiere supera i 100 metri, un pannello ne indica la lunghezza."
  law: [Reg 31, Reg 30]
  corrections:
    21851: "Il segnale avvisa dei lavori, ma non cambia le precedenze. Chi esce dal cantiere deve lasciar passare chi è sulla strada."
    21852: "Il triangolo annuncia solo il cantiere. Se devi aspettare chi arriva di fronte, trovi il disco con le due frecce."
    21853: "Puoi proseguire anche mentre gli operai lavorano: devi rallentare, non tornare indietro."
    21854: "Devi fare molta attenzione agli operai, ma il segnale è un avviso di pericolo e non assegna loro la precedenza."
    21855: "Non tutti i cantieri fanno passare a turno. Il senso unico alternato ha segnali propri; questo indica solo i lavori."
4333:
  title: "Barriera di cantiere"
  explanation: "La barriera a strisce oblique bianche e rosse segna i bordi dell’area occupata da un cantiere. Di notte o con poca visibilità, quella che trovi di fronte arrivando ha anche una lanterna a luce rossa fissa. Si usa pure ai passaggi a livello, al posto delle sbarre guaste."
  law: [Reg 32, Reg 36, Reg 184]
  corrections:
    21861: "Non è la sbarra di un garage: è un cavalletto che chiude una zona di lavori stradali."
    21862: "Dietro la barriera c’è l’area dove si lavora, non un parcheggio per i mezzi del cantiere."
    21863: "Questa barriera delimita i cantieri o sostituisce le sbarre guaste della ferrovia. Non separa le corsie dei caselli."
    21864: "Le curve si segnalano con pannelli a punte di freccia. Le strisce oblique bianche e rosse indicano il limite di un cantiere."
    21865: "Un percorso per le bici ha il disco blu con la bicicletta. Questa barriera circonda dei lavori in corso."
4334:
  title: "Cono"
  explanation: "Il cono si mette e si toglie in fretta, quindi serve per le situazioni che durano poco. Delimita i lavori di non più di due giorni e la zona di un incidente. Può anche segnare una deviazione provvisoria o dividere per un po’ i due sensi di marcia."
  law: [Reg 34]
  corrections:
    21870: "Il cono segnala lavori brevi, incidenti o deviazioni. I parcheggi riservati hanno cartelli e strisce gialle."
    21871: "I coni si usano per lavori di due giorni al massimo. Per quelli più lunghi servono i delineatori flessibili, fissati a terra."
    21872: "La neve coprirebbe un cono. Dove nevica molto si usano pali alti, gialli e neri."
    21873: "Una pista ciclabile ha una separazione fissa, come un cordolo. Il cono è solo provvisorio."
    21874: "Il cono si appoggia sulla carreggiata, per guidare il traffico intorno a lavori o incidenti. Non segnala ostacoli esterni."
4335:
  title: "Passaggio obbligatorio sui mezzi di lavoro"
  explanation: "Questo pannello è montato dietro i veicoli dei lavori e della manutenzione stradale, fermi o molto lenti. Quando lo vedi, rallenta. La freccia mostra il lato da cui devi superare il mezzo: qui a destra."
  law: [Reg 38]
  corrections:
    21880: "La freccia punta in basso a destra: l’ostacolo va superato da quel lato."
    21881: "Non devi imboccare un’altra strada. Passi a destra del mezzo di lavoro e poi prosegui."
    21882: "La destra è proprio il lato libero, quello dove la freccia ti fa passare."
    21883: "La freccia indica dove passare, non dove parcheggiare: supera il veicolo sulla destra."
4336:
  title: "Preavviso di cantiere mobile"
  explanation: "Il segnale annuncia un cantiere mobile, cioè che si sposta lungo la strada. Le frecce mostrano le corsie disponibili: la carreggiata si stringe a sinistra, e da tre corsie si passa a due. Il segnale può stare a lato della strada o su un veicolo, anche con luci gialle lampeggianti."
  law: [Reg 39]
  corrections:
    21889: "Le frecce rappresentano le corsie, non il numero dei veicoli: da tre ne restano due."
    21890: "La linea rossa a sinistra mostra una corsia che si chiude per lavori, non una piazzola."
4337:
  title: "Deviazione per i veicoli oltre 7 tonnellate"
  explanation: "È un segnale temporaneo, posto vicino all’incrocio che precede un cantiere. Sul tratto diritto verso Lucca non possono passare i veicoli che in quel momento pesano più di 7 tonnellate (massa effettiva): devono seguire la deviazione disegnata. Tutti gli altri, compresi gli autocarri più leggeri, possono andare diritto."
  law: [Reg 43, Reg 118]
  corrections:
    21897: "La strada diritta è chiusa solo ai veicoli oltre 7 tonnellate. Gli altri arrivano a Lucca senza deviare."
    21898: "La deviazione a destra serve a chi supera 7 tonnellate. Con un’auto puoi continuare diritto."
    21899: "Il disco con il peso vieta il transito su quel tratto, non il sorpasso."
    21900: "La «t» accanto al numero significa tonnellate: il limite riguarda la massa, non la lunghezza."
4338:
  title: "Corsia di destra chiusa"
  explanation: "Il segnale si trova vicino a un cantiere che restringe la carreggiata. La corsia di destra si chiude, quindi da due corsie ne resta una: spostati a sinistra per tempo. Un pannello può dirti quanto manca al punto di chiusura."
  law: [Reg 43]
  corrections:
    21906: "La freccia piegata non è un sorpasso: mostra che chi è a destra deve spostarsi, perché la corsia finisce."
    21907: "Tutte e due le frecce vanno in avanti. Il segnale annuncia una corsia chiusa, non un punto per tornare indietro."
    21908: "Il fondo giallo ti dice che sei vicino a un cantiere. Nel disegno non c’è nessun incrocio."
    21909: "La linea rossa è il bordo del cantiere che occupa la corsia destra, non una fermata degli autobus."
    21910: "A chiudersi per lavori è la normale corsia di destra, usata da tutti, non una corsia speciale per i veicoli lenti."
    21911: "Il segnale non impone precedenze. È chi lascia la corsia di destra a dover far passare i veicoli già a sinistra."
4339:
  title: "Uso delle corsie nel cantiere"
  explanation: "Nei lavori stradali, questo segnale dice quali corsie può usare ogni categoria di veicoli. Ogni freccia è una corsia. Il camion compare solo a destra: gli autocarri oltre 3,5 tonnellate devono restare lì, mentre auto e moto possono usarle entrambe."
  law: [Reg 43]
  corrections:
    21917: "Le frecce non sono le porte di un casello: sono le corsie aperte in un tratto con lavori."
    21918: "Gli autocarri pesanti hanno una sola corsia, quella di destra, quindi viaggiano in fila unica."
    21919: "Il segnale dice agli autocarri di viaggiare sulla corsia di destra. Non li autorizza a sorpassare da quel lato."
    21920: "Le moto possono usare tutte e due le corsie. Quella di sinistra è esclusa agli autocarri oltre 3,5 tonnellate."
4340:
  title: "Delineatori di margine a senso unico"
  explanation: "Questi paletti sono segnali complementari: stanno ai due lati della strada e ti fanno capire da lontano come prosegue. Gli elementi gialli, due a sinistra e uno a destra, indicano una strada o una carreggiata a senso unico."
  law: [Reg 173, Reg 172]
  corrections:
    21925: "Il giallo sui due lati indica il senso unico. Nel doppio senso i paletti hanno il rosso a destra e il bianco a sinistra."
    21926: "Questi paletti accompagnano i bordi della strada per lunghi tratti. Non annunciano le strisce pedonali."
    21927: "Si chiamano delineatori di margine perché stanno ai lati della strada, non al centro."
    21928: "Le corsie sono divise dalle strisce sull’asfalto. I paletti segnano solo i due bordi della strada."
    21929: "Non delimitano parcheggi: servono a mostrare il percorso di una strada a senso unico."
    21930: "Si vedono anche di giorno. Di notte, in più, riflettono la luce dei fari."
4341:
  title: "Delineatori di margine a doppio senso"
  explanation: "I paletti con il rosso a destra e il bianco a sinistra segnano i bordi di una strada a doppio senso. Sono segnali complementari. Ti mostrano in anticipo dove va la strada e aiutano soprattutto quando si vede poco, con il buio o la nebbia."
  law: [Reg 173, Reg 172]
  corrections:
    21935: "Servono anche di giorno, specialmente con nebbia o pioggia forte."
    21936: "Sono molto più vicini tra loro: al massimo 50 metri in rettilineo, e ancora meno in curva."
    21937: "Stanno fuori dalla carreggiata, sui due bordi: il rosso alla tua destra e il bianco alla tua sinistra."
    21938: "Questi paletti mostrano dove finisce la strada ai lati. A separare le corsie è la segnaletica orizzontale."
    21939: "Rosso e bianco sono i colori del doppio senso. A senso unico gli elementi riflettenti sono gialli."
4342:
  title: "Delineatore per gallerie"
  explanation: "Questo pannello giallo riflettente è un segnale complementare che mostra i lati delle gallerie a senso unico. Puoi trovarlo anche dove la carreggiata ha una deviazione o una strettoia permanente."
  law: [Reg 174, Reg 172]
  corrections:
    21944: "Il pannello giallo segna i bordi di una galleria a senso unico. Non si usa per indicare incroci."
    21945: "La strada è aperta: il pannello ti aiuta a seguirne il margine in galleria o in una strettoia."
    21946: "Questo pannello sta ai lati. Per un ostacolo in mezzo alla carreggiata si usa il delineatore speciale di ostacolo."
    21947: "Il delineatore è montato lungo i lati della galleria, non tra una corsia e l’altra."
    21948: "I pannelli dei passaggi a livello sono bianchi con barre rosse. Questo, tutto giallo, è un delineatore per gallerie."
    21949: "Non contiene lampade: è rifrangente, cioè rimanda la luce dei tuoi fari."
4343:
  title: "Delineatore per strade di montagna"
  explanation: "Il palo a fasce gialle e nere è un segnale complementare, posto ai lati delle strade di montagna dove nevica molto. È così alto che spunta dalla neve: ti fa vedere i bordi della carreggiata anche quando è tutto bianco."
  law: [Reg 174, Reg 172]
  corrections:
    21954: "Non è il palo di una fermata: segna il bordo di una strada di montagna quando c’è la neve."
    21955: "Questi pali stanno ai due lati della strada, e tu devi passare in mezzo."
    21956: "Le fasce gialle e nere servono a farlo notare sulla neve. Non annunciano un passaggio per i pedoni."
    21957: "È un segnale stradale che mostra il margine della strada innevata, non un sostegno per legare le bici."
    21958: "Il suo uso dipende dalla neve, non dalla mancanza del guardrail: si mette dove la neve può nascondere i bordi."
    21959: "Il palo non vieta la sosta. Indica soltanto dove passa la strada sotto la neve."
4344:
  title: "Delineatore di curva stretta"
  explanation: "Il pannello sta sul lato esterno di una curva stretta, pericolosa e senza visibilità: percorrila con attenzione. Le punte mostrano dove gira la strada, qui a sinistra, perciò di solito prima trovi il triangolo di curva a sinistra. Se è bianco e rosso invece che bianco e nero, la curva è provvisoria."
  law: [Reg 174, Reg 32, Reg 33]
  corrections:
    21965: "Bianco e nero indica una curva stretta permanente. Nei cantieri i pannelli sono bianchi e rossi."
    21966: "Le punte non rappresentano salite e discese: mostrano che la strada gira stretta a sinistra."
    21967: "Gli ostacoli sporgenti si segnalano con strisce oblique bianche e nere. Qui invece vedi punte di freccia, che indicano una curva stretta."
    21968: "Le punte sono rivolte a sinistra, quindi la curva gira a sinistra."
    21969: "Vicino a un passaggio a livello trovi pannelli verticali con barre rosse. Questo segnala una curva o un tornante."
    21970: "Si usa su ogni tipo di strada che abbia una curva stretta, non solo sulle extraurbane principali."
4345:
  title: "Delineatore di incrocio a T"
  explanation: "Trovi questo pannello di fronte a te in un incrocio a T, dove la tua strada non continua diritto. Le punte vanno verso i due lati e mostrano le direzioni possibili: devi girare a destra o a sinistra."
  law: [Reg 174]
  corrections:
    21975: "Le sbarre della ferrovia sono bianche e rosse. Questo pannello bianco e nero indica un incrocio a T."
    21976: "Il ponte mobile ha un triangolo di pericolo. Le punte verso i due lati dicono che la strada finisce in un’altra."
    21977: "Non ci sono lavori: il pannello è permanente, e puoi continuare girando a destra o a sinistra."
    21978: "Le punte verso l’esterno non indicano una strada che si allarga, ma le due svolte possibili."
    21979: "In una curva le punte vanno tutte dalla stessa parte. Qui vanno in due direzioni, perché è un incrocio a T."
    21980: "Dietro questo pannello non c’è una galleria: diritto non si passa e devi svoltare."
4346:
  title: "Delineatore modulare di curva"
  explanation: "È un segnale complementare che si usa in serie: tanti pannelli uguali, sul lato esterno, disegnano una curva pericolosa. La punta mostra da che parte gira la strada: qui a destra."
  law: [Reg 174, Reg 172]
  corrections:
    21985: "La punta bianca guarda a destra: è da quella parte che gira la curva."
    21986: "I pannelli stanno lungo la curva stessa. A 150 metri trovi invece il triangolo di pericolo."
    21987: "Il quadrato con la punta di freccia accompagna una curva. Le gallerie hanno delineatori stretti e verticali."
    21988: "Le barriere guaste si sostituiscono con cavalletti bianchi e rossi. Questo pannello serve a evidenziare una curva."
    21989: "Si usa sia nelle curve a senso unico sia in quelle a doppio senso."
4347:
  title: "Preavviso di semaforo di cantiere"
  explanation: "Il triangolo a fondo giallo annuncia il semaforo di un cantiere, per esempio dove i lavori stringono la strada e si passa a turno. Il disco centrale è una vera luce gialla che lampeggia. Puoi trovarlo sia in città sia fuori."
  law: [Reg 42, Reg 30]
  corrections:
    21994: "Il fondo giallo indica che il semaforo è quello di un cantiere. Ai ponti mobili si usano luci rosse lampeggianti."
    21995: "Più avanti c’è un semaforo provvisorio. Lo STOP è annunciato da un triangolo capovolto con un pannello."
    21996: "Il segnale riguarda un semaforo per lavori stradali, non l’imbarco su un traghetto."
    21997: "Per la ferrovia senza barriere c’è il triangolo con la locomotiva. Questo avvisa del semaforo di un cantiere."
4348:
  title: "Delineatore speciale di ostacolo"
  explanation: "Questo elemento giallo sta dentro la carreggiata e segnala un ostacolo, come l’inizio di un’isola di traffico. È rifrangente: di notte rimanda la luce dei fari e si vede bene. Sopra, il disco blu con la freccia mostra da che lato passare."
  law: [Reg 177]
  corrections:
    22002: "Sembra luminoso solo perché riflette i fari. Non ha una luce sua."
    22003: "Ai lati ci sono i delineatori di margine. Questo sta in mezzo alla carreggiata, davanti a un ostacolo."
    22004: "Segnala un punto preciso, come la testa di un’isola di traffico. Non fa da separazione a una pista ciclabile."
    22005: "Il giallo serve a far notare un ostacolo. Non indica una corsia per autobus o taxi."
    22006: "Si trova dentro la carreggiata, proprio dove c’è l’ostacolo da evitare."
