import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Un moment pour tes cartes",
  notificationBody: "Ton journal est là, quand tu veux.",
  followUpBody: "Un tirage auquel tu voulais revenir t’attend.",
  channelName: "Rappels",
  label: "Rappels",
  time: "Heure",
  timeTitle: "Heure du rappel",
  permissionDenied: "Les rappels sont désactivés dans les réglages du système",
  scheduleFailed: "Tes rappels n’ont pas pu être mis à jour. Réessaie dans les Réglages.",
}
