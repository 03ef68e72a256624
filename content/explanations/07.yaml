20975:
  explanation: "Il rosso ferma anche chi deve girare a destra. Far passare i pedoni non basta: aspetta il verde."
20976:
  explanation: "Il giallo degli altri non è il tuo via libera. Riparti solo quando il tuo semaforo diventa verde."
20977:
  explanation: "Con il rosso non entri nell’incrocio, neppure piano e con la strada deserta."
20978:
  explanation: "Anche se l’incrocio è vuoto, devi aspettare il verde dietro la linea di arresto."
20979:
  explanation: "Il rosso ordina di fermarsi. È il giallo fisso che chiede a chi è già nell’incrocio di liberarlo."
20986:
  explanation: "Un verde acceso da tempo può finire presto. Non accelerare: tieni d’occhio il semaforo e preparati a frenare."
20987:
  explanation: "Per girare a sinistra basta il verde, dando la precedenza a chi arriva di fronte. Verde e giallo non si accendono insieme."
20988:
  explanation: "È il contrario: quando giri a sinistra tagli la strada a chi viene di fronte, e devi farlo passare."
20989:
  explanation: "Il verde ti permette di svoltare anche se sulla strada non sono disegnate le corsie."
20990:
  explanation: "Il verde tondo non impone una direzione: puoi anche girare, se altri segnali non lo vietano."
20991:
  explanation: "Se vai diritto con il verde, i pedoni che dovrebbero attraversare davanti a te hanno il rosso. La precedenza la dai quando svolti e hanno il verde anche loro."
20996:
  explanation: "La freccia verde verso l’alto dà via libera solo a chi va diritto."
20997:
  explanation: "La freccia rossa è un ordine di arresto per chi va in quella direzione: la prudenza non basta."
21003:
  explanation: "Con il giallo la regola è fermarsi. Passi solo se sei così vicino da non poter frenare in sicurezza."
21004:
  explanation: "Se hai già superato la linea non fare retromarcia: vai avanti e libera l’incrocio."
21005:
  explanation: "C’è un’eccezione: se sei troppo vicino per fermarti senza pericolo, prosegui con prudenza."
21006:
  explanation: "Il giallo arriva dopo il verde, quando il rosso è spento. Dal rosso si passa subito al verde."
21007:
  explanation: "Prima si spegne il verde, poi si accende il giallo. Le due luci non funzionano insieme."
21008:
  explanation: "Le luci si accendono una alla volta: il rosso compare solo quando il giallo si è spento."
21013:
  explanation: "Il giallo lampeggiante ti chiede di rallentare. Ti fermi solo se lo richiedono la precedenza o i cartelli."
21014:
  explanation: "Prima di un ponte mobile il traffico va fermato, quindi le luci lampeggianti sono rosse."
21015:
  explanation: "All’imbarco dei traghetti si usano luci lampeggianti rosse, non gialle."
21016:
  explanation: "Quando il giallo lampeggia, le altre luci sono spente. Giallo lampeggiante e rosso insieme non sono un segnale previsto."
21022:
  explanation: "Queste luci non segnalano controlli di polizia. Ti fermano davanti a binari, ponti mobili e pontili di imbarco."
21023:
  explanation: "Si usano per i ponti mobili, che si aprono per far passare le barche, non per i ponti stretti."
21024:
  explanation: "Le luci rosse lampeggianti ordinano di fermarsi, non di lasciare l’autostrada."
21025:
  explanation: "Il confine è annunciato da cartelli. Queste luci stanno dove devi fermarti, per esempio davanti ai binari."
21026:
  explanation: "In questo dispositivo il verde non c’è: riparti quando le luci rosse si spengono."
21030:
  explanation: "Il semaforo dei pedoni mostra degli omini. Le barre bianche sono per i mezzi pubblici."
21031:
  explanation: "Barre e triangolo non annunciano un cantiere: dicono ad autobus e tram quando passare."
21032:
  explanation: "Le barre non disegnano binari o scambi: danno l’alt o il via libera ai mezzi pubblici."
21033:
  explanation: "Il triangolo giallo riguarda solo i mezzi pubblici. In moto segui il semaforo normale."
21034:
  explanation: "È destinato al trasporto pubblico di linea. I veicoli militari rispettano il semaforo di tutti gli altri."
21040:
  explanation: "Anche se gli altri hanno già il rosso, qualcuno può essere ancora nell’incrocio. Parti solo con il tuo verde."
21041:
  explanation: "Quando scatta il rosso devi fermarti: nessuna prudenza ti autorizza a passare."
21042:
  explanation: "Il rosso vale anche quando le altre strade sono vuote. Aspetta che diventi verde."
21051:
  explanation: "Le luci accese dicono che il treno sta arrivando, anche se non lo vedi. Fermati, pure con la sbarra alzata."
21052:
  explanation: "Le luci sono rivolte a chi usa la strada. I macchinisti hanno segnali propri."
21053:
  explanation: "Quando lampeggiano devi restare fuori dal passaggio a livello, non correre per attraversarlo."
21054:
  explanation: "Stanno proprio davanti ai binari, dove ci sono semibarriere o nessuna barriera. Con le barriere intere la luce rossa è una sola, fissa."
21055:
  explanation: "Le luci sono accanto ai binari, dove ti fermi. Sopra il primo pannello c’è invece il triangolo di pericolo."
21056:
  explanation: "Le luci si accendono prima che le semibarriere scendano, per annunciare la chiusura, non quando si rialzano."
21061:
  explanation: "La freccia verde segna proprio le corsie aperte. Quelle vietate hanno la X rossa."
21062:
  explanation: "Queste luci dicono ai veicoli quali corsie usare. I pedoni hanno il semaforo con gli omini."
21063:
  explanation: "La X rossa vuol dire che quella corsia è vietata. Non fermarti ad aspettare: usa una corsia con la freccia verde."
21064:
  explanation: "Le luci sopra le corsie valgono per tutti i veicoli, e la bicicletta è un veicolo."
21068:
  explanation: "Gli omini luminosi dicono ai pedoni quando attraversare la strada. Non segnalano scale mobili."
21069:
  explanation: "L’omino verde dà via libera ai pedoni. I veicoli seguono il loro semaforo."
21070:
  explanation: "È il contrario: chi svolta deve far passare i pedoni che attraversano con il verde."
21071:
  explanation: "È un semaforo pedonale: sta alle strisce, non davanti a un ascensore."
21072:
  explanation: "Questo semaforo regola un attraversamento pedonale qualsiasi. Vicino a una scuola trovi il triangolo con i bambini."
21073:
  explanation: "Verde, giallo e rosso si alternano anche all’uscita da scuola: il verde non resta fisso."
21078:
  explanation: "Anche gli autobus di linea lo rispettano, quando non hanno un semaforo tutto per loro."
21079:
  explanation: "La bicicletta è un veicolo: anche il ciclista si ferma al rosso."
21080:
  explanation: "Il suo posto tipico è l’incrocio. Sopra le porte dei caselli trovi di solito la freccia verde o la X rossa."
21081:
  explanation: "Ai passaggi a livello si usano luci soltanto rosse. Il semaforo a tre colori regola di solito gli incroci."
21082:
  explanation: "Con il giallo lampeggiante puoi passare, a bassa velocità e rispettando le precedenze."
21090:
  explanation: "Le frecce colorate valgono per tutti i veicoli della corsia. Il semaforo dei mezzi di linea ha le barre bianche."
21091:
  explanation: "Sono semafori di corsia per il normale traffico stradale, non segnali dedicati a tram e treni."
21092:
  explanation: "Si trovano agli incroci con corsie divise per direzione, non all’ingresso delle gallerie."
21093:
  explanation: "Ai ponti mobili trovi luci rosse lampeggianti. Queste frecce regolano le corsie di un incrocio."
21094:
  explanation: "L’accesso ai traghetti è regolato da luci rosse lampeggianti, non dai semafori di corsia."
21095:
  explanation: "Davanti ai binari ci sono una o due luci rosse. Le frecce a tre colori servono agli incroci."
21096:
  explanation: "Questi sono semafori di corsia. Quelli delle corsie reversibili hanno una X rossa e frecce rivolte in basso."
21100:
  explanation: "Vale anche per autobus e filobus di linea, non solo per i tram. I treni hanno altri segnali."
21101:
  explanation: "Le barre bianche parlano a chi guida un mezzo pubblico. Chi va a piedi guarda il semaforo con gli omini."
21102:
  explanation: "È il semaforo del trasporto pubblico. A un passaggio a livello senza barriere puoi trovare due luci rosse lampeggianti."
21103:
  explanation: "Regola autobus, filobus e tram. Ai pontili dei traghetti le luci sono rosse e lampeggiano."
21104:
  explanation: "Non annuncia una stazione: dice ai mezzi pubblici quando fermarsi e quando partire."
21105:
  explanation: "Il triangolo è il «giallo» dei mezzi pubblici: avvisa che sta per arrivare l’alt, non che c’è un cantiere."
21110:
  explanation: "Gli omini rappresentano tutti i pedoni, non gli scolari: il semaforo regola un attraversamento."
21111:
  explanation: "L’omino che cammina dà via libera a chi attraversa. Non annuncia una gara di corsa."
21112:
  explanation: "Serve ad attraversare la strada sulle strisce. I sottopassaggi sono indicati da un cartello."
21113:
  explanation: "Lo trovi agli attraversamenti pedonali, non all’entrata della metropolitana."
21114:
  explanation: "Non riguarda porti o imbarchi: dice a chi è a piedi quando può attraversare la carreggiata."
21115:
  explanation: "Le figure luminose sono pedoni, non atleti: regolano il passaggio sulle strisce."
21121:
  explanation: "Non segnala una corsia e non riguarda i ciclomotori: dice alle sole bici quando attraversare."
21122:
  explanation: "Le bici luminose regolano un attraversamento ciclabile. Non annunciano una corsa."
21123:
  explanation: "Non è un segnale di cantiere: regola i ciclisti che escono da una pista già in funzione."
21124:
  explanation: "Il simbolo è una bicicletta, non una moto: il semaforo regola l’attraversamento dei ciclisti."
21125:
  explanation: "Ferma le bici solo finché è rosso. Con il verde possono passare."
21126:
  explanation: "Vale soltanto per le biciclette. Moto e ciclomotori seguono il semaforo normale."
21131:
  explanation: "La luce C non riserva una corsia: ti ricorda di far passare le bici quando giri a destra."
21132:
  explanation: "La luce B avvisa chi svolta che dei pedoni possono attraversare. Il percorso pedonale ha un cartello tondo blu."
21133:
  explanation: "La luce A chiede prudenza a tutti. Il semaforo dei mezzi di linea ha barre bianche e un triangolo giallo."
21134:
  explanation: "Nella luce C c’è una bicicletta: chi svolta deve dare la precedenza ai ciclisti. I ciclomotori non c’entrano."
21140:
  explanation: "Il numero acceso non è un obbligo: è la velocità consigliata per trovare il verde al prossimo semaforo."
21141:
  explanation: "Non è un limite massimo: è la velocità suggerita per arrivare al prossimo incrocio con il verde."
21142:
  explanation: "I numeri sono km/h consigliati, non metri di distanza dal veicolo davanti."
21143:
  explanation: "A chiedere prudenza è il giallo lampeggiante. Questo semaforo suggerisce la velocità per trovare il verde."
21144:
  explanation: "Da spento non dà nessuna indicazione, e da acceso dà solo un consiglio."
21145:
  explanation: "L’onda verde serve dove ci sono incroci con semaforo uno dopo l’altro. In autostrada non ce ne sono."
21146:
  explanation: "I tre numeri non sono limiti per tre tipi di veicolo. Se ne accende uno solo, ed è un consiglio per tutti."
21147:
  explanation: "La velocità mostrata non è obbligatoria per nessun veicolo: aiuta solo a evitare il rosso."
21148:
  explanation: "Non si usa per i cantieri: lo trovi lungo le strade con i semafori coordinati tra loro."
21149:
  explanation: "I numeri sono velocità consigliate tra un semaforo e l’altro, non distanze da un casello."
21153:
  explanation: "Le luci mostrano quali corsie sono aperte nel tuo senso, senza distinguere tra veicoli lenti e veloci."
21154:
  explanation: "Questo semaforo apre e chiude le corsie di marcia. Non segnala spazi per fermarsi in emergenza."
21155:
  explanation: "La freccia verde dice solo che la corsia è percorribile: non la riserva al sorpasso."
21156:
  explanation: "Serve proprio sulle carreggiate a doppio senso, per dare una corsia ora a una direzione, ora all’altra."
21163:
  explanation: "L’alt del vigile vale anche per chi gira a destra: devi aspettare, con o senza pedoni."
21164:
  explanation: "Le braccia aperte davanti a te ordinano di fermarti. Rallentare non basta."
21165:
  explanation: "Il vigile ti sta dando l’alt: fermati e aspetta il via libera, senza suonare."
21166:
  explanation: "Con il vigile di fronte sono chiuse tutte le direzioni, svolte comprese."
21167:
  explanation: "Visto di fronte, il vigile a braccia aperte vale come il rosso. Vale come il verde quando lo vedi di fianco."
21172:
  explanation: "Il vigile di profilo dà via libera, ma non impone di andare diritto: puoi anche girare a destra."
21173:
  explanation: "Se arrivi dalla sua sinistra lo vedi di fianco, quindi puoi passare. Si ferma chi gli sta davanti o dietro."
21174:
  explanation: "Il vigile di profilo ti fa passare: attraversa l’incrocio senza fermarti dopo le strisce."
21175:
  explanation: "Per chi viaggia lungo la linea delle braccia è come il verde. Il rosso è per chi lo vede di fronte o di spalle."
21179:
  explanation: "Il braccio alzato vale per tutti, anche per chi va diritto."
21180:
  explanation: "Come con il giallo, prosegui se sei già nell’incrocio o non riesci più a frenare in sicurezza."
21181:
  explanation: "Il gesto non autorizza nessuna svolta: ti chiede di fermarti, se puoi farlo senza pericolo."
21182:
  explanation: "I binari del tram non c’entrano: in qualsiasi incrocio il braccio alzato chiede di fermarsi."
21183:
  explanation: "Il braccio alzato corrisponde al giallo fisso. Il rosso è il vigile di fronte a braccia aperte."
21189:
  explanation: "Chi viene dalla destra del vigile resta fermo, anche se vuole solo girare a destra."
21190:
  explanation: "Per chi è alle spalle del vigile c’è l’alt: non può andare diritto né svoltare."
21191:
  explanation: "Può girare a sinistra chi arriva dalla sinistra del vigile. Chi arriva dalla sua destra aspetta."
21192:
  explanation: "Il braccio teso in avanti sbarra la strada a chi viene dalla destra del vigile: deve fermarsi."
21193:
  explanation: "È il contrario: proprio chi arriva dalla sinistra del vigile può passare, in ogni direzione."
21198:
  explanation: "Il fischio lungo ordina di fermarsi, non di tornare indietro. Se sei nell’incrocio, lo liberi andando avanti."
21199:
  explanation: "Il fischio lungo ferma i veicoli di tutte le direzioni, non solo quelli alla destra del vigile."
21200:
  explanation: "Con il fischio lungo chi è fermo resta fermo. Si riparte con due fischi brevi."
21201:
  explanation: "L’ordine di fermarsi vale per tutti, leggeri e pesanti, e anche per i pedoni."
21204:
  explanation: "Il treno può arrivare in pochi secondi anche se non lo vedi. Con le luci rosse accese ti fermi."
21205:
  explanation: "Non sei ancora sui binari, quindi devi frenare e fermarti, non accelerare."
21206:
  explanation: "Ti fermi alla linea di arresto, prima della semibarriera. I pannelli dicono solo quanto manca ai binari."
21207:
  explanation: "Il numero dei binari non conta: le luci rosse vietano di passare anche se ce n’è uno solo."
21208:
  explanation: "Non aspettare di sentire il treno: bastano le luci rosse per obbligarti a fermarti."
21209:
  explanation: "Le luci rosse valgono anche se sei il primo ad arrivare: fermati e aspetta che si spengano."
21214:
  explanation: "La valigetta di pronto soccorso è utile, ma non è tra le dotazioni obbligatorie di auto e moto."
21215:
  explanation: "Il certificato di proprietà non serve per circolare. Il documento del veicolo da mostrare è la carta di circolazione."
21216:
  explanation: "Il codice fiscale non è tra i documenti di guida: servono patente, carta di circolazione e assicurazione."
21217:
  explanation: "Il bollo va pagato, ma non devi portare con te la ricevuta né mostrarla agli agenti."
21221:
  explanation: "La paletta degli agenti è bianca e rossa, non bianca e nera."
21222:
  explanation: "Guanti e strisce rifrangenti servono a farsi vedere e può portarli chiunque. Un agente si riconosce dalla divisa o dalla paletta."
