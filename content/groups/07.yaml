4240:
  title: "Luce rossa"
  explanation: "Con il rosso ti fermi prima della linea di arresto e resti lì finché è acceso. La luce rossa sta in alto se il semaforo è verticale, a sinistra se è orizzontale. Per farsi notare meglio può essere più grande delle altre."
  law: [CdS 41, Reg 159, Reg 167]
4241:
  title: "Luce verde"
  explanation: "Con il verde puoi andare diritto, a destra o a sinistra, sempre con prudenza. Se giri a sinistra, lascia passare chi arriva di fronte. Entra nell’incrocio solo se sai di poterne uscire prima del rosso. Se il verde è acceso da tanto, preparati a fermarti: il giallo può scattare prima che tu arrivi."
  law: [CdS 41]
4242:
  title: "I colori delle frecce del semaforo"
  explanation: "Ogni freccia vale solo per la direzione che mostra: con la verde passi, con la rossa ti fermi. Con la gialla fissa ti fermi se puoi farlo in sicurezza, oppure liberi l’incrocio se sei già dentro. Con la gialla lampeggiante passi con molta prudenza."
  law: [CdS 41, Reg 160]
4243:
  title: "Luce gialla fissa"
  explanation: "Il giallo fisso si accende quando finisce il verde e si spegne prima del rosso: mentre è acceso, le altre due luci sono spente. Devi fermarti prima della linea di arresto, se riesci a farlo senza pericolo. Se sei già nell’incrocio, liberalo subito."
  law: [CdS 41, Reg 159]
4244:
  title: "Luce gialla lampeggiante"
  explanation: "Il giallo lampeggiante avvisa di un pericolo generico: puoi passare, ma piano, con molta attenzione e rispettando le precedenze. Può essere una luce isolata oppure quella centrale di un semaforo, con rosso e verde spenti."
  law: [CdS 41, Reg 165, Reg 169]
4245:
  title: "Dove trovi le luci rosse lampeggianti"
  explanation: "Quando le due luci rosse lampeggiano devi fermarti prima della linea di arresto. Le trovi ai passaggi a livello senza barriere o con semibarriere, all’ingresso dei ponti mobili e ai pontili di imbarco dei traghetti."
  law: [Reg 166, CdS 44]
4246:
  title: "Semaforo a barre bianche"
  explanation: "Questo semaforo vale solo per i mezzi del trasporto pubblico. In alto si accende una barra bianca orizzontale, che li ferma; in basso una barra bianca verticale, che li fa passare. Il triangolo giallo avvisa che sta per arrivare l’alt."
  law: [CdS 41, Reg 161]
4247:
  title: "Quando puoi passare al semaforo"
  explanation: "Passi con il verde. Con il giallo fisso passi solo se non riesci più a fermarti in sicurezza. Puoi passare anche se il giallo lampeggia o se il semaforo è spento o guasto, ma piano e con la massima prudenza."
  law: [CdS 41]
4248:
  title: "Luci rosse al passaggio a livello"
  explanation: "Le due luci rosse stanno di solito sulla destra, ai passaggi a livello con semibarriere o senza barriere, e sono accompagnate da un suono. Lampeggiano a turno da poco prima che arrivi il treno fino a quando è passato. Si accendono prima che le semibarriere scendano. Veicoli e pedoni devono fermarsi subito, anche se le sbarre sono ancora alzate."
  law: [CdS 44, CdS 147, Reg 166]
4249:
  title: "Corsie reversibili: le tre luci"
  explanation: "Questi semafori stanno sopra le corsie reversibili, che possono cambiare senso di marcia. Puoi usare la corsia sotto la freccia verde, non quella sotto la X rossa. Se lampeggia la freccia gialla, devi spostarti nella corsia verso cui punta."
  law: [CdS 41, Reg 164]
4250:
  title: "Il verde per i pedoni"
  explanation: "Il semaforo con gli omini è per chi va a piedi. Quando si accende l’omino verde, i pedoni possono scendere sulla carreggiata e attraversare. I veicoli che svoltano devono lasciarli passare."
  law: [CdS 41, Reg 162]
4251:
  title: "Semaforo per i veicoli"
  explanation: "Il semaforo con tre luci tonde vale per i veicoli e di solito sta a un incrocio, dove li fa passare a turno. Il rosso ferma, il verde dà via libera. Se il giallo scatta quando sei già nell’incrocio, finisci di attraversarlo."
  law: [CdS 41, Reg 158, Reg 159]
4252:
  title: "Semafori di corsia"
  explanation: "I semafori con le frecce si chiamano «di corsia» e valgono per tutti i veicoli che vanno in quella direzione, bici comprese. Con la freccia verde vai solo dove punta, con la rossa ti fermi. Con la gialla fissa, se sei già nell’incrocio, lo liberi subito. Se sono spenti passi con molta prudenza."
  law: [CdS 41, Reg 160]
4253:
  title: "Alt e via libera per i mezzi di linea"
  explanation: "Il semaforo a barre vale per i mezzi pubblici di linea che portano persone: autobus, filobus e tram. Con la barra bianca in alto, orizzontale, si fermano. Con quella in basso possono proseguire."
  law: [CdS 41, Reg 161]
4254:
  title: "Semaforo pedonale"
  explanation: "Questo semaforo dice ai pedoni quando attraversare, per esempio a un incrocio. Con l’omino rosso aspettano, con quello verde passano. Con il giallo, chi è già sulle strisce le libera in fretta e gli altri restano sul marciapiede."
  law: [CdS 41, Reg 162]
4255:
  title: "Semaforo per le biciclette"
  explanation: "Questo semaforo sta dove una pista ciclabile attraversa la strada e vale solo per chi va in bici. Con il rosso i ciclisti si fermano, con il verde attraversano. Con il giallo, chi è già nell’incrocio lo libera in fretta."
  law: [CdS 41, Reg 163]
4256:
  title: "Giallo lampeggiante con pedone o bici"
  explanation: "Le luci gialle lampeggianti con il pedone (B) o con la bicicletta (C) stanno accanto al semaforo dei veicoli. Ti avvisano che, girando a destra, incontri un attraversamento. Devi dare la precedenza ai pedoni con la B e ai ciclisti con la C."
  law: [Reg 165]
4257:
  title: "Semaforo di onda verde"
  explanation: "Il semaforo di onda verde sta sulle strade con più incroci dai semafori sincronizzati. Accende un solo numero alla volta: è la velocità consigliata per trovare verde il semaforo successivo. È un consiglio, non un obbligo."
  law: [Reg 166]
4258:
  title: "Corsie reversibili: dove e come"
  explanation: "Le corsie reversibili cambiano senso secondo il traffico e si trovano su carreggiate con tre o più corsie. La freccia verde ti lascia percorrere la corsia che sta sotto. La freccia gialla lampeggiante ti ordina di lasciarla e di passare in quella verso cui punta."
  law: [Reg 164, CdS 41]
4259:
  title: "Vigile di fronte a braccia aperte"
  explanation: "Se vedi il vigile di fronte, con le braccia aperte, è come un semaforo rosso. Fermati prima della linea di arresto. Non puoi attraversare l’incrocio né girare, a destra o a sinistra."
  law: [CdS 43]
4260:
  title: "Vigile di profilo a braccia aperte"
  explanation: "Se vedi il vigile di profilo, cioè di fianco, con le braccia aperte, è come un semaforo verde. Il via libera vale per chi viaggia parallelo alle sue braccia, quindi per chi arriva dalla sua destra e dalla sua sinistra. Puoi attraversare l’incrocio con prudenza o anche girare a destra."
  law: [CdS 43]
4261:
  title: "Vigile con un braccio alzato"
  explanation: "Il braccio alzato vale come il giallo fisso del semaforo. Fermati prima dell’incrocio, se puoi farlo in sicurezza. Se sei già dentro, liberalo in fretta."
  law: [CdS 43]
4262:
  title: "Vigile con le braccia ad angolo retto"
  explanation: "Il vigile tiene il braccio destro in avanti e il sinistro di lato. Così dà via libera a chi arriva dalla sua sinistra, che può andare diritto, a destra o a sinistra. Chi arriva dalla sua destra o da dietro di lui deve fermarsi."
  law: [Reg 181, CdS 43]
4263:
  title: "Fischio prolungato"
  explanation: "Un fischio lungo del vigile ferma tutto il traffico, per far passare mezzi di soccorso o di polizia in emergenza. Se non sei ancora nell’incrocio, fermati in sicurezza. Se sei già dentro, liberalo e, se serve, fermati subito dopo. Due fischi brevi danno di nuovo via libera."
  law: [Reg 182]
4264:
  title: "Luci rosse e semibarriera alzata"
  explanation: "Le luci rosse si accendono prima che la semibarriera scenda: il treno sta già arrivando. Fermati alla linea di arresto anche se la sbarra è ancora su. Non accelerare mai per passare all’ultimo momento."
  law: [CdS 147, Reg 166]
4265:
  title: "Che cosa mostrare a un controllo"
  explanation: "Se gli agenti te li chiedono, devi mostrare patente, carta di circolazione e certificato di assicurazione, in auto come in moto. Possono controllare anche le dotazioni obbligatorie: se guidi un autoveicolo, devi mostrare il triangolo."
  law: [CdS 180, CdS 192, CdS 162]
4266:
  title: "Riconoscere gli agenti"
  explanation: "Riconosci chi fa servizio di polizia stradale dalla divisa oppure dal segnale distintivo. Il segnale distintivo è la paletta, rossa al centro e bianca intorno."
  law: [CdS 192, Reg 24]
