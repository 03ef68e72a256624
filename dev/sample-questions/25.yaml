4686:
  - text: "In curva è la presa delle gomme a impedire che l’auto scivoli fuori"
    answer: true
4687:
  - text: "Le gomme tengono meglio su un asfalto liscio che su uno ruvido"
    answer: false
    explanation: "Sull’asfalto ruvido la gomma trova più punti a cui aggrapparsi e tiene meglio."
4688:
  - text: "Quando le gomme fanno meno presa ti servono più metri per fermarti"
    answer: true
4689:
  - text: "Su un fondo scivoloso il modo più sicuro di rallentare è frenare di colpo"
    answer: false
    explanation: "Con poca aderenza una frenata brusca può farti sbandare. Frena presto e con dolcezza."
4690:
  - text: "Una moto tiene sulle rotaie bagnate quanto sull’asfalto asciutto"
    answer: false
    explanation: "Il metallo bagnato è molto più scivoloso dell’asfalto. Passa piano e con la moto dritta."
4691:
  - text: "Una macchia d’olio sull’asfalto può far perdere presa alle gomme"
    answer: true
4692:
  - text: "Se entri in curva troppo forte, rischi di sbandare verso l’esterno"
    answer: true
4693:
  - text: "Per rendere l’auto più stabile in curva conviene mettere sul tetto i bagagli pesanti"
    answer: false
    explanation: "Il peso in alto rende più facile il ribaltamento. Metti i bagagli pesanti in basso e fissali bene."
4694:
  - text: "Nella stessa curva, più vai veloce e più rischi di ribaltarti"
    answer: true
4695:
  - text: "L’ABS funziona soltanto su strada asciutta"
    answer: false
    explanation: "L’ABS interviene anche sul bagnato, dove le ruote si bloccano più facilmente."
4696:
  - text: "Il momento migliore per misurare la pressione delle gomme è dopo un’ora di autostrada"
    answer: false
    explanation: "Dopo un viaggio le gomme sono calde e la pressione risulta più alta. Misurala a freddo."
4697:
  - text: "Un’auto con solchi del battistrada profondi 1 mm non è in regola"
    answer: true
4698:
  - text: "Le gomme chiodate si possono tenere montate tutto l’anno"
    answer: false
    explanation: "Le gomme chiodate sono ammesse solo in un periodo fisso, nei mesi freddi."
4699:
  - text: "Quando cambi una ruota, dai l’ultima stretta ai bulloni con l’auto di nuovo a terra"
    answer: true
4700:
  - text: "Scendendo da un passo di montagna, una marcia bassa aiuta a non scaldare troppo i freni"
    answer: true
4701:
  - text: "Se dopo un urto senti odore di benzina, conviene lasciare acceso il quadro"
    answer: false
    explanation: "La corrente può far partire una scintilla. Gira la chiave e spegni il quadro."
4702:
  - text: "Puoi tenere senza rischi una bottiglia sotto il sedile di guida"
    answer: false
    explanation: "In frenata la bottiglia può rotolare tra i pedali e bloccarli."
4703:
  - text: "Un ciondolo appeso davanti al parabrezza può nasconderti un pedone"
    answer: true
4704:
  - text: "Le due ruote davanti possono montare gomme di misura diversa tra loro"
    answer: false
    explanation: "Sullo stesso asse le gomme devono essere uguali e di una misura omologata."
4705:
  - text: "Se in discesa spegni il motore, il pedale del freno può diventare molto più duro"
    answer: true
4706:
  - text: "Se una sola gomma anteriore è sgonfia, l’auto può frenare in modo squilibrato"
    answer: true
4707:
  - text: "Le sospensioni servono solo alla comodità e non contano per la sicurezza"
    answer: false
    explanation: "Le sospensioni tengono le gomme appoggiate alla strada, quindi contano molto per la sicurezza."
4708:
  - text: "Viaggiare spesso con troppo carico consuma in fretta le sospensioni"
    answer: true
4709:
  - text: "Dopo una buca sono gli ammortizzatori a fermare i rimbalzi dell’auto"
    answer: true
4710:
  - text: "Un’auto con gli ammortizzatori scarichi tiene la strada come prima"
    answer: false
    explanation: "Con gli ammortizzatori scarichi le ruote saltellano e l’auto tiene peggio in curva e in frenata."
4711:
  - text: "Se buchi la gomma anteriore destra, l’auto tende ad andare a sinistra"
    answer: false
    explanation: "L’auto tira dalla parte della gomma bucata, quindi in questo caso a destra."
4712:
  - text: "Uno scarico in buono stato limita sia il rumore sia i gas velenosi"
    answer: true
4713:
  - text: "La moto si avvia anche con l’interruttore di emergenza su OFF"
    answer: false
    explanation: "Per avviare il motore l’interruttore di emergenza deve essere su ON."
4714:
  - text: "Una catena lasciata senza grasso può spezzarsi e far cadere il motociclista"
    answer: true
4715:
  - text: "Puoi misurare bene l’olio anche con la moto inclinata sul cavalletto laterale"
    answer: false
    explanation: "Con la moto inclinata leggi un livello sbagliato. Tienila dritta e in piano, sulle sue ruote."
