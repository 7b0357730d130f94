import { advanceClock } from "@dev/controls/actionFactories"
import type { DevActionId } from "@dev/controls/devActions"
import { runDevAction, type DevActionResult } from "@dev/controls/runDevAction"

import type { DevEnvironment } from "../controls/createDevServices"

/** Dispatched on the parent window once `window.previewControls` is defined. */
export const APP_STARTED_EVENT = "appstarted"

type PreviewControls = {
  runAction(actionId: DevActionId): Promise<DevActionResult>
  advanceClock(milliseconds: number): Promise<void>
}

declare global {
  interface Window {
    /** For the control panel and Playwright. Undefined until the startup actions have run. */
    previewControls?: PreviewControls
  }
}

export function createPreviewControls(environment: DevEnvironment): PreviewControls {
  return {
    async runAction(actionId) {
      const result = await runDevAction(environment, actionId)
      // A user changes permissions and subscriptions outside the app, and then returns to it.
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }))
      return result
    },
    advanceClock,
  }
}
