4409:
  title: "Uscire dal parcheggio in retromarcia"
  explanation: "Il veicolo S lascia il parcheggio andando all’indietro, quindi vede poco ed entra in una strada dove altri stanno già passando. Al suo posto controlla che non arrivi nessuno, metti la freccia e muoviti con molta prudenza. Lascia passare tutti: i veicoli che vengono da destra, quelli da sinistra e i pedoni dietro di te."
  law: [CdS 154]
4410:
  title: "Comportamenti che creano pericolo"
  explanation: "È vietato tutto ciò che mette in pericolo gli altri o ostacola il traffico. Non fare gare di velocità, ma non andare nemmeno lentissimo senza una ragione. Non parcheggiare sulle rotaie del tram. Prima di svoltare metti la freccia per tempo e scegli il lato giusto: se giri a destra partendo da sinistra, tagli la strada a chi ti segue."
  law: [CdS 141, CdS 154, CdS 158]
4411:
  title: "Le regole valgono per ogni veicolo"
  explanation: "Un’auto potente non ti dà diritti in più. Come tutti, rispetti i limiti di velocità, non metti in pericolo gli altri e agli incroci, di regola, lasci passare chi viene da destra. Per cambiare corsia guardi prima lo specchietto e poi metti la freccia. Per girare a destra ti avvicini al bordo destro."
  law: [CdS 140, CdS 145, CdS 154]
4412:
  title: "Il carico su auto e moto"
  explanation: |-
    Fissa il carico perché non cada, non ti copra la vista e non ti limiti nei movimenti.

    - Il peso resta entro la portata scritta sulla carta di circolazione.
    - Su un autoveicolo il carico sporge dietro al massimo per 3/10 della lunghezza del veicolo.
    - In moto sporge di lato al massimo 50 cm, misurati dal centro del veicolo.
    - In moto un animale viaggia solo in una gabbia o in un contenitore adatto.
  law: [CdS 164, CdS 167, CdS 170]
4413:
  title: "Usare bene la strada"
  explanation: "Usare bene la strada significa unire le regole alla prudenza. Adatta la velocità alla strada e al traffico, lascia passare i pedoni sulle strisce e di notte, in città, usa gli anabbaglianti. Per cambiare corsia guarda gli specchi prima di mettere la freccia. Se scatta il giallo e non puoi più fermarti in sicurezza, prosegui e libera presto l’incrocio."
  law: [CdS 140, CdS 141, CdS 41]
4414:
  title: "Corsia sbagliata prima dell’incrocio"
  explanation: "Le corsie di preselezione dividono i veicoli secondo la direzione che prenderanno. Se sei in quella sbagliata, segui comunque le sue frecce e dai le precedenze: correggerai il percorso più avanti. Non cambiare corsia, non frenare di colpo e non fermarti a chiedere la strada, perché chi ti segue non se lo aspetta. Se poi non capisci a chi tocca passare, avanza con molta prudenza."
  law: [Reg 346, CdS 145, CdS 154]
4415:
  title: "Pedone fuori dalle strisce"
  explanation: "Chi attraversa fuori dalle strisce dovrebbe lasciarti passare, ma la sua sicurezza conta più della tua precedenza. Se vedi che continua a camminare, rallenta e, se serve, fermati in tempo. Quando il pericolo è immediato puoi avvertirlo con un breve colpo di clacson, anche in città."
  law: [CdS 141, CdS 156, CdS 191]
4416:
  title: "Quando incontri un corteo"
  explanation: "Cortei e processioni non si interrompono. Fermati a destra, non suonare e riparti solo quando sono passati tutti. Se puoi farlo rispettando le regole, prendi una via laterale. Evita invece la retromarcia e l’inversione quando ostacolano il traffico."
  law: [CdS 163, CdS 156]
4417:
  title: "Al verde l’auto davanti non parte"
  explanation: "Se al verde chi è davanti a te resta fermo, abbi pazienza: può avere un problema. In città è vietato suonare per mettergli fretta, e il rumore innervosisce anche gli altri. Non superarlo con manovre rischiose. Se ha bisogno e puoi farlo in sicurezza, aiutalo."
  law: [CdS 156, CdS 140]
4418:
  title: "Se un altro veicolo ti abbaglia"
  explanation: "Quando i fari di un altro veicolo ti abbagliano, per qualche secondo vedi pochissimo. Non fissare la luce: guarda verso il bordo destro. Tieni gli anabbaglianti, rallenta e, se serve, fermati. Resta nella tua corsia ed evita sterzate o frenate improvvise."
  law: [CdS 141, CdS 153]
4419:
  title: "Regole, buon senso e senso civico"
  explanation: "La prima regola della strada è non creare pericolo né intralcio. Conoscere le norme non basta: servono anche buon senso e senso civico, cioè rispetto per gli altri. Adatta sempre la guida al tuo veicolo, alla strada e al traffico."
  law: [CdS 140, CdS 141]
4420:
  title: "Guidare nel traffico intenso"
  explanation: "Quando c’è molto traffico resta nella tua corsia e vai alla stessa velocità della fila. Mantieni sempre la distanza di sicurezza, perché le frenate sono frequenti. Non suonare per far accelerare chi è davanti: il clacson serve solo a evitare un pericolo."
  law: [CdS 144, CdS 149, CdS 156]
4421:
  title: "Svoltare a destra"
  explanation: "Per girare a destra metti la freccia in anticipo ed entra nella corsia che permette la svolta. Rallenta poco a poco mentre ti avvicini e resta accanto al bordo destro. Prima di sterzare controlla di non tagliare la strada a nessuno, soprattutto a pedoni e ciclisti."
  law: [CdS 154, CdS 191]
4422:
  title: "Corsie di marcia e di sorpasso"
  explanation: "Su una strada a doppio senso viaggi nella corsia di destra. Se le corsie sono due in tutto, quella di sinistra è di chi arriva di fronte: ci entri solo per sorpassare. Se sono tre, quella centrale serve soltanto al sorpasso, poi rientri. Sulle strade extraurbane principali il traffico è veloce, quindi parcheggi soltanto nelle aree previste."
  law: [CdS 143, CdS 176]
4423:
  title: "I controlli prima di cambiare corsia"
  explanation: "Prima di spostarti controlla che nella nuova corsia ci sia abbastanza spazio libero, sia davanti sia dietro. Se vuoi sorpassare, guarda anche che chi ti precede non abbia già messo la freccia. Poi segnala per tempo e spostati senza ostacolare chi si trova già in quella corsia."
  law: [CdS 154, Reg 346]
4424:
  title: "Svoltare a sinistra nel doppio senso"
  explanation: "Su una strada a doppio senso prepari la svolta a sinistra avvicinandoti alla linea di mezzo. Di regola giri nella parte sinistra dell’incrocio, lasciando il centro alla tua destra. Con il segnale di rotatoria, invece, devi girare intorno al centro. Se i segnali non dicono altro, lasci passare chi viene da destra, compreso chi arriva di fronte e incrocia il tuo percorso."
  law: [CdS 154, CdS 145, Reg 122]
4425:
  title: "Dove stare sulla carreggiata"
  explanation: "Di regola viaggi a destra, vicino al bordo. Con una corsia per senso vai a sinistra solo per sorpassare; con più corsie scegli quella libera più a destra. Se le carreggiate sono due usi quella di destra; se sono tre, quella di destra o quella centrale. Prima di un incrocio con semaforo o vigile i veicoli a motore possono disporsi in file parallele."
  law: [CdS 143, CdS 144]
4426:
  title: "Quando stringersi a destra"
  explanation: "Chi conduce animali o veicoli senza motore sta il più possibile vicino al bordo destro. Su una strada a doppio senso con due corsie viaggi in quella di destra e usi l’altra soltanto per sorpassare. Devi stringerti al bordo anche tu quando incroci un altro veicolo, in curva e sulla salita di un dosso. Così lasci spazio a chi arriva di fronte, anche se non lo vedi ancora."
  law: [CdS 143, Reg 346]
4427:
  title: "Cambio di corsia e strisce"
  explanation: "Puoi passare in un’altra corsia solo dove la striscia è tratteggiata. Controlla che davanti ci sia spazio e che da dietro non arrivi nessuno. Metti la freccia in anticipo e spostati senza costringere gli altri a frenare o a sterzare."
  law: [CdS 154, Reg 346, CdS 40]
4428:
  title: "Cambiare direzione"
  explanation: "Accendi la freccia in anticipo e tienila in funzione fino alla fine della manovra, anche nell’inversione di marcia. Quando giri a sinistra, di regola il centro dell’incrocio resta alla tua destra. Se la strada è a senso unico, prepari questa svolta portandoti sul bordo sinistro."
  law: [CdS 154]
4429:
  title: "A sinistra senza andare contromano"
  explanation: "Per girare a sinistra scegli per tempo la corsia destinata a quella direzione. Nell’incrocio, di regola, passa in modo che il centro rimanga alla tua destra. Non stringere troppo la curva: devi entrare nella metà destra della nuova strada, mai contromano."
  law: [CdS 154, Reg 346]
4430:
  title: "La marcia per file parallele"
  explanation: "Per viaggiare in file affiancate servono almeno due corsie nella tua direzione, anche in un senso unico. Puoi farlo quando il traffico è intenso, quando lo autorizza un agente e nel tratto che porta a un incrocio con semaforo o vigile. Resti nella tua fila, ma puoi cambiarla per preparare una svolta. Ogni svolta, anche nel senso unico, va segnalata per tempo con la freccia."
  law: [CdS 144, Reg 346, CdS 154]
4431:
  title: "Quando dai la precedenza a tutti"
  explanation: "In alcuni casi lasci passare sia chi viene da destra sia chi viene da sinistra. Succede allo STOP, quando parti ed entri nel traffico, quando esci da un passo carrabile, in retromarcia e nell’inversione. Anche tram e treni passano prima di te, da qualunque lato arrivino, se i segnali non dicono altro."
  law: [CdS 145, CdS 154]
4432:
  title: "Avvicinarsi a un incrocio"
  explanation: |-
    Vicino a un incrocio serve la massima prudenza.

    - Preparati a dare le precedenze.
    - Scegli presto la corsia e, se svolti, metti la freccia in anticipo.
    - Entra solo se hai spazio per uscire dall’altra parte.
    - Anche su due ruote mettiti in fila: è la regola generale, quella che chiede il quiz.
    - Solo con un semaforo o un agente il Regolamento permette alle due ruote di affiancarsi, senza zig zag.
  law: [CdS 145, Reg 346]
4433:
  title: "Che cosa è vietato agli incroci"
  explanation: "Agli incroci gli altri devono capire subito dove vai. Per questo sono vietati i cambi di direzione improvvisi, l’inversione e lo zig zag, anche con le strisce tratteggiate. Non puoi superare una bici se devi invadere il senso opposto. Fuori città fermata e sosta sono vietate sia nell’incrocio sia nelle sue vicinanze."
  law: [Reg 346, CdS 148, CdS 158]
4434:
  title: "Precedenza a destra e uscite private"
  explanation: "Se due veicoli arrivano insieme a un incrocio, rallentano entrambi e, di regola, passa prima quello che viene da destra. Se qualcuno passa senza averne diritto, lascialo andare: evitare l’urto conta più che avere ragione. Quando esci da un cortile o da un garage vai piano, soprattutto in retromarcia, e fai passare pedoni e veicoli."
  law: [CdS 145, CdS 141]
4435:
  title: "Un autotreno svolta a destra"
  explanation: "Un autotreno, cioè un camion con rimorchio, ha bisogno di molto spazio. Per entrare in una via stretta a destra può rallentare molto, allargarsi a sinistra e perfino fare retromarcia. Resta dietro, a buona distanza. Non sorpassarlo all’incrocio, perché ti nasconde i segnali e i veicoli che arrivano dai lati."
  law: [CdS 148]
4436:
  title: "Come fare inversione di marcia"
  explanation: "Con l’inversione attraversi tutta la strada per tornare indietro. Metti la freccia, lascia passare i veicoli dei due sensi e muoviti solo se non crei pericolo né intralcio. Se vedi poco o il traffico non si interrompe, rinuncia e cerca un punto migliore."
  law: [CdS 154, Reg 349]
4437:
  title: "Dove l’inversione è vietata"
  explanation: "Durante l’inversione resti di traverso sulla strada, quindi gli altri devono vederti da lontano. Per questo è vietata su curve, dossi e incroci, e anche nelle loro vicinanze. Non puoi farla nemmeno negli altri casi in cui si vede poco, come con la nebbia."
  law: [CdS 154, Reg 349]
4438:
  title: "La precedenza nelle rotatorie"
  explanation: "Prima di una rotatoria rallenta e osserva gli altri. Se all’ingresso c’è il «dare precedenza», passa prima chi è già nell’anello e arriva dalla tua sinistra; se devi fermarti, fallo alla fila di triangoli bianchi. Senza quel segnale vale la precedenza a destra. Su una strada ripida e stretta, invece, di solito è chi scende a fermarsi e, se serve, a tornare indietro."
  law: [CdS 145, CdS 150, Reg 144]
4439:
  title: "Strade ripide e obblighi di arresto"
  explanation: "Su una strada ripida dove in due non si passa, di solito si ferma chi scende e, se serve, fa retromarcia. Chi ha vicino una piazzola, però, ci entra e lascia passare l’altro, anche se sta salendo. Al segnale «dare precedenza» rallenti e ti fermi solo quando è necessario; allo STOP ti fermi sempre."
  law: [CdS 150, CdS 145]
4440:
  title: "Le scritte sulle auto della polizia"
  explanation: "Le scritte luminose sulle auto della polizia sono avvisi e ordini da rispettare. Se la pattuglia ti supera, si mette davanti e mostra «ACCOSTARE» o «ALT POLIZIA», devi fermarti. Si è messa proprio davanti a te, quindi l’ordine riguarda te e non gli altri conducenti. Se leggi «INCIDENTE», rallenta perché più avanti c’è un pericolo."
  law: [CdS 43, CdS 192]
4441:
  title: "Entrare nel traffico"
  explanation: "Quando entri nel traffico, chi sta già viaggiando ha la precedenza. Guarda dove sono gli altri, quanto sono lontani e dove stanno andando. Metti la freccia in anticipo e parti solo se non crei pericolo né intralcio."
  law: [CdS 154]
4442:
  title: "Partire dal bordo della strada"
  explanation: "Preparati finché sei fermo. In auto allaccia la cintura, a meno che tu abbia un’esenzione. In moto metti il casco, allaccialo e accendi l’anabbagliante, anche di giorno. Poi controlla, pure con gli specchietti, che non arrivi nessuno."
  law: [CdS 171, CdS 172, CdS 152]
4443:
  title: "Lasciare un parcheggio a spina"
  explanation: "Il veicolo E e il veicolo S devono fare retromarcia per lasciare il parcheggio. Chi li guida mette la freccia, controlla che la strada sia libera e arretra con prudenza. Deve stare attento ai pedoni dietro l’auto e lasciar passare ogni veicolo, da qualunque lato arrivi."
  law: [CdS 154]
4444:
  title: "Accostare e fermarsi a destra"
  explanation: "Anche accostare è una manovra, da fare senza pericolo né intralcio. Guarda dove sono gli altri, a che distanza e dove vanno: bici e moto possono arrivare sulla tua destra. Metti la freccia destra per tempo e rallenta poco a poco, senza frenare di colpo."
  law: [CdS 154]
4445:
  title: "Manovre scorrette e punti"
  explanation: "Entrare nel traffico senza rispettare le regole, per esempio senza freccia o senza dare la precedenza, è un’infrazione. Oltre a pagare la multa, perdi punti della patente."
  law: [CdS 154, CdS 126-bis]
4446:
  title: "Gli specchi retrovisori"
  explanation: "Gli specchi allargano la tua visuale: guardali prima di svoltare, di parcheggiare in retromarcia, di sorpassare e di rientrare. Regolali da fermo, dopo il sedile. Quello centrale deve stare dove lo vedi senza spostarti e mostrare tutto il lunotto, cioè il vetro dietro; di solito è piano e altera poco le distanze. Di notte usa la sua posizione antiriflesso, così i fari di chi ti segue non ti abbagliano."
  law: [CdS 72, Reg 346]
4447:
  title: "Specchio sinistro e angolo cieco"
  explanation: "Regola lo specchio sinistro in modo che mostri soprattutto la strada accanto, con la coda della tua auto nel terzo di destra. Guardalo prima di partire, sorpassare, spostarti o girare a sinistra. È curvo, quindi ti inganna su distanza e velocità di chi arriva. Inoltre lascia un grande angolo cieco, cioè una zona che nello specchio non vedi: aggiungi sempre un’occhiata rapida di lato, girando la testa."
  law: [CdS 154, Reg 346]
