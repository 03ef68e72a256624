# headingPrefix is how the topic's title begins in the PDF; thumbnail is a figure id.
- number: 1
  title: "Strada, veicoli e doveri"
  headingPrefix: "Definizioni stradali"
  thumbnail: four-lane-dual-carriageway
- number: 2
  title: "Segnali di pericolo"
  headingPrefix: "Segnali di pericolo"
  thumbnail: other-dangers
- number: 3
  title: "Segnali di divieto"
  headingPrefix: "Segnali di divieto"
  thumbnail: no-entry
- number: 4
  title: "Segnali di obbligo"
  headingPrefix: "Segnali di obbligo"
  thumbnail: ahead-only
- number: 5
  title: "Segnali di precedenza"
  headingPrefix: "Segnali di precedenza"
  thumbnail: give-way
- number: 6
  title: "Segnaletica orizzontale"
  headingPrefix: "Segnaletica orizzontale"
  thumbnail: zebra-crossing-marking
- number: 7
  title: "Semafori e agenti"
  headingPrefix: "Segnalazioni semaforiche"
  thumbnail: vehicle-traffic-light
- number: 8
  title: "Segnali di indicazione"
  headingPrefix: "Segnali di indicazione"
  thumbnail: pedestrian-crossing-location
- number: 9
  title: "Segnali complementari e di cantiere"
  headingPrefix: "Segnali complementari"
  thumbnail: road-works
- number: 10
  title: "Pannelli integrativi"
  headingPrefix: "Pannelli integrativi"
  thumbnail: distance-panels
- number: 11
  title: "Velocità e passaggi a livello"
  headingPrefix: "Limiti di velocità"
  thumbnail: speed-limit-80
- number: 12
  title: "Distanza di sicurezza"
  headingPrefix: "Distanza di sicurezza"
  thumbnail: minimum-distance-70
- number: 13
  title: "Norme di circolazione"
  headingPrefix: "Norme sulla circol"
  thumbnail: mandatory-roundabout
- number: 14
  title: "Precedenza agli incroci"
  headingPrefix: "Esempi di precedenza"
  thumbnail: crossroads-c-h-l
- number: 15
  title: "Sorpasso"
  headingPrefix: "Norme sul sorpasso"
  thumbnail: no-overtaking
- number: 16
  title: "Fermata, sosta e partenza"
  headingPrefix: "Fermata, sosta"
  thumbnail: no-parking
- number: 17
  title: "Ingombro, autostrade, carico e traino"
  headingPrefix: "Ingombro della carreggiata"
  thumbnail: projecting-load-plate
- number: 18
  title: "Luci, frecce e spie"
  headingPrefix: "Uso delle luci"
  thumbnail: low-beam-symbol
- number: 19
  title: "Cinture, casco e dispositivi"
  headingPrefix: "Dispositivi di equipaggiamento"
  thumbnail: seat-belt-symbol
- number: 20
  title: "Patenti, documenti e sanzioni"
  headingPrefix: "Patenti di guida"
  thumbnail: police-stop
- number: 21
  title: "Incidenti e guida dei motocicli"
  headingPrefix: "Comportamenti per prevenire"
  thumbnail: accident-panel
- number: 22
  title: "Alcol, droga e primo soccorso"
  headingPrefix: "Guida in relazione"
  thumbnail: emergency-department
- number: 23
  title: "Responsabilità e assicurazione"
  headingPrefix: "Responsabilità civile"
  thumbnail: motor-vehicles-only
- number: 24
  title: "Consumi e ambiente"
  headingPrefix: "Limitazione dei consumi"
  thumbnail: fuel-station
- number: 25
  title: "Veicolo e manutenzione"
  headingPrefix: "Elementi costitutivi"
  thumbnail: brake-warning-symbol
