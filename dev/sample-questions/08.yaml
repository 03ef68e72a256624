4267:
  - text: "Da questo punto, per arrivare a Bologna devi fare ancora 285 chilometri"
    answer: true
    figure: motorway-confirmation
4268:
  - text: "Questo cartello ti suggerisce di viaggiare a 55 km/h"
    answer: false
    figure: international-route-number
    explanation: "E 55 è il nome di un itinerario europeo, non una velocità."
4269:
  - text: "Le due S di questa sigla vogliono dire «strada secondaria»"
    answer: false
    figure: state-road-number
    explanation: "SS vuol dire «strada statale»."
4270:
  - text: "Le lettere di questa sigla stanno per «strada comunale»"
    answer: true
    figure: municipal-road-number
4271:
  - text: "Vicino a questo cartello c’è un posto dove montare la tenda o sostare con il camper"
    answer: true
    figure: campsite
4272:
  - text: "Davanti a questo cartello devi fermarti e mostrare i documenti"
    answer: false
    figure: traffic-police-station
    explanation: "Il cartello dà solo indirizzo e telefono del comando più vicino: non impone l’alt."
4273:
  - text: "Dopo questo cartello devi aspettarti veicoli che arrivano di fronte"
    answer: false
    figure: one-way-ahead
    explanation: "Qui comincia un senso unico: tutti vanno nella tua direzione."
4274:
  - text: "Con il cartello B, la via che incroci si percorre soltanto verso destra"
    answer: true
    figure: one-way-parallel
4275:
  - text: "Qui ti trovi al chilometro 54 dell’autostrada"
    answer: true
    figure: motorway-distance-marker
4276:
  - text: "Se non ci sono taxi, puoi parcheggiare la tua auto in quest’area"
    answer: false
    figure: taxi-stand
    explanation: "L’area è riservata ai taxi in servizio, anche quando è vuota."
4277:
  - text: "Dopo questo cartello puoi guidare con il cellulare in mano"
    answer: false
    figure: public-telephone
    explanation: "Il cartello segnala solo un telefono pubblico. Il cellulare in mano resta vietato."
4278:
  - text: "Poco dopo questo cartello puoi fare il pieno"
    answer: true
    figure: fuel-station
4279:
  - text: "Per aggirare i lavori e arrivare a Novara percorri una deviazione di 2 chilometri"
    answer: true
    figure: roadworks-detour-with-length
4280:
  - text: "Per andare a prendere il treno, al prossimo incrocio vai diritto"
    answer: false
    figure: urban-junction-advance-with-station
    explanation: "La stazione è a destra. Diritto si va a Sora e Napoli."
4281:
  - text: "Per l’ospedale devi prendere la prima strada a sinistra"
    answer: false
    figure: consecutive-urban-junctions-advance
    explanation: "La prima a sinistra è in senso vietato. Per l’ospedale prendi la seconda."
4282:
  - text: "Chi va a Forlì lascia questa rotatoria alla prima uscita"
    answer: true
    figure: urban-roundabout-advance
4283:
  - text: "Con un’auto, a questo incrocio sei costretto a girare a sinistra"
    answer: false
    figure: urban-junction-advance-with-truck-ban
    explanation: "Il divieto riguarda gli autocarri oltre 3,5 tonnellate. In auto puoi andare diritto."
4284:
  - text: "Sulla strada per S. Giovanni incontrerai dei binari"
    answer: true
    figure: rural-junction-advance
4285:
  - text: "Se vai a Bari ti conviene restare nella corsia di destra"
    answer: false
    figure: rural-lane-preselection
    explanation: "La corsia di destra porta a Pescara. Per Bari mettiti a sinistra."
4286:
  - text: "Per salire al Terminillo scegli la corsia centrale"
    answer: true
    figure: urban-lane-preselection
4287:
  - text: "Vicino a questo cartello devi evitare i rumori, perché ci sono dei malati"
    answer: true
    figure: hospital
4288:
  - text: "Chi deve prendere un aereo a Linate continua diritto"
    answer: false
    figure: motorway-junction-advance
    explanation: "Diritto si va a Bologna. Per Linate devi andare a sinistra."
4289:
  - text: "Il colore di questo cartello ti dice che sei in autostrada"
    answer: false
    figure: urban-junction-advance
    explanation: "Il fondo bianco si usa in città. In autostrada è verde."
4290:
  - text: "Per andare a Fiuggi devi uscire tra mezzo chilometro"
    answer: true
    figure: expressway-exit-advance
4291:
  - text: "Con questo cartello stai entrando a Montecompatri"
    answer: false
    figure: built-up-area-end
    explanation: "Il nome è barrato di rosso: stai uscendo dal centro abitato."
4292:
  - text: "In quest’area non può entrare nemmeno un’ambulanza in emergenza"
    answer: false
    figure: pedestrian-zone
    explanation: "I mezzi in emergenza sono tra le eccezioni scritte nel pannello."
4293:
  - text: "Per sapere se puoi entrare in questa zona con il tuo veicolo devi leggere il pannello in basso"
    answer: true
    figure: limited-traffic-zone
4294:
  - text: "Con gli pneumatici invernali montati puoi salire fino al passo"
    answer: true
    figure: mountain-pass-open
4295:
  - text: "Se monti le catene puoi proseguire oltre Trafoi"
    answer: false
    figure: mountain-pass-closed
    explanation: "Oltre Trafoi la strada è chiusa, anche per chi ha le catene."
4296:
  - text: "Con questo cartello blu comincia un’autostrada"
    answer: false
    figure: expressway-start
    explanation: "Su fondo blu comincia una strada extraurbana principale. L’autostrada ha il fondo verde."
4297:
  - text: "Questo cartello ricorda le velocità massime italiane a chi arriva dall’estero"
    answer: true
    figure: national-speed-limits
4298:
  - text: "Questa sigla è il nome di un’autostrada"
    answer: true
    figure: motorway-number
4299:
  - text: "Quando superi questo cartello sei dentro un centro abitato"
    answer: true
    figure: built-up-area-start
4300:
  - text: "Seguendo questa freccia trovi un meccanico per le riparazioni urgenti"
    answer: false
    figure: emergency-department
    explanation: "La croce rossa indica il pronto soccorso medico, non un’officina."
4301:
  - text: "Questo cartello ti avvisa che dovrai attraversare l’acqua con un traghetto"
    answer: false
    figure: river-name
    explanation: "Il cartello sta vicino a un ponte e dice solo il nome del fiume."
4302:
  - text: "Tra 150 metri puoi chiedere dove trovare una camera per la notte"
    answer: true
    figure: hotel-information-advance
4303:
  - text: "Dove vedi questo cartello, le strisce pedonali sono proprio lì accanto"
    answer: true
    figure: pedestrian-crossing-location
4304:
  - text: "Su un autobus, questo simbolo avvisa che a bordo c’è una squadra sportiva"
    answer: false
    figure: school-bus
    explanation: "Il simbolo avvisa che l’autobus trasporta scolari."
4305:
  - text: "Se l’auto si guasta, qui trovi un apparecchio per chiedere aiuto"
    answer: true
    figure: emergency-call-point
4306:
  - text: "In questa strada è proibito entrare con l’auto"
    answer: false
    figure: dead-end
    explanation: "Puoi entrare, ma la strada non ha sbocco: per uscire dovrai tornare indietro."
4307:
  - text: "Al prossimo incrocio è la strada diritta a non avere sbocco"
    answer: false
    figure: dead-end-advance
    explanation: "La barra rossa chiude il ramo di destra. Diritto la strada continua."
4308:
  - text: "Chi passa qui a 45 km/h viola questo cartello"
    answer: false
    figure: advisory-speed-60
    explanation: "I 60 km/h sono solo un consiglio, non un minimo: puoi andare più piano."
4309:
  - text: "Se sei in bicicletta, davanti a questo cartello devi scegliere un’altra strada"
    answer: true
    figure: motor-vehicles-only
4310:
  - text: "Se resti a lungo fermo in coda nel tratto indicato, devi spegnere il motore"
    answer: true
    figure: tunnel
4311:
  - text: "Questo cartello annuncia un passaggio basso, sotto un arco"
    answer: false
    figure: bridge
    explanation: "Indica l’inizio di un ponte: ci passi sopra."
4312:
  - text: "Qui devi lasciar passare chi attraversa la strada in bici"
    answer: true
    figure: cycle-crossing-location
4313:
  - text: "Per andare a sinistra, qui devi prima fare il giro dell’isolato"
    answer: true
    figure: indirect-left-turn
4314:
  - text: "Dopo questo cartello puoi tornare indietro tagliando lo spartitraffico"
    answer: false
    figure: u-turn-facility
    explanation: "Puoi tornare indietro solo con il cavalcavia o il sottopassaggio annunciato."
4315:
  - text: "Lo spazio disegnato a destra è una corsia per sorpassare"
    answer: false
    figure: lay-by
    explanation: "È una piazzola: serve per fare una fermata fuori dalla carreggiata."
4316:
  - text: "Con questo cartello un autocarro da 12 tonnellate deve viaggiare nella corsia di destra"
    answer: true
    figure: lane-use-truck-ban
4317:
  - text: "Nella corsia centrale non puoi superare i 60 km/h"
    answer: false
    figure: lane-use-minimum-speeds
    explanation: "Il cerchio blu indica un minimo: lì devi andare almeno a 60 km/h."
4318:
  - text: "Se c’è coda, con l’auto puoi usare la corsia oltre la striscia gialla"
    answer: false
    figure: lane-use-bus-lane
    explanation: "Quella corsia è riservata agli autobus, anche quando le altre sono piene."
4319:
  - text: "Più avanti avrai una corsia in più nel tuo senso di marcia"
    answer: true
    figure: lane-count-increase
4320:
  - text: "Più avanti l’autostrada si allarga e le corsie diventano tre"
    answer: false
    figure: lane-count-decrease
    explanation: "Succede il contrario: le corsie passano da tre a due."
4321:
  - text: "Chi guida un autotreno è libero di non seguire questa freccia"
    answer: true
    figure: advisory-truck-detour-advance
4322:
  - text: "Accanto a questo cartello puoi aspettare l’autobus di linea per un altro paese"
    answer: true
    figure: intercity-bus-stop
4323:
  - text: "In questo parcheggio puoi restare da 8 a 45 minuti"
    answer: false
    figure: park-and-ride
    explanation: "8 e 45 sono le linee di autobus che fermano vicino al parcheggio."
4324:
  - text: "Qui vicino puoi caricare l’auto sul treno con cui viaggi"
    answer: true
    figure: motorail-terminal
4325:
  - text: "In quest’area un camper può svuotare i serbatoi delle acque usate"
    answer: true
    figure: motorhome-waste-disposal
4326:
  - text: "Questo cartello segnala un negozio di ferramenta"
    answer: false
    figure: repair-workshop
    explanation: "La chiave inglese indica un’officina che ripara i veicoli."
4327:
  - text: "Puoi superare questo cartello di confine senza fermarti"
    answer: true
    figure: eu-border
4328:
  - text: "Questo cartello dice che sei entrato in Francia da un chilometro"
    answer: false
    figure: eu-border-advance
    explanation: "È un preavviso: al confine manca ancora un chilometro."
4329:
  - text: "Anche chi guida una moto deve seguire questa freccia"
    answer: false
    figure: mandatory-truck-direction-advance
    explanation: "L’obbligo riguarda solo i veicoli disegnati: autotreni e autoarticolati."
