import { createDeviceServices } from '@holdall/device';
import { registerApp } from '@holdall/mobile';
import { createFixedIdentityProvider } from '../fakes/backup/fakeIdentityProvider';
import { createFakeOutcomes } from '../fakes/fakeOutcomes';
import { createFakeBilling } from '../fakes/plus/fakeBilling';

// `npm run dev` serves this address. Android reaches it after `adb reverse tcp:5173 tcp:5173`.
const services = createDeviceServices({
  serverUrl: 'http://localhost:5173/backup-server',
  googleWebClientId: '',
});

registerApp({
  ...services,
  billing: createFakeBilling(createFakeOutcomes(), services.keyValueStore),
  identityProvider: createFixedIdentityProvider('developer', services.identityProvider.name),
});
