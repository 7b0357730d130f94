import { sql } from "kysely"

import { openNodeSqliteConnection } from "@test/nodeSqliteConnection"

import { createDatabase } from "./createDatabase"

it("rejects a transaction with the original error when SQLite rolls it back", async () => {
  const database = createDatabase(await openNodeSqliteConnection())
  await sql`create table files (content blob)`.execute(database)
  await sql`pragma max_page_count = 4`.execute(database)

  const write = database
    .transaction()
    .execute(transaction => sql`insert into files values (zeroblob(100000))`.execute(transaction))

  await expect(write).rejects.toMatchObject({ message: "database or disk is full" })
})
