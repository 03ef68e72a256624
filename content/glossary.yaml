a raso:
  forms: []
  definition: "Allo stesso livello della strada, senza ponti, sottopassaggi o parti rialzate."
a repentaglio:
  forms: []
  definition: "In pericolo."
abbagliante:
  forms: [abbaglianti]
  definition: "Si dice della luce più forte dei fari, che illumina lontano ma può accecare chi ti viene incontro."
abbagliare:
  forms: [abbagliamento, abbagliato, abbagliati]
  definition: "Colpire gli occhi con una luce così forte che per un momento non si vede più."
abilitare:
  forms: [abilita a, abilita alla, abilita anche, abilitante, abilitato]
  definition: "Dare il permesso ufficiale di fare qualcosa, per esempio di guidare un tipo di veicolo."
abitacolo:
  forms: [abitacoli]
  definition: "Lo spazio interno del veicolo, dove stanno il conducente e i passeggeri."
abrasione:
  forms: [abrasioni]
  definition: "Un danno alla pelle o a un’altra superficie, causato dallo sfregamento."
ABS:
  forms: []
  definition: "Il sistema elettronico che non fa bloccare le ruote quando freni forte."
accertarsi:
  forms: [accertarci, accertandosi, accertare, accertato, accerti, accertamento, accertamenti]
  definition: "Fare un controllo per essere sicuri di qualcosa."
accingersi:
  forms: [accinge, accingono]
  definition: "Prepararsi a fare subito qualcosa."
accodarsi:
  forms: [accodandosi]
  definition: "Mettersi in fila dietro agli altri."
accorgimento:
  forms: [accorgimenti]
  definition: "Una piccola attenzione pratica che evita un problema."
accostare:
  forms: [accostarsi, accostarci, accostamento]
  definition: "Portare il veicolo vicino a qualcosa, di solito al bordo della strada."
acustico:
  forms: [acustica, acustici, acustiche, acusticamente]
  definition: "Che riguarda i suoni o i rumori."
aderenza:
  forms: [forza aderente]
  definition: "La presa delle gomme sulla strada: quando è poca, il veicolo scivola."
adibito:
  forms: [adibita, adibite, adibiti]
  definition: "Destinato a un certo uso."
agevolare:
  forms: []
  definition: "Rendere più facile."
airbag:
  forms: [air bag]
  definition: "Il cuscino che si gonfia in un attimo durante un urto forte, per proteggere chi è a bordo."
all’occorrenza:
  forms: [occorrendo]
  definition: "Se serve, quando ce n’è bisogno."
allorché:
  forms: []
  definition: "Quando, nel momento in cui."
alternatore:
  forms: [alternatori]
  definition: "L’apparecchio che produce corrente e ricarica la batteria mentre il motore gira."
ammortizzatore:
  forms: [ammortizzatori]
  definition: "La parte delle sospensioni che frena i rimbalzi del veicolo e aiuta le ruote a restare a terra."
anabbagliante:
  forms: [anabbaglianti]
  definition: "Si dice della luce dei fari rivolta in basso, che illumina la strada vicina senza accecare gli altri."
andatura:
  forms: [andature]
  definition: "La velocità e il modo in cui ci si muove."
angolo cieco:
  forms: [angolo morto, angoli ciechi]
  definition: "La zona vicina al veicolo che chi guida non vede nemmeno con gli specchi."
animale da sella:
  forms: [animali da sella, da sella]
  definition: "Un animale che porta una persona sulla schiena, come il cavallo."
animale da soma:
  forms: [animali da soma, da soma]
  definition: "Un animale che porta pesi sulla schiena, come l’asino o il mulo."
antiriflesso:
  forms: [antiabbagliante]
  definition: "Che riduce il fastidio della luce rimandata negli occhi da uno specchio o da un vetro."
antistante:
  forms: [antistanti]
  definition: "Che si trova davanti."
apporre:
  forms: [apposto, apposte, apposti]
  definition: "Mettere o scrivere una cosa sopra un’altra."
apposito:
  forms: [apposita, apposite, appositi, appositamente]
  definition: "Fatto proprio per quello scopo."
approssimarsi:
  forms: [approssima]
  definition: "Avvicinarsi."
aquaplaning:
  forms: []
  definition: "Quello che succede quando le gomme galleggiano sull’acqua della strada e il veicolo non risponde più ai comandi."
area di servizio:
  forms: [aree di servizio]
  definition: "Lo spazio accanto a una grande strada dove puoi fare carburante e riposarti."
area pedonale:
  forms: [aree pedonali, isola pedonale]
  definition: "Una zona per chi va a piedi, chiusa ai veicoli con poche eccezioni, come biciclette e mezzi di emergenza."
argine:
  forms: [argini]
  definition: "Il rialzo di terra o il muro che trattiene l’acqua di un fiume o di un canale."
arrecare:
  forms: [arreca, arrecati]
  definition: "Causare, di solito un danno o un fastidio."
arrestarsi:
  forms: [arrestare, arrestarci, arrestarvi, arresta, arrestano, arrestati, arrestato, arresti]
  definition: "Nella guida vuol dire fermarsi o fermare il veicolo."
arresto:
  forms: []
  definition: "Il fermarsi, soprattutto di un veicolo a causa del traffico o di un segnale; per chi commette un reato è la perdita della libertà."
arto:
  forms: [arti]
  definition: "Un braccio o una gamba."
asse:
  forms: []
  definition: "Nel veicolo è la linea che unisce una ruota di destra a quella di sinistra; nella strada è la linea centrale."
assetto:
  forms: []
  definition: "La posizione e l’equilibrio del veicolo rispetto alla strada."
assoggettato:
  forms: [assoggettata, assoggettati]
  definition: "Sottoposto a un obbligo, a una regola o a una punizione."
assunzione:
  forms: []
  definition: "L’azione di bere o di prendere una sostanza, come alcol, medicine o droghe."
attenersi:
  forms: []
  definition: "Seguire con precisione una regola o un ordine."
attraversamento ciclabile:
  forms: [attraversamenti ciclabili]
  definition: "Il passaggio segnato a terra dove le biciclette vanno da un lato all’altro della strada, con la precedenza."
attraversamento pedonale:
  forms: [attraversamenti pedonali]
  definition: "Le strisce dove chi è a piedi passa da un lato all’altro della strada, con la precedenza sui veicoli."
attrito:
  forms: []
  definition: "La forza che frena due superfici quando sfregano una contro l’altra."
autoarticolato:
  forms: [autoarticolati]
  definition: "Un grande camion formato da un trattore stradale e da un semirimorchio appoggiato sopra."
autocaravan:
  forms: []
  definition: "Il camper: un veicolo con il proprio motore, attrezzato per viaggiare e per abitarci."
autocarro:
  forms: [autocarri]
  definition: "Un veicolo a motore fatto per trasportare cose e le persone che se ne occupano, come un camion o un furgone."
autocisterna:
  forms: [autocisterne]
  definition: "Un camion con un grande serbatoio per trasportare liquidi o gas."
autosnodato:
  forms: [autosnodati]
  definition: "Un autobus lungo, fatto di due parti unite da una sezione che si piega."
autotreno:
  forms: [autotreni]
  definition: "L’insieme di un veicolo a motore, di solito un camion, e del rimorchio agganciato dietro."
autoveicolo:
  forms: [autoveicoli]
  definition: "Un veicolo a motore con almeno quattro ruote, come un’auto, un autobus o un camion, esclusi i quadricicli."
autovettura:
  forms: [autovetture]
  definition: "L’automobile: trasporta persone e ha al massimo nove posti, contando anche chi guida."
avaria:
  forms: [avarie]
  definition: "Un guasto che non fa funzionare bene il veicolo o una sua parte."
avvisatore acustico:
  forms: [avvisatori acustici, segnalatore acustico]
  definition: "Un apparecchio che avverte con un suono, come il clacson."
avvistare:
  forms: [avvistato, avvistabile, avvistabili, avvistamento]
  definition: "Vedere da lontano."
banchina:
  forms: [banchine]
  definition: "La fascia laterale della strada, subito fuori dalla carreggiata; in un porto è la riva dove si fermano le navi."
baricentro:
  forms: []
  definition: "Il punto in cui si concentra il peso del veicolo: più è alto, più è facile ribaltarsi."
barriera:
  forms: [barriere]
  definition: "Una sbarra o un’altra struttura che chiude o protegge un passaggio, per esempio davanti ai binari o a un cantiere."
battistrada:
  forms: []
  definition: "La parte della gomma che tocca la strada, con i solchi che mandano via l’acqua."
bilanciatura:
  forms: []
  definition: "Il lavoro che distribuisce bene il peso di una ruota, perché giri senza vibrare."
bitonale:
  forms: [bitonali]
  definition: "Che fa due note diverse, come la sirena di un’ambulanza."
bivio:
  forms: [biforcazione]
  definition: "Il punto in cui una strada si divide in due."
bonus malus:
  forms: []
  definition: "La formula in cui il prezzo dell’assicurazione scende se non causi incidenti e sale se li causi."
bretelle:
  forms: []
  definition: "Le fasce che si indossano su spalle e petto, al posto del giubbotto, per farsi vedere al buio."
brusco:
  forms: [brusca, bruschi, brusche, bruscamente]
  definition: "Improvviso e forte, fatto di colpo."
calotta:
  forms: [calotte]
  definition: "Il guscio rigido del casco."
campo visivo:
  forms: [campo di visibilità]
  definition: "Tutto lo spazio che riesci a vedere, direttamente o con gli specchi."
canalizzazione:
  forms: [canalizzato, incanalamento, incanalare]
  definition: "La divisione del traffico in corsie o percorsi diversi, secondo la direzione da prendere."
cantiere:
  forms: [cantieri]
  definition: "Il luogo dove si fanno lavori, per esempio per costruire o riparare una strada."
caravan:
  forms: [roulotte, roulottes]
  definition: "Un rimorchio attrezzato come una piccola casa, che si può abitare solo quando è fermo."
carreggiata:
  forms: [carreggiate]
  definition: "La parte della strada dove viaggiano i veicoli: può avere una o più corsie."
carreggiata stretta:
  forms: [carreggiata larga]
  definition: "Riferita a un veicolo, la carreggiata è la distanza tra la ruota destra e la ruota sinistra dello stesso asse."
carrello appendice:
  forms: [carrelli appendice]
  definition: "Un piccolo rimorchio per bagagli o attrezzi, con una o due ruote, che conta come parte del veicolo che lo tira."
carrozzeria:
  forms: [carrozzerie]
  definition: "La struttura esterna del veicolo, con tetto, porte e fianchi."
carrozzetta:
  forms: [carrozzette, sidecar]
  definition: "Il piccolo posto per il passeggero, con una ruota, attaccato al fianco di una moto."
carta di circolazione:
  forms: [libretto di circolazione]
  definition: "Il documento che riporta i dati del veicolo e gli permette di andare su strada, detto anche libretto."
casello:
  forms: [caselli]
  definition: "Il punto di entrata o di uscita dell’autostrada, dove prendi il biglietto o paghi."
cassone:
  forms: [cassoni]
  definition: "La parte di un camion, chiusa ai lati da sponde, dove si mette il carico."
catadiottro:
  forms: [catadiottri]
  definition: "Una placca che rimanda la luce dei fari degli altri e così si vede al buio, senza lampadina."
catena di trasmissione:
  forms: []
  definition: "La serie di anelli di metallo che, in una moto, porta la forza del motore alla ruota di dietro."
cautela:
  forms: [cautele, accortezza]
  definition: "L’attenzione che usi per evitare un pericolo."
cavalcavia:
  forms: [sovrappasso, sovrappassi, sovrapassaggi]
  definition: "Un ponte che passa sopra una strada o una ferrovia."
cedevole:
  forms: [cedevoli]
  definition: "Che può sprofondare o franare sotto un peso."
cellula di sicurezza:
  forms: []
  definition: "La struttura rigida che circonda e protegge chi viaggia su alcuni tipi di moto."
centro abitato:
  forms: [centri abitati]
  definition: "Una città o un paese con almeno 25 edifici, tra il segnale di inizio e quello di fine."
ciclomotore:
  forms: [ciclomotori]
  definition: "Il motorino: ha due o tre ruote, un motore fino a 50 cm³ (4 kW se elettrico) e non supera i 45 km/h."
cilindrata:
  forms: [cilindrate]
  definition: "La grandezza del motore, cioè il volume dei suoi cilindri in centimetri cubi."
cingolo:
  forms: [cingoli, cingolate]
  definition: "Il nastro di metallo o di gomma su cui si muovono ruspe e altre macchine, al posto delle gomme."
codice armonizzato:
  forms: []
  definition: "Un numero scritto sulla patente, uguale in tutta l’Unione europea, che indica un obbligo, un limite o un permesso in più."
coefficiente di aderenza:
  forms: []
  definition: "Il numero che misura quanto le gomme fanno presa sulla strada: più è basso, più si scivola."
collaudo:
  forms: [collaudi]
  definition: "La prova tecnica ufficiale che controlla se un veicolo nuovo o modificato è in regola."
collisione:
  forms: [collisioni]
  definition: "Uno scontro tra veicoli o contro un ostacolo."
colonna vertebrale:
  forms: []
  definition: "La fila di ossa che va dal collo al fondo della schiena."
colpo di frusta:
  forms: []
  definition: "Il danno al collo causato da uno scatto violento della testa, tipico di chi viene urtato da dietro."
colposo:
  forms: [colposa, colpose, colposi]
  definition: "Causato senza volerlo, per imprudenza, per disattenzione o perché non si rispetta una regola."
commisurare:
  forms: [commisurata, commisurato]
  definition: "Adattare una cosa a un’altra, per esempio la distanza alla velocità."
complesso di veicoli:
  forms: [complessi di veicoli, complesso veicolare, complesso dei veicoli, del complesso, del complesso veicolare, del complesso dei veicoli]
  definition: "L’insieme di un veicolo a motore e del suo rimorchio."
compromettere:
  forms: [compromette, compromessa, pregiudicare, pregiudica]
  definition: "Mettere a rischio o peggiorare qualcosa."
concorso di colpa:
  forms: []
  definition: "La situazione in cui più persone, anche chi ha subito il danno, sono in parte responsabili di un incidente."
confisca:
  forms: []
  definition: "La sanzione con cui lo Stato ti toglie per sempre un bene, per esempio il veicolo."
confluenza:
  forms: [confluenze]
  definition: "Il punto in cui una strada si unisce di lato a un’altra e i veicoli proseguono nella stessa direzione."
congestione:
  forms: [ingorgo, intasamento]
  definition: "Il blocco che si crea quando un passaggio è troppo pieno, per esempio una strada con troppi veicoli."
conseguire:
  forms: [conseguita, conseguito, conseguimento]
  definition: "Ottenere, per esempio la patente dopo gli esami."
contestualmente:
  forms: [nel contempo, al contempo]
  definition: "Nello stesso momento."
contraddistinguere:
  forms: [contraddistingue, contraddistinta, contraddistinte, contraddistinto]
  definition: "Far riconoscere qualcosa grazie a un segno particolare."
contraffatto:
  forms: [contraffatta, contraffatte, contraffatti]
  definition: "Falso o modificato per ingannare."
contrassegno:
  forms: [contrassegni]
  definition: "Un cartellino o un adesivo sul veicolo che mostra un permesso o un’informazione, per esempio un limite di velocità."
contromano:
  forms: []
  definition: "Sulla parte della strada destinata a chi viaggia nel senso opposto."
convergenza:
  forms: []
  definition: "La regolazione dell’angolo tra le ruote di destra e di sinistra: se è sbagliata, le gomme si consumano male."
cordolo:
  forms: [cordoli]
  definition: "Un bordo basso e in rilievo che separa due parti della strada."
corrente di traffico:
  forms: [correnti di traffico]
  definition: "Un gruppo di veicoli o di pedoni che vanno nello stesso senso lungo lo stesso percorso."
corsia:
  forms: [corsie]
  definition: "Una fascia della strada larga quanto basta per una sola fila di veicoli."
corsia di accelerazione:
  forms: [corsie di accelerazione]
  definition: "Il tratto dove prendi velocità prima di entrare in un’autostrada o in un’altra strada veloce."
corsia di decelerazione:
  forms: [corsie di decelerazione]
  definition: "Il tratto dove rallenti per uscire da una strada veloce senza far frenare chi prosegue."
corsia di emergenza:
  forms: [corsie di emergenza, corsia d’emergenza, corsie d’emergenza]
  definition: "La fascia accanto alla carreggiata che serve ai mezzi di soccorso e a chi deve fermarsi per un guasto o un malore."
corsia reversibile:
  forms: [corsie reversibili]
  definition: "Una corsia usata a volte in un senso e a volte nell’altro, come indica il semaforo che sta sopra."
corteo:
  forms: [cortei]
  definition: "Un gruppo di persone o di veicoli che avanzano insieme, per esempio per una manifestazione o un funerale."
cric:
  forms: [martinetto]
  definition: "L’attrezzo che solleva il veicolo per cambiare una ruota."
croce di Sant’Andrea:
  forms: [croce di S. Andrea]
  definition: "Il segnale a forma di X posto subito prima dei binari, dove il passaggio a livello non ha sbarre."
cruscotto:
  forms: [cruscotti]
  definition: "Il pannello davanti a chi guida, con gli strumenti e le spie."
cuneo:
  forms: [cunei, cunei di arresto]
  definition: "Un blocco a forma di triangolo da mettere contro una ruota perché il veicolo non si muova."
cunetta:
  forms: [cunette]
  definition: "Un tratto di strada che prima scende e poi risale; è anche il canaletto che porta via l’acqua piovana."
decurtazione:
  forms: [decurtati, decurtare]
  definition: "Il taglio di una parte di qualcosa, per esempio dei punti della patente."
delimitare:
  forms: [delimita, delimitano, delimitata, delimitate, delimitati, delimitazione]
  definition: "Segnare dove comincia e dove finisce uno spazio."
delineatore:
  forms: [delineatori]
  definition: "Un paletto o un pannello che fa vedere meglio il bordo della strada, una curva o un ostacolo."
depositeria:
  forms: [depositerie]
  definition: "Il luogo dove vengono custoditi i veicoli portati via o sequestrati."
deteriorato:
  forms: [deteriorata, deteriorate, deteriorati]
  definition: "Rovinato dal tempo o dall’uso."
deviazione:
  forms: [deviazioni]
  definition: "Un cambio di percorso, per esempio perché la strada è chiusa per lavori."
di norma:
  forms: [ordinariamente]
  definition: "Di solito, come regola generale: possono esserci eccezioni."
di profilo:
  forms: []
  definition: "Girato in modo da mostrarti il fianco."
differenziale:
  forms: []
  definition: "Il meccanismo che in curva fa girare a velocità diverse le ruote spinte dal motore."
dirigibilità:
  forms: []
  definition: "La capacità del veicolo di andare proprio dove lo guidi."
diritto di precedenza:
  forms: []
  definition: "La possibilità, data dalle regole, di passare prima degli altri."
disappannare:
  forms: [disappannamento]
  definition: "Togliere dai vetri il velo di umidità che non ti fa vedere bene."
disco orario:
  forms: []
  definition: "Il cartellino da mettere in vista con l’ora di arrivo, dove puoi parcheggiare solo per un tempo limitato."
discontinuo:
  forms: [discontinua, discontinue, tratteggiata, tratteggiate]
  definition: "Fatto di tanti pezzi separati da spazi vuoti."
disimpegnare:
  forms: [disimpegnano]
  definition: "Lasciare libero un incrocio o un passaggio, finendo di attraversarlo."
dissestato:
  forms: [dissestata, dissestate, dissestati]
  definition: "Rovinato, con buche e parti irregolari."
distanza di sicurezza:
  forms: [distanze di sicurezza, distanza minima di sicurezza]
  definition: "Lo spazio da lasciare dal veicolo davanti, per poterti fermare senza urtarlo."
dogana:
  forms: [doganale]
  definition: "L’ufficio che controlla le merci al confine tra due Stati."
doloso:
  forms: [dolosa, dolose, dolosi]
  definition: "Fatto apposta, con l’intenzione di causare un danno."
dosso:
  forms: [dossi]
  definition: "Un tratto di strada che sale e poi scende, nascondendo ciò che c’è dopo; quello artificiale è un piccolo rialzo che fa rallentare."
ebbrezza:
  forms: []
  definition: "Lo stato di chi ha bevuto troppo alcol."
emorragia:
  forms: [emorragie]
  definition: "Una perdita di sangue, fuori o dentro il corpo."
energia cinetica:
  forms: []
  definition: "L’energia di un corpo in movimento: se la velocità raddoppia, diventa quattro volte più grande."
ente proprietario:
  forms: []
  definition: "L’amministrazione a cui appartiene la strada, come lo Stato, la Regione, la Provincia o il Comune."
equiparato:
  forms: [equiparati, assimilati]
  definition: "Trattato dalla legge allo stesso modo di un altro."
esausto:
  forms: [esausta, esausti]
  definition: "Consumato e ormai da buttare, come l’olio vecchio del motore o una batteria finita."
esentato:
  forms: [esentata, esentati]
  definition: "Libero da un obbligo che vale per gli altri."
esibire:
  forms: []
  definition: "Mostrare, per esempio un documento alla polizia."
extraurbano:
  forms: [extraurbana, extraurbane, extraurbani]
  definition: "Che si trova o si svolge fuori dai centri abitati."
facoltativo:
  forms: [facoltativa, facoltative, facoltativi]
  definition: "Non obbligatorio: puoi scegliere tu."
falda acquifera:
  forms: [falde acquifere]
  definition: "Una riserva naturale di acqua sotto terra."
fascia di ingombro:
  forms: [fascia d’ingombro]
  definition: "La larghezza di strada che un veicolo occupa mentre si muove, maggiore nelle curve strette."
fendinebbia:
  forms: []
  definition: "I fari bassi sul davanti che aiutano a vedere con nebbia, neve o pioggia forte."
feriale:
  forms: [feriali]
  definition: "Si dice dei giorni dal lunedì al sabato, quando non sono di festa."
fermata:
  forms: []
  definition: "Uno stop molto breve, per esempio per far scendere qualcuno, restando pronti a ripartire; è anche il posto dove si aspetta un mezzo pubblico."
festivo:
  forms: [festivi]
  definition: "Si dice della domenica e degli altri giorni segnati in rosso sul calendario, come Natale."
file parallele:
  forms: []
  definition: "Più colonne di veicoli che viaggiano una accanto all’altra nello stesso senso."
filobus:
  forms: []
  definition: "Un autobus elettrico, senza rotaie, che prende la corrente da fili sospesi sopra la strada."
Fondo di garanzia:
  forms: []
  definition: "La cassa che paga le vittime di incidenti causati, per esempio, da veicoli sconosciuti o senza assicurazione."
fondo stradale:
  forms: [pavimentazione]
  definition: "La superficie della strada, su cui appoggiano le ruote."
foratura:
  forms: [forature]
  definition: "Un buco nella gomma, da cui esce l’aria."
fornice:
  forms: [fornici]
  definition: "Un’apertura ad arco in un muro o in un edificio, sotto la quale passa la strada."
foschia:
  forms: []
  definition: "Una nebbia leggera."
frattura:
  forms: [fratture, fratturati]
  definition: "La rottura di un osso."
frenatura:
  forms: []
  definition: "L’azione dei freni, che fa rallentare o fermare il veicolo."
freno di servizio:
  forms: []
  definition: "Il freno normale, che usi mentre guidi: in auto si comanda con il pedale."
freno di stazionamento:
  forms: []
  definition: "Il freno a mano, che tiene fermo il veicolo parcheggiato."
frizione:
  forms: []
  definition: "Il meccanismo che unisce o separa il motore e il cambio, per partire e cambiare marcia."
fuoristrada:
  forms: [SUV]
  definition: "Un veicolo alto e robusto, spesso con quattro ruote motrici, adatto anche ai terreni senza asfalto."
gabbia toracica:
  forms: [torace]
  definition: "La parte del corpo tra il collo e la pancia, dove le costole proteggono cuore e polmoni."
ganasce:
  forms: []
  definition: "I blocchi di metallo messi alle ruote di un veicolo in sosta vietata, perché non possa partire."
GPL:
  forms: []
  definition: "Gas di petrolio liquefatto, un carburante usato al posto della benzina."
gravare:
  forms: [grava, gravante]
  definition: "Pesare su qualcosa o, se si parla di un obbligo, toccare a qualcuno."
guardrail:
  forms: [guardrails]
  definition: "La protezione di metallo lungo il bordo, che impedisce ai veicoli di uscire di strada."
guarnizione:
  forms: [guarnizioni]
  definition: "Nei freni è il materiale che sfrega sul disco o sul tamburo e che si consuma con l’uso."
idoneità:
  forms: []
  definition: "Il fatto di avere le capacità o le qualità richieste, per esempio per guidare."
idoneo:
  forms: [idonea, idonee, idonei, idoneamente]
  definition: "Adatto a un certo scopo."
ignifugo:
  forms: [ignifuga]
  definition: "Che non prende fuoco."
imbarco:
  forms: []
  definition: "La salita di persone o di veicoli su una nave, un aereo o un treno."
imbattersi:
  forms: [imbatte]
  definition: "Trovare qualcuno o qualcosa sulla propria strada, senza aspettarselo."
immatricolazione:
  forms: [immatricolato, immatricolate, immatricolati]
  definition: "La registrazione ufficiale di un veicolo, che riceve così la targa e la carta di circolazione."
immettersi:
  forms: [immette, immettono, immettano, immettendosi, immettere, immissione, immissioni]
  definition: "Entrare in una strada, in una corsia o nel traffico."
impegnare:
  forms: [impegnando, impegnarlo, impegnato, impegnino, impegna l’incrocio, impegna per primo]
  definition: "Nella guida vuol dire entrare in un incrocio, in una corsia o in un passaggio e occuparli."
impennata:
  forms: [impennate]
  definition: "La manovra vietata di chi alza da terra la ruota davanti della moto."
impresa assicuratrice:
  forms: [imprese assicuratrici, società assicuratrice]
  definition: "La compagnia con cui fai l’assicurazione e che paga i danni previsti dal contratto."
in corrispondenza:
  forms: []
  definition: "Proprio nel punto in cui si trova qualcosa."
in folle:
  forms: []
  definition: "Senza nessuna marcia inserita, quindi con il motore scollegato dalle ruote."
in procinto:
  forms: []
  definition: "Sul punto di fare qualcosa."
in prossimità:
  forms: []
  definition: "Vicino a un punto, di solito poco prima di arrivarci."
in sovrannumero:
  forms: []
  definition: "In più rispetto al numero permesso."
incolonnarsi:
  forms: [incolonnamento]
  definition: "Mettersi in fila, un veicolo dietro l’altro."
incolumità:
  forms: []
  definition: "Il fatto di restare sani e salvi, senza ferite."
incombente:
  forms: [imminente]
  definition: "Che sta per succedere."
incorrere:
  forms: [incorre]
  definition: "Andare incontro a qualcosa di negativo, come una multa."
incoscienza:
  forms: [incosciente]
  definition: "Lo stato di chi è svenuto e non risponde."
indicatore di direzione:
  forms: [indicatori di direzione]
  definition: "La freccia: la luce lampeggiante che avvisa gli altri che vuoi girare o spostarti di lato."
indivisibile:
  forms: [indivisibili]
  definition: "Si dice di un carico che non si può separare in pezzi più piccoli senza rovinarlo."
inerzia:
  forms: []
  definition: "La tendenza di un corpo a restare fermo o a continuare il suo movimento, finché una forza non lo cambia."
infiammabile:
  forms: [infiammabili]
  definition: "Che prende fuoco facilmente."
infortunato:
  forms: [infortunata, infortunati]
  definition: "Una persona che si è fatta male in un incidente."
infrazione:
  forms: [infrazioni, violazione, violazioni]
  definition: "Un comportamento che non rispetta una regola."
ingombro:
  forms: [ingombrante, ingombranti, ingombrati]
  definition: "Lo spazio occupato da un veicolo o da un oggetto, soprattutto se è tanto o se blocca il passaggio."
iniettore:
  forms: [iniettori]
  definition: "Il pezzo che spruzza il carburante dentro il motore."
innestare:
  forms: [innestata]
  definition: "Inserire, per esempio una marcia."
innevato:
  forms: [innevata, innevate, innevati, innevamento]
  definition: "Coperto di neve."
intermittente:
  forms: [intermittenti, intermittenza]
  definition: "Che si accende e si spegne di continuo."
intersezione:
  forms: [intersezioni, crocevia]
  definition: "Un incrocio, cioè il luogo dove due o più strade si incontrano."
intestatario:
  forms: [intestataria]
  definition: "La persona che nei documenti risulta proprietaria di un veicolo o titolare di un contratto."
intralcio:
  forms: [intralciare, intralciato]
  definition: "Un ostacolo o un disturbo al movimento degli altri."
inversione di marcia:
  forms: [inversione del senso di marcia, inversione della marcia, inversione ad U]
  definition: "La manovra con cui giri il veicolo per tornare nella direzione da cui sei venuto."
isola di traffico:
  forms: [isole di traffico]
  definition: "Una zona dell’incrocio, rialzata o dipinta, che guida i veicoli e su cui non si può passare."
itinerario:
  forms: [itinerari]
  definition: "Il percorso da seguire per andare da un luogo a un altro."
kasko:
  forms: []
  definition: "L’assicurazione facoltativa che paga i danni al tuo veicolo anche quando la colpa è tua."
lesione:
  forms: [lesioni]
  definition: "Una ferita o un altro danno al corpo; in un oggetto è un taglio o una crepa."
livelli sfalsati:
  forms: []
  definition: "Altezze diverse, grazie alle quali una strada passa sopra o sotto un’altra."
longherone:
  forms: [longheroni]
  definition: "Una delle travi lunghe che reggono la struttura del veicolo."
longitudinale:
  forms: [longitudinali, longitudinalmente]
  definition: "Nel senso della lunghezza della strada o del veicolo."
lubrificazione:
  forms: [lubrificante, lubrificata, lubrificate, lubrificati]
  definition: "L’uso di olio o di grasso per far scorrere le parti meccaniche e consumarle meno."
luci di posizione:
  forms: [luce di posizione]
  definition: "Le piccole luci, bianche davanti e rosse dietro, che fanno vedere il veicolo ma non illuminano la strada."
lunotto:
  forms: []
  definition: "Il vetro posteriore dell’auto."
macchina agricola:
  forms: [macchine agricole]
  definition: "Un veicolo per i lavori nei campi o nei boschi, come il trattore."
macchina operatrice:
  forms: [macchine operatrici]
  definition: "Un veicolo fatto per lavorare su strade e cantieri, come una ruspa o uno spazzaneve."
malagevole:
  forms: [malagevoli]
  definition: "Difficile o scomodo."
malessere:
  forms: [malesseri]
  definition: "La sensazione di stare male."
manomissione:
  forms: [manomesso, manomesse]
  definition: "Una modifica o un danno fatto a qualcosa senza averne il permesso."
manubrio:
  forms: []
  definition: "La barra che tieni con le mani per guidare una moto o una bicicletta."
manutenzione:
  forms: [manutenzioni]
  definition: "I controlli e i lavori che tengono in buono stato un veicolo o una strada."
mareggiata:
  forms: [mareggiate]
  definition: "Una tempesta di mare, con onde forti che colpiscono la costa."
margine:
  forms: [margini]
  definition: "Il bordo, per esempio quello destro o sinistro della carreggiata."
marmitta:
  forms: [marmitte, silenziatore]
  definition: "La parte del tubo di scarico che riduce il rumore del motore."
marmitta catalitica:
  forms: []
  definition: "La parte del tubo di scarico che rende meno inquinanti i gas del motore."
massa:
  forms: [masse]
  definition: "Il peso di un veicolo o di un carico, in chilogrammi o in tonnellate."
massa a pieno carico:
  forms: [massa complessiva, massa complessiva a pieno carico, massa massima autorizzata, massa massima a pieno carico, massa totale a pieno carico]
  definition: "Il peso più alto che il veicolo può avere con persone e carico, scritto sulla carta di circolazione."
massa effettiva:
  forms: []
  definition: "Il peso reale in quel momento, compreso ciò che il veicolo trasporta."
massa rimorchiabile:
  forms: []
  definition: "Il peso massimo del rimorchio che un veicolo può tirare."
massimale:
  forms: [massimali]
  definition: "La somma più alta che l’assicurazione paga per un incidente."
mediante:
  forms: [tramite]
  definition: "Per mezzo di, usando qualcosa."
mezzeria:
  forms: []
  definition: "La linea di mezzo della carreggiata, anche quando non è dipinta."
moderare:
  forms: [moderando]
  definition: "Ridurre o tenere bassa, per esempio la velocità."
molo:
  forms: [moli]
  definition: "La costruzione di un porto che entra nel mare e a cui si legano le barche."
montante:
  forms: [montanti]
  definition: "Una delle colonne che reggono il tetto dell’auto, ai lati dei vetri."
motociclo:
  forms: [motocicli]
  definition: "La moto: ha due ruote e supera i limiti del ciclomotore, cioè 50 cm³ di cilindrata o 45 km/h."
Motorizzazione:
  forms: []
  definition: "L’ufficio dello Stato che si occupa di patenti, targhe e controlli dei veicoli."
motoveicolo:
  forms: [motoveicoli]
  definition: "Il nome che comprende moto, tricicli e quadricicli a motore, ma non i ciclomotori."
motrice:
  forms: []
  definition: "Il veicolo a motore che tira un rimorchio; detto di una ruota, vuol dire spinta dal motore."
munito:
  forms: [munita, munite, muniti, provvisto, provviste]
  definition: "Che ha con sé o su di sé una certa cosa."
neopatentato:
  forms: [neopatentata, neopatentati]
  definition: "Chi ha la patente da meno di tre anni."
nonché:
  forms: []
  definition: "E anche."
occultare:
  forms: [occulta, occultarne]
  definition: "Nascondere alla vista."
ogni qualvolta:
  forms: []
  definition: "Tutte le volte che."
omologato:
  forms: [omologata, omologate, omologati, omologazione]
  definition: "Approvato ufficialmente perché rispetta le regole tecniche."
onda verde:
  forms: []
  definition: "Una serie di semafori coordinati: se tieni la velocità indicata, li trovi tutti verdi."
organi di polizia:
  forms: [organo di polizia]
  definition: "Le forze che controllano le strade, come Polizia stradale, Carabinieri e Polizia locale."
organi di traino:
  forms: []
  definition: "Il gancio e gli altri pezzi che uniscono il rimorchio al veicolo."
ostruire:
  forms: [ostruzione, ostruzioni]
  definition: "Chiudere o bloccare un passaggio."
ovalizzazione:
  forms: []
  definition: "Il difetto di un pezzo rotondo che si deforma e prende la forma di un uovo."
ove:
  forms: []
  definition: "Dove; a volte vuol dire «se», come in «ove possibile»."
pannello distanziometrico:
  forms: [pannelli distanziometrici]
  definition: "Uno dei cartelli con tre, due o una barra rossa, che mostrano quanto manca al passaggio a livello."
pannello integrativo:
  forms: [pannelli integrativi]
  definition: "Il piccolo cartello sotto un segnale che aggiunge un’informazione, come una distanza, un orario o un’eccezione."
parabrezza:
  forms: []
  definition: "Il vetro anteriore del veicolo."
parcheggio scambiatore:
  forms: []
  definition: "Un posto vicino a una stazione o a una fermata, dove lasci l’auto per prendere un mezzo pubblico."
parchimetro:
  forms: [parchimetri]
  definition: "L’apparecchio con cui paghi il tempo di sosta."
passaggio a livello:
  forms: [passaggi a livello]
  definition: "Il punto in cui la strada attraversa i binari della ferrovia, alla stessa altezza."
passo carrabile:
  forms: [passi carrabili]
  definition: "L’ingresso che porta i veicoli dalla strada a un’area laterale, come un garage o un cortile."
pecuniario:
  forms: [pecuniaria, pecuniarie]
  definition: "Che si paga in denaro."
pedaggio:
  forms: [pedaggi]
  definition: "La somma che paghi per usare un’autostrada o un’altra strada a pagamento."
pedivella:
  forms: [pedivelle]
  definition: "Nella moto è la piccola leva o il sostegno su cui metti il piede."
penale:
  forms: [penali, penalmente]
  definition: "Che riguarda i reati, cioè i fatti più gravi, puniti da un giudice anche con il carcere."
pendenza:
  forms: [pendenze]
  definition: "L’inclinazione di una strada in salita o in discesa."
pertinenza:
  forms: [pertinenze]
  definition: "Un’area che appartiene alla strada ed è al suo servizio, come un parcheggio in autostrada."
piazzola:
  forms: [piazzole]
  definition: "Un breve spazio a lato della strada, dove un veicolo può fermarsi fuori dal traffico."
pietrisco:
  forms: [brecciolino]
  definition: "Un insieme di piccoli sassi spezzati, che le ruote possono lanciare in aria."
pignone:
  forms: [pignoni]
  definition: "La piccola ruota con i denti che, nella moto, riceve la forza del motore e muove la catena."
pista ciclabile:
  forms: [piste ciclabili]
  definition: "La parte della strada, ben delimitata, riservata alle biciclette."
pivottante:
  forms: []
  definition: "Che può girare su se stesso, come la rotella di un carrello della spesa."
planoaltimetrico:
  forms: []
  definition: "Che riguarda le curve, le salite e le discese di una strada."
pneumatico:
  forms: [pneumatici]
  definition: "La gomma piena d’aria montata sulla ruota."
poggiatesta:
  forms: []
  definition: "La parte alta del sedile, che protegge il collo in caso di urto."
polizza:
  forms: [polizze]
  definition: "Il contratto di assicurazione."
ponte mobile:
  forms: [ponti mobili]
  definition: "Un ponte che si alza o si sposta per far passare le barche."
pontile:
  forms: [pontili]
  definition: "Una passerella sull’acqua, da cui si sale sulle navi o sulle barche."
portata utile:
  forms: [portata indicata]
  definition: "Il peso massimo di persone e cose che un veicolo può trasportare."
portico:
  forms: [portici]
  definition: "Un passaggio coperto, con colonne, al piano terra di un edificio."
posto di blocco:
  forms: [posti di blocco]
  definition: "Il punto in cui la polizia sbarra la strada e ferma i veicoli per controllarli."
preannunciare:
  forms: [preannuncia, preannunciate]
  definition: "Avvisare prima di qualcosa che troverai più avanti."
preavviso:
  forms: [preavvisa, preavvisare]
  definition: "Un avviso dato in anticipo, prima del punto a cui si riferisce."
precluso:
  forms: [preclusa]
  definition: "Impedito, reso impossibile."
premio assicurativo:
  forms: [premio di assicurazione, premio pagato]
  definition: "Il prezzo che paghi alla compagnia per essere assicurato."
preposto:
  forms: [preposta, preposti]
  definition: "Che ha ricevuto un certo compito, per esempio regolare il traffico."
prescrivere:
  forms: [prescrive, prescritto, prescritta, prescritte, prescritti]
  definition: "Ordinare, stabilire che cosa si deve fare."
prescrizione:
  forms: [prescrizioni, prescrittivo]
  definition: "Un ordine da rispettare, come un obbligo o un divieto."
presegnalare:
  forms: [presegnala, presegnalazione]
  definition: "Avvertire in anticipo con un segnale, così chi arriva può prepararsi."
preselezione:
  forms: []
  definition: "La scelta della corsia giusta prima di un incrocio, secondo la direzione che vuoi prendere."
pretensionatore:
  forms: [pretensionatori]
  definition: "Il meccanismo che in un urto tira subito la cintura di sicurezza contro il corpo."
progressiva chilometrica:
  forms: [distanza progressiva]
  definition: "Il numero di chilometri contati dall’inizio della strada fino a quel punto."
proiettore:
  forms: [proiettori]
  definition: "Un faro del veicolo, che serve a illuminare la strada."
proiettore di profondità:
  forms: [proiettori di profondità, luci di profondità]
  definition: "Il faro abbagliante, che illumina la strada a grande distanza."
promiscuo:
  forms: [promiscua, promiscue, promiscui]
  definition: "Misto, cioè in comune tra utenti o usi diversi."
protrarsi:
  forms: [protrae, protratta]
  definition: "Durare a lungo o continuare nel tempo."
psicofisico:
  forms: [psicofisica, psicofisici, psicofisiche]
  definition: "Che riguarda insieme la mente e il corpo."
purché:
  forms: []
  definition: "Solo se, a condizione che."
quadriciclo:
  forms: [quadricicli]
  definition: "Un piccolo veicolo a motore con quattro ruote e con peso e potenza limitati, come una minicar."
quadriciclo leggero:
  forms: [quadricicli leggeri]
  definition: "Una minicar a quattro ruote che non supera i 45 km/h e segue le regole dei ciclomotori."
qualora:
  forms: []
  definition: "Se, nel caso in cui."
raccordo:
  forms: [raccordi]
  definition: "Un tratto che collega due strade o due superfici, per esempio il marciapiede e la carreggiata."
radiatore:
  forms: [radiatori]
  definition: "La parte del veicolo in cui l’aria raffredda il liquido scaldato dal motore."
raffica:
  forms: [raffiche]
  definition: "Un colpo di vento forte e improvviso."
raggio di curvatura:
  forms: [raggio della curva, raggio delle curve, raggio ridotto]
  definition: "La misura di quanto è ampia una curva: più è piccolo, più la curva è stretta."
rallentatore:
  forms: [rallentatori]
  definition: "Un rialzo o una serie di strisce sulla strada, che spinge a ridurre la velocità."
rampa:
  forms: [rampe]
  definition: "Un tratto, spesso in salita o in discesa, che collega due strade, come all’entrata di un’autostrada."
RCA:
  forms: [R.C.A., R.C. auto, RC auto]
  definition: "Responsabilità civile auto: l’assicurazione obbligatoria che paga i danni causati agli altri dal tuo veicolo."
reato:
  forms: [reati]
  definition: "Un fatto grave vietato dalla legge, per il quale un giudice può dare una pena."
reclusione:
  forms: []
  definition: "La pena del carcere per i reati più gravi."
rendita vitalizia:
  forms: [vitalizio]
  definition: "Una somma che una persona riceve regolarmente per tutta la vita."
requisito:
  forms: [requisiti]
  definition: "Una qualità o una condizione necessaria per ottenere qualcosa, come la patente."
responsabilità civile:
  forms: [civilmente]
  definition: "L’obbligo di pagare i danni causati agli altri."
restringimento:
  forms: [restringimenti, strettoia, strettoie]
  definition: "Un tratto in cui la strada diventa meno larga."
retromarcia:
  forms: [retrocedere]
  definition: "Il movimento del veicolo all’indietro, e la marcia che serve per farlo."
retroriflettente:
  forms: [retroriflettenti, rifrangente, rifrangenti]
  definition: "Che rimanda indietro la luce dei fari e per questo si vede bene al buio."
retrovisore:
  forms: [retrovisori]
  definition: "Lo specchio con cui vedi la strada dietro di te senza girarti."
rettilineo:
  forms: [rettilinea, rettilinei]
  definition: "Si dice di un tratto di strada o di un percorso diritto, senza curve."
revisione:
  forms: [revisioni]
  definition: "Per il veicolo è il controllo obbligatorio di sicurezza, rumore e fumi; per la patente è una nuova verifica di salute o capacità."
revoca:
  forms: [revocata]
  definition: "La cancellazione definitiva di un permesso, come la patente."
ribaltamento:
  forms: [ribaltamenti]
  definition: "Il rovesciarsi di un veicolo su un fianco o sul tetto."
riflessi:
  forms: []
  definition: "La capacità di reagire in fretta a quello che succede."
rimorchio:
  forms: [rimorchi]
  definition: "Un veicolo senza motore, fatto per essere agganciato e tirato da un altro."
rimozione:
  forms: []
  definition: "L’azione di togliere o portare via qualcosa, per esempio un veicolo parcheggiato male."
rimozione forzata:
  forms: [rimozione coatta]
  definition: "La sanzione con cui il carro attrezzi porta via un veicolo in sosta vietata, a spese del proprietario."
risarcimento:
  forms: [risarcire, risarcisca, risarcisce, risarcito]
  definition: "Il pagamento di un danno a chi lo ha subito."
rotaia:
  forms: [rotaie]
  definition: "Ognuna delle due barre di acciaio su cui viaggiano treni e tram."
rotatoria:
  forms: [rotatorie, circolazione rotatoria]
  definition: "La rotonda: un incrocio dove i veicoli girano in senso antiorario intorno a un’isola centrale."
ruota motrice:
  forms: [ruote motrici]
  definition: "Una ruota che riceve la forza del motore e fa avanzare il veicolo."
ruote gemellate:
  forms: []
  definition: "Ruote montate a due a due, una accanto all’altra, come dietro a molti camion."
ruotino:
  forms: []
  definition: "Una piccola ruota: quella di scorta dell’auto, oppure quella che regge il rimorchio staccato."
sagoma:
  forms: [sagome]
  definition: "La forma esterna di un veicolo, con la sua lunghezza, larghezza e altezza."
salvagente:
  forms: []
  definition: "Uno spazio rialzato o protetto sulla strada, dove i pedoni aspettano al sicuro di attraversare o di salire su un mezzo pubblico."
salvo che:
  forms: [salvo diversa, salvo diverso, salvo il caso]
  definition: "Introduce un’eccezione: vuol dire «tranne quando» o «se non c’è»."
sanzione:
  forms: [sanzioni, sanzionabile, sanzionate, sanzionato]
  definition: "La punizione per chi non rispetta una regola, per esempio una multa."
sanzione accessoria:
  forms: [sanzioni accessorie, sanzione amministrativa accessoria]
  definition: "Una punizione che si aggiunge alla multa, come la sospensione della patente."
sanzione amministrativa:
  forms: [sanzioni amministrative]
  definition: "Una punizione diversa dalle pene previste per i reati, di solito una somma da pagare."
sbandamento:
  forms: [sbandamenti, sbandare, sbandi]
  definition: "Lo spostamento di lato di un veicolo che sfugge al controllo di chi guida."
sbocco:
  forms: [sbocchi]
  definition: "Il punto di uscita di una strada o di un passaggio."
scalzarsi:
  forms: [scalzamento, scalzamenti]
  definition: "Sfilarsi, uscire dal proprio posto."
scongiurare:
  forms: []
  definition: "Riuscire a evitare un pericolo."
sdrucciolevole:
  forms: [sdrucciolevoli, viscido, viscida, viscide]
  definition: "Scivoloso, dove le gomme fanno poca presa."
sedativo:
  forms: [sedativi]
  definition: "Una medicina che calma e può far venire sonno."
sede ferroviaria:
  forms: [sede tranviaria]
  definition: "Lo spazio dei binari, riservato ai treni o ai tram."
segnalazione luminosa di pericolo:
  forms: []
  definition: "Le quattro frecce, che lampeggiano tutte insieme per avvisare gli altri di un problema."
segnale complementare:
  forms: [segnali complementari]
  definition: "Un oggetto, come un cono o un paletto, che fa notare il percorso della strada, una curva o un ostacolo."
segnale verticale:
  forms: [segnali verticali, segnaletica verticale]
  definition: "Un cartello stradale, montato su un palo o sopra la strada."
segnaletica:
  forms: []
  definition: "L’insieme dei cartelli, delle strisce e delle luci che regolano il traffico."
segnaletica orizzontale:
  forms: []
  definition: "Le strisce, le frecce e le scritte dipinte sulla strada."
semibarriera:
  forms: [semibarriere]
  definition: "La sbarra di un passaggio a livello che chiude solo metà della strada."
semicarreggiata:
  forms: [semicarreggiate]
  definition: "Una metà della carreggiata, di solito quella usata da un solo senso di marcia."
semirimorchio:
  forms: [semirimorchi]
  definition: "Un rimorchio che appoggia la parte davanti, e molto del suo peso, sul veicolo che lo tira."
semovente:
  forms: [semoventi]
  definition: "Che si muove da solo, con il proprio motore."
senso unico alternato:
  forms: []
  definition: "Il passaggio a turno, prima in una direzione e poi nell’altra, dove la strada è troppo stretta."
sequestro:
  forms: []
  definition: "L’atto con cui l’autorità ti toglie un bene, per esempio il veicolo, in attesa di una decisione."
servofreno:
  forms: []
  definition: "Il sistema che, a motore acceso, ti fa frenare con meno forza sul pedale."
servosterzo:
  forms: []
  definition: "Il sistema che ti fa girare il volante con meno fatica."
sgomberare:
  forms: [sgombrare, sgomberarlo, sgombra]
  definition: "Lasciare libero uno spazio."
sgombraneve:
  forms: []
  definition: "Il veicolo che toglie la neve dalla strada."
shock:
  forms: []
  definition: "Lo stato grave in cui agli organi arriva poco sangue: la persona è pallida, ha i brividi e suda freddo."
simultaneo:
  forms: [simultanea, simultaneamente]
  definition: "Che avviene nello stesso momento."
sinistro stradale:
  forms: [sinistri stradali, caso di sinistro, un sinistro, del sinistro, un sinistro stradale, nel sinistro]
  definition: "Un incidente, nel linguaggio della legge e delle assicurazioni."
slittamento:
  forms: [slittare]
  definition: "Lo scivolare delle ruote quando non fanno presa sulla strada."
smaltimento:
  forms: []
  definition: "L’eliminazione di qualcosa che non serve, come i rifiuti o l’olio usato."
sollecitamente:
  forms: [tempestivamente, prontamente]
  definition: "Subito, senza perdere tempo."
somministrare:
  forms: [somministrargli]
  definition: "Dare a qualcuno una medicina, un cibo o una bevanda."
sopraggiungere:
  forms: [sopraggiunga, sopraggiungano, sopraggiunge, sopraggiungente, sopraggiungenti, sopraggiungervi, sopraggiungono]
  definition: "Arrivare proprio in quel momento, spesso all’improvviso."
sospensione della patente:
  forms: [patente sospesa]
  definition: "Il divieto di guidare per un certo periodo, dopo il quale la patente torna valida."
sospensioni:
  forms: [organi di sospensione, sospensione rinforzata, organi della sospensione]
  definition: "Le molle e gli altri pezzi che collegano le ruote al veicolo e assorbono i colpi della strada."
sosta:
  forms: [soste, sostare]
  definition: "Lo stop prolungato del veicolo, durante il quale chi guida può allontanarsi, come quando parcheggi."
sosta di emergenza:
  forms: [sosta d’emergenza, soste di emergenza]
  definition: "Lo stop necessario perché il veicolo è guasto o perché qualcuno a bordo sta male."
sottovia:
  forms: [sottopassaggio, sottopassaggi, sottopasso, sottopassi]
  definition: "Una strada o un percorso pedonale che passa sotto un’altra strada o una ferrovia."
sovraccarico:
  forms: [sovraccarica]
  definition: "Un carico più alto del limite, di peso oppure di corrente elettrica."
spargimento:
  forms: [spargere]
  definition: "La caduta o la distribuzione di un materiale qua e là, per esempio di olio o sabbia sulla strada."
spartitraffico:
  forms: []
  definition: "La fascia della strada che separa due correnti di veicoli e su cui non si può passare."
spazio di frenatura:
  forms: []
  definition: "La distanza che percorri da quando i freni iniziano ad agire a quando il veicolo è fermo."
spazio totale di arresto:
  forms: [spazio di arresto, spazi di arresto, spazio d’arresto]
  definition: "La distanza che percorri da quando vedi il pericolo a quando sei fermo: spazio di reazione più spazio di frenatura."
spia:
  forms: [spie]
  definition: "Una piccola luce sul cruscotto che indica una funzione attiva o un problema."
sporgere:
  forms: [sporga, sporgano, sporge, sporgente, sporgenti, sporgenza, sporgono]
  definition: "Uscire fuori dal bordo, come un carico più lungo o più largo del veicolo."
sprovvisto:
  forms: [sprovvista, sprovviste, sprovvisti]
  definition: "Che non ha una certa cosa."
squilibrato:
  forms: [squilibrata, squilibrate, squilibrati]
  definition: "Non uguale dalle due parti, come un freno che agisce più su una ruota che sull’altra."
stallo:
  forms: [stalli]
  definition: "Il posto segnato a terra per parcheggiare un veicolo."
stazionamento:
  forms: [stazionare]
  definition: "Il restare fermo di un veicolo in un posto, in attesa o parcheggiato."
sterile:
  forms: [sterili]
  definition: "Del tutto pulito, senza microbi."
sterzare:
  forms: [sterzata, sterzate]
  definition: "Girare il volante o il manubrio per cambiare direzione."
sterzo:
  forms: []
  definition: "Il sistema, comandato dal volante o dal manubrio, che dà la direzione alle ruote."
stipulare:
  forms: [stipulate]
  definition: "Fare e firmare un contratto."
strada extraurbana principale:
  forms: [strade extraurbane principali, extraurbane principali, extraurbana principale]
  definition: "Una grande strada fuori città, con carreggiate separate, almeno due corsie per senso e nessun incrocio allo stesso livello."
strada extraurbana secondaria:
  forms: [strade extraurbane secondarie, extraurbane secondarie]
  definition: "Una strada fuori città con una sola carreggiata, le banchine e almeno una corsia per ogni senso."
strada urbana di scorrimento:
  forms: [strade urbane di scorrimento, strade di scorrimento]
  definition: "Una grande strada di città, con carreggiate separate, almeno due corsie per senso e semafori agli incroci."
striscia trasversale:
  forms: [strisce trasversali, linea trasversale, striscia di arresto, linea di arresto, striscia trasversale di arresto, striscia d’arresto]
  definition: "La linea dipinta di traverso sulla corsia, che di solito mostra il punto in cui fermarsi."
superalcolico:
  forms: [superalcolica, superalcolici, superalcoliche]
  definition: "Si dice di una bevanda con più di 21 gradi di alcol, come la grappa o il whisky."
surriscaldamento:
  forms: [surriscaldare, surriscaldarli, surriscaldata]
  definition: "L’aumento eccessivo della temperatura, per esempio del motore o dei freni."
svincolo:
  forms: [svincoli]
  definition: "L’insieme di rampe che collega strade ad altezze diverse, senza che i veicoli si taglino la strada."
tagliando:
  forms: [tagliandi]
  definition: "Un biglietto, come quello del parcheggio; è anche il controllo periodico del veicolo in officina."
tamburo:
  forms: [tamburi]
  definition: "In alcuni freni è il cilindro che gira con la ruota e viene frenato dall’interno."
tamponamento:
  forms: [tamponamenti]
  definition: "L’urto di un veicolo contro la parte posteriore di quello che ha davanti."
tamponare:
  forms: [tamponarla, tamponati]
  definition: "Urtare da dietro un altro veicolo; per una ferita, vuol dire premerci sopra una garza per fermare il sangue."
tara:
  forms: []
  definition: "Il peso del veicolo senza il carico."
tasso alcolemico:
  forms: []
  definition: "La quantità di alcol nel sangue, in grammi per litro."
telaio:
  forms: []
  definition: "La struttura che regge tutte le parti del veicolo."
tempo di reazione:
  forms: [tempi di reazione]
  definition: "Il tempo tra il momento in cui vedi un pericolo e quello in cui inizi ad agire: di solito circa un secondo."
tenuta di strada:
  forms: []
  definition: "La capacità del veicolo di seguire il percorso voluto senza scivolare, soprattutto in curva."
tenuta stagna:
  forms: [tenuta non stagna]
  definition: "Una chiusura così buona che non lascia uscire né liquidi né polvere."
tergicristallo:
  forms: [tergicristalli]
  definition: "L’asta con una spazzola di gomma che toglie l’acqua dal vetro."
terzi trasportati:
  forms: []
  definition: "I passeggeri, nel linguaggio delle assicurazioni."
titolare:
  forms: [titolari]
  definition: "La persona a cui appartiene un documento o un diritto, per esempio la patente."
tombino:
  forms: [tombini]
  definition: "Il coperchio o la griglia di metallo che chiude un pozzetto sulla strada."
tonnellata:
  forms: [tonnellate]
  definition: "Un peso di 1.000 chilogrammi."
tornante:
  forms: [tornanti]
  definition: "Una curva molto stretta a forma di U, tipica delle strade di montagna."
traforo:
  forms: [trafori]
  definition: "Una lunga galleria scavata in una montagna."
traiettoria:
  forms: [traiettorie]
  definition: "La linea che un veicolo segue mentre si muove."
traino:
  forms: [traina, trainando, trainano, trainante, trainanti, trainare, trainate, trainati, trainato, traini]
  definition: "L’azione di tirare dietro di sé un rimorchio o un altro veicolo."
transitabile:
  forms: [transitabilità]
  definition: "Si dice di una strada o di un’area su cui si può passare."
transito:
  forms: [transita, transitano, transitarci, transitare, transitarvi, transitati, transitato, transiti, transitino]
  definition: "Il passaggio di veicoli, persone o animali su una strada."
tranviario:
  forms: [tranviaria, tranviarie, tranviari, tramviari]
  definition: "Del tram."
trasversale:
  forms: [trasversali, trasversalmente]
  definition: "Messo di traverso rispetto alla direzione della strada o del veicolo."
trattrice:
  forms: [trattrici]
  definition: "Il trattore usato in agricoltura."
trauma:
  forms: [traumi]
  definition: "Un danno al corpo causato da un colpo violento."
trazione:
  forms: []
  definition: "La forza che fa avanzare un veicolo: è anteriore, posteriore o doppia secondo le ruote spinte dal motore."
trazione animale:
  forms: []
  definition: "Il sistema dei carri e delle carrozze tirati da cavalli, buoi o asini."
triangolo mobile:
  forms: [segnale mobile di pericolo, segnale mobile triangolare, segnale triangolare mobile, segnale triangolare di pericolo]
  definition: "Il segnale rosso che metti a terra per avvisare gli altri di un veicolo fermo o di un carico caduto."
triciclo:
  forms: [tricicli]
  definition: "Un veicolo a tre ruote; quello a motore supera i 50 cm³ o i 45 km/h."
tubeless:
  forms: []
  definition: "Si dice di una gomma che non ha dentro la camera d’aria."
urbano:
  forms: [urbana, urbane, urbani]
  definition: "Che si trova o si svolge dentro un centro abitato."
ustione:
  forms: [ustioni, ustionato]
  definition: "Una bruciatura della pelle."
usura:
  forms: [usurato, usurati]
  definition: "Il consumo di un pezzo, dovuto all’uso e al tempo."
utente:
  forms: [utenti]
  definition: "Chi usa la strada, a piedi o con un veicolo."
vagante:
  forms: [vaganti]
  definition: "Che va in giro libero, senza nessuno che lo controlla."
valicare:
  forms: []
  definition: "Passare oltre, per esempio oltre una striscia."
varco:
  forms: [varchi]
  definition: "Un’apertura o un punto di passaggio."
veicolo a braccia:
  forms: [veicoli a braccia]
  definition: "Un veicolo spinto o tirato da una persona a piedi, come un carretto."
velocipede:
  forms: [velocipedi]
  definition: "La bicicletta, o un altro veicolo simile mosso con i pedali."
viadotto:
  forms: [viadotti]
  definition: "Un lungo ponte su cui la strada supera una valle."
vigere:
  forms: [vige, vigente, vigenti, in vigore]
  definition: "Essere valido in quel momento o in quel luogo, detto di una regola."
visiera:
  forms: [visiere]
  definition: "Lo schermo trasparente del casco, che protegge gli occhi e il viso."
viva voce:
  forms: [vivavoce]
  definition: "Il sistema che ti fa parlare al telefono senza tenerlo in mano."
zebratura:
  forms: [zebrature]
  definition: "Un gruppo di strisce oblique dipinte su una zona della strada dove i veicoli non devono passare."
zona a traffico limitato:
  forms: [zone a traffico limitato, ZTL]
  definition: "Un’area dove i veicoli possono entrare solo in certe ore o se sono di una categoria autorizzata."
zona residenziale:
  forms: [zone residenziali]
  definition: "Un quartiere di abitazioni, indicato da segnali, con regole speciali per proteggere i pedoni e l’ambiente."
