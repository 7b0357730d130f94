import { createJsonLimitChecker } from "./jsonLimits"

function checkChunks(...chunks: string[]): void {
  const checkChunk = createJsonLimitChecker()
  for (const chunk of chunks) checkChunk(Buffer.from(chunk))
}

it.each([
  ["2.5 million records", '{"records":[' + "{},".repeat(2_500_000)],
  ["15 million numbers", '{"records":[' + "0,".repeat(15_000_000)],
  ["a record with 10,000 cards", '{"records":[{"cards":[' + "{},".repeat(10_000)],
  ["30,000 nested lists", "[".repeat(30_000)],
])("rejects %s", (_, text) => {
  expect(() => checkChunks(text)).toThrow("size_limit_exceeded")
})

it("ignores brackets in a string whose escaped quote spans two chunks", () => {
  expect(() => checkChunks('["\\', '"' + "[".repeat(30_000) + '"]')).not.toThrow()
})
