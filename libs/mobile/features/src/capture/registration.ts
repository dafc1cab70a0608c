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
    effect: async () => {
      // Only at launch is no editor open, whose new files have no stored draft yet.
      await dispatch(enqueueCardWrite(deleteScheduledFiles()));
      await dispatch(recognizePendingAttachments());
    },
  });
  startListening({
    matcher: isAnyOf(completeLaunch, enterForeground),
    effect: () => dispatch(refreshSpeechAvailability()),
  });
}
