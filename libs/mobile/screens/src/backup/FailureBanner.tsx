import type { BackupFailure } from '@holdall/domain';
import { AlertBanner } from '@holdall/ui';
import type { ReactElement } from 'react';
import { FAILURE_MESSAGES } from './failureMessages';

interface FailureBannerProps {
  title: string;
  failure: BackupFailure | undefined;
  /** A sentence that follows the cause. */
  note?: string;
}

/** Shows nothing for a cancellation. */
export function FailureBanner({
  title,
  failure,
  note = '',
}: FailureBannerProps): ReactElement | null {
  if (!failure || failure.reason === 'cancelled') {
    return null;
  }
  return (
    <AlertBanner
      tone="danger"
      title={title}
      message={`${FAILURE_MESSAGES[failure.reason]} ${note}`.trim()}
    />
  );
}
