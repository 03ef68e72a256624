left-turn-before-center-a-n:
  picture: "53114754db33"
  name: "Svolta a sinistra prima del centro"
  description: "Incrocio a quattro strade visto dall’alto, con un punto bianco al centro. L’auto nera N è arrivata dal basso ed esce a sinistra; l’auto rossa A è arrivata dall’alto ed esce a destra. Le due traiettorie curve non si incrociano: ogni auto ha il punto bianco alla propria destra."
  meaning: "È il modo normale di girare a sinistra: passi prima del centro dell’incrocio, che resta alla tua destra. Così le due auto non si tagliano la strada. Fai diversamente solo se lo indica la segnaletica."
roundabout-h-s:
  picture: "cc714a88977e"
  name: "Svolta a sinistra con rotatoria"
  description: "Incrocio a quattro strade visto dall’alto, con un punto bianco al centro e una striscia bianca trasversale a ogni ingresso. L’auto nera H arriva da destra e va verso il basso; l’auto rossa S arriva dal basso e va verso sinistra. Accanto a ognuna c’è un disco blu con tre frecce bianche in cerchio. H curva dopo il punto bianco, che resta alla sua sinistra; S curva prima, e il punto resta alla sua destra."
  meaning: "Qui c’è il segnale di rotatoria. Per andare a sinistra passi oltre il centro e gli giri attorno, tenendolo alla tua sinistra, come fa l’auto H. L’auto S sbaglia, perché gira prima del centro."
left-turn-around-center-a-g:
  picture: "fdc06d47ef3d"
  name: "Svolta a sinistra attorno al centro"
  description: "Incrocio a quattro strade visto dall’alto, senza segnali, con un punto bianco al centro. L’auto nera A è arrivata dal basso ed esce a sinistra; l’auto rossa G è arrivata dall’alto ed esce a destra. Le due traiettorie si incrociano due volte: ogni auto ha il punto bianco alla propria sinistra."
  meaning: "Le due auto girano attorno al centro e le loro traiettorie si incrociano due volte. Non è il modo normale di svoltare a sinistra: fallo solo dove la segnaletica lo chiede, per esempio con il segnale di rotatoria."
crossroads-tram-a-m-o-t:
  picture: "d60703b3b2fc"
  name: "Incrocio con tram: A, M, O, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto gialla A arriva da sinistra e svolta alla sua sinistra, nella strada in alto. Il veicolo a due ruote M, mostrato anche di lato in un riquadro, arriva da destra, accanto a T, e va diritto. L’auto nera O arriva dall’alto e va diritto. Il tram verde T, sui binari, arriva da destra, accanto a M, e va diritto."
  meaning: "Il tram T passa per primo. Gli altri hanno tutti qualcuno a destra, perciò A avanza fino al centro e aspetta. Passano poi O e M; infine A completa la svolta."
t-junction-b-c-h:
  picture: "6148cff10898"
  name: "Incrocio a T: B, C, H"
  description: "Pianta di tre strade che si incontrano, senza segnali: una a destra, una in basso e una a sinistra. L’autobus rosso B arriva da destra e va diritto. L’auto gialla C arriva da sinistra e va diritto. L’autobus blu H arriva dal basso e svolta alla sua sinistra, nella strada di sinistra."
  meaning: "Passa per primo B, che ha la destra libera; poi H e infine C, che ha H a destra. Essere un autobus non dà alcuna precedenza."
skewed-junction-a-c-r:
  picture: "263b8fecb44c"
  name: "Incrocio obliquo: A, C, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a sinistra e una a sinistra. L’auto gialla A arriva da destra e va diritto. L’auto blu C arriva dal basso a sinistra e piega alla sua sinistra, nella strada in alto. L’auto rossa R arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra."
  meaning: "R ha la destra libera e passa per primo; seguono A e poi C. Un veicolo della polizia con sirena e lampeggiante accesi passerebbe invece prima di tutti."
crossroads-c-h-l:
  picture: "f2d12be9bee5"
  name: "Incrocio: C, H, L"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto gialla C arriva dall’alto e svolta alla sua sinistra, nella strada di destra. L’auto rossa H arriva da destra e svolta alla sua sinistra, nella strada in basso. L’auto blu L arriva da sinistra e va diritto."
  meaning: "L ha la destra libera e passa per primo. Poi passa C, che ha L a destra. Per ultimo passa H, che deve aspettare C."
five-way-a-b-e:
  picture: "8af65c2b46dd"
  name: "Incrocio a cinque strade: A, B, E"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto blu A arriva da sinistra e svolta alla sua sinistra, nella strada in alto. L’auto gialla B arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra. L’auto rossa E arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra."
  meaning: "A ha la destra libera e passa per primo. Poi passa E, che ha A a destra. Per ultimo passa B, che deve aspettare E."
five-way-a-c-r:
  picture: "faa5cb41f962"
  name: "Incrocio a cinque strade: A, C, R"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto blu A arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra. L’auto rossa C arriva dal basso a sinistra e piega alla sua destra, nella strada di destra. L’auto gialla R arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra."
  meaning: "R ha la destra libera e passa per primo. Poi passa A, che ha R a destra. Per ultimo passa C, che deve aspettare A."
crossroads-b-d-l-r:
  picture: "5ca00d51e0a6"
  name: "Incrocio: B, D, L, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’autocarro rosso B arriva da sinistra e va diritto. L’auto blu D arriva dal basso e va diritto. L’auto nera L è già nella strada di destra e si allontana. L’auto verde R arriva da destra e va diritto."
  meaning: "L ha già superato l’incrocio. R ha la destra libera e passa per primo; poi tocca a D e infine all’autocarro B, che ha D a destra."
skewed-junction-b-d-n-p:
  picture: "ee1e50e1330f"
  name: "Incrocio obliquo: B, D, N, P"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una a destra, una in basso a sinistra, una a sinistra e una in alto a sinistra. L’auto nera B arriva dall’alto a sinistra e svolta alla sua destra, nella strada in basso a sinistra. L’auto blu D arriva dal basso a sinistra e piega alla sua destra, nella strada di destra. L’auto rossa N arriva da destra e va diritto. L’auto gialla P arriva da sinistra e va diritto."
  meaning: "D piega a destra senza incontrare N e passa per primo. Seguono P, B e infine N: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-a-c-d-h:
  picture: "a0f1ab8d60f1"
  name: "Incrocio con spartitraffico: A, C, D, H"
  description: "Pianta di quattro strade che si incontrano, senza segnali. La strada verticale ha un’aiuola al centro. L’auto gialla A arriva da destra e va diritto. L’autocarro rosso C arriva dall’alto e va diritto. L’auto blu D arriva da sinistra e svolta alla sua destra, nella strada in basso. L’auto bianca H arriva dal basso e va diritto."
  meaning: "D gira a destra senza incontrare H e passa per primo. Seguono C, A e infine H: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-a-c-d-l:
  picture: "b850df06b1cc"
  name: "Incrocio: A, C, D, L"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto verde A arriva dal basso, accanto a C, e svolta alla sua sinistra, nella strada di sinistra. L’auto rossa C arriva dal basso, accanto ad A, e va diritto. L’auto blu D arriva da sinistra e va diritto. L’auto nera L arriva da destra e va diritto."
  meaning: "L ha la destra libera e passa per primo. Poi A e C, affiancati, passano insieme. D li ha a destra e passa per ultimo."
crossroads-b-d-h-l:
  picture: "b60bc92f02f9"
  name: "Incrocio: B, D, H, L"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto verde B arriva dal basso e svolta alla sua sinistra, nella strada di sinistra. L’auto blu D arriva da destra e va diritto. L’auto rossa H arriva dall’alto e svolta alla sua destra, nella strada di sinistra. L’auto gialla L arriva da sinistra e va diritto."
  meaning: "H gira a destra senza incontrare L e passa per primo. Seguono D, B e infine L: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-b-d-n-r:
  picture: "e00af55eb946"
  name: "Incrocio: B, D, N, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto nera B arriva dall’alto e svolta alla sua sinistra, nella strada di destra. L’auto blu D arriva dal basso, accanto a N, e svolta alla sua sinistra, nella strada di sinistra. L’auto rossa N arriva dal basso, accanto a D, e va diritto. L’auto gialla R arriva da destra e va diritto."
  meaning: "B avanza per primo, ma si ferma al centro perché, girando, trova N alla sua destra. Così passa R, poi D e N insieme. B completa la svolta dopo N."
six-way-a-c-p:
  picture: "603283f2c211"
  name: "Incrocio a sei strade: A, C, P"
  description: "Pianta di sei strade che si incontrano, senza segnali: una in alto, una in alto a destra, una a destra, una in basso, una in basso a sinistra e una in alto a sinistra. L’auto gialla A arriva da destra e svolta alla sua destra, nella strada in alto. L’auto rossa C arriva dall’alto a destra e svolta alla sua sinistra, nella strada di destra. L’auto blu P arriva dal basso a sinistra e piega alla sua sinistra, nella strada in alto."
  meaning: "C ha la destra libera e passa per primo. Poi passa A, che ha C a destra. Per ultimo passa P, che deve aspettare A."
six-way-c-n-s:
  picture: "73c0f8a9099d"
  name: "Incrocio a sei strade: C, N, S"
  description: "Pianta di sei strade che si incontrano, senza segnali: una in alto, una in alto a destra, una in basso a destra, una in basso, una in basso a sinistra e una a sinistra. L’auto bianca C arriva dall’alto e va diritto. L’auto rossa N arriva da sinistra e svolta alla sua destra, nella strada in basso. L’auto blu S arriva dal basso a sinistra e piega alla sua sinistra, nella strada in alto."
  meaning: "S ha la destra libera e passa per primo. Poi passa N, che ha S a destra. Per ultimo passa C, che deve aspettare N."
t-junction-tram-a-c-l-t:
  picture: "a831774d195b"
  name: "Incrocio a T con tram: A, C, L, T"
  description: "Pianta di tre strade che si incontrano, senza segnali: una in alto, una a destra e una a sinistra. L’auto gialla A arriva dall’alto, accanto a C, e svolta alla sua destra, nella strada di sinistra. L’auto rossa C arriva dall’alto, accanto ad A, e svolta alla sua sinistra, nella strada di destra. L’auto blu L arriva da sinistra e svolta alla sua sinistra, nella strada in alto. Il tram verde T, sui binari, arriva da destra e va diritto."
  meaning: "Il tram T ha la precedenza su tutti. Poi L e A passano insieme, perché le loro traiettorie non si incontrano. C ha L a destra e passa per ultimo."
six-way-a-c-e-l-r:
  picture: "8aa2aadf2f8d"
  name: "Incrocio a sei strade: A, C, E, L, R"
  description: "Pianta di sei strade che si incontrano, senza segnali: una in alto a destra, una a destra, una in basso a destra, una in basso a sinistra, una a sinistra e una in alto a sinistra. L’auto rossa A arriva dal basso a sinistra e svolta alla sua destra, nella strada di destra. L’auto blu C arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra. L’auto verde E arriva da destra e va diritto. L’auto nera L arriva dall’alto a sinistra e piega alla sua sinistra, nella strada di destra. L’autocarro giallo R arriva dall’alto a destra e piega alla sua destra, nella strada di sinistra."
  meaning: "C passa per primo, perché non incontra E, che arriva dalla sua destra. Seguono A, L, R e infine E: ognuno aspetta il veicolo che arriva dalla sua destra."
five-way-a-c-e-h-v:
  picture: "cd0bf177c0df"
  name: "Incrocio a cinque strade: A, C, E, H, V"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto gialla A arriva da sinistra e svolta alla sua sinistra, nella strada in alto. L’auto nera C arriva dal basso a sinistra e piega alla sua destra, nella strada di destra. L’auto rossa E arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra. L’auto verde H arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra. L’auto blu V arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra."
  meaning: "A ha la destra libera e passa per primo. Seguono E, V, H e infine C: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-give-way-b-h-l-o:
  picture: "d644b405c113"
  name: "Incrocio con segnali: B, H, L, O"
  description: "Pianta di quattro strade che si incontrano. L’auto rossa B arriva dall’alto, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua destra, nella strada di sinistra. L’auto gialla H arriva da sinistra e va diritto. L’auto blu L arriva da destra e va diritto. L’auto verde O arriva dal basso, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua sinistra, nella strada di sinistra."
  meaning: "B e O hanno il segnale di dare precedenza, quindi L e H passano per primi, insieme. Poi passa B. O, che girando a sinistra trova B alla sua destra, è l’ultimo."
crossroads-give-way-a-e-r-s:
  picture: "2e5d0887a770"
  name: "Incrocio con segnali: A, E, R, S"
  description: "Pianta di quattro strade che si incontrano. L’auto blu A arriva dall’alto e svolta alla sua sinistra, nella strada di destra. L’auto verde E arriva da sinistra, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e va diritto. L’autotreno rosso R arriva da destra, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua sinistra, nella strada in basso. L’autotreno bianco S arriva dal basso e va diritto."
  meaning: "R ed E hanno il segnale di dare precedenza e aspettano. Passa prima S, che va diritto, poi A, che gira a sinistra. Per lo stesso motivo E passa prima di R."
crossroads-give-way-a-c-h-r:
  picture: "558188b9b174"
  name: "Incrocio con segnali: A, C, H, R"
  description: "Pianta di quattro strade che si incontrano. Una linea tratteggiata sottile unisce in curva il bordo della strada di sinistra a quello della strada in alto. L’auto rossa A arriva da destra, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e va diritto. L’autotreno bianco C arriva da sinistra e svolta alla sua sinistra, nella strada in alto. L’auto blu H arriva dal basso, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua sinistra, nella strada di sinistra. L’auto verde R arriva dall’alto e svolta alla sua sinistra, nella strada di destra."
  meaning: "A e H hanno il segnale di dare precedenza e aspettano. Passa prima C, che è alla destra di R, poi R. Seguono A e infine H, che ha A a destra."
crossroads-tram-a-o-t:
  picture: "08e11478c178"
  name: "Incrocio con tram: A, O, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’autotreno rosso A arriva da destra, accanto a T, e va diritto. L’auto nera O arriva dall’alto e va diritto. Il tram verde T, sui binari, arriva da destra, accanto ad A, e va diritto."
  meaning: "Il tram T passa per primo, perché viaggia su rotaie. Poi passa O, che ha la destra libera. L’autotreno A ha O a destra e passa per ultimo."
crossroads-tram-b-g-p-t:
  picture: "e3a5d470f36d"
  name: "Incrocio con tram: B, G, P, T"
  description: "Pianta di quattro strade che si incontrano. L’auto blu B arriva dall’alto, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua sinistra, nella strada di destra. L’auto rossa G arriva da sinistra e va diritto. L’auto nera P arriva dal basso, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e va diritto. Il tram verde T, sui binari, arriva da destra e svolta alla sua sinistra, nella strada in basso."
  meaning: "P e B hanno il segnale di dare precedenza e aspettano. Passa prima il tram T, poi G. Segue P, che va diritto, e infine B, che gira a sinistra."
crossroads-e-l-n-r:
  picture: "d09a1fde402b"
  name: "Incrocio con filobus: E, L, N, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto bianca E arriva da sinistra e va diritto. L’auto gialla L arriva dal basso e svolta alla sua destra, nella strada di destra. L’autocarro rosso N arriva dall’alto e va diritto. Il filobus blu R arriva da destra e svolta alla sua sinistra, nella strada in basso."
  meaning: "L gira a destra senza incontrare R e passa per primo. Seguono E, l’autocarro N e il filobus R: ognuno aspetta chi ha a destra. Il filobus non ha la precedenza che spetta al tram."
skewed-junction-a-f-h-l:
  picture: "86027df76da0"
  name: "Incrocio obliquo: A, F, H, L"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una in alto, una in basso a destra, una in basso a sinistra e una in alto a sinistra. L’autocarro rosso A arriva dall’alto a sinistra e va diritto. L’autobus blu F arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra. L’auto gialla H arriva dal basso a sinistra e svolta alla sua destra, nella strada in basso a destra. L’auto blu L arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra."
  meaning: "H gira a destra senza incontrare L e passa per primo. Seguono l’autocarro A, l’autobus F e infine L: ognuno aspetta chi ha a destra."
crossroads-a-n-r:
  picture: "c942f546b5dc"
  name: "Incrocio: A, N, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto blu A arriva dal basso e va diritto. L’auto nera N arriva dall’alto e svolta alla sua sinistra, nella strada di destra. L’auto rossa R arriva da destra e va diritto."
  meaning: "N avanza per primo, ma si ferma al centro perché, girando, trova A alla sua destra. Così passa R, poi A. N completa la svolta per ultimo."
crossroads-tram-a-b-c-t:
  picture: "716dc7999458"
  name: "Incrocio con tram: A, B, C, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto nera A arriva dall’alto e va diritto. L’auto gialla B arriva da sinistra e va diritto. L’autotreno rosso C arriva da destra, accanto a T, e va diritto. Il tram verde T, sui binari, arriva da destra, accanto a C, e va diritto."
  meaning: "Il tram T e l’auto B passano per primi, insieme, perché non si incontrano. Poi passa A. L’autotreno C ha A a destra e passa per ultimo."
skewed-junction-a-r-t:
  picture: "cdfbf62ed968"
  name: "Incrocio obliquo: A, R, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una a destra, una in basso a destra, una a sinistra e una in alto a sinistra. L’auto gialla A arriva dall’alto a sinistra e va diritto. L’auto blu R arriva da sinistra e va diritto. L’auto rossa T arriva da destra e svolta alla sua sinistra, nella strada in basso a destra."
  meaning: "R ha la destra libera e passa per primo. Poi passa A, che ha R a destra. Per ultimo passa T, che deve aspettare A."
crossroads-a-d-e-s:
  picture: "abd9baf14ecb"
  name: "Incrocio con spartitraffico: A, D, E, S"
  description: "Pianta di quattro strade che si incontrano, senza segnali. La strada verticale ha un’aiuola al centro. L’auto blu A arriva da destra e svolta alla sua sinistra, nella strada in basso. L’auto rossa D arriva da sinistra e svolta alla sua sinistra, nella strada in alto. L’auto verde E arriva dall’alto, accanto a S, e va diritto. L’auto gialla S arriva dall’alto, accanto a E, e svolta alla sua sinistra, nella strada di destra."
  meaning: "D ha la destra libera e passa per primo. Poi passano S ed E, affiancati. A li ha a destra e passa per ultimo."
five-way-b-d-l-s:
  picture: "d3fe891fa638"
  name: "Incrocio a cinque strade: B, D, L, S"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto gialla B arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra. L’auto verde D arriva dal basso a sinistra e piega alla sua sinistra, nella strada in alto. L’auto blu L arriva dal basso a destra e piega alla sua destra, nella strada in alto. L’auto rossa S arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra."
  meaning: "S ha la destra libera e passa per primo. Seguono B, L e infine D: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-d-f-r:
  picture: "89d7df5f0d91"
  name: "Incrocio con filobus: D, F, R"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’autocarro rosso D arriva dall’alto e va diritto. Il filobus blu F arriva da destra e svolta alla sua sinistra, nella strada in basso. L’auto gialla R arriva da sinistra e va diritto."
  meaning: "R ha la destra libera e passa per primo; seguono l’autocarro D e il filobus F. Il filobus rispetta la precedenza a destra come gli altri veicoli."
five-way-b-d-r-t:
  picture: "83721c93fc76"
  name: "Incrocio a cinque strade: B, D, R, T"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto gialla B arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra. L’auto nera D arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra. L’auto rossa R arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra. L’auto blu T arriva dal basso a sinistra e piega alla sua destra, nella strada di destra."
  meaning: "R ha la destra libera e passa per primo. Seguono B, D e infine T: ognuno aspetta il veicolo che arriva dalla sua destra."
crossroads-give-way-a-n-r:
  picture: "19e389a4aa9a"
  name: "Incrocio con segnali: A, N, R"
  description: "Pianta di quattro strade che si incontrano. L’auto rossa A arriva da destra, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e va diritto. L’auto verde N arriva dal basso e svolta alla sua sinistra, nella strada di sinistra. L’auto nera R arriva da sinistra, dove trova un triangolo rovesciato con il bordo rosso e una fila di triangoli bianchi a terra, e svolta alla sua sinistra, nella strada in alto."
  meaning: "A e R hanno il segnale di dare precedenza: rallentano e, se serve, si fermano per far passare N. Poi passa A, che va diritto, e infine R, che gira a sinistra."
t-junction-tram-m-p-t:
  picture: "be86bade76f9"
  name: "Incrocio a T con tram: M, P, T"
  description: "Pianta di tre strade che si incontrano, senza segnali: una a destra, una in basso e una a sinistra. L’autobus blu M arriva dal basso e svolta alla sua sinistra, nella strada di sinistra. L’auto rossa P arriva da destra e svolta alla sua sinistra, nella strada in basso. Il tram verde T, sui binari, arriva da sinistra e va diritto."
  meaning: "Il tram T passa per primo; poi P, che ha la destra libera. L’autobus M ha P a destra e passa per ultimo, anche se è in servizio di linea."
y-junction-a-d-r:
  picture: "e0e44be4a3c4"
  name: "Incrocio a Y: A, D, R"
  description: "Pianta di tre strade che si incontrano, senza segnali: una a destra, una a sinistra e una in alto a sinistra. L’auto gialla A arriva da destra e va diritto. L’autotreno rosso D, con la scritta «veicolo eccezionale», arriva dall’alto a sinistra e piega alla sua sinistra, nella strada di destra. L’auto blu R arriva da sinistra e va diritto."
  meaning: "R ha la destra libera e passa per primo; seguono D e infine A, che ha D a destra. Un veicolo eccezionale non ha una precedenza speciale."
crossroads-tram-a-s-t:
  picture: "d90b63a1c864"
  name: "Incrocio con tram: A, S, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto gialla A arriva da sinistra e va diritto. L’autotreno rosso S arriva da destra e svolta alla sua sinistra, nella strada in basso. Il tram verde T, sui binari, arriva dall’alto e va diritto."
  meaning: "Il tram T passa per primo. Poi passa A, che va diritto. L’autotreno S, girando a sinistra, trova A alla sua destra e passa per ultimo."
crossroads-b-c-p:
  picture: "131631fb8873"
  name: "Incrocio con spartitraffico: B, C, P"
  description: "Pianta di quattro strade che si incontrano, senza segnali. La strada verticale ha un’aiuola al centro. L’auto rossa B arriva dall’alto e va diritto. L’auto gialla C arriva da destra e svolta alla sua sinistra, nella strada in basso. L’auto blu P arriva da sinistra e svolta alla sua sinistra, nella strada in alto."
  meaning: "P ha la destra libera e passa per primo. Poi passa B, che ha P a destra. Per ultimo passa C, che deve aspettare B."
skewed-junction-b-s-t:
  picture: "35c9a504720a"
  name: "Incrocio obliquo: B, S, T"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una a destra, una in basso a sinistra, una a sinistra e una in alto a sinistra. L’auto blu B arriva da sinistra e va diritto. L’auto rossa S arriva da destra e va diritto. L’auto gialla T arriva dall’alto a sinistra e svolta alla sua destra, nella strada in basso a sinistra."
  meaning: "B ha la destra libera e passa per primo; seguono T e infine S, che ha T a destra. Vicino all’incrocio devi rallentare anche se hai la precedenza."
five-way-a-c-r-variant:
  picture: "c42f385e189f"
  name: "Incrocio a cinque strade: A, C, R (bis)"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto blu A arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra. L’auto rossa C arriva dal basso a sinistra e piega alla sua destra, nella strada di destra. L’auto gialla R arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra."
  meaning: "R ha la destra libera e passa per primo. Poi passa A, che ha R a destra. Per ultimo passa C, che deve aspettare A."
five-way-b-d-h:
  picture: "d562d71e73e3"
  name: "Incrocio a cinque strade: B, D, H"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto blu B arriva da sinistra e svolta alla sua sinistra, nella strada in alto. L’auto gialla D arriva da destra e va diritto. L’auto rossa H arriva dall’alto e svolta alla sua destra, nella strada di sinistra."
  meaning: "H gira a destra senza incontrare B e passa per primo. Poi passa D. B, girando a sinistra, trova D alla sua destra e passa per ultimo."
crossroads-b-d-l-p:
  picture: "90599a5959fe"
  name: "Incrocio: B, D, L, P"
  description: "Pianta di quattro strade che si incontrano, senza segnali. L’auto verde B arriva dall’alto e svolta alla sua sinistra, nella strada di destra. L’auto gialla D arriva da sinistra e va diritto. L’auto blu L arriva da destra e va diritto. L’auto rossa P arriva dal basso e svolta alla sua destra, nella strada di destra."
  meaning: "P gira a destra senza incontrare L e passa per primo. Seguono D, B e infine L: ognuno aspetta chi ha a destra."
t-junction-c-e-m:
  picture: "54364f7979e6"
  name: "Incrocio a T: C, E, M"
  description: "Pianta di tre strade che si incontrano, senza segnali: una a destra, una in basso e una a sinistra. L’auto rossa C arriva da destra e svolta alla sua sinistra, nella strada in basso. L’auto gialla E arriva da sinistra e svolta alla sua destra, nella strada in basso. L’auto blu M arriva dal basso e svolta alla sua sinistra, nella strada di sinistra."
  meaning: "E gira a destra senza incontrare M e passa per primo. Poi passa C, che entra nella stessa strada girando a sinistra. M ha C a destra e passa per ultimo."
skewed-junction-a-c-l:
  picture: "73ca5f861bec"
  name: "Incrocio obliquo: A, C, L"
  description: "Pianta di quattro strade che si incontrano, senza segnali: una in alto, una in basso a destra, una in basso a sinistra e una in alto a sinistra. L’auto gialla A arriva dal basso a sinistra e svolta alla sua destra, nella strada in basso a destra. L’autocarro rosso C arriva dall’alto a sinistra e va diritto. L’auto blu L arriva dal basso a destra e svolta alla sua sinistra, nella strada in basso a sinistra."
  meaning: "A gira a destra senza incontrare L e passa per primo. Poi passa l’autocarro C. L, girando a sinistra, trova C alla sua destra e passa per ultimo."
five-way-c-e-l:
  picture: "b39dc8129c1e"
  name: "Incrocio a cinque strade: C, E, L"
  description: "Pianta di cinque strade che si incontrano, senza segnali: una in alto, una a destra, una in basso a destra, una in basso a sinistra e una a sinistra. L’auto gialla C arriva da destra e piega alla sua sinistra, nella strada in basso a sinistra. L’auto rossa E arriva dall’alto e piega alla sua destra, nella strada in basso a sinistra. L’auto blu L arriva dal basso a destra e piega alla sua destra, nella strada in alto."
  meaning: "E ha la destra libera e passa per primo. Poi passa C, che ha E a destra. Per ultimo passa L, che deve aspettare C."
