import { getFaceDetail } from "./drawing/geometry"
import { renderCardSvg } from "./renderCardSvg"

function renderName(name: string, width: number): string {
  return renderCardSvg(
    { name, cardKey: null },
    { detail: getFaceDetail(width), getColor: token => token },
  )
}

it("escapes markup in a name", () => {
  expect(renderName("<script>", 100)).toContain(">&lt;script&gt;</text>")
})

it.each([
  [83, false],
  [84, true],
])("at width %i includes the name: %s", (width, expected) => {
  expect(renderName("Trust", width).includes("Trust")).toBe(expected)
})
