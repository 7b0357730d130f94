import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  freeTierNote: "{{limit}} tirages sur 30 jours sont gratuits. Premium est sans limite.",
  quota: {
    unused: "Tirages restants : {{remainingCount}} sur {{limit}}",
    renewing: "Encore {{remainingCount}} sur {{limit}}, un autre le {{date}}",
    hint: "Présente ce qu’offre Premium",
  },
  plans: {
    monthly: "Mensuel",
    yearly: "Annuel",
  },
  paywall: {
    productName: "Duskleaf Premium",
    title: "Chaque page en éveil",
    deckLimit: "Le journal gratuit accueille {{limit}} jeux, liste d’envies comprise.",
    benefits: {
      unlimited: "Tirages et jeux illimités",
      history: "Ton journal depuis le début",
      calendar: "Le calendrier, jour après jour",
      statistics: "Les tendances, au fil des ans",
      advancedSearch: "Filtres par type, personne, date",
    },
    plan: "Formule",
    planCaptions: {
      monthly: "par mois",
      yearly: "{{price}} par mois",
    },
    trial: {
      action: "Essayer 7 jours gratuitement",
      monthly: "Puis {{price}} par mois.",
      yearly: "Puis {{price}} par an.",
    },
    paid: {
      action: "S’abonner",
      monthly: "{{price}} par mois.",
      yearly: "{{price}} par an.",
    },
    renewalTerms:
      "Renouvellement automatique. Résiliable à tout moment depuis ta boutique d’applications.",
    restore: "Restaurer les achats",
    loading: "Chargement des formules…",
    unavailableTitle: "Premium n’est pas disponible pour le moment",
    unavailableBody:
      "La boutique est injoignable. Ton journal est à l’abri, et tu peux l’exporter en entier depuis les Réglages.",
    results: {
      cancelled: "Annulé. Rien ne t’a été facturé.",
      unavailable: "La boutique est injoignable. Réessaie dans un instant.",
      deferred: "Premium commencera dès que la boutique aura confirmé ton achat.",
      nothingToRestore: "Aucun abonnement actif à restaurer pour ce compte de la boutique.",
    },
    unlocked: "Premium est activé. Chaque page est en éveil.",
  },
  tiers: {
    free: "Formule gratuite",
    premium: "Premium",
  },
  subscription: {
    label: "Abonnement",
    statuses: {
      none: "Gratuit",
      trial: "Essai gratuit",
      active: "Premium",
      grace: "Paiement en attente",
      expired: "Terminé",
      stale: "Non confirmé",
    },
    periods: {
      trial: "Gratuit jusqu’au {{date}}.",
      active: "Payé jusqu’au {{date}}.",
      grace: "Premium continue jusqu’au {{date}}.",
      expired: "Premium a pris fin le {{date}}.",
    },
    details: {
      monthly: "Formule mensuelle.",
      yearly: "Formule annuelle.",
      grace: "Vérifie ton moyen de paiement dans la boutique.",
      expired: "Rien n’a été supprimé.",
      stale: "Premium est en pause tant que la boutique est injoignable. Rien n’a été supprimé.",
    },
    manage: "Gérer l’abonnement",
    seePlans: "Voir les formules",
    checkAgain: "Vérifier à nouveau",
  },
}
