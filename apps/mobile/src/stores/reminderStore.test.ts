import {
  deleteProject,
  listOpenWindows,
  parseBackup,
  setPrintDate,
  setStatus,
  startDrying,
  toInstant,
  addDays,
} from '@print-studio/journal';
import { MAIN_FILE } from '@print-studio/storage';
import { buildJournal, buildProject, context, DAY, MINUTE, NOW, TODAY } from '@print-studio/test/builders';
import { createTestDevice } from '@print-studio/test/standIns/testDevice';
import { flushPromises, startStores } from '@print-studio/test/startStores';
import { SYNC_RETRY_DELAY_MS } from './reminderStore';

const undatedProject = buildProject();
const datedProject = buildProject({ printDate: '2027-03-15' });

async function launchApp(projects, schedulerState = {}) {
  const device = createTestDevice({ projects });
  const scheduler = Object.assign(device.reminderScheduler, schedulerState);
  return { device, scheduler, app: await startStores(device) };
}

function restartApp({ app, device }) {
  app.stop();
  return startStores(device);
}

function listFireTimes(scheduler, kind) {
  return scheduler.pendingAlerts
    .filter((alert) => alert.kind === kind)
    .map((alert) => toInstant(alert.fireAt));
}

function saveDate(app) {
  return app.commitToProject(undatedProject.id, (project) => setPrintDate(project, '2027-03-15'));
}

function saveDryingWindow(app, minutes) {
  return app.commitToProject(undatedProject.id, (project, changeContext) =>
    startDrying(project, { minutes }, changeContext),
  );
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('time zones', () => {
  test('Berlin: the lead alert stays at 09:00 on the morning that the clocks change', async () => {
    setTimeZone('Europe/Berlin');
    const { scheduler } = await launchApp([buildProject({ printDate: '2027-03-29' })]);
    expect(listFireTimes(scheduler, 'lead')).toEqual(['2027-03-28T09:00:00+02:00']);
  });

  test('Berlin: 24 hours of drying from 20:00 end at 21:00 when the clocks change', async () => {
    setTimeZone('Europe/Berlin');
    jest.setSystemTime(Date.parse('2027-03-27T20:00:00+01:00'));
    const { app, scheduler } = await launchApp([undatedProject]);
    await saveDryingWindow(app, 1440);
    expect(listFireTimes(scheduler, 'drying')).toEqual(['2027-03-28T21:00:00+02:00']);
  });

  test('New York: 30 minutes across the clocks going back last 30 minutes after a restart', async () => {
    setTimeZone('America/New_York');
    const start = Date.parse('2026-11-01T01:45:00-04:00');
    jest.setSystemTime(start);
    const launch = await launchApp([undatedProject]);
    await saveDryingWindow(launch.app, 30);
    const { projects } = (await restartApp(launch)).getJournal();
    expect([0, 29, 30].map((minutes) => listOpenWindows(projects, start + minutes * MINUTE).length)).toEqual([
      1, 1, 0,
    ]);
  });

  test('09:00 booked in London is booked once, for 09:00, when the app next opens in New York', async () => {
    setTimeZone('Europe/London');
    const launch = await launchApp([datedProject]);
    setTimeZone('America/New_York');
    await restartApp(launch);
    expect(listFireTimes(launch.scheduler, 'lead')).toEqual(['2027-03-14T09:00:00-04:00']);
  });
});

describe('40 dated projects and one drying window', () => {
  const projects = [
    ...Array.from({ length: 40 }, (_, index) => buildProject({ printDate: addDays(TODAY, index + 2) })),
    startDrying(buildProject(), { minutes: 30 }, context),
  ];

  test('book the soonest 50 alerts, the drying one included', async () => {
    const { scheduler } = await launchApp(projects);
    expect(['drying', 'lead', 'overdue'].map((kind) => listFireTimes(scheduler, kind).length)).toEqual([
      1, 26, 23,
    ]);
  });

  test('book the rest on a later launch', async () => {
    const launch = await launchApp(projects);
    jest.setSystemTime(NOW + 20 * DAY);
    await restartApp(launch);
    expect(launch.scheduler.pendingAlerts.at(-1)).toMatchObject({
      projectId: projects[39].id,
      kind: 'overdue',
    });
  });
});

describe('after a change', () => {
  test.each(['complete', 'archived'])(
    'the status %s leaves no lead, overdue or drying alert',
    async (status) => {
      const { app, scheduler } = await launchApp([startDrying(datedProject, { minutes: 30 }, context)]);
      expect(scheduler.pendingAlerts).toHaveLength(3);
      await app.commitToProject(datedProject.id, (project) => setStatus(project, status, context));
      expect(scheduler.pendingAlerts).toEqual([]);
    },
  );

  test('a deleted project has no alerts', async () => {
    const { app, scheduler } = await launchApp([datedProject]);
    await app.commitChange((journal) => deleteProject(journal, datedProject.id));
    expect(scheduler.pendingAlerts).toEqual([]);
  });

  test('alerts follow a rename', async () => {
    const { app, scheduler } = await launchApp([datedProject]);
    await app.commitToProject(datedProject.id, (project) => ({ ...project, title: 'Quay' }));
    expect(scheduler.pendingAlerts.map((alert) => alert.title)).toEqual(['Quay', 'Quay']);
  });

  test('an import books its own alerts and drops those of the replaced projects', async () => {
    const { app, scheduler } = await launchApp([datedProject]);
    const backup = buildJournal({ projects: [buildProject({ title: 'Imported', printDate: '2027-03-15' })] });
    await app.journalStore.getState().replaceJournal(parseBackup(JSON.stringify(backup)).journal);
    await flushPromises();
    expect(scheduler.pendingAlerts.map((alert) => alert.title)).toEqual(['Imported', 'Imported']);
  });

  test('the journal records what is booked', async () => {
    const { app, device, scheduler } = await launchApp([undatedProject]);
    await saveDate(app);
    const [{ notificationId }] = scheduler.pendingAlerts;
    expect(device.readJournal().scheduledReminders[0]).toEqual({
      projectId: undatedProject.id,
      notificationId,
      kind: 'lead',
      fireAt: '2027-03-14T09:00:00+00:00',
    });
  });
});

test('a launch with no difference neither schedules, cancels nor writes', async () => {
  const launch = await launchApp([datedProject]);
  const callCounts = { ...launch.scheduler.callCounts };
  const writeSpy = jest.spyOn(launch.device.files, 'writeFile');
  await restartApp(launch);
  expect(launch.scheduler.callCounts).toEqual(callCounts);
  expect(writeSpy).not.toHaveBeenCalled();
});

test('alerts stay booked while the journal cannot be opened', async () => {
  const launch = await launchApp([datedProject]);
  launch.device.disk.setText(MAIN_FILE, '{"schemaVersion":2}');
  await (await restartApp(launch)).resume();
  expect(launch.scheduler.pendingAlerts).toHaveLength(2);
});

describe('a scheduler failure', () => {
  test('does not fail the save', async () => {
    const { app, device } = await launchApp([undatedProject], { isFailing: true });
    await saveDate(app);
    expect(device.readJournal().projects[0].printDate).toBe('2027-03-15');
  });

  test('is retried', async () => {
    const { scheduler } = await launchApp([datedProject], { isFailing: true });
    scheduler.isFailing = false;
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);
    expect(scheduler.pendingAlerts).toHaveLength(2);
  });
});

describe('permission', () => {
  test('is not requested at launch or on return to the foreground', async () => {
    const { app, scheduler } = await launchApp([datedProject], { permission: 'undetermined' });
    await app.resume();
    expect(scheduler.callCounts.requestPermission).toBe(0);
  });

  test('is not requested for a change that needs no alert', async () => {
    const { app, scheduler } = await launchApp([undatedProject], { permission: 'undetermined' });
    await app.commitToProject(undatedProject.id, (project) => ({ ...project, title: 'Quay' }));
    expect(scheduler.callCounts.requestPermission).toBe(0);
  });

  test('is requested for the first alert, which is then booked', async () => {
    const { app, scheduler } = await launchApp([undatedProject], { permission: 'undetermined' });
    await saveDate(app);
    expect([scheduler.callCounts.requestPermission, scheduler.pendingAlerts.length]).toEqual([1, 2]);
  });

  test('is not requested again after the prompt is dismissed', async () => {
    const { app, scheduler } = await launchApp([undatedProject], {
      permission: 'undetermined',
      permissionAnswer: 'undetermined',
    });
    await saveDate(app);
    await saveDryingWindow(app, 30);
    expect(scheduler.callCounts.requestPermission).toBe(1);
  });

  test('granted in the system settings books the alerts on return', async () => {
    const { app, scheduler } = await launchApp([datedProject], { permission: 'denied' });
    scheduler.permission = 'granted';
    await app.resume();
    expect(scheduler.pendingAlerts).toHaveLength(2);
  });
});
