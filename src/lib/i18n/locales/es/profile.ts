import type { Translations } from "../en"

export const profile: Translations["profile"] = {
  defaultPenName: "Caminante",
  editTitle: "Perfil",
  penName: "Seudónimo",
  penNamePlaceholder: "Un nombre que vaya contigo",
  archetype: "Arquetipo",
  archetypes: {
    seer: "Visión",
    healer: "Sanación",
    wanderer: "Camino",
    sage: "Sabiduría",
    creator: "Creación",
    guardian: "Protección",
    mystic: "Misterio",
    rebel: "Rebeldía",
  },
  archetypeDescriptions: {
    seer: "Lo nota antes",
    healer: "Cuida lo que duele",
    wanderer: "Aprende al andar",
    sage: "Pregunta por qué",
    creator: "Lo hace realidad",
    guardian: "Guarda la puerta",
    mystic: "Confía en lo invisible",
    rebel: "Reescribe las reglas",
  },
  pace: "Ritmo",
  paces: {
    daily: "A diario",
    several_weekly: "Varias veces por semana",
    weekly: "Cada semana",
  },
  paceDays: {
    daily: "Todos los días",
    several_weekly: "Lunes, miércoles y viernes",
    weekly: "Los domingos",
  },
}
