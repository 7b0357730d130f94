import dayjs from "dayjs"

import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import { importPhoto } from "@/lib/photos/importPhoto"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { deckCardContentSchema } from "@/lib/records/schemas/deckCard"
import type { Photo } from "@/lib/records/schemas/fields"
import type { DeckCard } from "@/lib/records/types"
import type { Services } from "@/lib/services"

import { SAMPLE_CATALOG_MEANINGS, SAMPLE_ORACLE_CARDS } from "./content/sampleCards"
import { SAMPLE_DECKS } from "./content/sampleDecks"
import { drawCardPicture } from "./drawCardPicture"
import { createSeededRandom } from "./seededRandom"

// A fixed seed gives each entry the same id on every load.
const ID_SEED = 0xca4d5

export type PhotoServices = Pick<Services, "imageEncoder" | "photoFiles">

/** Without `services`, the cards have no photos. */
export async function buildSampleCards(
  ownerId: string,
  now: Date,
  services?: PhotoServices,
): Promise<DeckCard[]> {
  const { id: deckId, daysAgo, content: deck } = SAMPLE_DECKS.kitchenDrawer
  const oracleContents = await Promise.all(
    SAMPLE_ORACLE_CARDS.map(async ({ name, meaning, drawing }) => {
      const photo = services && drawing ? await storeCardPhoto(services, name) : null
      return { name, meaning, photo, cardKey: null, deckId, deckNameText: deck.name }
    }),
  )
  const catalogContents = SAMPLE_CATALOG_MEANINGS.map(card => ({
    ...card,
    name: getCardName(card.cardKey, null, "en"),
    deckId: null,
  }))
  const random = createSeededRandom(ID_SEED)
  const startTime = dayjs(now).subtract(daysAgo, "day")

  return [...oracleContents, ...catalogContents].map((content, index) => ({
    ...createRecordMetadata(random.createUuid(), ownerId, startTime.add(index, "minute").toDate()),
    recordType: "deckCard",
    content: deckCardContentSchema.parse(content),
  }))
}

/** Null on a phone whose image decoder does not read SVG. */
async function storeCardPhoto(services: PhotoServices, name: string): Promise<Photo | null> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="656" viewBox="0 0 100 164">
    ${drawCardPicture(name)}</svg>`
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`
  const photo = await importPhoto(services, uri).catch(() => null)
  return photo && { ...photo, order: 0 }
}
