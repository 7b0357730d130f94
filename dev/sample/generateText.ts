import type { SeededRandom } from "./seededRandom"
import {
  ADJECTIVES,
  OBJECTS,
  PERSON_NAMES,
  QUALITIES,
  TOPICS,
  TOWN_NAMES,
  VERBS,
} from "./vocabulary"

const WORDS_BY_PLACEHOLDER: Record<string, string[]> = {
  adjective: ADJECTIVES,
  object: OBJECTS,
  person: PERSON_NAMES,
  quality: QUALITIES,
  topic: TOPICS,
  town: TOWN_NAMES,
  verb: VERBS,
}

const QUESTION_TEMPLATES = [
  "What am I missing about the {topic}?",
  "How do I {verb} the {topic}?",
  "Is it time to {verb} the {topic} in {town}?",
  "What does {person} need from me?",
  "Where could I find more {quality}?",
  "Why do I feel so {adjective} about the {topic}?",
  "What did {town} teach me about {quality}?",
  "Should I tell {person} about the {topic}?",
]

const SENTENCE_TEMPLATES = [
  "The {object} caught my eye first, and it looked {adjective}.",
  "I have felt {adjective} about the {topic} ever since {town}.",
  "{person} thinks I should {verb} the {topic}.",
  "There is more {quality} in this than I expected.",
  "It reminds me of the {object} we saw at {town}.",
  "Perhaps the {topic} only needs some {quality}.",
  "On the train to {town} I decided to {verb} it.",
  "I read the {object} as {quality} and the {object} as {quality}.",
  "{person} sounded {adjective} on the phone from {town}.",
  "Before I {verb} anything, I want one {adjective} evening.",
  "Walked from {town} to {town} and thought about {quality}.",
  "Last time this came up, the {topic} turned out {adjective}.",
  "What would {person} do with so much {quality}?",
  "This week I could {verb} the {topic} and see how that feels.",
]

function fillTemplate(template: string, random: SeededRandom): string {
  return template.replace(/\{(\w+)\}/g, (_, placeholder: string) =>
    random.pickZipf(WORDS_BY_PLACEHOLDER[placeholder] ?? []),
  )
}

export function generateQuestion(random: SeededRandom): string {
  return fillTemplate(random.pickUniform(QUESTION_TEMPLATES), random)
}

function generateSentences(sentenceCount: number, random: SeededRandom): string[] {
  return random
    .pickDistinct(SENTENCE_TEMPLATES, sentenceCount)
    .map(template => fillTemplate(template, random))
}

export function generateParagraph(random: SeededRandom): string {
  return generateSentences(random.getInteger(2, 5), random).join(" ")
}

/** Returns HTML in the stored form. */
export function generateInterpretation(random: SeededRandom): string {
  const blocks = Array.from(
    { length: random.getInteger(1, 4) },
    () => `<p>${generateParagraph(random)}</p>`,
  )
  if (random.getBoolean(0.2)) {
    const items = generateSentences(3, random).map(sentence => `<li>${sentence}</li>`)
    blocks.push(`<ul>${items.join("")}</ul>`)
  }
  if (random.getBoolean(0.4)) {
    blocks.push(
      fillTemplate("<p>In a word: <b>{quality}</b>. I feel <i>{adjective}</i>.</p>", random),
    )
  }
  return blocks.join("")
}
