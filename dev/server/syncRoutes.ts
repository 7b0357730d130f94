import { randomUUID } from "node:crypto"
import path from "node:path"

import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import type { ApiSchemas, SyncRecord } from "@/lib/api/types"
import { RECORD_TYPES } from "@/lib/records/recordTypes"
import { profileContentSchema } from "@/lib/records/schemas/profile"

import { listChanges, listMissingMediaKeys, type Account } from "./account"
import { HttpError } from "./HttpError"
import { mergeRecord } from "./mergeRecord"
import { authenticateRequest, parseBody, type Routes, type ServerState } from "./state"

const PAGE_RECORD_COUNT = 500
const JPEG_SIGNATURE = "ffd8"

type PushResult = ApiSchemas["PushResponse"]["results"][number]

export const SYNC_ROUTES: Routes = {
  "GET /health": (): ApiSchemas["HealthResponse"] => ({ status: "ok" }),

  "POST /sync/push"(state, request): ApiSchemas["PushResponse"] {
    const account = authenticateRequest(state, request)
    const {
      records,
      schemaVersion = 1,
      ...checkpoint
    } = parseBody<ApiSchemas["PushRequest"]>(request)
    checkSchemaVersion(account, schemaVersion)
    const epoch = checkEpochAndCursor(state, account, checkpoint)
    account.schemaVersion = schemaVersion
    const start = account.latestRevision
    const results = records.map((record): PushResult => {
      const errorCode = findRejectionCode(state, record)
      if (errorCode) return { id: record.id, status: "rejected", errorCode }
      return { id: record.id, status: "accepted", record: mergeRecord(account, record) }
    })
    const pushedIds = new Set(records.map(record => record.id))
    const hasChangedCopy = listChanges(account, start).some(
      ({ record }) => !pushedIds.has(record.id),
    )
    const cursorRange = hasChangedCopy ? null : { start, end: account.latestRevision }
    return { epoch, results, cursorRange }
  },

  "GET /sync/pull"(state, request): ApiSchemas["PullResponse"] {
    const account = authenticateRequest(state, request)
    const query = request.url.searchParams
    checkSchemaVersion(account, Number(query.get("schemaVersion") ?? 1))
    const since = Number(query.get("since"))
    const epoch = checkEpochAndCursor(state, account, { epoch: query.get("epoch"), cursor: since })
    const changes = listChanges(account, since)
    const page = changes.slice(0, PAGE_RECORD_COUNT)
    return {
      epoch,
      records: page.map(entry => entry.record),
      cursor: page.at(-1)?.revision ?? since,
      hasMore: changes.length > page.length,
      missingMediaKeys: listMissingMediaKeys(account),
    }
  },

  "PUT /media/{key}"(state, request) {
    const { mediaFiles } = authenticateRequest(state, request)
    const key = path.basename(request.url.pathname)
    if (state.switches.isRejecting) throw new HttpError(403, "media_quota_exceeded")
    if (request.body.toString("hex", 0, 2) !== JPEG_SIGNATURE)
      throw new HttpError(422, "media_invalid")
    if (!mediaFiles.has(key)) mediaFiles.set(key, request.body)
  },

  "GET /media/{key}"(state, request) {
    const { mediaFiles } = authenticateRequest(state, request)
    const bytes = mediaFiles.get(path.basename(request.url.pathname))
    if (!bytes) throw new HttpError(404, "not_found")
    return bytes
  },
}

function checkSchemaVersion(account: Account, schemaVersion: number): void {
  if (schemaVersion > SCHEMA_VERSION) throw new HttpError(503, "server_outdated")
  if (schemaVersion < account.schemaVersion) throw new HttpError(426, "update_required")
}

/** Returns the account's epoch, or throws a 409 if the device has synced with a lost history. */
function checkEpochAndCursor(
  state: ServerState,
  account: Account,
  { epoch, cursor }: Pick<ApiSchemas["PushRequest"], "epoch" | "cursor">,
): string {
  const accountEpoch = state.epoch + account.epochSuffix
  if (epoch && epoch !== accountEpoch) throw new HttpError(409, "epoch_mismatch")
  if ((cursor ?? 0) <= account.latestRevision) return accountEpoch
  if (epoch) account.epochSuffix = `:${randomUUID()}`
  throw new HttpError(409, "epoch_mismatch")
}

function findRejectionCode(
  state: ServerState,
  { recordType, deletedAt, content }: SyncRecord,
): ApiSchemas["RejectedResult"]["errorCode"] | null {
  if (state.switches.isRejecting && recordType !== "profile") return "invalid_record"
  if (deletedAt && !content) return null
  const schema = recordType === "profile" ? profileContentSchema : RECORD_TYPES[recordType].schema
  const issue = schema.safeParse(content).error?.issues[0]
  if (!issue) return null
  return ["tooLong", "tooMany"].includes(issue.message) ? "limit_exceeded" : "invalid_record"
}
