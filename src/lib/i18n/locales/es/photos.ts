import type { Translations } from "../en"

export const photos: Translations["photos"] = {
  sources: {
    camera: "Cámara",
    gallery: "Galería",
  },
  position: "Foto {{number}} de {{total}}",
  remove: "Quitar la foto {{number}}",
  adding: "Añadiendo fotos",
  missing: "Esta foto aún no está en este teléfono.",
  limitReached: "Caben {{limit}} fotos. Quita una para añadir otra.",
  errors: {
    cameraDenied:
      "Duskleaf no tiene permiso para usar la cámara. Aún puedes elegir una foto de tu galería.",
    galleryDenied: "Duskleaf no tiene permiso para ver tus fotos. Aún puedes usar la cámara.",
    pickerFailed: "No se ha podido abrir. Inténtalo de nuevo.",
    importFailed: "No se ha podido añadir una foto. Inténtalo de nuevo o elige otra.",
  },
}
