import { randomUUID } from "node:crypto"

import type { Device } from "@/lib/account/device"
import type { MergeSource } from "@/lib/account/guestMerge"
import { getJournalUserId, type Session } from "@/lib/account/schema"
import { fetchSignInOffers, signOut, startSession } from "@/lib/account/session"
import { findSession } from "@/lib/account/storage"
import { runSyncCycle } from "@/lib/account/sync/cycle"
import type { SyncObserver } from "@/lib/account/sync/types"
import { ApiError } from "@/lib/api/ApiError"
import { verifyIdToken } from "@/lib/api/authRoutes"
import { createHttpClient } from "@/lib/api/httpClient"
import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import type { HttpRequest, SendRequest } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import { listReadings } from "@/lib/journal/storage"
import { createLogger } from "@/lib/logging/createLogger"
import { deleteRecord, saveMinorChange } from "@/lib/records/localWrite"
import type { MinorFields } from "@/lib/records/minorFields"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { findRecord } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { createAdjustableClock } from "@dev/fakes/createAdjustableClock"
import { createFakeDocumentService } from "@dev/fakes/createFakeDocumentService"
import { createFixedClock } from "@dev/fakes/createFixedClock"
import { createMemoryKeyValueStorage } from "@dev/fakes/createMemoryKeyValueStorage"
import { createMemoryLogFile } from "@dev/fakes/createMemoryLogFile"
import { createMemoryPhotoFileStorage } from "@dev/fakes/createMemoryPhotoFileStorage"

import { createTestDatabase, editReading, insertReading } from "../database"
import { NOW } from "../factories"

/** Replaces the network for one request. `forwardRequest` sends that request to the server. */
type Interceptor = (
  forwardRequest: () => Promise<unknown>,
  request: HttpRequest,
) => Promise<unknown>

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`
}

export async function createSyncDevice(apiUrl: string): Promise<SyncDevice> {
  return new SyncDevice(await createTestDatabase(), apiUrl)
}

export async function createSignedInDevice(apiUrl: string, email: string): Promise<SyncDevice> {
  const device = await createSyncDevice(apiUrl)
  await device.signIn(email)
  return device
}

export async function startTestSession(
  device: Device,
  email: string,
  mergeSources: MergeSource[] = [],
): Promise<Session> {
  const credential = { idToken: `test:${email}`, nonce: "test-nonce" }
  const tokens = await verifyIdToken(device.sendRequest, { provider: "google", ...credential })
  const identity = { method: "google", email, tokens } as const
  await fetchSignInOffers(device, identity)
  return startSession(device, { ...identity, mergeSources })
}

export async function dropRequest(): Promise<never> {
  throw new ApiError("network_error")
}

export function dropResponse(forwardRequest: () => Promise<unknown>): Promise<never> {
  return forwardRequest().then(dropRequest)
}

/** Answers with `status` and a body that is not the API's. */
export async function rejectAsProxy(status: number): Promise<never> {
  throw new ApiError("unexpected_response", { status })
}

function replaceSchemaVersion(request: HttpRequest, schemaVersion: number): HttpRequest {
  if (schemaVersion === SCHEMA_VERSION || !request.url.startsWith("/sync/")) return request
  const key = request.method === "GET" ? "params" : "data"
  return { ...request, [key]: { ...request[key], schemaVersion } }
}

/** The storage and sync code of one phone, with no UI and no scheduler. */
export class SyncDevice implements Device {
  readonly clock = createAdjustableClock(createFixedClock(NOW))
  readonly keyValueStorage = createMemoryKeyValueStorage()
  readonly secureStorage = createMemoryKeyValueStorage()
  readonly photoFiles = createMemoryPhotoFileStorage(this.clock)
  readonly documents = createFakeDocumentService()
  readonly logger = createLogger(createMemoryLogFile(), this.clock)
  readonly sendRequest: SendRequest
  /** The latest session as it was at sign-in. */
  session!: Session
  /** Replaces the version in each push and pull, to imitate an older or a newer app. */
  schemaVersion = SCHEMA_VERSION
  private readonly interceptors = new Map<string, Interceptor>()

  constructor(
    readonly database: Database,
    apiUrl: string,
  ) {
    const httpClient = createHttpClient(apiUrl)
    const sendRequest: SendRequest = request =>
      httpClient(replaceSchemaVersion(request, this.schemaVersion))
    this.sendRequest = async <Body>(request: HttpRequest) => {
      const intercept = this.interceptors.get(request.url)
      if (!intercept) return sendRequest<Body>(request)
      return (await intercept(() => sendRequest(request), request)) as Body
    }
  }

  interceptRequests(url: HttpRequest["url"], intercept: Interceptor): void {
    this.interceptors.set(url, intercept)
  }

  interceptNextRequest(url: HttpRequest["url"], intercept: Interceptor): void {
    this.interceptRequests(url, (forwardRequest, request) => {
      this.interceptors.delete(url)
      return intercept(forwardRequest, request)
    })
  }

  async signIn(email: string, mergeSources: MergeSource[] = []): Promise<void> {
    this.session = await startTestSession(this, email, mergeSources)
  }

  signOut({ shouldRemoveJournal = false } = {}): Promise<void> {
    return signOut(this, this.session, { shouldRemoveJournal })
  }

  runCycle(observer?: SyncObserver): Promise<void> {
    return runSyncCycle(this, this.session, observer)
  }

  async getScope(): Promise<JournalScope> {
    const userId = getJournalUserId(await findSession(this.database))
    return { userId, isPremium: true, now: this.clock.getNow() }
  }

  async insertReading(content: Partial<ReadingContent> = {}): Promise<Reading> {
    return insertReading(this.database, content, await this.getScope())
  }

  async editReading(baseReading: Reading, changes: Partial<ReadingContent>): Promise<Reading> {
    return editReading(this.database, baseReading, changes, await this.getScope())
  }

  async saveMinorChange(reading: Reading, changes: Partial<MinorFields>): Promise<void> {
    await saveMinorChange(this.database, reading, changes, await this.getScope())
  }

  async deleteReading(baseReading: Reading): Promise<void> {
    await deleteRecord(this.database, baseReading, await this.getScope())
  }

  /** Also finds a tombstone and another owner's reading. */
  async getReading(id: string): Promise<Reading> {
    return (await findRecord(this.database, id)) as Reading
  }

  /** The readings that the Journal shows. */
  async listReadings(): Promise<Reading[]> {
    const page = await listReadings(this.database, { pageSize: 10_000 }, await this.getScope())
    return page.readings
  }

  /** The notes of those readings, sorted. */
  async listNotes(): Promise<(string | null)[]> {
    return (await this.listReadings()).map(reading => reading.content.notes).sort()
  }
}
