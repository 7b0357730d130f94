import type { Translations } from "../en"

export const onboarding: Translations["onboarding"] = {
  progress: "Étape {{step}} sur {{stepCount}}",
  welcome: {
    title: "Bienvenue dans Duskleaf",
    body: "Un journal intime pour les cartes que tu tires.",
  },
  existingJournal: {
    link: "J’ai une sauvegarde ou un compte",
    backupLink: "J’ai une sauvegarde",
    title: "Te revoilà",
    body: "Retrouve tes tirages, tes jeux et ton nom sur ce téléphone.",
    backupDescription: "Depuis un fichier que tu as enregistré",
    signIn: "Se connecter",
    signInDescription: "Si ton journal est dans un compte",
  },
  PenName: {
    title: "Comment t’appeler ?",
    body: "Tous les noms conviennent. Pas besoin de compte.",
  },
  Archetype: {
    title: "Qu’est-ce qui te ressemble, {{penName}} ?",
    body: "Cela inspire ton message du jour.",
  },
  Pace: {
    title: "À quel rythme tires-tu les cartes ?",
    body: "Sans pression. Tu peux changer d’avis à tout moment.",
  },
  ReminderTime: {
    title: "À quelle heure veux-tu un rappel ?",
    body: "Il n’affiche jamais ce que tu as écrit.",
    change: "Changer l’heure",
    confirm: "Activer les rappels",
    presets: {
      morning: "Matin",
      midday: "Midi",
      evening: "Soir",
    },
  },
}
