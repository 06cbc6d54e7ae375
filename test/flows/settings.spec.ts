import { expect, test, type App } from './app';

test.beforeEach(({ app }) => app.start());

const INK = { dark: 'rgb(242, 242, 237)', light: 'rgb(17, 17, 19)' };

async function expectReaderIn(app: App, scheme: keyof typeof INK) {
  await expect(app.heading('Notes')).toHaveCSS('color', INK[scheme]);
  await expect(app.article.locator('h1')).toHaveCSS('color', INK[scheme]);
}

test('the app, the document and its diagrams follow the system theme live (check 11)', async ({
  app,
  page,
}) => {
  await app.open('Notes', '# Notes\n\n```mermaid\nflowchart LR\n  Here --> There\n```');
  const label = app.article.locator('svg').getByText('There');
  await expectReaderIn(app, 'dark');
  await expect(label).toHaveCSS('fill', INK.dark);

  await page.emulateMedia({ colorScheme: 'light' });
  await expectReaderIn(app, 'light');
  await expect(label).toHaveCSS('fill', INK.light);
});

test('a chosen theme applies at once, and outlasts a restart', async ({ app }) => {
  await app.tab('Settings');
  await app.choose('Light');
  await expect(app.heading('Settings')).toHaveCSS('color', INK.light);
  await app.restart();
  await app.open('Notes');
  await expectReaderIn(app, 'light');
});

test('About shows the version, the privacy promise and the licences', async ({ app }) => {
  await app.tab('Settings');
  await app.tap(/About Uncrease/);
  await expect(app.text('Version 1.0.0')).toBeVisible();
  await expect(app.text('Your files stay on this phone')).toBeVisible();
  await app.tap('Licences');
  await app.tap(/^@exodus\/bytes/);
  await expect(app.text('Permission is hereby granted')).toBeVisible();
});

test('diagnostics count one install, carry no names, and stop when turned off', async ({
  app,
  page,
}) => {
  await app.collect('Salary review');
  await expect
    .poll(() => app.eventNames())
    .toEqual(['app_installed', 'file_receive', 'document_open']);
  expect(await page.evaluate(() => JSON.stringify(window.phone.diagnostics))).not.toMatch(
    /Salary|content:/,
  );

  await app.restart();
  await app.tab('Settings');
  await page.getByRole('switch', { name: 'Diagnostics' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await app.collect('Notes');
  expect(await app.eventNames()).toEqual([]);
});

test('an uncaught error is recorded without its message, and the person carries on', async ({
  app,
  page,
  problems,
}) => {
  await app.open('Notes');
  await page.evaluate(() => reportError(new TypeError('Cannot read Salary.md')));
  await expect(app.text('Something went wrong')).toBeVisible();
  expect(problems.splice(0)).toEqual(['TypeError: Cannot read Salary.md']);
  const sent = await page.evaluate(() => JSON.stringify(window.phone.diagnostics));
  expect(sent).toContain('TypeError');
  expect(sent).not.toContain('Salary');

  await app.tap('Carry on');
  await expect(app.heading('Notes')).toBeVisible();
});
