import type { Region } from '@holdall/services';
import { getCountry, getCurrencies, getLocales } from 'react-native-localize';

export const deviceRegion: Region = {
  // On iOS the region setting is independent of the region in the language's own tag.
  getLocale: () => `${getLocales()[0]?.languageCode ?? 'en'}-${getCountry()}`,
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
