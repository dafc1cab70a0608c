import type { PlatformName } from '@holdall/services';
import { listLicenceSections } from './licenceSections';

function listNames(platform: PlatformName) {
  return listLicenceSections(platform).flatMap(({ items }) => items.map(({ name }) => name));
}

it('lists fonts, npm packages and the native libraries of the platform', () => {
  expect(listNames('android')).toEqual(
    expect.arrayContaining(['Inter', 'react', 'Hermes', 'AndroidX']),
  );
});

it('excludes the native libraries of the other platform', () => {
  expect(listNames('ios')).not.toContain('AndroidX');
});
