import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { SlideInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useIsShortScreen } from "@/lib/theme/layout"

import { Backdrop } from "./Backdrop"
import { SheetHeader } from "./SheetHeader"
import { SheetHandle } from "./SheetParts"

/** In points: the part of the previous screen that stays visible. */
const TOP_MARGIN = 56
const SHORT_SCREEN_TOP_MARGIN = 12

type SheetScreenProps = {
  title: string
  caption?: string
  onClose: () => void
  children: ReactNode
}

/** The frame of a "transparentModal" stack screen. Its content ends above the keyboard. */
export function SheetScreen({ title, caption, onClose, children }: SheetScreenProps) {
  const { top, bottom } = useSafeAreaInsets()
  const topOffset = top + (useIsShortScreen() ? SHORT_SCREEN_TOP_MARGIN : TOP_MARGIN)

  return (
    <View className="flex-1" onAccessibilityEscape={onClose}>
      <Backdrop onPress={onClose} />
      <Animated.View entering={SlideInDown} style={{ flex: 1, marginTop: topOffset }}>
        <View className="w-full max-w-content flex-1 self-center rounded-t-panel bg-surface">
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard may cover the padding that the content keeps for the bottom inset.
            keyboardVerticalOffset={topOffset - bottom}
            style={{ flex: 1 }}
          >
            <View className="px-5 pb-1">
              <SheetHandle />
              <SheetHeader title={title} caption={caption} onClose={onClose} />
            </View>
            <View className="flex-1 gap-2 px-5">{children}</View>
          </KeyboardAvoidingView>
        </View>
      </Animated.View>
    </View>
  )
}
