4448:
  title: "Tram e svolta a sinistra: A, M, O, T"
  explanation: "Per primo passa il tram T, che viaggia su rotaie. Poi A, che all’inizio non ha nessuno a destra, avanza fino al centro e si ferma: per girare a sinistra deve aspettare M. Ora O ha la destra libera e attraversa; dopo di lui passa M, che lo aveva a destra. Infine A completa la svolta. Come a ogni incrocio, la prudenza è un dovere di tutti, anche di chi ha la precedenza."
  law: [CdS 145]
4449:
  title: "Incrocio a T con autobus: B, C, H"
  explanation: "L’ordine è B, H, C. B non ha nessuno alla sua destra e parte subito. H lo aspetta, perché B viene dalla sua destra, e passa per secondo. C ha H sulla destra, quindi libera l’incrocio per ultimo."
  law: [CdS 145]
4450:
  title: "Incrocio obliquo: A, C, R"
  explanation: "L’ordine è R, A, C. R ha la destra libera; A aspetta R, che arriva dalla sua destra; C ha A sulla destra e passa per ultimo. Se però A fosse un’auto della polizia con sirena e lampeggiante blu accesi, gli altri dovrebbero lasciarla passare per prima."
  law: [CdS 145, CdS 177]
4451:
  title: "Incrocio: C, H, L"
  explanation: "L’ordine è L, C, H. L va diritto e non ha nessuno a destra, quindi è il primo. C lo aspetta perché L arriva dalla sua destra. H ha C sulla destra e gira a sinistra per ultimo."
  law: [CdS 145]
4452:
  title: "Cinque strade: A, B, E"
  explanation: "L’ordine è A, E, B. Le strade alla destra di A sono vuote e il suo percorso non incrocia quello di B: non deve aspettare nessuno. Poi passa E, che aveva A sulla destra. B è l’ultimo, perché E arriva dalla sua destra."
  law: [CdS 145]
4453:
  title: "Cinque strade: A, C, R"
  explanation: "L’ordine è R, A, C. Dalla destra di R non arriva nessuno, quindi R parte senza aspettare. A ha R sulla destra e va per secondo. C ha A sulla destra e chiude."
  law: [CdS 145]
4454:
  title: "Tutti diritto: B, D, L, R"
  explanation: "L ha già superato l’incrocio e si allontana. Per gli altri l’ordine è R, D, B. R ha la destra libera e non aspetta nessuno; D lascia passare R, che viene dalla sua destra. L’autocarro B ha D sulla destra ed è l’ultimo."
  law: [CdS 145]
4455:
  title: "Incrocio obliquo: B, D, N, P"
  explanation: "L’ordine è D, P, B, N. D gira subito a destra senza incrociare N, quindi parte per primo. P va nella stessa corsia e aspetta D, che ha sulla destra. Poi passa B, che aveva P a destra, e infine N, che aveva a destra B."
  law: [CdS 145]
4456:
  title: "Con spartitraffico: A, C, D, H"
  explanation: "L’ordine è D, C, A, H. D gira a destra e non incrocia H, quindi entra per primo. C aspetta D, che arriva dalla sua destra; A ha la destra occupata da C; H ha A sulla destra ed è l’ultimo. Lo spartitraffico non cambia le precedenze."
  law: [CdS 145]
4457:
  title: "Due auto affiancate: A, C, D, L"
  explanation: "Passa prima L, poi A e C insieme, infine D. L non ha nessuno a destra. A e C lo aspettano perché arriva dalla loro destra, poi partono insieme: i loro percorsi non si toccano. D li ha entrambi sulla destra e resta ultimo."
  law: [CdS 145]
4458:
  title: "Incrocio: B, D, H, L"
  explanation: "L’ordine è H, D, B, L. H gira a destra e non incrocia L, quindi può partire subito. D aspetta H, che arriva dalla sua destra. Poi passa B, che aveva D a destra; L ha B sulla destra ed è l’ultimo."
  law: [CdS 145]
4459:
  title: "Attesa al centro: B, D, N, R"
  explanation: "B ha la destra libera ed entra per primo, ma si ferma al centro: per girare a sinistra deve aspettare N. Così si libera la destra di R, che attraversa. Poi partono insieme D e N, che avevano R a destra. Dopo N, B completa la svolta."
  law: [CdS 145]
4460:
  title: "Sei strade: A, C, P"
  explanation: "L’ordine è C, A, P. C ha la destra libera e parte per primo. A lo aspetta, perché C arriva dalla sua destra. P va nella stessa strada di A, che gli arriva da destra, quindi passa per ultimo."
  law: [CdS 145]
4461:
  title: "Sei strade: C, N, S"
  explanation: "L’ordine è S, N, C. Le strade alla destra di S sono vuote, quindi comincia lui. N ha S sulla destra e passa per secondo. C li vede arrivare entrambi da destra ed è l’ultimo."
  law: [CdS 145]
4462:
  title: "Incrocio a T con tram: A, C, L, T"
  explanation: "Passa prima il tram T, perché viaggia su rotaie e nessun segnale gli toglie la precedenza. Poi si muovono insieme L, che ha la destra libera, e A, che gira a destra senza incrociarlo. C è l’ultimo: il suo percorso taglia quello di L, che arriva dalla sua destra."
  law: [CdS 145]
4463:
  title: "Sei strade: A, C, E, L, R"
  explanation: "L’ordine è C, A, L, R, E. Il veicolo C ha E sulla destra, ma i loro percorsi non si toccano, quindi parte per primo. Seguono A, che aveva C a destra, L, che aveva a destra A, e R, che aveva a destra L. Il veicolo E passa per ultimo: deve la precedenza a R e a L, che arrivano dalla sua destra e incontrano il suo percorso."
  law: [CdS 145]
4464:
  title: "Cinque strade: A, C, E, H, V"
  explanation: "L’ordine è A, E, V, H, C. Il veicolo A ha C e H sulla destra, ma non incrocia i loro percorsi, quindi parte per primo. Ognuno degli altri dà la precedenza a chi ha sulla destra: E aspetta A, V aspetta E, H aspetta V e infine C aspetta H."
  law: [CdS 145]
4465:
  title: "Con segnali di precedenza: B, H, L, O"
  explanation: "B e O hanno il segnale «dare precedenza». Passano quindi per primi L e H, insieme, perché vanno diritto senza incrociarsi. Poi tocca a B, che gira a destra. O gira a sinistra verso la stessa strada e deve aspettare anche B: è l’ultimo."
  law: [CdS 145, Reg 106]
4466:
  title: "Con segnali di precedenza: A, E, R, S"
  explanation: "L’ordine è S, A, E, R. I veicoli E e R hanno il «dare precedenza», quindi cominciano gli altri due. S va diritto e precede A, che gira a sinistra e gli taglierebbe la strada. Per lo stesso motivo E, che va diritto, passa prima di R."
  law: [CdS 145, Reg 106]
4467:
  title: "Strada principale in curva: A, C, H, R"
  explanation: "L’ordine è C, R, A, H. A e H hanno il «dare precedenza», quindi aspettano C e R. Tra questi due comincia C, che arriva dalla destra di R. Anche tra A e H vale la regola della destra: passa A e per ultimo H."
  law: [CdS 145, Reg 106]
4468:
  title: "Tram e autotreno: A, O, T"
  explanation: "L’ordine è T, O, A. Il tram T passa per primo anche se arriva dalla sinistra di O, perché viaggia su rotaie. Tra gli altri due vale la regola della destra: O viene dalla destra dell’autotreno A e lo precede."
  law: [CdS 145]
4469:
  title: "Tram e segnali: B, G, P, T"
  explanation: "L’ordine è T, G, P, B. P e B hanno il «dare precedenza» e aspettano T e G. Tra questi passa prima T, che è un tram, anche se gira a sinistra. Dopo G tocca a P, che va diritto; B gira a sinistra, deve lasciar passare anche P ed è l’ultimo."
  law: [CdS 145, Reg 106]
4470:
  title: "Filobus e autocarro: E, L, N, R"
  explanation: "L’ordine è L, E, N, R. L gira a destra senza incrociare R e parte per primo. E aspetta L, che ha sulla destra, e l’autocarro N aspetta E per lo stesso motivo. Il filobus R non ha diritti speciali: ha N a destra e, girando a sinistra, deve lasciar passare anche E."
  law: [CdS 145]
4471:
  title: "Incrocio obliquo: A, F, H, L"
  explanation: "L’ordine è H, A, F, L. H gira subito a destra senza incrociare L e parte per primo. A aspetta H, che ha sulla destra; l’autobus F aspetta A per lo stesso motivo. L gira a sinistra per ultimo, dopo A che gli arriva di fronte e F che viene da destra."
  law: [CdS 145]
4472:
  title: "Incrocio A, N, R: che cosa fa N"
  explanation: "N arriva dalla destra di R e ha la precedenza su di lui, quindi entra per primo. Per girare a sinistra, però, deve lasciar passare A, che viene di fronte: si ferma al centro. A quel punto attraversa R, poi A, che lo aveva a destra. N finisce la svolta per ultimo."
  law: [CdS 145]
4473:
  title: "Insieme al tram: A, B, C, T"
  explanation: "Partono insieme il tram T, che ha la precedenza, e B, che ha la destra libera e non lo incrocia. A li aspetta entrambi: il tram perché è su rotaie, B perché arriva dalla sua destra. Poi passa A e per ultimo C, che ha A sulla destra."
  law: [CdS 145]
4474:
  title: "Incrocio A, D, E, S: che cosa fa D"
  explanation: "D passa per primo e non deve aspettare nessuno. Alla sua destra la strada è vuota; A gli sta di fronte, ma gira anche lui a sinistra e i due percorsi non si toccano. Dopo D passano E e S, e per ultimo A."
  law: [CdS 145]
4475:
  title: "Incrocio A, N, R: che cosa fa R"
  explanation: "R ha N sulla destra e deve lasciarlo entrare. N, però, si ferma al centro per aspettare A. Ora R ha la destra libera ed è il primo ad attraversare tutto l’incrocio. Poi passa A, che doveva la precedenza a R perché lo ha a destra, e infine N completa la svolta."
  law: [CdS 145]
4476:
  title: "Incrocio obliquo: A, R, T"
  explanation: "L’ordine è R, A, T. R va diritto e ha la destra libera. A lo aspetta, perché R arriva dalla sua destra. T, che qui è un’auto, passa per ultima: ha A sulla destra e, girando a sinistra, deve lasciar passare anche R, che viene di fronte."
  law: [CdS 145]
4477:
  title: "Incrocio A, D, E, S: che cosa fa A"
  explanation: "A ha sulla destra E e S e deve lasciarli passare entrambi. Questi, a loro volta, aspettano D, che ha la destra libera. Quindi passa prima D, poi E e S; A entra nell’incrocio per ultimo."
  law: [CdS 145]
4478:
  title: "Incrocio A, C, D, L: che cosa fa A"
  explanation: "A aspetta L, che arriva dalla sua destra. Poi può partire insieme a C, perché i loro percorsi non si toccano. D ha A e C sulla destra, quindi passa dopo di loro."
  law: [CdS 145]
4479:
  title: "Incrocio B, D, N, R: che cosa fa B"
  explanation: "B arriva dalla destra di R, quindi entra nell’incrocio prima di lui. Girando a sinistra, però, taglia il percorso di N, che viene di fronte e va diritto. Perciò B si ferma al centro. Passano R, poi D e N, e solo allora B finisce la svolta."
  law: [CdS 145]
4480:
  title: "Incrocio B, G, P, T: che cosa fa P"
  explanation: "P ha il «dare precedenza», quindi aspetta il tram T e poi G, che viaggiano sulla strada principale. B ha lo stesso segnale, ma gira a sinistra e deve lasciar passare P, che va diritto. L’ordine è T, G, P, B."
  law: [CdS 145, Reg 106]
4481:
  title: "Incrocio E, L, N, R: che cosa fa E"
  explanation: "E deve aspettare solo L, che arriva dalla sua destra. Poi passa prima dell’autocarro N, che viene da sinistra. Precede anche il filobus R, che gira a sinistra e non ha i diritti di un tram. L’ordine è L, E, N, R."
  law: [CdS 145]
4482:
  title: "Cinque strade: B, D, L, S"
  explanation: "L’ordine è S, B, L, D. S non incrocia nessuno che venga dalla sua destra e parte per primo. B ha S sulla destra e lo aspetta. Poi passa L, che aveva B a destra, e infine D, che aveva a destra L."
  law: [CdS 145]
4483:
  title: "Filobus e autocarro: D, F, R"
  explanation: "L’ordine è R, D, F. R va diritto e non ha nessuno a destra. L’autocarro D lo aspetta, perché R viene dalla sua destra. Il filobus F segue le regole di tutti: ha D sulla destra e gira a sinistra per ultimo."
  law: [CdS 145]
4484:
  title: "Cinque strade: B, D, R, T"
  explanation: "L’ordine è R, B, D, T. R non incrocia nessuno che venga dalla sua destra, quindi comincia. B aspetta R e D aspetta B, sempre per la regola della destra. T, che è un’auto e non un tram, ha D sulla destra e chiude."
  law: [CdS 145]
4485:
  title: "Con segnali di precedenza: A, N, R"
  explanation: "L’ordine è N, A, R. A e R hanno il «dare precedenza»: rallentano e, se serve, si fermano per far passare N. Poi tocca ad A, che va diritto. R gira a sinistra e gli taglierebbe la strada, quindi è l’ultimo."
  law: [CdS 145, Reg 106]
4486:
  title: "Tram e autobus: M, P, T"
  explanation: "L’ordine è T, P, M. Il tram T passa per primo perché viaggia su rotaie. Poi tocca a P, che ha la destra libera. L’autobus M ha P sulla destra ed è l’ultimo: il servizio pubblico non gli dà la precedenza."
  law: [CdS 145]
4487:
  title: "Veicolo eccezionale: A, D, R"
  explanation: "L’ordine è R, D, A. R non ha nessuno a destra e parte per primo. D è un veicolo eccezionale, ma le dimensioni non contano: aspetta R, che viene dalla sua destra. A ha D sulla destra e passa per ultimo."
  law: [CdS 145]
4488:
  title: "Tram e autotreno in svolta: A, S, T"
  explanation: "L’ordine è T, A, S. Il tram T ha la precedenza perché viaggia su rotaie. Subito dopo passa A, che va diritto e ha la destra libera. L’autotreno S gira a sinistra e taglia il percorso di A, quindi aspetta tutti e due."
  law: [CdS 145]
4489:
  title: "Con spartitraffico: B, C, P"
  explanation: "L’ordine è P, B, C. P ha la destra libera e non incrocia C, perché girano entrambi a sinistra. B aspetta P, che arriva dalla sua destra. C ha la destra occupata da B e passa per ultimo."
  law: [CdS 145]
4490:
  title: "Incrocio obliquo: B, S, T"
  explanation: "L’ordine è B, T, S. La strada alla destra di B è vuota, quindi B parte per primo. T, che qui è un’auto, ha B sulla destra e lo aspetta. S ha T sulla destra e passa per ultimo. Tutti devono comunque moderare la velocità."
  law: [CdS 145, CdS 141]
4491:
  title: "Cinque strade: ancora A, C, R"
  explanation: "Non ci sono segnali, quindi cerca chi ha la destra libera: è R, che non deve aspettare nessuno. Poi passa A, che aveva R a destra. C lascia passare A, che arriva dalla sua destra. L’ordine è R, A, C."
  law: [CdS 145]
4492:
  title: "Cinque strade: B, D, H"
  explanation: "L’ordine è H, D, B. H gira subito a destra senza incrociare B, quindi non aspetta nessuno. D lo lascia passare, perché H viene dalla sua destra. B gira a sinistra e taglia il percorso di D, che arriva di fronte: è l’ultimo."
  law: [CdS 145]
4493:
  title: "Incrocio: B, D, L, P"
  explanation: "L’ordine è P, D, B, L. P gira a destra senza incrociare L e può partire subito. D aspetta P, che arriva dalla sua destra. Poi B, che aveva D a destra, gira a sinistra; L ha B sulla destra e passa per ultimo."
  law: [CdS 145]
4494:
  title: "Incrocio a T: C, E, M"
  explanation: "L’ordine è E, C, M. Il veicolo E gira a destra senza incrociare M e parte per primo. C gira a sinistra verso la stessa strada, quindi deve lasciar passare E, che gli arriva di fronte. M ha C sulla destra ed è l’ultimo."
  law: [CdS 145]
4495:
  title: "Incrocio obliquo: A, C, L"
  explanation: "L’ordine è A, C, L. A gira subito a destra e non incrocia L, quindi comincia. L’autocarro C lo aspetta, perché A viene dalla sua destra. L gira a sinistra e taglia il percorso di C, che arriva di fronte: passa per ultimo."
  law: [CdS 145]
4496:
  title: "Cinque strade: C, E, L"
  explanation: "L’ordine è E, C, L. Dalla destra di E non arriva nessuno che ne incroci il percorso, quindi E parte subito. C ha E sulla destra e passa per secondo. L ha C sulla destra e si muove dopo tutti e due."
  law: [CdS 145]
