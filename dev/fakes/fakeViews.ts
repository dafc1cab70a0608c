import type { Services } from '@holdall/services';
import { createFakeCaptureViews } from './capture/views';
import { FakeDatePicker } from './core/FakeDatePicker';
import type { FakeServices } from './fakeServices';

/** Adds the stand-ins for native views. */
export function addFakeViews(services: FakeServices): Services {
  return {
    ...services,
    ...createFakeCaptureViews(services),
    datePicker: { presentation: 'inline', View: FakeDatePicker },
  };
}
