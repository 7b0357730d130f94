import { addSizes, isWithinLimits, type PartSize } from "./parts"

function buildSize(overrides: Partial<PartSize>): PartSize {
  return { readingCount: 1, cardCount: 1, byteCount: 0, faceByteCounts: new Map(), ...overrides }
}

it.each([
  [{ readingCount: 500, cardCount: 2_000, byteCount: 11_500_000 }, true],
  [{ readingCount: 501 }, false],
  [{ cardCount: 2_001 }, false],
  [{ byteCount: 11_500_001 }, false],
])("accepts a part of %j: %s", (overrides, expected) => {
  expect(isWithinLimits(buildSize(overrides))).toBe(expected)
})

it.each([
  ["star", true],
  ["moon", false],
])("counts the faces star and %s as one: %s", (faceKey, expected) => {
  const size = addSizes(
    buildSize({ faceByteCounts: new Map([["star", 6_000_000]]) }),
    buildSize({ faceByteCounts: new Map([[faceKey, 6_000_000]]) }),
  )

  expect(isWithinLimits(size)).toBe(expected)
})
