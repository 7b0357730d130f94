import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  freeTierNote: "{{limit}} lecturas cada 30 días son gratis. Premium no tiene límite.",
  quota: {
    unused: "{{remainingCount}} de {{limit}} lecturas disponibles",
    renewing: "{{remainingCount}} de {{limit}} disponibles, otra el {{date}}",
    hint: "Muestra lo que ofrece Premium",
  },
  plans: {
    monthly: "Mensual",
    yearly: "Anual",
  },
  paywall: {
    productName: "Duskleaf Premium",
    title: "Cada página, despierta",
    deckLimit: "En el diario gratuito caben {{limit}} barajas, contando tu lista de deseos.",
    benefits: {
      unlimited: "Lecturas y barajas sin límite",
      history: "Tu diario, desde el primer día",
      calendar: "El calendario, día a día",
      statistics: "Patrones de meses y años",
      advancedSearch: "Filtros de tipo, persona y fecha",
    },
    plan: "Plan",
    planCaptions: {
      monthly: "al mes",
      yearly: "{{price}} al mes",
    },
    trial: {
      action: "Probar 7 días gratis",
      monthly: "Después, {{price}} al mes.",
      yearly: "Después, {{price}} al año.",
    },
    paid: {
      action: "Suscribirme",
      monthly: "{{price}} al mes.",
      yearly: "{{price}} al año.",
    },
    renewalTerms: "Se renueva automáticamente. Cancela cuando quieras en tu cuenta de la tienda.",
    restore: "Restaurar compras",
    loading: "Cargando los planes…",
    unavailableTitle: "Premium no está disponible ahora",
    unavailableBody:
      "No hemos podido conectar con la tienda. Tu diario está a salvo y puedes exportarlo entero desde Ajustes.",
    results: {
      cancelled: "Cancelado. No se te ha cobrado nada.",
      unavailable: "No hemos podido conectar con la tienda. Inténtalo de nuevo en un momento.",
      deferred: "Premium empezará en cuanto la tienda confirme tu compra.",
      nothingToRestore: "No hay ninguna suscripción activa en esta cuenta de la tienda.",
    },
    unlocked: "Premium está activo. Cada página está despierta.",
  },
  tiers: {
    free: "Plan gratuito",
    premium: "Premium",
  },
  subscription: {
    label: "Suscripción",
    statuses: {
      none: "Gratis",
      trial: "Prueba gratuita",
      active: "Premium",
      grace: "Pago pendiente",
      expired: "Finalizada",
      stale: "Sin confirmar",
    },
    periods: {
      trial: "Gratis hasta el {{date}}.",
      active: "Pagado hasta el {{date}}.",
      grace: "Premium sigue hasta el {{date}}.",
      expired: "Premium terminó el {{date}}.",
    },
    details: {
      monthly: "Plan mensual.",
      yearly: "Plan anual.",
      grace: "Revisa tus datos de pago en la tienda.",
      expired: "No se ha borrado nada.",
      stale: "Premium está en pausa hasta que conectemos con la tienda. No se ha borrado nada.",
    },
    manage: "Gestionar la suscripción",
    seePlans: "Ver los planes",
    checkAgain: "Comprobar de nuevo",
  },
}
