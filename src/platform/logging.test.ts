import { createTestServices } from "@test/createTestServices"

import { logFile, logUncaughtErrors } from "./logging"

function installHandlers() {
  const { logger } = createTestServices()
  const defaultHandler = jest.fn()
  const enablePromiseRejectionTracker = jest.fn()
  ErrorUtils.setGlobalHandler(defaultHandler)
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } })
  logUncaughtErrors(logger)
  return { logger, defaultHandler, tracker: enablePromiseRejectionTracker.mock.lastCall[0] }
}

it("reads an absent log file as empty", () => {
  expect(logFile.readText()).toBe("")
})

it("replaces the log file's text", () => {
  logFile.writeText("first entry\n")
  logFile.writeText("second\n")

  expect(logFile.readText()).toBe("second\n")
})

it("logs a fatal error before the default handler ends the process", () => {
  const { logger, defaultHandler } = installHandlers()
  defaultHandler.mockImplementation(logger.readLog)

  ErrorUtils.getGlobalHandler()(new RangeError(), true)

  expect(defaultHandler).toHaveReturnedWith(expect.stringContaining("x1 fatal RangeError"))
})

it("logs an unhandled rejection", () => {
  const { logger, tracker } = installHandlers()

  tracker.onUnhandled(1, new RangeError())

  expect(logger.readLog()).toContain("x1 unhandledRejection RangeError")
})
