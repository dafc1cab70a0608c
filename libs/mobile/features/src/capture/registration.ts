import { isAnyOf } from '@reduxjs/toolkit';
import { completeLaunch, enterForeground } from '../app/actions';
import { enqueueCardWrite } from '../cards/cardWriteQueue';
import type { FeatureContext } from '../store/types';
import { recognizePendingAttachments } from './backgroundRecognition';
import { deleteScheduledFiles } from './deleteFiles';
import { refreshSpeechAvailability, speechSlice } from './speech';

export const captureReducers = { speech: speechSlice.reducer };

export function startCapture({ dispatch, startListening }: FeatureContext): void {
  startListening({
    actionCreator: completeLaunch,
    // Only at launch is no editor open, whose new files may have no stored draft yet.
    effect: () => dispatch(enqueueCardWrite(deleteScheduledFiles())),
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
