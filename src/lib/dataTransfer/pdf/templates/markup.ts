import { escapeHtml } from "@/lib/utils/richText"

/** HTML that is safe to insert as it is. */
export type Markup = { html: string }

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[]

/** A template tag that escapes every string, for use in text or in a double-quoted attribute. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index])).join("") }
}

function renderValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return ""
  if (Array.isArray(value)) return value.map(renderValue).join("")
  if (typeof value === "object") return value.html
  return escapeHtml(String(value)).replaceAll('"', "&quot;")
}
