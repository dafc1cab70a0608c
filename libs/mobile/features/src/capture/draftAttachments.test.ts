import { createPhotoAttachment } from '@holdall/features';
import { buildDraft } from '../../../../../test/builders';
import { launchStore, type TestStore } from '../../../../../test/testDevice';

const PHOTO_PATH = '/container/cache/photo.jpg';
const LOCATION_TAG = 'GPSLatitude';

async function launchWithCameraPhoto() {
  const app = await launchStore();
  const bytes = Uint8Array.of(0xff, 0xd8, ...new TextEncoder().encode(LOCATION_TAG));
  await app.fakes.fileSystem.writeBytes(PHOTO_PATH, bytes);
  return app;
}

async function readAllFiles({ fakes: { fileSystem } }: TestStore) {
  const contents = await Promise.all(
    fileSystem.listFilePaths().map((path) => fileSystem.readBytes(path)),
  );
  return contents.map((bytes) => new TextDecoder().decode(bytes));
}

it('keeps only the re-encoded photo, without the camera’s metadata', async () => {
  const app = await launchWithCameraPhoto();

  await app.store.dispatch(createPhotoAttachment(buildDraft().id, PHOTO_PATH));

  expect(await readAllFiles(app)).toEqual([expect.not.stringContaining(LOCATION_TAG)]);
});

it('deletes the camera’s file when re-encoding fails', async () => {
  const app = await launchWithCameraPhoto();
  app.fakes.outcomes.setOutcome('fileSystem', 'full');

  await Promise.allSettled([
    app.store.dispatch(createPhotoAttachment(buildDraft().id, PHOTO_PATH)),
  ]);

  expect(await readAllFiles(app)).toEqual([]);
});
