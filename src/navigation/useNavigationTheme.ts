import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native"
import { useUniwind } from "uniwind"

import { useColorToken } from "@/lib/theme/colorTokens"

export function useNavigationTheme(): Theme {
  const { theme } = useUniwind()
  return {
    ...(theme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: useColorToken("accent"),
      background: useColorToken("background"),
      card: useColorToken("surface"),
      text: useColorToken("foreground"),
      border: useColorToken("border"),
      notification: useColorToken("danger"),
    },
  }
}
