import { screen } from '@testing-library/react-native';
import { buildCard, buildField, buildKeyDateField } from '../../../../../test/builders';
import { enterText, pressButton, pressElement, renderApp } from '../../../../../test/renderApp';
import { listStoredCards } from '../../../../../test/storedCards';

const MODEL_FIELD = buildField({ label: 'Model', value: 'DW-600' });
const EXPIRY_FIELD = buildKeyDateField('2028-06-02');

async function openEditor() {
  const app = await renderApp({
    cards: [buildCard({ title: 'Dishwasher', fields: [MODEL_FIELD, EXPIRY_FIELD] })],
  });
  await pressButton(/^Dishwasher/);
  await pressButton('Edit');
  return app;
}

async function saveAndReadFields(app) {
  await pressButton('Save');
  const [card] = await listStoredCards(app);
  return card.fields;
}

async function startField(label, typeName) {
  await pressButton('Add a field');
  await enterText('Field name', label);
  await pressElement('radio', typeName);
}

it.each([
  ['Text', 'Steel', { type: 'text', value: 'Steel' }],
  ['Number', '0060', { type: 'number', value: '0060' }],
  ['Date', '3/3/30', { type: 'date', value: '2030-03-03' }],
  ['Money', '£12.5', { type: 'money', value: '12.50', currency: 'GBP' }],
  ['Serial or code', '000731', { type: 'serial', value: '000731' }],
])('adds a field of the kind %s', async (typeName, text, expectedField) => {
  const app = await openEditor();

  await startField('Extra', typeName);
  await pressButton('Add field');
  await enterText('Extra', text);

  expect((await saveAndReadFields(app))[2]).toMatchObject(expectedField);
});

it('adds a choice field with its options', async () => {
  const app = await openEditor();

  await startField('Finish', 'Choice');
  await enterText('Choices', 'Steel\n White \n');
  await pressButton('Add field');
  await pressElement('radio', 'White');

  expect((await saveAndReadFields(app))[2]).toMatchObject({
    value: 'White',
    options: ['Steel', 'White'],
  });
});

it('asks for the name of a new field', async () => {
  await openEditor();

  await pressButton('Add a field');
  await pressButton('Add field');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the field a name');
});

it('renames a field', async () => {
  await openEditor();

  await pressButton('Model options');
  await pressButton('Rename');
  await enterText('Field name', 'Range');
  await pressButton('Done');

  expect(screen.getByLabelText('Range')).toHaveDisplayValue('DW-600');
});

it('moves a field with its value', async () => {
  const app = await openEditor();

  await pressButton('Model options');
  await pressButton('Move down');

  expect(await saveAndReadFields(app)).toEqual([EXPIRY_FIELD, MODEL_FIELD]);
});

it('removes a filled field after a confirmation', async () => {
  const app = await openEditor();

  await pressButton('Model options');
  await pressButton('Remove');
  await pressButton('Remove field');

  expect(await saveAndReadFields(app)).toEqual([EXPIRY_FIELD]);
});

it('turns a key date into a plain date', async () => {
  const app = await openEditor();

  await pressButton('Expiry date options');
  await pressElement('switch', 'Key date');
  await pressButton('Close sheet');

  expect((await saveAndReadFields(app))[1].isKeyDate).toBe(false);
});

describe('"+2 years" counts from a date that is renamed "Bought on"', () => {
  async function renameExpiryField() {
    await openEditor();
    await startField('Warranty ends', 'Date');
    await pressButton('Add field');
    await pressButton('Expiry date options');
    await pressButton('Rename');
    await enterText('Field name', 'Bought on');
    await pressButton('Done');
  }

  it('at once', async () => {
    await renameExpiryField();

    await pressButton('Warranty ends: +2 years');

    expect(screen.getByLabelText('Warranty ends')).toHaveDisplayValue('2 Jun 2030');
  });

  it('after it moves', async () => {
    await renameExpiryField();
    await pressButton('Bought on options');
    await pressButton('Move up');

    await pressButton('Warranty ends: +2 years');

    expect(screen.getByLabelText('Warranty ends')).toHaveDisplayValue('2 Jun 2030');
  });
});
