23808:
  explanation: "Lo STOP è un segnale di precedenza. Per avvisare di un carico caduto usi il triangolo che hai a bordo."
23809:
  explanation: "Non puoi restare seduto ad aspettare: devi segnalare il carico caduto e, se riesci, toglierlo dalla strada."
23813:
  explanation: "Un veicolo guasto è pericoloso anche con poco traffico. Se puoi, spostalo senza aspettare il carro attrezzi."
23814:
  explanation: "La cosa più urgente è evitare altri incidenti: il carico caduto va tolto dalla strada appena possibile."
23817:
  explanation: "Chiamare la polizia non basta: nell’attesa qualcuno può finire contro il veicolo. Devi anche segnalarlo."
23818:
  explanation: "I gesti avvertono solo chi sta passando. Se il carico non si può togliere, devi anche avvisare la polizia."
23823:
  explanation: "Da un lato avvisa già il triangolo. I gesti servono dall’altro, dove chi arriva non trova nessun segnale."
23824:
  explanation: "Il clacson non fa capire dov’è la sostanza pericolosa e non sostituisce il triangolo, che devi mettere comunque."
23825:
  explanation: "Il tuo compito non è deviare il traffico e aspettare. Devi segnalare la zona e pulirla, o coprirla con sabbia o terra."
23834:
  explanation: "Di notte, fuori città e senza luci posteriori efficienti, il triangolo è un obbligo e non un semplice consiglio."
23835:
  explanation: "La distanza di visibilità fissata dalle norme è 100 metri, non 150. Di notte, fuori città, il triangolo è obbligatorio quando le luci posteriori mancano o non bastano."
23836:
  explanation: "Se il carico caduto non si vede bene da 100 metri, segnalarlo è obbligatorio anche con la luce del giorno."
23837:
  explanation: "L’obbligo di mettere il triangolo dietro un veicolo fermo vale solo fuori dai centri abitati."
23838:
  explanation: "Biciclette, ciclomotori a due ruote e moto non hanno l’obbligo del triangolo, né in città né fuori."
23839:
  explanation: "Sopra il carico il triangolo avviserebbe troppo tardi. Va appoggiato sull’asfalto, almeno 50 metri prima."
23840:
  explanation: "Il triangolo deve vedersi da almeno 100 metri. I 50 metri sono la distanza minima tra il triangolo e l’ostacolo."
23843:
  explanation: "Il triangolo va nella stessa corsia dell’ostacolo. Quella accanto deve restare libera per chi lo evita."
23844:
  explanation: "Il metro di distanza si misura dal bordo esterno della carreggiata, non dalla linea di mezzo."
23849:
  explanation: "Quando vai a mettere il triangolo puoi scegliere tra giubbotto e bretelle, ma uno dei due è obbligatorio."
23850:
  explanation: "Anche sulla corsia di emergenza e nelle piazzole i veicoli ti passano vicino: il giubbotto è obbligatorio pure lì."
23851:
  explanation: "L’obbligo del giubbotto vale fuori dai centri abitati. In città indossarlo è prudente, ma non è imposto."
23858:
  explanation: "Gli autobus possono usare autostrade ed extraurbane principali, anche quando portano studenti."
23859:
  explanation: "Per chi può perdere materiale da un carico scoperto c’è un vero divieto, non un consiglio."
23860:
  explanation: "Gli animali possono viaggiare in autostrada a bordo di un veicolo adatto. Il divieto riguarda quelli che camminano sulla strada."
23861:
  explanation: "Nessun ciclomotore può entrare in autostrada o su un’extraurbana principale, qualunque velocità raggiunga."
23862:
  explanation: "Le macchine agricole sono troppo lente per queste strade: sono escluse con o senza rimorchio."
23863:
  explanation: "L’assicurazione non cambia nulla: un veicolo senza pneumatici non è ammesso su queste strade."
23868:
  explanation: "Le aree di servizio e di sosta sono proprio l’eccezione: lì puoi camminare e portare un animale, se lo custodisci."
23869:
  explanation: "In queste aree un animale custodito può scendere e camminare, per esempio un cane al guinzaglio."
23874:
  explanation: "Il divieto di dare passaggi in autostrada vale verso chiunque, anche verso una persona con disabilità."
23875:
  explanation: "Anche aree di servizio e parcheggi fanno parte dell’autostrada: l’autostop è vietato pure lì."
23876:
  explanation: "In una normale area di servizio o di parcheggio il campeggio è vietato. Puoi farlo solo negli spazi destinati a questo."
23877:
  explanation: "Nelle aree di servizio e di parcheggio puoi restare fino a 24 ore. Tre ore è il limite della sosta di emergenza."
23879:
  explanation: "Su queste strade le luci sono obbligatorie anche con il sole: servono a farti vedere dagli altri."
23885:
  explanation: "Nessuna precauzione rende lecita l’inversione su queste strade. Per tornare indietro esci e rientra nell’altro senso."
23886:
  explanation: "L’inversione è vietata anche in emergenza. Fermati sulla corsia di emergenza o in una piazzola e chiedi aiuto."
23887:
  explanation: "Non puoi andare contromano neanche per pochi metri: a queste velocità uno scontro frontale è gravissimo."
23888:
  explanation: "La corsia di emergenza non serve a evitare il traffico. Deve restare libera per soccorsi, guasti e malori."
23894:
  explanation: "La corsia di decelerazione va presa dove comincia. Entrando più avanti tagli la strada a chi la sta già percorrendo."
23895:
  explanation: "La freccia è obbligatoria a ogni cambio di corsia, anche con l’autostrada quasi vuota."
23896:
  explanation: "Senza traffico devi viaggiare nella corsia libera più a destra. Le file parallele sono ammesse quando il traffico è intenso."
23901:
  explanation: "Il malore di un passeggero è un’emergenza: puoi fermarti, usando la corsia di emergenza o una piazzola."
23903:
  explanation: "La sosta di emergenza dura al massimo tre ore. Le 24 ore valgono per le aree di servizio e di parcheggio."
23905:
  explanation: "In autostrada è vietato dare passaggi, anche solo fino all’area di servizio. Puoi avvisare il soccorso stradale."
23906:
  explanation: "Per il semplice guasto di un altro veicolo non devi fermarti. Se ne occupa il soccorso stradale autorizzato."
23907:
  explanation: "In autostrada la retromarcia è vietata, anche se la fai piano e per aiutare qualcuno."
23908:
  explanation: "Solo i mezzi di soccorso autorizzati possono trainare un veicolo in autostrada, anche per un tratto breve."
23913:
  explanation: "Nel numero scritto sulla carta di circolazione è compreso chi guida: cinque posti significa tu e quattro passeggeri."
23914:
  explanation: "Un’autovettura ha al massimo nove posti, conducente compreso. Con dieci è già un autobus."
23915:
  explanation: "Con due o più cani il guinzaglio non basta. Servono gabbie, trasportini o un vano posteriore separato da una rete."
23921:
  explanation: "Il passeggero di una moto può essere minorenne: deve avere almeno 5 anni."
23922:
  explanation: "Una moto non può farsi tirare da nessun veicolo, nemmeno da un’auto: basterebbe uno strappo per cadere."
23923:
  explanation: "In moto un oggetto ben fissato può sporgere in lunghezza fino a 50 cm. Il divieto scatta oltre questa misura."
23928:
  explanation: "Il carico va fissato su ogni strada. Anche in città, se cade, può colpire persone o veicoli."
23929:
  explanation: "Le luci devono restare scoperte a ogni ora: frecce e stop servono anche di giorno."
23936:
  explanation: "Questo pannello giallo e rosso indica un autocarro pesante. Per il carico che sporge serve quello quadrato, bianco e rosso."
23937:
  explanation: "Di lato il limite è 30 cm oltre le luci di posizione. I 3/10 si calcolano sulla lunghezza e valgono per ciò che sporge dietro."
23938:
  explanation: "Nessuna parte del carico può strisciare sulla strada, anche se il resto è appoggiato su ruote."
23943:
  explanation: "Le strisce gialle e rosse distinguono gli autocarri pesanti. I pannelli per la sporgenza sono quadrati, a strisce bianche e rosse."
23944:
  explanation: "Questo pannello sta sui veicoli dei lavori stradali: la freccia indica da che lato devi passare, non dove sporge un carico."
23945:
  explanation: "Servono due pannelli, ma quadrati e a strisce bianche e rosse. Quello giallo con il bordo rosso indica un rimorchio pesante."
23949:
  explanation: "Il pannello arancione indica merci pericolose, come la benzina. Un carico che sporge si segnala con quello bianco e rosso."
23950:
  explanation: "Questi pannelli sono fissati dietro agli autocarri pesanti. Sulla strada, per avvisare di un ostacolo, si mette il triangolo."
23951:
  explanation: "Il pannello giallo con il bordo rosso va su rimorchi e semirimorchi pesanti per le merci, non sugli autobus."
23957:
  explanation: "In autostrada puoi trainare solo un rimorchio. Per un veicolo guasto devi chiamare il soccorso autorizzato."
23958:
  explanation: "Il collegamento deve essere robusto e anche ben segnalato: altrimenti qualcuno può infilarsi tra i due veicoli."
23959:
  explanation: "Le luci posteriori non bastano. Il veicolo trainato usa le quattro frecce oppure mostra dietro il triangolo o il pannello bianco e rosso."
23960:
  explanation: "Per un traino con un collegamento non sicuro i punti tolti sono 2, non 4."
23967:
  explanation: "I bambini in bici possono sbandare all’improvviso, e fuori città li raggiungi in un attimo. Proprio la loro lentezza aumenta il rischio."
23968:
  explanation: "Nessuno riesce a prevedere ogni caduta o sbandata causata da una buca. Per questo devi rallentare e lasciare spazio ai ciclisti."
23969:
  explanation: "Da lontano un ciclista capisce male quanto è veloce un’auto. Può credere di avere tempo e spostarsi davanti a te."
23976:
  explanation: "Rispettare le regole non basta: devi anche aspettarti gli errori di chi ti viaggia accanto ed essere pronto a evitarlo."
23977:
  explanation: "Se un ciclomotore frena dove non te lo aspetti, la distanza cala in fretta ed è difficile da valutare. Tieni più margine."
23978:
  explanation: "Se lo spazio di lato è poco devi rinunciare al sorpasso. Anche entro i limiti, lo spostamento d’aria può far cadere il ciclomotore."
23982:
  explanation: "Le grandi differenze di velocità provocano frenate, sorpassi e tamponamenti: sono un pericolo."
23983:
  explanation: "Quando vai veloce è difficile capire tra quanto raggiungerai un mezzo lento. Spesso succede prima di quanto pensi."
23986:
  explanation: "Per i veicoli più piccoli un’auto pesante è un pericolo in più: in un urto causa loro danni maggiori."
23987:
  explanation: "È il contrario: più i pesi sono diversi, più gravi sono le conseguenze per chi viaggia sul veicolo leggero."
23988:
  explanation: "Auto molto diverse per potenza e peso rendono il traffico meno regolare e gli scontri più gravi."
23992:
  explanation: "Peso e altezza non garantiscono la sicurezza: un SUV si ribalta più facilmente e fa più danni agli altri."
23993:
  explanation: "I paraurti rinforzati sono rigidi e assorbono poco il colpo: per gli altri veicoli i danni aumentano."
23994:
  explanation: "Tra strade strette, pedoni e biciclette un SUV è ingombrante: in città guidarlo è più impegnativo."
23997:
  explanation: "È proprio il grande peso a rendere i camion più pericolosi: in uno scontro auto e moto hanno la peggio."
24002:
  explanation: "Ogni veicolo ha zone nascoste, quindi un’occhiata di fretta non basta. Guarda con attenzione davanti e ai lati."
24003:
  explanation: "Su parabrezza e finestrini anteriori le pellicole sono vietate, anche quelle che si possono staccare."
24004:
  explanation: "Da un fuoristrada vedi più lontano, ma il cofano alto nasconde ciò che è basso e vicino, come un bambino."
24008:
  explanation: "La cabina alta lascia zone cieche proprio davanti al muso e lungo i fianchi dell’autocarro."
24009:
  explanation: "Un pedone vicino al muso resta sotto il parabrezza: l’autista può non vederlo e ripartire."
24010:
  explanation: "Chi sfiora la parte anteriore di un autocarro è in una zona cieca. Dalla cabina è molto difficile vederlo."
24011:
  explanation: "Il giubbotto rende visibile te, il triangolo avvisa del veicolo fermo. Uno non sostituisce l’altro."
24012:
  explanation: "Oltre al giallo sono ammessi altri colori ben visibili, come l’arancione e il rosso."
24013:
  explanation: "Il giubbotto riflette la luce e ti fa vedere. Non ripara da fuoco, calore, scosse o sostanze chimiche."
24014:
  explanation: "Non è richiesto un giubbotto per ogni sedile. L’obbligo è indossarlo quando scendi sulla strada in un’emergenza."
24015:
  explanation: "Giubbotto e bretelle si equivalgono. Fuori città, in emergenza, scegli uno dei due; in città non sono obbligatori."
24016:
  explanation: "Il giubbotto non è una richiesta di aiuto: serve a farti vedere per non essere investito."
24017:
  explanation: "Il giubbotto è utile ogni volta che scendi per un’emergenza: anche per un guasto, un incidente o un carico caduto."
24024:
  explanation: "Stringerti a sinistra ti porta verso chi arriva di fronte. Resta a destra e allontanati dal carico."
24025:
  explanation: "Un oggetto che cade può rimbalzare ovunque, anche a sinistra. Ti protegge una distanza maggiore, non il cambio di lato."
24026:
  explanation: "In curva non vedi chi arriva. Resta lontano dal carico e sorpassa solo dove è permesso e sicuro."
24027:
  explanation: "Con una frenata brusca rischi un tamponamento. Rallenta poco a poco e lascia che il veicolo si allontani."
24028:
  explanation: "La distanza va aumentata: da vicino non avresti lo spazio per evitare la merce che cade."
24040:
  explanation: "Troppo peso sul gancio abbassa la coda dell’auto e alleggerisce lo sterzo. Gli oggetti pesanti vanno vicino all’asse del rimorchio."
24041:
  explanation: "Il cavo elettrico va sempre collegato: fa funzionare luci, frecce e stop del rimorchio."
24042:
  explanation: "Un veicolo guasto non è un rimorchio: per tirarlo con un’auto basta la patente B."
24043:
  explanation: "Chi sta al volante del veicolo trainato deve sterzare e frenare, quindi deve avere la patente."
24044:
  explanation: "Sul veicolo trainato il cambio va in folle. Con una marcia inserita le ruote trascinerebbero il motore."
24045:
  explanation: "Le parti mobili degli organi di traino si consumano: vanno pulite e lubrificate con regolarità."
24046:
  explanation: "Il gancio deve essere omologato con qualsiasi rimorchio, anche sotto i 750 kg."
24047:
  explanation: "A motore spento manca l’aiuto del servosterzo: il volante diventa duro, ma gira ancora."
24048:
  explanation: "In una forte discesa il rimorchio spinge l’auto in avanti. Devi tenerne conto: vai piano, con una marcia bassa."
24049:
  explanation: "Anche un rimorchio leggero ha luci e frecce, che senza il collegamento elettrico restano spente."
24050:
  explanation: "Non è fissata una distanza minima di 3 metri. Conta che il collegamento sia robusto e ben visibile."
24051:
  explanation: "In una curva stretta il rimorchio passa più all’interno dell’auto, quindi lo spazio occupato aumenta."
24057:
  explanation: "In moto si viaggia al massimo in due: chi guida e un passeggero, se la carta di circolazione lo prevede."
24058:
  explanation: "Dipende dal modello: un’autovettura può avere fino a nove posti, compreso quello di guida."
24059:
  explanation: "I posti di un autocarro cambiano da un modello all’altro. Il numero giusto è sulla carta di circolazione."
24060:
  explanation: "Il numero sulla carta di circolazione conta tutte le persone a bordo, anche chi è al volante."
24068:
  explanation: "Il pannello serve per qualsiasi sporgenza posteriore. I tre decimi sono il massimo permesso, che non puoi superare."
24069:
  explanation: "Questo pannello si mette solo dietro, per ciò che sporge in lunghezza. Non si usa per le sporgenze laterali."
24070:
  explanation: "Il pannello non dice che merce c’è a bordo: avvisa che il carico sporge dietro, su qualunque veicolo."
24071:
  explanation: "Non è il contrassegno dei camion dei rifiuti. Indica un carico che esce dalla parte posteriore del veicolo."
24072:
  explanation: "Non c’è una misura minima: il pannello è obbligatorio anche se il carico sporge dietro di pochi centimetri."
24073:
  explanation: "Un autocarro porta questo pannello solo quando il carico sporge dietro, come ogni altro veicolo."
24074:
  explanation: "Una bandiera rossa non riflette la luce e non è ammessa, di nessuna misura. Serve il pannello approvato."
24077:
  explanation: "Il caravan non ha motore e viene trainato: è un rimorchio, anche se da fermo ci puoi abitare."
24078:
  explanation: "Durante il viaggio nel caravan non può stare nessuno. Si usa come alloggio solo da fermo."
24084:
  explanation: "Quando freni il carico tende a continuare la sua corsa, quindi scivola in avanti."
24085:
  explanation: "Quando acceleri di colpo il carico resta indietro e scivola verso il fondo del rimorchio."
24086:
  explanation: "L’ABS non impedisce di trainare un rimorchio senza freni. Basta rispettare i limiti di massa dell’auto."
24087:
  explanation: "Il freno a inerzia agisce con un piccolo ritardo: prima rallenta l’auto, poi il rimorchio la spinge e frena."
24088:
  explanation: "Il rimorchio frena dopo l’auto, mai prima: il suo freno si attiva solo quando spinge sul gancio."
24098:
  explanation: "Le strisce riflettenti dietro e sui lati sono obbligatorie per i rimorchi oltre le 3,5 tonnellate, non per quelli più leggeri."
24099:
  explanation: "Anche un rimorchio sotto i 750 kg deve essere immatricolato, con targa e carta di circolazione."
24100:
  explanation: "Il rimorchio è un veicolo a sé, con i suoi documenti. Solo il piccolo carrello appendice conta come parte dell’auto."
24101:
  explanation: "Entro i limiti previsti il rimorchio può essere più largo dell’auto, come succede con molte roulotte."
24102:
  explanation: "Puoi agganciare lo stesso rimorchio a qualsiasi veicolo adatto a trainarlo. È il carrello appendice a essere legato a un’auto precisa."
24103:
  explanation: "Un caravan o un rimorchio per attrezzature sportive copre la visuale dietro: servono gli specchi su tutti e due i lati."
24104:
  explanation: "Gli specchi possono sporgere al massimo 20 cm dal più largo dei due veicoli. Montarli in basso non permette di arrivare a 50."
24105:
  explanation: "Anche per una barca il limite di lato è 30 cm oltre le luci di posizione, non 50."
24106:
  explanation: "Le patenti BE e C non si sommano. Per un camion con rimorchio pesante devi ottenere la CE, con il suo esame."
24107:
  explanation: "I dischi con i limiti di velocità vanno messi dietro al rimorchio anche se pesa meno di 3,5 tonnellate."
24108:
  explanation: "Trasportare animali non è un’emergenza. Le quattro frecce restano spente, altrimenti non puoi segnalare le svolte."
24109:
  explanation: "La targa dell’auto resta al suo posto. Il rimorchio ne ha una tutta sua."
24110:
  explanation: "Se sulla carta di circolazione manca la massa rimorchiabile, quel veicolo non può trainare rimorchi."
24111:
  explanation: "Il rimorchio ha la sua revisione, con scadenze proprie. Con l’auto si revisiona solo il carrello appendice."
24112:
  explanation: "Nemmeno su un rimorchio il carico può sporgere davanti. La sporgenza in lunghezza è ammessa solo dietro."
24113:
  explanation: "Se il carico sporge dietro serve il pannello bianco e rosso, anche su un rimorchio leggero."
24114:
  explanation: "I rimorchi per i cavalli sono ammessi in autostrada come gli altri, con i limiti di velocità previsti per il traino."
24123:
  explanation: "Anche se vai piano, in curva il rimorchio fa un percorso più stretto di quello dell’auto."
24124:
  explanation: "Il ruotino serve a sostenere e spostare il rimorchio staccato. Prima di partire va sollevato e bloccato."
24125:
  explanation: "Puoi trainare anche con i sensori di parcheggio. Al massimo vanno disattivati, perché scambiano il rimorchio per un ostacolo."
24126:
  explanation: "Il rimorchio aggiunge peso e resistenza all’aria: consumi di più anche quando vai piano."
24132:
  explanation: "Sgrassare non basta: senza lubrificante le parti mobili si consumano. Dopo la pulizia vanno ingrassate."
24133:
  explanation: "L’omologazione garantisce che il gancio regga lo sforzo. È obbligatoria anche se traini solo rimorchi leggeri."
24134:
  explanation: "Il peso del rimorchio non conta: devi collegare la spina, perché chi ti segue veda stop e frecce."
24135:
  explanation: "Un organo di traino rotto va sostituito con uno omologato. Una saldatura, anche fatta in officina, può cedere."
24136:
  explanation: "Il gancio regge solo un peso limitato. Sistema il grosso del carico sopra l’asse delle ruote del rimorchio."
24140:
  explanation: "Auto e rimorchio hanno gomme e pesi diversi. Per ciascuno usa la pressione indicata dal suo costruttore."
