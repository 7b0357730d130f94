import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

type ChipRowProps = {
  children: ReactNode
  role?: "radiogroup"
  "aria-label"?: string
}

/** Scrolls from edge to edge, so its parent must have the screen's horizontal padding. */
export function ChipRow({ children, ...accessibilityProps }: ChipRowProps) {
  return (
    <View className="-mx-5" {...accessibilityProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  )
}
