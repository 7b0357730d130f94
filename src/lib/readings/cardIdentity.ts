import { normalizeName } from "@/lib/text/normalize"

import type { DrawnCard } from "./schema"

export function getCardIdentity({ cardKey, name }: Pick<DrawnCard, "cardKey" | "name">): string {
  return cardKey ?? normalizeName(name)
}
