import { sql } from "kysely"

import { openNodeSqliteConnection } from "@test/nodeSqliteConnection"

import { createDatabase, type Database } from "./createDatabase"
import { migrateDatabase } from "./migrate"

const CREATE_NOTES = ["create table notes (text text)", "insert into notes values ('first')"]
const ADD_TITLE = ["alter table notes add column title text"]

async function createVersionOneDatabase() {
  const database = createDatabase(await openNodeSqliteConnection())
  await migrateDatabase(database, [CREATE_NOTES])
  return database
}

async function listNotes(database: Database) {
  return (await sql`select * from notes`.execute(database)).rows
}

it("applies only the migrations that the database lacks", async () => {
  const database = await createVersionOneDatabase()

  await migrateDatabase(database, [CREATE_NOTES, ADD_TITLE])

  expect(await listNotes(database)).toEqual([{ text: "first", title: null }])
})

it("rolls back a migration that fails part of the way through", async () => {
  const database = await createVersionOneDatabase()
  const failingMigration = ["delete from notes", "not sql"]

  await expect(migrateDatabase(database, [CREATE_NOTES, failingMigration])).rejects.toThrow()

  expect(await listNotes(database)).toEqual([{ text: "first" }])
})

it("rejects a database that a newer app version wrote", async () => {
  const database = await createVersionOneDatabase()

  await expect(migrateDatabase(database, [])).rejects.toThrow("Schema version 1 is newer")
})
