import { normalizeName } from "@/lib/utils/text"

import type { DrawnCard } from "./schemas/reading"

export function getCardIdentity({ cardKey, name }: Pick<DrawnCard, "cardKey" | "name">): string {
  return cardKey ?? normalizeName(name)
}
