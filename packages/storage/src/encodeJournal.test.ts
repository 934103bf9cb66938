import { buildJournal, buildProject } from '@print-studio/test/builders';
import { decodeChunks } from '@print-studio/test/standIns/memoryBackupTransfer';
import { CHUNK_BYTE_LENGTH, encodeJournal } from './encodeJournal';

test.each([0, 1, 3])('encodes %i projects as JSON.stringify does', (projectCount) => {
  const journal = buildJournal({
    projects: Array.from({ length: projectCount }, () => buildProject({ goodPerPass: [5] })),
  });
  expect(decodeChunks(encodeJournal(journal))).toBe(JSON.stringify(journal));
});

test('keeps multi-byte characters intact across chunk boundaries', () => {
  const notes = 'ü🖨'.repeat(CHUNK_BYTE_LENGTH / 2);
  const text = decodeChunks(encodeJournal(buildJournal({ projects: [buildProject({ notes })] })));
  expect(JSON.parse(text).projects[0].notes).toBe(notes);
});

test('serialises an unchanged project only once', () => {
  const project = { toJSON: jest.fn(() => ({})) };
  decodeChunks(encodeJournal(buildJournal({ projects: [project] })));
  decodeChunks(encodeJournal(buildJournal({ projects: [project, buildProject()] })));
  expect(project.toJSON).toHaveBeenCalledTimes(1);
});

test('serialises a project only when its chunk is requested', () => {
  const lastProject = { toJSON: jest.fn(() => ({})) };
  const projects = [buildProject({ notes: 'x'.repeat(CHUNK_BYTE_LENGTH) }), lastProject];
  encodeJournal(buildJournal({ projects })).next();
  expect(lastProject.toJSON).not.toHaveBeenCalled();
});
