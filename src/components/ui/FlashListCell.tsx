import { useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

/**
 * Drops a layout event that arrives after its item has left the list, because FlashList throws on
 * it: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout)

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
}
