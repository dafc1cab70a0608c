import type { BackupFailureReason } from '@holdall/domain';

export const FAILURE_MESSAGES = {
  cancelled: 'You cancelled it.',
  interrupted: 'Holdall was closed before the backup finished.',
  offline: 'Your phone is offline. Check your connection.',
  notSignedIn: 'You’re not signed in.',
  unreachable: 'Holdall couldn’t reach the backup service. Check your connection.',
  timeout: 'The backup service stopped responding.',
  unauthorized: 'Your sign-in is no longer valid.',
  forbidden: 'The backup service refused access.',
  serverError: 'The backup service is having problems.',
  notFound: 'This backup has been replaced or deleted.',
  tooLarge: 'It’s too large. A cloud backup holds up to 2 GB, and an import up to 16 GB.',
  incompleteUpload: 'The upload didn’t arrive in one piece.',
  keyMissing: 'Your recovery key isn’t on this phone. Choose Back up now to enter it.',
  attachmentUnreadable: 'An attachment can’t be read.',
  notAnArchive: 'This file isn’t a Holdall export. Choose a ZIP file that Holdall made.',
  damaged: 'The file is damaged or incomplete.',
  newerFormat: 'It was made by a newer version of Holdall. Update the app to open it.',
  diskFull: 'Your phone is out of space. Free some up and try again.',
  unknown: 'Something went wrong on this phone.',
} satisfies Record<BackupFailureReason, string>;
