# The body of each guide is guides/<id>.md.
# statementPattern is a case-insensitive regular expression that selects the statements of the guide's quiz.
reading-questions:
  title: "Come leggere le domande"
  summary: "Parole difficili, negazioni e trucchi che ingannano"
  statementPattern: "\
    \\b(?:solo|soltanto|solamente|esclusivamente|sempre|mai|in ogni caso|qualsiasi|qualunque\
    |anche se|salvo|non occorre|non è (?:necessario|obbligatorio))\\b\
    |\\bpurché"
key-numbers:
  title: "I numeri da sapere"
  summary: "Velocità, distanze, masse, età, alcol e punti"
  # Matches a quantity with its unit, unless the statement refers to a figure; the load and towing ratios;
  # and the default distance and hours of a sign.
  statementPattern: "\
    ^(?!.*(?:figura|rappresentat|pannello|quest[oi] (?:cartell|segnal|disc|divieto)|\\bqui\\b))\
    .*\\b(?:\\d+ ?|(?:un|due|tre|quattro|cinque|otto|nove|dieci) )\
    (?:km/h|metr[oi]|centimetri|millimetri|[cm]?m|cm3|kW|kg|chilogrammi|t|tonnellate|decimi|anni|ore|punti|posti)\\b\
    |3/10|rapporto di traino\
    |(?:post[oi]|si trova)\\b.* 150 metri\
    |(?:centri abitati|urban[ei]).* dalle ore (?:8|20)\\.00"
