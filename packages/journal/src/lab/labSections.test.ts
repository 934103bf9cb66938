import { buildProject, context, NOW } from '@print-studio/test/builders';
import { startDrying } from '../drying';
import { getLabSections } from './labSections';

function listSectionNames(project) {
  const sections = getLabSections([project], NOW, 3);
  return ['inProgress', 'drying', 'dueSoon', 'overdue'].filter((name) => sections[name].length > 0);
}

test.each([
  ['planned', undefined, []],
  ['planned', '2027-03-09', ['overdue']],
  ['planned', '2027-03-10', ['dueSoon']],
  ['planned', '2027-03-13', ['dueSoon']],
  ['planned', '2027-03-14', []],
  ['active', '2027-03-09', ['inProgress', 'overdue']],
  ['complete', '2027-03-09', []],
  ['complete', '2027-03-11', []],
  ['archived', '2027-03-09', []],
])('on 10 March a %s project dated %s is in %j', (status, printDate, sectionNames) => {
  expect(listSectionNames(buildProject({ status, printDate }))).toEqual(sectionNames);
});

test('the open window of a Complete project stays in Drying', () => {
  expect(
    listSectionNames(startDrying(buildProject({ status: 'complete' }), { minutes: 30 }, context)),
  ).toEqual(['drying']);
});

test('a project with two open windows counts once', () => {
  const project = startDrying(
    startDrying(buildProject(), { minutes: 30 }, context),
    { minutes: 60 },
    context,
  );
  expect(getLabSections([project], NOW, 3).dryingProjectCount).toBe(1);
});
