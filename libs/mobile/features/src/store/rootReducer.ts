import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from '../app/appSlice';
import { backupSlice } from '../backup/cloud/backupSlice';
import { speechSlice } from '../capture/speech';
import { cardsSlice } from '../cards/cardsSlice';
import { categoriesSlice } from '../categories/categoriesSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { onboardingSlice } from '../packs/onboarding';
import { packChoicesSlice } from '../packs/packChoices';
import { entitlementSlice } from '../plus/entitlementSlice';
import { appLockSlice } from '../privacy/appLockSlice';
import { diagnosticsSlice } from '../privacy/diagnostics';
import { hibernationSlice } from '../reminders/hibernation';
import { notificationsSlice } from '../reminders/notificationsSlice';
import { remindersSlice } from '../reminders/remindersSlice';
import { settingsSlice } from '../settings/settings';
import { systemSlice } from '../system/systemSlice';

export const rootReducer = combineSlices(
  appLockSlice,
  appSlice,
  backupSlice,
  cardsSlice,
  categoriesSlice,
  diagnosticsSlice,
  draftsSlice,
  entitlementSlice,
  hibernationSlice,
  notificationsSlice,
  onboardingSlice,
  packChoicesSlice,
  remindersSlice,
  settingsSlice,
  speechSlice,
  systemSlice,
);
