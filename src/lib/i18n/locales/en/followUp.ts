export const followUp = {
  title: "Look back",
  due: "Time to look back",
  question: "What happened?",
  placeholder: "How did things turn out? What do you see now?",
  interpretation: "What you wrote then",
  hint: "Whenever you like, note how things turned out.",
  write: "Write it down",
  revise: "Write more",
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
