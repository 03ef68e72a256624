24827:
  explanation: "Il colpo di sonno arriva senza che tu possa controllarlo. Musica e finestrino aperto non lo evitano: funziona solo il riposo."
24828:
  explanation: "Da stanco reagisci più tardi: vicino a un altro veicolo rischi di tamponarlo. Tieniti lontano e fermati a riposare."
  keyPhrase: "avvicinarsi il più possibile"
24829:
  explanation: "Il fegato elimina solo una piccola quantità di alcol ogni ora. Caffè, acqua o docce non lo fanno lavorare più in fretta."
  keyPhrase: "alcune ore"
24830:
  explanation: "L’alcol esce dal sangue lentamente, e molte medicine ne rafforzano o ne prolungano l’effetto sul cervello."
24831:
  explanation: "Il sale non toglie l’alcol dal sangue. Per tornare in grado di guidare devi aspettare diverse ore."
  keyPhrase: "può recuperare velocemente"
24832:
  explanation: "Il caffè può farti sentire più sveglio, ma l’alcol resta nel sangue. Lo elimina solo il tempo."
  keyPhrase: "può recuperare velocemente"
24833:
  explanation: "I sedativi calmano rallentando il cervello: danno sonno e ti fanno reagire più tardi, anche se li ha prescritti il medico."
24834:
  explanation: "Gli antidepressivi agiscono sul sistema nervoso: alcuni danno sonno, capogiri o vista confusa, soprattutto all’inizio della cura."
  keyPhrase: "antidepressivi"
24835:
  explanation: "Queste droghe cambiano ciò che vedi e senti: puoi reagire a cose che non esistono e non notare i pericoli veri."
24836:
  explanation: "L’alcol arriva al cervello in pochi minuti e rallenta i riflessi già prima che tu ti senta ubriaco."
24837:
  explanation: "Il caffè non dà sonno e non rallenta i riflessi, come fanno invece l’alcol e i sedativi."
  keyPhrase: "caffè amaro"
24838:
  explanation: "Le bollicine non hanno effetto sui riflessi. Una bevanda è pericolosa per la guida se contiene alcol."
  keyPhrase: "bevande gassate"
24839:
  explanation: "I sali minerali rimpiazzano quelli persi con il sudore. Non danno sonno e non rallentano i riflessi."
  keyPhrase: "integratori di sali minerali"
24840:
  explanation: "I comuni integratori, come le vitamine, completano la dieta e non alterano la guida. Non confonderli con i farmaci sedativi."
  keyPhrase: "integratori alimentari"
24841:
  explanation: "Anche le droghe chiamate «leggere» rallentano i riflessi e fanno valutare male tempi e distanze."
24842:
  explanation: "L’eroina dà sonno e rallenta le reazioni. La cocaina fa sentire invincibili e spinge a rischiare: effetti opposti, entrambi pericolosi."
24843:
  explanation: "Le sostanze che tolgono l’ansia o fanno dormire abbassano anche l’attenzione, e il loro effetto può durare molte ore."
24844:
  explanation: "L’LSD dà allucinazioni e l’anfetamina ti fa sentire invincibile. Con tutte e due guidare è molto pericoloso."
  keyPhrase: "non compromette"
24845:
  explanation: "Anche hashish e marijuana rallentano i riflessi e ti fanno valutare male distanze e tempi."
  keyPhrase: "non compromette"
24846:
  explanation: "Una digestione lunga porta sonnolenza: dopo un grosso pasto il colpo di sonno è più probabile."
24847:
  explanation: "Mentre digerisci cibi pesanti ti viene sonno. Attento alle parole: se il tempo di reazione «aumenta», vuol dire che reagisci più lentamente."
  keyPhrase: "aumento dei tempi di reazione"
24848:
  explanation: "A stomaco pieno l’alcol arriva comunque nel sangue. In più si aggiunge il sonno della digestione."
  keyPhrase: "non compromette"
24849:
  explanation: "L’alcol indebolisce l’autocontrollo: ti senti allegro e più bravo del solito, e così accetti rischi che da sobrio eviteresti."
24850:
  explanation: "Oltre 0,8 grammi di alcol per litro di sangue non è più una semplice infrazione: è un reato, punito anche con la detenzione."
  keyPhrase: "l'arresto"
24851:
  explanation: "Rabbia, paura o grande gioia occupano la mente: guardi meno la strada e decidi d’impulso."
24852:
  explanation: "Il divieto di guidare ubriachi vale per ogni veicolo. Vieni punito anche se sei in bicicletta."
  keyPhrase: "non è soggetto"
24853:
  explanation: "L’alcol rallenta i messaggi tra cervello e muscoli: chi ha bevuto si sente pronto, ma il piede arriva tardi sul freno."
  keyPhrase: "più rapidi"
24854:
  explanation: "Un ferito spesso non può chiedere aiuto da solo. Per questo chi lo ignora commette un reato, l’omissione di soccorso."
24855:
  explanation: "Chi perde molto sangue o non respira può morire prima che arrivi l’ambulanza. In quei minuti può aiutarlo solo chi è già lì."
24856:
  explanation: "Lasciato solo, un ferito può perdere altro sangue, soffocare o essere investito di nuovo."
24857:
  explanation: "Oltre che un dovere morale è un obbligo di legge: l’omissione di soccorso è un reato."
  keyPhrase: "solo un dovere morale"
24858:
  explanation: "Ogni ferito va aiutato, anche se l’incidente sembra leggero. Alcune lesioni gravi non si vedono."
  keyPhrase: "solo se"
24859:
  explanation: "La vita di una persona viene prima del traffico. Fermati, segnala il pericolo e aiuta il ferito."
  keyPhrase: "Non è obbligatorio"
24860:
  explanation: "L’obbligo vale per tutti. Anche se non sei un medico puoi chiamare il 112 e restare accanto al ferito."
  keyPhrase: "solo per i medici"
24861:
  explanation: "Devi proteggere te stesso, ma l’obbligo di aiutare resta. Se avvicinarti è pericoloso, chiama subito i soccorsi."
  keyPhrase: "Non è obbligatorio"
24862:
  explanation: "Curare spetta ai medici. A te bastano pochi gesti, come premere su una ferita o liberare la bocca, per dare loro il tempo di arrivare."
  keyPhrase: "semplici"
24863:
  explanation: "L’ambulanza impiega alcuni minuti, e intanto il ferito può peggiorare. Il primo soccorso copre quel tempo, senza sostituire i medici."
24864:
  explanation: "Dopo l’urto i pericoli continuano: traffico, fuoco, freddo o un movimento sbagliato possono fare più male dell’incidente stesso."
24865:
  explanation: "Anche chi vuole aiutare può fare danni: per esempio, sollevare un ferito con la schiena lesionata può paralizzarlo."
24866:
  explanation: "Ricostruire l’incidente spetta alla polizia. Il primo soccorso serve a tenere in vita il ferito fino all’arrivo dei medici."
  keyPhrase: "come è avvenuto l'incidente"
24867:
  explanation: "Spostare un ferito può peggiorare le lesioni. Fallo solo davanti a un pericolo immediato, come un incendio."
  keyPhrase: "in ogni caso"
24868:
  explanation: "Non devi aspettare la polizia. Se serve, per esempio per fermare il sangue, intervieni subito."
  keyPhrase: "non bisogna mai toccare"
24869:
  explanation: "La stoffa premuta sulla ferita aiuta il sangue a coagulare. Deve essere pulita perché i germi entrerebbero dalla pelle aperta."
24870:
  explanation: "La terra contiene germi che causano infezioni, come il tetano. L’acqua li porta via senza irritare la ferita."
  keyPhrase: "lavarla"
24871:
  explanation: "Un oggetto conficcato fa da tappo: se lo estrai, può uscire molto più sangue e la ferita si allarga."
  keyPhrase: "non bisogna toglierli"
24872:
  explanation: "«Tamponare» qui significa premere: la pressione chiude i vasi rotti e dà al sangue il tempo di coagulare."
24873:
  explanation: "Estrarre un oggetto può allargare la ferita e farla sanguinare di più. Lascialo dov’è: lo toglierà il medico."
  keyPhrase: "si devono togliere subito"
24874:
  explanation: "A chi è svenuto non si dà mai da bere: il liquido può finire nei polmoni e soffocarlo."
  keyPhrase: "dargli da bere"
24875:
  explanation: "Una ferita lasciata scoperta continua a sanguinare e può infettarsi. Coprila e premi con un panno pulito."
  keyPhrase: "non bisogna coprirla"
24876:
  explanation: "L’acqua calda fa uscire più sangue. Per fermarlo devi premere sulla ferita con una garza."
  keyPhrase: "acqua calda"
24877:
  explanation: "Una forte perdita di sangue può uccidere in pochi minuti. Premendo la rallenti, ma per chiudere la ferita servono i medici."
24878:
  explanation: "Coprire non basta: solo premendo schiacci il vaso rotto e il sangue rallenta. Il materiale pulito evita le infezioni."
  keyPhrase: "facendo pressione"
24879:
  explanation: "Un adulto ha circa cinque litri di sangue. Se ne perde troppo, agli organi manca ossigeno e arriva lo shock."
24880:
  explanation: "Chi perde molto sangue può svenire e cadere. A riposo, inoltre, il cuore batte più piano e ne spinge fuori meno."
24881:
  explanation: "Una semplice medicazione non basta. Devi premere forte per fermare il sangue e chiamare i soccorsi."
  keyPhrase: "solo medicare"
24882:
  explanation: "Camminando il cuore batte più forte e si perde più sangue. Il ferito deve stare seduto o sdraiato."
  keyPhrase: "far camminare l'infortunato"
24883:
  explanation: "Per i quiz il divieto assoluto riguarda chi è svenuto, che può soffocare. In un caso reale non dare da bere, se non te lo dice il 112."
  keyPhrase: "assolutamente"
24884:
  explanation: "L’occhio è delicatissimo: ogni tentativo di pulirlo può spingere la scheggia più a fondo. La benda lo tiene a riposo."
  keyPhrase: "senza procedere ad altre manovre"
24885:
  explanation: "Strofinare viene d’istinto, ma fa muovere la scheggia, che graffia l’occhio o entra più in profondità."
24886:
  explanation: "Solo l’oculista ha gli strumenti per togliere una scheggia senza rovinare la vista. Nell’attesa la benda ripara da dita e polvere."
24887:
  explanation: "Se provi a togliere la scheggia puoi rovinare l’occhio per sempre. Coprilo e lascia fare al medico."
  keyPhrase: "sempre e comunque di toglierglielo"
24888:
  explanation: "Tenere gli occhi aperti a forza non protegge da nulla. L’occhio ferito deve riposare sotto una benda."
  keyPhrase: "tenere gli occhi aperti"
24889:
  explanation: "Anche un massaggio leggero fa graffiare l’occhio dalla scheggia. La palpebra non va toccata."
  keyPhrase: "massaggiargli delicatamente la palpebra"
24890:
  explanation: "La benda è proprio la cosa giusta: ripara l’occhio fino all’arrivo del medico."
  keyPhrase: "non bisogna mai"
24891:
  explanation: "Nello shock il corpo manda il poco sangue disponibile a cuore e cervello. La pelle ne resta senza, e perde colore e calore."
24892:
  explanation: "Quando la pressione crolla, il corpo reagisce con un allarme che fa sudare. Il sudore è freddo perché alla pelle arriva poco sangue."
24893:
  explanation: "Sono tutti effetti di una circolazione che non basta più: il sangue lascia la pelle, il corpo si raffredda e trema per scaldarsi."
24894:
  explanation: "Nello shock la pressione è bassa: il cuore accelera per far arrivare comunque il sangue agli organi, mentre alla pelle ne resta poco."
  keyPhrase: "frequenti battiti del cuore"
24895:
  explanation: "Nello shock anche il cervello riceve poco sangue e poco ossigeno, quindi il ferito diventa confuso."
  keyPhrase: "parole senza senso"
24896:
  explanation: "La febbre alta non è il segno tipico dello shock. Di solito il ferito è freddo e ha i brividi."
  keyPhrase: "forte aumento della temperatura"
24897:
  explanation: "Nello shock alla pelle arriva poco sangue, quindi il segno da cercare è un forte pallore, non le macchie scure."
  keyPhrase: "ampie macchie scure"
24898:
  explanation: "Chi è sotto shock è pallido e sente freddo, perché alla pelle arriva poco sangue."
  keyPhrase: "colorito rosso"
24899:
  explanation: "Le gambe in alto mandano sangue verso cuore e cervello, che nello shock ne ricevono poco. Non alzarle se sospetti lesioni a schiena, bacino o gambe."
  keyPhrase: "con le gambe sollevate"
24900:
  explanation: "Con la circolazione così debole il corpo non riesce a scaldarsi, nemmeno d’estate, e il freddo aggrava lo shock."
24901:
  explanation: "Nello shock la pressione è troppo bassa per spingere il sangue in alto. Da sdraiati raggiunge la testa senza dover salire."
24902:
  explanation: "In piedi arriva ancora meno sangue al cervello e il ferito può svenire. Deve restare sdraiato."
  keyPhrase: "farlo camminare"
24903:
  explanation: "Da seduto il sangue fatica a salire alla testa. La posizione giusta è sdraiato, con le gambe in alto."
  keyPhrase: "seduta"
24904:
  explanation: "Gli schiaffi non aiutano la circolazione. La aiuti stendendo il ferito e alzandogli le gambe."
  keyPhrase: "piccoli schiaffi"
24905:
  explanation: "L’alcol abbassa ancora la pressione e peggiora lo shock. Non darne nemmeno un sorso."
  keyPhrase: "superalcolici"
24906:
  explanation: "Chi è svenuto può smettere di respirare senza fare rumore. A ogni respiro costole e pancia si alzano, e la mano lo sente."
24907:
  explanation: "Con una vertebra rotta, un movimento sbagliato può causare una paralisi. In un caso reale, però, se manca il respiro o c’è un incendio viene prima la vita."
  keyPhrase: "solo se"
24908:
  explanation: "Chi è svenuto non riesce a tossire: sangue, vomito o terra possono soffocarlo in pochi minuti."
24909:
  explanation: "Una persona svenuta non può dirti che sta peggiorando, e il suo respiro può fermarsi da un momento all’altro."
24910:
  explanation: "Chi è svenuto non riesce a deglutire e può soffocare. Non dargli nulla da bere, tanto meno alcol."
  keyPhrase: "somministrargli bevande alcooliche"
24911:
  explanation: "Tenere ferme le mani di chi è svenuto non serve. La cosa urgente è controllare se respira."
  keyPhrase: "bloccargli le mani"
24912:
  explanation: "Una fascia non fa riprendere i sensi, e per metterla muoveresti il collo del ferito. Pensa al respiro e chiama il 112."
  keyPhrase: "fasciargli la testa"
24913:
  explanation: "Semiseduto, chi è svenuto piega la testa in avanti e può soffocare. Quella posizione è per un ferito al torace che è cosciente."
  keyPhrase: "semiseduta"
24914:
  explanation: "Con il busto sollevato, gli organi della pancia premono meno sui polmoni, che si riempiono con meno fatica."
  keyPhrase: "semi-seduto"
24915:
  explanation: "La pressione rallenta la perdita di sangue, che dal petto può essere grave. Non sigillare però la ferita con plastica o nastro, e segui le istruzioni del 112."
  keyPhrase: "comprimere subito"
24916:
  explanation: "Le costole proteggono cuore e polmoni: una lesione interna non si vede, e il respiro può peggiorare all’improvviso."
24917:
  explanation: "Un respiro forzato muove le costole colpite e aumenta il dolore. Lascia che il ferito respiri senza sforzi, semiseduto se è cosciente."
  keyPhrase: "profondi respiri"
24918:
  explanation: "Sdraiato con le gambe in alto il ferito respira peggio: quella è la posizione per lo shock. Se è cosciente, mettilo semiseduto."
  keyPhrase: "con le gambe sollevate"
24919:
  explanation: "Stare in piedi non ferma il sangue, e il ferito può cadere. Tienilo semiseduto e premi sulla ferita."
  keyPhrase: "farlo stare alzato"
24920:
  explanation: "Gli «arti» sono braccia e gambe. Un osso rotto ha bordi taglienti: se si sposta, può lacerare nervi e vasi sanguigni."
24921:
  explanation: "Un arto fermo fa meno male e non subisce altri danni. Per rimettere a posto l’osso servono un medico e una radiografia."
  keyPhrase: "senza procedere ad altre manovre"
24922:
  explanation: "Da una ferita vicina alla frattura i germi possono arrivare fino all’osso e causare una grave infezione."
24923:
  explanation: "Una frattura causa forte dolore e può far perdere sangue all’interno: sono due cause di shock. L’arto si blocca prima, per non muovere l’osso."
24924:
  explanation: "Camminare con un osso rotto aumenta il dolore e il danno. Il ferito deve stare fermo."
  keyPhrase: "farlo camminare"
24925:
  explanation: "Ogni movimento può spostare l’osso rotto. Tieni fermo l’arto: la lesione la valuterà il medico."
  keyPhrase: "chiedergli di muoverli"
24926:
  explanation: "Spingere dentro l’osso causa altre lesioni e infezioni. Coprilo con un panno pulito, senza muoverlo."
  keyPhrase: "riposizionarlo nei tessuti"
24927:
  explanation: "Un liquore non cura il dolore e può favorire lo shock. A un ferito non si dà mai alcol."
  keyPhrase: "una bevanda superalcolica"
24928:
  explanation: "Il fuoco ha bisogno di aria: la coperta gliela toglie e lo spegne prima che l’ustione diventi più profonda."
24929:
  explanation: "Il calore incolla la stoffa alla pelle: tirando le strapperesti insieme, aprendo una ferita che si infetta facilmente."
  keyPhrase: "non togliere"
24930:
  explanation: "La pelle ustionata resta calda e continua a rovinarsi anche a fuoco spento. L’acqua porta via quel calore."
  keyPhrase: "acqua fredda"
24931:
  explanation: "Dove la pelle è bruciata manca la barriera contro i germi. Un telo pulito la sostituisce fino all’arrivo dei medici."
24932:
  explanation: "Ogni secondo di fuoco rende l’ustione più grave. Soffoca subito le fiamme con una coperta."
  keyPhrase: "bisogna aspettare"
24933:
  explanation: "Tirando la stoffa attaccata strappi anche la pelle. Lasciala dov’è: ci penseranno i medici."
  keyPhrase: "bisogna sempre togliere"
24934:
  explanation: "L’alcol irrita la pelle bruciata e può prendere fuoco. Sulle ustioni usa solo acqua."
  keyPhrase: "con l'alcool"
24935:
  explanation: "Altri veicoli in arrivo, benzina a terra o fumo possono causare un secondo incidente. Chi corre dai feriti senza guardare rischia con loro."
24936:
  explanation: "Dare medicine o raddrizzare un osso richiede una diagnosi. Senza preparazione puoi peggiorare le lesioni, anche con le migliori intenzioni."
24937:
  explanation: "La legge non ti chiede di essere un medico, ma di fare ciò che sai: chiunque può almeno chiamare il 112 e restare vicino."
24938:
  explanation: "Chi è coinvolto deve fermarsi e aiutare. Se ci sono feriti, scappare è un reato."
  keyPhrase: "deve allontanarsi"
24939:
  explanation: "Mentre aspetti puoi fare molto: segnalare il pericolo, controllare il respiro, fermare il sangue."
  keyPhrase: "senza fare nulla"
24940:
  explanation: "Il nome può aspettare. Prima proteggi il ferito da altri pericoli, guarda come sta e chiama i soccorsi."
  keyPhrase: "identificare l'infortunato"
24941:
  explanation: "Le medicine le dà solo il personale sanitario. Un farmaco sbagliato può far peggiorare il ferito."
  keyPhrase: "deve somministrare farmaci"
24942:
  explanation: "Un dolore molto intenso può far reagire il sistema nervoso abbassando di colpo la pressione: agli organi arriva poco sangue."
24943:
  explanation: "Il sistema nervoso regola cuore e pressione. Un’emozione violenta, anche bella, può farli reagire male, senza alcuna ferita."
  keyPhrase: "una forte emozione"
24944:
  explanation: "Se nei vasi resta poco sangue, la pressione crolla e gli organi non ricevono più abbastanza ossigeno: è proprio questo lo shock."
24945:
  explanation: "Un colpo violento provoca dolore e può far perdere sangue dentro il corpo, anche quando da fuori non si vede nulla."
24946:
  explanation: "Un’emozione violenta agisce sul sistema nervoso, che regola cuore e pressione: per i quiz è tra le cause dello shock."
  keyPhrase: "non può dipendere"
24947:
  explanation: "Un trauma, cioè un colpo violento, causa forte dolore e perdite di sangue anche interne: proprio ciò che porta allo shock."
  keyPhrase: "non si verifica mai"
24948:
  explanation: "Chi perde molto sangue rischia lo shock più degli altri, perché agli organi ne arriva troppo poco."
  keyPhrase: "non si verifica mai"
24949:
  explanation: "In medicina lo shock non è un semplice spavento: agli organi arriva troppo poco sangue, e senza aiuto si può morire."
  keyPhrase: "non rappresenta un pericolo"
24950:
  explanation: "Il primo effetto dell’alcol è togliere l’autocontrollo: ti senti più sicuro, corri di più e tenti sorpassi che di solito eviteresti."
24951:
  explanation: "L’alcol rallenta i messaggi tra cervello e muscoli: il piede arriva tardi sul freno, e intanto l’auto percorre altri metri."
24952:
  explanation: "Passata l’allegria iniziale, l’alcol agisce come un sedativo: aumenta il rischio di un colpo di sonno, soprattutto di notte."
24953:
  explanation: "Guidare richiede di seguire più cose insieme. Dopo aver bevuto ne segui una alla volta, e segnali o pedoni ti sfuggono."
24954:
  explanation: "L’alcol rallenta il cervello già in piccole dosi: noti meno cose, soprattutto ai lati della strada, anche se ti senti lucido."
24955:
  explanation: "L’alcol può nascondere la stanchezza per poco, ma poi aumenta il sonno e il rischio."
  keyPhrase: "annulla la stanchezza"
24956:
  explanation: "L’alcol agisce sul cervello come un sedativo: fai più fatica a seguire insieme strada, segnali e altri veicoli."
  keyPhrase: "facilita la guida"
24957:
  explanation: "L’allegria iniziale può farti credere di essere più sveglio. In realtà l’alcol rallenta il cervello, e noti i pericoli più tardi."
  keyPhrase: "più vigili e attenti"
24958:
  explanation: "L’allegria dell’alcol ti fa sottovalutare i rischi, quindi la guida diventa più pericolosa."
  keyPhrase: "più sicura"
24959:
  explanation: "Con l’alcol vedi peggio: noti meno le cose ai lati e i fari ti abbagliano di più."
  keyPhrase: "migliora"
24960:
  explanation: "Il medico ti ha giudicato idoneo solo con la vista corretta. Senza lenti vedresti segnali e pedoni troppo tardi."
24961:
  explanation: "Sulla patente gli obblighi sono scritti con numeri uguali in tutta l’Unione Europea, e 01 significa «correzione della vista»."
  keyPhrase: "01"
24962:
  explanation: "Parole e codice numerico hanno lo stesso valore: cambia solo il modo di scrivere che senza lenti non vedi abbastanza."
24963:
  explanation: "Non decidi tu se ci vedi abbastanza: lo stabilisce la visita medica, e la patente ne riporta il risultato."
24964:
  explanation: "Non c’è una soglia di 6 diottrie. Devi portare le lenti se l’obbligo è sulla patente, anche per un difetto più leggero."
  keyPhrase: "solo quando"
24965:
  explanation: "Quell’orario riguarda le luci del veicolo. Le lenti prescritte si portano sia di giorno sia di notte."
  keyPhrase: "da mezz'ora dopo il tramonto"
24966:
  explanation: "Un difetto della vista resta anche con il sole: se la patente indica le lenti, devi metterle sempre."
  keyPhrase: "soltanto"
24967:
  explanation: "Anche in città devi vedere bene pedoni e segnali: l’obbligo delle lenti vale su tutte le strade."
  keyPhrase: "soltanto sulle autostrade"
