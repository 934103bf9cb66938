import { expect } from '@playwright/test';
import { createProject } from '../flows/steps';
import { testWithApp } from './browserDriver';

testWithApp('a second tab waits, and then opens what the first tab saved', async (app) => {
  await app.launch();
  const secondTab = await app.page.context().newPage();
  await secondTab.goto('/projects');
  await expect(secondTab.getByText('Open in another tab')).toBeVisible();
  await createProject(app, { title: 'First tab', target: 5 });
  await app.page.close();
  await expect(secondTab.getByText('First tab')).toBeVisible();
});

testWithApp('a wide window shows a centred phone-width column', async (app) => {
  await app.page.setViewportSize({ width: 1420, height: 900 });
  await app.launch();
  expect(await app.page.getByRole('tablist').boundingBox()).toMatchObject({ x: 500, width: 420 });
});

testWithApp('dark mode changes nothing on screen', async (app) => {
  await app.launch();
  const lightScreenshot = await app.page.screenshot();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.restart();
  expect(lightScreenshot.equals(await app.page.screenshot())).toBe(true);
});
