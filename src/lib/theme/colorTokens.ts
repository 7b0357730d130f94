import { zipObject } from "es-toolkit/array/zipObject"
import { createContext, use } from "react"
import { Uniwind, useCSSVariable } from "uniwind"

import { COLOR_TOKENS, type ColorToken, type Hue } from "./tokens"

const VARIABLE_NAMES = COLOR_TOKENS.map(token => `--color-${token}`)

type ColorTable = Record<ColorToken, string>

/** Shares one theme subscription among all icons and card faces. */
export const ColorTableContext = createContext<ColorTable | null>(null)

/** The value for ColorTableContext. */
export function useColorTable(): ColorTable {
  const values = useCSSVariable(VARIABLE_NAMES)
  return zipObject(
    COLOR_TOKENS,
    values.map(value => String(value ?? "transparent")),
  )
}

/**
 * The token's value in the current theme, for a prop that takes no class name. Outside
 * ColorTableContext, a theme change does not render the caller.
 */
export function useColorToken(token: ColorToken): string {
  const colorTable = use(ColorTableContext)
  return colorTable ? colorTable[token] : getColorToken(token)
}

/** A `backgroundImage` value. `geometry` is the size and position in CSS radial-gradient syntax. */
export function useHueGradient(hue: Hue | "hero", geometry: string): string {
  const centerColor = useColorToken(`${hue}-center`)
  const edgeColor = useColorToken(`${hue}-edge`)
  return `radial-gradient(${geometry}, ${centerColor}, ${edgeColor})`
}

/** The token's value in the current theme, for code outside React, such as the PDF export. */
export function getColorToken(token: ColorToken): string {
  return String(Uniwind.getCSSVariable(`--color-${token}`) ?? "transparent")
}
