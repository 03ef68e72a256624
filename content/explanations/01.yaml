18319:
  explanation: "Non puoi scegliere il lato: di regola il sorpasso si fa a sinistra, usando la corsia interna."
18320:
  explanation: "Le file parallele sono ammesse solo in certi casi, per esempio con traffico intenso. Se la strada è libera, resta nella corsia di destra."
18321:
  explanation: "Chi è dietro di te e ha già cominciato a sorpassare passa per primo. Aspetta che abbia finito, altrimenti gli tagli la strada."
18326:
  explanation: "La corsia centrale serve per sorpassare. Per la marcia normale devi usare quella di destra, quando è libera."
18327:
  explanation: "A destra si viaggia normalmente. Per sorpassare ti sposti nella corsia centrale o in quella di sinistra."
18328:
  explanation: "La doppia striscia separa i sensi di marcia, ma la carreggiata resta una. Per averne due servirebbe uno spartitraffico."
18329:
  explanation: "La corsia più a sinistra si usa per i sorpassi. Finita la manovra, torna nella corsia libera più a destra."
18335:
  explanation: "Le carreggiate sono tre: la doppia striscia non divide in due quella centrale, che è a doppio senso."
18336:
  explanation: "Otto è il numero delle corsie. Le carreggiate, separate dai due spartitraffico, sono tre."
18337:
  explanation: "A doppio senso c’è solo la carreggiata centrale. Le due ai lati sono di regola a senso unico."
18338:
  explanation: "Tre è il numero delle carreggiate. Le corsie sono otto: quattro al centro e due per lato."
18339:
  explanation: "A doppio senso è la carreggiata centrale. Una corsia, invece, ospita una sola fila di veicoli, in una sola direzione."
18340:
  explanation: "Le carreggiate laterali sono a senso unico: dopo un’inversione ti troveresti contromano."
18346:
  explanation: "Nessuna striscia gialla lo separa: l’attraversamento è dipinto proprio sulla carreggiata, con strisce bianche parallele."
18347:
  explanation: "I veicoli possono passare sulle strisce, dopo aver dato la precedenza ai pedoni. Sono vietate la fermata e la sosta."
18348:
  explanation: "Le strisce pedonali sono dipinte dove scorrono i veicoli, quindi appartengono alla carreggiata."
18349:
  explanation: "Fuori dalla carreggiata c’è il marciapiede. L’attraversamento sta sulla carreggiata e serve per passare da un lato all’altro."
18350:
  explanation: "Sulle strisce è vietata anche la fermata: non puoi usarle nemmeno per far scendere qualcuno."
18358:
  explanation: "Qui il limite è 110 km/h. I 130 km/h valgono in autostrada."
18359:
  explanation: "Su queste strade i cartelli hanno il fondo blu. Il verde è il colore delle autostrade."
18360:
  explanation: "Hanno sempre carreggiate separate, una per direzione. È l’extraurbana secondaria ad avere una carreggiata sola."
18361:
  explanation: "I due limiti sono diversi: 110 km/h sulle extraurbane principali, 130 km/h in autostrada."
18362:
  explanation: "I quadricicli leggeri seguono le regole dei ciclomotori: sono troppo lenti e su queste strade non possono entrare."
18363:
  explanation: "Le corsie sono almeno due per ogni direzione, su carreggiate separate."
18364:
  explanation: "Un ciclomotore arriva solo a 45 km/h: è escluso dalle extraurbane principali, come dalle autostrade."
18365:
  explanation: "Curve e dossi possono esserci anche qui. Quello che manca sono gli incroci a raso."
18366:
  explanation: "I pannelli luminosi con i messaggi sul traffico possono esserci, ma non sono obbligatori."
18375:
  explanation: "Tra carreggiata e banchina c’è la striscia di margine. L’isola di traffico guida i veicoli nelle diverse direzioni."
18376:
  explanation: "I pedoni camminano su marciapiedi e attraversamenti. L’isola di traffico serve a incanalare i veicoli."
18377:
  explanation: "La piazzola di sosta è uno spazio a lato della strada. Sull’isola di traffico non puoi né entrare né sostare."
18378:
  explanation: "Non è una corsia riservata: sull’isola non passa nessun veicolo, nemmeno un taxi o un autobus."
18379:
  explanation: "Il nome non indica un quartiere trafficato. È un piccolo spazio della strada che divide e guida i flussi di veicoli."
18380:
  explanation: "Nel centro storico trovi spesso una zona a traffico limitato. L’isola di traffico è invece uno spazio che incanala i veicoli, di solito a un incrocio."
18381:
  explanation: "Sull’isola non puoi salire per nessuna manovra, neppure per tornare indietro: devi passarle accanto."
18382:
  explanation: "Si trova dentro la strada, proprio in mezzo ai flussi di veicoli che deve separare."
18383:
  explanation: "Non puoi entrarci, quindi non puoi nemmeno fermarti lì. Il suo compito è indirizzare i veicoli."
18384:
  explanation: "Ad aiutare chi sale e scende dai mezzi pubblici è il salvagente. L’isola di traffico incanala i veicoli."
18385:
  explanation: "Anche se sembra uno spazio libero, lì non si parcheggia: l’isola deve restare sgombra per guidare il traffico."
18386:
  explanation: "L’area pedonale è una zona della città dedicata a chi cammina. L’isola di traffico è un punto della strada che separa i flussi di veicoli."
18387:
  explanation: "Il divieto di passare sull’isola vale per tutti i veicoli, compresi i ciclomotori."
18392:
  explanation: "Strada e binari si incrociano a raso nel passaggio a livello. «Livelli sfalsati» vuol dire che le strade sono ad altezze diverse."
18393:
  explanation: "I limiti di velocità valgono anche su rampe, sovrappassi e sottopassi. Anzi, spesso i segnali li abbassano."
18394:
  explanation: "Di regola i semafori non servono: le strade passano ad altezze diverse e i veicoli non si incrociano direttamente."
18399:
  explanation: "Il nome indica l’incontro di due o più strade sullo stesso piano. Non servono né una strada statale né i binari del tram."
18400:
  explanation: "Un passo carrabile è solo l’accesso a un garage o a un cortile. Per avere un incrocio a raso devono incontrarsi almeno due strade."
18401:
  explanation: "Barriere e semibarriere stanno dove la strada attraversa la ferrovia. L’incrocio a raso è il comune incrocio tra strade."
18402:
  explanation: "Sono due tipi opposti: a raso le strade sono alla stessa altezza, a livelli sfalsati una passa sopra l’altra."
18403:
  explanation: "Rampe, sovrappassi e sottopassi formano l’incrocio a livelli sfalsati. In quello a raso tutto avviene sullo stesso piano."
18409:
  explanation: "Non si contano i veicoli che entrano. Il limite riguarda gli orari e le categorie di veicoli o di utenti."
18410:
  explanation: "Non è riservata alle due ruote: entrano tutti i veicoli autorizzati, per esempio gli autobus o le auto dei residenti."
18411:
  explanation: "Il traffico è limitato, non eliminato. I veicoli a motore autorizzati entrano, e spesso il divieto vale solo in certe ore."
18412:
  explanation: "I limiti della ZTL riguardano i veicoli. A piedi puoi passare sempre, anche di notte."
18419:
  explanation: "Un cavalcavia è un ponte. Al passaggio a livello, invece, strada e binari si incrociano alla stessa altezza."
18420:
  explanation: "Le luci che annunciano il treno sono rosse, fisse o lampeggianti, e non gialle."
18421:
  explanation: "Ad attraversare la strada sono i binari del treno o del tram. Le autostrade non hanno incroci a raso."
18422:
  explanation: "Le corsie di accelerazione stanno agli ingressi di autostrade ed extraurbane principali. Vicino ai binari devi invece rallentare."
18423:
  explanation: "Il passo carrabile è l’ingresso di un garage o di un cortile. Il passaggio a livello è l’incrocio tra strada e binari."
18424:
  explanation: "Con un sottopassaggio la strada passerebbe sotto la ferrovia. «A livello» significa che passi proprio sui binari."
18431:
  explanation: "Dare la precedenza ai pedoni non basta: le moto devono restare fuori dall’area pedonale."
18432:
  explanation: "I trattori stradali, cioè le motrici dei camion, non sono ammessi nelle aree pedonali, a nessuna velocità."
18433:
  explanation: "Per i ciclomotori l’area pedonale è chiusa sia di giorno sia di notte."
18434:
  explanation: "La prudenza non dà il diritto di entrare. Sono ammessi solo pochi autoveicoli, come quelli in emergenza o al servizio di persone con disabilità."
18435:
  explanation: "Restare sotto i 50 km/h non dà il diritto di entrare: di regola l’area pedonale è chiusa anche ai quadricicli."
18441:
  explanation: "Le banchine sono fuori dalla carreggiata, ma appartengono comunque alla strada."
18442:
  explanation: "La strada non è solo di auto e moto: la usano anche gli altri veicoli, i pedoni e gli animali."
18443:
  explanation: "Mancano i pedoni: anche loro circolano sulla strada, insieme a veicoli e animali."
18444:
  explanation: "Anche il marciapiede è strada. È dalla carreggiata che resta escluso."
18445:
  explanation: "Conta l’uso pubblico, non l’asfalto: una strada può essere sterrata. Le strisce pedonali, poi, la attraversano e non ne segnano i bordi."
18454:
  explanation: "Oltre alle auto sono ammessi autobus, autocarri, camper e moto di cilindrata sufficiente."
18455:
  explanation: "Le moto più piccole sono escluse. Servono almeno 150 cm³; con la legge di oggi ne bastano 120 se guida un maggiorenne."
18456:
  explanation: "Le biciclette non possono entrare in autostrada, quindi lì non esistono piste per loro."
18457:
  explanation: "I ciclomotori non possono mai entrare in autostrada. Per i quiz le moto sono ammesse da 150 cm³; la legge di oggi le ammette da 120 cm³, se guida un maggiorenne."
18458:
  explanation: "Entrano anche veicoli di altre categorie, per esempio i motocicli da 150 cm³ in su."
18459:
  explanation: "Nessun ciclomotore può entrare in autostrada, e restano fuori anche le moto di piccola cilindrata."
18466:
  explanation: "Il nome ricorda i carri, ma sulla carreggiata viaggiano veicoli di ogni tipo: auto, moto, camion, biciclette."
18467:
  explanation: "Per guasti e malori ci sono la corsia di emergenza e le piazzole, che stanno fuori dalla carreggiata. Questa serve alla marcia."
18468:
  explanation: "Non è un parcheggio per i camion: è lo spazio dove i veicoli si muovono."
18469:
  explanation: "Non è un segno lasciato nella neve. Nel Codice la parola indica la parte di strada su cui viaggiano i veicoli."
18470:
  explanation: "Le piazzole di sosta stanno a lato, oltre la banchina: appartengono alla strada ma non alla carreggiata."
18475:
  explanation: "La corsia di emergenza sta accanto alla carreggiata, ma ne è esclusa: non serve alla marcia normale."
18476:
  explanation: "La carreggiata finisce alla striscia di margine. La banchina comincia subito dopo, quindi è fuori."
18477:
  explanation: "Il marciapiede è lo spazio dei pedoni: appartiene alla strada, ma è esterno alla carreggiata."
18490:
  explanation: "La corsia è fatta per una fila di veicoli. Ai pedoni è destinato il marciapiede."
18491:
  explanation: "In una corsia c’è posto per una sola fila, quindi per una sola direzione. A doppio senso può essere la carreggiata."
18492:
  explanation: "«Corsia» non ha a che fare con le gare: è la fascia di strada in cui viaggia una fila di normali veicoli."
18493:
  explanation: "Per andare da un lato all’altro della strada i pedoni attraversano proprio le corsie, usando le strisce dove ci sono."
18494:
  explanation: "È la carreggiata a contenere le corsie, e non il contrario."
18495:
  explanation: "Non è un tipo di strada, ma solo una sua parte, larga abbastanza per una fila di veicoli."
18496:
  explanation: "Ogni corsia ospita una sola fila, anche in città: le due moto devono stare una dietro l’altra."
18497:
  explanation: "Anche se sono stretti, due ciclomotori non possono viaggiare fianco a fianco nella stessa corsia. Devono mettersi in fila."
18502:
  explanation: "Su questa corsia è vietato sorpassare: la usi solo per prendere velocità ed entrare nel traffico."
18503:
  explanation: "Le piazzole sono semplici slarghi, senza corsia di accelerazione. La trovi invece all’uscita delle aree di servizio."
18504:
  explanation: "Per lasciare la carreggiata devi rallentare, quindi usi la corsia di decelerazione."
18508:
  explanation: "Lì arrivano veicoli ancora veloci e sostare è vietato. La corsia serve solo a rallentare prima dell’uscita."
18509:
  explanation: "Le piazzole di sosta non hanno una corsia di decelerazione. Questa porta alle uscite e alle aree di servizio."
18510:
  explanation: "Con la corsia di decelerazione si esce. Per entrare si usa quella di accelerazione."
18514:
  explanation: "Per i veicoli lenti in salita può esserci una corsia apposita. Sulla banchina, di regola, non viaggia nessun veicolo."
18515:
  explanation: "Non esiste un permesso di 5 ore: sulla banchina la sosta è vietata, a meno che un segnale la consenta."
18516:
  explanation: "Le corsie sono divise da strisce. La banchina sta di lato, oltre il margine della carreggiata."
18517:
  explanation: "È esterna alla carreggiata e non è un parcheggio: puoi sostarci solo se lo dice un segnale."
18522:
  explanation: "Appartiene alla strada, ma sta fuori dalla carreggiata, che è lo spazio dei veicoli."
18523:
  explanation: "Il marciapiede è dei pedoni. Le biciclette sono veicoli e vanno sulla pista ciclabile o sulla carreggiata."
18524:
  explanation: "Rialzato o no, resta riservato ai pedoni. La sosta è ammessa solo dove sono segnati i posti."
18525:
  explanation: "Anche per i ciclomotori parcheggiare sul marciapiede è vietato, tranne negli spazi segnati."
18529:
  explanation: "I sensi di marcia sono divisi dalle strisce o dallo spartitraffico. Il salvagente protegge i pedoni."
18530:
  explanation: "A incanalare i veicoli pensa l’isola di traffico. Il salvagente è un riparo per chi è a piedi."
18531:
  explanation: "Non è un soccorritore, ma una parte della strada: la piattaforma dove i pedoni aspettano al sicuro."
18532:
  explanation: "L’itinerario ciclopedonale è un percorso per bici e pedoni. Il salvagente è solo un piccolo riparo, vicino alle strisce o a una fermata."
18538:
  explanation: "Nel parcheggio scambiatore lasci l’auto per prendere un mezzo pubblico. Il passo carrabile è l’ingresso di un garage o di un cortile."
18539:
  explanation: "«Carrabile» significa che ci passano i veicoli. Non è una strada per carri, ma l’accesso a un’area laterale."
18540:
  explanation: "Non è una strada per i camion: è il varco da cui un veicolo entra in una proprietà a lato della strada."
18541:
  explanation: "Il salvagente ripara i pedoni. Il passo carrabile serve ai veicoli, per entrare e uscire da garage e cortili."
18542:
  explanation: "A farti girare intorno a una piazza è il segnale di rotatoria. Quello di passo carrabile indica un accesso da lasciare libero."
18543:
  explanation: "Un’auto parcheggiata bloccherebbe l’ingresso, perciò la sosta è vietata. È ammessa solo una breve fermata."
18549:
  explanation: "Esistono anche ciclomotori a tre ruote, per esempio quelli con un piccolo cassone per le merci."
18550:
  explanation: "Con un motore di aiuto fino a 0,25 kW, la bici a pedalata assistita resta una bicicletta (velocipede)."
18551:
  explanation: "È il contrario: il ciclomotore arriva fino a 50 cm³. Oltre questa cilindrata, un due ruote è un motociclo."
18552:
  explanation: "Il cambio può essere manuale o automatico. A definire un ciclomotore sono la cilindrata e la velocità massima."
18553:
  explanation: "Un ciclomotore non può mai superare i 45 km/h, nemmeno fuori città."
18554:
  explanation: "La revisione è obbligatoria anche per i ciclomotori: la prima dopo quattro anni, poi ogni due."
18559:
  explanation: "Per guidare un triciclo a motore serve la patente, come per una moto."
18560:
  explanation: "La moto con il sidecar ha tre ruote asimmetriche ed è un’altra categoria. Nel triciclo le ruote sono simmetriche."
18561:
  explanation: "Un tre ruote che resta entro 50 cm³ e 45 km/h è un ciclomotore. Il triciclo a motore supera questi limiti."
18562:
  explanation: "Anche i tricicli vanno revisionati: dopo quattro anni la prima volta, poi ogni due."
18570:
  explanation: "Nessun quadriciclo si guida senza patente. Per quelli non leggeri serve almeno la B1."
18571:
  explanation: "A seguire le regole dei ciclomotori sono solo i quadricicli leggeri. Gli altri sono motoveicoli."
18573:
  explanation: "È vietata ogni modifica che rende il quadriciclo leggero più veloce, anche se cambi solo la marmitta."
18574:
  explanation: "A 14 anni puoi guidare solo i quadricicli leggeri. Per gli altri servono 16 anni e la patente B1."
18575:
  explanation: "Con la carrozzeria aperta, come su un quad, il casco è obbligatorio. Puoi farne a meno se la carrozzeria è chiusa."
18576:
  explanation: "Il motore deve restare come è stato approvato: aumentare la cilindrata è vietato, anche se la velocità non cambia."
18577:
  explanation: "Un quadriciclo leggero deve restare entro i 45 km/h. Montare un motore per andare più forte è vietato."
18578:
  explanation: "La revisione è obbligatoria per tutti i quadricicli, leggeri e non leggeri."
18586:
  explanation: "Sono mezzi lenti: anche con gli pneumatici non possono superare i 40 km/h."
18587:
  explanation: "Con i cingoli la velocità massima è di appena 15 km/h."
18588:
  explanation: "I posti sono al massimo tre, compreso il conducente: possono salire solo altri due addetti al lavoro."
18589:
  explanation: "La patente A è quella delle moto. Per le macchine operatrici serve la B, oppure la C1 se sono eccezionali."
18590:
  explanation: "Su una macchina agricola ci sono al massimo tre posti in tutto: il conducente e due addetti."
18591:
  explanation: "In piedi si rischia di cadere, ed è vietato. Gli addetti viaggiano seduti nei posti previsti."
18592:
  explanation: "Con le patenti da moto guidi solo le macchine agricole più piccole. Per le altre serve la B."
18593:
  explanation: "La B basta per le macchine operatrici normali. Per quelle eccezionali ci vuole almeno la C1."
18597:
  explanation: "In viaggio tutti devono stare nel veicolo che traina. La roulotte si abita solo da ferma."
18598:
  explanation: "Nei campi si usano i rimorchi agricoli. La roulotte è un rimorchio fatto per dormire e soggiornare."
18599:
  explanation: "Per barche e alianti esistono rimorchi appositi. Il caravan serve invece come alloggio."
18604:
  explanation: "Il camper ha un motore proprio, quindi è un autoveicolo. Il rimorchio è il caravan, cioè la roulotte."
18605:
  explanation: "Per lavorare la terra ci sono le macchine agricole. Il camper trasporta e ospita persone."
18606:
  explanation: "A costruire e riparare le strade sono le macchine operatrici. Il camper è fatto per viaggiare e abitarci."
18607:
  explanation: "Quando il camper si muove devi stare seduto e con la cintura, anche per un tragitto breve."
18608:
  explanation: "Cinque anni sono troppi: un camper fino a 3,5 tonnellate fa la prima revisione dopo quattro anni, poi ogni due."
18619:
  explanation: "Le strisce sui lati sono obbligatorie sopra le 3,5 tonnellate, non sotto."
18620:
  explanation: "I pannelli gialli e rossi servono solo agli autocarri che superano le 3,5 tonnellate. Quelli più leggeri non li portano."
18621:
  explanation: "I dischi sul retro di alcuni autobus mostrano la velocità massima, non la minima."
18622:
  explanation: "Le auto non portano dischi di velocità. Li hanno i mezzi con limiti propri, come camion pesanti e grandi autobus."
18623:
  explanation: "Queste strisce sono obbligatorie sui mezzi per le merci oltre le 3,5 tonnellate, non sulle roulotte."
18624:
  explanation: "Gli autobus portano persone e non hanno questo obbligo. Riguarda i mezzi pesanti per le merci, che dietro hanno strisce rosse o gialle."
18625:
  explanation: "Il pannello a strisce oblique va sugli autocarri. Rimorchi e semirimorchi portano quello giallo con il bordo rosso."
18631:
  explanation: "Il motociclo ha due ruote. Con tre ruote si parla, per esempio, di triciclo a motore o di ciclomotore."
18632:
  explanation: "Le ruote di un motociclo sono proprio due. Ne hanno di più i tricicli e i quadricicli."
18633:
  explanation: "Hanno due ruote anche biciclette e ciclomotori. È motociclo solo il mezzo a motore che supera i 50 cm³ o i 45 km/h."
18634:
  explanation: "Non c’è una cilindrata massima: anche una moto da 600 o da 1000 cm³ è un motociclo."
18635:
  explanation: "Questi sono i limiti del ciclomotore. Il motociclo va oltre i 50 cm³ o i 45 km/h."
18636:
  explanation: "I quadricicli leggeri arrivano a 45 km/h e seguono le regole dei ciclomotori, non quelle delle moto."
18642:
  explanation: "I quadricicli sono proprio l’eccezione: hanno motore e quattro ruote, ma formano una categoria a parte."
18643:
  explanation: "Due ruote non bastano: ne servono almeno quattro, insieme al motore."
18644:
  explanation: "Il motore è indispensabile. Un rimorchio, per esempio, può avere quattro ruote ma non è un autoveicolo."
18645:
  explanation: "Il triciclo ha solo tre ruote ed è un motoveicolo. Gli autoveicoli ne hanno almeno quattro."
18646:
  explanation: "Hanno un motore anche moto e ciclomotori, che sono altre categorie. Un autoveicolo ha almeno quattro ruote."
18647:
  explanation: "Non conta che cosa trasporta, ma che abbia il motore e almeno quattro ruote. Un rimorchio porta merci, eppure non è un autoveicolo."
18654:
  explanation: "La trazione può essere anteriore, posteriore o integrale. Un’autovettura si riconosce perché porta persone e ha al massimo nove posti."
18655:
  explanation: "Con un gancio approvato, un’auto può tirare un carrello o un rimorchio, entro i limiti di massa previsti."
18656:
  explanation: "La posizione del motore non conta: lo hanno davanti anche molti camion. Conta che il veicolo porti persone, fino a nove."
18657:
  explanation: "Il massimo è nove posti, compreso chi guida. Con dieci è già un autobus."
18658:
  explanation: "Il furgone blindato portavalori è un veicolo attrezzato per un compito speciale. L’autovettura trasporta persone."
18659:
  explanation: "Sono due tipi diversi di autoveicolo: l’autocarro porta cose, l’autovettura persone."
18660:
  explanation: "Cinque posti sono i più comuni, ma un’auto può averne fino a nove, conducente compreso."
18661:
  explanation: "La prima revisione si fa dopo quattro anni e le successive ogni due, non ogni cinque."
18666:
  explanation: "La roulotte non ha motore e viene trainata, quindi è proprio un rimorchio. Non confonderla con il camper."
18667:
  explanation: "La soglia dei rimorchi leggeri è 750 kg a pieno carico, non 500."
18668:
  explanation: "I semirimorchi hanno i freni. Si chiamano così perché appoggiano una parte del peso sulla motrice."
18669:
  explanation: "Il silenziatore riduce il rumore dello scarico del motore. Un rimorchio non ha motore, quindi non ne ha bisogno."
18674:
  explanation: "In coda devi tenere sgombri tutti gli incroci, con o senza semaforo."
18675:
  explanation: "Su un cavalcavia puoi restare in coda, perché nessuno deve attraversare. Da tenere liberi sono incroci, strisce e binari."
18676:
  explanation: "La coda può continuare anche in galleria: lì non blocchi chi arriva da altre direzioni, come faresti a un incrocio."
18677:
  explanation: "In coda non hai l’obbligo di lasciare un vuoto davanti a ogni casa. Devi farlo agli incroci, sugli attraversamenti e sui binari."
18678:
  explanation: "In un sottovia puoi aspettare in fila: è un arresto dovuto al traffico e non tagli la strada a nessuno."
18683:
  explanation: "Le quattro frecce servono per un pericolo, come un rallentamento improvviso o un guasto. Non vanno tenute accese per tutta la marcia in fila."
18684:
  explanation: "Anche a passo d’uomo basta un attimo di distrazione per tamponare o urtare un pedone. Resta sempre attento."
18685:
  explanation: "Anche in fila tieni la destra. Spostandoti a sinistra ti avvicini al traffico opposto e inviti gli altri a passarti dal lato sbagliato."
18686:
  explanation: "Al centro rischi di urtare chi arriva di fronte. Per vedere meglio, resta a destra e aumenta la distanza."
18687:
  explanation: "Nella polvere non vedi se la strada è libera, quindi il sorpasso è vietato. Rallenta e resta più lontano."
18693:
  explanation: "Sugli incroci, regolati o no, la sosta è vietata. In città devi lasciare liberi anche i 5 metri vicini, salvo segnali diversi."
18694:
  explanation: "Essere in città non basta. Servono almeno due corsie per direzione e condizioni precise, come il traffico intenso."
18695:
  explanation: "Sei tu a dover dare la precedenza ai pedoni sulle strisce, e a fermarti quando attraversa una persona con disabilità."
18699:
  explanation: "Il divieto di spostarli vale per tutti i segnali, non solo per quelli di pericolo."
18700:
  explanation: "Avvisare la polizia non ti autorizza. I segnali li sposta solo chi gestisce la strada o ne ha l’incarico."
18701:
  explanation: "Anche coni e barriere sono segnaletica: proteggono un cantiere o un punto pericoloso e devi lasciarli dove sono."
18706:
  explanation: "Ogni gara sportiva su strade o aree pubbliche deve essere prima autorizzata."
18707:
  explanation: "Non esiste un orario libero: una gara non autorizzata è vietata anche in piena notte."
18708:
  explanation: "Bastano due auto che si sfidano per fare una gara abusiva, punita con il carcere."
18709:
  explanation: "Il divieto è uguale per moto e auto: senza autorizzazione non si gareggia."
18721:
  explanation: "I cartelli temporanei valgono come quelli fissi: non puoi spostarli per farti posto."
18722:
  explanation: "Dal veicolo non si getta niente, nemmeno un pezzo di carta. Tienilo con te fino a un cestino."
18723:
  explanation: "Anche la banchina è strada: buttarci oggetti è vietato, come sulla carreggiata."
18724:
  explanation: "Sul brecciolino, cioè la ghiaia fine, le ruote slittano e lanciano sassi. Devi rallentare."
18725:
  explanation: "Fare lo slalom nella coda è vietato e pericoloso. Resta nella tua corsia e procedi senza scatti."
18735:
  explanation: "La precedenza dipende dalle regole e dai segnali. Un camion non ha più diritti di una piccola auto."
18736:
  explanation: "Un motore potente non ti autorizza a passare prima: lascia la precedenza a chi ne ha diritto."
18737:
  explanation: "Anche chi guida un mezzo pesante deve essere corretto ed evitare di ostacolare o innervosire gli altri."
18738:
  explanation: "Gli agenti vanno rispettati anche senza divisa, quando si fanno riconoscere, per esempio con la paletta."
18739:
  explanation: "La massima prudenza è obbligatoria a ogni incrocio. Anche se tocca a te, un altro potrebbe non fermarsi."
18740:
  explanation: "Gesti e colpi di clacson mettono ansia e creano pericolo. Tieni la distanza e aspetta di poter sorpassare in sicurezza."
18746:
  explanation: "Anche un urto lento può ferire in modo grave, soprattutto chi guida una bici o una moto."
18747:
  explanation: "Devi guardare sempre prima di scendere: una portiera aperta all’improvviso può far cadere un ciclista."
18748:
  explanation: "Negli specchietti devi cercare tutti i veicoli, soprattutto bici e moto, che sono le più difficili da vedere."
18749:
  explanation: "Anche in moto devi aspettare in fila. Passare a zigzag tra i veicoli fermi è vietato e pericoloso."
18750:
  explanation: "Una moto può sostare sul marciapiede solo se ci sono posti segnati. Altrimenti lo spazio è dei pedoni."
18751:
  explanation: "Il marciapiede non è una scorciatoia: resta riservato ai pedoni anche quando il traffico è fermo."
18758:
  explanation: "Una patente presa all’estero non rende un conducente più fragile o pericoloso. Basta la normale prudenza."
18759:
  explanation: "Il tipo di motore non conta: chi guida un’auto elettrica è un conducente come gli altri."
18760:
  explanation: "I tassisti non sono utenti deboli. L’attenzione in più va a bambini, anziani, ciclisti e persone con disabilità."
18761:
  explanation: "Guidare un triciclo a motore non è un segno di difficoltà. Usa la stessa prudenza che hai con gli altri veicoli."
18762:
  explanation: "La prudenza in più serve con entrambi: il bastone bianco indica una persona cieca, quello bianco e rosso una persona sordocieca."
18770:
  explanation: "Con gli anni i riflessi rallentano. Un anziano può accorgersi tardi di te e reagire in ritardo."
18771:
  explanation: "Di solito gli anziani camminano piano e possono dimenticare di guardare. Dai loro tutto il tempo che serve."
18772:
  explanation: "Con l’età il campo visivo si restringe. L’esperienza non basta a far notare in tempo un pericolo."
18773:
  explanation: "Luci e clacson spaventano e possono far cadere una persona anziana. Fermati e aspetta senza mettere fretta."
18774:
  explanation: "Il lato da cui parte l’anziano non conta: lascialo passare sia da destra sia da sinistra."
18781:
  explanation: "Accelerare mette in pericolo chi non può vederti. Devi fermarti, che ci sia il cane guida oppure no."
18782:
  explanation: "La precedenza è della persona cieca, anche lontano dalle strisce. Tocca a te fermarti."
18783:
  explanation: "La distanza dalle strisce non conta: davanti a chi attraversa con il bastone bianco ti fermi sempre."
18784:
  explanation: "Devi fermarti anche se ha il bastone tutto bianco o il cane guida. Quello bianco e rosso distingue le persone sordocieche."
18785:
  explanation: "Chi non vede può camminare piano, esitare o cambiare direzione. Aspetta che abbia finito di attraversare."
18786:
  explanation: "Il clacson spaventa e confonde una persona cieca, che si orienta con l’udito. Fermati e attendi in silenzio."
18794:
  explanation: "I bambini non valutano bene il pericolo. Aspettati che corrano, si fermino o tornino indietro senza motivo."
18795:
  explanation: "Il pedone non deve fare alcun gesto: sulle strisce ha già la precedenza."
18796:
  explanation: "Il bastone bianco non è un segno di esperienza. Indica una persona cieca, davanti alla quale devi fermarti."
18797:
  explanation: "Rallentare non basta: devi fermarti sia per il bastone bianco sia per quello bianco e rosso."
18798:
  explanation: "Non cercare mai di passare prima del pedone. Rallenta, fermati e lascialo attraversare."
18799:
  explanation: "Chi si blocca sulle strisce può essere solo incerto o spaventato. Ha ancora la precedenza e può ripartire in ogni momento."
18800:
  explanation: "Nessuna regola impone ai pedoni di attraversare fianco a fianco. Possono passare uno dopo l’altro, e tu devi aspettarli."
18806:
  explanation: "I bambini possono attraversare anche da soli. Non pensare che restino fermi perché non c’è un adulto."
18807:
  explanation: "A dare il via libera è il verde del semaforo pedonale, non un gesto di chi guida."
18808:
  explanation: "Con i bambini non hai certezze: possono partire di corsa anche con il rosso. Tieniti pronto a frenare."
18809:
  explanation: "Il giallo lampeggiante non ferma i pedoni. Un bambino può attraversare in qualsiasi momento, quindi rallenta."
18816:
  explanation: "La sicurezza dei bambini viene prima del traffico: vicino alla fermata devi rallentare."
18817:
  explanation: "Se dei bambini attraversano, sei tu a doverti fermare per lasciarli passare."
18818:
  explanation: "Sulle strisce la precedenza è dei bambini. Fermati senza suonare."
18819:
  explanation: "Rallenta anche se non vedi nessuno attraversare: un bambino può sbucare all’improvviso."
18820:
  explanation: "Dopo la fermata lo scuolabus di solito riparte in avanti. Il vero pericolo sono i bambini che gli stanno intorno."
18821:
  explanation: "Le porte aperte non ti obbligano a restare fermo. Puoi proseguire, ma piano e pronto a frenare."
18822:
  explanation: "Proprio quando lo scuolabus è fermo i bambini salgono, scendono e attraversano: è il momento di rallentare di più."
18827:
  explanation: "Il taxi che lascia il posteggio si immette nel traffico, quindi è lui a dover dare la precedenza a te."
18828:
  explanation: "Che parta da destra o da sinistra, il taxi deve lasciar passare chi è già in marcia."
18829:
  explanation: "I posti dei taxi restano riservati anche di notte: gli altri veicoli non possono sostarvi."
18835:
  explanation: "Non c’è un obbligo di 2 metri. La distanza deve essere adeguata; per le bici oggi è di almeno 1,5 metri, dove la strada lo permette."
18836:
  explanation: "Puoi superarli, purché tu lo faccia con prudenza e lasciando abbastanza spazio di lato."
18837:
  explanation: "Sulle strisce i pedoni hanno la precedenza a ogni ora. Di notte li vedi peggio, quindi stai ancora più attento."
18838:
  explanation: "Per questo sorpasso non esiste un limite di 30 km/h. Scegli una velocità adatta alla situazione e passa a distanza."
18844:
  explanation: "In gravidanza di solito si cammina più piano. Lascia alla donna tutto il tempo di attraversare."
18845:
  explanation: "Spingere una carrozzina rallenta il passo, soprattutto per scendere e salire dal marciapiede."
18846:
  explanation: "Gli scivoli devono restare liberi giorno e notte: passeggini e sedie a rotelle passano a ogni ora."
18847:
  explanation: "Devi lasciar passare una donna incinta da qualunque lato arrivi, non solo da sinistra."
18848:
  explanation: "La direzione non cambia nulla: chi attraversa con una carrozzina va fatto passare anche se viene da destra."
18849:
  explanation: "Sul marciapiede di regola non si parcheggia. Se lo blocchi, costringi chi ha un passeggino a scendere tra le auto."
