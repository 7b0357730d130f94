import type { Translations } from "../en"

export const profile: Translations["profile"] = {
  defaultPenName: "Nomade",
  editTitle: "Profil",
  penName: "Nom de plume",
  penNamePlaceholder: "Un nom qui te ressemble",
  archetype: "Archétype",
  archetypes: {
    seer: "Vision",
    healer: "Guérison",
    wanderer: "Voyage",
    sage: "Sagesse",
    creator: "Création",
    guardian: "Protection",
    mystic: "Mystère",
    rebel: "Rébellion",
  },
  archetypeDescriptions: {
    seer: "Voit venir",
    healer: "Apaise ce qui blesse",
    wanderer: "Apprend en chemin",
    sage: "Demande pourquoi",
    creator: "Donne forme",
    guardian: "Veille sur le seuil",
    mystic: "Se fie à l’invisible",
    rebel: "Réécrit les règles",
  },
  pace: "Rythme",
  paces: {
    daily: "Chaque jour",
    several_weekly: "Trois fois par semaine",
    weekly: "Chaque semaine",
  },
  paceDays: {
    daily: "Tous les jours",
    several_weekly: "Lundi, mercredi et vendredi",
    weekly: "Le dimanche",
  },
}
