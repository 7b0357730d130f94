import type { SuitMeanings } from "../types"

export const wands: SuitMeanings<"wands"> = {
  ace_of_wands: {
    upright:
      "Ein Funke springt über, die Lust ist da, ein Plan noch nicht. Gib der Idee Nahrung, solange sie dich begeistert.",
    reversed:
      "Die Idee will nicht recht zünden. Wenn die Energie fehlt oder der Zeitpunkt nicht passt, ist sie deshalb noch nicht schlecht.",
    question: "Wobei juckt es dich in den Fingern?",
  },
  two_of_wands: {
    upright:
      "Von sicherem Boden aus siehst du, was noch möglich wäre. Jetzt geht es darum, Wege zu vergleichen und zu planen.",
    reversed:
      "Einen Plan, der vage bleibt, muss man nie wagen. Während du schwankst, entscheidet womöglich die Bequemlichkeit.",
    question: "Was liegt gleich hinter dem, was du kennst?",
  },
  three_of_wands: {
    upright:
      "Der Anfang ist gemacht, und dein Horizont wird weiter. Schau nach vorn, während das Begonnene seine Kreise zieht.",
    reversed:
      "Es dauert länger als gehofft, oder ein Hindernis war nicht eingeplant. Die Wartezeit taugt für einen Blick aufs Ganze.",
    question: "Was hast du schon ins Rollen gebracht?",
  },
  four_of_wands: {
    upright:
      "Eine Etappe ist geschafft. Leg die Arbeit hin und feiere mit den Menschen, bei denen du zu Hause bist.",
    reversed:
      "Daheim ist es unruhig, durch Spannungen oder eine Zeit des Übergangs. Kleine vertraute Rituale können Halt geben.",
    question: "Wo und bei wem fühlst du dich zu Hause?",
  },
  five_of_wands: {
    upright:
      "Alle wollen mitreden, und es fliegen die Funken. Sich zu messen ist eine gute Übung, solange niemand verletzen will.",
    reversed:
      "Um den Streit ist es still geworden. Das kann echter Frieden sein, oder du trägst ihn jetzt mit dir allein aus.",
    question: "Welcher Konflikt gehört offen auf den Tisch?",
  },
  six_of_wands: {
    upright:
      "Deine Mühe hat sich gelohnt, und andere haben es bemerkt. Nimm das Lob an, ohne den Erfolg kleinzureden.",
    reversed:
      "Der Beifall bleibt aus oder ist zu wichtig geworden. Ein Erfolg zählt auch dann, wenn nur du ihn gesehen hast.",
    question: "Worauf bist du stolz, auch ohne Publikum?",
  },
  seven_of_wands: {
    upright:
      "Du bekommst Gegenwind. Bei deinem Standpunkt zu bleiben fällt leichter, wenn du weißt, warum er dir wichtig ist.",
    reversed:
      "Alles zugleich zu verteidigen zermürbt. Manches darfst du aufgeben, und manche Bemerkung war nie ein Angriff.",
    question: "Wofür lohnt es sich einzustehen?",
  },
  eight_of_wands: {
    upright:
      "Auf einmal geht alles schnell, Nachrichten fliegen hin und her. Mit so viel Schwung braucht es keine langen Anläufe.",
    reversed:
      "Es stockt, man redet aneinander vorbei, und Eile macht es schlimmer. Lies lieber noch einmal, bevor du etwas abschickst.",
    question: "Welches Tempo braucht die Sache wirklich?",
  },
  nine_of_wands: {
    upright:
      "Du hast einiges hinter dir und stehst noch. Achte auf deine Grenzen und heb dir etwas Atem für das letzte Stück auf.",
    reversed:
      "Wer lange Wache hält, sieht überall Gefahr. Was sich wie Standhaftigkeit anfühlt, ist manchmal nur noch Erschöpfung.",
    question: "Wogegen wappnest du dich noch immer?",
  },
  ten_of_wands: {
    upright:
      "Pflicht um Pflicht ist eine schwere Last zusammengekommen. Dass du alles tragen kannst, macht es nicht zu deiner Aufgabe.",
    reversed:
      "Mehr passt nicht auf deine Schultern. Die Erleichterung beginnt damit, etwas abzugeben oder einfach abzustellen.",
    question: "Was trägst du, das auch andere tragen könnten?",
  },
  page_of_wands: {
    upright:
      "Etwas Neues hat dein Interesse geweckt. Geh ihm mit Begeisterung nach, einfach um zu sehen, was es zu entdecken gibt.",
    reversed:
      "Viele Einfälle, wenig Geduld und kurz vorher kalte Füße. Ein kleiner Versuch lehrt mehr als der nächste große Plan.",
    question: "Worauf bist du in letzter Zeit neugierig?",
  },
  knight_of_wands: {
    upright:
      "Die Leidenschaft will los und etwas erleben. Kühnheit bringt in Gang, was vor lauter Überlegen liegen geblieben ist.",
    reversed:
      "Zorn und schnelle Zusagen lodern auf und sind bald verraucht. So viel Feuer braucht eine Sache, bei der es bleibt.",
    question: "Wo endet für dich Mut, und wo beginnt Leichtsinn?",
  },
  queen_of_wands: {
    upright:
      "Herzliches Selbstvertrauen steckt an. Wenn du deinen Platz einnimmst, trauen sich auch andere, sich zu zeigen.",
    reversed:
      "Vergleiche nagen am Selbstwert, und heraus kommen Eifersucht, Ansprüche oder Rückzug. Besinn dich auf das, wofür du brennst.",
    question: "Wann bist du am meisten du selbst?",
  },
  king_of_wands: {
    upright:
      "Führen heißt, das große Ziel zu sehen und andere dafür zu gewinnen. Gib die Richtung vor und trau ihnen den Rest zu.",
    reversed:
      "Eine große Vision überrollt leicht die Menschen, die sie braucht. Vielleicht liegt die Latte höher, als irgendwer springt.",
    question: "Was lebst du anderen vor?",
  },
}
