import { z } from 'zod';
import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';

/**
 * A declined Ask to Buy request sends no event, and an unanswered one expires after 24 hours.
 * Google Play reports a pending purchase on every query, which renews `pendingAt`.
 */
const PENDING_TIMEOUT_MS = MILLISECONDS_PER_DAY;

export const entitlementSchema = z.object({
  plus: z.boolean(),
  transactionId: z.string().optional(),
  verifiedAt: z.iso.datetime().optional(),
  /** When the store last reported a purchase that awaits approval or payment. */
  pendingAt: z.iso.datetime().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's answer about Plus. `unknown` means that it gave no definite one. */
export type Ownership =
  { status: 'owned'; transactionId: string } | { status: 'pending' | 'notOwned' | 'unknown' };

/** Returns the entitlement after the store's answer. Only `notOwned` revokes Plus. */
export function applyOwnership(
  entitlement: Entitlement,
  ownership: Ownership,
  now: Date,
): Entitlement {
  switch (ownership.status) {
    case 'owned':
      return { plus: true, transactionId: ownership.transactionId, verifiedAt: now.toISOString() };
    case 'notOwned':
      return { plus: false, verifiedAt: now.toISOString() };
    case 'pending':
      return { ...entitlement, pendingAt: now.toISOString() };
    case 'unknown':
      return entitlement;
  }
}

/** `now` is an ISO instant. */
export function isPurchasePending({ plus, pendingAt }: Entitlement, now: string): boolean {
  if (plus || pendingAt === undefined) {
    return false;
  }
  return Date.parse(now) - Date.parse(pendingAt) < PENDING_TIMEOUT_MS;
}
