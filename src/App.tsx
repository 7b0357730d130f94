import "react-native-get-random-values"
import "./global.css"

import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { AppLockGate } from "@/components/settings/appLock/AppLockGate"
import { BackgroundTasks } from "@/components/startup/BackgroundTasks"
import { ErrorBoundary } from "@/components/startup/ErrorBoundary"
import { StartupGate } from "@/components/startup/StartupGate"
import { ColorResolverProvider } from "@/components/ui/themeProviders"
import { ToastHost } from "@/components/ui/ToastHost"
import { ServicesContext, type Services } from "@/lib/services"
import { useApplySettings } from "@/lib/settings/useApplySettings"
import { createQueryClient } from "@/lib/startup/queries"
import { RootNavigator } from "@/navigation/RootNavigator"

type AppProps = { services: Services }

export function App({ services }: AppProps) {
  const [queryClient] = useState(() => createQueryClient(services.logger))
  useApplySettings()

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ColorResolverProvider>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar />
                <ErrorBoundary logger={services.logger}>
                  <StartupGate>
                    <BackgroundTasks />
                    <AppLockGate>
                      <RootNavigator />
                    </AppLockGate>
                  </StartupGate>
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ColorResolverProvider>
      </QueryClientProvider>
    </ServicesContext>
  )
}
