import { MAIN_FILE, PREVIOUS_FILE } from '@print-studio/storage';
import { buildJournal, buildProject } from '../builders';
import fixture from '../fixtures/journal-v1.json';
import type { DefineFlow } from './appDriver';
import { chooseMenuItem } from './steps';

export function defineBackupFlows(test: DefineFlow, expect) {
  const journal = { projects: [buildProject(), buildProject()] };
  const journalText = JSON.stringify(buildJournal(journal));
  const truncatedText = journalText.slice(0, 200);
  const emptyBackupText = JSON.stringify(buildJournal());

  test('export, delete everything, import, and all is back', async (app) => {
    const { projects, inkMixes, tags, collections, settings } = fixture;
    await app.launch({ journal: fixture, path: '/settings' });
    const backup = await app.exportFile('Export backup');
    await app.restart(`/projects/${projects[0].id}`);
    await chooseMenuItem(app, 'Delete project');
    await app.press('Delete');
    await app.expectJournal({ projects: [{}] });
    await app.restart('/settings');
    await app.pickBackup(emptyBackupText);
    await app.press('Replace journal');
    await app.expectJournal({ projects: [], inkMixes: [], tags: [], collections: [] });
    await app.restart('/settings');
    await app.pickBackup(backup.text);
    await app.press('Replace journal');
    await app.expectJournal({ projects, inkMixes, tags, collections, settings });
  });

  test('an export is dated and compact', async (app) => {
    await app.launch({ journal, path: '/settings' });
    expect(await app.exportFile('Export backup')).toEqual({
      fileName: 'print-studio-journal-2027-03-10.json',
      text: journalText,
    });
  });

  test('cancelling an import changes nothing', async (app) => {
    await app.launch({ journal, path: '/settings' });
    await app.pickBackup(emptyBackupText);
    await app.expectText(/^Your 2 projects will be replaced by 0/);
    await app.press('Cancel');
    await app.restart();
    await app.expectJournal(journal);
  });

  test('a refused backup names its cause and changes nothing', async (app) => {
    await app.launch({ journal, path: '/settings' });
    await app.pickBackup(truncatedText);
    await app.expectText(/cut short/);
    await app.press('OK');
    await app.expectJournal(journal);
  });

  test('a replaced journal can be brought back after a restart', async (app) => {
    await app.launch({ journal, path: '/settings' });
    await app.pickBackup(emptyBackupText);
    await app.press('Replace journal');
    await app.expectText('Replaced journals');
    await app.restart('/settings');
    await app.press(/^Bring back/);
    await app.expectText('Bring this journal back?');
    await app.press('Bring back');
    await app.expectJournal(journal);
  });

  test('a journal that is cut short opens from its previous copy, with a notice', async (app) => {
    await app.launch({ fileTexts: { [MAIN_FILE]: truncatedText, [PREVIOUS_FILE]: journalText } });
    await app.expectText('Previous copy opened');
    await app.expectJournal(journal);
  });

  test('a journal from a newer version can be exported untouched after a retry', async (app) => {
    await app.launch({ fileTexts: { [MAIN_FILE]: '{"schemaVersion":2}' } });
    await app.expectText('Update the app');
    await app.press('Try again');
    await app.expectText("It still can't be opened");
    expect((await app.exportFile('Export raw file')).text).toBe('{"schemaVersion":2}');
  });

  test('a backup can be imported when no copy can be read', async (app) => {
    await app.launch({ fileTexts: { [MAIN_FILE]: truncatedText } });
    await app.expectText('Your journal is damaged');
    await app.pickBackup(journalText);
    await app.press('Replace journal');
    await app.expectElement('group', 'Overdue: 0');
    await app.expectJournal(journal);
  });
}
