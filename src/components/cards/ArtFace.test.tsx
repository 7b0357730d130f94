import { render, screen } from "@testing-library/react-native"

import { ArtFace } from "./ArtFace"

const TOWER = { name: "The Tower", cardKey: "the_tower", width: 40 }

function getMotifPath() {
  return screen.container.queryAll(({ type }) => type === "RNSVGPath")[0]
}

it("replaces the native view of a path that loses its transform", async () => {
  await render(<ArtFace {...TOWER} reversed />)
  const reversedPath = getMotifPath()

  await screen.rerender(<ArtFace {...TOWER} />)

  expect(getMotifPath()).not.toBe(reversedPath)
})
