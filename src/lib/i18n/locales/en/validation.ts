export const validation = {
  required: "This can’t be empty.",
  tooLong: "This is a little too long. Shorten it to save.",
  tooMany: "That’s more than fits here. Remove a few to save.",
  tooMuchFormatting: "This has too much formatting. Remove some to save.",
  outOfRange: "Enter a number from 1 to 999.",
  invalid: "Please check this and try again.",
  invalidUrl: "Enter a web address that starts with https://.",
  emptyReading: "Add a card or write an interpretation to save.",
  futureDate: "Choose a time that isn’t in the future.",
  cardNameTooLong: "A card’s name can have up to 80 characters.",
  positionTooLong: "A position can have up to 60 characters.",
  tooManyCards: "A reading can hold up to 100 cards.",
}
