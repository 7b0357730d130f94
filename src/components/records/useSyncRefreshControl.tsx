import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { showToast } from "@/components/ui/showToast"
import { useUserId } from "@/lib/account/store"
import { useRequestSync } from "@/lib/account/sync/queries"
import { useSyncStore } from "@/lib/account/sync/store"
import { useColorToken } from "@/lib/theme/colorTokens"

/** The `refreshControl` of a scroll view. Undefined while signed out. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation()
  const userId = useUserId()
  const { mutate: requestSync, isPending } = useRequestSync()
  const color = useColorToken("accent")
  const backgroundColor = useColorToken("surface")

  function reportFailure(): void {
    const { failure, progress } = useSyncStore.getState()
    if (failure && !progress) showToast(t(`sync.states.${failure}.body`), "info")
  }

  if (userId === null) return undefined

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => requestSync(undefined, { onSuccess: reportFailure })}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={backgroundColor}
    />
  )
}
