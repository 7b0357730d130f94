import { LANGUAGES, type Language } from "@/lib/i18n/languages"

import { findCardMeaning } from "./cardMeanings"
import { CATALOG_CARDS, listCatalogCards } from "./catalog/catalogCards"

function listTexts(language: Language): { meanings: string[]; questions: string[] } {
  const uprightResults = CATALOG_CARDS.flatMap(
    ({ key }) => findCardMeaning({ cardKey: key, reversed: false }, language) ?? [],
  )
  const reversedResults = listCatalogCards("rider_waite").flatMap(
    ({ key }) => findCardMeaning({ cardKey: key, reversed: true }, language) ?? [],
  )
  return {
    meanings: [...uprightResults, ...reversedResults].map(result => result.meaning),
    questions: uprightResults.map(result => result.question),
  }
}

it.each([
  ["en", "What have you outgrown?"],
  ["de", "Woraus bist du herausgewachsen?"],
  ["es", "¿Qué se te ha quedado pequeño?"],
  ["fr", "Qu’est-ce qui est devenu trop étroit pour toi\u00a0?"],
] as const)("returns the question in %s", (language, expected) => {
  expect(findCardMeaning({ cardKey: "death", reversed: false }, language)?.question).toBe(expected)
})

it.each([
  [false, "One duty after another has added up to a heavy load."],
  [true, "The load has reached its limit."],
])("selects a tarot card's meaning for reversed = %s", (reversed, expected) => {
  expect(findCardMeaning({ cardKey: "ten_of_wands", reversed }, "en")?.meaning).toContain(expected)
})

it.each([false, true])("returns a Lenormand card's only meaning for reversed = %s", reversed => {
  expect(findCardMeaning({ cardKey: "lenormand_dog", reversed }, "en")).toEqual({
    meaning:
      "A loyal friend, or help that you can count on. Trust like this is built by turning up, time after time.",
    question: "Who has always stood by you?",
  })
})

it.each([null, "the_otter", "constructor"])("returns null for cardKey %p", cardKey => {
  expect(findCardMeaning({ cardKey, reversed: false }, "en")).toBeNull()
})

describe.each(LANGUAGES)("the %s table", language => {
  const { meanings, questions } = listTexts(language)

  it("has 192 meanings and 114 questions", () => {
    expect([meanings.length, questions.length]).toEqual([192, 114])
  })

  it("has no duplicate text", () => {
    const texts = [...meanings, ...questions]

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([])
  })

  it("has meanings of 80 to 140 characters", () => {
    expect(meanings.filter(meaning => meaning.length < 80 || meaning.length > 140)).toEqual([])
  })

  it("has questions of under 70 characters", () => {
    expect(questions.filter(question => question.length >= 70)).toEqual([])
  })

  it("ends each question with a question mark", () => {
    expect(questions.filter(question => !question.endsWith("?"))).toEqual([])
  })
})

it("binds French punctuation to its word with a no-break space", () => {
  const { meanings, questions } = listTexts("fr")

  expect([...meanings, ...questions].filter(text => / [?!:;»]|« /.test(text))).toEqual([])
})
