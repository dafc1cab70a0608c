import type { StoreServices } from '@holdall/services';
import { createStorage } from '@holdall/storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { reportFailure } from '../app/actions';
import { startLifecycle } from '../app/lifecycle';
import { startBackup } from '../backup/startBackup';
import { startCapture } from '../capture/startCapture';
import { startTombstonePurge } from '../cards/purgeCards';
import { startOnboarding } from '../packs/onboarding';
import { startPlus } from '../plus/startPlus';
import { startPrivacy } from '../privacy/startPrivacy';
import { startReminders } from '../reminders/startReminders';
import { startSettings } from '../settings/settings';
import { startSystemIntegration } from '../system/startSystemIntegration';
import { rootReducer } from './rootReducer';
import type { AppDispatch, AppStore, Dependencies, RootState } from './types';

const FEATURE_START_FUNCTIONS = [
  startPrivacy,
  startLifecycle,
  startSettings,
  startPlus,
  startOnboarding,
  startTombstonePurge,
  startReminders,
  startCapture,
  startSystemIntegration,
  startBackup,
];

export function createAppStore({ database, ...services }: StoreServices): AppStore {
  const dependencies: Dependencies = { ...services, ...createStorage(database) };
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => {
      store.dispatch(reportFailure('runListener', error));
    },
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every card on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  for (const startFeature of FEATURE_START_FUNCTIONS) {
    startFeature({
      dispatch: store.dispatch,
      getState: store.getState,
      dependencies,
      startListening,
    });
  }
  return store;
}
