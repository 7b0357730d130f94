import type { Translations } from "../en"

export const settings: Translations["settings"] = {
  title: "Ajustes",
  edit: "Editar",
  editProfile: "Editar el perfil",
  sections: {
    account: "Cuenta",
    practice: "Práctica",
    journal: "Tu diario",
  },
  appearance: "Apariencia",
  appearances: {
    system: "Sistema",
    light: "Claro",
    dark: "Oscuro",
  },
  language: "Idioma",
  systemLanguage: "Sistema",
  dataTransfer: "Exportar e importar",
  version: "Duskleaf {{version}}",
  legal: { terms: "Condiciones de uso", privacy: "Privacidad" },
  saveFailed: "El cambio no se ha guardado. Inténtalo de nuevo.",
  erase: {
    label: "Borrar mi diario",
    title: "¿Borrar tu diario?",
    body: "Se borrarán del teléfono todas las lecturas, barajas, fotos y borradores de este diario, también las lecturas que descansan. No se puede deshacer.",
    exportFirst: "Exportar antes una copia",
    confirm: "Borrarlo todo",
    done: "Tu diario se ha borrado.",
    failed: "No se ha podido borrar todo tu diario. Inténtalo de nuevo.",
  },
}
