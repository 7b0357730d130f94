import { BlurTargetView, BlurView } from "expo-blur"
import { useRef, type ComponentRef, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useUniwind } from "uniwind"

import { Surface } from "@/components/ui/Surface"

type BlurredPreviewProps = { children: ReactNode }

/** Takes its parent's free height, and crops `children` to it. */
export function BlurredPreview({ children }: BlurredPreviewProps) {
  const { theme } = useUniwind()
  const blurTarget = useRef<ComponentRef<typeof View>>(null)

  return (
    <Surface aria-hidden className="max-h-130 min-h-32 grow overflow-hidden p-0">
      <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
        <View className="grow bg-surface">{children}</View>
      </BlurTargetView>
      {/* Android blurs only with both `blurMethod` and `blurTarget`. */}
      <BlurView
        blurMethod="dimezisBlurView"
        blurTarget={blurTarget}
        intensity={14}
        tint={theme === "dark" ? "dark" : "light"}
        style={StyleSheet.absoluteFill}
      />
    </Surface>
  )
}
