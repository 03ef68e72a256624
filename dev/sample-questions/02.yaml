4051:
  - text: "Con questo pannello, l’asfalto rovinato comincia tra 380 metri"
    answer: false
    figure: uneven-road-extent
    explanation: "Le due frecce indicano una lunghezza: il tratto deformato dura 380 metri."
    keyPhrase: "comincia tra"
  - text: "Dopo questo cartello devi aspettarti buche e asfalto ondulato"
    answer: true
    figure: uneven-road
    explanation: "Le due gobbe indicano una strada deformata, cioè con il fondo rovinato."
4052:
  - text: "Dopo questo cartello, andare forte può rovinare le sospensioni"
    answer: true
    figure: uneven-road
    explanation: "Il segnale annuncia buche e gobbe: più sei veloce, più forti sono i colpi che arrivano dalle ruote."
  - text: "Nel tratto annunciato conviene guidare con una mano appena appoggiata al volante"
    answer: false
    figure: uneven-road
    explanation: "Sulla strada deformata una buca può deviare le ruote: devi tenere il volante ben saldo."
    keyPhrase: "una mano appena appoggiata"
4053:
  - text: "Questo triangolo avverte che la strada sta per scendere e poi risalire"
    answer: false
    figure: road-hump
    explanation: "È un dosso: prima si sale, poi si scende."
    keyPhrase: "scendere e poi risalire"
  - text: "Oltre la cima annunciata da questo cartello può esserci un ostacolo che ancora non vedi"
    answer: true
    figure: road-hump
    explanation: "È un dosso: finché sali, la cima ti nasconde il resto della strada."
4054:
  - text: "Appena superata la cima annunciata da questo cartello puoi parcheggiare"
    answer: false
    figure: road-hump
    explanation: "Chi supera la cima vedrebbe la tua auto troppo tardi: la sosta è vietata su tutto il dosso."
    keyPhrase: "puoi parcheggiare"
  - text: "Per tornare indietro devi prima allontanarti dal dosso annunciato da questo cartello"
    answer: true
    figure: road-hump
    explanation: "Sul dosso l’inversione è vietata, perché chi supera la cima ti vedrebbe troppo tardi."
4055:
  - text: "Dopo un temporale, oltre questo cartello puoi trovare acqua nel punto più basso della strada"
    answer: true
    figure: road-dip
    explanation: "La cunetta ha la forma di una conca, dove la pioggia si raccoglie."
  - text: "Questo cartello avvisa che nell’asfalto si è aperta una grossa buca"
    answer: false
    figure: road-dip
    explanation: "Il disegno è una cunetta: tutta la strada scende e poi risale, anche se l’asfalto è perfetto."
    keyPhrase: "una grossa buca"
4056:
  - text: "Conviene rallentare prima di entrare nella conca annunciata da questo cartello"
    answer: true
    figure: road-dip
    explanation: "Se entri veloce in una cunetta, il colpo può rovinare le sospensioni e farti sbandare."
  - text: "Quando non piove, il fondo della conca annunciata è sempre pulito"
    answer: false
    figure: road-dip
    explanation: "Fango e detriti portati dall’acqua restano nella cunetta anche quando non piove più."
    keyPhrase: "è sempre pulito"
4057:
  - text: "Questo cartello ti ordina di girare a destra al primo incrocio"
    answer: false
    figure: right-curve
    explanation: "È un avviso di pericolo: più avanti la strada fa una curva a destra."
    keyPhrase: "ti ordina di girare"
  - text: "Visto questo cartello, conviene rallentare finché la strada è ancora diritta"
    answer: true
    figure: right-curve
    explanation: "Il segnale annuncia una curva pericolosa: frenare quando sei già dentro può farti sbandare."
4058:
  - text: "Più è stretta la curva dopo questo cartello, più bassa deve essere la tua velocità"
    answer: true
    figure: right-curve
    explanation: "In una curva stretta il veicolo è spinto di più verso l’esterno: rallentando riduci questa spinta."
  - text: "Con il ruotino di scorta puoi tenere in questa curva la solita velocità"
    answer: false
    figure: right-curve
    explanation: "Il ruotino è stretto e tiene meno la strada: in curva devi andare molto più piano."
    keyPhrase: "la solita velocità"
4059:
  - text: "Di solito questo cartello si incontra quando la curva è già cominciata"
    answer: false
    figure: left-curve
    explanation: "Di solito sta 150 metri prima della curva, per darti il tempo di rallentare."
    keyPhrase: "è già cominciata"
  - text: "La curva annunciata da questo cartello può nasconderti un veicolo fermo"
    answer: true
    figure: left-curve
    explanation: "La strada gira a sinistra e non ne vedi il seguito: per questo devi rallentare."
4060:
  - text: "Nella curva annunciata puoi accostare un attimo per far scendere un amico"
    answer: false
    figure: left-curve
    explanation: "Un veicolo fermo in curva resta nascosto a chi arriva: è vietata anche la fermata più breve."
    keyPhrase: "puoi accostare"
  - text: "Quando piove, questa curva va presa più piano che sull’asciutto"
    answer: true
    figure: left-curve
    explanation: "Sul bagnato le gomme fanno meno presa e il veicolo scivola più facilmente verso l’esterno."
4061:
  - text: "Delle due curve annunciate da questo cartello, incontri per prima quella a sinistra"
    answer: false
    figure: double-curve-first-right
    explanation: "Leggi il disegno dal basso: la prima piega è verso destra."
    keyPhrase: "quella a sinistra"
  - text: "Con questo pannello sai che le curve continuano per quasi tre chilometri"
    answer: true
    figure: double-curve-extent-kilometres
    explanation: "Le frecce ai lati del numero indicano quanto è lungo il tratto pericoloso."
4062:
  - text: "Se l’auto è molto carica, devi tenerne conto nello scegliere la velocità per queste curve"
    answer: true
    figure: double-curve-first-right
    explanation: "Il peso fa inclinare di più il veicolo in curva e allunga la frenata."
  - text: "Superata la prima delle curve annunciate, puoi riprendere velocità"
    answer: false
    figure: double-curve-first-right
    explanation: "Dopo la prima curva ne arriva subito un’altra, altrettanto pericolosa: vai piano fino all’uscita della seconda."
    keyPhrase: "puoi riprendere velocità"
4063:
  - text: "Dopo questo cartello la strada gira due volte, cominciando verso sinistra"
    answer: true
    figure: double-curve-first-left
    explanation: "Il disegno si legge dal basso verso l’alto: la prima piega va a sinistra."
  - text: "Lo zig-zag di questo cartello segnala asfalto scivoloso"
    answer: false
    figure: double-curve-first-left
    explanation: "Lo zig-zag mostra due curve pericolose. Per il fondo scivoloso il simbolo è un’auto che sbanda."
    keyPhrase: "asfalto scivoloso"
4064:
  - text: "Con una corsia per senso, in queste curve puoi superare un trattore"
    answer: false
    figure: double-curve-first-left
    explanation: "Tra le curve non vedi chi arriva di fronte: con una corsia per senso non si supera nemmeno un veicolo lento."
    keyPhrase: "puoi superare un trattore"
  - text: "In queste curve chi arriva di fronte potrebbe sconfinare nella tua corsia"
    answer: true
    figure: double-curve-first-left
    explanation: "In curva un veicolo troppo veloce tende ad allargarsi: resta a destra e vai piano."
4065:
  - text: "Questo cartello si usa anche quando la ferrovia è protetta solo da semibarriere"
    answer: true
    figure: level-crossing-with-barriers
    explanation: "Il cancelletto vale per ogni tipo di sbarra. La locomotiva si usa solo dove non ce ne sono."
  - text: "Questo cartello ti assicura che la ferrovia ha un solo binario"
    answer: false
    figure: level-crossing-with-barriers
    explanation: "Il cancelletto indica che ci sono le sbarre, ma non dice quanti sono i binari."
    keyPhrase: "un solo binario"
4066:
  - text: "Se c’è coda e le sbarre sono alzate, puoi aspettare il tuo turno sopra i binari"
    answer: false
    figure: level-crossing-with-barriers
    explanation: "Le sbarre possono scendere mentre sei bloccato in coda: entra sui binari solo quando puoi uscirne subito."
    keyPhrase: "sopra i binari"
  - text: "A questo passaggio a livello ti fermi appena senti la suoneria, anche con le sbarre alzate"
    answer: true
    figure: level-crossing-with-barriers
    explanation: "La suoneria avvisa che le sbarre stanno per scendere: potresti restare chiuso in mezzo."
4067:
  - text: "Dopo questo cartello attraverserai una ferrovia che non ha sbarre"
    answer: true
    figure: level-crossing-without-barriers
    explanation: "La locomotiva indica un passaggio a livello senza barriere. Con le sbarre vedresti un cancelletto."
  - text: "Questo cartello si usa dove passano solo treni a vapore"
    answer: false
    figure: level-crossing-without-barriers
    explanation: "La locomotiva è solo un simbolo: indica un passaggio a livello senza barriere, per qualsiasi treno."
    keyPhrase: "solo treni a vapore"
4068:
  - text: "A questo passaggio a livello basta controllare i binari verso destra"
    answer: false
    figure: level-crossing-without-barriers
    explanation: "Il treno può arrivare da tutte e due le parti: guarda a destra e a sinistra."
    keyPhrase: "basta"
  - text: "Se degli alberi ti nascondono i binari, dopo questo cartello devi andare ancora più piano"
    answer: true
    figure: level-crossing-without-barriers
    explanation: "Meno vedi la ferrovia, più tardi ti accorgi del treno: devi poterti fermare in poco spazio."
4069:
  - text: "Dove vedi questa croce, una sbarra si abbassa all’arrivo del treno"
    answer: false
    figure: saint-andrews-cross
    explanation: "La croce di Sant’Andrea si usa proprio dove le barriere mancano."
    keyPhrase: "una sbarra si abbassa"
  - text: "Quando arrivi a questa croce, il binario è ormai a pochi metri"
    answer: true
    figure: saint-andrews-cross
    explanation: "La croce di Sant’Andrea sta subito prima del binario, non a 150 metri come il triangolo."
4070:
  - text: "Davanti a questa croce, passato un treno devi controllare che non ne arrivi un altro"
    answer: true
    figure: double-saint-andrews-cross
    explanation: "La croce doppia indica almeno due binari, e nessuna sbarra ti trattiene tra un treno e l’altro."
  - text: "Questa croce ti dice che i binari sono esattamente due"
    answer: false
    figure: double-saint-andrews-cross
    explanation: "La croce doppia significa «più di un binario»: possono essere anche tre o quattro."
    keyPhrase: "esattamente due"
4071:
  - text: "Al pannello con una sola barra mancano circa 50 metri ai binari"
    answer: true
    figure: level-crossing-countdown-markers
    explanation: "Ogni barra rossa vale circa 50 metri, e il pannello con una barra è l’ultimo."
  - text: "Il pannello con tre barre annuncia una ferrovia a tre binari"
    answer: false
    figure: level-crossing-countdown-markers
    explanation: "Le barre indicano la distanza, non i binari: tre barre sono circa 150 metri."
    keyPhrase: "tre binari"
4072:
  - text: "Dopo questo cartello le rotaie del tram possono occupare una parte della strada"
    answer: true
    figure: tram-crossing-ahead
    explanation: "Il segnale vale sia per i binari che attraversano la carreggiata sia per quelli che la restringono."
  - text: "Puoi incontrare questo cartello solo in città"
    answer: false
    figure: tram-crossing-ahead
    explanation: "Il segnale si usa dovunque ci sia una linea del tram senza semaforo, anche fuori dai centri abitati."
    keyPhrase: "solo in città"
4073:
  - text: "Il veicolo disegnato su questo cartello si ferma in meno spazio di un’auto"
    answer: false
    figure: tram-crossing-ahead
    explanation: "Il tram è pesante e ha ruote di acciaio: per fermarsi gli serve più spazio."
    keyPhrase: "in meno spazio"
  - text: "Frenando sulle rotaie annunciate da questo cartello rischi di slittare"
    answer: true
    figure: tram-crossing-ahead
    explanation: "L’acciaio delle rotaie è liscio e offre alle gomme meno aderenza dell’asfalto."
4074:
  - text: "Questo triangolo ti avvisa in anticipo delle strisce pedonali"
    answer: true
    figure: pedestrian-crossing-ahead
    explanation: "Il triangolo è un segnale di pericolo e sta prima dell’attraversamento, per farti rallentare in tempo."
  - text: "Questo triangolo si può installare soltanto fuori città"
    answer: false
    figure: pedestrian-crossing-ahead
    explanation: "Il segnale si usa anche nei centri abitati, dove serve avvisare in anticipo delle strisce."
    keyPhrase: "soltanto fuori città"
4075:
  - text: "Se l’auto davanti frena alle strisce per un pedone, puoi superarla a bassa velocità"
    answer: false
    figure: pedestrian-crossing-ahead
    explanation: "Quell’auto ti nasconde il pedone: per questo è vietato superarla, anche piano."
    keyPhrase: "puoi superarla"
  - text: "Dopo questo cartello conviene lasciare più spazio dall’auto che hai davanti"
    answer: true
    figure: pedestrian-crossing-ahead
    explanation: "Chi è davanti può frenare all’improvviso per un pedone che tu non hai ancora visto."
4076:
  - text: "Da questo cartello in poi possono circolare solo le biciclette"
    answer: false
    figure: cycle-crossing-ahead
    explanation: "La strada resta aperta a tutti: il triangolo annuncia un attraversamento ciclabile."
    keyPhrase: "solo le biciclette"
  - text: "Poco dopo questo cartello una bicicletta potrebbe tagliarti la strada"
    answer: true
    figure: cycle-crossing-ahead
    explanation: "Il triangolo annuncia un attraversamento ciclabile, dove le bici passano da un lato all’altro."
4077:
  - text: "All’attraversamento annunciato da questo cartello, le bici passano prima di te"
    answer: true
    figure: cycle-crossing-ahead
    explanation: "Sull’attraversamento ciclabile i ciclisti hanno la precedenza, come i pedoni sulle strisce."
  - text: "Se qui un furgone si ferma per far attraversare delle bici, puoi passargli accanto"
    answer: false
    figure: cycle-crossing-ahead
    explanation: "Il furgone ti nasconde i ciclisti che attraversano: sorpassarlo è vietato."
    keyPhrase: "puoi passargli accanto"
4078:
  - text: "Il numero su questo cartello è la velocità consigliata"
    answer: false
    figure: steep-descent
    explanation: "Il numero è la pendenza della discesa, in percentuale."
    keyPhrase: "la velocità consigliata"
  - text: "Secondo questo cartello, la strada si abbassa di 10 metri ogni 100"
    answer: true
    figure: steep-descent
    explanation: "La percentuale è la pendenza, e il piano nero che cala verso destra indica una discesa."
4079:
  - text: "Nel tratto annunciato conviene mettere in folle e usare solo i freni"
    answer: false
    figure: steep-descent
    explanation: "In folle perdi il freno motore e surriscaldi i freni. Scendi con una marcia bassa."
    keyPhrase: "mettere in folle"
  - text: "Scalare marcia dopo questo cartello aiuta a risparmiare i freni"
    answer: true
    figure: steep-descent
    explanation: "Con una marcia bassa è il motore a trattenere il veicolo, così i freni non si surriscaldano."
4080:
  - text: "Dopo questo cartello la strada sale molto e conviene scalare marcia"
    answer: true
    figure: steep-ascent
    explanation: "Il piano nero si alza verso destra: è una salita ripida, e una marcia bassa dà più forza alle ruote."
  - text: "Nel tratto annunciato servono più metri per frenare che in pianura"
    answer: false
    figure: steep-ascent
    explanation: "In salita il peso del veicolo aiuta a rallentare, quindi la frenata è più corta."
    keyPhrase: "più metri"
4081:
  - text: "Questo cartello ti garantisce di passare per primo nel punto stretto"
    answer: false
    figure: road-narrows-on-both-sides
    explanation: "Il triangolo avvisa solo della strettoia. La precedenza è regolata da altri segnali."
    keyPhrase: "passare per primo"
  - text: "Dopo questo cartello può essere difficile passare accanto a un camion che arriva di fronte"
    answer: true
    figure: road-narrows-on-both-sides
    explanation: "La strada si stringe dai due lati e lo spazio può non bastare per due veicoli."
4082:
  - text: "Dopo questo cartello la strada perde spazio dal lato sinistro"
    answer: true
    figure: road-narrows-on-left
    explanation: "La linea che piega verso l’interno è quella di sinistra: mostra il bordo che rientra."
  - text: "Questo cartello avvisa che un’altra strada si unisce alla tua da sinistra"
    answer: false
    figure: road-narrows-on-left
    explanation: "La linea piegata è il bordo della tua carreggiata che rientra: il segnale indica una strettoia."
    keyPhrase: "un’altra strada si unisce"
4083:
  - text: "Puoi trovare questo cartello dove un muretto sporge da destra sulla strada"
    answer: true
    figure: road-narrows-on-right
    explanation: "La linea destra che rientra indica un ostacolo fisso che stringe la carreggiata da quel lato."
  - text: "Dove c’è questo cartello si viaggia solo a senso unico"
    answer: false
    figure: road-narrows-on-right
    explanation: "Una strettoia può esserci su qualsiasi strada: il segnale si usa anche con il doppio senso."
    keyPhrase: "solo a senso unico"
4084:
  - text: "Al ponte annunciato puoi passare con le luci rosse accese, se vai piano"
    answer: false
    figure: movable-bridge
    explanation: "Con le luci rosse accese devi fermarti: il ponte sta per aprirsi o è già aperto."
    keyPhrase: "puoi passare"
  - text: "Dopo questo cartello potresti dover aspettare il passaggio di una barca"
    answer: true
    figure: movable-bridge
    explanation: "Il disegno mostra un ponte mobile, che si solleva e interrompe la strada."
4085:
  - text: "Nel tratto dopo questo cartello le gomme possono fare meno presa del solito"
    answer: true
    figure: slippery-road
    explanation: "L’auto che sbanda indica una strada che può diventare scivolosa, per esempio con pioggia o ghiaccio."
  - text: "Questo pannello precisa che la strada diventa scivolosa quando nevica"
    answer: false
    figure: slippery-road-and-rain
    explanation: "La nuvola con le gocce indica la pioggia. Per il ghiaccio il pannello mostra dei cristalli."
    keyPhrase: "quando nevica"
4086:
  - text: "Se piove, dopo questo cartello conviene sterzare con colpi rapidi e decisi"
    answer: false
    figure: slippery-road
    explanation: "Sul fondo scivoloso un gesto brusco ti fa sbandare: muovi il volante con dolcezza."
    keyPhrase: "colpi rapidi e decisi"
  - text: "Se piove, dopo questo cartello devi stare più lontano dal veicolo davanti"
    answer: true
    figure: slippery-road
    explanation: "Sul fondo scivoloso la frenata si allunga, quindi ti serve più spazio davanti."
4087:
  - text: "Questo cartello indica una pista per le gare di corsa dei ragazzi"
    answer: false
    figure: children
    explanation: "È un segnale di pericolo: avvisa di un luogo frequentato da bambini, come una scuola."
    keyPhrase: "gare di corsa"
  - text: "Puoi trovare questo cartello accanto a un parco con scivoli e altalene"
    answer: true
    figure: children
    explanation: "Il segnale si mette vicino a tutti i luoghi frequentati da bambini, non solo alle scuole."
4088:
  - text: "Dopo questo cartello devi aspettarti che un bambino scenda di colpo dal marciapiede"
    answer: true
    figure: children
    explanation: "I bambini agiscono d’impulso e non valutano il traffico: rallenta anche se non sono in strada."
  - text: "Questo cartello fissa da solo il limite di 20 km/h"
    answer: false
    figure: children
    explanation: "Il triangolo chiede di moderare la velocità, ma un limite preciso richiede il disco con il numero."
    keyPhrase: "fissa da solo il limite"
4089:
  - text: "Se dopo questo cartello un gregge resta in mezzo alla strada, ti fermi e aspetti"
    answer: true
    figure: domestic-animals
    explanation: "Gli animali sono imprevedibili: forzare il passaggio o suonare può spaventarli e causare un urto."
  - text: "Questo cartello riguarda soltanto le mucche"
    answer: false
    figure: domestic-animals
    explanation: "La mucca è solo un simbolo: il segnale vale per tutti gli animali domestici liberi, come pecore e cavalli."
    keyPhrase: "soltanto le mucche"
4090:
  - text: "Questo cartello vale soltanto di notte"
    answer: false
    figure: wild-animals
    explanation: "Gli animali selvatici possono attraversare a ogni ora, e il segnale vale sempre."
    keyPhrase: "soltanto di notte"
  - text: "Dopo questo cartello potrebbe sbucare sulla strada anche un cinghiale"
    answer: true
    figure: wild-animals
    explanation: "Il capriolo è il simbolo di tutti gli animali selvatici che possono attraversare."
4091:
  - text: "Dopo questo cartello puoi trovarti un veicolo di fronte sulla stessa carreggiata"
    answer: true
    figure: two-way-traffic
    explanation: "Le due frecce opposte avvisano che il senso unico finisce e comincia il doppio senso."
  - text: "Dopo questo cartello si passa a turno, prima in un senso e poi nell’altro"
    answer: false
    figure: two-way-traffic
    explanation: "Nel doppio senso si viaggia insieme nelle due direzioni. Si passa a turno nel senso unico alternato, che ha altri segnali."
    keyPhrase: "si passa a turno"
4092:
  - text: "Questo cartello indica un punto in cui puoi attraversare un torrente con l’auto"
    answer: false
    figure: quayside-or-riverbank
    explanation: "Avvisa che la strada arriva su un molo o su un argine, dove rischi di cadere in acqua."
    keyPhrase: "attraversare un torrente"
  - text: "Questo cartello riguarda anche chi guida una moto"
    answer: true
    figure: quayside-or-riverbank
    explanation: "L’auto disegnata è solo un simbolo: ogni veicolo può cadere da un molo o da un argine."
4093:
  - text: "Dopo questo cartello le tue ruote possono lanciare sassolini contro i passanti"
    answer: true
    figure: loose-gravel
    explanation: "Il segnale indica ghiaia sull’asfalto, che le gomme scagliano lontano: per questo devi rallentare."
  - text: "Nel tratto annunciato conviene stare vicino all’auto che ti precede"
    answer: false
    figure: loose-gravel
    explanation: "Da vicino ricevi i sassi lanciati dall’auto davanti e non hai spazio per frenare: aumenta la distanza."
    keyPhrase: "stare vicino"
4094:
  - text: "Il tratto dopo questo cartello è un buon posto per una lunga sosta"
    answer: false
    figure: falling-rocks-from-left
    explanation: "Dalla parete possono cadere massi: è meglio non sostare in quel tratto."
    keyPhrase: "una lunga sosta"
  - text: "Dopo questo cartello potresti trovare una grossa pietra nella tua corsia"
    answer: true
    figure: falling-rocks-from-left
    explanation: "I massi che si staccano dalla parete restano sulla carreggiata: rallenta per poterli evitare."
4095:
  - text: "Secondo questo cartello, la parete pericolosa è alla tua sinistra"
    answer: false
    figure: falling-rocks-from-right
    explanation: "La parete è disegnata a destra: i massi cadono da quel lato."
    keyPhrase: "alla tua sinistra"
  - text: "Nel tratto annunciato da questo cartello è utile aumentare la distanza di sicurezza"
    answer: true
    figure: falling-rocks-from-right
    explanation: "Chi ti precede può frenare di colpo davanti a un masso caduto."
4096:
  - text: "Fuori città un semaforo deve essere annunciato da un cartello come questo"
    answer: true
    figure: vertical-traffic-light-ahead
    explanation: "Sulle strade extraurbane si arriva veloci: senza preavviso sarebbe difficile fermarsi al rosso."
  - text: "All’altezza di questo cartello devi fermarti e aspettare il verde"
    answer: false
    figure: vertical-traffic-light-ahead
    explanation: "È solo un preavviso: qui rallenti. Ti fermerai più avanti, se il semaforo lo richiede."
    keyPhrase: "devi fermarti"
4097:
  - text: "Questo cartello ti prepara al rumore improvviso di un aereo"
    answer: true
    figure: low-flying-aircraft
    explanation: "Il segnale sta dove gli aerei volano bassi: sapendolo, non ti spaventi mentre guidi."
  - text: "La punta dell’aereo disegnato ti mostra la direzione per l’aeroporto"
    answer: false
    figure: low-flying-aircraft
    explanation: "Il triangolo avvisa di aerei a bassa quota. La strada per l’aeroporto è mostrata dai segnali di indicazione."
    keyPhrase: "la direzione"
4098:
  - text: "Questo cartello assicura che il vento soffia sempre da sinistra"
    answer: false
    figure: crosswind
    explanation: "Il disegno non indica la direzione del vento: le raffiche possono arrivare dai due lati."
    keyPhrase: "sempre da sinistra"
  - text: "Puoi trovare questo cartello prima di un ponte molto alto"
    answer: true
    figure: crosswind
    explanation: "Su un ponte alto manca ogni riparo, quindi le raffiche laterali sono frequenti."
4099:
  - text: "Nel tratto annunciato una raffica può far perdere l’equilibrio a un motociclista"
    answer: true
    figure: crosswind
    explanation: "Una moto è leggera e sta in equilibrio su due ruote: basta un colpo di vento per spostarla."
  - text: "Nel tratto annunciato un grosso baule sul tetto rende l’auto più stabile"
    answer: false
    figure: crosswind
    explanation: "Un carico voluminoso sul tetto offre più superficie al vento e rende l’auto meno stabile."
    keyPhrase: "più stabile"
4100:
  - text: "Questo cartello indica un’area dove è permesso accendere fuochi"
    answer: false
    figure: fire-hazard
    explanation: "Avvisa di una zona che prende fuoco facilmente, dove basta una sigaretta per un incendio."
    keyPhrase: "è permesso accendere fuochi"
  - text: "Dopo questo cartello un solo mozzicone gettato a terra può bruciare un bosco"
    answer: true
    figure: fire-hazard
    explanation: "Il segnale indica vegetazione che brucia facilmente: basta una piccola brace per accenderla."
4101:
  - text: "All’incrocio annunciato da questo cartello si gira in senso orario"
    answer: false
    figure: roundabout-ahead
    explanation: "Nella rotatoria si gira in senso antiorario, come mostrano le frecce."
    keyPhrase: "in senso orario"
  - text: "Al prossimo incrocio dovrai girare intorno a un’isola centrale"
    answer: true
    figure: roundabout-ahead
    explanation: "Le tre frecce in cerchio annunciano una rotatoria, che si percorre in senso antiorario."
4102:
  - text: "Di regola un pannello sotto questo cartello spiega di quale pericolo si tratta"
    answer: true
    figure: other-dangers
    explanation: "Il punto esclamativo da solo non dice quale sia il rischio. Il pannello può mancare solo in emergenza."
  - text: "Il punto esclamativo di questo cartello ti obbliga a fermarti"
    answer: false
    figure: other-dangers
    explanation: "È un segnale di pericolo: chiede prudenza, ma non ordina di fermarsi."
    keyPhrase: "ti obbliga a fermarti"
4103:
  - text: "Dopo questo cartello conviene viaggiare con le ruote destre sulla banchina"
    answer: false
    figure: soft-shoulder
    explanation: "La banchina può cedere: resta sulla carreggiata, senza avvicinarti troppo al bordo."
    keyPhrase: "sulla banchina"
  - text: "Dopo questo cartello il bordo della strada potrebbe non reggere il peso dell’auto"
    answer: true
    figure: soft-shoulder
    explanation: "Il segnale indica una banchina cedevole: il veicolo potrebbe inclinarsi e finire nel fosso."
4104:
  - text: "Il semaforo che segue questo cartello ha le luci una accanto all’altra"
    answer: true
    figure: horizontal-traffic-light-ahead
    explanation: "Il disegno riproduce il semaforo vero: tre dischi affiancati indicano luci in orizzontale."
  - text: "In questo cartello il disco verde può essere una luce vera"
    answer: false
    figure: horizontal-traffic-light-ahead
    explanation: "Solo il disco giallo può diventare una luce vera, e deve lampeggiare."
    keyPhrase: "il disco verde"
