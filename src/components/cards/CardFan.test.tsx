import { render, screen } from "@testing-library/react-native"

import { CardFan } from "./CardFan"

const CARDS = ["the_sun", "the_moon", "the_star"].map(cardKey => ({ name: "", cardKey }))

it.each([
  ["narrow", 40, 1],
  ["narrow", 64, 3],
  ["wide", 40, 3],
] as const)("a %s fan of %i-point cards draws %i motifs", async (variant, cardWidth, expected) => {
  await render(<CardFan cards={CARDS} cardWidth={cardWidth} variant={variant} />)

  expect(screen.container.queryAll(({ type }) => type === "RNSVGSvg")).toHaveLength(expected)
})
