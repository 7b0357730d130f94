import { planPdfParts, type ReadingSize } from "./parts"

function buildSizes(
  year: string,
  readingCount: number,
  size?: Partial<ReadingSize>,
): ReadingSize[] {
  return Array.from({ length: readingCount }, (_, recordRowId) => ({
    recordRowId,
    year,
    cardCount: 1,
    photoCount: 0,
    ...size,
  }))
}

function describeParts(...sizes: ReadingSize[][]): string[] {
  return planPdfParts(sizes.flat()).map(
    ({ year, partNumber, recordRowIds }) => `${year}/${partNumber}: ${recordRowIds.length}`,
  )
}

it("offers nothing for an empty journal", () => {
  expect(planPdfParts([])).toEqual([])
})

it("offers a journal of one year only as a whole", () => {
  expect(describeParts(buildSizes("2027", 500))).toEqual(["null/null: 500"])
})

it("offers the whole journal, then each year from the newest", () => {
  const parts = describeParts(buildSizes("2026", 2), buildSizes("2027", 1))

  expect(parts).toEqual(["null/null: 3", "2027/null: 1", "2026/null: 2"])
})

it("offers a large journal only by year", () => {
  const parts = describeParts(buildSizes("2026", 365), buildSizes("2027", 136))

  expect(parts).toEqual(["2027/null: 136", "2026/null: 365"])
})

it.each([
  ["readings", buildSizes("2027", 501), ["2027/1: 500", "2027/2: 1"]],
  ["cards", buildSizes("2027", 201, { cardCount: 10 }), ["2027/1: 200", "2027/2: 1"]],
  ["photos", buildSizes("2027", 41, { photoCount: 5 }), ["2027/1: 40", "2027/2: 1"]],
])("splits a year that has too many %s", (_, sizes, expected) => {
  expect(describeParts(sizes)).toEqual(expected)
})
