import { z } from "zod"

type Fields = Record<string, unknown>

/**
 * Returns a function that adds each missing field for which `schema` has a default, also inside
 * lists of objects. Unlike `schema.parse`, it validates nothing and removes nothing.
 */
export function createDefaultsApplier<Schema extends z.ZodObject>(
  schema: Schema,
): (input: z.input<Schema>) => z.output<Schema> {
  const fieldSchemas = Object.entries(schema.shape)
  const defaults = fieldSchemas.flatMap(([key, field]) =>
    field instanceof z.ZodDefault ? { key, field } : [],
  )
  const lists = fieldSchemas.flatMap(([key, field]) =>
    field instanceof z.ZodArray && field.element instanceof z.ZodObject
      ? { key, applyItemDefaults: createDefaultsApplier(field.element) }
      : [],
  )

  return input => {
    const output: Fields = { ...input }
    for (const { key, field } of defaults) {
      if (output[key] === undefined) output[key] = field.def.defaultValue
    }
    for (const { key, applyItemDefaults } of lists) {
      const items = output[key]
      if (Array.isArray(items)) output[key] = items.map(applyItemDefaults)
    }
    return output as z.output<Schema>
  }
}
