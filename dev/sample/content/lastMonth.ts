import type { SampleReading } from "./types"

export const LAST_MONTH_READINGS: SampleReading[] = [
  {
    daysAgo: 27,
    time: "04:25",
    deck: "saltmarsh",
    type: "single",
    question: "Awake again. What is it this time?",
    cards: [{ key: "the_moon" }],
    interpretation: [
      "<p>Very funny.</p>",
      "<p>Looked at the crayfish for once. It has been trying to climb out of that pool all year and I keep watching the dogs. I think it is just that <i>I miss him</i>, and the move has stopped being noisy enough to cover it.</p>",
    ],
  },
  {
    daysAgo: 23,
    time: "19:30",
    deck: "saltmarsh",
    type: "three",
    question: "What should I do with my free day?",
    cards: [
      { key: "four_of_swords", position: "Body" },
      { key: "page_of_pentacles", position: "Mind" },
      { key: "the_star", position: "Spirit" },
    ],
    interpretation: [
      "<p>I have spent the first one doing other people’s errands. New order of business:</p>",
      "<ol><li>No alarm.</li><li>One chapter of the anatomy book, for pleasure.</li><li>Get into some water.</li></ol>",
    ],
    followUpAfterDays: 7,
    outcome:
      "Managed all three. Read the chapter on the thumb twice and then looked up courses, only to see.",
  },
  {
    daysAgo: 20,
    time: "08:05",
    deck: "kitchenDrawer",
    type: "custom",
    customTypeLabel: "Keep and let go",
    question: "Last box from the loft. How do I choose?",
    tags: ["house"],
    isFavorite: true,
    cards: [
      { name: "Seed Packet", position: "Keep" },
      { name: "Old Receipts", position: "Let go" },
    ],
    interpretation: [
      "<p>Keep whatever could still <b>turn into something</b>. Let go of what only proves that a thing happened. I know it happened, I was there.</p>",
    ],
    notes: "Kept: his graph paper, the tide tables, one jumper.",
  },
  {
    daysAgo: 17,
    time: "23:00",
    deck: "saltmarsh",
    type: "three",
    question: "Why did I go quiet when Idris mentioned Lisbon?",
    tags: ["love"],
    cards: [
      { key: "three_of_swords", reversed: true },
      { key: "the_moon", reversed: true },
      { key: "knight_of_cups" },
      { name: "Spare Key", position: "Clarifier", deck: "kitchenDrawer" },
    ],
    interpretation: [
      "<p>The last time I flew anywhere, I was at the gate when the phone rang about Dad. I had honestly not put those together until the Three turned up.</p>",
      "<p>Moon reversed: less frightening now it has a name. Pulled one from the Drawer to ask what would help and got the <b>Spare Key</b>. Bryony can be the emergency number for four days.</p>",
    ],
  },
  {
    daysAgo: 14,
    time: "12:45",
    deck: "colporteurs",
    type: "yes_no",
    question: "Do I offer to cover Priya’s weekend?",
    tags: ["work"],
    cards: [{ key: "justice", reversed: true }],
    interpretation: [
      "<p><b>No.</b> The scales are already off. I have done the last three, and nobody has even asked me yet.</p>",
    ],
    outcome: "Sat on my hands in the meeting. Tom took it and seemed glad of the overtime.",
  },
  {
    daysAgo: 11,
    time: "07:20",
    deck: "saltmarsh",
    type: "single",
    cards: [{ key: "nine_of_pentacles" }],
    interpretation: [
      "<p>A woman in her own garden, wanting nothing. Had my coffee on the back step and tried it for ten minutes. There is a snail at her feet that I have never noticed.</p>",
    ],
  },
  {
    daysAgo: 8,
    time: "20:40",
    deck: "saltmarsh",
    type: "three",
    question: "What does Bryony need from me?",
    cards: [
      { key: "nine_of_wands", position: "Her" },
      { key: "the_moon", position: "Between us" },
      { key: "king_of_cups", position: "Me" },
    ],
    interpretation: [
      "<p>Two cancelled calls and a thumbs-up. I had decided she was cross with me, but the Nine looks plain <i>worn out</i>, and the Moon is everything I have made up in the gap.</p>",
      "<p>Be the King. Ring, ask once, and don’t prescribe anything.</p>",
    ],
    followUpAfterDays: 7,
  },
]
