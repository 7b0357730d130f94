// Keeps a multi-row statement far below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500

export function splitIntoBatches<Item>(items: Item[], batchSize = BATCH_SIZE): Item[][] {
  const batches: Item[][] = []
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize))
  }
  return batches
}
