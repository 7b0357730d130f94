import { delay } from "es-toolkit/promise/delay"

const STORE_TIMEOUT_MS = 15_000

/** For reads only: a purchase or a restore waits for the user in the store's own dialog. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  const controller = new AbortController()
  const timeout = delay(STORE_TIMEOUT_MS, { signal: controller.signal }).then(() => {
    throw new Error(`The store sent no response within ${STORE_TIMEOUT_MS} ms`)
  })
  return Promise.race([request, timeout]).finally(() => controller.abort())
}
