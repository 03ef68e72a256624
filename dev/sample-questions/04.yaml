4150:
  - text: "Questo cartello ti avvisa che la strada sta per fare una curva stretta"
    answer: false
    figure: turn-left-ahead
    explanation: "Il disco blu annuncia una svolta obbligatoria a sinistra. Le curve pericolose hanno un triangolo."
    keyPhrase: "una curva stretta"
  - text: "Quando vedi questo cartello devi prepararti a girare a sinistra"
    answer: true
    figure: turn-left-ahead
    explanation: "La freccia piegata è un preavviso: ti dà il tempo di prepararti alla svolta obbligatoria."
4151:
  - text: "Con questo cartello devi attraversare l’incrocio senza girare"
    answer: true
    figure: ahead-only
    explanation: "Il disco blu permette solo la direzione della freccia, che qui punta in avanti."
  - text: "Questo cartello ti assicura che la strada davanti a te è a senso unico"
    answer: false
    figure: ahead-only
    explanation: "Il disco ordina solo di andare diritto, anche su una strada a doppio senso. Il cartello del senso unico è quadrato."
    keyPhrase: "a senso unico"
4152:
  - text: "Dopo aver seguito questa freccia sei sicuro di non incontrare veicoli di fronte"
    answer: false
    figure: left-only
    explanation: "Il disco obbliga a girare a sinistra, ma la nuova strada può essere a doppio senso."
    keyPhrase: "sei sicuro"
  - text: "Questo cartello si trova proprio dove devi girare a sinistra"
    answer: true
    figure: left-only
    explanation: "La freccia orizzontale sta nel punto della svolta. Il preavviso, che sta più indietro, ha la freccia piegata."
4153:
  - text: "Davanti a questo cartello sbaglia sia chi va diritto sia chi gira a destra"
    answer: true
    figure: left-only
    explanation: "Il disco blu lascia solo la direzione della freccia, cioè la sinistra."
  - text: "Questo cartello avvisa che la strada a sinistra è chiusa"
    answer: false
    figure: left-only
    explanation: "La freccia sul disco blu mostra la strada da prendere: a sinistra devi proprio andare."
    keyPhrase: "è chiusa"
4154:
  - text: "Con questo cartello giri a destra anche se la tua destinazione è diritto davanti a te"
    answer: true
    figure: right-only
    explanation: "Il disco blu è un ordine per tutti: l’unica direzione permessa è quella della freccia."
  - text: "Questo cartello consiglia di girare a destra per evitare il traffico"
    answer: false
    figure: right-only
    explanation: "Il disco blu non dà consigli: la svolta a destra è obbligatoria."
    keyPhrase: "consiglia"
4155:
  - text: "Questa freccia ti invita ad accostare sul lato destro della strada"
    answer: false
    figure: right-only
    explanation: "La freccia ordina di girare a destra all’incrocio, non di accostare."
    keyPhrase: "accostare"
  - text: "Anche chi va in bicicletta deve girare a destra davanti a questo cartello"
    answer: true
    figure: right-only
    explanation: "Senza pannelli il disco blu vale per ogni veicolo, e la bicicletta è un veicolo."
4156:
  - text: "Sotto questo cartello puoi trovare scritto quanti metri mancano alla svolta"
    answer: true
    figure: turn-right-ahead
    explanation: "La freccia piegata è un preavviso, quindi un pannello può indicare la distanza dall’incrocio."
  - text: "Questo cartello manda a destra solo i mezzi lenti"
    answer: false
    figure: turn-right-ahead
    explanation: "Senza pannelli il disco blu vale per tutti: ogni veicolo dovrà girare a destra."
    keyPhrase: "solo i mezzi lenti"
4157:
  - text: "Dopo questo cartello, all’incrocio potrai ancora decidere di andare diritto"
    answer: false
    figure: turn-right-ahead
    explanation: "Il preavviso annuncia un obbligo: all’incrocio potrai solo girare a destra."
    keyPhrase: "andare diritto"
  - text: "La svolta annunciata da questo cartello si trova un po’ più avanti"
    answer: true
    figure: turn-right-ahead
    explanation: "La freccia piegata avvisa in anticipo. Dove devi girare trovi poi quella orizzontale."
4158:
  - text: "Questo cartello suggerisce una scorciatoia a sinistra, che sei libero di ignorare"
    answer: false
    figure: turn-left-ahead
    explanation: "Non è un suggerimento: al prossimo incrocio la svolta a sinistra è obbligatoria."
    keyPhrase: "libero di ignorare"
  - text: "Dopo questo cartello, al prossimo incrocio la strada di destra ti è vietata"
    answer: true
    figure: turn-left-ahead
    explanation: "La freccia ha una sola punta, verso sinistra: le direzioni non disegnate sono escluse."
4159:
  - text: "All’incrocio con questo cartello sei obbligato a girare, da una parte o dall’altra"
    answer: true
    figure: left-or-right-only
    explanation: "Le punte vanno solo a destra e a sinistra: manca quella per continuare diritto."
  - text: "Questo cartello sta su un ostacolo che puoi aggirare dai due lati"
    answer: false
    figure: left-or-right-only
    explanation: "Le punte aperte verso i lati indicano due svolte a un incrocio. Per un ostacolo sarebbero rivolte in basso."
    keyPhrase: "su un ostacolo"
4160:
  - text: "Con questo cartello hai tre scelte: destra, sinistra e diritto"
    answer: false
    figure: left-or-right-only
    explanation: "Le scelte sono due, destra e sinistra. Diritto non puoi andare."
    keyPhrase: "tre scelte"
  - text: "Davanti a questo cartello un’auto può girare a destra e quella dopo a sinistra"
    answer: true
    figure: left-or-right-only
    explanation: "Le due punte indicano due svolte permesse, e ogni conducente sceglie la sua."
4161:
  - text: "Chi gira a sinistra all’incrocio non rispetta questo cartello"
    answer: true
    figure: ahead-or-right-only
    explanation: "Le punte vanno diritto e a destra. La sinistra non è disegnata, quindi è esclusa."
  - text: "Questo cartello annuncia una corsia in più sulla destra"
    answer: false
    figure: ahead-or-right-only
    explanation: "Le punte sono le direzioni permesse all’incrocio, diritto e destra. Non dicono quante corsie ci sono."
    keyPhrase: "una corsia in più"
4162:
  - text: "Con questo cartello decidi tu se continuare diritto o girare a destra"
    answer: true
    figure: ahead-or-right-only
    explanation: "Il disco ha due punte, e ognuna indica una strada permessa."
  - text: "Con questo cartello hai la precedenza su chi arriva da destra"
    answer: false
    figure: ahead-or-right-only
    explanation: "Il disco dice solo dove puoi andare. Chi passa per primo dipende da altri segnali e dalle regole generali."
    keyPhrase: "hai la precedenza"
4163:
  - text: "Con questo cartello puoi girare a destra quando l’incrocio è libero"
    answer: false
    figure: ahead-or-left-only
    explanation: "La destra non è disegnata, quindi è sempre vietata. Puoi andare diritto o a sinistra."
    keyPhrase: "girare a destra"
  - text: "Puoi incontrare questo cartello anche a un incrocio di campagna"
    answer: true
    figure: ahead-or-left-only
    explanation: "I dischi con le direzioni consentite si usano a ogni tipo di incrocio, in città e fuori."
4164:
  - text: "Rispetta questo cartello sia chi va diritto sia chi gira a sinistra"
    answer: true
    figure: ahead-or-left-only
    explanation: "Le due punte hanno lo stesso valore: basta seguirne una."
  - text: "Davanti a questo cartello tutti devono girare a sinistra"
    answer: false
    figure: ahead-or-left-only
    explanation: "C’è anche la punta verso l’alto: chi vuole può continuare diritto."
    keyPhrase: "tutti devono girare"
4165:
  - text: "Questa freccia ti ordina di prendere la prima strada a sinistra"
    answer: false
    figure: keep-left
    explanation: "La freccia inclinata in basso ti fa passare a sinistra di un ostacolo, senza cambiare strada."
    keyPhrase: "prendere la prima strada"
  - text: "Se trovi questo cartello davanti a uno scavo, devi aggirarlo da sinistra"
    answer: true
    figure: keep-left
    explanation: "La freccia inclinata in basso mostra il lato libero dell’ostacolo, qui il sinistro."
4166:
  - text: "Mentre segui questa freccia, l’ostacolo ti rimane sul fianco sinistro"
    answer: false
    figure: keep-left
    explanation: "Tu passi a sinistra, quindi l’ostacolo rimane alla tua destra."
    keyPhrase: "sul fianco sinistro"
  - text: "Dopo aver seguito questa freccia sei ancora sulla stessa strada"
    answer: true
    figure: keep-left
    explanation: "La freccia obliqua non ordina una svolta: ti sposti a sinistra dell’ostacolo e prosegui."
4167:
  - text: "Se non arriva nessuno, puoi aggirare dal lato che preferisci l’isola con questo cartello"
    answer: false
    figure: keep-right
    explanation: "Il lato non si sceglie: devi sempre passare a destra dell’isola."
    keyPhrase: "dal lato che preferisci"
  - text: "Puoi trovare questo cartello nel punto in cui comincia uno spartitraffico"
    answer: true
    figure: keep-right
    explanation: "Lo spartitraffico è un ostacolo in mezzo alla strada, e la freccia obliqua dice da che lato superarlo."
4168:
  - text: "Quando rispetti questo cartello, vedi l’ostacolo scorrere alla tua sinistra"
    answer: true
    figure: keep-right
    explanation: "Tu passi a destra, come indica la freccia, quindi l’ostacolo rimane dal lato opposto."
  - text: "Questa freccia ti fa imboccare la prima traversa a destra"
    answer: false
    figure: keep-right
    explanation: "La freccia obliqua non ordina una svolta: passi a destra di un ostacolo e resti sulla tua strada."
    keyPhrase: "imboccare la prima traversa"
4169:
  - text: "Davanti a questo cartello scegli tu da quale lato aggirare l’ostacolo"
    answer: true
    figure: pass-either-side
    explanation: "Le due frecce rivolte in basso indicano che tutti e due i lati sono aperti."
  - text: "Questo cartello annuncia una forte discesa"
    answer: false
    figure: pass-either-side
    explanation: "Le frecce scendono per mostrare i due lati di un ostacolo. Una discesa si annuncia con un triangolo."
    keyPhrase: "una forte discesa"
4170:
  - text: "Dopo questo cartello devi girare intorno al centro in senso orario"
    answer: false
    figure: mandatory-roundabout
    explanation: "In rotatoria si gira in senso antiorario, come mostrano le frecce."
    keyPhrase: "in senso orario"
  - text: "Incontri questo cartello appena prima di entrare nella rotonda"
    answer: true
    figure: mandatory-roundabout
    explanation: "Il disco sta all’ingresso, così conosci il verso in cui girare prima di entrare."
4171:
  - text: "Fuori città, prima di questo disco incontri un triangolo con le stesse frecce"
    answer: true
    figure: mandatory-roundabout
    explanation: "Sulle strade extraurbane si va più veloci, perciò la rotatoria è sempre annunciata da un segnale di pericolo."
  - text: "In bicicletta, dopo questo cartello puoi girare nel verso che preferisci"
    answer: false
    figure: mandatory-roundabout
    explanation: "Il verso delle frecce è obbligatorio per ogni veicolo, anche per la bicicletta."
    keyPhrase: "nel verso che preferisci"
4172:
  - text: "Chi viaggia a 45 km/h va troppo veloce per questo cartello"
    answer: false
    figure: minimum-speed-30
    explanation: "Il disco blu fissa un minimo di 30 km/h: a 45 km/h lo rispetti."
    keyPhrase: "troppo veloce"
  - text: "Chi viaggia a 20 km/h con la strada libera non rispetta questo cartello"
    answer: true
    figure: minimum-speed-30
    explanation: "Il numero sul disco blu è una velocità minima, e 20 km/h sono meno di 30."
4173:
  - text: "Un mezzo che arriva al massimo a 25 km/h non può proseguire oltre questo cartello"
    answer: true
    figure: minimum-speed-30
    explanation: "Il disco blu chiede almeno 30 km/h: chi non può raggiungerli deve restare fuori."
  - text: "Questo cartello cancella il limite massimo della strada"
    answer: false
    figure: minimum-speed-30
    explanation: "Il disco blu aggiunge un minimo di 30 km/h, ma il limite massimo della strada continua a valere."
    keyPhrase: "cancella"
4174:
  - text: "Dopo questo cartello sei obbligato a scendere sotto i 30 km/h"
    answer: false
    figure: end-of-minimum-speed-30
    explanation: "Finisce il limite minimo: puoi andare più piano di 30 km/h, ma non sei obbligato."
    keyPhrase: "sei obbligato"
  - text: "Da questo cartello in poi puoi viaggiare anche a 25 km/h"
    answer: true
    figure: end-of-minimum-speed-30
    explanation: "La barra rossa chiude il limite minimo di 30 km/h, quindi puoi andare anche più piano."
4175:
  - text: "Con questo cartello devi montare le catene anche se hai le gomme invernali"
    answer: false
    figure: snow-chains-required
    explanation: "Basta una delle due cose: catene oppure pneumatici invernali."
    keyPhrase: "anche se"
  - text: "Con gomme estive e senza catene non puoi proseguire oltre questo cartello"
    answer: true
    figure: snow-chains-required
    explanation: "Il disco blu chiede catene oppure pneumatici invernali: senza nessuno dei due non puoi passare."
4176:
  - text: "Oltre questo cartello si va a piedi e i veicoli restano fuori"
    answer: true
    figure: pedestrian-path
    explanation: "Il disco blu riserva il percorso a chi è disegnato, e qui c’è soltanto un pedone."
  - text: "Questo cartello segnala le strisce per attraversare la strada"
    answer: false
    figure: pedestrian-path
    explanation: "Il disco indica un intero percorso riservato ai pedoni. Nel segnale dell’attraversamento la persona cammina sulle strisce."
    keyPhrase: "le strisce"
4177:
  - text: "Chi cammina deve tornare indietro quando incontra questo cartello"
    answer: false
    figure: end-of-pedestrian-path
    explanation: "Finisce solo il percorso riservato: i pedoni possono proseguire."
    keyPhrase: "deve tornare indietro"
  - text: "Dopo questo cartello chi cammina può di nuovo incontrare dei veicoli"
    answer: true
    figure: end-of-pedestrian-path
    explanation: "La barra rossa chiude il percorso riservato ai pedoni, quindi più avanti possono circolare anche veicoli."
4178:
  - text: "Con un ciclomotore non puoi entrare nella pista che ha questo cartello"
    answer: true
    figure: cycle-path
    explanation: "Il disco blu riserva la pista alle sole biciclette. Il ciclomotore deve restare sulla carreggiata."
  - text: "La pista con questo cartello può usarla anche chi va a piedi"
    answer: false
    figure: cycle-path
    explanation: "Nel disco c’è solo la bicicletta. Un percorso aperto ai pedoni mostrerebbe anche una persona."
    keyPhrase: "anche chi va a piedi"
4179:
  - text: "Dopo questo cartello i ciclisti non hanno più una pista tutta per loro"
    answer: true
    figure: end-of-cycle-path
    explanation: "La bicicletta su fondo blu indica la pista ciclabile, e la barra rossa ne segna la fine."
  - text: "A questo cartello devi scendere dalla bici e continuare a piedi"
    answer: false
    figure: end-of-cycle-path
    explanation: "Finisce solo la pista riservata: puoi continuare a pedalare sulla strada, insieme agli altri veicoli."
    keyPhrase: "devi scendere dalla bici"
4180:
  - text: "Con questo cartello chi cammina e chi pedala hanno ognuno il proprio spazio"
    answer: true
    figure: segregated-pedestrian-cycle-path
    explanation: "La linea verticale tra pedone e bicicletta indica due spazi vicini, ma separati."
  - text: "Con questo cartello puoi pedalare anche sul lato dei pedoni"
    answer: false
    figure: segregated-pedestrian-cycle-path
    explanation: "La linea verticale separa i due spazi: in bicicletta devi restare nella tua pista."
    keyPhrase: "anche sul lato dei pedoni"
4181:
  - text: "Sul percorso con questo cartello può entrare anche uno scooter, se va piano"
    answer: false
    figure: shared-pedestrian-cycle-path
    explanation: "Il percorso è solo per pedoni e ciclisti: uno scooter non può entrare."
    keyPhrase: "anche uno scooter"
  - text: "Se pedali oltre questo cartello puoi trovarti davanti persone che camminano"
    answer: true
    figure: shared-pedestrian-cycle-path
    explanation: "Tra i due simboli manca la linea, quindi pedoni e ciclisti condividono lo stesso spazio."
4182:
  - text: "Da questo cartello partono un marciapiede e una pista ciclabile affiancati"
    answer: false
    figure: end-of-segregated-pedestrian-cycle-path
    explanation: "La barra rossa indica che i due spazi affiancati finiscono."
    keyPhrase: "partono"
  - text: "Fino a questo cartello pedoni e ciclisti avevano due spazi separati"
    answer: true
    figure: end-of-segregated-pedestrian-cycle-path
    explanation: "La linea verticale indica due spazi separati, e la barra rossa dice che finiscono qui."
4183:
  - text: "A questo cartello termina lo spazio che pedoni e ciclisti usavano insieme"
    answer: true
    figure: end-of-shared-pedestrian-cycle-path
    explanation: "I simboli senza linea in mezzo indicano un percorso misto, e la barra rossa lo chiude."
  - text: "Oltre questo cartello è proibito sia camminare sia pedalare"
    answer: false
    figure: end-of-shared-pedestrian-cycle-path
    explanation: "La barra rossa chiude il percorso riservato, ma non vieta di proseguire a piedi o in bicicletta."
    keyPhrase: "è proibito"
4184:
  - text: "In mountain bike puoi usare il sentiero che ha questo cartello"
    answer: false
    figure: bridle-path
    explanation: "Il percorso è solo per gli animali da sella e da soma: nessun veicolo può entrare, nemmeno una bici."
    keyPhrase: "In mountain bike"
  - text: "Un mulo carico di legna può passare sul sentiero con questo cartello"
    answer: true
    figure: bridle-path
    explanation: "Un mulo che porta un carico è un animale da soma, e il percorso è riservato agli animali da soma e da sella."
4185:
  - text: "Dopo questo cartello chi va a cavallo non è più su un percorso riservato"
    answer: true
    figure: end-of-bridle-path
    explanation: "La barra rossa sul cavaliere segna la fine del percorso per gli animali da sella e da soma."
  - text: "Questo cartello chiude la strada alle carrozze"
    answer: false
    figure: end-of-bridle-path
    explanation: "Qui finisce solo un percorso riservato agli animali. Il divieto per le carrozze è bianco con il bordo rosso."
    keyPhrase: "chiude la strada"
4186:
  - text: "Con il bagagliaio vuoto puoi superare questo cartello senza fermarti"
    answer: false
    figure: customs-stop
    explanation: "Al varco doganale devi fermarti sempre, anche se non hai nulla da dichiarare."
    keyPhrase: "senza fermarti"
  - text: "Questo cartello ti ferma per un controllo al confine"
    answer: true
    figure: customs-stop
    explanation: "La barra nera significa «alt», e la scritta «dogana» indica il controllo di frontiera."
4187:
  - text: "Incontri questo cartello due volte: prima del posto di blocco e dove devi fermarti"
    answer: true
    figure: police-stop
    explanation: "Il primo cartello serve a farti rallentare in tempo, il secondo segna il punto di arresto."
  - text: "Davanti a questo cartello ti fermi solo se un agente alza la paletta"
    answer: false
    figure: police-stop
    explanation: "La parola «alt» è già un ordine per tutti: devi fermarti anche senza un gesto degli agenti."
    keyPhrase: "solo se"
4188:
  - text: "Questo cartello ti fa fermare perché sta arrivando un treno"
    answer: false
    figure: toll-stop
    explanation: "La «stazione» è il casello dell’autostrada: ti fermi per il pedaggio."
    keyPhrase: "un treno"
  - text: "Trovi questo cartello dove si ritira il biglietto o si paga l’autostrada"
    answer: true
    figure: toll-stop
    explanation: "«Stazione» è il nome tecnico del casello, dove ti fermi per le operazioni di pedaggio."
4189:
  - text: "Se guidi un’auto, questo cartello non ti obbliga a girare a destra"
    answer: true
    figure: trucks-turn-right-ahead
    explanation: "Il camion sotto il disco limita l’obbligo agli autocarri oltre 3,5 tonnellate."
  - text: "Dopo questo cartello un camion da 10 tonnellate può continuare diritto all’incrocio"
    answer: false
    figure: trucks-turn-right-ahead
    explanation: "Oltre le 3,5 tonnellate un autocarro deve seguire la freccia e girare a destra."
    keyPhrase: "può continuare diritto"
