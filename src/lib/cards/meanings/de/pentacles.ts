import type { SuitMeanings } from "../types"

export const pentacles: SuitMeanings<"pentacles"> = {
  ace_of_pentacles: {
    upright:
      "Eine greifbare Gelegenheit, klein wie ein Samenkorn. Mit Zeit und gutem Boden kann daraus etwas Tragfähiges wachsen.",
    reversed:
      "Eine Chance verstreicht, oder ihr fehlt der feste Grund. Sieh vor dem nächsten Anlauf nach, woran es gemangelt hat.",
    question: "Was ist der erste handfeste Schritt?",
  },
  two_of_pentacles: {
    upright:
      "Mehrere Dinge wollen abwechselnd deine Aufmerksamkeit. Mit Beweglichkeit und einem guten Takt bekommst du sie unter einen Hut.",
    reversed:
      "Eine Zusage zu viel, und alles gerät durcheinander. Selbst etwas zu streichen ist leichter, als allem hinterherzulaufen.",
    question: "Was könntest du diese Woche weglassen?",
  },
  three_of_pentacles: {
    upright:
      "Gutes entsteht, wo verschiedene Fähigkeiten zusammenkommen. Bring dein Handwerk ein und schau dir bei anderen etwas ab.",
    reversed:
      "Alle werkeln für sich oder gegeneinander, und man sieht es dem Ergebnis an. Zuerst muss klar sein, was entstehen soll.",
    question: "Wer kann das, was du nicht kannst?",
  },
  four_of_pentacles: {
    upright:
      "Zu bewahren, was du hast, gibt Sicherheit. Nur hat keine Hand mehr frei, wer alles gleichzeitig festhält.",
    reversed:
      "Der Griff verändert sich: Er verkrampft zum Geiz oder öffnet sich zur Großzügigkeit. Loslassen lässt sich im Kleinen üben.",
    question: "Was brauchst du, um dich sicher zu fühlen?",
  },
  five_of_pentacles: {
    upright:
      "Karge Zeiten sind doppelt schwer, wenn man sich ausgeschlossen fühlt. Etwas zu brauchen ist kein Grund, sich zu schämen.",
    reversed:
      "Die Not lässt nach, oder eine Zuflucht liegt näher als gedacht. Die Hilfe annehmen kannst nur du.",
    question: "Um welche Hilfe bittest du nur ungern?",
  },
  six_of_pentacles: {
    upright:
      "Zeit, Zuwendung und Hilfe wandern dorthin, wo sie gebraucht werden. Mit dem Geben und dem Nehmen sind alle einmal dran.",
    reversed:
      "Ein Geschenk mit Bedingungen fühlt sich an wie eine Schuld. Werde hellhörig, wenn immer dieselbe Seite gibt.",
    question: "Was fällt dir leichter, geben oder annehmen?",
  },
  seven_of_pentacles: {
    upright:
      "Die Arbeit ist getan, das Wachsen dauert. Zieh in Ruhe Zwischenbilanz, ohne dabei an den Halmen zu zupfen.",
    reversed:
      "So viel Mühe für so wenig Ertrag, das frustriert. Die aufgewendete Zeit verpflichtet dich nicht, genauso weiterzumachen.",
    question: "Was verdient noch deine Geduld, und was nicht mehr?",
  },
  eight_of_pentacles: {
    upright:
      "Können entsteht, indem du dasselbe noch einmal tust, ein wenig besser. In stimmigen Details liegt eine stille Freude.",
    reversed:
      "Ob endloses Feilen oder Dienst nach Vorschrift: Der Sinn der Arbeit ist aus dem Blick geraten. Erinnere dich, wozu sie da ist.",
    question: "Worin würdest du gern besser werden?",
  },
  nine_of_pentacles: {
    upright:
      "Du hast dir Behagen erarbeitet und die Freiheit, es auf deine Art zu genießen. Auch Zeit mit dir allein gehört zum Lohn.",
    reversed:
      "Das gute Leben oder sein Anschein macht so viel Arbeit, dass der Genuss ausfällt. Vielleicht hängt es auch zu sehr an anderen.",
    question: "Was hast du dir verdient, aber noch nicht gegönnt?",
  },
  ten_of_pentacles: {
    upright:
      "Manches überdauert ein Leben: ein Zuhause, eine Familie, eine Art, die Dinge zu tun. Du übernimmst es und gibst es weiter.",
    reversed:
      "Familienstreit oder alte Pflichten rütteln an dem, was sicher schien. Welche Tradition du fortführst, entscheidest du mit.",
    question: "Was möchtest du einmal weitergeben?",
  },
  page_of_pentacles: {
    upright:
      "Hier wird gelernt und mit den eigenen Händen ausprobiert. Noch ganz am Anfang zu stehen ist ein guter Ausgangspunkt.",
    reversed:
      "Das Ziel bleibt ein Tagtraum, solange die erste Aufgabe auf morgen rutscht. Zehn Minuten Anpacken sammeln die Gedanken.",
    question: "Was möchtest du von Grund auf lernen?",
  },
  knight_of_pentacles: {
    upright:
      "Langsam, gründlich und verlässlich geht es voran. Eine Routine, die auch graue Tage übersteht, trägt weiter als ein Kraftakt.",
    reversed:
      "Aus Routine ist Trott geworden, aus Vorsicht Stillstand. Schon eine geänderte Gewohnheit lässt frische Luft herein.",
    question: "Welche deiner Gewohnheiten tun dir noch gut?",
  },
  queen_of_pentacles: {
    upright:
      "Fürsorge wird praktisch: ein Essen, ein warmes Zimmer, ein nebenbei gelöstes Problem. Du machst viel aus dem, was da ist.",
    reversed:
      "Vor lauter Sorge um alle stehst du selbst ganz unten auf der Liste. Behandle dich einmal so gut wie deinen Besuch.",
    question: "Welche einfache Wohltat passt zum heutigen Tag?",
  },
  king_of_pentacles: {
    upright:
      "Beständige Arbeit hat Fülle gebracht, und mit ihr Verantwortung. Geh so damit um, dass auch andere darauf bauen können.",
    reversed:
      "Besitz und Kontrolle sollen ersetzen, was an Geborgenheit fehlt. Du bist mehr wert als das, was du vorzeigen kannst.",
    question: "Wovon hast du genug, um zu teilen?",
  },
}
