import type { Translations } from "../en"

export const followUp: Translations["followUp"] = {
  title: "Y revenir",
  due: "Il est temps d’y revenir",
  question: "Que s’est-il passé ?",
  placeholder: "Comment les choses ont-elles tourné ? Que vois-tu maintenant ?",
  interpretation: "Ce que tu avais écrit",
  hint: "Quand tu veux, note comment les choses ont tourné.",
  write: "Le noter",
  revise: "Compléter",
  earlierNotes: "Ce que tu as noté depuis",
  schedule: "Me le rappeler",
  scheduleAgain: "Y revenir encore",
  dormant: {
    title: "Ce tirage sera alors en sommeil",
    body: "Sans Premium, il se met en sommeil le {{date}}, et ne pourra plus se rappeler à toi.",
    pickAgain: "Choisir un jour plus proche",
    keep: "Garder ce jour",
  },
  postpone: {
    action: "Plus tard",
    tomorrow: "Demain",
    dormant: "ce tirage sera alors en sommeil",
  },
  anniversary: {
    overline: "Ce jour-là",
    title_one: "Il y a un an",
    title_other: "Il y a {{count}} ans",
  },
}
