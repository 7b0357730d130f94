import { createStore } from "zustand"

import type { LinkService } from "@/lib/services"

const READING_URL_PREFIX = "duskleaf://reading/"
const READING_URL_PATTERN = /^duskleaf:\/\/reading\/(?:new|([\da-f-]{36}))$/i

export const NEW_READING_URL = buildReadingUrl("new")

export function buildReadingUrl(readingId: string): string {
  return READING_URL_PREFIX + readingId
}

/** A link without `readingId` starts a new reading. Null for any other URL, such as sign-in's. */
export function parseReadingUrl(url: string): { readingId?: string } | null {
  const match = READING_URL_PATTERN.exec(url)
  return match && { readingId: match[1] }
}

export function createLinkStore(): LinkService & { setPendingUrl: (url: string) => void } {
  const store = createStore<string | null>(() => null)
  return {
    setPendingUrl: url => store.setState(url),
    takePendingUrl() {
      const url = store.getState()
      store.setState(null)
      return url
    },
    subscribe: onPendingUrl =>
      store.subscribe(url => {
        if (url !== null) onPendingUrl()
      }),
  }
}
