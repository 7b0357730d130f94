import type { SuitMeanings } from "../types"

export const swords: SuitMeanings<"swords"> = {
  ace_of_swords: {
    upright:
      "One clear thought cuts through the muddle. With the truth put into plain words, you have something to work from.",
    reversed:
      "Thinking is clouded, and words come out sharper than they were meant. Get the facts straight before you conclude.",
    question: "How would you put it in one honest sentence?",
  },
  two_of_swords: {
    upright:
      "Two options weigh the same, so you keep still and keep your guard up. The peace lasts only as long as you don’t choose.",
    reversed:
      "The decision is pressing, and more information only adds to the noise. Start by facing what you already know.",
    question: "Which decision are you trying not to look at?",
  },
  three_of_swords: {
    upright:
      "A painful truth has gone straight to the heart. Sorrow needs to be felt and named before anything else is asked of it.",
    reversed:
      "An old hurt is mending, though it still aches when touched. Forgiveness, if you want it, can go at your pace.",
    question: "What hurt needs to be put into words?",
  },
  four_of_swords: {
    upright:
      "Call a halt and let your mind go quiet. Rest is part of the effort, and the problem can be left alone for now.",
    reversed:
      "You are restless, either because you have rested enough or because you never really stopped. Come back by degrees.",
    question: "What does real rest look like for you?",
  },
  five_of_swords: {
    upright:
      "An argument can be won at too high a price. When everyone looks out only for themselves, even the winner ends up alone.",
    reversed:
      "After the fight come remorse and resentment. Making amends starts with one person giving up the last word.",
    question: "What matters more here than being right?",
  },
  six_of_swords: {
    upright:
      "A passage from troubled times towards calmer ones. Moving on can be quiet, sensible and a little sad all at once.",
    reversed:
      "Old baggage makes it hard to get away. Something may need to be settled or left behind before you can move freely.",
    question: "What would you take along, and what would you leave?",
  },
  seven_of_swords: {
    upright:
      "Someone is working quietly and alone, by wit more than force. There is a fine line between strategy and sneaking.",
    reversed:
      "A cover story is wearing thin, perhaps one that you tell yourself. Coming clean can be less work than keeping it up.",
    question: "What are you keeping to yourself, and why?",
  },
  eight_of_swords: {
    upright:
      "You feel hemmed in, with no move left to make. Some of the limits are real, and others have never been tested.",
    reversed:
      "A new way of thinking shows a gap in the fence. One small choice of your own is proof that you can still act.",
    question: "Which “I can’t” have you never put to the test?",
  },
  nine_of_swords: {
    upright:
      "Worry circles and grows, most of all at night. The distress is real, even when the story it tells is not.",
    reversed:
      "Dread loosens once it is spoken. Daylight and someone you trust can help bring a fear back to its true size.",
    question: "Who could you tell what keeps you awake?",
  },
  ten_of_swords: {
    upright:
      "It is over, and there is no softening that. The one mercy of reaching the bottom is that the struggle can stop.",
    reversed:
      "You have come through something that felt like the end. Get up slowly, and notice the first things that feel good again.",
    question: "What could you stop fighting now?",
  },
  page_of_swords: {
    upright:
      "A quick, watchful mind wants to know how things really are. Ask the awkward question and try the new idea out.",
    reversed:
      "Talk is running ahead of knowledge, and curiosity is edging into prying. Check a story before you pass it on.",
    question: "What could you ask instead of assuming?",
  },
  knight_of_swords: {
    upright:
      "Sure of the goal, you go straight at it. Ambition and plain speaking cut through delay when something is urgent.",
    reversed:
      "Charging in without a plan leaves bruises. A point made bluntly can be correct and still fail to persuade.",
    question: "What is urgent, and what only feels that way?",
  },
  queen_of_swords: {
    upright:
      "Experience has taught you to see clearly and think for yourself. Honesty, simply put, is a way of showing respect.",
    reversed:
      "Old disappointments can make a sharp mind severe. The distance that keeps hurt out keeps warmth out as well.",
    question: "How could you say it both truthfully and kindly?",
  },
  king_of_swords: {
    upright:
      "Step back, reason it through and decide on principle. Integrity means holding yourself to the same standard as others.",
    reversed:
      "Logic without sympathy turns rigid, and authority becomes a way of winning. Leave room for having got it wrong.",
    question: "Which principle do you want to decide by?",
  },
}
