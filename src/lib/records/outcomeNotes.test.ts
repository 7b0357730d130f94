import { buildReadingContent } from "@test/factories"

import { appendOutcomeNote, getPendingFollowUpDate, parseOutcomeNotes } from "./outcomeNotes"

it.each([
  ["", "Signed", "2027-01-08\nSigned"],
  ["Applied", "Signed", "Applied\n\n2027-01-08\nSigned"],
  ["2027-01-08\nApplied", " Signed\n", "2027-01-08\nApplied\n\nSigned"],
  ["Applied", " ", "Applied"],
])("appends to the outcome %j the note %j", (outcome, text, expectedOutcome) => {
  expect(appendOutcomeNote(outcome, text, "2027-01-08")).toBe(expectedOutcome)
})

it("splits an outcome at the lines that hold only a date", () => {
  expect(parseOutcomeNotes("Due 2027-01-02\n\n2027-01-08\nSigned\nand sent")).toEqual([
    { date: null, text: "Due 2027-01-02" },
    { date: "2027-01-08", text: "Signed\nand sent" },
  ])
})

it.each([
  [null, "2027-01-08"],
  ["2027-01-07\nEarly", "2027-01-08"],
  ["2027-01-07\nEarly\n\n2027-01-08\nOn the day", null],
])("with the outcome %j, the pending follow-up date is %s", (outcome, expectedDate) => {
  const content = buildReadingContent({ followUpDate: "2027-01-08", outcome })

  expect(getPendingFollowUpDate({ content, updatedAt: "2027-02-01T00:00:00Z" })).toBe(expectedDate)
})

it.each([
  ["2027-01-07T10:59:00Z", "2027-01-08"],
  ["2027-01-07T11:00:00Z", null],
])(
  "with an undated note and updatedAt %s at UTC+13, the pending date is %s",
  (updatedAt, expectedDate) => {
    const content = buildReadingContent({
      followUpDate: "2027-01-08",
      outcome: "Undated",
      utcOffsetMinutes: 780,
    })

    expect(getPendingFollowUpDate({ content, updatedAt })).toBe(expectedDate)
  },
)
