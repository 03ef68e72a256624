20033:
  explanation: "La freccia parte diritta, ma conta dove finisce la punta: a sinistra. Su un disco blu le altre direzioni sono escluse."
20034:
  explanation: "Non serve un bordo rosso per escludere la destra: il disco blu permette solo la direzione della freccia, che qui piega a sinistra."
20035:
  explanation: "La freccia prima sale e poi piega: la svolta è più avanti. Così hai il tempo di rallentare e metterti in posizione."
20036:
  explanation: "I due dischi lavorano in coppia: la freccia piegata ti avvisa in anticipo, quella orizzontale segna il punto in cui devi girare."
20037:
  explanation: "Anche un preavviso può dare un ordine: il cartello è rotondo e blu, quindi la svolta a sinistra non è facoltativa."
20038:
  explanation: "«Prescrizione» significa ordine da rispettare. Tutti i dischi blu danno un ordine: qui, girare a sinistra al prossimo incrocio."
20039:
  explanation: "Annuncia una svolta obbligatoria a sinistra. La strada in cui entrerai può anche essere a doppio senso."
  keyPhrase: "un senso unico"
20040:
  explanation: "Il disco blu dà un ordine, non una semplice informazione: all’incrocio dovrai girare a sinistra."
  keyPhrase: "di indicazione"
20041:
  explanation: "Per passare a sinistra di un ostacolo la freccia punta in basso. Questa, piegata, annuncia una svolta."
  keyPhrase: "dell'ostacolo"
20042:
  explanation: "La freccia non mostra una salita o una discesa. Il segnale sta prima di un incrocio dove si gira a sinistra."
  keyPhrase: "strada in pendenza"
20043:
  explanation: "La freccia piegata disegna una svolta: al prossimo incrocio dovrai entrare nella strada a sinistra. Nel disco non compare nessuna corsia."
  keyPhrase: "cambiare corsia"
20044:
  explanation: "La curva pericolosa si segnala con un triangolo. Questo disco blu annuncia una svolta obbligatoria a sinistra."
  keyPhrase: "una curva pericolosa"
20045:
  explanation: "Il disco blu dà un ordine, e la freccia verso l’alto significa «avanti». La stessa freccia in un quadrato indicherebbe solo un senso unico."
20046:
  explanation: "Sul disco blu puoi seguire solo le frecce disegnate, e qui nessuna punta va verso sinistra."
20047:
  explanation: "All’incrocio potresti scegliere tra più strade, ma il disco blu ne lascia una sola: quella davanti a te, indicata dalla freccia."
20048:
  explanation: "Se una svolta fosse permessa, dalla freccia partirebbe una seconda punta laterale. Qui c’è solo quella verso l’alto."
20049:
  explanation: "Nel disco blu ogni punta è una scelta possibile. Qui la punta è una sola, quindi puoi solo andare diritto."
  keyPhrase: "l'unica"
20050:
  explanation: "I segnali di prescrizione sono quelli che danno ordini: precedenze, divieti e obblighi. Questo disco blu ordina di andare diritto."
20051:
  explanation: "Guarda la forma: una freccia in un disco blu impone dove andare. In un quadrato blu segnala invece un senso unico."
20052:
  explanation: "Rotondo e blu significa «devi». I divieti hanno il bordo rosso, mentre le indicazioni sono quadrate o rettangolari."
20053:
  explanation: "Per escludere una svolta non serve un cartello di divieto: l’ordine di andare diritto elimina già tutte le altre strade."
20054:
  explanation: "Le svolte sono escluse tutte e due: puoi seguire solo la freccia, cioè andare diritto."
  keyPhrase: "consente di svoltare"
20055:
  explanation: "L’unica freccia punta verso l’alto, e sul disco blu le direzioni non disegnate sono escluse: devi continuare diritto."
  keyPhrase: "consente di svoltare"
20056:
  explanation: "Il senso unico inizia con un cartello quadrato. Quello rotondo ti obbliga soltanto ad andare diritto."
  keyPhrase: "senso unico"
20057:
  explanation: "La strada può restare a doppio senso. Il segnale ti dice solo che non puoi svoltare."
  keyPhrase: "fine del doppio senso"
20058:
  explanation: "La freccia è una sola perché una sola è la direzione permessa. Non dice in quante file viaggiare."
  keyPhrase: "in unica fila"
20059:
  explanation: "Rotondo e blu significa obbligo: andare diritto è un ordine, non un’indicazione."
  keyPhrase: "di indicazione"
20060:
  explanation: "Anche se esclude le svolte, è un segnale di obbligo: ti dice che cosa devi fare, cioè andare diritto."
  keyPhrase: "di divieto"
20061:
  explanation: "Non serve a scegliere una corsia: è un segnale di direzione obbligatoria, per chi arriva all’incrocio."
  keyPhrase: "di corsia"
20062:
  explanation: "Il disco blu dà un ordine, non un consiglio: andare diritto è l’unica cosa che puoi fare."
  keyPhrase: "consigliata"
20063:
  explanation: "Per l’obbligo di girare a destra o a sinistra ci sono due frecce. Qui ce n’è una, e ti manda diritto."
  keyPhrase: "svoltare"
20064:
  explanation: "Puoi incontrare veicoli in senso opposto: il disco non dice che la strada è a senso unico."
  keyPhrase: "esclude"
20065:
  explanation: "Il senso unico frontale ha una freccia simile, ma è quadrato. Il disco è la direzione obbligatoria diritto."
  keyPhrase: "senso unico frontale"
20066:
  explanation: "Il disco blu dà un ordine, e la freccia orizzontale dice di girare proprio qui. Un cartello rettangolare indicherebbe invece un senso unico."
20067:
  explanation: "Girando a destra andresti nel verso opposto alla freccia, e il disco blu permette solo la direzione disegnata."
20068:
  explanation: "La freccia orizzontale indica quale strada prendere all’incrocio. Quella che fa solo aggirare un ostacolo è inclinata verso il basso."
20069:
  explanation: "Anche se la strada davanti a te continua, nel disco manca la freccia verso l’alto: puoi seguire solo quella a sinistra."
20070:
  explanation: "Quando puoi scegliere, il disco blu mostra due punte. Qui ce n’è una sola, verso sinistra."
  keyPhrase: "l'unica"
20071:
  explanation: "«Prescrivere» vuol dire ordinare. Il disco blu ti ordina di girare a sinistra, quindi appartiene a questa famiglia."
20072:
  explanation: "Il nome si legge nella figura: la freccia dà la direzione, a sinistra, e il disco blu la rende un obbligo."
20073:
  explanation: "Un cartello rotondo e blu dice che cosa devi fare. Le frecce che indicano solo una località stanno su cartelli di altra forma."
20074:
  explanation: "Nel disco non c’è una freccia verso l’alto: diritto non puoi andare, devi girare a sinistra."
  keyPhrase: "andare diritto"
20075:
  explanation: "A destra andresti nel verso opposto alla freccia. L’unica svolta permessa è a sinistra."
  keyPhrase: "a destra"
20076:
  explanation: "Ti obbliga a girare a sinistra, ma dopo la svolta la strada può essere a doppio senso."
  keyPhrase: "senso unico"
20077:
  explanation: "A destra non puoi nemmeno girare. Il segnale ti manda a sinistra e non parla del doppio senso."
  keyPhrase: "fine del doppio senso"
20078:
  explanation: "La freccia orizzontale ordina una svolta. Quella per passare a sinistra di un ostacolo è inclinata verso il basso."
  keyPhrase: "di un ostacolo"
20079:
  explanation: "Non indica la via per una località: è un segnale di obbligo, che ti ordina di girare a sinistra."
  keyPhrase: "di indicazione"
20080:
  explanation: "La freccia bianca su disco blu è un obbligo, qui di svoltare a sinistra. Nei divieti c’è il bordo rosso."
  keyPhrase: "di divieto"
20081:
  explanation: "Il disco dice dove devi andare tu. La strada che incroci può anche essere a doppio senso."
  keyPhrase: "a senso unico"
20082:
  explanation: "Il senso unico parallelo è un rettangolo lungo. Questo cartello è rotondo e obbliga a girare a sinistra."
  keyPhrase: "senso unico parallelo"
20083:
  explanation: "Sul disco blu le direzioni non disegnate sono escluse. Qui mancano sia la freccia verso l’alto sia quella verso destra."
  keyPhrase: "soltanto"
20084:
  explanation: "Per poter continuare servirebbe una punta verso l’alto. La freccia invece è orizzontale e ti manda a sinistra."
20085:
  explanation: "Sul disco blu la freccia mostra quello che devi fare: la svolta a sinistra è obbligatoria, non vietata."
  keyPhrase: "il divieto"
20086:
  explanation: "La freccia non mostra un posto dove fermarti, ma la direzione da prendere all’incrocio."
  keyPhrase: "ci si può fermare"
20087:
  explanation: "Per andare diritto la freccia punterebbe in alto. Questa ti fa girare a sinistra."
  keyPhrase: "proseguire diritto"
20088:
  explanation: "Qui devi svoltare in un’altra strada. Davanti a un ostacolo troveresti una freccia obliqua, verso il basso."
  keyPhrase: "aggirare l'ostacolo"
20089:
  explanation: "Una curva a sinistra è annunciata da un triangolo. Il disco blu ordina di svoltare all’incrocio."
  keyPhrase: "preavviso di curva"
20090:
  explanation: "La freccia punta a destra e sta in un disco blu, che significa «devi»: non è un suggerimento."
20091:
  explanation: "Il disco blu non elenca i divieti: mostra l’unica strada permessa, la destra, e così esclude tutte le altre."
20092:
  explanation: "La freccia orizzontale si mette nel punto in cui devi girare. Per una svolta più avanti sarebbe piegata."
20093:
  explanation: "Se potessi attraversare l’incrocio, nel disco ci sarebbe anche una punta verso l’alto. C’è solo quella verso destra."
20094:
  explanation: "Gli obblighi, insieme ai divieti e alle precedenze, formano la famiglia delle prescrizioni, cioè degli ordini. Qui l’ordine è girare a destra."
20095:
  explanation: "La famiglia si riconosce da forma e colore: un disco blu con il simbolo bianco dice sempre che cosa devi fare."
20096:
  explanation: "La freccia orizzontale in un disco blu impone la strada da prendere. Il senso unico parallelo le somiglia, ma è rettangolare."
20097:
  explanation: "Conta le punte: ogni punta sul disco blu è una strada permessa, e qui c’è solo quella a destra."
  keyPhrase: "l'unica"
20098:
  explanation: "Il segnale non avvisa di un pericolo: girare a destra è proprio quello che devi fare."
  keyPhrase: "è pericoloso"
20099:
  explanation: "La freccia punta a destra, e lì devi andare. Continuare diritto è vietato."
  keyPhrase: "proseguire diritto"
20100:
  explanation: "Dopo la svolta a destra potresti incontrare veicoli di fronte: il disco non annuncia un senso unico."
  keyPhrase: "senso unico"
20101:
  explanation: "La svolta a sinistra qui è esclusa. Il segnale ti manda a destra, senza dire nulla sul doppio senso."
  keyPhrase: "fine del doppio senso"
20102:
  explanation: "Un segnale di indicazione dà solo un’informazione. Questo è rotondo e blu, quindi è un obbligo: devi svoltare a destra."
  keyPhrase: "di indicazione"
20103:
  explanation: "Appartiene ai segnali di obbligo, come mostra il disco blu con la freccia bianca: ordina di girare a destra."
  keyPhrase: "di divieto"
20104:
  explanation: "Devi girare a destra, ma non è detto che quella strada sia a senso unico. Lo direbbe un cartello rettangolare."
  keyPhrase: "a senso unico"
20105:
  explanation: "Guarda la forma: il senso unico parallelo è rettangolare, la direzione obbligatoria a destra è rotonda."
  keyPhrase: "senso unico parallelo"
20106:
  explanation: "La freccia è orizzontale, quindi ti fa cambiare strada verso destra. Se fosse inclinata in basso, sarebbe un passaggio obbligatorio accanto a un ostacolo."
20107:
  explanation: "Il disco blu mostra tutte le scelte che hai. Non ci sono frecce verso l’alto o verso sinistra, quindi resta una sola strada."
  keyPhrase: "soltanto"
20108:
  explanation: "L’ordine di girare a destra esclude ogni altra strada, anche se quella davanti a te sembra libera."
20109:
  explanation: "La forma rotonda e il fondo blu trasformano la freccia in un ordine: girare non è una scelta."
  keyPhrase: "si deve"
20110:
  explanation: "La freccia su un disco blu mostra dove devi andare: la svolta a destra è l’unica manovra permessa."
  keyPhrase: "il divieto"
20111:
  explanation: "Per un parcheggio vedresti la lettera P. La sola freccia sul disco blu obbliga a girare a destra."
  keyPhrase: "un'area di parcheggio"
20112:
  explanation: "La freccia è orizzontale, non verticale: l’obbligo è di svoltare a destra."
  keyPhrase: "proseguire diritto"
20113:
  explanation: "Il passaggio a destra di un ostacolo ha la freccia inclinata in basso. Questa ti fa cambiare strada all’incrocio."
  keyPhrase: "dell'ostacolo"
20114:
  explanation: "Non è la strada che curva: sei tu che all’incrocio devi svoltare a destra."
  keyPhrase: "preavviso di curva"
20115:
  explanation: "La freccia prima sale e poi piega a destra: la svolta arriva più avanti. Il disco blu dice che sarà obbligatoria."
20116:
  explanation: "Il tratto diritto della freccia è solo la strada che manca all’incrocio. La punta è una sola, e va a destra."
20117:
  explanation: "La freccia piegata si mette in anticipo, così puoi rallentare e avvicinarti al margine destro prima di girare."
20118:
  explanation: "Per continuare oltre l’incrocio servirebbe una seconda punta verso l’alto. Qui la freccia piega tutta a destra."
20119:
  explanation: "Il disco blu mostra l’unica strada che potrai prendere, quella a destra. Le direzioni non disegnate sono escluse."
20120:
  explanation: "Anche se avvisa in anticipo, il disco blu dà un ordine. I segnali che danno ordini si chiamano «di prescrizione»."
20121:
  explanation: "La freccia cambia direzione, ma ha una sola punta: al prossimo incrocio potrai andare soltanto a destra."
  keyPhrase: "l'unica"
20122:
  explanation: "La freccia piegata può ricordare una curva pericolosa, che però sta in un triangolo. Nel disco blu è un ordine di svolta."
20123:
  explanation: "Un preavviso sta prima dell’incrocio. I metri scritti sotto ti aiutano a capire a quale strada dovrai girare."
20124:
  explanation: "Il disco blu mostra la direzione da prendere, non quella vietata: al prossimo incrocio dovrai girare proprio a destra."
  keyPhrase: "non è consentito"
20125:
  explanation: "La freccia ha una sola punta, verso destra: andare diritto non è una scelta possibile."
  keyPhrase: "andare diritto"
20126:
  explanation: "La freccia piegata annuncia una svolta. Per girare intorno a un ostacolo si usa quella che punta in basso."
  keyPhrase: "di un ostacolo"
20127:
  explanation: "Una curva pericolosa a destra sarebbe dentro un triangolo con il bordo rosso. Qui si annuncia una svolta obbligatoria."
  keyPhrase: "una curva pericolosa"
20128:
  explanation: "La confluenza, cioè una strada che si unisce alla tua, ha un segnale triangolare. Questo disco annuncia che dovrai girare a destra."
  keyPhrase: "una confluenza"
20129:
  explanation: "Vale per tutti i veicoli e non assegna corsie: all’incrocio tutti dovranno svoltare a destra."
  keyPhrase: "incolonnarsi"
20130:
  explanation: "Non ha il bordo rosso dei divieti: è un segnale di obbligo, che annuncia la svolta a destra."
  keyPhrase: "di divieto"
20131:
  explanation: "Le indicazioni danno solo informazioni e non sono rotonde. Un disco blu dà un ordine, anche quando avvisa in anticipo: dovrai girare a destra."
  keyPhrase: "di indicazione"
20132:
  explanation: "Quello che annuncia è un obbligo di svolta, non un pericolo. I pericoli hanno segnali triangolari."
  keyPhrase: "di pericolo"
20133:
  explanation: "La freccia non disegna una corsia di uscita: mostra la svolta che dovrai fare all’incrocio."
  keyPhrase: "corsia di decelerazione"
20134:
  explanation: "La freccia piegata è solo il preavviso. Nel punto esatto della svolta l’ordine viene ripetuto con la freccia orizzontale."
20135:
  explanation: "Guarda la punta, non la coda della freccia: andrai avanti solo fino all’incrocio, poi dovrai girare a destra."
20136:
  explanation: "Un obbligo di svolta a destra toglie tutte le altre scelte, anche senza un cartello con il bordo rosso."
20137:
  explanation: "La freccia piegata è un preavviso: devi vederla in anticipo per rallentare e accendere l’indicatore di direzione."
20138:
  explanation: "Un cartello rotondo e blu significa «devi». Questo ordina di girare a destra più avanti."
20139:
  explanation: "Ti avvisa che dovrai girare a destra. Non dice se la nuova strada ha uno o due sensi di marcia."
  keyPhrase: "un senso unico"
20140:
  explanation: "La freccia piegata è un preavviso: girerai più avanti. Per svoltare subito la freccia è orizzontale."
  keyPhrase: "subito"
20141:
  explanation: "La freccia bianca su fondo blu è un obbligo: dovrai andare proprio a destra. Sono escluse le altre direzioni."
  keyPhrase: "non consente"
20142:
  explanation: "Il segnale sta prima di un incrocio, non su un ostacolo: annuncia che dovrai svoltare a destra."
  keyPhrase: "dell'ostacolo"
20143:
  explanation: "Guarda la punta della freccia: la svolta annunciata è a destra, non a sinistra."
  keyPhrase: "a sinistra"
20144:
  explanation: "Una freccia piegata annuncia una svolta che arriva più avanti. Dove devi girare subito, la freccia è orizzontale."
20145:
  explanation: "Il disco blu mostra in anticipo tutte le strade permesse, e qui l’unica punta va a sinistra."
20146:
  explanation: "La freccia disegna il tuo percorso: ancora un tratto diritto, poi a sinistra. Il disco blu lo rende un ordine."
20147:
  explanation: "Non è la strada che curva: quello lo direbbe un triangolo. Il disco blu avvisa che più avanti dovrai prendere la via a sinistra."
20148:
  explanation: "Il nome si legge nella figura: il disco blu impone una direzione, e la piega della freccia dice che la svolta è più avanti."
20149:
  explanation: "Se all’incrocio potessi scegliere, le punte sarebbero due. Questa freccia ne ha una sola, a sinistra."
  keyPhrase: "l'unica"
20150:
  explanation: "Tra il preavviso e la svolta c’è ancora un tratto di strada. Un pannello con i metri dice quanto è lungo."
20151:
  explanation: "Sul disco blu la freccia indica la strada obbligatoria, qui la sinistra. Sono vietate le direzioni non disegnate."
  keyPhrase: "non è consentito"
20152:
  explanation: "Per poter andare anche diritto servirebbe una seconda punta, verso l’alto. Qui c’è solo la sinistra."
  keyPhrase: "andare diritto"
20153:
  explanation: "La destra è vietata, ma lo è anche andare diritto. All’incrocio dovrai girare a sinistra."
  keyPhrase: "andare diritto"
20154:
  explanation: "Il preavviso riguarda solo la svolta. La strada a sinistra può avere traffico in tutti e due i sensi."
  keyPhrase: "senso unico"
20155:
  explanation: "Il fondo blu con la freccia bianca indica un obbligo: ti dice dove dovrai andare, cioè a sinistra."
  keyPhrase: "di divieto"
20156:
  explanation: "La corsia di accelerazione serve a entrare in una strada veloce. Questa freccia annuncia invece una svolta obbligatoria."
  keyPhrase: "corsia di accelerazione"
20157:
  explanation: "Il disco blu dà un ordine, non un consiglio: all’incrocio potrai andare soltanto a sinistra."
  keyPhrase: "consigliata"
20158:
  explanation: "Le due punte si aprono verso i lati, quindi sono due svolte. Se puntassero in basso, indicherebbero i lati di un ostacolo."
20159:
  explanation: "Puoi scegliere il lato, ma devi comunque girare: nel disco blu manca la freccia per andare diritto."
  keyPhrase: "obbliga"
20160:
  explanation: "La freccia sale e poi si divide: nessuna punta continua verso l’alto, e sul disco blu ciò che non è disegnato è escluso."
20161:
  explanation: "Avere due scelte non lo rende un consiglio: il disco blu ti impone di prendere una delle due."
20162:
  explanation: "Davanti a te la strada può finire o essere vietata. Per questo il disco mostra solo le due svolte laterali."
20163:
  explanation: "Il disco blu è un elenco completo: ogni strada permessa ha la sua punta. Qui ci sono solo destra e sinistra."
  keyPhrase: "le uniche"
20164:
  explanation: "«Prescrizione» significa ordine, e ogni disco blu ne dà uno. Questo ordina di svoltare, da una parte o dall’altra."
20165:
  explanation: "Le frecce non sono due file di veicoli, ma due svolte. Andare diritto è proprio ciò che non puoi fare."
  keyPhrase: "proseguire diritto"
20166:
  explanation: "Il segnale non parla di sorpasso: destra e sinistra sono le svolte permesse all’incrocio."
  keyPhrase: "il sorpasso"
20167:
  explanation: "Il doppio senso si segnala con un triangolo e due frecce verticali. Qui scegli se girare a destra o a sinistra."
  keyPhrase: "doppio senso"
20168:
  explanation: "Davanti a uno spartitraffico le due frecce puntano in basso. Queste, aperte verso i lati, indicano due svolte."
  keyPhrase: "un'isola spartitraffico"
20169:
  explanation: "Non c’è un ostacolo da aggirare: c’è un incrocio, dove devi svoltare da una parte o dall’altra."
  keyPhrase: "di un ostacolo"
20170:
  explanation: "Impedisce di andare diritto, ma è un segnale di obbligo: mostra le due direzioni tra cui devi scegliere."
  keyPhrase: "di divieto"
20171:
  explanation: "Le due frecce su disco blu sono un ordine: è un segnale di obbligo, non di indicazione."
  keyPhrase: "di indicazione"
20172:
  explanation: "Nelle file parallele si viaggia affiancati nella stessa direzione. Qui le frecce si dividono: si gira a destra o a sinistra."
  keyPhrase: "file parallele"
20173:
  explanation: "Ogni punta del disco blu è una strada permessa, e una delle due va verso destra."
20174:
  explanation: "Il disco blu mostra dove puoi andare, non dove è vietato. Una delle due frecce piega proprio a sinistra."
20175:
  explanation: "Il tratto verticale è solo la strada da cui arrivi. Non ha una punta in alto, quindi all’incrocio devi girare."
20176:
  explanation: "Le due frecce hanno lo stesso valore: l’obbligo è solo di seguirne una, a destra o a sinistra."
  keyPhrase: "scegliere"
20177:
  explanation: "Il disco blu non avvisa di un bivio pericoloso. Dice soltanto che puoi girare a destra o a sinistra."
  keyPhrase: "biforcazione pericolosa"
20178:
  explanation: "Diritto non si va, né su una fila né su due: devi scegliere una delle due svolte."
  keyPhrase: "proseguire diritto"
20179:
  explanation: "La striscia continua non si supera, e il segnale non la riguarda. Le frecce sono le svolte permesse all’incrocio."
  keyPhrase: "della striscia continua"
20180:
  explanation: "I sensi unici paralleli hanno cartelli rettangolari. Qui le frecce mostrano dove puoi girare, anche in strade a doppio senso."
  keyPhrase: "sensi unici paralleli"
20181:
  explanation: "Il disco blu è un ordine anche quando lascia una scelta: devi seguire la punta verso l’alto oppure quella verso destra."
  keyPhrase: "obbliga"
20182:
  explanation: "Il disco mostra tutte le strade permesse, e le punte sono due: in alto e a destra. La sinistra manca."
  keyPhrase: "solo"
20183:
  explanation: "Sul lato sinistro del disco non c’è nessuna freccia, e le direzioni non disegnate sono escluse."
20184:
  explanation: "Per impedire una svolta si disegnano le direzioni che restano. Qui restano diritto e destra."
20185:
  explanation: "Le frecce sul disco blu non sono esempi: oltre a diritto e destra non puoi prendere altre strade."
  keyPhrase: "le uniche"
20186:
  explanation: "Le prescrizioni sono gli ordini: precedenze, divieti e obblighi. Questo disco blu ordina di andare diritto o a destra."
20187:
  explanation: "Anche se esclude la svolta a sinistra, non ha il bordo rosso dei divieti. Il disco blu dice dove devi andare."
20188:
  explanation: "Le punte sono due: oltre ad andare diritto, puoi anche girare a destra."
  keyPhrase: "solo"
20189:
  explanation: "C’è anche la freccia verso l’alto, quindi puoi continuare diritto invece di girare a destra."
  keyPhrase: "soltanto"
20190:
  explanation: "Per passare a destra di un cantiere trovi una sola freccia, inclinata in basso. Queste sono le direzioni permesse a un incrocio."
  keyPhrase: "di un cantiere stradale"
20191:
  explanation: "Guarda la forma: un disco blu è un obbligo. Diritto e destra non sono informazioni, ma le sole scelte che hai."
  keyPhrase: "di indicazione"
20192:
  explanation: "Un segnale di pericolo sarebbe triangolare. Questo disco blu obbliga ad andare diritto o a destra."
  keyPhrase: "di pericolo"
20193:
  explanation: "La freccia laterale è una svolta a destra aperta a tutti, non una corsia in più per chi va piano."
  keyPhrase: "corsia supplementare"
20194:
  explanation: "Il disco blu permette solo le direzioni che mostra. Le sue due punte vanno in alto e a destra."
20195:
  explanation: "Dalla freccia centrale parte un ramo che piega a destra: è una delle due strade che puoi prendere."
20196:
  explanation: "La freccia laterale non ti costringe a girare: c’è anche la punta verso l’alto, che significa «avanti»."
20197:
  explanation: "Nessuna delle due frecce conta più dell’altra: rispetti il segnale sia andando diritto sia girando a destra."
  keyPhrase: "scegliere"
20198:
  explanation: "Oltre alla punta verso destra ce n’è una verso l’alto. Ogni punta è una strada permessa, quindi puoi anche proseguire diritto."
  keyPhrase: "unicamente"
20199:
  explanation: "Non sei costretto ad andare diritto: la seconda freccia ti permette di svoltare a destra."
  keyPhrase: "solo"
20200:
  explanation: "Il segnale non decide chi passa per primo. Dice dove puoi andare: diritto o a destra."
  keyPhrase: "dare la precedenza"
20201:
  explanation: "Le frecce indicano le direzioni all’incrocio, non la posizione sulla carreggiata: puoi andare diritto o a destra."
  keyPhrase: "sul margine destro"
20202:
  explanation: "La freccia che si divide non è un avviso di pericolo: mostra che puoi andare diritto o a destra."
  keyPhrase: "biforcazione pericolosa"
20203:
  explanation: "Ogni strada permessa ha la sua punta: qui una va in alto e una a sinistra. Per la destra non ce n’è nessuna."
  keyPhrase: "solo"
20204:
  explanation: "Il lato destro del disco è vuoto: su un segnale blu la direzione che manca è vietata."
20205:
  explanation: "Puoi scegliere tra le due frecce, ma non ignorarle: il disco blu ti impone di seguirne una."
  keyPhrase: "obbliga"
20206:
  explanation: "Il divieto è sottinteso: ordinando di andare diritto o a sinistra, il disco blu esclude la terza strada."
20207:
  explanation: "Il disco blu dà un ordine, qui di andare diritto o a sinistra. «Prescrizione» è il nome tecnico di ogni ordine dato da un segnale."
20208:
  explanation: "Una svolta può essere pericolosa o impossibile anche in un incrocio di campagna. Perciò questo disco si usa in città e fuori."
20209:
  explanation: "Andare diritto non è l’unica scelta: la freccia laterale permette anche la svolta a sinistra."
  keyPhrase: "solo"
20210:
  explanation: "Puoi girare a sinistra, ma puoi anche seguire la freccia verso l’alto e continuare diritto."
  keyPhrase: "soltanto"
20211:
  explanation: "Il segnale riguarda un incrocio. A sinistra di un cantiere ti manda un’altra freccia, singola e inclinata in basso."
  keyPhrase: "di un cantiere stradale"
20212:
  explanation: "Lo spartitraffico non c’entra: la freccia laterale è una svolta a sinistra, in un’altra strada."
  keyPhrase: "lo spartitraffico"
20213:
  explanation: "Il disco blu è un obbligo: devi andare diritto o a sinistra. I segnali di indicazione danno solo informazioni."
  keyPhrase: "di indicazione"
20214:
  explanation: "Non avvisa di un rischio: è un segnale di obbligo, che all’incrocio lascia solo diritto e sinistra."
  keyPhrase: "di pericolo"
20215:
  explanation: "Una delle due punte è rivolta verso l’alto, cioè in avanti. La svolta a sinistra è solo l’altra possibilità."
20216:
  explanation: "Il ramo che piega a sinistra finisce con una punta, e sul disco blu ogni punta è una strada permessa."
20217:
  explanation: "Il disco esclude solo la destra, che non è disegnata. Tra diritto e sinistra decidi tu."
  keyPhrase: "scegliere"
20218:
  explanation: "Le frecce non regolano la precedenza: mostrano solo che puoi andare diritto o a sinistra."
  keyPhrase: "dare la precedenza"
20219:
  explanation: "L’obbligo di andare solo diritto ha una freccia sola. Qui puoi anche svoltare a sinistra."
  keyPhrase: "solo"
20220:
  explanation: "Se dovessi per forza girare, la punta sarebbe una sola. Qui c’è anche quella verso l’alto, che ti lascia andare diritto."
  keyPhrase: "unicamente"
20221:
  explanation: "Il disegno non è la mappa di un bivio pericoloso. Sono le due direzioni che puoi prendere."
  keyPhrase: "biforcazione pericolosa"
20222:
  explanation: "Ti avvicini al centro della carreggiata solo se devi girare a sinistra. Per andare diritto non serve."
  keyPhrase: "in ogni caso"
20223:
  explanation: "Le due punte sono due direzioni, non due corsie. Il numero delle corsie può restare lo stesso."
  keyPhrase: "le corsie"
20224:
  explanation: "La freccia inclinata in basso indica il punto della strada dove passare, qui a sinistra. Una svolta avrebbe la freccia orizzontale."
20225:
  explanation: "L’isola di traffico è uno spazio che guida i veicoli e non si attraversa. La freccia obliqua mostra il lato da usare, il sinistro."
20226:
  explanation: "Il salvagente protegge i pedoni in mezzo alla strada, quindi per te è un ostacolo. La freccia scende verso il lato da prendere."
20227:
  explanation: "Il disco si usa anche per ostacoli temporanei: se i lavori occupano la tua corsia, la freccia obliqua mostra il lato libero."
20228:
  explanation: "Lo spartitraffico divide la strada in due parti. Il disco sta al suo inizio, e la freccia punta verso la parte in cui devi entrare."
20229:
  explanation: "In una rotatoria passi a destra dell’isola centrale. Una freccia che ti manda a sinistra ti farebbe girare contromano."
  keyPhrase: "ROTATORIA"
20230:
  explanation: "La freccia scende per mostrare il lato dove passare, non una pendenza. La discesa pericolosa ha un triangolo."
  keyPhrase: "una discesa pericolosa"
20231:
  explanation: "Una svolta si ordina con la freccia orizzontale. Questa è inclinata in basso: passi a sinistra di un ostacolo e resti sulla stessa strada."
  keyPhrase: "svoltare"
20232:
  explanation: "Il preavviso di svolta ha la freccia piegata. Questa, obliqua, sta su un ostacolo da superare a sinistra."
  keyPhrase: "svoltare"
20233:
  explanation: "La freccia punta in basso a sinistra e non ordina nessuna svolta: indica il lato libero dell’ostacolo."
  keyPhrase: "svoltare a destra"
20234:
  explanation: "Il cartello è rotondo e blu, quindi è un obbligo: ordina di passare a sinistra dell’ostacolo. Un’indicazione darebbe solo un’informazione."
  keyPhrase: "di indicazione"
20235:
  explanation: "La freccia obliqua verso il basso indica dove «passare» accanto a un ostacolo. La «direzione» obbligatoria, invece, ha la freccia orizzontale."
20236:
  explanation: "La freccia è una sola e punta a sinistra, quindi l’altro lato è escluso. Per poter scegliere servirebbero due frecce."
20237:
  explanation: "Un cantiere è un ostacolo come gli altri: il disco blu ordina di aggirarlo dal lato verso cui scende la freccia."
20238:
  explanation: "«Passare» e «lasciare» sono opposti: tu segui la freccia a sinistra, e così l’ostacolo rimane alla tua destra."
  keyPhrase: "lasciare"
20239:
  explanation: "Per la svolta a sinistra la freccia è orizzontale. Inclinata in basso, ti fa solo passare a sinistra di un ostacolo."
  keyPhrase: "svoltare"
20240:
  explanation: "Sei tu a passare a sinistra, quindi il salvagente rimane alla tua destra."
  keyPhrase: "alla propria sinistra"
20241:
  explanation: "Si chiama «passaggio» obbligatorio a sinistra: aggiri un ostacolo. La «direzione» obbligatoria ti fa invece svoltare."
  keyPhrase: "direzione"
20242:
  explanation: "Segnala un ostacolo da superare a sinistra, che può trovarsi anche lontano dagli incroci."
  keyPhrase: "di un incrocio"
20243:
  explanation: "La strada continua: basta spostarsi a sinistra dell’ostacolo."
  keyPhrase: "non è possibile proseguire"
20244:
  explanation: "La freccia scende verso destra e indica il punto della strada da usare. Il disco blu lo rende un ordine."
20245:
  explanation: "Sull’isola di traffico non si circola: va aggirata. La freccia obliqua sceglie il lato per te, qui il destro."
20246:
  explanation: "Il salvagente è lo spazio dei pedoni in mezzo alla strada. Con una sola freccia, rivolta a destra, il lato sinistro è escluso."
20247:
  explanation: "I lavori chiudono una parte della strada, e la freccia inclinata mostra quella rimasta libera: la destra."
20248:
  explanation: "Dall’altro lato di uno spartitraffico potresti finire contromano. La freccia obliqua ti manda nella parte giusta."
20249:
  explanation: "La freccia obliqua non disegna una curva: ti ordina di passare a destra di un ostacolo."
  keyPhrase: "una curva pericolosa"
20250:
  explanation: "La strada deformata ha un triangolo con le gobbe. Qui la freccia mostra il lato su cui passare."
  keyPhrase: "una strada deformata"
20251:
  explanation: "Per farti svoltare la freccia sarebbe orizzontale. Inclinata in basso, ti fa solo passare a destra di un ostacolo."
  keyPhrase: "svoltare"
20252:
  explanation: "Non annuncia una svolta più avanti. Sta proprio sull’ostacolo e ti fa passare alla sua destra."
  keyPhrase: "svoltare"
20253:
  explanation: "Una freccia inclinata in basso indica un passaggio accanto a un ostacolo, e questa scende a destra. Per una svolta sarebbe orizzontale."
20254:
  explanation: "Il disco blu permette solo il lato indicato, il destro. Dall’altra parte potresti trovare veicoli che ti vengono incontro."
20255:
  explanation: "Dove comincia lo spartitraffico la strada si divide in due. La punta, in basso a destra, mostra la parte da imboccare."
20256:
  explanation: "La freccia dice dove passi tu: a destra. Di conseguenza il salvagente rimane alla tua sinistra."
  keyPhrase: "lasciare"
20257:
  explanation: "Il disco non sta solo su ostacoli fissi: davanti ai lavori stradali indica il lato dove c’è spazio per continuare."
20258:
  explanation: "L’obbligo di svolta a destra ha la freccia orizzontale. Questa scende, e indica da che lato superare un ostacolo."
  keyPhrase: "svoltare"
20259:
  explanation: "Se passi a destra, l’ostacolo ti resta a sinistra: lo vedi dal finestrino del conducente."
  keyPhrase: "alla propria destra"
20260:
  explanation: "È un passaggio obbligatorio, non una direzione obbligatoria: ti sposti a destra dell’ostacolo senza cambiare strada."
  keyPhrase: "direzione"
20261:
  explanation: "Puoi trovarlo anche dove non ci sono incroci, per esempio su un cantiere. Indica solo di passare a destra."
  keyPhrase: "di un incrocio"
20262:
  explanation: "Puoi proseguire: la strada è aperta sul lato destro dell’ostacolo."
  keyPhrase: "non è possibile proseguire"
20263:
  explanation: "Al centro c’è un ostacolo che non puoi attraversare. Restano solo i due lati, indicati dalle frecce."
  keyPhrase: "gli unici"
20264:
  explanation: "Le frecce scendono ai due lati del cartello, che sta sull’isola: puoi aggirarla da una parte o dall’altra."
20265:
  explanation: "Se un lato del salvagente fosse vietato, la freccia sarebbe una sola. Con due frecce verso il basso scegli tu."
20266:
  explanation: "Quando i lavori occupano solo il centro della strada, restano liberi due lati. Ogni freccia obliqua ne indica uno."
20267:
  explanation: "Uno spartitraffico può dividere anche corsie che vanno nello stesso senso. Le due frecce dicono che puoi usare entrambe le parti."
20268:
  explanation: "«Ambedue» significa tutti e due: ogni freccia rivolta in basso indica un lato aperto, e qui le frecce sono due."
  keyPhrase: "ambedue"
20269:
  explanation: "Le frecce puntano in basso, quindi non sono svolte: indicano i due lati da cui superare un ostacolo."
  keyPhrase: "svoltare"
20270:
  explanation: "La strada non è chiusa: continui passando da un lato o dall’altro dell’ostacolo."
  keyPhrase: "vieta di proseguire"
20271:
  explanation: "In rotatoria si gira in un solo verso e non scegli il lato. Questo segnale si usa per ostacoli superabili da due parti."
  keyPhrase: "ROTATORIA"
20272:
  explanation: "Anche se ti lascia scegliere il lato, è un segnale di obbligo: lo dice il disco blu."
  keyPhrase: "di indicazione"
20273:
  explanation: "È un segnale di obbligo, blu con le frecce bianche: mostra dove passare, non che cosa è vietato."
  keyPhrase: "di divieto"
20274:
  explanation: "Non è solo il triangolo ad annunciare la rotatoria: anche questo disco sta prima dell’ingresso. Le tre frecce in cerchio mostrano che girerai intorno al centro dell’incrocio."
20275:
  explanation: "Se tutti girano nello stesso verso, nessuno si incontra di fronte. Per questo le frecce sul disco blu sono un ordine."
20276:
  explanation: "Devi conoscere il verso in cui girare prima di entrare. Perciò il disco sta all’ingresso della rotatoria, non al centro."
  keyPhrase: "prima dello sbocco"
20277:
  explanation: "Il disco blu dà un ordine, cioè una prescrizione. Le stesse frecce in un triangolo sono invece un segnale di pericolo."
20278:
  explanation: "Il disco blu della rotatoria è un obbligo, non un divieto: ti ordina di seguire il verso delle frecce."
  keyPhrase: "di divieto"
20279:
  explanation: "Non ti obbliga a svoltare a sinistra: entri verso destra, giri intorno al centro e scegli la tua uscita."
  keyPhrase: "direzione obbligatoria a sinistra"
20280:
  explanation: "Il segnale sta all’ingresso della rotatoria, così lo vedi prima di entrare. Non si mette al centro."
  keyPhrase: "al centro"
20281:
  explanation: "L’isola centrale si supera a destra. Un passaggio obbligatorio a sinistra direbbe il contrario delle frecce."
  keyPhrase: "A SINISTRA"
20282:
  explanation: "Un’indicazione si limita a informare. Questo cartello è rotondo e blu, quindi è un obbligo: impone il verso in cui girare."
  keyPhrase: "di indicazione"
20283:
  explanation: "Lo sbocco è il punto in cui la tua strada entra nella piazza. Il disco sta lì perché nessuno cominci il giro contromano."
20284:
  explanation: "Le frecce che si inseguono in cerchio rappresentano i veicoli che girano intorno a un’isola centrale."
20285:
  explanation: "Il cartello è rotondo e blu, quindi non si limita ad avvisare: impone di girare nel verso delle frecce."
20286:
  explanation: "Le frecce vanno in senso antiorario. Chi girasse al contrario, anche per uscire prima, si troverebbe contromano."
20287:
  explanation: "Fuori città si viaggia più veloci e serve spazio per rallentare. Il triangolo avvisa in anticipo, poi il disco segna l’ingresso."
  keyPhrase: "su strade extraurbane"
20288:
  explanation: "Il verso della rotatoria è uguale per tutti: auto, camion, moto e biciclette."
  keyPhrase: "solo per le autovetture"
20289:
  explanation: "Lo trovi sulla strada da cui arrivi, appena prima di entrare, e non su una colonnina in mezzo all’incrocio."
  keyPhrase: "al centro dell'incrocio"
20290:
  explanation: "Le frecce in cerchio indicano una rotatoria, da cui puoi uscire su altre strade. Non segnalano una strada chiusa."
  keyPhrase: "strada senza uscita"
20291:
  explanation: "Devi girare nel verso delle frecce, ma poi prendi l’uscita che vuoi: non sei costretto a tornare indietro."
  keyPhrase: "tornare indietro"
20292:
  explanation: "Senza pannelli un disco blu vale per ogni veicolo. Un ciclomotore che girasse al contrario andrebbe contro tutti gli altri."
  keyPhrase: "non vale"
20293:
  explanation: "Il 30 sul disco blu è un minimo, quindi a 40 km/h lo rispetti. Sarebbe un massimo se avesse il bordo rosso."
  keyPhrase: "40 km/h"
20294:
  explanation: "Il disco blu fissa una velocità minima: dove tutti vanno veloci, un veicolo troppo lento diventa un pericolo."
  keyPhrase: "al di sotto"
20295:
  explanation: "Rotondo e blu significa «devi»: qui, andare almeno a 30 km/h. Il limite massimo, con il bordo rosso, è invece un divieto."
20296:
  explanation: "Il colore cambia il senso del numero: con il bordo rosso è un massimo, sul disco blu è un minimo."
  keyPhrase: "almeno"
20297:
  explanation: "Un numero in un disco blu è una velocità minima obbligatoria. In un quadrato blu sarebbe solo un consiglio."
20298:
  explanation: "Un veicolo che non arriva a 30 km/h violerebbe il minimo per tutto il tratto. Perciò non deve nemmeno entrare."
  keyPhrase: "vieta il transito"
20299:
  explanation: "A 20 km/h saresti sotto il minimo: qui devi andare almeno a 30."
  keyPhrase: "20 km/h"
20300:
  explanation: "La fine del limite massimo è bianca con la barra nera. Questo disco blu fa iniziare un limite minimo."
  keyPhrase: "fine del limite massimo"
20301:
  explanation: "Puoi superare i 30 km/h. Nel disco blu il numero è la velocità sotto cui non devi scendere."
  keyPhrase: "vieta di superare"
20302:
  explanation: "Puoi andare oltre i 30 km/h, ma il limite massimo di quella strada resta valido."
  keyPhrase: "senza alcun limite"
20303:
  explanation: "Non devi tenere i 30 km/h fissi: va bene ogni velocità tra questo minimo e il massimo della strada."
  keyPhrase: "costante"
20304:
  explanation: "Il cartello è rotondo e blu, quindi è un obbligo. Sarebbe un’indicazione se fosse quadrato, come la velocità consigliata."
  keyPhrase: "di indicazione"
20305:
  explanation: "Il minimo serve a non rallentare il traffico. Un mezzo che non può raggiungerlo deve quindi scegliere un’altra strada o corsia."
  keyPhrase: "vieta la circolazione"
20306:
  explanation: "Il numero è bianco su un disco blu, il colore degli obblighi. Il limite massimo è nero su bianco, con il bordo rosso."
  keyPhrase: "minimo"
20307:
  explanation: "«Non inferiore» significa 30 km/h o più. Il disco blu fissa un minimo, perché chi va troppo piano intralcia gli altri; un massimo avrebbe il bordo rosso."
  keyPhrase: "non inferiore"
20308:
  explanation: "Il disco blu aggiunge solo un minimo. Sopra i 30 km/h scegli tu la velocità, fino al massimo che vale su quella strada."
20309:
  explanation: "Il disco blu vieta solo di andare troppo piano. A 30 km/h esatti hai già raggiunto il minimo richiesto."
  keyPhrase: "uguale o superiore"
20310:
  explanation: "Il limite massimo ha il fondo bianco e il bordo rosso. Il disco blu indica il minimo."
  keyPhrase: "massimo"
20311:
  explanation: "È il contrario: i veicoli che non arrivano a 30 km/h sono proprio quelli esclusi."
  keyPhrase: "inferiore"
20312:
  explanation: "Per vietare di andare più forte servirebbe il bordo rosso. Il disco blu fissa un minimo: puoi superare i 30 km/h, entro il limite della strada."
  keyPhrase: "superiore"
20313:
  explanation: "Anche 25 km/h sono troppo pochi: il minimo richiesto è 30."
  keyPhrase: "25 km/h"
20314:
  explanation: "Il 30 indica chilometri all’ora, non metri: è la velocità minima da tenere."
  keyPhrase: "distanza minima di sicurezza"
20315:
  explanation: "Un limite di massa avrebbe il bordo rosso e la «t». Questo numero è una velocità minima."
  keyPhrase: "massa complessiva"
20316:
  explanation: "Andare più piano sarebbe permesso con un limite massimo, che ha il bordo rosso. Il disco blu fissa invece un minimo: almeno 30 km/h."
  keyPhrase: "inferiore"
20317:
  explanation: "La velocità consigliata è in un quadrato blu. Nel disco, i 30 km/h sono un minimo obbligatorio."
  keyPhrase: "consigliata"
20318:
  explanation: "Il limite minimo è un ordine, cioè una prescrizione. Su questo disco blu la barra rossa dice che l’ordine termina."
20319:
  explanation: "Il numero su fondo blu è una velocità minima, e la barra rossa la cancella. La fine del massimo è bianca con la barra nera."
  keyPhrase: "minimo"
20320:
  explanation: "La barra rossa cancella il minimo di 30 km/h: da questo punto puoi andare anche più piano."
20321:
  explanation: "La barra toglie solo il minimo. Il massimo della strada non cambia, e fino a quel valore scegli tu la velocità."
20322:
  explanation: "Il 30 su fondo blu non è mai stato un massimo: potevi superarlo prima e puoi farlo ancora, entro il limite della strada."
  keyPhrase: "superiore"
20323:
  explanation: "Il fondo è blu, quindi finisce il limite minimo. La fine del massimo è un disco bianco con la barra nera."
  keyPhrase: "massimo"
20324:
  explanation: "Il 30 non indica tonnellate: quello che finisce è l’obbligo di andare almeno a 30 km/h."
  keyPhrase: "massa complessiva"
20325:
  explanation: "Il segnale non ferma i veicoli pesanti. La barra rossa toglie il limite minimo di velocità."
  keyPhrase: "massa superiore a 30 tonnellate"
20326:
  explanation: "La lunghezza dei veicoli non c’entra: il numero barrato è una velocità minima che non vale più."
  keyPhrase: "lunghezza massima"
20327:
  explanation: "Finisce un obbligo di velocità, non di distanza: il 30 si legge in km/h."
  keyPhrase: "la distanza"
20328:
  explanation: "Puoi ancora andare a 30 km/h. La barra significa solo che ora puoi andare anche più piano."
  keyPhrase: "vieta"
20329:
  explanation: "Il disegno mostra solo le catene, ma anche le gomme invernali fanno presa sulla neve. Per questo basta una delle due soluzioni."
  keyPhrase: "o pneumatici invernali"
20330:
  explanation: "Il disco blu è un obbligo, non un consiglio: sulla neve le gomme estive scivolano e il veicolo può bloccare la strada."
  keyPhrase: "solo"
20331:
  explanation: "«Muniti» significa «che hanno». Il disco blu fa passare soltanto chi ha ruote adatte a frenare e ripartire sulla neve."
20332:
  explanation: "«Sprovvisti» significa «senza». Chi non ha né catene né gomme invernali non può rispettare l’obbligo, quindi non deve proseguire."
  keyPhrase: "sprovvisti"
20333:
  explanation: "Dove servono le catene puoi trovare neve o ghiaccio. Anche con le ruote attrezzate, la frenata è più lunga del normale."
20334:
  explanation: "Le catene del disegno servono a fare presa su neve e ghiaccio, quindi il disco si mette dove c’è questo rischio."
20335:
  explanation: "Il disco blu mostra ciò che è obbligatorio, non ciò che è vietato. Resta fuori chi non ha né catene né pneumatici invernali."
  keyPhrase: "vieta"
20336:
  explanation: "Il segnale non annuncia un chilometro più avanti: l’obbligo comincia proprio dove si trova il cartello."
  keyPhrase: "la progressiva chilometrica"
20337:
  explanation: "Il segnale non fissa uno spessore del battistrada. Chiede catene oppure pneumatici invernali."
  keyPhrase: "spessore del battistrada"
20338:
  explanation: "Qui le catene vanno messe, non tolte, a meno che tu abbia gli pneumatici invernali."
  keyPhrase: "togliere"
20339:
  explanation: "Non segnala un’officina. Un pannello con i metri direbbe tra quanto inizia l’obbligo di catene o gomme invernali."
  keyPhrase: "un'officina"
20340:
  explanation: "Il fondo blu riserva il percorso a chi è disegnato, qui un pedone. Manca la barra rossa, quindi il viale comincia."
20341:
  explanation: "La forma rotonda e il fondo blu indicano un ordine: quel percorso va lasciato soltanto a chi va a piedi."
20342:
  explanation: "Il fondo blu indica un obbligo, non la notte. Senza un pannello con gli orari il percorso è sempre riservato ai pedoni."
20343:
  explanation: "Una persona su un disco blu indica uno spazio solo per chi cammina. Con il bordo rosso, invece, i pedoni sarebbero esclusi."
20344:
  explanation: "La prudenza non basta: il percorso è solo per i pedoni e i veicoli non possono entrare."
  keyPhrase: "anche ai veicoli"
20345:
  explanation: "Il fondo blu riserva il percorso ai pedoni. Il divieto per loro è bianco con il bordo rosso."
  keyPhrase: "divieto di transito"
20346:
  explanation: "Nel segnale dell’attraversamento il pedone cammina sulle strisce. Questo disco indica un percorso tutto per i pedoni."
  keyPhrase: "attraversamento"
20347:
  explanation: "Non è una regola di precedenza: su questo percorso i veicoli non devono proprio circolare."
  keyPhrase: "dare la precedenza"
20348:
  explanation: "Nel disco manca la bicicletta, quindi il percorso è soltanto pedonale."
  keyPhrase: "e ciclabile"
20349:
  explanation: "Il pedone su fondo blu indica lo spazio riservato a chi cammina, e la barra rossa mostra il punto in cui termina."
20350:
  explanation: "Qui la barra rossa significa «fine», non «vietato». Il divieto per i pedoni è un disco bianco con il bordo rosso."
20351:
  explanation: "Il disco blu indica un percorso per soli pedoni e la barra rossa ne segna la fine. Da qui possono passare anche i veicoli."
20352:
  explanation: "Nel disegno non ci sono strisce pedonali. Il pedone barrato su fondo blu chiude il percorso riservato."
  keyPhrase: "attraversamento"
20353:
  explanation: "Sul disco blu la barra rossa significa «fine», non «vietato»: i pedoni possono proseguire, senza più un percorso riservato."
  keyPhrase: "divieto di transito"
20354:
  explanation: "Il segnale non dice nulla su dove attraversare. Avvisa solo che il percorso pedonale termina."
  keyPhrase: "vieta"
20355:
  explanation: "Il fondo blu indica uno spazio riservato a chi è disegnato: l’area che finisce era tutta per i pedoni."
  keyPhrase: "vietata"
20356:
  explanation: "Il disco blu riserva la pista alle biciclette. Riservarla a una categoria significa chiuderla a tutte le altre."
  keyPhrase: "vietato"
20358:
  explanation: "Il fondo blu assegna il percorso a chi è disegnato. La bicicletta dentro un bordo rosso direbbe il contrario."
20360:
  explanation: "Indica una pista da percorrere in bici, non un punto dove i ciclisti attraversano con il semaforo."
  keyPhrase: "attraversamento ciclabile"
20361:
  explanation: "Le biciclette sono proprio i veicoli ammessi. Il divieto avrebbe il fondo bianco e il bordo rosso."
  keyPhrase: "vieta"
20362:
  explanation: "C’è solo la bicicletta: per un percorso aperto anche a chi cammina vedresti pure il pedone."
  keyPhrase: "per pedoni"
20363:
  explanation: "Il disco blu apre la pista solo a chi è disegnato, cioè alle biciclette. Il ciclomotore è un veicolo a motore e resta sulla carreggiata."
  keyPhrase: "e ai ciclomotori"
20364:
  explanation: "Il disco blu ammette soltanto chi è disegnato. Qui manca il pedone, quindi la pista è solo per i ciclisti."
  keyPhrase: "di pedoni"
20365:
  explanation: "Il fondo blu indica un’area riservata alle biciclette. È vietata a tutti gli altri."
  keyPhrase: "vietata"
20366:
  explanation: "La bicicletta su fondo blu è la pista ciclabile, e la barra rossa dice che termina. Il divieto per le bici ha il fondo bianco."
20367:
  explanation: "«Itinerario» significa percorso. Sotto la barra di fine c’è soltanto la bicicletta, quindi quel percorso era solo per i ciclisti."
20369:
  explanation: "La barra rossa non vieta di pedalare: toglie lo spazio riservato, e da qui i ciclisti viaggiano con gli altri veicoli."
20370:
  explanation: "Il segnale non riguarda dove lasci la bici: dice che la pista ciclabile termina."
  keyPhrase: "divieto di sosta"
20371:
  explanation: "Biciclette e ciclomotori possono circolare oltre il cartello. La barra rossa chiude solo la pista riservata."
  keyPhrase: "vieta il transito"
20372:
  explanation: "Sotto la barra non c’è il pedone: finisce una pista che era soltanto ciclabile."
  keyPhrase: "pedonale"
20373:
  explanation: "Nessuno deve tornare indietro. I ciclisti perdono solo la pista riservata, e i pedoni non c’entrano."
  keyPhrase: "non è più consentito"
20374:
  explanation: "Qui non inizia un divieto: finisce la pista, e in bici puoi continuare sulla strada."
  keyPhrase: "un'area vietata"
20375:
  explanation: "La linea verticale divide il disco come è divisa la strada: pedoni da un lato, bici dall’altro. Senza barra rossa, indica l’inizio."
20377:
  explanation: "Pedone e bicicletta sono uno accanto all’altra, separati da una linea: ognuno ha il proprio spazio."
  keyPhrase: "affiancata"
20378:
  explanation: "La linea bianca tra i due simboli indica due percorsi distinti. Se lo spazio fosse in comune, la linea mancherebbe."
20380:
  explanation: "La linea al centro indica due percorsi distinti. Nel percorso unico il pedone sta sopra la bici, senza linea."
  keyPhrase: "unico"
20381:
  explanation: "Pedoni e ciclisti qui non si mescolano: ognuno ha il suo lato, come mostra la linea bianca."
  keyPhrase: "misto"
20382:
  explanation: "I due spazi riservati qui cominciano. Alla fine trovi lo stesso disco con una barra rossa."
  keyPhrase: "della fine"
20383:
  explanation: "Puoi restare in sella e pedalare, sul lato riservato alle biciclette."
  keyPhrase: "condurre a mano"
20384:
  explanation: "Non devi lasciare la bici: il pedone disegnato indica il marciapiede che corre accanto alla tua pista."
  keyPhrase: "parcheggiare la bicicletta"
20385:
  explanation: "Tra il pedone e la bicicletta non c’è nessuna linea: usano lo stesso spazio. Con due percorsi affiancati vedresti una linea verticale."
  keyPhrase: "unico"
20386:
  explanation: "«Misto» significa usato insieme. I due simboli stanno uno sopra l’altro, senza una linea che li separi."
  keyPhrase: "misto"
20387:
  explanation: "Il disco blu apre il percorso soltanto a chi è disegnato. Ci sono un pedone e una bicicletta, quindi auto e moto restano fuori."
20389:
  explanation: "La pista accanto al marciapiede ha una linea verticale tra i simboli. Qui manca, perché lo spazio è in comune."
  keyPhrase: "a fianco del marciapiede"
20390:
  explanation: "I pedoni non hanno un percorso a parte: camminano nello stesso spazio dove passano le bici."
  keyPhrase: "a fianco"
20391:
  explanation: "Non ci sono due zone affiancate, ma un solo percorso condiviso da chi cammina e chi pedala."
  keyPhrase: "accanto"
20392:
  explanation: "Tra i due simboli manca la linea verticale, quindi niente separa pedoni e biciclette: il percorso è uno solo."
  keyPhrase: "separati da spartitraffico"
20393:
  explanation: "Qui puoi pedalare, facendo attenzione ai pedoni. Il segnale non ti obbliga a scendere dalla bici."
  keyPhrase: "condotte a mano"
20394:
  explanation: "Leggi i due segni: la linea verticale indica pista e marciapiede affiancati, la barra rossa dice che terminano."
20395:
  explanation: "La linea bianca mostra che bici e pedoni avevano ognuno il proprio spazio. La barra rossa segna il punto in cui lo perdono."
20396:
  explanation: "La barra rossa attraversa tutto il disco: chiude la pista delle bici e anche il percorso dei pedoni che le sta accanto."
20397:
  explanation: "Sotto la barra di fine vedi una linea tra pedone e bicicletta: i percorsi erano due, affiancati, e non uno misto."
20398:
  explanation: "La barra rossa non ferma bici e moto: segna la fine della pista ciclabile affiancata al marciapiede."
  keyPhrase: "vieta il transito"
20399:
  explanation: "Puoi continuare con la bici, anche portandola a mano. Terminano soltanto i due spazi riservati."
  keyPhrase: "vieta il transito"
20400:
  explanation: "La linea divide lo spazio, non i giorni. La barra rossa dice poi che i due percorsi finiscono."
  keyPhrase: "in alcuni giorni"
20401:
  explanation: "Il segnale non ha orari e non vieta nulla ai pedoni: chiude il percorso accanto alla pista ciclabile."
  keyPhrase: "vieta"
20402:
  explanation: "Pedone e bicicletta senza una linea in mezzo indicano uno spazio in comune. La barra rossa dice che termina qui."
20404:
  explanation: "«Circolazione mista» significa camminare e pedalare nello stesso spazio, come i due simboli non separati. La barra rossa ne segna la fine."
20405:
  explanation: "C’è la barra rossa: da questo punto il percorso non è più riservato a pedoni e biciclette."
  keyPhrase: "di un percorso riservato"
20406:
  explanation: "Nel disco c’è anche il pedone: termina un percorso misto, non una pista solo ciclabile."
  keyPhrase: "sola pista ciclabile"
20407:
  explanation: "Portare la bici a mano resta permesso. Il segnale avvisa soltanto che il percorso in comune è finito."
  keyPhrase: "vieta il transito"
20408:
  explanation: "La barra vale per tutti e due i simboli: il percorso finisce per i pedoni e anche per i ciclisti."
  keyPhrase: "solo percorso pedonale"
20409:
  explanation: "Il disco blu riserva il percorso a chi è disegnato: gli animali da sella e da soma. Tutti gli altri restano fuori."
20410:
  explanation: "Essere senza motore non basta: la bicicletta è un veicolo, e questo percorso è solo per gli animali da sella e da soma."
20411:
  explanation: "Non contano il rumore o l’inquinamento: il cavaliere su fondo blu riserva il percorso agli animali e lo chiude a ogni veicolo."
20412:
  explanation: "Un animale da sella porta una persona, come il cavallo del disegno. Il disco blu senza barra apre un percorso tutto per questi animali."
20413:
  explanation: "Il disegno mostra un cavaliere, ma lo stesso disco vale anche per gli animali che portano un carico, come asini e muli."
  keyPhrase: "da soma"
20414:
  explanation: "Il cavaliere non segnala una scuola di equitazione: indica un percorso riservato agli animali da sella e da soma."
  keyPhrase: "scuola di equitazione"
20415:
  explanation: "È un disco blu, quindi un segnale di obbligo. Il pericolo di animali sulla strada ha un triangolo."
  keyPhrase: "di pericolo"
20416:
  explanation: "Questi animali sono gli unici ammessi: il fondo blu riserva a loro il percorso."
  keyPhrase: "vieta"
20417:
  explanation: "Gli animali liberi sulla strada sono annunciati da un segnale di pericolo. Qui inizia un percorso per animali da sella e da soma."
  keyPhrase: "animali vaganti"
20418:
  explanation: "Non indica un punto dove gli animali attraversano, ma un percorso tutto per loro, chiuso ai veicoli."
  keyPhrase: "dare precedenza"
20419:
  explanation: "Il cavaliere rappresenta anche gli animali che portano carichi, come i muli. La barra rossa chiude il loro percorso."
  keyPhrase: "da soma"
20420:
  explanation: "Il cavallo con una persona in groppa è un animale da sella. Sul disco blu la barra rossa significa «fine», non «vietato»."
20421:
  explanation: "Il cavaliere su fondo blu indica un percorso solo per questi animali. La barra rossa segna il punto in cui termina."
20422:
  explanation: "Le corse dei cavalli non c’entrano: il segnale sta dove termina un percorso per animali da sella e da soma."
  keyPhrase: "un ippodromo"
20423:
  explanation: "Il divieto per i carri ha il bordo rosso e mostra un carro. Qui la barra chiude un percorso riservato agli animali."
  keyPhrase: "vieta il transito"
20424:
  explanation: "Il fondo blu riserva, non vieta: il tratto che finisce era proprio per gli animali da sella e da soma."
  keyPhrase: "vietato"
20425:
  explanation: "Il percorso era per tutti gli animali da sella e da soma, anche asini e muli, non solo per i cavalli da corsa."
  keyPhrase: "solo ai cavalli da corsa"
20426:
  explanation: "La barra nera ricorda una sbarra abbassata e significa «alt». La scritta dice dove: alla dogana, il punto di controllo della frontiera."
20427:
  explanation: "Alla dogana si controlla che cosa entra ed esce dal Paese. Per permettere il controllo ogni veicolo deve essere fermo."
20428:
  explanation: "Il disco con la barra nera è un ordine di alt: passare piano non basta, anche se non hai nulla da dichiarare."
  keyPhrase: "e fermarsi"
20429:
  explanation: "Il varco doganale è il passaggio controllato al confine. Il cartello è rotondo, quindi non informa soltanto: ordina l’alt."
20430:
  explanation: "La scritta dice «dogana»: sei a un controllo di frontiera, non vicino a un ufficio di polizia."
  keyPhrase: "commissariato di polizia"
20431:
  explanation: "Alla dogana si fermano tutti, anche quelli che non hanno merci da dichiarare."
  keyPhrase: "solo se"
20432:
  explanation: "Non segnala una caserma dei carabinieri: ordina di fermarsi per il controllo doganale."
  keyPhrase: "stazione carabinieri"
20433:
  explanation: "Si trova alla frontiera con i Paesi fuori dall’Unione Europea. Tra Paesi dell’Unione c’è il cartello blu con le stelle."
  keyPhrase: "della Comunità Europea"
20434:
  explanation: "La scritta «alt polizia» non indica un ufficio: è un cartello mobile che gli agenti mettono dove fermano i veicoli per un controllo."
20435:
  explanation: "«Alt» significa «fermati». L’ordine viene già dal cartello, quindi non devi aspettare un gesto degli agenti."
20436:
  explanation: "Qui «arresto» significa fermare il veicolo. Lo ordinano la parola «alt» e la barra nera, che ricorda una sbarra chiusa."
  keyPhrase: "arresto"
20437:
  explanation: "In un posto di blocco gli agenti devono poter controllare ogni veicolo. Per questo l’alt vale per tutti, e rallentare non basta."
20438:
  explanation: "Il primo cartello ti dà il tempo di rallentare senza frenate brusche. Il secondo mostra il punto esatto in cui fermarti."
  keyPhrase: "è ripetuto"
20439:
  explanation: "Rallentare non basta, e non devi aspettare un gesto degli agenti: il cartello ti ordina già di fermarti."
  keyPhrase: "in caso di segnalazione"
20440:
  explanation: "Annuncia un posto di blocco, che può trovarsi su qualsiasi strada. Non indica un confine."
  keyPhrase: "confine di Stato"
20441:
  explanation: "Al casello dell’autostrada la scritta è «alt stazione». Con «alt polizia» ti fermi a un posto di blocco."
  keyPhrase: "stazione autostradale"
20442:
  explanation: "Ti fermi per un controllo al posto di blocco, non per lasciar passare le auto della polizia."
  keyPhrase: "dare precedenza"
20443:
  explanation: "Per il controllo doganale sul disco è scritto «dogana». Questo annuncia un posto di blocco stradale."
  keyPhrase: "controllo doganale"
20444:
  explanation: "La «stazione» del cartello è il casello. Quando entri in autostrada ti fermi lì per ritirare il biglietto."
20445:
  explanation: "La «stazione» è il casello, e il pedaggio è il prezzo dell’autostrada. C’è scritto «alt» perché lì devi ritirare il biglietto o pagare."
20446:
  explanation: "Qui «stazione» non c’entra con i treni: è il nome tecnico del casello. La parola «alt» ordina di fermarsi."
  keyPhrase: "stazione autostradale"
20447:
  explanation: "Leggi le due parole: «alt» è l’ordine di fermarti, «stazione» è il punto dell’autostrada dove ritiri il biglietto o paghi."
20448:
  explanation: "Un accesso controllato è un ingresso con il casello. La barra nera del disco ricorda la sbarra davanti a cui ti fermi."
20449:
  explanation: "La «stazione» è il casello del pedaggio, non quella dei carabinieri. Un posto di blocco ha la scritta «alt polizia»."
  keyPhrase: "carabinieri"
20450:
  explanation: "I treni non c’entrano: è la stazione dell’autostrada, dove ritiri il biglietto o paghi."
  keyPhrase: "ferroviaria"
20451:
  explanation: "L’accesso non è vietato: ti fermi per il pedaggio e poi prosegui."
  keyPhrase: "vieta l'accesso"
20452:
  explanation: "Ti fermi al casello per il pedaggio. Il carico delle auto sul treno ha un altro segnale."
  keyPhrase: "sul treno"
20453:
  explanation: "Non si usa per l’imbarco sui traghetti: indica soltanto una stazione dove si paga il pedaggio stradale."
  keyPhrase: "navi traghetto"
20454:
  explanation: "Il disco blu ordina di girare a destra più avanti. Il camion sotto dice a chi: ai mezzi per le merci oltre 3,5 tonnellate."
20455:
  explanation: "L’obbligo di girare a destra esclude le altre direzioni. La sagoma del camion lo limita agli autocarri pesanti."
  keyPhrase: "vieta"
20456:
  explanation: "La sagoma sotto il disco blu mostra chi deve seguire la freccia. Se i camion fossero esclusi, ci sarebbe la parola «eccetto»."
20457:
  explanation: "I camion pesanti possono seguire solo la freccia, che va a destra. Per loro ogni altra direzione è quindi vietata."
  keyPhrase: "divieto di svolta a sinistra"
20458:
  explanation: "La freccia è dentro un disco blu, quindi è un ordine e non un percorso consigliato. Riguarda i camion disegnati sotto."
20459:
  explanation: "Un camion senza numeri rappresenta gli autocarri oltre 3,5 tonnellate. Il disco blu sopra mostra la sola strada che potranno prendere."
20460:
  explanation: "Nel cartello non c’è una pompa di carburante: la freccia mostra la svolta che gli autocarri devono fare."
  keyPhrase: "posto di rifornimento"
20461:
  explanation: "La freccia è dentro un disco blu, quindi per gli autocarri la svolta è un obbligo, non un consiglio."
  keyPhrase: "consigliato"
20462:
  explanation: "Gli autocarri devono girare proprio a destra. Per loro sono vietate le altre direzioni."
  keyPhrase: "il divieto"
20463:
  explanation: "Manca la P del parcheggio: il cartello annuncia una deviazione obbligatoria per i mezzi pesanti."
  keyPhrase: "un'area di parcheggio"
20464:
  explanation: "La freccia va a destra, non a sinistra, e riguarda solo gli autocarri oltre 3,5 tonnellate."
  keyPhrase: "a sinistra per tutti"
20465:
  explanation: "La freccia piegata su fondo blu è una svolta obbligatoria. Una curva pericolosa avrebbe il triangolo."
  keyPhrase: "una curva pericolosa"
