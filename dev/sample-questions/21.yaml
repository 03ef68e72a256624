4623:
  - text: "Un asfalto deformato e senza strisce rende più probabili gli incidenti"
    answer: true
4624:
  - text: "Quando piove puoi tenere la stessa distanza di sicurezza che basta sull’asciutto"
    answer: false
    explanation: "Sul bagnato la frenata si allunga, quindi devi stare più lontano da chi ti precede."
4625:
  - text: "Per evitare l’aquaplaning conviene accelerare dove c’è molta acqua"
    answer: false
    explanation: "Più vai veloce, più le gomme galleggiano. Rallenta prima di entrare nell’acqua."
4626:
  - text: "Le catene da neve si montano sulle ruote spinte dal motore"
    answer: true
4627:
  - text: "D’inverno un tratto in ombra può restare ghiacciato più a lungo di uno al sole"
    answer: true
4628:
  - text: "Se la nebbia è molto fitta, la cosa più sicura è fermarsi nella propria corsia"
    answer: false
    explanation: "Sulla carreggiata gli altri ti vedrebbero troppo tardi. Se devi fermarti, esci e cerca una piazzola."
4629:
  - text: "Dopo un urto devi dare i dati della tua assicurazione a chi ha subito il danno"
    answer: true
4630:
  - text: "Un passeggero può scendere mentre l’auto si muove ancora, se va a passo d’uomo"
    answer: false
    explanation: "Si scende solo quando l’auto è del tutto ferma, dopo aver guardato se arriva qualcuno."
4631:
  - text: "Per liberare l’auto dalla sabbia conviene insistere in prima a tutto gas"
    answer: false
    explanation: "Così le ruote scavano ancora di più. Metti sotto un tappetino e prova con una marcia più alta."
4632:
  - text: "Chi segue troppo da vicino un altro veicolo rischia di tamponarlo"
    answer: true
4633:
  - text: "Se scoppia un incendio in una lunga galleria, devi aspettare i soccorsi chiuso in auto"
    answer: false
    explanation: "Devi lasciare subito l’auto e raggiungere un’uscita o un rifugio, seguendo i cartelli e gli addetti."
4634:
  - text: "A un incrocio uno scooter può spuntare all’improvviso accanto a una fila di auto ferme"
    answer: true
4635:
  - text: "In moto, quando piove, le strisce pedonali sono il punto migliore per frenare"
    answer: false
    explanation: "La vernice bagnata è molto scivolosa. Frena prima, sull’asfalto."
