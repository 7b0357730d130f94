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
const LINE_END_TAGS = new Set(["p", "br", "li", "blockquote"])

export function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;")
}

/** Reduces `html` to the stored tags, without attributes. Returns "" if no text is visible. */
export function sanitizeRichText(html: string): string {
  let sanitizedHtml = ""
  let hasVisibleText = false
  new Parser({
    onopentagname: tag => {
      if (STORED_TAGS.has(tag)) sanitizedHtml += `<${STORED_TAGS.get(tag)}>`
    },
    ontext: text => {
      // The native editors put each block on its own line.
      if (text === "\n") return
      sanitizedHtml += escapeHtml(text)
      hasVisibleText ||= text.trim() !== ""
    },
    onclosetag: tag => {
      if (STORED_TAGS.has(tag) && tag !== "br") sanitizedHtml += `</${STORED_TAGS.get(tag)}>`
    },
  }).end(html)
  return hasVisibleText ? sanitizedHtml.trim() : ""
}

/** The visible text of `html`, with one line for each paragraph or list item that has text. */
export function extractPlainText(html: string): string {
  return extractLines(html)
    .filter(line => line.trim() !== "")
    .join("\n")
}

/** Line breaks are not counted, as on the server. */
export function countVisibleCodePoints(html: string): number {
  return countCodePoints(extractLines(html).join(""))
}

function extractLines(html: string): string[] {
  let plainText = ""
  new Parser({
    ontext: text => {
      plainText += text
    },
    onclosetag: tag => {
      if (LINE_END_TAGS.has(tag)) plainText += "\n"
    },
  }).end(html)
  return plainText.split("\n")
}

export function convertPlainTextToHtml(text: string): string {
  return text
    .split(/\r\n|[\r\n]/)
    .filter(line => line.trim() !== "")
    .map(line => `<p>${escapeHtml(line)}</p>`)
    .join("")
}

/**
 * The native views parse a value as their own format only inside an `<html>` element. Without it,
 * Android measures the editor as if the tags were visible text.
 */
export function wrapHtml(html: string): string {
  return html === "" ? "" : `<html>${html}</html>`
}
