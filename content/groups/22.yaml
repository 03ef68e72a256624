4636:
  title: "Stanchezza"
  explanation: "Quando sei stanco reagisci tardi e rischi un colpo di sonno. L’unico rimedio è il riposo. Ai primi segnali fermati in un posto sicuro, come la prima piazzola o area di servizio."
  law: []
  corrections:
    24828: "Da stanco reagisci più tardi: vicino a un altro veicolo rischi di tamponarlo. Tieniti lontano e fermati a riposare."
4637:
  title: "Smaltire l’alcol"
  explanation: "Il corpo elimina l’alcol lentamente. Se hai bevuto troppo devi aspettare diverse ore prima di poter guidare, e non esistono trucchi per fare prima. Se hai preso anche delle medicine, l’effetto può essere più forte e durare di più."
  law: []
  corrections:
    24831: "Il sale non toglie l’alcol dal sangue. Per tornare in grado di guidare devi aspettare diverse ore."
    24832: "Il caffè può farti sentire più sveglio, ma l’alcol resta nel sangue. Lo elimina solo il tempo."
4638:
  title: "Sostanze che alterano la guida"
  explanation: "Alcol, droghe come LSD ed ecstasy e alcune medicine agiscono sul cervello. Possono darti sonno, rallentare i riflessi o farti vedere le cose in modo sbagliato. Tra le medicine, stai attento a sedativi e antidepressivi: leggi il foglietto e chiedi al medico se puoi guidare."
  law: [CdS 186, CdS 187]
  corrections:
    24837: "Un caffè non riduce la capacità di guidare. A farlo sono alcol, droghe e alcuni farmaci."
    24838: "Le bollicine non hanno effetto sui riflessi. Una bevanda è pericolosa per la guida se contiene alcol."
    24839: "I sali minerali rimpiazzano quelli persi con il sudore. Non danno sonno e non rallentano i riflessi."
    24840: "I comuni integratori, come le vitamine, completano la dieta e non alterano la guida. Non confonderli con i farmaci sedativi."
4639:
  title: "Droghe e sedativi"
  explanation: "Tutte le droghe alterano attenzione, riflessi e senso del pericolo: hashish e marijuana come eroina e cocaina. Guidare dopo averle prese è un reato. Anche i sedativi, cioè le medicine che calmano o fanno dormire, contengono sostanze che rendono la guida pericolosa."
  law: [CdS 187]
  corrections:
    24844: "L’LSD dà allucinazioni e l’anfetamina ti fa sentire invincibile. Con tutte e due guidare è molto pericoloso."
    24845: "Anche hashish e marijuana rallentano i riflessi e ti fanno valutare male distanze e tempi."
4640:
  title: "Cibo e guida"
  explanation: "Dopo un pasto abbondante o difficile da digerire viene sonno. Sei meno attento e impieghi più tempo a reagire. Se devi guidare, mangia leggero e non bere alcol."
  law: []
  corrections:
    24848: "A stomaco pieno l’alcol arriva comunque nel sangue. In più si aggiunge il sonno della digestione."
4641:
  title: "Ebbrezza ed emozioni forti"
  explanation: "L’alcol può farti sentire allegro e troppo sicuro, così i pericoli ti sembrano piccoli. Guidare ubriachi è vietato: oltre 0,8 grammi per litro di sangue è un reato, punito anche con l’arresto. Pure rabbia, ansia e altre emozioni forti tolgono lucidità: calmati prima di partire."
  law: [CdS 186]
  corrections:
    24852: "Il divieto di guidare ubriachi vale per ogni veicolo. Vieni punito anche se sei in bicicletta."
    24853: "L’alcol rallenta i riflessi: chi ha bevuto reagisce più tardi, anche se si sente pronto."
4642:
  title: "Obbligo di soccorso"
  explanation: "Aiutare una persona ferita è un obbligo di legge, e chi non lo fa commette un reato. Il Codice della strada lo impone a chi è coinvolto nell’incidente, il Codice penale a chiunque trovi un ferito. I primi minuti contano molto. Un aiuto rapido, a partire dalla chiamata al 112, può impedire che il ferito peggiori e può salvargli la vita."
  law: [CdS 189]
  corrections:
    24857: "Oltre che un dovere morale è un obbligo di legge: l’omissione di soccorso è un reato."
    24858: "Ogni ferito va aiutato, anche se l’incidente sembra leggero. Alcune lesioni gravi non si vedono."
    24859: "La vita di una persona viene prima del traffico. Fermati, segnala il pericolo e aiuta il ferito."
    24860: "L’obbligo vale per tutti. Anche se non sei un medico puoi chiamare il 112 e restare accanto al ferito."
    24861: "Devi proteggere te stesso, ma l’obbligo di aiutare resta. Se avvicinarti è pericoloso, chiama subito i soccorsi."
4643:
  title: "Scopo del primo soccorso"
  explanation: "Il primo soccorso è l’aiuto che dai mentre aspetti l’ambulanza. Con gesti semplici e rapidi cerchi di tenere in vita il ferito e di non farlo peggiorare. Proteggilo da nuovi pericoli e ferma chi vuole fare manovre sbagliate."
  law: []
  corrections:
    24866: "Ricostruire l’incidente spetta alla polizia. Il primo soccorso serve a tenere in vita il ferito fino all’arrivo dei medici."
    24867: "Spostare un ferito può peggiorare le lesioni. Fallo solo davanti a un pericolo immediato, come un incendio."
    24868: "Non devi aspettare la polizia. Se serve, per esempio per fermare il sangue, intervieni subito."
4644:
  title: "Ferite che sanguinano"
  explanation: "Se la ferita è sporca di terra, sciacquala appena puoi con acqua pulita, per evitare infezioni. Per fermare il sangue coprila e premi con una garza sterile o con un panno pulito. Lascia al loro posto vetri, schegge e altri oggetti conficcati, senza premerci sopra: se li togli, può uscire più sangue."
  law: []
  corrections:
    24873: "Estrarre un oggetto può allargare la ferita e farla sanguinare di più. Lascialo dov’è: lo toglierà il medico."
    24874: "A chi è svenuto non si dà mai da bere: il liquido può finire nei polmoni e soffocarlo."
    24875: "Una ferita lasciata scoperta continua a sanguinare e può infettarsi. Coprila e premi con un panno pulito."
    24876: "L’acqua calda fa uscire più sangue. Per fermarlo devi premere sulla ferita con una garza."
4645:
  title: "Emorragia"
  explanation: "Un’emorragia è una forte perdita di sangue e va fermata subito. Premi con forza sulla ferita con garze sterili o stoffa pulita e chiama il 112. Mentre aspetti, tieni il ferito seduto o sdraiato: così non fa sforzi e non cade se sviene."
  law: []
  corrections:
    24881: "Una semplice medicazione non basta. Devi premere forte per fermare il sangue e chiamare i soccorsi."
    24882: "Camminando il cuore batte più forte e si perde più sangue. Il ferito deve stare seduto o sdraiato."
    24883: "Per i quiz l’acqua non è vietata in assoluto, se il ferito è cosciente. In un caso reale chiedi al 112 prima di dargli da bere."
4646:
  title: "Corpo estraneo nell’occhio"
  explanation: "Una scheggia nell’occhio fa più danni ogni volta che si muove. Copri l’occhio con una benda, senza premere, e non fare altro. Di’ al ferito di non toccarlo: la scheggia la toglierà lo specialista."
  law: []
  corrections:
    24887: "Se provi a togliere la scheggia puoi rovinare l’occhio per sempre. Coprilo e lascia fare al medico."
    24888: "Tenere gli occhi aperti a forza non protegge da nulla. L’occhio ferito deve riposare sotto una benda."
    24889: "Anche un massaggio leggero fa graffiare l’occhio dalla scheggia. La palpebra non va toccata."
    24890: "La benda è proprio la cosa giusta: ripara l’occhio fino all’arrivo del medico."
4647:
  title: "Riconoscere lo shock"
  explanation: "Nello shock arriva poco sangue agli organi. La persona è molto pallida e fredda, ha i brividi e la fronte bagnata di sudore freddo. Il cuore batte veloce. Anche il cervello soffre, e il ferito può dire all’improvviso cose senza senso."
  law: []
  corrections:
    24896: "La febbre alta non è il segno tipico dello shock. Di solito il ferito è freddo e ha i brividi."
    24897: "Il segno da cercare sulla pelle è un forte pallore, non le macchie scure."
    24898: "Chi è sotto shock è pallido e sente freddo, perché alla pelle arriva poco sangue."
4648:
  title: "Aiutare chi è sotto shock"
  explanation: "Fai sdraiare a terra il ferito e, se puoi, alzagli le gambe: così arriva più sangue al cuore e al cervello. Poi coprilo con quello che hai, perché perde calore in fretta. Chiama il 112 e resta con lui."
  law: []
  corrections:
    24902: "In piedi arriva ancora meno sangue al cervello e il ferito può svenire. Deve restare sdraiato."
    24903: "Da seduto il sangue fatica a salire alla testa. La posizione giusta è sdraiato, con le gambe in alto."
    24904: "Gli schiaffi non aiutano la circolazione. La aiuti stendendo il ferito e alzandogli le gambe."
    24905: "L’alcol abbassa ancora la pressione e peggiora lo shock. Non darne nemmeno un sorso."
4649:
  title: "Ferito incosciente"
  explanation: "Se il ferito non risponde, chiama il 112 e controlla il respiro: appoggia una mano sulla pancia o in basso, sul lato del torace, e senti se si muove. Se respira male, libera subito naso e bocca. Muovilo solo se sei sicuro che la colonna vertebrale non ha subito colpi. Continua a controllarlo finché arriva l’ambulanza."
  law: []
  corrections:
    24910: "Chi è svenuto non riesce a deglutire e può soffocare. Non dargli nulla da bere, tanto meno alcol."
    24911: "Tenergli ferme le mani non serve. La cosa urgente è controllare se respira."
    24912: "Una fascia non gli fa riprendere i sensi, e per metterla gli muoveresti il collo. Pensa al respiro e chiama il 112."
    24913: "Semiseduto, chi è svenuto piega la testa in avanti e può soffocare. Quella posizione è per un ferito al torace che è cosciente."
4650:
  title: "Trauma al torace"
  explanation: "Chi ha preso un colpo al petto respira con fatica. Se è cosciente, mettilo semiseduto, con la schiena sollevata e appoggiata: respirerà meglio. Se vedi una ferita profonda, premi subito con un panno pulito. Chiama il 112, segui le istruzioni e resta con lui fino all’arrivo dei medici."
  law: []
  corrections:
    24917: "Con un respiro profondo una costola rotta può ferire il polmone. Lascialo respirare senza sforzi."
    24918: "Sdraiato con le gambe in alto respira peggio: quella è la posizione per lo shock. Se è cosciente, mettilo semiseduto."
    24919: "Stare in piedi non ferma il sangue e può farlo cadere. Tienilo semiseduto e tampona la ferita."
4651:
  title: "Fratture a braccia e gambe"
  explanation: "Un braccio o una gamba rotti devono restare fermi, perché l’osso può ferire nervi e vasi sanguigni. Blocca l’arto così com’è, senza provare a raddrizzarlo. Copri le ferite con materiale pulito. Poi, se il ferito mostra segni di shock, tienilo disteso e coperto."
  law: []
  corrections:
    24924: "Camminare con un osso rotto aumenta il dolore e il danno. Il ferito deve stare fermo."
    24925: "Ogni movimento può spostare l’osso rotto. Tieni fermo l’arto: la lesione la valuterà il medico."
    24926: "Spingere dentro l’osso causa altre lesioni e infezioni. Coprilo con un panno pulito, senza muoverlo."
    24927: "Un liquore non cura il dolore e può favorire lo shock. A un ferito non si dà mai alcol."
4652:
  title: "Ustioni"
  explanation: "Se i vestiti bruciano ancora, soffoca subito le fiamme, per esempio con una coperta. L’acqua fredda, non ghiacciata, calma il dolore. Non staccare la stoffa incollata alla bruciatura: verrebbe via anche la pelle. Copri le ustioni su petto e schiena con un telo pulito, meglio se sterile."
  law: []
  corrections:
    24932: "Ogni secondo di fuoco rende l’ustione più grave. Soffoca subito le fiamme con una coperta."
    24933: "Tirando la stoffa attaccata strappi anche la pelle. Lasciala dov’è: ci penseranno i medici."
    24934: "L’alcol irrita la pelle bruciata e può prendere fuoco. Sulle ustioni usa solo acqua."
4653:
  title: "Compiti del soccorritore"
  explanation: "Per prima cosa guarda la scena: traffico, fuoco o carburante a terra possono essere nuovi pericoli per te e per i feriti. Poi aiuta come puoi, facendo solo quello che sai fare. Medicine e cure spettano al personale sanitario."
  law: [CdS 189]
  corrections:
    24938: "Chi è coinvolto deve fermarsi e aiutare. Se ci sono feriti, scappare è un reato."
    24939: "Mentre aspetti puoi fare molto: segnalare il pericolo, controllare il respiro, fermare il sangue."
    24940: "Il nome può aspettare. Prima proteggi il ferito da altri pericoli, guarda come sta e chiama i soccorsi."
    24941: "Le medicine le dà solo il personale sanitario. Un farmaco sbagliato può far peggiorare il ferito."
4654:
  title: "Cause dello shock"
  explanation: "Lo shock è un crollo della circolazione del sangue e può essere mortale. Può arrivare dopo una grossa perdita di sangue, un colpo violento o un dolore molto forte. Per i quiz può causarlo anche un’emozione intensa, bella o brutta."
  law: []
  corrections:
    24946: "Anche un’emozione molto forte, come paura, rabbia o gioia, è tra le cause dello shock."
    24947: "Un forte trauma è proprio una delle cause più comuni dello shock dopo un incidente."
    24948: "Chi perde molto sangue rischia lo shock più degli altri, perché agli organi ne arriva troppo poco."
    24949: "Lo shock è un’emergenza: senza un aiuto rapido la persona può morire."
4655:
  title: "Effetti dell’alcol"
  explanation: "L’alcol agisce sul cervello. All’inizio può renderti eccitato e imprudente, poi porta sonno. Intanto i riflessi rallentano, l’attenzione cala e fai fatica a concentrarti. Per questo anche poco alcol rende la guida meno sicura."
  law: [CdS 186]
  corrections:
    24955: "L’alcol può nascondere la stanchezza per poco, ma poi aumenta il sonno e il rischio."
    24956: "Dopo aver bevuto ti concentri peggio e segui con più fatica quello che succede in strada."
    24957: "Sentirsi più svegli dopo aver bevuto è un’illusione: in realtà l’attenzione cala."
    24958: "L’allegria dell’alcol ti fa sottovalutare i rischi, quindi la guida diventa più pericolosa."
    24959: "Con l’alcol vedi peggio: noti meno le cose ai lati e i fari ti abbagliano di più."
4656:
  title: "Occhiali e lenti a contatto"
  explanation: "Se alla visita medica risulta che ti servono le lenti, l’obbligo viene scritto sulla patente, a parole o con il codice 01. Da quel momento devi portare occhiali o lenti a contatto ogni volta che guidi, a ogni ora e su ogni strada."
  law: [CdS 173]
  corrections:
    24964: "Non c’è una soglia di 6 diottrie. Devi portare le lenti se l’obbligo è sulla patente, anche per un difetto più leggero."
    24965: "Quell’orario riguarda le luci del veicolo. Le lenti prescritte si portano sia di giorno sia di notte."
    24966: "Se la patente indica le lenti, devi metterle anche con il sole e una visibilità perfetta."
    24967: "L’obbligo delle lenti vale su tutte le strade, comprese quelle di città."
