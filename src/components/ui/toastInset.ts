import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { NavigationContext } from "@react-navigation/native"
import { use, useEffect } from "react"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"

/** The bars at the bottom of the focused screen. `tabBarHeight` includes the safe-area inset. */
const useBottomBarStore = create(() => ({ tabBarHeight: 0, footerHeight: 0 }))

/** Keeps toasts above the screen's footer and tab bar while it has focus. */
export function useReportBottomBars(footerHeight: number): void {
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0
  // Undefined on the startup and lock screens, where useFocusEffect would throw.
  const navigation = use(NavigationContext)

  useEffect(() => {
    const reportHeights = (): void => useBottomBarStore.setState({ tabBarHeight, footerHeight })
    if (navigation?.isFocused()) reportHeights()
    return navigation?.addListener("focus", reportHeights)
  }, [navigation, tabBarHeight, footerHeight])
}

/** The height in points, from the bottom of the window, that a toast must not cover. */
export function useToastInset(): number {
  const { bottom } = useSafeAreaInsets()
  const { tabBarHeight, footerHeight } = useBottomBarStore()
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height)
  return Math.max(bottom, tabBarHeight, keyboardHeight) + footerHeight
}
