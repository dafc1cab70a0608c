import type { PackItem } from '@holdall/domain';
import { setPackItemsDismissed, useAppDispatch } from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useAsyncAction } from '../common/useAsyncAction';
import { SAVE_CHOICES_OPTIONS } from './saveChoicesOptions';

interface ItemDismissal {
  /** Shows `message` with Undo. */
  dismissItems: (items: readonly PackItem[], message: string) => void;
  restoreItems: (items: readonly PackItem[]) => void;
}

export function useItemDismissal(): ItemDismissal {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();

  function setDismissed(items: readonly PackItem[], isDismissed: boolean): Promise<void> {
    const itemIds = items.map((item) => item.id);
    return dispatch(setPackItemsDismissed(itemIds, isDismissed));
  }

  const [restoreItems] = useAsyncAction(SAVE_CHOICES_OPTIONS, (items: readonly PackItem[]) =>
    setDismissed(items, false),
  );
  const [dismissItems] = useAsyncAction(
    SAVE_CHOICES_OPTIONS,
    async (items: readonly PackItem[], message: string) => {
      await setDismissed(items, true);
      showSnackbar({ message, action: { label: 'Undo', onPress: () => restoreItems(items) } });
    },
  );
  return { dismissItems, restoreItems };
}
