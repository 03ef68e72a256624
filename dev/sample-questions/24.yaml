4671:
  - text: "Con le gomme sgonfie fai meno chilometri con un pieno"
    answer: true
4672:
  - text: "Puoi suonare il clacson per salutare un amico, purché sia giorno"
    answer: false
    explanation: "Il clacson si usa solo per la sicurezza, mai per salutare."
4673:
  - text: "Lo stile di guida non ha effetto sul rumore che fa un’auto"
    answer: false
    explanation: "Scatti e frenate brusche fanno molto rumore. Una guida dolce lo riduce."
4674:
  - text: "Far riparare i freni che fischiano rende l’auto più silenziosa e più sicura"
    answer: true
4675:
  - text: "Se rallenti prima di una curva, le gomme fanno meno rumore"
    answer: true
4676:
  - text: "Restare a lungo in seconda su una strada libera fa inquinare meno"
    answer: false
    explanation: "Con una marcia bassa il motore gira forte e brucia più carburante. Passa presto a una più alta."
4677:
  - text: "Un filtro dell’aria intasato fa inquinare di più il motore"
    answer: true
4678:
  - text: "Il fumo nero allo scarico indica che il carburante brucia bene"
    answer: false
    explanation: "Il fumo scuro è segno che il carburante brucia male e che il motore inquina di più."
4679:
  - text: "Durante una lunga attesa a un passaggio a livello inquini meno se lasci il motore acceso"
    answer: false
    explanation: "Un motore acceso produce gas anche da fermo. Nelle lunghe attese spegnilo."
4680:
  - text: "In un diesel il controllo degli iniettori aiuta a tenere più pulita l’aria"
    answer: true
4681:
  - text: "Il climatizzatore non pesa sui consumi, quindi puoi lasciarlo sempre acceso"
    answer: false
    explanation: "Il climatizzatore prende energia dal motore e fa consumare di più. Usalo solo quando serve."
4682:
  - text: "Le stesse valigie ti fanno consumare meno nel bagagliaio che sul tetto"
    answer: true
4683:
  - text: "Chi circola con uno scarico modificato senza approvazione rischia una multa alta"
    answer: true
4684:
  - text: "Puoi versare l’antigelo usato in un tombino, se prima lo allunghi con acqua"
    answer: false
    explanation: "L’antigelo inquina anche se è diluito. Portalo a un centro di raccolta."
4685:
  - text: "Se esci da un campo fangoso, devi pulire le ruote prima di entrare in strada"
    answer: true
