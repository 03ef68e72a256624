4657:
  - text: "Dopo un incidente puoi concordare con l’altra persona la cifra da pagarle"
    answer: true
    explanation: "Il risarcimento riguarda solo voi due: se trovate un accordo, non serve un giudice."
  - text: "Pagare le cure di chi hai ferito gravemente cancella anche il reato"
    answer: false
    explanation: "Il pagamento chiude solo la responsabilità civile. Quella penale è separata e può restare."
    keyPhrase: "cancella anche il reato"
4658:
  - text: "Chi paga i danni di un incidente non deve più pagare la multa"
    answer: false
    explanation: "Risarcimento e multa sono due cose separate: devi pagarli tutti e due."
    keyPhrase: "non deve più pagare"
  - text: "Per uno stesso incidente puoi ricevere una multa, pagare i danni e subire una condanna"
    answer: true
    explanation: "Responsabilità amministrativa, civile e penale sono indipendenti, quindi possono sommarsi."
4659:
  - text: "Graffiare per sbaglio un’auto mentre parcheggi è un reato"
    answer: false
    explanation: "Un danno involontario alle sole cose non è un reato. Devi però risarcirlo."
    keyPhrase: "è un reato"
  - text: "Non commetti un reato se l’incidente dipende solo da una frana che non potevi evitare"
    answer: true
    explanation: "È un caso di forza maggiore: senza una tua colpa non può esserci un reato."
4660:
  - text: "Ferire gravemente un pedone per distrazione è un reato, anche se non lo volevi"
    answer: true
    explanation: "Esistono anche i reati colposi, cioè causati da imprudenza o disattenzione: le lesioni stradali sono uno di questi."
  - text: "Per un divieto di sosta rischi un processo penale"
    answer: false
    explanation: "Un divieto di sosta è un’infrazione amministrativa, punita con la multa. Il processo penale riguarda solo i reati."
    keyPhrase: "un processo penale"
4661:
  - text: "Se rompi lo specchietto di un’altra auto devi pagarlo, anche se il danno è piccolo"
    answer: true
    explanation: "Per la responsabilità civile non esiste una soglia minima: chi causa un danno lo paga."
  - text: "Devi pagare i danni di un incidente solo se hai preso anche una multa"
    answer: false
    explanation: "La responsabilità civile nasce dal danno ed è indipendente dalle multe: paghi anche se nessuno ti ha sanzionato."
    keyPhrase: "solo se"
4662:
  - text: "In un tamponamento tra quattro auto si usa di regola il risarcimento diretto"
    answer: false
    explanation: "Il risarcimento diretto è previsto per gli incidenti tra due soli veicoli."
    keyPhrase: "tra quattro auto"
  - text: "Con il risarcimento diretto chiedi i danni alla tua stessa compagnia"
    answer: true
    explanation: "È ciò che rende «diretta» la procedura: la tua compagnia ti paga e poi regola i conti con quella del responsabile."
4663:
  - text: "Se presti l’auto a un amico che causa un incidente, dei danni rispondi anche tu"
    answer: true
    explanation: "Per i danni da pagare la legge rende responsabile il proprietario insieme al conducente."
  - text: "Se un amico ferisce qualcuno con la tua auto, la condanna penale tocca a te"
    answer: false
    explanation: "La responsabilità penale è personale: del reato risponde chi guidava. Al proprietario restano i danni da pagare."
    keyPhrase: "tocca a te"
4664:
  - text: "Un’auto senza RCA può restare parcheggiata in strada, purché nessuno la guidi"
    answer: false
    explanation: "Per la legge anche la sosta su una strada pubblica è circolazione: pure un’auto ferma può causare danni, per esempio se prende fuoco."
    keyPhrase: "può restare parcheggiata in strada"
  - text: "Se ti fermano senza assicurazione, l’auto viene sequestrata"
    answer: true
    explanation: "Un veicolo senza copertura non può restare in circolazione: oltre alla multa c’è il sequestro."
4665:
  - text: "Chi viene ferito da un’auto che scappa e resta sconosciuta non può avere alcun risarcimento"
    answer: false
    explanation: "In questo caso paga il Fondo di garanzia per le vittime della strada."
    keyPhrase: "non può avere alcun risarcimento"
  - text: "Un pedone investito da un’auto senza RCA può rivolgersi al Fondo di garanzia"
    answer: true
    explanation: "Il Fondo prende il posto della compagnia che manca, così la vittima non resta senza risarcimento."
4666:
  - text: "Sei libero di non assicurare la tua auto contro il furto"
    answer: true
    explanation: "È obbligatoria solo la RCA, che protegge gli altri. Il furto danneggia soltanto te."
  - text: "Se ti rubano un’auto di dieci anni, la polizza ti ridà il prezzo che aveva da nuova"
    answer: false
    explanation: "La polizza ripaga ciò che hai perso: al massimo il valore dell’auto nel giorno del furto."
    keyPhrase: "che aveva da nuova"
4667:
  - text: "Se il danno supera il massimale, la differenza resta a carico tuo"
    answer: true
    explanation: "La compagnia paga solo fino al limite del contratto, ma la vittima ha diritto all’intero risarcimento."
  - text: "Per risparmiare puoi scegliere un massimale basso quanto vuoi"
    answer: false
    explanation: "La legge fissa un massimale minimo per proteggere le vittime. Puoi solo alzarlo."
    keyPhrase: "basso quanto vuoi"
4668:
  - text: "Con il bonus-malus paghi sempre la stessa cifra, anche se causi incidenti"
    answer: false
    explanation: "Se causi incidenti la tua classe peggiora e la polizza costa di più."
    keyPhrase: "sempre la stessa cifra"
  - text: "Un anno senza incidenti ti fa passare a una classe assicurativa migliore"
    answer: true
    explanation: "È il «bonus»: chi non causa danni è un rischio minore per la compagnia."
4669:
  - text: "La tua RCA italiana ti copre anche durante un viaggio in Francia"
    answer: true
    explanation: "Ogni polizza RCA vale in tutti i Paesi dell’Unione Europea, e la Francia è uno di questi."
  - text: "La RCA ti rimborsa le multe per eccesso di velocità"
    answer: false
    explanation: "La RCA risarcisce chi subisce un danno. Le multe sono sanzioni e restano a carico tuo."
    keyPhrase: "le multe"
4670:
  - text: "Chi usa l’auto solo la domenica può fare a meno della RCA"
    answer: false
    explanation: "Un incidente può capitare anche nell’unico viaggio della settimana: la RCA è obbligatoria anche se usi poco l’auto."
    keyPhrase: "può fare a meno"
  - text: "A un controllo gli agenti possono chiederti il certificato della RCA"
    answer: true
    explanation: "Il certificato prova che il veicolo è coperto: è uno dei documenti da avere con te quando guidi."
4716:
  - text: "Una telefonata in vivavoce lascia intatta la tua attenzione per la strada"
    answer: false
    explanation: "Il vivavoce libera le mani, ma la conversazione occupa la mente e ti distrae."
    keyPhrase: "lascia intatta"
  - text: "Litigare con un passeggero può farti notare tardi un pericolo"
    answer: true
    explanation: "Una discussione occupa la mente e ti innervosisce: resta meno attenzione per la strada."
