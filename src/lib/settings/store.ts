import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { create } from "zustand"

import type { Language } from "@/lib/i18n/languages"
import { useServices } from "@/lib/services"
import { createMutex } from "@/lib/utils/concurrency"
import { readJson, writeJson, type KeyValueStorage } from "@/lib/utils/keyValueStorage"

const STORAGE_KEY = "settings"

export const APPEARANCES = ["system", "light", "dark"] as const

/** Preferences that belong to this device and are never synced. */
export type Settings = {
  hasCompletedOnboarding: boolean
  /** The step at which an unfinished onboarding resumes. */
  onboardingStepIndex: number
  hasDismissedSignInOffer: boolean
  remindersOn: boolean
  isAppLockEnabled: boolean
  appearance: (typeof APPEARANCES)[number]
  language: Language | "system"
}

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  onboardingStepIndex: 0,
  hasDismissedSignInOffer: false,
  remindersOn: false,
  isAppLockEnabled: false,
  appearance: "system",
  language: "system",
}

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS)

export async function loadSettings(storage: KeyValueStorage): Promise<void> {
  const storedSettings = await readJson<Partial<Settings>>(storage, STORAGE_KEY)
  useSettingsStore.setState({ ...DEFAULT_SETTINGS, ...storedSettings })
}

// Updates run in sequence, so that the rollback of one cannot undo another.
const runExclusively = createMutex()

export function updateSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  return runExclusively(async () => {
    const previousSettings = useSettingsStore.getState()
    useSettingsStore.setState(changes)
    try {
      await writeJson(storage, STORAGE_KEY, useSettingsStore.getState())
    } catch (error) {
      useSettingsStore.setState(previousSettings)
      throw error
    }
  })
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { keyValueStorage } = useServices()
  return useMutation({ mutationFn: changes => updateSettings(keyValueStorage, changes) })
}
