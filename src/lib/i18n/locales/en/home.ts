export const home = {
  greetings: {
    welcome: "Welcome, {{penName}}",
    morning: "Good morning, {{penName}}",
    afternoon: "Good afternoon, {{penName}}",
    evening: "Good evening, {{penName}}",
    night: "Good evening, {{penName}}",
  },
  settings: "Settings",
  messageHeading: "Today, for the {{archetype}}",
  latestReadings: "Latest readings",
  empty: {
    title: "Your first page is waiting",
    dormantTitle: "A fresh page is waiting",
    body: "Draw a card from any deck you love, and write down what you see.",
  },
}
