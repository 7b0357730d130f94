import { LAST_MONTH_READINGS } from "./lastMonth"
import { LAST_WEEK_READINGS } from "./lastWeek"
import { OLDER_READINGS } from "./older"
import { THREE_MONTHS_AGO_READINGS } from "./threeMonthsAgo"
import { TWO_MONTHS_AGO_READINGS } from "./twoMonthsAgo"

/** The model-written journal of Wren, a fictional physiotherapist. Oldest first. */
export const SAMPLE_READINGS = [
  ...OLDER_READINGS,
  ...THREE_MONTHS_AGO_READINGS,
  ...TWO_MONTHS_AGO_READINGS,
  ...LAST_MONTH_READINGS,
  ...LAST_WEEK_READINGS,
]
