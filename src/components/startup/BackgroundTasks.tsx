import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { useSyncEngine } from "@/lib/account/sync/useSyncEngine"
import { useEntitlementMonitor } from "@/lib/billing/queries"
import { useTimeBoundaryRefresh } from "@/lib/billing/useTimeBoundaryRefresh"
import { useReminderScheduler } from "@/lib/reminders/useReminderScheduler"
import { useMaintenance } from "@/lib/startup/useMaintenance"

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  const { t } = useTranslation()

  useEntitlementMonitor()
  useTimeBoundaryRefresh()
  useReminderScheduler(() => showToast(t("reminders.scheduleFailed"), "error"))
  useMaintenance()
  useSyncEngine()
  return null
}
