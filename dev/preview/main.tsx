import { APP_NAME, registerApp } from '@holdall/mobile';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import type { FakeServices } from '../fakes/fakeServices';
import { grantPlus, skipOnboarding } from '../sample/installationState';
import { loadSample } from '../sample/loadSample';
import { clearBrowserStorage } from './browserStorage';
import { ControlPanel } from './ControlPanel';
import './preview.css';
import { createPreviewServices } from './previewServices';

declare global {
  interface Window {
    /** For browser flows and the console. */
    fakes: FakeServices;
  }
}

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`No element with id "${id}"`);
  }
  return element;
}

const url = new URL(location.href);
const sampleName = url.searchParams.get('sample');
if (sampleName !== null) {
  await clearBrowserStorage();
}

const { fakes, services } = await createPreviewServices(url.searchParams);
if (url.searchParams.get('plan') === 'plus') {
  grantPlus(fakes);
}
if (sampleName !== null && sampleName !== 'fresh') {
  skipOnboarding(fakes);
}
if (sampleName === 'household' || sampleName === 'long') {
  await loadSample(services, sampleName);
  fakes.killProcess();
}

// These two parameters apply once, so a reload keeps the data.
url.searchParams.delete('sample');
url.searchParams.delete('plan');
history.replaceState(null, '', url);

await Promise.all([...document.fonts].map((font) => font.load()));
registerApp(services);
AppRegistry.runApplication(APP_NAME, { rootTag: getElement('app') });
createRoot(getElement('panel')).render(<ControlPanel fakes={fakes} />);
window.fakes = fakes;
