import type { Translations } from "../en"

export const validation: Translations["validation"] = {
  required: "Ce champ ne peut pas rester vide.",
  tooLong: "C’est un peu trop long. Raccourcis pour enregistrer.",
  tooMany: "Il y en a trop. Retires-en pour enregistrer.",
  tooMuchFormatting: "Il y a trop de mise en forme. Retires-en pour enregistrer.",
  outOfRange: "Saisis un nombre de 1 à 999.",
  invalid: "Vérifie ceci et réessaie.",
  invalidUrl: "Saisis une adresse web qui commence par https://.",
  emptyReading: "Ajoute une carte ou écris une interprétation pour enregistrer.",
  futureDate: "Choisis un moment qui n’est pas dans le futur.",
  cardNameTooLong: "Le nom d’une carte peut compter jusqu’à 80 caractères.",
  positionTooLong: "Une position peut compter jusqu’à 60 caractères.",
  cardNoteTooLong: "La note d’une carte peut compter jusqu’à 1 000 caractères.",
  spreadNameTaken: "Tu as déjà une disposition de ce nom.",
  tooManyCards: "Un tirage peut contenir jusqu’à 100 cartes.",
}
