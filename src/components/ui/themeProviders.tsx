import type { PropsWithChildren } from "react"
import { ScopedTheme } from "uniwind"

import { ColorResolverContext, useCreateColorResolver } from "@/lib/theme/colorTokens"

/** Gives `useColorToken` the colours of the enclosing theme. */
export function ColorResolverProvider({ children }: PropsWithChildren) {
  const getColor = useCreateColorResolver()
  return <ColorResolverContext value={getColor}>{children}</ColorResolverContext>
}

/** Applies the dark theme to class names and to `useColorToken`, whatever the app's theme. */
export function DarkThemeProvider({ children }: PropsWithChildren) {
  return (
    <ScopedTheme theme="dark">
      <ColorResolverProvider>{children}</ColorResolverProvider>
    </ScopedTheme>
  )
}
