import { identifyCard } from "@/lib/records/cardIdentity"
import { createCollection } from "@/lib/records/collection"
import { NO_DECK } from "@/lib/records/deckIdentity"
import { buildCard } from "@test/factories"

import { parseCardList, previewCardList } from "./cardList"

it.each([
  "Heron\nRiver Otter\nHare",
  "  Heron \r\n\r\nRiver   Otter\rHare\n",
  "1. Heron\n2. River Otter\n3. Hare",
  "1.Heron\n(2) River Otter\n#3 Hare",
  "1 Heron\n2 River Otter\n3 Hare",
  "01 - Heron\n02 – River Otter\n03: Hare",
  "1\tHeron\n2\tRiver Otter\n3\tHare",
  "0 Heron\nI River Otter\nII. Hare",
  "• Heron\n- River Otter\n* Hare",
  "Heron,\nRiver Otter,\nHare",
  "Heron, River Otter, Hare",
  "Heron; River Otter; Hare;",
  "1. Heron, 2. River Otter 3. Hare",
  "Heron\nRiver Otter\nHare\nhéron",
])("parses %j as three names", text => {
  expect(parseCardList(text)).toEqual(["Heron", "River Otter", "Hare"])
})

it.each([
  [["I Trust", "I Am Enough", "I Let Go"]],
  [["2 of Acorns", "3 of Acorns", "4 de Coupe"]],
  [["7 Sisters", "4-Leaf Clover", "Heron", "Hare"]],
  [["11:11", "Heron"]],
  [["111", "222", "333"]],
  [["Rest, Then Rise", "Heron"]],
])("keeps the lines %j as written", lines => {
  expect(parseCardList(lines.join("\n"))).toEqual(lines)
})

it("removes only the first number of a numbered line", () => {
  expect(parseCardList("1. 7 Sisters\n2. 11:11")).toEqual(["7 Sisters", "11:11"])
})

describe("previewCardList", () => {
  const collection = createCollection()
  const heron = identifyCard(collection, buildCard({ name: "Heron", cardKey: null }))
  const list = { collection, deck: NO_DECK, knownCards: [heron] }

  it("separates the names that the deck already has", () => {
    expect(previewCardList(list, "heron\nHare")).toEqual({
      newNames: ["Hare"],
      knownNames: ["heron"],
      issue: null,
    })
  })

  it.each([
    ["a name of 81 characters", "a".repeat(81), "nameTooLong"],
    ["1,000 names", Array.from({ length: 1_000 }, (_, index) => `c${index}`).join("\n"), "tooMany"],
    ["a text of 200,001 characters", "a".repeat(200_001), "tooMany"],
  ])("rejects %s", (_description, text, expectedCode) => {
    expect(previewCardList(list, text).issue?.code).toBe(expectedCode)
  })
})
