import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
    restored: "Aquí tienes tu entrada sin terminar.",
    errors: {
      saveFailed:
        "No se ha podido guardar. Todo lo que has escrito sigue aquí; inténtalo de nuevo.",
      writeFailed:
        "Tus cambios no se conservan mientras escribes. Puede que al teléfono le falte espacio.",
    },
    discard: {
      title: "¿Descartar los cambios?",
      body: "Lo que has cambiado aquí aún no está guardado.",
    },
    conflict: {
      title: {
        reading: "Tienes otra lectura sin terminar",
        deck: "Tienes otra baraja sin terminar",
      },
      body: "Tiene cambios sin guardar. ¿Quieres terminarla primero?",
      resume: "Terminarla primero",
      discard: "Descartar esos cambios",
    },
    missing: "Esto ya no está en tu diario",
  },
  formats: {
    bold: "Negrita",
    italic: "Cursiva",
    unorderedList: "Lista con viñetas",
    orderedList: "Lista numerada",
    blockQuote: "Cita",
  },
}
