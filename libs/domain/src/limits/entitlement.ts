import { z } from 'zod';

export const entitlementSchema = z.object({
  plus: z.boolean(),
  transactionId: z.string().optional(),
  verifiedAt: z.iso.datetime().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
