22011:
  explanation: "I 320 metri sono la strada che manca al punto segnalato, non quella che hai già percorso."
22012:
  explanation: "La pendenza si scrive in percentuale. Metri e chilometri dicono quanto è lontano il punto segnalato."
22013:
  explanation: "I 320 metri si contano dal cartello al punto segnalato. Non riguardano lo spazio tra te e un altro veicolo."
22014:
  explanation: "La misura si prende lungo la strada, non da un lato all’altro: è la distanza da ciò che il segnale annuncia."
22015:
  explanation: "Senza frecce il pannello dice tra quanto inizia il pericolo. Per dire quanto è lungo servono due frecce ai lati."
22021:
  explanation: "Le frecce non ti ordinano di andare diritto: dicono che il segnale sopra vale per 380 metri."
22022:
  explanation: "La pioggia e la distanza di sicurezza non c’entrano. I 380 metri sono la lunghezza del tratto segnalato."
22023:
  explanation: "Con le due frecce il pannello dice quanto dura il pericolo. Quanto manca al suo inizio lo dice quello senza frecce."
22024:
  explanation: "Ci sono le frecce ai lati del numero: la strada è rovinata per 380 metri, non tra 380 metri."
22025:
  explanation: "Le frecce verso l’alto non misurano un’altezza. Indicano un tratto di strada lungo 380 metri."
22030:
  explanation: "Il pannello dice quando vale il divieto: dalle 7.30 alle 19 le moto non passano. Possono farlo nelle altre ore."
22031:
  explanation: "Dalle 7.30 alle 19 il clacson è vietato: l’orario si riferisce al divieto che sta sopra."
22032:
  explanation: "Il disco blu è un percorso pedonale, non una zona a traffico limitato. Il pannello lo fa valere nei festivi dalle 8 alle 20."
22033:
  explanation: "L’orario non riguarda i fari: dice quando è in vigore il segnale montato sopra il pannello."
22034:
  explanation: "Il pannello non parla di targhe. Indica solo le ore in cui, ogni giorno, devi rispettare il segnale sopra."
22041:
  explanation: "La croce non indica un cimitero: è il simbolo dei giorni festivi, nei quali vale il segnale sopra."
22042:
  explanation: "Le chiese non c’entrano. Dalle 8 alle 20 delle domeniche e delle feste devi rispettare il segnale abbinato."
22043:
  explanation: "Non è l’orario delle messe: è la fascia dei giorni festivi in cui il segnale è in vigore."
22044:
  explanation: "C’è la croce, quindi il segnale di parcheggio vale solo nei festivi. Per tutti i giorni ci sarebbe l’orario da solo."
22045:
  explanation: "La croce indica i giorni festivi. Quelli lavorativi hanno due martelli incrociati."
22046:
  explanation: "La domenica è un giorno festivo: dalle 8 alle 20 è proprio il momento in cui le moto non possono passare."
22053:
  explanation: "I martelli escludono domeniche e feste. Il pannello valido ogni giorno ha solo l’orario, senza simboli."
22054:
  explanation: "I martelli non indicano un museo: sono il simbolo dei giorni lavorativi, nei quali vale il segnale sopra."
22055:
  explanation: "Non è l’orario di un’officina. Dalle 8 alle 20 dei giorni lavorativi devi rispettare il segnale abbinato."
22056:
  explanation: "Il parcheggio è per tutti. I martelli dicono quando vale, cioè nei giorni lavorativi, non chi può usarlo."
22057:
  explanation: "Per i festivi il simbolo è la croce. Con i martelli il segnale vale nei giorni lavorativi."
22058:
  explanation: "Sotto la P, i martelli indicano che il parcheggio vale dalle 8 alle 20 dei giorni lavorativi, non dei festivi."
22065:
  explanation: "Il disegno non segnala un’officina: dice che il segnale sopra riguarda solo gli autoarticolati."
22066:
  explanation: "Un distributore si indica con la pompa di carburante. Questo pannello limita un segnale al veicolo disegnato."
22067:
  explanation: "Manca la parola «eccetto»: la sosta è vietata proprio agli autoarticolati."
22068:
  explanation: "Il pannello dice a chi si applica il divieto di transito: gli autoarticolati restano fuori, gli altri passano."
22069:
  explanation: "Sotto la P, il parcheggio sarebbe solo per gli autoarticolati, non per tutti i mezzi pesanti."
22075:
  explanation: "La freccia in su non indica una salita: segna il punto da cui comincia a valere il segnale."
22076:
  explanation: "L’obbligo di andare diritto è un disco blu. La freccia nera sul pannello bianco significa «inizio»."
22077:
  explanation: "Il pannello non parla di sensi unici e non indica una fine: dice che il segnale sopra vale da qui."
22078:
  explanation: "Nel pannello B non c’è nessun autobus. La freccia verso sinistra è la forma orizzontale del pannello di inizio."
22079:
  explanation: "Con la freccia verso sinistra il parcheggio comincia. Dove finisce, la freccia punta a destra."
22080:
  explanation: "Con la freccia in su il pericolo comincia. La sua fine si indica con la freccia in giù."
22087:
  explanation: "La freccia in giù non ti manda indietro: ricorda che il segnale valeva già prima, e quella in su che vale ancora."
22088:
  explanation: "Le frecce sono due, quindi il parcheggio continua: c’è sia prima sia dopo il cartello."
22089:
  explanation: "Le frecce non sono veicoli che passano a turno. Dicono che il segnale sopra resta valido."
22090:
  explanation: "Con due frecce il pericolo prosegue. Alla fine ne trovi una sola, verso il basso."
22091:
  explanation: "Le direzioni consentite sono frecce bianche su un disco blu. Questo pannello significa «continua»."
22092:
  explanation: "Il doppio senso ha due frecce affiancate dentro un triangolo. Qui, una sopra l’altra, indicano che un segnale continua."
22099:
  explanation: "La freccia in giù non indica una discesa: segna il punto dove il segnale smette di valere."
22100:
  explanation: "La freccia verso destra chiude la zona di parcheggio. All’inizio trovi quella verso sinistra."
22101:
  explanation: "Con la freccia verso il basso il divieto termina. Quando inizia, la freccia punta in alto."
22102:
  explanation: "La strada resta aperta. A finire è solo ciò che dice il segnale sopra il pannello."
22103:
  explanation: "La barra nera sulle due auto grigie indica che il divieto di sorpasso è finito, non che continua."
22104:
  explanation: "L’unica direzione permessa si indica con un disco blu. Questa freccia nera significa soltanto «fine»."
22109:
  explanation: "Puoi passare, con prudenza: la strada è aperta, mancano solo le strisce."
22110:
  explanation: "La fascia bianca è vernice stesa da un pennello, non neve: stanno rifacendo le strisce."
22111:
  explanation: "Il disegno non mostra strisce pedonali. Avvisa che i segni sull’asfalto mancano perché li stanno ridipingendo."
22112:
  explanation: "I sensi di marcia non cambiano: il pannello segnala soltanto lavori alla segnaletica orizzontale."
22113:
  explanation: "Il pannello non dà un divieto sulla linea continua. Dice che le linee, per ora, non ci sono."
22118:
  explanation: "Le auto del disegno si sono scontrate: c’è un incidente. La strada sdrucciolevole ha un triangolo con un’auto che sbanda."
22119:
  explanation: "Il pannello non regola la precedenza. Ti chiede di rallentare perché ci sono veicoli incidentati."
22120:
  explanation: "Si usa su qualsiasi strada dove c’è stato un incidente, anche in città."
22121:
  explanation: "Il fondo rosso non è un divieto di sosta: attira l’attenzione su un incidente più avanti."
22122:
  explanation: "I veicoli incidentati sono sulla strada davanti a te, non in un garage."
22123:
  explanation: "I trattini del disegno rappresentano l’urto, non i fari. L’incidente è già avvenuto e devi rallentare."
22129:
  explanation: "Le locomotive non sono giocattoli: avvisano che treni veri possono fare manovra attraverso la strada."
22130:
  explanation: "Il tram ha un suo segnale triangolare. Qui ad attraversare sono treni in manovra."
22131:
  explanation: "È un cartello stradale: parla a te che guidi sulla strada, non a chi conduce il treno."
22132:
  explanation: "Due locomotive non vogliono dire due binari: indicano binari di manovra. Il passaggio a livello ha altri segnali."
22139:
  explanation: "Il mezzo con la lama e il fiocco non costruisce nulla: sta togliendo la neve dalla strada."
22140:
  explanation: "Gli sgombraneve non sono vietati: il pannello avvisa che stanno lavorando proprio lì."
22141:
  explanation: "L’obbligo di catene è un disco blu con una ruota. Questo pannello segnala solo gli sgombraneve in azione."
22142:
  explanation: "La distanza minima da uno sgombraneve al lavoro è di 20 metri, non di 100."
22143:
  explanation: "Puoi percorrere la strada anche mentre lo sgombraneve lavora, piano e ad almeno 20 metri."
22144:
  explanation: "Il fiocco e la lama indicano uno sgombraneve, non il camion dei rifiuti."
22149:
  explanation: "L’acqua del disegno non è una piscina: è quella che può invadere la strada."
22150:
  explanation: "Le onde rappresentano acqua, non neve: il rischio è un allagamento."
22151:
  explanation: "La banchina che può cedere ha un suo triangolo. Le onde avvisano che la strada può allagarsi."
22152:
  explanation: "Quel divieto è un disco con una cisterna sopra le onde. Le onde da sole segnalano possibili allagamenti."
22153:
  explanation: "Le linee ondulate non sono banchi di nebbia: indicano acqua che può coprire la carreggiata."
22154:
  explanation: "Le tre linee azzurre sono onde, non dossi per rallentare. In quel tratto puoi trovare la strada allagata."
22160:
  explanation: "Le auto del disegno sono in coda, non parcheggiate: più avanti il traffico può essere bloccato."
22161:
  explanation: "Le due file non sono corsie del casello e non riguardano il pagamento. Avvisano di possibili code."
22162:
  explanation: "Le auto sono tutte di spalle perché formano una colonna davanti a te. Il pannello non indica un senso unico."
22163:
  explanation: "Il pannello non dà ordini sul sorpasso: avvisa che potresti trovare veicoli incolonnati."
22164:
  explanation: "Avvicinarti aumenterebbe il rischio di tamponare. Con una coda in arrivo rallenta e lascia spazio."
22165:
  explanation: "È un avviso, non un obbligo di andare a passo d’uomo. Adatta la velocità al traffico che trovi."
22171:
  explanation: "Il mezzo con i cingoli è una pala meccanica da cantiere, non un carro armato."
22172:
  explanation: "La pala non indica una discarica: avvisa che sulla strada si muovono macchine da cantiere."
22173:
  explanation: "Il pannello non vieta nulla e non è legato ai ponti. Si mette dove le macchine operatrici stanno lavorando."
22174:
  explanation: "La strada resta aperta a tutti: devi solo fare attenzione ai mezzi al lavoro."
22175:
  explanation: "I mezzi con i cingoli non sono vietati. Il pannello dice anzi che potresti incontrarli."
22176:
  explanation: "Le macchine operatrici segnalate sono in movimento, non ferme in un parcheggio."
22183:
  explanation: "I cristalli non indicano seggiovie o funivie: avvisano che l’asfalto può essere ghiacciato."
22184:
  explanation: "Il pannello non dà una direzione verso le montagne. Segnala il rischio di ghiaccio, anche in pianura."
22185:
  explanation: "Non è un’informazione per chi va a sciare: è un avviso di possibile ghiaccio sulla strada."
22186:
  explanation: "I due simboli sono cristalli di ghiaccio, non luci che lampeggiano. La sosta non c’entra."
22187:
  explanation: "Il disegno non rappresenta due fari accesi, ma il ghiaccio che può rendere scivolosa la strada."
22188:
  explanation: "Il pannello non dice quanto nevica: avvisa del ghiaccio, che può formarsi anche senza neve."
22195:
  explanation: "Le gocce cadono da una nuvola: è pioggia che rende scivolosa la strada, non un autolavaggio."
22196:
  explanation: "Il pannello non segnala un luogo dove si studia il tempo. Avvisa che con la pioggia lì si scivola."
22197:
  explanation: "Quella che cade nel disegno è pioggia, non il carico di un camion. Il rischio è l’asfalto bagnato."
22198:
  explanation: "È una nuvola di pioggia, non di polvere: quando piove le gomme fanno meno presa."
22199:
  explanation: "Non dice che lì piove spesso. Dice che, quando piove, la strada diventa scivolosa."
22200:
  explanation: "I trattini sono gocce d’acqua. La caduta di pietre ha un suo segnale triangolare."
22206:
  explanation: "L’urto disegnato è il rischio da evitare, non un incidente già avvenuto. La strada è aperta."
22207:
  explanation: "Il pannello avvisa che ci sono autocarri lenti, ma non vieta di sorpassarli."
22208:
  explanation: "La linea inclinata è una strada in salita, non la rampa di un traghetto."
22209:
  explanation: "Dietro a un camion che rallenta serve più spazio, non meno: rischi di tamponarlo."
22210:
  explanation: "I trattini davanti all’auto indicano un urto, non i fari. Il pannello ti mette in guardia dai camion lenti."
22211:
  explanation: "Non c’è nessun obbligo di suonare. Devi solo moderare la velocità per i mezzi pesanti in salita."
22212:
  explanation: "Il camion non sta trainando l’auto: è lento, e l’auto rischia di finirgli addosso."
22218:
  explanation: "Questo carro attrezzi non viene ad aiutarti: porta via i veicoli lasciati in divieto di sosta."
22219:
  explanation: "L’auto del disegno non sale su un treno: viene sollevata da un carro attrezzi perché è in sosta vietata."
22220:
  explanation: "L’auto è alzata per essere rimossa, non per cambiare l’olio. Il pannello indica una zona rimozione."
22221:
  explanation: "Non è un posto riservato ai carri attrezzi: è una zona dove chi sosta rischia la rimozione."
22222:
  explanation: "Non ci sono tre ore di tolleranza: il veicolo può essere rimosso o bloccato subito."
22223:
  explanation: "La strada è aperta e non c’è un incidente. Il pannello avvisa che le auto in sosta vengono portate via."
22227:
  explanation: "La freccia non mostra dove si ferma l’autobus: indica la corsia a cui si riferisce il segnale sopra."
22228:
  explanation: "La punta verso il basso non rappresenta chi arriva di fronte. Indica una corsia e non cambia la precedenza."
22229:
  explanation: "Questo pannello largo indica la corsia in cui vale il segnale. La freccia in giù significa «fine» quando è sottile e sta su un pannello stretto e alto."
22230:
  explanation: "Sotto un limite di velocità, questa freccia dice in quale corsia devi rispettarlo. Non lo fa finire."
22238:
  explanation: "Il 3 conta i tornanti che stai per incontrare, non le corsie."
22239:
  explanation: "Il numero non riguarda i veicoli: annuncia tre curve molto strette, una dopo l’altra."
22240:
  explanation: "Il 3 non indica chilometri, e un tornante non è un punto per tornare indietro. Sono tre curve strette."
22241:
  explanation: "I tornanti sono curve a U delle strade di montagna, non uscite dell’autostrada."
22242:
  explanation: "«Tornante» non indica camion che tornano da una discarica: è il nome di una curva molto stretta."
22247:
  explanation: "L’orario dice quando viene pulita la strada, non quando puoi portare fuori i rifiuti."
22248:
  explanation: "Il mezzo con la spazzola lava la strada, non le auto. I giorni scritti sono quelli della pulizia."
22249:
  explanation: "Il pannello non riguarda la precedenza: informa sui giorni e sulle ore in cui passa la spazzatrice."
22250:
  explanation: "La spazzatrice è il motivo del divieto: sono gli altri veicoli a non poter sostare mentre lavora."
22255:
  explanation: "La linea larga che piega non è una curva pericolosa: mostra dove prosegue, all’incrocio, la strada con la precedenza."
22256:
  explanation: "Le linee non sono posti di parcheggio: sono le strade di un incrocio, e la più larga è la principale."
22257:
  explanation: "In autostrada non ci sono incroci come questi, quindi lì i pannelli non si usano."
22258:
  explanation: "Le linee sottili sono strade secondarie, che devono dare la precedenza. Non sono strade chiuse."
22259:
  explanation: "Le strade disegnate si incontrano allo stesso livello: nessuna passa sotto l’altra. Lo spessore dice qual è la principale."
22260:
  explanation: "Lo spazio bianco tra le linee non è un’interruzione: aiuta a distinguere le strade secondarie dalla principale."
22266:
  explanation: "«Eccetto» toglie gli autobus dal divieto: sono gli unici che possono entrare."
22267:
  explanation: "Gli autobus passano, grazie al pannello di eccezione. Il senso vietato ferma tutti gli altri veicoli."
22268:
  explanation: "Un’eccezione ha senso solo insieme a una regola: il pannello sta sempre sotto un segnale."
22269:
  explanation: "Il simbolo indica tutti gli autobus, anche quelli extraurbani e turistici."
