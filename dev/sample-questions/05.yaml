4190:
  - text: "Con questo cartello, se hai rallentato e l’incrocio è libero puoi passare senza fermarti"
    answer: true
    figure: give-way
    explanation: "Il «dare precedenza» obbliga a fermarsi solo quando arriva qualcuno. Lo STOP, invece, sempre."
  - text: "Con questo cartello, chi arriva dalla tua sinistra deve aspettare te"
    answer: false
    figure: give-way
    explanation: "Il triangolo capovolto ti obbliga a far passare i veicoli di tutti e due i lati, anche da sinistra."
    keyPhrase: "deve aspettare te"
4191:
  - text: "Quando il semaforo dell’incrocio è spento, questo cartello non conta più"
    answer: false
    figure: give-way
    explanation: "Il cartello vale proprio quando il semaforo è spento o lampeggia in giallo."
    keyPhrase: "non conta più"
  - text: "Puoi trovare questo cartello alla fine dello svincolo con cui entri in autostrada"
    answer: true
    figure: give-way
    explanation: "Chi entra in autostrada deve far passare i veicoli che la stanno già percorrendo."
4192:
  - text: "Di notte, con la strada deserta, davanti a questo cartello basta rallentare"
    answer: false
    figure: stop
    explanation: "Allo STOP devi fermarti sempre, anche se non arriva nessuno."
    keyPhrase: "basta rallentare"
  - text: "Davanti a questo cartello le ruote devono fermarsi del tutto, anche con l’incrocio libero"
    answer: true
    figure: stop
    explanation: "Lo STOP impone di fermarsi ogni volta: solo da fermo controlli bene un incrocio pericoloso."
4193:
  - text: "Il numero su questo pannello dice quanta strada manca all’incrocio"
    answer: true
    figure: give-way-advance-warning
    explanation: "Il numero non ha frecce ai lati, quindi è una distanza: tra 320 metri dovrai dare la precedenza."
  - text: "Questo cartello dice che hai la precedenza per i prossimi 320 metri"
    answer: false
    figure: give-way-advance-warning
    explanation: "Il triangolo capovolto indica che sei sulla strada secondaria. I 320 metri sono la distanza dall’incrocio dove dovrai far passare gli altri."
    keyPhrase: "hai la precedenza"
4194:
  - text: "Devi fermare il veicolo proprio accanto a questo cartello"
    answer: false
    figure: stop-advance-warning
    explanation: "È solo un preavviso: qui rallenti, e ti fermi allo STOP tra 320 metri."
    keyPhrase: "accanto a questo cartello"
  - text: "All’incrocio annunciato da questo cartello dovrai fermarti anche se non passa nessuno"
    answer: true
    figure: stop-advance-warning
    explanation: "La scritta sul pannello annuncia uno STOP, dove l’obbligo di fermarsi vale sempre."
4195:
  - text: "All’incrocio dopo questo cartello, un’auto che arriva dalla tua destra passa prima di te"
    answer: true
    figure: intersection-with-priority-to-right
    explanation: "La X nera annuncia un incrocio tra strade di pari importanza, dove vale la precedenza a destra."
  - text: "La X di questo cartello significa che più avanti la strada è chiusa"
    answer: false
    figure: intersection-with-priority-to-right
    explanation: "La X non è un divieto: rappresenta un incrocio in cui devi far passare chi viene da destra."
    keyPhrase: "la strada è chiusa"
4196:
  - text: "Con questo cartello, se un furgone arriva di fronte aspetti prima di entrare nella strettoia"
    answer: true
    figure: give-way-to-oncoming-traffic
    explanation: "La freccia nel tuo verso è rossa: la precedenza è di chi viene dalla parte opposta."
  - text: "La freccia nera di questo cartello rappresenta il tuo veicolo"
    answer: false
    figure: give-way-to-oncoming-traffic
    explanation: "La tua freccia è quella che punta in alto, cioè la rossa: sei tu a dover aspettare."
    keyPhrase: "La freccia nera"
4197:
  - text: "Nel tratto dopo questo cartello c’è posto per due file di veicoli"
    answer: false
    figure: give-way-to-oncoming-traffic
    explanation: "Il segnale si usa dove passa una sola fila: i due sensi fanno a turno."
    keyPhrase: "due file"
  - text: "Pur essendo rotondo e bordato di rosso, questo cartello appartiene alle precedenze"
    answer: true
    figure: give-way-to-oncoming-traffic
    explanation: "Anche se somiglia a un divieto, il disco stabilisce chi passa per primo in una strettoia."
4198:
  - text: "Se accanto a questo cartello il semaforo è guasto e spento, passi tu per primo"
    answer: false
    figure: give-way-to-oncoming-traffic
    explanation: "A semaforo spento vale il cartello, che ti ordina di aspettare chi arriva di fronte."
    keyPhrase: "passi tu per primo"
  - text: "Se un agente ti fa cenno di avanzare, entri nella strettoia nonostante questo cartello"
    answer: true
    figure: give-way-to-oncoming-traffic
    explanation: "Gli ordini dell’agente prevalgono sui cartelli, anche su quello che ti direbbe di aspettare."
4199:
  - text: "Dopo questo cartello può capitarti un incrocio con lo STOP"
    answer: true
    figure: end-of-priority-road
    explanation: "Il rombo barrato toglie la precedenza alla tua strada: gli incroci successivi possono essere regolati in qualsiasi modo."
  - text: "La barra nera di questo cartello significa che non puoi proseguire"
    answer: false
    figure: end-of-priority-road
    explanation: "La barra non chiude la strada: indica soltanto che finisce il diritto di precedenza."
    keyPhrase: "non puoi proseguire"
4200:
  - text: "Dopo questo cartello, agli incroci senza segnali passa prima chi viene da sinistra"
    answer: false
    figure: end-of-priority-road
    explanation: "Torna la regola generale: passa prima chi arriva da destra."
    keyPhrase: "da sinistra"
  - text: "Questo cartello non cancella il limite di velocità che stavi rispettando"
    answer: true
    figure: end-of-priority-road
    explanation: "Il rombo barrato chiude solo il diritto di precedenza. Limiti e divieti hanno i propri segnali di fine."
4201:
  - text: "In questo cartello la linea più grossa rappresenta la strada su cui viaggi"
    answer: true
    figure: intersection-with-priority
    explanation: "La fascia larga è la strada principale, cioè la tua. Quella sottile è la secondaria, che deve lasciarti passare."
  - text: "Dopo questo cartello puoi attraversare l’incrocio senza guardare ai lati"
    answer: false
    figure: intersection-with-priority
    explanation: "Anche con la precedenza devi rallentare e controllare che gli altri ti lascino davvero passare."
    keyPhrase: "senza guardare ai lati"
4202:
  - text: "Dopo questo cartello devi far passare chi esce dalla via laterale"
    answer: false
    figure: minor-road-on-right
    explanation: "La via a destra è secondaria: chi esce da lì deve far passare te."
    keyPhrase: "devi far passare"
  - text: "Questo cartello ti lascia libero di girare nella via a destra"
    answer: true
    figure: minor-road-on-right
    explanation: "Il segnale regola solo la precedenza in un incrocio a T: non vieta nessuna svolta."
4203:
  - text: "All’incrocio annunciato da questo cartello, chi esce dalla via a sinistra deve lasciarti passare"
    answer: true
    figure: minor-road-on-left
    explanation: "La via a sinistra è disegnata sottile perché è secondaria: tu sei sulla strada principale."
  - text: "Sei obbligato a girare a sinistra all’incrocio dopo questo cartello"
    answer: false
    figure: minor-road-on-left
    explanation: "Il ramo sottile mostra una strada secondaria, non una direzione da prendere: puoi proseguire diritto."
    keyPhrase: "Sei obbligato a girare"
4204:
  - text: "Dopo questo cartello altri veicoli possono entrare nella tua strada dal lato destro"
    answer: true
    figure: merge-from-right
    explanation: "Il ramo obliquo a destra è una corsia di accelerazione che si unisce alla tua strada."
  - text: "Dopo questo cartello devi fermarti per far entrare chi arriva dalla rampa"
    answer: false
    figure: merge-from-right
    explanation: "La precedenza è tua: modera la velocità e fai attenzione, ma è chi entra a dover aspettare."
    keyPhrase: "devi fermarti"
4205:
  - text: "Questo cartello ti mostra un’uscita che puoi prendere sulla sinistra"
    answer: false
    figure: merge-from-left
    explanation: "Il ramo obliquo è un ingresso: da lì altri veicoli entrano nella tua strada."
    keyPhrase: "un’uscita"
  - text: "Dopo questo cartello passi prima dei veicoli che entrano dalla rampa a sinistra"
    answer: true
    figure: merge-from-left
    explanation: "Tu sei sulla linea grossa, la strada principale. Chi si immette trova il «dare precedenza»."
4206:
  - text: "Con questo cartello passi prima anche di un’ambulanza con sirena e lampeggiante accesi"
    answer: false
    figure: priority-road
    explanation: "Ai veicoli con sirena e lampeggiante blu accesi devi sempre cedere il passo."
    keyPhrase: "anche di un’ambulanza"
  - text: "Dopo questo rombo, anche chi sbuca da una via a destra deve lasciarti passare"
    answer: true
    figure: priority-road
    explanation: "Il rombo giallo dà la precedenza alla tua strada rispetto a entrambi i lati."
4207:
  - text: "Puoi incontrare questo rombo anche in una via di città"
    answer: true
    figure: priority-road
    explanation: "Il diritto di precedenza si può dare a qualsiasi strada importante, urbana o extraurbana."
  - text: "Questo rombo ti dà la precedenza solo al primo incrocio"
    answer: false
    figure: priority-road
    explanation: "Il diritto continua lungo tutta la strada, fino al rombo con la barra nera."
    keyPhrase: "solo al primo incrocio"
4208:
  - text: "In questo cartello la freccia rossa rappresenta il tuo senso di marcia"
    answer: false
    figure: priority-over-oncoming-traffic
    explanation: "La tua freccia è quella bianca, verso l’alto: nella strettoia hai la precedenza."
    keyPhrase: "freccia rossa"
  - text: "Anche con questo cartello, se un’auto di fronte è già nella strettoia devi lasciarla uscire"
    answer: true
    figure: priority-over-oncoming-traffic
    explanation: "Hai la precedenza, ma nella strettoia passa un solo veicolo: puoi entrare solo quando è libera."
4209:
  - text: "Nonostante questo cartello, se un agente ti dà l’alt devi aspettare"
    answer: true
    figure: priority-over-oncoming-traffic
    explanation: "Gli ordini dell’agente prevalgono su semafori e cartelli, anche su quelli a tuo favore."
  - text: "Questo cartello ti permette di ignorare il rosso del semaforo all’ingresso della strettoia"
    answer: false
    figure: priority-over-oncoming-traffic
    explanation: "Il semaforo in funzione conta più del cartello: con il rosso devi fermarti."
    keyPhrase: "ignorare il rosso"
