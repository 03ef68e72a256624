18859:
  explanation: "È un segnale di pericolo: ti avvisa del fondo rovinato. I segnali di prescrizione sono quelli di precedenza, di divieto e di obbligo."
18860:
  explanation: "Le due gobbe rappresentano un fondo irregolare. La discesa pericolosa ha un piano inclinato con la pendenza in percentuale."
18861:
  explanation: "Il disegno è l’asfalto visto di lato, con le sue gobbe: indica una strada deformata, che può anche essere tutta diritta."
18862:
  explanation: "Le due gobbe ingannano: indicano una pavimentazione rovinata e irregolare, non più dossi uno dopo l’altro."
18863:
  explanation: "La pendenza cambia su un dosso o in una cunetta. Qui il pericolo è il fondo stradale in cattivo stato."
18864:
  explanation: "La doppia curva è disegnata con una linea a zig-zag. Queste due gobbe avvisano invece di una strada deformata."
18865:
  explanation: "Il segnale del dosso ha una gobba sola. Con due gobbe il significato è strada deformata."
18866:
  explanation: "Cunetta e dosso hanno ognuno il proprio segnale: una conca e una gobba singola. Questo avvisa di un fondo dissestato."
18867:
  explanation: "Qui il problema è l’asfalto irregolare. A nasconderti la strada sono invece i dossi e le curve."
18868:
  explanation: "Il pannello senza frecce indica una distanza: la strada deformata comincia tra 320 metri. La lunghezza del tratto si scrive tra due frecce."
18874:
  explanation: "Anche sul fondo rovinato devi tenere la destra. Al centro rischi di urtare chi arriva di fronte."
18875:
  explanation: "Se vedi poco, ti accorgi delle buche all’ultimo momento: devi rallentare ancora di più."
18876:
  explanation: "Il segnale parla dello stato del fondo, non della larghezza della strada. Un restringimento è annunciato dal segnale di strettoia."
18877:
  explanation: "Il segnale di strada deformata chiede prudenza e velocità moderata, ma da solo non vieta di sorpassare."
18878:
  explanation: "Devi rallentare anche con la strada vuota: le buche possono farti sbandare e rovinare le sospensioni."
18885:
  explanation: "È un dosso: prima si sale, poi si scende. Nella cunetta succede il contrario e il disegno è una conca."
18886:
  explanation: "La strada deformata ha due gobbe nel disegno. Qui la gobba è una sola e indica un dosso."
18887:
  explanation: "Su un dosso l’asfalto può essere perfetto: il pericolo è che non vedi oltre la cima."
18888:
  explanation: "La gobba rappresenta una salita seguita da una discesa. Per la pavimentazione irregolare si usa il segnale di strada deformata."
18889:
  explanation: "Il disegno può sembrare l’arco di un ponte, ma è il profilo di un dosso."
18890:
  explanation: "I lavori si annunciano con un triangolo giallo e un operaio con la pala. Questa gobba su fondo bianco è un dosso."
18891:
  explanation: "La forma nera non è l’entrata di un tunnel: è la strada che sale e poi scende, cioè un dosso."
18898:
  explanation: "Il triangolo avvisa di un dosso e non esclude nessun veicolo: passano anche gli autobus."
18899:
  explanation: "Dopo la cima torni a vedere la strada: in discesa puoi sorpassare, se strisce e segnali lo permettono. Il divieto riguarda la salita, su strade a doppio senso con due corsie."
18900:
  explanation: "I segnali di obbligo sono rotondi e di solito blu. Questo triangolo con il bordo rosso è un segnale di pericolo."
18901:
  explanation: "L’inversione è vietata su tutto il dosso, discesa compresa: chi supera la cima ti vedrebbe troppo tardi."
18902:
  explanation: "Il dosso è un segnale di pericolo: avvisa che vedrai poco, senza stabilire chi passa per primo."
18908:
  explanation: "La banchina cedevole ha un’auto inclinata sul bordo che frana. Questa conca indica una cunetta."
18909:
  explanation: "Qui c’è una sola conca, cioè una cunetta. La strada deformata si riconosce dalle due gobbe."
18910:
  explanation: "Il segnale descrive la forma della strada, che scende e risale. Non dice che l’asfalto è rovinato."
18911:
  explanation: "L’incavo nel disegno non è una buca della pavimentazione: è una cunetta, cioè una discesa seguita da una salita."
18912:
  explanation: "L’ordine è al contrario: nella cunetta prima scendi e poi sali. Salita e poi discesa formano un dosso."
18913:
  explanation: "Nella cunetta la strada si abbassa, ma non si stringe. Per i restringimenti ci sono i segnali di strettoia."
18914:
  explanation: "Il dosso è una gobba verso l’alto. Questo disegno è scavato verso il basso: è una cunetta."
18920:
  explanation: "Rallenta anche se non arriva nessuno: il colpo sul fondo della cunetta e l’acqua raccolta sono pericolosi in ogni caso."
18921:
  explanation: "Vedere bene non basta: una cunetta presa veloce può farti perdere il controllo. Devi rallentare comunque."
18922:
  explanation: "Il segnale di cunetta non vieta il sorpasso. Su una strada a senso unico puoi sorpassare, con prudenza."
18923:
  explanation: "Il pericolo annunciato è una cunetta, dove si abbassa tutta la strada. Il bordo che cede ha un altro segnale: banchina pericolosa."
18930:
  explanation: "Il disegno piega una volta sola, quindi la curva è una. Per più curve si usa il segnale di doppia curva, a zig-zag."
18931:
  explanation: "È la strada che gira a destra, non un ordine di svoltare. L’obbligo di svolta è un disco blu con la freccia bianca."
18932:
  explanation: "Questo triangolo avvisa di una curva: è un segnale di pericolo. Le prescrizioni sono precedenze, divieti e obblighi."
18933:
  explanation: "La linea mostra la strada dall’alto mentre curva a destra. La salita ripida ha un piano inclinato con una percentuale."
18934:
  explanation: "Il simbolo indica una curva a destra: la percorri restando nella tua corsia."
18935:
  explanation: "Segui il disegno dal basso verso l’alto: piega a destra, quindi la curva è a destra."
18936:
  explanation: "A sinistra saresti contromano, proprio dove non vedi chi arriva. In curva resta vicino al margine destro."
18937:
  explanation: "In 5 metri non avresti il tempo di rallentare. Di solito il segnale sta 150 metri prima della curva."
18943:
  explanation: "In curva, con due sole corsie a doppio senso, non puoi sorpassare nemmeno una moto, anche se resti al di qua della striscia."
18944:
  explanation: "Vicino alla striscia centrale sfiori chi arriva di fronte. Devi stare dalla parte opposta, accanto al margine destro."
18945:
  explanation: "In curva è vietata anche la fermata, oltre alla sosta: chi arriva ti vedrebbe troppo tardi."
18946:
  explanation: "Invadere la corsia opposta in curva significa rischiare uno scontro frontale. È vietato anche per superare un motociclo."
18947:
  explanation: "L’inversione è vietata in curva e nelle sue vicinanze, perché occuperesti la strada dove gli altri non ti vedono."
18948:
  explanation: "In una curva pericolosa non puoi fare retromarcia: chi arriva da dietro ti troverebbe davanti all’improvviso."
18949:
  explanation: "La striscia continua non si supera nemmeno di poco, e in curva è ancora più rischioso. Resta dietro al motociclo."
18957:
  explanation: "Il triangolo con la curva è un segnale di pericolo. Un obbligo si riconosce dalla forma rotonda, di solito con il fondo blu."
18958:
  explanation: "A girare a sinistra è tutta la strada. Il lato da cui aggirare un ostacolo è indicato da un disco blu con la freccia obliqua."
18959:
  explanation: "Il segnale avvisa di una curva pericolosa a sinistra. I divieti hanno forma rotonda, non triangolare."
18960:
  explanation: "La curva va a sinistra, ma tu devi continuare a tenere la destra."
18961:
  explanation: "Avvicinarti al centro per tagliare la curva ti porta verso chi arriva di fronte. Rimani sulla destra."
18962:
  explanation: "La rotatoria è rappresentata da tre frecce in cerchio. Una sola linea piegata indica una curva."
18963:
  explanation: "Il segnale di curva a sinistra dà un avviso, non un ordine: appartiene ai segnali di pericolo."
18964:
  explanation: "Le deviazioni per lavori hanno segnali a fondo giallo. Questo è bianco e annuncia una curva pericolosa a sinistra."
18970:
  explanation: "L’obbligo di stringere al massimo a destra in curva vale con due sole corsie a doppio senso. A senso unico basta tenere normalmente la destra."
18971:
  explanation: "Un veicolo fermo in curva è un ostacolo nascosto, anche per pochi secondi. Sono vietate sia la sosta sia la fermata."
18972:
  explanation: "Su una strada così, in curva è vietato ogni sorpasso. Non conta che il veicolo sia una moto o che tu resti nella tua corsia."
18973:
  explanation: "In curva e vicino a una curva non puoi invertire la marcia. Prosegui fino a un tratto con buona visibilità."
18974:
  explanation: "La curva ti nasconde a chi arriva, quindi andare in retromarcia è pericoloso e non è permesso."
18975:
  explanation: "Con il ruotino puoi passare. Devi però andare molto piano, perché in curva tiene meno di una ruota normale."
18984:
  explanation: "Lo zig-zag mostra due curve della strada normale. Una deviazione per lavori avrebbe segnali a fondo giallo."
18985:
  explanation: "Le uscite dell’autostrada sono annunciate da cartelli di indicazione. Questo triangolo avvisa di una doppia curva."
18986:
  explanation: "Il simbolo è una strada che gira prima a destra e poi a sinistra. Per la discesa c’è il piano inclinato con la percentuale."
18987:
  explanation: "La strada sdrucciolevole ha un’auto che sbanda. La linea a zig-zag indica due curve pericolose."
18988:
  explanation: "Nel disegno non ci sono strade che si incrociano: ce n’è una sola, che curva due volte."
18989:
  explanation: "Il segnale riguarda il percorso, con due curve di seguito. La pavimentazione irregolare è indicata da due gobbe."
18990:
  explanation: "Il pannello non ha le frecce ai lati, quindi indica una distanza: le curve cominciano tra 3,8 chilometri."
18997:
  explanation: "Tra una curva e l’altra nessuno ti vedrebbe in tempo: l’inversione di marcia è vietata in tutto il tratto."
18998:
  explanation: "La curva nasconde chi arriva anche in pieno giorno. Con due corsie a doppio senso il sorpasso è vietato a ogni ora."
18999:
  explanation: "In una doppia curva la visibilità è scarsa, perciò non puoi fare retromarcia: metteresti in pericolo chi ti segue."
19000:
  explanation: "Sono pericolose tutte e due le curve: mantieni la velocità moderata fino all’uscita dalla seconda."
19001:
  explanation: "In curva è vietata anche una breve fermata. Per accostare aspetta un tratto diritto, dove ti vedono da lontano."
19002:
  explanation: "Il divieto di sorpasso in curva, su due corsie a doppio senso, vale anche se davanti hai una moto o un ciclomotore."
19009:
  explanation: "Nella confluenza una strada sottile si unisce a una più larga. Qui c’è una sola strada, con due curve."
19010:
  explanation: "La strettoia è disegnata con due linee che si avvicinano. Questa linea a zig-zag annuncia una doppia curva."
19011:
  explanation: "Lo zig-zag non è la traccia di un’auto che scivola: rappresenta due curve, la prima a sinistra."
19012:
  explanation: "Il disegno mostra la strada dall’alto: gira a sinistra e poi a destra. Sono curve, non dossi."
19013:
  explanation: "Il fondo bianco indica un pericolo permanente, qui una doppia curva. Lavori e deviazioni si segnalano in giallo."
19014:
  explanation: "La strada deformata ha come simbolo due gobbe. Questo segnale avvisa di due curve pericolose di seguito."
19021:
  explanation: "Il segnale annuncia due curve, e vicino alle curve l’inversione di marcia è vietata."
19022:
  explanation: "Anche se il veicolo davanti è lentissimo, non vedi chi arriva di fronte. Per sorpassare aspetta la fine delle curve."
19023:
  explanation: "Chi esce da una curva non può aspettarsi un’auto che va all’indietro: in questo tratto la retromarcia non è ammessa."
19024:
  explanation: "Dopo la curva a sinistra ne arriva subito una a destra: devi andare piano in entrambe."
19025:
  explanation: "Nelle curve non puoi né fermarti né sostare, perché il tuo veicolo resterebbe nascosto a chi arriva."
19026:
  explanation: "Moto e ciclomotori sono stretti, ma la regola non cambia: in curva, con una corsia per senso, non si sorpassa."
19036:
  explanation: "Il cancelletto indica una ferrovia protetta da barriere. Per la linea del tram c’è un triangolo con il tram disegnato."
19037:
  explanation: "La strada continua oltre i binari: il cancelletto rappresenta le barriere di un passaggio a livello."
19038:
  explanation: "Devi fermarti quando le luci rosse sono accese. Con luci spente, nessun suono e barriere alzate passi con prudenza."
19039:
  explanation: "Non devi cambiare strada: il segnale ti avvisa soltanto di un passaggio a livello con barriere."
19040:
  explanation: "Con le semibarriere chiuse non si passa mai, nemmeno se non vedi treni. Aspetta che siano del tutto alzate."
19041:
  explanation: "Il simbolo non è il recinto di un parcheggio: annuncia le barriere di un attraversamento ferroviario."
19042:
  explanation: "Le croci di Sant’Andrea si usano dove le barriere mancano. Le trovi dopo il triangolo con la locomotiva."
19043:
  explanation: "Le barriere annunciate sono quelle della ferrovia. Un cantiere è preceduto dal triangolo giallo dei lavori."
19044:
  explanation: "Il disegno non ha a che fare con un carcere: avvisa che più avanti la strada attraversa una ferrovia con barriere."
19050:
  explanation: "La sosta è vietata sul passaggio a livello e nelle sue vicinanze: quello spazio deve restare libero."
19051:
  explanation: "Devi rallentare sempre, anche con ottima visibilità: le barriere possono chiudersi mentre arrivi."
19052:
  explanation: "I cavalletti bianchi e rossi sostituiscono le barriere guaste. Valgono come una barriera chiusa, quindi ti fermi."
19053:
  explanation: "Sui binari e vicino ai binari è vietata anche la fermata, non solo la sosta."
19061:
  explanation: "La locomotiva a vapore rappresenta il treno, a un passaggio a livello senza barriere. Il tram ha un segnale diverso."
19062:
  explanation: "Le semibarriere si annunciano con il cancelletto. La locomotiva avvisa che non c’è nessuna sbarra."
19063:
  explanation: "Il triangolo sta sopra il primo pannello che incontri, quello con tre barre rosse."
19064:
  explanation: "È il contrario: la locomotiva indica che le barriere mancano. Dove ci sono, il simbolo è un cancelletto."
19065:
  explanation: "A circa 150 metri non c’è una stazione, ma un punto in cui i binari attraversano la strada senza barriere."
19066:
  explanation: "Questo segnale vale solo per la ferrovia. Per il tram si usa il triangolo dell’attraversamento tranviario."
19067:
  explanation: "Il treno passa sempre per primo, ma il triangolo con la locomotiva fa parte dei segnali di pericolo."
19073:
  explanation: "Un treno può arrivare con qualsiasi tempo: rallenta sempre, non solo quando c’è nebbia."
19074:
  explanation: "L’obbligo di fermarti scatta quando luci o suoneria sono in funzione, se arriva un treno o se c’è lo STOP. Altrimenti controlli e passi."
19075:
  explanation: "Se i cavalletti bianchi e rossi sbarrano la strada, il passaggio è chiuso: aspetta che vengano tolti."
19076:
  explanation: "Suonare non serve, perché il treno non può fermarsi per te. Devi guardare e ascoltare prima di attraversare."
19077:
  explanation: "Vicino a un passaggio a livello senza barriere il sorpasso è vietato, tranne dove c’è un semaforo a regolare il traffico. Resta nella tua corsia."
19084:
  explanation: "La croce semplice indica un binario solo. Con due o più binari la croce è doppia."
19085:
  explanation: "I quattro bracci non sono strade: questa è la croce di Sant’Andrea, che segnala un binario ferroviario senza barriere."
19086:
  explanation: "Il binario è uno, ma è quello del treno. Il tram è annunciato dal triangolo dell’attraversamento tranviario."
19087:
  explanation: "La croce si mette dove non ci sono né barriere né semibarriere."
19088:
  explanation: "L’ordine è inverso: prima incontri il triangolo con la locomotiva, poi la croce accanto al binario."
19089:
  explanation: "Con la croce puoi trovare due luci rosse che lampeggiano a turno e una suoneria. Una luce verde non è prevista."
19090:
  explanation: "La croce sta proprio accanto al binario. A 150 metri trovi invece il triangolo con la locomotiva."
19098:
  explanation: "La doppia croce si trova subito prima dei binari. È il triangolo di preavviso a stare 150 metri prima."
19099:
  explanation: "Il segnale B annuncia le barriere, mentre la doppia croce si usa dove mancano. Perciò segue il triangolo con la locomotiva."
19100:
  explanation: "Le due croci non sono incroci tra strade: segnalano una ferrovia con più binari e senza barriere."
19101:
  explanation: "La croce è doppia proprio perché i binari sono almeno due. Per un binario solo si usa la croce semplice."
19102:
  explanation: "Dove ci sono le semibarriere trovi il triangolo con il cancelletto. La doppia croce è per i passaggi senza alcuna sbarra."
19103:
  explanation: "Il passaggio a livello è uno solo: la croce è doppia perché lo attraversano due o più binari."
19104:
  explanation: "La doppia croce resta bianca e rossa anche durante i lavori. Non ne esiste una versione gialla."
19111:
  explanation: "I pannelli precedono tutti i passaggi a livello: con barriere, con semibarriere e senza."
19112:
  explanation: "Fanno parte dei segnali di pericolo: mostrano quanto manca ai binari, senza imporre obblighi o divieti."
19113:
  explanation: "Anche le barriere dei cantieri sono bianche e rosse, ma questi tre pannelli segnano la distanza da un passaggio a livello."
19114:
  explanation: "Le barre contano la distanza, non i binari: ognuna vale circa 50 metri."
19115:
  explanation: "Due barre significano che mancano circa 100 metri alla ferrovia, qualunque sia il numero dei binari."
19116:
  explanation: "Questi pannelli stanno a lato della strada e indicano una distanza. I cavalletti sono un’altra cosa: sostituiscono le barriere guaste."
19125:
  explanation: "Il veicolo disegnato è un tram, che viaggia su rotaie. Il filobus ha le gomme e questo segnale non lo riguarda."
19126:
  explanation: "Le due luci rosse alternate si usano ai passaggi a livello. Questo segnale annuncia una linea del tram senza semafori."
19127:
  explanation: "La precedenza spetta al tram, perché va su rotaie. Il filobus segue le stesse regole degli altri veicoli."
19128:
  explanation: "Il segnale avvisa della presenza dei tram, ma non vieta di sorpassarli: puoi farlo se c’è spazio."
19129:
  explanation: "Il passaggio a livello senza barriere ha una locomotiva a vapore. Qui è disegnato un tram."
19130:
  explanation: "La strada resta aperta a tutti i veicoli: il segnale ti dice solo che puoi incontrare un tram."
19137:
  explanation: "Il segnale riguarda i tram. I filobus non viaggiano su rotaie e non hanno una precedenza speciale."
19138:
  explanation: "Non c’è un divieto speciale per le moto: possono sorpassare il tram con le stesse regole delle auto."
19139:
  explanation: "Puoi guidare sopra i binari, a patto di non intralciare il tram e di liberarli quando arriva."
19140:
  explanation: "Di regola il tram si sorpassa a destra, se lo spazio basta. Sulle strade a senso unico puoi farlo dai due lati."
19141:
  explanation: "La destra non è l’unico lato possibile: in una strada a senso unico puoi superare il tram anche a sinistra."
19142:
  explanation: "Senza salvagente i passeggeri scendono direttamente sulla strada: proprio in questo caso il sorpasso a destra è vietato."
19143:
  explanation: "Il triangolo avvisa di un pericolo, cioè di una linea del tram. Le aree di sosta hanno il cartello blu con la P."
19144:
  explanation: "Il segnale non riserva nessuna corsia: annuncia binari del tram che attraversano o restringono la carreggiata."
19150:
  explanation: "Il segnale «bambini» mostra due ragazzini che corrono. Una persona sulle strisce annuncia un attraversamento pedonale."
19151:
  explanation: "Un viale per soli pedoni ha un segnale rotondo e blu. Questo triangolo avvisa di strisce che attraversano la tua strada."
19152:
  explanation: "Sulle strisce i pedoni hanno la precedenza: devi rallentare e fermarti, non suonare per mandarli via."
19153:
  explanation: "Sulle strisce pedonali la fermata è sempre vietata, anche se lasci spazio per passare."
19154:
  explanation: "Il segnale annuncia proprio il punto in cui i pedoni attraversano. Il divieto ai pedoni è un disco con il bordo rosso."
19155:
  explanation: "Più avanti trovi delle strisce su una strada aperta ai veicoli, non un’area riservata ai pedoni."
19161:
  explanation: "Chi attraversa sulle strisce ha diritto di farlo con calma. Fermati e aspetta, senza usare il clacson."
19162:
  explanation: "Vicino alle strisce devi rallentare per tutti i pedoni, di qualunque età."
19163:
  explanation: "Sull’attraversamento è il contrario: sono i veicoli a dover lasciar passare i pedoni."
19164:
  explanation: "Lasciar passare chi è sulle strisce è un obbligo. Se non lo fai, paghi una multa e perdi punti."
19165:
  explanation: "I pedoni sulle strisce hanno la precedenza da qualunque lato arrivino, destra o sinistra."
19166:
  explanation: "Il pedone disegnato cammina sulle strisce: attraversa sulla carreggiata, non su un ponte sopra la strada."
19167:
  explanation: "In un sottopasso i pedoni non incontrano le auto. Qui invece attraversano davanti a te, sulle strisce."
19168:
  explanation: "Il triangolo sta prima delle strisce, per avvisarti in tempo. Sul punto esatto trovi il segnale quadrato blu."
19175:
  explanation: "Il triangolo si trova di solito 150 metri prima. Proprio sull’attraversamento c’è un segnale quadrato blu."
19176:
  explanation: "La bicicletta dentro il triangolo è un segnale di pericolo. È una prescrizione quando sta dentro un disco."
19177:
  explanation: "Il divieto per le biciclette è rotondo. Questo triangolo avvisa che i ciclisti possono attraversare la strada."
19178:
  explanation: "La pista ciclabile comincia con un disco blu. Qui si annuncia un punto in cui le bici attraversano la carreggiata."
19179:
  explanation: "Il segnale non riguarda le gare: è fisso e avvisa di un attraversamento per le biciclette."
19180:
  explanation: "Il disegno è una bicicletta, e il segnale non riserva alcuna area: annuncia un attraversamento ciclabile."
19184:
  explanation: "Il clacson può spaventare un ciclista e farlo cadere. Devi fermarti e lasciarlo attraversare."
19185:
  explanation: "Sull’attraversamento ciclabile passano prima i ciclisti: sei tu a dover dare la precedenza."
19186:
  explanation: "Qui non conta la regola della destra: lasci passare anche i ciclisti che attraversano da sinistra."
19193:
  explanation: "La marcia bassa serve davvero, ma per una discesa: da sinistra a destra il piano disegnato si abbassa."
19194:
  explanation: "Il pericolo è la forte pendenza in discesa. Il fondo dissestato ha il segnale con due gobbe."
19195:
  explanation: "Quel 10% è la pendenza di una discesa. Nel segnale di salita il piano nero si alza verso destra."
19196:
  explanation: "Con la frizione premuta il motore non frena più e l’auto prende velocità. Scendi con la marcia bassa e il pedale rilasciato."
19197:
  explanation: "Il piano nero è alto a sinistra e basso a destra: indica una discesa, non una salita."
19198:
  explanation: "Il 10% è la pendenza, non un limite di velocità: la strada scende di 10 metri ogni 100."
19199:
  explanation: "Con la pioggia il pericolo cresce: sul bagnato la frenata, già lunga in discesa, si allunga ancora."
19205:
  explanation: "Frenare di continuo surriscalda i freni. Usa una marcia bassa: il freno motore non rovina il cambio."
19206:
  explanation: "Con la marcia più alta il motore frena pochissimo e i freni si scaldano troppo. Serve una marcia bassa."
19207:
  explanation: "La frizione abbassata separa il motore dalle ruote e ti toglie il freno motore, proprio quando ne hai bisogno."
19208:
  explanation: "In discesa ti fermi in uno spazio più lungo, quindi la distanza di sicurezza va aumentata."
19213:
  explanation: "Con la frizione premuta il motore non spinge le ruote: in salita ti fermeresti e torneresti indietro. Usa una marcia bassa."
19214:
  explanation: "In salita il peso del veicolo ti aiuta a fermarti, quindi la frenata si accorcia. Si allunga in discesa."
19215:
  explanation: "Il segnale avvisa solo di una forte pendenza in salita. Le curve pericolose hanno segnali propri."
19216:
  explanation: "Il piano nero cresce verso destra: la pendenza indicata è quella di una salita."
19225:
  explanation: "Il triangolo avvisa solo della strettoia. L’obbligo di aspettare chi arriva di fronte è dato dal disco con le frecce rossa e nera."
19226:
  explanation: "Questo segnale non ti dà la precedenza. Nella strettoia ce l’hai se trovi il quadrato blu con le due frecce."
19227:
  explanation: "La strada diventa più stretta, ma il segnale non la vieta a nessuno, nemmeno agli autobus."
19228:
  explanation: "Le due linee non sono una strada vista in lontananza: sono i bordi che si avvicinano in una strettoia."
19229:
  explanation: "Il disegno mostra la carreggiata che si stringe dai due lati. La galleria ha un suo segnale di indicazione."
19230:
  explanation: "La strettoia è un segnale di pericolo: ti avvisa del restringimento e non stabilisce precedenze, obblighi o divieti."
19231:
  explanation: "Cambia la larghezza della strada, non il senso di marcia: puoi ancora incontrare veicoli di fronte."
19232:
  explanation: "Una corsia di accelerazione è annunciata dal segnale di confluenza. Questo indica che lo spazio si riduce sui due lati."
19240:
  explanation: "Questo triangolo appartiene ai segnali di pericolo: serve ad avvisarti che la strada si stringe a sinistra."
19241:
  explanation: "Da sinistra non entra nessuna strada: la linea piegata è il bordo della carreggiata che rientra."
19242:
  explanation: "Una linea resta diritta e l’altra le si avvicina: è una strettoia. Le curve in serie hanno un’unica linea a zig-zag."
19243:
  explanation: "Il segnale non parla di ponti sopra la strada. Avvisa che la carreggiata perde spazio sul lato sinistro."
19244:
  explanation: "Le due linee sono i margini della strada in una strettoia. Il sottopassaggio per i pedoni ha un cartello blu."
19245:
  explanation: "Il bordo destro nel disegno è diritto. A rientrare è quello sinistro, quindi la strettoia è a sinistra."
19246:
  explanation: "Le linee nere non rappresentano un cordolo tra le corsie, ma i due lati di una carreggiata che si stringe."
19247:
  explanation: "Il fondo scivoloso è indicato da un’auto che sbanda. Qui il pericolo è un restringimento a sinistra."
19254:
  explanation: "La strada si stringe a destra, ma se era a doppio senso resta a doppio senso."
19255:
  explanation: "Il triangolo avvisa della strettoia, ma non decide chi passa prima. L’obbligo di aspettare è dato dal disco con una freccia rossa e una nera."
19256:
  explanation: "Il segnale non autorizza a viaggiare affiancati: avvisa anzi che lo spazio sta per diminuire."
19257:
  explanation: "Le due linee sono i bordi della carreggiata, non due file di veicoli. Indicano una strettoia a destra."
19258:
  explanation: "Nella confluenza un’altra strada si unisce alla tua. Qui invece è il margine destro che rientra."
19259:
  explanation: "Il senso unico si indica con una freccia bianca su fondo blu. Questo triangolo annuncia solo un restringimento."
19266:
  explanation: "Le onde sono l’acqua sotto un ponte mobile, che può trovarsi anche lontano da un porto."
19267:
  explanation: "Non devi fermarti ogni volta, ma solo quando lampeggiano le luci rosse o il passaggio è chiuso."
19268:
  explanation: "La parte inclinata è il ponte che si alza per le barche, non una rampa ripida da percorrere."
19269:
  explanation: "Il segnale avvisa di un ponte che può aprirsi. Non regola la precedenza tra i due sensi di marcia."
19270:
  explanation: "Ovunque si trovi, questo triangolo annuncia un ponte mobile. Per vietare il sorpasso serve un segnale di divieto."
19271:
  explanation: "Quella sollevata sopra l’acqua è una parte del ponte, non una sbarra. Il passaggio a livello con barriere ha il cancelletto."
19278:
  explanation: "Le linee ondulate sono le tracce di un’auto che scivola, non i bordi di una strada che si stringe."
19279:
  explanation: "L’auto disegnata sbanda per il fondo scivoloso. Il vento laterale ha come simbolo una manica a vento."
19280:
  explanation: "Su una strada sdrucciolevole l’aderenza diminuisce: le gomme scivolano più facilmente."
19281:
  explanation: "Con poca aderenza l’auto impiega più metri a fermarsi: lo spazio di frenatura aumenta."
19282:
  explanation: "Sul fondo scivoloso la frenata si allunga, quindi devi stare più lontano dal veicolo davanti."
19283:
  explanation: "Le tracce a onda mostrano uno sbandamento, non delle curve. La strada può essere scivolosa anche in rettilineo."
19284:
  explanation: "È un avviso di pericolo su una strada normale, che può diventare scivolosa. Non indica una pista di prova."
19289:
  explanation: "Sul bagnato le gomme fanno meno presa e la frenata diventa più lunga, non più corta."
19290:
  explanation: "Quando piove lascia più spazio davanti a te: se l’altro frena, ti servono più metri per fermarti."
19291:
  explanation: "Un colpo di acceleratore sul bagnato fa slittare le ruote. Accelera poco alla volta."
19292:
  explanation: "Con la pioggia il segnale chiede più prudenza, ma non diventa un divieto di sorpasso."
19293:
  explanation: "Sul ghiaccio una frenata brusca ti fa perdere il controllo. Rallenta in anticipo e con dolcezza."
19294:
  explanation: "Le scie nel disegno non sono fango: mostrano un’auto che sbanda. Il segnale avvisa e non vieta il passaggio."
19295:
  explanation: "Le catene sono richieste da un segnale rotondo e blu. Questo triangolo avvisa soltanto che il fondo può essere scivoloso."
19303:
  explanation: "Il segnale parla a chi guida e non vieta nulla ai bambini: ti avvisa che puoi incontrarli, anche da soli."
19304:
  explanation: "L’attraversamento pedonale ha una persona sulle strisce. I due bambini che corrono indicano un luogo frequentato da loro."
19305:
  explanation: "Il triangolo non segna la fine di un viale: avvisa che sei vicino a una scuola, a un giardino o a un campo da gioco."
19306:
  explanation: "Il percorso pedonale ha un disco blu. Questo è un avviso di pericolo per la presenza di bambini."
19307:
  explanation: "Anche all’uscita da scuola puoi passare, piano e con molta attenzione. Il segnale non chiude la strada."
19308:
  explanation: "La fermata dello scuolabus ha un cartello quadrato. Il triangolo avvisa in generale di un luogo con molti bambini."
19309:
  explanation: "Questo triangolo si installa lungo la strada. Sullo scuolabus c’è un segnale diverso, di forma quadrata."
19314:
  explanation: "Guarda anche i bambini sul marciapiede: in un attimo possono correre in strada, per esempio dietro a un pallone."
19315:
  explanation: "Il transito resta permesso a ogni ora. Quando i bambini escono da scuola devi solo essere ancora più prudente."
19316:
  explanation: "Il segnale chiede di moderare la velocità, ma non fissa un numero. Un limite di 30 km/h ha il suo cartello."
19322:
  explanation: "Il clacson spaventa gli animali e li rende imprevedibili. Rallenta e, se serve, fermati finché passano."
19323:
  explanation: "I veicoli a motore possono transitare: il segnale avvisa soltanto che puoi trovare bestiame sulla strada."
19324:
  explanation: "La strada resta aperta ai veicoli. Il segnale avvisa soltanto che degli animali domestici possono attraversarla."
19325:
  explanation: "La mucca indica animali che girano liberi, non carri trainati da animali."
19326:
  explanation: "Il segnale non indica un edificio: avvisa che mucche, pecore o altri animali domestici possono attraversare."
19333:
  explanation: "Non c’è alcun obbligo di suonare, e un animale impaurito può scappare verso di te. La cosa giusta è rallentare."
19334:
  explanation: "È una normale strada per i veicoli, che gli animali selvatici possono attraversare. Non è un’area riservata a loro."
19335:
  explanation: "Gli animali possono sbucare da entrambi i lati. Resta sulla destra e riduci la velocità."
19336:
  explanation: "Possono passare tutti i veicoli, non solo i 4x4. Il segnale avvisa del rischio di incontrare animali selvatici."
19337:
  explanation: "Il segnale riguarda animali liberi che possono attraversare la strada, non l’entrata di uno zoo."
19338:
  explanation: "Il triangolo non segna il confine di un parco: si mette ovunque sia probabile il passaggio di animali selvatici."
19346:
  explanation: "I due sensi di marcia useranno la stessa carreggiata, senza separazione: il pericolo è proprio questo."
19347:
  explanation: "Succede l’opposto: il senso unico finisce e comincia il doppio senso."
19348:
  explanation: "Nel doppio senso ognuno procede sul proprio lato. La precedenza a chi arriva di fronte è imposta dal disco con una freccia rossa."
19349:
  explanation: "Il diritto di passare per primo in una strettoia è dato da un quadrato blu. Questo triangolo annuncia il doppio senso."
19350:
  explanation: "La freccia verso il basso rappresenta i veicoli che ti vengono incontro. Tu puoi proseguire."
19351:
  explanation: "Nel senso unico alternato si passa a turno. Qui invece si viaggia nei due sensi nello stesso momento."
19352:
  explanation: "Le direzioni obbligatorie hanno frecce bianche su un disco blu. Queste frecce nere avvisano che inizia il doppio senso."
19361:
  explanation: "L’auto disegnata cade da un molo o da un argine, non da un viadotto incompleto. I lavori hanno segnali gialli."
19362:
  explanation: "Davanti a un ponte mobile ti fermano le luci rosse. Questo segnale avvisa invece del rischio di cadere da un molo o da un argine."
19363:
  explanation: "L’acqua del disegno è quella del mare, di un fiume o di un canale dove sbocca la strada. Non indica un’alluvione."
19364:
  explanation: "La strada sbocca su un molo o su un argine. Il ponte mobile ha un altro simbolo, con il ponte sollevato."
19365:
  explanation: "L’auto è inclinata perché sta cadendo in acqua, non perché è in discesa. La prudenza serve per il molo o l’argine."
19366:
  explanation: "Il pericolo non sono le onde che invadono la strada, ma il veicolo che può finire in acqua."
19367:
  explanation: "Il segnale non indica un autolavaggio: avvisa che la strada arriva sul bordo dell’acqua e puoi caderci."
19368:
  explanation: "L’auto è solo un simbolo: il rischio di cadere in acqua riguarda tutti i veicoli."
19369:
  explanation: "Un molo o un argine è pericoloso in ogni stagione, e il segnale vale tutto l’anno."
19378:
  explanation: "Se acceleri sulla ghiaia, le ruote slittano e lanciano più sassi. Devi rallentare."
19379:
  explanation: "È un segnale di pericolo: ti informa del pietrisco sulla strada, senza dare un ordine o un divieto."
19380:
  explanation: "I sassolini del disegno sono sollevati dalle ruote, non portati da una frana. Indicano ghiaia sull’asfalto."
19381:
  explanation: "Il fondo giallo dice che il pietrisco dipende da un cantiere. La strada resta percorribile, a velocità ridotta."
19382:
  explanation: "Qui il pericolo è la ghiaia sulla carreggiata. La banchina cedevole mostra un’auto che si inclina sul bordo."
19383:
  explanation: "La caduta massi ha pietre che scendono da una parete. Questo disegno mostra pietrisco scagliato da una ruota."
19384:
  explanation: "Quelli disegnati sono sassolini, non neve. L’obbligo di catene è indicato da un disco blu."
19390:
  explanation: "Le pietre cadono da una parete di roccia, non da un cantiere. I lavori sono annunciati da un triangolo giallo."
19391:
  explanation: "Il clacson non ti protegge dai massi. Serve invece rallentare e guardare se ci sono pietre sulla strada."
19392:
  explanation: "L’asfalto può essere in ottimo stato: il pericolo arriva dall’alto, con i massi che si staccano a sinistra."
19393:
  explanation: "Una parete con pietre che rotolano indica la caduta massi. Per la strada deformata il simbolo ha due gobbe."
19394:
  explanation: "Il segnale avvisa che possono cadere massi, ma non contiene un divieto di sorpasso."
19400:
  explanation: "Il rischio segnalato è la caduta di massi da destra. Il fondo scivoloso ha il simbolo dell’auto che sbanda."
19401:
  explanation: "La forma nera a destra è una parete da cui cadono pietre, non un restringimento della strada."
19402:
  explanation: "Il segnale non dice se la strada è asfaltata: avvisa che possono finirci sopra dei massi."
19403:
  explanation: "A cedere è la roccia sopra la strada, non la banchina. Il segnale indica caduta massi."
19404:
  explanation: "Devi moderare la velocità, ma il segnale di caduta massi non stabilisce un limite di 30 km/h."
19405:
  explanation: "I punti neri sono pietre che si staccano dalla montagna, non chicchi di grandine."
19414:
  explanation: "L’unico disco che può diventare una luce lampeggiante è quello giallo. Il rosso resta solo disegnato."
19415:
  explanation: "I tre dischi colorati annunciano un semaforo. La ferrovia senza barriere è annunciata dalla locomotiva."
19416:
  explanation: "Prima delle semibarriere trovi il triangolo con il cancelletto. Questo avvisa di un normale semaforo a tre luci."
19417:
  explanation: "Il segnale dice solo che più avanti c’è un semaforo. Il senso unico alternato ha i segnali con due frecce opposte."
19418:
  explanation: "Il ponte mobile ha un suo triangolo e luci rosse lampeggianti. Qui è annunciato un semaforo con rosso, giallo e verde."
19419:
  explanation: "Se al centro c’è una luce gialla vera, è lampeggiante e non fissa."
19425:
  explanation: "Il segnale non indica un luogo per alianti: avvisa del rumore e delle luci di aerei che volano bassi."
19426:
  explanation: "La strada non è riservata ai militari. Tutti possono percorrerla, sapendo che passano aerei a bassa quota."
19427:
  explanation: "La via per l’aeroporto è mostrata dai segnali di direzione. Questo triangolo avvisa di un pericolo: gli aerei bassi."
19428:
  explanation: "È un segnale di pericolo e non vieta alcun accesso. Ti prepara a rumori e abbagliamenti improvvisi."
19429:
  explanation: "Il segnale non assegna corsie: dice che sopra la strada possono passare aerei in decollo o in atterraggio."
19436:
  explanation: "Per gli aerei a bassa quota il simbolo è un aeroplano. La manica a vento avvisa di forti raffiche laterali."
19437:
  explanation: "La manica a vento si vede anche negli aeroporti, ma su questo segnale significa solo forte vento di lato."
19438:
  explanation: "Il segnale non indica una pista per aerei: lo trovi dove la strada è esposta al vento, come sui viadotti."
19439:
  explanation: "Il disegno è fisso e non mostra da dove soffia il vento. Le raffiche possono arrivare da destra o da sinistra."
19440:
  explanation: "Quello disegnato non è un aquilone o un gioco: è una manica a vento, simbolo delle raffiche laterali."
19441:
  explanation: "Il segnale non ha a che fare con le fabbriche. Annuncia un tratto dove il vento può spostare il veicolo."
19449:
  explanation: "Il momento più pericoloso è l’uscita dalla galleria, quando lasci il riparo e la raffica ti colpisce all’improvviso."
19450:
  explanation: "Il rimorchio offre più superficie al vento e può ondeggiare: la tenuta di strada peggiora."
19451:
  explanation: "Un veicolo leggero o scarico viene spostato dal vento più facilmente, quindi tiene meno la strada."
19452:
  explanation: "Un carico ingombrante sul tetto fa da vela: il pericolo aumenta."
19453:
  explanation: "Con il vento i veicoli possono sbandare di lato. Se sorpassi, devi lasciare più spazio laterale, non meno."
19454:
  explanation: "Il simbolo è una manica a vento, non un tunnel. Avvisa di raffiche laterali, frequenti all’uscita delle gallerie."
19455:
  explanation: "Il ghiaccio si segnala con il pannello dei cristalli di neve. Questo triangolo riguarda il vento forte."
19462:
  explanation: "Il fiammifero e l’albero indicano il rischio di incendio, non di esplosioni."
19463:
  explanation: "Ai lati della strada ci sono boschi o luoghi che bruciano facilmente. Le cave di pietra non c’entrano."
19464:
  explanation: "Il divieto per chi trasporta esplosivi è un segnale rotondo. Questo triangolo avvisa solo del rischio di incendio."
19465:
  explanation: "A essere infiammabile è la zona intorno alla strada. Il segnale non ferma i veicoli, qualunque sia il carico."
19466:
  explanation: "Anche un’autocisterna di carburante può passare: è un segnale di pericolo, non di divieto."
19467:
  explanation: "Sotto l’albero ci sono fiamme: il pericolo è un incendio. Il vento laterale è indicato dalla manica a vento."
19471:
  explanation: "Il segnale annuncia una rotatoria, dove puoi prendere anche la prima uscita a destra."
19472:
  explanation: "Le frecce in cerchio non ti mandano indietro: mostrano come si gira nella rotatoria, da cui partono altre strade."
19473:
  explanation: "Non sei obbligato ad andare a sinistra. Giri intorno all’isola centrale e scegli l’uscita che ti serve."
19480:
  explanation: "Il fondo rovinato ha già il suo segnale, la strada deformata. Il punto esclamativo serve per i pericoli che non ne hanno uno."
19481:
  explanation: "Il simbolo è un punto esclamativo, non una freccia: avvisa di un pericolo e non impone una direzione."
19482:
  explanation: "La salita ripida ha un segnale apposito, con la pendenza. Questo indica un pericolo di altro tipo."
19483:
  explanation: "Il pannello con due locomotive indica binari di manovra. Il passaggio a livello senza barriere ha la locomotiva dentro il triangolo."
19484:
  explanation: "Sul pannello c’è una pala meccanica, non un carro armato: indica mezzi di lavoro in azione."
19491:
  explanation: "Il segnale di banchina pericolosa può stare da solo. Aggiungere un limite di velocità non è obbligatorio."
19492:
  explanation: "È un segnale di pericolo, come mostra il triangolo con il bordo rosso. Quelli di indicazione danno informazioni utili al viaggio."
19493:
  explanation: "Puoi proseguire su quella strada. Devi solo stare lontano dal bordo, che può cedere."
19494:
  explanation: "Il problema è la banchina, a lato della carreggiata. Il fondo dissestato è indicato dal segnale di strada deformata."
19495:
  explanation: "I sassi sotto la ruota sono il bordo che frana. Il pietrisco sull’asfalto ha il segnale di materiale instabile."
19496:
  explanation: "Nel disegno non c’è acqua: l’auto si inclina perché la banchina cede sotto il suo peso."
19497:
  explanation: "Nel segnale del molo l’auto cade tra le onde. Qui sprofonda con un lato in una banchina cedevole."
19503:
  explanation: "Al posto di blocco trovi il segnale rotondo «alt polizia». Questo triangolo avvisa di un semaforo."
19504:
  explanation: "Il ponte mobile è disegnato sollevato sopra l’acqua. Tre dischi colorati in fila indicano un semaforo orizzontale."
19505:
  explanation: "Il segnale non riguarda l’imbarco sui traghetti: annuncia un semaforo stradale con le luci affiancate."
19506:
  explanation: "Può lampeggiare soltanto il giallo, al centro. Il disco rosso non viene mai sostituito da una luce."
19507:
  explanation: "Una ferrovia senza barriere si annuncia con la locomotiva. I tre dischi colorati avvisano invece di un semaforo."
19508:
  explanation: "Le semibarriere hanno due luci rosse e sono annunciate dal cancelletto. Rosso, giallo e verde indicano un semaforo."
19509:
  explanation: "Le corsie reversibili hanno semafori con una X rossa e delle frecce. Questo segnale annuncia un semaforo a tre luci tonde."
19510:
  explanation: "Gli sgombraneve sono indicati da un pannello sotto il punto esclamativo. Questi tre dischi sono le luci di un semaforo."
19511:
  explanation: "L’attraversamento ciclabile ha una bicicletta nel triangolo. Qui il simbolo è un semaforo orizzontale."
