import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Ein Moment für deine Karten",
  notificationBody: "Dein Tagebuch ist da, wann immer du magst.",
  channelName: "Erinnerungen",
}
