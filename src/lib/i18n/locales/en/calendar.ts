export const calendar = {
  previous: {
    month: "Previous month",
    year: "Previous year",
  },
  next: {
    month: "Next month",
    year: "Next year",
  },
  chooseMonth: "Go to a month",
  emptyDay: "No readings on this day.",
  showMore: "Show more readings",
  futureDay: "This day is still to come.",
  newReading: "New reading on this day",
  locked: {
    title: "Your readings, day by day",
    body: "With Premium, see every reading on its day, beside the new and full moons.",
  },
}
