import { setImmediate } from "node:timers/promises"

import { runSyncCycle } from "@/lib/account/sync/cycle"
import { ApiError } from "@/lib/api/ApiError"
import type { HttpRequest } from "@/lib/api/types"
import type { SyncDevice } from "@test/sync/SyncDevice"

type Exchange = {
  request: HttpRequest
  /** Set once the server has handled `request`. */
  response?: Promise<unknown>
  settleRequest: (outcome: Promise<unknown>) => void
}

/** A real sync cycle that is suspended at each request, so that a seed fixes the interleaving. */
export class SteppedCycle {
  /** Null before the cycle starts and after it ends. */
  exchange: Exchange | null = null
  private suspension = Promise.withResolvers<void>()

  constructor(private readonly device: SyncDevice) {}

  start(): Promise<void> {
    const sendRequest = <Body>(request: HttpRequest) =>
      new Promise<unknown>(settleRequest => {
        this.exchange = { request, settleRequest }
        this.suspension.resolve()
      }) as Promise<Body>

    runSyncCycle({ ...this.device, sendRequest }, this.device.session)
      .catch(ignoreInjectedError)
      .then(
        () => this.suspension.resolve(),
        error => this.suspension.reject(error),
      )
    return this.waitUntilSuspended()
  }

  /** Delivers the request to the server or, if that has happened, the response to the device. */
  async deliverMessage(): Promise<void> {
    if (!this.exchange) return
    if (this.exchange.response) return this.resumeCycle(this.exchange.response)
    this.exchange.response = this.device.sendRequest(this.exchange.request)
    await Promise.allSettled([this.exchange.response])
  }

  async failRequest(error: ApiError): Promise<void> {
    if (this.exchange) await this.resumeCycle(Promise.reject(error))
  }

  private resumeCycle(outcome: Promise<unknown>): Promise<void> {
    this.suspension = Promise.withResolvers()
    this.exchange?.settleRequest(outcome)
    this.exchange = null
    return this.waitUntilSuspended()
  }

  private async waitUntilSuspended(): Promise<void> {
    await this.suspension.promise
    // A write can overlap the request. On an in-memory database it needs only microtasks.
    await setImmediate()
  }
}

export function ignoreInjectedError(error: unknown): void {
  const injectedCodes = ["network_error", "unauthorized", "session_ended", "update_required"]
  if (!(error instanceof ApiError && injectedCodes.includes(error.code))) throw error
}
