import type { CardDraft } from '@holdall/domain';
import {
  discardDraft,
  saveCard,
  selectCardById,
  selectDraftById,
  useAppDispatch,
  useAppSelector,
  useAppStore,
  type SaveCardResult,
} from '@holdall/features';
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRetryAfterUpgrade } from '../plus/useRetryAfterUpgrade';
import { useDraftAutosave } from './useDraftAutosave';

interface EditorSession {
  isNewCard: boolean;
  /** True when the editor opened on a stored draft. */
  isResumed: boolean;
  saveFailure: string | undefined;
  submitForm: () => void;
  /** Defined while the user is asked whether to leave an edited form. */
  discardPrompt: { onConfirm: () => void; onCancel: () => void } | undefined;
}

/** The two ways out of the editor: saving, and leaving with a confirmation. */
export function useEditorSession(form: UseFormReturn<CardDraft>, cardId: string): EditorSession {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const route = useRoute();
  const retryAfterUpgrade = useRetryAfterUpgrade();
  const { haptics } = useServices();
  const { flushDraft, stopAutosave, resumeAutosave } = useDraftAutosave(form);
  const hasStoredDraft = useAppSelector((state) => selectDraftById(state, cardId) !== undefined);
  const [isResumed] = useState(hasStoredDraft);
  const [isNewCard] = useState(() => selectCardById(store.getState(), cardId) === undefined);
  const [saveFailure, setSaveFailure] = useState<string>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(form.formState.isDirty || hasStoredDraft, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (navigation.isFocused()) {
      setBlockedAction(data.action);
    } else {
      // Another screen would cover the prompt, so the form stays in the Vault as a draft.
      flushDraft();
      exitEditor(data.action);
    }
  });

  function exitEditor(action: NavigationAction): void {
    stopAutosave();
    isExitAllowedRef.current = true;
    navigation.dispatch(action);
  }

  async function saveWithoutAutosave(validatedDraft: CardDraft): Promise<SaveCardResult> {
    let result: SaveCardResult | undefined;
    stopAutosave();
    try {
      result = await dispatch(saveCard(validatedDraft));
      return result;
    } finally {
      if (result !== 'saved' && !isExitAllowedRef.current) {
        resumeAutosave();
      }
    }
  }

  async function saveAndExit(validatedDraft: CardDraft): Promise<void> {
    Keyboard.dismiss();
    setSaveFailure(undefined);
    // The draft outlives a failed or blocked save; a successful one deletes it.
    flushDraft();
    const result = await retryAfterUpgrade(() => saveWithoutAutosave(validatedDraft));
    if (result === 'saved') {
      haptics.playEffect('success');
      const { key: stackKey, routes } = navigation.getState();
      const isOpenedFromTab = routes[1]?.key === route.key;
      const action =
        isNewCard || isOpenedFromTab
          ? StackActions.replace('CardDetail', { cardId })
          : StackActions.pop();
      exitEditor({ ...action, source: route.key, target: stackKey });
    }
  }

  const [submitForm] = useAsyncAction(
    {
      operation: 'saveCard',
      failureMessage: 'Everything you entered is still here.',
      onFailure: setSaveFailure,
    },
    async () => {
      if (!isExitAllowedRef.current) {
        await form.handleSubmit(saveAndExit, () => haptics.playEffect('error'))();
      }
    },
  );

  const [discardAndExit] = useAsyncAction(
    { operation: 'saveDraft', failureMessage: 'The draft is still in your vault.' },
    async (action: NavigationAction) => {
      exitEditor(action);
      await dispatch(discardDraft(cardId));
    },
  );

  const discardPrompt = blockedAction && {
    onConfirm: () => discardAndExit(blockedAction),
    onCancel: () => setBlockedAction(undefined),
  };
  return { isNewCard, isResumed, saveFailure, submitForm, discardPrompt };
}
