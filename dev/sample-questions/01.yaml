4001:
  - text: "Qui, se non arriva nessuno, puoi attraversare la doppia striscia per tornare indietro"
    answer: false
    figure: four-lane-two-way-road
    explanation: "La doppia striscia continua non si attraversa, nemmeno a strada libera: l’inversione è vietata."
    keyPhrase: "puoi attraversare la doppia striscia"
  - text: "Su questa strada puoi superare un camion senza oltrepassare la doppia striscia centrale"
    answer: true
    figure: four-lane-two-way-road
    explanation: "La striscia tratteggiata divide due corsie della stessa direzione: puoi attraversarla senza finire contromano."
4002:
  - text: "In questa figura le sei corsie appartengono tutte alla stessa carreggiata"
    answer: true
    figure: six-lane-two-way-road
    explanation: "Le strisce dipinte non dividono la carreggiata in due: servirebbe uno spartitraffico, che qui manca."
  - text: "Se questa strada è vuota, puoi restare nella corsia di mezzo per tutto il viaggio"
    answer: false
    figure: six-lane-two-way-road
    explanation: "Quando la corsia di destra è libera devi usare quella. Le altre due servono per sorpassare."
    keyPhrase: "restare nella corsia di mezzo"
4003:
  - text: "Qui due spartitraffico separano la carreggiata centrale da quelle ai lati"
    answer: true
    figure: three-carriageway-road
    explanation: "Le due aiuole sono spartitraffico: i veicoli non possono attraversarle, quindi dividono la strada in tre carreggiate."
  - text: "Contando tutte le carreggiate, in questa figura ci sono sei corsie"
    answer: false
    figure: three-carriageway-road
    explanation: "Le corsie sono otto: quattro nella carreggiata centrale e due in ognuna di quelle laterali."
    keyPhrase: "sei corsie"
4004:
  - text: "Puoi aspettare un amico con l’auto sulle strisce pedonali, se resti al volante"
    answer: false
    explanation: "Restare al volante non basta: sulle strisce sono vietate sia la fermata sia la sosta."
    keyPhrase: "sulle strisce pedonali"
  - text: "Un pedone che cammina sulle strisce si trova sulla carreggiata"
    answer: true
    explanation: "Le strisce sono dipinte sopra le corsie, cioè nello spazio dove scorrono i veicoli."
4005:
  - text: "Lungo un’extraurbana principale incontri normali incroci con il semaforo"
    answer: false
    explanation: "Su queste strade non ci sono incroci a raso: le altre strade passano sopra o sotto."
    keyPhrase: "normali incroci"
  - text: "Su un’extraurbana principale un’auto non può superare i 110 km/h"
    answer: true
    explanation: "Il limite generale di queste strade è 110 km/h: più basso dei 130 km/h dell’autostrada."
4006:
  - text: "Anche in moto devi girare intorno a un’isola di traffico dipinta sull’asfalto"
    answer: true
    explanation: "Le zebrature chiudono quello spazio a tutti i veicoli, anche se non c’è un cordolo."
  - text: "L’isola di traffico è costruita per le persone che aspettano il tram"
    answer: false
    explanation: "Chi aspetta il tram sta sul salvagente. L’isola di traffico serve a incanalare i veicoli."
    keyPhrase: "aspettano il tram"
4007:
  - text: "Quando una strada passa sopra un’altra e delle rampe le uniscono, l’incrocio si dice a livelli sfalsati"
    answer: true
    explanation: "«Sfalsati» indica altezze diverse: i veicoli cambiano strada con le rampe, senza tagliarsi il percorso."
  - text: "In un incrocio a livelli sfalsati i veicoli delle due strade si incrociano sullo stesso piano"
    answer: false
    explanation: "Sullo stesso piano si incontrano le strade di un incrocio a raso. A livelli sfalsati, una passa sopra l’altra."
    keyPhrase: "sullo stesso piano"
4008:
  - text: "Un incrocio si chiama «a raso» quando una delle strade passa su un ponte"
    answer: false
    explanation: "«A raso» vuol dire alla stessa altezza. Con un ponte l’incrocio è a livelli sfalsati."
    keyPhrase: "passa su un ponte"
  - text: "Il comune incrocio tra due vie di città, senza ponti né sottopassi, è un’intersezione a raso"
    answer: true
    explanation: "Le due vie si incontrano alla stessa altezza, ed è questo il significato di «a raso»."
4009:
  - text: "Una ZTL può essere chiusa ai non autorizzati la mattina e aperta a tutti la sera"
    answer: true
    explanation: "Il divieto di una zona a traffico limitato può valere solo in certe ore, scritte sotto il cartello."
  - text: "Per entrare in una ZTL deve avere un permesso anche chi va a piedi"
    answer: false
    explanation: "I limiti della zona riguardano i veicoli. I pedoni entrano sempre, senza permesso."
    keyPhrase: "anche chi va a piedi"
4010:
  - text: "Dove strada e binari si incrociano, l’arrivo del treno può essere annunciato da un suono e da luci rosse"
    answer: true
    explanation: "Il treno non può fermarsi in tempo: luci e suoneria avvertono prima chi è sulla strada."
  - text: "Si parla di passaggio a livello quando la strada scavalca i binari con un ponte"
    answer: false
    explanation: "«A livello» significa alla stessa altezza: la strada passa proprio sui binari, senza ponti."
    keyPhrase: "scavalca i binari"
4011:
  - text: "Con uno scooter a benzina puoi attraversare un’area pedonale, se vai a passo d’uomo"
    answer: false
    explanation: "Andare piano non basta: moto e ciclomotori a benzina non possono circolare nell’area pedonale."
    keyPhrase: "scooter a benzina"
  - text: "Un’ambulanza che corre per un soccorso può entrare in un’area pedonale"
    answer: true
    explanation: "I veicoli in servizio di emergenza sono tra le eccezioni: i soccorsi devono arrivare ovunque."
4012:
  - text: "Chi cammina sul marciapiede si trova, per il Codice, fuori dalla strada"
    answer: false
    explanation: "Il marciapiede è fuori dalla carreggiata, ma fa parte della strada."
    keyPhrase: "fuori dalla strada"
  - text: "Anche una via sterrata è una strada, se è aperta all’uso pubblico"
    answer: true
    explanation: "Per essere una strada conta l’uso pubblico, non il tipo di fondo."
4013:
  - text: "Un trattore agricolo può prendere l’autostrada se tiene acceso il lampeggiante"
    answer: false
    explanation: "Le macchine agricole sono escluse dall’autostrada, con o senza lampeggiante."
    keyPhrase: "trattore agricolo"
  - text: "Le strade che incontrano un’autostrada devono passarle sopra o sotto"
    answer: true
    explanation: "In autostrada non esistono incroci a raso: ad alta velocità sarebbero troppo pericolosi."
4014:
  - text: "Una pista ciclabile appartiene alla strada, pur restando fuori dalla carreggiata"
    answer: true
    explanation: "La strada è tutta l’area pubblica. La carreggiata è solo la parte dove scorre il normale traffico."
  - text: "Una carreggiata ha sempre almeno due corsie"
    answer: false
    explanation: "Una carreggiata può avere anche una corsia sola, come in una via stretta a senso unico."
    keyPhrase: "sempre almeno due corsie"
4015:
  - text: "Un’auto guasta, ferma sulla corsia di emergenza, si trova sulla carreggiata"
    answer: false
    explanation: "La corsia di emergenza sta accanto alla carreggiata, ma non ne fa parte."
    keyPhrase: "sulla carreggiata"
  - text: "Un ciclista che usa l’attraversamento ciclabile si trova sulla carreggiata"
    answer: true
    explanation: "L’attraversamento ciclabile è dipinto sopra le corsie, quindi appartiene alla carreggiata."
4016:
  - text: "La larghezza di una corsia è pensata per veicoli messi uno dietro l’altro, non affiancati"
    answer: true
    explanation: "Ogni corsia ospita una sola fila: anche due moto devono stare una dietro l’altra."
  - text: "Ogni corsia è sempre aperta a tutti i veicoli"
    answer: false
    explanation: "Una corsia può essere riservata, per esempio ad autobus e taxi, oppure vietata a certi veicoli."
    keyPhrase: "sempre aperta a tutti"
4017:
  - text: "Quando riparti da un’area di servizio in autostrada, prendi velocità nella corsia di accelerazione"
    answer: true
    explanation: "Devi raggiungere l’andatura degli altri prima di inserirti, altrimenti li costringi a frenare."
  - text: "Chi percorre la corsia di accelerazione ha la precedenza su chi è già in autostrada"
    answer: false
    explanation: "È chi entra a dover lasciar passare i veicoli che sono già in autostrada."
    keyPhrase: "ha la precedenza"
4018:
  - text: "Per lasciare l’autostrada rallenti in una corsia apposita, così non ostacoli chi prosegue"
    answer: true
    explanation: "È la corsia di decelerazione: frenare sulla corsia di marcia potrebbe causare un tamponamento."
  - text: "Sulla corsia di decelerazione puoi fermarti a controllare il navigatore"
    answer: false
    explanation: "Nella corsia di decelerazione arrivano veicoli ancora veloci: fermarsi è vietato, perché potresti essere tamponato."
    keyPhrase: "puoi fermarti"
4019:
  - text: "Se c’è coda, puoi proseguire sulla banchina per guadagnare tempo"
    answer: false
    explanation: "La banchina è fuori dalla carreggiata e non serve alla marcia dei veicoli, nemmeno con la coda."
    keyPhrase: "proseguire sulla banchina"
  - text: "Chi supera la striscia di margine e finisce sulla banchina è uscito dalla carreggiata"
    answer: true
    explanation: "La striscia di margine chiude la carreggiata. Subito dopo comincia la banchina, che è ancora strada."
4020:
  - text: "Dove sul marciapiede sono disegnati dei posti auto, puoi parcheggiarci"
    answer: true
    explanation: "I posti segnati sono l’eccezione al divieto di sosta sul marciapiede."
  - text: "Un marciapiede, per essere tale, deve essere sempre rialzato"
    answer: false
    explanation: "Il gradino non è indispensabile: il marciapiede può essere separato e protetto anche in altro modo, per esempio con paletti."
    keyPhrase: "sempre rialzato"
4021:
  - text: "Si chiama salvagente lo slargo dove lasci l’auto in caso di guasto"
    answer: false
    explanation: "Quello slargo è la piazzola. Il salvagente è una piattaforma che protegge i pedoni."
    keyPhrase: "dove lasci l’auto"
  - text: "Chi attraversa un viale largo può aspettare a metà strada sul salvagente"
    answer: true
    explanation: "Il salvagente è una piattaforma rialzata o protetta, fatta per riparare i pedoni dai veicoli."
4022:
  - text: "Puoi lasciare l’auto davanti a un passo carrabile mentre fai la spesa"
    answer: false
    explanation: "Se ti allontani sei in sosta, e davanti a un passo carrabile la sosta è vietata."
    keyPhrase: "lasciare l’auto"
  - text: "Su un regolare cartello di passo carrabile puoi leggere il numero dell’autorizzazione"
    answer: true
    explanation: "Il numero e il nome dell’ente dimostrano che quell’accesso è stato autorizzato."
4023:
  - text: "Uno scooter di 125 cm³ rientra tra i ciclomotori"
    answer: false
    explanation: "Il ciclomotore arriva a 50 cm³ e 45 km/h. Uno scooter di 125 cm³ è un motociclo."
    keyPhrase: "125 cm³"
  - text: "Anche su una strada extraurbana un ciclomotore deve restare entro i 45 km/h"
    answer: true
    explanation: "Il ciclomotore è costruito per non superare i 45 km/h: un mezzo più veloce appartiene a un’altra categoria."
4024:
  - text: "Un mezzo di 300 cm³ con tre ruote simmetriche è un triciclo a motore"
    answer: true
    explanation: "Ha tre ruote simmetriche e supera i 50 cm³ del ciclomotore: sono le caratteristiche del triciclo."
  - text: "Per guidare un triciclo a motore basta essere maggiorenni"
    answer: false
    explanation: "L’età non basta: il triciclo è un veicolo a motore e richiede la patente."
    keyPhrase: "basta essere maggiorenni"
4025:
  - text: "Una minicar classificata come quadriciclo leggero circola con le regole di un ciclomotore"
    answer: true
    explanation: "Il quadriciclo leggero arriva solo a 45 km/h, come il ciclomotore: per questo ha le stesse regole."
  - text: "Su un quad aperto il casco è facoltativo, perché le ruote sono quattro"
    answer: false
    explanation: "Senza una carrozzeria chiusa niente ti protegge la testa: sul quad il casco è obbligatorio."
    keyPhrase: "il casco è facoltativo"
4026:
  - text: "Un trattore agricolo deve restare nei campi anche quando è immatricolato"
    answer: false
    explanation: "Se è immatricolato può andare su strada, per spostarsi o per portare i prodotti dell’azienda."
    keyPhrase: "deve restare nei campi"
  - text: "Una ruspa da cantiere appartiene alle macchine operatrici"
    answer: true
    explanation: "Le macchine operatrici sono i mezzi che lavorano su strade e cantieri. Quelle agricole lavorano nei campi."
4027:
  - text: "Durante il viaggio i bambini possono dormire nella roulotte trainata"
    answer: false
    explanation: "In viaggio nella roulotte non deve esserci nessuno: si abita solo quando è ferma."
    keyPhrase: "Durante il viaggio"
  - text: "Per spostare un caravan serve un altro veicolo che lo traini"
    answer: true
    explanation: "Il caravan è la roulotte: non ha motore. Quello con il motore è l’autocaravan, cioè il camper."
4028:
  - text: "Per sapere quante persone può portare un camper devi leggere la sua carta di circolazione"
    answer: true
    explanation: "Contano i posti approvati e scritti sul documento, non lo spazio che c’è dentro."
  - text: "Mentre il camper viaggia, i passeggeri possono restare a letto"
    answer: false
    explanation: "In marcia tutti devono stare seduti con la cintura: il letto non protegge in caso di frenata o di urto."
    keyPhrase: "restare a letto"
4029:
  - text: "Questo pannello ti avvisa che il camion davanti porta merci pericolose"
    answer: false
    figure: projecting-load-plate
    explanation: "Le strisce bianche e rosse indicano un carico che sporge. Per le merci pericolose il pannello è arancione."
    keyPhrase: "merci pericolose"
  - text: "Questo pannello ti fa capire che hai davanti un camion pesante"
    answer: true
    figure: heavy-truck-rear-plate
    explanation: "Le strisce oblique gialle e rosse sono obbligatorie dietro gli autocarri che a pieno carico superano le 3,5 tonnellate."
4030:
  - text: "Uno scooter a due ruote di 300 cm³ è un motociclo, anche se non ha le marce manuali"
    answer: true
    explanation: "Contano le due ruote e la cilindrata oltre i 50 cm³. Il tipo di cambio non cambia la categoria."
  - text: "Una moto nuova, per uso privato, fa la prima revisione dopo un anno"
    answer: false
    explanation: "La prima revisione si fa dopo quattro anni, le successive ogni due."
    keyPhrase: "dopo un anno"
4031:
  - text: "Auto, camper e autobus appartengono tutti alla famiglia degli autoveicoli"
    answer: true
    explanation: "Hanno tutti un motore e almeno quattro ruote, e non sono quadricicli."
  - text: "Una minicar rientra tra gli autoveicoli, perché ha quattro ruote"
    answer: false
    explanation: "La minicar è un quadriciclo: pur avendo quattro ruote, è esclusa dagli autoveicoli."
    keyPhrase: "rientra tra gli autoveicoli"
4032:
  - text: "Un veicolo per passeggeri con sette posti in tutto è già un autobus"
    answer: false
    explanation: "Fino a nove posti, compreso chi guida, è un’autovettura. L’autobus ne ha almeno dieci."
    keyPhrase: "sette posti"
  - text: "Esistono autovetture che portano otto passeggeri oltre a chi guida"
    answer: true
    explanation: "Sono nove persone in tutto: è il numero massimo di posti di un’autovettura."
4033:
  - text: "Un rimorchio che a pieno carico arriva a 1.000 kg è considerato leggero"
    answer: false
    explanation: "Un rimorchio è leggero solo se a pieno carico non supera i 750 kg."
    keyPhrase: "1.000 kg"
  - text: "Un semirimorchio scarica una parte del suo peso sulla motrice"
    answer: true
    explanation: "Il semirimorchio non ha motore e non si regge da solo in marcia: la parte anteriore poggia sul veicolo che lo traina."
4034:
  - text: "Se oltre l’incrocio la coda è ferma e non c’è posto per te, devi aspettare prima di entrarci"
    answer: true
    explanation: "Se entri senza poter uscire, resti in mezzo all’incrocio e blocchi le altre strade."
  - text: "Quando la fila è ferma puoi aspettare sui binari del tram"
    answer: false
    explanation: "Il tram non può scansarti: avanza solo quando oltre i binari c’è posto per il tuo veicolo."
    keyPhrase: "sui binari del tram"
4035:
  - text: "In colonna basta tenere gli occhi sulle luci dell’auto che hai davanti"
    answer: false
    explanation: "Devi guardare anche più lontano, per accorgerti in anticipo dei rallentamenti."
    keyPhrase: "basta"
  - text: "La distanza di sicurezza serve anche quando la colonna avanza piano"
    answer: true
    explanation: "Anche a bassa velocità chi è davanti può frenare di colpo, e a te serve spazio per reagire."
4036:
  - text: "In città devi aspettarti più spesso veicoli che si fermano, ripartono o svoltano"
    answer: true
    explanation: "Parcheggi, fermate e traverse sono molto vicini tra loro, quindi le manovre degli altri sono continue."
  - text: "In città si va più piano, quindi puoi abbassare l’attenzione"
    answer: false
    explanation: "In città aumentano pedoni, ciclisti e incroci: anche a bassa velocità serve più concentrazione."
    keyPhrase: "puoi abbassare l’attenzione"
4037:
  - text: "Puoi attaccare un adesivo su un cartello stradale, se è piccolo"
    answer: false
    explanation: "È vietato sporcare o danneggiare i segnali, anche con un piccolo adesivo."
    keyPhrase: "Puoi attaccare un adesivo"
  - text: "Devi lasciare al loro posto i coni di un cantiere, anche se ti impediscono di parcheggiare"
    answer: true
    explanation: "Anche i coni sono segnaletica: proteggono chi lavora e guidano il traffico."
4038:
  - text: "Chi punta dei soldi su una corsa abusiva di auto rischia il carcere"
    answer: true
    explanation: "Scommettere su una gara non autorizzata è un reato, anche per chi non guida."
  - text: "Due amici che fanno una gara in auto su un viale rischiano soltanto una multa"
    answer: false
    explanation: "Gareggiare con veicoli a motore è un reato, punito anche con il carcere."
    keyPhrase: "soltanto una multa"
4039:
  - text: "Lasciare sull’asfalto il fango delle proprie ruote può costare una multa"
    answer: true
    explanation: "Il fango rende la strada scivolosa per gli altri, perciò spargerlo è vietato."
  - text: "Se la tua auto perde molto gasolio, puoi proseguire fino a casa senza avvisare nessuno"
    answer: false
    explanation: "Il carburante rende l’asfalto scivoloso: devi eliminare il pericolo e avvisare subito la polizia o chi gestisce la strada."
    keyPhrase: "senza avvisare nessuno"
4040:
  - text: "Se la precedenza è tua, devi passare anche quando l’altro non sembra rallentare"
    answer: false
    explanation: "Se dubiti che l’altro si fermi, rinuncia a passare: evitare l’incidente viene prima."
    keyPhrase: "devi passare"
  - text: "Guidare bene significa anche essere pronti agli errori degli altri"
    answer: true
    explanation: "Gli altri possono sbagliare: se te lo aspetti, hai il tempo di evitare l’urto."
4041:
  - text: "Un sostegno del tetto dell’auto può nasconderti una moto in arrivo"
    answer: true
    explanation: "I montanti coprono una parte della vista, e una moto è abbastanza stretta da sparirci dietro."
  - text: "Dopo aver spento il motore puoi aprire la portiera senza guardare dietro"
    answer: false
    explanation: "Anche a motore spento devi controllare: un ciclista in arrivo non riuscirebbe a evitare la portiera."
    keyPhrase: "senza guardare dietro"
4042:
  - text: "A chi guida in modo esitante conviene lasciare più spazio e più tempo"
    answer: true
    explanation: "Chi è insicuro può frenare o cambiare direzione all’improvviso: la distanza ti permette di reagire."
  - text: "Tra gli utenti più fragili della strada ci sono i tassisti"
    answer: false
    explanation: "Gli utenti fragili sono bambini, anziani, ciclisti e persone con disabilità. Con i tassisti basta la normale prudenza."
    keyPhrase: "i tassisti"
4043:
  - text: "Un colpo di clacson è il modo giusto per aiutare un anziano fermo a metà strada"
    answer: false
    explanation: "Il clacson può spaventarlo. Fermati a distanza e aspetta che finisca di attraversare."
    keyPhrase: "Un colpo di clacson"
  - text: "Un anziano che scende dal marciapiede potrebbe non essersi accorto della tua auto"
    answer: true
    explanation: "Con l’età vista e udito calano: rallenta presto, senza contare sulla reazione del pedone."
4044:
  - text: "Lontano dalle strisce, una persona con il bastone bianco deve aspettare che passi la tua auto"
    answer: false
    explanation: "Sei tu a doverti fermare: una persona cieca va lasciata attraversare anche fuori dalle strisce."
    keyPhrase: "deve aspettare"
  - text: "Chi attraversa con un bastone bianco e rosso potrebbe non sentire il tuo clacson"
    answer: true
    explanation: "Il bastone bianco e rosso indica una persona sordocieca: devi fermarti e lasciarla passare."
4045:
  - text: "Chi è già a metà delle strisce potrebbe cambiare idea, quindi devi restare pronto a fermarti"
    answer: true
    explanation: "Un pedone incerto o spaventato può bloccarsi o tornare indietro, proprio dove pensavi di passare."
  - text: "Devi far passare un pedone sulle strisce solo se alza la mano"
    answer: false
    explanation: "Sulle strisce il pedone ha già la precedenza: non deve chiederla con un gesto."
    keyPhrase: "solo se alza la mano"
4046:
  - text: "Appena scatta il tuo verde puoi partire, anche se dei bambini stanno ancora attraversando"
    answer: false
    explanation: "Anche con il verde devi aspettare che i pedoni abbiano finito di attraversare."
    keyPhrase: "puoi partire"
  - text: "Anche con il verde devi tenere d’occhio i bambini che aspettano sul marciapiede"
    answer: true
    explanation: "I bambini possono spingersi o partire con il rosso: devi essere pronto a frenare."
4047:
  - text: "Uno scuolabus fermo può nascondere un bambino che sta per attraversare"
    answer: true
    explanation: "Il bus è molto più alto di un bambino e copre la vista: per questo devi passare piano."
  - text: "Se non vedi bambini, puoi passare accanto allo scuolabus fermo senza rallentare"
    answer: false
    explanation: "Un bambino può sbucare da dietro il bus all’ultimo momento: rallenta anche se non vedi nessuno."
    keyPhrase: "senza rallentare"
4048:
  - text: "Quando il posteggio dei taxi è vuoto, puoi usarlo per parcheggiare la tua auto"
    answer: false
    explanation: "Quei posti restano riservati ai taxi anche quando sono liberi."
    keyPhrase: "puoi usarlo per parcheggiare"
  - text: "Vicino a una fila di taxi devi aspettarti persone che attraversano di corsa"
    answer: true
    explanation: "Chi ha fretta può scendere in strada senza guardare: rallenta e tieniti pronto a fermarti."
4049:
  - text: "In una strada stretta puoi superare una bici passandole a pochi centimetri, se prima suoni"
    answer: false
    explanation: "Il clacson non sostituisce lo spazio di lato. Se non ne hai abbastanza, resta dietro."
    keyPhrase: "a pochi centimetri"
  - text: "Se non puoi passare ben distante da un ciclista, devi restargli dietro"
    answer: true
    explanation: "Una bici può sbandare all’improvviso: senza abbastanza spazio di lato rischi di farla cadere."
4050:
  - text: "A un genitore che attraversa con il passeggino devi lasciare tutto il tempo che gli serve"
    answer: true
    explanation: "Con un passeggino si cammina più piano e non ci si può scansare in fretta."
  - text: "Per una commissione veloce puoi parcheggiare davanti allo scivolo del marciapiede"
    answer: false
    explanation: "Lo scivolo deve restare sempre libero: passeggini e sedie a rotelle possono arrivare in ogni momento."
    keyPhrase: "puoi parcheggiare"
