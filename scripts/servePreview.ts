import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sirv from 'sirv';
import { getLaunchOptions } from './chromium';

/** Opens a phone-sized page with empty storage. */
export type OpenPage = (options?: BrowserContextOptions) => Promise<Page>;

/** Serves the built preview on a free port and runs Chromium for the duration of `run`. */
export async function runWithPreview(run: (openPage: OpenPage) => Promise<void>): Promise<void> {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await run((options) =>
      browser.newPage({
        baseURL,
        viewport: { width: 390, height: 844 },
        permissions: ['notifications'],
        ...options,
      }),
    );
  } finally {
    await browser.close();
    server.close();
  }
}
