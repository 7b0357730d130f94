import { useFonts } from "expo-font"
import { useEffect, useRef } from "react"
import { View } from "react-native"

import { FONT_ASSETS } from "@/lib/theme/fonts"
import type { DevActionId } from "@dev/controls/devActions"
import { loadDevSettings } from "@dev/controls/devSettings"

import { ControlPanel } from "./ControlPanel"

/** The iframe gives the app a window of a phone's size, which also confines its dialogs. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null)
  useFonts(FONT_ASSETS)

  useEffect(() => {
    void loadDevSettings()
    window.addEventListener("storage", loadDevSettings)
    return () => window.removeEventListener("storage", loadDevSettings)
  }, [])

  async function runAction(actionId: DevActionId) {
    const appWindow = frameRef.current?.contentWindow
    const result = await appWindow?.previewControls?.runAction(actionId)
    if (result?.requiresRestart) appWindow?.location.reload()
  }

  return (
    <View className="flex-1 flex-row items-center justify-center gap-12 bg-surface-muted px-6 py-4">
      <iframe
        ref={frameRef}
        title="Duskleaf"
        src={window.location.pathname}
        className="box-content h-full max-h-[844px] w-[390px] shrink-0 rounded-[28px] bg-background shadow-2xl ring-1 shadow-shadow ring-outline/40"
      />
      <ControlPanel onRunAction={runAction} />
    </View>
  )
}
