import { z } from 'zod'

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>
  nextCursor: z.ZodNullable<z.ZodString>
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  })
}

/** A phone number as typed; the module that takes it calls `requirePhone`. */
export const typedPhoneSchema = z.string().max(40)
