import { AlertBanner, useAnnouncement, type AlertBannerProps } from '@holdall/ui';
import type { ReactElement } from 'react';
import { PURCHASE_NOTICES, type PurchaseNoticeName } from './purchaseNotices';

export function PurchaseNotice({ name }: { name: PurchaseNoticeName }): ReactElement {
  const notice: AlertBannerProps = PURCHASE_NOTICES[name];
  // AlertBanner announces only the danger tone, and each of these answers a button press.
  useAnnouncement(notice.tone === 'danger' ? undefined : notice.title);
  return <AlertBanner {...notice} />;
}
