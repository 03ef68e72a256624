4605:
  - text: "Per guidare l’auto di tuo fratello devi prima farla intestare a te"
    answer: false
    explanation: "Puoi guidare un’auto intestata a un familiare. Servono la patente giusta e un veicolo in regola."
    keyPhrase: "farla intestare a te"
  - text: "Con la sola patente B non puoi portare su strada un autobus"
    answer: true
    explanation: "Ogni patente vale solo per certi veicoli: per un autobus serve un altro esame, quello della categoria D1 o D."
4606:
  - text: "Il triangolo fa parte di ciò che devi avere a bordo di un’auto"
    answer: true
    explanation: "Se resti fermo dove non ti vedono, il triangolo avvisa in anticipo chi arriva: per questo è una dotazione obbligatoria."
  - text: "Per far circolare un’auto basta la targa posteriore"
    answer: false
    explanation: "Un’auto deve essere riconoscibile da entrambe le direzioni: ha una targa davanti e una dietro."
    keyPhrase: "basta la targa posteriore"
4607:
  - text: "Se il fango rende illeggibile la targa, devi pulirla prima di circolare"
    answer: true
    explanation: "La targa serve a identificare il veicolo: se non si legge, rischi una multa."
  - text: "Con il foglio rosa la lettera P si mette solo sul retro dell’auto"
    answer: false
    explanation: "Devono riconoscere un principiante sia chi lo segue sia chi lo incrocia: la P va davanti e dietro."
    keyPhrase: "solo sul retro"
4608:
  - text: "Uno scooter di 125 cm³ si può guidare con la AM"
    answer: false
    explanation: "Uno scooter di 125 cm³ è un motociclo e richiede almeno la A1. La AM si ferma a 50 cm³."
    keyPhrase: "125 cm³"
  - text: "Per una minicar leggera che non supera i 45 km/h basta la AM"
    answer: true
    explanation: "Una minicar così lenta è un quadriciclo leggero, che la legge tratta come un ciclomotore."
4609:
  - text: "Una moto di 125 cm³ e 20 kW rientra nei limiti della A1"
    answer: false
    explanation: "Con la A1 una moto non può superare 11 kW, anche se la cilindrata è di 125 cm³."
    keyPhrase: "20 kW"
  - text: "Con la A1 puoi guidare uno scooter di 125 cm³, 9 kW e 130 kg"
    answer: true
    explanation: "Lo scooter rispetta tutti e tre i limiti: 125 cm³, 11 kW e 0,1 kW per chilo."
4610:
  - text: "Una moto da 50 kW è troppo potente per chi ha solo la A2"
    answer: true
    explanation: "La A2 si ferma a 35 kW. Per le moto più potenti serve la A."
  - text: "Con la A2 non puoi superare i 250 cm³ di cilindrata"
    answer: false
    explanation: "La A2 limita la potenza, 35 kW, e il rapporto tra potenza e peso. La cilindrata è libera."
    keyPhrase: "250 cm³"
4611:
  - text: "A 22 anni puoi prendere la A come prima patente"
    answer: false
    explanation: "Come prima patente la A richiede 24 anni. Puoi prenderla prima solo dopo due anni di A2."
    keyPhrase: "A 22 anni"
  - text: "Se hai preso la A2 a 18 anni, a 21 puoi già fare l’esame per la A"
    answer: true
    explanation: "Con due anni di A2 hai l’accesso graduale, che abbassa l’età minima da 24 a 20 anni."
4612:
  - text: "A 16 anni, con la B1, puoi guidare da solo una piccola autovettura"
    answer: false
    explanation: "La B1 vale per i quadricicli. Per guidare da solo un’autovettura servono 18 anni e la B."
    keyPhrase: "autovettura"
  - text: "Chi ha la B1 può guidare anche un motorino"
    answer: true
    explanation: "Ogni patente comprende la AM, quindi anche la B1 vale per i ciclomotori."
4613:
  - text: "Per un pulmino da 3 tonnellate con nove posti in tutto basta la patente B"
    answer: true
    explanation: "Il pulmino rispetta entrambi i limiti della B: 3,5 tonnellate e otto passeggeri oltre al conducente."
  - text: "Con la sola B puoi guidare una moto 125 in tutta Europa"
    answer: false
    explanation: "La B vale per le moto della A1 solo grazie a una regola italiana. All’estero serve la patente per moto."
    keyPhrase: "in tutta Europa"
4614:
  - text: "Con il codice 96 sulla B puoi guidare un’auto da 2.500 kg con un rimorchio da 1.500 kg"
    answer: true
    explanation: "La somma è 4.000 kg: supera i 3.500 della sola B, ma resta entro i 4.250 del codice 96."
  - text: "Il codice 96 si ottiene con una semplice domanda, senza alcuna prova"
    answer: false
    explanation: "Un rimorchio pesante cambia frenata e manovre: per il codice 96 devi superare una prova di guida."
    keyPhrase: "senza alcuna prova"
4615:
  - text: "Con la BE puoi agganciare all’auto un rimorchio di qualsiasi massa"
    answer: false
    explanation: "Con la BE il rimorchio non può superare 3.500 kg di massa massima."
    keyPhrase: "di qualsiasi massa"
  - text: "Con la BE puoi guidare un furgone da 3.000 kg con un rimorchio da 2.500 kg"
    answer: true
    explanation: "Furgone e rimorchio restano ciascuno entro 3.500 kg. La somma, 5.500 kg, sarebbe troppa solo per il codice 96."
4616:
  - text: "Se a un controllo la tua patente risulta scaduta, l’agente te la ritira sul posto"
    answer: true
    explanation: "Una patente scaduta non prova più la tua idoneità: per tornare a guidare devi rinnovarla."
  - text: "Ogni multa porta con sé il ritiro della patente"
    answer: false
    explanation: "Per molte infrazioni paghi soltanto. Il ritiro è previsto in casi precisi, come patente scaduta o guida in stato di ebbrezza."
    keyPhrase: "Ogni multa"
4617:
  - text: "La revisione della patente è un controllo di freni e luci che si fa in officina"
    answer: false
    explanation: "In officina si controlla il veicolo. La revisione della patente controlla te, con una visita o un esame."
    keyPhrase: "controllo di freni e luci"
  - text: "Chi finisce i punti deve ripetere gli esami per conservare la patente"
    answer: true
    explanation: "A zero punti scatta la revisione: devi dimostrare di nuovo che conosci le regole e sai guidare."
4618:
  - text: "Chi si mette al volante nel periodo di sospensione va incontro alla revoca"
    answer: true
    explanation: "Chi ignora un divieto temporaneo riceve la misura più grave: la patente viene cancellata."
  - text: "Una patente revocata torna valida da sola dopo sei mesi"
    answer: false
    explanation: "A finire dopo un periodo è la sospensione. La revoca cancella la patente: per guidare devi prenderne una nuova."
    keyPhrase: "torna valida da sola"
4619:
  - text: "In una via con il limite di 50 km/h basta andare a 58 per avere la patente sospesa"
    answer: false
    explanation: "Per un eccesso così piccolo c’è solo la multa. La sospensione scatta subito se superi il limite di oltre 40 km/h."
    keyPhrase: "basta andare a 58"
  - text: "Chi va a 100 km/h dove il limite è 50 resta per un periodo senza patente"
    answer: true
    explanation: "L’eccesso è di 50 km/h, e la sospensione scatta quando superi il limite di oltre 40."
4620:
  - text: "Un neopatentato parte con 10 punti, la metà degli altri"
    answer: false
    explanation: "Tutti partono con 20 punti. Nei primi tre anni, però, ogni infrazione ne toglie il doppio."
    keyPhrase: "10 punti"
  - text: "A un neopatentato un’infrazione da 3 punti ne costa 6"
    answer: true
    explanation: "Nei primi tre anni di patente i punti persi raddoppiano."
4621:
  - text: "Se guidi con il telefono in mano ti vengono tolti dei punti"
    answer: true
    explanation: "Il telefono in mano distrae e toglie una mano dal volante: è tra le infrazioni pericolose, punite con i punti."
  - text: "Se hai lasciato la patente a casa, al controllo perdi dei punti"
    answer: false
    explanation: "I punti si perdono per i comportamenti pericolosi. Per un documento dimenticato c’è solo la multa."
    keyPhrase: "perdi dei punti"
4622:
  - text: "Chi rinnova la B a 60 anni la ottiene di regola per altri 5 anni"
    answer: true
    explanation: "La durata dipende dall’età al rinnovo: 60 anni rientra nella fascia tra 50 e 70, in cui si dimezza da dieci a cinque."
  - text: "A ogni rinnovo della patente devi ripetere l’esame di teoria"
    answer: false
    explanation: "Al rinnovo si controlla solo la salute: basta la visita di un medico autorizzato."
    keyPhrase: "ripetere l’esame di teoria"
