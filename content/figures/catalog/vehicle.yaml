heavy-trailer-rear-plate:
  picture: "1afbdc52a09f"
  name: "Pannello posteriore per rimorchi pesanti"
  description: "Pannello rettangolare lungo e basso, giallo con bordo rosso."
  meaning: "Si trova dietro ai rimorchi e ai semirimorchi per merci che a pieno carico superano le 3,5 tonnellate. Se lo vedi, hai davanti un autotreno o un autoarticolato."
heavy-truck-rear-plate:
  picture: "a7cbedaf70ae"
  name: "Pannello posteriore per autocarri pesanti"
  description: "Pannello rettangolare lungo e basso, a strisce oblique gialle e rosse."
  meaning: "Si trova dietro agli autocarri che a pieno carico superano le 3,5 tonnellate. Riflette la luce dei tuoi fari, così li vedi meglio."
dangerous-goods-plate:
  picture: "09c847e03365"
  name: "Pannello per merci pericolose"
  description: "Pannello rettangolare arancione con bordo nero, diviso in due da una linea orizzontale. Sopra c’è il numero 33, sotto il numero 1203."
  meaning: "Il veicolo con questo pannello porta merci pericolose. Il numero in alto dice il tipo di pericolo, quello in basso la sostanza."
projecting-load-plate:
  picture: "805d7f8b0d53"
  name: "Pannello per carico sporgente"
  description: "Pannello quadrato a strisce oblique bianche e rosse, con un foro in ogni angolo."
  meaning: "Mettilo in fondo a un carico che esce dietro al veicolo, anche di pochi centimetri. Se il carico è largo quanto il veicolo, ne servono due, uno per lato."
high-beam-symbol:
  picture: "1929ff0cee68"
  name: "Simbolo degli abbaglianti"
  aliases: ["spia degli abbaglianti"]
  description: "Simbolo nero: un faro visto di lato, con cinque raggi orizzontali verso sinistra."
  meaning: "Lo trovi sul comando degli abbaglianti, detti anche proiettori di profondità. Quando li accendi, la spia è blu."
low-beam-symbol:
  picture: "abf5622ee59c"
  name: "Simbolo degli anabbaglianti"
  aliases: ["spia degli anabbaglianti"]
  description: "Simbolo nero: un faro visto di lato, con cinque raggi inclinati in basso verso sinistra."
  meaning: "Lo trovi sul comando degli anabbaglianti. Quando li accendi, la spia è verde."
turn-signal-symbol:
  picture: "5cbe20985ad1"
  name: "Simbolo degli indicatori di direzione"
  aliases: ["spia delle frecce"]
  description: "Simbolo nero: i contorni di due frecce affiancate, una verso sinistra e una verso destra."
  meaning: "Lo trovi sul comando delle frecce, cioè degli indicatori di direzione. Quando ne usi una, la spia verde lampeggia."
hazard-lights-symbol:
  picture: "5d1df2a0b28d"
  name: "Simbolo delle luci di emergenza"
  aliases: ["quattro frecce", "4 frecce", "doppie frecce"]
  description: "Simbolo nero: due triangoli con la punta in alto, uno dentro l’altro."
  meaning: "È il comando della segnalazione luminosa di pericolo, che fa lampeggiare tutte le frecce insieme. Usalo nelle emergenze. La sua spia è rossa."
coolant-temperature-symbol:
  picture: "e25f3d6d8072"
  name: "Spia della temperatura del motore"
  aliases: ["spia dell’acqua", "spia del liquido di raffreddamento"]
  description: "Simbolo nero: un termometro verticale con tre tacche, immerso in due linee ondulate."
  meaning: "Se questa spia rossa si accende, il liquido di raffreddamento è troppo caldo e il motore si sta surriscaldando. Fermati appena puoi. Non riguarda l’olio né il livello del liquido."
battery-charge-symbol:
  picture: "6dc53fcbcef6"
  name: "Spia di ricarica della batteria"
  description: "Simbolo nero: un rettangolo con due sporgenze in alto. Dentro ci sono il segno meno a sinistra e il segno più a destra."
  meaning: "Se questa spia rossa si accende mentre guidi, la batteria non riceve corrente dall’alternatore. Non vuol dire che la batteria è scarica o da cambiare."
oil-pressure-symbol:
  picture: "1a92131e6e99"
  name: "Spia della pressione dell’olio"
  description: "Simbolo nero: un’ampolla con manico e un lungo beccuccio, da cui cade una goccia."
  meaning: "Se questa spia rossa si accende mentre guidi, l’olio del motore ha una pressione troppo bassa. Fermati e spegni subito il motore, altrimenti puoi rovinarlo."
brake-warning-symbol:
  picture: "daf214353813"
  name: "Spia dell’impianto frenante"
  aliases: ["spia dei freni", "spia del freno a mano"]
  description: "Simbolo nero: un punto esclamativo dentro un cerchio, con un arco a sinistra e uno a destra."
  meaning: "Questa spia rossa avvisa di un problema ai freni, per esempio poco liquido o pastiglie consumate. Se si accende mentre guidi, falli controllare al più presto."
seat-belt-symbol:
  picture: "05c532f6848e"
  name: "Spia delle cinture di sicurezza"
  description: "Simbolo nero: una persona seduta vista di fronte, con una fascia obliqua sul petto e una sul bacino."
  meaning: "Questa spia rossa avvisa che tu o un passeggero non avete allacciato la cintura. Di solito, mentre il veicolo si muove, senti anche un suono."
vehicle-speed-limit-stickers:
  picture: "f9420078d536"
  name: "Contrassegni dei limiti di velocità"
  description: "Tre dischi bianchi con bordo rosso e un numero nero: 60 in alto a destra, 80 in basso a sinistra, 100 in basso a destra."
  meaning: "Vedi questi dischi sul retro di certi veicoli, come autocarri pesanti e alcuni autobus. Ti dicono quali velocità quel veicolo non può superare."
