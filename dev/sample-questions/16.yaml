4507:
  - text: "Se arrivi alle 10 e pensi di ripartire alle 11, metti il disco orario sulle 11"
    answer: false
    explanation: "Il disco deve mostrare l’ora di arrivo: in questo caso le 10."
    keyPhrase: "sulle 11"
  - text: "Dove c’è il parchimetro paghi anche se lasci l’auto solo per cinque minuti"
    answer: true
    explanation: "Se lasci il veicolo è una sosta, e la sosta si paga anche quando dura poco."
4508:
  - text: "Chi scende dall’auto dal lato del marciapiede deve prima guardare se passano pedoni"
    answer: true
    explanation: "La portiera occupa una parte del marciapiede e, aperta di colpo, può ferire chi cammina."
  - text: "Se parcheggi a sinistra in un senso unico, chi ti siede accanto può scendere senza guardare"
    answer: false
    explanation: "Con l’auto a sinistra il passeggero anteriore scende dal lato del traffico: deve controllare che non arrivino veicoli."
    keyPhrase: "senza guardare"
4509:
  - text: "Sedile e specchi vanno sistemati quando l’auto è ancora ferma"
    answer: true
    explanation: "Regolare sedile e specchi in marcia ti distrae e può farti perdere il controllo dei pedali."
  - text: "Per un tragitto di pochi chilometri non importa se freni e luci funzionano bene"
    answer: false
    explanation: "Un guasto ai freni o alle luci è pericoloso fin dal primo metro: il veicolo deve essere sempre efficiente."
    keyPhrase: "non importa"
4510:
  - text: "Quando aspetti il verde al semaforo, per il Codice stai facendo una fermata"
    answer: false
    explanation: "Aspettare al semaforo è un arresto, perché te lo impone la circolazione."
    keyPhrase: "una fermata"
  - text: "Accostare pochi secondi per far salire un amico è una fermata"
    answer: true
    explanation: "Accosti per scelta, per pochissimo tempo, e resti pronto a ripartire: non è né un arresto né una sosta."
4511:
  - text: "Se lasci l’auto un minuto per entrare in un negozio, si tratta ancora di una fermata"
    answer: false
    explanation: "Nella fermata resti presente e pronto a ripartire. Se ti allontani è una sosta."
    keyPhrase: "ancora di una fermata"
  - text: "Se accostando blocchi le auto dietro di te, devi far scendere il passeggero più avanti"
    answer: true
    explanation: "Una fermata non deve mai bloccare il traffico, nemmeno per pochi secondi."
4512:
  - text: "Se accosti dove non c’è un marciapiede rialzato, a chi cammina deve restare almeno un metro"
    answer: true
    explanation: "Con meno spazio i pedoni dovrebbero passare dal lato del traffico."
  - text: "Fuori città, per non occupare la corsia, fai bene ad accostare sulla pista ciclabile"
    answer: false
    explanation: "La pista deve restare libera per i ciclisti. Se fuori dalla carreggiata non c’è altro spazio, accosta al bordo destro."
    keyPhrase: "sulla pista ciclabile"
4513:
  - text: "In cima a un dosso puoi accostare un attimo per far scendere un amico"
    answer: false
    explanation: "Sui dossi è vietata anche la fermata, perché gli altri ti vedono troppo tardi."
    keyPhrase: "puoi accostare"
  - text: "In galleria, se nessun segnale lo permette, non puoi accostare per far salire qualcuno"
    answer: true
    explanation: "Con poca luce e poco spazio, un veicolo fermo è un pericolo anche per pochi secondi."
4514:
  - text: "Dove trovi questo cartello non puoi nemmeno accostare per far salire una persona"
    answer: false
    figure: no-parking
    explanation: "Con una sola barra, il cartello è un divieto di sosta: non puoi parcheggiare, ma una breve fermata è permessa."
    keyPhrase: "non puoi nemmeno accostare"
  - text: "In città, senza segnali che lo permettano, non puoi accostare a due metri da un incrocio"
    answer: true
    explanation: "Il divieto vale entro 5 metri dall’incrocio, perché lì un veicolo fermo copre la visuale e ostacola chi svolta."
4515:
  - text: "Puoi accostare un attimo accanto ai cassonetti per far scendere qualcuno"
    answer: true
    explanation: "Davanti ai cassonetti è vietata solo la sosta: in una fermata puoi spostarti subito."
  - text: "Con le quattro frecce accese puoi accostare sulle strisce pedonali"
    answer: false
    explanation: "Le quattro frecce non cancellano il divieto: sulle strisce ostacoli e nascondi chi attraversa."
    keyPhrase: "puoi accostare"
4516:
  - text: "Quando parcheggi e te ne vai, tocca a te evitare che un estraneo possa usare l’auto"
    answer: true
    explanation: "Un’auto aperta e con le chiavi inserite può finire in mano a chi non sa guidare."
  - text: "Chi parcheggia deve restare sempre vicino al proprio veicolo"
    answer: false
    explanation: "Nella sosta puoi allontanarti. Devi restare presente solo durante una fermata."
    keyPhrase: "restare sempre vicino"
4517:
  - text: "In una via pianeggiante è corretto parcheggiare in folle e senza freno a mano"
    answer: false
    explanation: "Anche in piano il veicolo non deve potersi muovere: tira il freno a mano e inserisci la marcia più bassa."
    keyPhrase: "senza freno a mano"
  - text: "Quando parcheggi su una discesa ripida, giri le ruote verso il marciapiede"
    answer: true
    explanation: "Se l’auto comincia a muoversi, le ruote girate la fermano contro il bordo del marciapiede."
4518:
  - text: "In una via a doppio senso puoi parcheggiare lungo il bordo con il muso contro il traffico"
    answer: false
    explanation: "Per entrare e uscire da quel posto andresti contromano. Parcheggia sul bordo destro, nel senso di marcia."
    keyPhrase: "contro il traffico"
  - text: "Su una strada di campagna, se c’è uno spiazzo adatto, parcheggi lì e non in corsia"
    answer: true
    explanation: "Fuori città i veicoli arrivano veloci: quando è possibile, la carreggiata va lasciata libera."
4519:
  - text: "In un senso unico di città puoi parcheggiare a sinistra se restano quattro metri liberi per passare"
    answer: true
    explanation: "Per sostare a sinistra devono restare almeno tre metri, lo spazio di una fila di veicoli: quattro bastano."
  - text: "In un parcheggio quasi vuoto puoi lasciare l’auto a cavallo di due posti"
    answer: false
    explanation: "Ogni veicolo deve stare dentro un solo stallo, anche quando il parcheggio è quasi vuoto."
    keyPhrase: "due posti"
4520:
  - text: "Non puoi parcheggiare accanto alle rotaie se la tua auto ostacola il tram"
    answer: true
    explanation: "Il tram è più largo delle rotaie e non può sterzare: resterebbe bloccato."
  - text: "Quando piove puoi parcheggiare in un sottovia per tenere l’auto al riparo"
    answer: false
    explanation: "Nei sottovia c’è poco spazio e un veicolo fermo si vede tardi: la sosta è vietata, salvo segnali diversi."
    keyPhrase: "puoi parcheggiare"
4521:
  - text: "Puoi parcheggiare un furgone davanti a un cartello anche se lo copre"
    answer: false
    explanation: "Dove nascondi un cartello o un semaforo sono vietate sia la sosta sia la fermata."
    keyPhrase: "anche se lo copre"
  - text: "Su una strada extraurbana non puoi parcheggiare nemmeno subito dopo una curva"
    answer: true
    explanation: "Fuori città si viaggia veloci: chi esce dalla curva non avrebbe lo spazio per evitare la tua auto."
4522:
  - text: "Non puoi lasciare l’auto parcheggiata davanti a un garage con il cartello di passo carrabile"
    answer: true
    explanation: "La tua auto impedirebbe ai veicoli di entrare e uscire, e tu non saresti lì per spostarla."
  - text: "Con due sole ruote sul marciapiede puoi sempre parcheggiare"
    answer: false
    explanation: "Anche due sole ruote tolgono spazio ai pedoni. Sul marciapiede si sosta solo dove la segnaletica lo permette."
    keyPhrase: "puoi sempre parcheggiare"
4523:
  - text: "Se la fermata del bus non è disegnata a terra, puoi parcheggiare a 5 metri dal suo cartello"
    answer: false
    explanation: "Quando lo spazio non è disegnato devi restare ad almeno 15 metri dal cartello."
    keyPhrase: "5 metri"
  - text: "Non puoi parcheggiare così vicino a un’altra auto da impedirle di uscire"
    answer: true
    explanation: "È vietato sostare dove impedisci a un altro veicolo di muoversi, anche se non c’è un cartello."
4524:
  - text: "Negli orari indicati non puoi parcheggiare nella piazza destinata al mercato"
    answer: true
    explanation: "In quelle ore l’area serve ai banchi e ai veicoli dei venditori."
  - text: "Per pochi minuti puoi parcheggiare davanti allo scivolo di un marciapiede"
    answer: false
    explanation: "Lo scivolo serve in ogni momento a chi si muove in carrozzella: la sosta è vietata anche se dura poco."
    keyPhrase: "puoi parcheggiare"
4525:
  - text: "Senza permesso puoi parcheggiare in una ZTL attiva, se esponi il disco orario"
    answer: false
    explanation: "Per parcheggiare in una ZTL attiva ti serve il permesso. Il disco orario non lo sostituisce."
    keyPhrase: "Senza permesso"
  - text: "Non puoi lasciare l’auto per la notte davanti ai cassonetti"
    answer: true
    explanation: "Il camion dei rifiuti deve poter raggiungere i cassonetti per svuotarli."
4526:
  - text: "In città puoi lasciare la roulotte sganciata lungo qualsiasi strada"
    answer: false
    explanation: "Nei centri abitati un rimorchio staccato può sostare solo dove un segnale lo permette."
    keyPhrase: "qualsiasi strada"
  - text: "In curva non puoi parcheggiare anche se manca il cartello di divieto"
    answer: true
    explanation: "I divieti scritti nel Codice valgono da soli, senza bisogno di un segnale."
4527:
  - text: "Parcheggiare nella corsia degli autobus ti costa sia una multa sia dei punti"
    answer: true
    explanation: "Ostacolare il trasporto pubblico è tra le soste più gravi, punite anche sulla patente."
  - text: "Chi parcheggia senza contrassegno in un posto per disabili rischia soltanto una multa"
    answer: false
    explanation: "Occupare senza diritto un posto per disabili fa perdere anche punti della patente."
    keyPhrase: "soltanto una multa"
4528:
  - text: "Se devi accostare perché un passeggero si sente male, fai una sosta di emergenza"
    answer: true
    explanation: "Il malore di chiunque sia a bordo è, insieme al guasto, uno dei due casi di emergenza."
  - text: "Accostare per una telefonata urgente è una sosta di emergenza"
    answer: false
    explanation: "La sosta di emergenza riguarda solo un guasto che blocca il veicolo o un malore di chi è a bordo."
    keyPhrase: "una telefonata urgente"
4529:
  - text: "Quando apri la portiera, spetta solo a chi arriva da dietro evitarla"
    answer: false
    explanation: "Tocca a te controllare, anche nello specchietto, che non arrivi nessuno prima di aprire."
    keyPhrase: "solo a chi arriva"
  - text: "Prima di aprire la portiera guardi nello specchietto se arriva una bicicletta"
    answer: true
    explanation: "Una bicicletta non fa rumore e passa vicina alle auto: una portiera aperta di colpo la fa cadere."
