import { isFilledKeyDate, type CardDraft } from '@holdall/domain';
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
import { useCardLimitNotice } from './useCardLimitNotice';

const RESULT_MESSAGES: Partial<Record<LaunchResult['type'], string>> = {
  cardIncomplete: 'Holdall didn’t catch all of that. Check the card, then save it.',
  unknownLink: 'Holdall can’t open that link.',
  failed: 'Couldn’t add that yet. Holdall will try again the next time you open it.',
};

/** Shows the result of each link, search result, shortcut and file from outside the app. */
export function useLaunchActionNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const showCardLimitNotice = useCardLimitNotice();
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

  const showResult = useEffectEvent((result: LaunchResult) => {
    switch (result.type) {
      case 'tab':
        return navigation.navigate('Tabs', { screen: result.tabName }, { pop: true });
      case 'cardLimitReached':
        return showCardLimitNotice(result.draft.id);
      case 'card':
        return navigation.navigate('CardDetail', { cardId: result.cardId });
      case 'editor':
      case 'cardIncomplete':
        // navigate would replace the draft of an editor that is already open.
        return navigation.push('CardEditor', { draft: result.draft });
      case 'files':
        return startCardFromFiles(result.files);
      case 'tooManyFiles':
        return showSnackbar({
          message: `Nothing was added. Send at most ${result.maxFileCount} files at a time.`,
        });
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
