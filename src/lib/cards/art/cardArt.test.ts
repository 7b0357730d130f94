import { buildCardArt } from "./cardArt"
import { WORD_EMBLEMS } from "./wordEmblems"
import { CATALOG_CARDS } from "../catalog/catalogCards"

const CARDS = CATALOG_CARDS.map(({ key }) => ({ name: "", cardKey: key }))
const TOWER = { name: "The Tower", cardKey: "the_tower" }

it.each(["reduced", "unlabelled"] as const)("draws 114 distinct %s catalog faces", detail => {
  const faces = CARDS.map(card => JSON.stringify(buildCardArt(card, detail).paths))

  expect(new Set(faces).size).toBe(114)
})

it("draws a reduced face with at most 3 paths", () => {
  const pathCounts = CARDS.map(card => buildCardArt(card, "reduced").paths.length)

  expect(Math.max(...pathCounts)).toBe(3)
})

it("writes only path commands and numbers for every emblem", () => {
  const wordCards = WORD_EMBLEMS.map(({ words }) => ({ name: words, cardKey: null }))
  const paths = [...CARDS, ...wordCards].flatMap(card => buildCardArt(card, "labelled").paths)

  expect(paths.filter(({ d }) => !/^m[mlhvcsqtaz\d\s.,-]+$/i.test(d))).toEqual([])
})

it("rotates the motif of a reversed card and leaves its frame upright", () => {
  const { paths } = buildCardArt({ ...TOWER, reversed: true }, "unlabelled")
  const [motif, frame] = [paths[0]!, paths.at(-3)!]

  expect(motif.transform?.slice(0, 4)).toEqual([-1, 0, 0, -1])
  expect(frame.transform).toBeUndefined()
})

it("adds a marker of two paths to a reversed card", () => {
  expect(buildCardArt(TOWER, "reduced").paths).toHaveLength(2)
  expect(buildCardArt({ ...TOWER, reversed: true }, "reduced").paths).toHaveLength(4)
})
