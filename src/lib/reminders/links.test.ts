import { parseReadingUrl } from "./links"

const READING_ID = "0b8f6c1e-5d1a-4c57-9f43-2a7e1d9c6b30"

it.each([
  ["duskleaf://reading/new", {}],
  [`duskleaf://reading/${READING_ID}`, { readingId: READING_ID }],
  ["duskleaf://reading/", null],
  ["duskleaf://reading/new?question=a", null],
  ["duskleaf://oauth?id_token=a", null],
])("parses %s as %j", (url, expected) => {
  expect(parseReadingUrl(url)).toEqual(expected)
})
