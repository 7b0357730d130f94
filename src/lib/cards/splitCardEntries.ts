import { isOrientationMark } from "./orientation"

export type CardEntry = { position: string | null; text: string }

/** Bracketed and quoted text is never split. The length bound keeps matching linear. */
const ENCLOSED_TEXT = '\\([^()\\n]{0,80}\\)|["“„«][^"“”»\\n]{0,80}["“”»]'
const LIST_ITEMS = new RegExp(`(?:${ENCLOSED_TEXT}|[^,;|\\t\\r\\n])+`, "g")
const JOINED_CARDS = new RegExp(`(?:${ENCLOSED_TEXT}|[^/+])+`, "g")
const LIST_MARKER = /^(?:[-*•–]|\d{1,2}[.)])\s+/
const POSITION_PREFIX = /^([^:"“„«]+):(.*)$/
const QUOTED_NAME = /^["“„«]([^"“”»]+)["“”»]/

/** Splits a line such as "Past: 3oC, tower rx + HP" into one entry for each card. */
export function splitCardEntries(line: string): CardEntry[] {
  const entries: CardEntry[] = []
  for (const entry of (line.match(LIST_ITEMS) ?? []).flatMap(splitListItem)) {
    const previousEntry = entries.at(-1)
    if (previousEntry && isOrientationMark(entry.text)) previousEntry.text += ` ${entry.text}`
    else if (entry.text !== "") entries.push(entry)
  }
  return entries
}

function splitListItem(listItem: string): CardEntry[] {
  const item = listItem.trim().replace(LIST_MARKER, "")
  // The first position is taken off before splitting, because it may hold a slash: "Hopes/Fears".
  const { position, text } = splitPosition(item)
  return (text.match(JOINED_CARDS) ?? [])
    .map((part, index) => (index === 0 ? { position, text: part } : splitPosition(part)))
    .map(entry => ({ ...entry, text: entry.text.trim().replace(QUOTED_NAME, "$1").trim() }))
}

function splitPosition(text: string): CardEntry {
  const [, position, cardText = text] = POSITION_PREFIX.exec(text) ?? []
  return { position: position?.trim() || null, text: cardText }
}
