import { z } from "zod"

/** `id` is also the name of the photo's file and its media key on the server. */
export const photoSchema = z.object({
  id: z.uuid(),
  order: z.int().nonnegative(),
  width: z.int().positive(),
  height: z.int().positive(),
})

export type Photo = z.infer<typeof photoSchema>
