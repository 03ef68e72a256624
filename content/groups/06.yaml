4210:
  title: "Striscia discontinua di mezzo"
  explanation: "La striscia discontinua, cioè tratteggiata, crea due corsie e, se la strada è a doppio senso, separa le due direzioni. Puoi attraversarla per sorpassare, restando nell’altra corsia solo il tempo necessario. Puoi anche svoltare a sinistra. Nel doppio senso puoi fare inversione, in sicurezza e lontano da curve, dossi e incroci."
  law: [CdS 40, Reg 139, CdS 154]
4211:
  title: "Continua o discontinua"
  explanation: "Al centro della carreggiata puoi attraversare una striscia tratteggiata, ma non una continua. La striscia continua, da sola, non vieta il sorpasso: puoi farlo se resti tutto dalla tua parte e non ci sono altri divieti."
  law: [CdS 40, Reg 139, Reg 154]
4212:
  title: "Doppia striscia continua"
  explanation: "Due strisce continue affiancate separano le direzioni opposte di una strada a doppio senso. Non puoi attraversarle, quindi non puoi svoltare a sinistra né fare inversione. Dove il sorpasso è permesso, lo fai restando alla loro destra."
  law: [CdS 40, Reg 139]
4213:
  title: "Strisce di guida per la svolta"
  explanation: "Le linee bianche, curve e tratteggiate dentro l’incrocio ti accompagnano nella svolta a sinistra, così non finisci contromano. Mentre giri, tieni la linea alla tua sinistra. Il centro dell’incrocio, di regola, resta alla tua destra."
  law: [Reg 143, CdS 154]
4214:
  title: "Frecce direzionali"
  explanation: "Prima di un incrocio, le frecce bianche mostrano dove puoi andare da ogni corsia, a volte insieme al nome di una località. La freccia con due punte, diritto e destra, permette tutte e due le direzioni. Scegli la corsia finché le strisce sono tratteggiate. Quando diventano continue, devi seguire la freccia della corsia in cui ti trovi."
  law: [Reg 147, Reg 148, CdS 40]
4215:
  title: "Isola di traffico"
  explanation: "La zona con le strisce bianche oblique è un’isola di traffico: serve a separare e guidare i veicoli. Deve restare libera, quindi non puoi passarci sopra né sostarci."
  law: [Reg 150, Reg 142]
4216:
  title: "Striscia continua dalla tua parte"
  explanation: "Con due strisce affiancate conta quella più vicina a te. Per il veicolo in figura è continua, quindi non può oltrepassarla. La trovi così quando vai verso un punto pericoloso: una curva, un incrocio o la cima di un dosso, mentre sali."
  law: [CdS 40, Reg 139]
4217:
  title: "Striscia discontinua dalla tua parte"
  explanation: "Il veicolo ha accanto la striscia tratteggiata, quindi per sorpassare può attraversare entrambe le linee. Trovi il tratteggio dalla tua parte quando il punto pericoloso è passato: all’uscita di una curva, oltre un passaggio a livello o mentre scendi da un dosso."
  law: [CdS 40, Reg 139]
4218:
  title: "Segni gialli e neri sul marciapiede"
  explanation: "I tratti gialli e neri sono dipinti sul fianco verticale del marciapiede e vietano la sosta da quel lato della strada. La fermata resta permessa, per esempio per far scendere un passeggero."
  law: [Reg 152]
4219:
  title: "Fermata dell’autobus"
  explanation: "Le strisce gialle segnano la fermata dei mezzi pubblici di linea: autobus, filobus e autosnodati. I due tratti a zig zag lasciano al mezzo lo spazio per accostare e ripartire. La sosta è vietata in tutta la zona, zig zag compreso. Puoi invece passarci o fare una breve fermata, senza intralciare l’autobus."
  law: [Reg 151, CdS 158]
4220:
  title: "Direzioni con l’isola di traffico"
  explanation: "L’isola e le strisce continue non si attraversano, quindi ogni veicolo ha un solo percorso. Il veicolo A può solo andare diritto. Gli altri due possono solo girare a destra: il veicolo B trova davanti la linea continua, il veicolo C trova l’isola."
  law: [CdS 40, Reg 150]
4221:
  title: "Direzioni con le strisce di guida"
  explanation: "Qui le strisce sono tratteggiate: suggeriscono il percorso, ma si possono attraversare. Il veicolo A può andare diritto o svoltare, il veicolo C può andare diritto o a destra. Il veicolo B può girare da entrambe le parti; se va a sinistra lascia passare il veicolo A, che arriva dalla sua destra."
  law: [Reg 143, CdS 40, CdS 145]
4222:
  title: "Tre corsie senza frecce"
  explanation: "Senza frecce sull’asfalto puoi andare diritto da tutte e tre le corsie. Da quella di sinistra, dove si trova il veicolo, puoi anche girare a sinistra; da quella di destra, anche a destra. Da quella centrale vai soltanto diritto. Puoi cambiare corsia solo dove le strisce sono tratteggiate."
  law: [CdS 40, CdS 154]
4223:
  title: "Corsie con sole frecce di svolta"
  explanation: "Dalla corsia A giri solo a sinistra, dalla C solo a destra, dalla B da una parte o dall’altra. Nessuna freccia punta in avanti, quindi non puoi andare diritto. Puoi cambiare corsia finché le strisce sono tratteggiate."
  law: [Reg 147, CdS 40]
4224:
  title: "Corsie con frecce combinate"
  explanation: "Dalla corsia A puoi solo girare a sinistra. Dalla B vai diritto o a sinistra. Dalla C vai diritto o a destra: nessun’altra corsia ha la freccia verso destra. Puoi passare da una all’altra finché le strisce sono tratteggiate."
  law: [Reg 147, CdS 40]
4225:
  title: "Bordo giallo e nero: vale per tutti"
  explanation: "Dove il bordo del marciapiede è giallo e nero, la sosta è vietata per tutto il tratto dipinto. Il divieto riguarda ogni veicolo, taxi compresi."
  law: [Reg 152]
4226:
  title: "Scritte e simboli sull’asfalto"
  explanation: |-
    Sull’asfalto sono ammessi solo simboli e scritte utili al traffico:

    - BUS, in giallo, alle fermate dei mezzi di linea;
    - TAXI, in giallo, dove sostano i taxi;
    - STOP, in bianco, insieme al suo cartello;
    - i nomi delle località, in bianco, vicino alle frecce;
    - PL con la croce di Sant’Andrea, prima di un passaggio a livello;
    - i rallentatori ottici, strisce di traverso sempre più larghe e vicine: riduci la velocità.
  law: [Reg 148, Reg 179]
4227:
  title: "Senso unico: corsie e sorpasso"
  explanation: "In un senso unico il tratteggio crea due corsie che vanno nella stessa direzione. Di regola viaggi a destra e attraversi la striscia per sorpassare nella corsia di sinistra. Nessuno arriva di fronte, perciò puoi sorpassare anche in curva, su un dosso o nelle sue vicinanze."
  law: [CdS 40, CdS 143, CdS 148]
4228:
  title: "Riconoscere le strisce pedonali"
  explanation: "Le larghe strisce bianche parallele segnano il punto in cui i pedoni attraversano e hanno la precedenza. Il significato è lo stesso ovunque: in città, nei piccoli paesi e fuori dai centri abitati."
  law: [Reg 145, CdS 40]
4229:
  title: "Striscia trasversale di arresto"
  explanation: "La larga linea bianca che taglia la corsia è la striscia di arresto. Ti fermi prima di questa linea quando il semaforo dell’incrocio è rosso o quando c’è il segnale di STOP. Con quel segnale trovi anche la scritta STOP sull’asfalto."
  law: [CdS 40, Reg 144, Reg 148]
4230:
  title: "Doppio senso con striscia discontinua"
  explanation: "Nel doppio senso viaggi nella corsia di destra, senza stare sopra il tratteggio. Puoi attraversarlo per sorpassare, se vedi bene e l’altra corsia è libera. Prima di girare a sinistra ti avvicini al centro della carreggiata."
  law: [CdS 40, CdS 148, CdS 154]
4231:
  title: "Separare i due sensi di marcia"
  explanation: "Le due direzioni possono essere separate da una striscia tratteggiata, da una continua o da due continue affiancate. Per sorpassare puoi attraversare solo quella tratteggiata. Con le strisce continue il sorpasso è possibile se resti dalla tua parte."
  law: [Reg 139, CdS 40]
4232:
  title: "Comportamento alle strisce pedonali"
  explanation: "Alle strisce devi fermarti e far passare i pedoni che attraversano o stanno per farlo. Accanto può esserci il cartello quadrato blu; sulle strade extraurbane, prima, deve esserci il triangolo di pericolo. Uno zig zag giallo sulla destra, prima delle strisce, vieta la sosta per farti vedere meglio chi arriva a piedi."
  law: [CdS 40, Reg 145, Reg 135]
4233:
  title: "Striscia discontinua nel senso unico"
  explanation: "In una strada a senso unico tutti vanno nella stessa direzione. Lì la striscia tratteggiata serve solo a separare una corsia dall’altra."
  law: [CdS 40, Reg 138]
4234:
  title: "Striscia continua di mezzo"
  explanation: "La striscia continua crea due corsie e, nel doppio senso, separa le direzioni opposte. Non puoi oltrepassarla: sorpassi solo se riesci a restare nella tua corsia. La trovi nei punti più rischiosi, come la salita di un dosso o vicino alle strisce pedonali."
  law: [CdS 40, Reg 139]
4235:
  title: "Dossi, numeri e posti per disabili"
  explanation: "Il numero bianco dipinto sulla corsia è la velocità consigliata. Il rialzo giallo e nero è un dosso artificiale, cioè un rallentatore di velocità montato sulla strada. Il posto auto giallo con la fascia a strisce oblique è riservato alle persone con disabilità. La fascia va lasciata libera, perché serve a loro per salire in auto e scendere."
  law: [Reg 179, Reg 149]
4236:
  title: "Strisce di margine e di guida"
  explanation: "La striscia sul bordo della carreggiata diventa tratteggiata dove si può attraversare. Succede davanti a una piazzola di sosta, a un passo carrabile, lungo una corsia di accelerazione e dove una strada secondaria incontra la principale. I tratteggi che collegano le corsie dentro un incrocio sono invece strisce di guida."
  law: [Reg 141, Reg 143]
4237:
  title: "Croce e lettere PL"
  explanation: "La croce con le lettere PL ti avvisa che sei vicino a un passaggio a livello, con o senza barriere. Rallenta e fai attenzione: può arrivare un treno. La striscia dalla tua parte è continua, quindi non puoi spostarti nella metà sinistra della strada."
  law: [Reg 148, Reg 139, CdS 147]
4238:
  title: "Corsia di emergenza"
  explanation: "La corsia A, oltre la striscia continua, serve per fermarsi in caso di guasto o di malore. Ci resti solo il tempo necessario, mai più di tre ore. Non è una corsia di marcia, quindi non puoi usarla per sorpassare."
  law: [CdS 176, Reg 141]
4239:
  title: "Quando fermarsi alla linea di arresto"
  explanation: "La striscia continua di traverso ti mostra dove fermarti quando devi farlo. L’ordine può arrivare dal semaforo rosso, da un vigile o dal segnale di STOP. Se sull’asfalto leggi STOP, ti fermi sempre a quella linea."
  law: [CdS 40, Reg 144]
