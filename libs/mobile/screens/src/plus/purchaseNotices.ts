import type { PurchaseStatus } from '@holdall/features';
import type { AlertBannerProps } from '@holdall/ui';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';

export const PURCHASE_NOTICES = {
  storeUnavailable: {
    tone: 'warning',
    icon: CloudOff,
    title: 'Can’t reach the store',
    message: 'Check that you’re online and signed in to your phone’s app store.',
  },
  pending: {
    tone: 'warning',
    icon: Clock,
    title: 'Purchase pending',
    message: 'It’s waiting for approval or payment. Plus unlocks as soon as it goes through.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Please try again. If you were charged, tap Restore purchase.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'Check that you’re signed in to the store account that bought Plus.',
  },
  restored: {
    tone: 'success',
    title: 'Purchase restored',
    message: 'Plus is active on this phone.',
  },
} satisfies Record<string, AlertBannerProps>;

export type PurchaseNoticeName = keyof typeof PURCHASE_NOTICES;

type NoticeByStatus = Record<PurchaseStatus, PurchaseNoticeName | undefined>;

// The owned and pending states show through the entitlement, which can change later.
export const BUY_NOTICES: NoticeByStatus = {
  owned: undefined,
  pending: undefined,
  cancelled: 'cancelled',
  notOwned: 'failed',
  unknown: 'failed',
};

export const RESTORE_NOTICES: NoticeByStatus = {
  owned: 'restored',
  pending: undefined,
  cancelled: undefined,
  notOwned: 'nothingToRestore',
  unknown: 'storeUnavailable',
};
