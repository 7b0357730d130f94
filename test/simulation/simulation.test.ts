import { chunk } from "es-toolkit/array/chunk"

import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { runSimulations } from "./runSimulations"

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1)
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10)
const PARALLEL_SEED_COUNT = 30
const BATCH_TIMEOUT_MS = 600_000

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index)
const seedBatches = chunk(seeds, PARALLEL_SEED_COUNT).map(batch => [batch])

const server = setUpServer(startRealServer)

it.each(seedBatches)(
  "keeps every invariant on three devices for seeds %j",
  async batch => {
    expect(await runSimulations(server, batch)).toEqual([])
  },
  BATCH_TIMEOUT_MS,
)
