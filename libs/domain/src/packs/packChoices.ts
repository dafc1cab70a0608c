import { z } from 'zod';

/** Ids are not checked against the catalog, so that an archive with a newer pack still loads. */
export const packChoicesSchema = z.object({
  selectedPackIds: z.array(z.string()),
  dismissedPackItemIds: z.array(z.string()),
});

export type PackChoices = z.infer<typeof packChoicesSchema>;
