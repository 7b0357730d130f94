import { buildCard, buildReadingContent } from "@test/factories"

import { findSearchExcerpt, splitBySearchMatches } from "./excerpt"

describe("findSearchExcerpt", () => {
  it.each([
    ["card names", { cards: [buildCard({ name: "The Harbour" })] }, "The Harbour"],
    [
      "interpretation",
      { interpretation: "<p>Wait.</p><p>A <b>harbour</b> wall</p>" },
      "A harbour wall",
    ],
    ["notes", { notes: "Walked to the harbour" }, "Walked to the harbour"],
    ["outcome", { outcome: "Harbour job" }, "Harbour job"],
  ])("returns the matching line of the %s", (_field, fields, expectedExcerpt) => {
    expect(findSearchExcerpt(buildReadingContent(fields), "Why?", "harb")).toBe(expectedExcerpt)
  })

  it("starts three words before a late match", () => {
    const content = buildReadingContent({ notes: "One two three four five harbour six" })

    expect(findSearchExcerpt(content, "Why?", "harbour")).toBe("…three four five harbour six")
  })

  it("returns null when the title shows every term", () => {
    const content = buildReadingContent({ question: "Which harbour?", notes: "A harbour" })

    expect(findSearchExcerpt(content, "Which harbour?", "harbour")).toBeNull()
  })

  it("returns the end of a title that the row truncates before the match", () => {
    const question = "What do I need to understand before I move to the harbour?"

    expect(findSearchExcerpt(buildReadingContent({ question }), question, "harbour")).toBe(
      "…move to the harbour?",
    )
  })

  it("returns the line of the term that the title lacks", () => {
    const content = buildReadingContent({ question: "Which harbour?", notes: "A harbour\nA ferry" })

    expect(findSearchExcerpt(content, "Which harbour?", "harbour ferry")).toBe("A ferry")
  })
})

describe("splitBySearchMatches", () => {
  it.each([
    ["L’Étoile", "etoi", ["Étoile"]],
    ["E\u0301toile", "etoi", ["E\u0301toile"]],
    ["Die Straße", "strasse", ["Straße"]],
    ["Start the restart", "start", ["Start"]],
    ["Three of Cups", "cups three", ["Three", "Cups"]],
    ["a.c (b)", ".* (", []],
  ])("in %j, the search text %j matches %j", (text, searchText, expectedWords) => {
    const matches = splitBySearchMatches(text, searchText).filter(segment => segment.isMatch)

    expect(matches.map(segment => segment.text)).toEqual(expectedWords)
  })

  it("keeps the text between matches", () => {
    expect(splitBySearchMatches("“The Star” 🌙 again", "star")).toEqual([
      { text: "“The ", isMatch: false },
      { text: "Star", isMatch: true },
      { text: "” 🌙 again", isMatch: false },
    ])
  })
})
