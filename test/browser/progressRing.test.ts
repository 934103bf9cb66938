import { expect } from '@playwright/test';
import { buildProject } from '../builders';
import { launchOnProject } from '../flows/steps';
import { testWithApp } from './browserDriver';

testWithApp('the ring fills when the target is lowered to the printed count', async (app) => {
  await launchOnProject(app, buildProject({ targetEdition: 120, goodPerPass: [10] }));
  await app.press('Edit project');
  await app.fill('Target edition', '10');
  await app.press('Save');
  await app.press('Not yet');
  await expect(app.page.getByRole('progressbar').locator('circle').last()).toHaveCSS(
    'stroke-dashoffset',
    '0px',
  );
});
