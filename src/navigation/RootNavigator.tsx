import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useQueryClient } from "@tanstack/react-query"
import { useState } from "react"

import { listResumedRoutes } from "@/components/onboarding/steps"
import { useJournal } from "@/lib/records/context"
import { refetchDeferredQueries } from "@/lib/records/queries"
import { getOwnerId } from "@/lib/records/scope"
import { useSettingsStore } from "@/lib/settings/store"
import { AccountScreen } from "@/screens/AccountScreen"
import { AddCardsScreen } from "@/screens/AddCardsScreen"
import { CardHistoryScreen } from "@/screens/CardHistoryScreen"
import { CardPhotoScreen } from "@/screens/CardPhotoScreen"
import { DataTransferScreen } from "@/screens/DataTransferScreen"
import { DeckDetailScreen } from "@/screens/DeckDetailScreen"
import { DeckEditorScreen } from "@/screens/DeckEditorScreen"
import { MeaningEditorScreen } from "@/screens/MeaningEditorScreen"
import { OnboardingScreen } from "@/screens/OnboardingScreen"
import { PaywallScreen } from "@/screens/PaywallScreen"
import { PhotoViewerScreen } from "@/screens/PhotoViewerScreen"
import { ProfileEditorScreen } from "@/screens/ProfileEditorScreen"
import { ReadingDetailScreen } from "@/screens/ReadingDetailScreen"
import { RecentlyDeletedScreen } from "@/screens/RecentlyDeletedScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"
import { SignInScreen } from "@/screens/SignInScreen"
import { SpreadDesignerScreen } from "@/screens/SpreadDesignerScreen"
import { SpreadsheetImportScreen } from "@/screens/SpreadsheetImportScreen"

import { EditorNavigator } from "./EditorNavigator"
import type { RootStackParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"
import { useNavigationTheme } from "./useNavigationTheme"

const Stack = createNativeStackNavigator<RootStackParamList>()

// The iOS back swipe would compete with paging and panning.
const PHOTO_SCREEN_OPTIONS = { animation: "fade", gestureEnabled: false } as const

export function RootNavigator() {
  const ownerId = getOwnerId(useJournal())
  const queryClient = useQueryClient()
  const theme = useNavigationTheme()
  const hasCompletedOnboarding = useSettingsStore(settings => settings.hasCompletedOnboarding)
  const [onboardingParams] = useState(() => ({ state: { routes: listResumedRoutes() } }))

  return (
    <NavigationContainer theme={theme} onStateChange={() => refetchDeferredQueries(queryClient)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            {/* These screens show one owner's data, and close when the owner changes. */}
            <Stack.Group navigationKey={ownerId}>
              <Stack.Screen name="ReadingEditor" component={EditorNavigator} />
              <Stack.Screen name="SpreadDesigner" component={SpreadDesignerScreen} />
              <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
              <Stack.Screen
                name="PhotoViewer"
                component={PhotoViewerScreen}
                options={PHOTO_SCREEN_OPTIONS}
              />
              <Stack.Screen name="CardHistory" component={CardHistoryScreen} />
              <Stack.Screen name="MeaningEditor" component={MeaningEditorScreen} />
              <Stack.Screen
                name="CardPhoto"
                component={CardPhotoScreen}
                options={PHOTO_SCREEN_OPTIONS}
              />
              <Stack.Screen name="DeckDetail" component={DeckDetailScreen} />
              <Stack.Screen name="AddCards" component={AddCardsScreen} />
              <Stack.Screen name="DeckEditor" component={DeckEditorScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: "slide_from_bottom" }}
              />
              <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
              <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
              <Stack.Screen name="DataTransfer" component={DataTransferScreen} />
              <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            initialParams={onboardingParams}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
