import type { Journal } from '@print-studio/journal';

type TextMatch = string | RegExp;

export interface LaunchOptions {
  /** Passed to `buildJournal`. Omitted for a fresh install. */
  journal?: object;
  /** Raw text by file name, for damaged storage. */
  fileTexts?: Record<string, string>;
  path?: string;
  permission?: 'granted' | 'denied';
}

/**
 * Operates the app as a user does. Each flow is written once against this interface, and runs under
 * Jest's iOS and Android presets and in Chromium. The clock starts at `NOW`, in London.
 */
export interface AppDriver {
  launch(options?: LaunchOptions): Promise<void>;
  restart(path?: string): Promise<void>;
  goOffline(): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  setDiskFull(isFull: boolean): Promise<void>;

  /** Presses the first control with this accessible name. */
  press(name: TextMatch, role?: string): Promise<void>;
  /** Presses a button `pressCount` times without waiting for anything in between. */
  pressRepeatedly(name: TextMatch, pressCount: number): Promise<void>;
  longPress(name: TextMatch): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  /** Presses "Import backup" and picks a file of type application/octet-stream. */
  pickBackup(text: string): Promise<void>;
  /** Presses the button and returns the file that it shares. */
  exportFile(buttonName: string): Promise<{ fileName: string; text: string }>;

  expectText(text: TextMatch): Promise<void>;
  expectNoText(text: TextMatch): Promise<void>;
  expectElement(role: string, name: TextMatch, state?: { checked: boolean }): Promise<void>;
  expectValue(label: string, value: string): Promise<void>;
  expectButtonColor(name: TextMatch, backgroundHex: string): Promise<void>;
  /** Retries until the stored journal matches `subset`, as `toMatchObject` does. */
  expectJournal(subset: Partial<Journal>): Promise<void>;
  /** Each entry is `"<kind> <instant>"`, soonest first. */
  expectPendingAlerts(alerts: string[]): Promise<void>;
}

export type DefineFlow = (name: string, run: (app: AppDriver) => Promise<void>) => void;
