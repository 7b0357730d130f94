import { union } from "es-toolkit/array/union"
import { Parser } from "htmlparser2"

import { countCodePoints } from "./text"

/** Maps each accepted tag to its stored form. Any other tag is dropped and its text is kept. */
const STORED_TAGS = new Map<string, string>([
  ...["p", "br", "b", "i", "u", "s", "ul", "ol", "li", "blockquote"].map(
    tag => [tag, tag] as const,
  ),
  ...["h1", "h2", "h3", "h4", "h5", "h6"].map(tag => [tag, "p"] as const),
  ["strong", "b"],
  ["em", "i"],
])
const CONTAINER_TAGS = new Set(["ul", "ol", "blockquote"])
const LINE_TAGS = new Set(["p", "li"])

const LINE_END_PATTERN = /<\/(?:p|li|blockquote)>|<br>/g
const TAG_PATTERN = /<[^<>]*>/g

/** The innermost container and the distinct inline tags around a text node. */
type Format = { containerTag?: string; inlineTags: string[] }

export function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;")
}

export function unescapeHtml(html: string): string {
  return html.replaceAll("&lt;", "<").replaceAll("&gt;", ">").replaceAll("&amp;", "&")
}

/**
 * Reduces `html` to the stored tags, without attributes. Returns "" if no text is visible.
 *
 * Each line becomes one `p` or `li` in at most one container, and `br` remains only as a blank line:
 * iOS ignores a `br` within a line, and removes the spaces of text outside one.
 */
export function sanitizeRichText(html: string): string {
  let sanitizedHtml = ""
  let hasVisibleText = false
  let isEmptyLinePending = false
  let format: Format = { inlineTags: [] }
  const parentFormats: Format[] = []
  const openTags: string[] = []

  /** Closes and opens elements until exactly `tags` are open. */
  function setOpenTags(tags: string[]): void {
    while (openTags.some((tag, index) => tag !== tags[index]))
      sanitizedHtml += `</${openTags.pop()}>`
    for (const tag of tags.slice(openTags.length)) {
      sanitizedHtml += `<${tag}>`
      openTags.push(tag)
    }
  }

  function appendHtml(tags: string[], content: string): void {
    setOpenTags([...listContainerTags(format), ...tags])
    sanitizedHtml += content
    isEmptyLinePending = false
  }

  const isLineOpen = (): boolean => openTags.some(tag => LINE_TAGS.has(tag))
  const closeLine = (): void => setOpenTags(openTags.filter(tag => CONTAINER_TAGS.has(tag)))

  function handleLineBreak(): void {
    if (!isLineOpen() && getLineTag(format) === "li") appendHtml(["li"], "")
    else if (!isLineOpen()) appendHtml([], "<br>")
    closeLine()
  }

  new Parser({
    onopentagname(name) {
      const tag = STORED_TAGS.get(name)
      if (!tag) return
      if (tag === "br") return handleLineBreak()
      parentFormats.push(format)
      if (CONTAINER_TAGS.has(tag)) {
        setOpenTags([])
        format = { ...format, containerTag: tag }
      } else if (LINE_TAGS.has(tag)) {
        closeLine()
        isEmptyLinePending = true
      } else {
        format = { ...format, inlineTags: union(format.inlineTags, [tag]) }
      }
    },
    ontext(text) {
      const isVisible = text.trim() !== ""
      // The native editors put each block on its own line.
      const isInLine = isLineOpen() || (isEmptyLinePending && !text.includes("\n"))
      if (isVisible || isInLine)
        appendHtml([getLineTag(format), ...format.inlineTags], escapeHtml(text))
      hasVisibleText ||= isVisible
    },
    onclosetag(name) {
      const tag = STORED_TAGS.get(name)
      if (!tag || tag === "br") return
      if (LINE_TAGS.has(tag)) {
        if (isEmptyLinePending) appendHtml([getLineTag(format)], "")
        closeLine()
      } else if (openTags.includes(tag)) {
        setOpenTags(openTags.slice(0, openTags.indexOf(tag)))
      }
      format = parentFormats.pop() ?? format
    },
  }).end(html.trim())
  setOpenTags([])
  return hasVisibleText ? sanitizedHtml : ""
}

function listContainerTags({ containerTag }: Format): string[] {
  return containerTag ? [containerTag] : []
}

function getLineTag({ containerTag }: Format): string {
  return containerTag === "ul" || containerTag === "ol" ? "li" : "p"
}

/** The text of sanitized `html`, with one line for each paragraph or list item that has text. */
export function extractPlainText(html: string): string {
  return extractLines(html)
    .filter(line => line.trim() !== "")
    .join("\n")
}

/** `html` is sanitized. Line breaks are not counted, as on the server. */
export function countVisibleCodePoints(html: string): number {
  return countCodePoints(extractLines(html).join(""))
}

/** Sanitized `html` has only bare tags and the entities of `escapeHtml`, so it needs no parser. */
function extractLines(html: string): string[] {
  return unescapeHtml(html.replace(LINE_END_PATTERN, "\n").replace(TAG_PATTERN, "")).split("\n")
}

export function convertPlainTextToHtml(text: string): string {
  return escapeHtml(text)
    .split(/[\r\n]/)
    .filter(line => line.trim() !== "")
    .map(line => `<p>${line}</p>`)
    .join("")
}

/**
 * The native views parse a value as their own format only inside an `<html>` element. Without it,
 * Android measures the editor as if the tags were visible text.
 */
export function wrapHtml(html: string): string {
  return html === "" ? "" : `<html>${html}</html>`
}
