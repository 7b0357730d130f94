import type { Translations } from "../en"

export const deletion: Translations["deletion"] = {
  confirmation: {
    titles: {
      reading: "¿Eliminar esta lectura?",
      deck: "¿Eliminar esta baraja?",
      deckCard: "¿Eliminar esta carta?",
      spread: "¿Eliminar esta tirada?",
      copy: "¿Eliminar esta copia?",
    },
    effects: {
      reading: "Sus cartas, textos y fotos se irán con ella.",
      deck: "Tus lecturas se quedan y conservan el nombre de la baraja y las cartas que sacaste.",
      deckCard: "Tus lecturas conservan la carta. Tu significado y tu foto se eliminan.",
      spread: "Tus lecturas conservan su disposición.",
      copy: "La otra versión se queda en tu diario.",
    },
    body: "{{effect}} Puedes deshacerlo durante 30 días en Ajustes, en «Eliminado hace poco».",
    actions: {
      reading: "Eliminar lectura",
      deck: "Eliminar baraja",
      deckCard: "Eliminar carta",
      spread: "Eliminar tirada",
      copy: "Eliminar copia",
    },
  },
  deleted: {
    reading: "Lectura eliminada",
    deck: "Baraja eliminada",
    deckCard: "Carta eliminada",
    spread: "Tirada eliminada",
  },
  undo: "Deshacer",
  restore: "Restaurar",
  restored: "De vuelta en tu diario",
  restoredDormant: "Restaurada. Descansa hasta que tengas Premium.",
  list: {
    title: "Eliminado hace poco",
    introduction: "Lo que eliminas espera aquí 30 días, por si cambias de idea.",
    emptyTitle: "Nada eliminado últimamente",
    remainingDays_one: "Queda {{count}} día",
    remainingDays_other: "Quedan {{count}} días",
    dormantReading: "Lectura en reposo",
    types: {
      deck: "Baraja",
      deckCard: "Carta",
      spread: "Tirada",
    },
  },
  erasure: {
    action: "Eliminar ya",
    title: "¿Eliminar para siempre?",
    body: "Sus textos y fotos se borrarán de este teléfono. No se puede deshacer.",
    accountBody:
      "Sus textos y fotos se borrarán de este teléfono, y de tu cuenta y tus otros dispositivos cuando se sincronicen. No se puede deshacer.",
    confirm: "Eliminar para siempre",
    success: "Eliminado para siempre",
  },
}
