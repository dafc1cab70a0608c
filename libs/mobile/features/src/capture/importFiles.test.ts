import {
  buildLockedPdfFile,
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
} from '../../../../../dev/fakes/capture/sampleFiles';
import { importFiles, listDataFileLocations } from '../../../../../test/attachments';
import { launchStore } from '../../../../../test/testDevice';
import { attachIncomingFiles } from './importFiles';
import { loadThumbnail, readTextAttachment } from './previews';

const CARD_ID = crypto.randomUUID();
const OVERSIZED_FILE = { ...buildSamplePdfFile('policy'), bytes: new Uint8Array(26_214_401) };

describe.each([
  ['an oversized file', OVERSIZED_FILE, '“policy.pdf” is over 25 MB. Choose a smaller file.'],
  [
    'an oversized file of unknown size',
    { ...OVERSIZED_FILE, isSizeUnknown: true },
    '“policy.pdf” is over 25 MB. Choose a smaller file.',
  ],
  ['an empty file', buildTextFile(''), '“Packing list.txt” is empty, so it wasn’t attached.'],
  [
    'a damaged image',
    { ...buildSamplePhotoFile('note'), bytes: Uint8Array.of(1, 2) },
    '“note.jpg” couldn’t be read. It may be damaged, or not downloaded yet.',
  ],
  [
    'a damaged PDF',
    { ...buildSamplePdfFile('note'), bytes: Uint8Array.of(1, 2) },
    '“note.pdf” couldn’t be read. It may be damaged, or not downloaded yet.',
  ],
  [
    'an unsupported type',
    { name: 'Song.mp3', mimeType: 'audio/mpeg', bytes: Uint8Array.of(1) },
    '“Song.mp3” can’t be attached. Choose a PDF, an image or a text file.',
  ],
])('%s', (_description, file, expectedNotice) => {
  it('is refused with its cause', async () => {
    const app = await launchStore();

    const result = await importFiles(app, CARD_ID, [file]);

    expect(result).toEqual({ attachments: [], notices: [expectedNotice] });
  });

  it('leaves no file behind', async () => {
    const app = await launchStore();

    await importFiles(app, CARD_ID, [file]);

    expect(app.fakes.fileSystem.listFilePaths()).toEqual([]);
  });
});

it('attaches the good files of a mixed selection', async () => {
  const app = await launchStore();

  const { attachments } = await importFiles(app, CARD_ID, [
    buildTextFile(''),
    buildSamplePdfFile('policy'),
  ]);

  expect(attachments).toMatchObject([{ kind: 'pdf', displayName: 'policy.pdf' }]);
});

it('says that a PDF is locked', async () => {
  const { notices } = await importFiles(await launchStore(), CARD_ID, [buildLockedPdfFile()]);

  expect(notices).toEqual([
    '“Payslip.pdf” is locked with a password. It’s attached, but can’t be previewed or searched.',
  ]);
});

it('attaches a locked PDF without a thumbnail', async () => {
  const app = await launchStore();

  const { attachments } = await importFiles(app, CARD_ID, [buildLockedPdfFile()]);

  expect(await app.store.dispatch(loadThumbnail(attachments[0]))).toEqual({ type: 'locked' });
});

it('names a full disk as the cause', async () => {
  const app = await launchStore({ outcomes: { fileSystem: 'full' } });

  const { notices } = await importFiles(app, CARD_ID, [buildTextFile('Socks')]);

  expect(notices).toEqual([expect.stringContaining('your phone is out of space')]);
});

it('keeps the original name out of the stored path', async () => {
  const file = { ...buildTextFile('Socks'), name: '../../Résumé #1?.txt' };

  const { attachments } = await importFiles(await launchStore(), CARD_ID, [file]);

  expect(attachments[0].localPath).toBe(`drafts/${CARD_ID}/${attachments[0].id}.txt`);
});

it('refuses more files than the maximum', async () => {
  const files = Array(21).fill(buildTextFile('Socks'));

  const result = await importFiles(await launchStore(), CARD_ID, files);

  expect(result).toEqual({ attachments: [], notices: ['Choose at most 20 files at a time.'] });
});

it('reads only the beginning of a large text file', async () => {
  const app = await launchStore();
  const { attachments } = await importFiles(app, CARD_ID, [buildTextFile('x'.repeat(2_000_000))]);

  const text = await app.store.dispatch(readTextAttachment(attachments[0]));

  expect(text).toHaveLength(400_016);
});

describe('a file from another app', () => {
  async function receiveFile(name: string) {
    const app = await launchStore();
    const path = `${app.fakes.fileSystem.getCacheDirectory()}/incoming`;
    await app.fakes.fileSystem.writeBytes(path, buildTextFile('Socks').bytes);
    await app.store.dispatch(attachIncomingFiles(CARD_ID, [{ path, name, mimeType: '' }]));
    return app;
  }

  it('moves into the draft', async () => {
    expect(listDataFileLocations(await receiveFile('List.txt'))).toEqual(['drafts']);
  });

  it('is deleted when it is refused', async () => {
    const { fakes } = await receiveFile('Song.mp3');

    expect(fakes.fileSystem.listFilePaths()).toEqual([]);
  });
});
