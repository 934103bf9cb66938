import { buildLayerInput, buildProject, context } from '@print-studio/test/builders';
import { startDrying } from '../drying';
import { parseForm } from '../forms/parseForm';
import { getChangeImpact } from './changeImpact';
import { listRecentInks, NO_INK } from './inks';
import { layerFormSchema, listSetupFields, parseColorHex } from './layerForm';
import { addLayer, deleteLayer, duplicateLayer, editLayer, moveLayer } from './layers';

const project = buildProject({ goodPerPass: [60, 57] });
const [firstLayer, lastLayer] = project.layers;

test.each([
  ['adding', (current) => addLayer(current, buildLayerInput('Key'), context), 0],
  ['moving', (current) => moveLayer(current, lastLayer.id, 0, context), 60],
  ['deleting', (current) => deleteLayer(current, lastLayer.id, context), 60],
  ['duplicating', (current) => duplicateLayer(current, lastLayer.id, context), 0],
])('reports how %s the last layer changes the printed count', (_name, change, printedAfter) => {
  expect(getChangeImpact(project, change, context)).toMatchObject({ printedBefore: 57, printedAfter });
});

test('moving a layer renumbers the layers from 0', () => {
  expect(moveLayer(project, lastLayer.id, 0, context).layers).toMatchObject([
    { id: lastLayer.id, order: 0 },
    { id: firstLayer.id, order: 1 },
  ]);
});

test('moving a layer moves its steps', () => {
  expect(moveLayer(project, lastLayer.id, 0, context).checklist[0]).toMatchObject({
    layerId: lastLayer.id,
    order: 0,
  });
});

test('deleting a layer deletes its pulls and steps', () => {
  const { pulls, checklist } = deleteLayer(project, firstLayer.id, context);
  expect([...pulls, ...checklist].map((record) => record.layerId)).toEqual(Array(5).fill(lastLayer.id));
});

test('deleting a layer keeps its drying window, unlinked', () => {
  const drying = startDrying(project, { layerId: firstLayer.id, minutes: 30 }, context);
  expect(deleteLayer(drying, firstLayer.id, context).dryingWindows).toMatchObject([{ layerId: undefined }]);
});

test('a duplicate follows its original with the same set-up notes and no flags', () => {
  const prepared = editLayer(
    project,
    firstLayer.id,
    { masterReady: true, setupNotes: { mesh: '90T' } },
    context,
  );
  expect(duplicateLayer(prepared, firstLayer.id, context).layers[1]).toMatchObject({
    name: 'Layer 1 copy',
    masterReady: false,
    setupNotes: { mesh: '90T' },
  });
});

test.each(['#2e8c8c', '2E8C8C', ' 2e8C8c '])('stores the hex %p as #2E8C8C', (text) => {
  expect(parseColorHex(text)).toBe('#2E8C8C');
});

test.each(['', '#FFF', '#GGGGGG', '#2E8C8C0', 'teal'])('rejects the hex %p', (text) => {
  expect(parseColorHex(text)).toBeUndefined();
});

test('the form keeps set-up notes as trimmed text and drops blank ones', () => {
  const values = buildLayerInput('Sky', { setupNotes: { mesh: ' 090 ', exposure: ' ' } });
  expect(parseForm(layerFormSchema, values).output.setupNotes).toEqual({ mesh: '090' });
});

test('set-up notes stay editable after the method changes', () => {
  expect(listSetupFields('lino', { mesh: '90T' })).toEqual(['pressure', 'cutAway', 'mesh']);
});

test('recent inks are distinct, newest first, and omit blind passes', () => {
  const redProject = addLayer(buildProject(), buildLayerInput('Red', { colorHex: '#FF0000' }), context);
  const projects = [project, addLayer(redProject, buildLayerInput('Blind', NO_INK), context)];
  expect(listRecentInks(projects, 6).map((ink) => ink.colorHex)).toEqual(['#FF0000', '#22304E']);
});
