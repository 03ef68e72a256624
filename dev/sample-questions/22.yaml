4636:
  - text: "Se ti viene sonno al volante, conviene accelerare per arrivare prima"
    answer: false
    explanation: "Con il sonno reagisci tardi, e la velocità aumenta il rischio. Fermati in un posto sicuro e riposa."
4637:
  - text: "Dopo aver bevuto troppo, una doccia fredda ti rimette subito in grado di guidare"
    answer: false
    explanation: "La doccia non toglie l’alcol dal sangue. Devi aspettare diverse ore."
4638:
  - text: "Anche una medicina prescritta dal medico può rallentare i tuoi riflessi"
    answer: true
4639:
  - text: "Chi ha fumato marijuana è un pericolo al volante"
    answer: true
4640:
  - text: "Un pranzo molto abbondante ti aiuta a restare sveglio in un lungo viaggio"
    answer: false
    explanation: "Una digestione pesante porta sonno e rallenta le reazioni. Prima di guidare mangia leggero."
4641:
  - text: "Dopo aver bevuto puoi sentirti troppo sicuro e dare poco peso ai rischi"
    answer: true
4642:
  - text: "Se non hai seguito un corso di primo soccorso, puoi ignorare un ferito e proseguire"
    answer: false
    explanation: "L’obbligo di aiutare vale per tutti. Anche senza un corso puoi fermarti e chiamare il 112."
4643:
  - text: "Mentre aspetti l’ambulanza, il tuo compito è evitare che il ferito peggiori"
    answer: true
4644:
  - text: "Un pezzo di vetro conficcato in una gamba va estratto prima che arrivi l’ambulanza"
    answer: false
    explanation: "Se lo togli, la ferita può sanguinare di più. Lascialo dov’è: ci penserà il medico."
4645:
  - text: "Per fermare una forte perdita di sangue devi premere sulla ferita con stoffa pulita"
    answer: true
4646:
  - text: "Chi ha una scheggia in un occhio deve strofinarlo per farla uscire"
    answer: false
    explanation: "Strofinando, la scheggia graffia l’occhio. Va bendato e lasciato allo specialista."
4647:
  - text: "Un ferito pallido, che trema e suda freddo, può essere sotto shock"
    answer: true
4648:
  - text: "Una coperta è utile a chi è sotto shock, perché il suo corpo perde calore"
    answer: true
4649:
  - text: "Per far riprendere una persona svenuta devi versarle un po’ d’acqua in bocca"
    answer: false
    explanation: "Chi è svenuto può soffocare con un liquido. Controlla il respiro e chiama il 112."
4650:
  - text: "Dopo un colpo al petto, un ferito cosciente respira meglio con la schiena sollevata e appoggiata"
    answer: true
4651:
  - text: "Prima di bloccare una gamba rotta devi raddrizzarla"
    answer: false
    explanation: "L’arto va bloccato così com’è. Se lo muovi, l’osso può ferire nervi e vasi sanguigni."
4652:
  - text: "La stoffa incollata a una bruciatura va lasciata dov’è"
    answer: true
4653:
  - text: "Prima di aiutare i feriti devi guardare se ci sono altri pericoli, come traffico o fuoco"
    answer: true
4654:
  - text: "Può andare sotto shock solo chi ha perso sangue"
    answer: false
    explanation: "Lo shock può arrivare anche per un trauma, un forte dolore o un’emozione intensa."
4655:
  - text: "Un bicchiere di vino prima di partire rende i riflessi più pronti"
    answer: false
    explanation: "Anche poco alcol rallenta i riflessi e abbassa l’attenzione."
4656:
  - text: "Chi ha il codice 01 sulla patente deve portare le lenti anche di giorno e in città"
    answer: true
