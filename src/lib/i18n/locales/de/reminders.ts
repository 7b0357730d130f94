import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Ein Moment für deine Karten",
  notificationBody: "Dein Tagebuch ist da, wann immer du magst.",
  followUpBody: "Eine Legung, zu der du zurückkehren wolltest, wartet auf dich.",
  channelName: "Erinnerungen",
  label: "Erinnerungen",
  time: "Uhrzeit",
  timeTitle: "Uhrzeit der Erinnerung",
  permissionDenied: "Erinnerungen sind in den Systemeinstellungen aus",
  scheduleFailed:
    "Deine Erinnerungen wurden nicht aktualisiert. Versuch es in den Einstellungen noch einmal.",
}
