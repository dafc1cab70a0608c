import type { Field } from '@holdall/domain';
import { CLIPBOARD_EXPIRY_SECONDS, copyFieldValue, useAppDispatch } from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

/** Returns a press handler that copies a field's value and confirms it. */
export function useCopyField(): (field: Field) => void {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { haptics, platform } = useServices();
  const [copyField] = useAsyncAction(
    { operation: 'copyValue', failureMessage: 'Couldn’t copy that.' },
    async (field: Field) => {
      await dispatch(copyFieldValue(field));
      haptics.playEffect('success');
      const hasExpiry = field.isSensitive && platform === 'ios';
      const expiryText = hasExpiry ? ` for ${CLIPBOARD_EXPIRY_SECONDS} seconds` : '';
      showSnackbar({ message: `${field.label} copied${expiryText}` });
    },
  );
  return copyField;
}
