import type { Translations } from "../en"

export const sync: Translations["sync"] = {
  syncNow: "Jetzt abgleichen",
  awaitingReadings: "Wir suchen deine Legungen",
  justNow: "Gerade eben",
  minutesAgo_one: "Vor {{count}} Minute",
  minutesAgo_other: "Vor {{count}} Minuten",
  pendingCount_one: "{{count, number}} Änderung wartet",
  pendingCount_other: "{{count, number}} Änderungen warten",
  failedCount_one: "{{count, number}} nicht gesichert",
  failedCount_other: "{{count, number}} nicht gesichert",
  states: {
    synced: {
      title: "Gesichert",
      body: "Deine Legungen, Decks und Fotos sind sicher in deinem Konto.",
    },
    syncing: {
      title: "Tagebuch wird abgeglichen",
      body: "Du kannst währenddessen weiterschreiben.",
    },
    pending: {
      title: "Wird gleich gesichert",
      body: "Deine letzten Änderungen sind gleich in deinem Konto.",
    },
    offline: {
      title: "Offline",
      body: "Dein Tagebuch bleibt auf diesem Handy und wird abgeglichen, sobald du online bist.",
    },
    unreachable: {
      title: "Keine Verbindung",
      body: "Dein Konto ist gerade nicht erreichbar. Dein Tagebuch bleibt auf diesem Handy, und wir versuchen es weiter.",
    },
    interrupted: {
      title: "Dauert etwas länger",
      body: "Der Abgleich wird immer wieder unterbrochen. Dein Tagebuch bleibt auf diesem Handy, und wir versuchen es weiter.",
    },
    storageFull: {
      title: "Abgleich pausiert",
      body: "Auf diesem Handy ist kein Speicher mehr frei. Schaff etwas Platz, dann geht der Abgleich weiter.",
    },
    unexpectedError: {
      title: "Abgleich pausiert",
      body: "Beim Abgleich ist in der App etwas schiefgegangen. Wir versuchen es weiter. Bleibt es dabei, kannst du in den Einstellungen das Fehlerprotokoll teilen.",
    },
    rejected: {
      title: "Bitte prüfen",
      body: "Ein Teil deines Tagebuchs ist nur auf diesem Handy, weil dein Konto ihn nicht angenommen hat.",
    },
    awaitingPhotos: {
      title: "Fotos fehlen noch",
      body: "Manche Fotos sind vielleicht nur auf dem Gerät, auf dem du sie hinzugefügt hast. Öffne Duskleaf dort mit Internet.",
    },
    updateRequired: {
      title: "Update nötig",
      body: "Dein Konto nutzt eine neuere Version von Duskleaf. Schreib ruhig weiter: Deine Änderungen warten auf diesem Handy, bis du die App im Store aktualisierst.",
    },
    serverOutdated: {
      title: "Pause auf unserer Seite",
      body: "Der Abgleich ist für diese Version von Duskleaf noch nicht bereit. Deine Änderungen warten auf diesem Handy, und wir versuchen es weiter.",
    },
  },
  progress: {
    push: "Legungen und Decks werden gesichert: {{completedCount, number}} von {{totalCount, number}}",
    pull: "Legungen und Decks werden geladen: bisher {{completedCount, number}}",
    photoUpload: "Fotos werden gesichert: {{completedCount, number}} von {{totalCount, number}}",
    photoDownload: "Fotos werden geladen: {{completedCount, number}} von {{totalCount, number}}",
  },
  rejection: {
    title: "Nicht gesichert",
    record: {
      tooLarge: "Das ist zu lang für dein Konto. Kürze es, dann wird es gesichert.",
      invalid:
        "Dein Konto hat das nicht angenommen. Es bleibt auf diesem Handy: Bearbeite es oder versuch es noch einmal.",
      overQuota:
        "Dein Konto ist voll, deshalb bleibt das auf diesem Handy. Lösche einige Legungen, entferne sie aus „Zuletzt gelöscht“ und versuch es noch einmal.",
    },
    photo: {
      tooLarge: "Ein Foto ist zu groß für dein Konto. Es bleibt auf diesem Handy.",
      invalid:
        "Dein Konto hat ein Foto nicht angenommen. Füge es neu hinzu oder versuch es noch einmal.",
      overQuota: "In deinem Konto ist kein Platz für weitere Fotos. Neue bleiben auf diesem Handy.",
    },
  },
  absentPhoto: "Foto noch nicht da",
}
