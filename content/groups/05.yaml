4190:
  title: "Dare precedenza"
  explanation: "Questo segnale di precedenza sta sulla strada secondaria e sulle corsie di accelerazione dell’autostrada. Ti obbliga a lasciar passare chi viaggia sull’altra strada, sia da destra sia da sinistra. Rallenta molto e fermati se serve; se vedi che dai due lati non arriva nessuno, puoi proseguire senza fermarti. Fuori città è annunciato dal suo preavviso."
  law: [Reg 106, Reg 108, CdS 145]
  corrections:
    20474: "Il rombo giallo dice che la precedenza è tua, cioè l’opposto. Prima di questo triangolo trovi semmai il preavviso di dare precedenza."
    20475: "Si mette sulla strada secondaria: chi lo incontra deve lasciar passare gli altri."
    20476: "Sta proprio all’ingresso dell’incrocio: al massimo a 10 metri in città e a 25 fuori. I 150 metri valgono per i segnali di pericolo."
    20477: "Anche in autostrada sta vicino al punto in cui ti immetti, sulla rampa o sulla corsia di accelerazione, non a oltre 150 metri."
    20478: "Ti fermi solo se serve per far passare qualcuno. È lo STOP che obbliga a fermarsi in ogni caso."
    20479: "Lo trovi anche fuori città, per esempio agli incroci extraurbani e agli ingressi in autostrada."
    20480: "Il triangolo con la punta in basso è un segnale di precedenza. Il pericolo generico ha la punta in alto e un punto esclamativo."
    20481: "Devi lasciar passare tutti i veicoli che arrivano da sinistra, oltre a quelli da destra, non solo tram e mezzi di soccorso."
4191:
  title: "Dare precedenza: dove e quando vale"
  explanation: "È un segnale di prescrizione: ti ordina di far passare chi è già sulla strada in cui entri, usando la massima prudenza. Lo trovi anche sulle rampe che portano in autostrada. Se all’incrocio c’è un semaforo, il segnale vale solo quando il semaforo è spento o lampeggia in giallo."
  law: [Reg 106, Reg 105, CdS 145]
  corrections:
    20487: "Quel preavviso annuncia lo STOP. Prima di questo triangolo c’è il preavviso di dare precedenza, con la sola distanza sul pannello."
    20488: "Il segnale non annuncia le aree di servizio. In autostrada lo trovi dove ti immetti nel traffico."
    20489: "Il triangolo chiede di rallentare e dare la precedenza. Se l’incrocio è libero, entri senza arrestarti."
    20490: "Si usa su ogni tipo di strada, ed è molto comune anche agli incroci di città."
4192:
  title: "Stop: fermarsi e dare precedenza"
  explanation: "Allo STOP ti fermi sempre alla striscia di arresto, poi lasci passare chi arriva da destra e da sinistra sulla strada con precedenza. Si usa negli incroci molto pericolosi o con poca visibilità, e anche in certi passaggi a livello. Fuori città è annunciato da un preavviso. Se c’è un semaforo, lo STOP vale quando è spento o lampeggia in giallo."
  law: [Reg 107, Reg 105, CdS 145]
  corrections:
    20500: "Lo STOP ti fa fermare prima di un incrocio o di certi passaggi a livello. Nei sensi unici alternati si usa il disco con una freccia rossa e una nera."
    20501: "Alla dogana c’è un segnale rotondo con la scritta «dogana». Lo STOP ti fa fermare per dare la precedenza."
    20502: "Allo STOP devi fermarti ogni volta, anche se l’incrocio è deserto."
    20503: "Dopo esserti fermato lasci passare anche chi arriva da sinistra, non solo da destra."
    20504: "Lo STOP sta proprio all’ingresso dell’incrocio. Più indietro può esserci il suo preavviso."
    20505: "La strada non è vietata: ti fermi, dai la precedenza e poi riparti."
    20506: "Il semaforo in funzione conta più del cartello: con il verde passi senza fermarti."
    20507: "Il posto di blocco ha il segnale rotondo «alt polizia». Questo ottagono regola la precedenza a un incrocio."
    20508: "Fermarsi solo quando arriva qualcuno è la regola del «dare precedenza». Con lo STOP l’arresto è sempre obbligatorio."
4193:
  title: "Preavviso di dare precedenza"
  explanation: "Questo segnale di prescrizione avvisa che sei su una strada secondaria e che più avanti trovi il «dare precedenza». Il pannello dice quanto manca all’incrocio, che può anche essere a T. Comincia a rallentare: lì dovrai far passare chi arriva da destra e da sinistra, fermandoti se serve."
  law: [Reg 108, Reg 106, Reg 104]
  corrections:
    20516: "Sul pannello manca la parola STOP: è il preavviso del semplice «dare precedenza»."
    20517: "Tra 320 metri trovi il triangolo «dare precedenza». Se ci fosse uno STOP, lo leggeresti sul pannello."
    20518: "La distanza è quella dall’incrocio, ma lì ti fermerai solo se c’è qualcuno da far passare."
    20519: "Al prossimo incrocio l’obbligo è dare la precedenza. Con la strada libera basta rallentare."
    20520: "All’incrocio annunciato passano prima di te i veicoli di entrambi i lati, anche quelli da sinistra."
    20521: "A 320 metri c’è un incrocio dove devi dare la precedenza. Il semaforo si annuncia con tre dischi colorati."
4194:
  title: "Preavviso di stop"
  explanation: "È un segnale di prescrizione: la scritta sul pannello avvisa che tra 320 metri c’è uno STOP. Qui cominci solo a rallentare. All’incrocio dovrai fermarti e lasciar passare chi arriva da destra e da sinistra."
  law: [Reg 108, Reg 107, Reg 104]
  corrections:
    20528: "Rallentare non basterà: tra 320 metri c’è uno STOP, dove devi fermarti anche se non arriva nessuno."
    20529: "Leggi il pannello: il segnale che trovi dopo 320 metri è lo STOP, non il «dare precedenza»."
    20530: "Si usa soprattutto fuori città, dove si va più veloci e serve sapere in anticipo dello STOP."
    20531: "Il segnale annuncia un incrocio con lo STOP. La dogana ha un suo segnale rotondo."
    20532: "Al casello trovi il segnale «alt stazione». Questo preavviso riguarda uno STOP a un incrocio."
    20533: "Dopo questo preavviso viene l’ottagono dello STOP, non un posto di blocco della polizia."
    20534: "Ti fermi una volta sola, allo STOP tra 320 metri. Davanti al preavviso basta rallentare."
    20535: "Il triangolo ha la punta in basso: è un segnale di precedenza, quindi di prescrizione."
4195:
  title: "Incrocio con precedenza a destra"
  explanation: "La X nera è un segnale di precedenza: al prossimo incrocio vale la regola generale, cioè passa prima chi arriva dalla tua destra. Avvicinati molto piano. Lì nessuna strada è più importante dell’altra, perciò non trovi questo segnale su una strada con diritto di precedenza."
  law: [Reg 109, Reg 105, CdS 145]
  corrections:
    20541: "La X rappresenta due strade che si incrociano. Il passaggio a livello con barriere ha un cancelletto."
    20542: "Con il «dare precedenza» aspetteresti anche chi viene da sinistra. La X annuncia un incrocio dove lasci passare solo chi viene da destra."
    20543: "Lo STOP ha il suo preavviso, con il triangolo capovolto. Dopo la X vale la normale precedenza a destra."
    20544: "Di solito sta a 150 metri dall’incrocio, la stessa distanza dei segnali di pericolo."
    20545: "In autostrada non esistono incroci, quindi questo segnale non si usa a nessuna distanza."
    20546: "La X somiglia alla croce di Sant’Andrea, ma non riguarda la ferrovia: annuncia un incrocio con precedenza a destra."
4196:
  title: "Dare precedenza nel senso unico alternato"
  explanation: "Sei su una strada a doppio senso e arrivi a una strettoia, per esempio accanto a un cantiere, dove entra una sola fila di veicoli. I due sensi non possono passare insieme e fanno a turno: è il senso unico alternato. La freccia rossa sei tu: devi aspettare chi arriva di fronte."
  law: [Reg 110]
  corrections:
    20554: "«Alternato» non si riferisce ai giorni: i veicoli dei due sensi passano a turno, e tu aspetti chi arriva di fronte."
    20555: "La freccia nel tuo verso è rossa, quindi sei tu a dover aspettare. Hai la precedenza quando trovi il segnale quadrato blu."
    20556: "L’inizio del doppio senso è un triangolo con due frecce nere. Questo disco regola il passaggio a turno in una strettoia."
    20557: "La strada su cui viaggi è già a doppio senso. Il disco annuncia un tratto stretto dove devi cedere il passo."
    20558: "Il segnale non chiude una regola precedente: ti ordina di dare la precedenza nella strettoia che comincia."
    20559: "A senso unico nessuno arriva di fronte, quindi non servirebbe. Si usa sulle strade a doppio senso."
4197:
  title: "Strettoie a senso unico alternato"
  explanation: "Questo segnale di prescrizione sta prima di una strettoia dove passa una sola fila di veicoli, per esempio perché una parte della carreggiata è sbarrata. Lì si circola a senso unico alternato. Tu devi dare la precedenza a chi viene dalla direzione opposta."
  law: [Reg 110, Reg 104]
  corrections:
    20566: "Si mette solo dove due veicoli non riescono a passare insieme. Per gli altri restringimenti basta il triangolo di strettoia."
    20567: "È rotondo con il bordo rosso come i divieti, ma fa parte dei segnali di precedenza."
    20568: "Le due frecce opposte mostrano che la strada è a doppio senso. Solo nella strettoia si passa un senso alla volta."
    20569: "Il disco vale nelle strettoie, verso chi arriva di fronte. Agli incroci si usano il «dare precedenza» e lo STOP."
    20570: "Questo disco dà un ordine: è un segnale di prescrizione, del gruppo delle precedenze. I pericoli si annunciano con i triangoli."
    20571: "Con questo disco sei tu ad aspettare. Il diritto di passare è di chi arriva dall’altra parte e vede il quadrato blu."
4198:
  title: "Obbligo nella strettoia: semaforo e agente"
  explanation: "L’agente conta più del semaforo, e il semaforo conta più del cartello. Quindi passi con il verde, e anche con il rosso se te lo ordina l’agente. Quando il semaforo è spento o lampeggia in giallo torna a valere il disco: devi dare la precedenza a chi arriva di fronte."
  law: [CdS 38, CdS 43, Reg 110]
  corrections:
    20576: "Il semaforo in funzione prevale sul cartello: con il verde tocca a te passare."
    20577: "Con il giallo lampeggiante vale il cartello, e questo disco ti ordina di aspettare chi arriva di fronte."
    20578: "L’ordine dell’agente vince anche sul verde: devi fermarti."
    20579: "Se l’agente ti dice di passare, passi. Il suo ordine prevale sul cartello."
4199:
  title: "Fine del diritto di precedenza"
  explanation: "Il rombo con la barra nera è un segnale di precedenza che cambia la regola seguita finora: la tua strada non ha più la precedenza. Serve più prudenza. Agli incroci lasci passare chi arriva da destra, a meno che trovi un altro segnale, per esempio uno STOP."
  law: [Reg 111, CdS 145]
  corrections:
    20586: "Non dà una semplice informazione: cambia chi passa per primo. È un segnale di precedenza."
    20587: "La barra nera cancella il rombo: il diritto di precedenza finisce qui."
    20588: "Il segnale ti toglie la precedenza, ma non impone di fermarti. L’arresto obbligatorio è quello dello STOP."
    20589: "La barra nera significa «fine». Il percorso della strada principale è mostrato da un pannello con una linea più spessa."
    20590: "Non sempre: al prossimo incrocio puoi trovare anche uno STOP o un «dare precedenza»."
    20591: "A finire è un tuo diritto, quello di passare per primo, e non un obbligo."
    20592: "La strada continua, solo che non ha più la precedenza. La strada senza uscita ha un cartello blu con una T."
4200:
  title: "Ritorno alla precedenza a destra"
  explanation: "Qui finisce la strada con diritto di precedenza, sia in città sia fuori. Da questo punto torna la regola generale: se non ci sono altri segnali, agli incroci passa prima chi arriva da destra."
  law: [Reg 111, CdS 145]
  corrections:
    20597: "La fine dell’autostrada è un cartello verde con una barra rossa. Questo rombo chiude il diritto di precedenza."
    20598: "Il senso unico finisce con il triangolo del doppio senso. Il rombo barrato riguarda solo la precedenza."
    20599: "I sensi di marcia restano come prima. Cambia soltanto la precedenza agli incroci, che non è più tua."
    20600: "La fine di un limite è un disco con il numero barrato. Dopo questo rombo il limite resta, mentre perdi la precedenza."
    20601: "I divieti finiscono con il «via libera», un disco bianco con la barra nera. Il rombo barrato termina il diritto di precedenza."
4201:
  title: "Incrocio con diritto di precedenza"
  explanation: "La linea grossa è la tua strada, quella sottile è una strada secondaria: al prossimo incrocio passi prima di chi arriva da destra e da sinistra. Rallenta lo stesso e controlla che ti lascino passare. Puoi trovare il segnale dopo il rombo del diritto di precedenza. Se un agente regola il traffico, contano solo i suoi ordini."
  law: [Reg 112, CdS 145, CdS 43]
  corrections:
    20610: "La strada sottile taglia la tua ad angolo retto: è un incrocio. Nella confluenza entra obliqua, da un lato solo."
    20611: "Il segnale dice solo che hai la precedenza. Non vieta nessuna svolta."
    20612: "Hai la precedenza su tutti e due i lati: deve aspettare anche chi arriva da destra."
    20613: "Le autostrade non hanno incroci. Lì puoi trovare il segnale di confluenza, non questo."
    20614: "Di solito sta 150 metri prima dell’incrocio. Entro 25 metri si mettono lo STOP e il «dare precedenza»."
    20615: "Tu sei sulla linea grossa, la strada principale: la precedenza la ricevi."
    20616: "I due tratti sottili sono una strada secondaria che incrocia la tua, non corsie di accelerazione."
4202:
  title: "Strada secondaria da destra"
  explanation: "Questo segnale di precedenza annuncia un incrocio a T: da destra arriva una strada secondaria, disegnata più sottile. Chi esce da lì deve lasciarti passare, anche se viene dalla tua destra. Avvicinati comunque con prudenza, come a ogni incrocio."
  law: [Reg 112, CdS 145]
  corrections:
    20623: "Il tratto corto a destra è una strada secondaria che deve darti la precedenza. Il segnale non dice che è chiusa."
    20624: "Puoi svoltare nella strada a destra: il segnale regola la precedenza e non vieta manovre."
    20625: "Sulle corsie di accelerazione trovi il «dare precedenza». Questo segnale sta su una strada principale, prima di un incrocio a T."
    20626: "La corsia di accelerazione si disegna obliqua, nel segnale di confluenza. Il tratto ad angolo retto indica un incrocio a T."
    20627: "È chi arriva da destra a doverti lasciar passare, perché viene dalla strada secondaria."
    20628: "La sporgenza a destra rappresenta una strada laterale, non una piazzola dove fermarsi."
4203:
  title: "Strada secondaria da sinistra"
  explanation: "È un segnale di precedenza: al prossimo incrocio a T una strada meno importante arriva da sinistra. Tu sei sulla strada principale e passi prima di chi esce da lì. La prudenza resta obbligatoria, perché ti avvicini a un incrocio."
  law: [Reg 112, CdS 145]
  corrections:
    20635: "La linea a sinistra è sottile perché quella strada è secondaria, non perché è senza uscita."
    20636: "Il triangolo ti informa che hai la precedenza sulla strada a sinistra. Non ti vieta di imboccarla."
    20637: "È un incrocio a T, che in autostrada non esiste. La confluenza ha il ramo laterale obliquo."
    20638: "Il ramo è a sinistra e ad angolo retto: indica un incrocio a T su quel lato, non una confluenza da destra."
    20639: "Sulle rampe di accesso devi dare la precedenza, e trovi il triangolo capovolto. Questo segnale invece la dà a te."
    20640: "Il tratto sottile è una strada secondaria. Il segnale non ha nulla a che fare con i binari."
4204:
  title: "Confluenza a destra"
  explanation: "Più avanti altri veicoli entrano nella tua strada da destra, con una corsia di accelerazione: è una confluenza, tipica delle autostrade. La precedenza è tua, perché sulla loro rampa c’è il «dare precedenza». Usa comunque la massima prudenza e modera la velocità."
  law: [Reg 112, CdS 145]
  corrections:
    20647: "Il segnale avvisa con anticipo, di solito 150 metri prima. In 25 metri non faresti in tempo a prepararti."
    20648: "Qui la regola della destra non vale: chi entra dalla corsia di accelerazione deve lasciar passare te."
    20649: "Sta sulla strada principale, disegnata con la linea grossa. Sulla secondaria c’è il «dare precedenza»."
    20650: "Il «dare precedenza» è sulla rampa laterale, per chi si immette. Sulla tua strada non lo trovi dopo questo segnale."
    20651: "Anche in autostrada devi moderare la velocità vicino a una confluenza, perché possono entrare veicoli più lenti."
    20652: "Il ramo a destra serve solo a chi entra nella tua strada. Svoltando lì andresti contromano."
4205:
  title: "Confluenza a sinistra"
  explanation: "Il segnale annuncia una corsia di accelerazione che si unisce alla tua strada da sinistra: per questo si trova su carreggiate a senso unico. La tua strada ha la precedenza, mentre chi si immette trova il «dare precedenza». Sii prudente, perché qualcuno può entrare davanti a te."
  law: [Reg 112, CdS 145]
  corrections:
    20659: "La confluenza è annunciata di solito a 150 metri. Il massimo di 25 metri riguarda STOP e «dare precedenza»."
    20660: "Sono i veicoli che entrano da sinistra a dover aspettare: tu sei sulla strada principale."
    20661: "La linea grossa è la tua strada, quindi nella confluenza la precedenza spetta a te."
    20662: "Il triangolo capovolto lo incontra chi arriva dalla rampa a sinistra. Tu prosegui con il diritto di precedenza."
    20663: "Dopo questo segnale continui diritto: avvisa di veicoli che entrano da sinistra, non di una svolta obbligatoria."
    20664: "Il ramo a sinistra è un ingresso a senso unico verso la tua strada. Non puoi svoltarci."
4206:
  title: "Diritto di precedenza"
  explanation: "Il rombo giallo è un segnale di precedenza, quindi di prescrizione: comincia una strada, per esempio una statale, dove agli incroci passi per primo. Controlla sempre che chi arriva dai lati ti lasci davvero passare. Devi comunque cedere il passo ai veicoli con sirena e lampeggiante blu accesi."
  law: [Reg 113, CdS 145, CdS 177]
  corrections:
    20671: "Con il rombo giallo agli incroci passi per primo. A fermarsi o a rallentare sono i veicoli delle strade laterali."
    20672: "Il rombo regola la precedenza tra veicoli. Gli attraversamenti hanno i segnali con il pedone sulle strisce."
    20673: "Può stare su qualsiasi strada con precedenza, anche in città e anche con poco traffico."
    20674: "La precedenza è tua rispetto a entrambi i lati, sinistra compresa."
    20675: "Anche le strisce delle corsie degli autobus sono gialle, ma questo rombo indica una strada con diritto di precedenza."
    20676: "Il giallo del rombo non indica lavori: è un segnale permanente di precedenza. Il cantiere ha il triangolo con l’operaio."
4207:
  title: "Lungo la strada con precedenza"
  explanation: "Il rombo sta all’inizio di una strada con precedenza, in città o fuori. Può essere ripetuto più piccolo prima e dopo gli incroci, anche con un pannello dove la linea grossa mostra la strada principale. Chi arriva dalle altre strade trova lo STOP o il «dare precedenza». Vicino agli incroci devi rallentare comunque."
  law: [Reg 113, CdS 145, CdS 141]
  corrections:
    20682: "È l’opposto: il rombo senza barra apre una strada che ha la precedenza sulle altre."
    20683: "L’autostrada comincia con un cartello verde. Il rombo giallo si usa sulle strade che hanno incroci."
    20684: "Non è riservato alle statali: può avere la precedenza anche una strada provinciale o comunale."
    20685: "Avere la precedenza non ti protegge dagli errori degli altri. A ogni incrocio devi usare la massima prudenza."
    20686: "Questo rombo segna l’inizio. Alla fine trovi lo stesso rombo attraversato da una barra nera."
    20687: "Il segnale non dice dove finisce una statale: indica che la strada che percorri ha la precedenza."
    20688: "Il diritto non dipende dai confini del centro abitato. Dura fino al segnale di fine, il rombo barrato."
4208:
  title: "Precedenza a te nel senso unico alternato"
  explanation: "Nella strettoia si passa un senso alla volta, e la freccia bianca sei tu: hai la precedenza su chi arriva di fronte. Procedi comunque con cautela. Entra solo dopo aver controllato che gli altri ti stiano davvero lasciando passare."
  law: [Reg 114]
  corrections:
    20693: "La freccia rossa è quella dei veicoli che arrivano di fronte: sono loro a doverti lasciar passare."
    20694: "La cautela serve anche con la precedenza: un altro veicolo può essere già nella strettoia o non fermarsi."
    20695: "La strada è a doppio senso e solo nella strettoia si passa a turno. Devi controllare che di fronte si fermino."
    20696: "Il doppio senso è annunciato da un triangolo con frecce nere. Il quadrato blu ti dà la precedenza in una strettoia."
    20697: "La prudenza serve, ma il motivo è sbagliato: dentro la strettoia si circola a senso unico alternato, non nei due sensi insieme."
    20698: "La freccia rossa non vieta di tornare indietro: rappresenta i veicoli che arrivano di fronte e devono darti la precedenza."
    20699: "Il segnale non parla di svolte. Stabilisce che nel tratto stretto passi tu per primo."
4209:
  title: "Diritto nella strettoia: semaforo e agente"
  explanation: "Prima viene l’agente, poi il semaforo, per ultimo il cartello. Se l’agente ti fa passare vai anche con il rosso; se ti ferma, aspetti in ogni caso. Senza agente, con il verde passi. Con il semaforo spento o giallo lampeggiante vale il quadrato blu, che dà la precedenza a te."
  law: [CdS 38, CdS 43, Reg 114]
  corrections:
    20705: "Con il rosso ti fermi: il semaforo conta più del cartello che ti dava la precedenza."
    20706: "Il giallo lampeggiante lascia decidere al cartello, e il quadrato blu fa passare prima te."
    20707: "Quando l’agente ordina l’alt ti fermi, anche con il verde e con il cartello a tuo favore."
    20708: "A semaforo spento varrebbe il cartello, ma l’agente prevale su tutto: se ti ferma, devi aspettare."
