22007:
  explanation: "Una misura senza frecce si legge «tra»: tra 320 metri comincia il pericolo. Con le frecce ai lati direbbe quanto è lungo."
22008:
  explanation: "Da sola una misura non dice nulla. Unita a un segnale, aggiunge dove si trova ciò che il segnale annuncia."
22009:
  explanation: "Il pannello della distanza non serve solo per i pericoli: sotto la P, per esempio, dice che il parcheggio è tra 320 metri."
  keyPhrase: "un segnale di indicazione"
22010:
  explanation: "«Prescrizione» vuol dire obbligo o divieto. Con una misura senza frecce non vale subito, ma solo dopo i metri scritti."
22011:
  explanation: "I 320 metri sono la strada che manca al punto segnalato, non quella che hai già percorso."
  keyPhrase: "già fatta"
22012:
  explanation: "La pendenza si scrive in percentuale. Metri e chilometri dicono quanto è lontano il punto segnalato."
  keyPhrase: "la pendenza"
22013:
  explanation: "I 320 metri si contano dal cartello al punto segnalato. Non riguardano lo spazio tra te e un altro veicolo."
  keyPhrase: "la distanza di sicurezza"
22014:
  explanation: "La misura si prende lungo la strada, non da un lato all’altro: è la distanza da ciò che il segnale annuncia."
  keyPhrase: "la larghezza"
22015:
  explanation: "Senza frecce il pannello dice tra quanto inizia il pericolo. Per dire quanto è lungo servono due frecce ai lati."
  keyPhrase: "la lunghezza del tratto"
22016:
  explanation: "Una misura tra due frecce si legge «per»: il pericolo continua per 380 metri. Senza frecce direbbe quanto manca."
22017:
  explanation: "Le due frecce indicano l’estesa, cioè per quanta strada devi rispettare l’obbligo. «Prescrizione» è l’ordine dato dal segnale."
22018:
  explanation: "Anche un divieto può valere solo per un tratto: per esempio, vietato sorpassare per 380 metri."
22019:
  explanation: "Nel pannello B leggi «2,8 km» tra due frecce: devi restare attento per tutto quel percorso, non solo alla fine."
22020:
  explanation: "Il triangolo annuncia più curve di seguito. Le frecce ai lati del numero dicono che continuano per 380 metri."
22021:
  explanation: "Le frecce non ti ordinano di andare diritto: dicono che il segnale sopra vale per 380 metri."
  keyPhrase: "obbliga a proseguire diritto"
22022:
  explanation: "La pioggia e la distanza di sicurezza non c’entrano. I 380 metri sono la lunghezza del tratto segnalato."
  keyPhrase: "la distanza di sicurezza"
22023:
  explanation: "Con le due frecce il pannello dice quanto dura il pericolo. Quanto manca al suo inizio lo dice quello senza frecce."
  keyPhrase: "la distanza"
22024:
  explanation: "Ci sono le frecce ai lati del numero: la strada è rovinata per 380 metri, non tra 380 metri."
  keyPhrase: "la distanza"
22025:
  explanation: "Le frecce verso l’alto non misurano un’altezza. Indicano un tratto di strada lungo 380 metri."
  keyPhrase: "l'altezza di un viadotto"
22026:
  explanation: "Il disco blu con una barra rossa è il divieto di sosta. L’orario dice quando il divieto vale, non quando puoi parcheggiare."
22027:
  explanation: "Il disco bianco con il bordo rosso chiude la strada ai veicoli, e il pannello limita la chiusura a quelle ore."
22028:
  explanation: "Il pedone nel cerchio rosso è un divieto. Con un orario sotto vale solo in quella fascia: dopo le 19 si passa a piedi."
  keyPhrase: "nelle sole ore indicate"
22029:
  explanation: "Accanto all’orario non ci sono né la croce dei festivi né i martelli dei lavorativi: nessun giorno è escluso."
  keyPhrase: "di tutti i giorni"
22030:
  explanation: "Il pannello dice quando vale il divieto: dalle 7.30 alle 19 le moto non passano. Possono farlo nelle altre ore."
  keyPhrase: "consente"
22031:
  explanation: "Dalle 7.30 alle 19 il clacson è vietato: l’orario si riferisce al divieto che sta sopra."
  keyPhrase: "può essere usato"
22032:
  explanation: "Il disco blu è un percorso pedonale, non una zona a traffico limitato. Il pannello lo fa valere nei festivi dalle 8 alle 20."
  keyPhrase: "zona a traffico limitato"
22033:
  explanation: "L’orario non riguarda i fari: dice quando è in vigore il segnale montato sopra il pannello."
  keyPhrase: "a fari spenti"
22034:
  explanation: "Il pannello non parla di targhe. Indica solo le ore in cui, ogni giorno, devi rispettare il segnale sopra."
  keyPhrase: "a targhe alterne"
22035:
  explanation: "La croce è il simbolo di domeniche e feste. Negli altri giorni, o fuori dalle ore scritte, il segnale sopra non si applica."
22036:
  explanation: "«Prescrizione» vuol dire obbligo o divieto. La croce lo restringe a domeniche e feste, i numeri alle ore dalle 8 alle 20."
  keyPhrase: "solo nei giorni festivi"
22037:
  explanation: "Il disco blu con il pedone riserva la strada a chi cammina. La croce e l’orario dicono quando: domeniche e feste, dalle 8 alle 20."
  keyPhrase: "ai soli pedoni"
22038:
  explanation: "Una barra rossa sul disco blu è il divieto di sosta. La croce lo fa valere di domenica e nelle feste, dalle 8 alle 20."
22039:
  explanation: "La bici nel disco blu indica una pista riservata. Il pannello con la croce dice che lo è di domenica e nelle feste, in quelle ore."
  keyPhrase: "ai soli ciclisti"
22040:
  explanation: "Il disco vuoto con il bordo rosso ferma tutti i veicoli. La croce accanto all’orario significa domeniche e feste."
22041:
  explanation: "La croce non indica un cimitero: è il simbolo dei giorni festivi, nei quali vale il segnale sopra."
  keyPhrase: "nel cimitero"
22042:
  explanation: "Le chiese non c’entrano. Dalle 8 alle 20 delle domeniche e delle feste devi rispettare il segnale abbinato."
  keyPhrase: "apertura delle chiese"
22043:
  explanation: "Non è l’orario delle messe: è la fascia dei giorni festivi in cui il segnale è in vigore."
  keyPhrase: "funzioni religiose"
22044:
  explanation: "C’è la croce, quindi il segnale di parcheggio vale solo nei festivi. Per tutti i giorni ci sarebbe l’orario da solo."
  keyPhrase: "tutti i giorni"
22045:
  explanation: "La croce indica i giorni festivi. Quelli lavorativi hanno due martelli incrociati."
  keyPhrase: "lavorativi"
22046:
  explanation: "La domenica è un giorno festivo: dalle 8 alle 20 è proprio il momento in cui le moto non possono passare."
  keyPhrase: "consente"
22047:
  explanation: "I martelli sono il simbolo del lavoro: il segnale sopra si applica dal lunedì al sabato, feste escluse, e solo dalle 8 alle 20."
22048:
  explanation: "Il disco vuoto con il bordo rosso chiude la strada ai veicoli. I martelli, simbolo del lavoro, dicono quando: dal lunedì al sabato, feste escluse."
22049:
  explanation: "I martelli incrociati sono il simbolo del lavoro; per i giorni festivi ci sarebbe una croce. «Prescrizione» vuol dire obbligo o divieto."
22050:
  explanation: "Il disco blu con una barra rossa vieta di parcheggiare. I due martelli escludono dal divieto le domeniche e le feste."
22051:
  explanation: "Il pannello non serve solo per i divieti: limita anche i dischi blu. I martelli significano dal lunedì al sabato, feste escluse."
  keyPhrase: "un segnale di obbligo"
22052:
  explanation: "Il camion nel cerchio rosso ferma i veicoli per le merci oltre 3,5 tonnellate. I martelli limitano il divieto ai giorni di lavoro."
22053:
  explanation: "I martelli escludono domeniche e feste. Il pannello valido ogni giorno ha solo l’orario, senza simboli."
  keyPhrase: "tutti i giorni"
22054:
  explanation: "I martelli non indicano un museo: sono il simbolo dei giorni lavorativi, nei quali vale il segnale sopra."
  keyPhrase: "un museo"
22055:
  explanation: "Non è l’orario di un’officina. Dalle 8 alle 20 dei giorni lavorativi devi rispettare il segnale abbinato."
  keyPhrase: "apertura delle officine"
22056:
  explanation: "Il parcheggio è per tutti. I martelli dicono quando vale, cioè nei giorni lavorativi, non chi può usarlo."
  keyPhrase: "è riservato"
22057:
  explanation: "Per i festivi il simbolo è la croce. Con i martelli il segnale vale nei giorni lavorativi."
  keyPhrase: "festivi"
22058:
  explanation: "Sotto la P, i martelli indicano che il parcheggio vale dalle 8 alle 20 dei giorni lavorativi, non dei festivi."
  keyPhrase: "nei giorni festivi"
22059:
  explanation: "Un veicolo disegnato senza la parola «eccetto» restringe il divieto a quella categoria: gli autoarticolati si fermano, gli altri passano."
  keyPhrase: "ai soli veicoli indicati"
22060:
  explanation: "La X rossa vieta la fermata agli autoarticolati. Dove non è permesso fermarsi un momento, non è permesso nemmeno sostare."
  keyPhrase: "la sosta"
22061:
  explanation: "Il disco con una barra è il divieto di sosta. La sagoma sotto, una motrice con semirimorchio, dice chi deve rispettarlo."
22062:
  explanation: "Senza scritte, la sagoma dice a chi si applica il segnale. Per escludere quel veicolo servirebbe la parola «eccetto»."
  keyPhrase: "vale solo"
22063:
  explanation: "Anche un obbligo può riguardare una sola categoria: per esempio una svolta imposta soltanto agli autoarticolati."
22064:
  explanation: "Il pannello serve a vietare qualcosa a una sola categoria: per esempio chiude una via stretta agli autoarticolati, lasciando passare gli altri."
22065:
  explanation: "Il disegno non segnala un’officina: dice che il segnale sopra riguarda solo gli autoarticolati."
  keyPhrase: "un'officina meccanica"
22066:
  explanation: "Un distributore si indica con la pompa di carburante. Questo pannello limita un segnale al veicolo disegnato."
  keyPhrase: "una stazione di rifornimento"
22067:
  explanation: "Manca la parola «eccetto»: la sosta è vietata proprio agli autoarticolati."
  keyPhrase: "consente"
22068:
  explanation: "Il pannello dice a chi si applica il divieto di transito: gli autoarticolati restano fuori, gli altri passano."
  keyPhrase: "possono transitare"
22069:
  explanation: "Sotto la P, il parcheggio sarebbe solo per gli autoarticolati, non per tutti i mezzi pesanti."
  keyPhrase: "tutti i veicoli pesanti"
22070:
  explanation: "La freccia in su punta verso la strada che hai davanti: il divieto, cioè la «prescrizione», vale da qui in avanti."
22071:
  explanation: "Il disco con una barra rossa vieta di parcheggiare, e la freccia verso l’alto vuol dire «da qui in poi»."
22072:
  explanation: "Sotto la P, la freccia in su non è una direzione da seguire: dice che i posti cominciano dopo il cartello."
22073:
  explanation: "La X rossa sul disco blu vieta di fermarsi. La freccia in su fa partire il divieto da questo cartello."
22074:
  explanation: "Il disco blu con il pedone riserva il percorso a chi cammina, e la freccia in su significa «comincia qui»."
22075:
  explanation: "La freccia in su non indica una salita: segna il punto da cui comincia a valere il segnale."
  keyPhrase: "una strada in salita"
22076:
  explanation: "L’obbligo di andare diritto è un disco blu. La freccia nera sul pannello bianco significa «inizio»."
  keyPhrase: "l'obbligo di proseguire diritto"
22077:
  explanation: "Il pannello non parla di sensi unici e non indica una fine: dice che il segnale sopra vale da qui."
  keyPhrase: "la fine"
22078:
  explanation: "Nel pannello B non c’è nessun autobus. La freccia verso sinistra è la forma orizzontale del pannello di inizio."
  keyPhrase: "la corsia riservata agli autobus"
22079:
  explanation: "Con la freccia verso sinistra il parcheggio comincia. Dove finisce, la freccia punta a destra."
  keyPhrase: "finisce"
22080:
  explanation: "Con la freccia in su il pericolo comincia. La sua fine si indica con la freccia in giù."
  keyPhrase: "finisce"
22081:
  explanation: "Una freccia punta alla strada già fatta e l’altra a quella davanti: non puoi parcheggiare né prima né dopo il cartello."
22082:
  explanation: "L’auto rossa accanto alla nera vieta di sorpassare. Le due frecce opposte ricordano che il divieto c’era già e vale ancora."
22083:
  explanation: "Il cerchio rosso fissa il massimo di 80 km/h. Le frecce sono due, quindi il limite vale sia prima sia dopo il cartello."
22084:
  explanation: "Due frecce opposte significano «continua» anche quando sono orizzontali. L’auto che sbanda dice che cosa continua: il fondo scivoloso."
22085:
  explanation: "La X rossa vieta di fermarsi. La freccia in giù si riferisce al tratto prima del cartello, quella in su al tratto dopo."
  keyPhrase: "sia prima che dopo"
22086:
  explanation: "Il pannello unisce due frecce, una per la strada già fatta e una per quella davanti: il pericolo c’era e c’è ancora."
22087:
  explanation: "La freccia in giù non ti manda indietro: ricorda che il segnale valeva già prima, e quella in su che vale ancora."
  keyPhrase: "tornare indietro"
22088:
  explanation: "Le frecce sono due, quindi il parcheggio continua: c’è sia prima sia dopo il cartello."
  keyPhrase: "la fine"
22089:
  explanation: "Le frecce non sono veicoli che passano a turno. Dicono che il segnale sopra resta valido."
  keyPhrase: "un senso unico alternato"
22090:
  explanation: "Con due frecce il pericolo prosegue. Alla fine ne trovi una sola, verso il basso."
  keyPhrase: "la fine"
22091:
  explanation: "Le direzioni consentite sono frecce bianche su un disco blu. Questo pannello significa «continua»."
  keyPhrase: "le due direzioni consentite"
22092:
  explanation: "Il doppio senso ha due frecce affiancate dentro un triangolo. Qui, una sopra l’altra, indicano che un segnale continua."
  keyPhrase: "a doppio senso"
22093:
  explanation: "La freccia in giù punta alla strada già percorsa: il divieto di parcheggiare vale fino al cartello, non oltre."
22094:
  explanation: "Nel pannello orizzontale la freccia verso destra vuol dire «fine». La X rossa dice che cosa finisce: il divieto di fermarsi."
  keyPhrase: "termina"
22095:
  explanation: "Da solo il triangolo con l’operaio annuncia i lavori. Con la freccia in giù dice invece che li hai superati."
  keyPhrase: "la fine"
22096:
  explanation: "Sotto la P, la freccia verso destra non mostra dove andare: è la forma orizzontale del pannello di fine."
22097:
  explanation: "Le due gobbe nel triangolo indicano l’asfalto rovinato, e la freccia verso il basso vuol dire «fino a qui»."
22098:
  explanation: "L’auto che sbanda indica il fondo scivoloso. Una sola freccia verso destra chiude il tratto; se continuasse, le frecce sarebbero due."
22099:
  explanation: "La freccia in giù non indica una discesa: segna il punto dove il segnale smette di valere."
  keyPhrase: "una strada in discesa"
22100:
  explanation: "La freccia verso destra chiude la zona di parcheggio. All’inizio trovi quella verso sinistra."
  keyPhrase: "l'inizio"
22101:
  explanation: "Con la freccia verso il basso il divieto termina. Quando inizia, la freccia punta in alto."
  keyPhrase: "l'inizio"
22102:
  explanation: "La strada resta aperta. A finire è solo ciò che dice il segnale sopra il pannello."
  keyPhrase: "chiusa al traffico"
22103:
  explanation: "Le auto sono grigie e una barra nera taglia il disco: il divieto di sorpasso finisce. Se continuasse, vedresti ancora il bordo rosso."
  keyPhrase: "la continuazione"
22104:
  explanation: "L’unica direzione permessa si indica con un disco blu. Questa freccia nera significa soltanto «fine»."
  keyPhrase: "l'unica direzione consentita"
22105:
  explanation: "La «segnaletica orizzontale» è l’insieme dei segni dipinti sull’asfalto. Il pennello dice che li stanno rifacendo, quindi per ora non ci sono."
22106:
  explanation: "Il pennello sta ancora tracciando la striscia: finché il lavoro non è finito, devi tenere la tua corsia senza l’aiuto delle linee."
22107:
  explanation: "Il fondo scuro è l’asfalto, e la fascia bianca è una striscia che un pennello sta dipingendo."
22108:
  explanation: "La mancanza delle strisce non ha un triangolo tutto suo. Si usa quello con il punto esclamativo, e il pannello spiega il pericolo."
22109:
  explanation: "Puoi passare, con prudenza: la strada è aperta, mancano solo le strisce."
  keyPhrase: "una strada chiusa"
22110:
  explanation: "La fascia bianca è vernice stesa da un pennello, non neve: stanno rifacendo le strisce."
  keyPhrase: "innevata"
22111:
  explanation: "Il disegno non mostra strisce pedonali. Avvisa che i segni sull’asfalto mancano perché li stanno ridipingendo."
  keyPhrase: "un attraversamento pedonale"
22112:
  explanation: "I sensi di marcia non cambiano: il pannello segnala soltanto lavori alla segnaletica orizzontale."
  keyPhrase: "a senso unico"
22113:
  explanation: "Il pannello non dà un divieto sulla linea continua. Dice che le linee, per ora, non ci sono."
  keyPhrase: "superare la linea continua"
22114:
  explanation: "Le due auto del disegno si sono scontrate. Più avanti puoi trovare feriti, soccorritori e rottami: devi poterti fermare in tempo."
22115:
  explanation: "Il disegno mostra dall’alto un’auto contro il fianco di un’altra. I trattini intorno rappresentano l’urto."
22116:
  explanation: "Il pannello rosso si espone per uno scontro appena avvenuto, non per un rischio generico: le auto coinvolte sono ancora sulla strada."
22117:
  explanation: "Le auto che si urtano avvisano di un ostacolo improvviso. Andando più piano eviti di causare un secondo scontro."
22118:
  explanation: "Le auto del disegno si sono scontrate: c’è un incidente. La strada sdrucciolevole ha un triangolo con un’auto che sbanda."
  keyPhrase: "una strada sdrucciolevole"
22119:
  explanation: "Il pannello non regola la precedenza. Ti chiede di rallentare perché ci sono veicoli incidentati."
  keyPhrase: "dare la precedenza a destra"
22120:
  explanation: "Un incidente può bloccare qualsiasi strada, e chi arriva va sempre avvisato. Il pannello si usa quindi anche fuori dall’autostrada."
  keyPhrase: "solo se"
22121:
  explanation: "Il fondo rosso non è un divieto di sosta: attira l’attenzione su un incidente più avanti."
  keyPhrase: "un divieto di sosta"
22122:
  explanation: "I veicoli incidentati sono sulla strada davanti a te, non in un garage."
  keyPhrase: "un garage"
22123:
  explanation: "I trattini del disegno rappresentano l’urto, non i fari. L’incidente è già avvenuto e devi rallentare."
  keyPhrase: "accendere le luci"
22124:
  explanation: "Le due locomotive rappresentano treni che vanno avanti e indietro per spostare i vagoni, su rotaie che tagliano la strada."
22125:
  explanation: "Il punto esclamativo annuncia un pericolo, e le locomotive spiegano quale: la strada passa su rotaie usate per spostare i vagoni."
22126:
  explanation: "Le due locomotive rappresentano treni che spostano vagoni. Succede vicino agli scali merci, dove si caricano i treni e le rotaie possono tagliare la strada."
22127:
  explanation: "Il triangolo avvisa di binari che attraversano la strada: devi poterti fermare se arriva un vagone in manovra."
22128:
  explanation: "Il triangolo con il punto esclamativo non dice qual è il pericolo. Lo precisano le due locomotive: binari di manovra."
22129:
  explanation: "Le locomotive non sono giocattoli: avvisano che treni veri possono fare manovra attraverso la strada."
  keyPhrase: "gare di modellismo"
22130:
  explanation: "Il tram ha un suo segnale triangolare. Qui ad attraversare sono treni in manovra."
  keyPhrase: "dai tram"
22131:
  explanation: "È un cartello stradale: parla a te che guidi sulla strada, non a chi conduce il treno."
  keyPhrase: "dai conducenti dei treni"
22132:
  explanation: "Due locomotive non vogliono dire due binari: indicano binari di manovra. Il passaggio a livello ha altri segnali."
  keyPhrase: "un passaggio a livello"
22133:
  explanation: "Il camion disegnato ha una lama davanti e un fiocco accanto: sta spingendo via la neve dalla carreggiata."
22134:
  explanation: "Non esiste un triangolo apposta per gli sgombraneve: si usa quello con il punto esclamativo, con questo pannello sotto."
22135:
  explanation: "Uno sgombraneve è largo e lento, e sulla neve ti serve più spazio per frenare."
22136:
  explanation: "È la distanza minima fissata dal Codice della strada: il mezzo può fermarsi all’improvviso e lancia neve intorno a sé."
  keyPhrase: "almeno 20 metri"
22137:
  explanation: "Il mezzo con la lama può occupare più di una corsia e fare manovre improvvise: il pannello ti prepara a incontrarlo."
22138:
  explanation: "Il fiocco dice che la strada è coperta di neve. Il camion con la lama è il mezzo che la sta pulendo."
22139:
  explanation: "Il mezzo con la lama e il fiocco non costruisce nulla: sta togliendo la neve dalla strada."
  keyPhrase: "un parco giochi"
22140:
  explanation: "Un divieto di transito è un disco con il bordo rosso. Questo pannello avvisa invece che gli sgombraneve stanno lavorando proprio lì."
  keyPhrase: "il divieto di transito"
22141:
  explanation: "L’obbligo di catene è un disco blu con una ruota. Questo pannello segnala solo gli sgombraneve in azione."
  keyPhrase: "l'obbligo di montare le catene"
22142:
  explanation: "La distanza minima da uno sgombraneve al lavoro è di 20 metri, non di 100."
  keyPhrase: "100 metri"
22143:
  explanation: "Puoi percorrere la strada anche mentre lo sgombraneve lavora, piano e ad almeno 20 metri."
  keyPhrase: "solo dopo"
22144:
  explanation: "Il fiocco e la lama indicano uno sgombraneve, non il camion dei rifiuti."
  keyPhrase: "la raccolta della spazzatura"
22145:
  explanation: "Le tre onde blu rappresentano acqua sull’asfalto: in quel tratto, quando piove molto, non riesce a scorrere via."
22146:
  explanation: "Il pannello con le onde non segnala un fiume: avvisa che proprio la tua strada può finire sott’acqua, anche se ora è asciutta."
22147:
  explanation: "Il triangolo indica una cunetta, cioè un punto basso in cui l’acqua si raccoglie. Le onde sotto confermano questo rischio."
22148:
  explanation: "Le onde blu indicano acqua sulla strada, qualunque sia la causa. Vicino alla costa può portarla anche il mare in tempesta."
  keyPhrase: "o forte mareggiata"
22149:
  explanation: "L’acqua del disegno non è una piscina: è quella che può invadere la strada."
  keyPhrase: "una piscina"
22150:
  explanation: "Le onde rappresentano acqua, non neve: il rischio è un allagamento."
  keyPhrase: "coperto di neve"
22151:
  explanation: "La banchina che può cedere ha un suo triangolo. Le onde avvisano che la strada può allagarsi."
  keyPhrase: "una banchina cedevole"
22152:
  explanation: "Quel divieto è un disco con una cisterna sopra le onde. Le onde da sole segnalano possibili allagamenti."
  keyPhrase: "vieta il transito"
22153:
  explanation: "Le linee ondulate non sono banchi di nebbia: indicano acqua che può coprire la carreggiata."
  keyPhrase: "nebbia"
22154:
  explanation: "Le tre linee azzurre sono onde, non dossi per rallentare. In quel tratto puoi trovare la strada allagata."
  keyPhrase: "cordoli trasversali di rallentamento"
22155:
  explanation: "Le auto disegnate sono tante e vicinissime, una dietro l’altra: «colonna» vuol dire coda."
22156:
  explanation: "Le auto sono viste da dietro, con le luci rosse accese: è la coda che potresti trovare davanti a te."
22157:
  explanation: "Una volta in autostrada non puoi tornare indietro: se sai della coda prima di entrare, puoi scegliere un’altra strada."
  keyPhrase: "all'ingresso delle autostrade"
22158:
  explanation: "La fine di una coda può comparire all’improvviso: chi arriva veloce o distratto non riesce a frenare in tempo."
22159:
  explanation: "Messo prima di uno svincolo, l’avviso di coda ti dà il tempo di lasciare l’autostrada invece di restare bloccato."
  keyPhrase: "può consigliare di uscire"
22160:
  explanation: "Le auto del disegno sono in coda, non parcheggiate: più avanti il traffico può essere bloccato."
  keyPhrase: "un'area di parcheggio"
22161:
  explanation: "Le due file non sono corsie del casello e non riguardano il pagamento. Avvisano di possibili code."
  keyPhrase: "è riservata"
22162:
  explanation: "Le auto sono tutte di spalle perché formano una colonna davanti a te. Il pannello non indica un senso unico."
  keyPhrase: "a senso unico"
22163:
  explanation: "Le auto affiancate non si stanno sorpassando: sono in coda su due file. Il pannello è un avviso e non dà ordini."
  keyPhrase: "l'obbligo di sorpassare"
22164:
  explanation: "Avvicinarti aumenterebbe il rischio di tamponare. Con una coda in arrivo rallenta e lascia spazio."
  keyPhrase: "diminuire"
22165:
  explanation: "È un avviso, non un obbligo di andare a passo d’uomo. Adatta la velocità al traffico che trovi."
  keyPhrase: "obbliga"
22166:
  explanation: "Le «macchine operatrici» sono i mezzi da cantiere, come quello disegnato: ha la pala alzata perché sta lavorando."
22167:
  explanation: "Per scavare e caricare, il mezzo disegnato va avanti e indietro: può uscire dal cantiere e finire davanti a te."
  keyPhrase: "sulla corsia"
22168:
  explanation: "La pala disegnata è solo un esempio: il simbolo vale per tutti i mezzi di lavoro in azione."
  keyPhrase: "escavatori"
22169:
  explanation: "Chi guida una pala guarda il suo lavoro e può non vederti: il mezzo può girarsi o arretrare all’improvviso."
22170:
  explanation: "Il mezzo con i cingoli e la pala serve a spostare terra: se lo vedi su un pannello, più avanti ci sono lavori."
22171:
  explanation: "Il mezzo con i cingoli è una pala meccanica da cantiere, non un carro armato."
  keyPhrase: "veicoli militari"
22172:
  explanation: "La pala non indica una discarica: avvisa che sulla strada si muovono macchine da cantiere."
  keyPhrase: "lo scarico della spazzatura"
22173:
  explanation: "Il pannello non vieta nulla e non è legato ai ponti. Si mette dove le macchine operatrici stanno lavorando."
  keyPhrase: "per vietare il transito"
22174:
  explanation: "Il mezzo disegnato mostra il pericolo che puoi incontrare, non chi può passare. La strada resta aperta a tutti."
  keyPhrase: "una strada riservata"
22175:
  explanation: "I mezzi con i cingoli non sono vietati. Il pannello dice anzi che potresti incontrarli."
  keyPhrase: "divieto di transito"
22176:
  explanation: "Un parcheggio avrebbe la lettera P. Il mezzo con la pala alzata avvisa che ci sono macchine al lavoro sulla strada."
  keyPhrase: "un'area di parcheggio"
22177:
  explanation: "L’auto che sbanda indica una strada scivolosa, cioè sdrucciolevole. I cristalli nel pannello ne spiegano la causa."
22178:
  explanation: "I due simboli bianchi su blu sono cristalli di ghiaccio: in quel punto l’acqua sull’asfalto gela facilmente."
22179:
  explanation: "Quando si scende intorno a zero gradi, l’umidità sull’asfalto gela. I cristalli segnalano i punti in cui succede più facilmente."
22180:
  explanation: "La neve schiacciata dalle ruote, o sciolta e poi gelata, diventa una lastra: è il rischio indicato dai due cristalli."
  keyPhrase: "coperte di neve"
22181:
  explanation: "Il ghiaccio spesso non si vede, e basta una frenata o una sterzata brusca per perdere il controllo."
22182:
  explanation: "Il triangolo avvisa che puoi slittare. I cristalli sotto dicono quando: con il freddo, che fa gelare l’asfalto."
22183:
  explanation: "I cristalli non indicano seggiovie o funivie: avvisano che l’asfalto può essere ghiacciato."
  keyPhrase: "impianti di risalita"
22184:
  explanation: "Il pannello non dà una direzione verso le montagne. Segnala il rischio di ghiaccio, anche in pianura."
  keyPhrase: "raggiungere le alpi"
22185:
  explanation: "Non è un’informazione per chi va a sciare: è un avviso di possibile ghiaccio sulla strada."
  keyPhrase: "una stazione sciistica"
22186:
  explanation: "I due simboli sono cristalli di ghiaccio, non luci che lampeggiano. La sosta non c’entra."
  keyPhrase: "le luci di emergenza"
22187:
  explanation: "Il disegno non rappresenta due fari accesi, ma il ghiaccio che può rendere scivolosa la strada."
  keyPhrase: "i fari abbaglianti"
22188:
  explanation: "Il pannello non dice quanto nevica: avvisa del ghiaccio, che può formarsi anche senza neve."
  keyPhrase: "nevica spesso"
22189:
  explanation: "La nuvola con le gocce non è una previsione del tempo: avvisa che lì l’asfalto bagnato fa scivolare più del normale."
22190:
  explanation: "Sul bagnato le gomme fanno meno presa e la frenata si allunga: ti serve più spazio dal veicolo davanti."
22191:
  explanation: "«Sdrucciolevole» vuol dire scivolosa. La nuvola mostra la causa: l’acqua si mette tra le gomme e l’asfalto."
22192:
  explanation: "L’acqua può trascinare terra sulla carreggiata: è uno dei motivi per cui quel tratto, bagnato, diventa scivoloso."
  keyPhrase: "del fango"
22193:
  explanation: "Il pannello si mette sotto il triangolo con l’auto che sbanda, e le gocce dicono quando c’è il rischio di slittare."
22194:
  explanation: "Più vai veloce, meno le gomme riescono a spostare l’acqua: rallentando conservi la presa sull’asfalto."
22195:
  explanation: "Le gocce cadono da una nuvola: è pioggia che rende scivolosa la strada, non un autolavaggio."
  keyPhrase: "un autolavaggio"
22196:
  explanation: "Il pannello non segnala un luogo dove si studia il tempo. Avvisa che con la pioggia lì si scivola."
  keyPhrase: "una stazione meteorologica"
22197:
  explanation: "Quella che cade nel disegno è pioggia, non il carico di un camion. Il rischio è l’asfalto bagnato."
  keyPhrase: "perdita del carico"
22198:
  explanation: "È una nuvola di pioggia, non di polvere: quando piove le gomme fanno meno presa."
  keyPhrase: "nuvole di polvere"
22199:
  explanation: "Non dice che lì piove spesso. Dice che, quando piove, la strada diventa scivolosa."
  keyPhrase: "piove spesso"
22200:
  explanation: "I trattini sono gocce d’acqua. La caduta di pietre ha un suo segnale triangolare."
  keyPhrase: "caduta di pietre"
22201:
  explanation: "La linea inclinata è una salita. L’auto disegnata sta per urtare un camion che sale molto più piano."
22202:
  explanation: "Un camion carico pesa molte tonnellate: su una forte pendenza, come quella disegnata, il motore non riesce a mantenere la velocità."
22203:
  explanation: "I trattini tra l’auto e il camion mostrano il rischio: raggiungere troppo in fretta un mezzo lento e tamponarlo."
22204:
  explanation: "Il triangolo annuncia una salita ripida, dove i camion vanno piano: se arrivi veloce, puoi trovartene uno davanti senza spazio per frenare."
22205:
  explanation: "«Prudenziale» vuol dire che ti permette di frenare in tempo. Il disegno mostra che cosa succede altrimenti: l’auto tampona il camion."
22206:
  explanation: "L’urto disegnato è il rischio da evitare, non un incidente già avvenuto. La strada è aperta."
  keyPhrase: "chiuso"
22207:
  explanation: "Per vietare il sorpasso serve un disco con il bordo rosso. Questo pannello avvisa soltanto che in salita puoi trovare autocarri lenti."
  keyPhrase: "è vietato sorpassare"
22208:
  explanation: "La linea inclinata è una strada in salita, non la rampa di un traghetto."
  keyPhrase: "pontili d'imbarco"
22209:
  explanation: "Dietro a un camion che rallenta serve più spazio, non meno: rischi di tamponarlo."
  keyPhrase: "diminuire"
22210:
  explanation: "I trattini davanti all’auto indicano un urto, non i fari. Il pannello ti mette in guardia dai camion lenti."
  keyPhrase: "con le luci accese"
22211:
  explanation: "I trattini davanti all’auto non sono il suono del clacson: rappresentano l’urto con un camion lento, da evitare rallentando."
  keyPhrase: "suonare il clacson"
22212:
  explanation: "Il camion non sta trainando l’auto: è lento, e l’auto rischia di finirgli addosso."
  keyPhrase: "essere trainati"
22213:
  explanation: "La gru che solleva l’auto non è un soccorso: mostra che cosa succede a chi parcheggia in quel tratto."
22214:
  explanation: "La «depositeria» è il deposito in cui finiscono i veicoli rimossi. Il carro attrezzi sotto il divieto di sosta avvisa proprio della rimozione."
22215:
  explanation: "Senza il suo veicolo, una persona con disabilità non potrebbe spostarsi. Il contrassegno evita il deposito e le ganasce, ma la multa resta possibile."
  keyPhrase: "non possono essere portati"
22216:
  explanation: "Il carro attrezzi si aggiunge al divieto di sosta dove un’auto parcheggiata crea grave intralcio o pericolo: la multa non basterebbe a liberare la strada."
22217:
  explanation: "Il disegno mostra solo il carro attrezzi, ma la legge permette un’alternativa alla rimozione: le ganasce, cioè morse che bloccano le ruote."
  keyPhrase: "blocco tramite ganasce"
22218:
  explanation: "Questo carro attrezzi non viene ad aiutarti: porta via i veicoli lasciati in divieto di sosta."
  keyPhrase: "officine attrezzate"
22219:
  explanation: "L’auto del disegno non sale su un treno: viene sollevata da un carro attrezzi perché è in sosta vietata."
  keyPhrase: "sui treni merce"
22220:
  explanation: "L’auto è alzata per essere rimossa, non per cambiare l’olio. Il pannello indica una zona rimozione."
  keyPhrase: "un'officina meccanica"
22221:
  explanation: "Non è un posto riservato ai carri attrezzi: è una zona dove chi sosta rischia la rimozione."
  keyPhrase: "possono sostare"
22222:
  explanation: "Non ci sono tre ore di tolleranza: il veicolo può essere rimosso o bloccato subito."
  keyPhrase: "dopo tre ore"
22223:
  explanation: "La strada è aperta e non c’è un incidente. Il pannello avvisa che le auto in sosta vengono portate via."
  keyPhrase: "chiusa per incidente"
22224:
  explanation: "La freccia punta in basso, verso una corsia. Con il nome di una città sopra, significa «per andare lì, mettiti qui»."
22225:
  explanation: "Un cartello sospeso è visto da tutte le corsie. La freccia toglie il dubbio, perché punta a quella interessata."
22226:
  explanation: "La freccia larga non vuol dire «fine»: punta alla corsia che ha sotto. Chi viaggia nelle altre non è interessato dal segnale."
  keyPhrase: "per la sola corsia"
22227:
  explanation: "La freccia non mostra dove si ferma l’autobus: indica la corsia a cui si riferisce il segnale sopra."
  keyPhrase: "la fermata degli autobus"
22228:
  explanation: "La punta verso il basso non rappresenta chi arriva di fronte. Indica una corsia e non cambia la precedenza."
  keyPhrase: "hanno la precedenza"
22229:
  explanation: "Questo pannello largo indica la corsia in cui vale il segnale. La freccia in giù significa «fine» quando è sottile e sta su un pannello stretto e alto."
  keyPhrase: "la fine"
22230:
  explanation: "Sotto un limite di velocità, questa freccia dice in quale corsia devi rispettarlo. Non lo fa finire."
  keyPhrase: "la fine"
22231:
  explanation: "Un tornante è una curva a U. La scritta è al singolare, ma il pannello A si usa anche prima di una serie."
  keyPhrase: "una o più"
22232:
  explanation: "Un tornante è una curva a U, quindi molto chiusa. Il pannello B ne annuncia tre; il pannello A avvisa senza dire quanti sono."
22233:
  explanation: "Il pannello B annuncia tre tornanti. Sono curve strettissime, in cui vedi poco e un mezzo lungo può invadere la tua corsia."
22234:
  explanation: "Un tornante gira a U in pochissimo spazio: se lo affronti come una curva normale, rischi di uscire di strada."
22236:
  explanation: "Il pannello A dà l’avviso senza contare le curve. Il pannello B aggiunge quante sono: tre."
22238:
  explanation: "Il 3 conta i tornanti che stai per incontrare, non le corsie."
  keyPhrase: "il numero di corsie"
22239:
  explanation: "Il numero non riguarda i veicoli: annuncia tre curve molto strette, una dopo l’altra."
  keyPhrase: "quanti veicoli"
22240:
  explanation: "Il 3 non indica chilometri, e un tornante non è un punto per tornare indietro. Sono tre curve strette."
  keyPhrase: "quanti chilometri mancano"
22241:
  explanation: "I tornanti sono curve a U delle strade di montagna, non uscite dell’autostrada."
  keyPhrase: "svincoli autostradali"
22242:
  explanation: "«Tornante» non indica camion che tornano da una discarica: è il nome di una curva molto stretta."
  keyPhrase: "l'incrocio con una strada"
22243:
  explanation: "Il bordo della strada deve essere libero soltanto mentre passa la spazzatrice: nel resto del tempo puoi parcheggiare."
  keyPhrase: "solo in determinate ore"
22244:
  explanation: "Il mezzo disegnato ha una spazzola: è l’autospazzatrice, la macchina che pulisce l’asfalto."
22245:
  explanation: "Il veicolo con la spazzola dice che cosa succede, le scritte sopra dicono quando: qui dalle 21 alle 4."
22246:
  explanation: "Un orario sotto un divieto lo limita a quella fascia. Qui le auto parcheggiate ostacolerebbero la pulizia, dalle 21 alle 4."
  keyPhrase: "solo in alcune ore"
22247:
  explanation: "L’orario dice quando viene pulita la strada, non quando puoi portare fuori i rifiuti."
  keyPhrase: "il deposito della spazzatura"
22248:
  explanation: "Il mezzo con la spazzola lava la strada, non le auto. I giorni scritti sono quelli della pulizia."
  keyPhrase: "apertura degli autolavaggi"
22249:
  explanation: "Il pannello non riguarda la precedenza: informa sui giorni e sulle ore in cui passa la spazzatrice."
  keyPhrase: "obbliga a dare la precedenza"
22250:
  explanation: "La spazzatrice è il motivo del divieto: sono gli altri veicoli a non poter sostare mentre lavora."
  keyPhrase: "i veicoli rappresentati"
22251:
  explanation: "Se hai la precedenza, devi sapere dove continua la tua strada dopo l’incrocio: te lo mostra la linea larga del pannello."
22252:
  explanation: "Ogni pannello è la mappa di un incrocio. Conta lo spessore: la linea larga ha la precedenza, quelle sottili devono darla."
22253:
  explanation: "«Andamento» vuol dire percorso. La linea larga va diritta nel pannello A e piega a destra nei pannelli B e C."
22254:
  explanation: "Quel triangolo dice che al prossimo incrocio hai la precedenza, ma non ne mostra la forma: la aggiunge il pannello."
22255:
  explanation: "La linea larga che piega non è una curva pericolosa: mostra dove prosegue, all’incrocio, la strada con la precedenza."
  keyPhrase: "una curva pericolosa"
22256:
  explanation: "Le linee non sono posti di parcheggio: sono le strade di un incrocio, e la più larga è la principale."
  keyPhrase: "il veicolo in sosta"
22257:
  explanation: "In autostrada non ci sono incroci come questi, quindi lì i pannelli non si usano."
  keyPhrase: "anche sulle autostrade"
22258:
  explanation: "Le linee sottili sono strade secondarie, che devono dare la precedenza. Non sono strade chiuse."
  keyPhrase: "strade senza uscita"
22259:
  explanation: "Le strade disegnate si incontrano allo stesso livello: nessuna passa sotto l’altra. Lo spessore dice qual è la principale."
  keyPhrase: "sottopassaggi"
22260:
  explanation: "Lo spazio bianco tra le linee non è un’interruzione: aiuta a distinguere le strade secondarie dalla principale."
  keyPhrase: "momentaneamente interrotte"
22261:
  explanation: "Il disco rosso con la barra bianca vieta ai veicoli di entrare. «Eccetto» significa «tranne»: toglie dal divieto il solo veicolo disegnato."
  keyPhrase: "solo agli autobus"
22263:
  explanation: "«Eccetto» esclude il veicolo disegnato da ciò che dice il segnale. La P dà un permesso, quindi gli autobus restano senza."
  keyPhrase: "tranne gli autobus"
22264:
  explanation: "Anche un obbligo può avere un’eccezione: per esempio tutti devono svoltare, mentre gli autobus possono andare diritto."
22265:
  explanation: "Sotto un divieto, «eccetto» lascia passare il veicolo disegnato: così una via chiusa alle auto resta aperta agli autobus."
22266:
  explanation: "«Eccetto» toglie gli autobus dal divieto: sono gli unici che possono entrare."
  keyPhrase: "vieta"
22267:
  explanation: "Gli autobus passano, grazie al pannello di eccezione. Il senso vietato ferma tutti gli altri veicoli."
  keyPhrase: "vieta"
22268:
  explanation: "Un’eccezione ha senso solo insieme a una regola: il pannello sta sempre sotto un segnale."
  keyPhrase: "da solo"
22269:
  explanation: "Il simbolo indica tutti gli autobus, anche quelli extraurbani e turistici."
  keyPhrase: "solo per gli autobus urbani"
