give-way:
  picture: "1580a4be1718"
  name: "Dare precedenza"
  aliases: ["precedenza", "triangolo rovesciato", "triangolo capovolto"]
  description: "Triangolo bianco con bordo rosso e punta in basso, senza simboli."
  meaning: "All’incrocio devi lasciar passare chi arriva da destra e da sinistra. Rallenta molto e, se serve, fermati. Se vedi che non arriva nessuno, puoi passare senza fermarti."
stop:
  picture: "659d841768c8"
  name: "Fermarsi e dare precedenza"
  aliases: ["stop"]
  description: "Ottagono rosso con bordo bianco e la scritta bianca STOP."
  meaning: "Devi fermarti alla linea di arresto, anche se non arriva nessuno. Riparti solo dopo aver lasciato passare chi viene da destra e da sinistra."
intersection-with-priority-to-right:
  picture: "8265500a4de3"
  name: "Intersezione con precedenza a destra"
  aliases: ["precedenza a destra", "incrocio pericoloso"]
  description: "Triangolo bianco con bordo rosso e punta in alto. Al centro c’è una X nera."
  meaning: "Al prossimo incrocio passa prima chi arriva dalla tua destra. Rallenta molto e preparati a fermarti."
give-way-to-oncoming-traffic:
  picture: "8e5b4f12e6f0"
  name: "Dare precedenza nei sensi unici alternati"
  aliases: ["senso unico alternato"]
  description: "Disco bianco con bordo rosso. A sinistra c’è una freccia nera che punta in basso, a destra una freccia rossa che punta in alto."
  meaning: "Più avanti la strada è così stretta che si passa in un solo senso alla volta. La freccia rossa è il tuo senso: lascia passare prima chi arriva di fronte."
end-of-priority-road:
  picture: "bbe297eb5692"
  name: "Fine del diritto di precedenza"
  aliases: ["rombo giallo barrato"]
  description: "Rombo bianco con al centro un rombo giallo ambra, attraversato da una barra nera obliqua."
  meaning: "Da qui la tua strada non ha più la precedenza. Agli incroci, se non trovi altri segnali, lascia passare chi arriva da destra."
intersection-with-priority:
  picture: "4133a4133838"
  name: "Intersezione con diritto di precedenza"
  description: "Triangolo bianco con bordo rosso e punta in alto. Una larga fascia nera verticale, con la punta in alto, è attraversata da una barra orizzontale più sottile."
  meaning: "Al prossimo incrocio passi prima di chi arriva da destra e da sinistra. Rallenta comunque e controlla che gli altri ti lascino passare."
minor-road-on-right:
  picture: "625c34763a78"
  name: "Intersezione a T con strada da destra"
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è una larga fascia nera verticale con la punta in alto. Una barra orizzontale più sottile la tocca sul lato destro."
  meaning: "Più avanti una strada secondaria arriva da destra. La precedenza è tua, ma avvicinati all’incrocio con prudenza."
minor-road-on-left:
  picture: "07f47132a803"
  name: "Intersezione a T con strada da sinistra"
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è una larga fascia nera verticale con la punta in alto. Una barra orizzontale più sottile la tocca sul lato sinistro."
  meaning: "Più avanti una strada secondaria arriva da sinistra. La precedenza è tua, ma avvicinati all’incrocio con prudenza."
merge-from-right:
  picture: "f5516d23479d"
  name: "Confluenza a destra"
  aliases: ["immissione da destra"]
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è una larga fascia nera verticale con la punta in alto. Una barra obliqua più sottile la raggiunge dal basso, sul lato destro."
  meaning: "Più avanti altri veicoli entrano nella tua strada da destra, con una corsia di accelerazione. La precedenza è tua, ma fai molta attenzione."
merge-from-left:
  picture: "99de247e96c2"
  name: "Confluenza a sinistra"
  aliases: ["immissione da sinistra"]
  description: "Triangolo bianco con bordo rosso e punta in alto. C’è una larga fascia nera verticale con la punta in alto. Una barra obliqua più sottile la raggiunge dal basso, sul lato sinistro."
  meaning: "Più avanti altri veicoli entrano da sinistra nella tua carreggiata a senso unico, con una corsia di accelerazione. La precedenza è tua, ma fai molta attenzione."
priority-road:
  picture: "106db3580ad2"
  name: "Diritto di precedenza"
  aliases: ["rombo giallo", "strada con precedenza"]
  description: "Rombo bianco con al centro un rombo giallo ambra bordato di nero."
  meaning: "Da qui la tua strada ha la precedenza agli incroci. Rallenta comunque e controlla che gli altri ti lascino passare. I veicoli con sirena e lampeggiante blu accesi passano sempre prima di te."
priority-over-oncoming-traffic:
  picture: "b0fdafd6f02a"
  name: "Diritto di precedenza nei sensi unici alternati"
  description: "Quadrato blu. A sinistra c’è una freccia rossa che punta in basso, a destra una freccia bianca che punta in alto."
  meaning: "Nella strettoia si passa in un solo senso alla volta, e tocca prima a te: il tuo senso è la freccia bianca. Entra solo quando sei sicuro che chi arriva di fronte ti lascia passare."
