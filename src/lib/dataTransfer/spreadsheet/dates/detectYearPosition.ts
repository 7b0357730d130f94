import type { DateCandidates, DateTime } from "./types"

type YearSummary = { pastDateCount: number; yearCount: number; minYear: number }

/**
 * Decides which end of dates such as "24-01-14" is the year, or returns null if they leave it open.
 * Days misread as years scatter a log over many years, some of them in the future. A leading year
 * is the rarer convention, so it takes both kinds of evidence.
 */
export function detectYearPosition(dates: DateCandidates[], now: Date): "first" | "last" | null {
  const first = summarizeYears(
    dates.map(date => date.yearFirst),
    now,
  )
  const last = summarizeYears(
    dates.map(date => date.dayFirst ?? date.monthFirst),
    now,
  )

  if (first.pastDateCount === 0 || first.pastDateCount < last.pastDateCount) return "last"
  if (isMoreScattered(first, last)) return "last"
  return first.pastDateCount > last.pastDateCount && isMoreScattered(last, first) ? "first" : null
}

function summarizeYears(dates: (DateTime | null)[], now: Date): YearSummary {
  const years = dates.flatMap(date => date?.year ?? [])
  const distinctYears = new Set(years)
  return {
    pastDateCount: years.filter(year => year <= now.getFullYear()).length,
    yearCount: distinctYears.size,
    minYear: Math.min(...distinctYears),
  }
}

function isMoreScattered(summary: YearSummary, otherSummary: YearSummary): boolean {
  return summary.yearCount > otherSummary.yearCount && summary.minYear < otherSummary.minYear
}
