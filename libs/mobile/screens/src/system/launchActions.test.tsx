import { selectActiveCards } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import { buildCard, buildCards } from '../../../../../test/builders';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import {
  enterText,
  openTemplate,
  pressButton,
  renderApp,
  renderOnDevice,
  runAndSettle,
} from '../../../../../test/renderApp';
import { createTestDevice, type TestDevice } from '../../../../../test/testDevice';

const DISHWASHER = buildCard();

function sendLink({ fakes }: TestDevice, url: string) {
  return runAndSettle(() => fakes.launchActionQueue.sendLink(url));
}

function sendWarranty({ fakes }: TestDevice, length = 'two years') {
  return runAndSettle(() =>
    fakes.launchActionQueue.sendShortcut('warranty', { title: 'Kettle', length }),
  );
}

function buildTextFile(name: string) {
  return { name, mimeType: 'text/plain', bytes: new TextEncoder().encode('Descale monthly') };
}

describe('a link', () => {
  it('opens its card from a cold start', async () => {
    const device = await createTestDevice({ cards: [DISHWASHER] });
    device.fakes.launchActionQueue.sendLink(`holdall://card/${DISHWASHER.id}`);

    await renderOnDevice(device);

    expect(await screen.findByRole('heading', { name: 'Dishwasher' })).toBeOnTheScreen();
  });

  it('says that its card was deleted', async () => {
    const app = await renderApp({
      cards: [{ ...DISHWASHER, deletedAt: '2027-01-08T12:00:00.000Z' }],
    });

    await sendLink(app, `holdall://card/${DISHWASHER.id}`);

    expect(screen.getByText('This card was deleted')).toBeOnTheScreen();
  });

  it('opens a tab from a cold start', async () => {
    const device = await createTestDevice();
    device.fakes.launchActionQueue.sendLink('holdall://settings');

    await renderOnDevice(device);

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('prefills the editor', async () => {
    const app = await renderApp();

    await sendLink(app, 'holdall://new/detail?title=Shoe+size&detail=UK+9');

    expect(screen.getByLabelText('Detail')).toHaveDisplayValue('UK 9');
  });

  it('keeps the text of an editor that is already open', async () => {
    const app = await renderApp();
    await openTemplate('Home', 'Appliance');
    await enterText('Title', 'Tumble dryer');

    await sendLink(app, 'holdall://new/detail');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tumble dryer');
  });

  it('is explained when Holdall does not know it', async () => {
    const app = await renderApp();

    await sendLink(app, 'holdall://unknown');

    expect(screen.getByText('Holdall can’t open that link.')).toBeOnTheScreen();
  });
});

describe('the detail shortcut', () => {
  it('offers to open the card that it saved', async () => {
    const { fakes } = await renderApp();
    await runAndSettle(() =>
      fakes.launchActionQueue.sendShortcut('detail', { title: 'Shoe size', detail: 'UK 9' }),
    );

    await pressButton('Open');

    expect(screen.getByRole('heading', { name: 'Shoe size' })).toBeOnTheScreen();
  });
});

describe('the warranty shortcut', () => {
  it('shows the end date that it saved', async () => {
    await sendWarranty(await renderApp());

    expect(screen.getByText('Warranty ends 9 Jan 2029')).toBeOnTheScreen();
  });

  it('sets the reminder that it offers', async () => {
    await sendWarranty(await renderApp());

    await pressButton('Remind me 30 days before');

    expect(screen.getByText(/^Reminder set for .*10 Dec 2028/)).toBeOnTheScreen();
  });

  it('opens the card when the reminder is declined', async () => {
    await sendWarranty(await renderApp());

    await pressButton('Not now');

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });

  it('opens the editor on a length that it cannot read', async () => {
    await sendWarranty(await renderApp(), 'lifetime');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Warranty length: lifetime');
  });

  it('shows its draft on the Vault past the free limit', async () => {
    await sendWarranty(await renderApp({ cards: buildCards(25) }));

    expect(screen.getByRole('button', { name: /^Kettle/ })).toHaveTextContent(/Draft/);
  });

  it('is completed by a purchase past the free limit', async () => {
    const app = await renderApp({ cards: buildCards(25) });
    await sendWarranty(app);

    await pressButton('Get Plus');
    await completeUpgrade();

    expect(selectActiveCards(app.store.getState())).toHaveLength(26);
  });

  it('says that a failed save will be retried', async () => {
    const app = await renderApp();
    app.fakes.outcomes.setOutcome('database', 'full');

    await sendWarranty(app);

    expect(screen.getByText(/^Couldn’t add that yet/)).toBeOnTheScreen();
  });
});

describe('files from another app', () => {
  it('start a new card from a cold start', async () => {
    const device = await createTestDevice();
    await device.fakes.launchActionQueue.sendFiles([buildTextFile('care.txt')]);

    await renderOnDevice(device);

    expect(await screen.findByDisplayValue('Descale monthly')).toBeOnTheScreen();
  });

  it('are named when they cannot be read', async () => {
    const { fakes } = await renderApp();

    await runAndSettle(() =>
      fakes.launchActionQueue.sendFiles([{ name: 'manual.pdf', mimeType: 'application/pdf' }]),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/manual\.pdf/);
  });

  it('are refused when there are more than 20', async () => {
    const { fakes } = await renderApp();
    const files = Array.from({ length: 21 }, (_, index) => buildTextFile(`${index}.txt`));

    await runAndSettle(() => fakes.launchActionQueue.sendFiles(files));

    expect(
      screen.getByText('Nothing was added. Send at most 20 files at a time.'),
    ).toBeOnTheScreen();
  });
});
