export type CardEntry = { position: string | null; text: string }

/** Bracketed and quoted text is never split. The length bound keeps matching linear. */
const ENCLOSED_TEXT = '\\([^()\\n]{0,80}\\)|["“„«][^"“”»\\n]{0,80}["“”»]'
const LIST_ITEMS = new RegExp(`(?:${ENCLOSED_TEXT}|[^,;|\\t\\r\\n])+`, "g")
const JOINED_CARDS = new RegExp(`(?:${ENCLOSED_TEXT}|[^/+])+`, "g")
const LIST_MARKER = /^(?:[-*•–]|\d{1,2}[.)])\s+/
/** The colon in a time such as "11:11" ends no position. */
const POSITION_PREFIX = /^([^:"“„«]+)(?!(?<=\d):\d\d\b):(.*)$/
const MARKDOWN_EMPHASIS = /(?<!\w)([*_`]{1,3})(?=\S)([^*_`\n]+)\1(?!\w)/g
/** The name of a tag would be read as a suit or a numeral: "<b>2" as the Two of Batons. */
const INLINE_HTML = /<\/?(?:[bisu]|em|strong)>|&nbsp;/gi
const QUOTED_NAME = /^["“„«]([^"“”»]+)["“”»]/

/** Splits "Past: 3oC, tower rx + HP" at its punctuation. `splitCardLine` adds the deck's rules. */
export function splitCardEntries(line: string): CardEntry[] {
  const plainLine = line.replace(MARKDOWN_EMPHASIS, "$2").replace(INLINE_HTML, " ")
  const items = plainLine.match(LIST_ITEMS) ?? []
  return items.flatMap(splitListItem).filter(entry => entry.text !== "")
}

export function hasSeparator(name: string): boolean {
  return /[,;|/+:]/.test(name)
}

function splitListItem(listItem: string): CardEntry[] {
  const item = listItem.trim().replace(LIST_MARKER, "")
  // The first position is taken off before splitting, because it may hold a slash: "Hopes/Fears".
  const { position, text } = splitPosition(item)
  return (text.match(JOINED_CARDS) ?? [])
    .map((part, index) => (index === 0 ? { position, text: part } : splitPosition(part)))
    .map(entry => ({
      position: entry.position,
      text: entry.text.trim().replace(QUOTED_NAME, "$1").trim(),
    }))
}

function splitPosition(text: string): CardEntry {
  const [, position, cardText = text] = POSITION_PREFIX.exec(text) ?? []
  return { position: position?.trim() || null, text: cardText }
}
