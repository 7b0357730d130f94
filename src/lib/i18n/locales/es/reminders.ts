import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Un momento para tus cartas",
  notificationBody: "Tu diario está aquí para cuando quieras.",
  channelName: "Recordatorios",
}
