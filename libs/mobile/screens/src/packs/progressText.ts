import { formatCount, type Completeness, type PackProgress } from '@holdall/domain';

/** "7 details to add" */
export function describeCompleteness({ missingKeyCount }: Completeness): string {
  return missingKeyCount === 0
    ? 'Packs complete'
    : `${formatCount(missingKeyCount, 'detail')} to add`;
}

/** "1 of 4 saved" */
export function describeSavedItems({ savedItemCount, items }: PackProgress): string {
  return items.length === 0 ? 'Nothing to add' : `${savedItemCount} of ${items.length} saved`;
}
