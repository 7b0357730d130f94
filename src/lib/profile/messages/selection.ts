import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto"

import type { Language } from "@/lib/i18n/languages"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { DAY_MS } from "@/lib/time/durations"

import { getMessagePool, type DailyMessage } from "./catalog"

export type MessageRecipient = Pick<ProfileContent, "id" | "archetype">

const UINT32_HEX_LENGTH = 8

/** Days since 1970-01-01. A date-only ISO string parses as UTC, so DST has no effect. */
function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS
}

async function hashToUint32(text: string): Promise<number> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
  return Number.parseInt(digest.slice(0, UINT32_HEX_LENGTH), 16)
}

/** `localDate` is YYYY-MM-DD. */
export async function selectDailyMessage(
  profile: MessageRecipient,
  localDate: string,
  language: Language,
): Promise<DailyMessage> {
  const dayNumber = getDayNumber(localDate)
  // Even and odd days use disjoint halves of the pool, so consecutive days never share a message.
  const candidates = getMessagePool(profile.archetype, language).filter(
    (_, index) => (index + dayNumber) % 2 === 0,
  )
  const hash = await hashToUint32(localDate + profile.id)
  const message = candidates[hash % candidates.length]
  if (!message) throw new RangeError(`localDate must be YYYY-MM-DD, received "${localDate}"`)
  return message
}
