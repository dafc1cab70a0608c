import type { Page } from '@playwright/test';
import type { FakeFile } from '../../dev/fakes/capture/sampleFiles';
import { openTab, pressButton } from './preview';

/** Starts a card from the Add sheet, and answers the browser's file dialog with `files`. */
export async function importIntoNewCard(page: Page, files: FakeFile[]) {
  await openTab(page, 'Add');
  await pressButton(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Files'),
  ]);
  await chooser.setFiles(
    files.map(({ name, mimeType, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })),
  );
}
