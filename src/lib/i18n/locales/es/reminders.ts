import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {
  notificationTitle: "Un momento para tus cartas",
  notificationBody: "Tu diario está aquí para cuando quieras.",
  followUpBody: "Te espera una lectura a la que querías volver.",
  channelName: "Recordatorios",
  label: "Recordatorios",
  time: "Hora",
  timeTitle: "Hora del recordatorio",
  permissionDenied: "Los recordatorios están desactivados en los ajustes del sistema",
  scheduleFailed: "No se han podido actualizar tus recordatorios. Inténtalo de nuevo en Ajustes.",
}
