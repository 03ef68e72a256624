4657:
  title: "Risarcire il danno"
  explanation: "Risarcire vuol dire pagare il danno che hai causato: quando hai pagato, il tuo obbligo civile finisce. Puoi metterti d’accordo sulla cifra con chi ha subito il danno e farti aiutare da un esperto di incidenti. Intanto sei libero di far riparare il tuo veicolo."
  law: []
4658:
  title: "Conseguenze per chi causa un incidente"
  explanation: "Le conseguenze di un incidente si sommano. Paghi i danni, subisci la pena del Codice penale per il reato e ricevi le sanzioni del Codice della strada per le regole che hai violato. Secondo la gravità, la patente può essere sospesa, mandata in revisione o revocata."
  law: [CdS 222, CdS 223, CdS 128]
4659:
  title: "Quando non c’è responsabilità penale"
  explanation: "La responsabilità penale esiste solo se il fatto è un reato. Danneggiare senza volerlo soltanto delle cose non lo è. Non ne rispondi nemmeno in caso di forza maggiore, cioè per un evento che non potevi evitare, come una frana improvvisa."
  law: []
4660:
  title: "Quando c’è responsabilità penale"
  explanation: "Hai una responsabilità penale quando commetti un reato, cioè un fatto punito dal Codice penale o da un’altra legge penale. In un incidente succede se per colpa tua una persona muore o resta ferita; le pene sono più alte se le ferite sono gravi. Vale anche se non lo volevi: un omicidio è «colposo» quando è causato da imprudenza o disattenzione."
  law: [CdS 222]
4661:
  title: "Responsabilità civile"
  explanation: "Chi causa un danno deve pagarlo: questa è la responsabilità civile. Vale per ogni danno, alle persone e alle cose. Ne rispondono insieme chi guidava e il proprietario del veicolo. È separata dalla responsabilità penale e da quella amministrativa: può esserci anche senza reati o multe."
  law: []
4662:
  title: "Risarcimento diretto e passeggeri"
  explanation: "Con il risarcimento diretto chiedi i soldi alla tua compagnia, invece che a quella di chi ha torto. Vale solo negli incidenti tra due veicoli, per i danni al mezzo e per le ferite leggere del conducente. I passeggeri sono coperti dalla RCA, se il veicolo può trasportare persone."
  law: []
4663:
  title: "Conducente e proprietario"
  explanation: "Dei danni da pagare (responsabilità civile) rispondono insieme chi guida e il proprietario. Il proprietario si libera se dimostra che il veicolo è stato usato contro la sua volontà, per esempio dopo un furto. Del reato (responsabilità penale) risponde invece chi guidava."
  law: []
4664:
  title: "Assicurazione scaduta"
  explanation: "Senza una RCA valida il veicolo non può stare su strada, nemmeno in sosta. Prendi una multa alta e il veicolo viene sequestrato. Se non paghi e non lo assicuri, arriva la confisca: lo perdi per sempre. Una polizza annuale copre ancora per 15 giorni dopo la scadenza, ma nei quiz «scaduta» significa che la copertura è finita."
  law: [CdS 193]
4665:
  title: "Fondo per le vittime della strada"
  explanation: "A volte non c’è una compagnia a cui chiedere i danni. In questi casi paga il Fondo di garanzia. Risarcisce le persone ferite da un veicolo senza assicurazione, oppure da un veicolo che è scappato e non è stato trovato."
  law: []
4666:
  title: "Polizze facoltative"
  explanation: "Solo la RCA è obbligatoria. Le polizze per furto, incendio, vandalismo, eventi naturali e danni alla tua auto (kasko) le scegli tu. Per furto o incendio ricevi al massimo quanto valeva il veicolo quel giorno. Se te lo rubano all’estero, fai denuncia sul posto e poi di nuovo in Italia."
  law: []
4667:
  title: "Massimali"
  explanation: "Il massimale è la cifra più alta che la compagnia paga per un incidente; il resto lo paghi tu. La legge ne fissa il valore minimo. Se vuoi più protezione puoi alzarlo, ma aumenta anche il premio, cioè il prezzo della polizza."
  law: []
4668:
  title: "Bonus-malus"
  explanation: "Con il bonus-malus il prezzo della polizza cambia ogni anno secondo gli incidenti che causi. Se non ne causi passi a una classe migliore e paghi meno (bonus). Se ne causi, la classe peggiora e paghi di più (malus)."
  law: []
4669:
  title: "Che cosa copre la RCA"
  explanation: "La RCA paga, fino al massimale, i danni che il tuo veicolo causa ad altre persone e alle loro cose. La stessa polizza ti copre in Italia e in tutta l’Unione Europea. Non copre le multe né le conseguenze penali."
  law: [CdS 193]
4670:
  title: "Obbligo e certificato di assicurazione"
  explanation: "La legge impone la RCA a ogni veicolo a motore. Quando firmi il contratto, la compagnia ti consegna il certificato di assicurazione, che dimostra la copertura. Devi averlo con te quando guidi e mostrarlo ai controlli."
  law: [CdS 193, CdS 180]
4716:
  title: "Attenzione e percezione del rischio"
  explanation: |-
    La distrazione è tra le prime cause di incidenti: basta un attimo senza guardare la strada.

    - L’attenzione si può allenare, ma è limitata, e i sensi non colgono tutto.
    - La riducono stanchezza, emozioni, musica alta, passeggeri, navigatore e telefono, anche in vivavoce.
    - Con buio o maltempo vedi il pericolo e reagisci più tardi.
    - Osserva gli altri, davanti a te e ai bordi della strada.
    - All’incrocio concentrati e, se hai un dubbio, fermati e lascia passare.
    - Non sopravvalutarti: è facile correre rischi che non sai gestire.
    - Rispetta le regole: riducono pericoli e intralci per tutti, con o senza motore.
  law: [CdS 140, CdS 173]
