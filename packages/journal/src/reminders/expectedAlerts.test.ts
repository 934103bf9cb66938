import { buildContext, buildJournal, buildProject, context, MINUTE, NOW } from '@print-studio/test/builders';
import { markDry, startDrying } from '../drying';
import { setStatus } from '../projects';
import { toInstant } from '../time/dates';
import { listExpectedAlerts } from './expectedAlerts';

function listAlerts(project, settings = {}) {
  return listExpectedAlerts(buildJournal({ projects: [project], settings }), NOW).map(
    ({ kind, fireAt }) => `${kind} ${toInstant(fireAt).slice(5, 16)}`,
  );
}

const datedProject = buildProject({ printDate: '2027-03-15' });
const dryingProject = startDrying(buildProject(), { minutes: 30 }, context);

test('a dated project has a lead alert and an overdue alert', () => {
  expect(listAlerts(datedProject)).toEqual(['lead 03-14T09:00', 'overdue 03-16T09:00']);
});

test('with overdue alerts off there is one alert in all', () => {
  expect(listAlerts(datedProject, { overdueAlerts: false })).toEqual(['lead 03-14T09:00']);
});

test('a lead time that has passed gives no alert', () => {
  expect(listAlerts(buildProject({ printDate: '2027-03-11' }))).toEqual(['overdue 03-12T09:00']);
});

test("yesterday's project still gets an overdue alert later today", () => {
  expect(listAlerts(buildProject({ printDate: '2027-03-09' }), { reminderTime: '18:30' })).toEqual([
    'overdue 03-10T18:30',
  ]);
});

test.each([
  [0, 'Print day is today, Monday 15 March.'],
  [1, 'Print day is tomorrow, Monday 15 March.'],
  [3, 'Print day is in 3 days, Monday 15 March.'],
])('a lead of %i days reads %p', (reminderLeadDays, body) => {
  const [alert] = listExpectedAlerts(
    buildJournal({ projects: [datedProject], settings: { reminderLeadDays } }),
    NOW,
  );
  expect(alert).toMatchObject({ title: 'Harbour poster', body });
});

test('a drying alert fires at the expected end', () => {
  expect(listAlerts(dryingProject)).toEqual(['drying 03-10T14:35']);
});

test('windows that end together share one alert', () => {
  expect(listAlerts(startDrying(dryingProject, { minutes: 30 }, context))).toHaveLength(1);
});

test.each([
  ['drying alerts are off', dryingProject, { dryingAlerts: false }],
  ['the window is marked dry', markDry(dryingProject, dryingProject.dryingWindows[0].id, context), {}],
  ['the project is completed', setStatus(dryingProject, 'complete', context), {}],
])('there is no drying alert once %s', (_name, project, settings) => {
  expect(listAlerts(project, settings)).toEqual([]);
});

test('a window started after completion has an alert', () => {
  const completed = setStatus(buildProject(), 'complete', buildContext(NOW - MINUTE));
  expect(listAlerts(startDrying(completed, { minutes: 30 }, context))).toEqual(['drying 03-10T14:35']);
});
