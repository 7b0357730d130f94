import { z } from "zod"

import { buildCard, buildReadingContent } from "@test/factories"

import { applyRecordDefaults, RECORD_TYPES } from "./recordTypes"
import { profileContentSchema } from "./schemas/profile"
import openApi from "../../../server/openapi.json"

const LIMIT_KEYWORDS = ["minLength", "maxLength", "minItems", "maxItems", "minimum", "maximum"]
const CONTENT_TYPES = Object.entries({ ...RECORD_TYPES, profile: { schema: profileContentSchema } })

/** Flattens a JSON Schema to lines such as ".cards[].name maxLength 80". */
function listConstraints(schema, path = ""): string[] {
  if (schema.$ref) {
    return listConstraints(openApi.components.schemas[schema.$ref.split("/").at(-1)], path)
  }
  return [
    ...LIMIT_KEYWORDS.filter(key => key in schema).map(key => `${path} ${key} ${schema[key]}`),
    ...(schema.type === "null" ? [`${path} nullable`] : []),
    ...(schema.enum ?? []).map(value => `${path} accepts ${value}`),
    ...(schema.anyOf ?? []).flatMap(option => listConstraints(option, path)),
    ...(schema.items ? listConstraints(schema.items, `${path}[]`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) => [
      `${path}.${key} ${schema.required?.includes(key) ? "required" : "optional"}`,
      ...listConstraints(property, `${path}.${key}`),
    ]),
  ].sort()
}

it.each(CONTENT_TYPES)("has the server's fields and limits for a %s", (recordType, { schema }) => {
  const serverSchema = { $ref: `${recordType[0].toUpperCase()}${recordType.slice(1)}Content` }

  const constraints = listConstraints(z.toJSONSchema(schema, { io: "input" }))

  expect(constraints).toEqual(listConstraints(serverSchema))
})

it("rejects a reading whose cards share an id", () => {
  const card = buildCard()

  const result = RECORD_TYPES.reading.schema.safeParse(buildReadingContent({ cards: [card, card] }))

  expect(result.error?.issues).toMatchObject([{ path: ["cards"], message: "duplicateId" }])
})

describe("applyRecordDefaults", () => {
  it("adds a missing field to each card", () => {
    const content = applyRecordDefaults("reading", { cards: [{ name: "Otter" }] })

    expect(content.cards).toMatchObject([{ name: "Otter", deckNameText: null }])
  })

  it("keeps a value that is present", () => {
    const content = applyRecordDefaults("reading", { cards: [{ deckNameText: "Tide" }] })

    expect(content.cards).toMatchObject([{ deckNameText: "Tide" }])
  })
})
