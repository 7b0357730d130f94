import type { Page } from "@playwright/test"

import type { DevActionId } from "@dev/controls/devActions"
import type { DevSettings } from "@dev/controls/devSettings"
import { DEV_SETTINGS_KEY } from "@dev/controls/devSettingsKey"

const JOURNAL_ACTIONS = {
  empty: [],
  sample: ["loadSampleJournal"],
  edgeCases: ["loadEdgeCaseJournal"],
  medium: ["loadMediumJournal"],
  fiveYears: ["loadFiveYearJournal"],
} satisfies Record<string, DevActionId[]>

export type InitialState = {
  /** False opens a fresh install. */
  isOnboarded?: boolean
  journal?: keyof typeof JOURNAL_ACTIONS
  isPremium?: boolean
  /** The clock is fixed at this ISO 8601 instant. */
  time?: string
  apiUrl?: string | null
  /** Further dev actions to run before the first render. */
  actions?: DevActionId[]
}

export async function seedInitialState(page: Page, initialState: InitialState): Promise<void> {
  const {
    isOnboarded = true,
    journal = "empty",
    isPremium = false,
    time = "2027-01-08T09:00:00Z",
    apiUrl = null,
    actions = [],
  } = initialState

  const startupActionIds: DevActionId[] = []
  if (isOnboarded) startupActionIds.push("completeOnboarding")
  if (isPremium) startupActionIds.push("activateSubscription")
  startupActionIds.push(...JOURNAL_ACTIONS[journal], ...actions)
  const settings: Partial<DevSettings> = { fixedTime: time, apiUrl, startupActionIds }

  await page.addInitScript(
    ({ key, json }) => {
      // The script runs on every load, and a restart must keep the state that the test reached.
      if (location.protocol === "http:" && !localStorage.getItem(key)) {
        localStorage.setItem(key, json)
      }
    },
    { key: DEV_SETTINGS_KEY, json: JSON.stringify(settings) },
  )
}
