import type { Translations } from "../en"

export const account: Translations["account"] = {
  title: "Cuenta",
  signedInAs: "Sesión iniciada como",
  methods: {
    apple: "Con tu cuenta de Apple",
    google: "Con tu cuenta de Google",
  },
  revokeApple:
    "Para desvincular Duskleaf también de Apple, abre tu cuenta de Apple en los ajustes del sistema, elige «Iniciar sesión con Apple» y luego Duskleaf.",
  unavailable: {
    title: "Las cuentas no están disponibles",
    body: "En esta versión, tu diario se queda en este teléfono.",
  },
  signIn: {
    action: "Iniciar sesión",
    hint: "Guarda tu diario en una cuenta",
    title: "Pon tu diario a salvo",
    body: "Una cuenta gratuita guarda tus lecturas y las lleva a tus otros dispositivos. Sin contraseña.",
    offer: "Tus lecturas solo están en este teléfono. Una cuenta gratuita las pone a salvo.",
    apple: "Continuar con Apple",
    google: "Continuar con Google",
    or: "o",
    emailLabel: "Correo electrónico",
    emailPlaceholder: "nombre@example.com",
    sendCode: "Enviarme un código",
    hasAccount: "Ya tengo una cuenta",
    hasCode: "Ya tengo un código",
    done: "Has iniciado sesión",
  },
  code: {
    title: "Revisa tu correo",
    body: "Hemos enviado un código de seis cifras a",
    label: "Código de seis cifras",
    resend: "Enviar otro código",
    resendCountdown_one: "Podrás pedir otro en {{count}} segundo",
    resendCountdown_other: "Podrás pedir otro en {{count}} segundos",
    resent: "Hay un código nuevo en camino",
    changeEmail: "Usar otro correo",
  },
  errors: {
    invalidEmail: "Eso no parece una dirección de correo.",
    wrongCode: "Ese código no es correcto. Revisa el último correo.",
    usedCode:
      "El código era correcto, pero ya se ha usado, quizá justo al cortarse la conexión. Pide uno nuevo.",
    expiredCode: "Ese código ha caducado. Pide uno nuevo.",
    tooManyAttempts: "Demasiados intentos para un código. Pide uno nuevo.",
    mailUnavailable:
      "No hemos podido enviar el correo. Revisa la dirección o inténtalo en un momento.",
    providerFailed: "No se ha podido iniciar sesión. Inténtalo de nuevo o usa tu correo.",
    offline: "No podemos conectar ahora. Revisa tu conexión e inténtalo de nuevo.",
    intercepted:
      "Ahora no logramos conectar. Si usas una wifi pública, accede a ella desde el navegador e inténtalo de nuevo.",
    unknown: "No ha funcionado. Inténtalo de nuevo en un momento.",
  },
  rateLimited: {
    minutes_one: "Son muchos códigos. Inténtalo de nuevo en un minuto.",
    minutes_other: "Son muchos códigos. Inténtalo de nuevo en {{count}} minutos.",
    hours_one: "Son muchos códigos. Inténtalo de nuevo en una hora.",
    hours_other: "Son muchos códigos. Inténtalo de nuevo en {{count}} horas.",
  },
  merge: {
    title: "¿Añadir esto a tu cuenta?",
    body: "Añade solo lo que sea tuyo. Lo demás se queda en este teléfono y podrás añadirlo más tarde en Cuenta.",
    confirm: "Añadir a mi cuenta",
    decline: "No añadir",
    previousAccountBody:
      "La cuenta que usabas antes con este acceso ya no existe, pero su diario sigue en este teléfono. Añádelo para volver a verlo y guardarlo.",
    noticeTitle: "En este teléfono, pero no en tu cuenta",
    open: "Añadir…",
    done: "Añadido a tu diario",
    titles: {
      guest: "¿Añadir {{records}} de cuando no había sesión iniciada?",
      previousAccount: "¿Añadir {{records}} de tu cuenta anterior?",
    },
    sources: {
      guest: "{{records}} de cuando no había sesión iniciada",
      previousAccount: "{{records}} de tu cuenta anterior",
      deletedAccount: "{{records}} de una cuenta eliminada",
    },
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    body: "Tu diario dejará de guardarse en tu cuenta hasta que vuelvas a iniciar sesión.",
    confirm: "Cerrar mi sesión",
    removal: "Solo volverá lo que esté guardado en tu cuenta cuando inicies sesión.",
    retention: "Tu diario se queda en este teléfono, oculto hasta que vuelvas a iniciar sesión.",
  },
  deleteAccount: {
    action: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta?",
    body: "Tu cuenta, lecturas y barajas se borran ya y para siempre; las fotos, en un plazo de 30 días. Si tienes suscripción, cancélala en tu tienda de apps.",
    confirm: "Eliminar mi cuenta",
    removal:
      "Todo tu diario se perderá para siempre. Expórtalo antes si quieres conservar una copia.",
    unconfirmed:
      "La conexión ha fallado y aún no sabemos si tu cuenta se ha eliminado. No se ha quitado nada de este teléfono. Inténtalo de nuevo.",
    expired: "No se ha eliminado nada. Vuelve a iniciar sesión para eliminar tu cuenta.",
    retention: "Tu diario se podrá seguir leyendo en este teléfono.",
  },
  removal: {
    label: "Quitar mi diario de este teléfono",
    unsynced: "Aún sin guardar en tu cuenta: {{records}}",
    incomplete:
      "Puede que algunas lecturas o fotos aún no estén en este teléfono, y se perderían. Para conservarlo todo, espera a que termine la sincronización.",
    unverified:
      "Tu cuenta no cambia. Pero tu sesión ha caducado y no podemos comprobar qué contiene: esta puede ser tu única copia.",
  },
  remainingJournal: {
    body: "Tu diario sigue en este teléfono. Puedes conservarlo o quitarlo.",
    choose: "Elegir",
    keep: "Conservar mi diario",
    remove: "Quitar mi diario",
    confirmTitle: "¿Quitar tu diario de este teléfono?",
    confirm: "Quitar para siempre",
  },
  ended: {
    signedOut: {
      title: "Has cerrado sesión",
      body: "Tu diario ya no se muestra en este teléfono. Vuelve a iniciar sesión para abrirlo.",
    },
    expired: {
      title: "Tu sesión ha caducado",
      body: "Tu diario sigue en este teléfono. Vuelve a iniciar sesión para seguir guardándolo.",
    },
    accountDeleted: {
      title: "Tu cuenta se ha eliminado",
      body: "La sesión se ha cerrado. Puedes seguir escribiendo aquí sin cuenta.",
    },
  },
  counts: {
    draftCount_one: "{{count, number}} borrador",
    draftCount_other: "{{count, number}} borradores",
    otherCount_one: "{{count, number}} carta o tirada",
    otherCount_other: "{{count, number}} cartas o tiradas",
  },
  hiddenJournal: {
    title: "Un diario cada vez",
    body: "Por tu privacidad, el diario de una cuenta ahora se oculta al cerrar sesión. No se ha quitado nada: inicia sesión para volver a verlo.",
    expiredBody:
      "Ahora solo se ve el diario de esta cuenta. No se ha quitado nada: cierra sesión para ver lo escrito sin cuenta, o entra en otra cuenta para ver su diario.",
  },
}
