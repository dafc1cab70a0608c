import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  openTemplate,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';

async function startDictationInto(label: string, outcomes: Record<string, string> = {}) {
  const app = await renderApp({ outcomes: { utterance: 'silence', ...outcomes } });
  await openTemplate('Home', 'Appliance');
  await enterText(label, '');
  await pressButton('Voice');
  return app;
}

it('shows partial results in the focused field', async () => {
  const { fakes } = await startDictationInto('Brand');

  await runAndSettle(() => fakes.speechRecognizer.speakText('Hal'));
  await runAndSettle(() => fakes.speechRecognizer.speakText('Halden Home'));

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Halden Home');
});

it.each([
  ['Warranty ends', 'the third of March 2030', '3 Mar 2030'],
  ['Price', '£1,299.5', '1299.50'],
])('parses what is dictated into %s', async (label, speech, expected) => {
  const { fakes } = await startDictationInto(label);

  await runAndSettle(() => fakes.speechRecognizer.speakText(speech));
  await pressButton('Stop');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
});

it('shows the parser’s error for an unreadable amount', async () => {
  await startDictationInto('Price', { utterance: 'Spare key is with Priya' });

  await pressButton('Stop');

  expect(screen.getByText('Enter an amount in digits')).toBeOnTheScreen();
});

it('dictates the title from the Add sheet', async () => {
  await renderApp();
  await openTab('Add');

  await pressButton('Voice');
  await pressButton('Stop');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spare key is with Priya');
});

it.each(['Stop', 'Cancel'])('closes the microphone on %s', async (buttonName) => {
  const { fakes } = await startDictationInto('Brand');

  await pressButton(buttonName);

  expect(fakes.speechRecognizer.isListening()).toBe(false);
});

it('closes the microphone in the background', async () => {
  const { fakes } = await startDictationInto('Brand');

  await runAndSettle(() => fakes.appLifecycle.setState('background'));

  expect(fakes.speechRecognizer.isListening()).toBe(false);
});

it.each(['denied', 'unavailable'])('hides Voice when speech is %s', async (speech) => {
  await renderApp({ outcomes: { speech } });

  await openTemplate('Home', 'Appliance');

  expect(screen.queryByRole('button', { name: 'Voice' })).toBeNull();
});

it('hides Voice once the prompt is refused', async () => {
  await startDictationInto('Brand', { speech: 'deniedAtPrompt' });

  expect(screen.queryByRole('button', { name: 'Voice' })).toBeNull();
});

it('reports a failed recogniser', async () => {
  await startDictationInto('Brand', { speech: 'failed' });

  expect(screen.getByText('Voice input stopped. Please try again.')).toBeOnTheScreen();
});

it('says when nothing was heard', async () => {
  await startDictationInto('Brand');

  await pressButton('Stop');

  expect(screen.getByText('Nothing was heard. Tap Voice to try again.')).toBeOnTheScreen();
});
