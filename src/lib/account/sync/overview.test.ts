import { NOW } from "@test/factories"

import { getSyncOverview } from "./overview"

const NO_COUNTS = { recordCount: 0, photoCount: 0 }
const ONE_PHOTO = { recordCount: 0, photoCount: 1 }
const SUMMARY = {
  pending: NO_COUNTS,
  failed: NO_COUNTS,
  draftCount: 0,
  absentPhotoCount: 0,
  completedAt: NOW,
}
const POLL = { phase: "pull", completedCount: 0, totalCount: null } as const

it.each([
  ["synced", "during a routine poll", {}, { progress: POLL }],
  ["pending", "while a photo awaits upload", { pending: ONE_PHOTO }, {}],
  ["awaitingPhotos", "while a photo of another device is absent", { absentPhotoCount: 1 }, {}],
  ["rejected", "after a photo is rejected", { failed: ONE_PHOTO }, {}],
  ["syncing", "before the first complete cycle", { completedAt: null }, {}],
  ["syncing", "during a large download", {}, { progress: { ...POLL, completedCount: 500 } }],
  [
    "unreachable",
    "during a retry",
    { pending: ONE_PHOTO },
    { progress: POLL, failure: "unreachable" },
  ],
] as const)("is %s %s", (expectedKind, _situation, summary, activity) => {
  const overview = getSyncOverview(
    { ...SUMMARY, ...summary },
    { progress: null, failure: null, ...activity },
  )

  expect(overview.kind).toBe(expectedKind)
})
