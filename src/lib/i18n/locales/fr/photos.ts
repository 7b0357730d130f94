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
    pickLost: "Ton téléphone a fermé Duskleaf avant l’arrivée de la photo. Ajoute-la de nouveau.",
    importFailed: "Une photo n’a pas pu être ajoutée. Réessaie ou choisis-en une autre.",
  },
  useForFaces_one: "En faire l’image de la carte",
  useForFaces_other: "En faire l’image des cartes",
  crop: {
    frame: "La photo, derrière un cadre en forme de carte",
    hint: "Déplace, zoome et tourne pour que la carte remplisse le cadre.",
    reversedHint: "Elle était renversée, la photo est donc retournée. Cadre-la à l’endroit.",
    step: "Carte {{number}} sur {{total}}",
    save: "Enregistrer",
    saveAndContinue: "Valider et continuer",
    saved_one: "Photo enregistrée",
    saved_other: "{{count}} photos enregistrées",
    failed: "La photo n’a pas pu être enregistrée, la carte n’a pas changé. Réessaie.",
    unreadable: {
      title: "Cette photo ne s’est pas ouverte",
      body: "Rien n’a changé. Reviens en arrière et choisis-en une autre.",
    },
    controls: {
      zoomOut: "Dézoomer",
      zoomIn: "Zoomer",
      tiltLeft: "Incliner à gauche",
      tiltRight: "Incliner à droite",
      quarterTurn: "Quart de tour",
      moveLeft: "Déplacer la photo à gauche",
      moveUp: "Déplacer la photo vers le haut",
      moveDown: "Déplacer la photo vers le bas",
      moveRight: "Déplacer la photo à droite",
    },
  },
}
