import { useFonts } from "expo-font"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { EmptyState } from "@/components/ui/EmptyState"
import { FONT_ASSETS } from "@/lib/theme/fonts"
import { AppWindow } from "@/lib/theme/icons"

type PreviewMessageProps = { title: string; body: string }

export function PreviewMessage({ title, body }: PreviewMessageProps) {
  useFonts(FONT_ASSETS)

  return (
    <SafeAreaProvider>
      <EmptyState icon={AppWindow} title={title} body={body} className="bg-background px-5" />
    </SafeAreaProvider>
  )
}
