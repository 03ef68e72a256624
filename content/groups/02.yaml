4051:
  title: "Strada deformata"
  explanation: "Questo segnale di pericolo avvisa che, di solito dopo 150 metri, la strada è deformata: il fondo è dissestato, cioè rovinato e irregolare. Puoi trovarlo insieme a un limite di velocità. Se sotto c’è un pannello con due frecce, il numero dice quanto è lungo il tratto rovinato. Nei cantieri il segnale ha il fondo giallo."
  law: [Reg 85, Reg 84, Reg 81]
  corrections:
    18859: "È un segnale di pericolo: ti avvisa del fondo rovinato. I segnali di prescrizione sono quelli di precedenza, di divieto e di obbligo."
    18860: "Le due gobbe rappresentano un fondo irregolare. La discesa pericolosa ha un piano inclinato con la pendenza in percentuale."
    18861: "Il disegno è l’asfalto visto di lato, con le sue gobbe: indica una strada deformata, che può anche essere tutta diritta."
    18862: "Le due gobbe ingannano: indicano una pavimentazione rovinata e irregolare, non più dossi uno dopo l’altro."
    18863: "La pendenza cambia su un dosso o in una cunetta. Qui il pericolo è il fondo stradale in cattivo stato."
    18864: "La doppia curva è disegnata con una linea a zig-zag. Queste due gobbe avvisano invece di una strada deformata."
    18865: "Il segnale del dosso ha una gobba sola. Con due gobbe il significato è strada deformata."
    18866: "Cunetta e dosso hanno ognuno il proprio segnale: una conca e una gobba singola. Questo avvisa di un fondo dissestato."
    18867: "Qui il problema è l’asfalto irregolare. A nasconderti la strada sono invece i dossi e le curve."
    18868: "Il pannello senza frecce indica una distanza: la strada deformata comincia tra 320 metri. La lunghezza del tratto si scrive tra due frecce."
4052:
  title: "Come guidare sulla strada deformata"
  explanation: "Buche e gobbe fanno saltare il veicolo e possono danneggiare le sospensioni. Adatta la velocità allo stato del fondo, soprattutto se traini un rimorchio, e tieni il volante ben saldo per non sbandare. Ricorda che può sbandare anche chi arriva di fronte a te."
  law: [Reg 85, CdS 141]
  corrections:
    18874: "Anche sul fondo rovinato devi tenere la destra. Al centro rischi di urtare chi arriva di fronte."
    18875: "Se vedi poco, ti accorgi delle buche all’ultimo momento: devi rallentare ancora di più."
    18876: "Il segnale parla dello stato del fondo, non della larghezza della strada. Un restringimento è annunciato dal segnale di strettoia."
    18877: "Il segnale di strada deformata chiede prudenza e velocità moderata, ma da solo non vieta di sorpassare."
    18878: "Devi rallentare anche con la strada vuota: le buche possono farti sbandare e rovinare le sospensioni."
4053:
  title: "Dosso"
  explanation: "La gobba singola indica un dosso: la pendenza cambia, prima sali e subito dopo scendi. È un punto pericoloso perché la visibilità è ridotta: mentre sali non vedi che cosa c’è oltre la cima. Di solito trovi il segnale 150 metri prima."
  law: [Reg 85, Reg 81]
  corrections:
    18885: "È un dosso: prima si sale, poi si scende. Nella cunetta succede il contrario e il disegno è una conca."
    18886: "La strada deformata ha due gobbe nel disegno. Qui la gobba è una sola e indica un dosso."
    18887: "Su un dosso l’asfalto può essere perfetto: il pericolo è che non vedi oltre la cima."
    18888: "La gobba rappresenta una salita seguita da una discesa. Per la pavimentazione irregolare si usa il segnale di strada deformata."
    18889: "Il disegno può sembrare l’arco di un ponte, ma è il profilo di un dosso."
    18890: "I lavori si annunciano con un triangolo giallo e un operaio con la pala. Questa gobba su fondo bianco è un dosso."
    18891: "La forma nera non è l’entrata di un tunnel: è la strada che sale e poi scende, cioè un dosso."
4054:
  title: "Come guidare su un dosso"
  explanation: "Questo segnale di pericolo annuncia un dosso, anche artificiale come quelli che fanno rallentare in città. Quando la salita ti nasconde la strada, riduci la velocità in base a quanto vedi. Inversione di marcia, fermata e sosta sono vietate su tutto il dosso, in salita e in discesa. Il sorpasso è vietato nella parte in salita, quando la strada è a doppio senso e ha solo due corsie."
  law: [CdS 148, CdS 154, CdS 158]
  corrections:
    18898: "Il triangolo avvisa di un dosso e non esclude nessun veicolo: passano anche gli autobus."
    18899: "Dopo la cima torni a vedere la strada: in discesa puoi sorpassare, se strisce e segnali lo permettono. Il divieto riguarda la salita, su strade a doppio senso con due corsie."
    18900: "I segnali di obbligo sono rotondi e di solito blu. Questo triangolo con il bordo rosso è un segnale di pericolo."
    18901: "L’inversione è vietata su tutto il dosso, discesa compresa: chi supera la cima ti vedrebbe troppo tardi."
    18902: "Il dosso è un segnale di pericolo: avvisa che vedrai poco, senza stabilire chi passa per primo."
4055:
  title: "Cunetta"
  explanation: "Questo segnale di pericolo annuncia una cunetta: la strada prima scende e poi risale, formando una conca. Quando piove forte, l’acqua si raccoglie nel punto più basso e può allagarlo."
  law: [Reg 85]
  corrections:
    18908: "La banchina cedevole ha un’auto inclinata sul bordo che frana. Questa conca indica una cunetta."
    18909: "Qui c’è una sola conca, cioè una cunetta. La strada deformata si riconosce dalle due gobbe."
    18910: "Il segnale descrive la forma della strada, che scende e risale. Non dice che l’asfalto è rovinato."
    18911: "L’incavo nel disegno non è una buca della pavimentazione: è una cunetta, cioè una discesa seguita da una salita."
    18912: "L’ordine è al contrario: nella cunetta prima scendi e poi sali. Salita e poi discesa formano un dosso."
    18913: "Nella cunetta la strada si abbassa, ma non si stringe. Per i restringimenti ci sono i segnali di strettoia."
    18914: "Il dosso è una gobba verso l’alto. Questo disegno è scavato verso il basso: è una cunetta."
4056:
  title: "Come guidare in una cunetta"
  explanation: "Se entri veloce in una cunetta, il colpo può rovinare le sospensioni e farti perdere il controllo. Rallenta prima e tieni il volante ben saldo. Sul fondo della conca puoi trovare fango, detriti e, quando piove, molta acqua."
  law: [Reg 85, CdS 141]
  corrections:
    18920: "Rallenta anche se non arriva nessuno: il colpo sul fondo della cunetta e l’acqua raccolta sono pericolosi in ogni caso."
    18921: "Vedere bene non basta: una cunetta presa veloce può farti perdere il controllo. Devi rallentare comunque."
    18922: "Il segnale di cunetta non vieta il sorpasso. Su una strada a senso unico puoi sorpassare, con prudenza."
    18923: "Il pericolo annunciato è una cunetta, dove si abbassa tutta la strada. Il bordo che cede ha un altro segnale: banchina pericolosa."
4057:
  title: "Curva pericolosa a destra"
  explanation: "Il segnale avvisa che, di solito dopo 150 metri, comincia una curva a destra. Il tratto è pericoloso perché la curva è stretta o ti fa vedere poco: rallenta prima di entrarci. Se la curva è un tornante, un pannello sotto il segnale può dirlo."
  law: [Reg 86, Reg 81, CdS 141]
  corrections:
    18930: "Il disegno piega una volta sola, quindi la curva è una. Per più curve si usa il segnale di doppia curva, a zig-zag."
    18931: "È la strada che gira a destra, non un ordine di svoltare. L’obbligo di svolta è un disco blu con la freccia bianca."
    18932: "Questo triangolo avvisa di una curva: è un segnale di pericolo. Le prescrizioni sono precedenze, divieti e obblighi."
    18933: "La linea mostra la strada dall’alto mentre curva a destra. La salita ripida ha un piano inclinato con una percentuale."
    18934: "Il simbolo indica una curva a destra: la percorri restando nella tua corsia."
    18935: "Segui il disegno dal basso verso l’alto: piega a destra, quindi la curva è a destra."
    18936: "A sinistra saresti contromano, proprio dove non vedi chi arriva. In curva resta vicino al margine destro."
    18937: "In 5 metri non avresti il tempo di rallentare. Di solito il segnale sta 150 metri prima della curva."
4058:
  title: "Come affrontare una curva a destra"
  explanation: "Il segnale annuncia una curva pericolosa a destra. Più è stretta e meno vedi, più devi andare piano. Serve ancora più prudenza sul bagnato o con il ruotino di scorta, perché la tenuta di strada è minore. Se la strada è a doppio senso e ha solo due corsie, resta più che puoi vicino al margine destro e non sorpassare."
  law: [CdS 141, CdS 143, CdS 148]
  corrections:
    18943: "In curva, con due sole corsie a doppio senso, non puoi sorpassare nemmeno una moto, anche se resti al di qua della striscia."
    18944: "Vicino alla striscia centrale sfiori chi arriva di fronte. Devi stare dalla parte opposta, accanto al margine destro."
    18945: "In curva è vietata anche la fermata, oltre alla sosta: chi arriva ti vedrebbe troppo tardi."
    18946: "Invadere la corsia opposta in curva significa rischiare uno scontro frontale. È vietato anche per superare un motociclo."
    18947: "L’inversione è vietata in curva e nelle sue vicinanze, perché occuperesti la strada dove gli altri non ti vedono."
    18948: "In una curva pericolosa non puoi fare retromarcia: chi arriva da dietro ti troverebbe davanti all’improvviso."
    18949: "La striscia continua non si supera nemmeno di poco, e in curva è ancora più rischioso. Resta dietro al motociclo."
4059:
  title: "Curva pericolosa a sinistra"
  explanation: "È un segnale di pericolo: di solito dopo 150 metri la strada smette di essere diritta e curva a sinistra. La curva ti nasconde quello che c’è più avanti. Rallenta, così puoi fermarti se trovi un ostacolo all’improvviso."
  law: [Reg 86, Reg 81, CdS 141]
  corrections:
    18957: "Il triangolo con la curva è un segnale di pericolo. Un obbligo si riconosce dalla forma rotonda, di solito con il fondo blu."
    18958: "A girare a sinistra è tutta la strada. Il lato da cui aggirare un ostacolo è indicato da un disco blu con la freccia obliqua."
    18959: "Il segnale avvisa di una curva pericolosa a sinistra. I divieti hanno forma rotonda, non triangolare."
    18960: "La curva va a sinistra, ma tu devi continuare a tenere la destra."
    18961: "Avvicinarti al centro per tagliare la curva ti porta verso chi arriva di fronte. Rimani sulla destra."
    18962: "La rotatoria è rappresentata da tre frecce in cerchio. Una sola linea piegata indica una curva."
    18963: "Il segnale di curva a sinistra dà un avviso, non un ordine: appartiene ai segnali di pericolo."
    18964: "Le deviazioni per lavori hanno segnali a fondo giallo. Questo è bianco e annuncia una curva pericolosa a sinistra."
4060:
  title: "Come affrontare una curva a sinistra"
  explanation: "Il segnale annuncia una curva pericolosa a sinistra. Scegli la velocità in base a quanto vedi e al raggio della curva, cioè a quanto è stretta. Vai ancora più piano se l’asfalto è bagnato o se hai montato il ruotino, che tiene meno la strada. Con due sole corsie a doppio senso non puoi sorpassare e devi restare più che puoi vicino al margine destro."
  law: [CdS 141, CdS 143, CdS 148]
  corrections:
    18970: "L’obbligo di stringere al massimo a destra in curva vale con due sole corsie a doppio senso. A senso unico basta tenere normalmente la destra."
    18971: "Un veicolo fermo in curva è un ostacolo nascosto, anche per pochi secondi. Sono vietate sia la sosta sia la fermata."
    18972: "Su una strada così, in curva è vietato ogni sorpasso. Non conta che il veicolo sia una moto o che tu resti nella tua corsia."
    18973: "In curva e vicino a una curva non puoi invertire la marcia. Prosegui fino a un tratto con buona visibilità."
    18974: "La curva ti nasconde a chi arriva, quindi andare in retromarcia è pericoloso e non è permesso."
    18975: "Con il ruotino puoi passare. Devi però andare molto piano, perché in curva tiene meno di una ruota normale."
4061:
  title: "Doppia curva, la prima a destra"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, due curve pericolose di seguito: la prima gira a destra. Le curve riducono la visibilità, quindi rallenta per poterti fermare davanti a un ostacolo. Sotto puoi trovare il pannello «tornanti», oppure quello con due frecce che dice quanto è lungo il tratto di curve."
  law: [Reg 86, Reg 81, CdS 141]
  corrections:
    18984: "Lo zig-zag mostra due curve della strada normale. Una deviazione per lavori avrebbe segnali a fondo giallo."
    18985: "Le uscite dell’autostrada sono annunciate da cartelli di indicazione. Questo triangolo avvisa di una doppia curva."
    18986: "Il simbolo è una strada che gira prima a destra e poi a sinistra. Per la discesa c’è il piano inclinato con la percentuale."
    18987: "La strada sdrucciolevole ha un’auto che sbanda. La linea a zig-zag indica due curve pericolose."
    18988: "Nel disegno non ci sono strade che si incrociano: ce n’è una sola, che curva due volte."
    18989: "Il segnale riguarda il percorso, con due curve di seguito. La pavimentazione irregolare è indicata da due gobbe."
    18990: "Il pannello non ha le frecce ai lati, quindi indica una distanza: le curve cominciano tra 3,8 chilometri."
4062:
  title: "Guidare nella doppia curva a destra"
  explanation: "Il segnale annuncia due curve pericolose di seguito, che ti nascondono la strada. Regola la velocità in base a quanto vedi, a quanto sono strette le curve e al carico, che cambia la stabilità del veicolo. Con la pioggia serve più attenzione. Se la strada ha solo due corsie a doppio senso, stai più che puoi a destra, non sorpassare e guarda bene chi arriva di fronte."
  law: [CdS 141, CdS 143, CdS 148]
  corrections:
    18997: "Tra una curva e l’altra nessuno ti vedrebbe in tempo: l’inversione di marcia è vietata in tutto il tratto."
    18998: "La curva nasconde chi arriva anche in pieno giorno. Con due corsie a doppio senso il sorpasso è vietato a ogni ora."
    18999: "In una doppia curva la visibilità è scarsa, perciò non puoi fare retromarcia: metteresti in pericolo chi ti segue."
    19000: "Sono pericolose tutte e due le curve: mantieni la velocità moderata fino all’uscita dalla seconda."
    19001: "In curva è vietata anche una breve fermata. Per accostare aspetta un tratto diritto, dove ti vedono da lontano."
    19002: "Il divieto di sorpasso in curva, su due corsie a doppio senso, vale anche se davanti hai una moto o un ciclomotore."
4063:
  title: "Doppia curva, la prima a sinistra"
  explanation: "È un segnale di pericolo: in genere dopo 150 metri trovi due curve pericolose, e la prima gira a sinistra. La strada non è diritta e vedi poco, quindi devi rallentare. Un pannello sotto il segnale può avvisarti che le curve sono tornanti."
  law: [Reg 86, Reg 81, CdS 141]
  corrections:
    19009: "Nella confluenza una strada sottile si unisce a una più larga. Qui c’è una sola strada, con due curve."
    19010: "La strettoia è disegnata con due linee che si avvicinano. Questa linea a zig-zag annuncia una doppia curva."
    19011: "Lo zig-zag non è la traccia di un’auto che scivola: rappresenta due curve, la prima a sinistra."
    19012: "Il disegno mostra la strada dall’alto: gira a sinistra e poi a destra. Sono curve, non dossi."
    19013: "Il fondo bianco indica un pericolo permanente, qui una doppia curva. Lavori e deviazioni si segnalano in giallo."
    19014: "La strada deformata ha come simbolo due gobbe. Questo segnale avvisa di due curve pericolose di seguito."
4064:
  title: "Guidare nella doppia curva a sinistra"
  explanation: "Il segnale annuncia due curve pericolose di seguito. In tutte e due adatta la velocità alla visibilità, al loro raggio e al carico che trasporti. Se piove, le gomme tengono meno: aumenta la prudenza. Fai attenzione a chi arriva di fronte, perché potrebbe allargarsi. Con due sole corsie a doppio senso, tieniti più che puoi sul margine destro e non sorpassare."
  law: [CdS 141, CdS 143, CdS 148]
  corrections:
    19021: "Il segnale annuncia due curve, e vicino alle curve l’inversione di marcia è vietata."
    19022: "Anche se il veicolo davanti è lentissimo, non vedi chi arriva di fronte. Per sorpassare aspetta la fine delle curve."
    19023: "Chi esce da una curva non può aspettarsi un’auto che va all’indietro: in questo tratto la retromarcia non è ammessa."
    19024: "Dopo la curva a sinistra ne arriva subito una a destra: devi andare piano in entrambe."
    19025: "Nelle curve non puoi né fermarti né sostare, perché il tuo veicolo resterebbe nascosto a chi arriva."
    19026: "Moto e ciclomotori sono stretti, ma la regola non cambia: in curva, con una corsia per senso, non si sorpassa."
4065:
  title: "Passaggio a livello con barriere"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un passaggio a livello con barriere o semibarriere, non importa con quanti binari. Quando lo vedi, rallenta. Con le barriere, la chiusura è segnalata da una luce rossa fissa; con le semibarriere, da due luci rosse lampeggianti. Puoi sentire anche un segnale acustico."
  law: [Reg 87, CdS 44, CdS 147]
  corrections:
    19036: "Il cancelletto indica una ferrovia protetta da barriere. Per la linea del tram c’è un triangolo con il tram disegnato."
    19037: "La strada continua oltre i binari: il cancelletto rappresenta le barriere di un passaggio a livello."
    19038: "Devi fermarti quando le luci rosse sono accese. Con luci spente, nessun suono e barriere alzate passi con prudenza."
    19039: "Non devi cambiare strada: il segnale ti avvisa soltanto di un passaggio a livello con barriere."
    19040: "Con le semibarriere chiuse non si passa mai, nemmeno se non vedi treni. Aspetta che siano del tutto alzate."
    19041: "Il simbolo non è il recinto di un parcheggio: annuncia le barriere di un attraversamento ferroviario."
    19042: "Le croci di Sant’Andrea si usano dove le barriere mancano. Le trovi dopo il triangolo con la locomotiva."
    19043: "Le barriere annunciate sono quelle della ferrovia. Un cantiere è preceduto dal triangolo giallo dei lavori."
    19044: "Il disegno non ha a che fare con un carcere: avvisa che più avanti la strada attraversa una ferrovia con barriere."
4066:
  title: "Come attraversare con le barriere"
  explanation: "Avvicinati piano, pronto a fermarti se le barriere sono chiuse. Devi fermarti anche appena si accendono le luci rosse o parte il segnale acustico. Se c’è coda e non puoi uscire subito dall’altra parte, non entrare sui binari. Se il veicolo si guasta lì sopra, cerca di spostarlo e fai tutto il possibile per dare l’allarme ed evitare un incidente."
  law: [CdS 147, CdS 158, Reg 184]
  corrections:
    19050: "La sosta è vietata sul passaggio a livello e nelle sue vicinanze: quello spazio deve restare libero."
    19051: "Devi rallentare sempre, anche con ottima visibilità: le barriere possono chiudersi mentre arrivi."
    19052: "I cavalletti bianchi e rossi sostituiscono le barriere guaste. Valgono come una barriera chiusa, quindi ti fermi."
    19053: "Sui binari e vicino ai binari è vietata anche la fermata, non solo la sosta."
4067:
  title: "Passaggio a livello senza barriere"
  explanation: "La locomotiva è il segnale di pericolo del passaggio a livello senza barriere: niente ti separa dal treno, quindi serve la massima prudenza. Di solito sta a 150 metri dai binari, sopra il pannello distanziometrico con tre barre rosse. Subito prima della ferrovia trovi poi la croce di Sant’Andrea: semplice con un binario, doppia con due o più."
  law: [Reg 87, CdS 147]
  corrections:
    19061: "La locomotiva a vapore rappresenta il treno, a un passaggio a livello senza barriere. Il tram ha un segnale diverso."
    19062: "Le semibarriere si annunciano con il cancelletto. La locomotiva avvisa che non c’è nessuna sbarra."
    19063: "Il triangolo sta sopra il primo pannello che incontri, quello con tre barre rosse."
    19064: "È il contrario: la locomotiva indica che le barriere mancano. Dove ci sono, il simbolo è un cancelletto."
    19065: "A circa 150 metri non c’è una stazione, ma un punto in cui i binari attraversano la strada senza barriere."
    19066: "Questo segnale vale solo per la ferrovia. Per il tram si usa il triangolo dell’attraversamento tranviario."
    19067: "Il treno passa sempre per primo, ma il triangolo con la locomotiva fa parte dei segnali di pericolo."
4068:
  title: "Come attraversare senza barriere"
  explanation: "Senza barriere serve la massima prudenza. Meno vedi la ferrovia, più devi rallentare, per poterti fermare prima dei binari. Attraversa solo dopo aver controllato, a destra e a sinistra, che non arrivi un treno. Sui binari e nelle loro vicinanze la fermata e la sosta sono vietate."
  law: [CdS 147, CdS 158, CdS 148]
  corrections:
    19073: "Un treno può arrivare con qualsiasi tempo: rallenta sempre, non solo quando c’è nebbia."
    19074: "L’obbligo di fermarti scatta quando luci o suoneria sono in funzione, se arriva un treno o se c’è lo STOP. Altrimenti controlli e passi."
    19075: "Se i cavalletti bianchi e rossi sbarrano la strada, il passaggio è chiuso: aspetta che vengano tolti."
    19076: "Suonare non serve, perché il treno non può fermarsi per te. Devi guardare e ascoltare prima di attraversare."
    19077: "Vicino a un passaggio a livello senza barriere il sorpasso è vietato, tranne dove c’è un semaforo a regolare il traffico. Resta nella tua corsia."
4069:
  title: "Croce di Sant’Andrea"
  explanation: "La croce di Sant’Andrea è un segnale di pericolo, anche se non è un triangolo. Sta subito prima del binario, nei passaggi a livello senza barriere, quindi la incontri dopo il segnale con la locomotiva. La croce semplice indica che il binario è uno solo. Può essere montata in orizzontale o, se manca spazio, in verticale."
  law: [Reg 87, Reg 184]
  corrections:
    19084: "La croce semplice indica un binario solo. Con due o più binari la croce è doppia."
    19085: "I quattro bracci non sono strade: questa è la croce di Sant’Andrea, che segnala un binario ferroviario senza barriere."
    19086: "Il binario è uno, ma è quello del treno. Il tram è annunciato dal triangolo dell’attraversamento tranviario."
    19087: "La croce si mette dove non ci sono né barriere né semibarriere."
    19088: "L’ordine è inverso: prima incontri il triangolo con la locomotiva, poi la croce accanto al binario."
    19089: "Con la croce puoi trovare due luci rosse che lampeggiano a turno e una suoneria. Una luce verde non è prevista."
    19090: "La croce sta proprio accanto al binario. A 150 metri trovi invece il triangolo con la locomotiva."
4070:
  title: "Doppia croce di Sant’Andrea"
  explanation: "La doppia croce è il segnale di pericolo di un passaggio a livello senza barriere con due o più binari. La trovi subito prima della ferrovia, dopo i pannelli a barre rosse, a volte insieme allo STOP. Se arriva un treno, fermati prima della striscia di arresto. Quando è passato, guarda di nuovo: sull’altro binario può arrivarne un secondo."
  law: [Reg 87, Reg 184, CdS 147]
  corrections:
    19098: "La doppia croce si trova subito prima dei binari. È il triangolo di preavviso a stare 150 metri prima."
    19099: "Il segnale B annuncia le barriere, mentre la doppia croce si usa dove mancano. Perciò segue il triangolo con la locomotiva."
    19100: "Le due croci non sono incroci tra strade: segnalano una ferrovia con più binari e senza barriere."
    19101: "La croce è doppia proprio perché i binari sono almeno due. Per un binario solo si usa la croce semplice."
    19102: "Dove ci sono le semibarriere trovi il triangolo con il cancelletto. La doppia croce è per i passaggi senza alcuna sbarra."
    19103: "Il passaggio a livello è uno solo: la croce è doppia perché lo attraversano due o più binari."
    19104: "La doppia croce resta bianca e rossa anche durante i lavori. Non ne esiste una versione gialla."
4071:
  title: "Pannelli distanziometrici"
  explanation: "Questi pannelli ti dicono quanto manca a un passaggio a livello, con o senza barriere. Incontri prima quello con tre barre, a circa 150 metri, poi quello con due a 100 metri e quello con una a 50. Il primo sta sotto il triangolo con il cancelletto o con la locomotiva. Se le barriere mancano, dopo i pannelli trovi la croce di Sant’Andrea."
  law: [Reg 87, Reg 81]
  corrections:
    19111: "I pannelli precedono tutti i passaggi a livello: con barriere, con semibarriere e senza."
    19112: "Fanno parte dei segnali di pericolo: mostrano quanto manca ai binari, senza imporre obblighi o divieti."
    19113: "Anche le barriere dei cantieri sono bianche e rosse, ma questi tre pannelli segnano la distanza da un passaggio a livello."
    19114: "Le barre contano la distanza, non i binari: ognuna vale circa 50 metri."
    19115: "Due barre significano che mancano circa 100 metri alla ferrovia, qualunque sia il numero dei binari."
    19116: "Questi pannelli stanno a lato della strada e indicano una distanza. I cavalletti sono un’altra cosa: sostituiscono le barriere guaste."
4072:
  title: "Attraversamento tranviario"
  explanation: "Il segnale avvisa, in città e fuori, di una linea del tram non regolata da semafori. I binari possono attraversare la strada oppure occuparne una parte, lasciando meno spazio agli altri veicoli. Rallenta e fai attenzione: puoi incontrare un tram e non devi ostacolarlo."
  law: [Reg 88, CdS 145]
  corrections:
    19125: "Il veicolo disegnato è un tram, che viaggia su rotaie. Il filobus ha le gomme e questo segnale non lo riguarda."
    19126: "Le due luci rosse alternate si usano ai passaggi a livello. Questo segnale annuncia una linea del tram senza semafori."
    19127: "La precedenza spetta al tram, perché va su rotaie. Il filobus segue le stesse regole degli altri veicoli."
    19128: "Il segnale avvisa della presenza dei tram, ma non vieta di sorpassarli: puoi farlo se c’è spazio."
    19129: "Il passaggio a livello senza barriere ha una locomotiva a vapore. Qui è disegnato un tram."
    19130: "La strada resta aperta a tutti i veicoli: il segnale ti dice solo che puoi incontrare un tram."
4073:
  title: "Come comportarsi con il tram"
  explanation: "Puoi viaggiare sui binari se non ostacoli il tram, ma lì le gomme tengono meno quando freni. Ricorda che il tram ha bisogno di più spazio di un’auto per fermarsi. Quando è in marcia lo sorpassi a destra, se c’è posto. Se è fermo in mezzo alla strada per i passeggeri, puoi superarlo a destra solo dove c’è il salvagente. Alle fermate fai sempre attenzione ai pedoni."
  law: [CdS 148, CdS 143, Reg 88]
  corrections:
    19137: "Il segnale riguarda i tram. I filobus non viaggiano su rotaie e non hanno una precedenza speciale."
    19138: "Non c’è un divieto speciale per le moto: possono sorpassare il tram con le stesse regole delle auto."
    19139: "Puoi guidare sopra i binari, a patto di non intralciare il tram e di liberarli quando arriva."
    19140: "Di regola il tram si sorpassa a destra, se lo spazio basta. Sulle strade a senso unico puoi farlo dai due lati."
    19141: "La destra non è l’unico lato possibile: in una strada a senso unico puoi superare il tram anche a sinistra."
    19142: "Senza salvagente i passeggeri scendono direttamente sulla strada: proprio in questo caso il sorpasso a destra è vietato."
    19143: "Il triangolo avvisa di un pericolo, cioè di una linea del tram. Le aree di sosta hanno il cartello blu con la P."
    19144: "Il segnale non riserva nessuna corsia: annuncia binari del tram che attraversano o restringono la carreggiata."
4074:
  title: "Preavviso di attraversamento pedonale"
  explanation: "Il triangolo avvisa che più avanti ci sono le strisce pedonali. Fuori città sta di solito 150 metri prima, ma puoi trovarlo anche nei centri abitati. Devi dare la precedenza ai pedoni sulle strisce e non puoi sorpassare chi si è fermato per farli passare."
  law: [Reg 88, CdS 191, CdS 148]
  corrections:
    19150: "Il segnale «bambini» mostra due ragazzini che corrono. Una persona sulle strisce annuncia un attraversamento pedonale."
    19151: "Un viale per soli pedoni ha un segnale rotondo e blu. Questo triangolo avvisa di strisce che attraversano la tua strada."
    19152: "Sulle strisce i pedoni hanno la precedenza: devi rallentare e fermarti, non suonare per mandarli via."
    19153: "Sulle strisce pedonali la fermata è sempre vietata, anche se lasci spazio per passare."
    19154: "Il segnale annuncia proprio il punto in cui i pedoni attraversano. Il divieto ai pedoni è un disco con il bordo rosso."
    19155: "Più avanti trovi delle strisce su una strada aperta ai veicoli, non un’area riservata ai pedoni."
4075:
  title: "Come comportarsi alle strisce pedonali"
  explanation: "Rallenta e preparati a fermarti: se non dai la precedenza ai pedoni sulle strisce, perdi punti della patente. Tieni la distanza per non tamponare chi frena per farli passare, e non sorpassarlo. Sopra le strisce sono vietate sia la sosta sia la fermata."
  law: [CdS 191, CdS 148, CdS 158]
  corrections:
    19161: "Chi attraversa sulle strisce ha diritto di farlo con calma. Fermati e aspetta, senza usare il clacson."
    19162: "Vicino alle strisce devi rallentare per tutti i pedoni, di qualunque età."
    19163: "Sull’attraversamento è il contrario: sono i veicoli a dover lasciar passare i pedoni."
    19164: "Lasciar passare chi è sulle strisce è un obbligo. Se non lo fai, paghi una multa e perdi punti."
    19165: "I pedoni sulle strisce hanno la precedenza da qualunque lato arrivino, destra o sinistra."
    19166: "Il pedone disegnato cammina sulle strisce: attraversa sulla carreggiata, non su un ponte sopra la strada."
    19167: "In un sottopasso i pedoni non incontrano le auto. Qui invece attraversano davanti a te, sulle strisce."
    19168: "Il triangolo sta prima delle strisce, per avvisarti in tempo. Sul punto esatto trovi il segnale quadrato blu."
4076:
  title: "Preavviso di attraversamento ciclabile"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un attraversamento ciclabile, disegnato sull’asfalto con segni appositi. In quel punto possono arrivare ciclisti dai lati della strada. Rallenta per non metterli in pericolo."
  law: [Reg 88, Reg 81, CdS 40]
  corrections:
    19175: "Il triangolo si trova di solito 150 metri prima. Proprio sull’attraversamento c’è un segnale quadrato blu."
    19176: "La bicicletta dentro il triangolo è un segnale di pericolo. È una prescrizione quando sta dentro un disco."
    19177: "Il divieto per le biciclette è rotondo. Questo triangolo avvisa che i ciclisti possono attraversare la strada."
    19178: "La pista ciclabile comincia con un disco blu. Qui si annuncia un punto in cui le bici attraversano la carreggiata."
    19179: "Il segnale non riguarda le gare: è fisso e avvisa di un attraversamento per le biciclette."
    19180: "Il disegno è una bicicletta, e il segnale non riserva alcuna area: annuncia un attraversamento ciclabile."
4077:
  title: "Precedenza ai ciclisti che attraversano"
  explanation: "Sull’attraversamento ciclabile i ciclisti hanno la precedenza: non devi ostacolarli né metterli in pericolo. Rallenta e, se serve, fermati. Non sorpassare un veicolo fermo per farli passare, perché ti nasconde chi sta attraversando."
  law: [CdS 40, Reg 88]
  corrections:
    19184: "Il clacson può spaventare un ciclista e farlo cadere. Devi fermarti e lasciarlo attraversare."
    19185: "Sull’attraversamento ciclabile passano prima i ciclisti: sei tu a dover dare la precedenza."
    19186: "Qui non conta la regola della destra: lasci passare anche i ciclisti che attraversano da sinistra."
4078:
  title: "Discesa pericolosa"
  explanation: "Leggi il disegno da sinistra a destra: scende, quindi annuncia una discesa pericolosa. Il numero in percentuale è la pendenza. In discesa ti serve più spazio per frenare: riduci la velocità e metti una marcia bassa."
  law: [Reg 89, CdS 141]
  corrections:
    19193: "La marcia bassa serve davvero, ma per una discesa: da sinistra a destra il piano disegnato si abbassa."
    19194: "Il pericolo è la forte pendenza in discesa. Il fondo dissestato ha il segnale con due gobbe."
    19195: "Quel 10% è la pendenza di una discesa. Nel segnale di salita il piano nero si alza verso destra."
    19196: "Con la frizione premuta il motore non frena più e l’auto prende velocità. Scendi con la marcia bassa e il pedale rilasciato."
    19197: "Il piano nero è alto a sinistra e basso a destra: indica una discesa, non una salita."
    19198: "Il 10% è la pendenza, non un limite di velocità: la strada scende di 10 metri ogni 100."
    19199: "Con la pioggia il pericolo cresce: sul bagnato la frenata, già lunga in discesa, si allunga ancora."
4079:
  title: "Come guidare in discesa"
  explanation: "In una discesa ripida metti una marcia bassa: così è il motore a trattenere il veicolo. Se freni a lungo, i freni si surriscaldano e funzionano male. Vai piano per non tamponare chi è più lento di te, e aumenta la prudenza sul bagnato."
  law: [Reg 89, CdS 141]
  corrections:
    19205: "Frenare di continuo surriscalda i freni. Usa una marcia bassa: il freno motore non rovina il cambio."
    19206: "Con la marcia più alta il motore frena pochissimo e i freni si scaldano troppo. Serve una marcia bassa."
    19207: "La frizione abbassata separa il motore dalle ruote e ti toglie il freno motore, proprio quando ne hai bisogno."
    19208: "In discesa ti fermi in uno spazio più lungo, quindi la distanza di sicurezza va aumentata."
4080:
  title: "Salita ripida"
  explanation: "Il disegno si alza da sinistra a destra: più avanti c’è una salita ripida, e la percentuale ne indica la pendenza. Affrontala con prudenza e con una marcia bassa, che dà più forza alle ruote."
  law: [Reg 89]
  corrections:
    19213: "Con la frizione premuta il motore non spinge le ruote: in salita ti fermeresti e torneresti indietro. Usa una marcia bassa."
    19214: "In salita il peso del veicolo ti aiuta a fermarti, quindi la frenata si accorcia. Si allunga in discesa."
    19215: "Il segnale avvisa solo di una forte pendenza in salita. Le curve pericolose hanno segnali propri."
    19216: "Il piano nero cresce verso destra: la pendenza indicata è quella di una salita."
4081:
  title: "Strettoia simmetrica"
  explanation: "Questo segnale di pericolo avvisa che la carreggiata si stringe da tutti e due i lati; ha il fondo giallo se la causa è un cantiere. Rallenta, perché può essere difficile passare insieme a chi arriva di fronte. Se c’è posto per un solo veicolo, dopo puoi trovare il segnale che dice chi va per primo: con il disco dal bordo rosso aspetti, con il quadrato blu passi tu."
  law: [Reg 90, Reg 110, Reg 114]
  corrections:
    19225: "Il triangolo avvisa solo della strettoia. L’obbligo di aspettare chi arriva di fronte è dato dal disco con le frecce rossa e nera."
    19226: "Questo segnale non ti dà la precedenza. Nella strettoia ce l’hai se trovi il quadrato blu con le due frecce."
    19227: "La strada diventa più stretta, ma il segnale non la vieta a nessuno, nemmeno agli autobus."
    19228: "Le due linee non sono una strada vista in lontananza: sono i bordi che si avvicinano in una strettoia."
    19229: "Il disegno mostra la carreggiata che si stringe dai due lati. La galleria ha un suo segnale di indicazione."
    19230: "La strettoia è un segnale di pericolo: ti avvisa del restringimento e non stabilisce precedenze, obblighi o divieti."
    19231: "Cambia la larghezza della strada, non il senso di marcia: puoi ancora incontrare veicoli di fronte."
    19232: "Una corsia di accelerazione è annunciata dal segnale di confluenza. Questo indica che lo spazio si riduce sui due lati."
4082:
  title: "Strettoia a sinistra"
  explanation: "In questo segnale di pericolo piega la linea di sinistra: la carreggiata si stringe da quel lato. Passare insieme a chi arriva di fronte può essere difficile, quindi rallenta e, se serve, fermati. Quando il restringimento dipende da un cantiere, il fondo del segnale è giallo."
  law: [Reg 90, CdS 141, Reg 42]
  corrections:
    19240: "Questo triangolo appartiene ai segnali di pericolo: serve ad avvisarti che la strada si stringe a sinistra."
    19241: "Da sinistra non entra nessuna strada: la linea piegata è il bordo della carreggiata che rientra."
    19242: "Una linea resta diritta e l’altra le si avvicina: è una strettoia. Le curve in serie hanno un’unica linea a zig-zag."
    19243: "Il segnale non parla di ponti sopra la strada. Avvisa che la carreggiata perde spazio sul lato sinistro."
    19244: "Le due linee sono i margini della strada in una strettoia. Il sottopassaggio per i pedoni ha un cartello blu."
    19245: "Il bordo destro nel disegno è diritto. A rientrare è quello sinistro, quindi la strettoia è a sinistra."
    19246: "Le linee nere non rappresentano un cordolo tra le corsie, ma i due lati di una carreggiata che si stringe."
    19247: "Il fondo scivoloso è indicato da un’auto che sbanda. Qui il pericolo è un restringimento a sinistra."
4083:
  title: "Strettoia a destra"
  explanation: "La linea di destra piega verso l’interno: da quel lato un muretto o un altro ostacolo fisso stringe la carreggiata in modo pericoloso. Puoi trovare il segnale sia a senso unico sia a doppio senso. Se ha il fondo giallo, a togliere spazio è un cantiere."
  law: [Reg 90, Reg 42]
  corrections:
    19254: "La strada si stringe a destra, ma se era a doppio senso resta a doppio senso."
    19255: "Il triangolo avvisa della strettoia, ma non decide chi passa prima. L’obbligo di aspettare è dato dal disco con una freccia rossa e una nera."
    19256: "Il segnale non autorizza a viaggiare affiancati: avvisa anzi che lo spazio sta per diminuire."
    19257: "Le due linee sono i bordi della carreggiata, non due file di veicoli. Indicano una strettoia a destra."
    19258: "Nella confluenza un’altra strada si unisce alla tua. Qui invece è il margine destro che rientra."
    19259: "Il senso unico si indica con una freccia bianca su fondo blu. Questo triangolo annuncia solo un restringimento."
4084:
  title: "Ponte mobile"
  explanation: "Questo segnale di pericolo annuncia un ponte che si apre per far passare le barche. Sotto può avere il pannello con tre barre rosse e quello con gli orari in cui il ponte si muove. Vicino al ponte puoi trovare luci rosse lampeggianti: quando sono accese devi fermarti."
  law: [Reg 91, Reg 166]
  corrections:
    19266: "Le onde sono l’acqua sotto un ponte mobile, che può trovarsi anche lontano da un porto."
    19267: "Non devi fermarti ogni volta, ma solo quando lampeggiano le luci rosse o il passaggio è chiuso."
    19268: "La parte inclinata è il ponte che si alza per le barche, non una rampa ripida da percorrere."
    19269: "Il segnale avvisa di un ponte che può aprirsi. Non regola la precedenza tra i due sensi di marcia."
    19270: "Ovunque si trovi, questo triangolo annuncia un ponte mobile. Per vietare il sorpasso serve un segnale di divieto."
    19271: "Quella sollevata sopra l’acqua è una parte del ponte, non una sbarra. Il passaggio a livello con barriere ha il cancelletto."
4085:
  title: "Strada sdrucciolevole"
  explanation: "Sdrucciolevole vuol dire scivolosa: in certe condizioni, su quel tratto le gomme perdono aderenza. Il pannello sotto il segnale dice quando: la nuvola indica la pioggia, i cristalli indicano il ghiaccio. Vai piano ed evita le manovre brusche."
  law: [Reg 93, CdS 141]
  corrections:
    19278: "Le linee ondulate sono le tracce di un’auto che scivola, non i bordi di una strada che si stringe."
    19279: "L’auto disegnata sbanda per il fondo scivoloso. Il vento laterale ha come simbolo una manica a vento."
    19280: "Su una strada sdrucciolevole l’aderenza diminuisce: le gomme scivolano più facilmente."
    19281: "Con poca aderenza l’auto impiega più metri a fermarsi: lo spazio di frenatura aumenta."
    19282: "Sul fondo scivoloso la frenata si allunga, quindi devi stare più lontano dal veicolo davanti."
    19283: "Le tracce a onda mostrano uno sbandamento, non delle curve. La strada può essere scivolosa anche in rettilineo."
    19284: "È un avviso di pericolo su una strada normale, che può diventare scivolosa. Non indica una pista di prova."
4086:
  title: "Come guidare sul fondo scivoloso"
  explanation: "Con pioggia o ghiaccio le gomme tengono poco, e basta un gesto brusco per sbandare. Rallenta e usa con dolcezza freno, acceleratore e volante. La frenata diventa più lunga, quindi aumenta la distanza di sicurezza."
  law: [Reg 93, CdS 141]
  corrections:
    19289: "Sul bagnato le gomme fanno meno presa e la frenata diventa più lunga, non più corta."
    19290: "Quando piove lascia più spazio davanti a te: se l’altro frena, ti servono più metri per fermarti."
    19291: "Un colpo di acceleratore sul bagnato fa slittare le ruote. Accelera poco alla volta."
    19292: "Con la pioggia il segnale chiede più prudenza, ma non diventa un divieto di sorpasso."
    19293: "Sul ghiaccio una frenata brusca ti fa perdere il controllo. Rallenta in anticipo e con dolcezza."
    19294: "Le scie nel disegno non sono fango: mostrano un’auto che sbanda. Il segnale avvisa e non vieta il passaggio."
    19295: "Le catene sono richieste da un segnale rotondo e blu. Questo triangolo avvisa soltanto che il fondo può essere scivoloso."
4087:
  title: "Bambini"
  explanation: "Questo segnale di pericolo si trova vicino ai luoghi frequentati dai bambini (o fanciulli): scuole, giardini pubblici, campi da gioco. Un bambino può correre in strada senza guardare. Vai piano e aspettati gesti imprudenti."
  law: [Reg 94, CdS 141, CdS 191]
  corrections:
    19303: "Il segnale parla a chi guida e non vieta nulla ai bambini: ti avvisa che puoi incontrarli, anche da soli."
    19304: "L’attraversamento pedonale ha una persona sulle strisce. I due bambini che corrono indicano un luogo frequentato da loro."
    19305: "Il triangolo non segna la fine di un viale: avvisa che sei vicino a una scuola, a un giardino o a un campo da gioco."
    19306: "Il percorso pedonale ha un disco blu. Questo è un avviso di pericolo per la presenza di bambini."
    19307: "Anche all’uscita da scuola puoi passare, piano e con molta attenzione. Il segnale non chiude la strada."
    19308: "La fermata dello scuolabus ha un cartello quadrato. Il triangolo avvisa in generale di un luogo con molti bambini."
    19309: "Questo triangolo si installa lungo la strada. Sullo scuolabus c’è un segnale diverso, di forma quadrata."
4088:
  title: "Come guidare vicino ai bambini"
  explanation: "I bambini si muovono in modo imprevedibile. Rallenta e tieni d’occhio anche quelli sul marciapiede, perché possono scendere in strada all’improvviso. Se un veicolo si è fermato per farli attraversare, non puoi sorpassarlo."
  law: [CdS 141, CdS 191, CdS 148]
  corrections:
    19314: "Guarda anche i bambini sul marciapiede: in un attimo possono correre in strada, per esempio dietro a un pallone."
    19315: "Il transito resta permesso a ogni ora. Quando i bambini escono da scuola devi solo essere ancora più prudente."
    19316: "Il segnale chiede di moderare la velocità, ma non fissa un numero. Un limite di 30 km/h ha il suo cartello."
4089:
  title: "Animali domestici vaganti"
  explanation: "La mucca avvisa che animali domestici liberi possono attraversare la strada o trovarsi sulla carreggiata. Fai attenzione e rallenta. Se non si spostano o sembrano spaventati, fermati e aspetta."
  law: [Reg 95, CdS 141]
  corrections:
    19322: "Il clacson spaventa gli animali e li rende imprevedibili. Rallenta e, se serve, fermati finché passano."
    19323: "I veicoli a motore possono transitare: il segnale avvisa soltanto che puoi trovare bestiame sulla strada."
    19324: "La strada resta aperta ai veicoli. Il segnale avvisa soltanto che degli animali domestici possono attraversarla."
    19325: "La mucca indica animali che girano liberi, non carri trainati da animali."
    19326: "Il segnale non indica un edificio: avvisa che mucche, pecore o altri animali domestici possono attraversare."
4090:
  title: "Animali selvatici vaganti"
  explanation: "Il capriolo che salta avvisa che animali selvatici possono attraversare o comparire sulla carreggiata all’improvviso. Rallenta per non investirli. Se un animale ti passa davanti o si mostra spaventato, sii pronto a fermarti."
  law: [Reg 95, CdS 141]
  corrections:
    19333: "Non c’è alcun obbligo di suonare, e un animale impaurito può scappare verso di te. La cosa giusta è rallentare."
    19334: "È una normale strada per i veicoli, che gli animali selvatici possono attraversare. Non è un’area riservata a loro."
    19335: "Gli animali possono sbucare da entrambi i lati. Resta sulla destra e riduci la velocità."
    19336: "Possono passare tutti i veicoli, non solo i 4x4. Il segnale avvisa del rischio di incontrare animali selvatici."
    19337: "Il segnale riguarda animali liberi che possono attraversare la strada, non l’entrata di uno zoo."
    19338: "Il triangolo non segna il confine di un parco: si mette ovunque sia probabile il passaggio di animali selvatici."
4091:
  title: "Doppio senso di circolazione"
  explanation: "Questo segnale di pericolo avvisa che il senso unico sta per finire: sulla stessa carreggiata si viaggerà nei due sensi. Tra poco puoi trovare veicoli di fronte, quindi serve più prudenza, soprattutto se il sorpasso è permesso e vuoi farlo. Con il fondo giallo, il doppio senso dipende da lavori in corso."
  law: [Reg 96, Reg 31]
  corrections:
    19346: "I due sensi di marcia useranno la stessa carreggiata, senza separazione: il pericolo è proprio questo."
    19347: "Succede l’opposto: il senso unico finisce e comincia il doppio senso."
    19348: "Nel doppio senso ognuno procede sul proprio lato. La precedenza a chi arriva di fronte è imposta dal disco con una freccia rossa."
    19349: "Il diritto di passare per primo in una strettoia è dato da un quadrato blu. Questo triangolo annuncia il doppio senso."
    19350: "La freccia verso il basso rappresenta i veicoli che ti vengono incontro. Tu puoi proseguire."
    19351: "Nel senso unico alternato si passa a turno. Qui invece si viaggia nei due sensi nello stesso momento."
    19352: "Le direzioni obbligatorie hanno frecce bianche su un disco blu. Queste frecce nere avvisano che inizia il doppio senso."
4092:
  title: "Sbocco su molo o su argine"
  explanation: "Questo segnale di pericolo avvisa che la strada arriva su un molo, sulla banchina di un porto o sull’argine di un fiume o di un canale. Il rischio è cadere in acqua. Sii molto prudente, soprattutto di notte e in retromarcia, quando vedi male il bordo."
  law: [Reg 97]
  corrections:
    19361: "L’auto disegnata cade da un molo o da un argine, non da un viadotto incompleto. I lavori hanno segnali gialli."
    19362: "Davanti a un ponte mobile ti fermano le luci rosse. Questo segnale avvisa invece del rischio di cadere da un molo o da un argine."
    19363: "L’acqua del disegno è quella del mare, di un fiume o di un canale dove sbocca la strada. Non indica un’alluvione."
    19364: "La strada sbocca su un molo o su un argine. Il ponte mobile ha un altro simbolo, con il ponte sollevato."
    19365: "L’auto è inclinata perché sta cadendo in acqua, non perché è in discesa. La prudenza serve per il molo o l’argine."
    19366: "Il pericolo non sono le onde che invadono la strada, ma il veicolo che può finire in acqua."
    19367: "Il segnale non indica un autolavaggio: avvisa che la strada arriva sul bordo dell’acqua e puoi caderci."
    19368: "L’auto è solo un simbolo: il rischio di cadere in acqua riguarda tutti i veicoli."
    19369: "Un molo o un argine è pericoloso in ogni stagione, e il segnale vale tutto l’anno."
4093:
  title: "Materiale instabile sulla strada"
  explanation: "Sull’asfalto puoi trovare ghiaia o pietrisco: le gomme tengono meno e rischi di slittare o sbandare. Le ruote possono anche lanciare i sassolini lontano, contro altri veicoli o contro i pedoni a lato della strada. Rallenta, soprattutto quando incroci qualcuno, e stai più distante da chi ti precede. Nei cantieri il segnale ha il fondo giallo."
  law: [Reg 98, Reg 31]
  corrections:
    19378: "Se acceleri sulla ghiaia, le ruote slittano e lanciano più sassi. Devi rallentare."
    19379: "È un segnale di pericolo: ti informa del pietrisco sulla strada, senza dare un ordine o un divieto."
    19380: "I sassolini del disegno sono sollevati dalle ruote, non portati da una frana. Indicano ghiaia sull’asfalto."
    19381: "Il fondo giallo dice che il pietrisco dipende da un cantiere. La strada resta percorribile, a velocità ridotta."
    19382: "Qui il pericolo è la ghiaia sulla carreggiata. La banchina cedevole mostra un’auto che si inclina sul bordo."
    19383: "La caduta massi ha pietre che scendono da una parete. Questo disegno mostra pietrisco scagliato da una ruota."
    19384: "Quelli disegnati sono sassolini, non neve. L’obbligo di catene è indicato da un disco blu."
4094:
  title: "Caduta massi da sinistra"
  explanation: "La parete è disegnata a sinistra: da quel lato possono cadere massi e pietre, e puoi trovarli già sulla carreggiata. Rallenta per riuscire a evitarli. È meglio non sostare a lungo in quel tratto."
  law: [Reg 98]
  corrections:
    19390: "Le pietre cadono da una parete di roccia, non da un cantiere. I lavori sono annunciati da un triangolo giallo."
    19391: "Il clacson non ti protegge dai massi. Serve invece rallentare e guardare se ci sono pietre sulla strada."
    19392: "L’asfalto può essere in ottimo stato: il pericolo arriva dall’alto, con i massi che si staccano a sinistra."
    19393: "Una parete con pietre che rotolano indica la caduta massi. Per la strada deformata il simbolo ha due gobbe."
    19394: "Il segnale avvisa che possono cadere massi, ma non contiene un divieto di sorpasso."
4095:
  title: "Caduta massi da destra"
  explanation: "Dalla parete di roccia alla tua destra possono staccarsi pietre, che poi restano sulla carreggiata. Riduci la velocità per non urtarle. Tieni la distanza: chi ti precede può frenare di colpo davanti a un masso."
  law: [Reg 98]
  corrections:
    19400: "Il rischio segnalato è la caduta di massi da destra. Il fondo scivoloso ha il simbolo dell’auto che sbanda."
    19401: "La forma nera a destra è una parete da cui cadono pietre, non un restringimento della strada."
    19402: "Il segnale non dice se la strada è asfaltata: avvisa che possono finirci sopra dei massi."
    19403: "A cedere è la roccia sopra la strada, non la banchina. Il segnale indica caduta massi."
    19404: "Devi moderare la velocità, ma il segnale di caduta massi non stabilisce un limite di 30 km/h."
    19405: "I punti neri sono pietre che si staccano dalla montagna, non chicchi di grandine."
4096:
  title: "Preavviso di semaforo verticale"
  explanation: "Questo segnale di pericolo annuncia un semaforo con le luci in verticale: rallenta, perché potresti doverti fermare. Sulle strade extraurbane è obbligatorio prima di ogni semaforo, perché lì si arriva più veloci. Al posto del disco giallo può avere una luce gialla lampeggiante. Prima di un cantiere ha il fondo giallo."
  law: [Reg 99, Reg 42]
  corrections:
    19414: "L’unico disco che può diventare una luce lampeggiante è quello giallo. Il rosso resta solo disegnato."
    19415: "I tre dischi colorati annunciano un semaforo. La ferrovia senza barriere è annunciata dalla locomotiva."
    19416: "Prima delle semibarriere trovi il triangolo con il cancelletto. Questo avvisa di un normale semaforo a tre luci."
    19417: "Il segnale dice solo che più avanti c’è un semaforo. Il senso unico alternato ha i segnali con due frecce opposte."
    19418: "Il ponte mobile ha un suo triangolo e luci rosse lampeggianti. Qui è annunciato un semaforo con rosso, giallo e verde."
    19419: "Se al centro c’è una luce gialla vera, è lampeggiante e non fissa."
4097:
  title: "Aeromobili a bassa quota"
  explanation: "Trovi questo segnale vicino agli aeroporti e alle piste di decollo e atterraggio, dove gli aerei volano bassi. Ti avvisa che un rumore forte o una luce abbagliante possono sorprenderti mentre guidi."
  law: [Reg 100]
  corrections:
    19425: "Il segnale non indica un luogo per alianti: avvisa del rumore e delle luci di aerei che volano bassi."
    19426: "La strada non è riservata ai militari. Tutti possono percorrerla, sapendo che passano aerei a bassa quota."
    19427: "La via per l’aeroporto è mostrata dai segnali di direzione. Questo triangolo avvisa di un pericolo: gli aerei bassi."
    19428: "È un segnale di pericolo e non vieta alcun accesso. Ti prepara a rumori e abbagliamenti improvvisi."
    19429: "Il segnale non assegna corsie: dice che sopra la strada possono passare aerei in decollo o in atterraggio."
4098:
  title: "Forte vento laterale"
  explanation: "La manica a vento avvisa di raffiche laterali forti e improvvise, tipiche dei viadotti e delle uscite dalle gallerie. Procedi con prudenza e tieni il volante ben saldo. Rischiano di più i furgoni e i veicoli con il telone, perché hanno fianchi molto grandi."
  law: [Reg 101]
  corrections:
    19436: "Per gli aerei a bassa quota il simbolo è un aeroplano. La manica a vento avvisa di forti raffiche laterali."
    19437: "La manica a vento si vede anche negli aeroporti, ma su questo segnale significa solo forte vento di lato."
    19438: "Il segnale non indica una pista per aerei: lo trovi dove la strada è esposta al vento, come sui viadotti."
    19439: "Il disegno è fisso e non mostra da dove soffia il vento. Le raffiche possono arrivare da destra o da sinistra."
    19440: "Quello disegnato non è un aquilone o un gioco: è una manica a vento, simbolo delle raffiche laterali."
    19441: "Il segnale non ha a che fare con le fabbriche. Annuncia un tratto dove il vento può spostare il veicolo."
4099:
  title: "Come guidare con il vento laterale"
  explanation: "Più grande è il fianco del veicolo, più il vento lo spinge: rischiano molto i telonati e chi traina un rimorchio o un caravan. Sono in pericolo anche i veicoli a due ruote, che perdono facilmente l’equilibrio. Rallenta, tieni bene il volante e, con un telonato, fermati se serve. Può sbandare anche chi arriva di fronte."
  law: [Reg 101, CdS 141]
  corrections:
    19449: "Il momento più pericoloso è l’uscita dalla galleria, quando lasci il riparo e la raffica ti colpisce all’improvviso."
    19450: "Il rimorchio offre più superficie al vento e può ondeggiare: la tenuta di strada peggiora."
    19451: "Un veicolo leggero o scarico viene spostato dal vento più facilmente, quindi tiene meno la strada."
    19452: "Un carico ingombrante sul tetto fa da vela: il pericolo aumenta."
    19453: "Con il vento i veicoli possono sbandare di lato. Se sorpassi, devi lasciare più spazio laterale, non meno."
    19454: "Il simbolo è una manica a vento, non un tunnel. Avvisa di raffiche laterali, frequenti all’uscita delle gallerie."
    19455: "Il ghiaccio si segnala con il pannello dei cristalli di neve. Questo triangolo riguarda il vento forte."
4100:
  title: "Pericolo di incendio"
  explanation: "La strada attraversa o costeggia un bosco o un’altra zona che prende fuoco facilmente. Un pannello sotto il segnale dice quanto è lungo il tratto a rischio. Né tu né i passeggeri potete buttare sigarette dal finestrino: ne basta una accesa per far partire un incendio."
  law: [Reg 102, CdS 15]
  corrections:
    19462: "Il fiammifero e l’albero indicano il rischio di incendio, non di esplosioni."
    19463: "Ai lati della strada ci sono boschi o luoghi che bruciano facilmente. Le cave di pietra non c’entrano."
    19464: "Il divieto per chi trasporta esplosivi è un segnale rotondo. Questo triangolo avvisa solo del rischio di incendio."
    19465: "A essere infiammabile è la zona intorno alla strada. Il segnale non ferma i veicoli, qualunque sia il carico."
    19466: "Anche un’autocisterna di carburante può passare: è un segnale di pericolo, non di divieto."
    19467: "Sotto l’albero ci sono fiamme: il pericolo è un incendio. Il vento laterale è indicato dalla manica a vento."
4101:
  title: "Preavviso di rotatoria"
  explanation: "Il segnale avvisa che il prossimo incrocio, tra due o più strade, è una rotatoria: si gira nel verso delle frecce, cioè in senso antiorario. Si usa sulle strade extraurbane e, quando serve per la sicurezza, anche nei centri abitati."
  law: [Reg 96]
  corrections:
    19471: "Il segnale annuncia una rotatoria, dove puoi prendere anche la prima uscita a destra."
    19472: "Le frecce in cerchio non ti mandano indietro: mostrano come si gira nella rotatoria, da cui partono altre strade."
    19473: "Non sei obbligato ad andare a sinistra. Giri intorno all’isola centrale e scegli l’uscita che ti serve."
4102:
  title: "Altri pericoli"
  explanation: "Il punto esclamativo chiede prudenza per un pericolo vicino che non ha un segnale tutto suo. Il pannello spiega quale: i cristalli indicano il ghiaccio, le due locomotive i binari di manovra vicino a fabbriche o porti, il mezzo con la lama gli sgombraneve al lavoro. Solo in un’emergenza il triangolo può essere usato senza pannello."
  law: [Reg 103, Reg 83]
  corrections:
    19480: "Il fondo rovinato ha già il suo segnale, la strada deformata. Il punto esclamativo serve per i pericoli che non ne hanno uno."
    19481: "Il simbolo è un punto esclamativo, non una freccia: avvisa di un pericolo e non impone una direzione."
    19482: "La salita ripida ha un segnale apposito, con la pendenza. Questo indica un pericolo di altro tipo."
    19483: "Il pannello con due locomotive indica binari di manovra. Il passaggio a livello senza barriere ha la locomotiva dentro il triangolo."
    19484: "Sul pannello c’è una pala meccanica, non un carro armato: indica mezzi di lavoro in azione."
4103:
  title: "Banchina pericolosa"
  explanation: "La banchina è la fascia a lato della carreggiata. Questo segnale di pericolo avvisa che può cedere o che non è praticabile: rischi di finire nel fosso o nella cunetta laterale. Non avvicinarti troppo al bordo destro della strada."
  law: [Reg 92]
  corrections:
    19491: "Il segnale di banchina pericolosa può stare da solo. Aggiungere un limite di velocità non è obbligatorio."
    19492: "È un segnale di pericolo, come mostra il triangolo con il bordo rosso. Quelli di indicazione danno informazioni utili al viaggio."
    19493: "Puoi proseguire su quella strada. Devi solo stare lontano dal bordo, che può cedere."
    19494: "Il problema è la banchina, a lato della carreggiata. Il fondo dissestato è indicato dal segnale di strada deformata."
    19495: "I sassi sotto la ruota sono il bordo che frana. Il pietrisco sull’asfalto ha il segnale di materiale instabile."
    19496: "Nel disegno non c’è acqua: l’auto si inclina perché la banchina cede sotto il suo peso."
    19497: "Nel segnale del molo l’auto cade tra le onde. Qui sprofonda con un lato in una banchina cedevole."
4104:
  title: "Preavviso di semaforo orizzontale"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un semaforo con le luci in orizzontale, una accanto all’altra. Rallenta, così puoi fermarti se serve. Al posto del disco giallo può esserci una vera luce gialla che lampeggia."
  law: [Reg 99, Reg 81]
  corrections:
    19503: "Al posto di blocco trovi il segnale rotondo «alt polizia». Questo triangolo avvisa di un semaforo."
    19504: "Il ponte mobile è disegnato sollevato sopra l’acqua. Tre dischi colorati in fila indicano un semaforo orizzontale."
    19505: "Il segnale non riguarda l’imbarco sui traghetti: annuncia un semaforo stradale con le luci affiancate."
    19506: "Può lampeggiare soltanto il giallo, al centro. Il disco rosso non viene mai sostituito da una luce."
    19507: "Una ferrovia senza barriere si annuncia con la locomotiva. I tre dischi colorati avvisano invece di un semaforo."
    19508: "Le semibarriere hanno due luci rosse e sono annunciate dal cancelletto. Rosso, giallo e verde indicano un semaforo."
    19509: "Le corsie reversibili hanno semafori con una X rossa e delle frecce. Questo segnale annuncia un semaforo a tre luci tonde."
    19510: "Gli sgombraneve sono indicati da un pannello sotto il punto esclamativo. Questi tre dischi sono le luci di un semaforo."
    19511: "L’attraversamento ciclabile ha una bicicletta nel triangolo. Qui il simbolo è un semaforo orizzontale."
