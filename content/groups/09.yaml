4330:
  title: "Numero del tornante"
  explanation: "Un tornante è una curva molto stretta e pericolosa, tipica della montagna. Quando ce ne sono tanti di seguito, ognuno può avere un pannello con il suo numero d’ordine. Questo ti dice che sei al primo della serie."
  law: [Reg 86]
4331:
  title: "Deviazione consigliata agli autocarri"
  explanation: "Il fondo giallo indica un cantiere più avanti. Il segnale sta all’incrocio che lo precede, proprio dove comincia la deviazione, e consiglia di svoltare ai veicoli disegnati: gli autocarri oltre 3,5 tonnellate a pieno carico. È un consiglio e non un obbligo, e può essere annunciato da un preavviso."
  law: [Reg 43]
4332:
  title: "Lavori"
  explanation: "Il triangolo giallo con l’operaio annuncia un cantiere con lavori in corso. Rallenta: sulla carreggiata o lì accanto puoi trovare persone al lavoro, macchine e depositi di materiali. Se il cantiere supera i 100 metri, un pannello ne indica la lunghezza."
  law: [Reg 31, Reg 30]
4333:
  title: "Barriera di cantiere"
  explanation: "La barriera a strisce oblique bianche e rosse segna i bordi dell’area occupata da un cantiere. Di notte o con poca visibilità, quella che trovi di fronte arrivando ha anche una lanterna a luce rossa fissa. Si usa pure ai passaggi a livello, al posto delle sbarre guaste."
  law: [Reg 32, Reg 36, Reg 184]
4334:
  title: "Cono"
  explanation: "Il cono si mette e si toglie in fretta, quindi serve per le situazioni che durano poco. Delimita i lavori di non più di due giorni e la zona di un incidente. Può anche segnare una deviazione provvisoria o dividere per un po’ i due sensi di marcia."
  law: [Reg 34]
4335:
  title: "Passaggio obbligatorio sui mezzi di lavoro"
  explanation: "Questo pannello è montato dietro i veicoli dei lavori e della manutenzione stradale, fermi o molto lenti. Quando lo vedi, rallenta. La freccia mostra il lato da cui devi superare il mezzo: qui a destra."
  law: [Reg 38]
4336:
  title: "Preavviso di cantiere mobile"
  explanation: "Il segnale annuncia un cantiere mobile, cioè che si sposta lungo la strada. Le frecce mostrano le corsie disponibili: la carreggiata si stringe a sinistra, e da tre corsie si passa a due. Il segnale può stare a lato della strada o su un veicolo, anche con luci gialle lampeggianti."
  law: [Reg 39]
4337:
  title: "Deviazione per i veicoli oltre 7 tonnellate"
  explanation: "È un segnale temporaneo, posto vicino all’incrocio che precede un cantiere. Sul tratto diritto verso Lucca non possono passare i veicoli che in quel momento pesano più di 7 tonnellate (massa effettiva): devono seguire la deviazione disegnata. Tutti gli altri, compresi gli autocarri più leggeri, possono andare diritto."
  law: [Reg 43, Reg 118]
4338:
  title: "Corsia di destra chiusa"
  explanation: "Il segnale si trova vicino a un cantiere che restringe la carreggiata. La corsia di destra si chiude, quindi da due corsie ne resta una: spostati a sinistra per tempo. Un pannello può dirti quanto manca al punto di chiusura."
  law: [Reg 43]
4339:
  title: "Uso delle corsie nel cantiere"
  explanation: "Nei lavori stradali, questo segnale dice quali corsie può usare ogni categoria di veicoli. Ogni freccia è una corsia. Il camion compare solo a destra: gli autocarri oltre 3,5 tonnellate devono restare lì, mentre auto e moto possono usarle entrambe."
  law: [Reg 43]
4340:
  title: "Delineatori di margine a senso unico"
  explanation: "Questi paletti sono segnali complementari: stanno ai due lati della strada e ti fanno capire da lontano come prosegue. Gli elementi gialli, due a sinistra e uno a destra, indicano una strada o una carreggiata a senso unico."
  law: [Reg 173, Reg 172]
4341:
  title: "Delineatori di margine a doppio senso"
  explanation: "I paletti con il rosso a destra e il bianco a sinistra segnano i bordi di una strada a doppio senso. Sono segnali complementari. Ti mostrano in anticipo dove va la strada e aiutano soprattutto quando si vede poco, con il buio o la nebbia."
  law: [Reg 173, Reg 172]
4342:
  title: "Delineatore per gallerie"
  explanation: "Questo pannello giallo riflettente è un segnale complementare che mostra i lati delle gallerie a senso unico. Puoi trovarlo anche dove la carreggiata ha una deviazione o una strettoia permanente."
  law: [Reg 174, Reg 172]
4343:
  title: "Delineatore per strade di montagna"
  explanation: "Il palo a fasce gialle e nere è un segnale complementare, posto ai lati delle strade di montagna dove nevica molto. È così alto che spunta dalla neve: ti fa vedere i bordi della carreggiata anche quando è tutto bianco."
  law: [Reg 174, Reg 172]
4344:
  title: "Delineatore di curva stretta"
  explanation: "Il pannello sta sul lato esterno di una curva stretta, pericolosa e senza visibilità: percorrila con attenzione. Le punte mostrano dove gira la strada, qui a sinistra, perciò di solito prima trovi il triangolo di curva a sinistra. Se è bianco e rosso invece che bianco e nero, la curva è provvisoria."
  law: [Reg 174, Reg 32, Reg 33]
4345:
  title: "Delineatore di incrocio a T"
  explanation: "Trovi questo pannello di fronte a te in un incrocio a T, dove la tua strada non continua diritto. Le punte vanno verso i due lati e mostrano le direzioni possibili: devi girare a destra o a sinistra."
  law: [Reg 174]
4346:
  title: "Delineatore modulare di curva"
  explanation: "È un segnale complementare che si usa in serie: tanti pannelli uguali, sul lato esterno, disegnano una curva pericolosa. La punta mostra da che parte gira la strada: qui a destra."
  law: [Reg 174, Reg 172]
4347:
  title: "Preavviso di semaforo di cantiere"
  explanation: "Il triangolo a fondo giallo annuncia il semaforo di un cantiere, per esempio dove i lavori stringono la strada e si passa a turno. Il disco centrale è una vera luce gialla che lampeggia. Puoi trovarlo sia in città sia fuori."
  law: [Reg 42, Reg 30]
4348:
  title: "Delineatore speciale di ostacolo"
  explanation: "Questo elemento giallo sta dentro la carreggiata e segnala un ostacolo, come l’inizio di un’isola di traffico. È rifrangente: di notte rimanda la luce dei fari e si vede bene. Sopra, il disco blu con la freccia mostra da che lato passare."
  law: [Reg 177]
