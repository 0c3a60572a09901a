import { z } from 'zod';

/**
 * Wraps an array schema that a request may fill with thousands of items, so that validation ends at
 * the first invalid item. zod would otherwise block the event loop to build an issue for each.
 */
export function stopAtFirstInvalidItem<Item extends z.ZodType>(arraySchema: z.ZodArray<Item>) {
  return z.preprocess((items: z.input<Item>[]) => {
    if (!Array.isArray(items)) return items;
    const invalidIndex = items.findIndex((item) => !z.validate(arraySchema.element, item));
    return invalidIndex < 0 ? items : items.slice(0, invalidIndex + 1);
  }, arraySchema);
}
