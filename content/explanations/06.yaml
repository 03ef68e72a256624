20715:
  explanation: "Passi sulla striscia solo durante una manovra. Per il resto viaggi con tutte le ruote dentro la tua corsia."
20716:
  explanation: "Questo tratteggio separa due normali corsie. Una pista ciclabile ha un cordolo oppure due strisce continue, una bianca e una gialla."
20717:
  explanation: "Quando ti avvicini ai binari, la striscia dalla tua parte diventa continua: lì non devi spostarti a sinistra."
20718:
  explanation: "Una fila di chiodi stradali vale come una striscia continua, quindi non può prendere il posto di quella tratteggiata."
20722:
  explanation: "È vietato anche viaggiarci sopra: tutto il veicolo deve restare a destra della doppia striscia."
20723:
  explanation: "Le strisce al centro della strada sono di regola bianche, non azzurre. L’azzurro si usa per i posti auto a pagamento."
20724:
  explanation: "Chiodi e inserti messi in fila hanno il valore di una linea continua. Non si usano al posto del tratteggio."
20725:
  explanation: "La striscia ti vieta solo di oltrepassarla. Se nella tua corsia c’è spazio e non ci sono altri divieti, puoi sorpassare."
20731:
  explanation: "La doppia striscia sta tra i due sensi di marcia. Il bordo della carreggiata è segnato da una striscia sola."
20732:
  explanation: "Le due strisce separano soltanto le direzioni opposte. Le file parallele dipendono dal numero di corsie e dal traffico."
20733:
  explanation: "Allo stop ti fermi a una striscia larga, dipinta di traverso sulla corsia. Queste due corrono lungo la strada e dividono i sensi di marcia."
20734:
  explanation: "La doppia striscia centrale è bianca. Azzurre sono le linee che disegnano i posti auto a pagamento."
20735:
  explanation: "Due strisce continue sono come un muro: devi restare sempre dalla tua parte."
20740:
  explanation: "Queste linee servono a chi gira a sinistra. Per girare a destra segui il bordo destro della strada, senza raggiungerle."
20741:
  explanation: "Sono tratteggiate e mostrano solo il percorso della svolta: se vai diritto puoi passarci sopra."
20742:
  explanation: "Le linee curve disegnano il percorso di chi svolta. Un’isola di traffico ha il bordo continuo e strisce oblique all’interno."
20750:
  explanation: "Finché c’è il tratteggio puoi ancora cambiare corsia. La freccia diventa un obbligo dove le strisce sono continue."
20751:
  explanation: "Le frecce annunciano un incrocio e ti aiutano a scegliere la corsia. Non riguardano la sosta di emergenza."
20752:
  explanation: "Tra due strisce continue resti nella tua corsia. Dovevi spostarti prima, nel tratto tratteggiato."
20753:
  explanation: "Le frecce sono bianche e mostrano le direzioni all’incrocio. Il parcheggio a pagamento si riconosce dalle linee azzurre dei posti."
20754:
  explanation: "Le frecce restano bianche anche dove non puoi sostare: il loro colore non dice nulla sulla sosta."
20755:
  explanation: "Anche in autostrada le frecce sull’asfalto sono bianche, non blu."
20759:
  explanation: "Le strisce dell’isola sono bianche e oblique. L’azzurro è il colore della sosta a pagamento."
20760:
  explanation: "La zona zebrata non è un parcheggio: guida il traffico e va lasciata libera."
20761:
  explanation: "Sull’isola di traffico la sosta è sempre vietata, anche per pochi minuti."
20766:
  explanation: "Questa coppia di strisce separa veicoli che vanno in direzioni opposte: di regola la strada è a doppio senso."
20767:
  explanation: "La striscia è continua dalla tua parte mentre sali sul dosso. Dopo la cima torni a vedere lontano e di solito trovi il tratteggio."
20768:
  explanation: "La linea continua ti accompagna prima dei binari. Passato il passaggio a livello, dalla tua parte può esserci il tratteggio."
20769:
  explanation: "Per fare inversione il veicolo dovrebbe attraversare la striscia continua che ha accanto, e questo è vietato."
20770:
  explanation: "Il veicolo ha vicino la linea continua e non può oltrepassarla. Il tratteggio vale solo per chi arriva di fronte."
20775:
  explanation: "Chi arriva di fronte ha accanto la striscia continua, perciò deve restare nella sua corsia."
20776:
  explanation: "Le due strisce danno regole diverse a chi va e a chi viene: di solito le trovi su strade a doppio senso."
20777:
  explanation: "In salita non vedi oltre la cima, quindi dalla tua parte la linea è continua. Il tratteggio arriva in discesa."
20778:
  explanation: "Mentre ti avvicini a un incrocio hai accanto la linea continua. Quella tratteggiata può iniziare dopo."
20779:
  explanation: "Prima della curva la visibilità cala e la tua striscia è continua. Diventa tratteggiata quando ne esci."
20784:
  explanation: "Lungo il bordo giallo e nero non sosta nessuno, nemmeno gli autobus. I loro spazi hanno la scritta gialla BUS."
20785:
  explanation: "Questi segni riguardano il lato della strada, dove vietano di parcheggiare. Non annunciano ostacoli."
20786:
  explanation: "Il messaggio è per chi guida, non per chi cammina: accanto a quel marciapiede non si parcheggia."
20787:
  explanation: "Il giallo e nero vieta solo la sosta. Una breve fermata è permessa."
20793:
  explanation: "Lo spazio è per la fermata dei mezzi di linea. I taxi sostano in aree proprie, con la scritta TAXI."
20794:
  explanation: "Con l’auto puoi passare sulla zona gialla. Quello che non puoi fare è parcheggiarci."
20795:
  explanation: "Il divieto di sosta comincia dove comincia lo zig zag, non 20 metri prima."
20796:
  explanation: "Anche un autocarro può transitare sullo spazio della fermata: le strisce vietano soltanto la sosta."
20797:
  explanation: "La fermata dei mezzi di linea si disegna in giallo, non in bianco."
20798:
  explanation: "Nello spazio dell’autobus non puoi parcheggiare a nessuna ora, neanche di notte."
20802:
  explanation: "L’isola chiude il passaggio davanti a C e lo guida a destra: è la sua unica direzione."
20803:
  explanation: "Per girare a sinistra B dovrebbe tagliare la striscia continua. Può andare solo a destra, anche se lascia passare A."
20804:
  explanation: "Alla sinistra di A ci sono la linea continua e l’isola: deve proseguire diritto, la precedenza non c’entra."
20808:
  explanation: "Davanti a C c’è solo un tratteggio, che si può attraversare: può anche proseguire diritto."
20809:
  explanation: "B può girare anche a sinistra, dopo aver dato la precedenza ad A."
20810:
  explanation: "A ha accanto una linea tratteggiata, quindi può anche svoltare a sinistra."
20817:
  explanation: "Nessuna freccia obbliga a girare: dalla corsia di sinistra puoi anche andare diritto."
20818:
  explanation: "La corsia di destra è aperta a tutti i veicoli che vanno diritto o girano a destra, non solo a quelli lenti."
20819:
  explanation: "Sull’asfalto non ci sono frecce, quindi dalla corsia di destra puoi sia girare a destra sia proseguire."
20820:
  explanation: "Il cambio di corsia si fa nel tratto tratteggiato. Dove la striscia è continua resti dove sei."
20824:
  explanation: "Le tre corsie vanno tutte verso l’incrocio: la strada è a senso unico."
20825:
  explanation: "Ogni corsia permette solo la svolta disegnata dalla sua freccia, e da nessuna si va diritto."
20826:
  explanation: "La freccia della corsia B ha due punte, a sinistra e a destra. Manca quella in avanti: devi svoltare."
20831:
  explanation: "Vai diritto solo dalle corsie B e C. Dalla A devi girare a sinistra."
20832:
  explanation: "Anche la corsia B ha una punta verso sinistra: le corsie per quella svolta sono due."
20833:
  explanation: "La freccia della corsia B è doppia: oltre ad andare diritto, puoi girare a sinistra."
20834:
  explanation: "Nella corsia C la freccia punta a destra e anche in avanti, quindi puoi proseguire diritto."
20838:
  explanation: "Qui non puoi parcheggiare nemmeno pagando. I posti a pagamento hanno le strisce azzurre."
20839:
  explanation: "Il bordo giallo e nero non fissa un tempo massimo: vieta del tutto la sosta."
20840:
  explanation: "I colori sul marciapiede significano divieto di sosta. Un cantiere è annunciato da cartelli a fondo giallo."
20841:
  explanation: "Il bordo dipinto non dice nulla sulla precedenza: ti vieta di parcheggiare in quel tratto."
20848:
  explanation: "La scritta STOP va solo con il cartello di stop. Con «dare precedenza» sull’asfalto puoi trovare un triangolo."
20849:
  explanation: "Le stazioni di servizio si annunciano con i cartelli. Le scritte a terra servono solo a guidare e regolare il traffico."
20850:
  explanation: "La pubblicità sull’asfalto non è ammessa, neppure quella di un distributore."
20851:
  explanation: "Le frasi dei tifosi non sono segnaletica e possono confondere chi guida: sulla strada non sono ammesse."
20852:
  explanation: "La parola TAXI si dipinge in giallo, come BUS e TRAM."
20853:
  explanation: "La scritta GIOCHI non è prevista. Vicino a un parco puoi trovare il cartello di pericolo con i bambini."
20859:
  explanation: "Le file parallele sono ammesse solo in certi casi, come il traffico intenso. Di solito devi tenere la destra."
20860:
  explanation: "In un senso unico l’inversione è vietata anche con il tratteggio: ti ritroveresti contromano."
20861:
  explanation: "Anche a senso unico devi occupare una corsia sola. Sulla striscia passi soltanto per cambiare corsia."
20862:
  explanation: "In un senso unico, prima di girare a sinistra ti porti nella corsia di sinistra, vicino al bordo."
20868:
  explanation: "Queste sono strisce pedonali. L’isola di traffico ha strisce oblique, chiuse da un bordo continuo."
20869:
  explanation: "Le strisce zebrate sono fatte per chi attraversa a piedi. Il passaggio dei ciclisti ha un disegno diverso, a quadretti."
20870:
  explanation: "L’attraversamento ciclabile è segnato da due file di quadrati bianchi. Queste strisce lunghe sono per i pedoni."
20871:
  explanation: "Un passo carrabile è l’accesso a un garage o a un cortile. Qui vedi un attraversamento pedonale."
20877:
  explanation: "Con «dare precedenza» trovi una fila di triangoli bianchi. La linea continua va con lo stop o con il semaforo."
20878:
  explanation: "Una sola linea di traverso mostra dove fermare il veicolo. L’attraversamento pedonale è fatto di tante strisce parallele."
20879:
  explanation: "Questa è la linea di arresto. Dove attraversano le bici vedi due file di quadrati bianchi."
20880:
  explanation: "La superi quando hai via libera: con il verde, oppure allo stop dopo l’arresto e dopo aver dato la precedenza."
20881:
  explanation: "La linea segna il punto di arresto all’incrocio. L’inizio di un divieto di sosta è indicato da un cartello."
20885:
  explanation: "Il tratteggio non basta: per sorpassare servono buona visibilità e strada libera."
20886:
  explanation: "Con una sola corsia per senso, il sorpasso in curva è vietato sia in città sia fuori."
20887:
  explanation: "Per fare inversione devi per forza entrare nell’altra corsia, e il tratteggio te lo permette. Se tornassi indietro nella tua, andresti contromano."
20888:
  explanation: "Nella corsia di sinistra viaggia chi arriva di fronte: non è uno spazio per le emergenze."
20894:
  explanation: "Nessuna ruota può andare oltre la striscia continua, nemmeno quelle di sinistra."
20895:
  explanation: "La carreggiata è una sola, con due corsie in tutto. Per averne due serve uno spartitraffico."
20901:
  explanation: "Sulle strisce i pedoni attraversano, non si fermano al riparo. Il rifugio in mezzo alla strada si chiama salvagente."
20902:
  explanation: "I veicoli passano normalmente sulle strisce, dopo aver dato la precedenza ai pedoni."
20903:
  explanation: "L’attraversamento è per tutti i pedoni, con o senza disabilità."
20904:
  explanation: "È il contrario: le strisce sono il punto in cui i pedoni attraversano con la precedenza."
20907:
  explanation: "Il tratteggio ti lascia cambiare corsia, non tornare indietro: in un senso unico andresti contromano."
20908:
  explanation: "La striscia separa due corsie della stessa carreggiata, e in ogni corsia si va in un solo senso."
20909:
  explanation: "La trovi anche nelle strade a doppio senso, dove separa le direzioni opposte."
20910:
  explanation: "In un senso unico non esistono due sensi da dividere: anche sui dossi la striscia separa solo le corsie."
20917:
  explanation: "Una linea dipinta non crea due carreggiate: qui ce n’è una sola, divisa in due corsie."
20918:
  explanation: "Non puoi viaggiare sopra la linea continua: tieni tutto il veicolo nella tua corsia."
20919:
  explanation: "Basta una ruota oltre la linea per violare la regola. Puoi sorpassare solo restando del tutto dalla tua parte."
20920:
  explanation: "Per tornare indietro dovresti attraversare la linea continua, quindi qui l’inversione è vietata."
20927:
  explanation: "Il 50 sull’asfalto non è un peso: è la velocità consigliata, in km/h."
20928:
  explanation: "È un dosso che serve a farti rallentare. Il giallo e nero vieta la sosta quando è sul bordo del marciapiede."
20929:
  explanation: "Il rialzo giallo e nero è un rallentatore. Le bici attraversano tra due file di quadrati bianchi."
20930:
  explanation: "Le strisce pedonali sono bianche. Queste, gialle e nere, rendono visibile un dosso artificiale."
20931:
  explanation: "Il posto con la fascia zebrata accanto è per le persone con disabilità. Quello dei taxi porta la scritta TAXI."
20932:
  explanation: "Questo parcheggio è riservato alle persone con disabilità. Lo spazio di fianco serve a loro, non alle merci."
20938:
  explanation: "Questa striscia è tratteggiata: puoi attraversarla per entrare nella piazzola e uscirne. È quella di margine continua che superi solo per una sosta di emergenza."
20939:
  explanation: "Il tratteggio segna proprio l’ingresso di una piazzola di sosta. A vietare la sosta sulla carreggiata è la striscia di margine continua."
20940:
  explanation: "La corsia di emergenza sta oltre una striscia continua, non tratteggiata."
20941:
  explanation: "Lungo la banchina la striscia di margine è continua. Il tratteggio segna accessi, piazzole e corsie di entrata o uscita."
20942:
  explanation: "Le strisce di guida aiutano a seguire la corsia nell’incrocio. Sono tratteggiate, quindi puoi attraversarle per svoltare."
20943:
  explanation: "Qui il tratteggio segna un passo carrabile, cioè l’accesso dei veicoli a un’area laterale, non una pista ciclabile."
20944:
  explanation: "Oltre il tratteggio c’è una corsia di accelerazione: serve a prendere velocità per entrare nel traffico, non a sostare."
20950:
  explanation: "La croce annuncia i binari del treno, non quelli del tram, e non indica una distanza precisa."
20951:
  explanation: "Croce e lettere PL si dipingono anche prima dei passaggi a livello senza barriere."
20952:
  explanation: "Qui PL vuol dire «passaggio a livello», non «Polizia locale»."
20953:
  explanation: "La croce bianca avvisa che i binari sono vicini. Gli spazi degli autobus sono gialli e hanno la scritta BUS."
20958:
  explanation: "Oltre la striscia non c’è un parcheggio: ti ci fermi solo per un guasto o un malore."
20959:
  explanation: "Il traffico non ti autorizza a usarla sempre. In un ingorgo puoi percorrerla solo per uscire dall’autostrada, dal cartello posto a 500 metri dallo svincolo."
20960:
  explanation: "La corsia A non è fatta per svoltare: deve restare libera per i veicoli in difficoltà e per i soccorsi."
20961:
  explanation: "Per rallentare prima di un’uscita c’è una corsia apposita, con il tratteggio. La corsia A è per le emergenze."
20962:
  explanation: "Nemmeno le moto possono viaggiare sulla corsia di emergenza: la regola è la stessa delle auto."
20966:
  explanation: "La linea si usa negli incroci regolati da semaforo, stop o vigile, non in quelli senza regolazione."
20967:
  explanation: "Non ti fermi sempre: con il verde, o con il via libera del vigile, superi la linea senza arrestarti."
20968:
  explanation: "Da sola, la linea dice soltanto dove fermarsi. Chi passa per primo dipende da cartelli, semaforo o vigile."
20969:
  explanation: "La linea di arresto si trova agli incroci con semaforo o stop. Davanti a un accesso privato c’è la striscia di margine tratteggiata."
