import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic"
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { Inter_700Bold_Italic } from "@expo-google-fonts/inter/700Bold_Italic"

/** Keyed by the family names in global.css: `fontWeight` does not select a custom font's weight. */
export const FONT_ASSETS = {
  Fraunces_400Regular_Italic,
  Fraunces_500Medium,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  // For rich text. iOS synthesizes neither a bold nor an italic face.
  Inter_400Regular_Italic,
  Inter_700Bold,
  Inter_700Bold_Italic,
}
