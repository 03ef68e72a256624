23805:
  explanation: "Il pericolo nasce dal tuo veicolo e sei il primo a poter intervenire: un incidente può avvenire prima che arrivino i soccorsi."
23806:
  explanation: "Nonostante il nome, il triangolo avvisa di qualsiasi ostacolo: chi arriva veloce deve poter rallentare prima di trovarselo davanti."
  keyPhrase: "segnale di veicolo fermo"
23807:
  explanation: "«Sollecitamente» significa al più presto: finché l’oggetto resta a terra, ogni veicolo deve frenare o scansarlo."
23808:
  explanation: "Lo STOP è un segnale di precedenza. Per avvisare di un carico caduto usi il triangolo che hai a bordo."
  keyPhrase: "segnale di STOP"
23809:
  explanation: "Non puoi restare seduto ad aspettare: devi segnalare il carico caduto e, se riesci, toglierlo dalla strada."
  keyPhrase: "restare a bordo"
23810:
  explanation: "Un veicolo guasto in mezzo alla corsia può essere tamponato e costringe gli altri ad aggirarlo: ogni minuto aumenta il rischio."
23811:
  explanation: "Anche senza motore un’auto si può spostare di qualche metro. Meno corsia occupa, meno rischia di essere urtata."
23812:
  explanation: "Segnalare l’ostacolo riduce il pericolo, ma solo toglierlo lo elimina: un conducente distratto potrebbe non vedere l’avviso."
23813:
  explanation: "Un veicolo guasto è pericoloso anche con poco traffico. Se puoi, spostalo senza aspettare il carro attrezzi."
  keyPhrase: "non è tenuto a spostarlo"
23814:
  explanation: "La cosa più urgente è evitare altri incidenti: il carico caduto va tolto dalla strada appena possibile."
  keyPhrase: "evitare di spostarlo"
23816:
  explanation: "Un secondo urto può avvenire prima che arrivi la polizia. Chi guidava può essere ferito, perciò l’obbligo riguarda anche gli altri a bordo."
  keyPhrase: "o i passeggeri"
23817:
  explanation: "Chiamare la polizia non basta: nell’attesa qualcuno può finire contro il veicolo. Devi anche segnalarlo."
  keyPhrase: "senza dover opportunamente presegnalare"
23818:
  explanation: "I gesti avvertono solo chi sta passando. Se il carico non si può togliere, devi anche avvisare la polizia."
  keyPhrase: "può evitare di informare"
23819:
  explanation: "Una macchia d’olio quasi non si vede e può coprire più corsie: il triangolo va dove nessuno possa ignorarlo."
  keyPhrase: "in mezzo alla carreggiata"
23820:
  explanation: "Fuori città chi arriva è veloce, e frenare sopra una sostanza scivolosa fa sbandare: un triangolo al centro lo fa rallentare prima."
  keyPhrase: "in mezzo alla carreggiata"
23821:
  explanation: "Il triangolo avvisa in una sola direzione. Chi arriva dall’altra finirebbe sulla sostanza senza saperlo, se nessuno lo ferma."
  keyPhrase: "non è stato posto"
23822:
  explanation: "Questi materiali assorbono il liquido e ridanno presa alle gomme. Senza, l’asfalto resta scivoloso anche dopo che te ne sei andato."
23823:
  explanation: "Da un lato avvisa già il triangolo. I gesti servono dall’altro, dove chi arriva non trova nessun segnale."
  keyPhrase: "dove è stato posto"
23824:
  explanation: "Il clacson non fa capire dov’è la sostanza pericolosa e non sostituisce il triangolo, che devi mettere comunque."
  keyPhrase: "può evitare di presegnalare"
23825:
  explanation: "Il tuo compito non è deviare il traffico e aspettare. Devi segnalare la zona e pulirla, o coprirla con sabbia o terra."
  keyPhrase: "deviare il traffico"
23826:
  explanation: "Al buio un veicolo senza luci si vede solo all’ultimo. Il triangolo non ha bisogno di corrente: riflette i fari di chi arriva."
23827:
  explanation: "Un oggetto a terra non ha luci proprie: al buio chi arriva lo scopre quando non può più evitarlo."
  keyPhrase: "ogni carico"
23828:
  explanation: "Una curva o un dosso nascondono il veicolo anche con il sole, e a 90 km/h cento metri si percorrono in quattro secondi."
  keyPhrase: "anche di giorno"
23829:
  explanation: "Un oggetto basso si confonde con l’asfalto o resta dietro una curva: senza avviso manca lo spazio per frenare."
  keyPhrase: "anche di giorno"
23830:
  explanation: "Un guasto non si può prevedere e può spegnere anche le luci: il triangolo deve essere già a bordo."
23831:
  explanation: "Dopo il triangolo deve restare strada per rallentare e spostarsi. Non confondere questi 50 metri con i 100 da cui il triangolo deve vedersi."
23832:
  explanation: "A 50 metri il triangolo finirebbe prima dell’incrocio, e chi arriva dalla strada laterale non lo vedrebbe."
23833:
  explanation: "Chi arriva veloce ha bisogno di alcuni secondi per reagire. Non confondere questa distanza con i 50 metri tra triangolo e ostacolo."
  keyPhrase: "almeno 100 metri"
23834:
  explanation: "Di notte, fuori città e senza luci posteriori efficienti, il triangolo è un obbligo e non un semplice consiglio."
  keyPhrase: "consigliabile"
23835:
  explanation: "La distanza di visibilità fissata dalle norme è 100 metri, non 150. Di notte, fuori città, il triangolo è obbligatorio quando le luci posteriori mancano o non bastano."
  keyPhrase: "150 metri"
23836:
  explanation: "Se il carico caduto non si vede bene da 100 metri, segnalarlo è obbligatorio anche con la luce del giorno."
  keyPhrase: "facoltativo"
23837:
  explanation: "L’obbligo di mettere il triangolo dietro un veicolo fermo vale solo fuori dai centri abitati."
  keyPhrase: "anche nei centri abitati"
23838:
  explanation: "Biciclette, ciclomotori a due ruote e moto non hanno l’obbligo del triangolo, né in città né fuori."
  keyPhrase: "velocipedi, ciclomotori e motocicli"
23839:
  explanation: "Sopra il carico il triangolo avviserebbe troppo tardi. Va appoggiato sull’asfalto, almeno 50 metri prima."
  keyPhrase: "sul carico"
23840:
  explanation: "Il triangolo deve vedersi da almeno 100 metri. I 50 metri sono la distanza minima tra il triangolo e l’ostacolo."
  keyPhrase: "50 metri"
23841:
  explanation: "Il triangolo deve trovarsi davanti a chi sta andando verso l’ostacolo. Le altre corsie restano libere per evitarlo."
23842:
  explanation: "Troppo vicino al bordo, il triangolo si confonderebbe con erba e paletti. Più all’interno è davanti agli occhi di chi guida."
23843:
  explanation: "Il triangolo va nella stessa corsia dell’ostacolo. Quella accanto deve restare libera per chi lo evita."
  keyPhrase: "immediatamente a sinistra"
23844:
  explanation: "Il metro di distanza si misura dal bordo esterno della carreggiata, non dalla linea di mezzo."
  keyPhrase: "striscia di separazione"
23845:
  explanation: "Per mettere il triangolo cammini per decine di metri verso il traffico, dove nessuno si aspetta una persona a piedi."
23846:
  explanation: "Un indumento solo colorato al buio non si vede: l’approvazione garantisce che rifletta davvero la luce dei fari."
23847:
  explanation: "Dal traffico veloce ti separa solo una striscia dipinta: chi non ti vede può sfiorarti o investirti."
  keyPhrase: "anche se"
23848:
  explanation: "Il rischio comincia al primo passo sull’asfalto. Per questo conviene tenere il giubbotto a portata di mano, non nel bagagliaio."
  keyPhrase: "scendere dal veicolo"
23849:
  explanation: "Quando vai a mettere il triangolo puoi scegliere tra giubbotto e bretelle, ma uno dei due è obbligatorio."
  keyPhrase: "facoltativo"
23850:
  explanation: "Anche sulla corsia di emergenza e nelle piazzole i veicoli ti passano vicino: il giubbotto è obbligatorio pure lì."
  keyPhrase: "non deve indossare"
23851:
  explanation: "L’obbligo del giubbotto vale fuori dai centri abitati. In città indossarlo è prudente, ma non è imposto."
  keyPhrase: "anche nei centri abitati"
23853:
  explanation: "Tra veicoli che vanno a 110 o 130 km/h, un’auto così lenta verrebbe raggiunta di colpo, con il rischio di tamponamenti."
23854:
  explanation: "Un trattore non supera i 40 km/h: per chi arriva a velocità tripla è quasi un ostacolo fermo."
23855:
  explanation: "Ad alta velocità vento e vibrazioni strappano ciò che è legato male, e chi segue non ha il tempo di evitarlo."
23856:
  explanation: "«A tenuta non stagna» significa non chiuso bene: sabbia, ghiaia o liquidi finirebbero su asfalto e parabrezza di chi segue."
23857:
  explanation: "Alle alte velocità ogni difetto si aggrava: una gomma rovinata («gommatura») può scoppiare e coinvolgere molti veicoli."
23858:
  explanation: "Gli autobus possono usare autostrade ed extraurbane principali, anche quando portano studenti."
  keyPhrase: "autobus"
23859:
  explanation: "Per chi può perdere materiale da un carico scoperto c’è un vero divieto, non un consiglio."
  keyPhrase: "consigliabile evitare"
23860:
  explanation: "Gli animali possono viaggiare in autostrada a bordo di un veicolo adatto. Il divieto riguarda quelli che camminano sulla strada."
  keyPhrase: "trasportano animali vivi"
23861:
  explanation: "Nessun ciclomotore può entrare in autostrada o su un’extraurbana principale, qualunque velocità raggiunga."
  keyPhrase: "ciclomotori"
23862:
  explanation: "Le macchine agricole sono troppo lente per queste strade: sono escluse con o senza rimorchio."
  keyPhrase: "macchine agricole"
23863:
  explanation: "L’assicurazione non cambia nulla: un veicolo senza pneumatici non è ammesso su queste strade."
  keyPhrase: "non muniti di pneumatici"
23864:
  explanation: "A 130 km/h non si riesce a evitare chi cammina. Le aree di servizio e di sosta, invece, sono separate dal traffico veloce."
23865:
  explanation: "Un cane libero può spaventarsi e raggiungere la carreggiata in pochi secondi: al guinzaglio questo rischio non c’è."
23866:
  explanation: "Camminare accanto al traffico veloce è così rischioso che la legge lo ammette soltanto per necessità, come arrivare alla colonnina SOS."
  keyPhrase: "solo per raggiungere"
23867:
  explanation: "Due auto unite da un cavo sono lente e frenano male. Nel traffico veloce servono mezzi attrezzati e ben segnalati."
23868:
  explanation: "Le aree di servizio e di sosta sono proprio l’eccezione: lì puoi camminare e portare un animale, se lo custodisci."
  keyPhrase: "anche nelle aree di servizio"
23869:
  explanation: "In queste aree un animale custodito può scendere e camminare, per esempio un cane al guinzaglio."
  keyPhrase: "neppure se debitamente custoditi"
23870:
  explanation: "L’autostop porta persone a piedi e fermate improvvise vicino al traffico veloce: perciò è vietato in ogni parte dell’autostrada."
  keyPhrase: "aree di servizio"
23871:
  explanation: "Chi gestisce l’autostrada decide dove si può vendere: banchi improvvisati attirerebbero veicoli e persone in punti pericolosi."
23872:
  explanation: "Tende e tavoli messi ovunque toglierebbero posti e porterebbero persone vicino al traffico veloce. Negli spazi attrezzati apposta questi problemi non ci sono, quindi il divieto non vale."
  keyPhrase: "solo nelle aree"
23873:
  explanation: "Quei posti servono per le pause di chi viaggia, non come deposito: dopo un giorno il veicolo può essere rimosso."
23874:
  explanation: "Il divieto di dare passaggi in autostrada vale verso chiunque, anche verso una persona con disabilità."
  keyPhrase: "è consentito"
23875:
  explanation: "Anche aree di servizio e parcheggi fanno parte dell’autostrada: l’autostop è vietato pure lì."
  keyPhrase: "è consentito"
23876:
  explanation: "In una normale area di servizio o di parcheggio il campeggio è vietato. Puoi farlo solo negli spazi destinati a questo."
  keyPhrase: "è consentito"
23877:
  explanation: "Nelle aree di servizio e di parcheggio puoi restare fino a 24 ore. Tre ore è il limite della sosta di emergenza."
  keyPhrase: "tre ore"
23878:
  explanation: "Di giorno i fari servono a farti notare da lontano. Il quiz chiede gli anabbaglianti; con buona visibilità il Codice ammette al loro posto anche le luci diurne."
  keyPhrase: "anche di giorno"
23879:
  explanation: "Su queste strade le luci sono obbligatorie anche con il sole: servono a farti vedere dagli altri."
  keyPhrase: "facoltativo"
23880:
  explanation: "Le aperture nello spartitraffico servono a soccorsi e manutenzione. Passando di lì entreresti quasi da fermo nella corsia più veloce."
  keyPhrase: "anche all'altezza dei varchi"
23881:
  explanation: "Su queste strade nessuno si aspetta un veicolo di fronte: le due velocità si sommano e non resta il tempo di evitare lo scontro."
23882:
  explanation: "Chi arriva veloce capisce troppo tardi che gli stai andando incontro. Se hai sbagliato strada, prosegui fino all’uscita successiva."
23884:
  explanation: "Su quella corsia può arrivare in ogni momento un mezzo di soccorso o un’auto guasta, e arretrando puoi sbandare verso il traffico."
23885:
  explanation: "Nessuna precauzione rende lecita l’inversione su queste strade. Per tornare indietro esci e rientra nell’altro senso."
  keyPhrase: "può invertire"
23886:
  explanation: "L’inversione è vietata anche in emergenza. Fermati sulla corsia di emergenza o in una piazzola e chiedi aiuto."
  keyPhrase: "può invertire"
23887:
  explanation: "Non puoi andare contromano neanche per pochi metri: a queste velocità uno scontro frontale è gravissimo."
  keyPhrase: "in senso contrario"
23888:
  explanation: "La corsia di emergenza non serve a evitare il traffico. Deve restare libera per soccorsi, guasti e malori."
  keyPhrase: "se il traffico è intenso"
23889:
  explanation: "Chi è già in autostrada va molto più forte e non può frenare di colpo. La corsia ti serve per scegliere lo spazio in cui inserirti."
23890:
  explanation: "Entrando subito hai tutta la corsia per rallentare, senza frenare davanti a chi prosegue né tagliare la strada a chi sta uscendo."
  keyPhrase: "dal suo inizio"
23891:
  explanation: "A 130 km/h chi ti segue percorre 36 metri al secondo: deve sapere in anticipo che stai per spostarti."
23892:
  explanation: "Sembra strano, ma spostandoti a sinistra apri un corridoio sul lato destro: è lì che passano ambulanze e polizia."
  keyPhrase: "striscia di sinistra"
23893:
  explanation: "Chi esce alleggerisce la coda, perciò la legge gli concede l’ultimo tratto. Il resto della corsia rimane libero per i soccorsi."
  keyPhrase: "500 metri"
23894:
  explanation: "La corsia di decelerazione va presa dove comincia. Entrando più avanti tagli la strada a chi la sta già percorrendo."
  keyPhrase: "anche nel tratto successivo"
23895:
  explanation: "Anche con l’autostrada quasi vuota può arrivare un veicolo veloce che non hai visto: la freccia è obbligatoria a ogni cambio di corsia."
  keyPhrase: "non ha l'obbligo"
23896:
  explanation: "Senza traffico devi viaggiare nella corsia libera più a destra. Le file parallele sono ammesse quando il traffico è intenso."
  keyPhrase: "anche in assenza di traffico"
23897:
  explanation: "Un veicolo fermo accanto al traffico veloce è sempre un rischio: la legge lo accetta soltanto quando proseguire è impossibile o più pericoloso."
  keyPhrase: "solo in situazioni di emergenza"
23898:
  explanation: "Il divieto di fermarsi ha due eccezioni: il guasto e il malore. Non importa se a stare male è chi guida o chi è trasportato."
  keyPhrase: "di un passeggero"
23899:
  explanation: "Chi sta male può avere bisogno di aiuto subito, prima della prossima area di servizio: quella corsia esiste proprio per le urgenze."
  keyPhrase: "di un passeggero"
23900:
  explanation: "Più resti fermo, più rischi di essere urtato e ostacoli i soccorsi. Passato quel tempo, il veicolo può essere rimosso."
23901:
  explanation: "Il malore di un passeggero è un’emergenza: puoi fermarti, usando la corsia di emergenza o una piazzola."
  keyPhrase: "è vietato"
23903:
  explanation: "La sosta di emergenza dura al massimo tre ore. Le 24 ore valgono per le aree di servizio e di parcheggio."
  keyPhrase: "24 ore"
23904:
  explanation: "Per farlo salire dovresti fermarti e ripartire tra veicoli veloci, creando un secondo pericolo. Lo aiuti chiamando il soccorso stradale."
  keyPhrase: "è vietato"
23905:
  explanation: "In autostrada è vietato dare passaggi, anche solo fino all’area di servizio. Puoi avvisare il soccorso stradale."
  keyPhrase: "lo deve accompagnare"
23906:
  explanation: "Per il semplice guasto di un altro veicolo non devi fermarti. Se ne occupa il soccorso stradale autorizzato."
  keyPhrase: "si deve fermare"
23907:
  explanation: "In autostrada la retromarcia è vietata, anche se la fai piano e per aiutare qualcuno."
  keyPhrase: "può retrocedere"
23908:
  explanation: "Solo i mezzi di soccorso autorizzati possono trainare un veicolo in autostrada, anche per un tratto breve."
  keyPhrase: "può trainare"
23909:
  explanation: "Chi ti sta addosso o si sporge in avanti può bloccarti un braccio o coprirti uno specchio nel momento decisivo."
23910:
  explanation: "I posti sono stabiliti quando il modello viene approvato, in base a sedili, cinture e peso: non conta quante persone riescono a entrare."
23911:
  explanation: "Per un solo animale la legge non impone la gabbia: basta che non possa distrarti o finire tra volante e pedali."
  keyPhrase: "un animale domestico"
23912:
  explanation: "Il problema non è il numero, ma che gli animali si muovano nell’abitacolo: gabbia o rete li tengono lontani da chi guida."
  keyPhrase: "superiore ad uno"
23913:
  explanation: "Nel numero scritto sulla carta di circolazione è compreso chi guida: cinque posti significa tu e quattro passeggeri."
  keyPhrase: "non comprende il conducente"
23914:
  explanation: "Un’autovettura ha al massimo nove posti, conducente compreso. Con dieci è già un autobus."
  keyPhrase: "dieci"
23915:
  explanation: "Con due o più cani il guinzaglio non basta. Servono gabbie, trasportini o un vano posteriore separato da una rete."
  keyPhrase: "al guinzaglio"
23917:
  explanation: "Un bambino così piccolo non arriva alle pedane e non ha la forza per tenersi in frenata o in curva."
23918:
  explanation: "Su due ruote basta uno strappo del cavo, o una spinta di lato, per perdere l’equilibrio."
23919:
  explanation: "Un oggetto che si sposta sbilancia la moto, e può infilarsi in una ruota o cadere davanti a chi segue."
23920:
  explanation: "In moto devi vedere in tempo anche una buca: un pacco che copre la strada o gli specchi può bastare a farti cadere."
23921:
  explanation: "Il passeggero di una moto può essere minorenne: deve avere almeno 5 anni."
  keyPhrase: "maggiorenne"
23922:
  explanation: "Una moto non può farsi tirare da nessun veicolo, nemmeno da un’auto: basterebbe uno strappo per cadere."
  keyPhrase: "consentito"
23923:
  explanation: "In moto un oggetto ben fissato può sporgere in lunghezza fino a 50 cm. Il divieto scatta oltre questa misura."
  keyPhrase: "è vietato"
23924:
  explanation: "Ciò che perdi in marcia può colpire un pedone o costringere chi ti segue a una sterzata improvvisa."
23925:
  explanation: "Per evitare un pericolo devi prima vederlo e poi agire sui comandi: un bagaglio messo male può impedirti entrambe le cose."
23926:
  explanation: "Un peso in alto o tutto da un lato sposta il baricentro: in curva il veicolo può sbandare o ribaltarsi."
23927:
  explanation: "Se luci e frecce sono coperte, gli altri non sanno quando freni o svolti. La targa, poi, deve sempre permettere di identificarti."
23928:
  explanation: "Il carico va fissato su ogni strada. Anche in città, se cade, può colpire persone o veicoli."
  keyPhrase: "solo se"
23929:
  explanation: "Le luci devono restare scoperte a ogni ora: le frecce e le luci dei freni servono anche di giorno."
  keyPhrase: "soltanto"
23930:
  explanation: "La sagoma indica le misure massime ammesse. Corsie, ponti e gallerie sono pensati per quelle: un carico più grande può urtare."
23931:
  explanation: "«Longitudinalmente» significa in lunghezza. Un oggetto oltre il muso entrerebbe negli incroci prima di te, colpendo chi passa."
23932:
  explanation: "Ciò che non si può accorciare, come una trave, ha un margine sul retro: su un’auto di 4 metri sono 1,20 metri."
  keyPhrase: "fino ai 3/10"
23933:
  explanation: "Al buio gli altri capiscono la tua larghezza dalle luci: una sporgenza piccola è ammessa, una maggiore verrebbe urtata."
23934:
  explanation: "La parte che tocca terra rovina l’asfalto e può impigliarsi o perdere pezzi, anche se il resto poggia su ruote."
23935:
  explanation: "Gli altri calcolano lo spazio guardando il veicolo e possono non notare ciò che sporge: rispettare le misure non basta."
23936:
  explanation: "Questo pannello giallo e rosso indica un autocarro pesante. Per il carico che sporge serve quello quadrato, bianco e rosso."
  keyPhrase: "pannello retroriflettente in figura"
23937:
  explanation: "Di lato il limite è 30 cm oltre le luci di posizione. I 3/10 si calcolano sulla lunghezza e valgono per ciò che sporge dietro."
  keyPhrase: "3/10 della larghezza"
23938:
  explanation: "Nessuna parte del carico può strisciare sulla strada, anche se il resto è appoggiato su ruote."
  keyPhrase: "consentito"
23939:
  explanation: "Da dietro una sporgenza si nota appena, e il pannello mostra dove finisce. Di solito ne basta uno; se il carico è largo quanto il veicolo, ne servono due."
23940:
  explanation: "La legge non fissa una misura minima: anche pochi centimetri inattesi possono colpire chi si avvicina al retro del veicolo."
  keyPhrase: "anche se di poco"
23941:
  explanation: "Il quadrato a strisce bianche e rosse marca la fine del carico. Sono «indivisibili» oggetti come scale e travi, gli unici che possono sporgere dietro."
23942:
  explanation: "Un solo pannello farebbe pensare a un oggetto stretto. Uno per lato mostra a chi segue tutta la larghezza dell’ostacolo."
  keyPhrase: "devono essere due"
23943:
  explanation: "Le strisce gialle e rosse distinguono gli autocarri pesanti. I pannelli per la sporgenza sono quadrati, a strisce bianche e rosse."
  keyPhrase: "pannelli in figura"
23944:
  explanation: "Questo pannello sta sui veicoli dei lavori stradali: la freccia indica da che lato devi passare, non dove sporge un carico."
  keyPhrase: "carichi indivisibili"
23945:
  explanation: "Servono due pannelli, ma quadrati e a strisce bianche e rosse. Quello giallo con il bordo rosso indica un rimorchio pesante."
  keyPhrase: "pannelli retroriflettenti in figura"
23946:
  explanation: "L’arancione distingue le merci pericolose. I numeri informano i soccorritori: quello sopra indica il tipo di pericolo, quello sotto la sostanza."
23947:
  explanation: "Le strisce oblique gialle e rosse riflettono i fari: ti avvisano da lontano che hai davanti un camion, più lento di te."
23948:
  explanation: "Il giallo pieno con bordo rosso indica un veicolo lungo, che richiede più spazio per il sorpasso. Il camion senza rimorchio ha invece le strisce."
23949:
  explanation: "Il pannello arancione indica merci pericolose, come la benzina. Un carico che sporge si segnala con quello bianco e rosso."
  keyPhrase: "carichi sporgenti"
23950:
  explanation: "Questi pannelli sono fissati dietro agli autocarri pesanti. Sulla strada, per avvisare di un ostacolo, si mette il triangolo."
  keyPhrase: "posti sulla carreggiata"
23951:
  explanation: "Il pannello giallo con il bordo rosso va su rimorchi e semirimorchi pesanti per le merci, non sugli autobus."
  keyPhrase: "autobus"
23952:
  explanation: "Ogni veicolo aggiunto rende il convoglio più lungo e instabile: in curva e in frenata non si riuscirebbe a controllarlo."
23953:
  explanation: "La legge permette di portare via un veicolo guasto, perché non resti sulla strada. Su autostrade ed extraurbane principali, però, serve il soccorso autorizzato."
  keyPhrase: "non sia un rimorchio"
23954:
  explanation: "Non serve per forza una barra: conta che il collegamento regga gli strappi e si veda, così nessuno prova a passarci in mezzo."
23955:
  explanation: "Da lontano un cavo è quasi invisibile: senza un segnale, un pedone o una moto potrebbero infilarsi tra i due veicoli."
23956:
  explanation: "Un collegamento che si spezza lascia il veicolo guasto in mezzo al traffico: per questo alla multa si aggiunge una piccola perdita di punti."
  keyPhrase: "2 punti"
23957:
  explanation: "In autostrada puoi trainare solo un rimorchio. Per un veicolo guasto devi chiamare il soccorso autorizzato."
  keyPhrase: "In autostrada"
23958:
  explanation: "Il collegamento deve essere robusto e anche ben segnalato: altrimenti qualcuno può infilarsi tra i due veicoli."
  keyPhrase: "non è possibile segnalarlo"
23959:
  explanation: "Le luci posteriori non bastano. Il veicolo trainato usa le quattro frecce oppure mostra dietro il triangolo o il pannello bianco e rosso."
  keyPhrase: "le luci posteriori"
23960:
  explanation: "Per un traino con un collegamento non sicuro i punti tolti sono 2, non 4."
  keyPhrase: "4 punti"
23961:
  explanation: "I «velocipedi» sono le biciclette: le raggiungi in fretta, e una buca o una raffica può spostarle di lato mentre passi."
23962:
  explanation: "Chi va in bici non ha una carrozzeria che lo protegga: anche il contatto con una moto può ferirlo gravemente."
23963:
  explanation: "I bambini conoscono poco le regole e gli anziani hanno riflessi ed equilibrio ridotti: entrambi possono cambiare direzione all’improvviso."
23964:
  explanation: "Di solito il ciclista non ha specchi: si volta solo per un attimo, troppo poco per capire quanto corre un’auto."
23965:
  explanation: "Il ciclista può crederti ancora lontano e attraversarti la corsia: se hai già rallentato, riesci a evitarlo."
23966:
  explanation: "Mentre si gira a fatica, il ciclista può tirare il manubrio e sbandare, oppure spostarsi senza averti visto."
23967:
  explanation: "I bambini in bici possono sbandare all’improvviso, e fuori città li raggiungi in un attimo. Proprio la loro lentezza aumenta il rischio."
  keyPhrase: "non rappresenta un rischio"
23968:
  explanation: "Nessuno riesce a prevedere ogni caduta o sbandata causata da una buca. Per questo devi rallentare e lasciare spazio ai ciclisti."
  keyPhrase: "sempre capaci di prevedere"
23969:
  explanation: "Da lontano un ciclista capisce male quanto è veloce un’auto. Può credere di avere tempo e spostarsi davanti a te."
  keyPhrase: "facilmente valutabile"
23970:
  explanation: "Un ciclomotore si può guidare già a 14 anni: chi è in sella può non saper ancora riconoscere un pericolo."
23971:
  explanation: "Il ciclomotore viaggia sul bordo destro a non più di 45 km/h: per girare deve attraversare il percorso di chi arriva da dietro."
23972:
  explanation: "Prima di girare il ciclomotore rallenta molto e può spostarsi: più vai forte, più in fretta sparisce lo spazio tra voi."
23973:
  explanation: "Avere ragione non evita l’urto. Se ti aspetti l’errore dell’altro, tieni già lo spazio per frenare."
23974:
  explanation: "Passando troppo vicino puoi far cadere chi è su due ruote anche senza toccarlo: bastano lo spavento o lo spostamento d’aria."
23975:
  explanation: "Una «deviazione trasversale» è uno spostamento di lato. Per chi ti viaggia accanto su due ruote, basta un tocco al manubrio per cadere."
  keyPhrase: "anche modeste"
23976:
  explanation: "Rispettare le regole non basta: devi anche aspettarti gli errori di chi ti viaggia accanto ed essere pronto a evitarlo."
  keyPhrase: "non è tenuto a prevedere"
23977:
  explanation: "Se un ciclomotore frena dove non te lo aspetti, la distanza cala in fretta ed è difficile da valutare. Tieni più margine."
  keyPhrase: "facile"
23978:
  explanation: "Se lo spazio di lato è poco devi rinunciare al sorpasso. Anche entro i limiti, lo spostamento d’aria può far cadere il ciclomotore."
  keyPhrase: "nonostante la scarsa distanza"
23979:
  explanation: "Se tu vai a 90 km/h e l’altro a 40, la distanza cala di 14 metri ogni secondo: dopo una curva rischi di tamponarlo."
23980:
  explanation: "Il pericolo nasce dalla differenza di velocità: se quel mezzo si sposta, hai poco tempo e per scansarlo solo la corsia opposta."
  keyPhrase: "pur rispettando i limiti"
23981:
  explanation: "Visto da dietro e da lontano, un veicolo lento sembra uguale a uno veloce: ti accorgi della differenza solo da vicino."
23982:
  explanation: "Le grandi differenze di velocità provocano frenate, sorpassi e tamponamenti: sono un pericolo."
  keyPhrase: "fattore di sicurezza"
23983:
  explanation: "Quando vai veloce è difficile capire tra quanto raggiungerai un mezzo lento. Spesso succede prima di quanto pensi."
  keyPhrase: "facile"
23984:
  explanation: "Il veicolo pesante rallenta appena, mentre quello leggero viene respinto con violenza: i suoi occupanti subiscono un colpo molto più forte."
23985:
  explanation: "Un’auto piccola ha meno carrozzeria per assorbire l’urto e viene spinta via da quella pesante: chi è a bordo rischia di più."
23986:
  explanation: "Per i veicoli più piccoli un’auto pesante è un pericolo in più: in un urto causa loro danni maggiori."
  keyPhrase: "garanzia di sicurezza"
23987:
  explanation: "È il contrario: più i pesi sono diversi, più gravi sono le conseguenze per chi viaggia sul veicolo leggero."
  keyPhrase: "tanto più sicuri"
23988:
  explanation: "Auto molto diverse per potenza e peso rendono il traffico meno regolare e gli scontri più gravi."
  keyPhrase: "facilitano"
23989:
  explanation: "Un muso alto colpisce il pedone al busto anziché alle gambe, e un peso maggiore rende ogni urto più violento."
23990:
  explanation: "Un paraurti rigido non si deforma, e stando in alto colpisce le parti meno protette dell’altra auto."
23991:
  explanation: "Le grandi dimensioni lasciano poco margine nelle vie strette, e il baricentro alto rende il veicolo meno stabile in una sterzata brusca."
23992:
  explanation: "Peso e altezza non garantiscono la sicurezza: un SUV si ribalta più facilmente e fa più danni agli altri."
  keyPhrase: "garantisce la massima sicurezza"
23993:
  explanation: "I paraurti rinforzati sono rigidi e assorbono poco il colpo: per gli altri veicoli i danni aumentano."
  keyPhrase: "meno pericolosi"
23994:
  explanation: "Tra strade strette, pedoni e biciclette un SUV è ingombrante: in città guidarlo è più impegnativo."
  keyPhrase: "particolarmente indicata"
23995:
  explanation: "Un camion o un autobus può pesare più di dieci auto: frena in più spazio, e in un urto sei tu ad avere la peggio."
23996:
  explanation: "Peso e velocità insieme allungano molto la frenata: un camion che corre può non riuscire a fermarsi dietro di te."
23997:
  explanation: "È proprio il grande peso a rendere i camion più pericolosi: in uno scontro auto e moto hanno la peggio."
  keyPhrase: "non costituiscono"
23998:
  explanation: "Nessun veicolo mostra tutto: un bambino o un ostacolo basso può sfuggire a un’occhiata. «Antistante e limitrofa» significa davanti e intorno."
23999:
  explanation: "I montanti ai lati del parabrezza e i poggiatesta sono vicini ai tuoi occhi: bastano a coprire un pedone o una moto."
24000:
  explanation: "Attraverso quei vetri guardi la strada, gli incroci e gli specchi: una pellicola toglie luce e nitidezza, soprattutto di notte."
24001:
  explanation: "Sedere in alto fa vedere più lontano, ma non vicino: cofano e fiancate coprono chi è basso e accanto al veicolo."
24002:
  explanation: "Ogni veicolo ha zone nascoste, quindi un’occhiata di fretta non basta. Guarda con attenzione davanti e ai lati."
  keyPhrase: "controllo visivo affrettato"
24003:
  explanation: "Su parabrezza e finestrini anteriori le pellicole sono vietate, anche quelle che si possono staccare."
  keyPhrase: "consentito"
24004:
  explanation: "Da un fuoristrada vedi più lontano, ma il cofano alto nasconde ciò che è basso e vicino, come un bambino."
  keyPhrase: "tutti i possibili ostacoli"
24005:
  explanation: "La cabina è così alta che chi passa vicino al paraurti resta sotto il parabrezza: la strada può sembrare libera senza esserlo."
24006:
  explanation: "Durante il rosso qualcuno può essersi messo dove il camion stesso lo nasconde: non vedere nessuno non significa che non ci sia."
24007:
  explanation: "In coda pedoni e moto passano tra i veicoli fermi: se sono sotto la cabina quando la fila riparte, l’autista non li vede."
24008:
  explanation: "La cabina alta lascia zone cieche proprio davanti al muso e lungo i fianchi dell’autocarro."
  keyPhrase: "controllo sicuro di tutta"
24009:
  explanation: "Un pedone vicino al muso resta sotto il parabrezza: l’autista può non vederlo e ripartire."
  keyPhrase: "sicuramente avvistabile"
24010:
  explanation: "Chi sfiora la parte anteriore di un autocarro è in una zona cieca. Dalla cabina è molto difficile vederlo."
  keyPhrase: "facilmente avvistare"
24011:
  explanation: "Il giubbotto rende visibile te, il triangolo avvisa del veicolo fermo. Uno non sostituisce l’altro."
  keyPhrase: "possono sostituire"
24012:
  explanation: "Oltre al giallo sono ammessi altri colori ben visibili, come l’arancione e il rosso."
  keyPhrase: "solo di colore giallo"
24013:
  explanation: "Il giubbotto riflette la luce e ti fa vedere. Non ripara da fuoco, calore, scosse o sostanze chimiche."
  keyPhrase: "protegge"
24014:
  explanation: "Non è richiesto un giubbotto per ogni sedile. L’obbligo è indossarlo quando scendi sulla strada in un’emergenza."
  keyPhrase: "in numero pari"
24015:
  explanation: "Giubbotto e bretelle si equivalgono. Fuori città, in emergenza, scegli uno dei due; in città non sono obbligatori."
  keyPhrase: "nelle aree urbane"
24016:
  explanation: "Il giubbotto non è una richiesta di aiuto: serve a farti vedere per non essere investito."
  keyPhrase: "per chiedere aiuto"
24017:
  explanation: "Il giubbotto è utile ogni volta che scendi per un’emergenza: anche per un guasto, un incidente o un carico caduto."
  keyPhrase: "solo"
24018:
  explanation: "In salita ciò che si stacca scivola e rotola all’indietro, cioè proprio verso di te."
24019:
  explanation: "Finché resti dietro sei nel punto in cui il carico può cadere. Superando dove è sicuro esci dalla zona di pericolo."
  keyPhrase: "sorpassarlo appena possibile"
24020:
  explanation: "Chi guida spesso non vede il proprio carico e non sa che si è slegato: avvisato, può fermarsi prima di perderlo."
24021:
  explanation: "Una cassa che cade non ha luci dei freni e diventa subito un ostacolo: la distanza normale può non bastare."
24022:
  explanation: "Quando il veicolo cambia velocità o direzione, la merce tende a proseguire diritta: è allora che si sposta e cade."
24023:
  explanation: "Senza vedere la freccia non hai alcun preavviso: il veicolo può rallentare e girare quando non te lo aspetti."
24024:
  explanation: "Stringerti a sinistra ti porta verso chi arriva di fronte. Resta a destra e allontanati dal carico."
  keyPhrase: "margine sinistro"
24025:
  explanation: "Un oggetto che cade può rimbalzare ovunque, anche a sinistra. Ti protegge una distanza maggiore, non il cambio di lato."
  keyPhrase: "margine sinistro"
24026:
  explanation: "In curva non vedi chi arriva. Resta lontano dal carico e sorpassa solo dove è permesso e sicuro."
  keyPhrase: "anche se in curva"
24027:
  explanation: "Con una frenata brusca rischi un tamponamento. Rallenta poco a poco e lascia che il veicolo si allontani."
  keyPhrase: "arrestarsi bruscamente"
24028:
  explanation: "La distanza va aumentata: da vicino non avresti lo spazio per evitare la merce che cade."
  keyPhrase: "diminuire"
24029:
  explanation: "Il motore deve portare in alto più peso, quindi produce più calore. Andando piano, inoltre, arriva meno aria al radiatore."
24030:
  explanation: "La massa da fermare è maggiore: quando freni, il rimorchio continua a spingere l’auto in avanti."
24031:
  explanation: "Il rimorchio offre al vento una fiancata in più, ma ha poco peso che lo tenga a terra."
24032:
  explanation: "Sopra le ruote il peso resta in equilibrio. Troppo avanti schiaccia il gancio; troppo indietro fa oscillare il rimorchio."
  keyPhrase: "al suo asse"
24033:
  explanation: "Le ruote del rimorchio non seguono quelle dell’auto: tagliano la curva all’interno, proprio dal lato del marciapiede."
24034:
  explanation: "Durante il traino il motore di solito è spento, quindi il servosterzo non lavora: giri le ruote con la sola forza delle braccia."
24035:
  explanation: "Il rimorchio copre le luci dell’auto: se le sue non funzionano, chi ti segue non vede quando freni o svolti."
24036:
  explanation: "Un rimorchio alto o largo può nasconderti chi sta sorpassando: devi scoprirlo da fermo, quando puoi ancora sistemare gli specchi."
24037:
  explanation: "Anche parcheggiato, un rimorchio può muoversi e fare danni. La polizza dell’auto lo copre solo finché è agganciato."
24038:
  explanation: "Il freno a inerzia è diffuso perché non va collegato ai freni dell’auto: si aziona da solo quando il rimorchio spinge sul gancio."
24039:
  explanation: "Il rimorchio è un veicolo a sé, immatricolato a parte. È il carrello appendice a portare una targa che ripete quella dell’auto."
24040:
  explanation: "Troppo peso sul gancio abbassa la coda dell’auto e alleggerisce lo sterzo. Gli oggetti pesanti vanno vicino all’asse del rimorchio."
  keyPhrase: "gancio di traino"
24041:
  explanation: "Il cavo elettrico va sempre collegato: fa funzionare le frecce e tutte le luci del rimorchio."
  keyPhrase: "non occorre"
24042:
  explanation: "Un veicolo guasto non è un rimorchio: per tirarlo con un’auto basta la patente B."
  keyPhrase: "categoria E"
24043:
  explanation: "Chi sta al volante del veicolo trainato deve sterzare e frenare, quindi deve avere la patente."
  keyPhrase: "privo di patente"
24044:
  explanation: "Sul veicolo trainato il cambio va in folle. Con una marcia inserita le ruote trascinerebbero il motore."
  keyPhrase: "quarta marcia"
24045:
  explanation: "Le parti mobili degli organi di traino si consumano: vanno pulite e lubrificate con regolarità."
  keyPhrase: "non devono"
24046:
  explanation: "Il gancio deve essere omologato con qualsiasi rimorchio, anche sotto i 750 kg."
  keyPhrase: "possono non essere omologati"
24047:
  explanation: "A motore spento manca l’aiuto del servosterzo: il volante diventa duro, ma gira ancora."
  keyPhrase: "sempre bloccato"
24048:
  explanation: "In una forte discesa il rimorchio spinge l’auto in avanti. Devi tenerne conto: vai piano, con una marcia bassa."
  keyPhrase: "non occorre tener conto"
24049:
  explanation: "Anche un rimorchio leggero ha luci e frecce, che senza il collegamento elettrico restano spente."
  keyPhrase: "non occorre"
24050:
  explanation: "Non è fissata una distanza minima di 3 metri. Conta che il collegamento sia robusto e ben visibile."
  keyPhrase: "almeno 3 metri"
24051:
  explanation: "In una curva stretta il rimorchio passa più all’interno dell’auto, quindi lo spazio occupato aumenta."
  keyPhrase: "minore"
24052:
  explanation: "Il limite cambia da un modello all’altro, anche tra veicoli simili: per questo è scritto nel documento con i dati tecnici."
24053:
  explanation: "La carta di circolazione descrive il veicolo com’è stato approvato: fa fede quel documento, non lo spazio che vedi a bordo."
24055:
  explanation: "Cinque posti sono solo il caso più comune. Il confine della categoria è più alto: da dieci in su il veicolo è un autobus."
  keyPhrase: "nove"
24056:
  explanation: "Esistono auto con tre file di sedili, per chi guida e otto passeggeri. Con una persona in più serve un autobus."
  keyPhrase: "compreso il conducente"
24057:
  explanation: "In moto si viaggia al massimo in due: chi guida e un passeggero, se la carta di circolazione lo prevede."
  keyPhrase: "due, oltre il conducente"
24058:
  explanation: "Dipende dal modello: un’autovettura può avere fino a nove posti, compreso quello di guida."
  keyPhrase: "quattro"
24059:
  explanation: "I posti di un autocarro cambiano da un modello all’altro. Il numero giusto è sulla carta di circolazione."
  keyPhrase: "sempre di cinque"
24060:
  explanation: "Il numero sulla carta di circolazione conta tutte le persone a bordo, anche chi è al volante."
  keyPhrase: "non comprende il conducente"
24061:
  explanation: "Chi ti segue regola la distanza su ciò che vede: il pannello deve quindi trovarsi nel punto più arretrato."
24062:
  explanation: "Il quadrato bianco e rosso avvisa che l’ingombro continua oltre il paraurti. I pannelli dei mezzi pesanti, invece, sono lunghi, gialli e rossi."
24063:
  explanation: "Il carico non ha luci proprie: al buio il pannello si vede solo perché rimanda indietro la luce dei fari."
24064:
  explanation: "Non esiste una sporgenza troppo piccola per essere segnalata: chi frena o parcheggia dietro di te guarda il paraurti e può non notarla."
  keyPhrase: "anche se di poco"
24065:
  explanation: "Il pannello non ha bisogno di corrente: per questo la legge lo ammette anche al posto delle quattro frecce, per avvisare chi segue."
  keyPhrase: "veicoli guasti"
24066:
  explanation: "Se il pannello si gira o resta coperto, chi segue non capisce dove finisce il carico e può urtarlo."
24067:
  explanation: "Le strisce bianche e rosse indicano un ostacolo: il carico è più vicino del veicolo e in curva si allarga."
24068:
  explanation: "Il pannello serve per qualsiasi sporgenza posteriore. I tre decimi sono il massimo permesso, che non puoi superare."
  keyPhrase: "solo se"
24069:
  explanation: "Questo pannello si mette solo dietro, per ciò che sporge in lunghezza. Non si usa per le sporgenze laterali."
  keyPhrase: "anche di lato"
24070:
  explanation: "Il pannello non dice che merce c’è a bordo: avvisa che il carico sporge dietro, su qualunque veicolo."
  keyPhrase: "materiali da costruzione"
24071:
  explanation: "Non è il contrassegno dei camion dei rifiuti. Indica un carico che esce dalla parte posteriore del veicolo."
  keyPhrase: "trasportano la spazzatura"
24072:
  explanation: "Non c’è una misura minima: il pannello è obbligatorio anche se il carico sporge dietro di pochi centimetri."
  keyPhrase: "almeno 50 centimetri"
24073:
  explanation: "Un autocarro porta questo pannello solo quando il carico sporge dietro, come ogni altro veicolo."
  keyPhrase: "tutti gli autocarri"
24074:
  explanation: "Una bandiera rossa non riflette la luce e non è ammessa, di nessuna misura. Serve il pannello approvato."
  keyPhrase: "bandiera di colore rosso"
24075:
  explanation: "Il baricentro è il centro del peso: più è alto, più la spinta laterale della curva riesce a inclinare la roulotte."
24076:
  explanation: "Una roulotte più pesante da un lato è già inclinata: in curva basta una spinta minore per sollevare la ruota opposta."
24077:
  explanation: "Il caravan non ha motore e viene trainato: è un rimorchio, anche se da fermo ci puoi abitare."
  keyPhrase: "non è considerato un rimorchio"
24078:
  explanation: "Durante il viaggio nel caravan non può stare nessuno. Si usa come alloggio solo da fermo."
  keyPhrase: "durante la circolazione"
24079:
  explanation: "Un cavetto unisce il freno del rimorchio all’auto: se l’aggancio cede, si tende e blocca le ruote prima che il rimorchio prosegua da solo."
24080:
  explanation: "Con l’umidità, cavi e parti metalliche ferme da mesi si ossidano e scorrono male: prova i freni prima di partire."
24081:
  explanation: "Un rimorchio non ha una marcia da inserire: lo trattiene solo il suo freno, e i cunei sono la riserva se questo cede."
24082:
  explanation: "Il pedale comanda solo i freni dell’auto. Quelli del rimorchio partono quando l’aggancio viene compresso, quindi con un piccolo ritardo."
  keyPhrase: "non avviene simultaneamente"
24083:
  explanation: "L’auto rallenta, ma il rimorchio tende a proseguire: così comprime un meccanismo nell’aggancio, che tira i suoi freni."
24084:
  explanation: "Quando freni il carico tende a continuare la sua corsa, quindi scivola in avanti."
  keyPhrase: "all'indietro"
24085:
  explanation: "Quando acceleri di colpo il carico resta indietro e scivola verso il fondo del rimorchio."
  keyPhrase: "in avanti"
24086:
  explanation: "L’ABS non impedisce di trainare un rimorchio senza freni. Basta rispettare i limiti di massa dell’auto."
  keyPhrase: "non è possibile"
24087:
  explanation: "Il freno a inerzia agisce con un piccolo ritardo: prima rallenta l’auto, poi il rimorchio la spinge e frena."
  keyPhrase: "simultaneamente"
24088:
  explanation: "Il rimorchio frena dopo l’auto, mai prima: il suo freno si attiva solo quando spinge sul gancio."
  keyPhrase: "prima della motrice"
24089:
  explanation: "Da solo un rimorchio non si può spostare in fretta, e in città finirebbe per usare la strada come un deposito."
24090:
  explanation: "Agganciati, auto e rimorchio si muovono come un unico veicolo: dei danni risponde l’assicurazione di quello che traina."
  keyPhrase: "stessa polizza"
24091:
  explanation: "Gli specchi devono uscire quanto basta per vedere oltre il rimorchio: se sporgono di più, possono colpire ciclisti e veicoli."
24092:
  explanation: "Rapporto 1 significa che il rimorchio pesa quanto l’auto. Se pesasse di più, potrebbe spingerla e farla sbandare, anche avendo i freni."
  keyPhrase: "valore di 1"
24093:
  explanation: "Senza freni propri, il rimorchio deve essere fermato dall’auto: per questo può pesare al massimo la metà."
  keyPhrase: "0,5"
24094:
  explanation: "Un gancio che sporge è un pezzo rigido e poco visibile: può ferire un pedone e aggrava i danni di un piccolo urto."
24095:
  explanation: "La sigla significa «trasporto di attrezzature turistiche e sportive», come barche e alianti. Per le merci da vendere serve un altro tipo di rimorchio."
  keyPhrase: "solo per il tempo libero"
24096:
  explanation: "Chi guida un insieme così pesante può causare danni più gravi: la legge non gli concede il normale limite di 0,5 grammi per litro."
  keyPhrase: "superiore a zero"
24097:
  explanation: "Un’auto con rimorchio non supera gli 80 km/h ed è lunga da superare: nella corsia più a sinistra bloccherebbe i veicoli veloci."
  keyPhrase: "superiore a 7 metri"
24098:
  explanation: "Le strisce riflettenti dietro e sui lati sono obbligatorie per i rimorchi oltre le 3,5 tonnellate, non per quelli più leggeri."
  keyPhrase: "fino a 3,5 tonnellate"
24099:
  explanation: "Anche un rimorchio sotto i 750 kg deve essere immatricolato, con targa e carta di circolazione."
  keyPhrase: "non immatricolati"
24100:
  explanation: "Il rimorchio è un veicolo a sé, con i suoi documenti. Solo il piccolo carrello appendice conta come parte dell’auto."
  keyPhrase: "parte integrante"
24101:
  explanation: "Entro i limiti previsti il rimorchio può essere più largo dell’auto, come succede con molte roulotte."
  keyPhrase: "non deve superare"
24102:
  explanation: "Puoi agganciare lo stesso rimorchio a qualsiasi veicolo adatto a trainarlo. È il carrello appendice a essere legato a un’auto precisa."
  keyPhrase: "parte integrante"
24103:
  explanation: "Un caravan o un rimorchio per attrezzature sportive copre la visuale dietro: servono gli specchi su tutti e due i lati."
  keyPhrase: "non è obbligatorio"
24104:
  explanation: "Gli specchi possono sporgere al massimo 20 cm dal più largo dei due veicoli. Montarli in basso non permette di arrivare a 50."
  keyPhrase: "50 centimetri"
24105:
  explanation: "Anche per una barca il limite di lato è 30 cm oltre le luci di posizione, non 50."
  keyPhrase: "50 centimetri"
24106:
  explanation: "Le patenti BE e C non si sommano. Per un camion con rimorchio pesante devi ottenere la CE, con il suo esame."
  keyPhrase: "categoria CE"
24107:
  explanation: "Anche con un rimorchio leggero valgono limiti ridotti, 70 e 80 km/h. I dischi sul retro sono obbligatori e li mostrano a chi segue."
  keyPhrase: "non vige l'obbligo"
24108:
  explanation: "Trasportare animali non è un’emergenza. Le quattro frecce restano spente, altrimenti non puoi segnalare le svolte."
  keyPhrase: "segnalazione luminosa di pericolo"
24109:
  explanation: "La targa dell’auto resta al suo posto. Il rimorchio ne ha una tutta sua."
  keyPhrase: "staccare la targa"
24110:
  explanation: "Se sulla carta di circolazione manca la massa rimorchiabile, quel veicolo non può trainare rimorchi."
  keyPhrase: "di qualsiasi massa"
24111:
  explanation: "Il rimorchio ha la sua revisione, con scadenze proprie. Con l’auto si revisiona solo il carrello appendice."
  keyPhrase: "insieme al veicolo trainante"
24112:
  explanation: "Nemmeno su un rimorchio il carico può sporgere davanti. La sporgenza in lunghezza è ammessa solo dietro."
  keyPhrase: "parte anteriore"
24113:
  explanation: "Se il carico sporge dietro serve il pannello bianco e rosso, anche su un rimorchio leggero."
  keyPhrase: "senza obbligo"
24114:
  explanation: "I rimorchi per i cavalli sono ammessi in autostrada come gli altri, con i limiti di velocità previsti per il traino."
  keyPhrase: "non possono circolare"
24115:
  explanation: "Il rimorchio passa più all’interno dell’auto: può toccare una persona sull’angolo anche se tu l’hai già superata senza sfiorarla."
24116:
  explanation: "La «fascia di ingombro» è la striscia di strada che occupi. In curva si allarga, perché auto e rimorchio seguono due percorsi diversi."
  keyPhrase: "maggiore"
24117:
  explanation: "In discesa il peso del rimorchio preme sull’auto: la fa accelerare, affatica i freni e in curva può farla sbandare."
24118:
  explanation: "Lo stesso motore deve muovere molto più peso: sorpassi e ingressi nel traffico richiedono più tempo e più spazio."
24119:
  explanation: "Il rimorchio ti copre la vista e si sposta in modo diverso dall’auto: può urtare ciò che dal posto di guida non vedi."
24120:
  explanation: "Le ruote del rimorchio non sterzano: vengono tirate verso il gancio, quindi tagliano la curva all’interno."
24121:
  explanation: "Un liquido non si può legare: a ogni manovra forma un’onda che sposta il peso di colpo e spinge il rimorchio."
24122:
  explanation: "Troppo peso sul gancio abbassa la coda e alza il muso: lo sterzo perde presa e i fari abbagliano chi arriva."
24123:
  explanation: "Anche se vai piano, in curva il rimorchio fa un percorso più stretto di quello dell’auto."
  keyPhrase: "lo stesso percorso"
24124:
  explanation: "Il ruotino serve a sostenere e spostare il rimorchio staccato. Prima di partire va sollevato e bloccato."
  keyPhrase: "abbassato"
24125:
  explanation: "Puoi trainare anche con i sensori di parcheggio. Al massimo vanno disattivati, perché scambiano il rimorchio per un ostacolo."
  keyPhrase: "non è possibile"
24126:
  explanation: "Il rimorchio aggiunge peso e resistenza all’aria: consumi di più anche quando vai piano."
  keyPhrase: "non comporta"
24127:
  explanation: "A ogni curva i pezzi sfregano tra loro: sporchi o asciutti si consumano, e l’aggancio può bloccarsi o allentarsi."
24128:
  explanation: "Un «gioco» è un movimento tra pezzi allentati. Come una crepa, peggiora a ogni strappo finché il rimorchio può staccarsi."
24129:
  explanation: "Su un dosso l’auto scende mentre il rimorchio sta ancora salendo: un aggancio del tutto rigido si piegherebbe."
  keyPhrase: "sufficienti oscillazioni"
24130:
  explanation: "Il rimorchio non tira soltanto, ma preme anche verso il basso: un peso eccessivo danneggia il gancio e alleggerisce le ruote che sterzano."
24131:
  explanation: "Ogni modello di gancio regge un peso diverso: il dato è scritto sul pezzo stesso, dove puoi leggerlo mentre agganci."
24132:
  explanation: "Sgrassare non basta: senza lubrificante le parti mobili si consumano. Dopo la pulizia vanno ingrassate."
  keyPhrase: "non necessitano di lubrificazione"
24133:
  explanation: "L’omologazione garantisce che il gancio regga lo sforzo. È obbligatoria anche se traini solo rimorchi leggeri."
  keyPhrase: "possono non essere"
24134:
  explanation: "Il peso del rimorchio non conta: devi collegare la spina, perché chi ti segue veda le frecce e le luci dei freni."
  keyPhrase: "non occorre"
24135:
  explanation: "Un organo di traino rotto va sostituito con uno omologato. Una saldatura, anche fatta in officina, può cedere."
  keyPhrase: "riparati tramite saldatura"
24136:
  explanation: "Il gancio regge solo un peso limitato. Sistema il grosso del carico sopra l’asse delle ruote del rimorchio."
  keyPhrase: "gancio di traino"
24137:
  explanation: "Dal posto di guida non controlli la merce: se scivola, cambia l’equilibrio del rimorchio e può far sbandare anche l’auto."
24138:
  explanation: "Per mesi il peso schiaccia la gomma nello stesso punto e la deforma («ovalizzazione»). Più gonfia e girata ogni tanto, resta rotonda."
  keyPhrase: "aumentare la pressione"
24139:
  explanation: "Con il peso sui sostegni le gomme non restano schiacciate nello stesso punto, quindi non si deformano."
24140:
  explanation: "Auto e rimorchio hanno gomme e pesi diversi. Per ciascuno usa la pressione indicata dal suo costruttore."
  keyPhrase: "deve essere la stessa"
