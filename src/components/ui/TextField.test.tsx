import { render, screen } from "@testing-library/react-native"

import "@/lib/i18n/i18n"

import { TextField } from "./TextField"

it("hides the count far below the limit", async () => {
  await render(<TextField label="Name" value="abc" characterLimit={5} />)

  expect(screen.queryByText("3 / 5")).toBeNull()
})

it("counts an emoji as one character", async () => {
  await render(<TextField label="Name" value="abc🌙" characterLimit={5} />)

  expect(screen.getByText("4 / 5")).toBeOnTheScreen()
})

it("sets no native length limit, which would truncate pasted text", async () => {
  await render(<TextField label="Name" value="abcdef" characterLimit={5} />)

  expect(screen.getByLabelText("Name")).not.toHaveProp("maxLength")
})

it("shows an error as an alert", async () => {
  await render(<TextField label="Name" value="" error="Enter a name." />)

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.")
})

it("keeps no padding reset, which would override its padding on a phone", async () => {
  await render(<TextField label="Name" value="" />)

  expect(screen.getByLabelText("Name").props.className).not.toMatch(/\bp[xy]?-0\b/)
})
