import type { SuitMeanings } from "../types"

export const wands: SuitMeanings<"wands"> = {
  ace_of_wands: {
    upright:
      "A spark of desire or inspiration, still without a plan. Give it something to burn while the excitement is fresh.",
    reversed:
      "The idea is there but it isn’t catching. Low energy or poor timing need not mean that it was a bad one.",
    question: "What are you itching to start?",
  },
  two_of_wands: {
    upright:
      "From safe ground, you can see something bigger to aim for. This is the stage for comparing routes and making a plan.",
    reversed:
      "A plan that stays vague never has to be risked. Comfort may be casting the deciding vote while you waver.",
    question: "What lies just beyond the life you know?",
  },
  three_of_wands: {
    upright:
      "The first steps are behind you and your horizon is widening. Keep looking ahead while what you began does its work.",
    reversed:
      "Results are slower than you hoped, or an obstacle was missing from the plan. Use the wait to take a wider view.",
    question: "What have you already set in motion?",
  },
  four_of_wands: {
    upright:
      "A milestone worth marking, among people who feel like home. Put the work down and celebrate what you have built.",
    reversed:
      "Home feels unsettled, through tension or a time of transition. Small familiar rituals can help you find your feet.",
    question: "Where, and with whom, do you feel at home?",
  },
  five_of_wands: {
    upright:
      "Everyone wants a say, and sparks fly. Rivalry can be good practice, as long as nobody is out to do harm.",
    reversed:
      "The quarrel has gone quiet. That may be a real truce, or a disagreement that you are now having all by yourself.",
    question: "Which disagreement is worth having out loud?",
  },
  six_of_wands: {
    upright:
      "Effort has turned into success, and people have noticed. Accept the praise without talking it down.",
    reversed:
      "The applause is missing, or has come to matter too much. A win still counts when you are the only one who saw it.",
    question: "What are you proud of, even with no one watching?",
  },
  seven_of_wands: {
    upright:
      "Your position is being challenged. Holding it takes nerve, and it helps to remember why it matters to you.",
    reversed:
      "Defending everything at once wears you out. Some ground can be given up, and some remarks were never attacks.",
    question: "What is worth standing up for?",
  },
  eight_of_wands: {
    upright:
      "Things are moving fast, with news and replies flying back and forth. Momentum makes this a moment for acting simply.",
    reversed:
      "Hold-ups and crossed wires break the flow, and rushing tangles them further. Read it once more before you send it.",
    question: "What pace does this really need?",
  },
  nine_of_wands: {
    upright:
      "You have been through a lot and are still standing. Guard your boundaries and save some energy for the final stretch.",
    reversed:
      "Being on watch for so long makes everyone look like a threat. Weariness can pass itself off as determination.",
    question: "What are you still bracing for?",
  },
  ten_of_wands: {
    upright:
      "One duty after another has added up to a heavy load. Being able to carry it all doesn’t make it all yours.",
    reversed:
      "The load has reached its limit. Relief begins with handing something over, or simply putting it down.",
    question: "What are you carrying that someone else could take?",
  },
  page_of_wands: {
    upright:
      "Something new has caught your interest. Follow it with a beginner’s enthusiasm, just to find out what is there.",
    reversed:
      "Many ideas, little patience, and cold feet at the door. One small experiment teaches more than another fresh plan.",
    question: "What are you curious about lately?",
  },
  knight_of_wands: {
    upright:
      "Passion wants action and a bit of adventure. Boldness gets things going that careful thought has left standing.",
    reversed:
      "A quick temper or a rash promise flares up and fizzles out. All that heat needs something to stay loyal to.",
    question: "Where is the line between bold and rash for you?",
  },
  queen_of_wands: {
    upright:
      "Warm, independent confidence draws people in. Take up your space, and others feel freer to take up theirs.",
    reversed:
      "Comparison eats at confidence, and it shows as jealousy, demands or hiding away. Return to what lights you up.",
    question: "When do you feel most like yourself?",
  },
  king_of_wands: {
    upright:
      "Leading means seeing the larger purpose and getting others excited about it. Set the course, then trust them with it.",
    reversed:
      "A grand vision can trample the people it depends on. Expectations may have outgrown what anyone could meet.",
    question: "What example are you setting?",
  },
}
