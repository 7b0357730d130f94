import type { PropsWithChildren } from "react"
import { ScopedTheme } from "uniwind"

import { ColorTableContext, useColorTable } from "@/lib/theme/colorTokens"

/** Gives `useColorToken` the colours of the enclosing theme. */
export function ColorTableProvider({ children }: PropsWithChildren) {
  const colorTable = useColorTable()
  return <ColorTableContext value={colorTable}>{children}</ColorTableContext>
}

/** Applies the dark theme to class names and to `useColorToken`, whatever the app's theme. */
export function DarkThemeProvider({ children }: PropsWithChildren) {
  return (
    <ScopedTheme theme="dark">
      <ColorTableProvider>{children}</ColorTableProvider>
    </ScopedTheme>
  )
}
