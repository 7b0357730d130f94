import { Uniwind, useCSSVariable } from "uniwind"

import type { ColorToken } from "./tokens"

/** The token's value in the current theme, for a prop that takes no class name. */
export function useColorToken(token: ColorToken): string {
  const value = useCSSVariable(`--color-${token}`)
  return typeof value === "string" ? value : "transparent"
}

/** The token's value in the current theme, for code outside React, such as the PDF export. */
export function getColorToken(token: ColorToken): string {
  return String(Uniwind.getCSSVariable(`--color-${token}`) ?? "transparent")
}
