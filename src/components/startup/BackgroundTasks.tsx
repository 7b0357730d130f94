import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { useEntitlementMonitor } from "@/lib/billing/useEntitlementMonitor"
import { useTimeBoundaryRefresh } from "@/lib/billing/useTimeBoundaryRefresh"
import { useMaintenance } from "@/lib/maintenance/useMaintenance"
import { useReminderScheduler } from "@/lib/reminders/useReminderScheduler"
import { useSyncEngine } from "@/lib/sync/useSyncEngine"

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
