4240:
  - text: "Di notte, con le strade deserte, al rosso basta rallentare"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Il rosso vale a ogni ora: fermati prima della linea e aspetta il verde."
4241:
  - text: "Se la coda ti bloccherebbe in mezzo all’incrocio, devi aspettare anche con il verde"
    answer: true
    figure: vehicle-traffic-light
4242:
  - text: "Se la freccia per andare diritto è verde, puoi girare a destra anche se quella verso destra è rossa"
    answer: false
    figure: lane-traffic-lights
    explanation: "Ogni freccia vale per la sua direzione: per girare aspetta la freccia verde verso destra."
4243:
  - text: "Il giallo fisso ti avvisa che sta per tornare il verde"
    answer: false
    figure: vehicle-traffic-light
    explanation: "Dopo il giallo fisso arriva il rosso: fermati, se puoi farlo in sicurezza."
4244:
  - text: "Quando la luce A lampeggia puoi proseguire, ma piano e con molta attenzione"
    answer: true
    figure: flashing-yellow-lights
4245:
  - text: "Se queste luci lampeggiano davanti a un ponte mobile, devi aspettare prima della linea"
    answer: true
    figure: flashing-red-lights
4246:
  - text: "Con la tua auto puoi partire quando qui si accende la barra verticale"
    answer: false
    figure: public-transport-traffic-light
    explanation: "Le barre valgono solo per i mezzi pubblici. In auto segui il semaforo normale."
4247:
  - text: "Un semaforo fuori uso non ti vieta di attraversare l’incrocio, ma devi farlo piano e con grande attenzione"
    answer: true
    figure: vehicle-traffic-light
4248:
  - text: "Mentre queste luci lampeggiano, chi è a piedi può ancora attraversare i binari"
    answer: false
    figure: flashing-red-lights
    explanation: "Le luci rosse fermano tutti, anche i pedoni: sta arrivando il treno."
4249:
  - text: "Nella corsia sotto la X rossa puoi viaggiare, purché a passo d’uomo"
    answer: false
    figure: reversible-lane-signals
    explanation: "La X rossa vieta la corsia a qualsiasi velocità. Usa quella con la freccia verde."
4250:
  - text: "Chi svolta in auto deve lasciar passare le persone che attraversano con l’omino verde"
    answer: true
    figure: pedestrian-traffic-light
4251:
  - text: "Se scatta il giallo mentre sei in mezzo all’incrocio, completi l’attraversamento"
    answer: true
    figure: vehicle-traffic-light
4252:
  - text: "Anche un ciclista deve fermarsi quando la freccia della sua direzione è rossa"
    answer: true
    figure: lane-traffic-lights
4253:
  - text: "La barra orizzontale accesa dà via libera all’autobus"
    answer: false
    figure: public-transport-traffic-light
    explanation: "La barra orizzontale è l’alt. Il via libera è la barra in basso."
4254:
  - text: "Con l’omino giallo, chi è ancora sul marciapiede può iniziare ad attraversare"
    answer: false
    figure: pedestrian-traffic-light
    explanation: "Con il giallo si resta sul marciapiede. Solo chi è già sulle strisce finisce di attraversare."
4255:
  - text: "Queste luci dicono a chi arriva in bici da una pista ciclabile quando può attraversare"
    answer: true
    figure: bicycle-traffic-light
4256:
  - text: "Quando lampeggia la luce B, le auto che girano a destra passano prima dei pedoni"
    answer: false
    figure: flashing-yellow-lights
    explanation: "La luce B ricorda il contrario: chi svolta dà la precedenza ai pedoni."
4257:
  - text: "Il numero acceso è un suggerimento per non trovare il rosso al prossimo incrocio"
    answer: true
    figure: green-wave-signal
4258:
  - text: "Se sopra di te lampeggia la freccia gialla inclinata, devi cambiare corsia"
    answer: true
    figure: reversible-lane-signals
4259:
  - text: "Un agente che ti guarda in questa posizione ti sta invitando a passare"
    answer: false
    figure: officer-facing-arms-extended
    explanation: "Di fronte e a braccia aperte, l’agente vale come il rosso: devi fermarti."
4260:
  - text: "Se vedi l’agente di fianco, con le braccia tese lungo la tua strada, hai via libera"
    answer: true
    figure: officer-in-profile-arms-extended
4261:
  - text: "A questo gesto devi bloccarti subito, anche in mezzo all’incrocio"
    answer: false
    figure: officer-arm-raised
    explanation: "Il braccio alzato è come il giallo: se sei già nell’incrocio, devi liberarlo."
4262:
  - text: "Con questo gesto l’agente fa partire i veicoli che ha dietro di sé"
    answer: false
    figure: officer-arms-at-right-angle
    explanation: "Chi è dietro l’agente resta fermo. Passa chi arriva dalla sua sinistra."
4263:
  - text: "Con un fischio lungo il vigile ferma il traffico di tutte le direzioni"
    answer: true
4264:
  - text: "Al passaggio a livello l’obbligo di fermarsi inizia solo quando la sbarra comincia a scendere"
    answer: false
    explanation: "Devi fermarti appena si accendono le luci rosse, anche con la sbarra alzata."
4265:
  - text: "Durante un controllo, gli agenti possono chiederti di vedere il triangolo della tua auto"
    answer: true
4266:
  - text: "Un agente senza divisa si fa riconoscere mostrando la paletta"
    answer: true
