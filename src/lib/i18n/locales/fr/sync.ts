import type { Translations } from "../en"

export const sync: Translations["sync"] = {
  syncNow: "Synchroniser",
  awaitingReadings: "Nous cherchons tes tirages",
  justNow: "À l’instant",
  minutesAgo_one: "Il y a {{count}} minute",
  minutesAgo_other: "Il y a {{count}} minutes",
  pendingCount_one: "{{count, number}} modification en attente",
  pendingCount_other: "{{count, number}} modifications en attente",
  failedCount_one: "{{count, number}} non sauvegardé",
  failedCount_other: "{{count, number}} non sauvegardés",
  states: {
    synced: {
      title: "Sauvegardé",
      body: "Tes tirages, tes jeux et tes photos sont à l’abri dans ton compte.",
    },
    syncing: {
      title: "Synchronisation du journal",
      body: "Tu peux continuer à écrire pendant ce temps.",
    },
    pending: {
      title: "Sauvegarde à venir",
      body: "Tes dernières modifications rejoindront ton compte dans un instant.",
    },
    offline: {
      title: "Hors ligne",
      body: "Ton journal reste sur ce téléphone et se synchronisera au retour du réseau.",
    },
    unreachable: {
      title: "Connexion impossible",
      body: "Ton compte est injoignable pour le moment. Ton journal reste sur ce téléphone, et nous réessayons.",
    },
    interrupted: {
      title: "Cela prend du temps",
      body: "La synchronisation est souvent interrompue. Ton journal reste sur ce téléphone, et nous réessayons.",
    },
    storageFull: {
      title: "Synchronisation en pause",
      body: "Ce téléphone n’a plus d’espace libre. Fais un peu de place, et la synchronisation reprendra.",
    },
    unexpectedError: {
      title: "Synchronisation en pause",
      body: "L’app a rencontré un problème pendant la synchronisation, et nous réessayons. Si cela continue, tu peux partager le rapport d’erreurs depuis les Réglages.",
    },
    rejected: {
      title: "À vérifier",
      body: "Une partie de ton journal n’est que sur ce téléphone, car ton compte ne l’a pas acceptée.",
    },
    awaitingPhotos: {
      title: "Photos en attente",
      body: "Des photos ne sont peut-être que sur l’appareil où tu les as ajoutées. Ouvres-y Duskleaf avec une connexion.",
    },
    updateRequired: {
      title: "Mets Duskleaf à jour",
      body: "Ton compte utilise une version plus récente. Continue à écrire : tes modifications attendent sur ce téléphone que tu fasses la mise à jour dans ta boutique.",
    },
    serverOutdated: {
      title: "En pause de notre côté",
      body: "La synchronisation n’est pas encore prête pour cette version de Duskleaf. Tes modifications attendent sur ce téléphone, et nous réessayons.",
    },
  },
  progress: {
    push: "Sauvegarde des tirages et des jeux : {{completedCount, number}} sur {{totalCount, number}}",
    pull: "Réception des tirages et des jeux : {{completedCount, number}} pour l’instant",
    photoUpload: "Sauvegarde des photos : {{completedCount, number}} sur {{totalCount, number}}",
    photoDownload: "Réception des photos : {{completedCount, number}} sur {{totalCount, number}}",
  },
  rejection: {
    title: "Non sauvegardé",
    record: {
      tooLarge: "C’est trop long pour ton compte. Raccourcis le texte pour le sauvegarder.",
      invalid: "Ton compte ne l’a pas accepté. Il reste sur ce téléphone : modifie-le ou réessaie.",
      overQuota:
        "Ton compte est plein, ceci reste donc sur ce téléphone. Supprime quelques tirages, retire-les de « Supprimés récemment », puis réessaie.",
    },
    photo: {
      tooLarge: "Une photo est trop lourde pour ton compte. Elle reste sur ce téléphone.",
      invalid: "Ton compte n’a pas accepté une photo. Ajoute-la de nouveau ou réessaie.",
      overQuota:
        "Ton compte n’a plus de place pour des photos. Les nouvelles restent sur ce téléphone.",
    },
  },
  absentPhoto: "Photo pas encore là",
}
