import type { Translations } from "../en"

export const profile: Translations["profile"] = {
  defaultPenName: "Zugvogel",
  editTitle: "Profil",
  penName: "Pseudonym",
  penNamePlaceholder: "Dein Wunschname",
  archetype: "Archetyp",
  archetypes: {
    seer: "Weitblick",
    healer: "Heilung",
    wanderer: "Aufbruch",
    sage: "Weisheit",
    creator: "Schöpfung",
    guardian: "Obhut",
    mystic: "Mystik",
    rebel: "Rebellion",
  },
  archetypeDescriptions: {
    seer: "Bemerkt es zuerst",
    healer: "Lindert, was wehtut",
    wanderer: "Lernt unterwegs",
    sage: "Fragt, warum",
    creator: "Macht es wahr",
    guardian: "Hält Wache",
    mystic: "Traut der Ahnung",
    rebel: "Ändert die Regeln",
  },
  pace: "Rhythmus",
  paces: {
    daily: "Täglich",
    several_weekly: "Mehrmals pro Woche",
    weekly: "Wöchentlich",
  },
  paceDays: {
    daily: "Jeden Tag",
    several_weekly: "Montag, Mittwoch und Freitag",
    weekly: "Jeden Sonntag",
  },
}
