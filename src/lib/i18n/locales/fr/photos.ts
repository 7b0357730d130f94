import type { Translations } from "../en"

export const photos: Translations["photos"] = {
  sources: {
    camera: "Appareil photo",
    gallery: "Galerie",
  },
  position: "Photo {{number}} sur {{total}}",
  remove: "Retirer la photo {{number}}",
  adding: "Ajout des photos",
  missing: "Cette photo n’est pas encore sur ce téléphone.",
  limitReached:
    "Il y a de la place pour {{limit}} photos. Retires-en une pour en ajouter une autre.",
  errors: {
    cameraDenied:
      "Duskleaf n’a pas accès à l’appareil photo. Tu peux toujours choisir dans ta galerie.",
    galleryDenied:
      "Duskleaf n’a pas accès à tes photos. Tu peux toujours utiliser l’appareil photo.",
    pickerFailed: "L’ouverture a échoué. Réessaie.",
    importFailed: "Une photo n’a pas pu être ajoutée. Réessaie ou choisis-en une autre.",
  },
}
