import { appendText, insertCapturedText, joinIntoLine, type CardDraft } from '@holdall/domain';
import { createContext, use } from 'react';

/** A text input of the editor. A field is named by its key, because its index can change. */
export type InputTarget = 'title' | 'notes' | { fieldKey: string };

export interface ResolvedInput {
  target: InputTarget;
  path: 'title' | 'notes' | `fields.${number}.value`;
  label: string;
  /** Returns the value that the input had when it was resolved, with `text` entered into it. */
  buildValue: (text: string) => string;
}

export const ReportFocusContext = createContext<((target: InputTarget) => void) | undefined>(
  undefined,
);

/** Returns the `onFocus` handler that makes an input the target of Voice and Scan text. */
export function useFocusReport(): (target: InputTarget) => void {
  const reportFocus = use(ReportFocusContext);
  return (target) => reportFocus?.(target);
}

/** Without a target, or when its field has been removed, text goes to an empty title or to notes. */
export function resolveInput(
  draft: CardDraft,
  target: InputTarget | undefined,
  locale: string,
): ResolvedInput {
  const { title, notes, fields } = draft;
  const index =
    typeof target === 'object' ? fields.findIndex(({ key }) => key === target.fieldKey) : -1;
  const field = fields[index];
  if (field) {
    const { key, label, type, value } = field;
    return {
      target: { fieldKey: key },
      path: `fields.${index}.value`,
      label,
      buildValue: (text) => insertCapturedText({ type, value }, text, locale),
    };
  }
  if (target === 'title' || (target !== 'notes' && title === '')) {
    return {
      target: 'title',
      path: 'title',
      label: 'Title',
      buildValue: (text) => appendText(title, joinIntoLine(text), ' '),
    };
  }
  return {
    target: 'notes',
    path: 'notes',
    label: 'Notes',
    buildValue: (text) => appendText(notes, text, '\n'),
  };
}
