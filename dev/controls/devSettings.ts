import AsyncStorage from "@react-native-async-storage/async-storage"
import { create } from "zustand"

import type { BillingErrorCode } from "@/lib/billing/checkout"
import type { Entitlement } from "@/lib/services"
import { readJson, writeJson } from "@/lib/utils/keyValueStorage"

import { DEV_SETTINGS_KEY } from "./devSettingsKey"

const DEFAULT_FLAGS = {
  isOffline: false,
  isBillingPaused: false,
  isNotificationDenied: false,
  isCameraDenied: false,
  isGalleryDenied: false,
  isUnlockRejected: false,
  isPasscodeRemoved: false,
  isDatabaseOpenFailing: false,
  isDatabaseReadFailing: false,
  isDatabaseWriteFailing: false,
  isStorageFull: false,
  isCardGalleryVisible: false,
}

export type DevFlag = keyof typeof DEFAULT_FLAGS

export type DevSettings = Record<DevFlag, boolean> & {
  clockOffsetMs: number
  billingFailure: BillingErrorCode | null
  /** Actions that run once, before the app next starts. */
  startupActionIds: string[]
  entitlement?: Entitlement
  /** Stops the clock at this ISO 8601 instant. */
  fixedTime?: string
  /** Replaces the address of the development server. */
  apiUrl?: string | null
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  ...DEFAULT_FLAGS,
  clockOffsetMs: 0,
  billingFailure: null,
  startupActionIds: [],
}

export const useDevSettings = create<DevSettings>(() => DEFAULT_DEV_SETTINGS)

export async function loadDevSettings(): Promise<void> {
  const storedSettings = await readJson<Partial<DevSettings>>(AsyncStorage, DEV_SETTINGS_KEY)
  useDevSettings.setState({ ...DEFAULT_DEV_SETTINGS, ...storedSettings })
}

export async function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  useDevSettings.setState(changes)
  await writeJson(AsyncStorage, DEV_SETTINGS_KEY, useDevSettings.getState())
}
