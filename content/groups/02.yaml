4051:
  title: "Strada deformata"
  explanation: "Questo segnale di pericolo avvisa che, di solito dopo 150 metri, la strada è deformata: il fondo è dissestato, cioè rovinato e irregolare. Puoi trovarlo insieme a un limite di velocità. Se sotto c’è un pannello con due frecce, il numero dice quanto è lungo il tratto rovinato. Nei cantieri il segnale ha il fondo giallo."
  law: [Reg 85, Reg 84, Reg 81]
4052:
  title: "Come guidare sulla strada deformata"
  explanation: "Buche e gobbe fanno saltare il veicolo e possono danneggiare le sospensioni. Adatta la velocità allo stato del fondo, soprattutto se traini un rimorchio, e tieni il volante ben saldo per non sbandare. Ricorda che può sbandare anche chi arriva di fronte a te."
  law: [Reg 85, CdS 141]
4053:
  title: "Dosso"
  explanation: "La gobba singola indica un dosso: la pendenza cambia, prima sali e subito dopo scendi. È un punto pericoloso perché la visibilità è ridotta: mentre sali non vedi che cosa c’è oltre la cima. Di solito trovi il segnale 150 metri prima."
  law: [Reg 85, Reg 81]
4054:
  title: "Come guidare su un dosso"
  explanation: "Questo segnale di pericolo annuncia un dosso, anche artificiale come quelli che fanno rallentare in città. Quando la salita ti nasconde la strada, riduci la velocità in base a quanto vedi. Inversione di marcia, fermata e sosta sono vietate su tutto il dosso, in salita e in discesa. Il sorpasso è vietato nella parte in salita, quando la strada è a doppio senso e ha solo due corsie."
  law: [CdS 148, CdS 154, CdS 158]
4055:
  title: "Cunetta"
  explanation: "Questo segnale di pericolo annuncia una cunetta: la strada prima scende e poi risale, formando una conca. Quando piove forte, l’acqua si raccoglie nel punto più basso e può allagarlo."
  law: [Reg 85]
4056:
  title: "Come guidare in una cunetta"
  explanation: "Se entri veloce in una cunetta, il colpo può rovinare le sospensioni e farti perdere il controllo. Rallenta prima e tieni il volante ben saldo. Sul fondo della conca puoi trovare fango, detriti e, quando piove, molta acqua."
  law: [Reg 85, CdS 141]
4057:
  title: "Curva pericolosa a destra"
  explanation: "Il segnale avvisa che, di solito dopo 150 metri, comincia una curva a destra. Il tratto è pericoloso perché la curva è stretta o ti fa vedere poco: rallenta prima di entrarci. Se la curva è un tornante, un pannello sotto il segnale può dirlo."
  law: [Reg 86, Reg 81, CdS 141]
4058:
  title: "Come affrontare una curva a destra"
  explanation: "Il segnale annuncia una curva pericolosa a destra. Più è stretta e meno vedi, più devi andare piano. Serve ancora più prudenza sul bagnato o con il ruotino di scorta, perché la tenuta di strada è minore. Se la strada è a doppio senso e ha solo due corsie, resta più che puoi vicino al margine destro e non sorpassare."
  law: [CdS 141, CdS 143, CdS 148]
4059:
  title: "Curva pericolosa a sinistra"
  explanation: "È un segnale di pericolo: di solito dopo 150 metri la strada smette di essere diritta e curva a sinistra. La curva ti nasconde quello che c’è più avanti. Rallenta, così puoi fermarti se trovi un ostacolo all’improvviso."
  law: [Reg 86, Reg 81, CdS 141]
4060:
  title: "Come affrontare una curva a sinistra"
  explanation: "Il segnale annuncia una curva pericolosa a sinistra. Scegli la velocità in base a quanto vedi e al raggio della curva, cioè a quanto è stretta. Vai ancora più piano se l’asfalto è bagnato o se hai montato il ruotino, che tiene meno la strada. Con due sole corsie a doppio senso non puoi sorpassare e devi restare più che puoi vicino al margine destro."
  law: [CdS 141, CdS 143, CdS 148]
4061:
  title: "Doppia curva, la prima a destra"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, due curve pericolose di seguito: la prima gira a destra. Le curve riducono la visibilità, quindi rallenta per poterti fermare davanti a un ostacolo. Sotto puoi trovare il pannello «tornanti», oppure quello con due frecce che dice quanto è lungo il tratto di curve."
  law: [Reg 86, Reg 81, CdS 141]
4062:
  title: "Guidare nella doppia curva a destra"
  explanation: "Il segnale annuncia due curve pericolose di seguito, che ti nascondono la strada. Regola la velocità in base a quanto vedi, a quanto sono strette le curve e al carico, che cambia la stabilità del veicolo. Con la pioggia serve più attenzione. Se la strada ha solo due corsie a doppio senso, stai più che puoi a destra, non sorpassare e guarda bene chi arriva di fronte."
  law: [CdS 141, CdS 143, CdS 148]
4063:
  title: "Doppia curva, la prima a sinistra"
  explanation: "È un segnale di pericolo: in genere dopo 150 metri trovi due curve pericolose, e la prima gira a sinistra. La strada non è diritta e vedi poco, quindi devi rallentare. Un pannello sotto il segnale può avvisarti che le curve sono tornanti."
  law: [Reg 86, Reg 81, CdS 141]
4064:
  title: "Guidare nella doppia curva a sinistra"
  explanation: "Il segnale annuncia due curve pericolose di seguito. In tutte e due adatta la velocità alla visibilità, al loro raggio e al carico che trasporti. Se piove, le gomme tengono meno: aumenta la prudenza. Fai attenzione a chi arriva di fronte, perché potrebbe allargarsi. Con due sole corsie a doppio senso, tieniti più che puoi sul margine destro e non sorpassare."
  law: [CdS 141, CdS 143, CdS 148]
4065:
  title: "Passaggio a livello con barriere"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un passaggio a livello con barriere o semibarriere, non importa con quanti binari. Quando lo vedi, rallenta. Con le barriere, la chiusura è segnalata da una luce rossa fissa; con le semibarriere, da due luci rosse lampeggianti. Puoi sentire anche un segnale acustico."
  law: [Reg 87, CdS 44, CdS 147]
4066:
  title: "Come attraversare con le barriere"
  explanation: "Avvicinati piano, pronto a fermarti se le barriere sono chiuse. Devi fermarti anche appena si accendono le luci rosse o parte il segnale acustico. Se c’è coda e non puoi uscire subito dall’altra parte, non entrare sui binari. Se il veicolo si guasta lì sopra, cerca di spostarlo e fai tutto il possibile per dare l’allarme ed evitare un incidente."
  law: [CdS 147, CdS 158, Reg 184]
4067:
  title: "Passaggio a livello senza barriere"
  explanation: "La locomotiva è il segnale di pericolo del passaggio a livello senza barriere: niente ti separa dal treno, quindi serve la massima prudenza. Di solito sta a 150 metri dai binari, sopra il pannello distanziometrico con tre barre rosse. Subito prima della ferrovia trovi poi la croce di Sant’Andrea: semplice con un binario, doppia con due o più."
  law: [Reg 87, CdS 147]
4068:
  title: "Come attraversare senza barriere"
  explanation: "Senza barriere serve la massima prudenza. Meno vedi la ferrovia, più devi rallentare, per poterti fermare prima dei binari. Attraversa solo dopo aver controllato, a destra e a sinistra, che non arrivi un treno. Sui binari e nelle loro vicinanze la fermata e la sosta sono vietate."
  law: [CdS 147, CdS 158, CdS 148]
4069:
  title: "Croce di Sant’Andrea"
  explanation: "La croce di Sant’Andrea è un segnale di pericolo, anche se non è un triangolo. Sta subito prima del binario, nei passaggi a livello senza barriere, quindi la incontri dopo il segnale con la locomotiva. La croce semplice indica che il binario è uno solo. Può essere montata in orizzontale o, se manca spazio, in verticale."
  law: [Reg 87, Reg 184]
4070:
  title: "Doppia croce di Sant’Andrea"
  explanation: "La doppia croce è il segnale di pericolo di un passaggio a livello senza barriere con due o più binari. La trovi subito prima della ferrovia, dopo i pannelli a barre rosse, a volte insieme allo STOP. Se arriva un treno, fermati prima della striscia di arresto. Quando è passato, guarda di nuovo: sull’altro binario può arrivarne un secondo."
  law: [Reg 87, Reg 184, CdS 147]
4071:
  title: "Pannelli distanziometrici"
  explanation: "Questi pannelli ti dicono quanto manca a un passaggio a livello, con o senza barriere. Incontri prima quello con tre barre, a circa 150 metri, poi quello con due a 100 metri e quello con una a 50. Il primo sta sotto il triangolo con il cancelletto o con la locomotiva. Se le barriere mancano, dopo i pannelli trovi la croce di Sant’Andrea."
  law: [Reg 87, Reg 81]
4072:
  title: "Attraversamento tranviario"
  explanation: "Il segnale avvisa, in città e fuori, di una linea del tram non regolata da semafori. I binari possono attraversare la strada oppure occuparne una parte, lasciando meno spazio agli altri veicoli. Rallenta e fai attenzione: puoi incontrare un tram e non devi ostacolarlo."
  law: [Reg 88, CdS 145]
4073:
  title: "Come comportarsi con il tram"
  explanation: "Puoi viaggiare sui binari se non ostacoli il tram, ma lì le gomme tengono meno quando freni. Ricorda che il tram ha bisogno di più spazio di un’auto per fermarsi. Quando è in marcia lo sorpassi a destra, se c’è posto. Se è fermo in mezzo alla strada per i passeggeri, puoi superarlo a destra solo dove c’è il salvagente. Alle fermate fai sempre attenzione ai pedoni."
  law: [CdS 148, CdS 143, Reg 88]
4074:
  title: "Preavviso di attraversamento pedonale"
  explanation: "Il triangolo avvisa che più avanti ci sono le strisce pedonali. Fuori città sta di solito 150 metri prima, ma puoi trovarlo anche nei centri abitati. Devi dare la precedenza ai pedoni sulle strisce e non puoi sorpassare chi si è fermato per farli passare."
  law: [Reg 88, CdS 191, CdS 148]
4075:
  title: "Come comportarsi alle strisce pedonali"
  explanation: "Rallenta e preparati a fermarti: se non dai la precedenza ai pedoni sulle strisce, perdi punti della patente. Tieni la distanza per non tamponare chi frena per farli passare, e non sorpassarlo. Sopra le strisce sono vietate sia la sosta sia la fermata."
  law: [CdS 191, CdS 148, CdS 158]
4076:
  title: "Preavviso di attraversamento ciclabile"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un attraversamento ciclabile, disegnato sull’asfalto con segni appositi. In quel punto possono arrivare ciclisti dai lati della strada. Rallenta per non metterli in pericolo."
  law: [Reg 88, Reg 81, CdS 40]
4077:
  title: "Precedenza ai ciclisti che attraversano"
  explanation: "Sull’attraversamento ciclabile i ciclisti hanno la precedenza: non devi ostacolarli né metterli in pericolo. Rallenta e, se serve, fermati. Non sorpassare un veicolo fermo per farli passare, perché ti nasconde chi sta attraversando."
  law: [CdS 40, Reg 88]
4078:
  title: "Discesa pericolosa"
  explanation: "Leggi il disegno da sinistra a destra: scende, quindi annuncia una discesa pericolosa. Il numero in percentuale è la pendenza. In discesa ti serve più spazio per frenare: riduci la velocità e metti una marcia bassa."
  law: [Reg 89, CdS 141]
4079:
  title: "Come guidare in discesa"
  explanation: "In una discesa ripida metti una marcia bassa: così è il motore a trattenere il veicolo. Se freni a lungo, i freni si surriscaldano e funzionano male. Vai piano per non tamponare chi è più lento di te, e aumenta la prudenza sul bagnato."
  law: [Reg 89, CdS 141]
4080:
  title: "Salita ripida"
  explanation: "Il disegno si alza da sinistra a destra: più avanti c’è una salita ripida, e la percentuale ne indica la pendenza. Affrontala con prudenza e con una marcia bassa, che dà più forza alle ruote."
  law: [Reg 89]
4081:
  title: "Strettoia simmetrica"
  explanation: "Questo segnale di pericolo avvisa che la carreggiata si stringe da tutti e due i lati; ha il fondo giallo se la causa è un cantiere. Rallenta, perché può essere difficile passare insieme a chi arriva di fronte. Se c’è posto per un solo veicolo, dopo puoi trovare il segnale che dice chi va per primo: con il disco dal bordo rosso aspetti, con il quadrato blu passi tu."
  law: [Reg 90, Reg 110, Reg 114]
4082:
  title: "Strettoia a sinistra"
  explanation: "In questo segnale di pericolo piega la linea di sinistra: la carreggiata si stringe da quel lato. Passare insieme a chi arriva di fronte può essere difficile, quindi rallenta e, se serve, fermati. Quando il restringimento dipende da un cantiere, il fondo del segnale è giallo."
  law: [Reg 90, CdS 141, Reg 42]
4083:
  title: "Strettoia a destra"
  explanation: "La linea di destra piega verso l’interno: da quel lato un muretto o un altro ostacolo fisso stringe la carreggiata in modo pericoloso. Puoi trovare il segnale sia a senso unico sia a doppio senso. Se ha il fondo giallo, a togliere spazio è un cantiere."
  law: [Reg 90, Reg 42]
4084:
  title: "Ponte mobile"
  explanation: "Questo segnale di pericolo annuncia un ponte che si apre per far passare le barche. Sotto può avere il pannello con tre barre rosse e quello con gli orari in cui il ponte si muove. Vicino al ponte puoi trovare luci rosse lampeggianti: quando sono accese devi fermarti."
  law: [Reg 91, Reg 166]
4085:
  title: "Strada sdrucciolevole"
  explanation: "Sdrucciolevole vuol dire scivolosa: in certe condizioni, su quel tratto le gomme perdono aderenza. Il pannello sotto il segnale dice quando: la nuvola indica la pioggia, i cristalli indicano il ghiaccio. Vai piano ed evita le manovre brusche."
  law: [Reg 93, CdS 141]
4086:
  title: "Come guidare sul fondo scivoloso"
  explanation: "Con pioggia o ghiaccio le gomme tengono poco, e basta un gesto brusco per sbandare. Rallenta e usa con dolcezza freno, acceleratore e volante. La frenata diventa più lunga, quindi aumenta la distanza di sicurezza."
  law: [Reg 93, CdS 141]
4087:
  title: "Bambini"
  explanation: "Questo segnale di pericolo si trova vicino ai luoghi frequentati dai bambini (o fanciulli): scuole, giardini pubblici, campi da gioco. Un bambino può correre in strada senza guardare. Vai piano e aspettati gesti imprudenti."
  law: [Reg 94, CdS 141, CdS 191]
4088:
  title: "Come guidare vicino ai bambini"
  explanation: "I bambini si muovono in modo imprevedibile. Rallenta e tieni d’occhio anche quelli sul marciapiede, perché possono scendere in strada all’improvviso. Se un veicolo si è fermato per farli attraversare, non puoi sorpassarlo."
  law: [CdS 141, CdS 191, CdS 148]
4089:
  title: "Animali domestici vaganti"
  explanation: "La mucca avvisa che animali domestici liberi possono attraversare la strada o trovarsi sulla carreggiata. Fai attenzione e rallenta. Se non si spostano o sembrano spaventati, fermati e aspetta."
  law: [Reg 95, CdS 141]
4090:
  title: "Animali selvatici vaganti"
  explanation: "Il capriolo che salta avvisa che animali selvatici possono attraversare o comparire sulla carreggiata all’improvviso. Rallenta per non investirli. Se un animale ti passa davanti o si mostra spaventato, sii pronto a fermarti."
  law: [Reg 95, CdS 141]
4091:
  title: "Doppio senso di circolazione"
  explanation: "Questo segnale di pericolo avvisa che il senso unico sta per finire: sulla stessa carreggiata si viaggerà nei due sensi. Tra poco puoi trovare veicoli di fronte, quindi serve più prudenza, soprattutto se il sorpasso è permesso e vuoi farlo. Con il fondo giallo, il doppio senso dipende da lavori in corso."
  law: [Reg 96, Reg 31]
4092:
  title: "Sbocco su molo o su argine"
  explanation: "Questo segnale di pericolo avvisa che la strada arriva su un molo, sulla banchina di un porto o sull’argine di un fiume o di un canale. Il rischio è cadere in acqua. Sii molto prudente, soprattutto di notte e in retromarcia, quando vedi male il bordo."
  law: [Reg 97]
4093:
  title: "Materiale instabile sulla strada"
  explanation: "Sull’asfalto puoi trovare ghiaia o pietrisco: le gomme tengono meno e rischi di slittare o sbandare. Le ruote possono anche lanciare i sassolini lontano, contro altri veicoli o contro i pedoni a lato della strada. Rallenta, soprattutto quando incroci qualcuno, e stai più distante da chi ti precede. Nei cantieri il segnale ha il fondo giallo."
  law: [Reg 98, Reg 31]
4094:
  title: "Caduta massi da sinistra"
  explanation: "La parete è disegnata a sinistra: da quel lato possono cadere massi e pietre, e puoi trovarli già sulla carreggiata. Rallenta per riuscire a evitarli. È meglio non sostare a lungo in quel tratto."
  law: [Reg 98]
4095:
  title: "Caduta massi da destra"
  explanation: "Dalla parete di roccia alla tua destra possono staccarsi pietre, che poi restano sulla carreggiata. Riduci la velocità per non urtarle. Tieni la distanza: chi ti precede può frenare di colpo davanti a un masso."
  law: [Reg 98]
4096:
  title: "Preavviso di semaforo verticale"
  explanation: "Questo segnale di pericolo annuncia un semaforo con le luci in verticale: rallenta, perché potresti doverti fermare. Sulle strade extraurbane è obbligatorio prima di ogni semaforo, perché lì si arriva più veloci. Al posto del disco giallo può avere una luce gialla lampeggiante. Prima di un cantiere ha il fondo giallo."
  law: [Reg 99, Reg 42]
4097:
  title: "Aeromobili a bassa quota"
  explanation: "Trovi questo segnale vicino agli aeroporti e alle piste di decollo e atterraggio, dove gli aerei volano bassi. Ti avvisa che un rumore forte o una luce abbagliante possono sorprenderti mentre guidi."
  law: [Reg 100]
4098:
  title: "Forte vento laterale"
  explanation: "La manica a vento avvisa di raffiche laterali forti e improvvise, tipiche dei viadotti e delle uscite dalle gallerie. Procedi con prudenza e tieni il volante ben saldo. Rischiano di più i furgoni e i veicoli con il telone, perché hanno fianchi molto grandi."
  law: [Reg 101]
4099:
  title: "Come guidare con il vento laterale"
  explanation: "Più grande è il fianco del veicolo, più il vento lo spinge: rischiano molto i telonati e chi traina un rimorchio o un caravan. Sono in pericolo anche i veicoli a due ruote, che perdono facilmente l’equilibrio. Rallenta, tieni bene il volante e, con un telonato, fermati se serve. Può sbandare anche chi arriva di fronte."
  law: [Reg 101, CdS 141]
4100:
  title: "Pericolo di incendio"
  explanation: "La strada attraversa o costeggia un bosco o un’altra zona che prende fuoco facilmente. Un pannello sotto il segnale dice quanto è lungo il tratto a rischio. Né tu né i passeggeri potete buttare sigarette dal finestrino: ne basta una accesa per far partire un incendio."
  law: [Reg 102, CdS 15]
4101:
  title: "Preavviso di rotatoria"
  explanation: "Il segnale avvisa che il prossimo incrocio, tra due o più strade, è una rotatoria: si gira nel verso delle frecce, cioè in senso antiorario. Si usa sulle strade extraurbane e, quando serve per la sicurezza, anche nei centri abitati."
  law: [Reg 96]
4102:
  title: "Altri pericoli"
  explanation: "Il punto esclamativo chiede prudenza per un pericolo vicino che non ha un segnale tutto suo. Il pannello spiega quale: i cristalli indicano il ghiaccio, le due locomotive i binari di manovra vicino a fabbriche o porti, il mezzo con la lama gli sgombraneve al lavoro. Solo in un’emergenza il triangolo può essere usato senza pannello."
  law: [Reg 103, Reg 83]
4103:
  title: "Banchina pericolosa"
  explanation: "La banchina è la fascia a lato della carreggiata. Questo segnale di pericolo avvisa che può cedere o che non è praticabile: rischi di finire nel fosso o nella cunetta laterale. Non avvicinarti troppo al bordo destro della strada."
  law: [Reg 92]
4104:
  title: "Preavviso di semaforo orizzontale"
  explanation: "Questo segnale di pericolo annuncia, di solito a 150 metri, un semaforo con le luci in orizzontale, una accanto all’altra. Rallenta, così puoi fermarti se serve. Al posto del disco giallo può esserci una vera luce gialla che lampeggia."
  law: [Reg 99, Reg 81]
