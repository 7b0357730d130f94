import type { SuitMeanings } from "../types"

export const cups: SuitMeanings<"cups"> = {
  ace_of_cups: {
    upright:
      "Das Herz geht auf, für Zuneigung, Mitgefühl oder eine neue Liebe. Du darfst dabei ebenso empfangen wie geben.",
    reversed:
      "Gefühle stauen sich, oder innen ist es gerade leer. Ein Teil deiner Freundlichkeit steht dir selbst zu.",
    question: "Was hat dich zuletzt berührt?",
  },
  two_of_cups: {
    upright:
      "Zwei begegnen sich auf Augenhöhe und fühlen sich zueinander hingezogen. Ob Paar oder Freundschaft: Beide geben etwas.",
    reversed:
      "Ein Missverständnis oder ungleiches Geben hat Abstand geschaffen. Ein ehrlicher Satz kann der erste Schritt zurück sein.",
    question: "Wer kommt dir auf halbem Weg entgegen?",
  },
  three_of_cups: {
    upright:
      "Freude wächst, wenn man sie teilt. Auch Freundschaft, ein voller Tisch und ein Grund zum Feiern machen satt.",
    reversed:
      "Klatsch, Maßlosigkeit oder Ausgrenzung verderben die schönste Runde. Achte darauf, wie es dir auf dem Heimweg geht.",
    question: "Wessen Gesellschaft tut dir gut?",
  },
  four_of_cups: {
    upright:
      "Nichts reizt dich so recht, der Blick geht nach innen. Das darf sein, nur übersieht man dabei leicht ein Angebot.",
    reversed:
      "Nach einer flauen Zeit regt sich wieder Interesse. Ein Ja zu einer Kleinigkeit ist ein guter Wiedereinstieg.",
    question: "Welches Angebot hast du kaum angesehen?",
  },
  five_of_cups: {
    upright:
      "Ein Verlust füllt das ganze Blickfeld und will betrauert werden. Was geblieben ist, wartet, bis du hinsehen magst.",
    reversed:
      "Neben dem Kummer ist wieder Platz für Trost. Du kannst Frieden schließen und dir trotzdem wünschen, es wäre anders gekommen.",
    question: "Was fehlt dir, und was ist noch da?",
  },
  six_of_cups: {
    upright:
      "Eine liebe Erinnerung oder eine kleine Geste holt unbeschwerte Tage zurück. Manche Freude von früher passt noch heute.",
    reversed:
      "Von Weitem sieht das Gestern so rosig aus, dass man dort wohnen möchte. Nimm das Beste davon mit und wachse weiter.",
    question: "Was hast du als Kind geliebt?",
  },
  seven_of_cups: {
    upright:
      "So viele Möglichkeiten, und jede glitzert. Träum ruhig, aber denk daran, dass manche Wünsche nur als Wunsch schön sind.",
    reversed:
      "Die Luftschlösser verblassen, übrig bleiben ein paar echte Möglichkeiten. Wähle nach dem, was dir am wichtigsten ist.",
    question: "Welcher Wunsch hielte auch dem Alltag stand?",
  },
  eight_of_cups: {
    upright:
      "Woran dein Herz hing, erfüllt dich nicht mehr. Aufzubrechen und nach mehr Sinn zu suchen kann traurig und richtig sein.",
    reversed:
      "Halb gegangen, halb geblieben, stehst du in der Tür. Es macht einen Unterschied, ob dich Liebe zurückhält oder Angst.",
    question: "Was suchst du, das du hier nicht findest?",
  },
  nine_of_cups: {
    upright:
      "Zufriedenheit heißt, etwas Ersehntes zu haben und es auch zu merken. Koste es aus und lass der Dankbarkeit Raum.",
    reversed:
      "Ein erfüllter Wunsch kann sich seltsam leer anfühlen. Mehr vom Gleichen stillt selten das Bedürfnis dahinter.",
    question: "Was macht dich wirklich zufrieden?",
  },
  ten_of_cups: {
    upright:
      "Das ruhige Gefühl, zu jemandem zu gehören, ob verwandt oder selbst gewählt. Am deutlichsten zeigt es sich im Alltag.",
    reversed:
      "Im engsten Kreis knirscht es, vielleicht weil alle einem Idealbild genügen sollen. Echte Nähe verträgt schlechte Tage.",
    question: "Was bedeutet Familie heute für dich?",
  },
  page_of_cups: {
    upright:
      "Ein zartes Gefühl, ein seltsamer Traum oder eine liebe Nachricht klopft an. Staune erst, erklären kannst du später.",
    reversed:
      "Wenn alles ein bisschen wehtut, locken die Tagträume. Ein scheues Gefühl braucht oft nur jemanden, der behutsam zuhört.",
    question: "Welches Gefühl traust du dich kaum zu zeigen?",
  },
  knight_of_cups: {
    upright:
      "Das Herz geht voran, mit einer Einladung, einer romantischen Geste oder einem Ideal. Gefühle wollen überbracht werden.",
    reversed:
      "Auf schöne Worte und wechselnde Launen ist wenig Verlass. Die Enttäuschung zeigt, wo Traum und Wirklichkeit sich trennen.",
    question: "Wie könntest du zeigen, was du empfindest?",
  },
  queen_of_cups: {
    upright:
      "Wirklich zuzuhören ist Zuwendung. Du kannst mit jemandem fühlen und dableiben, ohne etwas in Ordnung bringen zu müssen.",
    reversed:
      "Die Gefühle anderer haben deine eigenen überschwemmt. Für jemanden da zu sein gelingt besser, wenn du dich dabei noch spürst.",
    question: "Welche dieser Gefühle sind deine eigenen?",
  },
  king_of_cups: {
    upright:
      "Tief zu fühlen und gelassen zu bleiben ist eine eigene Weisheit. Sie findet freundliche Worte, wenn die Wellen hochschlagen.",
    reversed:
      "Unter der ruhigen Oberfläche liegt womöglich einiges. Verdrängtes zeigt sich gern als Kälte oder als leiser Druck.",
    question: "Was hilft dir, ruhig zu bleiben, ohne zuzumachen?",
  },
}
