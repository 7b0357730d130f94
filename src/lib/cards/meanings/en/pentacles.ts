import type { SuitMeanings } from "../types"

export const pentacles: SuitMeanings<"pentacles"> = {
  ace_of_pentacles: {
    upright:
      "A real opportunity, small and solid as a seed. Given time and good ground, it is the sort of thing you can build on.",
    reversed:
      "A chance slips by, or lacks the footing it needs. Before trying again, look at what was in short supply.",
    question: "What is the first practical step?",
  },
  two_of_pentacles: {
    upright:
      "Several demands need your attention in turn. Staying flexible and finding a rhythm keeps them all in the air.",
    reversed:
      "One commitment too many, and things start to drop. It is easier to choose what to set aside than to catch everything.",
    question: "What could come off this week’s list?",
  },
  three_of_pentacles: {
    upright:
      "Good work comes from different skills put together. Bring your craft, and be willing to learn from someone else’s.",
    reversed:
      "People are working at cross purposes, or each alone, and the result shows it. Agree first on what you are making.",
    question: "Who knows the part that you don’t?",
  },
  four_of_pentacles: {
    upright:
      "Keeping what you have gives a sense of safety. Stability is worth protecting, though a tight grip leaves no hand free.",
    reversed:
      "The grip is changing: either closing into greed or opening into generosity. Letting go can start with something small.",
    question: "What do you need in order to feel secure?",
  },
  five_of_pentacles: {
    upright:
      "Hard times feel harder when you seem to be left out in the cold. Being in need is nothing to be ashamed of.",
    reversed:
      "A lean spell is easing, or shelter is closer than it looked. Accepting help is a part that only you can play.",
    question: "What help do you find hard to ask for?",
  },
  six_of_pentacles: {
    upright:
      "Time, attention and help pass from those who have them to those who need them. Everyone takes a turn on both sides.",
    reversed:
      "A gift with strings attached feels more like a debt. Notice when the giving only ever runs in one direction.",
    question: "Which comes more easily to you, giving or receiving?",
  },
  seven_of_pentacles: {
    upright:
      "You have put in the work, and growth is slow. Stand back and take stock without pulling anything up by the roots.",
    reversed:
      "So much effort for so little is frustrating. The time already spent doesn’t oblige you to carry on in the same way.",
    question: "What deserves more of your patience, and what doesn’t?",
  },
  eight_of_pentacles: {
    upright:
      "Skill is built by doing the same thing again, a little better. There is a quiet pleasure in getting the details right.",
    reversed:
      "Work has lost its point, whether from endless polishing or from cutting corners. Recall what it is for.",
    question: "What would you gladly get better at?",
  },
  nine_of_pentacles: {
    upright:
      "You have earned some comfort and the freedom to enjoy it in your own way. Your own company is one of the rewards.",
    reversed:
      "Keeping up a good life, or the look of one, leaves little time to live it. It may also rest on others more than you like.",
    question: "What have you earned but not yet enjoyed?",
  },
  ten_of_pentacles: {
    upright:
      "Some things are built to outlast one lifetime: a home, a family, a way of doing things. You both inherit and hand on.",
    reversed:
      "Family quarrels or old obligations unsettle what seemed secure. You have a say in which traditions you continue.",
    question: "What would you like to pass on?",
  },
  page_of_pentacles: {
    upright:
      "A promising start, made by studying and trying things with your own hands. Being new at it is a fine place to be.",
    reversed:
      "The goal stays a daydream while the first task keeps moving to tomorrow. Ten minutes of doing can bring back your focus.",
    question: "What do you want to learn by doing?",
  },
  knight_of_pentacles: {
    upright:
      "Slow, thorough and dependable gets it done. A routine kept on dull days carries you further than a burst of effort.",
    reversed:
      "Routine has worn into a rut, and caution into standing still. Changing one small habit lets some air in.",
    question: "Which of your routines still serve you?",
  },
  queen_of_pentacles: {
    upright:
      "Care takes a practical form: a meal, a warm room, a problem quietly solved. You make a lot out of what is at hand.",
    reversed:
      "Fretting over everyone’s needs has pushed yours to the end of the list. Treat yourself as you would a guest.",
    question: "What simple comfort would do you good today?",
  },
  king_of_pentacles: {
    upright:
      "Steady work has led to plenty, and plenty brings responsibility. Look after it so that others can lean on it too.",
    reversed:
      "Owning and controlling have started to stand in for feeling safe. Your worth is more than what you have to show.",
    question: "What do you have enough of to share?",
  },
}
