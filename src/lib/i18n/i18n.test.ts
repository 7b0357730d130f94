import { i18n } from "./i18n"
import type { Language } from "./languages"

type Resource = { [key: string]: string | Resource }
type Entry = [key: string, text: string]

function flattenResource(resource: Resource, prefix = ""): Entry[] {
  return Object.entries(resource).flatMap(([key, value]): Entry[] =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  )
}

function listEntries(language: Language): Entry[] {
  return flattenResource(i18n.getResourceBundle(language, "translation") as Resource)
}

/** Omits `count`, which a singular form may write as a word. */
function listPlaceholders(language: Language): string[] {
  return listEntries(language)
    .flatMap(([key, text]) => (text.match(/{{(?!count\b).+?}}/g) ?? []).map(name => key + name))
    .sort()
}

it.each(["de", "es", "fr"] as const)("uses the English placeholders in %s", language => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders("en"))
})

it("binds French punctuation to its word with a no-break space", () => {
  expect(listEntries("fr").filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([])
})

it.each([
  ["en", 0, "0 readings"],
  ["en", 1, "1 reading"],
  ["de", 12_000, "12.000 Legungen"],
  ["es", 1, "1 lectura"],
  ["fr", 0, "0 tirage"],
  ["fr", 12_000, "12\u202f000 tirages"],
])("applies the %s plural rule and number format to %i", (lng, count, expected) => {
  expect(i18n.t("common.counts.readingCount", { lng, count })).toBe(expected)
})
