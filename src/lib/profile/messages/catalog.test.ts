import { LANGUAGES } from "@/lib/i18n/languages"
import { ARCHETYPES } from "@/lib/records/schemas/profile"

import { getMessagePool } from "./catalog"

describe.each(ARCHETYPES)("the pool of the %s", archetype => {
  const pool = getMessagePool(archetype, "en")

  it("has 24 messages of its own", () => {
    expect(pool.filter(message => message.archetype === archetype)).toHaveLength(24)
  })

  it("has the 36 messages for any archetype", () => {
    expect(pool.filter(message => message.archetype === "any")).toHaveLength(36)
  })
})

describe("the catalog", () => {
  const texts = LANGUAGES.flatMap(language =>
    ARCHETYPES.flatMap(archetype => getMessagePool(archetype, language)),
  ).map(message => message.text)

  it("has a distinct text for each of 228 messages in 4 languages", () => {
    expect(new Set(texts).size).toBe(912)
  })

  it("has no text longer than 95 characters", () => {
    expect(texts.filter(text => text.length > 95)).toEqual([])
  })
})
