import { reloadAppAsync } from "expo"
import { registerDevMenuItems } from "expo-dev-client"

import type { DevEnvironment } from "./createDevServices"
import { DEV_ACTION_IDS, DEV_ACTIONS } from "./devActions"
import { useDevSettings } from "./devSettings"
import { runDevAction } from "./runDevAction"

export function registerDevMenu(environment: DevEnvironment): void {
  function registerItems(): void {
    const items = DEV_ACTION_IDS.map(actionId => {
      const { group, label, isActive } = DEV_ACTIONS[actionId]
      return {
        name: `${group}: ${label}${isActive?.(useDevSettings.getState()) ? " ✓" : ""}`,
        shouldCollapse: true,
        callback: async () => {
          const { requiresRestart } = await runDevAction(environment, actionId)
          if (requiresRestart) await reloadAppAsync()
        },
      }
    })
    void registerDevMenuItems(items)
  }

  registerItems()
  useDevSettings.subscribe(registerItems)
}
