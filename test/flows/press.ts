import { buildProject } from '../builders';
import type { DefineFlow } from './appDriver';
import { launchOnProject } from './steps';

export function definePressFlows(test: DefineFlow) {
  test('Good, Good, Misprint in quick succession gives 2 and 1, one tap from Lab', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ status: 'active' })] } });
    await app.press('Press mode');
    await app.pressRepeatedly('Good', 2);
    await app.pressRepeatedly(/^Misprint/, 1);
    await app.expectElement('status', 'Good sheets: 2');
    await app.expectJournal({
      projects: [
        {
          pulls: [
            { kind: 'good', count: 2 },
            { kind: 'misprint', count: 1 },
          ],
        },
      ],
    });
  });

  test('200 fast taps give 200 after a restart', async (app) => {
    await launchOnProject(app, buildProject({ targetEdition: 500 }), { path: '/press' });
    await app.pressRepeatedly('Good', 200);
    await app.expectElement('status', 'Good sheets: 200');
    await app.restart();
    await app.expectText('200/500');
  });

  test('Undo takes back the last tap that was stored, not one that failed', async (app) => {
    await launchOnProject(app, buildProject(), { path: '/press' });
    await app.pressRepeatedly('Good', 2);
    await app.expectElement('status', 'Good sheets: 2');
    await app.setDiskFull(true);
    await app.press(/^Misprint/);
    await app.expectText("Couldn't save — try again");
    await app.setDiskFull(false);
    await app.press('Undo');
    await app.expectJournal({ projects: [{ pulls: [{ kind: 'good', count: 1 }] }] });
  });

  test('after a failed write the figure on screen is the figure stored', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [3] }), { path: '/press' });
    await app.setDiskFull(true);
    await app.press('Good');
    await app.expectText("Couldn't save — try again");
    await app.expectElement('status', 'Good sheets: 3');
  });

  test('the Complete prompt waits for Finish', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [9] }));
    await app.press('Press mode');
    await app.press('Good');
    await app.expectText('of 10 · target reached');
    await app.press('Good');
    await app.expectElement('status', 'Good sheets: 11');
    await app.press('Finish');
    await app.expectText('Edition complete?');
  });

  test('taps go to the layer that is switched to', async (app) => {
    const project = buildProject({ layerCount: 2 });
    await launchOnProject(app, project, { path: '/press' });
    await app.press(/^Switch layer/);
    await app.press('Layer 2', 'radio');
    await app.press('Good');
    await app.expectJournal({ projects: [{ pulls: [{ layerId: project.layers[1].id }] }] });
  });

  test('drying can be started from press mode', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 1 }), { path: '/press' });
    await app.press('Start drying');
    await app.press('Save');
    await app.expectText('30 min left');
  });

  test('the misprint that puts the edition out of reach is pointed out at once', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [11, 2] }), { path: '/press' });
    await app.press(/^Misprint/);
    await app.expectText('of 10 · 8 to go · 0 spare');
    await app.press(/^Misprint/);
    await app.expectText('1 short: the edition can no longer be reached');
  });

  test("the planner suggests the printer's own misprint rate", async (app) => {
    const project = buildProject({ targetEdition: 150, layerCount: 2 });
    const earlierProject = buildProject({ goodPerPass: [97], misprintsPerPass: [3] });
    await launchOnProject(app, project, { journal: { projects: [project, earlierProject] } });
    await app.press(/^Sheet planner/);
    await app.press('Use your screen rate: 3%');
    await app.expectElement('group', 'Sheets to cut: 159');
    await app.press('Save');
    await app.expectText('0 of 2 passes done · 9 spare sheets');
  });

  test('120 stickers at 12 a sheet is a target of 10 sheets, shown with both figures', async (app) => {
    await launchOnProject(app, buildProject({ targetEdition: 120 }), { path: '/plan' });
    await app.fill('Pieces per sheet', '12');
    await app.press('My target of 120 is in pieces');
    await app.press('Save');
    await app.expectText('0/10');
    await app.expectText(/120 pieces on 10 sheets/);
  });

  test('a plan can be removed', async (app) => {
    await launchOnProject(
      app,
      buildProject({ sheetPlan: { artistProofs: 0, lossPercent: 5, setupSheets: 0 } }),
      { path: '/plan' },
    );
    await app.press('Remove plan');
    await app.press('Remove');
    await app.expectText('Work out how much paper to cut');
  });
}
