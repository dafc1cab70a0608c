import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from '../app/appSlice';
import { backupReducers } from '../backup/registration';
import { captureReducers } from '../capture/registration';
import { cardsSlice } from '../cards/cardsSlice';
import { categoriesSlice } from '../categories/categoriesSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { packReducers } from '../packs/registration';
import { plusReducers } from '../plus/registration';
import { privacyReducers } from '../privacy/registration';
import { reminderReducers } from '../reminders/registration';
import { settingsSlice } from '../settings/settings';
import { systemReducers } from '../system/registration';

export const rootReducer = combineSlices(
  appSlice,
  cardsSlice,
  categoriesSlice,
  draftsSlice,
  settingsSlice,
  backupReducers,
  captureReducers,
  packReducers,
  plusReducers,
  privacyReducers,
  reminderReducers,
  systemReducers,
);
