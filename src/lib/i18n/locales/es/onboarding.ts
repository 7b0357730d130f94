import type { Translations } from "../en"

export const onboarding: Translations["onboarding"] = {
  progress: "Paso {{step}} de {{stepCount}}",
  welcome: {
    title: "Te presentamos Duskleaf",
    body: "Un diario privado para las cartas que sacas.",
  },
  existingJournal: {
    link: "Tengo una copia o una cuenta",
    backupLink: "Tengo una copia de seguridad",
    title: "Hola de nuevo",
    body: "Trae tus lecturas, tus barajas y tu nombre a este teléfono.",
    backupDescription: "Desde un archivo que guardaste",
    signIn: "Iniciar sesión",
    signInDescription: "Si tu diario está en una cuenta",
  },
  PenName: {
    title: "¿Cómo te llamamos?",
    body: "Vale cualquier nombre. No hace falta una cuenta.",
  },
  Archetype: {
    title: "¿Qué va más contigo, {{penName}}?",
    body: "Dará forma a tu mensaje diario.",
  },
  Pace: {
    title: "¿Cada cuánto te gusta sacar cartas?",
    body: "Sin presión. Puedes cambiarlo cuando quieras.",
  },
  ReminderTime: {
    title: "¿A qué hora te lo recordamos?",
    body: "Nunca muestra nada de lo que escribes.",
    change: "Cambiar la hora",
    confirm: "Recuérdamelo",
    presets: {
      morning: "Mañana",
      midday: "Mediodía",
      evening: "Noche",
    },
  },
}
