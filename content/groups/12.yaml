4394:
  title: "Da che cosa dipende la distanza"
  explanation: |-
    La distanza di sicurezza ti evita di urtare chi hai davanti.

    - Dipende dalla tua velocità, dalla sua e dai tuoi riflessi.
    - Dipende dal traffico, dal meteo, da curve e pendenze («andamento planoaltimetrico»).
    - Dipende dal tipo di veicolo, dal carico e dallo stato di freni e gomme.
    - Da sgombraneve e spargisale al lavoro è di almeno 20 metri.
    - Tra camion con divieto di sorpasso è di almeno 100 metri, fuori città e con una corsia per senso.
  law: [CdS 149, Reg 348]
4395:
  title: "Una distanza che cambia"
  explanation: "Lo spazio che lasci davanti a te serve a non tamponare se l’altro frena. Non è una misura fissa e dipende anche da come stai, nel corpo e nella mente. Se sei stanco, agitato o malato reagisci più tardi, quindi devi restare più lontano."
  law: [CdS 149, Reg 348]
4396:
  title: "Aderenza e tempo di reazione"
  explanation: "Prima che tu riesca a premere il freno, il veicolo percorre diversi metri: è lo spazio di reazione, la base della distanza di sicurezza. Conta anche l’aderenza, cioè la presa delle gomme sull’asfalto. Quando è scarsa la frenata si allunga e devi stare più lontano."
  law: [Reg 348]
4397:
  title: "Spazio di reazione"
  explanation: "Tra il momento in cui noti un pericolo e quello in cui cominci a frenare passa circa un secondo. I metri che fai intanto sono lo spazio di reazione. Per non tamponare devi lasciare davanti a te almeno questo spazio: di più va bene, di meno mai."
  law: [Reg 348, CdS 149]
4398:
  title: "La distanza minima in metri"
  explanation: "Il minimo è lo spazio che percorri in un secondo, il tempo medio di reazione. Sono circa 9 metri a 30 km/h, 14 a 50, 28 a 100, 36 a 130 e 42 a 150. Per una stima rapida dividi la velocità per 10 e moltiplica per 3."
  law: [Reg 348]
4399:
  title: "Distrazione"
  explanation: "Se ti distrai noti il pericolo in ritardo, freni tardi e puoi causare un incidente. Basta poco: accendere il telefono o una sigaretta, cercare un tasto della radio o di un altro apparecchio. Intanto il veicolo continua ad avanzare senza che tu guardi la strada."
  law: [CdS 141, CdS 173]
4400:
  title: "Quanti metri in un secondo"
  explanation: "Per sapere quanti metri fai ogni secondo, dividi la velocità per 3,6. Ottieni circa 14 metri a 50 km/h, 28 a 100, 36 a 130 e 42 a 150. È la strada che percorri prima ancora di toccare il freno."
  law: []
4401:
  title: "Spazio di frenatura e velocità"
  explanation: "Lo spazio di frenatura va da quando i freni cominciano ad agire a quando sei fermo. Cresce con il quadrato della velocità, cioè molto più in fretta. A velocità doppia diventa quattro volte più lungo (2 × 2), a velocità tripla nove volte (3 × 3), a velocità quadrupla sedici (4 × 4)."
  law: []
4402:
  title: "Spazio di frenatura e strada"
  explanation: "Meno le gomme fanno presa, più la frenata si allunga: succede sul bagnato e sulla neve. Conta anche la pendenza. In discesa il peso spinge avanti il veicolo e servono più metri; in salita lo trattiene e ne servono meno."
  law: []
4403:
  title: "Spazio totale di arresto"
  explanation: "Lo spazio totale di arresto è tutta la strada che fai da quando vedi il pericolo a quando sei fermo. Si ottiene sommando lo spazio di reazione e quello di frenatura. Cambia quindi con la velocità, con il consumo delle gomme e con lo stato dell’asfalto."
  law: []
4404:
  title: "Che cosa allunga l’arresto"
  explanation: "Per fermarti servono più metri quando vai più forte e quando le ruote fanno meno presa. Neve, fango e gomme consumate riducono l’aderenza, quindi allungano lo spazio totale di arresto."
  law: []
4405:
  title: "Che cosa conta e che cosa no"
  explanation: "Sulla distanza da tenere pesa tutto ciò che ritarda la tua reazione o allunga la frenata. Se sei poco concentrato reagisci tardi. Se vai forte, sei carico, hai gomme consumate o poca aderenza, ti servono più metri per frenare."
  law: [Reg 348]
4406:
  title: "Il conducente e la marcia in colonna"
  explanation: "Se non stai bene o sei poco attento reagisci più tardi, quindi ti serve più distanza. Il carburante che usi, invece, non cambia nulla. In colonna lascia più spazio del solito: una sola frenata brusca può provocare una serie di tamponamenti."
  law: [Reg 348, CdS 149]
4407:
  title: "Sempre abbastanza spazio per fermarsi"
  explanation: "Devi poterti fermare in tempo se chi hai davanti frena di colpo. Lascia almeno i metri che percorri nel tempo di reazione, e aggiungine altri se non capisci che cosa vuole fare quel conducente. La regola vale sempre, anche mentre ti prepari a sorpassare."
  law: [CdS 149, Reg 348]
4408:
  title: "Quando aumentare la distanza"
  explanation: "Se il veicolo davanti porta un carico che sporge o sembra poco stabile, resta più lontano. Qualcosa potrebbe cadere, e ti serve spazio per fermarti o per evitarlo."
  law: [CdS 149, Reg 348]
