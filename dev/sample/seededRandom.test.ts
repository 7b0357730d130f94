import { createSeededRandom } from "./seededRandom"

it("includes both bounds of getInteger", () => {
  const random = createSeededRandom(1)

  const values = Array.from({ length: 100 }, () => random.getInteger(3, 5))

  expect(new Set(values)).toEqual(new Set([3, 4, 5]))
})

it("never repeats an item in pickDistinct", () => {
  expect(createSeededRandom(1).pickDistinct([1, 2, 3, 4, 5], 5).sort()).toEqual([1, 2, 3, 4, 5])
})

it("rejects a pickDistinct count above the item count", () => {
  expect(() => createSeededRandom(1).pickDistinct([1, 2], 3)).toThrow(RangeError)
})

it.each([
  ["a", 0.5],
  ["b", 0.29],
  ["c", 0.21],
])("picks item %s of three with a frequency near %f in pickZipf", (item, expected) => {
  const random = createSeededRandom(1)

  const values = Array.from({ length: 10_000 }, () => random.pickZipf(["a", "b", "c"]))

  expect(values.filter(value => value === item).length / values.length).toBeCloseTo(expected, 1)
})
