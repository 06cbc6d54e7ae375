import axe from 'axe-core';

import { expect, test } from './app';
import { tour } from './tour';

test.slow();

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no serious violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.addInitScript(axe.source);
    await tour(app, async (screen) => {
      const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ iframes: false })');
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`at ${viewport.width} wide every control is on screen, and fits a thumb`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const controls = page.locator(
      '[role=button], [role=tab], [role=radio], [role=switch], [role=menuitem], input',
    );
    await tour(app, async (screen) => {
      const misfits = await controls.filter({ visible: true }).evaluateAll((elements) =>
        elements
          .filter((element) => {
            const { left, right, width, height } = element.getBoundingClientRect();
            return left < 0 || right > innerWidth || Math.round(Math.min(width, height)) < 44;
          })
          .map((element) => element.ariaLabel ?? element.textContent),
      );
      expect.soft(misfits, screen).toEqual([]);
    });
  });
}
