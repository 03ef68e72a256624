4105:
  - text: "Oltre questo cartello puoi andare a piedi, ma non pedalando in bicicletta"
    answer: true
    figure: no-vehicles
    explanation: "Il disco vuoto ferma tutti i veicoli, e la bicicletta è un veicolo. Chi cammina, invece, può entrare."
  - text: "Con uno scooter puoi entrare nella strada che ha questo cartello"
    answer: false
    figure: no-vehicles
    explanation: "Anche lo scooter è un veicolo, e il disco vuoto li ferma tutti. Si entra solo a piedi."
    keyPhrase: "Con uno scooter"
4106:
  - text: "Di notte, se non arriva nessuno, puoi imboccare la strada da questo lato"
    answer: false
    figure: no-entry
    explanation: "Il senso vietato vale a ogni ora, anche con la strada vuota. Devi entrare dalla parte opposta."
    keyPhrase: "puoi imboccare"
  - text: "Dalla strada con questo cartello possono uscire veicoli diretti verso di te"
    answer: true
    figure: no-entry
    explanation: "Il disco sta all’uscita di un senso unico: tu non entri, ma altri veicoli arrivano dal lato opposto."
4107:
  - text: "Dopo questo cartello puoi superare un furgone, se resti nella tua metà della strada"
    answer: false
    figure: no-overtaking
    explanation: "Un furgone è un autoveicolo: non puoi sorpassarlo, nemmeno restando nella tua metà della carreggiata."
    keyPhrase: "puoi superare un furgone"
  - text: "Dopo questo cartello anche un motociclista deve restare dietro alle auto"
    answer: true
    figure: no-overtaking
    explanation: "Conta il veicolo sorpassato, non quello che guidi. Qui un’auto non può essere superata da nessuno."
4108:
  - text: "Dopo questo cartello devi restare dietro a un’auto, anche se è piccola e leggera"
    answer: true
    figure: no-overtaking
    explanation: "Peso e dimensioni dell’auto non contano: tra i veicoli a motore fanno eccezione solo moto e ciclomotori."
  - text: "Questo cartello chiude la strada ai camion con rimorchio"
    answer: false
    figure: no-overtaking
    explanation: "Il segnale vieta una manovra, il sorpasso. I camion con rimorchio possono passare come tutti gli altri."
    keyPhrase: "chiude la strada"
4109:
  - text: "Se davanti hai un ciclista, questo cartello non ti impedisce di superarlo"
    answer: true
    figure: no-overtaking
    explanation: "La bicicletta non ha motore, e questo disco lascia superare i veicoli senza motore, oltre a moto e ciclomotori."
  - text: "Dopo questo cartello puoi superare un trattore che va a 20 km/h"
    answer: false
    figure: no-overtaking
    explanation: "Il trattore è un veicolo a motore e non è tra le eccezioni: devi restargli dietro, anche se va piano."
    keyPhrase: "un trattore"
4110:
  - text: "Con questo cartello bastano 50 metri dall’auto davanti, se vai piano"
    answer: false
    figure: minimum-distance-70
    explanation: "Servono almeno 70 metri a qualsiasi velocità."
    keyPhrase: "bastano 50 metri"
  - text: "Se resti a 100 metri dall’auto davanti, rispetti questo cartello"
    answer: true
    figure: minimum-distance-70
    explanation: "Il cartello fissa un minimo di 70 metri: ogni distanza più grande va bene."
4111:
  - text: "Appena superi questo cartello, viaggiare a 85 km/h è già vietato"
    answer: true
    figure: speed-limit-80
    explanation: "Il limite comincia nel punto in cui si trova il cartello, quindi devi arrivarci già a 80 km/h o meno."
  - text: "Dopo questo cartello puoi andare a 90 km/h per finire prima un sorpasso"
    answer: false
    figure: speed-limit-80
    explanation: "Il limite di 80 km/h vale anche durante un sorpasso. Se non basta per superare, resta dietro."
    keyPhrase: "a 90 km/h"
4112:
  - text: "Chi viaggia a 65 km/h non rispetta questo cartello"
    answer: false
    figure: speed-limit-80
    explanation: "Gli 80 km/h sono il massimo: andare a 65 km/h è permesso."
    keyPhrase: "non rispetta"
  - text: "Questo limite vale anche per una moto che passa in piena notte"
    answer: true
    figure: speed-limit-80
    explanation: "Senza pannelli il limite massimo non ha orari e riguarda ogni veicolo."
4113:
  - text: "Dopo questo cartello puoi dare un breve colpo di clacson per salutare un amico"
    answer: false
    figure: no-horn
    explanation: "Un saluto non è un motivo valido. Puoi suonare solo per un pericolo immediato o se trasporti feriti o malati gravi."
    keyPhrase: "per salutare un amico"
  - text: "Anche dopo questo cartello puoi suonare se un pedone sta per finire sotto la tua auto"
    answer: true
    figure: no-horn
    explanation: "Il pericolo immediato è un’eccezione al divieto: evitare un incidente conta più del silenzio."
4114:
  - text: "Dopo questo cartello un pullman turistico deve rinunciare a ogni sorpasso"
    answer: false
    figure: no-overtaking-by-trucks
    explanation: "Il pullman trasporta persone, quindi può sorpassare. Il divieto è per i mezzi merci oltre 3,5 tonnellate."
    keyPhrase: "un pullman turistico"
  - text: "Dopo questo cartello un camion da 12 tonnellate deve restare dietro a uno scooter"
    answer: true
    figure: no-overtaking-by-trucks
    explanation: "Oltre le 3,5 tonnellate un mezzo per le merci non può sorpassare nessun veicolo a motore, nemmeno a due ruote."
4115:
  - text: "Davanti a questo cartello un carro tirato da buoi deve cambiare strada"
    answer: true
    figure: no-animal-drawn-vehicles
    explanation: "Il cavallo del disegno rappresenta ogni animale che tira un veicolo, buoi compresi."
  - text: "Questo cartello ferma anche i trattori"
    answer: false
    figure: no-animal-drawn-vehicles
    explanation: "Il trattore ha un motore. Qui restano fuori solo i veicoli tirati da animali."
    keyPhrase: "anche i trattori"
4116:
  - text: "Questo cartello apre una strada dove puoi passeggiare lontano dalle auto"
    answer: false
    figure: no-pedestrians
    explanation: "Il bordo rosso vieta la strada proprio a chi va a piedi. Il percorso pedonale ha il disco blu."
    keyPhrase: "puoi passeggiare"
  - text: "Oltre questo cartello puoi proseguire pedalando, ma non camminando"
    answer: true
    figure: no-pedestrians
    explanation: "Il disco esclude solo chi cammina. In sella a una bicicletta sei il conducente di un veicolo."
4117:
  - text: "Chi guida un ciclomotore può proseguire oltre questo cartello"
    answer: true
    figure: no-bicycles
    explanation: "Il disco ferma solo i veicoli a pedali, mentre il ciclomotore va a motore."
  - text: "Da questo cartello comincia una pista per i ciclisti"
    answer: false
    figure: no-bicycles
    explanation: "Il bordo rosso tiene fuori le biciclette. La pista ciclabile ha il disco blu."
    keyPhrase: "una pista per i ciclisti"
4118:
  - text: "Anche una moto di 125 cm³ deve restare fuori dalla strada con questo cartello"
    answer: true
    figure: no-motorcycles
    explanation: "Una 125 è un motociclo, e il disco li ferma tutti senza guardare la cilindrata."
  - text: "Davanti a questo cartello chi guida un ciclomotore deve tornare indietro"
    answer: false
    figure: no-motorcycles
    explanation: "Ciclomotore e motociclo sono categorie diverse, e questo disco ferma solo i motocicli."
    keyPhrase: "un ciclomotore"
4119:
  - text: "Chi spinge un carretto non può proseguire oltre questo cartello"
    answer: true
    figure: no-handcarts
    explanation: "Un carretto spinto a mano è un veicolo a braccia, proprio la categoria disegnata nel bordo rosso."
  - text: "Questo cartello avvisa che più avanti ci sono operai al lavoro"
    answer: false
    figure: no-handcarts
    explanation: "I lavori si annunciano con un triangolo. Questo disco vieta la strada ai carretti spinti a mano."
    keyPhrase: "operai al lavoro"
4120:
  - text: "Questo cartello ferma le auto, ma lascia entrare i furgoni"
    answer: false
    figure: no-motor-vehicles
    explanation: "L’auto del disegno rappresenta tutti gli autoveicoli, furgoni compresi."
    keyPhrase: "lascia entrare i furgoni"
  - text: "Oltre questo cartello puoi andare in moto, ma non con una minicar"
    answer: true
    figure: no-motor-vehicles
    explanation: "Il disco ferma autoveicoli, tricicli e quadricicli a motore. Le moto a due ruote restano libere di passare."
4121:
  - text: "Con un camper puoi proseguire oltre questo cartello"
    answer: true
    figure: no-buses
    explanation: "Il disco ferma solo gli autobus. Il camper è un autocaravan, cioè un’altra categoria."
  - text: "Questo cartello ferma i pullman turistici, ma non quelli di linea"
    answer: false
    figure: no-buses
    explanation: "Il tipo di servizio non conta: senza un pannello di eccezione resta fuori ogni autobus."
    keyPhrase: "ma non quelli di linea"
4122:
  - text: "Un camion da 12 tonnellate a pieno carico può superare questo cartello quando è vuoto"
    answer: false
    figure: no-trucks
    explanation: "Conta la massa a pieno carico scritta sulla carta di circolazione: oltre 3,5 tonnellate il camion non passa, nemmeno vuoto."
    keyPhrase: "può superare"
  - text: "Un furgone da 2,8 tonnellate a pieno carico può proseguire oltre questo cartello"
    answer: true
    figure: no-trucks
    explanation: "Senza numeri il disco ferma i mezzi per le merci oltre 3,5 tonnellate. Un furgone da 2,8 è sotto la soglia."
4123:
  - text: "Davanti a questo cartello un camion da 5 tonnellate a pieno carico deve cambiare strada"
    answer: false
    figure: no-trucks-over-stated-mass
    explanation: "La soglia qui è di 6,5 tonnellate: un camion da 5 può passare."
    keyPhrase: "da 5 tonnellate"
  - text: "Un camion da 9 tonnellate a pieno carico non può superare questo cartello nemmeno da vuoto"
    answer: true
    figure: no-trucks-over-stated-mass
    explanation: "Conta la massa a pieno carico scritta sui documenti, e 9 tonnellate superano la soglia di 6,5."
4124:
  - text: "Se traini una roulotte, davanti a questo cartello devi scegliere un’altra strada"
    answer: true
    figure: no-trailers
    explanation: "La roulotte è un rimorchio, e il disco ferma ogni veicolo a motore che ne traina uno."
  - text: "Questo cartello ferma anche un camion senza rimorchio"
    answer: false
    figure: no-trailers
    explanation: "Il divieto dipende dal traino: un camion che non tira nulla può passare."
    keyPhrase: "senza rimorchio"
4125:
  - text: "Questo cartello ferma i trattori con i cingoli, ma non quelli con le gomme"
    answer: false
    figure: no-agricultural-vehicles
    explanation: "Il divieto vale per tutte le macchine agricole, con i cingoli o con le gomme."
    keyPhrase: "non quelli con le gomme"
  - text: "Una ruspa diretta a un cantiere stradale può superare questo cartello"
    answer: true
    figure: no-agricultural-vehicles
    explanation: "La ruspa è una macchina operatrice, mentre il disco ferma solo le macchine agricole."
4126:
  - text: "Un camion carico di sostanze tossiche non può proseguire oltre questo cartello"
    answer: true
    figure: no-dangerous-goods
    explanation: "Le sostanze tossiche sono merci pericolose, rappresentate dal riquadro arancione sul camion."
  - text: "Un camion carico di mobili deve evitare la strada con questo cartello"
    answer: false
    figure: no-dangerous-goods
    explanation: "I mobili non sono merci pericolose. Il disco guarda che cosa trasporti, non il tipo di veicolo."
    keyPhrase: "carico di mobili"
4127:
  - text: "Se hai appena fatto il pieno di benzina non puoi superare questo cartello"
    answer: false
    figure: no-explosives
    explanation: "Il carburante nel serbatoio non è un carico. Resta fuori solo chi trasporta esplosivi o prodotti infiammabili."
    keyPhrase: "il pieno di benzina"
  - text: "Un furgone carico di fuochi d’artificio deve evitare la strada con questo cartello"
    answer: true
    figure: no-explosives
    explanation: "I fuochi d’artificio sono esplosivi trasportati come carico, proprio quello che la fiammata rappresenta."
4128:
  - text: "Questo cartello chiude la strada a ogni cisterna, qualunque cosa contenga"
    answer: false
    figure: no-water-pollutants
    explanation: "Conta il carico: una cisterna vuota o piena d’acqua può passare."
    keyPhrase: "qualunque cosa contenga"
  - text: "Questo cartello serve a proteggere fiumi e sorgenti dai carichi inquinanti"
    answer: true
    figure: no-water-pollutants
    explanation: "Le onde blu rappresentano l’acqua: i carichi che potrebbero inquinarla devono fare un’altra strada."
4129:
  - text: "Un furgone largo 2 metri può proseguire oltre questo cartello"
    answer: true
    figure: width-limit
    explanation: "Il disco ferma solo i veicoli più larghi di 2,30 metri, e 2 metri sono meno."
  - text: "Questo cartello dice quanto può essere alto il tuo veicolo"
    answer: false
    figure: width-limit
    explanation: "Le punte sono ai lati del numero, quindi limitano la larghezza. Per l’altezza starebbero sopra e sotto."
    keyPhrase: "alto"
4130:
  - text: "Per sapere se rispetti questo limite devi contare anche i bagagli sul tetto"
    answer: true
    figure: height-limit
    explanation: "L’altezza si misura da terra al punto più alto, perché anche i bagagli possono urtare un ponte."
  - text: "Un autobus alto 3,80 metri può superare questo cartello, se va piano"
    answer: false
    figure: height-limit
    explanation: "La velocità non cambia l’altezza: oltre 3,50 metri il veicolo non può passare."
    keyPhrase: "può superare"
4131:
  - text: "Un pullman di 12 metri può superare questo cartello, perché non è un camion"
    answer: false
    figure: length-limit
    explanation: "Il limite di 10 metri vale per ogni veicolo, pullman compresi."
    keyPhrase: "può superare"
  - text: "Un’auto di 5 metri con una roulotte di 6 deve evitare la strada con questo cartello"
    answer: true
    figure: length-limit
    explanation: "Auto e rimorchio si misurano insieme: 11 metri superano il limite di 10."
4132:
  - text: "Davanti a questo cartello conta quanto pesa davvero il veicolo mentre passa"
    answer: true
    figure: mass-limit
    explanation: "Il limite protegge ponti e strade dal peso reale, cioè dalla massa effettiva del veicolo."
  - text: "Con questo cartello un pullman che pesa 12 tonnellate può passare, perché porta persone"
    answer: false
    figure: mass-limit
    explanation: "Il disco con le sole tonnellate vale per tutti: oltre 7 resta fuori anche chi trasporta persone."
    keyPhrase: "può passare"
4133:
  - text: "Questo cartello ferma un furgone che porta 1,5 tonnellate su ognuno dei suoi due assi"
    answer: false
    figure: axle-mass-limit
    explanation: "Nessuno dei due assi supera le 2,5 tonnellate, quindi il furgone passa. Il peso totale qui non conta."
    keyPhrase: "ferma"
  - text: "Un camion con 2 tonnellate sull’asse davanti e 3 su quello dietro non può superare questo cartello"
    answer: true
    figure: axle-mass-limit
    explanation: "Conta l’asse più carico: ne basta uno oltre le 2,5 tonnellate per restare fuori."
4134:
  - text: "Dopo questo cartello puoi andare alla velocità che vuoi"
    answer: false
    figure: end-of-all-restrictions
    explanation: "Finiscono le prescrizioni dei segnali precedenti, ma i limiti generali della strada restano."
    keyPhrase: "alla velocità che vuoi"
  - text: "Questo cartello può chiudere in una volta un limite di velocità e un divieto di sorpasso"
    answer: true
    figure: end-of-all-restrictions
    explanation: "Il via libera chiude insieme tutte le prescrizioni date dai segnali precedenti."
4135:
  - text: "Dopo questo cartello torna a valere il limite normale della strada che percorri"
    answer: true
    figure: end-of-speed-limit-50
    explanation: "La barra nera cancella solo il limite di 50 km/h. Quello generale della strada resta sempre."
  - text: "Da questo cartello in poi devi viaggiare almeno a 50 km/h"
    answer: false
    figure: end-of-speed-limit-50
    explanation: "Qui finisce un limite massimo e non comincia un minimo: puoi anche andare più piano."
    keyPhrase: "almeno a 50 km/h"
4136:
  - text: "Dopo questo cartello puoi attraversare la striscia continua per superare un’auto"
    answer: false
    figure: end-of-no-overtaking
    explanation: "Finisce il divieto di sorpasso, ma la striscia continua non si può comunque oltrepassare."
    keyPhrase: "attraversare la striscia continua"
  - text: "Dopo questo cartello puoi di nuovo superare un’auto, se visibilità e strisce lo permettono"
    answer: true
    figure: end-of-no-overtaking
    explanation: "Le due auto grigie con la barra nera chiudono il divieto. Tornano le normali regole del sorpasso."
4137:
  - text: "Da questo cartello in poi i camion pesanti possono tornare a sorpassare"
    answer: true
    figure: end-of-no-overtaking-by-trucks
    explanation: "Il camion grigio con la barra nera chiude il divieto di sorpasso per i mezzi merci oltre 3,5 tonnellate."
  - text: "Qui comincia un tratto dove i camion non possono sorpassare"
    answer: false
    figure: end-of-no-overtaking-by-trucks
    explanation: "La barra nera indica una fine. Dove il divieto comincia, il camion e il bordo sono rossi."
    keyPhrase: "comincia"
4138:
  - text: "In città, se non ha pannelli, questo divieto non è in vigore alle dieci di sera"
    answer: true
    figure: no-parking
    explanation: "Sulle strade urbane il divieto di sosta senza pannelli va dalle 8 alle 20: alle 22 è già finito."
  - text: "Questo divieto prosegue oltre l’incrocio, anche se non è ripetuto"
    answer: false
    figure: no-parking
    explanation: "Il divieto finisce al primo incrocio. Per farlo continuare serve un nuovo cartello."
    keyPhrase: "anche se non è ripetuto"
4139:
  - text: "Fuori città puoi parcheggiare a mezzanotte subito dopo questo cartello"
    answer: false
    figure: no-parking
    explanation: "Sulle strade extraurbane, senza pannelli, il divieto di sosta vale anche di notte."
    keyPhrase: "puoi parcheggiare a mezzanotte"
  - text: "Con il disco (A) e il pannello (B) la domenica puoi parcheggiare"
    answer: true
    figure: no-parking-and-working-days
    explanation: "I due martelli limitano il divieto ai giorni lavorativi, e la domenica è un giorno festivo."
4140:
  - text: "Accanto a questo cartello puoi accostare per pochi secondi e ripartire subito"
    answer: true
    figure: no-parking
    explanation: "Accostare per pochi secondi è una fermata. Il disco con una sola barra vieta soltanto la sosta."
  - text: "Il disco (A) con il pannello (B) impedisce di parcheggiare solo agli autobus"
    answer: false
    figure: no-parking-and-except-buses
    explanation: "«Eccetto» indica chi è escluso dal divieto: gli autobus possono sostare, gli altri veicoli no."
    keyPhrase: "solo agli autobus"
4141:
  - text: "Con le quattro frecce accese puoi accostare un attimo dopo questo cartello per telefonare"
    answer: false
    figure: no-stopping
    explanation: "Ogni fermata volontaria è vietata, anche breve. Le quattro frecce non cambiano la regola."
    keyPhrase: "puoi accostare"
  - text: "Dopo questo cartello puoi arrestare l’auto se davanti a te c’è una coda"
    answer: true
    figure: no-stopping
    explanation: "Il disco vieta le fermate fatte per scelta. Arrestarsi per il traffico è una necessità."
4142:
  - text: "Un’auto parcheggiata dopo questo cartello può essere portata via anche se manca il pannello di rimozione"
    answer: true
    figure: no-stopping
    explanation: "Nel divieto di fermata la rimozione è già compresa, perché lì un veicolo in sosta crea un grave intralcio."
  - text: "Dove trovi il disco (A) con il pannello (B), il divieto comincia"
    answer: false
    figure: no-stopping-and-end
    explanation: "La freccia verso il basso indica la fine: il divieto vale prima del cartello, non dopo."
    keyPhrase: "comincia"
4144:
  - text: "Questo cartello annuncia un parcheggio lungo 300 metri"
    answer: false
    figure: parking-ahead
    explanation: "I 300 metri sono la distanza che manca per arrivare al parcheggio, non la sua lunghezza."
    keyPhrase: "lungo 300 metri"
  - text: "Se cerchi un posto per l’auto, questo cartello ti indirizza a destra"
    answer: true
    figure: parking-ahead
    explanation: "La P indica un parcheggio e la freccia, che curva a destra, mostra da che parte si trova."
4145:
  - text: "La domenica puoi parcheggiare davanti a un cancello con questo cartello"
    answer: false
    figure: driveway
    explanation: "Davanti a un passo carrabile la sosta è vietata tutti i giorni, a ogni ora."
    keyPhrase: "puoi parcheggiare"
  - text: "Davanti a questo cartello puoi far scendere un amico, se nessuno deve entrare o uscire"
    answer: true
    figure: driveway
    explanation: "Il disco con una barra vieta la sosta. Una breve fermata è permessa, se non blocchi l’ingresso a nessuno."
4146:
  - text: "Per parcheggiare nel posto con questo cartello serve il contrassegno di disabilità"
    answer: true
    figure: disabled-parking-only
    explanation: "La P con la sedia a rotelle è l’unica eccezione al divieto di sosta, e il contrassegno prova che ne hai diritto."
  - text: "Se il posto con questo cartello è libero, chiunque può parcheggiarci per dieci minuti"
    answer: false
    figure: disabled-parking-only
    explanation: "Il posto è riservato anche quando è vuoto: senza contrassegno di disabilità non puoi sostare nemmeno per poco."
    keyPhrase: "chiunque"
4147:
  - text: "Con questo cartello puoi lasciare l’auto parcheggiata alle sei del pomeriggio"
    answer: false
    figure: parking-schedule
    explanation: "Le 18 cadono nella fascia dalle 17 alle 20, scritta accanto al divieto di sosta."
    keyPhrase: "alle sei del pomeriggio"
  - text: "Con questo cartello a mezzogiorno puoi parcheggiare"
    answer: true
    figure: parking-schedule
    explanation: "Le 12 cadono nella fascia dalle 9 alle 17, scritta accanto alla P del parcheggio."
4148:
  - text: "Negli orari scritti su questo cartello devi parcheggiare altrove, perché passa la spazzatrice"
    answer: true
    figure: no-parking-during-street-cleaning
    explanation: "Il mezzo con la spazzola ha bisogno del bordo della strada libero, perciò in quegli orari la sosta è vietata."
  - text: "Dove c’è questo cartello parcheggiare è vietato a ogni ora"
    answer: false
    figure: no-parking-during-street-cleaning
    explanation: "Il divieto è temporaneo: vale solo nei giorni e negli orari scritti sotto il disco."
    keyPhrase: "a ogni ora"
4149:
  - text: "Davanti a questo cartello anche un’auto deve cambiare strada"
    answer: false
    figure: no-truck-combinations
    explanation: "Il divieto vale solo per i mezzi disegnati, autotreni e autoarticolati. Le auto passano."
    keyPhrase: "anche un’auto"
  - text: "Un camion con rimorchio non può proseguire oltre questo cartello"
    answer: true
    figure: no-truck-combinations
    explanation: "Un camion con rimorchio è un autotreno, una delle due categorie disegnate sotto il divieto di transito."
