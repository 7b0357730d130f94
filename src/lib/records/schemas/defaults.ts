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
    const fields: Fields = input
    // Most stored content is complete, and is returned without a copy.
    let changes: Fields | undefined
    for (const { key, field } of defaults) {
      if (fields[key] === undefined) (changes ??= {})[key] = field.def.defaultValue
    }
    for (const { key, applyItemDefaults } of lists) {
      const items = fields[key]
      if (Array.isArray(items) && items.some(item => applyItemDefaults(item) !== item))
        (changes ??= {})[key] = items.map(applyItemDefaults)
    }
    return (changes ? { ...fields, ...changes } : fields) as z.output<Schema>
  }
}
