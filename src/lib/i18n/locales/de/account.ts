import type { Translations } from "../en"

export const account: Translations["account"] = {
  title: "Konto",
  signedInAs: "Angemeldet als",
  methods: {
    apple: "Mit deinem Apple Account",
    google: "Mit deinem Google-Konto",
  },
  revokeApple:
    "Um Duskleaf auch von Apple zu trennen, öffne deinen Apple Account in den Systemeinstellungen, wähle „Mit Apple anmelden“ und dann Duskleaf.",
  unavailable: {
    title: "Konten sind nicht verfügbar",
    body: "In dieser Version bleibt dein Tagebuch auf diesem Handy.",
  },
  signIn: {
    action: "Anmelden",
    hint: "Sichere dein Tagebuch",
    title: "Dein Tagebuch, gut verwahrt",
    body: "Ein kostenloses Konto sichert deine Legungen und bringt sie auf deine anderen Geräte. Ganz ohne Passwort.",
    offer: "Deine Legungen sind nur auf diesem Handy. Ein kostenloses Konto sichert sie.",
    apple: "Mit Apple fortfahren",
    google: "Weiter mit Google",
    or: "oder",
    emailLabel: "E-Mail-Adresse",
    emailPlaceholder: "name@example.com",
    sendCode: "Code per E-Mail senden",
    hasAccount: "Ich habe schon ein Konto",
    hasCode: "Ich habe schon einen Code",
    done: "Du bist angemeldet",
  },
  code: {
    title: "Schau in dein Postfach",
    body: "Dein sechsstelliger Code ging an",
    label: "Sechsstelliger Code",
    resend: "Neuen Code senden",
    resendCountdown_one: "Neuer Code in {{count}} Sekunde möglich",
    resendCountdown_other: "Neuer Code in {{count}} Sekunden möglich",
    resent: "Ein neuer Code ist unterwegs",
    changeEmail: "Andere Adresse verwenden",
  },
  errors: {
    invalidEmail: "Das sieht nicht nach einer E-Mail-Adresse aus.",
    wrongCode: "Dieser Code stimmt nicht. Sieh in der neuesten E-Mail nach.",
    usedCode:
      "Der Code war richtig, ist aber schon verbraucht, vielleicht durch einen Verbindungsabbruch. Lass dir einen neuen senden.",
    expiredCode: "Dieser Code ist abgelaufen. Lass dir einen neuen senden.",
    tooManyAttempts: "Das waren zu viele Versuche für einen Code. Lass dir einen neuen senden.",
    mailUnavailable:
      "Wir konnten die E-Mail nicht senden. Prüfe die Adresse oder versuch es gleich noch einmal.",
    providerFailed:
      "Die Anmeldung hat nicht geklappt. Versuch es noch einmal oder nutze deine E-Mail-Adresse.",
    offline: "Gerade gibt es keine Verbindung. Prüfe deinen Empfang und versuch es noch einmal.",
    intercepted:
      "Wir kommen gerade nicht durch. Melde dich in einem öffentlichen WLAN erst im Browser an und versuch es dann noch einmal.",
    unknown: "Das hat nicht geklappt. Bitte versuch es gleich noch einmal.",
  },
  rateLimited: {
    minutes_one: "Das waren viele Codes. Bitte versuch es in einer Minute wieder.",
    minutes_other: "Das waren viele Codes. Bitte versuch es in {{count}} Minuten wieder.",
    hours_one: "Das waren viele Codes. Bitte versuch es in einer Stunde wieder.",
    hours_other: "Das waren viele Codes. Bitte versuch es in {{count}} Stunden wieder.",
  },
  merge: {
    title: "Zu deinem Konto hinzufügen?",
    body: "Füge nur hinzu, was dir gehört. Alles andere bleibt auf diesem Handy, und du kannst es später unter „Konto“ hinzufügen.",
    confirm: "Zum Konto hinzufügen",
    decline: "Nicht hinzufügen",
    previousAccountBody:
      "Dein früheres Konto mit dieser Anmeldung gibt es nicht mehr, aber sein Tagebuch ist noch auf diesem Handy. Füge es hinzu, um es wieder zu sehen und zu sichern.",
    noticeTitle: "Auf diesem Handy, aber nicht im Konto",
    open: "Hinzufügen …",
    done: "Zu deinem Tagebuch hinzugefügt",
    titles: {
      guest: "{{records}} aus der Zeit ohne Anmeldung hinzufügen?",
      previousAccount: "{{records}} aus deinem früheren Konto hinzufügen?",
    },
    sources: {
      guest: "{{records}} aus der Zeit ohne Anmeldung",
      previousAccount: "{{records}} aus deinem früheren Konto",
      deletedAccount: "{{records}} aus einem gelöschten Konto",
    },
  },
  signOut: {
    action: "Abmelden",
    title: "Abmelden?",
    body: "Die Sicherung pausiert bis zur nächsten Anmeldung.",
    confirm: "Jetzt abmelden",
    removal: "Nur was gesichert ist, kommt bei der nächsten Anmeldung zurück.",
    retention: "Dein Tagebuch bleibt auf diesem Handy, verborgen bis zu deiner nächsten Anmeldung.",
  },
  deleteAccount: {
    action: "Konto löschen",
    title: "Dein Konto löschen?",
    body: "Konto, Legungen und Decks werden sofort und endgültig gelöscht, Fotos innerhalb von 30 Tagen. Ein Abo musst du selbst im Store kündigen.",
    confirm: "Mein Konto löschen",
    removal:
      "Dein ganzes Tagebuch geht für immer verloren. Exportiere es vorher, wenn du eine Kopie behalten möchtest.",
    unconfirmed:
      "Die Verbindung ist abgebrochen. Ob dein Konto gelöscht wurde, wissen wir noch nicht. Von diesem Handy wurde nichts entfernt. Bitte versuch es noch einmal.",
    expired: "Es wurde nichts gelöscht. Melde dich wieder an, um dein Konto zu löschen.",
    retention: "Dein Tagebuch bleibt auf diesem Handy lesbar.",
  },
  removal: {
    label: "Mein Tagebuch von diesem Handy entfernen",
    unsynced: "Noch nicht gesichert: {{records}}",
    incomplete:
      "Manche Legungen oder Fotos sind vielleicht noch nicht auf diesem Handy und gingen verloren. Warte den Abgleich ab, um alles zu behalten.",
    unverified:
      "Dein Konto bleibt unverändert. Weil deine Anmeldung abgelaufen ist, können wir aber nicht prüfen, was es enthält: Dies ist vielleicht deine einzige Kopie.",
  },
  remainingJournal: {
    body: "Dein Tagebuch ist noch auf diesem Handy. Du kannst es behalten oder entfernen.",
    choose: "Entscheiden",
    keep: "Tagebuch behalten",
    remove: "Tagebuch entfernen",
    confirmTitle: "Dein Tagebuch von diesem Handy entfernen?",
    confirm: "Endgültig entfernen",
  },
  ended: {
    signedOut: {
      title: "Du bist abgemeldet",
      body: "Dein Tagebuch wird auf diesem Handy nicht mehr angezeigt. Melde dich wieder an, um es zu öffnen.",
    },
    expired: {
      title: "Deine Anmeldung ist abgelaufen",
      body: "Dein Tagebuch bleibt auf diesem Handy. Melde dich wieder an, um es weiter zu sichern.",
    },
    accountDeleted: {
      title: "Dein Konto wurde gelöscht",
      body: "Du bist abgemeldet. Du kannst hier gern ohne Konto weiterschreiben.",
    },
  },
  counts: {
    draftCount_one: "{{count, number}} Entwurf",
    draftCount_other: "{{count, number}} Entwürfe",
    otherCount_one: "{{count, number}} Karte oder Legemuster",
    otherCount_other: "{{count, number}} Karten oder Legemuster",
  },
  hiddenJournal: {
    title: "Immer nur ein Tagebuch",
    body: "Zu deinem Schutz ist das Tagebuch eines Kontos jetzt nach dem Abmelden verborgen. Nichts wurde entfernt: Melde dich an, um es wieder zu sehen.",
    expiredBody:
      "Du siehst jetzt nur das Tagebuch dieses Kontos. Nichts wurde entfernt: Einträge ohne Konto siehst du nach dem Abmelden, die eines anderen Kontos nach dessen Anmeldung.",
  },
}
