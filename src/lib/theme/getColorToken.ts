import { Uniwind } from "uniwind"

import type { ColorToken } from "./tokens"

/** The token's value in the current theme, for code outside React, such as the PDF export. */
export function getColorToken(token: ColorToken): string {
  return String(Uniwind.getCSSVariable(`--color-${token}`) ?? "transparent")
}
