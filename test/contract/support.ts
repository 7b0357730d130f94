import { randomUUID } from "node:crypto"

import { createAuthorizedClient } from "@/lib/account/authorizedClient"
import type { ApiSchemas, SendRequest } from "@/lib/api/types"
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
