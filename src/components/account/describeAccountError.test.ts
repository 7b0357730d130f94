import { ApiError } from "@/lib/api/ApiError"
import { i18n } from "@/lib/i18n/i18n"

import { describeAccountError } from "./describeAccountError"

it.each([
  ["a captive portal", new ApiError("unexpected_response", { status: 200 }), "On public Wi-Fi"],
  ["a daily limit", new ApiError("rate_limited", { retryAfterSeconds: 7_201 }), "in 3 hours"],
  ["an error of the device", new Error("keychain locked"), "That didn’t work"],
])("explains %s", (_cause, error, expectedText) => {
  expect(describeAccountError(error, i18n.getFixedT("en"))).toContain(expectedText)
})
