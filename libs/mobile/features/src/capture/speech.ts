import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reportFailure } from '../app/actions';
import { selectLocale } from '../app/appSlice';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk } from '../store/types';

export const speechSlice = createSlice({
  name: 'speech',
  initialState: { isAvailable: false },
  reducers: {
    setIsSpeechAvailable(state, action: PayloadAction<boolean>) {
      state.isAvailable = action.payload;
    },
  },
  selectors: { selectIsSpeechAvailable: (state) => state.isAvailable },
});

const { setIsSpeechAvailable } = speechSlice.actions;
export const { selectIsSpeechAvailable } = speechSlice.selectors;

export function refreshSpeechAvailability(): AppThunk {
  return async (dispatch, getState, { speechRecognizer }) => {
    try {
      dispatch(setIsSpeechAvailable(await speechRecognizer.isAvailable(selectLocale(getState()))));
    } catch (error) {
      dispatch(reportFailure('recognizeSpeech', error));
    }
  };
}

/** Resolves with whether dictation may start. A refusal hides Voice. */
export function requestSpeechPermission(): AppThunk<boolean> {
  return async (dispatch, _getState, { speechRecognizer }) => {
    const isGranted = await dispatch(
      runSystemInteraction(() => speechRecognizer.requestPermission()),
    );
    dispatch(setIsSpeechAvailable(isGranted));
    return isGranted;
  };
}
