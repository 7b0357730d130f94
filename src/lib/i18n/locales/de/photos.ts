import type { Translations } from "../en"

export const photos: Translations["photos"] = {
  sources: {
    camera: "Kamera",
    gallery: "Galerie",
  },
  position: "Foto {{number}} von {{total}}",
  remove: "Foto {{number}} entfernen",
  adding: "Fotos werden hinzugefügt",
  missing: "Dieses Foto ist noch nicht auf diesem Handy.",
  limitReached: "Hier ist Platz für {{limit}} Fotos. Entferne eins, um ein anderes hinzuzufügen.",
  errors: {
    cameraDenied:
      "Duskleaf darf die Kamera nicht nutzen. Du kannst trotzdem ein Foto aus der Galerie wählen.",
    galleryDenied: "Duskleaf darf deine Fotos nicht sehen. Du kannst trotzdem die Kamera nutzen.",
    pickerFailed: "Das ließ sich nicht öffnen. Bitte versuch es noch einmal.",
    importFailed:
      "Ein Foto ließ sich nicht hinzufügen. Versuch es noch einmal oder wähle ein anderes.",
  },
}
