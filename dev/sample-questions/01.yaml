4001:
  - text: "Qui, se non arriva nessuno, puoi attraversare la doppia striscia per tornare indietro"
    answer: false
    figure: four-lane-two-way-road
    explanation: "La doppia striscia continua non si attraversa, nemmeno a strada libera: l’inversione è vietata."
4002:
  - text: "In questa figura le sei corsie appartengono tutte alla stessa carreggiata"
    answer: true
    figure: six-lane-two-way-road
4003:
  - text: "Qui due spartitraffico separano la carreggiata centrale da quelle ai lati"
    answer: true
    figure: three-carriageway-road
4004:
  - text: "Puoi aspettare un amico con l’auto sulle strisce pedonali, se resti al volante"
    answer: false
    explanation: "Restare al volante non basta: sulle strisce sono vietate sia la fermata sia la sosta."
4005:
  - text: "Lungo un’extraurbana principale incontri normali incroci con il semaforo"
    answer: false
    explanation: "Su queste strade non ci sono incroci a raso: le altre strade passano sopra o sotto."
4006:
  - text: "Anche in moto devi girare intorno a un’isola di traffico dipinta sull’asfalto"
    answer: true
4007:
  - text: "Quando una strada passa sopra un’altra e delle rampe le uniscono, l’incrocio si dice a livelli sfalsati"
    answer: true
4008:
  - text: "Un incrocio si chiama «a raso» quando una delle strade passa su un ponte"
    answer: false
    explanation: "«A raso» vuol dire alla stessa altezza. Con un ponte l’incrocio è a livelli sfalsati."
4009:
  - text: "Una ZTL può essere chiusa ai non autorizzati la mattina e aperta a tutti la sera"
    answer: true
4010:
  - text: "Dove strada e binari si incrociano, l’arrivo del treno può essere annunciato da un suono e da luci rosse"
    answer: true
4011:
  - text: "Con uno scooter a benzina puoi attraversare un’area pedonale, se vai a passo d’uomo"
    answer: false
    explanation: "Andare piano non basta: moto e ciclomotori a benzina non possono circolare nell’area pedonale."
4012:
  - text: "Chi cammina sul marciapiede si trova, per il Codice, fuori dalla strada"
    answer: false
    explanation: "Il marciapiede è fuori dalla carreggiata, ma fa parte della strada."
4013:
  - text: "Un trattore agricolo può prendere l’autostrada se tiene acceso il lampeggiante"
    answer: false
    explanation: "Le macchine agricole sono escluse dall’autostrada, con o senza lampeggiante."
4014:
  - text: "Una pista ciclabile appartiene alla strada, pur restando fuori dalla carreggiata"
    answer: true
4015:
  - text: "Un’auto guasta, ferma sulla corsia di emergenza, si trova sulla carreggiata"
    answer: false
    explanation: "La corsia di emergenza sta accanto alla carreggiata, ma non ne fa parte."
4016:
  - text: "La larghezza di una corsia è pensata per veicoli messi uno dietro l’altro, non affiancati"
    answer: true
4017:
  - text: "Quando riparti da un’area di servizio in autostrada, prendi velocità nella corsia di accelerazione"
    answer: true
4018:
  - text: "Per lasciare l’autostrada rallenti in una corsia apposita, così non ostacoli chi prosegue"
    answer: true
4019:
  - text: "Se c’è coda, puoi proseguire sulla banchina per guadagnare tempo"
    answer: false
    explanation: "La banchina è fuori dalla carreggiata e non serve alla marcia dei veicoli, nemmeno con la coda."
4020:
  - text: "Dove sul marciapiede sono disegnati dei posti auto, puoi parcheggiarci"
    answer: true
4021:
  - text: "Si chiama salvagente lo slargo dove lasci l’auto in caso di guasto"
    answer: false
    explanation: "Quello slargo è la piazzola. Il salvagente è una piattaforma che protegge i pedoni."
4022:
  - text: "Puoi lasciare l’auto davanti a un passo carrabile mentre fai la spesa"
    answer: false
    explanation: "Se ti allontani sei in sosta, e davanti a un passo carrabile la sosta è vietata."
4023:
  - text: "Uno scooter di 125 cm³ rientra tra i ciclomotori"
    answer: false
    explanation: "Il ciclomotore arriva a 50 cm³ e 45 km/h. Uno scooter di 125 cm³ è un motociclo."
4024:
  - text: "Un mezzo di 300 cm³ con tre ruote simmetriche è un triciclo a motore"
    answer: true
4025:
  - text: "Una minicar classificata come quadriciclo leggero circola con le regole di un ciclomotore"
    answer: true
4026:
  - text: "Un trattore agricolo deve restare nei campi anche quando è immatricolato"
    answer: false
    explanation: "Se è immatricolato può andare su strada, per spostarsi o per portare i prodotti dell’azienda."
4027:
  - text: "Durante il viaggio i bambini possono dormire nella roulotte trainata"
    answer: false
    explanation: "In viaggio nella roulotte non deve esserci nessuno: si abita solo quando è ferma."
4028:
  - text: "Per sapere quante persone può portare un camper devi leggere la sua carta di circolazione"
    answer: true
4029:
  - text: "Questo pannello ti avvisa che il camion davanti porta merci pericolose"
    answer: false
    figure: projecting-load-plate
    explanation: "Le strisce bianche e rosse indicano un carico che sporge. Per le merci pericolose il pannello è arancione."
4030:
  - text: "Uno scooter a due ruote di 300 cm³ è un motociclo, anche se non ha le marce manuali"
    answer: true
4031:
  - text: "Auto, camper e autobus appartengono tutti alla famiglia degli autoveicoli"
    answer: true
4032:
  - text: "Un veicolo per passeggeri con sette posti in tutto è già un autobus"
    answer: false
    explanation: "Fino a nove posti, compreso chi guida, è un’autovettura. L’autobus ne ha almeno dieci."
4033:
  - text: "Un rimorchio che a pieno carico arriva a 1.000 kg è considerato leggero"
    answer: false
    explanation: "Un rimorchio è leggero solo se a pieno carico non supera i 750 kg."
4034:
  - text: "Se oltre l’incrocio la coda è ferma e non c’è posto per te, devi aspettare prima di entrarci"
    answer: true
4035:
  - text: "In colonna basta tenere gli occhi sulle luci dell’auto che hai davanti"
    answer: false
    explanation: "Devi guardare anche più lontano, per accorgerti in anticipo dei rallentamenti."
4036:
  - text: "In città devi aspettarti più spesso veicoli che si fermano, ripartono o svoltano"
    answer: true
4037:
  - text: "Puoi attaccare un adesivo su un cartello stradale, se è piccolo"
    answer: false
    explanation: "È vietato sporcare o danneggiare i segnali, anche con un piccolo adesivo."
4038:
  - text: "Chi punta dei soldi su una corsa abusiva di auto rischia il carcere"
    answer: true
4039:
  - text: "Lasciare sull’asfalto il fango delle proprie ruote può costare una multa"
    answer: true
4040:
  - text: "Se la precedenza è tua, devi passare anche quando l’altro non sembra rallentare"
    answer: false
    explanation: "Se dubiti che l’altro si fermi, rinuncia a passare: evitare l’incidente viene prima."
4041:
  - text: "Un sostegno del tetto dell’auto può nasconderti una moto in arrivo"
    answer: true
4042:
  - text: "A chi guida in modo esitante conviene lasciare più spazio e più tempo"
    answer: true
4043:
  - text: "Un colpo di clacson è il modo giusto per aiutare un anziano fermo a metà strada"
    answer: false
    explanation: "Il clacson può spaventarlo. Fermati a distanza e aspetta che finisca di attraversare."
4044:
  - text: "Lontano dalle strisce, una persona con il bastone bianco deve aspettare che passi la tua auto"
    answer: false
    explanation: "Sei tu a doverti fermare: una persona cieca va lasciata attraversare anche fuori dalle strisce."
4045:
  - text: "Chi è già a metà delle strisce potrebbe cambiare idea, quindi devi restare pronto a fermarti"
    answer: true
4046:
  - text: "Appena scatta il tuo verde puoi partire, anche se dei bambini stanno ancora attraversando"
    answer: false
    explanation: "Anche con il verde devi aspettare che i pedoni abbiano finito di attraversare."
4047:
  - text: "Uno scuolabus fermo può nascondere un bambino che sta per attraversare"
    answer: true
4048:
  - text: "Quando il posteggio dei taxi è vuoto, puoi usarlo per parcheggiare la tua auto"
    answer: false
    explanation: "Quei posti restano riservati ai taxi anche quando sono liberi."
4049:
  - text: "In una strada stretta puoi superare una bici passandole a pochi centimetri, se prima suoni"
    answer: false
    explanation: "Il clacson non sostituisce lo spazio di lato. Se non ne hai abbastanza, resta dietro."
4050:
  - text: "A un genitore che attraversa con il passeggino devi lasciare tutto il tempo che gli serve"
    answer: true
