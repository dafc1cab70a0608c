import { formatCount, isFilledKeyDate, PLAN_LIMITS, type CardDraft } from '@holdall/domain';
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
import { useAppNavigation, type AppNavigation } from '../navigation/useAppNavigation';

function findMessage(result: LaunchResult): string | undefined {
  switch (result.type) {
    case 'cardSaved':
      return result.draft.fields.some(isFilledKeyDate) ? undefined : 'Saved from your shortcut';
    case 'cardLimitReached':
      return `You’ve used all ${PLAN_LIMITS.cards.free} free cards, so your new one is waiting as a draft.`;
    case 'cardIncomplete':
      return 'Holdall didn’t catch all of that. Check the card, then save it.';
    case 'files':
      return result.skippedFileCount > 0
        ? `Holdall takes ${result.files.length} files at a time, so it left out ${formatCount(result.skippedFileCount, 'file')}.`
        : undefined;
    case 'unknownLink':
      return 'Holdall can’t open that link.';
    case 'failed':
      return 'Couldn’t add that yet. Holdall will try again the next time you open it.';
    default:
      return undefined;
  }
}

function openSavedCard(navigation: AppNavigation, { id: cardId, fields }: CardDraft): void {
  const keyDate = fields.find(isFilledKeyDate);
  if (keyDate) {
    navigation.push('WarrantySaved', { cardId, fieldKey: keyDate.key });
  } else {
    navigation.navigate('CardDetail', { cardId });
  }
}

/** Shows the result of each link, search result, shortcut and file from outside the app. */
export function useLaunchActionNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const startCardFromFiles = useStartCardFromFiles();
  const nextResult = useAppSelector(selectNextLaunchResult);

  const openScreen = useEffectEvent((result: LaunchResult) => {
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
        return startCardFromFiles(result.files);
      case 'cardSaved':
        return openSavedCard(navigation, result.draft);
    }
  });

  useEffect(() => {
    if (!nextResult) {
      return;
    }
    dispatch(removeNextLaunchResult());
    openScreen(nextResult);
    const message = findMessage(nextResult);
    if (message !== undefined) {
      showSnackbar({ message });
    }
  }, [dispatch, nextResult, showSnackbar]);
}
