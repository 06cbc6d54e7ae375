// Drives the app as a person would. Any console error or outside request fails the test.
import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { Fault, FaultTarget } from '../../dev/phone';
import { uriFrom, type Sender } from '../../dev/senders';

export { expect };

export class App {
  constructor(readonly page: Page) {}

  /** The rendered document in the Reader. */
  get article() {
    return this.page.frameLocator('iframe[title=Document]').locator('article');
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** A fresh install, or with `/` the sample library. */
  async start(path = '/?empty') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.phone);
  }

  /** As after a kill: only what was stored is left. */
  restart() {
    return this.start('/');
  }

  receive(name: string, content: string | Buffer, sender: Sender = 'WhatsApp') {
    const file = { name, base64: Buffer.from(content).toString('base64'), uri: uriFrom(sender) };
    return this.page.evaluate((sent) => window.phone.receive(sent), file);
  }

  /** Receives a file and waits until the Reader shows it. */
  async open(name: string, content: string | Buffer = `# ${name}`, sender?: Sender) {
    await this.receive(`${name}.md`, content, sender);
    await expect(this.heading(name)).toBeVisible();
    await expect(this.button('Outline')).toBeAttached();
  }

  /** Receives files, and ends in the Library. */
  async collect(...names: string[]) {
    for (const name of names) await this.open(name);
    await this.tap('Back');
  }

  async pickFiles(button: Locator, files: Record<string, string | Buffer>) {
    const chooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (
      await chooser
    ).setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: 'text/markdown',
        buffer: Buffer.from(content),
      })),
    );
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** The row of a file, which is a checkbox during a selection. */
  row(name: string) {
    return this.page
      .locator('[role=button], [role=checkbox]')
      .filter({ has: this.page.getByText(name, { exact: true }), hasText: ' · ', visible: true });
  }

  /** The first line of each match, from top to bottom: a recycling list keeps no order in the DOM. */
  async expectInOrder(items: Locator, titles: string[]) {
    const read = () =>
      items.evaluateAll((elements: HTMLElement[]) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.innerText.split('\n')[0]),
      );
    await expect.poll(read).toEqual(titles);
  }

  expectFiles(names: string[]) {
    return this.expectInOrder(this.button(/ · /), names);
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  async answer(name: string | RegExp) {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  hold(target: Locator) {
    return target.click({ delay: 900 });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  choose(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  menuItem(name: string) {
    return this.page.getByRole('menuitem', { name, exact: true });
  }

  async menu(name: string) {
    await this.tap('More');
    await this.menuItem(name).click();
  }

  pressSystemBack() {
    return this.page.keyboard.press('Escape');
  }

  setFault(target: FaultTarget, fault: Fault | null) {
    return this.page.evaluate(([t, f]) => window.phone.setFault(t, f), [target, fault] as const);
  }

  /** Runs `share`, and gives what it sent to the share sheet. */
  async shared(share: () => Promise<unknown>) {
    const before = await this.page.evaluate(() => window.phone.shared.length);
    await share();
    const item = await this.page.waitForFunction((index) => window.phone.shared[index], before);
    const { name, mimeType, base64 } = (await item.jsonValue())!;
    return { name, mimeType, bytes: Buffer.from(base64, 'base64') };
  }

  /** The bytes that the library holds for the edited Document in the Reader. */
  async editedBytes() {
    await this.menu('Share original');
    return (await this.shared(() => this.answer('With my changes'))).bytes;
  }

  eventNames() {
    return this.page.evaluate(() => window.phone.diagnostics.map(({ name }) => name));
  }
}

export const test = base.extend<{ app: App; problems: string[] }>({
  problems: async ({ page, context, baseURL }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`${message.text()} ${message.location().url}`);
    });
    await context.route(
      ({ href }) => !href.startsWith(baseURL!),
      (route) => route.abort(),
    );
    await provide(problems);
    expect(problems).toEqual([]);
  },
  app: async ({ page, problems: _watched }, provide) => provide(new App(page)),
});

/** A long document whose sections can be told apart. */
export function chapters(count: number) {
  const prose = 'The survey covered every stop on the line, in all weathers. '.repeat(8);
  return Array.from({ length: count }, (_, index) => `## Chapter ${index + 1}\n\n${prose}\n`).join(
    '\n',
  );
}

/** The name of a source's or folder's row that has this count. */
export function group(title: string, count: number) {
  return new RegExp(`^${title}, (.*, )?${count} files?$`);
}
