import { createAppStore } from '@holdall/features';
import { App } from '@holdall/mobile';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addFakeViews } from '../dev/fakes/fakeViews';
import {
  createTestDevice,
  flushPromises,
  type TestDevice,
  type TestDeviceOptions,
  type TestStore,
} from './testDevice';

/** Runs `action`, then waits for the promises and renders that it causes. */
export async function runAndSettle(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
  // Effects that ran at the end of the first scope start promises of their own.
  await act(flushPromises);
}

/** Renders the real navigator, store and SQL on `device`. */
export async function renderOnDevice({ fakes, clock }: TestDevice): Promise<TestStore> {
  fakes.killProcess();
  const store = createAppStore(fakes);
  render(<App services={addFakeViews(fakes)} store={store} />);
  await runAndSettle();
  return { fakes, clock, store };
}

export async function renderApp(options?: TestDeviceOptions) {
  return renderOnDevice(await createTestDevice(options));
}

export async function relaunchApp(device: TestDevice) {
  screen.unmount();
  return renderOnDevice(device);
}

export async function pressElement(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => {
    fireEvent.press(element);
  });
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function openTab(name: string) {
  return pressElement('tab', new RegExp(`^${name}`));
}

/** Focuses the input, replaces its text and leaves it. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent(input, 'focus'));
  await runAndSettle(() => fireEvent.changeText(input, text));
  await runAndSettle(() => fireEvent(input, 'blur'));
}

/** Opens the editor through the Add sheet. */
export async function openTemplate(categoryName: string, templateName: string) {
  await openTab('Add');
  await pressButton(categoryName);
  await pressButton(templateName);
}
