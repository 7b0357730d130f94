import type { Translations } from "../en"

export const validation: Translations["validation"] = {
  required: "Esto no puede quedar vacío.",
  tooLong: "Es un poco largo. Acórtalo para guardar.",
  tooMany: "No caben tantos. Quita alguno para guardar.",
  tooMuchFormatting: "Tiene demasiado formato. Quita un poco para guardar.",
  outOfRange: "Escribe un número del 1 al 999.",
  invalid: "Revisa esto e inténtalo de nuevo.",
  emptyReading: "Añade una carta o escribe una interpretación para guardar.",
  futureDate: "Elige un momento que no esté en el futuro.",
}
