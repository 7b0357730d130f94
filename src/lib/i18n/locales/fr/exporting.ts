import type { Translations } from "../en"

export const exporting: Translations["exporting"] = {
  footer: "Toujours gratuit, tirages en sommeil compris.",
  keepOpen: "Laisse Duskleaf ouvert un instant.",
  failureBody:
    "Ton journal est à l’abri. Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.",
  save: "Enregistrer dans un dossier",
  saved: "Enregistré dans ton dossier",
  saveFailure: "L’enregistrement a échoué. Vérifie l’espace libre ou choisis un autre dossier.",
  part: "Partie {{partNumber}}",
  share: "Partager",
  shareUnconfirmed: "Duskleaf ne sait pas si le fichier a été envoyé et n’en garde aucune copie.",
  shareFailure: "Le fichier n’a pas pu être partagé. Réessaie.",
  units: {
    readingCount_one: "tirage",
    readingCount_other: "tirages",
    deckCount_one: "jeu",
    deckCount_other: "jeux",
    deckCardCount_one: "carte",
    deckCardCount_other: "cartes",
    spreadCount_one: "disposition",
    spreadCount_other: "dispositions",
    photoCount_one: "photo",
    photoCount_other: "photos",
  },
  missingPhotos: {
    device_one: "{{count, number}} photo n’est pas disponible sur ce téléphone et a été omise.",
    device_other:
      "{{count, number}} photos ne sont pas disponibles sur ce téléphone et ont été omises.",
    backup_one: "Il manque {{count, number}} photo dans cette sauvegarde.",
    backup_other: "Il manque {{count, number}} photos dans cette sauvegarde.",
  },
  emptyJournal: {
    title: "Apporte tes tirages ici",
    body: "Restaure une sauvegarde ou importe ton carnet. Dès le premier tirage, tu pourras aussi créer un livre.",
  },
  reading: {
    title: "Partager ce tirage",
    body: "La question, les cartes et l’interprétation sont partagées. Le PDF ajoute tes photos et ton nom de plume.",
    privateFields: "Privé, sauf si tu le coches",
    cardNotes: "Notes des cartes",
    querent: "Pour qui il était",
    pdf: "Partager en PDF",
    text: "Partager en texte",
  },
  book: {
    title: "Un journal de tirages",
    attribution: "Extrait du journal tenu par {{penName}}",
  },
  pdf: {
    title: "Ton journal en livre",
    body: "Tes cartes, tes mots et tes photos, à imprimer ou à garder.",
    create: "Créer un PDF",
    periodTitle: "Que mettre dans le livre ?",
    wholeJournal: "Tout le journal",
    progress: "Mise en page en cours",
    readyTitle: "Ton livre est prêt",
    readyBody_one:
      "Il contient tes notes privées. Enregistre-le, imprime-le ou envoie-le à une personne de confiance.",
    readyBody_other:
      "Il contient tes notes privées et compte {{count, number}} parties, chacune dans son propre PDF.",
    failure: "Le PDF n’a pas pu être créé",
  },
  backup: {
    label: "Créer une sauvegarde",
    description: "Tout ton journal dans un fichier",
    progress: "Préparation de la sauvegarde",
    readyTitle: "Il reste à l’enregistrer",
    readyBody: "Garde-la en lieu sûr, hors de ce téléphone. Quiconque a le fichier peut le lire.",
    failure: "La sauvegarde n’a pas pu être créée",
    invalidRecord:
      "« {{name}} » contient un élément impossible à restaurer. Ouvre cette entrée, enregistre-la de nouveau, puis réessaie.",
    invalidProfile:
      "Ton profil contient un élément impossible à restaurer. Enregistre-le de nouveau dans les Réglages, puis réessaie.",
    tooLarge:
      "Ton journal a plus de texte ou de photos qu’une sauvegarde ne peut en contenir. Tu peux le garder dans un compte ou l’enregistrer en PDF.",
  },
  restore: {
    label: "Restaurer une sauvegarde",
    description: "Ajoute ce qui manque ou est plus récent",
    validation: "Vérification de la sauvegarde",
    reviewTitle: "Sauvegarde du\n{{date}}",
    reviewBody:
      "Tout ce qui manque revient, même si tu l’avais supprimé. Ce que tu as écrit depuis reste.",
    confirm: "Restaurer",
    progress: "Restauration de ton journal",
    changes: {
      new: {
        label: "Nouveau",
        description: "Absent de ton journal",
      },
      updated: {
        label: "Mis à jour",
        description: "Plus récent ou plus complet dans la sauvegarde",
      },
      different: {
        label: "Différent",
        description: "Les deux versions sont gardées, à comparer",
      },
    },
    resultTitle: "De retour dans ton journal",
    resultBody: "Ton journal contient maintenant toute cette sauvegarde.",
    unchangedTitle: "Tout est déjà là",
    unchangedBody: "Ton journal contient toute cette sauvegarde, ou une version plus récente.",
    profile:
      "Ton nom de plume, ton archétype, ton rythme et l’heure du rappel sont aussi de retour.",
    failure: "La sauvegarde n’a pas pu être restaurée",
    rejectedField: "Si tu as modifié le fichier toi-même, vérifie « {{fieldPath}} ».",
  },
  rejections: {
    not_a_backup: {
      title: "Ce n’est pas une sauvegarde Duskleaf",
      body: "Choisis le fichier ZIP dont le nom commence par « Duskleaf-backup ». Si tu l’as décompressé, compresse à nouveau tout le dossier. Pour un fichier CSV, choisis « Importer un tableau ».",
    },
    multiple_backups: {
      title: "Ce fichier contient plusieurs sauvegardes",
      body: "Compresse séparément le dossier de chaque sauvegarde, puis restaure-les une à une.",
    },
    truncated_archive: {
      title: "Cette sauvegarde est incomplète",
      body: "Il manque la fin du fichier. Télécharge-le ou copie-le à nouveau, puis réessaie.",
    },
    corrupt_archive: {
      title: "Cette sauvegarde est endommagée",
      body: "Une partie du fichier est illisible, donc rien n’a été restauré. Essaie une autre copie.",
    },
    encrypted_archive: {
      title: "Ce fichier a un mot de passe",
      body: "Décompresse-le, compresse le dossier sans mot de passe et choisis le nouveau fichier.",
    },
    unsupported_compression: {
      title: "Duskleaf ne peut pas décompresser ce fichier",
      body: "Il a été recompressé de façon inhabituelle. Choisis l’original, ou compresse le dossier avec l’app Fichiers de ton téléphone.",
    },
    unsupported_version: {
      title: "Cette sauvegarde vient d’une version plus récente",
      body: "Mets Duskleaf à jour, puis restaure-la.",
    },
    size_limit_exceeded: {
      title: "Ce fichier est trop volumineux",
      body: "Son texte ou ses photos dépassent tout ce que Duskleaf enregistre. Choisis la sauvegarde d’origine.",
    },
    invalid_journal: {
      title: "Le journal de cette sauvegarde est illisible",
      body: "Il a peut-être été modifié dans une autre app. Choisis la sauvegarde d’origine.",
    },
    invalid_record: {
      title: "Une entrée est illisible",
      body: "L’entrée {{recordNumber}} n’est pas telle que Duskleaf l’écrit, donc rien n’a été restauré. Choisis la sauvegarde d’origine.",
    },
    duplicate_id: {
      title: "Cette sauvegarde contient un doublon",
      body: "L’entrée {{recordNumber}} répète un tirage, un jeu, une carte ou une photo, donc rien n’a été restauré. Choisis la sauvegarde d’origine.",
    },
    unreadable: {
      title: "Ce fichier n’a pas pu être ouvert",
      body: "Enregistre-le d’abord sur ce téléphone, puis réessaie.",
    },
  },
}
