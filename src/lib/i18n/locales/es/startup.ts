import type { Translations } from "../en"

export const startup: Translations["startup"] = {
  openFailed: {
    title: "Tu diario no se ha abierto",
    body: "No se ha borrado nada. Comprueba que queda espacio en el teléfono e inténtalo de nuevo.",
  },
  crashed: { title: "Algo ha salido mal", body: "Todo lo que guardaste sigue aquí." },
  errorLog: {
    title: "Si algo falla",
    share: "Compartir el registro de errores",
    description:
      "Solo datos técnicos, nunca nada de tu diario. El registro se queda en este teléfono salvo que lo compartas.",
    empty: "No ha fallado nada, así que el registro está vacío.",
    shareFailed: "No se ha podido compartir el registro. Inténtalo de nuevo.",
  },
}
