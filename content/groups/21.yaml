4623:
  title: "Quando la strada favorisce gli incidenti"
  explanation: "Anche i difetti della strada possono causare incidenti. Una strada stretta lascia poco spazio; un fondo deformato o scivoloso fa perdere il controllo. Se mancano le strisce, o se incroci e strettoie non sono segnalati, ti accorgi tardi del pericolo. In questi casi rallenta."
  law: []
4624:
  title: "Guidare con la pioggia"
  explanation: "Sul bagnato le gomme tengono meno e la frenata si allunga. Perciò rallenta, stai più lontano da chi è davanti e muovi il volante con dolcezza. Anche la vista peggiora: usa i tergicristalli e manda aria sui vetri perché non si appannino."
  law: [CdS 141, CdS 149]
4625:
  title: "Aquaplaning"
  explanation: "Nell’aquaplaning la gomma non riesce a spostare l’acqua e ci scivola sopra, senza toccare l’asfalto. Il rischio cresce con la velocità. Se il battistrada è consumato scarica meno acqua, e quindi basta una velocità minore. Un veicolo leggero preme meno sulla strada e galleggia più facilmente."
  law: []
4626:
  title: "Guidare sulla neve"
  explanation: "Sulla neve le ruote slittano facilmente. Servono gomme invernali su tutte le ruote, oppure le catene sulle ruote motrici, quelle spinte dal motore. Vai piano e lascia molto più spazio davanti a te. Usa con dolcezza acceleratore, freno e volante."
  law: [CdS 141, CdS 149, Reg 122]
4627:
  title: "Guidare sul ghiaccio"
  explanation: "Sul ghiaccio le gomme non tengono quasi per niente. Vai piano, accelera con dolcezza e stai lontano sia da chi ti precede sia da chi arriva di fronte, che potrebbe sbandare. In discesa usa le marce basse, così è il motore a frenare. Se hai la doppia trazione, cioè quella sulle quattro ruote, inseriscila. Attento ai tratti in ombra: lì il ghiaccio resta più a lungo."
  law: [CdS 141, CdS 149]
4628:
  title: "Guidare nella nebbia"
  explanation: "Nella nebbia fitta resta concentrato e vai così piano da poterti fermare nello spazio che vedi. Per orientarti segui le strisce sull’asfalto. Davanti accendi i fendinebbia o gli anabbaglianti, dietro la luce rossa per nebbia. Se devi fermarti esci dalla carreggiata, perché lì ti vedrebbero troppo tardi. Se proprio non puoi, accendi le quattro frecce."
  law: [CdS 141, CdS 153]
4629:
  title: "Che cosa fare dopo un incidente"
  explanation: "Se sei coinvolto in un incidente devi fermarti e aiutare i feriti. Quando serve capire come è andata, fai in modo che nessuno cancelli le tracce. Dai a chi ha subito danni i tuoi dati e quelli di patente, targa e assicurazione. Per avvisare la tua compagnia puoi usare il modulo già stampato che ti ha dato: la constatazione amichevole."
  law: [CdS 189, CdS 162, Reg 357]
4630:
  title: "Far salire e scendere i passeggeri"
  explanation: "Si sale e si scende solo quando il veicolo è del tutto fermo. Usa il lato del marciapiede o comunque quello lontano dal traffico. Prima di aprire la portiera controlla di non mettere in pericolo nessuno. I bambini devono essere seguiti da un adulto."
  law: [CdS 157]
4631:
  title: "Ruote bloccate in neve o sabbia"
  explanation: "Se una ruota gira a vuoto nella neve o nella sabbia, mettici sotto qualcosa su cui possa fare presa: un tappetino o dei pezzi di legno. Se in prima non parti, prova con una marcia più alta. Le ruote ricevono una spinta più dolce e slittano meno."
  law: []
4632:
  title: "Tamponamenti"
  explanation: "Tamponi quando non riesci a fermarti prima del veicolo che hai davanti. Le cause principali sono tre: vai troppo forte, stai troppo vicino o sei distratto. Dipendono tutte da chi guida."
  law: [CdS 149, CdS 141]
4633:
  title: "Code e incendi in galleria"
  explanation: "In coda dentro una lunga galleria lascia più spazio davanti a te: così un incendio non passa subito da un veicolo all’altro. Se scoppia un incendio, il fumo riempie in fretta la galleria: abbandona subito l’auto e segui i cartelli verso le uscite o i rifugi con porte tagliafuoco. Obbedisci ai vigili del fuoco e agli addetti: sanno qual è la direzione sicura."
  law: []
4634:
  title: "Attenzione a moto e ciclomotori"
  explanation: "Le due ruote sono strette e da lontano si vedono poco: per questo tengono gli anabbaglianti accesi anche di giorno. Se guidi un’auto, cercale con lo sguardo agli incroci e prima di aprire la portiera. Possono spuntare accanto a una fila ferma, anche da destra. Quando le sorpassi lascia molto spazio di lato, ancora di più se vai veloce."
  law: [CdS 152, CdS 157, CdS 148]
4635:
  title: "Rotaie, tombini e strisce su due ruote"
  explanation: "Il metallo di rotaie e tombini e la vernice delle strisce pedonali sono più lisci dell’asfalto. Quando sono bagnati diventano molto scivolosi. Su due ruote, se ci passi veloce o ci freni sopra, puoi sbandare e cadere. Rallenta prima e attraversali con la moto dritta."
  law: []
