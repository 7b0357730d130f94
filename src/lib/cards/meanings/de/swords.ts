import type { SuitMeanings } from "../types"

export const swords: SuitMeanings<"swords"> = {
  ace_of_swords: {
    upright:
      "Ein klarer Gedanke löst den Knoten. Ist die Wahrheit erst in einfache Worte gefasst, lässt sich mit ihr arbeiten.",
    reversed:
      "Im Kopf geht es durcheinander, und Worte geraten schärfer als gemeint. Klär die Fakten, bevor du Schlüsse ziehst.",
    question: "Wie sagst du es in einem einzigen ehrlichen Satz?",
  },
  two_of_swords: {
    upright:
      "Zwei Möglichkeiten wiegen gleich schwer, also hältst du still und lässt nichts an dich heran. Diese Ruhe ist nur geliehen.",
    reversed:
      "Die Entscheidung drängt, und jede weitere Auskunft verwirrt nur. Fang bei dem an, was du längst weißt.",
    question: "Um welche Entscheidung machst du einen Bogen?",
  },
  three_of_swords: {
    upright:
      "Eine bittere Wahrheit hat dich tief getroffen. Der Schmerz will gefühlt und benannt sein, alles andere hat Zeit.",
    reversed:
      "Eine alte Kränkung verblasst, auch wenn die Stelle noch empfindlich ist. Ob und wann du verzeihst, bestimmst du.",
    question: "Welcher Schmerz braucht endlich Worte?",
  },
  four_of_swords: {
    upright:
      "Zieh dich zurück und lass den Kopf zur Ruhe kommen. Erholung gehört dazu, und das Problem darf so lange liegen bleiben.",
    reversed:
      "Die Unrast kann heißen, dass die Pause lang genug war oder dass sie nie eine war. Steig in kleinen Schritten wieder ein.",
    question: "Wobei erholst du dich wirklich?",
  },
  five_of_swords: {
    upright:
      "Man kann einen Streit zu teuer gewinnen. Wo alle nur an sich denken, steht am Ende auch allein da, wer gesiegt hat.",
    reversed:
      "Nach dem Streit bleiben Reue und Groll. Versöhnung fängt damit an, dass jemand auf das letzte Wort verzichtet.",
    question: "Was ist hier wichtiger, als recht zu haben?",
  },
  six_of_swords: {
    upright:
      "Ein Übergang aus unruhigen Zeiten in stillere. Weiterzuziehen kann vernünftig sein und zugleich ein wenig wehmütig machen.",
    reversed:
      "Mit altem Ballast kommt man schwer vom Ufer weg. Vielleicht will erst etwas geklärt oder zurückgelassen werden.",
    question: "Was nimmst du mit, und was lässt du zurück?",
  },
  seven_of_swords: {
    upright:
      "Jemand geht leise und im Alleingang vor, mit Köpfchen statt Kraft. Von der Strategie zur List ist es nicht weit.",
    reversed:
      "Eine Ausrede trägt nicht mehr, vielleicht eine vor dir selbst. Reinen Tisch zu machen ist oft weniger mühsam als das Verstecken.",
    question: "Was behältst du für dich, und warum?",
  },
  eight_of_swords: {
    upright:
      "Es fühlt sich an, als ginge es weder vor noch zurück. Manche dieser Grenzen sind echt, andere hast du nie geprüft.",
    reversed:
      "Ein neuer Gedanke zeigt die Lücke im Zaun. Schon eine kleine eigene Entscheidung beweist, dass du handeln kannst.",
    question: "Welches „Ich kann nicht“ hast du nie überprüft?",
  },
  nine_of_swords: {
    upright:
      "Sorgen kreisen und wachsen, vor allem nachts. Die Angst ist echt, auch wenn nicht alles stimmt, was sie erzählt.",
    reversed:
      "Ausgesprochen wiegt die Angst weniger. Tageslicht und ein vertrauter Mensch helfen, sie auf ihre wahre Größe zu bringen.",
    question: "Wem könntest du erzählen, was dich wach hält?",
  },
  ten_of_swords: {
    upright:
      "Es ist vorbei, da gibt es nichts zu beschönigen. Das einzig Gute am Tiefpunkt: Du musst nicht mehr kämpfen.",
    reversed:
      "Du hast etwas überstanden, das sich wie das Ende anfühlte. Steh langsam auf und achte auf das Erste, was wieder guttut.",
    question: "Welchen Kampf könntest du jetzt beenden?",
  },
  page_of_swords: {
    upright:
      "Ein wacher Kopf will wissen, wie es wirklich ist. Stell die unbequeme Frage und probier den neuen Gedanken aus.",
    reversed:
      "Der Mund ist schneller als das Wissen, und Neugier wird zur Schnüffelei. Prüf eine Geschichte, ehe du sie weitererzählst.",
    question: "Wo könntest du nachfragen, statt zu vermuten?",
  },
  knight_of_swords: {
    upright:
      "Das Ziel steht fest, also geradewegs darauf zu. Wenn es eilt, bringen Ehrgeiz und deutliche Worte die Sache voran.",
    reversed:
      "Wer ohne Plan losstürmt, zerschlägt Porzellan. Ein schroffer Satz kann stimmen und trotzdem niemanden überzeugen.",
    question: "Was ist dringend, und was fühlt sich nur so an?",
  },
  queen_of_swords: {
    upright:
      "Erfahrung hat deinen Blick geschärft und dich eigenständig gemacht. Ein ehrliches Wort ist eine Form von Respekt.",
    reversed:
      "Alte Enttäuschungen können einen klugen Kopf streng machen. Der Abstand, der vor Verletzung schützt, hält auch Wärme fern.",
    question: "Wie kannst du ehrlich und freundlich zugleich sein?",
  },
  king_of_swords: {
    upright:
      "Tritt zurück, denk es zu Ende und entscheide nach deinen Grundsätzen. Für dich gilt dabei derselbe Maßstab wie für andere.",
    reversed:
      "Logik ohne Mitgefühl wird starr, und Macht dient dann nur dem Rechthaben. Rechne damit, dass auch du irren kannst.",
    question: "Nach welchem Grundsatz willst du entscheiden?",
  },
}
