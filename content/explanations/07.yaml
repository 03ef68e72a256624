20970:
  explanation: "Mentre tu hai il rosso, altri hanno il verde e attraversano senza aspettarsi il tuo arrivo. Rallentare non basta."
20971:
  explanation: "Il rosso occupa sempre il primo posto, nell’ordine in cui leggi. Così lo riconosce dalla posizione anche chi distingue male i colori."
20972:
  explanation: "Il rosso è la luce più importante per evitare uno scontro. Una lampada più grande si nota meglio da lontano."
  keyPhrase: "più grandi"
20973:
  explanation: "Oltre la linea dipinta di traverso passano i pedoni e i veicoli che hanno il verde. Restando prima, lasci libero il loro spazio."
20974:
  explanation: "L’ordine dura finché la luce è accesa: anche avanzare piano durante l’attesa ti porta nello spazio di chi sta attraversando."
20975:
  explanation: "Il rosso ferma anche chi deve girare a destra. Far passare i pedoni non basta: aspetta il verde."
  keyPhrase: "consente di svoltare a destra"
20976:
  explanation: "Il giallo degli altri non è il tuo via libera. Riparti solo quando il tuo semaforo diventa verde."
  keyPhrase: "consente di ripartire"
20977:
  explanation: "La strada può sembrare deserta, ma chi ha il verde può arrivare all’improvviso. Con il rosso non entri, neppure piano."
  keyPhrase: "consente di impegnare l'incrocio"
20978:
  explanation: "Il rosso non è un semplice «dare precedenza»: anche se l’incrocio è vuoto, devi aspettare il verde dietro la linea."
  keyPhrase: "consente l'attraversamento"
20979:
  explanation: "Il rosso ordina di fermarsi. È il giallo fisso che chiede a chi è già nell’incrocio di liberarlo."
  keyPhrase: "affrettarsi"
20980:
  explanation: "Il verde può essere acceso anche per chi arriva di fronte. Girando a sinistra gli tagli la strada, quindi passi dopo di lui."
  keyPhrase: "dando la precedenza"
20981:
  explanation: "Non serve una freccia apposita: il verde tondo apre tutte le direzioni non vietate da altri segnali. Lascia però passare chi attraversa."
20982:
  explanation: "Il verde significa via libera: i veicoli che taglierebbero la tua strada dai lati sono fermi al rosso."
20983:
  explanation: "«Impegnare» significa entrare, «sgomberare» uscire. Se la coda ti blocca in mezzo all’incrocio, chiudi la strada a chi avrà il verde dopo di te."
  keyPhrase: "la certezza"
20984:
  explanation: "Il verde ti dà il turno, ma non garantisce che l’incrocio sia vuoto: può esserci ancora un pedone o arrivare un’ambulanza."
20985:
  explanation: "Un verde che dura da tanto sta probabilmente per finire. Se sei già pronto a frenare, il giallo non ti costringe a una frenata brusca."
20986:
  explanation: "Un verde acceso da tempo può finire presto. Non accelerare: tieni d’occhio il semaforo e preparati a frenare."
  keyPhrase: "accelerare"
20987:
  explanation: "Per girare a sinistra basta il verde, dando la precedenza a chi arriva di fronte. Verde e giallo non si accendono insieme."
  keyPhrase: "anche la luce gialla"
20988:
  explanation: "È il contrario: quando giri a sinistra tagli la strada a chi viene di fronte, e devi farlo passare."
  keyPhrase: "ha la precedenza"
20989:
  explanation: "Il verde tondo apre tutte le direzioni non vietate da altri segnali. Le corsie servono solo a ordinare le file: puoi svoltare anche dove mancano."
  keyPhrase: "solo se"
20990:
  explanation: "Il verde tondo non impone una direzione: puoi anche girare, se altri segnali non lo vietano."
  keyPhrase: "si deve"
20991:
  explanation: "Se vai diritto con il verde, i pedoni che dovrebbero attraversare davanti a te hanno il rosso. La precedenza la dai quando svolti e hanno il verde anche loro."
  keyPhrase: "la precedenza ai pedoni"
20992:
  explanation: "Il colore dice che cosa fare, la freccia dice dove: il verde dà via libera solo dalla parte della punta."
20993:
  explanation: "La freccia rossa non invita ad andare da quella parte: è un normale rosso, che vale per chi segue quella direzione."
20994:
  explanation: "La freccia gialla fissa avvisa che arriva il rosso e partiranno altri veicoli. Per quel momento l’incrocio deve essere vuoto."
20995:
  explanation: "Quando il giallo lampeggia, il semaforo non assegna più i turni: puoi passare, ma possono arrivare anche altri veicoli."
  keyPhrase: "lampeggianti"
20996:
  explanation: "La freccia verde verso l’alto dà via libera solo a chi va diritto."
  keyPhrase: "in tutte le direzioni"
20997:
  explanation: "La freccia rossa è un ordine di arresto per chi va in quella direzione: la prudenza non basta."
  keyPhrase: "proseguire"
20998:
  explanation: "Un veicolo non può fermarsi all’istante. Per questo tra il verde e il rosso c’è il giallo, che dà il tempo di frenare."
20999:
  explanation: "Le luci funzionano una alla volta: verde, giallo, rosso. Il giallo è solo il preavviso e finisce quando comincia l’alt."
21000:
  explanation: "Tra pochi secondi partiranno i veicoli delle altre strade. Se sei già entrato, fermarti in mezzo sarebbe più pericoloso che uscire."
21001:
  explanation: "Il giallo annuncia il rosso, quindi la regola è fermarsi. Prosegui solo se sei così vicino che dovresti frenare di colpo."
  keyPhrase: "senza creare pericolo"
21002:
  explanation: "In Italia le luci non si accendono in coppia: non esiste né il verde con il giallo, né il rosso con il giallo."
21003:
  explanation: "Con il giallo la regola è fermarsi. Passi solo se sei così vicino da non poter frenare in sicurezza."
  keyPhrase: "in ogni caso"
21004:
  explanation: "Se hai già superato la linea non fare retromarcia: vai avanti e libera l’incrocio."
  keyPhrase: "tornare indietro"
21005:
  explanation: "C’è un’eccezione: se sei troppo vicino per fermarti senza pericolo, prosegui con prudenza."
  keyPhrase: "in ogni caso"
21006:
  explanation: "Il giallo arriva dopo il verde, quando il rosso è spento. Dal rosso si passa subito al verde."
  keyPhrase: "ancora accesa quella rossa"
21007:
  explanation: "Prima si spegne il verde, poi si accende il giallo. Le due luci non funzionano insieme."
  keyPhrase: "insieme con il verde"
21008:
  explanation: "Le luci si accendono una alla volta: il rosso compare solo quando il giallo si è spento."
  keyPhrase: "insieme con il rosso"
21009:
  explanation: "In alcune ore, per esempio di notte, il semaforo può smettere di dare i turni. Resta solo il giallo che lampeggia, per segnalare l’incrocio."
21010:
  explanation: "La luce A non contiene simboli: attira l’attenzione su un punto rischioso, senza dire di quale pericolo si tratta."
  keyPhrase: "generico"
21011:
  explanation: "Il giallo che lampeggia non ti ferma, ma segnala un rischio. Andando più piano hai il tempo di vederlo e di frenare."
21012:
  explanation: "A differenza del verde, questa luce non ti assegna un turno: puoi passare, ma devi controllare tu pericoli e precedenze."
21013:
  explanation: "Il giallo lampeggiante ti chiede di rallentare. Ti fermi solo se lo richiedono la precedenza o i cartelli."
  keyPhrase: "impone l'arresto sempre"
21014:
  explanation: "Prima di un ponte mobile il traffico va fermato, quindi le luci lampeggianti sono rosse."
  keyPhrase: "un ponte mobile"
21015:
  explanation: "All’imbarco dei traghetti i veicoli vanno fermati, quindi le luci lampeggianti sono rosse. Il giallo li lascerebbe passare."
  keyPhrase: "pontile d'imbarco"
21016:
  explanation: "Quando il giallo lampeggia, le altre luci sono spente. Giallo lampeggiante e rosso insieme non sono un segnale previsto."
  keyPhrase: "insieme a quella rossa"
21017:
  explanation: "Dove mancano le sbarre niente chiude la strada: sono le due luci rosse a dirti che il treno sta arrivando."
21018:
  explanation: "Le semibarriere chiudono solo metà strada e scendono dopo qualche secondo. L’ordine di fermarti viene già dalle luci rosse."
21019:
  explanation: "Queste luci non servono solo per i treni: anche sul pontile i veicoli vanno fermati finché la nave non è pronta a riceverli."
  keyPhrase: "navi traghetto"
21020:
  explanation: "Un ponte mobile si apre per far passare le barche, e la strada si interrompe. Per questo si usa lo stesso alt dei passaggi a livello."
  keyPhrase: "ponte mobile"
21021:
  explanation: "Il rosso ordina l’alt anche quando lampeggia: è solo il giallo lampeggiante che lascia passare. La linea ti tiene lontano dal pericolo."
21022:
  explanation: "Queste luci non segnalano controlli di polizia. Ti fermano davanti a binari, ponti mobili e pontili di imbarco."
  keyPhrase: "posto di blocco"
21023:
  explanation: "Queste luci fermano il traffico dove la strada si interrompe, come su un ponte mobile che si apre. Un ponte stretto resta sempre percorribile."
  keyPhrase: "stretto"
21024:
  explanation: "Le luci rosse lampeggianti non mostrano una direzione: ordinano di fermarsi davanti a binari, ponti mobili e pontili di imbarco."
  keyPhrase: "l'uscita obbligatoria"
21025:
  explanation: "Il confine è annunciato da cartelli. Queste luci stanno dove devi fermarti, per esempio davanti ai binari."
  keyPhrase: "confine di Stato"
21026:
  explanation: "In questo dispositivo il verde non c’è: riparti quando le luci rosse si spengono."
  keyPhrase: "la luce verde"
21027:
  explanation: "La barra orizzontale, in alto, ricorda una sbarra chiusa: per i mezzi pubblici prende il posto del rosso."
21028:
  explanation: "La barra verticale, in basso, ricorda una sbarra alzata: per i mezzi pubblici prende il posto del verde."
21029:
  explanation: "Autobus e tram possono avere un turno tutto per loro. Le barre bianche evitano che gli altri conducenti lo scambino per il proprio verde."
21030:
  explanation: "Il semaforo dei pedoni mostra degli omini. Le barre bianche sono per i mezzi pubblici."
  keyPhrase: "pedonale"
21031:
  explanation: "Barre e triangolo non annunciano un cantiere: dicono ad autobus e tram quando passare."
  keyPhrase: "lavori in corso"
21032:
  explanation: "Le barre non disegnano binari o scambi: danno l’alt o il via libera ai mezzi pubblici."
  keyPhrase: "scambi dei binari"
21033:
  explanation: "Il triangolo giallo riguarda solo i mezzi pubblici. In moto segui il semaforo normale."
  keyPhrase: "ai motocicli"
21034:
  explanation: "Le barre bianche sono per il trasporto pubblico di linea. I veicoli militari rispettano il semaforo normale."
  keyPhrase: "con targa militare"
21035:
  explanation: "Il semaforo fa passare le strade a turno, e il verde dice che è il tuo: chi arriva dai lati ha il rosso."
21036:
  explanation: "Con il giallo la regola è fermarsi. Se però sei ormai sulla linea, una frenata improvvisa rischierebbe di farti tamponare."
  keyPhrase: "solo se"
21037:
  explanation: "Il giallo che lampeggia non è un alt, ma nessuno ha il rosso: dalle altre strade possono arrivare veicoli nello stesso momento."
21038:
  explanation: "Un semaforo spento non ordina di fermarsi. Però gli altri potrebbero vedere ancora il verde, quindi attraversi molto piano."
  keyPhrase: "spento"
21039:
  explanation: "Un guasto non può bloccare il traffico fino alla riparazione. Passi molto piano, perché non sai quale luce vedono gli altri."
  keyPhrase: "guasto"
21040:
  explanation: "Anche se gli altri hanno già il rosso, qualcuno può essere ancora nell’incrocio. Parti solo con il tuo verde."
  keyPhrase: "poco prima"
21041:
  explanation: "Quando scatta il tuo rosso, il turno passa ad altri veicoli o pedoni, che non si aspettano il tuo arrivo. La prudenza non basta: fermati."
  keyPhrase: "la luce rossa"
21042:
  explanation: "Il rosso non è un «dare precedenza»: vale anche con le strade vuote, perché chi ha il verde può comparire all’improvviso."
  keyPhrase: "accesa la luce rossa"
21043:
  explanation: "Le due luci lampeggianti si usano dove la strada non viene chiusa del tutto. Con le barriere intere la luce rossa è una sola, fissa."
  keyPhrase: "semibarriere"
21044:
  explanation: "«Alternativamente» significa una dopo l’altra. Dove nessuna sbarra ti ferma, questo lampeggio attira lo sguardo e annuncia il treno."
21045:
  explanation: "Il treno non può fermarsi in tempo per nessuno. Per questo l’alt vale anche per chi attraversa a piedi."
  keyPhrase: "e pedoni"
21046:
  explanation: "In Italia si viaggia a destra, quindi i segnali stanno di regola da quel lato, dove chi arriva li vede subito."
21047:
  explanation: "I binari devono essere liberi già prima che il treno arrivi, e il pericolo dura fino all’ultimo vagone."
21048:
  explanation: "Le luci partono in anticipo per fermare chi arriva: così nessun veicolo si trova sotto la sbarra mentre scende."
  keyPhrase: "subito prima"
21049:
  explanation: "«Acustica» significa sonora: insieme alle luci parte una suoneria, che avvisa anche chi non le sta guardando."
21050:
  explanation: "L’ordine viene dalle luci, non dalla sbarra: se lampeggiano, il treno è in arrivo e la semibarriera sta per scendere."
  keyPhrase: "ancora alzata"
21051:
  explanation: "Le luci accese dicono che il treno sta arrivando, anche se non lo vedi. Fermati, pure con la sbarra alzata."
  keyPhrase: "si può passare"
21052:
  explanation: "Le luci sono rivolte a chi usa la strada. I macchinisti hanno segnali propri."
  keyPhrase: "conducenti dei treni"
21053:
  explanation: "Le luci rosse lampeggiano perché sta arrivando un treno: devi fermarti prima dei binari."
  keyPhrase: "occupare rapidamente"
21054:
  explanation: "Le due luci stanno proprio davanti ai binari, dove ci sono semibarriere o nessuna barriera. Con le barriere intere la luce rossa è una sola, fissa."
  keyPhrase: "150 metri prima"
21055:
  explanation: "Le luci sono accanto ai binari, dove ti fermi. Sopra il primo pannello c’è invece il triangolo di pericolo."
  keyPhrase: "primo dei pannelli distanziometrici"
21056:
  explanation: "Le luci si accendono prima che le semibarriere scendano, per annunciare la chiusura, non quando si rialzano."
  keyPhrase: "fase di apertura"
21057:
  explanation: "La X rossa e le frecce verso il basso stanno sopra ogni corsia per chiuderla o aprirla. Così una corsia può cambiare senso, cioè essere «reversibile»."
  keyPhrase: "reversibili"
21058:
  explanation: "La X rossa chiude la corsia che sta sotto: in quel momento possono percorrerla i veicoli diretti contro di te."
21059:
  explanation: "«Impegnare» significa usare. La freccia verde punta in basso, sulla corsia che in quel momento è aperta nel tuo senso."
21060:
  explanation: "Qui il giallo non chiede solo prudenza: la freccia inclinata avvisa che la tua corsia sta per chiudersi e mostra dove andare."
  keyPhrase: "obbliga"
21061:
  explanation: "La freccia verde segna proprio le corsie aperte. Quelle vietate hanno la X rossa."
  keyPhrase: "non consente"
21062:
  explanation: "Queste luci dicono ai veicoli quali corsie usare. I pedoni hanno il semaforo con gli omini."
  keyPhrase: "anche per i pedoni"
21063:
  explanation: "La X rossa vuol dire che quella corsia è vietata. Non fermarti ad aspettare: usa una corsia con la freccia verde."
  keyPhrase: "arrestarsi"
21064:
  explanation: "Le luci sopra le corsie valgono per tutti i veicoli, e la bicicletta è un veicolo."
  keyPhrase: "non vale"
21065:
  explanation: "Guarda le sagome: quelle rossa e gialla sono ferme, mentre quella verde cammina. È il via libera per chi va a piedi."
21066:
  explanation: "Le luci a forma di persona parlano ai pedoni, non ai conducenti. Come in ogni semaforo, il verde indica il loro turno."
21067:
  explanation: "«Impegnare la carreggiata» significa scendere dal marciapiede sulla strada. Con l’omino verde si può, perché i veicoli devono lasciar passare."
  keyPhrase: "impegnare"
21068:
  explanation: "Gli omini luminosi dicono ai pedoni quando attraversare la strada. Non segnalano scale mobili."
  keyPhrase: "una scala mobile"
21069:
  explanation: "L’omino verde dà via libera ai pedoni. I veicoli seguono il loro semaforo."
  keyPhrase: "solo dei veicoli"
21070:
  explanation: "Pedoni e veicoli che svoltano possono avere il verde insieme. In quel caso passa prima chi è a piedi, che è il più indifeso."
  keyPhrase: "obbliga i pedoni"
21071:
  explanation: "Le tre sagome, rossa, gialla e verde, dicono ai pedoni quando attraversare la strada. Non indicano piani o ascensori."
  keyPhrase: "un ascensore pubblico"
21072:
  explanation: "Questo semaforo regola un attraversamento pedonale qualsiasi. Vicino a una scuola trovi il triangolo con i bambini."
  keyPhrase: "una scuola elementare"
21073:
  explanation: "Verde, giallo e rosso si alternano anche all’uscita da scuola: il verde non resta fisso."
  keyPhrase: "sempre accesa"
21074:
  explanation: "Le tre luci sono tonde e senza simboli. In un semaforo per i pedoni vedresti invece le sagome di una persona."
21075:
  explanation: "Il semaforo serve dove percorsi diversi si tagliano e bisogna passare a turno: succede soprattutto dove le strade si incontrano."
21076:
  explanation: "Dando il verde a una strada e il rosso all’altra, il semaforo evita che i veicoli arrivino insieme nello stesso punto."
21077:
  explanation: "«Impegnato» significa che sei già entrato nell’incrocio. Fermandoti lì bloccheresti chi sta per avere il verde, quindi devi uscirne."
  keyPhrase: "già impegnato"
21078:
  explanation: "Le luci tonde valgono per tutti i veicoli. Gli autobus di linea le rispettano, quando non hanno un semaforo tutto per loro."
  keyPhrase: "non vale"
21079:
  explanation: "La bicicletta è un veicolo: anche il ciclista si ferma al rosso."
  keyPhrase: "non vale"
21080:
  explanation: "Il suo posto tipico è l’incrocio. Sopra le porte dei caselli trovi di solito la freccia verde o la X rossa."
  keyPhrase: "tutti i caselli"
21081:
  explanation: "Ai passaggi a livello si usano luci soltanto rosse. Il semaforo a tre colori regola di solito gli incroci."
  keyPhrase: "binari ferroviari"
21082:
  explanation: "Con il giallo lampeggiante puoi passare, a bassa velocità e rispettando le precedenze."
  keyPhrase: "non consente"
21083:
  explanation: "Al posto delle luci tonde ci sono frecce: ogni semaforo comanda solo la corsia di chi va in quella direzione."
21084:
  explanation: "Le frecce servono a dare turni diversi a chi va diritto e a chi svolta. Tu guardi solo quella della tua direzione."
21085:
  explanation: "A differenza del verde tondo, la freccia non vale per tutto l’incrocio: le altre direzioni possono avere il rosso perché lì sta passando qualcun altro."
  keyPhrase: "sola"
21086:
  explanation: "Senza luci accese non c’è un ordine di alt, ma nessuno ti garantisce il turno. Attraversi piano, controllando le altre strade."
  keyPhrase: "se spenti"
21087:
  explanation: "Il rosso significa sempre alt. La forma a freccia dice solo a chi si rivolge: a chi vuole andare da quella parte."
21088:
  explanation: "Dopo il giallo arriva il rosso e parte un’altra fila di veicoli. Chi è già entrato deve uscire per non bloccarla."
21089:
  explanation: "La bicicletta è un veicolo: quando viaggia in una corsia, segue le stesse frecce delle auto."
21090:
  explanation: "Le frecce colorate valgono per tutti i veicoli della corsia. Il semaforo dei mezzi di linea ha le barre bianche."
  keyPhrase: "in servizio di linea"
21091:
  explanation: "Le frecce colorate regolano le corsie di un incrocio, per tutti i veicoli. Il semaforo dedicato a tram e autobus ha le barre bianche."
  keyPhrase: "veicoli su rotaie"
21092:
  explanation: "I semafori con le frecce danno turni diversi a chi va diritto e a chi svolta, quindi servono agli incroci."
  keyPhrase: "una galleria"
21093:
  explanation: "Ai ponti mobili trovi luci rosse lampeggianti. Queste frecce regolano le corsie di un incrocio."
  keyPhrase: "ponti mobili"
21094:
  explanation: "L’accesso ai traghetti è regolato da luci rosse lampeggianti, non dai semafori di corsia."
  keyPhrase: "pontile d'imbarco"
21095:
  explanation: "Davanti ai binari ci sono una o due luci rosse. Le frecce a tre colori servono agli incroci."
  keyPhrase: "passaggio a livello"
21096:
  explanation: "Questi sono semafori di corsia. Quelli delle corsie reversibili hanno una X rossa e frecce rivolte in basso."
  keyPhrase: "reversibili"
21097:
  explanation: "Autobus, filobus e tram possono avere un turno tutto per loro. Questo semaforo usa barre bianche al posto del rosso e del verde, per non confondere gli altri conducenti."
21098:
  explanation: "Le posizioni sono quelle del semaforo normale: in alto c’è l’alt. La barra è orizzontale, come una sbarra abbassata."
  keyPhrase: "in alto"
21099:
  explanation: "La luce in basso occupa il posto del verde. La sua barra è verticale, come una sbarra alzata che lascia passare."
  keyPhrase: "in basso"
21100:
  explanation: "Il semaforo a barre vale anche per autobus e filobus di linea, non solo per i tram. I treni hanno altri segnali."
  keyPhrase: "solo"
21101:
  explanation: "Le barre bianche parlano a chi guida un mezzo pubblico. Chi va a piedi guarda il semaforo con gli omini."
  keyPhrase: "dei pedoni"
21102:
  explanation: "È il semaforo del trasporto pubblico. A un passaggio a livello senza barriere puoi trovare due luci rosse lampeggianti."
  keyPhrase: "passaggio a livello"
21103:
  explanation: "Regola autobus, filobus e tram. Ai pontili dei traghetti le luci sono rosse e lampeggiano."
  keyPhrase: "navi traghetto"
21104:
  explanation: "Non annuncia una stazione: dice ai mezzi pubblici quando fermarsi e quando partire."
  keyPhrase: "stazione ferroviaria"
21105:
  explanation: "Il triangolo è il «giallo» dei mezzi pubblici: avvisa che sta per arrivare l’alt, non che c’è un cantiere."
  keyPhrase: "lavori in corso"
21106:
  explanation: "Negli incroci anche chi cammina ha bisogno di un turno. Le luci a forma di persona gli dicono quando può attraversare."
21107:
  explanation: "La sagoma dentro le luci mostra a chi si rivolge il semaforo: qui è una persona a piedi."
21108:
  explanation: "Il giallo avvisa che i veicoli stanno per ripartire. Chi è in mezzo alla strada deve quindi raggiungere presto il marciapiede."
21109:
  explanation: "L’omino rosso è disegnato fermo: in quel momento il turno è dei veicoli, e chi è a piedi aspetta sul marciapiede."
21110:
  explanation: "Gli omini rappresentano tutti i pedoni, non gli scolari: il semaforo regola un attraversamento."
  keyPhrase: "una scuola"
21111:
  explanation: "L’omino che cammina dà via libera a chi attraversa. Non annuncia una gara di corsa."
  keyPhrase: "una gara podistica"
21112:
  explanation: "Serve ad attraversare la strada sulle strisce. I sottopassaggi sono indicati da un cartello."
  keyPhrase: "i sottopassaggi pedonali"
21113:
  explanation: "Le luci a forma di persona fanno passare i pedoni a turno con i veicoli, quindi stanno agli attraversamenti stradali."
  keyPhrase: "metropolitana"
21114:
  explanation: "Non riguarda porti o imbarchi: dice a chi è a piedi quando può attraversare la carreggiata."
  keyPhrase: "cancelli di imbarco"
21115:
  explanation: "Le figure luminose sono pedoni, non atleti: regolano il passaggio sulle strisce."
  keyPhrase: "struttura sportiva"
21116:
  explanation: "Dove la pista incontra la strada, bici e auto devono passare a turno. Le luci a forma di bicicletta danno il turno ai ciclisti."
21117:
  explanation: "Il simbolo nelle luci mostra chi deve seguirle. È una bicicletta, quindi moto e ciclomotori guardano il semaforo normale."
21118:
  explanation: "I colori hanno il significato di sempre: la bicicletta rossa è l’alt per i ciclisti, mentre passano gli altri veicoli."
21119:
  explanation: "Il giallo avvisa che le auto stanno per avere il verde: un ciclista fermo in mezzo all’incrocio sarebbe in pericolo."
21120:
  explanation: "La luce verde ha la forma di una bicicletta, quindi non è un via libera per tutti. Pedoni e altri veicoli hanno i loro semafori."
  keyPhrase: "soltanto"
21121:
  explanation: "Non segnala una corsia e non riguarda i ciclomotori: dice alle sole bici quando attraversare."
  keyPhrase: "una corsia riservata"
21122:
  explanation: "Le bici luminose regolano un attraversamento ciclabile. Non annunciano una corsa."
  keyPhrase: "una gara ciclistica"
21123:
  explanation: "Non è un segnale di cantiere: regola i ciclisti che escono da una pista già in funzione."
  keyPhrase: "lavori in corso"
21124:
  explanation: "Il simbolo è una bicicletta, non una moto: il semaforo regola l’attraversamento dei ciclisti."
  keyPhrase: "corsia riservata ai motocicli"
21125:
  explanation: "Ferma le bici solo finché è rosso. Con il verde possono passare."
  keyPhrase: "divieto di transito"
21126:
  explanation: "Vale soltanto per le biciclette. Moto e ciclomotori seguono il semaforo normale."
  keyPhrase: "tutti"
21127:
  explanation: "Anche se mostrano un pedone o una bici, queste luci parlano a chi guida. Per questo stanno accanto al semaforo che il conducente guarda."
21128:
  explanation: "I ciclisti possono avere il verde insieme a te, e girando tagli il loro percorso. La bicicletta che lampeggia ti ricorda di farli passare."
21129:
  explanation: "Nella strada in cui entri i pedoni possono avere il verde insieme a te. L’omino che lampeggia ti avvisa prima della svolta."
21131:
  explanation: "La luce C non riserva una corsia: ti ricorda di far passare le bici quando giri a destra."
  keyPhrase: "una corsia riservata"
21132:
  explanation: "La luce B avvisa chi svolta che dei pedoni possono attraversare. Il percorso pedonale ha un cartello tondo blu."
  keyPhrase: "un viale pedonale"
21133:
  explanation: "La luce A chiede prudenza a tutti. Il semaforo dei mezzi di linea ha barre bianche e un triangolo giallo."
  keyPhrase: "in servizio di linea"
21134:
  explanation: "Nella luce C c’è una bicicletta: chi svolta deve dare la precedenza ai ciclisti. I ciclomotori non c’entrano."
  keyPhrase: "corsia riservata ai ciclomotori"
21135:
  explanation: "Al posto dei colori ci sono delle velocità. Se segui quella accesa trovi un verde dopo l’altro: da qui il nome «onda verde»."
21136:
  explanation: "I semafori della strada diventano verdi uno dopo l’altro. Il numero acceso è calcolato per farti arrivare al momento giusto."
  keyPhrase: "consiglia"
21137:
  explanation: "«Sincronizzati» significa che i semafori cambiano colore con tempi collegati. Solo così si può calcolare la velocità per trovarli tutti verdi."
21138:
  explanation: "I numeri non hanno il bordo rosso dei limiti: sono un aiuto per attraversare più incroci senza fermarti al rosso."
  keyPhrase: "consigliata"
21139:
  explanation: "La figura mostra tutti i numeri insieme, ma in ogni momento la velocità giusta per trovare il verde è una sola."
  keyPhrase: "soltanto una"
21140:
  explanation: "Il numero acceso non è un obbligo: è la velocità consigliata per trovare il verde al prossimo semaforo."
  keyPhrase: "obbliga"
21141:
  explanation: "Non è un limite massimo: è la velocità suggerita per arrivare al prossimo incrocio con il verde."
  keyPhrase: "non consente di superare"
21142:
  explanation: "I numeri sono km/h consigliati, non metri di distanza dal veicolo davanti."
  keyPhrase: "la distanza"
21143:
  explanation: "A chiedere prudenza è il giallo lampeggiante. Questo semaforo suggerisce la velocità per trovare il verde."
  keyPhrase: "con prudenza"
21144:
  explanation: "Da spento non dà nessuna indicazione, e da acceso dà solo un consiglio."
  keyPhrase: "obbligatoria"
21145:
  explanation: "L’onda verde serve dove ci sono incroci con semaforo uno dopo l’altro. In autostrada non ce ne sono."
  keyPhrase: "sulle autostrade"
21146:
  explanation: "I tre numeri non sono limiti per tre tipi di veicolo. Se ne accende uno solo, ed è un consiglio per tutti."
  keyPhrase: "limiti massimi"
21147:
  explanation: "La velocità mostrata non è obbligatoria per nessun veicolo: aiuta solo a evitare il rosso."
  keyPhrase: "obbligatoriamente"
21148:
  explanation: "Non si usa per i cantieri: lo trovi lungo le strade con i semafori coordinati tra loro."
  keyPhrase: "lavori in corso"
21149:
  explanation: "I numeri sono velocità consigliate tra un semaforo e l’altro, non distanze da un casello."
  keyPhrase: "distanza dai caselli"
21150:
  explanation: "Ogni senso di marcia deve avere sempre una corsia. Ne serve quindi almeno una terza, da dare alla direzione con più traffico."
  keyPhrase: "almeno tre corsie"
21151:
  explanation: "La freccia verde punta sulla corsia assegnata al tuo senso. Chi arriva di fronte vede, sulla stessa corsia, la X rossa."
21152:
  explanation: "La freccia gialla annuncia che la corsia non sarà più aperta nel tuo senso. Restandoci potresti trovarti contro i veicoli opposti."
  keyPhrase: "impone"
21153:
  explanation: "Le luci mostrano quali corsie sono aperte nel tuo senso, senza distinguere tra veicoli lenti e veloci."
  keyPhrase: "per i veicoli lenti"
21154:
  explanation: "Questo semaforo apre e chiude le corsie di marcia. Non segnala spazi per fermarsi in emergenza."
  keyPhrase: "sosta di emergenza"
21155:
  explanation: "La freccia verde dice solo che la corsia è percorribile: non la riserva al sorpasso."
  keyPhrase: "riservata al sorpasso"
21156:
  explanation: "Serve proprio sulle carreggiate a doppio senso, per dare una corsia ora a una direzione, ora all’altra."
  keyPhrase: "a senso unico"
21157:
  explanation: "Le braccia aperte non sono un invito: viste di fronte formano una sbarra che chiude la tua strada."
21158:
  explanation: "Il vigile visto di fronte vale come il rosso. Aspetti prima della linea per lasciare l’incrocio a chi arriva dai lati."
21159:
  explanation: "Le braccia non indicano dove puoi girare: mostrano la strada che ha via libera, quella trasversale. Tu devi restare fermo."
21160:
  explanation: "Mentre tu vedi il vigile di fronte, passano i veicoli che viaggiano lungo le sue braccia. Attraversando taglieresti loro la strada."
21161:
  explanation: "L’alt del vigile chiude tutte le direzioni: anche girando a destra entreresti tra i veicoli a cui ha dato via libera."
  keyPhrase: "svoltare a destra"
21162:
  explanation: "Immagina le braccia come una sbarra: se sono di traverso davanti a te, la strada è chiusa. Il verde è il vigile visto di fianco."
21163:
  explanation: "Il vigile di fronte a braccia aperte vale come il rosso. Girando a destra entreresti tra i veicoli che hanno via libera, quindi devi aspettare."
  keyPhrase: "si può passare"
21164:
  explanation: "Le braccia aperte davanti a te ordinano di fermarti. Rallentare non basta."
  keyPhrase: "può procedere"
21165:
  explanation: "Il vigile ti sta dando l’alt: fermati e aspetta il via libera, senza suonare."
  keyPhrase: "suonare il clacson"
21166:
  explanation: "Le braccia aperte non indicano dove girare: sono una sbarra, come un semaforo rosso. Chiudono tutte le direzioni, svolte comprese."
  keyPhrase: "si può svoltare"
21167:
  explanation: "Visto di fronte, il vigile a braccia aperte vale come il rosso. Vale come il verde quando lo vedi di fianco."
  keyPhrase: "verde"
21168:
  explanation: "Una «corrente di traffico» è una fila di veicoli. Le braccia chiudono la strada a chi le ha di traverso, non a chi le segue."
  keyPhrase: "parallele alle sue braccia"
21169:
  explanation: "Chi arriva dai lati vede il vigile di fianco, ed è come avere il verde: può andare diritto, ma anche girare."
21170:
  explanation: "Il vigile sta fermando chi ha davanti e dietro, così chi lo vede di fianco può passare. Come con il verde, serve comunque attenzione."
21171:
  explanation: "Di fianco le braccia non ti sbarrano la strada, ma ne seguono la direzione: sono come un cancello aperto."
21172:
  explanation: "Il vigile di profilo dà via libera, ma non impone di andare diritto: puoi anche girare a destra."
  keyPhrase: "obbligatoriamente"
21173:
  explanation: "Se arrivi dalla sua sinistra lo vedi di fianco, quindi puoi passare. Si ferma chi gli sta davanti o dietro."
  keyPhrase: "ci si deve arrestare"
21174:
  explanation: "Il vigile di profilo ti fa passare: attraversa l’incrocio senza fermarti dopo le strisce."
  keyPhrase: "ci si deve arrestare"
21175:
  explanation: "Per chi viaggia lungo la linea delle braccia è come il verde. Il rosso è per chi lo vede di fronte o di spalle."
  keyPhrase: "rossa"
21176:
  explanation: "Il vigile alza il braccio prima di cambiare il turno delle strade. È quindi un preavviso di alt, proprio come il giallo."
  keyPhrase: "gialla fissa"
21177:
  explanation: "Il braccio alzato vale come il giallo: stanno per partire altri veicoli, e restando in mezzo li bloccheresti."
21178:
  explanation: "Il gesto avvisa che il tuo turno è finito. Come con il giallo fisso, prosegue solo chi dovrebbe frenare di colpo."
  keyPhrase: "senza creare pericolo"
21179:
  explanation: "Il braccio alzato è come il giallo fisso del semaforo: annuncia l’alt a tutti, anche a chi va diritto."
  keyPhrase: "riservata solo"
21180:
  explanation: "Come con il giallo, prosegui se sei già nell’incrocio o non riesci più a frenare in sicurezza."
  keyPhrase: "in ogni caso"
21181:
  explanation: "Il gesto non autorizza nessuna svolta: ti chiede di fermarti, se puoi farlo senza pericolo."
  keyPhrase: "svoltare a destra"
21182:
  explanation: "I binari del tram non c’entrano: in qualsiasi incrocio il braccio alzato chiede di fermarsi."
  keyPhrase: "solo se"
21183:
  explanation: "Il braccio alzato corrisponde al giallo fisso. Il rosso è il vigile di fronte a braccia aperte."
  keyPhrase: "rossa"
21184:
  explanation: "Le braccia disegnano proprio questa svolta: il sinistro indica da dove arrivano i veicoli, il destro la strada in cui entrano."
  keyPhrase: "dalla sua sinistra"
21185:
  explanation: "Il braccio teso in avanti fa da sbarra per chi arriva dalla destra del vigile. Così i veicoli del lato opposto svoltano senza rischi."
21186:
  explanation: "Chi è dietro il vigile trova di traverso il suo braccio sinistro, come una sbarra. Passando taglierebbe la strada a chi ha via libera."
21187:
  explanation: "Con questo gesto il turno è di chi arriva dalla sinistra del vigile. La svolta è permessa, non obbligatoria: si può anche continuare."
21188:
  explanation: "Il gesto favorisce la svolta a sinistra, ma non la impone. Gli altri veicoli sono fermi, quindi chi ha via libera può scegliere la direzione senza tagliare loro la strada."
21189:
  explanation: "Chi arriva dalla destra del vigile trova di traverso il braccio teso in avanti, come una sbarra. L’alt vale anche per girare a destra."
  keyPhrase: "dalla sua destra"
21190:
  explanation: "Chi è dietro il vigile trova di traverso il suo braccio sinistro. È come un semaforo rosso, che vieta anche le svolte."
  keyPhrase: "dalle sue spalle"
21191:
  explanation: "Il gesto apre l’incrocio a chi arriva dalla sinistra del vigile. Chi viene dalla sua destra ha la strada sbarrata dal braccio teso in avanti."
  keyPhrase: "dalla sua destra"
21192:
  explanation: "Il braccio teso in avanti sbarra la strada a chi viene dalla destra del vigile: deve fermarsi."
  keyPhrase: "dalla sua destra"
21193:
  explanation: "Il braccio sinistro punta proprio verso i veicoli che hanno via libera. Si ferma chi arriva dalla destra del vigile o dalle sue spalle."
  keyPhrase: "vieta"
21194:
  explanation: "Un suono si sente da ogni lato, anche senza vedere il vigile. Per questo il fischio lungo è l’alt generale."
  keyPhrase: "tutti"
21195:
  explanation: "Il fischio lungo ferma tutte le direzioni insieme: così un’ambulanza o i vigili del fuoco trovano l’incrocio libero."
21196:
  explanation: "Il fischio lungo serve a svuotare l’incrocio, per esempio per un’ambulanza. Se ti fermassi in mezzo, le chiuderesti il passaggio."
21197:
  explanation: "Un fischio lungo significa alt, perché l’incrocio deve restare vuoto. Il segnale per ripartire è diverso: due fischi brevi."
21198:
  explanation: "Il fischio lungo ordina di fermarsi, non di tornare indietro. Se sei nell’incrocio, lo liberi andando avanti."
  keyPhrase: "tornare indietro"
21199:
  explanation: "Il fischio lungo deve svuotare tutto l’incrocio, per esempio per un’ambulanza. Perciò ferma i veicoli di ogni direzione."
  keyPhrase: "solo"
21200:
  explanation: "Con il fischio lungo chi è fermo resta fermo. Si riparte con due fischi brevi."
  keyPhrase: "mettersi in marcia"
21201:
  explanation: "Anche un’auto o uno scooter possono intralciare un mezzo di soccorso. Per questo il fischio lungo ferma tutti, non solo i veicoli pesanti."
  keyPhrase: "ai soli veicoli pesanti"
21202:
  explanation: "Le luci si accendono qualche secondo prima che la sbarra scenda: il treno sta già arrivando, quindi l’alt vale subito."
  keyPhrase: "ancora alzata"
21203:
  explanation: "La sbarra può scendere proprio mentre passi, e un imprevisto ti bloccherebbe sui binari con il treno in arrivo."
21204:
  explanation: "Il treno può arrivare in pochi secondi anche se non lo vedi. Con le luci rosse accese ti fermi."
  keyPhrase: "si può passare"
21205:
  explanation: "Non sei ancora sui binari, quindi devi frenare e fermarti, non accelerare."
  keyPhrase: "accelerare"
21206:
  explanation: "Ti fermi alla linea di arresto, prima della semibarriera. I pannelli dicono solo quanto manca ai binari."
  keyPhrase: "terzo pannello distanziometrico"
21207:
  explanation: "Il numero dei binari non conta: le luci rosse vietano di passare anche se ce n’è uno solo."
  keyPhrase: "è possibile attraversare"
21208:
  explanation: "Non aspettare di sentire il treno: bastano le luci rosse per obbligarti a fermarti."
  keyPhrase: "è possibile attraversare"
21209:
  explanation: "Le luci rosse valgono anche se sei il primo ad arrivare: fermati e aspetta che si spengano."
  keyPhrase: "è possibile attraversare"
21210:
  explanation: "«Esibire» significa mostrare. La carta di circolazione identifica il veicolo e prova che può viaggiare su strada, perciò devi averla con te."
21211:
  explanation: "Aver superato l’esame non basta: gli agenti devono poter controllare che la patente sia valida e adatta al veicolo che guidi."
21212:
  explanation: "Senza assicurazione un veicolo a motore non può circolare. Il certificato prova che i danni causati agli altri sono coperti."
21213:
  explanation: "Gli agenti non controllano solo i documenti, ma anche le dotazioni obbligatorie. Su un autoveicolo il triangolo deve sempre esserci."
  keyPhrase: "triangolo"
21214:
  explanation: "La valigetta di pronto soccorso è utile, ma non è tra le dotazioni obbligatorie di auto e moto."
  keyPhrase: "valigetta di pronto soccorso"
21215:
  explanation: "Il certificato di proprietà non serve per circolare. Il documento del veicolo da mostrare è la carta di circolazione."
  keyPhrase: "di proprietà"
21216:
  explanation: "Il codice fiscale non è tra i documenti di guida: servono patente, carta di circolazione e assicurazione."
  keyPhrase: "codice fiscale"
21217:
  explanation: "Il bollo va pagato, ma non devi portare con te la ricevuta né mostrarla agli agenti."
  keyPhrase: "tassa di possesso"
21218:
  explanation: "Devi capire subito chi ha il potere di darti ordini sulla strada. La divisa lo mostra anche da lontano."
21219:
  explanation: "La paletta, rossa al centro e bianca intorno, è il segnale ufficiale degli agenti: la usano per ordinare l’alt."
  keyPhrase: "bianca e rossa"
21220:
  explanation: "«Segnale distintivo» è il nome tecnico della paletta. Permette di riconoscere un agente anche quando non porta la divisa."
21221:
  explanation: "La paletta serve a ordinare l’alt, perciò ha il centro rosso, come la luce del semaforo. Intorno è bianca."
  keyPhrase: "nera"
21222:
  explanation: "Guanti e strisce rifrangenti servono a farsi vedere e può portarli chiunque. Un agente si riconosce dalla divisa o dalla paletta."
  keyPhrase: "guantoni e dalle strisce rifrangenti"
