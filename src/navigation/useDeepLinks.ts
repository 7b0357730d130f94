import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  useNavigation,
} from "@react-navigation/native"
import { use, useEffect } from "react"

import { IsOverlayBlockedContext } from "@/components/ui/Overlay"
import { parseReadingUrl } from "@/lib/reminders/links"
import { useServices } from "@/lib/services"

import type { EditorStackParamList, RootScreenProps } from "./routes"

type RootNavigation = RootScreenProps<"Tabs">["navigation"]

/** iOS presents these above the root stack, so they would cover a pushed screen. */
const MODAL_ROUTE_NAMES: (keyof EditorStackParamList)[] = ["CardPicker", "CardOptions"]

/**
 * Opens the pending link once `isReady` is true, the app is unlocked and no modal route is open.
 * React Navigation's `linking` option cannot wait, and would replace an open editor's parameters.
 */
export function useDeepLinks(isReady: boolean): void {
  const navigation = useNavigation<RootNavigation>()
  const container = use(NavigationContainerRefContext)
  const { links } = useServices()
  const isLocked = use(IsOverlayBlockedContext)

  useEffect(() => {
    if (!isReady || isLocked) return

    function openPendingUrl(): void {
      const url = isModalRouteOpen(navigation) ? null : links.takePendingUrl()
      const link = url && parseReadingUrl(url)
      if (link) openReading(navigation, link.readingId)
    }

    openPendingUrl()
    const unsubscribeFromLinks = links.subscribe(openPendingUrl)
    const unsubscribeFromState = container?.addListener("state", openPendingUrl)
    return () => {
      unsubscribeFromLinks()
      unsubscribeFromState?.()
    }
  }, [isReady, isLocked, links, navigation, container])
}

function isModalRouteOpen(navigation: RootNavigation): boolean {
  const topRoute = navigation.getState().routes.at(-1)
  const focusedName = topRoute && getFocusedRouteNameFromRoute(topRoute)
  return MODAL_ROUTE_NAMES.some(name => name === focusedName)
}

/** Only pushes, so every editor keeps its draft. An open reading editor serves as the new reading. */
function openReading(navigation: RootNavigation, readingId: string | undefined): void {
  const topRoute = navigation.getState().routes.at(-1)
  if (readingId === undefined) {
    if (topRoute?.name !== "ReadingEditor") navigation.push("ReadingEditor")
    return
  }
  const params = topRoute?.params ?? {}
  const isOpen = "readingId" in params && params.readingId === readingId
  if (!isOpen) navigation.push("ReadingDetail", { readingId })
}
