import { proposeColumnMapping } from "./proposeColumnMapping"
import { assignColumnField } from "./reconcileColumns"
import { readTable } from "../table/readTable"

function proposeFields(text: string): string[] {
  return proposeColumnMapping(readTable(text)).map(({ field }) => field)
}

it.each([
  "DATE,QUESTION,DECK USED,CARDS DRAWN,MEANING",
  "reading_date,question,deckName,cardNames,interpretation",
  "Datum,Frage,Kartendeck,Tageskarte,Deutung",
  "Fecha,Pregunta,Baraja,Cartas,Interpretación",
  "Date du tirage,Question posée,Jeu de cartes,Cartes tirées,Interprétation",
])("recognizes the headers %s", headers => {
  expect(proposeFields(`${headers}\n2024-05-14,Why?,Tide,Otter,Play more`)).toEqual([
    "date",
    "question",
    "deck",
    "cards",
    "interpretation",
  ])
})

it.each([
  ["Obstacle", "Five of Wands", "cards"],
  ["Past", "Otter", "cards"],
  ["Outcome", "The Sun", "cards"],
  ["Outcome", "I got the flat", "outcome"],
  ["Position", "Upright", "reversed"],
  ["Position", "Rev", "reversed"],
  ["Mood", "down", "notes"],
  ["Card #", "1", "notes"],
  ["Court card?", "No", "notes"],
  ["Weekday", "Sun", "notes"],
  ["Month", "May", "notes"],
  ["What do you think the card means?", "Rest", "interpretation"],
  ["Number of cards", "3", "notes"],
  ["Weather", "Sun", "notes"],
  ["How did the cards feel?", "Kinder than I had expected them to be", "notes"],
  ["Energy", "7", "notes"],
  ["Rating", "4/5", "notes"],
  ["Time", "morning", "notes"],
  ["Title", "New moon check-in", "question"],
  ["Last edited", "2024-06-01", "notes"],
  ["Suit", "Major", "notes"],
  ["What did you ask?", "Move?", "question"],
  ["What I asked", "Move?", "question"],
  ["Who asked?", "Noor", "querent"],
  ["Für wen", "Noor", "querent"],
  ["Etiquetas", "casa", "tags"],
  ["Days since", "12", "ignored"],
  ["Card meaning", "Joy", "interpretation"],
])("maps a column %j that holds %j to %s", (header, value, expected) => {
  expect(proposeFields(`When,Card,${header}\n2024-05-14,The Moon,${value}`)).toEqual([
    "date",
    "cards",
    expected,
  ])
})

it("prefers a question column to a title", () => {
  expect(proposeFields("Title,Date,Question\nMonday,2024-05-14,Why?")).toEqual([
    "notes",
    "date",
    "question",
  ])
})

it("prefers the date of the reading to the timestamp of a form", () => {
  expect(proposeFields("Timestamp,Date of reading,Card\n2024-06-01 08:00,2024-05-14,Sun")).toEqual([
    "notes",
    "date",
    "cards",
  ])
})

it("moves the previous date column into the notes when another is assigned", () => {
  const columns = proposeColumnMapping(readTable("Date,Edited,Card\n2024-05-14,2024-06-01,Sun"))

  expect(assignColumnField(columns, 1, "date").map(({ field }) => field)).toEqual([
    "notes",
    "date",
    "cards",
  ])
})
