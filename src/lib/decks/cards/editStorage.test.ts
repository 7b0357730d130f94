import type { Database } from "@/lib/database/createDatabase"
import { createCollection, resolveCard } from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import { findRecord } from "@/lib/records/storage"
import type { DeckCard } from "@/lib/records/types"
import { createTestDatabase, insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, buildPhoto, GUEST_SCOPE, NOW, subtractDaysFromNow } from "@test/factories"

import { addCards, renameCard, saveCardMeaning, saveCardPhoto } from "./editStorage"
import { listRemovableEntries } from "./entryStorage"
import { listKnownCards } from "./knownCardStorage"

const ORACLE = { deckId: null, deckNameText: "Tide", cardSystem: "custom" } as const
const LATER = { now: new Date(NOW.getTime() + 1_000) }
const OTTER = buildOracleCard("Otter")

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function buildOracleCard(name: string) {
  return buildCard({ ...ORACLE, name, cardKey: null })
}

function insertDraw(card) {
  return insertReading(database, { cards: [card] })
}

function applyRename(card, name: string) {
  return renameCard(database, { card, name, language: "en" }, GUEST_SCOPE)
}

function saveMeaning(card, text: string, baseTexts = [""]) {
  return saveCardMeaning(database, { card, texts: [text], baseTexts }, GUEST_SCOPE)
}

async function listEntryContents() {
  const rows = await selectLiveRecords(database, "deckCard", GUEST_SCOPE).orderBy("rowId").execute()
  return rows.map(row => parseRecordRow<DeckCard>(row).content)
}

async function listDrawCounts(deck) {
  const cards = await listKnownCards(database, { deck, language: "en" }, GUEST_SCOPE)
  return cards.filter(card => card.drawCount > 0).map(card => [card.name, card.drawCount])
}

async function loadCard(card) {
  return resolveCard(createCollection(await loadCollectionRecords(database, GUEST_SCOPE)), card)
}

describe("saveCardMeaning", () => {
  it("stores a catalog card's meaning for all decks", async () => {
    const { id: deckId } = await insertDeck(database)

    await saveMeaning(buildCard({ deckId }), "Hope")

    expect(await listEntryContents()).toMatchObject([
      { cardKey: "the_star", deckId: null, deckNameText: null, meaning: "Hope" },
    ])
  })

  it("merges entries with one identity, and keeps their latest photo", async () => {
    const photo = buildPhoto()
    await insertDeckCard(database, { ...ORACLE, meaning: "Play", photo: buildPhoto() })
    await insertDeckCard(database, { ...ORACLE, meaning: "Rest", photo }, LATER)

    await saveMeaning(OTTER, "Play, then rest", ["Rest\n\nPlay"])

    expect(await listEntryContents()).toMatchObject([{ meaning: "Play, then rest", photo }])
  })

  it("keeps both names that two devices gave the card", async () => {
    await insertDeckCard(database, { ...ORACLE, name: "River Otter", formerNames: ["Otter"] })
    await insertDeckCard(database, { ...ORACLE, name: "Sea Otter", formerNames: ["Otter"] }, LATER)

    await saveMeaning(OTTER, "Play")

    expect(await listEntryContents()).toMatchObject([
      { name: "Sea Otter", formerNames: ["Otter", "River Otter"] },
    ])
  })

  it("keeps a meaning that arrived while the editor was open", async () => {
    await insertDeckCard(database, { ...ORACLE, meaning: "Pulled" })

    await saveMeaning(OTTER, "Typed")

    expect(await listEntryContents()).toMatchObject([{ meaning: "Typed\n\nPulled" }])
  })

  it("deletes a catalog card's entry when its meaning is cleared", async () => {
    await saveMeaning(buildCard(), "Hope")

    await saveMeaning(buildCard(), "", ["Hope"])

    expect(await listEntryContents()).toEqual([])
  })
})

it("shows a catalog card's photo in its own deck only", async () => {
  const card = buildCard({ deckId: (await insertDeck(database)).id })
  const photo = buildPhoto()

  await saveCardPhoto(database, { card, photo }, GUEST_SCOPE)

  expect((await loadCard(card)).photoId).toBe(photo.id)
  expect((await loadCard(buildCard({ deckNameText: "Other" }))).photoId).toBeNull()
})

describe("a new photo and a later entry with the photo that it replaced", () => {
  const photo = buildPhoto()

  beforeEach(async () => {
    const { content } = await insertDeckCard(database, { ...ORACLE, photo: buildPhoto() })
    await saveCardPhoto(database, { card: OTTER, photo }, GUEST_SCOPE)
    await insertDeckCard(database, { ...content, meaning: "Play" }, LATER)
  })

  it("resolve to the new photo", async () => {
    expect((await loadCard(OTTER)).photoId).toBe(photo.id)
  })

  it("merge into an entry with the new photo", async () => {
    await saveMeaning(OTTER, "Rest", ["Play"])

    expect(await listEntryContents()).toMatchObject([{ photo: { id: photo.id } }])
  })
})

describe("renameCard", () => {
  it("rewrites no reading", async () => {
    const reading = await insertDraw(OTTER)

    await applyRename(OTTER, "Sea Otter")

    expect(await findRecord(database, reading.id)).toEqual(reading)
  })

  it("applies a change of case", async () => {
    await applyRename(buildOracleCard("otter"), "Otter")

    expect((await loadCard(buildOracleCard("otter"))).name).toBe("Otter")
  })

  it("keeps the card system of a typed deck", async () => {
    await applyRename(OTTER, "Sea Otter")

    expect((await loadCard(OTTER)).cardSystem).toBe("custom")
  })

  it("can restore a former name", async () => {
    await insertDraw(OTTER)
    await applyRename(OTTER, "Sea Otter")
    await insertDraw(buildOracleCard("Sea Otter"))

    await applyRename(OTTER, "Otter")

    expect(await listDrawCounts(ORACLE)).toEqual([["Otter", 2]])
  })

  it("keeps both meanings of merged cards", async () => {
    await insertDeckCard(database, { ...ORACLE, name: "Ottre", meaning: "Play" }, LATER)
    await insertDeckCard(database, { ...ORACLE, meaning: "Rest" })

    await applyRename(buildOracleCard("Ottre"), "Otter")

    expect(await listEntryContents()).toMatchObject([{ name: "Otter", meaning: "Play\n\nRest" }])
  })

  it("keeps the spelling of the card that it merges into", async () => {
    await insertDraw(OTTER)
    await insertDraw(buildOracleCard("Ottre"))

    await applyRename(buildOracleCard("Ottre"), "otter")

    expect(await listDrawCounts(ORACLE)).toEqual([["Otter", 2]])
  })

  it("keeps two entries if the meanings exceed the limit together", async () => {
    await insertDeckCard(database, { ...ORACLE, name: "Ottre", meaning: "a".repeat(3_000) })
    await insertDeckCard(database, { ...ORACLE, meaning: "b".repeat(3_000) })

    await applyRename(buildOracleCard("Ottre"), "Otter")

    expect(await listEntryContents()).toMatchObject([
      { name: "Otter", meaning: "a".repeat(3_000) },
      { name: "Otter", meaning: "b".repeat(3_000) },
    ])
  })

  it("keeps the readings of more than 20 former names", async () => {
    for (let index = 0; index < 23; index++) {
      await insertDraw(buildOracleCard(`Otter ${index}`))
      await applyRename(buildOracleCard(`Otter ${index}`), `Otter ${index + 1}`)
    }

    expect(await listDrawCounts(ORACLE)).toEqual([["Otter 23", 23]])
  })

  it("merges with the card that had the name", async () => {
    await insertDraw(OTTER)
    await insertDraw(buildOracleCard("Ottre"))
    await applyRename(OTTER, "Sea Otter")

    await applyRename(buildOracleCard("Ottre"), "Otter")

    expect(await listDrawCounts(ORACLE)).toEqual([["Otter", 2]])
  })

  it("changes nothing if the name is invalid", async () => {
    const entry = await insertDeckCard(database, ORACLE)

    await expect(applyRename(OTTER, "a".repeat(81))).rejects.toThrow("tooLong")

    expect(await listEntryContents()).toEqual([entry.content])
  })

  describe("in a tarot deck", () => {
    let star: ReturnType<typeof buildCard>

    beforeEach(async () => {
      star = buildCard({ deckId: (await insertDeck(database)).id })
      await insertDraw(star)
    })

    it.each(["Teh Strar", "The Star", "The Sun"])(
      "merges the free-text card %j into a catalog card",
      async name => {
        const freeTextCard = { ...star, name, cardKey: null, isFreeText: true }
        await insertDraw(freeTextCard)

        await applyRename(freeTextCard, "The Star")

        expect(await listDrawCounts(star)).toEqual([["The Star", 2]])
      },
    )

    it("moves a merged card's meaning to the entry for all decks", async () => {
      const card = { ...star, name: "Wish", cardKey: null }
      await saveMeaning(card, "Hope")

      await applyRename(card, "The Star")

      expect(await listEntryContents()).toMatchObject([
        { deckId: star.deckId, formerNames: ["Wish"], meaning: null },
        { deckId: null, formerNames: [], meaning: "Hope" },
      ])
    })

    it("rejects the name of another catalog card", async () => {
      await expect(applyRename(star, "the moon")).rejects.toThrow("cannot merge")
    })

    it("accepts the name that another catalog card no longer has", async () => {
      const moon = { ...star, name: "The Moon", cardKey: "the_moon" }
      await insertDraw(moon)
      await applyRename(moon, "Night")

      await applyRename(star, "The Moon")

      expect(await listDrawCounts(star)).toEqual([
        ["The Moon", 1],
        ["Night", 1],
      ])
    })
  })
})

describe("listRemovableEntries", () => {
  it("has the entry of an added card that no reading uses", async () => {
    await addCards(database, { deck: ORACLE, names: ["Otter", "Heron"] }, GUEST_SCOPE)

    const entries = await listRemovableEntries(database, await loadCard(OTTER), GUEST_SCOPE)

    expect(entries).toMatchObject([{ content: { name: "Otter" } }])
  })

  it("is empty for a card of a dormant reading", async () => {
    await insertDeckCard(database, ORACLE)
    await insertReading(database, { cards: [OTTER], occurredAt: subtractDaysFromNow(31) })

    expect(await listRemovableEntries(database, await loadCard(OTTER), GUEST_SCOPE)).toEqual([])
  })
})
