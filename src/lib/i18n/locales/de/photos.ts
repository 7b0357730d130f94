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
    pickLost:
      "Dein Handy hat Duskleaf geschlossen, bevor ein Foto ankam. Bitte füge es noch einmal hinzu.",
    importFailed:
      "Ein Foto ließ sich nicht hinzufügen. Versuch es noch einmal oder wähle ein anderes.",
  },
  useForFaces_one: "Als Kartenbild verwenden",
  useForFaces_other: "Als Kartenbilder verwenden",
  crop: {
    frame: "Das Foto hinter einem Rahmen in Kartenform",
    hint: "Schiebe, zoome und drehe, bis die Karte den Rahmen füllt.",
    reversedHint: "Sie lag umgekehrt, darum ist das Foto gedreht. Rahme sie aufrecht ein.",
    step: "Karte {{number}} von {{total}}",
    save: "Foto speichern",
    saveAndContinue: "Übernehmen",
    saved_one: "Foto gespeichert",
    saved_other: "{{count}} Fotos gespeichert",
    failed:
      "Das Foto ließ sich nicht speichern, die Karte ist unverändert. Bitte versuch es noch einmal.",
    unreadable: {
      title: "Dieses Foto ließ sich nicht öffnen",
      body: "Nichts wurde geändert. Geh zurück und wähle ein anderes.",
    },
    controls: {
      zoomOut: "Verkleinern",
      zoomIn: "Vergrößern",
      tiltLeft: "Nach links neigen",
      tiltRight: "Nach rechts neigen",
      quarterTurn: "Vierteldrehung",
      moveLeft: "Foto nach links schieben",
      moveUp: "Foto nach oben schieben",
      moveDown: "Foto nach unten schieben",
      moveRight: "Foto nach rechts schieben",
    },
  },
}
