import type { DrawnCard } from "@/lib/readings/schema"
import { normalizeName } from "@/lib/text/normalize"

export function getCardIdentity({ cardKey, name }: Pick<DrawnCard, "cardKey" | "name">): string {
  return cardKey ?? normalizeName(name)
}
