import type { SqlConnection } from "@/lib/database/createDatabase"
import type { Services } from "@/lib/services"

import { useDevSettings, type DevFlag } from "./devSettings"

const DENIAL_FLAGS = { camera: "isCameraDenied", gallery: "isGalleryDenied" } as const
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i

/** Wraps the services that a dev flag can make fail. Flags are read on each call. */
export function injectFaults<Base extends Services>(services: Base): Base {
  const { reminders, systemSettings, photoPicker, deviceAuthentication } = services

  const wrappers: Partial<Services> = {
    async openSqlConnection() {
      if (isFlagSet("isDatabaseOpenFailing")) throw new Error("isDatabaseOpenFailing is set")
      return injectStatementFaults(await services.openSqlConnection())
    },
    reminders: {
      ...reminders,
      requestPermission: async () =>
        !isFlagSet("isNotificationDenied") && reminders.requestPermission(),
    },
    systemSettings: {
      ...systemSettings,
      isNotificationPermissionDenied: async options =>
        isFlagSet("isNotificationDenied") || systemSettings.isNotificationPermissionDenied(options),
    },
    photoPicker: {
      ...photoPicker,
      async pickPhotos(source, maxCount) {
        if (isFlagSet(DENIAL_FLAGS[source])) return { status: "denied" }
        return photoPicker.pickPhotos(source, maxCount)
      },
    },
    deviceAuthentication: {
      ...deviceAuthentication,
      isAvailable: async () =>
        !isFlagSet("isPasscodeRemoved") && deviceAuthentication.isAvailable(),
      authenticateUser: async promptMessage =>
        !isFlagSet("isUnlockRejected") && deviceAuthentication.authenticateUser(promptMessage),
    },
  }

  return { ...services, ...wrappers }
}

function injectStatementFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async executeQuery(statement, parameters) {
      if (isFlagSet("isDatabaseReadFailing") && statement.startsWith("select")) {
        throw new Error("isDatabaseReadFailing is set")
      }
      if (isFlagSet("isDatabaseWriteFailing") && WRITE_STATEMENT_PATTERN.test(statement)) {
        throw new Error("isDatabaseWriteFailing is set")
      }
      if (isFlagSet("isStorageFull") && WRITE_STATEMENT_PATTERN.test(statement)) {
        throw new Error("isStorageFull is set: database or disk is full")
      }
      return connection.executeQuery(statement, parameters)
    },
  }
}

function isFlagSet(flag: DevFlag): boolean {
  return useDevSettings.getState()[flag]
}
