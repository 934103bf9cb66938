import { startDrying } from '@print-studio/journal';
import { buildProject, context, MINUTE, TODAY } from '../builders';
import type { DefineFlow } from './appDriver';
import { chooseMenuItem, launchOnProject } from './steps';

const MINUTES_UNTIL_2359 = 9 * 60 + 54;

export function definePlanningFlows(test: DefineFlow) {
  const dryingProject = startDrying(buildProject(), { minutes: 30 }, context);

  test('a window starts without a pull, with its own duration', async (app) => {
    await launchOnProject(app, buildProject());
    await app.press('Drying', 'tab');
    await app.press('Start drying');
    await app.fill('Drying time', '1,5');
    await app.press('hours', 'radio');
    await app.press('Save');
    await app.expectText('1 h 30 min left');
  });

  test('"Still tacky" extends a window and moves its alert', async (app) => {
    await launchOnProject(app, dryingProject);
    await app.press('Drying', 'tab');
    await app.press('Still tacky');
    await app.press('Save');
    await app.expectPendingAlerts(['drying 2027-03-10T14:50:00+00:00']);
  });

  test("a window's duration can be corrected", async (app) => {
    await launchOnProject(app, dryingProject);
    await app.press('Drying', 'tab');
    await chooseMenuItem(app, 'Change drying time', 'Drying window actions');
    await app.fill('Drying time', '10');
    await app.press('Save');
    await app.expectText('10 min left');
  });

  test('a countdown runs down and leaves Lab by itself', async (app) => {
    await app.launch({ journal: { projects: [dryingProject] }, permission: 'denied' });
    await app.advanceTime(6 * MINUTE);
    await app.expectText('24 min left');
    await app.advanceTime(24 * MINUTE);
    await app.expectElement('group', 'Drying: 0');
  });

  test('with the app open, a project moves from Due soon to Overdue at midnight', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ printDate: TODAY })] } });
    await app.advanceTime(MINUTES_UNTIL_2359 * MINUTE);
    await app.expectElement('group', 'Due soon: 1');
    await app.advanceTime(2 * MINUTE);
    await app.expectElement('group', 'Overdue: 1');
  });

  test('with permission denied and alerts off, every in-app flag still works', async (app) => {
    const projects = [
      dryingProject,
      buildProject({ printDate: '2027-03-09' }),
      buildProject({ printDate: '2027-03-12' }),
    ];
    await app.launch({ journal: { projects, settings: { overdueAlerts: false } }, permission: 'denied' });
    for (const name of ['Drying: 1', 'Due soon: 1', 'Overdue: 1']) await app.expectElement('group', name);
    await app.press(/^Calendar/, 'tab');
    for (const name of [/9 March: 1 overdue print/, /10 March: 1 drying end/, /12 March: 1 print date/])
      await app.expectElement('button', name);
    await app.expectPendingAlerts([]);
  });

  test('tapping a day of another month lists its projects, and Today returns', async (app) => {
    await app.launch({
      journal: { projects: [buildProject({ printDate: '2027-04-02' })] },
      path: '/calendar',
    });
    await app.press('Next month');
    await app.press('Friday 2 April: 1 print date');
    await app.expectText('Harbour poster');
    await app.press('Today');
    await app.expectElement('button', 'Today, Wednesday 10 March: nothing planned');
  });

  test('a long press on a day starts a project on that day', async (app) => {
    await app.launch({ path: '/calendar' });
    await app.longPress(/^Tuesday 16 March/);
    await app.expectValue('Print date', '2027-03-16');
  });

  test('"New project on this day" uses the selected day', async (app) => {
    await app.launch({ path: '/calendar' });
    await app.press(/^Tuesday 16 March/);
    await app.press('New project on this day');
    await app.expectValue('Print date', '2027-03-16');
  });

  test('changes in Routines reschedule the alerts and show what is booked', async (app) => {
    await app.launch({
      journal: { projects: [buildProject({ printDate: '2027-03-20' })] },
      path: '/settings/routines',
    });
    await app.pressRepeatedly('Increase lead time', 2);
    await app.fill('Time of day', '18:30');
    await app.press('Overdue alerts', 'switch');
    await app.expectPendingAlerts(['lead 2027-03-17T18:30:00+00:00']);
    await app.expectText('Reminder · 17 Mar, 18:30');
  });

  test('a wider due-soon window adds projects to Lab', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ printDate: '2027-03-14' })] } });
    await app.press('Settings');
    await app.press('Increase due-soon window');
    await app.press('Back');
    await app.expectElement('group', 'Due soon: 1');
  });

  test("a method's drying default can be changed", async (app) => {
    await app.launch({ path: '/settings' });
    await app.press(/^Linocut/);
    await app.fill('Drying time', '3');
    await app.press('Save');
    await app.expectJournal({ settings: { dryingDefaults: { lino: 4320, screen: 30 } } });
  });
}
