/** P(X >= `successCount`), where X is binomial with `trialCount` and `probability` in (0, 1]. */
export function computeBinomialTail(
  successCount: number,
  trialCount: number,
  probability: number,
): number {
  if (successCount > trialCount) return 0
  if (probability === 1) return 1

  // The recurrence runs on logarithms, because P(X = 0) underflows for a large trialCount.
  const logOdds = Math.log(probability) - Math.log1p(-probability)
  let logMass = trialCount * Math.log1p(-probability)
  let tail = 0
  for (let count = 0; count <= trialCount; count++) {
    if (count >= successCount) {
      const mass = Math.exp(logMass)
      tail += mass
      const isPastMean = count > trialCount * probability
      if (isPastMean && mass <= tail * Number.EPSILON) break
    }
    logMass += Math.log((trialCount - count) / (count + 1)) + logOdds
  }
  return Math.min(tail, 1)
}
