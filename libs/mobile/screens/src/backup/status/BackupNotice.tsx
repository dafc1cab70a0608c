import { isTransientFailure, type BackupFailure } from '@holdall/domain';
import {
  selectBackupFailure,
  selectBackupQuestion,
  selectBackupSetup,
  selectCardById,
  useAppSelector,
  type BackupQuestion,
} from '@holdall/features';
import { AlertBanner } from '@holdall/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { FAILURE_MESSAGES } from '../failureMessages';

const QUESTION_MESSAGES = {
  otherInstallation: 'Your latest backup came from another phone or an earlier installation.',
  mostCardsMissing: 'Your vault has lost more than half of its cards since the last backup.',
} satisfies Record<BackupQuestion, string>;

function describeFailure(
  failure: BackupFailure,
  { cardTitle, isSetUp }: { cardTitle?: string; isSetUp: boolean },
): string {
  if (cardTitle !== undefined) {
    return failure.reason === 'attachmentUnreadable'
      ? `An attachment on “${cardTitle}” can’t be read. Remove or replace it, then back up again.`
      : `“${cardTitle}” has a damaged detail. Edit or delete that card, then back up again.`;
  }
  const message = FAILURE_MESSAGES[failure.reason];
  if (failure.reason === 'notSignedIn' || failure.reason === 'unauthorized') {
    return `${message} Choose Back up now to sign in.`;
  }
  return isSetUp && isTransientFailure(failure)
    ? `${message} Holdall tries again when it next starts.`
    : message;
}

/** Explains why the last attempt did not upload. */
export function BackupNotice(): ReactElement | null {
  const { isSetUp } = useAppSelector(selectBackupSetup);
  const question = useAppSelector(selectBackupQuestion);
  const failure = useAppSelector(selectBackupFailure);
  const cardTitle = useAppSelector((state) =>
    failure?.cardId ? selectCardById(state, failure.cardId)?.title : undefined,
  );
  if (question) {
    return (
      <AlertBanner
        tone="warning"
        title="Backup paused"
        message={`${QUESTION_MESSAGES[question]} Choose Back up now to decide what to keep.`}
      />
    );
  }
  if (failure) {
    return (
      <AlertBanner
        tone="danger"
        icon={CloudOff}
        title="Backup unavailable"
        message={describeFailure(failure, { cardTitle, isSetUp })}
      />
    );
  }
  return null;
}
