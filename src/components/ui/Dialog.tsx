import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SCREEN_PADDING, useScaledWidth } from "@/lib/theme/layout"

import { Backdrop } from "./Backdrop"
import { Overlay } from "./Overlay"
import { Text } from "./Text"

/** In points, at font scale 1. */
const WIDTH = 352

export type DialogProps = {
  isOpen: boolean
  onClose: () => void
  title: string
  body?: string
  children?: ReactNode
}

export function Dialog({ isOpen, onClose, title, body, children }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets()
  const width = useScaledWidth(WIDTH)

  if (!isOpen) return null

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: "center", paddingHorizontal: SCREEN_PADDING }}
      >
        <Backdrop onPress={onClose} />
        <View
          className="shrink self-center overflow-hidden rounded-panel border border-border bg-surface"
          style={{ width, marginTop: top + SCREEN_PADDING, marginBottom: bottom + SCREEN_PADDING }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 p-5"
          >
            <View className="gap-2">
              <Text variant="heading" isHeading>
                {title}
              </Text>
              {body !== undefined && <Text tone="muted">{body}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}
