import { sql } from "kysely"

import { createTestDatabase } from "@test/database"

it("stores the threshold in the configuration of the search index", async () => {
  const query = sql`select v as percent from readingSearch_config where k = 'deletemerge'`

  const { rows } = await query.execute(await createTestDatabase())

  expect(rows).toEqual([{ percent: 50 }])
})
