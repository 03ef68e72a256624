20709:
  explanation: "Gli spazi tra un tratto e l’altro sono come porte aperte: puoi passare, se la manovra è sicura. È la linea continua che non si attraversa."
20710:
  explanation: "Ai due lati del tratteggio c’è posto per una fila di veicoli, e lo spazio per una fila si chiama corsia."
20711:
  explanation: "Con due sole corsie e traffico nelle due direzioni, una serve a chi va e l’altra a chi viene. Il tratteggio è il loro confine."
20712:
  explanation: "Il tratteggio si può attraversare, se vedi bene e la strada è libera. Finito il sorpasso, devi rientrare subito nella tua corsia."
  keyPhrase: "momentaneamente"
20713:
  explanation: "Per tornare indietro devi passare nella corsia opposta, e il tratteggio lo permette. Servono però buona visibilità e strada libera."
  keyPhrase: "a doppio senso"
20714:
  explanation: "Per girare a sinistra devi attraversare il centro della strada. Con il tratteggio puoi farlo, con la linea continua no."
20715:
  explanation: "Passi sulla striscia solo durante una manovra. Per il resto viaggi con tutte le ruote dentro la tua corsia."
  keyPhrase: "a cavallo"
20716:
  explanation: "Questo tratteggio separa due normali corsie. Una pista ciclabile ha un cordolo oppure due strisce continue, una bianca e una gialla."
  keyPhrase: "una pista ciclabile"
20717:
  explanation: "Quando ti avvicini ai binari, la striscia dalla tua parte diventa continua: lì non devi spostarti a sinistra."
  keyPhrase: "tutti i passaggi a livello"
20718:
  explanation: "Una fila di chiodi stradali vale come una striscia continua, quindi non può prendere il posto di quella tratteggiata."
  keyPhrase: "può essere sostituita"
20719:
  explanation: "Il tratteggio si dipinge dove spostarsi di corsia è possibile. Nei punti pericolosi, come curve e dossi, la linea diventa continua."
20720:
  explanation: "La linea continua vale come un muro: si dipinge dove invadere l’altra metà della strada può causare uno scontro frontale."
20721:
  explanation: "La linea continua vieta solo di attraversarla. Se la corsia è abbastanza larga per superare restando dalla tua parte, non violi la regola."
  keyPhrase: "senza superarla"
20722:
  explanation: "Con le linee sotto il veicolo saresti già in parte nel senso opposto. Tutte le ruote devono restare a destra della doppia striscia."
  keyPhrase: "a cavallo"
20723:
  explanation: "Le strisce al centro della strada sono di regola bianche, non azzurre. L’azzurro si usa per i posti auto a pagamento."
  keyPhrase: "o azzurre"
20724:
  explanation: "Chiodi e inserti messi in fila hanno il valore di una linea continua. Non si usano al posto del tratteggio."
  keyPhrase: "può essere sostituita"
20725:
  explanation: "La striscia ti vieta solo di oltrepassarla. Se nella tua corsia c’è spazio e non ci sono altri divieti, puoi sorpassare."
  keyPhrase: "in ogni caso"
20726:
  explanation: "Le due linee corrono al centro della strada, come un muro dipinto: tengono lontani i veicoli che viaggiano in direzioni opposte."
20727:
  explanation: "Potresti passare solo con un tratteggio dalla tua parte. Qui le linee sono tutte e due continue, quindi ognuno resta nella sua metà."
20728:
  explanation: "Le due linee vietano di invadere il senso opposto, non di sorpassare. Se dalla tua parte c’è abbastanza spazio, la manovra è possibile."
  keyPhrase: "senza superarla"
20729:
  explanation: "Per tornare indietro dovresti portarti nell’altra metà della strada, attraversando due linee che non si possono superare."
20730:
  explanation: "Per raggiungere una via o un cortile a sinistra taglieresti le due linee continue. Devi proseguire fino a dove si interrompono."
20731:
  explanation: "La doppia striscia sta tra i due sensi di marcia. Il bordo della carreggiata è segnato da una striscia sola."
  keyPhrase: "ai bordi della strada"
20732:
  explanation: "Le due strisce separano soltanto le direzioni opposte. Le file parallele dipendono dal numero di corsie e dal traffico."
  keyPhrase: "per file parallele"
20733:
  explanation: "Allo STOP ti fermi a una striscia larga, dipinta di traverso sulla corsia. Queste due corrono lungo la strada e dividono i sensi di marcia."
  keyPhrase: "si debbono arrestare"
20734:
  explanation: "La doppia striscia centrale è bianca. Azzurre sono le linee che disegnano i posti auto a pagamento."
  keyPhrase: "di colore azzurro"
20735:
  explanation: "Due strisce continue sono come un muro: devi restare sempre dalla tua parte."
  keyPhrase: "può essere superata"
20736:
  explanation: "Sono i quattro archi al centro dell’incrocio: curvano perché disegnano le svolte, e sono tratteggiati perché chi va diritto deve poterli attraversare."
20737:
  explanation: "Segui uno degli archi: piega a sinistra prima di arrivare al centro. Così due veicoli opposti possono svoltare insieme senza incrociarsi."
  keyPhrase: "alla nostra destra"
20738:
  explanation: "L’arco continua la linea di mezzo dentro l’incrocio. Come sempre viaggi alla sua destra, quindi la striscia ti rimane a sinistra."
  keyPhrase: "alla sinistra del veicolo"
20739:
  explanation: "Chi stringe troppo la svolta finisce nella corsia di chi arriva. L’arco ti accompagna invece nella metà destra della nuova strada."
20740:
  explanation: "Queste linee servono a chi gira a sinistra. Per girare a destra segui il bordo destro della strada, senza raggiungerle."
  keyPhrase: "si svolta a destra"
20741:
  explanation: "Sono tratteggiate e mostrano solo il percorso della svolta: se vai diritto puoi passarci sopra."
  keyPhrase: "non possono essere superate"
20742:
  explanation: "Le linee curve disegnano il percorso di chi svolta. Un’isola di traffico ha il bordo continuo e strisce oblique all’interno."
  keyPhrase: "un'isola di traffico"
20743:
  explanation: "Ogni freccia sta al centro di una corsia e si ripete fino all’incrocio. Così hai il tempo di metterti nella fila giusta."
20744:
  explanation: "Ogni punta mostra una strada che puoi prendere da quella corsia. Così chi svolta non taglia la strada a chi va diritto."
20745:
  explanation: "Le frecce cominciano nel tratto tratteggiato proprio per lasciarti scegliere: lì puoi ancora spostarti, più avanti no."
  keyPhrase: "ancora discontinue"
20746:
  explanation: "Tra due linee continue non puoi più cambiare corsia. Anche se hai sbagliato fila, ti resta solo la direzione della tua freccia."
  keyPhrase: "sono continue"
20747:
  explanation: "Guarda la corsia di destra: la sua freccia ha due punte, una in avanti e una laterale. «Combinata» significa che permette entrambe le direzioni."
20748:
  explanation: "Sull’asfalto sono ammesse le scritte utili a chi guida. Il nome di una città accanto alla freccia aiuta a scegliere la corsia."
20749:
  explanation: "Le frecce a terra si leggono come quelle dei dischi blu: da ogni corsia puoi andare solo dove indica una punta."
20750:
  explanation: "Finché c’è il tratteggio puoi ancora cambiare corsia. La freccia diventa un obbligo dove le strisce sono continue."
  keyPhrase: "sono discontinue"
20751:
  explanation: "Le frecce annunciano un incrocio e ti aiutano a scegliere la corsia. Non riguardano la sosta di emergenza."
  keyPhrase: "sosta d'emergenza"
20752:
  explanation: "Tra due strisce continue resti nella tua corsia. Dovevi spostarti prima, nel tratto tratteggiato."
  keyPhrase: "sono continue"
20753:
  explanation: "Le frecce sono bianche e mostrano le direzioni all’incrocio. Il parcheggio a pagamento si riconosce dalle linee azzurre dei posti."
  keyPhrase: "di colore azzurro"
20754:
  explanation: "Le frecce restano bianche anche dove non puoi sostare: il loro colore non dice nulla sulla sosta."
  keyPhrase: "di colore giallo"
20755:
  explanation: "Le frecce sono bianche su ogni strada, per risaltare sull’asfalto scuro. Le linee azzurre, dette anche blu, segnano i posti a pagamento."
  keyPhrase: "di colore blu"
20756:
  explanation: "Il triangolo a strisce tiene separati i veicoli che vanno in direzioni diverse. Funziona solo se resta vuoto, come un’aiuola."
20757:
  explanation: "Guarda il triangolo al centro dell’incrocio: le righe sono inclinate, cioè oblique, e bianche come le altre linee che guidano il traffico."
20758:
  explanation: "Anche se è solo dipinta, l’isola vale come un ostacolo vero: il suo bordo è una linea continua, che non si attraversa."
20759:
  explanation: "Le strisce dell’isola sono bianche e oblique. L’azzurro è il colore della sosta a pagamento."
  keyPhrase: "azzurre trasversali"
20760:
  explanation: "La zona zebrata non è un parcheggio: guida il traffico e va lasciata libera."
  keyPhrase: "è possibile la sosta"
20761:
  explanation: "L’isola guida il traffico solo se resta libera. Per questo la sosta è sempre vietata, anche per pochi minuti."
  keyPhrase: "si può sostare"
20762:
  explanation: "Verso una curva non vedi chi arriva di fronte. Per questo dalla tua parte la linea è continua e ti tiene nella tua corsia."
  keyPhrase: "prima di una curva"
20763:
  explanation: "Mentre sali, la cima nasconde i veicoli che arrivano. La linea continua sta dal lato di chi non vede, il tratteggio dal lato di chi scende."
  keyPhrase: "in salita"
20764:
  explanation: "Vicino a un incrocio altri veicoli possono entrare o svoltare. La linea continua impedisce a chi si avvicina di invadere la corsia opposta."
20765:
  explanation: "Con due strisce affiancate conta la più vicina al veicolo, e qui è continua. Il tratteggio vale per chi arriva di fronte."
20766:
  explanation: "Questa coppia di strisce separa veicoli che vanno in direzioni opposte: di regola la strada è a doppio senso."
  keyPhrase: "a senso unico"
20767:
  explanation: "La striscia è continua dalla tua parte mentre sali sul dosso. Dopo la cima torni a vedere lontano e di solito trovi il tratteggio."
  keyPhrase: "in discesa"
20768:
  explanation: "La linea continua ti accompagna prima dei binari. Passato il passaggio a livello, dalla tua parte può esserci il tratteggio."
  keyPhrase: "ogni volta che si supera"
20769:
  explanation: "Per fare inversione il veicolo dovrebbe attraversare la striscia continua che ha accanto, e questo è vietato."
  keyPhrase: "consente l'inversione"
20770:
  explanation: "Il veicolo ha vicino la linea continua e non può oltrepassarla. Il tratteggio vale solo per chi arriva di fronte."
  keyPhrase: "anche superando"
20771:
  explanation: "Uscito dalla curva torni a vedere lontano, quindi dalla tua parte c’è il tratteggio. Chi ci sta entrando ha invece la linea continua."
  keyPhrase: "dopo una curva"
20772:
  explanation: "Conta solo la striscia più vicina al veicolo. È tratteggiata, quindi apre il passaggio anche attraverso quella continua."
  keyPhrase: "tutte e due le strisce"
20773:
  explanation: "Superati i binari, il pericolo è alle tue spalle e la tua linea torna tratteggiata. Resta continua per chi deve ancora attraversarli."
20774:
  explanation: "Dopo la cima vedi di nuovo la strada davanti a te, quindi hai il tratteggio. Chi sale non vede e ha la linea continua."
  keyPhrase: "in discesa"
20775:
  explanation: "Chi arriva di fronte ha accanto la striscia continua, perciò deve restare nella sua corsia."
  keyPhrase: "che viene di fronte"
20776:
  explanation: "Le due strisce danno regole diverse a chi va e a chi viene: di solito le trovi su strade a doppio senso."
  keyPhrase: "a senso unico"
20777:
  explanation: "In salita non vedi oltre la cima, quindi dalla tua parte la linea è continua. Il tratteggio arriva in discesa."
  keyPhrase: "in salita"
20778:
  explanation: "Mentre ti avvicini a un incrocio hai accanto la linea continua. Quella tratteggiata può iniziare dopo."
  keyPhrase: "prima di un incrocio"
20779:
  explanation: "Prima della curva la visibilità cala e la tua striscia è continua. Diventa tratteggiata quando ne esci."
  keyPhrase: "prima di una curva"
20780:
  explanation: "I due colori non sono una decorazione: sul bordo del marciapiede hanno lo stesso significato del disco blu con una barra rossa."
20781:
  explanation: "I colori stanno sul fianco del gradino, rivolti verso la strada, perché il messaggio è per chi guida e cerca parcheggio."
  keyPhrase: "parte verticale"
20782:
  explanation: "Per vietare il parcheggio non serve sempre un cartello: basta il bordo giallo e nero. Non è un avviso per il gradino, ma un ordine per chi guida."
20783:
  explanation: "Il bordo giallo e nero vieta solo di lasciare il veicolo in sosta. Accostare un momento per far scendere qualcuno resta possibile."
  keyPhrase: "la fermata"
20784:
  explanation: "Lungo il bordo giallo e nero non sosta nessuno, nemmeno gli autobus. I loro spazi hanno la scritta gialla BUS."
  keyPhrase: "consentita solo agli autobus"
20785:
  explanation: "Questi segni riguardano il lato della strada, dove vietano di parcheggiare. Non annunciano ostacoli."
  keyPhrase: "un ostacolo"
20786:
  explanation: "Il messaggio è per chi guida, non per chi cammina: accanto a quel marciapiede non si parcheggia."
  keyPhrase: "avvertono i pedoni"
20787:
  explanation: "Il bordo giallo e nero vale come un divieto di sosta, non di fermata: puoi accostare un momento, per esempio per far scendere qualcuno."
  keyPhrase: "anche la fermata"
20788:
  explanation: "Il giallo segna gli spazi destinati a una categoria, e la scritta BUS dice quale: qui salgono e scendono i passeggeri dei mezzi di linea."
20789:
  explanation: "Il filobus è un mezzo di linea che prende corrente da fili sospesi. La scritta BUS vale anche per le sue fermate."
  keyPhrase: "filobus"
20790:
  explanation: "Un autobus è lungo e non può spostarsi di lato in poco spazio. Gli serve un tratto libero prima della fermata e uno dopo."
20791:
  explanation: "Un’auto parcheggiata sullo zig zag bloccherebbe la manovra dell’autobus. In una breve fermata, invece, resti al volante e puoi spostarti subito."
  keyPhrase: "ma non la fermata"
20792:
  explanation: "L’autosnodato è un autobus lungo, che si piega al centro. Se fa servizio di linea, usa le normali fermate con la scritta BUS."
  keyPhrase: "autosnodati"
20793:
  explanation: "Lo spazio è per la fermata dei mezzi di linea. I taxi sostano in aree proprie, con la scritta TAXI."
  keyPhrase: "anche dei taxi"
20794:
  explanation: "Verso la strada la zona è chiusa da un tratteggio, che si può attraversare. Con l’auto puoi passarci sopra, ma non parcheggiare."
  keyPhrase: "non consente"
20795:
  explanation: "Le strisce gialle valgono solo dove sono dipinte: il loro divieto di sosta comincia con lo zig zag."
  keyPhrase: "20 metri prima"
20796:
  explanation: "Anche un autocarro può transitare sullo spazio della fermata: le strisce vietano soltanto la sosta."
  keyPhrase: "vieta"
20797:
  explanation: "Il giallo distingue gli spazi destinati a una categoria, come la fermata dei mezzi di linea. Il bianco si usa per i normali posti di sosta."
  keyPhrase: "di colore bianco"
20798:
  explanation: "Le strisce della fermata non hanno orari: la sosta è vietata anche di notte. È il cartello di divieto di sosta che in città finisce alle 20."
  keyPhrase: "consente la sosta"
20799:
  explanation: "Davanti al veicolo C c’è il triangolo a strisce, che non si attraversa. Il suo bordo continuo lo accompagna nella strada a destra."
20800:
  explanation: "Per andare a sinistra il veicolo B dovrebbe tagliare l’isola e la linea continua. Gli resta aperta solo la destra."
20801:
  explanation: "Tra il veicolo A e la strada laterale c’è una linea continua senza aperture: non può attraversarla per svoltare."
20802:
  explanation: "L’isola chiude il passaggio davanti al veicolo C e lo guida a destra: è la sua unica direzione."
  keyPhrase: "in qualsiasi direzione"
20803:
  explanation: "Per girare a sinistra il veicolo B dovrebbe tagliare la striscia continua. Può andare solo a destra, anche se lascia passare il veicolo A."
  keyPhrase: "può svoltare a sinistra"
20804:
  explanation: "Alla sinistra del veicolo A ci sono la linea continua e l’isola: deve proseguire diritto, la precedenza non c’entra."
  keyPhrase: "può svoltare a sinistra"
20805:
  explanation: "Le linee curve davanti al veicolo C sono tratteggiate: guidano chi svolta, ma chi prosegue può passarci sopra."
20806:
  explanation: "Le linee sono tratteggiate, quindi il veicolo B può attraversarle. Il veicolo A però arriva dalla sua destra e passa prima."
20807:
  explanation: "Accanto al veicolo A non ci sono linee continue né isole: può proseguire oppure attraversare il tratteggio per girare a sinistra."
  keyPhrase: "in qualsiasi direzione"
20808:
  explanation: "Davanti al veicolo C c’è solo un tratteggio, che si può attraversare: può anche proseguire diritto."
  keyPhrase: "deve"
20809:
  explanation: "Le linee sono tratteggiate: il veicolo B può attraversarle e girare anche a sinistra, dopo aver dato la precedenza al veicolo A."
  keyPhrase: "deve"
20810:
  explanation: "Il veicolo A ha accanto una linea tratteggiata, quindi può anche svoltare a sinistra."
  keyPhrase: "deve"
20811:
  explanation: "Una corsia è riservata a una svolta solo se lo dice una freccia. Qui sull’asfalto non ce n’è nessuna."
  keyPhrase: "Tutte e tre"
20812:
  explanation: "Senza frecce si va diritto da ogni corsia. In più, quella più vicina al centro è la posizione giusta per girare a sinistra."
20813:
  explanation: "Girando dalla corsia centrale taglieresti la strada a chi ti sta accanto e va diritto. Senza frecce si svolta solo dalle corsie laterali."
  keyPhrase: "solo"
20814:
  explanation: "La svolta a destra si fa vicino al margine destro. Nessuna freccia però la impone, quindi puoi anche continuare."
20815:
  explanation: "Il tratteggio si può attraversare e serve a scegliere la fila. Vicino all’incrocio le linee diventano continue per evitare spostamenti all’ultimo momento."
20816:
  explanation: "L’auto è già nella corsia più vicina al centro della carreggiata, cioè quella da cui si gira a sinistra."
20817:
  explanation: "Nessuna freccia obbliga a girare: dalla corsia di sinistra puoi anche andare diritto."
  keyPhrase: "solo"
20818:
  explanation: "Una corsia riservata avrebbe un segnale apposito, che qui manca. Quella di destra serve a chiunque vada diritto o giri a destra."
  keyPhrase: "riservata ai veicoli lenti"
20819:
  explanation: "Sull’asfalto non ci sono frecce, quindi dalla corsia di destra puoi sia girare a destra sia proseguire."
  keyPhrase: "solo"
20820:
  explanation: "Il cambio di corsia si fa nel tratto tratteggiato. Dove la striscia è continua resti dove sei."
  keyPhrase: "superando la striscia continua"
20821:
  explanation: "La strada di fronte esiste, ma contano le frecce: piegano tutte a destra o a sinistra, e nessuna punta in avanti."
  keyPhrase: "non consentono"
20822:
  explanation: "Le frecce della corsia A hanno una sola punta, che piega a sinistra di chi guida. Le direzioni non disegnate sono escluse."
20823:
  explanation: "Nel primo tratto le linee sono interrotte per lasciarti raggiungere la freccia che ti serve. Dove diventano continue la scelta è fatta."
20824:
  explanation: "In tutte e tre le corsie le frecce partono nello stesso verso, e nessuna corsia torna indietro: la strada è a senso unico."
  keyPhrase: "a doppio senso"
20825:
  explanation: "Ogni corsia permette solo la svolta disegnata dalla sua freccia, e da nessuna si va diritto."
  keyPhrase: "in tutte le direzioni"
20826:
  explanation: "La freccia della corsia B ha due punte, a sinistra e a destra. Manca quella in avanti: devi svoltare."
  keyPhrase: "proseguire diritto"
20827:
  explanation: "A differenza delle altre due, la corsia A ha frecce con una sola punta: manca quella per andare diritto."
  keyPhrase: "solo"
20828:
  explanation: "Le frecce della corsia B hanno due punte, una in avanti e una a sinistra. Ogni punta è una direzione permessa."
20829:
  explanation: "Cerca le punte rivolte a destra di chi guida: ci sono solo nella corsia C, quella vicina al margine."
  keyPhrase: "l'unica"
20830:
  explanation: "Le frecce diventano un obbligo solo tra le linee continue. Prima, il tratteggio ti lascia ancora passare nella fila giusta."
20831:
  explanation: "La punta in avanti c’è solo nelle corsie B e C. Dalla corsia A devi girare a sinistra."
  keyPhrase: "Tutte e tre"
20832:
  explanation: "Anche la corsia B ha una punta verso sinistra: le corsie per quella svolta sono due."
  keyPhrase: "l'unica"
20833:
  explanation: "La freccia della corsia B è doppia: oltre ad andare diritto, puoi girare a sinistra."
  keyPhrase: "solo"
20834:
  explanation: "Nella corsia C la freccia punta a destra e anche in avanti, quindi puoi proseguire diritto."
  keyPhrase: "solo"
20835:
  explanation: "Il giallo alternato al nero non riserva il posto a nessuno: è un divieto di sosta. Gli spazi per i taxi hanno la scritta TAXI."
  keyPhrase: "anche ai taxi"
20836:
  explanation: "I tratti gialli e neri sul bordo significano divieto di sosta. Il tipo di veicolo non conta: vale anche per le moto."
  keyPhrase: "nessun veicolo"
20837:
  explanation: "Un divieto di sosta si può anche dipingere: comincia e finisce dove cominciano e finiscono i segni gialli e neri."
20838:
  explanation: "Qui non puoi parcheggiare nemmeno pagando. I posti a pagamento hanno le strisce azzurre."
  keyPhrase: "solo a pagamento"
20839:
  explanation: "Il bordo giallo e nero non fissa un tempo massimo: vieta del tutto la sosta."
  keyPhrase: "solo per un'ora"
20840:
  explanation: "I colori sul marciapiede significano divieto di sosta. Un cantiere è annunciato da cartelli a fondo giallo."
  keyPhrase: "lavori in corso"
20841:
  explanation: "Il bordo dipinto non dice nulla sulla precedenza: ti vieta di parcheggiare in quel tratto."
  keyPhrase: "diritto di precedenza"
20842:
  explanation: "Il giallo è il colore degli spazi destinati a una categoria. La parola BUS dice a chi vanno lasciati liberi."
20843:
  explanation: "I posti riservati si disegnano in giallo, per distinguerli da quelli bianchi aperti a tutti. La scritta dice chi può usarli."
20844:
  explanation: "Il segnale verticale è il cartello. La parola a terra ripete il suo ordine, così lo noti anche mentre guardi la strada."
20845:
  explanation: "Le due lettere sono le iniziali di «passaggio a livello», e la grande X è la croce che segnala i binari del treno."
20846:
  explanation: "Sono rallentatori ottici: le strisce, sempre più larghe e vicine, danno l’impressione di andare più forte e ti spingono a rallentare."
20847:
  explanation: "A terra sono ammesse le scritte che guidano il traffico. Il nome di un luogo accanto alla freccia aiuta a scegliere la corsia in tempo."
20848:
  explanation: "La scritta STOP va solo con il cartello di STOP. Con «dare precedenza» sull’asfalto puoi trovare un triangolo."
  keyPhrase: "DARE PRECEDENZA"
20849:
  explanation: "Le stazioni di servizio si annunciano con i cartelli. Le scritte a terra servono solo a guidare e regolare il traffico."
  keyPhrase: "stazione di servizio"
20850:
  explanation: "Sull’asfalto si scrive solo ciò che guida o regola il traffico. Una pubblicità distrarrebbe i conducenti e si confonderebbe con i segnali."
  keyPhrase: "pubblicitaria"
20851:
  explanation: "Le frasi dei tifosi non sono segnaletica e possono confondere chi guida: sulla strada non sono ammesse."
  keyPhrase: "di incoraggiamento"
20852:
  explanation: "La parola TAXI si dipinge in giallo, il colore degli spazi riservati. In bianco si segnano i posti aperti a tutti."
  keyPhrase: "di colore bianco"
20853:
  explanation: "La scritta GIOCHI non è prevista. Vicino a un parco puoi trovare il cartello di pericolo con i bambini."
  keyPhrase: "GIOCHI"
20854:
  explanation: "La linea è tratteggiata, quindi si può attraversare. Oltre c’è una corsia che va nella tua stessa direzione."
20855:
  explanation: "In curva il sorpasso è pericoloso perché non vedi chi arriva di fronte. Con due corsie nello stesso senso questo rischio non c’è."
  keyPhrase: "a senso unico"
20856:
  explanation: "Senso unico non vuol dire corsia unica: il tratteggio crea due spazi affiancati, dove si viaggia nella stessa direzione."
20857:
  explanation: "Anche in un senso unico devi usare la corsia libera più a destra. Così quella di sinistra resta disponibile per chi supera."
20858:
  explanation: "La cima di un dosso nasconde i veicoli in senso opposto. Qui non possono arrivarne, perché le due corsie vanno nella stessa direzione."
  keyPhrase: "a senso unico"
20859:
  explanation: "Le file parallele sono ammesse solo in certi casi, come il traffico intenso. Di solito devi tenere la destra."
  keyPhrase: "sempre"
20860:
  explanation: "In un senso unico l’inversione è vietata anche con il tratteggio: ti ritroveresti contromano."
  keyPhrase: "l'inversione"
20861:
  explanation: "Anche a senso unico devi occupare una corsia sola. Sulla striscia passi soltanto per cambiare corsia."
  keyPhrase: "a cavallo"
20862:
  explanation: "Girando dalla corsia di destra taglieresti la strada a chi ti sta accanto. In un senso unico devi portarti vicino al bordo sinistro."
  keyPhrase: "corsia di destra"
20863:
  explanation: "Anche fuori città le persone devono attraversare, per esempio vicino a una fermata. Le strisce bianche parallele hanno ovunque lo stesso significato."
20864:
  explanation: "Le strisce si dipingono dove i pedoni hanno bisogno di passare in sicurezza. La grandezza del paese non conta."
20865:
  explanation: "Le fasce bianche, larghe e parallele sono le comuni «strisce». Per le biciclette si usano invece due file di quadrati."
20866:
  explanation: "Le fasce formano un passaggio da un lato all’altro della strada per chi va a piedi. In un’isola di traffico sarebbero oblique."
20867:
  explanation: "Le strisce servono a proteggere chi è a piedi, che è il più debole. Per questo lì sono i veicoli ad aspettare."
20868:
  explanation: "Queste sono strisce pedonali. L’isola di traffico ha strisce oblique, chiuse da un bordo continuo."
  keyPhrase: "un'isola di traffico"
20869:
  explanation: "Le strisce zebrate sono fatte per chi attraversa a piedi. Il passaggio dei ciclisti ha un disegno diverso, a quadretti."
  keyPhrase: "per ciclisti"
20870:
  explanation: "L’attraversamento ciclabile è segnato da due file di quadrati bianchi. Queste strisce lunghe sono per i pedoni."
  keyPhrase: "ciclabile"
20871:
  explanation: "Un passo carrabile è l’accesso a un garage o a un cortile. Qui vedi un attraversamento pedonale."
  keyPhrase: "un passo carrabile"
20872:
  explanation: "La linea di traverso non va solo con il segnale di STOP: anche al semaforo serve un punto preciso dove aspettare il verde."
20873:
  explanation: "Linea e parola si completano: la scritta ricorda che devi fermarti, la striscia mostra esattamente dove."
20874:
  explanation: "Il cartello dà l’ordine, ma può trovarsi un po’ prima. La linea segna il limite da cui controlli l’incrocio senza occuparlo."
20875:
  explanation: "Se con il rosso vai oltre la linea, intralci i pedoni e i veicoli che hanno il verde. Per questo aspetti prima."
20876:
  explanation: "«Trasversale» significa che taglia la corsia da un lato all’altro. È larga e continua, come una sbarra davanti a cui fermarsi."
20877:
  explanation: "Con «dare precedenza» trovi una fila di triangoli bianchi. La linea continua va con lo STOP o con il semaforo."
  keyPhrase: "DARE PRECEDENZA"
20878:
  explanation: "Una sola linea di traverso mostra dove fermare il veicolo. L’attraversamento pedonale è fatto di tante strisce parallele."
  keyPhrase: "attraversamento pedonale"
20879:
  explanation: "Questa è la linea di arresto. Dove attraversano le bici vedi due file di quadrati bianchi."
  keyPhrase: "attraversamento ciclabile"
20880:
  explanation: "La superi quando hai via libera: con il verde, oppure allo STOP dopo l’arresto e dopo aver dato la precedenza."
  keyPhrase: "mai"
20881:
  explanation: "La linea segna il punto di arresto all’incrocio. L’inizio di un divieto di sosta è indicato da un cartello."
  keyPhrase: "divieto di sosta"
20882:
  explanation: "La linea è tratteggiata: puoi usare per poco la corsia opposta, se vedi bene e non arriva nessuno."
20883:
  explanation: "Stare «a cavallo» significa avere la linea sotto il veicolo. Così occuperesti una parte della corsia di chi arriva di fronte."
20884:
  explanation: "Vicino alla linea di mezzo lasci spazio a destra per chi prosegue. Più a sinistra non puoi stare, perché saresti contromano."
20885:
  explanation: "Il tratteggio non basta: per sorpassare servono buona visibilità e strada libera."
  keyPhrase: "con qualsiasi condizione"
20886:
  explanation: "In curva non vedi chi arriva di fronte, in città come fuori. Con una sola corsia per senso lì non puoi sorpassare."
  keyPhrase: "anche in curva"
20887:
  explanation: "Per fare inversione devi per forza entrare nell’altra corsia, e il tratteggio te lo permette. Se tornassi indietro nella tua, andresti contromano."
  keyPhrase: "senza occupare l'altra corsia"
20888:
  explanation: "Nella corsia di sinistra viaggia chi arriva di fronte: non è uno spazio per le emergenze."
  keyPhrase: "sosta d'emergenza"
20889:
  explanation: "La linea cambia con il rischio: è tratteggiata dove si vede bene, continua vicino a curve, dossi e incroci."
20890:
  explanation: "Il tratteggio si usa dove la visibilità permette di spostarsi per poco nella corsia opposta. Devi comunque controllare che sia libera."
20891:
  explanation: "Dove serve una separazione più evidente, per esempio con più corsie per senso, la linea continua viene raddoppiata."
20892:
  explanation: "Le linee continue sono un confine, non un divieto di sorpasso: puoi superare, se tutto il veicolo resta nella tua metà."
  keyPhrase: "senza superare le linee"
20893:
  explanation: "Tra le corsie della stessa direzione di solito trovi un tratteggio. La doppia linea continua al centro è un confine più netto, perché oltre rischieresti uno scontro frontale."
20894:
  explanation: "La striscia continua vale come un muro: anche solo due ruote oltre la linea sono già nello spazio di chi arriva di fronte."
  keyPhrase: "può essere superata"
20895:
  explanation: "La carreggiata è una sola, con due corsie in tutto. Per averne due serve uno spartitraffico."
  keyPhrase: "due carreggiate"
20896:
  explanation: "Da lontano le strisce a terra si vedono poco. Il cartello quadrato blu, messo accanto, mostra subito dove si trovano."
20897:
  explanation: "Sulle strisce la precedenza è di chi cammina. Rallentare o girargli intorno non basta: devi lasciarlo passare in sicurezza."
20898:
  explanation: "Lo zig zag giallo vieta la sosta: un’auto parcheggiata proprio lì nasconderebbe il pedone che sta per attraversare."
20899:
  explanation: "Fuori città vai più veloce e non ti aspetti pedoni. Il triangolo ti avvisa in tempo per rallentare."
  keyPhrase: "deve essere preceduta"
20900:
  explanation: "«Accingersi» significa stare per fare qualcosa. La precedenza vale già per chi sta per scendere dal marciapiede, così non deve rischiare per ottenerla."
  keyPhrase: "si accingono"
20901:
  explanation: "Sulle strisce i pedoni attraversano, non si fermano al riparo. Il rifugio in mezzo alla strada si chiama salvagente."
  keyPhrase: "un'isola di rifugio"
20902:
  explanation: "I veicoli passano normalmente sulle strisce, dopo aver dato la precedenza ai pedoni."
  keyPhrase: "non consente"
20903:
  explanation: "Le strisce danno la precedenza a chiunque attraversi a piedi. Devono essere accessibili alle persone con disabilità, ma non sono riservate a loro."
  keyPhrase: "ai soli pedoni disabili"
20904:
  explanation: "Le fasce bianche non sono una barriera: formano l’attraversamento pedonale, fatto proprio per chi passa a piedi da un lato all’altro."
  keyPhrase: "non consente"
20905:
  explanation: "Anche chi va nella stessa direzione deve restare in file ordinate. Il tratteggio mostra dove finisce lo spazio di ogni fila."
20906:
  explanation: "In un senso unico non ci sono direzioni opposte da separare. La linea serve quindi solo a distinguere la fila di destra da quella di sinistra."
20907:
  explanation: "Il tratteggio ti lascia cambiare corsia, non tornare indietro: in un senso unico andresti contromano."
  keyPhrase: "consente l'inversione"
20908:
  explanation: "La striscia separa due corsie della stessa carreggiata, e in ogni corsia si va in un solo senso."
  keyPhrase: "due carreggiate"
20909:
  explanation: "La trovi anche nelle strade a doppio senso, dove separa le direzioni opposte."
  keyPhrase: "solo"
20910:
  explanation: "In un senso unico non esistono due sensi da dividere: anche sui dossi la striscia separa solo le corsie."
  keyPhrase: "i due sensi di marcia"
20911:
  explanation: "Una linea dipinta non crea due carreggiate: la carreggiata resta una sola, con lo spazio per una fila di veicoli su ogni lato."
20912:
  explanation: "Una linea senza interruzioni vale come un muro. Si dipinge dove uscire dalla propria corsia sarebbe pericoloso."
20913:
  explanation: "La linea corre al centro e dà a ogni direzione la sua metà della strada: oltre, saresti contromano."
20914:
  explanation: "In salita la cima nasconde chi arriva di fronte. La linea continua tiene ognuno nella sua corsia ed evita uno scontro."
20915:
  explanation: "Vicino alle strisce può comparire un pedone all’improvviso. La linea continua impedisce di spostarsi nella corsia opposta proprio in quel punto."
20916:
  explanation: "È vietato attraversare la linea, non superare un veicolo. Se la corsia è abbastanza larga, puoi farlo restando dalla tua parte."
  keyPhrase: "senza superarla"
20917:
  explanation: "Una linea dipinta non crea due carreggiate: qui ce n’è una sola, divisa in due corsie."
  keyPhrase: "due carreggiate"
20918:
  explanation: "Con la linea sotto il veicolo invadi in parte l’altra corsia. Devi tenere tutte le ruote dalla tua parte."
  keyPhrase: "a cavallo"
20919:
  explanation: "Basta una ruota oltre la linea per violare la regola. Puoi sorpassare solo restando del tutto dalla tua parte."
  keyPhrase: "anche superandola"
20920:
  explanation: "Per tornare indietro dovresti attraversare la linea continua, quindi qui l’inversione è vietata."
  keyPhrase: "consente l'inversione"
20921:
  explanation: "Il numero è bianco e senza cerchio rosso, quindi non è un divieto: suggerisce la velocità adatta a quel tratto."
  keyPhrase: "consigliata"
20922:
  explanation: "La fascia gialla e nera è in rilievo e attraversa tutta la strada: è una gobba costruita apposta per far rallentare."
20923:
  explanation: "Chi passa troppo veloce su questo rialzo sente un forte colpo. Per questo si monta dove i veicoli devono andare piano."
20924:
  explanation: "Non sono strisce pedonali, che sarebbero bianche: il giallo e il nero rendono visibile un dosso da superare lentamente."
20925:
  explanation: "Il giallo indica un posto riservato. La fascia a righe e la rampa mostrano per chi: servono a passare con la sedia a rotelle."
20926:
  explanation: "Per usare una sedia a rotelle bisogna aprire tutta la portiera e avere spazio di fianco. Anche una moto parcheggiata lì lo impedirebbe."
20927:
  explanation: "Il 50 sull’asfalto non è un peso: è la velocità consigliata, in km/h."
  keyPhrase: "50 quintali"
20928:
  explanation: "È un dosso che serve a farti rallentare. Il giallo e nero vieta la sosta quando è sul bordo del marciapiede."
  keyPhrase: "è vietata la sosta"
20929:
  explanation: "Il rialzo giallo e nero è un rallentatore. Le bici attraversano tra due file di quadrati bianchi."
  keyPhrase: "attraversamento ciclabile"
20930:
  explanation: "Le strisce pedonali sono bianche. Queste, gialle e nere, rendono visibile un dosso artificiale."
  keyPhrase: "attraversamento pedonale"
20931:
  explanation: "Il posto con la fascia zebrata accanto è per le persone con disabilità. Quello dei taxi porta la scritta TAXI."
  keyPhrase: "ai taxi"
20932:
  explanation: "Questo parcheggio è riservato alle persone con disabilità. Lo spazio di fianco serve a loro, non alle merci."
  keyPhrase: "scarico di merci"
20933:
  explanation: "Oltre il tratteggio vedi un breve slargo senza uscita: è una piazzola. La linea è interrotta perché i veicoli possano entrarci."
20934:
  explanation: "Di lato si apre uno stretto accesso a una proprietà. La linea di margine diventa tratteggiata perché i veicoli devono attraversarla."
20935:
  explanation: "I due tratti della strada non sono allineati. I piccoli tratteggi ti guidano dalla tua corsia a quella giusta oltre l’incrocio."
20936:
  explanation: "La rampa si affianca alla strada e prosegue parallela: lì prendi velocità. Il tratteggio ti permette poi di entrare nel traffico."
20937:
  explanation: "Il tratteggio continua la linea di margine lungo la curva: così capisci che la strada principale gira, e che l’altra è secondaria."
20938:
  explanation: "Questa striscia è tratteggiata: puoi attraversarla per entrare nella piazzola e uscirne. È quella di margine continua che superi solo per una sosta di emergenza."
  keyPhrase: "solo in caso di emergenza"
20939:
  explanation: "Il tratteggio segna proprio l’ingresso di una piazzola di sosta. A vietare la sosta sulla carreggiata è la striscia di margine continua."
  keyPhrase: "non è possibile"
20940:
  explanation: "La corsia di emergenza non è fatta per viaggiare, perciò sta oltre una striscia continua. Il tratteggio segna i punti dove si entra normalmente."
  keyPhrase: "corsia di emergenza"
20941:
  explanation: "Lungo la banchina la striscia di margine è continua. Il tratteggio segna accessi, piazzole e corsie di entrata o uscita."
  keyPhrase: "una banchina"
20942:
  explanation: "Le strisce di guida aiutano a seguire la corsia nell’incrocio. Sono tratteggiate, quindi puoi attraversarle per svoltare."
  keyPhrase: "non consentono"
20943:
  explanation: "Qui il tratteggio segna un passo carrabile, cioè l’accesso dei veicoli a un’area laterale, non una pista ciclabile."
  keyPhrase: "una pista ciclabile"
20944:
  explanation: "Oltre il tratteggio c’è una corsia di accelerazione: serve a prendere velocità per entrare nel traffico, non a sostare."
  keyPhrase: "una piazzola di sosta"
20945:
  explanation: "Le lettere P e L sono le iniziali di «passaggio a livello». La grande X è la croce di Sant’Andrea, simbolo dei binari."
20946:
  explanation: "Croce e lettere PL si dipingono prima di ogni passaggio a livello. Dove mancano le sbarre l’avviso è ancora più importante."
  keyPhrase: "senza barriere"
20947:
  explanation: "Il cartello con la croce si usa solo dove mancano le sbarre. La croce dipinta a terra, invece, annuncia qualsiasi passaggio a livello."
  keyPhrase: "con barriere"
20948:
  explanation: "Dal lato della corsia con la croce la linea centrale è continua: vicino ai binari devi restare nella tua metà della strada."
20949:
  explanation: "Le lettere PL dicono che stai per attraversare una ferrovia. Un treno non può fermarsi in tempo, quindi tocca a te controllare."
20950:
  explanation: "La croce annuncia i binari del treno, non quelli del tram, e non indica una distanza precisa."
  keyPhrase: "attraversamento tranviario"
20951:
  explanation: "Un treno è un pericolo con o senza sbarre. Perciò croce e lettere PL si dipingono prima di ogni passaggio a livello."
  keyPhrase: "solo"
20952:
  explanation: "Qui PL vuol dire «passaggio a livello», non «Polizia locale»."
  keyPhrase: "Polizia locale"
20953:
  explanation: "La croce bianca avvisa che i binari sono vicini. Gli spazi degli autobus sono gialli e hanno la scritta BUS."
  keyPhrase: "un parcheggio di autobus"
20955:
  explanation: "La corsia serve a togliere dal traffico un veicolo in difficoltà. Restare lì è comunque pericoloso, perciò dopo tre ore può essere rimosso."
  keyPhrase: "tre ore"
20956:
  explanation: "Oltre la linea continua potresti trovare un veicolo guasto o persone a piedi. Quello spazio deve restare libero anche per i soccorsi."
20958:
  explanation: "Oltre la striscia non c’è un parcheggio: ti ci fermi solo per un guasto o un malore."
  keyPhrase: "parcheggio a tempo"
20959:
  explanation: "Il traffico non ti autorizza a usarla sempre. In un ingorgo puoi percorrerla solo per uscire dall’autostrada, dal cartello posto a 500 metri dallo svincolo."
  keyPhrase: "sempre"
20960:
  explanation: "La corsia A non è fatta per svoltare: deve restare libera per i veicoli in difficoltà e per i soccorsi."
  keyPhrase: "svolta a destra"
20961:
  explanation: "Per rallentare prima di un’uscita c’è una corsia apposita, con il tratteggio. La corsia A è per le emergenze."
  keyPhrase: "alla decelerazione"
20962:
  explanation: "Nemmeno le moto possono viaggiare sulla corsia di emergenza: deve restare libera per i veicoli in difficoltà e per i soccorsi."
  keyPhrase: "ma non al transito"
20963:
  explanation: "Il semaforo dice quando fermarti, la linea dice dove. Restando prima, lasci libero l’incrocio per chi ha il verde."
20964:
  explanation: "All’alt del vigile devi obbedire in ogni caso. La linea mostra dove aspettare senza occupare l’incrocio, come con il semaforo rosso."
  keyPhrase: "se il vigile lo impone"
20965:
  explanation: "Prima della linea c’è la scritta STOP: qui devi fermarti anche se non arriva nessuno, e la striscia segna il limite."
20966:
  explanation: "La linea dice solo dove fermarti: l’ordine deve venire da un semaforo, dal segnale di STOP o da un vigile. In un incrocio non regolato mancano tutti."
  keyPhrase: "se non è regolato"
20967:
  explanation: "Non ti fermi sempre: con il verde, o con il via libera del vigile, superi la linea senza arrestarti."
  keyPhrase: "sempre"
20968:
  explanation: "Da sola, la linea dice soltanto dove fermarsi. Chi passa per primo dipende da cartelli, semaforo o vigile."
  keyPhrase: "dare la precedenza"
20969:
  explanation: "La linea di arresto si trova agli incroci con semaforo o STOP. Davanti a un accesso privato c’è la striscia di margine tratteggiata."
  keyPhrase: "proprietà privata"
