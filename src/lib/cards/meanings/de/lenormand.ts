import type { LenormandMeanings } from "../types"

export const lenormand: LenormandMeanings = {
  lenormand_rider: {
    upright:
      "Eine Nachricht, ein Besuch oder sonst etwas, das Bewegung bringt. Worum es dabei geht, deuten die Nachbarkarten an.",
    question: "Auf welche Nachricht hoffst du?",
  },
  lenormand_clover: {
    upright:
      "Ein kleines Glück, eine Gelegenheit im Vorbeigehen. So etwas ist flüchtig und will ohne langes Grübeln genossen werden.",
    question: "Was lief heute unverhofft gut?",
  },
  lenormand_ship: {
    upright:
      "Reisen, Handel und Fernweh. Gemeint ist jedes Vorhaben, für das du die vertraute Umgebung hinter dir lässt.",
    question: "Wohin zieht dich deine Sehnsucht?",
  },
  lenormand_house: {
    upright:
      "Familie und die eigenen vier Wände: der Ort und die Menschen, bei denen du die Tür schließen und dich geborgen fühlen kannst.",
    question: "Was macht einen Ort zu deinem?",
  },
  lenormand_tree: {
    upright:
      "Alles, was langsam wächst und tief wurzelt. Von alters her geht es hier um Gesundheit, Lebenskraft und einen langen Atem.",
    question: "Wo liegen deine Wurzeln?",
  },
  lenormand_clouds: {
    upright:
      "Zweifel und Unklarheit verstellen die Sicht. Mit solchen Trübungen ist es wie mit dem Wetter: Sie sind nicht von Dauer.",
    question: "Was genau ist dir unklar?",
  },
  lenormand_snake: {
    upright:
      "Der Weg windet sich durch Verwicklungen, Verlockungen oder Hintergedanken. Manchmal ist der Umweg die klügere Strecke.",
    question: "Was macht die Sache verwickelter als nötig?",
  },
  lenormand_coffin: {
    upright:
      "Etwas ist zu Ende gegangen oder zum Stillstand gekommen. Verabschiede es in Würde und lass dir Zeit zum Trauern.",
    question: "Was darfst du ruhen lassen?",
  },
  lenormand_bouquet: {
    upright:
      "Ein Geschenk, ein Kompliment oder eine Einladung. Solche freundlichen Gesten machen das Miteinander schöner.",
    question: "Wem könntest du eine Freude machen?",
  },
  lenormand_scythe: {
    upright:
      "Ein jäher Schnitt oder ein rascher Entschluss. Dieselbe Bewegung, die etwas beendet, kann auch die Ernte einbringen.",
    question: "Wo wäre ein klarer Schnitt das Beste?",
  },
  lenormand_whip: {
    upright:
      "Streit und alles andere, was immer wieder von vorn losgeht. Wiederholung kann dich zermürben oder dich in Übung halten.",
    question: "Welchen Streit führst du immer wieder?",
  },
  lenormand_birds: {
    upright:
      "Gespräche, Anrufe und flatternde Nerven, oft zwischen zweien. Es wird viel geredet, und nicht alles davon hat Gewicht.",
    question: "Welches Gespräch geht dir noch durch den Kopf?",
  },
  lenormand_child: {
    upright:
      "Etwas ist neu und noch klein, oder ein junger Mensch spielt eine Rolle. Geh spielerisch heran und erwarte nicht zu viel.",
    question: "Wo könntest du verspielter sein?",
  },
  lenormand_fox: {
    upright:
      "Bleib wachsam, denn jemand könnte vor allem den eigenen Vorteil suchen. Auch die tägliche Arbeit kann gemeint sein.",
    question: "Was verdient einen zweiten, genaueren Blick?",
  },
  lenormand_bear: {
    upright:
      "Kraft und Vermögen, oder jemand, der beides hat, etwa in Familie oder Beruf. Solcher Schutz kann auch erdrücken.",
    question: "Wie gehst du mit deinem Einfluss um?",
  },
  lenormand_stars: {
    upright:
      "Hoffnung bei klarer Sicht. Ein Wunsch oder ein Ideal gibt dir die Richtung an, selbst aus großer Entfernung.",
    question: "Woran orientierst du dich?",
  },
  lenormand_stork: {
    upright:
      "Eine Veränderung, meist zum Guten: ein Umzug, eine neue Rolle, ein neuer Lebensabschnitt. Nimm die Aufbruchslust ernst.",
    question: "Welche eine Änderung täte deinem Alltag gut?",
  },
  lenormand_dog: {
    upright:
      "Treue Freundschaft und Beistand, auf den Verlass ist. Solches Vertrauen wächst, wenn jemand immer wieder da ist.",
    question: "Wer hat immer zu dir gehalten?",
  },
  lenormand_tower: {
    upright:
      "Behörden, große Einrichtungen und der Blick von oben. Abstand verschafft Überblick, kann aber auch einsam machen.",
    question: "Was erkennst du mit etwas Abstand?",
  },
  lenormand_garden: {
    upright:
      "Das Leben unter Leuten: Feste, Netzwerke, der weitere Bekanntenkreis. Hier triffst du andere und wirst gesehen.",
    question: "Welche Seite von dir zeigst du in Gesellschaft?",
  },
  lenormand_mountain: {
    upright:
      "Ein großes Hindernis hält auf. Ob du darübersteigst oder außen herumgehst, Ausdauer zählt hier mehr als Tempo.",
    question: "Was steht dir wirklich im Weg?",
  },
  lenormand_crossroads: {
    upright:
      "Mehr als eine Richtung steht offen, und du hast die Wahl. Zu dieser Freiheit gehört, auf das Übrige zu verzichten.",
    question: "Zu welcher Möglichkeit kehren deine Gedanken zurück?",
  },
  lenormand_mice: {
    upright:
      "Kleine Verluste und ständiger Stress nagen an etwas. Im Einzelnen fällt das kaum auf, in der Summe schon.",
    question: "Was zehrt unbemerkt an deinen Kräften?",
  },
  lenormand_heart: {
    upright:
      "Liebe, Zuneigung und alles, wofür du Leidenschaft empfindest. Wem diese Wärme gilt, zeigen die Karten ringsum.",
    question: "Wer oder was ist dir gerade besonders lieb?",
  },
  lenormand_ring: {
    upright:
      "Ein Versprechen, eine Partnerschaft oder ein Vertrag verbindet. Manchmal ist auch ein Kreis gemeint, der sich schließt.",
    question: "Welches Versprechen würdest du heute wieder geben?",
  },
  lenormand_book: {
    upright:
      "Etwas ist noch unbekannt, weil es geheim gehalten wird oder erst gelernt sein will. Wissen erschließt sich Seite für Seite.",
    question: "Was möchtest du besser verstehen?",
  },
  lenormand_letter: {
    upright:
      "Alles Schriftliche, von der kurzen Mitteilung bis zur Urkunde. Was schwarz auf weiß dasteht, lässt sich in Ruhe beantworten.",
    question: "Was ließe sich leichter schreiben als sagen?",
  },
  lenormand_man: {
    upright:
      "Das bist du, wenn du dich in der Karte wiederfindest. Sonst ist er jemand, der hier zählt, etwa Partner, Bruder oder Freund.",
    question: "Wer fällt dir zuerst ein, und welche Rolle spielt er?",
  },
  lenormand_woman: {
    upright:
      "Sie steht im Mittelpunkt der Frage. Das kannst du selbst sein oder etwa eine Partnerin, eine Schwester, eine Kollegin.",
    question: "Wie sieht die Lage mit ihren Augen aus?",
  },
  lenormand_lily: {
    upright:
      "Der Frieden, der mit der Reife kommt, und eine Sinnlichkeit ohne Eile. Auch ein älterer, erfahrener Mensch kann gemeint sein.",
    question: "Was ist mit den Jahren leichter geworden?",
  },
  lenormand_sun: {
    upright:
      "Erfolg, Energie und Zuversicht. Als eine der hellsten Karten im Deck wärmt sie auch alle, die in ihrer Nähe liegen.",
    question: "Auf welchem Erfolg könntest du aufbauen?",
  },
  lenormand_moon: {
    upright:
      "Dein Innenleben mit seinen Gefühlen und Ahnungen, dazu der Wunsch nach Anerkennung für das, was du bist und tust.",
    question: "Wofür möchtest du geschätzt werden?",
  },
  lenormand_key: {
    upright:
      "Eine Lösung, ein Zugang oder ein Moment der Gewissheit. Was daneben liegt, ist in dieser Legung besonders wichtig.",
    question: "Was steht für dich schon fest?",
  },
  lenormand_fish: {
    upright:
      "Geld, Geschäfte und alles, was sonst noch zu- und abfließt. Es geht um Austausch und darum, was Fülle für dich heißt.",
    question: "Wo fühlt sich dein Leben reich an?",
  },
  lenormand_anchor: {
    upright:
      "Halt, oft im Beruf, der aus Beharrlichkeit entsteht. Was dir Sicherheit gibt, kann dich allerdings auch festhalten.",
    question: "Wo lohnt es sich dranzubleiben?",
  },
  lenormand_cross: {
    upright:
      "Eine Bürde oder Prüfung, die dir viel abverlangt. Dazu gehört der Glaube oder was sonst schweren Zeiten Sinn gibt.",
    question: "Was hilft dir zu tragen, was du nicht ändern kannst?",
  },
}
