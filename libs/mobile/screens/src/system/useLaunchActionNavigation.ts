import {
  formatCount,
  isFilledKeyDate,
  PLAN_LIMITS,
  type CardDraft,
  type IncomingFile,
} from '@holdall/domain';
import {
  removeNextLaunchResult,
  selectNextLaunchResult,
  useAppDispatch,
  useAppSelector,
  type LaunchResult,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useEffect, useEffectEvent } from 'react';
import { useStartCardFromFiles } from '../capture/useStartCardFromFiles';
import { useAppNavigation } from '../navigation/useAppNavigation';

const RESULT_MESSAGES: Partial<Record<LaunchResult['type'], string>> = {
  cardLimitReached: `You’ve used all ${PLAN_LIMITS.cards.free} free cards, so your new one is waiting as a draft.`,
  cardIncomplete: 'Holdall didn’t catch all of that. Check the card, then save it.',
  unknownLink: 'Holdall can’t open that link.',
  failed: 'Couldn’t add that yet. Holdall will try again the next time you open it.',
};

/** Shows the result of each link, search result, shortcut and file from outside the app. */
export function useLaunchActionNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const startCardFromFiles = useStartCardFromFiles();
  const nextResult = useAppSelector(selectNextLaunchResult);

  function showSavedCard({ id: cardId, title, fields }: CardDraft): void {
    const keyDate = fields.find(isFilledKeyDate);
    if (keyDate) {
      navigation.push('WarrantySaved', { cardId, fieldKey: keyDate.key });
      return;
    }
    // The request can be days old, so it does not replace what the user opened the app for.
    showSnackbar({
      message: `Saved “${title}”`,
      action: { label: 'Open', onPress: () => navigation.navigate('CardDetail', { cardId }) },
    });
  }

  function showFiles(files: IncomingFile[], skippedFileCount: number): void {
    startCardFromFiles(files);
    if (skippedFileCount > 0) {
      showSnackbar({
        message: `Holdall takes ${files.length} files at a time, so it left out ${formatCount(skippedFileCount, 'file')}.`,
      });
    }
  }

  const showResult = useEffectEvent((result: LaunchResult) => {
    switch (result.type) {
      case 'tab':
        return navigation.navigate('Tabs', { screen: result.tabName }, { pop: true });
      case 'cardLimitReached':
        return navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true });
      case 'card':
        return navigation.navigate('CardDetail', { cardId: result.cardId });
      case 'editor':
      case 'cardIncomplete':
        // navigate would replace the draft of an editor that is already open.
        return navigation.push('CardEditor', { draft: result.draft });
      case 'files':
        return showFiles(result.files, result.skippedFileCount);
      case 'cardSaved':
        return showSavedCard(result.draft);
    }
  });

  useEffect(() => {
    if (!nextResult) {
      return;
    }
    dispatch(removeNextLaunchResult());
    showResult(nextResult);
    const message = RESULT_MESSAGES[nextResult.type];
    if (message !== undefined) {
      showSnackbar({ message });
    }
  }, [dispatch, nextResult, showSnackbar]);
}
