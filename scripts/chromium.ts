import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it (on Debian: apt install chromium), or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium() };
}
