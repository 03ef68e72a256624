4636:
  title: "Stanchezza"
  explanation: "Quando sei stanco reagisci tardi e rischi un colpo di sonno. L’unico rimedio è il riposo. Ai primi segnali fermati in un posto sicuro, come la prima piazzola o area di servizio."
  law: []
4637:
  title: "Smaltire l’alcol"
  explanation: "Il corpo elimina l’alcol lentamente. Se hai bevuto troppo devi aspettare diverse ore prima di poter guidare, e non esistono trucchi per fare prima. Se hai preso anche delle medicine, l’effetto può essere più forte e durare di più."
  law: []
4638:
  title: "Sostanze che alterano la guida"
  explanation: "Alcol, droghe come LSD ed ecstasy e alcune medicine agiscono sul cervello. Possono darti sonno, rallentare i riflessi o farti vedere le cose in modo sbagliato. Tra le medicine, stai attento a sedativi e antidepressivi: leggi il foglietto e chiedi al medico se puoi guidare."
  law: [CdS 186, CdS 187]
4639:
  title: "Droghe e sedativi"
  explanation: "Tutte le droghe alterano attenzione, riflessi e senso del pericolo: hashish e marijuana come eroina e cocaina. Guidare dopo averle prese è un reato. Anche i sedativi, cioè le medicine che calmano o fanno dormire, contengono sostanze che rendono la guida pericolosa."
  law: [CdS 187]
4640:
  title: "Cibo e guida"
  explanation: "Dopo un pasto abbondante o difficile da digerire viene sonno. Sei meno attento e impieghi più tempo a reagire. Se devi guidare, mangia leggero e non bere alcol."
  law: []
4641:
  title: "Ebbrezza ed emozioni forti"
  explanation: "L’alcol può farti sentire allegro e troppo sicuro, così i pericoli ti sembrano piccoli. Guidare ubriachi è vietato: oltre 0,8 grammi per litro di sangue è un reato, punito anche con l’arresto. Pure rabbia, ansia e altre emozioni forti tolgono lucidità: calmati prima di partire."
  law: [CdS 186]
4642:
  title: "Obbligo di soccorso"
  explanation: "Aiutare una persona ferita è un obbligo di legge, e chi non lo fa commette un reato. Il Codice della strada lo impone a chi è coinvolto nell’incidente, il Codice penale a chiunque trovi un ferito. I primi minuti contano molto. Un aiuto rapido, a partire dalla chiamata al 112, può impedire che il ferito peggiori e può salvargli la vita."
  law: [CdS 189]
4643:
  title: "Scopo del primo soccorso"
  explanation: "Il primo soccorso è l’aiuto che dai mentre aspetti l’ambulanza. Con gesti semplici e rapidi cerchi di tenere in vita il ferito e di non farlo peggiorare. Proteggilo da nuovi pericoli e ferma chi vuole fare manovre sbagliate."
  law: []
4644:
  title: "Ferite che sanguinano"
  explanation: "Se la ferita è sporca di terra, sciacquala appena puoi con acqua pulita, per evitare infezioni. Per fermare il sangue coprila e premi con una garza sterile o con un panno pulito; se il sangue è tanto, premi subito, senza lavare. Lascia al loro posto vetri, schegge e altri oggetti conficcati, senza premerci sopra: se li togli, può uscire più sangue."
  law: []
4645:
  title: "Emorragia"
  explanation: "Un’emorragia è una perdita di sangue. Se è abbondante, va fermata subito. Premi con forza sulla ferita con garze sterili o stoffa pulita e chiama il 112. Mentre aspetti, tieni il ferito seduto o sdraiato: così non fa sforzi e non cade se sviene."
  law: []
4646:
  title: "Corpo estraneo nell’occhio"
  explanation: "Una scheggia nell’occhio fa più danni ogni volta che si muove. Copri l’occhio con una benda, senza premere, e non fare altro. Di’ al ferito di non toccarlo: la scheggia la toglierà lo specialista."
  law: []
4647:
  title: "Riconoscere lo shock"
  explanation: "Nello shock arriva poco sangue agli organi. La persona è molto pallida e fredda, ha i brividi e la fronte bagnata di sudore freddo. Il cuore batte veloce. Anche il cervello soffre, e il ferito può dire all’improvviso cose senza senso."
  law: []
4648:
  title: "Aiutare chi è sotto shock"
  explanation: "Fai sdraiare a terra il ferito e, se puoi, alzagli le gambe: così arriva più sangue al cuore e al cervello. Non alzarle se sospetti lesioni a testa, schiena, petto, bacino o alle gambe stesse. Poi coprilo con quello che hai, perché perde calore in fretta. Chiama il 112 e resta con lui."
  law: []
4649:
  title: "Ferito incosciente"
  explanation: |-
    Se il ferito non risponde, chiama subito il 112.

    - Controlla il respiro, con una mano sulla pancia o sul lato basso del torace.
    - Se fatica a respirare, libera naso e bocca da ciò che li chiude.
    - Se non respira, o fa solo rari respiri a scatti, comincia il massaggio cardiaco, guidato dal 112.
    - Per i quiz puoi muoverlo solo se sei sicuro che la colonna vertebrale non ha subito colpi.
    - In un caso reale, se rischia di soffocare o c’è un incendio, salvargli la vita viene prima.
    - Continua a controllarlo finché arriva l’ambulanza.
  law: []
4650:
  title: "Trauma al torace"
  explanation: "Chi ha preso un colpo al petto respira con fatica. Se è cosciente, mettilo semiseduto, con la schiena sollevata e appoggiata: respirerà meglio. Se vedi una ferita profonda, premi subito con un panno pulito, senza sigillarla con plastica o nastro. Chiama il 112, segui le istruzioni e resta con lui fino all’arrivo dei medici."
  law: []
4651:
  title: "Fratture a braccia e gambe"
  explanation: "Un braccio o una gamba rotti devono restare fermi, perché l’osso può ferire nervi e vasi sanguigni. Blocca l’arto così com’è, senza provare a raddrizzarlo. Copri le ferite con materiale pulito. Poi, se il ferito mostra segni di shock, tienilo disteso e coperto."
  law: []
4652:
  title: "Ustioni"
  explanation: "Se i vestiti bruciano ancora, soffoca subito le fiamme, per esempio con una coperta. L’acqua fredda, non ghiacciata, calma il dolore. Non staccare la stoffa incollata alla bruciatura: verrebbe via anche la pelle. Copri le ustioni su petto e schiena con un telo pulito, meglio se sterile."
  law: []
4653:
  title: "Compiti del soccorritore"
  explanation: "Per prima cosa guarda la scena: traffico, fuoco o carburante a terra possono essere nuovi pericoli per te e per i feriti. Poi aiuta come puoi, facendo solo quello che sai fare. Medicine e cure spettano al personale sanitario."
  law: [CdS 189]
4654:
  title: "Cause dello shock"
  explanation: "Lo shock è un crollo della circolazione del sangue e può essere mortale. Può arrivare dopo una grossa perdita di sangue, un colpo violento o un dolore molto forte. Per i quiz può causarlo anche un’emozione intensa, bella o brutta."
  law: []
4655:
  title: "Effetti dell’alcol"
  explanation: "L’alcol agisce sul cervello. All’inizio può renderti eccitato e imprudente, poi porta sonno. Intanto i riflessi rallentano, l’attenzione cala e fai fatica a concentrarti. Per questo anche poco alcol rende la guida meno sicura."
  law: [CdS 186]
4656:
  title: "Occhiali e lenti a contatto"
  explanation: "Se alla visita medica risulta che ti servono le lenti, l’obbligo viene scritto sulla patente, a parole o con il codice 01. Da quel momento devi portare occhiali o lenti a contatto ogni volta che guidi, a ogni ora e su ogni strada."
  law: [CdS 173]
