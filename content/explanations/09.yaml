21826:
  explanation: "«Tornante» è il nome di una curva a U, molto stretta, tipica della montagna. Quando vedi questo pannello, stai per entrare nel primo."
21827:
  explanation: "«Progressivo» vuol dire in ordine: primo, secondo, terzo. Le curve contate sono i tornanti, pericolosi perché strettissimi."
  keyPhrase: "il numero progressivo"
21828:
  explanation: "«1°» si legge «primo», quindi ne seguono altri. «A raggio ridotto» vuol dire che la curva è molto stretta."
21829:
  explanation: "Il numero cresce a ogni curva: dopo il 1° trovi il 2°, poi il 3°. Non è una distanza e non è il totale."
21830:
  explanation: "Un tornante è una curva strettissima, non una rotatoria. La rotatoria ha tre frecce in cerchio."
  keyPhrase: "circolazione rotatoria"
21831:
  explanation: "«1°» si legge «primo» e non vuol dire un chilometro: il primo tornante è proprio qui."
  keyPhrase: "fra un chilometro"
21832:
  explanation: "«Tornante» non significa tornare indietro: è una curva molto stretta, e questa è la prima della serie."
  keyPhrase: "per poter tornare indietro"
21833:
  explanation: "Il pannello conta i tornanti della strada, non gli incroci che hai passato."
  keyPhrase: "di incroci superati"
21834:
  explanation: "Il numero non è una distanza. Dice a quale tornante della serie sei arrivato."
  keyPhrase: "a quanti chilometri"
21835:
  explanation: "Come dice la scritta, a essere numerato è un tornante, non un cavalcavia."
  keyPhrase: "del cavalcavia"
21836:
  explanation: "La freccia nera è un consiglio: un obbligo avrebbe il cerchio blu. Il peso non è scritto perché qui la sagoma del camion indica già gli autocarri oltre 3,5 tonnellate."
  keyPhrase: "consigliata"
21837:
  explanation: "Il cartello ha due parti: la freccia propone dove girare, il camion disegnato sotto dice a chi è rivolta."
21838:
  explanation: "La freccia punta subito di lato: la strada suggerita ai camion pesanti comincia qui. Nel preavviso, invece, la freccia prima sale e poi curva."
21839:
  explanation: "Un mezzo pesante ha bisogno di spazio per rallentare e svoltare: un primo cartello può avvisarlo in anticipo."
21840:
  explanation: "Il giallo indica dei lavori più avanti. Il cartello sta all’incrocio perché lì i camion possono ancora cambiare strada."
  keyPhrase: "precede un cantiere"
21841:
  explanation: "La freccia suggerisce agli autocarri di andare a destra, ma non vieta le altre direzioni."
  keyPhrase: "è vietato"
21842:
  explanation: "Il segnale mostra un percorso per evitare un cantiere. Un parcheggio per autocarri avrebbe la P su fondo blu."
  keyPhrase: "un'area di sosta"
21843:
  explanation: "Il camion indica a chi è rivolto il consiglio di deviare. Il segnale non porta a una discarica."
  keyPhrase: "una discarica"
21844:
  explanation: "La strada a destra non è riservata, e il segnale non dice che è a senso unico: è solo consigliata agli autocarri."
  keyPhrase: "riservata solo agli autocarri"
21845:
  explanation: "La svolta è soltanto consigliata. Per renderla obbligatoria la freccia dovrebbe stare in un disco blu."
  keyPhrase: "obbliga"
21846:
  explanation: "Il triangolo avvisa in anticipo di un pericolo, e l’uomo con la pala dice qual è: più avanti si sta lavorando."
21847:
  explanation: "Un cantiere è l’area in cui si lavora. Lo annunciano l’operaio disegnato e il fondo giallo, colore dei segnali temporanei."
21848:
  explanation: "Il triangolo dei lavori vale per tutto il cantiere: anche senza operai, mucchi di sabbia o macchine ferme possono occupare la strada."
  keyPhrase: "depositi temporanei"
21849:
  explanation: "La sagoma è un operaio. Chi lavora può trovarsi a pochi passi dalle auto e non vederti arrivare: per questo sei avvisato prima."
21850:
  explanation: "Il triangolo da solo non dice per quanto continuano i lavori. Oltre i 100 metri si aggiunge un pannello con la misura."
21851:
  explanation: "Il segnale avvisa dei lavori, ma non cambia le precedenze. Chi esce dal cantiere deve lasciar passare chi è sulla strada."
  keyPhrase: "impone di dare la precedenza"
21852:
  explanation: "Il triangolo annuncia solo il cantiere. Se devi aspettare chi arriva di fronte, trovi il disco con le due frecce."
  keyPhrase: "l'obbligo di dare la precedenza"
21853:
  explanation: "Un triangolo avvisa di un pericolo e non chiude la strada: mentre gli operai lavorano rallenti e prosegui, senza tornare indietro."
  keyPhrase: "obbliga a invertire"
21854:
  explanation: "Devi fare molta attenzione agli operai, ma il segnale è un avviso di pericolo e non assegna loro la precedenza."
  keyPhrase: "obbliga a dare la precedenza"
21855:
  explanation: "Non tutti i cantieri fanno passare a turno. Il senso unico alternato ha segnali propri; questo indica solo i lavori."
  keyPhrase: "un senso unico alternato"
21856:
  explanation: "Le strisce oblique bianche e rosse si vedono da lontano: avvisano che lì dietro ci sono scavi, macchine o operai."
21857:
  explanation: "«Delimitare» vuol dire segnare il confine: il cavalletto separa lo spazio degli operai da quello dei veicoli."
21858:
  explanation: "Sta tra il traffico e la zona dei lavori, così nessun veicolo ci finisce dentro per errore."
21859:
  explanation: "Se le sbarre non scendono, la strada va chiusa in un altro modo prima del treno: si usa un cavalletto bianco e rosso."
  keyPhrase: "nei passaggi a livello"
21860:
  explanation: "Con il buio o la nebbia le strisce si vedono tardi. Una luce rossa sempre accesa mostra dove il passaggio è sbarrato."
  keyPhrase: "luce rossa fissa"
21861:
  explanation: "Non è la sbarra di un garage: è un cavalletto che chiude una zona di lavori stradali."
  keyPhrase: "un'autorimessa"
21862:
  explanation: "Dietro la barriera c’è l’area dove si lavora, non un parcheggio per i mezzi del cantiere."
  keyPhrase: "un parcheggio riservato"
21863:
  explanation: "Questa barriera delimita i cantieri o sostituisce le sbarre guaste della ferrovia. Non separa le corsie dei caselli."
  keyPhrase: "nei caselli autostradali"
21864:
  explanation: "Le curve si segnalano con pannelli a punte di freccia. Le strisce oblique bianche e rosse indicano il limite di un cantiere."
  keyPhrase: "una curva pericolosa"
21865:
  explanation: "Un percorso per le bici ha il disco blu con la bicicletta. Questa barriera circonda dei lavori in corso."
  keyPhrase: "un percorso ciclabile"
21866:
  explanation: "Il cono è solo appoggiato a terra: si mette e si toglie in fretta. Per questo si usa nei lavori fino a due giorni."
  keyPhrase: "di breve durata"
21867:
  explanation: "Una fila di coni disegna un nuovo percorso in pochi minuti, senza ridipingere le strisce."
21868:
  explanation: "Dopo un incidente bisogna proteggere subito feriti e soccorritori: i coni si posano in un attimo e tengono lontano il traffico."
21869:
  explanation: "Quando un cantiere sposta le corsie, una fila di coni prende per poco tempo il posto della striscia centrale."
21870:
  explanation: "Il cono segnala lavori brevi, incidenti o deviazioni. I parcheggi riservati hanno cartelli e strisce gialle."
  keyPhrase: "un parcheggio riservato"
21871:
  explanation: "I coni si usano per lavori di due giorni al massimo. Per quelli più lunghi servono i delineatori flessibili, fissati a terra."
  keyPhrase: "superiori a 10 giorni"
21872:
  explanation: "La neve coprirebbe un cono. Dove nevica molto si usano pali alti, gialli e neri."
  keyPhrase: "abbondanti nevicate"
21873:
  explanation: "Una pista ciclabile ha una separazione fissa, come un cordolo. Il cono è solo provvisorio."
  keyPhrase: "dalla pista ciclabile"
21874:
  explanation: "Il cono si appoggia sulla carreggiata, per guidare il traffico intorno a lavori o incidenti. Non segnala ostacoli esterni."
  keyPhrase: "fuori della carreggiata"
21875:
  explanation: "Un mezzo al lavoro è un ostacolo che cambia posto: per questo porta con sé il pannello che mostra dove passare."
  keyPhrase: "sui veicoli"
21876:
  explanation: "La freccia nel disco blu punta verso lo spazio libero: qui devi passare a destra del mezzo."
21877:
  explanation: "Un mezzo fermo per lavori blocca la corsia. Le strisce bianche e rosse lo fanno notare, e la freccia mostra come evitarlo."
  keyPhrase: "in sosta sulla carreggiata"
21878:
  explanation: "Un mezzo che lavora avanzando piano rischia di essere tamponato: il pannello sul retro lo fa riconoscere da lontano."
21879:
  explanation: "Il pannello è montato su un mezzo di lavoro che occupa la corsia: se non rallenti, lo raggiungi prima di riuscire a spostarti."
21880:
  explanation: "La freccia punta in basso a destra: l’ostacolo va superato da quel lato."
  keyPhrase: "sulla sinistra"
21881:
  explanation: "Una svolta si ordina con la freccia orizzontale. Questa è inclinata in basso: passi a destra del mezzo di lavoro e prosegui."
  keyPhrase: "svoltare subito"
21882:
  explanation: "La destra è proprio il lato libero, quello dove la freccia ti fa passare."
  keyPhrase: "corsia di destra chiusa"
21883:
  explanation: "La freccia indica dove passare, non dove parcheggiare: supera il veicolo sulla destra."
  keyPhrase: "a sostare"
21884:
  explanation: "La fascia rossa mostra il lato occupato dai lavori: qui stringe la strada da sinistra. «Mobile» vuol dire che il cantiere si sposta."
21885:
  explanation: "Il cantiere annunciato avanza lungo la strada: montato su un mezzo, il cartello può seguirlo."
  keyPhrase: "su un veicolo"
21886:
  explanation: "Ogni freccia è una corsia: le due diritte restano aperte, quella piegata sta per chiudersi."
21887:
  explanation: "Conta le frecce: dal basso ne partono tre, ma quella di sinistra si ferma contro la fascia rossa."
21888:
  explanation: "Sono i due dischi gialli sopra il triangolo. Lampeggiano per far notare da lontano un cantiere che cambia posto."
21889:
  explanation: "Le frecce rappresentano le corsie, non il numero dei veicoli: da tre ne restano due."
  keyPhrase: "quanti veicoli"
21890:
  explanation: "La linea rossa a sinistra mostra una corsia che si chiude per lavori, non una piazzola."
  keyPhrase: "una piazzola di sosta"
21891:
  explanation: "Sul tratto diritto c’è un divieto oltre le 7 tonnellate. Chi pesa di più arriva a Lucca con il ramo di destra."
21892:
  explanation: "Un autocarro che resta sotto le 7 tonnellate anche quando è pieno rispetta sempre il limite scritto nel disco."
  keyPhrase: "inferiore a 7 tonnellate"
21893:
  explanation: "Il disco rosso è sulla freccia diritta e ferma chi supera il peso scritto. «Massa effettiva» è il peso reale in quel momento."
21894:
  explanation: "Il disco con «7,00 t» vale tra Le Piastre e La Lima. Conta il peso reale del veicolo in quel momento, carico compreso."
21895:
  explanation: "Il giallo annuncia dei lavori. Chi è troppo pesante deve saperlo all’incrocio precedente, dove può ancora prendere la deviazione."
21896:
  explanation: "Anche senza il disegno dell’operaio, lo riconosci dal fondo giallo: è il colore dei cartelli che restano solo durante i lavori."
21897:
  explanation: "La strada diritta è chiusa solo ai veicoli oltre 7 tonnellate. Gli altri arrivano a Lucca senza deviare."
  keyPhrase: "a tutti i veicoli"
21898:
  explanation: "La deviazione a destra serve a chi supera 7 tonnellate. Con un’auto puoi continuare diritto."
  keyPhrase: "tutti i veicoli"
21899:
  explanation: "Il disco con il peso vieta il transito su quel tratto, non il sorpasso."
  keyPhrase: "il sorpasso"
21900:
  explanation: "La «t» accanto al numero significa tonnellate: il limite riguarda la massa, non la lunghezza."
  keyPhrase: "7 metri di lunghezza"
21901:
  explanation: "La fascia rossa sbarra la freccia di destra. Il fondo giallo dice il motivo: c’è un cantiere."
21902:
  explanation: "Ogni freccia è una corsia: dal basso ne partono due, ma solo quella di sinistra arriva in cima."
21903:
  explanation: "Lo dice il fondo giallo, colore dei lavori. Se la corsia finisse per sempre, il cartello sarebbe blu, verde o bianco."
21904:
  explanation: "Per spostarti a sinistra senza manovre brusche devi sapere quanto spazio ti resta: lo dicono i metri scritti sotto il cartello."
21905:
  explanation: "La fascia rossa è il bordo del cantiere, che avanza da destra e lascia ai veicoli una sola corsia."
21906:
  explanation: "La freccia piegata non è un sorpasso: mostra che chi è a destra deve spostarsi, perché la corsia finisce."
  keyPhrase: "sorpassare a destra"
21907:
  explanation: "Tutte e due le frecce vanno in avanti. Il segnale annuncia una corsia chiusa, non un punto per tornare indietro."
  keyPhrase: "l'inversione di marcia"
21908:
  explanation: "Il fondo giallo ti dice che sei vicino a un cantiere. Nel disegno non c’è nessun incrocio."
  keyPhrase: "un incrocio"
21909:
  explanation: "La linea rossa è il bordo del cantiere che occupa la corsia destra, non una fermata degli autobus."
  keyPhrase: "una piazzola"
21910:
  explanation: "A chiudersi per lavori è la normale corsia di destra, usata da tutti, non una corsia speciale per i veicoli lenti."
  keyPhrase: "per i veicoli lenti"
21911:
  explanation: "Il segnale non impone precedenze. È chi lascia la corsia di destra a dover far passare i veicoli già a sinistra."
  keyPhrase: "obbliga a dare la precedenza"
21912:
  explanation: "Il giallo indica un cantiere. Sotto ogni freccia è disegnato chi può passare lì: l’auto sotto entrambe, il camion solo a destra."
21913:
  explanation: "Le due frecce non sono direzioni da prendere: sono le corsie aperte, ognuna con i veicoli che può accogliere."
21914:
  explanation: "Nei cantieri lo spazio è ridotto e non ogni corsia è adatta a tutti: ciascuno deve usare quella con il proprio simbolo."
  keyPhrase: "debbono"
21916:
  explanation: "Il camion, simbolo degli autocarri oltre 3,5 tonnellate, compare sotto la freccia di destra e non sotto l’altra."
  keyPhrase: "solo la corsia di destra"
21917:
  explanation: "Le frecce non sono le porte di un casello: sono le corsie aperte in un tratto con lavori."
  keyPhrase: "un casello autostradale"
21918:
  explanation: "Gli autocarri pesanti hanno una sola corsia, quella di destra, quindi viaggiano in fila unica."
  keyPhrase: "per file parallele"
21919:
  explanation: "Il segnale dice agli autocarri di viaggiare sulla corsia di destra. Non li autorizza a sorpassare da quel lato."
  keyPhrase: "sorpassare a destra"
21920:
  explanation: "Anche se la moto non è disegnata, può usare tutte e due le corsie: il cartello serve solo a tenere a destra gli autocarri pesanti."
  keyPhrase: "vieta ai motocicli"
21921:
  explanation: "Lo capisci dal colore: giallo su tutti e due i paletti. Nel doppio senso vedresti rosso a destra e bianco a sinistra."
  keyPhrase: "a senso unico"
21922:
  explanation: "Si chiamano «complementari» i dispositivi che aiutano a vedere bordi, curve e ostacoli. Questi paletti mostrano i bordi."
21923:
  explanation: "I paletti segnano i due bordi. Il giallo, doppio a sinistra e singolo a destra, dice che nessuno arriva di fronte."
21924:
  explanation: "«Andamento» è il percorso della strada: la fila dei paletti ti fa capire da lontano se va diritta o curva."
21925:
  explanation: "Il giallo sui due lati indica il senso unico. Nel doppio senso i paletti hanno il rosso a destra e il bianco a sinistra."
  keyPhrase: "a doppio senso"
21926:
  explanation: "Questi paletti accompagnano i bordi della strada per lunghi tratti. Non annunciano le strisce pedonali."
  keyPhrase: "un attraversamento pedonale"
21927:
  explanation: "Si chiamano delineatori di margine perché stanno ai lati della strada, non al centro."
  keyPhrase: "al centro"
21928:
  explanation: "Le corsie sono divise dalle strisce sull’asfalto. I paletti segnano solo i due bordi della strada."
  keyPhrase: "in corsie"
21929:
  explanation: "Non delimitano parcheggi: servono a mostrare il percorso di una strada a senso unico."
  keyPhrase: "un'area di sosta riservata"
21930:
  explanation: "Si vedono anche di giorno. Di notte, in più, riflettono la luce dei fari."
  keyPhrase: "solo di notte"
21931:
  explanation: "Con il buio o la nebbia il bordo dell’asfalto scompare. I paletti riflettono i tuoi fari e ti mostrano dov’è."
21932:
  explanation: "Non danno ordini come i cartelli: completano la segnaletica, aiutandoti a seguire i bordi della strada."
21933:
  explanation: "Guarda i colori: rosso a destra e bianco a sinistra indicano che puoi incontrare veicoli di fronte. Nel senso unico sono gialli."
  keyPhrase: "a doppio senso"
21934:
  explanation: "I paletti si ripetono lungo i due bordi: messi in fila, disegnano le curve prima che tu ci arrivi."
21935:
  explanation: "Il bordo della strada può sparire anche di giorno, per la nebbia o la pioggia forte. I paletti ti aiutano a seguirlo."
  keyPhrase: "solo nelle ore notturne"
21936:
  explanation: "Sono molto più vicini tra loro: al massimo 50 metri in rettilineo, e ancora meno in curva."
  keyPhrase: "almeno 100 metri"
21937:
  explanation: "Stanno fuori dalla carreggiata, sui due bordi: il rosso alla tua destra e il bianco alla tua sinistra."
  keyPhrase: "al centro"
21938:
  explanation: "Questi paletti mostrano dove finisce la strada ai lati. A separare le corsie è la segnaletica orizzontale."
  keyPhrase: "in corsie"
21939:
  explanation: "Rosso e bianco sono i colori del doppio senso. A senso unico gli elementi riflettenti sono gialli."
  keyPhrase: "a senso unico"
21940:
  explanation: "Il pannello riflette i fari e mostra dove sono le pareti. È giallo nel senso unico; nel doppio senso è rosso o bianco."
  keyPhrase: "a senso unico"
21941:
  explanation: "«Complementare» vuol dire che aiuta a seguire la strada, qui nel buio di un tunnel. Il giallo è il colore del senso unico."
21942:
  explanation: "Il pannello giallo non si usa solo in galleria: mostra il bordo anche dove la strada si sposta o si stringe in modo permanente."
  keyPhrase: "deviazioni o strettoie"
21943:
  explanation: "Tutti i delineatori appartengono a questa famiglia: non impongono nulla, ma rendono visibile il percorso da seguire."
21944:
  explanation: "Il pannello giallo segna i bordi di una galleria a senso unico. Non si usa per indicare incroci."
  keyPhrase: "un incrocio"
21945:
  explanation: "La strada è aperta: il pannello ti aiuta a seguirne il margine in galleria o in una strettoia."
  keyPhrase: "una strada chiusa"
21946:
  explanation: "Questo pannello sta ai lati. Per un ostacolo in mezzo alla carreggiata si usa il delineatore speciale di ostacolo."
  keyPhrase: "al centro della carreggiata"
21947:
  explanation: "Il delineatore è montato lungo i lati della galleria, non tra una corsia e l’altra."
  keyPhrase: "in corsie"
21948:
  explanation: "I pannelli dei passaggi a livello sono bianchi con barre rosse. Questo, tutto giallo, è un delineatore per gallerie."
  keyPhrase: "un pannello distanziometrico"
21949:
  explanation: "Non contiene lampade: è rifrangente, cioè rimanda la luce dei tuoi fari."
  keyPhrase: "luce propria"
21950:
  explanation: "«Soggette ad innevamento» vuol dire spesso coperte di neve. Il palo è alto proprio per spuntare dalla neve e mostrare il bordo."
21951:
  explanation: "Anche un semplice palo è un segnale, se ti aiuta a capire dove passa la strada. I dispositivi di questo tipo si chiamano complementari."
21952:
  explanation: "In quota la neve può nascondere i bordi: due file di pali gialli e neri ti mostrano dove passare."
21953:
  explanation: "Sotto la neve, asfalto e prato sembrano uguali. Le fasce gialle e nere risaltano sul bianco e ti evitano di uscire di strada."
21954:
  explanation: "Non è il palo di una fermata: segna il bordo di una strada di montagna quando c’è la neve."
  keyPhrase: "alla fermata degli autobus"
21955:
  explanation: "Questi pali stanno ai due lati della strada, e tu devi passare in mezzo."
  keyPhrase: "al centro"
21956:
  explanation: "Le fasce gialle e nere servono a farlo notare sulla neve. Non annunciano un passaggio per i pedoni."
  keyPhrase: "un attraversamento pedonale"
21957:
  explanation: "È un segnale stradale che mostra il margine della strada innevata, non un sostegno per legare le bici."
  keyPhrase: "paletto di ancoraggio"
21958:
  explanation: "Il suo uso dipende dalla neve, non dalla mancanza del guardrail: si mette dove la neve può nascondere i bordi."
  keyPhrase: "sprovviste di barriere laterali"
21959:
  explanation: "Il giallo e nero vieta la sosta quando è dipinto sul bordo del marciapiede. Su questo palo serve solo a farlo vedere nella neve."
  keyPhrase: "un divieto di sosta"
21960:
  explanation: "Dove non vedi come prosegue la strada, le punte bianche te lo mostrano dal lato esterno della curva."
21961:
  explanation: "Il triangolo avvisa in anticipo, mentre il pannello sta nella curva stessa. Le sue punte vanno a sinistra, come la curva annunciata."
  keyPhrase: "dopo il segnale"
21962:
  explanation: "Bianco e nero indica una curva permanente. Bianco e rosso sono i colori dei cantieri, dove la curva esiste solo durante i lavori."
  keyPhrase: "bianco e rosso"
21963:
  explanation: "Le punte tutte dalla stessa parte mostrano che la strada gira stretta: chi arriva veloce rischia di uscire."
21964:
  explanation: "Il pannello si mette dove la strada gira stretta e non vedi oltre: devi rallentare e restare nella tua corsia."
21965:
  explanation: "Bianco e nero indica una curva stretta permanente. Nei cantieri i pannelli sono bianchi e rossi."
  keyPhrase: "un cantiere stradale"
21966:
  explanation: "Le punte non rappresentano salite e discese: mostrano che la strada gira stretta a sinistra."
  keyPhrase: "salite e discese"
21967:
  explanation: "Gli ostacoli sporgenti si segnalano con strisce oblique bianche e nere. Qui invece vedi punte di freccia, che indicano una curva stretta."
  keyPhrase: "gli ostacoli sporgenti"
21968:
  explanation: "Le punte sono rivolte a sinistra, quindi la curva gira a sinistra."
  keyPhrase: "a destra"
21969:
  explanation: "Vicino a un passaggio a livello trovi pannelli verticali con barre rosse. Questo segnala una curva o un tornante."
  keyPhrase: "un passaggio a livello"
21970:
  explanation: "Il pannello dipende dalla curva, non dal tipo di strada: le curve strette si trovano spesso proprio sulle strade secondarie e di montagna."
  keyPhrase: "solo su strade extraurbane principali"
21971:
  explanation: "La tua strada finisce contro un’altra. Le punte vanno verso i due lati, le sole parti in cui puoi continuare."
21972:
  explanation: "Metà delle punte va a sinistra e metà a destra. Nessuna va in avanti, perché diritto non c’è strada."
21973:
  explanation: "Un incrocio è «a T» quando la tua strada termina in un’altra. Il pannello sta di fronte a te, con le punte verso i due rami."
21974:
  explanation: "Il pannello sta proprio dove la tua strada finisce: senza di esso, soprattutto di notte, rischieresti di andare fuori strada."
21975:
  explanation: "Le sbarre della ferrovia sono bianche e rosse. Questo pannello bianco e nero indica un incrocio a T."
  keyPhrase: "un passaggio a livello"
21976:
  explanation: "Il ponte mobile ha un triangolo di pericolo. Le punte verso i due lati dicono che la strada finisce in un’altra."
  keyPhrase: "un ponte mobile"
21977:
  explanation: "Non ci sono lavori: il pannello è permanente, e puoi continuare girando a destra o a sinistra."
  keyPhrase: "chiusa per lavori in corso"
21978:
  explanation: "Le punte verso l’esterno non indicano una strada che si allarga, ma le due svolte possibili."
  keyPhrase: "aumento del numero di corsie"
21979:
  explanation: "In una curva le punte vanno tutte dalla stessa parte. Qui vanno in due direzioni, perché è un incrocio a T."
  keyPhrase: "una curva"
21980:
  explanation: "Dietro questo pannello non c’è una galleria: diritto non si passa e devi svoltare."
  keyPhrase: "una galleria"
21981:
  explanation: "Ogni pannello ha una sola punta. Ripetuti lungo il lato esterno, i pannelli disegnano tutta la curva e la fanno vedere da lontano."
  keyPhrase: "in serie"
21982:
  explanation: "Il pannello non è un segnale di obbligo: aiuta soltanto a vedere il percorso della curva, come gli altri delineatori."
21984:
  explanation: "La punta bianca mostra da che parte gira la strada, e qui è rivolta a destra."
21985:
  explanation: "La punta bianca guarda a destra: è da quella parte che gira la curva."
  keyPhrase: "a sinistra"
21986:
  explanation: "I pannelli stanno lungo la curva stessa. A 150 metri trovi invece il triangolo di pericolo."
  keyPhrase: "150 metri prima"
21987:
  explanation: "Il quadrato con la punta di freccia accompagna una curva. Le gallerie hanno delineatori stretti e verticali."
  keyPhrase: "una galleria"
21988:
  explanation: "Le barriere guaste si sostituiscono con cavalletti bianchi e rossi. Questo pannello serve a evidenziare una curva."
  keyPhrase: "nei passaggi a livello"
21989:
  explanation: "I pannelli servono a mostrare da lontano il percorso di una curva. Questo aiuto è utile anche sulle strade a doppio senso."
  keyPhrase: "solo se"
21990:
  explanation: "I tre dischi colorati annunciano un semaforo. Il fondo giallo, invece che bianco, dice che è lì per dei lavori."
21991:
  explanation: "I cantieri si aprono sia in città sia fuori, e in entrambi i casi può servire un semaforo provvisorio."
21992:
  explanation: "Se il cantiere lascia una sola corsia, i due sensi devono passare a turno: li regola il semaforo annunciato dal triangolo."
21993:
  explanation: "Nel triangolo di cantiere il disco centrale è una vera lampada: lampeggia per avvisarti di un semaforo che di solito lì non c’è."
  keyPhrase: "luce gialla lampeggiante"
21994:
  explanation: "Il fondo giallo indica che il semaforo è quello di un cantiere. Ai ponti mobili si usano luci rosse lampeggianti."
  keyPhrase: "ponti mobili o girevoli"
21995:
  explanation: "Più avanti c’è un semaforo provvisorio. Lo STOP è annunciato da un triangolo capovolto con un pannello."
  keyPhrase: "un segnale di STOP"
21996:
  explanation: "All’imbarco dei traghetti si usano luci rosse lampeggianti. I tre colori su fondo giallo annunciano invece il semaforo di un cantiere."
  keyPhrase: "pontile d'imbarco"
21997:
  explanation: "Per la ferrovia senza barriere c’è il triangolo con la locomotiva. Questo avvisa del semaforo di un cantiere."
  keyPhrase: "un attraversamento ferroviario"
21998:
  explanation: "L’elemento giallo fa notare un rialzo che potresti urtare. Il disco blu sopra mostra da che lato evitarlo."
21999:
  explanation: "Non segna il bordo come gli altri delineatori: sta sull’ostacolo stesso, in mezzo alla strada, e i veicoli gli passano accanto."
  keyPhrase: "all'interno della carreggiata"
22000:
  explanation: "«Rifrangente» vuol dire che rimanda la luce dei fari. Così al buio l’ostacolo si vede anche senza lampade."
  keyPhrase: "rifrangente"
22001:
  explanation: "Un’isola di traffico rialzata è bassa e si nota tardi: l’elemento giallo sulla sua punta evita che tu ci finisca sopra."
22002:
  explanation: "Sembra luminoso solo perché riflette i fari. Non ha una luce sua."
  keyPhrase: "luce propria"
22003:
  explanation: "Ai lati ci sono i delineatori di margine. Questo sta in mezzo alla carreggiata, davanti a un ostacolo."
  keyPhrase: "ai lati della strada"
22004:
  explanation: "Segnala un punto preciso, come la testa di un’isola di traffico. Non fa da separazione a una pista ciclabile."
  keyPhrase: "una pista ciclabile"
22005:
  explanation: "Il giallo serve a far notare un ostacolo. Non indica una corsia per autobus o taxi."
  keyPhrase: "una corsia riservata"
22006:
  explanation: "Il disco blu dice da che lato aggirare l’ostacolo: il delineatore è quindi sul percorso dei veicoli, dentro la carreggiata."
  keyPhrase: "fuori della carreggiata"
