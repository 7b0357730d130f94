import type { SuitMeanings } from "../types"

export const cups: SuitMeanings<"cups"> = {
  ace_of_cups: {
    upright:
      "The heart opens and feeling wells up, as affection, compassion or new love. Let yourself receive as well as give.",
    reversed:
      "Feelings are held back, or there seems to be nothing left to give. Some of your kindness belongs at home, with you.",
    question: "What has touched you lately?",
  },
  two_of_cups: {
    upright:
      "Two people meet as equals and something passes between them. In love or friendship, the bond lives on give and take.",
    reversed:
      "A misunderstanding or uneven giving has opened a gap. It may take one honest sentence to start closing it.",
    question: "Who meets you halfway?",
  },
  three_of_cups: {
    upright:
      "Joy grows by being shared. Friends, a full table and something to celebrate are a kind of nourishment too.",
    reversed:
      "Good company can sour through gossip, excess or leaving someone out. Notice how you feel on the way home.",
    question: "Whose company does you good?",
  },
  four_of_cups: {
    upright:
      "Nothing quite appeals, and you have turned inward. The pause may be needed, but it makes an offer easy to overlook.",
    reversed:
      "Interest is stirring after a flat spell. Saying yes to one small thing is a good way back into the swing of life.",
    question: "What is on offer that you have barely looked at?",
  },
  five_of_cups: {
    upright:
      "A loss or a regret fills the whole view. It deserves its grief, and what remains can wait until you are ready to look.",
    reversed:
      "Sorrow is making room for comfort. You can make peace with what happened and still wish it had been different.",
    question: "What do you miss, and what is still here?",
  },
  six_of_cups: {
    upright:
      "A fond memory or a simple kindness brings back a more innocent time. Old pleasures can still be enjoyed today.",
    reversed:
      "The past looks rosier from a distance, which makes it tempting to live there. Take the best of it along as you grow.",
    question: "What did you love as a child?",
  },
  seven_of_cups: {
    upright:
      "So many possibilities, and each one glitters. Enjoy the daydream, knowing that some wishes only work as wishes.",
    reversed:
      "The fantasies fade and the real options are few enough to count. Knowing what matters most makes choosing easier.",
    question: "Which wish would you still want on an ordinary Tuesday?",
  },
  eight_of_cups: {
    upright:
      "Something you put your heart into no longer satisfies. Leaving to look for deeper meaning can be both sad and right.",
    reversed:
      "Half gone and half staying, you linger at the door. It matters whether love or fear is drawing you back.",
    question: "What are you looking for that you can’t find here?",
  },
  nine_of_cups: {
    upright:
      "Contentment: having what you wished for and knowing it. Savour the pleasure and let gratitude have its moment.",
    reversed:
      "Getting what you wanted can feel oddly hollow. More of the same seldom reaches the need that lies underneath.",
    question: "What leaves you truly satisfied?",
  },
  ten_of_cups: {
    upright:
      "The settled happiness of belonging with your people, by birth or by choice. It shows most in ordinary days together.",
    reversed:
      "Close ties are strained, perhaps by a picture of how they ought to look. Real closeness has room for bad days.",
    question: "What does family mean to you now?",
  },
  page_of_cups: {
    upright:
      "A tender feeling, an odd dream or a sweet message asks for attention. Meet it with wonder before you explain it away.",
    reversed:
      "When everything stings a little, hiding in daydreams is tempting. A shy feeling may just need a safe listener.",
    question: "Which feeling are you shy about?",
  },
  knight_of_cups: {
    upright:
      "The heart leads, with an invitation, a romantic gesture or an ideal to follow. Feelings want to be offered to someone.",
    reversed:
      "Lovely words and shifting moods leave little to rely on. Disappointment shows where the dream and the facts part ways.",
    question: "How could you show what you feel?",
  },
  queen_of_cups: {
    upright:
      "Deep listening is a form of care. You can feel what someone else is feeling and stay with it, without having to fix it.",
    reversed:
      "Other people’s feelings have flooded your own. Caring goes better when you know where they end and you begin.",
    question: "Which of these feelings are your own?",
  },
  king_of_cups: {
    upright:
      "Feeling deeply while staying calm is a wisdom of its own. It lets you choose kind words when emotions run high.",
    reversed:
      "A calm surface may be hiding a good deal. Feelings that are pushed down tend to leak out as coldness or quiet pressure.",
    question: "What helps you stay steady without shutting down?",
  },
}
