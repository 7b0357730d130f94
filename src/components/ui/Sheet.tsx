import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import { useEffect, type ReactNode } from "react"
import { Pressable, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SCREEN_PADDING, useContentWidth } from "@/lib/theme/layout"
import { SPRING_CONFIG } from "@/lib/theme/motion"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { Overlay } from "./Overlay"
import { SheetHeader } from "./SheetHeader"
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts"

export type SheetProps = {
  isOpen: boolean
  onClose: () => void
  title: string
  children?: ReactNode
}

/** As tall as its content, which scrolls. For a text field, use SheetScreen or Dialog. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen && <OpenSheet {...sheetProps} />
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, "isOpen">) {
  const { top, bottom } = useSafeAreaInsets()
  const { width: windowWidth } = useWindowDimensions()
  const sheetWidth = useContentWidth() + 2 * SCREEN_PADDING

  useEffect(() => {
    dismissKeyboard()
  }, [])

  return (
    <Overlay label={title} onClose={onClose}>
      {/* Not in the backdrop: if the sheet fails to lay out, the library ignores `close()` and the
          backdrop stays transparent, which on iOS also stops its touches. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-dismiss-area"
        onPress={() => onClose()}
        className="absolute inset-0"
      />
      <BottomSheet
        enablePanDownToClose
        // The defaults merge the whole sheet into one element for VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top + SCREEN_PADDING}
        animationConfigs={SPRING_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: (windowWidth - sheetWidth) / 2 }}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View className="gap-2 px-5" style={{ paddingBottom: bottom + SCREEN_PADDING }}>
            <SheetHeader title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  )
}
