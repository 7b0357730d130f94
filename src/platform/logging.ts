import { File, Paths } from "expo-file-system"
import type { ErrorUtils } from "react-native"

import type { LogFile } from "@/lib/logging/createLogger"
import type { Logger } from "@/lib/services"

const LOG_FILE_NAME = "errors.log"

type RejectionTrackerOptions = {
  allRejections: boolean
  onUnhandled(rejectionId: number, reason: unknown): void
  onHandled(rejectionId: number): void
}

type RuntimeGlobals = {
  ErrorUtils: ErrorUtils
  HermesInternal?: { enablePromiseRejectionTracker?(options: RejectionTrackerOptions): void }
}

export const logFile: LogFile = {
  readText() {
    const file = new File(Paths.document, LOG_FILE_NAME)
    return file.exists ? file.textSync() : ""
  },
  writeText: text => new File(Paths.document, LOG_FILE_NAME).writeSync(text),
}

/** For the production entry only: Hermes has one rejection tracker, which LogBox also uses. */
export function logUncaughtErrors(logger: Logger): void {
  const runtime = globalThis as unknown as RuntimeGlobals
  const handleError = runtime.ErrorUtils.getGlobalHandler()

  runtime.ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError(isFatal ? "fatal" : "uncaught", error)
    handleError(error, isFatal)
  })
  runtime.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => logger.logError("unhandledRejection", reason),
    onHandled() {},
  })
}
