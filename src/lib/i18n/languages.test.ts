import { resolveLanguage } from "./languages"

it.each([
  ["system", ["fr", "de"], "fr"],
  ["system", ["it", null, "es"], "es"],
  ["system", ["it"], "en"],
  ["de", ["fr"], "de"],
] as const)(
  "resolves the setting %s with device languages %j to %s",
  (setting, codes, expected) => {
    const deviceLocales = codes.map(languageCode => ({ languageCode }))

    expect(resolveLanguage(setting, deviceLocales)).toBe(expected)
  },
)
