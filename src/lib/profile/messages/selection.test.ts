import dayjs from "dayjs"

import { LANGUAGES } from "@/lib/i18n/languages"
import { ARCHETYPES } from "@/lib/records/schemas/profile"
import { formatIsoDate } from "@/lib/time/localTime"

import { selectDailyMessage, type MessageRecipient } from "./selection"

const PROFILE: MessageRecipient = {
  id: "6f1c2b9e-4d3a-4c58-9b7e-2a1d0c9f8e71",
  archetype: "healer",
}
const PROFILES = Array.from({ length: 200 }, (_, index) => ({ ...PROFILE, id: `profile-${index}` }))
const FIVE_YEARS_OF_DATES = Array.from({ length: 1826 }, (_, index) =>
  formatIsoDate(dayjs("2027-01-01").add(index, "day")),
)

async function selectMessageId(profile: MessageRecipient, localDate: string): Promise<string> {
  const message = await selectDailyMessage(profile, localDate, "en")
  return message.id
}

it.each([
  ["2027-01-08", "any.threeAm"],
  ["2027-01-09", "any.oldEntry"],
])(
  "derives the message of %s from the SHA-256 of the date and profile id",
  async (localDate, expected) => {
    expect(await selectMessageId(PROFILE, localDate)).toBe(expected)
  },
)

it.each(LANGUAGES)("selects the same message in language %s", async language => {
  const message = await selectDailyMessage(PROFILE, "2027-01-08", language)

  expect(message).toMatchObject({ id: "any.threeAm", locale: language })
})

it.each(ARCHETYPES)(
  "never repeats the previous day's message in five years for the %s",
  async archetype => {
    const ids = await Promise.all(
      FIVE_YEARS_OF_DATES.map(localDate => selectMessageId({ ...PROFILE, archetype }, localDate)),
    )

    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([])
  },
)

it.each([
  ["the end of a 31-day month", "2027-01-31", "2027-02-01"],
  ["the end of February", "2027-02-28", "2027-03-01"],
  ["a leap day", "2028-02-29", "2028-03-01"],
  ["the end of a year", "2027-12-31", "2028-01-01"],
  ["the start of DST in the US", "2027-03-14", "2027-03-15"],
  ["the start of DST in Europe", "2027-03-28", "2027-03-29"],
  ["the end of DST in Europe", "2027-10-31", "2027-11-01"],
  ["the Unix epoch", "1969-12-31", "1970-01-01"],
])("uses disjoint messages on either side of %s", async (_, localDate, nextDate) => {
  const ids = await Promise.all(PROFILES.map(profile => selectMessageId(profile, localDate)))
  const nextIds = await Promise.all(PROFILES.map(profile => selectMessageId(profile, nextDate)))

  expect(ids.filter(id => nextIds.includes(id))).toEqual([])
})

it("reaches all 60 messages of the pool", async () => {
  const ids = await Promise.all(
    FIVE_YEARS_OF_DATES.map(localDate => selectMessageId(PROFILE, localDate)),
  )

  expect(new Set(ids).size).toBe(60)
})

it("spreads profiles over all 30 messages of a day's half", async () => {
  const ids = await Promise.all(PROFILES.map(profile => selectMessageId(profile, "2027-01-08")))

  expect(new Set(ids).size).toBe(30)
})

it.each(["", "2027-13-01", "2027-01-08T09:00:00Z"])(
  'rejects the localDate "%s"',
  async localDate => {
    await expect(selectMessageId(PROFILE, localDate)).rejects.toThrow(
      "localDate must be YYYY-MM-DD",
    )
  },
)
