import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useBottomInset, useScreenMargin } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { useReportBottomBars } from "./toastInset"

type ScreenProps = {
  children?: ReactNode
  /** Fixed above the content, and always padded. */
  header?: ReactNode
  /** False for a list, which scrolls to the screen's edges and takes `useListContentStyle()`. */
  isPadded?: boolean
  /** The height in points of a footer in `children`, which toasts must not cover. */
  footerHeight?: number
  /** For the padded content. */
  className?: string
}

export function Screen({
  children,
  header,
  isPadded = true,
  footerHeight = 0,
  className,
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets()
  const margin = useScreenMargin()
  const bottomInset = useBottomInset()
  useReportBottomBars(footerHeight)

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: top,
        paddingLeft: left + margin,
        paddingRight: right + margin,
        paddingBottom: isPadded ? bottomInset : 0,
      }}
    >
      {header && <View className="px-5">{header}</View>}
      {isPadded ? (
        <View className={mergeClassNames("flex-1 px-5", className)}>{children}</View>
      ) : (
        children
      )}
    </View>
  )
}
