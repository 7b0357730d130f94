import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from "expo-notifications"

import { createNotificationPermission } from "./notificationPermission"

jest.mock("expo-notifications", () => ({
  PermissionStatus: jest.requireActual("expo").PermissionStatus,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))

function mockResponse(fields: { status: string; canAskAgain: boolean; granted?: boolean }) {
  const response = fields as NotificationPermissionsStatus
  jest.mocked(getPermissionsAsync).mockResolvedValue(response)
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response)
}

it.each([
  { status: "undetermined", canAskAgain: true, expected: false },
  { status: "denied", canAskAgain: true, expected: false },
  { status: "denied", canAskAgain: false, expected: true },
  { status: "granted", canAskAgain: true, expected: false },
])(
  "reports denial as $expected for $status with canAskAgain $canAskAgain before a request",
  async ({ expected, ...response }) => {
    mockResponse(response)

    expect(await createNotificationPermission().isDenied({ wasRequested: false })).toBe(expected)
  },
)

it("reports denial after a rejected request although canAskAgain is true", async () => {
  mockResponse({ status: "denied", canAskAgain: true })
  const permission = createNotificationPermission()

  await permission.request()

  expect(await permission.isDenied({ wasRequested: false })).toBe(true)
})

it.each([
  { status: "granted", expected: true },
  { status: "denied", expected: false },
])(
  "derives a request's result from the status $status, not from Android's granted flag",
  async ({ status, expected }) => {
    mockResponse({ status, canAskAgain: true, granted: true })

    expect(await createNotificationPermission().request()).toBe(expected)
  },
)

it("reports the denial of a request that an earlier process made", async () => {
  mockResponse({ status: "denied", canAskAgain: true })

  expect(await createNotificationPermission().isDenied({ wasRequested: true })).toBe(true)
})
