import type { Translations } from "../en"

export const appLock: Translations["appLock"] = {
  title: "Tu diario está bloqueado",
  body: "Ábrelo igual que desbloqueas tu teléfono.",
  unlock: "Desbloquear diario",
  unlockPrompt: "Desbloquea tu diario",
  promptFailed: "Tu teléfono no ha podido comprobar que eres tú. Inténtalo de nuevo.",
  label: "Bloquear la app",
  description: "Al abrirla y tras un minuto fuera de ella",
  needsPasscode: "Primero configura un bloqueo de pantalla en tu teléfono.",
  confirmPrompt: "Confirma que eres tú",
  changeFailed: "No se ha podido cambiar el bloqueo. Inténtalo de nuevo.",
}
