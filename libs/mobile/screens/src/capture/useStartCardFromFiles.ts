import type { IncomingFile } from '@holdall/domain';
import { prepareBlankDraft, useAppDispatch } from '@holdall/features';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that opens a new card on `files`. The editor attaches and deletes them. */
export function useStartCardFromFiles(): (files: IncomingFile[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (files) =>
    navigation.push('CardEditor', {
      draft: dispatch(prepareBlankDraft()),
      input: { type: 'incomingFiles', files },
    });
}
