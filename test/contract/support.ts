import { randomUUID } from "node:crypto"

import { mapValues } from "es-toolkit/object/mapValues"

import { createAuthorizedClient } from "@/lib/account/authorizedClient"
import type { ApiSchemas, SendRequest } from "@/lib/api/types"
import type { MinorFields } from "@/lib/records/minorFields"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createNextVersion } from "@/lib/records/version"
import { buildReadingContent, NOW } from "@test/factories"
import type { RealServer } from "@test/server/startRealServer"
import { createSignedInDevice, createUniqueEmail } from "@test/sync/SyncDevice"

export type ContractServer = Pick<RealServer, "url" | "readSignInCode">

type ReadingRecord = ApiSchemas["ReadingRecord"] & { content: ReadingContent }

export async function createAccountClient(server: ContractServer): Promise<SendRequest> {
  const device = await createSignedInDevice(server.url, createUniqueEmail())
  return createAuthorizedClient(device, device.session)
}

export function buildRecord(content: Partial<ReadingContent> = {}): ReadingRecord {
  return {
    ...createNextVersion(null, NOW),
    id: randomUUID(),
    recordType: "reading",
    content: buildReadingContent(content),
  }
}

export function buildEdit(baseRecord: ReadingRecord, notes: string, delayMs = 0): ReadingRecord {
  const version = createNextVersion(baseRecord, new Date(NOW.getTime() + delayMs))
  return { ...baseRecord, ...version, content: { ...baseRecord.content, notes } }
}

export function buildMinorChange(
  record: ReadingRecord,
  changes: Partial<MinorFields>,
  delayMs: number,
): ReadingRecord {
  const minorChangeTimes = mapValues(changes, () => new Date(NOW.getTime() + delayMs).toISOString())
  return { ...record, minorChangeTimes, content: { ...record.content, ...changes } }
}
