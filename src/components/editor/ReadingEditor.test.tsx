import { screen } from "@testing-library/react-native"

import * as cardFaceModule from "@/components/cards/CardFace"
import { enterCards, fillField, renderNewReading, typeInterpretation } from "@test/editor"
import { pressButton } from "@test/renderApp"

// The spy calls through, so it only counts the renders.
const renderCardFace = jest.spyOn(cardFaceModule, "CardFace")

it.each([
  ["question", (text: string) => fillField("Question", text)],
  ["interpretation", (text: string) => typeInterpretation(`<p>${text}</p>`)],
  ["note", (text: string) => fillField("Notes", text)],
])("renders no card face while the %s is typed", async (_name, typeText) => {
  await renderNewReading()
  await enterCards("The Sun")
  await pressButton("Notes")
  await screen.findByRole("button", { name: "Card 1, The Sun" })
  expect(renderCardFace).toHaveBeenCalled()
  renderCardFace.mockClear()

  for (const text of ["W", "Wh", "Why"]) await typeText(text)

  expect(renderCardFace).not.toHaveBeenCalled()
})
