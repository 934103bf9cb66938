import type { AppDriver, LaunchOptions } from './appDriver';

export function launchOnProject(
  app: AppDriver,
  project,
  { journal = {}, path = '', ...options }: LaunchOptions = {},
) {
  return app.launch({
    ...options,
    journal: { projects: [project], ...journal },
    path: `/projects/${project.id}${path}`,
  });
}

export async function createProject(app: AppDriver, { title, target, format = 'Poster', method = 'Screen' }) {
  await app.press('New Project');
  await app.fill('Title', title);
  await app.fill('Target edition', String(target));
  await app.press(format, 'radio');
  await app.press(method, 'radio');
  await app.press('Save');
  await app.expectText(`0/${target}`);
}

export async function submitLayer(app: AppDriver, name: string) {
  await app.press('Add layer');
  await app.fill('Name', name);
  await app.press('Save');
}

/** Without `layer`, the pull goes to the layer that the sheet opens on. */
export async function addPull(app: AppDriver, { count, kind = 'Good', layer = '' }) {
  await app.press('Add Pull');
  if (layer) await app.press(layer, 'radio');
  await app.press(kind, 'radio');
  await app.fill('Count', String(count));
  await app.press('Save');
  await app.expectNoText('Kind');
}

export async function chooseMenuItem(
  app: AppDriver,
  itemName: string,
  menuName: string | RegExp = 'More actions',
) {
  await app.press(menuName);
  await app.press(itemName);
}

export async function applyFilter(app: AppDriver, ...optionNames: string[]) {
  await app.press('Filters');
  for (const optionName of optionNames) await app.press(optionName, 'checkbox');
  await app.press(/^Show \d+ project/);
}

export async function saveCollection(app: AppDriver, name: string) {
  await app.press('Save as collection');
  await app.fill('Name', name);
  await app.press('Save');
}
