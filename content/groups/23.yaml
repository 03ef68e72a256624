4657:
  title: "Risarcire il danno"
  explanation: "Risarcire vuol dire pagare il danno che hai causato: quando hai pagato, il tuo obbligo civile finisce. Puoi metterti d’accordo sulla cifra con chi ha subito il danno e farti aiutare da un esperto di incidenti. Intanto sei libero di far riparare il tuo veicolo."
  law: []
  corrections:
    24972: "Rinunciare alla patente non ripaga chi ha subito il danno. L’obbligo finisce solo con il risarcimento."
    24973: "Pagando chiudi solo la responsabilità civile. Se hai commesso un reato, quella penale resta."
4658:
  title: "Conseguenze per chi causa un incidente"
  explanation: "Le conseguenze di un incidente si sommano. Paghi i danni, subisci la pena del Codice penale per il reato e ricevi le sanzioni del Codice della strada per le regole che hai violato. Secondo la gravità, la patente può essere sospesa, mandata in revisione o revocata."
  law: [CdS 222, CdS 223, CdS 128]
  corrections:
    24980: "L’arresto non è automatico. È possibile solo nei casi più gravi, per esempio se scappi lasciando dei feriti."
    24981: "Non esiste una punizione che ti fa scendere di categoria. La patente può essere sospesa, revisionata o revocata."
    24982: "La revoca arriva solo nei casi più gravi. Negli altri possono bastare la sospensione o la revisione."
    24983: "Le sanzioni del Codice della strada si aggiungono alla pena e al risarcimento: una cosa non cancella l’altra."
4659:
  title: "Quando non c’è responsabilità penale"
  explanation: "La responsabilità penale esiste solo se il fatto è un reato. Danneggiare senza volerlo soltanto delle cose non lo è. Non ne rispondi nemmeno in caso di forza maggiore, cioè per un evento che non potevi evitare, come una frana improvvisa."
  law: []
  corrections:
    24987: "Aiutare la vittima è un obbligo, ma non cancella il reato. Rispondi comunque delle ferite che hai causato."
    24988: "Il risarcimento sistema la parte civile. La responsabilità per un reato è separata e può restare anche dopo il pagamento."
    24989: "L’assicurazione paga i danni, ma non risponde del reato al posto tuo: la responsabilità penale è personale."
4660:
  title: "Quando c’è responsabilità penale"
  explanation: "Hai una responsabilità penale quando commetti un reato, cioè un fatto punito dal Codice penale o da un’altra legge penale. In un incidente succede se per colpa tua una persona muore o resta ferita; le pene sono più alte se le ferite sono gravi. Vale anche se non lo volevi: un omicidio è «colposo» quando è causato da imprudenza o disattenzione."
  law: [CdS 222]
  corrections:
    24993: "Quasi tutte le infrazioni stradali portano solo sanzioni amministrative, come la multa. La responsabilità penale richiede un reato."
    24994: "Un veicolo distrutto è un danno alle cose. Va risarcito, ma se non l’hai fatto apposta non è un reato."
    24995: "I danni involontari alle sole cose danno una responsabilità civile, non penale."
    24996: "Di un reato risponde solo chi lo ha commesso. Se non si trova il conducente, la pena non passa al proprietario."
4661:
  title: "Responsabilità civile"
  explanation: "Chi causa un danno deve pagarlo: questa è la responsabilità civile. Vale per ogni danno, alle persone e alle cose. Ne rispondono insieme chi guidava e il proprietario del veicolo. È separata dalla responsabilità penale e da quella amministrativa: può esserci anche senza reati o multe."
  law: []
  corrections:
    25002: "Se la vittima muore l’obbligo resta: il risarcimento va ai suoi familiari."
    25003: "Si pagano anche i danni alle persone, come le ferite e le spese per curarle."
    25004: "Anche un danno piccolo, come un graffio alla carrozzeria, va risarcito."
    25005: "Senza assicurazione il danno da risarcire resta lo stesso. In più ricevi una sanzione, ma è amministrativa."
    25006: "La compagnia paga solo fino al massimale. La parte che lo supera resta a carico del responsabile."
4662:
  title: "Risarcimento diretto e passeggeri"
  explanation: "Con il risarcimento diretto chiedi i soldi alla tua compagnia, invece che a quella di chi ha torto. Vale solo negli incidenti tra due veicoli, per i danni al mezzo e per le ferite leggere del conducente. I passeggeri sono coperti dalla RCA, se il veicolo può trasportare persone."
  law: []
  corrections:
    25011: "La procedura vale anche per le moto. Conta che i veicoli siano due, identificati e assicurati."
    25012: "Le foto dei danni sono utili, ma puoi chiedere il risarcimento anche senza."
    25013: "La RCA protegge i passeggeri di ogni veicolo che può portare persone, anche di un’auto privata."
4663:
  title: "Conducente e proprietario"
  explanation: "Dei danni da pagare (responsabilità civile) rispondono insieme chi guida e il proprietario. Il proprietario si libera se dimostra che il veicolo è stato usato contro la sua volontà, per esempio dopo un furto. Del reato (responsabilità penale) risponde invece chi guidava."
  law: []
  corrections:
    25017: "La responsabilità penale è personale: ricade su chi guidava, non su chi possiede il veicolo."
    25018: "Anche per i danni alle cose il proprietario è tenuto a pagare insieme al conducente."
4664:
  title: "Assicurazione scaduta"
  explanation: "Senza una RCA valida il veicolo non può stare su strada, nemmeno in sosta. Prendi una multa alta e il veicolo viene sequestrato. Se non paghi e non lo assicuri, arriva la confisca: lo perdi per sempre."
  law: [CdS 193]
  corrections:
    25022: "Senza copertura non puoi fare nemmeno pochi metri. Prima rinnova la polizza."
    25023: "L’obbligo di assicurazione vale anche in Italia: un veicolo scoperto non circola né qui né all’estero."
    25024: "Anche la sosta su una strada pubblica conta come circolazione, quindi richiede una polizza valida."
    25025: "Per tornare a circolare basta riattivare l’assicurazione. Non è richiesto alcun collaudo."
    25026: "La promessa di pagare di tasca tua non sostituisce la RCA, che è obbligatoria per tutti."
4665:
  title: "Fondo per le vittime della strada"
  explanation: "A volte non c’è una compagnia a cui chiedere i danni. In questi casi paga il Fondo di garanzia. Risarcisce le persone ferite da un veicolo senza assicurazione, oppure da un veicolo che è scappato e non è stato trovato."
  law: []
  corrections:
    25029: "Il Fondo non è una pensione a vita per chi si fa male guidando. Paga i danni causati da veicoli sconosciuti o non assicurati."
    25030: "Il Fondo aiuta le vittime. A premiare chi non causa incidenti è la formula bonus-malus."
    25031: "Il Fondo è previsto dalla legge, non lo scegli tu: lo finanzia una piccola parte di ogni polizza RCA."
    25032: "L’età di chi guida non conta. Il Fondo interviene quando il veicolo non è assicurato o non viene identificato."
4666:
  title: "Polizze facoltative"
  explanation: "Solo la RCA è obbligatoria. Le polizze per furto, incendio, vandalismo, eventi naturali e danni alla tua auto (kasko) le scegli tu. Per furto o incendio ricevi al massimo quanto valeva il veicolo quel giorno. Se te lo rubano all’estero, fai denuncia sul posto e poi di nuovo in Italia."
  law: []
  corrections:
    25036: "Non ricevi una rendita per tutta la vita. La compagnia paga una volta sola, al massimo il valore del veicolo."
    25037: "Puoi assicurare contro l’incendio anche un veicolo che non ha lo staccabatteria."
    25038: "L’antifurto può farti avere uno sconto, ma non è necessario per assicurarti contro il furto."
    25039: "Di solito questa polizza copre proprio gli incendi accidentali, per esempio quelli da cortocircuito."
4667:
  title: "Massimali"
  explanation: "Il massimale è la cifra più alta che la compagnia paga per un incidente; il resto lo paghi tu. La legge ne fissa il valore minimo. Se vuoi più protezione puoi alzarlo, ma aumenta anche il premio, cioè il prezzo della polizza."
  law: []
  corrections:
    25043: "La somma che versi ogni anno si chiama premio. Il massimale è il limite di quanto paga la compagnia."
    25044: "I massimali non crescono da soli ogni anno. Cambiano se lo chiedi tu o se la legge alza i minimi."
    25045: "Il massimale è un limite di copertura, non denaro che hai versato: non c’è nulla da restituire."
4668:
  title: "Bonus-malus"
  explanation: "Con il bonus-malus il prezzo della polizza cambia ogni anno secondo gli incidenti che causi. Se non ne causi passi a una classe migliore e paghi meno (bonus). Se ne causi, la classe peggiora e paghi di più (malus)."
  law: []
  corrections:
    25047: "Il bonus-malus si usa anche nelle polizze delle moto, non solo in quelle delle auto."
    25048: "Se causi più incidenti il contratto resta valido, ma al rinnovo paghi di più."
    25049: "Il contratto è un accordo tra te e la compagnia. Il giudice non c’entra."
4669:
  title: "Che cosa copre la RCA"
  explanation: "La RCA paga, fino al massimale, i danni che il tuo veicolo causa ad altre persone e alle loro cose. La stessa polizza ti copre in Italia e in tutta l’Unione Europea. Non copre le multe né le conseguenze penali."
  law: [CdS 193]
  corrections:
    25051: "Nessuna polizza, per quanto cara, risponde di un reato al posto tuo. La RCA paga solo i danni."
    25052: "Le multe restano a carico tuo. La RCA serve a risarcire chi ha subito un danno."
    25053: "La copertura si ferma al massimale. Quello che va oltre lo paghi tu."
    25054: "La polizza è legata al veicolo e protegge sia chi lo guida sia il proprietario."
    25055: "Un solo contratto basta: la RCA paga i danni alle persone e anche quelli alle cose degli altri."
4670:
  title: "Obbligo e certificato di assicurazione"
  explanation: "La legge impone la RCA a ogni veicolo a motore. Quando firmi il contratto, la compagnia ti consegna il certificato di assicurazione, che dimostra la copertura. Devi averlo con te quando guidi e mostrarlo ai controlli."
  law: [CdS 193, CdS 180]
  corrections:
    25061: "L’elenco delle carrozzerie è un servizio in più. Il documento che la compagnia deve darti è il certificato di assicurazione."
    25062: "Insegnare il pronto soccorso non è compito della compagnia. Alla firma ti spetta il certificato che prova la copertura."
    25063: "La compagnia non è obbligata a darti manuali di guida sicura, ma il certificato di assicurazione."
    25064: "La RCA segue il veicolo: risarcisce i danni anche se al volante c’è una persona diversa dal proprietario."
4716:
  title: "Attenzione e percezione del rischio"
  explanation: "La distrazione è tra le prime cause di incidenti, anche gravi: basta una frazione di secondo senza guardare la strada. L’attenzione si può allenare, ma è limitata, e i sensi non colgono tutto. La riducono stanchezza, ansia ed emozioni, musica alta, discussioni e passeggeri rumorosi, navigatore e telefono, anche in vivavoce. Con buio o maltempo vedi il pericolo e reagisci più tardi. Osserva che cosa fanno gli altri, davanti a te e ai bordi della strada; all’incrocio concentrati e, se hai un dubbio, fermati e lascia passare. Non sopravvalutarti: è facile credersi più bravi di quanto si è e correre rischi che non si sanno gestire. Rispetta le regole: riducono pericoli e intralci per tutti, con o senza motore."
  law: [CdS 140, CdS 173]
  corrections:
    31037: "Un pericolo può comparire proprio quando tutto sembra tranquillo. Tieni sempre gli occhi sulla strada."
    31038: "Mentre aspetti all’incrocio stai ancora guidando. Per scrivere un messaggio devi prima parcheggiare."
    31039: "Chi passa per primo lo decidono le regole di precedenza, non la velocità. All’incrocio si arriva rallentando."
    31040: "Digitare un numero toglie una mano dal volante e gli occhi dalla strada. È vietato anche se la via sembra libera."
    31041: "La tua sicurezza dipende anche da quello che fanno gli altri. Osservali per prevedere le loro mosse."
    31042: "Chi non rispetta le regole va osservato ancora di più. Devi cercare di evitare l’incidente anche se hai ragione."
    31043: "Con buio, nebbia o pioggia vedi il pericolo più tardi, e quindi reagisci più tardi."
    31044: "Sottovalutare un pericolo ti fa arrivare impreparato. Resta calmo, ma giudicalo per quello che è."
    31045: "La velocità la scegli tu, in base ai limiti e alla strada. Non farti spingere dai passeggeri."
    31046: "Tre metri si percorrono in un attimo. Guarda lontano e anche ai lati, per avere il tempo di reagire."
    31047: "Impostare il navigatore in marcia ti distrae. Fallo prima di partire o dopo aver parcheggiato."
    31048: "Lo specchio destro serve a tutti, anche ai principianti: mostra chi hai accanto prima di svoltare o rientrare."
    31049: "Gli specchi si sistemano da fermi, prima di partire. In marcia perderesti di vista la strada."
    31050: "Le regole servono a evitare incidenti. Contano tutte, anche quelle con una multa bassa."
    31051: "Le regole valgono per tutti. Chi guida un’auto può fare più danni, quindi ha ancora più responsabilità."
    31052: "Gli incidenti capitano anche con poco traffico, e spesso a velocità più alta. Le regole valgono sempre."
    31053: "Il divieto di sorpasso non scade dopo 10 minuti di attesa. Resta dietro finché il divieto finisce."
    31054: "Stare al posto giusto sulla carreggiata evita scontri frontali e laterali. È un obbligo come gli altri."
    31055: "L’attenzione serve per tutto il viaggio: un imprevisto può arrivare anche su un rettilineo."
    31056: "Un liquore abbassa l’attenzione e rallenta i riflessi. Non c’è un momento in cui ti fa guidare meglio."
    31057: "Anche un gesto abituale, come cercare una stazione radio, porta via occhi, mano e mente dalla guida."
    31058: "Anche una leggera ebbrezza allunga i tempi di reazione e ti fa sottovalutare i rischi."
    31059: "L’attenzione ha un limite: quella che dai ad altro la togli alla strada."
    31060: "Con 0,5 grammi per litro concentrazione e riflessi sono già peggiorati. Il meglio lo dai a zero alcol."
    31061: "I sensi raccolgono solo una parte di ciò che hai intorno. Qualcosa può sempre sfuggirti."
    31062: "I sensi hanno dei limiti: una luce o un suono troppo deboli non li percepisci."
    31063: "Lo stress stanca e rende impulsivi. Nel traffico ti fa sbagliare di più."
    31064: "L’udito ti avvisa di sirene, clacson e veicoli che ancora non vedi: alla guida conta molto."
