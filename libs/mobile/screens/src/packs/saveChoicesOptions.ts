/** The useAsyncAction options of every handler that writes pack choices. */
export const SAVE_CHOICES_OPTIONS = {
  operation: 'savePackChoices',
  failureMessage: 'Couldn’t save your choice.',
} as const;
