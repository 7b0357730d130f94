import type { Translations } from "../en"

export const appLock: Translations["appLock"] = {
  title: "Ton journal est verrouillé",
  body: "Ouvre-le comme tu déverrouilles ton téléphone.",
  unlock: "Déverrouiller le journal",
  unlockPrompt: "Déverrouille ton journal",
  promptFailed: "Ton téléphone n’a pas pu vérifier que c’est bien toi. Réessaie.",
  label: "Verrouiller l’app",
  description: "À l’ouverture et après une minute d’absence",
  needsPasscode: "Active d’abord le verrouillage de l’écran de ton téléphone.",
  confirmPrompt: "Confirme que c’est bien toi",
  changeFailed: "Le verrouillage n’a pas pu être modifié. Réessaie.",
}
