import type { PlatformName } from '@holdall/services';
import type { GroupedListSection } from '@holdall/ui';
// `npm run licences` writes this file.
import about from './about.generated.json';

export type LicenceNotice = (typeof about.fonts)[number];

export function listLicenceSections(platform: PlatformName): GroupedListSection<LicenceNotice>[] {
  const libraries = about.libraries.filter(
    (library) => library.platform === undefined || library.platform === platform,
  );
  return [
    { title: 'Typefaces', items: about.fonts },
    { title: 'Software', items: libraries, count: libraries.length },
  ];
}
