24968:
  explanation: "La responsabilità civile è un debito, non una punizione: come ogni debito, finisce quando paghi. Eventuali multe e pene restano a parte."
24969:
  explanation: "Il risarcimento è una questione tra privati. Se siete d’accordo sulla cifra, non serve che la decida un giudice."
  keyPhrase: "può accordarsi"
24970:
  explanation: "Il tuo obbligo è pagare i danni degli altri. Il veicolo resta tuo, e avere torto non ti vieta di aggiustarlo."
24971:
  explanation: "Anche chi ha torto ha diritto a pagare solo il giusto. Un esperto di incidenti lo aiuta a controllare colpe e cifre."
24972:
  explanation: "Rinunciare alla patente non ripaga chi ha subito il danno. L’obbligo finisce solo con il risarcimento."
  keyPhrase: "in alternativa"
24973:
  explanation: "Pagando chiudi solo la responsabilità civile. Se hai commesso un reato, quella penale resta."
  keyPhrase: "responsabilità penale"
24974:
  explanation: "Essere «penalmente responsabile» significa aver commesso un reato, come le lesioni o l’omicidio stradale. Pagare i danni non evita la pena."
24975:
  explanation: "La pena punisce il colpevole, ma non restituisce nulla alla vittima. Per questo resta anche la parte civile: pagare cure e riparazioni."
24976:
  explanation: "Le responsabilità si sommano: la pena riguarda il reato, il risarcimento riguarda il danno, la multa riguarda la regola stradale violata."
  keyPhrase: "anche"
24977:
  explanation: "Chi ferisce qualcuno violando le regole si è dimostrato pericoloso: oltre alla pena, può essere tenuto lontano dalla guida per un periodo."
24978:
  explanation: "Nei casi più gravi, come l’omicidio stradale, un divieto temporaneo può non bastare e la patente viene cancellata. Non succede però sempre."
  keyPhrase: "può incorrere"
24979:
  explanation: "Un incidente grave fa dubitare che chi lo ha causato sia ancora idoneo. Il dubbio si chiarisce con una visita o un nuovo esame."
24980:
  explanation: "L’arresto non è automatico. È possibile solo nei casi più gravi, per esempio se scappi lasciando dei feriti."
  keyPhrase: "sempre"
24981:
  explanation: "Non esiste una punizione che ti fa scendere di categoria. La patente può essere sospesa, revisionata o revocata."
  keyPhrase: "solo di categoria inferiore"
24982:
  explanation: "La revoca arriva solo nei casi più gravi. Negli altri possono bastare la sospensione o la revisione."
  keyPhrase: "in ogni caso"
24983:
  explanation: "Le sanzioni del Codice della strada si aggiungono alla pena e al risarcimento: una cosa non cancella l’altra."
  keyPhrase: "non è assoggettato"
24984:
  explanation: "Ammaccare l’auto di un altro per errore non è un reato. Restano il danno da pagare e l’eventuale multa, ma sono responsabilità civile e amministrativa, non penale."
  keyPhrase: "alle sole cose"
24985:
  explanation: "«Penale» riguarda solo i reati, come le lesioni gravi. Senza reato possono restare altre conseguenze, come multa, perdita di punti e risarcimento, ma sono amministrative o civili."
24986:
  explanation: "La «forza maggiore» è un evento che non puoi prevedere né evitare, come una frana improvvisa. Senza una tua colpa non c’è reato."
  keyPhrase: "forza maggiore"
24987:
  explanation: "Aiutare la vittima è un obbligo, ma non cancella il reato. Rispondi comunque delle ferite che hai causato."
  keyPhrase: "si sia prestato soccorso"
24988:
  explanation: "Il risarcimento sistema la parte civile. La responsabilità per un reato è separata e può restare anche dopo il pagamento."
  keyPhrase: "risarcimento del danno"
24989:
  explanation: "L’assicurazione paga i danni, ma non risponde del reato al posto tuo: la responsabilità penale è personale."
  keyPhrase: "intervenga l'impresa di assicurazione"
24990:
  explanation: "La salute delle persone è protetta dalla legge penale: ferire gravemente qualcuno per imprudenza è il reato di lesioni stradali."
24991:
  explanation: "«Colposo» significa causato senza volerlo, per imprudenza o violando una regola. La pena è minore che per l’omicidio volontario, ma resta un reato."
  keyPhrase: "colposo"
24992:
  explanation: "Il Codice penale elenca i reati, come lesioni e omicidio. Commetterli al volante non li trasforma in semplici infrazioni stradali."
24993:
  explanation: "Quasi tutte le infrazioni stradali portano solo sanzioni amministrative, come la multa. La responsabilità penale richiede un reato."
  keyPhrase: "in ogni caso"
24994:
  explanation: "Un veicolo distrutto è un danno alle cose. Va risarcito, ma se non l’hai fatto apposta non è un reato."
  keyPhrase: "il veicolo vada completamente distrutto"
24995:
  explanation: "Per la responsabilità penale serve un reato. Ammaccare per errore un’altra auto non lo è: devi soltanto pagare il danno."
  keyPhrase: "in tutti i casi"
24996:
  explanation: "Di un reato risponde solo chi lo ha commesso. Se non si trova il conducente, la pena non passa al proprietario."
  keyPhrase: "del proprietario del veicolo"
24997:
  explanation: "Chi subisce un incidente deve essere ripagato di tutto ciò che ha perso: le spese mediche come la riparazione dell’auto."
24998:
  explanation: "Chi affida il proprio veicolo a un altro ne accetta i rischi. Così la vittima può chiedere i danni a entrambi ed è più protetta."
  keyPhrase: "sul proprietario"
24999:
  explanation: "«Civile» riguarda i rapporti tra le persone: lo scopo non è punire, ma evitare che la vittima paghi per l’errore di un altro."
25000:
  explanation: "Ogni responsabilità ha una causa diversa: il danno, il reato, l’infrazione. Un graffio in parcheggio, per esempio, va pagato anche senza reati né multe."
  keyPhrase: "indipendente"
25001:
  explanation: "Non esiste una soglia minima: anche il costo di un graffio deve ricadere su chi lo ha fatto, non su chi lo ha subito."
  keyPhrase: "ogni danno"
25002:
  explanation: "Se la vittima muore l’obbligo resta: il risarcimento va ai suoi familiari."
  keyPhrase: "è esclusa"
25003:
  explanation: "Anche una ferita è un danno: porta dolore, spese mediche e giorni di lavoro persi. Il responsabile deve risarcire tutto questo."
  keyPhrase: "alle sole cose"
25004:
  explanation: "Non esiste una soglia minima: anche un graffio costa, e la spesa tocca a chi lo ha fatto, non a chi lo ha subito."
  keyPhrase: "è esclusa"
25005:
  explanation: "Senza assicurazione il danno da risarcire resta lo stesso. In più ricevi una sanzione, ma è amministrativa."
  keyPhrase: "è aggravata"
25006:
  explanation: "La compagnia paga solo fino al massimale. La parte che lo supera resta a carico del responsabile."
  keyPhrase: "superiori ai massimali"
25007:
  explanation: "I «terzi trasportati» sono i passeggeri. Non guidano, quindi sono vittime come le altre: la RCA li risarcisce chiunque abbia torto."
25009:
  explanation: "Il risarcimento diretto è una via rapida per i casi semplici: ti paga la tua compagnia. Per le ferite gravi ti rivolgi a quella del responsabile."
25010:
  explanation: "La procedura rapida è pensata per un urto tra due soli veicoli. Quando sono di più, dividere le colpe è complicato e si segue quella ordinaria."
  keyPhrase: "più di due veicoli"
25011:
  explanation: "La procedura vale anche per le moto. Conta che i veicoli siano due, identificati e assicurati."
  keyPhrase: "è escluso"
25012:
  explanation: "La compagnia può far esaminare il veicolo da un suo esperto, il perito. Le foto aiutano, ma la richiesta è valida anche senza."
  keyPhrase: "obbligatoriamente"
25013:
  explanation: "La RCA protegge i passeggeri di ogni veicolo che può portare persone, anche di un’auto privata."
  keyPhrase: "solo"
25014:
  explanation: "Quando si tratta di pagare, la legge protegge la vittima con due debitori: chi ha causato il danno e chi gli ha affidato il veicolo."
  keyPhrase: "e del proprietario"
25015:
  explanation: "La responsabilità penale è personale: può essere punito solo chi ha commesso il fatto, cioè chi era al volante."
25016:
  explanation: "Il proprietario risponde perché sceglie a chi affidare il veicolo. Se glielo rubano, pur avendolo chiuso bene, quella scelta non c’è stata."
  keyPhrase: "contro la sua volontà"
25017:
  explanation: "La responsabilità penale è personale: ricade su chi guidava, non su chi possiede il veicolo."
  keyPhrase: "del proprietario"
25018:
  explanation: "Chi affida il proprio veicolo a un altro ne accetta i rischi: il proprietario paga insieme al conducente, per le cose come per le persone."
  keyPhrase: "solo del conducente"
25021:
  explanation: "Un veicolo senza assicurazione viene subito sequestrato. Se poi non paghi la multa e una nuova polizza, passa allo Stato: è la confisca."
  keyPhrase: "confisca"
25022:
  explanation: "Un incidente può capitare anche in pochi metri, e nessuna polizza lo coprirebbe. Prima di usare il veicolo devi assicurarlo."
  keyPhrase: "si può continuare a usare"
25023:
  explanation: "Senza polizza le vittime non sono coperte, ovunque avvenga l’incidente: il veicolo non può circolare né in Italia né all’estero."
  keyPhrase: "si può utilizzare"
25024:
  explanation: "Anche la sosta su una strada pubblica conta come circolazione, quindi richiede una polizza valida."
  keyPhrase: "in sosta sulle strade pubbliche"
25025:
  explanation: "Il collaudo controlla la meccanica, che non cambia quando scade una polizza. Ciò che manca è la copertura: devi riattivare l’assicurazione."
  keyPhrase: "collaudo tecnico"
25026:
  explanation: "La promessa di pagare di tasca tua non sostituisce la RCA, che è obbligatoria per tutti."
  keyPhrase: "è possibile continuare ad usare"
25027:
  explanation: "Chi viene ferito non deve restare senza aiuto solo perché il responsabile non ha una polizza. Il Fondo paga al posto della compagnia che manca."
25028:
  explanation: "Se il responsabile scappa e resta sconosciuto, la vittima non ha una compagnia a cui rivolgersi. Il Fondo esiste proprio per questi casi."
25029:
  explanation: "Il Fondo non è una pensione a vita per chi si fa male guidando. Paga i danni causati da veicoli sconosciuti o non assicurati."
  keyPhrase: "un vitalizio"
25030:
  explanation: "Il Fondo aiuta le vittime. A premiare chi non causa incidenti è la formula bonus-malus."
  keyPhrase: "è un premio"
25031:
  explanation: "Il Fondo è previsto dalla legge, non lo scegli tu: lo finanzia una piccola parte di ogni polizza RCA."
  keyPhrase: "convenzione facoltativa"
25032:
  explanation: "L’età di chi guida non conta. Il Fondo interviene quando il veicolo non è assicurato o non viene identificato."
  keyPhrase: "dai conducenti minorenni"
25033:
  explanation: "La legge ti obbliga ad assicurare solo i danni che fai agli altri. Proteggere il tuo veicolo è una scelta tua."
  keyPhrase: "non sono obbligatorie"
25034:
  explanation: "L’assicurazione ripaga ciò che hai perso, senza farti guadagnare. Un’auto usata vale meno di quando l’hai comprata."
25035:
  explanation: "La denuncia all’estero avvia le ricerche sul posto. Il veicolo però è registrato in Italia, e la compagnia chiede che il furto risulti anche qui."
  keyPhrase: "ripetere la denuncia"
25036:
  explanation: "Non ricevi una rendita per tutta la vita. La compagnia paga una volta sola, al massimo il valore del veicolo."
  keyPhrase: "una rendita vitalizia"
25037:
  explanation: "Lo staccabatteria non è una dotazione obbligatoria delle auto: puoi assicurare contro l’incendio anche un veicolo che non lo ha."
  keyPhrase: "occorre"
25038:
  explanation: "L’antifurto può farti avere uno sconto, ma non è necessario per assicurarti contro il furto."
  keyPhrase: "occorre"
25039:
  explanation: "Di solito questa polizza copre proprio gli incendi accidentali, per esempio quelli da cortocircuito."
  keyPhrase: "solo i danni"
25040:
  explanation: "«Massimale» viene da «massimo»: è il limite della copertura, oltre il quale paghi tu. La somma che versi ogni anno si chiama invece premio."
25041:
  explanation: "Con massimali troppo bassi le vittime di un incidente grave resterebbero senza risarcimento. Per questo nessuna polizza può scendere sotto una soglia."
25042:
  explanation: "La legge fissa solo il minimo. Con un limite più alto la compagnia rischia di pagare di più, quindi la polizza costa di più."
25043:
  explanation: "La somma che versi ogni anno si chiama premio. Il massimale è il limite di quanto paga la compagnia."
  keyPhrase: "riscuote ogni anno"
25044:
  explanation: "I massimali non crescono da soli ogni anno. Cambiano se lo chiedi tu o se la legge alza i minimi."
  keyPhrase: "aumentano ogni anno"
25045:
  explanation: "Il massimale è un limite di copertura, non denaro che hai versato: non c’è nulla da restituire."
  keyPhrase: "vengono restituiti"
25046:
  explanation: "Il «premio» è il prezzo della polizza e segue il tuo rischio: se non causi incidenti la classe migliora (bonus), se ne causi peggiora (malus)."
25047:
  explanation: "Il bonus-malus dipende dagli incidenti che causi, non dal numero di ruote: si usa anche nelle polizze delle moto."
  keyPhrase: "non si applica"
25048:
  explanation: "Se causi più incidenti il contratto resta valido, ma al rinnovo paghi di più."
  keyPhrase: "automaticamente annullato"
25049:
  explanation: "Il contratto è un accordo tra te e la compagnia. Il giudice non c’entra."
  keyPhrase: "dal giudice"
25050:
  explanation: "Gli Stati dell’Unione hanno regole comuni sull’assicurazione: ogni polizza RCA deve coprire tutto il loro territorio, senza contratti in più."
25051:
  explanation: "Nessuna polizza, per quanto cara, risponde di un reato al posto tuo. La RCA paga solo i danni."
  keyPhrase: "responsabilità penale"
25052:
  explanation: "Le multe restano a carico tuo. La RCA serve a risarcire chi ha subito un danno."
  keyPhrase: "sanzioni amministrative pecuniarie"
25053:
  explanation: "Il massimale è proprio il limite che la compagnia accetta nel contratto. La parte di danno che lo supera la paghi tu."
  keyPhrase: "superiore al massimale"
25054:
  explanation: "La polizza è legata al veicolo e protegge sia chi lo guida sia il proprietario."
  keyPhrase: "solo la responsabilità del conducente"
25055:
  explanation: "La RCA assicura la tua responsabilità civile, che riguarda sia le ferite sia i beni degli altri: la stessa polizza paga anche l’auto che hai tamponato."
  keyPhrase: "solo i danni"
25057:
  explanation: "Il certificato è la prova che il veicolo è coperto, e fino a quando: senza, non potresti dimostrarlo a un controllo."
25059:
  explanation: "Un incidente può causare danni che quasi nessuno riuscirebbe a pagare da solo. L’obbligo garantisce che le vittime siano risarcite."
25060:
  explanation: "Il certificato può servirti in ogni momento: per mostrarlo agli agenti o per dare i dati della polizza dopo un incidente."
  keyPhrase: "sempre"
25061:
  explanation: "L’elenco delle carrozzerie è un servizio in più. Il documento che la compagnia deve darti è il certificato di assicurazione."
  keyPhrase: "elenco delle autocarrozzerie convenzionate"
25062:
  explanation: "Insegnare il pronto soccorso non è compito della compagnia. Alla firma ti spetta il certificato che prova la copertura."
  keyPhrase: "nozioni di pronto soccorso"
25063:
  explanation: "La compagnia non è obbligata a darti manuali di guida sicura, ma il certificato di assicurazione."
  keyPhrase: "un manuale"
25064:
  explanation: "La RCA segue il veicolo: risarcisce i danni anche se al volante c’è una persona diversa dal proprietario."
  keyPhrase: "purché guidato dal proprietario"
31011:
  explanation: "Chi è distratto frena tardi o non frena affatto: l’urto avviene quasi a piena velocità."
31012:
  explanation: "All’incrocio si incontrano veicoli e pedoni da più direzioni, e hai pochi secondi per capire chi passa per primo."
31013:
  explanation: "Mentre guardi altrove l’auto avanza, a 50 km/h di circa 14 metri al secondo. Un pericolo può comparire proprio in quell’attimo."
  keyPhrase: "anche per pochi millisecondi"
31014:
  explanation: "Anche gli altri sbagliano. Se noti in anticipo un’auto che non rallenta o un pedone distratto, hai il tempo di evitarli."
31015:
  explanation: "Buio, nebbia e pioggia nascondono gli ostacoli: li vedi più tardi, e quindi cominci più tardi anche a frenare."
31016:
  explanation: "Quando sei in ansia la mente è occupata dalle preoccupazioni, e noti più tardi ciò che succede in strada."
31017:
  explanation: "Molti si credono più bravi di quanto sono, e stanchezza o alcol peggiorano proprio il giudizio su se stessi."
31018:
  explanation: "La musica molto alta occupa la mente e copre i suoni che ti avvisano di un pericolo, come sirene e clacson."
31019:
  explanation: "In una discussione accesa ti giri, gesticoli e ti innervosisci: guardi meno la strada e guidi in modo più brusco."
31020:
  explanation: "Una volta dentro l’incrocio non hai più spazio per rimediare. Aspettare costa pochi secondi, anche quando la precedenza sarebbe tua."
31021:
  explanation: "«Schiamazzare» significa fare chiasso. Urla e risate attirano la tua attenzione anche se non vuoi, e la tolgono alla strada."
31022:
  explanation: "Molti pericoli arrivano dai lati: un bambino che scende dal marciapiede, una portiera che si apre, un’auto che esce da un cancello."
31023:
  explanation: "Mentre leggi la mappa non guardi la strada, e il navigatore non ti mostra pedoni né frenate improvvise."
31024:
  explanation: "Chi si crede troppo bravo corre di più e lascia meno spazio: al primo imprevisto non ha margine per rimediare."
  keyPhrase: "mai"
31025:
  explanation: "Le regole rendono prevedibili i comportamenti: se tutti sanno chi passa e chi aspetta, conducenti, ciclisti e pedoni si evitano."
31026:
  explanation: "Anche una bicicletta può causare o subire un incidente. Usa le stesse strade delle auto, quindi le stesse regole la proteggono."
  keyPhrase: "che ne sono privi"
31027:
  explanation: "Un’auto in doppia fila o ferma in mezzo a un incrocio blocca tutti. Le regole servono anche a far scorrere il traffico."
31028:
  explanation: "Il cervello non segue bene due compiti insieme: mentre leggi o parli al telefono, noti i pericoli in ritardo."
31029:
  explanation: "Il vivavoce libera le mani, non la mente: è permesso, ma la conversazione ti distrae lo stesso."
  keyPhrase: "anche se con impianto viva-voce"
31030:
  explanation: "Telefono, radio e pensieri distraggono molte volte in ogni viaggio, e basta un secondo di ritardo per non riuscire a frenare."
31031:
  explanation: "Restare concentrati richiede energia. Un cervello stanco si assenta per brevi momenti, e segnali o ostacoli ti sfuggono."
31032:
  explanation: "Per scrivere un indirizzo usi occhi, mano e mente per parecchi secondi. Va fatto prima di partire."
31033:
  explanation: "L’attenzione è un’abilità: con l’esercizio impari a guardare lontano, controllare gli specchi e riconoscere prima i pericoli."
  keyPhrase: "allenare"
31034:
  explanation: "Gli occhi vedono nitida solo una piccola zona, e il cervello scarta molte informazioni. Per questo conviene guardare due volte."
31035:
  explanation: "Rabbia, tristezza o entusiasmo portano i pensieri altrove: puoi guardare la strada senza accorgerti di ciò che succede."
31036:
  explanation: "Fretta, abitudine e voglia di fare bella figura fanno sembrare piccolo un pericolo. Spesso scopri il tuo limite quando è tardi."
31037:
  explanation: "Un pericolo può comparire proprio quando tutto sembra tranquillo. Tieni sempre gli occhi sulla strada."
  keyPhrase: "può distogliere lo sguardo"
31038:
  explanation: "Mentre aspetti all’incrocio stai ancora guidando. Per scrivere un messaggio devi prima parcheggiare."
  keyPhrase: "inviare un rapido messaggio"
31039:
  explanation: "Chi passa per primo lo decidono le regole di precedenza, non la velocità. All’incrocio si arriva rallentando."
  keyPhrase: "più velocemente"
31040:
  explanation: "Digitare un numero toglie una mano dal volante e gli occhi dalla strada. È vietato anche se la via sembra libera."
  keyPhrase: "senza fermarsi"
31041:
  explanation: "La tua sicurezza dipende anche da quello che fanno gli altri. Osservali per prevedere le loro mosse."
  keyPhrase: "ininfluente"
31042:
  explanation: "Chi non rispetta le regole va osservato ancora di più. Devi cercare di evitare l’incidente anche se hai ragione."
  keyPhrase: "può non tenere conto"
31043:
  explanation: "Con buio, nebbia o pioggia vedi il pericolo più tardi, e quindi reagisci più tardi."
  keyPhrase: "non sono influenzate"
31044:
  explanation: "Sottovalutare un pericolo ti fa arrivare impreparato. Resta calmo, ma giudicalo per quello che è."
  keyPhrase: "sottostimare"
31045:
  explanation: "La velocità la scegli tu, in base ai limiti e alla strada. Non farti spingere dai passeggeri."
  keyPhrase: "deve accogliere gli inviti"
31046:
  explanation: "Tre metri si percorrono in un attimo. Guarda lontano e anche ai lati, per avere il tempo di reagire."
  keyPhrase: "non superiore a tre metri"
31047:
  explanation: "Impostare il navigatore in marcia ti distrae. Fallo prima di partire o dopo aver parcheggiato."
  keyPhrase: "in qualsiasi momento"
31048:
  explanation: "Lo specchio destro serve a tutti, anche ai principianti: mostra chi hai accanto prima di svoltare o rientrare."
  keyPhrase: "solo da conducenti esperti"
31049:
  explanation: "Gli specchi si sistemano da fermi, prima di partire. In marcia perderesti di vista la strada."
  keyPhrase: "in movimento"
31050:
  explanation: "Le regole servono a evitare incidenti. Contano tutte, anche quelle con una multa bassa."
  keyPhrase: "solo se"
31051:
  explanation: "Le regole valgono per tutti. Chi guida un’auto può fare più danni, quindi ha ancora più responsabilità."
  keyPhrase: "ma non per i conducenti"
31052:
  explanation: "Gli incidenti capitano anche con poco traffico, e spesso a velocità più alta. Le regole valgono sempre."
  keyPhrase: "ma non quando"
31053:
  explanation: "Il divieto indica un tratto dove sorpassare è pericoloso, e il pericolo non diminuisce perché aspetti da molto. Resta dietro finché il divieto finisce."
  keyPhrase: "può non essere osservato"
31054:
  explanation: "Stare al posto giusto sulla carreggiata evita scontri frontali e laterali. È un obbligo come gli altri."
  keyPhrase: "norma secondaria"
31055:
  explanation: "L’attenzione serve per tutto il viaggio: un imprevisto può arrivare anche su un rettilineo."
  keyPhrase: "solo quando"
31056:
  explanation: "Un liquore abbassa l’attenzione e rallenta i riflessi. Non c’è un momento in cui ti fa guidare meglio."
  keyPhrase: "migliorare l’attenzione"
31057:
  explanation: "Anche un gesto abituale, come cercare una stazione radio, porta via occhi, mano e mente dalla guida."
  keyPhrase: "non comporta perdita di attenzione"
31058:
  explanation: "Anche una leggera ebbrezza allunga i tempi di reazione e ti fa sottovalutare i rischi."
  keyPhrase: "comunque in sicurezza"
31059:
  explanation: "L’attenzione ha un limite: quella che dai ad altro la togli alla strada."
  keyPhrase: "illimitata"
31060:
  explanation: "Con 0,5 grammi per litro concentrazione e riflessi sono già peggiorati. Il meglio lo dai a zero alcol."
  keyPhrase: "concentrarsi meglio"
31061:
  explanation: "Gli occhi non vedono dietro di te e le orecchie non sentono i suoni troppo deboli: qualcosa può sempre sfuggirti."
  keyPhrase: "tutti gli stimoli"
31062:
  explanation: "I sensi hanno dei limiti: una luce o un suono troppo deboli non li percepisci."
  keyPhrase: "di qualunque intensità"
31063:
  explanation: "Lo stress stanca e rende impulsivi. Nel traffico ti fa sbagliare di più."
  keyPhrase: "lo stress può aiutare"
31064:
  explanation: "L’udito ti avvisa di sirene, clacson e veicoli che ancora non vedi: alla guida conta molto."
  keyPhrase: "non è un senso importante"
