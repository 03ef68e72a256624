24146:
  explanation: "Fuori città le luci di posizione non bastano nemmeno con il sole: servono gli anabbaglianti o le luci di marcia diurna."
24147:
  explanation: "Di giorno fuori città sono obbligatori gli anabbaglianti o le luci diurne. Gli abbaglianti servono sulle strade buie."
24148:
  explanation: "Se il veicolo è parcheggiato fuori dalla carreggiata, puoi lasciare le luci spente anche di notte."
24149:
  explanation: "Il colore non si sceglie: le luci di posizione sono bianche davanti e rosse dietro, con lampade omologate."
24154:
  explanation: "Di notte sono obbligatori gli anabbaglianti, da mezz’ora dopo il tramonto a mezz’ora prima dell’alba. Gli abbaglianti puoi tenerli accesi solo fuori città, dove è buio."
24155:
  explanation: "Gli anabbaglianti servono durante la marcia. In sosta fuori dalla carreggiata non devi tenere accesa nessuna luce."
24156:
  explanation: "In un parcheggio spegni tutto. Le luci di sosta servono a segnalare un veicolo lasciato al margine della carreggiata."
24159:
  explanation: "Gli anabbaglianti vanno accesi in tutte le gallerie, comprese quelle illuminate bene."
24165:
  explanation: "Nelle gallerie illuminate gli anabbaglianti non sono solo permessi: sono obbligatori."
24166:
  explanation: "Le luci di posizione non illuminano la strada. Dove servono gli anabbaglianti, non possono prenderne il posto."
24167:
  explanation: "L’obbligo degli anabbaglianti dipende da strada, ora e visibilità, non dal tipo di veicolo che sorpassi."
24173:
  explanation: "I catadiottri non si accendono a nessuna ora: brillano soltanto quando li colpisce la luce di un faro."
24174:
  explanation: "Non sono collegati all’impianto elettrico. Riflettono la luce anche quando le luci di posizione sono spente."
24175:
  explanation: "I catadiottri si aggiungono alle luci di posizione, ma non le sostituiscono, nemmeno in città."
24180:
  explanation: "La svolta si segnala solo con le frecce. I catadiottri mostrano la presenza e l’ingombro del veicolo."
24181:
  explanation: "Il bianco non dipende dal carico: indica la parte anteriore di un rimorchio. Le merci pericolose hanno pannelli arancioni."
24182:
  explanation: "Un catadiottro non lampeggia e non si comanda, quindi non può fare il lavoro delle frecce."
24185:
  explanation: "La luce della targa serve anche di giorno, per esempio in galleria, con la nebbia o con la pioggia forte."
24186:
  explanation: "Quando parcheggi fuori dalla strada puoi spegnere tutte le luci, compresa quella della targa."
24192:
  explanation: "La spia delle frecce è verde e lampeggia. È rossa quella delle quattro frecce di emergenza."
24193:
  explanation: "Gli anabbaglianti accesi non sono un pericolo: la loro spia è verde."
24194:
  explanation: "Gli abbaglianti hanno una spia blu, diversa da quella di tutte le altre luci."
24195:
  explanation: "La spia dei fendinebbia anteriori è verde, mentre quella della luce posteriore per nebbia è gialla."
24196:
  explanation: "Lo sbrinatore del parabrezza ha una spia giallo ambra. Il rosso è per gli avvisi urgenti."
24199:
  explanation: "I raggi orizzontali indicano gli abbaglianti, che hanno la spia blu. Verde è quella degli anabbaglianti."
24200:
  explanation: "Negli anabbaglianti i raggi puntano in basso. Qui sono diritti: è il comando degli abbaglianti."
24201:
  explanation: "Nel simbolo della luce per nebbia i raggi sono tagliati da una linea ondulata. Questo indica gli abbaglianti."
24202:
  explanation: "Il simbolo ti dice che sono accesi gli abbaglianti. Le luci di posizione restano accese insieme a loro."
24205:
  explanation: "Il blu è per gli abbaglianti. Questo simbolo, con i raggi verso il basso, sta su una spia verde."
24206:
  explanation: "Qui manca la linea ondulata che rappresenta la nebbia: il simbolo è quello degli anabbaglianti."
24207:
  explanation: "Gli abbaglianti hanno i raggi orizzontali. Questi scendono verso la strada, quindi sono gli anabbaglianti."
24208:
  explanation: "Le luci di posizione hanno due piccole lampade opposte. Un faro solo con i raggi in basso indica gli anabbaglianti."
24209:
  explanation: "Gli indicatori di direzione hanno come simbolo delle frecce. Questo è un faro anabbagliante."
24213:
  explanation: "La spia con le due frecce è verde: segnala un dispositivo in funzione, non un pericolo."
24214:
  explanation: "Questa spia lampeggia quando metti la freccia. Le luci di posizione ne hanno un’altra, fissa."
24215:
  explanation: "Le due frecce indicano la leva degli indicatori di direzione, non l’interruttore delle luci di posizione."
24220:
  explanation: "Il segnale mobile di pericolo è il triangolo che appoggi a mano sulla strada. Questo pulsante accende le quattro frecce."
24221:
  explanation: "La spia del freno a mano mostra di solito una P in un cerchio tra due parentesi. Il doppio triangolo indica le luci di emergenza."
24222:
  explanation: "Le quattro frecce non partono da sole a ogni incidente: devi accenderle tu con il pulsante."
24230:
  explanation: "Anche a senso unico hai veicoli dietro e di fianco: ogni cambio di corsia va segnalato."
24231:
  explanation: "Lo spartitraffico non cambia la regola: la freccia serve per cambiare corsia, sorpassare e uscire."
24232:
  explanation: "Se ti sposti verso il margine sinistro per fermarti, devi avvisare gli altri con la freccia sinistra."
24233:
  explanation: "La frenata è segnalata dalle luci di stop. Per un rallentamento improvviso usi le quattro frecce, non quella destra."
24234:
  explanation: "Entrare in un passo carrabile è una svolta come le altre: metti la freccia destra in anticipo."
24235:
  explanation: "La freccia è obbligatoria per tutte le svolte, a destra come a sinistra."
24236:
  explanation: "In un tornante segui la tua strada e resti nella tua corsia, quindi la freccia non serve."
24242:
  explanation: "Finché resti nella tua fila non hai niente da segnalare. La freccia serve solo se cambi corsia."
24243:
  explanation: "La freccia si spegne appena sei rientrato. Lasciarla accesa per 500 metri confonderebbe gli altri."
24244:
  explanation: "Anche il rientro è un cambio di corsia: freccia sinistra per uscire, freccia destra per tornare."
24245:
  explanation: "Prima di accostare a destra per parcheggiare devi mettere la freccia, così chi ti segue capisce perché rallenti."
24246:
  explanation: "Al rosso bastano le luci di stop. Metti la freccia solo se a quell’incrocio vuoi svoltare."
24247:
  explanation: "Se ti fermi perché il traffico è bloccato non stai accostando: la freccia destra darebbe un messaggio sbagliato."
24252:
  explanation: "In città gli abbaglianti restano vietati, e nella nebbia creano un muro bianco. Usa anabbaglianti e fendinebbia."
24253:
  explanation: "In una galleria di città si usano gli anabbaglianti, anche se è a senso unico."
24254:
  explanation: "Chi trasporta un ferito o un malato grave accende gli anabbaglianti. Per gli abbaglianti valgono i limiti di sempre."
24255:
  explanation: "Con il sole negli occhi gli abbaglianti non aiutano. Di giorno in autostrada servono anabbaglianti o luci diurne."
24260:
  explanation: "I brevi lampeggi sono permessi anche in città, per evitare un incidente o per annunciare un sorpasso."
24261:
  explanation: "Nei centri abitati puoi lampeggiare a qualsiasi ora, anche di notte."
24262:
  explanation: "Non serve avere un ferito a bordo: ogni conducente può lampeggiare per evitare un incidente o annunciare un sorpasso."
24263:
  explanation: "La strada buia è la condizione per gli abbaglianti fissi. Il lampeggio è ammesso anche con i lampioni o in pieno giorno."
24264:
  explanation: "Il pericolo non è l’unico caso: puoi lampeggiare anche per avvisare che vuoi sorpassare."
24270:
  explanation: "Con il motore acceso l’alternatore ricarica la batteria. Gli abbaglianti si spengono per non accecare gli altri."
24271:
  explanation: "Devi spegnerli dietro a qualsiasi veicolo vicino: anche una moto o un camion, non solo un’auto."
24278:
  explanation: "Il serbatoio del lavavetri ha un parabrezza con uno spruzzo. Il termometro indica la temperatura del liquido di raffreddamento."
24279:
  explanation: "Il simbolo è un termometro: dice che il liquido è troppo caldo, non quanto ce n’è nel radiatore."
24280:
  explanation: "Le onde sotto il termometro rappresentano il liquido di raffreddamento, non l’olio del motore."
24281:
  explanation: "Questa spia accompagna l’indicatore della temperatura del liquido che raffredda il motore. Per l’olio il simbolo è un oliatore."
24282:
  explanation: "La spia non riguarda il cambio: avvisa che si sta surriscaldando il liquido di raffreddamento del motore."
24287:
  explanation: "La batteria può essere ancora carica: la spia dice che non sta più ricevendo corrente dall’alternatore."
24288:
  explanation: "Il guasto di solito è nell’alternatore o nella sua cinghia. Va controllata la ricarica, non cambiata subito la batteria."
24289:
  explanation: "Non scambiare mai i cavi della batteria: danneggeresti l’impianto elettrico. La spia segnala che manca la ricarica."
24290:
  explanation: "Il problema è l’opposto: alla batteria non arriva abbastanza corrente per ricaricarsi."
24296:
  explanation: "La spia della pressione dell’olio è rossa, perché segnala un guasto per cui devi fermarti subito."
24297:
  explanation: "A essere troppo bassa è la pressione dell’olio, non la sua temperatura."
24298:
  explanation: "La spia non misura il consumo di olio: avvisa che la pressione non basta a lubrificare il motore."
24299:
  explanation: "L’oliatore riguarda l’olio del motore e la sua pressione. Non dice nulla sull’olio del cambio."
24300:
  explanation: "Non è un promemoria per il cambio dell’olio: la pressione è insufficiente e devi spegnere subito il motore."
24306:
  explanation: "Il cerchio tra due parentesi rappresenta un freno: il guasto è nell’impianto frenante, non nella centralina."
24307:
  explanation: "Non è l’avviso del tagliando e non puoi aspettare 500 chilometri: i freni vanno controllati subito."
24308:
  explanation: "La revisione ha scadenze fissate dalla legge, che questa spia non ricorda. Qui c’è un problema ai freni."
24309:
  explanation: "Il simbolo sta sul cruscotto e segnala un difetto dei freni. Non indica dove si trova l’estintore."
24310:
  explanation: "L’alta tensione si indica con un fulmine. Questo punto esclamativo nel cerchio riguarda l’impianto frenante."
24311:
  explanation: "La spia delle portiere mostra un’auto con le porte aperte. Questa avvisa che i freni hanno un difetto."
24315:
  explanation: "Non c’è un pulsante per escluderla: la spia si spegne quando allacci la cintura."
24316:
  explanation: "La spia delle cinture è rossa, perché viaggiare slacciati è un pericolo serio."
24317:
  explanation: "Il pretensionatore scatta da solo in un urto e non si regola. Il simbolo avvisa di una cintura non allacciata."
