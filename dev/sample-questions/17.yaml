4530:
  - text: "Se ti cade una valigia dal portapacchi, toglierla dalla strada è compito soltanto della polizia"
    answer: false
    explanation: "Tocca a te: se puoi, togli subito ciò che è caduto e libera il passaggio."
4531:
  - text: "Se l’auto si guasta e non riesci a portarla fuori strada, devi almeno spingerla lungo il bordo destro"
    answer: true
4532:
  - text: "Dopo un incidente fuori città, anche un passeggero può andare a mettere il triangolo"
    answer: true
4533:
  - text: "Se perdi olio sull’asfalto, puoi ripartire subito e lasciare che si asciughi da solo"
    answer: false
    explanation: "Devi segnalare la macchia e toglierla, oppure coprirla con sabbia, terra o segatura."
4534:
  - text: "Su un rettilineo fuori città basta mettere il triangolo dieci metri dietro l’auto guasta"
    answer: false
    explanation: "Il triangolo va almeno 50 metri dietro il veicolo e deve vedersi da 100 metri."
4535:
  - text: "Il posto giusto per il triangolo è sull’erba, fuori dalla carreggiata"
    answer: false
    explanation: "Va nella corsia dell’ostacolo, ad almeno un metro dal bordo esterno della carreggiata."
4536:
  - text: "Fuori città il giubbotto riflettente va infilato prima di uscire dall’auto per sistemare il triangolo"
    answer: true
4537:
  - text: "Un trattore agricolo può entrare in autostrada se tiene acceso il lampeggiante"
    answer: false
    explanation: "Le macchine agricole sono escluse dall’autostrada, anche con il lampeggiante."
4538:
  - text: "In un’area di servizio dell’autostrada puoi far passeggiare il cane al guinzaglio"
    answer: true
4539:
  - text: "Puoi lasciare l’auto per tre giorni nel parcheggio di una normale area di servizio autostradale"
    answer: false
    explanation: "Nelle aree di servizio la sosta dura al massimo 24 ore."
4540:
  - text: "In autostrada non puoi viaggiare a luci spente nemmeno in una giornata di sole"
    answer: true
4541:
  - text: "Se superi di poco la tua uscita, puoi raggiungerla arretrando sulla corsia di emergenza"
    answer: false
    explanation: "La retromarcia è vietata anche sulla corsia di emergenza. Prosegui fino all’uscita successiva."
4542:
  - text: "Quando entri in autostrada, chi la sta già percorrendo passa prima di te"
    answer: true
4543:
  - text: "Puoi fermarti sulla corsia di emergenza per una breve telefonata di lavoro"
    answer: false
    explanation: "Sulla corsia di emergenza ti fermi solo per un guasto o per il malore di chi è a bordo."
4544:
  - text: "Se in autostrada vedi un’auto in panne, prosegui e lasci intervenire il soccorso autorizzato"
    answer: true
4545:
  - text: "Due gatti possono viaggiare nella stessa auto, se stanno chiusi nei trasportini"
    answer: true
4546:
  - text: "Un bambino di quattro anni può viaggiare in moto, se porta il casco"
    answer: false
    explanation: "In moto il passeggero deve avere almeno 5 anni, anche se ha il casco."
4547:
  - text: "I bagagli fissati dietro l’auto devono lasciare in vista targa e fanali"
    answer: true
4548:
  - text: "Una scala legata sul tetto può superare di mezzo metro il paraurti anteriore"
    answer: false
    explanation: "Davanti il carico non può sporgere. Può farlo dietro, fino a 3/10 della lunghezza del veicolo."
4549:
  - text: "Per un carico che sporge dietro ed è largo quanto l’auto servono due di questi pannelli"
    answer: true
    figure: projecting-load-plate
4550:
  - text: "Questo pannello distingue i camion che portano animali vivi"
    answer: false
    figure: dangerous-goods-plate
    explanation: "Il pannello arancione con i numeri indica un trasporto di merci pericolose."
4551:
  - text: "In città puoi tirare l’auto guasta di un amico con un cavo robusto e ben segnalato"
    answer: true
4552:
  - text: "Un ciclista può girare a sinistra davanti a te perché ti crede più lento di quanto sei"
    answer: true
4553:
  - text: "Un ciclomotore è stretto, quindi puoi superarlo passandogli a pochi centimetri"
    answer: false
    explanation: "Devi lasciare spazio di lato: basta poco per fargli perdere l’equilibrio."
4554:
  - text: "Su una strada di campagna rischi di raggiungere un trattore molto prima di quanto immagini"
    answer: true
4555:
  - text: "Nello scontro tra un’utilitaria e un’auto molto pesante, i rischi sono uguali per tutti gli occupanti"
    answer: false
    explanation: "Chi viaggia sull’auto più leggera subisce il colpo più violento."
4556:
  - text: "A parità di velocità, per un pedone l’urto con un SUV è più pericoloso di quello con una piccola auto"
    answer: true
4557:
  - text: "Quando viaggi vicino a un camion, il suo peso è un motivo per essere più prudente"
    answer: true
4558:
  - text: "Puoi oscurare con una pellicola il finestrino accanto al posto di guida"
    answer: false
    explanation: "Le pellicole sono vietate sul parabrezza e sui finestrini anteriori, perché riducono la visuale."
4559:
  - text: "Un ciclista fermo proprio sotto la cabina di un camion può essere invisibile per l’autista"
    answer: true
4560:
  - text: "Le bretelle riflettenti di tipo approvato valgono quanto il giubbotto"
    answer: true
4561:
  - text: "Se sul furgone davanti a te le casse traballano, conviene avvicinarsi per controllarle meglio"
    answer: false
    explanation: "Devi allontanarti, così hai lo spazio per fermarti se una cassa cade."
4562:
  - text: "Con un rimorchio agganciato devi cominciare a frenare prima del solito"
    answer: true
4563:
  - text: "In un’auto da cinque posti possono salire cinque passeggeri più chi guida"
    answer: false
    explanation: "I posti comprendono il conducente: puoi portare al massimo quattro passeggeri."
4564:
  - text: "Se un tubo esce dal retro dell’auto di soli venti centimetri, puoi fare a meno di questo pannello"
    answer: false
    figure: projecting-load-plate
    explanation: "Il pannello è obbligatorio per qualsiasi sporgenza posteriore, anche piccola."
4565:
  - text: "In una roulotte le cose più pesanti vanno negli armadietti in alto"
    answer: false
    explanation: "Vanno in basso: un peso in alto aumenta il rischio di ribaltarsi in curva."
4566:
  - text: "Il freno a inerzia entra in azione un attimo dopo i freni dell’auto"
    answer: true
4567:
  - text: "Un rimorchio senza freni può pesare quanto l’auto che lo tira"
    answer: false
    explanation: "Senza freni può pesare al massimo la metà dell’auto: il rapporto di traino è 0,5."
4568:
  - text: "Quando giri a destra, le ruote del rimorchio passano più vicino al marciapiede di quelle dell’auto"
    answer: true
4569:
  - text: "Un gancio di traino con una piccola crepa si può usare ancora per i viaggi brevi"
    answer: false
    explanation: "Un gancio crepato può cedere in ogni momento: va sostituito."
4570:
  - text: "Se il rimorchio resta fermo tutto l’inverno, metterlo sui cavalletti protegge le gomme"
    answer: true
