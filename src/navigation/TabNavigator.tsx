import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { showToast } from "@/components/ui/showToast"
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
import { TAB_BAR_HEIGHT, TabBar } from "./TabBar"
import { useDeepLinks } from "./useDeepLinks"

const Tabs = createBottomTabNavigator<TabParamList>()

export function TabNavigator() {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const ownerId = getOwnerId(useJournal())
  const isDraftRestorationDone = useDraftRestoration()
  useDeepLinks(isDraftRestorationDone)
  useCardPhotoRestoration(() => showToast(t("photos.errors.pickLost"), "error"))
  // BottomTabBarHeightContext takes its value from this style.
  const tabBarStyle = { height: TAB_BAR_HEIGHT + bottom }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarStyle }}
      tabBar={props => <TabBar {...props} />}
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
