import type { Translations } from "../en"

export const followUp: Translations["followUp"] = {
  title: "Rückblick",
  due: "Zeit, zurückzublicken",
  question: "Was ist passiert?",
  placeholder: "Wie ist es ausgegangen? Was siehst du heute?",
  interpretation: "Was du damals geschrieben hast",
  hint: "Halte fest, wie es ausgegangen ist, wann immer du magst.",
  write: "Aufschreiben",
  revise: "Weiterschreiben",
  earlierNotes: "Was du seitdem notiert hast",
  schedule: "Erinnere mich",
  scheduleAgain: "Noch einmal zurückblicken",
  dormant: {
    title: "Dann ruht diese Legung schon",
    body: "Ohne Premium ruht sie ab {{date}}, und eine ruhende Legung kann dich nicht erinnern.",
    pickAgain: "Früheren Tag wählen",
    keep: "Diesen Tag behalten",
  },
  postpone: {
    action: "Später",
    tomorrow: "Morgen",
    dormant: "dann ruht diese Legung schon",
  },
  anniversary: {
    overline: "An diesem Tag",
    title_one: "Vor einem Jahr",
    title_other: "Vor {{count}} Jahren",
  },
}
