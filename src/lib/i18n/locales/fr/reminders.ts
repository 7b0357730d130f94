import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Un moment pour tes cartes",
  notificationBody: "Ton journal est là, quand tu veux.",
  channelName: "Rappels",
}
