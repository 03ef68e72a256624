4623:
  - text: "Un asfalto deformato e senza strisce rende più probabili gli incidenti"
    answer: true
    explanation: "Le buche fanno perdere aderenza, e senza strisce è difficile restare nella propria corsia."
  - text: "Uno spartitraffico rende più probabili gli scontri frontali"
    answer: false
    explanation: "Lo spartitraffico separa i due sensi di marcia, quindi impedisce proprio gli scontri frontali."
    keyPhrase: "più probabili"
4624:
  - text: "Quando piove puoi tenere la stessa distanza di sicurezza che basta sull’asciutto"
    answer: false
    explanation: "Sul bagnato la frenata si allunga, quindi devi stare più lontano da chi ti precede."
    keyPhrase: "la stessa distanza"
  - text: "Prima di una grande pozzanghera conviene rallentare"
    answer: true
    explanation: "A bassa velocità le gomme riescono a scaricare l’acqua e restano a contatto con l’asfalto."
4625:
  - text: "Per evitare l’aquaplaning conviene accelerare dove c’è molta acqua"
    answer: false
    explanation: "Più vai veloce, più le gomme galleggiano. Rallenta prima di entrare nell’acqua."
    keyPhrase: "accelerare"
  - text: "Durante l’aquaplaning l’auto può non rispondere al volante"
    answer: true
    explanation: "Le ruote galleggiano sull’acqua: senza contatto con l’asfalto non possono cambiare la direzione del veicolo."
4626:
  - text: "Le catene da neve si montano sulle ruote spinte dal motore"
    answer: true
    explanation: "Sono le ruote motrici a dover fare presa: se slittano, l’auto non avanza."
  - text: "Sulla neve battuta ti fermi in meno spazio che sull’asfalto asciutto"
    answer: false
    explanation: "La neve toglie aderenza alle gomme, quindi la frenata diventa molto più lunga."
    keyPhrase: "in meno spazio"
4627:
  - text: "D’inverno un tratto in ombra può restare ghiacciato più a lungo di uno al sole"
    answer: true
    explanation: "Senza sole l’asfalto resta freddo e il ghiaccio non si scioglie, anche se poco prima la strada era asciutta."
  - text: "In una discesa gelata conviene togliere la marcia"
    answer: false
    explanation: "In folle perdi il freno motore e devi usare di più il pedale, che sul ghiaccio fa slittare le ruote."
    keyPhrase: "togliere la marcia"
4628:
  - text: "Se la nebbia è molto fitta, la cosa più sicura è fermarsi nella propria corsia"
    answer: false
    explanation: "Sulla carreggiata gli altri ti vedrebbero troppo tardi. Se devi fermarti, esci e cerca una piazzola."
    keyPhrase: "nella propria corsia"
  - text: "Se nella nebbia vedi fino a 30 metri, devi poterti fermare entro quella distanza"
    answer: true
    explanation: "Un ostacolo può trovarsi subito oltre il tratto che vedi: se ti serve più spazio, lo colpisci."
4629:
  - text: "Dopo un urto devi dare i dati della tua assicurazione a chi ha subito il danno"
    answer: true
    explanation: "Con quei dati la persona danneggiata può chiedere il risarcimento: fornirli è un obbligo."
  - text: "Dopo un incidente con feriti puoi ripartire subito, se pensi di avere ragione"
    answer: false
    explanation: "Deve fermarsi e aiutare i feriti chiunque sia coinvolto. Chi ha ragione si stabilisce dopo."
    keyPhrase: "puoi ripartire subito"
4630:
  - text: "Un passeggero può scendere mentre l’auto si muove ancora, se va a passo d’uomo"
    answer: false
    explanation: "Anche a passo d’uomo chi scende può perdere l’equilibrio e cadere. L’auto deve essere del tutto ferma."
    keyPhrase: "mentre l’auto si muove ancora"
  - text: "Prima di aprire la portiera devi guardare se arriva una bici"
    answer: true
    explanation: "Una bici arriva in silenzio e passa vicino alle auto: non può evitare una portiera aperta di colpo."
4631:
  - text: "Per liberare l’auto dalla sabbia conviene insistere in prima a tutto gas"
    answer: false
    explanation: "Così le ruote scavano ancora di più. Metti sotto un tappetino e prova con una marcia più alta."
    keyPhrase: "a tutto gas"
  - text: "Un tappetino sotto la ruota che gira a vuoto può aiutarti a uscire dalla neve"
    answer: true
    explanation: "Il tappetino offre una superficie ruvida su cui la gomma può fare presa."
4632:
  - text: "Chi segue troppo da vicino un altro veicolo rischia di tamponarlo"
    answer: true
    explanation: "Se l’altro frena, lo spazio finisce prima ancora che tu abbia reagito."
  - text: "Quasi tutti i tamponamenti dipendono da un guasto ai freni"
    answer: false
    explanation: "I guasti sono rari. Si tampona soprattutto per velocità, poca distanza e distrazione."
    keyPhrase: "guasto ai freni"
4633:
  - text: "Se scoppia un incendio in una lunga galleria, devi aspettare i soccorsi chiuso in auto"
    answer: false
    explanation: "Il fumo entra anche nell’auto chiusa. Lasciala subito e raggiungi un’uscita o un rifugio."
    keyPhrase: "chiuso in auto"
  - text: "In una galleria in fiamme gli ordini dei vigili del fuoco valgono più dei cartelli"
    answer: true
    explanation: "I vigili del fuoco sanno dove sono fumo e fiamme in quel momento; un cartello fisso non può saperlo."
4634:
  - text: "A un incrocio uno scooter può spuntare all’improvviso accanto a una fila di auto ferme"
    answer: true
    explanation: "Le due ruote passano accanto alla coda, e le auto ferme le nascondono fino all’ultimo."
  - text: "Per sorpassare uno scooter bastano pochi centimetri di lato"
    answer: false
    explanation: "Lo scooter può ondeggiare o essere sbilanciato dallo spostamento d’aria: devi lasciargli molto spazio di lato."
    keyPhrase: "pochi centimetri"
4635:
  - text: "In moto, quando piove, le strisce pedonali sono il punto migliore per frenare"
    answer: false
    explanation: "La vernice bagnata è molto scivolosa. Frena prima, sull’asfalto."
    keyPhrase: "il punto migliore"
  - text: "In scooter conviene rallentare prima di un tombino bagnato, non sopra"
    answer: true
    explanation: "Sul metallo bagnato una frenata fa slittare la ruota. Sull’asfalto, prima del tombino, la gomma tiene ancora."
