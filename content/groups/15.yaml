4497:
  title: "I controlli prima del sorpasso"
  explanation: "Prima di sorpassare controlla che nessun segnale lo vieti, che si veda bene e che la strada sia abbastanza larga, così non ostacoli nessuno. Chi hai davanti non deve aver segnalato un sorpasso, e chi hai dietro non deve averlo già iniziato. Serve poi strada libera per tutta la manovra, contando chi arriva di fronte. Lo spazio necessario dipende dalla differenza di velocità e dalla lunghezza dei due veicoli."
  law: [CdS 148]
4498:
  title: "Come si sorpassa"
  explanation: "Metti la freccia, passa di regola a sinistra e lascia abbastanza spazio di lato. Torna a destra appena puoi, senza creare pericolo o intralcio. Rinuncia se la carreggiata è troppo stretta o se non vedi abbastanza strada libera. Se invece sorpassano te, facilita la manovra e non accelerare; con una sola corsia per senso, stringi il più possibile a destra."
  law: [CdS 148]
4499:
  title: "Sorpasso a destra, tram e sorpassi di fila"
  explanation: |-
    Di regola sorpassi a sinistra e poi rientri. Ecco le eccezioni:

    - passi a destra di chi segnala e comincia una svolta a sinistra;
    - nel senso unico passi a destra di chi accosta a sinistra;
    - se c’è spazio superi il tram in marcia a destra; nel senso unico, da tutti e due i lati;
    - passi a destra di un tram o filobus fermo in mezzo alla strada solo se c’è il salvagente;
    - con almeno due corsie per senso fai più sorpassi di seguito, se non ostacoli chi è più veloce.
  law: [CdS 148]
4500:
  title: "Divieti, eccezioni e spazio necessario"
  explanation: |-
    Il sorpasso è vietato dove non vedi chi arriva o non puoi rientrare.

    - Non sorpassare con un cartello di divieto, oltre la striscia continua o nelle corsie di accelerazione e decelerazione.
    - Non superare chi rallenta o si ferma per un pedone.
    - Non andare contromano per superare una coda o chi sta già sorpassando.
    - In curva, salendo un dosso o con scarsa visibilità servono senso unico, carreggiate separate o due corsie per senso.
    - Agli incroci servono un semaforo, un agente oppure una strada con precedenza e corsie segnate, senza andare contromano.
    - Agli incroci superi anche chi gira a sinistra, o una bici restando nella tua metà.
    - Ai passaggi a livello senza barriere serve un semaforo.
    - Veicoli lunghi e velocità simili richiedono più spazio. Tieni la distanza e guarda gli specchi prima di rientrare.
  law: [CdS 148, Reg 347, CdS 149]
4501:
  title: "Velocità e segnalazioni nel sorpasso"
  explanation: "Per avvisare chi hai davanti che stai per superarlo puoi dare brevi lampi con gli abbaglianti, di giorno e di notte. Scegli la velocità in base alla sua: devi passarlo in poco tempo, ma senza superare il limite."
  law: [CdS 148, CdS 153]
4502:
  title: "Sorpasso sui dossi e mezzi di soccorso"
  explanation: "Il dosso ti nasconde chi arriva di fronte. Puoi quindi sorpassare solo dove non rischi di incontrarlo: su strade o carreggiate a senso unico, con carreggiate separate o con almeno due corsie per direzione. Non puoi invece metterti dietro un’ambulanza in emergenza per superare gli altri."
  law: [CdS 148, CdS 177]
4503:
  title: "Perché il sorpasso è pericoloso"
  explanation: "Ogni fase ha il suo rischio. Mentre ti avvicini puoi tamponare, e mentre esci puoi urtare chi ha deciso di sorpassare insieme a te. Nell’altra corsia rischi lo scontro frontale, e una carreggiata stretta peggiora tutto. Al rientro puoi toccare il veicolo superato: non stringerlo e non tagliargli la strada."
  law: [CdS 148]
4504:
  title: "Quando ti sorpassano"
  explanation: "Chi ti supera deve poter finire presto: non accelerare e non sfidarlo. Se c’è una sola corsia per senso, stringi più che puoi verso il bordo destro. Se guidi un mezzo molto lento e dietro si forma la coda, accosta e fermati appena puoi per far passare gli altri."
  law: [CdS 148, CdS 141]
4505:
  title: "Aiutare chi sorpassa e superare la polizia"
  explanation: "Se qualcuno ti supera mentre arriva un veicolo di fronte, rallenta e stringi a destra per farlo rientrare. Se non fai il possibile per aiutarlo, in un incidente puoi avere una parte di colpa. Un’auto della polizia si sorpassa come le altre, quando non è in emergenza e non ci sono altri divieti."
  law: [CdS 148, CdS 177]
4506:
  title: "Sorpasso in autostrada"
  explanation: "In autostrada gli altri arrivano veloci: guarda bene dietro prima di uscire e tieni la distanza di sicurezza. Non accodarti a chi sta già sorpassando, e aspettati che un veicolo davanti si sposti all’improvviso. Attento anche al vento forte di lato, che fa sbandare. Finita la manovra rientra, perché restare a sinistra ostacola gli altri."
  law: [CdS 148, CdS 149]
