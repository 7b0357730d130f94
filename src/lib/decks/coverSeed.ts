import { findWordEmblem } from "@/lib/cards/art/wordEmblems"
import type { DeckContent } from "@/lib/records/schemas/deck"

/** The card name that a deck's cover is drawn from. A theme supplies the emblem if `name` has none. */
export function getCoverSeed({ name, themes }: Pick<DeckContent, "name" | "themes">): string {
  const theme = findWordEmblem(name) ? undefined : themes.find(findWordEmblem)
  return theme ? `${name} ${theme}` : name
}
