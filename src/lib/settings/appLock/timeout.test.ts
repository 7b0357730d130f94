import { hasLockTimeoutElapsed } from "./timeout"

const startedAt = new Date("2027-01-08T09:00:00Z")

it.each([
  { time: "09:00:59.999", isCausedBySystemUi: false, expected: false },
  { time: "09:01:00.000", isCausedBySystemUi: false, expected: true },
  { time: "09:14:59.999", isCausedBySystemUi: true, expected: false },
  { time: "09:15:00.000", isCausedBySystemUi: true, expected: true },
])(
  "is $expected at $time with isCausedBySystemUi $isCausedBySystemUi",
  ({ time, isCausedBySystemUi, expected }) => {
    const now = new Date(`2027-01-08T${time}Z`)

    expect(hasLockTimeoutElapsed({ startedAt, isCausedBySystemUi }, now)).toBe(expected)
  },
)

it("is true after the clock was set back", () => {
  const now = new Date("2027-01-08T08:00:00Z")

  expect(hasLockTimeoutElapsed({ startedAt, isCausedBySystemUi: false }, now)).toBe(true)
})
