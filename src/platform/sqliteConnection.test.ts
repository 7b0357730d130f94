import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import { openSqliteConnection } from "./sqliteConnection"

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }))

it("binds the parameters as one array", async () => {
  const database: Partial<SQLiteDatabase> = { getAllAsync: jest.fn() }
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as SQLiteDatabase)
  const connection = await openSqliteConnection()

  await connection.executeQuery("select ?, ?", ["star", null])

  expect(database.getAllAsync).toHaveBeenCalledWith("select ?, ?", ["star", null])
})

it("rejects when the database file does not open", async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error("Could not open database"))

  await expect(openSqliteConnection()).rejects.toThrow("Could not open database")
})
