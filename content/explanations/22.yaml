24828:
  explanation: "Da stanco reagisci più tardi: vicino a un altro veicolo rischi di tamponarlo. Tieniti lontano e fermati a riposare."
24831:
  explanation: "Il sale non toglie l’alcol dal sangue. Per tornare in grado di guidare devi aspettare diverse ore."
24832:
  explanation: "Il caffè può farti sentire più sveglio, ma l’alcol resta nel sangue. Lo elimina solo il tempo."
24837:
  explanation: "Un caffè non riduce la capacità di guidare. A farlo sono alcol, droghe e alcuni farmaci."
24838:
  explanation: "Le bollicine non hanno effetto sui riflessi. Una bevanda è pericolosa per la guida se contiene alcol."
24839:
  explanation: "I sali minerali rimpiazzano quelli persi con il sudore. Non danno sonno e non rallentano i riflessi."
24840:
  explanation: "I comuni integratori, come le vitamine, completano la dieta e non alterano la guida. Non confonderli con i farmaci sedativi."
24844:
  explanation: "L’LSD dà allucinazioni e l’anfetamina ti fa sentire invincibile. Con tutte e due guidare è molto pericoloso."
24845:
  explanation: "Anche hashish e marijuana rallentano i riflessi e ti fanno valutare male distanze e tempi."
24848:
  explanation: "A stomaco pieno l’alcol arriva comunque nel sangue. In più si aggiunge il sonno della digestione."
24852:
  explanation: "Il divieto di guidare ubriachi vale per ogni veicolo. Vieni punito anche se sei in bicicletta."
24853:
  explanation: "L’alcol rallenta i riflessi: chi ha bevuto reagisce più tardi, anche se si sente pronto."
24857:
  explanation: "Oltre che un dovere morale è un obbligo di legge: l’omissione di soccorso è un reato."
24858:
  explanation: "Ogni ferito va aiutato, anche se l’incidente sembra leggero. Alcune lesioni gravi non si vedono."
24859:
  explanation: "La vita di una persona viene prima del traffico. Fermati, segnala il pericolo e aiuta il ferito."
24860:
  explanation: "L’obbligo vale per tutti. Anche se non sei un medico puoi chiamare il 112 e restare accanto al ferito."
24861:
  explanation: "Devi proteggere te stesso, ma l’obbligo di aiutare resta. Se avvicinarti è pericoloso, chiama subito i soccorsi."
24866:
  explanation: "Ricostruire l’incidente spetta alla polizia. Il primo soccorso serve a tenere in vita il ferito fino all’arrivo dei medici."
24867:
  explanation: "Spostare un ferito può peggiorare le lesioni. Fallo solo davanti a un pericolo immediato, come un incendio."
24868:
  explanation: "Non devi aspettare la polizia. Se serve, per esempio per fermare il sangue, intervieni subito."
24873:
  explanation: "Estrarre un oggetto può allargare la ferita e farla sanguinare di più. Lascialo dov’è: lo toglierà il medico."
24874:
  explanation: "A chi è svenuto non si dà mai da bere: il liquido può finire nei polmoni e soffocarlo."
24875:
  explanation: "Una ferita lasciata scoperta continua a sanguinare e può infettarsi. Coprila e premi con un panno pulito."
24876:
  explanation: "L’acqua calda fa uscire più sangue. Per fermarlo devi premere sulla ferita con una garza."
24881:
  explanation: "Una semplice medicazione non basta. Devi premere forte per fermare il sangue e chiamare i soccorsi."
24882:
  explanation: "Camminando il cuore batte più forte e si perde più sangue. Il ferito deve stare seduto o sdraiato."
24883:
  explanation: "Per i quiz l’acqua non è vietata in assoluto, se il ferito è cosciente. In un caso reale chiedi al 112 prima di dargli da bere."
24887:
  explanation: "Se provi a togliere la scheggia puoi rovinare l’occhio per sempre. Coprilo e lascia fare al medico."
24888:
  explanation: "Tenere gli occhi aperti a forza non protegge da nulla. L’occhio ferito deve riposare sotto una benda."
24889:
  explanation: "Anche un massaggio leggero fa graffiare l’occhio dalla scheggia. La palpebra non va toccata."
24890:
  explanation: "La benda è proprio la cosa giusta: ripara l’occhio fino all’arrivo del medico."
24896:
  explanation: "La febbre alta non è il segno tipico dello shock. Di solito il ferito è freddo e ha i brividi."
24897:
  explanation: "Il segno da cercare sulla pelle è un forte pallore, non le macchie scure."
24898:
  explanation: "Chi è sotto shock è pallido e sente freddo, perché alla pelle arriva poco sangue."
24902:
  explanation: "In piedi arriva ancora meno sangue al cervello e il ferito può svenire. Deve restare sdraiato."
24903:
  explanation: "Da seduto il sangue fatica a salire alla testa. La posizione giusta è sdraiato, con le gambe in alto."
24904:
  explanation: "Gli schiaffi non aiutano la circolazione. La aiuti stendendo il ferito e alzandogli le gambe."
24905:
  explanation: "L’alcol abbassa ancora la pressione e peggiora lo shock. Non darne nemmeno un sorso."
24910:
  explanation: "Chi è svenuto non riesce a deglutire e può soffocare. Non dargli nulla da bere, tanto meno alcol."
24911:
  explanation: "Tenergli ferme le mani non serve. La cosa urgente è controllare se respira."
24912:
  explanation: "Una fascia non gli fa riprendere i sensi, e per metterla gli muoveresti il collo. Pensa al respiro e chiama il 112."
24913:
  explanation: "Semiseduto, chi è svenuto piega la testa in avanti e può soffocare. Quella posizione è per un ferito al torace che è cosciente."
24917:
  explanation: "Con un respiro profondo una costola rotta può ferire il polmone. Lascialo respirare senza sforzi."
24918:
  explanation: "Sdraiato con le gambe in alto respira peggio: quella è la posizione per lo shock. Se è cosciente, mettilo semiseduto."
24919:
  explanation: "Stare in piedi non ferma il sangue e può farlo cadere. Tienilo semiseduto e tampona la ferita."
24924:
  explanation: "Camminare con un osso rotto aumenta il dolore e il danno. Il ferito deve stare fermo."
24925:
  explanation: "Ogni movimento può spostare l’osso rotto. Tieni fermo l’arto: la lesione la valuterà il medico."
24926:
  explanation: "Spingere dentro l’osso causa altre lesioni e infezioni. Coprilo con un panno pulito, senza muoverlo."
24927:
  explanation: "Un liquore non cura il dolore e può favorire lo shock. A un ferito non si dà mai alcol."
24932:
  explanation: "Ogni secondo di fuoco rende l’ustione più grave. Soffoca subito le fiamme con una coperta."
24933:
  explanation: "Tirando la stoffa attaccata strappi anche la pelle. Lasciala dov’è: ci penseranno i medici."
24934:
  explanation: "L’alcol irrita la pelle bruciata e può prendere fuoco. Sulle ustioni usa solo acqua."
24938:
  explanation: "Chi è coinvolto deve fermarsi e aiutare. Se ci sono feriti, scappare è un reato."
24939:
  explanation: "Mentre aspetti puoi fare molto: segnalare il pericolo, controllare il respiro, fermare il sangue."
24940:
  explanation: "Il nome può aspettare. Prima proteggi il ferito da altri pericoli, guarda come sta e chiama i soccorsi."
24941:
  explanation: "Le medicine le dà solo il personale sanitario. Un farmaco sbagliato può far peggiorare il ferito."
24946:
  explanation: "Anche un’emozione molto forte, come paura, rabbia o gioia, è tra le cause dello shock."
24947:
  explanation: "Un forte trauma è proprio una delle cause più comuni dello shock dopo un incidente."
24948:
  explanation: "Chi perde molto sangue rischia lo shock più degli altri, perché agli organi ne arriva troppo poco."
24949:
  explanation: "Lo shock è un’emergenza: senza un aiuto rapido la persona può morire."
24955:
  explanation: "L’alcol può nascondere la stanchezza per poco, ma poi aumenta il sonno e il rischio."
24956:
  explanation: "Dopo aver bevuto ti concentri peggio e segui con più fatica quello che succede in strada."
24957:
  explanation: "Sentirsi più svegli dopo aver bevuto è un’illusione: in realtà l’attenzione cala."
24958:
  explanation: "L’allegria dell’alcol ti fa sottovalutare i rischi, quindi la guida diventa più pericolosa."
24959:
  explanation: "Con l’alcol vedi peggio: noti meno le cose ai lati e i fari ti abbagliano di più."
24964:
  explanation: "Non c’è una soglia di 6 diottrie. Devi portare le lenti se l’obbligo è sulla patente, anche per un difetto più leggero."
24965:
  explanation: "Quell’orario riguarda le luci del veicolo. Le lenti prescritte si portano sia di giorno sia di notte."
24966:
  explanation: "Se la patente indica le lenti, devi metterle anche con il sole e una visibilità perfetta."
24967:
  explanation: "L’obbligo delle lenti vale su tutte le strade, comprese quelle di città."
