import type { TokenResponse } from "@/lib/api/types"
import { createMutex } from "@/lib/utils/concurrency"
import { readJson, writeJson, type KeyValueStorage } from "@/lib/utils/keyValueStorage"

const STORAGE_KEY = "tokens"

export type SessionTokens = TokenResponse & { sessionId: string }

const runExclusively = createMutex()

export async function findTokens(
  storage: KeyValueStorage,
  sessionId: string,
): Promise<SessionTokens | null> {
  const tokens = await readJson<SessionTokens>(storage, STORAGE_KEY)
  return tokens?.sessionId === sessionId ? tokens : null
}

export function putTokens(storage: KeyValueStorage, tokens: SessionTokens): Promise<void> {
  return runExclusively(() => writeJson(storage, STORAGE_KEY, tokens))
}

/** Does nothing if the session's tokens have been removed or replaced by another session's. */
export function updateTokens(storage: KeyValueStorage, tokens: SessionTokens): Promise<void> {
  return runExclusively(async () => {
    if (await findTokens(storage, tokens.sessionId)) await writeJson(storage, STORAGE_KEY, tokens)
  })
}

export function removeTokens(storage: KeyValueStorage): Promise<void> {
  return runExclusively(() => storage.removeItem(STORAGE_KEY))
}
