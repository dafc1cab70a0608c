import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  openTemplate,
  pressButton,
  pressElement,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';
import { listStoredCards } from '../../../../../test/storedCards';
import { setTimeZone } from '../../../../../test/timeZone';

async function openReceiptEditor(locale = 'en-GB') {
  const app = await renderApp({ outcomes: { locale } });
  await openTemplate('Receipts', 'Receipt');
  await enterText('Title', 'Desk lamp');
  return app;
}

async function saveAndReadField(app, key) {
  await pressButton('Save');
  const [card] = await listStoredCards(app);
  return card.fields.find((field) => field.key === key);
}

it.each([
  ['en-US', 'Apr 9, 2029'],
  ['en-GB', '4 Sep 2029'],
])('in %s, shows a typed 04/09/2029 as %s', async (locale, expected) => {
  await openReceiptEditor(locale);

  await enterText('Purchase date', '04/09/2029');

  expect(screen.getByLabelText('Purchase date')).toHaveDisplayValue(expected);
});

it('sets a date from the picker', async () => {
  await openReceiptEditor();

  await pressButton('Pick Purchase date');
  await pressButton('4 January 2027');
  await pressButton('Set date');

  expect(screen.getByLabelText('Purchase date')).toHaveDisplayValue('4 Jan 2027');
});

it('keeps a date when the picker is confirmed three times in Honolulu', async () => {
  setTimeZone('Pacific/Honolulu');
  const app = await openReceiptEditor();
  await enterText('Return by', '2031-03-01');

  for (let confirmationCount = 0; confirmationCount < 3; confirmationCount += 1) {
    await pressButton('Pick Return by');
    await pressButton('Set date');
  }

  expect(await saveAndReadField(app, 'returnDate')).toMatchObject({ value: '2031-03-01' });
});

it('counts "+2 years" from the purchase date', async () => {
  await openReceiptEditor();
  await enterText('Purchase date', '2 June 2026');

  await pressButton('Warranty ends: +2 years');

  expect(screen.getByLabelText('Warranty ends')).toHaveDisplayValue('2 Jun 2028');
});

it('warns about a return date before the purchase date', async () => {
  await openReceiptEditor();
  await enterText('Return by', '1/1/27');

  await enterText('Purchase date', '4/1/27');

  expect(screen.getByRole('alert')).toHaveTextContent('This is before the purchase date');
});

it('saves a return date before the purchase date', async () => {
  const app = await openReceiptEditor();

  await enterText('Purchase date', '4/1/27');
  await enterText('Return by', '1/1/27');

  expect(await saveAndReadField(app, 'returnDate')).toMatchObject({ value: '2027-01-01' });
});

it('keeps a de-DE amount that is focused and blurred twice', async () => {
  const app = await openReceiptEditor('de-DE');
  await enterText('Total', '2499');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Total'), 'focus'));
  await runAndSettle(() => fireEvent(screen.getByLabelText('Total'), 'blur'));

  expect(await saveAndReadField(app, 'total')).toMatchObject({ value: '2499.00', currency: 'EUR' });
});

it('saves the selected currency', async () => {
  const app = await openReceiptEditor();

  await pressButton('Total currency: GBP');
  await enterText('Another currency', 'pl');
  await pressElement('radio', 'PLN');

  expect(await saveAndReadField(app, 'total')).toMatchObject({ currency: 'PLN' });
});

it('refuses to save an invalid amount, with a message', async () => {
  const app = await openReceiptEditor();
  await enterText('Total', '449.9999');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most two decimal places');
  expect(await listStoredCards(app)).toEqual([]);
});

it('records that the user made a field sensitive', async () => {
  const app = await openReceiptEditor();

  await pressElement('switch', 'Shop is sensitive');

  expect(await saveAndReadField(app, 'merchant')).toMatchObject({
    isSensitive: true,
    isSensitivitySetByUser: true,
  });
});
