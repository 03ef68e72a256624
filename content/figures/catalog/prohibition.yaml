no-vehicles:
  picture: "c434095713af"
  name: "Divieto di transito"
  aliases: ["transito vietato", "divieto di circolazione", "strada chiusa al traffico"]
  description: "Disco bianco con bordo rosso, senza simboli all’interno."
  meaning: "La strada è chiusa a tutti i veicoli, da tutte e due le parti. Non puoi passare nemmeno in bicicletta, ma puoi andare a piedi."
no-entry:
  picture: "a38b190b92fd"
  name: "Senso vietato"
  aliases: ["divieto di accesso", "accesso vietato", "divieto di ingresso", "vietato entrare", "contromano"]
  description: "Disco rosso con una larga barra orizzontale bianca al centro."
  meaning: "Da questa parte non puoi entrare con nessun veicolo, né di giorno né di notte. La strada è a senso unico e l’ingresso è dal lato opposto."
no-overtaking:
  picture: "49d1253347bb"
  name: "Divieto di sorpasso"
  aliases: ["vietato sorpassare"]
  description: "Disco bianco con bordo rosso. Dentro ci sono due auto affiancate, viste da dietro: rossa a sinistra, nera a destra."
  meaning: "Non puoi sorpassare auto, autocarri e altri veicoli a motore, neanche se resti nella tua metà della strada. Puoi però sorpassare motocicli, ciclomotori e veicoli senza motore."
minimum-distance-70:
  picture: "6d22b84a2d27"
  name: "Distanziamento minimo di 70 metri"
  aliases: ["distanza minima obbligatoria"]
  description: "Disco bianco con bordo rosso. Sotto la scritta «70 m» ci sono il muso di un’auto nera e la coda di quella davanti, separati da uno spazio."
  meaning: "Lascia almeno 70 metri tra te e il veicolo davanti. La regola vale anche in moto e anche quando vai piano."
speed-limit-80:
  picture: "419ee8bb4965"
  name: "Limite massimo di 80 km/h"
  aliases: ["limite di velocità", "limite massimo di velocità", "velocità massima"]
  description: "Disco bianco con bordo rosso. Al centro c’è il numero 80 in nero."
  meaning: "Da questo punto non puoi superare gli 80 km/h. Puoi andare più piano, se non intralci il traffico."
no-horn:
  picture: "4b03ea068525"
  name: "Divieto di segnalazioni acustiche"
  aliases: ["divieto di suonare il clacson", "vietato suonare", "tromba"]
  description: "Disco bianco con bordo rosso. Dentro c’è una tromba nera, attraversata da una barra diagonale rossa."
  meaning: "Da qui in poi non suonare il clacson. Puoi usarlo solo se c’è un pericolo immediato o se hai a bordo una persona ferita o malata in modo grave."
no-overtaking-by-trucks:
  picture: "724d17468916"
  name: "Divieto di sorpasso per gli autocarri"
  description: "Disco bianco con bordo rosso. Dentro ci sono due veicoli visti da dietro: un autocarro rosso a sinistra e un’auto nera a destra."
  meaning: "Se guidi un veicolo per merci che a pieno carico supera 3,5 t, non puoi sorpassare veicoli a motore, nemmeno le moto. Il divieto non riguarda auto, autobus e autocaravan."
no-animal-drawn-vehicles:
  picture: "e649e17385c1"
  name: "Divieto per veicoli a trazione animale"
  aliases: ["divieto ai carri"]
  description: "Disco bianco con bordo rosso. Dentro c’è un cavallo nero che tira un carro con una persona seduta."
  meaning: "Non puoi passare con carri o carrozze tirati da cavalli, asini o altri animali. I veicoli a motore possono passare."
no-pedestrians:
  picture: "9ed8c3b333fe"
  name: "Transito vietato ai pedoni"
  aliases: ["divieto ai pedoni", "divieto di transito ai pedoni"]
  description: "Disco bianco con bordo rosso. Dentro c’è la figura nera di una persona che cammina."
  meaning: "Qui non puoi passare a piedi. Il divieto non riguarda i veicoli, nemmeno le biciclette."
no-bicycles:
  picture: "d93c44599199"
  name: "Transito vietato alle biciclette"
  aliases: ["divieto alle bici", "divieto di transito alle biciclette"]
  description: "Disco bianco con bordo rosso. Dentro c’è una bicicletta nera vista di lato."
  meaning: "Non puoi passare in bicicletta, in tandem o con altri veicoli a pedali. Pedoni, ciclomotori e altri veicoli a motore possono passare."
no-motorcycles:
  picture: "248eba2b4f31"
  name: "Transito vietato ai motocicli"
  aliases: ["divieto alle moto", "divieto di transito ai motocicli"]
  description: "Disco bianco con bordo rosso. Dentro c’è la figura nera di una persona con il casco, in sella a una moto."
  meaning: "Non puoi passare con un motociclo, qualunque sia la cilindrata. Auto, biciclette, ciclomotori, tricicli e quadricicli possono passare."
no-handcarts:
  picture: "c63c8a6fc7e8"
  name: "Transito vietato ai veicoli a braccia"
  aliases: ["divieto ai carretti"]
  description: "Disco bianco con bordo rosso. Dentro c’è la figura nera di una persona che spinge un carretto."
  meaning: "Non puoi passare con un carretto spinto o tirato a mano. Il divieto non riguarda biciclette, ciclomotori e auto con carrello-appendice."
no-motor-vehicles:
  picture: "cd3702de91e0"
  name: "Transito vietato a tutti gli autoveicoli"
  aliases: ["divieto alle auto", "divieto di transito agli autoveicoli"]
  description: "Disco bianco con bordo rosso. Dentro c’è un’auto nera vista di fronte."
  meaning: "Non puoi passare con un autoveicolo, né con un triciclo o un quadriciclo a motore. Puoi passare in moto, con un ciclomotore a due ruote o con un veicolo senza motore."
no-buses:
  picture: "5689c963164b"
  name: "Transito vietato agli autobus"
  aliases: ["divieto ai pullman", "divieto di transito agli autobus"]
  description: "Disco bianco con bordo rosso. Dentro c’è un autobus nero visto di lato."
  meaning: "Non puoi passare con un autobus, anche se è piccolo e leggero. Auto, moto, autocarri e autocaravan possono passare."
no-trucks:
  picture: "68977ec00158"
  name: "Divieto per autocarri oltre 3,5 t"
  aliases: ["divieto ai camion", "divieto ai mezzi pesanti", "divieto di transito agli autocarri"]
  description: "Disco bianco con bordo rosso. Dentro c’è un autocarro nero visto di lato, senza scritte."
  meaning: "Non puoi passare con un veicolo per merci che a pieno carico supera 3,5 t. Autobus e autocaravan possono passare. Un pannello può indicare un limite diverso."
no-trucks-over-stated-mass:
  picture: "84af218779e0"
  name: "Divieto per autocarri oltre 6,5 t"
  description: "Disco bianco con bordo rosso. Dentro c’è un autocarro nero visto di lato, con la scritta bianca «6,5 t» sul cassone."
  meaning: "Non puoi passare con un veicolo per merci che a pieno carico supera 6,5 t: conta il valore sulla carta di circolazione. Autobus e autocaravan possono passare."
no-trailers:
  picture: "e60d466e1d42"
  name: "Divieto per veicoli con rimorchio"
  description: "Disco bianco con bordo rosso. Dentro, in nero e di lato, la parte posteriore di un autocarro è unita da una barra alla parte anteriore di un rimorchio."
  meaning: "Non puoi passare se il tuo veicolo a motore traina un rimorchio. Sono ammessi il carrello-appendice e gli autosnodati. Un pannello può ammettere i rimorchi fino a una certa massa."
no-agricultural-vehicles:
  picture: "18b5c8a164ed"
  name: "Transito vietato alle macchine agricole"
  aliases: ["divieto ai trattori"]
  description: "Disco bianco con bordo rosso. Dentro c’è un trattore nero visto di lato, con una persona alla guida."
  meaning: "Non puoi passare con un trattore o un’altra macchina agricola, con ruote o con cingoli. Il divieto non riguarda le macchine operatrici, come gli sgombraneve."
no-dangerous-goods:
  picture: "aea7f6426f8b"
  name: "Divieto per veicoli con merci pericolose"
  description: "Disco bianco con bordo rosso. Dentro c’è un autocarro nero visto da dietro, con un grande rettangolo arancione sul cassone."
  meaning: "Non puoi passare se il tuo carico è una merce pericolosa, per esempio benzina in un’autocisterna."
no-explosives:
  picture: "f1b122258c67"
  name: "Divieto per esplosivi e infiammabili"
  description: "Disco bianco con bordo rosso. Dentro c’è un’auto nera vista di fronte, con una fiammata gialla e arancione sopra il tetto."
  meaning: "Non puoi passare con un carico di esplosivi o di prodotti che prendono fuoco facilmente. Il carburante nel serbatoio non conta, neanche se è metano."
no-water-pollutants:
  picture: "e07435e48a29"
  name: "Divieto per carichi che inquinano l’acqua"
  description: "Disco bianco con bordo rosso. Dentro c’è un’autocisterna nera vista da dietro, con un ovale arancione. Sotto ci sono due linee ondulate blu."
  meaning: "Non puoi passare con un carico che può inquinare l’acqua. Le cisterne che portano solo acqua possono passare."
width-limit:
  picture: "02900f9844dc"
  name: "Larghezza massima di 2,30 metri"
  aliases: ["limite di larghezza"]
  description: "Disco bianco con bordo rosso. La scritta «2,30 m» è tra due punte nere, una a sinistra e una a destra, rivolte verso il centro."
  meaning: "Non puoi passare se il tuo veicolo, con o senza motore, è largo più di 2,30 metri. Puoi trovare il segnale dove la strada sta per restringersi."
height-limit:
  picture: "c0702047a687"
  name: "Altezza massima di 3,50 metri"
  aliases: ["limite di altezza"]
  description: "Disco bianco con bordo rosso. La scritta «3,50 m» è tra due punte nere, una in alto e una in basso, rivolte verso il centro."
  meaning: "Non puoi passare se il tuo veicolo è alto più di 3,50 metri da terra, carico compreso. Puoi trovare il segnale prima di un sottopasso."
length-limit:
  picture: "d01c89e1d212"
  name: "Lunghezza massima di 10 metri"
  aliases: ["limite di lunghezza"]
  description: "Disco bianco con bordo rosso. Dentro c’è un autocarro nero visto di lato. Sotto, la scritta «10 m» è tra due frecce orizzontali rivolte verso l’esterno."
  meaning: "Non puoi passare se il tuo veicolo è lungo più di 10 metri, rimorchio compreso. Vale per tutti i veicoli, anche per gli autobus."
mass-limit:
  picture: "30e9c4512ffc"
  name: "Massa massima di 7 tonnellate"
  aliases: ["limite di peso", "limite di massa", "peso massimo"]
  description: "Disco bianco con bordo rosso. Al centro c’è la scritta nera «7,00 t»."
  meaning: "Non puoi passare se in quel momento il tuo veicolo pesa più di 7 tonnellate. Spesso il segnale protegge un ponte."
axle-mass-limit:
  picture: "f389acb0d42d"
  name: "Massa massima per asse di 2,5 t"
  aliases: ["limite di peso per asse"]
  description: "Disco bianco con bordo rosso. Sotto la scritta «2,5 t» una freccia punta in basso, verso un asse con due ruote per lato."
  meaning: "Non puoi passare se in quel momento su uno degli assi del tuo veicolo pesano più di 2,5 tonnellate. Spesso il segnale protegge un ponte."
end-of-all-restrictions:
  picture: "426d51d206b7"
  name: "Via libera"
  aliases: ["fine dei divieti", "fine di tutti i divieti"]
  description: "Disco bianco attraversato da una barra nera obliqua, senza altri simboli."
  meaning: "Qui finiscono i divieti e gli obblighi dei segnali precedenti. Devi comunque rispettare le regole generali della strada."
end-of-speed-limit-50:
  picture: "2c17a6dbaae5"
  name: "Fine del limite massimo di 50 km/h"
  aliases: ["fine del limite di velocità"]
  description: "Disco bianco con il numero 50 in grigio, attraversato da una barra nera obliqua."
  meaning: "Da qui puoi superare i 50 km/h, ma non sei obbligato a farlo. Torna a valere il limite generale di quel tipo di strada."
end-of-no-overtaking:
  picture: "8d2f84b1d2dd"
  name: "Fine del divieto di sorpasso"
  description: "Disco bianco con due auto grigie viste da dietro, separate da una barra nera obliqua."
  meaning: "Da qui puoi di nuovo sorpassare, se la manovra è sicura. Non puoi comunque superare la striscia continua."
end-of-no-overtaking-by-trucks:
  picture: "2ac0252ad4d3"
  name: "Fine divieto di sorpasso per autocarri"
  description: "Disco bianco con un autocarro grigio a sinistra e un’auto grigia a destra, visti da dietro e separati da una barra nera obliqua."
  meaning: "Da qui puoi di nuovo sorpassare anche se guidi un veicolo per merci che a pieno carico supera 3,5 t."
no-parking:
  picture: "765ea6a9fdb4"
  name: "Divieto di sosta"
  aliases: ["sosta vietata", "divieto di parcheggio", "vietato parcheggiare"]
  description: "Disco blu con bordo rosso, attraversato da una sola barra diagonale rossa."
  meaning: "Su questo lato non puoi sostare fino al prossimo incrocio, ma puoi fare una breve fermata. Senza pannelli, il divieto vale dalle 8 alle 20 nei centri abitati e a tutte le ore fuori."
no-stopping:
  picture: "0997b8d95938"
  name: "Divieto di fermata"
  aliases: ["fermata vietata", "divieto di sosta e di fermata"]
  description: "Disco blu con bordo rosso, attraversato da due barre diagonali rosse che formano una X."
  meaning: "Qui non puoi sostare e non puoi fare nemmeno una breve fermata. Senza pannelli, il divieto vale giorno e notte. Se lasci qui il veicolo, viene rimosso."
parking-ahead:
  picture: "eae59b1ea451"
  name: "Preavviso di parcheggio"
  aliases: ["parcheggio"]
  description: "Rettangolo verticale blu con una P bianca e una freccia bianca che curva a destra. Sotto c’è un pannello bianco con la scritta «300 m»."
  meaning: "Se segui la freccia, dopo 300 metri trovi un parcheggio."
driveway:
  picture: "96b8dc4ddd27"
  name: "Passo carrabile"
  aliases: ["passo carraio"]
  description: "Cartello bianco con un disco blu dal bordo rosso e con una barra diagonale rossa. Sopra c’è scritto «Comune di Roma», sotto «passo carrabile» e «2468/1994»."
  meaning: "Qui i veicoli entrano ed escono da una proprietà: non puoi sostare, ma puoi fare una fermata se non blocchi il passaggio. Il cartello vale solo se riporta l’ente, il numero e l’anno dell’autorizzazione."
disabled-parking-only:
  picture: "49ac09541800"
  name: "Sosta riservata a persone con disabilità"
  aliases: ["parcheggio disabili", "parcheggio invalidi"]
  description: "Cartello bianco con un disco blu dal bordo rosso e con una barra diagonale rossa. Sotto ci sono due quadrati blu: uno con una P, l’altro con una persona in sedia a rotelle."
  meaning: "Puoi sostare qui solo se il veicolo è al servizio di una persona con disabilità che ha il contrassegno. Per tutti gli altri la sosta è vietata."
parking-schedule:
  picture: "4b5876d2e49c"
  name: "Regolazione flessibile della sosta"
  description: "Cartello bianco. In alto, un disco blu con bordo e barra rossi ha accanto gli orari 7,00-9,00 e 17,00-20,00. In basso, un quadrato blu con una P ha accanto gli orari 9,00-17,00 e 20,00-7,00."
  meaning: "Non puoi sostare dalle 7 alle 9 e dalle 17 alle 20. Nelle altre ore, scritte accanto alla P, puoi parcheggiare."
no-parking-during-street-cleaning:
  picture: "08daf35e74c1"
  name: "Divieto di sosta temporaneo"
  aliases: ["lavaggio strade"]
  description: "Cartello bianco con un disco blu dal bordo rosso e con una barra diagonale rossa. Sotto ci sono le scritte «lun - ven» e «21,00 - 4,00» e un veicolo nero con una spazzola."
  meaning: "Nei giorni e negli orari scritti sul cartello passano le macchine che puliscono la strada. In quelle ore non puoi sostare."
no-truck-combinations:
  picture: "c719166ec812"
  name: "Divieto per autotreni e autoarticolati"
  description: "Cartello bianco con un disco bianco dal bordo rosso. Sotto ci sono due veicoli neri: un autocarro con rimorchio e una motrice con semirimorchio."
  meaning: "Non puoi passare se guidi uno dei veicoli disegnati: un autotreno o un autoarticolato. Tutti gli altri possono passare."
