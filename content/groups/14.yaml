4448:
  title: "Tram e svolta a sinistra: A, M, O, T"
  explanation: |-
    Tutti devono usare prudenza, anche chi ha la precedenza. Si passa così:

    - il tram T parte per primo, perché viaggia su rotaie;
    - il veicolo A ha la destra libera e avanza fino al centro, dove aspetta la bicicletta M;
    - il veicolo O ha ora la destra libera e attraversa;
    - passa la bicicletta M, che aveva il veicolo O sulla destra;
    - il veicolo A completa la svolta a sinistra.
  law: [CdS 145]
4449:
  title: "Incrocio a T con autobus: B, C, H"
  explanation: |-
    L’ordine dei veicoli è B, H, C. Essere un autobus non conta:

    - il veicolo B non ha nessuno a destra e parte subito;
    - il veicolo H aspetta il veicolo B, che viene dalla sua destra;
    - il veicolo C ha sulla destra il veicolo H ed esce per ultimo.
  law: [CdS 145]
4450:
  title: "Incrocio obliquo: A, C, R"
  explanation: |-
    Un’auto della polizia con sirena e lampeggiante accesi passerebbe per prima. Altrimenti l’ordine dei veicoli è R, A, C:

    - il veicolo R ha la destra libera;
    - il veicolo A aspetta il veicolo R, che arriva dalla sua destra;
    - il veicolo C ha sulla destra il veicolo A ed è l’ultimo.
  law: [CdS 145, CdS 177]
4451:
  title: "Incrocio: C, H, L"
  explanation: |-
    L’ordine dei veicoli è L, C, H:

    - il veicolo L va diritto e non ha nessuno a destra;
    - il veicolo C aspetta il veicolo L, che arriva dalla sua destra;
    - il veicolo H ha sulla destra il veicolo C e gira a sinistra per ultimo.
  law: [CdS 145]
4452:
  title: "Cinque strade: A, B, E"
  explanation: |-
    L’ordine dei veicoli è A, E, B:

    - il veicolo A ha la destra libera e non incrocia il veicolo B;
    - il veicolo E aspetta il veicolo A, che arriva dalla sua destra;
    - il veicolo B ha sulla destra il veicolo E, quindi è l’ultimo.
  law: [CdS 145]
4453:
  title: "Cinque strade: A, C, R"
  explanation: |-
    L’ordine dei veicoli è R, A, C:

    - il veicolo R non ha nessuno a destra e parte subito;
    - il veicolo A aspetta il veicolo R, che ha sulla destra;
    - il veicolo C ha sulla destra il veicolo A ed è l’ultimo.
  law: [CdS 145]
4454:
  title: "Tutti diritto: B, D, L, R"
  explanation: |-
    Il veicolo L ha già superato l’incrocio. Per gli altri l’ordine è R, D, B:

    - il veicolo R ha la destra libera e non aspetta nessuno;
    - il veicolo D lascia passare il veicolo R, che viene dalla sua destra;
    - l’autocarro B ha sulla destra il veicolo D ed è l’ultimo.
  law: [CdS 145]
4455:
  title: "Incrocio obliquo: B, D, N, P"
  explanation: |-
    L’ordine dei veicoli è D, P, B, N:

    - il veicolo D gira subito a destra senza incrociare il veicolo N;
    - il veicolo P va nella stessa corsia e aspetta il veicolo D, che ha sulla destra;
    - il veicolo B ha sulla destra il veicolo P;
    - il veicolo N ha sulla destra il veicolo B ed è l’ultimo.
  law: [CdS 145]
4456:
  title: "Con spartitraffico: A, C, D, H"
  explanation: |-
    Lo spartitraffico non cambia le precedenze. L’ordine dei veicoli è D, C, A, H:

    - il veicolo D gira a destra senza incrociare il veicolo H;
    - l’autocarro C aspetta il veicolo D, che arriva dalla sua destra;
    - il veicolo A ha la destra occupata dall’autocarro;
    - il veicolo H ha sulla destra il veicolo A ed è l’ultimo.
  law: [CdS 145]
4457:
  title: "Due auto affiancate: A, C, D, L"
  explanation: |-
    La velocità non conta. Si passa in tre turni:

    - il veicolo L non ha nessuno a destra e parte per primo;
    - i veicoli A e C, che lo avevano sulla destra, partono insieme: i loro percorsi non si toccano;
    - il veicolo D ha sulla destra le due auto affiancate ed è l’ultimo.
  law: [CdS 145]
4458:
  title: "Incrocio: B, D, H, L"
  explanation: |-
    L’ordine dei veicoli è H, D, B, L:

    - il veicolo H gira a destra senza incrociare il veicolo L;
    - il veicolo D aspetta il veicolo H, che arriva dalla sua destra;
    - il veicolo B ha sulla destra il veicolo D;
    - il veicolo L va diritto, ma ha sulla destra il veicolo B ed è l’ultimo.
  law: [CdS 145]
4459:
  title: "Attesa al centro: B, D, N, R"
  explanation: |-
    Ognuno deve aspettare un altro, finché chi svolta non sblocca l’incrocio:

    - il veicolo B ha la destra libera ed entra, ma si ferma al centro per aspettare il veicolo N;
    - il veicolo R ha ora la destra libera e attraversa;
    - partono insieme i veicoli D e N, che avevano il veicolo R sulla destra;
    - il veicolo B completa la svolta a sinistra.
  law: [CdS 145]
4460:
  title: "Sei strade: A, C, P"
  explanation: |-
    L’ordine dei veicoli è C, A, P:

    - il veicolo C ha la destra libera;
    - il veicolo A aspetta il veicolo C, che arriva dalla sua destra;
    - il veicolo P va nella stessa strada del veicolo A, che gli arriva da destra: passa per ultimo.
  law: [CdS 145]
4461:
  title: "Sei strade: C, N, S"
  explanation: |-
    L’ordine dei veicoli è S, N, C:

    - le strade alla destra del veicolo S sono vuote;
    - il veicolo N aspetta il veicolo S, che ha sulla destra;
    - il veicolo C vede arrivare gli altri due da destra ed è l’ultimo.
  law: [CdS 145]
4462:
  title: "Incrocio a T con tram: A, C, L, T"
  explanation: |-
    Non ci sono segnali. Si passa in tre turni:

    - il tram T parte per primo, perché viaggia su rotaie;
    - partono insieme il veicolo L, che ha la destra libera, e il veicolo A, che gira a destra senza incrociarlo;
    - il veicolo C è l’ultimo: incrocia il veicolo L, che arriva dalla sua destra.
  law: [CdS 145]
4463:
  title: "Sei strade: A, C, E, L, R"
  explanation: |-
    L’ordine dei veicoli è C, A, L, R, E:

    - il veicolo C ha sulla destra il veicolo E, ma i loro percorsi non si toccano;
    - il veicolo A ha sulla destra il veicolo C;
    - il veicolo L ha sulla destra il veicolo A;
    - l’autocarro R ha sulla destra il veicolo L;
    - il veicolo E deve la precedenza ai veicoli R e L, che arrivano da destra e incontrano il suo percorso.
  law: [CdS 145]
4464:
  title: "Cinque strade: A, C, E, H, V"
  explanation: |-
    L’ordine dei veicoli è A, E, V, H, C:

    - il veicolo A ha sulla destra i veicoli C e H, ma non incrocia i loro percorsi;
    - il veicolo E aspetta il veicolo A, che ha sulla destra;
    - il veicolo V ha sulla destra il veicolo E;
    - il veicolo H ha sulla destra il veicolo V;
    - il veicolo C ha sulla destra il veicolo H ed è l’ultimo.
  law: [CdS 145]
4465:
  title: "Con segnali di precedenza: B, H, L, O"
  explanation: |-
    I veicoli B e O hanno il segnale «dare precedenza». Si passa così:

    - i veicoli L e H partono insieme, perché vanno diritto senza incrociarsi;
    - poi il veicolo B gira a destra;
    - il veicolo O è l’ultimo: gira a sinistra verso la stessa strada e deve aspettare anche il veicolo B.
  law: [CdS 145, Reg 106]
4466:
  title: "Con segnali di precedenza: A, E, R, S"
  explanation: |-
    I veicoli E e R hanno il «dare precedenza», quindi cominciano gli altri due:

    - il veicolo S va diritto e passa per primo;
    - il veicolo A gira a sinistra dopo il veicolo S, che ha di fronte;
    - il veicolo E va diritto e passa per terzo;
    - il veicolo R gira a sinistra dopo il veicolo E, che ha di fronte.
  law: [CdS 145, Reg 106]
4467:
  title: "Strada principale in curva: A, C, H, R"
  explanation: |-
    I veicoli A e H hanno il «dare precedenza», quindi cominciano gli altri due:

    - il veicolo C è il primo, perché arriva dalla destra del veicolo R;
    - il veicolo R passa per secondo;
    - il veicolo A è il terzo, perché arriva dalla destra del veicolo H;
    - il veicolo H passa per ultimo.
  law: [CdS 145, Reg 106]
4468:
  title: "Tram e autotreno: A, O, T"
  explanation: |-
    L’ordine dei veicoli è T, O, A:

    - il tram T viaggia su rotaie e passa per primo, anche se ha il veicolo O sulla destra;
    - il veicolo O arriva dalla destra dell’autotreno e lo precede;
    - l’autotreno A è l’ultimo: stare accanto al tram non dà la precedenza.
  law: [CdS 145]
4469:
  title: "Tram e segnali: B, G, P, T"
  explanation: |-
    I veicoli P e B hanno il «dare precedenza», quindi cominciano gli altri due:

    - il tram T passa per primo, anche se gira a sinistra;
    - il veicolo G attraversa dopo il tram;
    - il veicolo P va diritto ed è il terzo;
    - il veicolo B gira a sinistra e deve lasciar passare anche il veicolo P.
  law: [CdS 145, Reg 106]
4470:
  title: "Filobus e autocarro: E, L, N, R"
  explanation: |-
    Il filobus non ha diritti speciali. L’ordine dei veicoli è L, E, N, R:

    - il veicolo L gira a destra senza incrociare il filobus;
    - il veicolo E aspetta il veicolo L, che ha sulla destra;
    - l’autocarro N ha sulla destra il veicolo E;
    - il filobus R ha l’autocarro a destra e, girando a sinistra, deve lasciar passare anche il veicolo E.
  law: [CdS 145]
4471:
  title: "Incrocio obliquo: A, F, H, L"
  explanation: |-
    L’ordine dei veicoli è H, A, F, L:

    - il veicolo H gira subito a destra senza incrociare il veicolo L;
    - l’autocarro A aspetta il veicolo H, che ha sulla destra;
    - l’autobus F ha sulla destra l’autocarro;
    - il veicolo L gira a sinistra dopo l’autocarro, che ha di fronte, e l’autobus, che ha a destra.
  law: [CdS 145]
4472:
  title: "Incrocio A, N, R: il veicolo N"
  explanation: |-
    Il veicolo N entra per primo ed esce per ultimo:

    - parte prima del veicolo R, che lo ha sulla destra e gli deve la precedenza;
    - si ferma al centro, perché girando a sinistra deve lasciar passare il veicolo A;
    - intanto attraversa il veicolo R, poi il veicolo A, che lo aveva sulla destra;
    - solo allora il veicolo N finisce la svolta.
  law: [CdS 145]
4473:
  title: "Insieme al tram: A, B, C, T"
  explanation: |-
    Si passa in tre turni:

    - partono insieme il tram T, che è su rotaie, e il veicolo B, che ha la destra libera;
    - il veicolo A li aspetta entrambi: il veicolo B gli arriva da destra;
    - l’autotreno C ha sulla destra il veicolo A ed è l’ultimo.
  law: [CdS 145]
4474:
  title: "Incrocio A, D, E, S: il veicolo D"
  explanation: "Il veicolo D passa per primo e non deve aspettare nessuno. Alla sua destra la strada è vuota. Il veicolo A gli sta di fronte, ma gira a sinistra e i due percorsi non si toccano. Dopo passano i veicoli E e S, e per ultimo il veicolo A."
  law: [CdS 145]
4475:
  title: "Incrocio A, N, R: il veicolo R"
  explanation: |-
    Il veicolo R è il primo ad attraversare tutto l’incrocio:

    - lascia entrare il veicolo N, che ha sulla destra;
    - quando il veicolo N si ferma al centro, ha la destra libera e passa;
    - precede il veicolo A, che gli arriva da sinistra;
    - per ultimo il veicolo N completa la svolta.
  law: [CdS 145]
4476:
  title: "Incrocio obliquo: A, R, T"
  explanation: |-
    Qui il veicolo T è un’auto, non un tram. L’ordine dei veicoli è R, A, T:

    - il veicolo R va diritto e ha la destra libera;
    - il veicolo A aspetta il veicolo R, che arriva dalla sua destra;
    - il veicolo T ha il veicolo A sulla destra e, girando a sinistra, deve aspettare anche il veicolo R.
  law: [CdS 145]
4477:
  title: "Incrocio A, D, E, S: il veicolo A"
  explanation: "Il veicolo A ha sulla destra i veicoli E e S e deve lasciarli passare entrambi, anche quello che svolta. Questi, a loro volta, aspettano il veicolo D, che ha la destra libera. Il veicolo A entra quindi nell’incrocio per ultimo."
  law: [CdS 145]
4478:
  title: "Incrocio A, C, D, L: il veicolo A"
  explanation: "Il veicolo A aspetta il veicolo L, che arriva dalla sua destra. Poi può partire insieme al veicolo C, perché i loro percorsi non si toccano. Il veicolo D ha sulla destra le due auto affiancate, quindi passa dopo di loro."
  law: [CdS 145]
4479:
  title: "Incrocio B, D, N, R: il veicolo B"
  explanation: |-
    Il veicolo B entra per primo ed esce per ultimo:

    - parte prima del veicolo R, che lo ha sulla destra e gli deve la precedenza;
    - si ferma al centro, perché girando a sinistra taglia il percorso del veicolo N;
    - intanto passano il veicolo R e poi i veicoli D e N;
    - solo allora il veicolo B finisce la svolta.
  law: [CdS 145]
4480:
  title: "Incrocio B, G, P, T: il veicolo P"
  explanation: "Il veicolo P ha il «dare precedenza», quindi aspetta il tram T e il veicolo G, che viaggiano sulla strada principale. Il veicolo B ha lo stesso segnale, ma gira a sinistra e deve lasciar passare il veicolo P, che va diritto. L’ordine dei veicoli è T, G, P, B."
  law: [CdS 145, Reg 106]
4481:
  title: "Incrocio E, L, N, R: il veicolo E"
  explanation: "Il veicolo E deve aspettare solo il veicolo L, che arriva dalla sua destra. Poi passa prima dell’autocarro N, che viene da sinistra. Precede anche il filobus R, che gira a sinistra e non ha i diritti di un tram. L’ordine dei veicoli è L, E, N, R."
  law: [CdS 145]
4482:
  title: "Cinque strade: B, D, L, S"
  explanation: |-
    L’ordine dei veicoli è S, B, L, D:

    - il veicolo S non incrocia nessuno che venga dalla sua destra;
    - il veicolo B aspetta il veicolo S, che ha sulla destra;
    - il veicolo L ha sulla destra il veicolo B;
    - il veicolo D ha sulla destra il veicolo L ed è l’ultimo.
  law: [CdS 145]
4483:
  title: "Filobus e autocarro: D, F, R"
  explanation: |-
    Il filobus segue le regole di tutti. L’ordine dei veicoli è R, D, F:

    - il veicolo R va diritto e non ha nessuno a destra;
    - l’autocarro D aspetta il veicolo R, che viene dalla sua destra;
    - il filobus F ha l’autocarro sulla destra e gira a sinistra per ultimo.
  law: [CdS 145]
4484:
  title: "Cinque strade: B, D, R, T"
  explanation: |-
    Qui il veicolo T è un’auto, non un tram. L’ordine dei veicoli è R, B, D, T:

    - il veicolo R non incrocia nessuno che venga dalla sua destra;
    - il veicolo B aspetta il veicolo R, che ha sulla destra;
    - il veicolo D ha sulla destra il veicolo B;
    - il veicolo T ha sulla destra il veicolo D ed è l’ultimo.
  law: [CdS 145]
4485:
  title: "Con segnali di precedenza: A, N, R"
  explanation: |-
    I veicoli A e R hanno il «dare precedenza»: rallentano e, se serve, si fermano. Si passa così:

    - il veicolo N non ha il segnale ed è il primo;
    - il veicolo A va diritto ed è il secondo;
    - il veicolo R gira a sinistra e deve aspettare il veicolo A, che ha di fronte.
  law: [CdS 145, Reg 106]
4486:
  title: "Tram e autobus: M, P, T"
  explanation: |-
    L’ordine dei veicoli è T, P, M:

    - il tram T passa per primo, perché viaggia su rotaie;
    - il veicolo P ha la destra libera;
    - l’autobus M ha sulla destra il veicolo P: il servizio pubblico non gli dà la precedenza.
  law: [CdS 145]
4487:
  title: "Veicolo eccezionale: A, D, R"
  explanation: |-
    Le dimensioni non contano. L’ordine dei veicoli è R, D, A:

    - il veicolo R non ha nessuno a destra;
    - il veicolo eccezionale D aspetta il veicolo R, che viene dalla sua destra;
    - il veicolo A ha sulla destra il veicolo D ed è l’ultimo.
  law: [CdS 145]
4488:
  title: "Tram e autotreno in svolta: A, S, T"
  explanation: |-
    L’ordine dei veicoli è T, A, S:

    - il tram T ha la precedenza, perché viaggia su rotaie;
    - il veicolo A va diritto e ha la destra libera;
    - l’autotreno S gira a sinistra e taglia il percorso del veicolo A, quindi è l’ultimo.
  law: [CdS 145]
4489:
  title: "Con spartitraffico: B, C, P"
  explanation: |-
    L’ordine dei veicoli è P, B, C:

    - il veicolo P ha la destra libera e non incrocia il veicolo C, perché girano entrambi a sinistra;
    - il veicolo B aspetta il veicolo P, che arriva dalla sua destra;
    - il veicolo C ha la destra occupata dal veicolo B ed è l’ultimo.
  law: [CdS 145]
4490:
  title: "Incrocio obliquo: B, S, T"
  explanation: |-
    Tutti devono moderare la velocità. L’ordine dei veicoli è B, T, S:

    - la strada alla destra del veicolo B è vuota;
    - il veicolo T, che qui è un’auto, ha sulla destra il veicolo B;
    - il veicolo S ha sulla destra il veicolo T ed è l’ultimo.
  law: [CdS 145, CdS 141]
4491:
  title: "Cinque strade: ancora A, C, R"
  explanation: |-
    Non ci sono segnali, quindi cerca chi ha la destra libera:

    - il veicolo R non deve aspettare nessuno;
    - poi passa il veicolo A, che aveva a destra il veicolo R;
    - il veicolo C è l’ultimo, perché il veicolo A arriva dalla sua destra.
  law: [CdS 145]
4492:
  title: "Cinque strade: B, D, H"
  explanation: |-
    L’ordine dei veicoli è H, D, B:

    - il veicolo H gira subito a destra senza incrociare il veicolo B;
    - il veicolo D aspetta il veicolo H, che viene dalla sua destra;
    - il veicolo B gira a sinistra e deve lasciar passare il veicolo D, che arriva di fronte.
  law: [CdS 145]
4493:
  title: "Incrocio: B, D, L, P"
  explanation: |-
    L’ordine dei veicoli è P, D, B, L:

    - il veicolo P gira a destra senza incrociare il veicolo L;
    - il veicolo D aspetta il veicolo P, che arriva dalla sua destra;
    - il veicolo B ha sulla destra il veicolo D;
    - il veicolo L va diritto, ma ha sulla destra il veicolo B ed è l’ultimo.
  law: [CdS 145]
4494:
  title: "Incrocio a T: C, E, M"
  explanation: |-
    L’ordine dei veicoli è E, C, M:

    - il veicolo E gira a destra senza incrociare il veicolo M;
    - il veicolo C gira a sinistra verso la stessa strada e lascia passare il veicolo E, che ha di fronte;
    - il veicolo M ha sulla destra il veicolo C ed è l’ultimo.
  law: [CdS 145]
4495:
  title: "Incrocio obliquo: A, C, L"
  explanation: |-
    L’ordine dei veicoli è A, C, L:

    - il veicolo A gira subito a destra senza incrociare il veicolo L;
    - l’autocarro C aspetta il veicolo A, che viene dalla sua destra;
    - il veicolo L gira a sinistra e deve lasciar passare l’autocarro, che arriva di fronte.
  law: [CdS 145]
4496:
  title: "Cinque strade: C, E, L"
  explanation: |-
    L’ordine dei veicoli è E, C, L:

    - il veicolo E non ha nessuno a destra e parte subito;
    - il veicolo C aspetta il veicolo E, che ha sulla destra;
    - il veicolo L ha sulla destra il veicolo C ed è l’ultimo.
  law: [CdS 145]
