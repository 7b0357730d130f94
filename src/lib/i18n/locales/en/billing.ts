export const billing = {
  freeTierNote: "{{limit}} readings in any 30 days are free. Premium has no limit.",
  quota: {
    unused: "{{remainingCount}} of {{limit}} readings left",
    renewing: "{{remainingCount}} of {{limit}} readings left, renews on {{date}}",
    hint: "Shows what Premium offers",
  },
  plans: {
    monthly: "Monthly",
    yearly: "Yearly",
  },
  paywall: {
    productName: "Duskleaf Premium",
    title: "Keep every page awake",
    deckLimit: "The free journal holds {{limit}} decks, your wish list included.",
    benefits: {
      unlimited: "Unlimited readings and decks",
      history: "Your whole journal, back to the first day",
      calendar: "The calendar, day by day",
      statistics: "Patterns across months and years",
      advancedSearch: "Filters for type, person, moon and date",
    },
    plan: "Plan",
    planCaptions: {
      monthly: "Billed each month",
      yearly: "{{price}} a month",
    },
    trial: {
      action: "Start 7 days free",
      monthly: "Then {{price}} a month.",
      yearly: "Then {{price}} a year.",
    },
    paid: {
      action: "Subscribe",
      monthly: "{{price}} a month.",
      yearly: "{{price}} a year.",
    },
    renewalTerms: "Renews automatically. Cancel any time in your store account.",
    restore: "Restore purchases",
    loading: "Fetching the plans…",
    unavailableTitle: "Premium isn’t available right now",
    unavailableBody:
      "We couldn’t reach the store. Your journal is safe, and you can export all of it from Settings.",
    results: {
      cancelled: "Cancelled. You haven’t been charged.",
      unavailable: "We couldn’t reach the store. Please try again in a moment.",
      deferred: "Premium will begin as soon as the store confirms your purchase.",
      nothingToRestore: "There’s no active subscription to restore in this store account.",
    },
    unlocked: "Premium is on. Every page is awake.",
  },
  tiers: {
    free: "Free plan",
    premium: "Premium",
  },
  subscription: {
    label: "Subscription",
    statuses: {
      none: "Free",
      trial: "Free trial",
      active: "Premium",
      grace: "Payment due",
      expired: "Ended",
      stale: "Not confirmed",
    },
    periods: {
      trial: "Free until {{date}}.",
      active: "Paid until {{date}}.",
      grace: "Premium continues until {{date}}.",
      expired: "Premium ended on {{date}}.",
    },
    details: {
      monthly: "Monthly plan.",
      yearly: "Yearly plan.",
      grace: "Please check your payment details in the store.",
      expired: "Nothing has been deleted.",
      stale: "Premium is paused until we can reach the store. Nothing has been deleted.",
    },
    manage: "Manage subscription",
    seePlans: "See the plans",
    checkAgain: "Check again",
  },
}
