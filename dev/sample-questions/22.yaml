4636:
  - text: "Se ti viene sonno al volante, conviene accelerare per arrivare prima"
    answer: false
    explanation: "Con il sonno reagisci tardi, e la velocità aumenta il rischio. Fermati in un posto sicuro e riposa."
    keyPhrase: "conviene accelerare"
  - text: "Sbadigli e palpebre pesanti ti dicono che è ora di fare una pausa"
    answer: true
    explanation: "Sono i primi segni del sonno: continuando rischi di addormentarti per qualche secondo senza accorgertene."
4637:
  - text: "Dopo aver bevuto troppo, una doccia fredda ti rimette subito in grado di guidare"
    answer: false
    explanation: "La doccia non toglie l’alcol dal sangue. Devi aspettare diverse ore."
    keyPhrase: "ti rimette subito"
  - text: "Dopo una notte di bevute puoi avere ancora alcol nel sangue al mattino"
    answer: true
    explanation: "Il corpo elimina l’alcol lentamente, anche mentre dormi: poche ore possono non bastare."
4638:
  - text: "Anche una medicina prescritta dal medico può rallentare i tuoi riflessi"
    answer: true
    explanation: "Sedativi e antidepressivi agiscono sul cervello anche quando li prendi per curarti. Chiedi al medico se puoi guidare."
  - text: "Un’aranciata frizzante rallenta i riflessi come una birra"
    answer: false
    explanation: "A rallentare i riflessi è l’alcol, non le bollicine: un’aranciata non altera la guida."
    keyPhrase: "come una birra"
4639:
  - text: "Chi ha fumato marijuana è un pericolo al volante"
    answer: true
    explanation: "La marijuana rallenta i riflessi e fa valutare male tempi e distanze."
  - text: "La cocaina tiene svegli, quindi rende più sicura la guida di notte"
    answer: false
    explanation: "La cocaina dà una falsa sensazione di controllo: rischi di più e valuti peggio i pericoli."
    keyPhrase: "più sicura"
4640:
  - text: "Un pranzo molto abbondante ti aiuta a restare sveglio in un lungo viaggio"
    answer: false
    explanation: "Una digestione pesante porta sonno e rallenta le reazioni. Prima di guidare mangia leggero."
    keyPhrase: "ti aiuta a restare sveglio"
  - text: "Prima di un lungo viaggio è meglio mangiare leggero"
    answer: true
    explanation: "Un pasto leggero si digerisce in fretta e non porta la sonnolenza che rallenta le reazioni."
4641:
  - text: "Dopo aver bevuto puoi sentirti troppo sicuro e dare poco peso ai rischi"
    answer: true
    explanation: "L’alcol dà euforia e riduce l’autocontrollo, proprio mentre i riflessi peggiorano."
  - text: "Il divieto di guidare ubriachi vale solo per le auto"
    answer: false
    explanation: "Chi è ubriaco è pericoloso con qualsiasi veicolo: il divieto vale anche in moto e in bicicletta."
    keyPhrase: "solo per le auto"
4642:
  - text: "Se non hai seguito un corso di primo soccorso, puoi ignorare un ferito e proseguire"
    answer: false
    explanation: "L’obbligo di aiutare vale per tutti. Anche senza un corso puoi fermarti e chiamare il 112."
    keyPhrase: "puoi ignorare un ferito"
  - text: "Devi aiutare un ciclista ferito anche se non c’entri con la sua caduta"
    answer: true
    explanation: "L’obbligo di soccorso vale per chiunque trovi un ferito, non solo per chi ha causato l’incidente."
4643:
  - text: "Mentre aspetti l’ambulanza, il tuo compito è evitare che il ferito peggiori"
    answer: true
    explanation: "Le cure spettano ai medici. Il primo soccorso serve a far arrivare il ferito fino a loro senza nuovi danni."
  - text: "Un ferito va sempre tirato fuori dall’auto"
    answer: false
    explanation: "Spostare un ferito può aggravare una lesione alla schiena. Si fa solo davanti a un pericolo immediato, come un incendio."
    keyPhrase: "sempre"
4644:
  - text: "Un pezzo di vetro conficcato in una gamba va estratto prima che arrivi l’ambulanza"
    answer: false
    explanation: "Se togli il vetro, la ferita può sanguinare di più. Lascialo dov’è: ci penserà il medico."
    keyPhrase: "va estratto"
  - text: "Se non hai garze, puoi premere su un taglio con un fazzoletto pulito"
    answer: true
    explanation: "A fermare il sangue è la pressione: va bene qualsiasi stoffa, purché pulita."
4645:
  - text: "Per fermare una forte perdita di sangue devi premere sulla ferita con stoffa pulita"
    answer: true
    explanation: "La pressione schiaccia i vasi rotti e rallenta la perdita fino all’arrivo dei soccorsi."
  - text: "Chi perde molto sangue deve restare in piedi fino all’arrivo dell’ambulanza"
    answer: false
    explanation: "In piedi il ferito può svenire e cadere. Deve stare seduto o sdraiato, senza fare sforzi."
    keyPhrase: "restare in piedi"
4646:
  - text: "Chi ha una scheggia in un occhio deve strofinarlo per farla uscire"
    answer: false
    explanation: "Strofinando, la scheggia graffia l’occhio. Va bendato e lasciato allo specialista."
    keyPhrase: "deve strofinarlo"
  - text: "Togliere una scheggia da un occhio è compito del medico"
    answer: true
    explanation: "Senza gli strumenti adatti rischi di spingere la scheggia più a fondo. Tu limitati a bendare l’occhio."
4647:
  - text: "Un ferito pallido, che trema e suda freddo, può essere sotto shock"
    answer: true
    explanation: "Nello shock alla pelle arriva poco sangue: per questo diventa bianca e fredda."
  - text: "Un segno tipico dello shock è il battito più lento del normale"
    answer: false
    explanation: "Nello shock di solito il cuore accelera, per portare agli organi il poco sangue che circola."
    keyPhrase: "più lento"
4648:
  - text: "Una coperta è utile a chi è sotto shock, perché il suo corpo perde calore"
    answer: true
    explanation: "Nello shock il sangue circola poco e non scalda più il corpo: il freddo peggiorerebbe la situazione."
  - text: "Chi è sotto shock va fatto accomodare su una sedia"
    answer: false
    explanation: "Da seduto il sangue fatica a salire al cervello. Il ferito va sdraiato, con le gambe in alto."
    keyPhrase: "su una sedia"
4649:
  - text: "Per far riprendere una persona svenuta devi versarle un po’ d’acqua in bocca"
    answer: false
    explanation: "Chi è svenuto può soffocare con un liquido. Controlla il respiro e chiama il 112."
    keyPhrase: "acqua in bocca"
  - text: "Se un ferito non risponde, devi controllare subito se respira"
    answer: true
    explanation: "Senza ossigeno il cervello si danneggia in pochi minuti: il respiro è la prima cosa da verificare."
4650:
  - text: "Dopo un colpo al petto, un ferito cosciente respira meglio con la schiena sollevata e appoggiata"
    answer: true
    explanation: "Da semiseduto la pancia non preme sui polmoni, che si allargano con meno fatica."
  - text: "A chi ha forse una costola rotta devi chiedere di respirare a fondo"
    answer: false
    explanation: "Un respiro forzato muove la costola rotta e aumenta il dolore. Mentre aspetti i medici, lascia che il ferito respiri senza sforzi."
    keyPhrase: "respirare a fondo"
4651:
  - text: "Prima di bloccare una gamba rotta devi raddrizzarla"
    answer: false
    explanation: "L’arto va bloccato così com’è. Se lo muovi, l’osso può ferire nervi e vasi sanguigni."
    keyPhrase: "devi raddrizzarla"
  - text: "Un braccio rotto va tenuto fermo nella posizione in cui si trova"
    answer: true
    explanation: "Ogni movimento può spostare l’osso rotto e ferire nervi e vasi sanguigni."
4652:
  - text: "La stoffa incollata a una bruciatura va lasciata dov’è"
    answer: true
    explanation: "Tirando la stoffa strapperesti anche la pelle. La toglieranno i medici."
  - text: "Su una scottatura conviene versare alcol per calmare il dolore"
    answer: false
    explanation: "L’alcol irrita la pelle bruciata e può prendere fuoco. Il dolore si calma con acqua fredda."
    keyPhrase: "versare alcol"
4653:
  - text: "Prima di aiutare i feriti devi guardare se ci sono altri pericoli, come traffico o fuoco"
    answer: true
    explanation: "Un pericolo ignorato può causare un secondo incidente e ferire anche te."
  - text: "Se un ferito ha molto male, puoi dargli un tuo antidolorifico"
    answer: false
    explanation: "Non conosci le lesioni né le allergie del ferito: le medicine le dà solo il personale sanitario."
    keyPhrase: "puoi dargli un tuo antidolorifico"
4654:
  - text: "Può andare sotto shock solo chi ha perso sangue"
    answer: false
    explanation: "Lo shock può arrivare anche per un trauma, un forte dolore o un’emozione intensa."
    keyPhrase: "solo"
  - text: "Dopo un urto violento si può andare sotto shock anche senza ferite visibili"
    answer: true
    explanation: "Un colpo violento può causare forte dolore o una perdita di sangue interna, che fanno crollare la pressione."
4655:
  - text: "Un bicchiere di vino prima di partire rende i riflessi più pronti"
    answer: false
    explanation: "Anche poco alcol rallenta i riflessi e abbassa l’attenzione."
    keyPhrase: "più pronti"
  - text: "Chi ha bevuto comincia a frenare più tardi"
    answer: true
    explanation: "L’alcol rallenta i riflessi: passa più tempo tra quando vedi il pericolo e quando premi il pedale."
4656:
  - text: "Chi ha il codice 01 sulla patente deve portare le lenti anche di giorno e in città"
    answer: true
    explanation: "Il codice 01 indica che senza lenti non vedi abbastanza, e questo non dipende dall’ora o dalla strada."
  - text: "Con il codice 01 sulla patente le lenti a contatto non sono ammesse"
    answer: false
    explanation: "Conta che la vista sia corretta: il codice 01, senza altre precisazioni, ammette sia gli occhiali sia le lenti a contatto."
    keyPhrase: "non sono ammesse"
