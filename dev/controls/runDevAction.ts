import type { DevEnvironment } from "./createDevServices"
import { DEV_ACTIONS, type DevActionId } from "./devActions"
import { updateDevSettings, useDevSettings } from "./devSettings"

export type DevActionResult = { requiresRestart: boolean }

/** An action that requires a restart is queued, and the caller restarts the app. */
export async function runDevAction(
  environment: DevEnvironment,
  actionId: DevActionId,
): Promise<DevActionResult> {
  const { run, requiresRestart = false } = DEV_ACTIONS[actionId]
  await (requiresRestart ? updateDevSettings({ startupActionIds: [actionId] }) : run(environment))
  return { requiresRestart }
}

export async function runStartupActions(environment: DevEnvironment): Promise<void> {
  const { startupActionIds } = useDevSettings.getState()
  // The queue is cleared first, so that a failing action does not break every later start.
  await updateDevSettings({ startupActionIds: [] })
  for (const actionId of startupActionIds.filter(isDevActionId)) {
    await DEV_ACTIONS[actionId].run(environment)
  }
}

function isDevActionId(id: string): id is DevActionId {
  return id in DEV_ACTIONS
}
