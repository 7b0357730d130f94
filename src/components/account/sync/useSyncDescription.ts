import type { LucideIconData } from "@lucide/icons"
import dayjs from "dayjs"
import { useTranslation } from "react-i18next"

import type { SyncOverview } from "@/lib/account/sync/overview"
import { useSyncOverview } from "@/lib/account/sync/queries"
import type { SyncProgress } from "@/lib/account/sync/types"
import {
  CircleArrowUp,
  CloudAlert,
  CloudCheck,
  CloudCog,
  CloudOff,
  CloudSync,
  CloudUpload,
  Images,
} from "@/lib/theme/icons"
import { useNow } from "@/lib/time/useClockValue"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

const ICONS: Record<SyncOverview["kind"], LucideIconData> = {
  synced: CloudCheck,
  syncing: CloudSync,
  pending: CloudUpload,
  offline: CloudOff,
  unreachable: CloudOff,
  interrupted: CloudSync,
  updateRequired: CircleArrowUp,
  serverOutdated: CloudCog,
  awaitingPhotos: Images,
  storageFull: CloudAlert,
  unexpectedError: CloudAlert,
  rejected: CloudAlert,
}

type SyncDetails = {
  /** A few words, such as "Just now" or "3 changes waiting". */
  value?: string
  body?: string
  /** From 0 to 1. */
  progress?: number
}

type SyncDescription = SyncDetails &
  Pick<SyncOverview, "kind"> & { icon: LucideIconData; title: string }

/** The state of sync in the user's words. Null until it has loaded. */
export function useSyncDescription(): SyncDescription | null {
  const { t } = useTranslation()
  const now = useNow()
  const { formatRelativeDateTime } = useDateFormatter()
  const overview = useSyncOverview()
  if (!overview) return null

  function describeTime(time: Date): string {
    const minuteCount = dayjs(now).diff(time, "minute")
    if (minuteCount < 1) return t("sync.justNow")
    if (minuteCount < 60) return t("sync.minutesAgo", { count: minuteCount })
    return formatRelativeDateTime(time)
  }

  function describeProgress({ phase, completedCount, totalCount }: SyncProgress): SyncDetails {
    if (totalCount === null && completedCount === 0) return {}
    return {
      body: t(`sync.progress.${phase}`, { completedCount, totalCount }),
      progress: totalCount ? completedCount / totalCount : undefined,
    }
  }

  function describeDetails(state: SyncOverview): SyncDetails {
    switch (state.kind) {
      case "synced":
        return { value: describeTime(state.completedAt) }
      case "syncing":
        return state.progress ? describeProgress(state.progress) : {}
      case "rejected":
        return { value: t("sync.failedCount", { count: state.failedCount }) }
      case "awaitingPhotos":
        return { value: t("common.counts.photoCount", { count: state.absentPhotoCount }) }
      default:
        if (state.pendingCount === 0) return {}
        return { value: t("sync.pendingCount", { count: state.pendingCount }) }
    }
  }

  const { kind } = overview
  return {
    kind,
    icon: ICONS[kind],
    title: t(`sync.states.${kind}.title`),
    body: t(`sync.states.${kind}.body`),
    ...describeDetails(overview),
  }
}
