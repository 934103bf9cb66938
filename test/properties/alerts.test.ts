import fc from 'fast-check';
import { MINUTE, NOW } from '../builders';
import { createTestDevice } from '../standIns/testDevice';
import { startStores } from '../startStores';
import { createStepsArbitrary, toJournalChange } from './journalChanges';

/** Restates the rules with plain `Date`, independently of the code under test. */
function listExpectedAlertTexts({ projects, settings }) {
  const [hour, minute] = settings.reminderTime.split(':').map(Number);
  const texts = projects.flatMap((project) => {
    const isOpen = ['planned', 'active'].includes(project.status);
    const alerts = [];
    if (isOpen && project.printDate) {
      const [year, month, day] = project.printDate.split('-').map(Number);
      alerts.push(['lead', new Date(year, month - 1, day - settings.reminderLeadDays, hour, minute)]);
      if (settings.overdueAlerts) alerts.push(['overdue', new Date(year, month - 1, day + 1, hour, minute)]);
    }
    for (const { start, expectedEnd, closedAt } of project.dryingWindows) {
      const isAfterCompletion =
        project.status === 'complete' && new Date(start) > new Date(project.completedAt);
      if (settings.dryingAlerts && !closedAt && (isOpen || isAfterCompletion))
        alerts.push(['drying', new Date(expectedEnd)]);
    }
    return alerts
      .filter(([, date]) => date > Date.now())
      .map(([kind, date]) => `${project.id} ${kind} ${date.getTime()} ${project.title}`);
  });
  return [...new Set(texts)].sort();
}

test('after any edits, status changes, settings changes and restarts, exactly the expected alerts are pending', async () => {
  const property = fc.asyncProperty(
    createStepsArbitrary('restart', 'restart', 'resume', 'resume'),
    async (steps) => {
      jest.useFakeTimers({ now: NOW });
      const device = createTestDevice();
      let app = await startStores(device);

      for (const step of steps) {
        if (step.name === 'restart') {
          app.stop();
          jest.setSystemTime(Date.now() + step.seed.index * 10 * MINUTE);
          setTimeZone(step.seed.flag ? 'America/New_York' : 'Europe/Berlin');
          app = await startStores(device);
        } else if (step.name === 'resume') {
          jest.setSystemTime(Date.now() + step.seed.count * MINUTE);
          await app.resume();
        } else {
          await app.commitChange(toJournalChange(step));
        }

        const pendingTexts = device.reminderScheduler.pendingAlerts.map(
          ({ projectId, kind, fireAt, title }) => `${projectId} ${kind} ${fireAt} ${title}`,
        );
        expect(pendingTexts.sort()).toEqual(listExpectedAlertTexts(app.getJournal()));
      }
      app.stop();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
