export const account = {
  title: "Account",
  signedInAs: "Signed in as",
  methods: {
    apple: "With your Apple Account",
    google: "With your Google Account",
  },
  revokeApple:
    "To disconnect Duskleaf from Apple too, open your Apple Account in system settings, choose “Sign in with Apple”, then Duskleaf.",
  unavailable: {
    title: "Accounts are not available",
    body: "In this version, your journal stays on this phone.",
  },
  signIn: {
    action: "Sign in",
    hint: "Back up your journal",
    title: "Keep your journal safe",
    body: "A free account backs up your readings and brings them to your other devices. No password needed.",
    offer: "Your readings are only on this phone. A free account backs them up.",
    apple: "Continue with Apple",
    google: "Continue with Google",
    or: "or",
    emailLabel: "Email address",
    emailPlaceholder: "name@example.com",
    sendCode: "Email me a code",
    hasAccount: "I already have an account",
    hasCode: "I already have a code",
    done: "You’re signed in",
  },
  code: {
    title: "Check your inbox",
    body: "We sent a six-digit code to",
    label: "Six-digit code",
    resend: "Send a new code",
    resendCountdown_one: "Send a new code in {{count}} second",
    resendCountdown_other: "Send a new code in {{count}} seconds",
    resent: "A new code is on its way",
    changeEmail: "Use another address",
  },
  errors: {
    invalidEmail: "That doesn’t look like an email address.",
    wrongCode: "That code isn’t right. Check the latest email and try again.",
    usedCode:
      "That was the right code, but it’s been used, perhaps just as the connection dropped. Send yourself a new one.",
    expiredCode: "That code has expired. Send yourself a new one.",
    tooManyAttempts: "That was too many tries for one code. Send yourself a new one.",
    mailUnavailable: "We couldn’t send the email. Check the address, or try again in a moment.",
    providerFailed: "That sign-in didn’t go through. Try again, or use your email address.",
    offline: "We can’t connect right now. Check your connection and try again.",
    intercepted:
      "We can’t get through right now. On public Wi-Fi, open your browser to join the network, then try again.",
    unknown: "That didn’t work. Please try again in a moment.",
  },
  rateLimited: {
    minutes_one: "That’s a lot of codes. Please try again in a minute.",
    minutes_other: "That’s a lot of codes. Please try again in {{count}} minutes.",
    hours_one: "That’s a lot of codes. Please try again in an hour.",
    hours_other: "That’s a lot of codes. Please try again in {{count}} hours.",
  },
  merge: {
    title: "Add these to your account?",
    body: "Add only what is yours. Anything you leave out stays on this phone, and you can add it later under Account.",
    confirm: "Add to my account",
    decline: "Leave out",
    previousAccountBody:
      "The account you used before with this sign-in no longer exists, but its journal is still on this phone. Add it to see it again and back it up.",
    noticeTitle: "On this phone, but not in your account",
    open: "Add…",
    done: "Added to your journal",
    titles: {
      guest: "Add {{records}} written while signed out?",
      previousAccount: "Add {{records}} from your earlier account?",
    },
    sources: {
      guest: "{{records}} written while signed out",
      previousAccount: "{{records}} from your earlier account",
      deletedAccount: "{{records}} from a deleted account",
    },
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    body: "Backups pause until you sign in again.",
    confirm: "Sign me out",
    removal: "Only what is backed up will return when you sign in again.",
    retention: "Your journal stays on this phone, hidden until you sign in again.",
  },
  deleteAccount: {
    action: "Delete account",
    title: "Delete your account?",
    body: "Your account, readings and decks are erased at once, and your photos within 30 days. This can’t be undone. It doesn’t cancel a subscription: do that in your app store.",
    confirm: "Delete my account",
    removal:
      "Your whole journal will be gone for good. Export it first if you’d like to keep a copy.",
    unconfirmed:
      "The connection failed, so we can’t tell yet whether your account was deleted. Nothing has been removed from this phone. Please try again.",
    expired: "Nothing was deleted. Sign in again to delete your account.",
    retention: "Your journal stays readable on this phone.",
  },
  removal: {
    label: "Remove my journal from this phone",
    unsynced: "Not backed up yet: {{records}}",
    incomplete:
      "Some readings or photos may not have reached this phone yet, and would be lost. To keep everything, let syncing finish first.",
    unverified:
      "Your account isn’t changed. But your sign-in has expired, so we can’t check what it holds: this may be your only copy.",
  },
  remainingJournal: {
    body: "Your journal is still on this phone. You can keep it or remove it.",
    choose: "Choose",
    keep: "Keep my journal",
    remove: "Remove my journal",
    confirmTitle: "Remove your journal from this phone?",
    confirm: "Remove for good",
  },
  ended: {
    signedOut: {
      title: "You’re signed out",
      body: "Your journal is no longer shown on this phone. Sign in again to return to it.",
    },
    expired: {
      title: "Your sign-in has expired",
      body: "Your journal is kept on this phone. Sign in again to keep backing it up.",
    },
    accountDeleted: {
      title: "Your account has been deleted",
      body: "You’re signed out. You’re welcome to keep writing here without an account.",
    },
  },
  counts: {
    draftCount_one: "{{count, number}} draft",
    draftCount_other: "{{count, number}} drafts",
    otherCount_one: "{{count, number}} card or spread",
    otherCount_other: "{{count, number}} cards or spreads",
  },
  hiddenJournal: {
    title: "One journal at a time",
    body: "For your privacy, an account’s journal is now hidden while signed out. Nothing was removed: sign in to see it again.",
    expiredBody:
      "Only this account’s journal is shown now. Nothing was removed: sign out to see what was written without an account, or sign in to another account to see its journal.",
  },
}
