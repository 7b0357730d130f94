import type { SampleReading } from "./types"

export const LAST_WEEK_READINGS: SampleReading[] = [
  {
    daysAgo: 5,
    time: "13:10",
    deck: "nightFerry",
    type: "custom",
    customTypeLabel: "Line of five",
    question: "What is holding up the sale of the house?",
    tags: ["house", "family"],
    querent: "Mum",
    cards: [
      { key: "lenormand_house" },
      { key: "lenormand_mountain" },
      { key: "lenormand_letter" },
      { key: "lenormand_mice" },
      { key: "lenormand_key" },
    ],
    interpretation: [
      "<p>Letter in the middle, so <b>paperwork</b>. Mountain on one side, Mice on the other: a stuck document with a bit missing. Key at the end says it is a small bit.</p>",
    ],
    notes: "Read on the passenger seat between two home visits.",
    outcome:
      "Rang the solicitor. Page six of the fittings form had never been signed. Three weeks, for page six.",
  },
  {
    daysAgo: 3,
    time: "21:15",
    deck: "saltmarsh",
    type: "celtic_cross",
    question: "Am I ready to be a student again?",
    tags: ["course", "work"],
    isFavorite: true,
    cards: [
      { key: "eight_of_pentacles" },
      { key: "the_moon" },
      { key: "six_of_cups" },
      { key: "ten_of_wands", reversed: true },
      { key: "the_magician" },
      { key: "page_of_swords" },
      { key: "queen_of_cups", reversed: true },
      { key: "three_of_pentacles" },
      { key: "judgement" },
      { key: "three_of_wands" },
    ],
    interpretation: [
      "<p>The workbench card, crossed by the Moon. I want the hand therapy course, and I can’t see what two years of it would cost me. At the root, the Six of Cups: Dad showing me how to hold a chisel. <i>Of course</i> it’s hands.</p>",
      "<ul><li><b>For:</b> the load is finally coming off, and the team would back me.</li><li><b>Against:</b> the reversed Queen, who thinks Mum can’t spare her.</li></ul>",
      "<p>Judgement is both the hope and the fear, which is to be called for interview.</p>",
      "<blockquote><p>Applying is only asking. I can decide when they answer.</p></blockquote>",
    ],
    notes:
      "Took the whole kitchen table and an hour and a half. Need two references and 500 words.",
    followUpAfterDays: 28,
  },
  {
    daysAgo: 1,
    time: "22:05",
    deck: "kitchenDrawer",
    type: "single",
    cards: [{ name: "Candle Stub" }],
    interpretation: [
      "<p>About an inch left, and it lights the room as well as a new one. Nine patients today. Bed.</p>",
    ],
  },
  {
    daysAgo: 0,
    time: "06:50",
    deck: "saltmarsh",
    type: "single",
    question: "What can I bring to the clinic?",
    tags: ["work"],
    cards: [{ key: "page_of_cups" }],
    interpretation: [
      "<p>A fish pops out of his cup and he just says hello to it. Be that <i>interested</i>, even at the four o’clock knee.</p>",
    ],
    notes: "Slept through. Third night running.",
  },
  {
    daysAgo: 0,
    time: "07:40",
    deck: "saltmarsh",
    type: "three",
    question: "How do I tell Mum about the course?",
    tags: ["family", "course"],
    cards: [
      { key: "the_moon", position: "What I fear", note: "That she hears it as me leaving." },
      {
        key: "queen_of_pentacles",
        position: "What is true",
        note: "She repotted the whole balcony last week, unasked and unassisted.",
      },
      { key: "ace_of_wands", position: "Where to start", note: "Lead with the good news." },
    ],
    interpretation: [
      "<p>In my head she is alone in the dark. In real life she has a balcony, a bridge four and opinions about the warden. The Queen is <b>doing fine</b>.</p>",
      "<p>Start with the Ace: say that I’m excited before I say that I’m sorry.</p>",
    ],
    notes: "Going round after work. Take the drill back.",
  },
]
