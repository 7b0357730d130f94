import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { useBottomInset } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type SheetScrollViewProps = {
  /** Fixed below the content. */
  footer: ReactNode
  className?: string
  children: ReactNode
}

export function SheetScrollView({ footer, className, children }: SheetScrollViewProps) {
  const bottomInset = useBottomInset()

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
        contentContainerClassName={mergeClassNames("px-5 pb-2", className)}
      >
        {children}
      </ScrollView>
      <View className="pb-3" style={{ marginBottom: bottomInset }}>
        {footer}
      </View>
    </>
  )
}
