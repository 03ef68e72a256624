4267:
  title: "Conferma autostradale"
  explanation: "È un segnale di conferma: elenca le città che raggiungi proseguendo e i chilometri che mancano, per esempio 180 per Firenze. Il fondo verde dice che sei in autostrada. Sulle strade extraurbane lo stesso cartello è blu."
  law: [Reg 132, Reg 78]
4268:
  title: "Itinerario internazionale"
  explanation: "La E su fondo verde identifica un itinerario europeo, cioè una strada importante che collega più Paesi. Qui il suo numero è 55. La sigla può comparire anche dentro i cartelli che annunciano un bivio."
  law: [Reg 129]
4269:
  title: "Strada statale"
  explanation: "La sigla dice il tipo di strada e il suo numero: SS 2 vuol dire che sei sulla statale numero 2. Puoi vederla da sola oppure dentro i cartelli di direzione e di bivio."
  law: [Reg 129]
4270:
  title: "Strada comunale"
  explanation: "SC 19 vuol dire strada comunale numero 19. Trovi la sigla dove la strada comincia, lungo il percorso o insieme ai cartelli di direzione."
  law: [Reg 129]
4271:
  title: "Campeggio"
  explanation: "La tenda e la roulotte indicano un campeggio qui vicino. Lì puoi montare la tenda e sostare con un caravan (roulotte) o un’autocaravan (camper)."
  law: [Reg 136]
4272:
  title: "Comando di polizia stradale"
  explanation: "Il cartello ti dice dove ha sede la polizia stradale più vicina e come chiamarla. Ci leggi la località, l’indirizzo e i numeri di telefono."
  law: [Reg 136]
4273:
  title: "Senso unico frontale"
  explanation: "Il quadrato blu con la freccia verso l’alto è il «senso unico frontale». Da qui in poi tutti i veicoli vanno nella tua stessa direzione, quindi non puoi fare inversione."
  law: [Reg 135]
4274:
  title: "Senso unico parallelo"
  explanation: "Il cartello sta all’incrocio e dice che la strada che incontri si percorre solo nel verso della freccia: a sinistra con il cartello A, a destra con il cartello B. Se giri da quella parte, nessuno ti viene incontro e non puoi fare inversione."
  law: [Reg 135]
4275:
  title: "Progressiva autostradale"
  explanation: "È un segnale di indicazione che trovi in autostrada. Il numero a sinistra è la distanza progressiva: sei a 54 chilometri dall’inizio dell’autostrada. A destra leggi che l’uscita per Piacenza è tra 4 chilometri."
  law: [Reg 129]
4276:
  title: "Sosta dei taxi"
  explanation: "Il cartello arancione segna un parcheggio che possono usare solo i taxi in servizio. A terra lo riconosci dalle strisce gialle e dalla scritta TAXI."
  law: [Reg 136]
4277:
  title: "Telefono pubblico"
  explanation: "La cornetta avvisa che poco lontano puoi chiamare da un telefono pubblico. Il cartello si usa lungo le strade extraurbane."
  law: [Reg 136]
4278:
  title: "Rifornimento"
  explanation: "Il simbolo è una pompa di carburante. Ti avvisa che poco più avanti, lungo la strada, c’è un distributore dove fare rifornimento."
  law: [Reg 136]
4279:
  title: "Preavviso di deviazione"
  explanation: "Il fondo giallo indica un segnale temporaneo, messo per dei lavori. Più avanti la strada è interrotta e per Novara devi seguire la deviazione disegnata. Il pannello in basso, con le due frecce, dice che la deviazione è lunga 2 chilometri."
  law: [Reg 43, Reg 78, Reg 83]
4280:
  title: "Incrocio urbano: centro e stazione"
  explanation: "Il cartello a fondo bianco annuncia un incrocio in città e mostra dove porta ogni strada. Per Sora e Napoli vai diritto. Per il centro e la stazione dei treni giri a destra."
  law: [Reg 127, Reg 78]
4281:
  title: "Due incroci urbani vicini"
  explanation: "Il cartello bianco annuncia due incroci di città, uno subito dopo l’altro: leggilo dal basso. Al primo puoi girare a destra per via Gemona, ma non a sinistra, dove c’è il senso vietato. Al secondo vai a sinistra per l’ospedale e l’Austria, a destra per il centro e Trieste."
  law: [Reg 127, Reg 78]
4282:
  title: "Preavviso di rotatoria urbana"
  explanation: "Il cartello bianco annuncia una rotatoria in città: ne disegna le uscite e dice dove portano. Tu entri dal basso. La prima uscita, a destra, va a Forlì; la seconda alla tangenziale; la terza al centro di Bologna."
  law: [Reg 127, Reg 78]
4283:
  title: "Incrocio con divieto per gli autocarri"
  explanation: "Il cartello bianco annuncia un incrocio in città. A sinistra vai all’autostrada Roma-L’Aquila; diritto vai verso il centro, Avezzano e Pescara. Il divieto sulla freccia ferma solo gli autocarri oltre 3,5 tonnellate a pieno carico: auto e autobus possono proseguire."
  law: [Reg 127, Reg 117]
4284:
  title: "Preavviso di incrocio extraurbano"
  explanation: "Il cartello blu annuncia un incrocio fuori città. Diritto vai a Porto Torres, a sinistra a una meta turistica, scritta su marrone. A destra vai a S. Giovanni: il triangolo avvisa che su quella strada c’è un passaggio a livello, dove può arrivare un treno."
  law: [Reg 127, Reg 78]
4285:
  title: "Preselezione extraurbana"
  explanation: "Il cartello blu sta su una strada extraurbana con due corsie, ognuna con la sua destinazione. Annuncia la zona di preselezione, dove puoi ancora cambiare corsia. Per Bari mettiti a sinistra, per Pescara a destra."
  law: [Reg 127, Reg 126]
4286:
  title: "Preselezione urbana"
  explanation: "Il cartello bianco sta su una strada di città a più corsie e ti fa scegliere quella giusta prima dell’incrocio. Per Terni usa la corsia di sinistra, per il centro quella di destra. Quella di mezzo porta al Terminillo, la meta turistica scritta su marrone."
  law: [Reg 127, Reg 78]
4287:
  title: "Ospedale"
  explanation: "Il letto con la croce rossa indica un ospedale. Il cartello sta proprio lì davanti e la freccia punta verso l’ingresso. Nei dintorni evita i rumori, per non disturbare i malati."
  law: [Reg 131, Reg 135]
4288:
  title: "Preavviso di svincolo autostradale"
  explanation: "Il cartello verde annuncia uno svincolo in autostrada, con due destinazioni. Per Bologna continui diritto. Per l’aeroporto di Linate vai a sinistra."
  law: [Reg 127, Reg 78]
4289:
  title: "Incrocio urbano: Milano e centro"
  explanation: "Il fondo bianco dice che sei su una strada di città. Il cartello annuncia un incrocio con due destinazioni: diritto per Milano, a destra per il centro."
  law: [Reg 127, Reg 78]
4290:
  title: "Uscita da una extraurbana principale"
  explanation: "Il cartello sta su una strada extraurbana principale e annuncia l’uscita di Frosinone. In basso leggi quanto manca allo svincolo: 500 metri. Al centro ci sono i luoghi che raggiungi uscendo lì; quelli su fondo marrone sono mete turistiche."
  law: [Reg 130, Reg 78]
4291:
  title: "Fine del centro abitato"
  explanation: "Il nome barrato di rosso dice che il centro abitato finisce. Sul fondo blu leggi le prossime località, a partire dalla più vicina, con i chilometri che mancano: 7 per S. Cesareo, 63 per Frosinone, 190 per Napoli."
  law: [Reg 131]
4292:
  title: "Area pedonale"
  explanation: "Da qui comincia una zona per i pedoni, chiusa al normale traffico. Il pannello sotto elenca i veicoli che possono entrare lo stesso. Tra questi ci sono quelli per le persone con disabilità, quelli in emergenza e, negli orari scritti, quelli che caricano e scaricano merci."
  law: [Reg 135]
4293:
  title: "Zona a traffico limitato"
  explanation: "Da qui comincia una zona a traffico limitato, o ZTL, dove circolano solo alcuni veicoli. Le categorie che possono entrare sono elencate nel pannello sotto."
  law: [Reg 135]
4294:
  title: "Transitabilità: passo aperto"
  explanation: "Sulle strade di montagna questo cartello ti dice se e come puoi passare. Il pannello verde significa che il passo dello Stelvio è aperto. Il simbolo nel cerchio blu è un obbligo: prosegui solo con catene o pneumatici invernali."
  law: [Reg 135]
4295:
  title: "Transitabilità: passo chiuso"
  explanation: "Il pannello rosso significa che il passo dello Stelvio è chiuso: puoi arrivare solo fino a Trafoi. Le due ruote senza cerchio blu consigliano catene o pneumatici invernali per quel tratto. La strada può essere difficile, quindi guida con molta prudenza."
  law: [Reg 135]
4296:
  title: "Inizio di strada extraurbana principale"
  explanation: "Il cartello blu sta dove comincia una strada extraurbana principale, che ha una carreggiata separata per ogni senso di marcia. Lo stesso cartello con una barra rossa ne segna la fine."
  law: [Reg 135, CdS 2]
4297:
  title: "Limiti generali di velocità"
  explanation: "Il cartello sta vicino alla frontiera e mostra a chi entra in Italia i limiti massimi generali. Dall’alto: 50 km/h nei centri abitati, 90 sulle extraurbane secondarie, 110 sulle extraurbane principali, 130 in autostrada."
  law: [Reg 135, CdS 142]
4298:
  title: "Numero dell’autostrada"
  explanation: "La A su fondo verde, seguita da un numero, è il nome di un’autostrada: qui la numero 25. Può comparire dentro i cartelli che annunciano uno svincolo. Con una freccia ti guida verso il casello."
  law: [Reg 129]
4299:
  title: "Inizio del centro abitato"
  explanation: "Il nome nero su fondo bianco ti dice in quale centro abitato stai entrando. Il cartello sta su ogni strada di accesso. Con una barra rossa segna invece la fine dell’abitato."
  law: [Reg 131]
4300:
  title: "Pronto soccorso"
  explanation: "La croce rossa su fondo bianco indica un pronto soccorso. Il cartello sta proprio lì davanti e la freccia ti mostra da che parte si entra."
  law: [Reg 131, Reg 136]
4301:
  title: "Nome del fiume"
  explanation: "È un segnale di indicazione che trovi vicino a un ponte. Ti dice il nome del fiume che stai per attraversare: qui è l’Arno."
  law: [Reg 134]
4302:
  title: "Informazioni sugli alberghi"
  explanation: "La «i» vuol dire informazioni e il letto indica alberghi e motel. Il cartello annuncia, tra 150 metri, un ufficio turistico dove puoi chiedere dove dormire."
  law: [Reg 134]
4303:
  title: "Attraversamento pedonale"
  explanation: "Il quadrato blu sta proprio accanto alle strisce di un attraversamento non regolato, cioè senza semaforo. Devi fermarti per far passare i pedoni che attraversano o stanno per farlo. Fuori dai centri abitati, prima di questo cartello incontri il triangolo di pericolo."
  law: [Reg 135, CdS 191, CdS 148]
4304:
  title: "Scuolabus"
  explanation: "Sul marciapiede, il cartello arancione segna la fermata dello scuolabus. Su un autobus, avvisa che a bordo ci sono scolari. Fai attenzione: i bambini appena scesi possono attraversare all’improvviso."
  law: [Reg 135]
4305:
  title: "SOS"
  explanation: "La scritta SOS su fondo rosso sta sopra un apparecchio per chiedere aiuto. Lo usi per chiamare il soccorso stradale, per esempio dopo un guasto."
  law: [Reg 135]
4306:
  title: "Strada senza uscita"
  explanation: "Il cartello sta all’imbocco di una strada che per i veicoli non ha sbocco, nemmeno per le moto. Puoi entrare, ma per uscire dovrai tornare indietro."
  law: [Reg 135]
4307:
  title: "Preavviso di strada senza uscita"
  explanation: "Al prossimo incrocio la strada a destra non ha sbocco per i veicoli, moto comprese. È un segnale di indicazione, non un divieto: puoi andare diritto oppure girare a destra."
  law: [Reg 135]
4308:
  title: "Velocità consigliata"
  explanation: "Il quadrato blu ti consiglia di non superare i 60 km/h, anche con traffico e tempo ideali. Non è un obbligo: puoi andare a 50 oppure a 70, se il limite lo permette, come di solito sulle strade extraurbane. Un pannello può dire quanto è lungo il tratto. Lo stesso cartello con la barra rossa segna la fine del consiglio."
  law: [Reg 135]
4309:
  title: "Strada riservata ai veicoli a motore"
  explanation: "Il cartello sta dove comincia una strada per i soli veicoli a motore, con le stesse regole dell’autostrada. Passano le auto, ma anche autobus e autocarri. Non possono entrare le biciclette, gli altri veicoli senza motore e, come in autostrada, i ciclomotori. Con una barra rossa indica che la strada riservata finisce."
  law: [Reg 135, CdS 175]
4310:
  title: "Galleria"
  explanation: "Il cartello sta all’imbocco di una galleria; il fondo verde dice che sei in autostrada. Dentro sono vietate fermata e sosta, se non ci sono segnali diversi. Se resti bloccato a lungo, spegni il motore. All’uscita tieni bene il volante, perché può arrivare un colpo di vento."
  law: [Reg 135, CdS 158]
4311:
  title: "Ponte"
  explanation: "Il cartello sta dove comincia un ponte, un viadotto o un cavalcavia. Un pannello può dirne la lunghezza. Lassù il vento può spingerti di lato: se soffia forte, fai attenzione e tieni bene il volante."
  law: [Reg 135]
4312:
  title: "Attraversamento ciclabile"
  explanation: "Il quadrato blu con il ciclista sta accanto alle strisce dove una pista ciclabile attraversa la strada. Avvicinati con prudenza e dai la precedenza a chi attraversa in bici."
  law: [Reg 135, CdS 40]
4313:
  title: "Svolta a sinistra indiretta"
  explanation: "Al prossimo incrocio non puoi girare subito a sinistra. Se vuoi prendere quella strada, segui il percorso disegnato: vai avanti e fai il giro dell’isolato verso destra. Resti libero di andare diritto o di girare a destra."
  law: [Reg 135]
4314:
  title: "Struttura per l’inversione di marcia"
  explanation: "Su una strada a carreggiate separate, il cartello annuncia un cavalcavia o un sottopassaggio che ti permette di tornare indietro. È blu sulle strade extraurbane e verde in autostrada."
  law: [Reg 135]
4315:
  title: "Piazzola"
  explanation: "Il cartello sta poco prima di una piazzola, cioè uno spazio accanto alla carreggiata dove puoi fare una fermata. Il fondo blu dice che la strada è extraurbana. Un pannello può indicare quanti metri mancano."
  law: [Reg 135]
4316:
  title: "Uso corsie: divieto per gli autocarri"
  explanation: "Il cartello spiega chi può usare ogni corsia; il fondo blu indica una strada extraurbana. A sinistra non possono viaggiare gli autocarri oltre 3,5 tonnellate a pieno carico. Auto e moto possono usare entrambe le corsie."
  law: [Reg 135, Reg 117]
4317:
  title: "Uso corsie: velocità minime"
  explanation: "Il cartello verde sta in autostrada e i cerchi blu sono velocità minime obbligatorie. Servono almeno 90 km/h nella corsia di sinistra e almeno 60 in quella centrale. A 100 km/h puoi quindi usare la centrale; a 50 devi restare a destra."
  law: [Reg 135]
4318:
  title: "Uso corsie: corsia degli autobus"
  explanation: "Il cartello bianco sta in città e spiega chi può usare ogni corsia. Quella di destra, oltre la striscia gialla, è solo per gli autobus del servizio pubblico. Le due a sinistra sono aperte a tutti i veicoli."
  law: [Reg 135, CdS 40]
4319:
  title: "Aumento delle corsie"
  explanation: "Il numero delle corsie cambia: da una diventano due. Il fondo blu dice che sei su una strada extraurbana. Un pannello può indicare tra quanti metri comincia la nuova corsia."
  law: [Reg 135]
4320:
  title: "Riduzione delle corsie"
  explanation: "Le corsie diminuiscono: da tre diventano due. La carreggiata si stringe, quindi conviene rallentare. Il fondo verde dice che sei in autostrada, e un pannello può indicare quanto manca al restringimento."
  law: [Reg 135]
4321:
  title: "Deviazione consigliata ai mezzi pesanti"
  explanation: "Il cartello suggerisce ai veicoli disegnati, autotreni e autoarticolati, di girare a destra più avanti. Così evitano di attraversare il centro abitato. È un consiglio, non un obbligo."
  law: [Reg 135]
4322:
  title: "Fermata degli autobus extraurbani"
  explanation: "Il cartello segna la fermata degli autobus pubblici extraurbani, cioè il punto in cui li aspetti. Può avere un pannello con gli orari."
  law: [Reg 136]
4323:
  title: "Parcheggio di scambio"
  explanation: "La P, il segno più e l’autobus indicano un parcheggio vicino a una fermata. Puoi lasciare lì l’auto e continuare con i mezzi pubblici. I numeri 8 e 45 sono le linee che passano."
  law: [Reg 136]
4324:
  title: "Auto al seguito sul treno"
  explanation: "Il cartello sta vicino a una grande stazione ferroviaria che offre il servizio «auto al seguito»: l’auto viaggia sul tuo stesso treno e tu stai in carrozza. Ti guida all’ingresso dove si caricano le auto."
  law: [Reg 136]
4325:
  title: "Area con impianti di scarico"
  explanation: "Il cartello indica un’area attrezzata dove svuotare le acque usate e i residui del bagno di bordo. Serve ai camper e a ogni altro veicolo che ha servizi igienici."
  law: [Reg 136]
4326:
  title: "Assistenza meccanica"
  explanation: "Il simbolo è una chiave inglese. Ti avvisa che poco lontano c’è un’officina dove far riparare il veicolo."
  law: [Reg 136]
4327:
  title: "Confine tra Paesi dell’Unione Europea"
  explanation: "Il cerchio di stelle con il nome dello Stato segna il confine tra l’Italia e un altro Paese dell’Unione Europea. Ti dice solo in quale Stato entri: non devi fermarti."
  law: [Reg 123]
4328:
  title: "Preavviso di confine europeo"
  explanation: "Il cartello sta su una strada che porta a un altro Paese dell’Unione Europea. Il pannello dice quanto manca al confine: qui un chilometro. Non ti chiede di fermarti per la dogana."
  law: [Reg 123]
4329:
  title: "Direzione obbligatoria per mezzi pesanti"
  explanation: "Il fondo giallo indica un cartello messo vicino a un cantiere, che resta finché durano i lavori. La freccia nel cerchio blu annuncia un obbligo: autotreni e autoarticolati dovranno andare diritto."
  law: [Reg 43, Reg 78]
