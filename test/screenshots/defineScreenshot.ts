import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { openPreview } from '../e2e/preview';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
/** A spinner never stops, so the wait for two equal frames is bounded. */
const MAX_CAPTURE_COUNT = 5;

async function captureStableFrame(page: Page) {
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('#app').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/**
 * Reaches a state, then writes screenshots/NAME.SCHEME.WIDTH.png in both colour schemes and phone
 * sizes. It fails on an uncaught error or a serious accessibility violation.
 */
export function defineScreenshot(
  name: string,
  parameters: Record<string, string>,
  reachState: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    const devTools = await page.context().newCDPSession(page);
    await mkdir('screenshots', { recursive: true });

    for (const [index, { viewport, insets }] of PHONES.entries()) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      if (index === 0) {
        await openPreview(page, parameters);
        await reachState(page);
        // A hovered control is highlighted.
        await page.mouse.move(0, 0);
      }
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await writeFile(
          `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
          await captureStableFrame(page),
        );
        if (index === 0) {
          problems.push(...(await listSeriousViolations(page)));
        }
      }
    }

    expect(problems).toEqual([]);
  });
}
