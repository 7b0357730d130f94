import type { SqlConnection } from "./createDatabase"
import { createCachingConnection, MAX_CACHED_STATEMENT_COUNT } from "./statementCache"

const FAILING_SOURCE = "failing"

let connection: SqlConnection
let preparedSources: string[]
let finalizedSources: string[]

beforeEach(() => {
  preparedSources = []
  finalizedSources = []
  connection = createCachingConnection({
    async prepareStatement(source) {
      preparedSources.push(source)
      return {
        async execute(parameters) {
          if (source === FAILING_SOURCE) throw new Error("execute failed")
          return parameters
        },
        async finalize() {
          finalizedSources.push(source)
          if (source === FAILING_SOURCE) throw new Error("finalize failed")
        },
      }
    },
    close: async () => {},
  })
})

it("prepares a repeated statement once", async () => {
  await connection.executeQuery("select ?", [1])

  expect(await connection.executeQuery("select ?", [2])).toEqual([2])
  expect(preparedSources).toEqual(["select ?"])
})

it("finalizes the least recently used statement when the cache is full", async () => {
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++)
    await connection.executeQuery(`select ${index}`, [])
  await connection.executeQuery("select 0", [])

  await connection.executeQuery("select null", [])

  expect(finalizedSources).toEqual(["select 1"])
})

it("finalizes a failed statement and rejects with its execution error", async () => {
  await expect(connection.executeQuery(FAILING_SOURCE, [])).rejects.toThrow("execute failed")

  expect(finalizedSources).toEqual(["failing"])
})

it("finalizes the cached statements on close", async () => {
  await connection.executeQuery("select 1", [])

  await connection.close()

  expect(finalizedSources).toEqual(["select 1"])
})
