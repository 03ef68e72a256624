4240:
  - text: "Di notte, con le strade deserte, al rosso basta rallentare"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Il rosso vale a ogni ora: fermati prima della linea e aspetta il verde."
    keyPhrase: "basta rallentare"
  - text: "Con il rosso deve aspettare anche chi vuole solo girare a destra"
    answer: true
    figure: vehicle-traffic-light
    explanation: "Il rosso tondo chiude tutte le direzioni: girando incontreresti pedoni e veicoli che hanno il verde."
4241:
  - text: "Se la coda ti bloccherebbe in mezzo all’incrocio, devi aspettare anche con il verde"
    answer: true
    figure: vehicle-traffic-light
    explanation: "Puoi entrare solo se sei sicuro di uscire prima del rosso: altrimenti bloccheresti le altre direzioni."
  - text: "Se il verde è acceso da un po’, conviene accelerare per non perderlo"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Un verde acceso da molto può finire presto: devi prepararti a frenare, non andare più forte."
    keyPhrase: "conviene accelerare"
4242:
  - text: "Se la freccia per andare diritto è verde, puoi girare a destra anche se quella verso destra è rossa"
    answer: false
    figure: lane-traffic-lights
    explanation: "Ogni freccia vale per la sua direzione: per girare aspetta la freccia verde verso destra."
    keyPhrase: "puoi girare a destra"
  - text: "Con questi semafori una fila può partire mentre quella accanto resta ferma"
    answer: true
    figure: lane-traffic-lights
    explanation: "Ogni freccia comanda solo la propria direzione, quindi corsie vicine possono avere turni diversi."
4243:
  - text: "Il giallo fisso ti avvisa che sta per tornare il verde"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Dopo il giallo fisso arriva il rosso: fermati, se puoi farlo in sicurezza."
    keyPhrase: "il verde"
  - text: "Se scatta il giallo e hai ancora spazio per frenare con calma, devi fermarti"
    answer: true
    figure: vehicle-traffic-light
    explanation: "Il giallo fisso ordina di fermarsi. Può proseguire solo chi è troppo vicino per frenare in sicurezza."
4244:
  - text: "Quando la luce A lampeggia puoi proseguire, ma piano e con molta attenzione"
    answer: true
    figure: flashing-yellow-lights
    explanation: "Il giallo lampeggiante non ordina di fermarsi: avvisa di un pericolo e chiede di rallentare."
  - text: "Il giallo che lampeggia ti dà la precedenza sugli altri veicoli"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Il giallo lampeggiante non dà il turno a nessuno: valgono i cartelli e le normali regole di precedenza."
    keyPhrase: "ti dà la precedenza"
4245:
  - text: "Se queste luci lampeggiano davanti a un ponte mobile, devi aspettare prima della linea"
    answer: true
    figure: flashing-red-lights
    explanation: "Il rosso lampeggiante è un ordine di arresto: il ponte si apre e la strada si interrompe."
  - text: "Poiché queste luci non sono fisse, basta rallentare"
    answer: false
    figure: flashing-red-lights
    explanation: "È il giallo lampeggiante che lascia passare con prudenza. Il rosso, anche se lampeggia, ordina di fermarsi."
    keyPhrase: "basta rallentare"
4246:
  - text: "Con la tua auto puoi partire quando qui si accende la barra verticale"
    answer: false
    figure: public-transport-traffic-light
    explanation: "Le barre valgono solo per i mezzi pubblici. In auto segui il semaforo normale."
    keyPhrase: "Con la tua auto"
  - text: "Il triangolo acceso avvisa chi guida il tram che il via libera è finito"
    answer: true
    figure: public-transport-traffic-light
    explanation: "Il triangolo giallo ha lo stesso compito del giallo fisso in un semaforo normale: annuncia l’alt."
4247:
  - text: "Un semaforo fuori uso non ti vieta di attraversare l’incrocio, ma devi farlo piano e con grande attenzione"
    answer: true
    figure: vehicle-traffic-light
    explanation: "Un semaforo guasto non ordina l’alt, ma gli altri potrebbero avere il verde: serve la massima prudenza."
  - text: "Se tutte le luci sono spente, per passare devi aspettare un vigile"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Con il semaforo spento puoi attraversare da solo, a velocità minima e con molta prudenza."
    keyPhrase: "devi aspettare un vigile"
4248:
  - text: "Mentre queste luci lampeggiano, chi è a piedi può ancora attraversare i binari"
    answer: false
    figure: flashing-red-lights
    explanation: "Le luci rosse fermano tutti, anche i pedoni: sta arrivando il treno."
    keyPhrase: "può ancora attraversare"
  - text: "Queste luci cominciano a lampeggiare quando le sbarre sono ancora su"
    answer: true
    figure: flashing-red-lights
    explanation: "Le luci danno l’alt in anticipo, così la strada è già libera quando le semibarriere scendono."
4249:
  - text: "Nella corsia sotto la X rossa puoi viaggiare, purché a passo d’uomo"
    answer: false
    figure: reversible-lane-signals
    explanation: "La X rossa vieta la corsia a qualsiasi velocità. Usa quella con la freccia verde."
    keyPhrase: "puoi viaggiare"
  - text: "Nella figura B puoi percorrere le due corsie di destra"
    answer: true
    figure: reversible-lane-signals
    explanation: "La freccia verde rivolta in basso indica una corsia aperta nel tuo senso di marcia."
4250:
  - text: "Chi svolta in auto deve lasciar passare le persone che attraversano con l’omino verde"
    answer: true
    figure: pedestrian-traffic-light
    explanation: "Pedoni e veicoli in svolta possono avere il verde insieme. In quel caso passa prima chi è a piedi."
  - text: "L’omino verde dà via libera alle auto ferme davanti alle strisce"
    answer: false
    figure: pedestrian-traffic-light
    explanation: "Le luci a forma di persona valgono per i pedoni. Chi guida guarda il semaforo dei veicoli."
    keyPhrase: "alle auto"
4251:
  - text: "Se scatta il giallo mentre sei in mezzo all’incrocio, completi l’attraversamento"
    answer: true
    figure: vehicle-traffic-light
    explanation: "Restare in mezzo bloccherebbe chi sta per partire: con il giallo, chi è già entrato libera l’incrocio."
  - text: "Queste tre luci valgono solo per le auto"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Le luci tonde senza simboli valgono per tutti i veicoli, compresi moto, autobus e biciclette."
    keyPhrase: "solo per le auto"
4252:
  - text: "Anche un ciclista deve fermarsi quando la freccia della sua direzione è rossa"
    answer: true
    figure: lane-traffic-lights
    explanation: "I semafori di corsia valgono per tutti i veicoli, e la bicicletta è un veicolo."
  - text: "Queste frecce luminose si rivolgono solo agli autobus"
    answer: false
    figure: lane-traffic-lights
    explanation: "Le frecce colorate valgono per ogni veicolo della corsia. Il semaforo dei mezzi pubblici ha le barre bianche."
    keyPhrase: "solo agli autobus"
4253:
  - text: "La barra orizzontale accesa dà via libera all’autobus"
    answer: false
    figure: public-transport-traffic-light
    explanation: "La barra orizzontale è l’alt. Il via libera è la barra in basso."
    keyPhrase: "dà via libera"
  - text: "Queste luci possono comandare anche un filobus di linea"
    answer: true
    figure: public-transport-traffic-light
    explanation: "Il semaforo a barre vale per tutti i mezzi pubblici di linea, non solo per quelli su rotaie."
4254:
  - text: "Con l’omino giallo, chi è ancora sul marciapiede può iniziare ad attraversare"
    answer: false
    figure: pedestrian-traffic-light
    explanation: "Con il giallo si resta sul marciapiede. Solo chi è già sulle strisce finisce di attraversare."
    keyPhrase: "può iniziare"
  - text: "Con l’omino rosso si aspetta sul marciapiede anche se la strada è vuota"
    answer: true
    figure: pedestrian-traffic-light
    explanation: "Il rosso vieta ai pedoni di scendere sulla carreggiata: un veicolo con il verde può arrivare all’improvviso."
4255:
  - text: "Queste luci dicono a chi arriva in bici da una pista ciclabile quando può attraversare"
    answer: true
    figure: bicycle-traffic-light
    explanation: "Le luci a forma di bicicletta danno il turno ai ciclisti dove la pista incontra la strada."
  - text: "La bicicletta verde dà via libera anche agli scooter"
    answer: false
    figure: bicycle-traffic-light
    explanation: "Questo semaforo vale solo per le biciclette. Chi guida uno scooter segue quello con le luci tonde."
    keyPhrase: "anche agli scooter"
4256:
  - text: "Quando lampeggia la luce B, le auto che girano a destra passano prima dei pedoni"
    answer: false
    figure: flashing-yellow-lights
    explanation: "La luce B ricorda il contrario: chi svolta dà la precedenza ai pedoni."
    keyPhrase: "passano prima dei pedoni"
  - text: "Se lampeggia la luce C, prima di girare a destra devi lasciar passare i ciclisti"
    answer: true
    figure: flashing-yellow-lights
    explanation: "La bicicletta gialla lampeggiante avvisa chi svolta che incontrerà ciclisti con la precedenza."
4257:
  - text: "Il numero acceso è un suggerimento per non trovare il rosso al prossimo incrocio"
    answer: true
    figure: green-wave-signal
    explanation: "I semafori sono sincronizzati: alla velocità mostrata arrivi al successivo mentre è verde."
  - text: "Quando qui si accende il 30, è vietato andare a 40 km/h"
    answer: false
    figure: green-wave-signal
    explanation: "Il numero acceso è un consiglio per trovare il verde. Il limite resta quello normale della strada."
    keyPhrase: "è vietato"
4258:
  - text: "Se sopra di te lampeggia la freccia gialla inclinata, devi cambiare corsia"
    answer: true
    figure: reversible-lane-signals
    explanation: "La freccia gialla avvisa che la corsia sta per chiudersi nel tuo senso e punta verso quella da usare."
  - text: "Sotto queste luci ogni corsia mantiene sempre lo stesso senso di marcia"
    answer: false
    figure: reversible-lane-signals
    explanation: "Le corsie reversibili cambiano senso secondo il traffico: le luci mostrano quali puoi usare in quel momento."
    keyPhrase: "sempre lo stesso senso"
4259:
  - text: "Un agente che ti guarda in questa posizione ti sta invitando a passare"
    answer: false
    figure: officer-facing-arms-extended
    explanation: "Di fronte e a braccia aperte, l’agente vale come il rosso: devi fermarti."
    keyPhrase: "ti sta invitando a passare"
  - text: "Davanti a un agente in questa posizione ti fermi anche se il semaforo è verde"
    answer: true
    figure: officer-facing-arms-extended
    explanation: "Gli ordini del vigile valgono più del semaforo, e le braccia aperte viste di fronte significano alt."
4260:
  - text: "Se vedi l’agente di fianco, con le braccia tese lungo la tua strada, hai via libera"
    answer: true
    figure: officer-in-profile-arms-extended
    explanation: "Le braccia parallele alla tua strada non la sbarrano: il vigile di profilo vale come il verde."
  - text: "Con questo gesto può passare anche chi è dietro l’agente"
    answer: false
    figure: officer-in-profile-arms-extended
    explanation: "Chi è davanti o dietro l’agente trova le sue braccia di traverso e deve fermarsi. Passa solo chi lo vede di fianco."
    keyPhrase: "anche chi è dietro"
4261:
  - text: "A questo gesto devi bloccarti subito, anche in mezzo all’incrocio"
    answer: false
    figure: officer-arm-raised
    explanation: "Il braccio alzato è come il giallo: se sei già nell’incrocio, devi liberarlo."
    keyPhrase: "anche in mezzo all’incrocio"
  - text: "Se vedi questo gesto quando sei ancora lontano dall’incrocio, devi fermarti alla linea"
    answer: true
    figure: officer-arm-raised
    explanation: "Il braccio alzato vale come il giallo fisso: chi ha lo spazio per frenare in sicurezza deve fermarsi."
4262:
  - text: "Con questo gesto l’agente fa partire i veicoli che ha dietro di sé"
    answer: false
    figure: officer-arms-at-right-angle
    explanation: "Chi è dietro l’agente resta fermo. Passa chi arriva dalla sua sinistra."
    keyPhrase: "dietro di sé"
  - text: "Con questo gesto chi proviene dal lato sinistro dell’agente sceglie liberamente la direzione"
    answer: true
    figure: officer-arms-at-right-angle
    explanation: "Le braccia ad angolo retto fermano gli altri veicoli e danno via libera a chi arriva dalla sinistra dell’agente."
4263:
  - text: "Con un fischio lungo il vigile ferma il traffico di tutte le direzioni"
    answer: true
    explanation: "Il fischio lungo è un alt generale: serve a liberare l’incrocio, per esempio per un mezzo di soccorso."
  - text: "Un lungo fischio del vigile invita tutti a viaggiare più in fretta"
    answer: false
    explanation: "Il fischio lungo ordina di fermarsi. Prosegue solo chi è già nell’incrocio, per liberarlo."
    keyPhrase: "più in fretta"
4264:
  - text: "Al passaggio a livello l’obbligo di fermarsi inizia solo quando la sbarra comincia a scendere"
    answer: false
    explanation: "Devi fermarti appena si accendono le luci rosse, anche con la sbarra alzata."
    keyPhrase: "solo quando"
  - text: "Davanti ai binari le luci rosse accese ti fermano anche se la sbarra non è ancora scesa"
    answer: true
    explanation: "Le luci rosse annunciano il treno prima che la sbarra si muova, e bastano per ordinare l’alt."
4265:
  - text: "Durante un controllo, gli agenti possono chiederti di vedere il triangolo della tua auto"
    answer: true
    explanation: "Il triangolo è una dotazione obbligatoria delle auto, e gli agenti possono verificare che sia a bordo."
  - text: "Chi viaggia in moto può lasciare a casa i documenti del veicolo"
    answer: false
    explanation: "I documenti vanno portati con sé e mostrati agli agenti, in moto come in auto."
    keyPhrase: "può lasciare a casa"
4266:
  - text: "Un agente senza divisa si fa riconoscere mostrando la paletta"
    answer: true
    explanation: "La paletta bianca e rossa è il segnale distintivo di chi fa servizio di polizia stradale."
  - text: "Per riconoscere un agente di polizia stradale basta il giubbotto rifrangente"
    answer: false
    explanation: "Un giubbotto rifrangente può indossarlo chiunque. Un agente si riconosce dalla divisa o dalla paletta."
    keyPhrase: "basta il giubbotto rifrangente"
