import {
  addKeyDateReminder,
  loadCardDetails,
  prepareEditDraft,
  selectActiveCards,
  selectActiveReminders,
  selectDrafts,
  storeDraft,
  type AppStore,
} from '@holdall/features';
import { screen } from '@testing-library/react-native';
import {
  buildLockedPdfFile,
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
} from '../../../../../dev/fakes/capture/sampleFiles';
import {
  buildCard,
  buildCards,
  buildKeyDateField,
  buildSerialField,
} from '../../../../../test/builders';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';
import type { TestDeviceOptions } from '../../../../../test/testDevice';

async function openScanCamera() {
  await openTab('Add');
  await pressButton(/^Scan it/);
}

async function scanDocument(cameraDocument: string, options: TestDeviceOptions = {}) {
  const app = await renderApp({ ...options, outcomes: { cameraDocument, ...options.outcomes } });
  await openScanCamera();
  await pressButton('Take photo');
  return app;
}

async function importDocument(file: ReturnType<typeof buildTextFile>) {
  const { fakes } = await renderApp();
  fakes.filePicker.queueFiles([file]);
  await openScanCamera();
  await pressButton(/^Import/);
  await pressButton('Files');
}

function getSavedValue(store: AppStore, fieldKey: string) {
  return selectActiveCards(store.getState())[0]?.fields.find(({ key }) => key === fieldKey)?.value;
}

function getDraftValue(store: AppStore, fieldKey: string) {
  return selectDrafts(store.getState())[0]?.fields.find(({ key }) => key === fieldKey)?.value;
}

describe('review', () => {
  it('saves nothing before Save card', async () => {
    const { store } = await scanDocument('receipt');

    expect(screen.getByRole('heading', { name: 'Looks like a receipt' })).toBeOnTheScreen();
    expect(selectActiveCards(store.getState())).toEqual([]);
  });

  it('saves the card with its photo and its text', async () => {
    const { store } = await scanDocument('receipt');

    await pressButton('Save card');

    const details = await store.dispatch(
      loadCardDetails(selectActiveCards(store.getState())[0]!.id),
    );
    expect(details).toMatchObject({
      card: {
        title: 'Northway Sports receipt',
        categoryId: 'receipts',
        scannedText: expect.stringContaining('Trail runner'),
      },
      attachments: [{ kind: 'image' }],
    });
  });

  it('sets the offered reminder', async () => {
    const { store } = await scanDocument('passport');

    await pressButton('Save card');

    expect(selectActiveReminders(store.getState())).toMatchObject([
      { fieldKey: 'expiryDate', leadDays: 270 },
    ]);
  });

  it('sets no reminder when its switch is off', async () => {
    const { store } = await scanDocument('passport');

    await pressElement('switch', 'Remind me');
    await pressButton('Save card');

    expect(selectActiveReminders(store.getState())).toEqual([]);
  });

  it('leaves an unticked value out of the card', async () => {
    const { store } = await scanDocument('receipt');

    await pressElement('checkbox', /Total/);
    await pressButton('Save card');

    expect(getSavedValue(store, 'total')).toBe('');
  });

  it('saves the correction of a value that is marked Check', async () => {
    const { store } = await scanDocument('receipt');

    await pressButton('Check Return by');
    await enterText('Return by', '31 Jan 2027');
    await pressButton('Confirm');
    await pressButton('Save card');

    expect(getSavedValue(store, 'returnDate')).toBe('2027-01-31');
  });

  it('explains an invalid correction', async () => {
    await scanDocument('receipt');

    await pressButton('Edit Total');
    await enterText('Total', '90.505');
    await pressButton('Confirm');

    expect(screen.getByText('Use at most two decimal places')).toBeOnTheScreen();
  });

  it('saves the kind that the user chose', async () => {
    const { store } = await scanDocument('passport');

    await pressButton('Change the kind of document');
    await pressElement('radio', 'Visa');
    await pressButton('Save card');

    expect(selectActiveCards(store.getState())).toMatchObject([
      { templateId: 'visa', title: 'Leo’s visa' },
    ]);
  });

  it('deletes the photo on Retake', async () => {
    const { fakes } = await scanDocument('passport');

    await pressButton('Retake');

    expect(fakes.fileSystem.listFilePaths().filter((path) => path.endsWith('.jpg'))).toEqual([]);
  });

  it('asks before Retake discards a change', async () => {
    await scanDocument('receipt');

    await pressElement('checkbox', /Total/);
    await pressButton('Retake');

    expect(screen.getByText('Discard this scan?')).toBeOnTheScreen();
  });
});

describe('after the process is killed', () => {
  it('offers the scan as a draft', async () => {
    await relaunchApp(await scanDocument('receipt'));

    await pressButton(/^Northway Sports receipt/);

    expect(screen.getByDisplayValue('90.50')).toBeOnTheScreen();
  });

  it('keeps the photo', async () => {
    const { fakes } = await relaunchApp(await scanDocument('receipt'));

    expect(fakes.fileSystem.listFilePaths()).toContainEqual(expect.stringMatching(/\.jpg$/));
  });

  it('keeps a correction', async () => {
    const app = await scanDocument('receipt');
    await pressButton('Edit Total');
    await enterText('Total', '95.50');
    await pressButton('Confirm');

    const { store } = await relaunchApp(app);

    expect(getDraftValue(store, 'total')).toBe('95.50');
  });

  it('leaves a value that was still marked Check empty', async () => {
    const { store } = await relaunchApp(await scanDocument('receipt'));

    expect(getDraftValue(store, 'returnDate')).toBe('');
  });

  it.each([
    ['Save card', []],
    ['Retake', []],
    ['Update card', [buildCard({ fields: [buildSerialField('X5530218C')] })]],
  ])('has no draft of a scan that ended with %s', async (buttonName, cards) => {
    const app = await scanDocument('passport', { cards });
    await pressButton(buttonName);

    const { store } = await relaunchApp(app);

    expect(selectDrafts(store.getState())).toEqual([]);
  });
});

describe('sources', () => {
  it.each([
    ['an image', buildSamplePhotoFile('productLabel'), 'HW26-558201'],
    [
      'the second page of a PDF',
      buildSamplePdfFile('policy', { pages: ['blank', 'policy'] }),
      'FH-7731-406',
    ],
    ['a text file', buildTextFile('Linkwell\nTotal   £32.00'), '£32.00'],
  ])('reads %s', async (_name, file, expected) => {
    await importDocument(file);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('disables the shutter during an import', async () => {
    const { fakes } = await renderApp();
    jest.spyOn(fakes.filePicker, 'pickFiles').mockReturnValue(new Promise(() => undefined));
    await openScanCamera();

    await pressButton('Import instead');
    await pressButton('Files');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('explains a locked PDF', async () => {
    await importDocument(buildLockedPdfFile());

    expect(screen.getByText('This PDF is locked')).toBeOnTheScreen();
  });

  it.each([
    ['noText', 'No text found'],
    ['failed', 'Couldn’t read the text'],
  ])('explains the recognition outcome %s', async (textRecognition, expected) => {
    await scanDocument('receipt', { outcomes: { textRecognition } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens an unrecognised document in the editor, with its photo and text', async () => {
    const { store } = await scanDocument('note');

    await enterText('Title', 'Spare key');
    await pressButton('Save');

    const details = await store.dispatch(
      loadCardDetails(selectActiveCards(store.getState())[0]!.id),
    );
    expect(details).toMatchObject({
      card: { notes: expect.stringContaining('Priya next door') },
      attachments: [{ kind: 'image' }],
    });
  });
});

describe('a card with the same number', () => {
  const card = buildCard({
    title: 'Old passport',
    notes: 'In the desk',
    fields: [buildSerialField('x553 0218c'), buildKeyDateField('2030-01-01')],
  });

  it('is updated by default', async () => {
    const { store } = await scanDocument('passport', { cards: [card] });

    await pressButton('Update card');

    expect(selectActiveCards(store.getState())).toMatchObject([
      { id: card.id, title: 'Old passport' },
    ]);
    expect(getSavedValue(store, 'expiryDate')).toBe('2031-03-22');
  });

  it('shows the value that the update replaces', async () => {
    await scanDocument('passport', { cards: [card] });

    expect(screen.getByText('Replaces 1 Jan 2030')).toBeOnTheScreen();
  });

  it('is left alone when the user chooses a new card', async () => {
    const { store } = await scanDocument('passport', { cards: [card] });

    await pressElement('radio', 'Save as a new card');
    await pressButton('Save card');

    expect((await store.dispatch(loadCardDetails(card.id))).card).toEqual({
      ...card,
      isIndexed: expect.any(Boolean),
    });
  });

  it('is updated at the card limit', async () => {
    const { store } = await scanDocument('passport', { cards: [card, ...buildCards(24)] });

    await pressButton('Update card');

    expect((await store.dispatch(loadCardDetails(card.id))).attachments).toHaveLength(1);
  });

  it('keeps its unsaved edits, and opens in the editor with the scanned values', async () => {
    const { store } = await scanDocument('passport', { cards: [card] });
    const draft = await store.dispatch(prepareEditDraft(card.id));
    await runAndSettle(() => store.dispatch(storeDraft({ ...draft, notes: 'In the safe' })));

    await pressButton('Update card');

    expect(screen.getByDisplayValue('In the safe')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('22 Mar 2031')).toBeOnTheScreen();
  });
});

describe('at the card limit', () => {
  it('keeps the review and adds no card when Upgrade is declined', async () => {
    const { store } = await scanDocument('receipt', { cards: buildCards(25) });

    await pressButton('Save card');
    await pressButton('Close');

    expect(screen.getByText('Northway Sports')).toBeOnTheScreen();
    expect(selectActiveCards(store.getState())).toHaveLength(25);
  });

  it('saves the card after the purchase', async () => {
    const { store } = await scanDocument('receipt', { cards: buildCards(25) });

    await pressButton('Save card');
    await completeUpgrade();

    expect(selectActiveCards(store.getState())).toHaveLength(26);
  });
});

describe('at the reminder limit', () => {
  async function saveReceiptWithTwoReminders() {
    const card = buildCard({ fields: [buildKeyDateField('2030-01-01')] });
    const { store } = await scanDocument('receipt', { cards: [card] });
    for (const leadDays of [7, 14, 30]) {
      await runAndSettle(() =>
        store.dispatch(addKeyDateReminder({ cardId: card.id, fieldKey: 'expiryDate', leadDays })),
      );
    }
    await pressButton('Add Warranty ends');
    await enterText('Warranty ends', '14 Dec 2028');
    await pressButton('Confirm');
    await pressElement('switch', 'Also remind me');
    await pressButton('Save card');
    return store;
  }

  it('shows the saved card after Upgrade is declined once', async () => {
    await saveReceiptWithTwoReminders();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Northway Sports receipt' })).toBeOnTheScreen();
  });

  it('sets both reminders after the purchase', async () => {
    const store = await saveReceiptWithTwoReminders();

    await completeUpgrade();

    expect(selectActiveReminders(store.getState())).toHaveLength(5);
  });
});
