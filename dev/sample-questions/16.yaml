4507:
  - text: "Se arrivi alle 10 e pensi di ripartire alle 11, metti il disco orario sulle 11"
    answer: false
    explanation: "Il disco deve mostrare l’ora di arrivo: in questo caso le 10."
4508:
  - text: "Chi scende dall’auto dal lato del marciapiede deve prima guardare se passano pedoni"
    answer: true
4509:
  - text: "Sedile e specchi vanno sistemati quando l’auto è ancora ferma"
    answer: true
4510:
  - text: "Quando aspetti il verde al semaforo, per il Codice stai facendo una fermata"
    answer: false
    explanation: "Aspettare al semaforo è un arresto, perché te lo impone la circolazione."
4511:
  - text: "Se lasci l’auto un minuto per entrare in un negozio, si tratta ancora di una fermata"
    answer: false
    explanation: "Nella fermata resti presente e pronto a ripartire. Se ti allontani è una sosta."
4512:
  - text: "Se accosti dove non c’è un marciapiede rialzato, a chi cammina deve restare almeno un metro"
    answer: true
4513:
  - text: "In cima a un dosso puoi accostare un attimo per far scendere un amico"
    answer: false
    explanation: "Sui dossi è vietata anche la fermata, perché gli altri ti vedono troppo tardi."
4514:
  - text: "Dove trovi questo cartello non puoi nemmeno accostare per far salire una persona"
    answer: false
    figure: no-parking
    explanation: "È il divieto di sosta: non puoi parcheggiare, ma una breve fermata è permessa."
4515:
  - text: "Puoi accostare un attimo accanto ai cassonetti per far scendere qualcuno"
    answer: true
4516:
  - text: "Quando parcheggi e te ne vai, tocca a te evitare che un estraneo possa usare l’auto"
    answer: true
4517:
  - text: "In una via pianeggiante è corretto parcheggiare in folle e senza freno a mano"
    answer: false
    explanation: "Anche in piano il veicolo non deve potersi muovere: tira il freno a mano e inserisci la marcia più bassa."
4518:
  - text: "In una via a doppio senso puoi parcheggiare lungo il bordo con il muso contro il traffico"
    answer: false
    explanation: "Devi parcheggiare sul bordo destro, in parallelo e nel senso di marcia."
4519:
  - text: "In un senso unico di città puoi parcheggiare a sinistra se restano quattro metri liberi per passare"
    answer: true
4520:
  - text: "Non puoi parcheggiare accanto alle rotaie se la tua auto ostacola il tram"
    answer: true
4521:
  - text: "Puoi parcheggiare un furgone davanti a un cartello anche se lo copre"
    answer: false
    explanation: "Dove nascondi un cartello o un semaforo sono vietate sia la sosta sia la fermata."
4522:
  - text: "Non puoi lasciare l’auto parcheggiata davanti a un garage con il cartello di passo carrabile"
    answer: true
4523:
  - text: "Se la fermata del bus non è disegnata a terra, puoi parcheggiare a 5 metri dal suo cartello"
    answer: false
    explanation: "Quando lo spazio non è disegnato devi restare ad almeno 15 metri dal cartello."
4524:
  - text: "Negli orari indicati non puoi parcheggiare nella piazza destinata al mercato"
    answer: true
4525:
  - text: "Senza permesso puoi parcheggiare in una ZTL attiva, se esponi il disco orario"
    answer: false
    explanation: "Per parcheggiare in una ZTL attiva ti serve il permesso. Il disco orario non lo sostituisce."
4526:
  - text: "In città puoi lasciare la roulotte sganciata lungo qualsiasi strada"
    answer: false
    explanation: "Nei centri abitati un rimorchio staccato può sostare solo dove un segnale lo permette."
4527:
  - text: "Parcheggiare nella corsia degli autobus ti costa sia una multa sia dei punti"
    answer: true
4528:
  - text: "Se devi accostare perché un passeggero si sente male, fai una sosta di emergenza"
    answer: true
4529:
  - text: "Quando apri la portiera, spetta solo a chi arriva da dietro evitarla"
    answer: false
    explanation: "Tocca a te controllare, anche nello specchietto, che non arrivi nessuno prima di aprire."
