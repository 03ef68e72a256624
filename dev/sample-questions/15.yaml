4497:
  - text: "Se l’auto dietro di te è già uscita per superarti, devi rimandare il tuo sorpasso"
    answer: true
    explanation: "Quell’auto occupa già la corsia di sinistra ed è più veloce: uscendo le taglieresti la strada."
  - text: "Se di fronte non arriva nessuno, puoi iniziare un sorpasso senza altri controlli"
    answer: false
    explanation: "Devi guardare anche chi ti segue, chi ti precede, i segnali e la larghezza della strada."
    keyPhrase: "senza altri controlli"
4498:
  - text: "Su una strada deserta puoi superare un trattore senza mettere la freccia"
    answer: false
    explanation: "La freccia va messa prima di ogni sorpasso, anche se non vedi altri veicoli."
    keyPhrase: "senza mettere la freccia"
  - text: "Su una strada con una corsia per senso, se ti superano stringi a destra e non acceleri"
    answer: true
    explanation: "Stringendo a destra senza accelerare rendi il sorpasso più breve, e l’altro resta meno tempo contromano."
4499:
  - text: "Se l’auto davanti ha messo la freccia e sta girando a sinistra, le passi a destra"
    answer: true
    explanation: "Quell’auto sta per attraversare lo spazio alla sua sinistra, mentre a destra lascia la strada libera."
  - text: "Puoi passare a destra di un tram che fa scendere i passeggeri, anche senza salvagente"
    answer: false
    explanation: "Senza salvagente i passeggeri scendono sulla carreggiata, proprio dove passeresti tu."
    keyPhrase: "anche senza salvagente"
4500:
  - text: "Puoi superare un’auto ferma per far attraversare un pedone, purché tu vada piano"
    answer: false
    explanation: "Quel sorpasso è vietato a qualsiasi velocità: l’auto ferma ti nasconde il pedone."
    keyPhrase: "purché tu vada piano"
  - text: "Su una strada a senso unico con due corsie puoi sorpassare anche in curva"
    answer: true
    explanation: "In curva il pericolo è chi arriva di fronte, e nel senso unico non può arrivare nessuno."
4501:
  - text: "Per finire prima un sorpasso hai diritto a 20 km/h oltre il limite"
    answer: false
    explanation: "Il limite di velocità vale anche durante il sorpasso, senza eccezioni."
    keyPhrase: "oltre il limite"
  - text: "Con un breve lampo dei fari puoi avvisare un camion che stai per superarlo"
    answer: true
    explanation: "Il lampeggio breve è ammesso per segnalare un sorpasso: richiama l’attenzione senza accecare."
4502:
  - text: "Dove hai due corsie nella tua direzione, un dosso non ti impedisce di sorpassare"
    answer: true
    explanation: "Resti nella metà di strada del tuo senso, quindi non rischi di incontrare chi arriva di fronte."
  - text: "Sulla salita di un dosso puoi andare contromano per superare un trattore molto lento"
    answer: false
    explanation: "La lentezza del trattore non cambia nulla: la cima del dosso ti nasconde chi arriva di fronte."
    keyPhrase: "puoi andare contromano"
4503:
  - text: "Tornando a destra troppo presto rischi di urtare il veicolo che hai appena superato"
    answer: true
    explanation: "Finché non è abbastanza indietro, l’altro veicolo occupa ancora lo spazio in cui vuoi rientrare."
  - text: "Su una strada a doppio senso, più un sorpasso dura, più è sicuro"
    answer: false
    explanation: "Ogni secondo nella corsia opposta aumenta il rischio di uno scontro frontale: il sorpasso deve durare poco."
    keyPhrase: "più è sicuro"
4504:
  - text: "Mentre un’auto ti supera puoi accelerare, purché resti entro il limite"
    answer: false
    explanation: "Chi viene sorpassato non deve accelerare: renderebbe la manovra più lunga e pericolosa."
    keyPhrase: "puoi accelerare"
  - text: "Chi guida un trattore con una lunga coda dietro deve farsi da parte appena può"
    answer: true
    explanation: "Lasciando passare la fila eviti che qualcuno perda la pazienza e tenti un sorpasso pericoloso."
4505:
  - text: "Se chi ti supera si trova un camion di fronte, fai bene a rallentare per farlo rientrare"
    answer: true
    explanation: "Rallentando gli apri lo spazio per tornare a destra prima di incontrare il camion."
  - text: "Superare una pattuglia della polizia è sempre vietato"
    answer: false
    explanation: "Quando non è in emergenza, una pattuglia si supera come gli altri veicoli, rispettando limiti e divieti."
    keyPhrase: "sempre vietato"
4506:
  - text: "In autostrada, finito il sorpasso, puoi restare a sinistra anche se a destra è libero"
    answer: false
    explanation: "Finita la manovra devi rientrare: restando a sinistra ostacoli gli altri."
    keyPhrase: "puoi restare a sinistra"
  - text: "Con forte vento di lato, la tua auto può sbandare mentre finisci di superare un camion"
    answer: true
    explanation: "Il camion ti ripara dal vento: quando lo hai superato, la raffica ti investe all’improvviso."
