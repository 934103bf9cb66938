import { BACKUP_REFUSALS, MAX_BACKUP_BYTES } from '@print-studio/journal';
import { MAIN_FILE, PREVIOUS_FILE } from '@print-studio/storage';
import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { AppState, BackHandler, Platform } from 'react-native';
import { buildProject, DAY, NOW, TODAY } from '../builders';
import { launchOnProject } from '../flows/steps';
import { createTestDevice } from '../standIns/testDevice';
import { testWithApp } from './nativeDriver';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const project = buildProject({ printDate: TODAY, targetEdition: 500 });

/** Replaces `emitter.addEventListener`, and returns the live list of its listeners. */
function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

function returnToForeground() {
  return act(async () => appStateListeners.forEach((listener) => listener('active')));
}

function pressHardwareBack() {
  return act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

describe('returning from the background', () => {
  testWithApp('past midnight moves a project to Overdue', async (app) => {
    await app.launch({ journal: { projects: [project] } });
    jest.setSystemTime(NOW + DAY);
    await returnToForeground();
    await app.expectElement('group', 'Overdue: 1');
  });

  testWithApp('reads the permission again', async (app) => {
    await app.launch({ path: '/settings/routines', permission: 'denied' });
    await app.press('Open settings');
    expect(app.device.reminderScheduler.callCounts.openSettings).toBe(1);
    app.device.reminderScheduler.permission = 'granted';
    await returnToForeground();
    await app.expectText('Allowed');
  });
});

describe('tapping an alert', () => {
  testWithApp('opens its project', async (app) => {
    await app.launch({ journal: { projects: [project] } });
    await act(async () => app.device.reminderScheduler.tapAlert(project.id));
    await app.expectElement('button', 'Add Pull');
  });

  testWithApp('opens its project from a cold start, above Lab', async (app) => {
    const device = createTestDevice({ projects: [project] });
    device.reminderScheduler.tapAlert(project.id);
    await app.launchOnDevice(device);
    await app.expectElement('button', 'Add Pull');
    await app.press('Back');
    await app.expectElement('group', 'Due soon: 1');
  });

  testWithApp('of a deleted project says so', async (app) => {
    await app.launch();
    await act(async () => app.device.reminderScheduler.tapAlert('deleted'));
    await app.expectText('Project not found');
  });
});

testWithApp('Routines offers the setting when exact alarms are refused', async (app) => {
  const device = createTestDevice();
  const openSettings = jest.fn(async () => undefined);
  device.reminderScheduler.exactAlarms = { isAllowed: async () => false, openSettings };
  await app.launchOnDevice(device, '/settings/routines');
  await app.press('Allow exact alarms');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

testWithApp("the calendar starts its week on the phone's first weekday", async (app) => {
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
  await app.launch({ path: '/calendar' });
  const initials = screen
    .getAllByText(/^[MTWFS]$/, { includeHiddenElements: true })
    .map((text) => text.props.children);
  expect(initials.join('')).toBe('SMTWTFS');
});

describe('press mode', () => {
  testWithApp('200 taps, each faster than a write, make one pull of 200', async (app) => {
    await app.launchOnDevice(
      createTestDevice({ projects: [project] }, { writeDelayMs: 250 }),
      `/projects/${project.id}/press`,
    );
    for (let tapIndex = 0; tapIndex < 200; tapIndex += 1) {
      await app.press('Good');
      await app.advanceTime(30);
    }
    await app.expectJournal({ projects: [{ pulls: [{ count: 200 }] }] });
    await app.restart();
    await app.expectText('200/500');
  });

  testWithApp('Undo before a tap has been stored takes that tap back', async (app) => {
    await app.launchOnDevice(
      createTestDevice({ projects: [project] }, { writeDelayMs: 250 }),
      `/projects/${project.id}/press`,
    );
    await app.pressRepeatedly('Good', 3);
    await app.press('Undo');
    await app.advanceTime(2000);
    await app.expectJournal({ projects: [{ pulls: [{ count: 2 }] }] });
  });

  testWithApp('a tap gives haptic feedback', async (app) => {
    await launchOnProject(app, project, { path: '/press' });
    impactAsync.mockClear();
    await app.press('Good');
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('storage problems', () => {
  testWithApp('a file over 50 MB is refused without being read', async (app) => {
    await app.launch({ path: '/settings' });
    const readText = jest.fn();
    app.device.backupTransfer.fileToPick = { byteLength: MAX_BACKUP_BYTES + 1, readText };
    await app.press('Import backup');
    await app.expectText(BACKUP_REFUSALS.tooLarge);
    expect(readText).not.toHaveBeenCalled();
  });

  testWithApp('a read error offers the previous copy', async (app) => {
    const device = createTestDevice({ projects: [project] });
    device.disk.setText(PREVIOUS_FILE, device.disk.getText(MAIN_FILE));
    jest.spyOn(device.files, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await app.launchOnDevice(device);
    await app.press('Open previous copy');
    await app.expectElement('group', 'Due soon: 1');
  });

  testWithApp('a screen that crashes offers the raw file', async (app) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await app.launch({ journal: { projects: [buildProject({ status: 'active', pulls: [null] })] } });
    await app.expectText('Something went wrong');
    expect((await app.exportFile('Export raw file')).text).toBe(app.device.disk.getText(MAIN_FILE));
    consoleError.mockRestore();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    testWithApp('closes the sheet and stays on the screen', async (app) => {
      await launchOnProject(app, project);
      await app.press('Add Pull');
      await pressHardwareBack();
      await app.expectElement('button', 'Press mode');
    });

    testWithApp('asks before leaving a changed form', async (app) => {
      await app.launch();
      await app.press('New Project');
      await app.fill('Title', 'Quay');
      await pressHardwareBack();
      await app.expectText('Discard changes?');
    });

    testWithApp('closes a dialog before the sheet beneath it', async (app) => {
      await launchOnProject(app, project);
      await app.press('Add Pull');
      await app.fill('Note', 'Too wet');
      await pressHardwareBack();
      await app.expectText('Discard changes?');
      await pressHardwareBack();
      await app.expectValue('Note', 'Too wet');
    });
  });
}
