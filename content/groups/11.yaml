4374:
  title: "Come scegliere la velocità"
  explanation: "Resta sempre entro i limiti, quelli generali e quelli imposti dai segnali. Poi adatta la velocità al veicolo (tipo, stato e carico), a come è fatta e tenuta la strada, al traffico e al meteo. La velocità giusta non mette in pericolo persone o cose e non crea disordine nella circolazione."
  law: [CdS 141, CdS 142]
  corrections:
    22282: "Il limite è solo il massimo. Con traffico, pioggia o una strada difficile devi andare più piano."
    22283: "Sentirti bravo non ti autorizza a correre. La velocità si sceglie guardando veicolo, strada, traffico e meteo."
    22284: "La marca delle gomme non conta. Conta il loro stato, cioè quanto sono consumate e gonfie."
    22285: "Un viaggio lungo non è un motivo per andare più forte: decidono le condizioni della strada e del traffico."
4375:
  title: "Dove regolare la velocità"
  explanation: "Devi avere sempre il controllo del veicolo e poterti fermare in sicurezza nel tratto che vedi. Adatta quindi la velocità dove si vede poco: in curva, di notte, con nebbia o foschia. Fallo anche vicino a incroci, scuole e luoghi con bambini, nei centri abitati e tra le case. Rallenta inoltre nelle discese ripide, su neve e ghiaccio, nei passaggi stretti o ingombri e dove è difficile incrociare altri veicoli."
  law: [CdS 141]
  corrections:
    22304: "Il senso unico, da solo, non obbliga a rallentare. Valgono i limiti e la normale prudenza."
    22305: "Fuori città i limiti sono di solito più alti. È quando attraversi un centro abitato che devi rallentare."
    22306: "«Provinciale» dice solo di chi è la strada. Rallenti se lo richiedono i segnali o le condizioni."
    22307: "La velocità va regolata sempre, e di notte ancora di più, perché vedi meno lontano."
    22308: "Proprio in curva devi regolare la velocità: vedi poco e il veicolo tende ad allargare."
    22309: "La salita, da sola, non impone di rallentare. L’obbligo riguarda le discese ripide, dove la frenata si allunga."
    22310: "Non tutti i cartelli chiedono di rallentare: molti danno solo un’informazione. Lo fai, per esempio, dopo un segnale di pericolo."
    22311: "Si rallenta ogni volta che lo richiede la sicurezza, anche se nessun agente ti vede."
    22313: "L’obbligo di adattare la velocità vale su ogni strada, comprese le extraurbane principali."
    22314: "L’obbligo vale con l’auto vuota o piena. Anzi, da carica frena peggio e richiede più prudenza."
    22315: "L’autovelox controlla un limite che devi già rispettare. Se sei entro il limite, non devi rallentare."
4376:
  title: "Rallentare e, se serve, fermarsi"
  explanation: "A volte rallentare può non bastare, e devi essere pronto a fermarti. Succede vicino alle strisce pedonali, quando un pedone esita o tarda a spostarsi e quando un animale sulla strada si spaventa. Vale anche se è difficile («malagevole») incrociare un altro veicolo o se una luce ti abbaglia."
  law: [CdS 141]
  corrections:
    22322: "Davanti a un passo carrabile non hai questo obbligo. È chi ne esce a doversi fermare e dare la precedenza."
    22323: "Una fermata dell’autobus, da sola, non impone di rallentare o fermarti. Lo fai se ci sono pedoni sulla strada o altri pericoli."
    22324: "Un cavalcavia si percorre come il resto della strada. Rallenti solo se c’è un motivo, come ghiaccio, vento o poca visibilità."
    22325: "Frenare o fermarsi davanti a un autovelox è inutile e pericoloso. Basta rispettare il limite, lì come ovunque."
    22326: "Solo alcuni segnali impongono di rallentare o di fermarsi, come lo STOP. Un cartello di direzione, per esempio, informa e basta."
    22327: "All’uscita dal centro abitato il limite di solito sale. È all’ingresso che devi rallentare."
4377:
  title: "Limiti per strada e per veicolo"
  explanation: "Per moto, auto e altri autoveicoli fino a 3,5 tonnellate, autocarri compresi, i limiti sono 50 km/h in città, 90 sulle extraurbane secondarie, 110 sulle principali e 130 in autostrada. Su strade adatte, un segnale può alzarli a 70 in città e a 150 in autostrada. Con le precipitazioni (pioggia, neve, grandine) scendono a 110 in autostrada e a 90 sulle principali. I ciclomotori non superano i 45 km/h, i quadricicli non leggeri gli 80 fuori città, le macchine agricole e operatrici con le gomme i 40."
  law: [CdS 142]
  corrections:
    22342: "Il limite normale è 130 km/h. I 150 sono possibili solo su tratti speciali, con un segnale apposito."
    22343: "Sulle extraurbane principali un’auto può arrivare a 110 km/h. Si scende a 90 con la pioggia o per i neopatentati."
    22344: "Sulle extraurbane secondarie un’auto può andare a 90 km/h. I 70 valgono se traina un rimorchio."
    22345: "In città la regola è 50 km/h. I 70 sono un’eccezione, su alcune strade e con un segnale."
    22346: "L’errore è «sempre»: i segnali possono abbassare il limite, per esempio a 30, o alzarlo fino a 70 km/h."
    22347: "Fuori città il limite dei quadricicli è 80 km/h, non 70. Quelli leggeri, come i ciclomotori, non superano i 45."
    22348: "In città gli autocarri hanno di regola il limite generale di 50 km/h. I 40 valgono per i mezzi d’opera, cioè i camion da cantiere, a pieno carico."
    22349: "Un autocarro fino a 3,5 tonnellate ha i limiti di un’auto: in autostrada 130 km/h."
    22350: "Fino a 3,5 tonnellate, sulle extraurbane principali si può andare a 110 km/h. Gli 80 riguardano mezzi più pesanti."
    22351: "Per auto e furgoni il limite generale in città è 50 km/h, non 40."
    22352: "Nei centri abitati il limite generale è 50 km/h, e alcuni veicoli, come i ciclomotori, devono andare ancora più piano."
    22353: "Una macchina agricola con le gomme non può superare i 40 km/h."
    22354: "Per le macchine operatrici su gomma il massimo è 40 km/h, lo stesso di quelle agricole."
4378:
  title: "Neopatentati, consumi e curve"
  explanation: "Nei primi tre anni di patente non puoi superare i 100 km/h in autostrada e i 90 sulle extraurbane principali. Andare forte, o accelerare e frenare di colpo, fa consumare e inquinare di più. In curva la velocità riduce la tenuta di strada: se è troppa, il veicolo può sbandare o ribaltarsi."
  law: [CdS 117, CdS 141]
  corrections:
    22363: "Con la frizione premuta le ruote si staccano dal motore e controlli peggio l’auto. Rallenta prima e fai la curva con la marcia inserita."
    22364: "Nei primi tre anni di patente, in autostrada il tuo massimo è 100 km/h."
    22365: "I 110 km/h valgono per chi ha più esperienza. Un neopatentato, sulle extraurbane principali, non supera i 90."
4379:
  title: "Limiti con rimorchio, in moto e in camper"
  explanation: "Moto, camper fino a 3,5 tonnellate e auto con carrello appendice hanno i limiti normali: 130 km/h in autostrada, 110 sulle extraurbane principali, 90 sulle secondarie. Il carrello appendice, infatti, conta come parte dell’auto. Con un vero rimorchio, come una roulotte o un portabarche, scendi a 80 km/h in autostrada e a 70 su tutte le altre strade extraurbane."
  law: [CdS 142, CdS 56]
  corrections:
    22376: "Con un rimorchio, in autostrada non puoi superare gli 80 km/h. I 130 restano solo con il carrello appendice."
    22377: "Le moto ammesse in autostrada hanno lo stesso limite delle auto: 130 km/h."
    22378: "In autostrada un camper fino a 3,5 tonnellate può andare a 130 km/h. Se pesa di più, fino a 12 tonnellate, il limite è 100."
    22379: "Con la roulotte, in autostrada il limite è 80 km/h. I 70 valgono sulle altre strade extraurbane."
    22380: "Quando piove il limite in autostrada è 110 km/h, con o senza carrello appendice."
    22381: "Sulle extraurbane principali una moto può arrivare a 110 km/h, come un’auto."
    22382: "Se traini una barca, sulle extraurbane principali il massimo è 70 km/h. Gli 80 valgono solo in autostrada."
    22383: "Le moto non hanno un limite ridotto: sulle extraurbane secondarie possono andare a 90 km/h."
4380:
  title: "Senza intralciare, pronti a dare precedenza"
  explanation: "La tua velocità non deve ostacolare gli altri: è sbagliato correre, ma anche andare troppo piano senza motivo. Agli incroci rallenta e, se serve, fermati per lasciar passare chi ha la precedenza."
  law: [CdS 141, CdS 145]
  corrections:
    22386: "Non c’è una fascia oraria in cui devi rallentare fino a fermarti. Con il buio adatti la velocità a quanto riesci a vedere."
    22387: "Benzina, gasolio o elettrico non cambiano la velocità da tenere. Contano strada, traffico, visibilità e stato del veicolo."
    22388: "Non è chi ti segue a decidere la tua velocità. Sceglila in base ai limiti e a quello che hai davanti."
    22389: "Con il cambio manuale o con quello automatico le regole sulla velocità sono identiche."
4381:
  title: "Una velocità che lascia margine"
  explanation: "Vai a una velocità che non crei pericolo e ti lasci il tempo di reagire a un imprevisto. Rallenta dove non vedi bene la strada davanti a te. Tieni conto anche del carico, che allunga la frenata, e di come stai: se sei stanco o non ti senti bene, reagisci più tardi."
  law: [CdS 141]
  corrections:
    22395: "Essere in ritardo non giustifica una velocità più alta. Decidono la sicurezza e i limiti, non l’orologio."
    22396: "Trovarsi fuori città non è di per sé un motivo per andare piano. La velocità va moderata nei centri abitati e nei punti pericolosi."
4382:
  title: "Limiti in assenza di segnali"
  explanation: "Se nessun cartello dice altro, i limiti sono 50 km/h in città, 110 sulle extraurbane principali e 130 in autostrada. Con pioggia, neve o grandine diventano 90 sulle principali e 110 in autostrada. Solo un segnale, su strade adatte, può portarli a 70 in città e a 150 in autostrada. Per i ciclomotori il massimo è 45 km/h; per macchine agricole e operatrici su gomma è 40."
  law: [CdS 142]
  corrections:
    22406: "Sulle strade urbane, senza segnali, il limite è 50 km/h. Nemmeno un cartello può portarlo oltre i 70."
    22407: "I quadricicli non leggeri hanno un limite di 80 km/h fuori città. In città vale quello generale di 50."
    22408: "In autostrada di regola non si superano i 130 km/h. Per i 150 servono un tratto con caratteristiche speciali e il segnale."
4383:
  title: "Limiti sulle extraurbane principali"
  explanation: "Su queste strade le auto e tutti gli autoveicoli fino a 3,5 tonnellate possono arrivare a 110 km/h. Un autoveicolo con un rimorchio forma un autotreno, e il suo limite è 70 km/h. Vale anche per l’auto che tira una roulotte."
  law: [CdS 142, CdS 54]
  corrections:
    22413: "Un autocarro che non supera le 3,5 tonnellate segue i limiti delle auto: qui 110 km/h."
    22414: "Per un camper entro le 3,5 tonnellate il limite su queste strade è 110 km/h, non 100."
    22415: "Anche un rimorchio leggero fa scendere il limite a 70 km/h. Puoi arrivare a 80 solo in autostrada."
    22416: "Moto e auto hanno lo stesso limite, che sulle extraurbane principali è 110 km/h."
    22417: "Il carrello appendice è considerato parte dell’auto, quindi il limite resta 110 km/h."
4384:
  title: "Limiti sulle extraurbane secondarie"
  explanation: "Su queste strade il limite è 90 km/h per moto, auto, camper e autocarri fino a 3,5 tonnellate. Il carrello appendice non lo cambia. Si scende a 70 km/h per gli autotreni, compresa l’auto che tira un rimorchio, per esempio con una barca."
  law: [CdS 142, CdS 56]
  corrections:
    22424: "Per un ciclomotore il massimo è 45 km/h, anche fuori città."
    22425: "I quadricicli non leggeri hanno un limite proprio: fuori città non superano gli 80 km/h."
    22426: "Su queste strade le moto possono raggiungere i 90 km/h. Gli 80 sono il limite dei quadricicli non leggeri."
    22427: "Su un’extraurbana secondaria un’auto non può superare i 90 km/h."
    22428: "Una roulotte è un rimorchio anche se pesa poco: il limite su queste strade è 70 km/h."
    22429: "Per auto e furgoni fino a 3,5 tonnellate il massimo sulle secondarie è 90 km/h, non 100."
    22430: "Il carrello appendice non conta come rimorchio: sulle secondarie puoi ancora andare a 90 km/h."
4385:
  title: "Dischi di velocità e condizioni della strada"
  explanation: "I dischi con il bordo rosso si mettono sul retro dei veicoli che hanno limiti propri, come camion pesanti e autobus oltre le 8 tonnellate. I numeri sono le velocità massime di quel veicolo. Con qualunque mezzo, rallenta se sulla strada si mescolano veicoli lenti e veloci, pedoni o animali. Fai lo stesso se il fondo ha buche, tratti rovinati o foglie bagnate."
  law: [CdS 142, Reg 344, CdS 141]
  corrections:
    22436: "Gli autocarri portano questi dischi solo se superano le 3,5 tonnellate. Quelli più leggeri hanno i limiti delle auto."
    22437: "Un camper fino a 3,5 tonnellate non ha limiti speciali, quindi non espone i dischi."
    22438: "Le moto seguono i limiti generali e non portano dischi di velocità, qualunque sia la cilindrata."
4386:
  title: "Dove andare molto piano"
  explanation: "Vai molto piano dove hai poco spazio o poca vista: prima di un incrocio, nelle strettoie, in curva, sui dossi e dove due veicoli faticano a passare insieme. Fai lo stesso se manca il marciapiede e i pedoni camminano sulla carreggiata. Rallenta anche quando acqua, neve, ghiaccio, foglie o fango rendono il fondo scivoloso."
  law: [CdS 141]
  corrections:
    22445: "Il tramonto, da solo, non impone di andare molto piano. Adatta la velocità alla visibilità che hai davvero."
    22446: "Si rallenta prima dell’incrocio. Dopo averlo superato puoi riprendere la velocità normale."
    22447: "La fretta non è un criterio: scegli la velocità guardando strada, traffico e visibilità."
    22448: "La salute è solo uno dei fattori. Contano anche il veicolo, la strada, il traffico e il meteo."
    22449: "Non esiste un minimo generale di 30 km/h. Quando serve devi andare a passo d’uomo o fermarti."
    22450: "Avere un autobus dietro non è un motivo per rallentare. Continua a velocità regolare."
4387:
  title: "Vento, sole, nebbia e strada sporca"
  explanation: "Rallenta se la strada è rovinata o sporca, perché le gomme tengono meno. Fai lo stesso con un forte vento di lato, che può farti sbandare, e con il sole negli occhi, che ti nasconde gli ostacoli. Con nebbia fitta, quando si vede a meno di 100 metri, su autostrade ed extraurbane principali può essere imposto un limite temporaneo di 50 km/h o meno."
  law: [CdS 141, CdS 142, Reg 343]
  corrections:
    22455: "Senza altri segnali, sulle extraurbane principali si può arrivare a 110 km/h."
    22456: "In città il limite è 50 km/h, e termina al cartello di fine del centro abitato."
    22457: "Di solito un segnale di indicazione ti informa soltanto su luoghi, direzioni e servizi: non devi rallentare ogni volta che ne vedi uno."
4388:
  title: "Rimorchi, cantieri e file parallele"
  explanation: "Se la tua auto traina un rimorchio per cavalli, moto o altro, il limite è 80 km/h in autostrada e 70 sulle altre extraurbane. Adatta la velocità quando trovi un cantiere o il triangolo di un veicolo fermo: più avanti c’è un ostacolo. Nelle file parallele e nelle corsie di canalizzazione, quelle che dividono il traffico per direzione, ogni fila avanza per conto suo. Quella di destra può quindi andare più veloce di quella di sinistra."
  law: [CdS 142, CdS 141, Reg 346]
  corrections:
    22465: "Anche con quattro corsie il limite è 130 km/h. Un segnale può alzarlo al massimo a 150."
    22466: "Gli abbaglianti non alzano il limite: anche di notte resta 130 km/h."
    22467: "Nella corsia di sorpasso vale il normale limite dell’autostrada, cioè 130 km/h."
    22468: "Il limite non cambia con l’ora: è 130 km/h sia di giorno sia di notte."
    22469: "Sulle extraurbane principali non si va mai oltre i 110 km/h. Il limite si può alzare solo in città e in autostrada."
    22470: "I 110 km/h valgono anche in discesa, dove anzi ti serve più spazio per frenare."
    22471: "Con un rimorchio, anche per un gommone o un aliante, sulle secondarie il limite è 70 km/h."
    22472: "Il lampeggiante giallo non cambia il limite di queste macchine: 40 km/h con le gomme, 15 negli altri casi."
4389:
  title: "Velocità, responsabilità e viaggi all’estero"
  explanation: "Avere la precedenza non ti autorizza a correre in un incrocio. Se vai troppo forte e succede un incidente, una parte della colpa può essere tua: si chiama concorso di colpa. Quando vai all’estero informati, perché i limiti di velocità cambiano da un Paese europeo all’altro."
  law: [CdS 141, CdS 145]
  corrections:
    22475: "La precedenza non cancella l’obbligo di prudenza. Se andavi troppo forte, puoi avere una parte della colpa."
    22476: "La colpa può essere divisa: l’altro non ha dato la precedenza, ma tu andavi troppo forte."
    22477: "Vicino a ogni incrocio devi moderare la velocità, anche quando tocca a te passare."
    22478: "Non conta chi è entrato per primo. Risponde chi ha violato le regole, correndo o non dando la precedenza."
4390:
  title: "Fermi sui binari e discese a motore spento"
  explanation: "Se il veicolo si blocca sui binari, spingilo subito fuori. Se non ci riesci, fai scendere tutti e avvisa la stazione, perché chi guida il treno lo sappia in tempo. In discesa non viaggiare mai in folle e a motore spento: servosterzo e servofreno smettono di aiutarti. Il volante diventa duro e non schivi gli ostacoli; frenare è sempre più difficile, lo spazio per fermarti si allunga e rischi un incidente."
  law: [CdS 147, CdS 141]
  corrections:
    22488: "A motore spento non si produce corrente, quindi non c’è sovraccarico. Il pericolo è che freno e sterzo diventano duri."
    22489: "Il differenziale non ne soffre. A smettere di funzionare sono il servofreno e il servosterzo."
    22490: "È molto pericoloso: perdi il freno motore e l’aiuto a freni e sterzo. Scendi con il motore acceso e una marcia bassa."
    22491: "Se togli la chiave può scattare il bloccasterzo, e non riesci più a girare il volante."
    22492: "Questo servofreno funziona grazie al motore. Se lo spegni, il pedale diventa duro e freni molto meno."
4391:
  title: "Emergenza al passaggio a livello"
  explanation: "Avvicinati piano e con la massima prudenza, per non urtare barriere e impianti. Una manovra azzardata mette in pericolo te e tutte le persone sul treno. Se le barriere scendono mentre sei sui binari, resta calmo e vai via, anche a costo di sfondarle. Se il veicolo è guasto, toglilo subito, facendoti aiutare a spingerlo o a trainarlo. Se resta bloccato, fai di tutto per avvisare i treni in arrivo."
  law: [CdS 147]
  corrections:
    22502: "Un veicolo lasciato sui binari può causare un disastro. Prosegui e portalo fuori, anche rompendo le barriere."
    22503: "Sganciarlo fa perdere tempo e lascia un ostacolo davanti al treno. Porta via subito motrice e rimorchio insieme."
    22504: "Non pensare al carico: usa ogni secondo per togliere il veicolo dai binari e dare l’allarme."
    22505: "Svuotare il serbatoio è lento e non evita lo scontro. Devi spingere o far trainare l’auto fuori dai binari."
    22506: "Correndo puoi perdere il controllo sui binari. Avvicinati piano e attraversa solo se dall’altra parte c’è spazio."
    22507: "Devi arrivare abbastanza piano da fermarti davanti alle barriere. Si sfondano solo per uscire, se resti chiuso dentro."
    22508: "Il pericolo è enorme, anche per chi è sul treno. La multa è alta e, se ripeti l’infrazione, la patente può essere sospesa."
    22509: "Un treno non riesce a fermarsi in poco spazio, nemmeno di giorno. Una manovra azzardata è pericolosa a ogni ora."
    22510: "Far scendere i passeggeri non basta. Devi provare a liberare i binari e, se non riesci, far avvisare i treni."
    22511: "Non puoi limitarti a scappare: devi cercare di spostare il veicolo e segnalare il pericolo ai treni."
    22512: "I binari vanno liberati subito, anche se ci sono feriti: l’arrivo di un treno farebbe danni molto più gravi."
4392:
  title: "Un pallone sulla strada"
  explanation: "Dietro un pallone spesso arriva di corsa un bambino. Comincia subito a rallentare, così puoi fermarti se serve. Frena in modo graduale, per non farti tamponare da chi ti segue."
  law: [CdS 141, CdS 191]
  corrections:
    22517: "Con una sterzata brusca puoi sbandare o colpire qualcuno. Tieni la direzione e rallenta."
    22518: "Nella corsia opposta rischi uno scontro frontale. Resta nella tua, rallenta e preparati a fermarti."
    22519: "Devi rallentare, perché può arrivare un bambino. Per non essere tamponato, frena in modo graduale."
    22520: "La prima cosa da fare è rallentare. Le quattro frecce non proteggono il bambino che insegue il pallone."
4393:
  title: "Passare accanto alle auto in sosta"
  explanation: "Lascia spazio tra te e le auto parcheggiate. Se a bordo c’è qualcuno, una portiera può aprirsi all’improvviso. Le auto in sosta, inoltre, nascondono chi sta per attraversare, soprattutto una persona in sedia a rotelle o un passeggino."
  law: [CdS 141]
  corrections:
    22523: "Anche andando piano puoi ferire gravemente chi scende. Oltre a rallentare, passa a distanza."
    22524: "La portiera più pericolosa è quella ancora chiusa, perché può aprirsi quando non puoi più evitarla."
    22525: "Il rischio viene proprio da chi è ancora a bordo e può aprire la portiera senza guardare."
    22526: "Il pericolo c’è a qualsiasi velocità: se passi troppo vicino, non hai spazio per evitare una portiera che si apre."
