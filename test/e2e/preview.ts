import type { Page } from '@playwright/test';

/** Opens the preview on Saturday 2027-01-09. `parameters` are its URL parameters. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}) {
  const query = new URLSearchParams({
    sample: 'household',
    now: '2027-01-09T09:41:00Z',
    ...parameters,
  });
  const startFailure = new Promise((_resolve, reject) => page.once('pageerror', reject));
  const start = page
    .goto(`/?${query}`)
    .then(() =>
      page.waitForFunction(() => window.fakes !== undefined, undefined, { timeout: 60_000 }),
    );
  await Promise.race([start, startFailure]);
}

export function setOutcome(page: Page, name: string, value: string) {
  return page.evaluate((outcome) => window.fakes.outcomes.setOutcome(outcome.name, outcome.value), {
    name,
    value,
  });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function enterText(page: Page, label: string, text: string) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.fill(text);
  await input.blur();
}

/** Opens the editor through the Add sheet. */
export async function openTemplate(page: Page, categoryName: string, templateName: string) {
  await openTab(page, 'Add');
  await pressButton(page, categoryName);
  await pressButton(page, templateName);
}
