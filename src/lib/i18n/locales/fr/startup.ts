import type { Translations } from "../en"

export const startup: Translations["startup"] = {
  openFailed: {
    title: "Ton journal ne s’est pas ouvert",
    body: "Rien n’a été supprimé. Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.",
  },
  crashed: {
    title: "Un problème est survenu",
    body: "Tout ce que tu as enregistré est toujours là.",
  },
}
