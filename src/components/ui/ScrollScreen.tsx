import { useState, type ReactNode, type Ref } from "react"
import { View } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"

import { useBottomInset } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Screen } from "./Screen"

/** In points below the caret: enough for the field's padding and its error message. */
const CARET_MARGIN = 48

type ScrollScreenProps = {
  children: ReactNode
  header?: ReactNode
  /** Fixed below the content, and above the keyboard while that is open. */
  footer?: ReactNode
  footerClassName?: string
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  className?: string
}

export function ScrollScreen({
  children,
  header,
  footer,
  footerClassName,
  scrollRef,
  className,
}: ScrollScreenProps) {
  const bottomInset = useBottomInset()
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0)
  const footerHeight = footer ? measuredFooterHeight : 0

  return (
    <Screen header={header} isPadded={false} footerHeight={footerHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={CARET_MARGIN + footerHeight}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className={mergeClassNames("grow gap-3.5 px-5 pt-1 pb-5", className)}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            className={mergeClassNames("gap-2 bg-background px-5 py-3", footerClassName)}
            onLayout={event => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  )
}
