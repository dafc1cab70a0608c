import type { PackItem } from '@holdall/domain';
import { prepareTemplateDraft, useAppDispatch } from '@holdall/features';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that opens the editor on a new card for `item`, at its first missing input. */
export function useAddItemCard(): (item: PackItem) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (item) => {
    const draft = dispatch(prepareTemplateDraft(item.templateId));
    // Without focusFieldKey, the editor focuses an empty title.
    const focusFieldKey = draft.title === '' ? undefined : item.requiredKeys[0];
    navigation.navigate('CardEditor', { draft, focusFieldKey });
  };
}
