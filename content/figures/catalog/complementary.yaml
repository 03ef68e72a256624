hairpin-bend-number:
  picture: "bb3dac1aa66c"
  name: "Numero del tornante"
  description: "Pannello quadrato bianco con bordo nero, con la scritta grande «1°» e sotto la parola «tornante»."
  meaning: "Numera i tornanti di una serie: questo è il primo. Sta per arrivare una curva molto stretta, quindi rallenta."
temporary-truck-detour:
  picture: "272cc2245ae6"
  name: "Deviazione consigliata per cantiere"
  description: "Rettangolo giallo verticale con una freccia nera verso destra e, sotto, un autocarro nero visto di lato."
  meaning: "All’incrocio prima di un cantiere, suggerisce la svolta agli autocarri oltre 3,5 t a pieno carico. È un consiglio, non un obbligo."
road-works:
  picture: "c5217f2e5505"
  name: "Lavori"
  aliases: ["lavori in corso", "lavori stradali", "cantiere", "uomini al lavoro"]
  description: "Triangolo giallo con bordo rosso e punta in alto, con la sagoma nera di un uomo che affonda una pala in un mucchio di terra."
  meaning: "Più avanti c’è un cantiere: puoi trovare operai, macchine e materiali sulla strada. Rallenta e fai attenzione; le regole di precedenza non cambiano."
road-works-barrier:
  picture: "9e29bffbe7c4"
  name: "Barriera normale"
  aliases: ["transenna"]
  description: "Asse orizzontale a strisce oblique bianche e rosse, sostenuta da due paletti."
  meaning: "Segna i confini di un cantiere; quando si vede poco può avere una luce rossa fissa. Puoi trovarla anche a un passaggio a livello, al posto delle sbarre guaste."
traffic-cone:
  picture: "d1174a34f43b"
  name: "Cono"
  aliases: ["birillo"]
  description: "Cono a fasce orizzontali rosse e bianche, su una base nera."
  meaning: "Si usa per poco tempo: intorno a lavori brevi o a un incidente, per deviare il traffico o per dividere i sensi di marcia. Segui il percorso tracciato dai coni."
works-vehicle-keep-right:
  picture: "f9ade07d76c7"
  name: "Passaggio obbligatorio, veicoli operativi"
  description: "Quadrato a strisce oblique bianche e rosse. Al centro, un disco blu con una freccia bianca che punta in basso a destra."
  meaning: "Lo vedi sui mezzi dei lavori stradali, fermi o molto lenti. Rallenta e superali dal lato della freccia: qui a destra."
mobile-road-works:
  picture: "b3416cd25506"
  name: "Presegnale di cantiere mobile"
  description: "A sinistra, un rettangolo giallo con tre frecce nere verso l’alto: quella di sinistra è corta e piega a destra, accanto a una fascia rossa che piega allo stesso modo. A destra, un pannello bianco con due luci gialle e un triangolo giallo bordato di rosso con un uomo che usa una pala; sotto, la scritta «500 m»."
  meaning: "Tra 500 metri un cantiere mobile chiude la corsia di sinistra: delle tre corsie ne restano due. Può stare su un veicolo e avere luci gialle che lampeggiano."
detour-for-heavy-vehicles:
  picture: "2ee0449f522c"
  name: "Preavviso di deviazione oltre 7 t"
  description: "Rettangolo giallo con una freccia nera diritta verso la scritta «LUCCA». Sulla freccia, tra «LE PIASTRE» e «LA LIMA», un disco bianco bordato di rosso con «7,00 t». Un ramo aggira il disco a destra, passando per «PONTEPETRI» e «S. MARCELLO PISTOIESE»."
  meaning: "A causa di un cantiere, la strada diretta per Lucca è vietata a chi in quel momento pesa più di 7 t. Questi veicoli seguono la deviazione a destra; gli altri possono andare diritto."
right-lane-closed:
  picture: "fcb2e8a49d20"
  name: "Chiusura della corsia di destra"
  description: "Rettangolo giallo verticale. A sinistra, una lunga freccia nera verso l’alto; a destra, una freccia corta che piega a sinistra, accanto a una fascia rossa che piega allo stesso modo."
  meaning: "Un cantiere occupa la corsia di destra e di due corsie ne resta una. Rallenta e spostati a sinistra per tempo."
temporary-lane-use:
  picture: "5b0de6b5d017"
  name: "Uso delle corsie disponibili"
  description: "Rettangolo giallo verticale con due frecce nere verso l’alto. Sotto quella di sinistra c’è un’auto; sotto quella di destra, un’auto e un autocarro."
  meaning: "In un cantiere ti dice quali veicoli possono usare ogni corsia. Qui, se guidi un autocarro di più di 3,5 t, resta a destra; auto e moto possono usarle entrambe."
one-way-edge-delineators:
  picture: "74fe21873f16"
  name: "Delineatori di margine, senso unico"
  description: "Due paletti grigi con la cima nera tagliata in obliquo. Quello di sinistra ha due tondi gialli, quello di destra un rettangolo giallo."
  meaning: "Stanno ai due bordi di una carreggiata a senso unico e riflettono in giallo su entrambi i lati. Ti aiutano a seguire la strada, di giorno e di notte."
two-way-edge-delineators:
  picture: "c55a01f5d053"
  name: "Delineatori di margine, doppio senso"
  aliases: ["paletti a bordo strada"]
  description: "Due paletti grigi con la cima nera tagliata in obliquo. Quello di sinistra ha un rettangolo bianco, quello di destra un rettangolo rosso."
  meaning: "Stanno ai bordi delle strade a doppio senso: vedi il rosso a destra e il bianco a sinistra. Ti aiutano a seguire la strada, specie quando si vede poco."
tunnel-delineator:
  picture: "1eda383cfe65"
  name: "Delineatore per gallerie a senso unico"
  description: "Pannello giallo stretto e verticale, fissato a un paletto su un gradino."
  meaning: "Segna i bordi delle gallerie a senso unico, e a volte di strettoie o deviazioni. Non si illumina da solo: riflette la luce dei tuoi fari."
mountain-road-delineator:
  picture: "8a417fa67a71"
  name: "Delineatore per strade di montagna"
  aliases: ["palo da neve"]
  description: "Palo alto e sottile a fasce alternate gialle e nere."
  meaning: "Lo trovi ai lati delle strade di montagna. Ti mostra dove finisce la carreggiata quando la neve la copre."
sharp-curve-delineator:
  picture: "042e2e4a4b43"
  name: "Delineatore di curva stretta"
  description: "Pannello nero orizzontale su due paletti, con quattro punte di freccia bianche rivolte a sinistra."
  meaning: "Evidenzia una curva stretta con poca visibilità, qui verso sinistra: percorrila piano. Quando è bianco e rosso, la curva è provvisoria."
t-junction-delineator:
  picture: "a2c1a8b6fe6b"
  name: "Delineatore di intersezione a T"
  description: "Pannello nero orizzontale su due paletti, con un rombo bianco al centro, due punte di freccia bianche verso sinistra e due verso destra."
  meaning: "Lo vedi di fronte a te in un incrocio a T. La tua strada non continua: devi girare da una parte o dall’altra."
modular-curve-delineator:
  picture: "c2e9371fc7e6"
  name: "Delineatore modulare di curva"
  description: "Pannello quadrato nero su un paletto, con una punta di freccia bianca rivolta a destra."
  meaning: "Più pannelli in fila accompagnano una curva pericolosa. La punta mostra da che parte gira la strada: qui a destra."
temporary-traffic-lights:
  picture: "348f8331185e"
  name: "Semaforo temporaneo di cantiere"
  description: "Triangolo giallo con bordo rosso e punta in alto, con tre dischi in verticale: rosso, giallo scuro e verde."
  meaning: "Più avanti un semaforo regola il traffico in un cantiere, spesso dove la strada si stringe. Il disco centrale è una luce gialla che lampeggia: rallenta e preparati a fermarti."
obstacle-delineator:
  picture: "ce130fa676cd"
  name: "Delineatore speciale di ostacolo"
  description: "Pannello giallo curvo su un paletto, sulla punta di un rialzo grigio. Sopra, un disco blu con una freccia bianca che punta in basso a destra."
  meaning: "Rende visibile un ostacolo in mezzo alla carreggiata, come la punta di un’isola di traffico, riflettendo la luce dei fari. Passa dal lato della freccia."
