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
  ["Undated", null],
])("with the outcome %j, the pending follow-up date is %s", (outcome, expectedDate) => {
  expect(getPendingFollowUpDate({ followUpDate: "2027-01-08", outcome })).toBe(expectedDate)
})
