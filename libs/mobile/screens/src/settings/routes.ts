import { AboutScreen } from './AboutScreen';
import { DiagnosticsScreen } from './DiagnosticsScreen';
import { LicenceScreen } from './LicenceScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const SETTINGS_ROUTES = {
  About: AboutScreen,
  Diagnostics: DiagnosticsScreen,
  Licence: LicenceScreen,
  Privacy: PrivacyScreen,
};
