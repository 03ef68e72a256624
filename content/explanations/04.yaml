20039:
  explanation: "Annuncia una svolta obbligatoria a sinistra. La strada in cui entrerai può anche essere a doppio senso."
20040:
  explanation: "Il disco blu dà un ordine, non una semplice informazione: all’incrocio dovrai girare a sinistra."
20041:
  explanation: "Per passare a sinistra di un ostacolo la freccia punta in basso. Questa, piegata, annuncia una svolta."
20042:
  explanation: "La freccia non mostra una salita o una discesa. Il segnale sta prima di un incrocio dove si gira a sinistra."
20043:
  explanation: "L’ordine è di svoltare a sinistra al prossimo incrocio, non di passare a un’altra corsia."
20044:
  explanation: "La curva pericolosa si segnala con un triangolo. Questo disco blu annuncia una svolta obbligatoria a sinistra."
20054:
  explanation: "Le svolte sono escluse tutte e due: puoi seguire solo la freccia, cioè andare diritto."
20055:
  explanation: "A questo incrocio non puoi girare. Devi attraversarlo e continuare diritto."
20056:
  explanation: "Il senso unico inizia con un cartello quadrato. Quello rotondo ti obbliga soltanto ad andare diritto."
20057:
  explanation: "La strada può restare a doppio senso. Il segnale ti dice solo che non puoi svoltare."
20058:
  explanation: "La freccia è una sola perché una sola è la direzione permessa. Non dice in quante file viaggiare."
20059:
  explanation: "Rotondo e blu significa obbligo: andare diritto è un ordine, non un’indicazione."
20060:
  explanation: "Anche se esclude le svolte, è un segnale di obbligo: ti dice che cosa devi fare, cioè andare diritto."
20061:
  explanation: "Non serve a scegliere una corsia: è un segnale di direzione obbligatoria, per chi arriva all’incrocio."
20062:
  explanation: "Andare diritto non è un consiglio: è l’unica cosa che puoi fare."
20063:
  explanation: "Per l’obbligo di girare a destra o a sinistra ci sono due frecce. Qui ce n’è una, e ti manda diritto."
20064:
  explanation: "Puoi incontrare veicoli in senso opposto: il disco non dice che la strada è a senso unico."
20065:
  explanation: "Il senso unico frontale ha una freccia simile, ma è quadrato. Il disco è la direzione obbligatoria diritto."
20074:
  explanation: "Nel disco non c’è una freccia verso l’alto: diritto non puoi andare, devi girare a sinistra."
20075:
  explanation: "A destra andresti nel verso opposto alla freccia. L’unica svolta permessa è a sinistra."
20076:
  explanation: "Ti obbliga a girare a sinistra, ma dopo la svolta la strada può essere a doppio senso."
20077:
  explanation: "A destra non puoi nemmeno girare. Il segnale ti manda a sinistra e non parla del doppio senso."
20078:
  explanation: "La freccia orizzontale ordina una svolta. Quella per passare a sinistra di un ostacolo è inclinata verso il basso."
20079:
  explanation: "Non indica la via per una località: è un segnale di obbligo, che ti ordina di girare a sinistra."
20080:
  explanation: "La freccia bianca su disco blu è un obbligo, qui di svoltare a sinistra. Nei divieti c’è il bordo rosso."
20081:
  explanation: "Il disco dice dove devi andare tu. La strada che incroci può anche essere a doppio senso."
20082:
  explanation: "Il senso unico parallelo è un rettangolo lungo. Questo cartello è rotondo e obbliga a girare a sinistra."
20085:
  explanation: "Sul disco blu la freccia mostra quello che devi fare: la svolta a sinistra è obbligatoria, non vietata."
20086:
  explanation: "La freccia non mostra un posto dove fermarti, ma la direzione da prendere all’incrocio."
20087:
  explanation: "Per andare diritto la freccia punterebbe in alto. Questa ti fa girare a sinistra."
20088:
  explanation: "Qui devi svoltare in un’altra strada. Davanti a un ostacolo troveresti una freccia obliqua, verso il basso."
20089:
  explanation: "Una curva a sinistra è annunciata da un triangolo. Il disco blu ordina di svoltare all’incrocio."
20098:
  explanation: "Il segnale non avvisa di un pericolo: girare a destra è proprio quello che devi fare."
20099:
  explanation: "La freccia punta a destra, e lì devi andare. Continuare diritto è vietato."
20100:
  explanation: "Dopo la svolta a destra potresti incontrare veicoli di fronte: il disco non annuncia un senso unico."
20101:
  explanation: "La svolta a sinistra qui è esclusa. Il segnale ti manda a destra, senza dire nulla sul doppio senso."
20102:
  explanation: "Un segnale di indicazione informa. Questo è un obbligo: a destra ci devi andare per forza."
20103:
  explanation: "Appartiene ai segnali di obbligo, come mostra il disco blu con la freccia bianca: ordina di girare a destra."
20104:
  explanation: "Devi girare a destra, ma non è detto che quella strada sia a senso unico. Lo direbbe un cartello rettangolare."
20105:
  explanation: "Guarda la forma: il senso unico parallelo è rettangolare, la direzione obbligatoria a destra è rotonda."
20110:
  explanation: "La svolta a destra è l’unica manovra permessa. Sono vietate le altre direzioni."
20111:
  explanation: "Per un parcheggio vedresti la lettera P. La sola freccia sul disco blu obbliga a girare a destra."
20112:
  explanation: "La freccia è orizzontale, non verticale: l’obbligo è di svoltare a destra."
20113:
  explanation: "Il passaggio a destra di un ostacolo ha la freccia inclinata in basso. Questa ti fa cambiare strada all’incrocio."
20114:
  explanation: "Non è la strada che curva: sei tu che all’incrocio devi svoltare a destra."
20124:
  explanation: "Al prossimo incrocio la svolta a destra sarà permessa, anzi obbligatoria."
20125:
  explanation: "La freccia ha una sola punta, verso destra: andare diritto non è una scelta possibile."
20126:
  explanation: "La freccia piegata annuncia una svolta. Per girare intorno a un ostacolo si usa quella che punta in basso."
20127:
  explanation: "Una curva pericolosa a destra sarebbe dentro un triangolo con il bordo rosso. Qui si annuncia una svolta obbligatoria."
20128:
  explanation: "La confluenza, cioè una strada che si unisce alla tua, ha un segnale triangolare. Questo disco annuncia che dovrai girare a destra."
20129:
  explanation: "Vale per tutti i veicoli e non assegna corsie: all’incrocio tutti dovranno svoltare a destra."
20130:
  explanation: "Non ha il bordo rosso dei divieti: è un segnale di obbligo, che annuncia la svolta a destra."
20131:
  explanation: "Anche se è un preavviso, resta un segnale di obbligo: la svolta a destra non è facoltativa."
20132:
  explanation: "Quello che annuncia è un obbligo di svolta, non un pericolo. I pericoli hanno segnali triangolari."
20133:
  explanation: "La freccia non disegna una corsia di uscita: mostra la svolta che dovrai fare all’incrocio."
20139:
  explanation: "Ti avvisa che dovrai girare a destra. Non dice se la nuova strada ha uno o due sensi di marcia."
20140:
  explanation: "La freccia piegata è un preavviso: girerai più avanti. Per svoltare subito la freccia è orizzontale."
20141:
  explanation: "La destra è proprio la direzione da prendere. Non potrai invece andare diritto o a sinistra."
20142:
  explanation: "Il segnale sta prima di un incrocio, non su un ostacolo: annuncia che dovrai svoltare a destra."
20143:
  explanation: "Guarda la punta della freccia: la svolta annunciata è a destra, non a sinistra."
20151:
  explanation: "Al prossimo incrocio dovrai girare proprio a sinistra: sono le altre direzioni a essere vietate."
20152:
  explanation: "Per poter andare anche diritto servirebbe una seconda punta, verso l’alto. Qui c’è solo la sinistra."
20153:
  explanation: "La destra è vietata, ma lo è anche andare diritto. All’incrocio dovrai girare a sinistra."
20154:
  explanation: "Il preavviso riguarda solo la svolta. La strada a sinistra può avere traffico in tutti e due i sensi."
20155:
  explanation: "Il fondo blu con la freccia bianca indica un obbligo: ti dice dove dovrai andare, cioè a sinistra."
20156:
  explanation: "La corsia di accelerazione serve a entrare in una strada veloce. Questa freccia annuncia invece una svolta obbligatoria."
20157:
  explanation: "La direzione annunciata è obbligatoria, non consigliata: non potrai sceglierne un’altra."
20165:
  explanation: "Le frecce non sono due file di veicoli, ma due svolte. Andare diritto è proprio ciò che non puoi fare."
20166:
  explanation: "Il segnale non parla di sorpasso: destra e sinistra sono le svolte permesse all’incrocio."
20167:
  explanation: "Il doppio senso si segnala con un triangolo e due frecce verticali. Qui scegli se girare a destra o a sinistra."
20168:
  explanation: "Davanti a uno spartitraffico le due frecce puntano in basso. Queste, aperte verso i lati, indicano due svolte."
20169:
  explanation: "Non c’è un ostacolo da aggirare: c’è un incrocio, dove devi svoltare da una parte o dall’altra."
20170:
  explanation: "Impedisce di andare diritto, ma è un segnale di obbligo: mostra le due direzioni tra cui devi scegliere."
20171:
  explanation: "Le due frecce su disco blu sono un ordine: è un segnale di obbligo, non di indicazione."
20172:
  explanation: "Nelle file parallele si viaggia affiancati nella stessa direzione. Qui le frecce si dividono: si gira a destra o a sinistra."
20177:
  explanation: "Il disco blu non avvisa di un bivio pericoloso. Dice soltanto che puoi girare a destra o a sinistra."
20178:
  explanation: "Diritto non si va, né su una fila né su due: devi scegliere una delle due svolte."
20179:
  explanation: "La striscia continua non si supera, e il segnale non la riguarda. Le frecce sono le svolte permesse all’incrocio."
20180:
  explanation: "I sensi unici paralleli hanno cartelli rettangolari. Qui le frecce mostrano dove puoi girare, anche in strade a doppio senso."
20188:
  explanation: "Le punte sono due: oltre ad andare diritto, puoi anche girare a destra."
20189:
  explanation: "C’è anche la freccia verso l’alto, quindi puoi continuare diritto invece di girare a destra."
20190:
  explanation: "Per passare a destra di un cantiere trovi una sola freccia, inclinata in basso. Queste sono le direzioni permesse a un incrocio."
20191:
  explanation: "È un segnale di obbligo: diritto e destra non sono suggerimenti, ma le sole scelte che hai."
20192:
  explanation: "Un segnale di pericolo sarebbe triangolare. Questo disco blu obbliga ad andare diritto o a destra."
20193:
  explanation: "La freccia laterale è una svolta a destra aperta a tutti, non una corsia in più per chi va piano."
20198:
  explanation: "La destra è solo una delle due possibilità: se vuoi, prosegui diritto."
20199:
  explanation: "Non sei costretto ad andare diritto: la seconda freccia ti permette di svoltare a destra."
20200:
  explanation: "Il segnale non decide chi passa per primo. Dice dove puoi andare: diritto o a destra."
20201:
  explanation: "Le frecce indicano le direzioni all’incrocio, non la posizione sulla carreggiata: puoi andare diritto o a destra."
20202:
  explanation: "La freccia che si divide non è un avviso di pericolo: mostra che puoi andare diritto o a destra."
20209:
  explanation: "Andare diritto non è l’unica scelta: la freccia laterale permette anche la svolta a sinistra."
20210:
  explanation: "Puoi girare a sinistra, ma puoi anche seguire la freccia verso l’alto e continuare diritto."
20211:
  explanation: "Il segnale riguarda un incrocio. A sinistra di un cantiere ti manda un’altra freccia, singola e inclinata in basso."
20212:
  explanation: "Lo spartitraffico non c’entra: la freccia laterale è una svolta a sinistra, in un’altra strada."
20213:
  explanation: "Il disco blu è un obbligo: devi per forza andare diritto o a sinistra. Non è una semplice indicazione."
20214:
  explanation: "Non avvisa di un rischio: è un segnale di obbligo, che all’incrocio lascia solo diritto e sinistra."
20218:
  explanation: "Le frecce non regolano la precedenza: mostrano solo che puoi andare diritto o a sinistra."
20219:
  explanation: "L’obbligo di andare solo diritto ha una freccia sola. Qui puoi anche svoltare a sinistra."
20220:
  explanation: "La svolta a sinistra è permessa, non imposta: puoi anche attraversare l’incrocio andando diritto."
20221:
  explanation: "Il disegno non è la mappa di un bivio pericoloso. Sono le due direzioni che puoi prendere."
20222:
  explanation: "Ti avvicini al centro della carreggiata solo se devi girare a sinistra. Per andare diritto non serve."
20223:
  explanation: "Le due punte sono due direzioni, non due corsie. Il numero delle corsie può restare lo stesso."
20229:
  explanation: "In una rotatoria passi a destra dell’isola centrale. Una freccia che ti manda a sinistra ti farebbe girare contromano."
20230:
  explanation: "La freccia scende per mostrare il lato dove passare, non una pendenza. La discesa pericolosa ha un triangolo."
20231:
  explanation: "Non devi svoltare: passi a sinistra dell’ostacolo e continui sulla stessa strada."
20232:
  explanation: "Il preavviso di svolta ha la freccia piegata. Questa, obliqua, sta su un ostacolo da superare a sinistra."
20233:
  explanation: "La freccia punta in basso a sinistra e non ordina nessuna svolta: indica il lato libero dell’ostacolo."
20234:
  explanation: "Passare a sinistra dell’ostacolo è un ordine: il segnale è di obbligo, non di indicazione."
20239:
  explanation: "Per la svolta a sinistra la freccia è orizzontale. Inclinata in basso, ti fa solo passare a sinistra di un ostacolo."
20240:
  explanation: "Sei tu a passare a sinistra, quindi il salvagente rimane alla tua destra."
20241:
  explanation: "Si chiama «passaggio» obbligatorio a sinistra: aggiri un ostacolo. La «direzione» obbligatoria ti fa invece svoltare."
20242:
  explanation: "Segnala un ostacolo da superare a sinistra, che può trovarsi anche lontano dagli incroci."
20243:
  explanation: "La strada continua: basta spostarsi a sinistra dell’ostacolo."
20249:
  explanation: "La freccia obliqua non disegna una curva: ti ordina di passare a destra di un ostacolo."
20250:
  explanation: "La strada deformata ha un triangolo con le gobbe. Qui la freccia mostra il lato su cui passare."
20251:
  explanation: "Resti sulla tua strada, senza svoltare: devi solo tenerti a destra dell’ostacolo."
20252:
  explanation: "Non annuncia una svolta più avanti. Sta proprio sull’ostacolo e ti fa passare alla sua destra."
20258:
  explanation: "L’obbligo di svolta a destra ha la freccia orizzontale. Questa scende, e indica da che lato superare un ostacolo."
20259:
  explanation: "Se passi a destra, l’ostacolo ti resta a sinistra: lo vedi dal finestrino del conducente."
20260:
  explanation: "È un passaggio obbligatorio, non una direzione obbligatoria: ti sposti a destra dell’ostacolo senza cambiare strada."
20261:
  explanation: "Puoi trovarlo anche dove non ci sono incroci, per esempio su un cantiere. Indica solo di passare a destra."
20262:
  explanation: "Puoi proseguire: la strada è aperta sul lato destro dell’ostacolo."
20269:
  explanation: "Le frecce puntano in basso, quindi non sono svolte: indicano i due lati da cui superare un ostacolo."
20270:
  explanation: "La strada non è chiusa: continui passando da un lato o dall’altro dell’ostacolo."
20271:
  explanation: "In rotatoria si gira in un solo verso e non scegli il lato. Questo segnale si usa per ostacoli superabili da due parti."
20272:
  explanation: "Anche se ti lascia scegliere il lato, è un segnale di obbligo: lo dice il disco blu."
20273:
  explanation: "È un segnale di obbligo, blu con le frecce bianche: mostra dove passare, non che cosa è vietato."
20278:
  explanation: "Il disco blu della rotatoria è un obbligo, non un divieto: ti ordina di seguire il verso delle frecce."
20279:
  explanation: "Non ti obbliga a svoltare a sinistra: entri verso destra, giri intorno al centro e scegli la tua uscita."
20280:
  explanation: "Il segnale sta all’ingresso della rotatoria, così lo vedi prima di entrare. Non si mette al centro."
20281:
  explanation: "L’isola centrale si supera a destra. Un passaggio obbligatorio a sinistra direbbe il contrario delle frecce."
20282:
  explanation: "Non si limita a informarti che c’è una rotatoria: è un segnale di obbligo e impone il verso in cui girare."
20288:
  explanation: "Il verso della rotatoria è uguale per tutti: auto, camion, moto e biciclette."
20289:
  explanation: "Lo trovi sulla strada da cui arrivi, appena prima di entrare, e non su una colonnina in mezzo all’incrocio."
20290:
  explanation: "Le frecce in cerchio indicano una rotatoria, da cui puoi uscire su altre strade. Non segnalano una strada chiusa."
20291:
  explanation: "Devi girare nel verso delle frecce, ma poi prendi l’uscita che vuoi: non sei costretto a tornare indietro."
20292:
  explanation: "Anche con il ciclomotore devi seguire le frecce e girare intorno al centro."
20299:
  explanation: "A 20 km/h saresti sotto il minimo: qui devi andare almeno a 30."
20300:
  explanation: "La fine del limite massimo è bianca con la barra nera. Questo disco blu fa iniziare un limite minimo."
20301:
  explanation: "Puoi superare i 30 km/h. Nel disco blu il numero è la velocità sotto cui non devi scendere."
20302:
  explanation: "Puoi andare oltre i 30 km/h, ma il limite massimo di quella strada resta valido."
20303:
  explanation: "Non devi tenere i 30 km/h fissi: va bene ogni velocità tra questo minimo e il massimo della strada."
20304:
  explanation: "Il cartello è rotondo e blu, quindi è un obbligo. Sarebbe un’indicazione se fosse quadrato, come la velocità consigliata."
20310:
  explanation: "Il limite massimo ha il fondo bianco e il bordo rosso. Il disco blu indica il minimo."
20311:
  explanation: "È il contrario: i veicoli che non arrivano a 30 km/h sono proprio quelli esclusi."
20312:
  explanation: "A essere vietata è la velocità sotto i 30 km/h. Più veloce puoi andare, entro il limite della strada."
20313:
  explanation: "Anche 25 km/h sono troppo pochi: il minimo richiesto è 30."
20314:
  explanation: "Il 30 indica chilometri all’ora, non metri: è la velocità minima da tenere."
20315:
  explanation: "Un limite di massa avrebbe il bordo rosso e la «t». Questo numero è una velocità minima."
20316:
  explanation: "Sotto il numero scritto non puoi scendere: è proprio questo il senso del limite minimo."
20317:
  explanation: "La velocità consigliata è in un quadrato blu. Nel disco, i 30 km/h sono un minimo obbligatorio."
20323:
  explanation: "Il fondo è blu, quindi finisce il limite minimo. La fine del massimo è un disco bianco con la barra nera."
20324:
  explanation: "Il 30 non indica tonnellate: quello che finisce è l’obbligo di andare almeno a 30 km/h."
20325:
  explanation: "Il segnale non ferma i veicoli pesanti. La barra rossa toglie il limite minimo di velocità."
20326:
  explanation: "La lunghezza dei veicoli non c’entra: il numero barrato è una velocità minima che non vale più."
20327:
  explanation: "Finisce un obbligo di velocità, non di distanza: il 30 si legge in km/h."
20328:
  explanation: "Puoi ancora andare a 30 km/h. La barra significa solo che ora puoi andare anche più piano."
20335:
  explanation: "Chi ha le catene può passare. Resta fuori chi non ha né catene né pneumatici invernali."
20336:
  explanation: "Il segnale non annuncia un chilometro più avanti: l’obbligo comincia proprio dove si trova il cartello."
20337:
  explanation: "Il segnale non fissa uno spessore del battistrada. Chiede catene oppure pneumatici invernali."
20338:
  explanation: "Qui le catene vanno messe, non tolte, a meno che tu abbia gli pneumatici invernali."
20339:
  explanation: "Non segnala un’officina. Un pannello con i metri direbbe tra quanto inizia l’obbligo di catene o gomme invernali."
20344:
  explanation: "La prudenza non basta: il percorso è solo per i pedoni e i veicoli non possono entrare."
20345:
  explanation: "Il fondo blu riserva il percorso ai pedoni. Il divieto per loro è bianco con il bordo rosso."
20346:
  explanation: "Nel segnale dell’attraversamento il pedone cammina sulle strisce. Questo disco indica un percorso tutto per i pedoni."
20347:
  explanation: "Non è una regola di precedenza: su questo percorso i veicoli non devono proprio circolare."
20348:
  explanation: "Nel disco manca la bicicletta, quindi il percorso è soltanto pedonale."
20352:
  explanation: "Nel disegno non ci sono strisce pedonali. Il pedone barrato su fondo blu chiude il percorso riservato."
20353:
  explanation: "Sul disco blu la barra rossa significa «fine», non «vietato»: i pedoni possono proseguire, senza più un percorso riservato."
20354:
  explanation: "Il segnale non dice nulla su dove attraversare. Avvisa solo che il percorso pedonale termina."
20355:
  explanation: "L’area che finisce era riservata ai pedoni, non vietata a loro."
20360:
  explanation: "Indica una pista da percorrere in bici, non un punto dove i ciclisti attraversano con il semaforo."
20361:
  explanation: "Le biciclette sono proprio i veicoli ammessi. Il divieto avrebbe il fondo bianco e il bordo rosso."
20362:
  explanation: "C’è solo la bicicletta: per un percorso aperto anche a chi cammina vedresti pure il pedone."
20363:
  explanation: "I ciclomotori devono restare sulla carreggiata: la pista è solo per le biciclette."
20364:
  explanation: "I pedoni non possono camminare su questa pista, che è riservata ai ciclisti."
20365:
  explanation: "Il fondo blu indica un’area riservata alle biciclette. È vietata a tutti gli altri."
20370:
  explanation: "Il segnale non riguarda dove lasci la bici: dice che la pista ciclabile termina."
20371:
  explanation: "Biciclette e ciclomotori possono circolare oltre il cartello. La barra rossa chiude solo la pista riservata."
20372:
  explanation: "Sotto la barra non c’è il pedone: finisce una pista che era soltanto ciclabile."
20373:
  explanation: "Nessuno deve tornare indietro. I ciclisti perdono solo la pista riservata, e i pedoni non c’entrano."
20374:
  explanation: "Qui non inizia un divieto: finisce la pista, e in bici puoi continuare sulla strada."
20380:
  explanation: "La linea al centro indica due percorsi distinti. Nel percorso unico il pedone sta sopra la bici, senza linea."
20381:
  explanation: "Pedoni e ciclisti qui non si mescolano: ognuno ha il suo lato, come mostra la linea bianca."
20382:
  explanation: "I due spazi riservati qui cominciano. Alla fine trovi lo stesso disco con una barra rossa."
20383:
  explanation: "Puoi restare in sella e pedalare, sul lato riservato alle biciclette."
20384:
  explanation: "Non devi lasciare la bici: il pedone disegnato indica il marciapiede che corre accanto alla tua pista."
20389:
  explanation: "La pista accanto al marciapiede ha una linea verticale tra i simboli. Qui manca, perché lo spazio è in comune."
20390:
  explanation: "I pedoni non hanno un percorso a parte: camminano nello stesso spazio dove passano le bici."
20391:
  explanation: "Non ci sono due zone affiancate, ma un solo percorso condiviso da chi cammina e chi pedala."
20392:
  explanation: "Nessuno spartitraffico divide pedoni e biciclette: il segnale indica un percorso misto."
20393:
  explanation: "Qui puoi pedalare, facendo attenzione ai pedoni. Il segnale non ti obbliga a scendere dalla bici."
20398:
  explanation: "La barra rossa non ferma bici e moto: segna la fine della pista ciclabile affiancata al marciapiede."
20399:
  explanation: "Puoi continuare con la bici, anche portandola a mano. Terminano soltanto i due spazi riservati."
20400:
  explanation: "La linea divide lo spazio, non i giorni. La barra rossa dice poi che i due percorsi finiscono."
20401:
  explanation: "Il segnale non ha orari e non vieta nulla ai pedoni: chiude il percorso accanto alla pista ciclabile."
20405:
  explanation: "C’è la barra rossa: da questo punto il percorso non è più riservato a pedoni e biciclette."
20406:
  explanation: "Nel disco c’è anche il pedone: termina un percorso misto, non una pista solo ciclabile."
20407:
  explanation: "Portare la bici a mano resta permesso. Il segnale avvisa soltanto che il percorso in comune è finito."
20408:
  explanation: "La barra vale per tutti e due i simboli: il percorso finisce per i pedoni e anche per i ciclisti."
20414:
  explanation: "Il cavaliere non segnala una scuola di equitazione: indica un percorso riservato agli animali da sella e da soma."
20415:
  explanation: "È un disco blu, quindi un segnale di obbligo. Il pericolo di animali sulla strada ha un triangolo."
20416:
  explanation: "Questi animali sono gli unici ammessi: il fondo blu riserva a loro il percorso."
20417:
  explanation: "Gli animali liberi sulla strada sono annunciati da un segnale di pericolo. Qui inizia un percorso per animali da sella e da soma."
20418:
  explanation: "Non indica un punto dove gli animali attraversano, ma un percorso tutto per loro, chiuso ai veicoli."
20422:
  explanation: "Le corse dei cavalli non c’entrano: il segnale sta dove termina un percorso per animali da sella e da soma."
20423:
  explanation: "Il divieto per i carri ha il bordo rosso e mostra un carro. Qui la barra chiude un percorso riservato agli animali."
20424:
  explanation: "Il tratto che finisce era riservato ai cavalli e agli altri animali da sella o da soma, non vietato."
20425:
  explanation: "Il percorso era per tutti gli animali da sella e da soma, anche asini e muli, non solo per i cavalli da corsa."
20430:
  explanation: "La scritta dice «dogana»: sei a un controllo di frontiera, non vicino a un ufficio di polizia."
20431:
  explanation: "Alla dogana si fermano tutti, anche quelli che non hanno merci da dichiarare."
20432:
  explanation: "Non segnala una caserma dei carabinieri: ordina di fermarsi per il controllo doganale."
20433:
  explanation: "Si trova alla frontiera con i Paesi fuori dall’Unione Europea. Tra Paesi dell’Unione c’è il cartello blu con le stelle."
20439:
  explanation: "Rallentare non basta, e non devi aspettare un gesto degli agenti: il cartello ti ordina già di fermarti."
20440:
  explanation: "Annuncia un posto di blocco, che può trovarsi su qualsiasi strada. Non indica un confine."
20441:
  explanation: "Al casello dell’autostrada la scritta è «alt stazione». Con «alt polizia» ti fermi a un posto di blocco."
20442:
  explanation: "Ti fermi per un controllo al posto di blocco, non per lasciar passare le auto della polizia."
20443:
  explanation: "Per il controllo doganale sul disco è scritto «dogana». Questo annuncia un posto di blocco stradale."
20449:
  explanation: "La «stazione» è il casello del pedaggio, non quella dei carabinieri. Un posto di blocco ha la scritta «alt polizia»."
20450:
  explanation: "I treni non c’entrano: è la stazione dell’autostrada, dove ritiri il biglietto o paghi."
20451:
  explanation: "L’accesso non è vietato: ti fermi per il pedaggio e poi prosegui."
20452:
  explanation: "Ti fermi al casello per il pedaggio. Il carico delle auto sul treno ha un altro segnale."
20453:
  explanation: "Non si usa per l’imbarco sui traghetti: indica soltanto una stazione dove si paga il pedaggio stradale."
20460:
  explanation: "Nel cartello non c’è una pompa di carburante: la freccia mostra la svolta che gli autocarri devono fare."
20461:
  explanation: "La freccia è dentro un disco blu, quindi per gli autocarri la svolta è un obbligo, non un consiglio."
20462:
  explanation: "Gli autocarri devono girare proprio a destra. Per loro sono vietate le altre direzioni."
20463:
  explanation: "Manca la P del parcheggio: il cartello annuncia una deviazione obbligatoria per i mezzi pesanti."
20464:
  explanation: "La freccia va a destra, non a sinistra, e riguarda solo gli autocarri oltre 3,5 tonnellate."
20465:
  explanation: "La freccia piegata su fondo blu è una svolta obbligatoria. Una curva pericolosa avrebbe il triangolo."
