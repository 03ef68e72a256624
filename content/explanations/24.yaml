25065:
  explanation: "La corrente la produce l’alternatore, che è mosso dal motore. Più ne usi, più il motore deve sforzarsi."
  keyPhrase: "a corrente elettrica"
25066:
  explanation: "Ogni frenata trasforma in calore l’energia già ottenuta dal carburante, e per riprendere velocità devi bruciarne altro."
25067:
  explanation: "Per mettere in movimento una massa più grande, o per portarla in salita, serve più energia."
25068:
  explanation: "La resistenza dell’aria cresce molto con la velocità: se rallenti un po’, il motore fatica assai meno a vincerla."
25069:
  explanation: "L’aria che entra dai finestrini forma vortici e trattiene l’auto come un piccolo paracadute, tanto più quanto più vai forte."
25070:
  explanation: "In salita il motore deve sollevare il peso dell’auto; in coda deve farla ripartire di continuo. Sono i momenti in cui consuma di più."
25071:
  explanation: "Una gomma sgonfia si schiaccia e rotola con più fatica, come succede in bicicletta: il motore deve spingere di più."
25072:
  explanation: "Le valigie sul tetto aumentano la superficie contro cui batte l’aria: per tenere la stessa velocità serve più forza."
25073:
  explanation: "Il tettuccio aperto crea vortici d’aria che frenano l’auto, quindi consumi di più."
  keyPhrase: "minor consumo"
25074:
  explanation: "Il climatizzatore prende energia dal motore: quando è acceso il consumo sale."
  keyPhrase: "minor consumo"
25075:
  explanation: "Negli ibridi il motore elettrico aiuta quello a scoppio. Così bruciano meno carburante e inquinano meno."
  keyPhrase: "inquinano di più"
25076:
  explanation: "Sul tetto i bagagli fanno resistenza all’aria. Per risparmiare mettili nel bagagliaio."
  keyPhrase: "sul tetto"
25077:
  explanation: "Ogni scatto brucia molto carburante, e la frenata che segue trasforma quell’energia in calore inutile. Risparmi con una guida regolare."
  keyPhrase: "energicamente"
25078:
  explanation: "La marmitta attutisce gli scoppi del motore. Ruggine e urti possono bucarla, e dai fori il rumore esce senza ostacoli."
25079:
  explanation: "«Inquinamento acustico» significa troppo rumore. Il clacson è fatto per sentirsi da lontano, quindi disturba anche chi vive e lavora intorno."
25080:
  explanation: "In una frenata secca le gomme stridono sull’asfalto e il carico sbatte. Se però c’è un pericolo, la sicurezza viene prima."
25081:
  explanation: "Più il motore sale di giri, più fa rumore. Da fermo quei giri non servono a muoverti e disturbano soltanto."
25082:
  explanation: "Il clacson è un allarme e disturba tutti quelli intorno. Un rischio per le persone lo giustifica; un saluto o una protesta no."
  keyPhrase: "solamente"
25083:
  explanation: "Dare gas da fermo crea proprio il rumore da evitare. Lascia il motore al minimo o spegnilo, se l’attesa è lunga."
  keyPhrase: "accelerando ripetutamente"
25084:
  explanation: "Una portiera sbattuta disturba chi è vicino. Accompagnala e chiudila con delicatezza."
  keyPhrase: "con forza"
25085:
  explanation: "Il lampeggio si nota anche con la luce del sole: puoi usarlo al posto del clacson pure di giorno."
  keyPhrase: "solamente di notte"
25086:
  explanation: "La marmitta rallenta i gas facendoli passare tra pareti interne. Se queste si bucano, i gas escono di colpo e gli scoppi si sentono."
25087:
  explanation: "Il motore è rumoroso quando sale di giri, le gomme quando strisciano. Con gesti dolci eviti entrambe le cose."
25088:
  explanation: "Fanno rumore anche le gomme, i freni, il clacson e un carico fissato male."
  keyPhrase: "solo dal motore"
25089:
  explanation: "Solo un modello approvato ha superato le prove sui limiti di rumore, e li rispetta finché resta intero."
25090:
  explanation: "Ogni marmitta è progettata per i gas di un certo motore. Una fatta per un altro modello può non attutirli abbastanza."
  keyPhrase: "per quel tipo di veicolo"
25091:
  explanation: "Al minimo il motore è nel suo momento più silenzioso. Ogni colpo di gas lo fa rombare senza spostarti di un metro."
25092:
  explanation: "Un fischio in frenata viene spesso da pastiglie consumate che vibrano o sfregano sul disco. Finché restano così, si ripete a ogni rallentamento."
25093:
  explanation: "Il rumore è spesso il segnale di un pezzo consumato: cambiandolo, ottieni insieme una frenata migliore e più silenzio."
25094:
  explanation: "Il clacson è tra i suoni più forti di un veicolo e dipende solo da te. Spesso basta rallentare per non averne bisogno."
25095:
  explanation: "Dai fori i gas escono senza attraversare le camere che attutiscono gli scoppi: il rumore aumenta. Alterare la marmitta è anche vietato."
  keyPhrase: "praticare dei fori"
25096:
  explanation: "Un tubo più stretto fa lavorare male il motore e non è ammesso. Lo scarico deve essere del tipo approvato per quel veicolo."
  keyPhrase: "di diametro più piccolo"
25097:
  explanation: "La parte finale della marmitta serve proprio ad attutire il rumore. Toglierla lo aumenta ed è vietato."
  keyPhrase: "eliminare la parte finale"
25098:
  explanation: "Quando la spinta verso l’esterno è forte, le gomme scivolano un po’ di lato: sfregando sull’asfalto vibrano e fischiano."
25099:
  explanation: "Senza carico manca il peso che tiene giù il rimorchio: a ogni buca salta, e sponde e gancio sbattono."
  keyPhrase: "vuoti"
25100:
  explanation: "Con il pedale a fondo il motore riceve di colpo molto carburante e lo brucia peggio: dallo scarico escono più gas nocivi."
25101:
  explanation: "Alla stessa velocità, con una marcia bassa il motore fa molti più giri e brucia più carburante."
25102:
  explanation: "Il catalizzatore trasforma i gas più velenosi in sostanze meno dannose. Quando è «esausto», cioè consumato, li lascia uscire così come sono."
25103:
  explanation: "Frizione e differenziale portano il movimento alle ruote e non cambiano i gas di scarico. Vanno controllati motore, filtro dell’aria e marmitta."
  keyPhrase: "la frizione e il differenziale"
25104:
  explanation: "Gli ammortizzatori contano per la tenuta di strada, non per i gas che escono dallo scarico."
  keyPhrase: "gli organi di sospensione"
25105:
  explanation: "Con le gomme sgonfie il motore fatica di più, quindi consuma e inquina di più."
  keyPhrase: "ridurre la pressione"
25106:
  explanation: "Le accelerate da fermo bruciano carburante per niente e riempiono l’aria di gas."
  keyPhrase: "accelerare ripetutamente da fermo"
25107:
  explanation: "Il catalizzatore lavora bene solo quando è caldo. Appena acceso, il motore inquina di più."
  keyPhrase: "è minore"
25108:
  explanation: "Un motore che gira male non brucia tutto il carburante: ciò che avanza esce dallo scarico come fumo e gas nocivi."
25109:
  explanation: "Un buon «rendimento» significa fare più strada con lo stesso carburante. Meno ne bruci, meno gas produci."
25110:
  explanation: "I gas di scarico sono carburante bruciato: ogni litro che risparmi è un litro che non finisce nell’aria."
25111:
  explanation: "Per bruciare bene, il carburante ha bisogno di molta aria. Un filtro intasato ne lascia passare poca e il motore fa più fumo."
  keyPhrase: "filtro dell'aria"
25112:
  explanation: "A tutto gas bruci più carburante, e dallo scarico escono più sostanze inquinanti."
  keyPhrase: "scompare del tutto"
25113:
  explanation: "Con il climatizzatore acceso il motore lavora di più e produce più gas di scarico."
  keyPhrase: "diminuisce"
25114:
  explanation: "Gli Euro 0 sono i veicoli più vecchi e più inquinanti. Più alto è il numero Euro, più basse sono le emissioni."
  keyPhrase: "è nullo"
25115:
  explanation: "Gli iniettori dosano il carburante e lo spruzzano in gocce finissime. Se lavorano male, una parte non brucia e diventa fumo."
25116:
  explanation: "Un motore sano produce gas quasi invisibili. Il fumo è fatto di olio o carburante bruciati male, che finiscono nell’aria."
25117:
  explanation: "Il colore scuro viene dalla fuliggine: polveri di carburante bruciato male, che poi respiriamo."
25118:
  explanation: "I gas di scarico contengono sostanze irritanti e polveri così sottili da arrivare in fondo ai polmoni."
25119:
  explanation: "Dallo scarico escono sostanze diverse: le polveri formano lo smog, gli ossidi di azoto rendono acida la pioggia, l’anidride carbonica trattiene il calore."
25120:
  explanation: "Anche freni e gomme rilasciano polveri, ma il motore brucia litri di carburante e li trasforma in gas per tutto il viaggio."
25121:
  explanation: "La causa principale sono i gas di scarico del motore, con l’aria umida come con l’aria secca."
  keyPhrase: "dall'umidità"
25122:
  explanation: "Con meno chili da spostare il motore fa meno fatica: brucia meno carburante e produce meno gas."
25123:
  explanation: "Un motore elettrico non ha gas di scarico. Metano e GPL ne producono, ma con meno polveri rispetto a benzina e gasolio."
25124:
  explanation: "Anche al minimo il motore brucia carburante. In una lunga attesa ne usa più di quanto ne serve per riavviarlo."
25125:
  explanation: "Nei primi chilometri motore e catalizzatore sono freddi e lavorano male: in proporzione, un tragitto breve inquina più di uno lungo."
  keyPhrase: "brevi percorsi"
25126:
  explanation: "Le emissioni hanno limiti di legge. Un veicolo che li supera non è in regola, perciò può essere ritirato il documento che lo autorizza a circolare."
25127:
  explanation: "Con i bagagli sul tetto l’aria frena l’auto: il motore consuma e inquina di più."
  keyPhrase: "i bagagli sul tetto"
25128:
  explanation: "Le marce basse tengono il motore su di giri e aumentano i gas. Appena puoi, passa a una marcia alta."
  keyPhrase: "sempre con marce basse"
25129:
  explanation: "Con la frizione premuta la forza del motore non arriva alle ruote. Accelerando produci solo più gas."
  keyPhrase: "se si accelera"
25130:
  explanation: "Dare gas in folle brucia carburante senza spingere l’auto, quindi inquina di più."
  keyPhrase: "se si accelera"
25131:
  explanation: "Con il tempo il filtro si riempie di polvere e fa arrivare meno aria al motore, che così brucia peggio il carburante."
25132:
  explanation: "Pompa e iniettori decidono quanto gasolio entra nel motore. Se la dose è sbagliata, una parte esce come fumo nero."
25133:
  explanation: "Il fumo nero rivela carburante bruciato male, per esempio per un filtro intasato o un iniettore guasto. Il difetto non passa da solo."
25134:
  explanation: "È in accelerazione che il motore brucia più carburante. Se subito dopo freni, hai prodotto quei gas per niente."
25135:
  explanation: "Il colpo di gas prima di cambiare spreca carburante. Quando premi la frizione, lascia l’acceleratore."
  keyPhrase: "un breve colpo di acceleratore"
25136:
  explanation: "Al massimo dei giri il motore consuma e inquina molto. Tienilo a giri medi o bassi."
  keyPhrase: "al massimo numero di giri"
25137:
  explanation: "Il filtro antipolline pulisce l’aria che respiri dentro l’auto. Sui gas di scarico incide il filtro dell’aria del motore."
  keyPhrase: "filtro antipolline"
25138:
  explanation: "Il filtro dell’olio si cambia alle scadenze indicate dal costruttore. Le stagioni non c’entrano."
  keyPhrase: "ad ogni cambio di stagione"
25139:
  explanation: "Il climatizzatore ha un compressore che prende forza dal motore: finché è acceso bruci più carburante e produci più gas."
25140:
  explanation: "A freddo il motore inquina già di più, e i colpi di gas peggiorano le cose. Avvialo e parti con calma."
  keyPhrase: "premere più volte il pedale"
25141:
  explanation: "Le accelerate a fondo inquinano e rovinano il motore freddo. Lo scaldi meglio guidando piano nei primi chilometri."
  keyPhrase: "diverse volte e a fondo"
25142:
  explanation: "Mentre cambi marcia devi lasciare l’acceleratore. Se lo premi a fondo, fai solo più rumore e più fumo."
  keyPhrase: "premere a fondo"
25143:
  explanation: "La carrozzeria è disegnata per far scorrere l’aria all’esterno. Se l’aria entra, forma vortici («turbolenze») che il motore deve vincere."
25144:
  explanation: "Dentro l’auto i bagagli aggiungono solo peso. Sul portapacchi fanno anche resistenza all’aria per tutto il viaggio."
25145:
  explanation: "La neve è come un bagaglio sul tetto: può pesare decine di chili e aumenta la resistenza dell’aria."
  keyPhrase: "strato di neve"
25146:
  explanation: "Sull’apertura del tettuccio l’aria non scorre più liscia: forma vortici che frenano l’auto, e il motore deve spingere di più."
25147:
  explanation: "In coda in galleria il ricircolo ti protegge, perché tiene fuori i gas di scarico degli altri veicoli."
  keyPhrase: "è dannoso"
25148:
  explanation: "Il numero Euro non misura i gas emessi: più è alto, più la norma è recente e severa. Gli Euro 0 sono i più inquinanti."
  keyPhrase: "maggiore"
25149:
  explanation: "Un rimorchio aggiunge peso e resistenza all’aria, quindi fa consumare di più."
  keyPhrase: "non comporta"
25150:
  explanation: "Sicurezza, rumore ed emissioni sono stati approvati con i pezzi originali. Con modifiche non autorizzate il veicolo non è più quello omologato."
25151:
  explanation: "Solo prove ufficiali possono dire se una modifica è sicura e inquina meno. La buona intenzione non sostituisce l’approvazione della Motorizzazione."
  keyPhrase: "liberamente"
25152:
  explanation: "«Non biodegradabile» significa che la natura non riesce a eliminarlo. Dalle fogne l’antigelo, che è tossico, può arrivare a fiumi e mare."
25153:
  explanation: "Una batteria contiene piombo e acido. La pioggia li porta nel terreno fino alle falde, cioè all’acqua sotterranea che beviamo."
25154:
  explanation: "La batteria usata è un rifiuto pericoloso ma riciclabile. Il ritiro è gratuito proprio perché nessuno abbia motivo di abbandonarla."
  keyPhrase: "senza ulteriori costi aggiuntivi"
25155:
  explanation: "Un veicolo vecchio contiene olio, carburante, batteria e airbag. Solo un centro attrezzato può toglierli senza pericoli e riciclare il resto."
25156:
  explanation: "L’olio usato raccoglie residui tossici della combustione, che irritano la pelle e possono attraversarla. Per questo servono i guanti."
25157:
  explanation: "Gli scarichi di un camper contengono batteri e detersivi: versati in strada o in un prato, contaminano il suolo e l’acqua."
25158:
  explanation: "Olio e altri liquidi del veicolo scendono nel terreno e avvelenano l’acqua che beviamo. Per questo chi li abbandona viene punito."
  keyPhrase: "non viene sanzionato"
25159:
  explanation: "Il concessionario non è l’unica possibilità: puoi portare il veicolo direttamente a un demolitore autorizzato."
  keyPhrase: "esclusivamente al concessionario"
25160:
  explanation: "Segnali, semafori e barriere proteggono tutti: se sono rotti, chi passa dopo resta senza avviso o senza riparo."
25161:
  explanation: "Un oggetto lanciato in corsa può colpire chi ti segue o far cadere un motociclista. Un mozzicone può anche causare un incendio."
25162:
  explanation: "Sulla carreggiata un rifiuto diventa un ostacolo: può far slittare le ruote o costringere a una sterzata improvvisa."
25163:
  explanation: "Il fango lasciato dalle tue ruote rende scivoloso l’asfalto per chi passa dopo, soprattutto in moto."
  keyPhrase: "sporche di fango"
25164:
  explanation: "Con il foglio rosa puoi esercitarti su strada, rispettando le regole previste per chi impara."
  keyPhrase: "Su tutte le strade"
25165:
  explanation: "Il clacson non è vietato ovunque. Fuori città puoi usarlo per evitare incidenti, in città se c’è un pericolo immediato."
  keyPhrase: "Su tutte le strade"
25166:
  explanation: "Autobus e camion più lunghi di 10 metri circolano normalmente. Il divieto c’è solo dove lo indica un segnale."
  keyPhrase: "Su tutte le strade"
25167:
  explanation: "Una zona residenziale ha regole particolari per proteggere chi ci abita, indicate dai segnali. La sosta è vietata solo se lo prevedono quelle o le regole generali."
  keyPhrase: "E' vietato"
