type DayPeriod = "morning" | "afternoon" | "evening" | "night"

export function getDayPeriod(time: Date): DayPeriod {
  const hour = time.getHours()
  if (hour < 4 || hour >= 21) return "night"
  if (hour < 12) return "morning"
  return hour < 18 ? "afternoon" : "evening"
}
