import { useCSSVariable } from "uniwind"

import type { ColorToken } from "./tokens"

/** The token's value in the current theme, for a prop that takes no class name. */
export function useColorToken(token: ColorToken): string {
  const value = useCSSVariable(`--color-${token}`)
  return typeof value === "string" ? value : "transparent"
}
