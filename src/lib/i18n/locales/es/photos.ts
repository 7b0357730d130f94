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
    pickLost: "Tu teléfono cerró Duskleaf antes de que llegara la foto. Añádela de nuevo.",
    importFailed: "No se ha podido añadir una foto. Inténtalo de nuevo o elige otra.",
  },
  useForFaces_one: "Usar como imagen de la carta",
  useForFaces_other: "Usar como imagen de las cartas",
  crop: {
    frame: "La foto, tras un marco con forma de carta",
    hint: "Mueve, amplía y gira hasta que la carta llene el marco.",
    reversedHint: "Salió invertida, así que la foto está girada. Encuádrala derecha.",
    step: "Carta {{number}} de {{total}}",
    save: "Guardar foto",
    saveAndContinue: "Guardar y seguir",
    saved_one: "Foto guardada",
    saved_other: "{{count}} fotos guardadas",
    failed: "No se ha podido guardar la foto y la carta sigue igual. Inténtalo de nuevo.",
    unreadable: {
      title: "No se ha podido abrir esta foto",
      body: "Nada ha cambiado. Vuelve atrás y elige otra.",
    },
    controls: {
      zoomOut: "Alejar",
      zoomIn: "Acercar",
      tiltLeft: "Inclinar a la izquierda",
      tiltRight: "Inclinar a la derecha",
      quarterTurn: "Cuarto de vuelta",
      moveLeft: "Mover la foto a la izquierda",
      moveUp: "Mover la foto hacia arriba",
      moveDown: "Mover la foto hacia abajo",
      moveRight: "Mover la foto a la derecha",
    },
  },
}
