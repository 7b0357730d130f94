import type { Translations } from "../en"

export const exporting: Translations["exporting"] = {
  footer: "Immer kostenlos, auch mit ruhenden Legungen.",
  keepOpen: "Bitte lass Duskleaf einen Moment geöffnet.",
  failureBody:
    "Dein Tagebuch ist sicher. Prüfe, ob dein Handy noch Platz hat, und versuch es noch einmal.",
  save: "In Ordner speichern",
  saved: "In deinem Ordner gespeichert",
  saveFailure:
    "Das ließ sich nicht speichern. Prüfe den freien Platz oder wähle einen anderen Ordner.",
  part: "Teil {{partNumber}}",
  share: "Teilen",
  shareUnconfirmed: "Duskleaf sieht nicht, ob die Datei gesendet wurde, und behält keine Kopie.",
  shareFailure: "Die Datei ließ sich nicht teilen. Bitte versuch es noch einmal.",
  units: {
    readingCount_one: "Legung",
    readingCount_other: "Legungen",
    deckCount_one: "Deck",
    deckCount_other: "Decks",
    deckCardCount_one: "Karte",
    deckCardCount_other: "Karten",
    spreadCount_one: "Legemuster",
    spreadCount_other: "Legemuster",
    photoCount_one: "Foto",
    photoCount_other: "Fotos",
  },
  missingPhotos: {
    device_one: "{{count, number}} Foto ist auf diesem Handy nicht verfügbar und fehlt deshalb.",
    device_other:
      "{{count, number}} Fotos sind auf diesem Handy nicht verfügbar und fehlen deshalb.",
    backup_one: "In dieser Sicherung fehlt {{count, number}} Foto.",
    backup_other: "In dieser Sicherung fehlen {{count, number}} Fotos.",
  },
  emptyJournal: {
    title: "Hol deine Legungen her",
    body: "Übernimm sie aus einer Sicherung oder Tabelle. Danach kann hier auch ein Buch entstehen.",
  },
  reading: {
    title: "Legung teilen",
    body: "Geteilt werden Frage, Karten und Deutung, im PDF auch Fotos und dein Pseudonym.",
    privateFields: "Bleibt ohne Haken privat",
    cardNotes: "Notizen zu den Karten",
    querent: "Für wen sie war",
    pdf: "Als PDF teilen",
    text: "Als Text teilen",
  },
  book: {
    title: "Ein Tagebuch der Legungen",
    attribution: "Aus dem Tagebuch von {{penName}}",
  },
  pdf: {
    title: "Dein eigenes Buch",
    body: "Deine Karten, Worte und Fotos, zum Drucken oder Aufbewahren.",
    create: "PDF erstellen",
    periodTitle: "Was kommt ins Buch?",
    wholeJournal: "Ganzes Tagebuch",
    progress: "Die Seiten entstehen",
    readyTitle: "Dein Buch ist fertig",
    readyBody_one:
      "Es enthält auch deine privaten Notizen. Du kannst es speichern, drucken oder verschicken.",
    readyBody_other:
      "Es enthält auch deine privaten Notizen und hat {{count, number}} Teile, jeder ist ein eigenes PDF.",
    failure: "Das PDF ließ sich nicht erstellen",
  },
  backup: {
    label: "Sicherung erstellen",
    description: "Dein ganzes Tagebuch in einer Datei",
    progress: "Dein Tagebuch wird eingepackt",
    readyTitle: "Jetzt noch speichern",
    readyBody: "Verwahre sie gut und außerhalb dieses Handys. Wer die Datei hat, kann sie lesen.",
    failure: "Die Sicherung ließ sich nicht erstellen",
    invalidRecord:
      "„{{name}}“ enthält etwas, das sich nicht wiederherstellen ließe. Öffne den Eintrag, speichere ihn neu und versuch es noch einmal.",
    invalidProfile:
      "Dein Profil enthält etwas, das sich nicht wiederherstellen ließe. Speichere es in den Einstellungen neu und versuch es noch einmal.",
    tooLarge:
      "Dein Tagebuch hat mehr Text oder Fotos, als in eine Sicherung passen. Du kannst es in einem Konto sichern oder als PDFs speichern.",
  },
  restore: {
    label: "Sicherung wiederherstellen",
    description: "Ergänzt, was fehlt oder neuer ist",
    validation: "Die Sicherung wird geprüft",
    reviewTitle: "Sicherung vom\n{{date}}",
    reviewBody:
      "Was fehlt, kommt zurück, auch wenn du es gelöscht hast. Was du seitdem geschrieben hast, bleibt.",
    confirm: "Wiederherstellen",
    progress: "Dein Tagebuch kehrt zurück",
    changes: {
      new: {
        label: "Neu",
        description: "Fehlt in deinem Tagebuch",
      },
      updated: {
        label: "Aktualisiert",
        description: "In der Sicherung neuer oder vollständiger",
      },
      different: {
        label: "Abweichend",
        description: "Beide Fassungen bleiben zum Vergleichen",
      },
    },
    resultTitle: "Zurück im Tagebuch",
    resultBody: "Dein Tagebuch hat jetzt alles aus dieser Sicherung.",
    unchangedTitle: "Es ist schon alles da",
    unchangedBody: "Dein Tagebuch hat alles aus dieser Sicherung, oder eine neuere Fassung davon.",
    profile: "Auch Pseudonym, Archetyp, Rhythmus und Erinnerungszeit sind zurück.",
    failure: "Die Sicherung ließ sich nicht wiederherstellen",
    rejectedField: "Falls du die Datei selbst bearbeitet hast, prüfe „{{fieldPath}}“.",
  },
  rejections: {
    not_a_backup: {
      title: "Das ist keine Sicherung von Duskleaf",
      body: "Wähle die ZIP-Datei, deren Name mit „Duskleaf-backup“ beginnt. Falls du sie entpackt hast, packe den ganzen Ordner wieder als ZIP. Eine CSV-Datei gehört zu „Tabelle importieren“.",
    },
    multiple_backups: {
      title: "Diese Datei enthält mehrere Sicherungen",
      body: "Packe den Ordner jeder Sicherung einzeln als ZIP und stelle sie nacheinander wieder her.",
    },
    truncated_archive: {
      title: "Diese Sicherung ist unvollständig",
      body: "Das Ende der Datei fehlt. Lade oder kopiere sie neu und versuch es noch einmal.",
    },
    corrupt_archive: {
      title: "Diese Sicherung ist beschädigt",
      body: "Ein Teil der Datei ist nicht lesbar, darum wurde nichts übernommen. Bitte versuch es mit einer anderen Kopie.",
    },
    encrypted_archive: {
      title: "Diese Datei hat ein Passwort",
      body: "Entpacke sie, packe den Ordner ohne Passwort wieder als ZIP und wähle die neue Datei.",
    },
    unsupported_compression: {
      title: "Duskleaf kann diese Datei nicht entpacken",
      body: "Sie wurde auf ungewöhnliche Art neu gepackt. Wähle das Original oder packe den Ordner mit der Dateien-App deines Handys.",
    },
    unsupported_version: {
      title: "Diese Sicherung ist aus einer neueren Version",
      body: "Aktualisiere Duskleaf und stelle sie dann wieder her.",
    },
    size_limit_exceeded: {
      title: "Diese Datei enthält zu viel",
      body: "Text oder Fotos sind größer als alles, was Duskleaf speichert. Bitte wähle die ursprüngliche Sicherung.",
    },
    invalid_journal: {
      title: "Das Tagebuch in dieser Sicherung ist nicht lesbar",
      body: "Vielleicht wurde es in einer anderen App geändert. Bitte wähle die ursprüngliche Sicherung.",
    },
    invalid_record: {
      title: "Ein Eintrag ist nicht lesbar",
      body: "Eintrag {{recordNumber}} ist nicht so, wie Duskleaf ihn schreibt, darum wurde nichts übernommen. Bitte wähle die ursprüngliche Sicherung.",
    },
    duplicate_id: {
      title: "In dieser Sicherung ist etwas doppelt",
      body: "Eintrag {{recordNumber}} wiederholt eine Legung, ein Deck, eine Karte oder ein Foto, darum wurde nichts übernommen. Bitte wähle die ursprüngliche Sicherung.",
    },
    unreadable: {
      title: "Diese Datei ließ sich nicht öffnen",
      body: "Speichere sie zuerst auf diesem Handy und versuch es noch einmal.",
    },
  },
}
