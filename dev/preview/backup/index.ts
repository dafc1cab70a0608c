import type { IdentityProvider, Services, ZipPicker } from '@holdall/services';
import type { FakeServices } from '../../fakes/fakeServices';
import { createPreviewHttpClient } from './previewHttpClient';

/** "holdallProfile=6f1c…" */
const PROFILE_COOKIE = /\bholdallProfile=([\w-]+)/;

/** A cookie outlives the preview's reset, as a cloud account outlives a phone. */
function getProfileId(): string {
  const profileId = PROFILE_COOKIE.exec(document.cookie)?.[1] ?? crypto.randomUUID();
  document.cookie = `holdallProfile=${profileId}; Max-Age=31536000; SameSite=Strict`;
  return profileId;
}

/** Gives each browser profile its own backups on the shared development server. */
function createProfileIdentityProvider({ identityProvider }: FakeServices): IdentityProvider {
  return {
    name: identityProvider.name,
    async requestIdToken(nonce) {
      const idToken = await identityProvider.requestIdToken(nonce);
      return idToken && `${idToken}-${getProfileId()}`;
    },
  };
}

function createBrowserZipPicker({ zipPicker }: FakeServices): ZipPicker {
  return {
    async pickZip(targetPath) {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.zip',
      });
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      for (const file of input.files ?? []) {
        zipPicker.queuedFiles.push(new Uint8Array(await file.arrayBuffer()));
      }
      return zipPicker.pickZip(targetPath);
    },
  };
}

export function createBrowserBackupServices(fakes: FakeServices): Partial<Services> {
  return {
    backupHttpClient: createPreviewHttpClient(fakes),
    identityProvider: createProfileIdentityProvider(fakes),
    zipPicker: createBrowserZipPicker(fakes),
  };
}
