import type { Translations } from "../en"

export const account: Translations["account"] = {
  title: "Konto",
  signedInAs: "Angemeldet als",
  methods: {
    apple: "Mit deinem Apple Account",
    google: "Mit deinem Google-Konto",
  },
  hiddenRecords:
    "Außerdem auf diesem Handy, außerhalb dieses Kontos: {{records}}. Melde dich ab, um alles zu sehen.",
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
  guestMerge: {
    title: "{{records}} aus der Zeit ohne Anmeldung hinzufügen?",
    body: "Füge nur hinzu, was dir gehört. Alles andere bleibt auf diesem Handy und erscheint wieder, wenn du dich abmeldest.",
    confirm: "Zum Konto hinzufügen",
    decline: "Nicht hinzufügen",
  },
  signOut: {
    action: "Abmelden",
    title: "Abmelden?",
    body: "Die Sicherung pausiert bis zur nächsten Anmeldung.",
    confirm: "Jetzt abmelden",
    removal: "Nur was gesichert ist, kommt bei der nächsten Anmeldung zurück.",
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
  },
  removal: {
    label: "Mein Tagebuch von diesem Handy entfernen",
    unsynced: "Noch nicht gesichert: {{records}}",
    declined: "Dein Tagebuch bleibt auf diesem Handy lesbar.",
    incomplete:
      "Manche Legungen oder Fotos sind vielleicht noch nicht auf diesem Handy und gingen verloren. Warte den Abgleich ab, um alles zu behalten.",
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
      body: "Alles, was gesichert wurde, wartet in deinem Konto auf dich.",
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
}
