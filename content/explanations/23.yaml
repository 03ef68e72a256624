24972:
  explanation: "Rinunciare alla patente non ripaga chi ha subito il danno. L’obbligo finisce solo con il risarcimento."
24973:
  explanation: "Pagando chiudi solo la responsabilità civile. Se hai commesso un reato, quella penale resta."
24980:
  explanation: "L’arresto non è automatico. È possibile solo nei casi più gravi, per esempio se scappi lasciando dei feriti."
24981:
  explanation: "Non esiste una punizione che ti fa scendere di categoria. La patente può essere sospesa, revisionata o revocata."
24982:
  explanation: "La revoca arriva solo nei casi più gravi. Negli altri possono bastare la sospensione o la revisione."
24983:
  explanation: "Le sanzioni del Codice della strada si aggiungono alla pena e al risarcimento: una cosa non cancella l’altra."
24987:
  explanation: "Aiutare la vittima è un obbligo, ma non cancella il reato. Rispondi comunque delle ferite che hai causato."
24988:
  explanation: "Il risarcimento sistema la parte civile. La responsabilità per un reato è separata e può restare anche dopo il pagamento."
24989:
  explanation: "L’assicurazione paga i danni, ma non risponde del reato al posto tuo: la responsabilità penale è personale."
24993:
  explanation: "Quasi tutte le infrazioni stradali portano solo sanzioni amministrative, come la multa. La responsabilità penale richiede un reato."
24994:
  explanation: "Un veicolo distrutto è un danno alle cose. Va risarcito, ma se non l’hai fatto apposta non è un reato."
24995:
  explanation: "I danni involontari alle sole cose danno una responsabilità civile, non penale."
24996:
  explanation: "Di un reato risponde solo chi lo ha commesso. Se non si trova il conducente, la pena non passa al proprietario."
25002:
  explanation: "Se la vittima muore l’obbligo resta: il risarcimento va ai suoi familiari."
25003:
  explanation: "Si pagano anche i danni alle persone, come le ferite e le spese per curarle."
25004:
  explanation: "Anche un danno piccolo, come un graffio alla carrozzeria, va risarcito."
25005:
  explanation: "Senza assicurazione il danno da risarcire resta lo stesso. In più ricevi una sanzione, ma è amministrativa."
25006:
  explanation: "La compagnia paga solo fino al massimale. La parte che lo supera resta a carico del responsabile."
25011:
  explanation: "La procedura vale anche per le moto. Conta che i veicoli siano due, identificati e assicurati."
25012:
  explanation: "Le foto dei danni sono utili, ma puoi chiedere il risarcimento anche senza."
25013:
  explanation: "La RCA protegge i passeggeri di ogni veicolo che può portare persone, anche di un’auto privata."
25017:
  explanation: "La responsabilità penale è personale: ricade su chi guidava, non su chi possiede il veicolo."
25018:
  explanation: "Anche per i danni alle cose il proprietario è tenuto a pagare insieme al conducente."
25022:
  explanation: "Senza copertura non puoi fare nemmeno pochi metri. Prima rinnova la polizza."
25023:
  explanation: "L’obbligo di assicurazione vale anche in Italia: un veicolo scoperto non circola né qui né all’estero."
25024:
  explanation: "Anche la sosta su una strada pubblica conta come circolazione, quindi richiede una polizza valida."
25025:
  explanation: "Per tornare a circolare basta riattivare l’assicurazione. Non è richiesto alcun collaudo."
25026:
  explanation: "La promessa di pagare di tasca tua non sostituisce la RCA, che è obbligatoria per tutti."
25029:
  explanation: "Il Fondo non è una pensione a vita per chi si fa male guidando. Paga i danni causati da veicoli sconosciuti o non assicurati."
25030:
  explanation: "Il Fondo aiuta le vittime. A premiare chi non causa incidenti è la formula bonus-malus."
25031:
  explanation: "Il Fondo è previsto dalla legge, non lo scegli tu: lo finanzia una piccola parte di ogni polizza RCA."
25032:
  explanation: "L’età di chi guida non conta. Il Fondo interviene quando il veicolo non è assicurato o non viene identificato."
25036:
  explanation: "Non ricevi una rendita per tutta la vita. La compagnia paga una volta sola, al massimo il valore del veicolo."
25037:
  explanation: "Puoi assicurare contro l’incendio anche un veicolo che non ha lo staccabatteria."
25038:
  explanation: "L’antifurto può farti avere uno sconto, ma non è necessario per assicurarti contro il furto."
25039:
  explanation: "Di solito questa polizza copre proprio gli incendi accidentali, per esempio quelli da cortocircuito."
25043:
  explanation: "La somma che versi ogni anno si chiama premio. Il massimale è il limite di quanto paga la compagnia."
25044:
  explanation: "I massimali non crescono da soli ogni anno. Cambiano se lo chiedi tu o se la legge alza i minimi."
25045:
  explanation: "Il massimale è un limite di copertura, non denaro che hai versato: non c’è nulla da restituire."
25047:
  explanation: "Il bonus-malus si usa anche nelle polizze delle moto, non solo in quelle delle auto."
25048:
  explanation: "Se causi più incidenti il contratto resta valido, ma al rinnovo paghi di più."
25049:
  explanation: "Il contratto è un accordo tra te e la compagnia. Il giudice non c’entra."
25051:
  explanation: "Nessuna polizza, per quanto cara, risponde di un reato al posto tuo. La RCA paga solo i danni."
25052:
  explanation: "Le multe restano a carico tuo. La RCA serve a risarcire chi ha subito un danno."
25053:
  explanation: "La copertura si ferma al massimale. Quello che va oltre lo paghi tu."
25054:
  explanation: "La polizza è legata al veicolo e protegge sia chi lo guida sia il proprietario."
25055:
  explanation: "Un solo contratto basta: la RCA paga i danni alle persone e anche quelli alle cose degli altri."
25061:
  explanation: "L’elenco delle carrozzerie è un servizio in più. Il documento che la compagnia deve darti è il certificato di assicurazione."
25062:
  explanation: "Insegnare il pronto soccorso non è compito della compagnia. Alla firma ti spetta il certificato che prova la copertura."
25063:
  explanation: "La compagnia non è obbligata a darti manuali di guida sicura, ma il certificato di assicurazione."
25064:
  explanation: "La RCA segue il veicolo: risarcisce i danni anche se al volante c’è una persona diversa dal proprietario."
31037:
  explanation: "Un pericolo può comparire proprio quando tutto sembra tranquillo. Tieni sempre gli occhi sulla strada."
31038:
  explanation: "Mentre aspetti all’incrocio stai ancora guidando. Per scrivere un messaggio devi prima parcheggiare."
31039:
  explanation: "Chi passa per primo lo decidono le regole di precedenza, non la velocità. All’incrocio si arriva rallentando."
31040:
  explanation: "Digitare un numero toglie una mano dal volante e gli occhi dalla strada. È vietato anche se la via sembra libera."
31041:
  explanation: "La tua sicurezza dipende anche da quello che fanno gli altri. Osservali per prevedere le loro mosse."
31042:
  explanation: "Chi non rispetta le regole va osservato ancora di più. Devi cercare di evitare l’incidente anche se hai ragione."
31043:
  explanation: "Con buio, nebbia o pioggia vedi il pericolo più tardi, e quindi reagisci più tardi."
31044:
  explanation: "Sottovalutare un pericolo ti fa arrivare impreparato. Resta calmo, ma giudicalo per quello che è."
31045:
  explanation: "La velocità la scegli tu, in base ai limiti e alla strada. Non farti spingere dai passeggeri."
31046:
  explanation: "Tre metri si percorrono in un attimo. Guarda lontano e anche ai lati, per avere il tempo di reagire."
31047:
  explanation: "Impostare il navigatore in marcia ti distrae. Fallo prima di partire o dopo aver parcheggiato."
31048:
  explanation: "Lo specchio destro serve a tutti, anche ai principianti: mostra chi hai accanto prima di svoltare o rientrare."
31049:
  explanation: "Gli specchi si sistemano da fermi, prima di partire. In marcia perderesti di vista la strada."
31050:
  explanation: "Le regole servono a evitare incidenti. Contano tutte, anche quelle con una multa bassa."
31051:
  explanation: "Le regole valgono per tutti. Chi guida un’auto può fare più danni, quindi ha ancora più responsabilità."
31052:
  explanation: "Gli incidenti capitano anche con poco traffico, e spesso a velocità più alta. Le regole valgono sempre."
31053:
  explanation: "Il divieto di sorpasso non scade dopo 10 minuti di attesa. Resta dietro finché il divieto finisce."
31054:
  explanation: "Stare al posto giusto sulla carreggiata evita scontri frontali e laterali. È un obbligo come gli altri."
31055:
  explanation: "L’attenzione serve per tutto il viaggio: un imprevisto può arrivare anche su un rettilineo."
31056:
  explanation: "Un liquore abbassa l’attenzione e rallenta i riflessi. Non c’è un momento in cui ti fa guidare meglio."
31057:
  explanation: "Anche un gesto abituale, come cercare una stazione radio, porta via occhi, mano e mente dalla guida."
31058:
  explanation: "Anche una leggera ebbrezza allunga i tempi di reazione e ti fa sottovalutare i rischi."
31059:
  explanation: "L’attenzione ha un limite: quella che dai ad altro la togli alla strada."
31060:
  explanation: "Con 0,5 grammi per litro concentrazione e riflessi sono già peggiorati. Il meglio lo dai a zero alcol."
31061:
  explanation: "I sensi raccolgono solo una parte di ciò che hai intorno. Qualcosa può sempre sfuggirti."
31062:
  explanation: "I sensi hanno dei limiti: una luce o un suono troppo deboli non li percepisci."
31063:
  explanation: "Lo stress stanca e rende impulsivi. Nel traffico ti fa sbagliare di più."
31064:
  explanation: "L’udito ti avvisa di sirene, clacson e veicoli che ancora non vedi: alla guida conta molto."
