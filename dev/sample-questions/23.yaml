4657:
  - text: "Dopo un incidente puoi concordare con l’altra persona la cifra da pagarle"
    answer: true
4658:
  - text: "Chi paga i danni di un incidente non deve più pagare la multa"
    answer: false
    explanation: "Risarcimento e multa sono due cose separate: devi pagarli tutti e due."
4659:
  - text: "Graffiare per sbaglio un’auto mentre parcheggi è un reato"
    answer: false
    explanation: "Un danno involontario alle sole cose non è un reato. Devi però risarcirlo."
4660:
  - text: "Ferire gravemente un pedone per distrazione è un reato, anche se non lo volevi"
    answer: true
4661:
  - text: "Se rompi lo specchietto di un’altra auto devi pagarlo, anche se il danno è piccolo"
    answer: true
4662:
  - text: "In un tamponamento tra quattro auto si usa di regola il risarcimento diretto"
    answer: false
    explanation: "Il risarcimento diretto è previsto per gli incidenti tra due soli veicoli."
4663:
  - text: "Se presti l’auto a un amico che causa un incidente, dei danni rispondi anche tu"
    answer: true
4664:
  - text: "Un’auto senza RCA può restare parcheggiata in strada, purché nessuno la guidi"
    answer: false
    explanation: "Su una strada pubblica l’assicurazione è obbligatoria anche per un veicolo in sosta."
4665:
  - text: "Chi viene ferito da un’auto che scappa e resta sconosciuta non può avere alcun risarcimento"
    answer: false
    explanation: "In questo caso paga il Fondo di garanzia per le vittime della strada."
4666:
  - text: "Sei libero di non assicurare la tua auto contro il furto"
    answer: true
4667:
  - text: "Se il danno supera il massimale, la differenza resta a carico tuo"
    answer: true
4668:
  - text: "Con il bonus-malus paghi sempre la stessa cifra, anche se causi incidenti"
    answer: false
    explanation: "Se causi incidenti la tua classe peggiora e la polizza costa di più."
4669:
  - text: "La tua RCA italiana ti copre anche durante un viaggio in Francia"
    answer: true
4670:
  - text: "Chi usa l’auto solo la domenica può fare a meno della RCA"
    answer: false
    explanation: "La RCA è obbligatoria anche se usi l’auto molto poco."
4716:
  - text: "Una telefonata in vivavoce lascia intatta la tua attenzione per la strada"
    answer: false
    explanation: "Il vivavoce libera le mani, ma la conversazione occupa la mente e ti distrae."
