import { formatFieldValue, type Field } from '@holdall/domain';
import { selectLocale } from '../app/appSlice';
import type { AppThunk } from '../store/types';

export const CLIPBOARD_EXPIRY_SECONDS = 60;

/** Copies the value as it is displayed. */
export function copyFieldValue(field: Field): AppThunk {
  return (_dispatch, getState, { clipboard }) => {
    const text = formatFieldValue(field, selectLocale(getState()));
    return field.isSensitive
      ? clipboard.copySensitiveText(text, CLIPBOARD_EXPIRY_SECONDS)
      : clipboard.copyText(text);
  };
}
