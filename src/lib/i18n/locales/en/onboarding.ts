export const onboarding = {
  progress: "Step {{step}} of {{stepCount}}",
  welcome: {
    title: "Welcome to Duskleaf",
    body: "A private journal for the cards you draw.",
  },
  existingJournal: {
    link: "I have a backup or an account",
    backupLink: "I have a backup",
    title: "Welcome back",
    body: "Bring your readings, decks and pen name to this phone.",
    backupDescription: "From a file that you saved",
    signIn: "Sign in",
    signInDescription: "If your journal is in an account",
  },
  PenName: {
    title: "What shall we call you?",
    body: "Any name will do. No account needed.",
  },
  Archetype: {
    title: "Which of these feels most like you, {{penName}}?",
    body: "It shapes your daily message.",
  },
  Pace: {
    title: "How often do you like to draw cards?",
    body: "There’s no streak to keep. You can change this any time.",
  },
  ReminderTime: {
    title: "When would you like a gentle reminder?",
    body: "It never shows anything you’ve written.",
    change: "Change time",
    confirm: "Remind me",
    presets: {
      morning: "Morning",
      midday: "Midday",
      evening: "Evening",
    },
  },
}
