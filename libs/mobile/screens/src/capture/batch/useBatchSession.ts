import type { Attachment } from '@holdall/domain';
import {
  discardDraft,
  prepareBlankDraft,
  reportFailure,
  storeDraft,
  useAppDispatch,
} from '@holdall/features';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface BatchSession {
  draftId: string;
  photos: Attachment[];
  setPhotos: Dispatch<SetStateAction<Attachment[]>>;
  isReviewing: boolean;
  setIsReviewing: (isReviewing: boolean) => void;
  /** Call it before leaving with copies of the photos, so that the user is not asked. */
  allowExit: () => void;
  /** Defined while the user is asked whether to leave without the photos. */
  discardPrompt: { onConfirm: () => void; onCancel: () => void } | undefined;
}

/** Keeps the photos in a stored draft until the screen closes, so that they survive a kill. */
export function useBatchSession(): BatchSession {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [blankDraft] = useState(() => dispatch(prepareBlankDraft()));
  const [photos, setPhotos] = useState<Attachment[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isExitAllowedRef = useRef(false);

  useEffect(() => {
    const thunk =
      photos.length > 0
        ? storeDraft({ ...blankDraft, attachments: photos })
        : discardDraft(blankDraft.id);
    dispatch(thunk).catch((error) => dispatch(reportFailure('saveDraft', error)));
  }, [blankDraft, dispatch, photos]);

  function exitSession(action: NavigationAction): void {
    navigation.dispatch(action);
    dispatch(discardDraft(blankDraft.id)).catch((error) =>
      dispatch(reportFailure('saveDraft', error)),
    );
  }

  usePreventRemove(photos.length > 0, ({ data }) => {
    // BatchScanReviewScreen dispatches POP_TO_TOP once it has saved its cards.
    if (isExitAllowedRef.current || data.action.type === 'POP_TO_TOP') {
      exitSession(data.action);
    } else if (!navigation.isFocused()) {
      // Another screen would cover the prompt, so the photos stay in the Vault as a draft.
      navigation.dispatch(data.action);
    } else if (isReviewing) {
      setIsReviewing(false);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    draftId: blankDraft.id,
    photos,
    setPhotos,
    isReviewing,
    setIsReviewing,
    allowExit() {
      isExitAllowedRef.current = true;
    },
    discardPrompt: blockedAction && {
      onConfirm: () => exitSession(blockedAction),
      onCancel: () => setBlockedAction(undefined),
    },
  };
}
