import type { MajorMeanings } from "../types"

export const major: MajorMeanings = {
  the_fool: {
    upright:
      "A fresh start, made before you know how it ends. Curiosity and a little trust are enough for the first step.",
    reversed:
      "Too much hesitation can spoil a start, and so can too little thought. See which of the two sounds more like you.",
    question: "What would you try if you didn’t have to be good at it?",
  },
  the_magician: {
    upright:
      "You have the skill and the means to turn an idea into something real. Choose one aim and give it your full attention.",
    reversed:
      "Talent is lying idle or being spread too thin. Watch, too, for clever talk with little behind it, your own included.",
    question: "Which of your skills is waiting to be used?",
  },
  the_high_priestess: {
    upright:
      "Some things are known before they can be explained. Intuition speaks softly, so give it a quiet room and some time.",
    reversed:
      "Noise, secrets or other people’s opinions are drowning out your own sense of things. It is still there beneath the doubt.",
    question: "What do you know without being able to say why?",
  },
  the_empress: {
    upright:
      "People, projects and pleasures all thrive on generous care. Feed what you love, and enjoy how much is already growing.",
    reversed:
      "Care has lost its balance: so much for others that it smothers them, and so little for you that you run dry.",
    question: "What in your life is asking to be looked after?",
  },
  the_emperor: {
    upright:
      "Clear rules and a steady hand make people feel safe. Take charge of what is yours and give it a shape that holds.",
    reversed:
      "Order has hardened into control, or gone missing altogether. A good boundary is firm and still leaves room to move.",
    question: "Which of your rules really protect something?",
  },
  the_hierophant: {
    upright:
      "Others have been this way before. A teacher, a tradition or a shared ritual can offer both guidance and a place to belong.",
    reversed:
      "What you were taught may no longer fit what you have lived. You can question a custom and find a way of your own.",
    question: "Whose teaching do you still live by?",
  },
  the_lovers: {
    upright:
      "Love, and the choice that goes with it. A wholehearted yes is possible where your feelings and your values agree.",
    reversed:
      "Two people, or two parts of you, want different things. Putting off the choice keeps everything off balance.",
    question: "What can you say yes to with your whole heart?",
  },
  the_chariot: {
    upright:
      "Resolve gets competing urges to pull the same way. With a clear goal in view, your effort becomes real progress.",
    reversed:
      "Pushing harder does little once the direction is lost. Slow down enough to get the steering back in your hands.",
    question: "Where are you heading, and did you choose it?",
  },
  strength: {
    upright:
      "Courage can be gentle. Fear and anger settle more readily when you meet them with patience than when you fight them.",
    reversed:
      "Tiredness makes feelings raw and confidence thin. Having a shaky day takes nothing away from your courage.",
    question: "Where would gentleness do more than force?",
  },
  the_hermit: {
    upright:
      "Stepping away from the crowd lets you hear yourself think. Some answers have to be looked for slowly and alone.",
    reversed:
      "Time alone can slide into being cut off. If the quiet has stopped helping, consider letting someone back in.",
    question: "What do you think about when no one needs you?",
  },
  wheel_of_fortune: {
    upright:
      "Life moves in cycles, and chance plays its part. At a turning point, what you can choose is how you respond.",
    reversed:
      "A setback, or the same old story coming round again. Bracing against change can be more tiring than moving with it.",
    question: "What keeps coming round again in your life?",
  },
  justice: {
    upright:
      "Look at the facts and hear both sides. Being fair includes owning your share of how things came to be this way.",
    reversed:
      "Something is being judged too harshly, or excused too easily. Check for the part of the story that has been left out.",
    question: "How would a fair-minded stranger see this?",
  },
  the_hanged_man: {
    upright:
      "When nothing can be forced, a pause has its uses. Stop struggling for a while and the same facts can look quite new.",
    reversed:
      "Waiting has turned into stalling, or into a sacrifice that nobody asked for. Your restlessness may have a point.",
    question: "What is this wait giving you time to see?",
  },
  death: {
    upright:
      "A chapter has run its course. This is about change: letting something be over so that there is room for what comes after.",
    reversed:
      "Holding on to what has ended keeps life standing still. A goodbye can take its time and still be a goodbye.",
    question: "What have you outgrown?",
  },
  temperance: {
    upright:
      "Opposites can be blended, a little at a time. Balance and repair come from small adjustments, patiently made.",
    reversed:
      "Too much of one thing, or everything too fast. If your days are full of friction, the proportions may be off.",
    question: "What would just enough look like today?",
  },
  the_devil: {
    upright:
      "A habit, a craving or a bond has more hold on you than you like to admit. Look at it honestly, and without shame.",
    reversed:
      "Once you can see what has had a grip on you, it starts to loosen. Each small refusal wins back a little freedom.",
    question: "What do you keep going back to, and what does it give you?",
  },
  the_tower: {
    upright:
      "A sudden truth shakes something that seemed solid. The jolt is real, and it also clears away what could not hold.",
    reversed:
      "The shaking is on the inside, or an overdue change is being put off. Rebuilding starts with admitting to the cracks.",
    question: "What still stands when your certainties are shaken?",
  },
  the_star: {
    upright:
      "After a hard stretch comes a quiet kind of hope. You can lower your guard here and let yourself be renewed.",
    reversed:
      "Hope feels far away, and it is hard to remember what the effort was for. Even a faint glimmer is worth tending.",
    question: "What gives you hope, however small?",
  },
  the_moon: {
    upright:
      "Little is certain, and imagination fills the gaps with dreams and fears. Go slowly and feel your way by instinct.",
    reversed:
      "The fog is thinning. A fear that you can put a name to is often smaller than the shape it made in the dark.",
    question: "What do you know, and what do you only fear?",
  },
  the_sun: {
    upright:
      "Plain, warm happiness, with nothing to hide. Enjoy what is going well and let other people see you enjoying it.",
    reversed:
      "Joy is there but dimmed, perhaps by tiredness or by expecting too much of yourself. There is no need to put on a bright face.",
    question: "When did you last feel glad to be alive?",
  },
  judgement: {
    upright:
      "Something is calling you to wake up and answer. Look back honestly, forgive what you can, and begin again from there.",
    reversed:
      "Self-reproach can be so loud that you miss the call to move on. Keep the lesson and ease off the blame.",
    question: "What would you do next if you forgave yourself?",
  },
  the_world: {
    upright:
      "The pieces have come together and a long effort is complete. Take a moment to arrive before you set off again.",
    reversed:
      "Nearly there, with a loose end or a skipped step in the way. The last stretch deserves as much care as the first.",
    question: "What would let you call this finished?",
  },
}
