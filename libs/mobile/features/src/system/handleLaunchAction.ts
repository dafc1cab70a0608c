import {
  buildCardFormSchema,
  buildRequestedDraft,
  parseAppLink,
  getLocalDate,
  type CardDraft,
  type IncomingFile,
  type LaunchAction,
} from '@holdall/domain';
import type { QueuedLaunchAction } from '@holdall/services';
import { selectDefaultCurrency, selectLocale } from '../app/appSlice';
import { createTemporaryDirectory } from '../app/temporaryFiles';
import { selectCardById } from '../cards/cardSelectors';
import { saveCard } from '../cards/saveCard';
import { selectDraftById } from '../drafts/draftsSlice';
import { storeDraft } from '../drafts/draftThunks';
import type { AppThunk } from '../store/types';
import { addLaunchResult, type LaunchResult } from './systemSlice';

type FilesAction = Extract<LaunchAction, { type: 'files' }>;
type UrlAction = Extract<LaunchAction, { url: string }>;

/** Stores `draft` for the user to finish when it cannot become a card. */
function saveShortcutDraft(draft: CardDraft): AppThunk<LaunchResult> {
  return async (dispatch, getState) => {
    const validation = buildCardFormSchema(selectLocale(getState())).safeParse(draft);
    if (!validation.success || draft.fields.some((field) => field.required && field.value === '')) {
      await dispatch(storeDraft(draft));
      return { type: 'cardIncomplete', draft };
    }
    if ((await dispatch(saveCard(validation.data))) === 'cardLimitReached') {
      await dispatch(storeDraft(draft));
      return { type: 'cardLimitReached', draft };
    }
    return { type: 'cardSaved', draft: validation.data };
  };
}

/** Completes a shortcut that the card limit blocked, unless its draft was saved or discarded. */
export function retryShortcutDraft(cardId: string): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectDraftById(getState(), cardId);
    if (draft) {
      dispatch(addLaunchResult(await dispatch(saveShortcutDraft(draft))));
    }
  };
}

function handleUrl(actionId: string, action: UrlAction): AppThunk<LaunchResult | undefined> {
  return async (dispatch, getState) => {
    const state = getState();
    const link = parseAppLink(action.url);
    if (link?.type !== 'newCard') {
      return link ?? { type: 'unknownLink' };
    }
    // The card takes the action's id, so an action that is delivered again adds nothing.
    if (selectCardById(state, actionId) || selectDraftById(state, actionId)) {
      return undefined;
    }
    const draft = buildRequestedDraft(actionId, link, {
      today: getLocalDate(new Date(action.queuedAt)),
      locale: selectLocale(state),
      currency: selectDefaultCurrency(state),
    });
    const isSaveRequest = action.type === 'shortcut' && link.parameters.size > 0;
    return isSaveRequest ? dispatch(saveShortcutDraft(draft)) : { type: 'editor', draft };
  };
}

/** Moves the files out of the action's directory, which is deleted with the action. */
function handleFiles(directoryPath: string, action: FilesAction): AppThunk<LaunchResult> {
  return async (_dispatch, _getState, { fileSystem, createId }) => {
    const targetDirectory = await createTemporaryDirectory({ fileSystem, createId });
    const files: IncomingFile[] = [];
    for (const [index, file] of action.files.entries()) {
      const sourcePath = `${directoryPath}/${index}`;
      const path = `${targetDirectory}/${index}`;
      // Native code omits a file that it cannot read, and the editor reports it.
      if (await fileSystem.hasPath(sourcePath)) {
        await fileSystem.moveFile(sourcePath, path);
      }
      files.push({ ...file, path });
    }
    return { type: 'files', files };
  };
}

/** Resolves undefined when the action was handled before. */
export function handleLaunchAction(
  { id, directoryPath }: QueuedLaunchAction,
  action: LaunchAction,
): AppThunk<LaunchResult | undefined> {
  switch (action.type) {
    case 'files':
      return handleFiles(directoryPath, action);
    case 'tooManyFiles':
      return async () => action;
    default:
      return handleUrl(id, action);
  }
}
