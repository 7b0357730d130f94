import { readFileSync } from "node:fs"
import path from "node:path"

import { HUES, type ColorToken } from "./tokens"

type TokenPair = [foreground: ColorToken, background: ColorToken]

const STYLESHEET = readFileSync(path.join(__dirname, "../../global.css"), "utf8")

function readBlock(header: string): string {
  return STYLESHEET.split(`${header} {`)[1]?.split("}")[0] ?? ""
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(token: ColorToken, theme: string): number {
  const declarations = readBlock("@theme static") + readBlock(`@variant ${theme}`)
  const hex = declarations.match(new RegExp(`--color-${token}: #(\\w{6});`))?.[1] ?? ""
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hex.slice(index * 2, index * 2 + 2), 16) / 255
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function getContrast(pair: TokenPair, theme: string): number {
  const luminances = pair.map(token => getLuminance(token, theme) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

function listPairs(foregrounds: ColorToken[], backgrounds: ColorToken[]): TokenPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): TokenPair => [foreground, background]),
  )
}

const TEXT_PAIRS: TokenPair[] = [
  ...listPairs(
    ["foreground", "foreground-muted", "accent", "danger"],
    ["background", "surface", "surface-muted", "danger-muted"],
  ),
  ...listPairs(["on-hero", "on-hero-muted", "gold"], ["hero-center", "hero-edge"]),
  ...listPairs(
    ["on-hero"],
    HUES.map(hue => `${hue}-center` as const),
  ),
  ...listPairs(["print-ink", "print-ink-muted", "print-accent"], ["print-paper"]),
  ["on-primary", "primary"],
  ["on-gold", "gold"],
]
const GRAPHIC_PAIRS = [
  ...listPairs(["outline", "moon-outline"], ["background", "surface"]),
  ...listPairs(
    ["chart-major", "chart-wands", "chart-cups", "chart-swords", "chart-pentacles"],
    ["surface"],
  ),
  ...listPairs(
    ["gold"],
    HUES.map(hue => `${hue}-center` as const),
  ),
]

describe.each(["light", "dark"])("%s theme", theme => {
  it.each(TEXT_PAIRS)("gives %s text on %s a contrast of at least 5", (foreground, background) => {
    expect(getContrast([foreground, background], theme)).toBeGreaterThanOrEqual(5)
  })

  it.each(GRAPHIC_PAIRS)(
    "gives %s graphics on %s a contrast of at least 3",
    (foreground, background) => {
      expect(getContrast([foreground, background], theme)).toBeGreaterThanOrEqual(3)
    },
  )
})
