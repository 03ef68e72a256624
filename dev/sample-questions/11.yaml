4374:
  - text: "Con l’auto carica e il maltempo può essere necessario restare ben sotto il limite"
    answer: true
    explanation: "Il limite vale in condizioni buone. Peso e asfalto bagnato allungano la frenata, quindi la velocità sicura si abbassa."
  - text: "Finché resti sotto il limite, la tua velocità è sempre adeguata"
    answer: false
    explanation: "Il limite è solo il massimo: in mezzo al traffico o sul ghiaccio anche una velocità più bassa può essere troppa."
    keyPhrase: "sempre adeguata"
4375:
  - text: "Se nella nebbia vedi solo per 40 metri, devi poterti fermare entro quei 40 metri"
    answer: true
    explanation: "Oltre i 40 metri può esserci un veicolo fermo che non vedi: se ti serve più spazio, lo tamponi."
  - text: "Davanti a una scuola non serve rallentare, se manca un cartello che lo chiede"
    answer: false
    explanation: "I bambini possono attraversare all’improvviso: vicino a una scuola moderi la velocità anche senza un cartello."
    keyPhrase: "non serve rallentare"
4376:
  - text: "Se un cavallo sulla strada si spaventa, conviene accelerare per superarlo in fretta"
    answer: false
    explanation: "Rumore e velocità lo agitano ancora di più, e può scartare verso di te. Rallenta e, se serve, fermati."
    keyPhrase: "accelerare"
  - text: "Se una persona in mezzo alla strada non sa se proseguire, devi essere pronto a fermarti"
    answer: true
    explanation: "Chi è indeciso può muoversi di colpo in qualsiasi direzione: rallentare potrebbe non bastare."
4377:
  - text: "Sotto la pioggia un’auto può continuare a viaggiare a 130 km/h in autostrada"
    answer: false
    explanation: "Con pioggia, neve o grandine il limite in autostrada scende a 110 km/h."
    keyPhrase: "130 km/h"
  - text: "Anche dove le auto possono andare a 90 km/h, un ciclomotore deve restare entro i 45"
    answer: true
    explanation: "Il limite dipende dal veicolo oltre che dalla strada: un ciclomotore è costruito per non andare più forte."
4378:
  - text: "Dopo un anno di patente puoi già guidare a 130 km/h in autostrada"
    answer: false
    explanation: "Per i primi tre anni di patente, in autostrada non puoi superare i 100 km/h."
    keyPhrase: "Dopo un anno"
  - text: "Un’andatura costante fa consumare meno di una guida a scatti"
    answer: true
    explanation: "Ogni accelerazione richiede carburante in più, e ogni frenata spreca l’energia appena spesa."
4379:
  - text: "Se agganci una roulotte all’auto, in autostrada devi restare entro gli 80 km/h"
    answer: true
    explanation: "La roulotte è un rimorchio: allunga la frenata e può oscillare, perciò vale il limite degli autotreni."
  - text: "Con un carrello appendice, fuori città non puoi superare i 70 km/h"
    answer: false
    explanation: "Il carrello appendice conta come parte dell’auto, quindi restano i limiti normali: 90, 110 e 130."
    keyPhrase: "70 km/h"
4380:
  - text: "Andare lentissimi su una strada libera è sempre un comportamento corretto"
    answer: false
    explanation: "Anche andare troppo piano senza motivo è vietato, se ostacoli gli altri."
    keyPhrase: "sempre"
  - text: "A un incrocio devi arrivare così piano da poterti fermare per chi ha la precedenza"
    answer: true
    explanation: "Se arrivi veloce non hai il tempo di vedere chi ha diritto di passare e di lasciargli strada."
4381:
  - text: "Quando sei stanco devi andare più piano, perché reagisci più tardi"
    answer: true
    explanation: "Con i riflessi lenti percorri più metri prima di frenare. Una velocità più bassa ti restituisce quel margine."
  - text: "Un appuntamento importante giustifica un’andatura più veloce del solito"
    answer: false
    explanation: "La fretta non accorcia la frenata. La velocità dipende da strada, visibilità, carico e da come stai."
    keyPhrase: "giustifica"
4382:
  - text: "In un paese, se nessun cartello indica un altro limite, non puoi superare i 50 km/h"
    answer: true
    explanation: "Il limite urbano è fissato dalla legge e comincia al cartello con il nome del paese."
  - text: "Su un’extraurbana principale senza cartelli di limite puoi arrivare a 130 km/h"
    answer: false
    explanation: "I 130 valgono solo in autostrada. Sulle extraurbane principali il limite generale è 110 km/h."
    keyPhrase: "130 km/h"
4383:
  - text: "Con un rimorchio agganciato puoi percorrere un’extraurbana principale a 90 km/h"
    answer: false
    explanation: "Con un rimorchio il limite è 70 km/h, anche sulle extraurbane principali."
    keyPhrase: "90 km/h"
  - text: "Con il bel tempo, un furgone di 3 tonnellate può andare a 110 km/h su un’extraurbana principale"
    answer: true
    explanation: "Fino a 3,5 tonnellate il peso non abbassa il limite: vale quello delle auto."
4384:
  - text: "Su un’extraurbana secondaria una moto può andare più forte di un’auto"
    answer: false
    explanation: "Il limite è lo stesso per moto e auto: 90 km/h."
    keyPhrase: "più forte"
  - text: "Se traini una barca su un’extraurbana secondaria, devi restare entro i 70 km/h"
    answer: true
    explanation: "Auto e rimorchio formano un autotreno, che frena peggio e ha un limite più basso dei normali 90."
4385:
  - text: "Sul retro di un camion, questi dischi mostrano le velocità minime che deve tenere"
    answer: false
    figure: vehicle-speed-limit-stickers
    explanation: "I dischi mostrano le velocità massime permesse a quel veicolo, non le minime."
    keyPhrase: "minime"
  - text: "Una strada piena di buche va percorsa più piano, anche se il limite non cambia"
    answer: true
    explanation: "Su un fondo rovinato le ruote perdono contatto con l’asfalto, e sterzo e freni rispondono peggio."
4386:
  - text: "Su un tratto coperto di foglie bagnate devi rallentare, perché il fondo è scivoloso"
    answer: true
    explanation: "Le foglie formano uno strato tra gomme e asfalto: se freni o sterzi ad alta velocità, sbandi."
  - text: "Prima della cima di un dosso conviene accelerare per superarlo in fretta"
    answer: false
    explanation: "Oltre la cima può esserci un ostacolo che non vedi ancora: devi arrivarci piano."
    keyPhrase: "accelerare"
4387:
  - text: "Con forti raffiche di lato, accelerare rende il veicolo più stabile"
    answer: false
    explanation: "Più vai forte, più è difficile correggere una sbandata. Con il vento laterale rallenta."
    keyPhrase: "accelerare"
  - text: "Quando il sole basso ti arriva negli occhi, devi andare più piano"
    answer: true
    explanation: "Controluce vedi pedoni e ostacoli in ritardo, quindi ti restano meno metri per fermarti."
4388:
  - text: "Nel traffico a file parallele può capitare che la fila di destra avanzi più in fretta"
    answer: true
    explanation: "Ogni fila procede secondo il traffico che ha davanti: restare nella propria corsia e avanzare non è un sorpasso vietato."
  - text: "Con un rimorchio per cavalli, in autostrada puoi viaggiare a 100 km/h"
    answer: false
    explanation: "Con qualsiasi rimorchio l’auto diventa un autotreno: in autostrada il massimo è 80 km/h."
    keyPhrase: "100 km/h"
4389:
  - text: "Chi corre in un incrocio può dover rispondere di un incidente anche se toccava a lui passare"
    answer: true
    explanation: "La precedenza non cancella l’obbligo di moderare la velocità: chi lo viola può avere una parte della colpa."
  - text: "Per un’auto con targa italiana, all’estero valgono i limiti italiani"
    answer: false
    explanation: "Conta il Paese in cui guidi, non la targa: ogni Stato fissa i propri limiti."
    keyPhrase: "valgono i limiti italiani"
4390:
  - text: "Spegnere il motore in discesa non cambia lo sforzo sul volante e sul freno"
    answer: false
    explanation: "A motore spento servosterzo e servofreno non ti aiutano più: volante e pedale diventano duri."
    keyPhrase: "non cambia"
  - text: "Se non riesci a togliere l’auto dai binari, fai uscire i passeggeri e dai l’allarme"
    answer: true
    explanation: "Un treno può arrivare da un momento all’altro: nessuno deve restare a bordo, e il macchinista va avvisato in tempo."
4391:
  - text: "Se resti chiuso tra le sbarre di un passaggio a livello, puoi romperle per portare via l’auto"
    answer: true
    explanation: "La cosa più urgente è liberare i binari: una sbarra rotta è un danno minimo rispetto allo scontro con un treno."
  - text: "Se l’auto si guasta sui binari, devi aspettare a bordo il carro attrezzi"
    answer: false
    explanation: "Il treno può arrivare prima dei soccorsi. Fai spingere o trainare subito l’auto fuori dai binari."
    keyPhrase: "aspettare a bordo"
4392:
  - text: "Una palla che finisce in strada ti avverte che può arrivare un bambino di corsa"
    answer: true
    explanation: "Chi gioca insegue la palla senza guardare i veicoli: rallentare subito ti permette di fermarti in tempo."
  - text: "Se una palla attraversa la strada davanti a te, basta suonare il clacson e proseguire"
    answer: false
    explanation: "Un bambino preso dal gioco può non sentirti o non fermarsi. Devi rallentare subito."
    keyPhrase: "basta suonare il clacson"
4393:
  - text: "Se le portiere delle auto in sosta sono chiuse, puoi sfiorarle senza rischi"
    answer: false
    explanation: "Una portiera può aprirsi all’improvviso, e tra le auto può spuntare un pedone. Passa a distanza."
    keyPhrase: "senza rischi"
  - text: "Una fila di auto in sosta può nasconderti un passeggino che sta per attraversare"
    answer: true
    explanation: "Le auto in sosta coprono chi è più basso di loro: per questo devi passare piano e a distanza."
