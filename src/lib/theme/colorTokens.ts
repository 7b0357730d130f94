import { zipObject } from "es-toolkit/array/zipObject"
import { createContext, use } from "react"
import { Uniwind, useCSSVariable } from "uniwind"

import { COLOR_TOKENS, type ColorToken, type Hue } from "./tokens"

const VARIABLE_NAMES = COLOR_TOKENS.map(token => `--color-${token}`)

export type ColorResolver = (token: ColorToken) => string

/** Shares one theme subscription among all icons and card faces. */
export const ColorResolverContext = createContext<ColorResolver>(getColorToken)

/** The value for ColorResolverContext. */
export function useCreateColorResolver(): ColorResolver {
  const valuesByToken = zipObject(COLOR_TOKENS, useCSSVariable(VARIABLE_NAMES))
  return token => String(valuesByToken[token] ?? "transparent")
}

/**
 * Returns a function that gives a token's value in the current theme, for a prop that takes no class
 * name. Outside ColorResolverContext, a theme change does not render the caller.
 */
export function useColorResolver(): ColorResolver {
  return use(ColorResolverContext)
}

export function useColorToken(token: ColorToken): string {
  return useColorResolver()(token)
}

/** A `backgroundImage` value. `geometry` is the size and position in CSS radial-gradient syntax. */
export function buildHueGradient(
  hue: Hue | "hero",
  geometry: string,
  getColor: ColorResolver,
): string {
  return `radial-gradient(${geometry}, ${getColor(`${hue}-center`)}, ${getColor(`${hue}-edge`)})`
}

/** The `backgroundImage` of a panel or a badge. */
export function useHueGradient(hue: Hue | "hero"): string {
  return buildHueGradient(hue, "ellipse 100% 100% at 50% 10%", useColorResolver())
}

/** The token's value in the current theme, for code outside React, such as the PDF export. */
export function getColorToken(token: ColorToken): string {
  return String(Uniwind.getCSSVariable(`--color-${token}`) ?? "transparent")
}
