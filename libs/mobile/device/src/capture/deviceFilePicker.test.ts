import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { createFakeFileSystem } from '../../../../../dev/fakes/core/fakeFileSystem';
import { createFakeOutcomes } from '../../../../../dev/fakes/fakeOutcomes';
import { createDeviceFilePicker } from './deviceFilePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const imageResizer = { resizeImage: jest.fn() };

async function createPickerWithFile(directory: string, fileName: string) {
  const fileSystem = createFakeFileSystem(createFakeOutcomes());
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBytes(`${directory}/${fileName}`, Uint8Array.of(1));
  return { fileSystem, picker: createDeviceFilePicker(fileSystem, imageResizer) };
}

function createPicker() {
  return createDeviceFilePicker(createFakeFileSystem(createFakeOutcomes()), imageResizer);
}

it('returns no files when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createPicker().pickFiles('files', 1)).toEqual([]);
});

it('moves the local copy from its percent-encoded URI', async () => {
  const { fileSystem, picker } = await createPickerWithFile('/container/cache/a b', 'document');
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: null, type: null, size: null }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', localUri: 'file:///container/cache/a%20b/document' }]);
  const [file] = await picker.pickFiles('files', 1);

  await file.transferTo('/container/data/target.pdf');

  expect(fileSystem.listFilePaths()).toEqual(['/container/data/target.pdf']);
});

it('rejects a copy that resolves with an error status', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1' }]);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  const [file] = await createPicker().pickFiles('files', 1);

  await expect(file.transferTo('/container/data/target.pdf')).rejects.toThrow('ENOSPC');
});

it('never deletes the user’s own file', async () => {
  const { fileSystem, picker } = await createPickerWithFile('/sdcard', 'policy.pdf');
  jest.mocked(pick).mockResolvedValue([{ uri: 'file:///sdcard/policy.pdf' }]);
  const [file] = await picker.pickFiles('files', 1);

  await file.releaseFile();

  expect(fileSystem.listFilePaths()).toEqual(['/sdcard/policy.pdf']);
});

it('corrects the photo picker’s type "image/jpg"', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ fileName: 'A1.jpg', type: 'image/jpg' }] });

  expect(await createPicker().pickFiles('photos', 1)).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

it.each([
  ['a 12-megapixel photo at its own size', 3_024, 4_032, 4_032],
  ['a 48-megapixel photo at 12 megapixels', 8_064, 6_048, 4_032],
  ['a scrolling screenshot without shrinking it', 1_000, 12_000, 12_096],
])('re-encodes %s', async (_name, width, height, expectedMaxDimension) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///tmp/A1.jpg', type: 'image/jpeg', width, height }],
  });
  const [file] = await createPicker().pickFiles('photos', 1);

  await file.transferTo('/target.jpg');

  expect(imageResizer.resizeImage).toHaveBeenLastCalledWith(
    '/tmp/A1.jpg',
    '/target.jpg',
    expectedMaxDimension,
  );
});

it('reports a HEIC photo as the JPEG that it becomes', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ type: 'image/heic' }] });

  expect(await createPicker().pickFiles('photos', 1)).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

it('copies a PNG unchanged', async () => {
  const { fileSystem, picker } = await createPickerWithFile('/tmp', 'A1.png');
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/A1.png', type: 'image/png' }] });
  const [file] = await picker.pickFiles('photos', 1);

  await file.transferTo('/tmp/target.png');

  expect(await fileSystem.readBytes('/tmp/target.png')).toEqual(Uint8Array.of(1));
});
