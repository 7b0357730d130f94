import { createCardParser, type ParserDeck } from "./cardParser"
import { splitCardLine } from "./splitCardLine"

const TAROT: ParserDeck = { cardSystem: "rider_waite" }

function buildOracle(...names: string[]): ParserDeck {
  const ownCards = names.map(name => ({ name, cardKey: null, isFreeText: false }))
  return { cardSystem: "custom", ownCards }
}

/** Formats each card as `position=name↓[note]`. */
function formatLine(line: string, deck: ParserDeck): string {
  const parser = createCardParser(deck, "en")
  const cards = splitCardLine(line, parser).map(({ position, text, note }) => {
    const { name, reversed } = parser.parseCard(text).card
    return [position && `${position}=`, name, reversed ? "↓" : "", note && `[${note}]`].join("")
  })
  return cards.join(" | ")
}

it.each([
  ["hermit, moon and sun", "The Hermit | The Moon | The Sun"],
  ["sun & moon, and star", "The Sun | The Moon | The Star"],
  ["Mond und Sonne", "The Moon | The Sun"],
  ["la luna y el sol", "La Luna | El Sol"],
  ["l'étoile et puis le monde", "L'Étoile | Le Monde"],
  ["1. sun 2. moon", "The Sun | The Moon"],
  ["sun→moon", "The Sun | The Moon"],
  ["Sun. Moon.", "The Sun | The Moon"],
])("splits %j at its conjunctions", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each([
  ["Six of wands the moon reversed the hanged man.", "Six of Wands | The Moon↓ | The Hanged Man"],
  ["zwei der stäbe umgekehrt der mond", "Zwei der Stäbe↓ | Der Mond"],
  ["as de oros la torre al revés el sol", "As de Oros | La Torre↓ | El Sol"],
  ["le pendu à l'envers roi de coupes", "Le Pendu↓ | Roi de Coupes"],
  ["empress 3 of cups sun", "The Empress | Three of Cups | The Sun"],
  ["2oC 3oW", "Two of Cups | Three of Wands"],
])("splits %j, which has no separator", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each([
  "Sun and Shadow",
  "Moon Priestess",
  "The Moon Priestess",
  "Bear - Strength",
  "King and Queen",
  "19 The Tower",
  "10:10",
])("keeps %j as one free-text card", line => {
  expect(formatLine(line, { cardSystem: null })).toBe(line)
})

it.each(["moon, rev, sun", "moon, R, sun", "moon; umg.; sun", "moon, inv, sun, up"])(
  "attaches the detached mark in %j to the preceding card",
  line => {
    expect(formatLine(line, TAROT)).toBe("The Moon↓ | The Sun")
  },
)

it.each([
  ["3, 4 and 8 of wands", "Three of Wands | Four of Wands | Eight of Wands"],
  ["king rx and queen of cups", "King of Cups↓ | Queen of Cups"],
  ["3 and 4 of wands reversed", "Three of Wands | Four of Wands↓"],
  ["dos, tres y sota de oros", "Two of Pentacles | Three of Pentacles | Sota de Oros"],
  ["3 et 4 d'épées", "Three of Swords | Four of Swords"],
  ["Kelche 3, 4 und 8", "Three of Cups | Four of Cups | Eight of Cups"],
])("applies the shared suit in %j", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each([
  ["**3, 4 and 8 of wands**", "Three of Wands | Four of Wands | Eight of Wands"],
  ["3, *4* and `8` of wands", "Three of Wands | Four of Wands | Eight of Wands"],
  ["[3, 4 and 8 of wands]", "Three of Wands | Four of Wands | Eight of Wands"],
  ["**Past:** _moon rx_, __Otter__", "Past=The Moon↓ | Otter"],
  ["* three_of_cups\n* the_sun", "Three of Cups | The Sun"],
  ["<b>3, 4 and 8 of cups</b>&nbsp;", "Three of Cups | Four of Cups | Eight of Cups"],
])("ignores the markup in %j", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each([
  ["IV, 8 of wands", "The Emperor | Eight of Wands"],
  ["13, 8 of wands", "Death | Eight of Wands"],
  ["4, 8oW", "The Emperor | Eight of Wands"],
  ["8 of wands, 4", "Eight of Wands | The Emperor"],
])("reads the number in %j as a major card", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each([
  ["The Moon reversed - fog lifts", "The Moon↓[fog lifts]"],
  [
    "Past: moon – foggy, a little sad, sun: warm",
    "Past=The Moon[foggy, a little sad] | The Sun[warm]",
  ],
  ["XIX - warm", "The Sun[warm]"],
  ["Stay - sun; Go = moon", "Stay=The Sun | Go=The Moon"],
  ["1:10 of cups, 2:sun", "1=Ten of Cups | 2=The Sun"],
])("separates the positions and remarks in %j", (line, expected) => {
  expect(formatLine(line, TAROT)).toBe(expected)
})

it.each(["1 14 33", "1-14-33", "rider fox key", "1 Rider 14 Fox 33 Key"])(
  "reads %j as three Lenormand cards",
  line => {
    const parser = createCardParser({ cardSystem: "lenormand" }, "en")

    expect(
      splitCardLine(line, parser).map(({ text }) => parser.parseCard(text).card.cardKey),
    ).toEqual(["lenormand_rider", "lenormand_fox", "lenormand_key"])
  },
)

it.each([
  ["7 of feathers", "Seven of Feathers", "seven_of_swords"],
  ["queen of feather", "Queen of Feathers", "queen_of_swords"],
  ["ace of sea shells", "Ace of Sea Shells", "ace_of_cups"],
  ["two of blades", "Two of Blades", "two_of_wands"],
  ["Two of Swords", "Two of Feathers", "two_of_swords"],
])("reads %j by the deck's own suits", (text, name, cardKey) => {
  const suitNames = { wands: "Blades", cups: "Sea Shells", swords: "Feathers", pentacles: null }

  expect(createCardParser({ ...TAROT, suitNames }, "en").parseCard(text).card).toMatchObject({
    name,
    cardKey,
  })
})

it.each([
  ["stop, look, listen, Go!", "Stop, Look, Listen | Go!"],
  ["Advice: stop, look, listen rx; owl", "Advice=Stop, Look, Listen↓ | Owl"],
  ["owl and stop, look, listen", "Owl | Stop, Look, Listen"],
  ["ete/hiver, owl", "Été/Hiver | Owl"],
  ["Note: Breathe", "Note: Breathe"],
  ["owl and fox", "Owl | Fox"],
  ["fox and owl", "Fox and Owl"],
  ["Fox Owl", "Fox Owl"],
  ["roles reversed, owl ↓", "Roles Reversed | Owl↓"],
  ["The Star and The Moon", "The Star and The Moon"],
  ["Now: 12:12", "Now=12:12"],
])("reads %j by an oracle deck's own names", (line, expected) => {
  const deck = buildOracle(
    "Stop, Look, Listen",
    "Été/Hiver",
    "Note: Breathe",
    "Owl",
    "Fox",
    "Fox and Owl",
    "Roles Reversed",
  )

  expect(formatLine(line, deck)).toBe(expected)
})

it("prefers an own name to shorthand", () => {
  const ownCards = [{ name: "Universe", cardKey: null, isFreeText: true }]

  expect(createCardParser({ ...TAROT, ownCards }, "en").parseCard("universe").card).toEqual({
    name: "Universe",
    cardKey: null,
    isFreeText: true,
    reversed: false,
  })
})
