import type { LenormandMeanings } from "../types"

export const lenormand: LenormandMeanings = {
  lenormand_rider: {
    upright:
      "News, a visitor or something else that sets things moving. The cards beside it suggest what the message is about.",
    question: "What news are you hoping for?",
  },
  lenormand_clover: {
    upright:
      "A small stroke of luck or a passing chance. It is light and brief, and best enjoyed without much deliberation.",
    question: "What went unexpectedly well today?",
  },
  lenormand_ship: {
    upright:
      "Travel, trade and the pull of faraway places. It covers any venture that takes you away from what is familiar.",
    question: "Where does your longing take you?",
  },
  lenormand_house: {
    upright:
      "Home, family and private life: the place and the people that let you close the door and feel safe.",
    question: "What makes a place feel like your own?",
  },
  lenormand_tree: {
    upright:
      "Whatever grows slowly and has deep roots. By tradition it speaks of health and vitality, and of taking the long view.",
    question: "What keeps you rooted?",
  },
  lenormand_clouds: {
    upright:
      "Doubt and confusion make it hard to see what is going on. Like weather, this kind of trouble is the passing sort.",
    question: "What exactly is unclear to you?",
  },
  lenormand_snake: {
    upright:
      "The way winds, with complications, temptations or mixed motives along it. A detour is sometimes the clever route.",
    question: "What is making this more tangled than it needs to be?",
  },
  lenormand_coffin: {
    upright:
      "Something has come to an end or to a standstill. Give it a proper farewell, and give yourself time to mourn.",
    question: "What is ready to be laid to rest?",
  },
  lenormand_bouquet: {
    upright:
      "A gift, a compliment or an invitation. These are the friendly gestures that make life together more charming.",
    question: "Whose day could you brighten?",
  },
  lenormand_scythe: {
    upright:
      "A sudden cut or a swift decision. The same stroke that ends one thing can bring in the harvest of another.",
    question: "Where would a clean break be kindest?",
  },
  lenormand_whip: {
    upright:
      "Arguments, and anything else that goes over the same ground again. Repetition can wear you down or train you up.",
    question: "Which argument do you keep having?",
  },
  lenormand_birds: {
    upright:
      "Chatter, calls and a flutter of nerves, often between two people. Much is being said, and not all of it matters.",
    question: "Which conversation is still going on in your head?",
  },
  lenormand_child: {
    upright:
      "Something new and still small, or someone young. It does best with play, patience and modest expectations.",
    question: "Where could you be more playful?",
  },
  lenormand_fox: {
    upright:
      "Keep your wits about you, since someone may be looking after their own interests. It can also mean everyday work.",
    question: "What deserves a second, closer look?",
  },
  lenormand_bear: {
    upright:
      "Power and resources, or a person who has them, such as a parent or a boss. Their protection can also weigh heavily.",
    question: "How do you use the power you have?",
  },
  lenormand_stars: {
    upright:
      "Hope with a clear view. A wish or an ideal gives you something to steer by, even from a long way off.",
    question: "What do you steer by?",
  },
  lenormand_stork: {
    upright:
      "A change, usually for the better: a move, a new role, a new season of life. The urge to shift things is worth hearing.",
    question: "What one change would improve your days?",
  },
  lenormand_dog: {
    upright:
      "A loyal friend, or help that you can count on. Trust like this is built by turning up, time after time.",
    question: "Who has always stood by you?",
  },
  lenormand_tower: {
    upright:
      "Institutions, officials and the view from above. Standing apart gives you an overview, and can be lonely too.",
    question: "What do you see when you take some distance?",
  },
  lenormand_garden: {
    upright:
      "Life in public: gatherings, networks and wider circles. It is where you meet people and where you are seen.",
    question: "Which side of yourself do you show in company?",
  },
  lenormand_mountain: {
    upright:
      "A large obstacle that means delay. Whether you go over it or around, endurance counts for more than speed.",
    question: "What is really in your way?",
  },
  lenormand_crossroads: {
    upright:
      "More than one way is open, and the choice is yours. That freedom includes leaving the other options behind.",
    question: "Which option do your thoughts keep returning to?",
  },
  lenormand_mice: {
    upright:
      "Small losses and nagging stress nibble away at something. Each bite is easy to miss until you add them up.",
    question: "What is quietly using up your energy?",
  },
  lenormand_heart: {
    upright:
      "Love, affection and whatever you feel passionate about. Neighbouring cards show where that warmth is directed.",
    question: "Who or what is dear to you right now?",
  },
  lenormand_ring: {
    upright:
      "A promise, a partnership or a contract binds people together. It can also point to something that comes full circle.",
    question: "Which promise would you make again today?",
  },
  lenormand_book: {
    upright:
      "Something is not yet known, either because it is kept secret or because it takes study. Knowledge opens page by page.",
    question: "What would you like to understand better?",
  },
  lenormand_letter: {
    upright:
      "Words in writing, from a short message to an official document. Once set down, a thing can be read again and answered.",
    question: "What would be easier to write than to say?",
  },
  lenormand_man: {
    upright:
      "You, if you see yourself in this card. Otherwise he is someone who matters here, such as a partner, relative or friend.",
    question: "Who comes to mind first, and what is his part in this?",
  },
  lenormand_woman: {
    upright:
      "She is a person at the centre of the question: you yourself, or perhaps a partner, a sister or a colleague.",
    question: "How does the situation look through her eyes?",
  },
  lenormand_lily: {
    upright:
      "The peace that comes with maturity, along with an unhurried sensuality. It may also point to someone older and wiser.",
    question: "What has become easier with age?",
  },
  lenormand_sun: {
    upright:
      "Success, energy and confidence. One of the brightest cards in the deck, it lends warmth to those that lie around it.",
    question: "What is going well that you could build on?",
  },
  lenormand_moon: {
    upright:
      "Your inner life of feelings and intuition, together with the wish to be recognised for who you are and what you do.",
    question: "What would you like to be appreciated for?",
  },
  lenormand_key: {
    upright:
      "A solution, a way in or a moment of certainty. It marks whatever lies next to it as especially important.",
    question: "What are you already sure of?",
  },
  lenormand_fish: {
    upright:
      "Money, business and everything else that flows in and out. The theme is exchange, and what plenty means to you.",
    question: "Where does your life feel rich?",
  },
  lenormand_anchor: {
    upright:
      "Stability, often in work or livelihood, won by staying with it. What holds you steady can also hold you in place.",
    question: "What is worth staying with?",
  },
  lenormand_cross: {
    upright:
      "A burden or a trial that asks a lot of you. It also speaks of faith, and of whatever gives hard times a meaning.",
    question: "What helps you bear what you cannot change?",
  },
}
