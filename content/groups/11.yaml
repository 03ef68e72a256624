4374:
  title: "Come scegliere la velocità"
  explanation: "Resta sempre entro i limiti, quelli generali e quelli imposti dai segnali. Poi adatta la velocità al veicolo (tipo, stato e carico), a come è fatta e tenuta la strada, al traffico e al meteo. La velocità giusta non mette in pericolo persone o cose e non crea disordine nella circolazione."
  law: [CdS 141, CdS 142]
4375:
  title: "Dove regolare la velocità"
  explanation: |-
    Devi avere sempre il controllo del veicolo e poterti fermare nel tratto che vedi. Regola la velocità:

    - in curva, di notte, con nebbia o foschia;
    - vicino a incroci, scuole e luoghi con bambini;
    - nei centri abitati e tra le case;
    - nelle discese ripide, su neve e ghiaccio;
    - nei passaggi stretti o ingombri e dove è difficile incrociare altri veicoli.
  law: [CdS 141]
4376:
  title: "Rallentare e, se serve, fermarsi"
  explanation: "A volte rallentare può non bastare, e devi essere pronto a fermarti. Succede vicino alle strisce pedonali, quando un pedone esita o tarda a spostarsi e quando un animale sulla strada si spaventa. Vale anche se è difficile («malagevole») incrociare un altro veicolo o se una luce ti abbaglia."
  law: [CdS 141]
4377:
  title: "Limiti per strada e per veicolo"
  explanation: |-
    Moto, auto e altri autoveicoli fino a 3,5 tonnellate seguono il limite della strada. Alcuni veicoli ne hanno uno proprio.

    - Centri abitati: 50 km/h, fino a 70 con un segnale.
    - Extraurbane secondarie e locali: 90 km/h.
    - Extraurbane principali: 110 km/h, 90 con pioggia, neve o grandine.
    - Autostrade: 130 km/h, 110 con pioggia, neve o grandine, fino a 150 con un segnale.
    - Ciclomotori: 45 km/h.
    - Quadricicli non leggeri: 80 km/h fuori città.
    - Macchine agricole e operatrici con le gomme: 40 km/h.
  law: [CdS 142]
4378:
  title: "Neopatentati, consumi e curve"
  explanation: "Nei primi tre anni di patente non puoi superare i 100 km/h in autostrada e i 90 sulle extraurbane principali. Andare forte, o accelerare e frenare di colpo, fa consumare e inquinare di più. In curva la velocità riduce la tenuta di strada: se è troppa, il veicolo può sbandare o ribaltarsi."
  law: [CdS 117, CdS 141]
4379:
  title: "Limiti con rimorchio, in moto e in camper"
  explanation: "Moto, camper fino a 3,5 tonnellate e auto con carrello appendice hanno i limiti normali: 130 km/h in autostrada, 110 sulle extraurbane principali, 90 sulle secondarie. Il carrello appendice, infatti, conta come parte dell’auto. Con un vero rimorchio, come una roulotte o un portabarche, scendi a 80 km/h in autostrada e a 70 su tutte le altre strade extraurbane."
  law: [CdS 142, CdS 56]
4380:
  title: "Senza intralciare, pronti a dare precedenza"
  explanation: "La tua velocità non deve ostacolare gli altri: è sbagliato correre, ma anche andare troppo piano senza motivo. Agli incroci rallenta e, se serve, fermati per lasciar passare chi ha la precedenza."
  law: [CdS 141, CdS 145]
4381:
  title: "Una velocità che lascia margine"
  explanation: "Vai a una velocità che non crei pericolo e ti lasci il tempo di reagire a un imprevisto. Rallenta dove non vedi bene la strada davanti a te. Tieni conto anche del carico, che allunga la frenata, e di come stai: se sei stanco o non ti senti bene, reagisci più tardi."
  law: [CdS 141]
4382:
  title: "Limiti in assenza di segnali"
  explanation: "Se nessun cartello dice altro, i limiti sono 50 km/h in città, 110 sulle extraurbane principali e 130 in autostrada. Con pioggia, neve o grandine diventano 90 sulle principali e 110 in autostrada. Solo un segnale, su strade adatte, può portarli a 70 in città e a 150 in autostrada. Per i ciclomotori il massimo è 45 km/h; per macchine agricole e operatrici su gomma è 40."
  law: [CdS 142]
4383:
  title: "Limiti sulle extraurbane principali"
  explanation: "Su queste strade le auto e tutti gli autoveicoli fino a 3,5 tonnellate possono arrivare a 110 km/h. Un autoveicolo con un rimorchio forma un autotreno, e il suo limite è 70 km/h. Vale anche per l’auto che tira una roulotte."
  law: [CdS 142, CdS 54]
4384:
  title: "Limiti sulle extraurbane secondarie"
  explanation: "Su queste strade il limite è 90 km/h per moto, auto, camper e autocarri fino a 3,5 tonnellate. Il carrello appendice non lo cambia. Si scende a 70 km/h per gli autotreni, compresa l’auto che tira un rimorchio, per esempio con una barca."
  law: [CdS 142, CdS 56]
4385:
  title: "Dischi di velocità e condizioni della strada"
  explanation: "I dischi con il bordo rosso stanno sul retro di veicoli con limiti propri: camion pesanti, autobus oltre le 8 tonnellate, rimorchi, quadricicli, macchine agricole e operatrici. I numeri sono le velocità massime di quel veicolo. Con qualunque mezzo, rallenta se sulla strada si mescolano veicoli lenti e veloci, pedoni o animali. Fai lo stesso se il fondo ha buche, tratti rovinati o foglie bagnate."
  law: [CdS 142, Reg 344, CdS 141]
4386:
  title: "Dove andare molto piano"
  explanation: "Vai molto piano dove hai poco spazio o poca vista: prima di un incrocio, nelle strettoie, in curva, sui dossi e dove due veicoli faticano a passare insieme. Fai lo stesso se manca il marciapiede e i pedoni camminano sulla carreggiata. Rallenta anche quando acqua, neve, ghiaccio, foglie o fango rendono il fondo scivoloso."
  law: [CdS 141]
4387:
  title: "Vento, sole, nebbia e strada sporca"
  explanation: "Rallenta se la strada è rovinata o sporca, perché le gomme tengono meno. Fai lo stesso con un forte vento di lato, che può farti sbandare, e con il sole negli occhi, che ti nasconde gli ostacoli. Con nebbia fitta, quando si vede a meno di 100 metri, su autostrade ed extraurbane principali può essere imposto un limite temporaneo di 50 km/h o meno."
  law: [CdS 141, CdS 142, Reg 343]
4388:
  title: "Rimorchi, cantieri e file parallele"
  explanation: |-
    La velocità cambia anche in questi casi:

    - con un rimorchio per cavalli, moto o altro il limite è 80 km/h in autostrada e 70 sulle altre extraurbane;
    - davanti a un cantiere o al triangolo di un veicolo fermo rallenti, perché più avanti c’è un ostacolo;
    - nelle file parallele e nelle corsie di canalizzazione, che dividono il traffico per direzione, la fila di destra può essere più veloce.
  law: [CdS 142, CdS 141, Reg 346]
4389:
  title: "Velocità, responsabilità e viaggi all’estero"
  explanation: "Avere la precedenza non ti autorizza a correre in un incrocio. Se vai troppo forte e succede un incidente, una parte della colpa può essere tua: si chiama concorso di colpa. Quando vai all’estero informati, perché i limiti di velocità cambiano da un Paese europeo all’altro."
  law: [CdS 141, CdS 145]
4390:
  title: "Fermi sui binari e discese a motore spento"
  explanation: |-
    Sui binari conta ogni secondo; in discesa il motore deve restare acceso.

    - Se il veicolo si blocca sui binari, spingilo subito fuori.
    - Se non ci riesci, fai scendere tutti e avvisa la stazione, perché i treni siano fermati in tempo.
    - In folle e a motore spento il servosterzo non funziona: il volante diventa duro e non schivi gli ostacoli.
    - Non funziona nemmeno il servofreno: frenare è sempre più difficile e la frenata si allunga.
  law: [CdS 147, CdS 141]
4391:
  title: "Emergenza al passaggio a livello"
  explanation: "Avvicinati piano e con la massima prudenza, per non urtare barriere e impianti. Una manovra azzardata mette in pericolo te e tutte le persone sul treno. Se le barriere scendono mentre sei sui binari, resta calmo e vai via, anche a costo di sfondarle. Se il veicolo è guasto, toglilo subito, facendoti aiutare a spingerlo o a trainarlo. Se resta bloccato, fai di tutto per avvisare i treni in arrivo."
  law: [CdS 147]
4392:
  title: "Un pallone sulla strada"
  explanation: "Dietro un pallone spesso arriva di corsa un bambino. Comincia subito a rallentare, così puoi fermarti se serve. Frena in modo graduale, per non farti tamponare da chi ti segue."
  law: [CdS 141, CdS 191]
4393:
  title: "Passare accanto alle auto in sosta"
  explanation: "Lascia spazio tra te e le auto parcheggiate. Se a bordo c’è qualcuno, una portiera può aprirsi all’improvviso. Le auto in sosta, inoltre, nascondono chi sta per attraversare, soprattutto una persona in sedia a rotelle o un passeggino."
  law: [CdS 141]
