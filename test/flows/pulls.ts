import { buildProject } from '../builders';
import type { AppDriver, DefineFlow } from './appDriver';
import { addPull, createProject, launchOnProject, submitLayer, chooseMenuItem } from './steps';

async function openPull(app: AppDriver, name: RegExp) {
  await app.press('Pulls', 'tab');
  await app.press(name);
}

export function definePullFlows(test: DefineFlow) {
  test('a four-colour screen poster, from an empty app to Complete', async (app) => {
    await app.launch();
    await createProject(app, { title: 'Harbour poster', target: 100 });
    for (const name of ['Sun', 'Hulls', 'Water', 'Key']) await submitLayer(app, name);
    for (const [goodCount, misprintCount] of [
      [117, 3],
      [114, 3],
      [112, 2],
      [110, 2],
    ]) {
      await addPull(app, { kind: 'Misprint', count: misprintCount });
      await addPull(app, { count: goodCount });
    }
    await app.press('Mark complete');
    await app.expectText('Complete');
    await app.expectText('110/100');
    await app.press('Pulls', 'tab');
    for (const name of ['Good sheets: 110', 'Misprints: 10', 'Misprint rate: 2.2%'])
      await app.expectElement('group', name);
  });

  test('a reduction linocut, with layers added as they are carved', async (app) => {
    await launchOnProject(app, buildProject({ method: 'lino', targetEdition: 50, layerCount: 1 }));
    for (const [goodCount, nextLayerName] of [
      [57, 'Reeds'],
      [53, 'Heron'],
    ]) {
      await addPull(app, { count: goodCount });
      await app.press('Not yet');
      await submitLayer(app, nextLayerName);
      await app.expectText(new RegExp(`Printed goes from ${goodCount} to 0`));
      await app.press('Add layer');
    }
    await addPull(app, { count: 48 });
    await chooseMenuItem(app, 'Mark complete');
    await app.expectText('Edition complete?');
    await app.press('Mark complete');
    await app.expectText('Complete');
    await app.expectText('48/50');
  });

  test('letterpress cards, with 12 spoiled in trimming', async (app) => {
    await launchOnProject(
      app,
      buildProject({ targetEdition: 150, goodPerPass: [163, 158], misprintsPerPass: [7, 5] }),
    );
    await openPull(app, /^Good × 158/);
    await app.press('Spoiled later');
    await app.fill('Sheets spoiled', '12');
    await app.press('Save');
    await app.expectText('146/150');
    await app.expectElement('group', 'Misprints: 24');
  });

  test('a twelve-layer riso zine, whose Complete prompt points out the pass of 47', async (app) => {
    await launchOnProject(
      app,
      buildProject({ targetEdition: 50, goodPerPass: [58, 56, 55, 54, 57, 55, 50, 47, 58, 57, 55, 0] }),
    );
    await addPull(app, { count: 53 });
    await app.expectText('8 · Layer 8 has only 47 good sheets.');
    await app.press('Not yet');
    await app.expectText('53/50');
  });

  test('Add Pull opens on Good and the pass under way, and previews the printed count', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [10, 4] }));
    await app.press('Add Pull');
    await app.expectElement('radio', 'Layer 2', { checked: true });
    await app.expectElement('radio', 'Good', { checked: true });
    await app.press('One more');
    await app.expectText('Printed becomes 6/10');
  });

  test('tapping Save twice adds one pull', async (app) => {
    await launchOnProject(app, buildProject({ targetEdition: 30 }));
    await app.press('Add Pull');
    await app.fill('Count', '10');
    await app.pressRepeatedly('Save', 2);
    await app.expectText('10/30');
    await app.expectJournal({ projects: [{ pulls: [{ count: 10 }] }] });
  });

  test('a retry after the disk fills adds one pull', async (app) => {
    await launchOnProject(app, buildProject());
    await app.press('Add Pull');
    await app.fill('Count', '7');
    await app.setDiskFull(true);
    await app.press('Save');
    await app.expectText("Couldn't save — try again");
    await app.expectJournal({ projects: [{ pulls: [] }] });
    await app.setDiskFull(false);
    await app.press('Save');
    await app.expectJournal({ projects: [{ pulls: [{ count: 7 }] }] });
  });

  test('a pull can be edited and back-dated', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [4] }));
    await openPull(app, /^Good × 4/);
    await app.fill('Count', '6');
    await app.fill('Date', '2027-03-02');
    await app.press('Save');
    await app.expectJournal({ projects: [{ pulls: [{ count: 6, at: '2027-03-02T14:05:00+00:00' }] }] });
  });

  test('a deleted pull comes back with Undo', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [4] }));
    await openPull(app, /^Good × 4/);
    await app.press('Delete pull');
    await app.expectText('0/10');
    await app.press('Undo');
    await app.expectText('4/10');
  });
}
