import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { MAIN_FILE } from '@print-studio/storage';
import { buildJournal, NOW } from '../builders';
import type { AppDriver, LaunchOptions } from '../flows/appDriver';
import { readPreviewFile, setQuotaExceeded, writePreviewFile } from './previewFiles';

/** Drives the built preview in Chromium. */
export class BrowserDriver implements AppDriver {
  private now = NOW;

  constructor(readonly page: Page) {}

  async launch({ journal, fileTexts = {}, path = '/', permission = 'granted' }: LaunchOptions = {}) {
    // The date is fixed, so that no figure depends on how long a test takes; timers still run.
    await this.page.clock.install({ time: NOW });
    await this.page.clock.setFixedTime(NOW);
    // Chromium denies every permission that is missing from the list.
    await this.page.context().grantPermissions(permission === 'granted' ? ['notifications'] : []);

    await this.restart();
    const texts = journal ? { [MAIN_FILE]: JSON.stringify(buildJournal(journal)) } : fileTexts;
    for (const [fileName, text] of Object.entries(texts)) await writePreviewFile(this.page, fileName, text);
    await this.restart(path);
  }

  async restart(path = '/') {
    // An installed app has its code on the phone, but the preview must download it again.
    await this.page.context().setOffline(false);
    await this.page.goto(path);
    await this.page.getByRole('button').or(this.page.getByRole('tab')).first().waitFor();
  }

  async goOffline() {
    await this.page.context().setOffline(true);
  }

  async advanceTime(durationMs) {
    this.now += durationMs;
    await this.page.clock.setFixedTime(this.now);
    await this.page.clock.fastForward(durationMs);
  }

  async setDiskFull(isFull) {
    await setQuotaExceeded(this.page, isFull);
  }

  async press(name, role?) {
    await this.getControl(name, role).click();
  }

  async pressRepeatedly(name, pressCount) {
    await this.getControl(name).evaluate((element, count) => {
      for (let index = 0; index < count; index += 1) element.click();
    }, pressCount);
  }

  async longPress(name) {
    await this.getControl(name).click({ delay: 1500 });
  }

  async fill(label, text) {
    await this.getInput(label).fill(text);
  }

  async pickBackup(text) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press('Import backup')]);
    await chooser.setFiles({
      name: 'backup',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    });
  }

  async exportFile(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(buttonName)]);
    return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  async expectElement(role, name, state = {}) {
    await expect(this.page.getByRole(role, { name, exact: true, ...state })).toBeVisible();
  }

  async expectValue(label, value) {
    await expect(this.getInput(label)).toHaveValue(value);
  }

  async expectButtonColor(name, backgroundHex) {
    const channels = [...Buffer.from(backgroundHex.slice(1), 'hex')];
    await expect(this.getControl(name)).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
  }

  async expectJournal(subset) {
    await expect(async () => expect(await this.readJournal()).toMatchObject(subset)).toPass({
      timeout: 15_000,
    });
  }

  // The journal records exactly what the scheduler accepted.
  async expectPendingAlerts(alerts) {
    const scheduledReminders = alerts
      .map((alert) => alert.split(' '))
      .map(([kind, fireAt]) => ({ kind, fireAt }));
    await this.expectJournal({ scheduledReminders });
  }

  private async readJournal() {
    return JSON.parse(await readPreviewFile(this.page, MAIN_FILE));
  }

  private getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  /** Covered screens stay in the document, hidden from assistive technology. */
  private getExposed(selector: string) {
    return this.page.locator(`${selector}:not([aria-hidden="true"] *):visible`);
  }

  private getInput(label) {
    return this.page.getByLabel(label, { exact: true }).and(this.getExposed(':is(input, textarea)'));
  }

  private getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.getExposed('*'));
  }
}

/** Declares a Playwright test that fails on any console error, or any request beyond the app's own files. */
export function testWithApp(name: string, run: (app: BrowserDriver) => Promise<void>) {
  test(name, async ({ page, baseURL }) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`),
    );
    page.on('websocket', (socket) => problems.push(`WebSocket: ${socket.url()}`));
    page.on('request', (request) => {
      const isOwnFile = request.method() === 'GET' && new URL(request.url()).origin === baseURL;
      if (!isOwnFile) problems.push(`Request: ${request.method()} ${request.url()}`);
    });

    await run(new BrowserDriver(page));
    expect(problems).toEqual([]);
  });
}
