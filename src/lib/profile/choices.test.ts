import type { ProfileContent } from "@/lib/records/schemas/profile"
import { NOW } from "@test/factories"

import { pickMissingChoices } from "./choices"
import { createDefaultProfile } from "./defaults"
import type { ProfileField } from "./types"

function buildProfile(values: Partial<ProfileContent> = {}, chosenFields: ProfileField[] = []) {
  return { content: { ...createDefaultProfile("guest", NOW).content, ...values }, chosenFields }
}

it.each([
  ["fills a default value", buildProfile(), buildProfile({ pace: "daily" }), { pace: "daily" }],
  ["keeps a chosen value", buildProfile({ penName: "Ash" }), buildProfile({ penName: "Wren" }), {}],
  ["keeps a chosen default", buildProfile({}, ["pace"]), buildProfile({ pace: "daily" }), {}],
  ["ignores the source's defaults", buildProfile({ pace: "daily" }), buildProfile(), {}],
  [
    "ignores another language's default name",
    buildProfile(),
    buildProfile({ penName: "Zugvogel" }),
    {},
  ],
])("%s", (_title, target, source, expected) => {
  expect(pickMissingChoices(target, source)).toEqual(expected)
})
