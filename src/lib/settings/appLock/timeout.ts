const TIMEOUT_MS = 60_000
// Exceeds any camera or share session. It is finite because the user can switch apps during one.
const SYSTEM_UI_TIMEOUT_MS = 15 * 60_000

export type BackgroundPeriod = { startedAt: Date; isCausedBySystemUi: boolean }

export function hasLockTimeoutElapsed(period: BackgroundPeriod, now: Date): boolean {
  const elapsedMs = now.getTime() - period.startedAt.getTime()
  // A negative value means that the clock was set back, so the real duration is unknown.
  return (
    elapsedMs < 0 || elapsedMs >= (period.isCausedBySystemUi ? SYSTEM_UI_TIMEOUT_MS : TIMEOUT_MS)
  )
}
