import type { Translations } from "../en"

export const validation: Translations["validation"] = {
  required: "Esto no puede quedar vacío.",
  tooLong: "Es un poco largo. Acórtalo para guardar.",
  tooMany: "No caben tantos. Quita alguno para guardar.",
  tooMuchFormatting: "Tiene demasiado formato. Quita un poco para guardar.",
  outOfRange: "Escribe un número del 1 al 999.",
}
