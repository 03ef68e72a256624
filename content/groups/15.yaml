4497:
  title: "I controlli prima del sorpasso"
  explanation: "Prima di sorpassare controlla che nessun segnale lo vieti, che si veda bene e che la strada sia abbastanza larga, così non ostacoli nessuno. Chi hai davanti non deve aver segnalato un sorpasso, e chi hai dietro non deve averlo già iniziato. Serve poi strada libera per tutta la manovra, contando chi arriva di fronte. Lo spazio necessario dipende dalla differenza di velocità e dalla lunghezza dei due veicoli."
  law: [CdS 148]
  corrections:
    23467: "Guardare chi arriva di fronte non basta. Controlla anche chi ti segue, chi ti precede, i segnali e la visibilità."
    23468: "La freccia avvisa gli altri, ma non rende sicura la manovra. Prima devi verificare spazio, visibilità e traffico."
    23469: "Anche senza un cartello di divieto il sorpasso può essere vietato o pericoloso. Servono visibilità e strada libera, davanti e dietro."
4498:
  title: "Come si sorpassa"
  explanation: "Metti la freccia, passa di regola a sinistra e lascia abbastanza spazio di lato. Torna a destra appena puoi, senza creare pericolo o intralcio. Rinuncia se la carreggiata è troppo stretta o se non vedi abbastanza strada libera. Se invece sorpassano te, facilita la manovra e non accelerare; con una sola corsia per senso, stringi il più possibile a destra."
  law: [CdS 148]
  corrections:
    23478: "È obbligatoria la freccia, non il clacson. Fuori città puoi dare un breve colpo, se serve alla sicurezza."
    23479: "Devi sempre mettere la freccia prima di spostarti, così gli altri capiscono che vuoi sorpassare."
    23480: "Tagliare la strada è vietato. Rientra solo quando sei abbastanza lontano dal veicolo superato."
    23481: "Chi viene sorpassato non deve accelerare, e le gare di velocità su strada sono vietate."
    23482: "Se non vedi strada libera per tutta la manovra, devi rinunciare e restare dietro."
4499:
  title: "Sorpasso a destra, tram e sorpassi di fila"
  explanation: "Devi passare a destra di chi segnala e comincia una svolta a sinistra o, in un senso unico, la manovra per accostare a sinistra. Nei sensi unici puoi superare il tram da tutti e due i lati, se c’è spazio. Un tram o un filobus fermo in mezzo alla strada si supera a destra solo se c’è il salvagente: senza, i passeggeri scendono proprio dove passi tu. Con almeno due corsie per senso puoi fare più sorpassi di seguito senza rientrare, se non ostacoli chi è più veloce."
  law: [CdS 148]
  corrections:
    23489: "Puoi passare a destra solo se c’è il salvagente. Senza, i passeggeri scendono proprio davanti a te."
    23490: "Ci sono eccezioni: per esempio passi a destra di chi sta svoltando a sinistra, o del tram quando c’è spazio."
    23491: "Anche in autostrada la regola è sorpassare a sinistra."
    23492: "A sinistra si sorpassa normalmente, anche quando l’altro veicolo va dritto."
    23493: "Con almeno due corsie per senso puoi restare a sinistra e superare un altro veicolo, se non intralci chi arriva da dietro."
4500:
  title: "Divieti, eccezioni e spazio necessario"
  explanation: "Il sorpasso è vietato se lo dice un segnale, oltre la striscia continua, nelle corsie di accelerazione e decelerazione e se l’altro rallenta o si ferma per dei pedoni, anche fuori dalle strisce. Non andare contromano per superare chi già sorpassa, o chi è fermo o lento in coda, ai semafori e ai passaggi a livello. Con poca visibilità, in curva e sui dossi non vedi chi arriva: sorpassi solo con senso unico, carreggiate separate o due corsie per senso, oppure nella discesa del dosso. Agli incroci puoi sorpassare con semaforo o agente, su strade con precedenza a carreggiate separate e corsie segnate, a destra di chi svolta a sinistra, o se superi una bici restando nella tua metà. Ai passaggi a livello senza barriere puoi farlo solo se c’è un semaforo. Serve più spazio se i veicoli sono lunghi, se le velocità sono simili o se l’altro accelera. Parti dalla distanza di sicurezza e stai attento a non urtare chi, davanti o dietro, esce insieme a te. Prima di rientrare guarda gli specchietti, per non far frenare chi hai superato."
  law: [CdS 148, Reg 347, CdS 149]
  corrections:
    23525: "Lampeggiare non ti fa vedere chi arriva. Quando la visibilità è scarsa devi rinunciare al sorpasso."
    23526: "Con le carreggiate separate nessuno ti viene incontro, quindi puoi sorpassare anche in curva."
    23527: "Con due corsie segnate nella tua direzione puoi sorpassare in curva, perché non invadi il senso opposto."
    23528: "Non conta quanto è lontano il treno. Dove mancano le barriere resti dietro ai veicoli fermi; il sorpasso è ammesso solo se un semaforo regola il traffico."
    23529: "Anche se l’altro va piano e il treno è lontano, a un passaggio a livello senza barriere e senza semaforo non si sorpassa."
    23530: "La destra libera non basta. Agli incroci il sorpasso è vietato, tranne in pochi casi, come con un semaforo o un agente."
    23531: "Nella corsia di accelerazione il sorpasso è vietato, anche se stai attento. Si entra uno dopo l’altro."
    23532: "I divieti valgono anche con bici e moto. Per esempio, non puoi superarle se si sono fermate per far passare un pedone."
    23533: "In un senso unico puoi sorpassare, se c’è spazio e nessun segnale lo vieta."
    23534: "Un veicolo della polizia si può superare come gli altri, quando non è in servizio di emergenza."
    23535: "In autostrada non scegli il lato: per sorpassare usi la corsia a sinistra dell’altro veicolo."
    23536: "Le moto seguono la regola di tutti: anche tra loro si sorpassano a sinistra."
    23537: "Se l’altro rallenta lo superi prima, quindi ti serve meno spazio."
    23538: "La lunghezza conta: per superare un autotreno serve molta più strada che per un’auto."
    23539: "Di regola un autobus alla fermata si può superare a sinistra, se hai spazio e visibilità. Vai piano, perché qualcuno potrebbe attraversargli davanti."
    23540: "In un senso unico non arriva nessuno di fronte, perciò puoi sorpassare anche in curva e sui dossi."
    23541: "La linea tratteggiata si può attraversare per sorpassare. È quella continua che non devi superare."
    23542: "Lo spazio libero a destra non ti autorizza: anche una moto va superata a sinistra."
    23543: "Le corsie riservate sono solo per i veicoli autorizzati. Il traffico intenso non le apre alle moto."
4501:
  title: "Velocità e segnalazioni nel sorpasso"
  explanation: "Per avvisare chi hai davanti che stai per superarlo puoi dare brevi lampi con gli abbaglianti, di giorno e di notte. Scegli la velocità in base alla sua: devi passarlo in poco tempo, ma senza superare il limite."
  law: [CdS 148, CdS 153]
  corrections:
    23546: "Il limite vale anche mentre sorpassi. Se per passare dovresti superarlo, resta dietro."
    23547: "Chi sorpassa si sposta a sinistra e lascia spazio di lato. A stringere a destra è chi viene sorpassato."
    23548: "Puoi accelerare, entro i limiti, per finire presto. È il veicolo sorpassato che non deve farlo."
    23549: "Se rientri subito e rallenti, tagli la strada all’altro. Mantieni la velocità e torna a destra quando c’è spazio."
    23550: "Gli autobus di linea si possono sorpassare, con le stesse regole degli altri veicoli."
    23551: "La freccia destra indica che l’altro svolta o accosta a destra: puoi passargli a sinistra."
    23552: "La neve, da sola, non vieta il sorpasso, ma chiede molta prudenza. Il divieto scatta se la visibilità è scarsa."
    23553: "Davanti a un passo carrabile è vietata la sosta. Il sorpasso resta permesso, perché non è un incrocio."
    23554: "Vicino a un ospedale devi evitare i rumori, ma puoi sorpassare con le normali regole."
    23555: "Un distributore non crea un divieto di sorpasso. Fai solo attenzione a chi entra ed esce."
4502:
  title: "Sorpasso sui dossi e mezzi di soccorso"
  explanation: "Il dosso ti nasconde chi arriva di fronte. Puoi quindi sorpassare solo dove non rischi di incontrarlo: su strade o carreggiate a senso unico, con carreggiate separate o con almeno due corsie per direzione. Non puoi invece metterti dietro un’ambulanza in emergenza per superare gli altri."
  law: [CdS 148, CdS 177]
  corrections:
    23562: "Anche se il carro è lentissimo, oltre il dosso non vedi chi arriva. Aspetta di aver passato la cima."
    23563: "Seguire un altro che sorpassa ti toglie ancora più vista. Vicino a un dosso, con una corsia per senso, il sorpasso è vietato."
    23564: "Vicino a un dosso non puoi andare contromano, nemmeno per superare un autobus alla fermata. Aspetta che riparta."
    23565: "Con due corsie a senso unico nessuno ti viene incontro: il sorpasso è permesso anche sul dosso."
    23566: "Chi accosta a destra ti lascia spazio, e puoi superarlo normalmente a sinistra."
    23567: "L’uscita di un parcheggio non è tra i punti vietati. Puoi sorpassare, facendo attenzione a chi si immette."
    23568: "Conta la linea più vicina a te. Se è quella tratteggiata, puoi oltrepassarle entrambe per sorpassare."
    23569: "Il tram in marcia al centro si supera proprio a destra, quando accanto ai binari c’è abbastanza spazio."
4503:
  title: "Perché il sorpasso è pericoloso"
  explanation: "Ogni fase ha il suo rischio. Mentre ti avvicini puoi tamponare, e mentre esci puoi urtare chi ha deciso di sorpassare insieme a te. Nell’altra corsia rischi lo scontro frontale, e una carreggiata stretta peggiora tutto. Al rientro puoi toccare il veicolo superato: non stringerlo e non tagliargli la strada."
  law: [CdS 148]
  corrections:
    23576: "Il sorpasso deve durare poco: torna a destra appena puoi farlo in sicurezza."
    23577: "Non devi suonare per tutta la manovra. Il sorpasso si segnala con la freccia; il clacson si usa poco e solo se serve."
    23578: "Non serve andare al doppio. Basta essere abbastanza più veloce da finire presto, restando nei limiti."
    23579: "I delineatori sono i paletti che mostrano il bordo della strada: aiutano a guidare e non rendono rischioso il sorpasso."
    23580: "Né la notte né i pochi lampioni vietano da soli il sorpasso. Puoi farlo se con i fari vedi abbastanza strada libera."
    23581: "La linea tratteggiata al centro si può oltrepassare, quindi permette il sorpasso."
    23582: "Anche in montagna puoi superare un autobus di linea, dove hai spazio e visibilità."
    23583: "Non c’è una misura di 100 metri. Rientri quando lasci all’altro la sua distanza di sicurezza."
    23584: "Il rientro si segnala con la freccia destra, non con il clacson."
    23585: "Senza salvagente i passeggeri scendono sulla carreggiata: passare a destra del filobus è vietato."
    23586: "Il senso unico non basta per passare a destra. Anche lì, di regola, sorpassi a sinistra."
    23587: "Non devi confrontare i motori. Contano la differenza di velocità e lo spazio libero."
4504:
  title: "Quando ti sorpassano"
  explanation: "Chi ti supera deve poter finire presto: non accelerare e non sfidarlo. Se c’è una sola corsia per senso, stringi più che puoi verso il bordo destro. Se guidi un mezzo molto lento e dietro si forma la coda, accosta e fermati appena puoi per far passare gli altri."
  law: [CdS 148, CdS 141]
  corrections:
    23592: "Spostarti al centro ostacola chi sorpassa ed è pericoloso. Devi restare a destra."
    23593: "Le quattro frecce avvisano di un pericolo, non danno il via libera. A controllare la strada deve essere chi sorpassa."
    23594: "L’obbligo è non accelerare. Devi rallentare solo quando serve per far finire il sorpasso in sicurezza."
    23595: "Nessuna regola ti chiede di scalare marcia. Basta tenere la destra e non accelerare."
    23596: "Non esiste un divieto speciale per le roulotte in discesa. Puoi superarle se hai spazio e visibilità."
4505:
  title: "Aiutare chi sorpassa e superare la polizia"
  explanation: "Se qualcuno ti supera mentre arriva un veicolo di fronte, rallenta e stringi a destra per farlo rientrare. Se non fai il possibile per aiutarlo, in un incidente puoi avere una parte di colpa. Un’auto della polizia si sorpassa come le altre, quando non è in emergenza e non ci sono altri divieti."
  law: [CdS 148, CdS 177]
  corrections:
    23601: "Se non è in emergenza, l’auto della polizia circola come le altre e puoi superarla rispettando le regole."
    23602: "A un’auto della polizia in emergenza devi lasciare strada libera. Non la sorpassi, nemmeno con tre corsie."
    23603: "Con gli abbaglianti accechi chi arriva di fronte. Per aiutare, rallenta e spostati a destra."
    23604: "Non sei obbligato a tenere la stessa velocità. In questo caso conviene rallentare, così l’altro rientra prima."
    23605: "La freccia destra annuncia una svolta o un accostamento, non un pericolo. Quello che serve è rallentare e fare spazio."
4506:
  title: "Sorpasso in autostrada"
  explanation: "In autostrada gli altri arrivano veloci: guarda bene dietro prima di uscire e tieni la distanza di sicurezza. Non accodarti a chi sta già sorpassando, e aspettati che un veicolo davanti si sposti all’improvviso. Attento anche al vento forte di lato, che fa sbandare. Finita la manovra rientra, perché restare a sinistra ostacola gli altri."
  law: [CdS 148, CdS 149]
  corrections:
    23612: "La piazzola è fuori dalla carreggiata, sul lato destro: non rende pericoloso un sorpasso fatto a sinistra."
    23613: "Gli anabbaglianti accesi ti rendono più visibile, quindi riducono il rischio di incidenti."
