4150:
  title: "Preavviso di svolta a sinistra"
  explanation: "La freccia piegata sta prima di un incrocio e ti avvisa che lì dovrai girare a sinistra: non potrai andare né diritto né a destra. All’incrocio trovi poi la freccia orizzontale della direzione obbligatoria a sinistra. Il disco blu è un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20039: "Annuncia una svolta obbligatoria a sinistra. La strada in cui entrerai può anche essere a doppio senso."
    20040: "Il disco blu dà un ordine, non una semplice informazione: all’incrocio dovrai girare a sinistra."
    20041: "Per passare a sinistra di un ostacolo la freccia punta in basso. Questa, piegata, annuncia una svolta."
    20042: "La freccia non mostra una salita o una discesa. Il segnale sta prima di un incrocio dove si gira a sinistra."
    20043: "L’ordine è di svoltare a sinistra al prossimo incrocio, non di passare a un’altra corsia."
    20044: "La curva pericolosa si segnala con un triangolo. Questo disco blu annuncia una svolta obbligatoria a sinistra."
4151:
  title: "Direzione obbligatoria diritto"
  explanation: "La freccia verso l’alto mostra l’unica direzione che puoi prendere: all’incrocio devi andare diritto. Non puoi girare né a destra né a sinistra. È un segnale di direzione obbligatoria e, come tutti gli obblighi, fa parte dei segnali di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20054: "Le svolte sono escluse tutte e due: puoi seguire solo la freccia, cioè andare diritto."
    20055: "A questo incrocio non puoi girare. Devi attraversarlo e continuare diritto."
    20056: "Il senso unico inizia con un cartello quadrato. Quello rotondo ti obbliga soltanto ad andare diritto."
    20057: "La strada può restare a doppio senso. Il segnale ti dice solo che non puoi svoltare."
    20058: "La freccia è una sola perché una sola è la direzione permessa. Non dice in quante file viaggiare."
    20059: "Rotondo e blu significa obbligo: andare diritto è un ordine, non un’indicazione."
    20060: "Anche se esclude le svolte, è un segnale di obbligo: ti dice che cosa devi fare, cioè andare diritto."
    20061: "Non serve a scegliere una corsia: è un segnale di direzione obbligatoria, per chi arriva all’incrocio."
    20062: "Andare diritto non è un consiglio: è l’unica cosa che puoi fare."
    20063: "Per l’obbligo di girare a destra o a sinistra ci sono due frecce. Qui ce n’è una, e ti manda diritto."
    20064: "Puoi incontrare veicoli in senso opposto: il disco non dice che la strada è a senso unico."
    20065: "Il senso unico frontale ha una freccia simile, ma è quadrato. Il disco è la direzione obbligatoria diritto."
4152:
  title: "Direzione obbligatoria a sinistra"
  explanation: "La freccia orizzontale mostra l’unica direzione permessa: a questo incrocio devi girare a sinistra. Non puoi andare diritto né a destra. È un segnale di direzione obbligatoria e, come tutti gli obblighi, fa parte dei segnali di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20074: "Nel disco non c’è una freccia verso l’alto: diritto non puoi andare, devi girare a sinistra."
    20075: "A destra andresti nel verso opposto alla freccia. L’unica svolta permessa è a sinistra."
    20076: "Ti obbliga a girare a sinistra, ma dopo la svolta la strada può essere a doppio senso."
    20077: "A destra non puoi nemmeno girare. Il segnale ti manda a sinistra e non parla del doppio senso."
    20078: "La freccia orizzontale ordina una svolta. Quella per passare a sinistra di un ostacolo è inclinata verso il basso."
    20079: "Non indica la via per una località: è un segnale di obbligo, che ti ordina di girare a sinistra."
    20080: "La freccia bianca su disco blu è un obbligo, qui di svoltare a sinistra. Nei divieti c’è il bordo rosso."
    20081: "Il disco dice dove devi andare tu. La strada che incroci può anche essere a doppio senso."
    20082: "Il senso unico parallelo è un rettangolo lungo. Questo cartello è rotondo e obbliga a girare a sinistra."
4153:
  title: "Si gira solo a sinistra"
  explanation: "Con la freccia orizzontale verso sinistra hai una sola scelta: girare a sinistra. Non puoi continuare diritto e non puoi andare a destra."
  law: [Reg 122]
  corrections:
    20085: "Sul disco blu la freccia mostra quello che devi fare: la svolta a sinistra è obbligatoria, non vietata."
    20086: "La freccia non mostra un posto dove fermarti, ma la direzione da prendere all’incrocio."
    20087: "Per andare diritto la freccia punterebbe in alto. Questa ti fa girare a sinistra."
    20088: "Qui devi svoltare in un’altra strada. Davanti a un ostacolo troveresti una freccia obliqua, verso il basso."
    20089: "Una curva a sinistra è annunciata da un triangolo. Il disco blu ordina di svoltare all’incrocio."
4154:
  title: "Direzione obbligatoria a destra"
  explanation: "A questo incrocio devi girare a destra: è l’unica direzione permessa. Non puoi continuare diritto né andare a sinistra. Il disco blu con la freccia orizzontale è una direzione obbligatoria, cioè un segnale di obbligo e quindi di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20098: "Il segnale non avvisa di un pericolo: girare a destra è proprio quello che devi fare."
    20099: "La freccia punta a destra, e lì devi andare. Continuare diritto è vietato."
    20100: "Dopo la svolta a destra potresti incontrare veicoli di fronte: il disco non annuncia un senso unico."
    20101: "La svolta a sinistra qui è esclusa. Il segnale ti manda a destra, senza dire nulla sul doppio senso."
    20102: "Un segnale di indicazione informa. Questo è un obbligo: a destra ci devi andare per forza."
    20103: "Appartiene ai segnali di obbligo, come mostra il disco blu con la freccia bianca: ordina di girare a destra."
    20104: "Devi girare a destra, ma non è detto che quella strada sia a senso unico. Lo direbbe un cartello rettangolare."
    20105: "Guarda la forma: il senso unico parallelo è rettangolare, la direzione obbligatoria a destra è rotonda."
4155:
  title: "Si gira solo a destra"
  explanation: "La freccia orizzontale è la direzione obbligatoria a destra: devi girare da quella parte. Le altre direzioni sono escluse, quindi non puoi andare diritto né a sinistra."
  law: [Reg 122]
  corrections:
    20110: "La svolta a destra è l’unica manovra permessa. Sono vietate le altre direzioni."
    20111: "Per un parcheggio vedresti la lettera P. La sola freccia sul disco blu obbliga a girare a destra."
    20112: "La freccia è orizzontale, non verticale: l’obbligo è di svoltare a destra."
    20113: "Il passaggio a destra di un ostacolo ha la freccia inclinata in basso. Questa ti fa cambiare strada all’incrocio."
    20114: "Non è la strada che curva: sei tu che all’incrocio devi svoltare a destra."
4156:
  title: "Preavviso di svolta a destra"
  explanation: "La freccia piegata è un preavviso: al prossimo incrocio l’unica direzione permessa sarà la destra. Lì non potrai andare diritto né girare a sinistra. Un pannello può dirti quanti metri mancano. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20124: "Al prossimo incrocio la svolta a destra sarà permessa, anzi obbligatoria."
    20125: "La freccia ha una sola punta, verso destra: andare diritto non è una scelta possibile."
    20126: "La freccia piegata annuncia una svolta. Per girare intorno a un ostacolo si usa quella che punta in basso."
    20127: "Una curva pericolosa a destra sarebbe dentro un triangolo con il bordo rosso. Qui si annuncia una svolta obbligatoria."
    20128: "La confluenza, cioè una strada che si unisce alla tua, ha un segnale triangolare. Questo disco annuncia che dovrai girare a destra."
    20129: "Vale per tutti i veicoli e non assegna corsie: all’incrocio tutti dovranno svoltare a destra."
    20130: "Non ha il bordo rosso dei divieti: è un segnale di obbligo, che annuncia la svolta a destra."
    20131: "Anche se è un preavviso, resta un segnale di obbligo: la svolta a destra non è facoltativa."
    20132: "Quello che annuncia è un obbligo di svolta, non un pericolo. I pericoli hanno segnali triangolari."
    20133: "La freccia non disegna una corsia di uscita: mostra la svolta che dovrai fare all’incrocio."
4157:
  title: "Più avanti si gira a destra"
  explanation: "Questo segnale di obbligo sta prima dell’incrocio, per darti il tempo di prepararti. Ti avvisa che lì non potrai andare diritto né a sinistra. Nel punto della svolta trovi poi la freccia orizzontale della direzione obbligatoria a destra."
  law: [Reg 122]
  corrections:
    20139: "Ti avvisa che dovrai girare a destra. Non dice se la nuova strada ha uno o due sensi di marcia."
    20140: "La freccia piegata è un preavviso: girerai più avanti. Per svoltare subito la freccia è orizzontale."
    20141: "La destra è proprio la direzione da prendere. Non potrai invece andare diritto o a sinistra."
    20142: "Il segnale sta prima di un incrocio, non su un ostacolo: annuncia che dovrai svoltare a destra."
    20143: "Guarda la punta della freccia: la svolta annunciata è a destra, non a sinistra."
4158:
  title: "Più avanti si gira a sinistra"
  explanation: "È un preavviso di direzione obbligatoria: al prossimo incrocio potrai solo girare a sinistra. Andare diritto o a destra sarà vietato. Un pannello sotto il disco può dirti quanto manca al punto della svolta."
  law: [Reg 122]
  corrections:
    20151: "Al prossimo incrocio dovrai girare proprio a sinistra: sono le altre direzioni a essere vietate."
    20152: "Per poter andare anche diritto servirebbe una seconda punta, verso l’alto. Qui c’è solo la sinistra."
    20153: "La destra è vietata, ma lo è anche andare diritto. All’incrocio dovrai girare a sinistra."
    20154: "Il preavviso riguarda solo la svolta. La strada a sinistra può avere traffico in tutti e due i sensi."
    20155: "Il fondo blu con la freccia bianca indica un obbligo: ti dice dove dovrai andare, cioè a sinistra."
    20156: "La corsia di accelerazione serve a entrare in una strada veloce. Questa freccia annuncia invece una svolta obbligatoria."
    20157: "La direzione annunciata è obbligatoria, non consigliata: non potrai sceglierne un’altra."
4159:
  title: "Direzioni consentite: destra e sinistra"
  explanation: "Le due frecce mostrano le sole direzioni permesse al prossimo incrocio: devi girare a destra oppure a sinistra. Diritto non puoi andare. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20165: "Le frecce non sono due file di veicoli, ma due svolte. Andare diritto è proprio ciò che non puoi fare."
    20166: "Il segnale non parla di sorpasso: destra e sinistra sono le svolte permesse all’incrocio."
    20167: "Il doppio senso si segnala con un triangolo e due frecce verticali. Qui scegli se girare a destra o a sinistra."
    20168: "Davanti a uno spartitraffico le due frecce puntano in basso. Queste, aperte verso i lati, indicano due svolte."
    20169: "Non c’è un ostacolo da aggirare: c’è un incrocio, dove devi svoltare da una parte o dall’altra."
    20170: "Impedisce di andare diritto, ma è un segnale di obbligo: mostra le due direzioni tra cui devi scegliere."
    20171: "Le due frecce su disco blu sono un ordine: è un segnale di obbligo, non di indicazione."
    20172: "Nelle file parallele si viaggia affiancati nella stessa direzione. Qui le frecce si dividono: si gira a destra o a sinistra."
4160:
  title: "Scegliere tra destra e sinistra"
  explanation: "All’incrocio hai due possibilità e scegli tu: girare a destra o girare a sinistra. Manca la freccia verso l’alto, quindi non puoi continuare diritto."
  law: [Reg 122]
  corrections:
    20177: "Il disco blu non avvisa di un bivio pericoloso. Dice soltanto che puoi girare a destra o a sinistra."
    20178: "Diritto non si va, né su una fila né su due: devi scegliere una delle due svolte."
    20179: "La striscia continua non si supera, e il segnale non la riguarda. Le frecce sono le svolte permesse all’incrocio."
    20180: "I sensi unici paralleli hanno cartelli rettangolari. Qui le frecce mostrano dove puoi girare, anche in strade a doppio senso."
4161:
  title: "Direzioni consentite: diritto e destra"
  explanation: "All’incrocio devi prendere una delle due direzioni disegnate, le sole permesse: diritto oppure a destra. A sinistra non puoi girare. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
  corrections:
    20188: "Le punte sono due: oltre ad andare diritto, puoi anche girare a destra."
    20189: "C’è anche la freccia verso l’alto, quindi puoi continuare diritto invece di girare a destra."
    20190: "Per passare a destra di un cantiere trovi una sola freccia, inclinata in basso. Queste sono le direzioni permesse a un incrocio."
    20191: "È un segnale di obbligo: diritto e destra non sono suggerimenti, ma le sole scelte che hai."
    20192: "Un segnale di pericolo sarebbe triangolare. Questo disco blu obbliga ad andare diritto o a destra."
    20193: "La freccia laterale è una svolta a destra aperta a tutti, non una corsia in più per chi va piano."
4162:
  title: "Scegliere tra diritto e destra"
  explanation: "Puoi scegliere tra due direzioni: continuare diritto o girare a destra. La sinistra non è disegnata, quindi è vietata."
  law: [Reg 122]
  corrections:
    20198: "La destra è solo una delle due possibilità: se vuoi, prosegui diritto."
    20199: "Non sei costretto ad andare diritto: la seconda freccia ti permette di svoltare a destra."
    20200: "Il segnale non decide chi passa per primo. Dice dove puoi andare: diritto o a destra."
    20201: "Le frecce indicano le direzioni all’incrocio, non la posizione sulla carreggiata: puoi andare diritto o a destra."
    20202: "La freccia che si divide non è un avviso di pericolo: mostra che puoi andare diritto o a destra."
4163:
  title: "Direzioni consentite: diritto e sinistra"
  explanation: "All’incrocio devi andare diritto oppure girare a sinistra: la svolta a destra è vietata. È un segnale di obbligo, quindi di prescrizione. Puoi trovarlo sia in città sia fuori."
  law: [Reg 122, Reg 104]
  corrections:
    20209: "Andare diritto non è l’unica scelta: la freccia laterale permette anche la svolta a sinistra."
    20210: "Puoi girare a sinistra, ma puoi anche seguire la freccia verso l’alto e continuare diritto."
    20211: "Il segnale riguarda un incrocio. A sinistra di un cantiere ti manda un’altra freccia, singola e inclinata in basso."
    20212: "Lo spartitraffico non c’entra: la freccia laterale è una svolta a sinistra, in un’altra strada."
    20213: "Il disco blu è un obbligo: devi per forza andare diritto o a sinistra. Non è una semplice indicazione."
    20214: "Non avvisa di un rischio: è un segnale di obbligo, che all’incrocio lascia solo diritto e sinistra."
4164:
  title: "Scegliere tra diritto e sinistra"
  explanation: "Le direzioni permesse sono due e decidi tu: continuare diritto o girare a sinistra. La destra non è disegnata, quindi non puoi prenderla."
  law: [Reg 122]
  corrections:
    20218: "Le frecce non regolano la precedenza: mostrano solo che puoi andare diritto o a sinistra."
    20219: "L’obbligo di andare solo diritto ha una freccia sola. Qui puoi anche svoltare a sinistra."
    20220: "La svolta a sinistra è permessa, non imposta: puoi anche attraversare l’incrocio andando diritto."
    20221: "Il disegno non è la mappa di un bivio pericoloso. Sono le due direzioni che puoi prendere."
    20222: "Ti avvicini al centro della carreggiata solo se devi girare a sinistra. Per andare diritto non serve."
    20223: "Le due punte sono due direzioni, non due corsie. Il numero delle corsie può restare lo stesso."
4165:
  title: "Passaggio obbligatorio a sinistra"
  explanation: "La freccia inclinata verso il basso ti dice da che lato superare un ostacolo: qui devi passare alla sua sinistra. L’ostacolo può essere un cantiere, uno spartitraffico, un’isola di traffico o un salvagente, cioè lo spazio protetto per i pedoni."
  law: [Reg 122]
  corrections:
    20229: "In una rotatoria passi a destra dell’isola centrale. Una freccia che ti manda a sinistra ti farebbe girare contromano."
    20230: "La freccia scende per mostrare il lato dove passare, non una pendenza. La discesa pericolosa ha un triangolo."
    20231: "Non devi svoltare: passi a sinistra dell’ostacolo e continui sulla stessa strada."
    20232: "Il preavviso di svolta ha la freccia piegata. Questa, obliqua, sta su un ostacolo da superare a sinistra."
    20233: "La freccia punta in basso a sinistra e non ordina nessuna svolta: indica il lato libero dell’ostacolo."
    20234: "Passare a sinistra dell’ostacolo è un ordine: il segnale è di obbligo, non di indicazione."
4166:
  title: "Lasciare l’ostacolo alla tua destra"
  explanation: "È il passaggio obbligatorio a sinistra: superi l’ostacolo, per esempio un cantiere, dal lato sinistro e mai dal destro. Mentre passi, l’ostacolo rimane alla tua destra."
  law: [Reg 122]
  corrections:
    20239: "Per la svolta a sinistra la freccia è orizzontale. Inclinata in basso, ti fa solo passare a sinistra di un ostacolo."
    20240: "Sei tu a passare a sinistra, quindi il salvagente rimane alla tua destra."
    20241: "Si chiama «passaggio» obbligatorio a sinistra: aggiri un ostacolo. La «direzione» obbligatoria ti fa invece svoltare."
    20242: "Segnala un ostacolo da superare a sinistra, che può trovarsi anche lontano dagli incroci."
    20243: "La strada continua: basta spostarsi a sinistra dell’ostacolo."
4167:
  title: "Passaggio obbligatorio a destra"
  explanation: "La freccia punta in basso a destra: è da quel lato che devi superare l’ostacolo. Trovi il segnale su spartitraffico, isole di traffico, cantieri e salvagenti, cioè gli spazi protetti per i pedoni."
  law: [Reg 122]
  corrections:
    20249: "La freccia obliqua non disegna una curva: ti ordina di passare a destra di un ostacolo."
    20250: "La strada deformata ha un triangolo con le gobbe. Qui la freccia mostra il lato su cui passare."
    20251: "Resti sulla tua strada, senza svoltare: devi solo tenerti a destra dell’ostacolo."
    20252: "Non annuncia una svolta più avanti. Sta proprio sull’ostacolo e ti fa passare alla sua destra."
4168:
  title: "Lasciare l’ostacolo alla tua sinistra"
  explanation: "È il passaggio obbligatorio a destra: superi dal lato destro lo spartitraffico, il cantiere o il salvagente, e mai dal sinistro. Mentre passi, l’ostacolo rimane alla tua sinistra."
  law: [Reg 122]
  corrections:
    20258: "L’obbligo di svolta a destra ha la freccia orizzontale. Questa scende, e indica da che lato superare un ostacolo."
    20259: "Se passi a destra, l’ostacolo ti resta a sinistra: lo vedi dal finestrino del conducente."
    20260: "È un passaggio obbligatorio, non una direzione obbligatoria: ti sposti a destra dell’ostacolo senza cambiare strada."
    20261: "Puoi trovarlo anche dove non ci sono incroci, per esempio su un cantiere. Indica solo di passare a destra."
    20262: "Puoi proseguire: la strada è aperta sul lato destro dell’ostacolo."
4169:
  title: "Passaggi consentiti"
  explanation: "Le due frecce verso il basso mostrano i soli passaggi permessi: a destra oppure a sinistra dell’ostacolo, come preferisci. Trovi il segnale su isole di traffico, salvagenti, spartitraffico e cantieri."
  law: [Reg 122]
  corrections:
    20269: "Le frecce puntano in basso, quindi non sono svolte: indicano i due lati da cui superare un ostacolo."
    20270: "La strada non è chiusa: continui passando da un lato o dall’altro dell’ostacolo."
    20271: "In rotatoria si gira in un solo verso e non scegli il lato. Questo segnale si usa per ostacoli superabili da due parti."
    20272: "Anche se ti lascia scegliere il lato, è un segnale di obbligo: lo dice il disco blu."
    20273: "È un segnale di obbligo, blu con le frecce bianche: mostra dove passare, non che cosa è vietato."
4170:
  title: "Rotatoria"
  explanation: "Le tre frecce in cerchio annunciano un incrocio o una piazza con una rotatoria. Il segnale sta subito prima dell’ingresso. È un segnale di prescrizione: devi girare nel verso delle frecce, cioè in senso antiorario."
  law: [Reg 122, Reg 104]
  corrections:
    20278: "Il disco blu della rotatoria è un obbligo, non un divieto: ti ordina di seguire il verso delle frecce."
    20279: "Non ti obbliga a svoltare a sinistra: entri verso destra, giri intorno al centro e scegli la tua uscita."
    20280: "Il segnale sta all’ingresso della rotatoria, così lo vedi prima di entrare. Non si mette al centro."
    20281: "L’isola centrale si supera a destra. Un passaggio obbligatorio a sinistra direbbe il contrario delle frecce."
    20282: "Non si limita a informarti che c’è una rotatoria: è un segnale di obbligo e impone il verso in cui girare."
4171:
  title: "Rotatoria e suo preavviso"
  explanation: "Il disco blu è un segnale di obbligo e sta subito prima di un incrocio o di una piazza a rotatoria. Tutti i conducenti devono girare nel verso delle frecce. Fuori città lo precede sempre un triangolo di pericolo con lo stesso disegno."
  law: [Reg 122, Reg 96]
  corrections:
    20288: "Il verso della rotatoria è uguale per tutti: auto, camion, moto e biciclette."
    20289: "Lo trovi sulla strada da cui arrivi, appena prima di entrare, e non su una colonnina in mezzo all’incrocio."
    20290: "Le frecce in cerchio indicano una rotatoria, da cui puoi uscire su altre strade. Non segnalano una strada chiusa."
    20291: "Devi girare nel verso delle frecce, ma poi prendi l’uscita che vuoi: non sei costretto a tornare indietro."
    20292: "Anche con il ciclomotore devi seguire le frecce e girare intorno al centro."
4172:
  title: "Limite minimo di velocità"
  explanation: "Il numero sul disco blu è un obbligo: devi viaggiare almeno a 30 km/h. Più piano è vietato, mentre più veloce va bene, per esempio a 40 km/h. I veicoli che non riescono ad arrivare a 30 km/h non possono passare."
  law: [Reg 122]
  corrections:
    20299: "A 20 km/h saresti sotto il minimo: qui devi andare almeno a 30."
    20300: "La fine del limite massimo è bianca con la barra nera. Questo disco blu fa iniziare un limite minimo."
    20301: "Puoi superare i 30 km/h. Nel disco blu il numero è la velocità sotto cui non devi scendere."
    20302: "Puoi andare oltre i 30 km/h, ma il limite massimo di quella strada resta valido."
    20303: "Non devi tenere i 30 km/h fissi: va bene ogni velocità tra questo minimo e il massimo della strada."
    20304: "Il cartello è rotondo e blu, quindi è un obbligo. Sarebbe un’indicazione se fosse quadrato, come la velocità consigliata."
4173:
  title: "Limite minimo: chi può passare"
  explanation: "Il segnale fissa un limite minimo: puoi circolare a 30 km/h o più, senza superare il limite massimo della strada. Se il tuo veicolo non raggiunge i 30 km/h, non puoi usare quella strada o quella corsia."
  law: [Reg 122]
  corrections:
    20310: "Il limite massimo ha il fondo bianco e il bordo rosso. Il disco blu indica il minimo."
    20311: "È il contrario: i veicoli che non arrivano a 30 km/h sono proprio quelli esclusi."
    20312: "A essere vietata è la velocità sotto i 30 km/h. Più veloce puoi andare, entro il limite della strada."
    20313: "Anche 25 km/h sono troppo pochi: il minimo richiesto è 30."
    20314: "Il 30 indica chilometri all’ora, non metri: è la velocità minima da tenere."
    20315: "Un limite di massa avrebbe il bordo rosso e la «t». Questo numero è una velocità minima."
    20316: "Sotto il numero scritto non puoi scendere: è proprio questo il senso del limite minimo."
    20317: "La velocità consigliata è in un quadrato blu. Nel disco, i 30 km/h sono un minimo obbligatorio."
4174:
  title: "Fine del limite minimo di velocità"
  explanation: "La barra rossa sul disco blu chiude una prescrizione: qui finisce il limite minimo. Non sei più obbligato ad andare almeno a 30 km/h. Puoi andare più piano o più veloce, sempre entro il limite massimo della strada."
  law: [Reg 122]
  corrections:
    20323: "Il fondo è blu, quindi finisce il limite minimo. La fine del massimo è un disco bianco con la barra nera."
    20324: "Il 30 non indica tonnellate: quello che finisce è l’obbligo di andare almeno a 30 km/h."
    20325: "Il segnale non ferma i veicoli pesanti. La barra rossa toglie il limite minimo di velocità."
    20326: "La lunghezza dei veicoli non c’entra: il numero barrato è una velocità minima che non vale più."
    20327: "Finisce un obbligo di velocità, non di distanza: il 30 si legge in km/h."
    20328: "Puoi ancora andare a 30 km/h. La barra significa solo che ora puoi andare anche più piano."
4175:
  title: "Catene da neve obbligatorie"
  explanation: "Da questo punto puoi circolare solo con le catene oppure con gli pneumatici invernali. Se non hai né le une né gli altri, non puoi passare. Il segnale si trova su strade che possono essere coperte di neve o di ghiaccio, dove serve molta prudenza."
  law: [Reg 122]
  corrections:
    20335: "Chi ha le catene può passare. Resta fuori chi non ha né catene né pneumatici invernali."
    20336: "Il segnale non annuncia un chilometro più avanti: l’obbligo comincia proprio dove si trova il cartello."
    20337: "Il segnale non fissa uno spessore del battistrada. Chiede catene oppure pneumatici invernali."
    20338: "Qui le catene vanno messe, non tolte, a meno che tu abbia gli pneumatici invernali."
    20339: "Non segnala un’officina. Un pannello con i metri direbbe tra quanto inizia l’obbligo di catene o gomme invernali."
4176:
  title: "Percorso pedonale"
  explanation: "Il pedone sul disco blu è un segnale di obbligo: qui comincia un percorso o un viale solo per chi va a piedi. I veicoli non possono entrare. Vale sia di giorno sia di notte."
  law: [Reg 122]
  corrections:
    20344: "La prudenza non basta: il percorso è solo per i pedoni e i veicoli non possono entrare."
    20345: "Il fondo blu riserva il percorso ai pedoni. Il divieto per loro è bianco con il bordo rosso."
    20346: "Nel segnale dell’attraversamento il pedone cammina sulle strisce. Questo disco indica un percorso tutto per i pedoni."
    20347: "Non è una regola di precedenza: su questo percorso i veicoli non devono proprio circolare."
    20348: "Nel disco manca la bicicletta, quindi il percorso è soltanto pedonale."
4177:
  title: "Fine del percorso pedonale"
  explanation: "La barra rossa segna la fine del percorso o del viale pedonale. Da qui i pedoni possono continuare, ma non hanno più uno spazio solo per loro."
  law: [Reg 122]
  corrections:
    20352: "Nel disegno non ci sono strisce pedonali. Il pedone barrato su fondo blu chiude il percorso riservato."
    20353: "Sul disco blu la barra rossa significa «fine», non «vietato»: i pedoni possono proseguire, senza più un percorso riservato."
    20354: "Il segnale non dice nulla su dove attraversare. Avvisa solo che il percorso pedonale termina."
    20355: "L’area che finisce era riservata ai pedoni, non vietata a loro."
4178:
  title: "Pista ciclabile"
  explanation: "La bicicletta sul disco blu indica una pista, una corsia o un percorso solo per le biciclette. Auto, moto, ciclomotori e pedoni non possono usarlo."
  law: [Reg 122]
  corrections:
    20360: "Indica una pista da percorrere in bici, non un punto dove i ciclisti attraversano con il semaforo."
    20361: "Le biciclette sono proprio i veicoli ammessi. Il divieto avrebbe il fondo bianco e il bordo rosso."
    20362: "C’è solo la bicicletta: per un percorso aperto anche a chi cammina vedresti pure il pedone."
    20363: "I ciclomotori devono restare sulla carreggiata: la pista è solo per le biciclette."
    20364: "I pedoni non possono camminare su questa pista, che è riservata ai ciclisti."
    20365: "Il fondo blu indica un’area riservata alle biciclette. È vietata a tutti gli altri."
4179:
  title: "Fine della pista ciclabile"
  explanation: "La bicicletta barrata su fondo blu segna il punto dove termina la pista, o il percorso, solo per le biciclette. Da qui i ciclisti viaggiano insieme agli altri veicoli."
  law: [Reg 122]
  corrections:
    20370: "Il segnale non riguarda dove lasci la bici: dice che la pista ciclabile termina."
    20371: "Biciclette e ciclomotori possono circolare oltre il cartello. La barra rossa chiude solo la pista riservata."
    20372: "Sotto la barra non c’è il pedone: finisce una pista che era soltanto ciclabile."
    20373: "Nessuno deve tornare indietro. I ciclisti perdono solo la pista riservata, e i pedoni non c’entrano."
    20374: "Qui non inizia un divieto: finisce la pista, e in bici puoi continuare sulla strada."
4180:
  title: "Pista ciclabile accanto al marciapiede"
  explanation: "La linea verticale divide il pedone dalla bicicletta: cominciano due spazi vicini ma separati. Da una parte c’è il marciapiede o il viale per i pedoni, dall’altra la pista solo per le biciclette."
  law: [Reg 122]
  corrections:
    20380: "La linea al centro indica due percorsi distinti. Nel percorso unico il pedone sta sopra la bici, senza linea."
    20381: "Pedoni e ciclisti qui non si mescolano: ognuno ha il suo lato, come mostra la linea bianca."
    20382: "I due spazi riservati qui cominciano. Alla fine trovi lo stesso disco con una barra rossa."
    20383: "Puoi restare in sella e pedalare, sul lato riservato alle biciclette."
    20384: "Non devi lasciare la bici: il pedone disegnato indica il marciapiede che corre accanto alla tua pista."
4181:
  title: "Percorso pedonale e ciclabile"
  explanation: "Il pedone sta sopra la bicicletta, senza una linea in mezzo: il percorso è uno solo, misto. Pedoni e ciclisti lo usano insieme, e nessun altro può entrare."
  law: [Reg 122]
  corrections:
    20389: "La pista accanto al marciapiede ha una linea verticale tra i simboli. Qui manca, perché lo spazio è in comune."
    20390: "I pedoni non hanno un percorso a parte: camminano nello stesso spazio dove passano le bici."
    20391: "Non ci sono due zone affiancate, ma un solo percorso condiviso da chi cammina e chi pedala."
    20392: "Nessuno spartitraffico divide pedoni e biciclette: il segnale indica un percorso misto."
    20393: "Qui puoi pedalare, facendo attenzione ai pedoni. Il segnale non ti obbliga a scendere dalla bici."
4182:
  title: "Fine della pista accanto al marciapiede"
  explanation: "La linea verticale indica due spazi affiancati, e la barra rossa dice che terminano. Qui finiscono sia la pista ciclabile sia il percorso per i pedoni che le sta accanto."
  law: [Reg 122]
  corrections:
    20398: "La barra rossa non ferma bici e moto: segna la fine della pista ciclabile affiancata al marciapiede."
    20399: "Puoi continuare con la bici, anche portandola a mano. Terminano soltanto i due spazi riservati."
    20400: "La linea divide lo spazio, non i giorni. La barra rossa dice poi che i due percorsi finiscono."
    20401: "Il segnale non ha orari e non vieta nulla ai pedoni: chiude il percorso accanto alla pista ciclabile."
4183:
  title: "Fine del percorso pedonale e ciclabile"
  explanation: "Pedone e bicicletta senza linea in mezzo indicano un percorso unico, usato insieme da chi cammina e da chi pedala. La barra rossa dice che questo percorso misto finisce qui."
  law: [Reg 122]
  corrections:
    20405: "C’è la barra rossa: da questo punto il percorso non è più riservato a pedoni e biciclette."
    20406: "Nel disco c’è anche il pedone: termina un percorso misto, non una pista solo ciclabile."
    20407: "Portare la bici a mano resta permesso. Il segnale avvisa soltanto che il percorso in comune è finito."
    20408: "La barra vale per tutti e due i simboli: il percorso finisce per i pedoni e anche per i ciclisti."
4184:
  title: "Percorso per animali da soma e da sella"
  explanation: "Qui comincia un percorso solo per gli animali da sella, che portano una persona, e da soma, che portano un carico. Nessun veicolo può entrare, nemmeno una bicicletta o un mezzo elettrico."
  law: [Reg 122]
  corrections:
    20414: "Il cavaliere non segnala una scuola di equitazione: indica un percorso riservato agli animali da sella e da soma."
    20415: "È un disco blu, quindi un segnale di obbligo. Il pericolo di animali sulla strada ha un triangolo."
    20416: "Questi animali sono gli unici ammessi: il fondo blu riserva a loro il percorso."
    20417: "Gli animali liberi sulla strada sono annunciati da un segnale di pericolo. Qui inizia un percorso per animali da sella e da soma."
    20418: "Non indica un punto dove gli animali attraversano, ma un percorso tutto per loro, chiuso ai veicoli."
4185:
  title: "Fine del percorso per animali"
  explanation: "Il cavaliere su fondo blu indica il percorso riservato agli animali da sella e a quelli da soma, che portano carichi. La barra rossa segna il punto in cui questo percorso termina."
  law: [Reg 122]
  corrections:
    20422: "Le corse dei cavalli non c’entrano: il segnale sta dove termina un percorso per animali da sella e da soma."
    20423: "Il divieto per i carri ha il bordo rosso e mostra un carro. Qui la barra chiude un percorso riservato agli animali."
    20424: "Il tratto che finisce era riservato ai cavalli e agli altri animali da sella o da soma, non vietato."
    20425: "Il percorso era per tutti gli animali da sella e da soma, anche asini e muli, non solo per i cavalli da corsa."
4186:
  title: "Alt dogana"
  explanation: "Il segnale indica un varco doganale, cioè il punto della frontiera dove si fanno i controlli. Devi rallentare e fermarti sempre, anche se non hai nulla da dichiarare."
  law: [Reg 123]
  corrections:
    20430: "La scritta dice «dogana»: sei a un controllo di frontiera, non vicino a un ufficio di polizia."
    20431: "Alla dogana si fermano tutti, anche quelli che non hanno merci da dichiarare."
    20432: "Non segnala una caserma dei carabinieri: ordina di fermarsi per il controllo doganale."
    20433: "Si trova alla frontiera con i Paesi fuori dall’Unione Europea. Tra Paesi dell’Unione c’è il cartello blu con le stelle."
4187:
  title: "Alt polizia"
  explanation: "Il segnale annuncia un posto di blocco della polizia, dove tutti devono fermarsi. Lo vedi due volte: prima a una distanza che ti permette di rallentare, poi nel punto in cui devi arrestarti."
  law: [Reg 123]
  corrections:
    20439: "Rallentare non basta, e non devi aspettare un gesto degli agenti: il cartello ti ordina già di fermarti."
    20440: "Annuncia un posto di blocco, che può trovarsi su qualsiasi strada. Non indica un confine."
    20441: "Al casello dell’autostrada la scritta è «alt stazione». Con «alt polizia» ti fermi a un posto di blocco."
    20442: "Ti fermi per un controllo al posto di blocco, non per lasciar passare le auto della polizia."
    20443: "Per il controllo doganale sul disco è scritto «dogana». Questo annuncia un posto di blocco stradale."
4188:
  title: "Alt stazione"
  explanation: "Qui «stazione» significa casello: trovi il segnale in autostrada e ai suoi ingressi controllati. Devi rallentare e fermarti per il pedaggio, cioè per ritirare il biglietto o per pagare."
  law: [Reg 123]
  corrections:
    20449: "La «stazione» è il casello del pedaggio, non quella dei carabinieri. Un posto di blocco ha la scritta «alt polizia»."
    20450: "I treni non c’entrano: è la stazione dell’autostrada, dove ritiri il biglietto o paghi."
    20451: "L’accesso non è vietato: ti fermi per il pedaggio e poi prosegui."
    20452: "Ti fermi al casello per il pedaggio. Il carico delle auto sul treno ha un altro segnale."
    20453: "Non si usa per l’imbarco sui traghetti: indica soltanto una stazione dove si paga il pedaggio stradale."
4189:
  title: "Svolta obbligatoria per gli autocarri"
  explanation: "Il disco blu annuncia una svolta obbligatoria a destra, e il camion dice per chi: gli autocarri oltre 3,5 tonnellate. Al prossimo incrocio devono seguire la freccia, senza andare diritto o a sinistra. Gli altri veicoli scelgono la strada che vogliono."
  law: [Reg 122, Reg 83]
  corrections:
    20460: "Nel cartello non c’è una pompa di carburante: la freccia mostra la svolta che gli autocarri devono fare."
    20461: "La freccia è dentro un disco blu, quindi per gli autocarri la svolta è un obbligo, non un consiglio."
    20462: "Gli autocarri devono girare proprio a destra. Per loro sono vietate le altre direzioni."
    20463: "Manca la P del parcheggio: il cartello annuncia una deviazione obbligatoria per i mezzi pesanti."
    20464: "La freccia va a destra, non a sinistra, e riguarda solo gli autocarri oltre 3,5 tonnellate."
    20465: "La freccia piegata su fondo blu è una svolta obbligatoria. Una curva pericolosa avrebbe il triangolo."
