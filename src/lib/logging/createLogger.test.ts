import { createFixedClock } from "@dev/fakes/createFixedClock"
import { createMemoryLogFile } from "@dev/fakes/createMemoryLogFile"
import { NOW } from "@test/factories"

import { createLogger } from "./createLogger"

const EARLIER_ENTRY = "2027-01-01T00:00:00.000Z x3 sync TypeError\n"
const NEW_ENTRY = "2027-01-08T09:00:00.000Z x1 query string\n"

function setUpLogger(storedText = "") {
  const file = createMemoryLogFile(storedText)
  return { file, logger: createLogger(file, createFixedClock(NOW)) }
}

it("appends to the entries of an earlier run", () => {
  const { file, logger } = setUpLogger(EARLIER_ENTRY)

  logger.logError("query", "")

  expect(file.readText()).toBe(EARLIER_ENTRY + NEW_ENTRY)
})

it("counts a repeated error in one entry, with its latest time", () => {
  const { logger } = setUpLogger("2027-01-01T00:00:00.000Z x3 query string\n")

  logger.logError("query", "")

  expect(logger.readLog()).toBe("2027-01-08T09:00:00.000Z x4 query string\n")
})

it("drops the oldest of 101 entries", () => {
  const { file, logger } = setUpLogger(EARLIER_ENTRY.repeat(100))

  logger.logError("query", "")

  expect(file.readText()).toBe(EARLIER_ENTRY.repeat(99) + NEW_ENTRY)
})

it("skips a truncated last line", () => {
  const { logger } = setUpLogger(`${EARLIER_ENTRY}2027-01-02T00:00:00.000Z x1 sy`)

  expect(logger.readLog()).toBe(EARLIER_ENTRY)
})

it.each(["readText", "writeText"] as const)("keeps an entry when %s throws", method => {
  const { file, logger } = setUpLogger()
  jest.spyOn(file, method).mockImplementation(() => {
    throw new Error("I/O error")
  })

  logger.logError("query", "")

  expect(logger.readLog()).toBe(NEW_ENTRY)
})

it("empties the file in clearLog", () => {
  const { file, logger } = setUpLogger(EARLIER_ENTRY)

  logger.clearLog()

  expect(file.readText()).toBe("")
})
