import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs"
import type { LucideIcon } from "lucide-react-native"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import House from "lucide-react-native/icons/house"
import Layers from "lucide-react-native/icons/layers"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@/components/ui/Icon"
import { showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { useCardPhotoRestoration } from "@/lib/photos/useCardPhotoPicker"
import { useJournal } from "@/lib/records/context"
import { useDraftRestoration } from "@/lib/records/drafts/useDraftRestoration"
import { getOwnerId } from "@/lib/records/scope"
import { CalendarScreen } from "@/screens/CalendarScreen"
import { DecksScreen } from "@/screens/DecksScreen"
import { HomeScreen } from "@/screens/HomeScreen"
import { JournalScreen } from "@/screens/JournalScreen"
import { StatisticsScreen } from "@/screens/StatisticsScreen"

import type { TabParamList } from "./routes"
import { useDeepLinks } from "./useDeepLinks"

/** In points. The default height clips the labels' descenders. */
const TAB_BAR_HEIGHT = 60

type TabName = keyof TabParamList

// React Navigation renders a tab again whenever one of its options has a new identity.
const TAB_OPTIONS: Record<TabName, BottomTabNavigationOptions> = {
  Home: buildTabOptions("Home", House),
  Journal: buildTabOptions("Journal", NotebookPen),
  Calendar: buildTabOptions("Calendar", CalendarDays),
  Statistics: buildTabOptions("Statistics", Sparkles),
  Decks: buildTabOptions("Decks", Layers),
}

const Tabs = createBottomTabNavigator<TabParamList>()

export function TabNavigator() {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const ownerId = getOwnerId(useJournal())
  const isDraftRestorationDone = useDraftRestoration()
  useDeepLinks(isDraftRestorationDone)
  useCardPhotoRestoration(() => showToast(t("photos.errors.pickLost"), "error"))
  const tabBarStyle = { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 }

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle,
        tabBarLabelPosition: "below-icon",
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        ...TAB_OPTIONS[route.name],
      })}
    >
      {/* A new key resets each tab, so that no filter or search text outlives its owner. */}
      <Tabs.Group navigationKey={ownerId}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Journal" component={JournalScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Statistics" component={StatisticsScreen} />
        <Tabs.Screen name="Decks" component={DecksScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  )
}

function buildTabOptions(name: TabName, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} tone={focused ? "accent" : "muted"} size={24} />,
    tabBarLabel: ({ focused }) => <TabLabel name={name} isFocused={focused} />,
  }
}

function TabLabel({ name, isFocused }: { name: TabName; isFocused: boolean }) {
  const { t } = useTranslation()

  return (
    // The margin cancels the item's padding, which truncates long labels at 320 pt.
    <View className="-mx-[5px] self-stretch">
      <Text
        variant="caption"
        tone={isFocused ? "accent" : "muted"}
        numberOfLines={1}
        allowFontScaling={false}
        className="text-center text-[11px] leading-[15px]"
      >
        {t(`tabs.${name}`)}
      </Text>
    </View>
  )
}
