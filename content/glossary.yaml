# testedIn: question codes and group numbers where the definition is offered only after the answer.
# excludedFrom: question codes, group numbers and topic numbers where the word has another sense.
# isStatementOnly: the term is not marked in explanations, rules, lessons and guides.
a raso:
  forms: []
  definition: "Allo stesso livello della strada, senza ponti, sottopassaggi o parti rialzate."
  testedIn: [4007, 4008, 18372]
a repentaglio:
  forms: []
  definition: "In pericolo."
abbagliante:
  forms: [abbaglianti]
  definition: "Si dice della luce più forte dei fari, che illumina lontano ma può accecare chi ti viene incontro."
  testedIn: [4418, 4579, 4580, 4585, 4587]
  excludedFrom: [4097]
abbagliare:
  forms: [abbagliamento, abbagliato, abbagliati, abbaglia, abbagliano]
  definition: "Colpire gli occhi con una luce così forte che per un momento non si vede più."
abbinato:
  forms: [abbinata]
  definition: "Messo insieme a un’altra cosa, per esempio un segnale con il suo pannello."
  isStatementOnly: true
abilitare:
  forms: [abilita a, abilita alla, abilita anche, abilitante, abilitato]
  definition: "Dare il permesso ufficiale di fare qualcosa, per esempio di guidare un tipo di veicolo."
  excludedFrom: [22283]
  isStatementOnly: true
abitacolo:
  forms: [abitacoli]
  definition: "Lo spazio interno del veicolo, dove stanno il conducente e i passeggeri."
abrasione:
  forms: [abrasioni]
  definition: "Un danno alla pelle o a un’altra superficie, causato dallo sfregamento."
ABS:
  forms: [A.B.S.]
  definition: "Il sistema elettronico che non fa bloccare le ruote quando freni forte."
  testedIn: [4695, 25267, 25272]
accertarsi:
  forms: [accertarci, accertandosi, accertare, accertato, accerti, accertamento, accertamenti]
  definition: "Fare un controllo per essere sicuri di qualcosa."
  isStatementOnly: true
accingersi:
  forms: [accinge, accingono]
  definition: "Prepararsi a fare subito qualcosa."
accodarsi:
  forms: [accodandosi]
  definition: "Mettersi in fila dietro agli altri."
accorgimento:
  forms: [accorgimenti]
  definition: "Una piccola attenzione pratica che evita un problema."
  isStatementOnly: true
accostare:
  forms: [accostarsi, accostarci, accostamento]
  definition: "Portare il veicolo vicino a qualcosa, di solito al bordo della strada."
  testedIn: [22964, 22968]
acustico:
  forms: [acustica, acustici, acustiche, acusticamente]
  definition: "Che riguarda i suoni o i rumori."
aderenza:
  forms: [forza aderente]
  definition: "La presa delle gomme sulla strada: quando è poca, il veicolo scivola."
  testedIn: [4686, 4687, 4691, 19276, 19280, 24726]
adibito:
  forms: [adibita, adibite, adibiti]
  definition: "Destinato a un certo uso."
agevolare:
  forms: []
  definition: "Rendere più facile."
  isStatementOnly: true
airbag:
  forms: [air bag]
  definition: "Il cuscino che si gonfia in un attimo durante un urto forte, per proteggere chi è a bordo."
  testedIn: [4600]
all’occorrenza:
  forms: [occorrendo]
  definition: "Se serve, quando ce n’è bisogno."
allorché:
  forms: []
  definition: "Quando, nel momento in cui."
alternatore:
  forms: [alternatori]
  definition: "L’apparecchio che produce corrente e ricarica la batteria mentre il motore gira."
  testedIn: [4589]
ammortizzatore:
  forms: [ammortizzatori]
  definition: "La parte delle sospensioni che frena i rimbalzi del veicolo e aiuta le ruote a restare a terra."
  testedIn: [4709, 4710, 25104, 25401]
anabbagliante:
  forms: [anabbaglianti]
  definition: "Si dice della luce dei fari rivolta in basso: illumina la strada vicina e, se è ben regolata, non acceca gli altri."
  testedIn: [4579, 4580, 4585, 4587, 24143, 24144, 24163]
andatura:
  forms: [andature]
  definition: "La velocità e il modo in cui ci si muove."
  isStatementOnly: true
angolo cieco:
  forms: [angolo morto, angoli ciechi]
  definition: "La zona vicina al veicolo che chi guida non vede nemmeno con gli specchi."
  testedIn: [4447]
animale da sella:
  forms: [animali da sella, da sella]
  definition: "Un animale che porta una persona sulla schiena, come il cavallo."
  testedIn: [4184, 4185]
animale da soma:
  forms: [animali da soma, da soma]
  definition: "Un animale che porta pesi sulla schiena, come l’asino o il mulo."
  testedIn: [4184, 4185]
antiriflesso:
  forms: [antiabbagliante]
  definition: "Che riduce il fastidio della luce rimandata negli occhi da uno specchio o da un vetro."
  testedIn: [4446, 22761]
antistante:
  forms: [antistanti]
  definition: "Che si trova davanti."
apporre:
  forms: [apposto, apposte, apposti]
  definition: "Mettere o scrivere una cosa sopra un’altra."
  isStatementOnly: true
apposito:
  forms: [apposita, apposite, appositi, appositamente]
  definition: "Fatto proprio per quello scopo."
  isStatementOnly: true
approssimarsi:
  forms: [approssima]
  definition: "Avvicinarsi."
aquaplaning:
  forms: []
  definition: "Quello che succede quando le gomme galleggiano sull’acqua della strada e il veicolo non risponde più ai comandi."
  testedIn: [4625]
area di servizio:
  forms: [aree di servizio]
  definition: "Lo spazio accanto a una grande strada dove puoi fare carburante e riposarti."
area pedonale:
  forms: [aree pedonali, isola pedonale]
  definition: "Una zona per chi va a piedi, chiusa ai veicoli con poche eccezioni, come biciclette e mezzi di emergenza."
  testedIn: [4011, 4292, 18386, 23768, 23772]
argine:
  forms: [argini]
  definition: "Il rialzo di terra o il muro che trattiene l’acqua di un fiume o di un canale."
arrecare:
  forms: [arreca, arrecati]
  definition: "Causare, di solito un danno o un fastidio."
arrestarsi:
  forms: [arrestare, arrestarci, arrestarvi, arresta, arrestano, arrestati, arrestato, arresti]
  definition: "Nella guida vuol dire fermarsi o fermare il veicolo."
  excludedFrom: [22, 4590]
  isStatementOnly: true
arresto:
  forms: []
  definition: "Il fermarsi di un veicolo, per esempio a causa del traffico o di un segnale."
  testedIn: [4510]
  excludedFrom: [22, 23]
arto:
  forms: [arti]
  definition: "Un braccio o una gamba."
asse:
  forms: []
  definition: "Nel veicolo è la linea che unisce una ruota di destra a quella di sinistra; nella strada è la linea centrale."
  isStatementOnly: true
assetto:
  forms: []
  definition: "La posizione e l’equilibrio del veicolo rispetto alla strada."
assoggettato:
  forms: [assoggettata, assoggettati]
  definition: "Sottoposto a qualcosa, come un obbligo, una punizione o una forza."
assunzione:
  forms: []
  definition: "L’azione di bere o di prendere una sostanza, come alcol, medicine o droghe."
  isStatementOnly: true
attenersi:
  forms: []
  definition: "Seguire con precisione una regola o un ordine."
attraversamento ciclabile:
  forms: [attraversamenti ciclabili]
  definition: "Il passaggio segnato a terra dove le biciclette vanno da un lato all’altro della strada."
  testedIn: [4015, 4076, 4312]
attraversamento pedonale:
  forms: [attraversamenti pedonali]
  definition: "Le strisce dove chi è a piedi passa da un lato all’altro della strada."
  testedIn: [4004, 4015, 4228, 4232, 4303, 18445, 19145, 20878, 20930]
attrito:
  forms: []
  definition: "La forza che frena due superfici quando sfregano una contro l’altra."
  testedIn: [25306]
autoarticolato:
  forms: [autoarticolati]
  definition: "Un grande camion formato da un trattore stradale e da un semirimorchio appoggiato sopra."
  testedIn: [20022, 21750, 21820, 22061, 23948]
autocaravan:
  forms: []
  definition: "Il camper: un veicolo con il proprio motore, attrezzato per viaggiare e per abitarci."
  testedIn: [4028, 18665]
autocarro:
  forms: [autocarri]
  definition: "Un veicolo a motore fatto per trasportare cose e le persone che se ne occupano, come un camion o un furgone."
  testedIn: [18640, 18659]
autocisterna:
  forms: [autocisterne]
  definition: "Un camion con un grande serbatoio per trasportare liquidi o gas."
autosnodato:
  forms: [autosnodati]
  definition: "Un autobus lungo, fatto di due parti unite da una sezione che si piega."
  testedIn: [18664, 19640, 19750, 20792, 24562]
autotreno:
  forms: [autotreni]
  definition: "L’insieme di un veicolo a motore, di solito un camion, e del rimorchio agganciato dietro."
  testedIn: [19747, 20022, 21750, 21820, 23948, 24569]
autoveicolo:
  forms: [autoveicoli]
  definition: "Un veicolo a motore con almeno quattro ruote, come un’auto, un autobus o un camion, esclusi i quadricicli."
  testedIn: [4031, 18649]
autovettura:
  forms: [autovetture]
  definition: "L’automobile: trasporta persone e ha al massimo nove posti, contando anche chi guida."
  testedIn: [4032, 4563, 23914, 24552]
avaria:
  forms: [avarie]
  definition: "Un guasto che non fa funzionare bene il veicolo o una sua parte."
avvisatore acustico:
  forms: [avvisatori acustici, segnalatore acustico]
  definition: "Un apparecchio che avverte con un suono, come il clacson."
avvistare:
  forms: [avvistato, avvistabile, avvistabili, avvistamento]
  definition: "Vedere da lontano."
azionare:
  forms: [aziona, azionando, azionato, azionati, azionamento]
  definition: "Mettere in funzione, per esempio le frecce o il freno."
  isStatementOnly: true
banchina:
  forms: [banchine]
  definition: "La fascia laterale della strada, subito fuori dalla carreggiata."
  testedIn: [4019, 4103, 18375, 18441, 18476]
banchina portuale:
  forms: [banchina di un porto]
  definition: "La riva di un porto, dove si fermano le navi."
baricentro:
  forms: []
  definition: "Il punto in cui si concentra il peso del veicolo: più è alto, più è facile ribaltarsi."
  testedIn: [4565]
barriera:
  forms: [barriere]
  definition: "Una sbarra o un’altra struttura che chiude o protegge un passaggio, per esempio davanti ai binari o a un cantiere."
  testedIn: [4333, 19043]
  excludedFrom: [22]
battistrada:
  forms: []
  definition: "La parte della gomma che tocca la strada, con i solchi che mandano via l’acqua."
  testedIn: [24728]
bilanciatura:
  forms: []
  definition: "Il lavoro che distribuisce bene il peso di una ruota, perché giri senza vibrare."
  testedIn: [25393, 25397]
bitonale:
  forms: [bitonali]
  definition: "Che fa due note diverse, come la sirena di un’ambulanza."
  testedIn: [22689, 22764]
bivio:
  forms: [biforcazione]
  definition: "Il punto in cui una strada si divide in due."
bonus malus:
  forms: []
  definition: "La formula in cui il prezzo dell’assicurazione scende se non causi incidenti e sale se li causi."
  testedIn: [4668]
bretelle:
  forms: []
  definition: "Le fasce che si indossano su spalle e petto, al posto del giubbotto, per farsi vedere al buio."
  testedIn: [4560, 23845]
brusco:
  forms: [brusca, bruschi, brusche, bruscamente]
  definition: "Improvviso e forte, fatto di colpo."
  isStatementOnly: true
calotta:
  forms: [calotte]
  definition: "Il guscio rigido del casco."
campo visivo:
  forms: [campo di visibilità]
  definition: "Tutto lo spazio che riesci a vedere, direttamente o con gli specchi."
canalizzazione:
  forms: [canalizzato, incanalamento, incanalare]
  definition: "La divisione del traffico in corsie o percorsi diversi, secondo la direzione da prendere."
  testedIn: [18367, 18530]
cantiere:
  forms: [cantieri]
  definition: "Il luogo dove si fanno lavori, per esempio per costruire o riparare una strada."
caravan:
  forms: [roulotte, roulottes]
  definition: "Un rimorchio attrezzato come una piccola casa, che si può abitare solo quando è fermo."
  testedIn: [4027, 4124, 4565, 18666]
carreggiata:
  forms: [carreggiate]
  definition: "La parte della strada dove viaggiano i veicoli: può avere una o più corsie."
  testedIn: [4002, 4003, 4004, 4012, 4014, 4015, 4016, 4019, 4020, 4422, 20895, 20908, 20917]
  excludedFrom: [25]
carreggiata stretta:
  forms: [carreggiata larga]
  definition: "Riferita a un veicolo, la carreggiata è la distanza tra la ruota destra e la ruota sinistra dello stesso asse."
  isStatementOnly: true
carrello appendice:
  forms: [carrelli appendice]
  definition: "Un piccolo rimorchio per bagagli o attrezzi, con una o due ruote, che conta come parte del veicolo che lo tira."
  testedIn: [4379, 19748, 22417, 22419, 22430]
carrozzeria:
  forms: [carrozzerie]
  definition: "La struttura esterna del veicolo, con tetto, porte e fianchi."
carrozzetta:
  forms: [carrozzette, sidecar]
  definition: "Il piccolo posto per il passeggero, con una ruota, attaccato al fianco di una moto."
  testedIn: [18560]
carta di circolazione:
  forms: [libretto di circolazione]
  definition: "Il documento che riporta i dati del veicolo e gli permette di andare su strada, detto anche libretto."
  testedIn: [23910, 24052, 24053, 24465]
casello:
  forms: [caselli]
  definition: "Il punto di entrata o di uscita dell’autostrada, dove prendi il biglietto o paghi."
cassone:
  forms: [cassoni]
  definition: "La parte di un camion, chiusa ai lati da sponde, dove si mette il carico."
catadiottro:
  forms: [catadiottri]
  definition: "Una placca che rimanda la luce dei fari degli altri e così si vede al buio, senza lampadina."
  testedIn: [4575, 4576]
catena di trasmissione:
  forms: []
  definition: "La serie di anelli di metallo che, in una moto, porta la forza del motore alla ruota di dietro."
  testedIn: [25434]
cautela:
  forms: [cautele, accortezza]
  definition: "L’attenzione che usi per evitare un pericolo."
  isStatementOnly: true
cavalcavia:
  forms: [sovrappasso, sovrappassi, sovrapassaggi]
  definition: "Un ponte che passa sopra una strada o una ferrovia."
  testedIn: [18390, 18391, 18403, 18419, 21656]
cedevole:
  forms: [cedevoli]
  definition: "Che può sprofondare o franare sotto un peso."
cellula di sicurezza:
  forms: []
  definition: "La struttura rigida che circonda e protegge chi viaggia su alcuni tipi di moto."
centro abitato:
  forms: [centri abitati, centro urbano, centri urbani]
  definition: "Una città o un paese con almeno 25 edifici, tra il segnale di inizio e quello di fine."
ciclomotore:
  forms: [ciclomotori]
  definition: "Il motorino: ha due o tre ruote, un motore fino a 50 cm³ (4 kW se elettrico) e non supera i 45 km/h."
  testedIn: [4023, 4377, 18628, 22400, 22424, 23861, 24477, 24479]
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
  testedIn: [4688, 4689]
collaudo:
  forms: [collaudi]
  definition: "La prova tecnica ufficiale che controlla se un veicolo nuovo o modificato è in regola."
  testedIn: [25025]
collisione:
  forms: [collisioni]
  definition: "Uno scontro tra veicoli o contro un ostacolo."
collocare:
  forms: [collocarlo, collocato]
  definition: "Mettere in un certo posto."
  isStatementOnly: true
colonna vertebrale:
  forms: []
  definition: "La fila di ossa che va dal collo al fondo della schiena."
colpo di frusta:
  forms: []
  definition: "Il danno al collo causato da uno scatto violento della testa, tipico di chi viene urtato da dietro."
  testedIn: [4595]
colposo:
  forms: [colposa, colpose, colposi]
  definition: "Causato senza volerlo, per imprudenza, per disattenzione o perché non si rispetta una regola."
  testedIn: [24991]
commisurare:
  forms: [commisurata, commisurato]
  definition: "Adattare una cosa a un’altra, per esempio la distanza alla velocità."
complesso di veicoli:
  forms: [complessi di veicoli, complesso veicolare, complesso dei veicoli, del complesso, del complesso veicolare, del complesso dei veicoli]
  definition: "L’insieme di un veicolo a motore e del suo rimorchio."
comportare:
  forms: [comporta, comportano, comporti, comportino]
  definition: "Avere come conseguenza; «comporta di» vuol dire «richiede di»."
  isStatementOnly: true
compromettere:
  forms: [compromette, compromessa, pregiudicare, pregiudica]
  definition: "Mettere a rischio o peggiorare qualcosa."
  isStatementOnly: true
concorso di colpa:
  forms: []
  definition: "La situazione in cui più persone, anche chi ha subito il danno, sono in parte responsabili di un incidente."
  testedIn: [22473]
condurre:
  forms: [conduce, condotti, condotte, conducibili]
  definition: "Guidare un veicolo, oppure portare un animale o una bicicletta a mano."
  isStatementOnly: true
confisca:
  forms: []
  definition: "La sanzione con cui lo Stato ti toglie per sempre un bene, per esempio il veicolo."
confluenza:
  forms: [confluenze]
  definition: "Il punto in cui una strada si unisce di lato a un’altra e i veicoli proseguono nella stessa direzione."
  testedIn: [4204, 4205, 19241, 19258, 20610, 20638]
congestione:
  forms: [ingorgo, intasamento]
  definition: "Il blocco che si crea quando un passaggio è troppo pieno, per esempio una strada con troppi veicoli."
conseguire:
  forms: [conseguita, conseguito, conseguimento, consegue]
  definition: "Ottenere, per esempio la patente dopo gli esami."
consentire:
  forms: [consente, consentono, consenta, consentito, consentita, consentiti, consentite]
  definition: "Permettere: ciò che è consentito si può fare."
  isStatementOnly: true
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
  testedIn: [4385, 24107]
contromano:
  forms: [contro mano]
  definition: "Sulla parte della strada destinata a chi viaggia nel senso opposto."
convergenza:
  forms: []
  definition: "La regolazione dell’angolo tra le ruote di destra e di sinistra: se è sbagliata, le gomme si consumano male."
  testedIn: [25392]
cordolo:
  forms: [cordoli]
  definition: "Un bordo basso e in rilievo che separa due parti della strada."
corrente di traffico:
  forms: [correnti di traffico]
  definition: "Un gruppo di veicoli o di pedoni che vanno nello stesso senso lungo lo stesso percorso."
corsia:
  forms: [corsie]
  definition: "Una fascia della strada larga quanto basta per una sola fila di veicoli."
  testedIn: [4002, 4003, 4014, 4015, 4016, 20824]
corsia di accelerazione:
  forms: [corsie di accelerazione, corsie d’accelerazione]
  definition: "Il tratto dove prendi velocità prima di entrare in un’autostrada o in un’altra strada veloce."
  testedIn: [4017, 18357, 18422, 20470, 20625, 20626, 20641, 20653]
corsia di decelerazione:
  forms: [corsie di decelerazione]
  definition: "Il tratto dove rallenti per uscire da una strada veloce senza far frenare chi prosegue."
  testedIn: [4018, 18452, 23890]
corsia di emergenza:
  forms: [corsie di emergenza, corsia d’emergenza, corsie d’emergenza]
  definition: "La fascia accanto alla carreggiata che serve ai mezzi di soccorso e a chi deve fermarsi per un guasto o un malore."
  testedIn: [4015, 4238, 4538, 4541, 4542, 4543, 22837]
corsia reversibile:
  forms: [corsie reversibili]
  definition: "Una corsia usata a volte in un senso e a volte nell’altro, come indica il semaforo che sta sopra."
  testedIn: [4249, 4258, 19509, 21096]
corteo:
  forms: [cortei]
  definition: "Un gruppo di persone o di veicoli che avanzano insieme, per esempio per una manifestazione o un funerale."
cric:
  forms: [martinetto]
  definition: "L’attrezzo che solleva il veicolo per cambiare una ruota."
croce di Sant’Andrea:
  forms: [croce di S. Andrea]
  definition: "Il segnale a forma di X posto subito prima dei binari, dove il passaggio a livello non ha sbarre."
  testedIn: [18417, 19042, 19058, 19060, 20546, 20845]
cruscotto:
  forms: [cruscotti]
  definition: "Il pannello davanti a chi guida, con gli strumenti e le spie."
cuneo:
  forms: [cunei, cunei di arresto]
  definition: "Un blocco a forma di triangolo da mettere contro una ruota perché il veicolo non si muova."
  testedIn: [24081]
cunetta:
  forms: [cunette]
  definition: "Un tratto di strada che prima scende e poi risale; è anche il canaletto che porta via l’acqua piovana."
  testedIn: [4055, 4056, 18866, 18885]
decurtazione:
  forms: [decurtati, decurtare, sottrazione]
  definition: "Il taglio di una parte di qualcosa, per esempio dei punti della patente."
delimitare:
  forms: [delimita, delimitano, delimitata, delimitate, delimitati, delimitazione]
  definition: "Segnare dove comincia e dove finisce uno spazio."
delineatore:
  forms: [delineatori]
  definition: "Un paletto o un pannello che fa vedere meglio il bordo della strada, una curva o un ostacolo."
  testedIn: [4340, 4341, 4342, 4343, 4344, 4345, 4346, 4348]
depositeria:
  forms: [depositerie]
  definition: "Il luogo dove vengono custoditi i veicoli portati via o sequestrati."
  testedIn: [22214]
deteriorato:
  forms: [deteriorata, deteriorate, deteriorati]
  definition: "Rovinato dal tempo o dall’uso."
deviazione:
  forms: [deviazioni]
  definition: "Un cambio di percorso, per esempio perché la strada è chiusa per lavori."
  testedIn: [21344]
  excludedFrom: [4553]
di norma:
  forms: [ordinariamente]
  definition: "Di solito, come regola generale: possono esserci eccezioni."
  isStatementOnly: true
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
  testedIn: [25295]
disco orario:
  forms: []
  definition: "Il cartellino da mettere in vista con l’ora di arrivo, dove puoi parcheggiare solo per un tempo limitato."
  testedIn: [4507]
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
  testedIn: [4394, 4395, 4396, 4397, 4405, 4406, 4407, 24788]
distanza laterale:
  forms: [distanza di sicurezza laterale, distanza laterale di sicurezza]
  definition: "Lo spazio libero che lasci di fianco, tra il tuo veicolo e chi stai superando."
dogana:
  forms: [doganale]
  definition: "L’ufficio che controlla le merci al confine tra due Stati."
  testedIn: [20427, 21809, 21813, 21818]
doloso:
  forms: [dolosa, dolose, dolosi]
  definition: "Fatto apposta, con l’intenzione di causare un danno."
dosso:
  forms: [dossi]
  definition: "Un tratto di strada che sale e poi scende, nascondendo ciò che c’è dopo; quello artificiale è un piccolo rialzo che fa rallentare."
  testedIn: [4053, 4054, 4386, 18862, 18865, 18866, 18914, 20922]
ebbrezza:
  forms: []
  definition: "Lo stato di chi è sotto l’effetto dell’alcol."
effettuare:
  forms: [effettua, effettuano, effettuarla, effettuarsi, effettuato, effettuata, effettuate, effettuazione]
  definition: "Fare, per esempio una manovra."
  isStatementOnly: true
emorragia:
  forms: [emorragie]
  definition: "Una perdita di sangue, spesso forte: è esterna quando il sangue esce da una ferita."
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
eventuale:
  forms: [eventuali, eventualmente]
  definition: "Che può esserci oppure no; «eventualmente» vuol dire «se serve»."
  isStatementOnly: true
extraurbano:
  forms: [extraurbana, extraurbane, extraurbani]
  definition: "Che si trova o si svolge fuori dai centri abitati."
  testedIn: [21234, 21240, 21446]
facoltativo:
  forms: [facoltativa, facoltative, facoltativi]
  definition: "Non obbligatorio: puoi scegliere tu."
  isStatementOnly: true
falda acquifera:
  forms: [falde acquifere]
  definition: "Una riserva naturale di acqua sotto terra."
fascia di ingombro:
  forms: [fascia d’ingombro]
  definition: "La larghezza di strada che un veicolo occupa mentre si muove, maggiore nelle curve strette."
  testedIn: [24051, 24116]
fendinebbia:
  forms: []
  definition: "I fari bassi sul davanti che aiutano a vedere con nebbia, neve o pioggia forte."
  testedIn: [24754]
feriale:
  forms: [feriali]
  definition: "Si dice dei giorni dal lunedì al sabato, quando non sono di festa."
fermata:
  forms: []
  definition: "Una pausa molto breve nella marcia, per esempio per far scendere qualcuno, restando pronti a ripartire; è anche il posto dove si aspetta un mezzo pubblico."
  testedIn: [4510, 4511, 19944, 19958]
  excludedFrom: [22, 24007]
festivo:
  forms: [festivi]
  definition: "Si dice della domenica e degli altri giorni segnati in rosso sul calendario, come Natale."
file parallele:
  forms: []
  definition: "Più colonne di veicoli che viaggiano una accanto all’altra nello stesso senso."
  testedIn: [4430, 22793, 22819, 22822]
filobus:
  forms: []
  definition: "Un autobus elettrico, senza rotaie, che prende la corrente da fili sospesi sopra la strada."
  testedIn: [19125, 19127, 19137, 19144, 23266, 23366]
Fondo di garanzia:
  forms: []
  definition: "La cassa che paga le vittime di incidenti causati, per esempio, da veicoli sconosciuti o senza assicurazione."
  testedIn: [4665]
fondo stradale:
  forms: [pavimentazione]
  definition: "La superficie della strada, su cui appoggiano le ruote."
foratura:
  forms: [forature]
  definition: "Un buco nella gomma, da cui esce l’aria."
fornice:
  forms: [fornici]
  definition: "Un’apertura ad arco in un muro o in un edificio, sotto la quale passa la strada."
forza maggiore:
  forms: []
  definition: "Un fatto che non dipende da te e che non puoi evitare, come una frana improvvisa."
  testedIn: [4659]
foschia:
  forms: []
  definition: "Una nebbia leggera."
frattura:
  forms: [fratture, fratturati]
  definition: "La rottura di un osso."
frenatura:
  forms: []
  definition: "L’azione dei freni, che fa rallentare o fermare il veicolo."
  testedIn: [4401]
freno a inerzia:
  forms: [freno ad inerzia, freni a inerzia]
  definition: "Il freno di un rimorchio che entra in azione da solo, quando il rimorchio spinge contro il veicolo che sta rallentando."
  testedIn: [4566, 24038]
freno di servizio:
  forms: [frenatura di servizio]
  definition: "Il freno normale, che usi mentre guidi: in auto si comanda con il pedale."
  testedIn: [4705]
freno di stazionamento:
  forms: []
  definition: "Il freno che tiene fermo il veicolo parcheggiato: può avere una leva, un pedale o un pulsante."
  testedIn: [4700, 4705, 22569, 23704, 23706, 24081, 24790, 25257, 25328, 25430]
frizione:
  forms: []
  definition: "Il meccanismo che unisce o separa il motore e il cambio, per partire e cambiare marcia."
fuoristrada:
  forms: [SUV]
  definition: "Un veicolo alto e robusto, spesso con quattro ruote motrici, adatto anche ai terreni senza asfalto."
  testedIn: [4556, 24001, 24004]
gabbia toracica:
  forms: [torace]
  definition: "La parte del corpo tra il collo e la pancia, dove le costole proteggono cuore e polmoni."
ganasce:
  forms: []
  definition: "I blocchi di metallo messi alle ruote di un veicolo in sosta vietata, perché non possa partire."
  testedIn: [4368]
  excludedFrom: [18, 25]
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
  testedIn: [24303, 25307, 25319]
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
  isStatementOnly: true
impennata:
  forms: [impennate]
  definition: "La manovra vietata di chi alza da terra la ruota davanti della moto."
  testedIn: [24824]
imporre:
  forms: [impone, impongono, imposto, imposti, imposte]
  definition: "Rendere obbligatorio."
  isStatementOnly: true
impresa assicuratrice:
  forms: [imprese assicuratrici, società assicuratrice]
  definition: "La compagnia con cui fai l’assicurazione e che paga i danni previsti dal contratto."
in corrispondenza:
  forms: []
  definition: "Proprio nel punto in cui si trova qualcosa."
  testedIn: [19168, 19175, 21583, 21664]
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
  isStatementOnly: true
incorrere:
  forms: [incorre]
  definition: "Andare incontro a qualcosa di negativo, come una multa."
incoscienza:
  forms: [incosciente]
  definition: "Lo stato di chi è svenuto e non risponde."
indicatore di direzione:
  forms: [indicatori di direzione]
  definition: "La freccia: la luce che lampeggia sul lato destro o sinistro del veicolo."
  testedIn: [4581, 24209, 24217]
indivisibile:
  forms: [indivisibili]
  definition: "Si dice di un carico che non si può separare in pezzi più piccoli senza rovinarlo."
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
  forms: [ingombrante, ingombranti]
  definition: "Lo spazio occupato da un veicolo o da un oggetto: è ingombrante ciò che ne occupa molto."
  excludedFrom: [4416, 4530, 4531, 4532, 4533, 4534, 4535]
  isStatementOnly: true
ingombro della carreggiata:
  forms: []
  definition: "Un ostacolo che occupa la strada, come un veicolo guasto o un carico caduto."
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
  testedIn: [4008]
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
  definition: "Una parte della strada, rialzata o dipinta, che guida i veicoli verso le varie direzioni e su cui non si può passare."
  testedIn: [4006, 4215, 20742, 20868]
itinerario:
  forms: [itinerari]
  definition: "Il percorso da seguire per andare da un luogo a un altro."
kasko:
  forms: []
  definition: "L’assicurazione facoltativa che paga i danni al tuo veicolo anche quando la colpa è tua."
  testedIn: [4666, 24468]
lesione:
  forms: [lesioni]
  definition: "Una ferita o un altro danno al corpo; in un oggetto è un taglio o una crepa."
livelli sfalsati:
  forms: []
  definition: "Altezze diverse, grazie alle quali una strada passa sopra o sotto un’altra."
  testedIn: [4007, 4008]
longherone:
  forms: [longheroni]
  definition: "Una delle travi lunghe che reggono la struttura del veicolo."
  testedIn: [25263]
longitudinale:
  forms: [longitudinali, longitudinalmente]
  definition: "Nel senso della lunghezza della strada o del veicolo."
lubrificazione:
  forms: [lubrificante, lubrificata, lubrificate, lubrificati]
  definition: "L’uso di olio o di grasso per far scorrere le parti meccaniche e consumarle meno."
luci di arresto:
  forms: []
  definition: "Le luci rosse dietro il veicolo che si accendono quando freni."
luci di posizione:
  forms: [luce di posizione, luci posteriori di posizione]
  definition: "Le piccole luci, bianche davanti e rosse dietro, che fanno vedere il veicolo ma non illuminano la strada."
  testedIn: [4574, 4577, 24146, 24149]
lunotto:
  forms: []
  definition: "Il vetro posteriore dell’auto."
macchina agricola:
  forms: [macchine agricole]
  definition: "Un veicolo per i lavori nei campi o nei boschi, come il trattore."
  testedIn: [4026]
macchina operatrice:
  forms: [macchine operatrici]
  definition: "Un veicolo fatto per lavorare su strade e cantieri, come una ruspa o uno spazzaneve."
  testedIn: [4026, 19759, 22166]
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
  isStatementOnly: true
mareggiata:
  forms: [mareggiate]
  definition: "Una tempesta di mare, con onde forti che colpiscono la costa."
margine:
  forms: [margini]
  definition: "Il bordo, per esempio quello destro o sinistro della carreggiata."
  isStatementOnly: true
marmitta:
  forms: [marmitte, silenziatore]
  definition: "La parte del tubo di scarico che riduce il rumore del motore."
  testedIn: [4672, 4673, 4674, 18669, 25404]
marmitta catalitica:
  forms: []
  definition: "La parte del tubo di scarico che rende meno inquinanti i gas del motore."
  testedIn: [25102]
massa:
  forms: [masse]
  definition: "Il peso di un veicolo o di un carico, in chilogrammi o in tonnellate."
massa a pieno carico:
  forms: [massa complessiva, massa complessiva a pieno carico, massa massima autorizzata, massa massima a pieno carico, massa totale a pieno carico]
  definition: "Il peso più alto che il veicolo può avere con persone e carico, scritto sulla carta di circolazione."
  testedIn: [19629, 19740, 19833, 19846, 19849, 21892]
massa effettiva:
  forms: []
  definition: "Il peso reale in quel momento, compreso ciò che il veicolo trasporta."
  testedIn: [19830, 19840, 19843]
massa rimorchiabile:
  forms: []
  definition: "Il peso massimo del rimorchio che un veicolo può tirare."
massimale:
  forms: [massimali]
  definition: "La somma più alta che l’assicurazione paga per un incidente."
  testedIn: [4667, 25006, 25053]
mediante:
  forms: [tramite]
  definition: "Per mezzo di, usando qualcosa."
  isStatementOnly: true
mezzeria:
  forms: []
  definition: "La linea di mezzo della carreggiata, anche quando non è dipinta."
moderare:
  forms: [moderando]
  definition: "Ridurre o tenere bassa, per esempio la velocità."
  isStatementOnly: true
molo:
  forms: [moli]
  definition: "La costruzione di un porto che entra nel mare e a cui si legano le barche."
montante:
  forms: [montanti]
  definition: "Una delle colonne che reggono il tetto dell’auto, ai lati dei vetri."
motociclo:
  forms: [motocicli]
  definition: "La moto: ha due ruote e supera i limiti del ciclomotore, cioè 50 cm³ di cilindrata o 45 km/h."
  testedIn: [4030, 18560, 19683, 19686, 24515]
Motorizzazione:
  forms: []
  definition: "L’ufficio dello Stato che si occupa di patenti, targhe e controlli dei veicoli."
  testedIn: [24590]
motoveicolo:
  forms: [motoveicoli]
  definition: "Il nome che comprende moto, tricicli e quadricicli a motore, ma non i ciclomotori."
motrice:
  forms: []
  definition: "Il veicolo a motore che tira un rimorchio; detto di una ruota, vuol dire spinta dal motore."
munito:
  forms: [munita, munite, muniti, provvisto, provviste]
  definition: "Che ha con sé o su di sé una certa cosa."
  isStatementOnly: true
neopatentato:
  forms: [neopatentata, neopatentati]
  definition: "Chi ha la patente da meno di tre anni."
nonché:
  forms: []
  definition: "E anche."
  isStatementOnly: true
occorre:
  forms: [occorrono, occorrerà, occorra]
  definition: "Bisogna, è necessario; «non occorre» vuol dire «non è necessario»."
  isStatementOnly: true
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
  testedIn: [4257]
opportuno:
  forms: [opportuna, opportune, opportunamente]
  definition: "Adatto alla situazione; «è opportuno» vuol dire «è bene»."
  isStatementOnly: true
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
  isStatementOnly: true
pannello distanziometrico:
  forms: [pannelli distanziometrici]
  definition: "Uno dei cartelli con tre, due o una barra rossa, che mostrano quanto manca a un passaggio a livello o a un ponte mobile."
  testedIn: [4067, 18416, 19095, 19265, 21055, 21206, 21948]
pannello integrativo:
  forms: [pannelli integrativi]
  definition: "Il piccolo cartello sotto un segnale che aggiunge un’informazione, come una distanza, un orario o un’eccezione."
parabrezza:
  forms: []
  definition: "Il vetro anteriore del veicolo."
parcheggio scambiatore:
  forms: []
  definition: "Un posto vicino a una stazione o a una fermata, dove lasci l’auto per prendere un mezzo pubblico."
  testedIn: [18538]
parchimetro:
  forms: [parchimetri]
  definition: "L’apparecchio con cui paghi il tempo di sosta."
  testedIn: [4507, 23726]
passaggio a livello:
  forms: [passaggi a livello]
  definition: "Il punto in cui la strada attraversa i binari della ferrovia, alla stessa altezza."
  testedIn: [4010, 18401, 19129, 22132]
passo carrabile:
  forms: [passi carrabili]
  definition: "L’ingresso che porta i veicoli dalla strada a un’area laterale, come un garage o un cortile."
  testedIn: [4022, 4145, 18400]
pecuniario:
  forms: [pecuniaria, pecuniarie]
  definition: "Che si paga in denaro."
pedaggio:
  forms: [pedaggi]
  definition: "La somma che paghi per usare un’autostrada o un’altra strada a pagamento."
pedivella:
  forms: [pedivelle]
  definition: "Nella moto è la piccola leva o il sostegno su cui metti il piede."
  testedIn: [25426]
penale:
  forms: [penali, penalmente]
  definition: "Che riguarda i reati, cioè i fatti più gravi, puniti da un giudice anche con il carcere."
  testedIn: [4659, 4660, 24974]
pendenza:
  forms: [pendenze]
  definition: "L’inclinazione di una strada in salita o in discesa."
  excludedFrom: [24725]
pertinenza:
  forms: [pertinenze]
  definition: "Un’area che appartiene alla strada ed è al suo servizio, come un parcheggio in autostrada."
piazzola:
  forms: [piazzole]
  definition: "Un breve spazio a lato della strada, dove un veicolo può fermarsi fuori dal traffico."
  testedIn: [4315, 18377, 18381, 18470]
pietrisco:
  forms: [brecciolino]
  definition: "Un insieme di piccoli sassi spezzati, che le ruote possono lanciare in aria."
  testedIn: [4093]
pignone:
  forms: [pignoni]
  definition: "La piccola ruota con i denti che, nella moto, riceve la forza del motore e muove la catena."
  testedIn: [25434]
pista ciclabile:
  forms: [piste ciclabili]
  definition: "La parte della strada, ben delimitata, riservata alle biciclette."
  testedIn: [4014, 4179, 4512, 18437, 22836, 23713, 23717]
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
  testedIn: [4595]
polizza:
  forms: [polizze]
  definition: "Il contratto di assicurazione."
ponte mobile:
  forms: [ponti mobili]
  definition: "Un ponte che si alza o si sposta per far passare le barche."
  testedIn: [4084]
pontile:
  forms: [pontili]
  definition: "Una passerella sull’acqua, da cui si sale sulle navi o sulle barche."
portata utile:
  forms: [portata indicata]
  definition: "Il peso massimo di persone e cose che un veicolo può trasportare."
  testedIn: [22696, 22699]
portico:
  forms: [portici]
  definition: "Un passaggio coperto, con colonne, al piano terra di un edificio."
posto di blocco:
  forms: [posti di blocco]
  definition: "Il punto in cui la polizia sbarra la strada e ferma i veicoli per controllarli."
  testedIn: [4187]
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
  testedIn: [18859, 18932, 18963, 19112, 19176, 19230, 19240, 19379, 19597, 19853, 19877, 19890, 19927, 19993, 20038, 20050, 20071, 20094, 20120, 20164, 20186, 20207, 20277, 20482, 20509, 20527, 20560, 20670]
presegnalare:
  forms: [presegnala, presegnalazione]
  definition: "Avvertire in anticipo con un segnale, così chi arriva può prepararsi."
preselezione:
  forms: []
  definition: "La scelta della corsia giusta prima di un incrocio, secondo la direzione che vuoi prendere."
  testedIn: [21412, 21738]
pretensionatore:
  forms: [pretensionatori]
  definition: "Il meccanismo che in un urto tira subito la cintura di sicurezza contro il corpo."
privo:
  forms: [priva, privi]
  definition: "Senza: chi è privo di una cosa non ce l’ha."
  isStatementOnly: true
progressiva chilometrica:
  forms: [distanza progressiva]
  definition: "Il numero di chilometri contati dall’inizio della strada fino a quel punto."
  testedIn: [4275]
proiettore:
  forms: [proiettori]
  definition: "Un faro del veicolo, che serve a illuminare la strada."
proiettore di profondità:
  forms: [proiettori di profondità, luci di profondità]
  definition: "Il faro abbagliante, che illumina la strada a grande distanza."
  testedIn: [4579, 4587]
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
  isStatementOnly: true
quadriciclo:
  forms: [quadricicli]
  definition: "Un piccolo veicolo a motore con quattro ruote e con peso e potenza limitati, come una minicar."
  testedIn: [4025, 4031]
  excludedFrom: [19671]
quadriciclo leggero:
  forms: [quadricicli leggeri]
  definition: "Una minicar a quattro ruote che non supera i 45 km/h e segue le regole dei ciclomotori."
  testedIn: [4025, 18362, 18636, 24475]
qualora:
  forms: []
  definition: "Se, nel caso in cui."
  isStatementOnly: true
raccordo:
  forms: [raccordi]
  definition: "Un tratto che collega due strade o due superfici, per esempio il marciapiede e la carreggiata."
  excludedFrom: [10]
radiatore:
  forms: [radiatori]
  definition: "La parte del veicolo in cui l’aria raffredda il liquido scaldato dal motore."
  testedIn: [24279]
raffica:
  forms: [raffiche]
  definition: "Un colpo di vento forte e improvviso."
raffigurato:
  forms: [raffigurata, raffigurati, raffigurate]
  definition: "Mostrato nella figura."
  isStatementOnly: true
raggio di curvatura:
  forms: [raggio della curva, raggio delle curve, raggio ridotto]
  definition: "La misura di quanto è ampia una curva: più è piccolo, più la curva è stretta."
rallentatore:
  forms: [rallentatori]
  definition: "Un rialzo o una serie di strisce sulla strada, che spinge a ridurre la velocità."
  testedIn: [4235]
rampa:
  forms: [rampe]
  definition: "Un tratto, spesso in salita o in discesa, che collega due strade, come all’entrata di un’autostrada."
  testedIn: [4007, 4008, 20485, 20639]
  excludedFrom: [4084, 4235, 4367]
RCA:
  forms: [R.C.A., R.C. auto, RC auto, responsabilità civile auto]
  definition: "Responsabilità civile auto: l’assicurazione obbligatoria che paga i danni causati agli altri dal tuo veicolo."
  testedIn: [4664, 4669, 4670, 25007]
  excludedFrom: [14]
reato:
  forms: [reati]
  definition: "Un fatto grave vietato dalla legge, per il quale un giudice può dare una pena."
  testedIn: [4659, 4660]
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
  testedIn: [4661, 24968, 24975]
restringimento:
  forms: [restringimenti, strettoia, strettoie]
  definition: "Un tratto in cui la strada diventa meno larga."
  testedIn: [4081, 4082, 4083]
retromarcia:
  forms: [retrocedere]
  definition: "Il movimento del veicolo all’indietro, e la marcia che serve per farlo."
retroriflettente:
  forms: [retroriflettenti, rifrangente, rifrangenti]
  definition: "Che rimanda indietro la luce dei fari e per questo si vede bene al buio."
  testedIn: [22000]
retrovisore:
  forms: [retrovisori]
  definition: "Lo specchio con cui vedi la strada dietro di te senza girarti."
  testedIn: [4446, 4447]
rettilineo:
  forms: [rettilinea, rettilinei]
  definition: "Si dice di un tratto di strada o di un percorso diritto, senza curve."
revisione:
  forms: [revisioni]
  definition: "Per il veicolo è il controllo obbligatorio di sicurezza, rumore e fumi; per la patente è una nuova verifica di salute o capacità."
  testedIn: [4617, 18554, 18562, 18569, 18578, 18603, 18653]
revoca:
  forms: [revocata]
  definition: "La cancellazione definitiva di un permesso, come la patente."
  testedIn: [4618]
ribaltamento:
  forms: [ribaltamenti]
  definition: "Il rovesciarsi di un veicolo su un fianco o sul tetto."
riflessi:
  forms: []
  definition: "La capacità di reagire in fretta a quello che succede."
  excludedFrom: [19]
rimorchio:
  forms: [rimorchi]
  definition: "Un veicolo senza motore, fatto per essere agganciato e tirato da un altro."
  testedIn: [4027, 4033, 18604, 24077]
rimozione:
  forms: []
  definition: "L’azione di togliere o portare via qualcosa, per esempio un veicolo parcheggiato male."
rimozione forzata:
  forms: [rimozione coatta]
  definition: "La sanzione con cui il carro attrezzi porta via un veicolo in sosta vietata, a spese del proprietario."
  testedIn: [19907, 19918, 19950]
risarcimento:
  forms: [risarcire, risarcisca, risarcisce, risarcito]
  definition: "Il pagamento di un danno a chi lo ha subito."
rotaia:
  forms: [rotaie]
  definition: "Ognuna delle due barre di acciaio su cui viaggiano treni e tram."
rotatoria:
  forms: [rotatorie, circolazione rotatoria]
  definition: "La rotonda: un incrocio dove i veicoli girano in senso antiorario intorno a un’isola centrale."
  testedIn: [4101, 4170, 4171]
ruota motrice:
  forms: [ruote motrici]
  definition: "Una ruota che riceve la forza del motore e fa avanzare il veicolo."
ruote gemellate:
  forms: []
  definition: "Ruote montate a due a due, una accanto all’altra, come dietro a molti camion."
ruotino:
  forms: []
  definition: "Una piccola ruota: quella di scorta dell’auto, oppure quella che regge il rimorchio staccato."
  testedIn: [24124]
sagoma:
  forms: [sagome]
  definition: "La forma esterna di un veicolo, con la sua lunghezza, larghezza e altezza."
  excludedFrom: [4603]
  isStatementOnly: true
salvagente:
  forms: []
  definition: "Uno spazio rialzato o protetto sulla strada, dove i pedoni aspettano al sicuro di attraversare o di salire su un mezzo pubblico."
  testedIn: [4021, 4499, 18541, 19133, 19142, 23585]
salvo che:
  forms: [salvo diversa, salvo diverso, salvo il caso]
  definition: "Introduce un’eccezione: vuol dire «tranne quando» o «se non c’è»."
  isStatementOnly: true
sanzione:
  forms: [sanzioni, sanzionabile, sanzionate, sanzionato]
  definition: "La punizione per chi non rispetta una regola, per esempio una multa."
sanzione accessoria:
  forms: [sanzioni accessorie, sanzione amministrativa accessoria]
  definition: "Una punizione che si aggiunge alla multa, come la sospensione della patente."
  testedIn: [24577, 24617]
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
  testedIn: [4085]
sedativo:
  forms: [sedativi]
  definition: "Una medicina che calma e può far venire sonno."
  testedIn: [4638, 4639]
sede ferroviaria:
  forms: []
  definition: "Lo spazio dei binari, riservato ai treni."
segnalazione luminosa di pericolo:
  forms: [luci di emergenza]
  definition: "Le quattro frecce, che lampeggiano tutte insieme."
  testedIn: [4582]
segnale complementare:
  forms: [segnali complementari]
  definition: "Un oggetto, come un cono o un paletto, che fa notare il percorso della strada, una curva o un ostacolo."
  testedIn: [4340, 4341, 4342, 4343, 4346]
segnale verticale:
  forms: [segnali verticali, segnaletica verticale, segnali stradali verticali]
  definition: "Un cartello stradale, montato su un palo o sopra la strada."
segnaletica:
  forms: []
  definition: "L’insieme dei cartelli, delle strisce e delle luci che regolano il traffico."
segnaletica orizzontale:
  forms: [segnali orizzontali]
  definition: "Le strisce, le frecce e le scritte dipinte sulla strada."
semibarriera:
  forms: [semibarriere]
  definition: "La sbarra di un passaggio a livello che chiude solo metà della strada."
  testedIn: [18401, 18414, 19040]
semicarreggiata:
  forms: [semicarreggiate]
  definition: "Una metà della carreggiata, di solito quella usata da un solo senso di marcia."
semirimorchio:
  forms: [semirimorchi]
  definition: "Un rimorchio che appoggia la parte davanti, e molto del suo peso, sul veicolo che lo tira."
  testedIn: [4033]
semovente:
  forms: [semoventi]
  definition: "Che si muove da solo, con il proprio motore."
senso unico alternato:
  forms: [sensi unici alternati]
  definition: "Il passaggio a turno, prima in una direzione e poi nell’altra, dove la strada è troppo stretta."
  testedIn: [19225, 19351]
sequestro:
  forms: []
  definition: "L’atto con cui l’autorità ti toglie un bene, per esempio il veicolo, in attesa di una decisione."
servizio di piazza:
  forms: []
  definition: "Il servizio dei taxi."
servofreno:
  forms: []
  definition: "Il sistema che, a motore acceso, ti fa frenare con meno forza sul pedale."
  testedIn: [4390, 25311, 25315]
servosterzo:
  forms: []
  definition: "Il sistema che ti fa girare il volante con meno fatica."
  testedIn: [4390, 4711, 22560, 22643, 24034, 24047, 25331]
sgomberare:
  forms: [sgombrare, sgomberarlo, sgombra]
  definition: "Lasciare libero uno spazio."
  isStatementOnly: true
sgombraneve:
  forms: []
  definition: "Il veicolo che toglie la neve dalla strada."
  testedIn: [4361]
shock:
  forms: []
  definition: "Lo stato grave in cui agli organi arriva poco sangue: la persona è pallida, ha i brividi e suda freddo."
  testedIn: [4647, 4648, 4654]
simultaneo:
  forms: [simultanea, simultaneamente]
  definition: "Che avviene nello stesso momento."
  isStatementOnly: true
sinistro stradale:
  forms: [sinistri stradali, caso di sinistro, un sinistro, del sinistro, un sinistro stradale, nel sinistro]
  definition: "Un incidente, nel linguaggio della legge e delle assicurazioni."
sistema di ritenuta:
  forms: [sistemi di ritenuta, dispositivi di ritenuta]
  definition: "Ciò che tiene una persona al suo posto in caso di urto, come la cintura o il seggiolino per bambini."
  testedIn: [4599]
slittamento:
  forms: [slittare, slitta]
  definition: "Lo scivolare delle ruote quando non fanno presa sulla strada."
smaltimento:
  forms: []
  definition: "L’eliminazione di qualcosa che non serve, come i rifiuti o l’olio usato."
sollecitamente:
  forms: [tempestivamente, prontamente]
  definition: "Subito, senza perdere tempo."
  isStatementOnly: true
somministrare:
  forms: [somministrargli]
  definition: "Dare a qualcuno una medicina, un cibo o una bevanda."
sopraggiungere:
  forms: [sopraggiunga, sopraggiungano, sopraggiunge, sopraggiungente, sopraggiungenti, sopraggiungervi, sopraggiungono]
  definition: "Arrivare proprio in quel momento, spesso all’improvviso."
sospensione della patente:
  forms: [patente sospesa]
  definition: "Il divieto di guidare per un certo periodo, dopo il quale la patente torna valida."
  testedIn: [4619]
sospensioni:
  forms: [organi di sospensione, sospensione rinforzata, organi della sospensione]
  definition: "Le molle e gli altri pezzi che collegano le ruote al veicolo e assorbono i colpi della strada."
  testedIn: [4707, 4708, 25104]
  excludedFrom: [20]
sosta:
  forms: [soste, sostare]
  definition: "Il lasciare fermo il veicolo per un certo tempo, come quando parcheggi: chi guida può allontanarsi."
  testedIn: [4516]
  excludedFrom: [4021]
sosta di emergenza:
  forms: [sosta d’emergenza, soste di emergenza]
  definition: "Il doversi fermare perché il veicolo è guasto o perché qualcuno a bordo sta male."
  testedIn: [4528, 4543, 18467, 18487]
sottovia:
  forms: [sottopassaggio, sottopassaggi, sottopasso, sottopassi]
  definition: "Una strada o un percorso pedonale che passa sotto un’altra strada o una ferrovia."
  testedIn: [4007, 4008, 18424]
sovraccarico:
  forms: [sovraccarica]
  definition: "Un carico più alto del limite, di peso oppure di corrente elettrica."
spargimento:
  forms: [spargere]
  definition: "La caduta o la distribuzione di un materiale qua e là, per esempio di olio o sabbia sulla strada."
spartitraffico:
  forms: []
  definition: "La fascia della strada che separa due correnti di veicoli e su cui non si può passare."
  testedIn: [4003, 4314, 23880]
spazio di frenatura:
  forms: [distanza di frenatura]
  definition: "La distanza che percorri da quando i freni iniziano ad agire a quando il veicolo è fermo."
  testedIn: [4401, 22613]
spazio totale di arresto:
  forms: [spazio di arresto, spazi di arresto, spazio d’arresto, distanza di arresto]
  definition: "La distanza che percorri da quando vedi il pericolo a quando sei fermo: spazio di reazione più spazio di frenatura."
  testedIn: [4403]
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
  testedIn: [4706]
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
  testedIn: [4005]
strada extraurbana secondaria:
  forms: [strade extraurbane secondarie, extraurbane secondarie, extraurbana secondaria]
  definition: "Una strada fuori città con una sola carreggiata, le banchine e almeno una corsia per ogni senso."
strada urbana di scorrimento:
  forms: [strade urbane di scorrimento, strade di scorrimento]
  definition: "Una grande strada di città, con carreggiate separate, almeno due corsie per senso e semafori agli incroci."
striscia trasversale:
  forms: [strisce trasversali, linea trasversale, striscia di arresto, linea di arresto, striscia trasversale di arresto, striscia d’arresto, striscia trasversale d’arresto, linea d’arresto, linea trasversale di arresto]
  definition: "La linea dipinta di traverso sulla corsia, che di solito mostra il punto in cui fermarsi."
  testedIn: [4229, 4239, 20491, 20973, 20974, 21021, 21158, 21202]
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
  testedIn: [23614]
  excludedFrom: [4314, 4445]
  isStatementOnly: true
tamburo:
  forms: [tamburi]
  definition: "In alcuni freni è il cilindro che gira con la ruota e viene frenato dall’interno."
tamponamento:
  forms: [tamponamenti]
  definition: "L’urto di un veicolo contro la parte posteriore di quello che ha davanti."
  testedIn: [22573]
tamponare:
  forms: [tamponarla, tamponati]
  definition: "Urtare da dietro un altro veicolo; per una ferita, vuol dire premerci sopra una garza per fermare il sangue."
  testedIn: [22557, 24872, 24877, 24878]
tara:
  forms: []
  definition: "Il peso del veicolo senza il carico."
  testedIn: [19832]
tasso alcolemico:
  forms: []
  definition: "La quantità di alcol nel sangue, in grammi per litro."
telaio:
  forms: []
  definition: "La struttura che regge tutte le parti del veicolo."
tempo di reazione:
  forms: [tempi di reazione]
  definition: "Il tempo tra il momento in cui vedi un pericolo e quello in cui inizi ad agire: di solito circa un secondo."
  testedIn: [4397, 4403, 24773]
tenuta di strada:
  forms: []
  definition: "La capacità del veicolo di seguire il percorso voluto senza scivolare, soprattutto in curva."
  testedIn: [22361]
tenuta stagna:
  forms: [tenuta non stagna]
  definition: "Una chiusura che non lascia uscire né liquidi né polvere; se è «non stagna», qualcosa può uscire."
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
  isStatementOnly: true
tornante:
  forms: [tornanti]
  definition: "Una curva molto stretta a forma di U, tipica delle strade di montagna."
  testedIn: [4330, 4370, 18926, 18978, 19005]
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
  isStatementOnly: true
tranviario:
  forms: [tranviaria, tranviarie, tranviari, tramviari]
  definition: "Del tram."
trasversale:
  forms: [trasversali, trasversalmente]
  definition: "Messo di traverso rispetto alla direzione della strada o del veicolo."
trattrice:
  forms: [trattrici]
  definition: "Il trattore usato in agricoltura."
  testedIn: [19756]
trauma:
  forms: [traumi]
  definition: "Un danno al corpo causato da un colpo violento."
trazione:
  forms: []
  definition: "La forza che fa avanzare un veicolo: è anteriore, posteriore o doppia secondo le ruote spinte dal motore."
trazione animale:
  forms: []
  definition: "Il sistema dei carri e delle carrozze tirati da cavalli, buoi o asini."
  testedIn: [4115, 19325, 19701, 20423]
triangolo mobile:
  forms: [segnale mobile di pericolo, segnale mobile triangolare, segnale triangolare mobile, segnale triangolare di pericolo]
  definition: "Il segnale rosso che metti a terra per avvisare gli altri di un veicolo fermo o di un carico caduto."
  testedIn: [4534, 23816, 24220, 24767]
triciclo:
  forms: [tricicli]
  definition: "Un veicolo a tre ruote; quello a motore supera i 50 cm³ o i 45 km/h."
  testedIn: [4024, 18645]
tubeless:
  forms: []
  definition: "Si dice di una gomma che non ha dentro la camera d’aria."
urbano:
  forms: [urbana, urbane, urbani]
  definition: "Che si trova o si svolge dentro un centro abitato."
  excludedFrom: [23692, 23771, 23774]
  isStatementOnly: true
ustione:
  forms: [ustioni, ustionato]
  definition: "Una bruciatura della pelle."
usura:
  forms: [usurato, usurati]
  definition: "Il consumo di un pezzo, dovuto all’uso e al tempo."
utente:
  forms: [utenti]
  definition: "Chi usa la strada, a piedi o con un veicolo."
  isStatementOnly: true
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
  testedIn: [4119, 19572, 19654]
velocipede:
  forms: [velocipedi, quadricicli a pedale, quadricicli a pedali, quadriciclo a pedali]
  definition: "La bicicletta, o un altro veicolo simile mosso con i pedali."
  testedIn: [4117]
viadotto:
  forms: [viadotti]
  definition: "Un lungo ponte su cui la strada supera una valle."
  testedIn: [21656]
vigere:
  forms: [vige, vigente, vigenti, in vigore]
  definition: "Essere valido in quel momento o in quel luogo, detto di una regola."
visiera:
  forms: [visiere]
  definition: "Lo schermo trasparente del casco, che protegge gli occhi e il viso."
  testedIn: [24397]
viva voce:
  forms: [vivavoce]
  definition: "Il sistema che ti fa parlare al telefono senza tenerlo in mano."
zebratura:
  forms: [zebrature]
  definition: "Un gruppo di strisce oblique dipinte su una zona della strada dove i veicoli non devono passare."
  testedIn: [4006]
zona a traffico limitato:
  forms: [zone a traffico limitato, ZTL]
  definition: "Un’area dove i veicoli possono entrare solo in certe ore o se sono di una categoria autorizzata."
  testedIn: [4009, 4293, 4525]
zona residenziale:
  forms: [zone residenziali]
  definition: "Un quartiere di abitazioni, indicato da segnali, con regole speciali per proteggere i pedoni e l’ambiente."
