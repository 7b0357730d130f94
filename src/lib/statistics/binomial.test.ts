import { computeBinomialTail } from "./binomial"

// The expected values were summed in 60-digit decimal arithmetic.
it.each([
  [3, 30, 78, 0.006605749862],
  [9, 130, 78, 5.113136515e-5],
  [30, 30, 78, 1.726481461e-57],
  [1_282, 100_000, 78, 0.5043610338],
  [1_500, 100_000, 78, 1.282339515e-9],
  [50_500, 100_000, 2, 0.0007911799394],
  [10, 100_000, 22, 1],
])("computes P(X >= %i) for %i draws from %i cards", (successCount, trialCount, size, expected) => {
  expect(computeBinomialTail(successCount, trialCount, 1 / size) / expected).toBeCloseTo(1, 7)
})

it("is 0 for more successes than trials", () => {
  expect(computeBinomialTail(4, 3, 0.5)).toBe(0)
})

it("is 1 for a deck of one card", () => {
  expect(computeBinomialTail(3, 3, 1)).toBe(1)
})
