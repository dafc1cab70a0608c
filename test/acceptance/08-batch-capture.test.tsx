import { screen } from '@testing-library/react-native';
import { listAttachedSamples } from '../attachments';
import { captureBatch } from '../batchCapture';
import { enterText, pressButton, renderApp } from '../renderApp';

async function captureThreeImagesIntoOneCard() {
  await captureBatch(3);
  await pressButton('Review');
  await pressButton('Make one card');
  await enterText('Title', 'Moving day');
  await pressButton('Save');
}

it('shows 3 attachments on the card', async () => {
  await renderApp({ plan: 'plus' });

  await captureThreeImagesIntoOneCard();

  expect(screen.getAllByHintText('Opens the attachment')).toHaveLength(3);
});

it('stores the images in the order captured', async () => {
  const app = await renderApp({ plan: 'plus' });

  await captureThreeImagesIntoOneCard();

  expect(await listAttachedSamples(app)).toEqual(['receipt', 'passport', 'productLabel']);
});
