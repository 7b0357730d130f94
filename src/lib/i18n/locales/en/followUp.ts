export const followUp = {
  title: "Look back",
  due: "Time to look back",
  question: "What happened?",
  placeholder: "How did things turn out? What do you see now?",
  interpretation: "What you wrote then",
  hint: "Whenever you like, note how things turned out.",
  write: "Write it down",
  revise: "Write more",
  earlierNotes: "What you noted since",
  schedule: "Remind me",
  scheduleAgain: "Look back again",
  dormant: {
    title: "This reading will be resting by then",
    body: "Without Premium it rests from {{date}}, and a resting reading can’t remind you.",
    pickAgain: "Choose an earlier day",
    keep: "Keep this day",
  },
  postpone: {
    action: "Later",
    tomorrow: "Tomorrow",
    dormant: "this reading will be resting by then",
  },
  anniversary: {
    overline: "On this day",
    title_one: "A year ago",
    title_other: "{{count}} years ago",
  },
}
