import { toInstant } from '@print-studio/journal';
import { App } from '@print-studio/mobile/App';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Linking, TextInput } from 'react-native';
import { NOW } from '../builders';
import type { AppDriver, LaunchOptions } from '../flows/appDriver';
import { createTestDevice, type TestDevice } from '../standIns/testDevice';

function PlainDateTimeInput({ label, value, onChange }) {
  return <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />;
}

async function findControl(name, role = 'button') {
  // On iOS the tab bar's items have the button role.
  const [control] = await screen.findAllByRole(role === 'tab' ? /^(tab|button)$/ : role, { name });
  return control;
}

function findInput(label) {
  return waitFor(() => {
    const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
    expect(input).toBeDefined();
    return input;
  });
}

/** Renders the real routes over the in-memory stand-ins. */
export class NativeDriver implements AppDriver {
  device: TestDevice;

  async launch({ journal, fileTexts = {}, path, permission = 'granted' }: LaunchOptions = {}) {
    const device = createTestDevice(journal);
    device.reminderScheduler.permission = permission;
    Object.entries(fileTexts).forEach(([fileName, text]) => device.disk.setText(fileName, text));
    await this.launchOnDevice(device, path);
  }

  /** `path` arrives as the deep link that starts the app. */
  async launchOnDevice(device: TestDevice, path = '/') {
    this.device = device;
    getLinkingURL.mockReturnValue(createURL(path));
    Linking.getInitialURL.mockResolvedValue(createURL(path));
    render(<App services={{ ...device, DateTimeInput: PlainDateTimeInput, SheetTextInput: TextInput }} />);
    await this.advanceTime(0);
  }

  async restart(path?: string) {
    screen.unmount();
    await this.launchOnDevice(this.device, path);
  }

  async goOffline() {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  }

  async advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  async setDiskFull(isFull) {
    this.device.disk.isFull = isFull;
  }

  async press(name, role?) {
    const control = await findControl(name, role);
    await act(async () => void fireEvent.press(control));
  }

  async pressRepeatedly(name, pressCount) {
    const control = await findControl(name);
    await act(async () => {
      for (let index = 0; index < pressCount; index += 1) fireEvent.press(control);
    });
  }

  async longPress(name) {
    fireEvent(await findControl(name), 'longPress');
  }

  async fill(label, text) {
    const input = await findInput(label);
    await act(async () => fireEvent.changeText(input, text));
  }

  async pickBackup(text) {
    this.device.backupTransfer.setTextToPick(text);
    await this.press('Import backup');
  }

  async exportFile(buttonName) {
    await this.press(buttonName);
    return this.device.backupTransfer.sharedFiles.at(-1);
  }

  async expectText(text) {
    await screen.findAllByText(text);
  }

  async expectNoText(text) {
    await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
  }

  async expectElement(role, name, state = {}) {
    await screen.findByRole(role, { name, ...state });
  }

  async expectValue(label, value) {
    expect(await findInput(label)).toHaveDisplayValue(value);
  }

  async expectButtonColor(name, backgroundColor) {
    expect(await findControl(name)).toHaveStyle({ backgroundColor });
  }

  async expectJournal(subset) {
    await waitFor(() => expect(this.device.readJournal()).toMatchObject(subset));
  }

  async expectPendingAlerts(alerts) {
    const { reminderScheduler } = this.device;
    await waitFor(() =>
      expect(
        reminderScheduler.pendingAlerts.map(({ kind, fireAt }) => `${kind} ${toInstant(fireAt)}`),
      ).toEqual(alerts),
    );
  }
}

/** Declares a Jest test that drives the app, and fails it on any console error. */
export function testWithApp(name: string, run: (app: NativeDriver) => Promise<void>) {
  test(name, async () => {
    jest.useFakeTimers({ now: NOW });
    const consoleError = jest.spyOn(console, 'error').mockClear();
    await run(new NativeDriver());
    expect(consoleError).not.toHaveBeenCalled();
  });
}
