import { MODAL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import { ReminderFormScreen } from './form/ReminderFormScreen';
import { RenewScreen } from './form/RenewScreen';
import { MonthScreen } from './MonthScreen';

export const REMINDER_ROUTES = {
  Month: MonthScreen,
  ReminderForm: { screen: ReminderFormScreen, options: MODAL_SCREEN_OPTIONS },
  Renew: { screen: RenewScreen, options: MODAL_SCREEN_OPTIONS },
};
