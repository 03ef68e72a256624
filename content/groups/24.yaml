4671:
  title: "Che cosa fa consumare carburante"
  explanation: "Più il motore fatica, più consuma. Lo fanno faticare il peso, le gomme sgonfie e gli apparecchi elettrici accesi, perché la corrente la produce lui. Conta anche l’aria, che frena di più con i bagagli sul tetto o con i finestrini aperti quando vai forte. Risparmi con una velocità moderata e costante, su strade in piano e con poco traffico."
  law: []
4672:
  title: "Evitare i rumori fastidiosi"
  explanation: "Anche il rumore è inquinamento («acustico»), e molto dipende da te. Non frenare di colpo senza motivo e non dare gas da fermo. Fai controllare che la marmitta sia in buono stato. Il clacson disturba: usalo poco e solo per la sicurezza, per esempio davanti a un pericolo immediato o se trasporti un ferito o un malato grave."
  law: [CdS 155, CdS 156]
4673:
  title: "Da dove viene il rumore"
  explanation: "La marmitta, o silenziatore, attutisce il rumore del motore: più si rovina, più il veicolo si sente. Conta anche come guidi. Se eviti scatti e frenate brusche, motore, freni e gomme fanno meno rumore."
  law: [CdS 155]
4674:
  title: "Marmitta, freni e clacson"
  explanation: "Per fare meno rumore tieni la marmitta in buono stato; se è rovinata, falla cambiare con un modello approvato per il tuo veicolo. Se i freni fischiano, falli controllare o sostituire: ci guadagni in silenzio e in sicurezza. Non dare gas da fermo e suona solo quando è necessario."
  law: [CdS 155, CdS 156, CdS 79]
4675:
  title: "Rumore di gomme e rimorchi"
  explanation: "Il rumore non viene solo dal motore. Se prendi una curva troppo veloce, le gomme strisciano sull’asfalto e fischiano. Un rimorchio vuoto è leggero, quindi salta e sbatte sulle buche. In tutti e due i casi il rimedio è rallentare."
  law: [CdS 155]
4676:
  title: "Marce, partenze e catalizzatore"
  explanation: "Un motore che gira forte brucia più carburante e inquina di più. Parti con dolcezza e passa presto a una marcia più alta. La marmitta catalitica rende i gas di scarico meno velenosi: quando è rovinata o esaurita non lavora più e va cambiata."
  law: [CdS 79]
4677:
  title: "Motore in ordine, aria più pulita"
  explanation: "Un motore che funziona male brucia male il carburante e inquina di più. Tieni il veicolo in ordine e controlla che il filtro dell’aria sia pulito. Aiuta anche una guida tranquilla: meno carburante consumi, meno gas produci."
  law: [CdS 79]
4678:
  title: "Gas di scarico e loro effetti"
  explanation: "Un veicolo inquina l’aria soprattutto con i gas che nascono quando il carburante brucia nel motore. Se il fumo è tanto o è scuro, il motore brucia male e inquina di più, per esempio per gli iniettori difettosi. Questi gas irritano gli occhi e fanno male ai polmoni. Inoltre aumentano smog, piogge acide ed effetto serra."
  law: []
4679:
  title: "Scelte che riducono l’inquinamento"
  explanation: "Inquini meno se togli dall’auto i pesi inutili, spegni il motore nelle lunghe attese e fai i tragitti brevi a piedi o in bici. Aiuta anche scegliere un veicolo elettrico, a metano o a GPL. Le emissioni hanno limiti di legge. Se il tuo veicolo li supera rischi una multa; possono anche ritirarti la carta di circolazione, per esempio se motore o scarico sono stati modificati."
  law: [CdS 79, CdS 78]
4680:
  title: "Manutenzione contro l’inquinamento"
  explanation: "Per bruciare bene, il motore ha bisogno di aria pulita e della giusta dose di carburante. Perciò fai cambiare regolarmente il filtro dell’aria e, nei diesel, fai controllare pompa e iniettori. Se il fumo è molto scuro, vai in officina. In marcia tieni un’andatura regolare, senza accelerare e frenare di continuo."
  law: [CdS 79]
4681:
  title: "Climatizzatore e colpi di gas"
  explanation: "Il climatizzatore prende energia dal motore, quindi fa aumentare consumi e gas di scarico. Accendilo solo quando ne hai davvero bisogno. Evita anche i colpi di acceleratore inutili, a motore freddo o mentre cambi marcia."
  law: []
4682:
  title: "Resistenza dell’aria e consumi"
  explanation: "L’aria frena il veicolo, soprattutto quando vai veloce. Finestrini e tettuccio aperti creano vortici che fanno consumare di più. Lo stesso vale per il portapacchi e per uno strato di neve sul tetto, che aggiunge anche peso. Metti i bagagli dentro l’auto e togli la neve prima di partire."
  law: []
4683:
  title: "Modifiche a motore e marmitta"
  explanation: "Motore e marmitta devono restare come sono stati omologati. Se circoli con modifiche non approvate, prendi una multa alta e ti ritirano la carta di circolazione."
  law: [CdS 78, CdS 155]
4684:
  title: "Smaltire olio, batterie e veicoli"
  explanation: |-
    I rifiuti di un veicolo avvelenano il terreno e l’acqua sotterranea: abbandonarli è vietato.

    - Non versare olio e antigelo a terra o nelle fogne.
    - Non toccare a lungo l’olio usato: fa male alla pelle.
    - Quando compri una batteria, il negozio ritira gratis quella vecchia.
    - Un veicolo da rottamare va a un demolitore autorizzato.
    - I camper svuotano acque sporche e WC solo negli impianti fatti apposta.
  law: [CdS 185]
4685:
  title: "Rispettare la strada"
  explanation: "Una strada sporca o rovinata diventa pericolosa per tutti. Per questo non puoi danneggiare segnali, barriere e altri impianti, lasciare rifiuti o lanciare oggetti dal veicolo. Se esci da un campo o da un cantiere, pulisci prima le ruote: il fango rende l’asfalto scivoloso."
  law: [CdS 15]
