ahead-only:
  picture: "b38a3e81a07e"
  name: "Direzione obbligatoria diritto"
  aliases: ["obbligo di andare dritto", "direzione obbligatoria"]
  description: "Disco blu con una freccia bianca diritta, rivolta verso l’alto."
  meaning: "All’incrocio devi andare diritto. Non puoi girare né a destra né a sinistra."
left-only:
  picture: "0e5e82c06855"
  name: "Direzione obbligatoria a sinistra"
  aliases: ["obbligo a sinistra", "obbligo di svolta a sinistra", "obbligo di girare a sinistra"]
  description: "Disco blu con una freccia bianca orizzontale, rivolta a sinistra."
  meaning: "Qui devi girare a sinistra. Non puoi andare diritto né girare a destra."
right-only:
  picture: "fa315ea10463"
  name: "Direzione obbligatoria a destra"
  aliases: ["obbligo a destra", "obbligo di svolta a destra", "obbligo di girare a destra"]
  description: "Disco blu con una freccia bianca orizzontale, rivolta a destra."
  meaning: "Qui devi girare a destra. Non puoi andare diritto né girare a sinistra."
turn-right-ahead:
  picture: "79fb6bac47fe"
  name: "Preavviso di obbligo di svolta a destra"
  description: "Disco blu con una freccia bianca che sale dal basso e curva verso destra."
  meaning: "Al prossimo incrocio potrai solo girare a destra: preparati in tempo. Un pannello può dirti quanto manca."
turn-left-ahead:
  picture: "bd0d03694ad8"
  name: "Preavviso di obbligo di svolta a sinistra"
  description: "Disco blu con una freccia bianca che sale dal basso e curva verso sinistra."
  meaning: "Al prossimo incrocio potrai solo girare a sinistra: preparati in tempo. Un pannello può dirti quanto manca."
left-or-right-only:
  picture: "9856154c4c49"
  name: "Direzioni consentite destra e sinistra"
  description: "Disco blu con una freccia bianca che sale dal basso e si divide in due: una punta curva a sinistra, l’altra a destra."
  meaning: "All’incrocio devi girare, e puoi scegliere tra destra e sinistra. Non puoi andare diritto."
ahead-or-right-only:
  picture: "e081b8662c15"
  name: "Direzioni consentite diritto e destra"
  aliases: ["divieto di svolta a sinistra"]
  description: "Disco blu con una freccia bianca rivolta verso l’alto, da cui parte una seconda freccia che curva a destra."
  meaning: "All’incrocio puoi andare diritto oppure girare a destra. Non puoi girare a sinistra."
ahead-or-left-only:
  picture: "3cb2c70e7c32"
  name: "Direzioni consentite diritto e sinistra"
  aliases: ["divieto di svolta a destra"]
  description: "Disco blu con una freccia bianca rivolta verso l’alto, da cui parte una seconda freccia che curva a sinistra."
  meaning: "All’incrocio puoi andare diritto oppure girare a sinistra. Non puoi girare a destra."
keep-left:
  picture: "464643331ebd"
  name: "Passaggio obbligatorio a sinistra"
  description: "Disco blu con una freccia bianca obliqua, rivolta in basso a sinistra."
  meaning: "Davanti a te c’è un ostacolo, come un cantiere, un salvagente o uno spartitraffico. Devi passare a sinistra, lasciandolo alla tua destra."
keep-right:
  picture: "687a2be13b5d"
  name: "Passaggio obbligatorio a destra"
  description: "Disco blu con una freccia bianca obliqua, rivolta in basso a destra."
  meaning: "Davanti a te c’è un ostacolo, come un cantiere, un salvagente o uno spartitraffico. Devi passare a destra, lasciandolo alla tua sinistra."
pass-either-side:
  picture: "163e10b4db2d"
  name: "Passaggi consentiti"
  description: "Disco blu con due frecce bianche oblique, unite in alto: una è rivolta in basso a sinistra, l’altra in basso a destra."
  meaning: "Davanti a te c’è un ostacolo, come un cantiere, un salvagente o uno spartitraffico. Puoi scegliere se superarlo da destra o da sinistra."
mandatory-roundabout:
  picture: "d87a04968dfb"
  name: "Rotatoria"
  aliases: ["rotonda", "rondò", "senso rotatorio"]
  description: "Disco blu con tre frecce bianche curve, disposte in cerchio in senso antiorario."
  meaning: "Stai per entrare in una rotatoria. Devi girare intorno al centro nel verso delle frecce, cioè in senso antiorario."
minimum-speed-30:
  picture: "48c29f6bead4"
  name: "Limite minimo di 30 km/h"
  aliases: ["velocità minima", "limite minimo di velocità"]
  description: "Disco blu con il numero 30 in bianco."
  meaning: "Devi andare almeno a 30 km/h, senza superare il limite massimo della strada. Se il tuo veicolo non arriva a questa velocità, non puoi passare."
end-of-minimum-speed-30:
  picture: "dc5a458cfa2a"
  name: "Fine del limite minimo di 30 km/h"
  aliases: ["fine della velocità minima"]
  description: "Disco blu con il numero 30 in bianco. Una barra diagonale rossa attraversa il disco."
  meaning: "Da qui puoi andare anche a meno di 30 km/h. Il limite massimo della strada resta valido."
snow-chains-required:
  picture: "fd747a135a23"
  name: "Catene da neve obbligatorie"
  aliases: ["obbligo di catene", "pneumatici invernali obbligatori"]
  description: "Disco blu con uno pneumatico bianco e nero, avvolto da catene."
  meaning: "Puoi proseguire solo se hai montato le catene o gli pneumatici invernali. Guida con molta prudenza: puoi trovare neve o ghiaccio."
pedestrian-path:
  picture: "f4c8b810c565"
  name: "Percorso pedonale"
  description: "Disco blu con la figura bianca di una persona che cammina."
  meaning: "Qui comincia un percorso solo per chi va a piedi. Non puoi entrarci con un veicolo."
end-of-pedestrian-path:
  picture: "93ccbc55b1ec"
  name: "Fine del percorso pedonale"
  description: "Disco blu con la figura bianca di una persona che cammina. Una barra diagonale rossa attraversa il disco."
  meaning: "Qui finisce lo spazio riservato a chi va a piedi. Più avanti puoi incontrare dei veicoli."
cycle-path:
  picture: "fbcc679ee837"
  name: "Pista ciclabile"
  aliases: ["ciclabile", "pista per le bici"]
  description: "Disco blu con una bicicletta bianca vista di lato."
  meaning: "Qui comincia una pista solo per le biciclette. Non puoi usarla con l’auto, con la moto o con altri veicoli."
end-of-cycle-path:
  picture: "717ea3e071e9"
  name: "Fine della pista ciclabile"
  description: "Disco blu con una bicicletta bianca vista di lato. Una barra diagonale rossa attraversa il disco."
  meaning: "Qui finisce lo spazio riservato alle biciclette. Più avanti puoi trovare i ciclisti insieme agli altri veicoli."
segregated-pedestrian-cycle-path:
  picture: "37744190d6a8"
  name: "Pista ciclabile accanto al marciapiede"
  description: "Disco blu diviso da una linea verticale bianca: a sinistra c’è una persona che cammina, a destra una bicicletta."
  meaning: "Qui cominciano due percorsi vicini ma separati: uno per i pedoni e uno per le biciclette. Resta dal lato del tuo simbolo."
shared-pedestrian-cycle-path:
  picture: "0ada16a1f7dc"
  name: "Percorso pedonale e ciclabile"
  aliases: ["pista ciclopedonale"]
  description: "Disco blu con due sagome bianche, senza linee tra loro: in alto una persona che cammina, in basso una bicicletta."
  meaning: "Qui comincia un percorso che pedoni e ciclisti usano insieme. Non puoi entrarci con altri veicoli."
end-of-segregated-pedestrian-cycle-path:
  picture: "a339b328ad74"
  name: "Fine della pista accanto al marciapiede"
  description: "Disco blu diviso da una linea verticale bianca: a sinistra c’è una persona che cammina, a destra una bicicletta. Una barra diagonale rossa attraversa il disco."
  meaning: "Qui finiscono tutti e due i percorsi affiancati, quello per i pedoni e quello per le biciclette."
end-of-shared-pedestrian-cycle-path:
  picture: "61f641b38b47"
  name: "Fine del percorso pedonale e ciclabile"
  description: "Disco blu con due sagome bianche: in alto una persona che cammina, in basso una bicicletta. Una barra diagonale rossa attraversa il disco."
  meaning: "Qui finisce il percorso che pedoni e ciclisti usano insieme. Più avanti puoi incontrare altri veicoli."
bridle-path:
  picture: "9df3233c68d4"
  name: "Percorso per animali da soma e da sella"
  aliases: ["percorso per cavalli"]
  description: "Disco blu con la figura bianca di una persona a cavallo."
  meaning: "Qui comincia un percorso solo per gli animali che portano un carico o un cavaliere. Non puoi entrarci con nessun veicolo, nemmeno in bicicletta."
end-of-bridle-path:
  picture: "9ec0280a4c72"
  name: "Fine del percorso per animali da sella"
  description: "Disco blu con la figura bianca di una persona a cavallo. Una barra diagonale rossa attraversa il disco."
  meaning: "Qui finisce lo spazio riservato agli animali che portano un carico (da soma) o un cavaliere (da sella)."
customs-stop:
  picture: "9b7058332605"
  name: "Alt dogana"
  aliases: ["dogana"]
  description: "Disco bianco con bordo rosso. Al centro c’è una barra orizzontale nera, con la scritta «DOGANA» sopra e «DOUANE» sotto."
  meaning: "Stai arrivando al controllo della dogana, al confine. Devi rallentare e fermarti."
police-stop:
  picture: "32a7f40703d5"
  name: "Alt polizia"
  aliases: ["posto di blocco"]
  description: "Disco bianco con bordo rosso. Al centro c’è una barra orizzontale nera, con la scritta «ALT» sopra e «POLIZIA» sotto."
  meaning: "Più avanti c’è un posto di blocco della polizia e devi fermarti. Trovi di nuovo lo stesso segnale nel punto in cui devi arrestare il veicolo."
toll-stop:
  picture: "65f88b12410c"
  name: "Alt stazione"
  aliases: ["casello", "pedaggio"]
  description: "Disco bianco con bordo rosso. Al centro c’è una barra orizzontale nera, con la scritta «ALT» sopra e «STAZIONE» sotto."
  meaning: "Stai arrivando al casello dell’autostrada. Rallenta e fermati per prendere il biglietto o pagare il pedaggio."
trucks-turn-right-ahead:
  picture: "2649435be4da"
  name: "Preavviso di deviazione per autocarri"
  description: "Cartello bianco. In alto c’è un disco blu con una freccia bianca che curva a destra, in basso un autocarro nero visto di lato."
  meaning: "Se guidi un autocarro che supera 3,5 t, al prossimo incrocio devi girare a destra. L’obbligo non riguarda gli altri veicoli."
