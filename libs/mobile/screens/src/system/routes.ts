import { MODAL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import { ShortcutHelpScreen } from './ShortcutHelpScreen';
import { WarrantySavedScreen } from './WarrantySavedScreen';
import { WidgetHelpScreen } from './WidgetHelpScreen';

export const SYSTEM_ROUTES = {
  ShortcutHelp: ShortcutHelpScreen,
  WarrantySaved: { screen: WarrantySavedScreen, options: MODAL_SCREEN_OPTIONS },
  WidgetHelp: WidgetHelpScreen,
};
