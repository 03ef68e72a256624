4240:
  title: "Luce rossa"
  explanation: "Con il rosso ti fermi prima della linea di arresto e resti lì finché è acceso. La luce rossa sta in alto se il semaforo è verticale, a sinistra se è orizzontale. Per farsi notare meglio può essere più grande delle altre."
  law: [CdS 41, Reg 159, Reg 167]
  corrections:
    20975: "Il rosso ferma anche chi deve girare a destra. Far passare i pedoni non basta: aspetta il verde."
    20976: "Il giallo degli altri non è il tuo via libera. Riparti solo quando il tuo semaforo diventa verde."
    20977: "Con il rosso non entri nell’incrocio, neppure piano e con la strada deserta."
    20978: "Anche se l’incrocio è vuoto, devi aspettare il verde dietro la linea di arresto."
    20979: "Il rosso ordina di fermarsi. È il giallo fisso che chiede a chi è già nell’incrocio di liberarlo."
4241:
  title: "Luce verde"
  explanation: "Con il verde puoi andare diritto, a destra o a sinistra, sempre con prudenza. Se giri a sinistra, lascia passare chi arriva di fronte. Entra nell’incrocio solo se sai di poterne uscire prima del rosso. Se il verde è acceso da tanto, preparati a fermarti: il giallo può scattare prima che tu arrivi."
  law: [CdS 41]
  corrections:
    20986: "Un verde acceso da tempo può finire presto. Non accelerare: tieni d’occhio il semaforo e preparati a frenare."
    20987: "Per girare a sinistra basta il verde, dando la precedenza a chi arriva di fronte. Verde e giallo non si accendono insieme."
    20988: "È il contrario: quando giri a sinistra tagli la strada a chi viene di fronte, e devi farlo passare."
    20989: "Il verde ti permette di svoltare anche se sulla strada non sono disegnate le corsie."
    20990: "Il verde tondo non impone una direzione: puoi anche girare, se altri segnali non lo vietano."
    20991: "Se vai diritto con il verde, i pedoni che dovrebbero attraversare davanti a te hanno il rosso. La precedenza la dai quando svolti e hanno il verde anche loro."
4242:
  title: "I colori delle frecce del semaforo"
  explanation: "Ogni freccia vale solo per la direzione che mostra: con la verde passi, con la rossa ti fermi. Con la gialla fissa ti fermi se puoi farlo in sicurezza, oppure liberi l’incrocio se sei già dentro. Con la gialla lampeggiante passi con molta prudenza."
  law: [CdS 41, Reg 160]
  corrections:
    20996: "La freccia verde verso l’alto dà via libera solo a chi va diritto."
    20997: "La freccia rossa è un ordine di arresto per chi va in quella direzione: la prudenza non basta."
4243:
  title: "Luce gialla fissa"
  explanation: "Il giallo fisso si accende quando finisce il verde e si spegne prima del rosso: mentre è acceso, le altre due luci sono spente. Devi fermarti prima della linea di arresto, se riesci a farlo senza pericolo. Se sei già nell’incrocio, liberalo subito."
  law: [CdS 41, Reg 159]
  corrections:
    21003: "Con il giallo la regola è fermarsi. Passi solo se sei così vicino da non poter frenare in sicurezza."
    21004: "Se hai già superato la linea non fare retromarcia: vai avanti e libera l’incrocio."
    21005: "C’è un’eccezione: se sei troppo vicino per fermarti senza pericolo, prosegui con prudenza."
    21006: "Il giallo arriva dopo il verde, quando il rosso è spento. Dal rosso si passa subito al verde."
    21007: "Prima si spegne il verde, poi si accende il giallo. Le due luci non funzionano insieme."
    21008: "Le luci si accendono una alla volta: il rosso compare solo quando il giallo si è spento."
4244:
  title: "Luce gialla lampeggiante"
  explanation: "Il giallo lampeggiante avvisa di un pericolo generico: puoi passare, ma piano, con molta attenzione e rispettando le precedenze. Può essere una luce isolata oppure quella centrale di un semaforo, con rosso e verde spenti."
  law: [CdS 41, Reg 165, Reg 169]
  corrections:
    21013: "Il giallo lampeggiante ti chiede di rallentare. Ti fermi solo se lo richiedono la precedenza o i cartelli."
    21014: "Prima di un ponte mobile il traffico va fermato, quindi le luci lampeggianti sono rosse."
    21015: "All’imbarco dei traghetti si usano luci lampeggianti rosse, non gialle."
    21016: "Quando il giallo lampeggia, le altre luci sono spente. Giallo lampeggiante e rosso insieme non sono un segnale previsto."
4245:
  title: "Dove trovi le luci rosse lampeggianti"
  explanation: "Quando le due luci rosse lampeggiano devi fermarti prima della linea di arresto. Le trovi ai passaggi a livello senza barriere o con semibarriere, all’ingresso dei ponti mobili e ai pontili di imbarco dei traghetti."
  law: [Reg 166, CdS 44]
  corrections:
    21022: "Queste luci non segnalano controlli di polizia. Ti fermano davanti a binari, ponti mobili e pontili di imbarco."
    21023: "Si usano per i ponti mobili, che si aprono per far passare le barche, non per i ponti stretti."
    21024: "Le luci rosse lampeggianti ordinano di fermarsi, non di lasciare l’autostrada."
    21025: "Il confine è annunciato da cartelli. Queste luci stanno dove devi fermarti, per esempio davanti ai binari."
    21026: "In questo dispositivo il verde non c’è: riparti quando le luci rosse si spengono."
4246:
  title: "Semaforo a barre bianche"
  explanation: "Questo semaforo vale solo per i mezzi del trasporto pubblico. In alto si accende una barra bianca orizzontale, che li ferma; in basso una barra bianca verticale, che li fa passare. Il triangolo giallo avvisa che sta per arrivare l’alt."
  law: [CdS 41, Reg 161]
  corrections:
    21030: "Il semaforo dei pedoni mostra degli omini. Le barre bianche sono per i mezzi pubblici."
    21031: "Barre e triangolo non annunciano un cantiere: dicono ad autobus e tram quando passare."
    21032: "Le barre non disegnano binari o scambi: danno l’alt o il via libera ai mezzi pubblici."
    21033: "Il triangolo giallo riguarda solo i mezzi pubblici. In moto segui il semaforo normale."
    21034: "È destinato al trasporto pubblico di linea. I veicoli militari rispettano il semaforo di tutti gli altri."
4247:
  title: "Quando puoi passare al semaforo"
  explanation: "Passi con il verde. Con il giallo fisso passi solo se non riesci più a fermarti in sicurezza. Puoi passare anche se il giallo lampeggia o se il semaforo è spento o guasto, ma piano e con la massima prudenza."
  law: [CdS 41]
  corrections:
    21040: "Anche se gli altri hanno già il rosso, qualcuno può essere ancora nell’incrocio. Parti solo con il tuo verde."
    21041: "Quando scatta il rosso devi fermarti: nessuna prudenza ti autorizza a passare."
    21042: "Il rosso vale anche quando le altre strade sono vuote. Aspetta che diventi verde."
4248:
  title: "Luci rosse al passaggio a livello"
  explanation: "Le due luci rosse stanno di solito sulla destra, ai passaggi a livello con semibarriere o senza barriere, e sono accompagnate da un suono. Lampeggiano a turno da poco prima che arrivi il treno fino a quando è passato. Si accendono prima che le semibarriere scendano. Veicoli e pedoni devono fermarsi subito, anche se le sbarre sono ancora alzate."
  law: [CdS 44, CdS 147, Reg 166]
  corrections:
    21051: "Le luci accese dicono che il treno sta arrivando, anche se non lo vedi. Fermati, pure con la sbarra alzata."
    21052: "Le luci sono rivolte a chi usa la strada. I macchinisti hanno segnali propri."
    21053: "Quando lampeggiano devi restare fuori dal passaggio a livello, non correre per attraversarlo."
    21054: "Stanno proprio davanti ai binari, dove ci sono semibarriere o nessuna barriera. Con le barriere intere la luce rossa è una sola, fissa."
    21055: "Le luci sono accanto ai binari, dove ti fermi. Sopra il primo pannello c’è invece il triangolo di pericolo."
    21056: "Le luci si accendono prima che le semibarriere scendano, per annunciare la chiusura, non quando si rialzano."
4249:
  title: "Corsie reversibili: le tre luci"
  explanation: "Questi semafori stanno sopra le corsie reversibili, che possono cambiare senso di marcia. Puoi usare la corsia sotto la freccia verde, non quella sotto la X rossa. Se lampeggia la freccia gialla, devi spostarti nella corsia verso cui punta."
  law: [CdS 41, Reg 164]
  corrections:
    21061: "La freccia verde segna proprio le corsie aperte. Quelle vietate hanno la X rossa."
    21062: "Queste luci dicono ai veicoli quali corsie usare. I pedoni hanno il semaforo con gli omini."
    21063: "La X rossa vuol dire che quella corsia è vietata. Non fermarti ad aspettare: usa una corsia con la freccia verde."
    21064: "Le luci sopra le corsie valgono per tutti i veicoli, e la bicicletta è un veicolo."
4250:
  title: "Il verde per i pedoni"
  explanation: "Il semaforo con gli omini è per chi va a piedi. Quando si accende l’omino verde, i pedoni possono scendere sulla carreggiata e attraversare. I veicoli che svoltano devono lasciarli passare."
  law: [CdS 41, Reg 162]
  corrections:
    21068: "Gli omini luminosi dicono ai pedoni quando attraversare la strada. Non segnalano scale mobili."
    21069: "L’omino verde dà via libera ai pedoni. I veicoli seguono il loro semaforo."
    21070: "È il contrario: chi svolta deve far passare i pedoni che attraversano con il verde."
    21071: "È un semaforo pedonale: sta alle strisce, non davanti a un ascensore."
    21072: "Questo semaforo regola un attraversamento pedonale qualsiasi. Vicino a una scuola trovi il triangolo con i bambini."
    21073: "Verde, giallo e rosso si alternano anche all’uscita da scuola: il verde non resta fisso."
4251:
  title: "Semaforo per i veicoli"
  explanation: "Il semaforo con tre luci tonde vale per i veicoli e di solito sta a un incrocio, dove li fa passare a turno. Il rosso ferma, il verde dà via libera. Se il giallo scatta quando sei già nell’incrocio, finisci di attraversarlo."
  law: [CdS 41, Reg 158, Reg 159]
  corrections:
    21078: "Anche gli autobus di linea lo rispettano, quando non hanno un semaforo tutto per loro."
    21079: "La bicicletta è un veicolo: anche il ciclista si ferma al rosso."
    21080: "Il suo posto tipico è l’incrocio. Sopra le porte dei caselli trovi di solito la freccia verde o la X rossa."
    21081: "Ai passaggi a livello si usano luci soltanto rosse. Il semaforo a tre colori regola di solito gli incroci."
    21082: "Con il giallo lampeggiante puoi passare, a bassa velocità e rispettando le precedenze."
4252:
  title: "Semafori di corsia"
  explanation: "I semafori con le frecce si chiamano «di corsia» e valgono per tutti i veicoli che vanno in quella direzione, bici comprese. Con la freccia verde vai solo dove punta, con la rossa ti fermi. Con la gialla fissa, se sei già nell’incrocio, lo liberi subito. Se sono spenti passi con molta prudenza."
  law: [CdS 41, Reg 160]
  corrections:
    21090: "Le frecce colorate valgono per tutti i veicoli della corsia. Il semaforo dei mezzi di linea ha le barre bianche."
    21091: "Sono semafori di corsia per il normale traffico stradale, non segnali dedicati a tram e treni."
    21092: "Si trovano agli incroci con corsie divise per direzione, non all’ingresso delle gallerie."
    21093: "Ai ponti mobili trovi luci rosse lampeggianti. Queste frecce regolano le corsie di un incrocio."
    21094: "L’accesso ai traghetti è regolato da luci rosse lampeggianti, non dai semafori di corsia."
    21095: "Davanti ai binari ci sono una o due luci rosse. Le frecce a tre colori servono agli incroci."
    21096: "Questi sono semafori di corsia. Quelli delle corsie reversibili hanno una X rossa e frecce rivolte in basso."
4253:
  title: "Alt e via libera per i mezzi di linea"
  explanation: "Il semaforo a barre vale per i mezzi pubblici di linea che portano persone: autobus, filobus e tram. Con la barra bianca in alto, orizzontale, si fermano. Con quella in basso possono proseguire."
  law: [CdS 41, Reg 161]
  corrections:
    21100: "Vale anche per autobus e filobus di linea, non solo per i tram. I treni hanno altri segnali."
    21101: "Le barre bianche parlano a chi guida un mezzo pubblico. Chi va a piedi guarda il semaforo con gli omini."
    21102: "È il semaforo del trasporto pubblico. A un passaggio a livello senza barriere puoi trovare due luci rosse lampeggianti."
    21103: "Regola autobus, filobus e tram. Ai pontili dei traghetti le luci sono rosse e lampeggiano."
    21104: "Non annuncia una stazione: dice ai mezzi pubblici quando fermarsi e quando partire."
    21105: "Il triangolo è il «giallo» dei mezzi pubblici: avvisa che sta per arrivare l’alt, non che c’è un cantiere."
4254:
  title: "Semaforo pedonale"
  explanation: "Questo semaforo dice ai pedoni quando attraversare, per esempio a un incrocio. Con l’omino rosso aspettano, con quello verde passano. Con il giallo, chi è già sulle strisce le libera in fretta e gli altri restano sul marciapiede."
  law: [CdS 41, Reg 162]
  corrections:
    21110: "Gli omini rappresentano tutti i pedoni, non gli scolari: il semaforo regola un attraversamento."
    21111: "L’omino che cammina dà via libera a chi attraversa. Non annuncia una gara di corsa."
    21112: "Serve ad attraversare la strada sulle strisce. I sottopassaggi sono indicati da un cartello."
    21113: "Lo trovi agli attraversamenti pedonali, non all’entrata della metropolitana."
    21114: "Non riguarda porti o imbarchi: dice a chi è a piedi quando può attraversare la carreggiata."
    21115: "Le figure luminose sono pedoni, non atleti: regolano il passaggio sulle strisce."
4255:
  title: "Semaforo per le biciclette"
  explanation: "Questo semaforo sta dove una pista ciclabile attraversa la strada e vale solo per chi va in bici. Con il rosso i ciclisti si fermano, con il verde attraversano. Con il giallo, chi è già nell’incrocio lo libera in fretta."
  law: [CdS 41, Reg 163]
  corrections:
    21121: "Non segnala una corsia e non riguarda i ciclomotori: dice alle sole bici quando attraversare."
    21122: "Le bici luminose regolano un attraversamento ciclabile. Non annunciano una corsa."
    21123: "Non è un segnale di cantiere: regola i ciclisti che escono da una pista già in funzione."
    21124: "Il simbolo è una bicicletta, non una moto: il semaforo regola l’attraversamento dei ciclisti."
    21125: "Ferma le bici solo finché è rosso. Con il verde possono passare."
    21126: "Vale soltanto per le biciclette. Moto e ciclomotori seguono il semaforo normale."
4256:
  title: "Giallo lampeggiante con pedone o bici"
  explanation: "Le luci gialle lampeggianti con il pedone (B) o con la bicicletta (C) stanno accanto al semaforo dei veicoli. Ti avvisano che, girando a destra, incontri un attraversamento. Devi dare la precedenza ai pedoni con la B e ai ciclisti con la C."
  law: [Reg 165]
  corrections:
    21131: "La luce C non riserva una corsia: ti ricorda di far passare le bici quando giri a destra."
    21132: "La luce B avvisa chi svolta che dei pedoni possono attraversare. Il percorso pedonale ha un cartello tondo blu."
    21133: "La luce A chiede prudenza a tutti. Il semaforo dei mezzi di linea ha barre bianche e un triangolo giallo."
    21134: "Nella luce C c’è una bicicletta: chi svolta deve dare la precedenza ai ciclisti. I ciclomotori non c’entrano."
4257:
  title: "Semaforo di onda verde"
  explanation: "Il semaforo di onda verde sta sulle strade con più incroci dai semafori sincronizzati. Accende un solo numero alla volta: è la velocità consigliata per trovare verde il semaforo successivo. È un consiglio, non un obbligo."
  law: [Reg 166]
  corrections:
    21140: "Il numero acceso non è un obbligo: è la velocità consigliata per trovare il verde al prossimo semaforo."
    21141: "Non è un limite massimo: è la velocità suggerita per arrivare al prossimo incrocio con il verde."
    21142: "I numeri sono km/h consigliati, non metri di distanza dal veicolo davanti."
    21143: "A chiedere prudenza è il giallo lampeggiante. Questo semaforo suggerisce la velocità per trovare il verde."
    21144: "Da spento non dà nessuna indicazione, e da acceso dà solo un consiglio."
    21145: "L’onda verde serve dove ci sono incroci con semaforo uno dopo l’altro. In autostrada non ce ne sono."
    21146: "I tre numeri non sono limiti per tre tipi di veicolo. Se ne accende uno solo, ed è un consiglio per tutti."
    21147: "La velocità mostrata non è obbligatoria per nessun veicolo: aiuta solo a evitare il rosso."
    21148: "Non si usa per i cantieri: lo trovi lungo le strade con i semafori coordinati tra loro."
    21149: "I numeri sono velocità consigliate tra un semaforo e l’altro, non distanze da un casello."
4258:
  title: "Corsie reversibili: dove e come"
  explanation: "Le corsie reversibili cambiano senso secondo il traffico e si trovano su carreggiate con tre o più corsie. La freccia verde ti lascia percorrere la corsia che sta sotto. La freccia gialla lampeggiante ti ordina di lasciarla e di passare in quella verso cui punta."
  law: [Reg 164, CdS 41]
  corrections:
    21153: "Le luci mostrano quali corsie sono aperte nel tuo senso, senza distinguere tra veicoli lenti e veloci."
    21154: "Questo semaforo apre e chiude le corsie di marcia. Non segnala spazi per fermarsi in emergenza."
    21155: "La freccia verde dice solo che la corsia è percorribile: non la riserva al sorpasso."
    21156: "Serve proprio sulle carreggiate a doppio senso, per dare una corsia ora a una direzione, ora all’altra."
4259:
  title: "Vigile di fronte a braccia aperte"
  explanation: "Se vedi il vigile di fronte, con le braccia aperte, è come un semaforo rosso. Fermati prima della linea di arresto. Non puoi attraversare l’incrocio né girare, a destra o a sinistra."
  law: [CdS 43]
  corrections:
    21163: "L’alt del vigile vale anche per chi gira a destra: devi aspettare, con o senza pedoni."
    21164: "Le braccia aperte davanti a te ordinano di fermarti. Rallentare non basta."
    21165: "Il vigile ti sta dando l’alt: fermati e aspetta il via libera, senza suonare."
    21166: "Con il vigile di fronte sono chiuse tutte le direzioni, svolte comprese."
    21167: "Visto di fronte, il vigile a braccia aperte vale come il rosso. Vale come il verde quando lo vedi di fianco."
4260:
  title: "Vigile di profilo a braccia aperte"
  explanation: "Se vedi il vigile di profilo, cioè di fianco, con le braccia aperte, è come un semaforo verde. Il via libera vale per chi viaggia parallelo alle sue braccia, quindi per chi arriva dalla sua destra e dalla sua sinistra. Puoi attraversare l’incrocio con prudenza o anche girare a destra."
  law: [CdS 43]
  corrections:
    21172: "Il vigile di profilo dà via libera, ma non impone di andare diritto: puoi anche girare a destra."
    21173: "Se arrivi dalla sua sinistra lo vedi di fianco, quindi puoi passare. Si ferma chi gli sta davanti o dietro."
    21174: "Il vigile di profilo ti fa passare: attraversa l’incrocio senza fermarti dopo le strisce."
    21175: "Per chi viaggia lungo la linea delle braccia è come il verde. Il rosso è per chi lo vede di fronte o di spalle."
4261:
  title: "Vigile con un braccio alzato"
  explanation: "Il braccio alzato vale come il giallo fisso del semaforo. Fermati prima dell’incrocio, se puoi farlo in sicurezza. Se sei già dentro, liberalo in fretta."
  law: [CdS 43]
  corrections:
    21179: "Il braccio alzato vale per tutti, anche per chi va diritto."
    21180: "Come con il giallo, prosegui se sei già nell’incrocio o non riesci più a frenare in sicurezza."
    21181: "Il gesto non autorizza nessuna svolta: ti chiede di fermarti, se puoi farlo senza pericolo."
    21182: "I binari del tram non c’entrano: in qualsiasi incrocio il braccio alzato chiede di fermarsi."
    21183: "Il braccio alzato corrisponde al giallo fisso. Il rosso è il vigile di fronte a braccia aperte."
4262:
  title: "Vigile con le braccia ad angolo retto"
  explanation: "Il vigile tiene il braccio destro in avanti e il sinistro di lato. Così dà via libera a chi arriva dalla sua sinistra, che può andare diritto, a destra o a sinistra. Chi arriva dalla sua destra o da dietro di lui deve fermarsi."
  law: [Reg 181, CdS 43]
  corrections:
    21189: "Chi viene dalla destra del vigile resta fermo, anche se vuole solo girare a destra."
    21190: "Per chi è alle spalle del vigile c’è l’alt: non può andare diritto né svoltare."
    21191: "Può girare a sinistra chi arriva dalla sinistra del vigile. Chi arriva dalla sua destra aspetta."
    21192: "Il braccio teso in avanti sbarra la strada a chi viene dalla destra del vigile: deve fermarsi."
    21193: "È il contrario: proprio chi arriva dalla sinistra del vigile può passare, in ogni direzione."
4263:
  title: "Fischio prolungato"
  explanation: "Un fischio lungo del vigile ferma tutto il traffico, per far passare mezzi di soccorso o di polizia in emergenza. Se non sei ancora nell’incrocio, fermati in sicurezza. Se sei già dentro, liberalo e, se serve, fermati subito dopo. Due fischi brevi danno di nuovo via libera."
  law: [Reg 182]
  corrections:
    21198: "Il fischio lungo ordina di fermarsi, non di tornare indietro. Se sei nell’incrocio, lo liberi andando avanti."
    21199: "Il fischio lungo ferma i veicoli di tutte le direzioni, non solo quelli alla destra del vigile."
    21200: "Con il fischio lungo chi è fermo resta fermo. Si riparte con due fischi brevi."
    21201: "L’ordine di fermarsi vale per tutti, leggeri e pesanti, e anche per i pedoni."
4264:
  title: "Luci rosse e semibarriera alzata"
  explanation: "Le luci rosse si accendono prima che la semibarriera scenda: il treno sta già arrivando. Fermati alla linea di arresto anche se la sbarra è ancora su. Non accelerare mai per passare all’ultimo momento."
  law: [CdS 147, Reg 166]
  corrections:
    21204: "Il treno può arrivare in pochi secondi anche se non lo vedi. Con le luci rosse accese ti fermi."
    21205: "Non sei ancora sui binari, quindi devi frenare e fermarti, non accelerare."
    21206: "Ti fermi alla linea di arresto, prima della semibarriera. I pannelli dicono solo quanto manca ai binari."
    21207: "Il numero dei binari non conta: le luci rosse vietano di passare anche se ce n’è uno solo."
    21208: "Non aspettare di sentire il treno: bastano le luci rosse per obbligarti a fermarti."
    21209: "Le luci rosse valgono anche se sei il primo ad arrivare: fermati e aspetta che si spengano."
4265:
  title: "Che cosa mostrare a un controllo"
  explanation: "Se gli agenti te li chiedono, devi mostrare patente, carta di circolazione e certificato di assicurazione, in auto come in moto. Possono controllare anche le dotazioni obbligatorie: se guidi un autoveicolo, devi mostrare il triangolo."
  law: [CdS 180, CdS 192, CdS 162]
  corrections:
    21214: "La valigetta di pronto soccorso è utile, ma non è tra le dotazioni obbligatorie di auto e moto."
    21215: "Il certificato di proprietà non serve per circolare. Il documento del veicolo da mostrare è la carta di circolazione."
    21216: "Il codice fiscale non è tra i documenti di guida: servono patente, carta di circolazione e assicurazione."
    21217: "Il bollo va pagato, ma non devi portare con te la ricevuta né mostrarla agli agenti."
4266:
  title: "Riconoscere gli agenti"
  explanation: "Riconosci chi fa servizio di polizia stradale dalla divisa oppure dal segnale distintivo. Il segnale distintivo è la paletta, rossa al centro e bianca intorno."
  law: [CdS 192, Reg 24]
  corrections:
    21221: "La paletta degli agenti è bianca e rossa, non bianca e nera."
    21222: "Guanti e strisce rifrangenti servono a farsi vedere e può portarli chiunque. Un agente si riconosce dalla divisa o dalla paletta."
