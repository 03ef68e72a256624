24141:
  explanation: "Di giorno le luci servono a farti vedere: fuori città si va più veloci e gli altri devono notarti da lontano."
  keyPhrase: "anche di giorno"
24142:
  explanation: "Un faro puntato troppo in basso illumina solo pochi metri. Puntato troppo in alto, manda la luce negli occhi di chi arriva."
24143:
  explanation: "Il nome inganna: gli anabbaglianti non accecano finché puntano verso l’asfalto. Se sono regolati troppo in alto, la stessa luce arriva negli occhi degli altri."
24144:
  explanation: "Il faro dirige la luce in basso solo con la lampada giusta, nella posizione giusta. Altrimenti una parte della luce va verso l’alto."
  keyPhrase: "montate in maniera errata"
24145:
  explanation: "L’omologazione garantisce potenza e colore corretti. Una lampada non approvata può illuminare poco oppure accecare chi incroci."
24146:
  explanation: "Fuori città le luci di posizione non bastano nemmeno con il sole: servono gli anabbaglianti o le luci di marcia diurna."
  keyPhrase: "è sufficiente"
24147:
  explanation: "Di giorno fuori città sono obbligatori gli anabbaglianti o le luci diurne. Gli abbaglianti servono sulle strade buie."
  keyPhrase: "abbaglianti"
24148:
  explanation: "Fuori dalla carreggiata il veicolo non è un ostacolo per chi passa, quindi può restare a luci spente anche di notte."
  keyPhrase: "fuori della carreggiata"
24149:
  explanation: "Il colore non si sceglie: le luci di posizione sono bianche davanti e rosse dietro, con lampade omologate."
  keyPhrase: "di qualsiasi colore"
24150:
  explanation: "Subito dopo il tramonto e poco prima che sorga il sole, il cielo è chiaro. Nelle ore in mezzo è buio, e i lampioni non bastano a farti notare."
  keyPhrase: "nei centri abitati"
24151:
  explanation: "Con il maltempo un veicolo a luci spente si confonde con lo sfondo, anche di giorno, e gli altri lo vedono troppo tardi."
24152:
  explanation: "Nella nebbia così fitta le normali luci posteriori quasi spariscono. Quella per nebbia è molto più forte e ti evita un tamponamento."
24153:
  explanation: "In città basta indicare il lato dell’auto rivolto al traffico. Le luci di sosta fanno questo e consumano meno batteria di quelle di posizione."
24154:
  explanation: "Di notte sono obbligatori gli anabbaglianti, da mezz’ora dopo il tramonto a mezz’ora prima dell’alba. Gli abbaglianti puoi tenerli accesi solo fuori città, dove è buio."
  keyPhrase: "abbaglianti"
24155:
  explanation: "Gli anabbaglianti servono durante la marcia. In sosta fuori dalla carreggiata non devi tenere accesa nessuna luce."
  keyPhrase: "è obbligatorio"
24156:
  explanation: "In un parcheggio spegni tutto. Le luci di sosta servono a segnalare un veicolo lasciato al margine della carreggiata."
  keyPhrase: "è obbligatorio"
24157:
  explanation: "Passando dal sole alla galleria, gli occhi impiegano qualche istante ad abituarsi. Con i fari accesi vedi la strada e gli altri vedono te."
  keyPhrase: "anche di giorno"
24158:
  explanation: "Gocce e fiocchi nascondono la sagoma di un veicolo, mentre le sue luci si notano da più lontano: così gli altri possono frenare in tempo."
24159:
  explanation: "Anche dove tu ci vedi bene, i fari servono a farti vedere dagli altri: vanno accesi in tutte le gallerie."
  keyPhrase: "solo se scarsamente illuminate"
24160:
  explanation: "Nonostante il nome, quella luce non serve solo nella nebbia: anche gli spruzzi sollevati dalle ruote ti nascondono a chi ti segue."
  keyPhrase: "pioggia intensa"
24161:
  explanation: "I fiocchi fitti nascondono il veicolo proprio come la nebbia. Per farti vedere da dietro serve una luce rossa più forte del normale."
  keyPhrase: "fitta nevicata"
24162:
  explanation: "Sulle strade veloci i fari ti fanno notare da lontano anche con il sole. Di giorno possono sostituirli le luci diurne, ma non puoi viaggiare a luci spente."
  keyPhrase: "sia di giorno"
24163:
  explanation: "Il nome inganna: gli anabbaglianti non accecano finché puntano verso l’asfalto. Se sono regolati troppo in alto, la stessa luce arriva negli occhi degli altri."
24164:
  explanation: "Sotto i lampioni tu vedi la strada, ma pedoni e conducenti riconoscono un’auto in arrivo soprattutto dai suoi fari."
  keyPhrase: "l'illuminazione pubblica è sufficiente"
24165:
  explanation: "Gli anabbaglianti non accecano e ti rendono visibile: in galleria sono obbligatori anche se c’è l’illuminazione."
  keyPhrase: "non è consentito"
24166:
  explanation: "Le luci di posizione non illuminano la strada. Dove servono gli anabbaglianti, non possono prenderne il posto."
  keyPhrase: "sempre consentito in alternativa"
24167:
  explanation: "L’obbligo degli anabbaglianti dipende da strada, ora e visibilità, non dal tipo di veicolo che sorpassi."
  keyPhrase: "un'auto della polizia"
24168:
  explanation: "Dentro un catadiottro non c’è una lampada: tanti piccoli prismi rimandano indietro la luce dei fari che lo colpiscono."
24169:
  explanation: "Il colore ti dice quale lato del veicolo stai guardando: il rosso indica il retro, come per le luci di posizione."
24170:
  explanation: "Il triangolo è riservato ai veicoli trainati: così di notte capisci che davanti hai un insieme più lungo da sorpassare."
  keyPhrase: "di forma triangolare"
24171:
  explanation: "Un rimorchio staccato dall’auto resta senza corrente e senza luci. Al buio si vede solo perché riflette i fari degli altri."
24172:
  explanation: "I colori seguono quelli delle luci: bianco davanti, rosso dietro. Così al buio capisci da che parte è girato il rimorchio."
24173:
  explanation: "I catadiottri non si accendono a nessuna ora: brillano soltanto quando li colpisce la luce di un faro."
  keyPhrase: "vanno accesi"
24174:
  explanation: "I catadiottri non sono collegati all’impianto elettrico. Riflettono la luce anche quando le luci di posizione sono spente."
  keyPhrase: "vanno accesi"
24175:
  explanation: "Un catadiottro si vede solo se un faro lo illumina. Per questo non può prendere il posto delle luci di posizione, nemmeno in città."
  keyPhrase: "sostituiscono"
24176:
  explanation: "I catadiottri sono montati vicino ai bordi: quando i tuoi fari li colpiscono, capisci dove comincia e dove finisce il veicolo."
24177:
  explanation: "Un rimorchio non ha fari che ne mostrino il lato anteriore. Lo riconosci dal riflesso bianco, mentre quello rosso indica il retro."
24178:
  explanation: "Un veicolo parcheggiato ha di solito le luci spente. I catadiottri brillano lo stesso, perché rimandano la luce dei fari di chi arriva."
24179:
  explanation: "I catadiottri non usano corrente, quindi un guasto elettrico non li spegne: continuano a riflettere i fari di chi arriva da dietro."
24180:
  explanation: "La svolta si segnala solo con le frecce. I catadiottri mostrano la presenza e l’ingombro del veicolo."
  keyPhrase: "segnalano la svolta"
24181:
  explanation: "Il bianco non dipende dal carico: indica la parte anteriore di un rimorchio. Le merci pericolose hanno pannelli arancioni."
  keyPhrase: "trasportano materiale infiammabile"
24182:
  explanation: "Un catadiottro non lampeggia e non si comanda, quindi non può fare il lavoro delle frecce."
  keyPhrase: "possono sostituire"
24183:
  explanation: "Un veicolo deve poter essere identificato anche al buio, per esempio dopo un incidente o un’infrazione."
24184:
  explanation: "La luce della targa non è un segnale, come quelle rosse: serve a leggere. Il bianco fa risaltare lettere e numeri senza cambiarne i colori."
  keyPhrase: "luce bianca"
24185:
  explanation: "La luce della targa serve anche di giorno, per esempio in galleria, con la nebbia o con la pioggia forte."
  keyPhrase: "solo di notte"
24186:
  explanation: "La luce della targa serve a identificare un veicolo nel traffico. In sosta fuori dalla strada scaricherebbe soltanto la batteria."
  keyPhrase: "deve rimanere accesa"
24187:
  explanation: "Le quattro frecce segnalano un’emergenza, e sul cruscotto il pericolo è rosso. Verde è la spia delle frecce usate per svoltare."
  keyPhrase: "rosso"
24188:
  explanation: "Un motore troppo caldo può rompersi in pochi minuti. Gli avvisi che chiedono di fermarsi subito hanno il colore del pericolo."
24189:
  explanation: "Senza olio in pressione il motore si rovina in pochissimo tempo. Il rosso ti dice che non puoi proseguire."
24190:
  explanation: "Sul cruscotto il rosso non indica solo i guasti, ma ogni pericolo serio: viaggiare slacciati è uno di questi."
24191:
  explanation: "Se parti con il freno a mano inserito, i freni si surriscaldano. Devi intervenire subito, perciò la spia ha il colore del pericolo."
24192:
  explanation: "La spia delle frecce è verde e lampeggia. È rossa quella delle quattro frecce di emergenza."
  keyPhrase: "rosso"
24193:
  explanation: "Gli anabbaglianti accesi non sono un pericolo: la loro spia è verde."
  keyPhrase: "rosso"
24194:
  explanation: "Gli abbaglianti hanno una spia blu, diversa da quella di tutte le altre luci."
  keyPhrase: "rosso"
24195:
  explanation: "La spia dei fendinebbia anteriori è verde, mentre quella della luce posteriore per nebbia è gialla."
  keyPhrase: "rosso"
24196:
  explanation: "Lo sbrinatore del parabrezza ha una spia giallo ambra. Il rosso è per gli avvisi urgenti."
  keyPhrase: "rosso"
24197:
  explanation: "«Proiettori di profondità» è il nome tecnico degli abbaglianti. Li riconosci dai raggi orizzontali, che vanno diritti e lontano."
  keyPhrase: "proiettori di profondità"
24198:
  explanation: "I raggi orizzontali indicano gli abbaglianti. Il blu li distingue dalle altre luci, così ti accorgi subito di averli accesi."
24199:
  explanation: "I raggi orizzontali indicano gli abbaglianti, che hanno la spia blu. Verde è quella degli anabbaglianti."
  keyPhrase: "verde"
24200:
  explanation: "Negli anabbaglianti i raggi puntano in basso. Qui sono diritti: è il comando degli abbaglianti."
  keyPhrase: "anabbaglianti"
24201:
  explanation: "Nel simbolo della luce per nebbia i raggi sono tagliati da una linea ondulata. Questo indica gli abbaglianti."
  keyPhrase: "luce posteriore per nebbia"
24202:
  explanation: "Il simbolo ti dice che sono accesi gli abbaglianti. Le luci di posizione restano accese insieme a loro."
  keyPhrase: "spegnere le luci di posizione"
24203:
  explanation: "Guarda i raggi: scendono verso la strada, come la luce dei fari che non accecano. Negli abbaglianti sono orizzontali."
24204:
  explanation: "I raggi inclinati indicano gli anabbaglianti, e il verde segnala un normale dispositivo in funzione. Il blu è per gli abbaglianti."
24205:
  explanation: "I raggi inclinati verso il basso indicano gli anabbaglianti, che hanno la spia verde. Il blu è per gli abbaglianti, con i raggi orizzontali."
  keyPhrase: "blu"
24206:
  explanation: "Qui manca la linea ondulata che rappresenta la nebbia: il simbolo è quello degli anabbaglianti."
  keyPhrase: "luce posteriore per nebbia"
24207:
  explanation: "Gli abbaglianti hanno i raggi orizzontali. Questi scendono verso la strada, quindi sono gli anabbaglianti."
  keyPhrase: "abbaglianti"
24208:
  explanation: "Le luci di posizione hanno due piccole lampade opposte. Un faro solo con i raggi in basso indica gli anabbaglianti."
  keyPhrase: "luci di posizione"
24209:
  explanation: "Gli indicatori di direzione hanno come simbolo delle frecce. Questo è un faro anabbagliante."
  keyPhrase: "l'indicatore di direzione destro"
24210:
  explanation: "Le due punte, una a sinistra e una a destra, rappresentano i lati verso cui puoi segnalare una svolta: sono le comuni «frecce»."
24211:
  explanation: "Le due punte opposte rappresentano le frecce per svoltare. La loro spia non segnala un pericolo, quindi non è rossa come quella delle quattro frecce di emergenza."
24212:
  explanation: "Dal posto di guida non vedi le frecce esterne. La spia lampeggia insieme a loro e ti ricorda di toglierle dopo la manovra."
24213:
  explanation: "La spia con le due frecce è verde: segnala un dispositivo in funzione, non un pericolo."
  keyPhrase: "rosso"
24214:
  explanation: "Questa spia lampeggia quando metti la freccia. Le luci di posizione ne hanno un’altra, fissa."
  keyPhrase: "luci di posizione"
24215:
  explanation: "Le due punte opposte indicano destra e sinistra: è il comando delle frecce. Le luci di posizione hanno come simbolo due piccole lampade."
  keyPhrase: "luci di posizione"
24216:
  explanation: "Il triangolo richiama i segnali di pericolo. Disegnato doppio su un pulsante, indica le «quattro frecce», che nei quiz si chiamano segnalazione luminosa di pericolo."
24217:
  explanation: "Il doppio triangolo è il pulsante delle «quattro frecce»: lampeggiando sui due lati insieme, indicano un pericolo e non una svolta."
24218:
  explanation: "Il doppio triangolo indica le luci di emergenza, e sul cruscotto il pericolo è rosso. Verde è la spia delle frecce per svoltare."
24219:
  explanation: "Il doppio triangolo accende le quattro frecce: avvisano gli altri di un pericolo inatteso, come un guasto o una coda improvvisa."
24220:
  explanation: "Il segnale mobile di pericolo è il triangolo che appoggi a mano sulla strada. Questo pulsante accende le quattro frecce."
  keyPhrase: "segnale mobile di pericolo"
24221:
  explanation: "La spia del freno a mano mostra di solito una P in un cerchio tra due parentesi. Il doppio triangolo indica le luci di emergenza."
  keyPhrase: "freno a mano inserito"
24222:
  explanation: "Il doppio triangolo è il pulsante delle quattro frecce, che premi tu. Solo alcune auto le accendono da sole, e non per qualsiasi urto."
  keyPhrase: "automaticamente ad ogni incidente"
24223:
  explanation: "Nella corsia accanto può arrivare qualcuno che non hai visto. La freccia gli dà il tempo di capire e di rallentare."
24224:
  explanation: "Nel senso unico nessuno arriva di fronte, ma qualcuno può arrivare da dietro proprio nella corsia in cui vuoi entrare."
  keyPhrase: "a senso unico"
24225:
  explanation: "Per svoltare rallenti e tagli il percorso di altri. Senza freccia, chi ti segue, i ciclisti e i pedoni non possono prevederlo."
24226:
  explanation: "Chi ti segue non si aspetta che tu rallenti e ti sposti di lato: avvisarlo evita un tamponamento."
24227:
  explanation: "Per chi passa sei un’auto parcheggiata come le altre. Solo la freccia gli fa capire che stai per muoverti."
24228:
  explanation: "Per imboccare l’uscita fai un vero cambio di corsia. Chi ti segue ad alta velocità deve saperlo in anticipo."
24229:
  explanation: "Chi è già in autostrada va veloce e deve capire presto che vuoi inserirti. La freccia lo avvisa, ma non ti dà la precedenza."
24230:
  explanation: "Anche a senso unico hai veicoli dietro e di fianco: ogni cambio di corsia va segnalato."
  keyPhrase: "Non si devono usare"
24231:
  explanation: "Lo spartitraffico non cambia la regola: la freccia serve per cambiare corsia, sorpassare e uscire."
  keyPhrase: "Non è mai necessario"
24232:
  explanation: "Senza freccia, chi ti segue potrebbe iniziare un sorpasso proprio mentre ti sposti a sinistra. Ogni spostamento di lato va segnalato."
  keyPhrase: "Non si devono usare"
24233:
  explanation: "La frenata è segnalata dalle luci di arresto. Per un rallentamento improvviso usi le quattro frecce, non quella destra."
  keyPhrase: "destri"
24234:
  explanation: "Entrare in un passo carrabile è una svolta come le altre: metti la freccia destra in anticipo."
  keyPhrase: "Non si devono usare"
24235:
  explanation: "Anche per svoltare a destra rallenti e puoi tagliare la strada a ciclisti e pedoni: la freccia serve da entrambi i lati."
  keyPhrase: "ma non"
24236:
  explanation: "In un tornante segui la tua strada e resti nella tua corsia, quindi la freccia non serve."
  keyPhrase: "un tornante"
24237:
  explanation: "Guardare negli specchietti informa solo te. Gli altri capiscono che stai per spostarti davanti a loro soltanto dalla freccia."
24238:
  explanation: "Un altro conducente potrebbe voler sorpassare nello stesso momento. Vedendo la tua freccia aspetta, e i vostri percorsi non si incrociano."
24239:
  explanation: "Per parcheggiare a sinistra rallenti e ti sposti di lato. Senza freccia, chi ti segue potrebbe superarti proprio da quella parte."
24240:
  explanation: "La regola non ha eccezioni, perché anche in una strada che sembra vuota può esserci un ciclista o un pedone che non hai visto."
  keyPhrase: "ogni qualvolta"
24241:
  explanation: "Il Codice mette la retromarcia tra le manovre da segnalare. La luce bianca dice solo che vai indietro; la freccia mostra verso quale lato."
  keyPhrase: "retromarcia"
24242:
  explanation: "Finché resti nella tua fila non hai niente da segnalare. La freccia serve solo se cambi corsia."
  keyPhrase: "non si effettuano cambiamenti"
24243:
  explanation: "La freccia si spegne appena sei rientrato. Lasciarla accesa per 500 metri confonderebbe gli altri."
  keyPhrase: "per almeno 500 metri"
24244:
  explanation: "Anche il rientro è un cambio di corsia: freccia sinistra per uscire, freccia destra per tornare."
  keyPhrase: "ma non"
24245:
  explanation: "Prima di accostare a destra per parcheggiare devi mettere la freccia, così chi ti segue capisce perché rallenti."
  keyPhrase: "non è necessario"
24246:
  explanation: "Al rosso bastano le luci di arresto, che si accendono frenando. Metti la freccia solo se a quell’incrocio vuoi svoltare."
  keyPhrase: "ad un semaforo rosso"
24247:
  explanation: "Se ti fermi perché il traffico è bloccato non stai accostando: la freccia destra darebbe un messaggio sbagliato."
  keyPhrase: "interruzione della circolazione"
24248:
  explanation: "In città ci sono i lampioni e incontri di continuo veicoli e pedoni: una luce così forte li accecherebbe senza aiutarti."
24249:
  explanation: "Gli anabbaglianti illuminano solo poche decine di metri. Su una strada veloce e poco illuminata vedresti un ostacolo troppo tardi per fermarti."
  keyPhrase: "è necessario"
24250:
  explanation: "Nel buio completo solo gli abbaglianti mostrano in tempo curve, animali e ostacoli lontani. Se non arriva nessuno, non rischi di accecare."
  keyPhrase: "è necessario"
24251:
  explanation: "Un conducente abbagliato non vede più la strada per alcuni secondi e può sbandare proprio mentre ti passa accanto."
24252:
  explanation: "In città gli abbaglianti restano vietati, e nella nebbia creano un muro bianco. Usa anabbaglianti e fendinebbia."
  keyPhrase: "consentito in città"
24253:
  explanation: "Una galleria urbana fa parte del centro abitato, dove si usano gli anabbaglianti. Anche a senso unico abbaglieresti chi ti precede, attraverso gli specchietti."
  keyPhrase: "nelle gallerie urbane"
24254:
  explanation: "Avere un ferito a bordo non toglie il rischio di accecare gli altri. In quel caso tieni accesi gli anabbaglianti, anche di giorno."
  keyPhrase: "sempre ammesso"
24255:
  explanation: "Con il sole negli occhi gli abbaglianti non aiutano. Di giorno in autostrada servono anabbaglianti o luci diurne."
  keyPhrase: "viaggiando controsole"
24256:
  explanation: "«Uso intermittente» significa lampeggiare. Un breve lampo non acceca, ma attira subito l’attenzione di chi non ha visto il pericolo, a qualsiasi ora."
24257:
  explanation: "In città sono vietati gli abbaglianti fissi. Un breve lampeggio invece non acceca e può fermare chi sta per tagliarti la strada."
  keyPhrase: "anche all'interno dei centri abitati"
24258:
  explanation: "Chi ti precede nota il lampeggio nello specchietto, con il sole come al buio, ed evita di spostarsi a sinistra mentre lo superi."
24259:
  explanation: "Il divieto cittadino riguarda solo gli abbaglianti tenuti accesi. Un breve lampeggio avvisa chi ti precede senza accecarlo e senza fare rumore."
  keyPhrase: "anche all'interno dei centri abitati"
24260:
  explanation: "Un breve lampeggio non acceca, quindi è permesso anche in città, per evitare un incidente o annunciare un sorpasso."
  keyPhrase: "soltanto sulle strade extraurbane"
24261:
  explanation: "Un pericolo può presentarsi a qualsiasi ora: nei centri abitati puoi lampeggiare anche di notte."
  keyPhrase: "unicamente di giorno"
24262:
  explanation: "Non serve avere un ferito a bordo: ogni conducente può lampeggiare per evitare un incidente o annunciare un sorpasso."
  keyPhrase: "solo quando"
24263:
  explanation: "La strada buia è la condizione per gli abbaglianti fissi. Il lampeggio è ammesso anche con i lampioni o in pieno giorno."
  keyPhrase: "purché l'illuminazione esterna manchi"
24264:
  explanation: "Il pericolo non è l’unico caso: puoi lampeggiare anche per avvisare che vuoi sorpassare."
  keyPhrase: "esclusivamente"
24265:
  explanation: "Una luce forte negli occhi toglie la vista per alcuni secondi. Vedere più lontano non ti autorizza a mettere in pericolo gli altri."
24266:
  explanation: "Anche chi cammina resta accecato: non vede più il bordo della strada e può cadere o finire sulla carreggiata."
  keyPhrase: "i pedoni"
24267:
  explanation: "Il fascio degli abbaglianti arriva molto lontano, anche su una strada vicina: chi guida lì resta accecato come chi ti viene incontro."
  keyPhrase: "su altre strade"
24268:
  explanation: "I fari vanno abbassati prima dell’incontro: la loro luce raggiunge da lontano gli occhi dell’altro conducente, che non vedrebbe più la sua corsia."
24269:
  explanation: "La luce degli abbaglianti si riflette negli specchietti di chi ti precede e lo acceca anche da dietro."
  keyPhrase: "seguono un veicolo"
24270:
  explanation: "Con il motore acceso l’alternatore ricarica la batteria. Gli abbaglianti si spengono per non accecare gli altri."
  keyPhrase: "evitare di scaricare la batteria"
24271:
  explanation: "Anche moto e camion hanno specchietti che riflettono la luce negli occhi: gli abbaglianti vanno spenti dietro a qualsiasi veicolo vicino."
  keyPhrase: "solo quando"
24273:
  explanation: "Il termometro tra le onde segnala un motore troppo caldo. Devi fermarti subito, e gli avvisi così urgenti sono rossi."
24274:
  explanation: "Il disegno è un termometro immerso nel liquido che raffredda il motore: se quel liquido è troppo caldo, lo è anche il motore."
24275:
  explanation: "Leggi il disegno in due parti: il termometro indica il calore, le onde indicano il liquido che passa nel radiatore."
24276:
  explanation: "Il termometro tra le onde rappresenta il liquido che raffredda il motore. Che sia caldo è normale: la spia è un allarme, e scatta solo quando il motore rischia danni."
24277:
  explanation: "«Integra» significa «completa»: la lancetta mostra i gradi, la spia con il termometro richiama la tua attenzione quando sono troppi."
  keyPhrase: "integra"
24278:
  explanation: "Il serbatoio del lavavetri ha un parabrezza con uno spruzzo. Il termometro indica la temperatura del liquido di raffreddamento."
  keyPhrase: "liquido tergicristalli"
24279:
  explanation: "Il simbolo è un termometro: dice che il liquido è troppo caldo, non quanto ce n’è nel radiatore."
  keyPhrase: "il livello"
24280:
  explanation: "Le onde sotto il termometro rappresentano il liquido di raffreddamento, non l’olio del motore."
  keyPhrase: "dell'olio di lubrificazione"
24281:
  explanation: "Questa spia accompagna l’indicatore della temperatura del liquido che raffredda il motore. Per l’olio il simbolo è un oliatore."
  keyPhrase: "dell'olio"
24282:
  explanation: "La spia non riguarda il cambio: avvisa che si sta surriscaldando il liquido di raffreddamento del motore."
  keyPhrase: "del cambio di velocità"
24283:
  explanation: "Il rettangolo con più e meno è la batteria. A motore acceso deve ricevere corrente dal generatore, cioè l’alternatore: la spia compare quando non la riceve."
  keyPhrase: "generatore di corrente"
24284:
  explanation: "Questa spia controlla la corrente che arriva alla batteria, non quanta ne resta. Se la ricarica è regolare, si spegne appena parte il motore."
24285:
  explanation: "L’alternatore produce corrente mentre il motore gira. Se si guasta o la sua cinghia si rompe, la ricarica si interrompe e compare questo simbolo."
24286:
  explanation: "Basta guardare la spia a motore acceso: se è spenta la corrente arriva alla batteria, se è accesa non arriva."
24287:
  explanation: "La batteria può essere ancora carica: la spia dice che non sta più ricevendo corrente dall’alternatore."
  keyPhrase: "completamente scarica"
24288:
  explanation: "Il guasto di solito è nell’alternatore o nella sua cinghia. Va controllata la ricarica, non cambiata subito la batteria."
  keyPhrase: "sostituire subito la batteria"
24289:
  explanation: "Non scambiare mai i cavi della batteria: danneggeresti l’impianto elettrico. La spia segnala che manca la ricarica."
  keyPhrase: "invertire l'allacciamento dei cavi"
24290:
  explanation: "Il problema è l’opposto: alla batteria non arriva abbastanza corrente per ricaricarsi."
  keyPhrase: "sovraccarica"
24291:
  explanation: "Il disegno è un oliatore, e «lubrificante» è l’olio. Una pompa lo spinge nel motore: la spia controlla che la spinta sia sufficiente."
24292:
  explanation: "L’oliatore avvisa che il motore non è più lubrificato bene. È un guasto che impone di fermarsi, quindi ha il colore del pericolo."
24293:
  explanation: "La spia con l’oliatore è un allarme: si accende solo quando la pressione scende troppo. Finché resta spenta, l’olio circola come deve."
  keyPhrase: "se spenta"
24294:
  explanation: "L’oliatore è collegato a un sensore che misura la spinta dell’olio. Si accende quando la spinta cala, per una perdita o un guasto alla pompa."
24295:
  explanation: "Senza olio in pressione, le parti di metallo sfregano a secco e il motore può bloccarsi in pochissimo tempo."
  keyPhrase: "arrestare subito il motore"
24296:
  explanation: "La spia della pressione dell’olio è rossa, perché segnala un guasto per cui devi fermarti subito."
  keyPhrase: "giallo ambra"
24297:
  explanation: "L’oliatore è collegato a un sensore di pressione, non a un termometro: avvisa che l’olio non viene spinto abbastanza nel motore."
  keyPhrase: "temperatura troppo bassa"
24298:
  explanation: "La spia non misura il consumo di olio: avvisa che la pressione non basta a lubrificare il motore."
  keyPhrase: "consuma troppo olio"
24299:
  explanation: "L’oliatore riguarda l’olio del motore e la sua pressione. Non dice nulla sull’olio del cambio."
  keyPhrase: "del cambio di velocità"
24300:
  explanation: "Non è un promemoria per il cambio dell’olio: la pressione è insufficiente e devi spegnere subito il motore."
  keyPhrase: "bisogna cambiare l'olio"
24301:
  explanation: "Il cerchio tra due archi rappresenta un freno. Un difetto ai freni è un pericolo immediato, quindi l’avviso è rosso."
24302:
  explanation: "Il cerchio con due archi ai lati rappresenta un freno con le sue ganasce; il punto esclamativo significa che qualcosa non va."
24303:
  explanation: "Le «guarnizioni» sono le pastiglie, che si consumano a ogni frenata. Quando diventano troppo sottili, un sensore può accendere la spia dei freni."
  keyPhrase: "usura delle guarnizioni"
24304:
  explanation: "È il liquido a portare ai freni la forza del pedale. Se scarseggia rischi di non frenare, perciò un sensore nel serbatoio accende questa spia."
24305:
  explanation: "La spia segnala un difetto dei freni, che può peggiorare senza altri avvisi: rimandando rischi di non riuscire a fermarti."
24306:
  explanation: "Il cerchio tra due parentesi rappresenta un freno: il guasto è nell’impianto frenante, non nella centralina."
  keyPhrase: "centralina elettronica"
24307:
  explanation: "Non è l’avviso del tagliando e non puoi aspettare 500 chilometri: i freni vanno controllati subito."
  keyPhrase: "tagliando periodico"
24308:
  explanation: "La revisione ha scadenze fissate dalla legge, che questa spia non ricorda. Qui c’è un problema ai freni."
  keyPhrase: "revisione periodica di legge"
24309:
  explanation: "Il simbolo sta sul cruscotto e segnala un difetto dei freni. Non indica dove si trova l’estintore."
  keyPhrase: "l'estintore di bordo"
24310:
  explanation: "L’alta tensione si indica con un fulmine. Questo punto esclamativo nel cerchio riguarda l’impianto frenante."
  keyPhrase: "alta tensione"
24311:
  explanation: "La spia delle portiere mostra un’auto con le porte aperte. Questa avvisa che i freni hanno un difetto."
  keyPhrase: "portiere aperte"
24312:
  explanation: "La figura con la fascia sul petto avvisa che qualcuno è slacciato. È un rischio grave, quindi ha il colore del pericolo."
24313:
  explanation: "La fascia obliqua del disegno è la cintura. L’obbligo non riguarda solo chi guida, perciò in molte auto i sensori controllano anche gli altri posti."
  keyPhrase: "o un passeggero"
24314:
  explanation: "Mentre guardi la strada potresti non notare la spia. Il suono ti avvisa comunque e ti spinge ad allacciarti."
24315:
  explanation: "La spia delle cinture è un avviso di sicurezza: se bastasse un pulsante per escluderla, non servirebbe. Si spegne quando ti allacci."
  keyPhrase: "può essere disattivata"
24316:
  explanation: "La spia delle cinture è rossa, perché viaggiare slacciati è un pericolo serio."
  keyPhrase: "giallo"
24317:
  explanation: "Il pretensionatore scatta da solo in un urto e non si regola. Il simbolo avvisa di una cintura non allacciata."
  keyPhrase: "regolare le modalità di azione"
