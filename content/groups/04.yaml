4150:
  title: "Preavviso di svolta a sinistra"
  explanation: "La freccia piegata sta prima di un incrocio e ti avvisa che lì dovrai girare a sinistra: non potrai andare né diritto né a destra. All’incrocio trovi poi la freccia orizzontale della direzione obbligatoria a sinistra. Il disco blu è un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
4151:
  title: "Direzione obbligatoria diritto"
  explanation: "La freccia verso l’alto mostra l’unica direzione che puoi prendere: all’incrocio devi andare diritto. Non puoi girare né a destra né a sinistra. È un segnale di direzione obbligatoria e, come tutti gli obblighi, fa parte dei segnali di prescrizione."
  law: [Reg 122, Reg 104]
4152:
  title: "Direzione obbligatoria a sinistra"
  explanation: "La freccia orizzontale mostra l’unica direzione permessa: a questo incrocio devi girare a sinistra. Non puoi andare diritto né a destra. È un segnale di direzione obbligatoria e, come tutti gli obblighi, fa parte dei segnali di prescrizione."
  law: [Reg 122, Reg 104]
4153:
  title: "Si gira solo a sinistra"
  explanation: "Con la freccia orizzontale verso sinistra hai una sola scelta: girare a sinistra. Non puoi continuare diritto e non puoi andare a destra."
  law: [Reg 122]
4154:
  title: "Direzione obbligatoria a destra"
  explanation: "A questo incrocio devi girare a destra: è l’unica direzione permessa. Non puoi continuare diritto né andare a sinistra. Il disco blu con la freccia orizzontale è una direzione obbligatoria, cioè un segnale di obbligo e quindi di prescrizione."
  law: [Reg 122, Reg 104]
4155:
  title: "Si gira solo a destra"
  explanation: "La freccia orizzontale è la direzione obbligatoria a destra: devi girare da quella parte. Le altre direzioni sono escluse, quindi non puoi andare diritto né a sinistra."
  law: [Reg 122]
4156:
  title: "Preavviso di svolta a destra"
  explanation: "La freccia piegata è un preavviso: al prossimo incrocio l’unica direzione permessa sarà la destra. Lì non potrai andare diritto né girare a sinistra. Un pannello può dirti quanti metri mancano. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
4157:
  title: "Più avanti si gira a destra"
  explanation: "Questo segnale di obbligo sta prima dell’incrocio, per darti il tempo di prepararti. Ti avvisa che lì non potrai andare diritto né a sinistra. Nel punto della svolta trovi poi la freccia orizzontale della direzione obbligatoria a destra."
  law: [Reg 122]
4158:
  title: "Più avanti si gira a sinistra"
  explanation: "È un preavviso di direzione obbligatoria: al prossimo incrocio potrai solo girare a sinistra. Andare diritto o a destra sarà vietato. Un pannello sotto il disco può dirti quanto manca al punto della svolta."
  law: [Reg 122]
4159:
  title: "Direzioni consentite: destra e sinistra"
  explanation: "Le due frecce mostrano le sole direzioni permesse al prossimo incrocio: devi girare a destra oppure a sinistra. Diritto non puoi andare. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
4160:
  title: "Scegliere tra destra e sinistra"
  explanation: "All’incrocio hai due possibilità e scegli tu: girare a destra o girare a sinistra. Manca la freccia verso l’alto, quindi non puoi continuare diritto."
  law: [Reg 122]
4161:
  title: "Direzioni consentite: diritto e destra"
  explanation: "All’incrocio devi prendere una delle due direzioni disegnate, le sole permesse: diritto oppure a destra. A sinistra non puoi girare. È un segnale di obbligo, quindi di prescrizione."
  law: [Reg 122, Reg 104]
4162:
  title: "Scegliere tra diritto e destra"
  explanation: "Puoi scegliere tra due direzioni: continuare diritto o girare a destra. La sinistra non è disegnata, quindi è vietata."
  law: [Reg 122]
4163:
  title: "Direzioni consentite: diritto e sinistra"
  explanation: "All’incrocio devi andare diritto oppure girare a sinistra: la svolta a destra è vietata. È un segnale di obbligo, quindi di prescrizione. Puoi trovarlo sia in città sia fuori."
  law: [Reg 122, Reg 104]
4164:
  title: "Scegliere tra diritto e sinistra"
  explanation: "Le direzioni permesse sono due e decidi tu: continuare diritto o girare a sinistra. La destra non è disegnata, quindi non puoi prenderla."
  law: [Reg 122]
4165:
  title: "Passaggio obbligatorio a sinistra"
  explanation: "La freccia inclinata verso il basso ti dice da che lato superare un ostacolo: qui devi passare alla sua sinistra. L’ostacolo può essere un cantiere, uno spartitraffico, un’isola di traffico o un salvagente, cioè lo spazio protetto per i pedoni."
  law: [Reg 122]
4166:
  title: "Lasciare l’ostacolo alla tua destra"
  explanation: "È il passaggio obbligatorio a sinistra: superi l’ostacolo, per esempio un cantiere, dal lato sinistro e mai dal destro. Mentre passi, l’ostacolo rimane alla tua destra."
  law: [Reg 122]
4167:
  title: "Passaggio obbligatorio a destra"
  explanation: "La freccia punta in basso a destra: è da quel lato che devi superare l’ostacolo. Trovi il segnale su spartitraffico, isole di traffico, cantieri e salvagenti, cioè gli spazi protetti per i pedoni."
  law: [Reg 122]
4168:
  title: "Lasciare l’ostacolo alla tua sinistra"
  explanation: "È il passaggio obbligatorio a destra: superi dal lato destro lo spartitraffico, il cantiere o il salvagente, e mai dal sinistro. Mentre passi, l’ostacolo rimane alla tua sinistra."
  law: [Reg 122]
4169:
  title: "Passaggi consentiti"
  explanation: "Le due frecce verso il basso mostrano i soli passaggi permessi: a destra oppure a sinistra dell’ostacolo, come preferisci. Trovi il segnale su isole di traffico, salvagenti, spartitraffico e cantieri."
  law: [Reg 122]
4170:
  title: "Rotatoria"
  explanation: "Le tre frecce in cerchio annunciano un incrocio o una piazza con una rotatoria. Il segnale sta subito prima dell’ingresso. È un segnale di prescrizione: devi girare nel verso delle frecce, cioè in senso antiorario."
  law: [Reg 122, Reg 104]
4171:
  title: "Rotatoria e suo preavviso"
  explanation: "Il disco blu è un segnale di obbligo e sta subito prima di un incrocio o di una piazza a rotatoria. Tutti i conducenti devono girare nel verso delle frecce. Fuori città lo precede sempre un triangolo di pericolo con lo stesso disegno."
  law: [Reg 122, Reg 96]
4172:
  title: "Limite minimo di velocità"
  explanation: "Il numero sul disco blu è un obbligo: devi viaggiare almeno a 30 km/h. Più piano è vietato, mentre più veloce va bene, per esempio a 40 km/h. I veicoli che non riescono ad arrivare a 30 km/h non possono passare."
  law: [Reg 122]
4173:
  title: "Limite minimo: chi può passare"
  explanation: "Il segnale fissa un limite minimo: puoi circolare a 30 km/h o più, senza superare il limite massimo della strada. Se il tuo veicolo non raggiunge i 30 km/h, non puoi usare quella strada o quella corsia."
  law: [Reg 122]
4174:
  title: "Fine del limite minimo di velocità"
  explanation: "La barra rossa sul disco blu chiude una prescrizione: qui finisce il limite minimo. Non sei più obbligato ad andare almeno a 30 km/h. Puoi andare più piano o più veloce, sempre entro il limite massimo della strada."
  law: [Reg 122]
4175:
  title: "Catene da neve obbligatorie"
  explanation: "Da questo punto puoi circolare solo con le catene oppure con gli pneumatici invernali. Se non hai né le une né gli altri, non puoi passare. Il segnale si trova su strade che possono essere coperte di neve o di ghiaccio, dove serve molta prudenza."
  law: [Reg 122]
4176:
  title: "Percorso pedonale"
  explanation: "Il pedone sul disco blu è un segnale di obbligo: qui comincia un percorso o un viale solo per chi va a piedi. I veicoli non possono entrare. Vale sia di giorno sia di notte."
  law: [Reg 122]
4177:
  title: "Fine del percorso pedonale"
  explanation: "La barra rossa segna la fine del percorso o del viale pedonale. Da qui i pedoni possono continuare, ma non hanno più uno spazio solo per loro."
  law: [Reg 122]
4178:
  title: "Pista ciclabile"
  explanation: "La bicicletta sul disco blu indica una pista, una corsia o un percorso solo per le biciclette. Auto, moto, ciclomotori e pedoni non possono usarlo."
  law: [Reg 122]
4179:
  title: "Fine della pista ciclabile"
  explanation: "La bicicletta barrata su fondo blu segna il punto dove termina la pista, o il percorso, solo per le biciclette. Da qui i ciclisti viaggiano insieme agli altri veicoli."
  law: [Reg 122]
4180:
  title: "Pista ciclabile accanto al marciapiede"
  explanation: "La linea verticale divide il pedone dalla bicicletta: cominciano due spazi vicini ma separati. Da una parte c’è il marciapiede o il viale per i pedoni, dall’altra la pista solo per le biciclette."
  law: [Reg 122]
4181:
  title: "Percorso pedonale e ciclabile"
  explanation: "Il pedone sta sopra la bicicletta, senza una linea in mezzo: il percorso è uno solo, misto. Pedoni e ciclisti lo usano insieme, e nessun altro può entrare."
  law: [Reg 122]
4182:
  title: "Fine della pista accanto al marciapiede"
  explanation: "La linea verticale indica due spazi affiancati, e la barra rossa dice che terminano. Qui finiscono sia la pista ciclabile sia il percorso per i pedoni che le sta accanto."
  law: [Reg 122]
4183:
  title: "Fine del percorso pedonale e ciclabile"
  explanation: "Pedone e bicicletta senza linea in mezzo indicano un percorso unico, usato insieme da chi cammina e da chi pedala. La barra rossa dice che questo percorso misto finisce qui."
  law: [Reg 122]
4184:
  title: "Percorso per animali da soma e da sella"
  explanation: "Qui comincia un percorso solo per gli animali da sella, che portano una persona, e da soma, che portano un carico. Nessun veicolo può entrare, nemmeno una bicicletta o un mezzo elettrico."
  law: [Reg 122]
4185:
  title: "Fine del percorso per animali"
  explanation: "Il cavaliere su fondo blu indica il percorso riservato agli animali da sella e a quelli da soma, che portano carichi. La barra rossa segna il punto in cui questo percorso termina."
  law: [Reg 122]
4186:
  title: "Alt dogana"
  explanation: "Il segnale indica un varco doganale, cioè il punto della frontiera dove si fanno i controlli. Devi rallentare e fermarti sempre, anche se non hai nulla da dichiarare."
  law: [Reg 123]
4187:
  title: "Alt polizia"
  explanation: "Il segnale annuncia un posto di blocco della polizia, dove tutti devono fermarsi. Lo vedi due volte: prima a una distanza che ti permette di rallentare, poi nel punto in cui devi arrestarti."
  law: [Reg 123]
4188:
  title: "Alt stazione"
  explanation: "Qui «stazione» significa casello: trovi il segnale in autostrada e ai suoi ingressi controllati. Devi rallentare e fermarti per il pedaggio, cioè per ritirare il biglietto o per pagare."
  law: [Reg 123]
4189:
  title: "Svolta obbligatoria per gli autocarri"
  explanation: "Il disco blu annuncia una svolta obbligatoria a destra, e il camion dice per chi: gli autocarri oltre 3,5 tonnellate. Al prossimo incrocio devono seguire la freccia, senza andare diritto o a sinistra. Gli altri veicoli scelgono la strada che vogliono."
  law: [Reg 122, Reg 83]
