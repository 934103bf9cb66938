import { buildContext, buildProject, context, DAY, NOW, TODAY } from '@print-studio/test/builders';
import { markDry, startDrying } from '../drying';
import { getMonthEvents } from './monthEvents';

function listMarchEvents(...projects) {
  return [...getMonthEvents(projects, '2027-03-01', TODAY)].flatMap(([date, events]) =>
    events.map((event) => `${date} ${event.kind}`),
  );
}

const dryingProject = startDrying(buildProject(), { minutes: 3 * 1440 }, context);

test('a past print date is overdue only while the project is open', () => {
  const projects = ['planned', 'complete'].map((status) => buildProject({ status, printDate: '2027-03-09' }));
  expect(listMarchEvents(...projects)).toEqual(['2027-03-09 overdue', '2027-03-09 printDate']);
});

test('dates of other months are omitted', () => {
  expect(listMarchEvents(buildProject({ printDate: '2027-04-01' }))).toEqual([]);
});

test('a drying window is marked on the day of its end', () => {
  expect(listMarchEvents(dryingProject)).toEqual(['2027-03-13 dryingEnd']);
});

test('"Mark dry" moves the mark to that day', () => {
  expect(
    listMarchEvents(markDry(dryingProject, dryingProject.dryingWindows[0].id, buildContext(NOW + DAY))),
  ).toEqual(['2027-03-11 dryingEnd']);
});
