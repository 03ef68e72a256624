4210:
  title: "Striscia discontinua di mezzo"
  explanation: "La striscia discontinua, cioè tratteggiata, crea due corsie e, se la strada è a doppio senso, separa le due direzioni. Puoi attraversarla per sorpassare, restando nell’altra corsia solo il tempo necessario. Puoi anche svoltare a sinistra. Nel doppio senso puoi fare inversione, in sicurezza e lontano da curve, dossi e incroci."
  law: [CdS 40, Reg 139, CdS 154]
  corrections:
    20715: "Passi sulla striscia solo durante una manovra. Per il resto viaggi con tutte le ruote dentro la tua corsia."
    20716: "Questo tratteggio separa due normali corsie. Una pista ciclabile ha un cordolo oppure due strisce continue, una bianca e una gialla."
    20717: "Quando ti avvicini ai binari, la striscia dalla tua parte diventa continua: lì non devi spostarti a sinistra."
    20718: "Una fila di chiodi stradali vale come una striscia continua, quindi non può prendere il posto di quella tratteggiata."
4211:
  title: "Continua o discontinua"
  explanation: "Al centro della carreggiata puoi attraversare una striscia tratteggiata, ma non una continua. La striscia continua, da sola, non vieta il sorpasso: puoi farlo se resti tutto dalla tua parte e non ci sono altri divieti."
  law: [CdS 40, Reg 139, Reg 154]
  corrections:
    20722: "È vietato anche viaggiarci sopra: tutto il veicolo deve restare a destra della doppia striscia."
    20723: "Le strisce al centro della strada sono di regola bianche, non azzurre. L’azzurro si usa per i posti auto a pagamento."
    20724: "Chiodi e inserti messi in fila hanno il valore di una linea continua. Non si usano al posto del tratteggio."
    20725: "La striscia ti vieta solo di oltrepassarla. Se nella tua corsia c’è spazio e non ci sono altri divieti, puoi sorpassare."
4212:
  title: "Doppia striscia continua"
  explanation: "Due strisce continue affiancate separano le direzioni opposte di una strada a doppio senso. Non puoi attraversarle, quindi non puoi svoltare a sinistra né fare inversione. Dove il sorpasso è permesso, lo fai restando alla loro destra."
  law: [CdS 40, Reg 139]
  corrections:
    20731: "La doppia striscia sta tra i due sensi di marcia. Il bordo della carreggiata è segnato da una striscia sola."
    20732: "Le due strisce separano soltanto le direzioni opposte. Le file parallele dipendono dal numero di corsie e dal traffico."
    20733: "Allo stop ti fermi a una striscia larga, dipinta di traverso sulla corsia. Queste due corrono lungo la strada e dividono i sensi di marcia."
    20734: "La doppia striscia centrale è bianca. Azzurre sono le linee che disegnano i posti auto a pagamento."
    20735: "Due strisce continue sono come un muro: devi restare sempre dalla tua parte."
4213:
  title: "Strisce di guida per la svolta"
  explanation: "Le linee bianche, curve e tratteggiate dentro l’incrocio ti accompagnano nella svolta a sinistra, così non finisci contromano. Mentre giri, tieni la linea alla tua sinistra. Il centro dell’incrocio, di regola, resta alla tua destra."
  law: [Reg 143, CdS 154]
  corrections:
    20740: "Queste linee servono a chi gira a sinistra. Per girare a destra segui il bordo destro della strada, senza raggiungerle."
    20741: "Sono tratteggiate e mostrano solo il percorso della svolta: se vai diritto puoi passarci sopra."
    20742: "Le linee curve disegnano il percorso di chi svolta. Un’isola di traffico ha il bordo continuo e strisce oblique all’interno."
4214:
  title: "Frecce direzionali"
  explanation: "Prima di un incrocio, le frecce bianche mostrano dove puoi andare da ogni corsia, a volte insieme al nome di una località. La freccia con due punte, diritto e destra, permette tutte e due le direzioni. Scegli la corsia finché le strisce sono tratteggiate. Quando diventano continue, devi seguire la freccia della corsia in cui ti trovi."
  law: [Reg 147, Reg 148, CdS 40]
  corrections:
    20750: "Finché c’è il tratteggio puoi ancora cambiare corsia. La freccia diventa un obbligo dove le strisce sono continue."
    20751: "Le frecce annunciano un incrocio e ti aiutano a scegliere la corsia. Non riguardano la sosta di emergenza."
    20752: "Tra due strisce continue resti nella tua corsia. Dovevi spostarti prima, nel tratto tratteggiato."
    20753: "Le frecce sono bianche e mostrano le direzioni all’incrocio. Il parcheggio a pagamento si riconosce dalle linee azzurre dei posti."
    20754: "Le frecce restano bianche anche dove non puoi sostare: il loro colore non dice nulla sulla sosta."
    20755: "Anche in autostrada le frecce sull’asfalto sono bianche, non blu."
4215:
  title: "Isola di traffico"
  explanation: "La zona con le strisce bianche oblique è un’isola di traffico: serve a separare e guidare i veicoli. Deve restare libera, quindi non puoi passarci sopra né sostarci."
  law: [Reg 150, Reg 142]
  corrections:
    20759: "Le strisce dell’isola sono bianche e oblique. L’azzurro è il colore della sosta a pagamento."
    20760: "La zona zebrata non è un parcheggio: guida il traffico e va lasciata libera."
    20761: "Sull’isola di traffico la sosta è sempre vietata, anche per pochi minuti."
4216:
  title: "Striscia continua dalla tua parte"
  explanation: "Con due strisce affiancate conta quella più vicina a te. Per il veicolo in figura è continua, quindi non può oltrepassarla. La trovi così quando vai verso un punto pericoloso: una curva, un incrocio o la cima di un dosso, mentre sali."
  law: [CdS 40, Reg 139]
  corrections:
    20766: "Questa coppia di strisce separa veicoli che vanno in direzioni opposte: di regola la strada è a doppio senso."
    20767: "La striscia è continua dalla tua parte mentre sali sul dosso. Dopo la cima torni a vedere lontano e di solito trovi il tratteggio."
    20768: "La linea continua ti accompagna prima dei binari. Passato il passaggio a livello, dalla tua parte può esserci il tratteggio."
    20769: "Per fare inversione il veicolo dovrebbe attraversare la striscia continua che ha accanto, e questo è vietato."
    20770: "Il veicolo ha vicino la linea continua e non può oltrepassarla. Il tratteggio vale solo per chi arriva di fronte."
4217:
  title: "Striscia discontinua dalla tua parte"
  explanation: "Il veicolo ha accanto la striscia tratteggiata, quindi per sorpassare può attraversare entrambe le linee. Trovi il tratteggio dalla tua parte quando il punto pericoloso è passato: all’uscita di una curva, oltre un passaggio a livello o mentre scendi da un dosso."
  law: [CdS 40, Reg 139]
  corrections:
    20775: "Chi arriva di fronte ha accanto la striscia continua, perciò deve restare nella sua corsia."
    20776: "Le due strisce danno regole diverse a chi va e a chi viene: di solito le trovi su strade a doppio senso."
    20777: "In salita non vedi oltre la cima, quindi dalla tua parte la linea è continua. Il tratteggio arriva in discesa."
    20778: "Mentre ti avvicini a un incrocio hai accanto la linea continua. Quella tratteggiata può iniziare dopo."
    20779: "Prima della curva la visibilità cala e la tua striscia è continua. Diventa tratteggiata quando ne esci."
4218:
  title: "Segni gialli e neri sul marciapiede"
  explanation: "I tratti gialli e neri sono dipinti sul fianco verticale del marciapiede e vietano la sosta da quel lato della strada. La fermata resta permessa, per esempio per far scendere un passeggero."
  law: [Reg 152]
  corrections:
    20784: "Lungo il bordo giallo e nero non sosta nessuno, nemmeno gli autobus. I loro spazi hanno la scritta gialla BUS."
    20785: "Questi segni riguardano il lato della strada, dove vietano di parcheggiare. Non annunciano ostacoli."
    20786: "Il messaggio è per chi guida, non per chi cammina: accanto a quel marciapiede non si parcheggia."
    20787: "Il giallo e nero vieta solo la sosta. Una breve fermata è permessa."
4219:
  title: "Fermata dell’autobus"
  explanation: "Le strisce gialle segnano la fermata dei mezzi pubblici di linea: autobus, filobus e autosnodati. I due tratti a zig zag lasciano al mezzo lo spazio per accostare e ripartire. La sosta è vietata in tutta la zona, zig zag compreso. Puoi invece passarci o fare una breve fermata, senza intralciare l’autobus."
  law: [Reg 151, CdS 158]
  corrections:
    20793: "Lo spazio è per la fermata dei mezzi di linea. I taxi sostano in aree proprie, con la scritta TAXI."
    20794: "Con l’auto puoi passare sulla zona gialla. Quello che non puoi fare è parcheggiarci."
    20795: "Il divieto di sosta comincia dove comincia lo zig zag, non 20 metri prima."
    20796: "Anche un autocarro può transitare sullo spazio della fermata: le strisce vietano soltanto la sosta."
    20797: "La fermata dei mezzi di linea si disegna in giallo, non in bianco."
    20798: "Nello spazio dell’autobus non puoi parcheggiare a nessuna ora, neanche di notte."
4220:
  title: "Direzioni con l’isola di traffico"
  explanation: "L’isola e le strisce continue non si attraversano, quindi ogni veicolo ha un solo percorso. A può solo andare diritto. B e C possono solo girare a destra: B trova davanti la linea continua, C trova l’isola."
  law: [CdS 40, Reg 150]
  corrections:
    20802: "L’isola chiude il passaggio davanti a C e lo guida a destra: è la sua unica direzione."
    20803: "Per girare a sinistra B dovrebbe tagliare la striscia continua. Può andare solo a destra, anche se lascia passare A."
    20804: "Alla sinistra di A ci sono la linea continua e l’isola: deve proseguire diritto, la precedenza non c’entra."
4221:
  title: "Direzioni con le strisce di guida"
  explanation: "Qui le strisce sono tratteggiate: suggeriscono il percorso, ma si possono attraversare. A può andare diritto o svoltare, C può andare diritto o a destra. B può girare da entrambe le parti; se va a sinistra lascia passare A, che arriva dalla sua destra."
  law: [Reg 143, CdS 40, CdS 145]
  corrections:
    20808: "Davanti a C c’è solo un tratteggio, che si può attraversare: può anche proseguire diritto."
    20809: "B può girare anche a sinistra, dopo aver dato la precedenza ad A."
    20810: "A ha accanto una linea tratteggiata, quindi può anche svoltare a sinistra."
4222:
  title: "Tre corsie senza frecce"
  explanation: "Senza frecce sull’asfalto puoi andare diritto da tutte e tre le corsie. Da quella di sinistra, dove si trova il veicolo, puoi anche girare a sinistra; da quella di destra, anche a destra. Da quella centrale vai soltanto diritto. Puoi cambiare corsia solo dove le strisce sono tratteggiate."
  law: [CdS 40, CdS 154]
  corrections:
    20817: "Nessuna freccia obbliga a girare: dalla corsia di sinistra puoi anche andare diritto."
    20818: "La corsia di destra è aperta a tutti i veicoli che vanno diritto o girano a destra, non solo a quelli lenti."
    20819: "Sull’asfalto non ci sono frecce, quindi dalla corsia di destra puoi sia girare a destra sia proseguire."
    20820: "Il cambio di corsia si fa nel tratto tratteggiato. Dove la striscia è continua resti dove sei."
4223:
  title: "Corsie con sole frecce di svolta"
  explanation: "Dalla corsia A giri solo a sinistra, dalla C solo a destra, dalla B da una parte o dall’altra. Nessuna freccia punta in avanti, quindi non puoi andare diritto. Puoi cambiare corsia finché le strisce sono tratteggiate."
  law: [Reg 147, CdS 40]
  corrections:
    20824: "Le tre corsie vanno tutte verso l’incrocio: la strada è a senso unico."
    20825: "Ogni corsia permette solo la svolta disegnata dalla sua freccia, e da nessuna si va diritto."
    20826: "La freccia della corsia B ha due punte, a sinistra e a destra. Manca quella in avanti: devi svoltare."
4224:
  title: "Corsie con frecce combinate"
  explanation: "Dalla corsia A puoi solo girare a sinistra. Dalla B vai diritto o a sinistra. Dalla C vai diritto o a destra: nessun’altra corsia ha la freccia verso destra. Puoi passare da una all’altra finché le strisce sono tratteggiate."
  law: [Reg 147, CdS 40]
  corrections:
    20831: "Vai diritto solo dalle corsie B e C. Dalla A devi girare a sinistra."
    20832: "Anche la corsia B ha una punta verso sinistra: le corsie per quella svolta sono due."
    20833: "La freccia della corsia B è doppia: oltre ad andare diritto, puoi girare a sinistra."
    20834: "Nella corsia C la freccia punta a destra e anche in avanti, quindi puoi proseguire diritto."
4225:
  title: "Bordo giallo e nero: vale per tutti"
  explanation: "Dove il bordo del marciapiede è giallo e nero, la sosta è vietata per tutto il tratto dipinto. Il divieto riguarda ogni veicolo, taxi compresi."
  law: [Reg 152]
  corrections:
    20838: "Qui non puoi parcheggiare nemmeno pagando. I posti a pagamento hanno le strisce azzurre."
    20839: "Il bordo giallo e nero non fissa un tempo massimo: vieta del tutto la sosta."
    20840: "I colori sul marciapiede significano divieto di sosta. Un cantiere è annunciato da cartelli a fondo giallo."
    20841: "Il bordo dipinto non dice nulla sulla precedenza: ti vieta di parcheggiare in quel tratto."
4226:
  title: "Scritte e simboli sull’asfalto"
  explanation: "Sull’asfalto sono ammesse solo scritte utili al traffico. In giallo trovi BUS, alle fermate dei mezzi di linea, e TAXI, dove sostano i taxi. In bianco trovi STOP, insieme al suo cartello, e i nomi delle località, vicino alle frecce. Le lettere PL con la croce di Sant’Andrea annunciano un passaggio a livello. Le strisce di traverso, sempre più larghe e vicine, sono rallentatori ottici: quando le vedi, riduci la velocità."
  law: [Reg 148, Reg 179]
  corrections:
    20848: "La scritta STOP va solo con il cartello di stop. Con «dare precedenza» sull’asfalto puoi trovare un triangolo."
    20849: "Le stazioni di servizio si annunciano con i cartelli. Le scritte a terra servono solo a guidare e regolare il traffico."
    20850: "La pubblicità sull’asfalto non è ammessa, neppure quella di un distributore."
    20851: "Le frasi dei tifosi non sono segnaletica e possono confondere chi guida: sulla strada non sono ammesse."
    20852: "La parola TAXI si dipinge in giallo, come BUS e TRAM."
    20853: "La scritta GIOCHI non è prevista. Vicino a un parco puoi trovare il cartello di pericolo con i bambini."
4227:
  title: "Senso unico: corsie e sorpasso"
  explanation: "In un senso unico il tratteggio crea due corsie che vanno nella stessa direzione. Di regola viaggi a destra e attraversi la striscia per sorpassare nella corsia di sinistra. Nessuno arriva di fronte, perciò puoi sorpassare anche in curva, su un dosso o nelle sue vicinanze."
  law: [CdS 40, CdS 143, CdS 148]
  corrections:
    20859: "Le file parallele sono ammesse solo in certi casi, come il traffico intenso. Di solito devi tenere la destra."
    20860: "In un senso unico l’inversione è vietata anche con il tratteggio: ti ritroveresti contromano."
    20861: "Anche a senso unico devi occupare una corsia sola. Sulla striscia passi soltanto per cambiare corsia."
    20862: "In un senso unico, prima di girare a sinistra ti porti nella corsia di sinistra, vicino al bordo."
4228:
  title: "Riconoscere le strisce pedonali"
  explanation: "Le larghe strisce bianche parallele segnano il punto in cui i pedoni attraversano e hanno la precedenza. Il significato è lo stesso ovunque: in città, nei piccoli paesi e fuori dai centri abitati."
  law: [Reg 145, CdS 40]
  corrections:
    20868: "Queste sono strisce pedonali. L’isola di traffico ha strisce oblique, chiuse da un bordo continuo."
    20869: "Le strisce zebrate sono fatte per chi attraversa a piedi. Il passaggio dei ciclisti ha un disegno diverso, a quadretti."
    20870: "L’attraversamento ciclabile è segnato da due file di quadrati bianchi. Queste strisce lunghe sono per i pedoni."
    20871: "Un passo carrabile è l’accesso a un garage o a un cortile. Qui vedi un attraversamento pedonale."
4229:
  title: "Striscia trasversale di arresto"
  explanation: "La larga linea bianca che taglia la corsia è la striscia di arresto. Ti fermi prima di questa linea quando il semaforo dell’incrocio è rosso o quando c’è il segnale di stop. Con lo stop trovi anche la scritta STOP sull’asfalto."
  law: [CdS 40, Reg 144, Reg 148]
  corrections:
    20877: "Con «dare precedenza» trovi una fila di triangoli bianchi. La linea continua va con lo stop o con il semaforo."
    20878: "Una sola linea di traverso mostra dove fermare il veicolo. L’attraversamento pedonale è fatto di tante strisce parallele."
    20879: "Questa è la linea di arresto. Dove attraversano le bici vedi due file di quadrati bianchi."
    20880: "La superi quando hai via libera: con il verde, oppure allo stop dopo l’arresto e dopo aver dato la precedenza."
    20881: "La linea segna il punto di arresto all’incrocio. L’inizio di un divieto di sosta è indicato da un cartello."
4230:
  title: "Doppio senso con striscia discontinua"
  explanation: "Nel doppio senso viaggi nella corsia di destra, senza stare sopra il tratteggio. Puoi attraversarlo per sorpassare, se vedi bene e l’altra corsia è libera. Prima di girare a sinistra ti avvicini al centro della carreggiata."
  law: [CdS 40, CdS 148, CdS 154]
  corrections:
    20885: "Il tratteggio non basta: per sorpassare servono buona visibilità e strada libera."
    20886: "Con una sola corsia per senso, il sorpasso in curva è vietato sia in città sia fuori."
    20887: "Per fare inversione devi per forza entrare nell’altra corsia, e il tratteggio te lo permette. Se tornassi indietro nella tua, andresti contromano."
    20888: "Nella corsia di sinistra viaggia chi arriva di fronte: non è uno spazio per le emergenze."
4231:
  title: "Separare i due sensi di marcia"
  explanation: "Le due direzioni possono essere separate da una striscia tratteggiata, da una continua o da due continue affiancate. Per sorpassare puoi attraversare solo quella tratteggiata. Con le strisce continue il sorpasso è possibile se resti dalla tua parte."
  law: [Reg 139, CdS 40]
  corrections:
    20894: "Nessuna ruota può andare oltre la striscia continua, nemmeno quelle di sinistra."
    20895: "La carreggiata è una sola, con due corsie in tutto. Per averne due serve uno spartitraffico."
4232:
  title: "Comportamento alle strisce pedonali"
  explanation: "Alle strisce devi fermarti e far passare i pedoni che attraversano o stanno per farlo. Accanto può esserci il cartello quadrato blu; sulle strade extraurbane, prima, deve esserci il triangolo di pericolo. Uno zig zag giallo sulla destra, prima delle strisce, vieta la sosta per farti vedere meglio chi arriva a piedi."
  law: [CdS 40, Reg 145, Reg 135]
  corrections:
    20901: "Sulle strisce i pedoni attraversano, non si fermano al riparo. Il rifugio in mezzo alla strada si chiama salvagente."
    20902: "I veicoli passano normalmente sulle strisce, dopo aver dato la precedenza ai pedoni."
    20903: "L’attraversamento è per tutti i pedoni, con o senza disabilità."
    20904: "È il contrario: le strisce sono il punto in cui i pedoni attraversano con la precedenza."
4233:
  title: "Striscia discontinua nel senso unico"
  explanation: "In una strada a senso unico tutti vanno nella stessa direzione. Lì la striscia tratteggiata serve solo a separare una corsia dall’altra."
  law: [CdS 40, Reg 138]
  corrections:
    20907: "Il tratteggio ti lascia cambiare corsia, non tornare indietro: in un senso unico andresti contromano."
    20908: "La striscia separa due corsie della stessa carreggiata, e in ogni corsia si va in un solo senso."
    20909: "La trovi anche nelle strade a doppio senso, dove separa le direzioni opposte."
    20910: "In un senso unico non esistono due sensi da dividere: anche sui dossi la striscia separa solo le corsie."
4234:
  title: "Striscia continua di mezzo"
  explanation: "La striscia continua crea due corsie e, nel doppio senso, separa le direzioni opposte. Non puoi oltrepassarla: sorpassi solo se riesci a restare nella tua corsia. La trovi nei punti più rischiosi, come la salita di un dosso o vicino alle strisce pedonali."
  law: [CdS 40, Reg 139]
  corrections:
    20917: "Una linea dipinta non crea due carreggiate: qui ce n’è una sola, divisa in due corsie."
    20918: "Non puoi viaggiare sopra la linea continua: tieni tutto il veicolo nella tua corsia."
    20919: "Basta una ruota oltre la linea per violare la regola. Puoi sorpassare solo restando del tutto dalla tua parte."
    20920: "Per tornare indietro dovresti attraversare la linea continua, quindi qui l’inversione è vietata."
4235:
  title: "Dossi, numeri e posti per disabili"
  explanation: "Il numero bianco dipinto sulla corsia è la velocità consigliata. Il rialzo giallo e nero è un dosso artificiale, cioè un rallentatore di velocità montato sulla strada. Il posto auto giallo con la fascia a strisce oblique è riservato alle persone con disabilità. La fascia va lasciata libera, perché serve a loro per salire in auto e scendere."
  law: [Reg 179, Reg 149]
  corrections:
    20927: "Il 50 sull’asfalto non è un peso: è la velocità consigliata, in km/h."
    20928: "È un dosso che serve a farti rallentare. Il giallo e nero vieta la sosta quando è sul bordo del marciapiede."
    20929: "Il rialzo giallo e nero è un rallentatore. Le bici attraversano tra due file di quadrati bianchi."
    20930: "Le strisce pedonali sono bianche. Queste, gialle e nere, rendono visibile un dosso artificiale."
    20931: "Il posto con la fascia zebrata accanto è per le persone con disabilità. Quello dei taxi porta la scritta TAXI."
    20932: "Questo parcheggio è riservato alle persone con disabilità. Lo spazio di fianco serve a loro, non alle merci."
4236:
  title: "Strisce di margine e di guida"
  explanation: "La striscia sul bordo della carreggiata diventa tratteggiata dove si può attraversare. Succede davanti a una piazzola di sosta, a un passo carrabile, lungo una corsia di accelerazione e dove una strada secondaria incontra la principale. I tratteggi che collegano le corsie dentro un incrocio sono invece strisce di guida."
  law: [Reg 141, Reg 143]
  corrections:
    20938: "Questa striscia è tratteggiata: puoi attraversarla per entrare nella piazzola e uscirne. È quella di margine continua che superi solo per una sosta di emergenza."
    20939: "Il tratteggio segna proprio l’ingresso di una piazzola di sosta. A vietare la sosta sulla carreggiata è la striscia di margine continua."
    20940: "La corsia di emergenza sta oltre una striscia continua, non tratteggiata."
    20941: "Lungo la banchina la striscia di margine è continua. Il tratteggio segna accessi, piazzole e corsie di entrata o uscita."
    20942: "Le strisce di guida aiutano a seguire la corsia nell’incrocio. Sono tratteggiate, quindi puoi attraversarle per svoltare."
    20943: "Qui il tratteggio segna un passo carrabile, cioè l’accesso dei veicoli a un’area laterale, non una pista ciclabile."
    20944: "Oltre il tratteggio c’è una corsia di accelerazione: serve a prendere velocità per entrare nel traffico, non a sostare."
4237:
  title: "Croce e lettere PL"
  explanation: "La croce con le lettere PL ti avvisa che sei vicino a un passaggio a livello, con o senza barriere. Rallenta e fai attenzione: può arrivare un treno. La striscia dalla tua parte è continua, quindi non puoi spostarti nella metà sinistra della strada."
  law: [Reg 148, Reg 139, CdS 147]
  corrections:
    20950: "La croce annuncia i binari del treno, non quelli del tram, e non indica una distanza precisa."
    20951: "Croce e lettere PL si dipingono anche prima dei passaggi a livello senza barriere."
    20952: "Qui PL vuol dire «passaggio a livello», non «Polizia locale»."
    20953: "La croce bianca avvisa che i binari sono vicini. Gli spazi degli autobus sono gialli e hanno la scritta BUS."
4238:
  title: "Corsia di emergenza"
  explanation: "La corsia A, oltre la striscia continua, serve per fermarsi in caso di guasto o di malore. Ci resti solo il tempo necessario, mai più di tre ore. Non è una corsia di marcia, quindi non puoi usarla per sorpassare."
  law: [CdS 176, Reg 141]
  corrections:
    20958: "Oltre la striscia non c’è un parcheggio: ti ci fermi solo per un guasto o un malore."
    20959: "Il traffico non ti autorizza a usarla sempre. In un ingorgo puoi percorrerla solo per uscire dall’autostrada, dal cartello posto a 500 metri dallo svincolo."
    20960: "La corsia A non è fatta per svoltare: deve restare libera per i veicoli in difficoltà e per i soccorsi."
    20961: "Per rallentare prima di un’uscita c’è una corsia apposita, con il tratteggio. La corsia A è per le emergenze."
    20962: "Nemmeno le moto possono viaggiare sulla corsia di emergenza: la regola è la stessa delle auto."
4239:
  title: "Quando fermarsi alla linea di arresto"
  explanation: "La striscia continua di traverso ti mostra dove fermarti quando devi farlo. L’ordine può arrivare dal semaforo rosso, da un vigile o dallo stop. Se sull’asfalto leggi STOP, ti fermi sempre a quella linea."
  law: [CdS 40, Reg 144]
  corrections:
    20966: "La linea si usa negli incroci regolati da semaforo, stop o vigile, non in quelli senza regolazione."
    20967: "Non ti fermi sempre: con il verde, o con il via libera del vigile, superi la linea senza arrestarti."
    20968: "Da sola, la linea dice soltanto dove fermarsi. Chi passa per primo dipende da cartelli, semaforo o vigile."
    20969: "La linea di arresto si trova agli incroci con semaforo o stop. Davanti a un accesso privato c’è la striscia di margine tratteggiata."
