import type { StoreServices } from '@holdall/services';
import type { Storage } from '@holdall/storage';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type Dependencies = Omit<StoreServices, 'database'> & Storage;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type SyncThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = SyncThunk<Promise<Result>>;

/** What a feature receives once, when the store is created and before the vault is loaded. */
export interface FeatureContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  dependencies: Dependencies;
  startListening: TypedStartListening<RootState, AppDispatch>;
}
