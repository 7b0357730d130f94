import type { MajorMeanings } from "../types"

export const major: MajorMeanings = {
  the_fool: {
    upright:
      "Etwas beginnt, und niemand weiß, wie es ausgeht. Für den ersten Schritt genügen Neugier und ein wenig Vertrauen.",
    reversed:
      "Ein Anfang kann am Zögern scheitern oder am Leichtsinn. Schau, was von beidem dir gerade ähnlicher sieht.",
    question: "Was würdest du wagen, wenn es nicht gelingen müsste?",
  },
  the_magician: {
    upright:
      "Du hast das Können und die Mittel, aus einer Idee etwas zu machen. Nimm dir eine Sache vor und bleib ganz bei ihr.",
    reversed:
      "Talent liegt brach oder verzettelt sich. Achte auch auf große Worte, hinter denen wenig steckt, die eigenen eingeschlossen.",
    question: "Welche deiner Fähigkeiten wartet auf ihren Einsatz?",
  },
  the_high_priestess: {
    upright:
      "Manches weißt du, bevor du es erklären kannst. Die Intuition spricht leise und braucht dafür Stille und etwas Zeit.",
    reversed:
      "Lärm, Heimlichkeiten oder fremde Meinungen übertönen dein Gespür. Unter den Zweifeln ist es noch da.",
    question: "Was weißt du, ohne sagen zu können, woher?",
  },
  the_empress: {
    upright:
      "Menschen und Ideen gedeihen, wo man großzügig für sie sorgt. Nähre, was du liebst, und freu dich an dem, was schon wächst.",
    reversed:
      "Die Fürsorge ist ungleich verteilt: Anderen wird es schon zu eng, und für dich bleibt kaum etwas übrig.",
    question: "Was in deinem Leben möchte gepflegt werden?",
  },
  the_emperor: {
    upright:
      "Klare Regeln und eine ruhige Hand geben Sicherheit. Übernimm, was deine Sache ist, und gib ihm eine feste Form.",
    reversed:
      "Aus Ordnung ist Kontrolle geworden, oder sie fehlt ganz. Eine gute Grenze hält stand und lässt trotzdem Spielraum.",
    question: "Welche deiner Regeln schützen wirklich etwas?",
  },
  the_hierophant: {
    upright:
      "Andere sind diesen Weg vor dir gegangen. Eine Lehre, ein Brauch oder ein Ritual kann Orientierung und Zugehörigkeit geben.",
    reversed:
      "Was man dir beigebracht hat, passt vielleicht nicht mehr zu deinem Leben. Du darfst widersprechen und es anders machen.",
    question: "Nach wessen Lehren lebst du bis heute?",
  },
  the_lovers: {
    upright:
      "Zur Liebe gehört eine Wahl. Aus ganzem Herzen Ja sagen kannst du dort, wo Gefühl und Werte übereinstimmen.",
    reversed:
      "Zwei Menschen oder zwei Seiten in dir wollen Verschiedenes. Solange die Wahl offenbleibt, hängt alles ein wenig schief.",
    question: "Wozu kannst du von Herzen Ja sagen?",
  },
  the_chariot: {
    upright:
      "Entschlossenheit bringt widerstrebende Kräfte auf einen Kurs. Mit einem klaren Ziel vor Augen kommst du vom Fleck.",
    reversed:
      "Mehr Druck nützt wenig, wenn die Richtung fehlt. Nimm so viel Tempo heraus, dass du wieder selbst lenkst.",
    question: "Wohin bist du unterwegs, und hast du das Ziel gewählt?",
  },
  strength: {
    upright:
      "Mut kann sanft sein. Angst und Wut beruhigen sich eher, wenn du ihnen geduldig begegnest, als wenn du sie bekämpfst.",
    reversed:
      "Müdigkeit macht dünnhäutig und unsicher. Ein wackliger Tag nimmt dir nichts von deinem Mut.",
    question: "Wo kämst du mit Sanftheit weiter als mit Härte?",
  },
  the_hermit: {
    upright:
      "Abseits vom Trubel hörst du deine eigenen Gedanken wieder. Manche Antworten findet man nur langsam und allein.",
    reversed:
      "Aus Alleinsein wird leicht Einsamkeit. Wenn dir die Stille nicht mehr guttut, lass wieder jemanden herein.",
    question: "Woran denkst du, wenn niemand etwas von dir will?",
  },
  wheel_of_fortune: {
    upright:
      "Das Leben kennt ein Auf und Ab, und der Zufall mischt mit. An einem Wendepunkt liegt bei dir, was du daraus machst.",
    reversed:
      "Ein Rückschlag, oder schon wieder die alte Geschichte. Sich gegen den Wandel zu stemmen kostet oft mehr, als mitzugehen.",
    question: "Was kehrt in deinem Leben immer wieder?",
  },
  justice: {
    upright:
      "Sieh dir die Tatsachen an und hör beide Seiten. Fair sein heißt auch, für den eigenen Anteil geradezustehen.",
    reversed:
      "Hier wird zu hart geurteilt oder zu schnell entschuldigt. Such nach dem Teil der Geschichte, der bisher fehlt.",
    question: "Wie sähe das jemand, der unbeteiligt ist?",
  },
  the_hanged_man: {
    upright:
      "Wo sich nichts erzwingen lässt, hilft Innehalten. Sobald du aufhörst zu zerren, sieht dieselbe Lage oft anders aus.",
    reversed:
      "Das Warten ist zum Hinauszögern geworden oder zu einem Opfer, um das niemand bat. Deine Unruhe könnte recht haben.",
    question: "Was siehst du erst, seit du warten musst?",
  },
  death: {
    upright:
      "Ein Kapitel ist zu Ende erzählt. Gemeint ist Wandel: Etwas darf vorbei sein, damit Platz für anderes entsteht.",
    reversed:
      "Wer an Vergangenem festhält, tritt auf der Stelle. Ein Abschied darf lange dauern und trotzdem einer sein.",
    question: "Woraus bist du herausgewachsen?",
  },
  temperance: {
    upright:
      "Gegensätze lassen sich verbinden, Schritt für Schritt. Ins Gleichgewicht findest du durch geduldiges Nachjustieren.",
    reversed:
      "Zu viel vom einen oder alles zu schnell. Wo es im Alltag knirscht, stimmt womöglich die Mischung nicht.",
    question: "Wie viel wäre heute gerade genug?",
  },
  the_devil: {
    upright:
      "Eine Gewohnheit, ein Verlangen oder eine Bindung hat dich fester im Griff, als dir lieb ist. Sieh ohne Scham hin.",
    reversed:
      "Was du durchschaut hast, verliert an Macht. Mit jedem kleinen Nein holst du dir ein Stück Freiheit zurück.",
    question: "Wovon kommst du schwer los, und was gibt es dir?",
  },
  the_tower: {
    upright:
      "Eine plötzliche Erkenntnis erschüttert, was fest schien. Das tut weh und räumt zugleich weg, was nicht mehr trug.",
    reversed:
      "Es bebt im Inneren, oder ein fälliger Umbruch wird vertagt. Der Wiederaufbau beginnt mit dem Blick auf die Risse.",
    question: "Was bleibt stehen, wenn deine Gewissheiten wanken?",
  },
  the_star: {
    upright:
      "Nach einer schweren Zeit regt sich stille Hoffnung. Hier darfst du dich öffnen und in Ruhe wieder auftanken.",
    reversed:
      "Die Zuversicht ist weit weg, und du weißt kaum noch, wofür das alles war. Auch ein schwacher Schimmer verdient Pflege.",
    question: "Was macht dir Hoffnung, und sei es nur ein wenig?",
  },
  the_moon: {
    upright:
      "Wenig ist gewiss, und die Fantasie füllt die Lücken mit Träumen und Ängsten. Taste dich langsam voran, deinem Instinkt nach.",
    reversed:
      "Der Nebel lichtet sich. Eine Angst, die einen Namen hat, ist oft kleiner, als sie im Dunkeln aussah.",
    question: "Was weißt du sicher, und was befürchtest du nur?",
  },
  the_sun: {
    upright:
      "Einfache, warme Lebensfreude, die nichts zu verbergen hat. Genieß, was gut läuft, und lass es dir ruhig anmerken.",
    reversed:
      "Die Freude ist da, aber gedämpft. Vielleicht bist du müde oder hast dich übernommen, und strahlen musst du für niemanden.",
    question: "Wann hast du dich zuletzt richtig lebendig gefühlt?",
  },
  judgement: {
    upright:
      "Etwas rüttelt dich wach und will eine Antwort. Blick ehrlich zurück, vergib, was du kannst, und fang von dort neu an.",
    reversed:
      "Selbstvorwürfe können so laut sein, dass der Ruf zum Aufbruch untergeht. Behalte die Einsicht und erlass dir die Strafe.",
    question: "Was tätest du, wenn du dir verziehen hättest?",
  },
  the_world: {
    upright:
      "Die Teile fügen sich zum Ganzen, ein langer Weg ist geschafft. Komm erst einmal an, bevor du wieder aufbrichst.",
    reversed:
      "Fast am Ziel, nur etwas ist offen oder wurde übersprungen. Das letzte Stück verdient so viel Sorgfalt wie das erste.",
    question: "Woran merkst du, dass etwas vollendet ist?",
  },
}
