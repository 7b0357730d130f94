import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
    restored: "Ton brouillon est de retour.",
    errors: {
      saveFailed: "L’enregistrement a échoué. Tout ce que tu as écrit est encore là, réessaie.",
      writeFailed:
        "Tes modifications ne sont pas conservées pendant que tu écris. Ce téléphone manque peut-être de place.",
    },
    discard: {
      title: "Abandonner tes modifications ?",
      body: "Ce que tu as modifié ici n’est pas encore enregistré.",
    },
    conflict: {
      title: {
        reading: "Un autre tirage est en cours",
        deck: "Un autre jeu est en cours",
      },
      body: "Il contient des modifications non enregistrées. Veux-tu le terminer d’abord ?",
      resume: "Le terminer d’abord",
      discard: "Abandonner ces modifications",
    },
    missing: "Ceci n’est plus dans ton journal",
  },
  formats: {
    bold: "Gras",
    italic: "Italique",
    unorderedList: "Liste à puces",
    orderedList: "Liste numérotée",
    blockQuote: "Citation",
  },
}
