import { createContext } from "react"

/** While this is true, an Overlay that is not on screen yet waits, and an open one stays open. */
export const IsOverlayBlockedContext = createContext(false)
