import type { LucideIconData } from "@lucide/icons"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Platform, Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { CalendarDays, House, Layers, NotebookPen, Sparkles } from "@/lib/theme/icons"

import type { TabParamList } from "./routes"

/** In points, without the safe-area inset. */
export const TAB_BAR_HEIGHT = 60

type TabName = keyof TabParamList

const TAB_ICONS: Record<TabName, LucideIconData> = {
  Home: House,
  Journal: NotebookPen,
  Calendar: CalendarDays,
  Statistics: Sparkles,
  Decks: Layers,
}

/** React Navigation's own bar mounts each icon twice, and renders every item on each tab change. */
export function TabBar({ state, navigation, insets: { bottom, left, right } }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{
        height: TAB_BAR_HEIGHT + bottom,
        paddingBottom: bottom,
        paddingHorizontal: Math.max(left, right),
      }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeKey={route.key}
          name={route.name as TabName}
          isFocused={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  )
}

type TabButtonProps = Pick<BottomTabBarProps, "navigation"> & {
  routeKey: string
  name: TabName
  isFocused: boolean
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isFocused,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation()
  const label = t(`tabs.${name}`)
  const tone = isFocused ? "accent" : "muted"

  function openTab() {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true })
    if (!isFocused) navigation.navigate(name)
  }

  return (
    <Pressable
      // iOS has no accessibility trait for the role "tab".
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={label}
      aria-selected={isFocused}
      // The label does not scale, so iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={openTab}
      className="flex-1 items-center gap-0.5 pt-[9px] active:opacity-60"
    >
      <Icon icon={TAB_ICONS[name]} tone={tone} size={24} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[11px] leading-[15px]"
      >
        {label}
      </Text>
    </Pressable>
  )
})
