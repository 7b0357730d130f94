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
  errorLog: {
    title: "En cas de problème",
    share: "Partager le rapport d’erreurs",
    description:
      "Seulement des détails techniques, jamais rien de ton journal. Le rapport reste sur ce téléphone, sauf si tu le partages.",
    empty: "Aucun problème jusqu’ici, le rapport est vide.",
    shareFailed: "Le rapport n’a pas pu être partagé. Réessaie.",
  },
}
