distance-panels:
  picture: "465cc5fc2ad9"
  name: "Pannelli di distanza"
  description: "In alto, con la lettera A: pannello rettangolare bianco con la scritta «320 m». In basso, con la lettera B: pannello rettangolare bianco con la scritta «3,8 km»."
  meaning: "Ti dicono quanto manca al punto in cui comincia il pericolo o la regola, oppure al luogo indicato. La distanza è in metri (A) o in chilometri (B)."
extent-panels:
  picture: "0c8bb15966d3"
  name: "Pannelli di estesa"
  description: "In alto, con la lettera A: pannello rettangolare bianco con la scritta «380 m» tra due frecce nere verso l’alto. In basso, con la lettera B: pannello rettangolare bianco con la scritta «2,8 km» tra due frecce nere verso l’alto."
  meaning: "Ti dicono per quanta strada dura il pericolo o la regola, in metri (A) o in chilometri (B). Le due frecce li distinguono dai pannelli di distanza."
daily-hours-panels:
  picture: "1ce8f042a2ab"
  name: "Pannelli di validità oraria"
  description: "In alto, con la lettera A: pannello rettangolare bianco con la scritta «0-24». In basso, con la lettera B: pannello rettangolare bianco con la scritta «7,30-19,00»."
  meaning: "Ti dicono in quali ore vale il segnale, ogni giorno: sempre (A) oppure solo dalle 7.30 alle 19.00 (B)."
holiday-hours-panel:
  picture: "5dc82bdc3d31"
  name: "Validità nei giorni festivi"
  description: "Pannello rettangolare bianco con una croce nera e la scritta «8,00 - 20,00»."
  meaning: "La croce significa domenica e giorni festivi. Il segnale vale solo in quei giorni, dalle 8.00 alle 20.00."
working-day-hours-panel:
  picture: "a67129aebe5d"
  name: "Validità nei giorni lavorativi"
  description: "Pannello rettangolare bianco con due martelli incrociati e la scritta «8,00 - 20,00»."
  meaning: "I martelli incrociati significano giorni lavorativi. Il segnale vale solo in quei giorni, dalle 8.00 alle 20.00."
articulated-trucks-panel:
  picture: "1e8037e3d9f8"
  name: "Pannello di limitazione"
  description: "Pannello rettangolare bianco con la sagoma nera di una motrice con semirimorchio, vista di lato."
  meaning: "Il segnale sopra il pannello riguarda soltanto il tipo di veicolo disegnato: qui gli autoarticolati. Lo trovi sia con gli obblighi sia con i divieti."
start-panels:
  picture: "c395e8b59a8c"
  name: "Pannelli di inizio"
  description: "In alto, con la lettera A: pannello bianco stretto e verticale con una freccia nera verso l’alto. In basso, con la lettera B: pannello bianco orizzontale con una freccia nera verso sinistra."
  meaning: "Da qui comincia il pericolo, la regola o la zona indicata dal segnale. Il pannello può essere verticale (A) o orizzontale (B); la freccia non è una direzione da seguire."
continuation-panels:
  picture: "8424eb728900"
  name: "Pannelli di continuazione"
  description: "In alto, con la lettera A: pannello bianco stretto e verticale con due frecce nere, una verso l’alto e una verso il basso. In basso, con la lettera B: pannello bianco orizzontale con due frecce nere, una verso sinistra e una verso destra."
  meaning: "Il segnale valeva già prima di questo punto e vale anche dopo. Il pannello può essere verticale (A) o orizzontale (B)."
end-panels:
  picture: "974b5c624aad"
  name: "Pannelli di fine"
  description: "In alto, con la lettera A: pannello bianco stretto e verticale con una freccia nera verso il basso. In basso, con la lettera B: pannello bianco orizzontale con una freccia nera verso destra."
  meaning: "Qui termina il pericolo, la regola o la zona indicata dal segnale. Il pannello può essere verticale (A) o orizzontale (B)."
markings-repainting-panel:
  picture: "799ccdc1b60a"
  name: "Segni orizzontali in rifacimento"
  description: "Pannello quadrato grigio scuro con un pennello che traccia una larga striscia bianca."
  meaning: "Le strisce sull’asfalto per ora mancano, perché le stanno rifacendo. Lo trovi sotto il segnale di altri pericoli: guida con più attenzione."
accident-panel:
  picture: "7cc7deda7625"
  name: "Pannello di incidente"
  description: "Pannello quadrato rosso con due auto bianche viste dall’alto: il muso di una tocca il fianco dell’altra, tra raggi bianchi."
  meaning: "Più avanti c’è stato un incidente e i veicoli ingombrano la strada. Rallenta."
shunting-tracks-panel:
  picture: "83c8d9832d95"
  name: "Attraversamento di binari di manovra"
  description: "Pannello rettangolare bianco con due locomotive a vapore nere."
  meaning: "La strada incrocia binari usati per le manovre dei treni, vicino a fabbriche, porti o scali merci. Sta sotto il segnale di altri pericoli: rallenta."
snow-plough-panel:
  picture: "eba860d1cbf4"
  name: "Sgombraneve in azione"
  aliases: ["spazzaneve"]
  description: "Pannello rettangolare bianco con un fiocco di neve nero e un autocarro con lampeggiante e una lama davanti."
  meaning: "Sotto il segnale di altri pericoli, ti avvisa che puoi incontrare mezzi che tolgono la neve. Rallenta e resta ad almeno 20 metri da loro."
flooding-panel:
  picture: "7492c1fee6e7"
  name: "Zona soggetta ad allagamento"
  aliases: ["strada allagata"]
  description: "Pannello rettangolare bianco con tre linee blu ondulate orizzontali."
  meaning: "Con piogge forti o mareggiate, qui l’acqua può coprire la strada. In quei casi procedi molto piano."
queue-panel:
  picture: "06d66375d9bf"
  name: "Pannello di coda"
  aliases: ["ingorgo"]
  description: "Pannello quadrato bianco con due lunghe file di auto nere viste da dietro, molto vicine, con le luci rosse accese."
  meaning: "Più avanti il traffico può essere lento o fermo in colonna. Rallenta per non tamponare; in autostrada può convenirti uscire."
construction-machinery-panel:
  picture: "0bf1688b80fd"
  name: "Mezzi di lavoro in azione"
  description: "Pannello rettangolare bianco con un mezzo cingolato nero con la benna alzata e una persona alla guida."
  meaning: "Puoi incontrare ruspe, escavatori e altre macchine di cantiere che si muovono sulla strada. Passa con molta prudenza."
ice-panel:
  picture: "ff12b48c0a33"
  name: "Pannello di pericolo di ghiaccio"
  aliases: ["fiocco di neve", "strada ghiacciata"]
  description: "Pannello rettangolare blu con due cristalli bianchi a sei punte."
  meaning: "Quando fa freddo, su questo tratto può formarsi ghiaccio, anche sotto la neve. Vai piano ed evita manovre brusche."
rain-panel:
  picture: "c8d5118b9352"
  name: "Pannello di pericolo con pioggia"
  description: "Pannello rettangolare bianco con una nuvola grigia da cui scendono molti trattini neri obliqui."
  meaning: "Quando piove, questo tratto diventa scivoloso e può coprirsi di fango. Rallenta e stai più lontano dal veicolo davanti."
slow-trucks-panel:
  picture: "23fe8714c511"
  name: "Autocarri in rallentamento"
  description: "Pannello quadrato bianco con un autocarro che sale lungo una linea inclinata e un’auto subito dietro; tra i due ci sono tre trattini a ventaglio."
  meaning: "Su questa salita i mezzi pesanti vanno molto piano. Modera la velocità: potresti trovartene uno davanti all’improvviso."
tow-away-panel:
  picture: "48c07fe20e08"
  name: "Zona rimozione coatta"
  aliases: ["rimozione forzata", "carro attrezzi"]
  description: "Pannello rettangolare bianco con il retro di un autocarro con una gru che solleva la parte anteriore di un’auto."
  meaning: "Accompagna un divieto di sosta. Se lasci qui il veicolo, il carro attrezzi può portarlo via subito."
lane-arrow-panel:
  picture: "6699c0079c1a"
  name: "Segnale di corsia"
  description: "Pannello rettangolare bianco con una freccia nera corta e larga, rivolta verso il basso."
  meaning: "Sta in alto sopra la strada e punta su una corsia. Il segnale o la destinazione che accompagna riguarda solo quella corsia."
hairpin-bend-panels:
  picture: "aa98c72ec6f1"
  name: "Pannelli di tornante"
  description: "In alto, con la lettera A: pannello rettangolare bianco con la scritta «tornante». In basso, con la lettera B: un pannello uguale con la scritta «3 tornanti»."
  meaning: "Ti avvisano di una curva molto stretta e pericolosa (A) o di una serie di queste curve (B). Rallenta prima di arrivarci."
street-cleaning-panel:
  picture: "e02ec5b547f8"
  name: "Pulizia meccanica della strada"
  aliases: ["spazzatrice"]
  description: "Pannello quadrato bianco con le scritte «lun - ven» e «21,00 - 4,00». Sotto, un automezzo nero con un lampeggiante e una spazzola."
  meaning: "Mostra quando passa la macchina che pulisce la strada. Se sta sotto un divieto di sosta, il divieto vale soltanto in quei giorni e in quelle ore."
main-road-course-panels:
  picture: "a024586fad7b"
  name: "Andamento della strada principale"
  description: "Tre pannelli quadrati bianchi con linee nere. A: una linea larga verticale, con una linea sottile per lato. B: una linea larga che dal basso curva a destra, con una linea sottile a sinistra e una in alto. C: la stessa linea larga curva, con una linea sottile obliqua in alto a sinistra."
  meaning: "Stanno sotto i segnali di precedenza e disegnano l’incrocio. La linea larga è la strada principale, che ha la precedenza; le linee sottili sono le strade secondarie."
except-buses-panel:
  picture: "4c2429815b2e"
  name: "Pannello di eccezione"
  description: "Pannello rettangolare bianco con la scritta «eccetto» sopra un autobus nero visto di lato."
  meaning: "Il segnale sopra il pannello, per esempio un obbligo o un divieto, non vale per i veicoli disegnati: qui tutti gli autobus. Non lo trovi mai da solo."
