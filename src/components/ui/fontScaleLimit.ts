import { createContext } from "react"

/** For bars that do not scroll, which must leave room for the content and the keyboard. */
export const MAX_BAR_FONT_SCALE = 1.3

/** Limits the font scale of every Text below the provider. */
export const FontScaleLimitContext = createContext<number | undefined>(undefined)
