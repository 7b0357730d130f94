import type { Translations } from "../en"

export const sync: Translations["sync"] = {
  syncNow: "Sincronizar ahora",
  awaitingReadings: "Buscando tus lecturas",
  justNow: "Ahora mismo",
  minutesAgo_one: "Hace {{count}} minuto",
  minutesAgo_other: "Hace {{count}} minutos",
  pendingCount_one: "{{count, number}} cambio en espera",
  pendingCount_other: "{{count, number}} cambios en espera",
  failedCount_one: "{{count, number}} sin guardar en tu cuenta",
  failedCount_other: "{{count, number}} sin guardar en tu cuenta",
  states: {
    synced: {
      title: "Guardado en tu cuenta",
      body: "Tus lecturas, barajas y fotos están a salvo.",
    },
    syncing: {
      title: "Sincronizando tu diario",
      body: "Mientras tanto, puedes seguir escribiendo.",
    },
    pending: {
      title: "Se guardará pronto",
      body: "Tus últimos cambios llegarán a tu cuenta en un momento.",
    },
    offline: {
      title: "Sin conexión",
      body: "Tu diario sigue en este teléfono y se sincronizará cuando vuelva la conexión.",
    },
    unreachable: {
      title: "No se puede conectar",
      body: "Ahora no podemos acceder a tu cuenta. Tu diario sigue en este teléfono y seguiremos intentándolo.",
    },
    interrupted: {
      title: "Está tardando un poco",
      body: "La sincronización se interrumpe a ratos. Tu diario sigue en este teléfono y seguiremos intentándolo.",
    },
    storageFull: {
      title: "Sincronización en pausa",
      body: "Este teléfono se ha quedado sin espacio. Libera un poco y la sincronización continuará.",
    },
    unexpectedError: {
      title: "Sincronización en pausa",
      body: "Algo ha fallado en la app al sincronizar y seguiremos intentándolo. Si continúa, puedes compartir el registro de errores desde Ajustes.",
    },
    rejected: {
      title: "Hay algo que revisar",
      body: "Parte de tu diario solo está en este teléfono, porque tu cuenta no la ha aceptado.",
    },
    awaitingPhotos: {
      title: "Esperando fotos",
      body: "Puede que algunas fotos solo estén en el dispositivo donde las añadiste. Abre Duskleaf allí con conexión.",
    },
    updateRequired: {
      title: "Actualiza Duskleaf",
      body: "Tu cuenta ya usa una versión más reciente. Sigue escribiendo: tus cambios esperan en este teléfono hasta que actualices la app en tu tienda.",
    },
    serverOutdated: {
      title: "En pausa por nuestra parte",
      body: "La sincronización aún no está lista para esta versión de Duskleaf. Tus cambios esperan en este teléfono y seguiremos intentándolo.",
    },
  },
  progress: {
    push: "Guardando lecturas y barajas: {{completedCount, number}} de {{totalCount, number}}",
    pull: "Descargando lecturas y barajas: {{completedCount, number}} hasta ahora",
    photoUpload: "Guardando fotos: {{completedCount, number}} de {{totalCount, number}}",
    photoDownload: "Descargando fotos: {{completedCount, number}} de {{totalCount, number}}",
  },
  rejection: {
    title: "Sin guardar en tu cuenta",
    record: {
      tooLarge: "Es demasiado largo para tu cuenta. Acórtalo y se guardará.",
      invalid: "Tu cuenta no lo ha aceptado. Sigue en este teléfono: edítalo o inténtalo de nuevo.",
      overQuota:
        "Tu cuenta está llena, así que esto se queda en este teléfono. Elimina algunas lecturas, quítalas de «Eliminado hace poco» e inténtalo de nuevo.",
    },
    photo: {
      tooLarge: "Una foto es demasiado grande para tu cuenta. Se queda en este teléfono.",
      invalid: "Tu cuenta no ha aceptado una foto. Añádela otra vez o inténtalo de nuevo.",
      overQuota: "En tu cuenta no caben más fotos. Las nuevas se quedan en este teléfono.",
    },
  },
  absentPhoto: "Foto aún sin llegar",
}
