import { screen } from '@testing-library/react-native';
import { buildSamplePhotoFile } from '../../dev/fakes/capture/sampleFiles';
import { openTemplate, pressButton, renderApp, runAndSettle } from '../renderApp';

async function openScanTextWithoutPermission() {
  const app = await renderApp({ outcomes: { camera: 'denied' } });
  await openTemplate('Home', 'Appliance');
  await pressButton('Scan text');
  return app;
}

it('explains that the camera is not allowed', async () => {
  await openScanTextWithoutPermission();

  expect(screen.getByRole('heading', { name: 'Holdall can’t use the camera' })).toBeOnTheScreen();
});

it('links to the system settings', async () => {
  const { fakes } = await openScanTextWithoutPermission();

  await pressButton('Open Settings');

  expect(fakes.systemSettings.openCount).toBe(1);
});

it('starts the camera when the user returns with permission', async () => {
  const { fakes } = await openScanTextWithoutPermission();
  await runAndSettle(() => fakes.appLifecycle.setState('background'));
  fakes.outcomes.setOutcome('camera', 'granted');

  await runAndSettle(() => fakes.appLifecycle.setState('active'));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('still reads an imported photo', async () => {
  const { fakes } = await openScanTextWithoutPermission();
  fakes.filePicker.queueFiles([buildSamplePhotoFile('note')]);

  await pressButton('Import instead');
  await pressButton('Photo library');

  expect(screen.getByRole('checkbox', { name: 'Priya next door' })).toBeOnTheScreen();
});
