import type { Translations } from "../en"

export const account: Translations["account"] = {
  title: "Compte",
  signedInAs: "Compte connecté",
  methods: {
    apple: "Avec ton compte Apple",
    google: "Avec ton compte Google",
  },
  revokeApple:
    "Pour dissocier aussi Duskleaf d’Apple, ouvre ton compte Apple dans les réglages du système, choisis « Se connecter avec Apple », puis Duskleaf.",
  unavailable: {
    title: "Les comptes ne sont pas disponibles",
    body: "Dans cette version, ton journal reste sur ce téléphone.",
  },
  signIn: {
    action: "Se connecter",
    hint: "Sauvegarde ton journal",
    title: "Mets ton journal à l’abri",
    body: "Avec un compte gratuit, sauvegarde tes tirages et retrouve-les sur tes autres appareils. Sans mot de passe.",
    offer: "Tes tirages ne sont que sur ce téléphone. Un compte gratuit les sauvegarde.",
    apple: "Continuer avec Apple",
    google: "Continuer avec Google",
    or: "ou",
    emailLabel: "Adresse e-mail",
    emailPlaceholder: "nom@example.com",
    sendCode: "Recevoir un code",
    hasAccount: "J’ai déjà un compte",
    hasCode: "J’ai déjà un code",
    done: "Connexion réussie",
  },
  code: {
    title: "Regarde tes e-mails",
    body: "Ton code à six chiffres a été envoyé à",
    label: "Code à six chiffres",
    resend: "Envoyer un nouveau code",
    resendCountdown_one: "Nouveau code possible dans {{count}} seconde",
    resendCountdown_other: "Nouveau code possible dans {{count}} secondes",
    resent: "Un nouveau code est en route",
    changeEmail: "Utiliser une autre adresse",
  },
  errors: {
    invalidEmail: "Cela ne ressemble pas à une adresse e-mail.",
    wrongCode: "Ce code n’est pas le bon. Vérifie le dernier e-mail.",
    usedCode:
      "C’était le bon code, mais il a déjà servi, peut-être au moment d’une coupure. Demandes-en un nouveau.",
    expiredCode: "Ce code a expiré. Demandes-en un nouveau.",
    tooManyAttempts: "Trop d’essais pour ce code. Demandes-en un nouveau.",
    mailUnavailable: "L’e-mail n’a pas pu partir. Vérifie l’adresse ou réessaie dans un instant.",
    providerFailed: "La connexion n’a pas abouti. Réessaie ou utilise ton adresse e-mail.",
    offline: "Connexion impossible pour le moment. Vérifie ton réseau et réessaie.",
    intercepted:
      "La connexion ne passe pas. Sur un Wi-Fi public, ouvre ton navigateur pour rejoindre le réseau, puis réessaie.",
    unknown: "Cela n’a pas fonctionné. Réessaie dans un instant.",
  },
  rateLimited: {
    minutes_one: "Cela fait beaucoup de codes. Réessaie dans une minute.",
    minutes_other: "Cela fait beaucoup de codes. Réessaie dans {{count}} minutes.",
    hours_one: "Cela fait beaucoup de codes. Réessaie dans une heure.",
    hours_other: "Cela fait beaucoup de codes. Réessaie dans {{count}} heures.",
  },
  merge: {
    title: "Ajouter ceci à ton compte ?",
    body: "N’ajoute que ce qui t’appartient. Le reste demeure sur ce téléphone, et tu pourras l’ajouter plus tard dans Compte.",
    confirm: "Ajouter à mon compte",
    decline: "Ne pas ajouter",
    previousAccountBody:
      "Le compte que tu utilisais avec cet identifiant n’existe plus, mais son journal est encore sur ce téléphone. Ajoute-le pour le revoir et le sauvegarder.",
    noticeTitle: "Sur ce téléphone, mais pas dans ton compte",
    open: "Ajouter…",
    done: "Ajouté à ton journal",
    titles: {
      guest: "Ajouter {{records}} datant d’avant cette connexion ?",
      previousAccount: "Ajouter {{records}} de ton ancien compte ?",
    },
    sources: {
      guest: "{{records}} datant d’avant cette connexion",
      previousAccount: "{{records}} de ton ancien compte",
      deletedAccount: "{{records}} d’un compte supprimé",
    },
  },
  signOut: {
    action: "Se déconnecter",
    title: "Te déconnecter ?",
    body: "La sauvegarde s’arrête jusqu’à ta prochaine connexion.",
    confirm: "Me déconnecter",
    removal: "Seul ce qui est sauvegardé reviendra à ta prochaine connexion.",
    retention: "Ton journal reste sur ce téléphone, masqué jusqu’à ta prochaine connexion.",
  },
  deleteAccount: {
    action: "Supprimer le compte",
    title: "Supprimer ton compte ?",
    body: "Compte, tirages et jeux sont effacés aussitôt et pour de bon, les photos sous 30 jours. Un abonnement se résilie à part, dans ta boutique.",
    confirm: "Supprimer mon compte",
    removal:
      "Tout ton journal sera perdu pour de bon. Exporte-le d’abord si tu veux en garder une copie.",
    unconfirmed:
      "La connexion a échoué, et nous ne savons pas encore si ton compte a été supprimé. Rien n’a été retiré de ce téléphone. Réessaie.",
    expired: "Rien n’a été supprimé. Reconnecte-toi pour supprimer ton compte.",
    retention: "Ton journal reste lisible sur ce téléphone.",
  },
  removal: {
    label: "Retirer mon journal de ce téléphone",
    unsynced: "En attente de sauvegarde : {{records}}",
    incomplete:
      "Des tirages ou des photos ne sont peut-être pas encore sur ce téléphone et seraient perdus. Pour tout garder, attends la fin de la synchronisation.",
    unverified:
      "Ton compte ne change pas. Mais ta connexion a expiré et nous ne pouvons pas vérifier son contenu : c’est peut-être ta seule copie.",
  },
  remainingJournal: {
    body: "Ton journal est encore sur ce téléphone. Tu peux le garder ou le retirer.",
    choose: "Choisir",
    keep: "Garder mon journal",
    remove: "Retirer mon journal",
    confirmTitle: "Retirer ton journal de ce téléphone ?",
    confirm: "Retirer pour de bon",
  },
  ended: {
    signedOut: {
      title: "Déconnexion réussie",
      body: "Ton journal ne s’affiche plus sur ce téléphone. Reconnecte-toi pour le retrouver.",
    },
    expired: {
      title: "Ta connexion a expiré",
      body: "Ton journal reste sur ce téléphone. Reconnecte-toi pour continuer à le sauvegarder.",
    },
    accountDeleted: {
      title: "Ton compte a été supprimé",
      body: "La session est fermée. Tu peux continuer à écrire ici sans compte.",
    },
  },
  counts: {
    draftCount_one: "{{count, number}} brouillon",
    draftCount_other: "{{count, number}} brouillons",
    otherCount_one: "{{count, number}} carte ou disposition",
    otherCount_other: "{{count, number}} cartes ou dispositions",
  },
  hiddenJournal: {
    title: "Un journal à la fois",
    body: "Pour ta vie privée, le journal d’un compte est désormais masqué après la déconnexion. Rien n’a été retiré : connecte-toi pour le revoir.",
    expiredBody:
      "Seul le journal de ce compte s’affiche désormais. Rien n’a été retiré : déconnecte-toi pour voir ce qui a été écrit sans compte, ou connecte-toi à un autre compte pour voir son journal.",
  },
}
