import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use } from "react"
import { useWindowDimensions, type ViewStyle } from "react-native"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

/** In points; equal to the class `px-5`. */
export const SCREEN_PADDING = 20
/** In points; equal to `--container-content` in global.css. */
const MAX_CONTENT_WIDTH = 640
/** In points. Phones without a home button are taller than this. */
const MAX_SHORT_SCREEN_HEIGHT = 760

/** The frame's height in points, divided by how much the font scale enlarges its content. */
export function useEffectiveHeight(): number {
  const { fontScale } = useWindowDimensions()
  // About half of a screen is spacing and images, which do not scale.
  return useSafeAreaFrame().height / ((1 + fontScale) / 2)
}

export function useIsShortScreen(): boolean {
  return useEffectiveHeight() <= MAX_SHORT_SCREEN_HEIGHT
}

/** The bottom safe-area inset, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}

/** The width in points between a screen's left and right padding. */
export function useContentWidth(): number {
  return Math.min(useSafeWidth(), MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING
}

/** The width in points on each side of a screen's column, in a window that is wider than it. */
export function useScreenMargin(): number {
  return Math.max(0, useSafeWidth() - MAX_CONTENT_WIDTH) / 2
}

function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets()
  return useSafeAreaFrame().width - left - right
}

/** `width` enlarged by the font scale, up to the content width. For a box that holds text. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions()
  return Math.min(width * Math.max(1, fontScale), useContentWidth())
}

/** Whether a row that needs `minWidth` points at font scale 1 must become a column. */
export function useIsStacked(minWidth: number): boolean {
  const { fontScale } = useWindowDimensions()
  return useContentWidth() < minWidth * fontScale
}

/** The `contentContainerStyle` of a list inside `<Screen isPadded={false}>`. */
export function useListContentStyle(): ViewStyle {
  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING + useBottomInset() }
}
