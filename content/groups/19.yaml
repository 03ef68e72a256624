4593:
  title: "Usare bene la cintura"
  explanation: "Quando l’auto frena di colpo, il tuo corpo continua ad andare avanti: senza cintura puoi finire contro il parabrezza. Allacciarla non basta: deve anche poter lavorare bene. Se la allenti con una molletta, la blocchi o la modifichi, prendi una multa."
  law: [CdS 172]
4594:
  title: "Seggiolino e airbag"
  explanation: "Un airbag che si apre colpisce con violenza il seggiolino girato all’indietro, cioè con lo schienale verso il parabrezza e la strada. Per questo puoi montarlo così sul sedile davanti solo dopo aver spento l’airbag del passeggero. Se la tua auto non permette di spegnerlo, metti il seggiolino dietro."
  law: [CdS 172]
4595:
  title: "Poggiatesta"
  explanation: "Se ti tamponano, la testa scatta all’indietro e il collo può farsi male: è il «colpo di frusta». Il poggiatesta ferma questo movimento. Funziona solo se lo regoli bene: alto quanto la tua testa e inclinato in modo da starle vicino."
  law: []
4596:
  title: "Chi è esente dalla cintura"
  explanation: "Solo poche persone possono viaggiare senza cintura. Con un certificato medico sono esenti le persone che hanno certe malattie e le donne incinte per cui la cintura è un rischio particolare. Sono esenti anche gli istruttori mentre fanno lezione di guida, ma non i loro allievi."
  law: [CdS 172]
4597:
  title: "Chi deve mettere il casco"
  explanation: "Su ciclomotori a due ruote e motocicli devono portare il casco sia chi guida sia il passeggero, a qualsiasi età. Fanno eccezione solo i modelli con cinture e cellula di sicurezza, cioè una struttura che protegge il corpo negli urti."
  law: [CdS 171]
4598:
  title: "A che cosa servono le cinture"
  explanation: "In un urto forte la cintura ti tiene fermo sul sedile. Così non sbatti contro l’interno dell’auto, non vieni lanciato fuori e ti fai meno male. Devono allacciarla conducente e passeggeri, davanti e dietro, su ogni strada e a ogni velocità. Le cinture devono essere omologate, cioè di un modello approvato, e funzionare bene: controlla regolarmente che non siano consumate."
  law: [CdS 172]
4599:
  title: "Bambini in auto"
  explanation: |-
    La cintura da sola non protegge un bambino. Per questo:

    - sotto 1,50 m di altezza serve un sistema di ritenuta (seggiolino o rialzo);
    - il modello deve essere omologato, adatto al peso e in buono stato;
    - sotto i 3 anni non si viaggia su auto senza sistemi di ritenuta;
    - per i quiz, il seggiolino sta davanti solo se l’airbag si può spegnere;
    - il Codice impone di spegnere l’airbag quando il seggiolino è girato all’indietro.
  law: [CdS 172]
4600:
  title: "Airbag"
  explanation: "L’airbag è un sacco di tessuto sintetico, come il nylon. In un urto forte un sensore lo fa gonfiare da solo in pochi millesimi di secondo, così non sbatti contro le parti dure dell’auto. Lavora insieme alla cintura: se non sei allacciato, può ferirti. In alcune auto puoi spegnere quello del passeggero, per montare un seggiolino."
  law: []
4601:
  title: "Uso e cura del casco"
  explanation: |-
    Il casco attutisce i colpi alla testa; quello integrale ripara anche il viso.

    - Portalo anche per pochi metri, a bassa velocità e sui quad: chi guida senza perde punti.
    - Deve essere omologato, della tua taglia e ben allacciato.
    - Luce e calore lo fanno invecchiare.
    - Benzina, solventi, colle e vernici lo indeboliscono: lavalo con sapone delicato.
    - Dopo un colpo forte cambialo, anche se sembra intatto.
    - La visiera ripara occhi e viso; le prese d’aria la fanno appannare meno.
    - Devi vedere bene con ogni luce: cambia la visiera rigata o rotta.
  law: [CdS 171, CdS 126-bis]
4602:
  title: "Stivali da moto"
  explanation: "Gli stivali da moto riparano piedi e caviglie dal freddo, dalle storte quando appoggi male il piede e dallo sfregamento sull’asfalto. Non hanno lacci liberi, che potrebbero impigliarsi nei pedali. Quelli omologati rispettano norme internazionali e sono fatti per restare al piede anche se cadi."
  law: []
4603:
  title: "Guanti da moto"
  explanation: "Su moto e ciclomotori conviene portare i guanti tutto l’anno: ce ne sono di leggeri per l’estate e di imbottiti per l’inverno. Riparano il dorso della mano dai colpi e il palmo dallo sfregamento sull’asfalto. Una chiusura al polso li tiene al loro posto se cadi. Ti fanno sentire bene i comandi e migliorano la presa."
  law: []
4604:
  title: "Giacche e tute da moto"
  explanation: "Se scivoli sull’asfalto, la giacca da moto protegge la pelle dall’abrasione, cioè dallo sfregamento. Su articolazioni come spalle e gomiti ha protezioni rigide contro i colpi. Per essere omologato, un capo da moto deve superare test contro tagli e abrasioni."
  law: []
