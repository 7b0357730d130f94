import type { ReadingType } from "@/lib/readings/schema"

const POSITIONS_BY_TYPE: Partial<Record<ReadingType, string[]>> = {
  three: ["Past", "Present", "Future"],
  celtic_cross: [
    "The situation",
    "The challenge",
    "The root",
    "What is passing",
    "What I am aiming for",
    "What comes next",
    "Me",
    "The people around me",
    "Hopes and fears",
    "Where it leads",
  ],
}

export function getDefaultPosition(type: ReadingType, cardIndex: number): string | null {
  return POSITIONS_BY_TYPE[type]?.[cardIndex] ?? null
}
