import { useFonts } from "expo-font"
import { useEffect, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { FONT_ASSETS } from "@/lib/theme/fonts"
import type { DevActionId } from "@dev/controls/devActions"
import { loadDevSettings } from "@dev/controls/devSettings"

import { ControlPanel } from "./ControlPanel"
import { APP_STARTED_EVENT } from "./previewControls"

/** The iframe gives the app a window of a phone's size, which also confines its dialogs. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const [isAppRunning, setIsAppRunning] = useState(false)
  useFonts(FONT_ASSETS)

  useEffect(() => {
    void loadDevSettings()
    window.addEventListener("storage", loadDevSettings)
    return () => window.removeEventListener("storage", loadDevSettings)
  }, [])

  useEffect(() => {
    const handleAppStart = () => setIsAppRunning(true)
    window.addEventListener(APP_STARTED_EVENT, handleAppStart)
    return () => window.removeEventListener(APP_STARTED_EVENT, handleAppStart)
  }, [])

  async function runAction(actionId: DevActionId) {
    const appWindow = frameRef.current?.contentWindow
    const result = await appWindow?.previewControls?.runAction(actionId)
    if (result?.requiresRestart) {
      setIsAppRunning(false)
      appWindow?.location.reload()
    }
  }

  return (
    <SafeAreaProvider>
      <View className="bg-surface-muted" style={styles.page}>
        <View className="bg-background" style={styles.phone}>
          <iframe
            ref={frameRef}
            title="Duskleaf"
            src={window.location.pathname}
            style={{ flex: 1, border: 0 }}
          />
        </View>
        <ControlPanel isDisabled={!isAppRunning} onRunAction={runAction} />
      </View>
    </SafeAreaProvider>
  )
}

// Tailwind generates only the classes that src/ uses, so dev/ states its own sizes as styles.
const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 48,
    padding: 16,
  },
  phone: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    borderRadius: 28,
    overflow: "hidden",
    boxShadow: "0 0 0 1px #8c849c66, 0 20px 50px #0b071a40",
  },
})
