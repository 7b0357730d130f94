import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  freeTierNote: "{{limit}} Legungen in 30 Tagen sind kostenlos. Premium hat kein Limit.",
  quota: {
    unused: "Noch {{remainingCount}} von {{limit}} Legungen",
    renewing: "Noch {{remainingCount}} von {{limit}}, mehr ab {{date}}",
    hint: "Zeigt, was Premium bietet",
  },
  plans: {
    monthly: "Monatlich",
    yearly: "Jährlich",
  },
  paywall: {
    productName: "Duskleaf Premium",
    title: "Jede Seite bleibt wach",
    deckLimit: "Das kostenlose Tagebuch fasst {{limit}} Decks, die Wunschliste mitgezählt.",
    benefits: {
      unlimited: "Legungen und Decks ohne Limit",
      history: "Dein Tagebuch von Anfang an",
      calendar: "Der Kalender, Tag für Tag",
      statistics: "Muster über Monate und Jahre",
      advancedSearch: "Filter nach Art, Person, Datum",
    },
    plan: "Abo",
    planCaptions: {
      monthly: "pro Monat",
      yearly: "{{price}} pro Monat",
    },
    trial: {
      action: "7 Tage kostenlos testen",
      monthly: "Danach {{price}} pro Monat.",
      yearly: "Danach {{price}} pro Jahr.",
    },
    paid: {
      action: "Abonnieren",
      monthly: "{{price}} pro Monat.",
      yearly: "{{price}} pro Jahr.",
    },
    renewalTerms: "Verlängert sich automatisch. Jederzeit in deinem Store-Konto kündbar.",
    restore: "Käufe wiederherstellen",
    loading: "Die Abos werden geladen …",
    unavailableTitle: "Premium ist gerade nicht verfügbar",
    unavailableBody:
      "Der Store ist nicht erreichbar. Dein Tagebuch ist sicher, und in den Einstellungen kannst du es vollständig exportieren.",
    results: {
      cancelled: "Abgebrochen. Dir wurde nichts berechnet.",
      unavailable: "Der Store ist nicht erreichbar. Versuch es gleich noch einmal.",
      deferred: "Premium beginnt, sobald der Store deinen Kauf bestätigt.",
      nothingToRestore: "In diesem Store-Konto gibt es kein aktives Abo.",
    },
    unlocked: "Premium ist aktiv. Jede Seite ist wach.",
  },
  tiers: {
    free: "Gratis",
    premium: "Premium",
  },
  subscription: {
    label: "Abo",
    statuses: {
      none: "Gratis",
      trial: "Testphase",
      active: "Premium",
      grace: "Zahlung offen",
      expired: "Beendet",
      stale: "Nicht bestätigt",
    },
    periods: {
      trial: "Kostenlos bis zum {{date}}.",
      active: "Bezahlt bis zum {{date}}.",
      grace: "Premium läuft bis zum {{date}} weiter.",
      expired: "Premium endete am {{date}}.",
    },
    details: {
      monthly: "Monatsabo.",
      yearly: "Jahresabo.",
      grace: "Bitte prüfe deine Zahlungsdaten im Store.",
      expired: "Nichts wurde gelöscht.",
      stale: "Premium pausiert, bis der Store erreichbar ist. Nichts wurde gelöscht.",
    },
    manage: "Abo verwalten",
    seePlans: "Abos ansehen",
    checkAgain: "Erneut prüfen",
  },
}
