import { globSync, readFileSync } from "node:fs"

import { expo } from "../app.json"

const MANIFEST_GLOB = "node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml"
const PERMISSION_PATTERN = /(?<=<uses-permission\s[^>]*android:name=")[^"]+/g

it("blocks each permission that a library declares and the app does not use", () => {
  const permissions = globSync(MANIFEST_GLOB)
    .flatMap(manifestPath => readFileSync(manifestPath, "utf8").match(PERMISSION_PATTERN) ?? [])
    .filter(permission => !expo.android.blockedPermissions.includes(permission))

  expect([...new Set(permissions)].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.DETECT_SCREEN_CAPTURE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",
    "android.permission.VIBRATE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ])
})
