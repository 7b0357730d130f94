import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import { openSqliteConnection } from "./sqliteConnection"

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }))

it("binds the parameters as one array and returns all rows", async () => {
  const executeAsync = jest.fn().mockResolvedValue({ getAllAsync: async () => [{ name: "star" }] })
  const database: Partial<SQLiteDatabase> = {
    prepareAsync: jest.fn().mockResolvedValue({ executeAsync }),
  }
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as SQLiteDatabase)
  const connection = await openSqliteConnection()

  expect(await connection.executeQuery("select ?, ?", ["star", null])).toEqual([{ name: "star" }])
  expect(executeAsync).toHaveBeenCalledWith(["star", null])
})

it("rejects when the database file does not open", async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error("Could not open database"))

  await expect(openSqliteConnection()).rejects.toThrow("Could not open database")
})
