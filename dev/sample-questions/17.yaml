4530:
  - text: "Se ti cade una valigia dal portapacchi, toglierla dalla strada è compito soltanto della polizia"
    answer: false
    explanation: "Tocca a te: se puoi, togli subito ciò che è caduto e libera il passaggio."
    keyPhrase: "soltanto della polizia"
  - text: "Fuori città il triangolo serve anche per un mobile caduto dal tuo furgone"
    answer: true
    explanation: "Chi arriva veloce deve essere avvisato in tempo, che l’ostacolo sia un veicolo o un oggetto."
4531:
  - text: "Se l’auto si guasta e non riesci a portarla fuori strada, devi almeno spingerla lungo il bordo destro"
    answer: true
    explanation: "Sul bordo l’auto occupa meno spazio, e gli altri possono passare senza manovre improvvise."
  - text: "Se passano pochi veicoli, puoi lasciare l’auto guasta in mezzo alla corsia"
    answer: false
    explanation: "Basta un solo veicolo in arrivo per causare un incidente: l’auto va spostata al più presto."
    keyPhrase: "puoi lasciare"
4532:
  - text: "Dopo un incidente fuori città, anche un passeggero può andare a mettere il triangolo"
    answer: true
    explanation: "Conta avvisare subito chi arriva: il compito spetta ai conducenti o ai passeggeri dei veicoli danneggiati."
  - text: "Se hai messo il triangolo prima di un ostacolo impossibile da spostare, non serve avvisare la polizia"
    answer: false
    explanation: "Il triangolo segnala l’ostacolo ma non lo toglie. La polizia deve saperlo per mettere in sicurezza la strada."
    keyPhrase: "non serve avvisare la polizia"
4533:
  - text: "Se perdi olio sull’asfalto, puoi ripartire subito e lasciare che si asciughi da solo"
    answer: false
    explanation: "L’olio resta a lungo scivoloso e può far cadere una moto. Segnala la macchia e toglila, oppure coprila con sabbia o terra."
    keyPhrase: "ripartire subito"
  - text: "Se non riesci a togliere il gasolio che hai perso, puoi coprirlo con della sabbia"
    answer: true
    explanation: "La sabbia assorbe il liquido e restituisce aderenza alle gomme di chi passa."
4534:
  - text: "Su un rettilineo fuori città basta mettere il triangolo dieci metri dietro l’auto guasta"
    answer: false
    explanation: "Il triangolo va almeno 50 metri dietro il veicolo e deve vedersi da 100 metri."
    keyPhrase: "dieci metri"
  - text: "Se fuori città resti in panne subito dopo una curva cieca, metti il triangolo anche di giorno"
    answer: true
    explanation: "Se l’auto non si vede bene da 100 metri, chi arriva va avvisato anche con la luce del sole."
4535:
  - text: "Il posto giusto per il triangolo è sull’erba, fuori dalla carreggiata"
    answer: false
    explanation: "Sull’erba il triangolo non si nota. Va nella corsia dell’ostacolo, ad almeno un metro dal bordo esterno."
    keyPhrase: "fuori dalla carreggiata"
  - text: "Se l’auto è ferma nella corsia di destra, anche il triangolo va in quella corsia"
    answer: true
    explanation: "Deve essere avvisato chi sta andando verso l’auto, mentre la corsia accanto serve per evitarla."
4536:
  - text: "Fuori città il giubbotto riflettente va infilato prima di uscire dall’auto per sistemare il triangolo"
    answer: true
    explanation: "Puoi essere investito appena metti piede sulla strada, quindi devi essere visibile da subito."
  - text: "Per andare a mettere il triangolo basta indossare una maglietta gialla"
    answer: false
    explanation: "Una maglietta non riflette la luce dei fari. Servono un giubbotto o bretelle di tipo approvato."
    keyPhrase: "una maglietta gialla"
4537:
  - text: "Un trattore agricolo può entrare in autostrada se tiene acceso il lampeggiante"
    answer: false
    explanation: "Un trattore è troppo lento per l’autostrada, e il lampeggiante non elimina il rischio di tamponamenti."
    keyPhrase: "può entrare"
  - text: "Un camion che può perdere ghiaia dal cassone scoperto non è ammesso in autostrada"
    answer: true
    explanation: "Ad alta velocità il vento porta via la ghiaia, che colpisce i veicoli dietro."
4538:
  - text: "In un’area di servizio dell’autostrada puoi far passeggiare il cane al guinzaglio"
    answer: true
    explanation: "Nelle aree di servizio gli animali sono ammessi, purché custoditi: così non possono scappare verso le corsie."
  - text: "Puoi fare due passi sulla corsia di emergenza per sgranchirti le gambe"
    answer: false
    explanation: "Sulla corsia di emergenza puoi camminare solo per andare a chiedere soccorso: i veicoli ti passano accanto velocissimi."
    keyPhrase: "per sgranchirti le gambe"
4539:
  - text: "Puoi lasciare l’auto per tre giorni nel parcheggio di una normale area di servizio autostradale"
    answer: false
    explanation: "Nelle aree di servizio la sosta dura al massimo 24 ore."
    keyPhrase: "tre giorni"
  - text: "Non puoi far salire un autostoppista nemmeno in un’area di servizio autostradale"
    answer: true
    explanation: "Il divieto di chiedere e dare passaggi vale in ogni parte dell’autostrada, non solo sulle corsie."
4540:
  - text: "In autostrada non puoi viaggiare a luci spente nemmeno in una giornata di sole"
    answer: true
    explanation: "Con le luci accese gli altri ti notano prima, e ad alta velocità ogni secondo conta."
  - text: "Su un’extraurbana principale le luci vanno accese solo dopo il tramonto"
    answer: false
    explanation: "Su queste strade le luci servono anche di giorno, per farti vedere da lontano."
    keyPhrase: "solo dopo il tramonto"
4541:
  - text: "Se superi di poco la tua uscita, puoi raggiungerla arretrando sulla corsia di emergenza"
    answer: false
    explanation: "La retromarcia è vietata anche sulla corsia di emergenza. Prosegui fino all’uscita successiva."
    keyPhrase: "arretrando"
  - text: "Se in autostrada sbagli direzione, devi proseguire fino alla prima uscita"
    answer: true
    explanation: "Inversione e retromarcia sono vietate: tra veicoli così veloci causerebbero scontri gravissimi."
4542:
  - text: "Quando entri in autostrada, chi la sta già percorrendo passa prima di te"
    answer: true
    explanation: "Chi è già in marcia va più forte di te: devi inserirti senza costringerlo a frenare."
  - text: "In coda puoi imboccare la corsia di emergenza due chilometri prima della tua uscita"
    answer: false
    explanation: "La corsia di emergenza si può usare per uscire solo dal cartello posto a 500 metri. Prima deve restare libera per i soccorsi."
    keyPhrase: "due chilometri prima"
4543:
  - text: "Puoi fermarti sulla corsia di emergenza per una breve telefonata di lavoro"
    answer: false
    explanation: "Sulla corsia di emergenza ti fermi solo per un guasto o per il malore di chi è a bordo."
    keyPhrase: "telefonata di lavoro"
  - text: "Un’auto guasta può restare sulla corsia di emergenza al massimo tre ore"
    answer: true
    explanation: "La corsia deve tornare libera per i soccorsi: dopo tre ore il veicolo può essere rimosso."
4544:
  - text: "Se in autostrada vedi un’auto in panne, prosegui e lasci intervenire il soccorso autorizzato"
    answer: true
    explanation: "Fermarti e ripartire nel traffico veloce creerebbe un altro pericolo. Puoi aiutare avvisando i soccorsi."
  - text: "In autostrada puoi portare fino al casello un automobilista rimasto in panne"
    answer: false
    explanation: "In autostrada è vietato dare passaggi, anche a chi ha un guasto: deve intervenire il soccorso autorizzato."
    keyPhrase: "puoi portare"
4545:
  - text: "Due gatti possono viaggiare nella stessa auto, se stanno chiusi nei trasportini"
    answer: true
    explanation: "Più animali sono ammessi se sono custoditi in modo da non raggiungere chi guida."
  - text: "Puoi guidare tenendo un cagnolino sulle ginocchia"
    answer: false
    explanation: "Un animale in braccio ti limita nei movimenti e può finire tra i pedali: non deve mai disturbare la guida."
    keyPhrase: "sulle ginocchia"
4546:
  - text: "Un bambino di quattro anni può viaggiare in moto, se porta il casco"
    answer: false
    explanation: "In moto il passeggero deve avere almeno 5 anni, anche se ha il casco."
    keyPhrase: "quattro anni"
  - text: "In moto una borsa va fissata bene anche per un tragitto breve"
    answer: true
    explanation: "Una borsa che dondola sbilancia la moto e può finire nella ruota."
4547:
  - text: "I bagagli fissati dietro l’auto devono lasciare in vista targa e fanali"
    answer: true
    explanation: "Chi ti segue deve vedere quando freni o svolti, e il veicolo deve restare riconoscibile."
  - text: "Conviene mettere tutti i pacchi pesanti da un solo lato del furgone"
    answer: false
    explanation: "Un peso sbilanciato rende il veicolo instabile in curva e in frenata: va distribuito in modo uniforme."
    keyPhrase: "da un solo lato"
4548:
  - text: "Una scala legata sul tetto può superare di mezzo metro il paraurti anteriore"
    answer: false
    explanation: "Davanti il carico non può sporgere. Può farlo dietro, fino a 3/10 della lunghezza del veicolo."
    keyPhrase: "paraurti anteriore"
  - text: "Da un’auto lunga 4 metri una trave ben segnalata può sporgere dietro di un metro"
    answer: true
    explanation: "Un carico indivisibile può sporgere dietro fino a 3/10 della lunghezza del veicolo: qui fino a 1,20 metri."
4549:
  - text: "Per un carico che sporge dietro ed è largo quanto l’auto servono due di questi pannelli"
    answer: true
    figure: projecting-load-plate
    explanation: "Un pannello a ogni estremità fa capire a chi segue quanto è largo il carico."
  - text: "Questo pannello va appeso a un carico che sporge sulla destra"
    answer: false
    figure: works-vehicle-keep-right
    explanation: "Il disco blu con la freccia indica da che lato superare un veicolo al lavoro. Il pannello del carico ha solo strisce."
    keyPhrase: "carico che sporge"
4550:
  - text: "Questo pannello distingue i camion che portano animali vivi"
    answer: false
    figure: dangerous-goods-plate
    explanation: "Il pannello arancione con i numeri indica un trasporto di merci pericolose."
    keyPhrase: "animali vivi"
  - text: "Se vedi questo pannello davanti a te, per sorpassare ti servirà molto spazio"
    answer: true
    figure: heavy-trailer-rear-plate
    explanation: "Il giallo con bordo rosso sta dietro a rimorchi e semirimorchi pesanti: il veicolo è lungo."
4551:
  - text: "In città puoi tirare l’auto guasta di un amico con un cavo robusto e ben segnalato"
    answer: true
    explanation: "Sulle strade normali il traino di emergenza è ammesso, se il collegamento regge e gli altri lo vedono."
  - text: "Con un furgone potente puoi tirare due auto guaste, una dietro l’altra"
    answer: false
    explanation: "Si traina un solo veicolo alla volta: un convoglio più lungo non si controlla in curva e in frenata."
    keyPhrase: "due auto guaste"
4552:
  - text: "Un ciclista può girare a sinistra davanti a te perché ti crede più lento di quanto sei"
    answer: true
    explanation: "Con una rapida occhiata all’indietro è difficile capire la velocità di un’auto: devi prevedere questo errore."
  - text: "Su un rettilineo puoi contare sul fatto che un ciclista vada sempre diritto"
    answer: false
    explanation: "Una bicicletta ondeggia e può scartare per una buca o un colpo di vento: lascia spazio di lato."
    keyPhrase: "sempre diritto"
4553:
  - text: "Un ciclomotore è stretto, quindi puoi superarlo passandogli a pochi centimetri"
    answer: false
    explanation: "Devi lasciare spazio di lato: basta poco per fargli perdere l’equilibrio."
    keyPhrase: "a pochi centimetri"
  - text: "Nel traffico devi aspettarti che un motorino cambi fila senza avvisare"
    answer: true
    explanation: "I ciclomotori sono agili e spesso guidati da ragazzi inesperti: prevederne gli errori ti dà il tempo di frenare."
4554:
  - text: "Su una strada di campagna rischi di raggiungere un trattore molto prima di quanto immagini"
    answer: true
    explanation: "Da lontano è difficile capire quanto va piano un veicolo, e intanto la distanza cala in fretta."
  - text: "Se rispetti il limite, un mezzo molto lento davanti a te non è un pericolo"
    answer: false
    explanation: "Anche entro il limite puoi andare al doppio della sua velocità: lo raggiungi in pochi secondi."
    keyPhrase: "non è un pericolo"
4555:
  - text: "Nello scontro tra un’utilitaria e un’auto molto pesante, i rischi sono uguali per tutti gli occupanti"
    answer: false
    explanation: "Chi viaggia sull’auto più leggera subisce il colpo più violento."
    keyPhrase: "i rischi sono uguali"
  - text: "Nell’urto tra un furgone carico e una piccola auto, rischia di più chi è sull’auto"
    answer: true
    explanation: "Il veicolo più leggero cambia velocità in modo più brusco, e il colpo arriva a chi è a bordo."
4556:
  - text: "A parità di velocità, per un pedone l’urto con un SUV è più pericoloso di quello con una piccola auto"
    answer: true
    explanation: "Il muso alto di un SUV colpisce parti vitali, come il torace e la testa."
  - text: "In una sterzata improvvisa un SUV è più stabile di un’auto bassa"
    answer: false
    explanation: "Un SUV ha il baricentro alto: in una sterzata brusca si inclina di più e può ribaltarsi."
    keyPhrase: "più stabile"
4557:
  - text: "Quando viaggi vicino a un camion, il suo peso è un motivo per essere più prudente"
    answer: true
    explanation: "Un mezzo pesante frena in più spazio e in un urto causa danni molto più gravi."
  - text: "Puoi rientrare appena davanti a un camion, perché si ferma in pochi metri"
    answer: false
    explanation: "Un camion carico frena in molto più spazio di un’auto: rientrando troppo vicino rischi di essere tamponato."
    keyPhrase: "si ferma in pochi metri"
4558:
  - text: "Puoi oscurare con una pellicola il finestrino accanto al posto di guida"
    answer: false
    explanation: "Le pellicole sono vietate sul parabrezza e sui finestrini anteriori, perché riducono la visuale."
    keyPhrase: "Puoi oscurare"
  - text: "Mentre svolti, il montante accanto al parabrezza può nasconderti un pedone"
    answer: true
    explanation: "Il montante è vicino ai tuoi occhi e copre un tratto di strada: sposta la testa per guardarci dietro."
4559:
  - text: "Un ciclista fermo proprio sotto la cabina di un camion può essere invisibile per l’autista"
    answer: true
    explanation: "La cabina alta lascia una zona cieca proprio davanti al muso e lungo i fianchi."
  - text: "Dalla sua cabina alta, un camionista vede tutto ciò che ha intorno"
    answer: false
    explanation: "Dall’alto si vede lontano, ma restano nascoste le zone più vicine al muso e ai fianchi."
    keyPhrase: "vede tutto"
4560:
  - text: "Le bretelle riflettenti di tipo approvato valgono quanto il giubbotto"
    answer: true
    explanation: "Giubbotto e bretelle riflettono entrambi la luce dei fari: la legge ti lascia scegliere."
  - text: "Se indossi il giubbotto riflettente, puoi sempre fare a meno del triangolo"
    answer: false
    explanation: "Il giubbotto rende visibile te, mentre il triangolo avvisa in anticipo del veicolo fermo: servono entrambi."
    keyPhrase: "fare a meno del triangolo"
4561:
  - text: "Se sul furgone davanti a te le casse traballano, conviene avvicinarsi per controllarle meglio"
    answer: false
    explanation: "Devi allontanarti, così hai lo spazio per fermarti se una cassa cade."
    keyPhrase: "avvicinarsi"
  - text: "Se vedi che un camion sta per perdere una cassa, fai bene ad avvisare chi lo guida"
    answer: true
    explanation: "Chi guida può non essersi accorto di nulla: avvisato, si ferma prima che la merce cada."
4562:
  - text: "Con un rimorchio agganciato devi cominciare a frenare prima del solito"
    answer: true
    explanation: "Il peso del rimorchio spinge l’auto in avanti e allunga la frenata."
  - text: "Gli oggetti più pesanti vanno messi in fondo al rimorchio, lontano dalle ruote"
    answer: false
    explanation: "Un peso sulla coda fa oscillare il rimorchio. Gli oggetti pesanti vanno vicino all’asse delle ruote."
    keyPhrase: "in fondo al rimorchio"
4563:
  - text: "In un’auto da cinque posti possono salire cinque passeggeri più chi guida"
    answer: false
    explanation: "I posti comprendono il conducente: puoi portare al massimo quattro passeggeri."
    keyPhrase: "più chi guida"
  - text: "Un pulmino con otto posti più quello di guida è ancora un’autovettura"
    answer: true
    explanation: "La categoria arriva a nove posti in tutto. Solo da dieci in su si parla di autobus."
4564:
  - text: "Se un tubo esce dal retro dell’auto di soli venti centimetri, puoi fare a meno di questo pannello"
    answer: false
    figure: projecting-load-plate
    explanation: "Il pannello è obbligatorio per qualsiasi sporgenza posteriore, anche piccola."
    keyPhrase: "puoi fare a meno"
  - text: "Di notte questo pannello deve riflettere i fari di chi ti segue"
    answer: true
    figure: projecting-load-plate
    explanation: "Il materiale retroriflettente rende visibile al buio un carico che non ha luci proprie."
4565:
  - text: "In una roulotte le cose più pesanti vanno negli armadietti in alto"
    answer: false
    explanation: "Gli oggetti pesanti vanno in basso: un peso in alto aumenta il rischio di ribaltarsi in curva."
    keyPhrase: "in alto"
  - text: "Mentre la roulotte è in viaggio, nessuno può restare al suo interno"
    answer: true
    explanation: "La roulotte è un alloggio solo da ferma: in marcia oscilla e non protegge chi è dentro."
4566:
  - text: "Il freno a inerzia entra in azione un attimo dopo i freni dell’auto"
    answer: true
    explanation: "Il freno a inerzia si attiva solo quando l’auto ha già rallentato e il rimorchio spinge sul gancio."
  - text: "Se parcheggi un rimorchio vuoto in pendenza, non serve frenarlo"
    answer: false
    explanation: "Un rimorchio staccato può muoversi da solo: tira la leva del freno e, in pendenza, metti i cunei."
    keyPhrase: "non serve frenarlo"
4567:
  - text: "Un rimorchio senza freni può pesare quanto l’auto che lo tira"
    answer: false
    explanation: "Senza freni può pesare al massimo la metà dell’auto: il rapporto di traino è 0,5."
    keyPhrase: "quanto l’auto"
  - text: "Con auto e roulotte lunghe in tutto 10 metri, in autostrada non puoi usare la terza corsia"
    answer: true
    explanation: "Auto e roulotte insieme superano i 7 metri: la corsia più a sinistra resta ai veicoli veloci."
4568:
  - text: "Quando giri a destra, le ruote del rimorchio passano più vicino al marciapiede di quelle dell’auto"
    answer: true
    explanation: "Il rimorchio non segue la traccia dell’auto, ma taglia la curva verso l’interno."
  - text: "Con un rimorchio carico un sorpasso richiede lo stesso tempo che senza"
    answer: false
    explanation: "Con più peso l’auto accelera meno, e l’insieme è più lungo: il sorpasso dura di più."
    keyPhrase: "lo stesso tempo"
4569:
  - text: "Un gancio di traino con una piccola crepa si può usare ancora per i viaggi brevi"
    answer: false
    explanation: "Un gancio crepato può cedere in ogni momento: va sostituito."
    keyPhrase: "si può usare ancora"
  - text: "Le parti mobili dell’aggancio di un rimorchio vanno pulite e ingrassate con regolarità"
    answer: true
    explanation: "Il grasso riduce l’attrito tra i pezzi, che altrimenti si consumano e si allentano."
4570:
  - text: "Se il rimorchio resta fermo tutto l’inverno, metterlo sui cavalletti protegge le gomme"
    answer: true
    explanation: "Sollevate da terra, le gomme non restano schiacciate per mesi e non si deformano."
  - text: "Se la merce nel rimorchio è pesante, non serve legarla"
    answer: false
    explanation: "Anche la merce pesante scivola in curva e in frenata, e può sbilanciare il rimorchio."
    keyPhrase: "non serve legarla"
