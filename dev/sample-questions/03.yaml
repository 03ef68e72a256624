4105:
  - text: "Oltre questo cartello puoi andare a piedi, ma non pedalando in bicicletta"
    answer: true
    figure: no-vehicles
4106:
  - text: "Di notte, se non arriva nessuno, puoi imboccare la strada da questo lato"
    answer: false
    figure: no-entry
    explanation: "Il senso vietato vale a ogni ora, anche con la strada vuota. Devi entrare dalla parte opposta."
4107:
  - text: "Dopo questo cartello puoi superare un furgone, se resti nella tua metà della strada"
    answer: false
    figure: no-overtaking
    explanation: "Un furgone è un autoveicolo: non puoi sorpassarlo, nemmeno restando nella tua metà della carreggiata."
4108:
  - text: "Dopo questo cartello devi restare dietro a un’auto, anche se è piccola e leggera"
    answer: true
    figure: no-overtaking
4109:
  - text: "Se davanti hai un ciclista, questo cartello non ti impedisce di superarlo"
    answer: true
    figure: no-overtaking
4110:
  - text: "Con questo cartello bastano 50 metri dall’auto davanti, se vai piano"
    answer: false
    figure: minimum-distance-70
    explanation: "Servono almeno 70 metri a qualsiasi velocità."
4111:
  - text: "Appena superi questo cartello, viaggiare a 85 km/h è già vietato"
    answer: true
    figure: speed-limit-80
4112:
  - text: "Chi viaggia a 65 km/h non rispetta questo cartello"
    answer: false
    figure: speed-limit-80
    explanation: "Gli 80 km/h sono il massimo: andare a 65 km/h è permesso."
4113:
  - text: "Dopo questo cartello puoi dare un breve colpo di clacson per salutare un amico"
    answer: false
    figure: no-horn
    explanation: "Un saluto non è un motivo valido. Puoi suonare solo per un pericolo immediato o se trasporti feriti o malati gravi."
4114:
  - text: "Dopo questo cartello un pullman turistico deve rinunciare a ogni sorpasso"
    answer: false
    figure: no-overtaking-by-trucks
    explanation: "Il pullman trasporta persone, quindi può sorpassare. Il divieto è per i mezzi merci oltre 3,5 tonnellate."
4115:
  - text: "Davanti a questo cartello un carro tirato da buoi deve cambiare strada"
    answer: true
    figure: no-animal-drawn-vehicles
4116:
  - text: "Questo cartello apre una strada dove puoi passeggiare lontano dalle auto"
    answer: false
    figure: no-pedestrians
    explanation: "Il bordo rosso vieta la strada proprio a chi va a piedi. Il percorso pedonale ha il disco blu."
4117:
  - text: "Chi guida un ciclomotore può proseguire oltre questo cartello"
    answer: true
    figure: no-bicycles
4118:
  - text: "Anche una moto di 125 cm³ deve restare fuori dalla strada con questo cartello"
    answer: true
    figure: no-motorcycles
4119:
  - text: "Chi spinge un carretto non può proseguire oltre questo cartello"
    answer: true
    figure: no-handcarts
4120:
  - text: "Questo cartello ferma le auto, ma lascia entrare i furgoni"
    answer: false
    figure: no-motor-vehicles
    explanation: "L’auto del disegno rappresenta tutti gli autoveicoli, furgoni compresi."
4121:
  - text: "Con un camper puoi proseguire oltre questo cartello"
    answer: true
    figure: no-buses
4122:
  - text: "Un camion da 12 tonnellate a pieno carico può superare questo cartello quando è vuoto"
    answer: false
    figure: no-trucks
    explanation: "Conta la massa a pieno carico scritta sulla carta di circolazione: oltre 3,5 tonnellate il camion non passa, nemmeno vuoto."
4123:
  - text: "Davanti a questo cartello un camion da 5 tonnellate a pieno carico deve cambiare strada"
    answer: false
    figure: no-trucks-over-stated-mass
    explanation: "La soglia qui è di 6,5 tonnellate: un camion da 5 può passare."
4124:
  - text: "Se traini una roulotte, davanti a questo cartello devi scegliere un’altra strada"
    answer: true
    figure: no-trailers
4125:
  - text: "Questo cartello ferma i trattori con i cingoli, ma non quelli con le gomme"
    answer: false
    figure: no-agricultural-vehicles
    explanation: "Il divieto vale per tutte le macchine agricole, con i cingoli o con le gomme."
4126:
  - text: "Un camion carico di sostanze tossiche non può proseguire oltre questo cartello"
    answer: true
    figure: no-dangerous-goods
4127:
  - text: "Se hai appena fatto il pieno di benzina non puoi superare questo cartello"
    answer: false
    figure: no-explosives
    explanation: "Il carburante nel serbatoio non è un carico. Resta fuori solo chi trasporta esplosivi o prodotti infiammabili."
4128:
  - text: "Questo cartello chiude la strada a ogni cisterna, qualunque cosa contenga"
    answer: false
    figure: no-water-pollutants
    explanation: "Conta il carico: una cisterna vuota o piena d’acqua può passare."
4129:
  - text: "Un furgone largo 2 metri può proseguire oltre questo cartello"
    answer: true
    figure: width-limit
4130:
  - text: "Per sapere se rispetti questo limite devi contare anche i bagagli sul tetto"
    answer: true
    figure: height-limit
4131:
  - text: "Un pullman di 12 metri può superare questo cartello, perché non è un camion"
    answer: false
    figure: length-limit
    explanation: "Il limite di 10 metri vale per ogni veicolo, pullman compresi."
4132:
  - text: "Davanti a questo cartello conta quanto pesa davvero il veicolo mentre passa"
    answer: true
    figure: mass-limit
4133:
  - text: "Questo cartello ferma un furgone che porta 1,5 tonnellate su ognuno dei suoi due assi"
    answer: false
    figure: axle-mass-limit
    explanation: "Nessuno dei due assi supera le 2,5 tonnellate, quindi il furgone passa. Il peso totale qui non conta."
4134:
  - text: "Dopo questo cartello puoi andare alla velocità che vuoi"
    answer: false
    figure: end-of-all-restrictions
    explanation: "Finiscono le prescrizioni dei segnali precedenti, ma i limiti generali della strada restano."
4135:
  - text: "Dopo questo cartello torna a valere il limite normale della strada che percorri"
    answer: true
    figure: end-of-speed-limit-50
4136:
  - text: "Dopo questo cartello puoi attraversare la striscia continua per superare un’auto"
    answer: false
    figure: end-of-no-overtaking
    explanation: "Finisce il divieto di sorpasso, ma la striscia continua non si può comunque oltrepassare."
4137:
  - text: "Da questo cartello in poi i camion pesanti possono tornare a sorpassare"
    answer: true
    figure: end-of-no-overtaking-by-trucks
4138:
  - text: "In città, se non ha pannelli, questo divieto non è in vigore alle dieci di sera"
    answer: true
    figure: no-parking
4139:
  - text: "Fuori città puoi parcheggiare a mezzanotte subito dopo questo cartello"
    answer: false
    figure: no-parking
    explanation: "Sulle strade extraurbane, senza pannelli, il divieto di sosta vale anche di notte."
4140:
  - text: "Accanto a questo cartello puoi accostare per pochi secondi e ripartire subito"
    answer: true
    figure: no-parking
4141:
  - text: "Con le quattro frecce accese puoi accostare un attimo dopo questo cartello per telefonare"
    answer: false
    figure: no-stopping
    explanation: "Ogni fermata volontaria è vietata, anche breve. Le quattro frecce non cambiano la regola."
4142:
  - text: "Un’auto parcheggiata dopo questo cartello può essere portata via anche se manca il pannello di rimozione"
    answer: true
    figure: no-stopping
4144:
  - text: "Questo cartello annuncia un parcheggio lungo 300 metri"
    answer: false
    figure: parking-ahead
    explanation: "I 300 metri sono la distanza che manca per arrivare al parcheggio, non la sua lunghezza."
4145:
  - text: "La domenica puoi parcheggiare davanti a un cancello con questo cartello"
    answer: false
    figure: driveway
    explanation: "Davanti a un passo carrabile la sosta è vietata tutti i giorni, a ogni ora."
4146:
  - text: "Per parcheggiare nel posto con questo cartello serve il contrassegno di disabilità"
    answer: true
    figure: disabled-parking-only
4147:
  - text: "Con questo cartello puoi lasciare l’auto parcheggiata alle sei del pomeriggio"
    answer: false
    figure: parking-schedule
    explanation: "Le 18 cadono nella fascia dalle 17 alle 20, scritta accanto al divieto di sosta."
4148:
  - text: "Negli orari scritti su questo cartello devi parcheggiare altrove, perché passa la spazzatrice"
    answer: true
    figure: no-parking-during-street-cleaning
4149:
  - text: "Davanti a questo cartello anche un’auto deve cambiare strada"
    answer: false
    figure: no-truck-combinations
    explanation: "Il divieto vale solo per i mezzi disegnati, autotreni e autoarticolati. Le auto passano."
