import { isAnyOf } from '@reduxjs/toolkit';
import { completeLaunch, enterForeground } from '../app/actions';
import type { FeatureContext } from '../store/types';
import { recognizePendingAttachments } from './backgroundRecognition';
import { deleteScheduledFiles } from './deleteFiles';
import { refreshSpeechAvailability } from './speech';

export function startCapture({ dispatch, startListening }: FeatureContext): void {
  startListening({
    actionCreator: completeLaunch,
    // An open editor's new files may have no stored draft yet. This runs before an editor can
    // open, so it does not wait in the queue of card writes.
    effect: () => dispatch(deleteScheduledFiles()),
  });
  startListening({
    matcher: isAnyOf(completeLaunch, enterForeground),
    effect: async () => {
      await Promise.all([
        dispatch(refreshSpeechAvailability()),
        dispatch(recognizePendingAttachments()),
      ]);
    },
  });
}
