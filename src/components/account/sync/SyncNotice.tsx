import { View } from "react-native"

import { Notice } from "@/components/ui/Notice"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { useIsFirstSyncPending } from "@/lib/account/sync/queries"

import { useSyncDescription } from "./useSyncDescription"

/** Shown until one cycle has completed on this device, and while sync needs an app update. */
export function SyncNotice() {
  const isFirstSyncPending = useIsFirstSyncPending()
  const description = useSyncDescription()
  if (!description || !(isFirstSyncPending || description.kind === "updateRequired")) return null

  const { icon, title, body, progress } = description
  return (
    <View className="rounded-surface bg-surface-muted">
      <Notice icon={icon} title={title} body={body} />
      {progress !== undefined && (
        <View className="px-3.5 pb-3.5">
          <ProgressBar progress={progress} label={title} />
        </View>
      )}
    </View>
  )
}
