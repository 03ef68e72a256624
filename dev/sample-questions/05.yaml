4190:
  - text: "Con questo cartello, se hai rallentato e l’incrocio è libero puoi passare senza fermarti"
    answer: true
    figure: give-way
4191:
  - text: "Quando il semaforo dell’incrocio è spento, questo cartello non conta più"
    answer: false
    figure: give-way
    explanation: "Il cartello vale proprio quando il semaforo è spento o lampeggia in giallo."
4192:
  - text: "Di notte, con la strada deserta, davanti a questo cartello basta rallentare"
    answer: false
    figure: stop
    explanation: "Allo STOP devi fermarti sempre, anche se non arriva nessuno."
4193:
  - text: "Il numero su questo pannello dice quanta strada manca all’incrocio"
    answer: true
    figure: give-way-advance-warning
4194:
  - text: "Devi fermare il veicolo proprio accanto a questo cartello"
    answer: false
    figure: stop-advance-warning
    explanation: "È solo un preavviso: qui rallenti, e ti fermi allo STOP tra 320 metri."
4195:
  - text: "All’incrocio dopo questo cartello, un’auto che arriva dalla tua destra passa prima di te"
    answer: true
    figure: intersection-with-priority-to-right
4196:
  - text: "Con questo cartello, se un furgone arriva di fronte aspetti prima di entrare nella strettoia"
    answer: true
    figure: give-way-to-oncoming-traffic
4197:
  - text: "Nel tratto dopo questo cartello c’è posto per due file di veicoli"
    answer: false
    figure: give-way-to-oncoming-traffic
    explanation: "Il segnale si usa dove passa una sola fila: i due sensi fanno a turno."
4198:
  - text: "Se accanto a questo cartello il semaforo è guasto e spento, passi tu per primo"
    answer: false
    figure: give-way-to-oncoming-traffic
    explanation: "A semaforo spento vale il cartello, che ti ordina di aspettare chi arriva di fronte."
4199:
  - text: "Dopo questo cartello può capitarti un incrocio con lo STOP"
    answer: true
    figure: end-of-priority-road
4200:
  - text: "Dopo questo cartello, agli incroci senza segnali passa prima chi viene da sinistra"
    answer: false
    figure: end-of-priority-road
    explanation: "Torna la regola generale: passa prima chi arriva da destra."
4201:
  - text: "In questo cartello la linea più grossa rappresenta la strada su cui viaggi"
    answer: true
    figure: intersection-with-priority
4202:
  - text: "Dopo questo cartello devi far passare chi esce dalla via laterale"
    answer: false
    figure: minor-road-on-right
    explanation: "La via a destra è secondaria: chi esce da lì deve far passare te."
4203:
  - text: "All’incrocio annunciato da questo cartello, chi esce dalla via a sinistra deve lasciarti passare"
    answer: true
    figure: minor-road-on-left
4204:
  - text: "Dopo questo cartello altri veicoli possono entrare nella tua strada dal lato destro"
    answer: true
    figure: merge-from-right
4205:
  - text: "Questo cartello ti mostra un’uscita che puoi prendere sulla sinistra"
    answer: false
    figure: merge-from-left
    explanation: "Il ramo obliquo è un ingresso: da lì altri veicoli entrano nella tua strada."
4206:
  - text: "Con questo cartello passi prima anche di un’ambulanza con sirena e lampeggiante accesi"
    answer: false
    figure: priority-road
    explanation: "Ai veicoli con sirena e lampeggiante blu accesi devi sempre cedere il passo."
4207:
  - text: "Puoi incontrare questo rombo anche in una via di città"
    answer: true
    figure: priority-road
4208:
  - text: "In questo cartello la freccia rossa rappresenta il tuo senso di marcia"
    answer: false
    figure: priority-over-oncoming-traffic
    explanation: "La tua freccia è quella bianca, verso l’alto: nella strettoia hai la precedenza."
4209:
  - text: "Nonostante questo cartello, se un agente ti dà l’alt devi aspettare"
    answer: true
    figure: priority-over-oncoming-traffic
