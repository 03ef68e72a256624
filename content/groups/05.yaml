4190:
  title: "Dare precedenza"
  explanation: "Questo segnale di precedenza sta sulla strada secondaria e sulle corsie di accelerazione dell’autostrada. Ti obbliga a lasciar passare chi viaggia sull’altra strada, sia da destra sia da sinistra. Rallenta molto e fermati se serve; se vedi che dai due lati non arriva nessuno, puoi proseguire senza fermarti. Fuori città è annunciato dal suo preavviso."
  law: [Reg 106, Reg 108, CdS 145]
4191:
  title: "Dare precedenza: dove e quando vale"
  explanation: "È un segnale di prescrizione: ti ordina di far passare chi è già sulla strada in cui entri, usando la massima prudenza. Lo trovi anche sulle rampe che portano in autostrada. Se all’incrocio c’è un semaforo, il segnale vale solo quando il semaforo è spento o lampeggia in giallo."
  law: [Reg 106, Reg 105, CdS 145]
4192:
  title: "Stop: fermarsi e dare precedenza"
  explanation: "Allo STOP ti fermi sempre alla striscia di arresto, poi lasci passare chi arriva da destra e da sinistra sulla strada con precedenza. Si usa negli incroci molto pericolosi o con poca visibilità, e anche in certi passaggi a livello. Fuori città è annunciato da un preavviso. Se c’è un semaforo, lo STOP vale quando è spento o lampeggia in giallo."
  law: [Reg 107, Reg 105, CdS 145]
4193:
  title: "Preavviso di dare precedenza"
  explanation: "Questo segnale di prescrizione avvisa che sei su una strada secondaria e che più avanti trovi il «dare precedenza». Il pannello dice quanto manca all’incrocio, che può anche essere a T. Comincia a rallentare: lì dovrai far passare chi arriva da destra e da sinistra, fermandoti se serve."
  law: [Reg 108, Reg 106, Reg 104]
4194:
  title: "Preavviso di stop"
  explanation: "È un segnale di prescrizione: la scritta sul pannello avvisa che tra 320 metri c’è uno STOP. Qui cominci solo a rallentare. All’incrocio dovrai fermarti e lasciar passare chi arriva da destra e da sinistra."
  law: [Reg 108, Reg 107, Reg 104]
4195:
  title: "Incrocio con precedenza a destra"
  explanation: "La X nera è un segnale di precedenza: al prossimo incrocio vale la regola generale, cioè passa prima chi arriva dalla tua destra. Avvicinati molto piano. Lì nessuna strada è più importante dell’altra, perciò non trovi questo segnale su una strada con diritto di precedenza."
  law: [Reg 109, Reg 105, CdS 145]
4196:
  title: "Dare precedenza nel senso unico alternato"
  explanation: "Sei su una strada a doppio senso e arrivi a una strettoia, per esempio accanto a un cantiere, dove entra una sola fila di veicoli. I due sensi non possono passare insieme e fanno a turno: è il senso unico alternato. La freccia rossa sei tu: devi aspettare chi arriva di fronte."
  law: [Reg 110]
4197:
  title: "Strettoie a senso unico alternato"
  explanation: "Questo segnale di prescrizione sta prima di una strettoia dove passa una sola fila di veicoli, per esempio perché una parte della carreggiata è sbarrata. Lì si circola a senso unico alternato. Tu devi dare la precedenza a chi viene dalla direzione opposta."
  law: [Reg 110, Reg 104]
4198:
  title: "Obbligo nella strettoia: semaforo e agente"
  explanation: "L’agente conta più del semaforo, e il semaforo conta più del cartello. Quindi passi con il verde, e anche con il rosso se te lo ordina l’agente. Quando il semaforo è spento o lampeggia in giallo torna a valere il disco: devi dare la precedenza a chi arriva di fronte."
  law: [CdS 38, CdS 43, Reg 110]
4199:
  title: "Fine del diritto di precedenza"
  explanation: "Il rombo con la barra nera è un segnale di precedenza che cambia la regola seguita finora: la tua strada non ha più la precedenza. Serve più prudenza. Agli incroci lasci passare chi arriva da destra, a meno che trovi un altro segnale, per esempio uno STOP."
  law: [Reg 111, CdS 145]
4200:
  title: "Ritorno alla precedenza a destra"
  explanation: "Qui finisce la strada con diritto di precedenza, sia in città sia fuori. Da questo punto torna la regola generale: se non ci sono altri segnali, agli incroci passa prima chi arriva da destra."
  law: [Reg 111, CdS 145]
4201:
  title: "Incrocio con diritto di precedenza"
  explanation: "La linea grossa è la tua strada, quella sottile è una strada secondaria: al prossimo incrocio passi prima di chi arriva da destra e da sinistra. Rallenta lo stesso e controlla che ti lascino passare. Puoi trovare il segnale dopo il rombo del diritto di precedenza. Se un agente regola il traffico, contano solo i suoi ordini."
  law: [Reg 112, CdS 145, CdS 43]
4202:
  title: "Strada secondaria da destra"
  explanation: "Questo segnale di precedenza annuncia un incrocio a T: da destra arriva una strada secondaria, disegnata più sottile. Chi esce da lì deve lasciarti passare, anche se viene dalla tua destra. Avvicinati comunque con prudenza, come a ogni incrocio."
  law: [Reg 112, CdS 145]
4203:
  title: "Strada secondaria da sinistra"
  explanation: "È un segnale di precedenza: al prossimo incrocio a T una strada meno importante arriva da sinistra. Tu sei sulla strada principale e passi prima di chi esce da lì. La prudenza resta obbligatoria, perché ti avvicini a un incrocio."
  law: [Reg 112, CdS 145]
4204:
  title: "Confluenza a destra"
  explanation: "Più avanti altri veicoli entrano nella tua strada da destra, con una corsia di accelerazione: è una confluenza, tipica delle autostrade. La precedenza è tua, perché sulla loro rampa c’è il «dare precedenza». Usa comunque la massima prudenza e modera la velocità."
  law: [Reg 112, CdS 145]
4205:
  title: "Confluenza a sinistra"
  explanation: "Il segnale annuncia una corsia di accelerazione che si unisce alla tua strada da sinistra: per questo si trova su carreggiate a senso unico. La tua strada ha la precedenza, mentre chi si immette trova il «dare precedenza». Sii prudente, perché qualcuno può entrare davanti a te."
  law: [Reg 112, CdS 145]
4206:
  title: "Diritto di precedenza"
  explanation: "Il rombo giallo è un segnale di precedenza, quindi di prescrizione: comincia una strada, per esempio una statale, dove agli incroci passi per primo. Controlla sempre che chi arriva dai lati ti lasci davvero passare. Devi comunque cedere il passo ai veicoli con sirena e lampeggiante blu accesi."
  law: [Reg 113, CdS 145, CdS 177]
4207:
  title: "Lungo la strada con precedenza"
  explanation: "Il rombo sta all’inizio di una strada con precedenza, in città o fuori. Può essere ripetuto più piccolo prima e dopo gli incroci, anche con un pannello dove la linea grossa mostra la strada principale. Chi arriva dalle altre strade trova lo STOP o il «dare precedenza». Vicino agli incroci devi rallentare comunque."
  law: [Reg 113, CdS 145, CdS 141]
4208:
  title: "Precedenza a te nel senso unico alternato"
  explanation: "Nella strettoia si passa un senso alla volta, e la freccia bianca sei tu: hai la precedenza su chi arriva di fronte. Procedi comunque con cautela. Entra solo dopo aver controllato che gli altri ti stiano davvero lasciando passare."
  law: [Reg 114]
4209:
  title: "Diritto nella strettoia: semaforo e agente"
  explanation: "Prima viene l’agente, poi il semaforo, per ultimo il cartello. Se l’agente ti fa passare vai anche con il rosso; se ti ferma, aspetti in ogni caso. Senza agente, con il verde passi. Con il semaforo spento o giallo lampeggiante vale il quadrato blu, che dà la precedenza a te."
  law: [CdS 38, CdS 43, Reg 114]
