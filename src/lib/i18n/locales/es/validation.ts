import type { Translations } from "../en"

export const validation: Translations["validation"] = {
  required: "Esto no puede quedar vacío.",
  tooLong: "Es un poco largo. Acórtalo para guardar.",
  tooMany: "No caben tantos. Quita alguno para guardar.",
  tooMuchFormatting: "Tiene demasiado formato. Quita un poco para guardar.",
  outOfRange: "Escribe un número del 1 al 999.",
  invalid: "Revisa esto e inténtalo de nuevo.",
  invalidUrl: "Escribe una dirección web que empiece por https://.",
  emptyReading: "Añade una carta o escribe una interpretación para guardar.",
  futureDate: "Elige un momento que no esté en el futuro.",
  cardNameTooLong: "El nombre de una carta puede tener hasta 80 caracteres.",
  positionTooLong: "Una posición puede tener hasta 60 caracteres.",
  cardNoteTooLong: "La nota de una carta puede tener hasta 1000 caracteres.",
  spreadNameTaken: "Ya tienes una tirada con este nombre.",
  tooManyCards: "Una lectura admite hasta 100 cartas.",
}
