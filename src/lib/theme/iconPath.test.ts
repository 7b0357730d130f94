import { getIconPath } from "./iconPath"
import * as icons from "./icons"

it("writes only path commands and numbers for every icon", () => {
  const paths = Object.values(icons).map(icon => getIconPath(icon))

  expect(paths.filter(path => !/^m[mlhvcsqtaz\d\s.,-]+$/i.test(path))).toEqual([])
})

it("starts each relative path at the origin", () => {
  expect(getIconPath(icons.X)).toBe("M0 0M18 6 6 18M0 0m6 6 12 12")
})
