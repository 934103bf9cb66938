import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { colors } from '@print-studio/mobile/src/theme/colors';
import { createSampleJournal } from '../dev/sample/sampleJournal';
import { runWithPreview } from './servePreview';

const TIME_ZONE = 'Europe/London';
const NOW = Date.parse('2027-03-10T14:11:00Z');
const ANIMATION_MS = 600;

process.env.TZ = TIME_ZONE;
const journal = createSampleJournal({ now: NOW, createId: randomUUID });
const projectPath = `/projects/${journal.projects.at(-1)?.id}`;

const PATHS_BY_IMAGE = {
  'docs/images/printing.png': ['/', '/projects', projectPath, `${projectPath}/press`],
  'docs/images/planning.png': [
    '/calendar',
    `${projectPath}/plan`,
    `/recipes/${journal.inkMixes[2]?.id}`,
    '/insights',
  ],
};

async function importSampleJournal(page: Page): Promise<void> {
  await page.goto('/settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import backup' }).click(),
  ]);
  await chooser.setFiles({
    name: 'sample.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(journal)),
  });
  await page.getByRole('button', { name: 'Replace journal' }).click();
  await page.getByText('Backup imported').waitFor();
}

async function captureImageTag(page: Page, path: string): Promise<string> {
  await page.goto(path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await page.waitForTimeout(ANIMATION_MS);
  return `<img width="390" style="border-radius:28px" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

void runWithPreview(async (openPage) => {
  const appPage = await openPage({ timezoneId: TIME_ZONE });
  await appPage.clock.setFixedTime(NOW);
  await importSampleJournal(appPage);

  const stripPage = await openPage({ viewport: { width: 1660, height: 884 } });
  for (const [imagePath, paths] of Object.entries(PATHS_BY_IMAGE)) {
    const imageTags: string[] = [];
    for (const path of paths) imageTags.push(await captureImageTag(appPage, path));
    await stripPage.setContent(
      `<body style="margin:20px;display:flex;gap:20px;background:${colors.border}">${imageTags.join('')}</body>`,
    );
    await stripPage.screenshot({ path: imagePath });
  }
});
