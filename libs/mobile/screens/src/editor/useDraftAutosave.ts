import { cardDraftSchema, type CardDraft } from '@holdall/domain';
import {
  reportFailure,
  selectLifecycleState,
  storeDraft,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

const AUTOSAVE_INTERVAL_MS = 500;

interface DraftAutosave {
  /** Stores the form's current values at once. */
  flushDraft: () => void;
  /** Call it before a save or discard; a later change would store the deleted draft again. */
  stopAutosave: () => void;
  /** Also stores what changed while it was stopped. */
  resumeAutosave: () => void;
}

/** Stores the form as a draft while it changes, so that it survives the process being killed. */
export function useDraftAutosave({
  getValues,
  subscribe,
}: UseFormReturn<CardDraft>): DraftAutosave {
  const dispatch = useAppDispatch();
  const lifecycleState = useAppSelector(selectLifecycleState);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStoppedRef = useRef(false);

  function stopAutosave(): void {
    isStoppedRef.current = true;
  }

  const flushDraft = useCallback(() => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    if (isStoppedRef.current) {
      return;
    }
    // Parsing makes a deep copy: the form mutates its values, and the store freezes what it gets.
    const draft = cardDraftSchema.parse(getValues());
    dispatch(storeDraft(draft)).catch((error) => dispatch(reportFailure('saveDraft', error)));
  }, [dispatch, getValues]);

  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The form also notifies when inputs mount, without a change.
        const json = JSON.stringify(values);
        if (json !== previousJson) {
          previousJson = json;
          timeoutRef.current ??= setTimeout(flushDraft, AUTOSAVE_INTERVAL_MS);
        }
      },
    });
  }, [flushDraft, getValues, subscribe]);

  // Timers stop in the background, so a lifecycle change or an unmount ends the wait.
  useEffect(
    () => () => {
      if (timeoutRef.current !== undefined) {
        flushDraft();
      }
    },
    [flushDraft, lifecycleState],
  );

  function resumeAutosave(): void {
    isStoppedRef.current = false;
    flushDraft();
  }

  return { flushDraft, stopAutosave, resumeAutosave };
}
