import type { Translations } from "../en"

export const startup: Translations["startup"] = {
  openFailed: {
    title: "Tu diario no se ha abierto",
    body: "No se ha borrado nada. Comprueba que queda espacio en el teléfono e inténtalo de nuevo.",
  },
  crashed: { title: "Algo ha salido mal", body: "Todo lo que guardaste sigue aquí." },
}
